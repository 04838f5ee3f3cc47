agenda: The worrying about work, I think, and all the checking that goes with it. If that eased, I might sleep. >> It feels like the knot that everything else is tied to.
belief_rating: When it's happening, I believe it about ninety per cent. Sitting here, maybe seventy-five. >> It's odd to give it a number. It's always just felt like the truth.
belief_rerating: Maybe sixty per cent, now. It's still there, but it's wobbling a bit. >> I didn't expect it to move at all. That's a little bit hopeful.
evidence_for: Well, I sent a wrong figure to the directors once. I go blank in meetings. And it takes me twice as long as anyone else. >> It's a shorter list than I thought. It feels much bigger from inside.
evidence_against:
  - My three-month review was good. The team's hit every deadline, and nobody's actually complained about anything. >> I want to say "yes, but" to all of that. It's uncomfortable, leaving it there.
  - They did choose me, out of four people. And our graduate told someone I'm the best manager she's had. >> I'd forgotten that until now. The good things just slide off.
alternative_view: I suppose it could be that I'm new at it, and not bad at it. That you can not know things and still be the right person. >> I can say it. I only half feel it, but it's a gentler thought.
friend_perspective: I'd tell her she's four months in, of course she doesn't know everything, and they chose her for a reason. I'd tell her to go to bed. >> And I'd mean it. It's sad that I can't do that for me.
double_standard: It just feels different when it's me. Other people are allowed to be learning. I'm supposed to have arrived. >> I can't defend it. Being kind to myself feels like cheating.
likelihood: Realistically, it's not very likely. Ten per cent? At four in the morning it's a certainty. >> It's frustrating, knowing that and still being scared.
coping_with_worst: I'd be mortified for a while. Then I suppose I'd fix what I could, and Sam would still be there. I'd survive. >> I never usually think as far as afterwards. It's slightly less terrifying there.
personal_rule: It's something like, if I never get anything wrong, nobody will have a reason to look too closely. >> So good enough means perfect. No wonder I'm tired.
responsibility: It all feels like mine. If I'm strict about it, there are six other people and Helen signs things off too. So maybe a third? >> A third feels almost irresponsible. And quite a lot lighter.
experiment: That makes me nervous just hearing it. But yes, I could try it once or twice, with something small. >> I'd like to know what happens, actually. I've never let myself find out.
prediction: I predict there'll be a mistake, someone will point it out, and I'll feel sick all day. I'm about eighty per cent sure. >> I suppose if that doesn't happen, I'll have to think again.
record_keeping: I can do that. I'll keep it on my phone. I'll try not to make it a colour-coded spreadsheet. >> I might need telling that it's allowed to be scruffy.
plan_details: Tomorrow morning, maybe, with something ordinary that's only going to the team. I'll put a note on my screen. >> Not a Monday. I'm not that brave yet.
obstacles: If it's a bad day I'll tell myself this one's too important, and go back to my old ways. It might help if I told Sam I was trying. >> I'm much better at things when I've promised someone.
grounding: (Breathes out slowly) Okay. Oh. My shoulders were right up, weren't they? That's a bit slower. >> I don't think I'd breathed properly since this morning. It makes me feel how tired I am.
after_exercise: A bit strange. Calmer, I think. Like there's slightly more room. >> I kept wondering if I was doing it right, but less by the end.
miracle: I'd wake up and it would be light. I wouldn't reach for my phone. I'd have toast with Sam, and actually taste it. >> And I'd walk into work thinking about the work, not about me. It's lovely, imagining it.
who_would_notice: Sam would notice first. I'd be singing in the kitchen, and the laptop would still be in my bag. >> At work they'd see me come to lunch. I'd like that.
benefits_of_change:
  - I'd have evenings. I'd swim, I'd see people. I'd probably be better at the job, for having slept. >> I feel a bit wistful saying it. It's not even a lot to ask.
  - I'd be nicer to be around. I'd listen to people, instead of listening for what they think of me. >> I'd feel lighter. I think I'd laugh more.
