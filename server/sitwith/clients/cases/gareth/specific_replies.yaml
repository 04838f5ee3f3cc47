- text: The warehouse I could do in my sleep, and I'd be counting the years. The college I might make a mess of, and I keep thinking about it. >> I've been planning lessons in the bath. I've not planned a thing for the warehouse.
  prompts:
  - One feels like a burden and the other feels alive.
  - The warehouse is something you'd put up with.
  - You sound more eager about the college.
  after: b1e6db5d
- text: Old Mr Bevan, in the toolroom. I was eighteen and all thumbs, and he stood by me till I had it. Never raised his voice. >> I can hear him now when I pick up a tap. I'd like to be that for somebody.
  prompts:
  - Who taught you when you were starting out?
  - Did someone do that for you?
  - Who showed you the trade?
  after: 27fce2d4
- text: I'd not known how hungry I was for it. Seven months of nobody needing to ask me anything, and then one girl with a tap. >> I had to sit there till I could see to drive. Glad and sorry, both at once.
  prompts:
  - You've missed being needed.
  - It showed you what you've been without.
  - It has been so long since you felt useful.
  after: 27fce2d4
- text: She'd say take the college, love, we'll manage. And I'd never know if she meant it, or was just being good about it. >> I couldn't stand her going without and smiling. I'd be watching her face for years.
  prompts:
  - What do you mean, she'd be noble?
  - What do you think Lynne would say if you asked her outright?
  - Why wouldn't you believe her answer?
  after: b5578086
- text: Five years at the college, I'd have seen a few lots through. Older car, mind. But I'd be home for my tea, with something to tell. >> I can picture it quite easy, that's what's worrying. I look well in it.
  prompts:
  - What would life be like if you took the college?
  - Where would you be in five years at the college?
  - Picture yourself in the college job.
  after: 1cdc7093
- text: Walking in the Men's Shed is as good as saying I've nowhere else to be. And I'd be the new boy, at fifty-seven. >> I've always been the one who knew where things were kept. It's pride, I expect.
  prompts:
  - What puts you off the Men's Shed?
  - What makes you shy of going in?
  - What stops you joining?
  after: 65f2259b
- text: The men down the club, I suppose. My brother-in-law. People who knew me as the manager, working out how far I've dropped. >> I doubt they'd give it a minute. I go hot all the same.
  prompts:
  - Who would care about the badge?
  - Whose opinion are you worried about?
  - Who do you imagine judging you for the job title?
  after: 44a39fab
- text: To choose, about a seven. I know which way I'm leaning. It's picking up the phone I'm not ready for. >> Once I've said it to somebody, it's made. That's the bit that gives me heartburn.
  prompts:
  - How ready are you to decide, out of ten?
  - How close are you to making the decision?
  after: 526730f7
- text: Hearing Lynne say she's all right with it, and believing her. That'd shift me. It's not more figures I'm short of. >> I've been asking everybody but the one it affects. I feel a bit shabby about that.
  prompts:
  - What would make you more ready to decide?
  - What would move you up one point?
  - What do you need before you can ring them?
  after: 526730f7
- text: I could ring the college and ask to sit in on Thursday morning. See if it's the same with a full class, or if it was a fluke. >> I'd like that, a proper trial run. I'm half hoping they say no, mind.
  prompts:
  - How could you test out the college before you decide?
  - Could you try the job out somehow?
  - What experiment could you do before Friday?
  after: 27fce2d4
- text: My father out of work, and never in it again. Mam out cleaning, and us on free dinners. That's what I'd seen. >> You don't forget it. I've been a bit afraid of it ever since.
  prompts:
  - What do you mean by the alternative?
  - What had your family been through?
  - What happened in your house when you were young?
  after: c26a3374
- text: The weather, for a start. And once I'm working I'll tell myself I'm mended, and there's no call for it. >> It's when I'm busy I stop noticing. I know that about myself now.
  prompts:
  - What might stop you keeping up the Tuesday walk?
  - What could get in the way of taking stock each week?
  after: b8ab5431
- text: I'd say, Lynne, I'd like the college, and it'll mean less money. Tell me straight if you can't face it. >> It's not long, is it? My mouth's gone dry just practising.
  prompts:
  - What will you say to Lynne about the jobs?
  - How would you put it to her tonight?
  - How will you tell her which one you want?
  after: 27fce2d4
- text: Nerves, the first ten minutes in that workshop. Then I expect I'll forget to look at my watch. >> If I come out whistling, I'll have my answer. That's what scares me.
  prompts:
  - What do you predict it will be like, sitting in on the class?
  - How do you expect to feel at the college on Thursday?
  after: a4c0c0cf
- text: (looks at his notebook a good while) That's a thing to be told, that you'll remember. I'll not ask if you say it to everybody. >> I'd like to think of being kept somewhere. It's made my throat go.
  prompts:
  - I will remember you.
  - You won't be forgotten when you leave here.
  - You have left a mark on me.
  after: ea6d2de2
- text: Only thank you. I'd a longer version in the car, but that's what it comes to. >> I'm glad I said it to your face. I'd have been sorry, else.
  prompts:
  - Is there anything you'd like to say before we say goodbye?
  - Anything left unsaid before we finish for good?
- text: It'd say, "Hang on tight, we're nearly out of time." It doesn't want to let go of anything today. >> It's gone white at the knuckles, look. I didn't know I was that bothered.
  prompts:
  - If your hand could speak, what would it say?
  - What is the hand holding the pen saying?
  - Give your grip a voice.
- text: (quietly) I don't want to let go. Well. That's not about the pen, is it? >> It's here I mean, and the works, and all of it. It's gone to my throat.
  prompts:
  - Try saying "I don't want to let go".
  - Can you say that as "I"?
- text: I'm not angry with you. Well. A bit put out, that you can be so calm about it being the last. >> The man who shut us was calm and all. It's not fair on you, I know that.
  prompts:
  - Are you angry with me for ending?
  - Perhaps you feel some anger that we are finishing.
  - You might be cross with me about stopping.
  after: 9be5862a
- text: I'm heavy, and I'm well made, and I'm still going round. And nobody's put a belt on me since March. >> Dear me. I felt sorry for it, till I remembered who it was.
  prompts:
  - Can you speak as the flywheel?
  - Be the flywheel for a moment.
  - What would the flywheel say?
  after: cc3d474d
- text: Not a lot, is the worry. A chap of fifty-seven with empty hands, who doesn't know what he's doing. >> I'd feel undressed without something on my knee. I've had a clipboard or the like since I was twenty-five.
  prompts:
  - What would I see if you put the notebook down?
  - Who are you without the notebook?
  - What's behind the shield?
  after: a7518319
- text: Connecting to something. It needn't be big. One lathe would do, so long as it wanted turning. >> I don't need the whole factory back. That's news to me, and a bit of a relief.
  prompts:
  - What does the flywheel need?
  - What would it like to be driving?
  after: cc3d474d
- text: There's twelve, as it happens. The college has offered me three days with the apprentices. And a warehouse wants me for nights, on double the money. >> They both want to know by Friday. I'd meant to ask you which.
  prompts:
  - Is there a lathe on offer anywhere?
  - Is there anywhere that could use you?
  after: e0697761
- text: (lowers one arm) Oh, that's better. My shoulder's come down a good inch. I didn't know I was holding it so hard. >> I feel I ought to pick it back up, mind. Somebody might see.
  prompts:
  - What happens if you put the heavy one down?
  - Try letting that arm drop.
  - How is it without the warehouse in your hand?
  after: 1804774a
- text: Well. If it wasn't the money then, it mightn't be the money now. She might just like me. >> Thirty-two years, and it's never crossed my mind. I've come over all shy.
  prompts:
  - What follows, if she didn't marry you for money?
  - Follow that thought through.
  - So what does Lynne value in you?
  after: 9e1d4c72
- text: Did I smile? It's the college one. It's sat there in my hand like a warm roll, and I'd not have to do anything but hold it. >> It's a long while since anything's felt easy. I don't quite trust it.
  prompts:
  - You smiled when you felt the lighter one.
  - What's the smile about, holding the college?
  after: 1804774a
- text: It'd say, "Who do you think you are, picking the nice one? There's a wage there, boy. Pick it up." >> It's got its arms folded. I feel about eleven.
  prompts:
  - What would the part that objects say?
  - Be the voice that wants the warehouse.
  - What does the critical side say to you?
  after: 1804774a
- text: I've never counted just being there. If it didn't come with a payslip or a job done, I didn't book it in. >> The little one counts it, I suppose. He only wants me on the floor. It's a strange thought.
  prompts:
  - Do you count being there as giving something?
  - Does only what you earn count?
  - Could your presence be worth something too?
  after: 1cc43bf0
- text: I've picked it up for thirty-nine years. I've paid in. I'd like to do the one I'd get up for, if it's all the same to you. >> My knees are going, saying that. I've never answered it back before.
  prompts:
  - Now answer that voice.
  - What do you want to say back to it?
  - Come back to your own chair and reply.
  after: 0dc4270f
- text: Do a fair day's work, and then you can sit down. And sitting down's not the same as giving up. >> It looks a bit slack, written out. I'd like to be able to keep to it.
  prompts:
  - How would you rewrite that rule?
  - What would a kinder rule be?
  - What rule would suit you now?
  after: 57d325af
