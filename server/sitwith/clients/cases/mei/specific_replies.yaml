- text: It helps when the gaps are left alone. If I've time to get to the end of a sentence, I'll try another. >> I'm not used to being waited for. It made me a bit reckless.
  prompts:
  - What helped you to talk today?
  - What made it easier to say more?
- text: I couldn't say anything, in either language. I froze. By the time I had a sentence, they'd all worked it out. >> It can only have been five seconds. I've been in them for two months.
  prompts:
  - Why didn't you tell them you don't speak Cantonese?
  - What stopped you saying something in the meeting?
  - Could you not have explained?
  after: ecd56872
- text: Part of me is still in that meeting room. It's been two months, and I go back in most nights and stand there again. >> The meeting never goes any differently when I replay it. My ears still burn, on schedule.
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
  after: 8ac38478
- text: I can ask because it's Dad. He never asks what for, he just finds his keys. And my grandmother's been saying my name. >> I can't really un-hear that. It frightens me more to stay away.
  prompts:
  - Why that number and not lower?
  - What makes you think you will ring him?
  after: 961c1a4a
- text: There were eight people, all looking at the table very kindly. I could hear the projector fan. Nobody knew how to end it. >> I'd have preferred it if someone had laughed. The tact was the worst part.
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
- text: I could try it at Monday's design review, probably. There's always a moment when I've got something and it isn't finished. >> It's six people and a table. I feel sick, but it's a small room.
  prompts:
  - Where could you try saying that?
  - When might you get a chance to practise it?
  - Who would you try it with first?
  after: a5f7b6f8
- text: (after a while) I was thinking about my grandmother saying my name. She says it properly, both halves. >> Nobody else does any more. I'd like to hear it.
  prompts:
  - What's going through your mind about her asking for you?
  - She's been asking for you.
  after: ecc8be9d
- text: I'm taking away that "Hang on, I'm thinking" is only four words, and I don't have to be ready to say I'm not ready. >> It's hard to argue with. I expect I'll try.
  prompts:
  - What could you tell yourself when you want to back out?
  - How will you get past not feeling ready?
  after: a5f7b6f8
- text: I do know what it's like, being the only one in the room. You'd think that would make me better at going. >> It's partly why I can't look at Por Por. I know just what her face is doing.
  prompts:
  - You and your grandmother are in the same position.
  - She's as isolated as you are.
  - You know how it feels not to be understood.
  after: 4602bbe0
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
- text: I avoid the office kitchen, and lunch with the others. My flatmate, when I can. Going home at weekends. It's most people, written down. >> None of them has been told. I just go a bit further round each week.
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
- text: The easiest place to start is the office kitchen, probably. It's only as long as a kettle takes, and there's a door at each end. >> I'd still rehearse it. But it's the smallest one.
  prompts:
  - Which would be easiest to start with?
  - What's the least frightening of the things you avoid?
  - What could be the first step on the ladder?
  after: 7f7b5cca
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
  after: 4162cdb0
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
- text: Staying away might be a punishment. I don't enjoy anything on a Saturday, and it would feel wrong if I did. >> It doesn't do her any good, I realise. It only feels like paying something.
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
- text: I feel guilty about losing the language, for a start. Por Por gave it to me and I put it down. And I wasn't very nice about it. >> There's more I feel guilty about than the language. I'm not ready to look at it with someone watching.
  prompts:
  - What are you punishing yourself for?
  - What do you feel you did wrong?
  - What's the crime?
  after: 4162cdb0
- text: What I'd regret is not having gone. Not the language, in the end. Just all the Saturdays Por Por was a train ride away and I stayed in bed. >> I can feel that regret already, and it hasn't been delivered yet.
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
  after: 3897fb87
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
- text: I'd like to be someone who turns up. It isn't Chinese or English, particularly. It would be mine. >> I'd like to have one thing about me that I'd decided. It's a bit dizzying.
  prompts:
  - What would going say about who you are?
  - Who would you be, if you went?
  after: a8451b8a
- text: The worst is she cries, I take it back, and it's never the same. I'd go very quiet for a month. Then Dad would fetch me. >> It's not so far from what I've got now. That's oddly steadying.
  prompts:
  - What's the worst that could happen with Hattie, and how would you cope?
  - What if the conversation with her goes badly?
  after: e2cb8747
- text: I'm taking away that it's not a lot of Saturdays, and I've been spending them as if somebody else was deciding. >> I feel cold and rather awake. I'd like to use the next one.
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
  after: e2cb8747
- text: Today's been bracing. People generally go round me. I didn't like all of it, and I don't think you were wrong. >> I felt taken seriously, which is tiring.
  prompts:
  - How was it to be challenged?
  - Was I too hard on you today?
  - How did you find me being so direct?
- text: If I stop keeping people comfortable, I find out whether they'd have stayed anyway. I've never run that one. >> You're still sitting there, I notice. I'm nervous, and a bit interested.
  prompts:
  - What happens if you stop looking after me?
  - What would happen if you didn't keep people comfortable?
  after: a2b81fe3
- text: I'll send the email tomorrow, first thing, before the office fills up. I'll have drafted it nine times tonight. >> If it isn't gone by nine I'll decide it's presumptuous. I feel queasy already.
  prompts:
  - When will you send the email?
  - When will you ask Alistair?
  after: a4d50655
- text: I'm used to being near people. Being kept company is different. I hadn't known there was a difference till just now. >> It makes the rest of the week look a bit bare. I'm glad, though.
  prompts:
  - You're not used to having someone with you in it.
  - Being accompanied is new for you.
- text: Visiting would be easier if I wasn't going alone. If Dad drove me to the door, there'd be no station to sit in. >> It feels like cheating. But I'd be there, which is the point.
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
- text: The door in the dream's about the size I was at five. So I suppose I fitted once, and grew the wrong way. >> I never think to knock. I just stand there measuring it, and feel sad.
  prompts:
  - What do you make of the small door in the dream?
  - Why is the door too small?
  - What does the dream mean to you?
  after: a31181fe
- text: I know you didn't mean anything. But I'd rather you did see that I'm Chinese. It's there, and I have to see it all day. >> When people say they don't, I feel I've been asked to leave it outside.
  prompts:
  - I don't see colour.
  - I don't think of you as any different.
  - Your race doesn't matter to me.
- text: I told Hattie, the same night. I did the client's face and everything. She cried laughing, and I went and had a bath. >> It got its laugh, and I felt I'd sold something. She'd no way of knowing.
  prompts:
  - Who did you tell the story to?
  - Did you tell Hattie about the meeting?
  after: 0e7ae745
- text: Going home matters most. The office will still be there in a year. My grandmother mightn't. >> I didn't know I was going to say that. It's made me go cold.
  prompts:
  - Which of those goals matters most?
  - Which would you like to start with?
  after: 7296e30c
- text: Someone would speak to me in Cantonese, I'd stand there, and the whole queue would see what I'm not. >> Nobody would be rude. They'd just switch to English, and I'd burn.
  prompts:
  - What do you fear would happen in those places?
  - What are you afraid of if you go back to the bakery?
  after: bf80b8f4
- text: The odds of being spoken to in Cantonese are about even. The queue noticing, I'd have said certain. I've never actually looked. >> They may only be thinking about buns. I'm too mortified to check.
  prompts:
  - How likely is it that people would notice?
  - What are the chances of that happening at the bakery?
  after: 2601650d
- text: I want to see Por Por more than anything, and I dread it. Both at full strength. So I mostly stay where I am. >> I miss her all week and then can't get on the train. I feel torn down the middle.
  prompts:
  - Do you want to go and see her?
  - How do you feel about visiting?
  - Part of you wants to go and part doesn't.
  after: bc2d0c40
- text: My answer to the contractor wasn't ready in time. And he was being nice, in his way, and I had to get a drawing signed off by him. >> If I'd said it, I'd have been the difficult one on site. So I smiled, and felt sick.
  prompts:
  - Why didn't you say it to the contractor?
  - What stopped you answering back?
  after: 5189d346
- text: I'd try the bakery on Faulkner Street, Saturday morning. I'd buy one pork bun, and look round before I left. >> It's about four minutes, door to door. I feel sick, and I do miss the buns.
  prompts:
  - Which bakery will you try, and when?
  - Where and when will you test it?
  after: bf80b8f4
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
  after: bf80b8f4
- text: I looked after teachers first, when they got my name wrong and went red. Then friends' mothers. I was reassuring adults at about six. >> I was good at it, and they liked me for it. It makes me tired for her.
  prompts:
  - Who did you first have to look after like that?
  - When did you learn to keep people comfortable?
  after: e3afd227
- text: My family and I are close, in a sending-photos-of-dinner way. They don't know I'm struggling. They went to a lot of trouble so that I wouldn't. >> It would feel like handing back a present. So I say I'm busy.
  prompts:
  - Do your family know you're struggling?
  - Are you close to your family?
  - Have you told your parents how you feel?
- text: I'm grieving for the language, I think. I had it once, and there was someone I used to speak it with. >> It isn't really about the clients. They only stood on it.
  prompts:
  - What is the sorrow about?
  - What are you sad for?
  - What have you lost?
  after: 650e7d08
- text: The bakery might show that my Cantonese can go unremarked. Or that I got lucky. It's one result, and I wasn't trying at the time. >> I'd like it to count. I'm wary of building on one brick.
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
- text: A fairer word might be stuck. Or out of practice. "Disgrace" is for people who've done something, and I'd only stood there. >> It's less satisfying. It doesn't scald, though.
  prompts:
  - What's a fairer word than disgrace?
  - What could you say to yourself instead?
  after: 1d36c651
- text: Por Por shouts back at Calvin, and corrects him, and they both roar. He once told her he'd eaten the bus. She was delighted for a week. >> She doesn't seem to mind it being wrong. I watch them and feel sick with envy.
  prompts:
  - How does Por Por react to Calvin's bad Cantonese?
  - What happens when your brother gets it wrong?
  after: c9d1fc18
- text: I could have looked at his ticket and pointed. It didn't need any Cantonese. It needed about ten seconds and a finger. >> I hope somebody else did. I feel rotten when I think of him still stood there.
  prompts:
  - What could you have done for the man at the station?
  - Could you have helped him without the language?
  after: 83e675eb
- text: If I went, Por Por would see me come through the door. That's all, really. She'd know I hadn't forgotten her, and I could eat a satsuma again. >> I'd sleep, I think. I want that so much it's hard to say.
  prompts:
  - What's the best thing that could come of visiting?
  - What would be good about going to see her?
  after: 5b41ca39
- text: I do check. When I mention anything to do with race I look to see if you've gone careful. You haven't, so far. >> I'd not say if you had. I'd just bring you something smaller next week.
  prompts:
  - Are you waiting for me to let you down too?
  - Do you expect me to look away as well?
  after: 5c6805dc
- text: (slowly) I need you to remember I'm Chinese, and like me. That's much harder to say without the "anyway". >> It's asking for the whole thing. I feel rude, and rather well.
  prompts:
  - Say it again without the "anyway".
  - Try that sentence once more.
  after: 56dc608f
- text: It's the same with Por Por, only she isn't a stranger. She speaks, I go hot, and I've started avoiding that place too. >> I can do without a bakery. I'm ashamed to have put her on the same list.
  prompts:
  - Does the same thing happen with your grandmother?
  - Is that pattern there with Por Por too?
  after: 83e675eb
- text: I wouldn't blame any other seven-year-old. I'd think she was doing what she had to, to get by. It's only this one I've got it in for. >> Put next to a real child, it does look harsh. I feel a bit sorry for her.
  prompts:
  - Would you blame any other child for that?
  - Can a seven-year-old be responsible?
  - You were only seven.
  after: 42b4044a
- text: With Hattie I miss the rubbish, mainly. Her doing voices for pigeons. Sitting on the kitchen floor while she looks for her keys. >> I never used to check my words with Hattie. I miss that most.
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
- text: The only thing left to say is that I didn't want it to be time. I usually have my coat on before you've finished the sentence. >> There. I might not need the wall today.
  prompts:
  - Is there anything you'd otherwise take out to the wall?
  - What would you be sorry not to have said today?
  after: '11215055'
- text: I'd do the bakery first, as a rehearsal. But Por Por the same day, or I'll be rehearsing till Christmas. >> I could take her a bun. That makes it one errand, and slightly less terrifying.
  prompts:
  - Will you start with the bakery or your grandmother?
  - Which will you face first?
  after: 55d42994
- text: It's odd, being angry out loud. I keep waiting to be told off. It's warmer than I expected, like a room with the heating on. >> I'll probably apologise to somebody on the way home, to balance it.
  prompts:
  - How has it been, being angry in here?
  - What's it like to let some anger show?
- text: I don't put it lower because I've got as far as the station twice. It's only the last mile that's a nought. >> And she's eighty-six. That pushes it up, and frightens me.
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
  after: fdc5d2cb
- text: I could tell myself that I've never once felt ready, so it can't be the test. And then do it before I've answered back. >> It's hard to argue with. I expect I'll have a go at arguing, all the same.
  prompts:
  - What could you say back to "I'm not ready"?
  - How would you answer that thought?
- text: I'd be more confident if I'd said it aloud once beforehand, to nobody. Along the canal, perhaps. I'm better at things I've done a mock-up of. >> It would only get me to a five. But I'd know my mouth could do it.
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
  after: d4a16b52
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
- text: I'm taking away that I can say a thing before it's finished, and the room stays up. And that people might wait, if I asked. >> It's modest. But I hadn't known it an hour ago.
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
- text: I smile most for Hattie, my flatmate. I've done more of it for her than for anyone, and she's the one who'd be horrified to know. >> It's been worse this last month. I can't get my face to do it any more.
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
- text: If you got me wrong, I'd agree with you. Very nicely. And then I'd bring you something smaller the next week. >> You'd never know I'd only been agreeing. That's what frightens me, how well I'd do it.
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
- text: What I've left out is my grandmother, mainly. I've walked round her all hour. I know exactly where she is. >> It isn't ready. I'd like you to know it's there, though.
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
- text: (She presses her lips together.) I want my grandmother to tell me off and make me sit down. I want my Por Por. >> I haven't said that since I was about six. It's just as true.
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
- text: I do my Cantonese under the duvet so my flatmate won't hear me getting the tones wrong. It feels like something I should already know. >> Nobody else has to whisper their own first language. It's shaming.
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
  after: a4a455e3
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
  after: 2349c29e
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
  after: 0f427aff
- text: You're not on the committee. You've been co-opted as an observer, at most. I haven't decided how you'd vote. >> I keep looking over to see. It'd be a novelty, having someone on my side of the table.
  prompts:
  - Am I one of the voices that judge you?
  - Have you put me on the committee?
  after: 40feff27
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
  after: 3306c855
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
- text: The first time I felt out of place was my first morning in the infants. Everyone stood up at once, and I didn't know what had been said. >> I stood up a second late. I've felt about a second late ever since.
  prompts:
  - What's the earliest time you remember feeling out of place?
  - When did you first feel you didn't belong?
  - How far back does that sense of being different go?
- text: It is lonely, speaking to nobody. I notice about four o'clock, when I say thank you to someone and my voice comes out rusty. >> I did choose it, so I don't feel I can complain. I'm lonely anyway.
  prompts:
  - Was it lonely, not speaking to anyone?
  - Do you get lonely?
  - It sounds like a lonely week.
- text: The nearest I get to belonging is the front at Morecambe, out of season. I know where all the benches are, and nobody's about to ask. >> It's a bit sad that it only works when the place is empty.
  prompts:
  - Where do you feel like you belong?
  - Is there anywhere you do fit in?
  - Where feels like home to you?
- text: I feel most like myself with Dad, in the car, after dark. And I used to with my grandmother, when I was small. >> It's a short list, and I'm not seeing either of them. That makes me feel very thin.
  prompts:
  - Who do you feel real with?
  - Is there anyone you can be yourself around?
  - Who knows the real you?
- text: Your not being Chinese makes some of it harder to tell. I keep checking whether I sound as if I'm accusing you. But you've said it first, which helps. >> I usually have to be the one who notices. My shoulders have come down a bit.
  prompts:
  - I'm aware that I'm white and we haven't talked about that. Does it make it harder to tell me?
  - I'm not British Chinese, and I wonder what it's like telling me this.
  - How is it talking about race with a white counsellor?
- text: Your knowing some of it first hand saves me a few footnotes. I'll also worry that you've handled yours better than I have. >> I'm relieved, and a bit shy. I'd still like to be asked, in case mine's different.
  prompts:
  - I'm from a minority background myself. How is that for you?
  - I'm not white either, and I wonder if that changes anything.
  - We may share some experiences of racism, but not all.
- text: In the meeting, a client from Hong Kong asked me something in Cantonese, and I couldn't answer. She said, "Ah, born here," and everyone looked at the table. >> It was three words, kindly meant. I can still feel them in my ears.
  prompts:
  - What was actually said in that meeting?
  - If you feel able, tell me what happened in the meeting.
  - Was that the meeting two months ago? What happened in it?
- text: To get away from the shame I leave the room, usually holding a piece of paper so it looks like an errand. Then I run the cold tap. >> It does go down, once there's a door shut. I feel feeble, hiding by a hand dryer.
  prompts:
  - What do you do to get away from the shame?
  - How do you escape when that feeling comes?
  - What do you do to make the embarrassment stop?
- text: The language is Cantonese. It's what my family speak, and it's all I spoke until I started school. I've hardly any of it now. >> I don't like saying so. People look at me as if I'd mislaid a child.
  prompts:
  - Sorry, do you mean your family's language?
  - What language did you lose?
  - Which language do your family speak?
- text: My ears burn whenever I'm expected to be Chinese on the spot. Someone speaks Cantonese to me, or asks me to order for the table. >> I can feel them showing, which makes them hotter. It's mortifying.
  prompts:
  - When do your ears burn like that?
  - Is that when you try to speak it?
  - When do you get those sensations in your body?
- text: I imagine my aunties think less of me, and most of the office. They're all very nice, and I hear a small sigh underneath it. >> I've never caught anyone sighing. I feel judged all the same.
  prompts:
  - Who else do you feel thinks less of you underneath?
  - Who do you imagine is judging you?
  - Are there other people you think look down on you?
- text: In the playground there was a rhyme, with actions for the eyes. I stood by the dinner lady a lot, and took an interest in the drainpipes. >> Some days I joined in with the rhyme. I feel hot, remembering that.
  prompts:
  - What happened in the playground when you were small?
  - What were the other children like with you?
  - Were you picked on as a child?
- text: I learned smoothing things over from Mum and Dad, with customers. Somebody would say something, and they'd be extra pleasant until it had gone by. >> Nobody told me to copy it. I feel sad at how young I had it perfect.
  prompts:
  - Is looking after the other person familiar from home?
  - Where did you learn to smooth things over?
  - Who did you have to keep comfortable growing up?
- text: My grandmother looked after me when I was little. If I was upset she'd wipe my whole face with a hot flannel, quite hard, and then feed me. >> I never had to say what was the matter. I miss that flannel.
  prompts:
  - Who looked after you when you were little?
  - Who did you go to when you were upset as a child?
  - Who comforted you, growing up?
- text: I looked after my brother a bit, and from about nine I did the family's phone calls. I had the best voice for the gas board. >> I was proud of being put on the phone. It makes me uneasy now, why it worked.
  prompts:
  - Did you have to look after anyone as a child?
  - Did you take care of your brother?
  - Were you the responsible one at home?
- text: I do blame myself, mostly. I go looking for whoever else was responsible, and they all turn out to have meant well. That leaves me. >> It's tidier, having it be my fault. It's also very heavy.
  prompts:
  - Do you blame yourself?
  - Do you feel it's your fault?
  - It sounds as though you hold yourself responsible for all of it.
- text: My grandmother's stroke is the only real illness we've had. Dad's got a driving instructor's back. If anyone's been depressed, they did it without saying. >> I'd be the first to go and see somebody. I feel rather conspicuous about that.
  prompts:
  - Is there any illness in the family?
  - Has anyone in your family had mental health problems?
  - How is your parents' health?
- text: I think the rule about not making a fuss came from primary school. The days I didn't mind things went much better than the days I did. >> I was a quick learner. I'm sorry that's what I learned.
  prompts:
  - Where did that rule come from?
  - Who taught you not to make people uncomfortable?
  - When did you learn you mustn't make a fuss?
- text: I believe the new version about thirty-five per cent. More while I'm sat here. I expect it'll lose a bit on the way home. >> It's more than I'd have guessed. I feel cautious, like walking on a new screed.
  prompts:
  - How much do you believe the new thought?
  - How true does that balanced view feel, 0 to 100?
  - What rating would you give the kinder way of seeing it?
- text: The feeling's down to about fifty-five now. Five and a half, out of ten. It's still there, but my ears have gone back to room temperature. >> I hadn't expected it to move at all. I'm a little suspicious, and relieved.
  prompts:
  - How strong is the shame now, after looking at it that way?
  - Re-rate the feeling for me, has it shifted?
  - With that balanced thought in mind, where is the feeling out of 100?
- text: In the meeting the shame was a hundred. Ten out of ten. I don't usually give full marks, but I couldn't feel my hands. >> It's still about seventy when I think of it, which is discouraging after two months.
  prompts:
  - How strong was the shame in the meeting, 0 to 100?
  - Out of ten, how bad was the humiliation in that meeting?
  - Rate how intense it was when the client spoke to you.
- text: My worry about trying it is that I'll do it so discreetly it won't count. And then I'll come back and tell you it went fine. >> I'd hate to be a disappointment. That's usually when I start tidying the results.
  prompts:
  - Do you have any worries about trying this?
  - How do you feel about the homework?
  - Is there anything about the task that concerns you?
- text: Next time I'd like to start with my family, before I've had a chance to get comfortable on the subject of the office. >> I'm nervous, having said so. It's as good as a booking.
  prompts:
  - What would you like to work on next time?
  - Where should we pick up next week?
  - Is there something you want to come back to next session?
- text: I'll come back. I'll think about cancelling on Tuesday night, and I won't be able to get the wording right, so I'll come. >> I do want to. I feel shy, admitting that it matters.
  prompts:
  - Do you think you'll come back?
  - Will I see you again after today?
  - I wonder if part of you wants to stay away next week.
- text: I'm afraid you think it's a lot of fuss over some remarks. That I've a job and a nice family, and you've people with real troubles waiting. >> I keep wanting to offer you the hour back. I feel a bit of a fraud.
  prompts:
  - What are you afraid I think of you?
  - Do you worry I'm judging you?
  - What do you fear is going through my mind?
- text: What I'll take away is that I said some of it to a person, and it took up less room than it does in my head. >> I feel tired, and slightly aired.
  prompts:
  - What will you take away from today?
  - What's stayed with you from this session?
  - What's one thing you'll remember from our conversation?
- text: The plan is to do the one small thing we said, before I feel ready, and put what really happened in my sketchbook the same day. >> It looks manageable from this chair. I'm nervous about how it'll look from outside.
  prompts:
  - Can you tell me what you've agreed to try?
  - Let's recap the plan in your own words.
  - So what are you going to do this week?
- text: Mum and Dad think I'm keeping away because of work. Mum's started sending photos of dinner with my chair in the corner of the shot. >> I don't think the chair's an accident. I feel guilty every time my phone goes.
  prompts:
  - What do your parents think about you keeping away?
  - Have your family noticed you've withdrawn?
  - Has your mum said anything about you not coming home?
- text: If I told Mum how I feel, she'd say, "Who said that to you?" and want names. Then she'd lie awake deciding it was her fault. >> I'd love the first part. It's the lying awake I can't do to her.
  prompts:
  - What would your mum say if she knew how you felt?
  - How would your mum react if you told her?
  - Could you tell your mum any of this?
- text: If I told Dad, he'd go quiet and adjust the mirror. Then he'd drive me the long way round by Heysham, and buy me chips. >> I might manage it, in the car. I'm scared of seeing his hands tighten.
  prompts:
  - What would your dad say if he knew?
  - Could you talk to your dad about this?
  - How would your father take it if you told him?
- text: I do miss my family. Mostly at teatime, when I know they're all shouting about where the big spoon's gone. >> I could be there in an hour and a half. It makes the missing feel self-inflicted.
  prompts:
  - Do you miss your family?
  - Do you miss your mum and dad?
  - It sounds like you miss home.
- text: I'm a little angry with my parents, perhaps. They were so sure I'd be all right here that I never liked to say when I wasn't. >> I feel disloyal already. They worked six days a week for that.
  prompts:
  - Are you angry with your parents?
  - Do you blame your mum and dad at all?
  - I wonder if you feel your parents let you down.
- text: I can't find much evidence that I did anything wrong. I stood there and was polite. The main exhibit is how hot I went. >> It's a thin case, said aloud. I still feel guilty as charged.
  prompts:
  - What's the evidence that you did anything wrong?
  - What did you actually do that was shameful?
  - What's the proof it was your fault?
- text: It started with a meeting at work, two months ago. My grandmother had been ill for three months by then, so I wasn't at my most solid. >> I'd been managing, I thought. It frightens me how little it took.
  prompts:
  - What was going on when this all started?
  - What set it off?
  - Did something happen two months ago?
- text: The last time was on site, on Tuesday. A contractor praised my English. I went hot, I smiled, I thanked him, and I was quiet until bedtime. >> It took him four seconds and me the rest of the day. I resent the exchange rate.
  prompts:
  - Talk me through the last time it happened, step by step.
  - Take me through a recent moment, from the beginning.
  - What happened first, and then what?
- text: The real thing is mostly about my grandmother, and how I've behaved. It needs a lot of background, and I don't come out of it well. >> That's as near as I can go for now. My throat's narrowed already.
  prompts:
  - What's the real thing you're afraid to say?
  - What is it that you're afraid would get that look?
  - What's the thing you keep not saying?
- text: The client did sound like Por Por. The same drop at the end of the sentence. I think for a second I was failing both of them. >> I hadn't put those two next to each other. No wonder it won't wear off.
  prompts:
  - I wonder if it was also Por Por you couldn't answer in that meeting.
  - Did the client speaking Cantonese remind you of your grandmother?
  - Is the meeting connected to your grandmother's stroke?
  after: bc2d0c40
- text: I do feel guilty about Por Por. She learned a whole language in a laundry, and I couldn't keep hold of one I'd been given. >> I know I was small. The guilt doesn't seem to have been told.
  prompts:
  - Do you feel guilty about Por Por?
  - I wonder if you feel you did something wrong to your grandmother.
  - As if the seven-year-old is to blame for losing the language.
  after: bc2d0c40
- text: I do feel a poor copy of a granddaughter. Por Por had one who chattered, and now this tall person comes in with her face and nods. >> I keep away so she can remember the first one. It makes me wretched.
  prompts:
  - I wonder if staying away from Por Por is about feeling a poor copy of a granddaughter.
  - Do you keep away because you feel you're not good enough for her?
  - Maybe you feel you're not the granddaughter she should have had.
  after: bc2d0c40
- text: I was angry with Por Por once, in the hospital, for about a second. I thought, just try, you know the word for water. >> I was appalled at myself. I think I only wanted her back.
  prompts:
  - Are you angry with Por Por at all?
  - Is any part of you cross with your grandmother for leaving you like this?
  - Do you ever blame her?
  after: bc2d0c40
- text: I think Por Por must be lonely, and very bored. She's a talker, and she has to save it all up until Mum comes after work. >> I know what it is to have a backlog. It hurts to think of her with one.
  prompts:
  - How do you think Por Por feels?
  - What's it like for your grandmother, not being understood?
  - Do you think she's lonely?
  after: bc2d0c40
- text: When I was seven a girl came for tea and heard me talking to my grandmother. On Monday she did it for the class. English felt safer after that. >> She thought it was a good impression. I remember feeling that I'd left a door open.
  prompts:
  - Did something happen around seven that made English feel safer?
  - Why did you switch to English?
  - What was going on when you stopped speaking Cantonese?
  after: 4162cdb0
- text: Underneath the calm I'm frantic, mostly. Rushing about shutting windows. And some of the time I'm very cross. >> It's tiring, having all that going on behind a face like a plate.
  prompts:
  - You're not calm. What are you, underneath?
  - If not calm, then what?
  - What's really going on behind the calm?
  after: 4f269710
- text: I'd taken nobody mentioning the meeting as proof it was too bad to mention. Like not asking after someone who's in prison. >> It would look just the same if they'd forgotten. That's unsettling.
  prompts:
  - Proof of what?
  - What did you think their silence proved?
  - What had you taken it to mean, nobody mentioning it?
  after: 17028f62
- text: I am angry with Hattie. She'll stop a stranger for dropping a crisp packet. I've seen her do it, so I know she's got the voice. >> I feel mean for keeping count. I'm still keeping it.
  prompts:
  - Are you angry with Hattie?
  - Do you blame Hattie for saying nothing?
  - I wonder if you're furious with your friend.
  after: e8cd5bab
- text: I think Hattie feels dreadful about the tram, somewhere. She bought me a plant the next day, and didn't say what it was for. >> I water it. I'm sore that I got a plant instead of a sentence.
  prompts:
  - How do you think Hattie feels about it?
  - Do you think Hattie feels bad about the tram?
  - What might it have been like for her?
  after: e8cd5bab
- text: I am angry with Alistair, in the evenings. By morning he's holding a door for me in his cycle clips, and I can't find it. >> It would be easier if he were horrible. I feel cheated of a villain.
  prompts:
  - Are you angry with Alistair?
  - Do you blame your boss for putting you in that position?
  - I wonder if you're furious with him.
  after: ecd56872
- text: If I told Alistair, he'd be stricken. There'd be a training day, with sandwiches, and everyone would know who it was for. >> I'd sooner be hurt than be a training day. It makes me feel trapped.
  prompts:
  - What would Alistair say if he knew how it affected you?
  - Could you tell your boss how the meeting felt?
  - How would he react if you raised it?
  after: ecd56872
- text: When I couldn't answer, Alistair kept smiling at me, and nodding, like someone waiting for a printer. Then he said, "Well," and moved to the site plan. >> I watched him realise. I felt I'd made him look silly, on top of everything.
  prompts:
  - What did Alistair do when you couldn't answer?
  - How did your boss react?
  - Did he step in at all?
  after: ecd56872
- text: Alistair never asked whether I speak Cantonese. He stopped at my desk the day before and said he'd love me to sit in. >> I've sat twenty feet from him for two years. It smarts that he didn't need to ask.
  prompts:
  - Had Alistair asked whether you speak Cantonese?
  - Did he check with you beforehand?
  - So he just assumed you could translate.
  after: ecd56872
- text: After the meeting I washed all the glasses, by hand, though there's a dishwasher. Then I went back to my desk and renumbered some doors. >> I was very busy until half five. I didn't dare be otherwise.
  prompts:
  - What did you do after the meeting?
  - How did you get through the rest of that day?
  - Where did you go when it finished?
  after: ecd56872
- text: I look like someone who'd have an answer in Cantonese. A sort of bridge. Then they stepped on me and I turned out to be a drawing of one. >> I felt I'd been caught out in a lie I'd never told.
  prompts:
  - What do you mean, not be what you looked like?
  - What did they expect you to be?
  - What do you think you look like to them?
  after: 27f76087
- text: The eight were the two clients, Alistair, an engineer, and four from our office. I see those four every day, by the plotter. >> I know where each of them was sitting. I can't look at them without the table coming too.
  prompts:
  - Who were the eight people?
  - Who else was in the room?
  - Were your colleagues watching too?
  after: 27f76087
- text: Furniture's allowed to be in a room without saying anything. There was a credenza in the corner, and I really envied it. >> I wanted to be overlooked so badly. It's a miserable thing to want, at work.
  prompts:
  - Why a piece of furniture?
  - What would being furniture have given you?
  - You wanted to disappear.
  after: 48b78a31
- text: '"Secret weapon" meant I was equipment. Something you keep in a cupboard and bring out for the right sort of client. >> It took me till I''d sat down to understand it. Then I felt very cold and obvious.'
  prompts:
  - What did "secret weapon" mean to you?
  - How did you take being called that?
  - A weapon is a thing, something to be used.
  after: 7077c744
- text: Nobody looked at my drawings. Alistair did the staircase himself, off a slide, in about a minute. The clients liked it. >> He said "we felt" about my landings. I was proud and robbed at the same time.
  prompts:
  - Did anyone look at your drawings?
  - Did you get to show your work?
  - Who presented the staircase in the end?
  after: 7077c744
- text: When Alistair called me that, I gave a little laugh and shook hands. I believe I may have done a small salute. >> I'd give a lot to have the salute back. I cringe every time.
  prompts:
  - Did you say anything when he introduced you like that?
  - How did you respond at the door?
  - Did you challenge him?
  after: 7077c744
- text: Alistair's apology was real, as far as it went. It was about nine seconds, in a corridor, with his helmet on. He was sorry he'd guessed wrong. >> I don't think he's sorry he guessed. That's the bit that still stings.
  prompts:
  - Did his apology help?
  - Did it feel like a real apology?
  - Was that enough for you?
  after: 8ac38478
- text: Nobody exactly asked about the website. The photographer kept saying, "Could we have you in this one as well?" and moving me to the front. >> I thought I must be photogenic. I feel daft about that now.
  prompts:
  - Did they ask before using your photo?
  - Did you agree to be on the website?
  - How did those pictures come about?
  after: 8f0f205c
- text: I could ask them to take the photos down. Then they'd ask why, with concerned faces, and I'd have to say it in an open-plan office. >> So I just don't look at the website. I feel spineless about it.
  prompts:
  - Could you ask them to take the photos down?
  - Have you said anything about the website?
  - Why not tell them you're uncomfortable with it?
  after: 8f0f205c
- text: I do feel used by the practice. I'm like the tree we put in the visuals, so the scheme looks greener than it is. >> I've put those trees in myself. It's a grubby feeling, knowing how it's done.
  prompts:
  - It sounds like tokenism.
  - Do you feel used by the firm?
  - As if you're there to make them look diverse.
  after: 8f0f205c
- text: When the anger turns on me it says, doormat. You stood there and smiled, so you can't have minded much. It keeps that up through tea. >> I never defend myself. I just feel smaller by bedtime.
  prompts:
  - What do you say to yourself when the anger turns on you?
  - What does it sound like once it's turned into you?
  - How do you attack yourself in the evening?
  after: 4b8167e8
- text: At home you could be angry about parking, or the remote. Nobody was ever angry about what people said to us. Mum just chopped things louder. >> I took it that kind of anger wasn't ours to have. I've felt furtive about it since.
  prompts:
  - Were you allowed to be angry as a child?
  - What happened to anger in your family?
  - Who did you see get angry, growing up?
  after: 4b8167e8
- text: I've been slightly angry with you, for being so reasonable. It's one more nice person I can't shout at. >> That was rude. My heart's going, and I'm trying not to take it back.
  prompts:
  - Are you ever angry with me?
  - Does any of that anger come in here?
  - I'm being nice too. Does that make it hard to be cross with me?
  after: 4b8167e8
- text: If I'd said it to the contractor's face, he'd have looked hurt and said he was only paying a compliment. Then I'd have spent ten minutes agreeing. >> I can't even win in my imagination. It's dispiriting.
  prompts:
  - What would have happened if you'd said it to his face?
  - What did you fear he'd do if you answered back?
  - Suppose you had said "so's yours" out loud?
  after: 5189d346
- text: Praising my English means I've come from somewhere, and done well considering. I was born up the M6. I've a stronger accent than he has. >> It makes me a new arrival again, every time. I'm tired of arriving.
  prompts:
  - What did his comment imply to you?
  - What was it about "excellent English" that hurt?
  - He assumed you were foreign.
  after: 5189d346
- text: With the contractor it was about sixty at the time. Six out of ten. It went up to eighty in the car, once I'd started on myself. >> So I added the last twenty personally. That's galling.
  prompts:
  - How strong was the feeling on Tuesday, out of 100?
  - Rate how bad it was when the contractor said that.
  - Out of ten, how much did it sting?
  after: 5189d346
- text: I was six, the first time they stood me up in assembly. It became annual. They kept a paper dragon in the PE cupboard for it. >> I used to get stomach ache from about mid-January. I dreaded it.
  prompts:
  - How old were you, in that assembly?
  - When was this?
  - What year were you in when they stood you up?
  after: 0990af51
- text: Mum was pleased about the assembly. She sent in prawn crackers for the whole class. So I told her it had been good. >> She'd gone to such trouble. I felt very alone, carrying the empty tub home.
  prompts:
  - Did you tell your parents about the assembly?
  - Did anyone at home know how it felt?
  - What did your mum make of it?
  after: 0990af51
- text: The meeting was that assembly again. A pleased grown-up, a row of faces, and me fetched out to be Chinese. I'd even dressed for it. >> I thought a degree would have got me out of it. I feel about six.
  prompts:
  - That sounds just like the meeting.
  - So Alistair stood you up in assembly again.
  - Do you see a link between that and what happened at work?
  after: 0990af51
- text: I was at the flat when Mum rang about the stroke. Por Por had dropped the rice cooker lid and not picked it up. I was there by midnight. >> I remember being annoyed, for a second, that Mum was ringing instead of texting. I feel awful about that.
  prompts:
  - Where were you when you heard about the stroke?
  - What happened on the day of her stroke?
  - How did you find out?
  after: bc2d0c40
- text: I realised her English had gone on the third day. Por Por woke and said a long thing to me, and I waited for the English bit on the end. >> There'd always been an English bit. I stood there smiling, and went cold all through.
  prompts:
  - When did you realise her English had gone?
  - What was it like the first time she spoke after the stroke?
  - How did you discover you couldn't talk to her?
  after: bc2d0c40
- text: What I've lost is the chat. Por Por used to ring to tell me what was on offer at Morrisons, and who'd missed an easy black. >> I used to do other things while she talked. I'd give a lot for one of those calls.
  prompts:
  - What is it you're grieving, if she's still here?
  - What have you lost?
  - What's gone, exactly?
  after: 724ab199
- text: Nobody else treats it as grief. Mum and Dad can still talk to Por Por, so for them she pulled through. Everyone says how lucky we were. >> We were lucky. I feel I'm the only one at the wrong occasion.
  prompts:
  - Are you allowed to grieve for someone who's alive?
  - Does anyone recognise it as a loss?
  - Does your family feel that grief too?
  after: 724ab199
- text: Being locked out is like seeing the lights on and hearing the telly. Por Por isn't keeping me out. She's on the other side, rattling the handle too. >> That's the part I can't stand, that she's trying.
  prompts:
  - What's it like being locked out?
  - Locked out sounds like a child on a doorstep.
  - Do you feel shut out by her?
  after: 183b07d4
- text: Watching the video is like seeing a relative who died young. She's got my eyebrows and her hands on her hips, and she doesn't check anybody's face. >> I'm very fond of her, and it hurts. I don't think she'd have much time for me.
  prompts:
  - What's it like watching that video?
  - What do you feel when you see yourself at four?
  - How is it seeing that little girl?
  after: 2d68e4fe
- text: The bossy little girl started school, and found it didn't go down well. I hear her sometimes, when somebody's drawn a stair wrong. >> She doesn't get as far as my mouth. I miss being that sure.
  prompts:
  - What happened to that bossy little girl?
  - Where did she go?
  - Is that confident child still in you somewhere?
  after: 2d68e4fe
- text: Being brought up by Por Por was mostly errands. The market, the sands, snooker with the curtains shut. I was consulted about everything. >> I thought I was her colleague. I've never been so important since.
  prompts:
  - What was it like being brought up by your grandmother?
  - What did you two do all day?
  - What do you remember of those years with her?
  after: 2d68e4fe
