- text: The warehouse I could do in my sleep, and I'd be counting the years. The college I might make a mess of, and I keep thinking about it. >> I've been planning lessons in the bath. I've not planned a thing for the warehouse.
  prompts:
  - One feels like a burden and the other feels alive.
  - The warehouse is something you'd put up with.
  - You sound more eager about the college.
  after: b1e6db5d
- text: It was old Mr Bevan taught me, in the toolroom. I was eighteen and all thumbs, and he stood by me till I had it. Never raised his voice. >> I can hear him now when I pick up a tap. I'd like to be that for somebody.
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
- text: Lynne would say take the college, love, we'll manage. And I'd never know if she meant it, or was just being good about it. >> I couldn't stand her going without and smiling. I'd be watching her face for years.
  prompts:
  - What do you mean, she'd be noble?
  - What do you think Lynne would say if you asked her outright?
  - Why wouldn't you believe her answer?
  after: cdbe7e01
- text: Five years at the college, I'd have seen a few lots through. Older car, mind. But I'd be home for my tea, with something to tell. >> I can picture it quite easy, that's what's worrying. I look well in it.
  prompts:
  - What would life be like if you took the college?
  - Where would you be in five years at the college?
  - Picture yourself in the college job.
  after: a18122c6
- text: Walking in the Men's Shed is as good as saying I've nowhere else to be. And I'd be the new boy, at fifty-seven. >> I've always been the one who knew where things were kept. It's pride, I expect.
  prompts:
  - What puts you off the Men's Shed?
  - What makes you shy of going in?
  - What stops you joining?
  after: 65f2259b
- text: It's the men down the club I mind about, I suppose. My brother-in-law. People who knew me as the manager, working out how far I've dropped. >> I doubt they'd give it a minute. I go hot all the same.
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
- text: What could stop me is the weather, for a start. And once I'm working I'll tell myself I'm mended, and there's no call for it. >> It's when I'm busy I stop noticing. I know that about myself now.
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
- text: All I've left to say is thank you. I'd a longer version in the car, but that's what it comes to. >> I'm glad I said it to your face. I'd have been sorry, else.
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
  after: e1860ee4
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
  after: 72e81d64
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
  after: a08252e9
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
  after: ae6c4ed2
- text: I lost my nerve when the works shut. I'd have sworn that place was safe for life. I've not trusted my own say-so since. >> I was so certain, see. Now when I feel sure of a thing, it frightens me.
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
- text: Lynne would come to the appointment like a shot, with a list of questions. I'd be glad of her, if I'm honest. I'll ask her. >> I've never taken anybody in with me before. It'll feel odd, being the one who's brought.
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
  after: ad456d88
- text: Lynne paid, and Carys. I missed every sports day. I told myself it was all for them. >> It was for me, a good part of it, so I'd not be in that chair. I'm sorry about that.
  prompts:
  - Who else paid for all that working?
  - What did it cost your family, never stopping?
  after: 3a1c4d0a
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
- text: What could trip me up is Lynne being late. I'll have looked at the clock, and it'll come out as the potatoes are spoilt. >> It's so quick, see. I'll have to get it said in the hall.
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
  after: 873cb39d
- text: It's Kev I can see. My oldest mate, our toolsetter. He turned round at the gate and put his thumb up at my window. >> I stepped back from the glass. It's not comfortable, thinking about him.
  prompts:
  - Whose face do you see?
  - Is there one of the men in particular?
  after: 2a50e951
- text: My stomach says the college. It turns over when I think of that warehouse, and it settles when I think of the workshop. >> I've never taken instructions from it before. It doesn't seem a proper authority.
  prompts:
  - What does your gut tell you?
  - What's your instinct about the jobs?
  after: 0d90557a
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
  after: e0754a48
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
  after: abba2e68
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
  after: abba2e68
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
  after: 53df2758
- text: I don't know about having to suffer. But I've always felt that if you're enjoying it, it's not really work. It has to cost you something. >> That's chapel, I expect. I feel guilty if a day goes easy.
  prompts:
  - Do you feel you have to suffer?
  - Does work have to be hard to count?
- text: I suppose it needn't be never. I could still tell the boys. They do meet. I've the card, and they've all got ears. >> It's late, mind. And there's a bit more to it than I've said.
  prompts:
  - Is it too late to tell the men?
  - Could you still say it to them?
  after: 55f57940
- text: For myself, I'd like to go to work because I wanted to, and come home and sit down without feeling hunted. That's all. >> It sounds a small order. I've never once had it.
  prompts:
  - What do you want for yourself now?
  - What would you like, if you didn't have to prove anything?
- text: It tells me it's only the money holding the warehouse up. Take that away and there's nothing else on its side. >> I'd sooner not have found that out. It leaves it down to me.
  prompts:
  - What does that answer tell you?
  - So what does it mean that you'd pick the college on equal pay?
  after: '16062140'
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
  after: d5969150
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
  after: 873cb39d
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
- text: My gut says the college. The three days with the apprentices, for half the money. There, that's the first time I've said it to anybody. >> It came out quite small, didn't it? But I don't want to take it back.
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
  after: 873cb39d
- text: It was Kev I was closest to. Our toolsetter. We started the same day, at eighteen, and he was my best man. >> I've not seen him since we shut. It's a bit complicated, and I feel the lack.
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
- text: People who knew me would think I'd gone soft. Poor old Gareth, couldn't get a proper job, helping out at the tech. >> It's the pity I can't stand. I go hot up the back of my neck.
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
  after: 873cb39d
- text: Avonmouth's over the bridge, forty minutes each way if the motorway's behaving. The college is a quarter of an hour in the car. >> I've driven it twice at night, to time it. It's a long old way home at six in the morning.
  prompts:
  - How far is Avonmouth?
  - What would the commute be like?
  - Would you have to travel far?
  after: 873cb39d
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
  after: e3578360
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
  after: 90e99c7d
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
  after: a08252e9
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
  after: aa2daedd
- text: I never had an ending with the men, not properly. They went off to the pub the last day, and I found something that needed doing. >> I've been sorry about that afternoon ever since, and I don't like looking at it.
  prompts:
  - What was the ending like with the men at the factory?
  - How did you say goodbye to your workmates?
  - What happened on your last day with the crew?
- text: Dad would likely say take the money, boy, and never mind the college. Though he did love showing me how to sharpen a chisel. >> I'm only guessing at him, and it's sad to have to guess at your own father.
  prompts:
  - What would your father say about the college job?
  - What do you imagine your dad would think of you teaching?
  - Which job would your dad tell you to take?
- text: When Dad lost his work he went quiet. He stopped singing first, and then he stopped shaving, bar Sundays. His collars got too big for him. >> I used to watch him from the stairs, and it frightened me more than shouting would have.
  prompts:
  - What did you see in your father when he lost his work?
  - How did your dad change after he was laid off?
  - What was your father like once he was out of work?
- text: I am a bit disappointed in you, if I'm honest. I'd thought there'd be an answer at the end, like the back of a sum book. >> It feels ungrateful to say so, when you've done me good.
  prompts:
  - Are you disappointed in me for not giving answers?
  - I wonder if there's some disappointment as well as thanks.
  - Have I let you down by not advising you?
- text: I do steer off my workmates, you're right. I was fond of them, see, and there's a bit of that story I don't come well out of. >> It makes my stomach go, even getting this near.
  prompts:
  - Each time your workmates come up we talk about something else.
  - You change the subject whenever the men are mentioned.
  - I notice you steer away from your old colleagues.
- text: If we talked about the men, I'd feel ashamed, I think. And I'd miss them out loud, which I've managed not to so far. >> I've gone warm round the collar just at the idea.
  prompts:
  - What might you feel if we did talk about your workmates?
  - What makes it hard to talk about the men?
  - What would come up if we stayed with your old crew?
- text: Where I am now is leaning to the college, with one foot still on the floor. I've not rung anybody. >> It's further over than I was at breakfast, and it makes me a bit giddy.
  prompts:
  - Where are you now with the college?
  - So where does that leave the decision?
  - Which way are you leaning now?
- text: Saying goodbye is harder than I'd allowed for. I'd put it down as two minutes, under any other business, and it's sat on my chest. >> I'm sad to be going, and I'd sooner be sad than miss it.
  prompts:
  - How is it, saying goodbye?
  - We're nearly at the end. How does this goodbye feel?
  - What's it like to be saying goodbye to me?
- text: It began to go downhill in May, when I'd finished the fence. I put the brush in the jar, and there was nothing next. >> I stood in that garden a good while, and I've never felt so spare.
  prompts:
  - What was happening when you first felt this low?
  - What set it all off?
  - What was going on when things began to go downhill?
- text: I do blame myself for the closure, against all the figures. It shut on my watch, and my name was on the gate as the man to ring. >> I feel I was left minding something and lost it.
  prompts:
  - Do you blame yourself for the closure?
  - Do you feel it was your fault the factory shut?
  - It sounds as if you hold yourself responsible for it closing.
- text: I am lonely, in the daytime. I kept the window cleaner talking twenty minutes last week, and he had his ladder on his shoulder. >> It's a shaming thing, being lonely, when you used to hide in the stores for some peace.
  prompts:
  - Are you lonely?
  - Do you get lonely during the day?
  - It sounds lonely at home on your own.
- text: Mam looked after us, as far as food and clean shirts. But she was out cleaning by five, so I saw to Sian, and myself. >> I took care not to need much, and I was lonely doing it.
  prompts:
  - Who looked after you as a boy?
  - Who took care of you when your dad was out of work?
  - Was anyone there for you when you were eleven?
- text: The first shame I remember is a teacher going round the class, asking what our fathers did. I said furnaceman, and a boy said, "Not now he isn't." >> I can feel my ears burning yet, at fifty-seven.
  prompts:
  - What's your earliest memory of feeling ashamed?
  - When did you first feel that shame?
  - Can you remember feeling like this as a child?
- text: Earning your keep, I got from Mam. She never said it, she just came in with her hands raw, and I couldn't be found sitting. >> I still feel guilty if I hear a key in the door and I'm in a chair.
  prompts:
  - Where did you learn you have to earn your keep?
  - Who taught you not to sit down?
  - Where does that rule about always working come from?
- text: Nobody in the family was ever told they had depression. I'd say now that Dad had it. At the time it was called his nerves. >> It grieves me that nobody took him to a doctor.
  prompts:
  - Is there any depression in your family?
  - Did your father have mental health problems?
  - Does illness run in the family?
- text: Dad died of his chest, at sixty-eight. Twenty years of furnace and forty of Woodbines. He was ten days in the Royal Gwent. >> He went as quietly as he'd sat, and I wish I'd made more fuss.
  prompts:
  - What did your father die of?
  - How did your dad die?
  - Was your dad ill at the end?
- text: At the worst moment I'd put the feeling at eighty-five out of a hundred. I could hear my pulse in my collar. >> It's a high reading for a man stood in his own hall, and it shames me a bit.
  prompts:
  - How strong was the anxiety at that moment, 0 to 100?
  - Rate that feeling from nought to a hundred.
  - What percentage would you give the feeling right then?
- text: Looking at it that way, the feeling's come down to about forty-five. Four or five out of ten. I can get a breath under it. >> It's not gone, but I feel I could work alongside it.
  prompts:
  - How strong is the feeling now, after that new thought?
  - Re-rate the anxiety for me now.
  - Has the feeling come down at all, looking at it that way?
- text: The new way of putting it, I believe about sixty per cent. My head's passed it, and my stomach wants another look. >> That's more than I expected to give it, and I'm a bit encouraged.
  prompts:
  - How much do you believe the new thought?
  - How true does that balanced view feel, 0 to 100?
  - What rating would you give the alternative thought?
- text: My worry about trying it is there's nobody to report back to. I've always done a job better for knowing it'd be looked at. >> I feel a bit exposed, being my own inspector.
  prompts:
  - Any worries about doing this task?
  - Does anything concern you about trying it?
  - How do you feel about giving that a go this week?
- text: What's left to work on is saying things while they're fresh, at home. And sitting still of an afternoon without feeling I'm on the sick. >> It's a fair snagging list, but I don't feel beaten by it.
  prompts:
  - What would you work on if you had more counselling?
  - What's left to work on after today?
  - What do you want to keep working on by yourself?
- text: I would have counselling again, if I went downhill. I'd not leave it behind the clock five months, either. >> It surprises me to hear myself, and I'm not ashamed of it.
  prompts:
  - Would you have counselling again?
  - Would you come back if you needed to?
  - Could you see yourself seeking help in future?
- text: I'm afraid you think I'm making a meal of it. A man with a lump sum and two offers, taking up a chair. >> I mind what you think more than I'd planned to.
  prompts:
  - What are you afraid I think of you?
  - Do you worry I'm judging you?
  - Do you imagine I see you as a failure?
- text: It bothered me the first week, you never having been on a shop floor. But you asked what a press was, and listened to the answer. >> I've felt easier, in a way, with somebody who never knew me as the gaffer.
  prompts:
  - Does it matter that I've never worked in a factory?
  - We come from quite different worlds. How is that for you?
  - Do you feel I can understand, being different from you?
- text: What I'll take with me is that a thing gets smaller for being said. I'd always thought it was like damp, and you'd spread it. >> I feel a bit daft to have got to fifty-seven without knowing.
  prompts:
  - What will you take from these six sessions?
  - What's the main thing you've learned about yourself?
  - What stays with you from our work?
- text: The plan is, do what we've said while it's fresh, keep up my walking, and give them both an answer by Friday. >> It fits on one page, and I feel steadier for that.
  prompts:
  - Can you sum up what you'll do after today?
  - So what's the plan from here?
  - Run me through what we've agreed.
- text: I'd be a point or two more confident with a day and a time written down, and Lynne told. I can't back out once she knows. >> It's a bit galling to need a witness, but I know myself.
  prompts:
  - What would move that five up a point or two?
  - What would make you more confident about doing it?
  - How could you get your confidence one point higher?
- text: I'm not angry with Lynne, not really. I get a flash of it when she picks up her car keys of a morning, that's all. >> She's done nothing but go to work, and I feel mean for minding.
  prompts:
  - Are you angry with Lynne?
  - Do you resent your wife at all?
  - Is some of that anger towards Lynne?
- text: Lynne's worried, I think, and tired of being cheerful. She rings at dinnertime to ask about nothing, and I know she's listening to my voice. >> I hate being a thing she has to check on.
  prompts:
  - How does Lynne feel about all this?
  - What has this year been like for your wife?
  - How is Lynne coping with you being out of work?
- text: I miss Dad more this year than when he died. I keep seeing things he'd have understood, like how long a morning is. >> It's a lonely feeling, having so much in common with him too late.
  prompts:
  - Do you miss your dad?
  - Do you wish your father was here now?
  - It sounds like you miss him, your father.
- text: I did blame Dad, for years. I thought he only had to put his boots on. I know now what boots can weigh. >> I feel I was hard on him, and there's no way to take it back.
  prompts:
  - Do you blame your father?
  - Do you hold it against your dad that he never worked again?
  - Have you forgiven your father?
- text: I could tell Carys, and she'd be round in twenty minutes with a plan. She'd say, "I know, Dad, I've got eyes." >> I'd feel I'd swapped seats with her, and I'm not ready for that.
  prompts:
  - Could you talk to Carys about how you feel?
  - Would you tell your daughter you're struggling?
  - What would Carys say if she knew how low you've been?
- text: Mam would only ask which job's the steadier. She'd not care what it paid, so long as I was going out of a morning. >> I'd love to be able to tell her I've started somewhere.
  prompts:
  - What would your mother say about the jobs?
  - Which one would your mam want you to take?
  - Have you asked your mum what she thinks?
- text: That a good mood is providing, I believe about sixty per cent. I know what a bad one cost our house, growing up. >> It's more than I'd have given it an hour ago, and that cheers me.
  prompts:
  - How much do you believe that, from 0 to 100?
  - How true does that feel?
  - Do you really believe a good mood is providing?
  after: ba24ae6b
- text: Dad never said it, about turning down money. He didn't need to. I saw him count coppers on the oilcloth for the gas. >> I feel I'd be insulting him, saying no to that much.
  prompts:
  - Is that what your dad would say?
  - Whose words are those about turning down money?
  - Would your father have said no man turns that down?
  after: 462bf283
- text: I'm the same as Dad with goodbyes, aren't I? I always took it he wasn't bothered. He'd come back in from that car blowing his nose. >> It makes me sorry for the pair of us, out there looking at tyres.
  prompts:
  - So he went to the car and you went to the meters.
  - Perhaps you both felt too much to stay in the room.
  - Are you like your father with goodbyes?
  after: bb328896
- text: There's one I feel worst about, and that's Kev, my oldest mate. With the rest I only kept quiet. With him it went further. >> I can hardly say his name without looking at the carpet.
  prompts:
  - Is there anyone in particular you feel bad about?
  - Who do you feel most guilty towards?
  - Was there one person it was hardest to keep it from?
  after: 84b0662b
- text: If the boys knew, some would say that's managers for you, and some would say they'd have done the same. A few would take their pint elsewhere. >> It's the ones who'd be decent about it that I dread most.
  prompts:
  - What would the boys say if they knew?
  - How would the men react if they found out you knew?
  - Do you think your workmates would forgive you?
  after: 84b0662b
- text: If I told one of them, it'd have to be Kev, my oldest mate. I couldn't have him hear it second-hand. >> I want it told, and I go cold at the thought of telling.
  prompts:
  - Might you want to tell one of them?
  - Could you tell any of the men that you knew?
  - Have you thought of owning up to someone from the works?
  after: 84b0662b
- text: Taking a job does feel like doing it to the men twice. I knew first, and now I'm fixed up first, and them still looking. >> I feel I ought to be last off, like a ship's captain.
  prompts:
  - No wonder a new job feels like betraying them again.
  - Does saying yes to a job feel disloyal to the men?
  - Maybe the guilt is part of why you can't accept either offer.
  after: 84b0662b
- text: Kev does keep saving that seat. He'll have his coat on it, and be telling people to shift. Seven months, and he's not taken the hint. >> It warms me and it makes me wretched, in the one text.
  prompts:
  - He keeps saving you a seat.
  - You miss him, and he still wants you there.
  - What does it mean that Kev keeps texting?
  after: 44f6a230
- text: If Kev knew, I think he'd say, "You let me sign, Gar." Not shouting. He goes very quiet when he's really hurt. >> I've heard him say it every night for months, and it never gets easier.
  prompts:
  - What do you imagine Kev would say if he knew?
  - How would Kev react to the truth?
  - What would he say if you told him?
  after: a43ac9d9
- text: I'll say, "Sit down a minute, love. The surgery rang about my prostate test, and I should have told you Thursday." >> My mouth's dry just trying it, but I'll be glad when she knows.
  prompts:
  - What will you say to Lynne tonight about the test?
  - Let's write down your first sentence for tonight.
  - How will you start telling her?
  after: 25e4dbd1
- text: If I catch myself at the clock, I could turn the potatoes off and go and open the door to her. Say I'm glad she's back. >> I'll feel soft, stood on the step, but it's better than sour.
  prompts:
  - If you catch yourself looking at the clock, what could you do instead?
  - What could you do instead of the potatoes?
  - How could you handle it differently when she's late?
  after: 2b36625d
- text: Two offers is good going, I'll grant you. Lynne bought a cake. I had one slice and went and got the calculator out. >> I'd like to feel pleased, and all I feel is hunted.
  prompts:
  - Congratulations on both offers!
  - Well done, two jobs is great news.
  - That's quite an achievement, being offered both.
  after: 526730f7
- text: Friday's firm, five o'clock. I've had one extension already, and they've each got a second choice waiting by the phone. >> It makes me sweat, thinking of some other chap hoping I'll dither.
  prompts:
  - What happens if you haven't decided by Friday?
  - Could you ask them for more time?
  - Is Friday a firm deadline?
  after: 526730f7
- text: It has all landed in the one week, the jobs and our last go. I did think you might send me off with the answer, like a retirement clock. >> I've been keeping my eye on Friday so as not to look at today.
  prompts:
  - You mention it's our last go in the same breath.
  - I wonder if the deadline and our ending are linked.
  - So two things finish this week, the decision and us.
  after: 526730f7
- text: I imagine your view's the college. You've a way of going still when I mention it. But I may be reading that in. >> I notice I'd be sorry if I had you wrong.
  prompts:
  - What do you imagine my view is?
  - Which do you think I'd pick for you?
  - What are you hoping I'll say?
  after: a12394b6
- text: What goes round is, take the money. Then, but it's nights. Then, take the college. Then, but the money. About four minutes a lap. >> I'm giddy with it, and I never get anywhere new.
  prompts:
  - What goes round and round in your head?
  - What does going round in circles sound like?
  - Tell me about the loop you're stuck in.
  after: a12394b6
- text: Five weeks of you not saying has been like working next to a man with the manual in his pocket. I admire it, and I could shake you. >> It leaves me feeling on my own with it, more than you'd think.
  prompts:
  - What's it been like, me not saying for five weeks?
  - It must be frustrating that I never give an opinion.
  - How do you feel when I don't tell you?
  after: a12394b6
- text: It's worse with two because now it's my fault, whatever happens. While nobody wanted me, I only had to put up with it. >> I'd got used to being hard done by, and this frightens me more.
  prompts:
  - Why do you feel worse with two offers?
  - What is it about having a choice that churns you up?
  - How come good news has made it worse?
  after: 0a4831ed
- text: The churning's just under the belt, like a cement mixer with half a brick in it. It starts up when I open my eyes. >> It's wearing me out, having it going all day.
  prompts:
  - Where do you feel that churning?
  - What's the churned up feeling like in your body?
  - Is it in your stomach?
  after: 0a4831ed
- text: What appeals about the warehouse is I'd know what I was. A pass, a parking space, and sixty people wanting a decision. And the money, obviously. >> It'd be a relief to have an answer when people ask.
  prompts:
  - What appeals about the warehouse?
  - What's good about the night manager job?
  - What draws you to Avonmouth?
  after: 873cb39d
- text: What appeals about the college is it's real metal and real youngsters. They come in not able to do a thing, and by Easter they can. >> I feel my face going daft when I talk about it.
  prompts:
  - What appeals about the college?
  - What do you like about the teaching job?
  - What draws you to the apprentices?
  after: 873cb39d
- text: Off paper it's a different story. I came out of the warehouse wanting a lie down, and out of the college wanting to go back in. >> It bothers me that I can't find a column for that.
  prompts:
  - And off paper?
  - You said on paper. What about in your heart?
  - If there's no contest, why is it so hard?
  after: 44a39fab
- text: The pay gap's twenty-three thousand a year, and I've worked it out by the week and by the hour. I've never gone down in my life. >> It makes me feel a bit sick, like missing a stair.
  prompts:
  - That's a big pay cut. How do you feel about it?
  - Nineteen thousand is a lot less.
  - How much does the salary gap matter to you?
  after: 44a39fab
- text: I'm nervous the youngsters will see an old man in a warehouse coat, and get their phones out. I'd mind, see, if I was no good at it. >> It's a long time since I wanted to be good at something new.
  prompts:
  - What makes you nervous about the college?
  - What are the nerves about?
  - What could go wrong with teaching?
  after: b1e6db5d
- text: The heavy is like putting on wet overalls. I think of setting off for that warehouse at nine at night, with everybody's curtains drawn. >> My shoulders go down just describing it.
  prompts:
  - What's heavy about the warehouse?
  - Tell me more about that heaviness.
  - What does heavy feel like?
  after: b1e6db5d
- text: I think I'd be a fair teacher. I like seventeen-year-olds. They're all front, and then they make one thing that fits and want to show their mother. >> I feel quite fond of them already, and I've not met them.
  prompts:
  - Do you think you'd be a good teacher?
  - Could you handle a class of teenagers?
  - How do you get on with young people?
  after: b61e5f30
- text: I do perk up about that workshop, I can hear it myself. I've already noticed two of their chucks want attention. >> It's embarrassing, being so easy to read.
  prompts:
  - Your face lit up then.
  - You sound more alive talking about the workshop.
  - I can hear you'd care about those kids.
  after: b61e5f30
- text: I was hoping the sheet would say the college, I suppose. You don't re-run a test four times when you like the result. >> I feel caught out, and by my own arithmetic.
  prompts:
  - What result were you hoping for?
  - What do you make of changing the weightings?
  - Sounds like you wanted the college to win.
  after: 3b27677a
- text: What's missing from the sheet is how I'd feel on a Sunday night. I did try it as a heading, but I couldn't think of the units. >> It makes me uneasy, a thing that matters and won't be measured.
  prompts:
  - What's missing from the sheet?
  - Is there something the scoring can't measure?
  - What heading haven't you included?
  after: 3b27677a
- text: I had nothing like that at the warehouse. The man showed me a dashboard, and I said very good. All I felt in the car was my sandwich. >> It's a bit bleak, laying the two visits side by side.
  prompts:
  - Have you felt anything like that about the warehouse?
  - Did the warehouse visit give you a moment like that?
  - How did that compare with Avonmouth?
  after: 27fce2d4
- text: Being needed is meat and drink to me. Somebody stuck, and me knowing the way out of it. I never noticed till the supply was cut off. >> I feel I've been going round hungry since March.
  prompts:
  - What's it like to be needed?
  - How important is it to you to be needed?
  - Being needed really matters to you.
  after: 4a93cf96
- text: The family need me for lifts and lids, and they're very nice about it. But nobody's needed what it took me thirty-nine years to learn. >> It's a sad feeling, being full of something there's no call for.
  prompts:
  - Who needs you at the moment?
  - Doesn't your family need you?
  - Has nobody needed you since March?
  after: 4a93cf96
- text: I learned it on Fridays, when Dad put his packet on the table and got the big chop. After he finished, Mam had the chop. Nobody said a word. >> I felt the shame of it for him, every teatime.
  prompts:
  - Who taught you a man's worth what he brings home?
  - Where did that belief come from?
  - When did you first learn that worth is wages?
  after: 3414d20d
- text: Lynne wouldn't think me less than half. She'd be insulted I'd asked. She earned less than me for thirty years, and I never thought her less. >> It's uncomfortable, finding the rule's only got the one name on it.
  prompts:
  - Would Lynne think you were less than half?
  - Does your wife measure you by your wage?
  - Would your family see you as worth less?
  after: 3414d20d
- text: Less than half a man, I mean. The sort who's let carry the shopping, and isn't asked about the big things. >> It makes me feel small enough to go under the door.
  prompts:
  - Less than half of what?
  - Half a man, do you mean?
  - What would being less than half be like?
  after: 3414d20d
- text: I'd be letting them down by bringing in less than I could. I've always been the one you went to for a deposit or a new boiler. >> I'd hate to see Carys think twice before asking.
  prompts:
  - How would you be letting them down?
  - What do you think they expect of you?
  - In what way is teaching letting people down?
  after: 492a9bc4
- text: I'd not counted myself in with everybody. I suppose the warehouse would be letting me down, but I've always been able to square him. >> It's a bit sad, how easy I am to fob off.
  prompts:
  - Would you be letting yourself down at the warehouse?
  - What about what you owe yourself?
  - Where are you in that everybody?
  after: 492a9bc4
- text: There's nothing wrong with the roof. I've been up twice since March, hoping. It's good for twenty years, and we've the lump sum besides. >> I know all that, and I still lie there listening for slates.
  prompts:
  - Is there actually anything wrong with the roof?
  - How likely is it the roof will go?
  - What's the evidence that would happen?
  after: abba2e68
- text: It does feel selfish, wanting the college. Where I'm from, a fancy was a cake. You didn't run a household on one. >> I feel guilty before I've even done anything.
  prompts:
  - You say fancied a change as if it's selfish.
  - Is it wrong to want something for yourself?
  - Is it really just a fancy?
  after: abba2e68
- text: I'd be saying no to a woman called Donna, in their personnel. I expect she'd say, "No problem, Gareth," and ring the next one. >> It's daft to be so frightened of Donna.
  prompts:
  - Who would you have to say no to?
  - Who is the person at the warehouse?
  - What do you imagine they'd say if you turned it down?
  after: 47c82964
- text: Saying no to money feels like leaving food on the plate. I never refused an hour's overtime in my life, not even the week Carys was born. >> I feel as if I'd be punished for it, somehow.
  prompts:
  - What makes saying no so hard?
  - Have you ever turned down money before?
  - Why does it feel wrong to refuse?
  after: 47c82964
- text: I think Lynne meant she'd like a husband who's up when she is. She said it to the ironing board, so I let it go by. >> It touches me, now I hear it again.
  prompts:
  - What do you think Lynne meant by that?
  - Why would she want to see you in daylight?
  - It sounds like Lynne wants you more than the money.
  after: 8401753e
- text: It's only me asking me to earn more. I've been taking orders from an empty office, and very strict they are. >> I feel a bit of a fool, and a bit let off.
  prompts:
  - So who is asking you to earn more?
  - Where's the pressure coming from, then?
  - If nobody's asked, whose demand is it?
  after: 8401753e
- text: Besides money, I could provide somebody to talk to. Tea on the table, and the little one fetched from nursery. A house you don't have to tiptoe in. >> I'd have given a lot for that as a boy, and it moves me.
  prompts:
  - What else do you provide besides money?
  - What would a good mood give your family?
  - What other kinds of providing are there?
  after: ba24ae6b
- text: Without the sheet, Lynne would be looking at me instead of the figures. I'd have to say "I'd like", and I've not much practice at it. >> I feel as shy as when I asked her out.
  prompts:
  - What would it be like to talk without the sheet?
  - Why leave the sheet out of it?
  - What's scary about asking her directly?
  after: ff825d11
- text: The rest of me wants to go in and put an apron on. It slows down by the workshop windows to see if the lights are on. >> It's like having a dog that knows where it used to live, and I feel for it.
  prompts:
  - What does the rest of you want?
  - If the rest of you could speak, what would it say?
  - What's pulling you past the college?
  after: 95c44e74
- text: My head says, ten years at forty-two, pension topped up, don't be soft. I've always gone with my head, it's got the better paperwork. >> I'm getting tired of the sound of it, to be honest.
  prompts:
  - What does your head say exactly?
  - What's your head's argument for the warehouse?
  - Which do you usually follow, head or heart?
  after: 95c44e74
- text: Without a list from you, I'm afraid I'll not spot it when I start going wrong. You've been the one reading the dials. >> It makes me nervous, being handed over to myself.
  prompts:
  - What are you worried will happen without a list?
  - What's it like to think of leaving with a blank page?
  - Why does it need to come from me?
  after: 82242cc2
- text: The handover's from you to me, I suppose. I'm the next shift. I'd not thought of that when I ruled the page. >> I'd feel happier if the new man had more experience.
  prompts:
  - Who's the handover to?
  - Who takes over from me?
  - So who is coming on shift?
  after: 82242cc2
- text: That's good to hear, that you'll miss it too. I'd thought it only went the one way, like a valve. >> I'll have to look at the window a minute, because that's gone right in.
  prompts:
  - I'll miss our sessions too.
  - I'm going to miss you as well, Gareth.
  - I've valued our Tuesdays too.
  after: ae781b2b
