agenda: Just one? Okay. Oh, that's hard. The checking and asking, then, because that's the bit that's landing on my family. >> You'll have to stop me when I wander. I won't be offended, I'll be relieved.
belief_rating: In the moment, a hundred per cent, a hundred and ten. Now, with you looking at me, about seventy. >> It's funny that it changes. Real facts don't do that, do they.
belief_rerating: Maybe forty-five? Fifty. No, forty-five. >> That's under half. I feel a bit giddy, like I've left the house without my bag.
evidence_for: Bad things have come out of nowhere twice in my life, and both times everyone had been saying it was fine. >> So I've got form. That's why it feels like common sense and not anxiety.
evidence_against:
  - I've predicted about four thousand disasters since February and we've had one verruca. >> If a weather app did that I'd delete it. I feel a bit embarrassed for it.
  - When something really did happen, I spotted it in one second, without any checking. It wasn't subtle. >> I always forget that. It's quite steadying.
alternative_view: Maybe I'm not a mum whose kids are in danger. Maybe I'm a mum who had a terrible fright and hasn't got over it. >> That's a different problem, isn't it. I feel sorrier for that one.
friend_perspective: I'd say, of course you're like this, look what you saw. And you're allowed to put it down sometimes, they'll still be there. >> I'd say it so nicely, too. I never use that voice on me.
double_standard: Other mums have got some slack in the system. I feel like I've used up my near misses. >> It's not logical. It's just this dread that I'm on my last life.
likelihood: The real number's tiny, I know the real number. Less than one in a thousand. It just feels like fifty-fifty. >> And I always think, well, somebody's the one. That's where I get stuck and scared.
coping_with_worst: If one of them was really ill, I'd be on it. I'd be calm, I'd know the doses, and the whole family would turn up with rice. >> I never picture that part. I always stop the film at the worst frame.
personal_rule: If I can think of it, I've got to check it. And a good mum's never caught off guard. >> And I can think of anything, that's my gift. So I never get to rest.
responsibility: Keeping them safe feels a hundred per cent my job. I know there's their dad, the school, the doctors and God, but I don't really count them. >> I do everybody's shifts. No wonder I feel resentful.
experiment: Oh, I knew you were going to say something like that. Okay. Yes. If it's a small one, and I can moan about it. >> I feel sick and a bit excited. I'm so bored of being like this.
prediction: I think I'll be climbing the curtains, and it won't come down, and that'll be the one time it's something. Eighty-five per cent. >> I'd love to be wrong. I've never wanted to be wrong so much.
record_keeping: I can do that, I love a chart. You'd better give me a limit, though, like one side. >> Otherwise it turns into another way of worrying, with a pen.
plan_details: Thursday, after the school run, because I'm off and my husband's on a late start. Not a Saturday. >> I'll put it in my phone. I'm nervous now it's got a day.
obstacles: Somebody will sneeze, and I'll say, well, not this week, obviously. It'd help if Yusuf knew the plan, so I can't wriggle. >> I'm very persuasive when I'm scared.
grounding: (Breathes out, starts to speak, stops, and breathes again) Oh. That's the longest I've not talked all day. My hands have gone warm. >> I wanted to take my pulse and I didn't. It's a bit like the fridge going off.
after_exercise: That was weird. Good weird. Everything's going at about half the speed. >> I want to ask if I did it right, and I'm just going to let that sit there.
miracle: I'd wake up and it'd be the alarm, the real one. I'd hear the kids fighting and just be annoyed. And I'd make pancakes. >> (Swallows) We've not had pancakes since. I'd really love that.
who_would_notice: Ilhan would notice first, she'd see my forehead wasn't doing the thing. And Yusuf would get to lunchtime and think his phone was broken. >> He'd probably ring me. That would be so nice, him ringing me.
benefits_of_change:
  - We'd go to the seaside. The kids would get muddy and go on trips. I'd have conversations with my husband about nothing. >> It's just our old life. I didn't know it was paradise.
  - My daughter would see that you can be scared and get better. That's a better thing to hand down. >> That one really makes me want to do it.
