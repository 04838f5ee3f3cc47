# Each entry has four lines: a client statement, a paraphrase, an empathic reflection and a
# reflection of meaning.
- |
  I'm on the laptop till midnight most nights and I still wake up thinking I've missed something.
  So you work late into the evening, and it's still on your mind first thing.
  However many hours you put in, you're left anxious that something has slipped.
  There's no point in the day when you're allowed to be finished.
- |
  They made me supervisor in March. I keep thinking they'll realise they picked the wrong person.
  Since the promotion you've been expecting them to decide it was a mistake.
  You feel like a fraud, just waiting to be found out.
  The title says one thing and inside you don't believe you've earned it.
- |
  I still make two cups of tea. Every morning. Then I pour his down the sink.
  Each morning you make him a cup as well, and then tip it away.
  For a moment he's still there, and then the loss hits you all over again.
  Your hands haven't caught up with the fact that he's gone.
- |
  My daughter wants me to clear out the wardrobe. I said I'd think about it.
  She'd like you to sort through the clothes, and you've put her off for now.
  You feel pushed to let go of his things before you're ready.
  Emptying it would make it final, and you're not there yet.
- |
  Dunno. I just stay in my room mostly. Can't be bothered with lectures.
  You're spending most of your time indoors and not getting to classes.
  Everything feels flat, and even leaving the room takes more than you've got.
  Your world has shrunk to four walls and the course feels a long way off.
- |
  Everyone on my corridor's got their group now. I hear them going out.
  The others in halls have made friends and you hear them heading off.
  It's lonely, listening to them through the door and not being asked.
  It's as if the places were all taken while you weren't looking.
- |
  I found this lump, well the doctor says it's nothing, but I keep feeling for it, like twenty times a day.
  The GP has told you it's harmless, and you're still checking it constantly.
  You're so frightened they've missed something that you can't leave it alone.
  Being told you're well doesn't hold for long before the doubt comes back.
- |
  If something happened to me, who'd look after the kids? That's what goes round and round.
  You keep going over who would care for the children if you weren't there.
  The real terror is leaving your children without their mum.
  It's less about you than about them being left with nobody.
- |
  Thirty-one years and they did it in a ten-minute meeting. Gave me a box for my things.
  After three decades there, it was over in minutes.
  You feel discarded, as though all those years counted for nothing.
  You gave them your working life and they couldn't give you half an hour.
- |
  I still get up at six. I put a shirt on. Then I sit in the kitchen.
  You keep the old morning routine, and then there's nowhere to go.
  You feel lost, all dressed for a day that doesn't need you.
  The habit of being useful is still there with nothing to attach to.
- |
  It's just the job. You see things, you file them, you go to the next call.
  For you it's part of the work, you put it away and carry on.
  You've had to go a bit numb to get from one call to the next.
  Filing it away is what lets you keep turning up.
- |
  My wife says I'm not really there when I'm home. She's probably right.
  She's told you that you seem absent at home, and you don't disagree.
  You feel distant even from her, and there's some sadness in admitting it.
  Your body comes home but the rest of you is somewhere else.
- |
  I always say I don't mind. Where we eat, what we watch. It's easier.
  You go along with what he wants because it's simpler.
  You're wary of what might happen if you said what you actually wanted.
  Keeping things smooth has come to matter more than having a preference.
- |
  He forgot my birthday and I ended up comforting him about it.
  He missed your birthday, and you were the one who looked after him.
  You were hurt, and there was no room for your hurt at all.
  Even on your own day, his feelings came first.
- |
  I didn't touch him. I hit the door. But he looked at me like I was a stranger.
  It was the door you punched, and your son saw it.
  You're ashamed that he saw that, and shaken by the look on his face.
  For a second you saw yourself through his eyes and didn't recognise the man.
- |
  If people did their jobs properly I wouldn't have to shout.
  As you see it, you raise your voice because others don't do things right.
  You're frustrated at being the only one who seems to care about standards.
  Shouting feels like the only way to get taken seriously.
- |
  It's two or three glasses. Everyone I know does the same. It's hardly a park bench.
  You have a few drinks, no more than your friends do.
  You feel a bit judged, being lumped in with people who have a real problem.
  It matters to you that this is ordinary and that you're still in control.