- text: Ironing that shirt means I'm somebody with an appointment. If I didn't turn up at ten, a person would look at the door. >> I feel like a proper man for the morning, and I'll be sorry to lose it.
  prompts:
  - What does ironing the shirt mean to you?
  - What's it like to be expected somewhere?
  - Why does being expected matter so much?
  after: ae781b2b
- text: Saying it to you was like getting a seized nut to turn. A terrible moment, and then quite easy. I think it's because you don't rush in. >> I feel shaky, and rather pleased with myself.
  prompts:
  - What was it like to say it to me?
  - How does it feel to have said it this time?
  - What made it possible to say it here?
  after: e2001d69
- text: I'd have liked to say it to Kev, our toolsetter. And the women in despatch, and the old boy on the gate. I'd be there all day. >> It hurts that they've all gone off not knowing.
  prompts:
  - Who at the works would you have liked to say it to?
  - Who do you miss from there?
  - Is there someone you wish you'd told?
  after: e2001d69
- text: You didn't say such things at the works. If you were fond of a man you hid his boots. And I always thought there'd be another Monday. >> I regret leaving it all to be understood.
  prompts:
  - What stopped you saying it at the works?
  - Why did you never tell them?
  - Was it not the done thing there?
  after: e2001d69
- text: I did turn up, this time. I had the cough all ready, I'd tried it out in the bathroom. Then I found I was ironing the shirt. >> I'm glad I'm here, though it's every bit as bad as I thought.
  prompts:
  - I'm glad you came in today.
  - You didn't ring in, though. You're here.
  - This time you turned up for the ending.
  after: 2a50e951
- text: If I'd gone to the pub, somebody would have stood on a chair and said something nice about me. I couldn't have stood up under that. >> It makes me go cold even now, the thought of being clapped.
  prompts:
  - What would have happened if you'd gone to the pub?
  - What were you avoiding by reading the meters?
  - What were you afraid of that last day?
  after: 2a50e951
- text: The hard part's the looking you in the eye. I can say anything to a carpet. If I look, you'll see how much I mind. >> My throat's tightening up already, just planning it.
  prompts:
  - What makes that hard to do?
  - Why is looking me in the eye difficult?
  - What are you dreading about it?
  after: a08252e9
- text: I do think you'll forget me. Not unkindly. Somebody'll mention Newport, and you'll think, wasn't there a chap with a notebook? >> It hurts more than it's any right to.
  prompts:
  - Do you think I'll forget you?
  - You imagine you'll leave no trace with me.
  - Do you believe you haven't mattered here?
  after: ea6d2de2
- text: I'll not forget you, don't be daft. I've never forgotten anybody. I just assumed it was a fault peculiar to me. >> It's a comfort to think other people might have it.
  prompts:
  - Will you forget me once you're out the door?
  - Are the people you've lost gone for you?
  - Does it work that way for you, with others?
  after: ea6d2de2
- text: The problem with finishing is I've only just got the hang of it. Five weeks learning to say what's the matter, and now there's nowhere to say it. >> I feel like I'm being put off the bus a stop early.
  prompts:
  - What's the problem with finishing?
  - Tell me what makes it a bit of a problem.
  - What's hard about this being the last?
  after: 9be5862a
- text: I said no problem because it's out before I've checked. I said it when they shut us, and I believe I said it to the undertaker. >> It leaves me feeling very alone, after, when people believe me.
  prompts:
  - What made you say no problem?
  - Why didn't you tell me last week?
  - Is no problem what you usually say?
  after: 9be5862a
- text: It is a bit like the redundancy again. A date in a letter, and everybody very pleasant. At least you've come in person. >> It's stirred up the same sick feeling, on a smaller scale.
  prompts:
  - Does this feel like the redundancy again?
  - Is it like the factory closing?
  - So I'm a bit like head office, setting the date.
  after: 137c99ea
- text: If I'd picked the date, I'd have said Christmas. Then at Christmas I'd have said Easter. But I'd have liked to be asked. >> It's the having no say that makes me sore.
  prompts:
  - When would you have picked to finish?
  - If it was up to you, when would we end?
  - How would you like this ending to be different?
  after: 137c99ea
- text: I'd know I was closing up when I started answering "how are you" with what I'd got done. That, and longer spells in the garage. >> It worries me, because it feels quite comfortable at first.
  prompts:
  - How would you notice you were closing up?
  - What are the first signs of fine thanks?
  - How could you tell it was happening?
  after: ae6c4ed2
- text: Lynne would take the real answer, if I offered it. I could tell her she's allowed to ask twice, when I say fine. >> I'd be giving away my best hiding place, and that's a bit frightening.
  prompts:
  - Who could you give the real answer to?
  - Who wouldn't accept fine thanks?
  - Who could help you stay open?
  after: ae6c4ed2
- text: If I'm working Tuesdays, I'll move it to Sunday morning, before Mam's. The sea wall's open all week. It's keeping the hour that counts. >> I feel better for having a fallback written in.
  prompts:
  - What if you're working on Tuesdays?
  - How will that fit with the new job?
  - Could you keep that up once you start work?
  after: b8ab5431
- text: Letting Lynne would mean telling her while I'm still upset, and not a week after with the solution attached. She's been stood ready for months. >> I'm shy of her seeing me in bits on the bench.
  prompts:
  - What would letting her look like?
  - What do you mean, if you let her?
  - What stops you letting Lynne support you?
  after: 65f2259b
- text: The Men's Shed is open Wednesday mornings. I could take Mam's broken stool along, so I'd have a reason to be there. >> I'd feel less of a charity case with something under my arm.
  prompts:
  - When could you go to the Men's Shed?
  - Would you try going in next week?
  - What would help you get through the door?
  after: 65f2259b
- text: If I noticed those signs, I'd tell Lynne the same day and get my boots on. If it went a fortnight, I'd ring the surgery. >> It settles me to have a procedure for it.
  prompts:
  - What would you do if you noticed those signs?
  - What's the plan if you stop shaving?
  - Who would you tell if that happened?
  after: 56060ea6
- text: The chair's where my father went when he lost his job. Sitting down in daylight has meant only one thing to me since. >> It gives me the creeps, how comfortable ours is.
  prompts:
  - What's the significance of the chair?
  - Why is sitting before dinner a warning?
  - What does being in the chair mean?
  after: 56060ea6
- text: Seeing my office open was like seeing somebody in hospital with their gown undone. My coat hook's still there. People were walking past with dogs. >> I wanted to stand in front of it till they'd gone.
  prompts:
  - What was it like seeing your office open like that?
  - What could you see in there?
  - That sounds exposing, your office open to the road.
  after: ed9ea98d
- text: I do feel a bit like that building. Walls still up, and the weather getting in. Anybody passing can see there's nothing going on. >> It's a raw feeling, and I'd not put it together till now.
  prompts:
  - Do you feel a bit like that building?
  - I wonder if you feel you've had the roof taken off too.
  - Is that how you feel, exposed?
  after: ed9ea98d
- text: At eleven, I used to look for the top of Dad's head from the corner of the street, hoping it'd be gone. I stopped bringing friends home. >> I felt sorry for him and ashamed of him, and I'd nowhere to put either.
  prompts:
  - What was it like for you as a boy, seeing him there?
  - How did that affect you at eleven?
  - What did you feel coming home to him in the chair?
  after: 4ceca1e6
- text: I am afraid of turning into Dad. I've got his forearms and his cough. It seems only a matter of sitting still long enough. >> It frightens me more than being poor ever did.
  prompts:
  - Are you afraid of turning into your father?
  - Do you worry you'll end up like him?
  - It sounds like you fear the same will happen to you.
  after: 4ceca1e6
- text: I was hoping Lynne would open a cupboard and say, "Oh, that's clever, Gar." That's all. I'd have lived on it for a week. >> It's pitiful, how much I wanted it.
  prompts:
  - What were you hoping Lynne would say?
  - What did you want from her when she came in?
  - Were you hoping she'd be pleased?
  after: 04810d53
- text: For Lynne it must have been like being told she'd done it wrong for twenty-six years. And after a day's work, only wanting a cup of tea. >> I feel ashamed, seeing it from the doorway like that.
  prompts:
  - How do you think it felt for Lynne?
  - Can you see it from her side?
  - Why do you think she was upset?
  after: 04810d53
- text: I didn't ask Lynne first. It was to be a surprise. I'd never have moved a machine without consulting the operator, so I've no excuse. >> I think I knew she'd say no, and I couldn't face an empty day.
  prompts:
  - Did you ask her first?
  - Had you told Lynne you were going to do it?
  - Could you check with her next time?
  after: 04810d53
- text: Noble is Lynne saying she never wanted a new car anyway, and going off the hairdresser. She'd do it so I'd never catch her. >> I can't bear being the cause of somebody being brave.
  prompts:
  - What do you mean by noble?
  - What would Lynne being noble look like?
  - Why would that be so bad?
  after: 5ea9abc5
- text: Lynne's never hidden an opinion in thirty-two years, now you say. She told me about my moustache on our honeymoon. I could trust her that far. >> I feel I've been doing her an injustice.
  prompts:
  - Could you trust her to tell you the truth?
  - Has Lynne ever hidden what she thinks?
  - Aren't you deciding for her by not asking?
  after: 5ea9abc5
- text: Head office told me on a video call, last October, and the paper to sign came through before I'd stood up. Then I'd to go and do the two o'clock walk round. >> I felt as if it was written on my forehead.
  prompts:
  - How did you find out?
  - Who told you it was closing?
  - How did you come to know before them?
  after: 84b0662b
- text: Those eleven weeks were the longest of my life. I signed off holidays for the summer. I took to eating my dinner in the car. >> I've never been so lonely, with so many people saying hello.
  prompts:
  - What were those eleven weeks like?
  - How did you get through that time?
  - That's a long time to carry it alone.
  after: 84b0662b
- text: Telling you is like putting down a gearbox I've carried up three flights. My arms don't know what to do. >> I'm relieved, and I'm waiting to see what you make of me.
  prompts:
  - Thank you for telling me. How is it to say it?
  - What's it like to have told me?
  - How do you feel now that's out?
  after: 84b0662b
- text: The raffle was the worst. I had a paper hat on, and I handed a hamper to a lad who'd just had twins. They gave me three cheers. >> I went and was sick in the yard, after.
  prompts:
  - What was it like doing the raffle?
  - How did you feel at the Christmas do?
  - Tell me about that Christmas.
  after: ab4b9b20
- text: I could have refused to sign, and been walked off site that day with nothing. They'd have sent a stranger to shut it. So I signed. >> It's a good reason, and it's never once helped me sleep.
  prompts:
  - Did you have any choice about signing?
  - What would have happened if you'd told them?
  - Could you have refused?
  after: ab4b9b20
- text: I can't forgive myself yet, impossible or not. I've tried it every way, and there's always Kev in the doorway with his phone out, so pleased. >> I'd like to be let off, and I'd not respect anyone who did it.
  prompts:
  - Can you forgive yourself for that?
  - Would Kev have done the same in your place?
  - You were in an impossible position.
  after: a43ac9d9
- text: The stew is that I've got to turn one of them down by Friday, and I can't tell which. I was all set up for being rejected. >> I feel I've been caught with no drawing for it.
  prompts:
  - What's the stew about?
  - What's got you so worked up about it?
  - Why a stew, when it's good news?
  after: 8fb0e42e
- text: If I walk out not knowing, I'll be no worse off, only there'll be no Tuesday left to pin my hopes on. >> It makes me panicky, like the last bus going.
  prompts:
  - What if you leave today without knowing?
  - How would it be if we didn't get to an answer?
  - Suppose you still aren't sure at the end?
  after: dd57a393
- text: I'd know it was the right job when I stopped asking people. It used to be a sort of click, and then I'd want my dinner. >> I miss that click more than I can say.
  prompts:
  - How would you know it was the right job?
  - What would knowing feel like?
  - What would tell you you'd decided?
  after: dd57a393
- text: Further down the list there's how I manage after today. I've written that one smaller. >> I'm a bit afraid of it, to tell the truth.
  prompts:
  - What else is on the list?
  - What's second on your list?
  - Is there anything further down?
  after: dd57a393
- text: I'd get up for the college because there'd be somebody stuck, waiting for me. And that first smell of the workshop, with the lights flickering on. >> I feel eager, and I'd forgotten what that was like.
  prompts:
  - What is it about the college you'd get up for?
  - What would get you out of bed for it?
  - What makes that one different?
  after: 0515ca25
- text: What's stopping me taking the college is twenty-three thousand pounds, and what sort of man leaves it on the table. >> I feel I need a better reason than being happy.
  prompts:
  - So what's stopping you?
  - What's in the way of taking it?
  - Then why not choose the college?
  after: 0515ca25
- text: We'll start with the job, seeing it's got a deadline. But leave ten minutes for the other, and don't let me talk you out of it. >> I know myself, and I'm nervous of that second item.
  prompts:
  - Which would you like to start with?
  - Shall we take the job first?
  - Which item matters more today?
  after: 8367f8f5
- text: What worries me about after today is having nobody to notice if I'm slipping. I'm very plausible, see. I can fool the family for weeks. >> It makes me feel a bit unsafe, being left in my own charge.
  prompts:
  - What worries you about carrying on after today?
  - Tell me about the second item.
  - What does carrying on mean for you?
  after: 8367f8f5
- text: What brought it down was hearing the other side read out. I'd only ever taken evidence from the one witness, and him at five in the morning. >> I feel I've had a fairer hearing.
  prompts:
  - What brought it down to fifty-five?
  - What made the difference?
  - Which bit of evidence shifted it?
  after: d1798a22
- text: What keeps it at fifty-five is it's not been tried under load. I'd need to go and do something, and see nobody fall over. >> I'm wary of trusting a figure I got sitting down.
  prompts:
  - What keeps it at fifty-five?
  - What's left that still feels true?
  - What would bring it lower?
  after: d1798a22
- text: That plan feels manageable, which is new. Three steps and a day in hand. I'd give it eight out of ten for getting done. >> I feel more like myself, with a schedule.
  prompts:
  - How does that plan feel?
  - How confident are you about doing that?
  - Does that feel manageable?
  after: a69da55f
- text: I'll ring the one I'm taking first, so I can't wriggle. Then the other, thank them kindly, and not explain myself for ten minutes. >> My stomach turns over at the thought, but it's only two calls.
  prompts:
  - What will you say when you ring them?
  - Who will you ring first on Thursday?
  - How will the phone calls go?
  after: a69da55f
- text: My chest's full of things finishing, I think. The works, and this. It's like a tank right up to the mark, and I daren't be jogged. >> It's sadness, and it's not as bad as I'd feared.
  prompts:
  - What is your chest full of?
  - If it isn't heartburn, what is it?
  - Can you name that full feeling?
  after: 34f07f77
- text: The signature I was after was yours, and before that anybody's. Somebody senior, to say I was allowed to please myself. >> It's a bit lonely, finding I'm the senior one.
  prompts:
  - Whose signature have you been after?
  - Who did you want to sign it off?
  - What would a signature have given you?
  after: b8dbb024
- text: A fixed point's what you measure everything else from. With Tuesday at ten, I knew when it was Monday. Before, it was all one long afternoon. >> I'm afraid of the week going shapeless on me again.
  prompts:
  - What has having a fixed point given you?
  - What's it meant, having this each week?
  - What will you lose without the fixed point?
  after: cd976093
- text: The new job will be a fixed point, whichever it is. And there's the little one on Saturdays. Neither's going to ask how I've been, mind. >> That's the part I'm sorry about.
  prompts:
  - What could be your fixed point now?
  - What might take its place?
  - Is there anything else steady in your week?
  after: cd976093
- text: Before it's light, everything's ruin. I've sold the house twice at ten past five. By the time the kettle's on it's only a gas bill. >> It's a horrid hour, and I feel better for having a rule against it.
  prompts:
  - Why no decisions before it's light?
  - What happens to your thinking early in the morning?
  - What's it like at five in the morning?
  after: a3d92683
- text: If I can't walk or Lynne's at work, I'll write it in the book and leave it open on the table. She reads everything. >> I feel safer with a spare.
  prompts:
  - What if Lynne's at work when you get back?
  - What if you can't get out for a walk?
  - Do you have a backup plan?
  after: a3d92683
- text: I am disappointed you won't say, a bit. I'd thought there might be a special rate for the last day. >> Underneath I think I'm relieved, and that annoys me.
  prompts:
  - Are you disappointed I won't tell you?
  - How is it to hear me say no?
  - I imagine that's frustrating.
  after: 6eae81d6
- text: Short of choosing, you could let me talk about the two of them and tell me what my face does. I can't see it from here. >> I'm a bit nervous what you'll report.
  prompts:
  - Shall we work it out together instead?
  - Can I help you hear what you think?
  - What would help, short of me choosing?
  after: 6eae81d6
- text: The longer version had that I came in here a write-off, and you never treated me as one. There was a bit about bearings, that I've cut. >> I meant every word, and it's made me go wobbly.
  prompts:
  - What was in the longer version?
  - I'd like to hear the long version.
  - What did you say in the car?
  after: 32aecc43
- text: That's handsome of you. I'd not have thought I was much of a treat, of a Tuesday morning. You look after yourself, now. >> I'm sorry to go, and I'm glad it's been said both ways.
  prompts:
  - You're very welcome. It's been a privilege.
  - Thank you too, Gareth.
  - I've been glad to work with you.
  after: 32aecc43
- text: A straight answer would have given me a night off. Only the one, mind. By morning I'd have found the snag in it. >> I did feel left to flounder, some weeks, and I'm glad to have told you.
  prompts:
  - What would a straight answer have given you?
  - What was it like never getting an answer?
  - I'm sorry that was frustrating for you.
  after: 7c0f3729
- text: Letting it be a bad thing meant I could stop arguing that it was. I'd been so busy being cheered up, I'd had no time to be sorry. >> It was a great relief, and I still feel it.
  prompts:
  - Why did it help to let it be a bad thing?
  - What difference did not being hurried make?
  - What was useful about that?
  after: 7c0f3729
- text: I'd hate managing off that screen. If a man was walking slow at our place, I'd go and ask how his wife was. It was generally that. >> I'd feel like a prison warder, and I'd be ashamed to get good at it.
  prompts:
  - How would you feel watching that screen?
  - Could you manage people that way?
  - That doesn't sound like your kind of managing.
  after: 69e1381b
- text: I can picture myself in that warehouse, all right. Three in the morning, in a glass box, eating a yoghurt. I'd do it properly, too. >> It makes me feel tired right through to my boots.
  prompts:
  - Can you picture yourself there?
  - What would a night there be like for you?
  - Could you do that for ten years?
  after: 69e1381b
- text: We'd give up the new car, the abroad holiday, and me saying "put your purse away" to Carys. It's only the last one I'd feel. >> I've loved being able to say that, and I'd be sorry.
  prompts:
  - What would you have to give up?
  - What does just managing mean day to day?
  - Would no new car bother you?
  after: d76bf1b7
- text: Lynne knows we could manage. She did it on the back of an envelope in two minutes, and got within forty pounds of my nine pages. >> I was a bit put out, to be honest.
  prompts:
  - Does Lynne know you could manage?
  - Have you gone through the budget together?
  - What does your wife say about the figures?
  after: d76bf1b7
- text: Wanting's never been grounds, with me. The last thing I got just for wanting it was my little lathe, and I told Lynne it'd pay for itself. >> I feel like a boy at a shop window, and I don't like being seen there.
  prompts:
  - Why does wanting need signing off?
  - Isn't wanting it enough?
  - When did you last do something just because you wanted to?
  after: fb50184d
- text: What's still in there is the feel. How tight is tight, and the sound a cutter makes just before it goes. You can't get it off a video. >> I felt rich for a minute, finding it all where I'd left it.
  prompts:
  - What's still in there?
  - What did your hands know?
  - Tell me about the skill you found you still had.
  after: 43fae244
- text: I had thought the skill went with the works. As if it was company property, and I'd handed it in with the keys. >> It's a great comfort that they couldn't crate that up.
  prompts:
  - Had you thought it was gone?
  - Were you afraid you'd lost it?
  - So the factory closing didn't take that.
  after: 43fae244
- text: In front of the bin bags I thought, there'll be a right one, and you'll not know it. I was reading the microns on the packets. >> I felt the sweat go down my back, in Household.
  prompts:
  - What was going through your mind at the bin bags?
  - What did you think, standing there in Asda?
  - What made it so hard to pick?
  after: fd1829c6
- text: I've not asked if Lynne minds full-time. She comes home singing, I'll say that. I've been feeling sorry for her on my own initiative. >> It unsettles me to think she might not want rescuing.
  prompts:
  - Does Lynne mind working full-time?
  - Would she see that as a cost?
  - Have you asked if she wants to go part-time again?
  after: 3036384d
- text: Knowing Lynne, it's seventy-thirty she says thank God. And if she did get the calculator, it'd be to show me it works. >> It's the thirty I lie awake with, all the same.
  prompts:
  - Which is more likely?
  - Knowing Lynne, which would she do?
  - What odds would you give each?
  after: c46c60f9
- text: Relabelling means I'm upset and haven't been told. The week they took the sign down at the works, I did the whole freezer. >> It's a bit sad, finding out how I feel from a Dymo.
  prompts:
  - What does relabelling tell you?
  - Why is labelling things a warning sign?
  - What's going on when you start relabelling?
  after: 2fb6f2de
- text: I did write that list myself, didn't I? And it's better than you'd have done, with respect. You'd never have known about the labels. >> I feel a bit proud, and a bit done out of something.
  prompts:
  - You just wrote your own list.
  - Those came from you, not me.
  - Sounds like you know what to watch for.
  after: 2fb6f2de
- text: Number four could be, a flat day's not a relapse. I'm inclined to shut the whole line for one bad part. >> It eases me to have that down in ink.
  prompts:
  - Anything to add to those three?
  - What would number four be?
  - Is there one about being kind to yourself?
  after: 2fb6f2de
- text: That third week was the first time I'd got to the end of it. Everybody else stops me about halfway, to say something'll turn up. >> I felt it had really happened, after, and that was a relief.
  prompts:
  - What was it about not being hurried?
  - Why did that session matter so much?
  - What did it give you, telling that story?
  after: c6169075
- text: You remember that week too? I thought it'd be one of hundreds to you. You moved the clock round so I couldn't see it. >> It means a lot, that it's in somebody's head besides mine.
  prompts:
  - I remember that session too.
  - That stayed with me as well.
  - I remember how quiet you went.
  after: c6169075
- text: If I leave the lump be, it gets warm and goes up behind my nose. I've a fair idea what comes after that. >> It's frightening, but I don't feel I want to stop it.
  prompts:
  - Can you stay with the lump?
  - What happens if you don't swallow it down?
  - Just let it be there a moment.
  after: ac622f9d
- text: I learned that goodbyes were something a man got out of, like dancing. When my auntie went to Canada, Dad spent the whole morning under the bonnet. >> I remember feeling sorry for her, looking round for him.
  prompts:
  - What did you learn from that about goodbyes?
  - What was it like when he walked off to the car?
  - How did that feel as a child?
  after: bb328896
- text: It tells me the thing runs without you pushing it. I'd thought I was being towed, and it seems my engine was on. >> It gives me a bit more heart for next week.
  prompts:
  - What does that tell you about yourself?
  - So who's been doing the work?
  - What does it mean that it was all you?
  after: '38978373'
- text: I got started by saying it out loud in here, and then feeling a fool if I didn't. The first walk I only went to the postbox. >> I'm quietly proud of that postbox.
  prompts:
  - How did you get yourself to do those things?
  - What helped you start walking and applying?
  - How did you manage it?
  after: '38978373'
- text: The part that's not ready is the part that wants somebody to tell on a Tuesday. The walking and the getting up, I can do. >> I feel a bit young, admitting that.
  prompts:
  - What part isn't ready?
  - In what way are you not ready?
  - What would help you feel readier?
  after: a0b1cd0b
- text: The first time, I thought coming here meant I was broken. Now I'd call it maintenance. You don't think less of a press for wanting grease. >> I feel easier, knowing I'd not leave it so long.
  prompts:
  - What would make it less shameful a second time?
  - Why were you ashamed the first time?
  - What's changed about asking for help?
  after: bed66e8b
- text: I'd give it a fortnight of bad days, then ring the doctor. And if Lynne said go, I'd go, fortnight or not. >> It's a comfort to have a limit set.
  prompts:
  - How long would you wait before going?
  - At what point would you ring the doctor?
  - When would you know it was time?
  after: bed66e8b
- text: I've been grieving for the whole thing. The noise, the men, and the fellow I was when I walked in there. I liked him. >> I miss him like somebody I used to have my dinner with.
  prompts:
  - What have you been grieving for?
  - What was it that died?
  - Who or what is the bereavement for?
  after: 9458f019
- text: Once it was grief, I stopped thinking I was behind schedule. Nobody asks a widow why she's not over it by June. >> I've felt less of a failure since, and more plain sad.
  prompts:
  - What changed once you saw it as grief?
  - How did it help to call it a bereavement?
  - What difference does that make?
  after: 9458f019
- text: I dreaded that if I stayed sat one more minute, I'd not want to get up. It was nice there, see. The sun was on my knees. >> It frightened me to find out what Dad saw in it.
  prompts:
  - What were you dreading?
  - What did you think would happen if you stayed sitting?
  - What's the danger in that chair?
  after: 96d402c8
- text: I know one sit down doesn't make me Dad. But he must have had a first afternoon, and thought it was only the one. >> So I never feel safe in a chair before dark.
  prompts:
  - Is resting the same as giving up?
  - Can you ever just sit down?
  - Does sitting once make you your father?
  after: 96d402c8
- text: I don't think Dad was scrap, now. I think he was hurt, and left out in the yard. There was a lot of good metal in that man. >> It breaks my heart that I'm only saying so at fifty-seven.
  prompts:
  - Do you still think your father was scrap?
  - Is that how you see him now?
  - Was he really no use to anyone?
  after: 2dc6cd89
- text: I'd flatten anybody who called the men scrap. They're skilled people that have been badly used. It's only me and Dad I've ever put in that bin. >> It shames me that I kept it for family.
  prompts:
  - Would you call the other men scrap?
  - Are your redundant workmates scrap too?
  - Would you say that about anyone else who lost a job?
  after: 2dc6cd89
- text: It's a hard word, scrap, and I can see you don't care for it. I've said it so often it's worn smooth. >> It does something to me, you minding on my behalf.
  prompts:
  - I don't see you as scrap.
  - That's such a harsh word for yourself.
  - It hurts to hear you call yourself that.
  after: 2dc6cd89
- text: Instead of picking, I could ask Lynne how her day was, and put my hands in my pockets till she's finished. The forks come out clean either way. >> I'd feel better about myself by bedtime, I know that.
  prompts:
  - What could you do instead of picking?
  - How could you catch yourself?
  - What would you rather say to her?
  after: f38fa264
- text: The prospectus was a hint, I suppose. It was open at the workshop page, with my reading glasses on top. I moved it to the bedside table. >> I was touched, and I didn't dare believe it.
  prompts:
  - What do you make of the prospectus on your pillow?
  - Do you think she's giving you a hint?
  - Sounds like Lynne has a preference.
  after: cdbe7e01
- text: I wish Lynne would just tell me. She's as bad as you. I'm surrounded by people respecting my wishes. >> It leaves me feeling very much on my own.
  prompts:
  - What's it like being told it's your decision?
  - Do you wish she'd just tell you?
  - Does her backing help?
  after: cdbe7e01
- text: I've not seen Kev since we shut. I heard about the caravan from Lynne, who had it from his wife in Boots. I was drying a plate. >> I went on drying it for about five minutes, feeling sick.
  prompts:
  - Have you seen him since?
  - How do you know about the caravan?
  - Who told you he'd sold it?
  after: 051a1a4b
- text: What stops me is they'd all cheer when I walked in. I've got as far as the car park, and heard Kev laughing through the wall. >> I can't be made a fuss of, not by them, and it's killing me stopping away.
  prompts:
  - What stops you going?
  - Why haven't you been?
  - What would it be like to walk in?
  after: 44f6a230
- text: I miss not having to explain anything. Kev and I could do a whole conversation with eyebrows, across a press shop. >> I've not had a proper laugh since March, and I feel it.
  prompts:
  - What do you miss about Kev?
  - What was he to you?
  - What was it like being with him?
  after: 44f6a230
- text: The next one's a fortnight Thursday. I could go, but I'd have to see Kev on his own first. I'll not sit there under false pretences. >> I want that seat so badly it frightens me.
  prompts:
  - Could you go to the next one?
  - Might you take that seat?
  - When do they next meet?
  after: 44f6a230
- text: I'd put, "Fancy the sea wall Saturday, butt? Something I want to tell you." The second bit's so I can't talk about rugby for five miles. >> My thumb's gone numb at the thought of pressing send.
  prompts:
  - What would the text say?
  - How would you word it?
  - Could you write it now?
  after: fc9d7a0f
- text: I'll send it from the car, before I start the engine. If I take it home, I'll be redrafting till Christmas. >> I'm frightened, but it's a cleaner fright than I've been having.
  prompts:
  - When will you send it?
  - Could you text him today?
  - When might you do that?
  after: fc9d7a0f
- text: I've been thinking about jobs. Both those interviews came good, and they want an answer by Friday. I've had it going round since last Wednesday. >> My head feels like a bearing that's been run dry.
  prompts:
  - What have you been thinking about?
  - What's given you the headache?
  - What's been on your mind?
  after: 18ba430c
- text: Really, I'm all over the shop. I put the milk in the cupboard this morning, and I've come out in odd socks. >> I'm more worked up about today than I'd like.
  prompts:
  - Not so bad?
  - Is not so bad the whole story?
  - And how are you really?
  after: 18ba430c
- text: If I had to say this second, I'd say the college, and then ask for it back. That's how it's been all week. >> It scares me how quick it comes when I'm rushed.
  prompts:
  - I can't answer that, but which way are you leaning?
  - What's your own hunch?
  - If you had to say right now, which?
  after: 8b3106a0
- text: On four hours I'm gritty and short-tempered. I snapped at the toaster. It's no state to be making a ten-year decision in. >> I feel about ninety by the middle of the afternoon.
  prompts:
  - How are you coping on four hours?
  - Are you tired in the day?
  - What's the lack of sleep doing to you?
  after: cb278636
- text: Dad would have given his right arm for forty-two thousand and a badge. It feels like turning down a dinner in front of a man who starved. >> It makes me feel spoilt, and a bit ashamed.
  prompts:
  - How would you be letting your father down?
  - What does your dad have to do with it?
  - Why your father, when he's gone?
  after: 4fc248e9
- text: It's daft because Dad's been dead twenty-seven years, and he never had a view when he was alive. But I feel him looking at the payslip. >> I'm still trying to make it up to him, I think, and it's tiring.
  prompts:
  - It doesn't sound daft.
  - Why do you call it daft?
  - He still has a say, then.
  after: 4fc248e9
