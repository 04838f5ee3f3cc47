opening:
  arrival: (Still in his coat) I'm not sure what the procedure is. I was told to turn up, so I've turned up. >> You'll have to tell me what you need from me.
  event:
    text: Who gets this, exactly? Occupational health are paying, so they must want something for their money. >> I'd like to know exactly what goes back. My registration's on the line.
    emotions: wary, suspicious
    key_phrase: Who gets this
    reflection: You need to know where you stand. They're told that you attended. The rest stays here, unless someone is at serious risk.
    open_question: They hear only that you came, unless there's a serious risk to someone. What else do you want to know first?
  after_explanation: (Takes his coat off) All right. That's a straight answer. I'll hold you to it.
  after_evasion: You've not answered the question. Until you do, I'm fine and I sleep like a baby.
silence:
  opener:
    text: I came past the station on the way. They've put a bench outside, with a plaque, for the ones we lost in the pandemic. >> Nobody sits on it. It's a bit exposed.
    emotions: sad, detached
    key_phrase: a bench outside
    reflection: You pass it all the time, and today it caught you.
    open_question: What was it like to see it today?
  absorbed:
    text: (Stops, gazing at the floor, his thumb moving over his knuckles) They've spelt his name right, at least. He always used to…
    emotions: grieving, sad
    key_phrase: He always used to
    reflection: There's no hurry.
    open_question: What were you remembering?
  after_waiting:
    text: (Eventually) He used to warm the stethoscope on his sleeve. Winston. I did it yesterday without thinking. Most people would have jumped in, just then. >> I've not thought about him properly since the funeral. I miss the old fool.
    level: emotional
    emotions: grieving, fond, sad
    key_phrase: warm the stethoscope
    reflection: There's something of him still in your hands.
    open_question: What is it like to think of him properly now?
  after_interruption: (Straightens up) Doesn't matter. Lost my thread. It's a perfectly good bench. >> It was just something about a colleague. It's gone now.
  disengaged:
    text: (Leans back and reads the fire notice on the door) Yep. Well. There we are.
    emotions: detached, bored
    key_phrase: There we are
    reflection: I think I've lost you in the last minute or so.
    open_question: You seem further away than you were. What happened just then?
  still_disengaged:
    - (Still reading) Your extinguisher's out of date.
    - (Stifles a yawn) Mm. Whatever you think.
  after_naming:
    text: Yes, I'd clocked off. I got near something and the shutter came down. If you'd left it, I'd have sat here till the hour was up. >> It's what I do at home. Nobody usually calls it.
    emotions: numb, uneasy
    key_phrase: I'd clocked off
    reflection: It got close, and you went away without moving.
    open_question: What do you notice just before the shutter comes down?
rupture:
  opener:
    text: I've come straight off a night shift for this. Fourteen hours. So you'll forgive me if I'm not very forthcoming. >> I did read your welcome email, in the queue. Twice.
    emotions: tired, irritated
    key_phrase: straight off a night shift
    reflection: You're exhausted, and this is one more demand on you.
    open_question: What is it like to have to be here after that?
  event:
    text: (Leans forward) I'll be honest, I nearly binned it when I saw your email. "Building your resilience." Have you any idea how insulting that is? >> You've never done my job, and you'd decided what was wrong with me before I sat down.
    emotions: angry, insulted
    key_phrase: how insulting that is
    reflection: My words told you that the fault was in you, before we'd even met. I'm sorry. I'd like to hear how it landed.
    open_question: You're angry with me, and I want to understand. What did that word say to you?
  after_naming:
    text: (Studies you) It says I wasn't tough enough. Nineteen years of things you wouldn't believe, and the trouble is I'm not bouncy. I expected you to defend it. >> It's what management say. I'd hoped you might be something else, I suppose.
    emotions: hurt, angry
    key_phrase: wasn't tough enough
    reflection: After all that you've withstood, I sounded like one more person blaming you.
    open_question: What would you need from me for this to be different?
  after_repair:
    text: (Sits back) All right. That's more than I've had from anyone with a lanyard. The truth is I've been resilient for so long there's nothing else left. >> That's why it stung. I'm worn right through.
    level: emotional
    emotions: exhausted, relieved
    key_phrase: nothing else left
    reflection: You've had to be so tough that it has crowded out everything else.
    open_question: What has it cost you, holding up for so long?