progress_scale: I'd say a four. Three and a half. Put four. >> It was a one in June, on the floor of Lidl, so I suppose I'm going the right way.
why_not_lower: I'm still going to work, the kids are happy, mostly, and I can laugh at myself. And I've started noticing when I'm doing it. >> I didn't use to know it was worry. I thought it was just the news. That feels like progress.
one_point_higher: I'd drop one of the night checks, and I'd get through a morning without texting anyone a photo of a child. >> That's doable. Horrible, but doable.
next_step: I could wait fifteen minutes before I ask or look anything up. Put the oven timer on, and see if I still need to. >> Fifteen's a long time, in my head. I feel twitchy already.
strengths: I'm good in a real crisis, I can make anybody laugh, and I don't give up on people. And I've got my faith. >> It's nice saying those. I'd got to thinking I was just a symptom in a scarf.
past_success: I was terrified of driving, I failed three times. I got over it by going round the same roundabout every day, crying, until it was boring. >> Nobody could promise me that would be fine, either. I felt amazing after.
importance: Ten out of ten. Because of the kids, because they're starting to copy me. >> If it was only me I'd say six, and carry on. That's a bit sad, isn't it.
confidence: I'm about four and a half out of ten confident. I'm very confident in here, and then it gets dark and someone feels warm. >> If I had Yusuf in on it I'd feel more like a six.
no_change: If I carry on, I'll have three nervous kids who've never been anywhere and don't tell me things. And a very polite husband. >> That's the one disaster I've not been planning for, and it's the likely one. That's chilling.
values: My family, my faith, and being someone people feel better for seeing. I want my kids to be brave and kind. >> Brave. And I'm teaching them the opposite. That stings.
life_meaning: It's everyone round one big plate on a Friday, all shouting. That's it, for me, that's the point of everything. >> I'm still there every week. I just long to be there properly.
identity: If I wasn't the one on lookout, I honestly don't know. I've been doing it since I had milk teeth. >> I might be quite lazy. I might like lying down. I'm curious, actually.
choice: The first thought I don't get a choice about, it just lands. I suppose picking up the phone is me. >> There's about a second in between. It's scary, but I do know the second you mean.
mortality: I think about dying all day, but never about being old. If I got to ninety and they were all fine, I'd be livid I'd spent it like this. >> All that lovely time, and I was in the corridor. That really gets me.
needs: I think I need someone to not answer the question, and not go away either. Just stay there while I'm scared. >> And a nap. I feel a bit tearful, being asked.
dream: I keep dreaming I'm at work and the labels are printing in an alphabet I don't know, and the queue's all my own family, smiling. >> And I hand the bags over anyway. I wake up drenched with guilt.
free_association: A recorder, in a blue cloth bag. I don't know why. It's on my knee and I'm picking at the string. >> Oh, it's the hospital. I feel a bit sick now.
early_memory: I remember being on the bus with Mum and the buggy, about eight, and counting the little ones on and counting them off. >> Nobody told me to. I just had this terror that we'd leave one.
family_emotions: We were loud about everything except being scared or sad. Mum and Dad had lost so many people, you didn't bring them your little things. >> I used to tell mine to the lift. I suppose that's quite lonely.
family_expectations: I was meant to know what to do. If I sorted something, I was Mum's right arm. If I didn't, nobody was cross, it just didn't get sorted. >> That's worse than being told off. It was so much pressure.
younger_self: (Slowly, for once) I'd say, you go back to school, darling, I'll talk to the doctor. This is a grown-up's job. >> She'd argue. And then I think she'd be so relieved she'd fall asleep.
whose_voice: It's not Mum's, she's never like that. It's sort of an official voice, like at an inquest. "And did you not think to check, Mrs Warsame?" >> I've been preparing my answers for years. It's terrifying, that voice.
between_us: I really like you, and you drive me a bit mad, because you won't say the thing. But you don't glaze over. >> I feel like you're waiting for me, behind all the words. It's nice, and it's alarming.
counsellor_view: I think you see my name in the diary and have a strong coffee. And I watch your eyebrows, in case you think it's something serious. >> I'm scared of being too much for you. I'm too much for most people.
present_awareness:
  - Right now my leg's going, and I've looked at my phone twice since you started that sentence. >> There's a fizzing in my chest. I think it's what I talk on top of.
  - (Pauses) There's a lump, here. I feel like I might cry, and I'm trying to think of something funny. >> I can't find anything. So I suppose I'm just sad.
  - I actually feel a bit slower. I can feel my back on the chair. >> It's unfamiliar. I keep wanting to check what's wrong.
