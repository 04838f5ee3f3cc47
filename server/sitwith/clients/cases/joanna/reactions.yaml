agreement:
  - Yes, quite.
  - (Inclines her head) Admitted, yes.
  - Yes, I'm afraid that's right.
  - That is the position, yes.
  - It is, rather.
  - (Nods) Just so, yes.
  - Yes, I'd accept that.
  - Yes, that's not in dispute.
  - Yes. I can't put it otherwise.
  - Frankly, yes.
guarded_agreement:
  - I'd concede that much.
  - Up to a point, yes.
  - (Carefully) One could say that.
  - Yes, without prejudice.
  - I wouldn't deny it.
strong_agreement:
  - (Quite still) Yes. I wouldn't alter a word.
  - Goodness. Yes, that's the very nub.
  - (Puts down her pen) Oh, yes. Entirely.
  - Yes. How odd to be understood.
partial_agreement:
  - In part, perhaps.
  - There's an element of that.
  - Arguably, yes.
  - On some days, certainly.
  - That may come into it.
summary_agreement:
  - Yes, that's the whole bundle.
  - That's an accurate note. It's sobering to hear it read back.
  - Yes. I hadn't seen it all on one page.
emotion_confirmed:
  - "{Feeling}. Yes, I'm afraid so."
  - (Considers it) {Feeling}. Yes, let that stand.
  - "{Feeling}, yes. I'd been avoiding the word."
emotion_corrected:
  - I'd query {named}. {Feeling}, rather.
  - Not so much {named} as {feeling}, I think.
  - May I amend {named} to {feeling}?
interpretation_considered:
  - (Raises her eyebrows) How disagreeable. I think you may be right.
  - I hadn't read it that way. It does bear that construction.
  - (Slowly) That's rather near the bone.
  - I should like to dismiss that, and I find I can't.
interpretation_resisted:
  - That's ingenious, but I think it goes beyond the evidence.
  - (Pleasantly) I'll reserve my position on that.
stock_phrase:
  - Yes, so you were good enough to say.
  - I have standard clauses too. I do recognise one.
  - (Coolly) I wonder if we might depart from the precedent.
unsure:
  - I'd have to take instructions on that.
  - (Frowns) Do you know, I can't say.
  - I haven't a prepared answer.
  - I find that oddly difficult.
denial:
  - No, that isn't the case.
  - I think not, on the whole.
  - Not so far as I'm aware.
option_chosen:
  - I incline to {option}.
  - If pressed, {option}.
both_options:
  - Both, I'm afraid. It generally is, with me.
  - I should like to plead them in the alternative.
consent:
  - Yes, you have my consent.
  - Very well. I've no objection.
  - Yes, do. I'm curious.
  - Since you ask so nicely, yes.
hesitation:
  - I'll go along with it, provided that it commits me to nothing.
  - (Doubtfully) Well. Subject to contract.
ask_back:
  - Forgive me, are we speaking of {subject}?
  - Could you be more particular? Do you mean {subject}?
repeated_question:
  - I refer you to my earlier reply.
  - I believe we've had that one.
  - You're checking my story, I see.
multiple_questions:
  - That's several enquiries at once.
  - I'll take one of those, if I may.
leading_question:
  - You're leading the witness.
  - I can tell which answer gets the biscuit.
jargon:
  - You'll have to define "{term}". We each have our Latin.
  - I'm not sure what "{term}" covers. Could I have it in lay terms?
greeting:
  - (Hangs her coat carefully on the chair) Hello again. I've come back, somewhat to my surprise.
  - Good to see you. I gather the second one is when it starts in earnest.
validation:
  - (Slightly thrown) That's generous of you.
  - Thank you. I'd come prepared for something sterner.
  - How kind. I shall try not to contest it.
challenge:
  - (Wry look) A palpable hit.
  - Yes, my evidence is a little inconsistent.
  - I was hoping that you hadn't spotted that.
immediacy:
  - (Meets your eye briefly) Yes. Even in here, it seems.
  - How observant. Yes, it is, a little.
information:
  - I see. That's clearly put.
  - Thank you, I'll make a note of that.
  - I hadn't appreciated that.
self_disclosure:
  - (Attentive at once) Have you? Now I shall want to ask about you, and we'll never get on.
  - That's good of you to say. I'm not sure what I should do with it.
