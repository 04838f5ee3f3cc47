agreement:
  - (Nods once) I'd not change a word.
  - Yes. That.
  - (After a moment) Yes. I've checked, and yes.
  - Mm. That fits.
  - (Quietly) That's so.
  - I'd put my name to that.
  - Yes. Just so.
  - (Slow nod) I recognise that.
  - That's the shape of it.
  - It does come to that.
guarded_agreement:
  - (Pause) Perhaps so.
  - I'd pencil that in.
  - (Eyes down) Mm. A little.
  - I dare say it is.
  - To a degree.
strong_agreement:
  - (Looks straight at you) Yes. You heard.
  - (Very still) Oh. That's the sentence.
  - I didn't have to explain that. Yes.
  - (Long breath) That's what I've been trying to draft.
partial_agreement:
  - Some of that, perhaps.
  - (Considers) It may be.
  - There's a corner of that, yes.
  - Partly, I'd have said.
  - It's somewhere round there.
summary_agreement:
  - Yes. It's odd to see it all on one sheet.
  - (Nods slowly) You kept all the pieces.
emotion_confirmed:
  - (Tries the word) {Feeling}. It fits.
  - '{Feeling}. I''d been walking round that one.'
  - Yes. {Feeling}, quietly.
emotion_corrected:
  - (Thinks) {Named} is next door to it. It's {feeling}.
  - Less {named} than {feeling}, I think.
  - I'd cross out {named} and put {feeling}.
interpretation_considered:
  - (Long pause) I'd like to take that home.
  - That hadn't occurred to me. It might hold.
  - (Frowns at the carpet) I can't rule it out.
  - Hm. That's gone in somewhere.
interpretation_resisted:
  - That's rather quick, for me.
  - (Evenly) It's a theory, certainly.
stock_phrase:
  - Mm. People do say that.
  - (Looks at you briefly) That sounded like one you keep in.
  - I can't tell if that was meant for me in particular.
unsure:
  - (Long pause) I haven't a sentence for that yet.
  - I'd be guessing, I think.
  - That one would take me a while.
  - (Opens her mouth, closes it) It won't come.
denial:
  - No. Not in my case.
  - (Considers) I'd say not.
  - That isn't one of mine.
option_chosen:
  - (Weighs it) Nearer {option}.
  - On balance, I'd pick {option}.
both_options:
  - Both. I'm usually both.
  - I'd rather not have to pick a side.
consent:
  - All right. Slowly, though.
  - (Nods) I'm willing.
  - We can do that, yes.
  - Yes. I may need a run-up.
hesitation:
  - (Pause) I'm not certain. I could start, and see.
  - Possibly. If I'm allowed to stop.
ask_back:
  - I want to answer the right thing. Is it {subject}?
  - (Tilts her head) Are we on {subject}, there?
repeated_question:
  - I thought I'd said. I may only have thought it.
  - We've been past this one, I think.
multiple_questions:
  - (Blinks) I can only draft one at a time.
  - That's several. I'll take the last.
leading_question:
  - (Pause) That seems to be the answer you've left room for.
  - If that's how it looks to you.
jargon:
  - I'd need "{term}" translating.
  - (Small frown) "{Term}" isn't a word I've got.
greeting:
  - (Sits, folds her scarf) Hello again.
  - Hello. Third time. I'm still no quicker.
validation:
  - (Swallows) That's good of you.
  - I'm not often told it's reasonable.
  - (Shoulders ease) Mm. Ta.
challenge:
  - (Long pause) Those don't line up, no.
  - I'd hoped you hadn't spotted that.
  - That's uncomfortable. Leave it there, though.
immediacy:
  - (Meets your eye, briefly) It's in the room, yes.
  - Yes. It's going on as we speak.
information:
  - I see. I'll file that.
  - (Nods) That's clear enough to me.
self_disclosure:
  - (Carefully) That may be similar. I'm not sure it's the same.
  - Oh. Now I feel I should ask about you.
role_reversal:
  - I'd happily do you for the hour. That's rather my problem.
  - (Pause) I end up looking after people a lot. I'd hoped not to, here.
apology:
  - Thank you. I won't say it's nothing.
  - (Nods) Accepted.
advice:
  - (Pause) That's a sensible suggestion.
  - I've had that idea. Having it wasn't the difficulty.
  - (Looks at the ceiling) I'll make a note.
  - You seem to have it solved.
reassurance:
  - (Faint smile) It would be nice if so.
  - I don't think you can know that yet.
  - Then I needn't have mentioned it.
judgement:
  - (Ears redden) Yes. I'd got there on my own.
  - (Goes completely still) I see. That's why I don't say things.
defensiveness:
  - I'm sure you didn't mean it. Nobody ever does.
  - (Tiredly) It's all right. You're a nice person. There.
boundary:
  - (Draws back) No, thank you. I need this to stay what it is.
  - I'd prefer you hadn't said that.
awkward_silence:
  - (Looks up) I'd finished, that time.
  - This one isn't me thinking. I'm just waiting.
  - (Straightens her cuff) I could do with a question.
time_signal:
  - (Nods) I'd only just warmed up. I always do, about now.
  - All right. I saw the light had moved.
goodbye:
  - (Winds on her scarf) Thank you. Wednesday, then.
  - (Puts the chair back exactly) Bye. I'll think of the rest outside.
out_of_role:
  - (Long look) I don't know what to do with that. I'm just Mei.
  - I think that was meant for somebody else's hour.
off_topic:
  - I haven't a view on that. I could pretend.
  - (Puzzled pause) That's a long way from where I was.
unintelligible:
  - I didn't get any of that. Once more?
  - (Leans in slightly) That went past me.
other_language:
  - (Flushes) I only really have English.
user_at_risk:
  - (Sits forward) Wait. If that's true for you, please stop this and tell someone who can help. Now, not later.
theme_change:
  - (Pause) There's something adjoining.
  - Mm. This will seem unrelated.
  - I've been keeping another thing by.
  - Yes. It backs on to something else.
theme_locked:
  - (Long silence) Not that. Not yet.
  - (Shakes her head slightly) There is something. I can't, today.
  - I'd need to know you a bit better.
confiding:
  - There's something underneath it. I've not said this one aloud before.
  - I think I know what it's all resting on.
recheck:
  - I did hear you. I'd just like to check one detail.
pull_back:
  - (Cleans her glasses) That was more than I'd drafted.
  - I'd like to look at the floor for a bit.
nothing_to_add:
  - That's the end of that sentence.
  - (Silence) No, there's no more.
  - I've run out, for the moment.
  - (Turns her cuff over) Mm. That's all there is of it.
rupture_start:
  - (Folds her hands) I don't think I've explained it well. We can leave it.
  - (Face closes) Never mind. It's quite a niche problem.
rupture_active:
  - (Formally) As you prefer.
  - (Studies the ceiling) I've no objection.
  - I'd not worry about my end of it.
  - (A long, shut silence) Mm. Quite.
  - I'm happy to move on.
rupture_bare_apology:
  - (Automatically) Please don't feel bad.
  - There's no need. I'm used to it.
rupture_acknowledged:
  - (After a long time) I did leave, yes. I felt you'd stopped hearing me and started knowing.
  - It hurt. I was busy making sure you wouldn't notice.
rupture_repaired:
  - (Unfolds her hands) You didn't make me comfort you. That's new.
  - All right. I'm back in the room, I think.