- text: I do wish my family had held out. They made me wear a vest until I was eleven, so they were capable of it. >> I know they thought they were helping. I still feel a bit dropped.
  prompts:
  - Do you wish they hadn't given in?
  - Should your parents have insisted?
  - Are you cross that they let you stop?
  after: 42b4044a
- text: When I stopped answering, Por Por started watching children's telly with me, and repeating things. She was nearly seventy, improving her English to keep up with me. >> I used to correct her. I feel sick about that.
  prompts:
  - How did Por Por react when you answered in English?
  - What did your grandmother do?
  - Did she mind you switching?
  after: 42b4044a
- text: I knew it was important because Por Por turned the snooker off. And she went slowly, and kept giving my wrist a shake, as if it might go in. >> She's never turned the snooker off for anyone. It frightens me, what it might have been.
  prompts:
  - How did you know it was important?
  - What made you think she was saying something that mattered?
  - What was her face like while she talked?
  after: cd3b2dc4
- text: I could get Mum to ask her. But Por Por waited until Mum had gone to move the car. I think it was meant just for me. >> So I can't have it without spoiling it. I feel completely stuck.
  prompts:
  - Could you ask your mum to find out what she said?
  - Have you tried asking her again with someone to translate?
  - Why not record her next time?
  after: cd3b2dc4
- text: Por Por looked at the blanket, and then at me. It was a very warm room. She let them tuck it in, and patted my hand. >> She knew I'd not got a word. I wish she'd been cross.
  prompts:
  - What did Por Por do when the blanket came?
  - How did your grandmother react?
  - Did she realise you hadn't understood?
  after: 2eb7f704
- text: It does feel like a lie. Por Por gave me ten minutes of something that mattered, and I turned it into a blanket. >> I know I was on the spot. I still feel I forged her signature.
  prompts:
  - Do you feel you lied?
  - Was it so wrong to guess?
  - You were put on the spot and did your best.
  after: 2eb7f704
- text: The blanket was my last visit. I said, "See you next week," in English, and I've not been through the door since. >> I keep seeing her sat there, too warm. I'm so ashamed.
  prompts:
  - Is that why you haven't been back?
  - Was that your last visit?
  - Have you seen her since the blanket?
  after: 2eb7f704
- text: At the station I get as far as the doors, and I can see the bus stop. Then my legs go heavy, and I think I'll just have a tea first. >> It's never a decision. I just find I've sat down, and I feel pathetic.
  prompts:
  - What stops you at the station?
  - What happens when you get to Lancaster?
  - Why can't you go the last bit?
  after: 5b41ca39
- text: Mum says she believes in the deadlines. Last week she said, "They work you very hard, for doors," and left a gap. >> I didn't fill it. I hate lying to her, and I'm getting good at it.
  prompts:
  - Does your mum believe it's deadlines?
  - What's it like lying to your mum?
  - Do you think she suspects?
  after: 5b41ca39
- text: I've not actually seen Por Por's face fall. I look down just before it would. So "no use" is my wording, I suppose. >> I've been very sure of something I've never watched. That unsettles me.
  prompts:
  - What makes you think she sees you as no use?
  - Has her face ever actually fallen?
  - Is that her thought or yours?
  after: e9f55fc1
- text: When I walk in, Por Por's whole face goes up, on the side that works. She bangs the arm of the chair and tells the room who I am. >> Nobody else is ever that pleased to see me. I can hardly stand it.
  prompts:
  - What does her face look like when it lights up?
  - How does she greet you?
  - What does she do when you walk in?
  after: e9f55fc1
- text: I've always assumed I should be some use, wherever I am. Just turning up and being looked at seems like arriving without a bottle. >> I don't think she's ever asked it of me. It makes me uneasy, having nothing to carry.
  prompts:
  - Do you have to be useful to be loved?
  - Why would you need to be of use to her?
  - Maybe she just wants you there.
  after: e9f55fc1
- text: Asking Mum would mean getting it second-hand, in a corridor. She'd be crying, and she'd shorten it. I'd never know what had been left off. >> It would be the one thing addressed to me, and already opened. That's unbearable.
  prompts:
  - What would it be like having to ask your mum?
  - Why is getting it second-hand so painful?
  - You want it to come straight from her.
  after: 480e6e2c
- text: I'd want Por Por to know I was paying attention, all those years, even when I acted as if I wasn't. There's a bit more, that I can't say yet. >> It's not a long speech. It frightens me that I haven't the words for even that.
  prompts:
  - Is there something you want to tell her while there's time?
  - What would you want your last words to be?
  - What do you need her to know?
  after: 480e6e2c
- text: I think I ought to be giving Por Por conversation. News, gossip, somebody to complain to. It's the one thing that place can't order in. >> And it's the one thing I've not got. I feel like an empty van.
  prompts:
  - What do you think you ought to be giving her?
  - What would count as having something to give?
  - What should a visitor bring?
  after: e1c65324
- text: Doing her nails, we both had somewhere to look. Por Por wasn't waiting for an answer, and I knew what came next, which was the next finger. >> I forgot to be ashamed for half an hour. It was such a rest.
  prompts:
  - What made that time different?
  - Why was it fine, doing her nails?
  - What helped, that day in the hospital?
  after: 1db72032
- text: The nails suggest Por Por can manage without my conversation. She dozed off during the second coat, with her hand still in mine. >> You don't do that with someone who's no use. It makes my throat hurt.
  prompts:
  - What does that tell you about what she needs?
  - How does that fit with having nothing to give?
  - So you can be close without language.
  after: 1db72032
- text: If Por Por talks and I don't follow, I could shrug, honestly, instead of nodding. And then carry on with her thumb. >> I've never let her see me not know. It scares me, and it would be less lonely.
  prompts:
  - What would you do if she starts talking and you don't understand?
  - How will you handle it if she asks you something?
  - What's the plan for the language bit?
  after: 11fa1eb5
- text: Twenty minutes is two coats and drying time. I can see the far end of it from the door, which I can't with a whole afternoon. >> It seems mean, after seven weeks. But I feel I could actually do it.
  prompts:
  - Why twenty minutes?
  - Does twenty minutes feel manageable?
  - Is that long enough?
  after: 11fa1eb5
- text: Por Por would tell me off for being thin, and late, and not wearing a proper coat. I'd know from the finger. It's the part of the language I've kept. >> I'd quite like it, really. It would mean I was still hers to tell off.
  prompts:
  - What would she tell you off for?
  - What's it like being told off by her?
  - How would you know it was a telling-off?
  after: 6d5e66c1
- text: Crying with Por Por mightn't be so bad. We'd at least be doing the same thing at the same time, and neither of us would need it translating. >> I've only ever seen her cry laughing. I'm frightened of the other kind.
  prompts:
  - Would crying together be so bad?
  - Have you ever cried with her?
  - That sounds like closeness rather than disaster.
  after: 6d5e66c1
- text: The lads did that sing-song thing, the one from the playground, with a bit of kung fu on the end. I'd rather not do it for you. >> It hasn't changed since I was five. I felt it in my stomach before I'd properly heard.
  prompts:
  - What noises do you mean?
  - What were they saying?
  - What did the lads actually do?
  after: e8cd5bab
- text: It was racist, what those lads did. You're the first person who's said so. I'd been filing it under a bad journey. >> My eyes have started stinging. I hadn't known I was waiting for someone to say it.
  prompts:
  - That's racist abuse. I'm so sorry.
  - That was racism, and it shouldn't have happened.
  - What they did to you was a hate incident.
  after: e8cd5bab
- text: I've hardly been on a tram since. I walk, and say it's for the exercise. When one goes past I look to see who's by the doors. >> Two children have rerouted my whole week. I resent that.
  prompts:
  - Have you been on the tram since?
  - Do you feel safe travelling now?
  - Has it changed how you get around?
  after: e8cd5bab
- text: I wanted Hattie to stop talking about the film. She needn't have fought anyone. If she'd looked at me and said, "Shall we move?" I'd have had company. >> It's such a small thing to have wanted. That's why it hurts that I didn't get it.
  prompts:
  - What did you want Hattie to do?
  - What did you need from her in that moment?
  - What would have helped on the tram?
  after: e117b9b6
- text: I think Hattie was trying to drown them out for me. Like putting the radio on for a dog on Bonfire Night. >> She may have been frightened as well. I can see that, and I still felt left.
  prompts:
  - Why do you think she kept talking?
  - What was going on for Hattie?
  - Might she have been scared too?
  after: e117b9b6
- text: I felt deserted because we were on different trams. Hattie was on one where nothing was happening, and I had to keep her company on it. >> I'd have been less lonely by myself. That's a horrible thing to know about a friend.
  prompts:
  - Deserted, with her right beside you.
  - How can you feel deserted sitting next to someone?
  - What made it so lonely?
  after: 1de658ea
- text: Behind the "mm" I was saying, Hattie, please, you can hear them. I kept it up so she wouldn't be embarrassed. >> I was looking after her, even then. It makes me want to kick something.
  prompts:
  - What did you want to say instead of "mm"?
  - What was behind the "mm"?
  - Why did you go along with it?
  after: 1de658ea
- text: If Hattie forgets I'm Chinese, she forgets Mum and Dad, and my grandmother, and what had happened ten minutes before. It's quite a lot to mislay. >> I wonder who she thinks she lives with. It makes me feel see-through.
  prompts:
  - What would you like her to remember?
  - What gets forgotten when she forgets you're Chinese?
  - What's left out if she doesn't see that?
  after: 383684b6
- text: Hattie's present was that I count as normal. She was telling me I'd passed. She looked so hopeful, handing it over. >> I've wanted to pass all my life. It felt horrible, getting the certificate.
  prompts:
  - What do you mean, she meant it as a present?
  - Why would she think that was a compliment?
  - What was she trying to give you?
  after: 383684b6
- text: My notes say things like "Bins done" and "Milk is communal". I add one kiss, after some thought, so it won't look like anything. >> I spend ten minutes on them. It's a sad use of a friendship.
  prompts:
  - What do you write in your notes?
  - What do you say back on the fridge?
  - Are your notes friendly?
  after: a293e661
- text: I do want Hattie to notice. I shut my door just loudly enough. Then she asks if I'm all right, and I say I'm tired. >> I'm setting her a test and hiding the paper. I don't like myself for it.
  prompts:
  - Do you want her to notice something's wrong?
  - Is part of you hoping she'll ask?
  - I wonder if the silence is a message to her.
  after: a293e661
- text: If I let Hattie cry and didn't make the tea, I'd have to just sit there, having caused it. I don't know what I'd do with my hands. >> She might get to the end by herself, I suppose. It feels brutal even to picture.
  prompts:
  - What if you let her cry and didn't make the tea?
  - Do you have to look after her feelings?
  - Could you let her be upset without taking it back?
  after: d4dfa980
- text: If I told Hattie it was nothing, it would be nothing, officially, for good. At least at the moment I've still got it. >> It's a sore thing to be keeping. But it's mine, and I'm scared of signing it away.
  prompts:
  - Why couldn't you stand saying it was nothing?
  - What would it cost you to take it back?
  - What's so unbearable about that ending?
  after: d4dfa980
- text: I'm drafting now, yes. That last one took three goes. There was a version with a joke in, and one that apologised. >> You got the plain one. I feel rather exposed without the trimmings.
  prompts:
  - Are you drafting now?
  - Is that happening here with me?
  - How many drafts did that sentence take?
  after: 6b2afd83
- text: You wait longer than most. There's sometimes a moment when I breathe in, and you think I've finished, and that's when it was coming. >> I feel awkward, giving notes. But I'd like to be waited for that extra bit.
  prompts:
  - Do I move on too quickly?
  - Am I leaving you enough time?
  - Would it help if I waited longer?
  after: 6b2afd83
- text: You've not missed anything large. Once or twice you've nodded slightly before I got to the bad part, so I left it off. >> I wouldn't normally mention it. I'm nervous, watching how you take it.
  prompts:
  - Have I missed something already?
  - What have I got wrong so far?
  - Is there anything I've not understood today?
  after: 95f45e29
- text: I'll try to tell you when you miss something. It may be a week late, and phrased as if it was my fault. >> It's odd being invited. I feel wary, and rather pleased.
  prompts:
  - Will you tell me when I miss things?
  - Please say if I get it wrong.
  - Could you let me know when I misunderstand?
  after: 95f45e29
- text: May was meant to be someone whose nan lived in Heysham and did a roast. I thought if I wrote her often enough she might take. >> She never fooled anyone who could see me. I feel sorry for the effort.
  prompts:
  - What did you hope the new spelling would do?
  - Who was May?
  - What was May like, compared with Mei?
  after: d18e7276
- text: Only Por Por uses Mei-Yan now. I'd stay with Mei in here, for the time being. I don't feel I've the right to the other half yet. >> It was nice hearing you say it, though. It's made my eyes prick.
  prompts:
  - Would you like me to call you Mei-Yan?
  - Which name feels like yours now?
  - Does anyone use your full name?
  after: d18e7276
- text: I cut off anything that showed. I stopped having friends round, and I left a little jade pendant in a drawer, and said I'd lost it. >> I was very thorough. It's frightening how little I thought I'd need.
  prompts:
  - What else did you cut off?
  - It sounds like you cut off more than a name.
  - What other parts of yourself did you hide?
  after: d18e7276
- text: I never told Por Por about the lunches. She did once ask why I ate three teas, and looked at me for quite a long time. >> Then she filled the flask again next morning. I can't bear to think she knew.
  prompts:
  - Did she ever find out?
  - Do you think Por Por knew?
  - Have you told her about the lunches?
  after: ae42bd1d
- text: I ate nothing, mostly, or a bag of crisps if I'd found some change. I told the other girls I wasn't a lunch person. >> I used to go dizzy in double maths. It felt like the going rate.
  prompts:
  - What did you eat instead?
  - Did you go hungry all day?
  - So you had no lunch at all?
  after: ae42bd1d
- text: I can see that girl at the drain was frightened. I'd like to tell her to eat it there, at least, behind the wall, while it's hot. >> She'd only say someone might come. I feel sorry for her and I could shake her.
  prompts:
  - You were a child trying to survive school.
  - Can you forgive that girl for the lunches?
  - What would you say to her at the drain?
  after: ae42bd1d
- text: Our room smelled of Tiger Balm, and Por Por snored. If I had a bad dream she'd reach across the gap and hold my foot, without waking. >> I've never slept as well since. I miss being in reach of someone.
  prompts:
  - What was it like sharing a room with her?
  - What do you remember about those nights?
  - Tell me about that bedroom.
  after: 59db5fd4
- text: When I was nine we moved house, and I asked for my own room. I put a sign on the door, in English. Por Por always knocked after that. >> I'd wanted her to. I lay there feeling I'd won something horrible.
  prompts:
  - What changed when you were nine?
  - Why did you stop sharing?
  - How was it getting your own room?
  after: 59db5fd4
- text: I'd decided to say that I'm not really all right, and then something about work, and then something about home. It had headings. >> I've only managed the part where I say I'm all right. That's annoying.
  prompts:
  - What had you decided to say?
  - What was on the list since Monday?
  - Where did you get to, with all that deciding?
  after: a649184c
- text: I prepare so I won't waste your time. If I came with nothing ready, you'd be sat looking at me while I rummaged. >> It does make Tuesdays rather tense. I feel I'm handing in coursework.
  prompts:
  - That's a lot of preparation. What's it for?
  - Do you feel you have to get it right for me?
  - You don't have to prepare for coming here.
  after: a649184c
- text: I spoke to a contractor, a man about the plotter, and the woman in the Co-op. She asked if I wanted a bag. >> I was quite sorry when that one ended. It's a bit bleak, counting them.
  prompts:
  - Who did you speak to?
  - Almost nobody. Who was the exception?
  - Did you have any conversations at all?
  after: 188354e0
- text: I apologise to English people for being a surprise, and to Chinese people for being a let-down. It's mostly done with my shoulders. >> Nobody's asked for it. I feel I'm permanently in somebody's seat.
  prompts:
  - What do you feel you have to apologise for?
  - An apology for what, exactly?
  - What is it you are that needs a sorry?
  after: d0dc7fa8
- text: I think the apologising started with the register. The teacher would slow down before my name, and I'd put my hand up early to save her. >> I was five, and already sorry for the inconvenience. That makes me sad.
  prompts:
  - When did you start feeling you owed an apology?
  - Have you always felt that way?
  - Who first made you feel you should be sorry?
  after: d0dc7fa8
- text: On the first visits I went with Mum, and stood behind her, holding the coats. I rearranged Por Por's locker a good deal. >> I could pass for helpful, in a crowd. I dreaded Mum leaving the room.
  prompts:
  - What were those first visits like?
  - How was it when you did go?
  - What did you do when you visited her?
  after: 082e5dbc
- text: I would like my Cantonese back. But learning it from a book feels like buying my own furniture at an auction, with people watching. >> I start, and I go hot, and I stop. It's very disheartening.
  prompts:
  - Do you want to learn Cantonese again?
  - Have you thought about taking lessons?
  - Could you get the language back?
  after: 4162cdb0
- text: The other fifteen per cent is mostly my family. They keep behaving as if I'm perfectly all right, and they have met me. >> I put it down to bias. It's a small comfort, all the same.
  prompts:
  - What makes up the other fifteen per cent?
  - Why not a hundred?
  - What does the part that doesn't believe it say?
  after: e1e6bead
- text: I believe it most at night, when it's about ninety-five. When I'm drawing it can drop to sixty without my noticing. >> I'd thought of it as a fixed dimension. It's odd to find it moves with the light.
  prompts:
  - Does the number change from day to day?
  - When do you believe it most?
  - Is it always that high?
  after: e1e6bead
- text: What made the crack was hearing my own case read out. It sounded a good deal thinner in a room than it does at one in the morning. >> I'm a bit embarrassed for it. And slightly hopeful.
  prompts:
  - What made the crack?
  - What shifted it?
  - What brought the number down?
  after: 760d5480
- text: To get it lower I'd need something to happen outside this room. With a real person, who isn't being kind on purpose. >> I trust a site test more than a calculation. I'm nervous of running one.
  prompts:
  - What would widen the crack?
  - What would bring it down further?
  - What would it take to get to fifty?
  after: 760d5480
- text: Given time, I find a reason. It looks like rain, or it would be better done properly next week. I can have it cancelled by the second slice of toast. >> They're always good reasons. I feel relieved, and then rotten.
  prompts:
  - What would you be reconsidering?
  - What happens if you give yourself time to think?
  - How do you talk yourself out of things?
  after: f77dea1a
- text: I could put my bag by the door on Friday night, and set the alarm across the room. I'm more obedient before I'm fully awake. >> It feels like tricking a child. I'm a bit hopeful it'll work.
  prompts:
  - What would help you get going on Saturday?
  - Could you set an alarm or get things ready?
  - How will you make sure it happens?
  after: f77dea1a
- text: Ready would be knowing exactly what everyone's going to say, and having an answer to each. I've never been it, for anything. >> Put like that, it's not coming. I feel a bit foolish for waiting in.
  prompts:
  - What would being ready look like?
  - How would you know you were ready?
  - Have you ever felt ready?
  after: af491368
- text: '"Not ready" mostly means frightened, in a lanyard. It saves me finding out how badly I''d do. >> I prefer the official wording. Frightened makes me feel about seven.'
  prompts:
  - What is "not ready" protecting you from?
  - I wonder if not ready really means frightened.
  - What's underneath that responsible voice?
  after: af491368
- text: It's a four because I do finish things, once I've started. I've never missed a hand-in. It's only beginning that I'm bad at. >> I'd forgotten that counted. It steadies me a little.
  prompts:
  - Why four and not lower?
  - What gives you that much confidence?
  - What makes it a four rather than a two?
  after: 9a36f2a1
- text: My ears go hot when I've been noticed. It's embarrassment, mainly. They think something's about to be found out. >> Nothing has been, that I know of. I still feel caught.
  prompts:
  - What are your hot ears telling you?
  - What feeling goes with the heat?
  - What's making you hot just now?
  after: b542752d
- text: Holding my sleeve keeps me in one place. I used to hold my grandmother's, at the market, so as not to get lost. >> I've only just remembered that. It's a bit sad, having to supply both ends.
  prompts:
  - What does holding your sleeve do for you?
  - Is the sleeve a comfort?
  - Whose sleeve would you like to be holding?
  after: b542752d
- text: The hardest part was carrying on after I'd heard my own voice go wobbly. I'd normally stop there and ask about your weekend. >> I feel wrung out. It's not a bad sort of tired.
  prompts:
  - What was the hardest part?
  - Which bit of today was most difficult?
  - What made it hard?
  after: ca1617f8
- text: Before Wednesday I might just count how often I say sorry. I'll not try to stop. I'd only like to know the size of the job. >> I suspect I'll need a second page. I'm curious, in a grim way.
  prompts:
  - Is there anything you'd like to try before Wednesday?
  - What will you do between now and then?
  - Anything to notice during the week?
  after: 35aefd02
- text: I'll be all right till Wednesday. I'll walk, and glue some card, and try to eat something that isn't toast. >> It helps, knowing there's somewhere to bring things. I feel less on my own with them.
  prompts:
  - How will you look after yourself this week?
  - Will you be okay until then?
  - What will get you through till next week?
  after: 35aefd02
- text: At night I replay the bit where the client's just finished speaking, and her eyebrows are still up. I never get any further than the eyebrows. >> I lie there with my toes curled. It's as hot as it was on the day.
  prompts:
  - What happens when you go back in at night?
  - Which moment do you replay?
  - What do you see when you're standing there again?
  after: d0aa24c5
- text: I'd like to say, "I don't speak it, I'm afraid, but I did the staircase." In an ordinary voice. Then I think I could leave the room. >> It's about a dozen words. I ache at how easy it sounds now.
  prompts:
  - What would let you leave that room?
  - How would you like it to end?
  - If you could change the scene, what would you do?
  after: d0aa24c5
- text: Replaying the meeting doesn't help. I think I'm looking for the exact place I went wrong, so I can have it fixed before anyone asks again. >> I never find it. I just wake up tired.
  prompts:
  - Does replaying it help?
  - What are you hoping to find by going over it?
  - Why do you think you keep going back?
  after: d0aa24c5
- text: The canal's good for afterwards. It's flat, and it only goes one way, and the geese are rude to everybody equally. >> I'll go over all this by the second lock. I feel calmer by the third, usually.
  prompts:
  - What's the walk by the canal like?
  - Does the canal help?
  - What will you think about on the way back?
  after: b7076f9f
- text: Thank you, I'll just take the minute. I like to get my outdoor face back on before I meet the public. >> It's kind of you not to stand up. I feel less hurried than I usually do.
  prompts:
  - Take as long as you need.
  - Would you like some water before you go?
  - There's no rush to leave.
  after: b7076f9f
- text: I think the client was only asking where my family's from. It went up at the end, in a friendly way. A four-year-old could have answered. >> A four-year-old did, once. That's what makes me feel so stupid.
  prompts:
  - What do you think the client was asking you?
  - Could you make out any of it?
  - Did you recognise any words?
  after: d1a900e9
- text: Alistair's side wanted an interpreter, and the clients wanted a nice Hong Kong girl. I was sat at the corner, being neither, with a jug. >> I could feel both halves of the table lowering their hopes. It was mortifying.
  prompts:
  - What did each side want from you?
  - How did you disappoint them both?
  - Which two sides do you mean?
  after: 89f414d9
- text: The client's disappointment hurt more. Alistair had only lost a gadget. She looked at me as if something had been allowed to happen to me. >> I felt she was qualified to say. That's why it's stayed.
  prompts:
  - Which side's disappointment hurt more?
  - Whose opinion mattered most?
  - Was it worse from the clients or from your boss?
  after: 89f414d9
- text: It wasn't my job to speak Cantonese, strictly. My contract says drawings. And nobody said they were disappointed, I got it from their eyebrows. >> I know that's not much to go on. I still feel I failed an inspection.
  prompts:
  - Was it your job to please them?
  - Did you really let anyone down?
  - How do you know they were disappointed?
  after: 89f414d9
- text: '"Born here" sounded like a diagnosis. It explained what was the matter with me, and that nothing could be done. >> It''s only a fact. I''ve never felt so written off by one.'
  prompts:
  - What did "born here" mean to you?
  - What did you hear in those words?
  - How did you take that remark?
  after: e5681826
- text: The pat on my arm was very gentle. Two taps, like you'd give someone whose dog had died. My aunties do the same one. >> I could feel it through my sleeve all afternoon. I hate being pitied.
  prompts:
  - What was the pat on the arm like?
  - Did it feel patronising?
  - How was it being touched like that?
  after: e5681826
- text: I poured the water because it was the only thing in the room I knew how to do. I went all round the table, even the full glasses. >> I'd been asked in as a designer, I thought. I'm ashamed how fast I took to waitressing.
  prompts:
  - Why did you pour the water?
  - So you became the waitress.
  - What made you pick up the jug?
  after: e5681826
- text: The drawings are behind my desk, with the elastic band still on. They've a dent in the middle, from my arm. >> I see the end of the roll when I get my coat. It makes me sad every evening.
  prompts:
  - Where are the drawings now?
  - What did you do with them afterwards?
  - Have you looked at them since?
  after: b367cf64
- text: I didn't unroll the drawings because nobody left a space. And after the Cantonese, I felt I'd had my turn and wasted it. >> I kept shifting them a bit, hoping someone would ask. That's embarrassing to remember.
  prompts:
  - What stopped you unrolling them?
  - Could you have shown them anyway?
  - What would have happened if you'd put them on the table?
  after: b367cf64
- text: The two originals are an English girl and a Chinese one. My flatmate, say, and my cousin in Hong Kong. Neither has to think how it's done. >> I've studied them both very closely. I feel you can see the tracing paper.
  prompts:
  - What are the two things?
  - A copy of what?
  - Who would the originals be?
  after: f36eb844
- text: A good copy could order dim sum without pointing, or go in a country pub without checking the room. I can't quite do either. >> I'm always about five per cent out. It's enough to make me feel fake.
  prompts:
  - What would a good copy be able to do?
  - What makes it a poor one?
  - Where do you feel you fall short?
  after: f36eb844
- text: It was quieter at university. I was busy, and everyone was from somewhere else, and we were all too tired to look at each other. >> I thought I'd been cured. It's disappointing to find I'd only been distracted.
  prompts:
  - What kept it quiet before?
  - How did you manage it until then?
  - Was there a time it bothered you less?
  after: fbd13372
- text: The meeting hit hard because work was where I thought it didn't apply. I'd been measuring myself in drawings. Then I found I'd been the Chinese one all along. >> It was the last dry room, so to speak. I feel there's nowhere left to put things.
  prompts:
  - Why did that meeting make it so loud?
  - What was different about that one?
  - Why do you think it hit so hard?
  after: fbd13372
- text: I made the meeting funny so I could tell it without anyone having to do anything. If they're laughing, they don't need to take a side. >> It gets it out of the house, in disguise. I still feel I've not told anyone.
  prompts:
  - Why did you make it funny?
  - What did turning it into a joke do for you?
  - Is humour how you cope?
  after: 0e7ae745
- text: Telling it straight, it's much shorter, and there's nowhere for you to laugh. I kept leaving gaps for it, out of habit. >> You didn't take them. I feel bare, and rather respected.
  prompts:
  - What's it like telling it straight?
  - How is it without the jokes?
  - Why did you give me the real version?
  after: 0e7ae745
- text: I couldn't have known about the stroke. But Por Por was over eighty, and I can do arithmetic. I just thought she was load-bearing. >> It never crossed my mind she could be taken out. I feel so careless.
  prompts:
  - You couldn't have known she'd have a stroke.
  - Isn't that hindsight?
  - Does anyone that age think to ask?
  after: '12626280'
- text: I didn't ask because her English only went so far, and the real answers would have been in Cantonese. I'd have had to show how little I'd got. >> So we stuck to the weather and my weight. I regret that so much.
  prompts:
  - What stopped you asking?
  - Why didn't you ask her things before?
  - What got in the way, all those years?
  after: '12626280'
- text: If I'd never had Cantonese it would be bad luck. Having had it makes it negligence. It's like leaving something out in the garden for years. >> I walked past it every day, going rusty. That's what I feel guilty about.
  prompts:
  - Why is letting it go worse than never having it?
  - What difference does it make that you had it?
  - Why is that harder to forgive?
  after: ee0d190e
- text: There wasn't anywhere to put Cantonese, outside our house. It only ever got me looked at. I suppose I was leaned on, a bit. >> It still feels like my own hand that opened. I can't get round that.
  prompts:
  - Did you let it go, or was it pushed out of you?
  - How much choice does a child have?
  - Was there any room for Cantonese at school?
  after: ee0d190e
- text: Some days I think Por Por was only saying it rained a lot when I was small. Other days I think she had a particular afternoon in mind. >> I prefer the first. I don't believe it, and that frightens me.
  prompts:
  - What do you think she might have been saying?
  - What do those three words make you think of?
  - Have you a guess what it was about?
  after: fdc5d2cb
- text: My name came up four times, like a station I recognised from a fast train. Por Por said it softly. She didn't sound cross. >> I knew it was all about me, and I couldn't get off. It was agony.
  prompts:
  - What was it like hearing your name in the middle of it?
  - How did she say your name?
  - So you knew it was about you.
  after: fdc5d2cb
- text: With other relatives I can hide it. I laugh when they laugh, and keep my mouth full. You can get through a whole wedding that way. >> With Por Por there's only the two of us and no buffet. I feel completely shown up.
  prompts:
  - How do you hide it with other people?
  - Where can you get away with it?
  - Who else do you cover it up from?
  after: c90c6f4d
- text: Besides the words, I've lost being easy with Por Por. I used to lie across her like a cat. Now I sit on the visitor's chair with my knees together. >> She must notice. I miss it so much I can't look at her.
  prompts:
  - What have you lost, besides the words?
  - Is it only the language that's gone?
  - What is it she sees that you've lost?
  after: c90c6f4d
- text: Nobody's told me to learn Cantonese first. Por Por certainly hasn't. I set the condition myself, about the second week I didn't go. >> It made staying away feel like preparation. I'm uncomfortable, seeing the dates line up.
  prompts:
  - Who says you have to learn first?
  - Has she asked you to learn it?
  - Whose rule is that?
  after: 2416a52f
- text: At my present rate I'd be able to chat in about six years. Por Por would be ninety-two. I have done the sum. >> I did it once and put it away. It makes me feel sick with hurry.
  prompts:
  - Is there time to wait until you've learned enough?
  - How long would that take?
  - What if she hasn't got that long?
  after: 2416a52f
- text: If Por Por eats better, I suppose something's getting across. She always did eat more with me there. She likes to set an example. >> It's hard to square with being no use. It makes me want to cry a bit.
  prompts:
  - What does that tell you about your visits?
  - Why do you think she eats better?
  - So you make a difference without saying anything.
  after: 7b09d372
- text: Por Por had the carers move my photo twice, till she could see it lying down. She did it all by pointing. It's not even a good one. >> So she's been seeing me every day, and I've not been there. That goes right through me.
  prompts:
  - Why do you think she keeps your photo there?
  - What does the photograph mean to her?
  - What's it like knowing she looks at you every day?
  after: 7b09d372
- text: Being looked at by Por Por is thorough. She does hair, skin, weight, shoes. I think I could stand it, if I wasn't trying to think of a sentence. >> I'm frightened she'd see how sad I am. She usually can.
  prompts:
  - What would it be like just to be looked at by her?
  - Could you let her look at you?
  - What would she see?
  after: a151ce00
- text: I believe she'd just like to look at me about forty per cent. It goes up when I remember I'd happily just look at her. >> I hadn't thought of it working both ways. That's softened me.
  prompts:
  - How much do you believe that?
  - How true does it feel that she just wants to see you?
  - Give that thought a percentage.
  after: a151ce00
- text: Being bad at it would be sitting there scarlet, saying "rice" and "thank you" and holding her hand. I've never knowingly been bad at anything in public. >> It makes my skin crawl. I think Por Por might enjoy it.
  prompts:
  - Could you be bad at it?
  - What would being bad at it look like?
  - Are you allowed to do it badly?
  after: a25d293f
- text: Por Por's hands are very smooth, from the laundry, and stronger than you'd think. She doesn't so much hold your hand as take charge of it. >> I can feel it now. I miss it dreadfully.
  prompts:
  - What would holding her hand be like?
  - Do you remember how her hand feels?
  - When did you last hold hands with her?
  after: a25d293f
- text: I told the teacher I'd come to learn, and she laughed, and then saw I meant it. I sat at the back and learned to say my own surname. >> She corrected my tone. I've never wanted to leave a room so much.
  prompts:
  - What did you do when the teacher mistook you?
  - How did you explain you were a student?
  - What happened next in the class?
  after: 8c7955c6
- text: I might try another class, if it was all people with my problem. It's being the only Chinese face and bottom of the form that I can't do. >> I'd like to be bad at it in the right company. I feel wistful about that.
  prompts:
  - Would you try another class?
  - What about a private tutor or an app?
  - Is there a way to learn without being watched?
  after: 8c7955c6
- text: The other beginners got a round of applause for every word. For them it's a hobby. When I got one right it was only overdue. >> I was so jealous of a retired surveyor. It's not a nice thing to find in yourself.
  prompts:
  - What was it like being worse than the other beginners?
  - How was it hearing English people speak it better?
  - Why did that sting so much?
  after: 8c7955c6
- text: I think Mum leaves out the sad parts, and the rude ones. Sometimes her eyes fill up, and then she says, "She's asking about your bus." >> I know I'm being spared something. It makes me feel about eight.
  prompts:
  - What do you think your mum leaves out?
  - Why does she edit?
  - What's in the rest of that minute?
  after: a4498c25
- text: I could ask Mum for all of it, word for word. But she's tired, and it's her mother, and she'd see how much I mind. >> Then she'd mind that I mind. I feel guilty before I've asked.
  prompts:
  - Could you ask your mum to translate all of it?
  - Have you told her you want the whole thing?
  - What if you asked for it word for word?
  after: a4498c25
- text: I do envy Mum. She and Por Por bicker the whole visit, and Mum rolls her eyes, as if it was nothing to be able to. >> I sit between them like the net. I feel very left out.
  prompts:
  - Do you envy your mum being able to talk to her?
  - Is it hard watching the two of them?
  - Do you feel left out when they speak?
  after: a4498c25
- text: Hattie's been overlooking my being Chinese, as you would a birthmark. You only get credit for not noticing a thing if it's a bad thing. >> Nobody says they forget I'm good at drawing. That's what hurts.
  prompts:
  - Overlooking what?
  - What is it she's been kindly ignoring?
  - As if being Chinese were a flaw.
  after: 2cbec9dd
- text: I suppose I do treat being Chinese as something to be overlooked. I've been asking people to for years. It was just a shock to hear it had worked. >> I can't be as cross with Hattie as I'd like. I feel implicated.
  prompts:
  - Do you overlook it too?
  - Is that how you see it yourself?
  - I wonder if she touched something you already feel.
  after: 2cbec9dd
- text: If Hattie had said it was horrible, then it would have happened to both of us. I wouldn't have had to wonder if I was making a fuss. >> I only wanted a witness. I still feel I'm carrying it about unsigned.
  prompts:
  - What would it have meant to hear that?
  - Why would those words have been enough?
  - What would that have given you?
  after: cbd2c5cd
- text: I could tell Hattie what I needed. She'd say it at once, word for word. But I'd have written it for her, like my own birthday card. >> It might still be better than no card. I feel sulky about it, though.
  prompts:
  - Could you tell her that's what you needed?
  - Is it too late for her to say it?
  - What if you asked her for that now?
  after: cbd2c5cd
- text: I'd take Hattie along the canal, out towards the stadium. It's too narrow to hug on, and there's no kettle for me to go and put on. >> I've thought about the site quite carefully. I feel sick, but it's a good site.
  prompts:
  - Where would you walk?
  - Why a walk?
  - What's good about doing it outdoors?
  after: e2cb8747
- text: I could ask Hattie on Sunday morning. She's always up for a walk, she likes to check on the herons. >> She'll be so pleased I've asked. That makes me feel like an ambush.
  prompts:
  - When could you ask her?
  - Which day would you do it?
  - Could you suggest the walk this week?
  after: e2cb8747
- text: Hattie can listen, if she's told it's a job. She once sat four hours in a bird hide without a word. I'd say sixty per cent. >> That's higher than I've been letting myself think. It makes me nervous.
  prompts:
  - Do you think she could just listen?
  - Is Hattie able to keep quiet?
  - How likely is it she'd hear you out?
  after: e2cb8747
- text: The outline left out that I'm not seeing my family, and that I miss them. I said we were close, and let you assume the present tense. >> It wasn't a lie. I feel shifty about it, all the same.
  prompts:
  - What did the outline leave out?
  - What's the fuller version?
  - What didn't go in the planning statement?
  after: b5ec6e7c
- text: A planning statement's what you send the council. It's all accurate, and it's written so that nobody could possibly object or be interested. >> I'm good at them. It's sad to have done one of my own family.
  prompts:
  - What's a planning statement?
  - Why that comparison?
  - What do you mean, like a planning statement?
  after: b5ec6e7c
- text: To go past the outline I'd need to know you won't think it's typical. If I say Mum did something, it's just Mum that did it. >> I'd love to be able to complain about them like anybody else. It would be such a luxury.
  prompts:
  - What would you need from me to tell me more?
  - How can I make it easier to talk about your family?
  - What would help you go past the outline?
  after: b5ec6e7c
- text: I imagine you see a small, tidy Chinese girl who's no trouble, and that you're trying hard not to have thought "Chinese" first. >> I'd not blame you. I just feel tired, watching people do it.
  prompts:
  - What do you imagine I see?
  - What do you think I see when I look at you?
  - What's your guess about how I see you?
  after: 7a11c13d
- text: So far you've leaned towards not mentioning it. Two whole weeks. I could feel us both stepping round it, like a bucket in a corridor. >> I was grateful and I was lonely. I don't know which I wanted you to notice.
  prompts:
  - Which have I been doing so far?
  - Have I made too much of it or too little?
  - Which way have I erred?
  after: 7a11c13d
- text: I'd like to be seen as both, Chinese and just Mei. It sounds so simple when you say it. I've been assuming I had to pick one for each person. >> I don't quite believe it yet. My throat's gone tight, so I must want to.
  prompts:
  - I see that you're Chinese, and I see you.
  - It's part of you, and not all of you.
  - I don't want to ignore it or reduce you to it.
  after: 7a11c13d
- text: I'd like to be asked what it's like. People ask what I am, and where, and whether I can use chopsticks. Nobody's asked what it's like. >> I'd need a minute, if you did. I feel quite shaky at the idea.
  prompts:
  - What would you like me to ask?
  - What's the question nobody asks you?
  - Where should I start asking?
  after: f8c89569
- text: When you get it wrong, say, "I got that wrong," once, in your ordinary voice. Then ask me to go on from where I was. >> It's the going on that people forget. I'd be so relieved to get to finish.
  prompts:
  - What should I do instead when I get it wrong?
  - How would you like me to apologise?
  - What does a good apology look like to you?
  after: f8c89569
- text: If someone knew me, they'd know I mind things. Nearly everything, quite a lot. And that I'm funny, about ten minutes after the event. >> It doesn't sound much of a secret. I ache for somebody to have it.
  prompts:
  - What do you most want someone to know about you?
  - What would I know if I really knew you?
  - If someone knew you, what would they see?
  after: '11215055'
