label: the checking
cues: check, checking, recheck, reread, email, midnight, laptop, working late, work late, redo, delegate, mistake, error, typo, spreadsheet, report, send, perfect
example_responses:
  person_centred: You put in so much, and it still never feels safe to stop.
  cbt: What do you predict would happen if you stopped at the first check?
  psychodynamic: I wonder what you might be left feeling if the work were ever finished.
  integrative: Shall we look at how one of those evenings goes, and at what it is like for you?
  solution_focused: Tell me about an evening when you stopped a little earlier. How did you do that?
  motivational_interviewing: Going over things gives you something, and it costs you something too.
  gestalt: What do you notice in your body as you describe those evenings?
  existential: What are all those hours in the service of, for you?
disclosures:
  - text: I check everything. I'll read an email six or seven times before I send it, even if it's two lines. >> Then I go into my sent items and read it again, as if it might have changed. I know how that sounds. I just can't settle until I have.
    emotions: anxious, tense, embarrassed
    key_phrase: I check everything
    reflection: Even two lines don't feel safe to let go of.
    open_question: What is it like in the moment before you press send?
    confirmation: No, nothing feels safe to let go of.
    transition: And it all takes so long.
    follow_ups:
      feeling: Tense. I actually hold my breath when I press send. >> And embarrassed, because it's an email about a room booking.
      thought: I think, there'll be something in it, there's always something, look again. >> It's like an itch. I can't think about anything else until I have.
      meaning: It means I don't trust my own eyes any more. I can see it's fine, and it doesn't help. >> That unnerves me, when I think about it.
      cause: Because once it's gone I can't get it back, and it's got my name on it. >> Every one feels like handing in an exam.
      What are you checking for? What are you looking for?: I'm checking for typos, wrong numbers, whether I sound bossy. Whether I sound stupid. >> By the fifth time I'm not even reading it. I'm just waiting to feel sure, and I never do.
      Do you ever find mistakes? How often do you find anything?: I hardly ever find anything when I check. A comma, maybe, and that's on the first read. >> You'd think that would reassure me. I just think, good job I checked.
  - text: So nothing gets done in the day, and after dinner the laptop comes out. I go through all the team's work as well, until about midnight. >> I put their reports right and don't tell them. I set my emails to go at eight in the morning so nobody sees the time. It feels so sneaky.
    emotions: exhausted, overwhelmed, guilty
    key_phrase: the laptop comes out
    reflection: You're doing a second shift every night, and there's no end to it.
    open_question: What are those evenings like for you?
    confirmation: It never ends, no.
    transition: And it isn't completely out of nowhere.
    follow_ups:
      feeling: Heavy. I hear the little start-up noise and my heart sinks. >> But it's worse if I leave it shut. I just sit there, twitching.
      thought: I tell myself it'll only be half an hour. And then, I may as well just do one more. >> I fall for it every night. I feel such a mug.
      meaning: It means I'm really doing seven people's jobs, and none of them know. >> And I can't complain, because nobody asked me to. It's so frustrating.
      cause: Because if one of theirs is wrong, it's my fault now. I can't sign something I haven't been through. >> I'd lie there worrying anyway, so I may as well be looking.
      Do you trust your team? Is their work bad? Does their work need checking?: The team are good, honestly. It isn't them I don't trust. It's that I'm the last pair of eyes. >> They'd be so hurt if they knew. I feel terrible about that.
  - text: I did make a mistake, in my third week. A wrong figure in a report that went to the directors. One of them replied to everyone, just "Is this right?" >> Three words. I fixed it in ten minutes and nobody's mentioned it since. I've still got the email, and I still go cold when I see it.
    emotions: mortified, anxious, exposed
    key_phrase: A wrong figure
    reflection: One figure, in front of all those people, and it has never left you.
    open_question: What was it like to open that reply?
    confirmation: It's never left me, no.
    transition: So now I make sure, and I've lost all sense of when to stop.
    follow_ups:
      feeling: Mortified. I went hot, then freezing, and I could hear my pulse. >> I wanted to go home and never come back. Over one number.
      meaning: It felt like a glimpse of the real me had got out. Like a warning. >> So I've been on guard ever since, and it's wearing me out.
      cause: I was rushing, and I pasted last month's number. It was the one time I didn't look twice. >> That's the lesson I took, anyway. I've been terrified of rushing since.
      What did your manager say? How did people react? What were the consequences?: Helen said "easily done" and asked if I wanted a coffee. That was it. >> I decided she was being kind because it was too bad to talk about.
      thought: I thought, that's it, three weeks, that's how long it took. >> And I promised myself it would never, ever happen again. I've been scared stiff of it since.
  - text: (Rubs her eyes) I know it's too much. I sit there at half eleven thinking, just stop, Priya. And I can't make my hand close the lid. >> It's like leaving the house with the hob on. I feel completely trapped by something I'm doing to myself.
    level: emotional
    emotions: trapped, frustrated, exhausted
    key_phrase: can't make my hand close the lid
    reflection: You can see what it's doing to you, and you still feel powerless to stop.
    open_question: What happens inside when you try to stop?
    confirmation: Stuck, yes, and watching myself do it.
    transition: It's got quite bad, actually.
    follow_ups:
      feeling: I get so frustrated I could scream. I'm meant to be an intelligent person. >> And under that I'm just scared of what I'll have missed.
      thought: I think, if I stop now, the mistake will be in the very next line. >> So there's never a safe place to stop. It's hopeless.
      meaning: It means I'm not in charge of it any more. It started as being careful and now it's running me. >> That scares me more than the tiredness.
      cause: Because stopping feels like deciding not to care. And then whatever happens, I'd deserve it. >> I'd feel so guilty.
      What do you say to yourself then? How do you talk to yourself?: When I can't stop working I call myself pathetic, mostly. And then I say, one more look. >> I'd never let anyone speak to my team like that.
  - text: Last Thursday I cried over a spreadsheet. Really quietly, so Sam wouldn't hear. And I kept on checking it while I cried. >> I remember wiping the keyboard with my sleeve. I thought, this is my life now, and I felt so sorry for myself.
    level: emotional
    emotions: miserable, lonely, exhausted
    key_phrase: kept on checking it while I cried
    reflection: Even in tears you couldn't let yourself stop, or be heard.
    open_question: What did you need, sitting there that night?
    confirmation: No, not even then.
    transition: It's as if there's a rule, and it's stronger than I am.
    follow_ups:
      feeling: Desolate, really. The whole street was dark and it was just me and this spreadsheet. >> I wanted someone to come and take it off me, and I was making sure nobody could.
      thought: I was thinking, I can't do this any more. And at the same time, row forty, row forty-one. >> It's frightening how both carried on at once.
      meaning: It showed me that how I feel just doesn't come into it. I'd work through anything. >> I wouldn't treat a dog like that. It's upsetting.
      cause: It was nothing, a total that was out by two pounds. I was just so tired. >> And I kept quiet because I was ashamed to be crying over two pounds.
      What did you need? What would have helped? needs: I needed someone to shut the laptop for me and say, that's enough now. >> I don't seem to be able to give myself permission.
  - text: (Very quietly) I don't think I'm allowed to get things wrong. Other people make a mistake. If I make one, I am one. >> There's no small size, for me. Every slip goes all the way down to whether I should be here at all, in that job.
    level: core_belief
    emotions: ashamed, frightened, sad
    key_phrase: allowed to get things wrong
    reflection: A mistake would be a verdict on the whole of you. No wonder you can't stop.
    open_question: What is it like to live under that rule?
    follow_ups:
      feeling: It's like walking about with a very full bowl. I'm so tired of being careful. >> It makes me sad, hearing it. It's such a mean way to treat someone.
      thought: It goes, you got it wrong, so you're wrong. There isn't a step in between. >> I've never slowed it down enough to hear that. It's brutal.
      meaning: It means I'm never just sending an email. I'm defending my right to be there. >> No wonder it takes forty minutes. I feel quite sorry for myself.
      cause: I think I decided very young that there was no room for me to mess up. >> And I've never gone back to check, which is ironic.
      Who says you are not allowed? Who made that rule?: Nobody ever said I couldn't make mistakes. I think I made that rule up myself, a long time ago, to be on the safe side. >> It's odd to think it might be mine to change.
