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
    confirmation: It's not left me, no.
    transition: It's what happened when we took over.
    follow_ups:
      feeling: It was like missing a step. Everything went very clear and far away, and it's stayed there. >> That's the last thing I remember feeling, actually. That drop.
      thought: I came through the door and thought, oh, it's me. Clear as that. Then I got on with it. >> I've not told anyone that. It still makes my skin prickle.
      meaning: He did everything we tell people to do. He kept his side of it, and we didn't keep ours. >> That's what I can't forgive.
      cause: It was the boy. I've done hundreds of arrests. It was the look of his back, going up and down. >> It went straight through the kit. I wasn't ready.
      Did he survive? What happened to the father? Did the man die?: He died. He'd been dead some time, really. We worked on him for the boy's sake. >> At eight minutes he'd have had a decent chance. That's what I can't put down.
      Why did it take so long? What delayed you?: We were outside the hospital, a mile and a half away, waiting to hand over a sprained ankle. >> I heard it go out three times. It makes me feel sick.
  - text: He wouldn't stop. I had to lift him off. And he looked at me and asked if he'd done it wrong. >> His arms were still going. I could feel them going, against me. I feel it at night sometimes.
    level: emotional
    emotions: heartbroken, helpless, guilty
    key_phrase: asked if he'd done it wrong
    reflection: He'd given everything and thought that it was his fault, and you were holding him.
    open_question: What happened in you when he asked that?
    confirmation: It went right in, yes.
    transition: And there's a reason it would.
    follow_ups:
      feeling: Like being kicked in the chest. I've had worse jobs, on paper. Nothing's ever gone in like that. >> I wanted to put him in the ambulance and drive him somewhere it hadn't happened.
      thought: I thought, tell him no. Tell him no. It's one word. >> I could hear it in my head and it wouldn't come down. It was horrible.
      meaning: That question's going to run his life, if nobody answers it properly. I happen to know. >> And I was the one he asked. I feel I failed him.
      cause: I froze because it's my question. I've never had it answered either. >> That's as near as I can get. It hurts.
      What did you say to him? What did you tell him? How did you answer?: I said nothing to the lad. I opened my mouth and there was nothing there. Kez had to tell him. >> I always know what to say. It's the one time it mattered, and I'm ashamed of that.
  - text: (Long pause) My dad died on our kitchen floor. I was thirteen. Mum was on shift. So, yes. I can see the connection, you needn't point it out. >> He was making toast. I heard the plate go. I've never told anyone at work, not in nineteen years.
    level: emotional
    emotions: grieving, exposed, sad
    key_phrase: I was thirteen
    reflection: You walked into that kitchen and found yourself there.
    open_question: What would you like me to know about that day?
    confirmation: It was the same kitchen, as good as.
    transition: With one difference.
    follow_ups:
      feeling: I don't know. It's thirty-one years old and it feels like it's still in the wrapper. >> I was frightened. I remember that. I've not been that frightened since.
      thought: I remember thinking, he'll get up in a minute. And then, somebody should do something. >> And there was only me. I've never been so alone.
      meaning: It means I've been going to the same job for nineteen years. >> I'd always said it was a coincidence. I feel rather exposed.
      cause: It was his heart. No warning. He was forty-six as well. >> You couldn't make it up. It makes me feel cold.
      Who was with you? Were you on your own? Who looked after you?: It was just me and my little sister. I shut her in the front room with the telly on. >> Afterwards everyone said I was the man of the house. Nobody asked what I'd seen.
  - text: That lad did everything right. I didn't do anything. I didn't know how. I rang 999 and stood in the doorway and watched. >> I didn't even go and hold his hand. I've held thousands since.
    level: emotional
    emotions: guilty, ashamed, grieving
    key_phrase: stood in the doorway
    reflection: You were a child who didn't know what to do, and you've never forgiven him.
    open_question: When you picture that boy in the doorway, what do you feel towards him?
    confirmation: I've never let him off, no.
    transition: I think it's why I do this.
    follow_ups:
      feeling: Guilt. It's so old I'd taken it for part of the building. >> I've been angry with that boy a long time.
      thought: I think, you could have at least gone in. Anyone would have gone in. >> I've said it to myself every day, one way or another. It's merciless.
      meaning: It means that the first time I was tested, I failed. Everything since has been resits. >> I'm so tired of sitting them.
      cause: I was terrified. He was making a noise, and his face was wrong. My legs wouldn't go. >> I've seen grown men do the same, and I tell them it's normal.
      What could you have done? Could a child have saved him?: Realistically, nothing would have saved my father. I've read the post-mortem. It was a massive infarct. >> I've known that since I was twenty-five. It's never made a dent.
  - text: I suppose I thought if I got good enough, I'd be the one who turns up in time. And no kid would have to stand there. And then I was thirty-eight minutes. >> All that training, for that exact job. It was like the whole thing had been for nothing.
    level: emotional
    emotions: devastated, defeated, sad
    key_phrase: the one who turns up in time
    reflection: You built your life to answer that one call, and you weren't allowed to reach it.
    open_question: What did you lose that day?
    confirmation: The one call it was all for, yes.
    transition: So I'm left with what I started with.
    follow_ups:
      feeling: Defeated. Like something I'd been holding up since school just came down. >> No wonder I'm tired, I suppose.
      thought: On the way there I thought, not this one. Let me make this one. >> I didn't even know about the boy yet. I just had a dread.
      meaning: It means it can't be put right. I could be perfect and there'd still be a boy in a kitchen. >> I think that's what broke. It's desolate.
      cause: Because it was the only way I could think of to make it bearable. Turn it into a reason. >> It worked for a long while. I feel lost without it.
      Have you seen the boy since? Do you know how he is?: I've driven past. There's a bike in the front garden. I've never knocked. >> I think about him more than my own kids, some days. I worry what he's decided about himself.
  - text: (Eyes wet, not moving) I let my dad die. That's what I think. And I've been paying it off ever since, and it's never going to be paid. >> I've never said that in words. It sounds like something a child would think. >> I suppose it was a child who thought it.
    level: core_belief
    emotions: guilty, grieving, sad
    key_phrase: never going to be paid
    reflection: All these years and all those lives, against a debt that a boy took on in a doorway.
    open_question: What did that boy need someone to tell him?
    follow_ups:
      feeling: It hurts. Right here. Well. You wanted a feeling. >> I miss him. He'd have liked the kids.
      thought: It's just, you stood there. Three words, in my own voice. >> It's under everything. I'm sick to death of it.
      meaning: It means I've not been living, exactly. I've been serving a sentence. >> And my family have been visiting. That's a terrible thought.
      cause: Because if it was my fault, then it could have gone differently. He needn't have died. >> I think I've preferred that to just missing him.
      What did you need to hear? What would you tell him?: What that boy in the doorway needed to hear is that he didn't do it wrong. >> It's what I should have told the lad in Catford. I think that's why I couldn't.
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
  self_view: What it says about me is that when it really counts, I stand there. Whatever I've learnt. >> That's hard to say.
  onset: The ninth of February, about ten to eight in the morning. >> So I could give you a time of onset after all. I just didn't want to.
  frequency: It comes back most days. Most nights, about three. >> Only for a few seconds. It's enough to wear you out.
  trigger: School uniforms. The smell of toast. My own son, when he looks up at me. >> That last one's the worst. It's not his fault.
  impact: That's when everything went off. I came out of that house and I've not really felt anything since. >> I think I shut the lot down to keep that one in.
  behaviour: I go through the timings. Where we were, which route. It turns it back into a problem. >> It always comes out the same, and I feel no better.
  coping: I don't think about it. It takes a fair amount of effort. >> More than the job does, probably. I'm very tired.
  aftermath: We were offered a debrief and I said I was fine. We did two more jobs. >> I went home and checked my son's breathing. I felt nothing, and I stood there an hour.
  fear:
    - I'm afraid that if I really went into it, I'd make a noise I couldn't stop. >> I've heard that noise from other people. It frightens me.
    - I'm afraid I'd find I only ever did this job for one reason, and the reason's gone. >> Then I don't know what I'm for.
  cause: He was the age I was. It was the same sort of lino. It's not complicated. >> I'm a bit embarrassed to be so textbook.
  function: As long as I keep going over it, it's not finished. He's not quite dead yet. >> I don't know which of them I mean. That's unsettling.
  barrier: If I tell people about that job, I have to tell them about the other thing. >> And then they'd look at my whole career differently. I'd feel naked.
  exception: It lets up when I'm at the allotment with Mum. It was his plot. >> We don't talk. I dig. It's the nearest I get to peaceful.
  origin: It goes back to my own father. I was the only one in the house who could have done anything. >> I've been on duty more or less since. It's a long shift.
  others_view: Kez knows it was that job. She was there. She doesn't know why. >> I think it was her who spoke to Stuart. I'm not as angry about that as I make out.
  wish: I'd like to tell that lad he did it right. That it was us who were late. >> I'd like him not to spend thirty years on it.
  scale: When it comes, it's a ten. I never give tens. >> The rest of the time I keep it at nought, along with everything else.
  evidence_for: I stood in a doorway once, and I said nothing in a kitchen. Twice, when it counted. >> That's the whole case. It's always felt conclusive.
  evidence_against: I was thirteen and nobody had taught me. And in February I did hold on to him. I didn't speak, but I didn't let go. >> I'd left that out. It makes my throat ache.
  alternative_view: Another way to see it is that two boys had something terrible happen in front of them, and neither of them did anything wrong. >> I can nearly say it about both. It's very sad.
  friend_perspective: I'd tell him he was a child. I'd be horrified that he'd been carrying it. >> I'd want to put my hand on the back of his neck.
  next_step: I could write to the lad, through the service. Tell him his compressions were good. >> It's allowed. I've looked it up, twice. I've been scared to.
  prediction: I think I'd get two lines in and go to pieces. >> That might not be the worst outcome. It frightens me, though.
  has_told: Nobody's had the whole of it. Kez saw the job and Renee knows my dad died. Nobody's got both halves. >> Except you, now. That's a strange feeling.
  How did your father die? What happened to your dad? What happened when your father died?: My father had a cardiac arrest, at home, one morning before school. I was the one who was there. >> The ambulance took twenty-five minutes. I can still feel every one.
  Who was there for you? Who looked after you when he died? Did anyone support you?: Nobody particularly looked after me when Dad died. The church brought food. Everyone told me to look after my mother. >> So I did. I don't think anyone asked me a single question. It was lonely.
  Did you grieve? Were you able to grieve for him? Did you cry when he died? Where did the grief go?: I don't think I did grieve. I carried a corner of the coffin and went back to school on the Monday. >> I assumed it had gone away. I think it's just been waiting.
  Did you have a debrief after that job? Did you take time off afterwards? Did you get support after it?: A debrief was offered, after the February job. I said I was fine and booked clear. >> I was afraid that if I sat down I'd not get up.