- text: On the wall I did half hope you'd look out of the window. I'd picked a bit you could see from here. I'd have pretended to be doing my lace. >> That's a childish thing to admit. I've gone hot.
  prompts:
  - Did you wish I'd come out and find you?
  - Were you angry with me, sitting on that wall?
  - I wonder if you felt I'd let you go too easily.
  after: '11215055'
- text: People think I'm calm because I go still when I'm frightened. And they've a notion that it runs in my part of the world. >> The worse I feel, the more I get complimented on it. It's very isolating.
  prompts:
  - Why do people think you're calm?
  - What gives them that impression?
  - How do you come across as so composed?
  after: 4f269710
- text: Saying I'm not calm has made my knees shake, which at least is consistent. I'd like not to have to be, for an hour a week. >> I don't know what I look like, not doing it. I'm scared, and a bit relieved.
  prompts:
  - You've said it now. How does that feel?
  - I hear you. You're not calm.
  - You don't have to be calm in here.
  after: 4f269710
- text: After Reception I decided nothing was coming out until I'd looked it over. I don't think I spoke in class again until about Easter. >> They put "settling in nicely" on my report. That makes me sad.
  prompts:
  - What did you decide after that day?
  - What did that little girl learn?
  - How did it change you?
  after: 5c9d8e3a
- text: I didn't know there was a wrong language. I thought it was all just talking. I found out there were two from the laughing. >> I'd put my hand up and everything. I feel so sorry for how politely I asked.
  prompts:
  - Did you know it was the wrong language?
  - Had you realised there were two?
  - You were only four, and asking for what you needed.
  after: 5c9d8e3a
- text: I didn't tell them at home. My grandmother took the carrier bag of wet things off the teacher, and bought me a lolly, and never asked. >> I was grateful. I think I'd have liked to be asked as well.
  prompts:
  - Did you tell anyone at home?
  - Who comforted you afterwards?
  - What happened when you got home that day?
  after: 5c9d8e3a
- text: I know I was twelve. But I was old enough to check who was listening before I said it. I've never been able to make that sound like a child. >> I'd like to be sorry for her. I get as far as the gate and go cold.
  prompts:
  - You were twelve, and frightened.
  - That was a child trying to survive.
  - Can you have any compassion for that twelve-year-old?
  after: e483759f
- text: I've never said the gate out loud before. It took about ten seconds. I'd thought it would take the roof off. >> My teeth are chattering a bit. I daren't look at you yet.
  prompts:
  - What's it like to have told me?
  - Thank you for trusting me with that. How are you now?
  - Have you ever said that aloud before?
  after: e483759f
- text: Por Por once returned a cabbage to the market after four days, and got her money back. She had about nine words of English on her at the time. >> I hid behind the next stall. I'd be so proud to stand next to her now.
  prompts:
  - She sounds quite a character.
  - What's she like when she's right?
  - Tell me a story about her.
  after: b0dc0f5b
- text: I've got Por Por's eye for a thing that's not straight. And I like being right, too. I just do it privately. >> I'd not thought of having anything of hers. That's warmed me a bit.
  prompts:
  - Are you like her at all?
  - What have you got from her?
  - Do you take after your grandmother?
  after: b0dc0f5b
- text: We always watched the snooker together. Por Por tuts at the safety play. It's mostly silence, come to think of it, with some clicking. >> You don't need any language for a missed pink. I feel a small tug, thinking that.
  prompts:
  - Did you watch the snooker together?
  - Does she still follow the snooker?
  - Could you share that with her now?
  after: b0dc0f5b
- text: Belonging would be walking into a room and not thinking about it. Not working out who's noticed me. Just wondering if there's anything to eat. >> I've watched people do it. I feel so envious of how bored they look.
  prompts:
  - What does belonging mean to you?
  - What would belonging feel like?
  - How would you know if you did belong?
  after: 8398d1be
- text: What's left is something about work, and a feeling that it wasn't really about work. The rest fell off on the stairs. >> It was very well put, on Tuesday. I feel cheated.
  prompts:
  - What's left of it?
  - Can you remember any of it?
  - Is there one bit that's stayed?
  after: df47e9a2
- text: It goes because you're real. When I rehearse, you say what I've given you, and you haven't got a face. >> It's a perfectly nice face. It just makes me nervous, having it react.
  prompts:
  - What is it about sitting down here that makes it go?
  - Does it vanish because I'm looking at you?
  - Do you feel nervous with me?
  after: df47e9a2
- text: The charge would be something like passing myself off. As English, or as Chinese, depending on the room. And not doing either well enough to get away with it. >> It's never read out. I just go about feeling I'm on bail.
  prompts:
  - What do you feel ashamed of?
  - What is the shame about?
  - If someone were accusing you, what would the charge be?
  after: 4ae62ab4
- text: I suppose I do the accusing myself. I like to get in first, so that if anyone else starts, I can say it's in hand. >> It's a full-time post. I'm very tired of holding it.
  prompts:
  - Perhaps you're the one doing the accusing.
  - Who's the accuser, if nobody else is?
  - Is there an accusing voice inside?
  after: 4ae62ab4
- text: I suppose strangers asking where I'm from is evidence about strangers. The grandmother one I can't get thrown out so easily. >> That's the witness I'm afraid of. I feel she'd be believed.
  prompts:
  - Does that prove you don't belong?
  - Is that evidence about you, or about them?
  - Would that stand up in court?
  after: 5b35c3c4
- text: My circumstances were being the only Chinese child for some distance, and having it pointed out most days. I'd never thought of those as counting. >> They were just what it was like. I feel a bit winded, hearing them listed.
  prompts:
  - What were your circumstances?
  - Didn't you have circumstances too?
  - What were you up against?
  after: 66477e2b
- text: My choices were to stick out and be lonely, or blend in and be sorry. I don't remember a third being offered. >> It's not much of a menu. I still feel I ordered wrong.
  prompts:
  - What choices did you really have?
  - What else could you have done?
  - What were the options, for a child?
  after: 66477e2b
- text: If I had choices, then at least I was in charge. Otherwise it's just something that was done to a little girl, and nobody came. >> I'd rather be guilty than that. It makes me very sad to notice.
  prompts:
  - Why are you harder on yourself than on others?
  - What do you get from holding yourself to that standard?
  - Is it safer to think you chose?
  after: 66477e2b
- text: While it was in my head it sounded like an announcement. Out loud it's just something I think, in a Morecambe accent. I could even be wrong. >> I feel a bit more like the owner and less like the tenant.
  prompts:
  - What does "more mine" mean?
  - How is it more yours now?
  - Whose was it before?
  after: 6e800090
- text: Smaller's mostly good. I'm slightly put out, having given it so much room. But I could get it through a door now. >> I feel lighter, and a little foolish.
  prompts:
  - Is smaller a good thing?
  - Does smaller mean easier to carry?
  - Do you mind it sounding smaller?
  after: 6e800090
- text: The shame was left by a lot of people, a bit each. Children, mostly, and some adults who should have known. None of them will remember. >> I've been minding it for them for years. I feel rather put upon.
  prompts:
  - Who left it with you?
  - Whose shame is it, then?
  - Where did the shame come from, if not from you?
  after: ee7b5785
- text: I don't know that I can give the shame back. I could stop dusting it, perhaps. Put it in the hall, with a label on. >> It would be strange to have the space. I feel hopeful, and a bit disloyal.
  prompts:
  - Could you give it back?
  - What would you like to do with the shame now?
  - Do you have to keep carrying it?
  after: ee7b5785
- text: I'll look at people's actual faces, which I generally skip. And I'll time how long the bad part lasts. >> I've only ever had estimates. I'm nervous, and slightly keen to have a figure.
  prompts:
  - What will you be looking out for?
  - What exactly will you notice?
  - How will you know what really happened?
  after: 50b29bea
- text: If it goes badly I'll write that down too, and bring it here. I'll try not to hold the inquiry until you're present. >> It helps to think a failure would still be a result. I feel a little less on trial.
  prompts:
  - What if it goes badly?
  - What will you do if it doesn't work?
  - How will you treat yourself if you don't manage it?
  after: 50b29bea
- text: The hiding's the only part I can get at. I can't stop going hot. But I could stay in the room while I did. >> Take one prop out and the rest might shift. That makes me nervous, professionally.
  prompts:
  - Where could you break that cycle?
  - Which part could you change?
  - What's the weakest point in the loop?
  after: 7d9568f4
- text: Hiding's cost me two months of lunches, and most of my weekends, and being any use to the people I'm fondest of. >> I'd been thinking of it as free. It's upsetting to see it added up.
  prompts:
  - What has that loop cost you?
  - What have you missed because of it?
  - What's the price of hiding?
  after: 7d9568f4
- text: The long version has more relatives in it, and I come out worse. It doesn't go in order, and some of it I only know the food for. >> I'd like to try it, some time. I'm scared of watching you get lost.
  prompts:
  - What would the other version sound like?
  - What's the version that needs explaining?
  - Could you try giving me the long one?
  after: 1875d854
- text: With the full version, I'm afraid you'd find it interesting. You'd say you'd learned a lot. And I'd have been a documentary. >> I'd rather be a bit misunderstood than educational. It's a lonely choice.
  prompts:
  - What are you afraid I'd do with the full version?
  - Why spare me the explaining?
  - Do you think I wouldn't understand?
  after: 1875d854
- text: If the insulation came off, I think I'd say something very accurate to someone who didn't deserve all of it. They'd get twenty years' worth. >> I'd never be able to take it back. That frightens me.
  prompts:
  - What would happen if the insulation came off?
  - What if you let some of the anger out?
  - What are you afraid the anger would do?
  after: c9d55d6a
- text: The anger would say, I was born here, I'm good at my job, and I'm sick of being nice about it. >> That came out rather loud. I feel shaky, and about an inch taller.
  prompts:
  - What would the anger say?
  - Can you give the anger some words?
  - If it could speak now, what would it tell them?
  after: c9d55d6a
- text: Wanting the floor to open is only embarrassment. I'd like to be out of the room for ten minutes, and then come back up and have my tea. >> It's being looked at I want a rest from. I'm quite attached to being alive.
  prompts:
  - What do you mean, wanting the floor to open?
  - When do you wish you could disappear?
  - Tell me more about wanting the ground to swallow you.
  after: 40cb2ca4
- text: I didn't mind being asked. You used the actual word, and didn't lower your voice. I prefer things called what they are. >> It's reassuring, in a way, that you'd check.
  prompts:
  - Was it okay that I asked?
  - I hope you didn't mind the question.
  - How was it being asked about suicide?
  after: 40cb2ca4
- text: It did hurt, being turned into a type. Thank you for saying so plainly. I'm going to try not to tell you it's fine. >> It's right there on my tongue. I feel very odd, leaving you with it.
  prompts:
  - I'm sorry. I made an assumption about your family, and it hurt you.
  - I stereotyped you, and that was wrong.
  - I got that wrong last week.
  after: 3de95ab0
- text: My family are soft, really. Dad cried when I passed my cycling proficiency. Mum told me to stop revising and get some fresh air. >> They only wanted me to be happy. I feel protective when they get made into tigers.
  prompts:
  - What are your family really like?
  - Tell me about them as they actually are.
  - If not pressure, what was it like at home?
  after: 3de95ab0
- text: I nodded because you looked pleased to have understood. It seemed a shame to spoil it. My neck does it before I'm consulted. >> I felt I'd sold my parents for a quiet life. That's what I hated.
  prompts:
  - Why did you nod?
  - What made you go along with it?
  - What stopped you correcting me?
  after: 3de95ab0
- text: Getting ready meant saying it on the towpath every morning, until I could do it without my voice going. I'd got it down to four sentences. >> I had the first one in my mouth. I felt so stupid, swallowing it.
  prompts:
  - What did getting ready involve?
  - Why did it take a whole week?
  - How did you prepare to tell me?
  after: 338bd845
- text: It's hardly faded. On the day it was a ten, and in bed it's still a good seven. I have to turn the pillow over. >> I'd have thought it would wear out with use. It's discouraging.
  prompts:
  - How strong is it when you replay it?
  - Does it burn as much as on the day?
  - Has it faded at all?
  after: e3cea4a0
- text: When the replay starts I walk round a building in my head, room by room, checking the door swings. Sometimes I drop off before the second floor. >> Other times one of the doors opens on the meeting. I get so weary of it.
  prompts:
  - What do you do when the replay starts?
  - How do you get to sleep after that?
  - Can you stop it once it begins?
  after: e3cea4a0
- text: There's no end date on the punishment. I don't think I ever set one. I'd assumed somebody would let me know. >> The only person who could is Por Por, and I'm not going to see her. It's hopeless, put like that.
  prompts:
  - How long is the sentence?
  - When will you have paid enough?
  - Who decides when the punishment ends?
  after: 1a134211
- text: Por Por would think it was a shocking waste of a Saturday. She doesn't hold with moping. She'd give me some beans to top and tail. >> She's never punished me for longer than a minute. It makes me tearful.
  prompts:
  - Would Por Por want you punished?
  - What would your grandmother say about that?
  - Does she want you to be miserable on Saturdays?
  after: 1a134211
- text: At Lancaster I'd have to go straight over the footbridge and not buy a tea. If I get a taxi, I can't very well ask him to stop and let me think. >> It's six pounds not to have a choice. I feel that's good value.
  prompts:
  - How will you get past the station this time?
  - What will you do when you want to sit down?
  - What would keep you moving at Lancaster?
  after: a8451b8a
- text: When I walk in I'll say, "Por Por." That one I can pronounce. Then I'll sit down where she can reach me. >> I've not planned past that. It frightens me, and it might be enough.
  prompts:
  - What will you do when you walk in?
  - How will you greet her?
  - What's the first thing you'd say?
  after: a8451b8a
- text: I didn't like hearing that some of it's up to me. I'd got quite comfortable with it all being weather. >> I was cross for about a minute. I'm still a bit sore, in a useful place.
  prompts:
  - Which part didn't you like?
  - What did I say that was hard to hear?
  - Where did I push too much?
  after: e1c38175
- text: People go round me because I look as if I'd chip. And they're scared of saying something racial. So I hardly ever get disagreed with. >> It's lonely, being handled with gloves. I quite like being bumped into.
  prompts:
  - Why do people go round you?
  - What's it like when people tiptoe?
  - Would you rather be challenged?
  after: e1c38175
- text: Getting a lift feels like cheating because I thought it had to be hard. As if I should arrive having suffered, to show I was sorry. >> Por Por would only want to know where Dad had parked. I feel a bit silly.
  prompts:
  - Why would that be cheating?
  - Is it wrong to have help?
  - Do you have to do it alone for it to count?
  after: 06f2bc93
- text: I'd want Dad to walk me to her door, and then go and look at the car. If he came in he'd do all the talking, and I'd let him. >> I'd like to know he was out there, with the radio on. It steadies me.
  prompts:
  - Would you want him to come in with you?
  - Could your dad stay for the visit?
  - Would he wait outside?
  after: 06f2bc93
- text: What I dread is the pause after Por Por's finished speaking. She looks at me with her eyebrows up, and I've nothing to put in it. >> It's only a few seconds. I'd rather do almost anything than be in them.
  prompts:
  - What exactly do you dread?
  - What's the worst moment you imagine?
  - Which part of seeing her frightens you?
  after: 3306c855
- text: The wanting part would just like to put its head on her knee. It isn't bothered about conversation. It would go tonight, in slippers. >> I don't let it say much. It makes me ache when it does.
  prompts:
  - What does the wanting part want?
  - If the dread stepped aside, what would you do?
  - Tell me about the side that longs to go.
  after: 3306c855
- text: Mum and Dad worked six days a week, and moved house for a better school. They even gave up speaking Cantonese at tea, when I asked. >> It was all so I'd feel at home here. I can't bear to tell them it didn't take.
  prompts:
  - What trouble did they go to?
  - What did your parents do so you wouldn't struggle?
  - What did they give up for you?
  after: 3824a41d
- text: If my parents knew I was struggling they'd be on the M6 within the hour, with soup. They'd want to know. It's their faces afterwards I can't do. >> They'd look as if they'd dropped me. I feel I have to spare them that.
  prompts:
  - What would happen if they knew you were struggling?
  - Would they really see it as ingratitude?
  - Mightn't they want to know?
  after: 3824a41d
- text: Nobody's looking after me at present, because I've told them all there's no need. I've been very convincing. >> I'd like to be found out. It's lonely, being believed.
  prompts:
  - So you protect them. Who protects you?
  - Who looks after you while you look after them?
  - That leaves you on your own with it.
  after: 3824a41d
- text: At seven I had a very straight fringe and a book bag, and I was watching the other girls' mouths to see how it was done. >> She's concentrating so hard. It's difficult to stay cross when I actually look.
  prompts:
  - Can you picture her?
  - What does she look like, at seven?
  - If she were here now, what would you see?
  after: '42104639'
- text: The shirt was white, with a proper collar, forty-five pounds. I thought it was what someone would wear whose staircase was being discussed. >> It's at the back of the wardrobe now. I feel sorry for it.
  prompts:
  - Tell me about the shirt.
  - What did the shirt mean to you?
  - You'd dressed up for it.
  after: d96da60a
- text: That morning I'd hoped someone would ask why the landings had seats. I had an answer ready, and a shorter one in case they were pressed. >> I'd even told Mum. It hurts to remember how pleased I was.
  prompts:
  - What had you been hoping for that morning?
  - How did you imagine the meeting would go?
  - You'd been excited.
  after: d96da60a
- text: I suppose it was reasonable to think they wanted my work. But feeling foolish is easier than feeling let down. It only involves me. >> I'd told myself years ago not to get keen. I'm cross that I forgot.
  prompts:
  - Was it foolish to hope?
  - Why foolish rather than let down?
  - Wasn't it reasonable to think it was about your work?
  after: d96da60a
- text: I am proud of the staircase. It's one piece, all the way up, like a peel. And you can see how it's held, nothing's hidden. >> I could go on about it for some time. It's nice to feel like that for a minute.
  prompts:
  - You sound proud of it.
  - What do you love about that staircase?
  - Your voice changes when you describe it.
  after: 3048e46d
- text: I could do with a landing, myself. Somewhere halfway, where you can stop without anybody asking if you're going up or down. >> This room's a bit like one. I feel shy, saying so.
  prompts:
  - Do you need somewhere to rest too?
  - Where's your landing?
  - You design rest for other people. Do you get any?
  after: 3048e46d
- text: My tongue feels as if it's been given two sets of instructions. It starts to go one way, and then the other, and ends up just lying there. >> I'm scared I'll make a noise that isn't either language.
  prompts:
  - What does your tongue want to say?
  - It's as if the words get stuck.
  - Why the tongue, do you think?
  after: 366dc5af
- text: The burning lasts about ten minutes, and the left ear takes longer. I wear my hair down for meetings now. >> Even after it's gone I feel as if I've been scalded. I'm careful with myself all day.
  prompts:
  - How long does the burning last?
  - How long before your body settles?
  - Does it pass quickly?
  after: 366dc5af
- text: The smile was to tell the contractor he hadn't done anything. It's a sort of receipt. I hand it over so we can both leave. >> It goes up by itself. I feel my own face is working for the other side.
  prompts:
  - What was the smile for?
  - Why do you think you smiled?
  - What was the smile doing?
  after: 81da08cf
- text: Without the smile I think I'd just have looked at him. Quite tiredly. I don't know how that would go, I've never seen it done. >> It seems enormously rude, just having a face. I'd be terrified.
  prompts:
  - What would your face have done without the smile?
  - What was behind the smile?
  - What if you hadn't smiled?
  after: 81da08cf
- text: The email would say, "Alistair, I'd like to present the stair myself on Monday." I'd have to take out "sorry", "just" and "no worries if not". >> That's most of it gone. It looks so bald that I feel faint.
  prompts:
  - What would the email say?
  - How would you word the request?
  - Shall we draft it now?
  after: a4d50655
- text: What might stop me is thinking it looks like a complaint. That Alistair will read it and think, oh dear, this is about the meeting. >> It is about the meeting, partly. I hate that I can't just want something.
  prompts:
  - What might stop you sending it?
  - What could get in the way of asking?
  - What's the worry about putting yourself forward?
  after: a4d50655
- text: Alistair goes pink whenever he sees me now. I think he knows he did something, and he's hoping it'll heal over if he doesn't touch it. >> I end up taking the other stairs, to spare him. It's tiring being somebody's mistake.
  prompts:
  - Why would he go pink?
  - Do you think he feels guilty?
  - Is he still embarrassed about the meeting?
  after: 374d4b34
- text: I suppose a guilty yes would still get me to the front of the room. After that it would be up to the drawings. >> I'd wanted to be asked for the right reason. I feel a bit grubby, using the wrong one.
  prompts:
  - Would it matter if he agreed out of guilt?
  - Could you take the yes anyway?
  - Isn't a yes still a yes?
  after: 374d4b34
- text: There's nobody at work who isn't married to Alistair or paid by him. There's an associate who once winced on my behalf, but that's as far as it's gone. >> I've lived on that wince for weeks. It's pitiful, really.
  prompts:
  - So there's nobody independent to go to?
  - That makes complaining impossible.
  - Is there anyone else at work you could raise it with?
  after: dc11f62f
- text: I don't really want to complain. I'd like it to be known, without my having told anyone, and then for nobody to do anything much except stop. >> There isn't a form for that. It leaves me feeling helpless.
  prompts:
  - Would you want to make a complaint?
  - Have you thought about a union or getting advice?
  - What would you want done, if you could report it?
  after: dc11f62f
- text: When they said the English wouldn't come back, the consultant added that luckily she'd still be able to talk to her family. He smiled at me. >> I smiled back. I went and was sick in the visitors' toilet.
  prompts:
  - How did you feel hearing it won't come back?
  - What was it like when the doctors told you?
  - So it's permanent.
  after: af22c5fd
- text: Seeing Por Por in the chair is strange, because she never sat down. She ate standing up. I hadn't known what the top of her head looked like. >> There's a thin patch. It makes me feel terribly tender.
  prompts:
  - What's it like seeing her in the chair?
  - Is it hard seeing her so frail?
  - How has she changed?
  after: af22c5fd
- text: Por Por had six weeks of speech therapy, in English, with pictures of a kettle. An interpreter comes for the reviews, and that's about it. >> Everyone assumes the family can do the rest. I feel that's aimed at me.
  prompts:
  - Is she having speech therapy?
  - Is anything being done to help her communicate?
  - Can't the home get an interpreter?
  after: af22c5fd
- text: A question would mean Por Por needed something from me. She might have been asking to come home, or whether I was happy. And I nodded. >> I don't know what I've agreed to. It keeps me awake.
  prompts:
  - Why would a question be so bad?
  - What were you afraid she was asking?
  - What if it was a question?
  after: 93f0f41c
- text: When Por Por stopped and waited, I said "mm", and squeezed her hand. She went on looking for a bit. Then she let go of my wrist. >> The letting go was very gentle. I felt like a door being tried and left.
  prompts:
  - What did you do when she waited?
  - How did you answer her?
  - What happened in that pause?
  after: 93f0f41c
- text: Staying away doesn't spare me much. I get out of one bad hour, and have a hundred and sixty-seven medium ones instead. >> I'd never accept that from a supplier. I feel stupid, and no nearer going.
  prompts:
  - Does staying away really spare you?
  - Is it working?
  - You don't sound very spared.
  after: '19364601'
- text: I'm sparing myself from sitting next to Por Por and missing her. From Manchester I can pretend it's the distance. >> Up close there'd be no excuse for how far away she is. That terrifies me.
  prompts:
  - What are you sparing yourself from?
  - What would you have to feel if you went?
  - What's the pain you're avoiding?
  after: '19364601'
- text: If somebody had taken the language, I could be sad in peace. I could go to Por Por as a fellow victim, instead of the culprit. >> I'd love to be only sad. It sounds so restful.
  prompts:
  - Why would that be easier?
  - What would be different if someone had taken it?
  - Would you like someone to blame?
  after: ab74915d
- text: I suppose the laughing did take it, in a way. They just got me to do the lifting. Nobody had to touch anything. >> It's a clever way to burgle someone. I feel something like anger, quite far down.
  prompts:
  - Didn't the laughing and the teasing take it?
  - Maybe it was taken, just slowly.
  - Isn't racism a way of taking it?
  after: ab74915d
- text: The ear flick means don't be so daft, and the food means you're still mine. It's the whole procedure. It takes about four seconds. >> I've been holding out for something much longer. I'd love to be flicked.
  prompts:
  - What would the ear flick mean?
  - What would she be telling you?
  - Is that her way of forgiving?
  after: 41e156e5
- text: I don't know that I could take it from Por Por. I'd want to say, no, wait, you've not heard the charges. She'd put the food in while my mouth was open. >> It's hard being loved by someone who won't look at the evidence. It undoes me.
  prompts:
  - Could you accept that from her?
  - Could you treat yourself the way she would?
  - Would you let her feed you?
  after: 41e156e5
- text: You only talk about fish with someone you expect to see again. Everything I'd say to Por Por now would have to be important, and I hate that. >> I want to waste some time with her. I miss having it to waste.
  prompts:
  - Why the price of fish?
  - What's so precious about an ordinary chat?
  - Why something boring rather than something big?
  after: 4d4c0206
- text: Por Por would say the fish was robbery, and not fresh, and that she'd bought two. Then she'd tell me what it cost in 1985. >> I used to put her on speaker and do my washing. I could cry at that now.
  prompts:
  - What would she say about the fish?
  - How did those conversations use to go?
  - Can you hear her saying it?
  after: 4d4c0206
- text: Not getting to forget is like carrying a tray everywhere. I can do most things with it. I just never have both hands. >> Hattie's never noticed there's a tray. That makes me feel very tired and far away.
  prompts:
  - What's it like never getting to forget?
  - What does it cost you, always remembering?
  - You carry it all the time and she doesn't.
  after: 93931be4
- text: I do envy Hattie. She gets on a tram and she's just on a tram. I don't think she knows that's a thing she's got. >> I don't want to stop being Chinese. I'd only like an evening off, and I feel guilty for that.
  prompts:
  - Do you envy her being able to forget?
  - Would you like to forget?
  - Does it make you angry that she can?
  after: 93931be4
- text: '"Face" was unlucky because my face is what the lads were doing. And it''s the thing Hattie says she forgets. I thought, which bit do you miss, then? >> She only meant she misses me. I feel horrible for reading it like a lawyer.'
  prompts:
  - Why was "face" an unlucky word?
  - What did "miss your face" stir up?
  - How did that note land?
  after: d293a3f6
- text: Hattie does miss me. She'd left the soup on low, and picked the mushrooms out, because I don't like them. >> She knows all that about me and not the other thing. It makes me want to cry into the pan.
  prompts:
  - It sounds like she misses you.
  - She's reaching out with the soup.
  - What's it like that she keeps trying?
  after: d293a3f6
- text: I wrote, "Thanks, v nice," under her note, and washed the pan. I'd had "miss you too" on there, but it was pencil. >> You can still see the dent. I half hope she held it to the light.
  prompts:
  - Did you reply to the note?
  - What did you write back?
  - Did you thank her?
  after: d293a3f6
- text: Someone who'd glue two hundred trees for me might manage one bad conversation. Hattie's never actually let go of anything I've handed her. >> I've just never handed her anything sharp. It makes me hopeful, and nervous.
  prompts:
  - Would someone who did that be able to hear you?
  - What does that tell you about how much she cares?
  - Might she be stronger than you think?
  after: b6de6878
- text: Hattie's pigeons are all retired colonels. There's one outside the Arndale who's been going through a divorce since second year. >> I saw him on Monday and had nobody to tell. I missed her so much.
  prompts:
  - What are the pigeon voices like?
  - She makes you laugh.
  - Do you miss that silliness?
  after: b6de6878
- text: At the hospital Hattie sat by the vending machine in her pyjama bottoms and didn't ask a thing. She'd got my whole family a tea by two o'clock. >> I remember thinking, I'll never forget this. I'm ashamed that I nearly had.
  prompts:
  - What was she like that night?
  - What did Hattie do while she waited?
  - How did it feel having her there?
  after: 56545b2f
- text: The hospital doesn't fit my theory. Hattie was in a corridor full of my relatives, all talking Cantonese, and she didn't look as if she was overlooking anything. >> So she can do it. That makes the tram more puzzling, and a bit less final.
  prompts:
  - How does that fit with her only liking part of you?
  - What does that say about your friendship?
  - So she did show up for your Chinese family.
  after: 56545b2f
- text: I believe Hattie froze about sixty per cent. She's never had to deal with it before. I've had twenty years' practice and I froze as well. >> It's more than I wanted to believe it. I feel my grievance going soft at the edges.
  prompts:
  - How much do you believe she froze?
  - How likely is that explanation?
  - Does that version feel true?
  after: 72df24f9
- text: I'd like to understand Hattie and still be hurt. Usually, once I've seen someone's side, I have to hand mine in. >> Keeping both feels greedy. It's also a relief.
  prompts:
  - Can you understand her and still be hurt?
  - Does that let her off?
  - You don't have to excuse her.
  after: 72df24f9
- text: When the lease comes up Hattie will just assume, and bring me the form. I'll either sign it, or say something about wanting to be nearer work. >> I can see myself leaving rather than explain. That frightens me.
  prompts:
  - What happens when the lease ends?
  - Are you thinking of moving out?
  - What will you do in five months?
  after: 5e2cdfdb
- text: Hattie's the only person I can be in a room with and not count it as company. Or she was. I've never had that outside my family. >> I don't think I'd find it twice. It makes me feel cold to think of trying.
  prompts:
  - Why is she worth keeping?
  - What does Hattie mean to you?
  - What would you lose if she went?
  after: 5e2cdfdb
- text: Other people don't seem to check at all. They say things that are neither true nor fair, all day, and get asked to the pub. >> I watch them with a sort of horror. And I'm very jealous.
  prompts:
  - Do other people pass those tests before they speak?
  - Does anyone else check that carefully?
  - Would you hold a friend to that?
  after: 1403c6c9
- text: I would like to be rung. By someone who was upset, ideally, and had thought of me first. I'd probably let it go to voicemail, from shock. >> I'm everybody's fourth or fifth person. It's a lonely ranking.
  prompts:
  - Would you like to be rung?
  - Who do you wish would call?
  - What would it mean if somebody phoned?
  after: 7254a783
- text: I don't ring people. It seems such a liberty, making a noise in someone's pocket. I text, so they can get to me when there's nothing else on. >> They may think I don't want them. That hadn't occurred to me, and it's sad.
  prompts:
  - Do you ever ring anyone yourself?
  - Could you be the one to call?
  - What stops you reaching out?
  after: 7254a783
- text: The kind look means they've stopped trying to follow and started being nice. You can't argue with it. At least a puzzled person is still coming. >> I'd much rather be asked what on earth I meant. Kindness can feel like being shown out.
  prompts:
  - Why is the kindness so bad?
  - What does that look tell you?
  - Would unkind be easier?
  after: '68391358'
- text: Starting school without English was like everyone being in a play. I copied the girl in front. I once followed her into the nurse's and had my head checked. >> It's a funny story now. I was frightened the entire time.
  prompts:
  - What was it like starting school without English?
  - Do you remember those first days?
  - That must have been frightening at four.
  after: '93255967'
- text: A helper took me in the corridor on Tuesdays, with flashcards. Otherwise it was thought I'd pick it up. I did, so everyone was proved right. >> Nobody asked how I'd done it. I feel a bit sorry for how hard I worked.
  prompts:
  - Did anyone help you learn?
  - Did the teachers support you?
  - Who was there for you at school?
  after: '93255967'
- text: Hang on, I'm thinking. That came out smaller than I'd planned. Hang on. I'm thinking. >> It's odd, telling someone to wait and having them do it. I feel rather grand.
  prompts:
  - Could you try saying it now?
  - Shall we practise those words?
  - Say it to me, as if I'd interrupted.
  after: a5f7b6f8
- text: If I asked them to wait and nothing came, I'd have to say, "No, it's gone." Other people do say that. Nobody seems to get sacked. >> I'd feel I had wasted a whole silence. It makes my palms damp.
  prompts:
  - What if you say it and then nothing comes?
  - What if they wait and you've still no sentence?
  - What's the worry about asking for time?
  after: a5f7b6f8
- text: When people look at me I think they're seeing the Chinese one, about to speak. So whatever I say is on behalf of about a billion people. >> It's a lot to put on a remark about a handrail. I seize up.
  prompts:
  - What's so hard about being looked at?
  - What do you imagine they'd see?
  - What would they be thinking as they looked?
  after: 72f24a2e
- text: If they waited, I'd probably say something quite good. It's usually nearly there. It only needs about as long as a kettle takes to click off. >> I'd be astonished, and I'd want to thank them, which I mustn't.
  prompts:
  - And if they did wait, what then?
  - What would you do with the time?
  - How would it feel to be waited for?
  after: 72f24a2e
- text: To fetch me, just say my name, and ask where I went. Not in a worried voice. As if I'd popped out to the shed. >> Nobody's ever come for me before. I feel a bit tearful, arranging it.
  prompts:
  - How should I fetch you?
  - What would you like me to say when you've gone?
  - What brings you back from the ceiling?
  after: bddad6a8
- text: I go to the ceiling when I've been got slightly wrong and it would take too long to put right. Or when I've been got exactly right. >> I know that's awkward. They both make me feel I've no clothes on.
  prompts:
  - What sends you to the ceiling?
  - When do you tend to go?
  - What makes you leave like that?
  after: bddad6a8
- text: Thank you for taking it seriously. I did wonder if it was a bit much, coming with instructions, like a boiler. >> I feel safer already. I may look down for a while, just to try it.
  prompts:
  - Thank you for telling me. I'll watch for it.
  - That's really useful to know.
  - I'll wait when you look down.
  after: bddad6a8
- text: I don't think Por Por could tell, from the spelling. She used to cover my books for me, in brown paper, and go carefully round the label. >> She was protecting the very thing. I can hardly think about it.
  prompts:
  - Did Por Por know you'd changed it?
  - What did she think of the new spelling?
  - Did your grandmother ever see your books?
  after: da943bc7
- text: I don't think Por Por ever held it against me. She made my favourite that night. I'd have found it easier if she'd thrown it. >> I ate every bit. It was like swallowing stones, being forgiven that fast.
  prompts:
  - Do you think she's forgiven you?
  - Does she hold it against you?
  - Has she ever blamed you for it?
  after: 2314e7fb
- text: Hattie and I are opposites. She goes into a room first and warms it up, and I come in behind with her keys. >> It's suited us both for six years. I did feel safe, in her slipstream.
  prompts:
  - She sounds very different from you.
  - What drew you to her?
  - Are you opposites?
  after: 7fee40b0
- text: '"Anyway" means I think it''s a drawback. I''ve been cross with Hattie for a month for thinking so, and there it was in my own mouth. >> I don''t know how long it''s been in there. It''s given me quite a turn.'
  prompts:
  - Why did "anyway" slip out?
  - What does the "anyway" tell you?
  - You heard yourself say anyway.
  after: 56dc608f
- text: I might be able to say it to Hattie, in the dark, or walking. I think she'd say, "But I do," and I'd have to say, "Then show me." >> I've never asked anyone for that. My stomach's dropped.
  prompts:
  - Could you really say that to her?
  - How would Hattie respond to that?
  - What would it be like to tell her in person?
  after: 56dc608f
- text: I mention Japan because Alistair does, to me, about monthly. He tells me about the joinery. I've never been, and it's the wrong country. >> I say, "It sounds wonderful." I feel a bit more tired each time.
  prompts:
  - Why do you mention Japan?
  - What's Japan got to do with it?
  - He's been to Japan?
  after: 0b25326f
- text: I do admire Alistair. I had a library of his on my wall at university. He notices a three-millimetre gap from across a room. >> So he can look properly, when he wants to. That's what hurts.
  prompts:
  - Do you admire him?
  - Does his opinion matter to you?
  - Is it harder because you respect him?
  after: 0b25326f
- text: I could try Calvin's method. It's mainly volume and no shame. I'd have to be willing to be laughed at by Por Por, which she'd love. >> I can't picture my face doing it. I feel stiff just thinking about it.
  prompts:
  - Could you do what Calvin does?
  - What if you just shouted it badly too?
  - What could you learn from your brother?
  after: c9d1fc18
- text: I could go with Calvin. He'd fill the room, and I could come in underneath. He'd want petrol money. >> I'd have to tell him why I need it. That's the part that makes me squirm.
  prompts:
  - Could you visit with Calvin?
  - Would it be easier going together?
  - Might your brother come with you?
  after: c9d1fc18
- text: Calvin was good at football, which covers a multitude. And he came five years after me, so the school had already had one. >> I suppose I broke it in for him. I'm glad, and a bit bitter.
  prompts:
  - Why do you think he doesn't mind?
  - How did he escape the shame?
  - Was it different for him growing up?
  after: c9d1fc18
- text: I swerved because I said "stroke" and your face went sympathetic. And I thought, you won't look like that when you've heard how I've been about it. >> So I told you about the plotter. I felt a coward all the way home.
  prompts:
  - What made you swerve?
  - What happened when you got near her?
  - Why was it hard to go on?
  after: deb11748
- text: A five and a half would be a day when I'd eaten a meal with somebody. It needn't be a good meal. >> It's not far up. It's dispiriting how long I've been looking at it.
  prompts:
  - What would make it a five and a half?
  - What would lift your mood a point?
  - What would a slightly better day look like?
  after: ca5cc70b
- text: Before all this I was generally about a seven. I've never been a nine sort of person. It went down to three, the week of the meeting. >> I'd be very glad of a seven now. I didn't appreciate it.
  prompts:
  - What was your mood before all this?
  - What's normal for you?
  - Has it been lower than that?
  after: ca5cc70b
- text: My friends wouldn't follow. They'd be outraged, and then they'd ask if I was sure he meant it like that. I'd end up doing a seminar. >> They're good people. I just come away more alone than I went in.
  prompts:
  - Who wouldn't follow?
  - Which people wouldn't understand?
  - Why wouldn't your friends get it?
  after: 6757ceff
- text: It would hurt Mum and Dad. They think the being-foreign stopped with them, and that they'd paid it off. >> I can't tell them it's been passed on. It would feel like sending them a bill.
  prompts:
  - Who would it hurt?
  - Why would it hurt them?
  - Who are you protecting?
  after: 6757ceff
- text: You might not follow, but you're the only one I can't hurt, or not on a weekday. It's a lot to rest on one hour. >> I try not to lean too hard. I'm anxious about you going on holiday.
  prompts:
  - Which kind am I?
  - Do you worry I won't follow either?
  - What's it like having only me?
  after: 6757ceff
- text: I'd be testing whether it's as bad as the drawings say. If I'm still standing and nobody's left the room, I'd call that a pass. >> I've specified for an earthquake. I'm nervous, and a bit curious about the real load.
  prompts:
  - What would you be testing?
  - What would the test show?
  - How will you know if it's passed?
  after: 4a8b1815
- text: A test piece is one bit of wall you build first, round the back, to see if it leaks. Nobody has to live in it. >> It's allowed to be wrong, that's what it's for. I find that very calming.
  prompts:
  - What's a test piece?
  - Why just once?
  - Does thinking of it as a mock-up help?
  after: 4a8b1815
- text: I think the extra room's where my family are when they're speaking Cantonese. It's been in the house all along, and I've been living in the rest. >> They look so comfortable in there. I wake up homesick for my own house.
  prompts:
  - What do you make of the dream?
  - What do you think the extra room is?
  - What might it mean?
  after: a31181fe
