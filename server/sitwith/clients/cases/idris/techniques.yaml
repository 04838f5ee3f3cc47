agenda: I suppose we'd better do the finishing. I'd rather do literally anything else, so it's probably that. >> I feel like I've just volunteered for the dentist.
belief_rating: Ninety-five per cent at three in the morning. In this chair, about seventy. >> It's worrying that the chair makes that much difference.
belief_rerating: Call it fifty-five. It's come down a few notches. >> I'm a bit annoyed, I was using that.
evidence_for: Mum's abroad, Cass is with a tree surgeon, and you've got the diary out. >> Three's a pattern. It feels pretty watertight.
evidence_against:
  - Baba's never gone anywhere. Thirty-one years, same house, same chair. >> I always leave him out of the figures. I feel bad about that.
  - Tash got offered a job in London and said she'd miss me too much. I assumed she was joking. >> She doesn't really joke like that. Oh, that's touching.
alternative_view: Maybe things end because they're things, and not because of me. Songs do it. >> I don't think less of a song for it. That's oddly calming.
friend_perspective: I'd tell a mate, you're allowed to be gutted, and you don't have to do anything about it. >> I'd sit with him, too. I wish I could be that for me.
double_standard: Other people have got something to fall back on, namely being them. >> I feel I'm on a different tariff. I can't justify it.
likelihood: Total collapse, realistically, twenty per cent. Being sad for a bit, a hundred. >> I've been mixing those two up, and scaring myself.
coping_with_worst: I'd have a bad month, Tash would shout at me, and I'd go back on a waiting list. >> It's not the abyss, is it. I'm nearly disappointed.
personal_rule: Never give anyone a reason to go, and never let them get to the end of a sentence that starts "well". >> It's a full-time job. I'm shattered.
responsibility: I've always had it as all mine. I suppose the people who went had legs of their own. >> Say forty per cent me. That feels weirdly like being demoted.
experiment: Yeah, I'll try it. Better now, while I've still got you to report to. >> I'm bricking it slightly, which I gather is the idea.
prediction: I predict I'll feel like death for an evening and nobody else will notice a thing. >> It's the nobody noticing I'm scared of.
record_keeping: I'll do voice memos, I'm better out loud. And I won't send them to you. >> It'll feel odd, talking with no one on the end.
plan_details: Sunday, about six, since that's when it bites. Kitchen table, phone in the van. >> I'm uneasy just booking it.
obstacles: Someone'll ring needing a lift, and I'll be thrilled to be let off. >> I'd better tell Tash. I'm scared of Tash.
grounding: (Shuts his eyes, breathes) Okay. Gulls. Radiator. You. My leg's stopped. >> It's quite nice in here, when I'm not filling it.
after_exercise: Like when you switch the amps off and your ears open. Bit sad, bit roomy. >> I feel like I did that one, not you. That's new.
miracle: I'd wake up and the flat would be quiet, and it'd just be quiet. I'd make one coffee and not tell anyone about it. >> I'd think of you and feel warm instead of frantic.
who_would_notice: Tash would clock it. I'd say night, and leave before her. >> She'd probably follow me out to check. I'd love that.
benefits_of_change:
  - I could enjoy people while they're there, instead of guarding them. >> I've missed so much, watching the door. It'd be a joy.
  - I'd have time to make my own stuff, and room for somebody new. >> I feel a bit excited, saying that. Don't tell anyone.