intervention:
  opener:
    text: It was my son's birthday on Saturday. I'd booked it off. Then they rang with a shift, and I heard myself say yes. >> I was back for the cake. Most of the cake.
    emotions: guilty, detached
    key_phrase: heard myself say yes
    reflection: You'd meant to be there, and the yes was out before you'd chosen it.
    open_question: What was going on for you when the phone rang?
  events:
    person_centred:
      text: When I put the phone down there was something. Not guilt, that came later. It was nearer to relief, and I don't know what to do with that. >> Relief, at missing my own boy's party.
      emotions: ashamed, relieved, confused
      key_phrase: nearer to relief
      reflection: You were relieved, and it troubles you that you were.
      open_question: What was the relief like, if you let yourself look at it?
    cbt:
      text: I remember thinking, they'll have a better time without me standing there like a coat rack. And then I felt flat, and said I'd do it. >> It seemed like a plain fact at the time.
      emotions: flat, guilty, sad
      key_phrase: a better time without me
      reflection: That thought came, your mood dropped, and you took the shift.
      open_question: Could we examine that thought as you would a finding? What's the evidence for it?
    psychodynamic:
      text: My mother worked every one of my birthdays after I turned thirteen. I always said I didn't mind. No idea why that's come up. >> She'd leave a cake in the fridge, with a note about the knife.
      emotions: sad, hurt
      key_phrase: I always said I didn't mind
      reflection: You know what it's like to be the boy whose parent is on shift.
      open_question: What comes to mind about those birthdays?
    integrative:
      text: I can analyse it all day. What I can't tell is whether I need a plan or whether I need to, I don't know, mind about it. >> I'm more comfortable with the plan, obviously.
      emotions: torn, uncertain
      key_phrase: whether I need a plan
      reflection: A plan would be familiar, and you suspect that it isn't the whole answer.
      open_question: We could try either. Which would be more use to start with?
    solution_focused:
      text: Mind you, the last twenty minutes were all right. We built his Lego shark on the floor, and I wasn't anywhere else. >> I only noticed afterwards. It surprised me.
      emotions: surprised, fond
      key_phrase: I wasn't anywhere else
      reflection: For twenty minutes you were really with him.
      open_question: How did you manage that, after a whole shift?
    motivational_interviewing:
      text: I should drop the overtime. I know what it's costing. But they're short, and frankly I'm better at work than I am at home. >> I've argued both sides so often I could take either.
      emotions: torn, guilty
      key_phrase: I know what it's costing
      reflection: Work is where you feel competent, and you don't want to keep paying for it with them.
      open_question: What would make it worth turning a shift down?
    gestalt:
      text: (His right fist closes and opens on his knee) It doesn't bother me unduly. One makes a decision and one lives with it. >> I'm perfectly calm about it.
      emotions: tense, guilty
      key_phrase: doesn't bother me unduly
      reflection: You say that it doesn't bother you, and your hand keeps closing.
      open_question: Would you be willing to let your hand do that again, and notice what it's doing?
    existential:
      text: He'll only be eight once. I of all people know how quickly it can stop. And I still picked up the phone. >> I behave as if there'll be time later. I've seen what later looks like.
      emotions: guilty, sad, afraid
      key_phrase: how quickly it can stop
      reflection: You know better than most that time runs out, and you're facing how you spend yours.
      open_question: Knowing what you know, what do you want to choose?
ending:
  opener:
    text: Well, that's most of an hour. The complaint, the queues, the sitting in the car. You've had more out of me than occupational health did. >> I'm not sure how you managed it.
    emotions: tired, surprised
    key_phrase: more out of me
    reflection: You've said more than you expected to. We have a few minutes, so let's draw it together.
    open_question: In the few minutes left, what stands out for you?
  event:
    text: (Hand on the door) Renee's taken the kids to her sister's, by the way. Since Sunday. It's probably just for the week. >> I've been keeping the house very tidy. I didn't think it was relevant.
    emotions: frightened, lonely, ashamed
    key_phrase: taken the kids to her sister's
    reflection: That's a big thing to be going home to, and I'm glad you said it. We must stop, so can we start there next week?
    open_question: That matters too much to rush. How would it be to give it the whole of our next session?
  after_deferral: Yes. First item. I'll be all right till then, I'm on shift for most of it. I wanted it on the record, that's all. >> It's easier to say with a hand on the door.
  after_dismissal: (Nods curtly) Quite right. Time's time. Forget I mentioned it.
