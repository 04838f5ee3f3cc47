agreement:
  - Yeah, bang on.
  - (Points at you) That's the one.
  - Yeah, you've got me.
  - Loud and clear, yeah.
  - (Nods, rueful) Guilty.
  - That's the note, yeah.
  - Yeah, man. It is.
  - Can't fault that.
  - (Taps the chair arm) Yep, there it is.
  - Yeah, that rings true.
guarded_agreement:
  - Yeah, could be, I guess.
  - (Shrugs one shoulder) I'll give you that.
  - Go on, then, yeah.
  - Ish. Yeah.
  - (Fiddles with his earring) Yeah, fair dos.
strong_agreement:
  - (Stops dead) Oh, man. Yeah.
  - See, how do you do that? Yes.
  - (Hand on his chest) Oof. Dead centre.
  - That's it with all the effects off.
partial_agreement:
  - Yeah, that's in the mix.
  - There's some of that going on.
  - Could well be, yeah.
  - That's one channel of it.
  - Half of me says yeah.
summary_agreement:
  - Yeah, that's the whole set list.
  - (Smiles) You always play it back cleaner than I sent it.
emotion_confirmed:
  - '{Feeling}, yeah. Big time.'
  - (Blows out his cheeks) {Feeling}. Got it in one.
  - Yeah, {feeling}. No point dressing it up.
emotion_corrected:
  - Nah, it's not so much {named}. It's {feeling}.
  - Take {named} down a bit, and bring up {feeling}.
  - '{Named}, not really. Try {feeling}.'
interpretation_considered:
  - (Sits back) Huh. You've been saving that one.
  - Oh, I don't like that. There's something in it.
  - That's going to go off in the van later.
  - (Scratches his beard) You could be on to something there.
interpretation_resisted:
  - Steady on, professor.
  - (Grins, not warmly) That's a bit clever for a Tuesday.
stock_phrase:
  - Ah, one of the classics.
  - You've played me that one already, you know.
  - (Flat) Twelve weeks, and I'm getting the hold music.
unsure:
  - Pass. You've stumped me, for once.
  - (Puffs) No idea, genuinely.
  - I'm getting nothing on that channel.
  - Couldn't tell you, and I'd love to.
denial:
  - Nah, that's not me.
  - No, funnily enough.
  - Nope, not that one.
option_chosen:
  - I'll have {option}, please.
  - Gut says {option}.
both_options:
  - Both, in stereo.
  - Oh, the pair of them, easily.
consent:
  - Yeah, go for it.
  - For you, anything. Sorry. Yes.
  - I'm game. Roll it.
  - Yeah, all right, I trust you.
hesitation:
  - (Winces) Ooh. I'll have a go, no promises.
  - Can do. I might make a joke halfway.
ask_back:
  - Hang on, lost you. Are we talking {subject}?
  - Give us that again. You mean {subject}?
repeated_question:
  - Bit of an echo in here.
  - Encore, is it? All right.
multiple_questions:
  - Whoa, one input at a time.
  - That's a medley. I'll pick one.
leading_question:
  - I can tell what I'm meant to say, and you know I'll say it.
  - (Eyebrow up) Bit of a steer, that.
jargon:
  - Twelve weeks, and now you bring out "{term}". What's that in English?
  - You'll have to unpack "{term}". I only do cables.
greeting:
  - (Big smile, drops into the chair) Here we are. My favourite hour.
  - Hello, you. Number twelve. Not that I'm counting.
validation:
  - (Softer) Cheers. I needed that.
  - That's gone in, that has.
  - Ah, don't. Thank you.
challenge:
  - (Hands up) Yeah, nicked.
  - Oh, that's cheeky. And correct.
  - You don't let much past, do you.
immediacy:
  - (Stops jiggling) Yeah. It's live, right now.
  - Yeah, I can feel it between us and all.
information:
  - Right, got you.
  - Okay. Good to have it straight.
self_disclosure:
  - (Lights up) Oh, go on, tell me more. No, don't. I'll only treasure it.
  - See, now I've got a bit of you, and I want the rest. That's probably not great.
