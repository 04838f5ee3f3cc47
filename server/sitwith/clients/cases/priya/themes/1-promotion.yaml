label: the new job
cues: promotion, promoted, team lead, new role, new job, found out, wrong person, fraud, impostor, imposter, meeting, Martin, praise, well done, congratulate, at work, leading, interview
example_responses:
  person_centred: Other people see someone who has done well, and it feels nothing like that from the inside.
  cbt: Could we take one moment at work this week, and look at what went through your mind?
  psychodynamic: I wonder whether this feeling at work is one that you have met before.
  integrative: Would it help more to stay with how the new job feels, or to look at one moment in detail?
  solution_focused: When in the last few weeks has the job felt even slightly more like yours?
  motivational_interviewing: Doing this job well matters to you, and you don't want it to feel like this.
  gestalt: As you talk about work, what do you notice in yourself right now?
  existential: What has it meant for you to become the person in charge?
disclosures:
  - text: It's work, really. I got promoted and everyone keeps saying well done, and I just feel sick. >> It's like the feeling before an exam, only it never lets up. They got me a card. I've put it in a drawer because I can't look at it.
    emotions: anxious, overwhelmed, alone
    key_phrase: I just feel sick
    reflection: Everyone's pleased for you, and you're alone with the dread.
    open_question: What is that sick feeling like for you?
    confirmation: Yes, the outside and the inside don't match at all.
    transition: And I do sort of know why.
    follow_ups:
      feeling: It's dread, mostly. I smile and say thank you and my stomach drops. >> And then I feel ungrateful on top, because it's meant to be good news.
      thought: When they congratulate me I think, you wouldn't say that if you knew. >> It's instant. I don't even get a second of being pleased first.
      meaning: The hard part is that it's meant to be the best thing that's happened to me, so I can't tell anyone it's horrible. >> It makes me feel quite cut off from people.
      cause: I think it's because now everyone's looking at me. I was fine when I was in the background. >> I feel so visible, all day long.
      What is the new job? What were you promoted to? What has changed with the promotion?: I'm team lead now, of six people, and in the spring I was just one of them. >> I used to do the work and go home. Now everything they do has my name on it, and that frightens me.
      Did you want the promotion? Did you apply for it?: Helen told me to go for it, so I did. I honestly didn't think I'd get it. >> I was pleased for about one evening. By the morning I'd started worrying.
  - text: (Looks down, voice drops) I keep thinking they've picked the wrong person. And that sooner or later someone's going to notice. >> Like there's a proper team lead somewhere who'd just know what to do, and I'm doing an impression of her. I haven't said that to anyone.
    emotions: frightened, inadequate, alone
    key_phrase: picked the wrong person
    reflection: You're waiting for the moment when they realise, and it's frightening.
    open_question: What is it like to go in every day with that thought?
    confirmation: Waiting, yes, all the time.
    transition: And some days I'm sure it's about to happen.
    follow_ups:
      feeling: I'm on edge the whole time. If anyone says "have you got a minute", I think, here it is. >> It's always something tiny, like the rota. And I'm still shaky ten minutes later.
      thought: It's always the same sentence. "They've made a mistake, and it's only a matter of time." >> I hear it walking in from the bus stop, and my stomach turns over.
      meaning: It means I can never settle. It's like living in a house I'm about to be evicted from. >> I haven't even put a photo on the new desk. That's a bit sad.
      cause: Because everyone else at that level seems so sure of things, and I'm guessing half the time. >> I look round the table and feel like someone's work-experience girl.
      Who would notice? Who would be the one to find out? Who do you picture noticing?: It'd probably be Helen who noticed first. Or Martin, who's been there for ever. I picture them exchanging a look. >> I'm always watching for that look. It's exhausting.
      What would they notice? What will they find out? Notice what?: I'm scared they'll notice I don't really know what I'm doing. I look things up in the toilets before meetings. >> It sounds funny out loud. It feels awful, like I'm getting away with something.
      Why do you think they picked you? Why did they choose you? What did they see in you?: The interview panel said I was thorough and people trusted me. I think I'm just good at interviews. >> I prepared for three weeks. So it feels like they hired the preparation, not me.
      What would the right person be like? Who would be the right person?: A proper team lead would be someone calm, who can answer a question without rehearsing it first. >> Someone who goes home at six and doesn't think about it. I envy those people so much.
  - text: Mondays are worst. I have to run the team meeting, and Martin sits there with his arms folded. He's been there eighteen years and he went for the job too. >> I write out what I'm going to say, word for word, even "morning, everyone". Then I watch his face the whole way through to see how I'm doing.
    emotions: nervous, exposed, judged
    key_phrase: arms folded
    reflection: You feel watched in that room, as though you're being marked.
    open_question: What happens in you when you see him sitting like that?
    confirmation: It is like being marked.
    transition: You'd think a good mark would help, but it doesn't.
    follow_ups:
      feeling: I feel about twelve. Like I've been left in charge of the class and everyone knows it. >> My neck goes blotchy, so I've started wearing high collars on Mondays. It's humiliating.
      meaning: It's like the whole fear has got a face and a chair. He's the person it should have been. >> So I feel I have to justify myself every single week.
      cause: I suppose because he knows more than me, and we both know it. >> He's never said a word. I just feel guilty whenever I look at him.
      thought: I'm thinking, he knows. He knows it should have been him, and he's waiting for me to prove it. >> Then I lose my place, and that feels like the proof.
      What happens in the meeting? How do the meetings go?: The Monday meetings go fine, as far as anyone can tell. We get through the list and people go back to their desks. >> And I sit there afterwards feeling like I've run for a train.
  - text: The stupid thing is, praise makes it worse. Helen said I'd made a brilliant start, and I went and stood in the stairwell for ten minutes. >> Because now that's what she expects. Every nice thing anyone says is just further to fall.
    level: emotional
    emotions: scared, pressured, trapped
    key_phrase: praise makes it worse
    reflection: Even kind words land as pressure, one more thing to live up to.
    open_question: What was going on for you in the stairwell?
    confirmation: Yes.
    transition: Even the nice things frighten me, and I hide that as well.
    follow_ups:
      feeling: Panicky. And sort of guilty, as if I'd taken something that was meant for somebody else. >> I'd love to just feel pleased. I can't remember what that's like.
      thought: I thought, oh no, now I've got to keep that up. >> And then, she's going to feel so stupid for saying it. I felt sorry for her.
      meaning: It means there's nothing anyone can say that helps. Criticism would prove it and praise raises the stakes. >> I feel a bit trapped, when I see it like that.
      cause: Because it isn't really me they're praising. It's the version I stay up all night making. >> So it just reminds me how much I'm hiding.
      What happened in the stairwell? What did you do there?: In the stairwell I held the rail and tried to breathe normally. Then I went back and said I'd been to the post room. >> Even that felt like one more thing I was hiding.
  - text: (Voice wobbles) I'm frightened all the time, actually. And I'm so tired of doing the face. The bright, on-top-of-it face. >> It goes on in the lift and it doesn't come off until the bus. Nobody there has any idea, and that's lonely, even though it's me doing it.
    level: emotional
    emotions: frightened, exhausted, lonely
    key_phrase: doing the face
    reflection: Frightened underneath, bright on top, and worn out from holding the two apart.
    open_question: What is it like behind that face?
    confirmation: It wears me out, keeping it up.
    transition: And if I'm honest it's older than this job.
    follow_ups:
      feeling: Exhausting. By the afternoon my cheeks actually ache. >> And a bit sad. They like her, the cheerful one, and she isn't really me.
      thought: I'm thinking, keep smiling, nearly there, just get to six o'clock. >> It's like holding my stomach in for ten hours.
      meaning: The worst of it is that it works. The better I do the face, the less chance anyone will ever ask. >> I've sort of locked myself in, and it's lonely in here.
      cause: Because a team lead's meant to make people feel it's all in hand. If I look scared, they'll know. >> And I've always done it, really. I'd feel naked without it.
      What is behind the face? What would people see without the mask?: Behind the bright face there's someone who wants to put her head on the desk and have somebody else take over. >> I'm ashamed of her, if I'm honest. I keep her well out of sight.
  - text: I don't think I've ever felt I'd earned anything. My degree, this. I always think I just worked harder than the clever people and nobody spotted the difference. >> So I can never ease off. Other people have something to fall back on, and I've only got the effort.
    level: emotional
    emotions: inadequate, sad, insecure
    key_phrase: ever felt I'd earned anything
    reflection: However much you achieve, none of it gets to count as yours.
    open_question: What is it like never to have it count?
    confirmation: No, none of it ever counts.
    transition: And I think I know what's at the bottom of it.
    follow_ups:
      feeling: Hollow. I get the thing I've been killing myself for and all I feel is, phew, got away with it. >> It's sad, isn't it? All those years and I never once enjoyed it.
      thought: Whenever something goes well I think, that was luck, or, anyone could have with that many hours. >> I've got an explanation for all of it. It's quite depressing how thorough I am.
      meaning: It means there's nothing in the bank. Every day I start again from nought. >> No wonder I'm scared. I've nothing to stand on.
      cause: Because I know how much effort it took, and I assume it takes other people none. >> I've never actually asked them. I'd be too embarrassed.
      What would it take to feel you had earned it? What would count?: I suppose I'd feel I'd earned something if it came easily. If I could do it without trying. >> Which means the harder I work, the less it counts. I've never noticed that before.
  - text: (Eyes fill) I think, underneath, I'm just not good enough. And if I stop for one second, everyone will see it. >> It doesn't even feel like an opinion. It feels like a fact about me, like my height, that I've been covering up for years. >> I'm so tired of covering it up. I'd like to find out what happens if I don't.
    level: core_belief
    emotions: ashamed, frightened, sad
    key_phrase: not good enough
    reflection: All that effort is there to hide something that you believe about yourself, and it hurts to say it.
    open_question: How is it to have said that here?
    follow_ups:
      feeling: Ashamed. And a tiny bit relieved, because I've said it and you're still just sitting there. >> I thought it would sound ridiculous. It mostly sounds sad.
      thought: It's just those words. Not good enough. It's there before I've even done anything. >> It's so familiar it's almost comfortable, which is horrible.
      meaning: It means no amount of work is ever going to fix it, doesn't it? I've been trying to solve the wrong thing. >> That's frightening. And a bit of a relief.
      cause: I don't know why I believe it. Nobody ever told me so. I just always felt I had to be more than I was. >> It makes me sad that I never questioned it.
      How long have you believed that? When did you first believe that?: I can't remember not believing I wasn't good enough. It's been there since I was ten or eleven, at least. >> The job didn't put it there. It just took away my hiding places.