- text: In the dream I kneel down and look through. Somebody waves a spoon at me to come on. I say I've already eaten. >> I haven't. I wake up starving, and ashamed of the lie.
  prompts:
  - What do you do in the dream?
  - Do you try to get in?
  - Do they see you at the door?
  after: a31181fe
- text: You can widen a door. You prop the wall, and put a longer lintel in, and there's a lot of dust. Or I could crawl, I suppose. >> Crawling's never occurred to me. It would be undignified, and I'd be in.
  prompts:
  - Could you make the door bigger?
  - As an architect, what would you do about that door?
  - Is there another way into the room?
  after: a31181fe
- text: The sorrow's cooler than the shame, and lower down. It isn't accusing me of anything. It's just sat there, like someone on a bench. >> I could sit by it for a bit. It's almost company.
  prompts:
  - Can you stay with the sorrow a little?
  - What's the sorrow like?
  - Let's give the sadness some room.
  after: 650e7d08
- text: If I don't look down, I'll see your face, and find out what you think. There. You only look as if you're listening. >> That was about a second. My eyes are watering with the effort.
  prompts:
  - What happens if you don't look down?
  - Could you look up at me?
  - What is it afraid you'd see?
  after: 650e7d08
- text: It needs another week or so, and for you to be the same next time as you were today. I like to see a thing twice before I trust it. >> It isn't a reflection on you. I'm just scared of bringing it out and having to put it back.
  prompts:
  - What would help it be ready?
  - How will you know when it's ready?
  - What does it need before you can say it?
  after: 5c824b6b
- text: It's about family, and it's from a while ago. That's as much as I can put on the label. >> Even that's made my neck hot. I'm glad you know there's a box.
  prompts:
  - Can you tell me roughly what it's about?
  - Could you give it a title?
  - Is it about your family?
  after: 5c824b6b
- text: It's a lot because I'm used to attention being about something. You're just paying it. It's like coming in from the cold, when your hands hurt. >> I don't want you to stop. I might look at the rug while it's happening.
  prompts:
  - What makes it a lot?
  - Is it too much, having me here with you?
  - Would you like me to back off a little?
  after: '57735369'
- text: My grandmother used to be there like that. She'd sit on the end of the bed with some mending, and not want anything. >> I'd forgotten it was a thing a person could do. It makes me miss her.
  prompts:
  - Who else has stayed with you like that?
  - When did you last feel someone was really there?
  - Does it remind you of anyone?
  after: '57735369'
- text: I'd have asked whether it was me. Whether I was doing something, that I could stop. I'd have liked a grown-up to say no. >> It would have taken them one word. I feel sad that I never gave anyone the chance.
  prompts:
  - What would you have asked, if there'd been someone?
  - What did you need to know back then?
  - What was the question you couldn't ask?
  after: e3b08fc2
- text: I couldn't ask Mum and Dad, because what I was being teased about was them. I'd have had to say what was funny about us. >> I couldn't do that to their faces. So I just felt lonely at tea.
  prompts:
  - Why couldn't you ask your parents?
  - Wasn't there a teacher you could go to?
  - What kept you from telling anyone?
  after: e3b08fc2
- text: Usually people tell me what they meant, and then about their Chinese friend. By the end I'm agreeing that it was a misunderstanding, and it was mine. >> I always leave with less than I came with. It's why I stopped saying.
  prompts:
  - What do people usually do when you say it hurt?
  - What normally happens?
  - How do others explain it away?
  after: c79f9f38
- text: I'm glad I told you, I think. I nearly cancelled instead, and said it was work. You'd never have known. >> That's how I usually leave people. I feel shaky, having stayed.
  prompts:
  - It did hurt, and you were right to tell me.
  - I'm glad you told me.
  - You can tell me again if it happens.
  after: c79f9f38
- text: I do want to see her. It's been so long that I'd stopped being able to tell. When Mum said "chest", I found I was looking for my shoes. >> I'm still frightened. It's just that now I'm more frightened of not.
  prompts:
  - Do you want to go and see her?
  - Are you thinking of visiting this week?
  - A lift to see your grandmother?
  after: 961c1a4a
- text: Alistair's discomfort seemed more urgent. His was on the outside, where people could see it. Mine would keep. >> It has kept, too. I'm resentful that nobody's come back for it.
  prompts:
  - Whose discomfort mattered more?
  - What about how uncomfortable you were?
  - Who was looking after you in that moment?
  after: 83aa0144
- text: If I'd left Alistair uncomfortable, he might have thought about it on his bike. As it is I let him off so fast he'd no need. >> I was scared he'd dislike me for how he felt. People do.
  prompts:
  - What if you'd let him be uncomfortable?
  - What would have happened if you hadn't apologised?
  - Could you have left him with it?
  after: 83aa0144
- text: Usually I breathe in, and look at my pen, and somebody else starts talking. Then I write my point down very neatly, for nobody. >> I've a sketchbook full of them. It's frustrating how many were right.
  prompts:
  - What usually happens at that moment?
  - What do you do when it isn't finished?
  - How does it normally go in the review?
  after: 366b9633
- text: The review's Alistair, two associates and some of us from the back. Pete's the easiest. He's generally chewing, so he can't interrupt. >> I could aim it at Pete. That makes it feel a bit less like a speech.
  prompts:
  - Who will be at the review?
  - Is there anyone friendly in that room?
  - Who would be easiest to say it to?
  after: 366b9633
- text: I'm afraid you'd ask what I'm going to do about it. Or just how I feel, and then I'd have forty minutes to cry in. >> With two minutes left I know I'll have to pull myself together. It feels safer.
  prompts:
  - What are you afraid I'd ask?
  - What question are you dodging?
  - What would happen if there were time?
  after: b2f57e73
- text: I might like the idea of leaving it with you. Like a parcel on a step. I get to have told someone, and be round the corner when it's opened. >> I do wonder if you think about it after. I'm embarrassed to have said that.
  prompts:
  - Perhaps you want me to be left holding it.
  - Is it a way of making sure I think about you in the week?
  - Maybe you need to leave it somewhere.
  after: b2f57e73
- text: In the bath I ran the taps so I wouldn't be heard, and then I didn't even cry. I sat there till it went cold, looking at my knees. >> I could hear Hattie still chuckling in the kitchen. I've rarely felt so lonely.
  prompts:
  - What happened in the bath?
  - How did you feel once you were on your own?
  - Why the bath?
  after: 63c6085b
- text: I wanted Hattie to laugh, and then stop, and say, "Hang on, that's awful." I'd left a little gap for it at the end. >> I'd done it too well. I was hurt by my own success.
  prompts:
  - Did you want her to see through it?
  - What did you hope Hattie would say?
  - Were you hurt that she laughed?
  after: 63c6085b
- text: Por Por might like my mistakes, I suppose. She'd have something to correct, and she's had nobody to be right at for months. >> I've been keeping them from her as a kindness. It's upsetting to think it might be the reverse.
  prompts:
  - What does that tell you about what she needs?
  - So she doesn't need it to be correct.
  - Might she enjoy your mistakes too?
  after: f719c7b0
- text: I came here without being ready. And I took my driving test, with Dad watching from behind a hedge. Neither was improved by waiting. >> So there's a precedent. That makes me feel slightly less of a hopeless case.
  prompts:
  - What have you done before without feeling ready?
  - Has that worked for you in the past?
  - When did you last just go ahead?
  after: '88117909'
- text: The answering back will say it's only fair to other people to do it properly. It's very good at sounding considerate. >> I nearly always fall for it. It annoys me, being so easy to manage.
  prompts:
  - What will the answering back say?
  - What's the argument you'll use on yourself?
  - How will you try to wriggle out?
  after: '88117909'
- text: I'm a bit cross with you, for taking no for an answer. And with me, for giving one. I know that's not reasonable. >> I'd have hated being pushed. I feel let down anyway.
  prompts:
  - Are you cross with me?
  - Who's the cross half cross with?
  - Do you wish I'd pushed you?
  after: 69dd7484
- text: When it sits on the bed I could tell it that it's got an appointment. Wednesday, first thing. It might let me sleep if it's been given a time. >> I've never had anywhere to refer it to. That's a small comfort.
  prompts:
  - What will you do when it sits on the bed?
  - How will you manage it this week?
  - Could you write it down until next time?
  after: 69dd7484
- text: The meeting hasn't faded because I go past the room every day. It's glass. I can see the chair I was in, from the photocopier. >> I don't think it's had a chance to cool. I'm tired of flinching.
  prompts:
  - Why do you think it hasn't faded?
  - Two months is a long time to burn. What keeps it going?
  - What makes it still so raw?
  after: fe43f94c
- text: My ears are burning now, yes. They started when I said "Cantonese". I expect you can see them from there. >> I'd like to put my hands over them. I feel very obvious.
  prompts:
  - Are they burning now?
  - Can you feel it as you tell me?
  - Is it happening here?
  after: fe43f94c
- text: She'd be sorry for my parents because they came all this way and got a daughter they can't talk to properly. As if they'd been burgled. >> I can stand being a disappointment. I can't stand it reflecting on them.
  prompts:
  - Why would she be sorry for your parents?
  - What did you think she was saying about your family?
  - Why did that go in so deep?
  after: 1a3bef1e
- text: My parents have never said they mind. Dad tells the relatives I'm "very English", quite proudly. Mum looks at her plate when he does. >> I've studied that look for years. I'm too scared to ask what it is.
  prompts:
  - Are your parents sorry, do you think?
  - Have they ever said they're disappointed?
  - Do your mum and dad mind that you don't speak it?
  after: 1a3bef1e
- text: That morning I got up early and ironed, and bought a proper coffee. I caught sight of myself in a shop window and thought, she looks like an architect. >> I want to go back and warn her. It makes me so sad.
  prompts:
  - What was that morning like?
  - Tell me about feeling happy before it.
  - What do you remember of getting ready?
  after: 4f263745
- text: I've not looked forward to anything since the meeting. If I feel it starting, I go round checking for the catch. >> It's safer, and everything's a bit grey. I miss being keen.
  prompts:
  - Has it made you wary of being happy?
  - Do you let yourself look forward to things now?
  - Is it safer not to hope?
  after: 4f263745
- text: I'm afraid they hired me because they were chasing Hong Kong money and I looked handy. I used to think it was my sections. >> I was so proud of that phone call. Now I can't go near it without feeling daft.
  prompts:
  - Why do you think they hired you?
  - What are you afraid the reason was?
  - Do you think it was because you're Chinese?
  after: 91a95288
- text: The English menu's laminated, with photographs. It's got about a third of the dishes. It's like being handed my results. >> They do it without any fuss. I feel demoted in front of the whole restaurant.
  prompts:
  - What's it like when the English menu arrives?
  - How do you feel when they switch?
  - What does that menu say to you?
  after: 7f70394b
- text: I've seen others like me, pointing at the same menu. We spot each other at once, and both look away. >> We could probably have a lot to say. I'm scared of being the worse one, even then.
  prompts:
  - Do you know anyone else who's in between?
  - Have you met other British-born Chinese people?
  - Might there be a room of people like you?
  after: 7f70394b
- text: Everyone else is in something plain that you don't notice. I say the same things, and they're perfectly legible, but the eye catches on me. >> Nobody could say what's wrong, exactly. I just feel I spoil the page.
  prompts:
  - What's the right font?
  - What is everybody else written in?
  - How are you different from the rest of the page?
  after: d068763b
- text: I feel most out of place at work drinks and at Chinese weddings. It's the same feeling at both, with different food. >> I spend a lot of each in the corridor. It's lonely by the coats.
  prompts:
  - Where do you feel most out of place?
  - When is it worst?
  - Is it everywhere, or certain places?
  after: d068763b
- text: I still have the ideas. They go in the back of my sketchbook. Last week I watched them spend two days on something I'd solved on the Monday. >> There was a nasty little pleasure in it. Then I just felt wasted.
  prompts:
  - What happens to the ideas?
  - Do you still have them?
  - Where do your ideas go instead?
  after: b59bf2d8
- text: Nobody at work's said anything. Pete asked once if I'd found a good sandwich place, and I said yes. >> It turns out I can be removed without affecting the structure. That hurts.
  prompts:
  - Has anyone at work noticed?
  - Do your colleagues ask where you go?
  - Has anybody missed you at lunch?
  after: b59bf2d8
- text: I say, "Oh, everyone asks that," or "Don't worry, I can't tell either." Then I ask about their kitchen extension until their colour's gone down. >> They go off thinking what a nice girl. I feel like something they've wiped their feet on.
  prompts:
  - How do you help them out?
  - What do you actually say?
  - Can you give me an example of rescuing someone?
  after: fa412dd3
- text: Careful would be people stopping their stories when I come in. Checking my face before they laugh. Somebody apologising for having a takeaway. >> I'd be a wet floor sign. I'd sooner be trodden on, I think.
  prompts:
  - What would careful look like?
  - How would they treat you?
  - What's so bad about people being careful?
  after: 9b7e9f68
- text: I don't know that it would be for ever. A woman complained about the heating last year, quite sharply, and people speak to her. >> But nobody felt accused of being a bad person, over the heating. That's what scares me.
  prompts:
  - Would it really be for ever?
  - Has anyone else objected to something there?
  - What's the evidence they'd never relax?
  after: 9b7e9f68
- text: When my ears go I'm about six. It doesn't matter what I'm wearing or what I've qualified in. I can practically smell the floor polish. >> It explains why I can't think of anything grown-up to say. I feel a bit less stupid.
  prompts:
  - So the feeling is much older than the meeting.
  - Is it the little girl who's burning?
  - How old do you feel when your ears go?
  after: fbb98802
- text: I needed someone to ask me first, in private, and for no to be allowed. Or to stand somebody else up with me. >> It's exactly what I wanted from work. It's sad that I've not changed my order.
  prompts:
  - What did you need, standing up there?
  - What would have helped that little girl?
  - What do you wish the teacher had done?
  after: fbb98802
- text: The good evidence doesn't stick because it didn't hurt. The meeting's in my ears. The shortlist is only a thing I was told. >> I seem to trust whatever burns. It's not a fair way to keep records.
  prompts:
  - Why is that so easy to forget?
  - How come that evidence doesn't stick?
  - Do you discount the good things?
  after: 2349c29e
- text: The stair goes in next spring. I'll go on a Sunday, when there's nobody on site, and sit on the third landing. >> It'll hold me up whatever anyone thought I was for. I feel quite fierce about that.
  prompts:
  - What will it be like to see your stair built?
  - When does it go up?
  - Will you go and walk on it?
  after: 2349c29e
- text: Por Por does know I've hardly any. She was there while it went. She may have known I wouldn't follow, and wanted to say it all the same. >> That's less cruel, and much sadder. I don't know which I'd rather.
  prompts:
  - Would she really think that of you?
  - Does she know how little Cantonese you have?
  - Is there another way she might have read it?
  after: ebcaebdc
- text: Whatever Por Por said, I'd have answered, "I know, and me too." I think that would have covered most of the things it could have been. >> I could have said it in English, even. I'm sick that I only nodded.
  prompts:
  - What would you have said if you had understood?
  - What do you wish she knew?
  - What did you want to say back?
  after: ebcaebdc
- text: The satsumas sit on my windowsill and go hard. They're Por Por's, so I can't eat them, and I can't throw them out. I've eleven. >> They're the first thing I see in the morning. I feel accused by fruit.
  prompts:
  - What happens to them?
  - Where are the satsumas now?
  - Why can't you eat them?
  after: 9a63895f
- text: I never had to deserve Por Por when I was little. I was sick on her regularly. I don't know when I decided it had become means-tested. >> She's never sent a form. It makes me want to put my head down and howl.
  prompts:
  - Does love have to be deserved?
  - Did you have to earn her when you were little?
  - Would she say you had to deserve her?
  after: ac95e33b
- text: I know I was a child when I dropped the language. But I've been an adult for six years, and I didn't go back for it. I thought she'd keep. >> That's the part I can't plead youth for. It sits on me.
  prompts:
  - You were a child when you let it go.
  - Can a seven-year-old be guilty of that?
  - That's a heavy sentence for something a child did.
  after: ac95e33b
- text: I believe I don't deserve her about ninety-five per cent. The other five is that she'd be so annoyed to hear it. >> It's the only argument that's ever made a dent. It makes me miss her.
  prompts:
  - How much do you believe you don't deserve her?
  - Out of a hundred, how true does that feel?
  - How strongly do you hold that belief?
  after: ac95e33b
- text: From the podcast I can ask for the bill, and say I'm an American businessman. There isn't an episode for care homes. >> I keep hoping the next one will be "I've missed you". It's always airports.
  prompts:
  - What have you learned so far?
  - Is the podcast any use?
  - Can you say anything she'd want to hear?
  after: a4565f9f
- text: Now and then a word goes straight in, without being learned. Last week it was "slippers". I knew it in my grandmother's voice. >> I had to turn it off and lie there. It was like finding her handwriting.
  prompts:
  - Does any of it feel familiar?
  - Do words ever come back?
  - What's it like hearing it again?
  after: a4565f9f
- text: Por Por needs two people to lift her, and our stairs turn a corner. Mum tried for three weeks. She still calls the home "the hospital" to the relatives. >> I measured for a stairlift, and it wouldn't go. I feel that was my one chance to be useful.
  prompts:
  - Why isn't she at home with your parents?
  - How was it decided she'd go into care?
  - How does your family feel about the home?
  after: 4602bbe0
- text: The shape I've got now is low and wide, with a dip in the middle, like a step that's been stood on a lot. >> I think the word might be "worn". It's a relief when one fits.
  prompts:
  - What shape is there now?
  - Can you describe the shape you've got at the moment?
  - Tell me the shape, before the words.
  after: 47cb2c88
- text: When a word fits, the shape stops pressing, and I breathe out. It's like a drawer going home. "Upset" hardly ever does it. >> It's one of the best feelings I know. I'm sorry it takes so long.
  prompts:
  - How do you know when a word fits?
  - What happens when you find the right one?
  - What's it like when the words match?
  after: 47cb2c88
- text: I could draw it, probably. I'd be much quicker. I've just never thought a drawing would be accepted as an answer. >> My hand's already wanting to. I feel shy of what you'd see.
  prompts:
  - Could you draw it instead?
  - Would sketching be easier than talking?
  - Do you ever put the feelings on paper?
  after: 47cb2c88
- text: With no footnotes, then. Mum sent soup, the bitter one, and I knew what she meant by it, and I didn't ring. >> It's very strange not telling you about the soup. I feel as if I've left the house without my bag.
  prompts:
  - What would you say with no footnotes?
  - Try telling me something without explaining it.
  - You could skip the footnotes, and I'll ask if I'm lost.
  after: 533b6e90
- text: I don't need footnotes with my brother. I can say "Auntie, at the wedding, with the bag," and he's on the floor. >> We only ever use it for jokes. It's a shame, when it's the one clear line I've got.
  prompts:
  - Is there anyone you don't need footnotes with?
  - Who just gets it?
  - Who can you talk to without explaining?
  after: 533b6e90
- text: I hear that you're not offended. I'm going over your face for cracks, all the same. I don't know what to do with myself if there's nothing to mend. >> I've got all my tools out. I feel a bit lost, and lighter.
  prompts:
  - You haven't offended me.
  - There's nothing to mend.
  - I'm not hurt, and you don't have to look after me.
  after: e3afd227
- text: To mend it I'd say I didn't mean you, and that I'm just tired, and that you've been really helpful. Then I'd admire something of yours. >> I'd already picked the lamp. It's embarrassing, how ready it is.
  prompts:
  - How would you mend it?
  - What would you normally do now?
  - What's the repair you've got ready?
  after: e3afd227
- text: My hands want to tidy up after what I said. Smooth it over and hand it back to you, nicely folded. >> Leaving it lying there feels like leaving the gas on. I'm very twitchy.
  prompts:
  - What do your hands want to do?
  - What's the urge you're resisting?
  - What are you stopping yourself from doing?
  after: 1bf8c852
- text: I can sit on my hands a bit longer. It peaked a moment ago, I think. You've not fallen to bits, and nobody's come in. >> I've never waited to see what's after the urge. It's quite quiet, and I feel odd.
  prompts:
  - Can you stay with the discomfort a bit?
  - What happens if you keep sitting on them?
  - Let's see what it's like not to fix it.
  after: 1bf8c852
- text: The three words were hard because you'd have believed me. Then you'd have asked what I am instead, and I hadn't drafted that. >> So I said the traffic had been bad. I'd walked, and I felt such a fool.
  prompts:
  - What made three words so hard to say?
  - What stopped you saying it last week?
  - Why did you have to take them home?
  after: 6d4f139d
- text: As a toddler I apparently gave a commentary on everything, and sang on buses. A woman once moved seats. Mum tells it as if it's about someone else. >> I like the sound of her. I feel I've let her down.
  prompts:
  - What were you like as a noisy toddler?
  - What do they say about you back then?
  - Tell me about the noisy one.
  after: b76a7b27
- text: Everybody noticed I'd gone quiet, and they were delighted. They thought school had taught me manners. Only my grandmother kept feeling my forehead. >> She was right, really. It makes me sad that she was outvoted.
  prompts:
  - Did anyone notice you'd gone quiet?
  - Were your parents worried?
  - What did your family make of the change?
  after: b76a7b27
- text: A teacher could have said, "We don't do that here," once, out loud. They heard. One of them used to wait for it to finish before taking the register. >> I thought that meant it was allowed. I'm starting to feel angry, about fifteen years late.
  prompts:
  - What should the teachers have done?
  - Where were the adults?
  - Somebody should have protected you.
  after: 2e06c037
- text: Being picked on explains it, I suppose. If you lean on a thing every day for years, you can't be surprised which way it bends. >> I'd say that of any beam. It feels dangerous to say it of me.
  prompts:
  - Is that an excuse or an explanation?
  - Does that change how you judge her?
  - What does that say about whose fault it was?
  after: 2e06c037
- text: I said Pilates because if I said counselling, Hattie would ask what about, with her whole face. And part of the answer is her. >> I've had to buy a mat. I feel ridiculous, carrying it here.
  prompts:
  - Why Pilates?
  - Why not tell her you're in counselling?
  - What stops you telling Hattie you come here?
  after: bafb2adc
- text: People always assume my parents are strict. They lower their voices and ask if I was allowed boyfriends. I've taken to getting it in first. >> You may not have been going to. I'm sorry, I feel prickly on their behalf.
  prompts:
  - Why did you think I'd wonder that?
  - Do people assume they're strict?
  - You got in before I could assume.
  after: '24663852'
- text: I was always closest to my grandmother. These days it's Dad, by default, because he doesn't need anything saying. >> I notice I said "was". It gives me a pang.
  prompts:
  - Who are you closest to?
  - Which of them do you get on with best?
  - Who in the family matters most to you?
  after: '24663852'
- text: I used to go home every other weekend, with washing. I've not been for nearly two months. Mum's kept my side of the table clear. >> It's never been this long, even at university. I feel worse every Friday.
  prompts:
  - How often do you see them?
  - When were you last home?
  - Do you get back to Morecambe much?
  after: '24663852'
- text: My parents don't seem to wonder what they are. They're from Hong Kong and they live in Morecambe. It's two facts, and they don't rub. >> They had somewhere to leave. I'm a bit envious, which is absurd.
  prompts:
  - Do they feel they belong here?
  - Do your parents feel British or Chinese?
  - Do they struggle with identity like you?
  after: 8affbdb1
- text: People usually decide I'm shy, or foreign, or fine. Sometimes all three. It takes them about as long as a handshake. >> After that I haven't the heart to be anything else. It's very confining.
  prompts:
  - What do people usually decide you are?
  - What have others made you into?
  - What are you afraid I'll decide?
  after: 5f10039a
- text: Thank you for waiting. I'll probably test it, without meaning to, by taking ages. >> I feel something unclenching, just under the ribs. I'd not known it was clenched.
  prompts:
  - I can wait.
  - I'm in no hurry to decide anything about you.
  - We have time, and I won't fill it in for you.
  after: 5f10039a
- text: Dad waits. It's his job, sitting next to people while they find the biting point. He never grabs the wheel. >> I've just never used it for anything important. That seems a waste, and makes me sad.
  prompts:
  - Has anyone ever waited for you like that?
  - Who has given you that time?
  - Have you had that from anybody?
  after: 5f10039a
- text: I think the word might be "wait". As in wait for me. It's what you'd shout if everyone had set off along the beach. >> I don't know who it's to. It's made my eyes fill.
  prompts:
  - What might the word be?
  - If the pressure could speak, what would it say?
  - Can you let the word come?
  after: 329b4f4b
- text: I don't think the word's in English. It's the wrong shape, it goes up in the middle. It may be one I used to have. >> I can feel exactly where it was kept. That's a lonely sensation.
  prompts:
  - Is the word in English or Cantonese?
  - Which language is it in?
  - Could it be a word you've lost?
  after: 329b4f4b
- text: I keep you comfortable by putting a joke on the end of things. And I say "a bit" a lot, so you won't feel you've got to do anything. >> Very little of it is a bit. I feel guilty, telling you that.
  prompts:
  - How have you been keeping me comfortable?
  - What do you do to look after me?
  - What have you been sparing me?
  after: a2b81fe3
- text: I think you'd be uncomfortable if I said that some days I can't stand white people, including ones I love. And then didn't add anything. >> I'm not adding anything. My heart's going like mad.
  prompts:
  - What would make me uncomfortable?
  - What would you say if you weren't protecting me?
  - What do you think I couldn't handle?
  after: a2b81fe3
- text: After last time I walked home the long way and cleaned the oven. I didn't go over it, particularly. There wasn't much to go over. >> I usually come away with something to turn over. I felt I'd been returned unopened.
  prompts:
  - What did you do after the session?
  - How was the rest of that day?
  - What was it like going home?
  after: addfcb78
- text: It didn't especially fit, as it happens. But I'm sure it's true of a lot of families. I wouldn't want to be awkward about it. >> I've heard it often enough to know my lines. I feel rather tired.
  prompts:
  - Is there pressure in your family?
  - Was I right about that?
  - Did that fit for you?
  after: ba7d380f
- text: I'm shy because you know things now, and I've got to stand up and put my coat on in front of you like a normal person. >> It's like meeting the doctor in the corridor afterwards. I don't regret it.
  prompts:
  - What's the shyness about?
  - What makes you shy now?
  - Do you feel you've shown too much?
  after: eefd9ce2
- text: I'll probably go over it all tonight and want some of it back. I'll try to remember that you didn't look as if you wanted to return it. >> The cringing wears off by Friday. I think the lighter part might last longer.
  prompts:
  - What will you do if you cringe later?
  - How will you be with yourself afterwards?
  - Might you regret saying so much?
  after: eefd9ce2
- text: If she's saying my name, she's noticed I'm not there. I'd been hoping, horribly, that she'd lost track of the weeks. >> She's never lost track of anything. I feel sick, and wanted.
  prompts:
  - What's it like knowing she's asking for you?
  - She's saying your name.
  - What do you think she wants?
  after: ecc8be9d
- text: I think I have to go and see her. Mum didn't ask me to. She just told me, and then stayed on the line, breathing. >> I said I'd look at my diary. I've been ashamed of that since nine o'clock.
  prompts:
  - Will you go and see her?
  - Could you visit tonight or tomorrow?
  - What do you want to do about it?
  after: ecc8be9d
- text: The sentence was, "I'm sorry, I'm from Morecambe." It's probably as well it was late. >> Even my best effort began with sorry. That depresses me.
  prompts:
  - What was the sentence, when it came?
  - What had you been going to say?
  - What did you finally come up with?
  after: 215d7090
- text: When I froze, the sound went far away and my face stayed on, smiling. I could feel my pulse in my gums. >> I was shouting at myself to move. It's frightening, not being obeyed.
  prompts:
  - What was freezing like in your body?
  - What happened to you physically?
  - What did you notice in those seconds?
  after: 215d7090
- text: The engineer ended it. He said, "So, drainage," and everyone turned to him like people seeing a lifeboat. >> I've been fond of him ever since. I sat through the rest feeling like a spill.
  prompts:
  - How did it end?
  - Who broke the silence?
  - What happened next in the room?
  after: d7593f46
- text: I wish one of them had said, "Mei designed the stair." That's all. It would have given me something else to be. >> Five of them knew it. I'm hurt that they all chose the table.
  prompts:
  - What do you wish someone had done?
  - What would have helped in that moment?
  - Did you want somebody to speak up?
  after: d7593f46
- text: I wasn't nice in small ways. I'd sigh, and say, "Speak English," and make Por Por repeat things in shops until she got them right. >> She used to thank me. I go cold when I think of my tone.
  prompts:
  - How weren't you nice about it?
  - What did you do at the time?
  - What do you mean, not very nice?
  after: a92d4f55
- text: Thank you for leaving it. It's more likely to come out if nobody's stood over it. I'd like you to remember it's there, though. >> I feel relieved, and a tiny bit sorry you didn't insist.
  prompts:
  - That's fine. We can leave it until you're ready.
  - You don't have to tell me.
  - It can wait.
  after: 954fc572
- text: I don't look at it on my own either, much. It comes up when I'm brushing my teeth, and I make a noise and think about something else. >> It's been about half my life. I'm so tired of stepping round it.
  prompts:
  - Do you look at it when you're alone?
  - Does it come to you at night?
  - How long have you carried it by yourself?
  after: 954fc572
- text: Being on my side would have been Hattie letting it be happening. Going quiet, even. Taking hold of my hand, and looking as sick as I felt. >> I didn't need rescuing. I'm sad that I had to be the only one who was there.
  prompts:
  - What would being on your side have looked like?
  - What did you need her to do?
  - How could she have shown you?
  after: eb5c4f80
- text: I do feel mine doesn't count, next to Dad's. He had things put through the door. I get told my English is good. >> It seems ungrateful to be floored by the improved version. But I am.
  prompts:
  - Does his having it worse mean yours doesn't count?
  - Is it a competition?
  - Can't both of you be hurt?
  after: 291ea5fc
- text: I've got Dad's laugh exactly. Two notes and a little wave of the hand. I heard it come out of me at work, and nearly looked round for him. >> It's the one bit of the family language I'm fluent in. That's bitter.
  prompts:
  - You do the same as your dad.
  - Is that where you learned to smile it off?
  - It sounds like you inherited his laugh.
  after: 291ea5fc
- text: If Hattie's sorry straight away, it's over, and I've to forgive her before I've finished. "Yet" gives me about five minutes of it being my turn. >> I've never had a turn. I feel greedy, and determined.
  prompts:
  - Why does the "yet" matter?
  - Why don't you want her sorry straight away?
  - What goes wrong if she apologises too soon?
  after: 02a4fb6e
- text: Next I'd say, when they were doing it, you kept talking, and I was on my own. And then you said you forget, and I can't. >> It's shorter than I'd thought. My voice went on the last bit.
  prompts:
  - What would you say next?
  - And after that opening?
  - How would you go on?
  after: 02a4fb6e
- text: Saying it aloud, it sounded quite reasonable. I'd been expecting it to sound like a solicitor's letter. >> I could nearly see her listening. It's made me miss her badly.
  prompts:
  - How was it to say that out loud?
  - How did that feel, rehearsing it?
  - Could you imagine saying it to her face?
  after: 02a4fb6e
- text: I'll stop looking after you, then. It may take me a moment to get back to where I was. I tend to put my own thing down to do it. >> It's still there, I find. I'm a bit hurt, and it's nice to have room to be.
  prompts:
  - You don't need to look after me.
  - I made you comfort me. Let's go back to you.
  - I'll hold my own feelings about it.
  after: abb7f355
- text: It isn't altogether all right, no. It stung, and it'll sting till about teatime, and then I expect I'll be fine. >> That's the first time I've given anyone the real estimate. I feel rather bold.
  prompts:
  - Is it really all right?
  - What would you say if you weren't looking after me?
  - What's the honest answer?
  after: abb7f355
- text: I'd say, "That's near enough, Miss," and smile. I was Tang, Sang and once Twang, for a whole year, because she'd been so upset the first time. >> I thought it was my fault for having it. That makes me ache a bit.
  prompts:
  - What did you say to the teachers?
  - How does a six-year-old reassure an adult?
  - What did you do when they went red?
  after: 08d7291c
- text: Nobody reassured me, because I never looked as if I needed it. I was described as very mature. >> I was so proud of that word. Now it just sounds like being left to get on with it.
  prompts:
  - Who reassured you?
  - Did any adult look after your feelings?
  - That wasn't a child's job.
  after: 08d7291c
- text: Thank you for taking it back. It does look simple, it's one train and a bus. I'd like someone to be puzzled with me about why I can't. >> I'm less bristly now. I'm just ashamed, which is the usual.
  prompts:
  - I'm sorry, I made it sound simple.
  - That was advice you didn't need.
  - I jumped to a solution there.
  after: 52a4078f
- text: What stops me is picturing the first minute. Por Por says something, all pleased, and I stand there. I get that far and turn over in bed. >> Knowing better doesn't reach it. It's like shouting at a stuck lift.
  prompts:
  - If it isn't knowing, what is it?
  - What gets in the way between Friday and Saturday?
  - What actually stops you?
  after: 52a4078f
- text: I suppose the satsumas say I remember. That I know what she likes, and who used to peel them. It's quite a long speech, for a net of fruit. >> It's only never been delivered. That makes me want to get on a train.
  prompts:
  - What are the satsumas trying to say?
  - What would they tell her?
  - What does buying them show about you?
  after: dc27a07e
- text: I could peel one for Por Por. She can't, now, with one hand. I don't suppose the carers take the strings off. >> I hadn't thought of it being my turn. That's gone right through me.
  prompts:
  - Could you peel one for her?
  - What if it were your turn to take off the strings?
  - Might you give her one yourself?
  after: dc27a07e
- text: Thank you for not pushing. It's enough for now that somebody knows there was a day. I've never got that far before. >> I feel as if I've put one foot on it. I'm shaking a little.
  prompts:
  - We can leave it until you're ready.
  - You don't have to say which day.
  - I won't push you on that.
  after: a7c4c9bb
- text: Por Por didn't look as if she was telling me off. She was stroking my wrist with her thumb. I've only ever considered that it was a complaint. >> It might have been the opposite. I can hardly bear that either.
  prompts:
  - Why might she bring it up now?
  - Could she have been telling you it's all right?
  - What if she wasn't reproaching you?
  after: a7c4c9bb
- text: I could do a mock-up here, if you looked at the window. I'd want to get it wrong once without it counting. >> My mouth's gone dry already. I suppose that makes it realistic.
  prompts:
  - Could we do the mock-up here?
  - Would you like to practise it with me now?
  - Why not try it aloud in this room?
  after: 61ed5009
- text: I could practise on the way home, under the second bridge. There's an echo, and only a heron to hear. >> I'll feel a lunatic. But I'll have heard how it goes.
  prompts:
  - When will you practise it?
  - Which day could you rehearse by the canal?
  - Will you do that on the way home?
  after: 61ed5009
- text: I did say Happy New Year, very small. Then the whole school said it back, wrong, and I heard it in the playground until Easter. >> It had been a thing we said at home, with oranges. I felt I'd given it away.
  prompts:
  - Did you say it?
  - What happened when they asked you to speak?
  - Could you get the words out?
  after: bd374e55
- text: I looked at the wall bars to work out how they folded back. If I was thinking about the hinge, I wasn't quite there. >> That may be how I got into architecture. It's a sad sort of vocation.
  prompts:
  - Why the wall bars?
  - What were you doing, looking at them?
  - Is that when you started studying rooms?
  after: bd374e55
- text: The danger's the bench on platform three, and the café. If I turn left off the train and keep my bag on, I can be at the bus stop before I notice. >> It's about ninety seconds of not thinking. I'm nervous I won't last.
  prompts:
  - Where are you most likely to sit down?
  - Which is the danger point?
  - How will you keep moving?
  after: 0398970c
- text: I could text Mum that I'm coming. She'd tell Por Por, who'd have her hair done. Then I couldn't not. >> That's exactly why I never have. It frightens me, closing the exit.
  prompts:
  - Will you tell anyone you're going?
  - Could you let your mum know beforehand?
  - Would it help if someone expected you?
  after: 0398970c
- text: I'd tell from your voice going softer, and you'd say "understandable". People always say "understandable" when they've just gone off you. >> I've got very fine instruments. It's exhausting, reading them all day.
  prompts:
  - How would you be able to tell?
  - What would you see in my face?
  - What are the signs you look for?
  after: 1909472c
- text: I've never checked whether people do think less of me. I just take the reading and withdraw. So my record's perfect. >> That isn't as reassuring as it was a minute ago. I feel a bit caught out.
  prompts:
  - Have you ever been wrong about that?
  - Do you ever check?
  - Could that be mind reading?
  after: 1909472c
- text: The tact told me how bad it was. They all found something to read. You only get that sort of manners when your skirt's tucked in your knickers. >> Nobody gave me anything to push against. I just had to stand there being spared.
  prompts:
  - What made the tact so unbearable?
  - Why was their politeness worse?
  - How were they tactful?
  after: 51644d85
- text: I'd have preferred someone to laugh and say, "Nice one, Alistair." Then it would have been his blunder, and I could have joined in. >> As it was, they left it lying nearest to me. I felt I had to pick it up.
  prompts:
  - What would you have preferred them to do?
  - Would a joke have been better?
  - What reaction did you want?
  after: 51644d85
- text: I disappoint English people on weekdays, by not knowing a good place for dim sum. I do the relatives at weddings, by saying "pardon". >> Everybody's hoping for more of something. I feel like a short measure.
  prompts:
  - How do you disappoint them separately?
  - When else do you feel you let people down?
  - What does that look like, day to day?
  after: f5be7c8a
- text: It is painful, under the joke. I'd like to walk in somewhere and be what was ordered. >> I put a funny end on things so you'll not have to say anything. It hurts more without.
  prompts:
  - You make a joke of it, but it sounds painful.
  - That's funny, and rather sad.
  - What's under the dry humour?
  after: f5be7c8a
- text: My face says Hong Kong, quite accurately. It's the person behind it who's not as described. So I feel it's me that's made the mistake. >> I know that's back to front. I still feel like faulty goods.
  prompts:
  - How could you be wrong, just by being yourself?
  - What do you mean, your face was right?
  - Why are you the wrong one and not him?
  after: 3a85c914
- text: On paper it was Alistair's mistake. He specified something without checking. If I did that with a window, it'd come out of my appraisal. >> I can follow the argument. The shame's still been delivered to me.
  prompts:
  - Whose mistake was it really?
  - Wasn't it Alistair who got it wrong?
  - How much of that is his responsibility?
  after: 3a85c914
- text: I'd ask Alistair, "Would you have taken me if I'd been called Smith?" He'd say of course, before I'd finished, so it'd be no use. >> There isn't an answer I'd believe. That's what makes me feel so stuck.
  prompts:
  - What would you ask, if you could?
  - Who would you want to ask?
  - What do you want to know from them?
  after: ed75dfec
- text: The doubt gets into the praise. If anyone says a drawing's nice, I take a bit off, for the face. I never know how much to take. >> So I've not had a whole compliment for two months. It's wearing.
  prompts:
  - What does the doubt do to your work?
  - How does it affect you day to day?
  - What's it like living with that question?
  after: ed75dfec
- text: Outdoor annoyance would be standing up in the office and saying, "I never worked on that building." I keep mine to a size that won't disturb the neighbours. >> I suspect it's bigger than I let it be. That makes me nervous.
  prompts:
  - What would outdoor annoyance look like?
  - What if it were full size?
  - Why does it have to stay small and indoors?
  after: 7ae0d46b
