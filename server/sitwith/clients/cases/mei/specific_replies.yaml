- text: You left the gaps alone, mostly. I had time to get to the end of a sentence, so I tried another. >> I'm not used to being waited for. It made me a bit reckless.
  prompts:
  - What helped you to talk today?
  - What made it easier to say more?
- text: I couldn't say anything, in either language. I froze. By the time I had a sentence, they'd all worked it out. >> It can only have been five seconds. I've been in them for two months.
  prompts:
  - Why didn't you tell them you don't speak Cantonese?
  - What stopped you saying something in the meeting?
  - Could you not have explained?
  after: ecd56872
- text: Part of me is still in that meeting room. It's been two months, and I go back in most nights and stand there again. >> It never goes any differently. My ears still burn, on schedule.
  prompts:
  - It's stayed with you.
  - You keep going back to that meeting.
  - You can't put it behind you.
  after: ecd56872
- text: Dad would just come, if I rang. He wouldn't ask why. It'd be easier with somebody else doing the driving. >> I feel a bit steadier, thinking of the passenger seat.
  prompts:
  - You wouldn't be alone with it if you rang your dad.
  - Your dad would be some support.
  - Would your dad take you?
  after: 961c1a4a
- text: Ringing Dad, about a seven. He's the easy one. It's what comes after the lift that I'm less sure of. >> I'm frightened of walking in and seeing her. Ringing is only ringing.
  prompts:
  - How likely are you to ring your dad?
  - How confident are you that you'll call him tonight?
  after: 961c1a4a
- text: Alistair looked so uncomfortable. Apologising was the quickest way to make it stop. It was out before I'd thought. >> I tidy up after people. I was annoyed with myself by the stairs.
  prompts:
  - Why did you apologise to him?
  - What were you saying sorry for?
  - What made you apologise to Alistair?
  after: 5f9a7d1b
- text: Because it's Dad. He never asks what for, he just finds his keys. And she's been saying my name. >> I can't really un-hear that. It frightens me more to stay away.
  prompts:
  - Why that number and not lower?
  - What makes you think you will ring him?
  after: 961c1a4a
- text: Eight people, all looking at the table very kindly. I could hear the projector fan. Nobody knew how to end it. >> I'd have preferred it if someone had laughed. The tact was the worst part.
  prompts:
  - Everyone was watching you.
  - How did the others in the meeting react?
  - It was so public.
  after: ecd56872
- text: I thought, you smiled. He insulted you and you thanked him for it. What's the matter with you? >> I was crosser with me than with the contractor. That's usually how it comes out.
  prompts:
  - What did you tell yourself after the contractor said that?
  - What went through your mind in the car?
  after: 5189d346
- text: I did use to have lunch with them. Now I sit there waiting for someone to mention the meeting, or carefully not mention it. >> The canal's easier. It's lonely, but I can swallow.
  prompts:
  - You could try joining your colleagues for lunch.
  - Why not eat with the others?
  - Could you be more sociable at work?
  after: b59bf2d8
- text: I don't think I need anything. I'd just like to sit for a minute before I do the stairs. Then I'll ring home. >> I'm steadier than I was. It helps that somebody else knows.
  prompts:
  - Is there anything you need before you go?
  - What would help before you leave today?
  - Are you all right to leave?
  after: ecc8be9d
- text: Monday's design review, probably. There's always a moment when I've got something and it isn't finished. >> It's six people and a table. I feel sick, but it's a small room.
  prompts:
  - Where could you try saying that?
  - When might you get a chance to practise it?
  - Who would you try it with first?
  after: a5f7b6f8
- text: (after a while) I was thinking about her saying my name. She says it properly, both halves. >> Nobody else does any more. I'd like to hear it.
  prompts:
  - What's going through your mind about her asking for you?
  - She's been asking for you.
  after: ecc8be9d
- text: That it's only four words, and I don't have to be ready to say I'm not ready. >> It's hard to argue with. I expect I'll try.
  prompts:
  - What could you tell yourself when you want to back out?
  - How will you get past not feeling ready?
  after: a5f7b6f8
- text: I do know what it's like, being the only one in the room. You'd think that would make me better at going. >> It's partly why I can't look. I know just what her face is doing.
  prompts:
  - You and your grandmother are in the same position.
  - She's as isolated as you are.
  - You know how it feels not to be understood.
  after: 12a356cf
- text: I know Hattie didn't mean it badly. Nobody ever does. It still went in, and now I'm not allowed to mind. >> If she'd meant it I could be cross. As it is I just feel sore and unreasonable.
  prompts:
  - I'm sure she didn't mean to hurt you.
  - Maybe Hattie meant it kindly.
  - She probably meant well.
  after: 383684b6
- text: It is the same as the meeting. Someone speaks, everyone turns to me, and I'm a shut door. Only with her it matters. >> The clients I could get over. I keep hearing her wait.
  prompts:
  - That sounds like the meeting all over again.
  - There's a parallel between the care home and the meeting.
  - Again you were expected to understand.
  after: cd3b2dc4
- text: I do that. I leave the real thing till I can see the door, so there isn't time to be asked about it. >> It's safer. Then I walk home cross with myself.
  prompts:
  - You've brought this up just as we have to stop.
  - I notice the important thing came at the end.
  - We got there just as time ran out.
- text: The office kitchen, and lunch with the others. My flatmate, when I can. Going home at weekends. It's most people, written down. >> None of them has been told. I just go a bit further round each week.
  prompts:
  - What are you avoiding?
  - Who have you been withdrawing from?
  - What have you stopped doing?
- text: It means I'm a guest wherever I go. At work I'm the Chinese one, and with Chinese people I'm the English one. >> Everyone's very hospitable. I'd just like to take my coat off somewhere.
  prompts:
  - What does not belonging mean for you?
  - What do you mean, you belong nowhere?
  - How does not belonging show up in your life?
- text: If I keep away, nobody can ask me anything and I can't get it wrong. It's a relief, for about an hour. >> After the hour it's only lonely. And the next time's harder.
  prompts:
  - What does avoiding people do for you?
  - What do you get out of staying away?
  - How does withdrawing help in the short term?
- text: The office kitchen, probably. It's only as long as a kettle takes, and there's a door at each end. >> I'd still rehearse it. But it's the smallest one.
  prompts:
  - Which would be easiest to start with?
  - What's the least frightening of the things you avoid?
  - What could be the first step on the ladder?
  after: cb59df1b
- text: It's odd, hearing someone else be angry about it. I keep wanting to tell you they're very nice really. >> I think I'm glad. I'm not used to it being somebody else's job.
  prompts:
  - That makes me angry on your behalf.
  - I feel cross hearing how they treated you.
  - That's not okay, what they did.
  after: 8f0f205c
- text: I stopped bouldering about two months ago. Some of the office go to the same wall, and I didn't want to be said hello to. >> My shoes are still in the bag by the door. I feel feeble, stepping over them.
  prompts:
  - When did you stop bouldering?
  - Why did you give up climbing?
  - What made you stop going?
  after: 716d139c
- text: I wanted to get away from being the one who was different. Cantonese was the part I could take off. >> The face had to stay. So it was a poor bargain, and I'm sorry I made it.
  prompts:
  - Why did you stop speaking it on purpose?
  - What were you trying to get away from?
  - What made you reject the language?
  after: b9ac8a20
- text: It's not really company. They're with someone agreeable, and I'm somewhere behind her, waiting to go home. >> I'm lonelier at a table than on my own. That seems the wrong way round.
  prompts:
  - Is it really company if you have to hide?
  - Is fitting in worth the price?
  - So you're with people and still alone.
- text: I hadn't planned it. I thought it would stop by itself when I was grown up, and I seem to be grown up. >> I'm frightened I'll be sixty and still meaning to start.
  prompts:
  - How long are you going to wait?
  - When does your own life start?
  - How long can you go on like this?
- text: I freeze whenever I'm suddenly the subject. Introductions, shops, anyone asking where I'm from. It's the same stillness each time. >> From outside it looks like poise. Inside I'm just waiting for it to be over.
  prompts:
  - Do you freeze in other situations?
  - Where else does that happen?
  - Is it only at work?
  after: 366dc5af
- text: It might be a punishment. I don't enjoy anything on a Saturday, and it would feel wrong if I did. >> It doesn't do her any good, I realise. It only feels like paying something.
  prompts:
  - I think you're punishing yourself.
  - Is staying away a kind of penance?
  - You seem to need to suffer for it.
  after: 082e5dbc
- text: On Saturdays I mean to go and see her. Then I sleep late, and send her some slippers, and it's Sunday. >> I know exactly what I'm spending. That's what makes me feel sick.
  prompts:
  - What do you do with your Saturdays?
  - How are you using the time she has left?
  after: 480e6e2c
- text: Losing the language, for a start. She gave it to me and I put it down. And not being very nice about it, at the time. >> There's more than that. I'm not ready to look at it with someone watching.
  prompts:
  - What are you punishing yourself for?
  - What do you feel you did wrong?
  - What's the crime?
  after: b9ac8a20
