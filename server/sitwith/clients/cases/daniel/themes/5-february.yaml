label: that job in February
cues: February, the boy, that boy, the lad, that job, that call, particular job, particular call, one job, stayed with you, stuck with you, stays with you, haunt, Catford, CPR, compressions, your dad died, father died, his death, thirteen, kitchen floor
example_responses:
  person_centred: That one has stayed with you, and you've been alone with it.
  cbt: When it comes back to you, what do you find yourself concluding?
  psychodynamic: I wonder whether that job touched something much older.
  integrative: This is close to the bone. How far would you like to go with it today?
  solution_focused: How have you managed to keep going while carrying that?
  motivational_interviewing: Part of you wants it left shut, and part of you has just opened it.
  gestalt: As you tell me this, what is happening in you now?
  existential: What did that day bring you face to face with?
disclosures:
  - text: (Very level) There was a job in February. Male, forty-six, arrested in his kitchen in Catford. We took thirty-eight minutes. His son had been doing compressions the whole time. >> Thirteen years old, in his school shirt. Good technique. The call-taker had been counting with him. I can't seem to file it.
    level: emotional
    emotions: haunted, sad, helpless
    key_phrase: His son had been doing compressions
    reflection: You give it to me like a handover, and it has never left you.
    open_question: What has stayed with you most from that kitchen?
    follow_ups:
      feeling: It was like missing a step. Everything went very clear and far away, and it's stayed there. >> That's the last thing I remember feeling, actually. That drop.
      Did he survive? What happened to the father? Did the man die?: He died. He'd been dead some time, really. We worked on him for the boy's sake. >> At eight minutes he'd have had a decent chance. That's what I can't put down.
      Why did it take so long? What delayed you?: We were outside the hospital, a mile and a half away, waiting to hand over a sprained ankle. >> I heard it go out three times. It makes me feel sick.
  - text: He wouldn't stop. I had to lift him off. And he looked at me and asked if he'd done it wrong. >> His arms were still going. I could feel them going, against me. I feel it at night sometimes.
    level: emotional
    emotions: heartbroken, helpless, guilty
    key_phrase: asked if he'd done it wrong
    reflection: He'd given everything and thought that it was his fault, and you were holding him.
    open_question: What happened in you when he asked that?
    follow_ups:
      feeling: Like being kicked in the chest. I've had worse jobs, on paper. Nothing's ever gone in like that. >> I wanted to put him in the ambulance and drive him somewhere it hadn't happened.
      What did you say to him? What did you tell him? How did you answer?: Nothing. I opened my mouth and there was nothing. Kez had to tell him. >> I always know what to say. It's the one time it mattered, and I'm ashamed of that.
  - text: (Long pause) My dad died on our kitchen floor. I was thirteen. Mum was on shift. So, yes. I can see the connection, you needn't point it out. >> He was making toast. I heard the plate go. I've never told anyone at work, not in nineteen years.
    level: emotional
    emotions: grieving, exposed, sad
    key_phrase: I was thirteen
    reflection: You walked into that kitchen and found yourself there.
    open_question: What would you like me to know about that day?
    follow_ups:
      feeling: I don't know. It's thirty-one years old and it feels like it's still in the wrapper. >> I was frightened. I remember that. I've not been that frightened since.
      Who was with you? Were you on your own? Who looked after you?: It was just me and my little sister. I shut her in the front room with the telly on. >> Afterwards everyone said I was the man of the house. Nobody asked what I'd seen.
  - text: That lad did everything right. I didn't do anything. I didn't know how. I rang 999 and stood in the doorway and watched. >> I didn't even go and hold his hand. I've held thousands since.
    level: emotional
    emotions: guilty, ashamed, grieving
    key_phrase: stood in the doorway
    reflection: You were a child who didn't know what to do, and you've never forgiven him.
    open_question: When you picture that boy in the doorway, what do you feel towards him?
    follow_ups:
      feeling: Guilt. It's so old I'd taken it for part of the building. >> I've been angry with that boy a long time.
      What could you have done? Could a child have saved him?: Realistically, nothing. I've read the post-mortem. It was a massive infarct. >> I've known that since I was twenty-five. It's never made a dent.
  - text: I suppose I thought if I got good enough, I'd be the one who turns up in time. And no kid would have to stand there. And then I was thirty-eight minutes. >> All that training, for that exact job. It was like the whole thing had been for nothing.
    level: emotional
    emotions: devastated, defeated, sad
    key_phrase: the one who turns up in time
    reflection: You built your life to answer that one call, and you weren't allowed to reach it.
    open_question: What did you lose that day?
    follow_ups:
      feeling: Defeated. Like something I'd been holding up since school just came down. >> No wonder I'm tired, I suppose.
      Have you seen the boy since? Do you know how he is?: I've driven past. There's a bike in the front garden. I've never knocked. >> I think about him more than my own kids, some days. I worry what he's decided about himself.
  - text: (Eyes wet, not moving) I let my dad die. That's what I think. And I've been paying it off ever since, and it's never going to be paid. >> I've never said that in words. It sounds like something a child would think. >> I suppose it was a child who thought it.
    level: core_belief
    emotions: guilty, grieving, sad
    key_phrase: never going to be paid
    reflection: All these years and all those lives, against a debt that a boy took on in a doorway.
    open_question: What did that boy need someone to tell him?
    follow_ups:
      feeling: It hurts. Right here. Well. You wanted a feeling. >> I miss him. He'd have liked the kids.
      What did you need to hear? What would you tell him?: That he didn't do it wrong. >> It's what I should have told the lad in Catford. I think that's why I couldn't.
