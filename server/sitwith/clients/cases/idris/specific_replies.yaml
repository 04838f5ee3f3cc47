- text: I'd rather use the time we've got to tell you what this has meant. Properly, sat still, without trying to get anything for it. >> I've never done that with anyone. It makes me nervous, because then it's really happening.
  prompts:
  - What would you rather do with the time we have?
  - What would you do here if you weren't campaigning?
- text: I suppose I picked that song because it's about somebody going a long way off, and being missed. It said it so I didn't have to. >> I told myself you'd like the production. It's not subtle, is it. I'm a bit embarrassed.
  prompts:
  - Why that song?
  - What were you trying to tell me with the song?
  - What does the song mean to you?
  after: a66005c8
- text: The latest to go is Cass, obviously. And there's one a lot further back, that I tend not to get out. >> I can feel myself wanting to do a joke instead. It's sore, even going near it.
  prompts:
  - Who comes to mind?
  - Who has left you before?
  - Whose endings were done to you?
- text: The dread's about a five now, from an eight. It's still there, but it's stopped feeling like a fire drill. >> It's more of an ache than a panic. I could probably carry that about.
  prompts:
  - How strong is the dread now?
  - Re-rate that feeling for me.
  - Has the anxiety shifted at all?
- text: You've told me the date, and stuck to it. Mum never did that. I hate it, but at least I'm not sat waiting to find out. >> I've never had anyone say it to my face beforehand. It hurts, and it's weirdly solid.
  prompts:
  - Nobody named that ending, and I am naming this one.
  - How is this ending different from your mum's?
  - This time you know when it ends.
  after: 579c42f2
- text: It's worst at night, after a show, about two or three in the morning. And Sundays, around teatime. Whenever there's nobody about. >> In the day I can drown it out. At night it's just me and the date, and I get frantic.
  prompts:
  - When is it worst?
  - What time of day is hardest?
  - When in the week does it hit you?
- text: Waiting for Mum was just listening, all the time. For the phone, for a taxi slowing down. I never properly got stuck into anything, in case. >> You can't be sad, because she might be here by Easter. It wore me out.
  prompts:
  - What was the waiting like?
  - What was it like not knowing if she'd come back?
  after: 579c42f2
- text: When it hits at night I get the phone out. This week that meant emailing you, and then lying there refreshing till it got light. >> It helps for about ten seconds. Then I feel worse than before I started.
  prompts:
  - What do you do when it hits?
  - What do you do then, at night?
  - How do you respond to that feeling?
- text: The other half of me knows you'd have finished at fourteen whatever state I was in. Staying broken wouldn't buy me a minute. >> Which means there's nothing I can do about it. I find that half much less fun.
  prompts:
  - And the other half?
  - What does the part that doesn't believe it say?
  - Do you really think staying unwell would keep me?
  after: 3805d57b
- text: I learned that off Mum, I think. If I was ever anything but sunny with her, she'd go quiet, and I'd get less of her. >> So I stopped being anything else. It's frightening, even now, letting a cross word out.
  prompts:
  - Where did you learn that anger drives people away?
  - Who taught you it wasn't safe to be angry?
  after: 76926f08
- text: The emails are the same as the tapes, aren't they. You start fading by about Thursday, like she did, and I need something to play. >> Twenty-two years, and I've only upgraded the kit. That makes me really sad.
  prompts:
  - The emails are like the tapes.
  - You try to keep me with you between sessions, as you did with her.
  after: 1f53c343
- text: Tash would say, "Yeah, I know, you idiot, I've got eyes." Then she'd probably make me come round for fish fingers with her kids. >> She'd be fine about it. It's me that finds it excruciating.
  prompts:
  - What do you think Tash would say?
  - How would Tash react if you told her you're struggling?
- text: If I didn't do my one more thing, you'd say "that's time", and I'd just have to get up and go. And feel it, all down the stairs. >> Nothing would actually happen. It's only that I'd be sad with nothing in my hands, and that scares me.
  prompts:
  - What would happen if you didn't do one more thing today?
  - What if you just let the session end on time?
- text: I'm no good at helpless. Give me something to carry or mend and I'm fine. With us finishing there's nothing to do but have it. >> I keep patting my pockets for a tool. It makes me feel about six.
  prompts:
  - You feel helpless.
  - There's nothing you can do to change the ending.
  - You can't fix this one.
  after: '21090300'
- text: (goes quiet) I didn't think you'd say you'd miss it. I'm trying not to make a joke, or ask for anything off the back of it. >> It's all I wanted, really, to have mattered a bit. It makes it sadder and easier at once.
  prompts:
  - I'll miss our sessions too.
  - I will miss you.
  - This has mattered to me as well.
- text: What'll trip me up is getting in at two with the phone in my hand. I'll think, it's only a song, a song doesn't count. >> I'm very persuasive at that hour. I'd best leave the phone in the van.
  prompts:
  - What might make it hard not to email?
  - What could trip you up with the notebook?
  - When will you be most tempted to message me?
- text: I can't really picture you thinking of me, after. I want to. I get as far as you hearing some song, and then it cuts out. >> It'd mean I was somewhere without having to keep pinging. That chokes me up.
  prompts:
  - Can you imagine that I might remember you?
  - Is it possible I'll keep you in mind after we finish?
  - You can't believe I'd hold on to you.
- text: Knowing I mattered makes it sadder, because it's real and it's still ending. And easier, because I can stop trying to prove I was here. >> I've not had those two together before. I feel wobbly, but I'm not panicking.
  prompts:
  - Sadder and easier.
  - How is it both sadder and easier?
  after: 3683c2cf
- text: It's the kid in me doing all the haggling with you, isn't it. He's nine, and he thinks if he just asks right, somebody will stay. >> I've been so embarrassed by him all week. I feel more sorry for him now.
  prompts:
  - It's the little boy who is asking me not to go.
  - I think the nine-year-old is here in the room with us.
  after: 579c42f2
- text: Hoping's what does me in, yeah. If I don't let myself think anyone will keep me, I can't be stood there waiting like a lemon. >> I did years of hoping, and it never once turned up. I'm scared to start it again.
  prompts:
  - Perhaps hoping is the dangerous part.
  - It feels safer not to hope.
- text: It tells me I can get through a night without messaging you, and still be there in the morning. I just don't enjoy it. >> I'd been putting it down as a fluke. Twice is a bit more than a fluke, so I'm a bit proud.
  prompts:
  - What does it tell you that you managed it twice?
  - What does that say about you, leaving the phone in the van?
  after: 2ace8d09
- text: I'm at Baba's on Friday anyway. I could ask him then, while we're doing the washing-up and he's not looking at me. >> That's quite soon, isn't it. My stomach's gone over.
  prompts:
  - When would you ask your dad?
  - When could you have that conversation with Baba?
  after: ede76c2c
- text: Soon as you say we're near time, I start rummaging for something big to tell you. I can feel myself doing it now. >> It's the plug coming out of the bath. I go a bit frantic, every week.
  prompts:
  - What do you notice when I say our time is nearly up?
  - What happens in you as we get near the end of the session?
- text: Would you ask? Seriously? Don't say maybe unless you mean it, because I'll live on that all week. >> I've gone all lit up, and I feel a bit sick with it. I was nearly getting used to no.
  prompts:
  - Maybe I could ask my supervisor about more sessions.
  - I'll see if we can extend.
  - Perhaps we could fit in a few more.
- text: Okay. That's what I needed, that I've counted for something. I'm going to try and just believe you, and not check. >> It's gone right in. I feel sad, and steadier than I have all week.
  prompts:
  - You have mattered to me.
  - You do matter, and we will still end.
  - This has been real for me too.
- text: What I'm taking away is that I've been doing the same routine since I was nine, to stop people going. And it was never my job in the first place. >> It's sad, seeing it. But it's a bit of a weight off as well.
  prompts:
  - What are you taking from today, about your mum?
  - What have you learned about where this comes from?
  after: 579c42f2
- text: Right. Fourteen. That stings, I'd already started spending them. But I'd sooner have it straight than be left hoping. >> Just don't dangle it again, yeah? I can do no. It's maybe I can't do.
  prompts:
  - Sorry, I shouldn't have offered more, it is fourteen.
  - I was wrong to suggest we could extend.
  after: b9132871
- text: It's been a good one, annoyingly. Harder than I'd planned. I got into stuff I'd meant to keep in the van. >> I'm a bit wrung out, and glad. It does make it worse that there's only two left.
  prompts:
  - How was the session for you?
  - Any feedback on today?
  - How have you found today?
- text: I'll be all right this week. Sad, and a bit twitchy at night, but all right. I've got work, and Baba's on Friday. >> I'm tempted to say I won't be, to see what you'd do. But I will.
  prompts:
  - Are you going to be okay this week?
  - Will you be all right until next Tuesday?
  - How will you manage between now and next time?
- text: Just thanks, really. For not budging, and for not being cold about it. I didn't know you could get both. >> I'd normally stick a joke on the end of that. It feels a bit bare without.
  prompts:
  - Is there anything you want to say to me?
  - Anything you'd like to say before we stop?
- text: Better? I was hoping you'd ask what's worse, I've got a list. I've kept the cooking up, I suppose. And I've been in the sea most days. >> It pains me to admit it. Anything good feels like it'll be used to show me the door.
  prompts:
  - What's been better since we last met?
  - What has gone well this week?
  - Tell me one good thing from the week.
- text: A plan for after sounds sensible, and I hate it. It's like being handed your coat. Can't we plan for me carrying on coming? >> I know we need one. It's just that once it's written down, there's nothing left to keep me here.
  prompts:
  - Shall we make a plan for staying well?
  - I'd like us to work on a relapse prevention plan.
  - Can we write a blueprint for after we finish?
- text: I mean if I tell you I'm doing badly, you might not finish with me. Every good number feels like signing my own release. >> I know how that sounds. I'm a bit ashamed that I even did the sum.
  prompts:
  - What do you mean, tactical reasons?
  - Why would you want to give me a lower number?
- text: I'd offer you whatever it took, to be honest. I'd take the worst slot, I'd pay, I'd sort that buzzing light. I'd be no bother. >> It's what I always do, make myself cheap to keep. It's a bit humiliating, out loud.
  prompts:
  - What do you feel you'd have to offer me to stay?
  - What would you do to get me to keep you on?
  after: '21090300'
- text: I made Baba's lentil soup, with the cumin and the lime. Big pan of it. Ate it at the table, like a person. >> Three months ago it was cereal over the sink. I was quietly pleased with myself.
  prompts:
  - What did you cook?
  - What have you been making?
- text: The finishing's the main one. After that, Cass, a bit. And I suppose we ought to mention the emails, before you do. >> That's a lot for one hour. I feel like I'm cramming.
  prompts:
  - What else should go on the agenda?
  - Anything else you want to cover today?
- text: I didn't wait to feel like cooking. I just chopped an onion, and once there's an onion chopped you're sort of committed. >> Nobody told me to, and nobody saw. I suppose that one was all me.
  prompts:
  - How did you get yourself to cook?
  - How did you manage that in a bad week?
  after: 5b31ed89
- text: I'd know I was slipping if I was back on cereal, and texting Cass daily, and finding reasons to drive down her road. >> The cereal goes first, usually. It's a bit scary how well I know the running order.
  prompts:
  - What would be the early warning signs?
  - How would you know you were slipping back?
  - What would a setback look like?
- text: If they stopped ringing, it'd mean it was only ever the van they were after. That I'm handy, more than liked. >> I'd sooner not find out. It makes me feel a bit hollow.
  prompts:
  - What would it mean about you if they stopped ringing?
  - If people dropped you, what would that say?
  after: d1954044
- text: I suppose it means Tash just likes having me about. She got nothing out of me that day, and she still wanted a pint. >> It doesn't fit the theory at all. It makes me feel warm, and a bit suspicious.
  prompts:
  - What do you make of Tash asking you to the pub anyway?
  - What does that tell you about Tash?
  after: 31be6d10
- text: Tash would say I never flap when it's all going wrong, and I'm good with frightened singers. Then she'd say don't let it go to your head. >> She doesn't hand them out, so I believe her. It's nice, thinking about it.
  prompts:
  - What would Tash say your strengths are?
  - What does Tash value about you?
- text: So hanging on to the key calms me down, and it also stops me finding out I'd be all right without it. That's sneaky. >> I thought it was doing me a favour. I feel a bit had.
  prompts:
  - Keeping the key makes you feel safe but keeps the fear going.
  - The key is a safety behaviour.
  after: 80158e6b
- text: If I did nothing for you, I reckon you'd be perfectly nice, and a bit bored. You'd start looking forward to your three o'clock. >> I know you've never asked me for anything. It still feels like turning up without a bottle.
  prompts:
  - What would I feel about you if you did nothing for me?
  - What if you didn't entertain me or look after me?
- text: Don't offer to write back, I'd bite your hand off. And then once in a while would be what I waited for every night. >> Half of me's cheering that you said it. The other half's gone a bit uneasy.
  prompts:
  - Would it help if I replied sometimes?
  - Maybe I could answer the odd email.
  - You could email me now and then.
- text: My old boss was Malcolm. "Less" meant take your hands off the desk and listen, it's probably fine. I was always fiddling. >> It applies to most things, with me. I'm fond of hearing it, even now.
  prompts:
  - Who was your old boss?
  - What did he mean by less?
  after: 5fdc1d49
- text: There's a page for you, yeah. Never missed, never late, did all the homework. And I reckon I thought that would buy me more weeks. >> So part of me feels diddled. That's an ugly thing to find, when you've been so good to me.
  prompts:
  - Is there a page in the ledger for me?
  - Do you feel I owe you something?
  - Perhaps you resent me too.
  after: 99a91e49
- text: If I say no and they still ring, I'd learn it's not all hanging by a thread. That I can let someone down a bit and keep them. >> I'd want to see it a few times before I believed it. But it'd be a hell of a relief.
  prompts:
  - What would you learn if you said no and nothing happened?
  - What would it tell you if they didn't drop you?
- text: She shouldn't have asked, should she. I was nine. I've spent all this time on my answer, and never once looked at the question. >> I want to stick up for her, even now. But there's something hot under that.
  prompts:
  - She shouldn't have asked you that.
  - That wasn't a fair question for a child.
  after: 2729b98c
- text: If it's just sadness, I suppose I'd stop trying to fix it. Let myself be gutted for an evening, and tell someone, instead of building a case. >> It's a lot less to do. I'm not sure I like having less to do.
  prompts:
  - If it's sadness and not relapse, what would you do differently?
  - What does the sadness need from you?
- text: Handing the key over will be about an eight, on the doorstep. Maybe a five by the time I've had my tea. >> I've never thought about it coming down after. I only ever picture the doorstep.
  prompts:
  - How bad will giving the key back be, out of ten?
  - Rate how distressing handing it over will be.
  after: b2ba265f
- text: The next one to ask a favour will be Kev, the drummer, wanting running to Crawley again. He asks most weeks, and he's got a perfectly good railcard. >> I could say no to Kev, I reckon. I feel guilty just picking him.
  prompts:
  - Who's most likely to ask you for a favour this week?
  - Who could you practise saying no to?
- text: I got here by turning up, mainly. And doing the boring stuff. Waiting an hour before I texted, getting in the sea, making a proper tea. >> I keep giving you the credit. But you weren't there all those mornings, in the Channel. That was me.
  prompts:
  - What did you do to get from a one to a six?
  - How have you made that progress?
  - What has helped you get this far?
- text: Thursday, I could take the key round. Cass is off, and I've got a soundcheck at four, so I can't hang about. >> That's the day after tomorrow. Blimey. I feel a bit sick.
  prompts:
  - What day will you give the key back?
  - When are you going to hand it over?
  after: b2ba265f
- text: After the joke there's usually just something sad. Quite small and plain. Like, I was lonely, or that hurt. >> Everyone else laughs and moves on, so it never gets its turn. It's a relief when it does.
  prompts:
  - What comes after the joke?
  - What's underneath the jokes?
  after: 3be16ad3
- text: Okay. "Can't do it this time, mate." And then I stop. No reason, no sorry, no offering another day instead. >> That's about six words and I'm sweating. It feels like slamming a door.
  prompts:
  - What will you say when you turn it down?
  - Try saying no to me now.
  - Let's practise the no.
- text: What'll stop me with the key is her being nice. She'll put the kettle on, I'll spot a dripping tap, and I'll come home with it still in my pocket. >> I'd better do it on the step and leave the toolbox at home. I feel naked already.
  prompts:
  - What might get in the way of giving the key back?
  - What could stop you handing it over?
  after: b2ba265f
- text: Today the sad thing's just that I don't want to stop coming. I like it here, and I'm going to miss you. >> There's no clever bit. It feels very bare, saying it like that.
  prompts:
  - What's the sad thing today?
  - What's under the joke right now?
  after: a3dca33b
- text: On a night in I'd make a soup, and get my old recordings out. I've got hours of starlings I've never done anything with. >> I've not had an evening that was just mine for years. I'm half looking forward to it.
  prompts:
  - What would you do on a night in?
  - How would you spend an evening on your own?
- text: I do mind you going. I mind a lot. I'm not going to be a big boy about it this time. >> It won't change the date, I know. It's just a relief to have said it while you're still here.
  prompts:
  - Do you mind that I'm leaving?
  - Do you mind us ending?
  - You're allowed to tell me you mind.
- text: If I really cried about you going, I reckon you'd find it a bit much, and be glad of the date. So I keep it entertaining. >> I know you've sat through worse. My body doesn't believe it, it just goes tight.
  prompts:
  - Crying about me would feel risky.
  - You're afraid your sadness would drive me away.
  - What if you let me see how upset you are?
- text: Just before I send one it's pure panic, like you've gone off the air. My chest goes tight and I've got to check there's still somebody there. >> It feels like an emergency. By morning I can't even remember what the emergency was.
  prompts:
  - What do you feel just before you send an email?
  - What's going on in you when you get the urge to message?
- text: If you were glad to see the back of me, it'd confirm I'm a lot. Nice in small doses, and a relief when it stops. >> I've always suspected that's the review. It makes me want to apologise and leave.
  prompts:
  - What would it confirm about you if I were glad to finish?
  - What would it mean if I were relieved when you go?
- text: Coming here's meant I had somewhere to put it all down. You never needed cheering up. I found out there's a bloke under the jokes, and he's all right. >> I don't think I'd have met him otherwise. I'm so grateful I don't know where to look.
  prompts:
  - What has counselling meant to you?
  - Would you like to tell me what it's meant?
  - What has this been for you?
- text: I can say it to myself, but it comes out sarcastic. Hang on. "It hurts because it was good, mate." Huh. That one went in a bit. >> I'm not used to being on the receiving end of me being nice. It's made me a bit teary.
  prompts:
  - Can you say that to yourself?
  - Could you talk to yourself the way you'd talk to that mate?
- text: When you line it up, it doesn't sound like someone who'll fall over. It sounds like someone who's doing all right and is really sad. >> I liked falling over better, it came with more sessions. It's a bit of a relief, though.
  prompts:
  - Does that sound like someone who can't cope?
  - What does that evidence tell you about falling apart?
- text: About a seven that I'll do it. It'd be a nine if I could guarantee nobody ringing up needing a lift. >> That's higher than I expected. Don't go putting it in my discharge letter.
  prompts:
  - How confident are you that you'll do it this week?
  - Out of ten, how likely are you to stick to the plan?
- text: I've never told Baba what it meant, him staying. We don't do that. I clean his gutters and hope he can read it. >> He probably can. I'd still like to say it in words, while I've got him.
  prompts:
  - Have you told your dad what he means to you?
  - Does Baba know you're grateful he stayed?
- text: If I sit on my hands, the urge does drop. It's horrible for about half an hour, and then I'm mostly just tired. >> I forget that every single time. At the peak it feels like it'll go up for ever.
  prompts:
  - What happens to the urge if you don't act on it?
  - Does it pass if you wait?
- text: It is different, telling you I want to do my one more thing instead of doing it. It's like showing you how the trick works. >> I can't really use it again now. I feel a bit bare, and a bit proud.
  prompts:
  - You told me about the urge instead of acting on it.
  - That seems different from usual.
  after: 4855941a
- text: Hearing it's time still gives me the drop. But it's smaller today. I don't feel like I've got to grab anything on the way out. >> I think because I said the real thing, for once. It's sad, but it's not frantic.
  prompts:
  - What's it like hearing that we're nearly out of time?
  - How is it to end today?
- text: The most useful bit was hearing how much of it I've been doing myself. I had it all down as you. >> It's ruined my case for staying, obviously. But I feel a bit taller.
  prompts:
  - What's been most useful today?
  - What helped most in this session?
- text: The speeches are all reasons why we shouldn't finish yet. I've got one with statistics. By about five in the morning you're in tears and agreeing. >> Then I get here and you say hello, and they all sound mental. It's embarrassing.
  prompts:
  - What do the speeches say?
  - What are you saying to me when you lie awake?
- text: Without the song it would have said, I've just got in and there's nobody here, and I'm scared you've already started forgetting me. >> You can see why I sent the song. I feel about two foot tall, saying that.
  prompts:
  - What would the email have said without the song?
  - What were you really trying to say in the emails?
  after: 9af2e95d
- text: That voice is about nine, I think. Standing very straight, with his coat done up, being good. >> I don't usually let him near the mic. I feel really sad for him.
  prompts:
  - How old is that voice?
  - How old do you feel right now?
- text: These days I'm no trouble by being useful. Lifts, shelves, other people's lizards. I never ask for anything, and I bring my own sandwiches. >> It's the same kid, with a driving licence. It's knackering, to be honest.
  prompts:
  - How do you go about being no trouble these days?
  - How does that show up in your life now?
- text: I renamed it "Tuesday" in the calendar, and went back out and did the soundcheck. So I sort of hid it from myself. >> It worked for nearly a minute. Then I just knew what "Tuesday" meant, and felt daft.
  prompts:
  - What did you do next, in the cable cupboard?
  - How did you get the feeling down?
  after: c674dc22
- text: If you've got someone lined up, it says I'm interchangeable. Any sad bloke would have done, and I only thought I was particular. >> I know that's not fair on you. It's what it feels like, and it really hurts.
  prompts:
  - What does it say about you if someone else takes your slot?
  - What does it mean that I'll see other clients?
- text: '"I do favours so you won''t leave." Oof. Yeah, that fits. I''d always had it down as being a nice person. >> It''s horrible how easily it came out. I feel a bit rumbled, and a bit relieved.'
  prompts:
  - Try saying, I do favours so that you won't leave.
  - You help people so that they won't go.
- text: So every time I dodge it, I'm teaching myself it's unbearable. And I never stick around long enough to find out it isn't. >> That's annoyingly tidy. It does make me nervous about what you're going to suggest.
  prompts:
  - Do you see how avoiding it keeps the fear going?
  - You never find out that you can stand it.
- text: I was writing to Mum, in Portugal. Airmail paper, with drawings. She'd send a postcard now and then, with about four lines on. >> I knew those four lines off by heart. I'd feel sick with hope every time the post came.
  prompts:
  - Who were you writing to?
  - Who were the letters for?
  after: a41e92f4
- text: I've not brought anything massive for today. Well. There's always something in the back of the van. I'm trying not to use it. >> It's a horrible habit, keeping sad things as spares. I'm a bit ashamed of it.
  prompts:
  - What big thing have you saved for the end today?
  - Are you keeping something back for the last minute?
  after: 5b697cc9
- text: I reckon seeing "final session" will give me a jolt every time for a day or two. Then it'll probably just be a thing in my calendar. >> I almost don't want it to stop hurting. That'd feel like agreeing to it.
  prompts:
  - What do you predict when you see it in the calendar?
  - What will happen if you give it its real name?
  after: 492d7604
- text: It's Mum I'm thinking of. I've never had so much as a cross word with her. I've never thought we'd survive one. >> And I've just had one with you and the roof's still on. It makes me sad, and a bit brave.
  prompts:
  - Who's coming to mind?
  - Who else have you never had a row with?
  - Is there someone you wish you'd been angry with?
- text: Maybe there'll be somebody else in this chair, and I'll still have been me in it. You can have a next one without wiping the last one. >> I do it with bands, to be fair, the good ones. It stings less, put like that.
  prompts:
  - What's a fairer way to put it than being replaceable?
  - Can I see other clients and you still matter?
- text: It's you I'm missing, and you're sat right there. And behind you there's somebody else, from a long way back. >> It's like two tracks playing at once. I can't tell which one's making me cry.
  prompts:
  - Who are you missing?
  - Who is the sadness for?
- text: I got two extra weeks out of you, and went straight for more. It's "after Easter" all over again, only I'm the one saying it. >> I'm trying to make you into another thing that never quite ends. That's a horrible thought.
  prompts:
  - It kept being extended, like our sessions.
  - You want me to keep extending, as she did.
  after: 579c42f2
- text: The emails were about the slot thing, yeah. I couldn't say I was hurt, so I sent you a song and waited for you to guess. >> Then you didn't answer, and I added that to the bill. It's a daft way to have a row.
  prompts:
  - Were the emails about what I said last week?
  - Did you email because I'd hurt you?
  after: 034c95b7
- text: If someone doesn't answer at two in the morning, they're asleep, probably. Like a normal person. Or it's a work inbox, and you told me you wouldn't. >> None of that occurs to me at the time. I go straight to "sick of me", and it feels like fact.
  prompts:
  - What other reasons might there be for no reply?
  - Why else might I not have answered?
- text: The waiter thing was fair, that's what's so annoying. I was so busy checking Cass was all right, there was nobody there to go out with. >> I'd love it to have been unfair. I could have had a good sulk.
  prompts:
  - Was that fair, what Cass said?
  - Do you think she was right about the waiter?
  after: 2838413f
- text: Next time someone hurts me I could just say "ouch". At the time, to their face. Before I've had a week to write material. >> It's one syllable, and I've never managed it. It scares me stiff.
  prompts:
  - What could you do next time someone hurts you?
  - How could you handle feeling hurt differently?
- text: I could do a card. I'll gaffer it to the back of the phone, so I have to read it before I can do any damage. >> I'll feel a plum, reading it at two in the morning. But I do better with things written on tape.
  prompts:
  - Would it help to write that on a card?
  - Could you make a coping card for the nights?
- text: Mum asking me was worse. I hate you not giving me a say, but at least it can't be my fault this time. >> That's a strange sort of present. I feel a bit let off.
  prompts:
  - She made it your decision, and I haven't asked you.
  - Which is worse, being asked or being told?
  after: 2729b98c
- text: I did say so, didn't I. Sarcastically, and a week late. But I told you I was hurt, and you listened. >> That's the first time it's ever got out of the building. I'm a bit proud, under the shaking.
  prompts:
  - You minded with me, and you said so.
  - You managed to tell me that I'd hurt you.
  after: 034c95b7
- text: Tash would be the one to practise on. She's rude to me about four times a night, and she's not going anywhere. >> She'd probably be delighted. I'm still nervous of her face when I do it.
  prompts:
  - Who could you practise on?
  - Who would be safe to try that with?
- text: In the gaps on the tapes I said the real stuff. That I hated school dinners, and Baba was sad, and when was she coming home. >> Then the tape would go on about the weather. It was still the best talk I had all week.
  prompts:
  - What did you say in the gaps?
  - What did you say back to the tapes?
  after: 1f53c343
- text: I'm the buzz in Idris's chest, and I go, quick, say yes, they've picked you. I don't care if he's tired. I just don't want him dropped. >> He's a panicky little thing. I feel quite sorry for him, working those hours.
  prompts:
  - Be the buzz and speak as it.
  - What would the buzz in your chest say?
  after: e0a7d87d
- text: In the gaps with you, it's much the same. Don't go, and will you remember me. I say it in the van afterwards. >> You're the first one I've said any of it to live. It's terrifying, having no pause button.
  prompts:
  - What goes in the gaps with me?
  - What do you say to me when I'm not there?
  after: 5c0402ce
- text: It's the same with you, yeah. The minute I like someone I start listening for the end. And with you there's an actual date on it. >> I've been bracing since about week five. It's a rotten way to enjoy anything.
  prompts:
  - Is that a bit like here, with us ending?
  - Does the same thing happen with me?
- text: I'm Idris's back, and I say, I'm knackered, mate. Put the amp down. If they only want you for lifting, let them go. >> I didn't know he was that fed up. It's quite a relief to hear someone say it.
  prompts:
  - Now be your back and answer him.
  - What does the tired part say back?
  after: 6b03e033
- text: I'll see Tash tomorrow at the get-in. I'd say, "I'm finishing with my counsellor in a fortnight, and I'm actually in bits." >> Then I'd have to not do a face. I've gone clammy just rehearsing it.
  prompts:
  - When will you tell Tash, and what will you say?
  - What words would you use with Tash?
  after: f4eee902
- text: You didn't push too far. I just felt a bit of a plum, talking to my own spine, and I went and hid for a second. >> It got nearer than I was expecting, that's all. I'm back now.
  prompts:
  - Did I push that too far?
  - Was that exercise too much?
- text: (eyes filling) I could have a cry about Mum, I think. I'm just scared that if I start at twenty to, I won't be done by ten to. >> It's been queuing for twenty-two years. It feels enormous.
  prompts:
  - Perhaps you could grieve for her today.
  - It's all right to cry about your mum here.
  after: 579c42f2
- text: Say you won't forget me and I'll believe it for about a day. But I'm going to try and make it last till Tuesday. >> I want to ask for it in writing. I'm not going to. It's gone somewhere quite deep.
  prompts:
  - I won't forget you.
  - I will remember you, Idris.
- text: You said a daft thing, I sulked for a week, I told you, and we're still here. And the end's going to be rubbish but survivable. >> It's not the session I'd planned. I'd planned to be icy. I feel a lot better.
  prompts:
  - Summarise today for me.
  - What do you take from us sorting that out?
  after: 034c95b7
- text: That's manageable, I think. It's less than I'd do for a stranger with a sofa to shift. It's just odd that it's all for me. >> I feel weirdly up for it. Ask me again at two in the morning.
  prompts:
  - Does that feel manageable?
  - Is that too much homework for one week?
- text: Homework is say "ouch" to Tash at least once, and no emails. If I'm hurt, I bring it here in actual words. >> It's the shortest homework you've ever set. I'm dreading it the most.
  prompts:
  - What's your homework this week?
  - So what will you practise before next time?
  after: 1095a3f7
- text: There's nothing I'd want you to do differently. Apart from the obvious, and you've said no to that. It was a good session. >> I'd tell you, these days, if something had got up my nose. That's new, and I like it.
  prompts:
  - Was there anything today that didn't sit right?
  - Is there anything you'd like me to do differently?
- text: Okay on my own would be a night in, with the flat quiet, and not needing to message anybody to check they're still there. >> It doesn't sound like much. It feels a long way off, at two in the morning.
  prompts:
  - What would being okay on your own look like?
  - What does okay on your own mean?
- text: One airport run was a singer I've met twice, and the other was her mum. Gatwick, both times, at five in the morning. >> I said it was on my way. Nothing's on the way to Gatwick. I felt a right mug.
  prompts:
  - Who did you take to the airport?
  - Who were the airport runs for?
  after: d1954044
- text: That Sunday says I can be on my own and not die of it. The awful bit ran out by itself, and there was soup on the other side. >> I keep wanting to call it a fluke. I was proud, though, if I'm honest.
  prompts:
  - What does that Sunday tell you?
  - What does getting through it say about you?
  - You got through a day alone.
  after: 7de715c9
- text: That you're sick of me? About thirty per cent, sat here. It was ninety-odd on the night, with the phone on my chest. >> It's hard to keep it up with you looking pleased to see me. It'll be back at two in the morning, mind.
  prompts:
  - How much do you believe I'm sick of you now?
  - Do you still think I'm fed up with you?
  after: 9af2e95d
- text: Saying it was me feels dangerous, like I'm handing you the evidence. But it's nice, as well. I did get in that sea. >> I'm proud, and I want to hide it before you get the diary out again.
  prompts:
  - How does it feel to take the credit?
  - What's it like to say that was you?
  after: aac92332
- text: The habits I'd keep are the sea and the cooking. They're the two I do with nobody watching, so they must be mine. >> They're not much to look at. But when those two go, everything else goes after them.
  prompts:
  - Which habits do you want to keep up?
  - What will you carry on doing after we finish?
- text: Tash coming round when I had flu, I suppose that says she just likes me. I was no use at all, and she stayed till ten. >> It doesn't fit the theory. I feel warm about it, and a bit suspicious.
  prompts:
  - What does it tell you that Tash stayed when you were ill?
  - She came when you had nothing to offer.
  after: 2722d9a7
- text: I did think that. If I couldn't keep hold of Mum for a week, how was she going to keep hold of me, with all that sunshine? >> So I kept reminding her. I'm still reminding everybody, and it's exhausting.
  prompts:
  - You were afraid she would forget you.
  - If you could forget her, she could forget you.
  after: 1f53c343
- text: Putting "final session" in the calendar would mean I've stopped pretending. That I'm turning up for it, instead of being dragged. >> It's only two words. It still feels like signing something, and I'm sad.
  prompts:
  - What would it mean to call it by its real name?
  - What would renaming it mean to you?
  after: 492d7604
- text: I'll ask Tash tomorrow, at the get-in. For Sunday teatime, since that's when it bites. And I won't cook anything clever. >> I've gone clammy just booking it. I'll want to tell her the boiler's making a noise.
  prompts:
  - When will you invite Tash?
  - What day will you have her round?
  after: 6352a9dc
- text: The most useful bit was seeing it's all one loop. I get scared, I do something for someone, and I never find out if I needed to. >> It's annoying, how tidy it is. But one loop feels like something I could get at.
  prompts:
  - What was most useful today?
  - What will you take away about the pattern?
- text: Tash didn't go quiet. She rang more, if anything, to take the mick about the bus. And Baba, obviously. Four or five others. >> I never counted those. I was too busy with the list of the ones who'd gone.
  prompts:
  - Who stuck around when the van was off the road?
  - Who didn't go quiet?
  after: e7cbffc7
- text: Maybe I needed the six weeks of anecdotes. I was checking you'd laugh, and then checking you'd still be there when I stopped. >> It was a soundcheck, really. I just wish it hadn't eaten half the gig.
  prompts:
  - Maybe you needed the anecdotes at first.
  - Those early weeks weren't wasted.
- text: If Mum rings before Tuesday, I'll say I need to check the diary. There's still no diary. And I won't buy any bedding. >> It'll kill me, not saying yes. But I'd like to know what I want first.
  prompts:
  - What will you do if your mum rings before next week?
  - What will you say to her in the meantime?
  after: 434f771c
- text: I could tell Tash about Mum ringing. I'll see her tomorrow at the get-in. She'll have views, and she'll stop me buying a bed. >> I've not told anyone but you. It'd be a relief to have someone else go "she what?"
  prompts:
  - Could you tell Tash about your mum?
  - Who could you talk to about your mum's call?
  after: 434f771c
- text: Worst case, he's off with me for a bit and gets the train. And tells a couple of people I've changed. >> That's not much of a catastrophe, out loud. In my chest it's the whole town going quiet.
  prompts:
  - What's the worst that could happen if you say no?
  - What if he takes it badly?
  after: d1954044
- text: I'm scared you'll go "well, my love", basically. Be very kind, and start winding it up, now I've said something real. >> That's what happens when I stop being fun. I'm watching your hands for the diary.
  prompts:
  - What are you afraid I'll do now you've said it?
  - How do you fear I'll react?
- text: I know I've kept Mum out of here. She's the bit I haven't got a funny version of. Well, I have, but you'd see through it. >> I thought if I started on her I'd not stop. It's sore, even saying her name in this room.
  prompts:
  - You hardly ever talk about your mum.
  - You've said so little about her.
  after: 579c42f2
- text: Not emailing, about a six. It's easy to promise at ten to three in the afternoon. It's the other ten to three I'm worried about. >> I do want to manage it. I'd like to walk in on Tuesday with nothing to apologise for.
  prompts:
  - How confident are you that you won't email?
  - Can you manage a week without emailing me?
- text: I'm trying to get you extended, like she was. If there's always a bit more, nobody has to say it's over. >> You'd think I'd hate it, being on the end of that for twenty-two years. It's just the only kind I know.
  prompts:
  - You're asking me to extend, as her trip was extended.
  - You want our ending put off like hers.
  after: 579c42f2
- text: It's good of you to say I wasn't daft. I was proud, you know. I'd just like to have had it for a week before the diary came out. >> I've not been able to look at it since. It's like a present with the bill left in.
  prompts:
  - You weren't a fool to feel proud.
  - You were allowed to be proud.
  after: c25cbc89
- text: If Tash knew, I'd not have to do the face at work. And there'd be somebody on the first Tuesday who knew what day it was. >> I'd like that, actually. It's the asking that makes me go hot.
  prompts:
  - What would be good about telling Tash?
  - How might it help to let someone know?
- text: Saying no, about a six. Higher if they text. If they ring and sound sad, I'm in the van before I know it. >> I might let it go to voicemail. I feel like a criminal, just planning that.
  prompts:
  - How confident are you that you can say no?
  - How likely are you to turn it down?
  after: d1954044
- text: Soon as you stand up, my legs don't want to. I'm looking round for something I could have forgotten, so I can come back for it. >> I'm not going to leave my scarf. I did think about it.
  prompts:
  - What do you notice as I stand up?
  - What happens in you when it's time to go?
- text: I've got everything. Keys, phone, coat. Nothing left down the side of the chair, for once. >> It feels very final, leaving with all my own stuff.
  prompts:
  - Have you got everything?
  - Got all your things?
- text: Next time, I'd like to start with Mum. First thing, before I've had a chance to warm up the crowd. >> You might have to remind me. I'll turn up with a very good story about a lizard.
  prompts:
  - What would you like to start with next week?
  - Where shall we pick up next time?
  after: 579c42f2
- text: I said "brilliant" to Mum before I'd felt anything. For once I'd like to find out what I want before I've agreed to it. >> I might want her here. I might want to scream. I genuinely don't know yet.
  prompts:
  - Why do you want to wait before answering your mum?
  - What makes you hold off saying yes to her?
  after: 434f771c
- text: If Mum came, I'd have her at breakfast. Just ordinary, in a dressing gown, with no flight to catch. I've wanted that since I was nine. >> It's embarrassing how much. I don't trust it an inch.
  prompts:
  - What would be good about your mum coming back?
  - What do you hope for if she stays with you?
  after: 434f771c
- text: Sat outside Cass's, I thought, you're losing Tuesdays, so you'd better check this one's still here. Then I thought, what are you doing, mate. >> It wasn't really about her. I just wanted to be near a door I knew.
  prompts:
  - What were you thinking as you sat outside Cass's?
  - What went through your mind in the van?
  after: 09a324f7
- text: What worries me is Mum gets restless by day three. I'd have made the room lovely, and I'd be listening for the suitcase. >> I don't think I could do her leaving twice. Not from my own flat.
  prompts:
  - What worries you about your mum moving back?
  - What's the downside of her staying with you?
  after: 434f771c
- text: It's the same with Cass. She only has to mention a shelf and I'm in the van. I find out how I feel about it on the way home. >> Usually it's rotten. By then I've already said "any time".
  prompts:
  - Is that how it is with Cass too?
  - Do you do the same with Cass?
- text: I'd want to ask Mum how long for. And whether it's me she's coming back to, or just Brighton. >> I'll probably ask about her flight instead. I'm scared of the answer.
  prompts:
  - What would you want to ask your mum?
  - What do you need to know before she comes?
  after: 434f771c
- text: I suppose the you in my head doesn't have to go anywhere. You can't put that one in the diary. It's not the same, though. >> That one only says things I already know. I'll miss being surprised.
  prompts:
  - Could you keep the version of me in your head?
  - Perhaps you carry me with you already.
- text: After I'd said no I had forty minutes of feeling ten feet tall. Then I pictured his face, and rang back and said something had fallen through. >> He hadn't even minded. I did the whole guilt trip myself, both parts.
  prompts:
  - What happened between saying no and doing it?
  - Why did you change your mind after saying no?
  after: d1954044
- text: Holding off on Mum till Tuesday, about a six. It's a three if she cries. >> I'll let it go to voice note. She's easier to say nothing to when she's a recording.
  prompts:
  - How confident are you about not answering your mum yet?
  - Can you hold off saying yes until Tuesday?
  after: 434f771c
- text: I've never told Baba I minded. He was only just staying upright himself. I thought if I went, we both would. >> So we each did fine at the other one, for twenty-two years. It's lonely, that.
  prompts:
  - Have you told your dad how much you minded?
  - You never let your father see how it hurt.
  after: 579c42f2
- text: My slice of Mum going? I'd always had the whole pie. Drawn out like that, a nine-year-old can't have much. Five per cent. A crust. >> I don't quite believe it yet. It feels like being demoted.
  prompts:
  - How much of the responsibility for her leaving was yours?
  - How big is your slice of the pie?
  after: 579c42f2
- text: I'm that confident because I've told you about Mum ringing. And I've sat on it since Thursday without buying a bed, which isn't like me. >> So some bit of me's already been holding off. I hadn't given him any credit.
  prompts:
  - Why a six and not lower, about your mum?
  - What makes you think you can hold off?
  after: 434f771c
- text: That they'd stop ringing? At the time, about ninety. Sat here it's more like fifty. It's only a lift. >> It never feels like only a lift. It feels like the renewal date.
  prompts:
  - How much did you believe they'd stop ringing?
  - How strongly do you believe people will drop you?
  after: d1954044
- text: It is the same thought with you. If I was a good enough reason, there'd be an exception. I've just changed the name at the top. >> So every time you stick to the date, I hear it as a mark out of ten. It stings.
  prompts:
  - Is the same belief switched on by our ending?
  - Do you feel that if you mattered I'd carry on?
- text: This time I'd like to just let the urge go past. Put my coat on, say cheers, and not have a sequel. >> It'll itch all the way down the stairs. But I'd like to know I can.
  prompts:
  - What would you like to do with the urge to say one more thing?
  - How do you want to leave today?
- text: It is the coach, isn't it. You're stood there with your rucksack, being kind, and I'm working out what you want me to say. >> I can feel "I don't mind" all ready in my mouth. It makes me feel sick.
  prompts:
  - Our ending is like the coach station.
  - I'm like your mother getting on the coach.
  after: 2729b98c
- text: If I left on time, it'd say I can be the one who goes. That I don't have to be peeled off things. >> I'd quite like to be that bloke. He sounds like he sleeps.
  prompts:
  - What would it say about you if you left on time?
  - What would managing that mean about you?
- text: If someone rings for a lift, I'll say I've got plans. Which I will have. It's just that the plans are soup. >> It'll feel like a lie, even though it isn't. I've never counted as plans before.
  prompts:
  - What will you do if someone rings for a favour?
  - And if someone does ask you?
- text: I'd say the same to you, near enough. It really hurts, and I don't want you to go. And I hope the next one's nice to you. >> That last bit cost me. I don't hope it very hard yet.
  prompts:
  - Would you say any of that to me?
  - Is some of that meant for me too?
- text: Better about you than when I walked in. Still a bit tender about the slot thing. But I said it, and you didn't argue. >> I'd planned to be icy for the full fifty minutes. I'm quite glad I couldn't keep it up.
  prompts:
  - How are you feeling about me now?
  - Are we okay, after what I said?
  after: 034c95b7
- text: Homework is ask Baba on Friday when he knew, and not change the subject when he takes his glasses off. And no emails. >> It's one question. I've had twenty-two years to warm up, and I'm still bricking it.
  prompts:
  - What's your homework with your dad?
  - Can you recap what you'll do this week?
  after: ede76c2c
- text: I'll try and just have it, this week, about Mum. Not clean the van, not make it into a bit. I might sit with Baba. >> I'm scared it'll go off at three in the morning. But it's been there all along, hasn't it.
  prompts:
  - What will you do with this until next week?
  - How will you look after yourself after talking about your mum?
  after: 579c42f2
- text: Coming here today was horrible, frankly. I kept thinking, that's one of the last three times I'll do those stairs. >> I was early, and I didn't want to come in, because then it'd have started.
  prompts:
  - What was it like coming today, with the end in the diary?
  - How did it feel walking in, knowing the date?
- text: I'm all right, honestly. I'm sorry about the emails. They were more two-in-the-morning than emergency. >> Part of me's chuffed you were worried, which I'm not proud of.
  prompts:
  - I got your emails, are you okay?
  - I was worried by your messages.
- text: Best show was Saturday. An old folk band, playing their last ever night. Lovely mix. I was in bits by the encore. >> I don't even like folk. It was all the thanking each other that did it.
  prompts:
  - Which was the best show this week?
  - Any good gigs this week?
- text: At the end the singer asked me not to put the house music on. So the last chord just died away, and nobody moved. >> I always cover it, normally. It was the best bit, and I cried all over the desk.
  prompts:
  - What happened at the end of that show?
  - How did the gig finish?
  after: d0fbe54b
- text: Not texting was the hardest. The sea's only cold. Sitting on my hands for an hour, with the phone right there, nearly killed me. >> I used to put it in the bread bin. I'm a bit proud of that hour now.
  prompts:
  - Which of those was hardest?
  - What was the most difficult change to make?
- text: That bit of me reckons people only stay if you're in a state. Nobody leaves a man who's on the floor. Not decently. >> I know it's rubbish. I've never even let anyone see me on the floor, bar you. It still feels like the law.
  prompts:
  - What do you believe makes people stay?
  - What does that part think will keep me?
  after: 09a324f7
- text: I thought the silence would be unbearable and they'd all bolt. What happened was everyone just stood there, sad and fine. Me included. >> It was all still in the room, after. I didn't know that's what was under the house music.
  prompts:
  - What did you expect when you left the silence?
  - What did you predict, and what actually happened?
  after: 3c550125
- text: You get the mess because you're the only one it works on. It's your job to stay while I'm a mess. With everyone else it'd clear the room. >> And it's real, as well. That's what's confusing. You're the only one who's ever seen it.
  prompts:
  - Why do I get the mess when others get the cheerful you?
  - Why is it different with me?
  after: 09a324f7
- text: For us finishing, I've been predicting total collapse. It hadn't crossed my mind it could be sad and fine. I didn't know that was on the menu. >> I don't trust it yet. But I've heard it done once now.
  prompts:
  - How does that compare with what you predict for our ending?
  - Could our ending be sad and still all right?
- text: Baba plays Wardi on Fridays, while the ful's on. He hums about a bar behind, and looks out the window. >> It's the nearest he gets to saying he's homesick. I keep very quiet when it's on.
  prompts:
  - When does your dad play that song?
  - What does the song mean to your father?
  after: a66005c8
- text: It's the same urge with the emails, isn't it. I've just moved it from Cass to you. So it'd be the hour's wait, and the bread bin. >> That's embarrassing. It also means I already know how, which is annoying.
  prompts:
  - How might that apply to the emails?
  - Could you use what worked with Cass on emailing me?
- text: Being wanted with nothing in my hands, I can't really picture it. I get as far as the doorstep and then I'm looking for something to mend. >> I'd love it. It makes me feel sick, how much.
  prompts:
  - Can you imagine being wanted without paying for it?
  - What would it be like to be loved for nothing?
- text: Once a year's about what Mum can manage, I think. Any more and it'd be like I was asking for something. >> I've never suggested Christmas. I'm scared of the pause before she said how lovely.
  prompts:
  - Why do you only see your mum once a year?
  - Why don't you visit her more?
- text: Tash's kids make the flapjacks. They're like roofing material. She says they're spare, and there's always exactly one. >> She never watches me eat it. That's what gets me, she doesn't want thanking.
  prompts:
  - Does Tash make the flapjacks herself?
  - What's the story with the flapjack?
  after: fc56806c
- text: It's Radio Four in the kitchen, World Service in the bedroom, and some phone-in in the bathroom. Talking, mainly. Music doesn't sound like anyone's in. >> The shipping forecast's my favourite. It's somebody checking on everyone, last thing.
  prompts:
  - What do you have on the radios?
  - Which stations do you listen to?
  after: c5da3ead
- text: I've never asked Mum for anything. That's sort of the arrangement. I'm easy, and she's delighted to see me. >> If I asked and she went vague, I'd know. I'd sooner have the week.
  prompts:
  - Have you tried asking your mum?
  - Why not just tell her you'd like to see her more?
- text: I suppose the flapjack means Tash notices. She clocks when I'm low, and she doesn't need me to do anything about it. >> I'd always filed it under catering. It's a bit much, seeing it as love.
  prompts:
  - What does the flapjack tell you about how she sees you?
  - What does that say about Tash and you?
  after: fc56806c
- text: Being with that kid's horrible. He's so polite. I want to put the telly on for him and go and wait in the van. >> But I'm not going to. I feel very sad, and sort of responsible for him.
  prompts:
  - What's it like to be with that little boy?
  - Can you stay with the nine-year-old?
  after: 579c42f2
- text: If I just sat at Baba's, he'd be delighted. He's been asking me to for years. It's me that would be eyeing up the taps. >> We'd have to look at each other. I'm not sure what would come out.
  prompts:
  - What would happen if you just sat with your dad?
  - Could you visit him without mending anything?
  after: 9454c724
- text: You've not gone cool, no. You're exactly the same temperature. I keep checking, and it's putting me right off. >> I don't know what to do with a row that doesn't cost anything. I feel a bit wobbly, and relieved.
  prompts:
  - Have I gone cool?
  - Has your anger driven me away?
  after: e17fde6d
- text: I stopped making my own stuff about four years ago. There was always someone needing something, and it seemed rude to be busy with shingle. >> It's the only thing I do that's no use to anyone. I miss it like mad.
  prompts:
  - Why did you stop making music?
  - What happened to your own recordings?
- text: I'll tell myself, it's never the song, mate. If it was about the song it could wait till Tuesday. >> He'll argue, the two-in-the-morning bloke. But he's got no answer to that one.
  prompts:
  - What will you say back when you want to send a song?
  - How will you answer "it doesn't count"?
  after: e882b0d2
- text: I'll leave the toolbox in the van. No, at the flat, or I'll just go out for it. I'll take Baba some dates instead. >> That's still something in my hands, isn't it. Baby steps.
  prompts:
  - What will you leave at home when you visit your dad?
  - How will you stop yourself mending things?
  after: 9454c724
- text: That's it, the click. Mum'd say bye, and then there'd be that hum, and as far as I could tell I'd stopped. >> I used to listen to the hum for a bit, in case. It's the loneliest noise there is.
  prompts:
  - It cuts out like the end of her calls.
  - What was it like when she hung up?
  after: 579c42f2
- text: Filling Tuesdays with a hobby, yeah, I could. It's a bit like being handed a colouring book at the airport. >> It's a good idea. I just wasn't ready to have the slot reassigned.
  prompts:
  - You could do something else on Tuesdays when we finish.
  - Why not use our hour for a hobby?
- text: The most useful bit was that last chord. That I've already sat through one ending with nothing over it, and it was all right. >> I'd had it down as a good gig. I didn't know it was homework.
  prompts:
  - What's been most useful today?
  - What will you take from that last show?
  after: 3c550125
- text: I could tell Baba on Friday, over the washing-up. He'd have his back to me and his hands wet, so neither of us could run. >> It's one sentence. I've gone all hot just planning it.
  prompts:
  - When could you tell your dad you noticed?
  - Is there a moment when you could thank him?
  after: 579c42f2
- text: Homework is go to Baba's on Friday and sit down. No toolbox. And see if either of us dies. >> It's the least I've ever been asked to do. I'm dreading it.
  prompts:
  - What's the homework, in your words?
  - Recap the experiment with your dad for me.
  after: 9454c724
- text: The key's the priority. The emails are just not doing something. The key I've actually got to turn up for. >> And I'd like to do it while I've still got you to tell. That's the honest reason.
  prompts:
  - Which matters most this week, the key or the emails?
  - What's the priority this week?
  after: 80158e6b
- text: No emails, yeah. I'll try. If I get the urge I'll write it down and bring it, and you can watch me die reading it. >> I do know why. It still feels like having my bar tab stopped.
  prompts:
  - Please try not to email this week.
  - Can we agree no emails between sessions?
- text: Do the emails first. Get the telling-off out of the way, or I'll be sat here waiting for it all through the other thing. >> I've been cringing about them since I parked. I'd sooner just have it.
  prompts:
  - Shall we start with the emails or the plan?
  - Which first, the emails or the ending?
- text: If I say it's time before you do, it's sort of my idea. It's hearing it in your kind voice that does me in. >> It's like pulling your own plaster off. Still hurts, but at least I know when.
  prompts:
  - You called time before I could.
  - Is it easier to announce the end yourself?
- text: Without the joke I'd have said, please don't. That's all there was. It was right there in my mouth, and out came a gag instead. >> I went and sat in the van after, feeling like I'd waved off my own bus.
  prompts:
  - What would you have said if you hadn't joked about the date?
  - What was behind last week's joke?
- text: It's the timing that gets me. I've only just stopped doing you anecdotes and started actually saying things, and now it's coats on. >> It feels like finding the light switch on the last night of the holiday. I'm gutted.
  prompts:
  - It's ending just as you've settled in.
  - You'd only just got comfortable here.
  after: '21090300'
- text: So I send one to feel better, and it gives me something new to wait for. I'm making my own bad night, basically. >> I'd been blaming your inbox. It's galling, finding my own hand on the fader.
  prompts:
  - The emails relieve it briefly and then make it worse.
  - Can you see how messaging keeps the anxiety going?
  after: 9af2e95d
- text: After last week I sat in the van for about half an hour, saying "slot" in different voices. Then I went to work and was lovely to everyone. >> I felt sick the whole soundcheck. Nobody had a clue.
  prompts:
  - What did you do after last week's session?
  - Where did you go after I said that?
  after: 034c95b7
- text: The evidence you're sick of me is that you didn't write back. That's it, really. And I'd be sick of me, so I've counted that as a second witness. >> It's thin, isn't it. At night it feels like a signed confession.
  prompts:
  - What's the evidence that I'm fed up with you?
  - What makes you think I've had enough of you?
- text: You're the bird, obviously. Off somewhere warm, on schedule. I'm the bloke stood on the bank, singing about it. >> It hadn't crossed my mind I could be the one going anywhere. I never have been.
  prompts:
  - Which of us is the bird?
  - Who is the one flying away in the song?
  after: a66005c8
- text: I suppose I did save Mum for the door. If it's big enough, you have to pick me over the clock. And if you don't, I've not had to talk about it. >> I win either way, and feel rotten either way.
  prompts:
  - You left your mum's news until there was no time.
  - Was bringing it up now a test of whether I'd run over?
  after: 434f771c
- text: I didn't tell anyone about the slot thing. What would I say? My counsellor used a noun? I just carried it about all week. >> It sounded too small to be that hurt by. So I was embarrassed on top.
  prompts:
  - Did you tell anyone I'd upset you?
  - Have you talked to a friend about what I said?
  after: 034c95b7
- text: What'll make it hard is Mum ringing again, all excited. If she says "my love" in that voice, I'll have said yes before I've sat down. >> I've never kept her waiting for anything. It frightens me, even for a week.
  prompts:
  - What could make it hard not to answer your mum?
  - What might get in the way of holding off?
  after: 434f771c
- text: I meant going backwards would help my case. If I turned up in enough of a state, you'd have to keep me on. That was the thinking. >> It's not very dignified, is it. I feel like a kid with a pretend tummy ache.
  prompts:
  - What would going backwards help with?
  - What were you collecting the bad week for?
  after: 09a324f7
- text: That you're sick of me, about fifteen per cent now. It's hard to keep it going once you've made me show my working. >> It'll creep back up after a show. But I feel a bit daft, in a good way.
  prompts:
  - How much do you believe I'm sick of you after looking at the evidence?
  - Re-rate the thought that I've had enough of you.
  after: 62703acf
- text: You've never once not known who I was. Eleven weeks without an email, and you'd open the door already remembering things. >> I hadn't counted those weeks as evidence. It's annoying, and it's a comfort.
  prompts:
  - Have I ever forgotten you between sessions?
  - What happened in the weeks you didn't email me?
  after: 9af2e95d
- text: What changed is you got the diary out. Before that there was always another Tuesday. Now I can count them, and I've gone a bit feral. >> I didn't expect a date to do that much. It's frightened me.
  prompts:
  - What changed this week?
  - Why have the emails started now?
- text: It's a hell of a changeover, isn't it. You off one side of the stage and Mum on the other. I'd sooner have you here for it. >> You're the one I'd have asked what to do. That's what's made me so panicky.
  prompts:
  - Your mum is coming back just as we end.
  - She returns as I leave.
  after: 434f771c
- text: If I spot I'm slipping, step one's chop an onion. Step two's tell Tash it's a cereal week, so somebody else knows. >> The onion I can do. It's the telling that I'll try to skip.
  prompts:
  - What will you do first if you notice the warning signs?
  - What's your plan if you start slipping?
  after: c7fff457
- text: Two sessions. I'll take them. I was going to say it's not enough, and it isn't, but I'd like to actually use them. >> It's an odd feeling, not haggling. Sad, and a bit like getting my hands back.
  prompts:
  - We still have two sessions and I'll be here for them.
  - We can use the two sessions we have left.
- text: It's not too much. I do get my coat on early, with everybody. If I'm already leaving, nobody has to ask me to. >> I'd not spotted I was doing it to you. That's a bit sad, isn't it.
  prompts:
  - You leave before you can be left, like today.
  - Do you go early so that nobody can send you away?
- text: It's clear. Fourteen, and then nothing, not even a Christmas card. I hate it, but I can't say you've been woolly. >> It's gone right through me. I'd still sooner know where the edge of the stage is.
  prompts:
  - There's no contact after we finish; is that clear?
  - Do you understand that we won't be in touch afterwards?
- text: It fits with how I want to finish. I'd like to go out telling you things to your face, not sneaking them under the door at night. >> I'd like to be able to look back on the end without wincing.
  prompts:
  - How does that fit with the ending you want?
  - What kind of finish would not emailing give us?
- text: I have been saying it to your face, haven't I. No song attached. It's quicker, I'll give it that. >> It feels bare, and I don't have to lie awake for the reply.
  prompts:
  - You've been telling me directly today.
  - You just said it to my face.
- text: I'm having a look round, yeah. Trying to get the room down, so I can run it later. The lamp, that plant, you. >> It's daft, with two still to go. It makes me sad already.
  prompts:
  - You're looking round the room.
  - What are you looking at as you get ready to go?
- text: Homework is no emails, phone in the van, and tell Tash I'm not fine about finishing. In my own voice, not the funny one. >> It's mostly not doing things, and I'm knackered just listing it.
  prompts:
  - What's your homework about the emails and Tash?
  - Recap what you've agreed to do this week.
- text: Running on to the summer would save me doing the goodbye. That's all it is. I'd get a few months of not having it in my eyeline. >> Then I'd ask for the autumn. I'm just frightened of the actual day.
  prompts:
  - What would more sessions save you from?
  - What would carrying on let you avoid?
  after: '21090300'
- text: Don't tell me you'd carry on if you could. Now it's you and me against the management, and I'll be drafting a petition by teatime. >> It's lovely to hear, and it's made it worse. I was better off when you meant it.
  prompts:
  - If it were up to me we'd keep going.
  - It's the service's rule, not mine.
- text: It shouldn't matter this much, should it. It's an appointment. People finish at the dentist without needing a lie-down. >> But it does. It's the main thing in my week, and I feel a fool for that.
  prompts:
  - You feel it shouldn't affect you so much.
  - You're embarrassed that the ending matters.
- text: With Cass I said nothing, and with you I won't shut up. But it's the same, isn't it. Neither of you gets to see me just be upset. >> Helping or haggling, it keeps my hands full. I'd feel naked without one of them.
  prompts:
  - Are you doing with me what you did with Cass?
  - Is our ending different from the one with Cass?
  after: cfe06781
- text: I think you'll forget me because you must see dozens of us. Same chair, same tissues. I can't see what there'd be to hang me on. >> I remember everybody, so I know it can be done. I just don't feel like the sort it's done to.
  prompts:
  - Why do you think I'd forget you?
  - What makes you so sure you won't be remembered?
  after: c1ace933
- text: What would make finishing easier is knowing I could send you one line, now and then. Failing that, you not being too cheerful about it. >> I can do it being sad. It's it being a success story that I can't stand.
  prompts:
  - What would make the ending easier?
  - How can I help with finishing?
- text: At night I'm about nine, and by lunchtime I'm thirty-one and mortified. They don't get on, those two. >> The night one means every word, though. That's what's uncomfortable.
  prompts:
  - You're desperate at night and embarrassed by day.
  - There's something very young in it at night.
- text: That's what the emails were, yeah. Just me waving, so you'd not lose my place. I didn't have anything to say. >> It's a pretty thin reason to bother someone at two in the morning. I'm ashamed of it.
  prompts:
  - Did you email so that I wouldn't forget you?
  - Were the emails a way of staying in my mind?
- text: I know I can't keep emailing. I knew while I was typing. Knowing's never been the bit I'm short of. >> I feel properly told off now, and I'd earned it.
  prompts:
  - You can't keep sending emails.
  - You do know that emailing isn't allowed?
- text: Keeping the key costs me a flinch every time I open my own front door. And Cass has to keep asking, which makes me a nuisance. >> It's not even buying what I wanted. She's just getting tired of me more slowly.
  prompts:
  - What does keeping the key cost you?
  - What's the downside of hanging on to her key?
  after: 80158e6b
- text: If I say no, he'll go, "Oh. Right. No worries," in a small voice. And then I'll not hear from him, and he'll find another van. >> I can hear the small voice from here. It makes me feel like I've kicked a dog.
  prompts:
  - What do you predict he'll do when you refuse?
  - How will he react if you say no to the lift?
  after: d1954044
- text: If I'd not heard from him in a week, I'd call that dropped. I'd be calling it by the evening, to be fair, but put a week. >> Having a deadline on it helps, weirdly. Usually I just dread it indefinitely.
  prompts:
  - How long without hearing would prove your prediction?
  - How will we know if he's dropped you?
  after: d1954044
- text: I've never rung Tash in a state because she's got two kids and her own stuff. And I'm the one people ring. I'd not know how to start. >> I'd get as far as "hiya" and offer to do her guttering. It's scary, having nothing to offer.
  prompts:
  - Why don't you ring Tash when you're upset?
  - What stops you turning to your friend?
- text: With the guilt, I suppose I just have to have it. Go and get in the sea, and not ring back. It can't last all day. >> It probably can, knowing me. But I've never left it long enough to find out.
  prompts:
  - What will you do with the guilt after saying no?
  - How will you manage feeling bad about refusing?
  after: d1954044
- text: Okay. Ten to, same as ever, and nothing docked. That's a strange feeling, being a pain and getting the full hour. >> I keep waiting for the catch. I feel shaky, and a bit safer.
  prompts:
  - Your anger won't make me end early.
  - Being angry won't cost you any sessions.
  after: e17fde6d
- text: It's the same as the favours, isn't it, the emails. I get a wobble, I do something at you, and I never find out you'd have stayed put. >> I thought I was being friendly. It's a bit grim, seeing it's just the van again.
  prompts:
  - Do you see the link between the favours and the emails?
  - Is emailing me the same pattern as the favours?
  after: d1954044
- text: So that's a no to the coffee. I knew it would be. I'd still picked the café, and the table. >> I feel like I've been turned down for a dance by the caretaker. It'll pass.
  prompts:
  - I can't meet you socially, even afterwards.
  - We can't have a coffee when we've finished.
  after: 7db7bf41
- text: You not taking the headphones stings. I'd wrapped them. But I'd have thought less of you if you had, which is a swizz. >> They'll go back to the shop. I could maybe do you a card, if cards are legal.
  prompts:
  - How is it that I can't accept your gift?
  - What's it like that I said no to the headphones?
  after: 5383a715
- text: For next week, I'd like to come in without having emailed you. And to do the sad bit first, before I've warmed up. >> If I leave it till ten to, it'll turn into a hostage situation again.
  prompts:
  - What would you like to do for next week?
  - Is there anything you want to aim for before next session?
- text: With the headphone money I might buy a decent mic. For me. I've not bought myself anything that wasn't for the van in years. >> It feels like embezzling. I'm quite excited, though.
  prompts:
  - What will you do with the money from the headphones?
  - Could you spend it on yourself instead?
  after: 5383a715
- text: It is something, being heard say don't go. It doesn't stop you going. But I'm not stood there pretending it's fine, for once. >> I thought it only counted if it worked. I feel sad, and sort of straightened out.
  prompts:
  - This time you've been heard, even though I can't stay.
  - Does it help to have said it, although it changes nothing?
  after: 0988e03a
- text: (Wipes his face.) You being moved by it, that's a lot. I want to make you a tea and tell you I'm fine. I'm not going to. >> I didn't know it was the sort of thing that would get to anyone. It makes it more real.
  prompts:
  - I'm moved by what you've told me.
  - It makes me sad, hearing this.
- text: A fairer thought would be, no reply means no reply. It's the rule, it's not a review. And you'll be there on Tuesday. >> It's not very catchy. But I feel my shoulders drop, saying it.
  prompts:
  - What's a more balanced thought about my not replying?
  - What could you tell yourself when there's no answer?
  after: 9af2e95d
- text: For the last few minutes I'd like to just sit, if that's allowed. Not fill it. I've never tried that with the clock going. >> My leg's got other ideas. But it feels like the right thing.
  prompts:
  - How would you like to spend these last few minutes?
  - What do you want to do with the end of today's session?
- text: I was early, yeah. Half one. I sit in the van with the engine off, so there's no chance of losing any. >> It's the one thing in my week I'd hate to be late for. It's got worse since the date.
  prompts:
  - You were early today.
  - I noticed you waiting outside in the van.
- text: That silence was maybe twenty seconds. Felt like a fortnight. I had my finger over the button the whole time, and I didn't press it. >> I've never left a gap that long in my life. I had goosebumps.
  prompts:
  - How long did the silence last at the gig?
  - What did you do while the chord died away?
  after: 795ab4f9
- text: In the van beforehand I run the set. What to open with, what'll make you laugh, what to keep back in case of emergencies. >> It's meant to be the one place I don't perform. I feel a bit of a fraud, admitting I rehearse.
  prompts:
  - What do you do while you wait outside?
  - How do you prepare for our sessions?
- text: I was looking for you in the automatic reply, yeah. I wondered if you'd written it yourself. I decided "kind regards" was you. >> That's what I was down to, at that hour. It's pitiful, and it did help a bit.
  prompts:
  - You searched the automatic reply for me.
  - Even the out-of-office was something to hold on to.
  after: 9af2e95d
- text: It's stopping completely that gets me. If it went down to monthly, or a card at Christmas, I'd be fine. It's going from this to nothing. >> I've never had nothing, with anyone. I always keep a thread, and I'm scared without one.
  prompts:
  - Is it having no contact at all that's hard?
  - Is it that it stops completely?
- text: When you fade there's just the flat, and me not quite sure I've got anybody. It's like the monitors cutting out. I can't hear myself either. >> That's when the phone comes out. It's frightening, how quick it goes.
  prompts:
  - What's left when I fade?
  - What is it like when you can't hold me in mind?
  after: 81779a98
- text: Outside Cass's I wasn't hoping for anything. I didn't even want her to come out. I just wanted to be near somewhere I used to be expected. >> It's a low bar, a kerb. I felt ashamed, and went home.
  prompts:
  - What were you hoping for outside her house?
  - What did you want, sitting in the van?
  after: 0beaae49
- text: Baba was looking down because Mum had gone. He'd sit with the paper open at the same page all evening. He never said anything. >> I thought if I didn't keep him going, he might stop. That's scary, at nine.
  prompts:
  - Why was your dad so low back then?
  - What was the matter with your father?
  after: 2b9c6272
- text: You don't think you're allowed, or you're not? Because "I'd love to" is going to keep me going till the twentieth, you know that. >> I'll be watching the door all through the first half. I'd sooner you just said no.
  prompts:
  - I'd love to come, but I don't think I can.
  - I'm not sure I'd be allowed to come to the gig.
  after: 7db7bf41
- text: Here's the main place I'm expected. Two o'clock, name in the book. If I didn't turn up, somebody would notice. >> I don't know where else that's true, unless they need the van. It's a horrible thing to be losing.
  prompts:
  - This is somewhere you're expected.
  - You have a place here that's yours.
- text: There wasn't room for me to be sad as well. It was a small house. One of us had to be all right, and Baba had bagsied the other thing. >> I didn't mind, I thought. I think I might have minded a lot.
  prompts:
  - There was no room for your own grief.
  - You had to be fine for your dad's sake.
  after: 66eb6fcb
- text: Three letters, three emails. I've not even changed the ratio. Only you didn't send the postcard. >> It's the same sick feeling, listening for the flap. I'm thirty-one.
  prompts:
  - The emails to me are like the letters to your mum.
  - You wrote to her, and now you write to me.
  after: a41e92f4
- text: I do want to be your favourite. I know you're not meant to have them. I'd just like to be the one you'd keep, if there was a fire. >> It's so babyish. I've never been sure of being anybody's first pick.
  prompts:
  - You want to be special to me.
  - You'd like to be my favourite client.
- text: I'm hoping you'll cave, basically. That I'll look up from the desk and you'll be at the back, with a drink, like a friend. >> I've pictured what coat you'd have on. It's embarrassing how much detail there is.
  prompts:
  - What are you hoping will happen?
  - What do you picture if I came to the gig?
  after: 7db7bf41
- text: You were worse than Mum, this week, yeah. But you'd told me you wouldn't write, and then you were here. She said she would, and wasn't. >> I can't work out which I prefer. No, I can. It just doesn't feel like it at night.
  prompts:
  - I gave you even less than she did.
  - Did my not replying feel like your mother all over again?
  after: 9af2e95d
- text: Baba probably knows I'm struggling. He's been putting an extra egg on my ful. But I've not said, and he'd never ask. >> I'd hate him to think he wasn't enough. So I eat the egg.
  prompts:
  - Does your dad know you're struggling?
  - Could you tell your father how hard this is?
  after: 9454c724
- text: I've never been sure, with anyone. People say I'm their favourite and I think, that's nice, who dropped out? >> So I keep auditioning, years after I've got the part. It's knackering.
  prompts:
  - You've never felt certain that you're wanted.
  - You can't trust that you matter to people.
- text: I'd say, Baba, I'm a bit sad at the moment, and I don't need you to do anything. Then I'd have to not get up. >> It's about the length of a text. I've gone clammy, imagining his face.
  prompts:
  - What would you say to your dad about how you are?
  - How would you tell your father you're struggling?
  after: 9454c724
- text: (To the chair.) Baba, I'm not all right, actually. I'm really sad. No, sit down, I don't want tea. >> My voice went. I've never said that in front of him, even an empty him.
  prompts:
  - Say it now, as if your dad were in that chair.
  - Try telling your father here, out loud.
  after: 9454c724
- text: What'll stop me asking Baba is him looking old. He'll be stood there in his tie, with a tea towel, and I'll ask about the boiler instead. >> I've been sparing him for twenty-two years. It's a hard habit to drop in one Friday.
  prompts:
  - What might stop you asking your dad?
  - What could get in the way of that conversation with Baba?
  after: ede76c2c
- text: I know it has to end. I think I can nearly hear that, now I know it counted. It was the two together I couldn't do. >> It's still horrible. It's just a cleaner sort of horrible.
  prompts:
  - It was real, and it still has to end.
  - I care about you and we're still finishing.
- text: I could remind myself that Baba was there too. It's not news I'm breaking. He's had it on his own for as long as I have. >> Put like that, it's nearly a favour. And I'm good at those.
  prompts:
  - What could you tell yourself if you want to back out with your dad?
  - What would help you go through with asking him?
  after: ede76c2c
- text: Long term, the haggling means I miss the end of everything. I'm round the back, arguing with the promoter, while the last song's on. >> And it ends anyway. So I get the loss and none of the goodbye.
  prompts:
  - What does the haggling cost you in the long run?
  - What's the downside of bargaining?
  after: 5b697cc9
- text: (A long breath out.) Stopping's horrible. I don't know what my face does when it's not doing anything. >> It's quite restful, under the horrible. I keep waiting for you to get bored.
  prompts:
  - You can stop performing for a minute.
  - You don't have to entertain me.
- text: Friday, yeah. I'm going anyway. I'll just go with nothing to mend, and see what comes out. >> He'll think I'm ill. I'm nervous, and I sort of can't wait.
  prompts:
  - Will you do it on Friday?
  - Shall we say Friday, at your dad's?
  after: 9454c724
- text: I would like you to worry about me, a bit. Not lose sleep. Just look out of a window once, and wonder. >> Nobody's ever had to, I've seen to that. It feels like a terrible thing to ask.
  prompts:
  - You want me to worry about you.
  - You'd like somebody to be concerned for once.
- text: You don't look bored, no. I keep checking. I'm sat here doing absolutely nothing and you're still tuned in. >> It doesn't make any sense to me. I feel a bit like crying.
  prompts:
  - I'm not bored by you.
  - I'm still interested when you're not joking.
- text: Going down the stairs on time, I reckon I'll feel like I've left the gas on. About a seven. And then sad, in the van. >> I don't know what comes after the van. I've always still been up here, talking.
  prompts:
  - What do you predict you'll feel if you leave on time?
  - How will it be walking out without one more thing?
  after: 5b697cc9
- text: You wonder about me. On ordinary days, with no emails. I don't know what to do with that. I'd assumed I got put away with the chairs. >> I want to ask when, and for how long. I won't. It's made me go all warm.
  prompts:
  - I do think about you between sessions.
  - You're in my mind during the week.
- text: The most useful bit was saying Mum out loud, without the punchline. And realising Baba's been sat on the same thing all this time. >> I hadn't planned to go anywhere near it today. I feel wrung out, and glad.
  prompts:
  - What's been most useful today, about your mum and dad?
  - What will you take from talking about her leaving?
  after: 579c42f2
- text: The headphones are coming home with me, yeah. I won't even leave them under the chair by accident. I had considered it. >> It's going to be a heavy old bag. I feel told, and looked after.
  prompts:
  - You'll need to take the headphones home.
  - I can't keep your present.
  after: 5383a715
- text: You feeling closer when I'm not performing is a lot to take in. I'd always assumed the performing was the bit people came for. >> I want to do a joke so badly. I feel shy, and really pleased.
  prompts:
  - I feel closer to you when you're like this.
  - I feel more connected to you without the jokes.
  - I like meeting this side of you.
- text: I did ask straight out, didn't I. No gag, nothing offered in exchange. It was out before I could gift-wrap it. >> I feel like I've come out without my trousers. It's a relief, as well.
  prompts:
  - I notice you asked me for something directly, without a joke.
  - You just said what you wanted, plainly.
  - That was a straight request, no sales pitch.
- text: Us finishing is hard, yeah. That's all I mean, under the patter. I like coming here and I don't want it to stop. >> It's a short sentence, without the trimmings. I feel sad, hearing it.
  prompts:
  - Do you mean it's hard that we're finishing?
  - Are you saying the ending is difficult for you?
  - So is it us stopping that's upsetting you?
- text: I've tried no screens. I get in at two, though, and the phone's the only thing in the flat that might say something back. >> I know it keeps me up. Putting it down feels like turning the last light off.
  prompts:
  - Have you tried no screens before bed?
  - Maybe put your phone away at night?
  - Could you switch off earlier to help you sleep?
- text: What set it off was last Tuesday, us naming the day. I was fine on the stairs, and by the van I couldn't find the ignition. >> I'd known for weeks it was coming. Seeing it in biro frightened the life out of me.
  prompts:
  - What was happening when all this began?
  - What set this off?
  - What started the wobble?
- text: Last time was Sunday night. Got in, put the kettle on, counted the sessions, belly dropped, picked up the phone. Never made the tea. >> I found the mug in the morning, bag still in. I felt pretty sorry for myself.
  prompts:
  - Talk me through the last time it happened, step by step.
  - Take me through the most recent bad night.
  - When did you last feel that panic, and what did you do?
- text: I do blame myself when people go. I play it back like a bad gig, looking for the moment I lost the room. >> There's always a moment, if you look. It makes me feel sick, and busy.
  prompts:
  - Do you blame yourself?
  - Do you think it's your fault when people go?
  - It sounds like you hold yourself responsible.
- text: I am lonely, yeah. I say hello to about eighty people a night, and then I eat toast stood up with my coat on. >> It's not a word I use. It feels like admitting to nits.
  prompts:
  - Are you lonely?
  - Do you feel alone a lot?
  - It sounds lonely, for someone who knows everyone.
- text: Baba looked after the meals and the shoes, and I looked after the mood. I'd come in from school with something funny ready for him. >> Neither of us did comforting, exactly. I'd have liked a go at being the upset one.
  prompts:
  - Who looked after you as a child?
  - Who took care of whom when you were growing up?
  - Who comforted you when you were little?
- text: The earliest I remember that dread is my own birthday party, about six. The doorbell went, first parent, and I hid everybody's shoes. >> It's told as a funny one. I remember being absolutely desperate.
  prompts:
  - What's your earliest memory of this feeling?
  - When do you first remember dreading a goodbye?
  - How far back does that panic go?
- text: Nobody taught me the rule, I worked it out at about nine. Be cheerful, be handy, and people hang about a bit longer. >> It got results, that's the trouble. It's sad to think of a kid doing that maths.
  prompts:
  - Where did that rule come from?
  - Where did you learn you have to be useful to be kept?
  - Who taught you never to give anyone a reason to go?
- text: At the peak the panic was ninety out of a hundred. Right in the red, where everything distorts and you can't make out words. >> From outside I'd have looked like a man checking his phone. That's what's so lonely.
  prompts:
  - How strong was the feeling at that moment, from 0 to 100?
  - What percentage was the panic at its peak?
  - Rate the anxiety right then, out of a hundred.
- text: At the time it was a nine out of ten. I'd have told you three, and asked how you were. >> It feels odd giving the real number. I'm a bit exposed.
  prompts:
  - How bad was it then, out of ten?
  - On a scale of one to ten, how upset were you at the time?
  - Out of ten, how intense did it get?
- text: Looking at it that way, the panic's down to about forty. Four out of ten. The sad's gone up a bit, mind, now I can hear it. >> I'd take the sad over the panic. It lets me sit still.
  prompts:
  - How strong is the feeling now, with that new thought?
  - Re-rate the anxiety now, from 0 to 100.
  - Has the feeling shifted after looking at it that way?
- text: I believe the new version about sixty per cent, in daylight. It's not been road-tested at two in the morning yet. >> I'd like it to be true. I'm wary of how much.
  prompts:
  - How much do you believe the new thought?
  - How convincing is the balanced version, as a percentage?
  - Does that alternative feel true?
- text: What worries me about trying is that it'll work. Then I come in next week doing well, and you look pleased, and that's me signed off. >> I know the date's the same either way. It still feels like digging my own tunnel out.
  prompts:
  - Is there anything that worries you about trying that?
  - Any concerns about the task?
  - What makes you nervous about giving it a go?
- text: Next time I'd like to do the goodbye stuff first, while I'm fresh. Left to myself I'll save it till I've got one arm in my coat. >> That makes it the last but one. I feel a bit sick, booking it in.
  prompts:
  - What would you like to work on next time?
  - Where should we start next week?
  - What do you want session thirteen to be about?
- text: I'll be back next week, and early. It's the very last one I might get a mystery puncture for, so it can't have happened. >> I'm telling you so I can't do it. I'd be gutted to miss it, really.
  prompts:
  - Will you come back next week?
  - Might you skip the last sessions?
  - Are you tempted not to turn up for the ending?
- text: I'm afraid you think I'm clingy. That you were quite proud of me up to week eleven, and now I've gone and spoiled the graph. >> I wanted to be one of your good ones. It's embarrassing how much.
  prompts:
  - What are you afraid I think of you?
  - Do you worry I'm judging you?
  - What do you fear I'm thinking right now?
- text: Different backgrounds has never bothered me, I'm half of two things as it is. You asked how to say Omdurman and then remembered. That did me. >> The difference I feel is that you've got other clients and I've only got one of you. That's the sore one.
  prompts:
  - Does it matter that we're from different backgrounds?
  - How is it talking to someone who isn't Sudanese?
  - Do you feel I can understand your culture?
- text: What I'm taking away is that I'm properly sad about finishing, and I said some of it out loud, and nothing fell off. >> It's not what I came in for. I feel tired, and a bit straighter.
  prompts:
  - What will you take away from today?
  - What's stayed with you from this session?
  - What's the main thing you're leaving with?
- text: The plan is I try the one thing, notice how it actually goes, and tell you on Tuesday. To your face, in office hours. >> It's a short set list, for me. I'm nervous, and fairly up for it.
  prompts:
  - Can you tell me the plan in your own words?
  - So what are you going to do this week?
  - To recap, what have we agreed?
- text: I miss Cass in small ways. Her clogs in the hall, and someone shouting at the radio. It's less her now, more there being somebody. >> It catches me about teatime. It's a dull sort of ache.
  prompts:
  - Do you miss Cass?
  - Do you still miss your ex?
  - What do you miss about her?
- text: I'm a bit angry with Cass, yeah. She'd known for months, and she let me regrout that bathroom. >> It's a small thing to be cross about. It's the only bit I can get a grip on.
  prompts:
  - Are you angry with Cass?
  - Do you blame her for leaving?
  - Is there any resentment towards your ex?
- text: I think Cass feels guilty, and a bit crowded. She's started saying things are fine when I can see them dripping. >> She's hiding taps from me. I feel ashamed when I think of that.
  prompts:
  - How do you think Cass feels?
  - What's it like for Cass, having you around?
  - What does she make of you still helping?
- text: If I told Cass how much it hurt, she'd say, "Finally." She'd probably put her bag down and want to hear it. >> That's what scares me. We'd have had the conversation, and then there'd be none left.
  prompts:
  - What would Cass say if she knew how much it hurt?
  - Could you tell Cass how you really felt?
  - How would she react if you were honest?
- text: I miss Mum in a background way. I'll hear something she'd find funny and work out whether it'll keep till September. >> Most of it doesn't keep. I don't tend to dwell, it gets sore quite fast.
  prompts:
  - Do you miss your mum?
  - Do you wish your mother were closer?
  - Is it hard having her so far away?
- text: Angry with Mum isn't a channel I've ever had plugged in. I do get a very tight jaw at Gatwick, every year. >> I put it down to the queues. I feel disloyal even mentioning it.
  prompts:
  - Are you angry with your mum?
  - Do you blame your mother?
  - Is there some resentment towards her for living abroad?
- text: If Mum knew, she'd say, "Oh, my love," and be really upset, and I'd end up cheering her up. So I cut out the middle bit. >> I've never tested it. I'm too scared of the line going quiet.
  prompts:
  - What would your mum say if she knew how you feel?
  - Could you tell your mother any of this?
  - How would your mum react if you were honest with her?
- text: If I told Baba I was struggling he'd say, "I see," and then turn up next day with a bag of oranges. He'd not sleep, though. >> That's why I don't. I can't stand being a worry to him.
  prompts:
  - What would Baba say if he knew how hard this is?
  - Could you tell your dad you're struggling?
  - How would your father react?
- text: I can't be angry with Baba, he did every packed lunch. I do wish he'd said more. We could have done with a few sentences, in that house. >> Even that feels like kicking him. I go guilty straight away.
  prompts:
  - Are you angry with your dad?
  - Do you blame Baba at all?
  - Is there any resentment towards your father?
- text: There's a bit of me that's narked with you, yeah. You wrote that date down in such nice handwriting. >> I don't like having it. It feels dangerous, being cross with someone who's already leaving.
  prompts:
  - Are you angry with me?
  - I wonder if you're cross with me about the ending.
  - Do you blame me for sticking to the date?
- text: Nobody's been seriously ill, touch wood. Baba's got blood pressure, which he takes like a parking fine. Mum was pretty low when I was small, I think. >> Nobody put a name to it. I keep an eye on Baba's tablets, and worry more than I let on.
  prompts:
  - Has anyone in your family been seriously ill?
  - Is there any illness in the family?
  - Any mental health problems in your family?
- text: You said, "So our last one will be the twenty-fourth," and turned the page. Perfectly nicely. I've had it on repeat. >> It's the "so" that gets me, like it followed naturally. I felt the floor go.
  prompts:
  - What exactly did I say last week?
  - What do you remember me saying about the date?
  - Which words stuck with you from last session?
- text: That last night got to me because of us, yeah. They were stood there thanking each other, and I thought, I've got that in a fortnight. >> They made it look possible. I was envious, and scared stiff.
  prompts:
  - A last ever night, is that like us ending?
  - Is that why the gig got to you, because we're finishing?
  - I wonder if their goodbye touched on ours.
  after: d0fbe54b
- text: The band's last show did make me think of us. Twenty years, and they picked a night and turned up for it. I couldn't believe the nerve. >> I was watching to see how it's done. It gave me a lump like a golf ball.
  prompts:
  - A last ever show, is that like us ending?
  - Did it make you think about finishing here?
  - I wonder if you're telling me about our ending too.
  after: 795ab4f9
- text: The key's how I still matter to Cass, yeah. There's one door in Brighton where I'm on the list of who gets rung. >> It's four quid's worth of brass. It's sad how much I've hung on it.
  prompts:
  - So the key's a way of still mattering to her?
  - Does it keep you important in her life?
  - It means you still count for something with Cass.
  after: eb29cb57
- text: It's exactly how texting Cass went. Send, ten seconds of bliss, then watching for the ticks till the bin lorry came. >> I thought I'd cracked that. It's galling to find I've only changed the address.
  prompts:
  - Does that remind you of texting Cass?
  - Is it the same as it was with your ex?
  - Did messaging Cass go the same way?
  after: e08031c8
- text: I've not played Cass's voicemails since about week five. I've still got them, all nine. One's just her asking if we need bin bags. >> I know where they are, like a bottle in the shed. That's what frightens me.
  prompts:
  - Do you still listen to the voicemails?
  - Have you kept Cass's messages?
  - When did you last play them?
  after: 272ae80b
- text: The old stuff's my mum, mainly. I could make a start now, if you don't mind me coming at it sideways. >> I've kept her out of here for eleven weeks. My mouth's gone dry.
  prompts:
  - Do you want to start on the old stuff now?
  - What's the old stuff you've swerved?
  - Shall we go to what you've been avoiding?
  after: e525f4dc
- text: The emails were the not sleeping, yeah. I'd be lying there with the date going round, and you were the only person I wanted to tell. >> It made total sense at that hour. I'm embarrassed now.
  prompts:
  - Is that why you sent the emails?
  - Were the emails because you couldn't sleep?
  - Did the date have something to do with you writing to me?
  after: dc22e7af
- text: It's early because I've only just stopped clowning. I'm like a cake that's done round the edge, and you're getting the oven gloves on. >> I had a better argument in the van. I feel a bit desperate, hearing that one.
  prompts:
  - What makes you feel it's too early?
  - Why do you think we've called it early?
  - What's not finished yet?
  after: '21090300'
- text: Fourteen's fourteen, then. Right. I did think you'd at least go and ask someone in the back, like in a shoe shop. >> I'm smiling, but that's gone straight through me. I feel a bit sick.
  prompts:
  - We can't extend, we'll finish at fourteen.
  - I'm afraid the date stands.
  - The service doesn't allow any more sessions.
  after: '21090300'
- text: What's worked is you not needing anything. I come in, I'm a state, and nobody has to be driven anywhere after. >> I didn't know that was available. It's gutting to find it and be shown out.
  prompts:
  - What is it that's worked?
  - What's been helpful about coming here?
  - Why has this worked when other things haven't?
  after: d421fb05
- text: The number feels unfair, yeah. Somebody in an office picked it who's never met me. It's like the limiter cutting the power mid-chorus. >> I know there's a queue outside. I still feel robbed.
  prompts:
  - Does the number feel unfair?
  - It feels arbitrary to you, fourteen.
  - Are you angry that a rule decides it?
  after: d421fb05
- text: I suppose it doesn't all go off. I'll still know how to make a soup. It just feels like you're the mains and I'm a very small battery. >> I've never run on it for long. I'm scared to see how long it lasts.
  prompts:
  - Does it all get switched off when we stop?
  - What might carry on after the sessions end?
  - Do you lose what you've gained?
  after: d421fb05
- text: The bit that unclenches is whoever's been up all night writing the pitch. A proper no means he can clock off. >> He's been on since last Tuesday. I feel tired, now he's stopped.
  prompts:
  - What's the bit that unclenches?
  - Why would a no be a relief?
  - Part of you relaxes when I hold the line?
  after: cd10e2ea
- text: It's annoying because it means you're right, and I'd put a lot of work into you being wrong. >> It's hard to stay wounded when your shoulders have come down. I feel a bit betrayed by them.
  prompts:
  - Why is that annoying?
  - What's irritating about feeling relieved?
  - You don't like that the no helps.
  after: cd10e2ea
- text: A maybe's a job. I'd have been drafting, finding articles, turning up a bit paler each week. I can't leave a maybe alone. >> I'd not have heard another word you said. It's exhausting, having a chance.
  prompts:
  - What does a maybe do to you?
  - Why is maybe worse than no?
  - How would you have worked on me?
  after: 9d33db66
- text: I grew up on maybes. Maybe Easter, maybe the summer. It was the house speciality. >> I can still taste them. I'd rather not go all the way into it, it makes me wobbly.
  prompts:
  - Who used to say maybe?
  - Have you had a lot of maybes in your life?
  - Does waiting on a maybe feel familiar?
  after: 9d33db66
- text: Next to when I started it's a wobble, to be fair. Back then I wasn't leaving the washing-up, I wasn't making any. >> I'd hoped you wouldn't ask that. I feel my case going soft.
  prompts:
  - Is one bad week really going backwards?
  - Could this be a wobble and not a relapse?
  - How does this week compare with when you started?
  after: 09a324f7
- text: I am showing you I still need you, a bit. I've laid it all out like a cat with a dead bird. >> It's real, the bad week. I'm just ashamed how pleased I was to have it.
  prompts:
  - I wonder if you're showing me you still need me.
  - Do you think going backwards is about us ending?
  - Is part of you hoping I'll keep you on?
  after: 09a324f7
- text: Catching myself collecting was grim. I burnt some toast and actually thought, I'll use that. Like a solicitor. >> I nearly didn't tell you. I feel grubby, and a bit cleaner for saying.
  prompts:
  - What was it like to catch yourself collecting?
  - How do you feel about saving up the bad things?
  - That's honest of you to admit.
  after: 71cc6c07
- text: I left out that I swam four mornings and made a really decent dal. Those went in the bit of the van you don't get shown. >> It's a funny thing to feel guilty about, a dal. But I do.
  prompts:
  - What did you leave out of the collection?
  - Did anything go well that you didn't bring?
  - What good bits were you hiding?
  after: 71cc6c07
- text: Fine by myself is just the flat, with the washing-up done. Nobody comes to look at fine. >> I picture it very clean and very quiet. It gives me the horrors.
  prompts:
  - What's so bad about being fine by yourself?
  - What would fine on your own be like?
  - Why is being okay alone the worse option?
  after: cd8cec0e
- text: Fine and with people hadn't occurred to me. In my head you're either being looked after or you're doing the lifting. >> I suppose that's what other people call having friends. I feel a bit dim, and curious.
  prompts:
  - Could you be fine and still have people?
  - Does it have to be one or the other?
  - Is there a third option, well and not alone?
  after: cd8cec0e
- text: It does feel like a punishment. I did all the homework, and the reward's a door. The ones who didn't bother are probably still coming. >> I know it's fourteen for everybody. It still feels like I grassed myself up.
  prompts:
  - Does it feel like a punishment for doing well?
  - As if I'm ending because you got better?
  - So getting better cost you me.
  after: c25cbc89
- text: Cheers for saying that about the timing. There probably wasn't a good moment. I'd just have liked a gap between the medal and the coat. >> I wasn't expecting a sorry. It's taken the wind out of me, in a nice way.
  prompts:
  - I'm sorry, my timing was clumsy.
  - I can see how putting those together hurt.
  - I shouldn't have gone straight to the diary.
  after: c25cbc89
- text: The Sunday alone was horrible till about three. I walked round the flat like a zoo bear. Then I chopped some things, and it was evening. >> Nothing came to get me. I went to bed feeling like I'd swum to France.
  prompts:
  - How did you manage that Sunday?
  - What was the Sunday alone like?
  - What did you do all day without ringing anyone?
  after: 122e6d73
- text: I could tell Tash some of it. She'd say, "Is there a point to this fox?" But she would remember the fox. >> It's not the same as being asked. It's something, though, and I feel a bit less bleak.
  prompts:
  - Who else could you tell things to?
  - Where else might it go after we finish?
  - Is there anyone who could hear your week?
  after: 1ccc4d3f
- text: I used to hang the week on Sunday at six, as a kid. There was a phone call. I'd save things up for that the same way. >> I'd not noticed it was the same peg. It's made me go a bit cold.
  prompts:
  - Has there been another hour you hung the week on?
  - Did you save things up for someone as a child?
  - Does that remind you of waiting for anyone else?
  after: 1ccc4d3f
- text: Being allowed to be angry's thrown me. I'd put my shoulder down for a locked door and you've gone and opened it. >> I'm still cross, mind. It's just odd having somewhere to put it.
  prompts:
  - You're allowed to be angry with me.
  - I'm glad you can tell me you're angry.
  - I can take your anger, I'm not going anywhere today.
  after: e17fde6d
- text: It does feel like a trick. You said lean, so I leaned, and all along you had a finger on the page where it stops. >> I know it was on the form. I feel a mug for how hard I leaned.
  prompts:
  - Do you feel I tricked you?
  - Does it feel like a betrayal?
  - As though I set you up.
  after: e17fde6d
- text: Some of it's yours, I'm not letting you off. But it's a lot of anger for one counsellor. It feels like it's come a long way. >> There's someone else's name on the flight case. I'm scared to look at the label.
  prompts:
  - Who else are you angry with?
  - Is some of this anger meant for someone else?
  - Have you felt this towards anyone who left before?
  after: e17fde6d
- text: Knowing didn't help, no. The bloke who signed that form hadn't met you yet. He thought twelve sounded like loads. >> I'd like a word with him. I feel stitched up by my own signature.
  prompts:
  - Knowing in advance doesn't stop it hurting.
  - You can have agreed to it and still be angry.
  - Signing it didn't mean you wouldn't mind.
  after: 0030439e
- text: I don't want you to do anything with the anger. Don't fix it, don't give me a leaflet. Just sit there and have been told. >> That's new, for me, wanting nothing done. I'm shaking a bit.
  prompts:
  - What do you want to do with the anger?
  - What does the anger want from me?
  - What would you like me to do about it?
  after: 0030439e
- text: Going cool's very small. You'd sit back an inch, cap your pen, and get a bit more polite. I'd hear it before you knew you'd done it. >> I've got very good ears for that. It's a horrible talent.
  prompts:
  - What would going cool look like?
  - How would you know I'd withdrawn?
  - What are you watching for in me?
  after: 76926f08
- text: The cooking would go first, then the sleep, then I'd be round at Cass's bleeding her radiators. Like a tent with the middle pole out. >> I can see it in order, with dates. That's what makes it so convincing.
  prompts:
  - What exactly would fall over?
  - What do you picture collapsing?
  - What would go first without me?
  after: 9fb80a5e
- text: The kitchen floor was most nights, for a while. Coat on, back against the oven, playing Cass saying she'd be ten minutes. >> I knew the lino really well. I feel sick at the thought of seeing it that close again.
  prompts:
  - What was it like, on the kitchen floor?
  - How bad was it back then?
  - Tell me how you were when you started.
  after: 272ae80b
- text: What I've got now is I know it stops. Back then I thought the floor was where I lived. And I own a decent pan. >> It's not much of an armoury. It does make me feel a bit less doomed.
  prompts:
  - What do you have now that you didn't then?
  - What's different about you since those days?
  - Would you really be starting from scratch?
  after: 272ae80b
- text: If you forgot me, it'd be like the only copy got wiped. You've got the version of me nobody else has heard. >> I'm not sure I can keep him going alone. That's what scares me.
  prompts:
  - What would it mean if I forgot you?
  - Why does being forgotten hurt so much?
  - What's the worst part of not being remembered?
  after: c1ace933
- text: Being forgotten's an old one. I got a birthday card once with the wrong age on, a year under. From someone who should have known. >> I still stood it on the mantelpiece. It makes my throat tight even now.
  prompts:
  - Have you felt forgotten before?
  - Who do you fear forgot you?
  - Is that an old fear, being forgotten?
  after: c1ace933
- text: The one with her eye on the time was Mum. Always lovely, always about to have to go. You could hear her looking for her keys. >> I've not said that in here before. I feel like I've told on her.
  prompts:
  - Who had their eye on the time?
  - Who was the nice person, when you were a kid?
  - Who are you thinking of?
  after: f8914f4a
- text: You do it very discreetly. There's a clock behind my left ear, and your eyes go there about twice an hour, like a bird. >> I know it's your job. I still get the drop, both times.
  prompts:
  - Do you see me watching the clock?
  - Is that how I seem to you, nice with an eye on the time?
  - Does it happen here with me?
  after: f8914f4a
- text: If I stop lobbying I'm just a bloke in a chair who's going to miss you. There's not much of an act there. >> It'd be a rest, to be fair. I feel sad the second I put the clipboard down.
  prompts:
  - What would stopping the lobbying be like?
  - What's left if you're not campaigning?
  - How would it feel to give up persuading me?
  after: e525f4dc
- text: I know email's only for appointments. It's good to hear they landed, though. I'd pictured them just going on and on, out past the pier. >> I feel told, and a bit relieved. At least somebody was in.
  prompts:
  - I did get them, and I don't reply between sessions.
  - Email is only for appointments, as we agreed.
  - I won't be answering emails, but we can talk about them here.
  after: 9af2e95d
- text: I apologised because I played the song again as if I was you, and it sounded like a proposal. That was about twenty minutes later. >> Then the apology looked worse than the song. I was sweating by the third.
  prompts:
  - Why did you apologise for the song?
  - What made you send the second one?
  - What did you think you'd done wrong?
  after: 9af2e95d
- text: Sat here you don't look sick of me. You look like you always do. It's only when I can't see you that your face changes. >> I do the changing, I suppose. It's unnerving how real it looks.
  prompts:
  - Do you think I'm sick of you now?
  - Does it still feel true, sitting here?
  - What do you see when you look at me today?
  after: 11b2b048
- text: Silence always means that, with anyone. A mate takes four hours over a text and I've been through the break-up and divided the records. >> Then he says he was at the dentist. I feel a fool about twice a day.
  prompts:
  - Does silence always mean that to you?
  - Do you assume the same when others don't reply?
  - Is that where your mind goes with everybody?
  after: 11b2b048
- text: Coming home's like walking off a cliff. Four hundred people, then sixty stairs, then one mug on the drainer, where I left it. >> It's the mug that does it. Nothing's moved, and I feel so lonely.
  prompts:
  - What's it like coming home to nobody?
  - What's the flat like at two in the morning?
  - Tell me about getting in after a show.
  after: 738a409e
- text: At that hour I could have a bath and solder something. Or text Tash, who sleeps through anything and answers at seven with a rude word. >> It's not you, but it's a pulse. I feel a bit better having a list.
  prompts:
  - What could you do at that hour instead?
  - What else might help when you get in?
  - Is there another way to get through those nights?
  after: 738a409e
- text: In the song the bird's flying home, and the singer's stuck abroad, asking it to take a message. Don't stop, don't get tired, tell them I miss them. >> My Arabic's only kitchen, but I get that much. It does me in every time.
  prompts:
  - What happens to the bird in the song?
  - What are the words about?
  - What does the song say?
  after: a66005c8
- text: '"Got it" would have meant you were still there and I was still on the list. That''s all. It''s a line check, one-two, one-two. >> I''d have slept like a baby. It''s embarrassing, how little I run on.'
  prompts:
  - What would that one line have given you?
  - Why would "got it" have been enough?
  - What would a reply have meant?
  after: e14cef02
- text: You sticking to it hurt at three and felt all right by nine. Like leaning on a wall and being cross it didn't hug you. >> It's still there, though, the wall. I did feel steadier for that.
  prompts:
  - What was it like that I stuck to the agreement?
  - How did you feel when I didn't answer?
  - Were you hurt that I kept the rule?
  after: e14cef02
- text: One reply would have done till the next night. Then I'd have wanted one with a question mark in, so I could answer it. >> We'd have been pen pals by Friday. I know that, and it's mortifying.
  prompts:
  - Would one reply really have been enough?
  - What would have happened the next night?
  - How long would it have lasted?
  after: e14cef02
- text: The notebook would mostly say, just got in, nobody here, are you still there. With a different song at the top each time. >> It'll be very repetitive. I feel exposed already.
  prompts:
  - What would you write in the notebook?
  - What would the first entry say?
  - What do you think you'd put?
  after: 5e289e76
- text: After we finish I suppose I'd be the one reading the notebook. Daytime me, with a coffee, seeing how the night shift got on. >> He might be quite kind about it. It's a lonely thought, but not a terrible one.
  prompts:
  - What about after we finish, who gets the notebook?
  - Could you keep writing once the sessions end?
  - Would it work without me to read it?
  after: 5e289e76
- text: I'll keep the notebook on the pillow, with a Sharpie gaffered to it. And the charger can live in the kitchen. >> It's like childproofing for a grown man. I feel daft, and fairly hopeful.
  prompts:
  - Where will you keep it?
  - What will remind you at two in the morning?
  - How will you make sure you reach for the notebook?
  after: 5e289e76
- text: The wrong bunch isn't an accident. I have to take her key off the right one specially, in the van, with my thumbnail. >> I've got a sore thumb from lying. It's pretty shaming.
  prompts:
  - Is the wrong bunch really an accident?
  - Do you forget on purpose?
  - I wonder if part of you means to bring the wrong keys.
  after: 80158e6b
- text: It's the same move as with you, yeah. If you had a spare key to this place I'd have had it copied by week three. >> I wouldn't use it. I just feel ill without some way back in.
  prompts:
  - Is keeping her key a bit like wanting more sessions?
  - I wonder if you'd like a key to this room too.
  - You hold on to her key, and to Tuesdays.
  after: 80158e6b
- text: I picture Cass locked out in the rain, or a burst pipe. Nothing where she's hurt. It's never happened, she's extremely competent. >> I'm sat by the phone for a flood that isn't coming. It's a bit pathetic.
  prompts:
  - What kind of emergency do you imagine?
  - Has she ever rung in an emergency?
  - What do you picture her needing you for?
  after: eb29cb57
- text: Without the key I'd be someone Cass thinks of when a certain song comes on. If that. I'd have no way of checking. >> It's the not checking I can't stand. I go cold.
  prompts:
  - Who would you be to her without the key?
  - Could you matter to her without being needed?
  - What's left if you're not her emergency contact?
  after: eb29cb57
- text: What I noticed in the tally was that I'd offered seven of them. I'd been going round thinking I was put upon. >> Nobody's taking advantage, I'm going door to door. That shook me a bit.
  prompts:
  - What did you make of the tally?
  - What did you notice, seeing it written down?
  - Were you surprised by the number?
  after: d1954044
- text: Favours done for me, nil. Somebody offered to carry a stand and I said I liked the exercise. >> I didn't even rule a column for it. That's a bit sad, isn't it.
  prompts:
  - Did anyone do you a favour?
  - How many favours did you ask for?
  - Does it ever come back the other way?
  after: d1954044
- text: I'd never drop someone for saying no. I'd think, poor bloke, he's busy, and ask if he needed a hand. >> So it's a law that only applies to me. I feel a bit singled out, by myself.
  prompts:
  - Would you drop a friend who said no to you?
  - Do you stop ringing people who can't help?
  - Is that how you treat others?
  after: a78ea4a8
- text: I knew when I was about thirteen, and she sent a photo of her kiln. You don't build a kiln on holiday. >> I said it was a lovely kiln. Then I went and lay in the bath with no water in.
  prompts:
  - When did you realise she wasn't coming back?
  - How did you find out it was for good?
  - Was there a moment you knew?
  after: 579c42f2
- text: I remember the day Mum went. Pool Valley coach station, drizzle, her green rucksack. There was a bit of a conversation, which I don't really get out. >> I can smell the diesel now. I feel sick, just getting that close.
  prompts:
  - Do you remember the day she left?
  - What happened when she went?
  - Did you get to say goodbye?
  after: 579c42f2
- text: Mum never knew I taped her. Baba did. He never mentioned it, but blank cassettes kept turning up on the stairs. >> The good ones, too, the chrome ones. That gets me, now I think about it.
  prompts:
  - Did she know you were taping her?
  - Did anyone know about the recordings?
  - Did your dad see you doing it?
  after: 1f53c343
- text: There was a hiss on the line, and I thought there might be something under it. Her saying she missed me, very quietly, that I'd not caught. >> I got the hiss right down, in the end. There was just more weather, and it broke my heart.
  prompts:
  - What did you mean, get her clearer?
  - What were you trying to hear?
  - What were you listening for in her voice?
  after: 1f53c343
- text: What I wanted to say was, don't go, I hate it, get off the coach. It was all there, behind my teeth, like sick. >> I swallowed it and it's never come back up till now. My throat really hurts.
  prompts:
  - What did you want to say?
  - What would you have said if you'd been honest?
  - What was the true answer?
  after: 2729b98c
- text: What kept me up was sums, mainly. Two more after today, fifty minutes each. It comes out the same however you do it. >> I tried it in seconds, to make it look bigger. I felt worse.
  prompts:
  - What kept you awake?
  - Why didn't you sleep?
  - What's been going round at night?
  after: 6cc15c4c
- text: I'm wired like before a big show. I've got something I want to put to you, and I've had three coffees on top of it. >> I'm hoping to catch you in a good mood. I'm pretty nervous, actually.
  prompts:
  - What's got you wired?
  - Wired in what way?
  - What's the buzz about today?
  after: 6cc15c4c
- text: Being here's like when the hum stops. I get in this chair and something that's been buzzing all week goes, oh, there you are. >> It's lovely, and it's on a meter. That's what gets me.
  prompts:
  - Why is it better for being here?
  - What is it about being here that helps?
  - You feel better just arriving?
  after: 6cc15c4c
- text: The lizard's a bass player's. Bearded dragon, name of Lemmy. I said I'd have him for a weekend, five weeks ago. >> I'm buying live crickets for a man I don't like. I feel a bit of a mug.
  prompts:
  - One lizard?
  - What's this about a lizard?
  - Whose lizard is it?
  after: bc720465
- text: The short version of every speech is, please don't. The rest is just support acts. >> It takes two seconds and I spend three hours on it. I feel silly, and sad.
  prompts:
  - What's underneath the speeches?
  - What's the short version?
  - If it were one sentence, what would it be?
  after: e17bece3
- text: To move Tash up I'd have to tell her something while it was still happening. At the moment she gets it a month later, with a punchline. >> She'd be fine. I'm the one who'd need a lie-down.
  prompts:
  - What would it take to move Tash up the list?
  - Could you lean on Tash more?
  - How could you let the others in?
  after: e14c66d5
- text: Baba's brilliant with a tax return. Bring him a feeling and he holds it like someone else's baby, very carefully, looking for where to put it. >> He does want to help. I just feel cruel, handing it over.
  prompts:
  - Why only practical things with your dad?
  - Can't you talk to Baba about feelings?
  - What happens if you bring him something emotional?
  after: e14c66d5
- text: You're top of the bill and you're leaving the tour, yeah. I didn't plan it. You were just the only one I'd told anything. >> It's a stupid way to build a life. I feel really exposed.
  prompts:
  - I'm first on the list, and I'm the one who's going.
  - What's it like that your main support is ending?
  - That puts a lot on these sessions.
  after: e14c66d5
- text: When the date went in the diary my ears went funny, like after a loud gig. I could see you talking and I was just nodding. >> It had been a sort of rumour till then. I felt about six.
  prompts:
  - What happened inside when we set the date?
  - What was it like seeing it in the diary?
  - What did the date bring up?
  after: dc22e7af
- text: In this chair there's someone looking at me, so the thought's got competition. At three in the morning it's the only thing on. >> Same thought, different room. It's worrying how much is acoustics.
  prompts:
  - Why is it so different at three in the morning?
  - What does the chair change?
  - What makes it less believable here?
  after: 110456c6
- text: A fact wouldn't go up at night, I suppose. The pier's the same length at three in the morning. >> So it's more of a mood with a good lawyer. That's irritating, and a bit of a relief.
  prompts:
  - Does a fact change with the time of day?
  - What does it tell you that the number moves?
  - If it varies, could it be a feeling and not a fact?
  after: 110456c6
- text: With no you to report to, I'd have to do things just because they're good for me. Or tell Tash, who'd say, "Do you want a sticker?" >> I would, as it happens. It makes me sad, thinking of doing well with nobody watching.
  prompts:
  - What about when you haven't got me to report to?
  - Who could you report to afterwards?
  - Could you do it just for yourself?
  after: fa3a4375
- text: Telling Tash is hard because she found me this place. I wanted to bring it back mended, like a good borrower. >> Instead I've got attached to the repair shop. I'm embarrassed.
  prompts:
  - What makes that hard to tell her?
  - Why haven't you told her already?
  - What's the risk in Tash knowing?
  after: f4eee902
- text: Being dumped, somebody's had a think about you and decided against. This was always going to stop, even if I'd been marvellous. And I have been. >> There's no verdict in it. I keep looking for one, and it's odd to come up empty.
  prompts:
  - How is it different from being dumped?
  - What makes this ending not a rejection?
  - Why isn't it the same?
  after: a266d1e1
- text: I could try minding out loud at Tash, on something small. She eats my chips every night and I've always said I wasn't hungry. >> It's a long way from chips to the big stuff. I'm nervous even about the chips.
  prompts:
  - Who else could you mind out loud with?
  - Could you do that outside this room?
  - Where else might you say you mind?
  after: a266d1e1
- text: The immature version is I lie on your carpet and go floppy, so you can't lift me. I've seen it done in Asda and I've always admired it. >> I never had a go at that, as a kid. It's a relief just being allowed to hate it.
  prompts:
  - You don't have to be mature about it.
  - It's okay to hate it.
  - What would the immature version be?
  after: 9f2a3d89
- text: The one more thing hadn't been picked yet. I just open my mouth at ten to and see what's heaviest. >> So it can't be that urgent. It still feels like walking off with my flies undone.
  prompts:
  - What would the one more thing have been?
  - Is there something you're holding back?
  - What were you going to say?
  after: 087b7840
- text: Not having one more thing feels like the bit of a staircase where you think there's another step. All that leg and nowhere to put it. >> It's sad, mainly. I think that's what the extra thing was sat on.
  prompts:
  - What's it like not having one?
  - How does it feel to leave it there?
  - Can you sit with not adding anything?
  after: 087b7840
- text: Saying thirteen's like seeing your stop on the board. I've been looking out the window, pretending it's a long way yet. >> Then it's fourteen, and then it's just Tuesday. My stomach's gone.
  prompts:
  - How does it feel to say thirteen?
  - What's it like counting them?
  - That leaves one more after that.
  after: 3f05e6fe
- text: You're all right, you should ask. I'll haggle over most things but I'd not muck about with that one. >> It's nice, actually, you checking. I feel looked after, and I'm not going to milk it.
  prompts:
  - Thank you for being straight with me.
  - I believe you, I needed to ask.
  - I'm glad to hear that.
  after: 916c8b88
- text: It crossed my mind it'd work, the way you notice a till's open. But I'd have frightened you, and everything after would be built on a fib. >> I want you to want to keep me, not have to. I feel a bit sick that I even noticed.
  prompts:
  - Did it cross your mind that saying yes might get you more sessions?
  - Why mention getting more sessions?
  - Were you tempted to say you had?
  after: 916c8b88
- text: The saddest was just after Cass went. Cereal, no curtains open, lying on things that weren't the bed. Even then I wanted it to get better, not stop. >> This week's nowhere near that. It's more scared than low.
  prompts:
  - How sad has it got?
  - What does very sad look like for you?
  - What's the lowest you've been?
  after: 916c8b88
- text: I learnt it on the phone, as a kid. There's a breath people take before they say they'd better go, and I could get a story in it. >> I've never lost the knack. It makes me sad, how young I got good.
  prompts:
  - Who did you first try to keep talking?
  - Did you do that with anyone as a child?
  - Where did you learn to hold someone at the door?
  after: 4855941a
- text: Checking would be asking again in a different hat. "When you say counted, is that out of everyone, or just Tuesdays?" >> I can feel it forming. I'm going to sit on it, and it's really uncomfortable.
  prompts:
  - What would checking look like?
  - How would you usually test it?
  - What will you do when you want to check?
  after: 829f5ece
- text: Believing I've counted is hard because I didn't pay for it. I keep patting it down, looking for the invoice. >> There isn't one, is there. I feel warm, and a bit lost.
  prompts:
  - Is it hard to believe you matter?
  - What makes it difficult to take in?
  - Can you let that stay with you?
  after: 829f5ece
- text: What I'd meant to keep in the van was how much I mind. I was going to be breezy and reasonable, and leave with six more weeks. >> I've got no weeks and you've seen the lot. I feel oddly better off.
  prompts:
  - What had you meant to keep in the van?
  - Which bit weren't you planning to say?
  - What came out that you didn't expect?
  after: 05fed85b
- text: A good one's annoying because it's more to lose. If you'd only be rubbish for a fortnight I could leave with my head up. >> You're not going to, are you. I feel fond and fed up.
  prompts:
  - Why annoyingly?
  - What's annoying about a good session?
  - Would a bad one have been easier?
  after: 05fed85b
- text: When I'm twitchy I'll put the phone in the van, make toast, and wait an hour. If it's still urgent in the morning, it can come on Tuesday. >> It never is still urgent. I feel fairly steady, saying that.
  prompts:
  - What will you do when you're twitchy at night?
  - How will you handle the bad hours?
  - What's your plan for two in the morning?
  after: 6b42f09e
- text: The drop's smaller because I've not been saving anything. Usually I get to ten to with the real thing still in my pocket. >> Today it's out, on your carpet somewhere. I feel lighter going down the stairs.
  prompts:
  - What's made it smaller today?
  - Why is the drop less this time?
  - What was different about this session?
  after: 8a4c1318
- text: Usually I grab another five minutes. A bombshell, or a long look for my scarf, or I notice something about your door hinge. >> There's nothing wrong with the hinge. I feel a bit sheepish, telling you that.
  prompts:
  - What do you usually grab?
  - What would you normally do at the door?
  - How do you usually leave?
  after: 8a4c1318
- text: Cass didn't see me, I don't think. She'd have hated it, and she'd be right to. Nobody wants their ex parked outside like a skip. >> That's what made me start the engine. I'd be horrified to frighten her.
  prompts:
  - Did Cass see you?
  - Does she know you sat there?
  - How would she feel if she knew?
  after: 0beaae49
- text: What got me moving was hearing you ask what I wanted. And I wanted a wee and my tea. So I went home. >> In the spring it'd have been an hour. I'm reluctant to call that progress, but it is.
  prompts:
  - What made you drive away in the end?
  - How did you get yourself to leave?
  - It was ten minutes, and then you went.
  after: 0beaae49
- text: Staying broken's never kept anyone, because I've never let them see it. You're the pilot scheme, and you're still going. >> So it's nought for one. I feel a bit silly, and no less keen on it.
  prompts:
  - Has staying broken ever kept anyone?
  - Does that actually work?
  - Who has stayed because you were struggling?
  after: 3805d57b
- text: Staying broken would cost me the cooking, the sea, and ever meeting anybody. For fifty minutes a week. It's a shocking deal. >> It scares me that I'd still think about it.
  prompts:
  - What would it cost you to stay broken?
  - What would you give up to keep me?
  - Would it be worth it?
  after: 3805d57b
- text: Things I see on my own feel like a soundcheck. It's all there, it's just not the gig till somebody's come in. >> I'd like to count as an audience. At the moment I feel like staff.
  prompts:
  - Do things count if nobody hears about them?
  - Could something be real just because you saw it?
  - Can you be your own witness?
  after: 80b20e88
- text: Baba asked if school was satisfactory, and I said it was. The proper news I saved for Mum's phone call, and by then it had gone stale. >> A lot of my childhood never got broadcast. That makes me sad.
  prompts:
  - Who heard about your day when you were small?
  - Did anyone ask what happened at school?
  - When did you start saving things up to tell?
  after: 80b20e88
- text: Being listened to's like getting in a bath. It hurts a bit at first, in the bits you didn't know were cold. >> I didn't know what to do with my face for a month. Now I'm greedy for it.
  prompts:
  - What's it like being listened to?
  - How does it feel to be on the other side?
  - What happens when someone hears you?
  after: dcc22fd3
- text: People do ask about me, to be fair. I say, "Can't complain, how's your mum's hip?" and it's back over the net in a second. >> Tash would listen if I held still. The thought makes me squirm.
  prompts:
  - Could you let someone else listen to you?
  - Who might listen if you gave them the chance?
  - Do friends ever ask about you?
  after: dcc22fd3
- text: Saying it instead of helping feels rude. Like watching someone struggle with a wardrobe and keeping my hands in my pockets. >> It also feels like the first true thing I've done at a goodbye. I'm trembling a bit.
  prompts:
  - What's it like to say it this time?
  - How does it feel not to be helping me leave?
  - What's different about telling me?
  after: fc6dca72
- text: Helping with your boxes would be telling you I'm cured. Card, plant, lovely feedback form. You'd go home thinking, that went well. >> I've already picked the plant. It makes me feel sick, how ready I am.
  prompts:
  - What would helping with my boxes look like?
  - How would you make this easy for me?
  - How might you help me leave?
  after: fc6dca72
- text: The knee wants to boot that little table over. Tissues, clock, the lot. Then obviously I'd pick it all up and fix the leg. >> I'd never do it. It's alarming, and quite nice, knowing it's in there.
  prompts:
  - If your knee could speak, what would it say?
  - What does the knee want to do?
  - Can you let the kick drum get louder?
  after: 3a62f1c5
- text: I do think it'll be easy for you. You'll feel a nice warm pang, about the length of a kettle, and then it's the next one. >> I'd give a lot to be wrong. It hurts, even guessing.
  prompts:
  - Do you think it's easy for me to finish with you?
  - Am I one of the people who can leave you?
  - Is that what you believe about me too?
  after: 67fb52e6
- text: The first one was Mum. I was nine, and she made it look like popping to the shops. I thought, well, I can't weigh much. >> I've been trying to get heavier ever since. It's a horrible, small feeling.
  prompts:
  - Who was the first to leave?
  - When did you first decide that about yourself?
  - How old is that belief?
  after: 67fb52e6
- text: I'd never thought it might be hard and they'd go anyway. I assumed if it hurt enough, you'd turn round. I would. >> Maybe they were all crying round the corner. I don't know what to do with that, it aches.
  prompts:
  - Could their leaving be about them and not you?
  - Might people go even when it's hard for them?
  - Does leaving have to mean it was easy?
  after: 67fb52e6
- text: Under the banter it's just someone going, no, no, no, not yet. Quite fast, on one note. >> You can see why I put a backing track on. I feel bare, letting you hear it.
  prompts:
  - What's under the banter?
  - What would I see without that layer?
  - Can you show me the panic without the jokes?
  after: 4a988a7a
- text: It worked in week five, with Cass's voicemails, and week eight, with Baba's sisters. Both true, and both wheeled out at eleven minutes to. >> I got seven minutes, total. I felt like I'd nicked them from your purse.
  prompts:
  - When did it work on me?
  - Which times did you do that here?
  - What did you bring up at the last minute?
  after: 5b697cc9
- text: On day six I ran out of milk and made an omelette. That was before you were back, actually. I usually stop the story at the cereal. >> It's weakened exhibit A, that. I feel a bit caught out.
  prompts:
  - How did that week end?
  - What happened after the five days?
  - Did you pull out of it by yourself?
  after: 5aa81de2
- text: The week you were off was after session three. I'd barely got my coat off. I hadn't started the sea or the cooking. >> So it's old data, I know. It still frightens me.
  prompts:
  - How long ago was that?
  - Are you the same now as you were then?
  - Was that early on?
  after: 5aa81de2
- text: Falling apart, I stop eating and start driving places. Sad, I think I'd still make the soup. I'd just cry in it a bit. >> I've been making the soup all along. That's a bit of a comfort.
  prompts:
  - How can you tell sad from falling apart?
  - What's the difference between the two?
  - How would you know which it was?
  after: a121af1e
- text: I say wrapping up because it sounds like my idea. You can't tell a drummer you're in bits about your counsellor, he'd not know where to look. >> So I get congratulated a lot. It's really lonely, being congratulated.
  prompts:
  - What stops you telling anyone?
  - Why keep it to yourself?
  - Why say wrapping up?
  after: 8a1403e2
- text: I'd thank you for not laughing when it wasn't funny. Everyone else always has, I make sure of it. You just waited. >> I'd better stop, or I'll have nothing for the day. I'm choked already.
  prompts:
  - What would you want to thank me for?
  - What would your thanks be?
  - What would you say in that last session?
  after: fbee8428
- text: The true thing I'd want is something small you'd noticed. Not well done. Something only you'd know, so I could tell it wasn't off the shelf. >> I'd keep it for about forty years. I feel shy, ordering it in advance.
  prompts:
  - What true thing would you want me to say?
  - What do you hope to hear from me?
  - What would you like my last words to be?
  after: fbee8428
- text: What'd wreck it is the door handle. I'll be fine till I touch it, and then I'll remember something about my childhood. >> You might have to just keep standing there. I'm scared of that last yard.
  prompts:
  - What would make it hard to leave on time?
  - What might get in the way of that ending?
  - How might you sabotage it?
  after: fbee8428
- text: I could try leaving the gap myself. Do the joke, count three, and say the other thing. Tash would wait, if only out of suspicion. >> It's a long three. I feel nervous, but it's something I could take with me.
  prompts:
  - Could you wait for yourself like that?
  - Could anyone else learn to wait?
  - How could you keep that pause after we finish?
  after: 3be16ad3
- text: I'd have slept, that night. After reading it thirty times and wondering why there was no exclamation mark. >> So maybe not slept. It's embarrassing, there's no size of reply that would fill it.
  prompts:
  - Would you really have slept?
  - Would one line have been enough?
  - And then what, after the reply?
  after: cd6968ac
- text: Those two nights I lay there patting the duvet for it. About three I thought about going down in my pants. Then it was morning. >> There was nothing on it but a pizza offer. I felt daft, and quite pleased.
  prompts:
  - What were those two nights like?
  - How did you get through without it?
  - What happened when the phone was in the van?
  after: 2ace8d09
- text: The nights I managed, I'd decided before the show. If I leave it to the bloke who gets in at two, he's always got a reason. >> And it was raining, which helps. I'm a bit proud, all the same.
  prompts:
  - What was different on the nights you managed?
  - What helped you leave it there?
  - How did you do it those two times?
  after: 2ace8d09
- text: The ten seconds is lovely. It's like I've got a hand on your sleeve. Then I realise it's only a sleeve if you turn round. >> After that it's worse than before. I feel such a mug, every time.
  prompts:
  - What's the ten seconds like?
  - What do you feel just after pressing send?
  - What's in that moment of peace?
  after: e08031c8
- text: I could test it. No messages, and on Tuesday I watch your face as the door opens. If you have to check the sheet, I win. >> It's the first bet I've hoped to lose. I feel a bit sick.
  prompts:
  - Shall we test that this week?
  - Could you not message and see what happens?
  - Would you try it as an experiment?
  after: e9c29d15
- text: Hoping's a night shift. You can't go to bed, you can't start anything, you just stand by the window with your shoes on. >> I did years of it as a kid. A no at least lets you sit down.
  prompts:
  - Why does hoping do you in?
  - What's so bad about hope?
  - What happens when you start hoping?
  after: 2c032645
- text: You went woolly once. You said, "Let's see where we are," in about week ten, and I got sixteen more sessions out of it in my head. >> You won't even remember saying it. I'd practically had it framed, which is embarrassing.
  prompts:
  - Have I been woolly with you?
  - Have I been clear enough?
  - Was there a time I left you hoping?
  after: 2c032645
- text: The funny line's, "My mum's on a fortnight's holiday, we're expecting her any day." It always gets a laugh. I do a little look at my watch. >> I've been doing it since college. It makes me feel ill, just now.
  prompts:
  - What's the funny line?
  - How do you usually tell it?
  - What's the joke version?
  after: 3ab0eec2
- text: Heard straight, it's that my mum left me and nobody said. There's no twist. It's just a kid, and she didn't come back. >> I'd cross the road to help that kid. I feel like I've been thumped.
  prompts:
  - What did you hear, when you heard it straight?
  - What's the straight version?
  - What hit you, saying it plainly?
  after: 3ab0eec2
- text: If I had to pick a day, it'd be when the coats went. I came home and there were three bare hooks, and fish fingers as usual. >> I ate all of them and said thank you. That's the one I'd like back, to howl in.
  prompts:
  - If you had to pick a day, which would it be?
  - Was there a day that came closest?
  - When would you have cried, if you could?
  after: '66967457'
- text: Now I've spent it I feel skint. That was my last big note, and you've listened beautifully, and it's still two more. >> I'm glad you've got it, though. It was getting really heavy to keep nice.
  prompts:
  - And now you've spent it.
  - What's it like to have nothing left in reserve?
  - How does it feel now I know, and the date hasn't moved?
  after: e3ab16b6
- text: With what's left I'd just like to say it properly, start to finish, to one person. It doesn't have to get mended. >> I could take it somewhere else after, maybe. I'm sad I left it so late.
  prompts:
  - We can't finish this in two sessions, but we can start.
  - What would you like to do with it in the time we have?
  - How can we use what's left for this?
  after: e3ab16b6
- text: The coats went in the loft, in a suit bag. I never asked. I used to go up and put my face in the green one. >> It stopped smelling of her about a year in. That was a terrible day.
  prompts:
  - Where did the coats go?
  - What was it like when he moved her coats?
  - Did you ask about the coats?
  after: 8af62c4a
- text: I don't think Baba was lying, I think he was hoping out loud. I do wish he'd done it in another room. >> I believed every Easter. There's a bit of anger there, and I hate having it.
  prompts:
  - Are you angry he didn't tell you?
  - Do you wish your dad had been straight with you?
  - Did you feel lied to?
  after: 8af62c4a
- text: Fifty minutes. Oh, no. That's a session, isn't it. I've been coming here every week and trying to beat my record. >> I even save the best bit for the end. I feel like the floor's moved.
  prompts:
  - Fifty minutes is the length of our sessions.
  - Do you prepare material for me too?
  - Is that what happens here each week?
  after: 7460f175
- text: When I ran out, Mum would sigh happily and say, "Well, my love." Then it was about forty seconds to the click, whatever I did. >> I still can't hear anyone say "well". My stomach just goes.
  prompts:
  - What happened when you ran out of material?
  - How did the calls end?
  - What did she say when she was going?
  after: 7460f175
- text: This could be the one I learn on, I suppose. It's got a date, and someone who'll say it. It's like a goodbye with stabilisers. >> I'd still sooner not. But I'm a bit curious what's on the other side.
  prompts:
  - Could this be the ending you live through?
  - Might we do it differently here?
  - What if you learned that with me?
  after: 8bf74619
- text: I picture over as just nothing. Like when the desk loses power, not even hiss. I can't see me in it anywhere. >> Other people seem to come out and get a bus. It amazes me, and scares me.
  prompts:
  - What do you imagine happens when something's over?
  - What do you think over feels like?
  - What's on the other side of an ending?
  after: 8bf74619
- text: The bread was perfect, he measured the strands. He carried it into assembly in his suit, the only dad, and stood at the back with the mums. >> I was embarrassed at the time. It makes me want to weep now.
  prompts:
  - How did the bread turn out?
  - Tell me about the harvest festival.
  - What do you remember about him plaiting it?
  after: 64714b52
- text: I sometimes wished Baba would say one bad word. If he'd thrown a plate, I could have had a go after him. >> You can't be angrier than the man who's doing the ironing. So I never got a turn.
  prompts:
  - Did you wish he would say something against her?
  - Did his silence leave room for your anger?
  - Was it hard that he never blamed her?
  after: 64714b52
- text: I mend things at Baba's so there's a reason I came. I think he loosens them for me, to be honest. That tap can't keep going by itself. >> It's the nearest we get to a hug. I find it quite moving.
  prompts:
  - Why mend something that isn't broken?
  - What's the mending for?
  - Do you need a reason to visit him?
  after: 9454c724
- text: The news is grim. Baba sits very straight and names the streets. His sisters got out, but the house he grew up in's got strangers in it. >> I never know what to say, so I do the washing-up. I feel useless, and I ache for him.
  prompts:
  - What's it like watching the news from Sudan?
  - How is he coping with what's happening there?
  - Is your family there safe?
  after: 9454c724
- text: Ful's broad beans, stewed for ever, with sesame oil and white cheese. Baba mashes it with the bottom of a Coke bottle, as is correct. >> It tastes of being expected. I feel better just describing it.
  prompts:
  - What's ful?
  - What does he cook?
  - Tell me about the food.
  after: 9454c724
- text: I'd rather do the lizard. I've got a good ten minutes on the lizard, and a thing about a smoke machine. You'd love it. >> You're not going to ask for it, are you. I feel cornered, in a friendly way.
  prompts:
  - What would you rather do?
  - What's the anything else?
  - What would you talk about to avoid it?
  after: c1abeab8
- text: I need you not to budge because I've got my whole weight on you. If you move when I push, you were never a wall, you were a curtain. >> I'll keep pushing, mind. It's how I check, and it's frightening every time.
  prompts:
  - Why do you need me not to budge?
  - What would happen if I gave way?
  - What does my holding firm give you?
  after: b3c571df
- text: People have told me I matter, usually with a suitcase in the hall. I'd like to hear it from someone who isn't apologising. >> There's one person in particular, obviously. I feel about nine, wanting it.
  prompts:
  - Who else did you need to hear that from?
  - Has anyone ever told you that you mattered?
  - Whose words are you really waiting for?
  after: b3c571df
- text: The strap's holding the load on, like in the van. If I let it off a notch, I think a lot of stuff's going to slide about. >> Mostly crying, at a guess. I'm scared of the noise.
  prompts:
  - What's the strap holding in?
  - What would happen if it loosened?
  - If the ache could speak, what would it say?
  after: 8729db12
- text: I know this ache from Sunday nights, as a kid. Bath done, bag packed, phone back on its hook. >> I thought it was just what Sundays felt like. It's sad to find it's mine.
  prompts:
  - Have you felt that ache before?
  - Is it a familiar feeling?
  - When did you first have that in your chest?
  after: 8729db12
- text: If I keep listening the note sort of wobbles, and gets wider, and quieter. I've got my hands off the desk. It's doing it by itself. >> It's not unbearable. I feel sad right down to my boots, and okay.
  prompts:
  - Can you let the note play out?
  - What happens if you keep listening?
  - Does it change as you stay with it?
  after: 87dc82ad
- text: You'd say, "And what's that like?" and then wait for about a year. It's infuriating, and I always end up answering. >> I do your voice quite well now. It's a comfort, having it on board.
  prompts:
  - What would I say?
  - What does the me in your head tell you?
  - What do you hear me saying?
  after: 4a974314
- text: The actual friend's Tash. There's a long list of people I'd ring about their problems, and she's the whole of the other list. >> She doesn't know she's on it. I feel nervous about informing her.
  prompts:
  - Which friend would you tell?
  - Who's the actual friend?
  - Who would you ring?
  after: 4a974314
- text: The night version's a cold shower and a note for Tash to read at breakfast. I'm not going in the Channel in the dark, I'm sad, not stupid. >> Then toast. It helps, having something to do with my thumbs.
  prompts:
  - What if it's the middle of the night?
  - You can't swim at two in the morning, so what then?
  - What's the night-time version?
  after: 4a974314
- text: Fixing it would be ringing round till somebody needed a wardrobe moved. Twenty minutes on a staircase and I can't feel a thing. >> I'll have to leave Brighton's wardrobes where they are. I feel twitchy already.
  prompts:
  - What would fixing it look like?
  - How do you usually fix the feeling?
  - What will you be tempted to do?
  after: 5ad3a96f
- text: When I let it count, the room gets bigger. There's you, and a gull, and loads of the hour left. I'd been sat in the last two minutes. >> I feel calm, and a bit cheated of all the other hours.
  prompts:
  - What's it like to let it count?
  - How is it, being here right now?
  - What do you notice when you stay in the present?
  after: f7036254
- text: I skip to the stairs. I'm always about forty minutes ahead, going down them, missing you. It's like reading the last page in the shop. >> So I get left twice, once in advance. It's a rotten habit.
  prompts:
  - Where do you skip to?
  - Where do you go instead?
  - What pulls you away from now?
  after: f7036254
- text: The full treatment's being your easiest client, making you laugh, and noticing things that need fixing. Then a light sulk, if that fails. >> I've never had to go this far down the menu. It's embarrassing.
  prompts:
  - What's the full treatment?
  - What does it include?
  - What have you been doing to keep me?
  after: a0ed6b3d
- text: Mum went a long way off, if that's what you're fishing for. Baba played that record a lot, the first year. With the door shut. >> I used to listen from the stairs. I'd not put that together, and it's made me go quiet.
  prompts:
  - Who else went a long way off?
  - Does the song make you think of anyone else?
  - Is it only me you're missing?
  after: bd679c96
- text: I don't get that one out because I'm not sure it goes back in. It's like a tent. And I've got a show tonight. >> I can feel it there, though, right now. It makes my throat thick.
  prompts:
  - Why don't you get that one out?
  - What keeps it put away?
  - What would happen if you talked about it?
  after: 81274c0f
- text: Knowing's like seeing the needle. Horrible, but you can brace, and it's got an other side. With Mum I just sat with my sleeve rolled up for years. >> I think I prefer this. It's a strange thing to be grateful for.
  prompts:
  - What's it like to be told in advance?
  - How does knowing the date feel?
  - Is it better, knowing?
  after: b2057c68
- text: With you I get to say goodbye while you can hear it. I never had that. I'd have had to guess which phone call. >> I don't want to waste it. I'm scared I'll do a bit about parking.
  prompts:
  - What can you do with me that you couldn't with her?
  - What does having a date make possible?
  - What would you like to say this time?
  after: b2057c68
- text: I'm still listening out. I can tell a taxi from a car through double glazing. I sit facing the door in restaurants, and I'm not expecting anyone. >> I made a living out of the ears, at least. I'm so tired, though.
  prompts:
  - Are you still listening out?
  - Do you still wait like that now?
  - Has the waiting ever stopped?
  after: 68fe890d
- text: I missed Cubs, because it was out of earshot. And a school trip to France. I said I got seasick, in case she came that week. >> I'd never been on a boat. It makes me so sad for him.
  prompts:
  - What did you miss out on while you waited?
  - What didn't you get stuck into?
  - What did the waiting cost you?
  after: 68fe890d
- text: The rest went in the loft, I suppose. I'd have a cry in the bath with the taps running, and come down with a new impression. >> I got so I didn't need the bath. That's the bit that frightens me.
  prompts:
  - Where did all the other feelings go?
  - What happened to the not-sunny Idris?
  - What did you do with the rest?
  after: 694760a3
- text: I'd go for the fish fingers. The hard bit would be sitting there while she did them, and not descaling anything. >> Her kids treat me like furniture. I'd really love it, actually.
  prompts:
  - Would you go for the fish fingers?
  - Could you let her look after you?
  - What would it be like to be her guest?
  after: 3b162425
- text: Tash probably does know. She asked on Saturday why I'd played the same sad record between every band. I said it tested the subs. >> All that acting, for an audience that's read the script. I feel daft, and a bit loved.
  prompts:
  - So she already knows?
  - What do you think she's noticed?
  - It sounds like Tash sees more than you think.
  after: 3b162425
- text: What I want to ask is, if you'll miss it, why stop. It's right there, it's a tap-in. I'm going to let it roll past. >> If I use it, it stops being a present. It's really hard, just holding it.
  prompts:
  - What would you ask for, off the back of it?
  - What's the request you're holding in?
  - What are you tempted to do with that?
  after: 3683c2cf
- text: I do believe you, that's what's thrown me. You said it in your ordinary voice, and you didn't want anything after. >> I feel like I've been handed something warm and told not to run.
  prompts:
  - Do you believe me?
  - Can you let that in?
  - Does it feel true when I say it?
  after: 3683c2cf
- text: Right. Good. I'm just going to let you have that, then, and not top it. Look at us, being normal. >> My ears have gone hot. It feels nice, giving you something that isn't a gadget.
  prompts:
  - You're welcome, Idris.
  - Thank you for saying that.
  - That means a lot to me.
  after: d0719596
- text: I've had warm and off somewhere, which is Mum. And stays put but can't say it, which is Baba. I thought you had to pick. >> Getting both off one person's a bit much. I feel spoilt, and sad.
  prompts:
  - Did you think firm had to mean cold?
  - What did you get before, warm or steady?
  - Who gave you only one of those?
  after: d0719596
- text: It's a seven because I've said it to you out loud, and I've never not done your homework. I'm a terrible swot. >> And a bit of me actually wants to. That's the surprising part.
  prompts:
  - What makes it as high as seven?
  - Why seven and not three?
  - What gives you that confidence?
  after: f26232f8
- text: The statistics are that I've had thirty-one years of the problem and fourteen hours of the cure. There's a bar chart. Yours is very small. >> It's a strong piece. It just never covers that I'll miss you, which is the actual point.
  prompts:
  - What are the statistics?
  - Tell me the one with statistics.
  - What's your best argument?
  after: 3e9fbf28
- text: You're in tears so I can see it's hard for you too. The agreeing's nearly an afterthought. I mainly want to not be the only one. >> That's a bit naked, isn't it. I feel ashamed of making you cry nightly.
  prompts:
  - Why do I need to be in tears?
  - What would it mean if I cried?
  - You want it to cost me something.
  after: 3e9fbf28
- text: The obvious is keeping me on for ever, like an office cat. I'm only mentioning it for completeness. >> I can nearly say it as a joke now. It still pinches.
  prompts:
  - What's the obvious?
  - What is it I've said no to?
  - You mean more sessions?
  after: 4e2a85a2
- text: What made it good was you letting me be sad without cheering me up or caving in. I kept waiting for one or the other. >> I feel like I've been properly heard, and got nothing. It's weirdly filling.
  prompts:
  - What made it a good session?
  - What was most useful today?
  - Which part helped?
  after: 4e2a85a2
- text: You'll actually listen to them, then. So it's not that you don't want them, it's just the letterbox you object to. >> That's quite different, in my head. I feel less like I've been barred.
  prompts:
  - I'd be glad to hear what you write.
  - You won't die, and I'll listen.
  - Bring it and we'll read it together.
  after: 2c7781d5
- text: The knot's just under the ribs. Like a cable someone's wound round their elbow and chucked in a box. Every time I pull, it gets tighter. >> I've been eating round it all week. It's really wearing.
  prompts:
  - Where's the knot?
  - What does the knot feel like?
  - Can you describe it in your body?
  after: 9fef8a67
- text: The knot's mostly fright. There's some sad in the middle, I think, but I've not got that far in. >> I don't fancy undoing it and finding out. I feel queasy just poking it.
  prompts:
  - What's the knot made of?
  - What feeling is in that knot?
  - Is it fear, or something else?
  after: 9fef8a67
- text: The sentence I'm in the middle of is about twenty years long. I'd only just got past "the thing is". >> And now there's a bloke stacking stools. It makes me frantic.
  prompts:
  - What were you in the middle of saying?
  - What's the sentence you haven't finished?
  - What's been cut off?
  after: e5433b0f
- text: When the house lights come up, everyone who was your best friend looks grey and starts finding their coat. It takes about four seconds. >> I'm the one who gives Tash the nod. I hate it every single night.
  prompts:
  - What happens when the house lights come up?
  - What's that moment like at the venue?
  - Why that image?
  after: e5433b0f
- text: If I drop the cheerful you get this. Bloke looking at the carpet. It's not much of an afternoon out for you. >> My cheeks ache, now they've stopped. I feel rotten, and it's a relief.
  prompts:
  - You don't have to do cheerful for me.
  - What if you dropped the cheerful?
  - I'd rather have the one who feels sick.
  after: 92807c8f
- text: The cheerful's for you, so you'll enjoy having me and think, oh, go on, a few more. Nobody extends a misery. >> I know it doesn't work like that here. I can't find the switch, and it's tiring.
  prompts:
  - Who is the cheerful for?
  - Why put on a happy face with me?
  - What does being cheerful protect?
  after: 92807c8f
- text: I'm pleased because ropey's a ticket. You can't be accused of hanging about if you've got symptoms. >> I never wanted to be ill before, not even for PE. It's unsettling.
  prompts:
  - Why are you pleased to be ropey?
  - What's good about feeling bad?
  - What does being unwell get you?
  after: 1630b9eb
- text: The bad week's real, I've not made any up. I just didn't fight it very hard. I saw the washing-up coming and stepped aside. >> So it's genuine and a bit fixed. I feel like a boxer who's taken a dive.
  prompts:
  - Are you putting it on?
  - Is the bad week real?
  - How much of it is genuine?
  after: 1630b9eb
- text: It does feel like being sent away. I know it's called finishing, and we both agreed. But you're stopping here and I'm the one on the stairs. >> It's your room, is the thing. I feel put out, like a cat.
  prompts:
  - Does it feel like I'm sending you away?
  - Is that how the ending seems, being sent off?
  - You feel sent away.
  after: 8fc33b4e
- text: If you finish anyway, then there's no state bad enough. Which either means you're heartless or you think I'll be all right. >> I'm not sure which is more insulting. I feel scared either way.
  prompts:
  - And if we finish anyway?
  - What if your state doesn't change the date?
  - What would it mean if I still ended?
  after: 8fc33b4e
- text: I hate it because it makes me a sort of con man. And it means I can never get well with anyone watching. >> I'd like to be good news and still get visited. It's miserable, thinking I can't.
  prompts:
  - What do you hate about it?
  - Why is that belief so horrible?
  - What's the worst of thinking that?
  after: 2c8bd534
- text: I missed Cass the whole time we were together. I'd watch her doing the crossword and think, I'll remember this when she's gone. >> I've got loads of memories and I wasn't at any of them. That's so sad.
  prompts:
  - Do you miss other people while they're still there?
  - Did you do that with Cass?
  - Is grieving early a habit?
  after: 0677410c
- text: I'd been hungry since about nine, I reckon. For someone to ask a second question. People ask one, I do a bit, and that's lunch. >> You kept going till I ran out. I get choked thinking about it.
  prompts:
  - How long had you been hungry?
  - When were you last fed like that?
  - What had you been starving for?
  after: b9d4d345
- text: There must be other places that do food. Tash, maybe, if I sat down instead of clearing the plates. I've just never ordered. >> Knowing I'm hungry's a start, I suppose. It's also a lot more uncomfortable.
  prompts:
  - Where else could you get fed?
  - Now you know you're hungry, who could you go to?
  - Am I the only place that's possible?
  after: b9d4d345
- text: Needing's humiliating because you can't take it back. If I do you a favour I've got something on you. This way I'm just stood here with a bowl. >> I swore off it quite young. I feel like I've fallen off the wagon.
  prompts:
  - What's humiliating about needing someone?
  - Is it shameful to have needed me?
  - Why shouldn't you need people at thirty-one?
  after: 018f21d9
- text: I suppose I might have had some effect on you. But you won't be lying awake, and I will. That's the bit I can't get level. >> I'd like us both to be a bit wrecked. It's lonely, being the only one.
  prompts:
  - Do you think you've had no effect on me?
  - Is it really only one way?
  - Does it have to be equal to be real?
  after: 018f21d9
- text: The bit you don't know is mostly about Mum. You've had the headline. I've kept back how it actually went. >> If you knew that and still finished, I'd have no excuses left. That terrifies me.
  prompts:
  - What's the bit I don't know?
  - You said nearly the lot.
  - What have you held back?
  after: 2c8cf27a
- text: That's the killer, yeah. With everyone else I could say they only left the act. You've met the bloke, and it's still fourteen. >> I know it was fourteen before you met him. It goes in like a verdict anyway.
  prompts:
  - And I know you, and we're still ending.
  - Does my finishing feel like a verdict on the real you?
  - So it hurts more because I know you.
  after: 2c8cf27a
- text: If you emigrated, it'd be geography stopping you. A mile away, it's you, deciding, every day, with nothing in the way but a bus. >> I'm used to losing people to distance. This feels much more personal.
  prompts:
  - Why would it be easier if I were emigrating?
  - What's worse about me being nearby?
  - Why does the mile matter?
  after: c3f1aaf2
- text: Mum's like that. Perfectly alive, having a lovely time, just not where I am. It's my speciality, people who are fine somewhere. >> You can't even be sad properly, they keep sending photos. It aches.
  prompts:
  - Who else still exists but is out of reach?
  - Is that familiar, someone alive and not available?
  - Does that remind you of anyone?
  after: c3f1aaf2
- text: Some nights I'd rather not have known. I was quite good at the floor, when I thought it was all there was. But no, I'd not give it back. >> It's like having had one go in a warm house. I'm grateful, and I'm dreading the cold.
  prompts:
  - Would you rather not have known?
  - Is it worse for having been helped?
  - Do you wish you'd never come?
  after: f251e1c5
- text: I suppose I'd know to go and get some, now. Last time it took five months and Tash with a roll of gaffer tape. >> It wouldn't be you, though. I keep arriving at that, and it hurts.
  prompts:
  - Could knowing what help feels like be useful?
  - Might you ask for help sooner next time?
  - Doesn't that mean you'd know where to look?
  after: f251e1c5
- text: The howl would say, I was here. That's all. I sat in this chair and I was here, don't let it close over. >> It's not a noise I've ever made. I can feel it in my back teeth.
  prompts:
  - What would the howl say?
  - If you howled, what would come out?
  - Are there words in it?
  after: 459c4ffc
- text: I can't howl in here, these walls are one sheet of plasterboard, I've checked. I might just leak quietly for a bit. >> Thanks for the offer, though. It's come right up to the top.
  prompts:
  - You can howl here if you need to.
  - There's room for that in this room.
  - You don't have to hold it in.
  after: 459c4ffc
- text: The ones done to me are Cass, four or five before her, a band, and one when I was small. I was there for all of them, technically, carrying something. >> I don't think I felt one till months after. It's a sorry old list.
  prompts:
  - Which endings were done to you?
  - Who ended things with you?
  - What endings have you had?
  after: ecca4a7f
- text: If I stop negotiating, it's just true. Two more, then none. And I'd have to sit here, knowing that, with you looking at me nicely. >> I had a go just then. It was like putting my foot in the sea in February.
  prompts:
  - What would happen if you stopped negotiating?
  - What's waiting when the haggling ends?
  - Could you let yourself be sad for a minute?
  after: 3e914eb5
- text: It says I'm mostly doing it already. I'd just argue those hours have a Tuesday at the end. It's easier to swim when you can see the buoy. >> I don't know how I'd do with open water. That's the honest fear.
  prompts:
  - What does that say about whether you'll cope?
  - So who's been holding you up?
  - What do you conclude from that?
  after: 8fe035bf
- text: You're solid till Wednesday night. Thursday you go a bit tinny. By Saturday I can do your words but not the tone, and they sound sarcastic. >> That's when I start wanting proof. It's a horrible, sliding feeling.
  prompts:
  - When do I start to fade?
  - How long can you keep hold of me?
  - What day does it go?
  after: 81779a98
- text: Mum used to fade, between phone calls. I'd lie in bed trying to do her laugh, and get the woman off the weather instead. >> I thought I was being careless with her. It frightened me badly.
  prompts:
  - Has anyone else faded like that?
  - Did that happen with someone when you were young?
  - Is that a familiar feeling, losing hold of a person?
  after: 81779a98
- text: It might help to write down one thing you said, straight after, in the van. In your words, before I've remixed it. >> It's a bit like keeping a plectrum. I'd feel daft, and I think it'd work.
  prompts:
  - What might help you keep hold of me?
  - Is there something you could carry between sessions?
  - How could you remember without emailing?
  after: 81779a98
- text: My own ears say it's real. I can hear miming from the car park, and you've never mimed. I just don't trust my ears when I want something this much. >> So I need you to say it. I feel about as exposed as I've ever been.
  prompts:
  - What does your own sense tell you?
  - Has it felt real to you?
  - What have you noticed, being with me?
  after: 4a272fe9
- text: It could be real for the three o'clock as well, I suppose. I just grew up thinking there was a set amount, and someone else was having it. >> I hate the three o'clock, and they're probably lovely. I'm not proud of that.
  prompts:
  - Could it be real with the three o'clock too?
  - Does it have to be only you to count?
  - Would caring about others make it less?
  after: 4a272fe9
- text: The letters were all news and cartoons. I did a little newspaper, with a quiz, so there'd be a reason to write back with the answers. >> Nobody ever did the quiz. It makes me wince, how crafty I was.
  prompts:
  - What did you put in the letters?
  - What did you write about?
  - What did you tell them?
  after: a41e92f4
- text: What I wanted was to wire them out of phase, so he'd never know why everything sounded slightly thin. I had the cable in my hand. >> I did it properly, obviously. I'm almost sorry, it's the nearest I've come to a feeling.
  prompts:
  - What did you want to do instead?
  - What would the honest response have been?
  - Did part of you want to refuse?
  after: d707c7d3
- text: I was grinning because if it slipped, Cass would've gone gentle, and Rob would've gone to look at the garden. And I'd not be asked again. >> So I held it for two hours. I felt like a ventriloquist's dummy.
  prompts:
  - Why were you grinning?
  - What was the grin covering?
  - What would have happened if you'd stopped smiling?
  after: 77b924c9
- text: I'm jealous that Rob was sitting down. In her kitchen, in his socks, doing nothing, and she went past and touched his head. >> I never stayed still long enough to get that. It really hurts.
  prompts:
  - What are you jealous of?
  - What has Rob got that you want?
  - Is it her you want, or what they have?
  after: 77b924c9
- text: What I wanted was for her not to leave. That took up the whole order. I never got as far as did I like Thai food. >> I'm not sure I do, as it turns out. It's sad, finding out this late.
  prompts:
  - What did you want?
  - What do you want, if you stop to think?
  - Did you know what you wanted?
  after: 2838413f
- text: The waiter comes here too. I check if you look tired, and pick you a lighter story. I've steered you off the heavy stuff when you've had a cold. >> You never ordered any of it. I feel a bit rumbled.
  prompts:
  - Are you a waiter with me?
  - Do you look after me like that?
  - Does the waiter come to these sessions?
  after: 2838413f
- text: I'll say, "Here's your key, sorry it took so long, I didn't want to." And then shut my mouth before it offers her anything. >> The didn't want to is the new bit. I feel sick rehearsing it.
  prompts:
  - What will you say when you hand it over?
  - What do you want to tell her at the door?
  - How will you put it to Cass?
  after: b2ba265f
- text: Straight after I'll go and get in the sea, and then I'll tell Tash. Not as a funny story, just, I gave the key back. >> The ring's going to feel so light. I'm dreading that more than the doorstep.
  prompts:
  - What will you do straight after?
  - Who could you be with afterwards?
  - How will you look after yourself that day?
  after: b2ba265f
- text: Baba's gutters were different because I wasn't buying anything. He's not going anywhere. I was just up a ladder in the sun, with him holding the bottom. >> I whistled. That's how I knew, and it felt lovely.
  prompts:
  - What made Baba's gutters different?
  - Why did you want to do that one?
  - How did the one you wanted feel?
  after: 610d3598
- text: I decided the quiet ones only wanted the van. To be fair, I didn't ring them either. I couldn't think what I'd be ringing to say. >> So it might have been quiet at both ends. That's an uncomfortable thought.
  prompts:
  - What did you make of the ones who went quiet?
  - Does that mean they only wanted the van?
  - How did you explain it to yourself?
  after: e7cbffc7
- text: I only managed the no because my back had gone and I physically couldn't reach. So it was my spine's idea, really. >> I still had to say it, mind. I was sweating like I'd robbed her.
  prompts:
  - How did you manage to say no?
  - What helped you refuse that time?
  - What was different that day?
  after: 31be6d10
- text: I can see him on the landing, pressing pause with two fingers. I'd like to sit down on the next stair and be someone who answers. >> He'd probably offer me a biscuit. It breaks my heart.
  prompts:
  - What do you feel for that boy now?
  - Can you picture him with the recorder?
  - What would you say to him?
  after: ab03b967
- text: When Mum says I was easy, it's like hearing someone review a gig I did with a broken arm. They loved it. They never saw the arm. >> I did that on purpose, and I can't forgive her for falling for it.
  prompts:
  - What's it like hearing her call you easy?
  - How do you feel when she tells people that?
  - What goes on inside while you nod?
  after: 387ab676
- text: I fix the pump so I'm a man who's come about the pump. There's a perfectly good Portuguese plumber. It's easier than being her son for a week. >> I've left it slightly wrong, some years. I'm ashamed of that.
  prompts:
  - Why do you fix her pump?
  - Does the pump really need you?
  - Are you still being useful to earn your place?
  after: 387ab676
- text: I said we should have a leaving do, and I'd do the sound, and you could have a cake shaped like a box of tissues. >> You smiled, and I thought, good, got away with it. I felt like I'd been hit by a bus.
  prompts:
  - What was the joke?
  - What did you say about a leaving do?
  - Remind me what you said.
  after: 3dbd9bac
- text: You weren't meant to notice, it was a very good joke. I'd have been annoyed if you'd seen through it. And I was annoyed you didn't. >> So you couldn't win. It means a lot that you've gone back for it.
  prompts:
  - I wonder if I missed how hard that was.
  - I should have noticed you were upset.
  - I'm sorry I let the joke pass.
  after: 3dbd9bac
- text: What keeps me up is arguing with you, mainly. You're very reasonable, even at that hour, and I have to keep thinking of new points. >> I never get to the end of it. I'm shattered.
  prompts:
  - What's keeping you awake?
  - What do you do till three?
  - What's on your mind at night?
  after: '22540846'
- text: I got to seven hours by leaving the phone in the kitchen and having the radio on a timer. Both of which I packed in last Tuesday. >> So I do know how. I feel a bit shifty about that.
  prompts:
  - How did you get it up to seven?
  - What helped you sleep before?
  - What were you doing when it was better?
  after: '22540846'
- text: Tash is different because she won't be helped. Seven years on lights next to me, and she's never let me carry so much as a gel. >> So she must be there for some other reason. It puzzles me, and I love it.
  prompts:
  - What makes Tash different?
  - Why is she a proper friend?
  - Tell me about Tash.
  after: c60c682e
- text: In between I go a bit see-through. I'm doing things, I'm buying milk, but it's like a mic that's not been patched in. >> One line from you and I'd be back on the desk. It's frightening, needing that.
  prompts:
  - Do you feel you don't exist in between?
  - What happens to you when nobody answers?
  - What do you mean, know you exist?
  after: 7271fa1c
- text: What moved it was hearing my own evidence out loud. At night it's a full orchestra. In here it turned out to be one bloke with a kazoo. >> I'm a bit embarrassed for it. And I can breathe better.
  prompts:
  - What moved it?
  - What brought the number down?
  - Which bit made the difference?
  after: e21810f3
- text: I was using it as my reason to stay. At ninety-five I'm an urgent case. At fifty-five I'm just someone who'll be sad. >> There's no funding for that. I feel better, and it's a real setback.
  prompts:
  - What were you using it for?
  - Why are you annoyed it's dropped?
  - What did believing it do for you?
  after: e21810f3
- text: I always know the clock to about a minute. It's like a second pulse. I can feel the hour getting thinner from the moment I sit down. >> I'd love to be surprised by the end, once. It's exhausting, counting.
  prompts:
  - What does the clock say, without looking?
  - How long do you think we have?
  - What's it like, always tracking the time?
  after: '15943607'
- text: My knee's saying, come on, come on, do something, it's all running out. If I hold it still the feeling goes up into my throat. >> So that's what it's for. I feel a bit like crying, with it stopped.
  prompts:
  - What's your knee saying?
  - What would happen if you let it be still?
  - Can you notice the knee for a moment?
  after: '15943607'
- text: Right. Well. I'm gutted, then. I'm really gutted we're stopping, and I've been trying to be a good sport about it for a week. >> That's me taking you up on it. My chin's going, which I hate.
  prompts:
  - I mean it, please do.
  - Go ahead, take me up on it.
  - I'd like you to.
  after: 9f0bcfef
- text: I say careful because there's a lot of it, and you've got carpet. People say let it out, and they're picturing a cupful. >> I'm scared of seeing you realise how much there is.
  prompts:
  - Why should I be careful?
  - What do you think would happen if you did?
  - What are you warning me about?
  after: 9f0bcfef
- text: I'm just a bit full, that's all. You said a kind thing and it's gone down the wrong way, like a crisp. >> I'm not used to having nothing to say back. I feel soft all over.
  prompts:
  - What's happening for you right now?
  - You've gone a bit quiet, what's there?
  - That seemed to touch something.
  after: 8f1730da
- text: Being allowed's new. At home nobody said don't be upset, they just looked so relieved when I wasn't. >> So I kept them relieved. It's strange, and sad, not having to.
  prompts:
  - Is it hard to be given permission?
  - Are you not used to being allowed?
  - Did anyone tell you that as a child?
  after: 8f1730da
- text: If I don't give one back I'm in debt, and people go off you when you owe them. So I like to settle up on the spot. >> I'm sat here owing you one nice remark. It's itchy, and quite warm.
  prompts:
  - What makes it hard not to give one back?
  - Why do you usually return a compliment?
  - What's the urge to repay it?
  after: b1441759
- text: Just having it's like being handed a baby. I don't know how to hold it and I don't want to give it back. >> It's sort of glowing, about here. I feel shy.
  prompts:
  - What's it like to just have it?
  - How does it feel to receive something?
  - Where does it land?
  after: b1441759
- text: The trouble is you're good at being here, so I've got used to it. If you were a bit rubbish I'd have nothing to lose. >> Every nice minute's another one to miss. It makes me want to bolt and stay put.
  prompts:
  - Why is that the trouble?
  - What's troubling about me being here?
  - I don't follow, what do you mean?
  after: 3015eb28
- text: It's because it ends, yeah. You say you're here and I hear "for now" on the end, like a bit of feedback. >> I wish I could just have the first half. It makes me so sad.
  prompts:
  - Is it hard that we're finishing?
  - Do you mean because it's going to end?
  - Because I won't always be here?
  after: 3015eb28
- text: So it does matter. Okay. That's all I was after, under the sarcasm. You could've saved me a week by not looking for your pen. >> I can feel my shoulders coming down. I'm still sore, but I believe you.
  prompts:
  - It does matter to me.
  - You matter, and I said it badly.
  - This ending isn't light for me.
  after: 709f17a5
- text: Mum does it lightly. She can say goodbye for a year while she's looking for her sunglasses. You had the exact same voice. >> That's probably why it went in so far. I felt about nine.
  prompts:
  - Has someone else left lightly?
  - Who else made it seem like it didn't matter?
  - Does that lightness remind you of anyone?
  after: 709f17a5
- text: I was that helpless once as a kid, and I didn't care for it. I think I picked up a screwdriver the same week and never put it down. >> It's the same feeling, exactly. I'd know it anywhere, and it scares me.
  prompts:
  - When did you first feel that helpless?
  - Is helplessness an old feeling?
  - When else was there nothing to do?
  after: e9be5a18
- text: Having it together I could maybe do. Like two people at a bus stop in the rain. It's no drier, but you can look at each other. >> I've always done this bit alone, afterwards. It feels less like drowning.
  prompts:
  - Could we just have it together?
  - You don't have to have it alone.
  - What if we both sit with it?
  after: e9be5a18
- text: I could put the songs on a playlist and not send it. Call it Tuesday. Then if there's one that still matters, I can hum it at you. >> It'll be nine hours long by Friday. I feel better giving them somewhere to go.
  prompts:
  - What could you do with the song instead?
  - Who else could you send it to?
  - Where else could it go?
  after: e882b0d2
- text: It cuts out because I've never seen that bit. I know what people look like going. I've no footage of anyone, later, missing me. >> So it just goes to snow. It's a lonely gap to have.
  prompts:
  - Why does it cut out?
  - What stops the picture?
  - What happens at that point?
  after: d0aced98
- text: This week I've had toast, which is cereal's cousin, and one go down her road. But I've not texted daily, and there's still lentils in the house. >> So it's amber, not red. I'd been telling it as red, I'll admit.
  prompts:
  - Are any of those happening now?
  - Are you slipping at the moment?
  - How many of those signs have you had this week?
  after: c7fff457
- text: Saying it felt like stepping off a kerb that wasn't there. I had "but I could do Thursday" right behind it, with its coat on. >> I kept it in, though. I feel sick, and about an inch taller.
  prompts:
  - How did that feel to say?
  - What was it like saying no?
  - What did you notice as you said it?
  after: 1997d5a7
- text: For the half hour I could make a lead. It takes about that, done nicely, and you can't text with a soldering iron. >> I'll have more leads than the BBC. It's a comfort, knowing it's got a length.
  prompts:
  - What could you do for that half hour?
  - How will you ride out the peak?
  - What would get you through until it drops?
  after: 2c5f6434
- text: What'll stop me is her being up a ladder. I'll think, not while she's up a ladder, and then it's doors, and then it's Thursday. >> I'd better do it in the car park. I'm nervous already.
  prompts:
  - What might stop you saying it?
  - How could you dodge it?
  - What would make you bottle it?
  after: 7c69378d
- text: I'd braced for a telling-off, so curious has thrown me. The emails were just me checking you were still there, with a song as a cover story. >> It's a relief not to be in trouble. It's more embarrassing, mind.
  prompts:
  - You don't need to apologise, I'd like to understand them.
  - I'm not telling you off.
  - I'm curious what the emails were about.
  after: b30aead7
- text: The glow was like a good review. You said I'd worked hard, and I thought, I'm going to ring Baba. I had about eight seconds of it. >> I don't get told I've done well at anything that isn't loud. I really wanted to keep it.
  prompts:
  - What was the glow like?
  - What had I said that made you glow?
  - How was it to hear you'd done well?
  after: 9a1cf709
- text: What got nicked was thinking we were going somewhere. I thought well done meant next level, and it meant off you pop. >> I'd had my guard right down. I felt such a tourist.
  prompts:
  - What did I take from you?
  - What was stolen, in the mugging?
  - What did you lose in that moment?
  after: 9a1cf709
- text: In the cupboard I held on to a drum of multicore and breathed through my nose. I could hear the singer going, "Idris? More me?" >> I gave it two minutes and came out whistling. I felt like I'd been winded.
  prompts:
  - What happened in the cupboard?
  - What did you do in there?
  - What were you feeling, among the cables?
  after: c674dc22
- text: When I saw "final session" I thought, even the phone knows. It was just sat there, between a dentist and a tribute band. >> It looked so ordinary, with days after it. That's what frightened me.
  prompts:
  - What went through your mind when you saw those words?
  - What did "final session" say to you?
  - What was it about seeing it written?
  after: c674dc22
- text: The automatic reply says the inbox isn't monitored out of hours, and gives the helpline. It's like going in for a hug and getting the fire notice. >> It came back in one second, though. I'm ashamed how my heart jumped.
  prompts:
  - What does the automatic reply say?
  - What was it like getting that?
  - How did it feel to get a machine answering?
  after: 8ec29cae
- text: I couldn't live there because I'd be straight back in the apron. I only know one way to be with Cass, and it's stood up. >> I've got used to sitting down a bit. It's sad, outgrowing someone you love.
  prompts:
  - Why couldn't you live there?
  - What would it be like to go back?
  - What doesn't fit any more?
  after: 59801fa6
- text: I keep going back so it's not sold, I suppose. While I'm still popping round, nobody's changed the wallpaper. >> Somebody has, though. I just don't like to look.
  prompts:
  - So why keep visiting?
  - What keeps you going back to the house?
  - Then what's the hanging on about?
  after: 59801fa6
- text: I do think it runs out, like a ticket. About a month after the last favour I start feeling a warden coming. >> Nobody's ever actually told me the rates. I just feel sick when it's been a while.
  prompts:
  - Drop you, as if you're on probation?
  - Do you really think they'd drop you?
  - What makes you think friendship runs out?
  after: 811a379d
- text: I'd never drop anyone for not being useful. Some of my favourite people are completely useless. It's part of their charm. >> It's never occurred to me I could be one. I feel a bit envious.
  prompts:
  - Do you think that way about them?
  - Do your friends have to keep paying you?
  - Would you drop someone who hadn't helped for a month?
  after: 811a379d
- text: If I paused I'd see their face start to wonder. I get the yes in before that, like catching a glass. >> I've never let one hit the floor. Just thinking of it makes me flinch.
  prompts:
  - What happens in the split second before yes?
  - What would you feel if you did pause?
  - What are you avoiding by answering so fast?
  after: f1505191
- text: At ten to I'm hoping you'll sit back down. That's all. That you'll have been going, and I'll have been so interesting you stopped. >> It never worked on her either. I feel so tired, seeing it.
  prompts:
  - What are you hoping for at ten to?
  - What's the one more thing meant to do?
  - What do you want from me in that moment?
  after: 04d21c3c
- text: I know a nine-year-old can't. I'd say it about any other one. Could you say it again, though, slower? It sort of bounced. >> It's got a bit further in, that time. I feel like I might come apart.
  prompts:
  - You were nine, it wasn't your fault.
  - A child can't be responsible for that.
  - It was her decision, not yours.
  after: 5426185f
- text: A kid worth staying for, I always pictured as a girl, for some reason. Quieter. Good at pottery. I've never got much further than that. >> There wasn't one, was there. Any kid would've been stood at that coach, and that's so sad.
  prompts:
  - What would a kid worth staying for have been like?
  - What do you think you lacked?
  - What should you have been?
  after: 5426185f
- text: I want to know if I was the only one still waiting. If Baba knew by the summer, he watched me listen for taxis for four years. >> Or he was listening too. Either one's going to break my heart.
  prompts:
  - What do you hope to find out?
  - Why does it matter when he knew?
  - What would his answer give you?
  after: ede76c2c
- text: I'd say, "Baba, when did you know about Mum?" And keep drying the same plate till he answered. >> It's seven words. I've gone cold all down my arms.
  prompts:
  - How would you put it to him?
  - What words would you use?
  - How could you start that conversation?
  after: ede76c2c
- text: The voice notes I play twice, on the good speakers. Four minutes on figs, and then "anyway, hope you're well" as she's putting the phone down. >> I listen to that last bit most. It leaves me hungry.
  prompts:
  - What's it like getting the voice notes?
  - How do you feel when she sends one?
  - Do you like hearing from her?
  after: aa48cfa5
- text: It's a six because I'm eating, I laughed at something on Thursday, and I've not been on the floor since week five. >> There, you've had it out of me. I feel like I've shopped a mate.
  prompts:
  - What makes it a six?
  - What's keeping your mood up?
  - How did you get from two to six?
  after: 5698eb38
- text: I can't fiddle the numbers with you, it turns out. I get as far as the lie and then announce it. I'd be a dreadful spy. >> It'd spoil the one place I'm straight. I feel better for owning up.
  prompts:
  - Thanks for giving me the real number.
  - You told me the truth anyway.
  - I appreciate you being honest about that.
  after: 5698eb38
- text: After Mum went it was me and Baba and a rota. He learned five dinners and did them in order. You could tell the day by the smell. >> I was never short of anything you could put on a list. It was just very quiet.
  prompts:
  - Who looked after you then?
  - How did you and your dad manage?
  - What was home like afterwards?
  after: 712159b1
- text: Sad for a bit I could probably cope with. People do it all the time, I've seen them, on buses. I've just never gone in without a van. >> It's a lot smaller than collapse. I feel relieved, and a bit nervous.
  prompts:
  - Could you cope with being sad for a bit?
  - Is sadness survivable?
  - What would you do with the hundred per cent?
  after: 6069888a
- text: It'd go up to a six if somebody knew I was doing it. I'm much better with a bit of a crowd. Even just Tash, frowning. >> Left alone I negotiate with myself, and I'm a soft touch. That's what worries me.
  prompts:
  - What would make it a six?
  - What would raise your confidence?
  - What would help you do it?
  after: 30b3a801
- text: A speech is just me hiding behind a lot of nice words. By the end everyone's moved and I've not said anything. >> I'd like to manage one plain sentence. That scares me more than twenty minutes.
  prompts:
  - Would a speech be so bad?
  - What's wrong with a speech?
  - Why does it need to be without one?
  after: 30b3a801
- text: I'm scared of the first week there's something to tell you and I can't. Some little thing. I think I'll just stand there holding it. >> It's not collapse, really. It's that, over and over, and it makes my chest hurt.
  prompts:
  - What are you scared of?
  - What's the fear, without the pitch?
  - What frightens you about after?
  after: 2a7410c3
- text: I'm letting it itch. It's going off a bit, actually, like they do. I'm just a man with his coat on, saying nothing. >> It's a bit of an anticlimax. I feel sad, and quite dignified.
  prompts:
  - Can you let it itch?
  - Try leaving it and see what happens.
  - You're doing it, you're not adding anything.
  after: 3968c7e1
- text: Tuesday, then. Right. That's me stood up, and that's the door, and I've not even mentioned your hinge. >> It's horrible, and I'm doing it. I feel about ten per cent taller.
  prompts:
  - We'll stop there, then, see you Tuesday.
  - That's our time for today.
  - Let's leave it there.
  after: 3968c7e1
- text: No diary. Okay. I've had a look at both your hands. I'll take it as just a nice thing, then, with nothing tied to it. >> It's a bit like stroking a dog that bit me once. It is nice, though.
  prompts:
  - There's no diary behind this one.
  - I just mean it, nothing's coming after.
  - It isn't a way of letting you go.
  after: 7af7f5cf
- text: Under the stage there's every time I said no worries. It's all still down there, in flight cases, labelled. Some of it's got your name on. >> I never throw anything out. It makes me nervous, even lifting the hatch.
  prompts:
  - What's under the stage?
  - What are you angry about?
  - Can you tell me about the fair bit?
  after: 9c167785
- text: The anger comes out as extra niceness, mostly. If I'm really livid with someone they get a lift to the airport. >> And I'm quite rough with cables. It's a wonder I've any teeth left.
  prompts:
  - What do you do with the anger?
  - Where does it go?
  - How does it come out?
  after: 9c167785
- text: What worries me is someone reading them who's never met me. Without the face, they're just three emails from a bloke who can't take a hint. >> You'd know how I meant them. I feel sick at a stranger having a view.
  prompts:
  - What worries you about someone seeing them?
  - What do you imagine I'd say about you?
  - Why does it matter who reads them?
  after: 56a3d578
- text: That covers it. I was going to ask if your supervisor liked the song, but I'll let that go. >> I'd been stewing on it since Sunday. I feel about a stone lighter.
  prompts:
  - Is there anything else you'd like to know?
  - Does that answer it?
  - Any other questions about that?
  after: cd2a269d
- text: What was still in the room was the whole gig. All twenty years of them. It had stopped and it hadn't gone, like a warm seat. >> I'd always thought stopped and gone were the same thing. It's shaken me.
  prompts:
  - What was still in the room?
  - What was left after the note ended?
  - What did you hear in the silence?
  after: f04e45a3
- text: I cover it so nobody has to stand there knowing it's over. I thought I was being kind. I think it was mainly me I was sparing. >> Seven years of endings, and I've put Motown over every one. I feel a bit sick about that.
  prompts:
  - Why have you always covered it?
  - What did you think would happen in the gap?
  - What's the house music for?
  after: f04e45a3
- text: I'd like us to do it like that. Say the last thing, and then nobody put anything on. You might have to hold my hand off the button. >> It'll hurt like hell. I think I'd be sorry for ever if I covered it.
  prompts:
  - Could we let our ending ring out like that?
  - Might we finish without the house music?
  - What would that be like for us?
  after: f04e45a3
- text: If you'd run over, I'd have known it works, and I'd be bringing you a bigger one next week. I'd have had to get someone to die. >> This way it's just time. I feel held, in a slightly annoying way.
  prompts:
  - Why did you want me to stop?
  - What would it have been like if I'd run over?
  - What feels solid about it?
  after: 51aa0728
- text: See you Tuesday. I'm going to go down those stairs now, like a normal person, with my enormous news. >> It's heavy, but it's got a handle on now. I'm all right.
  prompts:
  - Take care, I'll see you on Tuesday.
  - We'll start there next week.
  - Go gently this week.
  after: 51aa0728
- text: If nothing changes it, I might as well do the washing-up. It's a bit like finding out the exam's been marked already. >> I could just be as well as I am. It's a relief, and I feel sort of unemployed.
  prompts:
  - What's it like that nothing you do will change it?
  - Is there any relief in that?
  - So you don't have to stay broken.
  after: bbabef4d
- text: It's not about me, then. It's just how long the thing is. I find that really hard, I'm used to it being my fault. >> At least fault's got a knob on. This feels very smooth and sad.
  prompts:
  - So the ending isn't about how you've done.
  - It isn't a judgement on you, then.
  - Does that make it less personal?
  after: bbabef4d
- text: With you I think a cross word would get written down. And you'd be just as kind, but from slightly further away. >> I'd hear the difference. I'm listening for it now, and my stomach's tight.
  prompts:
  - What do you fear a cross word would do here?
  - Is it frightening with me too?
  - What might happen if you were cross with me?
  after: 0967da58
- text: All right. I think fourteen's stingy, and I hate your diary. It's got a stupid ribbon. >> That's the worst thing I've ever said to anybody. My heart's pounding.
  prompts:
  - Would you try a cross word now?
  - What's one thing you're cross about?
  - Go on, let one out.
  after: 0967da58
- text: The tapes worked for as long as they ran. Then there'd be the clunk, and the landing was emptier than before I started. >> Same as pressing send. I've known it doesn't work since I was nine, and that's so sad.
  prompts:
  - Did the tapes help?
  - Did playing them bring her back?
  - Did it work, back then?
  after: 4bfcb31f
- text: You do come back, that's the difference. Same chair, same time, nothing to rewind. I keep taping someone who's actually turning up. >> For two more, anyway. I'd like to hear those live.
  prompts:
  - But I come back every Tuesday.
  - Is anything different this time?
  - Do you need a recording of me?
  after: 4bfcb31f
- text: On the stairs I'd feel dropped. It's twenty-two steps, and by the fire door I'm nobody's two o'clock. >> It's usually worn off by the van. I've just never gone through it without a mouthful of something.
  prompts:
  - What would you feel on the stairs?
  - What's the feeling you'd have to take with you?
  - What's waiting on the way down?
  after: 053d8c0c
- text: Proving it was the emails, the jokes, being your most interesting customer. Like carving my name in the desk every week. >> If it's already there I can put the compass down. My hand's quite sore.
  prompts:
  - How have you been trying to prove you were here?
  - What did the proving look like?
  - What can you stop doing now?
  after: b224b940
- text: Both together's like a chord. I've only ever played one note at a time, panic or fine. This has got a bit of a rub in it. >> It's quite beautiful, annoyingly. I feel wobbly.
  prompts:
  - Can you hold both, sad and easier?
  - What's it like having the two together?
  - Is there room for both feelings?
  after: b224b940
- text: I'd tell him, you asked fine, mate. There wasn't a right way. You can stop now, I'll stay with you, and I've got a van. >> He'd like the van. It's made my throat go.
  prompts:
  - What would you like to say to him?
  - What does that nine-year-old need to hear?
  - Could you talk to him now?
  after: 0988e03a
- text: It was the grown-ups' job. Staying was Mum's, and telling me was Baba's. I just saw it wasn't getting done and picked it up. >> Nobody's ever come to relieve me. I feel tired, and a bit indignant.
  prompts:
  - Whose job was it?
  - Who should have kept people from going?
  - If it wasn't yours, then whose?
  after: f23dd69b
- text: Without the routine I suppose people will stay or not, and I'll find out which. I'll have a lot of evenings. >> It's like taking my hands off the desk mid-song. I'm scared, and curious what it sounds like.
  prompts:
  - What will you do without the routine?
  - Who are you if you resign?
  - What would it be like to stop?
  after: f23dd69b
- text: Cheers for owning it. I do lean on people till they say maybe, so it's not all yours. I'd just thought you were the one who wouldn't. >> I like you better for taking it back. It still smarts.
  prompts:
  - I'm sorry I raised your hopes.
  - I shouldn't have said maybe.
  - That was my mistake, and it wasn't fair on you.
  after: 261e1f11
- text: I'd spent them on putting things off, mainly. I had us doing the sad stuff in about May, with the window open. >> Now it's got to be this month. I feel sick, and a bit more awake.
  prompts:
  - What had you spent them on?
  - What were you planning for the extra sessions?
  - What did you imagine we'd do?
  after: 261e1f11
- text: So the numbers don't do anything. I could say nought or ten and it's the same door. Well, that's taken the fun out of lying. >> I'm doing all right, then, mostly. It's a relief to be able to say so.
  prompts:
  - The date won't change, whatever the number.
  - You can be honest, it makes no difference to the ending.
  - We finish at fourteen whether you're well or not.
  after: 797df6ec
- text: I'm like one of those old lags who puts a brick through a window for Christmas. It's warm in here and people know my name. >> I do want to be well. I just wish it didn't come with being let out.
  prompts:
  - Release sounds like prison.
  - Do you want to be kept in?
  - Is getting better something you dread?
  after: 797df6ec
- text: I think Tash likes that I notice things. We can do a whole conversation about a bassist with our eyebrows. That's not a service, is it. >> It's just me being there. I feel quite shy about it.
  prompts:
  - What might she like about you?
  - Why would Tash want you around?
  - What do you think she gets from your company?
  after: '61529281'
- text: It might go for a few others. I've never given them the chance, I'm in with the jump leads before they've finished saying hello. >> There could be all sorts of people who like me. It's an unnerving thought.
  prompts:
  - Could that be true of other people?
  - Might others like you without the favours?
  - Is Tash the only one?
  after: '61529281'
- text: I think Mum asked so she'd have it to take with her. "He said he didn't mind." She needed a note from someone, and I was nearest. >> She's been showing it to people ever since. I feel used, and I hate saying that.
  prompts:
  - Why do you think she asked?
  - What was the question for?
  - What did she want from you?
  after: 3d83963f
- text: I've done eights. The sea in January's an eight, and I go in that on purpose. You just swear and keep breathing. >> I'd not thought of it as the same skill. I feel a bit more equipped.
  prompts:
  - Could you bear an eight for a few minutes?
  - Have you got through an eight before?
  - Is that survivable?
  after: 82894ce1
- text: Next morning, maybe a four, when I pick up my keys. In a week I might even be glad, though I'd not want it getting about. >> It's odd, picturing an afterwards. It makes it feel less like a cliff.
  prompts:
  - What would it be the next morning?
  - And a week later?
  - How do you think you'll feel after that?
  after: 82894ce1
- text: I drive Kev because he calls me brother when he gets out. That's about it. He's asleep from Patcham. >> Forty-odd miles for one word. It's a bit bleak when you cost it.
  prompts:
  - Why do you keep driving him?
  - Do you even like Kev?
  - What do you get out of those trips?
  after: bbde14e8
- text: I kept at it because I'm good at dull things done regularly. It's most of sound. Nobody claps for coiling, but it all works the next night. >> I'd never pointed it at myself before. I'm quietly chuffed.
  prompts:
  - What kept you turning up?
  - How did you stick with the boring stuff?
  - What does that say about you?
  after: c23917c7
- text: I'll text Cass from the van. "Bringing your key Thursday, the actual one." Then I can't turn up with the wrong bunch. >> She'll probably screenshot it. My thumbs have gone cold.
  prompts:
  - Will you let her know you're coming?
  - Could you text her today to arrange it?
  - How will you commit to it?
  after: 179fd41c
- text: It's just true, isn't it. There's nothing to do about it. I keep waiting for the next bit, where I ask for something. >> There isn't one. I feel sad, and very quiet.
  prompts:
  - Thank you for saying it so plainly.
  - That's a sad thing, and I'm glad you told me.
  - Let's just let that be true.
  after: 7a9e3e4e
- text: You heard it, and you've not got on anything. You're just sat there, letting me mind. I didn't know that was one of the options. >> My legs have gone like I've run somewhere. I feel about nine, and all right.
  prompts:
  - I'm glad you've told me you mind.
  - You don't have to be a big boy with me.
  - I hear that you mind, and it matters.
  after: fbf642e2
- text: Saying it's like getting a bone out of my throat that's been there since Year Four. It's tiny, now it's out. I can't believe that's all it was. >> It's sore where it's been. I feel so relieved.
  prompts:
  - What's it like to say it this time?
  - How does it feel to give the true answer?
  - You've waited a long time to say that.
  after: fbf642e2
- text: While you're here, I'd like to say I've been happy in this room. Even the horrible weeks. I don't think I've told you that. >> That's not a bid for anything. It feels good, getting it in before the bell.
  prompts:
  - Is there anything else you want to say while I'm here?
  - What else needs saying?
  - We've still got time, what else?
  after: 7369135d
- text: The postcards said it was hot, she'd seen a lizard or a donkey, be good for Baba, and a row of kisses. I used to count the kisses. >> Five was a good one. It's pitiful, and I've still got them all.
  prompts:
  - What did her postcards say?
  - What were the four lines?
  - Do you remember what she wrote?
  after: f6286355
- text: I stopped at about fourteen, to see if she'd ask where they'd gone. She said she was glad I was so busy. >> That was my first go at a test. It hurt as much as all the others.
  prompts:
  - Did you ever stop writing?
  - When did you give up the letters?
  - How long did you keep it up?
  after: f6286355
- text: The card'll say, "Nobody's gone. It's two in the morning. Have some toast." In Sharpie, capitals, like a set list. >> It's not poetry, but he can't take in much, that bloke. I feel better having it.
  prompts:
  - What will the card say?
  - What would you write on it?
  - What do you need to read at that hour?
  after: dc8efebb
- text: If I ignore the card, the phone goes down to the van. That's sixty stairs, and I've never wanted anything enough to do them twice. >> I'm relying on my own laziness. It feels fairly safe.
  prompts:
  - What if you ignore the card?
  - What's the backup if it doesn't work?
  - And if you still want to send something?
  after: dc8efebb
- text: I wanted the tape to say, "Thursday." That's all. Any Thursday. I used to leave an extra long gap in case it did. >> I knew how tapes worked. It still let me down every time.
  prompts:
  - What did you wish the tape would say?
  - What answer did you want?
  - What should she have said back?
  after: 5c0402ce
- text: After a day I start thinking, well, you would say that. Then I play it back so often I wear the top end off. >> I'm going to try not handling it. It's hard, I've only just got it.
  prompts:
  - Why only a day?
  - What happens after a day?
  - What makes it wear off?
  after: 6623b3db
- text: When it fades I could try remembering that I believed it, instead of needing a new one. Like trusting a soundcheck. >> It was right at four, it'll be right at nine. I feel a bit steadier with that.
  prompts:
  - What might help it last?
  - How could you hold on to it?
  - What will you do when it fades?
  after: 6623b3db
- text: You're going to actually say it. On a day, to my face. Nobody's ever had the decency, and I could throttle you. >> It's what I always wanted from her. It turns out it hurts, and I'm grateful.
  prompts:
  - And I'm saying it will be over.
  - I won't keep you waiting like that.
  - This time someone is going to say it.
  after: 53866f12
- text: If you kept extending I'd be back in the hall, wouldn't I. Never knowing which one's the last, being charming just in case. >> I'd have built it myself, this time. That gives me the shivers.
  prompts:
  - What would it be like if I did keep extending?
  - Would another extension really help?
  - Would you want to be left waiting again?
  after: 53866f12
- text: Do remind me. Just say "Mum" as I'm sitting down, and don't let me get my coat off in an amusing way. >> I'll hate you for about a minute. I feel safer, knowing it's booked.
  prompts:
  - I'll remind you.
  - I'll ask about her first thing.
  - We'll start with your mum, then.
  after: '39028297'
- text: What I want to get to about Mum is what it was actually like. Not what it explains. Just being that kid, on a weekday. >> I've never told it without a moral or a punchline. I'm nervous.
  prompts:
  - What do you want to say about her?
  - Which part do you want to get to?
  - What feels unfinished about your mum?
  after: '39028297'
- text: It made me think of us straight off. I thought, that's what I'm trying to put house music over, with all the haggling. >> And it was the best bit of their night. That's frightened me, and given me ideas.
  prompts:
  - Did it make you think of our ending?
  - Is that how you'd like us to finish?
  - Does that connect with us stopping?
  after: 3c550125
- text: Outside's just cold and a bit bright, with your ears ringing. And you can see them through the window, wiping your table. >> It's the wiping I can't stand. I feel like I was never in.
  prompts:
  - What's it like outside the pub?
  - Where do you go when you're turfed out?
  - What's waiting out there?
  after: 6d5f9457
- text: You're the nice landlord, that's worse. "Come on now, Idris, you've got a home to go to." And I'm thinking, have I, though. >> I can't even be barred, I've done nothing. It's just closing, and it hurts.
  prompts:
  - Am I the landlord, throwing you out?
  - Does it feel like I'm the one turfing you out?
  - Do you feel I want you gone?
  after: 6d5f9457
- text: No date would do, no. It's not that fourteen's too few, it's that it's a number. I'd like one of those eights lying on its side. >> So I'd be having this row whenever. That's a bit deflating.
  prompts:
  - So no date would ever feel right?
  - Would any number be enough?
  - It sounds like it's ending itself that's the problem.
  after: f53d4200
- text: What I don't want to see is me putting my coat on for the last time, and you already thinking about your lunch. >> As long as it's over the horizon I can enjoy the boat. Now I feel sick all the time.
  prompts:
  - What is it you don't want to see?
  - What's in view when it's close?
  - Why does it need to be out of sight?
  after: f53d4200
- text: It's embarrassing because I came here about not being able to let go. It's like going to the doctor with a cough and giving it to them. >> I wanted to be your success. I feel like a returned item.
  prompts:
  - What's embarrassing about wanting it not to end?
  - Why be ashamed of that?
  - Isn't it natural to want good things to last?
  after: 6953d639
- text: I did it once, at ten, and overdid it. I had a temperature of forty-six. Baba looked at it and said I had been dead some time. >> I'd thought if I was ill enough, someone might ring Portugal. It's not that funny, really.
  prompts:
  - Did you ever do that as a kid?
  - Did you fake being ill when you were little?
  - Who were you hoping would keep you home?
  after: c1ee08fc
- text: I want you to look at it and say, "Oh dear, you'd better stay here." And put a blanket on me, and cancel things. >> That's the whole fantasy. I feel about seven, telling you.
  prompts:
  - What do you want me to see on the thermometer?
  - What are you hoping I'll say?
  - What would being poorly get you from me?
  after: c1ee08fc
- text: Eight weeks, yeah. And I only did ten minutes, and I've told you. I suppose that's a slip and not a comeback tour. >> I'd been counting it as back to nought. I feel a bit less disgusting.
  prompts:
  - So you went eight weeks without doing it.
  - That's a long gap, and you stopped yourself.
  - Does one slip undo all that?
  after: da775ca3
- text: I was ashamed of being a man in a van outside a woman's flat. There's no nice way to be that. I called myself some things on the ring road. >> I don't ever want her looking out and seeing me. It makes me go hot.
  prompts:
  - What were you ashamed of?
  - What did you tell yourself on the way home?
  - How did you speak to yourself afterwards?
  after: da775ca3
- text: Pacing myself, I'd have brought out the cooking about now, and saved the sea for spring. One improvement a quarter, like a council. >> I'd have been miserable for longer, on purpose, to keep you. That's a bit chilling.
  prompts:
  - What would pacing yourself have looked like?
  - Would you really have stayed unwell?
  - What would you have held back?
  after: 50e56261
- text: I try not to get caught glowing, as a rule. It's when you've got your arms up that you get it in the ribs. >> I'd forgotten, in here. I feel like I let myself down.
  prompts:
  - Do you often regret letting yourself feel good?
  - Is it risky to be happy?
  - Does pleasure usually get followed by a blow?
  after: ea3713c7
- text: I suppose the Sunday's still mine. You weren't even there. It's just got a sticker on it now, saying Exhibit B. >> I'd like to peel that off. It was a really good soup.
  prompts:
  - Can it still be yours, even so?
  - Could you be proud of it anyway?
  - Does the ending take that Sunday away?
  after: a4b29d3a
- text: It's a trial where if I'm found well, I get sentenced to leave. And I've been the star witness for the prosecution, every week, showing off. >> I should've had a lawyer. I feel tricked by my own progress.
  prompts:
  - It sounds like you feel on trial.
  - Used in evidence for what?
  - What's the verdict you're afraid of?
  after: a4b29d3a
- text: It's both, yeah. I don't want you thinking you're only a stand-in. I'd be sad about you even if I'd had a lovely childhood. >> It's just you've landed on a bruise. It's a relief to be allowed the two.
  prompts:
  - It can be about both, us and the older thing.
  - The two sessions matter as well.
  - Maybe it's old, and it's also about me.
  after: 58b12bb5
- text: Sunday-night sad's when the good bit's over and it's not even bedtime. As a kid it came on about half six, straight after the phone went down. >> Songs of Praise and a smell of ironing. I still can't stand it.
  prompts:
  - Why Sunday night?
  - What's Sunday-night sad?
  - What were Sunday nights like?
  after: db67efff
- text: The campaign's a disaster. One voter, and I've not shifted you an inch, and I've spent the whole budget. >> And I miss you, which is stupid, when you're there. I've only been seeing you as a marginal seat.
  prompts:
  - Is the campaign working?
  - What has campaigning got you so far?
  - How's that going?
  after: 7be0ba5e
- text: Cheers. Now you've said I don't have to, I sort of want to. Just don't look at me too kindly or I'll go. >> It's been sat there for twelve weeks like a coat on a chair. I'm nervous.
  prompts:
  - We don't have to go there today.
  - We can go as slowly as you like.
  - It's enough to have pointed at it.
  after: 084811e7
- text: I could do it now. Hang on. Delete "Tuesday". F, I, N. It's suggested the rest, the little ghoul. There. Saved. >> That's it in there, with its proper face on. I feel sick, and a bit clean.
  prompts:
  - Could you do it now?
  - Would you like to change it here, with me?
  - Shall we do that together?
  after: 492d7604
- text: It's not only an appointment, no. It's the longest I've ever been honest with anybody. It just comes with a reminder text. >> Hearing you call it real helps. I feel less like a man in love with a bus.
  prompts:
  - Is it only an appointment?
  - It's been a real relationship.
  - Heartbreak makes sense, this has mattered.
  after: 1a409019
- text: It's a sort of pub in my head that thinks it's embarrassing. Lot of roadies. None of the real ones would say it, they're all on something. >> It's me doing all the voices. I'm my own worst crowd.
  prompts:
  - Who would think it was embarrassing?
  - Whose judgement are you imagining?
  - Who says you shouldn't feel that?
  after: 1a409019
- text: You being paid does nag at me. Though I'm paid, and I've cried at the desk. Nobody's ever thought the mix was fake because I invoiced. >> I just want to be somebody's day off. That's the longing.
  prompts:
  - Does my being paid make it less real?
  - Can't it be a job and still be genuine?
  - Do you think I only care because it's work?
  after: 2f0365e1
- text: Tash has picked me unpaid, I suppose, nobody makes her eat her chips next to me. Baba doesn't count, he was issued. >> Though he could have been a lot less thorough about it. I feel a bit ungrateful.
  prompts:
  - Who has picked you, unpaid?
  - Has anyone chosen you freely?
  - Who's there without having to be?
  after: 2f0365e1
- text: I was hoping for a photo of you at a barbecue. Just proof you go on when I'm not there, in a different jumper. >> I thought it might make you easier to keep hold of. I felt like a burglar.
  prompts:
  - What were you hoping to find?
  - What did you want to know about me?
  - Why look me up?
  after: 5383a715
- text: I cancelled it after four minutes because I pictured you seeing it and sighing. And because you'd have had to say no, on your own sofa. >> I didn't want to be in your house uninvited. I was so ashamed.
  prompts:
  - Why did you cancel the request?
  - What made you take it back?
  - What stopped you?
  after: 5383a715
- text: I thought I'd better declare it all at once, like at the airport. You're not reaching for a button under the desk, which is good. >> I've been sick about it since Friday. It's a relief to be stood here with empty pockets.
  prompts:
  - Thank you for telling me all of it.
  - I'm glad you've been open about that.
  - It took courage to lay that out.
  after: 5383a715
- text: Baba cuts things out of the paper for me. About microphones, mostly. There's a little pile by the door on Fridays, so he must do it on other days. >> I've never thought about him with the scissors. That's gone right through me.
  prompts:
  - Has anyone ever shown they'd been thinking of you?
  - Is there evidence people keep you in mind?
  - When has someone remembered you unprompted?
  after: 806a1b25
- text: If I stopped pinging I reckon it'd be months, and then someone would say, "Didn't there use to be a bloke?" I've never lasted past a day to see. >> It's a horrible experiment. I'm scared of both results.
  prompts:
  - What would happen if you stopped pinging?
  - Could you test it by going quiet?
  - What if you let someone come to you?
  after: 806a1b25
- text: Ouch, then. About you. There, I've said it, and I'm not making you a playlist. I have started one, but I'm not finishing it. >> It's a very small word for the size of it. I feel shaky.
  prompts:
  - Could you say ouch to me?
  - Will you help me move out too?
  - Can you do it differently with our ending?
  after: cfe06781
- text: If I never heard from her it'd mean I was a three-year maintenance contract. That she never liked me, she just had a lot of flat-pack. >> I know she did, really. It's just silence eats backwards, with me.
  prompts:
  - And if you never heard from her, what would that mean?
  - What would her silence prove?
  - Why would that be so bad?
  after: e53be4db
- text: It is survivable, isn't it, it's got chips in. None of my disasters usually have a bit where I'm hungry. >> I seem to have let slip that I'll be all right. It's annoying, and a comfort.
  prompts:
  - That sounds survivable.
  - So you'd be sad, and then you'd eat.
  - You're predicting you'd cope.
  after: 45fb15ab
- text: I could ask Tash to come for the chips. I'd have to say why, and turn up with my eyes like that. >> She'd nick half of them and say nothing. I'd really like that.
  prompts:
  - Who could you have the chips with?
  - Do you have to cry alone?
  - Could someone meet you afterwards?
  after: 45fb15ab
- text: Real friendship, I think, is when someone rings and there's no second half to the call. No "while I've got you". >> I get about one of those a month, and it's Tash. It makes me feel poor.
  prompts:
  - What would real friendship look like?
  - How would you tell the difference?
  - What's missing from those two hundred?
  after: 44f105d0
- text: I've not asked him to take Lemmy back. He texts "cheers mate, next week" and I send a thumbs up and buy more crickets. >> I don't want to remind him, if I'm honest. It's nice having someone in.
  prompts:
  - Have you asked him to take Lemmy back?
  - Why is it still with you?
  - When's the owner collecting him?
  after: b8fb91af
- text: Left for a short break that keeps getting extended. Oh, don't. I've been telling him every night his dad's just busy. >> I thought I was being funny. That's actually upset me.
  prompts:
  - Dropped off for a weekend and never collected, does that ring a bell?
  - Do you feel for the lizard?
  - Is Lemmy a bit like you?
  after: b8fb91af
- text: With the radios off I can hear the fridge, my bad ear, and nobody coming up the stairs. It's the last one that's loud. >> You wouldn't think you could hear that. It makes my skin crawl.
  prompts:
  - What would you hear if they were off?
  - What's the silence like?
  - What are the radios covering?
  after: c5da3ead
- text: I'd like anybody to be in. Someone in another room, doing something else, who shouts "that you?" and doesn't even get up. >> That's the whole dream, it's not a big one. It makes me ache.
  prompts:
  - Who do you wish was in?
  - Who would you like to come home to?
  - Whose voice are you hoping for?
  after: c5da3ead
- text: It wouldn't be totally dark. Tash would ring to insult me, and Baba rings on Wednesdays to confirm Friday. So it'd be two little standby lights. >> You can find your way round a room by those. I feel slightly less scared.
  prompts:
  - Would it be completely dark?
  - Who would still ring?
  - Is there anyone who'd call anyway?
  after: c102c811
- text: At thirteen I heard Baba tell the gas board she didn't live there any more. Just like that, in his phone voice. They got told before I did. >> I was on the stairs with a yoghurt. I felt like the last person in England to know.
  prompts:
  - What happened at thirteen?
  - What changed your mind?
  - How did you realise?
  after: 41d229ac
- text: He only believed what he was told, didn't he. They said a fortnight. He was just a kid who took people at their word. >> I've been calling him thick for twenty years. I feel like I owe him an apology.
  prompts:
  - He wasn't a fool, he was a child who trusted his mum.
  - Of course you believed it.
  - What else could he have thought?
  after: 41d229ac
- text: Playing it better changes every time I run it. Sometimes I cry, sometimes I'm funnier, sometimes I break my arm. I've done about a thousand takes. >> She gets on the coach in all of them. It's exhausting, and I can't stop.
  prompts:
  - How could you have played it better?
  - What would you have done differently?
  - What do you think would have kept her?
  after: 4352ea33
- text: I'd want Mum to say, "I know you did." And not cry, and not tell me about her own mother. Just stand there and have it. >> She'd probably manage about four seconds. I'd take four.
  prompts:
  - What do you imagine she'd say?
  - How would your mum respond?
  - What would you want to hear back?
  after: bfa8ca1b
- text: I did mind, Mum. I minded every day. I minded at swimming and I minded at parents' evening, and I mind now. >> It's got longer. I'm shaking all over, and I don't want to take it back.
  prompts:
  - Could you say it again, louder?
  - Try saying that once more.
  - Say it as if she's here.
  after: bfa8ca1b
- text: I say probably because we've never had the conversation. She might have a proper one, from school, that she sees in daylight. >> I'd sooner not check. I'd be so gutted to be a work friend.
  prompts:
  - Why probably?
  - What makes you unsure she's your best mate?
  - Do you think you're hers?
  after: cb1a810e
- text: Seven years and I've never done a thing for her, she won't have it. So I don't know what's keeping her. It's like a shelf with no brackets. >> It's held, though. I feel oddly safe under it.
  prompts:
  - Seven years, and she hasn't left.
  - Have you had to earn that?
  - What's kept her around?
  after: cb1a810e
- text: No, I didn't think you would. I just like to keep it on the books. We'd better do the official one, then, since we're both here. >> It stings every time. It stings a bit less each go, which I resent.
  prompts:
  - I'm not going to change my mind.
  - The ending stands, and I'd like to help with the first one.
  - I can't give you the unofficial one.
  after: 22ca65a9
- text: Right now I want a sandwich, and for this not to end. I can only get one of those, but it's two more wants than I had in week one. >> They come quicker these days. I'm a bit proud of that.
  prompts:
  - And what do you want?
  - So what's your answer, today?
  - What do you want right now?
  after: 3112fb8c
- text: It's starting to get my accent, to be honest. It said "mate" the other day, and you've never said mate. >> So it might be turning into me. That's good, and I feel a bit robbed.
  prompts:
  - Could that voice become your own?
  - Is it my voice or yours now?
  - Will it stay after we finish?
  after: 3112fb8c
- text: I would want someone to notice. It seems a waste, suffering that much with no one in. I could tell Tash beforehand, so there's a witness. >> That's asking for attention, isn't it. It makes me squirm, and I'd like it.
  prompts:
  - Would you want someone to notice?
  - Who could you tell, so it's seen?
  - Does it have to go unnoticed?
  after: f94677b8
- text: Feeling like death's about an eight, from teatime till I fall asleep. I'd guess a four by breakfast, though I've never stayed to check. >> I'll write it down. I'm almost interested.
  prompts:
  - How bad is feeling like death, out of ten?
  - How long do you think it will last?
  - When would it start to ease?
  after: f94677b8
- text: I'd be thrilled because I'd get out of it and still be the good guy. Nobody can tell you off for skiving if you're on the way to Gatwick. >> Half my kindness is bunking off from myself. That's a bit shaming.
  prompts:
  - Why would you be thrilled?
  - What would it let you off?
  - What are you hoping to avoid?
  after: c02436b7
- text: I could try telling Tash when I'm upset. I've only ever done it in this chair, I don't know if it works on other furniture. >> It'd be a shame to leave it here. I feel nervous, and a bit determined.
  prompts:
  - Could you tell someone else when you're upset?
  - Who else could hear that?
  - Can that skill go with you?
  after: eb4da922
- text: Not angling's like when you stop treading water and find it's only up to your chest. I've been thrashing about for a week in four foot. >> I feel a bit silly and very restful.
  prompts:
  - What's it like not to be angling?
  - How does okay feel?
  - What do you notice, just being here?
  after: a1c1b6a7
- text: You like this one? He's not doing anything. Huh. I'd have brought him sooner, I thought you'd want the one with the stories. >> I'm not going to spoil it. I feel warm right through.
  prompts:
  - I like being here with you like this.
  - It's good to just sit with you.
  - This feels peaceful to me too.
  after: a1c1b6a7
- text: A good landing's you telling me how high we are as we go. No surprises, no sudden wheels. And neither of us pretending it's not the ground. >> I'm a nervous flyer. It helps that you're coming down too.
  prompts:
  - What would a good landing be?
  - How shall we do it together?
  - What do you need from me for that?
  after: 4e6d4ce1
- text: If it happened to my godson I'd be round there every day. And if he started doing jokes about it, I'd be worried sick. >> Everyone just thought I was marvellous. That makes me sad, and a bit angry.
  prompts:
  - What would you do if it happened to your godson?
  - How would you treat him?
  - What would he need?
  after: 0d081e5f
- text: It's because we're ending, yeah. You don't start a long song at five to eleven. I'd only get to the good bit and have the plug pulled. >> So I'm just noodling. It feels rubbish, if you want to know.
  prompts:
  - Because we're ending?
  - Does it feel pointless with only two left?
  - What's the use, if it's going to stop?
  after: 181fa9f7
- text: Usually my thank-yous have got a hook in. "You've been amazing, we should do this again." I've never done one that just ends. >> It's like giving someone a present and leaving the country. I'm nervous.
  prompts:
  - What makes it hard to do that sat still?
  - What would you usually try to get?
  - Why is that new for you?
  after: 53b7d825
- text: I could be both, I suppose. I like Tash and she's got a ladder. It's never made me think I only love her for the ladder. >> I don't give myself the same benefit. It's a bit of a relief to consider it.
  prompts:
  - Can't you be both handy and liked?
  - Does one rule out the other?
  - Might they like you and the van?
  after: 98d6298d
- text: To find out I'd have to say no to somebody and then not ring them. Just leave it on the side for a week and see if it goes off. >> It's a very simple test. I feel sick at how simple.
  prompts:
  - How could you find out?
  - Would you be willing to test that?
  - What experiment would tell you?
  after: 98d6298d
- text: You say it wouldn't be too much, and I do nearly believe you. It's just nobody's ever been tested. I've always got the lid back on in time. >> It's rattling a bit now. I'm frightened, and I'd quite like to let it.
  prompts:
  - I wouldn't find it too much.
  - Your tears wouldn't make me glad you're going.
  - You don't need to entertain me.
  after: e392d50a
- text: The bloke under the jokes is slower than me. He likes soup, and he's sad quite a lot, and he doesn't seem to think it's an emergency. >> I'd like to keep seeing him. I'm worried he only comes out in here.
  prompts:
  - Tell me about the bloke under the jokes.
  - What's he like?
  - Who have you found under there?
  after: ee1fb71b
- text: He's gone bright red, hearing that. He doesn't get many reviews. I'm going to let him have it and not do a bit. >> That's one to keep. I feel full up.
  prompts:
  - It's been a privilege to meet him.
  - I've liked him very much.
  - Thank you, that moves me.
  after: ee1fb71b
- text: I suppose he comes with me, he's got no other transport. Tash might like him. Baba would, they're basically the same man. >> I'd have to introduce him. I feel shy on his behalf.
  prompts:
  - Who else could meet him?
  - Does he have to stay in this room?
  - Can he come with you when we finish?
  after: ee1fb71b
- text: If you've got the clock, then. Give me a nudge at five to, so I can find my face. I've never done it with someone else driving. >> Oh, here it comes. It's just that I really wanted her to come home.
  prompts:
  - I'll keep an eye on the time, you don't have to.
  - We'll make sure you're steady before you go.
  - It doesn't have to be finished today.
  after: 7cd28c0d
- text: If I wasn't done, I'd be out on the pavement with it all hanging out, and you'd be in here with the door shut. That's the bit. >> It'd be like the phone going down again. I'm scared of that more than the crying.
  prompts:
  - What if you weren't done by ten to?
  - What are you afraid would happen?
  - Would it be so bad to leave still sad?
  after: 7cd28c0d
- text: You'd see I'm still waiting, basically. Thirty-one, with a pension, and one ear on the front door. >> Everyone else just sees a bloke with an exotic mum. I feel very exposed.
  prompts:
  - What would I see through it?
  - What's behind the funny version?
  - What are you afraid I'd notice?
  after: ca28e77b
- text: I'm proud I got off the floor. Nobody saw, there was no gig at the end of it. I just kept getting up and buying onions. >> That's the first time I've had it without the bill. It feels really good.
  prompts:
  - You can have it now.
  - Shall we take a moment just for the pride?
  - Let's put the diary aside, what are you proud of?
  after: c5a49198
- text: Right. Coat. Cheers. That's it, that's all I'm saying. You can't see it, but there's a whole anecdote dying in here. >> I'm at the door and I'm all right. Sad, and all right.
  prompts:
  - Let's try that, then, it's time.
  - We're at time now.
  - That's the end for today, Idris.
  after: 795b041c
- text: When the urge comes I'll do my zip up, slowly, all the way. It's a long zip. By the top I should be facing the door. >> It's not much of a technique. I feel better for having one.
  prompts:
  - What will you do with the urge?
  - How will you let it go past?
  - What will help when it comes?
  after: 795b041c
- text: I expected a little step back, and then I'd spend the week making it up to you. I'd half planned the apology. Now I've nowhere to put it. >> So I've just been angry and that's that. I feel light-headed.
  prompts:
  - What did you expect me to do?
  - What usually happens when you're angry with someone?
  - What's it like that I haven't changed?
  after: 333e742f
- text: It tells me anger might be a thing people just have, like wind, and then carry on with the evening. I'd seen it on telly. >> I can think of one or two others I could try it on. That's scary, and a bit exciting.
  prompts:
  - What does that tell you about anger?
  - Could other people survive it too?
  - Might a row not mean the end?
  after: 333e742f
- text: I'd like one for the old stuff and one for goodbye. And no encores. If I start haggling, just hold up a card. >> It's a decent set, two songs. I feel sad, and ready-ish.
  prompts:
  - How would you like to use them?
  - What do you want to do with the two we have?
  - What matters most for the time left?
  after: ea49d15c
- text: What changed is you didn't move and you didn't go off me. I ran out of things to push. It's quite hard to keep haggling with someone who likes you. >> I feel like I've lost and been let off, both.
  prompts:
  - What's changed, that you can accept it?
  - What let you stop haggling?
  - How did you get there?
  after: ea49d15c
- text: A better moment would be one where I didn't care. I'm waiting to be so over it I can toss it to her across a room. >> I could be sixty. I know it's a dodge, and I feel a coward.
  prompts:
  - What would a better moment look like?
  - Will there ever be a good time?
  - What are you waiting for?
  after: 66cd7a5c
- text: Used to know sounds like it's been taken back. As if she's had me removed. I suppose it could just mean she knew me, and it was then. >> I've got people I used to know that I'd lie down in traffic for. That helps, a little.
  prompts:
  - What's so bleak about that?
  - Is someone she used to know nothing?
  - Could that be an all right thing to be?
  after: e143785a
- text: It's the same with you, yeah. I'll be a bloke you used to see. You won't even be allowed to say so at parties. >> At least Cass can bring me up. That one really stings.
  prompts:
  - Will you be someone I used to know?
  - Is that what you fear with me?
  - Does that come up about us too?
  after: e143785a
- text: If I hadn't offered, I'd have had to hear that he's got speakers at her flat. You don't take speakers round for the odd night. >> I got the toolbox in front of it just in time. It's hit me now, though.
  prompts:
  - What would you have felt if you hadn't offered?
  - What was the offer getting ahead of?
  - What came up when she mentioned him?
  after: a3e971fc
- text: Cass wasn't asking, she was just telling me a thing. She said, "Id, you really don't have to," three times, the last one with her eyes shut. >> I took it as politeness. I cringe, playing it back.
  prompts:
  - Did Cass want you to?
  - How did she react to the offer?
  - Was she actually asking?
  after: a3e971fc
- text: Baba has it black, three sugars, two cloves, in the glass with the gold rim. I had to stand on the bread bin to reach. >> I can still do it to the gram. It makes me sad, how hard I studied.
  prompts:
  - How did he like his tea?
  - What did you have to get right?
  - Tell me about making it.
  after: 2b9c6272
- text: Nobody needed to make me look up, I was always up. That was the point of me. I was like a dog in a quiet house. >> I'd have loved somebody to wonder what I had in my tea.
  prompts:
  - Who was making you look up?
  - Did anyone look after you like that?
  - Who noticed how you were?
  after: 2b9c6272
- text: Saying I fancy the company means if she says no, it's me she's busy for. If it's a boiler, she's only turned down a boiler. >> I've always sent an appliance in first. I feel sick without one.
  prompts:
  - Why is fancying the company the hard part?
  - What's frightening about saying that?
  - What would it mean to admit you want her there?
  after: 6352a9dc
- text: The starlings all go in under the pier at dusk, thousands, and keep chatting in the dark. It's the sound of everybody being home. >> I've got about nine hours of it. It makes me happier than almost anything.
  prompts:
  - What do you love about those sounds?
  - Why the starlings?
  - What draws you to recording?
  after: c9ba8b6c
- text: I could get the drives out. Tuesday at two's coming free, as you may have heard. I could make something nobody's asked for. >> I'd want to play it to you, is the only thing. That makes it a bit sore.
  prompts:
  - Could you start again?
  - Would you make something this week?
  - What about using Tuesdays for that?
  after: c9ba8b6c
- text: He sounds like a little game show host. "And in other news, Mum!" And you can hear him breathing between bits, really fast. >> Nobody on the tape notices. I can't bear it, he's working so hard.
  prompts:
  - Why can't you face your own voice?
  - What does he sound like?
  - What's hard about hearing him?
  after: 09f51a16
- text: I keep the tapes because it's the most of her I've got in one place. It's about forty-six hours. I've had less than that in some years. >> I check the case for damp every winter. I'm not ready to do anything else with it.
  prompts:
  - Why do you keep them?
  - What would it mean to play them now?
  - Could you ever let them go?
  after: 09f51a16
- text: I cried because I'd lost a tooth and she didn't know which ones I had left. She said, "Oh, don't, my love, I can't bear it." And she couldn't. >> I said sorry. I remember really meaning it.
  prompts:
  - What were you crying about?
  - What happened on that call?
  - What did she say when you cried?
  after: 22892ff3
- text: For three Sundays I sat on the stairs with the recorder ready, thinking, you've broken it. When she rang, I had eleven jokes. >> She never mentioned the gap. I was so grateful I felt sick.
  prompts:
  - What did you make of the three weeks?
  - What did you tell yourself when she didn't ring?
  - What were those Sundays like?
  after: 22892ff3
- text: I was only crying, wasn't I. It's not like I swore at her. Kids cry down the phone all the time, and people ring more. >> I've had it filed as my worst mistake. I feel sort of outraged for him.
  prompts:
  - That was her failing, not yours.
  - A child should be able to cry to his mum.
  - You didn't do anything wrong by crying.
  after: 0bf89d12
- text: You're my second go, yeah. I thought if I really said it this time, loud, with reasons, the coach would stop. >> And it's still pulling out. So maybe it was never the answer, and I feel dizzy.
  prompts:
  - Is this your second go, with me?
  - Are you trying to get it right this time?
  - Is that why you're fighting so hard to keep me?
  after: e27052e0
- text: The boxes mean she'd gone before she asked. She'd been to the post office with her winter things. I was being consulted on something that was in Faro. >> I never had a go to fluff. I don't know whether to cry or be sick.
  prompts:
  - So she'd already decided.
  - Then your answer changed nothing.
  - What do the boxes tell you?
  after: 1eef1c22
- text: Nobody made the deal. There was just a first teatime when neither of us said it, and then it would have been odd to start. >> We've kept it beautifully. It's the loneliest thing we do together.
  prompts:
  - Who made the deal?
  - Did you ever agree to it?
  - How did that silence start?
  after: 57d25ec9
- text: Baba might be sick of it too. He does sometimes stop, with the tea towel, and take a breath, and then ask about my tyres. >> I'd always thought it was about the tyres. That's made me ache.
  prompts:
  - Might he want to break it too?
  - What if he's waiting for you?
  - Could the deal be hurting him as well?
  after: 57d25ec9
- text: I could say it to Cass, I think. It's only three things. The danger's the fourth, where I ask if her boiler's all right. >> I'd have to say it and walk. It makes my legs feel funny.
  prompts:
  - Could you tell her that?
  - Would you say it to Cass for real?
  - What stops you saying it to her?
  after: 6dfd6510
- text: The hardest is that it hurt. I've said the nice one loads. Saying it hurt means she did something, and I've spent eight months making sure she didn't. >> It feels like handing her a bill. And like putting down a sofa.
  prompts:
  - Which of the three is hardest?
  - What's it like to say it hurt?
  - Which part have you never said?
  after: 6dfd6510
- text: I've got Baba's hands, and the fussing over small adjustments. "Better like this, or like this?" I do it to singers all night. >> I'd like to have got the sitting still. I'm proud when people see him in me.
  prompts:
  - Are you like him?
  - What have you got from your dad?
  - Do you take after Baba?
  after: 73a55383
- text: Baba would say, "Where would I have gone?" as if it was a question about buses. Then he'd go and look in a cupboard for a while. >> He'd keep it for the rest of his life. I'm welling up.
  prompts:
  - How would he take it?
  - What would Baba say?
  - What do you think he'd do?
  after: 0430ffd1
- text: What I noticed was the hall light. He left it on for me every night till I moved out, and never once mentioned the electric. >> I thought it was for her. It's only just struck me it wasn't, and I'm in bits.
  prompts:
  - What did his staying give you?
  - What did you notice?
  - What has it meant, that he stayed?
  after: 0430ffd1
- text: I mean Mum's all yours, and then she isn't, and you don't see the join. You're mid-story and she's looking at a jug. >> It's like the sun going in. You spend the rest of the day trying to get it back out.
  prompts:
  - And then she's in a different room?
  - What's it like when she goes?
  - What do you mean by that?
  after: caf6b518
- text: It doesn't need more, does it. All those Sundays of material, and that was the only thing I was ever ringing to say. >> I feel emptied out. It's very peaceful, and it really hurts.
  prompts:
  - It doesn't need to be longer.
  - That says everything.
  - Four words, and no jokes.
  after: 1d2c744b
- text: Having said it, I feel like I've put my bag down after twenty-two years and my arm's floating up by itself. >> Nobody's got on a coach. I keep checking, and I feel shaky.
  prompts:
  - What's it like to have said it?
  - How do you feel now?
  - What's happening in you after that?
  after: 1d2c744b
- text: I'd get through it, yeah. It's a rubbish month with some admin. I've had those over a clutch. >> I'd been picturing more of a crater. It's a relief, and a bit of a comedown.
  prompts:
  - So you'd get through it.
  - That sounds hard but manageable.
  - Even the worst case has a way out.
  after: f7bc133b
- text: Tash would shout, "Why am I finding out from your face?" Then she'd open my curtains and stand there till I'd rung somebody. >> She's done it before. It's horrible, and I feel very safe.
  prompts:
  - What would Tash shout?
  - What would she say to you?
  - How would Tash help?
  after: f7bc133b
- text: I'll say what happened, what I thought, and how loud it was out of ten. Thirty seconds, no intro, no jingle. >> I'll want to do a second take. It'll be odd, leaving the ums in.
  prompts:
  - What will you record?
  - What will you say in them?
  - What should go in each memo?
  after: 80e02ca2
- text: I suppose I'll be talking to me. I've recorded everything in Brighton except that. I could play them back on the way to work. >> I might find him quite good company. I feel shy about it.
  prompts:
  - Who will you be talking to?
  - Will you listen back?
  - Could they be for you?
  after: 80e02ca2
- text: Sunday at six is when the phone used to go, when I was a kid. My body still gets up and goes to stand in the hall. >> There's no hall, even, in my flat. I just get very restless and low.
  prompts:
  - Why does it bite on Sunday at six?
  - What is it about that time?
  - What happens on Sunday evenings?
  after: '39888580'
- text: With my leg stopped it's like the room's come into focus. That radiator's got a lovely tick. I've been talking over it for twelve weeks. >> I feel about a foot lower in the chair. It's nice.
  prompts:
  - What's it like with your leg still?
  - How do you feel now?
  - What do you notice in the quiet?
  after: 2815178e
- text: I could do it at two in the morning. Fridge, gulls, the bloke downstairs. It's only a line check, really, seeing what's actually on. >> I'd have to leave you off the list. That's a pang, but it'd still work.
  prompts:
  - Could you do that at night?
  - Might this help when you want to email?
  - Can you use it on your own?
  after: 2815178e
- text: He'd do one more voice, to check it wasn't a trick. Then he'd sit on the very edge, and then he'd sort of tip over on to me. >> He weighs nothing. I can feel his head on my arm, and I'm in pieces.
  prompts:
  - What would he do?
  - How does he respond?
  - Does he come and sit down?
  after: 35fcfcca
- text: I could do with hearing it myself, yeah. Sit down, mate, you're allowed to be upset. I am sat down, and I am. >> So that's both done. It's very odd, having nothing else on.
  prompts:
  - Could you say that to yourself now?
  - Does the grown-up Idris need to hear it too?
  - Can you stop doing the voices here?
  after: 35fcfcca
- text: If I was trouble, I'd be hanging off your leg, screaming. I've never been any trouble in my life and everyone's gone anyway. >> I might as well have had the tantrum. I feel cheated of it.
  prompts:
  - You don't have to be no trouble.
  - You're allowed to be trouble here.
  - What if you were trouble?
  after: 556ef714
- text: He's saying it to you, and to Mum, and a bit to Cass. He's not fussy, he says it to anyone with a coat on. >> It's the only line he's got. It breaks my heart that nobody's ever heard it.
  prompts:
  - Who is he saying it to?
  - Who's that voice talking to?
  - Is that for me, or someone else?
  after: 556ef714
- text: Saying it wasn't fine is like taking off a boot I've had on since primary school. Everything's throbbing and it's got a pattern printed on it. >> I don't want to put it back on. I'm trembling.
  prompts:
  - What's it like to say it wasn't fine?
  - How do you feel, having said that?
  - What's happening in your body?
  after: e5befb2b
- text: So it's a known thing, with a queue. Other grown adults, sat here, plotting. I wonder if any of them thought of better arguments. >> I feel less of a freak. It's a relief to be boring.
  prompts:
  - Lots of people find endings hard.
  - It's very common to feel this near the end.
  - You're not weird, this happens a lot.
  after: ac64b1cc
- text: I did a bit want to be the weird one. At least you'd remember the weird one. Now I'm just a typical presentation. >> I'd sooner be a problem than a type. That's embarrassing.
  prompts:
  - Did you want to be my weird one?
  - Is it disappointing not to be the only one?
  - Why jealous?
  after: ac64b1cc
- text: The ticking's like a click track bleeding into a take. It's a lovely performance, and all I can hear is tick, tick, two more, tick. >> Anyone else would just enjoy the song. It makes me so cross with myself.
  prompts:
  - What's the ticking like?
  - Can you hear anything besides the ticking?
  - Does the ticking drown out the good?
  after: 1128096a
- text: It might be partly good because it ticks. I'd never have told you anything if we'd had for ever, I'd still be doing the anecdotes. >> I hate that the clock's been helping. I feel a bit conned, and grateful.
  prompts:
  - Could it be good because it's limited?
  - Can it feel good and end?
  - Does the ticking have to spoil it?
  after: 1128096a
- text: Back to me, then. Worth a try. I'm all right, I'm a bit all over the place, which is why I was hoping we could do you. >> I feel slightly put back in my chair. It's a relief, to be honest.
  prompts:
  - That's kind, but this time is for you.
  - Thank you, and I'd rather hear how you are.
  - I'm fine, thanks, let's keep the focus on you.
  after: 59369eac
- text: The coffee's so we look like two people having a coffee. If it's just a chat, it can't be session twelve, can it. >> I thought it was quite subtle, in the queue. I feel a bit seen through.
  prompts:
  - I wonder why you've brought me a coffee today.
  - What's it about, wanting me to go first?
  - Are you trying to make us more like friends?
  after: 59369eac
- text: No coffee. Fair enough. I'll have both, then, and you'll get me at double speed. >> It's three pound forty and I feel like I've been left at the altar. It'll pass.
  prompts:
  - I can't accept the coffee, I'm afraid.
  - I won't take it, but thank you for the thought.
  - I'd rather you didn't bring me things.
  after: 59369eac
- text: It came to about a hundred and twenty-five. That's one film. I thought, I've got one film left with this person, and I couldn't feel my hands. >> Then I spent five of them sulking. I'm sick about that.
  prompts:
  - How many minutes did you get?
  - What was the total?
  - What did the sum come to?
  after: 41c426be
- text: You noticed I'd gone. I was sat right here with my face on, and you still noticed. That's never worked before, or failed, whichever it is. >> I'd like the minutes too. I feel found.
  prompts:
  - I'm glad you've come back.
  - I noticed you'd gone, and I wanted you here.
  - I'd like to have those minutes with you.
  after: 41c426be
- text: If it's strange for you too, then there'll be a me-shaped gap somewhere. I've never left a gap. People just sort of close up behind me. >> I'd like to be a bit of an inconvenience. That's all I'm longing for.
  prompts:
  - Why does that matter so much?
  - What would it give you to know that?
  - What would it mean if it were strange for me?
  after: f0cd029d
- text: Extra weeks would've meant you felt guilty, and I can work with guilty. I'd have known where your handle was. I'd never have left it alone. >> This way it was just sorry, with no voucher. I feel really safe.
  prompts:
  - Why would you have trusted me less?
  - What would extra weeks have meant?
  - What would have been wrong with making it up that way?
  after: a985ebe4
- text: With a whole hour you'd have asked what I want, and I'd have had to find out. At the door you can only go, "Blimey." >> I wanted you to know and not to look. I'm scared of what's in it.
  prompts:
  - What would have happened if you'd said it at the start?
  - What were you afraid of, with a whole hour?
  - What might I have asked?
  after: 850d2821
- text: It's that I don't need picking up from school any more. She's coming for the bit where I've got a spare room and can do the driving. >> That's a horrible thing to think about your mum. It's really hot, though, and it won't go.
  prompts:
  - What's in that "now"?
  - You sound angry that it's now.
  - Why does the timing hurt?
  after: 98a87702
- text: I could put something in on Sundays. Tash does a roast that's mostly shouting, and I've been asked twice. I said I had to see a man about an amp. >> There was no man. I feel daft, turning down the cure.
  prompts:
  - Could you plan something for those times?
  - What might help on Sundays?
  - Could you arrange company for then?
  after: 3f7a7762
- text: Usually I've got a flight case or somebody's problem. If you're carrying something, you're on your way somewhere. Without, you're just a bloke who's been left. >> People can see it on you. I feel really exposed.
  prompts:
  - What do you usually have in your hands?
  - Why is empty-handed so frightening?
  - What does holding something do for you?
  after: c0a3c8e3
- text: I could bear it for the stairs, probably. It's two flights. I've carried a bass cab down worse. >> I'd just never thought of sad as something you could lift. I'm nervous, but I'd have a go.
  prompts:
  - Could you bear being sad for the length of the stairs?
  - What if sad is all it is?
  - Might you try it and see?
  after: c0a3c8e3
- text: I say a bit so it's easier to give me. I always ask for the small portion. I wanted to matter loads, obviously. >> That's the first time I've put the real order in. I feel greedy and shy.
  prompts:
  - Only a bit?
  - Why just a bit?
  - Do you let yourself want more than a bit?
  after: 05c705f0
- text: I mattered to Baba, I never had to wonder. It's the other one I've been trying to get a reading off, since I was small. >> It's nice to get a needle moving anywhere. It makes me sad about her, though.
  prompts:
  - Who else have you wanted to matter to?
  - Is that an old wish?
  - Did you feel you mattered as a child?
  after: 05c705f0
- text: I hoped for Mum, mainly. Every taxi, every time the doorbell went at a funny hour. I used to keep my room nice. >> It was always a man about the meter. I feel tired just remembering.
  prompts:
  - What did you hope for, all those years?
  - Who were you waiting for?
  - When did you stand there waiting?
  after: f61f52d0
- text: I could hope for things that are up to me, I suppose. A decent goodbye. Making a record. Those can't not turn up. >> It's a less exciting sort of hope. It doesn't make me feel ill, though.
  prompts:
  - Is there a kind of hope that would be safe?
  - What could you hope for that's real?
  - Could you hope for something other than being kept?
  after: f61f52d0
- text: When you said maybe, everything came back on, like the fridge after a power cut. I'd already started thinking what to wear in April. >> That's how fast it goes. It frightens me, how little it takes.
  prompts:
  - What happened in you when I said maybe?
  - You lit up just then.
  - What does that bit of hope do to you?
  after: b9132871
- text: It's gone in about here, behind the breastbone. Like when you put a sandbag on a mic stand. Same stand, it's just stopped wandering. >> I didn't know sad could be ballast. I feel quite solid.
  prompts:
  - Where has it gone in?
  - Where do you feel that?
  - What's the steadiness like?
  after: 3889f3bc
- text: I'll not play it back too much, that's how I wear things out. I'll just know it's in the van. >> Maybe get it out once, on Sunday. It feels good, having something put by.
  prompts:
  - How could you keep hold of this?
  - What will help you remember it?
  - Can you take that with you this week?
  after: 3889f3bc
- text: The joke was going to be about leaving you a five-star review, would cry again. There, you've had it separately, like a sauce. >> It's better without, isn't it. I feel a bit shy.
  prompts:
  - What would the joke have been?
  - What were you about to add?
  - Which joke are you holding back?
  after: dc16820c
- text: You like it bare. Right. I've been putting reverb on everything for twenty years and it turns out people can take it dry. >> I'll try and remember that. It's made me go warm.
  prompts:
  - I like it bare.
  - It means more without the joke.
  - I'm glad you left it plain.
  after: dc16820c
- text: All right. Plan B, then, since plan A's been so rudely declined. Can it at least be in your handwriting? >> I'm only half joking. I feel sad, and I do want one.
  prompts:
  - We can't plan for that, but we can plan for you.
  - No, we do finish, and I'd like you to be ready.
  - Carrying on isn't an option, so what would help?
  after: 07b2b81c
- text: The onion'd work for most things, I suppose. Put your trunks on, and you're sort of swimming. Say "Tash, have you got a minute," and you're sort of telling her. >> It's only ever the first bit. I feel quite pleased, having a method.
  prompts:
  - Could that work for other things?
  - What's the onion for the rest of your life?
  - Where else could you start before you feel like it?
  after: 9cd39933
- text: It says there's someone in there who wants me fed. He doesn't say much, he just gets the chopping board out. >> I'd not given him any credit. I feel a bit fond of him.
  prompts:
  - What does it say about you that you did that?
  - That was your own doing.
  - You found that yourself.
  after: 9cd39933
- text: Good. I mean, gutting, but good. I had about ten seconds there of being your pen pal and I'd already stopped sleeping. >> I can't believe I talked you out of it. I feel sick, and quite grown up.
  prompts:
  - You're right, I won't write back.
  - I take that back, it wouldn't help you.
  - I shouldn't have offered, email stays for appointments.
  after: e6aa219a
- text: I know what once in a while does to me, I was raised on it. It's worse than never. You can't put your shoes away. >> I've never turned down a crumb before. I feel a bit proud, and hungry.
  prompts:
  - You've just turned down what you wanted.
  - How did you know it wouldn't be good for you?
  - What made you say no to it?
  after: e6aa219a
- text: Once I'd call a fluke. Three, from different people, and I'd have to start believing it. I'm like that with a crackle, I want it repeatable. >> So that's three noes. I feel faint, but it's a number.
  prompts:
  - How many times would you need to see it?
  - What would convince you?
  - Would once be enough?
  after: 14c2967f
- text: In her defence, she was drowning, and she's never been unkind on purpose. I've had that speech ready for years. Nobody's ever been prosecuting. >> Maybe I can do both jobs. It feels like standing up in a boat.
  prompts:
  - What would you say in her defence?
  - Why do you want to stick up for her?
  - Can you love her and be angry too?
  after: dc2aa244
- text: A gutted evening's the sofa, one of Baba's records, and not picking anything up. Cry if it comes. Bed at a normal time, still gutted. >> It sounds almost luxurious. I'm nervous I'd be no good at it.
  prompts:
  - What would a gutted evening look like?
  - How would you let yourself be sad?
  - What would you actually do?
  after: 1e822b97
- text: I could try it first, without the warm-up. It'd be like sending the bass player on alone. He's never had to face a cold room. >> He might be all right. I feel protective of him.
  prompts:
  - Could you say the small plain thing first?
  - What if you skipped the joke?
  - Could it go before the punchline?
  after: a3dca33b
- text: Nobody else has heard it. Tash nearly did once, she didn't laugh and just kept looking at me. So I did another joke, quick. >> She was waiting, wasn't she. I feel bad I left her stood there.
  prompts:
  - Who else gets to hear it?
  - Has anyone else waited for that bit?
  - Does Tash ever hear what comes after?
  after: a3dca33b
- text: What I've got the hang of is answering the question. You ask how I am, and I go and have a look, and come back and tell you. >> It's like I've just learned to swim and they're draining the pool. I'm gutted.
  prompts:
  - What have you got the hang of?
  - What changed after week six?
  - What can you do now that you couldn't?
  after: 664782e3
- text: It could've been true as well, I suppose. Anaesthetic's real, it's not like they use water. I'd just like to have had it on a day with no operation. >> I do think you meant it. That's nearly worse, it makes me ache.
  prompts:
  - I meant it, it wasn't to soften the blow.
  - The praise was real.
  - Could it have been true as well?
  after: 4f4561d8
- text: I'd like it to cost you one bad night. Or you pick up the wrong mug on a Tuesday and have to stand there a second. Nothing you'd need time off for. >> It's a mean thing to want for someone you like. I really want it.
  prompts:
  - What would you like it to cost me?
  - How would you know it had?
  - What would you want to see?
  after: 5fc3cc1e
- text: Your calm does look like not minding. Where I come from, if you mind, you run about. Though Baba's calm, and he minds everything. >> I might have been reading you in the wrong language. That's thrown me.
  prompts:
  - Does my calm look like not caring?
  - Do I seem unbothered to you?
  - Could I be calm and still mind?
  after: 5fc3cc1e
- text: I was hoping the buzzer would go. That's all. Somebody on the step going, "Get your shoes on." I'd hoovered. >> I'd even practised looking surprised. It's mortifying.
  prompts:
  - What were you hoping would happen?
  - What did you want someone to do?
  - What would passing the test have looked like?
  after: 0e56716c
- text: I gave it till eleven, because people in my line run late. Then I hung the shirt back up, since it was still clean. >> That was the worst bit, it being still clean. I felt about nine.
  prompts:
  - How long did you sit there?
  - When did you give up waiting?
  - When did you take the shirt off?
  after: 4e32a368
- text: I've done a fair bit of sitting in a good shirt. Birthdays, as a kid, I'd stay smart till bedtime in case there was a surprise from abroad. >> It's the same shirt, basically. That's hit me quite hard.
  prompts:
  - Have you sat waiting like that before?
  - Does that remind you of anything?
  - Dressed and ready, and nobody comes.
  after: 4e32a368
- text: The longest page is Cass's, obviously, it runs to appendices. But there's an older book, in pencil, that I don't get down. >> That one's never had a payment on it. I feel hot just mentioning it.
  prompts:
  - Who owes the most?
  - Whose page is longest?
  - Who are you seething at?
  after: 99a91e49
- text: The rest of the year it's voice notes and a calendar at Christmas. We're like a band that only does festivals. >> It's all hits and no rehearsals. I feel a bit hollow, between.
  prompts:
  - What about the rest of the year?
  - What's it like in between visits?
  - Do you hear from her otherwise?
  after: 9647ad8e
- text: What I heard was how young it sounded. I think I've got this nice low voice, and then that comes out, with its socks falling down. >> It's definitely me, though. I feel embarrassed, and a bit tender.
  prompts:
  - What did you hear in it?
  - What's horrible about it?
  - What struck you, hearing yourself?
  after: 1d896e26
- text: I'd not wipe it. It's the take with the crack in, and that's always the one you end up using. >> I just don't want to hear it again today. I feel raw, and glad.
  prompts:
  - Would you want to erase it?
  - Are you glad you said it?
  - Do you want to take it back?
  after: 1d896e26
- text: I expected it to take the windows out. It's been so loud in here, all this time. And it came out about the size of asking for the salt. >> All that soundproofing, for that. I feel a bit foolish, and relieved.
  prompts:
  - What did you expect?
  - Did you think it would be louder?
  - How did you imagine it coming out?
  after: 37801bdf
- text: You heard it, yeah, I saw it land. I always tell singers that, if you go quiet they lean in. I've never believed it for me. >> It's nice, being leaned towards. I feel shy.
  prompts:
  - I heard it, though.
  - It was quiet, and it reached me.
  - It didn't need to be loud.
  after: 37801bdf
- text: It counts when I stop checking how much is left. It's like eating chips without looking in the bag. I can only do it for a few seconds. >> They're much nicer chips. I feel calm, right now.
  prompts:
  - What helps you let it count?
  - How do you do that?
  - What stops you, usually?
  after: c77da949
- text: I could do it with Baba. I spend every Friday watching him get older instead of having my tea with him. He's right there, passing the bread. >> I'm going to try and just have him. That's made me well up.
  prompts:
  - Could you do that with other people?
  - Who else is here now that you skip past?
  - Does Baba count, while he's here?
  after: c77da949
- text: I'm livid because I'd have bet the van on you. Everyone else, I keep a bit back. You I didn't, and you said slot. >> It's coming out in a very level voice, I notice. My hands are shaking.
  prompts:
  - You've every right to be livid.
  - I can hear how angry you are with me.
  - Tell me more about the anger.
  after: 9b67be5e
- text: I thought I was Idris. That when two o'clock came round you thought, oh good, it's him. Not that I was the thing currently in the two o'clock. >> It's a small difference, written down. It's the whole thing, to me.
  prompts:
  - What did you think you were?
  - What had you hoped you were to me?
  - You weren't stupid to think you mattered.
  after: 9b67be5e
- text: I'll not go past the mat. If she says tea, I'll say I'm on a double yellow, and I'll actually park on one so it's true. >> It'll cost me seventy quid, probably. I feel safer with a warden on my side.
  prompts:
  - How could you get round that?
  - What's your plan for the kettle?
  - How will you avoid the tap?
  after: f45795da
- text: Her being nice makes me think it's not necessary. Look how well we get on, why spoil it. If she'd just be a cow for five minutes I'd be free. >> She never has been. It's really inconsiderate, and I'll miss it.
  prompts:
  - Why is her being nice the hard part?
  - Would it be easier if she were cold?
  - What does her kindness do to you?
  after: f45795da
- text: The thought's, that's it, I've been dropped, and I'm the only one who doesn't know. That there's been a meeting and everyone's moved on. >> It arrives fully formed, like news. It's terrifying.
  prompts:
  - What's the thought in that panic?
  - What do you tell yourself has happened?
  - What does off the air mean?
  after: db20e98b
- text: I first had it with a phone, as a kid. The call would end and there'd be that hum, and I'd say "hello?" a couple more times, in case. >> It's the same tight chest. I'm still saying hello into it, and that's sad.
  prompts:
  - When did you first feel someone go off the air?
  - Is that an old panic?
  - Does it remind you of anything?
  after: db20e98b
- text: The trick's all timing. You wait till their hand's on the diary, drop your voice, and say, "Oh, it's probably nothing." Nobody can leave on that. >> I've just ruined my best one. I feel like I've handed in a knife.
  prompts:
  - How does the trick work?
  - Talk me through it.
  - What's the method?
  after: 3b9d45ce
- text: Without it I'm just someone who doesn't want to go, and is going to. There's nothing up my sleeve but arm. >> It's more dignified than I expected. I feel sad, and quite clean.
  prompts:
  - What's it like without it?
  - How does it feel to be out of tricks?
  - What's left if you can't use it?
  after: 3b9d45ce
- text: The real thing was that I'm going to miss you and I can't stop it. Everything else I've said all week was that, in a false moustache. >> It's a relief to have it with its own face. I feel quiet.
  prompts:
  - What was the real thing?
  - Which part felt most real?
  - What did you say that mattered?
  after: ac565fdb
- text: I could say it first next week, before I've sat down. Get it out while I'm still too puffed from the stairs to dress it up. >> Then we'd have the whole hour to be sad in. That's oddly appealing.
  prompts:
  - Could you start with the real thing next week?
  - What if you said it sooner next time?
  - How could you do that again?
  after: ac565fdb
- text: Not mad, then. Just a bloke who doesn't want to go, with too much time on his hands at night. That's a kinder review than I'd give it. >> I feel less like I need locking up. Mostly I'm tired.
  prompts:
  - They don't sound mad to me.
  - It sounds like someone who doesn't want to lose this.
  - There's nothing crazy about wanting to stay.
  after: 4c89ec07
- text: When you say hello you're the real one, and the real one's never been against me. I've been up all night arguing with a cardboard cut-out. >> He's much harder than you. It's a relief to see you, every time.
  prompts:
  - What changes when I say hello?
  - Why do they fall apart when you see me?
  - What happens when you get here?
  after: 4c89ec07
- text: You haven't. Okay. That's a much better answer than the song would've got, and it only took three days and all my dignity. >> I'm going to try and keep it. I feel about two foot tall, and warm.
  prompts:
  - I haven't started forgetting you.
  - You're very much in my mind.
  - I'm glad you could say that to me.
  after: 8652b1b8
- text: I could send Tash the first half. "Just got in, nobody here." She'd see it at seven and say, "Same, apart from everybody." >> It wouldn't fix the night. I'd feel less like a secret, though.
  prompts:
  - Who could you say that to, at two in the morning?
  - Could anyone else hear "there's nobody here"?
  - Is there someone you could tell you're lonely?
  after: 8652b1b8
- text: You were meant to hear the song and think, oh no, the slot, what have I done. From a song in Arabic. About a bird. >> It's a lot to ask, I see that now. I was so hurt you didn't crack it.
  prompts:
  - What did you want me to guess?
  - What was I meant to work out?
  - What were you hoping I'd realise?
  after: d44e4961
- text: I always wait for people to guess. If I have to tell them, it doesn't count, it's like buying your own present. So mostly nobody knows we've fallen out. >> I've forgiven people who never noticed. It's a lonely sort of row.
  prompts:
  - Do you often wait for people to guess?
  - Is that how you usually show you're hurt?
  - What stops you just saying it?
  after: d44e4961
- text: I was out the back, keeping an eye on things. I thought if she met the actual bloke she'd leave, so I sent the staff. And she left because she never met him. >> It's almost elegant. It makes me want to lie down.
  prompts:
  - Where were you, if not there?
  - Who would she have been going out with?
  - What were you hiding?
  after: 38f3b1bf
- text: Next time I'd try having an opinion. Say I hate camping, on about the third date, and then not take it back. >> I do hate camping. I did nine trips, and I feel sick at the thought of saying.
  prompts:
  - What would you do differently with someone new?
  - How could you be there next time?
  - What would showing up look like?
  after: 38f3b1bf
- text: I'm scared they'll say, "Oh, come on," and I'll have been hurt and wrong. Or they'll be sorry, and start being careful of me, and then avoid me. >> You didn't do either. That's my only data, and I'm clinging to it.
  prompts:
  - What do you fear they'd do?
  - What's scary about one syllable?
  - What might happen if you said it?
  after: 1095a3f7
- text: Having no say's like being a kid in the back of the car. I don't like where we're going, but I'm not driving, and I could even fall asleep. >> I never got to be that. It's sad, and it's restful.
  prompts:
  - What's it like that it isn't your fault?
  - How does it feel to have no say?
  - Can you let yourself be let off?
  after: f81c6c5e
- text: So I can mind as much as I like and it won't make you stay or go. It's just minding. It's not a vote. >> That's all I ever wanted it to be. I feel like crying with relief.
  prompts:
  - You can mind, and it still won't be up to you.
  - I'm not asking your permission to go.
  - This one is mine to carry.
  after: f81c6c5e
- text: Next time she says I mix like a man in mittens, I'll say, "Ouch, actually." And keep looking at her, and not do a bow. >> It's the actually that'll cost me. I've gone clammy.
  prompts:
  - What will you say when she's rude?
  - How will you do it with Tash?
  - What would the ouch sound like?
  after: 076b5655
- text: Tash would go, "Oh. Sorry, mate," and look at me like a dog had spoken. Then she'd be rude about something else, more carefully. >> That's not so bad, is it. I feel almost keen.
  prompts:
  - How do you think she'd react?
  - What would Tash do?
  - What do you predict?
  after: 076b5655
- text: Don't go. And will you remember me. There. That's it with no gap after, just you, being about to answer. >> I know the first one's a no. My heart's going like mad about the second.
  prompts:
  - Would you say it to me now?
  - Try saying it here instead of in the van.
  - I'm here, what do you want to say?
  after: 9abf1b47
- text: Live, you can answer. The tape only ever said what it said last time. You might say anything, or look at the clock. >> And I can't go back and do it funnier. I feel like I'm on a high wire.
  prompts:
  - What's terrifying about live?
  - What might happen without a pause button?
  - What's the risk in saying it to a real person?
  after: dfeb51da
- text: It's better than the tape. You said something that had to do with what I'd said. I'd no idea how much difference that makes. >> I think that's all I was ever trying to record. It's made me ache.
  prompts:
  - How is it going, live?
  - What's it like that I can answer?
  - Is it better than the tape?
  after: dfeb51da
- text: At the front of the queue's something tiny. She never saw me do my twenty-five metres. I'd been practising for when she got back. >> It's a badge, it's nothing. I can't see for crying.
  prompts:
  - It doesn't all have to come today.
  - We could let just a little through.
  - What's at the front of the queue?
  after: 4c5889ba
- text: The rest might have to go to someone else, down the line. And Baba's in the same queue, I think, a bit further up. >> I hate it not being you. I'd hate it more to put it all back.
  prompts:
  - Who could be with you in it after we finish?
  - Where could the rest of it go?
  - Would you think about more counselling for this?
  after: 4c5889ba
- text: What I've learned is a thing can get dropped and not be broken. I thought you got one mistake each and then it was coats. >> I could have had so many more rows. I feel sad about that, and hopeful.
  prompts:
  - What have you learned from that?
  - What will you take from today?
  - What does it show you, that we're still here?
  after: 7b336fd1
- text: It's survivable now because I won't be leaving with a grudge in my bag. I'd been planning to be secretly hurt for ever. >> Just sad's much lighter. I feel like I could carry that on the bus.
  prompts:
  - What makes the end survivable now?
  - Why does it feel more bearable?
  - What's changed about the ending?
  after: 7b336fd1
- text: It's odd because there's no one to say cheers at the end. I'm the bloke with the van and the bloke with the sofa. I don't know who makes the tea. >> I suppose I do both. It feels a bit indulgent, and quite nice.
  prompts:
  - Why is it odd that it's for you?
  - Don't you deserve the effort?
  - What's it like doing something for yourself?
  after: 7f294b1f
- text: Oh, there'll be a chance. I get wounded about nine times a day, I just usually file it. Someone'll not say thanks for a cable. >> It'll be odd, looking forward to it. I feel like a man with a new umbrella.
  prompts:
  - What if nobody hurts you this week?
  - What if there's no ouch to say?
  - Will you get a chance?
  after: 2026fb7a
- text: The ouch is harder. Not emailing's only lying still. The ouch I've got to do with my face, in front of someone who knows me. >> I'm dreading it. That probably means it's the one.
  prompts:
  - Which part will be harder?
  - Ouch or no emails, which worries you more?
  - What's the tricky bit?
  after: 2026fb7a
- text: Nothing changed between ninety and thirty but the light. You didn't do anything either time. So it's not really a reading of you, it's a reading of two in the morning. >> That's worth knowing. I feel a bit sheepish.
  prompts:
  - What does the drop tell you?
  - Why was it so much higher at night?
  - Had anything changed except the time?
  after: 3350dfbc
- text: The place to break it's between scared and van. Just be scared, with the keys on the table, and see who's still there in the morning. >> It's about a two-second gap. I'm nervous, but I can see it now.
  prompts:
  - Where could you break the loop?
  - What's the point where you have a choice?
  - How will you find out if you needed to?
  after: '86084111'
- text: The bedding's how I'd know I'd said yes. I've got a set in a basket online, with little figs on. I've been visiting it since Thursday. >> It's a very nice duvet cover. I feel sick every time I look.
  prompts:
  - Why the bedding?
  - What would buying bedding mean?
  - Have you been looking already?
  after: efb9bcc7
- text: Tash will say, "There are hotels." She's never met Mum and she's had it in for her for years, on the strength of my funny stories. >> It's nice, someone being cross on my behalf. I never know where to look.
  prompts:
  - What will her views be?
  - What do you think Tash will say?
  - How will she react to the news?
  after: 35e5b556
- text: Baba doesn't know. They're still married, technically. I'd have to watch him hear it, and I can't think what his face would do. >> I'm not carrying that message for her. That's new, and it makes me shaky.
  prompts:
  - What about telling Baba?
  - Does your dad know?
  - How will he take it?
  after: 35e5b556
- text: It'd be a seven with the phone in the van. Eight if it's raining. I need to make it more bother than I can face in my socks. >> It's not willpower, it's stairs. I feel fairly good about stairs.
  prompts:
  - What would make it a seven?
  - How could you help the night-time you?
  - What would improve the odds?
  after: 42b62d18
- text: If I send one, I'll not send the two apologising for it. I'll just come in on Tuesday and say, I slipped, it was Otis Redding. >> One's a wobble, three's an album. It helps, having a plan for failing.
  prompts:
  - What if you do send one?
  - And if you slip?
  - How will you handle it if you email?
  after: 42b62d18
- text: To find out, I'd have to picture her in my bathroom for a while and see what my stomach does. Without asking what she'd like it to do. >> It's like trying to hear one violin in a drum solo. I feel nervous of the answer.
  prompts:
  - How could you find out what you want?
  - What would help you know?
  - How will you listen for your own answer?
  after: 2d5091a9
- text: It's the answer I've always given her, yeah. Whatever lets her get off the phone happy. I've just got a bigger vocabulary now. >> It was out before she'd finished asking. I'm so sick of being good about it.
  prompts:
  - Is brilliant your version of I don't mind?
  - Have you said that kind of yes to her before?
  - Does that automatic answer feel familiar?
  after: 2d5091a9
- text: I pictured him stood by his amp in the road, going, "I thought Idris was different." It was raining, in my version. He's got a brother with an estate car. >> I'd added violins. I felt like a murderer.
  prompts:
  - What did you picture on his face?
  - What did you imagine he was feeling?
  - What was the thought that made you ring back?
  after: 2a91227a
- text: For forty minutes I had a whole afternoon. I bought a pasty and ate it walking slowly. I remember thinking, is this how everyone lives? >> I'd like another go at that. It felt amazing.
  prompts:
  - What was the ten feet tall like?
  - Tell me about those forty minutes.
  - What did you do with the good feeling?
  after: 2a91227a
- text: If she cries I'll say, "I know, Mum, I'll ring you Wednesday." And then hang up first, which I've never done in my life. >> I'll probably have to lie on the floor after. It makes me feel faint.
  prompts:
  - What will you do if she cries?
  - How could you hold your ground?
  - What if she gets upset?
  after: '81611423'
- text: That bit wants to be asked properly, I think. Not told she's coming. He's sat there with his arms folded, and I've been hoovering round him. >> I didn't know he had it in him. I feel quite proud, and a bit scared of him.
  prompts:
  - What does that bit of you want?
  - Why do you think he's been holding off?
  - What is he waiting to find out?
  after: f68932b1
- text: What's tender is that it came out so easily, so you must say it a lot. I know you've got a waiting list. I just liked not picturing it. >> It doesn't need fixing. It's a bruise, it'll go yellow.
  prompts:
  - What's still tender?
  - Is there more to say about it?
  - What would help with the sore bit?
  after: '64581280'
- text: I thought you'd say I'd taken it the wrong way, and ask what it reminded me of. I had a whole second round ready. You just said it was careless. >> It's very hard to stay icy with that. I felt almost cheated.
  prompts:
  - What did you expect me to argue?
  - Did you think I'd defend myself?
  - What usually happens when you complain?
  after: '64581280'
- text: If it goes off at night I'll put the light on and let it. Make a tea Baba's way. If it's really bad there's the number on the card, and Tash. >> It's only sadness, it's not going to do anything. I feel scared, but not unsafe.
  prompts:
  - What will you do if it goes off at night?
  - How will you look after yourself this week?
  - What if it gets too much?
  after: 977ed107
- text: Cleaning the van's how I get Mum out of my system. Every crevice, with a toothbrush. By the end I can't feel anything but Dettol. >> It'll have to stay filthy this week. That makes me oddly nervous.
  prompts:
  - Why do you clean the van?
  - What does cleaning it do?
  - What will you do with your hands instead?
  after: 977ed107
- text: What got me was they all knew it was the last one, and they played it anyway, at the right speed. Nobody dragged it out. >> I'd have added nine verses. I was so moved, and so jealous.
  prompts:
  - What got to you about it?
  - Why were you in bits?
  - What was it about the encore?
  after: d0fbe54b
- text: Sad and fine was like being very full. Heavy, and warm, and not wanting anything else. People were wiping their faces and finding their scarves. >> Nobody needed rescuing. I felt completely useless and completely happy.
  prompts:
  - What was sad and fine like?
  - How did it feel in your body?
  - Can you describe it?
  after: a8d758c0
- text: What the band did was say it was the last one, say thanks, and stop. Nobody said "see you soon". We could nick that, pretty much whole. >> It's a simple arrangement. I feel like I could learn it in a fortnight.
  prompts:
  - What would help ours be sad and fine?
  - What did the band do that we could?
  - How could we make that more likely?
  after: 4a3ce739
- text: He just needs somebody to stay in the room. He doesn't want entertaining, he's sick of it, he does that all day. So I'm sat here next to him. >> He's stopped swinging his legs. I feel very sad, and sort of useful in a new way.
  prompts:
  - What does he need from you?
  - Could you stay with him instead of the telly?
  - What would it be like to sit down next to him?
  after: 93536b19
- text: The politeness is horrible because it's so good. He's saying "thank you for having me" in his own house. I wish he'd kick something. >> I'd hold his coat while he did it. It breaks my heart.
  prompts:
  - Why is the politeness so hard to bear?
  - What's horrible about him being polite?
  - What do you wish he'd do?
  after: 93536b19
- text: If we sat still I think one of us would say her name. It's been in that kitchen for years, like a wasp behind the blind. >> The taps are so I don't hear it. I'm scared, and I think I want to.
  prompts:
  - What are you afraid would come out?
  - What might you say if you sat still?
  - What's waiting between you two?
  after: 2aa04ced
- text: I'll hold the tea glass. It's too hot to put down and too small to do anything else with, that's the genius of it. >> Baba's been handing me the answer every week. I feel a bit slow.
  prompts:
  - What would you do with your hands?
  - How will you resist the taps?
  - What will help you stay in the chair?
  after: 2aa04ced
- text: It's about wanting someone to know I'm home. That's all it ever is. Other people get to shout it up the stairs. >> It's such a small thing to be that desperate for. I feel sad, saying it.
  prompts:
  - What is it about, if it's not the song?
  - What do you really need at that hour?
  - What's underneath the urge?
  after: 0c2b3c67
- text: It's all right, it's what I'd have done. I'd just like the gap to be a gap for a bit, before we put pottery in it. >> Thanks for noticing. I feel less like I'm being rehomed.
  prompts:
  - Sorry, that was too quick of me.
  - I jumped to fixing it, didn't I.
  - You're not ready to fill it, and that's fine.
  after: 844c51dc
- text: The first Tuesday I'd like to just go and sit on the beach at two and miss it. On purpose, for fifty minutes. Then get on. >> That feels more respectful than badminton. It makes me sad, and a bit calm.
  prompts:
  - What would you rather do with that hour?
  - Do you want to leave it empty?
  - How would you like the first Tuesday to be?
  after: 844c51dc
- text: I could tell Tash the code now, while I'm well. Then all I've got to send is a picture of some Shreddies. >> Even I can manage that. It feels good, having it set up.
  prompts:
  - How will you make sure you tell her?
  - What would stop you skipping step two?
  - Could you warn Tash in advance?
  after: b01591bd
- text: Step three's the GP, or ringing here to go back on the list. If it's been cereal for a fortnight, say. And not waiting five months this time. >> It wouldn't be you, I know. I'd still do it, and that's a comfort.
  prompts:
  - And if that's not enough?
  - What's step three?
  - When would you get more help?
  after: b01591bd
- text: To your face, I get to see it land. With an email I have to make your face up, and I always give you a worse one. >> The real one's much nicer. I feel bare, and less alone.
  prompts:
  - What's it like saying it to my face?
  - How is it different from emailing?
  - What do you get this way?
  after: 8903547b
- text: You feel closer, and I've not sent you anything. So all that posting was keeping you at the other end of a wire. That's a bit of a blow to the wire. >> I feel it too, though. It's lovely, and it makes me shy.
  prompts:
  - I feel closer to you without the song.
  - I like hearing it directly.
  - This feels like more of you.
  after: 8903547b
- text: Cheers. Right. This is me sitting, then. You don't have to look at me, but don't not. >> It's going by quite slowly, for once. I feel sad, and I'm all here.
  prompts:
  - That's allowed, let's sit.
  - Of course, we can just be quiet together.
  - I'd like that too.
  after: a7d64dbf
- text: I did just ask, didn't I. And it wasn't for more, it was for what there is. I don't think I've ordered off the actual menu before. >> It feels really grown up. I'm a bit shaky.
  prompts:
  - You asked for that directly, without a joke.
  - I notice you just told me what you wanted.
  - That was a plain request.
  after: a7d64dbf
- text: Sitting was like the bit after a swim, wrapped in a towel. I heard the clock and it was only a clock. You were there the whole time. >> I didn't have to do anything to keep you. That's going to stay with me.
  prompts:
  - How was that, just sitting?
  - What did you notice in the silence?
  - What was it like not filling it?
  after: a7d64dbf
- text: Your postcard would've said, "Weather fine, thinking of you, see you Tuesday." I'd have had it on the fridge till it went blue. >> And I'd have counted the words. It's sad, I'd have made it just as thin as hers.
  prompts:
  - What would the postcard have said?
  - What did you want from me?
  - What would four lines from me have been?
  after: 00c9dd68
- text: The first take was more, "Please don't make me stop coming." I thought it lacked polish. It took till the seafront to get it breezy. >> The first one was better, wasn't it. I feel a bit sick, having said it.
  prompts:
  - What was the unpractised version?
  - How did it sound the first time?
  - What would it be if it weren't casual?
  after: '65518213'
- text: It had to be casual so you could say no without it being a no to me. Just a scheduling thing, between colleagues. >> It hasn't worked, has it. My heart's going like anything.
  prompts:
  - Why did it need to sound casual?
  - What would happen if I saw how much it matters?
  - Why rehearse?
  after: '65518213'
- text: It worries me because I might actually do it. I could see myself keeping a bit of a limp going for years, for the company. >> I've met blokes like that, in pubs. It frightens me.
  prompts:
  - What worries you about it?
  - Why is that worrying?
  - What does it make you realise?
  after: f72cef72
- text: It just came out, I can't take much credit. That's the trouble with this chair, things fall out of your pockets. >> I'm glad it's where you can see it. I feel less likely to do it, now.
  prompts:
  - I'm glad you could say it.
  - That's very honest.
  - It took something to admit that.
  after: f72cef72
- text: The amp was Gloria. I mentioned her once, in week two, and in week seven you said, "Like Gloria." I had to look out the window. >> I'd been kept somewhere for five weeks. It still gets me.
  prompts:
  - What was your first amp called?
  - Remind me about the amp.
  - What was it like when I remembered?
  after: e3164afa
- text: It suggests you don't wipe me on Tuesday nights. I did tell myself you'd got it from your notes. But you'd have had to think it worth writing down. >> So either way I'm in there. That's a lot to take in.
  prompts:
  - What does it tell you, that I remembered?
  - So you do stay in my mind.
  - Doesn't that suggest you're not forgotten between sessions?
  after: e3164afa
- text: The fox was sat by the bandstand at two in the morning, looking at the sea like it had a decision to make. We both stood there a bit. >> That's it, that's the whole story. It feels finished now you've got it.
  prompts:
  - Tell me about the fox.
  - What happened with the fox?
  - I'd like to hear about the seafront.
  after: 4133a363
- text: I left at half ten, with people still dancing. I didn't stack anything. I got to the corner and thought, wait till Tuesday hears about this. >> I felt like a jewel thief. It was brilliant.
  prompts:
  - You left a party when you felt like it?
  - What was it like leaving early?
  - How did you manage that?
  after: 4133a363
- text: The sandwich is you being hungry, straight after. Like nothing's been taken out. I'll be on the stairs with my insides hanging off, and you're wondering about pickle. >> I know you've got to eat. It still really hurts.
  prompts:
  - Why does the sandwich hurt?
  - What is it about the sandwich?
  - What does my having lunch mean to you?
  after: 09c85ced
- text: It's not easy for you. Huh. I'd got you down as a sort of kind machine, it was simpler to be cross with. >> Now I want to make you the sandwich. I won't, and I feel a bit shaken.
  prompts:
  - It isn't easy for me.
  - You imagine I feel nothing.
  - I don't think I'll just move on like that.
  after: 09c85ced
- text: It'd be all right at about six. I missed the window, is the thing, so I'm doing it now, with a beard. Like adult swimming lessons. >> Everyone's very nice and you feel enormous. It's so embarrassing.
  prompts:
  - What age would it be all right at?
  - Do people stop needing others when they grow up?
  - Is thirty-one too old to need someone?
  after: fb6b4955
- text: You don't think it's humiliating. You've had the best view, so I suppose you'd know. From in here it feels like I've been caught with my hand out. >> I'm going to try borrowing your version. It makes my eyes sting.
  prompts:
  - I don't see anything humiliating in it.
  - Needing someone took courage.
  - I'm glad you let yourself need this.
  after: fb6b4955
- text: The date's not moved, no. I've been livid for five minutes and it's still two more after today. I keep looking at the diary to see if it's twitched. >> So anger doesn't do anything. That's a huge relief, and slightly insulting.
  prompts:
  - Has it brought the date forward?
  - Is the date any different now you've been angry?
  - What's actually happened since you said it?
  after: bca591e8
- text: I can stay a bit. It's like under the stage, after everyone's gone. I've always been down here on my own, it's odd having someone else's feet. >> It's not as cold with two. I feel very sad, and not frightened.
  prompts:
  - Can we stay in the quiet?
  - I'm here with you in it.
  - There's no need to come back up yet.
  after: 3bfa0bb7
- text: It's just about wanting people and them going. There's no more to it. There's a kid down here who's been keeping everyone's coats. >> Nobody's come for them. I feel so sorry for him.
  prompts:
  - What's the sadness about, down there?
  - What do you find in the quiet?
  - Who's down there?
  after: 3bfa0bb7
- text: It's happening now, a bit, just from saying "the date". Left ear's going, and my stomach's about one floor down. And I've thought of two jokes. >> I'm not doing them. It's horrible, but it's stopped dropping.
  prompts:
  - Is it happening now?
  - Do you feel it as we talk about it?
  - What's your body doing at the moment?
  after: 7cf97c9d
- text: I had the same drop when Cass said, "Can you sit down a minute?" And as a kid, whenever a certain phone call was winding up. >> It's the same lift every time. I'm sick of the sight of it.
  prompts:
  - Have you had that drop before?
  - When else does your body do that?
  - Does it remind you of another moment?
  after: 7cf97c9d
- text: Week five's when I said something true by accident and you didn't look away. I came out feeling marvellous, and by the van I'd counted how many were left. >> It took about ninety seconds. That's all the good I got, neat.
  prompts:
  - What happened in week five?
  - What got good?
  - Why then?
  after: 98122d78
- text: Counting's like touching a wobbly tooth. I'm checking it's still two and that it still hurts. It's never let me down on either. >> I suppose it's so it can't creep up on me. It's very wearing.
  prompts:
  - What does counting do for you?
  - Why keep counting?
  - Are you hoping for a different answer?
  after: a008f294
- text: I count whenever something's nice. In the sea, or when the band's good. Some little clerk pops up and goes, "Two, by the way." >> He's never off sick. It spoils everything a bit.
  prompts:
  - When do you count?
  - What sets it off?
  - Where are you when you do it?
  after: a008f294
- text: I'd be grieving somebody being pleased to see me for no reason, once a week. And the bloke I am in here, who I've got quite fond of. >> That's two people, really. No wonder I'd sooner haggle.
  prompts:
  - What would you be grieving?
  - What's the grief for?
  - What exactly are you losing?
  after: 0fb97220
- text: The dinner lady was Mrs Pratt. She used to give me the corner bit of the crumble and never say why. I think about her most months. >> She's no idea, and it doesn't make it any less true. That's quite a thought.
  prompts:
  - What do you remember about the dinner lady?
  - Who was she?
  - Why her?
  after: 125e51af
- text: She's never sent so much as a text, and there she is, in her tabard. So I could be in somebody, doing nothing, right now. >> I could be in loads of people. That's choked me up.
  prompts:
  - And she's never had to ping you.
  - So people can be kept without contact.
  - Could you be someone's dinner lady?
  after: 125e51af
- text: For eleven weeks I didn't need to, there was always another Tuesday behind this one, like buses. I could put things down and know they'd be collected. >> It wasn't willpower, I just felt safe. I miss that already.
  prompts:
  - How did you manage for eleven weeks?
  - What kept you from writing before?
  - What held you then?
  after: d4f6f9da
- text: I did think good as gold might get me kept on. It's never worked before, but it's the only scheme I know. >> So when the date came anyway I thought, sod it, and sent a song. I feel about eight.
  prompts:
  - Was being good meant to earn you something?
  - Good as gold, like a child?
  - Did you think behaving would keep me?
  after: d4f6f9da
- text: Everyone gets it. Half of Brighton thinks I'm really interested in their hobbies. I've sent Tash forty articles about lighting, and they all meant "hello". >> Nobody's ever replied to the hello. It's lonely, being that well disguised.
  prompts:
  - Do you do that with other people?
  - Is that how you reach out generally?
  - Does everyone get songs and links?
  after: 7d9f456e
- text: I've not spoiled it. Okay. I'd had it as one bad last song and that's the gig, that's all anyone goes home with. >> You were there for the whole set, I suppose. I feel so relieved.
  prompts:
  - You haven't spoiled it.
  - Three emails don't undo twelve weeks.
  - That's not how I'll remember you.
  after: 08245841
- text: I'd like to be remembered as someone who had a proper go. Who came in doing voices and left more or less as himself. >> And funny, obviously, I'm not a saint. It makes me sad, writing my own blurb.
  prompts:
  - How would you like to be remembered?
  - What do you hope I'll remember?
  - If not the weird one, then what?
  after: 08245841
- text: It tells me there's a kind of caring that doesn't come with a phone number. It's just very regular and doesn't eat your chips. >> I've been holding out for the flashy sort. I feel like I've been a bit blind.
  prompts:
  - What does that tell you?
  - Might that be a kind of caring?
  - Does that count as liking you?
  after: 09bd5d25
- text: Nothing being wanted was terrifying at first, like a shop with no prices. I kept waiting to be told what it came to. >> Now it's the only place I can hear myself. I'm so grateful.
  prompts:
  - What's it like, nothing being wanted from you?
  - Is that strange?
  - How has that been?
  after: 09bd5d25
- text: The helping's for me, then. It's so I've got something to do with my hands while she's gone. It's like pushing the button at a crossing. >> It's not wired to anything. I feel a bit of a fool, and freer.
  prompts:
  - So what is the helping for?
  - If it doesn't keep her, why carry on?
  - Who are the odd jobs really for?
  after: a0a74c41
- text: I could try believing her, she's never lied, she's a midwife. It'd mean turning up with nothing, or not turning up. >> She'd like me better and I'd see her less. That's a horrible swap, and probably right.
  prompts:
  - Could you take her at her word?
  - What if you did stop?
  - Would you try believing her?
  after: a0a74c41
- text: She said it was like playing tennis with someone who keeps catching the ball and bringing it round to her. She wanted something to come back. >> I thought I was being nice. It hurts that I left her on her own like that.
  prompts:
  - What did she mean, lonely being agreed with?
  - How can agreeing make someone lonely?
  - Do you understand what she meant?
  after: cdfc9990
- text: I was lonely too, yeah. I disagreed with loads, I just did it in the van. She was living with a very agreeable man and I was parked outside. >> We'd probably have got on. That's the saddest bit.
  prompts:
  - Were you lonely too?
  - What was it like for you, always agreeing?
  - Did you ever disagree inside?
  after: cdfc9990
- text: I don't like him, but I couldn't stand him not liking me. It's not about wanting him. I just can't have anyone out there who's gone off me. >> It's like needing all the channels up. It's knackering.
  prompts:
  - Why help someone you don't like?
  - What makes you say yes to him?
  - Do you need him to like you?
  after: 1ce90684
- text: What shocked me was it came to nineteen hours. That's a part-time job. And I've been saying I've no time for my own stuff. >> I went and sat in the van with it. I felt robbed, and I'd done the robbing.
  prompts:
  - What shocked you?
  - What did you see on the page?
  - Which part surprised you?
  after: 1ce90684
- text: '"You''re a legend" means I''m safe till about Thursday. It goes in warm, like the first mouthful of tea. I hear, we''re keeping you. >> They just mean thanks for the lift. I know that, and I still run on it.'
  prompts:
  - What does "you're a legend" give you?
  - What's the hit like?
  - What do you hear when they say that?
  after: 605ef22d
- text: I'd rather hear, "Stay for a bit." Legends don't get asked in. They're always just leaving, in a van, into the sunset. >> I'd swap the lot for being a regular. That makes me sad.
  prompts:
  - What would you rather hear?
  - Is legend what you want to be?
  - What would last longer?
  after: 605ef22d
- text: I could go with the bar staff one night. The manager's got keys, he's been trying to use them since I started. >> I'd be listening for the shutter all the way up the road. It makes me really uneasy.
  prompts:
  - Could you leave first one night?
  - What would happen if you went home on time?
  - Would you try letting someone else lock up?
  after: 02b35f8b
- text: I could find out going forwards, I suppose. Meet somebody new and not tell them about the van. Like a millionaire in a film. >> It'd take some nerve. I'd love to know, though.
  prompts:
  - Could you find out now?
  - Is it too late to know?
  - What if you stopped and saw who stayed?
  after: '41027900'
- text: Tash I'm fairly sure about, because she's never let me do her one. She's my control group. It's a sample of one, and she's quite rude. >> It's a good one, though. I feel warm, thinking of it.
  prompts:
  - Is there anyone you're sure about?
  - Who has liked you with no favours?
  - What about Tash?
  after: '41027900'
- text: It was happy because I'd drop off, and wake up, and she was still there, eating my grapes, shouting at a quiz. I'd done nothing to keep her. >> I did it about five times, just to check. I've never felt so safe.
  prompts:
  - What made it so happy?
  - Why is that such a good memory?
  - What was it like having her there?
  after: 2722d9a7
- text: I shouldn't need a temperature, should I. I could just ask her round to watch telly and then not get up. It's the not getting up I'd need the flu for. >> I might sit on my hands. I'd really like it again.
  prompts:
  - Do you have to be ill to have that?
  - Could you let it happen without flu?
  - How could you have more of that?
  after: 2722d9a7
- text: It came down because I've said it twice and nobody died. Once I took it back, but the word had been out. My mouth knows the way now. >> It's like a stiff fader, it just needs working. I'm grudgingly pleased.
  prompts:
  - What brought it down to eight?
  - How did it get back on the dial?
  - What's helped?
  after: 560f6bb5
- text: An easy one would be a text from somebody I barely know, wanting a lend of a lead. That's about a five. I'd not have to see their little face. >> I get one most days. I feel a bit mean, lying in wait for it.
  prompts:
  - What would be an easier no to start with?
  - Is there a five you could practise on?
  - Who would be simplest to refuse?
  after: 560f6bb5
- text: I was scared it'd turn out to be as bad as it is. While it was a funny story I'd had an interesting childhood. Now I've just had a sad one. >> And I can't put the joke back on, it's shrunk. I feel cold without it.
  prompts:
  - What were you scared of?
  - What did you think would happen if you opened it?
  - What's frightening about talking about her?
  after: 327e16a1
- text: Cheers for not making me pick. I'd been thinking I was either a coward or a con man, and it's nice to be a bit of each. >> It was just a kid's plan, really. I feel less grubby about it.
  prompts:
  - Both can be true.
  - You saved it and you feared it.
  - I don't hear that as manipulative.
  after: 327e16a1
- text: Mum said, "Aw, give him a kiss from me." Every time. That cat got more kisses than anyone in Hove, and he bit. >> I did pass them on. It makes me want to cry, that I did.
  prompts:
  - What did she say about the cat?
  - Did she ever crack the code?
  - How did she answer?
  after: 365d9a9f
- text: Without the cat it's, I miss you, and I sit on your side of the sofa, and please come home. He did none of that, he was fine. >> That's the first time it's gone out under my name. My throat hurts.
  prompts:
  - What was the code for?
  - What did you really mean?
  - Can you say it without the cat?
  after: 365d9a9f
- text: The songs are the cat, yeah. "I've gone backwards" is a bit of a cat as well. I'm still sending animals in to say it for me. >> You do crack it, is the difference. That's frightening, and it's all I ever wanted.
  prompts:
  - Do you use code with me?
  - Are the songs like the cat?
  - What's the cat in here?
  after: 365d9a9f
- text: Any kid would mind, wouldn't they. It's his mum. I've been thinking I was sort of hiding a weird opinion. >> She must have known, really. That's the next thing down, and it hurts even more.
  prompts:
  - Of course you minded.
  - Any child would have minded.
  - You minded, and you were trying to be good.
  after: e838b914
- text: Baba saw. He came round the shelter and held my forehead while I was sick. He said it must have been something I ate. >> We both agreed it was. That's when the deal started, and it's so sad.
  prompts:
  - Did anyone see that you minded?
  - Did your dad know?
  - Who was there for you afterwards?
  after: e838b914
- text: It feels like being very small in a very big car park. At least when it was my fault I was the main character. >> Now I was just there, and it happened to me. It's horrible, and my shoulders have come down.
  prompts:
  - What's it like to have been helpless?
  - Can you bear there being nothing you could do?
  - How does that feel?
  after: 134736a1
- text: If there was nothing to do, then I can stop doing it. Twenty-two years of practising for a resit, and there's no exam. >> I don't know what I'll do with the evenings. I feel sad, and sort of demobbed.
  prompts:
  - Then you can stop trying to fix it.
  - Does that let you off the job?
  - If you couldn't have stopped it, what now?
  after: 134736a1
- text: Letting it in, it burns all the way down. She knew. She crouched there, with her boxes already on a boat, and let me think it was up to me. >> I've never been this angry or this let off. I'm shaking.
  prompts:
  - What's it like to let it touch the sides now?
  - How does it feel to really know that?
  - What happens as you take it in?
  after: 29fa4c96
- text: I didn't let her go, then. She just went, and I was polite. That's all I did, I was polite to my mum. >> You can't get life for that. I feel like someone's undone my collar.
  prompts:
  - If it wasn't a real question, your answer didn't matter.
  - So you didn't let her go.
  - You couldn't have got it wrong.
  after: 29fa4c96
- text: I think he'd say, "I knew at the coach station." And then, "I did not know how to say it in a way you could carry." >> He'd have had that sentence ready for twenty years. It makes me ache.
  prompts:
  - What do you think he'd tell you?
  - What might his answer be?
  - What do you imagine he'd say?
  after: 30c23f78
- text: I'd have to sit through the whole polish without offering to fix anything. I've had some training, to be fair, you do it to me weekly. >> I could be you for a bit. I feel nervous, and nearly ready.
  prompts:
  - Could you wait while he polishes?
  - Would you be tempted to fill the silence?
  - Can you let him take his time?
  after: 30c23f78
- text: I know because he peels me an orange. I'm thirty-one. He does it in one piece, takes all the white off, and slides it over without looking. >> It's basically a sonnet. I get a lump every time.
  prompts:
  - How do you know he loves you?
  - How does it show, without words?
  - What does silent love look like?
  after: febdf084
- text: I think the glasses are so he doesn't have to see me upset in focus. And the kettle's, stay, I'm not going anywhere, this will take a while. >> It's quite a long speech, really. I've only just learned the language.
  prompts:
  - What do you think he's saying with that?
  - What does the kettle mean?
  - What's going on for him?
  after: 7b20913b
- text: It's nearly enough. I'd like one sentence with it, now and then. Just so I'm not doing all the subtitles myself. >> I feel greedy, saying that, after all that tea.
  prompts:
  - Is that enough for you?
  - Do you wish he'd say more?
  - What would you like him to do?
  after: 7b20913b
- text: I've never said. If I thanked her properly she'd stop, out of embarrassment. I might just say, "Good flapjack," in a meaningful way. >> She'd know. It makes me go hot, even that.
  prompts:
  - Could you tell her what it means?
  - Have you ever thanked her?
  - Does she know it matters?
  after: fc56806c
- text: The flapjack turns up on the nights I'm being funniest. It's taken me years to spot that. The better the jokes, the more oats. >> So she's been able to tell all along. I feel rumbled, and looked after.
  prompts:
  - When does she leave one?
  - How does she know you need it?
  - What prompts the flapjack?
  after: fc56806c
- text: Guarding's watching their face for weather. Counting their stuff in the bathroom. Knowing where their passport is, not to hide it, just to know. >> I'm a bouncer at my own party. I never get to dance.
  prompts:
  - What does guarding the exit look like?
  - How do you guard it?
  - What do you do when you love someone?
  after: da34da9c
- text: Baba, I suppose. I've never once checked if he's going. I didn't count it because it's so restful, I thought love was the other feeling. >> That's quite a thing to have had wrong. I feel a bit stunned.
  prompts:
  - Is there anyone you love like that already?
  - Who don't you have to guard?
  - Have you ever felt that ease?
  after: da34da9c
- text: The record would be Brighton with nobody talking. Shingle, starlings, the lift at the station. And maybe Baba humming, if I could catch him at it. >> Nobody'd buy it. I get a proper flutter, describing it.
  prompts:
  - What would the record be?
  - Tell me about the record.
  - What kind of music would you make?
  after: 3ffe56ef
- text: It's embarrassing because I knew it was coming. It's like being surprised by Christmas. I thought I'd be the mature one who brings a card. >> Instead I've gone to bits over a diary. I feel a right plum.
  prompts:
  - Why is it embarrassing?
  - What did you expect of yourself?
  - Shouldn't it throw you?
  after: 752b2699
- text: You're not surprised. That's something. I thought you'd be disappointed, like a driving instructor watching me go into a hedge on the way to the test. >> So it's allowed to be a big deal. I feel my neck unclench a bit.
  prompts:
  - It makes sense, this has mattered to you.
  - Endings often stir things up.
  - I'm not surprised it's hit hard.
  after: 752b2699
- text: A good song ends when it's said its thing. The bad ones just keep doing the chorus, getting quieter, because nobody could decide. >> I've been pushing for a fade-out. I'd sooner we had a proper last chord, and that scares me.
  prompts:
  - What makes a song end well?
  - How would you like this song to finish?
  - What's a good ending, in music?
  after: ef693af3
- text: Cass might just have been a three-year song. Quite a good one, with a dodgy middle eight. Not a ten-year one that I broke. >> I could play it again sometimes, then. That's a peaceful thought.
  prompts:
  - Does that apply to you and Cass?
  - Could that be true of your other endings?
  - Was Cass a song that finished?
  after: ef693af3
- text: Your weekend's a fire exit. You'd say, "Oh, quiet," and I'd say, "Best kind," and we'd both be out in the car park, safe. >> I'm not going to. It's still here, the ache, and so am I.
  prompts:
  - What would asking about my weekend do?
  - What would that get you away from?
  - Why my weekend?
  after: a4fdd07f
- text: I'm still in it. It comes in sets, like waves, there's a little gap and then another. I didn't know about the gaps. >> You can breathe in those. It hurts, and I feel quite brave.
  prompts:
  - You're doing it, keep going.
  - Just stay a little longer.
  - I'm staying too.
  after: a4fdd07f
- text: My theory's that if you'd fallen for it, I'd have had to go on being that clever every week. This way I got to lose and still be liked. >> I didn't know that was a result you could get. I feel tired and safe.
  prompts:
  - How would you explain it?
  - Why do you think you feel better?
  - What's your theory?
  after: f253ce6d
- text: The plan was charm, then evidence, then looking a bit peaky. I'd have settled for fortnightly till June. I had a fallback on Christmas cards. >> It was a good plan. I'm glad it's dead, it was exhausting.
  prompts:
  - What was the plan?
  - What had you come in hoping for?
  - What didn't I fall for?
  after: f253ce6d
- text: With the act stood down it's just me, and I'm a bit tired and I don't want this to end. He's not got much more than that. >> It's nice not to be on. I feel like I've taken my shoes off.
  prompts:
  - Who's here when the act stands down?
  - What's it like without it?
  - How do you feel, off duty?
  after: 02769e2c
- text: And look, you're off. It's like the one time I left the van unlocked. I know it's not why, but it's hard not to draw a moral. >> I don't regret it, quite. I just feel very burgled.
  prompts:
  - And look at what?
  - What's happened because you needed me?
  - Do you regret needing me?
  after: 86d9492e
- text: I got everything from needing you, that's what's annoying. Nothing happened till I did. The first six weeks were just a podcast. >> So I'll probably have to do it again, with someone. That terrifies me.
  prompts:
  - What did you get from needing me?
  - Was it worth it?
  - Has any good come of letting yourself?
  after: 86d9492e
- text: I reckon the agenda's the emails and the finishing. I saw it on your face in the corridor, it had two bullet points. >> I'd like to do neither, at length. I've got a knot about both.
  prompts:
  - What do you think is on the agenda?
  - What are you nervous we'll talk about?
  - What are you hoping to avoid?
  after: fefb6865
- text: Yeah, all right. I didn't really want casual, I wanted to be talked out of it. Go on, then, but warm your hands. >> I feel better already, and that's irritating.
  prompts:
  - We can go gently, but I don't want to skip it.
  - I think casual might waste our time.
  - Shall we face it together instead?
  after: fefb6865
- text: I'm not angry, I'm just saving you the bother. All right, I'm a bit angry. It's the sort where you go very quiet and hope someone asks. >> And you've asked. I feel caught, and glad.
  prompts:
  - Are you angry with me?
  - Is this a way of telling me something?
  - You sound hurt.
  after: 00da64d9
- text: Was there an edge? I thought I'd sanded it. I'm not tip-top, no. It's something you said, and I'm deciding whether to be big about it. >> I don't think I'm going to be. My jaw's killing me.
  prompts:
  - You don't sound tip-top.
  - I can hear an edge in your voice.
  - That sounded sarcastic.
  after: 241adc8c
- text: I thought behind the face there's a spreadsheet. And then I went back through all twelve weeks, taking the warmth out, like bones from a fish. >> There wasn't much left by Friday. It was horrible.
  prompts:
  - What did you think was behind my face?
  - What did you decide I really am?
  - Did it make you doubt everything?
  after: 5555d778
- text: You could be both, I suppose. I've said worse about bands I love. It's just I'm always waiting for the real one to slip out, and I thought that was it. >> Maybe the real one's the twelve weeks. I'd like that, and I'm scared to.
  prompts:
  - Could I be both, careless once and caring?
  - Does one remark cancel the rest?
  - Is the nice face false?
  after: 5555d778
- text: Cass, for a start. If I'd once said "that hurt", instead of making her a hot water bottle, she might have found out I was in. >> She was practically begging for a row. It makes me so sad.
  prompts:
  - Who would you have had a row with?
  - Which people are you thinking of?
  - Who do you wish you'd told?
  after: d8628125
- text: That part's about nine. He's got his hood up. He doesn't run after anything, he just stands where he was left, so he'll be easy to find. >> All the dashing about's me trying not to be him. I feel so sorry for him.
  prompts:
  - How old is that part?
  - Who is it that says gone?
  - Does it feel young?
  after: 611801c7
- text: I think it just needs someone to stand next to it and go, yeah, gone. Not fetch anybody. Not make a lasagne. >> I'm doing it now, a bit. It's very quiet, and it aches.
  prompts:
  - What does it need?
  - Can you stay with it for a moment?
  - What would you say to it?
  after: 611801c7
- text: I was properly sick, in the sink at work. So that's one vote brilliant and one against. My stomach's always been the honest one. >> It did the same when she went. That frightens me.
  prompts:
  - You were sick?
  - What do you think your body was saying?
  - Your mouth said one thing and your stomach another.
  after: 0481e31e
- text: Since Thursday it's been like driving round with a piano in the back. I go over a bump and it plays a bit. I kept thinking, Tuesday, and then I still didn't. >> I wanted it to be yours and not talk about it. I'm worn out.
  prompts:
  - You've held that since Thursday.
  - Why didn't you say earlier?
  - What's it been like, sitting on it?
  after: 0481e31e
- text: It's Mum, behind you. Not as she is now. About thirty-six, in a green coat, looking at her watch and being lovely. >> She's been stood there since you got the diary out. I feel like I can't breathe properly.
  prompts:
  - Who's behind me?
  - Who's the somebody else?
  - Is it your mother?
  after: 175187c4
- text: Missing you while you're here's odd, because I can look up and there you are. I never got to do that before. It takes the edge off, and then it puts it back. >> I think it's just what being fond of someone is. It aches.
  prompts:
  - What's it like missing me while I'm here?
  - I'm still here, can you feel that too?
  - Can you have me and miss me at once?
  after: 175187c4
- text: With those six weeks back I'd come in and say, "I'm lonely and it's not new." Week one, coat still on. We'd be miles further by now. >> I'd have run a mile, obviously. It still hurts, seeing them go on roadie stories.
  prompts:
  - What would you have done with them?
  - If you had those weeks back, what then?
  - What do you wish you'd said sooner?
  after: 2fea0589
- text: Seven's about when I started noticing Mum looking at maps. Nothing had happened yet. I just got a lot of tummy aches on days she seemed cheerful. >> I'd forgotten that till now. It's the same trick, and it makes me sad.
  prompts:
  - What happened when you were about that age?
  - Why seven?
  - What's it like to feel that young?
  after: 4a308363
- text: He wants to be told he's too poorly to go anywhere, and put on your sofa with a bowl. He doesn't mind what he's got. >> It's not much of a life plan. I feel quite tender about him.
  prompts:
  - What does the seven-year-old want?
  - What's he hoping for?
  - What would he ask me?
  after: 4a308363
- text: The join is, you said I was ready, and some part of me said, right, we'll see about that. It had the washing-up stopped within the hour. >> It's like having a very loyal, very stupid friend. It frightens me what he'll try next.
  prompts:
  - What do you make of the join?
  - So what's the connection?
  - Why would the date send you backwards?
  after: 7bdaccc9
- text: That night I mixed a ska band, beautifully, and went home and sat on the edge of the bath in my coat till four. >> I'd not done that since the early days. It scared me how well I remembered how.
  prompts:
  - What happened that night?
  - How did you spend that evening?
  - What did you do after our session?
  after: 7bdaccc9
- text: It's everyone. Tash said good mix on Friday and I asked if she was leaving. Baba gave me the bigger egg and I thought, he's had a scan. >> I can't get a kind word down without checking it for hooks. It's miserable.
  prompts:
  - Even from other people?
  - Which nice things have you doubted?
  - Who else have you been suspicious of?
  after: c6cd8c39
- text: I'm a bit suspicious now, yeah. You've got your gentle voice on. I keep thinking you're about to tell me it's actually thirteen. >> I know there's nothing else coming. I'm still braced.
  prompts:
  - Are you suspicious of me right now?
  - What do you think I'm softening you up for?
  - Is there more bad news you're expecting?
  after: c6cd8c39
- text: I'd not thought of it as the work. I thought the missing was getting in the way of the session, and you're saying it's the session. >> So I'm doing it right by accident. That's a relief, and it still aches.
  prompts:
  - Is it a waste, if you're feeling it with me?
  - Maybe missing it is the work.
  - Could this be a good use of the hour?
  after: f4dd9bd8
- text: In my head you mostly say "mm", and then one short thing that ruins my excuse. You come round Sainsbury's with me. You're against the ready meals. >> It's good company. I'm a bit shy, telling you about yourself.
  prompts:
  - What do I say, in there?
  - What am I like in your head?
  - What do we talk about?
  after: dbafc450
- text: The schemes so far are going private, developing a new problem, and re-referring myself with a moustache. I also wondered if you need a sound system. >> They're all rubbish, and each one gets me through an evening. It's a bit desperate.
  prompts:
  - What are the schemes?
  - What do you come up with?
  - Tell me the latest plan.
  after: ae8cd340
- text: If I stayed in it I'm scared it'd set, like concrete, and that'd be me. I've never seen the far side of a sad, I've always got a lift out. >> People say it passes. It feels like a rumour.
  prompts:
  - What would happen if you stayed in it?
  - What are you afraid of in the sadness?
  - Why leave it so quickly?
  after: ae8cd340
- text: Accept it and mind. Like weather. I don't agree with rain, but I take a coat. I didn't know you could sign under protest. >> I could maybe do that. It feels less like betraying myself.
  prompts:
  - Could you accept it and still mind?
  - Does accepting have to mean agreeing?
  - Can it be true and not okay with you?
  after: 2b93cd96
- text: I said I didn't mind once, a long time ago, and it was taken down and used. So I'm very careful what I nod at. >> I'd rather not do the whole story yet. It's made my hands go cold.
  prompts:
  - Have you said you didn't mind before, when you did?
  - Why does "I don't mind" matter so much?
  - Is there a history to those words?
  after: 2b93cd96
- text: Thank you. If you could actually write it, I'd appreciate it. "Client minds." With a line under. >> That's all I wanted, really, not to go down as fine. I feel like I can sit back a bit.
  prompts:
  - It's on the record.
  - I've heard that you mind.
  - I won't pretend you agreed happily.
  after: 11cb042f
- text: If it's not on the record, it'll get remembered as mutual. Everything that's ever happened to me has ended up mutual. >> I'm always so good about it that nobody knows there was a victim. It makes me bitter.
  prompts:
  - Why does it need to be recorded?
  - What happens if nobody knows you mind?
  - Who needs to know?
  after: 11cb042f
- text: It comes down when I'm in the sea, and oddly in here, talking about it. It's worst when I'm being fine about it somewhere. >> So the cure's the thing itself, which is typical. I feel a bit less frantic now.
  prompts:
  - What would bring it down one?
  - What makes it ease?
  - When is the dread lowest?
  after: cd02d186
- text: What I dread's the door shutting on the last one, and hearing you move a chair. Just that little noise of you carrying on. >> I've heard it about two hundred times already. It goes right through me.
  prompts:
  - What exactly are you dreading?
  - Which moment do you picture?
  - What's the dread about?
  after: cd02d186
- text: I'd like to spend the encore down the front, facing the right way. Saying what it's meant, and hearing whatever you say back. >> It's only two songs. I'd be gutted to miss them.
  prompts:
  - How would you like to spend the encore?
  - What would enjoying it look like?
  - If you stopped arguing, what then?
  after: 8cf9c697
- text: You're both, that's what's so confusing. You're up there being wonderful, and then you nip round and do the door. >> It's hard to know who to clap and who to swear at. I feel torn.
  prompts:
  - Am I the bouncer or the band?
  - Which one am I in that picture?
  - Do you see me as the one throwing you out?
  after: 8cf9c697
- text: It's too soon, yeah. I'm sure they'd be a lovely puppy. I just want to be sad about this dog first. >> Sorry, I've made you a dead dog. It's meant with a lot of love.
  prompts:
  - You're not ready to think about a replacement.
  - It's too soon, I understand.
  - Nobody else would be this.
  after: 3c5a2c49
- text: I'd take them the Mum stuff, if I ever did. It needs longer than a fortnight. I'd know it was time if I wanted help, and not just you. >> At the moment I can't tell those apart. That's a bit embarrassing.
  prompts:
  - What might you take to someone else one day?
  - What would be left to work on?
  - When would you know it was time?
  after: 3c5a2c49
- text: You'd see me knowing what to do. Calm, in charge, two hands. You've only had the offcuts, and I'd like you to know there's a table. >> I want you to be proud of me, basically. I feel about ten.
  prompts:
  - Why do you want me to see it?
  - What would I see, if I came?
  - What would it mean for me to watch you work?
  after: dca3d433
- text: When I'm mixing I go very still. The oud's so quiet you have to build a little room for it, and I do, and nobody knows. They just all lean in. >> That's the best of me, that. It's nice you've had it, even second hand.
  prompts:
  - I can't come, but I'd love to hear about it.
  - Tell me what you're like when you're mixing.
  - Could you describe it for me here?
  after: dca3d433
- text: What's mortifying's the timestamps. 2:14, 2:36, 3:50. You can see me getting worse, like a hospital chart. >> I picture you opening them with your porridge. I want to crawl into the bass bin.
  prompts:
  - What's mortifying about them?
  - What do you think I made of them?
  - What are you ashamed of?
  after: ae295f42
- text: Out in the middle it's very wide and I can't feel anything under me. I'm not going down, I'm just sure I'm about to. >> I swim in the actual sea every day and never feel that. It's frightening, having it in a bedroom.
  prompts:
  - Did it feel like drowning, before that?
  - What's it like out in the middle?
  - You were out of your depth?
  after: 1ad31d91
- text: I could try floating. It's what they tell you to do in cold water, lie back and wait for the gasping to stop. It's about ninety seconds, in the sea. >> I've never tried it indoors. It's a comfort that I know how.
  prompts:
  - What else could be the side of the pool?
  - Is there something else to hold on to?
  - Could you float for a bit instead?
  after: 1ad31d91
- text: I suppose I've got your pause. I did it to a singer last week, just waited, and she told me about her dad. That's not something I nicked, it just came off on me. >> It won't go on a shelf. I do feel I've got it, though.
  prompts:
  - Might you already have a bit of me?
  - What will you keep without any object?
  - What do you have already?
  after: ddf78cc6
- text: There's a bit of me here already. And it's not a jumper, so I can't come back for it. That's the catch, isn't it. >> It's just yours, then. I feel sad, and really pleased.
  prompts:
  - You've left something with me already.
  - You don't need to leave an object to be remembered.
  - There's a bit of you here without the gift.
  after: ddf78cc6
- text: You're not frightened. Good. That's what I've been lying awake about, that you'd start checking your mirrors. I'd never, I'd sooner lose the sessions. >> It's a relief to have it said. I feel less like a wrong'un.
  prompts:
  - Thank you for telling me.
  - I believe you, and I'm not frightened.
  - It's understandable to be curious.
  after: 9acf1668
- text: Finding so little was like ringing a bell and hearing it go in an empty house. Just your name and a number, being qualified. >> I was a bit proud of you, stupidly. And then very lonely.
  prompts:
  - What was it like finding so little?
  - What did you hope would be there?
  - How did you feel, seeing my name?
  after: 9acf1668
- text: It's not fake, with the bands. For that night I'd do anything for them, I really would. It just doesn't keep. >> So yours could be real and not keep. That's what I'm scared of, I think, more than fake.
  prompts:
  - Is your warmth with the bands fake?
  - Do you mean it at the time?
  - Does forgetting their names make it unreal?
  after: a474840f
- text: A few have stayed. There was a residency, a trio, every Monday for three months. I could still do you their whole set, and how the drummer took his tea. >> That's about twelve weeks, isn't it. Oh. That's cheered me up.
  prompts:
  - Are there any you do remember?
  - Have some bands stayed with you?
  - What about one you'd worked with for twelve weeks?
  after: a474840f
- text: With you there's been a couple of times it wasn't smooth. You lost your place once, after I said something. You can't fake losing your place. >> I've been living off that since week seven. I'm scared to lean on it.
  prompts:
  - Can you tell the difference, with me?
  - Has mine felt only professional?
  - What do your ears tell you?
  after: 0e928225
- text: Cass snuck me into a staff do once, and I was high for a week. Then I needed her to break a bigger one. It doesn't stay proved. >> It's like a bucket with a hole. I feel a bit ashamed of it.
  prompts:
  - Has anyone ever passed that test?
  - Who has broken a rule for you?
  - Did it prove anything when they did?
  after: efdef72e
- text: Your no's the only reason I've been able to sit down, yeah. As long as you can't be got round, you're not my responsibility. >> I'll still have a go, I can't help it. But I feel so safe when it fails.
  prompts:
  - So my no protects you.
  - You need me not to give in.
  - The boundary lets you stop looking after me.
  after: c9d104d3
- text: I had to keep an eye on Baba, as a kid. He let me stay up till midnight once, on a school night, and I was terrified. I thought, he's given up. >> I put myself to bed. I've never trusted a treat since.
  prompts:
  - Who have you had to worry about like that?
  - Did you have to check a grown-up was okay?
  - Is that an old job?
  after: c9d104d3
- text: I will have been here. That's a tense I don't use much. It's like it's done and nobody can get at it, not even me. >> I'd like that to be how it works. I feel a bit steadier, trying it.
  prompts:
  - You will have been here.
  - Ending can't undo these twelve weeks.
  - It happened, whether or not we're in touch.
  after: 8df2c5c4
- text: I suppose I'd know because I'm different. I cook, and I say when I'm hurt. I'm the receipt. >> I was looking for the proof at your end. It's strange, and quite moving, to find it at mine.
  prompts:
  - What would show you'd been here?
  - What would be left?
  - How would you know it had happened?
  after: 8df2c5c4
- text: There was a lad doing his first gig who was sick with nerves, and I talked him through it over the monitor. He might think of me. He'd be about thirty. >> I'll never know, and it could still be happening. That's a lovely, odd feeling.
  prompts:
  - Who might be thinking of you?
  - Who could be remembering you right now?
  - Whose dinner lady might you be?
  after: 5980981b
- text: You'll be doing it. Some Tuesday in years, you'll hear a light buzzing and think, B flat. And I'll be somewhere, not knowing, and it'll still count. >> I can nearly see it. I'm going to need one of those tissues.
  prompts:
  - I will be one of them.
  - I expect I'll think of you years from now.
  - I'll be doing that with you.
  after: 5980981b
- text: One more's never put anything right. It's like trimming a fringe. You keep going till there's nothing left and you have to wear a hat. >> I know that even as I'm typing. It's so frustrating.
  prompts:
  - Has one more message ever put it right?
  - Does it work?
  - What happens after the next one?
  after: 85c1c9ae
- text: What needs putting right is that I've been seen wanting something. Each message is meant to make the last one look casual. >> Leaving it would mean just being someone who wanted something. That makes my skin crawl.
  prompts:
  - What needs putting right?
  - What do you think you've broken?
  - Could you leave it imperfect?
  after: 85c1c9ae
- text: I've only ever had two settings, favourite and left. It hadn't occurred to me there's a big middle where people are just fond of you and it's not a league. >> It sounds very relaxing in there. I'm not sure I'd believe it.
  prompts:
  - Could you matter without being the favourite?
  - Is there anything between favourite and forgotten?
  - Does it have to be a ranking?
  after: cffff863
- text: It drops in here because I've got you, so I don't need to get you. And saying it seems to let some air out. It's the sneaking that pumps it up. >> I could probably say it to someone else and get the same. That's an annoying thought.
  prompts:
  - Why does it drop in here?
  - What makes it a five with me?
  - What's different when we talk about it?
  after: e63e086c
- text: I know you won't laugh, that's what makes it excruciating. I could cope with laughing. You'll take them seriously and I'll have to hear what they say. >> It's probably what they need. I feel hot already.
  prompts:
  - I won't laugh at them.
  - We could read them kindly.
  - They don't have to be excruciating.
  after: 0a43aed1
- text: I was planning to embarrass him into silence, yeah. It's how I've always managed him. I suppose he might shut up quicker if somebody just listened. >> That's a softer plan than I'm used to. It makes me a bit uneasy.
  prompts:
  - Is the aim to cut them down, or to understand them?
  - Are you using shame to stop yourself?
  - What if they're worth hearing?
  after: 0a43aed1
- text: The one that gets me is I might need to come back. If we'd been for pints I couldn't. So it's like you're keeping the room made up. >> I can nearly feel that as kindness. It comes and goes.
  prompts:
  - Which reason makes most sense to you?
  - Do any of them feel true?
  - What do you make of the reasons?
  after: dccd8861
- text: The reasons are very good and it's like being hugged by a leaflet. I could pass an exam in them. >> I just want to be the exception they'd make a footnote about. It hurts that I'm not.
  prompts:
  - Understanding doesn't stop it hurting.
  - You get it, and you still hate it.
  - The reasons aren't much comfort.
  after: dccd8861
- text: The chucked part says, what did I do? It keeps asking that. I tell it nothing, it's policy, and it says, yeah, but what did I do. >> It's never had an ending that wasn't about it. I feel sorry for it.
  prompts:
  - What does the chucked part want to say?
  - Can the rest of you have a turn?
  - Tell me about feeling chucked.
  after: c8fc48ec
- text: Not chucked. Finished with, in the nice sense, like a book. I'll keep telling the rest of me, but he's a slow reader. >> It helps, hearing it in your voice. He believes you more than me.
  prompts:
  - I'm not chucking you.
  - This isn't a rejection.
  - It's an ending, not a verdict on you.
  after: c8fc48ec
- text: There's still a pilot light. About two per cent of me thinks on the last day you'll say, "Oh, go on, then." You could put it out, if you like. >> I'd sooner you did. It's using a lot of gas.
  prompts:
  - What are you hoping for now?
  - Is there any hope left about us?
  - Are you still hoping I'll change my mind?
  after: e9abf077
- text: The nod would mean, I'm still going, and I remember, and I'm not going to make you hold my shopping. It's a lot to get in a nod. >> I've been practising in shop windows. It makes me a bit tearful.
  prompts:
  - What would the nod mean?
  - What would you be saying with it?
  - What would you want me to understand?
  after: a0a1a5fd
- text: You'd nod back. That's all right, then. That's a whole little future, one nod each, outside Boots. >> I won't go looking for it. It's just nice to know it's there.
  prompts:
  - I'd nod back.
  - I'd be glad to see you.
  - I'd know who you were.
  after: a0a1a5fd
- text: I'd be proud because I'd have let someone go past. I've never done that, I always turn round and walk their way. I've ended up in Worthing. >> It'd mean I could like you and keep going. That feels very grown up.
  prompts:
  - Why proud?
  - What would the nod show?
  - What would it prove to you?
  after: 3c8dc2e9
- text: I'd tell Tash. "Saw my counsellor. Nodded." She'd say, "And?" and I'd say, "No, that's it," and she'd buy me a drink out of shock. >> I'd like to have that story. It's a very short one, for me.
  prompts:
  - Who would you tell afterwards?
  - What would you do after the sit-down?
  - Where would you take that feeling?
  after: 3c8dc2e9
- text: Cass just looked at me, and then she laughed, and then it turned into the other thing. She said, "That's it, Id. That's the whole reason." >> I offered her a tissue. I go cold every time I play it back.
  prompts:
  - What did she say to that?
  - How did Cass react?
  - What happened next?
  after: 9f906ebe
- text: Now I'd say, I want to stay in on Sunday, I don't like your brother, and I want you to ask me twice. It's not much, but it's all mine. >> It's eight months late. I'm sad she never got to hear it.
  prompts:
  - What would you answer now?
  - If she asked today, what would you say?
  - Do you know what you want these days?
  after: 9f906ebe
- text: Me and Tash disagree about everything, she likes prog. That gap's been the same size for seven years, we just shout across it. >> I'd never counted that. It's quite a nice gap, actually.
  prompts:
  - Do gaps always get wider?
  - Can two people differ and stay close?
  - Have you ever disagreed with someone and been fine?
  after: d6f31bf4
- text: Mum and Baba had a gap. She wanted the windows open and he didn't, that sort of size. Next thing it was the Bay of Biscay. >> So I've always gone round with filler. I'm frightened of the smallest crack.
  prompts:
  - Where did you learn that?
  - Which gap got wider?
  - Whose differences ended in leaving?
  after: d6f31bf4
- text: Without the joke it's just there, taking up the room it takes. It's not as big as I'd been making it by running round it. >> It's about the size of a dog. I feel like I could sit with it.
  prompts:
  - What's it like without the joke?
  - How is it to just be sad?
  - You've let it be there.
  after: 69ec56b4
- text: After it there's just the room, and me in it, a bit rinsed. I still miss them. It's only stopped being loud. >> I thought it'd be empty, and it's more like tidy. I feel calm.
  prompts:
  - What's there when it ends?
  - What comes after the note?
  - How do you feel now it's faded?
  after: 7fd0da7a
- text: It means missing you might come in goes, and each go stops. I'd been picturing one long one, till I die. >> I could do goes. That's the first time it's felt possible.
  prompts:
  - What does that mean for after we finish?
  - Could you wait like that on your own?
  - Might missing me have an end too?
  after: 7fd0da7a
- text: I'd say, you can be as much trouble as you like, mate, I'm not going anywhere. I can't, I'm you. >> That's the one person I can actually promise. It's made me cry.
  prompts:
  - What would you say back to him?
  - What does he need?
  - Can you answer him?
  after: 81da7011
- text: The trembling's like after you've put down something really heavy, and your arms don't know yet. I don't think it needs anything. Maybe a minute. >> It's not fear, for once. It feels like something leaving.
  prompts:
  - What's the trembling?
  - Can you let yourself shake?
  - What does your body need right now?
  after: 1130722f
- text: I just left it there, didn't I. No "but I totally understand". I've never let anyone sit with a thing I've said, I always clear the plate. >> It feels rude and clean. I'm quite proud.
  prompts:
  - You didn't try to make it all right for them.
  - You just said it and left it.
  - That's new for you.
  after: 1130722f
- text: The tears are because it's nice here and it's stopping. There's no more to them than that, I've looked. >> It's quite restful, having such a simple reason. I'll just let them run.
  prompts:
  - What are the tears about?
  - What's touched you?
  - If the tears could speak, what would they say?
  after: abf2ca4a
- text: Cheers. You don't have to do anything. It's just good having someone in, while it's going on. >> I've only ever done this in the van. It's warmer with a person.
  prompts:
  - I'm here, take your time.
  - There's no rush.
  - I'll stay with you while you cry.
  after: abf2ca4a
- text: No bother. I'd sooner you asked twice than sat there wondering. It's a no all the way through, like rock. >> It's nice to be able to give you one simple answer. I feel quite solid on it.
  prompts:
  - Thank you, I believe you.
  - I'm glad, I wanted to be sure.
  - I appreciate you answering again.
  after: 00927c7e
- text: A manager would just see a risk with a song attached. They were the nearest I've come to a love letter, not that sort, and they'd be in a folder. >> It's like hearing your voicemail played in court. I feel sick.
  prompts:
  - What would a manager think, do you imagine?
  - Why does it matter that they were only for me?
  - What feels so bad about someone else seeing?
  after: 13359c6b
- text: The bit that makes me squirm is "no need to reply!" With the exclamation mark. Three times. It's the loudest thing I've ever written. >> Anyone could see through it. I go hot to the ears.
  prompts:
  - What was in them that makes you squirm?
  - Which bit is hardest to think about?
  - What did you write?
  after: 0131182c
- text: A hard night. That's all it was, really, put like that. I'd had it down as the night I became an incident. >> Thanks for reading them the kind way. I feel my toes uncurl.
  prompts:
  - I didn't think badly of you.
  - You're not a cautionary tale.
  - I saw someone having a hard night.
  after: 0131182c
- text: Forlorn's sort of long and thin, and it's in my arms. Like a glove on a railing. It's not trying to get anywhere, it's just been left where it can be seen. >> It's a good word. I feel it all the way down.
  prompts:
  - What does forlorn feel like?
  - Can you stay with forlorn?
  - Where is it in your body?
  after: 119e9905
- text: I think the panic's its bodyguard. The second it shows its face, in comes this big sweaty bloke with a lasagne, going, "Nothing to see." >> It's never got to finish a sentence. I'd like to let it.
  prompts:
  - Is that what the panic covers?
  - Do you run about so as not to feel that?
  - Has it been underneath all along?
  after: 119e9905
- text: What goes is being someone who's being listened to. I can feel it getting lower, and then I'm just sat in the tub, getting cold, with my knees up. >> I always stay in till it's all gone. It's a miserable way to get out of a bath.
  prompts:
  - What's draining away?
  - What goes when the plug's pulled?
  - What are you left with?
  after: 830ce021
- text: It'd help if I stood up before you said. Just once, to be the one who reaches for the towel. >> I might not manage it today. But I feel a bit warmer for thinking of it.
  prompts:
  - What would help you get out before it's cold?
  - How could we make these minutes easier?
  - What do you need before you go?
  after: 830ce021
- text: If a mate said it to me I'd think, fair enough, he's busy. I'd not hear any door. It's only loud from the inside, like crisps. >> That's worth knowing. I feel a bit less of a monster.
  prompts:
  - Did it sound like a slammed door to you?
  - To me it sounded friendly.
  - How would you hear it if a mate said that?
  after: 2989a996
- text: '"Can''t do it this time, mate." That was smoother. I only nearly offered you the van that time, I didn''t get the keys out. >> It''s like a new chord, it hurts your fingers. I feel slightly taller.'
  prompts:
  - Shall we try it again?
  - Say it once more.
  - Let's have another go, I'll push a bit.
  after: 2989a996
- text: I'd want the next one to know the chair tips if you lean left, and that you're not being cold when you wait. I hope they're quicker off the mark than me. >> That's nearly generous. It stings, and I mean it.
  prompts:
  - What would you want for the next person?
  - How do you feel towards them now?
  - Could you wish them well?
  after: 05be52ff
- text: It could go for Cass too. Rob's got the kitchen now, and I'll still have had it. He can't go back and not let me. >> Those three years are sort of locked. That's the most restful thought I've had about her.
  prompts:
  - Could that be true of Cass and Rob?
  - Does a next one have to erase you anywhere?
  - Might that apply to other people who've moved on?
  after: 05be52ff
- text: It was about you, yeah. One goes wobbly and I go round all the others, rattling the handles. I rang Baba twice that night as well. >> It's like counting your fingers after a bang. I felt about nine.
  prompts:
  - So losing me sent you back to her.
  - Does one ending wake up the others?
  - Was it really about us?
  after: 8865f096
- text: That second voice is new. It didn't shout, it just asked, like it had been in the passenger seat a while. It's a bit you and a bit me. >> A year ago I'd have sat there till dawn. I'm grateful to him.
  prompts:
  - Who was it that said "what are you doing, mate"?
  - Where did that second voice come from?
  - That sounds like a kinder part of you.
  after: 8865f096
- text: Nobody held me up, I was the prop. You know those bits of wood they lean on old walls. You don't ask the wood how it's getting on. >> He'd be horrified if he knew. That's why it makes me so sad.
  prompts:
  - Who held you up?
  - You were nine and keeping him upright.
  - That's a lot for a boy to decide.
  after: 0c92f809
- text: Baba could bear it now, I think. He's got through a war on the telly and his sisters leaving. I'm still treating him like it's that first winter. >> I've not updated him in twenty-two years. I feel nervous, and a bit hopeful.
  prompts:
  - Could he bear it now?
  - Is he still only just upright?
  - Might you tell him these days?
  after: 0c92f809
- text: The sad bit's just saying I'll miss this, and then not doing anything about it for a while. Sitting in it with you, like a parked car. >> It's not much of an agenda. I'm dreading it, and I want it.
  prompts:
  - What's the sad bit?
  - What do you want to say first next week?
  - What would doing the sad bit involve?
  after: ecc44aa7
- text: If I start on a story, just say, "That sounds like a warm-up." I'll sulk for four seconds and then I'll be grateful. >> I've never given anyone permission to heckle. It feels quite intimate.
  prompts:
  - How can I help with that?
  - Shall I remind you?
  - What should I do if you start warming up?
  after: ecc44aa7
- text: On the floor I just looked at the underside of the units. There was a pea. I kept thinking, I'll get up when I hear her key, and then remembering. >> I didn't even cry, I just went cold. It's the loneliest I've ever been.
  prompts:
  - What was that night like?
  - What went through your mind on the floor?
  - What happened while you lay there?
  after: 617f3090
- text: I told nobody. I did send Cass a text from down there, about one, saying, "Hope the new place is cosy!" Lying on my side. >> She sent a heart. I feel sick when I think how well I did it.
  prompts:
  - Did you tell anyone?
  - Did anybody know you were there?
  - Could you have rung someone?
  after: 617f3090
- text: The answer would've been, I know you want me and it's not enough. As it is, I can tell myself she just didn't have all the information. >> I've kept that little doubt like a pet. It's pathetic, and it's kept me warm.
  prompts:
  - What answer were you afraid of?
  - What would it have told you?
  - What would her going anyway have meant?
  after: 69b2969a
- text: I have asked you, haven't I, and got my answer. And I'm still here, with all my limbs. It's not even the answer I thought, it's no and you matter. >> I didn't know they came as a pair. I wish I'd risked it with her.
  prompts:
  - You've asked me, though.
  - You've told me you don't want me to go.
  - What's it like having asked this time?
  after: 69b2969a
- text: The hardest is telling her it was good. Hurt I could mumble. But "it was good" has got a "was" in it, and I've never put us in the past tense. >> That's the actual goodbye, that one word. It makes my throat shut.
  prompts:
  - Which part would be hardest?
  - What makes your throat close?
  - Where would you get stuck?
  after: e30f88a2
- text: It wouldn't prove it, no. She might go quiet because it was a lot, and she needs to. I've not rung people precisely because I cared. >> I never give anyone else that excuse. It loosens it a bit.
  prompts:
  - Would silence really prove that?
  - Could she go quiet and still have loved you?
  - Is that the only explanation?
  after: 5bacfc79
- text: To be fair, she rings to say hello and I ask what's broken. She has to look round the flat for something, so I'll calm down. >> I've trained her to only have faults. That's a horrible thought.
  prompts:
  - Does she ring, or do you offer?
  - Who starts it, really?
  - Have you given her a chance to ring for anything else?
  after: 9ebd66cc
- text: If it's nothing to do with shelves I could stop keeping Saturdays free. She'd be just as gone and just as fond, and I could go for a walk. >> It's a lot of afternoons back. I feel sad, and a bit roomy.
  prompts:
  - What would you do differently if that's true?
  - Could you put the shelves down, then?
  - What does that free you from?
  after: '54231858'
- text: You could be fond and finishing, and neither's got anything to do with how I behave. It's the same sum, isn't it. I can't get you with shelves either. >> That's a shame, I'd seen a spot for one. I feel oddly peaceful.
  prompts:
  - Could the same be true of me?
  - Might I be fond of you and still finish?
  - Does that apply to our ending?
  after: '54231858'
- text: It's restful because it's already happened. I've been holding a door shut for eight months and she's on the other side of it, having her tea. >> I could just take my shoulder off. It's sad, and my arm's gone dead.
  prompts:
  - What's restful about it?
  - What gets to rest?
  - How is it sad and restful at once?
  after: 5378fe14
- text: If Cass knew, she'd feel terrible, and I'd have done that. And she might be glad she left, seeing the size of it. It's a lot to have been living with. >> So she thinks I took it well. I'm sick of having taken things well.
  prompts:
  - What if Cass did know?
  - Would you want her to hear it?
  - Why protect her from it?
  after: 5bf22493
- text: Tash has had "bit of a rough patch" and one funny bit about cereal. The full film's got the floor in it, and it's very slow. >> She'd sit through it. I'm just shy of being watched.
  prompts:
  - What would the full film be, for Tash?
  - Could Tash have more than the trailer?
  - What have you left out for her?
  after: 5bf22493
- text: I would like the drink. But if I lend him a cable he has to come back, and if I have a drink with him he might not. >> He's got six of mine now. He plays acoustic, and I think he's on to me.
  prompts:
  - Would you like to go for that drink?
  - What stops you saying yes?
  - Why cables instead?
  after: 253bdc37
- text: Marco's got a big laugh and terrible timekeeping. He asked what I listen to when it's not for work, and then waited for the answer. >> I went red and talked about impedance. I really like him, it's awful.
  prompts:
  - What do you like about him?
  - Tell me about Marco.
  - What's he like?
  after: 253bdc37
- text: It's not started, no, and I've already helped him move out. I could try just the one drink, as a drink. With no view to the boxes. >> I'd have to let him buy it. That makes me feel faint, and a bit excited.
  prompts:
  - It hasn't even started.
  - Could you let it begin without knowing the end?
  - What about just one drink?
  after: c6c68a1a
- text: This has been worth it, and it's ending, and I'd do it again. Damn. So I suppose that'd go for a cellist. >> You've walked me right into that. I feel caught, and quite hopeful.
  prompts:
  - Would it be worth it even if it ended?
  - Has this been worth it, though it's ending?
  - Is ending a reason not to start?
  after: c6c68a1a
- text: I've never let one run out, so I've never seen the fine. I assume I come back and the whole friendship's been towed. >> It might be free parking and nobody's told me. That'd be so galling.
  prompts:
  - What happens if one runs out?
  - Have you ever let one expire?
  - What's the fine?
  after: 6c563320
- text: The hollow's that there's nothing in the tally with me in it. It's all their sofas and their flights. You could run it without me, with a good taxi firm. >> I'd hoped to come across myself somewhere. It's a lonely read.
  prompts:
  - What's the hollow feeling?
  - What's missing?
  - What did you hope to find?
  after: b05c6b82
- text: If it carries on fine, then I wasn't holding it up, I was just there. I suppose that's all anyone else is. They don't seem to mind. >> It might be quite nice, being optional. It makes me feel sick, though.
  prompts:
  - Would that be so bad?
  - What if it did carry on fine?
  - What would it mean?
  after: 749a1a80
- text: It's the same with you, yeah. There'll be a three o'clock and a Wednesday, and this lamp'll be on. I'd sooner they shut the building. >> I know that's not very big of me. It really stings.
  prompts:
  - Is it the same with me carrying on?
  - Does it hurt that I'll go on without you?
  - Is that what's hard about our ending?
  after: 749a1a80
- text: If I had to guess, it's nobody coming. That's got a sound, it's like a held breath that goes on for years. >> I think I heard a lot of it, once. It gives me goosebumps.
  prompts:
  - What do you think "it" might be?
  - If you had to guess, what would you hear?
  - What's in the quiet?
  after: 419aa50b
- text: It went quiet when Mum moved abroad. She'd been all the noise, it turned out, the radio and the singing and the dropping things. We'd just been the audience. >> Neither of us knew how to start a sound. It was horrible.
  prompts:
  - What made it go quiet?
  - What happened in your house?
  - When did it change?
  after: 4c41cecf
- text: I filled it. I did commentary on my own tea. I learned all the adverts. Baba used to say I was like living with Radio Two. >> I thought if I stopped we'd both hear it. I was so tired, for a kid.
  prompts:
  - What did you do with the quiet?
  - How did you cope, as a boy?
  - Did you try to fill it?
  after: 4c41cecf
- text: I hated it because it was counting how long. Every tick was a bit more of nobody back yet. I took it apart at eleven and Baba had it mended. >> Yours has got the same tick, near enough. It's been getting to me since week one.
  prompts:
  - What did you hate about it?
  - What was the clock telling you?
  - Is that why you're so aware of the clock here?
  after: ebc2cd96
- text: At three I just ran out of awful. I'd been braced so long I got peckish. It wasn't wisdom, there was a leek. >> I didn't know it could run out. I was really surprised.
  prompts:
  - What changed at three o'clock?
  - How did the awful feeling lift?
  - What got you to the soup?
  after: 7de715c9
- text: I could do one for me. It'd be a different thing, with nobody to tell. I'd have to just have had a quiet Sunday. >> That's the real test, isn't it. I'm nervous, and a bit drawn to it.
  prompts:
  - Would you try it again, for you this time?
  - Could you do another quiet Sunday?
  - Was it only for me?
  after: 7de715c9
- text: I bought it myself, in case people came, so I could say, "Oh, I think there's a cake somewhere." It serves twelve. >> I'd got candles as well, in the drawer. That's the bit I can't make funny.
  prompts:
  - Did you buy the cake yourself?
  - Who was the cake meant for?
  - You'd got a cake in, just in case?
  after: ed7a4cb6
- text: She's right, you do have to say. I just always thought if you have to say, it's not the real thing. Tash reckons that's only in films. >> She's put next year's in her phone. I was so touched I had to go and coil something.
  prompts:
  - Is she right, that you have to say?
  - What do you make of what she said?
  - Could you say, next time?
  after: eb7c4906
- text: She was upset because she'd have come. I'd done her out of it. It never crossed my mind that I could hurt someone by being on my own. >> So it matters to her what happens to me. I'm still getting over that.
  prompts:
  - Why do you think she was upset?
  - What does her reaction tell you?
  - Did you expect her to mind?
  after: eb7c4906
- text: You are, aren't you. It's not even a big pleased, it's just regular, like the milk. And I've never so much as changed your bulb. >> I don't know what I've done to deserve it, and I think that's the point. I'm in bits.
  prompts:
  - I am pleased to see you.
  - You don't have to be of use to me.
  - It's you I'm glad to see.
  after: fc6a656b
- text: If it can happen in one room, it's not against the laws of physics. There might be other rooms. I'd have to go in them empty-handed to find out. >> That's a terrifying thought. It's the best one I've had.
  prompts:
  - What does that tell you about being enough?
  - Could that be true outside this room?
  - If it's possible here, where else?
  after: fc6a656b
- text: I saw a physio once, who said no lifting for six weeks. I helped her move a couch on the way out. >> I do it with a belt on now, and smile. It really hurts, most days.
  prompts:
  - Have you had your back looked at?
  - Do you ever rest it?
  - Do you lift even when it hurts?
  after: e0a7d87d
- text: He said, "Legend," with his eyes shut, and left a can in the door. I got back at eight and had missed my swim. >> I'd been hoping we'd have a chat. That's all I went for, and it's a bit pitiful.
  prompts:
  - Did he thank you?
  - What did you get out of it?
  - Was it worth it?
  after: 44e72069
- text: When he asked, my whole body said no, and my mouth said, "What time?" There's a train, it takes half an hour. I looked it up afterwards. >> I'd have spent the morning feeling like a murderer. It was easier to drive.
  prompts:
  - What did you want to say when he asked?
  - Did you want to do it?
  - What would have happened if you'd refused?
  after: 44e72069
- text: If he didn't look up, I thought he might be going too. Not on a coach, just further into the newspaper, till there was only the tie. >> I'd have had nobody then. It was terrifying, and I did it all with a teaspoon.
  prompts:
  - What were you afraid of when he didn't?
  - What if he hadn't looked up?
  - What did his looking up mean?
  after: 463e4996
- text: I do it with you. If you look at your notes for too long I can feel a story coming on. It's the same little tray. >> When you look up I get the exact same relief. That's sad, at my age.
  prompts:
  - Do you watch me like that?
  - Do you still try to make people look up?
  - Is that what the jokes are for?
  after: 463e4996
- text: Nobody's been up since Cass, bar Tash with the flu. I always say I'll come to them, it's easier with the van. >> I've got four chairs. I bought them in hope, and it stings to look at them.
  prompts:
  - Has anyone been to your flat?
  - Why don't they know where you live?
  - Do you ever invite people round?
  after: 9051ee8e
- text: I reckon I'd be left with about five. Tash, Baba, and three to be confirmed. You could get them round one table. >> I've never had a number I could cook for. That's quite appealing.
  prompts:
  - Would that be a loss you could bear?
  - How many would be enough?
  - Who would be left?
  after: 6278e153
- text: I'd say, "No, just lonely," and she'd say, "Right," and bring her own ketchup. We'd watch something with a murder in. I'd try to stay sat down. >> It sounds like nothing. I'd love it so much.
  prompts:
  - What would you answer?
  - What would you do once she's there?
  - How would the evening go?
  after: 09d11c95
- text: I didn't ask because I'd have seen who hesitated. I've moved about forty of them. I couldn't face finding out what that had bought. >> So I did a wardrobe alone, at midnight, on my head. I was so hurt, at no one.
  prompts:
  - Why did you assume they'd feel they had to?
  - Might they have wanted to help?
  - What stopped you asking?
  after: 536a1ab9
- text: When it started going I'd say her things to myself, "my love" and "honestly", and they'd come out in mine. By Friday it was just me, doing a woman. >> That's when I got the recorder out. I was frantic.
  prompts:
  - What was it like, losing her voice?
  - What did you do when it faded?
  - How did you try to keep it?
  after: d25b24e5
- text: I don't know if she did. She said "Who's that?" once, when my voice broke. It was a fair question, and I didn't eat for two days. >> I've never dared ask if she missed me. I'm still too scared.
  prompts:
  - Do you think she did forget?
  - Did you ever ask her?
  - Was it true, do you think?
  after: 94074b3b
- text: Under the chirp he's saying, is this any good, is this enough, are you coming. It's in the gaps, he goes up at the end of everything. >> I've got the ears to hear it now. That's why I can't play them.
  prompts:
  - What's under the chirpiness?
  - What can you hear that nobody else could?
  - What is he really saying?
  after: 7cac36df
- text: I could play one, maybe, with someone in. He did do all that work, and nobody's ever really listened to his side of the tape. >> I'd tell him it was a great show. It's making me cry just planning it.
  prompts:
  - Could you listen to him kindly one day?
  - Does he deserve to be heard?
  - Would you play one with someone beside you?
  after: 7cac36df
- text: Nobody's that great. You could've had Morecambe and Wise on that landing and she'd have said, "Well, my love." It wasn't an audition, I just thought it was. >> All those rewrites. I feel so tired for him.
  prompts:
  - Could any child have been great enough?
  - Was it ever about your performance?
  - Would anything have got her on that plane?
  after: 9a64e1ee
- text: It's the same with you. Be such a good client they can't bear to close the file. I've been having breakthroughs at you. >> Some of them were real, annoyingly. It's upsetting, seeing what they were for.
  prompts:
  - Are you trying to be so great I keep you on?
  - Is it the same with me?
  - Do you still think that way?
  after: 9a64e1ee
- text: I think she cracked it first go. She's not thick. It was just easier for both of us if it stayed about the cat. >> I've never thought that before. It's so much worse than her not knowing.
  prompts:
  - Do you think she knew what you meant?
  - Did she choose not to hear it?
  - Why didn't she crack it?
  after: 4a93c7b2
- text: In that look I think she knew. She was giving me a second to take it back, and praying I wouldn't. And I saw the praying. >> So I held it. I've never been so good or felt so sick.
  prompts:
  - What was in that look?
  - What do you think she saw?
  - Why did she look at you for a bit?
  after: 13eb43a3
- text: '"Big boy" was the prize for letting her go. I''ve been winning it ever since, off everybody. I''d have given anything to be a little one and get picked up. >> It''s why I can''t bear being told I''ve done well. It makes me want to scream.'
  prompts:
  - What did "big boy" do to you?
  - How did it feel to be praised for that?
  - Have you been her big boy ever since?
  after: 13eb43a3
- text: There's nothing to fluff. You're going whether I'm brilliant or sick behind a shelter. I don't have to find the magic words, there aren't any. >> That's the worst and kindest thing anyone's told me. I can feel the fight going out of my arms.
  prompts:
  - You can't get it wrong this time.
  - The ending doesn't depend on what you say.
  - There's nothing to fluff with me.
  after: 0d5cc2ad
- text: I have done it differently, haven't I. Badly, and with emails, but nobody could say I didn't mind. So it's not twice. >> I thought it only counted if it worked. I feel like I can stop shouting.
  prompts:
  - You've told me you mind, so you haven't done it twice.
  - This time you spoke up.
  - You've already done it differently.
  after: 0d5cc2ad
- text: I gave her the only thing I had, and it was her. It's like a kid spending all his pocket money on your birthday. You're meant to not take it. >> She took it, though. I loved her, and I'm so angry.
  prompts:
  - So you put her happiness first.
  - You gave her what she needed, at nine.
  - What did it cost you to give her that?
  after: b94990c2
- text: Before, she looked like someone waiting for a kettle. Lovely, and grey, and stood at windows. I used to do things in front of the window. >> Then she's got a rucksack on and she's twenty. It hurt that I'd never managed that.
  prompts:
  - What was she like before, at home?
  - Had she been unhappy?
  - How did she usually look?
  after: b94990c2
- text: Someone desperate asks a nine-year-old. And someone who knows he'll say yes. She could've asked Baba, but he might have told her the truth. >> She picked the soft one. I'm shaking, I'm so angry.
  prompts:
  - How would you answer that?
  - What kind of person asks a child?
  - What do you think of her for it?
  after: 49e8659a
- text: I was nine, Mum. I had a Thunderbirds lunchbox. You don't ask, you just go or you stay, and you carry it yourself. >> I've never raised my voice to her, even pretend. My ears are ringing.
  prompts:
  - Say it to her.
  - Can you ask her that, as if she were here?
  - What else would you tell her?
  after: 49e8659a
- text: Usually I get as far as "you asked" and a little lawyer jumps up, going, she was very unhappy. Today he must have been in the toilet. >> It's quite a short thought, with the end on. I feel sick, and taller.
  prompts:
  - What usually stops it?
  - Where do you normally cut it off?
  - What's it like to finish the thought?
  after: bec6b15d
- text: The week costs me about a month, before and after. And it's not me that goes, it's my tribute act. So she's not really getting a son out of it either. >> It's all I've got, though. I'm scared to put it on the table.
  prompts:
  - Is the week worth the silence?
  - What does keeping it cost you?
  - Is it really her you get, that week?
  after: 6d76bca8
- text: You took it, but you're trained. She's a potter. Still, she's fifty-eight now, she might have toughened up. I've not tested her since I was nine. >> I don't have to do it. It's just odd, thinking I could.
  prompts:
  - You've been angry with me and not lost anything.
  - Might she survive it, as I have?
  - Are you sure she'd withdraw?
  after: 6d76bca8
- text: On day three she starts saying, "You mustn't feel you have to stay in with me." And she goes and looks at her kiln a lot. >> I hear it like a smoke alarm. I'm looking at flights by lunchtime.
  prompts:
  - How can you tell she's restless?
  - What happens on day three?
  - What do you notice?
  after: 84cfff57
- text: I've never stayed the last day, so I don't know. She did once say she'd bought sardines for it. I thought she was being polite. >> She might have eaten them on her own. That's a horrible thought.
  prompts:
  - What would happen if you stayed the last day?
  - Does she really want you gone?
  - Have you ever not left early?
  after: 84cfff57
- text: A kid's not meant to be a reason, I suppose. He's meant to just be there, like the stairs. If she needed a reason, something had already gone. >> That's about her, isn't it. I can feel it for a second, and then it slides off.
  prompts:
  - Was it your job to be a reason?
  - Does her leaving measure your worth?
  - Could it say more about her than you?
  after: 097c03a2
- text: I was enough of a reason for Baba. He could have gone home, his sisters begged him. He stayed in Hove, in the rain, for me and my swimming lessons. >> Same kid, both parents. That's knocked me sideways.
  prompts:
  - Were you a good enough reason for Baba?
  - Your dad stayed for you.
  - What about the one who didn't go?
  after: 097c03a2
- text: If I can just have the lid up an inch, then. And you tell me when it's time to put it down, with a bit to spare. >> I've only ever had it shut or all over the floor. I feel safer with an inch.
  prompts:
  - We can open only as much as feels safe.
  - You can choose how far we go.
  - I'll help you close it before we finish.
  after: d93dd04b
- text: Afterwards there's Baba, who was there, and Tash, who'd like to have been. And I suppose another one of you, eventually, God help them. >> It's not quite the pavement. I'm still scared, but less.
  prompts:
  - Who could help you hold it afterwards?
  - Would you consider more support for this?
  - You wouldn't have to be alone with it.
  after: d93dd04b
- text: I might try and wait for you, out of habit. So you'll have to say it properly. Not "take care", not "for now". The actual word. >> I'll hate it. It's the only thing that'll let me take my shoes off.
  prompts:
  - Will you wait for me, after we finish?
  - Might you turn this into waiting too?
  - How will you know this one's really over?
  after: 9310ad8d
- text: It was hers. She had the ticket, the money and the legs. I had a cagoule. It's not a close contest, when you read out the teams. >> I've been taking the blame for a match I was only watching. I feel really indignant.
  prompts:
  - So whose responsibility was it?
  - Who had the power there?
  - What does that tell you?
  after: '23011418'
- text: It's not too late, he's only in Hove. I could go and look at him for a bit. I've had my back to him for twenty-two years, facing the door. >> He's been there the whole time, doing the tea. It makes me want to run round there.
  prompts:
  - What would it be like to turn towards him?
  - Could you give him some of that attention now?
  - It's not too late with Baba.
  after: 77c93050
- text: I could ignore him because he was safe. That's a sort of compliment, isn't it, like not thinking about the floor. He'd probably settle for that. >> I'd still like to tell him. I feel a bit less guilty.
  prompts:
  - It's natural to look for the one who's missing.
  - You could take him for granted because he was safe.
  - Maybe that's a sign of how well he did.
  after: 77c93050
- text: I thought you had to pick one, and I picked nice. It turns out they all fit in the same mouth. It's a fuller sound. >> It's the first thing I've said about her with some bottom end. I feel sad, and solid.
  prompts:
  - What's it like that they can all be true?
  - You can be hurt and wish her well.
  - No joke needed for that.
  after: 808da433
- text: Baba calls you my professor because he can't think why else you'd see someone weekly in a room. He asks if I'm getting good marks. >> He did say once, "It is good to have somebody." Then he went and did the bins.
  prompts:
  - Why your professor?
  - What does he think of counselling?
  - Does he approve?
  after: 1c138b44
- text: He might just be glad. He sent people to specialists all his life, he never took it personally. It's me that thinks needing more is an insult. >> I could tell him a bit. It makes me nervous for both of us.
  prompts:
  - Would he really feel he wasn't enough?
  - Could you tell him what we discuss?
  - Might he be glad?
  after: 1c138b44
- text: I'd like her to get one phone call at three in the morning, about me, and have to find her passport. Just to see if she would. >> It's a terrible thing to want. I've never been so much as cautioned, and it rankles.
  prompts:
  - Why get arrested?
  - What would you like her to worry about?
  - Do you wish she'd worried?
  after: 206187c7
- text: Being her sunshine means I'm never allowed weather. She's had twenty-two years of me, cloudless, like the Algarve. >> She thinks it's just my nature. It's so lonely.
  prompts:
  - What's it like being her sunshine?
  - Is that who you really are?
  - What doesn't she see?
  after: 206187c7
- text: The results of whether I can manage. It's like the date's a scan and I find out after. I keep checking myself for lumps of not coping. >> Nobody's going to ring with them, either. I just feel sick all the time.
  prompts:
  - What results are you waiting for?
  - What do you fear they'll say?
  - Results of what?
  after: 877e169e