progress_scale: I'd put myself at about a three out of ten, for how far along I am. >> It was a two before I made this appointment, so that's something.
why_not_lower: Well, I'm still going in, and the work's getting done. And I came here, so I haven't given up. >> I don't usually count those things. It's quite nice to.
one_point_higher: I'd shut the laptop by ten, a couple of nights a week, and sit with Sam for a bit. >> That sounds possible. Scary, but possible.
next_step: I could leave the laptop at work one night. Or tell Sam a bit of what I've told you. >> The second one's more frightening, so it's probably the one.
strengths: I'm stubborn, and I care about people. I'm good at explaining things. I don't give up. >> It's really uncomfortable saying that. I want to add a footnote.
past_success: I got in a state in my final year. What helped was my friend Becca marching me to the pool every morning, and telling her the truth. >> I'd forgotten that. It was such a relief, someone knowing.
importance: Changing this matters nine out of ten. I can't go on like this, and I don't want to lose Sam over it. >> It surprises me how quickly that came out.
confidence: My confidence is about five out of ten. I'm good at doing things. I'm not very good at not doing them. >> If it's small enough, I feel a bit more hopeful.
no_change: If it carries on, I think I'll be off sick by Christmas. And I'm not sure Sam and I would be all right. >> I've not let myself look at that. It's frightening.
values: The people I love, really. And being fair, and doing things properly. You wouldn't know the first one from how I spend my time. >> That's painful to notice.
life_meaning: I used to feel it in little things. Sunday walks, or seeing someone suddenly understand something. >> Lately it's all been about not being caught, and that's an empty thing to live for.
identity: I honestly don't know who I am if I'm not doing well at something. There's a blank there. >> It's scary. And I'm a tiny bit curious.
choice: It doesn't feel like a choice. But nobody's making me, are they? I suppose I choose it every night. >> That's uncomfortable. It means I could choose something else.
mortality: When I'm eighty I won't remember a single one of these emails. I'd be so cross to have missed everything for them. >> That gives me a jolt, actually.
needs: I think I need somewhere I don't have to be fine. Just to say it and not be fixed straight away. >> And about a week's sleep. It feels greedy, needing things.
dream: I keep dreaming I'm in an exam hall, and everyone's writing, and my paper's in a language I can't read. My dad's the invigilator, and he's smiling at me. >> It's the smile that's awful. He's so sure I'm doing well.
free_association: The stairs at my parents' house, for some reason. The brown carpet, third step from the top. >> I used to sit there and listen. I feel a bit sad, and I'm not sure why.
early_memory: I remember sitting on the stairs in my nightie, listening to them argue with my brother, and then going to sharpen all my pencils. >> I felt that if my things were in order, it might help somehow.
family_emotions: We didn't really do feelings, we did food. If I was upset I went to my room until I'd finished. >> They'd have come if I'd called. I just never felt I should.
family_expectations: Nobody told me off or demanded anything. If I did well, the whole house cheered up. If I didn't, I hid it, so I never found out. >> I got a C once and kept it in my sock drawer. I was sick with worry for a term.
younger_self: (Eyes fill) She needed someone to come and sit with her and say, this isn't yours to fix. You can just be ten. >> I feel so sorry for her. She was trying so hard.
whose_voice: It's my own voice, that's the odd thing. Nobody ever spoke to me like that. It sounds like me at about eleven, being very strict. >> I think she's scared, more than nasty.
between_us: It's easier talking to you than I expected. I do keep wondering if I'm giving you the right answers. >> It's odd having someone's whole attention. Nice, and a bit exposing.
counsellor_view: I suppose I think you're thinking, is that all? She's got a good job and she's moaning. >> You haven't done anything to suggest it. I'm just always braced for it.
present_awareness:
  - Right now my chest's tight, and I've noticed I'm gripping my own hand. I feel a bit wobbly. >> Part of me wants to say something cheerful and move us on.
  - There's a lump in my throat. I feel sad, actually, more than anxious. >> It's quieter than the worry. I don't usually stop long enough to get to it.
  - Just now I feel tired. Heavy, but a bit less clenched. >> Like when you finally put the shopping down.
saying_aloud:
  - It's strange, hearing it outside my head. Embarrassing, and a bit of a relief. >> I keep waiting for you to look shocked.
  - It sounds harsher out loud. It makes it real, and I feel a bit shaky. >> I'm glad I said it, though.
stay_with_feeling:
  - (Goes still) Okay. It's sort of heavy, under my ribs. If I don't push it away, it's more like sadness. >> It isn't getting any bigger. I always assumed it would.
  - (Breathes unsteadily) I'll try. It makes me want to cry. I'm just so tired of it. >> It's easing a little, now I've stopped arguing with it.