- |
  I woke at three again with my heart going and couldn't remember if I'd rung my son.
  You were awake in the night, unable to recall whether you'd phoned him.
  That gap in your memory really frightened you.
  It's starting to take things from you that you hadn't agreed to give.
- |
  I've been sorting the shed out. Giving the tools to my nephew. No use to me now.
  You've been clearing out and passing your tools on.
  You sound resigned, as though you can't see a future where you'd need them.
  It's as if you're tidying yourself away.
- |
  The round's the only time I speak to anybody, and that's just good morning.
  Apart from a few greetings at work you don't talk to anyone.
  You're very isolated, with whole days passing and no real conversation.
  People see you every day and nobody knows you.
- |
  At home I'm one person and at work I'm another and neither of them is really me.
  You act differently with family and with colleagues, and neither feels true.
  It's lonely and tiring, performing everywhere and belonging nowhere.
  There's no place where the whole of you gets to turn up.
- |
  My parents gave up everything for us. How can I tell them I want to quit?
  They sacrificed a lot, so you can't see how to say you want to leave.
  You feel guilty even wanting something different after all they did.
  Your own wishes seem like a debt you'd be refusing to pay.
- |
  So that's it, three more sessions and then you just move on to the next person.
  We have three meetings left, and then I'll be seeing someone else.
  You feel hurt, as though you're easily replaced for me.
  It's mattered a great deal to you, and you're not sure it has to me.
- |
  I text her and if she doesn't answer in ten minutes I've already decided it's over.
  When she's slow to reply you assume the relationship has ended.
  The silence sets off a panic that you're being left.
  A few minutes of nothing is enough to lose her completely.
- |
  The baby cries and I just stand there. I thought I'd know what to do.
  When he cries you freeze, and you'd expected it to come naturally.
  You feel helpless, and ashamed that the instinct hasn't come.
  This isn't the mother you imagined you'd be.
- |
  Mum doesn't know who I am now. She calls me the nice lady.
  Your mother no longer recognises you as her daughter.
  It's heartbreaking, you're grieving for her while she's still here.
  You go on being her daughter when she can't be your mum.
- |
  My brother rings once a month and tells me how I should be doing it.
  He phones now and then with instructions about the caring.
  You resent being criticised by someone who isn't there.
  He gets to have opinions and you get the work.
- |
  I've got four letters from the bank in the drawer. I haven't opened them.
  You've put the bank's letters away unread.
  You're dreading what's inside, so it feels safer not to look.
  While they stay sealed, the debt isn't quite real.
- |
  I told her it was two hundred. It was nearer two thousand.
  You said you'd lost far less money than you really had.
  You're ashamed of the amount, and guilty about lying to her.
  Now there's the secret to carry as well as the loss.
- |
  Since the crash I go the back way. It adds forty minutes but I can't do the motorway.
  You've been taking a much longer route since the accident.
  You're still so scared of that road that any detour is worth it.
  The crash is over, but it's still deciding where you can go.
- |
  Another friend's announced she's pregnant. I sent a heart and then cried in the toilets.
  You congratulated her on the baby and then went off in tears.
  It's so painful, being glad for her and aching for yourself.
  Everyone else seems to be handed the one thing you can't have.
- |
  The house is spotless now they've gone. I used to moan about the mess.
  Since the children left, the place stays tidy.
  You miss them, even the chaos, and it feels empty.
  You got the peace you asked for and it isn't what you wanted.
- |
  I eat properly all day and then at ten o'clock I go through the cupboards.
  You manage your food in the daytime and then binge late at night.
  You feel out of control by the evening, and disgusted afterwards.
  All that holding on gives way once the day goes quiet.
- |
  He read my messages again. He says it's because he loves me.
  He's been going through your phone and calls it love.
  You feel uneasy and confused, being watched and told it's care.
  Something in you isn't convinced that this is what love looks like.
- |
  I got a 2:1 and Dad asked what happened to the first.
  You did well in your degree and your father asked why it wasn't higher.
  That stung, you wanted him to be proud just once.
  Whatever you achieve, the bar moves.
