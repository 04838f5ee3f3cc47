agreement:
  - That's about the size of it.
  - (Nods once) Correct.
  - That's fair.
  - Yes. I'd sign that.
  - That's accurate.
  - You're not wrong.
  - (Slow nod) It is, yes.
  - I'd go along with that.
  - That's the gist.
  - Yes, as it happens.
guarded_agreement:
  - Broadly.
  - You could put it that way.
  - (Shrugs) More or less.
  - I wouldn't dispute it.
  - That's one reading, yes.
  - Near enough.
strong_agreement:
  - (Looks at you properly) Yes. That's it precisely.
  - Huh. That's better than I'd have put it.
  - (Pause) That's gone in.
  - Yes. God help me, it is.
partial_agreement:
  - Possibly.
  - Up to a point.
  - There may be something in that.
  - That's in the right area.
  - Partly, I expect.
summary_agreement:
  - That's a decent handover. Nothing missing.
  - Yes, that's the history. Sounds worse in one go.
  - You've been paying attention. That's it.
emotion_confirmed:
  - "{Feeling}. I'll accept that."
  - (Considers it) {Feeling}. Yes, all right.
  - "{Feeling} would cover it."
emotion_corrected:
  - Not {named}. {Feeling}, if you need a word.
  - No, {named} is wrong. I'd say {feeling}.
  - I wouldn't chart it as {named}. More {feeling}.
interpretation_considered:
  - (Pause) That's a plausible hypothesis.
  - I'd like to argue with that, and I can't.
  - Hm. I'd not connected those.
  - That's a bit sharp. It may be right.
interpretation_resisted:
  - That's a theory. It's early to be diagnosing.
  - (Raises an eyebrow) I think you're reaching.
stock_phrase:
  - So you said.
  - Is that off a card?
  - You've used that one. I do the same with "nearly there".
unsure:
  - Couldn't tell you. I can tell you this much.
  - I've no good answer to that.
  - (Frowns) I'd have to think.
  - Hard to say, precisely.
denial:
  - Not particularly, no.
  - No, can't say so.
  - Not that I've noticed.
option_chosen:
  - "{Option}, if I have to pick."
  - On balance, {option}.
both_options:
  - Both. They're not mutually exclusive.
  - Some of each, I'd think.
consent:
  - Go on, then.
  - Fine by me.
  - All right. I've no objection.
  - Yes, that's reasonable.
hesitation:
  - If you must. I'm not promising anything.
  - (Sighs) It's your hour. All right.
ask_back:
  - You'll have to be more specific. Are we on {subject}?
  - In relation to what? {Subject}?
repeated_question:
  - We've covered that.
  - As I said.
  - You've asked me that. The answer's not changed.
multiple_questions:
  - That's several questions. I'll take one.
  - One at a time, as we tell the students.
leading_question:
  - You seem to have the answer ready.
  - That's a leading question, but have it your way.
jargon:
  - Define "{term}". In plain English. I'm only here because I was sent.
  - You've got your jargon and I've got mine. What's "{term}" when it's at home?
greeting:
  - (Brief handshake) Daniel Clarke. I believe you're expecting me.
  - Morning. Or whatever it is. Where do you want me?
validation:
  - Kind of you to say.
  - (Slight nod) I'll take that.
  - Well. It's something to hear it.
challenge:
  - (Half smile) Touché.
  - Yes, I'm aware those don't tally.
  - That's a fair hit.
immediacy:
  - You're observant. Yes, it's in the room.
  - (Holds your eye) I'd noticed that too.
information:
  - I'm familiar, but yes.
  - That tallies with what I've read.
  - Understood.
self_disclosure:
  - (Nods) Sorry to hear it. I'm not sure it's quite the same.
  - Right. I'd ask you more, but I'm off duty.
role_reversal:
  - You're asking me? I thought I'd got one hour of not being on call. I'm not the man for that today.
  - I think one of us is in the wrong chair.
apology:
  - No harm done.
  - Accepted. Most people don't bother.
advice:
  - (Folds his arms) I'm a clinician. Assume I've thought of the obvious.
  - Is this the part where I get a leaflet?
  - Right. I'll pass that on to the appropriate department.
  - Any more? I could take them all at once.
reassurance:
  - You don't know that. I never say it to patients.
  - That's what we say when we've run out of things to do.
  - If you say so.
judgement:
  - (Very calm) Do one shift. One. Then come and tell me that.
  - Thank you. I wondered how long it'd take.
defensiveness:
  - I wasn't asking for your defence. I was telling you how it came across.
  - And now I'm managing your feelings. Marvellous.
boundary:
  - No. That's not appropriate, and I think you know it.
  - Let's keep this professional, shall we?
awkward_silence:
  - (Waits, unbothered) I sit outside hospitals for a living. I can do this all day.
  - Is this a technique?
  - (Checks his watch) Your move, I think.
time_signal:
  - I'd clocked it. Quicker than I expected.
  - Right you are. I'll not hold you up.
goodbye:
  - (Stands, straightens the chair) Right. Thank you. That wasn't nothing.
  - Cheers. Mind how you go.
  - I'll see myself out.
out_of_role:
  - I've no idea what you're on about. Have you had a knock on the head?
  - (Stares) I'm a paramedic from Sydenham. Do you want to try that again?
off_topic:
  - Is that on the form? I don't really follow it.
  - I've no view. I assume we're not here for that.
unintelligible:
  - Say again? You're breaking up.
  - I didn't get any of that.
other_language:
  - I've only got English, and "where does it hurt" in Polish.
user_at_risk:
  - (Sits forward) Stop there. If you mean that, this can wait. Ring someone now, a real person. Please.
theme_change:
  - Yes. And while we're listing faults.
  - That's so. There's a related matter.
  - Mm. It's not the whole picture, mind.
  - Quite. I'll tell you something else.
theme_locked:
  - (Face closes) I'm not going into that. Not today.
  - That's a bit previous. I've only just met you.
  - (Looks at the door) Pass.
confiding:
  - I'll give you the underlying problem, since we've got this far.
  - This next part isn't for the notes.
recheck:
  - I heard what you said. Humour me while I double-check it.
pull_back:
  - (Sits up, clears his throat) Yes. Well. That was more than I'd intended.
  - Yes. I'd prefer that didn't go in the notes.
nothing_to_add:
  - I've nothing to add.
  - That's all I've got.
  - (Shrugs) There it is.
  - Noted.
rupture_start:
  - (Sits forward) Can I stop you? This is exactly what I expected. You've not understood the problem and you're already treating it.
  - I'll be blunt. This is a waste of a rest day.
rupture_active:
  - (Coldly) If it's for the form.
  - I'm attending. That's all that's required.
  - You're carrying on as if I hadn't said anything.
  - (Looks at his watch) Whatever you need to put down.
  - I don't think you heard me.
rupture_bare_apology:
  - I say sorry forty times a shift. What for, specifically?
  - That's easily said.
rupture_acknowledged:
  - (Pause) All right. I didn't expect you to take it on the chin. I felt processed, that's what it was. I get enough of that.
  - That's nearer. I don't need fixing, I need someone to grasp the size of it.
rupture_repaired:
  - (Unfolds his arms) Fair enough. We'll say no more about it.
  - Right. I was a bit sharp myself. Let's carry on.