- text: I feel cheap because they got a whole diversity policy for an assistant's wage. And I stood where I was put. >> I didn't even haggle. I'm a bit disgusted with both of us.
  prompts:
  - Why cheap?
  - What makes you feel cheap about it?
  - As though you'd been bought?
  after: 7ae0d46b
- text: Holding both is awkward, like two bags of different weights. But I notice I don't have to be rubbish for them to have behaved badly. >> I'd been assuming it was one or the other. I feel a bit straighter.
  prompts:
  - How does it feel to hold both?
  - Can both be true?
  - What's it like saying you're good at the job?
  after: 3a84213e
- text: If I believed I was good, I'd unroll my drawings. And I'd let Alistair have his own embarrassment, instead of carrying it round for him. >> I'd probably have lunch indoors. It's a tempting thought, and it scares me.
  prompts:
  - What would you do differently if you believed that?
  - If you're good at the job, what follows?
  - How would you act on Monday?
  after: 3a84213e
- text: In Hong Kong, as soon as I spoke, people shouted, to help. My cousins ordered for me and took me to a place that did chips. >> They were lovely. I felt like the exchange student in my own family.
  prompts:
  - What happened when you spoke?
  - How did your relatives treat you?
  - What was it like once they knew you couldn't speak it?
  after: d438f511
- text: I'd like to go back to Hong Kong, and I'm scared to. At fifteen it's sweet not to speak it. At twenty-four it's a character flaw. >> I look at it on Street View sometimes. It makes me homesick for somewhere I spent a fortnight.
  prompts:
  - Would you go back?
  - Did Hong Kong feel like home?
  - Do you ever think of living there?
  after: d438f511
- text: I'm not entitled because Por Por's alive, and I could see her any day I liked. You can't very well mourn someone you're standing up. >> So the sadness has nowhere to sit. I feel a hypocrite whenever it comes.
  prompts:
  - Why aren't you entitled to grieve?
  - Who would be entitled?
  - What would give you the right?
  after: 7c425ce3
- text: I'd not thought it could count as a loss. Nobody sends a card. But I have lost the only way I had of getting to her. >> It's a relief to have it called something. It's made me want to cry.
  prompts:
  - It's a real loss, even though she's alive.
  - You're allowed to grieve this.
  - People do grieve after a stroke.
  after: 7c425ce3
- text: The child in the video's sure she's meant to be there. It hasn't crossed her mind she's anything in particular. She's just the one who knows about dumplings. >> I'd give a lot for an afternoon of that. It makes me feel very old.
  prompts:
  - What do you envy about her?
  - What has she got that you haven't?
  - What was she so sure of?
  after: 442f79ee
- text: She'd ask me something, and I'd not understand, and she'd think I was simple. Then I expect she'd take my hand and show me where things went. >> I'd quite like to be taken charge of by her. That's a sad thing to want.
  prompts:
  - What would she make of you now?
  - What would that four-year-old say to you?
  - If you met her, what would happen?
  after: 442f79ee
- text: I've not made Por Por laugh like that for years. She has to put the dumpling down and wipe her eyes with her wrist. >> I used to be her favourite programme. I miss being that.
  prompts:
  - What's it like hearing her laugh like that?
  - You could make her cry with laughter.
  - Do you still make her laugh?
  after: 6800ddc1
- text: I could take the video to show Por Por. She'd understand every word of me, for once. We could both just watch. >> I'd be letting a four-year-old do the talking. It makes my heart go, but I like it.
  prompts:
  - Could you watch the video with her?
  - Has Por Por seen it?
  - What if you took it to the home?
  after: 6800ddc1
- text: '"Have you eaten yet" means hello, and I was worried, and I love you, and you look peaky. Por Por''s never needed anything else. >> I used to just say "yes". I wish I''d known I was being told all that.'
  prompts:
  - What does "have you eaten" really mean?
  - What else is she saying with that?
  - Is that how she says she loves you?
  after: 9f090c58
- text: I could say it to Por Por. Sik jor faan mei. It's even got a bit that sounds like me on the end. >> I've not said that aloud for years. My mouth knew it, and I've gone all shaky.
  prompts:
  - Could you say it to her?
  - Do you know how to say it in Cantonese?
  - What if you asked her that?
  after: 9f090c58
- text: I might weep, then. It's that I've been out here all this time doing sums about what I'm owed, and Por Por's just been wondering where I've got to. >> It's such a waste. I'm so sad for both of us.
  prompts:
  - You can weep here.
  - Let the tears come if they want to.
  - What are the tears for?
  after: 5e485daa
- text: I learned deserving at school, I think. You were let in if you did it right, and it was reviewed daily. I must have brought it home on my shoes. >> It never applied in our house. I feel sorry for having tracked it in.
  prompts:
  - Where did you learn about deserving, if not from her?
  - Who taught you love had to be earned?
  - So whose idea is deserving?
  after: 5e485daa
- text: I haven't stopped caring. I think about Por Por more now than when I saw her every week. It's just that none of it shows in Lancaster. >> It's all going on in the wrong town. That makes me desperate.
  prompts:
  - Have you stopped caring?
  - What's the truth about how you feel?
  - What would you want her to know instead?
  after: 71ed1d5e
- text: Mum says Por Por tells everyone I'm very busy with a big building. She sticks up for me, apparently, if the aunties start. >> So she may not think it at all. Being defended makes me feel worse.
  prompts:
  - Has she said anything to suggest that?
  - What does your mum say she thinks?
  - How do you know she thinks so?
  after: 71ed1d5e
- text: I could send Por Por a drawing. She wouldn't need that translating. I used to do her one most days, when I was small. >> It's still sending instead of going. But it feels less cowardly than slippers.
  prompts:
  - Could you get a message to her?
  - Could your mum tell her you're thinking of her?
  - How else might you show her?
  after: 71ed1d5e
- text: By object I mean something it does her good to have in the room. Like a fire. It doesn't have to say anything, you just turn your chair to it. >> I suppose that's not far off being loved. I feel shy of the word.
  prompts:
  - Just as an object?
  - Is that all you are to her, an object?
  - Might it be more than being useful?
  after: 3c67c21d
- text: It moves me because I can't get it wrong. If all Por Por wants is for me to be there and be me-shaped, I've had that all along. >> I've been revising for the wrong exam. I could cry with relief, and with the waste.
  prompts:
  - Why does that move you?
  - What's touching about it?
  - What happens in you as you say that?
  after: 3c67c21d
- text: I might be able to go on Saturday. It's the first time I've pictured it as far as the end, and we're both still there. >> I don't want to promise. I feel it wobbling, even as I say it.
  prompts:
  - So could you go this weekend?
  - When might you visit?
  - Does that make going feel possible?
  after: '43585649'
- text: You're near enough. It's lower on the first one, and then up. You can call her Por Por, I'd like that better than "your grandmother". >> It's odd hearing it in this room. It makes her feel nearer.
  prompts:
  - Am I saying it right?
  - Is it okay if I call her Por Por?
  - How do you pronounce it?
  after: b78a6385
- text: One side is that Hattie forgets. One is that she thinks that's nice. And one is that she said it ten minutes after watching me be reminded. >> Whichever way I pick it up, I get one of them. I'm sore all over from trying.
  prompts:
  - What are the sharp sides?
  - What hurts about it?
  - Which part cuts most?
  after: aeee8d0c
- text: I thanked Hattie because she was holding it out, and I was tired, and we were nearly home. What I wanted to say was, "They didn't." >> I thought of that at the front door. I'm sick of being grateful.
  prompts:
  - Why did you thank her?
  - What made you say thanks?
  - What did you want to say instead?
  after: aeee8d0c
- text: If it were my turn, I'd cry, and not explain it well, and Hattie would make the tea. She'd get the milk wrong and I wouldn't say it was lovely. >> It's not much of a fantasy. I want it so much I feel ill.
  prompts:
  - What would it look like, being the one who's upset?
  - What would you do if it were your turn?
  - How would you like her to respond?
  after: da0d9651
- text: I could be the upset one here, I suppose. I am upset. My best friend left me on my own, and I've had to be nice about it for a month. >> Nobody's crying but me. It's very strange, and it's a relief.
  prompts:
  - You can be the one who's upset here.
  - It's your turn in this room.
  - I won't need comforting.
  after: da0d9651
- text: I was last properly comforted when I broke my wrist, at ten. It was marvellous. It was visible, and nobody felt accused. >> I remember being sorry when the plaster came off. That seems sad, now.
  prompts:
  - Have you ever got to be the upset one?
  - Was there room for your feelings growing up?
  - When did someone last comfort you?
  after: da0d9651
- text: My family notice what I am, and love me. But they're the same thing, so I've never counted it. It's like being let in by your own front door. >> It's with everybody else that I daren't try. That leaves a lot of people.
  prompts:
  - Has anyone noticed and loved you too?
  - Is there anyone that isn't true of?
  - Who knows what you are and loves you?
  after: f142313c
- text: I learned it from being invited to tea. The girls who asked me back were the ones whose mothers said, "You'd never know, would you?" >> I used to glow when they said it. It makes me feel sick for her.
  prompts:
  - Where did you learn you had to be no bother?
  - When did you first believe that?
  - Who showed you love had that condition?
  after: f142313c
- text: I'll try to believe I'm not wasting you. I keep thinking of someone on the waiting list who'd have got through three problems by now. >> It's hard to take up a whole person. I feel greedy, and I don't want you to go.
  prompts:
  - You're not wasting me.
  - I don't feel wasted, sitting with you.
  - I'm glad to be here, even when it's quiet.
  after: 5767633b
- text: Behind the glass it's well lit and I'm nicely arranged. I can see everyone going past with their shopping. There's a door at the back, but it's for staff. >> Now and then somebody stops and looks properly. That's when I most want to bang on it.
  prompts:
  - What's it like behind the glass?
  - What can you see from in there?
  - What would break the glass?
  after: 5767633b
- text: I was finding a way to say it that wouldn't embarrass whoever drew the door. I'd got as far as, "I may be misreading this." >> He just said, "That door's wrong." Nobody minded, which annoyed me most.
  prompts:
  - What were you doing while you phrased it?
  - What took the time?
  - What went through your mind before he spoke?
  after: a0474fc3
- text: If I'd just said it, somebody would have gone, "Oh yes," and moved the door. I can't honestly make it come out any worse than that. >> It felt like a cliff at the time. I'm frustrated at how low it was.
  prompts:
  - What would have happened if you'd just said it?
  - What if you'd blurted it out?
  - Could you have said it roughly?
  after: a0474fc3
- text: All right. The thing about me is that I would quite like to, I don't know, be met off a train. I've no idea where that came from. >> It's true, though. I feel as if I've missed a stair, and it was fun.
  prompts:
  - Would you like to try one now?
  - Start a sentence and see where it goes.
  - Go on, begin without knowing the end.
  after: 4d2cfd5f
- text: If I didn't know the end, it might turn out to be something I meant. And I'd be hearing it at the same time as everyone else. >> I like to be told first. The idea makes me feel giddy.
  prompts:
  - What might come out if you did?
  - What's the danger in not knowing the end?
  - What are you afraid you'd say?
  after: 4d2cfd5f
- text: It's all right, feeling close, if a bit warm. You could use the manual to find me now, and I'd have nobody to blame but myself. >> I think I want to be found. That's the alarming part.
  prompts:
  - What's it like to feel that close?
  - Is intimate all right?
  - How is it, having given it to me?
  after: edd78a97
- text: The manual also says that "it's fine" means it isn't, and that if I get very polite, you've trodden on something. >> That's nearly all my defences I've handed over. I feel light and rather unwise.
  prompts:
  - What else is in the manual?
  - Is there anything more I should know?
  - Any other instructions?
  after: edd78a97
- text: I feel I owe it to Por Por. Though Mum says I've got it backwards, and it's more a kindness you've been given. I only ever heard the invoice. >> That's like me. It's sad to have misread my own name.
  prompts:
  - A kindness you owe. Do you feel you owe her?
  - Does the meaning fit how you feel?
  - Who do you owe the kindness to?
  after: 9d5b5e92
- text: When she moved tables I screwed the lid back on, and said I didn't like it either. I said my gran made me have it. >> It was my favourite. I can still feel how quickly I said that.
  prompts:
  - What did you do when she said that?
  - How did you react?
  - What happened after she moved?
  after: bdfaddc1
- text: It was cruel, I suppose. I've always thought of it as information. She said it smelled, so I took it that we did, and nobody had liked to say. >> I washed my hair every night for a year. I feel angry for that child, just slightly.
  prompts:
  - That was a cruel, racist thing to say.
  - No child should have to hear that.
  - She shamed you for your food.
  after: bdfaddc1
- text: The steamed egg was my favourite. It wobbled, and had a little pool of soy in the middle. I've tried to make it and it comes out like a sponge. >> Por Por never measured anything, so it's all in her hands. I miss it so much.
  prompts:
  - Do you miss her cooking?
  - What did it taste like?
  - Which was your favourite?
  after: d463028d
- text: I could take Por Por a flask. Mum still has the same one. It would be wrong, and she'd tell me how, at length. >> I'd like to watch her eat it. I don't think I could without crying.
  prompts:
  - Could you make it for her now?
  - Might your mum teach you the recipe?
  - What if you took her a flask?
  after: d463028d
- text: Por Por heard. She'd had her arm up, waving the coat, and it came down quite slowly. Her face didn't do anything at all. >> I've never seen it do nothing, before or since. I can't get it out of my eyes.
  prompts:
  - So she heard, and understood.
  - Are you sure she heard you?
  - What did her face do?
  after: d98b25c6
- text: It is a bit as if you're stood where she was. I keep wanting to say it differently, now I've somebody at the right distance. >> I do know her. That's all it would have taken, and I feel I could choke on it.
  prompts:
  - Does it feel as if she's here now, where I am?
  - What's it like having me at that same distance?
  - Do you expect me to be hurt too?
  after: d98b25c6
- text: I never told because people are so nice about my being picked on. I'd have had to stop them and say, wait, you've not heard what I did. >> I didn't want to lose the sympathy, or to keep it. So I felt a fraud in silence.
  prompts:
  - What's kept you from telling anyone?
  - Why have you carried it alone?
  - What did you fear would happen if you told?
  after: aafe4f2d
- text: I think I told you because you didn't seem to need me to be the goodie. And because there's not much time left to be keeping things. >> It's left me feeling hollowed out. It isn't unpleasant.
  prompts:
  - Why tell me?
  - What made it possible today?
  - What's different here?
  after: aafe4f2d
- text: They'd ask if we were fattening the cat up. Every day, as if it was new. I used to run home and check on him, though I knew. >> I feel so stupid for checking. I was only small.
  prompts:
  - What did they ask about your cat?
  - Questions about your cat?
  - What was the cat thing?
  after: '61819604'
- text: I never fought back. I smiled, as if I was in on it, and learned which corridors were empty. I knew that building better than the caretaker. >> It worked, mostly. I came home every day with my shoulders aching.
  prompts:
  - What did you do when it happened?
  - How did you cope, day after day?
  - Did you ever fight back?
  after: '61819604'
- text: I've never called it bullying. Bullying was when they took your money. I thought mine was just what came with being me, like hay fever. >> If it was bullying, somebody should have stopped it. That makes me feel shaky.
  prompts:
  - That was racist bullying.
  - It doesn't need a bruise to count.
  - That's not nothing, it was abuse.
  after: '61819604'
- text: I'd hoped the teacher would look shocked. That's all, really. It had taken me three weeks to stay behind, and she was putting chairs up. >> I helped her with the chairs. I felt so small, walking out.
  prompts:
  - What did you need that teacher to say?
  - What should she have done?
  - What had you hoped for, telling her?
  after: 6419ad5b
- text: I never told another teacher. I took it that if people didn't mean it, it hadn't happened. I've been applying that ever since. >> It's let an awful lot of people off. I'm tired, thinking of how many.
  prompts:
  - Did you ever tell anyone again?
  - What did you learn from that?
  - Is that when you stopped asking for help?
  after: 6419ad5b
- text: Por Por would say, "Of course I'm yours, who else would have me," and tell me to blow my nose. >> I can hear exactly how she'd say it. It makes me ache to be there.
  prompts:
  - What do you think she'd say back?
  - How would Por Por answer?
  - How would she take that?
  after: 3f99d592
- text: I could say it to Por Por in English. She's always known when I was lying, so she might know when I'm not. >> I'd have to look at her the whole way through. That frightens me more than the words.
  prompts:
  - Could you say it to her in English anyway?
  - Does she need the words to understand?
  - Might she get it from your voice?
  after: 3f99d592
- text: When I stopped, last week, I'd come to the end of the office and the next thing along was my family. I stood at the edge of it till the time ran out. >> You didn't rush me. I was grateful, and cross with myself.
  prompts:
  - What was happening in that long stop?
  - What were you thinking when you went quiet?
  - What stopped you last week?
  after: 9cc21570
- text: Every line I tried was either about being Chinese or carefully not about it. One felt like cashing in, and the other like lying. >> I couldn't find a third sort of sentence. It frightened me, that there mightn't be one.
  prompts:
  - What made those three lines so hard?
  - What happened when you tried to write?
  - Why couldn't you describe yourself?
  after: 9d69d64a
- text: I might write, "Mei Tsang grew up by the sea and is interested in where people sit down." That's one line. It's more than I got in two evenings. >> It does sound like someone. I feel a bit shy of her.
  prompts:
  - What would you write now?
  - Could you try one line about yourself here?
  - What would you like the three lines to say?
  after: 9d69d64a
- text: I think the question was whether I'm doing this right. Whether other people have got further by the third week. >> I know you'll say there's no right. I'd still feel better for a mark.
  prompts:
  - Take your time, it may come.
  - No rush, ask whenever it returns.
  - You can ask me at any point.
  after: bf8fd701
- text: The question was a bit about you. It was whether you'd ever had anyone like me before, and I couldn't decide which answer I wanted. >> I don't want to be your first, or one of a set. It's awkward to admit.
  prompts:
  - Was it a question about me?
  - Is it something that's hard to ask?
  - I wonder if it went because it felt risky.
  after: bf8fd701
- text: What keeps me awake is going through the day for errors. When I've done the day, I start on the back catalogue. >> It's very quiet and thorough. I feel wretched by about one.
  prompts:
  - What keeps you awake?
  - What goes through your mind at night?
  - What are you thinking about, lying there?
  after: df6a315f
- text: I've slept badly since my grandmother was taken ill, and worse these two months. I used to go off like a light. >> I'm never quite rested. It makes everything feel slightly further away.
  prompts:
  - How long has your sleep been like that?
  - Did you sleep better before?
  - Is the sleeping a recent thing?
  after: df6a315f
- text: It's been overcast for about two months, with some cloud before that, from when my grandmother was taken ill. >> I keep expecting it to blow over. I'm a bit worried that I've got used to the light.
  prompts:
  - How long has it been overcast?
  - When did your mood drop?
  - Has it been like this for a while?
  after: 099c77db
- text: It lifts when I'm cutting card, or when a detail comes out right. I get twenty minutes or so. I can still enjoy a thing, if there's nobody in it. >> Then I look up and it's all where I left it. That's disheartening.
  prompts:
  - Does it ever lift?
  - Do you still enjoy anything?
  - Are there any brighter moments?
  after: 099c77db
- text: There aren't really people in my day. There are some at the edges, like the ones we put in drawings to show the scale. >> I arranged it that way. I hadn't expected it to be so quiet.
  prompts:
  - Is there anyone in that day?
  - Where do other people come into it?
  - It sounds very solitary.
  after: 545e20e8
- text: The best part's about ten in the morning, when I've got into a drawing. The worst is putting my key in the door and listening. >> It shouldn't be hard, going home. I feel like a burglar.
  prompts:
  - What's the best part of the day?
  - Is there a bit you look forward to?
  - Which part is hardest?
  after: 545e20e8
- text: I don't know what it's called. Someone who has rice and gravy, and says "nowt", and takes her shoes off at the door. There must be a few thousand of us. >> It's never had a box on a form. I feel rather fond of it, described.
  prompts:
  - What would that something be?
  - A whole what?
  - What would you call it?
  after: 244c9827
- text: If I was a whole one, there'd be nothing missing to apologise for. I could say, "I don't speak it," like saying I don't drive. >> I can feel how that would sit in my back. It's lovely, and I don't trust it yet.
  prompts:
  - What would change if you believed that?
  - How would a whole person walk into a room?
  - What would you do differently?
  after: 244c9827
- text: My grandmother won't wait. She's eighty-six and not well. Work and the rest I could go on being bad at for years. >> I've known that for weeks, and done nothing. It makes my stomach turn over.
  prompts:
  - What won't wait?
  - Which part is urgent?
  - Why is it so pressing?
  after: 0a3e0412
- text: It's not a ten because one part of me likes it in my room. Nobody's disappointed in there, and it's warm. >> I'm not proud of that part. It's only frightened.
  prompts:
  - Why a nine and not a ten?
  - What holds back the last point?
  - Is part of you unsure about changing?
  after: 0a3e0412
- text: That woman would tell me to go now and be embarrassed. She'd say it doesn't last nearly as long as the other thing. >> She'd say it very pleasantly. It gives me the shivers.
  prompts:
  - What would you say to that woman?
  - What would she tell you to do now?
  - If she could advise you, what would she say?
  after: 27a6f752
- text: I'd rather be a bit difficult, with a few people who know exactly how. The sort of old woman who sends things back. >> There's one in the family already. I'd be proud to turn into her.
  prompts:
  - What would you rather be than pleasant?
  - Who would you like to become instead?
  - What's the other future?
  after: 27a6f752
- text: I'm taken for a student, a tourist, the interpreter, or somebody else. Quiet, clever and from a long way off. >> I've answered to all of them. It leaves me feeling like a cloakroom.
  prompts:
  - What are you taken for?
  - What do people assume you are?
  - Who do others think you are?
  after: 8b21e33e
- text: I know I like stairs, and the sea when it's out, and old people. I can't abide a fake beam. That's true whoever's in the room. >> It's not an identity, it's more of a drawer. But I feel better for having looked in it.
  prompts:
  - What do you know about yourself for certain?
  - What's true of you whoever's looking?
  - Is there anything that's definitely you?
  after: 8b21e33e
- text: It feels enormous because waiting's the one thing nobody's got. And I can't promise there'll be anything good at the end. >> I'd hate to keep someone all that time for something ordinary. It makes me anxious.
  prompts:
  - Why does it feel so enormous?
  - What makes that too much to ask?
  - It seems a reasonable thing to want.
  after: 541797de
- text: I suppose I am asking you. Would you wait, please, and not make your mind up. There, that's the first thing I've asked for in months. >> I've gone hot all down my neck. I'm not going to withdraw it.
  prompts:
  - Are you asking it of me?
  - Would you like that from me?
  - Can you ask me for it?
  after: 541797de
- text: We're silent about what people have said to us, and about anyone being ill or unhappy. And about my not speaking the language. That's never come up once. >> It sits at the table with us. I feel it most when everyone's being jolly.
  prompts:
  - What are the big things nobody mentions?
  - What goes unsaid at home?
  - What are you all silent about?
  after: e18b5686
- text: I would like it in words, once. I'd probably die of embarrassment, and so would Mum. But I'd have it to keep. >> Fruit goes brown. I feel ungrateful, wanting more than I've been cut.
  prompts:
  - Would you like them to say it in words?
  - Is the fruit enough?
  - Do you wish they'd tell you they love you?
  after: e18b5686
- text: I've never been the one to cut the fruit. It goes downwards, in our house, old to young. I'd take some to my grandmother, if I knew how it would be read. >> She'd know at once. That's what scares me.
  prompts:
  - How do you say sorry?
  - Have you ever cut the fruit for someone?
  - Who would you take a plate to?
  after: e18b5686
- text: I'll look at the corner of the table, then, if that's all right. I can still tell you're there. It's like having a radiator on one side. >> It's comfortable. I'm not used to comfortable with a person in it.
  prompts:
  - You can look wherever you like.
  - You don't have to look at me.
  - There's no right place to look.
  after: bb830631
- text: Being accompanied is new, lately. The thing's no lighter, but somebody's got the other end, and we can both see where the step is. >> I hadn't known how much of it was the being on my own. I feel a bit weepy.
  prompts:
  - Is feeling accompanied new?
  - How long since you felt that?
  - What's it like not being alone with it?
  after: bb830631
- text: What I go round is my grandmother. Nearly every subject has a way through to her, so I have to keep turning off. >> It makes for a long route. I'm ashamed, and tired of the walk.
  prompts:
  - What is it you're going round?
  - Can you tell me where it is?
  - What's in the place you avoid?
  after: 3edb10b4
- text: If I went straight at it I'd cry, and then I'd have to finish the sentence while crying. I could go a step nearer, if we stopped there. >> I'd like to be the one who says when. That would make it less frightening.
  prompts:
  - What would happen if you went straight at it?
  - What are you afraid of finding there?
  - Could we go a step closer?
  after: 3edb10b4
- text: I would like to see the notes, if it's allowed. Not today, perhaps. Knowing I could is most of it. >> I'd expected to be told it was procedure. I feel less like a specimen.
  prompts:
  - Would you like to see what I wrote?
  - You're welcome to read my notes.
  - I can show you the notes if you want.
  after: ffbb4149
- text: I'm afraid the file says "traditional Chinese family", and whoever reads it will think they've met them. Dad has a Morecambe season ticket. >> They're very particular people. I'd hate to be the one who got them rounded off.
  prompts:
  - What would being a type mean?
  - What are you afraid the file says?
  - How do you fear they'd be described?
  after: ffbb4149
- text: I'd have had to explain who my grandmother is, and why I can't talk to her, and how that's possible. It's three explanations before I get to being sad. >> I looked at them all stacked up, and went. I'm sorry, it's a habit.
  prompts:
  - What would you have had to explain?
  - What was the long story?
  - What made you tired just then?
  after: 2b9496ea
- text: I was ashamed because it needs so much explaining. Other people's troubles come ready assembled. Mine make me sound like a special case. >> I don't like being a lot of work. It makes me want to withdraw the whole thing.
  prompts:
  - Why ashamed?
  - Where did the shame come in?
  - What's shameful about needing to explain?
  after: 2b9496ea
- text: A dud looks exactly like the real thing until somebody needs it to work. That old man needed me for one sentence, and I didn't go off. >> It's the looking right that I feel guilty about. I raised his hopes.
  prompts:
  - Why a dud?
  - That's a harsh word for yourself.
  - What makes you a dud?
  after: 1809ce66
- text: The old man reminded me of my grandmother. He had the same way of starting in the middle, sure I'd follow. >> I can't seem to be looked at hopefully by anyone over seventy. It makes me want to run.
  prompts:
  - Did he remind you of anyone?
  - Was it like being with your grandmother?
  - Who else have you felt a dud for?
  after: 1809ce66
- text: I think the freezing's so there's nothing more to look at. If I don't move or speak, they might lose interest and go on to someone else. >> It's what a rabbit does. I feel silly, doing it in a bakery.
  prompts:
  - What do you think the freezing is for?
  - How does going still protect you?
  - What would happen if you didn't freeze?
  after: 950b1f05
- text: Having something in my hands unfreezes me. If somebody passes me a drawing, or a plate, I come back on. >> It's being empty-handed and looked at that does it. I feel better with a pencil.
  prompts:
  - What helps you thaw?
  - How do you come out of it?
  - Is there anything that unfreezes you?
  after: 950b1f05
- text: I'm glad I said it. It takes me fifty minutes to arrive, and then it's time. I'd like to leave a bit of me here, to save the journey. >> It's embarrassing to mind. It's also rather nice having something to mind.
  prompts:
  - I'm glad you told me that.
  - It's hard to stop when you've just got going.
  - It matters that you wanted to stay.
  after: d28e0f7d
- text: I get my coat on first so nobody has to tell me to go. If I'm already leaving, I can't have outstayed anything. >> I do it at parties too. I've never found out if I'd have been asked to stop on.
  prompts:
  - Why do you usually get your coat on first?
  - Is it easier to leave before you're asked to?
  - What are endings like for you?
  after: d28e0f7d
- text: I'd like to ask the committee who appointed them. Half of them are twelve, and the rest I see once a year, over a fish. >> I've never questioned the membership. It feels cheeky, and rather good.
  prompts:
  - What would you like to say back to the committee?
  - Could you answer them?
  - What if you stood up at that meeting?
  after: 40feff27
- text: Nobody on the committee's on my side. I'd put my grandmother on, if I could. She'd not wait to be called, and she'd bring her own chair. >> They wouldn't last five minutes. It cheers me up to think of it.
  prompts:
  - Is there anyone on it who's on your side?
  - Who would you like to add to the committee?
  - Who would speak up for you?
  after: 40feff27
- text: What's coming is that I'm tired. Not from work. From being pleasant, I think, in all directions, for quite a long time. >> That took a while to find. It's a relief not to have been hurried past it.
  prompts:
  - What's coming up for you?
  - Where have your thoughts got to?
  - Is anything taking shape?
  after: fec8d5f8
- text: Being given time is like being given a big table. I can get everything out and see what I've got. >> I keep expecting someone to need it back. I feel calmer than I have all week.
  prompts:
  - What's it like being given time?
  - Is the silence all right?
  - How does it feel not to be rushed?
  after: fec8d5f8
- text: The harm's that I go home thinking less of myself, and they go home thinking nothing at all. The smile's what keeps it that way round. >> It's only a small dent each time. I'm dented pretty well all over.
  prompts:
  - What harm was done?
  - What's the smile covering?
  - What would be there without it?
  after: 0b4be028
- text: I've had the smile since the infants. It's on all my school photos. You can see it not reaching, from about Year Two. >> Mum's got them up the stairs in order. I feel sad, going to bed past them.
  prompts:
  - When did you learn that smile?
  - How long has it been going off by itself?
  - Who taught you to smile like that?
  after: 0b4be028
- text: I feel it across the top of my chest, like a bruise from a seat belt. And my cheeks ache, where the smile was. >> I don't usually stay long enough to find it. It's sore, and it's a relief.
  prompts:
  - Where do you feel it?
  - What does the harm feel like?
  - Can you describe what's there now?
  after: cf659b96
- text: I think the hurt just needs not to be told it's fine. By me, mainly. If we could both leave it out for a minute. >> It's not asking for much. I feel sorry for having shut it up so often.
  prompts:
  - What does that hurt need?
  - What would help, now that you feel it?
  - What would you like from me?
  after: cf659b96
- text: When it's bad I call myself things, and go without anything nice. I'll not put the heater on, or I'll have dry toast. It goes no further. >> It's more like sulking at myself. It's dreary, but I'm not in any danger.
  prompts:
  - How are you unkind to yourself?
  - Do you punish yourself in other ways?
  - What do you do when it gets really bad?
  after: 4080ddd1
- text: I would tell you if that changed. It might take me most of the hour, but I'd get it out. >> I don't expect it to. I feel better for knowing it's a thing I could say.
  prompts:
  - Would you tell me if that changed?
  - If you ever felt like hurting yourself, could you say?
  - Will you let me know if it gets worse?
  after: 4080ddd1
- text: That settles the notes. I'd only ask that if you write about my family, you put what they did and not what they are. >> I feel easier. I'd been carrying that since last Wednesday.
  prompts:
  - Is there anything else you'd like to know about the notes?
  - Any other worries about privacy?
  - Does that settle it for you?
  after: a09ca789
- text: One's a brown scribble, and on the back it says, "A house for Por Por with no stairs because of her knees." I was four. >> I've been designing the same building ever since. It made me laugh, and then I couldn't see.
  prompts:
  - What had you said they were?
  - Can you tell me one of them?
  - What did the writing say?
  after: ac37bfb9
- text: I think Por Por wrote it down because she thought I was worth quoting. She'd dated every one. She only had four years of school herself. >> It must have taken her ages. I feel so looked at, in the good way.
  prompts:
  - Why do you think she wrote it all down?
  - What does it say about her, that she did that?
  - Why did she keep them?
  after: ac37bfb9
- text: I could take the tin in. Por Por could read them out, and I'd know what she was saying, because I said it first. >> It's the first idea I've had that doesn't need me to be fluent. My heart's thumping.
  prompts:
  - Could you take the tin to her?
  - Will you tell her you found them?
  - Might you look at them together?
  after: ac37bfb9
- text: In each of those places somebody spoke to me in Cantonese, once. That's all it takes. They were all perfectly friendly. >> I've been barred from nowhere. I do it myself, and it feels just as shaming.
  prompts:
  - What happened in those places?
  - Why those ones?
  - What put them on the list?
  after: bf80b8f4
- text: I miss the big supermarket most. It smells like our kitchen. I get my soy sauce from Tesco now, in a tiny bottle, like a tourist. >> It's the only place in Manchester that felt like home. I'm cut off from it by one cashier.
  prompts:
  - What do you miss about them?
  - What does avoiding them cost you?
  - Where do you shop instead?
  after: bf80b8f4
- text: The woman not reacting was the whole thing. She didn't look up, or say well done. For about a second I was just a customer. >> I've never enjoyed being ignored so much. I've kept the receipt.
  prompts:
  - What was it like, her just giving you your change?
  - Why did that matter so much?
  - She didn't react at all.
  after: bba6c1c6
- text: The word must have been in there all along, under the stairs. It came out with the right tune and everything. I hadn't had time to be bad at it. >> It makes me wonder what else is under there. I'm excited, and scared to look.
  prompts:
  - Where do you think the word came from?
  - So it's still in there.
  - What let it slip out?
  after: bba6c1c6
- text: I could try it again on Sunday. I'm afraid if I do it on purpose she'll answer, and then I'll be out of stock. >> I'd like to keep my one good go unspoiled. That's cowardly, I know.
  prompts:
  - Could you do it again on purpose?
  - Will you go back to that bakery?
  - Might you try another word?
  after: bba6c1c6
- text: I'll say, "Dad, are you doing anything Saturday?" and he'll say, "What time?" It'll be about eleven seconds, with the goodbye. >> I might cry after I've hung up. He makes it so easy it hurts.
  prompts:
  - What will you say to him?
  - How will you ask your dad?
  - What would the phone call be like?
  after: fde12aa0
- text: I might tell Dad on the way, somewhere after Preston. It's easier on the motorway, he can't look round. >> He'd probably just turn the heater up. I'd know what he meant, and I'd feel better.
  prompts:
  - Would you talk to him on the way?
  - Could you tell him why it's been hard?
  - What would the drive be like?
  after: fde12aa0
- text: After the lift there's a signing-in book, and a corridor, and then her door, which is always open. She'll see me before I've got my face ready. >> I've walked it in my head so often. I always stop at the hand gel.
  prompts:
  - What comes after the lift?
  - What are you unsure of once you're there?
  - What's the hard part when you arrive?
  after: 7d1befe5
- text: It'd be a nine if I rang Dad from the street outside, before I've walked any of this off. He's between lessons about now. >> My thumb's gone cold at the thought. I think I will, though.
  prompts:
  - What would make the ringing an eight or nine?
  - When exactly will you call him?
  - How can you make sure you ring?
  after: 7d1befe5
- text: If she's saying my name, she's not given me up. It's one word, and it's the same in both languages, so I can't claim not to understand. >> I feel sent for. It's frightening, and I'd been longing for it.
  prompts:
  - What does it mean to you that she's saying your name?
  - How is it, knowing she's asking?
  - What do you hear in that?
  after: 8f14ceb6
- text: Dad's always just come. He fetched me from a party in Carlisle once, at three in the morning, and only asked if I wanted the window open. >> I forget I've got that. It makes me feel less stranded.
  prompts:
  - Your dad sounds dependable.
  - Has he always been like that?
  - What's it like having someone who just comes?
  after: 8f14ceb6
- text: When I ring home it'll be Mum who answers. I'll ask how the chest is, and then I'll say I'm coming, before she can tell me there's no need. >> She'll go quiet, and ask what I want for tea. I'll probably cry at that.
  prompts:
  - Who will you speak to when you ring?
  - What will you say when you call home?
  - What do you want from that call?
  after: ee6ebc19
- text: If she's worse I'll go straight there, whatever time it is. Dad would fetch me, or there's a train till about eleven. >> I notice I'm not dithering about that. It's a bit sad that it takes an emergency.
  prompts:
  - What if the news is worse?
  - Who could you turn to if things change?
  - What will you do if she gets more poorly?
  after: ee6ebc19
- text: My whole name's Mei-Yan. She says it with the second half dropping down, like setting something on a table. Everyone else stops at Mei. >> I've not heard it for seven weeks. I feel half-called without it.
  prompts:
  - What are the two halves?
  - What's your full name?
  - How does she say it?
  after: 24d7a372
- text: When she says both halves I'm about five, and it's teatime, and I'm wanted indoors. There's nothing I've to be except back. >> I'd like to be called in like that again. My throat's aching.
  prompts:
  - Who are you when she says it?
  - What does it feel like, hearing both halves?
  - What does it do to you when she calls you that?
  after: 24d7a372
- text: Knowing makes it harder because I can't tell myself she's fine. The carers see a contented old lady. I see someone being no trouble. >> It's like visiting a mirror. I feel I'll be sick if I look.
  prompts:
  - Why does knowing make it harder to go?
  - Shouldn't it bring you closer?
  - What's it like seeing your own loneliness in her?
  after: 6f6ebba9
- text: When I was the only one, I just wanted somebody from home to come round the corner. They needn't have said anything. >> I've walked straight into that, haven't I. It's made me go cold and soft at once.
  prompts:
  - What did you need when you were the only one?
  - What would have helped you, that might help her?
  - What do you know about what she needs?
  after: 6f6ebba9
- text: Her face is doing the pleasant one. Eyebrows up a bit, ready to laugh when the others do. She never used to have it, she's had to get it specially. >> It's my face. I can't bear that she's had to borrow it.
  prompts:
  - What is her face doing?
  - Can you describe that expression?
  - What do you see when you picture her?
  after: 0ab92c12
- text: If I walked in she could take that face off. She'd go straight to scowling at my coat. I suppose that would be a rest for her. >> I hadn't thought of being scowled at as something I could offer. It makes me want to go.
  prompts:
  - Would her face change if you walked in?
  - Could you give her a rest from that?
  - What happens to it when she sees you?
  after: 0ab92c12
- text: Nobody's said I can't mind. It's just understood that if they didn't mean it, the case is closed. If she'd stood on my foot I could still say ow. >> I'd not seen that till I said it. I feel a bit less unreasonable.
  prompts:
  - Who says you're not allowed to mind?
  - Can't it hurt even if she meant well?
  - Do her intentions cancel your feelings?
  after: ce2643fb
- text: I've been hurt by hundreds of people and not one of them meant it. It's remarkable luck. I seem to just keep being stood where it lands. >> There's never anybody to be cross with. I'm so tired of it.
  prompts:
  - Nobody ever does mean it. That sounds weary.
  - How many times have you heard that?
  - What's it like, always being told they didn't mean it?
  after: ce2643fb
- text: A guest can't complain about the food, or go in the fridge. You say everything's lovely, and watch for signs that they want to go to bed. >> I've been on my best behaviour since about 2006. It's exhausting.
  prompts:
  - What's it like always being the guest?
  - How does a guest have to behave?
  - What can't a guest do?
  after: 4bb90e41
- text: I'm a guest at home as well, lately. Mum gives me the good mug. In here I'm not sure yet, I've at least stopped perching. >> I'd love to be given the chipped one. That's when I'd know I was back.
  prompts:
  - Are you a guest with your family too?
  - Do you feel like a guest here?
  - Is there anywhere you're the host?
  after: 4bb90e41