saying_aloud:
  - It's strange, I say so much, but that came from a different place. Lower down. >> I feel shaky, and like I don't need to add anything.
  - I thought saying it would make it happen. And I've said it, and my phone's not rung. >> I feel lighter, and a tiny bit daring.
stay_with_feeling:
  - (Grips her bag, and stays quiet) Okay. It's going up. It's in my throat. I really want to ask you something. >> (Breathes) It's sort of stopped going up. It's just sitting there. I didn't know it had a top.
  - (Shuts her eyes) It's just fear. It's like standing in cold water. >> It's horrible, but I'm doing it. There's some sadness coming in round the edges.
give_voice: It'd say, "Look out, look out, look out." And if you let it finish, I think it'd say, "That was so horrible, and nobody asked me." >> Oh. I've never let it finish.
image: It's a meerkat. Up on its back legs, on a rock, with its little neck going, while all the others are eating. >> It's so thin. I want someone to tell it it's their turn.
enactment: (Tries it, much more slowly) Oh, I don't like that. It's got a lot more in it at that speed. >> That's why I go fast, isn't it. I felt that right in my stomach.
empty_chair: (Turns, and for a moment says nothing) I was so frightened. I thought I'd lost you and it was my fault. I've been trying ever since to make sure, and I can't, and I'm so tired. >> (Wipes her face with her scarf) That's it. That's all of it, really.
chair_reply: I think it'd be, "I'm still here. Look at me, I'm right here. You can stop now." >> (Nods, crying) I'd like to. I'd really like to.
takeaway: I'm taking away that it's one fear, not eleven pages. And I can go a bit slower and not die. >> I'd like to tell Yusuf that, as a statement, with no question mark. I feel quite hopeful.
session_feedback: It's been good. It's best when you stop me, honestly, even though I pull a face. I get to the real bit. >> I feel like I've had a proper meal instead of crisps.
view_of_ending: Oh, don't. I've already worried about that, it's on page nine. I'd want to know I could come back. >> I suppose the idea is I won't need to ask you. That's scary and I'd be so proud.
anything_else: There's about fourteen things, but they're all the same thing in different outfits, so I'll leave them. >> Look at me, leaving things. It feels like walking out with wet hair.
next_session: Yes, please, same time, Mum's got Sami. I'll try and come with one thing. >> Maybe two. I feel better knowing it's in the diary.
coping_plan: I could say, "That's a what-if, not a what-is," and put my phone in the bread bin, and do my dhikr on my fingers till it drops. >> It gives my hands a job. I think I'd feel less at its mercy.
learning: If I didn't check and everything was still all right, then it wasn't me holding it all up. They'd just be alive, by themselves. >> I'd feel a bit redundant. And so, so relieved.
plan_recap: So I do the one thing we said, and I let it feel horrible, and I write down what really happened. On one side of paper. >> And I don't ring you to check I've understood. That's going to be the hard bit.
fear_of_closeness: If I stopped chatting and let someone right in, they'd see I'm absolutely terrified, and then who's in charge? >> I think I'm scared they'd be frightened too.
being_let_down: There were a lot of adults, when I was a kid, who were happy to let me do it because it saved them a phone call. >> I've always told it as a funny story. I'm actually quite hurt.

confidentiality:
  - Yeah, same as us at the pharmacy. Good, because I know half of Easton.
  - That's fine, I remember. I did worry about it, but I've moved on to other things.
session_frame: Lovely, yeah. Wave at me if I'm running over.
no_pressure:
  - Oh, that's dangerous, telling me that. Okay.
  - Thanks. I'll try and pick one, then.