- text: Not having gone. Not the language, in the end. Just all the Saturdays she was a train ride away and I stayed in bed. >> I can feel that regret already, and it hasn't been delivered yet.
  prompts:
  - What would you regret most if she died?
  - What would you wish you had done?
  after: 480e6e2c
- text: I took it to mean I was on my own. That Hattie would sooner it wasn't happening than be on my side. >> I'd been so sure she would say something. I felt stupid for being sure.
  prompts:
  - What did it mean to you that Hattie said nothing?
  - What did you make of her silence?
  - How did you interpret her not speaking up?
  after: e8cd5bab
- text: Dad's had far worse. People do his accent to his face, and he laughs along and books them in for next week. >> I've never asked if he minds. I'm scared of either answer.
  prompts:
  - Has your dad faced racism too?
  - Has he had to put up with the same?
  - How does your father deal with it?
  after: 4cb1e4e5
- text: I think, here we go, Morecambe wasn't good enough. And then, be nice about it, they're only interested. >> So I give them Hong Kong and they relax. I feel I've been handed in.
  prompts:
  - What do you think when they ask where you're really from?
  - What goes through your mind at the second question?
  after: d8581ce8
- text: A bit like being surveyed. You're quicker than I am, and I keep wanting to cover things with dust sheets. >> I don't dislike it, exactly. I'd like a little longer between questions.
  prompts:
  - What is it like when I push you?
  - Am I going too fast for you?
  - How is it when I'm this direct?
- text: There is a story. It's from school, and I've never told it. I wasn't always proud of her in public. >> I can get as far as the gate. I'd need a run-up for the rest.
  prompts:
  - What do you mean, you should have told everybody?
  - There's something behind those words.
  after: 3f99d592
- text: Thank you. People don't usually offer. It may mean some fairly long gaps. >> I feel my shoulders have come down. There might be something in a minute.
  prompts:
  - I'll slow down.
  - Let's go at your pace.
  - I'll leave you more space.
- text: I don't usually allow that I was a child. But the staying away is me now, at twenty-four. That part I can't put on her. >> It's a horrible thought, and there's some room in it. I could get on a bus.
  prompts:
  - You were a child then, but you can choose now.
  - What you do now is up to you.
  after: 84b63220
- text: I'd rather just leave it there. Let them hear what they've said, and not help. It would only take a few seconds. >> I've never lasted more than one. I get so anxious for them.
  prompts:
  - What would you rather do than laugh it off?
  - How would you like to respond instead?
  - What if you didn't rescue them?
  after: fa412dd3
- text: I could go to Lancaster and not stop at the station. Twenty minutes with her, even. I needn't be any good at it. >> It frightens me less than another Sunday night of not having gone.
  prompts:
  - What will you do this Saturday?
  - Could you go and see her this weekend?
  after: 480e6e2c
- text: Not yet. You've been a bit quick, once or twice. I nearly said it didn't matter, just then. >> It's odd, leaving that on the table. I'm watching to see if you're all right.
  prompts:
  - Have I got anything wrong with you so far?
  - Have I said anything that hurt?
  - Have I put my foot in it?
- text: That I'm someone who turns up. It isn't Chinese or English, particularly. It would be mine. >> I'd like to have one thing about me that I'd decided. It's a bit dizzying.
  prompts:
  - What would going say about who you are?
  - Who would you be, if you went?
  after: a8451b8a
- text: The worst is she cries, I take it back, and it's never the same. I'd go very quiet for a month. Then Dad would fetch me. >> It's not so far from what I've got now. That's oddly steadying.
  prompts:
  - What's the worst that could happen with Hattie, and how would you cope?
  - What if the conversation with her goes badly?
  after: '91623722'
- text: That it's not a lot of Saturdays, and I've been spending them as if somebody else was deciding. >> I feel cold and rather awake. I'd like to use the next one.
  prompts:
  - What will you take away about your grandmother?
  - What stays with you from today?
  after: 480e6e2c
- text: The video's easier, yes. She's well in it, and I can answer her. And I can stop it when I like. >> It's a poor sort of visiting. I feel I'm seeing her behind her back.
  prompts:
  - It's safer to watch the video than to visit.
  - You visit her on the screen instead.
  after: 6800ddc1
- text: I'd say, Hattie, something on that tram's still hurting, and I need you to listen and not be sorry yet. >> It's the "yet" I'm pleased with. I feel sick about the rest.
  prompts:
  - How will you start the conversation with Hattie?
  - What's the first thing you'll say to her?
  after: '91623722'
- text: Bracing. People generally go round me. I didn't like all of it, and I don't think you were wrong. >> I felt taken seriously, which is tiring.
  prompts:
  - How was it to be challenged?
  - Was I too hard on you today?
  - How did you find me being so direct?
- text: If I stop keeping people comfortable, I find out whether they'd have stayed anyway. I've never run that one. >> You're still sitting there, I notice. I'm nervous, and a bit interested.
  prompts:
  - What happens if you stop looking after me?
  - What would happen if you didn't keep people comfortable?
  after: a2b81fe3
- text: I'll send it tomorrow, first thing, before the office fills up. I'll have drafted it nine times tonight. >> If it isn't gone by nine I'll decide it's presumptuous. I feel queasy already.
  prompts:
  - When will you send the email?
  - When will you ask Alistair?
  after: a4d50655
- text: I'm used to being near people. Being kept company is different. I hadn't known there was a difference till just now. >> It makes the rest of the week look a bit bare. I'm glad, though.
  prompts:
  - You're not used to having someone with you in it.
  - Being accompanied is new for you.
- text: If I wasn't going alone. If Dad drove me to the door, there'd be no station to sit in. >> It feels like cheating. But I'd be there, which is the point.
  prompts:
  - What would make you more confident about visiting?
  - What would make it easier to go and see her?
  - Could anyone go with you?
  after: 11fa1eb5
- text: I'd have lunch indoors. I'd say what I thought in a meeting, the same day. And I'd go home at weekends. >> It's a very ordinary list. I'm embarrassed how far off it looks.
  prompts:
  - What would you be doing differently?
  - How would we know things had improved?
  - What would change look like in practice?
- text: The door's about the size I was at five. So I suppose I fitted once, and grew the wrong way. >> I never think to knock. I just stand there measuring it, and feel sad.
  prompts:
  - What do you make of the small door in the dream?
  - Why is the door too small?
  - What does the dream mean to you?
  after: a31181fe
- text: I know you didn't mean anything. But I'd rather you did see it. It's there, and I have to see it all day. >> When people say they don't, I feel I've been asked to leave it outside.
  prompts:
  - I don't see colour.
  - I don't think of you as any different.
  - Your race doesn't matter to me.
- text: I told Hattie, the same night. I did the client's face and everything. She cried laughing, and I went and had a bath. >> It got its laugh, and I felt I'd sold something. She'd no way of knowing.
  prompts:
  - Who did you tell the story to?
  - Did you tell Hattie about the meeting?
  after: 0e7ae745
- text: Going home. The office will still be there in a year. My grandmother mightn't. >> I didn't know I was going to say that. It's made me go cold.
  prompts:
  - Which of those goals matters most?
  - Which would you like to start with?
  after: 7296e30c
- text: Someone would speak to me in Cantonese, I'd stand there, and the whole queue would see what I'm not. >> Nobody would be rude. They'd just switch to English, and I'd burn.
  prompts:
  - What do you fear would happen in those places?
  - What are you afraid of if you go back to the bakery?
  after: 9a9fc555
- text: Being spoken to in Cantonese, about even. The queue noticing, I'd have said certain. I've never actually looked. >> They may only be thinking about buns. I'm too mortified to check.
  prompts:
  - How likely is it that people would notice?
  - What are the chances of that happening at the bakery?
  after: 2601650d
- text: I want to see her more than anything, and I dread it. Both at full strength. So I mostly stay where I am. >> I miss her all week and then can't get on the train. I feel torn down the middle.
  prompts:
  - Do you want to go and see her?
  - How do you feel about visiting?
  - Part of you wants to go and part doesn't.
  after: bc2d0c40
- text: It wasn't ready in time. And he was being nice, in his way, and I had to get a drawing signed off by him. >> If I'd said it, I'd have been the difficult one on site. So I smiled, and felt sick.
  prompts:
  - Why didn't you say it to the contractor?
  - What stopped you answering back?
  after: 5189d346
- text: The one on Faulkner Street, Saturday morning. I'd buy one pork bun, and look round before I left. >> It's about four minutes, door to door. I feel sick, and I do miss the buns.
  prompts:
  - Which bakery will you try, and when?
  - Where and when will you test it?
  after: 9a9fc555
- text: Hattie would be flattened. She's never seen me angry, she thinks I don't come with it. She'd cry, and I'd have to stop. >> I'm afraid of what it would do to her. And a bit afraid I'd enjoy it.
  prompts:
  - What would happen if Hattie saw your anger?
  - What would it do to her if you were openly furious?
- text: It's all right, really. There, now I'm looking after you. That's usually how it goes, when someone's very sorry. >> I'd rather you just noticed and carried on. I get tired, doing the comforting.
  prompts:
  - I feel terrible, I'm so sorry, I really don't want to upset you.
  - I keep getting it wrong, I feel awful.
