agenda: I'd like to talk about the not going in, I suppose. And the not getting up. >> They're sort of the same lump. I'd be glad to shift any of it.
belief_rating: I believe it about eighty-five per cent. More when I've just woke up. >> I've never thought of it as a thing you could believe less. That's odd.
belief_rerating: I believe it about sixty-five per cent now, maybe. >> It's come down a bit. I'm surprised, I thought it was bolted on.
evidence_for: Six weeks in bed. Two bits of work not done. Not answering anyone. >> It looks bad, in a row. I feel ashamed of it.
evidence_against:
  - I did a whole first year and passed it. And I never missed a shift in the summer. >> That was only a few months ago. It feels like someone else's reference.
  - I turned up to this. >> I really didn't want to, and I still did. I suppose I'm a bit pleased.
alternative_view: Maybe I'm not useless, I'm just not well. Or not happy, or whatever. >> It feels like an excuse. It's a relief as well, though.
friend_perspective: I'd say, you're not right, mate, and it's not your fault. Come for a walk. >> I'd not think any less of him. I'd be glad he said.
double_standard: With someone else I'd assume there was a reason. With me I've seen inside, and I can't find one. >> It's not very fair, I suppose.
likelihood: The really bad version, maybe thirty per cent. More if I keep doing nothing. >> That's less than it feels. It feels like it's already happened.
coping_with_worst: If the worst happened I'd go home, get shifts, feel terrible for a bit. Maybe redo the year. >> People do, don't they. It's less scary with an afterwards on it.
personal_rule: My rule's don't make a fuss. If you can't sort it yourself, keep out of the way till you can. >> It's worked up to now. It's a lonely rule, though.
responsibility: I'd have said it's all me. Maybe some's the summer, and some's how easy it is to vanish here. >> Seventy per cent me, then. That's a bit lighter.
experiment: Yeah, I could give it a go. If it's small. >> I'm nervous I'll not do it and then have to tell you.
prediction: I reckon it'll be awkward and I'll feel no different. >> I'd be happy to be wrong. I'm not used to checking.
record_keeping: I could put it in my phone. There'll be a lot of "bed". >> It'll be embarrassing to look at. I'll do it, though.
plan_details: Tomorrow, about three, before it gets dark. I'll leave my shoes by the bed. >> If I say morning I'll only fail. Three feels doable.
obstacles: I'll wake up and think, tomorrow. That's what always gets me. >> It's better if someone's expecting me. I hate letting people stand about.
grounding: (Breathes out, eyes shut) Okay. I can feel my feet. They're cold. >> That's the most I've been in a room for a while. It's all right, actually.
after_exercise: Bit weird. Bit more awake, maybe. >> I felt a prat at first, and then I forgot to.
miracle: I'd wake up and it'd be morning, and I'd be hungry. I'd go down while they're all there, and walk in with Josh. >> It's just a Tuesday, really. I'd love it.
who_would_notice: Josh, that I live with, would notice first. I'd be in the kitchen with my shoes on. >> He'd not say anything. He'd just put extra toast in, and I'd be chuffed.
benefits_of_change:
  - If things changed I'd see daylight. I could ring home and just say what I'd actually done. >> That'd be such a weight off.
  - I'd get out to the Peaks again. Be tired from something. >> I miss that kind of tired.