- text: Before it's light there's nobody to put the other side. It's only me and the ceiling, and the ceiling agrees with everything. >> It's a frightening hour, and I believe whatever it tells me.
  prompts:
  - Why is it higher before it's light?
  - What makes it ninety at night?
  - What's different in the early morning?
  after: d5969150
- text: The other twenty per cent has noticed I've been wrong before when I was low. I was certain I'd get neither interview. >> It's a small voice, but I'm glad it's there.
  prompts:
  - What about the other twenty per cent?
  - What's the part that doesn't believe it?
  - Why not a hundred?
  after: d5969150
- text: It's five per cent on paper and about seventy in my stomach. I'd have bought any machine that was ninety-five per cent reliable, and been glad. >> It annoys me that I can't get the two to agree.
  prompts:
  - How likely does it feel, though?
  - Five per cent, yet it feels certain.
  - So there's a ninety-five per cent chance you'd be fine.
  after: 89a2a154
- text: I'll begin by turning the telly off at the wall. That'll tell Lynne it's serious. Then, "Have you got a minute, love?" >> I've butterflies already, and it's not even dinnertime.
  prompts:
  - How will you begin?
  - What will your opening line be?
  - How will you get started?
  after: f3cc31f9
- text: The extra two is somebody sat opposite who doesn't look worried. On my own I've only my own face to go by. >> I feel steadier in here, and I'm sorry I can't take the room.
  prompts:
  - Why is it higher in here?
  - What do you have here that you don't on your own?
  - What's the extra two?
  after: 723e4cd4
- text: It's as high as five because I do generally do what I've said. Thirty-nine years, and never late. That doesn't wash off. >> It bucks me up a bit to remember that.
  prompts:
  - Why five and not lower?
  - What makes it as high as five?
  - What gives you that much confidence?
  after: 723e4cd4
- text: The clock's going faster than other weeks, I'd swear to it. I keep working out what percentage we've used. >> It makes me feel panicky, and sad underneath.
  prompts:
  - What does the clock mean today?
  - What's it like, watching the time go?
  - Are you counting down?
  after: '00676660'
- text: If I let go of the pen I'd be just sat here, having the last one. While I'm holding it, it's a meeting. >> I feel a bit dizzy at the thought.
  prompts:
  - What would happen if you let go of the pen?
  - Could you put the pen down?
  - What's the handrail keeping you from?
  after: '00676660'
- text: I went quieter about when I stopped trying to get an answer out of you. It takes a lot of energy, that. >> It feels like when the extractor goes off, and I'm grateful.
  prompts:
  - What helped you settle?
  - What's made it quieter?
  - When did your foot stop?
  after: 2c5c126d
- text: In the quiet I notice I'm tired, and that I like it here. There's a bird in your gutter, too, and I'm not going to do anything about it. >> I feel peaceful, and it's a novelty.
  prompts:
  - What do you notice in the quiet?
  - What's there now it's calmer?
  - Shall we just sit for a moment?
  after: 2c5c126d
- text: I'm missing the lot of them, at the works. And Dad's in there somewhere. And you, a bit, in advance. >> It's all the one ache, and it's heavier than I thought.
  prompts:
  - Who is it you're missing?
  - Who does the ache belong to?
  - Missing who?
  after: 1d315eab
- text: The ache doesn't seem to want anything doing. It only wants me to stop by it a while, like you would with a dog at the vet's. >> I feel quite tender towards it, which is new.
  prompts:
  - What does the ache need?
  - What would it like from you?
  - Can you be gentle with it?
  after: 1d315eab
- text: With the list done I feel a bit naked. There's nothing between me and the goodbye now but a blank half page. >> I'm tempted to invent an item, and I'm trying not to.
  prompts:
  - How does it feel to have got through the list?
  - What's it like with nothing left on the page?
  - So what shall we do with the time left?
  after: 089997bd
- text: It's queer, there being no next week. I keep going to say "I'll tell you how it goes", and then remembering. >> It gives me a little drop each time, like a lift.
  prompts:
  - How is it knowing we won't meet again?
  - How do you feel about there being no next week?
  - It is the last, yes. What's that like?
  after: 29bb841a
- text: I'd shout to Lynne first, then the surgery. It'll not be much of a shout, mind. It'll be, "I'm not too clever, love." >> I'd better warn her that's the alarm, and I feel shy about it.
  prompts:
  - Who would you shout to?
  - Who will you tell if you're sinking?
  - What would shouting look like?
  after: e3a448d3
- text: The hardest is making my own mind up. The rest is only legwork. I've never had an action with nobody copied in. >> It's daunting, but I'd be sorry now to have it taken off me.
  prompts:
  - Which of those will be hardest?
  - What's the most daunting item?
  - Which one might slip?
  after: e3a448d3
- text: I'm no good with a compliment. At the works, if you'd done well, nobody came and shouted. I keep waiting for the "however". >> It's warmed me right through, all the same.
  prompts:
  - Is it hard to take a compliment?
  - You brushed that off at first.
  - What's it like to hear something good about yourself?
  after: e50bb0ec
- text: I believe you mean it. You've not buttered me up once in six weeks, so it's not been devalued. >> I feel about a foot taller, and I don't know where to look.
  prompts:
  - I mean it, Gareth.
  - Can you let that in?
  - Do you believe me?
  after: e50bb0ec
- text: I've done just what Dad did, only with a flask and a heater. Forty-six years I've been not being him, and we'd have been parked side by side. >> I thought it'd horrify me, and it only makes me want to put my arm round him.
  prompts:
  - And you've been sitting outside the works too.
  - You've done the same as he did.
  - You and he both went back to the gates.
  after: fa0227ea
- text: On the bus I went hot all over and started talking loud about football. I never told Dad I'd seen. That night he said he'd been for a walk. >> I feel I left him there, and I was only a kid.
  prompts:
  - What did you feel, seeing him from the bus?
  - What was that like for an eleven-year-old?
  - Did you ever tell him you'd seen?
  after: fa0227ea
- text: I saw the clock and thought, that's nearly the last of this, ever. Something came up in my throat, and next thing I was on miles per gallon. >> It was sadness, I think, and I bolted.
  prompts:
  - What was it about the clock that sent you off?
  - What were you feeling just before the sum?
  - What were you getting away from?
  after: 6a2d2443
- text: I'm back now. Without the sum there's just you, and me not wanting to go. Diesel's a lot simpler. >> I'm glad you fetched me, or I'd have missed it.
  prompts:
  - Can you come back and be here with me?
  - Shall we leave the diesel for now?
  - What's here if you don't do the sum?
  after: 6a2d2443
- text: That's a help, there being no right way. I'd assumed there was a form of words and I'd missed the briefing. >> I feel clumsy, but I'd sooner be clumsy than out in the car.
  prompts:
  - There's no right way to do it.
  - We can work out this bit together.
  - You don't have to know how.
  after: 0d26fd39
- text: The surgery rang Thursday, while I was in the garage. The girl said one reading's a bit raised and not to worry, so I've done nothing else. >> I wrote it on a bit of sandpaper, and I've felt cold since.
  prompts:
  - When did they ring?
  - How long have you known about the test?
  - What exactly did the surgery say?
  after: 25e4dbd1
- text: I did leave it till the door. I thought if I said it early it'd take the whole hour, and if I never said it, I'd burst. >> I'm frightened, and I didn't want to be frightened by myself.
  prompts:
  - You've told me just as we're ending.
  - I wonder why this comes now, at the door.
  - It's hard to leave with that hanging over you.
  after: 25e4dbd1
- text: Me in particular. Well. I'll take that as read, then, and not go checking it. That's a first for me. >> It's gone in very deep, and I can't say much.
  prompts:
  - I don't say it to everybody.
  - I mean it about you in particular.
  - It's you I'll remember, Gareth.
  after: f777f922
- text: Being kept is like the good drawings, in the flat drawer. Nobody needs them every day. But somebody knows they're there, and wouldn't throw them out. >> It's all I've wanted since March, and it's made me feel safe.
  prompts:
  - What does being kept mean to you?
  - Where would you like to be kept?
  - Tell me about being kept somewhere.
  after: c4c54cc5
- text: I suppose the men might keep me in mind. One of my old apprentices sends a card from Derby every year. I'd put it down to his wife. >> It warms me to think I might be in a few drawers.
  prompts:
  - Who else keeps you in mind?
  - Might others be keeping you too?
  - Do you think the men remember you?
  after: c4c54cc5
- text: I am put out, then. You'll shut that door and have a biscuit, and I've to go and be a different man by Friday. >> It feels rude to say it, and I feel better.
  prompts:
  - You can be put out with me.
  - It's all right to be angry that we're ending.
  - Tell me more about being put out.
  after: 3e4aa310
- text: Your being calm says to me it's no loss. I don't want you weeping. I'd just like to see you drop a pen or something. >> It hurts to be the only one who's bothered.
  prompts:
  - What does my calm say to you?
  - Do you think it means I don't care?
  - How would you like me to be?
  after: 3e4aa310
- text: I believe the new rule about half. It's like new boots, it's the right size but it rubs. I'd have to wear it round the house first. >> I feel hopeful about it, in a cautious way.
  prompts:
  - How much do you believe that new rule?
  - Does that rule feel true yet?
  - Could you live by that?
  after: 712be996
- text: A fair day's work is what I'd have asked of anybody else. Eight hours, done properly, and go home. I never asked a man for what I ask of me. >> It feels almost like skiving, and rather lovely.
  prompts:
  - What counts as a fair day's work?
  - How will you know you've done enough?
  - Who decides what's fair?
  after: 712be996
- text: I'll just hold it, then. It's like being handed somebody's baby. I'm not used to being given a thing I've not put in for. >> I feel shy, and very pleased.
  prompts:
  - You don't have to put it anywhere.
  - Just let it be there.
  - Can you let yourself have it?
  after: 2870e194
- text: I do assume people have me because they've got to. The men were paid to, and family's stuck with you. I never looked into it further. >> It shakes me to think some of them might have liked it.
  prompts:
  - Is it hard to believe someone would choose your company?
  - You thought I was only here for the fee.
  - Do you assume people only put up with you?
  after: 2870e194
- text: All the best to you, too. I'll go out the front way, and I'll not check the tyres. Get somebody to see to that chair leg. >> I'm sad, and I feel I've done it right.
  prompts:
  - Thank you, Gareth. I wish you well.
  - Goodbye, and good luck on Friday.
  - It's been a pleasure. Take care of yourself.
  after: 044a9f19
- text: Saying it was like lifting something I'd thought was bolted down. My voice wobbled, and you didn't look away, and that was that. >> I feel lighter, and I wish I'd known years ago.
  prompts:
  - How was it to say that?
  - You did it. How do you feel?
  - What was it like, looking me in the eye?
  after: 044a9f19
- text: Carrying it on my own has been horrible. I've watched Lynne do the crossword and thought, you don't know. I've been very nice to her, and she's getting suspicious. >> I feel lonely in my own bed.
  prompts:
  - What's it like carrying that on your own?
  - How have you been since the call?
  - That's lonely, keeping it from her.
  after: 8b757467
- text: I used the evidence on Sunday. I thought Lynne was fed up with me, so I asked what I was going on. It was one sigh, and she was doing her tights. >> I felt daft, but it saved an evening.
  prompts:
  - When have you used the evidence question?
  - Can you give an example of that working?
  - How has checking the evidence helped?
  after: de5c0953
- text: I'll put them inside the cover of the notebook, and check myself off the first of every month. Same as we did the extinguishers. >> I feel happier with it on a schedule.
  prompts:
  - How will you keep those going?
  - What will remind you to use them?
  - How do you stop them slipping?
  after: de5c0953
- text: Lynne will sit down on the stairs, and ask what the number was. Then she'll call me a bloody fool for keeping it, and hold on to my sleeve. >> I'm dreading her face, and I can't wait to have it done.
  prompts:
  - How do you think she'll react?
  - What will Lynne say when you tell her?
  - What do you expect from her?
  after: 4543822f
- text: The wrong one's the one where I'm sat in the car park in February, not wanting to go in, and thinking about the other. >> I can feel that car park now, and it makes me dread the phone.
  prompts:
  - What would make it the wrong one?
  - How would you know you'd picked wrong?
  - What does wrong mean here?
  after: 22e318d1
- text: Our old quality manager chucked it to drive a school bus. We all said he'd cracked. I saw him last year, and he looks about forty. >> I was envious, and I didn't like it.
  prompts:
  - Is it only about the money, being in your right mind?
  - Might a sensible man have other reasons?
  - Do you know anyone who took less and was glad?
  after: 462bf283
- text: What came back on was the part that notices. I could see what she was doing wrong from across the room, and what the next lad was about to. >> I felt like myself, and I'd nearly forgotten who that was.
  prompts:
  - What came back on?
  - Which part of you lit up?
  - What was humming?
  after: d0698ae9
- text: It tells me I could have that feeling three days a week, and be paid for it. I've been treating it as inadmissible. >> It makes me want the college so much I'm frightened.
  prompts:
  - What does that tell you about the jobs?
  - Does that feeling count in the decision?
  - Could you have that every week?
  after: d0698ae9
- text: Dad shrank in every direction. He stopped carving the joint, and stopped having a view on the telly. When the door went, he'd let Mam answer it. >> I felt I was losing him a bit at a time, with him sat there.
  prompts:
  - What do you mean, he shrank?
  - How did your father shrink?
  - What did you see happen to him?
  after: 996a70a8
- text: I've always said it was the wage. But Dad had his dole, and we ate. It was having nowhere to be at six that did for him. >> That shakes me, because the college is somewhere to be.
  prompts:
  - Was it the wage he lost, or something else?
  - Could it have been the purpose rather than the money?
  - Was it really the money that did that?
  after: 996a70a8
- text: The band goes up a notch whenever I say "Avonmouth". And first thing, when I remember what day it is and count to Friday. >> It's wearing, never getting a full breath.
  prompts:
  - When does the band tighten?
  - What makes the chest worse?
  - When do you notice it most?
  after: ba93190c
- text: The doctor listened to my chest a fortnight ago, at the over-fifties check. It goes off when I walk, so I put it down to nerves. I'd go back if it changed. >> I don't like feeling it there, all the same.
  prompts:
  - Have you had that checked by a doctor?
  - Chest tightness can be serious. Have you seen your GP?
  - Is it your heart, do you think?
  after: ba93190c
- text: No fact would settle it, I don't think. I've been hoping to find the bridge is shut for ten years, so it's taken out of my hands. >> I feel a bit of a fraud, calling that research.
  prompts:
  - What information would actually settle it?
  - Is there any fact that could decide it for you?
  - What are you hoping to find out?
  after: 6c6671e6
- text: The rule doesn't fit now, not really. I've a pension and a conservatory. But some part of me's still in Ringland, listening for the rent man. >> It's sad that he's never been told we're all right.
  prompts:
  - Does that rule still fit your life?
  - Are you still in that house?
  - Is the alternative really a danger now?
  after: c26a3374
- text: Nobody asked what I wanted. I did fancy being a metalwork teacher, at about fourteen. But that was years more with no wage, so I never mentioned it. >> I'd clean forgotten that, and it's given me a turn.
  prompts:
  - Was there any room for what you wanted?
  - Did anyone ask what you'd enjoy?
  - What did you want to be as a boy?
  after: c26a3374
- text: It did come out fast. A week of sums, and it took about half a second. I didn't even have to look at the notebook. >> I feel I've been keeping a secret from myself, and not very well.
  prompts:
  - That came out fast.
  - You didn't hesitate at all.
  - Like a shot. No sheet needed.
  after: '16062140'
- text: I'd be paying twenty-three thousand a year to like getting up. It's steep. Mind, I know men who spend that on a car and still don't. >> It makes me feel extravagant, and a bit excited.
  prompts:
  - What's it worth to you, doing the one you want?
  - Is being happy worth the difference?
  - So what would you be buying with the lower pay?
  after: '16062140'
- text: I'm not quite empty-handed, I suppose. I've the walking, and I can tell sad from hungry. It's only that none of it'll go in a carrier bag. >> I'd feel safer with something I could lose.
  prompts:
  - Are you really leaving empty-handed?
  - What do you already have to take with you?
  - What have you got that you didn't have six weeks ago?
  after: f471a8a5
- text: I left the works empty-handed. Thirty-nine years, and I came out with a mug and my own stapler. I don't want that walk again. >> It makes me feel cold, thinking of going down your stairs the same.
  prompts:
  - What would it be like to leave with nothing written?
  - What does empty-handed mean to you?
  - Does it remind you of leaving the works?
  after: f471a8a5
- text: The coat came off the second week. You asked what the place smelled like, and nobody had ever asked me that. I'd talked twenty minutes before I noticed I was warm. >> I feel fond of that morning, looking back.
  prompts:
  - What changed, between the coat and now?
  - When did you take the coat off?
  - What made you start trusting it?
  after: 9a3c0b22
- text: I could save things up for Lynne, I suppose. She's always asking what I did today, and I say nothing much, and keep the heron for you. >> I feel a bit guilty, giving you the best bits.
  prompts:
  - Who will you save things up for now?
  - Who could you tell instead?
  - Where will those things go after today?
  after: 9a3c0b22
- text: I'm proudest of telling Lynne I was sad. The other two are only discipline. That one I had to do with my whole face. >> I go warm thinking about it, even now.
  prompts:
  - Which of those are you proudest of?
  - What feels like the biggest change?
  - Which was hardest?
  after: fa9ec2c6
- text: Six it is, then. I thought you'd say that, and I'd have said the same. It was worth putting in for. >> I'm disappointed, and in a funny way I feel looked after.
  prompts:
  - We agreed six, and today is our last.
  - I can't extend, though I understand you asking.
  - I think we should keep to the ending.
  after: f85d1cea
- text: I'd ring to say, first week done, nobody's lost a finger. That's all. So you'd know it hadn't been wasted on me. >> I'd like you to be pleased, and it's sad I'll not see it.
  prompts:
  - What would you tell me in an update?
  - What would it mean to ring me?
  - What news would you want me to have?
  after: f85d1cea
- text: It bothers me because you've put the work in. And a thing doesn't feel properly done till I've told the person who knew me before it. >> It makes me feel lonely for next week already.
  prompts:
  - Why does it bother you that I won't know?
  - What would it mean for me to know?
  - You want me to know how it turns out.
  after: 2f260487
- text: You'll wonder, will you? I like that. I'd sooner be wondered about than filed. You can picture me in whichever one you fancy. >> It's a comfort to be left open in somebody's mind.
  prompts:
  - I'll wonder about you too.
  - I'll be curious, and I can live with not knowing.
  - I trust you whichever you take.
  after: 2f260487
- text: Mam'll want to know what's wrong, being taken out on a Tuesday. She'll say the scones are dear, and have two. I might even tell her something true. >> I'm quite looking forward to it, in a nervous way.
  prompts:
  - What would that be like with your mother?
  - Would your mam enjoy that?
  - What will you talk about over coffee?
  after: e302bc0d
- text: At home at ten I'd be looking at the cooker clock, thinking, I'd be sitting down about now. And somebody else would be. >> I'd feel left out, daft as that is.
  prompts:
  - Why not be in the house at ten?
  - What would ten o'clock be like at home?
  - What are you protecting yourself from?
  after: e302bc0d
- text: I nearly packed it in after the first week. I'd the email written. I'm proud I came back to a thing I was no good at. >> I've not been a beginner since I was eighteen, and it took some nerve.
  prompts:
  - What are you proud of sticking?
  - Was there a time you nearly gave up?
  - What did it take to keep coming?
  after: 5bb5be7d
- text: I could inspect myself, I suppose, Sunday nights. Shaved, walked, spoken to wife. And have Lynne countersign, because I'd cook the books. >> I feel better with two names on it.
  prompts:
  - Could you be your own inspector?
  - Who else could check on you?
  - How could you check in with yourself?
  after: 8835cf60
- text: The front way is where people can see you going. At the works I left by the loading bay, after everyone had gone, like something being returned. >> I'd like to feel I'd left, this time, and not just stopped being there.
  prompts:
  - What does the front way mean?
  - Have you gone out the back way before?
  - Why the front way?
  after: a21593c8
- text: Lynne really wants to know, to be fair. She asks, and I say "not so bad", and she's learned to leave it. I trained her out of it. >> I'm sorry about that, now I know what it's like to be asked.
  prompts:
  - Who else really wants to know?
  - Does anyone else ask how you are?
  - Might Lynne want to know too?
  after: 20e4184a
- text: Either job would give me somewhere to be. And there's the Men's Shed, if I could get over the step. It's the asking that's harder to come by. >> I feel I'm losing something you can't advertise for.
  prompts:
  - Where else could you be expected?
  - How could you have somewhere to be?
  - What might fill that gap?
  after: 20e4184a
- text: I'd like Dad's patience. He could untangle a fishing line for an hour without swearing. I threw that out with the rest of him. >> I feel the loss of it now, with the little one.
  prompts:
  - Are there ways you'd like to be like him?
  - Was there anything good in him you left behind?
  - What of your father would you keep?
  after: 3a1c4d0a
- text: If I wasn't busy not being Dad, I don't know who I'd be. Somebody who had a lie-in, now and then. I might have been quite easy-going. >> It makes me tired, thinking how long I've kept it up.
  prompts:
  - Who would you be if you weren't avoiding being him?
  - That sounds exhausting.
  - What if you didn't have to keep proving it?
  after: 3a1c4d0a
- text: Dad did give me something. He cut it in triangles, and he'd have it timed for when I turned the corner. That's what he was watching for, at that window. >> Oh, that's undone me, I'd never put those two together.
  prompts:
  - So he did give you something.
  - That doesn't sound like scrap.
  - He was looking after you in his way.
  after: e1860ee4
- text: We didn't talk over the toast. Dad would push the jam across, and I'd eat stood up, with my paper bag on. It was always hot. >> I wish I'd sat down, just the once.
  prompts:
  - What was it like, coming home to the toast?
  - What do you remember about those afternoons?
  - Did you talk, over the toast?
  after: e1860ee4
- text: I've never told Lynne I missed her. I did once say the house was quiet, when she was in hospital having Carys, and she's quoted it since. >> I'm ashamed she's had to make so little go so far.
  prompts:
  - Have you ever said that to her?
  - When did you last tell her you missed her?
  - Would that be new for you?
  after: 805985cc
- text: If Lynne cried, I'd want to go and get her something, a tissue or a new kitchen. I'll try and just stand there and be cried on. >> It frightens me, but I'd feel trusted.
  prompts:
  - What would you do if she cried?
  - How would that be for you?
  - Could you stay with her tears?
  after: 66c7a5fd
- text: Lynne would cry because she's been waiting a long time for it. Like when the bus finally comes and you realise how cold you were. >> It makes me sorry and hopeful, both.
  prompts:
  - Why would she cry?
  - What would the tears be about?
  - What would it mean to her?
  after: 66c7a5fd
- text: At the seat belt I see his telly flickering, and think, he's having a nice evening. And I'm about to go and take thirty-nine years off him. >> I feel like a policeman with bad news, and I start the car.
  prompts:
  - What stops you at the seat belt?
  - What goes through your mind outside his house?
  - What happens just before you drive off?
  after: 6b63c1aa
- text: I've half lost Kev already, you're right. I've been so careful not to break it that I've put it in the loft. >> It's a miserable way to keep a friend, and I know it.
  prompts:
  - Haven't you half lost him already?
  - What kind of friendship is it now?
  - Could not telling him lose him too?
  after: 6b63c1aa
- text: Kev's never held a grudge. I wrote off his Cortina in our twenties, and he was round next day to see if I'd eaten. But that was an accident. >> It's having meant it that makes me afraid.
  prompts:
  - Do you think he'd really end the friendship?
  - Is Kev someone who holds a grudge?
  - How has he been when you've fallen out before?
  after: 6b63c1aa
- text: Saying it aloud, it's only a dozen words or so. It's been the size of a house in my head. The "scared" was the hardest. >> I feel sick, and cleaner than I have since last November.
  prompts:
  - How does it feel to say it aloud?
  - What was that like, saying those words?
  - What do you notice now you've said it?
  after: e6056b26
- text: I think I could say it to Kev, if I didn't put anything in front of it. Once I start on the confidentiality agreement, I'm lost. >> I'm terrified, but I've got the wording now.
  prompts:
  - Could you say that to him?
  - Is that what you'll tell Kev?
  - Do you think you could say it for real?
  after: e6056b26
- text: A seven would be this job business settled, and one night's sleep. And not feeling, about three in the afternoon, that I've been left behind at a services. >> It doesn't seem far off, and that cheers me.
  prompts:
  - What would a seven look like?
  - What would move it up one more?
  - What's keeping it from being higher?
  after: cf599afb
- text: I do miss them. I never had to arrange a friend in my life, they were just there at six o'clock, being rude. >> It's very quiet without, and I feel it most at dinnertime.
  prompts:
  - Do you miss them?
  - It sounds like you lost your friends with the job.
  - How is it without them?
  after: 084e1a32
- text: I've not kept up because it's awkward, me having been the manager. That's part of it, anyway. I get the number up and then I put the kettle on. >> I don't feel good about it, and I'd sooner not go further just yet.
  prompts:
  - Why haven't you kept up?
  - What stops you getting in touch?
  - Could you ring one of them?
  after: 084e1a32
- text: What got me through was getting up regardless, and Lynne, and in the end coming here. It taught me I bend a good way before I break. >> I'd not have chosen the test, but I'm glad of the result.
  prompts:
  - What got you through losing the job?
  - How did you survive it last time?
  - What did that teach you about yourself?
  after: b7b097ae
- text: It's not for ever, is it? It's a month's notice. I've been going on as if they'd weld me in. >> Friday's shrunk a bit, and I can breathe round it.
  prompts:
  - So the choice isn't for ever.
  - Does that change how big Friday feels?
  - Then a wrong choice wouldn't be the end.
  after: b7b097ae
- text: There's only the postman left to ask. One more opinion buys me a day, see. While I'm consulting, I can't be said to be dithering. >> I'm a bit ashamed of how well it works.
  prompts:
  - Whose opinion would you go looking for?
  - What does one more opinion give you?
  - Who's left to ask?
  after: 94c0d690
- text: I kept applying because I'd set myself two a week, and I don't miss a target. Some of them I did with my head on the table. >> It says I'm stubborn, and for once I'm thankful for it.
  prompts:
  - How did you keep applying after so many rejections?
  - What kept you going?
  - What does that say about you?
  after: bc6e6445
- text: Talking to Lynne's like finding a room in the house we'd never used. It's a bit cold yet. She keeps looking at me to see if there's more. >> I feel shy, and I like it.
  prompts:
  - What's it like, talking to your wife?
  - How has Lynne responded?
  - What difference has talking made at home?
  after: bc6e6445
- text: I need it allowed to take the one I'd enjoy, when there's more money on the table. Nobody in our family's ever done that. >> It feels like walking on the grass.
  prompts:
  - Allowed to do what?
  - What do you need permission for?
  - What is it that isn't allowed?
  after: 00acae94
- text: The shock was how sure I sounded. I'd thought I was fifty-fifty, and that was a man who'd made his mind up some time ago. >> I feel a bit found out, and a bit relieved.
  prompts:
  - What was the shock?
  - What did you hear yourself say?
  - What surprised you about it?
  after: f96f35b4
- text: It sounded true. I've been listening for the rattle since I said it, and there isn't one. I'll not take it back. >> That frightens me and settles me, both at once.
  prompts:
  - Did it sound true?
  - Do you want to take it back?
  - Does it fit, now it's said?
  after: f96f35b4
- text: Usually I'd argue that anybody would have done the same, and point out where I fell short. I like to get the faults in before the customer does. >> It's restful, just saying thank you for once.
  prompts:
  - What would you usually argue?
  - What would you say if it wasn't the last day?
  - Why do you want to argue with praise?
  after: 48ba9a31
- text: It'd be my job if I'd picked it knowing what it cost. Then on a bad Monday I'd have nobody to blame, and I'd just get on. >> That's a lonely thought, but there's some dignity in it.
  prompts:
  - It would be my job and not yours.
  - So it needs to be your own choice.
  - What would make it your job?
  after: 5969230b
- text: Without a gaffer I'd have to decide for myself when I'd done well. I've never had that on my job description. >> It feels like being left in the building on my own at night.
  prompts:
  - What would it be like without a gaffer?
  - Who do you report to after today?
  - Could you be your own gaffer?
  after: 33ccedb7
- text: As a gaffer you've been hopeless. No targets, no instructions. And I've worked harder for you than for any of them. >> I'm fond of you for it, and it's very irritating.
  prompts:
  - What kind of gaffer have I been?
  - What did you want from me as the boss?
  - How do I compare with your old bosses?
  after: 33ccedb7
- text: I did want orders off Dad. Other boys got told to be in by nine. I could have stopped out all night and he'd not have liked to say. >> I've felt short of being told ever since.
  prompts:
  - Did you want that from your father too?
  - Who else have you wanted orders from?
  - Is it like looking to your dad?
  after: 33ccedb7
- text: I'm angry with head office, and that man on the screen in particular. He had a fern behind him. I think about that fern a lot. >> I can feel my neck going red, seven months on.
  prompts:
  - Who are you angry with?
  - Who is the anger for?
  - Where does that anger point?
  after: 4402a86a
- text: The anger's gone on Lynne, in small change. The dishwasher's had what Surrey should have had. >> I'm ashamed of that, when she's on my side.
  prompts:
  - Where has the anger gone instead?
  - Does it come out at home?
  - Who gets it, if they don't?
  after: 4402a86a
- text: Nine pages have told me the warehouse wins and I don't want it to. I could have got that on a stamp. >> I'm sick of the sight of my own columns.
  prompts:
  - What have the nine pages told you?
  - Has the list helped at all?
  - So more writing isn't the answer.
  after: f77e09a4
- text: What might help is leaving the pages shut, and you asking me what it was like in each place. Nobody's asked me that, including me. >> I feel a bit nervous without the columns.
  prompts:
  - Sorry, you've already done that. What would help instead?
  - What isn't in the pros and cons?
  - Shall we try something different?
  after: f77e09a4
- text: The lowest was May and June. I'd get dressed and sit on the edge of the bed with one sock on. It never went further than that. >> It was a grey old time, and I'm glad to be out of it.
  prompts:
  - How down have you been?
  - What was the lowest point?
  - Tell me about being down.
  after: 085a668b
- text: You did right to ask. If it ever changed I'd tell Lynne, and the doctor. I know now it can be said without the roof coming in. >> I feel looked after, being asked straight.
  prompts:
  - Thank you for telling me. I needed to ask.
  - I'm glad to hear that.
  - Would you tell someone if that changed?
  after: 085a668b
- text: I'd like somebody in the chair today, aye. I've only done the one ending, and I made a mess of that. >> I feel at sea, and I don't like it showing.
  prompts:
  - You'd like me to take charge.
  - What's it like not knowing how it goes?
  - You usually come with a plan.
  after: 0f37c85f