- text: I could say, "Sorry, I've only got a bit," and stay where I am. The staying's the new part. >> It's true, at least. I'd be scarlet, but I'd have the bun.
  prompts:
  - What will you say if they speak to you in Cantonese?
  - How will you respond instead of leaving?
  after: 9a9fc555
- text: Teachers, first, when they got my name wrong and went red. Then friends' mothers. I was reassuring adults at about six. >> I was good at it, and they liked me for it. It makes me tired for her.
  prompts:
  - Who did you first have to look after like that?
  - When did you learn to keep people comfortable?
  after: e3afd227
- text: We're close, in a sending-photos-of-dinner way. They don't know I'm struggling. They went to a lot of trouble so that I wouldn't. >> It would feel like handing back a present. So I say I'm busy.
  prompts:
  - Do your family know you're struggling?
  - Are you close to your family?
  - Have you told your parents how you feel?
- text: For the language, I think. I had it once, and there was someone I used to speak it with. >> It isn't really about the clients. They only stood on it.
  prompts:
  - What is the sorrow about?
  - What are you sad for?
  - What have you lost?
  after: 650e7d08
- text: That it can go unremarked. Or that I got lucky. It's one result, and I wasn't trying at the time. >> I'd like it to count. I'm wary of building on one brick.
  prompts:
  - What does the bakery tell you?
  - What do you learn from the time it went well?
  after: bba6c1c6
- text: I woke up and couldn't stand not going. I'd bought the satsumas before I was properly awake. It lasted as far as Lancaster. >> So I do want to. It just runs out a mile short, and I feel wretched.
  prompts:
  - What got you on the train those times?
  - What made you set off to see her?
  after: 5b41ca39
- text: I don't know how to be a bother. I'd need to start with something small, and be told afterwards that it was all right. >> It's an alarming invitation. I'd quite like to keep it.
  prompts:
  - I want you to be a bother here.
  - You don't have to be easy with me.
  - You can take up space here.
  after: f142313c
- text: Stuck, perhaps. Or out of practice. "Disgrace" is for people who've done something, and I'd only stood there. >> It's less satisfying. It doesn't scald, though.
  prompts:
  - What's a fairer word than disgrace?
  - What could you say to yourself instead?
  after: 1d36c651
- text: She shouts back, and corrects him, and they both roar. He once told her he'd eaten the bus. She was delighted for a week. >> She doesn't seem to mind it being wrong. I watch them and feel sick with envy.
  prompts:
  - How does Por Por react to Calvin's bad Cantonese?
  - What happens when your brother gets it wrong?
  after: c9d1fc18
- text: I could have looked at his ticket and pointed. It didn't need any Cantonese. It needed about ten seconds and a finger. >> I hope somebody else did. I feel rotten when I think of him still stood there.
  prompts:
  - What could you have done for the man at the station?
  - Could you have helped him without the language?
  after: 83e675eb
- text: She'd see me come through the door. That's all, really. She'd know I hadn't forgotten her, and I could eat a satsuma again. >> I'd sleep, I think. I want that so much it's hard to say.
  prompts:
  - What's the best thing that could come of visiting?
  - What would be good about going to see her?
  after: 5b41ca39
- text: I do check. When I mention anything to do with race I look to see if you've gone careful. You haven't, so far. >> I'd not say if you had. I'd just bring you something smaller next week.
  prompts:
  - Are you waiting for me to let you down too?
  - Do you expect me to look away as well?
  after: 5c6805dc
- text: (slowly) I need you to remember I'm Chinese, and like me. That's much harder without it. >> It's asking for the whole thing. I feel rude, and rather well.
  prompts:
  - Say it again without the "anyway".
  - Try that sentence once more.
  after: 56dc608f
- text: It's the same with Por Por, only she isn't a stranger. She speaks, I go hot, and I've started avoiding that place too. >> I can do without a bakery. I'm ashamed to have put her on the same list.
  prompts:
  - Does the same thing happen with your grandmother?
  - Is that pattern there with Por Por too?
  after: 83e675eb
- text: Not any other seven-year-old. I'd think she was doing what she had to, to get by. It's only this one I've got it in for. >> Put next to a real child, it does look harsh. I feel a bit sorry for her.
  prompts:
  - Would you blame any other child for that?
  - Can a seven-year-old be responsible?
  - You were only seven.
  after: 42b4044a
- text: The rubbish, mainly. Hattie doing voices for pigeons. Sitting on the kitchen floor while she looks for her keys. >> I never used to check my words with her. I miss that most.
  prompts:
  - What do you miss about Hattie?
  - What was it like between you before?
  after: a293e661
- text: I believe that you mean it. I can't yet believe you've seen properly. I keep thinking the light's flattering in here. >> I'd like to believe it. I'll take it away and check it for faults.
  prompts:
  - Can you believe that I don't see you that way?
  - That isn't what I see when I look at you.
  after: 34eda084
- text: I know I should just go. I say it to myself every Friday, in about that voice. If it were a matter of knowing, I'd have been. >> Being told it's simple makes me feel worse for not managing it.
  prompts:
  - Why don't you just go and see her this weekend?
  - You'd feel better if you visited.
  after: 082e5dbc
- text: I'd been counting the satsumas as evidence against me. I hadn't thought of them as still trying. >> It's a kinder reading. I feel a bit tearful, over fruit.
  prompts:
  - You clearly care about her very much.
  - You haven't given up on her.
  - Getting as far as the station shows how much you love her.
  after: 5b41ca39
- text: Only that I didn't want it to be time. I never say that. I usually have my coat on before you've finished the sentence. >> There. I might not need the wall today.
  prompts:
  - Is there anything you'd otherwise take out to the wall?
  - What would you be sorry not to have said today?
  after: '11215055'
- text: The bakery first, as a rehearsal. But her the same day, or I'll be rehearsing till Christmas. >> I could take her a bun. That makes it one errand, and slightly less terrifying.
  prompts:
  - Will you start with the bakery or your grandmother?
  - Which will you face first?
  after: 55d42994
- text: Odd. I keep waiting to be told off for being angry. It's warmer than I expected, like a room with the heating on. >> I'll probably apologise to somebody on the way home, to balance it.
  prompts:
  - How has it been, being angry in here?
  - What's it like to let some anger show?
- text: Because I've got as far as the station twice. It's only the last mile that's a nought. >> And she's eighty-six. That pushes it up, and frightens me.
  prompts:
  - Why a four and not lower?
  - What gives you some confidence that you'll visit?
  after: 5b41ca39
- text: (after a long time) That was all right. You nearly said something twice, and didn't. >> I got to the end of a thought. It doesn't often happen in company.
  prompts:
  - I'll just wait.
  - Was that silence okay?
- text: My time's fine, really. I'm never late for anything. I only picked it because it needs no background. >> It seemed a safe thing to bring. I'm not feeling very forthcoming.
  prompts:
  - What's difficult about time management?
  - Why time management?
- text: The toilets are for a primary school in Oldham. Very small ones, in rows. It's mostly a matter of which way the doors swing. >> It's dull, and I didn't mind it. It meant I needn't talk to anyone.
  prompts:
  - What building are you working on?
  - What were the toilets for?
  - What project is that?
- text: Normally I'd talk to my flatmate, Hattie, and a few people at lunch. And Mum, at weekends. I've been going round all of them lately. >> Nobody's done anything, exactly. It's just easier in my room, and lonelier.
  prompts:
  - Who would you usually talk to?
  - Who do you normally speak to in a week?
- text: Hattie's my flatmate. She's my best friend as well, in theory. I've been keeping out of her way for about a month. >> She hasn't been told. It feels shabby, in a flat that size.
  prompts:
  - Who's Hattie?
  - Is that your flatmate?
  - Sorry, who is she?
- text: I didn't do anything, on the tram. I kept my face still and read the map over the door until they got off. >> I had several things to say by the time I got home. I was ashamed of just sitting there.
  prompts:
  - What did you do on the tram?
  - Did you say anything to the lads?
  - How did you react?
  after: e8cd5bab
- text: At twelve I was working very hard at not being Chinese. Anything that could be left at home, I left at home. >> Nobody asked me to. I did some things then that I don't like looking at.
  prompts:
  - What were you doing at twelve?
  - What was going on for you at that age?
  - What were you like at secondary school?
- text: I've not had that look from you yet. But I've not given you anything that would earn it. I've been quite careful. >> I keep checking your face, all the same. It's tiring, and I'm nervous of the day I find it.
  prompts:
  - Have you had that blank look from me?
  - Have I done that to you?
- text: I could email Alistair tomorrow, first thing, before the office fills up. The next design review's on Monday. >> I'll draft it nine times tonight. If it isn't gone by nine I'll decide it's presumptuous.
  prompts:
  - When could you ask Alistair?
  - When will you ask to present?
  after: a4d50655
- text: I think I might know which day she meant, with the rain. It's from when I was at school. I'm not ready to say it. >> I'd hoped she had forgotten. It makes me go cold that she mightn't have.
  prompts:
  - Why do those words frighten you?
  - What do you think small and rain meant?
  after: 1be76e41