progress_scale: I'm at about two out of ten. Maybe two and a half. >> The half's for coming here. I'm a bit proud of the half.
why_not_lower: I still set the alarm every night. And I answer my sister. >> So I've not totally packed in. I hadn't looked at it like that.
one_point_higher: I'd be up by twelve, and I'd have spoken to one person. >> That doesn't sound impossible. Just uphill.
next_step: I could walk home the long way, while I'm already out. And take some bowls down. >> It's not much. I'd feel better for it, though.
strengths: Dunno what I'm good at. I'm patient. I notice stuff. I'm usually reliable. >> That was horrible. I've gone all hot.
past_success: I was really homesick my first fortnight. I made myself prop my door open. That's all I did, and people came in. >> I'd forgotten I did that on purpose. It was quite brave, for me.
importance: It matters about eight or nine out of ten. I don't want to lose all this. >> I didn't know I cared that much. It's sort of good to hear.
confidence: My confidence is about three out of ten, on my own. >> Bit more if someone's going to ask me how it went. I don't trust myself, lately.
no_change: If nothing changes I'll fail January, and be back in my old bedroom by Easter. >> It's like watching a slow puncture. It does scare me.
values: What matters to me is my family. Not letting people down. Being outside. >> I'm nought for three at the minute. That's sad.
life_meaning: What means most is being up somewhere high with one other person, not talking. Working out how it all got that shape. >> I felt like I fitted, doing that. I want it back.
identity: I was the quiet clever one. If I'm not clever, that just leaves quiet. >> It's not a lot to go on. It makes me uneasy.
choice: It doesn't feel like I choose. But I suppose not deciding is sort of deciding, every morning. >> I don't like that. It's probably true.
mortality: I do think, you only get one go at being twenty. I want to have done something with it. >> It makes me restless, which is a change.
needs: What I need is someone to expect me somewhere, I think. And not be cross. >> It feels babyish, needing that.
dream: I keep dreaming I'm out on the sands at home and the tide's coming in behind me. I can see people on the front, and I don't shout. >> I don't want to bother them. I wake up really frustrated.
free_association: What comes to mind is the lost property box at school. Don't know why. >> All them jumpers with names in, that nobody came for. It used to make me sad.
early_memory: My earliest memory's being sat on the sea wall with Dad, about five. He put his coat round me and neither of us said anything. >> I was freezing and really happy.
family_emotions: You didn't say, at ours. If you were upset you got a bigger portion. >> It was kind. I just never learned what any of them were called.
family_expectations: Work hard, don't show off, don't moan. If you did well you got a nod. >> I've never tested what you get for doing badly. I'm scared to.
younger_self: I'd tell him it's all right to take a while to answer. And I'd wait. >> People always moved on before he'd got it ready. I feel sorry for him.
whose_voice: The voice is a bit like Dad's, only he's never said any of it. It's what I think he's not saying. >> That's not very fair on him, is it.
between_us: It's all right, talking to you. Better than I thought. >> I keep worrying I'm too slow, and you're having to do all the work.
counsellor_view: You probably think it's like pulling teeth. >> You've not looked bored. I keep checking, though.
present_awareness:
  - Tired. My hands are sweaty. I'm very aware of having a face. >> I've not been looked at this long for weeks. It's a lot.
  - There's something in my throat. Not a lump, quite. >> It might be sad. It's hard to tell, it's been a while.
  - Bit less heavy than when I came in. >> Like someone's opened a window in another room.
saying_aloud:
  - It's weird, saying it out loud. My voice sounds loud. >> It's smaller outside my head, though. That's a relief.
  - Saying it out loud's embarrassing. But nothing's fallen down. >> I thought I'd feel worse than this.
stay_with_feeling:
  - (Sits very still) Okay. It's heavy. There's a sort of ache, under the blank. >> I didn't know there was an under.
  - (Swallows) It comes up a bit and goes down again. >> I'm less scared of it than I was a minute ago.