answers:
  feeling:
    - When I think of that job, there's a pressure, like something behind a door. I don't go closer than that. >> It's grief, I expect. I've seen it on other people.
    - Sad. It's a small word for it. >> It's the only thing that still has any colour in it, oddly.
  thought:
    - Thirty-eight minutes. That's the thought. Just the number. >> I see it on clocks, on buses. It's like being followed.
    - I think, you should have said something to him. One sentence. >> He'll have that silence for life, and it was mine.
  body: My forearms. I can feel the weight of him there. And my throat closes. >> It's happening a bit now. I don't care for it.
  example: Last week I saw a boy in the same school shirt at a bus stop, and I had to pull over. >> I told Kez it was a warning light. I was shaking.
  meaning: It's the job I joined for, and I missed it. That's what it comes to. >> Everything since has felt like going through the motions.
  self_view: That when it really counts, I stand there. Whatever I've learnt. >> That's hard to say.
  onset: The ninth of February, about ten to eight in the morning. >> So I could give you a time of onset after all. I just didn't want to.
  frequency: It comes back most days. Most nights, about three. >> Only for a few seconds. It's enough to wear you out.
  trigger: School uniforms. The smell of toast. My own son, when he looks up at me. >> That last one's the worst. It's not his fault.
  impact: That's when everything went off. I came out of that house and I've not really felt anything since. >> I think I shut the lot down to keep that one in.
  behaviour: I go through the timings. Where we were, which route. It turns it back into a problem. >> It always comes out the same, and I feel no better.
  coping: I don't think about it. It takes a fair amount of effort. >> More than the job does, probably. I'm very tired.
  aftermath: We were offered a debrief and I said I was fine. We did four more jobs. >> I went home and checked my son's breathing. I felt nothing, and I stood there an hour.
  fear:
    - That if I really went into it, I'd make a noise I couldn't stop. >> I've heard that noise from other people. It frightens me.
    - That I'd find I only ever did this job for one reason, and the reason's gone. >> Then I don't know what I'm for.
  cause: He was the age I was. It was the same sort of lino. It's not complicated. >> I'm a bit embarrassed to be so textbook.
  function: As long as I keep going over it, it's not finished. He's not quite dead yet. >> I don't know which of them I mean. That's unsettling.
  barrier: If I tell people about that job, I have to tell them about the other thing. >> And then they'd look at my whole career differently. I'd feel naked.
  exception: It lets up when I'm at the allotment with Mum. It was his plot. >> We don't talk. I dig. It's the nearest I get to peaceful.
  origin: It goes back to my own father. I was the only one in the house who could have done anything. >> I've been on duty more or less since. It's a long shift.
  others_view: Kez knows it was that job. She was there. She doesn't know why. >> I think it was her who spoke to Stuart. I'm not as angry about that as I make out.
  wish: I'd like to tell that lad he did it right. That it was us who were late. >> I'd like him not to spend thirty years on it.
  scale: When it comes, it's a ten. I never give tens. >> The rest of the time I keep it at nought, along with everything else.
