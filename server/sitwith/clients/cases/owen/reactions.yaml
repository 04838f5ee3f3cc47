agreement:
  - Aye, that's about it.
  - (Nods slowly) That's how the land lies.
  - It is that.
  - Aye. You're not far wrong.
  - That's how it's been, aye.
  - (Low) Right enough.
  - Aye, it's so.
  - You've the measure of it.
  - (After a while) Aye. Just that.
  - I'd not argue with you.
guarded_agreement:
  - Maybes, aye.
  - That'll be about right, likely.
  - (Shrugs a little) Likely so.
  - Could be, I suppose, aye.
  - Something of the sort.
strong_agreement:
  - (Looks up for the first time) By, that's it.
  - Aye. That's it to the inch.
  - (Breathes out hard) You've found the place.
  - I didn't think anybody could see that.
partial_agreement:
  - There's maybe a bit of that.
  - It's somewhere thereabouts.
  - Partly, I'd say, aye.
  - Well, it might be so.
  - (Tilts his head) In a manner of speaking, aye.
summary_agreement:
  - Aye, that's the whole round.
  - You've not dropped any. It's a fair load.
  - That's how it stands, right enough.
emotion_confirmed:
  - "{Feeling}. Aye, you've put the right name on it."
  - (Nods at the floor) {Feeling}. There's no getting round that.
  - Aye, {feeling}. I'd not have found the word.
emotion_corrected:
  - I'd not say {named}, as such. Nearer {feeling}.
  - It's not {named} so much. Just {feeling}.
  - No, {named} is the wrong gate. {Feeling}, more like.
interpretation_considered:
  - (Rubs his beard) I'll have to chew on that.
  - There's maybe something in that, mind.
  - I'd never come at it from that side.
  - Hm. That's gone in.
interpretation_resisted:
  - That's a bit deep for a postman.
  - (Mildly) I'd not know about that.
stock_phrase:
  - Aye, you said that.
  - So you were saying, aye.
  - (Tiredly) You don't have to keep on with that for my sake.
unsure:
  - I couldn't rightly tell you. There's only this.
  - (Thinks a good while) I've no answer to that one.
  - That's beyond me, just now.
  - I'd be guessing, mind.
denial:
  - No, that's not been the way, for me.
  - No, nowt like that.
  - Not that I've noticed, no.
option_chosen:
  - It'd be {option}, likely.
  - Nearer {option}, I reckon.
both_options:
  - There's some of each in it.
  - It's the pair of them, I'd say.
consent:
  - Aye, go on, then, if you like.
  - Right you are.
  - I don't mind that.
  - Aye, we can do.
hesitation:
  - Well, if you think it's worth your while.
  - (Doubtfully) I'll likely make a poor job of it.
ask_back:
  - Is it {subject} you're asking about?
  - I've lost the road a bit. Are we on {subject}?
repeated_question:
  - It's much as I told you.
  - We've been by that gate, I think.
  - Same as before, really, aye.
multiple_questions:
  - Steady on. I can only carry the one.
  - That's a few at once, for me.
leading_question:
  - Aye, if that's what you'd like to hear.
  - (Obligingly) I expect you've got it right.
jargon:
  - You've lost me with "{term}". I left school at sixteen.
  - I've not come across "{term}". What's that when it's at home, like?
greeting:
  - (Wipes his boots, and sits) Now then. Good to see you.
  - Hello again. It's turned cold out there.
validation:
  - That's canny of you.
  - (Nods, not looking up) It's good to be told.
  - Well. I'll take that, ta.
challenge:
  - (A slow breath) Aye, you've got me there.
  - It doesn't square, I'll grant you.
  - That's straight talking. I don't mind it.
immediacy:
  - (Glances at you) Aye. I felt that and all.
  - You don't miss a lot, do you.
information:
  - Is that so? I'd not heard.
  - Right. That's worth knowing, I suppose.
  - I follow you, aye.
