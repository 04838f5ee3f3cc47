agenda: If we've got to pick something, the fact that I can't switch back on when I get home. Work I can do. >> That's the only part that actually troubles me.
belief_rating: Eighty-five per cent. I'd want to leave room for error. >> It's not a validated instrument, but it's higher than I'm comfortable with.
belief_rerating: Call it sixty-five. You've introduced some doubt. >> That's a clinically significant drop. I'm mildly put out.
evidence_for: The evidence is one upheld complaint, a wife who says she's lonely, and I can certify a death without my pulse changing. It's a decent case. >> I've gone over it a fair bit. It's not pleasant reading.
evidence_against:
  - I did ring the ward about that old lady, on my day off. I suppose that's not consistent with not caring. >> I'd put it down as an anomaly. It's a bit awkward for the theory.
  - The students still ask to come out with me. And it bothers me, all this. It presumably wouldn't if I were past it. >> I'd not counted that as evidence. It's some comfort.
alternative_view: You could argue it's an injury and not a character defect. That something's been overloaded and shut itself down. >> I'd accept that in a patient. It's a less frightening prognosis.
friend_perspective: I'd tell him he's been running on empty for years and it'd be strange if he weren't like this. I'd take his keys off him, kindly. >> I have said it, to two people. I was rather good. It's irritating to have it handed back.
double_standard: I'm harder on myself because somebody has to be the one who's all right. I realise that's not an argument. >> Going easy on myself feels like leaving my post.
likelihood: Objectively, low. Fifteen per cent. But I spend my life attending unlikely events. >> It skews your sense of the odds. You never feel safe on a percentage.
coping_with_worst: I'd cope. I'd be unbearable for six months, and then I'd probably teach. >> I've never followed it that far. It's not quite the void I'd assumed.
personal_rule: Don't be the casualty. Whatever's going on, you're the one who stays standing. >> It's a good rule on scene. I'll admit it's a hard one to have your tea with.
responsibility: On a strict analysis, ten per cent's mine. The rest is beds, budgets and bad luck. >> It's just that the other ninety doesn't turn up at the door, so I feel the lot.
experiment: A trial with one subject and no control group. Fine. I'll give it a go, once, and report back. >> I'd rather test something than talk about it, to be fair.
prediction: I predict it'll be awkward, I'll feel nothing, and someone will ask if I'm ill. Seventy per cent. >> I'd not mind being wrong.
record_keeping: I can do documentation. You'll get times and everything. >> There may be a lot of entries that say "nil". That's a bit embarrassing.
plan_details: Thursday, after the last day shift. I'm home by eight and the kids are still up. >> Not after nights. I'm not fit for experiments after nights.
obstacles: What could get in the way is a late finish, or they ring with overtime and I say yes. I'd have to not pick up. >> If I told Renee beforehand, I'd be too proud to back out.
grounding: (Breathes, eyes open) I teach this to people, you know. All right. Yes. That's dropped a bit. >> Mainly it makes me notice I'm exhausted.
after_exercise: Less useless than I expected. Something's loosened slightly. >> I'm not converted. But I did feel it.
miracle: I don't do miracles. But I'd wake up and want something. Breakfast, a record on. And that night I'd get straight out of the car. >> It's modest, isn't it? It makes me a bit sad, how modest.
who_would_notice: Renee would notice first. I'd be taking the mickey out of her again. Kez would notice I was singing in the cab. >> They'd both complain. I'd enjoy that.
benefits_of_change:
  - I'd get my kids back while they're still kids. That's the main one. >> There's about four years left with Maya. I feel that clock.
  - I'd probably last longer in the job. And I might taste my dinner. >> It'd be nice to be in my life, rather than attending it.