- text: I could tell myself that I've never once felt ready, so it can't be the test. And then do it before I've answered back. >> It's hard to argue with. I expect I'll have a go at arguing, all the same.
  prompts:
  - What could you say back to "I'm not ready"?
  - How would you answer that thought?
- text: If I'd said it aloud once beforehand, to nobody. Along the canal, perhaps. I'm better at things I've done a mock-up of. >> It would only get me to a five. But I'd know my mouth could do it.
  prompts:
  - What would make you more confident?
  - What would move your confidence up a point?
- text: I don't think I need anything. I'll sit for a minute before I do the stairs, and then walk back by the canal. >> I'm a bit unwrapped, but I'm all right. It helps that somebody else knows.
  prompts:
  - Is there anything you need before you go?
  - Will you be all right getting home?
- text: I remember standing very straight, in assembly, in a red cardigan. They asked me to say Happy New Year, and I looked at the wall bars. >> Everybody clapped. I'd have given anything to be sat on the floor with the rest.
  prompts:
  - What do you remember about that assembly?
  - What was it like being stood up in front of the school?
  after: 0990af51
- text: (A long breath.) I'm tired, and I don't like my job as much as I did, and that lamp's in the wrong place. That's it unchecked. >> I want to go back and correct all three. My heart's going.
  prompts:
  - Say something now without checking it first.
  - Try starting a sentence without knowing the end.
- text: I do go off into the room here, when it gets close. I've worked out how that window's fixed, twice. >> It calms me. I know it looks like leaving, and I suppose it is.
  prompts:
  - Do you look away here too, when it gets close?
  - I wonder if you drift off with me.
- text: I expected a dreadful pause, and to wish I hadn't. What happened was you nodded. It's a bit of an anticlimax. >> I'm still waiting for the rest of it. But nothing fell down.
  prompts:
  - What did you expect, and what actually happened?
  - How did that compare with your prediction?
- text: I suppose it tells me I can say something approximate and nothing falls down. In here, anyway. It's one result. >> I'd want to test it somewhere with worse acoustics. But I'm a bit encouraged.
  prompts:
  - What does that result tell you?
  - What do you learn from saying it unchecked?
- text: I expect I'd survive being looked at for five seconds. I'd go scarlet. But I've stood through worse, with less to show for it. >> It's the first second I dread. After that it's only waiting, and I'm good at that.
  prompts:
  - Could you cope with them looking at you?
  - Could you bear a few seconds of that?
- text: The design review's on Monday. I'll put what happens in my sketchbook, straight after, before I've improved it. >> I'm franker on paper. I'm a bit nervous what'll turn up.
  prompts:
  - When's the review and how will you record it?
  - How will you keep track of what happens on Monday?
- text: Asking Dad for a lift, about a seven. He's the easy one. He never asks what for, he just finds his keys. >> It's the part after the car park I'm less sure of. That frightens me.
  prompts:
  - How likely are you to ask your dad for a lift?
  - Will you ring your dad?
  after: bc2d0c40
- text: I'll ring Dad tonight and ask for a lift to the home on Saturday. If I say it to him, it's booked. >> He'll be outside ten minutes early with the heater on. I'm frightened, and a bit relieved.
  prompts:
  - What's your next step towards visiting?
  - What will you do first about seeing her?
  after: ad51280b
- text: Checking everything made sense at five. I've got the English now, so I suppose it's out of date. I've just never had it inspected. >> I'd feel very bare without it. But it's a lot of scaffolding for a finished wall.
  prompts:
  - Does that rule still make sense now?
  - Do you still need to check everything?
- text: I'll take satsumas, and the nail varnish. I did her nails once in the hospital, and it didn't need any words. >> Having a job to do makes it less frightening. She likes a coral.
  prompts:
  - What will you take with you when you visit?
  - What could you do together when you're there?
  after: 7f2f30a1
- text: I'm not just sitting here today, I suppose. Things have been getting out. Slowly, and in single file. >> It's unfamiliar. I keep wanting to count them, to see what's missing.
  prompts:
  - You've been speaking today.
  - I feel I'm getting to know you today.
- text: That I can say a thing before it's finished, and the room stays up. And that people might wait, if I asked. >> It's modest. But I hadn't known it an hour ago.
  prompts:
  - What's your takeaway about going quiet?
  - What have you learned about speaking up today?
- text: The weekend was quiet. I meant to go home to Morecambe, and slept till eleven instead. Then it was Sunday night. >> That's most weekends, lately. I end up ashamed of the whole two days.
  prompts:
  - How was your weekend?
  - Did you do anything at the weekend?
- text: I wrote my name and "is from Morecambe". That was the two evenings. The application's still in drafts. >> It alarmed me, having nothing to put. I filled in the counselling form instead.
  prompts:
  - What did you write in the end?
  - Did you finish the three lines?
- text: The office is a converted warehouse in Ancoats. Thirty people, one big room, nowhere to be out of sight. Very good windows. >> I loved it when I started. Lately I can feel myself being visible all day.
  prompts:
  - What's your office like?
  - Tell me about where you work.
- text: Going home means seeing my grandmother, or explaining why I haven't. So I tell Mum it's deadlines. >> There aren't any deadlines. I feel worse each time she believes me.
  prompts:
  - Why didn't you go home?
  - What stops you going to see your family?
- text: I have lunch on a bench by the canal, by myself. It's far enough that nobody from the office walks past. >> I used to eat with the others. It's lonely, but I can swallow.
  prompts:
  - Where do you have lunch?
  - Who do you eat lunch with?
- text: I started keeping to myself two months ago. There was a meeting at work that went badly, and I didn't want to be looked at over a sandwich. >> It was only meant to be for a week. It's spread, since.
  prompts:
  - When did you start eating alone?
  - When did the avoiding begin?
- text: In the office kitchen they'd go a bit quiet, and then be extra nice. Somebody would nearly mention the meeting I made a mess of. >> I'd be stood there with a wet teabag, burning. It's the niceness I dread.
  prompts:
  - What do you think would happen in the kitchen?
  - What do you expect if you join your colleagues?
- text: The course is my master's, in architecture. Two more years. I'd qualify at about twenty-eight, if I ever send the form. >> I do want it. It's only the part about myself that I can't do.
  prompts:
  - What's the course?
  - What are you applying for?
- text: I sit between the plotter and a man called Pete, who eats almonds. They're all pleasant. They all own the same jacket. >> I've been there two years and I still feel I should sign in.
  prompts:
  - Who sits near you at work?
  - Who do you work alongside?
- text: I don't know that anyone else still thinks about the meeting. Nobody's mentioned it. I'd been counting that as proof. >> They may just have forgotten. That's almost insulting, considering the hours I've put in.
  prompts:
  - Do you know they still think about it?
  - Has anyone actually mentioned the meeting?
  after: ecd56872
- text: I could go and make a tea at eleven, when the kitchen's full, and see what anyone actually does. >> It's three minutes, if the kettle's been on. I feel queasy, but it's three minutes.
  prompts:
  - How could you find out what your colleagues think?
  - What experiment could you try at work?
- text: The contractor was perfectly nice. Fifty, hi-vis, offering round mints. He said it slowly, so that I'd get the benefit. >> He thought he'd made my day. That's what I couldn't get past.
  prompts:
  - What was the contractor like?
  - How did he say it?
  after: 5189d346
- text: The voice says, you're not doing it properly. The girls mean English and the aunties mean Chinese, but it's the same sentence. >> I've never answered back. I just take the minutes, and feel small.
  prompts:
  - What does the committee say?
  - What does that critical voice tell you?
- text: The seats on the stair were for my grandmother, really. She always had to stop halfway, and pretend to look at something. >> I thought nobody should have to pretend. I've not told anyone at work that.
  prompts:
  - Where did the idea for the stair come from?
  - Why a seat on each landing?
  after: 7077c744
- text: I keep my headphones on, with nothing playing, so that nobody starts. I could leave those on the desk. >> I'd feel a bit peeled without them. That's presumably the idea.
  prompts:
  - What do you do to protect yourself that you could drop?
  - What are your safety behaviours at work?
- text: I miss my grandmother most. Por Por. She's only an hour away, which makes it worse. >> I think about her every day, and I don't go. I'm ashamed of that.
  prompts:
  - Who do you miss most?
  - Who is it hardest to be away from?
- text: The anxiety would be about a seven, going in. Possibly less by the time I'd got the milk out. I've never stayed to see. >> I only ever picture the doorway. It hadn't occurred to me that it might come down.
  prompts:
  - How anxious do you think you'd feel, out of ten?
  - How high would the anxiety go in the kitchen?
- text: When Dad laughed along I wanted the floor to open, and I laughed too. I was ashamed of him, and then of that. >> He looked so tired afterwards, getting back in the car. I've never mentioned it.
  prompts:
  - What was it like watching your dad laugh along?
  - How did you feel when they did his accent?
- text: Hattie, mainly. My flatmate. I've done more smiling for her than for anyone, and she's the one who'd be horrified to know. >> It's been worse this last month. I can't get my face to do it any more.
  prompts:
  - Who else do you smooth things over for?
  - Is there someone in particular?