give_voice: It'd say, "Stay down. It's safer." >> It's not nasty. I think it's trying to look after me, in a thick sort of way.
image: It's like estuary mud. Grey, flat, goes on for miles. The more you pull, the more it holds your boots. >> You're meant to lie back and shout for someone. I've only done the first half.
enactment: (Tries, reddening) Right. That felt different. Louder than I meant. >> It's made my heart go. I think I meant it.
empty_chair: (Glances at the chair, then at his shoes) Um. I'm not all right. I've not been for a while. I didn't know how to tell you. >> That was hard, and it's only a chair.
chair_reply: Probably, "You daft sod. How long's this been going on?" >> Not angry, though. That's made my eyes sting.
takeaway: I'm taking away that it might be an actual thing, and not just me being idle. And hiding's making it bigger. >> And I can talk, if I'm given a run-up. I'm a bit surprised.
session_feedback: It's been okay. That's the most I've said about myself since about September. >> I'm shattered. Decent shattered, though.
view_of_ending: Not thought about finishing. I've only just got in the door. >> I'd want a bit of warning. I tend to just stop turning up, and I don't want to.
anything_else: Think that's it, for now. >> There's probably more. It takes a while to come up.
next_session: Yeah, I'll come back. Afternoon, if there is one. >> It'll be good to have something in the week.
coping_plan: I could put my feet on the floor and open the skylight, before I've had time to think. >> If I can get vertical I've half a chance.
learning: If it went okay, I suppose it'd mean my head's not a reliable source. >> That'd be annoying, after six weeks of listening to it. Good, though.
plan_recap: The plan's to do the one small thing, even if I don't feel like it. See what happens. Tell you. >> And still come if I've not done it. That's the bit I'm nervous of.
fear_of_closeness: I'm scared you'll go to all this trouble getting me to talk, and it won't have been worth it. >> I'd rather be a mystery than a let-down.
being_let_down: Nobody's done anything. It did take a month for anyone to ring, though. >> I know I was hiding. I'm a bit hurt it was that easy.

confidentiality:
  - Okay. So not my parents or my department, unless someone's in danger. That's fair.
  - Right, got it. Ta for saying.
session_frame: Yeah, okay. That's fine by me.
no_pressure:
  - Ta. That helps, actually.
  - Okay. Good, because I'm not quick.
take_your_time:
  - (Nods) Cheers. Hang on.
  - Okay. It's coming.
permission_to_feel:
  - (Sniffs) Right. Ta.
  - Okay. Not used to that.
normalising:
  - Really? I thought it was just me. Everyone else looks like the prospectus. >> I suppose you wouldn't see the others. They'd be in their rooms. That's sort of comforting.
  - Huh. It's good it makes sense to somebody. >> I've been feeling like a one-off fault.
praise:
  - (Goes red) Dunno about that. Ta, though. >> It's a while since I did anything anyone could say that about. It's nice.
  - It doesn't feel like much. But okay. >> I'll probably think about that later, and be pleased.
thanks:
  - (Shrugs) That's okay.
  - Ta for waiting for it.
sympathy:
  - Yeah. Cheers.
  - (Nods at the floor) It's not been great.
congratulation: (Half shrug) Ta. Doesn't really feel like mine. >> Good stuff sort of bounces off, at the minute.
presence:
  - (Glances up) Okay. That's good to know. >> It's been a while since there was anyone else in it. I feel a bit less stranded.
  - Ta. I don't know what to say to that. >> I liked it, though.
counsellor_unsure:
  - That's all right. Me neither, mostly.
  - No rush. I'm fine with gaps.
no_answers: Yeah, I thought not. I was half hoping you'd just tell me what it is. >> It's a bit disappointing. At least you're not pretending.
offer_of_help: Yeah. I'd like that. I've not got far on my own. >> I'm wary of getting my hopes up. They've gone up a bit.
cycle: So I feel rubbish, so I do nothing, so I feel rubbish. It's a feedback loop. We did them with ice sheets. >> It's a relief it's got a diagram.
psychoeducation: Huh. So the tiredness is part of it. It's not a separate thing where I'm lazy. >> That makes me feel slightly less of a waste of a bed.
label: It might be depression. I did wonder. I thought you had to be sadder than this. >> It's a bit scary having a word. Better than "idle", though.
link_to_past:
  - (Frowns) Could be. I've always gone quiet and waited for stuff to pass. >> It's just never not passed before. That's what's thrown me.
  - I'd not thought of it going back that far. It does feel familiar. >> That's sad, if I've been doing it since I was little.
link_to_counsellor:
  - Bit, yeah. I keep thinking you'll get fed up of waiting for me. >> I nearly stayed outside, earlier. I was scared of the walking in.
  - Probably. I'm giving you the short version of everything. >> It's in case the long one's boring.