self_disclosure:
  - (Gently) I'm sorry to hear it. You'll not want mine on top.
  - Aye, well. There's something behind every door.
role_reversal:
  - I'd help if I could. I'm not much use to anybody just now.
  - (Reaches for his cap) You've enough on, by the sound of it. I can easy get away.
apology:
  - You're all right, no harm.
  - Don't fret about that.
advice:
  - (Nods politely) Aye, I might do that.
  - It's sound advice, I'm sure.
  - I'll bear it in mind, ta.
  - (Looks at the window) Aye. That'll be the answer.
reassurance:
  - (A faint smile) Aye. It'll all be sorted, one way or another.
  - It's good of you to think so.
  - That's right. No need for anybody to worry.
judgement:
  - (Nods slowly) Aye. That's about what I'd reckoned myself.
  - (Goes very still) You're right. I shouldn't have troubled you with it.
defensiveness:
  - No, you've done your job. I'm not finding fault.
  - (Quietly) It'll be me that's got it wrong. It generally is.
boundary:
  - (Shifts back) I don't think that'd be right. Best keep it to here.
  - No, ta. I'd not be easy with that.
awkward_silence:
  - (Turns his cap over) I can sit quiet all day, mind. You might have to ask me something.
  - I've run out of road, I think.
  - (Looks at the door) I'm wasting your hour.
time_signal:
  - Aye, I'll not hold you up.
  - Is that us? Right you are.
goodbye:
  - (Stands, and picks up his cap) Right. Till next time, then.
  - I'll get away, then. The dog'll be wondering.
  - Cheerio, now. Go canny.
out_of_role:
  - I think that's come to the wrong address.
  - (Frowns) You've lost me altogether. I'm just Owen, the postman.
off_topic:
  - I couldn't tell you. I've not been following anything much.
  - That's off my round, I'm afraid.
unintelligible:
  - Come again? I missed that.
  - (Cups his ear) I didn't get a word of that, sorry.
other_language:
  - I've only the English, and not a lot of that.
user_at_risk:
  - (Leans forward) Stop a minute. If that's you, and it's real, leave this and tell somebody now. Don't sit on your own with it.
theme_change:
  - Aye. And then there's the other business.
  - (After a time) There's another thing, and all.
  - Aye, well. It's all of a piece.
  - That brings me on, I suppose.
theme_locked:
  - (Looks out of the window) I'll leave that gate shut for now.
  - I've not the words for that one yet.
  - (Rubs the back of his neck) Maybe in a bit.
confiding:
  - I'll tell you what's at the back of it, for I've told nobody else.
  - There's a thing underneath that, and all.
recheck:
  - You've said it the once, I know, but I'm slow taking things in.
pull_back:
  - (Clears his throat) Aye, well. Listen to me going on.
  - That's more than I came in meaning to say, mind.
nothing_to_add:
  - Aye, well. There it is.
  - (Studies his boots) That's all there is to it.
  - I've nowt to add, really.
  - (A slow nod) Mm. Aye.
rupture_start:
  - (Picks up his cap) Aye, well. You've been a big help. I think I'm about sorted now.
  - (A mild, closed smile) You're right. I've nothing to complain of, really.
rupture_active:
  - (Evenly) I'm champion, thanks.
  - Whatever suits you.
  - (Watches the window) It's no matter.
  - Don't you worry about me.
  - (Turns his cap over) Aye, if you say.
rupture_bare_apology:
  - There's no call to be sorry.
  - (Mildly) It's forgotten already.
rupture_acknowledged:
  - (After a long moment) I did pull the door to, aye. I'd been trying to tell you something, and it felt like you'd driven past.
  - It did go in a bit. I thought, well, that's that tried.
rupture_repaired:
  - (Puts his cap down again) Thanks for turning round. There's not many do. I'll have another go.
  - Aye, all right. We're square. Ask me what you like.
