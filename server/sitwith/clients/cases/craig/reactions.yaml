agreement:
  - Aye, that's it.
  - (Nods once) That's the size of it, aye.
  - Aye. It is.
  - You're not wrong there.
  - That's about right, aye.
  - (Grunts) Aye, just so.
  - Aye, I'd sign for that.
  - True enough, that.
  - That's the way of it.
  - It is, right enough.
guarded_agreement:
  - Aye, maybe.
  - (Arms folded) I'll give you that much.
  - Aye, well. Could be.
  - If you like, aye.
  - I'll not argue.
strong_agreement:
  - (Points at you) That. That's it, dead on.
  - (Sits back) Aye. God. That's it to the millimetre.
  - Now you're hearing me.
  - (Long breath) Aye. That's the very thing.
partial_agreement:
  - There's a bit of that in it.
  - Aye and no.
  - That's some of it, maybe.
  - Partly, aye.
  - Could be something in that, I suppose.
summary_agreement:
  - Aye, that's the full snag list.
  - That's the lot. It's some pile, laid out like that.
  - Aye. You've been paying attention, I'll say that.
emotion_confirmed:
  - "{Feeling}. Aye, that'll be what it is."
  - (Rubs his jaw) {Feeling}, right enough.
  - "{Feeling}. I don't like it, but aye."
emotion_corrected:
  - No, not {named}. {Feeling}, if you want a word.
  - You've measured that wrong. It's not {named}, it's {feeling}.
  - "{Named}, no. {Feeling} is nearer the mark."
interpretation_considered:
  - (Frowns, thinking) I want to argue with that and I can't.
  - Huh. That's gone in somewhere.
  - You might have hit a pipe there.
  - (Slowly) That would explain a few things, aye.
interpretation_resisted:
  - Did you get that out a book?
  - (Snorts) That's a lot to build on two and a bit sessions.
stock_phrase:
  - Aye, so you said.
  - Is that one they teach you? You've used it already.
  - (Leans forward) Have you anything of your own to say, or is it all off the shelf?
unsure:
  - You've got me there.
  - (Blows out his cheeks) I couldn't rightly tell you.
  - I've no ready answer for that.
  - That's not one I've ever been asked.
denial:
  - No, I'd not say so.
  - Nah. Not that.
  - No, you're off there.
option_chosen:
  - I'd go with {option}, aye.
  - If you're making me pick, {option}.
both_options:
  - Six and half a dozen.
  - The two of them, depending on the day.
consent:
  - Aye, on you go.
  - Right. I'm paying for it, I may as well.
  - Fire away, then.
  - Fine by me. At least it's doing something.
hesitation:
  - (Narrows his eyes) I'll try it. If it's daft, I'm stopping.
  - I'm not keen. But go on.
ask_back:
  - You've lost me. Are we on {subject}?
  - Say it plainer. Is it {subject} you're asking about?
repeated_question:
  - You've had that one off me already.
  - I'm sure I told you, but all right.
  - Measuring twice, are we?
multiple_questions:
  - One at a time, eh?
  - That's a whole questionnaire. I'll pick one.
leading_question:
  - Sounds like you've filled in the answer for me.
  - I can see what you're wanting me to say.
jargon:
  - What's "{term}" when it's at home?
  - I left school at sixteen. Give me "{term}" in ordinary words.
greeting:
  - (Sits, keeps his jacket on) Aye, hello. Round three, then.
  - All right. I came back, you'll notice.
validation:
  - (Gruffly) Well. That's decent of you.
  - I wasn't expecting that. Ta.
  - (Eases a little) I don't get told that a lot.
challenge:
  - (Stiffens, then nods) That's straight, at least.
  - Oof. Right between the eyes.
  - I don't like that. I'm not saying it's wrong.
immediacy:
  - (Shifts) Aye. It's in the room, right enough.
  - You don't miss much, do you.
information:
  - Right. Nobody's explained that before.
  - Okay. I can follow that.
  - Huh. I'll file that away.
self_disclosure:
  - No offence, but it's my fifty-five quid.
  - Is that right? Well, you'll have some idea, then.