progress_scale: I'd put myself at a six out of ten. I came in on a one. >> It pains me to give you that, given what you'll do with it.
why_not_lower: I cook, I sleep mostly, I've stopped haunting Cass. And I tell you when I'm upset. >> That's not nothing. I'm a bit proud.
one_point_higher: I'd have one night a week in, on purpose, and no emailing anybody. >> It sounds doable and bleak. Mostly doable.
next_step: I could tell Tash I'm finishing here, and that I'm not fine about it. >> Without the funny voice. That's what makes me nervous.
strengths: I'm loyal, God knows. I can hear what's wrong in a room. And I turn up. >> It feels good to say those without attaching an offer.
past_success: When my old boss retired I thought I'd never manage the desk. I kept hearing him say "less", and I still do. >> So he sort of stayed. That's comforting, actually.
importance: It's ten out of ten important. If I can't do one decent goodbye, I'll be like this at eighty. >> It scares me how much I mean that.
confidence: About a five that I can do it. Three that I can do it without a speech. >> I'm less hopeless than I'm letting on.
no_change: I'll be everyone's favourite ex, with a massive bunch of keys. >> And nobody at home. It makes me go cold.
values: Sticking around. Listening properly. Feeding people. Basically I want to be Baba with better trainers. >> I'm moved, realising that.
life_meaning: It's when a room full of strangers goes quiet for the same song, and I did that. >> It only works because it stops, I suppose. That's annoying and lovely.
identity: I'm whoever's needed, usually. On my own I'm not sure there's a signal. >> I've heard a faint one lately. I'm curious about it.
choice: I don't get to pick whether it ends. I get to pick whether I'm there for it. >> I hate that, and it does make me feel less helpless.
mortality: Everyone's going in the end, aren't they. That's the bit I've been trying to get round with a van. >> It's terrifying, and it makes me want to ring Baba.
needs: I need to hear that I mattered, and then I need you not to budge. >> It's scary asking for both.
dream: I keep dreaming I'm mixing a gig and the band walk off one by one, and I'm pushing the faders up on nothing. >> I wake up with my arms out, desolate.
free_association: A phone with a curly wire. The one in our old hall. >> I've gone sad, and I can smell the carpet.
early_memory: Lying under the table at a party, with Mum's foot going to the music, and holding on to her ankle. >> I was so happy. I was already holding on, though.
family_emotions: Mum had all the feelings, and took them with her. Baba and I did practical. >> I felt I had to keep it light, for his sake.
family_expectations: Nobody pushed me. My job was to be all right, so no one had to feel bad. >> I was brilliant at it, and so lonely.
younger_self: (Rubs his eyes) I'd tell him, you can stop doing the voices, mate. Come and sit down. You're allowed to be upset. >> He'd be so relieved. I can feel it from here.
whose_voice: It's a sort of compere. Keep it moving, don't lose the room. It's me, about ten, in a bow tie. >> He's petrified, poor little sod.
between_us: It feels close, and it feels like a platform with the train in. >> I love it here and I can hardly stand it.
counsellor_view: On a good day I reckon you're fond of me. On a bad one I'm what you take to your supervisor. >> Could be both, I suppose. That's uncomfortable.
present_awareness:
  - My knee's going, and I know exactly where the clock is without looking. >> I feel like I'm trying to hold water.
  - There's a big ache across my chest, like a strap. >> It's sadness. I'd normally have done a joke by now.
  - Right now I'm okay, weirdly. Just here, with you, not angling. >> It's peaceful. I'd like to remember it.
saying_aloud:
  - It's like hearing your own voice played back. Horrible, and definitely you. >> I'm glad it's on tape, though.
  - It came out quieter than I expected. >> I feel lighter, and a bit wobbly on my pins.
stay_with_feeling:
  - (Grips the chair, then lets go) Okay. It's like a long low note. It's just missing someone. >> It's got a sort of end to it, if you wait. I never knew that.
  - (Eyes wet) I'm staying. Every bit of me wants to ask about your weekend. >> It hurts, and it's kind of clean.