answers:
  feeling:
    - When I'm checking I feel jittery, like there's something wrong on the page and I can't see it yet. >> It's never a calm sort of careful. It's frantic.
    - Worn down, mainly. And a bit ashamed that it takes me so long to do what others do in a minute. >> I'd hate anyone to see me at it.
  thought:
    - I think, what if there's something in there I've missed? Just one more look. >> And after that look it says exactly the same thing. It's maddening.
    - It's "if this goes out wrong, they'll all see you can't do it". >> It makes every email feel like a tiny trial.
  body: My shoulders are up round my ears, and I clench my jaw. I get a headache behind one eye by about ten. >> I don't notice until I stand up. Then I feel about ninety.
  example: Last night I spent forty minutes on an email to Helen. It said the figures would be ready on Friday. I changed "thanks" to "many thanks" and back. >> She replied with a thumbs up. I felt ridiculous.
  meaning: The worst bit is that it's never finished. There's no point where I get to say, that's fine. >> I used to love finishing things. I really miss that feeling.
  self_view: I suppose I think I'm careless, deep down. I can't be trusted unless I'm watched, so I watch myself. >> It's not a very friendly way to live.
  onset: I've always read things twice. It got out of hand in my third week, after a wrong figure went out. >> It was only the big reports at first. Now it's everything, and that worries me.
  frequency: Every email, so thirty or forty times a day. And three or four hours each night, Sunday to Thursday. >> I've never added it up before. That's horrifying.
  trigger: Anything going to someone senior, or anything with a number in it. And it's worse when I'm tired. >> Which I always am, because of the checking. It's so frustrating.
  impact: I don't have evenings any more. I've given up swimming, and I've cancelled on my friends so often they've stopped asking. >> My life's got very small. It upsets me when I look at it.
  behaviour: I read it again. Then out loud, under my breath, then from the bottom up. Sometimes I leave it in drafts for an hour. >> It's like a little ceremony. I'd be so embarrassed if anyone saw.
  coping: I tried setting an alarm for ten o'clock, to make me stop. I just snooze it. >> So now I feel I'm failing at stopping as well.
  aftermath: I feel better for about a minute after I've checked. Then the doubt creeps back, a bit stronger. >> So it doesn't really work, does it? It just feels unbearable not to.
  fear:
    - If I didn't check, something wrong would go out with my name on, and everyone would see it. >> I'd be lying there all night waiting for the reply. I feel sick just imagining it.
    - They'd start going back through everything I've done, wondering what else was wrong. And they'd never quite trust me again. >> I know it's a long way to get from a typo. It doesn't feel long.
  cause: I think I check because it's the only bit I can control. I can't make myself good at the job, but I can make sure it's spelt right. >> It's a bit desperate, put like that.
  function: Checking makes me feel safe, for a moment. And nothing has gone wrong since, so part of me thinks it's working. >> That's what makes it so scary to give up.
  barrier: It's the thought that the one time I don't look will be the one time it matters. >> I can't prove it wouldn't be. So I get frightened, and I look.
  exception: When the system went down last month I had to fire off twenty messages without reading them. There wasn't time. And they were fine. >> I almost enjoyed it. I felt quick, like I used to.
  origin: I used to copy out my homework if there was one crossing-out. Nobody made me. I'd be ten or so. >> It was noisy downstairs at the time, with my brother. Getting the page perfect made me feel calmer.
  others_view: Nobody at work knows how long it takes me. They think I'm just naturally thorough. >> It's on my appraisal as a strength, which makes me feel even more stuck with it.
  wish: I'd like to read something once, send it, and shut the laptop at seven. >> And then just watch something rubbish on the sofa. I long for that, it's pathetic.
  scale: The urge to check is about eight out of ten. If I try not to, it goes up to nine. >> I've never waited to see if it comes down by itself. I've been too scared.
  evidence_for: There was the wrong figure, that time. And I do find the odd typo. >> That's one real mistake in four months. It feels like more, and it still makes me cringe.
  evidence_against: I hardly ever find anything after the first read. And when I did get something wrong, nothing actually happened. >> Helen's emails are full of typos and I think she's wonderful. That's confusing.
  alternative_view: Maybe once is enough for most things, and if something slips through I can just correct it. >> It sounds so reasonable. It makes me feel slightly sick.
  friend_perspective: I'd say, it's an email, nobody's reading it that closely, go to bed. Everyone gets a number wrong sometimes. >> I did say that, to our graduate. I felt such a hypocrite.
  next_step: I could read the emails to my own team just once. And not go into my sent items afterwards. >> Only those, to start with. Even that makes me twitchy.
  prediction: If I don't check, I expect there'll be a mistake and someone will pick me up on it. And I'll be about eight out of ten anxious all day. >> I suppose I've never tested either half of that.
  has_told: I haven't told anyone about the checking. Sam sees the laptop, but he thinks it's just a lot of work. >> I'd be so embarrassed for him to know it's the same email.
  What are you doing until midnight? What keeps you working so late? Why do you work so late?: It's mostly going over things. Rereading what I've written, and redoing the team's reports. Hardly any of it is new work. >> That's what's so embarrassing about it.
  Does your manager expect those hours? Is the workload too much? Are you expected to work late?: Nobody at work expects these hours. The last team lead went home at five. It's me. >> I almost wish I had someone to blame.
  Can you delegate? Could your team do more? Do you delegate?: I hand things out, and then I go through them all myself afterwards. So it's twice the work. >> I know that's not delegating. I'm just too nervous to let it go.
  Were you like this in your old job? Did you check before? Have you always checked things?: In my old job I'd read things twice, and that was that. I went home at half five. >> I can hardly believe that was me. I miss it.
