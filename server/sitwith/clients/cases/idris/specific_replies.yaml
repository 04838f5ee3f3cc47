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
- text: It's that high because I've told you. And I've sat on it since Thursday without buying a bed, which isn't like me. >> So some bit of me's already been holding off. I hadn't given him any credit.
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
  after: 06eb6656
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
  after: 06eb6656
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
- text: Help my case. If I turned up in enough of a state, you'd have to keep me on. That was the thinking. >> It's not very dignified, is it. I feel like a kid with a pretend tummy ache.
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
  after: 3c3d4744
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
- text: It's the completely, yeah. If it went down to monthly, or a card at Christmas, I'd be fine. It's going from this to nothing. >> I've never had nothing, with anyone. I always keep a thread, and I'm scared without one.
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
- text: Hoping you'll cave, basically. That I'll look up from the desk and you'll be at the back, with a drink, like a friend. >> I've pictured what coat you'd have on. It's embarrassing how much detail there is.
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
