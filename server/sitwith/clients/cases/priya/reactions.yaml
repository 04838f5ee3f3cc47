agreement:
  - Yes, that's it.
  - (Nods) It is like that.
  - Yes. It really is.
  - That's right, yes.
  - (Nods slowly) Mm, yes.
  - Yes, pretty much exactly.
  - That's how it feels.
  - It's true.
  - Yes, and it's odd hearing it back.
  - Honestly, yes.
guarded_agreement:
  - I suppose so, yes.
  - Yes, a bit.
  - It is, a bit, yes.
  - Mm. I think so.
  - (Small nod) Probably, yes.
strong_agreement:
  - (Looks up) Yes. That's exactly it.
  - Oh. Yes. I hadn't put it like that.
  - (Lets out a breath) God, yes.
  - Yes. Nobody's ever got that before.
partial_agreement:
  - Maybe, yes.
  - Something like that, I think.
  - That might be part of it.
  - In a way, yes.
  - Sort of, yes.
summary_agreement:
  - Yes, that's all of it. It sounds a lot, put together.
  - That's a fair summary. You were really listening.
  - Yes, you've got it. No wonder I'm tired.
emotion_confirmed:
  - "{Feeling}. Yes, that's the word."
  - (Nods) {Feeling}, yes.
  - "{Feeling}. I hadn't called it that, but yes."
emotion_corrected:
  - Not {named}, exactly. More {feeling}.
  - Sorry, I don't think it's {named}. I feel more {feeling}.
  - I wouldn't say {named}. {Feeling}, maybe.
interpretation_considered:
  - (Thinks) I'd not looked at it that way. You might be right.
  - Oh. Maybe. That's a bit close to home.
  - Possibly, yes. It rings a bell.
  - That's uncomfortable, so it's probably true.
interpretation_resisted:
  - Maybe. I'm not sure it's as deep as that.
  - (Polite smile) I'd have to think about that one.
stock_phrase:
  - Yes. Sorry, I think you said.
  - Mm. I'm not sure what else to say to that.
  - (Polite smile) Sorry, am I meant to be doing something different?
unsure:
  - I'm not sure, to be honest. I only know this bit.
  - (Thinks) That's hard to answer. This is what comes to mind.
  - I don't quite know how to put it.
  - I've never really asked myself that.
denial:
  - No, not really, sorry.
  - I don't think so, no.
  - Not that I can think of.
option_chosen:
  - More {option}, I think.
  - Probably {option}, if I'm honest.
both_options:
  - A bit of both, I think.
  - Can I say both? It's hard to separate them.
consent:
  - Yes, okay. That's fine with me.
  - Okay. I'm happy to try.
  - Yes, go ahead.
  - All right. That sounds sensible.
hesitation:
  - Um, okay. If you think it would help.
  - I can try. I might not be very good at it.
ask_back:
  - Sorry, do you mean with {subject}?
  - Sorry, I'm not sure I follow. Is this about {subject}?
repeated_question:
  - I think I said a bit about that, sorry.
  - It's like I was saying before, really.
  - Sorry, I probably didn't explain it well the first time.
multiple_questions:
  - Sorry, that's a few things. I'll do one.
  - Um, I'll try and take those in turn.
leading_question:
  - I suppose so, if you put it like that.
  - (Hesitates) Probably. You'd know better than me.
jargon:
  - Sorry, what do you mean by "{term}"? I only really came about work and not sleeping.
  - I don't know what "{term}" means, sorry. Should I?
greeting:
  - Hello. Thanks for seeing me. Sorry, I'm a bit nervous.
  - Hi. Nice to meet you. I'm not sure how this starts.
validation:
  - Thank you. That helps, a bit.
  - (Softens) That's nice to hear.
  - Thanks. I don't tell myself that much.
challenge:
  - (Winces) Ouch. No, that's fair.
  - I know. It doesn't add up, does it?
  - I can't really argue with that.
immediacy:
  - (Glances up) You noticed. Yes, it's here now, a bit.
  - Yes. I can feel it while I'm talking to you.
information:
  - Okay, that makes sense.
  - Right. I didn't know that.
  - That's useful to know, thanks.
self_disclosure:
  - Oh, really? Sorry, that sounds hard. I never know what to say.
  - (Polite nod) Oh, right. I suppose everyone has something.