- text: After the hour I start hearing everyone getting on without me. And I've one more absence to explain, so I need to keep away from that too. >> It compounds. I feel I'm living on a payday loan.
  prompts:
  - What happens after the hour?
  - And when the relief wears off?
  - What's the longer-term effect?
  after: 5b78ac25
- text: At work they might ask if I'm all right about the meeting. At home they'd ask when I'm coming. I can't do either without my face going. >> They're both kind questions. It's the kind ones I'm scared of.
  prompts:
  - What might they ask?
  - What is it you could get wrong?
  - Which question are you hiding from?
  after: 5b78ac25
- text: I'll take you at your word about the gaps. If I'm looking at the floor, something's on its way. >> It's very restful, not having to keep the ball in the air. I feel my breath going further down.
  prompts:
  - Long gaps are fine with me.
  - I'm comfortable with silence.
  - We can sit as long as you like.
  after: cda23c11
- text: Usually people give me about two seconds and then offer a choice of answers. I pick whichever's nearest, to be polite. >> I've had whole friendships by multiple choice. It leaves me feeling unmet.
  prompts:
  - What do people usually do instead?
  - How do others handle your pauses?
  - What normally happens in the gaps?
  after: cda23c11
- text: You were quick when I'd stopped to find a word, and you brought me one. It was a decent word. It just wasn't mine, and then I'd lost mine. >> It's a small thing. I feel shaky, not saying it didn't matter.
  prompts:
  - When was I too quick?
  - Can you tell me where I rushed you?
  - What did I hurry past?
  after: fc75bc5e
- text: Thank you for not making a meal of it. You look much as you did before. I'd allowed for more damage. >> I might tell you the next one sooner. That feels quite daring.
  prompts:
  - It does matter. Thank you for telling me.
  - I'll slow down.
  - You're right, and I'm all right hearing it.
  after: fc75bc5e
- text: Turning up would be Lancaster, on Saturday, with nothing prepared. And the kitchen at home, when there's someone in it. >> It's only a matter of where I put my body. I feel I might be able to manage that much.
  prompts:
  - What would turning up look like this week?
  - Where would you turn up first?
  - How could you start being that person?
  after: 91f44bc7
- text: My grandmother always turned up. Whether or not she was wanted, or had the words. Dad does too, with the engine running. >> So perhaps it is a family thing, after all. I'd be proud to have caught it.
  prompts:
  - Who do you know who turns up?
  - Where did you get that value from?
  - Has someone done that for you?
  after: 91f44bc7
- text: I'd like to spend the next Saturday in Lancaster, past the station. Even if I only sit there and get told about my hair. >> It sounds different, as something I've picked. I'm frightened, and wide awake.
  prompts:
  - How will you spend the next one?
  - What do you want to do this Saturday?
  - If you're deciding, what do you decide?
  after: 757cf4dc
- text: I think I'd left the deciding to the shame. It seemed to know what it was doing, and it was always up before me. >> I never actually put it in charge. I feel rather indignant.
  prompts:
  - Who did you think was deciding?
  - Who's the somebody else?
  - What's been making the choice for you?
  after: 757cf4dc
- text: After I send it I'll be able to see the back of Alistair's head, reading it. I'll go and count something in the materials cupboard. >> If he takes over an hour I'll assume I'm sacked. I feel ill already.
  prompts:
  - How will you feel waiting for the reply?
  - What will you do after you press send?
  - What if he doesn't answer straight away?
  after: 58387b17
- text: Lunch indoors is the easiest. I could do it on a wet day, when it wouldn't look like a statement. >> It's Manchester, so I'd not have long to wait. I feel a bit less daunted.
  prompts:
  - Which of those could you do first?
  - What's the easiest one on that list?
  - Where might you begin?
  after: 7296e30c
- text: If I knocked, I suppose they'd pass things out to me. Or Dad would take the frame off. They wouldn't just go on eating. >> I've never given them the chance, even asleep. That makes me sad.
  prompts:
  - What if you knocked?
  - Could you call out to them?
  - What would happen if they knew you were there?
  after: c8c06239
- text: I'd never blame a client for being too tall for a door. I'd say the door wanted looking at. I suppose I only grew the way the light was. >> Plants aren't thought to be disloyal. I feel slightly let off.
  prompts:
  - Did you grow the wrong way, or just grow?
  - Is it you that's wrong, or the door?
  - Why is growing a fault?
  after: c8c06239
- text: Thank you. I'd much rather be seen and occasionally got wrong. It's hard to tell you about something you've promised not to look at. >> I nearly let it go by. I'm glad I didn't, though my hands are cold.
  prompts:
  - You're right, I'm sorry. I do see that you're Chinese.
  - That was dismissive of me.
  - I shouldn't have said I don't see colour.
  after: 5f259f67
- text: I'd like you to see that I walk into every room as this, and it has consequences. And that some of it's nice. The food, and my family. >> When people don't see it, the good parts go too. That's what saddens me.
  prompts:
  - What would you like me to see?
  - What does it mean to have it seen?
  - What gets missed when people say that?
  after: 5f259f67
- text: The queue would see I'm not one of them, only dressed as one. They'd think, what a shame, and whose daughter is that. >> I can hear it being told at home, over the buns. It makes me shrivel.
  prompts:
  - What would the queue think of you?
  - What is it they'd see you're not?
  - What would it mean if they noticed?
  after: 2601650d
- text: If I saw it happen to someone else I'd think, oh, there's another one. I'd want to go and stand next to her. >> It's never occurred to me there might be one of me in the queue. That's a warming thought.
  prompts:
  - What would you think if you saw that happen to someone else?
  - Have you ever judged anyone in a queue like that?
  - If you were in the queue, would you care?
  after: 2601650d
- text: It probably was sensible to keep quiet. I was the only woman on site, in a borrowed hat, and I needed his signature. >> I'd been calling it cowardice. It feels a bit different, as a calculation.
  prompts:
  - So he had power over you.
  - It wasn't safe to answer back.
  - Maybe keeping quiet was sensible.
  after: 5c674d18
- text: His being nice doesn't make it all right. It just means I'd have to be the one who spoiled it. It's like being handed something hot with a smile. >> You stand there holding it. I resent how often I have.
  prompts:
  - Does being nice make it okay?
  - Why does his niceness stop you?
  - Can someone be nice and still insult you?
  after: 5c674d18
- text: When I look round I'm expecting a row of faces, all turned my way. I'll count how many there actually are. >> If it's none, I'll feel a fool. It'd be the best kind of fool I've felt.
  prompts:
  - What will you look for when you look round?
  - What do you expect to see?
  - Why is looking round important?
  after: 770f716e
- text: Going into the bakery will be about a seven. Eight at the counter, when she looks up with the tongs. >> I'll want to point and run. I feel clammy just describing it.
  prompts:
  - How anxious will you be going in?
  - Rate the fear for the bakery, out of ten.
  - How hard does that feel?
  after: 770f716e
- text: Without the sorry it's just, "I've only got a bit." That's more like telling someone what change I've got. >> It feels naked at the front. I think I prefer it, nervously.
  prompts:
  - Do you need the sorry?
  - Could you say it without apologising?
  - What if you dropped the first word?
  after: cfd8dd77
- text: To stay, I could keep one hand on the counter, and read the labels on the buns. I can't leave without my change, anyway. >> It's only till the heat goes over the top. I've never seen the other side of it.
  prompts:
  - What would help you stay?
  - How will you stop yourself leaving?
  - What will you do while you stand there?
  after: cfd8dd77
- text: The someone was my grandmother. We talked all day, from getting up. I don't remember a word of it, only that it never ran out. >> I miss her, and I miss who I was at the other end. It's two lots of sad.
  prompts:
  - Who was the someone?
  - Who did you speak it with?
  - Tell me about that person.
  after: 5174c587
- text: I've never mourned the language. I went straight to being told off for it. You don't get flowers for something you dropped. >> I'd like to just be sorry it's gone, for a minute. It feels cleaner.
  prompts:
  - Have you ever let yourself mourn it?
  - Has there been room to grieve the language?
  - What would grieving it look like?
  after: 5174c587
- text: I'd want three results before I believed it. Different days, different counters. Then I'd call it a wall, or the start of one. >> That's a lot of buns. I feel almost keen.
  prompts:
  - What would make it count?
  - How many results would you need?
  - How could you find out if it was luck?
  after: 2f8e66ab
- text: If it had gone badly I'd have accepted it at once, as conclusive. One result's plenty when it's against me. >> That's shocking practice, really. I feel a bit sheepish.
  prompts:
  - Would you discount it if it had gone badly?
  - Do bad results count as luck too?
  - Are you harder on good evidence?
  after: 2f8e66ab
- text: Her seeing me come in is worth more than the dread. It isn't even close, on paper. The dread's just nearer, so it looks bigger. >> I know that about perspective. I feel foolish, and a bit braver.
  prompts:
  - Is that worth the discomfort?
  - How does that weigh against the dread?
  - Would it be worth twenty hard minutes?
  after: d4a16b52
- text: She'd look up, cross at the draught, and then it would be me. She'd say my name twice, and start clearing things off the other chair. >> I can see her doing it one-handed. I want to be there so much.
  prompts:
  - What would her face do?
  - Can you picture her seeing you?
  - Stay with her seeing you come in.
  after: d4a16b52
- text: With "anyway" I'm only asking to be put up with, and I know I can get that. Without it, I'm asking to be liked for it, and she might not. >> I've never put that part up for liking. I feel very exposed.
  prompts:
  - What makes it harder without the "anyway"?
  - Why is that version so difficult?
  - What's the risk in asking for all of it?
  after: 86423caf
- text: I do like some of it. I like how we fight over the bill, and that soup's a medicine. I've just never liked it where anyone could see. >> It's like admitting to a crush. I've gone pink.
  prompts:
  - Do you like that part of yourself?
  - What is there to like about it?
  - Could you say the same to yourself?
  after: 86423caf
- text: Por Por's different because she already knows. A stranger finds out I can't speak it. She was there, and she still saves me her jelly. >> So there's nothing to be found out. I don't know why I'm running, and I feel ashamed.
  prompts:
  - What's different about her from a stranger?
  - Would she judge you like the queue?
  - Is she really like those places?
  after: 55d42994
- text: When Por Por speaks the thought's, you of all people. It's quieter than with strangers, and it goes in further. >> I can't leave the shop, either. I just sit there and scald.
  prompts:
  - What's the thought when she speaks?
  - Is it the same word, disgrace?
  - What goes through your mind with her?
  after: 55d42994
- text: Hattie doesn't know I miss her. She thinks it's all one way. I could put it on the fridge, I suppose, under the gas bill. >> She'd be at my door in seconds. That's what I want, and what I'm scared of.
  prompts:
  - Does she know you miss her?
  - Could you tell Hattie that?
  - What if you said you missed the rubbish?
  after: a6ea5f1f
- text: I'd thought if I laughed with Hattie it would count as dropping the charges. Perhaps I could have the pigeons and still be owed a conversation. >> It seems like having it both ways. I'd like that very much.
  prompts:
  - Could you have some of that back before the big talk?
  - Does it all have to wait until it's sorted?
  - Can you be hurt and still have a laugh with her?
  after: a6ea5f1f
- text: Instead of the wall I might just walk home, like someone who's been somewhere. I could get chips. I've twenty minutes I don't usually have. >> I feel oddly empty-handed. It's nice, I think.
  prompts:
  - What will you do instead of the wall?
  - Where will you go after this?
  - What's it like leaving with nothing unsaid?
  after: f34233a7
- text: If something turns up on the way home, I'll write it down and bring it. It needn't be a tragedy. It can just be next week's. >> I'm not used to there being a next go. It makes me feel less desperate.
  prompts:
  - And if you do need the wall, that's okay.
  - What if something comes to you afterwards?
  - You can bring anything left over next week.
  after: f34233a7
- text: If the bakery goes badly I'll want to call the whole day off. So I'd better buy the train ticket first, and make it non-refundable. >> I hate waste more than I hate shame, just. I feel a bit cunning.
  prompts:
  - Is the bakery a way of putting her off?
  - Do you need the rehearsal?
  - What if the bakery goes badly?
  after: e9f17585
- text: Por Por likes a pineapple bun. She'll squeeze it, and ask what I paid, and I'll hold up fingers. I can do numbers. >> That's very nearly a conversation. I feel a little leap, thinking of it.
  prompts:
  - What would you take her?
  - Which bun does she like?
  - Could you bring her something from there?
  after: e9f17585
- text: I don't mind toilets. Somebody small is going to be in a hurry, and I can make it easy to find. I'd like to do a stair again, though. >> I've not asked for one lately. I feel I'm hiding in the cubicles.
  prompts:
  - Do you enjoy that kind of work?
  - Is it boring, drawing toilets?
  - Would you like something more challenging?
  after: 5d08b7e4
- text: Drawing a primary school does bring mine back. I've put pictures on all the doors, so you wouldn't need any English to know where to go. >> It wasn't in the brief. I felt a bit fierce about it.
  prompts:
  - Does drawing a primary school bring back your own?
  - What was your primary school like?
  - Do you think about the children who'll use them?
  after: 5d08b7e4
- text: I've left out anything where I don't come out well. And anything so small you'd wonder why I was crying. That's most of it, between them. >> You've had the show home. I feel a bit of a cheat.
  prompts:
  - What have you been careful to leave out?
  - What would earn that look?
  - What haven't you risked telling me?
  after: 4f38c2aa
- text: I could try you with a small one. A woman at work asked if I'd be going home for Christmas, and she didn't mean Morecambe. I thought about it for nine days. >> I'm looking at your face now. My stomach's in a knot.
  prompts:
  - Would you risk something small now?
  - Could you test me with one thing?
  - What if you tried me?
  after: 4f38c2aa
- text: By improved I mean made worse, really. Give me an evening and a short pause becomes a ghastly silence, and somebody's smirked. >> I'm a very unreliable witness by bedtime. It's a bit alarming to know that.
  prompts:
  - How would you improve it?
  - What do you mean, before you've improved it?
  - Do you tend to rewrite what happened?
  after: 0b7cc6be
- text: I'll write what I expected, what I said, and what people did. Three columns. I might draw where everyone was sitting. >> I like it better as a survey. It makes me feel less like the specimen.
  prompts:
  - What will you write down?
  - What should go in the record?
  - Which details will you note?
  after: 0b7cc6be
- text: The missing three is that once I've asked Dad, it's real. He'll have washed the car. I can let myself down, but not somebody who's washed the car. >> That's also why it'd work. I feel cornered, in a helpful way.
  prompts:
  - Why only a seven, if he's easy?
  - What might stop you ringing him?
  - What's the missing three?
  after: 543f906d
- text: After the car park I've to undo my seat belt, which I can see taking some time. Then it's a buzzer and about forty steps. >> I might ask Dad to turn the engine off, so it gets cold. I'm frightened of those forty steps.
  prompts:
  - What happens after the car park?
  - What's the part you're less sure of?
  - How will you get from the car to her room?
  after: 543f906d
- text: I'll do the satsuma first, so she's something to be getting on with. Then the left hand, then the bad one, gently. >> I've an order of work. It makes me feel nearly competent.
  prompts:
  - What will you do first when you get there?
  - Satsumas or nails first?
  - How do you picture the visit going?
  after: 6ab69335
- text: I could try it on Pete, at the next desk. Something low-value, about a hinge. I'd start talking and see if the end turned up. >> He's very slow himself, which helps. I feel nervous, in a small way.
  prompts:
  - Where could you try that outside this room?
  - Who might you ask to wait?
  - How will you use that this week?
  after: af5bee08
- text: Saying something unfinished was like going out with wet hair. I was sure everyone would stare, and then it just dried. >> I feel a bit reckless. I'd like to do it again before I forget how.
  prompts:
  - What was it like, saying something unfinished?
  - How did it feel when the room stayed up?
  - Did it surprise you?
  after: af5bee08
- text: Morecambe's the one thing I'm sure of. It's a bit run down and it's got the best view in England, and it doesn't go on about either. >> I'd be glad to be thought like it. It's the only fact about me that people argue with.
  prompts:
  - Why was Morecambe the one thing you could write?
  - What does being from Morecambe mean to you?
  - That line did come, though.
  after: 4165093c
- text: The application's due at the end of next month. The portfolio's done, and the references. It's just three lines holding up two years. >> I open it most Sundays and shut it again. I feel ridiculous, and scared.
  prompts:
  - When is the application due?
  - Will you finish it?
  - Is there a deadline?
  after: 4165093c
- text: If they looked, they'd see I'm left-handed, and hate the new brick, and have been miserable since the autumn. Spotting only takes the face. >> None of it's hidden, particularly. It's lonely how little looking it would take.
  prompts:
  - What would they see if they really looked?
  - What's the difference between being spotted and being seen?
  - What are they missing about you?
  after: 852df74a
- text: You look for longer than most. I can't tell yet whether it's me you've got, or a very sympathetic idea of me. >> I'd like it to be me. It makes me fidgety, wanting that.
  prompts:
  - Do you feel I'm looking at you?
  - Is it like that here too?
  - Am I seeing you or spotting you?
  after: 852df74a
- text: In the model shop I'm just a pair of hands and a scalpel. The card doesn't expect anything. If it's wrong, it's wrong by a millimetre, and I cut another. >> I hum in there, apparently. I feel as I imagine other people do all the time.
  prompts:
  - What's different about you in there?
  - What's it like being from nowhere for a while?
  - Why does the model shop feel so good?
  after: 0ad6cd43
- text: Pete comes in the model shop sometimes, and we glue things without speaking. It's the best I get on with anybody at work. >> I seem to be all right with people if we're both looking at something else. That's a small comfort.
  prompts:
  - Could you bring some of that into the rest of your day?
  - Could you spend more time there?
  - Does anyone ever join you in the model shop?
  after: 0ad6cd43
- text: The other assistants don't go to client meetings much either. One went to carry a model. So it may be that none of us is asked for our minds. >> That's less personal than I'd thought. It still smarts, being the exception for that.
  prompts:
  - Do other assistants get invited to client meetings?
  - Is that unusual for someone at your level?
  - How does that compare with your colleagues?
  after: 99dcd802
- text: Ticking Chinese feels like claiming a qualification. I keep expecting a follow-up question, in Cantonese, to check. >> It's only for the dentist's statistics. I still feel I'll be caught.
  prompts:
  - Why does ticking Chinese feel like fibbing?
  - What would make it true?
  - What do you think you'd need, to count as Chinese?
  after: f8a2c751
- text: British Chinese is accurate, like a postcode. It sounds like two things stood next to each other, though, and I'd like to be the one thing. >> I say it when I have to. It's never given me a warm feeling.
  prompts:
  - What about British Chinese?
  - Does British Chinese fit?
  - What would you call yourself, given the choice?
  after: f8a2c751
- text: I'm Lancashire in that I don't like a fuss, and think most things are too dear. And I can't be long away from a big wet sky. >> My grandmother's exactly the same, mind. I don't know which side I get it from, and that pleases me.
  prompts:
  - What's Lancashire about you?
  - What do you love about where you grew up?
  - Why would that box fit?
  after: f8a2c751
- text: What's going to waste is all the recipes, and who everyone is in the photographs, and what my grandad was like. Por Por's the only copy. >> She's sat there with it all day, and nothing to do. It makes me frantic.
  prompts:
  - What's being wasted?
  - What will be lost if nobody hears it?
  - Which things does only she know?
  after: 1b3613c1
- text: I could record Por Por on my phone, and understand it later. It might take me ten years. She'd love being interviewed. >> I'd have to be in the room to press the button. It's always that, and it scares me.
  prompts:
  - Could you record her?
  - Might your mum write some of it down?
  - Is there a way to save it for later?
  after: 1b3613c1
- text: The carer would have said, "Oh, don't you speak it?" quite nicely. She's Polish, and she has three languages. She'd been so relieved when I came in. >> I couldn't stand to be another dead end. I feel so small about it.
  prompts:
  - What would the carer have thought?
  - Why couldn't you tell her you didn't know?
  - What was so hard about admitting it?
  after: 807427c2
- text: Next time I could say, "I don't speak it either, we'll have to guess together." The carers would probably just get the picture sheet. >> Then I'd be on the same footing as everyone else. It would be a comedown, and a rest.
  prompts:
  - What could you say next time?
  - Could you tell the carers you don't speak it?
  - What if you were honest with the staff?
  after: 807427c2
- text: I let about six buses go. They're every twenty minutes. As each one pulls out I feel dreadful, and then lovely, because there's twenty minutes when I can't. >> I'm living for those gaps, really. It's a shabby way to spend an afternoon.
  prompts:
  - How many buses do you let go?
  - What happens as each bus leaves?
  - How long do you sit there?
  after: 4cb34a1f
- text: I could tell myself I'm only getting on the bus, and I needn't get off. It goes round in a circle. I'd at least see the building. >> I think if I saw her window I'd go in. That's what frightens me about the bus.
  prompts:
  - What would you need to tell yourself to get on?
  - What could you say instead of "the next one"?
  - What might get you on this bus?
  after: 4cb34a1f
- text: I passed the sentence myself. I was the prosecution as well. Por Por wasn't called, in case she said something nice. >> It wouldn't stand up anywhere else. I feel a bit sick, seeing how it was run.
  prompts:
  - Who passed the sentence?
  - Who was the judge?
  - Who says you can't appeal?
  after: 2180b0e6
- text: The defence would be that I was little, and on my own, and that I never stopped loving her. I only stopped doing it in Cantonese. >> I've not heard that said before. It's made my chin go.
  prompts:
  - If you could appeal, what would you say?
  - What would the defence be?
  - What would someone on your side argue?
  after: 2180b0e6
- text: I could tell if Por Por was in pain. She goes very polite and smooths her skirt. I spotted a sore heel once, before the nurses did. >> I'd not counted that as asking. I suppose I do know her, and that eases me.
  prompts:
  - Could you tell if she was in pain without asking?
  - Do you need words to know how she is?
  - How well can you read her?
  after: dbbf0335
- text: I'd like to tell Por Por about my staircase. I suppose I could take the model, and walk my fingers up it, and sit them down. >> She'd get it at once. I feel a pang, that I've not thought of it before.
  prompts:
  - What news would you like to tell her?
  - Could you show her instead?
  - What would you want her to know about your life?
  after: dbbf0335
- text: With a job I know why I'm there. If anyone looks in, I'm the one doing the nails, and not the one who can't talk. >> It's something to be good at, in that room. I feel less like a dummy.
  prompts:
  - Why does having a job help?
  - What is it about having something to do?
  - How does a task change it?
  after: 965f50c7
- text: I could do Por Por's hair, or her hand cream. Or play cards, and be cheated. There's a fair bit, when I make a list. >> It's most of what we ever did, really. I feel a bit hopeful.
  prompts:
  - What other jobs could you do for her?
  - What else could you do together without words?
  - And when the nails are done?
  after: 965f50c7
- text: With sixty words I could say "delicious", "too expensive" and "eat more". That's about two thirds of Por Por's conversation, to be fair. >> I've been so ashamed of the size of it that I've not spent any. That seems a pity.
  prompts:
  - What could you say with sixty words?
  - Might sixty be enough for a visit?
  - Which of them would she like to hear?
  after: 4b6c213f
- text: I think those words stayed because they were said with something. A bowl, or a flannel. They got put away in a different place from the rest. >> They're all the ones for being looked after. It makes me feel small and homesick.
  prompts:
  - Why those words, do you think?
  - It's the language of being looked after.
  - What's it like that only the childhood words stayed?
  after: 4b6c213f
- text: The lads I was braced for. With Hattie I'd taken everything off. It's like the difference between being rained on and finding the roof leaks. >> I'd thought I was indoors with her. I don't know where is, now.
  prompts:
  - Why did it hurt more than the lads?
  - How could a friend's remark be worse than abuse?
  - What made hers the deeper cut?
  after: 069a4291
- text: It didn't show. I kept in step, and found my keys, and asked if she wanted the bathroom first. Then I sat on my bed in my coat. >> I was there about an hour. I couldn't get a full breath.
  prompts:
  - Did she see that you were winded?
  - What did you do after she said it?
  - Did it show?
  after: 069a4291
- text: I suppose my remembering ought to be enough. But I feel there's a returns period, and I've gone past it, and lost the receipt. >> It hasn't got any less broken. I just feel more awkward each week.
  prompts:
  - Does it matter whether she remembers?
  - You remember it. Isn't that enough?
  - Is there a time limit on being hurt?
  after: 221f5cbd
- text: Hattie might remember. She's not suggested the pictures since, and she used to every week. And she always says, "Shall we walk?" now. >> I'd put that down to the step counter. It unsettles me, that she might be carrying it too.
  prompts:
  - Are you sure she's forgotten?
  - Might it be on her mind too?
  - What if she's been thinking about it as well?
  after: 221f5cbd
- text: If I told my parents about the tram, Dad would drive down every night to fetch me from work. He'd never say why. He'd be shattered by Christmas. >> They thought it would've stopped by my time. I can't be the one to tell them.
  prompts:
  - Why haven't you told your parents about the tram?
  - What would your mum and dad do if they knew?
  - Wouldn't they want to know?
  after: 8b84398f
- text: The things I didn't say are all still there. I've a very good reply to something a tutor said in 2019. I go over it sometimes, to keep it fresh. >> They'll never be wanted now. It makes me feel cluttered and sad.
  prompts:
  - Where do the things you didn't say go?
  - What's in the backlog?
  - What have you missed the chance to say?
  after: 55a2d46b
- text: I felt cheated of being asked the next question. You took the outline, very respectfully, and I'd been hoping you'd notice it had no people in. >> I'd done it to myself, of course. I was still disappointed in you, a bit.
  prompts:
  - Cheated of what?
  - Who cheated you?
  - What did you miss by staying safe?
  after: 1d8d3a7f
- text: I'd like to believe you don't see anything wrong. But you've had the checked version, mostly. It's like admiring a house from the front. >> I do want to show you round the back. I'm just so frightened of the smell of damp.
  prompts:
  - I don't see anything wrong with you.
  - What I've seen so far is someone thoughtful and hurt.
  - You've said some unchecked things and I'm still here.
  after: 66bdb43a
- text: I had been waiting for you to mention it, since about the first ten minutes. I'd started to think we'd get to the end without, like a bet. >> It took up a lot of room, not being said. I'm glad to have the space back.
  prompts:
  - Had you been waiting for me to mention it?
  - Should I have raised it sooner?
  - What was it like when we hadn't talked about it?
  after: 11bb56ac
- text: I'd like it to come up when it comes up. Not every week, like the fire alarm test. Just so it's a thing either of us can say. >> That would be new for me. I feel cautious, and quite pleased.
  prompts:
  - Shall we keep checking on it?
  - Can we come back to our differences when they matter?
  - How often would you like me to ask?
  after: 11bb56ac
- text: When I look at Por Por, she's looking back with nothing held against me. I could manage it if she was a bit cold. >> It's like looking at a light. I end up talking to her cardigan.
  prompts:
  - What makes it hard to look at her?
  - What do you see when you do look?
  - Why can't you meet her eye?
  after: 2b99d875
- text: I've never told Por Por I love her. We don't, it would be like telling her she had legs. I used to show it by having seconds. >> I don't know how she'd tell, now. That frightens me.
  prompts:
  - Does she know you love her?
  - How do you show her?
  - Have you ever told her?
  after: 2b99d875
- text: I'd like Alistair to come out at six, pleased with himself, and find he can't get anywhere, and not know why. Just for the one evening. >> That's about what it's like. I'm surprised how much I enjoyed describing it.
  prompts:
  - What would letting his tyres down say?
  - What do you want him to feel?
  - There's some anger in that.
  after: 76bbf0af
- text: I'm not used to admiring someone and being angry. I generally pick the admiring, and have the anger out on myself. >> Keeping both aimed at him feels insubordinate. It's also less tiring.
  prompts:
  - Can you admire him and be angry too?
  - Does the anger spoil the admiration?
  - Is it hard feeling both?
  after: 76bbf0af
- text: I eat in my room because toast's quick, and I can be out of the kitchen before my flatmate's home. I've not sat at a table for weeks. >> In my family eating alone is practically a symptom. I feel ashamed of the crumbs.
  prompts:
  - Why in your room?
  - Do you ever eat with anyone?
  - What keeps you out of the kitchen?
  after: f276eb5c
- text: I've not lost much weight. I get hungry, I just can't be bothered to make it nice. There's a sandwich at lunch, and sometimes soup. >> My grandmother would be appalled. I'd quite like someone to be.
  prompts:
  - Have you lost weight?
  - Has your appetite changed?
  - Are you eating properly?
  after: f276eb5c
- text: My family say I'm thin and work too hard. Otherwise they seem to think I'm just what Mei is. I don't believe they've ever compared me to the drawing. >> It's odd to think I've been passing all this time. I feel a bit dazed.
  prompts:
  - What do your family say about you?
  - How do they see you?
  - What would they say you are?
  after: c18453c5
- text: If I broke the rule they'd feel bad, and then they'd feel bad near me, and then they'd sit somewhere else. Nobody would ever say why. >> I've never tested it. I feel it in my stomach, like a law of physics.
  prompts:
  - What happens if you break the rule?
  - What if someone did feel uncomfortable?
  - What's the penalty?
  after: a9c906d8
- text: A fairer rule might be that whoever makes the remark can have the discomfort. Or we could at least go halves. >> It sounds reasonable, and I feel like a revolutionary. My palms are damp.
  prompts:
  - What would a fairer rule be?
  - How could you rewrite it?
  - Could the rule include you?
  after: a9c906d8
- text: Keeping the rule means I'm uncomfortable all the time, so that everyone else can be never. It does balance, if you don't look at who's got what. >> I'd thought of it as manners. It's a bit upsetting, as a sum.
  prompts:
  - What does keeping that rule cost you?
  - Who ends up uncomfortable instead?
  - Is the rule working for you?
  after: a9c906d8
- text: I'd put the pause at eighty per cent likely, and about four seconds long. It'd feel like a fortnight. >> Four seconds isn't much, said aloud. I still feel my insides drop.
  prompts:
  - How long would the pause last?
  - How dreadful, out of ten?
  - How sure are you there'd be a pause?
  after: 325af952
- text: After the pause I suppose somebody says something, and it goes on being a weekday. I've never predicted that far. I usually stop at the worst frame. >> It's a bit of an anticlimax. I feel slightly less sick.
  prompts:
  - And after the pause?
  - What happens next, in your prediction?
  - Then what?
  after: 325af952
- text: It might be a hundred Saturdays, if we're lucky. It might be six. I've let seven go without looking at them. >> You could fit them on one sheet of paper. It makes me feel panicky.
  prompts:
  - How many Saturdays do you think?
  - Have you counted?
  - How long do you feel you have?
  after: 24787f86
- text: I'd like to spend them being bored in the same room as her. Nothing special. I'd like to have so many that they run together. >> That's what I had before, and didn't rate. I want it back so badly.
  prompts:
  - How do you want to spend them?
  - What would you like to do with the ones left?
  - What matters most, given that?
  after: 24787f86
- text: I don't remember what she was saying. It was just a buzz, all down my front, with the hoover going. I didn't need to understand it. >> I suppose I've been close to her without the words before. That's made me go quiet.
  prompts:
  - What was she saying?
  - Do you remember the words?
  - What did her voice feel like?
  after: a0673909
- text: The nearest I get now is the top deck of a bus, over the engine. I sometimes stay on past my stop. >> I'd not connected the two. It's a bit sad, being mothered by a bus.
  prompts:
  - Do you ever feel that safe now?
  - When did you last feel held like that?
  - Is there anything like it in your life today?
  after: a0673909
- text: It's a good sort of still. When I freeze, everything's clenched and waiting. This is more like water when the boat's gone past. >> I'd like to stay in it a minute. I don't get it often.
  prompts:
  - Is it a good stillness?
  - Is this different from freezing?
  - What kind of still is it?
  after: a3717f95
- text: I think I've gone still because I said something and you didn't do anything about it. It's just been left there, being true. >> There's nothing for me to tidy. I feel quite sleepy with it.
  prompts:
  - What's helped you settle?
  - What brought the stillness?
  - Why now, do you think?
  after: a3717f95
- text: I feel cherished because she did it when nobody was looking. I couldn't read. It wasn't for showing anyone, she just didn't want to lose any of me. >> And I've been thinking there was nothing much to keep. It undoes me.
  prompts:
  - What makes you feel cherished?
  - What does it mean that she kept them?
  - Tell me about the cherished part.
  after: fe4222c1
- text: The sad part's that the writing stops. The last few drawings have nothing on the back. I must have started telling her in English. >> She kept those too. I can hardly bear the blank ones.
  prompts:
  - And the sad part?
  - What's the sadness about?
  - What hurts in it?
  after: fe4222c1
- text: I'd never say that to a friend. I'd say, of course you smiled, you were at work and he was enormous. Then I'd call him something. >> It's only me that gets the lecture. I feel a bit hard done by, now I notice.
  prompts:
  - Would you say that to a friend who'd smiled?
  - That's harsh on someone who was just insulted.
  - Why is it you who gets the telling-off?
  after: bde7527e
- text: A fairer thought might be that he was rude and I was busy. The smile got me off site in one piece. It doesn't mean I agreed. >> That's easier to sit next to. I feel less of a traitor.
  prompts:
  - What would be a fairer thought?
  - How else could you see the smile?
  - What could you tell yourself instead?
  after: bde7527e
- text: I know most children are embarrassed by their families. But theirs are embarrassing for singing, or a hat. I was ashamed of what she was, and it's what I am. >> I'd like it to be the ordinary kind. It feels dirtier than that.
  prompts:
  - Lots of children are embarrassed by their families.
  - That's common at that age.
  - Weren't you just being a normal teenager?
  after: 84b63220
- text: It spread because being on my own was such a relief that everything else started to look like effort. First lunch, then the pub, then answering the phone. >> It's like damp. I only noticed when it reached the ceiling, and now I feel overwhelmed.
  prompts:
  - How did it spread beyond work?
  - Why did you start avoiding everyone else too?
  - How did lunch turn into everything?
  after: 1707e97a
- text: I could ask Pete whether anyone remembers the meeting. He'd tell me, he's no imagination. He'd probably say, "Which one?" >> I don't know if I'd be relieved or livid. I feel nervous of either.
  prompts:
  - How could you find out?
  - Could you ask someone who was there?
  - Is there a colleague you could check with?
  after: 17028f62
- text: I don't think about other people's bad moments at all. Somebody called a client "Mum" last year, and I can't even remember who. >> I expect they still wake up about it. That makes me feel a bit less singled out.
  prompts:
  - How often do you think about other people's awkward moments?
  - Do you remember anyone else's bad meeting?
  - Would you still be thinking about it if it were a colleague?
  after: 17028f62
- text: Being spoken to slowly, you've time to see the whole thing coming. I'd just spent ten minutes explaining his own drainage to him. >> He'd heard all that and still thought I was a beginner. I felt rubbed out.
  prompts:
  - What was it like being spoken to slowly?
  - He slowed down for you?
  - How did that feel?
  after: 2745a23d
- text: I took the mint. I said, "Ooh, lovely." Then I finished the inspection, and found rather more wrong with his blockwork than I might have. >> That's the only revenge I've ever had. I felt guilty by the car.
  prompts:
  - Did you take the mint?
  - What did you do next?
  - How did the rest of the visit go?
  after: 2745a23d
- text: My grandmother doesn't know about the seats. I was saving it till it was built, so I could take her. She can't do stairs at all now. >> I was about a year too slow. It breaks my heart a bit.
  prompts:
  - Does she know you designed them for her?
  - Have you told your grandmother?
  - Will she ever see the stair?
  after: dcf81c81
- text: I suppose she is in the staircase. I can't say anything to her, so I've gone and put it in Salford, in steel. >> Hundreds of strangers will get the message. I feel tearful and a bit daft.
  prompts:
  - So she's in your best work.
  - You've been caring for her in your drawings.
  - That sounds like love.
  after: dcf81c81
- text: I do the same as her. When I can't manage, I stop and take an interest in the ceiling. Neither of us would ever say we were puffed. >> I'd not seen that I got it from her. It makes me feel close to her, and sorry.
  prompts:
  - Do you pretend too, when you need a rest?
  - Are you like her in that?
  - What do you pretend to look at?
  after: dcf81c81
- text: I was about nine, the first time. I was in the back of the learner car, and a pupil's father leaned in the window and did it. Dad said, "Very good, boss." >> I looked at the back of Dad's neck. It had gone dark red, and I felt sick.
  prompts:
  - How old were you?
  - When did you first see that happen?
  - Where were you when they did his accent?
  after: 4eafec87
- text: I'm not ashamed of Dad now. He had a mortgage and a child in the back. I think he was being rather brave, and I took it for being silly. >> I'd like to go back and not laugh. I feel so tender about him.
  prompts:
  - What do you feel for your dad now, remembering it?
  - Are you still ashamed of him?
  - How do you see it as an adult?
  after: 4eafec87
- text: I smile most for Hattie because she's the one I can least afford to lose. It's little things, her dad's questions at Christmas, that sort of thing. >> She thinks I've had a lovely six years. Mostly I have, which makes it harder.
  prompts:
  - Why smile most for your closest friend?
  - What have you been smiling through with her?
  - What would horrify her?
  after: 07f0aea7
- text: The learning's so I can feel I'm on my way. As long as I'm revising, I haven't abandoned her, I'm only late. >> It's a very respectable way of not going. I feel found out.
  prompts:
  - So what is the learning really for?
  - Is the studying a way of putting it off?
  - What does waiting to be good enough protect you from?
  after: 3c8b9b2c
- text: If what I've got is enough, then I could have gone any of those weeks. That's the trouble with it. And I could go on Saturday. >> It's good news, and I feel as if I've been hit.
  prompts:
  - What if what you have now is enough?
  - Could you go with sixty words?
  - Suppose the figure were what you've already got?
  after: 3c8b9b2c
- text: You'd know because I'd say, "That's really helpful." I never say that when it is. When it is, I look annoyed and go quiet. >> I've just given away my best exit. I feel a bit trapped, and glad.
  prompts:
  - How would I know it had happened?
  - Is there a sign I could watch for?
  - What gives it away when you're only agreeing?
  after: 9f6e496b
- text: I could disagree if you offered things as sketches. If you said, "Is it this, or have I got it wrong?" I'd only have to pick the second one. >> It's knocking down a finished thing I can't do. I'd feel like a vandal.
  prompts:
  - What would it take to disagree with me?
  - Could you tell me I'd got it wrong?
  - How could we make it safe to correct me?
  after: 9f6e496b
- text: It frightens me because I could come here for a year, and be discharged as a success, and never have been. We'd both be so pleased. >> I've done it with whole friendships. I'd hate to waste this as well.
  prompts:
  - Why does being good at it frighten you?
  - What's frightening about my never knowing?
  - What would you lose?
  after: 3570531e
- text: Por Por's still entirely herself. I forget that, when I'm away. I turn her into a sad old lady in a chair, and she'd be livid. >> It's easier to face the real one. I miss her more, and I'm less afraid.
  prompts:
  - You smile when you talk about her.
  - She sounds as if she's still herself.
  - What's it like remembering that?
  after: b4d396bb
- text: Nobody's done Por Por's nails since. Mum says there's a little line of coral left, right at the tips. The bottle's in my bag. >> So she's had a sort of calendar of me, growing out. That hurts.
  prompts:
  - Who does her nails now?
  - Have they been done since?
  - Do you have the coral?
  after: b4d396bb