- |
  The pain's there when I wake up and it's there when I go to bed. People have stopped asking.
  It hurts all day, and others no longer mention it.
  You're worn down by it, and feel forgotten as well.
  Everyone else has been able to move on from your illness except you.
- |
  I had the whole speech ready and then she walked in and I said it was fine.
  You'd prepared what to say and then didn't say it.
  You're frustrated with yourself for losing your nerve.
  Face to face, keeping the peace won again.
- |
  We don't row. We don't anything. We pass each other the remote.
  There aren't arguments, but there's not much else between you.
  You feel lonely in the marriage, sitting right next to him.
  Even a fight would be a sign of life.
- |
  I've packed in smoking four times. I always cave when work gets mad.
  You've quit several times and gone back to cigarettes under pressure.
  You're discouraged, and doubt it would be any different this time.
  You know how to stop, and it's the stressful weeks you haven't cracked.
- |
  I actually went to the class. I nearly turned round in the car park but I went in.
  You almost drove home, but you made it through the door.
  You're proud of yourself for pushing through the nerves.
  The fear came along and for once it didn't get to decide.
- |
  I slept right through on Tuesday. First time in months.
  You had a full night's sleep this week.
  What a relief to finally get some rest.
  It showed you that your body can still do it.
- |
  They all went quiet when I came in the staffroom. I know they'd been talking about me.
  Your colleagues stopped talking as you walked in, and you think it was about you.
  You felt exposed and shut out.
  Work has stopped being somewhere you can let your guard down.
- |
  I should have made him go to the doctor. I noticed the cough in the spring.
  You saw the symptom early and think you ought to have pushed him to get it checked.
  You're tormented by guilt that you might have saved him.
  You keep going back to the spring, looking for a different ending.
- |
  It was only a dog, I know. I feel daft being this upset.
  You think you shouldn't be so affected by losing a pet.
  You're grieving, and embarrassed by how much it hurts.
  He was family, whatever other people might think.
- |
  I've applied for sixty jobs. Most of them don't even reply.
  You've sent a lot of applications and heard almost nothing back.
  It's demoralising, you feel invisible.
  It's like posting yourself into a void.
- |
  My wife's paying for everything now. She's been very good about it. That's almost worse.
  She's covering the bills and being kind, which doesn't make it easier.
  You feel humiliated, and her kindness only sharpens it.
  Providing was how you knew your place in the family.
- |
  I rehearse what I'm going to say in the queue, just to order a coffee.
  You practise your words even for small things like buying a drink.
  You're so anxious about getting it wrong in front of people.
  Nothing with other people is ever casual for you.
- |
  I check the cooker, then the door, then I'm not sure about the cooker so I start again.
  You go round checking things and then have to repeat it.
  You're trapped in it, never feeling certain enough to leave.
  Each check is meant to settle it and only feeds the doubt.
- |
  When Dad came in we could tell from how he shut the door what sort of night it'd be.
  As children you could read your father's mood from the moment he got home.
  You were frightened and on alert, even as a small child.
  You learned to be the lookout very young.
- |
  I was the good one. My sister was trouble so I just never needed anything.
  Your sister took the attention, and you made no demands.
  You felt overlooked, and lonely in being so easy.
  Being no bother was the way you earned your place.
- |
  I don't know why I'm here really. Other people have proper problems.
  You're not sure your difficulties are serious enough for counselling.
  You feel a bit guilty for taking up the space.
  It's hard to believe that what you're going through counts.
- |
  My manager sent me. I've got to do six of these and then I can go back on the road.
  You're here because work requires it before you can return.
  You're irritated at being made to come.
  This is a hoop to jump through rather than something you chose.
- |
  I came out to my mum and she said, don't tell your grandmother.
  You told your mother and she asked you to keep it from your gran.
  You felt hurt, as if you were something to be ashamed of.
  You opened a door and were asked to close it again.
- |
  Back home I was an engineer. Here I deliver parcels and people speak slowly to me.
  You had a profession in your own country, and here you do deliveries.
  You feel belittled, and you miss being respected.
  Nobody here can see who you really are.