role_reversal:
  - (Leans right in) Course, what do you need? Hang on. This is the one place I don't do that.
  - I'd love to sort you out, you know I would. Please don't let me.
apology:
  - Ah, you're all right. Cheers for saying it.
  - Appreciated. Genuinely.
advice:
  - Yeah, can do. I'll do anything, me.
  - Is this the aftercare leaflet?
  - (Drums his fingers) You never used to give me tips.
  - Right. Packing me a lunch for the road.
reassurance:
  - That's what people say with their coat on.
  - (Thin smile) I'll be fine, yeah. Handy for everyone, that.
  - Don't tell me I'm fine. You're the one who knows I'm not.
judgement:
  - (Stung) Wow. Okay. How long have you been sitting on that?
  - (Jaw tightens) I told you that because I thought it was safe to.
defensiveness:
  - I wasn't after the terms and conditions. I was telling you it hurt.
  - (Short laugh) Right, so you're covered. Glad that's sorted.
boundary:
  - (Lights up, then falters) Seriously? Huh. I thought I'd love that. I feel a bit like the floor's moved.
  - (Uneasy) Hang on, are you allowed? Now I'm worrying about you, and this was where I didn't have to.
awkward_silence:
  - (Jiggles his knee) Dead air. You know I can't do dead air.
  - We've not got so many minutes that we can leave them lying about.
  - One two, one two. Is this on?
time_signal:
  - (Face falls) Already? That clock's fast, I've always said so.
  - Yeah, I know. I felt it coming. I always do.
goodbye:
  - (Stands, pats every pocket) Right. Going. This is me going. See you Tuesday.
  - (Lingers at the door, then nods) Cheers. Look at that, nearly on time.
out_of_role:
  - (Laughs) You what? It's me. Idris. Two o'clock, bad back.
  - I think you've got a crossed line there, my friend.
off_topic:
  - Ha, I'd chat about that all day, and then I'd hate myself in the van.
  - See, that's a coffee conversation, and apparently we don't get those.
unintelligible:
  - You broke up a bit there. Say again?
  - (Taps his ear) That came through as mush.
other_language:
  - You've lost me. I've got English and enough Arabic to get fed.
user_at_risk:
  - (Completely serious) Hey. Stop a minute. If you mean that, never mind me. Ring someone now, a helpline or a doctor, and don't be on your own.
theme_change:
  - Yeah. Oh, and while I've got you.
  - Which, different track, same album.
  - Yeah. Here's another one for you.
  - Right, and this is sort of connected.
theme_locked:
  - (Grin slips) Ah, that's a B-side. Not just now.
  - Nice try. Let me warm up a bit first.
  - (Looks at the door) I'll get to that. I will. Not this second.
confiding:
  - Okay, here's the real one, and there's no joke coming after it.
  - Can I tell you what's under that? I've never played anyone this bit.
recheck:
  - I know you've done the speech, but indulge me.
pull_back:
  - (Laughs wetly) Well. That's brought the mood down.
  - Phew. Give us a sec, I've gone all see-through.
nothing_to_add:
  - That's me, for once. Out of words.
  - (Spreads his hands) Tape's run out on that one.
  - End of side one, I think.
  - Yeah. No, that's the lot, amazingly.
rupture_start:
  - (Sits back, arms crossed) You know what, you've already gone, haven't you? You're just running out the clock.
  - (Sharp) Is this the wind-down? Because it feels like being processed.
rupture_active:
  - (Coolly) You're the professional.
  - Sure. Put it in the discharge letter.
  - Don't strain yourself, it's only two more.
  - (Looks out of the window) Whatever gets us to ten to.
  - Is that one off the laminated sheet?
rupture_bare_apology:
  - Yeah, everyone's always sorry.
  - Sorry for what, though? Specifically?
rupture_acknowledged:
  - (Arms loosen) Yeah. It hurt. It felt like you'd started packing up while I was still playing.
  - I got nasty because I got scared. But it did land badly, yeah.
rupture_repaired:
  - (Long breath) I had a go at you and you're still here. Huh.
  - Okay. We're all right. I didn't even have to buy you anything.