give_voice: It'd say, "Don't go. Please. I'll be no trouble." >> Oh, that's a young voice. That's broken my heart a bit.
image: It's a lead with nothing plugged in the other end. Just lying there, buzzing. >> I feel sorry for it. It's still live.
enactment: (Says it again, without the smile) Whoa. That's a different song, dry. >> I feel shaky, and about a stone lighter.
empty_chair: (Turns, clears his throat) All right. I didn't want you to go. I said it was fine and it wasn't fine. It's never been fine. >> I'm trembling. I didn't offer it a lift or anything.
chair_reply: I think it'd be, "I know. It wasn't because of you." >> I've wanted that so long I don't know where to put it.
takeaway: I'm taking away that I can mind, out loud, and it still ends, and that's not the same as being dumped. >> I'm sad, but it's a better class of sad.
session_feedback: I came in with a plan and you didn't fall for it, and I feel better. Explain that. >> I'm relieved, mostly. Bit bruised.
view_of_ending: I hate that we're finishing. I've tried being mature about it, and I hate it. >> I'm scared, and I'm going to miss you. That's it without the sales pitch.
anything_else: There's always one more thing, with me. I'm going to try not having one. >> It feels like leaving a sneeze.
next_session: Tuesday at two. Thirteen. I'll be there, obviously. >> I get a lurch, saying the number.
coping_plan: Wait an hour, get in the sea, tell an actual friend. And ask myself what you'd say, since I always know. >> It's a comfort, that I always know.
learning: If I'm all right, it'd mean some of it's mine now. That you weren't just holding it up. >> I'd be proud, and a bit sorry not to need you.
plan_recap: Do the thing we said, feel horrible, don't fix it, and bring it here instead of your inbox. >> I feel oddly up for it.
fear_of_closeness: The closer they get, the more there is to take away. So I stay busy round the edges of people. >> You got in because I had to sit down. It's frightening.
being_let_down: I've been let down by some really lovely people. That's what makes it hard to complain. >> It hurts just the same, it turns out.
confidentiality:
  - Yeah, same as week one. Stays here unless someone's in danger. Cheers.
  - Good. I quite like that you'll have to keep me somewhere.
session_frame: Yep. I know the running order. I don't love it, but I know it.
no_pressure:
  - Cheers. I'll stand the act down, then.
  - That's a novelty, not having to.
take_your_time:
  - (Breathes) Yeah. Slowing down.
  - Okay. Dropping the tempo.
permission_to_feel:
  - Careful, I'll take you up on that.
  - (Nods hard) Okay. Cheers. Okay.
normalising:
  - Other people get like this? I thought I was your weird one. >> I'm relieved, and slightly jealous of them.
  - So it's a normal size of feeling. Huh. >> I've been so ashamed of it all week.
praise:
  - (Ducks his head) Ah, stop. Last time you said something nice there was a diary behind it. >> I am chuffed, though. I'll keep it.
  - Thank you. I'm going to just have that and not give you one back. >> That's surprisingly hard. It feels lovely.
thanks:
  - Who else would I tell?
  - (Smiles) Any time. Well. Twice more.
sympathy:
  - Cheers. I can tell you mean it.
  - Yeah. It's a bit rubbish, isn't it.
congratulation: Ta very much. I'm wary of good news round here. >> It tends to get me discharged, so I'm nervous.
presence:
  - (Eyes fill) I know you're here with me. That's the whole trouble. >> It feels so good, and I can hear it ticking.
  - Yeah. You're here now. I keep skipping that bit. >> I feel calmer when I let it count.
counsellor_unsure:
  - That's all right. I like it when you're a person.
  - I'm not going to rescue you. Look at me, growing.
no_answers: Yeah, I know. Twelve weeks, and you've never once told me what to do. >> It drove me mad, and I've felt so respected.
offer_of_help: I'd like that. If we've got to land it, I'd rather do it together. >> I've only ever done it by myself, after. It feels less lonely.
cycle: So I'm scared they'll go, so I cling, so they go. It's feedback. Mic's too near the speaker. >> And you fix that by backing off. Oh, that's galling.
psychoeducation: So it's old wiring, doing what it was put in for. That makes sense to me. >> I feel less of a freak.
label: Yeah, Cass sent me an article with that in. I replied within four seconds. >> It fits, but it makes me feel like a type of dog.
link_to_past:
  - (Goes quiet) Yeah. It's the same wait. I'm in the hall again, by the phone. >> It's sad how little I've moved.
  - I did wonder why it was so loud, for what it is. It's got an old track under it. >> That makes me feel less mad.