- text: Well. I'd thought you had to have me, with it being paid for. I don't know where to put that. >> It's gone in, mind. I'll take it out and look at it later.
  prompts:
  - I have been glad to see you each week.
  - I've wanted you here, just as you are.
  - You haven't had to earn your place here.
  after: 480f4235
- text: (sits up) I've paid in. I'm doing the one I'll get up for. There. >> It rang true, that did. You can tell, like tapping a casting.
  prompts:
  - Say it again, without the apology.
  - Try it once more, louder.
  after: 253c8c17
- text: The college is a fair day's work. The warehouse is the old rule with a night allowance. >> It's plain enough when you put it like that. I'm a bit afraid of how plain.
  prompts:
  - Which job fits the new rule?
  - Under that rule, which would you take?
  after: 712be996
- text: The warehouse is nights, so we'd have a note on the fridge for a marriage. The college is half the money, but I'd be home for tea. >> I'd not put that on any list. It should have been top.
  prompts:
  - What would each job mean for you and Lynne?
  - How would the jobs affect your marriage?
  after: 526730f7
- text: What helped was you letting it be a bad thing, and not hurrying me. What didn't was never getting a straight answer. >> Though I'm not sure now that wasn't part of what helped. It's very annoying.
  prompts:
  - What was useful in these sessions and what wasn't?
  - Do you have any feedback for me?
  - What could I have done better?
- text: I dare say I do know. I just wanted to hear it in somebody else's voice. >> It sounds more official that way. Mine's a bit shaky.
  prompts:
  - I think you already know which you want.
  - You know the answer yourself.
  after: 526730f7
- text: (stands, and holds out his hand) Thank you. For all six. There, and not a word about the traffic. >> That wasn't so bad. I'm glad I came in for it.
  prompts:
  - Let's stand up and say goodbye.
  - Go on, then, say it the way you wanted.
  after: b3e1469b
- text: There's a thing or two I've walked round. You'll have noticed. I'll see how I go, once we've done the main business. >> It's not that I don't trust you. It's that I don't come out of it well.
  prompts:
  - What has gone unsaid in our sessions?
  - Is there anything you've been holding back?
  - What haven't you told me?
- text: Two o'clock was shift change. Mornings going out, afternoons coming in, and me in the middle with everybody wanting something. >> Best hour of the day, it was. I still look at my watch and feel I should be somewhere.
  prompts:
  - What would you have been doing at that time at the factory?
  - What were afternoons like at work?
- text: A hundred and forty, over three shifts. I knew all their names, and most of their children's. >> Some were third generation. I feel every one of them, still.
  prompts:
  - How many people did you manage?
  - How big was the workforce?
- text: It would be me shutting the door, wouldn't it? I talk as if it's damp, and just comes back. >> So I could leave it open. That's more responsibility than I came in for.
  prompts:
  - Closing up would be your choice.
  - You have a say in whether you go back to how you were.
  after: 7b1a911b
- text: When the works shut. I'd have sworn that place was safe for life. I've not trusted my own say-so since. >> I was so certain, see. Now when I feel sure of a thing, it frightens me.
  prompts:
  - When did you stop trusting yourself?
  - When did you lose faith in your own judgement?
  after: 526730f7
- text: I didn't want to give her another thing. She's carried me since March. And if Lynne knows about the test, it's real. >> She'd be so good about it. That's what I can't face.
  prompts:
  - Why haven't you told Lynne about the blood test?
  - What stopped you telling her about the surgery?
  after: 25e4dbd1
- text: Head office told me, over a video link. Nine minutes, it took, and the lot was going to Slovakia. >> I'd got slides ready, on scrap rates. I sat there after with them still up.
  prompts:
  - How did you find out the factory was closing?
  - Who told you about the closure?
- text: They want me in a week on Monday, for another test and a chat. I've put it in the notebook as "boiler". >> It's a long time to sit on it. I'm not sleeping for it.
  prompts:
  - When is the appointment?
  - What happens next with the blood test?
  after: 25e4dbd1
- text: She'd come like a shot, with a list of questions. I'd be glad of her, if I'm honest. I'll ask her. >> I've never taken anybody in with me before. It'll feel odd, being the one who's brought.
  prompts:
  - Could Lynne go with you to the surgery?
  - You don't have to go to the appointment alone.
  after: 25e4dbd1
- text: I've been through it all for something I missed. They'd stopped painting the railings, and I never twigged. I should have seen it coming. >> I'd nearly prefer it to be my fault. At least then it'd have been up to me.
  prompts:
  - Do you blame yourself for the closure?
  - Do you feel it was your fault the works shut?
- text: Right. They had thirty-nine years off me, and they hadn't the decency to come down and say it to my face. Shower, the lot of them. >> Duw, I've gone hot. I've wanted to say that since January.
  prompts:
  - Have your turn now.
  - What would you like to say to head office?
  - Let the anger out.
  after: 4402a86a
- text: It's made me think, the test has. If there's something wrong, I'd not want to have spent my good years on nights. >> It's put the money in its place, a bit. I didn't want it done that way.
  prompts:
  - Does the blood test change how you see the jobs?
  - Has the health scare affected your decision?
  after: 25e4dbd1
- text: Nothing, if I'm honest. Labour's cheaper in Slovakia. I could have painted the railings myself and they'd still have gone. >> It ought to be a comfort. It makes me feel very small.
  prompts:
  - What could you actually have done to stop the closure?
  - Would seeing it coming have changed anything?
  after: 8cc6c0a3
- text: Kev would get nothing out of it. He'd still be in the van, and I'd be miserable in Avonmouth. He'd call me a dull sod. >> It's a fine nobody collects. I still feel I ought to be paying it.
  prompts:
  - What good would your suffering do Kev?
  - Would Kev want you to punish yourself?
  after: d523c871
- text: I'll try and tell her I'm frightened. I generally say "not so bad" to doctors. I'll write it down and hand it over. >> It's easier on paper. I'll feel a fool, but it'll be said.
  prompts:
  - Will you tell the doctor you're worried?
  - Could you be honest with your GP about how scared you are?
  after: 25e4dbd1
- text: Kev, more often than not. Our toolsetter. Half the time he'd no problem at all, he only wanted to tell me a joke. >> I'd give a lot to be interrupted by him now. I'll leave that there, if you don't mind.
  prompts:
  - Who used to call out to you at work?
  - Who came to you most on the shop floor?
  after: 81b6754e
- text: Lynne paid, and Carys. I missed every sports day. I told myself it was all for them. >> It was for me, a good part of it, so I'd not be in that chair. I'm sorry about that.
  prompts:
  - Who else paid for all that working?
  - What did it cost your family, never stopping?
  after: 635f047f
- text: I did think you might go polite on me, once you knew. Wish me well, and think different about me after I'd gone. >> I've been watching your face since I said it. It's not moved, and I can't make that out.
  prompts:
  - Do you expect me to judge you too?
  - Are you afraid I'll shut the door on you as well?
  - What do you imagine I think of you now?
  after: 84b0662b
- text: You are, aren't you? And I'm left stood here with the eggs. I'll have to find somewhere else to put them. >> There's Lynne, I suppose. It's a bit frightening, spreading them about.
  prompts:
  - And now I'm taking that away.
  - You're losing the one place you talk.
  after: 3e6f864d
- text: Her being late. I'll have looked at the clock, and it'll come out as the potatoes are spoilt. >> It's so quick, see. I'll have to get it said in the hall.
  prompts:
  - What could stop you telling her you missed her?
  - What might get in the way tonight when Lynne comes in?
  after: 805985cc
- text: I'll leave the ladder where it is and put the kettle on. If I'm holding two mugs I'll have to go in to her. >> It's a low trick, but I know who I'm dealing with.
  prompts:
  - What will you do when you want to put it off?
  - How will you stop yourself dodging the talk with Lynne?
  after: ff825d11
- text: Dad went in the Royal Gwent, when I was thirty. I'd popped out to move the car off a meter. I was back at work the Monday. >> I never said goodbye, or anything else. I've minded more this year than I did then.
  prompts:
  - What was it like when your father died?
  - Were you with him at the end?
  - How did your dad die?
  after: 4ceca1e6
- text: I could, couldn't I? It's only a bag of chips and opening my mouth. Tonight, maybe, if it's dry. >> I'm shy of it, with her. But she didn't let go, last time.
  prompts:
  - You could talk to Lynne like that again.
  - Could you have another night like Goldcliff?
  after: 5303ae2a
- text: Nobody, is there? It'd have to be me. Signed, G. Probert, on behalf of G. Probert. >> It's allowed, then. That feels very irregular, and rather nice.
  prompts:
  - Who can give you permission, other than you?
  - Could you give yourself permission?
  after: 00acae94
- text: I've thought about the car twice, I'll be honest. But I'm stopping put. I'd like to be here for this one. >> It's harder than moving it. I feel I'm making up for something.
  prompts:
  - You've stayed for this goodbye.
  - You haven't run from this ending.
  after: 12838b41
