- text: I'd rather use the time we've got to tell you what this has meant. Properly, sat still, without trying to get anything for it. >> I've never done that with anyone. It makes me nervous, because then it's really happening.
  prompts:
  - What would you rather do with the time we have?
  - What would you do here if you weren't campaigning?
- text: I suppose I picked that song because it's about somebody going a long way off, and being missed. It said it so I didn't have to. >> I told myself you'd like the production. It's not subtle, is it. I'm a bit embarrassed.
  prompts:
  - Why that song?
  - What were you trying to tell me with the song?
  - What does the song mean to you?
  after: 06eb6656
- text: Cass, obviously. She's the latest to go. And there's one a lot further back, that I tend not to get out. >> I can feel myself wanting to do a joke instead. It's sore, even going near it.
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
- text: Sadder because it's real, and it's still ending. Easier because I can stop trying to prove I was here. >> I've not had those two together before. I feel wobbly, but I'm not panicking.
  prompts:
  - Sadder and easier.
  - How is it both sadder and easier?
  after: 3683c2cf
- text: That's him, isn't it, doing all the haggling with you. He's nine, and he thinks if he just asks right, somebody will stay. >> I've been so embarrassed by him all week. I feel more sorry for him now.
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
- text: That I've been doing the same routine since I was nine, to stop people going. And it was never my job in the first place. >> It's sad, seeing it. But it's a bit of a weight off as well.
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
- text: It'll be Kev, the drummer, wanting running to Crawley again. He asks most weeks, and he's got a perfectly good railcard. >> I could say no to Kev, I reckon. I feel guilty just picking him.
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
- text: Being asked was worse. I hate you not giving me a say, but at least it can't be my fault this time. >> That's a strange sort of present. I feel a bit let off.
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
  after: 981cf453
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
- text: The sea, I'd keep. And the cooking. They're the two I do with nobody watching, so they must be mine. >> They're not much to look at. But when those two go, everything else goes after them.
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
- text: If Mum rings before Tuesday, I'll say I need to check the diary. That's true, for once. And I won't buy any bedding. >> It'll kill me, not saying yes. But I'd like to know what I want first.
  prompts:
  - What will you do if your mum rings before next week?
  - What will you say to her in the meantime?
  after: 434f771c