- text: I was only eleven, I know. I'd not blame Osian for it. But I've a feeling Dad saw the bus, and saw me turn my head. >> I'm so sorry for them both, the man and the boy.
  prompts:
  - You were only eleven.
  - Can you forgive that boy for looking away?
  - A child couldn't have known what to do.
  after: 062b747f
- text: I understand now that Dad just wanted to be near it. To hear the hooter and have his dinner at the right time. It's all I go for. >> I feel closer to him than I ever did when he was living.
  prompts:
  - What do you understand about him now?
  - Why do you think he went there?
  - What was he doing at those gates?
  after: 062b747f
- text: I dare say the Shed could use a toolmaker. I looked through the window, and they've a lathe with a pot plant on it. >> It's been preying on me, that lathe, and I'd love to get at it.
  prompts:
  - What might you have to offer them?
  - Could they use a toolmaker?
  - Might they be glad of you?
  after: cce31a72
- text: I'd believe Lynne if she grumbled a bit. If she said, "I'll miss the holiday, but go on." It's when she's all for it I get suspicious. >> I'd feel safer with a yes that had some wear on it.
  prompts:
  - What would help you believe her?
  - How would you know she meant it?
  - Why wouldn't you believe Lynne?
  after: 5e035954
- text: Saying "I'd like" felt like speaking French. I kept wanting to put "on balance" in front of it. But it came out in one piece. >> My heart's going, and I feel rather bold.
  prompts:
  - How did that feel to say?
  - What was it like practising that?
  - You said "I'd like".
  after: b5352eb8
- text: It's the college that fits, isn't it? I say one lathe would do, and there's twelve sat waiting. The warehouse has nothing that turns, bar the door. >> I feel a bit silly, not seeing it till I'd said it.
  prompts:
  - Which of those would connect the flywheel?
  - Which job sounds like what you need?
  - Twelve lathes. That sounds like a fit.
  after: cb1f454b
- text: Home for tea would mean both of us with a day to tell, across the same table. We've never had that. It was always one or the other. >> I'd like it very much, and I feel soft saying so.
  prompts:
  - What would being home for tea mean?
  - How much does that matter to you?
  - What would you and Lynne gain?
  after: e4faffd0
- text: We'd survive nights, we've done shifts before. But Lynne's waited a long time to have me about. It'd be like handing her a present and taking it back. >> I'd feel rotten, doing that to her.
  prompts:
  - Could your marriage take ten years of notes?
  - What would nights do to you and Lynne?
  - How would she feel about you working nights?
  after: e4faffd0
- text: I put "boiler" in case Lynne looked. And so I'd not have to see the word every time I open the page. It is plumbing, of a sort. >> It makes me feel sly, and more frightened, not less.
  prompts:
  - Why did you write boiler?
  - Who are you hiding it from?
  - Even your notebook doesn't know.
  after: c72d7526
- text: I'll get through the wait by walking, and keeping off the internet. I had one look on Friday and I'd as good as chosen the hymns. >> It'd be a lot less lonely if Lynne was waiting with me.
  prompts:
  - How will you get through the wait?
  - What will help until Monday week?
  - That's a long time to worry.
  after: c72d7526
- text: You don't think less of me. I'll have to take your word, and your face backs it up. I'd been sure it was the one thing that'd do it. >> I feel as if I've been let in out of the rain.
  prompts:
  - I don't think less of you.
  - My view of you hasn't changed.
  - I see a man who was in a terrible position.
  after: cf98df92
- text: Kev might surprise me, I suppose. Only you never lost anything by it, and he did. Still, that's one person told and nobody's left the room. >> It gives me a scrap of hope, and I'm wary of it.
  prompts:
  - Might Kev surprise you too?
  - If I haven't turned away, might others not?
  - Is that what you expect from the men as well?
  after: cf98df92
- text: Once I'm in with the mugs, I'll sit down next to Lynne, not opposite, and say, "I want to talk to you, and it's not the gutters." >> I'm nervous, but I can see myself doing it.
  prompts:
  - And once you're in there with the mugs?
  - What will you say when you hand her the tea?
  - Then what?
  after: 5e422c0b
- text: I'd give the two mugs eight out of ten. I've never let a cup of tea go cold in my life, and I'll not start tonight. >> I feel quite pleased, getting one over on myself.
  prompts:
  - That sounds like a good plan.
  - You know yourself well.
  - How confident are you that'll work?
  after: 5e422c0b
- text: I'd like it to finish with somebody saying, "Mr Probert showed me that." And a cake, and me there to eat it. >> I'd feel it had been rounded off, and not just cut.
  prompts:
  - How would you like the story to finish?
  - What ending do you want for your working life?
  - What would a good last chapter be?
  after: 42c2b3ee
- text: I talk as if it stops when the job does, don't I? Lynne's got twenty years planned after, mostly in a camper van. I've never read that far. >> It makes me nervous, all those pages with no clocking on.
  prompts:
  - Is your story only about work?
  - Does the story really finish with the job?
  - Might there be more after that?
  after: 42c2b3ee
- text: I've heard it all too, I suppose, I was here at the time. But you didn't back a factory that shut. Your record's clean. >> It's a poor thing, not to be able to take your own word.
  prompts:
  - Having heard it all, I think you know best.
  - You've heard it all too, and you were there.
  - Why trust my view over your own?
  after: bb9eb67e
- text: Manager meant the boy with the free dinner ticket had got somewhere. Mam had it put on my Christmas card, on the envelope. >> I'd feel I was taking it back off her.
  prompts:
  - What does the word manager mean to you?
  - Why does the badge matter?
  - What would you lose without the title?
  after: b1546719
- text: I always told the lads a title's only what they give you instead of a rise. It's embarrassing to find I was so fond of mine. >> It's a relief to be let mind about it.
  prompts:
  - Who says you shouldn't care?
  - It's all right to care about that.
  - It makes sense that status matters.
  after: b1546719
- text: Instructor I don't mind. It's technician. That's what I was at twenty-two, with hair. It's like going down the long snake. >> It stings, though I liked being twenty-two.
  prompts:
  - How does technician instructor sound to you?
  - Could you be proud of that badge?
  - What's wrong with instructor?
  after: b1546719
- text: I don't suppose I could have known. It was a sound firm when I backed it. I'd tell anyone else that's bad luck, not bad judgement. >> I still feel I was made a fool of.
  prompts:
  - Were you wrong to be loyal?
  - Was it a bad decision, or bad luck?
  - Could you have known it would close?
  after: d71719d1
- text: I am sure about the college, that's the trouble. It feels just like I felt about Maddock's. So I think, hello, that's how it starts. >> It's frightening, when your own keenness sets off the alarm.
  prompts:
  - Are you sure about one of these jobs, then?
  - Is it being sure about the college that scares you?
  - So feeling certain has become a warning.
  after: d71719d1
- text: I could say back, everybody thought it was safe, including the bank. And I was right about most things for sixteen years. >> It feels cheeky, answering it, but it goes a bit quieter.
  prompts:
  - What would you say back to that voice?
  - How could you answer it?
  - Is that a fair thing to say to yourself?
  after: a7ece4fc
- text: That voice started the day they told us. It sounds like an auditor we used to get, with a cold. Never raised his voice, just asked. >> It makes me feel I've been found out, over and over.
  prompts:
  - Whose voice is that?
  - Who does it sound like?
  - When did that voice start?
  after: a7ece4fc
- text: Lynne told me something about her sister on Monday, and I said, "Forty minutes each way." She's started leaving notes. >> I feel bad, I'd only just got the knack of listening.
  prompts:
  - What have you missed people saying?
  - Has Lynne noticed you're not listening?
  - How is it affecting things at home?
  after: 526a8601
- text: The ought's been there so long I've never asked for its papers. It's Mam's hands, I think, and the gas meter. Nobody living's said a word. >> I feel I'd be disobeying somebody, and I can't find who.
  prompts:
  - Who says you ought?
  - Where does the ought come from?
  - Whose ought is it?
  after: ecb2f0b6
- text: I've never put like before ought, so I don't know what happens. I've a notion something comes and takes it off you. >> It makes me jumpy, the idea of being caught enjoying myself.
  prompts:
  - What happens if you go with what you'd like?
  - Have you ever put like before ought?
  - Is liking allowed to win?
  after: ecb2f0b6
- text: I've paid in, on paper. Thirty-nine years and four days off sick. I just never thought there'd come a day you were allowed to draw on it. >> It makes my eyes prick, the idea that it's enough.
  prompts:
  - Have you paid in?
  - What does paid in mean?
  - Haven't you done enough by now?
  after: e0754a48
- text: Your words would have your voice on them. Mine only sound like me, and I've heard him. I'd like something of yours to keep, I suppose. >> It's a keepsake I'm after, and I feel soft admitting it.
  prompts:
  - Why my words rather than yours?
  - What would my words give you?
  - Wouldn't your own words last better?
  after: 0d1ee065
- text: I'd want you to put, "Gareth will be all right." And the date, and sign it. I'd not need the rest of the page. >> I've gone a bit full, just dictating it.
  prompts:
  - What would you want me to write?
  - What do you imagine I'd put?
  - If I wrote one line, what would it be?
  after: 0d1ee065
- text: It's not finished, is it, so I couldn't give you the last page if I wanted. You've had the worst chapters, mind. It seems hard you miss the bit where it picks up. >> I'm sorry about that, for both of us.
  prompts:
  - Maybe the last page is yours to write.
  - Perhaps the book isn't finished.
  - I've been glad to read this much.
  after: 68a95a13
- text: You think I'll do. Well, that's the nearest to a pass certificate I'm going to get, and I'll take it. >> I'm sorry it's no, and I feel steadier for it.
  prompts:
  - We'll keep to the drawing, then.
  - I do think you'll do.
  - I believe you're ready to finish.
  after: ea070dee
- text: The disappointment's like when the fair's packing up, and you've still got a ticket in your hand. Nobody's done anything wrong. >> I feel about nine, and I don't want to go home.
  prompts:
  - Tell me about the disappointment.
  - You can be disappointed as well as respect it.
  - What's the disappointed part like?
  after: ea070dee
- text: I told myself it was for your sake, it being manners. But I wanted to come. I'd have been sat in the kitchen at ten, listening to it not happen. >> It's easier to be considerate than to say I needed it.
  prompts:
  - So you came for my sake?
  - You were thinking of me sitting here.
  - Did you come for yourself at all?
  after: ead216c0
- text: You'd have minded. I suppose the boys might have minded too, then, in that pub. I never thought of it as me leaving them short. >> That makes me sorry all over again.
  prompts:
  - I would have minded the empty chair.
  - I'd have missed you.
  - It would have mattered to me.
  after: ead216c0
- text: They knew they were finished from January, and the last week's scrap rate was the lowest we ever had. Nobody asked them to. They swept up, after. >> I'm that proud of them I can hardly speak.
  prompts:
  - What made them the best?
  - Tell me about the crew.
  - What were you proudest of in them?
  after: 55f57940
- text: The quiet was enormous. I could hear the presses ticking as they cooled, and my own shoes. I stood there till the ticking stopped. >> It felt like sitting with somebody while they go.
  prompts:
  - What was the quiet like?
  - How did it feel when it went silent?
  - What did you do in the silence?
  after: c8d0e149
- text: I was on my own for it. I'd sent the security man for chips. I didn't want anybody seeing my face, or saying something helpful. >> It was the loneliest minute of my life.
  prompts:
  - You were alone for that.
  - Was nobody with you?
  - Did you want to do it by yourself?
  after: c8d0e149
- text: It was like switching off somebody's machine in hospital. You know it's been decided, and it's only a button. But it's your finger. >> I've felt guilty about that button ever since.
  prompts:
  - It sounds like turning off life support.
  - It was like a death.
  - Did it feel as if you'd killed it?
  after: 961ff654
- text: I miss that hum something terrible. I've caught myself standing by the fridge. It's about the right note, only smaller. >> It makes me feel homesick in my own kitchen.
  prompts:
  - Do you still hear the hum?
  - Do you miss that noise?
  - Is home too quiet now?
  after: 961ff654
- text: I'm not Dad, then, not quite. Same knock, and I've rolled a different way. I'd a wife who wouldn't have it, mind, and a voucher. >> I feel lucky more than clever, and sorry he wasn't.
  prompts:
  - So you're not your father.
  - That's a real difference between you.
  - What does that tell you?
  after: a2c6ba62
- text: If Dad had had six Tuesdays, I think he might have got up. He only wanted somebody to ask what the furnace was like. >> It grieves me that it might have been so little.
  prompts:
  - What might talking have done for him?
  - What if he'd had someone to talk to?
  - Do you wish he'd had this?
  after: a2c6ba62
- text: I'd count it now. I knew boys whose fathers earned good money and they were frightened to go home. I never once was. >> I feel I've been underpaying him all these years.
  prompts:
  - Would you count it now?
  - What is being there worth?
  - Does it count as something today?
  after: 0d988260
- text: It's me that wants the company, I suppose. A building can't be lonely. But it's the only other one who's been through it. >> I feel less odd, sat outside there, than I do anywhere.
  prompts:
  - Who keeps you company?
  - Is it the works that needs company, or you?
  - And who minds about you?
  after: 65281a2a
- text: The men must mind, come to think. There was a bunch of daffs wired to the gate in April, and I never put it there. >> It's a comfort, and it makes me wish I'd been there when they came.
  prompts:
  - Do you think the others don't mind?
  - Are you really the only one who cares?
  - Might the men be grieving too?
  after: 65281a2a
- text: The card said, "Heard about the old place. Still measuring twice." I've got it in the glovebox. I've not answered, I didn't know what to put for news. >> I read it more than I'd like to admit.
  prompts:
  - What did the card say?
  - What was it like to get that card?
  - Did you write back?
  after: 440d896d
- text: I have been teaching all along, haven't I? I thought of it as getting in the way of my proper work. It's the only part that's not been knocked down. >> That makes me feel the college mightn't be such a comedown.
  prompts:
  - So you've been teaching all along.
  - Thirty-one people carry what you taught them.
  - Does that say anything about the college?
  after: 440d896d
- text: Lynne meant she's not there to be improved. She's right, too. I had been timing her, a bit, with the packed lunches. >> I'm ashamed, because I only wanted to be some use.
  prompts:
  - What do you think she meant?
  - Was she right?
  - Have you been treating her like a production line?
  after: 98da80a9
- text: We've swapped, aye. I used to come in full of it, and she'd say the man came about the boiler. I never once asked her to go on. >> I feel badly about that, now I know how long the day is.
  prompts:
  - So you've swapped places.
  - The roles have reversed.
  - Now you know what it was like for her.
  after: 2c170177
- text: There's more than bins, if I counted what I'd thought about. I had a whole theory on the sea wall yesterday. But it doesn't seem like news, with nothing done. >> I'm shy of offering it, next to her meetings.
  prompts:
  - Is there really only the bins to tell?
  - What else could you tell her about your day?
  - Would she want to hear how you've felt?
  after: 2c170177
- text: I'd almost welcome a reproach. I could say sorry and we'd be square. As it is, the debt just keeps going up. >> It's heavy, being forgiven before you've asked.
  prompts:
  - Do you wish she would reproach you?
  - Is it hard that she's so good about it?
  - What's it like, never being blamed?
  after: 71d70c8d
- text: She's nothing to reproach me for, strictly. I didn't shut the place. But I promised her father she'd never have to worry, and she's had to. >> I feel I've gone back on it, whoever's fault it is.
  prompts:
  - What would she have to reproach you for?
  - Have you done anything wrong?
  - Was losing the job your fault?
  after: 71d70c8d
- text: What felt dirty was the smiling. Keeping quiet I could have stood. But I'd to be ordinary with it, and ask after their kids, and I was good at it. >> It sickens me how good I was.
  prompts:
  - What felt dirty about it?
  - What were you trying to wash off?
  - Why dirty?
  after: dc5b4a10
- text: It's still on me. It's worn in, like oil does, in the creases. I notice it most when somebody's nice to me. >> I'd give a lot to feel clean for an afternoon.
  prompts:
  - Do you still feel that way?
  - Has it ever washed off?
  - Is it still on you now?
  after: dc5b4a10
- text: If Kev knows, and he's still saving that seat, then he's a better man than me, and I've left him waiting seven months. >> I don't know how I'd stand up under that.
  prompts:
  - What if he knows and still wants you there?
  - Could he have forgiven you already?
  - What would it mean if he's sparing you?
  after: 3c4ed0c6
- text: One lie against thirty-nine years. I'd not write off another man for it. But the other times were easy, see, so I don't feel they count. >> It's a hard way to keep the books, and I'm tired of it.
  prompts:
  - Does one failure cancel thirty-nine years?
  - Is it really true you never were?
  - That's very all or nothing.
  after: d95e1e68
- text: I suppose a crooked man would have slept. I'd not thought of the guilt as evidence for the defence. >> It eases me a fraction, and I'm half ashamed to let it.
  prompts:
  - Would a dishonest man suffer this much over it?
  - Doesn't the guilt show how much you value honesty?
  - It hurts because you are straight.
  after: d95e1e68
- text: A straight man would go and knock Kev's door, late as it is. I've known that all along. It's the only way I'll get the word back. >> I'm frightened, but it's good to have something to do.
  prompts:
  - What would a straight man do now?
  - How could you be straight from here?
  - Is it too late to put it right?
  after: d95e1e68
- text: Grinding it out would be telling Kev, right back to clean metal. No excuses left in, or it'll only crack again. Then see if it takes. >> It'll be a horrible job, and I know how to do it.
  prompts:
  - What would grinding it out involve?
  - How would you redo this weld?
  - What's the repair, in your case?
  after: 0c569d42
- text: I was in a wicked position. There, I've said it with me in it. It doesn't make it right, but I didn't go looking for it. >> Something's let go in my chest, saying that.
  prompts:
  - Could you say that to yourself?
  - Weren't you in a wicked position too?
  - Why not give yourself the same?
  after: 0c569d42
- text: If Kev knew, it'd be me he was sitting with. At present he's saving a seat for a man who doesn't exist. >> I'd sooner be known and disliked, and I never thought I'd say that.
  prompts:
  - Why does him knowing matter?
  - Wouldn't the pint be enough?
  - What would be different if he knew?
  after: cea45c6d
- text: Carys says she's had one go at a father who was always at work or asleep, and she'd like Osian to get the other sort. >> That went in, that did, and I had to go and look at the shed.
  prompts:
  - Why do you think she wants the college for you?
  - What does Carys see that you don't?
  - What's she worried about?
  after: c7cab04e
- text: I'm pacing over which job. Warehouse going up the garden, college coming back. They both want to know by Friday. >> I'm worn out, and the grass is no better.
  prompts:
  - What are you pacing about?
  - What's going round as you walk?
  - What's got you so restless?
  after: d3252660
- text: It's frightening because if I know, I've got to do it. I was quite safe while I was confused. >> I feel as if I'd leaned on a lever by accident.
  prompts:
  - What's frightening about it?
  - Why does knowing scare you?
  - What does it mean that it came so quickly?
  after: 3479bcc2
- text: I've known since I walked in that workshop, I think. Everything since has been me trying to get it overturned. >> It's a relief to own up, and I feel a bit shaky.
  prompts:
  - Maybe you've known for a while.
  - How long have you known?
  - It sounds as if the answer was ready.
  after: 3479bcc2
- text: It's never done, that's the catch. There's always a gutter. I don't believe I've sat down with a clear conscience since I was eleven. >> It makes me tired to the bone, saying that.
  prompts:
  - When is it ever done?
  - Does the work ever count as finished?
  - So when do you get to sit down?
  after: 72e81d64
- text: If I didn't earn my keep, I'd be there on sufferance. People would be kind, and lower their voices. I've seen it done. >> The thought of it makes my skin crawl.
  prompts:
  - What happens if you break that rule?
  - What if you didn't earn your keep?
  - What would it mean to sit down first?
  after: 72e81d64
- text: I'm not dancing because one of them's got to be told no, and then I've to live with it. It's like winning a prize that needs feeding. >> I feel ungrateful, and that makes it worse.
  prompts:
  - Why aren't you dancing?
  - What's stopping you enjoying it?
  - Ought to be, but you're not.
  after: feb10e9a
- text: It says I'm not obsolete, I suppose. Two lots of strangers had a good look and thought there was wear left. >> I was pleased about that, before the worry got to it.
  prompts:
  - What does it say that two places want you?
  - So you're not too old after all.
  - Does that change how you see yourself?
  after: feb10e9a
- text: No harm done, I did badger you for it. But it's a funny thing, the minute you said it, it stopped being mine. >> I feel better with it handed back, heavy as it is.
  prompts:
  - Sorry, I shouldn't have told you what to do.
  - I take that back, it's your decision.
  - I stepped in there. That wasn't helpful.
  after: 0b5444b8
- text: Whoever picks, I go and stand by the other one. I did it to the barber. I can't bear to see either job left on its own. >> It's maddening, and I feel sorry for anybody who tries to help.
  prompts:
  - You asked for a view and now you're arguing.
  - What do you notice about your reaction?
  - What happens in you when someone does pick?
  after: 0b5444b8
- text: I'd not want a new place knowing I'd been low. They'd be watching to see if I was cracked. And there's a thing or two I've not said yet. >> I'd feel easier knowing where it all ends up.
  prompts:
  - What are you worried they might find out?
  - What's made you ask today?
  - Is there something you don't want passed on?
  after: 63f6fc6d
- text: Now I know it stops here, I can speak a bit freer. There's the jobs first. There may be something else after, if my nerve holds. >> I feel better for having asked.
  prompts:
  - Is there something you wanted to say, now you know?
  - Does that free you up at all?
  - What would you like to talk about now?
  after: 1d2708d4
- text: Feeling close to Dad is like finding he's been in the next room all along. I could tell you what he was thinking, on that wall, word for word. >> It hurts, and I'd not be without it.
  prompts:
  - What's it like to feel close to him?
  - How is it, having that now?
  - Stay with that closeness.
  after: c19cf97b
- text: Some of it's for me, I suppose. If I saw a man sat outside a shut factory with a flask, I'd think, poor dab. I'd never thought it of myself. >> It's a strange, soft feeling, and I'm not used to it.
  prompts:
  - Is some of that heartbreak for you too?
  - Can you feel that for yourself?
  - You've been at the gates as well.
  after: c19cf97b
- text: I've not been idle either, then, have I? I've been calling myself all the names I called him. We were both just missing it. >> I feel let off, and so sorry that he never was.
  prompts:
  - And you? Are you idle or grieving?
  - Might the same be true of you?
  - What does that say about your own seven months?
  after: 4731f0b5
- text: I'd have asked, "Do you miss it, Dad?" Five words. I think he'd have talked till the street lights came on. >> It breaks my heart that nobody tried.
  prompts:
  - What would you have asked him?
  - What do you wish someone had said?
  - What did he need?
  after: 4731f0b5
- text: I could say, "Don't be good about it, Lynne, I want the real figure." She'd respect that. She can't abide a doctored document. >> I'm nervous, because then I'd have to believe her.
  prompts:
  - Could you ask her if she means it?
  - What if you told her that worry?
  - Could you say you need the honest answer?
  after: '68910041'
- text: If Lynne means it, then she'd be keeping me a bit, and glad to. I've never been on that end of it. I'd have to just say thank you. >> That frightens me more than the calculator.
  prompts:
  - What if she does mean it?
  - Could she really want that for you?
  - Is it hard to accept being given something?
  after: '68910041'
- text: Picturing it, I feel like I do after Sunday dinner. I've even given myself a cardigan, and a lad called Dean who's coming on nicely. >> I want it, and it makes me nervous how much.
  prompts:
  - How do you feel, picturing that?
  - What's it like to see yourself there?
  - You sound content in that picture.
  after: c866e8c7
- text: The club shouldn't have any say. I don't even like half of them. I'd be doing ten years of nights for a man who cheats at dominoes. >> It makes me feel a proper fool, laid out like that.
  prompts:
  - Do their opinions matter that much?
  - Would you choose a job to satisfy the club?
  - How much say should they have?
  after: 4e3b9369
- text: If another man went to teach apprentices, I'd think, good for him, somebody ought to. I'd probably buy him a pint. >> It's only a drop when it's me, and that's hardly fair.
  prompts:
  - Would you think less of a man who did that?
  - How would you see someone who went to teach?
  - Is it really a drop?
  after: 4e3b9369
- text: The phone's where it stops being an idea. One minute I'm a man with two jobs, and the next I've thrown one away with my own hand. >> My palm goes wet just looking at it.
  prompts:
  - What's hard about the phone?
  - What happens when you go to pick it up?
  - Why is the call the sticking point?
  after: d2885ab7
- text: Fair or not, then, it galls me. People ending things always look so rested. It's the ones being ended who've been up all night. >> I feel better for saying it, and a bit ashamed.
  prompts:
  - It doesn't have to be fair.
  - You can feel it anyway.
  - I can take it. Say more.
  after: d90b1507
- text: You're different in that you've asked how I feel about it. And you told me the date on day one. He had it in his drawer for months. >> It's not the same, and I'm glad to have got that straight.
  prompts:
  - How am I different from him?
  - Is this ending the same as that one?
  - What would make this one different?
  after: d90b1507
- text: Lynne's just been there, all year. She's not fixed a thing, and I'd have gone under without her. I'd book that in quick enough. >> It's humbling to find I've been living on something I don't count.
  prompts:
  - Who has just been there for you?
  - Has anyone's presence mattered to you?
  - Did you value it when others simply stayed?
  after: 480f4235
- text: I'd like to live by the new one. The old one's had forty-six years, and never once said well done. So that's the college, isn't it? >> I've gone a bit light-headed, getting there so quick.
  prompts:
  - So which rule do you want to live by?
  - Does that make the choice clearer?
  - Which will it be, old rule or new?
  after: ce9fb07f
- text: Another voice would mean two of us thought so. I'd have liked it in Dad's, really. You were the nearest I could get on the package. >> It's sad, and it's a bit funny, and I feel both.
  prompts:
  - What would another voice add?
  - Why isn't your voice enough?
  - Whose voice would you most want it in?
  after: f2273b99
- text: It feels like opening the furnace door. I'm hot right down my arms. I'd no idea I'd so much of it in stock. >> I feel more awake than I have for months.
  prompts:
  - How does it feel to say that?
  - What's happening in you now?
  - That's real anger.
  after: 2a714947
- text: There's more. Those were good people, and you never learned one name. And I stuck up for you, you beggars, for sixteen years. >> I'm shaking, and it's doing me good.
  prompts:
  - Is there more?
  - What else would you say to them?
  - Keep going.
  after: 2a714947
- text: What's keeping me is I've put my keys in my other pocket, and I'm looking at you. It comes in waves, the wanting to go, and then it drops. >> It's sad, staying, but it's not as bad as the car park.
  prompts:
  - What's helping you stay?
  - How are you managing to stop put?
  - What's it like to stay?
  after: c5f47637
- text: I am here for it, aren't I? Both of us in the room, and it ending. So this is what everybody else has been doing. >> It hurts, and I'm proud I've not missed it.
  prompts:
  - I'm glad you're staying.
  - You are here for it.
  - We're doing this one together.
  after: c5f47637
- text: If Lynne said we couldn't, I'd do the warehouse three years, till the mortgage is gone, and try the college again. It'd be easier, doing it for a reason she'd given. >> I'd be sorry, but I'd not feel so alone in it.
  prompts:
  - What would you do if she said that?
  - Could you take the warehouse then?
  - How would you cope with being gutted?
  after: 63ff737d
- text: It's Mam, that is, at the bus stop. Five in the morning, with her overall in a carrier bag. Lynne doesn't even get the bus, she's got a Fiesta. >> That's shaken me, I've had the wrong woman in it all week.
  prompts:
  - Does that picture remind you of anyone?
  - Is that your mother at the bus stop?
  - Have you seen that scene before?
  after: a677993c
- text: I think I'll keep it for Lynne, if you don't mind. She ought to have something first, for once. I dare say you can guess. >> It's nice, having it in my pocket and not needing it checked.
  prompts:
  - You don't have to tell me.
  - It can stay yours.
  - Maybe Lynne should hear it first.
  after: f1890d7c
- text: When the second one rang, I thanked her, put the phone down and went and sat on the stairs. The bottle's still in the garage. We'd been saving it since April. >> I felt cheated of my big moment.
  prompts:
  - What did you do instead?
  - What happened when the offers came?
  - How did you react to the phone calls?
  after: 3602fec5
- text: I thought an offer would put me back how I was, like a fuse. Click, and all the lights on. >> It's disappointing to find the fault's further in.
  prompts:
  - What did you imagine an offer would fix?
  - What were you hoping it would feel like?
  - You expected relief.
  after: 3602fec5
- text: It's excited, I suppose, if you want to be technical. Wanting to be sick and wanting to get on the pitch. I've not had it since I played for the seconds. >> I'd forgotten I could feel it, and I rather like it.
  prompts:
  - So is that nervous or excited?
  - Before a match sounds like excitement.
  - Is it a good kind of nervous?
  after: d90084b6
- text: I played hooker for a works side, till my ears gave out. I'd be no good to anybody till the first scrum, and then I was fine. >> I miss being that frightened and that happy.
  prompts:
  - Did you play?
  - What sort of match?
  - What were you like before a match?
  after: d90084b6
- text: Cutting oil's my first morning, at eighteen, in boots too big. It's Lynne saying get those things off before you sit down. It's every day I was any good. >> It made me so homesick I had to read a fire notice.
  prompts:
  - What does that smell bring back?
  - What does cutting oil mean to you?
  - Where did the smell take you?
  after: 4c0412a2
- text: I did feel at home. I knew where everything would be before I looked. The head of department had to ask me twice if I'd like to see the library. >> It's the first place I've not felt spare since March.
  prompts:
  - You felt at home there.
  - It sounds like you belong in that workshop.
  - You didn't want to leave.
  after: 4c0412a2
- text: It wasn't small, was it? I've had twenty-three thousand pounds before, and I never had to pull over for it. >> I feel protective of it, as if somebody'll laugh.
  prompts:
  - Was it a small thing?
  - It doesn't sound small.
  - It made you cry, though.
  after: a6f6e91f
- text: If I told Lynne about the girl, she'd know straight off which job it was. She'd put her fork down. That's why I said adequate. >> I'd like her to know, and I'm shy of being seen so pleased.
  prompts:
  - What if you told Lynne what really happened?
  - Could you tell her about the girl?
  - How would Lynne react to that story?
  after: a6f6e91f
- text: A test piece is a bit of steel you clamp at both ends and pull till it goes, to see what it was made of. It gets a waist first. >> I feel I'm at the waist stage, and it's not comfortable.
  prompts:
  - What's a test piece?
  - What happens to a test piece?
  - What do you mean by that?
  after: 7f418536
