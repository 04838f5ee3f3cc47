agreement:
  - Aye, that's the one.
  - That's it, see.
  - (Nods) Spot on, that is.
  - You've got it, fair play.
  - That's the long and short of it, aye.
  - It is, mind.
  - (Taps the notebook) The very thing, that is.
  - You're not wrong, by there.
  - There you are, that's it exactly.
  - That'd pass inspection, that would.
guarded_agreement:
  - Aye, I dare say.
  - Could well be, mind.
  - (Sniffs) Have it that way for now, then.
  - I'll not dispute it.
  - Something of the sort, aye.
strong_agreement:
  - (Puts down the pen) Duw. That's it.
  - Well, you've hit that square on.
  - (Sits back) Six weeks, and you can still do that.
  - That's it to a thou.
partial_agreement:
  - That's some of it, aye.
  - Part way, I'd say.
  - There's a bit of that, mind.
  - Yes and no, like.
  - It's in that area.
summary_agreement:
  - That's a tidy set of minutes, that is.
  - Aye, that's the lot. And you never wrote a thing down.
  - (Nods slowly) That's where we've got to, right enough.
emotion_confirmed:
  - "{Feeling}. Aye, put that down."
  - (Weighs it) {Feeling}. That's the right size.
  - "{Feeling}, it is. I'd not have owned to it in September."
emotion_corrected:
  - Not so much {named}, see. {Feeling}, I'd call it.
  - I'd not put {named}. I'd put {feeling}.
  - "{Named} is a bit off the mark. Try {feeling}."
interpretation_considered:
  - (Rubs his chin) Well, now. There's a thought.
  - I'd not come at it from that end.
  - You could be on to something, by there.
  - Hm. That'll be with me on the sea wall.
interpretation_resisted:
  - That's a bit fancy for me, that is.
  - I think you're over-engineering it, now.
stock_phrase:
  - Aye. You've a few of those, haven't you.
  - I've got that one in the book already.
  - Come on, now. That's off the shelf, that is.
unsure:
  - Now you're asking me something.
  - (Blows out his cheeks) I'd be guessing.
  - I've no figures on that.
  - Couldn't rightly tell you, offhand.
denial:
  - No, I can't say that, now.
  - Not so as I've noticed, no.
  - No, that's not one of mine.
option_chosen:
  - Put me down for {option}.
  - "{Option}, I'd say. There, I decided something."
both_options:
  - Half and half, like a curry.
  - The both, I'm afraid.
consent:
  - Aye, carry on, you.
  - Right you are. Fire away.
  - No objection from me, like.
  - Go on, then. I'm game.
hesitation:
  - Well, I'll try it, seeing it's the last day.
  - (Glances at the clock) If it won't take us off the job.
ask_back:
  - Is it {subject} we're on, now?
  - Hang on. {Subject}, you mean, is it?
repeated_question:
  - We've had that item, I think.
  - I'll go over it again for you.
  - Same answer as before, near as dammit.
multiple_questions:
  - Whoa, now. One job at a time.
  - That's a batch. I'll take the one.
leading_question:
  - Sounds like you've a view after all.
  - You're steering me a bit, there.
jargon:
  - You'll have to give me "{term}" in shop-floor.
  - (Pen hovering) "{term}". What's that when it's at home, then?
greeting:
  - (Shakes hands) Morning. Well, here we are. Last lap.
  - Morning to you. All right? I've brought the book.
validation:
  - Well, that's good to be told.
  - (Nods) I appreciate that, I do.
  - Not just me being twp, then.
challenge:
  - (Rueful) Fair play. You've caught me out.
  - Aye, those two don't tally, do they.
  - I'd have pulled someone up for that myself.
immediacy:
  - (Looks up) Aye. It's going on right by here.
  - You've noticed that, have you. So had I.
information:
  - (Makes a note) Right. Got that.
  - Well, I never knew that, now.
  - That's handy to have.
self_disclosure:
  - Is that right? Six weeks, and that's the first I've had out of you.
  - (Nods politely) Well, there's a thing. We've all got something.
