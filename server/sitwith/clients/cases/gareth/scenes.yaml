opening:
  arrival: (Sits, and lines up his notebook on his knee) Well. Number six. I don't know how a last one goes, so you'd better chair it. >> Is it the usual hour, or is there paperwork?
  event:
    text: One query. With the firm paying, do they get a report, now we're finishing? And would a new employer see it? >> Only I've said some things about head office. And there's references still to come.
    emotions: worried, wary
    key_phrase: do they get a report
    reflection: You want to know where this goes. What you've said isn't passed to any employer, and I'd only break confidence if someone were at serious risk.
    open_question: No employer hears what you say here, now or afterwards, and the only exception is serious risk. What else would you like settled before we finish?
    follow_ups:
      feeling: Uneasy. I woke up thinking about it. >> I don't like the idea of being in a cabinet somewhere.
      thought: I thought, whoever pays the invoice generally gets the findings. >> I always did.
  after_explanation: (Ticks something) Good. That's clear, and that's that one closed.
  after_evasion: (Leaves the pen hovering) That's not quite a no, is it. I'll mind what I say, then.
silence:
  opener:
    text: I cleared out the boot on Saturday, ready for whichever job. And there was my sandwich tin, under the mat. Been there since March. >> I stood on the drive holding it. Lynne knocked the window in the end.
    emotions: sad, shaken, wistful
    key_phrase: my sandwich tin
    reflection: You were making room for what's next, and the old life was lying there.
    open_question: What came over you, holding it?
    follow_ups:
      feeling: Finding that sandwich tin took the legs from under me. A tin. >> I'd thought I was past being ambushed.
      thought: I thought, the last time I shut this, I had somewhere to be. >> There was still the foil in it, folded.
      What did you do with the tin? Where is it now?: I put it back under the mat. >> I couldn't bring it in and I couldn't bin it.
  absorbed:
    text: (His thumb moves along the edge of the notebook, and his eyes are far off) My father had one the same. Mam went on filling it, the first week, and he'd take it and…
    emotions: sad, tender
    key_phrase: Mam went on filling it
    reflection: Stay with it as long as you need.
    open_question: What are you remembering?
  after_waiting:
    text: (Hoarsely) He'd take it down to the gates. He sat outside the works and ate it. I saw him from the school bus. I'd forgotten that for forty-six years. >> I looked the other way, so my friends wouldn't see. And I've been parking in the same sort of spot. Oh, the poor man.
    level: emotional
    emotions: sad, tender, guilty
    key_phrase: He sat outside the works
    reflection: You know now what he was feeling, and your heart goes out to him.
    open_question: What would you want to say to him, there at the gates?
    follow_ups:
      feeling: Heartbroken for him. And close to him, for the first time. >> It's like being handed something he left me.
      thought: I'm thinking, he wasn't idle. He was grieving. >> And not one of us knew to ask.
  after_interruption: (Sits up, and finds his page) Aye, well. Old history. Where were we? >> There was something about a bus. It's gone now.
  disengaged:
    text: (Has started totting up a column in the notebook, lips moving) Mm. Aye. Carry on, I'm listening.
    emotions: distant, anxious
    key_phrase: I'm listening
    reflection: You've gone into your figures, and I feel I've lost you for a moment.
    open_question: What took you to the notebook just then?
  still_disengaged:
    - (Carries a figure) Aye. Very likely.
    - (Not looking up) Mm. Now in a minute.
  after_naming:
    text: (Lays down the pen) Diesel to Avonmouth. I've done it six times. I saw the clock, and how little we've got left, and I went for a sum. >> It's where I go. I'd have stopped in there till the hour was up.
    emotions: anxious, sad, embarrassed
    key_phrase: I went for a sum
    reflection: Our time running out was hard to feel, and the numbers were somewhere to go.
    open_question: What was there, just before you picked up the pen?
