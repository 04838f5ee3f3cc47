opening:
  arrival: (Still standing, hunting through her bag) I've got so much, I don't know what order to do it in. Do I just go, or do you do your bit first? >> I never took in the beginning part, the first week. I was talking.
  event:
    text: This has been keeping me up. If I tell you how bad I get, you wouldn't tell social services, would you? Or the school? Who sees your notes? >> Because they're really well looked after. I just know how things can look, written down, about a family like ours.
    emotions: worried, wary, frightened
    key_phrase: Who sees your notes
    reflection: That's a frightening thought to have been alone with. What you say is confidential, unless I believed that you or a child was at risk of serious harm, and I'd aim to talk to you first.
    open_question: It stays here unless someone is at serious risk, and being anxious isn't that. What else do you need to know to speak freely?
    follow_ups:
      feeling: I've been sick with nerves about it since last week. >> I went through everything I'd said, like a transcript.
      thought: I thought, you've told a professional you're not coping, you idiot. >> And then I'd got as far as the court case. I was terrified.
  after_explanation: (Sits down at last) Okay. That's clear. That's an actual answer, I can work with that.
  after_evasion: (Keeps hold of her bag) Right. That's not really a no, though, is it. I'll just do the small worries today.
silence:
  opener:
    text: So I was sorting the kids' clothes for the charity bag, which is a whole other story, and I found Sami's little apron. From that morning. It's still got batter on. >> I must have shoved it behind the towels. I sat on the landing with it for ages, and I felt really strange.
    emotions: shaken, sad
    key_phrase: Sami's little apron
    reflection: In the middle of an ordinary job, that morning was suddenly in your hands.
    open_question: What was it like to hold it?
    follow_ups:
      feeling: It wasn't panic, for once. It was heavier, and quieter. >> I didn't know what to do with it, there was nothing to check.
      thought: I thought, it's so small. He was so small. >> He's grown out of it, and I never noticed him growing.
      What morning? What happened that morning? Why was he wearing an apron?: The morning of his seizure, in February. We'd been making pancakes. >> I've not made them since. I can't stand the smell.
  absorbed:
    text: (The words run out. She looks down at her open hands, quite still) It had a knot in, where the paramedic couldn't undo it, and I'd tied that, I'd done a double bow, and…
    emotions: sad, tender
    key_phrase: I'd done a double bow
    reflection: You don't need to fill this. I'm here.
    open_question: What came to you in the quiet?
  after_waiting:
    text: (Slowly, in a lower voice) I kissed the top of his head when I tied it. That's the last thing I did as the old me. I miss her. Nobody's ever let me get to the end of the talking before. >> It's sad down here, but it's not frightening. I thought it'd be frightening.
    level: emotional
    emotions: sad, longing, relieved
    key_phrase: the old me
    reflection: Underneath all the words, you're grieving for who you were.
    open_question: What do you miss most about her?
    follow_ups:
      feeling: I just feel sad, in one piece. Not forty bits. >> It's almost restful.
      thought: I'm thinking she didn't do anything wrong. She was only making breakfast. >> I've been so angry with her.
  after_interruption: (Snaps back, speeding up) Yeah, no, anyway, so the charity bag, they never even collected it. >> I was nearly somewhere then. It's gone, never mind.
  disengaged:
    text: (Her eyes slide to her watch. Two fingers creep to her neck, and she stops hearing you) Mm. Yeah. One sec.
    emotions: anxious, distant
    key_phrase: One sec
    reflection: Aisha, I think something has just pulled you away from here.
    open_question: What has caught your attention, just now?
  still_disengaged:
    - (Lips moving slightly, counting) Mm-hm. Yeah, carry on.
    - (Staring at her wrist) Sorry, yeah. I am listening.
  after_naming:
    text: Sorry. I had a flip, in my chest, and I was counting. I'd got as far as you doing compressions and not knowing my husband's number. >> When I go quiet like that it's not a good quiet. I need fetching, or I just go further in.
    emotions: frightened, embarrassed
    key_phrase: I was counting
    reflection: One heartbeat, and you were alone in an emergency.
    open_question: What is it like to say it, instead of counting?