- |
  I thought retirement would be lovely. It's just a very long Sunday.
  Stopping work hasn't been what you expected.
  You feel bored and a bit adrift with nothing to mark the days.
  Rest only meant something when there was work to rest from.
- |
  She's taken the kids to her mother's. I get every other weekend.
  The children are living away and you see them fortnightly.
  You miss them desperately, and feel powerless about it.
  You've gone from being their dad to being a visitor.
- |
  I found the messages in January. I haven't said anything. I just watch him.
  You discovered the texts months ago and have kept quiet.
  You feel betrayed, and frightened of what saying it would set off.
  As long as you don't speak, the marriage is still standing.
- |
  The scan was clear. Everyone's celebrating and I just feel sick.
  The results were good, but you can't join in with the others.
  You're still scared, and alone with it now they all think it's over.
  The treatment has finished and you haven't.
- |
  I snapped at my little girl over a shoe. A shoe. She said sorry, Mummy.
  You lost your temper with your daughter over something small, and she apologised.
  You feel awful, so guilty that she took it on herself.
  She got the brunt of something that wasn't about her at all.
- |
  I say yes to everything and then lie awake working out how to do it.
  You agree to every request and then lose sleep planning.
  You're overwhelmed, and too worried about disappointing anyone to refuse.
  Other people get the yes and you get the bill at night.
- |
  There's no point applying. I'd only mess up the interview.
  You've decided not to go for it because you expect it to go badly.
  You feel defeated before you've begun.
  Not trying at least spares you from failing.
- |
  I look at everyone's photos and they're buying houses and I'm in my old bedroom.
  Your friends are getting homes of their own while you're back with your parents.
  You feel left behind, and a bit ashamed.
  Life seems to have started for everyone but you.
- |
  I stopped going to church after the funeral. I can't sing those words now.
  You haven't been to a service since the death.
  You feel angry with God, and bereft of the comfort it used to give.
  You lost your faith along with her.
- |
  Sometimes I sit in the car outside the house for twenty minutes before I go in.
  You wait in the car a while before going indoors.
  You're so drained that you dread being needed again.
  That's the only bit of the day that belongs to nobody else.
- |
  If I'm honest it was a relief when he died. I've never said that.
  You've not told anyone before that his death came as a release.
  You felt relieved, and you've been carrying guilt about that alone.
  It had been so long and so hard that part of you needed it to end.
- |
  I want to lose the weight, I do, but food's the only treat I get.
  You'd like to be slimmer, and eating is your one pleasure.
  You feel torn, because giving it up would leave you with no comfort.
  You'd need something else that's just for you before you could let it go.
- |
  The tablets make me feel like I'm wrapped in cling film, so I stopped them.
  You came off the medication because of how it made you feel.
  You hated feeling so numb and cut off.
  You'd rather feel bad than feel nothing.
- |
  My mates would rip me to bits if they knew I was here.
  Your friends would make fun of you for coming to counselling.
  You're embarrassed, and worried about looking weak.
  Getting help goes against the rules you all live by.
- |
  I keep her voicemail. I play it when I can't sleep.
  You listen to her recorded message at night.
  You long to hear her, and it comforts you and hurts at once.
  For those few seconds she's still with you.
- |
  He's fifteen and he just grunts. We used to go fishing every Saturday.
  Your son barely talks now, and you used to spend weekends together.
  You miss him, and feel shut out.
  He's in the same house and you've lost your pal.
- |
  I did the presentation. People said it was good. I just keep thinking about the slide I got wrong.
  The talk was well received, but you're focused on one mistake.
  You can't enjoy the praise because you're so embarrassed by that slip.
  One flaw cancels out everything that went right.
- |
  I moved here for him and now he's left and I don't know a soul.
  You relocated for the relationship, and it's ended.
  You feel abandoned and terribly alone in this town.
  You built everything round him and the middle has gone.
- |
  Every time the phone goes I think it's the care home.
  Whenever it rings you expect news about your dad.
  You're on edge all the time, braced for the worst.
  You're never really off duty.