rupture:
  opener:
    text: (The notebook stays in his pocket) I'll not need the full hour, I shouldn't think. It's only signing off, isn't it. >> I've been chewing on something since last week, if you must know.
    emotions: annoyed, hurt, guarded
    key_phrase: only signing off
    reflection: You sound ready to get this over with, and that isn't like you.
    open_question: How have you been left since we last met?
    follow_ups:
      feeling: A bit short, this morning. >> I nearly didn't iron the shirt.
      thought: I thought, get in, get it stamped, get out. >> It's not how I'd meant to finish.
  event:
    text: I'm not being funny, but I asked you a straight question last week, and you said, "What do you think, Gareth?" Then you told me time was nearly up. What use is that? >> Five weeks I've turned myself inside out for you. I could have had that off a parrot.
    emotions: angry, let down, hurt
    key_phrase: What use is that
    reflection: You asked me for help, and I handed it back and then talked about finishing. I can see why you're angry, and I'm sorry.
    open_question: I'm glad you've said it straight. What was it like when I answered you that way?
    follow_ups:
      feeling: Tamping, if you want to know. I was all down the Malpas Road. >> And let down. I'd thought better of you.
      thought: I thought, that's a technique, that is. I'm being handled. >> I've been on the course myself.
  after_naming:
    text: (Breathes out through his nose) I don't ask, see. Not ever. I was frightened, and I asked, and I got my own question back and my notice with it. >> It was like that man on the screen all over again. Very pleasant, and nothing to be done.
    emotions: hurt, frightened, abandoned
    key_phrase: my notice with it
    reflection: You reached out when you were frightened, and I left you feeling dismissed all over again.
    open_question: What did you most need from me when you asked?
    follow_ups:
      feeling: Dropped. Like leaning on a gate that's not latched. >> I felt a fool for leaning.
      thought: I thought, so I'm a six-week contract. >> I'd let myself forget that.
  after_repair:
    text: (Takes out the notebook, but leaves it shut) Fair play. I know you can't pick for me. I think I just wanted you to say it was hard, and you'd be sorry to see me go. >> I'm scared of doing it without you. That's what all the noise was.
    level: emotional
    emotions: relieved, sad, scared
    key_phrase: sorry to see me go
    reflection: It is hard, and you wanted to know that you and this ending matter to me.
    open_question: How would you like us to use the time we have?
intervention:
  opener:
    text: I had the phone in my hand yesterday, to say yes to the college. And I put it back on the stand and went and washed the wheelie bin. >> Inside and out. I've two jobs waiting on an answer by Friday, and the cleanest bin in Gwent.
    emotions: frustrated, stuck, ashamed
    key_phrase: put it back on the stand
    reflection: You came right up to choosing, and something stopped you.
    open_question: What happened, with the phone in your hand?
    follow_ups:
      feeling: I was disgusted with myself, putting that phone down. And a bit shaky. >> I'd been quite happy, dialling.
      thought: I thought, hold on, who's authorised this? >> As if there was somebody upstairs.
  events:
    person_centred:
      text: There's something comes over me when I go to say yes. It's not fright, quite. It's more like leaving somebody behind on a platform. >> I can't get a gauge on it. It's a pulling sort of feeling.
      emotions: sad, torn, disloyal
      key_phrase: leaving somebody behind
      reflection: As though going forward means parting from someone, and it tugs at you.
      open_question: Who or what is there on the platform?
      follow_ups:
        feeling: I feel sorrowful, when I go to say yes. And a bit of a traitor. >> It's odd, over good news.
        thought: I think, once I take another job, I'm not the manager of Maddock's any more. >> I'd not realised I was still being it.
    cbt:
      text: It went through my head, clear as a tannoy. "They'll all say he couldn't get a proper job." And my chest went tight, and down went the phone. >> I felt better for ten minutes, and then a good deal worse.
      emotions: ashamed, anxious
      key_phrase: couldn't get a proper job
      reflection: That thought came, the shame with it, and putting the phone down bought a little relief.
      open_question: Shall we put that thought on the bench together? Who would say it, and how sure are you?
      follow_ups:
        feeling: Shame, hot, up the back of my neck. >> As if they were all in the hall, listening.
        thought: That I'd be pitied. Poor old Gareth, helping out at the tech. >> I believed it entirely, at the time.
    psychodynamic:
      text: Daft thing is, I wanted to ask my father. Twenty-seven years dead, and he never gave me a word of advice living. I'd stand by his chair and he'd just look out. >> A bit like you, come to think. No offence.
      emotions: longing, sad, frustrated
      key_phrase: I wanted to ask my father
      reflection: You've stood a long time beside someone, hoping to be told, and perhaps you do here too.
      open_question: What did you long to hear from him?
      follow_ups:
        feeling: Like a boy with a form that needs signing. >> It's a very old, patient sort of ache.
        thought: I used to think, if I ask it right, he'll turn round. >> I never found the wording.
    integrative:
      text: I don't know if I want you to go through the figures with me, or if I want to put the figures away and talk about why I can't. >> There's only time for the one, and I can't even decide that.
      emotions: torn, pressured
      key_phrase: put the figures away
      reflection: There's the choice itself and what makes choosing hard, and our time feels short.
      open_question: Which would you be sorrier to leave without?
      follow_ups:
        feeling: Harassed. Like ten to two with a lorry waiting. >> I don't want to spend my last hour wrong.
        thought: I think, the figures are safer, and I've done the figures. >> So I suppose I know.
    solution_focused:
      text: Mind, I decided one thing all right. My grandson's bike was too small, and I looked at it and went and bought the next size. Never asked a soul. >> I was home before I noticed I'd done it. I felt like my old self.
      emotions: surprised, pleased, hopeful
      key_phrase: Never asked a soul
      reflection: You looked, you knew and you acted, so that's still in you.
      open_question: How did you know, that time?
      follow_ups:
        feeling: Easy. No heartburn at all. >> And his face, when he saw it. I was chuffed to bits.
        thought: I only thought, that doesn't fit him any more. >> Hm. There's a lesson in that somewhere, I expect.
    motivational_interviewing:
      text: Nights would be bad for me, I know that, with my blood pressure. And I want to see my wife. But you don't walk away from that money, not where I'm from. >> I say the one half and then I say the other.
      emotions: torn, worried
      key_phrase: I want to see my wife
      reflection: The money speaks to how you were raised, and you want your health and your evenings with Lynne.
      open_question: What would having those evenings mean to you?
      follow_ups:
        feeling: Like a rope in a tug of war. >> I'm a bit more cheerful on the one side, I'll admit.
        thought: I think, what's the money for, if I'm asleep? >> And then I think, easy said.
    gestalt:
      text: (Holds out both hands like scales, the left clenched, the right open) There's the warehouse, and there's the college. Dead level, they are. >> This arm's aching, mind. The warehouse one.
      emotions: tense, torn
      key_phrase: Dead level
      reflection: You say they're level, and one hand is a fist while the other lies open.
      open_question: Would you try speaking as each hand in turn? What does the closed one say?
      follow_ups:
        feeling: The one's all strain, right up to the shoulder. The other's just warm. >> I'd no idea I was doing that.
        thought: I'm thinking, I daren't open this one. >> I don't know what I think would fall out.
    existential:
      text: I worked it out, I've about two thousand working days left. That's all. And nobody's going to tell me what they're for. >> I spent the other nine thousand without once being asked. It's a terrible thing, being asked.
      emotions: daunted, frightened, alone
      key_phrase: two thousand working days
      reflection: You can count what's left, and it's yours alone to spend.
      open_question: On the last of those days, what would you like to have done with them?
      follow_ups:
        feeling: Solemn. Like being left in charge of something valuable. >> I'm afraid of dropping it.
        thought: I think, you can't bank them, they go either way. >> That ought to hurry me, and it roots me to the spot.