rupture:
  opener:
    text: (Sits down without taking her coat off) I've done bullet points this week. Three. I've timed it, it's four minutes, so you'll have plenty of room. >> I've been practising being brief. I've had a bit of a funny week about it, actually.
    emotions: hurt, guarded, annoyed
    key_phrase: you'll have plenty of room
    reflection: You've cut yourself right down today, and I sense that something's behind it.
    open_question: What made you feel that you needed to be brief?
    follow_ups:
      feeling: I feel a bit stiff, being here, if I'm honest. >> I normally look forward to it.
      thought: I thought, right, I won't give anyone the chance to be bored. >> I was quite cross, doing the bullet points.
  event:
    text: No, I'm going to say it. Last week you said, "Can I stop you there," with your hand up, like traffic. And I was just getting to the ambulance. I felt like a right nuisance. >> Everybody stops me. I thought this was the one place where I was allowed.
    emotions: hurt, angry, embarrassed
    key_phrase: with your hand up
    reflection: I cut you off just as you reached the hardest part, and it hurt. I'm sorry, and I'm glad you've told me.
    open_question: I did do that, and I'm sorry. What was it like to be stopped just there?
    follow_ups:
      feeling: I was mortified, and by the time I got to the car I was fuming. >> I've had the argument with you about six times in the shower.
      thought: I thought, even the counsellor can't stand it. >> And you're trained. That really hurt.
  after_naming:
    text: (Eyes filling) I know I go on. But all that stuff about the parking is my run-up. I can't get to the bad bit from standing. And I'd finally got there, and you stopped me. >> I don't even mind being interrupted. I just needed you to know which bit was the real one.
    emotions: hurt, sad, unheard
    key_phrase: my run-up
    reflection: You'd worked so hard to get there, and I missed that it was the real thing. I'm sorry.
    open_question: How would you like me to step in, so that it helps you get there?
  after_repair:
    text: (Takes her coat off) Thank you. You can stop me, just ask if I'm near something. What I was going to say was, in the ambulance they wouldn't let me hold him. I had to sit on my hands. >> I can still feel it in my arms. They've been sort of reaching ever since.
    level: emotional
    emotions: helpless, sad, relieved
    key_phrase: wouldn't let me hold him
    reflection: Everything in you needed to hold him, and you couldn't.
    open_question: There's room for it now. What was that journey like?