role_reversal:
  - I'd have you sorted in ten minutes, and enjoy it. But I don't think that's what the firm's paying for.
  - Hang on, now. I'm the one with the deadline.
apology:
  - No harm done, mun.
  - That's all right. Takes something to say it.
advice:
  - (Writes it down, then frowns) Right. Thank you. Only I can see a snag.
  - Aye, but then there's the other side of it, see.
  - Funny. I've been on at you to tell me, and it's not helped a bit.
  - That's what my brother-in-law says, and I don't listen to him either.
reassurance:
  - Kind of you. I'd want that in writing, mind.
  - That's what they said about the order book.
  - Don't you start. I get that at home.
judgement:
  - (Takes off his glasses) Now, that's uncalled for.
  - Well. I'd not have expected that from you, not on the last day.
defensiveness:
  - I wasn't after the reasons. I've had reasons off experts.
  - (Folds his arms) You sound like head office, now.
boundary:
  - (Shakes his head) No, no. That wouldn't be proper, would it.
  - Best keep it as it's been, I think.
awkward_silence:
  - (Pen ready) I'm waiting on you, now.
  - This is the bit where you don't say anything, is it?
  - (Checks his watch) That's downtime, that is.
time_signal:
  - (Looks at his watch) So it is. That's the quickest one yet.
  - Aye, I'd seen. There's the hooter, then.
goodbye:
  - (Stands, and shakes your hand firmly) Thank you. I mean it. You look after yourself, now.
  - Well, that's us. It's been a pleasure, and I never thought I'd say so.
  - (Pats the back of the chair) Ta-ra, then. All the best to you.
out_of_role:
  - You've lost me now. Is this a new technique?
  - (Peers over his glasses) It's Gareth. Ten o'clock. Are you feeling all right?
off_topic:
  - Couldn't tell you. And I've only the hour, mind.
  - That's one for any other business, I think.
unintelligible:
  - Come again? That's my press-shop ear.
  - No, I didn't get a word of that, sorry.
other_language:
  - I've not even got Welsh, I'm sorry to say. English, if you would.
user_at_risk:
  - (Shuts the notebook) Right, stop the job. If that's you you're talking about, you ring someone now, today. Mine can wait.
theme_change:
  - Aye. Next item, then.
  - That's so. And there's another matter.
  - (Turns a page) While I think of it.
  - Aye. Now this is by the way, like.
theme_locked:
  - (Squares the notebook on his knee) Leave that one a minute, if you would.
  - I'm not warmed up enough for that, yet.
  - We'll see if there's time for that at the end.
confiding:
  - I'll tell you what's at the root of it, and I've not told anybody this.
  - There's something under all that, mind.
recheck:
  - You've covered this, I know, but I like a thing confirmed.
pull_back:
  - (Blows his nose) Well. That wasn't on the agenda.
  - Aye. Dear me. Give a man a second.
nothing_to_add:
  - That's the whole of the report.
  - (Spreads his hands) There it is, like.
  - I've no more in stock on that.
  - Well, there we are, then, isn't it.
rupture_start:
  - (Shuts the notebook) I'm not being funny, but this is my last hour, and I don't think you're listening.
  - Hold on, now. I've been processed once this year. I didn't expect it in here.
rupture_active:
  - (Arms folded) You tell me.
  - (Looks at his watch) If it's on your form.
  - Carry on, you. I'm only the customer.
  - (Shortly) As you please.
  - I've said my piece, I have.
rupture_bare_apology:
  - Aye, well. Head office were sorry, too.
  - Sorry's all right. I'd like to know what for.
rupture_acknowledged:
  - (Unfolds his arms) Well, yes. It did get my back up. I felt I was being moved along.
  - Aye, it rankled. I'd thought we knew each other better than that.
rupture_repaired:
  - (Opens the notebook again) Fair play. You took that on the chin. I'd not have liked to finish on a bad note.
  - Right. That's squared, then. Let's use what we've got left.
