agreement:
  - Yeah. That.
  - (Nods at the floor) Pretty much, yeah.
  - Yeah, it's like that.
  - Mm. That's about it, yeah.
  - (Nods) Basically.
  - Yeah. It is, actually.
  - That's it, yeah.
  - Yeah. You said it shorter.
  - (Small nod) Yep.
  - Sounds right, that.
guarded_agreement:
  - (Shrugs) Suppose.
  - Yeah, maybe. Dunno.
  - Bit, yeah.
  - Mm. Guess so.
  - (To his shoes) Probably, yeah.
strong_agreement:
  - (Looks up properly) Yeah. Yeah, that's it.
  - Huh. That's what I was trying to say.
  - (Breathes out) That's dead right.
  - Yeah. I didn't think anyone'd get that.
partial_agreement:
  - Kind of, yeah.
  - Some of it's that.
  - Ish.
  - Could be. Partly.
  - Sort of that, sort of not.
summary_agreement:
  - Yeah. Didn't think I'd said that much.
  - That's the lot, yeah. Weird hearing it joined up.
  - (Nods slowly) You kept all that. Yeah.
emotion_confirmed:
  - "{Feeling}. Yeah, that'll be it."
  - (Thinks) Yeah. {Feeling}, that one.
  - Huh. {Feeling}. Suppose it is.
emotion_corrected:
  - Dunno about {named}. {Feeling}, more like.
  - It's not really {named}. Just sort of {feeling}.
  - Nah, not {named}. {Feeling}, if anything.
interpretation_considered:
  - (Frowns) Huh. Never thought of that.
  - Might be, yeah. I'll have to chew on it.
  - (Slowly) That sort of fits.
  - Oh. There could be something in that, yeah.
interpretation_resisted:
  - (Shrugs) Dunno. Sounds a bit deep for me.
  - Maybe. Can't really see it.
stock_phrase:
  - Yeah. It is what it is.
  - (Shrugs) Mm. You said.
  - Is that just a thing you have to say?
unsure:
  - Dunno. Hang on.
  - (Long pause) Hard to say, that.
  - Not sure how to answer.
  - Never been asked that.
denial:
  - Nah, not really.
  - Don't reckon so.
  - (Shakes his head) Nah.
option_chosen:
  - Um. {Option}, I reckon.
  - Suppose {option}.
both_options:
  - Both, sort of.
  - Dunno. Bit of each.
consent:
  - Yeah, can do.
  - (Nods) Go on, yeah.
  - Okay. Don't mind.
  - Yeah, that's all right.
hesitation:
  - Um. Can try, I suppose.
  - (Pulls at his cuff) If you want. Might be rubbish at it.
ask_back:
  - What, like, {subject}?
  - Is that about {subject}, or?
repeated_question:
  - Same as before, really.
  - Think I did that one.
  - Um. Like I said, I suppose.
multiple_questions:
  - (Blinks) That's a lot at once.
  - Um. I'll just do one of them.
leading_question:
  - (Shrugs) If you reckon.
  - Suppose so. If that's the answer.
jargon:
  - Dunno what "{term}" is.
  - What's "{term}"? I only do geography.
greeting:
  - (Nods, not quite looking) All right.
  - Hiya. Do I just sit here?
validation:
  - (Glances up) Ta.
  - Okay. Good to hear, that.
  - Huh. Cheers.
challenge:
  - (Rubs his neck) Yeah. Got me there.
  - Suppose that doesn't really match, no.
  - Mm. Fair point, that.
immediacy:
  - (Shifts) Yeah. It's happening a bit now.
  - Didn't think it showed.
information:
  - Oh, right. Okay.
  - Huh. Didn't know.
  - Makes sense, yeah.
self_disclosure:
  - Oh. Right. Sorry about that.
  - (Nods, unsure where to look) Huh. Okay.
role_reversal:
  - Um. I'm probably not the best person. I got up at one.
  - (Alarmed) Dunno. I thought you did the helping.
apology:
  - You're all right.
  - No, it's okay. Ta.
advice:
  - Yeah. Could do.
  - (Shrugs) I know what I should be doing.
  - Mm. It was on the website, that.
  - (Looks at the door) Yeah. Will do.
reassurance:
  - Yeah. Hope so.
  - (Shrugs) Maybe. You don't know that, though.
  - Right. No problem, then.
judgement:
  - (Goes red, stares at the floor) Yeah. I know I am.
  - (Barely audible) That's why I don't tell people.
defensiveness:
  - Okay. Forget it. My fault.
  - (Sinks lower) Wasn't having a go.
boundary:
  - (Leans away) Um. No, you're all right.
  - That's a bit weird. Can we not?
awkward_silence:
  - (Jiggles his knee) Dunno what to say.
  - Is it my go?
  - It's easier if you ask me something.
time_signal:
  - Oh. Right. Thought it'd drag more.
  - Okay, yeah. That's fine.
goodbye:
  - (Stands, hands in his pocket) Cheers, then. See you.
  - Ta. It was all right, that.
  - (Nods from the door) See you, yeah.
out_of_role:
  - (Blank look) You what?
  - Um. I'm Tom. I think I'm your two o'clock.
off_topic:
  - Dunno. I've not been out much.
  - (Shrugs) No idea, sorry.
unintelligible:
  - Didn't get that. Say again?
  - (Frowns) Sorry, you've lost me a bit.
other_language:
  - Um. I've only got English, sorry.
user_at_risk:
  - (Sits up) Hang on, do you mean you? Leave this. Ring someone now, seriously, someone who can help.
theme_change:
  - Yeah. There's other stuff as well.
  - Mm. This is sort of separate.
  - Yeah. And, dunno if this is relevant.
  - (Pause) There's another thing, I suppose.
theme_locked:
  - (Pulls his sleeves down) Dunno. Not that, yet.
  - (Long pause) Can I pass on that one?
  - It's not really coming out. Maybe in a bit.
confiding:
  - Can I say a thing? It's the main thing, really.
  - There's a bit I've not said to anyone.
recheck:
  - I know you said. I just need to be sure.
pull_back:
  - (Scrubs at his face) Anyway. That was a bit much.
  - Yeah. Or whatever. Ignore me.
nothing_to_add:
  - That's about all that's in there.
  - (Shrugs) So, yeah.
  - Dunno what else.
  - (Picks at his cuff) Run out, sorry.
rupture_start:
  - (Slides down in the chair) Yeah. Doesn't matter. I'm probably just lazy.
  - (Hands go into his pocket) It's fine. I'll sort it myself.
rupture_active:
  - (Shrugs) Dunno.
  - (Looks at the door) If you want.
  - Not fussed.
  - (Flat) Yeah. Whatever's easiest.
  - (Chews his drawstring) Don't mind.
rupture_bare_apology:
  - (Not looking up) It's whatever.
  - Don't matter. You're fine.
rupture_acknowledged:
  - (Glances up) Yeah. I sort of shut the door, then. Felt like I was getting it wrong.
  - It did get to me a bit. I just go quiet, I don't say.
rupture_repaired:
  - (Sits up a little) Okay. Ta. People don't usually come back for me when I've gone quiet.
  - Yeah. We're all right. I'll have another go.