- text: You were the best crew in Wales, boys. It wasn't anything you did. And I'm sorry I never came across that yard. >> Duw. Seven months that's been in my jacket. My voice has gone.
  prompts:
  - Say it to the men directly.
  - Imagine your crew are here and tell them.
  after: 2a50e951
- text: I suppose there mightn't be a wrong one. Two decent jobs, and I'd make a go of either. And it's a contract, not a life sentence. >> It takes a bit of the weight off, put like that. I'd been treating it like defusing a bomb.
  prompts:
  - What's a more balanced way to think about picking the wrong job?
  - Is there another way of looking at this choice?
  after: aed06f91
- text: It's Kev I can see. My oldest mate, our toolsetter. He turned round at the gate and put his thumb up at my window. >> I stepped back from the glass. It's not comfortable, thinking about him.
  prompts:
  - Whose face do you see?
  - Is there one of the men in particular?
  after: 2a50e951
- text: My stomach says the college. It turns over when I think of that warehouse, and it settles when I think of the workshop. >> I've never taken instructions from it before. It doesn't seem a proper authority.
  prompts:
  - What does your gut tell you?
  - What's your instinct about the jobs?
  after: 6f65aee7
- text: I'd have talked it over with Kev, once. My oldest mate, from the works. Ten minutes by his bench and I'd know my own mind. >> I've not seen him since we shut. One thing and another. I do feel the lack.
  prompts:
  - Who would you once have talked this over with?
  - Is there a friend you used to turn to?
- text: I tell myself I should have warned them. That I stood there wishing them Merry Christmas and looked after number one. >> It's the same few words every night. I've never found an answer to them.
  prompts:
  - What do you tell yourself about having known?
  - What does it say about you that you kept quiet?
  after: 84b0662b
- text: I think Kev would say, "I know you did, you dull sod. I've been waiting for you to come and tell me." >> Or that's what I'd like him to say. I daren't count on it.
  prompts:
  - What does Kev say back?
  - Be Kev, and answer him.
  after: a43ac9d9
- text: The closure was head office, all of it. The gagging paper was theirs too. But what I said to Kev, that's mine. Call it a third. >> I've been paying on the full hundred. A third's still heavy, mind.
  prompts:
  - How much of what happened to Kev is your responsibility?
  - What share of the blame for the caravan is yours?
  after: a43ac9d9
- text: It's a lot to leave on your carpet and walk off. But I'm glad I told you I knew. I'd have been sorry to take it home again. >> I can breathe further down than I could. It's not mended, mind.
  prompts:
  - How is it to leave it here, having told me?
  - How do you feel about finishing, now you've said that?
  after: 84b0662b
- text: A traitor to Maddock's, I suppose. The old place, and the men in it. As if I'd be walking off and leaving them stood there. >> Daft, when there's nothing left to be loyal to. It pulls at me all the same.
  prompts:
  - Who would you be betraying?
  - Who is it you'd be leaving behind?
  after: 5471d07f
- text: My father, I suppose. After he lost his job he'd sit there, and you'd ask him a thing, and he'd just look out of the window. >> I always thought he had the answer and I'd not asked it right. It's an old sort of ache.
  prompts:
  - Who else wouldn't give you an answer?
  - Does my not answering remind you of anyone?
- text: I'd ask myself, how have you been, really? And wait for the answer. Then, what are you walking round, and who've you told? >> I'd have to not hurry myself. That's the bit I'd find hard.
  prompts:
  - What questions would you ask yourself?
  - How would you check in with yourself after we finish?
- text: If I ask nobody, I expect I'll be climbing the walls by teatime. And then I might find I've an opinion of my own. >> That's the part I'm nervous of. I'd have to do something about it.
  prompts:
  - What do you predict if you stop asking people?
  - How will it be to go two days without advice?
  after: c1510991
- text: I don't suppose Lynne does know I miss her. How would she? I tell her I've been flat out, and then I start on the dishwasher. >> It's three words. I've given longer speeches about safety boots.
  prompts:
  - Does Lynne know you miss her?
  - Have you ever told her that's what you mean?
  after: f38fa264
- text: It's odd, being on the receiving end of my own advice. It's sound, mind. I just never thought I was covered by it. >> It makes me feel I might be allowed. I'm not used to that.
  prompts:
  - How is it to hear that said to you?
  - Could you take your own advice?
  after: 9b1342a9
- text: The worst is Lynne says we can't manage, and gets the calculator out. I'd be gutted. But I'd know, and we'd be deciding it together. >> It'd be better than guessing at her. I could stand that, I think.
  prompts:
  - What's the worst Lynne could say?
  - Could you cope if she said no?
  after: b5352eb8
- text: If I believed it, I'd pick the job I'd come home cheerful from. And I'd stop apologising to Lynne every time she pays for something. >> It'd feel like walking out without my wallet. I could try it, mind.
  prompts:
  - How would you act if that were true?
  - What would you do differently if your worth wasn't your wage?
  after: 3414d20d
- text: Five years at the warehouse, I'm a grey man with blackout curtains. New car on the drive, and me asleep while it's light. >> I can't see me talking to anybody. It gives me the horrors, quietly.
  prompts:
  - Imagine five years on at the warehouse.
  - What would life be like if you took the night job?
  after: 44a39fab
- text: Nobody's actually said it, about a proper job. My brother-in-law says I want my head read. That's the whole of the case. >> One man's opinion. I'd not stop a line on that, and I feel a bit silly.
  prompts:
  - What's the evidence people would say that?
  - Has anyone actually said you couldn't get a proper job?
  after: b373949a
- text: The thought stops me dead. I put the phone down and find something to scrub. I feel better for ten minutes, then a good deal worse. >> And next time it's harder to dial. I've noticed that.
  prompts:
  - What do you do when you have that thought?
  - What does that thought lead you to do?
  after: b373949a
- text: The picture is Lynne at the bus stop in the rain, sixty-eight, going in to work. And me at home with my three days. >> She's not even complaining, in it. That's what turns my stomach.
  prompts:
  - What's the picture you get?
  - What image comes with that fear?
  after: 682d52d8
- text: It's worrying because if I want the college that much, I've no excuse. I'd have to turn down the money just because I fancy it. >> I've never had to justify a thing on wanting it. It feels a bit indecent.
  prompts:
  - Why is it worrying that you like the college?
  - What's frightening about wanting it?
  after: ade302e7
- text: I could tell a couple of them at the club I'm taking the college, and watch their faces. See if anybody actually says it. >> It's a fair test. I go hot at the thought, mind.
  prompts:
  - How could you test what people would really say?
  - How could you find out if they'd look down on you?
  after: b373949a
- text: I've not told Lynne I'm frightened of her having to work on. I've shown her the figures. It's not the same thing, I know. >> She'd only say not to be soft. And I'd not know if she meant it.
  prompts:
  - Have you told Lynne what you're afraid of?
  - Does your wife know you worry about her working longer?
  after: 682d52d8
- text: I expect they'll go quiet, and one will say, "Well, it gets you out of the house." Seventy per cent, I'd put that at. >> Or they'll go straight back to the rugby. I don't know which I'd mind more.
  prompts:
  - What do you expect the men at the club will do?
  - What's your prediction when you tell them?
  after: 77745d5d
- text: I could stand a bit of pity, I dare say. I'd go red, finish my pint, and still have a job I liked on the Monday. >> It's five minutes' embarrassment against ten years of nights. Put like that, it's no contest.
  prompts:
  - Could you cope if they did pity you?
  - What would you do if they looked down on you?
  after: c86f3efd
- text: Like a lad who keeps putting the micrometer back on. The part's not changed, he's only lost faith in his own eye. That's me with these jobs. >> I used to take it off them, in the end. It's a bit galling to need the same.
  prompts:
  - All that checking keeps the doubt going.
  - Gathering information only feels like it helps.
  after: 6c6671e6
- text: No more driving to Avonmouth, and no more sums. I'll put the sheets in the garage and not ask another soul, bar Lynne. >> I'll not know what to do with my hands. But I can see the sense.
  prompts:
  - What will you stop doing before Friday?
  - Could you drop the checking for a few days?
  after: 6c6671e6
- text: The brick could go on the bench in the garage, by the lathe. Where I'd see it, and Lynne wouldn't have to dust it. >> I might let the little one paint it. It'd be nice to have a bit of the place home.
  prompts:
  - Where would you put the brick?
  - What would you do with it?
  after: f0396623
- text: A bad week in the new job could set me back. Or the dark mornings, with a day off and nothing in it. That's when I'd sit down. >> And I'd tell everybody I was fine. That's the dangerous bit.
  prompts:
  - What could trigger a setback?
  - When would you be most at risk of slipping back?
- text: I dare say Carys is right. She generally is, it's very trying. I have been making a bit of a martyr of myself. >> It's easy for her to see. She's not the one who has to ring them.
  prompts:
  - Do you think your daughter's right?
  - Is Carys right that you're being a martyr?
  after: c7cab04e
- text: The college has more of what I care about. It's not close. Nothing gets made in that warehouse, and nobody gets any better at anything. >> I've known that since I walked round. I've been hoping the sums would agree.
  prompts:
  - Which job fits your values better?
  - Which of the two has more of what matters to you?
  after: a03b4c77