- text: One end's the money and being a manager. The other's the workshop. The money pulls harder, but the workshop never lets up. >> I'm sore in the middle from it.
  prompts:
  - What's pulling at each end?
  - What are the two pulls?
  - Which end is pulling harder?
  after: 7f418536
- text: The panic's like when you hear a noise change on the line and can't tell which machine. I go round the house fast, picking things up. >> It's humiliating, at my age, to be in a flap.
  prompts:
  - What's the panic like?
  - How does panic show up for you?
  - What happens when it hits?
  after: 4cfcad99
- text: I'm meant to be the one who walks slowly towards the bang. If I'm panicking, there's nobody in charge. That's what it means. >> It frightens me more than the decision does.
  prompts:
  - What does it mean that you're panicking?
  - Aren't you allowed to panic?
  - What kind of man are you meant to be?
  after: 4cfcad99
- text: If nobody knows, then I'd have to just pick, and find out by living it. That's no way to run anything. >> It gives me vertigo, and it's a bit of a relief as well.
  prompts:
  - What if nobody knows?
  - Suppose there isn't a right answer?
  - What would it mean if no one had it?
  after: cddcc641
- text: The neighbour said the money. The barber said life's too short. The meter man said he'd take either, if I wasn't using it. >> I felt ashamed after that last one.
  prompts:
  - What did they say?
  - What did the barber think?
  - What advice have you had?
  after: c1510991
- text: Asking helps for the length of the conversation. Then I've one more opinion to store, and a bit less of my own. >> I feel like a noticeboard, with everybody's pins in.
  prompts:
  - Does asking help?
  - How do you feel after you've asked?
  - What does it do for your confidence?
  after: c1510991
- text: My own vote's not been cast. I've been acting as returning officer. If I had one, I suppose it'd go with Carys. >> It makes me nervous, even whispering it.
  prompts:
  - And what do you say?
  - Where's your own vote?
  - Whose opinion is missing from that list?
  after: 5702962a
- text: My brother-in-law can't see why I'm even thinking. He's sold conservatories for thirty years and hated every one, and he doesn't see why I should get off. >> He gets under my skin, because he sounds like my own head.
  prompts:
  - Why does he think you want your head read?
  - What does your brother-in-law mean?
  - How do you feel about what he said?
  after: 5702962a
- text: It tells me there's more in stock than the records show. I've been ordering in from you, and it was on my own shelf. >> I'm a bit chuffed, and I'd like to look for a fourth.
  prompts:
  - What else might you have in you?
  - So the answers were there already.
  - What does that tell you?
  after: 74b864e0
- text: I'll put them down now, in capitals. There. That's the handover started, and it's all in my writing. >> I feel less empty-handed already.
  prompts:
  - Shall we write them down?
  - Do you want to put those on your page?
  - Would you add them to the notebook?
  after: 74b864e0
- text: It was the finishing, a good half of it. I twigged on Sunday night, when I got the shirt out and thought, last time for you. >> I felt so low I had to go and check the shed was locked.
  prompts:
  - So it was the ending, not the jobs?
  - What was it really, if not the jobs?
  - When did you realise it was about finishing?
  after: fe3be2fc
- text: Out of sorts is me sighing, and shutting drawers harder than they need. Lynne asked if I was sickening for something. >> I've been sad, is all, and not had the sense to say.
  prompts:
  - What does out of sorts look like?
  - How have you been since Sunday?
  - Has Lynne noticed?
  after: fe3be2fc
- text: In those nine minutes I went deaf. I could see his mouth going, and I was thinking, I've left a pallet in the gangway. Then my legs went cold. >> I felt like nothing at all, that's what stays with me.
  prompts:
  - What did you feel in those nine minutes?
  - What was it like hearing that?
  - How did you take it?
  after: 1fa026eb
- text: It was unfair, and I've never had anybody just say so. We did all they asked, and it was never what they were deciding on. >> It's left me not knowing what trying's for.
  prompts:
  - That's so unfair.
  - You did everything right and it made no difference.
  - What does it do to you, that the figures didn't matter?
  after: 1fa026eb
- text: The forty pages had everything. Graphs, a new shift pattern, my own salary cut. Three weekends, it took. I really thought if I got it right they'd change their minds. >> I feel sorry for the fool who had it bound.
  prompts:
  - What was in the forty pages?
  - How long did that take you?
  - Did you think it would work?
  after: 7562e1c7
- text: My blood ran cold because you only know the post's late if you've been watching for it. It was Dad's very tone, a bit pleased to have something to report. >> I felt him in my own mouth, and it terrified me.
  prompts:
  - Why did your blood run cold?
  - What did noticing the post mean?
  - What frightened you about that?
  after: b6ed86f1
- text: One remark about the post isn't nineteen years, I know. Anybody might notice. But it's how a crack starts, too small to fail on. >> I can't help going over myself with a glass.
  prompts:
  - Does noticing the post make you him?
  - Couldn't anyone at home notice that?
  - Is one remark really evidence?
  after: b6ed86f1
- text: '"Got a minute" meant something was wrong and they thought I could put it right. Forty times a day, somebody believed in me. I thought it was a nuisance. >> I''d give my lump sum to hear it tomorrow.'
  prompts:
  - What did it mean, being asked for a minute?
  - What was so good about that?
  - You were needed the moment you walked in.
  after: ad456d88
- text: I'd hear it at the college, all day long. "Sir, it's gone funny." At the warehouse I think it comes through on a tablet. >> It lifts me, thinking of being pestered again.
  prompts:
  - Might you hear that at the college?
  - Which job would give you that again?
  - Where could you find that now?
  after: ad456d88
- text: If Lynne never earned another penny I'd not notice the difference. I keep her because she's Lynne. It never struck me she might use the same system. >> I'd love that to be true, and I hardly dare.
  prompts:
  - Would you stop loving her if she couldn't earn?
  - Do you keep Lynne for what she brings in?
  - Does it work that way round?
  after: 5762867d
- text: It was partly for them. Everybody did get paid, in the end, to the penny. But it suited me as well, and I can't get the two apart. >> I'd feel better if it had cost me something.
  prompts:
  - So you were protecting their money too.
  - Did your silence help them get paid?
  - Wasn't keeping quiet partly for them?
  after: 5ca84f3a
- text: I half believed them. It's just what you'd say to a man like me, if you wanted him quiet. They knew I'd never risk the boys' money. >> It makes me feel handled, and angry with it.
  prompts:
  - Did you believe them?
  - Do you think that was true?
  - Were they using that to keep you quiet?
  after: 5ca84f3a
- text: I did pick the day I could walk away. Like leaving a mattress in a lay-by. I'm not proud of that. >> Only now I've said it, I wish there was a next week.
  prompts:
  - So it's safer to tell me because we're ending.
  - I wonder if you're leaving it with me.
  - You chose the day you could walk away.
  after: ac5621ea
- text: Looking at that picture, I could hear my own pulse. Kev was showing me where the barbecue would go. I remember thinking, you can still stop this, and nodding. >> I felt like I was watching somebody else do it.
  prompts:
  - What was it like, looking at that picture?
  - How did you feel saying it looked smashing?
  - What was going on inside you?
  after: a31d2310
- text: '"Far as I know." I hear it every night. It''s such a weaselly thing, too, it''s not even a good honest lie. >> I can''t hear anybody else say it without feeling sick.'
  prompts:
  - Those four words have haunted you.
  - How often do you hear them?
  - You've counted the words.
  after: a31d2310
- text: That Saturday I drove as far as Bridgend, meaning to catch him at the site office. Then I sat in the services till it was too late. >> I've never told that bit, and it shames me worst.
  prompts:
  - What did you do that weekend?
  - Did you think of stopping him?
  - What was that Saturday like for you?
  after: f7f565a8
- text: I don't know he wouldn't. I've held the hearing without him, and found against me. Kev's never been asked. >> It's a liberty, when you look at it, and I feel bad about that too.
  prompts:
  - Do you know he wouldn't?
  - Could he still save it if he knew?
  - Aren't you deciding for him?
  after: 7144b1f2
- text: If it was the other way round, I'd be tamping for a month. Then I'd think what he must have been through, and I'd go and fetch him. >> That's choked me, because I know it's true.
  prompts:
  - Would you save him a seat, the other way round?
  - If Kev had done it to you, would you forgive him?
  - What would you do in his place?
  after: 7144b1f2
- text: I could say it to Kev, I think, now I know it fits in one breath. It'd have to be outdoors, and walking, and before he's asked how I am. >> I'm frightened, but it's a job now and not a ghost.
  prompts:
  - Could you say it to him?
  - Is that what you'll tell Kev?
  - What would it take to say it to his face?
  after: f6e030b3
- text: It's lighter, outside. My head feels like the loft after we had the tank out. It's the same wrong thing, but I can walk round it. >> I'm tired, and I'm glad it was you that heard it.
  prompts:
  - How is it to have it outside your head?
  - What do you feel now?
  - Is it any lighter?
  after: f6e030b3
- text: It was a fair old load. A hundred and forty redundancy cheques, and my own. Anything'll go if you put enough on it. I'd call that overloaded, in a report. >> I've never thought to write it up that way, and it eases me.
  prompts:
  - How heavy was the load?
  - Would any weld have held under that?
  - Was that a fair test?
  after: cb8e41ba
- text: I've held other times. I once stopped a shipment with a director screaming at me, because the parts weren't right. That nearly cost me the job. >> I'd forgotten that, and it's good to have it back.
  prompts:
  - Have you held under load other times?
  - Was that the only time it cost you to be straight?
  - What about all the times you held?
  after: cb8e41ba
- text: Since five I've cleaned my shoes, read the notebook through, and sat in the kitchen with my coat on. Lynne asked if I was going to a funeral. >> I've been on pins, to be honest.
  prompts:
  - What have you been doing since five?
  - What was on your mind so early?
  - That's a long morning already.
  after: 24e669e4
- text: A flat day's when I can't see the point of the second sock. I go for the walk anyway, and hate it, and it's generally lifted by the next morning. >> They don't frighten me like they did, now I know they end.
  prompts:
  - What's a flat day like?
  - What do you do on the flat days?
  - How do you get through one?
  after: c2c566d0
- text: With the revs down I can feel my feet, and that I've had my shoulders round my ears since Wednesday. And I'm hungry. >> It's pleasant, being only the one person in the one chair.
  prompts:
  - What do you notice now?
  - What's there with the revs down?
  - How's your body feeling?
  after: 9b7eac89
- text: I could do that in the hall, before I pick the phone up. Three breaths, feet on the floor. Nobody'd know, it just looks like thinking. >> I feel better for having a tool that fits in a pocket.
  prompts:
  - Could you use that before you ring them?
  - When might that help this week?
  - Could you do that on your own?
  after: 9b7eac89
- text: There was a lad called Lee, couldn't read a rule, and hid it for a year. I did fractions with him in my dinner hour. He ended up running the toolroom. >> I'm prouder of him than of any figures we ever posted.
  prompts:
  - Who comes to mind?
  - Tell me about someone you brought on.
  - Can you give an example?
  after: 53df2758
- text: Having nobody above me is like the first time I was left with the keys. I kept wanting to ring somebody and ask if I could go to the toilet. >> It's frightening, and there's a bit of a view.
  prompts:
  - What's it like having nobody above you?
  - How does it feel that it's yours?
  - Is that frightening or freeing?
  after: 023e2139
- text: If it's mine, then it's leaning hard to the college. I'll say it to Lynne before I say it to anybody official. >> My heart's going, but I've stopped looking over my shoulder.
  prompts:
  - So what will you do with it?
  - What do you choose?
  - If it's yours, what's your decision?
  after: 023e2139
- text: I think I feel better because I come in with one question and you find me the one underneath. It's like going in for a tyre and being told it's the tracking. >> It's aggravating, and I'm grateful.
  prompts:
  - Why do you think you feel better?
  - What do you make of that?
  - How does that work, do you think?
  after: 94fcc87e
- text: I don't need it answered like I did at ten o'clock. I think I could have a go at it myself, with a cup of tea. >> It's odd to feel it's gone from an emergency to a job.
  prompts:
  - Do you still need it answered?
  - Does the question still matter?
  - Could you answer it yourself now?
  after: 94fcc87e
- text: Thank you. It's just come up a bit sudden, like a kerb. I'll be with you now. >> It helps, you not filling the gap.
  prompts:
  - Take as long as you need.
  - There's no hurry.
  - I'm right here.
  after: a526d8b0
- text: Something's caught me in the throat, and I'm waiting to see if it's going up or down. It's sadness, I think. >> I'm a bit embarrassed, but I don't want to skip it.
  prompts:
  - What's happening for you?
  - What just came up?
  - Can you tell me what you're feeling?
  after: a526d8b0
- text: What matters most is being some use to somebody I can see. And being home at a time when other people are. I've never put either on a form. >> I feel a bit daring, leaving the money off.
  prompts:
  - What matters most to you in a job?
  - What do you want from the next ten years?
  - Leaving money aside, what counts?
  after: 8ff1aa9b
- text: In a machine you'd break the loop and let it settle. So that's no more asking, for two days, and see what it reads with nobody touching it. >> It makes me twitchy, but it's sound engineering.
  prompts:
  - How would you fix it in a machine?
  - Where could you break that loop?
  - What would you do about a fault like that?
  after: e8f6854d
- text: Once we get to the goodbye, it's over, and I'm a man going down some stairs. While there's an item outstanding, I'm still somebody you see. >> I feel sad just naming it.
  prompts:
  - What's frightening about the goodbye?
  - What happens if we get there?
  - Why keep it at bay?
  after: d7a8f549
- text: The right moment's when nobody's tired, nothing's on, and I feel brave. We've not had one since about 1998. >> I know it's an excuse, and I'm fed up of hearing it.
  prompts:
  - What would the right moment look like?
  - Is there ever a right moment?
  - What are you waiting for?
  after: 63288ffd
- text: What I'm short of is nerve. I know the words. It's the bit after, when they've been said and somebody's looking at me. >> I feel a coward, and being told what to do only makes it worse.
  prompts:
  - What are you really short of?
  - What makes it hard, if you know what to do?
  - I was too quick with advice. What gets in the way?
  after: 63288ffd
- text: It's lovely in there. Everything comes out, and nobody's leaving. I did long division all through Dad's funeral. >> It's peaceful, but I do miss a lot.
  prompts:
  - What's it like in there?
  - What do the sums do for you?
  - Is it safe in the numbers?
  after: 99850cbd
- text: I'd have missed the end of this, and only noticed in the car. Same as the works. I'd have had a very accurate figure for diesel. >> I'm glad you noticed I'd gone.
  prompts:
  - What would you have missed?
  - What's out here that's hard?
  - I'm glad you came back out.
  after: 99850cbd
- text: I don't know who I thought should authorise it. Somebody in a better suit. There's always been a person whose initials made it not my fault. >> I felt like a boy who's picked up the phone without asking.
  prompts:
  - Who do you think should authorise it?
  - Who is upstairs?
  - Whose permission were you waiting for?
  after: f6265139
- text: I suppose I'd take it with me. Every time I said "measure twice", that'd be Maddock's talking. It's the only way it'll get out of that site. >> That feels less like leaving it, and more like giving it a lift.
  prompts:
  - Could you be both?
  - Does the new job erase the old one?
  - Would you take Maddock's with you?
  after: 3caf12ee
- text: I'm sorry it's over, and sorry I spent so much of it asking you which job. There were better things to talk about. >> It aches, but I'd not be without it.
  prompts:
  - What are you sorry about?
  - What's the sorry part?
  - Sorry to be going?
  after: 90e99c7d
- text: I'm glad I told you, and all. It's been like having a wasp in the car since Thursday, and having to drive normally. >> I feel a bit weak now it's out.
  prompts:
  - I'm glad you told me.
  - That's a lot to have carried since Thursday.
  - Of course you're frightened.
  after: c20cc405
- text: I keep thinking what I'd give them to make first. A centre punch, I've decided, and then a little vice. Something they'd still have at fifty. >> I get quite carried away, and then I feel guilty.
  prompts:
  - What do you keep thinking about?
  - What goes through your mind about the college?
  - What do you imagine doing there?
  after: 989ba16d
- text: If I made a mess of it, I'd ask somebody and do better the next week. It's what I'd tell them. I'd sooner be bad at something than asleep at it. >> That's surprised me, and I feel a bit braver.
  prompts:
  - What if you did make a mess of it?
  - Would it be so bad to be a beginner?
  - Which is worse, boredom or failing?
  after: 989ba16d
- text: I'd be looking to see if I still liked it when they were playing up. If I want to go back after one of them's been cheeky, it's no fluke. >> I feel better with a pass mark set beforehand.
  prompts:
  - What would you be looking for?
  - How would you know it wasn't a fluke?
  - What would count as a good result?
  after: a4c0c0cf
- text: I'll ring the college from the car park, straight after this. They'll be on their break at eleven. >> My stomach's fluttering, but it's only asking to watch.
  prompts:
  - When will you ring them?
  - Could you call today?
  - What's the first step?
  after: a4c0c0cf
- text: If I'm looking at my watch by ten, then it was one girl and a good day, and I'll take the warehouse with a quiet mind. >> I'd be gutted, which I suppose tells me something.
  prompts:
  - And if you don't enjoy it?
  - What if it's a let-down?
  - What would it tell you if you're clock-watching?
  after: 00cc3a38
- text: For the first ten minutes I'll find something to wipe down. Somebody'll come and ask what I'm doing, and we'll be away. >> I'm never nervous with a rag in my hand.
  prompts:
  - How will you handle the nerves?
  - What will get you through those ten minutes?
  - What could you do at the start?
  after: 00cc3a38
- text: If I loosen it, the pen just lies there. Look at that. It's left a dent in my finger. Nothing's fallen off anything. >> I feel sad, now I'm not gripping.
  prompts:
  - What happens if it loosens?
  - Could you try opening your hand?
  - What would letting go be like?
  after: 9cb6a17b
- text: Keeping it open would be one true answer a day. When Lynne says how are you, I tell her, even if it's only "a bit flat". >> It sounds small, and I know it'll take some doing.
  prompts:
  - How could you keep it open?
  - What would leaving it open look like?
  - What could you do each day?
  after: c3b09969
- text: I shut it when somebody looks worried. I can't stand being the cause of that face, so I say I'm fine, and they cheer up. >> It's lonely, but it's quick.
  prompts:
  - What makes you want to shut it?
  - When are you most likely to close it?
  - What does shutting it give you?
  after: c3b09969
- text: My stomach's been right a good few times. It knew about a bad batch of steel before the lab did. And it picked Lynne across a dance floor. >> I feel I've been a bit ungrateful to it.
  prompts:
  - Has your stomach been right before?
  - Could you trust your gut?
  - When have you gone on instinct?
  after: 554784ea
- text: Following it would be like driving without the map. I'd get there, but I'd not be able to show anybody the route. >> It scares me, and I could give up the Rennies.
  prompts:
  - What would it be like to follow it?
  - What if you let your stomach decide?
  - Could that be reason enough?
  after: 554784ea
- text: Today I'd say, I've been frightened, and a bit excited. I'm walking round saying goodbye. And I've told you. >> It works, that, and I feel rather clever.
  prompts:
  - How would you answer those today?
  - So how have you been, really?
  - What are you walking round now?
  after: 1da6750d
- text: I have picked up your trade, a bit. It's mostly shutting up, isn't it? No offence. I never knew how skilled that was. >> It's a comfort to think I've got a copy.
  prompts:
  - You've learned to do my job.
  - So you can take me with you.
  - You've got the questions inside you now.
  after: 1da6750d
- text: I don't want to be him. He's done everything right, and he's nobody to tell. I'd like to knock on his window and get him up. >> I feel sorry for him, and a bit sick.
  prompts:
  - What's it like to picture that?
  - How do you feel about that man?
  - Do you want to be him?
  after: 3397ce82
- text: All the warehouse has left is the money, and not having to explain myself. Nobody ever asks why you took more. >> It's a coward's reason, and I feel it.
  prompts:
  - So what's keeping the warehouse in the running?
  - Then why is it still a question?
  - What does the warehouse have left?
  after: c43e1552
- text: Saying it's not close is like taking my thumb off the scales. I've been holding them level all week, and my arm's killing me. >> I feel relieved, and a bit frightened of what comes next.
  prompts:
  - What's it like to say it's not close?
  - How does it feel to admit that?
  - You sound clear.
  after: c43e1552
- text: It's different when it's me because I'm meant to be the one holding the coats. I've never learned how to be worried about. >> I'd like to let her, if I could stand it.
  prompts:
  - Why is it different when it's you?
  - Why shouldn't she get the same chance?
  - Don't you deserve someone there too?
  after: 00b0ca79
- text: You weren't put off, were you? I kept bringing worse, to see. I'll not forget it. >> I'm full up, and I'm glad I said it.
  prompts:
  - Thank you for trusting me with it.
  - It's meant a lot to me too.
  - I was never put off.
  after: 4f58bff8
- text: Lynne wouldn't be put off. She's seen me with shingles. I've only to give her the chance, and I know now what it feels like when it works. >> I'm nervous, but I don't want to go back to nobody knowing.
  prompts:
  - Who could know how you really are from now on?
  - Could you have that with Lynne?
  - Who else wouldn't be put off?
  after: 4f58bff8
- text: In the skip went my desk, my name off the door, and knowing what day it was. I watched them throw the clocking machine in. I felt I'd gone in under it. >> It's a great thing to find I was only dropped behind it.
  prompts:
  - What went in the skip?
  - What's the rest that you lost?
  - What else did you think had gone?
  after: 6c14a8bc
- text: I've still got my patience, it seems, and my eye. And I can still tell when a youngster's about to cry and needs sending for a long stand. >> It's like going through a coat and finding money.
  prompts:
  - What else might still be there?
  - If that survived, what else has?
  - What have you still got?
  after: 6c14a8bc
- text: Her face had been all shut up, ready to be told off. Then the tap went in sweet, and she looked round at me as if I'd given her a pony. >> I'd go a long way to see that look again.
  prompts:
  - What did you see in her face?
  - What was it like to watch that change?
  - How did she look?
  after: c33ca9fe
- text: I'd decided I was finished, I suppose, same as she'd decided she was thick. And we were both just holding it wrong. >> That's a cheering thought, and I'm a bit wary of it.
  prompts:
  - Have you decided something about yourself that isn't true?
  - Might you be wrong about yourself, like she was?
  - What have you decided you are?
  after: c33ca9fe
- text: A quarter back would be a day with no sums. Take the little one to the park, and not ask him which job. See what's there after. >> It goes against the grain, with Friday coming, but I feel the sense of it.
  prompts:
  - What would a quarter back look like for you?
  - How could you let it clear?
  - What's your version of backing off?
  after: e5cfba21
- text: I said adequate because if I'd said wonderful, Lynne would have said, "Well, there you are, then." And I'd have had to go and be happy. >> I wasn't ready, and I feel mean for keeping it from her.
  prompts:
  - Why did you only say adequate?
  - What stopped you telling her how it felt?
  - You played it right down.
  after: 769edc68
- text: I don't think Lynne believed me. She said, "Adequate, was it," and looked at my eyes, which were still pink. The prospectus turned up that night. >> I felt seen through, and I didn't altogether mind.
  prompts:
  - Did she believe you?
  - Do you think she could tell?
  - What did Lynne say?
  after: 769edc68
- text: Idwal, he was called. He knew when anybody's mother was bad, and he'd be round with runner beans. I never saw him pass a person without stopping. >> He was on the lowest rate in the place, and I looked up to him.
  prompts:
  - Tell me about him.
  - What made him the best man you knew?
  - Who was he?
  after: f31b9ce8
- text: His worth was in how you felt after he'd been by. It never crossed my mind to check his payslip. I don't know why I'm the only one sold by weight. >> It's unsettling, having the rule fall down on its best example.
  prompts:
  - So why price yourself that way?
  - If he wasn't worth less, why would you be?
  - What was his worth based on?
  after: f31b9ce8
- text: I hope it's the college end that holds. I notice I've been sort of leaning my weight that side, when nobody's looking. >> It feels like cheating, and I can't stop.
  prompts:
  - Which end do you hope holds?
  - Which would you like to win?
  - If one has to go, which?
  after: 71b17785
- text: I could let go of one end, I suppose, instead of waiting to snap. I talk as if somebody else was working the machine. >> It's frightening to find my own hand on the wheel.
  prompts:
  - Do you have to wait for it to snap?
  - Could you choose rather than break?
  - It sounds as if it's happening to you.
  after: 71b17785
- text: When the engine stops I'm on my own drive at midnight, forty minutes each way, same as last time. And I've to creep in past the bedroom. >> I feel a fool, and no nearer.
  prompts:
  - And when the engine stops?
  - What's it like once you're home?
  - Then what?
  after: e4307e24
- text: The driving saves me from sitting still, where I might hear what I think. You can't be expected to decide a thing while you're on a motorway. >> I'm a bit ashamed how much diesel that's taken.
  prompts:
  - Is it a way of putting off deciding?
  - So it keeps you busy instead of choosing.
  - What does the driving save you from?
  after: e4307e24
- text: I'd see her being tired and not mentioning it. Rubbing her neck when she thought I was watching the telly. And I'd know I'd had the nice job out of that neck. >> The guilt would finish me.
  prompts:
  - What would you see if you looked at her?
  - What would be in her face?
  - Why couldn't you look at her?
  after: 23bea6bd
- text: Lynne wouldn't blame me. She's never kept a score in her life. I'd have to do all the blaming myself, on top of the three days. >> It's lonely, being the only one who thinks I'm a criminal.
  prompts:
  - Would Lynne blame you?
  - Is that how she'd see it?
  - Has she ever held things against you?
  after: 23bea6bd
- text: It's an eight because there's no undoing it, and no one to check my working. Most of it's picturing Lynne's face in five years. >> It sits on me from the minute I wake.
  prompts:
  - What makes it an eight?
  - What's the biggest part of the worry?
  - What's driving it so high?
  after: 14761c44
- text: It'd come down to a six if I'd talked to Lynne properly. It drops to about four in the garage, with the lathe going. >> It's a relief to notice it's not eight all the time.
  prompts:
  - What would bring it down?
  - When is it lower?
  - What would make it a six?
  after: 14761c44
- text: If I gave it a column, the college would get nine and the warehouse two. And I'd have to weight it heavy, because Lynne's got to live with it. >> That'd swing the whole sheet, and honestly, for once.
  prompts:
  - What if you did give it a column?
  - How would each job score on that?
  - What weighting would it get?
  after: f186d563
- text: What eases is the feeling I'd be robbing them. If I'm bringing something home either way, it's only a question of what. >> My chest's let out a notch.
  prompts:
  - What eases?
  - Where do you feel that?
  - What's the relief about?
  after: f186d563
- text: I'm taken aback because I'd honestly thought I was torn. It turns out I'm not torn at all, I'm just being charged for it. >> It's a different sort of worry, and a cleaner one.
  prompts:
  - Why are you taken aback?
  - Did you not know?
  - What's surprising about it?
  after: b112b5c9
- text: I'd hear you say, "And how was that for you, Gareth?" and then nothing for ages. It's the nothing I'd like a recording of. >> It makes me feel calm, just doing the impression.
  prompts:
  - What would you hear me say?
  - What do I sound like in your head?
  - What would my voice tell you?
  after: bc7b7e33
- text: Going to bits would be crying in front of men I'd had to discipline. I thought they needed one person to stay in one piece, so it'd seem survivable. >> I think now they might have liked to see I cared.
  prompts:
  - What would going to bits look like?
  - What would be so bad about that?
  - Weren't you allowed to go to bits?
  after: 2e8be795
- text: Plenty of them went to bits. Big Alan off the presses cried like a tap, and they all stood round him. I thought the more of him. >> I was envious, watching from upstairs.
  prompts:
  - Did any of them go to bits?
  - How were the men that day?
  - Would you have thought less of them for crying?
  after: 2e8be795
- text: If I've kept thirty-one of them, I suppose some have kept me. They'll be doing my voice in a canteen somewhere. "Is that a measurement or an opinion?" >> That pleases me more than I can say.
  prompts:
  - So people don't just vanish for you.
  - If you remember them, might they remember you?
  - Could it work the other way?
  after: 1941cd96
- text: My first was Martin, clock number four-one-seven. Left-handed, and sick on the bus every morning. He's got his own firm now, and three girls. >> I feel like a sort of uncle, though he's no idea.
  prompts:
  - Tell me about one of them.
  - Who was your first apprentice?
  - Which one do you think of most?
  after: 1941cd96
- text: It presses on the place that says, we've finished with you now, thank you. It's about here, under the breast pocket. It was just scabbing over. >> It's sorer than I expected, for six Tuesdays.
  prompts:
  - What's the place it presses on?
  - Where does it hurt?
  - What gets touched by this ending?
  after: fc8c440f
- text: I gave up the exercises because there was nobody to show. And the knee had stopped hurting, so I thought I was cured. It was back by Christmas. >> It worries me, because I feel better now, too.
  prompts:
  - Why did you give them up?
  - What went wrong with the physio?
  - What could you learn from that?
  after: f4d2c712
- text: I've stayed off the fags thirty years with nobody checking. And I walk because I like it, which I never did the knee bends. >> So I've form both ways, and that's a bit of comfort.
  prompts:
  - Is there anything you have kept up alone?
  - Is the walking different?
  - What have you stuck with unsupervised?
  after: f4d2c712
- text: When I came out of my time, Mr Bevan just moved his stool to the next lad. Never said a word. I felt sick for a week, and then I noticed I was managing. >> It was the best compliment I ever had, and it felt like being dropped.
  prompts:
  - What was it like when you came out of your time?
  - How did you feel when you first worked alone?
  - Were you ready then?
  after: '55871964'
- text: I believe it about seventy per cent. I've done the hours, and I've not been sent back. I'd like a certificate, mind. >> I feel more proud than frightened, for the minute.
  prompts:
  - How much do you believe that?
  - Does that feel true?
  - Do you feel passed out?
  after: '55871964'
- text: What winded me was the daylight in there. It was never light in that shop, not in thirty-nine years. It looked so small and ordinary. >> I felt I'd seen something I shouldn't, like your mother without her teeth.
  prompts:
  - What knocked the wind out of you?
  - What hit you hardest?
  - What was it about the roof being off?
  after: eca1de42
- text: I stayed at the fence about twenty minutes. A demolition lad asked if I was all right, pop, and I said I used to work here. He said, "Oh, right." >> I felt about a hundred.
  prompts:
  - How long did you stay?
  - What did you do then?
  - Did anyone see you?
  after: eca1de42
- text: I park opposite the gate, pour a tea, and see what they've had down since last time. I keep a sort of note. Then I say, "Well," and go home. >> It's the one place I don't have to look as if I'm getting on with things.
  prompts:
  - What do you do when you're there?
  - What happens once you've parked?
  - What are you looking for?
  after: 03e2eb3b