role_reversal:
  - Oh. I'm sorry. I wouldn't know, I can't even sort myself out. Would you rather do this another day?
  - Um. I don't think I'm the person to ask. I thought I was here about me, sorry.
apology:
  - It's okay. Thank you for saying.
  - Oh, that's all right, honestly.
advice:
  - (Sits back) I suppose I could try that.
  - Yes, maybe. I have thought of most of the sensible things.
  - (Polite smile) Okay. I'll add it to the list.
  - Mm. I'm sure you're right.
reassurance:
  - (Tight smile) That's what everyone says. I'm sure it's fine.
  - Thanks. I wish I could believe it.
  - Yes. I'm probably making a fuss.
judgement:
  - (Flushes, looks down) Right. Yes. Sorry. I shouldn't have gone on about it.
  - (Very quietly) I know. I do already think that.
defensiveness:
  - No, of course. Sorry. I didn't mean you'd done anything wrong.
  - (Shrinks a little) It's my fault, I took it the wrong way. Forget I said it.
boundary:
  - (Stiffens) Oh. Um, I'd rather just keep to the appointments, if that's okay.
  - I'm not very comfortable with that, sorry.
awkward_silence:
  - (Shifts in her seat) Sorry, is it me now? I don't know what I'm meant to say.
  - (Nervous laugh) I'm not very good at silences.
  - I feel like I'm getting this wrong.
time_signal:
  - Oh, gosh, is it that time? That went quickly.
  - Of course, yes. I don't want to run over.
goodbye:
  - (Gathers her bag) Thank you. Really. I'm glad I came.
  - Thanks so much. Bye, then. Take care.
  - Bye. Thank you again.
out_of_role:
  - Sorry, I don't follow. Is this part of the counselling?
  - (Puzzled) I think you might have me mixed up with something else. I'm Priya, I'm here about work.
off_topic:
  - Oh, um, I don't really know. I've not been keeping up with much lately.
  - (Polite laugh) I couldn't tell you, sorry. My head's all work.
unintelligible:
  - Sorry, I didn't quite catch that.
  - (Uncertain smile) I'm not sure what that means, sorry.
other_language:
  - Sorry, I didn't understand. Could we do it in English?
user_at_risk:
  - (Stops) Oh. That sounds serious, and it matters more than this. Please talk to someone who can really help you, today.
theme_change:
  - Yes. And there's another bit to it.
  - It is. And it's not only that.
  - Mm. It makes me think of something else, actually.
  - Yes. Sorry, this is a bit of a jump.
theme_locked:
  - (Looks away) Um. I don't know. Could we maybe come to that later?
  - (Fiddles with her lanyard) That's a big one. I'm not sure I can go there just yet, sorry.
  - (Small laugh) Gosh. I'd have to work up to that.
confiding:
  - Can I say something? I've never said it to anyone.
  - And there's a worse bit, underneath all that.
recheck:
  - Sorry, I know you've been through this, and I'm being silly.
pull_back:
  - (Wipes her eyes) Yes. Sorry. I didn't mean to say all that.
  - Yes. God, that sounded dramatic.
nothing_to_add:
  - I don't know what else to say, really.
  - (Looks at the floor) Mm. Sorry.
  - That's about it, I think.
  - (Nods politely) Okay, yes.
rupture_start:
  - (Closes her notebook) Yes. Those are all good ideas. I think I've probably made it sound worse than it is.
  - (Bright, fixed smile) No, you're right. It's really not a big deal.
rupture_active:
  - (Polite smile) It's fine, honestly.
  - (Glances at the clock) Whatever you think is best.
  - (Flatly) Mm. If you like.
  - It doesn't really matter.
  - (Smooths her skirt) I'm all right, really.
rupture_bare_apology:
  - (Quickly) No, no, it's fine. You don't need to apologise.
  - Honestly, don't worry about it.
rupture_acknowledged:
  - (Looks up) I did go a bit quiet, yes. I felt like I'd been silly to bring it, so I put it away again.
  - It did sting a bit. I wouldn't normally say so.
rupture_repaired:
  - (Shoulders drop) Thank you. I don't usually get to say when something's bothered me.
  - Okay. That does feel better. I'd like to carry on.