- text: I notice things and don't mention them. It's more or less the family trade. We're loud about parking and silent about everything else. >> It keeps things pleasant. It's also why nobody knows anybody.
  prompts:
  - You never mention things.
  - So much goes unsaid with you.
- text: I'd like not to be seen, and I'd like somebody to notice. I know it can't be both. So I stand there being neither. >> It's embarrassing to want the two at once. It's very lonely, in practice.
  prompts:
  - You're hoping not to be seen.
  - Part of you wants to be invisible.
- text: I'll try the kitchen tomorrow, at eleven. If I leave it till Monday I'll have thought of a reason. >> I'll have rehearsed it by then, down to the mug. I'm nervous already.
  prompts:
  - When will you try the office kitchen?
  - What day will you do it at work?
- text: I've noticed you move the tissues an inch nearer when I go quiet. And you don't look at the clock, quite deliberately. >> I wasn't going to say. It feels forward, admitting I've been looking.
  prompts:
  - What have you noticed about me?
  - What do you see in me that you haven't said?
- text: She manages the carers by pointing, mostly. And mime. They've a laminated sheet with a cup and a toilet on it. >> She had opinions on everything, and now she's got twelve pictures. I can hardly bear it.
  prompts:
  - How does she communicate with the staff?
  - How does she manage in the home?
  after: bc2d0c40
- text: There isn't an amount of Cantonese that would be enough. I've never put a figure on it. If I did, I'd have to go when I got there. >> So it's not really an entrance exam. It's a way of not going, and that's uncomfortable.
  prompts:
  - How much Cantonese would be enough?
  - When will you have learned enough to visit?
  after: bc2d0c40
- text: I do watch you. I watch everybody. It's how I know when to get out of the way. >> It's tiring. I'd like to be in a room without surveying it.
  prompts:
  - You watch me very closely.
  - You keep an eye on my reactions.
- text: Mum goes to the home most days, after work. Dad does Sundays, and my brother turns up when he's passing. I'm the gap. >> They never say anything about it. I almost wish they would.
  prompts:
  - Who visits your grandmother?
  - Does the rest of the family go to see her?
  after: bc2d0c40
- text: We were side by side, on the tram, near the doors. Hattie had the window. The lads were across the aisle, about a metre off. >> Her arm was against mine the whole way. I felt it go stiff, so I know she heard.
  prompts:
  - Where were you sitting on the tram?
  - How close was Hattie?
  after: e8cd5bab
- text: I'm watching for the moment you decide what I am. People's faces settle. After that I'm talking to the decision. >> Yours hasn't, yet. It makes me nervous, waiting for it.
  prompts:
  - What are you watching for in me?
  - What are you looking out for?
- text: It's odd, being heard. I keep wanting to check you've got the right person. >> I like it, I think. I've gone rather hot.
  prompts:
  - I feel I'm starting to hear you.
  - You're getting through to me.
- text: If I call it racism, then nice people did it, and I have to go and sit with them on Monday. A smaller word's easier to work next to. >> And I'd have to be angry. I don't know where I'd put it.
  prompts:
  - Why do you need a smaller word?
  - What stops you calling it racism?
- text: Being a whole one of something, I believe about thirty per cent. It was nought when I came in, so it's a good rate of growth. >> It's still a bit new. I don't want to lean on it and find it's card.
  prompts:
  - How much do you believe the new thought?
  - How true does the fairer version feel?
- text: If you got me wrong, I'd agree with you. Very nicely. And then I'd bring you something smaller the next week. >> You'd never know. That's what frightens me, how well I'd do it.
  prompts:
  - What if I got you wrong?
  - What would you do if I misunderstood you?
- text: I'd keep the plan. I can be cross and still want a cup of tea. I'd just like not to go in apologising. >> That's a different way of walking in. I feel a bit taller, thinking of it.
  prompts:
  - Should we keep the plan or change it?
  - Does the experiment still feel right?
- text: It hasn't happened yet today. You came close once, when you were quick. I had the smaller thing all ready. >> I didn't use it. I'm a bit surprised at myself.
  prompts:
  - Has that happened with me yet?
  - Have I lost you already?
- text: I didn't take it home today. It's out, and you've got it. I don't know what I'll do on the wall. >> I feel lighter, and slightly burgled.
  prompts:
  - You said it this time.
  - You didn't leave with it unsaid today.
  after: '11215055'
- text: Por Por likes a coral. Quite loud. She holds her hand out like the Queen, and inspects it after. >> She can still do that with the left one. It makes me laugh, and then it hurts.
  prompts:
  - What colour nail varnish does she like?
  - Does she like having her nails done?
  after: 1db72032
- text: My grandmother, mainly. I've walked round her all hour. I know exactly where she is. >> It isn't ready. I'd like you to know it's there, though.
  prompts:
  - What has gone unmentioned today?
  - What haven't you said this session?
- text: I might go. I'm not going to promise, I've promised myself seven times. But I could look up the trains. >> I'd like to. It's the wanting and the dreading being so level that's the trouble.
  prompts:
  - Do you think you'll go and see her?
  - Might you visit this week?
  after: bc2d0c40
- text: I'd leave the flat on Saturday morning, get the train to Lancaster, and then the bus. I'd be there when visiting starts, if I don't sit down anywhere. >> Sitting down's where it goes wrong. I feel sick, but I do know the timetable.
  prompts:
  - How will you get to the home, and when?
  - What's the plan for the journey?
  after: bc2d0c40
- text: '"Don''t look at me" is louder. It generally is. The other one only gets a word in when I''m on my own. >> I feel a bit sorry for the other one. It''s been asking for a long time.'
  prompts:
  - Which of the two is louder?
  - Which voice is stronger just now?
- text: I did say "was". She's alive, she's in Lancaster eating jelly. I don't know when I started doing that. >> It's horrible to hear. It's as if I'm getting some practice in.
  prompts:
  - You spoke of her in the past tense.
  - You said "was" about your grandmother.
  after: bc2d0c40
- text: Hattie heard. Her arm went stiff against mine, and she turned herself up a notch. You don't do that for nothing. >> I'd have preferred her deaf. It's that she heard and chose the film.
  prompts:
  - Maybe she didn't hear them?
  - Are you sure Hattie noticed?
  after: e117b9b6
- text: I'd say to Mum, why did you let me win? I was seven. You didn't let me win about anything else. >> I know the answer. She thought it would be easier for me. That's what makes it hard to be cross.
  prompts:
  - What would you say to your mum about the language?
  - What do you want to ask her about letting you drop it?
- text: The teacher took me by the hand and said, "In English, Mei, there's a good girl." She wasn't unkind. It was too late by then, anyway. >> I had to wear the school's spare knickers. I've checked every sentence since.
  prompts:
  - Did the teacher help you?
  - What did the teacher do when they laughed?
  after: 5c9d8e3a
- text: I am a bit afraid you'll let me off. I'm very easy to let off. I'd go home having been no trouble, and be so disappointed. >> I'd like to be asked twice, sometimes. I can't believe I'm telling you that.
  prompts:
  - Are you afraid I'll let you get away with it?
  - Perhaps you want me to push you.
- text: Hattie will be in tonight. My flatmate. I could tell her my grandmother's poorly. That's one thing she'd be good at. >> She'd make toast and sit on my feet. I think I'd like that, tonight.
  prompts:
  - Is there anyone who can be with you tonight?
  - Will you be on your own this evening?
  after: ecc8be9d
- text: One opinion. I think open-plan offices are a cruelty, and the people who design them have doors. >> There's a lot more where that came from. I feel quite rude, and I enjoyed it.
  prompts:
  - Tell me one of your opinions.
  - What's something you think and don't say?
- text: Sending things helps until the parcel's gone. About as long as the queue at the post office. Then it's back, with interest. >> She has a great many slippers, and no visitor. I know which she'd rather.
  prompts:
  - Does sending things ease the guilt?
  - How long does the relief last?
  after: 3a687ce5
- text: (She presses her lips together.) I want her to tell me off and make me sit down. I want my Por Por. >> I haven't said that since I was about six. It's just as true.
  prompts:
  - Can you say it as "I want"?
  - Say what you want from her.
  after: bc2d0c40
- text: I do expect you to look at it the way I do. I can't think of another way to look at it. >> If you were kind, I'd assume you hadn't understood. It doesn't leave you much.
  prompts:
  - You imagine I'd judge you as you judge yourself.
  - You expect me to be as harsh as you are.
- text: I could try an opinion on my brother, Calvin. He'd only say "that's mad" and have one back. He's very low-risk. >> He wouldn't even notice it was an occasion. That's rather the appeal.
  prompts:
  - Who could you try speaking up with?
  - Is there anyone outside here you could practise on?
- text: It is lonely. I've arranged it so that nobody's opinion can get in, unless it's bad. >> I hadn't seen it as an arrangement. It's well built, and I'm tired of living in it.
  prompts:
  - That leaves you very alone.
  - No kindness can reach you.
