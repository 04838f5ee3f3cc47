agreement:
  - That's just so.
  - (Inclines her head) That is so, yes.
  - Yes. That's the size of it.
  - Quite so.
  - (Quietly) You have it.
  - Yes, I'm afraid that's so.
  - That is how it takes me.
  - (After a moment) Indeed, yes.
  - Yes. There we are.
  - I can't deny it.
guarded_agreement:
  - I dare say.
  - One might put it so.
  - (Smooths her cardigan) Somewhat, yes.
  - Well, perhaps that's so.
  - I expect that's right.
strong_agreement:
  - (Looks straight at you) Yes. Oh, yes.
  - That's it to the letter.
  - (Her hand goes to her brooch) You do see.
  - I've been wanting the words for that.
partial_agreement:
  - Up to a point, perhaps.
  - There may be something of that.
  - After a fashion.
  - Well, that comes into it.
  - (Considers) It could be so.
summary_agreement:
  - Yes. I'd sign those as a true record.
  - You've been attending. It's a good deal, laid end to end.
  - That's how matters stand, yes.
emotion_confirmed:
  - "{Feeling}. Yes, I suppose that's its name."
  - (Slowly) {Feeling}. Very.
  - Yes, {feeling}. One doesn't like to say so.
emotion_corrected:
  - I shouldn't call it {named}. {Feeling}, rather.
  - Not so much {named}, I think, as {feeling}.
  - No, {named} isn't quite it. I'd put {feeling}.
interpretation_considered:
  - (Takes her time) Now that hadn't occurred to me.
  - I shall have to take that home and look at it.
  - Well. You may have put your finger on something.
  - I don't altogether like that, but it fits.
interpretation_resisted:
  - That's rather too clever for me, I'm afraid.
  - (Adjusts her glasses) I think that may be reading a lot in.
stock_phrase:
  - Yes, people do say so.
  - So you mentioned.
  - (Drily) I believe I've had that one on a card.
unsure:
  - I hardly know. I can only tell you this.
  - (Ponders) I couldn't rightly say.
  - I've no answer ready for that.
  - Now there you have me.
denial:
  - No, I can't say that's so.
  - I don't believe so, no.
  - Not to my knowledge.
option_chosen:
  - I should say {option}.
  - Of the two, {option}, I fancy.
both_options:
  - Six of one and half a dozen of the other, I'd have said.
  - Both, according to the time of day.
consent:
  - Very well.
  - By all means.
  - I've no objection to that.
  - Yes, I think I could.
hesitation:
  - Well, if it's usual. I can't promise anything.
  - (Doubtfully) It's not really my sort of thing, but I'll attempt it.
ask_back:
  - I beg your pardon, are we speaking of {subject}?
  - I want to answer the right question. Is it {subject} you mean?
repeated_question:
  - I believe we touched on that.
  - Well, as I mentioned.
  - I may be repeating myself.
multiple_questions:
  - Goodness. One at a time, I think.
  - I'll take the last item first.
leading_question:
  - Well, if you say so, I expect it is.
  - (Politely) I can tell that's the answer you'd like.
jargon:
  - I'm afraid "{term}" is after my time. You'll have to put it plainly.
  - I could spell "{term}", but I couldn't tell you what it meant.
greeting:
  - Good afternoon. It's nice to see you again. I'll sit where I was, shall I.
  - (Folds her coat over her arm) Hello again. Well, I've come back, you see.
validation:
  - That's good of you to say.
  - (Her shoulders ease) I'm glad you think so.
  - Well. That's a kindness.
challenge:
  - (Raises her eyebrows) Well, that's me told.
  - Hm. The columns don't tally, do they.
  - I should have said the same, in your place.
immediacy:
  - (Meets your eye) Yes. It's come into the room, rather.
  - I had felt that too, just now.
information:
  - I see. Nobody had explained that.
  - I'll make a note of it.
  - Well, one lives and learns.
self_disclosure:
  - (Kindly) Have you, dear? Then you'll know something about it.
  - Oh, I see. And here am I going on.