- text: I don't know about having to suffer. But I've always felt that if you're enjoying it, it's not really work. It has to cost you something. >> That's chapel, I expect. I feel guilty if a day goes easy.
  prompts:
  - Do you feel you have to suffer?
  - Does work have to be hard to count?
- text: I suppose it needn't be never. I could still tell the boys. They do meet. I've the card, and they've all got ears. >> It's late, mind. And there's a bit more to it than I've said.
  prompts:
  - Is it too late to tell the men?
  - Could you still say it to them?
  after: c557d97a
- text: For myself, I'd like to go to work because I wanted to, and come home and sit down without feeling hunted. That's all. >> It sounds a small order. I've never once had it.
  prompts:
  - What do you want for yourself now?
  - What would you like, if you didn't have to prove anything?
- text: It tells me it's only the money holding the warehouse up. Take that away and there's nothing else on its side. >> I'd sooner not have found that out. It leaves it down to me.
  prompts:
  - What does that answer tell you?
  - So what does it mean that you'd pick the college on equal pay?
  after: eed4cde1
- text: There. Notebook's on the floor. I feel undressed, I'll be honest. My hands don't know where to go. >> I've had a clipboard or the like since I was twenty-five. It's draughty without.
  prompts:
  - Would you put the notebook down for a minute?
  - What happens if you let go of the pen?
- text: It's holding me together, that band. Like the strapping on a pallet. Cut it and I don't know what would come sliding off. >> Something about today, I think. And the works. It's all stacked up behind.
  prompts:
  - What is the tightness holding in?
  - What's that band round your chest doing?
  after: ba93190c
- text: I hold Gareth together, and I don't let him make a show of himself. I've been on since March without a break. >> Well. It sounds tired, doesn't it? I hadn't thought of it wanting a rest.
  prompts:
  - Speak as the tightness.
  - Be the band and say what you do for him.
  after: eafec0ef
- text: Don't leave me stood here. I need something to do. I need somebody to want me for something. Duw, that's different, in the first person. >> It's been true since March. I've just been letting my hands say it.
  prompts:
  - Say it as "I".
  - Can you own that, and say it as yourself?
- text: At the last digit I thought, that's it, then, ten years of that shed. And I'll never see that workshop again. >> It was like a door shutting on my fingers. I put the phone down quite gently.
  prompts:
  - What went through your mind as you dialled the warehouse?
  - What stopped you at the last digit?
  after: a35f3415
- text: I might fill up in front of you. Say I don't want it to be the last one. That'd be a show, for me. >> I've been holding it in since the car. I don't know how to do a goodbye.
  prompts:
  - What are you afraid you'll do today if you let go?
  - What would making a show of yourself look like here?
- text: I'm saying it to the works, I think. And a bit to you, with it being the last day. Anybody who's off somewhere without me. >> That's not a very grown-up thing to find. It's gone to my throat.
  prompts:
  - Who are you saying that to?
  - Who is leaving you stood there?
- text: I do go all or nothing, don't I? Pass or fail. It's a good system for brackets. I suppose there's a middle, with people. >> I've never had a gauge for it. It makes me uneasy, a grey area.
  prompts:
  - That's all-or-nothing thinking.
  - Do you notice how black and white that is?
  after: 492a9bc4
- text: Sad, more than anything, at the thought of letting the college go. Eight out of ten. Like being left off the team sheet. >> I'd expected relief, accepting a job. It quite threw me.
  prompts:
  - What did you feel at the thought of losing the college?
  - What emotion came with that, and how strong?
  after: 1843dff7
- text: I don't want it to be the last one. There. I've liked coming, and I'm not ready. I only said no problem because I was upset. >> It's let the strap out a notch, that has. I can get a breath.
  prompts:
  - Say "I don't want this to end".
  - Try telling me you don't want it to be the last session.
- text: I gave you everything, old girl. I never thought you'd go first. And I don't know what to do with myself without you. >> Talking to a factory. My hands are going, look.
  prompts:
  - Put the works in the chair and talk to it.
  - What would you say to the factory?
- text: The band's gone slack. Not off, but I could get two fingers under it. And nothing's fallen on the floor. >> I'd thought it was all that was keeping me up. I feel a bit light-headed.
  prompts:
  - What happens to the tightness now?
  - How's your chest after saying that?
  after: eafec0ef
- text: She'd say, "You kept me going lovely, Gar. I'm only a shed now. Go and show somebody else what you know." >> I didn't expect her to be so sensible. It's like being let off.
  prompts:
  - Be the works and answer.
  - What would the factory say back to you?
  after: 9571d847
- text: I see somebody who's not in a hurry. You look a bit sorry yourself, if I'm not mistaken. I'd not looked properly before. >> I generally aim at the picture behind you. It's harder than I thought, looking.
  prompts:
  - Look at me. What do you see?
  - What do you notice when you meet my eyes?
- text: I want to cheer you up, is what I do. Make a joke, or offer to see to that chair leg. Anything but let you be sorry. >> I'm not used to being somebody's loss. I don't know where to put it.
  prompts:
  - What do you do with seeing that I'm sad?
  - How is it to see that I'll miss you?
  after: 48c13d71
- text: It's cost me a fair bit, that rule. I missed most of Carys growing up. And I've never once enjoyed a day off. >> I told myself it was all for them. I'm sorry about that, now.
  prompts:
  - What has that rule cost you?
  - What's the price of believing you're worth what you earn?
  after: 3414d20d
- text: I could sit down on Saturday afternoon, with the jobs not done, and watch the match. In the chair. And get up again after. >> It's the getting up again I'd be testing. I feel daft, being nervous of a chair.
  prompts:
  - What could you do this week that follows the new rule?
  - How could you practise sitting down?
  after: 712be996
- text: The college one's just warm. It sits there and I don't have to do anything but hold it. It's about the weight of a good micrometer. >> I could carry that about all day and not notice. It's a nice feeling.
  prompts:
  - What's the other hand like?
  - How does the one that's left feel?
  after: 8c67795d
- text: My father, I suppose. He didn't forget me, exactly. But once he'd lost his job he looked straight through you, out of the window. >> I'd stand there with my school report. I felt I'd been discontinued.
  prompts:
  - Who overlooked you before that?
  - Who first made you feel forgotten?
- text: I'd sooner people just said, "That's a rotten thing, Gar," and left it there. No doors, no opportunities. >> You did that, the first week. It was a great relief, being let have it.
  prompts:
  - What would you rather people said?
  - What would actually help to hear?
- text: Sat there, I expect I'll be twitching inside ten minutes, and feel I'm going to be reported. Eighty per cent sure of that. >> But I don't really think I'll be there nineteen years. It's only my legs that think so.
  prompts:
  - What do you predict when you sit down?
  - How do you think it will feel to rest?
  after: bf6340ed
- text: How am I dodging it now? I've been working out the way home, and whether I need diesel. That's today's meters. >> I only noticed when you asked. I'm a bit ashamed, with so little time.
  prompts:
  - How are you avoiding the goodbye right now?
  - What's your version of reading the meters today?
  after: 2a50e951
- text: What I'll keep using is the walking, and asking what the evidence is. And saying a thing to Lynne before it's gone off. >> It's not much of a toolbox, but they're the ones I reach for.
  prompts:
  - Which techniques will you keep using?
  - What tools are you taking from these sessions?
- text: If I sat down and got up again, it'd mean a chair's only a chair. It wasn't the sitting that finished my father. >> It was having nobody ask him how he was. I've had that, and he didn't.
  prompts:
  - What would you learn if you sat down and were fine?
  - What would it show if you got up again?
  after: bf6340ed
- text: I do, don't I? Every week, all ruled up. I want you to look at it and say, "That's good, Gareth." At fifty-seven. >> It's a bit shaming. I'd still like it said, mind.
  prompts:
  - You bring me your homework, like a boy.
  - You want me to tell you you've done well.
  after: 82242cc2
- text: I resent that you never once told me what to do. And I resent that it's six, and not up to me. There. No offence. >> That felt rather good. I've not resented anything out loud since the overtime ban.
  prompts:
  - Say "I resent".
  - Tell me directly what you resent about these sessions.
- text: No thank you. I'll not be taking the forty-two thousand. Good God. I half expected the ceiling to come in. >> It felt wicked, and then it felt like taking my boots off.
  prompts:
  - Try saying no to the warehouse out loud.
  - Practise turning them down.
  after: 47c82964
- text: Between two and four I could get on my little lathe, and make some test pieces for the apprentices. Just in case, like. >> I've rather given myself away there, haven't I? I'd enjoy it, too.
  prompts:
  - What could you plan for the afternoons?
  - How could you fill the bad stretch of the day?
  after: 9b90a5ba
- text: I appreciate that you waited for me. Every week, while I went all round the houses. Nobody's ever had the time before. >> That was harder than the resenting. It's gone right to my throat.
  prompts:
  - Now say what you appreciate.
  - What are you grateful for in our work?
- text: A bit clearer on the jobs, funnily enough, for not having talked about them. I know which way I'm leaning. I've not said it, mind. >> I think I needed to have a moan first. It's like clearing the bench.
  prompts:
  - Do you feel any clearer about the jobs?
  - Are you any nearer a decision?
  after: 526730f7