progress_scale: I'd put myself at three out of ten. And that's not false modesty. >> I'd have said six when I walked in, so thanks for that.
why_not_lower: I'm still safe at work, I still go home every night, and I don't drink much. I know men who've lost all three. >> I suppose that's taken some doing.
one_point_higher: I'd be in the house within ten minutes of parking. And I'd tell Renee one true thing about my day. >> Nothing gory. It's daunting, for such a small thing.
next_step: I could turn down one overtime shift. And be in the house for it, not the shed. >> It's hardly heroic. I notice I don't want to, which probably means something.
strengths: I'm steady. I don't leave. I can walk into anything and find the first thing to do. >> Stubbornness, mostly. It's kept me upright, and I'm a bit proud of it.
past_success: After the bus crash, I talked to Renee on the back step every night for a fortnight. And I played a lot of football. >> So, talking and exercise. How annoying.
importance: How much it matters depends. For work, four. For home, nine. >> I didn't expect to say nine. That's unsettled me.
confidence: Four out of ten. I'm good with other people's emergencies. >> Give me something specific and it might be a six.
no_change: I'd carry on functioning. In five years I'd be a very competent man in a rented flat. >> I've worked with him. Several of him. It does frighten me.
values: Turning up. Doing right by whoever's in front of you. And my family, who I've somehow left out of that. >> That's an uncomfortable audit.
life_meaning: The point of it used to be obvious. Someone's worst day was less bad because I came. I never had to think about it. >> Now I do think about it, and it's gone quiet. I feel a bit cheated.
identity: Without the uniform? I've no idea. A tall man who knows where the stopcock is. >> I've been useful since I was thirteen. It's alarming to think what's under it.
choice: Technically I could leave tomorrow. I tell myself I've no choice because it's simpler. >> If it's a choice, then I've been choosing it over them. I don't like that at all.
mortality: I've heard a lot of last words. Nobody's ever mentioned work. They ask for whoever's in the next room. >> I know that better than anyone alive, and look at me. It's shaming.
needs: I don't know. It's not a question I get. To not be handled, I think. Straight talk, and no head tilt. >> And a rest. A real one. I'm embarrassed how much.
dream: There's a dream where I'm driving to a job and the road keeps getting longer. The sat nav says two minutes, all night. >> I wake up with my foot pressed down. It leaves a nasty feeling.
free_association: Toast. No idea why. Burnt toast. >> I can't stand the smell. Let's move on.
early_memory: Holding the torch for my dad, under the sink. He said, "Steady hands, this one." I was about six. >> I was so proud I couldn't speak. Funny what stays.
family_emotions: You didn't show feelings, in our house. My mother went back to work four days after my father's funeral. If you were upset, you found something to clean. >> Nobody was unkind. There just wasn't anyone spare. I suppose it was lonely.
family_expectations: You behaved, you achieved, and you gave nobody a reason. After my father, I was expected to be the man. I wasn't asked. >> I was good at it. It didn't occur to me to mind until about now.
younger_self: (Looks away) He needed someone to take it off him. To say, you go and sit down, son, we've got it from here. >> It's what I say to them, when I come through the door. I'd never noticed. That hurts.
whose_voice: My mother's, partly. "Wash your face." But mostly it's mine. It's the voice I use on scene. >> It's very calm and it doesn't take no for an answer. I'm sick of it, some days.
between_us: You're all right. You've not asked me to pick a pebble. I'm still watching what you do with things. >> It's odd being listened to without a handover at the end. I'm not sure I like it.
counsellor_view: I imagine you've got me down as defended. Intellectualising, is it? Difficult customer. >> I'd rather that than have you feel sorry for me.
present_awareness:
  - Right now? My jaw's tight and I know exactly where the door is. >> That's about all I'm getting. I'm not holding out on you.
  - There's something in my chest. A pressure, about a three. Non-cardiac. >> I'd normally have got up and done something by now. It's uncomfortable, just leaving it.
  - Tired. It's come over me all at once, sitting still. >> I think it's always there, and I just outrun it.
saying_aloud:
  - Saying it aloud is odd. Like hearing your own voice on the radio playback. I don't much like him. >> It's more real than it was ten minutes ago.
  - Saying it is a bit like putting down a bag. You notice your arm hurts. >> I'm not sorry I said it. Not yet.
stay_with_feeling:
  - (Sits very still) All right. It's heavy. It's behind the breastbone, and it wants me to talk about something else. >> It might be sadness. I wouldn't swear to it.
  - (Breathes through his nose) I'm staying. It aches. It's been there a good while, I think. >> It's not killing me. I'll give you that.
