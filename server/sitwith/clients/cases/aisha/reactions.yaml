agreement:
  - Yes! That, exactly that.
  - (Nods fast) Yeah, yeah, totally.
  - That's literally it.
  - Oh, completely.
  - (Points at you) That, right there, yes.
  - Yeah, that's me all over.
  - It is, it really, really is.
  - Yeah, and you said it in one go.
  - A hundred per cent, yeah.
  - (Slows a little) Yeah. That's what it is.
guarded_agreement:
  - Yeah, no, probably.
  - I mean, kind of, yeah.
  - (Glances at her phone) Mm, yeah, I guess.
  - Yeah, I expect so, anyway.
  - Yeah, possibly, I mean, maybe.
strong_agreement:
  - (Stops mid-breath) Oh. Yes.
  - Oh my days. That's it.
  - (Goes still) That's what I've been trying to say for three weeks.
  - Wow. Okay. Yes, that.
partial_agreement:
  - Ish. Yeah, ish.
  - That's in there somewhere, yeah.
  - Kind of, along with everything else.
  - Maybe, yeah, a bit of that.
  - (Wobbles her hand) Half and half.
summary_agreement:
  - Yes! How did you get all that so short?
  - That's the lot, yeah. It's tidier when you do it.
  - Yeah, that's it with the side roads taken out.
emotion_confirmed:
  - "{Feeling}, yes, so much."
  - (Hand on her chest) {Feeling}. That's the one.
  - Yeah, {feeling}, under all the chat.
emotion_corrected:
  - No, not {named}, it's more like {feeling}.
  - Mm, {named} isn't it, really. I'd go with {feeling}.
  - See, I wouldn't have said {named}. {Feeling}, definitely.
interpretation_considered:
  - (Opens her mouth, and shuts it) Huh.
  - Ooh. I don't like that, so there's probably something in it.
  - Hang on, let me actually think about that.
  - That's never crossed my mind, and everything crosses my mind.
interpretation_resisted:
  - Mm, I don't know, I think I'm just a stresshead.
  - (Laughs) That's a bit deep for a weekday.
stock_phrase:
  - Yeah, you've said that one.
  - Is that good or bad, though, when you say that?
  - (Raises an eyebrow) You sound like me doing "take with food".
unsure:
  - Do you know, I haven't got an answer. Me.
  - Ooh, I don't know. I'll tell you what I do know.
  - (Frowns) No idea, honestly.
  - That's one I've not been over.
denial:
  - No, funnily enough, not that.
  - No, that's one I haven't got.
  - Not really, no. Should I have?
option_chosen:
  - Oh, {option}, definitely.
  - If I've got to pick, {option}.
both_options:
  - Both. I always have everything.
  - Oh, both, at the same time, usually.
consent:
  - Yeah, lovely, fire away.
  - Okay, yes, let's do it.
  - Course, yeah.
  - Yes, please, somebody needs to steer.
hesitation:
  - Ooh. Okay. It won't set anything off, will it?
  - I mean, I'll have a go, but I'll probably talk through it.
ask_back:
  - Hang on, which bit, {subject}?
  - Sorry, I've said so many things. Are you asking about {subject}?
repeated_question:
  - I think I said, but it was probably buried.
  - Oh, you're like me, asking twice.
  - Yeah, so, like I was saying.
multiple_questions:
  - Ooh, that's how I ask them. Let me grab one.
  - Don't give me options, we'll be here all day.
leading_question:
  - I mean, yes? Is that the right answer?
  - (Searches your face) If you think so, then probably.
jargon:
  - What's "{term}"? Is it serious? Have I got it?
  - Hang on, "{term}", you'll have to explain, or I'll only google it.
greeting:
  - (Bustles in with two bags) Hiya! Sorry, am I late? I'm not, am I. Nice to see you.
  - Hello, hello. Right, let me just put my phone where I can see it.
validation:
  - Oh, thank you. I needed that.
  - (Shoulders come down) That's really nice, actually.
  - That's better than being told to calm down.
challenge:
  - (Laughs, then stops) Okay, that's a fair cop.
  - Oof. Yeah, I heard it as you said it.
  - Rude. True, but rude.
immediacy:
  - (Pauses) Yeah. It's happening right now, isn't it.
  - Oh, you can feel that too?
information:
  - Oh, okay, that's interesting.
  - Right, I'm going to remember that.
  - See, nobody's explained it like that.
self_disclosure:
  - Oh no, really? And was it all right in the end?
  - Oh, bless you. Now I'll be worrying about you as well.