- text: I think I have started grieving. It's as if I'm trying to get it done in advance, in private, so it won't be so bad on the day. >> And meanwhile she's there, with her jelly. I feel I've buried her to save myself trouble.
  prompts:
  - Have you started grieving her already?
  - Is part of you preparing to lose her?
  - Does it feel as though she's gone?
  after: 698b577e
- text: Por Por is my person. That's harder. "Was" is only sad, and "is" means I ought to be somewhere. >> It's brought her right back in the room. I feel guilty, and very glad.
  prompts:
  - What's it like to say "is"?
  - Could you try it in the present tense?
  - She is your person.
  after: 698b577e
- text: I took it that English was what good girls did, so the other thing must be what bad ones did. And we did it all the time at home. >> I remember worrying about my family. It's awful, what you work out at four.
  prompts:
  - What did "good girl" teach you?
  - So English meant being good.
  - What did you take from those words?
  after: e16c2d3d
- text: It was too late because I'd wet myself. I'd asked twice, quite clearly, and I couldn't think why nobody was doing anything. >> I've never told anyone that part. I can feel my face going.
  prompts:
  - Too late for what?
  - What do you mean, it was too late?
  - What had happened by then?
  after: e16c2d3d
- text: Bad opinions get in because they've got the right paperwork. They agree with what's already on file. Kind ones, I assume, are meant for someone else. >> I send them back unopened. I feel a bit mean, towards the people who sent them.
  prompts:
  - Why do only the bad opinions get in?
  - What happens to the kind ones?
  - Why believe criticism and not praise?
  after: d14ca3d1
- text: I might let in one of Dad's. He once told a pupil I was the only person he'd never had to use the brake for. >> I've had that in the porch for years. It's warming, bringing it inside.
  prompts:
  - Could you let one good opinion in?
  - Whose good opinion might you trust?
  - What's a kind thing someone's said that you could keep?
  after: d14ca3d1
- text: If my flatmate heard, she'd be thrilled, and want to learn it with me. She'd put labels on the furniture. She'd probably be better at it. >> I couldn't stand it being a fun project. It's too sore.
  prompts:
  - What would your flatmate think if she heard?
  - Why hide it from her?
  - Would she really judge you?
  after: 21d7949a
- text: I feel I should know it because it's mine. It's like having to look up your own birthday. Being a beginner's for people who've never been there. >> There isn't a word for a person starting again. I feel stupid in a special way.
  prompts:
  - Why should you already know it?
  - Who says you ought to?
  - Can you be a beginner at your own language?
  after: 21d7949a
- text: I could try you with the diagram. You'd have to stop me when you're lost, and not nod. I can always tell a nod with nothing behind it. >> It's a new idea, you doing some of the carrying. I feel wary, and tempted.
  prompts:
  - Would you draw me the diagram?
  - I'd be willing to do the work of following.
  - What if you gave me something from the difficult pile?
  after: 354334bf
- text: I say it's mine because my grandmother's still got a language. I'm the one who turned up without. She's had a stroke, and I've only had an education. >> Hers couldn't be helped. I feel mine could, and I'm ashamed.
  prompts:
  - Why do you say the problem is yours?
  - Is it only yours?
  - What makes it your fault?
  after: 7f42a464
- text: If I stayed, I imagine it'd go to ten and I'd cry, in front of people. I suppose it would have to come down eventually. Nobody's ears stay red for life. >> I've honestly never seen the end of it. I'm a bit curious, and mostly scared.
  prompts:
  - What do you think would happen if you stayed?
  - Does it keep rising, do you imagine?
  - What if you let it finish?
  after: a8a4d33c
- text: I could stay one minute, by the clock, and take a reading at each end. I can do most things if they count as a survey. >> It'll be a very long minute. I feel queasy, but I'd like the data.
  prompts:
  - Could you stay one minute longer next time?
  - Would you try timing it?
  - What about watching what the number does?
  after: a8a4d33c
- text: I think Por Por was lonely, and would deny it. She had thirty years of other people's sheets, and nobody to be funny at until she got home. >> We might have had a lot in common. It hurts to think of it this late.
  prompts:
  - What do you think she'd say?
  - Do you imagine she was lonely?
  - What's your guess about her life before?
  after: e27e7419
- text: I could give Mum the questions. She might not know the answers herself. She'd have to hear them, on the way through. >> It might be good for all three of us. I feel shy, and a bit excited.
  prompts:
  - Could your mum ask her for you?
  - Is it really too late to ask?
  - Could you send the questions through someone?
  after: e27e7419
- text: I thought "of course" because some part of me had been waiting. Whenever I'm picked for something, I go round the back to look for the reason. >> That time I'd forgotten to look. I was so cross with myself for trusting it.
  prompts:
  - Why "of course"?
  - It sounds as if you half expected it.
  - Did part of you already suspect?
  after: 23679e4c
- text: Being called Grace makes me feel like a post, and not a person. There's a vacancy for one of us, and I'm the current holder. >> I sometimes wonder how Grace is getting on. I feel closer to her than to anyone there.
  prompts:
  - What's it like being called someone else's name?
  - How does it feel to be mixed up with her?
  - As if you were interchangeable.
  after: 0eb543bd
- text: The place I'm homesick for would have a tiled floor and a rice cooker, and Morecambe Bay out of the window. Everyone would talk half and half. >> I think I've just described our kitchen when I was four. That's given me a lump.
  prompts:
  - What would the place be like, if it existed?
  - Can you describe the home you're missing?
  - What do you imagine when you feel homesick?
  after: 386d8ed5
- text: I might be homesick for a person. When I try to picture the place, it keeps turning into my grandmother's cardigan. >> That would explain why I can't find it on a map. It makes me very sad.
  prompts:
  - Could it be for a time rather than a place?
  - Might you be homesick for a person?
  - Is it your grandmother you're homesick for?
  after: 386d8ed5
- text: Disgusted is about right. She stands there simpering while I do all the work afterwards. I suppose she's the one who actually has to be there. >> It's easy to be brave in the bath. I feel a bit ashamed of how I speak to her.
  prompts:
  - Disgusted is a strong word.
  - Why disgust, for staying quiet?
  - Does she deserve that, the one who didn't speak?
  after: 9291d57e
- text: My best one's, "What a strange thing to say out loud." It does for nearly everything. I've had it ready for three years. >> It's never been worn. I feel wistful, getting it out to show you.
  prompts:
  - What should you have said?
  - What are the lines you come up with?
  - Give me one of the things you wish you'd said.
  after: 9291d57e
- text: How dare you. It's got a nice plain shape. If I stop there I feel quite tall, and my hands are warm. >> I can hear the other one coming up the stairs. I'd like to keep the door shut a minute.
  prompts:
  - Can you stay with "how dare you"?
  - What if you stopped at the first thought?
  - Say the first one again.
  after: 7706fe31
- text: I don't suppose I let them, exactly. It's usually over before I know it's started. It's like saying I let it rain. >> But if I let them, then I could stop it, next time. It's frightening to think I couldn't.
  prompts:
  - Did you let them, really?
  - Is not stopping it the same as allowing it?
  - Could you have prevented it?
  after: 7706fe31
- text: The clearing up's working out what was meant, and whether I'm allowed to mind, and then forgiving them, so I can say good morning. It takes most of an evening. >> They never know there was a mess. I resent how good I've got at it.
  prompts:
  - What does the clearing up involve?
  - What's left for you to clear?
  - What do you have to do afterwards?
  after: c1160b30
- text: If I left the mess, somebody might tread in it and ask whose it was. I'd quite like that. I'd have to sit on my hands very hard. >> I've never left so much as a mug. It makes me feel wicked, in a nice way.
  prompts:
  - What if you left the mess for them?
  - Could you stop clearing up?
  - Whose job should it be?
  after: c1160b30
- text: It was about race before I opened my mouth. But it's like a smell in a lift, it belongs to whoever mentions it. >> So I stand there breathing it with everyone else. It makes me so angry I feel faint.
  prompts:
  - Who really made it about race?
  - Wasn't it about race before you spoke?
  - That sounds like a trap.
  after: 6e66704a
- text: A boy in my studio said it once, when I'd only raised my eyebrows. "Not everything's about that, Mei." He was still hurt at graduation. >> I bought him a drink. I've been careful with my eyebrows ever since.
  prompts:
  - Has anyone said that to you?
  - Have you been accused of playing the race card?
  - Did that happen when you spoke up before?
  after: 6e66704a
- text: From across the office I see a row of beige people and one black head, bent over. She looks as if she's been put in afterwards. >> I don't suppose anyone else has that view. I can't seem to get down from it.
  prompts:
  - What do you see from across the office?
  - What does she look like from over there?
  - Describe the picture you get of yourself.
  after: e78c94df
- text: The watching goes off when a drawing gets difficult. I need both of us for that. I come round an hour later and find I've been biting my pen. >> It's such a rest. Then I wonder who saw me biting it.
  prompts:
  - Does the watching ever switch off?
  - When do you forget yourself?
  - What happens if you look outward instead?
  after: e78c94df
- text: The inquiry asks what was said, what was meant, and what I did to bring it on. It sits from Ancoats to my front door, with an adjournment for the Co-op. >> The other party's never called. I come out of it exhausted.
  prompts:
  - What happens at the inquiry?
  - What questions does it ask?
  - Talk me through the going over.
  after: '53528413'
- text: The inquiry's never found for me. Once it returned an open verdict, and I reopened it in the night. >> I suppose it's not really trying to find anything out. That makes me feel rather bullied.
  prompts:
  - Has it ever found in your favour?
  - Is it a fair hearing?
  - Does anyone speak for you?
  after: '53528413'
- text: Alistair wouldn't write a bad reference. He'd just write a shorter one. "Mei is conscientious." Everybody in the trade knows what that means. >> I'd never be able to prove it. That's what keeps me polite.
  prompts:
  - Would he really hold it against you?
  - Do you think he'd give you a bad reference?
  - Has he ever punished anyone for speaking up?
  after: 64b2efe2
- text: Alistair does have a lot of say over me. It's a relief to have that counted. I'd been putting it all down to my having no backbone. >> Some of it's just the rent. I feel a bit less feeble.
  prompts:
  - So he has real power over you.
  - It makes sense to be careful with him.
  - That's not an equal relationship.
  after: 64b2efe2
- text: I'd sold the right to be upset about it. Once you've done the voices, you can't go back and say it was the worst day of your year. >> I got about a minute's laughing for it. I felt robbed, and I'd set the price.
  prompts:
  - What had you sold?
  - What did the laugh cost you?
  - Sold what, exactly?
  after: 5e04b8a8
- text: Halfway was Por Por's English, with my food words dropped in. "You eat faan yet, why so thin." We could do anything in that, we even did politics. >> Nobody else spoke it. I feel I've lost a whole country with two people in.
  prompts:
  - What did halfway sound like?
  - How did you two use to talk?
  - How did you manage before the stroke?
  after: 64f4dbc7
- text: It is my turn to do the walking. I just hadn't realised how far it was. She made it look like popping next door. >> I feel ashamed, and rather in awe of her legs.
  prompts:
  - Could you do some of the walking now?
  - Is it your turn to go to her?
  - What would a step towards her be?
  after: 64f4dbc7
- text: To forgive it I'd want to have got the language back first. Return it in good condition, and then we'd say no more. >> That could be years, or never. It's a long while to stay in disgrace.
  prompts:
  - What would forgiving yourself take?
  - Could you ever forgive it?
  - What would have to happen for you to let yourself off?
  after: c8346c65
- text: Nobody's holding it against me but me. Por Por used to say my English was beautiful, and get me to do it for her friends. >> She was proud of the very thing. I don't know what to do with that.
  prompts:
  - Who has to do the forgiving?
  - Does your grandmother blame you?
  - Is anyone else holding it against you?
  after: c8346c65
- text: I wanted to put my ear against her, like you would a wall. I thought if I could just get near enough it would come through. >> I sat up straight instead, and nodded. I've never felt so useless.
  prompts:
  - What did you want to do?
  - What would you have done if you could?
  - What was the urge, in that helplessness?
  after: a5d9b60c
- text: From the tune, it was a story, with a sad part in the middle, and then she was telling me not to be silly. I know that cadence very well. >> So I got the shape of it. I hadn't given myself any credit for that.
  prompts:
  - Did you understand anything from her tone?
  - What did her voice tell you?
  - Could you feel what she meant?
  after: a5d9b60c
- text: On the platform I feel like someone waiting to be collected. I watch people get off and know where they're going. I keep the bag on my knee. >> The man in the kiosk's started nodding to me. I'm mortified to be a regular.
  prompts:
  - What's it like, sitting there?
  - What goes through your mind on the platform?
  - How do you feel for those two hours?
  after: d23e6651
- text: I draw the roof so I'll look as if I came for something. It's a good drawing, unfortunately. I've had time to do every rivet. >> It's the most careful thing I've ever done, and it's a picture of not going. I hate it.
  prompts:
  - Why draw the roof?
  - What does the drawing do for you?
  - Could you give her the drawing?
  after: d23e6651
- text: Properly Chinese is knowing things without being told. Which day you don't wash your hair, and what to burn. With Por Por there, I'm attached to someone who knows. >> On my own I'd be looking it up. I feel I'd be doing an impression.
  prompts:
  - What's properly Chinese?
  - Who decides what counts as proper?
  - Aren't you Chinese in your own way?
  after: f5e6b7c6
- text: I suppose some of it would stay. I can't leave a grain of rice, and I turn the teapot so it's not pointing at anyone. I never decided to. >> She's got in further than the language. That's a comfort I hadn't expected.
  prompts:
  - What has she already given you that will stay?
  - What of hers is in you?
  - Would it really all go with her?
  after: f5e6b7c6
- text: A good granddaughter would be there on Saturdays, with something in a tub. She'd not need to be clever. She'd just be sat there, being moaned at. >> There's nothing in it about languages, I notice. That makes me feel worse and better.
  prompts:
  - What would a good granddaughter do?
  - What makes someone a good granddaughter?
  - What's the standard you're failing?
  after: 5deee179
- text: Por Por would be furious to hear me called a bad granddaughter. She'd want to know who said it, and where they lived. >> I'd have to tell her it was me. It makes me want to laugh and cry.
  prompts:
  - Would Por Por call you a bad granddaughter?
  - Does she see you that way?
  - What would she say to that?
  after: 5deee179
- text: I wasn't bad before. I rang on Sundays, and did her forms, and cut her toenails when nobody else would. I don't count any of that now. >> It's as if the last seven weeks were the final mark. That does seem harsh.
  prompts:
  - Would a bad granddaughter feel this much?
  - Does seven weeks cancel twenty-four years?
  - Were you a good one before?
  after: 5deee179
- text: You'd think the fear would get me there. It just makes the visit so important that I daren't do it badly. Every one might be the last, so none's good enough. >> I'm frightened into sitting still. It's maddening.
  prompts:
  - Does that fear push you to go, or stop you?
  - What does the fear make you do?
  - Could this be the week?
  after: ba1501d5
- text: Stain's my word. Hattie would be horrified. I don't think it when I'm with my family, only when somebody's being nice about it. >> It came out very readily. That upsets me, that I had it to hand.
  prompts:
  - Do you see it as a stain?
  - Whose word is stain?
  - Is being Chinese something dirty to you?
  after: aedfc59a
- text: I left my arm where it was, all the way home. It went quite dead. I didn't want Hattie to feel it leaving. >> I've not linked with her since. My side feels cold, walking.
  prompts:
  - Did you want to take your arm away?
  - What was it like, being linked with her just then?
  - What did you do with your arm?
  after: aedfc59a
- text: What gets left out is anything with an edge or a smell. My temper, my family, what I really have for breakfast. They like what's left very much. >> It's about a third of me. I feel jealous of her, which is ridiculous.
  prompts:
  - Which parts get left out?
  - What don't they get to like?
  - What's missing from the Mei they like?
  after: 39e417e0
- text: I think I'd swap a lot of being liked for a bit of being known. I'd just want to see the figures first, and you can't. >> I might end up with neither. That's what frightens me.
  prompts:
  - Would you risk being liked less, and known more?
  - What if you let them have more of you?
  - Which would you choose, liked or known?
  after: 39e417e0
- text: I'd like Hattie to knock and say, "It's the tram, isn't it?" That's all. I could do the rest, if she'd only do the first line. >> I listen for it every night. I'm disappointed by about eleven.
  prompts:
  - What would you like her to say?
  - How would she bring it up?
  - What do you wish she'd ask?
  after: 1ad034ad
- text: Hattie can't very well know, when I keep telling her I'm tired. If I wait for her to guess, I could be waiting till the lease is up. >> I know it's unfair. It just feels as if it wouldn't count, if I had to ask.
  prompts:
  - Can she know if you don't tell her?
  - What if she never does?
  - How long will you wait for her?
  after: 1ad034ad
- text: The version they've written is sweet, and likes a quiet life, and doesn't mind where we eat. She's very popular. I do mind where we eat. >> I've had six years of the wrong pizza. I feel petty, and a bit erased.
  prompts:
  - What's the version they've written?
  - Who do they think you are?
  - What's that Mei like?
  after: 8a4ace42
- text: I expect you've a version of me. I think yours is sadder and more delicate than I am. I'm quite nasty, sometimes, and I eat a lot. >> It feels good to put in a correction. I don't usually get to see the proofs.
  prompts:
  - Am I writing one too?
  - Have I got a version of you?
  - What would you correct in mine?
  after: 8a4ace42
- text: Other people take things back. When I get something wrong, it's put down to my English, or where I'm from. So it goes on the permanent record. >> I don't feel I get the rough draft that everybody else does. It keeps me tense.
  prompts:
  - Couldn't you just correct yourself?
  - Why would you be stuck with it?
  - Can't you take things back?
  after: 5e3e9c62
- text: I said "close the light" once, in Year Four, because that's how it goes at home. I was still hearing it in sixth form. >> It's not even a bad phrase. I go hot at light switches to this day.
  prompts:
  - When have you been stuck with something you said?
  - Has that happened to you?
  - Can you give an example?
  after: 5e3e9c62
- text: It would help, being allowed a second go. If I could say things in pencil, here, I might be a good deal quicker. >> I feel my jaw loosen at the idea. I'm not sure I'll remember it's allowed.
  prompts:
  - You can change your mind in here.
  - I won't hold you to anything.
  - You're allowed a second go with me.
  after: 5e3e9c62
- text: If I'm quiet, I'm typical. If I'm loud, I'm "not what I expected", and get congratulated. Either way I'm being measured against somebody who doesn't exist. >> I'd like to do something that wasn't a comment on her. It makes me weary.
  prompts:
  - What happens if you're loud instead?
  - How is speaking up about them too?
  - So you can't win either way.
  after: 554ada68
- text: With nobody expecting anything, I think I'd be fairly quiet, with outbursts. I do like listening. I'd just like it to be my own idea. >> I've never had the chance to find out. I feel a bit robbed.
  prompts:
  - How would you be if nobody was watching?
  - What would you be like without their expectations?
  - Do you think you'd still be quiet?
  after: 554ada68
- text: I get the good silences with Dad, at traffic lights. And I had them with my grandmother, topping beans. Nobody was waiting for it to end. >> I hadn't noticed those were all family. It makes me miss them.
  prompts:
  - Who have you had that kind of silence with?
  - When have you felt held like that?
  - Where do you get the good silences?
  after: 5558e260
- text: Ours are about half and half. Some I can feel you wondering what to do. There was one last week, near the end, that I could have lain down in. >> I thought about it afterwards, on and off. I felt looked after.
  prompts:
  - Which kind are ours?
  - Do you get that here?
  - Are the silences in this room all right?
  after: 5558e260
- text: The flask said, I can't come with you, so take this. It was meant to be still hot at twelve, so I'd know she'd thought ahead. >> I understood it perfectly. That's why I couldn't look while I poured.
  prompts:
  - What was she saying with the food?
  - What did those lunches mean?
  - What was the message in the flask?
  after: 722c6d9e
- text: I did get the message. I used to hold the flask inside my coat, as far as the drain. It kept me warm for half the way. >> I'd forgotten that part. It makes me feel I didn't waste quite all of it.
  prompts:
  - You carried it to school every day, though.
  - Did some of the message get through?
  - You did hear what she was saying.
  after: 722c6d9e
- text: I felt filthy because she helped. If she'd shouted, it would have been a row. Instead she picked up the other end of it and carried it for me. >> I made her join in. I don't think that washes off.
  prompts:
  - Why filthy?
  - How can being loved make you feel dirty?
  - What makes her love so hard to take?
  after: 7d21d4f4
- text: I've never looked at the loved part on its own. She had about two seconds, in the rain, in her second language, and she thought of me. >> It's enormous. I can only look for a moment, and then I want to cry.
  prompts:
  - Can you let yourself have the loved part?
  - What if you stayed with being loved?
  - She chose to do that for you.
  after: 7d21d4f4
- text: I'm like Mum in that we both measure things by eye and disapprove. She takes in dresses and I take in corridors. She just says it out loud. >> I'd love to be as quick as she is. I feel like her with the sound off.
  prompts:
  - Are you like her?
  - Do you get your humour from your mum?
  - What do you have in common?
  after: 06e3194e
- text: Dad can't get down the prom without being waved at. He's made himself belong by sheer hours. I don't know what it's cost him, he's never shown the receipts. >> I was given it for nothing and can't make it fit. I feel I've let him down.
  prompts:
  - He sounds as if he belongs there.
  - How did he make himself so at home?
  - Does your dad feel part of Morecambe?
  after: 4cb1e4e5
- text: On the way I go over what I'm going to say, and by the last bridge I've gone off it. Today there was a goose on the path, which took my mind off things. >> I arrive a bit out of breath. It's mostly nerves.
  prompts:
  - What were you thinking about on the way?
  - How was the walk?
  - What's it like, walking here?
  after: ccad6ac3
- text: I walk nearly everywhere now. It's about half an hour to here. I've rather gone off the tram, lately. >> I tell people it's for the air. I feel a bit shifty, saying it.
  prompts:
  - Do you walk everywhere?
  - Is it far?
  - Why not get the tram?
  after: ccad6ac3
- text: On the sands there was nobody else for a mile, so we weren't Chinese or anything. We were just the people who were there. >> I didn't know that was unusual. I'd give a lot to feel it again.
  prompts:
  - What made those times so happy?
  - What was special about being there with her?
  - Why does that memory stay?
  after: cac82670
- text: We last went when I was about ten. You could get a wheelchair along the prom, as far as the stone jetty. She'd want to know who'd moved everything. >> I've never thought of taking her out. It gives me a small ache of wanting to.
  prompts:
  - Could you take her there again?
  - Do you still go to the sands?
  - When did you two last go?
  after: cac82670
- text: Being the only one meant I could never be late or absent without it showing. And anything about China, from pandas upwards, everybody turned round. >> I got very good at looking at the desk. I was never off duty.
  prompts:
  - What was it like being the only one?
  - How were you treated at school?
  - Was school hard?
  after: 9721bffa
- text: I chose architecture because I'd spent so much of school studying the corners of rooms. And I liked the idea of deciding where the doors go. >> I thought I'd make places where it's easy to come in. I still feel strongly about that.
  prompts:
  - Why architecture?
  - What drew you to buildings?
  - How did you get from art to architecture?
  after: 9721bffa
- text: There's no exam, and I'd be it whatever I did. It sounds like something I've borrowed. It does fit, more or less, across the shoulders. >> If there's no exam I've done an awful lot of revising. I feel tired, and a bit freed.
  prompts:
  - Could you say that to yourself?
  - What if there's no exam for you either?
  - Try telling yourself the same thing.
  after: 98f8ffe2
- text: I could put down where I was, what was said, and what I called myself after. With a number for the ears. >> It'll be like a defects list. I'm apprehensive about how long it gets.
  prompts:
  - What would you note down?
  - Could you record the thought and the feeling each time?
  - What will you put in the sketchbook?
  after: 452a6f86
- text: I'd write them straight after, in the toilet if need be. People are used to me getting the sketchbook out. They'll think I've seen a nice hinge. >> It's a good cover. I feel rather like a spy, which helps.
  prompts:
  - When would you write them?
  - Will you remember to do it?
  - Could you do it straight after it happens?
  after: 452a6f86
- text: I'd ask Mum what she's working on, and get twenty minutes on somebody's bodice. Then there might be a gap, and I might say I've been a bit low. >> I might only manage the bodice. I'd still be glad to hear her.
  prompts:
  - What would you talk about?
  - What might you say to her?
  - How would the call go?
  after: 7173be38
- text: I could ring Mum on Thursday, about eight, when she's doing hems in front of the telly. She talks better with her hands full. >> So do I, come to think of it. I feel nervous, and a bit homesick.
  prompts:
  - When could you ring her?
  - Which evening would suit?
  - Will you call this week?
  after: 7173be38
- text: I fitted in so well that I don't fit at home. They wanted me to be able to go in any door, and didn't think I'd shut theirs behind me. >> I only did as I was asked. I feel I've cheated them, all the same.
  prompts:
  - How did you overdo fitting in?
  - What did fitting in cost you?
  - Can you fit in too much?
  after: 2ec24319
- text: Having to be happy is quite hard to revise for. If they'd wanted a doctor I could at least have rebelled. You can't storm out over being wished well. >> So I send photos of myself smiling at things. I feel a fraud every time.
  prompts:
  - Is being happy a kind of pressure too?
  - What's it like having to be happy for them?
  - Are you allowed to be unhappy?
  after: 2ec24319
- text: I think about you all the time. I keep setting off. I was frightened you'd see how little of me there is left that you'd recognise. >> I didn't know that last part until I said it. I'm shaking.
  prompts:
  - Is there more you want to say?
  - What else does she need to hear?
  - Keep going, if you can.
  after: 0deddc35
- text: I'd like you not to be nice about it. Tell me off properly, and then move your bag so I can sit down. >> That's all I want. My face is wet, I hadn't noticed.
  prompts:
  - What do you need from her?
  - Is there something you want to ask her?
  - What would you like her to do?
  after: 0deddc35
- text: The joins are where I've copied things. My laugh's from a girl at school, and my opinions on wine are my flatmate's. Close to, the grain doesn't match. >> I'm afraid someone will pick at an edge. It keeps me a step back.
  prompts:
  - What are the joins?
  - What would they see up close?
  - Where are you joined?
  after: 34eda084
- text: In a building I like to see the joins. It's the ones that pretend to be all one piece I don't trust. I've given a talk on it. >> I've never thought to apply that. I feel a bit hoist.
  prompts:
  - Doesn't everybody have joins?
  - Are joins a bad thing in a building?
  - What's wrong with them showing?
  after: 34eda084
- text: The ones looking at their shoes have been teachers, mostly, and friends. Lately it's been people at work, and somebody I live with. >> I can remember all the shoes. It's a sad thing to have a collection of.
  prompts:
  - Who has looked at their shoes?
  - Who stood by and said nothing?
  - Who are you thinking of?
  after: 5c6805dc
- text: The bystanders hurt more because I'd thought they were with me. The one who says it is just a stranger. It's the others who tell me I'm on my own. >> I only want one of them to look up. I've stopped expecting it, and I still check.
  prompts:
  - Why does that hurt more?
  - What makes the bystanders worse?
  - What do you want from them?
  after: 5c6805dc
- text: Knowing the dimensions means I can tell what'll fit. I don't like to start on something big and find there's only four minutes of wall. >> I feel safer with edges. It's open-ended things that make me nervous.
  prompts:
  - Does knowing the limits help?
  - Why do you like knowing the dimensions?
  - Is it important to know where you stand?
  after: 3dbd01ea
- text: When I'm pushed I go to the back, like a cat under a bed. If you get on with something else, I generally come out and sit near you. >> It isn't meant to be awkward. I just feel safer when it's my idea.
  prompts:
  - What happens when you feel pushed?
  - Why does no pressure make it likelier?
  - Do you clam up under pressure?
  after: e7659ac5
- text: There's something about home I'd like to get to. It isn't dramatic. It's just that I've not been, and it's getting hard to explain. >> That's the corner of it. I feel a bit better for having it sticking out.
  prompts:
  - Is there something you'd like to say?
  - Likelier that you'll say what?
  - What might come, in your own time?
  after: e7659ac5
- text: At the office there's still a group by the wall who know the game, and a teacher who means well. And me, near the edge, looking busy with a stone. >> I even eat my lunch in the same sort of place. It's depressing how well it maps.
  prompts:
  - Who are the children now?
  - Who plays which part at work?
  - How is the office like the playground?
  after: a072a6fd
- text: What's different is that I can leave, and I've got the words, and nobody's actually going to push me over. I forget all three at the time. >> I'm much bigger than I feel. It's a bit steadying to be reminded.
  prompts:
  - What's different now that you're grown up?
  - What can you do now that you couldn't then?
  - Is it really the same?
  after: a072a6fd
- text: A suspended ceiling's a false one, hung on wires. All the pipes and mess are above it. I tend to look at them when I've stopped being in a conversation. >> It's nothing you need worry about. I've just gone a bit flat.
  prompts:
  - What about the ceiling?
  - Why did you notice the ceiling?
  - What's a suspended ceiling?
  after: 47ecc432
- text: It wasn't anything you said, particularly. I started on something in my head, and it got long, and I let you go on ahead. >> I do that. I feel a bit left behind, and it's my own doing.
  prompts:
  - Did I say something wrong?
  - Have I missed something?
  - Was it something I said?
  after: ef228e94
- text: I was angry with you for being so quick. I'd spent a week on it, and you had it explained before I'd sat back. I thought you'd be different. >> I said some very good things to you on the towpath. I'm still a bit hot about it.
  prompts:
  - What were you angry with me for?
  - Tell me about the anger towards me.
  - You had every right to be angry with me.
  after: e8e434d5
- text: I was angry with myself for nodding. I'd come here specially to stop doing that, and I did it in the second week, to the person I'm seeing about it. >> It felt hopeless. I very nearly didn't come back.
  prompts:
  - Why angry with yourself?
  - What had you done wrong?
  - It was my mistake, not yours.
  after: e8e434d5
- text: Nobody's ever called me a disgrace. An auntie once said, "What a pity," at a wedding, and I think I've been translating it ever since. >> I've improved on the original. It's a horrible word to have chosen for myself.
  prompts:
  - Whose word is disgrace?
  - Where does "you're a disgrace" come from?
  - Has anyone ever called you that?
  after: 1d36c651
- text: The leaving's the only step I'm there for. The rest's over before I've noticed. I could try going hot and staying put. >> I'd be like someone stood in a fire drill, not moving. It makes my feet itch.
  prompts:
  - Where could you interrupt that sequence?
  - Which step could you change?
  - What if you didn't leave?
  after: 1d36c651
- text: I'm afraid it isn't mild, and they say that to everyone. She's eighty-six and she can't tell them where it hurts. >> I keep thinking this is the week I was warned about. I feel cold right through.
  prompts:
  - What are you afraid it means?
  - What if it isn't mild?
  - What's the fear underneath?
  after: e6796102
- text: I could ring the home myself. They'd speak English, so I've no excuse. I've never rung, in case they say, "Oh, you're the granddaughter." >> I think I could stand that today. I'd rather know.
  prompts:
  - Could you ring the home and ask?
  - Would it help to find out more?
  - Who could tell you how she really is?
  after: e6796102
- text: Getting to the end of a sentence, I sometimes find it isn't where I thought. There's a bit after the full stop that's the real part. >> Most people never hear that bit. I feel quite rich, having been let get to it.
  prompts:
  - What's it like getting to the end of a sentence?
  - How does it feel to be waited for?
  - What difference does the time make?
  after: af59c0f9
- text: I left the language at home, and the food, and anything red. If I could have, I'd have left my family there too, with the curtains shut. >> I checked myself in the hall mirror each morning, for traces. It makes me sad now.
  prompts:
  - What did you leave at home?
  - How does a twelve-year-old stop being Chinese?
  - What did you hide?
  after: 075dc311
- text: I know the tune from our kitchen. It's how my grandmother sounded from the next room, when I was meant to be asleep. >> For a second, in that meeting, I felt looked after. Then I realised I was meant to answer.
  prompts:
  - Where do you know the tune from?
  - Who used to speak to you like that?
  - What did the sound bring back?
  after: cd8b0248
- text: I'm ashamed of not being able to do a thing I never said I could. Put like that, it's not much. It felt like being caught with a forged ticket. >> I can't find the offence, and I can't stop feeling guilty of it.
  prompts:
  - What did you have to be ashamed of?
  - Why should the shame be yours?
  - What had you done wrong?
  after: 6dd6b0d3
- text: Alistair was embarrassed till about lunch. Then we got the job, and it became a thing that had gone well. >> He had it for two hours and I've had it two months. I do resent the split.
  prompts:
  - Do you think Alistair felt ashamed?
  - How did he come out of it?
  - Did he carry any of it?
  after: 6dd6b0d3
- text: When I open the staircase file I see myself outside that door, all pleased. It's got the meeting on it, like smoke. >> I've been getting someone else to do the revisions. It feels like not visiting a child.
  prompts:
  - Why can't you look at it?
  - What happens when you see the staircase now?
  - Has the meeting spoiled it?
  after: 9bf34dd9
- text: The staircase is just as good as it was. It doesn't know anything happened. All the numbers still add up. >> I might have a look at it tomorrow, before anyone's in. I've missed it.
  prompts:
  - Is it still good, whatever happened?
  - Could you take it back as yours?
  - Does the meeting change the work?
  after: 9bf34dd9
- text: I don't suppose I could have refused. It was my third week, and the photographer was saying "lovely". A smile's not really a signature. >> I've been treating it as binding. It's a relief to think it mightn't be.
  prompts:
  - Is a smile really consent?
  - Could you have refused?
  - What choice did you have, as the most junior?
  after: 1c46cb03
- text: It's the kind of lonely a statue might get. Everybody knows where you are, and uses you for directions, and nobody's read the plaque. >> I can't even say I'm ignored. That makes it hard to ask for anything.
  prompts:
  - What kind of lonely is it?
  - How is it odd?
  - Can you describe that loneliness?
  after: 41acb233
- text: I'd thought I'd match among Chinese people, whenever I got round to it. Like money in a post office account. I never checked the balance. >> It got me through school, knowing it was there. I feel so foolish now I've been to draw on it.
  prompts:
  - Where did you think you'd match?
  - What was the place you had in reserve?
  - What had you imagined?
  after: 0283dec1
- text: I found out a bit in Hong Kong, at fifteen, but I put that down to jet lag. The meeting made it official. >> It's like hearing a house has been pulled down that you'd meant to move to. I feel homeless in advance.
  prompts:
  - When did you find out there wasn't?
  - What showed you?
  - Was there a moment you realised?
  after: 0283dec1
- text: Saying I resent it feels like putting down shopping. My fingers have gone all tingly. I keep wanting to add that they're lovely people. >> I'm not going to add it. I feel rather wicked, and better.
  prompts:
  - How does it feel to say you resent it?
  - What's it like, having said that?
  - You said it, and I'm glad you did.
  after: 9677982d
- text: I resent knowing all about them, when they needn't know a thing about me. And being thanked for being so good about it. >> There's a queue, now I've opened the hatch. It's a bit frightening how long it is.
  prompts:
  - What else do you resent?
  - Is there more where that came from?
  - Keep going.
  after: 9677982d
- text: I'd like to say "Morecambe" a third time, and then ask where they're really from. And keep on until we got to a Viking. >> I've never had the nerve. It cheers me up just to have it in the drawer.
  prompts:
  - What would you like to say to them?
  - How would you answer if you were honest?
  - What if you just stuck with Morecambe?
  after: ee0256ae
- text: It does pass over, in that people move on. But it doesn't go anywhere. It turns up again about bedtime, with its coat off. >> So keeping still only postpones it. I get tired of having everything twice.
  prompts:
  - Does it pass over?
  - Does keeping still work?
  - What happens in the end?
  after: 5ed426cd
- text: If I could move, I think I'd put my hand up, flat, like stopping traffic. Just to say, hold on, that's me you're talking about. >> My arm twitched, saying it. That's a strange feeling.
  prompts:
  - What would you do if you could move?
  - What does your body want to do instead?
  - If you weren't still, what then?
  after: 5ed426cd
- text: The waiting's like carrying a full cup across a room, all day. I look at each new person and work out what they're likely to say. >> Most of them never say it. I'm just as tired as if they had.
  prompts:
  - What's the waiting like?
  - What do you do while you're braced for it?
  - How does being on guard affect you?
  after: d0c1861c
- text: I'd like them to say I'm good, and a bit of a nuisance about details. "No trouble" is what you say about a lodger or a hamster. >> I've worked very hard for it. It's galling to have got what I aimed at.
  prompts:
  - Is that how you'd describe yourself?
  - Are they right about you?
  - What would you like them to say?
  after: 0c457881
- text: Being asked about the staircase would mean I'd come in as the person who did it. Whatever else they noticed could come second. >> I'd probably talk for too long. I'd love to be a bore about something.
  prompts:
  - What would it mean to be asked?
  - Why would that matter so much?
  - How would you feel if someone did?
  after: 8023a1e4
- text: When I remember they picked the drawings, I sit further back in the chair. As if I might be stopping. >> It only lasts a minute or so. I'd like to feel it for a whole day.
  prompts:
  - What does being steadied feel like?
  - Can you stay with that for a moment?
  - What changes when you remember it?
  after: cde4629c
- text: I could pin the stair section up over my desk. It's got my initials in the corner, very small. I'd see it whenever I looked up. >> People might think I was proud of it. I am, so I'd have to bear that.
  prompts:
  - How could you remind yourself?
  - What would help you keep hold of that?
  - Could you write it somewhere?
  after: cde4629c
- text: My cousins all switched to English for me, even with each other. A whole table of them, being slower and less funny, so I could keep up. >> I could see what they were like without me. I felt like a wet weekend.
  prompts:
  - How were your cousins kind?
  - Why did their kindness make you wretched?
  - What did they do?
  after: 03d9068f
- text: My cousins have a family group chat. I'm in it. I put it through the translator and send a heart, about an hour after everyone else. >> I once sent one to a death. I've been more nervous since.
  prompts:
  - Are you in touch with them?
  - Do you still talk to your cousins?
  - Have you seen them since?
  after: 03d9068f
- text: I'd have to put, "Was invited to a meeting. Was on the website. Was told my English is good." It reads like a list of treats. >> You'd need to have been stood there. It makes me doubt it myself, written down.
  prompts:
  - What would you put, if you did?
  - How would you describe it to HR?
  - Why would it be ridiculous?
  after: 0af0fef1
- text: I've tried "awkward", and "a bit off", and "one of those things". "Clumsy" lasted quite a while. None of them quite goes round it. >> There's always a bit left sticking out. I'm tired of tucking it in.
  prompts:
  - Which smaller words have you tried?
  - What do you call it instead?
  - What's the word you use?
  after: 82a7e31a
- text: Hearing you call it racism, I want to look round and see who you mean. Then I feel my whole back let go. >> It means I wasn't imagining it. I'm relieved, and now I'll have to be angry.
  prompts:
  - I would call it racism.
  - It is racism, even when it's polite.
  - I don't think it needs a smaller word.
  after: 82a7e31a
- text: I was busy with coursework, and other people's birthdays. I can't remember one of those weekends now. I'd ring and say, "Next time, Por Por." >> She always said, "Good, you work." I feel sick at how easily she let me.
  prompts:
  - What were you busy with?
  - What filled those weekends?
  - What seemed more important at the time?
  after: 09da5911
- text: I keep watching in case, one time, I just understand it. I move my mouth along with her. I've got it by heart, without knowing what it says. >> It's like pressing a bruise. I'd be bereft if the phone broke.
  prompts:
  - Why do you keep watching it?
  - What are you looking for in the video?
  - What draws you back to it?
  after: 380917bc