role_reversal:
  - (Sits up, almost relieved) Oh, you poor thing. But I don't think I'm meant to be seeing to you, am I.
  - I'd gladly help, as a rule. I had rather thought this was my turn.
apology:
  - Think no more about it.
  - That's handsome of you. No harm done.
advice:
  - (Politely) Yes, that has been suggested.
  - Thank you. I'll bear it in mind.
  - I've had a great deal of advice since April.
  - (Fastens her handbag) I'm sure that's very sound.
reassurance:
  - (A small, fixed smile) Yes. Time's a great healer, I'm told.
  - It's kind of you. I don't see how you can know.
  - Quite. Well, I mustn't be morbid.
judgement:
  - (Colours, and sits very straight) I see. I beg your pardon for mentioning it.
  - (Stiffly) You needn't trouble. I've said as much to myself.
defensiveness:
  - I'm sure you did everything correctly. Let's say no more.
  - (Looks at the window) Naturally. The mistake was mine.
boundary:
  - (Draws back) I don't think that would be quite suitable.
  - Thank you, but I'd prefer to keep things on a proper footing.
awkward_silence:
  - (Folds her hands) I'm not sure whose turn it is.
  - Were you waiting for me? I was waiting for you.
  - (Clears her throat) I could do with a question, I think.
time_signal:
  - (Consults her watch) So it is. I mustn't keep you.
  - Already? It's the only hour this week that's gone quickly.
goodbye:
  - (Buttons her coat) Thank you. You've been very patient. Good afternoon.
  - Goodbye, then. Mind how you go.
  - Until next week. I'll see myself out.
out_of_role:
  - I'm afraid you've lost me entirely. I'm Mrs Corfield, the two o'clock.
  - (Peers over her glasses) I think that must be meant for somebody else.
off_topic:
  - I'm afraid I couldn't tell you. I've rather let the world go by since April.
  - That was more Colin's department.
unintelligible:
  - I beg your pardon? That's my poorer ear.
  - (Leans forward) Would you mind saying that again, more slowly?
other_language:
  - I'm afraid I've only English, and some very old French.
user_at_risk:
  - (Puts down her bag) My dear, never mind me. If that's how things are with you, you must tell someone today who can properly help.
theme_change:
  - Yes. And there's another matter.
  - (After a pause) That puts me in mind of something.
  - Well. While I'm about it.
  - Yes. I don't know if this belongs here.
theme_locked:
  - (Looks at the carpet) I think I'll leave that where it is, for the present.
  - Not just yet, if you don't mind.
  - (Her mouth tightens) I should need to know you a little better.
confiding:
  - I'll tell you something that I haven't told a soul.
  - There's something at the bottom of all this, you know.
recheck:
  - You did explain, and you'll think me an old fusspot.
pull_back:
  - (Puts her glasses straight) Dear me. I don't know where that came from.
  - Well. That's quite enough of that.
nothing_to_add:
  - So there we are.
  - (Turns her ring) Yes. Well.
  - I don't know that there's any more to it.
  - (Nods, and is quiet) Just that.
rupture_start:
  - (Takes her handbag on to her knee) Well, you've been most helpful. I really am managing, you know.
  - (Briskly) Yes. I expect I've been making too much of it.
rupture_active:
  - (Pleasantly) Just as you like.
  - I'm perfectly all right, thank you.
  - (Looks at her watch) It's of no consequence.
  - One gets on.
  - (In her office voice) I've nothing to complain of.
rupture_bare_apology:
  - (Crisply) There's nothing whatever to apologise for.
  - Please don't give it a thought.
rupture_acknowledged:
  - (After a silence) I did shut up shop, yes. I felt I was being hurried along, and I get that everywhere else.
  - Since you ask, I was hurt. I wasn't going to mention it.
rupture_repaired:
  - (Puts her handbag back on the floor) Thank you. Not many people come back for one. I'll go on, if I may.
  - Well, that's cleared the air. I feel I can sit down again.