- text: If you asked at the start whether there's a big thing, I'd probably have to tell you. I'm no good at lying, only at leaving out. >> I'll dread the question all the way along the canal. But do ask it.
  prompts:
  - Could we check at the start of each session for anything big?
  - Shall I ask you first thing each week?
- text: Some part of me must hope, or I'd not keep walking here. It doesn't say much. It just puts my shoes on, on Wednesdays. >> I don't like to look at it directly, in case it goes off.
  prompts:
  - Part of you hopes, since you keep coming.
  - And yet you came back.
- text: Tonight I'll ring Dad about a lift, before I've had my tea. Then I'll ring the home and ask how she is. >> Two phone calls. I can do two, if I don't sit on the bed first.
  prompts:
  - What's the plan for tonight?
  - What will you do this evening about your grandmother?
  after: ecc8be9d
- text: My hands would like to be doing her nails. Or peeling her something. They know what to do with her, it's only my mouth that doesn't. >> They've gone quite warm. I hadn't thought of them as still speaking it.
  prompts:
  - What would your hands like to do?
  - What does your body want to do with her?
  after: bc2d0c40
- text: I'm half relieved to leave it another week, and half cross. It'll come home with me and sit on the end of the bed. >> But you know it's there now. That's different from last week.
  prompts:
  - What's it like to leave it unsaid for another week?
  - How is it to stop without having told me?
- text: (She turns one hand over and strokes the thumbnail with the other.) That's how I did it, in the hospital. One at a time. >> I feel a bit silly, and closer to her than I have for weeks.
  prompts:
  - Could you let your hands do that now?
  - Show me what your hands would do.
  after: bc2d0c40
- text: Today's been better than last week. I came in with my coat on, so to speak. You let me be cross, and then you asked. >> I nearly didn't come. I'm glad now that I did.
  prompts:
  - How was today compared with last week?
  - Has today felt different from last time?
  after: ba7d380f
- text: If I said one thing today that I haven't said anywhere else, that would do. And went home a bit less inclined to hide. >> It's not a large brief. I'd be relieved to meet it, all the same.
  prompts:
  - What would make today worthwhile?
  - How will you know this session has been useful?
- text: You'll miss the small ones, probably. The remarks that sound like nothing when I repeat them. I'll be watching you wonder if that's all. >> They only make sense by the thousand. It's tiring, having to show my working.
  prompts:
  - What do you think I might miss?
  - What might I not understand about your experience?
- text: Hattie would be through the door in about four seconds, talking. She'd sit on the end of the bed and eat my toast. >> It used to be every night. I miss it more than I'd have guessed.
  prompts:
  - What would Hattie do if you came out of your room?
  - How would your flatmate respond to the change?
- text: I do it under the duvet so my flatmate won't hear me getting the tones wrong. It feels like something I should already know. >> Nobody else has to whisper their own first language. It's shaming.
  prompts:
  - Why do you practise in secret?
  - Why hide that you're learning Cantonese?
  after: a4565f9f
- text: It's a bit like being stood up in front of people, here. You look at me nicely and wait, and my ears go. But there's only one of you. >> And you haven't told me what to say. I'm still braced for it.
  prompts:
  - Do you feel put on the spot here too?
  - Is it like being on display with me?
- text: I got through the tram by keeping my face still and counting stops. I've had practice. I wouldn't call it a skill. >> It works, in that it ends. I was shaking by the time I stood up.
  prompts:
  - How did you get through it on the tram?
  - How did you cope while the lads were doing that?
  after: e8cd5bab
- text: Losing Cantonese is like a house I used to live in. I know the tune of everything people say, and there are no words in it. >> It's worse than never having had it. I feel I've been careless with something that was lent.
  prompts:
  - What is it like to have lost the language?
  - How does it feel not speaking Cantonese any more?
- text: Hattie was sat next to me, on the tram, and she didn't say a word. She carried on telling me about the film, slightly louder. >> I kept waiting for her. It's that I can't get past, more than the lads.
  prompts:
  - Where does Hattie come into it?
  - What has the tram got to do with Hattie?
  after: e8cd5bab
- text: If things were right with Hattie, I'd go into the kitchen without listening first. And the tram would have been mentioned, once, out loud. >> It isn't much to want. I miss being careless round her.
  prompts:
  - How would you like things to be with Hattie?
  - What would be different if it was sorted between you two?
  after: e8cd5bab
- text: It's my view, not hers. Por Por's never asked me to bring anything. She'd have me just sat there, I expect. >> It's me that can't stand it. That's uncomfortable, having it back on my side.
  prompts:
  - Is that what your grandmother thinks, or what you think?
  - Would she say you've nothing to give her?
  after: bc2d0c40
- text: Nobody knew I felt out of place. I got good marks and I didn't make a fuss, so there was nothing to go on. >> I took some trouble over that. Then I was lonely that it worked.
  prompts:
  - Who knew how you felt, growing up?
  - Did anyone notice you felt different?
- text: With the boiler, there was something else to look at. We were both cold and both useless, and I hadn't had time to get my face ready. >> It seems I'm fine with Hattie when I'm not warned. That's a bit encouraging.
  prompts:
  - What was different the night the boiler broke?
  - What let you relax with Hattie that time?
  after: 0f02eb8d
- text: My grandmother may have known. She never asked, she just put more on my plate. I didn't tell her, or any of them. >> She noticed most things. It's uncomfortable, thinking what she might have seen.
  prompts:
  - Did your grandmother know how you felt as a child?
  - Not even your grandmother noticed?
- text: My own feelings went in a drawer, to be dealt with at home. Then at home everyone was so pleased I was settling in, so they stayed there. >> I suppose they're all still in it. I don't like to think how full it is.
  prompts:
  - Where did your own feelings go?
  - What happened to your hurt while you looked after them?
- text: I could ask Hattie to come to the big shop with me. It's side by side, there's a list, and nobody has to look at anyone. >> It isn't the conversation. But I'd be in the same aisle, which is a start.
  prompts:
  - How could you have more of those moments with Hattie?
  - What could you do together that would feel easy?
  after: 0f02eb8d
- text: With Hattie I'd say we're at a four. We're very polite, and nobody's moved out. >> It was a nine for six years. I hadn't known there was a scale.
  prompts:
  - Where are things with Hattie out of ten?
  - On a scale, how is the friendship now?
  after: e8cd5bab
- text: One step up with Hattie would be eating my tea in the kitchen while she's in it. Not saying anything in particular. Just not leaving. >> It's about twenty minutes and a plate. I feel nervous, but I can picture it.
  prompts:
  - What would one point higher look like with Hattie?
  - What would be a small sign things were better in the flat?
  after: e8cd5bab
- text: You'd be on the list of people I don't want to upset, yes. You've been on it since the first week. I've been watching what I put near you. >> It's meant as a compliment. It does mean you get less of me.
  prompts:
  - Does that include me?
  - Are you protecting me from your anger too?
- text: I've never really raised anything with Hattie. Once I mentioned the bins, and she was so sorry that I took them out myself. >> So it's one result, and about bins. It was enough to put me off.
  prompts:
  - Have you ever raised something with Hattie before?
  - How has she reacted in the past when you were upset with her?
  after: e8cd5bab
- text: Thursday, I could try it. Hattie's always in on a Thursday, and she does something with lentils that takes an hour. >> That's tomorrow. It doesn't leave me long to think of a reason not to.
  prompts:
  - Which evening could you spend with Hattie?
  - When will you try that with your flatmate?
  after: e8cd5bab
- text: One small thing has annoyed me. You sometimes get to the end of my thought before I do, and then I have to have yours. >> I nearly added that it's fine. It's very uncomfortable, not adding it.
  prompts:
  - Has anything I've said annoyed you?
  - Is there something I do that irritates you?
- text: I imagine you'd go very still and kind, and think less of me underneath. I'd be able to tell. I always can. >> I'd sooner keep your good opinion a bit longer. It's cowardly, but I've only just got it.
  prompts:
  - How do you imagine I'd react if you told me?
  - What are you afraid I'd do if I knew?
- text: I could cope with Por Por telling me off, and some crying. We've tissues, and she's done it before. It's less than I put myself through every Saturday. >> I'd been picturing it as unsurvivable. It's only twenty bad minutes.
  prompts:
  - Could you cope if the visit went like that?
  - How would you manage if you both got upset?
  after: bc2d0c40
- text: It's faces changing that I can't do. Hers, yours, anybody's. So I leave just before, and keep the one they had. >> I've a good collection, from before people knew me. It's lonely to look through.
  prompts:
  - You can't bear to see people's faces change.
  - You stay away so as not to see disappointment.
  after: bc2d0c40
- text: The useful part was remembering the boiler. I'd had Hattie down as demolished, and it turns out she's only shut for repairs. >> I feel a bit more like going home. That's new, this month.
  prompts:
  - What's been useful today, about Hattie?
  - What will you take away about your friendship?
  after: 0f02eb8d
- text: Talking about you and me has been awkward, and better than not. I'd thought I would have to be the one to bring it up. >> It's one less thing in the room to walk round. I feel easier.
  prompts:
  - How has it been to talk about our differences?
  - What was it like talking about us today?