take_your_time:
  - (Breathes) Slowly. Right. Not my strong point.
  - Okay. Let me find the actual words.
permission_to_feel:
  - (Fans her eyes) Oh, don't be nice, I'll go.
  - Okay. Not sorry, then. That feels rude.
normalising:
  - Is it, though? Like, properly common? Sorry, I'm doing it. It does help to know it makes sense. >> I'd been thinking I was the only one who didn't bounce back.
  - That's good to hear. I'm going to try and just have that once, and not ask you to say it again. >> I do feel a bit less of a weirdo.
praise:
  - (Flaps a hand) Oh, stop. No, don't stop. Nobody's said that, they mostly say calm down. >> It's gone in a bit, that. I feel all warm in the face.
  - That's really kind. I feel like a wreck, so it's nice that it looks like something else from there. >> I'm going to keep that for two in the morning.
thanks:
  - Oh, bless you. Thanks for getting a word in.
  - (Smiles) Well, you did stay awake.
sympathy:
  - (Stops short) Thank you. People don't usually say that.
  - Oh. Yeah. It has been rubbish, actually.
congratulation: Thanks! Don't say it too loud, though. I get nervous when things are going well. >> I'd love to just be pleased, without looking over my shoulder.
presence:
  - (Goes quiet) That's better than "it's fine", actually. I didn't think anything was. >> It doesn't wear off the same way. I feel sort of accompanied.
  - Thank you. People usually back away a bit when I get going. >> It's a relief that you're just still sat there.
counsellor_unsure:
  - Oh, that's me, I do that to people. I lose myself, too.
  - Don't worry, love, there was a lot of it.
no_answers: (Groans) I knew you'd say that. Not even a little one. No, I know, if you said it I'd only want it again in ten minutes. >> It's horrible, not being told. But I sort of trust you more for it.
offer_of_help: Yes, please. I'd love that. I've had loads of people telling me to stop, and nobody showing me how. >> I feel like someone's picked up the other end of the sofa.
cycle: So I get scared, I check, I feel better, and that teaches me I needed to check. So I'm basically on a repeat prescription I wrote myself. >> Oh, that's so annoying. It's a relief, too, because you can stop a repeat.
psychoeducation: So it's adrenaline, and it's my body still thinking it's that morning. It's not a warning, it's a leftover. >> I sort of knew that, for customers. It's comforting to have it apply to me.
label: Yeah, the GP's said something like that. I looked it up, obviously, and then worried it was masking something. >> It does fit. I feel a bit exposed, being so textbook.
link_to_past:
  - (Stops dead) Oh. It's the same, isn't it. It's me in a room, being the one who has to catch it. >> I've gone all goosebumps. I thought this started in February.
  - Maybe that's why it hit me so much harder than Yusuf. It landed on a bruise. >> That makes me feel less weak. And really sad for that kid.
link_to_counsellor:
  - (Laughs, caught) I do try and get you to reassure me. I slip them in. I say "that's normal, isn't it" and look at your eyebrows. >> I'm scared that if you don't say it, it's because it isn't.
  - Yeah, I fill up the whole hour so you can't get to me. And then I'm sad you didn't. >> It's frightening, leaving you a gap.
protection:
  - Probably, yeah. Forty little worries is easier than one big one. They keep me busy. >> The big one hasn't got anything I can do about it. That's what I can't stand.
  - I think so. While I'm on what might happen, I don't have to be in what did. >> I've never really been back there. I'm scared to.
pattern: It's everywhere, isn't it. Mum, the kids, Yusuf, customers. I put myself on the door and then wonder why I never get to sit down. >> I thought it was just being helpful. It's a bit of a shock.
inner_critic:
  - I am quite horrible to myself. I do it in a jokey voice, so it doesn't look like it. >> If someone spoke to my daughter like that I'd be up the school.
  - Yeah, I get it both ways. I'm stupid for worrying and I'm negligent if I don't. >> There's no way to get a good day. It's so wearing.
