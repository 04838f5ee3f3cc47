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
- text: Nobody's actually said it, about a proper job. My brother-in-law sucked his teeth when I mentioned the college. That's the whole of the case. >> One man's teeth. I'd not stop a line on that, and I feel a bit silly.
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
- text: I don't want it to be the last one. There. I've liked coming, and I'm not ready, and I said no problem because I was. Upset, I mean. >> It's let the strap out a notch, that has. I can get a breath.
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