give_voice: It'd say, "I can't take any more. Stop sending me." >> Well. That was fairly unambiguous. I feel a bit shaken.
image: A shop shutter. Grey, metal, down to the floor. There's a light on behind it, possibly. >> I don't know who's got the key. It's a dismal picture.
enactment: (Does it, stiffly) There. Hm. That's harder when I'm paying attention. >> Something caught, just then. I'd not expected it to.
empty_chair: (Long look at the chair) I'm not one for this. All right. I'm sorry I wasn't there. I've been trying to get there the whole time. >> That's enough of that. My hands have gone.
chair_reply: Probably, "I know you have. Come in and sit down." >> That's more than I'd let myself off with. It's hard to hear.
takeaway: I'm taking away that I might be switched off rather than gone. And that it's home I mind about, not the complaint. >> I'll think about it. Probably in the car.
session_feedback: Less painful than advertised. You didn't tell me to have a bath. I said a couple of things I hadn't planned to. >> I'm reserving judgement. But I don't feel worse.
view_of_ending: It's six sessions. I'd assumed I'd be counting them down. I'm used to handing over and not hearing what happened. >> I don't do goodbyes, as a rule. We just book clear.
anything_else: There's nothing else that'll fit in the time. >> That's not a cliffhanger. I've just had enough for one day.
next_session: I'm down for six, so I'll be here. Shifts permitting. >> I might even have come anyway. Don't read into that.
coping_plan: Treat it like a job. Don't wait to feel ready, just do the first thing. I could tell myself that tired will do. >> It's what I'd tell a student. I'll feel a fool, but nobody will hear.
learning: If it went all right, I'd have to conclude my prediction was poor. That I'm less of a dead weight than I think. >> I'd want to repeat it before publishing. But I'd be pleased.
plan_recap: The plan is one attempt at what we agreed, this week. See what happens, and report back. >> I'll do it. I don't leave jobs open.
fear_of_closeness: If I let you close, I'm afraid it'd all come out, you'd not be able to hold it, and I'd end up looking after you. Or there'd be nothing there. >> Either way I'd have to drive home afterwards. It's safer at this distance.
being_let_down: The service has let me down, comprehensively. Before that, nobody on purpose. People just weren't available when it counted. >> So you stop putting the call in. It saves disappointment.

confidentiality:
  - Same rules as mine, then. As long as occupational health only get attendance.
  - Understood. You'd only break confidence for risk to self or others. I know the drill.
session_frame: Fine. That's clear enough.
no_pressure:
  - Noted. That makes a change.
  - Good. I don't respond well to being steered.
take_your_time:
  - Not something I hear a lot.
  - (Exhales) Give me a second, then.
permission_to_feel:
  - So I tell other people.
  - I'll bear that in mind.
normalising:
  - I'd say the same to anyone else. It's different when it's you. >> I'd always assumed I was exempt. It's a bit humbling.
  - I expect it does make sense. That's something, that it's not just me being defective. >> It doesn't make it any more comfortable.
praise:
  - I'd go easy on that. We got called heroes once, and it didn't end well. >> I know you mean it. I just don't know what to do with it.
  - (Shifts) It's just what needed doing. But thank you. >> It's been a while since anyone said so without wanting a shift covered.
thanks:
  - Well, you asked.
  - No point being here and lying.
sympathy:
  - These things happen. But thanks.
  - (Short nod) Appreciated.
congratulation: I wouldn't get the bunting out. >> It doesn't feel like much from in here.
presence:
  - (Looks at you for a moment) Right. That's usually my line. >> It's strange on the receiving end. Not unwelcome.
  - I believe you, oddly. I'm not sure what to do about it. >> I keep wanting to check you're all right with all this.
counsellor_unsure:
  - You're all right. Everyone's new once.
  - Take a breath. Nobody's dying.
no_answers: Well, that's honest. I'd have walked out if you'd claimed otherwise. >> I trust people more when they know what they can't do.
offer_of_help: We'll see. I'm not against it. I just wouldn't want you to get your hopes up. >> It's a while since anyone offered to take an end.
cycle: So the thing that gets me through the shift is what's maintaining the problem. A feedback loop. Yes, that holds together. >> I'm annoyed I didn't spot it.
psychoeducation: I know the physiology, I could give you the lecture. I'd just not applied it to the present patient. >> It's different from the inside. Less tidy.
label: I know the criteria. I meet most of them. I'm not sure what's gained by naming it, apart from a code for the form. >> It makes it sound like my failure, and I bristle at that.
link_to_past:
  - (Pause) That's a bit neat. It's also not wrong. I've been the one who copes since I was thirteen. >> I don't enjoy being so easy to read.
  - I'd always filed that separately. But it's the same posture, isn't it? Stand up straight and see to everyone. >> That's a long time to hold a position. I feel tired thinking of it.
link_to_counsellor:
  - I probably am doing it with you. I've been assessing you since I sat down, working out how much you can take. >> It's nothing personal. I don't like handing over to someone until I know they won't drop it.
  - I expect I am doing it with you, yes. If I keep it interesting, you won't get near anything. >> It's slightly alarming that you've noticed.