- text: It is a deathbed, really. They'll have it flat by Christmas. I think I want to be there when the last wall goes, and not be off moving the car. >> I dread it, and I'd not miss it.
  prompts:
  - Is it dying, this patient?
  - It sounds like sitting at a deathbed.
  - Are you waiting for the end?
  after: c6cfe9db
- text: One snow I walked in from Malpas at four in the morning, and thawed a valve with Lynne's hairdryer. We didn't lose an hour. I was never happier. >> It hurts that it was all for something that could be switched off.
  prompts:
  - What was it like, keeping it going?
  - Tell me about the Christmases and the snow.
  - What did you do to keep it running?
  after: 7e843458
- text: These days I keep the house going, and it doesn't need it. I've bled those radiators white. >> I feel like a lighthouse keeper after they've gone automatic.
  prompts:
  - What keeps you going now?
  - What are you for, now it's stopped?
  - What do you keep running these days?
  after: 7e843458
- text: I'd like a plaque, if I'm honest. Only small. "Here stood Maddock's, and it was well run." For somebody to read while their dog's having a sniff. >> It makes me sad that nobody'll know there was anything.
  prompts:
  - What would you like there to be?
  - How would you want it marked?
  - What would count as something to show?
  after: fa525ae9
- text: Going there helps for the half hour and hurts for the day. It's like pressing a bruise to see if it's still yours. >> I know it's poor value, and I can't seem to stop.
  prompts:
  - So does going there help or hurt?
  - Is it worth it, if it leaves you like that?
  - What do you get from it?
  after: dd1e7c1f
- text: I'd want one from by the clock, where everybody leaned. It's worn shiny. It'd mean I could have the place with me, and not have to keep going to it. >> It makes my throat tight, but it feels right.
  prompts:
  - What would the brick mean?
  - Why a brick?
  - Which brick would you choose?
  after: f0396623
- text: I might take Lynne. She gave that place thirty-odd years too, one way and another, and never had a leaving do. >> I'd be shy of her seeing me there, and glad of her.
  prompts:
  - Would you take anyone with you?
  - Could Lynne come?
  - Do you want to do it alone?
  after: f0396623
- text: I'd feel guilty for being all right. As if it can't have mattered much, if I can drive past to Tesco. >> Being miserable's the last job I do for them, and I'm loath to hand it in.
  prompts:
  - Guilty about what?
  - Who would you be letting down?
  - What's the guilt for?
  after: b876b4b2
- text: I could try a week without, and note how the guilt goes, day by day. I'd go the long way, by the hospital. >> I feel disloyal already, but I'm curious.
  prompts:
  - Could you try a week without?
  - Would you test that?
  - What if you went once instead of twice?
  after: b876b4b2
- text: I think Lynne knew. She looked in the kettle and said, "Apology accepted." She's had to learn a whole language, poor woman. >> I felt grateful, and a bit of a coward.
  prompts:
  - Did she know the kettle meant sorry?
  - Does Lynne understand your apologies?
  - Did she get the message?
  after: 74f2d12a
- text: Sorry's hard because you've to stand there after, with nothing in your hands. With a kettle you can show you mean it. >> I'd like to be able to, and it makes me feel clumsy.
  prompts:
  - What makes sorry hard to say?
  - Could you say it in words?
  - Why a kettle instead of the word?
  after: 74f2d12a
- text: I'm jealous of her being tired. She flops down and says what a day, and kicks her shoes off. I'd give anything for a what a day. >> It's an ugly feeling to have about someone you're rubbing the feet of.
  prompts:
  - What are you jealous of?
  - What has she got that you want?
  - Tell me about the jealousy.
  after: b768d34a
- text: I've told her neither. I said the jacket looked hard-wearing. I could tell her the proud part, at least, she's earned that. >> I'm ashamed I've let the one feeling sit on the other.
  prompts:
  - Have you told her you're proud?
  - Does she know either of those things?
  - Could you tell her both?
  after: b768d34a
- text: In those twenty minutes I had her in a crash, and then I had her laughing in a wine bar, and I don't know which was worse. I stood at the landing window. >> By the time she came in I was so relieved I could have killed her.
  prompts:
  - What were those twenty minutes like?
  - What went through your mind while you waited?
  - What were you feeling before she came in?
  after: da994081
- text: Lynne looked at the plates and said, "There was traffic, Gareth." Then she ate it cold, with her coat on, to make a point. >> I felt about two inches tall, and I still didn't say anything.
  prompts:
  - What did she say?
  - How did Lynne react to the plates?
  - What happened when she came in?
  after: da994081
- text: The waiting starts about three. I've things saved to tell her, and I go over them so they'll keep. By six they've gone off a bit. >> I feel like the spaniel we used to have.
  prompts:
  - What's the waiting like?
  - When does the waiting start?
  - What are you waiting for?
  after: 83ccb59e
- text: Forks is safer. If I say forks, I'm in the right. If I say I missed you, I'm a man who's had nothing else to do all day. >> I'd sooner be a pain than be pitied, and it's a rotten choice.
  prompts:
  - Why does it come out as forks?
  - What makes criticism easier than saying it?
  - What's risky about I missed you?
  after: efc5f63f
- text: I'd like to have said, "I know, love. I'm trying to get home. I'm just a long way behind the car." >> It makes my eyes sting, thinking I could still say it.
  prompts:
  - What would you like to have said?
  - If you could answer her now, what would you say?
  - What does she need to hear?
  after: 3a9ed99d
- text: It was dark, and we were both facing the windscreen. And I'd my mouth half full, so it didn't feel like an announcement. >> I was frightened for a second, and then so comfortable.
  prompts:
  - What made it possible that night?
  - How did you manage to say it?
  - What was different at Goldcliff?
  after: 5303ae2a
- text: Lynne said, "I know you are, love. So am I." And we watched the tide come in, and she had my last chip. >> I felt less on my own than I had since March.
  prompts:
  - What did Lynne say?
  - How did she respond?
  - What was it like when she held your hand?
  after: 5303ae2a
- text: I could have said nothing, that's true. I'd only to last another half hour. Perhaps it's a bit brave, then, in a last-minute way. >> It's kind of you, and I can nearly take it.
  prompts:
  - It seems brave to me.
  - You did tell me, though.
  - You could have said nothing.
  after: 3027816e
- text: Five weeks I've carried it up your stairs and back down. I'd sit in the car after and say it to the steering wheel. >> I felt a fraud, being helped with everything but the thing.
  prompts:
  - What's it been like taking it home each week?
  - How many times did you nearly tell me?
  - You've carried it out of here five times.
  after: 3027816e
- text: I had real reasons, aye. If Kev had known, he'd have told one person in strict confidence, a hundred and forty times. But I needn't have said what I said. >> The reasons cover the silence, and they don't reach the lie.
  prompts:
  - So you had real reasons.
  - Telling him could have cost everyone.
  - You were thinking of the others too.
  after: 6cdd0348
- text: It wasn't the only reason. I thought of my own payout, too, quick as a flash, before I ever thought of the men. >> That half a second's what I can't forgive.
  prompts:
  - Was that the only reason?
  - Was there something else as well?
  - What else was going through your mind?
  after: 6cdd0348
- text: Kev would tell me to take the college. He always said I was wasted in an office. He'd be round wanting to borrow the lathes. >> It makes it worse, knowing he'd be glad for me.
  prompts:
  - What would Kev tell you to do?
  - Which job would he want for you?
  - Would he want you to suffer?
  after: d523c871
- text: I'd not set a length on the sentence. Ten years, I suppose, till I retire. Telling him would be quicker, and he'd actually get something. >> I'm shaken to find I'd sooner do ten years than ten minutes.
  prompts:
  - How long is the sentence?
  - When will you have paid enough?
  - Is there another way to make amends?
  after: d523c871
- text: I could bear Kev angry. He goes red and calls you things, and you know where you are. It'd be the first real thing between us in a year. >> I'd nearly look forward to it, next to this.
  prompts:
  - Could you bear his anger?
  - What if he stays angry?
  - How would you cope with him being furious?
  after: 18b94b90
- text: Clean would be seeing his name come up on my phone and just being pleased. And looking in the mirror to shave, instead of at the chin. >> I can't remember it, quite, and I want it badly.
  prompts:
  - What would clean feel like?
  - Tell me about feeling clean.
  - What would be different for you?
  after: 18b94b90
- text: I could say it tonight, if I don't improve it first. That's the danger. By teatime it'll have three bullet points. >> I'm nervous, but I think she'd like it as it is.
  prompts:
  - Could you say that to her tonight?
  - Will you tell her that?
  - What stops you saying it?
  after: 58eacdf7
- text: Lynne would say, "Well, thank goodness, nor do I." And we'd be two people on a settee. It might be quite cosy. >> It makes me feel soft, and a bit less frightened.
  prompts:
  - What would it be like, not knowing together?
  - How would Lynne take that?
  - What would she say?
  after: 58eacdf7
- text: I told Mam I'm consulting because she's had one man in a chair already. I saw her hand go to her neck when I said we'd shut, and it just came out. >> I hate lying to her, and I'd do it again.
  prompts:
  - Why did you tell her that?
  - What stops you telling your mother the truth?
  - What are you protecting her from?
  after: aaba2066
- text: I doubt Mam believes me. She asks how the consulting's going, and then slips a tenner in my coat. >> It makes me want to howl, finding it.
  prompts:
  - Do you think she believes you?
  - Might she know anyway?
  - Has she guessed?
  after: aaba2066
- text: The first time, Mam went out cleaning at five in the morning, and came home and was cheerful at him. Nineteen years. I never heard her complain, and I never heard her sing again. >> I can't bear to think of her bracing herself for me.
  prompts:
  - What did she go through the first time?
  - What was it like for your mam when your dad lost his job?
  - How did she cope then?
  after: 2da2b035
- text: Mam's the world expert, I suppose. She might even like to be asked. Nobody ever has. >> I feel shy of it, but I'd like to know what she knows.
  prompts:
  - Might she be a help to you?
  - She knows more about this than anyone.
  - Could she be stronger than you think?
  after: 2da2b035
- text: I generally drop off on the way to the college. On the Avonmouth one I'm still wide awake at the bridge. >> I'd not noticed that till now, and it's made me smile.
  prompts:
  - Which one do you fall asleep on?
  - How does each drive feel?
  - Which journey do you prefer?
  after: 00f0be54
- text: Busy's not the real reason, no. You've seen my diary. I could fit them in between the hoovering and the potatoes. >> There's something makes it hard to face them, and I'm ashamed of it.
  prompts:
  - Busy with what?
  - You told me your days are empty.
  - Is busy the real reason?
  after: 83e2792c
- text: They meet in a pub, once a month, and I'm always asked. I would like to go. I get as far as looking out a shirt. >> I feel left out, and it's nobody's doing but mine.
  prompts:
  - Where do they meet?
  - Have you been invited?
  - Would you like to go?
  after: 83e2792c
- text: Nobody could meet it. It's plus or minus nothing. I'd have sent a drawing like that back and asked if they were trying to be funny. >> It's wearing, being failed every day by a hair.
  prompts:
  - Is that fair on you?
  - Should the tolerance be so tight?
  - Could anyone meet that standard?
  after: 011e56f3
- text: A fair tolerance would be, did his best with what he knew, and owned up when he didn't. I'd pass anybody else on that. >> I'd very nearly pass, and that's a strange feeling.
  prompts:
  - What would a fair tolerance be?
  - What would you allow anyone else?
  - How could you loosen it a bit?
  after: 011e56f3
- text: For the trial I'd change one thing and leave the rest alone, and write down beforehand what I expect. Otherwise you only see what you were looking for. >> I feel on home ground, and it's doing me good.
  prompts:
  - What would the trial be?
  - How would you set it up?
  - What exactly will you try?
  after: 381a3a01
- text: It could happen. There's a nasty little part of me would be relieved. Nobody could say I'd picked wrong, and I'd have something to be bitter about. >> It frightens me, because I think that's what Dad did.
  prompts:
  - Could that really happen?
  - Is part of you tempted to let them both go?
  - Would not choosing be a kind of choice?
  after: 50ddc859
- text: Either job beats the window, that's true. So I can't really lose, so long as I ring somebody. I'd not looked at it from that end. >> That's taken a bit of the terror out.
  prompts:
  - So either job beats that.
  - Then any decision is better than none.
  - What does that tell you about Friday?
  after: 50ddc859
- text: Grampy's the one I'm best at. There's no targets, and he thinks I invented magnets. I'm the same man I was at work, only on the floor. >> I like him, that fellow, and I'm surprised to.
  prompts:
  - Which of those matters most?
  - What's it like being a grampy?
  - Tell me about that man.
  after: 19bb10b7
- text: It's nearly enough. It wants one more thing, somewhere to take the knowing about metal. Then I think it'd stand up on its own. >> I feel hopeful, saying that.
  prompts:
  - Is that enough?
  - Could you be content with that?
  - Does it feel like less than before?
  after: 19bb10b7
- text: If it was eleven years, I'd want them in daylight. Teaching, and Lynne, and seeing Osian up to big school. I'd not give one to a warehouse. >> That came out very clear, and it's sobered me.
  prompts:
  - How would you want to spend eleven years?
  - If that's all you had, which job?
  - What would matter most in that time?
  after: b90036d5
- text: I do think about it, since I've had the time. I don't expect to go when he did, I never smoked like him. But I've started reading the ages in the paper. >> It doesn't frighten me so much as hurry me.
  prompts:
  - Do you think about dying?
  - Does that frighten you?
  - Do you expect to go at the same age?
  after: b90036d5
- text: If it went badly, it'd be one reading. I'd not scrap a gauge on that. I'd check the conditions and go again. >> It's a relief to hear myself being reasonable.
  prompts:
  - And if it didn't go all right?
  - What would it mean if it went badly?
  - Would one bad result prove it's broken?
  after: 7dc24eb3
- text: With my judgement back, I'd ring them Thursday and then go and buy bin bags, first ones I saw. >> I'd feel like I'd got my own legs on again.
  prompts:
  - What would you do with your judgement back?
  - What would change if you trusted it?
  - How would it feel to rely on it again?
  after: 7dc24eb3
- text: It does feel like being let go again. I'd just got to know where everything was. And I can't even say you've gone to Slovakia. >> I'm a bit angry, and more sad than angry.
  prompts:
  - What's it like that I'm closing down too?
  - Are you angry with me for ending?
  - Does it feel like being made redundant again?
  after: '37506300'
- text: This one could be done properly, I suppose. Nobody on a screen, and both of us sorry. It'd be something to have one in the book that went right. >> It makes me want to try, though I'm dreading it.
  prompts:
  - This time we can say goodbye properly.
  - Could this closing be done differently?
  - You get to be here for this one.
  after: '37506300'
- text: I'd like to pass on that you can get a thing right. Not near enough, right. A youngster who's done that once walks different. >> It comforts me to think of that going on when I'm in the ground.
  prompts:
  - Why does it matter that it carries on?
  - What would you like to pass on?
  - What do you want to leave behind?
  after: be2fa408
- text: The grey old man's the worse fear. The roof's only a might. Him I can guarantee, I've seen the rota. >> It gives me a cold feeling right down the middle.
  prompts:
  - Which fear is worse?
  - Which of the two frightens you more?
  - Is that worse than the money worry?
  after: a18122c6
- text: By sixty-seven Osian would be fourteen, and past wanting to make cranes. I'd have slept through him, same as I worked through his mother. >> I don't think I could forgive myself twice.
  prompts:
  - What would you have missed by sixty-seven?
  - What would you regret?
  - What would those years cost?
  after: a18122c6
- text: Stood there, I thought, there's nothing to put. It had been the one thing on there in my writing. All the rest's Lynne's. >> I felt as if I'd been taken off the rota.
  prompts:
  - What did you feel, standing there?
  - What went through your mind?
  - What was that moment like?
  after: cea53295
- text: I could write the surgery's number on a card now, while I'm sensible, and give it to Lynne. With permission to put it on my plate. >> I feel safer, arranging it behind my own back.
  prompts:
  - What would help you get past the pride?
  - How could you make it easier to ask?
  - Could you plan for that now?
  after: a95205d0
- text: Asking again would feel like a warranty return. As if you'd not fixed me, or I'd not looked after it. >> I'd be ashamed to show you up, daft as that is.
  prompts:
  - What does asking for help mean to you?
  - Why would pride stop you?
  - Would coming back feel like failing?
  after: a95205d0
- text: The answer I got was that I wasn't cross about the bins, I was missing being asked things. It came to me by the sluice. I said, "Well, well," out loud. >> I was as pleased as if I'd found a fiver.
  prompts:
  - What was the answer you got?
  - What did you find out on that walk?
  - Did it help?
  after: ed67cd00
- text: It tells me I can do it on my own, for a week at least. Mind, I knew you were coming back. I was saving it up to show you. >> I'm not sure how it goes with nobody to show, and that worries me.
  prompts:
  - So you can do this without me.
  - That's evidence you'll manage.
  - What does that week tell you?
  after: ed67cd00
- text: I knew Dad was going. The nurse had given us a look. And there was twenty minutes left on that meter, I've always known there was. >> I've never told anybody about the twenty minutes, and I'm ashamed.
  prompts:
  - Did you know he was dying when you went out?
  - Was there really a need to move the car?
  - Were you getting away from the moment?
  after: e3578360
- text: I took my hat off because that's what you do when a hearse goes by. There was nobody else to do it. >> It was the only funeral the place had, and I was the whole congregation.
  prompts:
  - Why did you take it off?
  - What did taking off the hat mean?
  - I think you do know why.
  after: 081029f1
- text: I did nothing with it. I put the hat back on and checked the fire doors. When Lynne asked how it went, I said, "No snags." >> It's been sat there ever since, waiting for me.
  prompts:
  - What did you do with that feeling?
  - Did you tell anyone how desolate you were?
  - Did you cry?
  after: 081029f1
- text: I stayed with my head on the desk till the phone went. It was somebody about gloves. I dealt with it, too, in a perfectly ordinary voice. >> That's when I knew I could get away with it, and I felt worse.
  prompts:
  - How long did you stay like that?
  - What were you thinking, with your head on the desk?
  - What did you do afterwards?
  after: 9c13641a
- text: I can feel it now, low down, like I've swallowed a ball bearing. My forehead's even gone cold where the desk was. >> It's horrible, but it's the first time I've had company for it.
  prompts:
  - Can you feel it now?
  - Where is it in your body as you tell me?
  - Stay with that for a moment.
  after: 9c13641a
- text: What stopped me was he'd have said, "Why, what's happening in spring?" And looked at me. I'd not have lasted a second. >> So I picked my own skin, and I've known it ever since.
  prompts:
  - What stopped you saying it?
  - Why didn't the words come?
  - What held you back?
  after: bfc1d603
- text: It was about three seconds, I suppose. I've had eleven months to do the same three seconds in, and I get it right every time now. >> It's not a fair contest, and I still feel I lost it.
  prompts:
  - You only had seconds.
  - It's easy to see now, with hindsight.
  - You've had a year to think of what you had a moment for.
  after: bfc1d603
- text: I set the fine myself, and I never put a total on it. It just goes out monthly, first Thursday, like a standing order. >> I'm tired of paying, and I'd feel wicked stopping.
  prompts:
  - Who set the fine?
  - When will it be paid off?
  - How much do you owe?
  after: e42d3648
- text: Kev's paying it too, isn't he? He's lost his job, his caravan and his best mate, and the last one's my idea of making it up to him. >> That's knocked me sideways, that has.
  prompts:
  - Is Kev paying it too?
  - Doesn't he lose his friend as well?
  - Who else does it punish?
  after: e42d3648
- text: It hurts, them thinking I'm too grand. I ate in that canteen every day for sixteen years so nobody could say it. >> But I'd sooner be thought a snob than known for a liar.
  prompts:
  - What's it like letting them think that?
  - Does it hurt that they think you're too grand?
  - Is that easier than the truth?
  after: f01bc7bb
- text: I don't know it for a fact. All I've actually had is seven texts from Kev and a get well card from despatch. That's not what you'd send a snob. >> They might just miss me, and that's harder to take.
  prompts:
  - Do you know that's what they think?
  - Has anyone said so?
  - Might they just miss you?
  after: f01bc7bb
- text: Only telling Kev would shift it. I've tried references, and long walks, and being miserable. It's not interested in any of them. >> It frightens me, knowing so exactly what's wanted.
  prompts:
  - What would bring it down?
  - What would ease the guilt?
  - What does the guilt want you to do?
  after: 311d3f47
- text: Now I've told you, it's perhaps an eight. That's the first movement on that dial in a year. I'd want to tap the glass. >> It's only a point, and I feel it like a window open.
  prompts:
  - Is it still nine, now you've told me?
  - Has saying it changed it at all?
  - Where is it right now?
  after: 311d3f47
- text: Telling no one's been like having a stone in my shoe at a wedding. A whole year of smiling and walking funny. >> I've been lonelier over that than over the job.
  prompts:
  - What's it been like, telling no one?
  - That's a long time to be alone with it.
  - How have you managed?
  after: 81660cd0
- text: Lynne would say, "So that's what it was," and then, "Oh, Gar, the caravan." She'd understand, and she'd not pretend it was nothing. >> I'd dread it, and I think I'd sleep after.
  prompts:
  - What would Lynne say?
  - How would she react if she knew?
  - Would she understand?
  after: 81660cd0
- text: Dad wouldn't say much. He'd shift over, and after a bit he'd say, "Long old day, isn't it?" And I'd say, "It is." >> That's all I'd want, and it's made me fill up.
  prompts:
  - What would he say back?
  - How would your dad answer?
  - What do you imagine he'd do?
  after: 43a2e552
- text: I understand it wasn't idleness. It's that when nobody's expecting you, it's very hard to be anywhere. He was doing well to get the toast on. >> I'm sorry it took the same thing happening for me to see it.
  prompts:
  - What do you understand now?
  - What is it you get about him?
  - What would you want him to know you've seen?
  after: 43a2e552
- text: The first step's to talk it over with Lynne, and nobody else. Then sleep on it once, not nine times. >> It feels within reach, put like that.
  prompts:
  - What's one step towards that?
  - How could you get there this week?
  - What would you need to do first?
  after: 36ff337d
- text: There's been two big endings, Dad and the works, and I contrived to be somewhere else for both. I'm always just seeing to something. >> I've regretted them both, and I don't want a third.
  prompts:
  - What other endings have there been?
  - Which endings are you thinking of?
  - What's gone wrong with endings before?
  after: f6f1ab3c
- text: Being here would be not looking at my watch, and not starting on the traffic. If you see me getting my keys out, say so. >> I'm nervous, but I'd like to see how one goes.
  prompts:
  - What would being here for it look like?
  - How can I help you be here for it?
  - What do you need in order to stay?
  after: f6f1ab3c
- text: Nobody looked after me much, and I'd have been offended if they'd tried. Mam called me her right arm. I thought that was the best thing you could be. >> I'd have liked to be somebody's little boy a bit longer.
  prompts:
  - Who looked after you, then?
  - That's too much for an eleven-year-old.
  - Who was the grown-up for you?
  after: f62ea0a3
- text: I'm still checking it, aren't I? It's the bank balance now, every morning. Same boy, same chair to stand on. >> I'd love somebody to tell him he can get down.
  prompts:
  - Are you still checking the meter?
  - Is that boy still on duty?
  - Do you still feel it's all down to you?
  after: f62ea0a3
- text: Other boys were down the reen after eels. I could hear them, on my round. I told myself it was babyish. >> I feel a bit robbed, now I think of it.
  prompts:
  - What did you miss out on?
  - Did you get to be a child?
  - What were other boys doing?
  after: f62ea0a3
- text: Mr Bevan was the first man who'd watched me do anything since I was eleven. He'd say, "Again," and then one day, "There you are, then." I'd have died for him. >> I never told him, and I wish I had.
  prompts:
  - What did he mean to you?
  - Was he like a father to you?
  - Why did he matter so much?
  after: aa2daedd
- text: Mr Bevan wouldn't say which. He'd ask what I'd been given it all for, if not to hand on. Then he'd go back to his filing. >> I feel he'd be pleased about the college, and that counts for a lot.
  prompts:
  - What would Mr Bevan say about the jobs?
  - Which would he tell you to take?
  - What would he think of you teaching?
  after: aa2daedd
- text: The warehouse wouldn't feed it. They'd ask me things all night, but only where to put stuff. Nobody'd be any different in the morning. >> I'd be starving on forty-two thousand, and I feel it already.
  prompts:
  - Could you go hungry like that for ten years?
  - Would the warehouse feed that?
  - Which job would meet that need?
  after: 02800b17
- text: I've always thought needing to be needed was a bit of a weakness, like a sweet tooth. But it does get things taught. >> It's a relief to think it might be put to use.
  prompts:
  - Is it all right to need that?
  - How do you feel about being so hungry for it?
  - There's no shame in wanting to be needed.
  after: 02800b17
- text: Mam went without and smiled. She always said she'd had hers while she was cooking. I was thirteen before I worked out she hadn't. >> I've never been able to trust a woman saying she's fine since.
  prompts:
  - Did you watch your mother do that?
  - Who else went without and smiled?
  - Is that familiar from home?
  after: d3175c53
- text: Lynne would go without a newer car and a fortnight in Portugal. It's not her dinner. I do know the difference, when I say it slowly. >> It eases me a bit, getting it to scale.
  prompts:
  - What would Lynne actually go without?
  - Would she really be deprived?
  - Is it the same situation now?
  after: d3175c53
- text: It's me, isn't it? I've been lending them my opinion, so I can be hurt by it. They're only thinking about the raffle. >> It's embarrassing to be the only snob in the club.
  prompts:
  - So whose judgement is it really?
  - If they wouldn't care, who does?
  - Is it you who thinks you'd have dropped?
  after: 341753c7
- text: I'll treat it like a service. You don't skip it because the car's going well. And I've a perfectly good coat, so the weather's no excuse. >> I feel better with it booked in regardless.
  prompts:
  - How could you get round that?
  - What would keep you going anyway?
  - What's your plan for when you feel mended?
  after: ea485bec
- text: Lynne could put my boots on the mat. She'd not need to say a word, she's very expressive with footwear. >> I'd grumble, and I'd be glad.
  prompts:
  - Who could remind you?
  - Could Lynne help you stick to it?
  - Would company help?
  after: ea485bec
- text: It's this I don't want to let go of. Tuesdays. And the works behind it, because while I'm still talking about it here, it's not quite shut. >> I feel it all going at once, and my throat's closed up.
  prompts:
  - What is it about?
  - What don't you want to let go of?
  - If not the pen, then what?
  after: 63855f07
- text: I'll hang on a minute longer, then. It's easier to think of putting a thing down when nobody's pulling at it. >> I'm grateful, and my hand's eased a bit by itself.
  prompts:
  - You don't have to let go yet.
  - Hold on as long as you need.
  - What would you like to keep?
  after: 63855f07
- text: It was the warehouse I put down. Sixty men and a night shift, I'd had on that arm. And I've not even started there. >> It's such a relief that I feel guilty.
  prompts:
  - What did you put down?
  - Which one did you let go of?
  - What was that weight?
  after: 8c67795d
- text: I could leave it down for now. It's not going anywhere, it's on your carpet. I keep glancing at it, like a bag on a train. >> I feel lopsided, and much more comfortable.
  prompts:
  - Could you leave it down?
  - Do you have to pick it back up?
  - What's it like without it?
  after: 8c67795d
- text: I'm trying to let it be easy. I keep turning it over, looking for the catch. In my experience anything warm's about to seize. >> It's lovely, though, and I don't want to put it down.
  prompts:
  - Can you let it be easy?
  - Do you trust that warmth?
  - What's it like just to hold it?
  after: 92edfc80
- text: It's not Dad's voice, he never had that much go in him. It's more what I thought he'd say if he was well. I made it up myself, at eleven, to have somebody. >> It's sad to find I've been bullied by my own invention.
  prompts:
  - Whose voice is that?
  - Who calls you boy?
  - Who does that sound like?
  after: 0dc4270f
- text: It's frightened, that voice. It thinks if I once pick the nice thing, the lights'll go out. It's only ever been trying to keep a coin in the meter. >> I feel almost fond of it, the poor old tyrant.
  prompts:
  - What is that voice afraid of?
  - Is it trying to protect you?
  - What does it want for you?
  after: 0dc4270f
- text: It's gone quiet. I think it's a bit shocked. It might have said, "Well, on your own head," but it's unfolded its arms. >> I feel shaky, and about a yard taller.
  prompts:
  - What does it say now?
  - How does the voice respond?
  - Has it got an answer?
  after: 253c8c17
- text: It was their decision, not my judgement, I suppose. I was right that it was a good factory. I was only wrong that that mattered to them. >> That's a smaller mistake, and I feel a bit less of a fool.
  prompts:
  - Was that your judgement failing, or their decision?
  - Could anyone have seen it coming?
  - Does being wrong once mean you can't be trusted?
  after: 1d1ebe0e
- text: Since March I've decided to cut the beer back, to keep applying, and to keep coming here. They've all held. I don't count them because nobody minuted it. >> It bucks me up, hearing them in a row.
  prompts:
  - What have you decided well since?
  - Have you made any good calls this year?
  - Is there evidence your judgement still works?
  after: 1d1ebe0e
- text: It was like being sacked by the weather forecast. He even froze for a bit in the middle, with his mouth open, and I sat there politely waiting. >> I felt so small I could have gone in the drawer.
  prompts:
  - What was that like?
  - How did you feel hearing it that way?
  - Nine minutes for thirty-nine years.
  after: ba7ca233
- text: It'll be strange, having Lynne hold my coat. I'll want to tell her where to park. But she'll hear what's said, and I'll only hear the one word. >> I feel easier already, knowing I'll not be on my own.
  prompts:
  - What will it be like having her there?
  - How would it feel to be accompanied?
  - Can you let her look after you?
  after: 985d5248
- text: It's as good as settled the job. And if the test's clear, I'll not want to spend my good years on nights then either. They're the same years. >> It's a rotten way to get an answer, but I'm glad to have it.
  prompts:
  - So does that settle the job?
  - What does that tell you about Friday?
  - Has the test made the choice clearer?
  after: 1eb9453c
- text: I want them for Lynne, and the little one, and teaching somebody to cut a thread. It's a very short list when you're frightened. >> I feel clear, and a bit tearful.
  prompts:
  - What do you want your good years for?
  - How would you like to spend them?
  - What matters most now?
  after: 1eb9453c
- text: What Kev would want is me, in that seat, and the truth. And perhaps a hand with his shed roof. None of it's in Avonmouth. >> It's harder than nights, and I know it's right.
  prompts:
  - What would actually help Kev?
  - What would he want from you instead?
  - How could you really make it up to him?
  after: 0ff0161c
- text: I might let myself have the college, if I tell him. I don't think I can do the one without the other. They've got welded together. >> It's daunting, but I can see the order of work now.
  prompts:
  - So can you let yourself have the college?
  - Does that free you to choose?
  - Could you drop the sentence?
  after: 0ff0161c