- text: There's the jobs. I came in meaning to make you pick one. Two offers, and Friday to say. >> Funny thing is, I don't seem to need you to, now. I think I know.
  prompts:
  - Is there anything we haven't covered?
  - What's left unfinished today?
- text: Gripping it like that, it goes right up my arm and into my jaw. I'd not known I was holding on so hard. >> It's how I've been all week, I think. As if something'll go if I slacken off.
  prompts:
  - Grip it harder and see what happens.
  - Can you exaggerate that grip?
  - Tighten your hand. What do you notice?
- text: It does feel a bit like being left to it. Biggest decision of my life, and you're shutting up shop the same week. >> I know it was always six. It's not fair on you, but I feel stranded.
  prompts:
  - Perhaps it feels as if I'm leaving you on your own with it.
  - Do you feel I'm abandoning you just when you need help?
  - I'm going just when you have to decide.
  after: 526730f7
- text: It does feel as if you've been holding out on me. You sit there looking as if you know, and I go home with nothing in my hand. >> I dare say it's the rules. It's aggravating all the same, when a man's stuck.
  prompts:
  - You feel I've been keeping the answer from you.
  - I've been withholding something.
  - You think I know and won't say.
  after: 526730f7
- text: I was sure the works was safe for life, and I turned down a good job to stay. That's my record on big decisions. >> One big call, and I got it wrong. It's left me not trusting my own say-so.
  prompts:
  - What's the evidence that you'll pick the wrong job?
  - What makes you think your judgement is poor?
  - Have you made bad decisions before?
  after: 017a3168
- text: It's a lump, in my throat. Like I've swallowed a washer, and it won't go up or down. >> There's something behind it wanting to be said. I keep swallowing to hold it there.
  prompts:
  - What's it like in your throat?
  - Describe that feeling in your throat.
  - Put your attention on the lump.
- text: The warehouse is the one I ought to take, for the money. The college is the one I'd like. There, that's said. >> It sounds simple, out loud. It's the liking I don't trust.
  prompts:
  - Which is the ought and which is the like?
  - Which one do you feel you should take?
  - Which job is duty and which is desire?
  after: aed06f91
- text: I did run a factory for sixteen years. Fifty decisions a day, and most of them held. I picked Lynne, too. >> I tend to leave those off the return. It's only the one that went wrong I count.
  prompts:
  - What's the evidence that you can make good decisions?
  - When has your judgement been sound?
  - What good decisions have you made?
- text: It's a goodbye that's stuck there, I think. And a thank you. If I let them up my voice'll go, and I'll make a show of myself. >> I've been holding it in since the car. I don't know how it's done, see.
  prompts:
  - What is the lump in your throat holding back?
  - What wants to come out?
  - What are you swallowing down?
- text: I suppose I have been trying to ask you right. Same as with Dad. Every week I've thought of a new way to put it, in the car. >> I keep thinking, this time you'll turn round. It's a bit pitiful, at fifty-seven.
  prompts:
  - You've been trying to get an answer out of me, as you did with your father.
  - I've become your father at the window.
  - Perhaps my silence feels like his.
  after: a12c5368
- text: If I make a show of myself, I'm afraid I'll not be able to stop. And that's how you'd remember me, blowing my nose. >> I'd wanted to go out looking mended. It's pride, I suppose.
  prompts:
  - What would be so terrible about crying here?
  - What's wrong with showing it in front of me?
  - What would happen if you did get upset?
- text: I'd have liked Dad to say, "You're doing all right, boy. Leave it with me." That's all. It needn't have been advice. >> Just somebody else in charge for five minutes. It makes my throat go, even now.
  prompts:
  - What did you want your father to say?
  - What did you need to hear from him?
  - If he'd turned round, what would you have hoped for?
  after: a12c5368
- text: Three days at the college leaves four at home, with that chair looking at me. At least the warehouse would keep me too tired to sit. >> I'd not seen that was in it. It's a poor reason for ten years of nights.
  prompts:
  - Part-time would leave you days in the chair.
  - Is the college frightening because of the empty days?
  - Perhaps full-time work keeps you safe from becoming your father.
  after: 4ceca1e6
- text: I don't feel I've the right to moan. Two offers, and there's men I worked with who'd give their arm for either. >> So I'm worried, and ashamed of being worried. It's a double load.
  prompts:
  - You feel you've no right to struggle.
  - It feels ungrateful when others have nothing.
  - You feel guilty for having a choice.
  after: bd4434ce
- text: I would like to put it all down. I've been the one in charge since I was eleven, and I'm tired. >> Not for good. Just to have somebody else hold the other end, while I get my breath.
  prompts:
  - You want someone else to carry it for once.
  - It's really about wanting to be looked after.
  - You're tired of being the responsible one.
- text: The boys from the works are never far off. A hundred and forty of them, and I still count them in, lying awake. >> Who's got something, who hasn't. I feel responsible, and there's nothing I can do with it.
  prompts:
  - The men you worked with are very much on your mind.
  - You still carry your old workmates.
  - You still feel responsible for them.
- text: I'd have liked to tell the man who shut us to come down and say it to their faces. And to look as if it cost him something. >> All I said was, "Thank you for letting us know." It still makes me go hot.
  prompts:
  - What would you have liked to say to the man who closed the factory?
  - What did you want to tell head office?
  - If you could speak to him now, what would you say?
  after: 3e4aa310
- text: It is lonely, this choice. Everybody's got an opinion, and then they go home, and it's still me that has to ring. >> There used to be a meeting for a thing this size. Now it's me and the kitchen table.
  prompts:
  - You feel very alone with this decision.
  - It sounds lonely, having to choose by yourself.
  - Nobody can share this with you.
  after: 526730f7
- text: I would like to think it cost you something, us finishing. Not a lot. Just that you'd notice, next Tuesday at ten. >> It's a cheek, I know. I'd hate to be a job ticked off.
  prompts:
  - You want to know that this ending matters to me too.
  - Perhaps you wonder whether I'll miss you.
  - You'd like me to mind that you're going.
- text: My hands have got hold of each other, look. Wringing, like. They're after something to do. >> They've never been off duty in company. I feel a bit sorry for them.
  prompts:
  - What are your hands doing now?
  - Notice your hands, without the notebook.
  - Let your hands do what they want.
  after: 5a495865
- text: It says the college. The three days with the apprentices, for half the money. There, that's the first time I've said it to anybody. >> It came out quite small, didn't it? But I don't want to take it back.
  prompts:
  - What does your own voice say?
  - Which one is it, if you let yourself say?
  - Can you say out loud which you want?
  after: 526730f7
- text: They'd like to shake yours, I think. Properly, not on the way out of the door. That's what they've been after. >> I never shook anybody's when the works shut. I don't want to miss it twice.
  prompts:
  - What do your hands want, with me?
  - Be your hands. What do you want to do?
  - What would your hands like to do now?
  after: 5a495865
- text: I'd like you to remember that I stuck at it. Came every week, and said some true things. Not just the chap who kept asking what to do. >> It's not much of an epitaph. I'd be proud of it, mind.
  prompts:
  - What would you like me to remember about you?
  - What would you want me to keep of you?
  - How would you like to be remembered here?
- text: I'd nearly forgotten Friday. That's a first. I think I can make the call myself, now. I know which way I'm leaning. >> It's not got any smaller. I just don't feel I need it signing for me.
  prompts:
  - And there's still Friday.
  - Where are you with the decision now?
  - What about the jobs, before we finish?
  after: 526730f7
- text: I'll keep your voice, I think, asking how I've really been, and then waiting. I've started doing it to myself, on the sea wall. >> It's not as good as the real thing. But it's portable.
  prompts:
  - What will you keep from our time together?
  - What will you take with you from here?
  - What will stay with you after we finish?
- text: The washer's gone down. It's a bit raw where it was, but I can swallow. It only wanted saying. >> I feel lighter than I have since Sunday. Sad, mind, but it's a clean sort.
  prompts:
  - What's in your throat now?
  - What's happened to the lump?
  - How is your throat, having said that?
  after: 476519cd
- text: Nobody's going to turn round, are they? Not Dad, and not you. And I'm still stood here, so I may as well get on. >> It's sad, that. But it's less tiring than waiting.
  prompts:
  - You can decide without your father's answer.
  - Nobody is going to turn round from the window.
  - You've stopped waiting to be told.
  after: a12c5368
- text: That it's all right to be sorry when a thing ends, and to show it. I said a proper goodbye, and the roof stayed on. >> It's the first one I've been there for. I'm a bit proud.
  prompts:
  - What will you take out of the door with you?
  - What are you taking from this ending?
  - What have you learned from saying goodbye?
- text: I'd put the tea in the drawer under the kettle, where it ought to be. Labelled. She had every cupboard open before she'd ask. >> It was the logical place, I'll stand by that. I felt a proper fool, mind.
  prompts:
  - Where had you put the tea?
  - Where did you move things to?
  - Why couldn't she find it?
  after: 04810d53
- text: What I thought in the car was, that's another place that's finished with me. And then, don't be so soft, it was always six. >> I couldn't say that in here. You'd been so pleasant about it.
  prompts:
  - What did you think on the way home last week?
  - What was behind the "no problem"?
  - What couldn't you say to me when I mentioned the ending?