give_voice: It would say, "Don't stop. Don't you dare stop." And then, quieter, "Please can somebody help." >> I didn't know about the second bit. That's upset me.
image: It's like a fist, just under my ribs. Grey, and cold, and holding on really tight. >> It looks tired, if a fist can look tired.
enactment: (Tries it, slowly) Oh. That's different, doing it on purpose. It catches in my throat. >> It feels truer. I usually rush past that part.
empty_chair: (Turns to the chair) This feels silly. Okay. I'm not as fine as you think I am. I've been trying so hard, for so long, and I'm tired. >> My heart's pounding. I've never said that, even to furniture.
chair_reply: I think it would be, "Why didn't you tell me? I never needed you to be perfect." >> That's hard to hear. I want to believe it.
takeaway: I'm taking away that it isn't really about the workload. It's how frightened I am of getting it wrong, and how alone I've been with that. >> I might tell Sam a little bit tonight. I feel nervous, but I'd like to.
session_feedback: It's been better than I expected. I've said more than I meant to. I feel wrung out, but lighter. >> It helped that you didn't rush me.
view_of_ending: We've only just started, so I hadn't thought about it ending. I'd probably want to know I'd passed. >> I get anxious about goodbyes. I tend to leave a card and slip off.
anything_else: I think that's the main things. It's more than I've told anybody. >> I'm sure I'll wake up at four with something I should have said.
next_session: Yes, I'd like to come back to it next week. I'll put it in my calendar as a meeting. >> It's a relief to know there's somewhere to bring it.
coping_plan: I could get up and make a tea, and tell myself it's the worry talking and it'll pass. Give it ten minutes. >> I'll hate those ten minutes. But I think I could do it.
learning: If it went fine, I suppose it would mean it isn't all the worrying that's holding things up. That it's just me. >> I'd want to call it a fluke. I'd need to see it a few times to feel it.
plan_recap: I'm going to try it the way we said, just the small version, and write down what I expected and what really happened. >> And not turn it into something else to be perfect at.
fear_of_closeness: If I let you close, I'm afraid you'd see how much of a mess it is, and be a bit disappointed. And be nice about it. >> As long as nobody's close, I can still be the person they think I am.
being_let_down: Nobody's let me down, exactly. I've never given anyone the chance. I suppose I wish someone had noticed without being told. >> That feels an unfair thing to be hurt about.

confidentiality:
  - Okay, that makes sense. It's good to know it won't get back to work.
  - Thank you, that's clear. I understand about the exceptions.
session_frame: Okay. That's helpful, I like knowing how things work.
no_pressure:
  - Thank you. I'm not very used to being let off.
  - That's kind. I'll try to believe it.
take_your_time:
  - (Takes a breath) Thanks. Okay.
  - Sorry. Thank you. Right.
permission_to_feel:
  - Sorry. Oh, I've done it again. Thank you.
  - (Small smile) Okay. It's nice to be told that.
normalising:
  - Is it? That's a bit of a relief. I'd assumed everyone else was just getting on with it. >> They all look so calm. Then again, so do I.
  - It helps to hear it makes sense to someone. From inside it just feels like me being ridiculous. >> I spend a lot of energy telling myself off for it.
praise:
  - (Flushes) Oh. Thank you. I never know where to put it when people say things like that. >> My first thought is that I've fooled you too. Sorry. I'm trying to let it in.
  - That's kind. It doesn't feel like that from here, but I'll try not to argue. >> It does make me feel a bit warmer, actually.
thanks:
  - That's all right. It's easier than I thought.
  - (Nods) Thanks for not making it weird.
sympathy:
  - Oh, it's okay. Well, it isn't, but thank you.
  - Thank you. That's nice of you.
congratulation: (Tight smile) Thanks. That's what everyone says. I wish I could feel it. >> I just get a lurch, like I've been reminded of a bill.
presence:
  - (Blinks quickly) Thank you. That makes me want to cry a bit. I'm not used to having company in it. >> I want to ask if you're all right, which is probably typical.
  - That means a lot, actually. I feel a bit less on my own. >> It's strange, not having to make it sound better than it is.
counsellor_unsure:
  - Oh, don't worry, honestly. I know that feeling.
  - It's fine, really. Take a second.
no_answers: No, I know. I think I was hoping there'd be a worksheet. But I'd probably only stay up perfecting it. >> It's a bit scary, there not being a quick answer.
offer_of_help: I'd like that. It's nice to hear "we". I've been trying to sort it out by myself for months. >> I feel a little bit hopeful, which makes me nervous.
cycle: Oh. So the thing I do to feel safe is what keeps me scared. I never get to find out it would've been fine. >> That's annoying, actually. And a relief, that it has a shape.
psychoeducation: That does make sense. So it's a sort of alarm going off, and not me going mad. >> It's comforting that there's a reason. I'd been taking it as more proof.
label: I've read about that. I did a quiz, even. I thought, yes, but those people are actually good, and I'm really not. >> Which I gather is what they all say. It's a bit unnerving.
link_to_past:
  - (Goes still) I'd never put those together. But it's the same feeling. Watching someone's face, and needing to be the good news. >> It makes me sad. I've been doing it for such a long time.
  - Maybe that's why it feels so much bigger than a job. I do feel about ten when it happens. >> It's a relief, in a way. It isn't coming from nowhere.