- |
  I wouldn't say I'm unhappy. I just can't think of anything I'm looking forward to.
  It isn't sadness exactly, but nothing ahead appeals.
  You feel sort of empty, with the colour gone out of things.
  Life is carrying on without much in it for you.
- |
  She said I was just like my father. I had to leave the room.
  She compared you to your dad and you walked out.
  That cut deep, it's the thing you're most afraid of.
  You've spent your life trying not to be him.
- |
  I had three nights off the wine. I was quite surprised, I felt better.
  You didn't drink for three evenings and noticed the benefit.
  You're pleased, and a little hopeful.
  You've found out that you can, and that there's something in it for you.
- |
  The landlord's put it up again. I've done the sums every way and it doesn't work.
  The rent has risen and you can't make the budget balance.
  You're frightened about losing your home and can't see a way out.
  You've done everything right and it still isn't enough.
- |
  I cancelled again. I told them I had a migraine. They'll stop inviting me soon.
  You made an excuse not to go, and expect the invitations to dry up.
  You're scared of losing your friends, and guilty about the lie.
  Avoiding it gets you through tonight and costs you the people.
- |
  Nobody's ever asked me what I want. I wouldn't know what to say.
  You've not been asked about your own wishes, and don't have an answer.
  There's a sadness in realising how unseen you've been.
  You've been so tuned to others that your own voice has gone quiet.
- |
  There was a child on that job. Same pyjamas as my lad. Anyway.
  One of the patients was a child dressed like your son.
  That one got through, and it still haunts you.
  For a moment it was your own boy lying there.
- |
  I can't ask for help. They'd think I can't do the job.
  You don't ask because you expect them to see you as not up to it.
  You're afraid of looking incompetent, so you struggle on alone.
  Needing anything would feel like proof that you shouldn't be there.
- |
  I skipped my best friend's hen do. I'd just have brought the mood down.
  You stayed away from the celebration because you thought you'd spoil it.
  You feel like such a burden that they seemed better off without you there.
  Missing out felt like a favour to them.
- |
  My chest goes tight and my hands tingle and I think, this is it, I'm dying.
  You get strong physical symptoms and believe your life is in danger.
  It's terrifying, your own body turning on you.
  In that moment it isn't like dying, it is dying.
- |
  I ask my husband if I look pale. He's started rolling his eyes.
  You check with him about your health and he's losing patience.
  You feel dismissed, and embarrassed to need it so much.
  The one person who could settle you is getting tired of it.
- |
  I haven't told my mum I've failed the module. She tells everyone I'm at university.
  Your mother doesn't know about the result, and she talks about you proudly.
  You're dreading disappointing her.
  Her pride has become something you have to protect.
- |
  People cross the road. They don't know what to say, I suppose.
  Neighbours avoid you, and you put it down to awkwardness.
  It hurts, and leaves you even more alone with your grief.
  Just when you need people most, they disappear.
- |
  I laughed at something on the radio and then felt dreadful.
  Something made you laugh and you felt bad straight afterwards.
  You felt guilty, as if being happy were disloyal to him.
  Enjoying anything seems like leaving him behind.
- |
  Just tell me what to do. You must have seen this a hundred times.
  You'd like me to give you the answer, from my experience.
  You're desperate for some direction and tired of not knowing.
  You're used to problems having a fix, and this one hasn't come with one.
- |
  The business is my name on the van. If it goes under, that's me gone under.
  The firm carries your name, so its failure would be yours.
  You're scared of losing it, and of who you'd be then.
  There's no line between the company and you.
- |
  I pour the first one before I've taken my coat off. It's like a full stop.
  You have a drink as soon as you get in, to end the day.
  It's such a relief after being tense since morning.
  That glass is the only thing that gives you permission to stop.
- |
  I can't read the menu in my own parents' language. The waiter looked at me like I was a fake.
  You couldn't read it, and felt the waiter noticed.
  You felt ashamed, like an outsider in your own culture.
  You're too much of one thing here and not enough of it there.
- |
  Everybody leaves eventually. I just like to know when.
  You expect people to go, and you want warning.
  You're so afraid of being abandoned that you're always braced for it.
  If you can see it coming, it might hurt less.