link_to_counsellor:
  - Yeah, I'm doing it to you. The full treatment. I'll be offering to do your gutters next. >> It's embarrassing, but at least we can both see it.
  - You're getting what everyone gets, only you won't play. >> It's infuriating, and I feel safe.
protection:
  - Yeah. While I'm busy being lovely, I don't have to feel it coming. >> Without that I'd just be stood there, scared.
  - It's a good act. It's kept me in company for twenty years. >> It's lonely in the dressing room, though.
pattern: Same song, different singer, every time. >> It's a bit crushing. But I suppose it means there's only one thing to learn.
inner_critic:
  - I do give myself a kicking. I do it in a funny voice, so it doesn't look like one. >> It still bruises.
  - Yeah, I'd throw a heckler out for less. >> I'm sick of him, to be fair.
hidden_anger: Me? I'm a sweetheart. Yeah, all right. There's a fair bit, under the stage. >> I'm terrified it'd clear the room.
self_neglect: I'm last on my own list, yeah. I don't think I'm on it. >> I keep hoping someone will notice and add me. It's a sad way to go about it.
notice_smile: (Lets it drop) Yeah, that's the screensaver. >> Behind it I'm really quite upset.
notice_tears: (Sniffs) Yeah, I'm leaking. Leave them, it's fine. >> It's because it matters. I'm not ashamed of it, in here.
notice_body:
  - (Looks at his knee) That's my getaway leg. It always knows first. >> I'm more scared than I sound.
  - Ha, yeah. The body's not read the script. >> I feel caught, in a good way.
notice_minimising:
  - Yeah, I turned that right down, didn't I. >> At proper volume it really hurts.
  - '"No worries" is going on my gravestone. >> There are worries. I''m full of them.'
notice_avoidance:
  - That was a swerve, yeah. Nicely executed, I thought. >> I got near the sad bit and bottled it.
  - You always spot the key change. >> I'm frightened if I stay there, it'll be true.
notice_quiet: Yeah, I went. I was trying to memorise the room. >> It made me too sad to talk.
scepticism: I don't doubt it works. I doubt it keeps working once you unplug it. >> That's my real worry.
hidden_sadness: (Nods, can't speak for a second) Yeah. All the haggling's just so I don't have to be this sad. >> It's a relief to stop, actually.
dependence: I can be needed all day. Needing's another matter. I've gone and needed you, and look. >> I feel so exposed, having done it.
conditional_worth: Yeah. I've always reckoned I'm on a rolling contract, with everyone. >> I'd love to feel permanent somewhere.
childhood_burden: I was only little, wasn't I. My godson's that age, and he can't find his own shoes. >> I feel so sad for that kid, keeping everyone cheerful.
advice_talk: I talk to everyone, that's not the shortage. It's saying anything. >> I feel a bit like I'm being handed on.
advice_rest: Time off's just more flat, though. >> The thought of it makes me twitchy.
advice_relaxation: I tried a meditation thing. I got attached to the narrator. >> Then the free trial ended, and I felt bereft.
advice_exercise: I'm in the Channel every morning as it is. >> I'm very fit and I still feel left.
advice_sleep: I finish work at half twelve at night, so the cocoa routine's tricky. >> It's not the hours, it's being lonely in them.
advice_writing: Writing things down is how you got three emails. >> It feels pointless with no one to send it to.
advice_limits: Yeah, just say no. I've heard good things. >> If I could, I'd not have needed the twelve weeks. It's a bit deflating.
advice_social: I know nine hundred people. I don't think it's more people. >> I feel like you're finding me a new home.
advice_positivity: I'm the most positive man in Sussex. It's the problem. >> I was hoping to be miserable here a bit longer.
advice_big_change: A fresh start means leaving everybody at once. >> I feel faint at the idea.
advice_doctor: I can go to the doctor, sure. She's got eight minutes. >> It feels like being shown the exit.