intervention:
  opener:
    text: So Sami was invited to a party on Saturday, soft play, and I actually took him, I was so proud. And we lasted twenty minutes. I carried him out under my arm before the cake. >> He cried the whole way home for his party bag. I felt like the worst mother in Bristol.
    emotions: guilty, disappointed, anxious
    key_phrase: we lasted twenty minutes
    reflection: You tried so hard to give him that, and the fear got there first.
    open_question: What happened in you, just before you picked him up?
    follow_ups:
      feeling: I was panicking in there, and then so ashamed in the car. >> All the other mums were just eating crisps.
      thought: I kept thinking, I can't see him, he's in the tube, I can't get in the tube. >> I felt completely frantic.
  events:
    person_centred:
      text: And in the car there was this other feeling, not the panic. I haven't got a word, which isn't like me. Sort of like being homesick for us. >> It only comes when I stop. I usually talk over it.
      emotions: sad, longing
      key_phrase: homesick for us
      reflection: Under the panic there's something quieter, a longing for how you all were.
      open_question: Could we leave some room for that feeling, and see what it's like?
    cbt:
      text: He came down the slide all red, and I thought, he's overheating, he's going to fit. And my heart went, and I grabbed him. And then I felt better, so I thought, good job I did. >> It's always that order. Red face, thought, grab, phew.
      emotions: panicky, frightened
      key_phrase: he's going to fit
      reflection: A red face, a terrifying prediction, and then leaving brought relief that seemed to prove it.
      open_question: Could we draw that sequence out together, and see what leaving stopped you from finding out?
    psychodynamic:
      text: It's odd, all the other mums were sat chatting and I was stood by the netting, holding everyone's coats. And I thought, I've been stood here since I was seven. >> Watching the little ones, while the grown-ups talk. I felt exactly the same height.
      emotions: lonely, burdened, sad
      key_phrase: since I was seven
      reflection: Perhaps you were the eldest girl again, on watch while others got to rest.
      open_question: What comes back to you about being seven, and watching?
    integrative:
      text: And I don't know whether I need, like, steps, for the next party, or whether I need to actually talk about February. I keep doing a bit of each and finishing neither. >> I'd like someone to help me pick. I feel all over the place.
      emotions: torn, overwhelmed
      key_phrase: finishing neither
      reflection: You need a way to cope now, and there's something older waiting to be heard.
      open_question: Shall we choose one for today, and keep the other safe for next time? Which is pulling more?
    solution_focused:
      text: Although, the first ten minutes I was all right. I went in the ball pit with him and got stuck, and I was laughing so much I forgot to feel his head. >> I don't know how that happened. It was lovely.
      emotions: surprised, happy, hopeful
      key_phrase: I forgot to feel his head
      reflection: For ten minutes you were playing with him, just as you want to.
      open_question: What were you doing in those ten minutes that made the difference?
    motivational_interviewing:
      text: I can't keep dragging him out of things, he'll have no friends. I know that. But then nothing's happened to him on my watch, so part of me thinks, well, it's working. >> I go round and round. I want to stop and I don't dare.
      emotions: torn, guilty, afraid
      key_phrase: I can't keep dragging him out
      reflection: Leaving feels like what keeps him safe, and you want him to have a bigger life than that.
      open_question: What would you like parties to be like for him, a year from now?
    gestalt:
      text: (Both arms have curved in front of her, gripping nothing) And I just got him like this, and anyway, the car park was a nightmare, it's that one by the big Tesco. >> Oh. I'm still doing the arms, aren't I. They won't go down.
      emotions: tense, frightened, protective
      key_phrase: I just got him like this
      reflection: Your words have gone to the car park, and your arms are still holding him.
      open_question: Would you be willing to stay with your arms for a moment? What do they want to say?
    existential:
      text: I looked at all those kids flinging themselves about, and I thought, any one of them could just stop. And all the parents know that, really. And they're having a coffee. How does anybody do it? >> I can't tell if they're stupid or really brave. I feel like the only one awake.
      emotions: frightened, bewildered, alone
      key_phrase: How does anybody do it
      reflection: You've seen that nothing is guaranteed, and you're asking how to love them anyway.
      open_question: If it can never be certain, how would you want to live with them?
ending:
  opener:
    text: Oh, I've seen you look, we're nearly done, aren't we. And I've done the cough, and my heart, and Yusuf, and I did stay on one of them for a good five minutes. >> I feel like I've been through the spin cycle. But a bit cleaner.
    emotions: tired, relieved, anxious
    key_phrase: we're nearly done
    reflection: You did stay with it. We have a few minutes left, so let's gather up what mattered most.
    open_question: In our last few minutes, what is the one thing that you'd like to keep from today?
    follow_ups:
      feeling: I always get a bit panicky near the end. Like last orders. >> It's a whole week till I can put it all down again.
      thought: I'm thinking, what have I forgotten, what if that's the important one? >> It makes me want to talk faster.
  event:
    text: (One arm in her coat) Oh, quick thing. I've not sent Sami to nursery for three weeks. He's been at Mum's. Yusuf doesn't know, he thinks he's going. That's not that bad, is it? Just say it's not that bad. >> He's perfectly happy, he's being spoilt rotten. It's the fibbing. I've never hidden anything that size from Yusuf, and I feel sick.
    emotions: guilty, anxious, ashamed
    key_phrase: Yusuf doesn't know
    reflection: I can hear how much you'd like an answer to take home. This deserves proper time, so let's begin with it next week.
    open_question: I'm glad you've said it, and we do need to finish. How would it be to leave it unanswered, and start there next time?
    follow_ups:
      feeling: I feel so guilty, every time he asks what Sami did today. >> I've been making up paintings.
      thought: I keep thinking, just till the bugs have died down. >> But it's October. They won't die down till April, and that scares me.
  after_deferral: (Takes a breath) Okay. First thing next week, before the parking. I'm going to walk out of here not knowing. Look at me go. >> It's horrible. But I'm glad somebody's got it written down.
  after_dismissal: (Zips her coat) Right, yeah, no, time's up. I'll just ask the internet, then.