- text: I am the good employee, aren't I? Thank you for letting me know, no problem at all. It's word for word what I said at the works. >> And then I go home and kick something. I've never known how else to take it.
  prompts:
  - You take the ending without a fuss, as you did the redundancy.
  - I've become the firm, giving you notice.
  - You were polite with me just as you were with them.
- text: I've never taught in a college. But I trained thirty-one apprentices at the works, and that was the part I liked best. >> I never called it teaching. It was just standing by somebody till they'd got it.
  prompts:
  - Have you done any teaching before?
  - Have you any experience with apprentices?
  - Would teaching be new to you?
  after: aed06f91
- text: Kev, I was closest to. Our toolsetter. We started the same day, at eighteen, and he was my best man. >> I've not seen him since we shut. It's a bit complicated, and I feel the lack.
  prompts:
  - Who were you closest to at work?
  - Did you have a best friend at the factory?
  - Who's your oldest friend?
- text: What frightens me is that it's cancer. There, I've said the word. Just when I'd got something to get up for. >> They said it's likely nothing. But I lie there thinking, that'd be just my year.
  prompts:
  - What frightens you most about the test?
  - What are you afraid the doctor will find?
  - What's the worst thought about the blood result?
  after: 25e4dbd1
- text: It does feel risky, being cross on the last day. If we parted on a row there'd be no next week to put it right. >> I'd sooner swallow it and have you think well of me. That's how I've always gone on.
  prompts:
  - Is it dangerous to be angry with someone you're losing?
  - Perhaps you're afraid your anger would spoil the ending.
  - What would happen if you were cross with me today?
- text: All I actually know is one reading's up, and they want to do it again. They said it's likely nothing. The rest I've made myself. >> I'd never scrap a batch on one reading. It steadies me a bit, that.
  prompts:
  - What do you actually know about the test?
  - What did the surgery say, exactly?
  - What are the facts about the result?
  after: 25e4dbd1
- text: I keep meaning to ring Kev. It's not as simple as that, see. The longer I leave it, the more there is to say. >> He's done nothing wrong, mind. It's me, and I'm not proud of it.
  prompts:
  - Why don't you ring Kev?
  - What stops you getting in touch with him?
  - Couldn't you just call your friend?
- text: They'd think I'd gone soft, or couldn't hack it. Poor old Gareth, couldn't get a proper job, helping out at the tech. >> It's the pity I can't stand. I go hot up the back of my neck.
  prompts:
  - What would people think if you took the college?
  - What do you imagine others would say?
  - What would they think of you for turning it down?
  after: 44a39fab
- text: I did learn it at home. Once Dad lost his job you didn't make a noise, or want anything. He looked as if a cross word would finish him. >> So I was very good, and I went out a lot. I was boiling underneath, I think.
  prompts:
  - Did you learn to hide your anger after your father lost his job?
  - Were you allowed to be angry as a boy?
  - Perhaps you had to be good at home.
- text: I'll tell Lynne about the test tonight, before she's got her coat off. If I wait till after tea I'll funk it. >> She'll be cross I sat on it. I'll be glad to be told off, to be honest.
  prompts:
  - What will you do tonight about the test?
  - When will you tell Lynne about the surgery?
  - How will you break it to her?
  after: 25e4dbd1
- text: I was angry that Dad gave up. Two jobs he went for, and that was it. And Mam out scrubbing floors while he sat. >> I wanted to tip him out of that chair. It's a wicked thing, to feel that about your father.
  prompts:
  - What were you so angry about, as a boy?
  - What made you angry with your father?
  - What was boiling underneath?
  after: 3b7cc1f3
- text: I keep seeing him on that wall, with the tin on his knee. I wish I'd got off the bus. >> I could have sat by him and had a sandwich. It's all it would have taken.
  prompts:
  - '...'
  - What's coming up about your father now?
  - What do you wish you'd done, when you saw him at the gates?
  after: fa0227ea
- text: I've shown Lynne the figures. She says it's up to me. But I've not asked her what she wants, or told her what I do. >> We've been all round it, very polite. I'm afraid of what she'd say, either way.
  prompts:
  - Have you talked to Lynne about the jobs?
  - Have you discussed it with your wife?
  - Does Lynne know how you feel about the choice?
  after: 526730f7
- text: It does feel a bit like being given up on. Six goes and that's your lot. I know it's the package, and not you. >> Some daft part of me thinks, if I'd been a better case, you'd have kept me on.
  prompts:
  - Does it feel as if I'm giving up on you?
  - Perhaps six sessions feels like being written off.
  - You feel I'm dropping you.
- text: I would have liked somebody to come and sit by me, outside the works. Not to say anything. I suppose that's what you've been doing. >> Nobody did it for him. I'm the lucky one, and it's choked me.
  prompts:
  - You'd like someone to have sat with you too.
  - Perhaps you've needed what your father needed.
  - Who has sat beside you?
  after: fa0227ea
- text: If it was Lynne's test and she kept it from me, I'd be tamping. I'd want to be there from the first minute. >> So I'm not sparing her, am I? I'm shutting her out. That's uncomfortable.
  prompts:
  - If it were Lynne's test, would you want to know?
  - How would you feel if she hid something like that?
  - What if it were the other way round?
  after: 25e4dbd1
- text: I'm glad it was you I got. I'd not have thought sitting quiet with somebody could do so much. >> I'll miss it, you know. I've never been kept company like that.
  prompts:
  - I've been glad to sit with you.
  - It's been a privilege to be alongside you.
  - I'm glad I could be here with you.
- text: There's nothing I can do for you, is there? Bar that chair leg. So if you did remember me, it'd just be for me. >> I don't know how to be had on those terms. It makes me feel very bare.
  prompts:
  - With me you can't make yourself indispensable.
  - Here there's only you, with nothing to offer.
  - You haven't had to be useful to me.
  after: 457dccbf
- text: Nights wouldn't do my blood pressure any good, I know that. And I've never been able to sleep in the day. >> I did them in my twenties and I was like a ghost. I've been leaving that off the sheet.
  prompts:
  - Would you cope with nights, health-wise?
  - How would night shifts affect you?
  - Have you worked nights before?
  after: aed06f91
- text: Avonmouth's over the bridge, forty minutes each way if the motorway's behaving. The college is a quarter of an hour in the car. >> I've driven it twice at night, to time it. It's a long old way home at six in the morning.
  prompts:
  - How far is Avonmouth?
  - What would the commute be like?
  - Would you have to travel far?
  after: aed06f91
- text: The last page I'd like is, he took the college, and he was home for his tea. And he didn't end up in the chair. >> I've told you now, haven't I? I'd not told myself.
  prompts:
  - How would you like the story to end?
  - Tell me the last page as you'd like it written.
  - What would you want me to hear, if you could ring with an update?
  after: 2f260487
- text: Funny, that. You said no, and I didn't fall over. And then I knew my own mind. I've been leaning on a door that only wanted pulling. >> I'm a bit put out that it worked. Grateful, mind.
  prompts:
  - You decided when I wouldn't give you what you asked for.
  - You found your answer after I said no.
  - My refusing seems to have freed you.
- text: Dad might have been taking more in than he showed. Mam found all my school reports, after, down the side of that chair. >> I'd thought he'd just dropped them there. They were in order, mind. That's gone right through me.
  prompts:
  - Perhaps your father kept you in mind more than he could show.
  - Could he have cared more than you knew?
  - Was there any sign he noticed you?
  after: 2aca367c
- text: Osian, my grandson is. He's four. We have him on a Saturday, and he's my foreman in the garage. We've made a crane. >> He thinks I've stopped work to play with him. It's the best day of my week.
  prompts:
  - What's your grandson called?
  - Do you see much of your grandson?
  - Tell me about the little one.
- text: You trust me with it. Well. That's more than I've done since March. I'd better not let you down, then. Or me. >> It's not a signature, but it'll do. I feel an inch taller.
  prompts:
  - I trust you to make this decision.
  - I believe you can choose for yourself.
  - I have confidence in you.
- text: I'll have to be all right deciding, won't I? It's Friday whether I'm ready or not. I'll talk to Lynne and make my mind up. >> I'd hoped for more of a steer, I'll be honest. But I'll manage.
  prompts:
  - Will you be ok making the decision?
  - Can you manage the choice on your own?
  - We haven't settled the jobs. Will you be all right?
- text: It's meant that somebody knew how I really was, every week, and wasn't put off. I'd not had that. Thank you. >> There, it's said. And I've not mentioned the traffic.
  prompts:
  - Tell me what it's meant to you.
  - What have these sessions meant?
  - Say what you'd like to say about our time.
- text: There is one thing I've not told you. It's to do with a mate of mine, from the works. I'm not sure I can get it out. >> I've had it ready three Tuesdays running. I don't come out of it well.
  prompts:
  - Is there something you'd hate to leave unsaid?
  - Is there anything you've been holding back?
  - What haven't you told me, before we finish?
- text: It's not the money exactly, we could just about manage. It's what the money says. Going from manager to less than half. >> I know it shouldn't matter. It sticks in my throat all the same.
  prompts:
  - Is it mostly the money that makes it hard?
  - Is the salary the sticking point?
  - Is this about money or status?
  after: 44a39fab