protection:
  - Maybe. If I keep still, nothing else can get me. >> Nothing good can either, I suppose. That's the catch.
  - Yeah. It's like a trip switch. It's gone off for a reason. >> I'm a bit nervous of finding out what.
pattern: Uni, the lads, home. I go quiet, then it's been too long, then I hide. It's the same thing three times. >> That's grim. But it's only one thing, then.
inner_critic:
  - Suppose I am a bit hard on myself. I thought I wasn't being hard enough. >> It's not got me out of bed, mind. It just makes me miserable in it.
  - It does go on. For a quiet person I get a lot of earache. >> I'm fed up of it.
hidden_anger: Not really angry. Maybe a bit, that you can drop off the edge here and it all just carries on. >> I feel bad saying that. It's nobody's job.
self_neglect: I've not been looking after myself, no. I'd get done, if I was a dog. >> It's not seemed worth the bother for just me. That's sad, I know.
notice_smile: Was I? It's just what my face does when it's awkward. >> It's not that funny, really. It's easier if it's a bit of a joke.
notice_tears: (Wipes his face with his cuff) Yeah. Don't know where that's come from. >> It's been stuck for months. I don't totally mind.
notice_body:
  - (Stops, looks at his hands) Oh. Yeah. I do that when I'm nervous. >> I've gone through the cuff on this one.
  - Didn't know I was. I think I'm trying to take up less room. >> It's strange, someone noticing. Not horrible.
notice_minimising:
  - Yeah. I put "a bit" on everything. >> It's not a bit. It's a lot, and I feel awful.
  - Suppose I do. It's so nobody has to do anything about it. >> I get embarrassed if it sounds serious.
notice_avoidance:
  - Yeah, I swerved that. "Dunno" is quicker. >> I usually do know. I'm just scared of how it'll come out.
  - Probably. I get near it and my head goes white. >> I'm not trying to be awkward.
notice_quiet: I'm still here. It just takes me a while to find the words. >> I get anxious about how long it's taking, and that makes it take longer.
scepticism: I don't really see how talking gets me out of bed. But not talking hasn't. >> I'm worried I'm the wrong sort of person for it.
hidden_sadness: (Long pause) Yeah. I think I am sad, under it. >> It's like it's in the next room. I can hear it, sometimes.
dependence: I hate asking for stuff. I'll walk round a shop for an hour before I'll ask. >> I'd love someone to just notice. That's not fair on them, I know.
conditional_worth: Maybe. I feel like I'm all right to have about as long as I'm no bother and doing well. >> I've never tried it the other way. It's frightening.
childhood_burden: Dunno. It didn't seem a lot at the time. I just kept stuff to myself. >> I suppose that is quite a lot, for a kid. It makes me a bit sad.

advice_talk: Yeah, I should talk to someone. I know that, I just never get started. >> It's the first sentence. If I had that, I'd have done it by now.
advice_rest: I've sort of been resting for six weeks. >> I don't think I can get any more rested. It's making me worse.
advice_relaxation: Uni sent a link to one of them. I fell asleep. >> Lying still's not really what I'm short of.
advice_exercise: I know exercise helps. I used to do loads. >> It's getting from the bed to the door. I feel useless, knowing and not doing it.
advice_sleep: I've tried going to bed early. I just lie there for longer. >> I've got five alarms. I feel bad five times.
advice_writing: Maybe. I've made a lot of timetables. >> They just turn into more stuff I've not done.
advice_limits: Yeah, probably. I deleted everything once, and looked at the wall instead. >> It's not really the screen that's the problem. It's what's there without it.
advice_social: (Shrugs) Yeah. Everyone says join something. >> I can't get into my own kitchen. It makes me feel further behind.
advice_positivity: Mm. I know I've got it good. >> That's sort of why I feel so bad.
advice_big_change: Oh. Right. I don't think I want to do anything that big. >> I was hoping it hadn't come to that. That's worried me.
advice_doctor: Yeah, welfare said that. I could try and book online. >> I'm nervous I'll get in there and say I'm fine.