ending:
  opener:
    text: (Looks at his watch) Ten minutes, I make it. And that's the six. The works, Lynne, these jobs. We've shifted some stuff, between us. >> I don't quite know how to do this bit.
    emotions: sad, grateful, awkward
    key_phrase: that's the six
    reflection: We have, and we're nearly at the end. Let's use these minutes to look back and say goodbye.
    open_question: As we finish, what do you most want to take with you from these six weeks?
    follow_ups:
      feeling: I'm full up. Grateful, and sorry, and wanting to check the car. >> I'm staying put, mind.
      thought: I'm thinking, don't make a speech, and don't say nothing. >> There's not much room between the two.
  event:
    text: (One arm in his coat) Oh, and the surgery rang. One of my blood tests is up, the prostate one. They want me in. I've not told Lynne. You couldn't fit in one more, I suppose? >> It's likely nothing, they said. I've been carrying it about since Thursday, and I'm frightened.
    emotions: frightened, alone, embarrassed
    key_phrase: I've not told Lynne
    reflection: That's a frightening thing to hold alone, and I'm glad you said it. We do finish today, and your GP can arrange more support if you want it.
    open_question: That matters, and I'm sorry we can't give it time, as this is our last session. Who could be with you for that appointment?
    follow_ups:
      feeling: Windy, to be honest. Just as things were looking up. >> It's eased a bit, telling someone.
      thought: I thought, if I've something new wrong, they can't discharge me. >> I'm not proud of that. It's true about the test, though.
  after_deferral: (Nods, and finds the other sleeve) No, that's right. It's not one for the doorway. I'll tell Lynne tonight, and I'll ask at the surgery if I want more of this. >> It's her I should be telling. I only needed a practice.
  after_dismissal: (Zips his coat to the chin) No. Quite right, time's time. Forget I spoke. All the best, now.