- text: Two job offers, that's what's keeping me awake. A warehouse and the college, and they both want to know by Friday. >> I lie there doing the two commutes. It's worn me out.
  prompts:
  - What's keeping you awake?
  - Why is your sleep worse this week?
  - What's been on your mind at night?
- text: Pride's the right word, you needn't apologise. I was somebody, round here. I don't like to be seen coming down. >> It's not a thing I'm proud of, being proud. It's there, mind.
  prompts:
  - Is it maybe pride?
  - So it's about how it would look.
  - Is it your status you'd be giving up?
- text: Deciding, I mean. I've two jobs offered and Friday to say. And then everything after, with nobody to tell on a Tuesday. >> I've got used to having it checked. I'm frightened I'll make a hash of it.
  prompts:
  - What are you scared of doing without me?
  - Scared of doing what, exactly?
  - What frightens you about going on alone?
- text: It's easier telling you, because you're going. I'll not have to see you knowing it, over the breakfast table. >> It's a coward's way of sharing a thing. But it's a start.
  prompts:
  - You can tell me because we're ending.
  - Is it easier to say it to someone you won't see again?
  - You leave it with me so that it needn't go home.
- text: The firm did, I suppose. There was always somebody above me to initial it. Before that, nobody. My father had stopped looking by then. >> So I went and found a place that would tell me I was doing it right. I miss that badly.
  prompts:
  - Who did you look to for approval before me?
  - Who used to check your work?
  - Who told you that you were doing all right?
- text: If I'd not done the kitchen, I'd have had nothing to show when she came in. A whole day, and no output. I'd be just a man being kept. >> That's what I can't stand. So I find something and improve it, God help her.
  prompts:
  - What would it have meant if you'd done nothing that day?
  - What's underneath the need to fix things at home?
  - What if you had left the kitchen alone?
  after: 04810d53
- text: I have been forcing it, with these jobs. Leaning on it harder and harder, and wondering why it won't go. That's how you snap a tap. >> I'd tell any apprentice to back off and let it clear. It's hard, with Friday coming.
  prompts:
  - You've been forcing the decision too.
  - Perhaps you need to ease off, like her.
  - That advice applies to you.
  after: e5cfba21
- text: It's my father's chair that's after me. He sat down when he lost his job and never got up. I've been keeping ahead of it since I was eleven. >> So I daren't stop, even on a Sunday. It's a tiring way to live.
  prompts:
  - Hunted by what?
  - What is it you're running from?
  - What's chasing you?
- text: I was furious. It's the same every time, see. I turn round to ask, and whoever it is has gone. You got the lot, for all three. >> It's a relief to have it make sense. I thought I was just being a nuisance.
  prompts:
  - No wonder you were so angry with me.
  - Your father, the firm, and then me.
  - I repeated what the others did.
  after: c30d1172
- text: I did come back and say it. That's new. At the works I said thank you very much and went home and creosoted something. >> And you're still sat there. I'd half thought you'd show me the door.
  prompts:
  - This time you told me you were angry.
  - You came back and complained, and we survived.
  - It took something to say that to me.
  after: c30d1172
- text: I thought if I was angry you'd go all polite, and write something down, and that'd be the end of being liked. >> People don't shout back, in my experience. They just withdraw, and I can't bear it.
  prompts:
  - What did you think your anger would do to me?
  - What did you expect if you complained?
  - How did you think I'd react?
- text: I should think the college would let me sit in. The head of department said come by any time. I've only to ring. >> It's me that's the obstacle, not them. I'd be nervous as a kitten.
  prompts:
  - Do you think the college would let you?
  - Would they agree to a visit?
  - Can that be arranged before Friday?
  after: a4c0c0cf
- text: I wanted to ask Dad if we'd be all right. That's all. And whether it was anything I'd done. >> I never got it out. I used to stand by his chair with it ready, and then go and do my paper round.
  prompts:
  - What did you want to ask your father?
  - What was the question you never put to him?
  - What did you need to know from him, as a boy?
- text: I'd not go back, if I'm honest. I liked being told, it was warm. But I'd like to see what I do, left to myself. >> It frightens me. It's the first interesting thing that's happened since March.
  prompts:
  - Would you rather go back to being told what to do?
  - Would you give the freedom back?
  - Do you wish somebody else would take charge again?
- text: That is what I was asking, I suppose. Not which job. Will I be all right. It's a big question to hang on a warehouse. >> And you can't tell me that either, can you? I'd just like to have asked it.
  prompts:
  - Underneath, you're asking whether you'll be all right.
  - The real question isn't about the jobs.
  - You want to be told it'll be all right.
- text: Little things, I save up. That I'd slept, or I'd not snapped at Lynne. A heron I saw on the sea wall. Nothing you'd call news. >> It made them count, having somewhere to take them. I'll miss that.
  prompts:
  - What sort of things do you save up to tell me?
  - What have you been saving up?
  - Like what?
  after: 9a3c0b22
- text: What I'd be giving up is being the manager. If I take the college, that's finished, and it was me that finished it. >> The money's the least of it. I've been keeping his seat warm, and I'll be sorry to stop.
  prompts:
  - What will you have to give up by choosing?
  - What will the choice cost you?
  - What would you lose if you took the college?
- text: Not worried about me. Well. Coming from you, that's as good as a certificate. I'll try and live up to it. >> It's gone down to my boots, that has. I'd not known how much I wanted it.
  prompts:
  - I'm not worried about you.
  - I think you'll manage.
  - I believe you're ready to finish.
- text: I dare say I did know, last week. Only if I'd said it, I'd have had nothing left to ask you. And you'd have been done with me. >> So I kept the question going, like a pilot light. That's crafty, for me.
  prompts:
  - You already knew which you wanted.
  - Perhaps staying undecided kept you needing me.
  - Why ask me, if you knew?
- text: I'd have said, thanks for the toast, Dad. And I'm sorry I was always on my way out. That's all. And held his hand, maybe. >> It's not much. Twenty-seven years late, it is, and it's gone to my throat.
  prompts:
  - What would you have said to your father at the end?
  - If you'd been in the room, what would you have told him?
  - What goodbye did you not get to say?
  after: c462a353
- text: It's the only way I know to keep anybody. Be a job they've not finished, or be the one doing the job. Just being liked never occurred to me. >> It's a poor system. I've run my marriage on it, and all.
  prompts:
  - Needing me was your way of holding on to me.
  - You keep people by having unfinished business with them.
  - You don't trust that you'd be kept without a reason.
- text: I was the new boy here, wasn't I? Didn't know where anything was. And it didn't kill me. I suppose I could do it twice. >> It only took the one morning to get over the door. I'd forgotten that.
  prompts:
  - You managed being new here.
  - You walked in here not knowing how it worked.
  - You've done it once already, coming to counselling.
- text: I'd be surer if I wrote it on a card and had it in my hand when she came in. And if I'd no job on the go to hide behind. >> It's daft, needing notes for my own wife. But I'd feel safer.
  prompts:
  - What would raise your confidence?
  - What would make you more likely to say it tonight?
  - What would help you go through with it?
- text: It'll go in the book. "Was there. Six weeks." I'd not have called that work, before. It's done more than any advice. >> I'll have to start a new column for it. I feel a bit humbled.
  prompts:
  - Will my just being here count for anything?
  - I've given you no answers, only been here.
  - Does being there go in the book?
- text: I choose the college. There. Nobody's signed it but me. It might be wrong, and it's mine if it is. >> My knees have gone. But I don't want to take it back.
  prompts:
  - What do you choose?
  - So which is it to be?
  - What's your decision?
- text: A Men's Shed is a workshop, for retired chaps and the like. You mend things and drink tea, and nobody asks how you feel. >> It'd suit me down to the ground. That's what puts me off.
  prompts:
  - What's a Men's Shed?
  - What do they do there?
  - What sort of place is that?
  after: 65f2259b
- text: I'm glad I came, and all. I very nearly stopped home to spite you. I'd have been sorry till Christmas. >> It's the first row I've had that's left me better friends with anybody.
  prompts:
  - I'm glad you came today, even though you were angry.
  - I'm glad we cleared the air.
  - Thank you for coming back and telling me.
  after: c30d1172
- text: I was sat outside thinking, that's the last time I'll park by here. And going over what I'd say, so as not to waste any. >> I nearly stopped in the car. It can't finish if it's not started.
  prompts:
  - What were you thinking about in the car outside?
  - What was on your mind while you waited?
  - How was it, arriving for the last time?
- text: The warehouse has the money, and I'd be a manager again. The college has lathes, and youngsters who don't know anything yet. >> One's what I was, and the other's what I liked about it. I'm pulled in two.
  prompts:
  - What draws you to each job?
  - What's good about each of them?
  - What are the attractions on both sides?
- text: Checking the car's what we do in our family, instead of goodbye. My father started it. You go out and look at a tyre till it's over. >> I can feel my keys from here. But I'm stopping put.
  prompts:
  - What do you mean, check the car?
  - Why the car?
  - What's that about wanting to check the car?
  after: d7c869bc
- text: It says my forecasts want recalibrating. When I'm low I read about thirty per cent under. I'd have sworn to it, and I was flat wrong. >> I'd pull a gauge off the line for less. It's a bit embarrassing.
  prompts:
  - What does that say about your predictions?
  - How accurate are your forecasts when you're low?
  - What do you learn from being wrong about that?