protection:
  - Obviously it's protective. That's what it's for. If I can explain a thing, I don't have to have it. >> I'd just assumed I could take it off when I wanted. That's the worrying part.
  - You may be right. It's kept something out. I've not looked to see how big it's got. >> I'm not keen to, frankly.
pattern: Patients, wife, kids, you. Same manner for all. Yes, I see it. >> I'd thought of it as consistency. It's a bit bleak as a pattern.
inner_critic:
  - I'd call it having standards. But no, I wouldn't speak to a student that way. >> In my job, if you let yourself off, somebody dies. It's hard to unlearn.
  - It is fairly merciless, I suppose. I don't hear it any more, like the engine. >> It'd be quiet without it. I'm not sure I'd like that.
hidden_anger: There's some anger about, yes. I keep it well back. It's not safe for me to be seen with it. >> If I started, I don't know who I'd stop at.
self_neglect: Nobody looks after me. That's not self-pity, it's just how the rota's worked out. >> People have offered. I don't know how to lie still for it.
notice_smile: It's how we talk, in the job. If you can make it funny, it's dealt with. No, it's not especially funny. >> Take the jokes out and it's just a list of terrible things.
notice_tears: (Clears his throat) It's a physiological response. Give me a moment. >> Well. I didn't think that still worked.
notice_body:
  - (Looks down at himself) Good observation. I'm braced, I suppose. Like before a lift. >> I don't think I ever fully put it down.
  - You don't miss much. I do that when something's getting near. >> It's disconcerting, being the one who's read.
notice_minimising:
  - Force of habit. On my scale, if you're talking, you're fine. >> It's possibly not the right scale for this.
  - I do play it down. I've seen what real trouble looks like, so mine never qualifies. >> It's not nothing, though. I'll concede that.
notice_avoidance:
  - Yes, I do steer off. When it gets close, I reach for the facts. They're what I've got to hand. >> I'm not dodging on purpose. When I look for the other thing, it's unnervingly quiet.
  - Fair cop. It's safer in the third person. >> If I say "I", it starts to have happened to me.
notice_quiet: I was somewhere else for a second. An address. It happens. >> I'd sooner not say which. It's left me a bit cold.
scepticism: I'm not sure, no. It's nothing personal. I've just never seen a conversation fix anything that was really broken. >> I'll say this, you've not tried to sell it to me. I appreciate that.
hidden_sadness: (Pause) There may be some sadness. If there is, it's a long way down, and there's a lot of it. >> I get a draught from it now and then. I keep the door shut.
dependence: I'm no good at being helped. It means you're the one on the floor, and I know how that looks from above. >> I'd honestly rather have the injury than the fuss.
conditional_worth: I've never tested being wanted without being useful. It's not an experiment I'd have had the nerve for. >> It's a bleak way to keep your place, put like that.
childhood_burden: I suppose it was a lot for a child. If I met a boy in my position now, I'd put in a safeguarding referral. >> At the time it was just what there was to do. I feel a bit sorry for him.

advice_talk: And say what? I talk to people all day. It's not a shortage of talking. >> I know it's well meant. It's just wearying, being told the obvious.
advice_rest: I've had leave. I came back and it was all still there, plus emails. >> And someone else has to cover it. I can't enjoy that.
advice_relaxation: (Flat look) The service gave us an app. I've done it, in a nine-hour queue, with a man groaning behind me. >> I find it a bit insulting, as a remedy.
advice_exercise: I give that advice myself, about six times a week. I know what it's worth. >> I've not got the legs for it after a shift.
advice_sleep: I work rotating nights. Sleep hygiene is something that happens to other people. >> I've got the blackout blind. It's not the light that wakes me.
advice_writing: I write down everything that happens to me already. It's called a patient record. >> I don't fancy a second set.
advice_limits: I'll tell Control I've got boundaries, shall I? They'll be thrilled. >> If I say no, somebody waits. It's not so simple from where I sit.
advice_social: A hobby. Right. I'll fit it in between the nights. >> I had hobbies. It's the wanting to that's gone.
advice_positivity: I'll try that at the next cot death. >> Sorry. That was uncalled for. But no.
advice_big_change: Nineteen years, and you've got there in ten minutes. No. It's what I am. >> Don't think I haven't looked. It makes me feel ill.
advice_doctor: I've been seen by occupational health. They sent me to you. I'd rather not go round again. >> I feel enough like a parcel.
