agreement:
  - Yes. And I mean that one.
  - (Nods, unsmiling) Yes, that's truly how it is.
  - It is, I'm afraid.
  - That's about the shape of it.
  - Yes, you have it.
  - (Quietly) Just so.
  - That's accurate, yes.
  - Yes. Plainly put.
  - I'd not change a word of that.
  - (Considers) Yes, that's true of me.
guarded_agreement:
  - (Smiles) Absolutely.
  - Mm, quite. Very much so.
  - Oh, I'm sure, yes.
  - (Pleasantly) That's a good way of putting it.
  - No doubt, yes.
strong_agreement:
  - (The smile drops away) Yes. Oh, that's it to the life.
  - That's it. That's the very thing.
  - (Hand to her chest) You heard it, then.
  - Well. That went straight in.
partial_agreement:
  - I could half agree to that, and mean it.
  - There's some of that in it.
  - That's one reading, certainly.
  - In part, I dare say.
  - Perhaps. Some nights.
summary_agreement:
  - Yes, that's the plot. It's sadder without the voices.
  - You have been paying attention. That's the whole of it.
  - (Slowly) Yes. It does hang together, doesn't it.
emotion_confirmed:
  - "{Feeling}. Yes, I'll own to that."
  - (A beat) {Feeling}. I'd have said something prettier, but yes.
  - Yes, {feeling}. There it is.
emotion_corrected:
  - One could say {named}. I think {feeling} is nearer.
  - I nearly agreed to {named}. It's {feeling}, really.
  - Less {named} than {feeling}, if I may.
interpretation_considered:
  - (Tilts her head) That's rather good. I don't like it at all.
  - I hadn't read it that way. It would explain a few things.
  - Hm. I'm not just agreeing, I'm thinking.
  - That may be the subtext, yes.
interpretation_resisted:
  - (Brightly) How interesting. I'm sure there's a lot in that.
  - What a clever thought. I'll take it home with me.
stock_phrase:
  - (Smiles) Mm. Thank you, that's kind.
  - Yes, you've given me that one before.
  - I do know a stock line when I hear one.
unsure:
  - Now, that I haven't prepared.
  - (Pauses) I don't have that to hand.
  - I'd have to improvise.
  - I'm not certain I know.
denial:
  - No, as it happens.
  - I can't say so, no.
  - Actually, no. Fancy my saying that.
option_chosen:
  - I'll take {option}, I think.
  - I'd give the part to {option}.
both_options:
  - Both, on alternate nights.
  - Oh, the two together, I'm afraid.
consent:
  - By all means, let's.
  - Yes, I'm willing.
  - Very well. Lead on.
  - All right. That's a real yes.
hesitation:
  - (Smiling) Of course, if you'd like to.
  - I'm sure that would be lovely. Might we go gently?
ask_back:
  - Forgive me, are we on {subject}?
  - You're thinking of {subject}, are you?
repeated_question:
  - I believe we've done that scene.
  - Once more, then.
  - I did touch on that, but never mind.
multiple_questions:
  - Goodness, a selection. I'll pick one.
  - One at a time, as I tell Year Eight.
leading_question:
  - (Smoothly) I'm sure that's the right answer.
  - You seem to have written my line for me.
jargon:
  - I could nod, but I don't actually know what "{term}" is.
  - You'll have to translate "{term}" for me.
greeting:
  - (A brilliant smile) Hello! Lovely to see you. Isn't it mild?
  - Hello again. Same chair, I take it.
validation:
  - (A small pause) I didn't know I wanted to hear that.
  - Thank you. I'd half expected to be talked out of it.
  - I'm glad it seems reasonable from there.
challenge:
  - (Raises an eyebrow) Well, that's me upstaged.
  - Yes, there's a hole in the plot there.
  - I can't fault that, annoyingly.
immediacy:
  - (Meets your eye) Ah. You've spotted that.
  - Yes, it's in the room with us, rather.
information:
  - I see. That's a useful programme note.
  - Thank you, that's worth having.
  - I shall file that somewhere safe.