answers:
  feeling:
    - At work I'm anxious from the moment I swipe in. It's like a hum under everything. >> I only notice how loud it's been when I get on the bus and it drops a bit.
    - Mostly I feel like a fraud, sitting in that chair. Small, and a bit sick. >> And cross with myself, because other people would love to have my problems.
  thought:
    - It's "you don't know what you're doing, and they're about to find out". Over and over. >> It's very matter-of-fact. It doesn't shout. That's why I believe it, and it scares me.
    - I think, a real manager would know this. Any time I have to say "I'll get back to you". >> Then I replay it all afternoon, wincing.
  body: It's in my stomach, like missing a stair. Then my throat goes tight and my face gets hot. >> I'm sure everyone can see it, which makes me more panicky.
  example: This Monday, Martin asked why we'd changed a deadline and my mind went white. I said I'd get back to him. I knew the answer. >> It was maybe three seconds. I was still cringing about it at midnight.
  meaning: The hardest part is that they trust me. It feels like I've tricked some really nice people. >> If they were horrible I could just leave. Instead I feel guilty every time they're kind.
  self_view: I suppose I think I'm a bit of a fake. Someone who looks the part and isn't. >> I don't like looking at that very closely. It makes me feel queasy.
  onset: It started the week I took over, so four months ago. I was a worrier before, but I could put it down. >> My first morning, someone asked what I wanted them to do, and I thought, oh no, it's me now. The fear's not really left since.
  frequency: The dread's there every working day. It starts on Sunday, about teatime. >> Saturday morning is the only time I'm properly free of it, and I'm too tired to enjoy it.
  trigger: Anything where I'm put on the spot. Meetings, or Helen's name coming up on my phone. >> If I can prepare, I'm all right. It's being asked something cold that terrifies me.
  impact: It's taken over. I used to be quite good fun at work, and now I eat at my desk and hope nobody talks to me. >> I miss them. They were my friends, and now I feel like I'm hiding from them.
  behaviour: I smile and say "leave it with me". Then I go away and over-prepare for next time. >> I never ask anyone anything, in case it's something I should know. It's very lonely, as systems go.
  coping: I prepare. I've got a notebook of every question anyone might ask me. >> It gets me through the day. It doesn't make me feel any safer, though.
  aftermath: Nothing happens, that's the thing. Everyone carries on, and I go over it for the rest of the day. >> I never think "that went fine". I think "that was close", and I'm just as scared next time.
  fear:
    - I'm afraid I'll get something wrong in front of everyone, and Helen will take me into the little room and say it isn't working out. >> She'd be so nice about it. I can picture her face, and it makes me want to crawl under something.
    - Then everyone would know. I'd have to sit back down at my old desk, and I'd have to tell my parents. >> That's the bit I can't get past. It isn't the money, it's the shame.
  cause: I think it's because there's no right answer any more. With numbers you can know you've got it right. With people you can't. >> So I never get that moment of, there, done, I'm safe.
  function: I suppose if I expect to be found out, it can't take me by surprise. >> It feels dangerous to relax. Like that's exactly when it would happen.
  barrier: If I say I'm struggling, I've handed them the evidence. That's how it feels. >> I've had the sentence ready a few times. Then I get scared and ask about something else.
  exception: I was fine the other week, showing our graduate how to build a report. I forgot to be scared for a whole hour. >> I was thinking about her instead of me. It was lovely, actually. I felt like myself.
  origin: It's the same feeling as getting a test back at school. Everyone assuming I'd done well, and me feeling sick until I'd seen the mark. >> I was the one nobody had to worry about, at home. So there was a lot riding on it.
  others_view: I think they all think I'm doing fine. Someone called me unflappable last week. >> I nearly laughed. It's strange, feeling so unseen by people who are being nice to you.
  wish: I'd like to walk in and feel I'm allowed to be there. To say "I don't know" and not die. >> Helen does it all the time, and nobody thinks less of her. I'd love that.
  scale: The dread's about a seven out of ten on a normal day. Nine on a Monday morning. >> I'd sort of stopped noticing that seven isn't normal. That's a bit frightening.
  evidence_for: I go blank when I'm asked things. I have to look up stuff Martin just knows. And I did once send a wrong figure to the directors. >> That's the case against me. It sounded stronger in my head.
  evidence_against: Well, they interviewed four people and picked me. And my review said I was exceeding expectations. >> I find it really hard to leave that sentence alone without a "but".
  alternative_view: Maybe I'm just four months into a hard job, and not knowing everything is normal. >> It's a much more boring explanation. I'd love it to be true.
  friend_perspective: I'd say, they've known you five years, they're not idiots, they picked you on purpose. >> It's so obvious when it's someone else. I feel a bit cheated.
  next_step: I could say "I don't know, what do you think?" once, in Monday's meeting. Maybe even to Martin. >> My stomach's just turned over, so it's probably the right size.
  prediction: I'd expect a horrible silence, and people looking at each other. Seventy per cent sure. >> Though when other people do it, someone just answers. I'm nervous even so.
  has_told: Nobody knows I feel like this. Not at work, not even at home, really. Apart from the GP, you're the first. >> It's been a lonely four months.
  When were you promoted? How long have you been team lead? How long have you been in the new role?: I was promoted four months ago, at the start of May. >> It feels like about four years. I'm so tired.
  Did you get any training? Have you had support with the new role? Do you have a mentor?: There was a half-day course on approving holidays. Otherwise you just pick it up. >> I was offered a mentor and said I was fine. I could kick myself.
  Has anyone criticised you? Has anyone complained about your work? What feedback have you had?: Nobody's criticised me at all. The feedback's all been good. >> That's what makes me feel mad. It's all coming from me.
  Do you want to stay in the job? Do you regret taking it? Would you go back to your old job?: I do want the job, I think. I daydream about my old desk, but I'd be gutted to give up. >> I just want to do it without the fear.