- text: If neither's wrong, I'd like the college. It's only ever been the fear of a wrong one that kept the warehouse on the table. >> That slipped out very easy, and I feel a bit light.
  prompts:
  - If neither's wrong, which would you like?
  - So which do you prefer?
  - Then what would you pick?
  after: f11195c0
- text: I believe it about two thirds, sat here. At five in the morning it'll be back to the bomb. I'd better write it on something by the bed. >> It's a comfort while it lasts.
  prompts:
  - How much do you believe that?
  - Does that feel true?
  - Could you hold on to that till Friday?
  after: f11195c0
- text: Thank you. I'll leave some of it, then. There's a piece I've to take round to somebody else, but it's a size I can lift now. >> I feel tired, and more honest than I have all year.
  prompts:
  - You can leave it here.
  - I'm glad you told me too.
  - It's safe with me.
  after: 7661266d
- text: I'll tell Lynne next, I think. And then there's a man I've to go and see. You were the practice piece. >> I'm frightened, but I know it can be said now.
  prompts:
  - What will you do with it now?
  - Is there anyone else you need to tell?
  - Where does it go from here?
  after: 7661266d
- text: It is a bit like it, when you don't answer. I get the same feeling in my legs, of standing there. But you look at me while you're not answering, and he never did. >> That makes more difference than I'd have thought.
  prompts:
  - Is that what it's like when I don't answer?
  - Do I feel like him, looking out of the window?
  - Is my silence like his?
  after: a12c5368
- text: I say flat out because I don't want Lynne picturing me. She's enough on, without a man at a window in the back of her mind. >> It's pride too, and it leaves me very much on my own.
  prompts:
  - Why do you say you've been flat out?
  - What stops you admitting the day was empty?
  - What would happen if you told her the truth?
  after: 57a7b687
- text: I'd be a hypocrite not to take it. I've sent a dozen men off to be happy on less, and they all still speak to me. >> It's frightening, but I'd hate to be a man who doesn't use his own product.
  prompts:
  - Will you take it?
  - Are you going to follow your own advice?
  - What would it mean to act on it?
  after: 1e5672c5
- text: I could act as if, for a week. Let Lynne pay for the shopping and just say thank you, and not go and stand by the trolleys. >> It'll stick in my throat, but I'd like to see her face.
  prompts:
  - Could you act as if you believed it?
  - What if you tried that for a week?
  - Could you test it out?
  after: f362d63c
- text: Carys said teaching's the best thing she'd heard all year. And my old foreman, in the chemist, said, "They'd be lucky to have you." I'd filed those under politeness. >> I feel I've been fiddling the evidence against myself.
  prompts:
  - What have other people actually said?
  - Has anyone said the opposite?
  - What do those who matter think?
  after: b9070e4d
- text: I could go down the club tomorrow night, it's quiz night. I'd tell Ron and Big Dai, at the bar. If it's sayable, they'll say it. >> I feel a bit sick, but it's a proper test.
  prompts:
  - When could you do that?
  - Who would you tell?
  - When are you next at the club?
  after: 77745d5d
- text: I could say, "I'm frightened you'll be worn out because of me, and never let on." It's not a thing you can put in a pie chart. >> My voice goes, even trying it here.
  prompts:
  - Could you tell her that?
  - What if you said you're frightened?
  - How would you put it to her?
  after: 0449793e
- text: With figures, we're both looking at the paper. If I say I'm frightened, Lynne's got to look at me, and I've got to be there when she does. >> I feel shy, after thirty-two years, and it's ridiculous.
  prompts:
  - Why are figures easier?
  - What do the figures hide?
  - What's the difference between showing and telling?
  after: 0449793e
- text: If they said, "Good for you, Gar," I'd have to accept I'd made the whole thing up. And ask what else I have. >> I'd feel a fool, and I'd be delighted.
  prompts:
  - What would it mean if they didn't?
  - What if they're pleased for you?
  - And if you're wrong?
  after: c86f3efd
- text: The pity's cheap at the price, put like that. I've been treating a red face as if it was fatal. I've had worse off a shaving brush. >> I feel a good bit braver than when I sat down.
  prompts:
  - So is the pity worth it?
  - Does that change the decision?
  - Five minutes against ten years.
  after: ea4c0729
- text: I'd say, "I'm teaching toolmakers, Ron. Somebody's got to, or who'll make your new hip?" And get a round in. >> I'm almost hoping he starts, now.
  prompts:
  - What would you say back to them?
  - How would you answer the pity?
  - What could you tell them?
  after: ea4c0729
- text: Instead I'll get on the little lathe, and watch the quiz with Lynne like a normal husband. I might even get one right. >> I'll be twitchy the first night, and then I think I'll be glad.
  prompts:
  - What will you do with the time instead?
  - How will you fill the evenings without the sheets?
  - What will your hands do?
  after: 0059ce53
- text: On a day like that I'll be out of the door by nine, before the chair's seen me. And tell Lynne that night it was a near thing. >> It steadies me to have the drill worked out.
  prompts:
  - What would you do if that happened?
  - What's your plan for those days?
  - How would you get yourself up again?
  after: 98db6154
- text: A bad week wouldn't mean I'd picked wrong. Every new machine's a pig for the first month. I'd need reminding of that, mind. >> I'll write it down now, while I believe it.
  prompts:
  - Would a bad week mean you'd chosen wrong?
  - Is a setback the same as failing?
  - How could you think about a bad week?
  after: 98db6154
- text: If I read them the card, they'd throw crisps at me, and then somebody'd have to go to the toilet for a bit. It'd be seven months late and they'd not care. >> I'd love it, and I'm frightened to death of it.
  prompts:
  - What would it be like to tell them?
  - Could you go and read them the card?
  - How would they take it?
  after: e4b8e09c
- text: The college would give me the first half, going because I wanted. The sitting down I'd have to learn separate, on my days off. >> It's a new sort of apprenticeship, and I'm a bit daunted.
  prompts:
  - Which job would give you that?
  - Could you have that at the college?
  - What would get you closer to it?
  after: e0835b8d
- text: Without the notebook there's nothing between me and you but air. I can't look down and be writing when you say something kind. >> I feel very near, and it's not as bad as I thought.
  prompts:
  - What does the notebook protect you from?
  - What's it like with nothing between us?
  - How is it to be undressed?
  after: 5a495865
- text: Being looked through, I thought I must have gone a bit faint. So I tried to be more noticeable. Top in metalwork, two paper rounds. >> I felt lonely in a way I'd no word for.
  prompts:
  - What was it like to be looked through?
  - How did that feel as a boy?
  - What did you make of it then?
  after: 2aca367c
- text: I suppose I do expect it of you. That I'll pass you in Tesco at Christmas, and you'll be looking at something just behind my head. >> It makes me ache, and you've not even done it.
  prompts:
  - Do you expect that from me?
  - Are you afraid I'll look through you once we finish?
  - Is that what being forgotten means to you?
  after: 2aca367c
- text: It wouldn't get me back, not really. It'd be the same word on the door and nothing behind it that I know. Like buying another spaniel and calling it the same name. >> It makes me sad, because I did want it to work.
  prompts:
  - Would it really get you back?
  - Is the warehouse the same as Maddock's?
  - Can you go back to where you were?
  after: 4b8a26fd
- text: It wasn't a blip. I'm not the same shape as I was in March. If I went back to being that man, I'd have to leave off talking to Lynne, for a start. >> I'm not sure I'd swap, and that surprises me.
  prompts:
  - Was it only a blip?
  - Do you want this year not to have counted?
  - What would it mean if it wasn't a blip?
  after: 4b8a26fd
- text: What's over is being the man in charge. Having people stand up a bit straighter when I come round the corner. I didn't think I liked that, and I loved it. >> It's a grief, and not a very noble one.
  prompts:
  - What's over?
  - What would you be admitting?
  - What is it that's hard to swallow?
  after: 47500c7a
- text: It's over whichever I pick, I suppose. The college only says so out loud. And it is the start of something, which the warehouse isn't. >> It goes down a bit easier, put that way.
  prompts:
  - Could it be a beginning as well?
  - Is it over whichever you choose?
  - Might the college be more than an admission?
  after: 47500c7a
- text: I was excited because I thought it might win, and I'd be allowed. You don't get excited about a horse you've no money on. >> It's pretty plain, and I feel daft for needing it pointed out.
  prompts:
  - What does the excitement tell you?
  - You were cheering for the college.
  - Why excited?
  after: 0b575587
- text: When it lost by two, I felt like I do when Wales go down in the last minute. I went and stood in the garden in my slippers. >> I was gutted, over my own sums.
  prompts:
  - How did you feel when it lost?
  - And when it still came second?
  - What was it like to be two points short?
  after: 0b575587
- text: I loved the moment it goes in. You've said it nine ways, and on the tenth their hands get it before they do. I'd be happy for the rest of the shift. >> I feel warm just talking about it.
  prompts:
  - What did you love about it?
  - Tell me about that part of the job.
  - What was it like, bringing people on?
  after: 2bcb000d
- text: Every promotion took me a bit further from it. By the end I was looking at apprentices through a window, on my way to discuss them. >> It's odd to think the step down might be the way back.
  prompts:
  - So the college is all that part and no meetings.
  - Did being manager take you away from that?
  - Did promotion cost you what you loved?
  after: 2bcb000d
- text: It might be only shaken. My hands came back quick enough, when there was somebody needing them. Perhaps the deciding's the same, and won't do it for bin bags. >> That's a hopeful thought, and I'm going gently with it.
  prompts:
  - Is it gone, or just shaken?
  - Have you really lost that skill?
  - Could it be like your hands, still in there?
  after: 3dc7b310
- text: I don't want to believe it. If Osian came home with that idea I'd go down the school. But it's not the sort you can just hand in. >> I feel ashamed of it, and a bit lost at the thought of it going.
  prompts:
  - Do you want to go on believing it?
  - Now you see it, do you agree with it?
  - Is that a belief you'd choose?
  after: c2a98074
- text: What makes me sick is thinking what I've fed to it. Sports days, Sundays, and very nearly the next ten years. And it never once said that'll do. >> I feel I've been paying protection.
  prompts:
  - What's the sick feeling?
  - What makes you feel sick about it?
  - What has that belief cost you?
  after: c2a98074
- text: At breakfast there's the post and the news, so it's the warehouse. Then I get my hands in the water and start thinking how I'd explain a micrometer. >> I notice I'm happier by the time I'm drying.
  prompts:
  - What changes between breakfast and washing up?
  - What swings it each time?
  - What makes you switch?
  after: c97553de
- text: When I'm not frightened it's always the college. The warehouse only gets a vote when I've had a bill or a bad night. >> I'd not spotted that, and it's given me pause.
  prompts:
  - Which do you come back to most?
  - Where does it settle when you're calm?
  - Which one do you think when you're not frightened?
  after: c97553de
- text: I was singing Delilah, with the window down, and doing the trumpets. I'd not sung in the car since we shut. I knew just what I was going to do. >> It was lovely, and I'd like to get back there.
  prompts:
  - What were you singing?
  - What was it like, being clear?
  - Tell me about that drive.
  after: a3383ac2
- text: At the roundabout I got behind a new Volvo, and thought, you'll never have one of those now. I don't even like Volvos. But that was the end of the singing. >> I felt I'd been caught being happy.
  prompts:
  - What happened to the clarity?
  - When did the doubt come in?
  - What changed on the way home?
  after: a3383ac2
- text: I could stop being on duty. It's been going round since last Wednesday like a cement lorry, and if it stops it'll set. >> I'm so tired I'd take an order off anybody.
  prompts:
  - What would you be able to stop?
  - Stop what?
  - What would it be like to stop?
  after: 1be5481e
- text: I'd not really blame you. But on a bad day I could think, well, I was advised. If I choose, it's me, and I'm a terror for going on about things. >> It's myself I'm frightened of, more than the job.
  prompts:
  - Would you really blame me?
  - What would blaming me give you?
  - Who gets the blame if you choose?
  after: 1be5481e
- text: Closed out is when you go round together, and agree what was done, and shake hands. Stopped is when the noise just goes. The works stopped, and so did Dad. >> I'd like to feel the difference, for once.
  prompts:
  - What's the difference between closed out and stopped?
  - What else just stopped?
  - What does closing out properly involve?
  after: 7d81ec83
- text: We could do it by talking, I suppose. Go round the job together. You say what you saw, and I'll say what I did, and we'll note the snags. >> I'd like that, though it'll make me fill up.
  prompts:
  - Could we close it out by talking instead?
  - Shall we go over what we've done?
  - What would you like signed off?
  after: 7d81ec83
- text: It does feel too soon. I spent the first two finding out it wasn't a trick, so I've only really had four. >> I wish I'd got my coat off sooner.
  prompts:
  - It has come round quickly.
  - Six weeks isn't long.
  - Does it feel too soon?
  after: 941d2249
- text: If I wasn't being reasonable, I'd say, don't send me off yet, I've only just started liking it. But I am reasonable, it's a curse. >> It's a relief to have said it, even in brackets.
  prompts:
  - Is it just a contract to you?
  - This feels like more than a contract.
  - What would you say if you weren't being reasonable?
  after: 941d2249
- text: It might be the right week, at that. If I'd another one booked, I'd only ask them for another extension. You take the stabilisers off when he's moving. >> I don't like it, but I can see the sense.
  prompts:
  - Might it be good timing too?
  - Could it be right that you jump on your own?
  - What if this is the week to finish?
  after: 893072cb
- text: It can be both, can't it? I was paid to look after those men, and I'd have gone through a wall for them. I don't know why I thought you'd be different. >> That's got under my guard, that has.
  prompts:
  - It is my job, and I do care.
  - Can't it be a job and be real?
  - Does its being my job make it less?
  after: c09bd70f
- text: I say steady now so I don't make a fool of myself, being fonder than the other party. I did that with the firm. >> It'd hurt to find I'd done it twice.
  prompts:
  - Why do you need to steady yourself?
  - What would happen if you didn't say steady now?
  - Are you protecting yourself?
  after: c09bd70f
- text: Watching them, I wanted to bang on the glass and shout, "Hang on." I had my coat half on. They went out the gate in a lump, with their arms round each other. >> I've never wanted anything so much, and stood so still.
  prompts:
  - What did you feel, watching them go?
  - What was it like at that window?
  - What did you want to do?
  after: '63998002'
- text: Watching from a window. Duw. That's Dad to the life, isn't it, and I'd not been out of work ten minutes. >> That's gone right through me.
  prompts:
  - You at a window, like your father.
  - That's another man watching from a window.
  - Does that remind you of anyone?
  after: '63998002'
- text: I regret not shaking their hands. A hundred and forty, it'd have taken a quarter of an hour. I've spent longer choosing a drill. >> It nags at me, like something left on.
  prompts:
  - What do you regret most?
  - What do you wish you'd done?
  - What's left open?
  after: b1d92c69
- text: I've kept it there because while it's in the jacket, it's still going to be said. I've not had that jacket cleaned. I feel for it when I go in the wardrobe. >> It makes me sad, and I'd not part with it.
  prompts:
  - Why have you kept it there?
  - Do you ever take it out?
  - What's it like knowing it's in the jacket?
  after: f3cdab72
- text: If we can't do it all, then I'd sooner do the finishing properly and leave the jobs. I can be in a stew about those anywhere. >> I feel my breath go down, saying that.
  prompts:
  - We don't have to get through everything.
  - What if we slowed down?
  - What matters most, if we can't do it all?
  after: 1e390ad0
- text: I've been picturing that after eleven o'clock I'll not be able to think any more. As if it's only in this room I've got the use of my insides. >> It's daft, said out, and I feel a bit less hunted.
  prompts:
  - What happens when the shutters come down?
  - What do you imagine after today?
  - Does it all have to be settled here?
  after: 1e390ad0
- text: At breakfast Lynne would know, and be passing me the marmalade knowing. I'd not be able to go back to being the man who's fine. >> It makes me feel as if I'd have no skin on.
  prompts:
  - What would be so bad about breakfast?
  - What do you fear she'd see?
  - What would it be like the morning after?
  after: 4e40947a
- text: After I told her I was sad, breakfast was all right, as it happens. She did me an egg. She didn't mention it, and she touched my neck going past. >> I'd forgotten that, and it's a comfort.
  prompts:
  - How was breakfast after you told her you were sad?
  - Has that happened already?
  - Did it go badly last time?
  after: 4e40947a
- text: I did want to look after it. I'd even worked out the size of tarpaulin. It's like seeing your old mother out in the rain without a coat. >> I felt so helpless, stood there with no authority.
  prompts:
  - You still want to look after it.
  - It's still yours to protect.
  - You wanted to cover it up.
  after: 648d2cc3
- text: It's horrible, not being able to. Sixteen years, if I saw a thing wrong, it got put right by dinner. Now I'm a member of the public. >> I feel like a ghost, pointing at things.
  prompts:
  - What's it like not being able to?
  - How is it that it's not your job any more?
  - There's nobody to tell now.
  after: 648d2cc3
- text: Tamping's furious, round here. Bouncing with it. I drove home that night at twenty miles an hour, because I didn't trust my foot. >> I can feel it warming up now, just telling you.
  prompts:
  - What does tamping mean?
  - Is that angry?
  - How angry were you?
  after: 3ad3f451
- text: It might not be blood. Drop any two men off the same roof and they'll land much alike. It doesn't mean it runs in the family. >> That makes me feel less doomed, and sorrier for him.
  prompts:
  - Is it in the blood, or did the same thing happen to you both?
  - Is it really inherited?
  - Could it be circumstances rather than blood?
  after: 6be3efaa
- text: It all went back to be melted, that scrap. We got good money for it. It came round again as something else, a bridge or a bike. Nothing was ever really thrown away. >> Well, I'd never followed it past the bin, and that's cheered me.
  prompts:
  - Nothing wrong with the metal.
  - What happened to the metal in that bin?
  - Did the scrap get used again?
  after: 02ac6e74
- text: I was frightened, that's what it was. It was easier to despise him than to think it could happen to anybody. But I kept it up till I was thirty. >> I can forgive the boy, and I'm having trouble with the man.
  prompts:
  - You were a child, and frightened.
  - Can you forgive the boy for that?
  - How else could an eleven-year-old have seen it?
  after: e1272db1
- text: I looked at him like you'd look at a dripping tap. I used to put my wage packet on the mantelpiece, where he'd have to see it. >> I could weep, thinking of that now.
  prompts:
  - How did you look at him?
  - What do you think he saw in your face?
  - Did you ever say anything to him?
  after: e1272db1
- text: I've been watching for that look on Carys since March, and she's never once had it. The only place I see it is shaving. >> It's a hard thing, to get your own face back.
  prompts:
  - Do you fear being looked at like that?
  - Does Carys look at you that way?
  - Are you looking at yourself the way you looked at him?
  after: e1272db1
- text: At those times I stop whatever I'm doing and sort of listen. I was holding a colander at two yesterday. Then it passes, and I carry on. >> It's like a minute's silence, three times a day.
  prompts:
  - What do you do at those times?
  - What happens at six, two and ten?
  - How do you feel when the hour comes?
  after: e188db4e
- text: It smells of the fire lit in the daytime, and yesterday's fags, and a man's cardigan. And no soap, because nobody's come in dirty. >> I caught it in our front room in May, and I opened every window.
  prompts:
  - What does it smell like?
  - What do you remember of that house?
  - What was it like at home then?
  after: 169a563c
- text: Ours isn't like that, not really. There's Lynne's lanyard on the hook and Lego on the stairs. There's work in it, only it isn't mine. >> It's a relief to notice that, and it stings a bit too.
  prompts:
  - Is your house like that now?
  - Do you fear your home becoming that?
  - What's different about your home?
  after: 169a563c
- text: I did help with that. There's houses all over Newport paid for, and kids through college, because we kept it going as long as we did. >> I'll look at the streets different, driving home, and I feel proud.
  prompts:
  - And you helped make that happen.
  - So your work did last.
  - That's something to show for it.
  after: a0ece524
- text: If it was never the building, I've been visiting the wrong thing. I ought to be going round the people. >> That's a good thought and an uncomfortable one.
  prompts:
  - Does that change how you feel about the site?
  - Could you let the building go, then?
  - What does that mean for going back there?
  after: a0ece524
- text: The kitchen wasn't running badly. It's turned out a hot dinner every day for twenty-six years. It was me that had nothing to do, and it was nearest. >> I feel sheepish, blaming the cupboards.
  prompts:
  - Was the kitchen really running badly?
  - Did it need fixing?
  - Whose problem were you solving?
  after: c1e4f205
- text: I didn't put mine up. I stepped back from the glass, so he'd think he'd only seen a reflection. He stood there a second with it still in the air. >> That's the picture I get, last thing at night.
  prompts:
  - What did you do?
  - Did you put your thumb up back?
  - How did you respond?
  after: c5397cfc
- text: From Kev, a thumb means, you all right, butt? He'd just lost his job, and he was checking on me. >> I can hardly stand how decent that was.
  prompts:
  - What do you think he meant by it?
  - What was he telling you?
  - What did the thumb mean?
  after: c5397cfc
- text: I'd like to believe her. She's never said a thing to be nice in her life. But I think, she's not seen me with the brush yet. >> It frightens me to put my weight on it.
  prompts:
  - Do you believe her?
  - Why can't you take her at her word?
  - What if she means it?
  after: bea2c4ef
- text: I didn't know I sighed. Lynne says it's like living with a bus. I suppose it's everything I'm not saying, getting out the side. >> I'm sorry she's had to listen to that instead of the words.
  prompts:
  - Do you sigh a lot?
  - What's in the sighs?
  - What do you think the sighing tells her?
  after: bea2c4ef
- text: We've not had words, Kev and me. It's nothing he's done. There's a thing from before we shut that I've not squared, and it makes it hard to ring. >> I feel bad about it, and I'm not ready to say more.
  prompts:
  - Why haven't you seen him?
  - What's got in the way?
  - Did something happen between you?
  after: 80ea96ed
- text: I miss Kev every day. Something daft happens and I think, wait till I tell him, and then I remember I'm not. >> It's like having a tooth out, and my tongue keeps going there.
  prompts:
  - Do you miss him?
  - What's it like without him?
  - He sounds important to you.
  after: 80ea96ed
- text: It changed in May, the first day I didn't get dressed till eleven. I thought, oh, this is what it was. It doesn't feel like giving up at all, from inside. >> I've been sorry for him ever since, and it's too late to be any use.
  prompts:
  - What changed?
  - When did shame turn to sorrow?
  - What made you see him differently?
  after: 52f612c9
- text: Being straight's a bit of a sore point, this last year. I put it on the list out of habit, and it caught as it went by. >> I'd like to be able to say it again without flinching.
  prompts:
  - You paused on being straight.
  - Have you been able to live by those?
  - Is any of those a sore point?
  after: 6bf5a6a4
- text: I'd say, "I've not forgotten you, son. There's something coming Monday week, if I can get my nerve up." And give him a brush in the meantime. >> I feel responsible for him, and quite tender.
  prompts:
  - What would you say back to it?
  - How would you answer that?
  - What does it need from you?
  after: 5a5d3e4a
- text: I'm sad that I was happy, and it's finished, and I never said so at the time. It's not complicated. I keep trying to make it complicated. >> It aches, but it's quieter than the sums.
  prompts:
  - What are you most sad about?
  - What's the sadness for?
  - Tell me about the sadness.
  after: 845faca9
- text: At its best it was a Thursday afternoon, everything running, the radio on, and a lorry backing in for a load that was ready. I'd stand on the stairs and just listen. >> I was as happy as a man can be, and I miss it.
  prompts:
  - What did you love most?
  - What was it you loved?
  - Tell me what it was like at its best.
  after: 273f07b2
- text: I have been asking the jobs to mend it, and marking them both down because they can't. They only need to be jobs. >> That's a weight off the pair of them, and off me.
  prompts:
  - So the new job doesn't have to replace it.
  - Does that take some pressure off the choice?
  - Maybe you've been asking the jobs to mend it.
  after: 273f07b2
- text: Stood there, I could taste cheese and pickle. I thought of Lynne making them that last morning, same as ever, and putting a Penguin in for a treat. >> I felt as if I'd been rung up by somebody dead.
  prompts:
  - What were you feeling, standing there?
  - What went through your mind?
  - What did the tin bring up?
  after: d93240c6
- text: I told Lynne I was checking the spare. She looked at the tin and said, "Is it all right?" and I said it was a bit flat. >> We both knew, and I was grateful she left it.
  prompts:
  - Did you tell Lynne what it was?
  - What did she say?
  - Did she understand?
  after: d93240c6
- text: They'd probably say, "Go on, then, you're holding the train up." They were never sentimental. It's me that can't get the window shut. >> It makes me smile, and it hurts.
  prompts:
  - Could they come with you?
  - Do you have to leave them?
  - What would they say as you went?
  after: 5471d07f
- text: The sorrow's that saying yes makes it true. Up to now I've been off work. After, I'll have worked at Maddock's. >> It's only a change of tense, and it breaks my heart.
  prompts:
  - What's the sorrow about?
  - What are you mourning when you go to say yes?
  - Stay with sorrowful.
  after: 067c4050
- text: I did hope it'd keep us going. It's a poor do, when a man's half glad of a blood test. I could have just said I didn't want to stop. >> I'm ashamed, and it's true all the same.
  prompts:
  - You hoped it might keep us going.
  - So part of you wanted a reason to stay.
  - Is it hard to just say you don't want to finish?
  after: 0e9fe940
- text: I've always thought you needed a ticket, to be seen to. It's new to me that you might be sorry to lose a man with nothing the matter. >> I don't know where to look, but I'm glad you said it.
  prompts:
  - You don't need something wrong to matter to me.
  - You don't have to be ill to be cared about.
  - You can be missed without that.
  after: 0e9fe940
- text: When Lynne's late I think, she's in no hurry to get back to this. It's about ten past that it turns. Up to then I'm only looking forward. >> It's hurt, really, with a saucepan in its hand.
  prompts:
  - What do you feel when she's late?
  - What's going on before you snap?
  - What does her lateness mean to you?
  after: 2b36625d
- text: If I'd warned them, they might have had eleven weeks' start and no money at the end of it. I don't know that they'd have thanked me. >> I go round it every night, and it never comes out.
  prompts:
  - Could you really have warned them?
  - What would have happened if you had?
  - Was that in your power?
  after: 2e830bcf
- text: Half the men have got other jobs, and I never called them traitors. I wrote the references. They'd think I was cracked, stood guard over a heap of bricks. >> It's lonely, being the last one loyal.
  prompts:
  - Would the men see it as betrayal?
  - What would they want for you?
  - Have they moved on themselves?
  after: 2e9b8cb5
- text: I could be loyal by teaching it the Maddock's way. Wipe your machine down, and own up to your scrap. There'd be twelve of them a year doing it, and never knowing why. >> I like that, it feels like smuggling.
  prompts:
  - Is there a way to be loyal and still move on?
  - How could you honour it in a new job?
  - What would you take with you?
  after: 2e9b8cb5
- text: They're not my responsibility, officially. It ended at midnight on the twenty-seventh of March. But nobody's taken over, so I can't very well go off. >> I'm tired, and I'd not know how to stop.
  prompts:
  - Are they still your responsibility?
  - Who looks after you while you count them?
  - Can you let them go?
  after: a07ad7f2
- text: Eighty-odd have got something, last I heard, mostly vans and warehouses. Twenty have retired. There's about thirty I'm worried about, and two I'm very worried about. >> I get it all second-hand, and that shames me.
  prompts:
  - How are they doing?
  - How many have found work?
  - What's happened to them?
  after: a07ad7f2
- text: It feels like when you've been carrying a sheet of glass and somebody takes the other end. I keep waiting for the but, and it's not come. >> I'm shaky, and I think I'm happy.
  prompts:
  - How does it feel to have said it?
  - What's it like hearing that?
  - You've said it out loud now.
  after: 8fa824f3
- text: Teaching's a proper job when other people do it. The man who taught me at night school was the cleverest I ever met. I'd never have said he was helping out. >> I'm ashamed to find I've two sets of scales.
  prompts:
  - Is teaching not a proper job?
  - Do you think that yourself?
  - What makes a job proper?
  after: e1bb746e
- text: Dad would have said, "You were always a busy boy." And held on. He'd big hands, even at the end. >> I'd have liked that, and I can nearly feel it.
  prompts:
  - What do you think he'd have said?
  - How would he have answered?
  - What would he have done?
  after: a288b370
- text: It's late, but it's gone somewhere. It feels less like it's stuck in me and more like I've posted it. >> I'm very sad, and easier than I've been about him for years.
  prompts:
  - How is it to say it now?
  - What's it like, saying that here?
  - You've said it now.
  after: a288b370
- text: A youngster who doesn't know anything's got no bad habits. It's like a clean bit of bar. You can make a really good one, if you take your time. >> I get quite greedy, thinking about it.
  prompts:
  - What is it about youngsters who don't know anything?
  - You smiled at the youngsters.
  - Why does that appeal?
  after: 3d1b2a59
- text: I could borrow a bit of yours, I suppose, till mine's back from the menders. You don't seem worried that I'll pick wrong. >> It's a queer feeling, being trusted by somebody who's heard the lot.
  prompts:
  - I'm touched that you trust me.
  - That means a lot. I trust you too.
  - Could you borrow some of my trust in you?
  after: fac07123
- text: Asking for the extension, I said there were some details to review. There aren't any details. I stood to attention to make the call. >> I felt like a supplier I'd have dropped.
  prompts:
  - How did it feel, asking for an extension?
  - What was it like to need more time?
  - That's not like you, is it?
  after: fb6e4b9e
- text: When the warehouse rang I thought, thank God. When the college rang I said, "Never!" and knocked the sugar over. >> I'd not compared the two before, and it's a bit telling.
  prompts:
  - Which call were you more pleased to get?
  - How did you feel when each one rang?
  - What was your first reaction to each?
  after: fb6e4b9e
- text: The figures can tell me what I'd get. They can't tell me what I'd be like. I never needed to know that about a press. >> I feel I've brought the wrong toolbox.
  prompts:
  - Can figures settle this one?
  - Is this a figures sort of question?
  - What can't the numbers tell you?
  after: 2c7309b8
- text: It's like having two foremen who've always got on, and finding them not speaking. I don't know which to have in the office first. >> It makes me feel the whole firm's unsound.
  prompts:
  - Why has that thrown you?
  - What's it like when they disagree?
  - Which do you believe?
  after: 0d90557a
- text: Enjoying it isn't on there. I've got canteen, and I've not got that. It didn't occur to me it was a thing you could ask for. >> I feel a bit sorry for the man who drew it up.
  prompts:
  - Is enjoying it on there?
  - Where's happiness on the sheet?
  - Is there a heading for what you'd like?
  after: e8de6b50
- text: I weighted pay highest, because you do. But the one I kept going back to was "nature of work", down at number nine. I've worn the paper thin there. >> It's a giveaway, and I feel found out.
  prompts:
  - Which heading matters most to you?
  - If you could keep only one, which?
  - What did you weight highest?
  after: e8de6b50