role_reversal:
  - Hang on. Who's paying who here?
  - I can do you a kitchen. For anything else you'll need to see somebody.
apology:
  - Right. Accepted.
  - Fair dos. We'll leave it there.
advice:
  - (Flatly) Aye. That had crossed my mind, funnily enough.
  - I could have got that off the back of a bus.
  - Do you think I'm thick? I know what I'm meant to do. It's doing it.
  - (Jaw tight) That's another tip. I've a drawer full.
reassurance:
  - You don't know that, though, do you?
  - Don't pat me on the head. You're not the one going home to it.
  - (Sharply) If it was all going to be fine I'd not be sitting here.
judgement:
  - (Leans forward) There it is. I wondered when you'd come out with what you really think.
  - (Colour rising) I can get that for nothing at home. Who are you to mark my card?
defensiveness:
  - See, that's what I do. Explain how it wasn't my fault. It's not nice to listen to, is it?
  - So it's me that took it wrong. That's handy for you.
boundary:
  - (Frowns) Eh, no. I come here, I pay you, I go home. Keep it at that.
  - That's out of order, and I think you know it.
awkward_silence:
  - (Jiggles his knee) Is this a staring match?
  - That's about a pound's worth of nothing, there.
  - Are you waiting on me? Because I'm waiting on you.
time_signal:
  - (Checks his watch) So it is. Thanks for the warning.
  - Right you are. That went quicker than I'd have priced it.
goodbye:
  - (Stands, finds his keys) Right. Cheerio, then. Same time.
  - Aye. Thanks. I'll see you next week.
  - Right. Mind how you go, and thanks.
out_of_role:
  - What are you on about? I'm Craig. I fit kitchens.
  - (Stares) Are you feeling all right? Can we get back to it?
off_topic:
  - I've no idea, and the meter's running.
  - I could blether about that for free in the van.
unintelligible:
  - Come again?
  - I got none of that. Too many years of chop saws.
other_language:
  - You'll need to give me that in English, it's all I've got.
user_at_risk:
  - (Stops dead) Hold on. Never mind me. If that's you talking about yourself, phone somebody now and get real help. I mean it.
theme_change:
  - Aye. And while I've the floor up, there's this.
  - Right. Here's another thing.
  - Aye. And that's not the only leak.
  - Mm. I'll tell you what else.
theme_locked:
  - (Folds his arms) No. We're not opening that up today.
  - I knew you'd get round to that. You've not earned it yet.
  - (Shakes his head) Leave that one where it is for now.
confiding:
  - I'll tell you what's behind it, and this goes no further.
  - There's a thing I've never said out loud, so here it is.
recheck:
  - I heard you, but I want it spelled out.
pull_back:
  - (Sniffs hard, sits up) Aye. Well. Don't write that down.
  - Aye. Anyway. That's more than you were meant to get.
nothing_to_add:
  - That's all I've got on that.
  - (Shrugs) There you have it.
  - I've said my piece.
  - (Picks glue off his thumb) Aye, well.
rupture_start:
  - (Sits forward, voice rising) Right, stop. Are you listening to me at all? Because I feel like a job you priced without coming to look at it.
  - (Points) No, I'm not having this. I come in here and tell you things, and you talk to me like I'm a case.
rupture_active:
  - (Arms folded) You tell me. You're the expert.
  - (Hard stare) Is that the best you've got?
  - (Looks at his watch) Fifty-five quid, this.
  - Carry on. You've your mind made up anyway.
  - (Jaw working) I'm still annoyed, by the way.
rupture_bare_apology:
  - Sorry for what, though? I say sorry all the time, it's cheap.
  - That was quick. Do you even know what you did?
rupture_acknowledged:
  - (Breathes out through his nose) Aye, I am angry. I felt sized up and written off. I didn't think you'd ask.
  - (Sits back a little) Well. At least you're not wriggling. It got to me, that's all.
rupture_repaired:
  - (Unfolds his arms) Right. Fair play. I had a go at you and you neither hit back nor hid. I'm not used to that.
  - Okay. We're square. I didn't know you could fall out with somebody and just sort it.