- text: It does feel like rations. Fifty minutes, and then the cupboard's bare. I'm trying to get everything through before the shutters come down. >> I was brought up making things last. It makes me tense, and I don't want to rush this.
  prompts:
  - It feels as if there's very little of me left.
  - You're trying to make the last session stretch.
  - You feel there isn't enough time.
- text: That's generally how it goes. I sort a thing out, and tell Lynne after, when it's tidy. I'd call it sparing her. She'd call it something else. >> She's never had me halfway through a problem. I'm shy of being seen like that.
  prompts:
  - Do you usually decide what Lynne can cope with?
  - Is that a pattern between you, keeping things from her?
  - You protect her by shutting her out.
- text: Lynne would call it being managed. She says I give her bulletins. She'd sooner have the mess, she says, and be in it with me. >> I've never quite believed her. Who'd want the mess?
  prompts:
  - What would Lynne call it?
  - How does she feel about being spared?
  - What does she say when you keep things from her?
  after: 4c0524cf
- text: If the meter ran out, the lights went, and Dad just sat on in the dark. He'd not even get up for a coin. >> So I kept one in my sock. I was frightened of coming home to that.
  prompts:
  - What happened when the meter ran out?
  - Why did you have to check the meter?
  - What were you afraid would happen, as a boy?
  after: f62ea0a3
- text: It's all right, finishing today. I knew it was six. I shouldn't have sprung that on you with my coat half on. >> I'm disappointed, mind. But it's Lynne I should be telling.
  prompts:
  - We do have to finish today. Is that ok?
  - I'm sorry, I can't offer another session.
  - Are you all right with us still ending?
  after: 25e4dbd1
- text: Long before that, the mortgage is paid and my pension starts. And if it got tight I'd ask for the fourth day. I'd not just sit and watch. >> I'd left myself out of the picture, hadn't I? That's eased it.
  prompts:
  - What would really happen before it came to that?
  - Run the picture forward. What would you do?
  - What's the more realistic ending?
  after: a677993c
- text: In plain English it'd be, I love you, and I'm frightened, and don't go. That's all the payslips ever said. >> Duw. It's shorter than I thought. I've never had it out of the envelope.
  prompts:
  - What would it be in plain words?
  - What were the payslips saying?
  - How would you say it to Lynne the other way?
  after: 5762867d
- text: It's me that's scrap, not you. You'll have another one in at ten. I'm the one that goes back in the bin, with nobody inspecting. >> While I was coming here I was work in progress. I liked that.
  prompts:
  - When the sessions stop, do you become scrap again?
  - Perhaps ending feels like being thrown away.
  - Which of us is being discarded today?
  after: 2dc6cd89
- text: I am a bit sad, about it being the last. I didn't expect to be. I've got used to having somewhere to come. >> It's been sat on my chest since Sunday. I blamed the jobs.
  prompts:
  - Are you sad about finishing?
  - Does ending make you sad?
  - Will you be sorry to stop?
- text: It's a seven because I've heard myself. Every time I mention the college I sit up, and every time it's the warehouse I sigh. >> A week ago I'd have said I didn't know. I can't say that now.
  prompts:
  - Why a seven and not lower?
  - What makes you that ready?
  - Why not a four?
  after: d2885ab7
- text: Mind-reading, I suppose that is. I've decided what everybody thinks without asking them. And "everybody" is laying it on a bit. >> I'd not accept it in a report. It feels true, mind.
  prompts:
  - Which thinking trap is that?
  - Can you spot the distortion in that thought?
  - What kind of unhelpful thinking is it?
  after: 492a9bc4
- text: That's my fear. They've read the CV and hired the man I was in February. And Monday morning it's me that turns up. >> I feel I'm passing off old stock. It makes me sweat.
  prompts:
  - You're afraid you're no longer the man they've offered it to.
  - You worry you won't be up to either job.
  - You feel like a fraud.
  after: fd1829c6
- text: Less sure, every time. I check a thing, and it's settled for ten minutes, and then I think, did I check it right? >> I've done more sums this week and know less. It's maddening.
  prompts:
  - Does the checking make you more sure or less?
  - Does gathering information actually help you decide?
  - What happens to your doubt after you check?
- text: Finished goods, you mean. Passed and shipped. I'd not thought of it as that door. I always did like seeing a load go out. >> It's the same door, mind. It just feels different with a ticket on.
  prompts:
  - Finishing isn't the same as being thrown away.
  - Perhaps you're leaving because the work is done.
  - Completed work goes out of the door.
- text: You've mixed feelings and all? I'd not thought of you having any. I took it you just wiped down and had the next one in. >> It's a comfort, I'm ashamed to say. I'd hate to be the only one minding.
  prompts:
  - I have mixed feelings about ending too.
  - I'm sorry to see you go, as well as pleased.
  - This ending affects me as well.
- text: I've not decided on the jobs, no. Warehouse or college, and Friday to say. I've a leaning, but I'll talk to Lynne first. >> It's gone down the list a bit, to be honest. There's bigger things.
  prompts:
  - Do you know what you're doing about the jobs?
  - Have you decided yet?
  - Where have you got to with the two offers?
- text: I did lump you in with the firm. Pleasant, and then the letter. It's not fair, you've never spelled my name wrong. >> I expect it of everybody now. It saves being surprised, but it's a cold way to go on.
  prompts:
  - You assumed I'd be like the firm.
  - You expected me to treat you as they did.
  - You've put me in with head office.
- text: Head office did, on the redundancy letter. "Garth", they had me down as. Thirty-nine years, and nobody checked. >> It's a small thing. I've kept the letter, and I still get it out and look.
  prompts:
  - They spelled your name wrong?
  - What did they get wrong on the letter?
  - Who misspelled your name?
- text: If I wasn't being tidy, I'd just sit here till the time's up, and not write anything. And have you sit there as well. >> It's a waste of good minutes. I'd like it more than anything.
  prompts:
  - What would you like to do with the last few minutes?
  - If you weren't being businesslike, what would you want now?
  - How shall we spend the time that's left?
- text: You're moved, and all? I thought it was only me being soft. It seemed such a small thing, a girl and a thread. >> It makes it more real, somebody else feeling it. I'm glad I told you.
  prompts:
  - I'm really moved by that.
  - That touches me, hearing it.
  - I feel quite emotional listening to you.
  after: 27fce2d4
- text: When I want to ask somebody, I'll write the question in the book instead, and answer it myself. Then go for a walk. >> It'll be like giving up the fags. I did that, mind.
  prompts:
  - What will you do when you get the urge to ask someone?
  - How will you resist seeking reassurance?
  - What could you do instead of getting another opinion?
- text: I could treat myself like one of my apprentices, I suppose. Let him make a few mistakes, and not stand over him. >> I was always patient with them. It'd make a nice change.
  prompts:
  - How could you use those strengths on yourself?
  - What if you treated yourself as you did your apprentices?
  - Could you bring yourself on in the same way?
- text: I am afraid there'll be nothing to show for these six weeks. No part, no paperwork. Only me, a bit different, and who's to say? >> That's why I wanted it written down. I don't trust a thing I can't put on a shelf.
  prompts:
  - You fear these sessions will leave no trace.
  - You're worried that none of this will last.
  - What will there be to show for our work?
- text: You saw it. So there's a witness. That's as good as a stamp, I suppose, from somebody who was there at the start. >> I'd not realised how much I wanted it seen. It's made my throat go.
  prompts:
  - I've seen you change.
  - I can vouch for the difference in you.
  - I was here, and I saw what you did.
- text: It's peaceful, sitting with somebody and no job on. I keep waiting to be asked what I'm doing here, and it doesn't come. >> I could do this with Lynne, couldn't I? It's only sitting.
  prompts:
  - What's it like to just sit with someone?
  - How is it, having nothing to do and company?
  - What was that silence like?
- text: You'd better stand up, aye, or I'll be talking to the top of your head. Not yet, mind. I've a minute in hand. >> I want to do it right, now I've said I will. My knees are going.
  prompts:
  - Should I stand up too?
  - Shall we both stand?
  - Do you want to do that now?
  after: b3e1469b
- text: I did need to know I'd be remembered, I think. You can't start a new place till you've clocked off the old one properly. >> Nobody let me, last time. I feel I could pick the phone up now.
  prompts:
  - You needed to finish here before you could choose.
  - The goodbye had to come before the decision.
  - You couldn't move on until you felt you'd be kept in mind.
- text: I'll go home and let her have the lot, then. No bulletin. It's the first order you've ever given me, and you've left it late. >> I'm frightened, but I'm quite looking forward to it.
  prompts:
  - Go home and let Lynne in.
  - Take this home to your wife.
  - It's time to share it with her.
- text: You have stood by me, same as Mr Bevan did. Never raised your voice, and never took the tap off me. I'd not seen that till now. >> I thought you were being awkward. You were teaching me, you crafty so-and-so.
  prompts:
  - I hope I've stood by you a little, as he did.
  - Perhaps I've been a bit like Mr Bevan.
  - It sounds like what has happened here.
  after: 69690a88