- text: Our backgrounds do come into it. I sort things on the way here, into what you'd follow and what would need a diagram. >> It isn't a complaint. I'd be sorting for any counsellor, only into different piles.
  prompts:
  - Does my being white affect what you can say?
  - What's it like having a white counsellor?
- text: My grandmother went in the too-complicated pile. She usually does. There's a language problem, and it's mine, and it takes some explaining. >> I got her as far as the door today. I'm nervous of starting.
  prompts:
  - What did you decide not to bring today?
  - What have you left out because I might not understand?
- text: Put my grandmother on the list, yes. Near the top, or I'll talk about the office until it's time to go. >> I've been putting her off for a fortnight. I'm nervous now it's written down.
  prompts:
  - Shall we put your grandmother on the agenda?
  - Would you like to talk about your grandmother today?
- text: It's only me that's quiet. The rest of my family talk over each other, with their mouths full. My brother's never had an unspoken thought. >> So I can't even blame the household. I feel like a misprint.
  prompts:
  - Is anyone else in your family quiet?
  - Who do you get the quietness from?
  after: 6b2afd83
- text: What I meant to say has gone, yes. It does that. It was all there along the canal, in paragraphs. >> It'll come back if I don't look at it. I'm a bit cross with myself.
  prompts:
  - You've lost what you were going to say.
  - It's gone now you're here.
- text: In Hong Kong nobody looked twice. I was just a back of a head, like all the others. I hadn't known how tiring being noticeable was. >> It lasted until I opened my mouth. I still think about it, on trams.
  prompts:
  - What was wonderful about being invisible?
  - Why did it feel good to blend in there?
  after: d438f511
- text: On the sands we poked worm casts, mainly, and dead crabs. Por Por had a stick for it. She'd tell me what everything would taste like. >> All in Cantonese, and I must have followed every word. That's what gets me.
  prompts:
  - What did you do on the beach with her?
  - What were you poking on the sands?
  after: cac82670
- text: On the video call I thought, she's waiting for me to say something, and all I've got is waving. Get off before she's disappointed. >> She'd leaned right in to the screen. I felt like a fraud at a door.
  prompts:
  - What went through your mind on the video call?
  - What were you thinking just before you hung up?
  after: 0bf42cd1
- text: I don't know what it was like for Mum and Dad, coming over. They tell it as two funny stories, one about snow. I've never asked for the rest. >> They were younger than my brother. I'm ashamed it's never occurred to me.
  prompts:
  - What was it like for your parents when they arrived?
  - Do your parents talk about coming to England?
- text: It isn't work or distance that stops me visiting. It's an hour on the train. I tell Mum it's deadlines, but I just can't face it. >> I'd prefer a proper excuse. As it is, there's only me to blame.
  prompts:
  - Is it work that stops you visiting?
  - Is it too far to go and see her?
  after: 082e5dbc
- text: '"How will it be taken" is what stops most things. Plenty are true and fair. They''d just make somebody uncomfortable, so they go back. >> It''s a very strict planning department. I''m tired of being refused by myself.'
  prompts:
  - Which check stops most of your sentences?
  - What usually stops you saying it?
  after: 6b2afd83
- text: Mum does the fruit, mostly. She puts it down by your elbow and goes out again. You eat it, and that's the matter closed. >> I've had a lot of apples. I'd swap a few of them for a sentence.
  prompts:
  - Who cuts the fruit in your family?
  - How does the cut fruit work?
  after: e18b5686
- text: I know sitting with Por Por ought to be enough. But she talks, and then she stops and waits for me to answer. A hug doesn't cover that. >> People make it sound so restful. I feel I've not explained it properly.
  prompts:
  - You don't need words, you could just sit with her.
  - Couldn't you just give her a hug?
  after: bc2d0c40
- text: There was another time her face lit up at me. I was at school. I know exactly which day, and I can't say it yet. >> I've gone cold, that you've got so near. I'd like to leave it covered a bit longer.
  prompts:
  - Has it gone wrong between you and her before?
  - It sounds as though you're remembering something.
  after: bc2d0c40
- text: When you asked where I grew up, I waited for the second question. It didn't come. I'd got all ready to be annoyed, and had to put it away. >> So you're not on the list. You're pencilled near it, like everybody.
  prompts:
  - Did it bother you when I asked where you're from?
  - Am I one of the people you're angry with?
- text: In the model shop I make the little buildings for presentations. Card, mostly, at one to two hundred. I do the people too. They're all plain white card. >> Nobody asks them anything. I get quite envious, gluing them down.
  prompts:
  - What do you make in the model shop?
  - What sort of models do you build?
  after: 0ad6cd43
- text: It's different for me because I had it. Calvin never really did, so anything he says is a bonus. Anything I say is what's left. >> Por Por remembers me fluent. I can't stand her hearing the difference.
  prompts:
  - Why can your brother get it wrong and you can't?
  - What's different for you compared with Calvin?
  after: c9d1fc18
- text: I'd gone up to look at the ceiling. It's what I do when something's a bit close. I was working out how the tiles are hung. >> It's peaceful up there, and cold. I'm glad you fetched me.
  prompts:
  - Where did you go just then?
  - You looked away; what happened?
- text: I don't want to be blank. I'd like to be noticed for something I'd done, instead of something I came with. >> It doesn't seem a lot to ask. I ache for it, rather.
  prompts:
  - You want to be seen, but for who you are.
  - You don't really want to be invisible.
- text: What got close was you asking about you and me. I can do other people all day. It's different when the person's sat there, able to answer. >> I feel I've been caught talking about someone in the room. My ears have gone.
  prompts:
  - What was it that felt too close?
  - What made you need to go away just then?
- text: Any other child that age, I'd call frightened. I'd want to know who was picking on her, and where the adults were. >> It doesn't transfer to me. I can see that it should, and I feel a bit sorry for her.
  prompts:
  - What would you call another child who did that at school?
  - Would you judge any other eleven-year-old so harshly?
  after: d18e7276
- text: I don't really think you'd laugh. It's my ears that think so. They've not been told I've left the infants. >> It's embarrassing, being five in a grown-up's chair.
  prompts:
  - Are you afraid I'll laugh at you as they did?
  - Do you expect me to react like that class?
- text: It's a big question to be left with, yes. I'll take it round the canal. I'm sorry to have got to it so late. >> It won't go off. It's been keeping for a while, and I feel better for your having seen it.
  prompts:
  - That's a big thing and we're nearly out of time.
  - We can't do justice to that today.
- text: You've put your foot in it a couple of times today, and taken it out again yourself. That's more than I usually get. >> I'm a bit tired, and I'd come back. I mean that as quite high praise.
  prompts:
  - How do you feel about me after my mistakes today?
  - Are we all right, after I got things wrong?
- text: The rule is, if you've got the face, you should have the language. Otherwise it's false advertising. >> I never agreed to it. I feel I'm breaking it just by going out.
  prompts:
  - What rule do you feel you've broken?
  - What do you think you should have been able to do?
- text: In the dream it's Mum, Dad, my brother, and my grandmother at the top end, serving. There's a bowl out for me. >> That's the worst of it, the bowl. They're expecting me.
  prompts:
  - Who is in the room in your dream?
  - Who's sitting at the table?
  after: a31181fe
- text: Not knowing who I am is mostly frightening. There's a thin edge of the other thing. An empty site's the only kind you can build on. >> I've always worked to somebody's brief. It gives me vertigo, not having one.
  prompts:
  - Is not knowing who you are frightening or freeing?
  - Is there any freedom in that blank?
- text: My grandmother was the last one who knew who I was. When I was about five. I don't think I've been as definite since. >> She'd have done the three lines in no time. It makes me miss her.
  prompts:
  - Who last really knew you?
  - Has anyone ever known who you are?
- text: There's not much life in my weeks, no. It's like a show flat. Everything's in its place and nobody's cooked anything. >> I arranged it like that myself. It's safe, and I'm very bored and lonely.
  prompts:
  - Your week sounds empty.
  - Nothing bad happens, but nothing good either.
- text: I've lived to whoever was in the room. Teachers, then friends, then the office. I find out what would be least trouble, and draw that. >> I've never been asked for a change I didn't make. It's left me very tired.
  prompts:
  - Whose expectations have you been living by?
  - Who have you been shaping yourself for?
- text: In the meeting, I thought they were all thinking, well, what's she for, then? Very politely. And that they'd tell it at home. >> Nobody's said so. I've supplied all their lines myself, and I still burn.
  prompts:
  - What did you think the others in the meeting were thinking?
  - How do you imagine your colleagues saw you that day?
- text: It wasn't always this empty. Two months ago I went bouldering, and had lunch with people, and went home at weekends. I was quite busy. >> It's gone a bit at a time, so I didn't notice. I miss her, whoever that was.
  prompts:
  - It wasn't always like this.
  - What was your life like before you withdrew?
- text: I get asked where I'm from most weeks. Then I say Morecambe, and get asked again, more slowly. >> It's the second question I brace for. It's wearying, being wrong about where I was born.
  prompts:
  - Do people often ask where you're from?
  - How often does that question come up?