role_reversal:
  - I'm happy to advise, but I'd have to open a file, and I thought that this was my hour.
  - I should love to do you instead. That's exactly why you mustn't let me.
apology:
  - That's handsome of you. Thank you.
  - Not at all. No harm done.
advice:
  - (Pleasantly) Yes, that's very sensible. The difficulty is that it wouldn't work in my case.
  - It's curious. The moment you take that side, I can think of six reasons against.
  - I give advice all day, and I know just how much of it is taken.
  - (Crisply) Do you know, the more you press, the less I think there's anything the matter.
reassurance:
  - Oh, good. Then I needn't change a thing.
  - That's kind, but I don't think you're in a position to warrant it.
  - (Thin smile) I tell myself the same, generally at about ten to seven.
judgement:
  - (Sits very straight) I see. Thank you for being so clear.
  - (Colours slowly) I had wondered what you thought of me. Now I needn't.
defensiveness:
  - Of course. I'm sure that it was all perfectly correct.
  - (Smoothly) There's no need to make submissions. I withdraw the remark.
boundary:
  - (Draws back) I think that we'd better keep this on a professional footing.
  - I don't believe your regulator would care for that, and nor do I.
awkward_silence:
  - (Straightens her cuff) I use that one myself, on the other side's solicitor.
  - I'm afraid I shall start making conversation in a moment.
  - Was there a question pending?
time_signal:
  - (Consults her watch) So it is. I bill in six-minute units, I ought to have known.
  - Of course. I mustn't overstay.
goodbye:
  - (Shakes out her coat) Thank you. That was less agreeable than last time, and I suspect more use.
  - Goodbye, and thank you. Until next week.
  - I'll see myself out. You've been very patient.
out_of_role:
  - I think that you may have picked up the wrong file. I'm Joanna.
  - (Blankly) I'm afraid I haven't the faintest idea what you're asking me to do.
off_topic:
  - I could talk about that very happily for the whole hour, so you'd better not let me.
  - That's rather outside my field, I'm afraid.
unintelligible:
  - I beg your pardon?
  - Forgive me, I couldn't make that out.
other_language:
  - I'm afraid I've only English, and enough French for a wine list.
user_at_risk:
  - (Sets everything down) Wait. If you mean that about yourself, it comes before anything of mine. Please ring someone who can help, now.
theme_change:
  - Yes. There's a related matter.
  - Quite. And I ought to disclose something else.
  - Mm. This may or may not be relevant.
  - Yes. While I'm in the witness box.
theme_locked:
  - (Pleasantly) I don't think that's material, at present.
  - (Moves her bag an inch) That's a long story, and I only know the funny version. Another time.
  - I'd prefer to leave that in the deed box, for now.
confiding:
  - I'm going to make an admission, and I've made it to nobody else.
  - I had better tell you what lies behind it.
recheck:
  - You have addressed this, I know, but I'm in the habit of asking twice.
pull_back:
  - (Finds a handkerchief) Yes. Dear me. And not a drop taken.
  - Yes. Well. You might strike that from the record.
nothing_to_add:
  - I've nothing further on that.
  - (Folds her hands) And there the matter rests.
  - I think that concludes my evidence.
  - I seem to have run dry, so to speak.
rupture_start:
  - (Caps her pen) Well, that's all been most helpful. I think I may have given you an exaggerated impression.
  - (Social smile) You're quite right, of course. I expect I simply need to be more sensible.
rupture_active:
  - (Graciously) I defer to you, naturally.
  - (Looks at her watch) Duly noted.
  - I'm sure that's the usual view.
  - (Brushes her sleeve) I've no comment, particularly.
  - (Coolly) Just as you please.
rupture_bare_apology:
  - (Lightly) Good heavens, there's nothing to apologise for.
  - Please don't give it another thought.
rupture_acknowledged:
  - (After a moment) I have gone rather grand, haven't I. I felt that you'd decided about me, so I sent in my representative.
  - Since you ask, I was hurt. I get very polite when I'm hurt.
rupture_repaired:
  - (Uncaps her pen, and puts it down) Thank you. If it's really up to me, I find that I do want to go on.
  - That was decently done. I'd been composing the email cancelling next week.