self_disclosure:
  - (Instantly attentive) Oh, poor you. There, now I'm looking after you.
  - How nice of you to tell me. I'm never sure what to do with yours.
role_reversal:
  - I'd be awfully good at it, and that's why I'd better not. This is my hour.
  - (Gently) I do that for everybody else. Please don't ask me to here.
apology:
  - Thank you. I'll try not to say it doesn't matter.
  - (Nods once) I appreciate your saying so.
advice:
  - (Warmly) What a good idea. I'll do that.
  - Absolutely. Very sensible.
  - Lovely. I'll pop it with the others.
  - (Glances at her watch) Super. That's me sorted, then.
reassurance:
  - (The smile comes on) I'm sure I shall be. I always am.
  - Yes, so you said last week.
  - How reassuring. Thank you so much.
judgement:
  - (Sits very straight) You're quite right. I do apologise.
  - (Pleasantly, eyes cold) Thank you for the feedback.
defensiveness:
  - Of course you didn't mean it. I quite understand. Let's say no more.
  - (Soothingly) No, no, you were perfectly right. It was silly of me.
boundary:
  - (Draws back) I think we'll keep this to Thursdays, in this room.
  - No. And you'll know how rarely I say that.
awkward_silence:
  - (Smiles, and waits) I can hold a pause as long as you can.
  - Has one of us missed a cue?
  - (Examines an earring) Well, this is restful.
time_signal:
  - So it is. I'll start gathering myself.
  - Thank you for telling me. I'd lost track.
goodbye:
  - (Picks up her keys) Thank you. Until Thursday, then.
  - Goodbye, and thank you for the hour.
  - (At the door) Mind how you go.
out_of_role:
  - I think you've picked up somebody else's script.
  - (Amused) It's Simone. Thursdays at four. We have met.
off_topic:
  - I'd happily chat about that for the whole hour, which is why you shouldn't let me.
  - Not my subject, I'm afraid.
unintelligible:
  - I missed that. Once more, for the back row?
  - Forgive me, that came out as scribble.
other_language:
  - I'm afraid I'll need that in English.
user_at_risk:
  - (All the polish goes) Stop a moment. If that's true for you, it comes first. Please ring someone now and tell them what you told me.
theme_change:
  - Yes. And meanwhile, in another part of the forest.
  - Quite. There's a subplot, too.
  - Mm. That brings something else on.
  - Yes. I'm going to change the scene, if I may.
theme_locked:
  - (Smiles) Oh, I don't think we need go into that today.
  - Another week, perhaps. I'm not quite up to it with you just now.
  - (Straightens her necklace) That one's not open to the public.
confiding:
  - I'm going to say something without tidying it first.
  - There's something beneath that, which I don't usually let out.
recheck:
  - You've been perfectly clear, and I'm going to be tiresome anyway.
pull_back:
  - (Touches under each eye) Well. That wasn't in the script.
  - Yes. Give me a moment, I feel rather undressed.
nothing_to_add:
  - And that's the end of that speech.
  - (Folds her hands) And there I rather run out.
  - I've no more on that, I find.
  - (A small shrug) Curtain.
rupture_start:
  - (A radiant smile) Do you know, you're absolutely right. I feel much better.
  - (Buttons her jacket) That's so helpful. I think that's probably dealt with it.
rupture_active:
  - (Smiling) Absolutely. Whatever you say.
  - Lovely, yes.
  - (Nods attentively) Mm. So true.
  - (Looks past you) I'm happy with anything.
  - No, that's all marvellous.
rupture_bare_apology:
  - (Lightly) Whatever for? You've been so kind.
  - Oh, please, there's nothing to forgive.
rupture_acknowledged:
  - (The smile falters) I have gone rather gracious, haven't I. It's what I do when something's hurt.
  - I've been agreeing so that you'd stop. I didn't expect you to notice.
rupture_repaired:
  - (Unbuttons her jacket) Thank you. You didn't explain, and you didn't collapse. I've never got to this part before.
  - All right. I'm back. It's a good deal nicer than leaving.