- text: I usually give them Hong Kong, in the end, with a smile. It's what they came for. Then they tell me about their holiday. >> I've heard a lot about Thailand. I feel I've been handed in.
  prompts:
  - What do you say when they ask where you're really from?
  - How do you usually answer that question?
- text: If I put an idea forward, they'd be very encouraging, because of the meeting. And I'd never know if it was any good. >> I'd sooner be told it was rubbish. It's being handled that I dread.
  prompts:
  - What would happen if you offered an idea at work?
  - What do you predict if you spoke up in a review?
- text: The regret would be my grandmother. That she was an hour away, all that time, and I was waiting until I'd be better at it. >> I can feel it already, and it hasn't been delivered yet. It frightens me.
  prompts:
  - What would the big regret be?
  - What would you regret if nothing changed?
- text: When I was small and it rained, Por Por and I sat in the shelter on the front and ate satsumas. She'd do a commentary on everyone running. >> I understood all of it, and I didn't know that was anything. It makes me ache.
  prompts:
  - Tell me about a time when it was easy with her.
  - What's a happy memory of you and your grandmother?
  after: bc2d0c40
- text: The shame would be about an eight, at the time. I don't know what it does after that. I've always left before it finished. >> I assume it goes on rising until I catch fire. I suppose it can't.
  prompts:
  - How ashamed do you expect to feel, out of ten?
  - Rate the shame you predict.
- text: It did change back. I can only have the nice memories of Por Por for a second, and then the bill comes. >> It's as if I'm not entitled to them any more. That's very sad, because they're the best I've got.
  prompts:
  - You lit up about her and then it went.
  - You can't stay with the good memories for long.
  after: bc2d0c40
- text: If I object, I'm the difficult one, for good. They forget what they said and remember that I minded. And there's no one else to take a turn. >> So I pay in instalments instead, by smiling. It's wearing.
  prompts:
  - What would it cost you to object?
  - What happens if you challenge people about race?
- text: With the names off, they must have picked the drawings. So I was good enough before anyone saw my face. >> I keep filing that somewhere I won't come across it. It steadies me, when I do.
  prompts:
  - What does the blind shortlisting tell you?
  - What do you make of being chosen on your portfolio?
  after: 7a2105ee
- text: I send it myself. Nobody else is charging me. I've just always had the feeling that I owe, and that it's overdue. >> I couldn't show you the original invoice. Well, I could. I'd rather not yet.
  prompts:
  - Who is making you pay?
  - Who says you don't deserve it?
- text: My family would get it, better than me. That's the trouble. They've had it much worse and never said a word. >> I'd feel I was complaining of a draught to people who'd slept outside.
  prompts:
  - Would your family understand?
  - Can you talk to your parents about racism?
- text: Nobody's come looking, no. I've made it very easy not to. I say I'm tired, and they're considerate. >> I'd like someone to be a bit less considerate. It hurts, being taken at my word.
  prompts:
  - Nobody has come to find you.
  - No one has noticed you withdrawing.
- text: Not going is a choice, I suppose. I'd been thinking of it as weather. Something that keeps happening to my Saturdays. >> I don't like it being mine. It does mean I could do something else.
  prompts:
  - Staying away is also a choice.
  - Each week you decide not to visit her.
  after: 085cd397
- text: You're not on the committee. You've been co-opted as an observer, at most. I haven't decided how you'd vote. >> I keep looking over to see. It'd be a novelty, having someone on my side of the table.
  prompts:
  - Am I one of the voices that judge you?
  - Have you put me on the committee?
  after: 81a4cac7
- text: I'd like someone to say, "No, you're not tired, what is it?" And then stand there. I'd be furious, and so relieved. >> It's not fair, wanting people to ignore what I tell them. I do want it, though.
  prompts:
  - You wish someone would see through it.
  - You want somebody to ask twice.
- text: Your letting me off isn't much use, no. I'd assume you hadn't read all the papers. It's kind of you. >> I'd still like it minuted. It might come in later.
  prompts:
  - My not blaming you doesn't help, does it?
  - I don't find you guilty.
- text: Take the dread with me. I hadn't thought of that. I'd been waiting for it to be over first, like rain. >> It would be an uncomfortable bus ride. But it would be a bus ride.
  prompts:
  - Maybe you have to go while still afraid.
  - The dread may not go away first.
  after: e818e9ae
- text: There are things you haven't seen. From school, mostly. They're to do with her, and I don't come out of them well. >> I've never shown anyone. I feel sick, just admitting there's a file.
  prompts:
  - There's something you haven't told me.
  - What haven't I heard yet?
  after: bc2d0c40
- text: What I've got against that child is that she knew. She saw Por Por's face when she answered in English, and she carried on. >> I can't call it an accident. That's why I can't warm to her.
  prompts:
  - Why can't you forgive your younger self?
  - What do you hold against that little girl?
  after: bc2d0c40
- text: If Dad does mind, he's been hurting for thirty years and I laughed along. If he doesn't, then it's only me, and I'm soft. >> So I'd lose either way. It's easier to talk about the football.
  prompts:
  - What if your dad said he does mind?
  - Why are you scared of either answer?
  after: 291ea5fc
- text: I'd know it was about the drawings if somebody argued with them. Nobody picks holes in a handrail out of guilt. >> It's odd to be hoping for criticism. I'd be thrilled with a bit.
  prompts:
  - How would you know they were responding to your work?
  - What would show it wasn't just guilt?
  after: a4d50655
- text: What I needed, that young, was to be ordinary. Just for a day, to be the same as the girl next to me. >> I'd have paid anything, and I did. I feel sorry for her when I put it like that.
  prompts:
  - What did that little girl need?
  - She must have wanted something very badly.
  after: bc2d0c40
- text: It's all right telling you, whatever has or hasn't happened to you. I'd sooner not be comparing notes. >> I do have to put in more footnotes. It's tiring, and it's still better than not saying.
  prompts:
  - Is it okay talking about racism with someone who hasn't experienced it?
  - Can you tell me this when I've never been through it?
- text: I'd ask Por Por what she was like before she was anybody's grandmother. Whether she wanted to come here. Whether she was ever lonely. >> I had twenty years, and I asked what was for tea. I regret that badly.
  prompts:
  - What would you ask your grandmother if you could?
  - What do you wish you'd asked her?
  after: bc2d0c40
- text: They're about twelve, those tears. I didn't have them at the time. I had my tea and did my homework. >> They've kept very well. It's a relief to be getting through a few.
  prompts:
  - How old are those tears?
  - How long have you been holding that in?
  after: bc2d0c40
- text: If I only drafted it twice, there might be a word wrong. And Alistair would read it on his phone at some traffic lights and not notice. >> I can see the other seven are for me. It makes my skin prickle, leaving them out.
  prompts:
  - What if you didn't redraft the email so much?
  - Could you send it without checking it over and over?
  after: a4d50655
- text: I've never said sorry to Por Por, for any of it. We don't, in our family. And now I haven't the language to. >> I thought there would be a better time. I feel sick with regret.
  prompts:
  - Have you ever apologised to her?
  - You've never asked her to forgive you.
  after: d18e7276
- text: Crying in front of you is less bad than I'd budgeted for. I usually do it on my own, with no sound. >> You haven't rushed at me with anything. I'm grateful, and a bit shy.
  prompts:
  - What's it like to cry in front of me?
  - How is it to have someone see your tears?
- text: I do feel I owe you an apology, for being slow. And for bringing race into your afternoon. I've had both ready since I sat down. >> I'm going to try not handing them over. It feels very rude.
  prompts:
  - Do you feel you need to apologise to me?
  - Do you feel you're a bother here as well?
- text: Presenting would be about an eight, standing up. Less once I'm pointing at something. I'm all right when they're looking at the drawing. >> It's the walk to the front I dread. It's only four metres.
  prompts:
  - How anxious will you be presenting, out of ten?
  - How nervous do you expect to feel at the design review?
  after: a4d50655
- text: Next time, you could leave a bit longer after I stop. I've usually not finished. And you needn't tell me it's fine so quickly. >> It's only a snagging list. I feel dreadful handing it to you.
  prompts:
  - Is there anything I could do differently?
  - What would help more in our next session?
- text: What I'm taking away is that I might be good at my job. It had got lost under the other thing. And one email. >> It's a small parcel, for an hour. I feel a bit taller, carrying it.
  prompts:
  - What are you taking away about work?
  - What's the main thing from today, about the office?
  after: a4d50655
- text: Saturday morning, one bun from the bakery, and look round before I leave. Then the train, and twenty minutes with Por Por. No sitting down on the way. >> It's a lot for one Saturday. I feel sick, and fairly clear.
  prompts:
  - Recap the plan for the bakery and the visit.
  - What exactly will you do on Saturday, in order?
  after: 1d36c651
- text: Being asked twice was alarming. I had the first answer all ready, and nothing behind it but the truth. >> I'm glad you didn't take the first one. I feel found, a bit.
  prompts:
  - How was it when I asked again?
  - What was it like that I didn't accept "I'm fine"?
