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
- text: Nobody at home. I wanted to get away from being the one who was different. Cantonese was the part I could take off. >> The face had to stay. So it was a poor bargain, and I'm sorry I made it.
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