- text: I had an hour a week when I didn't have to be all right. And somebody who remembered what I'd said the last time. >> It's not much to describe, and I'll miss it badly.
  prompts:
  - What did you have?
  - What was the something?
  - What has it been for you?
  after: 7fc7d992
- text: It's true of the works, and all. I'd not be this cut up if it had been a rotten job. There's men retire and never give it a thought, poor devils. >> I feel nearly lucky, which I didn't expect.
  prompts:
  - Is that true of the works too?
  - Does missing Maddock's mean you had something there?
  - Could you look at the factory that way?
  after: 7fc7d992
- text: I tell her flat out so she'll think she's still married to somebody. If she knew I'd spent an hour on the shed padlock, she'd go gentle on me. >> I can't stand the thought, and it leaves me lonely.
  prompts:
  - Why tell her that?
  - What stops you saying the day was long?
  - What if she knew how empty it is?
  after: '85363769'
- text: She might have known. She kept the first one, from when we were married, in with the photographs. I thought it was for the tax. >> That's made my eyes go, that has.
  prompts:
  - Might she have known?
  - Do you think Lynne understood?
  - Could she read them after all?
  after: e71d4bb1
- text: The first lesson would be saying one thing, with no job attached. "I like it when you come in," or something. And then not mending anything for ten minutes. >> I feel like an apprentice on his first morning.
  prompts:
  - What would the first lesson be?
  - How would you start?
  - What's one small way to say it?
  after: 2fa0d8f9
- text: I have made a start, I suppose. Six weeks' day release. I never thought of this as a course. >> It cheers me to think I mightn't be bottom of the class.
  prompts:
  - It isn't too late.
  - You've already started retraining.
  - You've been doing it in here.
  after: 2fa0d8f9
- text: Lynne doesn't want managing. She ran that house single-handed while I was running the works, and never had a consultant in. >> I feel sorry for her, getting the full force of me.
  prompts:
  - What's that like for Lynne?
  - How does she cope with being managed?
  - Does she want managing?
  after: 9e228c6e
- text: Twelve apprentices would soak up a fair bit of it. They actually need telling where to put things. It'd be a kindness to Lynne, really. >> It's a nice thought, that my worst habit might be somebody's education.
  prompts:
  - Where else could it go?
  - Would a job take that off her?
  - Who else could use all that?
  after: 9e228c6e
- text: The silence was done to everybody, and it was the firm's. The lie I made myself, by hand, for one person. And he'd asked me as Gar, not as the manager. >> That's what I can't get out from under.
  prompts:
  - Why does that difference matter so much?
  - What makes the lie worse than the silence?
  - Was it because it was Kev?
  after: d62942ec
- text: I needed the fib because you'd have asked the next question. You always do. I'm sorry, it's the only one I've told you. >> I feel better with it off the books.
  prompts:
  - Thank you for putting that right.
  - I'm glad you can tell me now.
  - Why did you need the fib?
  after: af6f6a09
- text: I'd love to hear somebody else say, "I still wake at five." And to slag off head office with people who can do the voices. >> I'm starved of it, being the only one I know who's lost the place.
  prompts:
  - What would you love about the moaning?
  - What would you moan about?
  - What would it be like to be among them?
  after: af6f6a09
- text: It's not having a friend, no. It's like keeping a car on bricks. And Kev's not even been told he's off the road, he just thinks I've gone funny. >> I feel I'm being cruel to him, to save myself.
  prompts:
  - Is that really having a friend?
  - Is technically enough?
  - What's that like for Kev?
  after: 59c40608
- text: All I've got to lose is seven texts a year. Put like that, it's not much of a stake. I could win the whole man back. >> My heart's going, because I think it's worth it.
  prompts:
  - What would you risk to have him back properly?
  - Is it worth the gamble?
  - What have you got to lose?
  after: 59c40608
- text: What's let me breathe is that it's been said and you're still sat there. I'd had my ribs round it for a year. >> I'm ashamed and I'm relieved, and I didn't know you could be both.
  prompts:
  - What's let you breathe?
  - What's eased?
  - Why do you think there's more room?
  after: 63978e60
- text: More accurate would be, I was frightened and had three seconds, and I said the easy thing. Sold sounds as if I'd haggled. >> It's still bad, but it's a size I recognise.
  prompts:
  - Is that a fair way to put it?
  - Did you really sell him?
  - What would be a more accurate version?
  after: 8a284c6c
- text: I don't count it because it felt like conscience money. But I did sit in Surrey three days and not budge till they put two weeks a year on it. >> I suppose a Judas wouldn't have bothered, and that helps a bit.
  prompts:
  - Why don't you count that?
  - That sounds like fighting for them.
  - What does that say about you?
  after: d5dfdc6e
- text: The men don't know. I couldn't tell them I'd fought for it without telling them when. The one good thing's locked in with the bad one. >> It's lonely, and I'd like Kev to have both.
  prompts:
  - Do the men know you did that?
  - Does Kev know?
  - Have you ever told anyone?
  after: d5dfdc6e
- text: I could bear a month. I've done seven of my own making. At least it'd be his turn, and I'd know what I was waiting for. >> I'd be wretched, but it'd be honest wretched.
  prompts:
  - Could you bear a month?
  - How would you get through the silence?
  - What would you do while you waited?
  after: 7911b7b1
- text: I hope after the month there'd be a text. Nothing about it, just, "Seat here for you, you lying git." I'd frame it. >> I hardly dare think about that, I want it so much.
  prompts:
  - What do you hope happens after?
  - What's the best that could come of it?
  - And after the month?
  after: 7911b7b1
- text: The worst part's the second before he understands. He'll still be smiling, waiting for the rest of the joke. I've got to watch that go. >> It makes me feel sick, and I know I owe it him.
  prompts:
  - What's the worst part of the telling?
  - Which moment do you dread?
  - What don't you fancy about it?
  after: 401ec5d4
- text: Dad sang hymns with the wrong words, mostly, coming up the path. He'd pick me up with one arm and my sister with the other. He smelled of scorching. >> I can't often get that one back, and it's lovely when I do.
  prompts:
  - What did he sing?
  - Tell me about the singing man.
  - What was he like before?
  after: c356c926
- text: Either would give me something to do. But at the warehouse it's never done, it's just more boxes. At the college there'd be a thing on the bench at four o'clock. >> I'd sleep on that, I know I would.
  prompts:
  - Which job would give you that?
  - Would both jobs do that?
  - Where would you find it?
  after: cc59a028
- text: It was like putting a full stop. Boots off, and that ache in your legs that you've earned. I never lay awake in thirty-nine years, bar the last. >> I miss being properly tired.
  prompts:
  - That's a simple wish.
  - What does having done it feel like?
  - What was that like, when you had it?
  after: cc59a028
- text: It's a day made of offcuts. There's nothing wrong with any of it, but it doesn't join up into anything. >> I get to teatime feeling I've been in somebody's way.
  prompts:
  - How do you feel about days like that?
  - Is that enough for you?
  - What's it like, living that routine?
  after: f0dec77f
- text: The best part's taking Lynne her tea at seven. She's all warm and cross, and she says, "Oh, you angel," without opening her eyes. >> I'd keep that whatever job I had, and I couldn't on nights.
  prompts:
  - What's the best part of the day?
  - Is there any of it you enjoy?
  - Which bit would you keep?
  after: f0dec77f
- text: It's my own voice, I suppose, doing them both. I'm a one-man show. They'd be surprised to hear the things they say. >> I feel I owe the pair of them an apology.
  prompts:
  - So where does the pressure come from?
  - If they haven't said it, who has?
  - Might it be your own voice?
  after: 8fdaccfb
- text: It doesn't fit. I've been on nothing for seven months, and I still get the big potato. Either they've not noticed or it was never that. >> It's unsettling, and I'd like to believe it.
  prompts:
  - What does that tell you about your worth?
  - So are you only what you earn?
  - How does that fit with the thought?
  after: d6359330
- text: I leave it out because I didn't do anything to get it. It's like a bank error in your favour. You don't like to spend it. >> I'm afraid somebody'll come and ask for it back.
  prompts:
  - Why do you leave that out?
  - What makes it hard to count?
  - Why doesn't that go in?
  after: d6359330
- text: The warehouse would use the first two. The college would use all three, seventeen-year-olds being generally on fire. >> I feel quite well qualified, all of a sudden.
  prompts:
  - Which job uses those?
  - Where would those strengths count most?
  - Does that point to either offer?
  after: 6cb057c8
- text: I don't know that I like it. It's like the first day without a vest. But I can feel things I couldn't before. >> It's frightening, and I'd not quite want the door shut again.
  prompts:
  - Do you like it, the freedom?
  - Is it all bad, the draught?
  - What's freedom like for you?
  after: 05cf4c71
- text: It says not the warehouse, doesn't it? You'd not sell your last ten years for twenty-three thousand each, if it was put to you like that. >> I feel very sober, and rather clear.
  prompts:
  - So what does that say about the warehouse?
  - Does that answer the question?
  - Then which job?
  after: 8e15a4e8
- text: You're sorry too. Well, that's decent, and it's a help. It's a poor thing to be sorry by yourself. >> I feel sadder for hearing it, and better.
  prompts:
  - I'm sorry too.
  - I'll be sorry to finish as well.
  - It's been good to work with you.
  after: 4a152522
- text: Heartburn's sharp and wants a tablet. Sadness is wider, and doesn't want anything. I must have taken a thousand Rennies for grief, this year. >> I'm quite proud of knowing, like telling two birds apart.
  prompts:
  - How do you tell them apart?
  - That's new, being able to name it.
  - When did you learn the difference?
  after: 3e5eb7e1
- text: The eager bit wants to get in that workshop and sort out the tool cupboard. It's been stood behind the fright all week, jumping up to see. >> I feel about eighteen, when I let it through.
  prompts:
  - What's the eager part want?
  - Tell me about the eager bit.
  - What is it eager for?
  after: d6ecf091
- text: The fright says, you'll love it and then they'll take it off you. It's not failing it's worried about, it's caring again. >> That's the truth of it, and it makes me shiver.
  prompts:
  - What's the fright about?
  - What are you scared of?
  - What does the fright say?
  after: d6ecf091
- text: Good. I like a guarantee that outlasts the job. You don't get many. >> I feel easier, knowing it'll all stop here.
  prompts:
  - Yes, it holds after we finish.
  - It stays confidential.
  - That doesn't change when you leave.
  after: 364ee2d5
- text: I am still careful of them. They've sacked me and knocked the place down, and I'm worried they'll think I've been rude. >> It makes me cross with myself, that does.
  prompts:
  - What do you fear they'd do?
  - Do you still feel they have power over you?
  - You're still careful of them.
  after: 46e841d4
- text: The tin went every day I did. It's got a dent from 1994. Everything else I've had time to get ready for, and that just lay there, expecting to go to work. >> I felt so sorry for it, which is ridiculous.
  prompts:
  - Why the tin, do you think?
  - What did it stand for?
  - What's so powerful about a tin?
  after: 7196eaa4
- text: I'm disgusted that I ran away from a telephone. I've told men they were sacked with less fuss. I called myself a jelly, out loud, into the bin. >> It's a nasty feeling, not being able to count on yourself.
  prompts:
  - What's the disgust about?
  - Why so hard on yourself?
  - What did you call yourself?
  after: 0b2b701c
- text: The strain's the warehouse. The warm one's the college. I never decided that, they just came out that way. >> I feel a bit given away by my own arms.
  prompts:
  - Which is which?
  - Which job is the strain?
  - Which hand is the warm one?
  after: 1804774a
- text: First lesson, I'd give them all the same bar to measure, and write twelve different answers on the board. Then I'd just stand there. >> I'm itching to see their faces.
  prompts:
  - What lessons have you planned?
  - What would you teach them first?
  - Tell me about one.
  after: 33b3fb3c
- text: It tells me part of me started a week last Wednesday, and it's only waiting for the paperwork. >> I feel a bit left behind by myself, and quite pleased.
  prompts:
  - What does that tell you?
  - Sounds as if part of you has already started.
  - You seem to have chosen in the bath.
  after: 33b3fb3c
- text: It is a lot at once. I'd been letting the works down slowly, on a rope, and you had the other end. Now you're off as well. >> I'm sad, and I'm frightened I'll drop it.
  prompts:
  - That's a lot to let go of at once.
  - It's all ending together.
  - No wonder you're holding tight.
  after: 60b15efd
- text: She says I make her laugh, and I warm her side of the bed. And I've never once made her feel stupid. I'd not have put any of that on a CV. >> I've gone all pink, listing it.
  prompts:
  - What might she like about you?
  - What is there to like?
  - Why might she just like you?
  after: b580dcec
- text: I could ask her. She'd say, "Not at the moment, no," and then she'd tell me. She'd probably have it ready, she's been waiting long enough. >> I'm shy of it, and I'd dearly like to hear.
  prompts:
  - Could you ask her?
  - Would you check that with Lynne?
  - What would she say if you asked?
  after: b580dcec
- text: That's good of you, not to push. Leave it ajar, and I'll see if I go through it. I've surprised myself before in here. >> I feel it sat there, all the same, like a parcel.
  prompts:
  - It's your choice whether to say.
  - Only if you want to.
  - I'll leave the door open.
  after: 2616bc52
- text: I'm sure about the college, if you want to know. That's what's put the wind up me. I'd be much happier with a doubt. >> It's a miserable thing, to be scared of your own yes.
  prompts:
  - Are you sure of something now?
  - Is that what's happening with the college?
  - What are you sure of that frightens you?
  after: a310431f
- text: Doubting wouldn't have saved it. I'd only have had thirty-nine worried years instead of happy ones, and the same letter at the end. >> I'd not looked at it like that, and it's a comfort.
  prompts:
  - Was being certain really the mistake?
  - Would doubting have saved the factory?
  - Did being sure do any harm?
  after: a310431f
- text: When I got back the curtain was round, and Mam was folding his pyjamas. She said, "Did you get a space?" I said I had. >> I felt like a boy who's been sent on a message to get him out of the way, only I'd sent myself.
  prompts:
  - What was it like, coming back and finding he'd gone?
  - How did you find out?
  - What did you feel when you got back?
  after: 12838b41
- text: I didn't grieve, not then. We'd a big order on, and I was thankful for it. I think it's been in with the works all this time, and come out when that did. >> It's like getting two bills in one envelope.
  prompts:
  - Did you grieve for him?
  - Why back at work so soon?
  - Did you let yourself feel it?
  after: 12838b41
- text: I don't suppose Dad had any answer. He was looking out of that window for one himself. There was no right way to ask, there was just nobody in. >> It's sad, but it lets the boy off.
  prompts:
  - Do you think he had the answer?
  - Might he have had nothing to give?
  - What if it wasn't how you asked?
  after: 18bf46ec
- text: I missed her learning to ride a bike. Lynne rang the works to tell me, and I said, "Good, good," with a man waiting. And every nativity, she was Mary twice. >> It hurts more now I've seen Osian do those things.
  prompts:
  - What did you miss with Carys?
  - What do you wish you'd been there for?
  - Which moments do you regret?
  after: 6644abb0
- text: I don't seem to need you to pick, now. It's gone off the boil while we were talking about other things. I think I know. >> It's a funny feeling, like finding your glasses on your head.
  prompts:
  - Do you still want me to pick?
  - Where are you with them now?
  - Has anything shifted?
  after: 619b9635
- text: It feels like owning up to a window. I'm waiting for somebody to come out and shout, and it's very quiet. >> I'm relieved, and my knees aren't quite right.
  prompts:
  - How does it feel to have said it?
  - What's it like to say what you'd like?
  - You've said it.
  after: '98819423'
- text: I could be somebody's Mr Bevan. I'm the age he was, come to think, and I thought he was about ninety. He'd have had it off somebody too. >> It makes me feel part of something longer than Maddock's.
  prompts:
  - Could you be someone's Mr Bevan?
  - So you'd be the next link.
  - Would the college let you pass it on?
  after: 20a747e8
- text: It says, "Fish? You thought the works was safe." So I stand at the freezer till Lynne comes and points. We've had a lot of whatever's on top. >> It's comical, and it's wearing me to a thread.
  prompts:
  - What does it say about tea?
  - Even small things?
  - How do you decide anything with that going on?
  after: 67b4e3ec
- text: The college man said it was how I looked at the lathes. And the warehouse said I'd a steady way with me. Neither of them asked me to decide anything. >> It's a comfort to think there might be more to me than that.
  prompts:
  - What do you think they saw in you?
  - Why did they offer you the jobs?
  - What are they hiring, do you suppose?
  after: 39c31d68
- text: I stayed because we'd just taken on six apprentices, and I'd told their mothers I'd see them through. And I couldn't picture another gate. >> It seemed a good reason, and I feel it's been made a fool of.
  prompts:
  - Why did you stay?
  - What were you being loyal to?
  - What made you turn it down?
  after: 8a7b7b02
- text: With what I knew, it was right. And I had eight good years, and those six came out of their time. It's only wrong from here. >> I'd not hand those years back, and that eases it.
  prompts:
  - Was it wrong, with what you knew then?
  - Would you give up those eight years?
  - Is that hindsight talking?
  after: 8a7b7b02
- text: I have walked the line, haven't I? I went round both places and listened. And I did just know, in the car. It's only since that I've been doing head office's sheet. >> That's shaken me, it's been working all along.
  prompts:
  - Could you do that now?
  - What would walking the line be, for this?
  - Have you already walked round both?
  after: 5d3761d2
- text: Knowing felt like a drawer shutting properly. Somewhere about the belt. Then I'd go back upstairs and make up the reasons. >> I miss that feeling, and I think I've had it lately and ignored it.
  prompts:
  - What did knowing feel like?
  - How did you know you knew?
  - Where did you feel it?
  after: 5d3761d2
- text: There is no head office now. I've been preparing a case for a meeting that's not going to be called. >> I feel daft, and as if I've been given the afternoon off.
  prompts:
  - So who's head office now?
  - Who is this sheet for?
  - Who are you trying to convince?
  after: 2ad80ae4
- text: I could hold my head up on being good at it, I suppose. Mr Bevan never had two pennies, and he walked through that works like a bishop. >> I'd like to try it, and I'm afraid I'd not carry it off.
  prompts:
  - Could you be proud of a job you loved?
  - What else could you hold your head up on?
  - Is there pride in teaching?
  after: 332ccea1
- text: If I chose it, I'd be a man who put himself first. With Mam's hands, and Dad in that chair. I'd have had the chance they never did, and spent it on enjoying myself. >> It feels like treachery, and I know they'd not see it so.
  prompts:
  - What would be so bad about choosing it yourself?
  - Why mustn't it be you?
  - What would it say about you if you chose it?
  after: ee20a1d4
- text: I can see that's why you won't. If you'd signed it, I'd have gone on thinking it needed signing. You're a hard case, fair play. >> I'm frightened, and I'm a bit grateful.
  prompts:
  - So that's why I can't tell you.
  - If I told you, it wouldn't be yours.
  - I think you need to be the one.
  after: ee20a1d4
- text: With asbestos you don't rip it out in a temper. You find where it is, and label it, and take it out a bit at a time, with somebody who knows. >> It's a long job, but I feel better for the survey.
  prompts:
  - What do you do with asbestos?
  - How would you get it out?
  - Can it be removed?
  after: ca8cd129
- text: I swore it in the dinner queue, holding the wrong colour ticket. I said it under my breath, with my thumb in my fist. >> I meant it so hard, the poor little beggar.
  prompts:
  - That's a big vow for a child.
  - Do you remember making it?
  - Where were you when you swore that?
  after: 0bd521b3
- text: He's kept it. Forty-six years, and nobody of mine's ever had that ticket. The college wouldn't break it, it's still going out to work. >> I'd like to tell him he can stand down, and it makes me fill up.
  prompts:
  - Has he kept his promise?
  - Could you release that boy from it?
  - Would the college break the vow?
  after: 0bd521b3
- text: I suppose I can be lucky and in a state. Me being cheerful wouldn't get one of them an interview. >> I still feel I should keep my voice down.
  prompts:
  - Does their having nothing mean you can't struggle?
  - Are you allowed to find it hard anyway?
  - Can you be lucky and anxious at once?
  after: bd4434ce
- text: It's not easy, twelve teenagers and revolving machinery. I only call it easy because I'd like it. I've got the two words mixed up somewhere. >> That's a bit of an eye-opener, and I feel less of a shirker.
  prompts:
  - Is teaching teenagers the easy road?
  - What makes you call it easy?
  - Would it really be easy?
  after: bfaaaf73
- text: I think my finger knew something. It's dialled head office with worse news than that and never stuck. It just wouldn't have the warehouse. >> I called it cowardice, and now I wonder if it was sense.
  prompts:
  - What do you make of that?
  - What was your finger telling you?
  - Maybe part of you said no.
  after: a35f3415
- text: There's a treasurer, who does all the talking, and an old toolmaker at the back who keeps looking out of the window. And nobody in the chair. >> I'm sick of the lot of them.
  prompts:
  - Who's on the committee?
  - What does each member say?
  - Who's in the chair?
  after: 84f6c628
- text: When they say college, I argue politely. When they say warehouse, I go on for twenty minutes and follow them to their van. >> I'd not noticed that, and it's rather shown me up.
  prompts:
  - Which do you argue for hardest?
  - Is it the same whichever they say?
  - Do you notice a difference?
  after: 56296c1d
- text: It's wicked like throwing bread away. There's people would go on their knees for that wage, and I was related to some of them. >> I feel I'd be struck down, in the hall, by the phone.
  prompts:
  - Why wicked?
  - Who says it's wicked?
  - What's the sin in it?
  after: 093388d6
- text: At the Coldra I saw the sign for the bridge, and thought, forty-two thousand. It was like the teacher coming back in the room. >> I felt ashamed of having been so happy.
  prompts:
  - What happened at the roundabout?
  - What ended it?
  - What thought came in?
  after: fdc18ecb
- text: I'd like the rest of me in charge, with my head doing the books. That's how a good firm's run. It's been the accountant in the big office too long. >> It feels like a coup, and I'm a bit excited.
  prompts:
  - Which would you like in charge?
  - Who do you want driving?
  - Could they work together?
  after: ad0cdb7a
- text: I've been the one who signs since I was doing Mam's forms at twelve. It needn't be lonely, I suppose. It's a joint account. >> I've just never thought to hand Lynne the pen.
  prompts:
  - Have you always been the one who signs?
  - Who shares it with you?
  - Does it have to be lonely?
  after: 25ecad42
- text: What I mustn't lose is that when I feel like mending something, I should ask what's the matter first. That's the main one. >> I don't suppose I would forget it, but I'd feel safer with it in ink.
  prompts:
  - Do you forget things that matter?
  - What would you most want to remember?
  - What mustn't you lose?
  after: 39fa1409
- text: The screws were so I'd have done something. I'd tip them out again at night, so there'd be some for tomorrow. Carys doesn't know that part. >> It frightens me, how reasonable it seemed.
  prompts:
  - What was the screw sorting about?
  - What was going on for you then?
  - What would it mean to be back there?
  after: 0c067413
- text: This time I'd know what the screws meant. I'd get about as far as the inch-and-a-halfs and think, hello, I'm sad. >> That's something, and I feel a bit safer for it.
  prompts:
  - What would be different this time?
  - Would you know what to do now?
  - Could you catch it sooner?
  after: 0c067413
- text: The works just stopped, and my friends with it. Dad stopped, years before he died. Nobody ever says, "Right, that's the end, and here's what it was." >> I'm left feeling I've been cut off mid-sentence.
  prompts:
  - What else has just stopped?
  - You're thinking of the works.
  - That's happened to you too often.
  after: e2205ed1
- text: It's clean because there's nothing in it I should have done different. It's only being sorry to go. The other sort's all got swarf in it. >> I could get quite fond of this kind.
  prompts:
  - What makes it clean?
  - Clean in what way?
  - How is it different from other sadness?
  after: f6d7c17d
- text: They knew me thirty-odd years, so they might have guessed. Somebody probably said, "He's up there with his meters, poor old sod, leave him be." >> That's worse, in a way, and it's kinder.
  prompts:
  - Do you know they think that?
  - Would they really believe you didn't care?
  - They knew you for years.
  after: 1b28ef1d
- text: The ones I remember never had any keys. They were just nice to be stood next to. I don't know why I thought I'd need a hold over people. >> It makes me feel tired, and a bit hopeful.
  prompts:
  - Would people keep you without the key?
  - Do you have to be needed to be remembered?
  - Who do you remember, and was it for their keys?
  after: 457dccbf
- text: It said there'd never been anybody there. I'd thought I was known, up in Surrey. I'd been sending them a Christmas card. >> I felt like something they'd found down the back of a drawer.
  prompts:
  - What did that say to you?
  - Why did that hurt so much?
  - It isn't a small thing.
  after: afe5ed6b
- text: All that white looked like May again. Square after square, and nobody expecting me. I forgot for a second there's a job going on there, one or the other. >> It frightened me, how quick I was back there.
  prompts:
  - What gave you a turn?
  - What did all that white say?
  - What would you like on it?
  after: 08778371
- text: I've been thinking what I'd say, and whether you shake hands. And whether to bring anything. I got as far as looking at a pot plant. >> I've been more upset than I'd have thought a man could be, over an appointment.
  prompts:
  - What have you been thinking about it?
  - What's been on your mind?
  - How has it felt, knowing?
  after: 24c5181e
- text: Not rushing would be me putting the pen down and saying nothing for a bit. There. It feels like wasting electric. >> It's nice, mind, once you're past the first few seconds.
  prompts:
  - Let's slow down, then.
  - We can take our time.
  - What would not rushing look like?
  after: 92b90b5e
- text: Without the paperwork I'd have to watch it go. You can't see much, with your head down over a form. That's the beauty of it. >> I've missed some important things that way, and I'm sorry.
  prompts:
  - What does the paperwork keep off?
  - What would you feel without it?
  - What happens if you put the clipboard down?
  after: da91aff9
- text: Out here things hurt more and taste better. I cried at a brass band last week, and then really enjoyed a pasty. >> I'd not go back in, if I can help it.
  prompts:
  - What's it like, out here?
  - What's the fresh air been like?
  - What have you found outside?
  after: 32ae962d
- text: I could talk here because you're not relying on me. Everybody else I know, I'm holding one end of something for. >> It's been such a rest, and I don't know where I'll get another.
  prompts:
  - Why only here?
  - What made it possible to talk here?
  - What is it about this room?
  after: 3e6f864d
- text: It might be me and not the room. I did do it once in a car, with chips. So it travels. >> That gives me a bit of hope.
  prompts:
  - Could you talk like this anywhere else?
  - What about with Lynne?
  - Is it the room, or is it you that's changed?
  after: 3e6f864d
- text: The danger with Lynne is it matters what she thinks for the rest of my life. If I say a weak thing to her, it'll be there at our golden wedding. >> I suppose that's why it'd be worth more, and it scares me.
  prompts:
  - Safer from what?
  - What do you need to recover from?
  - What's the danger with Lynne?
  after: e0f61e20
- text: In the flat fortnight I'll keep walking, and tell Lynne it's on, like a cold. And not take it as a sign that it's all come undone. >> It helps to have it forecast.
  prompts:
  - What will you do in the flat fortnight?
  - How will you look after yourself?
  - What would help in those two weeks?
  after: ef7f96e0
- text: I expected it to be like finishing a course of antibiotics. I never thought I'd get attached to the tablets. >> I feel a bit soft, and I don't mind as much as I would have.
  prompts:
  - What did you expect?
  - Why didn't you expect to be sorry?
  - What's surprised you?
  after: 19ce66e6
- text: When I feel it, I'll say to myself, that's only Tuesday, that is. And go and tell somebody something. I'll not try and block it up. >> I'd sooner feel it than not have had the door open.
  prompts:
  - What will you do when you feel it?
  - How will you manage the draught?
  - What will help in those weeks?
  after: ef459445
- text: I imagined they'd say, "Gareth, it's not working out over there, how soon can you start her up?" I've kept my boots by the door. I'd even worked out who I'd ring first. >> It's been a comfort, and I'm ashamed of it.
  prompts:
  - What did you imagine they'd say?
  - So you were still waiting.
  - That doesn't sound daft.
  after: cf8cc09a
- text: I have been keeping myself free, I think. You don't like to take anything permanent when you might be sent for. >> I'd not seen that, and it makes me very sad.
  prompts:
  - Has that made it hard to take another job?
  - Have you been keeping yourself free?
  - Is that part of why you can't choose?
  after: cf8cc09a
- text: Final's like when the phone stops ringing in an empty office. It's horrible, and then you notice you can think. >> I'm grieving, and I've stopped listening out.
  prompts:
  - What's it like, knowing it's final?
  - How does final feel?
  - What do you feel now the hope's gone?
  after: f30b4062
- text: It's come down since I started the sea wall. And since I've had here to talk about it, I've not needed to go and look so much. >> I feel a bit disloyal, and a bit better.
  prompts:
  - What's brought it down to twice?
  - So you need it less.
  - What's changed?
  after: ee8f32dd
- text: There'll be somebody's downstairs toilet where I had my office. They'll never know what went on. I hope they're happy, and I hope they find the odd washer in the garden. >> It makes me feel like history, and not the sort that's taught.
  prompts:
  - How do you feel about the houses?
  - What's it like to think of people living there?
  - Does that bother you?
  after: 5db45faf
- text: He'd have seen a die changed in eleven minutes, with nobody speaking. It was like ballet, only with tattoos. It wouldn't have changed a thing. >> I just wanted it seen by the man who was ending it.
  prompts:
  - What would he have seen?
  - What did you want to show him?
  - Do you think it would have changed his mind?
  after: 79330edf
- text: I checked every morning for two months. There's a little tick that goes blue. It told me I'd been talking to a wall, in my best handwriting. >> I felt like I did stood by Dad's chair with my report.
  prompts:
  - What did that tell you?
  - How did it feel to see it unopened?
  - Did you keep checking?
  after: cb9d7551
- text: It felt like all I was for. But I suppose the noise was only ever so the people could have their wages and their arguments. It was them I was for. >> They're still about, and that's a thought.
  prompts:
  - Is that all you were for?
  - What are you for now?
  - Were you only for keeping it running?
  after: 771a3bd5
- text: Today I'd like to say, "I'm a toolmaker." That never stopped being true, it just got buried under the manager. Or, "I teach apprentices," if I'd the nerve. >> I stood up a bit straighter, trying that.
  prompts:
  - How would you finish that sentence now?
  - What would you say if she asked today?
  - What would you like to be able to answer?
  after: 7279143e
- text: I was by the coats a quarter of an hour, pretending to look for something in a pocket. Lynne came and found me, and said it was too hot in there anyway. >> I felt like I'd been rubbed off the seating plan.
  prompts:
  - What were you feeling by the coats?
  - How long did you stay there?
  - Did anyone come and find you?
  after: 7279143e