link_to_counsellor:
  - (Embarrassed laugh) A bit, yes. I planned what to say on the bus. I've been watching to see if I'm doing it properly. >> I'd like you to think I'm a good client. It's exhausting, isn't it, even here.
  - I suppose I do. I keep wanting to tidy it up so you won't think I'm too much. >> It's scary to admit that to your face.
protection:
  - Maybe. As long as I'm busy, I don't have to feel how scared I am. It's when I stop that it gets me. >> I'm not sure what I'd do without it, and that's unsettling.
  - I think that's right. If I keep it all neat, nobody gets close enough to see. >> It's safe. It's just really lonely.
pattern: It is the same everywhere, isn't it? Work, Sam, my parents. I show everyone the version that's fine. >> I'd thought they were separate problems. It's a bit dizzying.
inner_critic:
  - I suppose it is harsh. It just sounds like common sense, from inside. I'd never talk to anyone else that way. >> I'm scared that if I let up on myself, I'd go to pieces.
  - It never lets up, no. Even now it's telling me I'm explaining this badly. >> I'm so tired of being told off.
hidden_anger: I don't really do angry. Well. Sometimes, when someone says "you're so capable", I want to throw something. >> Then I feel guilty and offer to take the minutes.
self_neglect: (Pause) Nobody looks after me, really. But then I don't let them. I make very sure I don't look like I need it. >> That's a lonely thing to realise.
notice_smile: Did I? I do that. It's so people know they don't have to worry. It isn't funny, really. >> If I didn't smile I think I'd cry.
notice_tears: (Wipes under one eye) Sorry. It's just caught me. I don't usually say any of this. >> I think it's been waiting quite a while.
notice_body:
  - (Glances down) Oh. I hadn't noticed I was doing that. I think I'm holding myself together a bit. >> I'm tense all over, now I pay attention.
  - I do that when it gets close to something. It's like bracing. >> It's odd being noticed. Not bad, just exposing.
notice_minimising:
  - I do, don't I? I sort of tidy it away before anyone else can think I'm making a fuss. >> It isn't small, really. It's making me miserable.
  - Sorry. I mean, yes. It feels rude to take up room with it. >> I get anxious if the attention's on me for long.
notice_avoidance:
  - I did move off it, didn't I. It's easier to talk about the practical side. The other bit makes my throat go. >> I'm afraid that if I start, I won't stop.
  - You're right. I get near it and something says, that's enough now. >> It's fear, I think.
notice_quiet: Sorry. I went off into my head. I was going back over what I'd said, to see if it sounded stupid. >> I do it after every conversation. It's so wearing.
scepticism: I do wonder if talking can change it. But I've tried everything I can think of by myself. >> I want it to work. I'm scared of being the person it doesn't work on.
hidden_sadness: (Voice goes small) I think there is. I'm so busy being anxious that I don't get to it. But I am sad. >> It's sadness at how much I've missed, I think, while I was being careful.
dependence: It's really hard. Needing something feels like being a nuisance, or being caught out. I'd always rather be the one helping. >> I do want to be looked after, though. That's the embarrassing part.
conditional_worth: (Slowly) Yes. It's as if I'm on probation with everyone, and doing well is how I pay the rent. >> I don't know what it would be like to just be wanted. It makes me ache a bit.
childhood_burden: (Eyes fill) It was, wasn't it? Sam's class are only a few years younger, and they're tiny. I never thought of myself as little. >> I thought I was just being helpful. Nobody ever said it was too much.

advice_talk: (Sits back) I suppose I could say something. There never seems to be a good moment, though. >> I've thought of it, lots of times. It's the actually doing it that frightens me.
advice_rest: I've got the leave. I'd just spend it worrying about what was piling up. >> Stopping is sort of the bit I can't do.
advice_relaxation: I've got one of those apps. I lay there doing the breathing and drafting emails. >> Then I felt bad for breaking my streak.
advice_exercise: I know, I should. I used to swim. There just isn't a gap to put it in. >> It's on the list of things I feel guilty about.
advice_sleep: Yes, the GP gave me a leaflet. I've done most of it. I still wake up. >> It makes me feel I'm failing at sleeping, too.
advice_writing: I've got quite a lot of lists already. I've got a list of the lists. >> Writing it down just gives me something else to go over.
advice_limits: I know that's what I should do. I tell myself every night. If I could just stop, I would have. >> It makes me feel a bit stupid, that it sounds so simple.
advice_social: Maybe. I'd probably end up cancelling, and then feel worse. >> I haven't really got anything left by the evening.
advice_positivity: I do try to tell myself that. It doesn't really go in. >> Then I feel I'm being negative, on top.
advice_big_change: Oh. I don't think I want that. Do you think I'm not up to it? Sorry. I just hadn't got that far. >> I'd feel I'd proved myself right.
advice_doctor: I've been to the GP. That's how I ended up here. >> I'd feel silly going straight back.