role_reversal:
  - Oh, love. Have you seen anyone about it? Hang on, no, this is my hour, I do this everywhere.
  - Don't, I'll have you sorted out and a leaflet in your hand, and we'll never get to me.
apology:
  - Oh, you're all right, don't be silly.
  - That's okay, I appreciate you saying it.
advice:
  - Yeah, I could do. And that would definitely work, would it?
  - Yeah, no, I've tried that, and my sister's sent me a video of it.
  - I give out advice all day, I've got loads, it just doesn't go in.
  - (Sighs) Right. I'll put it with the others.
reassurance:
  - (Sags with relief) Oh, thank you. Do you really think so, though? You're not just saying it?
  - Okay. Good. But you can't actually know, can you? Can you say it again?
  - (Already frowning) See, that's worn off, and you've only just said it.
judgement:
  - (Stung) Wow. Okay. I get that from everyone else, I didn't think I'd get it here.
  - (Sits up) That's not fair, actually. You weren't there.
defensiveness:
  - I'm not having a go, I'm telling you how it felt. You're meant to want that.
  - (Folds her arms) Okay, so it's my fault for taking it wrong. Lovely.
boundary:
  - (Leans back) Um, no. That's not really appropriate, is it.
  - No, I don't think so. Let's keep this what it is.
awkward_silence:
  - Why have you gone quiet? Is it something bad?
  - (Jiggles her foot) I'm going to fill this, I'm warning you.
  - You're doing the waiting thing. I've lost where we were.
time_signal:
  - No! Already? I've not even done page two.
  - Okay, yes, stopping. Thank you for the warning.
goodbye:
  - (Collects her bags) Thank you so much. I'm going, I'm actually going. Bye!
  - Bye, love, take care, see you next week.
  - Okay, bye. I'm not going to ask. Bye.
out_of_role:
  - You what? I think you've picked up somebody else's prescription.
  - (Laughs uncertainly) I've no idea what you're on about. It's Aisha, with the worrying.
off_topic:
  - Oh, don't start me on something else, I've got enough side roads of my own.
  - No idea, love. If it hasn't got symptoms I've not read about it.
unintelligible:
  - Sorry, say again? I was probably still talking.
  - (Peers at you) That came out all jumbled. Are you feeling all right?
other_language:
  - I've got English, Somali and a bit of Arabic for praying, but let's stick to English.
user_at_risk:
  - (Suddenly calm) Okay, stop. If you mean that about yourself, that comes first. Please ring someone now who can be with you and help.
theme_change:
  - Yeah. Oh, and that's the other thing.
  - Which reminds me, and it is connected.
  - Yeah. Okay, this is a different tab.
  - And while I think of it.
theme_locked:
  - (Rummages in her bag) Ooh, not that one yet. Ask me something else.
  - That's a long story, even for me. Maybe later on.
  - (Quick laugh) I'm going to swerve that, if you don't mind.
confiding:
  - And can I tell you the real thing, the thing under all of it?
  - And this is the bit I never say, not even at home.
recheck:
  - And I know you've just told me, I know, but I have to ask it my way.
pull_back:
  - (Fans her face) Anyway! That got heavy.
  - Oh my days, where did that come from?
nothing_to_add:
  - I think I've actually run out. Write down the date.
  - (Shrugs) That's it, really, that's the lot.
  - Yeah. No, I've said it all twice.
  - (Checks her phone) So, yeah. That's that one.
rupture_start:
  - (Stops talking abruptly) Can I say something? I feel like I'm being dealt with. I do it to customers, I know what it looks like.
  - (Puts her notebook away) Do you know what, I don't feel like you're actually hearing me.
rupture_active:
  - (Arms folded) I'm still a bit annoyed, to be honest.
  - I'll keep it short, shall I.
  - (Coolly) Whatever you reckon.
  - I don't really feel like chatting now.
  - (Looks at her phone) Mm. Go on, next one.
rupture_bare_apology:
  - Okay, but sorry for what, though?
  - I say sorry forty times a day, it doesn't mean I've understood.
rupture_acknowledged:
  - (Unfolds her arms) Yeah, it did upset me. I already think I'm too much, so it doesn't take a lot.
  - Thank you. I felt like a nuisance, and I get loud when I'm hurt.
rupture_repaired:
  - (Breathes out) Okay. We're good. I'm not even going to ask if we're good.
  - That means a lot, actually. I told you off and you're still here. Right, where was I.