hidden_anger: I am a bit angry, actually. That everyone else got to be relieved and go back to normal, and left me holding it. >> I don't know who to be angry at, so I do it about shoes in the hall.
self_neglect: Me? I get checked a lot, but that's not the same as looked after, is it. I don't sit still long enough for anyone to try. >> I'd love someone to feel my forehead. That's made me want to cry.
notice_smile: I know, I make it into a bit. If you're laughing, it can't have been that bad. >> It was that bad. I just don't know how to say it with a straight face.
notice_tears: (Dabs her eyes with her scarf) Oh, here we go. It's because I slowed down. It's always right behind me. >> I think I've needed to for months.
notice_body:
  - (Looks, and laughs) Was I? I don't even know I'm doing it. My body's always halfway to the car. >> I'm so tense, now you say. It's like I'm waiting for a starting gun.
  - Oh, yeah. That's what I do instead of screaming, I think. >> It's odd being the one who's observed. I feel a bit cared for.
notice_minimising:
  - I do say "anyway" a lot. It's like a little broom. >> I'm scared if I leave it lying there, it'll be as big as it feels.
  - Yeah, because it all turned out fine, so I feel I've got no right. >> But it wasn't small. It's the worst thing that's ever happened to me.
notice_avoidance:
  - I did, I went off down a side road. I could feel it coming and I thought, quick, tell a story. >> Thanks for fetching me. I'm frightened of it, but I do want to get there.
  - You're right, that's three subjects in one breath. Take me back to the first one. >> The first one's always the real one. The rest is me running away.
notice_quiet: I know, it's not like me. I ran out of stuff to put in front of it. >> I feel a bit bare. But I don't think I want to fill it just yet.
scepticism: I do think, what if this works and I stop worrying, and then something happens? So I'm sort of scared you're good. >> I want it and I'm dragging my feet, both.
hidden_sadness: (Her voice drops) Yeah. I think I'm really sad. I had this lovely easy life and I didn't get to keep it, even though nobody died. >> I've not had time to miss it. I do miss it.
dependence: It's funny, I ask for things all day, but never the real thing. I can say "look at this rash". I can't say "hold me". >> I've always been the help. I feel so awkward being the customer.
conditional_worth: I suppose I think I'm there to be the one who knows. If I'm not catching things, I'm just a loud woman eating their biscuits. >> They'd be horrified to hear that. It's sad that I believe it.
childhood_burden: (Nods, and for once says nothing for a while) It was too much. I was still losing teeth. >> Everyone always says how amazing I was. Nobody's ever said it was too much. Thank you.

advice_talk: Oh, I talk to everybody, that's not the problem. They'd pay me to stop. >> It's saying the real bit I can't do, and being told to doesn't make it less scary.
advice_rest: A break would be lovely, but I'd have to bring my head. And find out where the nearest hospital was. >> Being away from them is the least restful thing I can think of.
advice_relaxation: I've tried the breathing, but then I notice my breathing, and then I notice my heart, and we're off. >> I'm the only person who's rung 111 from a meditation. I felt such a failure.
advice_exercise: I know, it's meant to be really good for it. But it puts my pulse up, and that's the thing I'm scared of. >> I tell customers the same, and now I know why they look at me like that.
advice_sleep: No screens, no caffeine, I know, we've got a whole stand about it. I'm setting alarms to wake up on purpose, though. >> It's not that I can't sleep, I daren't.
advice_writing: I've done eleven pages this week, I don't think more paper's the answer. >> It just gives them somewhere to breed.
advice_limits: Everyone says just stop. I'd love to just stop. It's like telling someone to just not be sick. >> It makes me feel really weak, that I can't.
advice_social: I see about ninety people a day, I'm related to most of them. >> I'm not short of company. I'm just frightened in it.
advice_positivity: I do try. But thinking positive feels like leaving the front door open. >> And I've got a bit of a history with the word positive, so it makes me tense.
advice_big_change: Oh, no, I love my life, that's the whole problem. I don't want a different one. >> Now I'm worried you think it's that bad.
advice_doctor: Why, do you think I should? No, sorry. I've been nine times. She's asked me to come less. >> See, my heart's going now, just from you saying it.