- text: I watch the video in bed, last thing, with one earphone. It's a comfort for forty seconds, which is how long it is. >> Then it stops on her laughing, and the room's very quiet. I feel worse, and press it again.
  prompts:
  - When do you watch it?
  - Is it a comfort or a torment?
  - How do you feel afterwards?
  after: 380917bc
- text: I think Por Por was asking if I remembered something. It had that lift on the end, and she tapped my wrist. >> I nodded, so now she thinks I do. I'm frightened that I might.
  prompts:
  - What do you think she was asking?
  - What might the question have been?
  - Have you a guess?
  after: d947b286
- text: I could go back and say I didn't understand. I do know that phrase, it's lesson one. Por Por might say it all again. >> She's never minded repeating herself. I'm scared she'd just wave it away.
  prompts:
  - Could you still answer her?
  - Is it too late to go back and ask?
  - What if you told her you hadn't understood?
  after: d947b286
- text: What I can't stand is Por Por thinking she reached me and there was nobody in. She'd used up a whole afternoon's strength on it. >> I had so much to say. I feel it's still jammed in my throat.
  prompts:
  - What's the unbearable part?
  - Why is that the worst of it?
  - What does it stir up, her thinking that?
  after: 1fceca4f
- text: I hate the relief because it's so sincere. It's the one moment all day I feel well, and it's because I've missed her. >> It makes me think that's what I really came for. I'm disgusted with it.
  prompts:
  - Why do you hate the relief?
  - What does being relieved mean to you?
  - Isn't relief natural when you're scared?
  after: 4a6920d0
- text: On the train back I sit facing away from Lancaster. The relief lasts till about Preston, and then I notice the bag. >> I text Mum that I've been at the office. I feel like something on the floor of the carriage.
  prompts:
  - What's the journey home like?
  - What happens after it gets dark?
  - How do you feel on the train back?
  after: 4a6920d0
- text: Before I was embarrassed I was greedy and loud and showed people my scabs. Por Por still treats me as if I might start again any minute. >> She's the only one expecting it. When she's gone nobody will, and that terrifies me.
  prompts:
  - Who were you before you were embarrassed?
  - What did she know about you?
  - What was that Mei like?
  after: b1fb63f1
- text: She is still here. I'm doing my missing fifty miles off, when I could be doing it next to her, with a cup of tea. >> It would hurt more, close to. But at least she'd get something out of it.
  prompts:
  - She's still here to be missed.
  - Could you miss her and be with her?
  - What if you went while you can?
  after: b1fb63f1
- text: When it rings I hear Mum say, "Mei," in her flat voice, and nothing else. I've got as far as which train, before I've picked up. >> I've had that call about thirty times now. It doesn't get any less frightening.
  prompts:
  - What do you imagine she's ringing to say?
  - What goes through your mind when the phone goes?
  - What's the picture in that second?
  after: 0f427aff
- text: At the table they're all going in Cantonese, and then somebody remembers and turns to me and does the summary. It's very thoughtful. >> I laugh last, on my own. I feel like the foreign dignitary.
  prompts:
  - What makes you feel like a guest with them?
  - How do they treat you like a visitor?
  - What happens at the table?
  after: 2b52f406
- text: If I wasn't a guest, they'd forget to translate, and I'd interrupt and say, "What? Who?" And somebody would tell me to get the bowls. >> I'd love to be told to get the bowls. It's a silly thing to long for.
  prompts:
  - What would it be like to feel one of them again?
  - How would you know you weren't a guest?
  - What would be different?
  after: 2b52f406
- text: When I look up people have usually gone to their phone, or the next person. They're still in the chair. They've just stopped expecting me. >> I don't blame them, I do take ages. It's still a little drop each time.
  prompts:
  - Where have they usually gone?
  - What do you normally find when you look up?
  - Who wasn't there?
  after: c714e6f3
- text: I can see you're still there. I may check a few more times. It's like a step I keep expecting not to be. >> It's very nice. I don't know what to do about it, so I'm going to do nothing.
  prompts:
  - I'm still here.
  - I'm not going anywhere.
  - You can check as often as you like.
  after: c714e6f3
- text: Nobody's read it. It's in the back of a sketchbook, upside down. I could bring it, but I'd want to be out of the room while you looked. >> It's much franker than I am. I feel hot at the thought.
  prompts:
  - Has anyone read it?
  - Would you show me what you've written?
  - Could you bring it in?
  after: fe24363c
- text: Writing gets it accurate, but paper doesn't do anything with its face. I think I need it to land on somebody. >> That's why I'm here, I suppose. It's much more frightening than a notebook.
  prompts:
  - So writing isn't what's missing.
  - What do you need that writing doesn't give?
  - Sorry, you've already tried that.
  after: fe24363c
- text: With one other person it'd be quite different. Then it's two people with a point. On my own it's one person with a problem. >> I've looked round for them in every room I've been in. It's lonely, always counting to one.
  prompts:
  - Would it be different with an ally?
  - What if someone else spoke up?
  - Is there anyone who'd back you?
  after: f94ff163
- text: I think Mum sent the tin instead of saying "come home". She'd paid for first class. It's about as near as she gets to shouting. >> I texted, "Thanks, got it." I feel ashamed of that.
  prompts:
  - Why do you think your mum sent it?
  - What did she mean by it, with no note?
  - Was your mum telling you something?
  after: feea5772
- text: Knowing it's in the tin, I feel less as if I made her up, that child. There's a record. She had views on chimneys. >> I thought I'd thrown it all away, and Por Por had been going through the bins. I'm so grateful it hurts.
  prompts:
  - What's it like knowing it isn't gone?
  - What does it mean that she kept your words?
  - She's been holding it for you.
  after: b1200588
- text: I'd like to learn just those. Not hotels and airports, only what I said. There's about forty, and I'm told I've already got the accent. >> It wouldn't be like homework. It'd be like being introduced, and I feel shy.
  prompts:
  - Would you like to learn to read them?
  - Could you learn those words again?
  - Might that be a place to start with Cantonese?
  after: b1200588
- text: Nobody's listened like that since, that I've let. I used to just open my mouth, and Por Por went for a pen. >> I suppose that's why I talked so much. It makes me sad for all the years I've been editing.
  prompts:
  - Has anyone listened to you like that since?
  - What was it like to be heard so carefully?
  - Who listens that way now?
  after: 0c43a937
- text: I can't have deserved it at four. Half of them are just a circle. She must have done it for nothing, because it was me. >> I don't know where to put a thing I haven't paid for. It makes me tearful.
  prompts:
  - Do you have to deserve it?
  - She thought you were worth listening to.
  - You didn't earn it then. Why now?
  after: 0c43a937
- text: It happens at work, and at parties, and with doctors. Somebody gets a look of recognition, and it isn't me they've recognised. >> I'd thought this room might be the exception. It was silly to have hoped.
  prompts:
  - Here as well as where?
  - Where else does that happen?
  - Who else has done that to you?
  after: c71c366a
- text: I'd like to start with my grandmother. She's the one I brought last week. She's four foot eleven, and I've not been able to face her. >> That's more than I meant to say in one go. I'm still shaking, but I want to go on.
  prompts:
  - I'd really like to hear about them.
  - Please, tell me about your family.
  - Where would you like to start?
  after: 8c36716a
- text: I'm all right. The shaking's just what was going to be the apology, with nowhere to go. It'll settle if I hold my knees. >> It doesn't feel like fear, quite. It's more like after carrying something heavy.
  prompts:
  - What's the shaking about?
  - Do you want a moment first?
  - Are you all right?
  after: 8c36716a
- text: For a second, being picked was lovely. Somebody had looked at a whole station and thought, there's one of ours. Then he started talking. >> I'd have liked to stay in that second. It made the next one so much worse.
  prompts:
  - What was it like, being picked?
  - How did it feel to see his relief?
  - He thought you were one of his own.
  after: ae6ead73
- text: I don't know what happened to the old man. I looked back from the escalator, and he was holding his ticket up to the departures board. >> I keep giving him a nice guard, in my head. I don't believe in it, and I feel rotten.
  prompts:
  - What happened to him?
  - Did you look back?
  - Do you know if he found his way?
  after: ae6ead73
- text: In Boots I read the back of a shampoo for a quarter of an hour. I was waiting till he'd definitely gone. I bought some plasters, to have a reason. >> I missed my own bus. I felt I'd deserved to.
  prompts:
  - What did you do in Boots?
  - How long did you stay there?
  - Why Boots?
  after: 7389af6e
- text: At the station it was about eighty-five. Eight and a half, out of ten. It's a lot, for a man I'd known four seconds. >> I can see it's out of scale. That didn't stop me feeling it.
  prompts:
  - How strong was the feeling, out of 100?
  - How wretched, out of ten?
  - Rate the shame at the station.
  after: 7389af6e
- text: If I stay with it, the bare patch is a better colour than the rest. It's what the whole wall was like, before the light got at it. >> It's quite a nice yellow. I feel sad and fond, looking at it.
  prompts:
  - Can you stay with the bare patch?
  - What's it like to just look at that space?
  - Let's not rush to fill it.
  after: d6c32a5c
- text: I'm frightened she'll die thinking I couldn't be bothered. She's eighty-six, and it's her chest, and I've let so many weekends go. >> I've never said "die" about her before. My teeth want to chatter.
  prompts:
  - What are you most frightened of?
  - What's the fear?
  - Are you afraid she might die?
  after: f051971a
- text: I've told nobody. I put the phone down and did a window schedule. I've checked it three times and couldn't tell you what's on it. >> You're the first. I hadn't realised how hard I was holding it.
  prompts:
  - Have you been alone with this all day?
  - Have you told anyone else?
  - How have you got through since nine?
  after: f051971a
- text: While I hadn't said it, it was only something Mum thought. Now it's in the room, and you've heard, and I'll have to do something. >> It's awful, and it's easier to breathe. I don't understand how it's both.
  prompts:
  - Is that why you waited to say it?
  - Was it less real while you kept quiet?
  - What's it like now it's true?
  after: 03f4c0c3
- text: Thank you for keeping it. I like to think of it being here, in the week, when I'm not. Like a coat left at someone's house. >> It means I'll have to come back for it. I find that comforting.
  prompts:
  - I'll remember, and I'll ask next week.
  - I'll hold it in mind until then.
  - We'll start with her on Wednesday.
  after: ece92451
- text: A laugh would have made it a thing that happened. The tact made it a thing about me, that had better not be referred to. >> And I know what to do with being laughed at. I felt helpless with all that kindness.
  prompts:
  - Why would laughing have been better?
  - What would a laugh have done?
  - How is tact worse than laughter?
  after: d7ec0656
- text: The next time's harder because I've never found out it would have been all right. And now they'll say, "Hello, stranger," as well. >> Every week adds a bit to the entrance. I feel I'm bricking myself in.
  prompts:
  - Why is the next time harder?
  - What does each avoidance teach you?
  - How does it build up?
  after: d0c264ca
- text: The certainty comes from the back of my neck, I think. When I'm in a queue myself I'm only wondering if they'll run out of egg tarts. >> I've given the public a lot of credit for interest. I feel slightly silly.
  prompts:
  - Certain, without ever looking?
  - What do people in queues usually attend to?
  - Where does the certainty come from?
  after: 754d23ac
- text: Hattie would get back up, I suppose. She cries at adverts and then eats a big tea. It's possible she's a good deal tougher than I am. >> I may have been protecting someone who doesn't need it. That's disconcerting.
  prompts:
  - Would she get back up?
  - Is Hattie really so fragile?
  - Could she survive your anger?
  after: 3bed4c43
- text: I'd have to stop because you can't go on at someone who's crying. Whoever cries first gets the floor. I've always been too slow. >> I could pass her a tissue and continue, in theory. I feel like a monster even saying it.
  prompts:
  - Why would you have to stop?
  - What if you carried on while she cried?
  - Does her crying have to end it?
  after: 3bed4c43
- text: Now I check for anything that might lead to the tram. Films, lads, evenings, being Chinese. It's surprising how much is on the way to it. >> That leaves the bins and the weather. I feel like her colleague.
  prompts:
  - What do you check for now?
  - What words do you hold back with her?
  - What's it like editing yourself with Hattie?
  after: df01b267
- text: I say in theory because Hattie still thinks so, and I've not resigned. I just haven't been turning up for the work. >> I'd like it to be in practice again. I miss her, from the next room.
  prompts:
  - Why "in theory"?
  - Is she still your best friend?
  - What do you mean, in theory?
  after: b26e65c6
- text: I'll put, "Could I present my own drawings on Monday?" and my name. If I let it get to a second sentence, it'll be an apology. >> It'll look very short on his phone. I feel queasy, and a bit sleek.
  prompts:
  - What will you say in the email?
  - How will you put it?
  - What's the wording?
  after: fab82085
- text: If I explained, I'd say, "I can't talk to her, Mum, and I can't stand it." It's not long. Mum would put her pins down. >> She might say she knows. That frightens me more than her being cross.
  prompts:
  - What would you say if you did explain?
  - What's the true reason you'd give your mum?
  - Could you tell her it isn't deadlines?
  after: 13499adf
- text: I do want her. It isn't complicated at all, underneath. I've had a horrible few months and I want to go and tell her. >> She wouldn't need to follow it. I just want to be sat by her while I'm sad.
  prompts:
  - You want your Por Por.
  - That sounds like the little girl speaking.
  - Stay with wanting her.
  after: 39883f53
- text: I could go and be told off on Saturday. She's only in Lancaster. I've been pining as if she was at the bottom of the sea. >> It seems very simple, this minute. I'm scared it won't by Friday.
  prompts:
  - She's still there. Could you go to her?
  - What stops you having her?
  - Could you let her tell you off this weekend?
  after: 39883f53
- text: I could start keeping some of it myself. I could ask Por Por to show me her shelf, and what goes where. She could do it by pointing. >> It would mean admitting she's handing over. That's why I've not, and it makes me sad.
  prompts:
  - Could you start keeping some of it yourself?
  - Might she hand it over to you?
  - What could you take on while she's here?
  after: b070d3fb
- text: Without Por Por I'd be an English woman with a misleading face. There'd be nobody to say, no, she's ours, I was there. >> She's my only proof. I feel sick at the thought of losing the paperwork.
  prompts:
  - Who would you be without it?
  - What would be left?
  - What's frightening about being without?
  after: b070d3fb
- text: The everything else is, I've been thinking about you, and are they treating you properly, and come here. It's all done with rice. >> Nobody's asked me for seven weeks. I feel hungry in a way toast doesn't touch.
  prompts:
  - What's the everything else?
  - What does she mean by it?
  - What do you hear when she asks that?
  after: 76996a4e
- text: It's like finding I've locked someone in with me. I thought I was only doing it to myself, so it was nobody's business. >> She's done seven weeks and she wasn't even charged. I feel sick.
  prompts:
  - What's it like to see that?
  - How does it feel to realise she's serving it too?
  - That's a hard thing to notice.
  after: 7f865ea3
- text: I could let Por Por out, even if I don't let myself. I can go on feeling dreadful just as well in Lancaster. >> It's the first reason for going that I can't argue with. I feel a sort of hurry.
  prompts:
  - What do you want to do about it?
  - Could you end the sentence for her sake?
  - Does that change anything?
  after: 7f865ea3
- text: If it's nobody's fault, then it just happened, like the tide, and there's nothing to pay and no way to get it back. >> I think I've been using the blame to keep it open. Without that I'd only be heartbroken.
  prompts:
  - Does someone have to be to blame?
  - Could it be nobody's fault?
  - What if it's just a loss?
  after: 4fb6c3bf
- text: When I see an old lady on her own I think, somebody's not visiting you either. Then I want to carry her shopping to her door. >> I'm lovely to other people's grandmothers. It makes me feel a terrible fraud.
  prompts:
  - What happens when you see an old lady?
  - What do they stir up?
  - What do you think when you see one?
  after: ee85a2bb
- text: If the stone moved, I think it would only be her name, and then a lot of crying. There's not a speech behind it. >> I've been swallowing round it for months. My throat's tired.
  prompts:
  - What would the stone say?
  - If the stone moved, what would come out?
  - What words are stuck there?
  after: 0e2dc764
- text: I can feel her hand now. It's dry, and it goes all the way round. It's how she used to take me across roads. >> It's a comfort and a handcuff. I keep putting my own hand there.
  prompts:
  - What's it like when she holds your wrist?
  - Is the feeling on your wrist a comfort?
  - Can you feel her hand now?
  after: 0e2dc764
- text: Por Por waved back the whole minute, with her good hand, and talked. She held the tablet so close that I mostly got her forehead. >> She was still going when I pressed the button. I can't forgive myself that.
  prompts:
  - What did Por Por do on the call?
  - How did she look?
  - Did she wave back?
  after: a4a455e3
- text: On the bath I was saying, one minute, you couldn't even do two. She's had a stroke and you're the one who's tired. >> I stayed till my legs went dead. I felt I shouldn't be anywhere comfortable.
  prompts:
  - What were you saying to yourself, on the bath?
  - What did the hating sound like?
  - What went through your head afterwards?
  after: 983ef282
- text: It might help to have something to show her. I could take her round the flat, and let her see inside the fridge. She'd have plenty to say. >> I'd only have to hold the phone. That feels almost possible.
  prompts:
  - What would have helped you stay on the call?
  - Could you try another call?
  - What might you do differently next time?
  after: 983ef282
- text: I know I can't fix her being lonely. But I'm a quarter of the supply. And I'm sat in Manchester being lonely as well, which seems bad planning. >> There's two of us going spare. It makes me so sad, put like that.
  prompts:
  - Is her loneliness all yours to fix?
  - How much of that is your responsibility?
  - Are you lonely too?
  after: 773224cf
- text: The parcels are meant to say I've not forgotten. I spend ages choosing. I put a card in with a drawing, since I can't put words. >> They probably say, I'd rather pay postage. That's what I'm afraid of.
  prompts:
  - What do you hope the parcels say?
  - What are the slippers for, really?
  - What do you want her to understand from them?
  after: 3a687ce5
- text: Mum says Por Por won't wear the slippers. She keeps them in their boxes, and shows people. She looks behind the packaging first. >> I know what she's looking for. It makes me want to crawl under something.
  prompts:
  - Does she use them?
  - What does she make of the presents?
  - How does she react when they arrive?
  after: 3a687ce5
- text: Por Por might have another reading. She's known me since I was an hour old, and I always hid when I'd broken something. >> She used to just wait by the airing cupboard. It makes me ache, that she might be doing that.
  prompts:
  - Is it the only reading?
  - What else might she think?
  - Would she really jump to that?
  after: 7428a5b8
- text: I suppose it was talking. I was saying, I've got you, and Por Por was saying, you've missed a bit. It's what we'd have said anyway. >> So we've still a language, of a sort. I feel a bit winded with relief.
  prompts:
  - Could it count as talking?
  - What were you saying to each other, without words?
  - What was being said in that half hour?
  after: 0ded34f1
- text: It was a very plain sort of happy. The radiator was ticking, and her hand was warm, and I wasn't anywhere else. I've not had it since. >> I can get the edge of it now, telling you. I'd like some more.
  prompts:
  - When were you last happy like that?
  - What was the happiness like?
  - Can you feel any of it now?
  after: 0ded34f1
- text: I pretended because I wanted her to be an English nan. I thought if I kept her at it, she'd turn into one, and then I could have people round. >> I was training her, like a budgie. I feel sick at how patient she was.
  prompts:
  - Why did you pretend?
  - What were you trying to do?
  - What did you get from making her speak English?
  after: 4a3e331a
- text: Por Por knew I was pretending. She'd mention, in Cantonese, that there was cake, and watch me not move. Then she'd sigh and say, "Cake." >> She never once caught me out loud. That's what I can't bear.
  prompts:
  - Did she know you were pretending?
  - Do you think she saw through it?
  - How did she respond?
  after: 4a3e331a
- text: I know I didn't cause the stroke. But it does feel as if somebody was listening, all those years ago, and has finally got round to my order. >> I'm not superstitious, except at night. Then it frightens me badly.
  prompts:
  - Do you feel you made it happen?
  - As if it's a punishment for pretending?
  - Do you believe you caused the stroke somehow?
  after: 8f5a2a39
- text: Going would bring the guilt down. I know that. Even buying the ticket takes it to a seven, until I don't use it. >> It's the only thing that works, and I've tried everything else first. I feel such a fool.
  prompts:
  - What would bring it down a point?
  - What would make it a seven?
  - What eases the guilt?
  after: b0e6dbf2
- text: A ten would be the phone going, and my not having been. I'm keeping two points back for that. >> I don't think there'd be any coming down from it. That terrifies me.
  prompts:
  - What would a ten be?
  - Why not higher?
  - What's the worst it could get?
  after: b0e6dbf2
- text: I kept Por Por because there isn't an English for her. I tried "Nana" once, at about eight, and she looked behind her to see who'd come in. >> Even at my worst I couldn't translate her. I'm glad there was one thing.
  prompts:
  - Why did that word survive?
  - How come you kept that one?
  - Why never switch to Gran or Nan?
  after: 49f79bd6
- text: I was embarrassed because if I'd not been on the tram, it would have been a nice quiet tram. I felt I'd brought it on with me, like a dog. >> I nearly said sorry to the woman opposite. That makes me angry now.
  prompts:
  - Why embarrassed, when they were the ones doing it?
  - What had you spilt?
  - Why did it feel like your mess?
  after: 38953fc5
- text: I was frightened they'd get off where we did. It was about an eight. I'd worked out which shops would still be open. >> You never know which kind it's going to be until it's over. I was wet through under my coat.
  prompts:
  - What were you frightened would happen?
  - Did you think they might hurt you?
  - How scared were you?
  after: 38953fc5
- text: I do say "they didn't touch me" rather quickly. It's what I'd be asked, so I get it in. I felt touched. I had a shower when I got home. >> There's nothing to show anyone. I feel I've to apologise for not being hurt properly.
  prompts:
  - It doesn't have to be physical to hurt.
  - Not being touched doesn't make it nothing.
  - Are you playing it down?
  after: e3994f22
- text: After the lads got off, everyone breathed out, and a man gave me a sort of wince. A woman said, "Idiots," to the window. >> They'd all been on my side, it turned out, from Cornbrook. I felt so bitter.
  prompts:
  - What happened after they got off?
  - Did anyone speak to you then?
  - What was the carriage like afterwards?
  after: e3994f22
- text: I'm afraid if Hattie remembered, I'd go a bit foreign on her. She'd start explaining her jokes, and asking if things were all right for me. >> I'd lose my place on the sofa, so to speak. That scares me more than being forgotten.
  prompts:
  - What are you afraid she'd think?
  - What if she did remember?
  - What do you imagine she'd see?
  after: 77dbf54b
- text: I do feel the jokes make it my fault. I handed Hattie the instructions. Though I never told her to keep quiet on a tram, that was her own idea. >> I hadn't separated those before. I feel a bit less as if I've no case.
  prompts:
  - Did joking first mean you agreed to it?
  - Does a joke at eighteen make it your fault?
  - Are you blaming yourself for what she said?
  after: f255a3b4
- text: I've stopped making the jokes, since the tram. I can feel the places where they'd go. Hattie leaves a little gap, and looks at me. >> I'm much less fun without them. I'm frightened that was the main attraction.
  prompts:
  - Do you still make those jokes?
  - Have you stopped?
  - What happens if you don't get in first now?
  after: f255a3b4
- text: I suppose I'm hurt with or without the right. I asked for it at eighteen, and I've changed my mind. People are allowed to with tattoos. >> It feels like going back on a deal. But I was very young, and I feel sorry for her.
  prompts:
  - Do you need a right to be hurt?
  - You're hurt, whether or not it's allowed.
  - Can't you have asked for it then and mind now?
  after: 8ee7cd5f
- text: I did Dad on the phone, and Mum with a coupon, and my grandmother at the doctor's. They were very good. People used to request them. >> Then I'd go home and be handed soup. I felt like a spy.
  prompts:
  - What did you give away about them?
  - How did you pay with your family?
  - What were the jokes about?
  after: '96320298'
- text: If they knew, I think Dad would say, "Did they laugh? Good." He'd understand completely. He's been paying the same way for years. >> I'd rather he was hurt. It's awful to think he'd see it as the going rate.
  prompts:
  - What would they say if they knew?
  - Would your family be hurt?
  - Could they understand why you did it?
  after: '96320298'
- text: I'm weary because I'd have to be the hurt one and the teacher and the nurse, all in one evening. And then wash up. >> I'd like to just be the first. It makes me want to lie down.
  prompts:
  - What makes you weary before you start?
  - Why tired in advance?
  - What's the work you can see coming?
  after: 501a12ac
- text: Keeping it tidy means never cancelling, never sulking where it shows, and remembering everyone's birthday. I could be out in a day and you'd not know I'd been. >> I'm an excellent tenant. I'm so tired of not living anywhere.
  prompts:
  - What does keeping it tidy involve?
  - How do you keep friendships tidy?
  - What mess do you never make?
  after: dceb2be2
- text: Nobody's ever given me notice. But I've never so much as left a cup out, so it doesn't prove much. >> For all I know I've had the freehold for years. That's a painful thought.
  prompts:
  - Has anyone ever actually given you notice?
  - Have friends left when you were a bother?
  - What's the evidence you'd be evicted?
  after: dceb2be2
- text: If I'd opened the door, Hattie would have sat on the bed and said, "Talk to me." And two glasses is about what it'd take. >> I wasn't ready for it to be that night. I was longing to, as well.
  prompts:
  - What did you think she wanted?
  - Why did you pretend to be asleep?
  - What would have happened if you'd opened the door?
  after: a42502ad
- text: Hattie stood there a bit. Then I heard her put one glass down on the floor, carefully, and go. It was still there in the morning, with a coaster on top. >> The coaster finished me. I felt so mean.
  prompts:
  - What did she do?
  - Did she go away?
  - What happened to the wine?
  after: a42502ad
- text: Hattie's no idea it's fury. She told someone I've been an angel lately. The crosser I get, the nicer the flat is. >> I descaled the kettle at her on Sunday. It's lonely, having a row by yourself.
  prompts:
  - Does she realise it's anger?
  - Can Hattie tell you're furious?
  - How does she take the politeness?
  after: 3c4668d1
- text: Mum does fury the same way. If she's ironing your socks, you've done something terrible. We all know to go and ask what. >> It only works on people who've been brought up to read it. I feel I'm shouting in the wrong language.
  prompts:
  - Who else does fury like that?
  - Where did you learn to be angry politely?
  - Does that run in the family?
  after: 3c4668d1
- text: The message starts, "This is probably nothing," and goes on for three screens. By the end I'm apologising for the length, and for the tram. >> There's one true line, about two thirds down. I feel sick when I get to it.
  prompts:
  - What does the message say?
  - What do you write to her?
  - How does the draft begin?
  after: 8e35c6aa
- text: I delete it because I'd hear it arrive. She's only through the wall. There'd be a ping, and then a silence, and then feet. >> I can't face the feet. So I lie there, and feel a coward.
  prompts:
  - Why do you delete it?
  - What stops you pressing send?
  - What if you sent it?
  after: 8e35c6aa
- text: It'd be absurd like bringing out one Brussels sprout in February. She'd say, "Have you been thinking about that all this time?" and I have. >> It's the all this time I'm embarrassed by. It shows how much I care.
  prompts:
  - Why absurd?
  - What would be so silly about raising it late?
  - Would you think a friend absurd for that?
  after: d448e651
- text: The boiler tells me the distance takes effort. The minute I was too cold to keep it up, there we both were. >> I'd thought it had died, and I'm only holding it under. That's upsetting, and hopeful.
  prompts:
  - What does that evening tell you?
  - So the friendship's still there?
  - What do you make of forgetting to be distant?
  after: 0f02eb8d
- text: I remembered when the heating came on. I said I'd an early start. Hattie said, "That was nice," in a small voice, to my back. >> So she's noticed more than she lets on. I felt dreadful.
  prompts:
  - What happened when you remembered?
  - How did the evening end?
  - Did the distance come back?
  after: 0f02eb8d
- text: Hattie did once say, "It's not me, is it?" with her head in the fridge. I said, "God, no." She came out looking so relieved. >> That was my chance, and I trod on it. I've felt sick about it since.
  prompts:
  - Do you think she really believes it's work?
  - Might she suspect something?
  - Has she asked if it's about her?
  after: 9c178da7
- text: The witnesses question stopped me because I'd have had to put Hattie. Name and address. It's the same as mine. >> Then it asked what the witnesses did. I couldn't see the screen for a bit.
  prompts:
  - Why did the witnesses question stop you?
  - What was it about that question?
  - Why shut it there?
  after: e835b345
- text: I might go back to the form. I don't want the lads hunted down. I'd just like it to be a number somewhere, in someone's total. >> Otherwise it only happened to me. I feel a bit stronger, thinking of it counted.
  prompts:
  - Would you like to report it now?
  - Could you go back to the form?
  - Would it help to have it recorded?
  after: e835b345
- text: I let theirs stand because they look so pleased to have helped. And to correct it I'd need the right one, which I've just dropped. >> It's easier to have meant what they said. I go away feeling slightly forged.
  prompts:
  - Why do you let theirs stand?
  - What stops you correcting them?
  - Could you say, that's not what I meant?
  after: 8472c079
- text: You've finished one or two for me. They were close, which is harder, because it seems fussy to send them back. >> I'll try to say, next time. It makes me nervous, even promising.
  prompts:
  - Have I finished any for you?
  - Do I do that?
  - Tell me if I put words in your mouth.
  after: 8472c079
- text: What gets through is mostly the weather, and thank you. And questions about other people, they're always approved. >> So everyone thinks I'm a marvellous listener. I feel like a very small door on a big warehouse.
  prompts:
  - What does get through?
  - What kind of thing passes all three?
  - What's safe to say?
  after: 8809ca86
- text: I'm generally just behind and to the left, taking notes. Things happen to Mei, and I hear about them shortly after. >> It's quite safe back there. I'm frightened I'll get to the end and have missed it.
  prompts:
  - Where are you, if you're not in it?
  - Where does the real you go?
  - What's it like being absent?
  after: 882e8e15
- text: I can't tell if I'd have been quiet anyway. I was a noisy toddler, by all accounts. But I do like a pause, for its own sake. >> I'd like to know which bits came with the house. It bothers me that I never will.
  prompts:
  - Are you naturally quiet, do you think?
  - Is the quietness yours?
  - Would you be quiet anyway?
  after: a13c49af
- text: A true report would have said, "Mei is furious and has noticed everything." Or even, "Mei is good at drawing hands." >> I'd have framed that. It's sad, fourteen years of reports and nobody in them.
  prompts:
  - What do you wish the reports had said?
  - What did the teachers miss?
  - What would a true report say?
  after: a13c49af
- text: My brother gets to be a character because he doesn't match. If you go against the picture, it's your personality. If you happen to fit, it's your ancestors. >> I had the bad luck to be like the rumour. It makes me cross with him, unfairly.
  prompts:
  - How does that feel, the double standard?
  - Is it different because he's a boy?
  - Why does he get to just be himself?
  after: a8bc346a
- text: I'm nervous you'll either apologise or explain. Or go very professional, and I'll hear you choosing your words for the rest of the hour. >> I'd like you to just stay as you were. My heart's going like anything.
  prompts:
  - What are you nervous I'll do?
  - What's the fear, right now?
  - What do you think happens next?
  after: 7ea1caa8
- text: I think I'm glad I said it too. It's been sat between us since the first week, and I was tired of talking round it. >> My pulse is slowing a bit. I feel as if I've been let off a bus.
  prompts:
  - I'm glad you told me.
  - It took courage to say that.
  - Thank you for saying it to me directly.
  after: 7ea1caa8
- text: Saying it to the actual person, I can't do your half. I usually have you say something disappointing, so I can go home. >> Now I've got to wait and see. It's terrifying, and much less boring.
  prompts:
  - What's it like saying it to the actual person?
  - How is it different, with me here?
  - What let you say it to me?
  after: 029472bf
- text: I've said it in my head to my boss, and my flatmate, and a dentist. They've all taken it very badly, in there. >> None of them's had a chance in real life. I feel I may have been a bit unfair.
  prompts:
  - Who else would you like to say it to?
  - Who are the other actual people?
  - Who have you only said it to in your head?
  after: 029472bf
- text: Without a draft it was like sneezing. It was out before I could get a hand up. It's not how I'd have put it, and it's more accurate. >> I feel wobbly and a bit proud. I don't know what else is loose.
  prompts:
  - What was it like without a draft?
  - How does it feel to have said it unchecked?
  - You spoke without rehearsing.
  after: 915a3851
- text: I don't want to take it back. I've been over it, and there's nothing I'd change, which has never happened before. >> I'd like to leave it there a minute. I feel very bare, and all right.
  prompts:
  - Do you want to take it back?
  - Would you like to edit it?
  - Can you let it stand?
  after: 915a3851
- text: In a good silence the other person's breathing doesn't change. They're not holding the door for me, they've just sat down. >> I can tell in about two seconds. When it's that kind, I could weep with the rest of it.
  prompts:
  - What makes a silence a good one?
  - How can you tell it's that kind?
  - What does the other person do?
  after: 9f0fd805
- text: My throat's mostly holding back the first version. It's usually short, and a bit rude, and has "I" in it. >> I can feel it there, like a pill that's not gone down. It aches by evening.
  prompts:
  - What is your throat holding back?
  - What would come out if it opened?
  - What is your body trying to stop?
  after: 42143d6b
- text: It's happening a bit now. If I let my tongue come down, my whole face feels longer, and I want to yawn or cry. >> I hadn't known I was holding it up. It's a relief, and I feel unguarded.
  prompts:
  - Is it happening now?
  - Can you feel that in your throat at the moment?
  - What happens if you let your tongue drop?
  after: 42143d6b
- text: I was annoyed with myself. He'd done nothing but have a mouth. I'd seen that door a full minute before he did. >> I even said, "Oh, well spotted." I could have bitten through my pen.
  prompts:
  - Who were you annoyed with?
  - Was it him or yourself?
  - Where did the annoyance go?
  after: 0eaf9ef8
- text: '"Well caught" would have lasted me a month. It''s praise for something I did with my eyes, that anybody could have. >> I don''t get much of that kind. I''m embarrassed how badly I wanted it.'
  prompts:
  - What would "well caught" have meant to you?
  - Do you wish you'd had the credit?
  - Why did that matter?
  after: 0eaf9ef8
- text: Nobody can laugh at what I haven't said, but nobody can agree with it either. Or laugh in the right way. I'd quite like that kind. >> I've insured against everything, including the good. It's a lonely policy.
  prompts:
  - What can't happen either, if you say nothing?
  - What does that safety cost?
  - What do you lose by staying silent?
  after: 2083a95d
- text: In the car nobody's looking at me, and a gap's just a roundabout. Dad can leave a thing for three miles and then say, "Mm." >> It's the only place that goes at my speed. I feel like myself in it.
  prompts:
  - What is it about the car?
  - Why is it easier facing forwards?
  - What makes talking possible there?
  after: a2246c4f
- text: It might help if you looked at the window, now and then, as if there was traffic. I'd know you were still driving. >> It's kind of you to offer. I feel easier already, just from being asked.
  prompts:
  - Would it help if we sat side by side?
  - Shall I look away while you talk?
  - Could we make this more like the car?
  after: a2246c4f
- text: I tell Dad about buildings, mostly, and who's annoyed me. I've got close to the hard things once or twice, and then we've been home. >> He has been known to go round the block again. I think he knows, and it touches me.
  prompts:
  - What do you tell him?
  - What do you and your dad talk about?
  - Do you ever tell him the hard things?
  after: a2246c4f
- text: If they'd said hello in Cantonese, I'd have failed before I got my coat off. I'd have been paying someone to be an auntie. >> They'd probably have been lovely. I was too ashamed to find out.
  prompts:
  - What would have happened if they had?
  - Why would a Cantonese hello be so frightening?
  - What did you fear a Chinese counsellor would think?
  after: 83e26a9b
- text: I do sometimes wonder about the Chinese ones. I'd have saved on explaining. But I picked you because I thought you'd not know enough to be disappointed. >> That's not very flattering, sorry. I feel a bit sheepish, having said it.
  prompts:
  - Do you ever wish you'd chosen one?
  - Is something lost, seeing me instead?
  - So I was the safer option?
  after: 83e26a9b
- text: My opinions are in storage until I've somewhere permanent. You don't put your own things up when you're not sure you're stopping. >> Some of them have probably gone off. I feel wistful, knowing they're there.
  prompts:
  - Why are they in storage?
  - What are you saving them for?
  - What would happen if you aired them?
  after: e0c4df29
- text: The supply teacher did my name in a sort of gong voice, and bowed. He was only there one afternoon. He was trying to get the class to like him. >> It worked, too. I had it sung at me for the rest of the year, and I dreaded corridors.
  prompts:
  - What did the teacher do exactly?
  - Sang it how?
  - What happened in that lesson?
  after: f482decb
- text: He was an adult, wasn't he. I've always thought of it as something that got out, like a wasp. He'd have been about the age I am. >> I wouldn't do that to a child for any money. I feel angry, all of a sudden.
  prompts:
  - An adult did that to you.
  - That teacher humiliated you.
  - Are you angry with him now?
  after: f482decb
- text: It's on the nose because I kept the half that means looking nice and dropped the half about what you've been given. >> You couldn't put it in a novel. I feel I've been summed up by my own label.
  prompts:
  - Why on the nose?
  - How does the name fit you?
  - What pains you about it?
  after: 3a212102
- text: I think Mum felt she'd no right to object. She's been Winnie since she was fourteen, because a teacher couldn't manage the real one. >> She did them in tiny stitches, her best. I can't think about her doing it.
  prompts:
  - What do you think she felt, sewing them?
  - Why didn't your mum say anything?
  - What was it like for her?
  after: d4936afa
- text: I changed back because the university had it off my passport, and it was on my door when I arrived. I stood and looked at it for a while. >> I'd like to say I chose it. I was just too tired to correct them, and then I was glad.
  prompts:
  - What made you change back?
  - Why did you return to Mei?
  - How was it using your own spelling again?
  after: d4936afa
- text: Mum and I have never mentioned the name tapes. She's still got the old ones, the right ones, in her sewing box. I've seen them, under the elastic. >> She was keeping them for when I came back. It makes my throat close.
  prompts:
  - Have you ever talked to her about it?
  - Could you ask your mum about the name tapes?
  - Has it been mentioned since?
  after: d4936afa
- text: When Por Por gave me more, I had to stand at the drain for longer. She bought a bigger flask. She told her friends I was growing. >> Her being happy was the worst of it. I used to feel sick from when I heard her get up.
  prompts:
  - What was it like when she gave you more?
  - How did you feel, seeing her so pleased?
  - That must have made it worse.
  after: 44ae36c2
- text: The flask went on for about two years. Then I said I wanted school dinners, like everyone else. Por Por said that was a good idea, and still woke at six. >> I used to hear her in the kitchen, with nothing to do. It haunts me.
  prompts:
  - How long did it go on?
  - When did you stop?
  - How did it end?
  after: 44ae36c2
- text: At seven I had a girl round for tea, and she did my Cantonese for the class on the Monday. After that English seemed the safer one. >> I can still hear how we sounded to her. It made me ashamed of my own kitchen.
  prompts:
  - Seven. Did something happen around then that made English feel safer?
  - What made you start answering in English?
  - Why seven, do you think?
  after: 42b4044a
