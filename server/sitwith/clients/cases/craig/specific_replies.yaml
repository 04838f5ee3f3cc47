- text: I didn't like how last week ended. You asked if my kids were safe and then it was time up. I didn't trust myself to say cheerio. >> It followed me about for days. I was more stung than I'd like to admit.
  prompts:
  - How was the end of last session for you?
  - You left without saying goodbye last week.
  - I wondered how you felt when you left last time.
- text: Better? Well, there's been no shouting in the house, that's six weeks now. Work's another story. >> It doesn't feel like much to show. I'm holding it in by main force.
  prompts:
  - What's been better since we last met?
  - What has gone well this week?
  - Have you noticed any improvement?
- text: Coming here does wind me up. I spend all week fixing things, then I sit in this chair and I'm the thing that's broken. >> I never know what you're going to ask. I feel on the back foot the whole hour.
  prompts:
  - It's hard for you to come here.
  - What is it about coming here that winds you up?
  - You get tense before these sessions.
- text: There's everything riding on it. Lorna's said sort it or move out, and she doesn't say things twice. >> So every slip feels like it could be the one that puts me out the door. It's got me rattled.
  prompts:
  - There's a lot at stake for you at home.
  - Your marriage depends on this working.
  - You've been given an ultimatum.
- text: There's no slack for a mistake like that. Money's tight, I've a big customer not paying, and every spoiled job comes straight off me. >> A year ago I could have swallowed it. Now I feel every pound going.
  prompts:
  - Why does the cost matter so much right now?
  - What's so bad about having to pay for it?
  - What does losing that money mean for you?
- text: If this doesn't work, I'm out the house. That's the terms. Lorna keeps the kids and I get a room somewhere. >> I try not to picture it. It makes me feel sick.
  prompts:
  - What happens if the counselling doesn't work?
  - And if you can't stop shouting, what then?
  - What if it doesn't take?
- text: The day Marek hit the pipe I'd had a decent sleep for once, and a proper lunch, and nobody had phoned about money. I'd a bit in the tank. >> It was just a pipe, that day. It's nice when things are only the size they are.
  prompts:
  - What was different about that day?
  - How did you manage to stay calm that time?
  - What helped you keep your temper with Marek?
  after: 2e7ac30f
- text: Sorry's hard because once I've said it, I'm in the wrong, and that's that. I never heard a man say it, growing up. >> I get as far as opening my mouth and I feel about two feet tall.
  prompts:
  - Why is it so hard to apologise?
  - What stops you saying sorry?
  - What makes the word stick in your throat?
- text: After I'd bawled Lewis out, he went white and started sweeping, and the whole job went silent. I took myself outside. >> Nobody looked at me the rest of the day. I felt like dirt.
  prompts:
  - What happened after you'd finished shouting on Tuesday?
  - And afterwards, what happened with Lewis?
- text: That was my father's rule. He never had to spell it out. You just knew, and you kept to it. >> I'm still keeping to it, and he's not even asking. That annoys me.
  prompts:
  - Whose rule was that?
  - Who taught you that?
  - Who laid that down in your house?
- text: I don't think Lorna knows how lonely it is. From the outside it just looks like I'm in a huff. >> I'd like her to know. I just can't find a way to say it that doesn't sound like a complaint.
  prompts:
  - Does Lorna know how it is for you?
  - I wonder if she has any idea you feel this way.
  - Have you told her you feel shut out?
  after: 6bc3fb83
- text: You jumped in with your own stuff, and then went straight to my wife. It felt like being checked up on. >> I'm touchy about it, I know. I feel I'm being marked all the time.
  prompts:
  - What did I do that annoyed you?
  - Can you tell me what I got wrong?
- text: The place to break in is early, before it's built up. If I got outside when my teeth first clamp, it'd never get going. >> Once the heat's up my neck it's too late. It's annoying how small the window is.
  prompts:
  - Where could you break the cycle?
  - At what point could you do something different?
- text: My back teeth are the first sign. They clamp before I've even had a thought. If I catch that, I've maybe two seconds. >> It's not much of a warning. But I feel better having one.
  prompts:
  - What's the first sign that it's coming?
  - How would you know it's time to step outside?
  - What is your earliest warning signal?
- text: I get in about six myself. Near enough the same time as my father did. I'd never noticed that. >> So that's them listening for me, the way I listened for him. It makes me feel sick.
  prompts:
  - What time do you get home?
  - And when do you come in the door at night?
  after: 99dbf33f
- text: I'm afraid that if Lorna saw the whole of it she'd lose her respect for me. Angry she can maybe forgive. Useless is another thing. >> She's always thought I was a safe pair of hands. I couldn't stand watching that go.
  prompts:
  - You're afraid of what Lorna would think if she knew everything.
  - What do you fear she'd see?
  after: 6bc3fb83
- text: About seventy per cent sure they'd think I'd gone soft. Shug maybe not. The other two, aye. >> I've never tried it, mind, so it's an estimate and not a quote.
  prompts:
  - How sure are you that they'd think you'd gone soft?
  - What percentage would you put on that prediction?
  after: fb8fa7fe
- text: I wasn't trying, that night in the garage. I was flat on my back, my hands were busy, and I'd given him a job. >> I wasn't watching him for signs, so he'd nothing to watch back. It felt like us.
  prompts:
  - What were you doing differently that time with Finn?
  - What made that moment in the garage possible?
  after: 29e7cad1
- text: I could get Finn out to the garage on Saturday, after work. His bike needs a chain, and he can be in charge of the torch. >> No big talk, just a job. I'd be nervous asking, in case he says no.
  prompts:
  - How could you get more time like that with Finn?
  - What could you do with him this week?
  after: 29e7cad1
- text: I think Finn is a bit scared of me, aye. Not all the time. But he checks my face before he does anything. >> I never thought I'd have to say that about my own boy. It's a horrible thing to know.
  prompts:
  - Do you think Finn is scared of you?
  - Is he frightened of you?
  after: f3c3e6b2
- text: Getting Finn out to the garage? Eight out of ten. Asking him's the only hard bit. >> I'm a lot surer of that than I am of my temper.
  prompts:
  - How confident are you that you'll do that with Finn?
  - Out of ten, how likely is it that you'll ask him?
  after: e743d6e7
- text: Walking out without a word is my father's trick, right enough. I thought I was keeping the peace. It never struck me it was the same thing. >> I know what it's like to be left standing in that. I'm not proud of it.
  prompts:
  - Leaving without a goodbye is a bit like your father's silences.
  - You go silent the way he did.
- text: I'll say sorry to Lewis tomorrow, first thing, at the unit. Before the vans go out and before I can think better of it. >> I'll not sleep much tonight. But I'll be glad when it's done.
  prompts:
  - When will you apologise to Lewis?
  - When and where will you do that?
  after: f7087564
- text: I do love Lorna. I'm just no good at showing it in any way that doesn't involve a screwdriver. >> I'm feart she's stopped being able to tell. That's what makes me sad.
  prompts:
  - You love her very much.
  - I can hear how much Lorna means to you.
  after: 6bc3fb83
- text: Finishing's easier this time. You've given me a bit of warning, and I'm not going down that stair with a question stuck in me. >> I might even say cheerio. I feel wrung out, but not sore.
  prompts:
  - How does it feel to be ending this time?
  - We're near the end again. What's that like today?
- text: I could try saying it to Finn this week. I'd need to pick my moment, when it's just the two of us. >> My mouth's dry thinking about it. But he's owed it.
  prompts:
  - Could you say that to Finn this week?
  - Do you think you could tell him?
  after: f3c3e6b2
- text: The plan is, watch for my teeth, say "give me a minute" and get outside. And say a proper sorry to Lewis. >> It's not a long list. I feel better for having one.
  prompts:
  - Tell me the plan back.
  - What are you going to do this week?
- text: I didn't pick the audience. She was standing there when I saw the gap, and it was out of me before I'd thought who was listening. >> That's what makes it worse. I showed the boy up, and myself along with him.
  prompts:
  - Why did you do it in front of the customer?
  - Did you think about who was watching?
  after: ddcd06dd
- text: It's just a kitchen, the job we're on. Shaker doors, an island, and a customer that changes her mind. We're two days behind. >> Every hour I'm away it slips further. I can feel it from here.
  prompts:
  - What's the job you're on at the moment?
  - What are you working on today?
- text: In the garage I sharpen things. Chisels, plane irons, stuff that's sharp already. Mostly I'm just waiting for it to be bedtime. >> It's cold out there and I can see the kitchen light. I feel like I've put myself out with the bins.
  prompts:
  - What do you do in the garage?
  - How do you pass the time out there?
- text: If I knew what to do differently I'd not be paying you. Get outside before I open my mouth, I suppose. >> It's easy said, sitting here. I've no great faith I'll manage it.
  prompts:
  - What will you do differently next time?
  - How could you handle it better?
- text: It does frighten me. If I can try that hard and still go off, I don't know what's going to stop it. >> And I know what I stand to lose. It's there every time I open my mouth.
  prompts:
  - It's frightening, not just annoying.
  - You're scared that you can't stop it.
- text: Lorna's in the house with the kids, doing baths and packed lunches. She looks out at the garage sometimes. She doesn't come over. >> She used to bring me a tea and sit on the sawhorse. I miss that.
  prompts:
  - Where's Lorna while you're out there?
  - What does she do in the evenings?
  after: 6bc3fb83
- text: Twice a week down to the once is progress, I suppose, on paper. It just doesn't feel like it when you've seen the boy's face. >> I'm pass or fail about most things. I don't find it easy to give marks for effort.
  prompts:
  - Isn't going from twice a week to once some progress?
  - How does that fit with being no further on?
- text: When Lorna said that, it went through me. I'd no answer. I knew exactly what she meant, and I wished I didn't. >> I stood there holding a towel. I've never felt so found out.
  prompts:
  - What did her words do to you?
  - How did you feel when she said that?
  after: ebc9157e
- text: I'd not mark Lewis like that. If he'd one bad cut in six weeks I'd say he was coming on. When I'm calm, anyway. >> So it's one rule for him and another for me. I don't much like noticing that.
  prompts:
  - Would you judge Lewis by that standard?
  - Would you say that to your apprentice after one slip?
  after: ddcd06dd
- text: I meant to be the kind of dad they'd run to the door for. Daft, and safe. And I was, for a good while. >> That's what's so sore. I know I can do it, for I've done it.
  prompts:
  - What kind of father did you want to be?
  - What sort of dad do you hope to be?
- text: It's near enough word for word what I said to Lewis. I heard it leaving my mouth and I knew whose it was. >> I swore I'd never say that to anybody. It makes me want to spit.
  prompts:
  - That sounds like what you said to Lewis.
  - You used your father's words on your apprentice.
  after: ddcd06dd
- text: When I come in the door now, the telly gets turned down. Somebody shouts hello from another room. Nobody comes. >> I stand in the hall taking my boots off as slow as I can. It's a lonely minute.
  prompts:
  - What happens when you come home now?
  - How do the kids greet you these days?
- text: Giving myself a hard time doesn't stop me shouting. If anything I go in the next day already sore, and it takes less. >> So it's not even good quality control. That's annoying.
  prompts:
  - Does being hard on yourself make you less likely to shout?
  - Does beating yourself up help?
- text: When my father started on you, you went very small and very still. You'd have agreed to anything to make it stop. >> My ears burned and I couldn't think. I can feel it yet.
  prompts:
  - What was it like being shouted at as a boy?
  - How did it feel to be on the other end of his temper?
- text: I know fine I need to control myself. That's why I'm sitting here. I don't need to pay somebody to tell me. >> I get enough of that from myself. It doesn't help, hearing it in your voice.
  prompts:
  - Don't you think you need to control yourself?
  - You really have to get a grip on your temper.
- text: I'd like them to remember that their dad had a temper for a while, and then he did something about it. >> And the pancakes, and the daft voices. I'd be proud of that.
  prompts:
  - How do you want your children to remember you?
  - What would you like them to say about you one day?
- text: Finn never made a sound when the door came off. He went stiff, with the milk running onto his knees, and stared at the table. >> I'd have given anything for him to bawl. I see it every night.
  prompts:
  - What did Finn do when you broke the door?
  - How did he react that night?
  after: d283c69d
- text: I did marry a woman who'd put her foot down. Lorna did in one night what my mother couldn't do in forty years. >> I'm sore about it and I'm proud of her. My mother would have cheered.
  prompts:
  - Lorna stood up to you in a way your mother never did.
  - You chose a wife who wouldn't put up with it.
- text: The sentence would be, "This'll cost you more than the worktop." Because it does, every time. >> I can think it fine in here. It's getting it in ahead of my mouth that worries me.
  prompts:
  - What could you tell yourself in that moment?
  - What sentence would help you keep the brakes on?
- text: If I tell Lorna how bad the money is, I'm a man with a temper and no money. One's enough for her to be going on with. >> And I'd have to watch her face while she took it in. It's pride, mostly.
  prompts:
  - What stops you telling Lorna about the money?
  - Why keep the business worries from your wife?
- text: Disgust's the word. I can't look in the van mirror after. It hangs about for days, like a smell. >> And I can't say I don't deserve it. That's what makes it stick.
  prompts:
  - You feel disgusted with yourself.
  - That's a hard thing to feel about yourself.
  after: e4808aae
- text: It's good news in a way, because if I'm choosing it, I can choose something else. If it was just a fault in the wiring I'd be stuck with it. >> It means I've no excuse for the other times, mind. That's the heavy end of it.
  prompts:
  - Why might it be good news that you're choosing?
  - What's hopeful about that?
  after: f26f1689
- text: I'll write it on the back of my tape measure. That's in my hand fifty times a day. >> If Shug sees it I'll say it's a supplier's code. I feel a bit daft, but it might work.
  prompts:
  - Where will you write it down?
  - How will you remind yourself?
  after: 5164d0c6
- text: I made boats, mostly, out of offcuts. I'd sail them on the burn up the Braes, on my own, for hours. >> Nobody was checking them for square. I don't think I've been as content since.
  prompts:
  - What did you make as a boy?
  - What sort of things did that quiet boy build?
  after: 43697a6e
- text: Greet. Cry. You're not from round here, are you. I'm not wanting to cry in front of anybody. >> I was brought up that you didn't. It'd feel like coming apart.
  prompts:
  - What does "greet" mean?
  - Sorry, what do you mean by greeting?
- text: I could do it whenever I get in the van. Key in, jaw loose, breathe out. That's half a dozen times a day. >> Nobody can see me in there, which helps. I'd feel a tube otherwise.
  prompts:
  - When would be the best time to practise?
  - What could you tie the breathing to?
- text: There's a canoe in the garage I was building, cedar strip, just for me. I've not touched it since last winter. >> It's the only thing I ever made that nobody was waiting on. It makes me sad to look at.
  prompts:
  - Do you make anything just for yourself?
  - Have you any project of your own?
- text: Finn's waiting on it, same as I was. "It wasn't you." And I've the use of my tongue, so I've no excuse. >> I know how long a boy will wait for that. It's an awful thought.
  prompts:
  - I wonder if Finn needs to hear the same from you.
  - Perhaps your son is waiting for the words you never got.
- text: If Finn saw me cry he'd think he'd caused that as well. He's enough to carry without me leaking on him. >> Or maybe he'd see I meant it. I don't know, and that scares me.
  prompts:
  - Would it be so bad if Finn saw you cry?
  - What if you did get upset in front of him?
- text: The work was meant to be for them. A good house, and no worries. And it's the work that's made me impossible to live with. >> So I've lost sight of the drawing somewhere. That's a sickener.
  prompts:
  - What is all the work for?
  - Who are you doing it all for?
- text: Erin and I talk about her football, mainly. Who's useless in defence. She picks the music and I complain about it. >> It's the nearest we get to normal. I drive slow to make it last.
  prompts:
  - What do you and Erin talk about?
  - What's it like in the van with your daughter?
- text: '"How bad is it?" That''s the question I dread. And then, "How long have you known?" >> I''ve no good answer to either. My stomach turns just thinking about it.'
  prompts:
  - Which of Lorna's questions worries you most?
  - What are you afraid she'll ask?
- text: It's strange, talking about my father. I feel I've been telling tales. But it's not as bad as carrying it. >> I keep expecting to be pulled up for it. I'm a bit shaky, to be honest.
  prompts:
  - How is it to talk about your father here?
  - What's it been like telling me about him?
- text: I'd better tell them, or they'll think I've stormed off. I'll say, if I go for a walk, leave me to it, I'm coming back. >> It means admitting there's a problem. Not that it'll be news to them.
  prompts:
  - Will you let the others know about the plan?
  - Could you explain the time-out to them in advance?
- text: With a year left I'd stop working Saturdays, and I'd stop caring who left a light on. I'd take the kids swimming. >> It took me no time to answer that. That's a bit damning.
  prompts:
  - If you had a year to live, what would you change?
  - What would you stop doing if time was short?
- text: What stays with me is that it's me choosing, and there's not as much time as I thought. >> It's not what I came in for. It's shaken me, but I think it's the right kind of shaken.
  prompts:
  - What stays with you from today?
  - What will you go away thinking about?
- text: What's on my mind is money, nine times out of ten. Who's paid, who's not, what's going out on Friday. That's when I catch my teeth at it. >> It runs away in the background all day. I'm sick of the sound of it.
  prompts:
  - What are you thinking about when your jaw is tight?
  - What's usually on your mind at those times?
- text: There's a customer owes me a fortune, and he gets nothing but please and thank you. He's the one I'd like to roar at. >> I can't afford to, so I swallow it. It turns my stomach.
  prompts:
  - Who else are you angry with and not shouting at?
  - Who is the anger really meant for?
- text: It's like being round my father. Watching his mood, picking my moment, being pleasant to a man that holds all the cards. >> I thought I'd done with that when I left home. It makes me feel about nine.
  prompts:
  - Who does Drummond remind you of?
  - Have you had to be nice to a powerful man before?
  after: 99153cf6
- text: At that age you did nothing with it. You swallowed it and said "yes, Dad". I went up the Braes and battered trees with a stick. >> It had to go somewhere that couldn't tell on me. I suppose it still does.
  prompts:
  - What did you do with your anger as a boy?
  - Where did a child put all that rage?
- text: The overdraft's at its limit, the merchant's chasing me, and I've not paid myself right in months. That's not imagination. >> So don't tell me it's all in my head. I'd love it to be.
  prompts:
  - What's the evidence that the firm could go under?
  - How close to the edge is the business really?
- text: I owe Finn a proper sorry. And a dad that's the same man every night. He shouldn't have to earn either. >> It's the one debt I'm really ashamed of.
  prompts:
  - What do you owe your son?
  - What does Finn need from you now?
  after: f3c3e6b2
- text: Wages, mortgage, a customer that won't pay, my father on a Sunday. And now keeping my mouth shut on top. >> Any one of them I could manage. It's never getting to put them down that wears me out.
  prompts:
  - What is it you're carrying?
  - What's weighing on you?
- text: I could maybe get back to the fives. It's only an hour on a Thursday. I'd need to not think what it was costing me. >> I always came home a nicer man. Lorna used to pack my bag.
  prompts:
  - Could you get one game of football back in your week?
  - How about going back to five-a-side?
- text: Nobody comforted me. It'd not have occurred to anybody, me included. You got up in the morning and it hadn't happened. >> I never missed it till I'd weans of my own. It's sore now.
  prompts:
  - Who comforted you?
  - Was anyone there for you on those nights?
  after: 99dbf33f
- text: I assumed Lewis didn't care. That he'd not bothered to check because it wasn't his money. >> It felt like a certainty at the time. It felt like being spat on.
  prompts:
  - What did you assume about Lewis when you saw the mistake?
  - What did you think it said about him?
  after: ddcd06dd
- text: Finn is living with it, and he's seven. I'm letting him carry it so I don't have to. >> Put like that it's plain cowardice. I feel ashamed.
  prompts:
  - Meanwhile Finn is left with it.
  - While you wait, your son goes on thinking it was his fault.
  after: f3c3e6b2
- text: I used to be the one listening for the door. Now I'm the one coming in it. Same house, near enough, different chair. >> I know exactly what it's like on their side. That's what makes it so hard to stand.
  prompts:
  - What do you mean, you've changed seats?
  - Say more about being on the other side of it now.
  after: d76878a1
- text: If we said it out loud, Lorna would have to do something about it. And the something might be me leaving. >> So we both keep quiet and watch him. It's a rotten way to carry on.
  prompts:
  - What would happen if you and Lorna talked about Finn?
  - What are you scared of if it's said out loud?
  after: f3c3e6b2
- text: God. I am doing a Drummond on her. Smiling, and stalling, and spending what's hers. >> I've called that man every name going. I feel sick.
  prompts:
  - You're treating Lorna the way Drummond treats you.
  - You've become the one who owes and won't say.
  after: a1474e5c
- text: There's not many options. A solicitor says I'd win and he'd fold the company. Or I keep phoning him. Or I see the accountant, that I've been dodging. >> None of them's got a cheque at the end that I can see. I feel stuck.
  prompts:
  - What options do you have for getting the money?
  - What could you do about the unpaid bill?
- text: If Finn doesn't forgive me, I'll still have said it. It's not meant to be for me. I'd just have to keep turning up. >> It would near kill me. But he doesn't owe me it.
  prompts:
  - What if Finn doesn't forgive you?
  - And if saying sorry doesn't mend it?
  after: f3c3e6b2
- text: I'd stop standing over the boy. Show him once, then go and work in another room and let him get on. >> I'd be itching to go and look. But he's better when I'm not there, I know that.
  prompts:
  - What would you do differently on site?
  - How could you make Lewis less nervous?
- text: I know you meant well. I'd just rather have it straight than be patted on the head. >> Folk being nice makes me think it must be worse than I thought.
  prompts:
  - I was only trying to make you feel better.
  - Sorry, I was trying to reassure you.
- text: It's frightening. Like being up a scaffold with no rail. But it feels more solid than hiding did. >> I'm not used to doing a job with no guarantee on it.
  prompts:
  - How does it feel to face that without a guarantee?
  - What's it like not knowing how it will turn out?
- text: Erin doesn't know what to do with me not shouting. Neither do I, much. It'll take more than one freezer. >> I'd like her to get bored of it. That's my ambition.
  prompts:
  - Erin isn't used to this version of you.
  - She doesn't trust the change yet.
  after: 866108a0
- text: If I leave Lewis alone I reckon he'll be slow, and there'll be one thing wrong. But likely less than when I'm breathing on him. >> It'll be hard to take if he does better without me.
  prompts:
  - What do you predict if you leave Lewis unsupervised?
  - How do you think he'd get on by himself?
  after: 8abb20eb
- text: The accountant would think, what an idiot, and he seemed so sensible. She'd not say it. She'd just go quiet over the page. >> It's the quiet I can't face. I'd feel about six.
  prompts:
  - What do you imagine the accountant would think?
  - What are you afraid she'd make of the figures?
- text: We're all right, you and me. I had a go and you stood there and took your share. I respect that. >> I'm not used to a row that ends with both folk still in the room. It's a relief.
  prompts:
  - Where are we now, you and I?
  - How do you feel towards me after that?
- text: The money. I'm not facing the money. There's envelopes in the van I've not opened since the summer. >> As long as they're shut it's not quite true. That's how daft I've got.
  prompts:
  - What else are you avoiding?
  - Is there anything else you're not facing?
- text: If I start feeling sorry for myself, that's me making excuses. And Finn's the one that's owed the sympathy, not me. >> So I keep the wee boy out of it. I suppose that's him left on his own again.
  prompts:
  - Feeling sorry for the boy you were would let you off.
  - You won't allow yourself any sympathy.
  after: 99dbf33f
- text: I'd never say that to Finn. If he was in trouble I'd want him at my door that night, and I'd think no less of him. >> It's only me it applies to. That's a hard thing to notice.
  prompts:
  - Would you say that to your son?
  - Would you think less of Finn if he needed help?
  after: 9253d97b
- text: Nobody asks what I want. To be fair, I'd bite their head off if they did. I'd not know what to say. >> It's that long since I thought about it. It makes me feel a bit blank.
  prompts:
  - Who asks what you want?
  - Does anyone ask how you are?
- text: I'll phone the accountant on Monday, from the van, before I go on site. If I leave it till dinner time I'll not do it. >> My heartburn's started already. But I'll do it.
  prompts:
  - When will you ring the accountant?
  - What day will you make that call?
  after: 0b252ba8
- text: It's my father I'm proving it to. Who else? And he's never once asked how it's going. >> Eleven years building a thing to show a man that's not looking. It's sad, when you think of it.
  prompts:
  - Who are you trying to prove it to?
  - Who is the proof for?
  after: 403e7874
- text: Every time I've thought I'd cracked it, I've gone and blown it the next week. So I'd rather not get my hopes up. >> It's a long way down from being pleased with yourself. I've done that drop before.
  prompts:
  - You're wary of feeling good in case it doesn't last.
  - You don't want to get your hopes up.
- text: If I blow up again I'll try and tell myself it's one bad cut, not the whole kitchen. Say sorry the same day and carry on. >> I'll not believe it at the time. But it's better than a week of calling myself names.
  prompts:
  - What will you tell yourself if you slip again?
  - How will you handle a setback?
- text: It's meant to be my life. I've just been running it past him for approval. I don't know what I'd build if nobody was marking it. >> Something smaller, I think. It's frightening, and a bit of a relief.
  prompts:
  - Whose life is it?
  - What would you do if you weren't proving anything?
- text: Say sorry to Lewis, leave him to do a job on his own, and get to the fives on Thursday. >> Three things. I can count that high. I feel all right about it.
  prompts:
  - What are you going to try this week?
  - Can you sum up your tasks for me?
  after: 8abb20eb
- text: I've not told Lorna I miss her. I've told her I've bled the radiators. That's as near as I've got. >> I go to say it and it feels like asking for something I've no right to yet.
  prompts:
  - Have you told Lorna you miss her?
  - Does she know you want her back?
  after: 6bc3fb83
- text: I'm taking away that I did it once. It was in my mouth and I took it out to the garden. I'll hold on to that. >> It's only the once. But it can't be un-happened, and that's a comfort.
  prompts:
  - What do you want to hold on to from today?
  - What will you take away from last night?
  after: 866108a0
- text: Just be straight with me, and don't spring things at the last minute. Other than that you're doing all right. >> I'm not used to being asked for a snag list. I appreciate it.
  prompts:
  - Is there anything you'd like me to do differently?
  - Any feedback on how I'm working with you?
- text: I'll have to tell Lorna about the savings. Not tonight. But before she finds it herself, or there's no way back. >> I feel sick saying that. But it's the first time it's been "when" and not "if".
  prompts:
  - What are you going to do about Lorna and the money?
  - Will you tell her about the savings?
  after: a1474e5c
- text: It was the word "excuse". I'd not made one. I'm touchy about being thought to wriggle. >> It's a wee thing. It just caught me on the raw.
  prompts:
  - Did I put that badly?
  - What was it I said that irritated you?
- text: There's nothing left hanging between us. I said my piece and you heard it. We're square. >> It's a better feeling than I went down the stair with last week.
  prompts:
  - Is there anything unfinished between us?
  - Are we okay before you go?
- text: If I'd opened my mouth at your door last week, I'd have roared at you. And that would have been your question answered, wouldn't it. >> So I kept my teeth shut and took it down the stair with me. It was a sore drive home.
  prompts:
  - What were you afraid you'd say if you had said goodbye?
  - What do you mean, you didn't trust yourself?
  after: 0a4dcb94
- text: We can carry on. I've said my bit about last week and you didn't wriggle. I'd sooner use the hour on the temper. >> It stung, but I'm not wanting to make a meal of it. I feel better for having said.
  prompts:
  - Are you all right to go on, or is there more to say about last week?
  - Can we move on from that?
  after: 0a4dcb94
- text: If I tell Lorna I lost it at work, she'll think nothing's changed. I'm on a last warning as it is. >> I'd have to watch her face drop, after six weeks of trying. I couldn't stand that.
  prompts:
  - Why haven't you told your wife about Tuesday?
  - What would happen if Lorna knew you'd shouted at work?
  after: '19151691'
- text: Everybody tells me kids bounce. It's been six weeks and Finn's not bouncing. You don't see his face when I come in. >> I'd love to believe he'll be fine. But being told so just makes me feel nobody's looking at him.
  prompts:
  - Children are resilient, he'll get over it.
  - I'm sure your son will be fine.
  after: f3c3e6b2
- text: Eight or not, I was the boy of the house, and I left my mother down there with him. I know it's not sensible. >> I'd never call a wean of mine a coward for hiding. It still feels true about me.
  prompts:
  - Can a child of eight be a coward for hiding?
  - You were only a little boy, what could you have done?
  after: 040e232c
- text: I'd never expect that of Finn. He's a wee boy, I'd want him hiding. I was hardly any bigger, when I think of it. >> I've always pictured myself older in that wardrobe. It makes me heart sorry for the boy.
  prompts:
  - Would you expect your son to have gone downstairs?
  - If it were Finn in the wardrobe, would he be a coward?
  after: 040e232c
- text: Saturday, maybe, when I'm back from work. I'd get Finn out to the garage, just the two of us, and say it then. >> If I name a day I'll have to do it. My mouth's dry already.
  prompts:
  - When could you have that talk with Finn?
  - Which day will you tell him it wasn't his fault?
  after: 3f8346ab
- text: I appreciate you not digging. It's nothing like another woman. It's work, and how I've managed it, and I'm ashamed. >> I'll maybe get to it. It's enough for now that somebody knows there's a something.
  prompts:
  - You don't have to tell me what you're keeping from her.
  - There's something you're not ready to say, and that's all right.
- text: Finn would say, "That's okay, Daddy." Quick, to make me feel better. And then he'd watch to see if I meant it. >> It's the watching I'd have to stand. It'll take more than the once, and that's sore.
  prompts:
  - What does Finn say back?
  - Swap chairs and answer as your son.
  after: f3c3e6b2
- text: I could tell myself, walking away's not letting them off. It'll still be wrong in ten minutes, and I can say so then without roaring. >> It's true enough, sitting here. I'm not sure I'll hear it over the noise, but it's better than nothing.
  prompts:
  - What could you say back to the thought that you're letting them off?
  - How could you talk yourself into taking the time out?
- text: I've never thought of hurting myself, or anybody else. I shout, and I broke a door. I've never lifted my hands and never wanted to. >> I know you've to ask. It's still grim, being a man that gets asked.
  prompts:
  - Have you had thoughts of harming yourself or anyone else?
  - Are you a risk to yourself or to other people?
- text: I could watch for his habits in me, and mark down each time I do it my own way instead. Same as I did with the saw. >> It'll feel wrong for a good while. But a habit's a job I know how to tackle.
  prompts:
  - What could you practise this week to be different from your father?
  - What homework follows from that?
  after: c7f86911
- text: I served my time under a foreman that threw things. And my father's a joiner, so I got checked again when I came home. >> I never made a cut without somebody's breath on my neck. I hated it, and now I do it.
  prompts:
  - Who taught you your trade, and what were they like?
  - How were you treated as an apprentice?
- text: I'd have been about seven when he measured me. Finn's age. It was against the kitchen door frame, in my socks. >> Before things got really bad, I suppose. It's strange to have one that doesn't hurt the usual way.
  prompts:
  - How old were you when your father measured you?
  - Where was that, when he put his hand on your head?
  after: 93ddd345
- text: My father sits dead still to be shaved, and watches me in the mirror the whole time. He feels his chin after, for bits I've missed. >> He can hardly say a word and he's still checking my work. I come away with my shoulders up round my ears.
  prompts:
  - What's he like while you shave him?
  - How does your dad respond when you look after him?
  after: c2d89e42
- text: I hardly ever get outside in time. The odd day I have, a walk round the van has taken the edge off it. >> It's the going early. Mostly I'm still telling myself I'm fine when it's already too late.
  prompts:
  - Has going outside ever worked?
  - Does it help when you walk away?
  after: 691889cb
- text: The accountant must see firms in bother every week. Dozens, I suppose. I'll not be the worst that's been across her desk. >> I'd only ever pictured me in that chair. It's a wee bit less mortifying in a queue.
  prompts:
  - How many struggling businesses does your accountant see?
  - Do you think you'd be the first person to go to her in trouble?
  after: 0b252ba8
- text: Lorna and I haven't had a night out since the spring. The nearest we get is the odd walk with the dog. >> I'd not know what to say to her across a table just now. It's sad, we used to never shut up.
  prompts:
  - Do you two get any time together as a couple?
  - Could you take her on a date night?
  after: 6bc3fb83
- text: I've never measured my own two. A joiner, with a tape on my belt all day. Erin's twelve and Finn's seven, and there's not a mark on a wall. >> I never wanted pencil on my good paintwork. That's a sad reason, when you say it.
  prompts:
  - Have you ever marked your own children's heights?
  - Do you measure your kids like that?
  after: 913cb25b
- text: I would like to measure them. I could do it tonight, on the kitchen door frame. Erin'll roll her eyes. Finn could hold the pencil. >> I'd leave my hand on his head a second, if he'd let me. I'm nervous he'd not.
  prompts:
  - Would you like to mark your children's heights?
  - Could you measure them this week?
  after: 25a5b616
- text: I owe Finn the same as I owe Lewis. A proper sorry, in words. I've been buying him off as well. >> It's the same job in two places, and the one at home's the harder. It shames me.
  prompts:
  - Is there a parallel with your son?
  - Does anybody at home need to hear that too?
  after: '47318619'
- text: Honestly? The tips don't help, I've had them all off the internet. It's more use when you just ask me what happened. >> I'm not having a go. I can see you're trying, and I'd sooner tell you than sit here nodding.
  prompts:
  - Is this helping you at all?
  - Am I giving you too much advice?
- text: If Lorna knew I was trying it, that would put it up a point or two. I'm better when somebody's expecting it of me. >> That's how I came off the fags, I told everybody. It's pride, but it works.
  prompts:
  - What would make you more confident of sticking to it?
  - What would take that from a four to a five?
- text: I'm taking away that I owe a couple of proper apologies, and they'll not kill me. And that folk maybe care more than I give them credit for. >> It's not comfortable, but it's a job I can do. I feel better with a list.
  prompts:
  - What are you taking away from today?
  - What's the main thing you've learned this session?
  after: '47318619'
- text: What stays with me is my father's hand on my head. I'd lost that completely. And that my own two should have one like it. >> I came in to talk about shouting, and I'm leaving with a ruler. It's left me a bit soft.
  prompts:
  - What will stay with you from today?
  - What are you taking away from that memory?
  after: 93ddd345
- text: Lorna's not told me to shut up since the cupboard door. She's polite to me now. We were never polite. >> I'd give a lot to be called an idiot again. It's how I knew we were all right.
  prompts:
  - Does she still tease you and tell you off?
  - Is she still like that with you?
  after: 6bc3fb83
- text: Lorna would need to see the same man come in the door every night, for months. Not a promise. She's had promises. >> There's no quick way to show somebody that, which is what frustrates me.
  prompts:
  - What would it take for Lorna to trust you again?
  - What does your wife need to see from you?
  after: 6bc3fb83
- text: I believe they're nervous of me about sixty per cent, now I look at it. And them not caring has dropped to about forty. >> I liked it better when it was their fault. But it fits the facts, and that's uncomfortable.
  prompts:
  - How much do you believe the new explanation?
  - Which do you believe more, that they're nervous or that they don't care?
  after: 5cb4650c
- text: I feel rotten about Lewis, seen that way. He's eighteen and trying his best with me breathing down his neck. >> I picked that boy myself. I was meant to be bringing him on, not putting the fear in him.
  prompts:
  - How do you feel about Lewis now?
  - What happens to the anger when you see it like that?
  after: 5cb4650c
- text: It's a bad bargain. The shouting gets me a job done quick and costs me everybody I'm doing it for. I'd never quote on those terms. >> I've just never had the two columns on the one page. It's sickening to look at.
  prompts:
  - Weighing it up, is the shouting worth it?
  - It works, and it costs you a lot. What do you make of that?
  after: 7d081f80
- text: My mother was watching for his temper. Whether it was coming, and how long she had to get us out the road. >> She could tell from the back of his neck. It turns my stomach that Lorna's had to learn the same.
  prompts:
  - What was your mother watching him for?
  - Why did she watch your father?
  after: 9ce48cee
- text: Eating's the easiest to fix. I could make a piece the night before and stop at twelve with the boys. The sleep's not up to me. >> It seems too simple to be the answer. But I know I'm a different man fed.
  prompts:
  - Which would be easiest to change, sleep, food or caffeine?
  - Could you start eating properly during the day?
  after: e234af94
- text: They'll think I've had a knock on the head. Shug'll say nothing and put the kettle on. I doubt anybody'll think less of me, really. >> It's me that'll think less of me, for about a minute. That's the bit I'm dreading.
  prompts:
  - What will the men think if you apologise in front of them?
  - How do you expect the others to react to your apology?
  after: f7087564
- text: I'd tell Lorna I'm worried about the firm. Not the figures, yet. Just that I'm not sleeping and it's not her. >> It's not much of a speech. It'd still be more than she's had out of me since the spring.
  prompts:
  - What's the one true thing you would tell her?
  - What would you actually say to Lorna about your day?
  after: 1a3cb9a7
- text: Shug went bankrupt, years ago. Then he turned up at my door looking for a start. I've never asked him about it. >> I never thought less of him for it. I don't know why I'm so sure folk would of me.
  prompts:
  - What happened to Shug's business?
  - Has Shug been through something like this?
  after: a9133e80
- text: Some days I'd give anything for nobody to be able to get me. A day, that's all. Then I'd want them all back. >> It's tiredness, nothing worse. I've not had an hour that wasn't spoken for since the spring.
  prompts:
  - Sometimes you just want to get away from it all.
  - Driving off to Ullapool sounds like wanting a rest.
  after: 500ed766
- text: My father never said sorry in his life. He'd go quiet for a week, and then something of yours would be mended. That was it. >> And here's me with my rolls and sausage. I'd not noticed it was the same trick.
  prompts:
  - Did your father ever apologise?
  - How did people make up in your house?
  after: 6e7b6a15
- text: I do half expect you to bin me. I thought after last week there'd be a wee letter, saying you'd no spaces. >> I checked my phone a few times. I was more relieved than I'd like when nothing came.
  prompts:
  - Do you expect me to give up on you too?
  - Perhaps you're afraid I'll have had enough of you.
- text: What Finn needed was me to get down beside him and say it wasn't his fault. That would have cost nothing. >> I knew that in the toy shop, if I'm honest. The Lego was easier.
  prompts:
  - What did Finn need instead of a present?
  - What do you think your son really wanted from you?
  after: 43ac2196
- text: If Lorna knew, there'd be two of us on it. She's better with figures than me. And I'd not be lying awake beside her, kidding on. >> It'd be a bad night, and then maybe the first decent sleep since the spring. I'd like that.
  prompts:
  - What would be good about telling Lorna?
  - What would change if your wife knew about the money?
  after: c1c7adfc
- text: I'd never say that about Shug, or any other tradesman that got stiffed. I'd say he'd been robbed, and I'd be raging for him. >> It's only me that gets the blame for another man's thieving. That's not very square, is it.
  prompts:
  - Would you say that about a friend who hadn't been paid?
  - If another joiner was in your position, would you call him a failure?
  after: 9e33b4a8
- text: Ready to tell Lorna? About a five. It was a one when I came up your stair. I'd need to pick my night. >> I know it has to be done. It's the first sentence I can't picture, and it makes me sweat.
  prompts:
  - How ready are you to tell Lorna about the money?
  - Out of ten, how likely are you to talk to her?
  after: c55fb097
- text: I'll take the shouting first. That's the one that's mine, and it's the one that's putting me out the house. >> The money'll not fix itself, I know. But I'd feel better starting on the bit I can reach.
  prompts:
  - Which do you want to work on first, the temper or the money?
  - Which problem shall we take as the priority?
- text: If I stayed in the kitchen I'd have to see how careful they all are with me. And feel that I'd earned it. >> It's shame, I suppose. The garage is cold, but nobody in it's watching my face.
  prompts:
  - What would you have to feel if you didn't go out to the garage?
  - What are you avoiding by keeping out of the way?
  after: a084205d
- text: I don't need anything. Just don't let me off with it next week. I'll try and talk about worktops. >> I've said it now, and I'd sooner it stayed said. I'm a bit shaky, but I'm fine to drive.
  prompts:
  - Is there anything you need before you go?
  - Are you all right to leave it there for today?
  after: 11a3d6c0
- text: What's moved it is hearing myself say it out loud. It sounds dafter in here than it does at five in the morning. >> Nobody twisted my arm, which helps. I can't argue with it when it's me that said it.
  prompts:
  - What's shifted for you today?
  - What made the number go up?
- text: Sitting here with it's been hard. I've had one eye on your door the whole time. But I'm still in the chair. >> That's longer than I've stayed anywhere awkward in a good while. I'm done in.
  prompts:
  - How has it been to stay here with that feeling?
  - What's it been like not to walk out?
- text: You handled it fine. I threw it at you with my jacket on, and you didn't flap or give me a row. >> I'd have bolted if you'd made a meal of it. I'm grateful, as it happens.
  prompts:
  - Was it all right how I responded to that?
  - Did I handle that okay?
  after: 11a3d6c0
- text: I could live with that. I'd have to mind that it's for Finn, and not to get me let off. He doesn't owe me a cuddle. >> I'll want one, right enough. It'll be hard walking away with nothing.
  prompts:
  - What would you need to remind yourself if he doesn't respond?
  - Could you cope if Finn just says that's okay?
  after: 14ab9a48
- text: Say sorry to Lewis, and tell Finn it wasn't his fault. In words, both of them, with nothing bought. >> Two jobs, and neither needs a tool. I'm more nervous than I'd be of a whole kitchen.
  prompts:
  - So what's your homework this week?
  - Tell me what you're going to do before next time.
  after: d138856e
- text: No, that's the lot. You've got it all. It's a shorter list than I expected. >> I can manage a list like that. It's good to leave with something to do.
  prompts:
  - Have I missed anything?
  - Does that cover everything we agreed?
- text: I'll tell Lorna I'm worried about the firm. One night this week, once the light's out. The figures can come after. >> That's as far as I can promise and mean it. I'm nervous, but it's decided.
  prompts:
  - So what will you do this week about Lorna?
  - What are you ready to commit to?
  after: e308493a
- text: A shoulder's allowed. You can get a shoulder seen to and nobody thinks any less of you. A head's different. >> I'd be affronted if the boys knew. I'm not proud of the fib, mind.
  prompts:
  - Why do you tell them it's your shoulder?
  - So the men don't know you come here?
  after: ca8ea33b
- text: There's Lorna, and Erin, who's twelve, and Finn, seven. And a greyhound. They've been quiet this week. Everybody's on their best behaviour. >> It's not a natural quiet, in a house with two weans. It puts me on edge.
  prompts:
  - Who's at home, and how are they?
  - How has the family been this week?
- text: What would convince me is one time I feel it coming and it goes back down, without me having to swallow it. Something I could point to. >> I'm not asking for miracles. I just need to see a bit of the job standing up, or I lose heart.
  prompts:
  - What would convince you this is working?
  - How would you know the sessions were helping?
  after: cac53bd6
- text: I'm not sacking Lewis. He's a good boy, and he'll be a good joiner. It was one bad cut. >> If anybody should've got their books on Tuesday it was me. I'm more worried he'll chuck it.
  prompts:
  - Are you going to sack the apprentice?
  - Will Lewis lose his job over it?
  after: fea365d4
- text: There, it's open. My hand's shaking. It feels empty, like I've put down something I'll be needing. >> There's no anger in it at all. It's more like fright, and I don't care for it.
  prompts:
  - Slowly open your fist and notice what happens.
  - What's there when you let go of your hand?
  after: 26e68405
- text: I was wondering, aye. I think less of me. It was her money as much as mine, and I never asked. >> It's decent of you to say it. I'll not be able to take it in till I've told her.
  prompts:
  - I don't think any less of you for that.
  - I'm not judging you about the savings.
  after: 11a3d6c0
- text: I'd never lied to Lorna in fourteen years, till this. I'd have told you I was the straightest man in Paisley. >> She'd have said yes, as well, if I'd asked. That's what I can't get round.
  prompts:
  - Hiding it goes against who you are.
  - It's the secrecy that hurts more than the money.
  after: 11a3d6c0
- text: I'll be all right. I've managed five months with it. It'll be strange, knowing there's somebody else that knows. >> I might even sleep. I'll likely wish I'd kept my mouth shut by Wednesday, mind.
  prompts:
  - Will you be okay until next week?
  - How will you manage this week, having told me?
  after: 11a3d6c0
- text: What'll stop me getting to the fives is a quote needing done. And the boys asking how business is. I'd have to stand there and grin. >> It's easier to say I'm busy. But I'm always sorry, at eight o'clock on a Thursday.
  prompts:
  - What might stop you going to football?
  - What could get in the way of playing again?
  after: cd5e070e
- text: It is less lonely. I'd not realised how much of the weight was just nobody knowing. >> The money's every bit as gone. But I can get a breath in, and that's something.
  prompts:
  - Perhaps it's a little less lonely now that someone knows.
  - You aren't carrying it alone any more.
  after: 11a3d6c0
- text: The boys would likely say, that's a sickener, and tell me who's not paid them. Half of them are in trades. It's me that would feel two feet tall. >> I've told the whole town I'm flying. It's the climbing down I can't face.
  prompts:
  - What would your friends think if you said business was tough?
  - How would your pals react if they knew?
  after: cd5e070e
- text: I'm scared. There. I'm scared. That's a horrible wee word to have in your mouth. It's true, though. >> I've not said that to anybody since I was a boy. My legs have gone, and my chest's eased.
  prompts:
  - Try saying, "I'm scared."
  - 'Can you say it directly: I am frightened?'
- text: Lorna's never out my mind. She's who I should be saying this to. I keep seeing her face when she finds out. >> She'll go very still. I'd sooner she threw something. I'm petrified.
  prompts:
  - Are you thinking about Lorna?
  - What about Lorna, in all this?
  after: 11a3d6c0
- text: Aye, well. You did mark it. I came here for a hand, not a verdict. But you've said sorry, and that's more than most. >> Give me a minute to come down. It caught me on the raw, that's all.
  prompts:
  - I'm sorry, that was judgemental of me.
  - I shouldn't have said that, I apologise.
- text: Nobody's helping me with the firm. Bar one visit to a solicitor, I've not asked. I've an accountant I'm dodging and a wife I'm sparing. >> I've told the whole world I'm flying. It's lonely, and it's my own doing.
  prompts:
  - Who's helping you with the business?
  - Have you got any support with the money problems?
  after: 42e3c09a
- text: I notice you've not moved. I was waiting for you to look away, or write something. It feels closer in here than I'm used to. >> It's not bad. I just don't know where to put my eyes.
  prompts:
  - What do you notice between us right now?
  - How is it, saying that with me looking at you?
- text: I do want it over. Some nights I nearly leave the bank open on the table, so Lorna'll find it and save me the telling. >> That's a coward's way, and she deserves better. But I'm that tired of it.
  prompts:
  - Part of you wants her to find out.
  - You long for the secret to be over.
  after: 11a3d6c0
- text: '"Back in ten, boys." Like that. No face on it, no slamming. That''s not so hard, sitting in a chair. >> It feels a bit tame. But I can hear myself saying it, which is a start.'
  prompts:
  - Say it the way you would on site.
  - Let's rehearse it. What are the words?
  after: 8146562e
- text: In the ten minutes I'll just walk. No phone, no sums. To the end of the street and back, with my teeth apart. >> If I spend it rehearsing what I'll say to them I'll come back worse. I know myself.
  prompts:
  - What will you do during the time out?
  - How will you calm down once you're outside?
  after: 80c60504
- text: I'd not thought of it as protecting Erin. From me, mind. But aye, I suppose I got between her and it, for once. >> That's gone right in. I'll need a minute with that.
  prompts:
  - You protected your daughter by walking out.
  - You kept Erin safe last night.
  after: 866108a0
- text: It was all right, you asking. You left me time to answer, this week. And it's a fair question to put to a man that broke a door. >> It still stings. But I'd think less of you if you didn't ask.
  prompts:
  - Was it okay that I asked about safety?
  - How was it to be asked that again?
- text: When I come back I'll say what's wrong and what I want done about it. Once, in an indoor voice, and not in front of anybody. >> It's how I'd want told myself. I'm just not sure it'll feel like enough.
  prompts:
  - How will you raise the problem when you come back?
  - What would an assertive way of saying it be?
  after: '36572774'
- text: When you asked if my kids were safe, that's what I heard. "Not you as well." It's the one thing I was never going to be. >> That's why I couldn't say cheerio. It wasn't you I was raging at.
  prompts:
  - Is that what my question last week felt like?
  - Perhaps you heard me saying you're like your father.
  after: be5f2577
- text: I came back, aye. I'd the engine running outside for a while. But I want it to stop with me, and I can't do that in a van. >> It's the only reason I've got that's bigger than the shame.
  prompts:
  - And yet you came back.
  - What brought you back, after that?
  after: d753cef6
- text: Fair point. I did spring it on you, with my hand on the door. I suppose that makes us one each. >> It's the only way I could get it out. I'm not proud of the timing.
  prompts:
  - This time it was you who left it to the last minute.
  - You waited until the very end to tell me.
  after: 11a3d6c0
- text: If Finn says no, I'll say right you are, and leave the garage door open. And ask again the next Saturday. >> No huff, that's the main thing. He needs to see a no costs him nothing. It'll be sore, mind.
  prompts:
  - What will you do if Finn says no?
  - What if he doesn't want to come out to the garage?
  after: e743d6e7
- text: I'd say I got my money's worth today. I came in for one thing I could use, and I'm leaving with it. >> I'll tell you for sure once I've tried it. I feel better than I did coming up the stair.
  prompts:
  - Was today worth the money?
  - Did you get what you came for?
- text: Aye, first thing. The savings. And don't let me talk about worktops. It's kept five months, it'll keep a week. >> At least there's two of us know now. I feel sick, and a bit lighter.
  prompts:
  - Can we start with the savings next week?
  - We haven't time for that now. Shall we come back to it next time?
  after: a1474e5c
- text: I have wondered if I'm a bully. I never thought I was. But I broke a door in front of a seven-year-old, so what would you call it? >> I can't stand bullies, never could. It turns my stomach to think I might be one.
  prompts:
  - Are you afraid it's true that you're a bully?
  - Do you see yourself as a bully?
- text: The money comes home with me, aye. I'm sat at the tea table doing sums, and they're all wondering what they've done. >> I never say what it is, so all they get is the face. It's not fair on them.
  prompts:
  - Do you take the money worries home?
  - Does the stress at work affect your family?
  after: 53df0cd5
- text: I've told nobody I'm worried. It's not a thing I'd say. As far as most folk can see, I'm just in a bad mood. >> I'd sooner they thought that, most days. It leaves you on your own with it, mind.
  prompts:
  - Does anyone know how frightened you are?
  - Have you told anybody you're worried?
- text: I had it said to me plenty, growing up. Are you stupid or do you not care. There's no right answer to it. >> I hated it then. And there's me handing it on to the boy, word for word near enough.
  prompts:
  - Did anyone ever speak to you like that?
  - Where have you heard those words before?
  after: d155e33b
- text: It was my father we listened for. He'd a temper, and you never knew till he was in the door what you were getting. >> I don't talk about it much. It puts me on edge even now.
  prompts:
  - Who were you listening for?
  - Who had the temper in your house?
- text: That was my father. He'd a tongue on him, and he didn't need much to set him off. >> I don't like going into it. I get a knot just saying that much.
  prompts:
  - Who used to say that to you?
  - Who was it that shouted when you were young?
- text: I'm coping, in that I'm still turning up. I'm not sleeping and I'm not laughing, but the kitchens are going in. >> I don't know how much longer I can do it at this rate. I'm worn out.
  prompts:
  - Are you coping?
  - How are you really managing?
- text: You did send me off with it. I sat in the van with that question and nobody to say anything to. I'm used to that, mind. >> I'd not expected it to bother me, at my age. It did, though.
  prompts:
  - I left you alone with that question last week.
  - Perhaps I left you on your own with it, like when you were a boy.
  after: 0a4dcb94
- text: I'm not annoyed with Finn, not one bit. It's me I'm annoyed with. But it's the same face, so how's he to know? >> I want to lift him and squeeze him, and what he gets is a scowl. It's sore.
  prompts:
  - He thinks you're angry with him when you're not.
  - Finn can't tell it's guilt and not anger.
  after: f3c3e6b2
- text: I feel sorry for the wee boy I was. I never have before. He was doing a man's job in his pyjamas. >> I'd like to get him out of that wardrobe. It's put a lump in my throat.
  prompts:
  - How do you feel towards that boy now?
  - What do you feel for your younger self?
  after: 040e232c
- text: I did tell you, aye. I don't usually. Normally I'd just not come back, and you'd never know why. >> It's a new one on me, saying I'm sore and sitting on. I feel a bit bare.
  prompts:
  - This time you told me instead of walking out.
  - You were able to say it to me rather than go quiet.
  after: 0a4dcb94
- text: Finn got Drummond's share, aye. A grown man robs me and I take it out on a wee boy with a cup of milk. >> There's no way to make that sound better. I'm ashamed to my boots.
  prompts:
  - So your son got the anger that was meant for Drummond.
  - It wasn't really Finn you were angry with that night.
  after: 42887b4b
- text: I thought I was sparing them, keeping out the road. It never struck me they might be missing me. >> I only ever counted the harm I'd do by being there. It's a sore thought.
  prompts:
  - By keeping away to protect them, they lose you.
  - Your silence keeps them safe and shuts them out.
  after: d1c9c1d2
- text: I hang back from Finn, mostly. I think he's better off without me looming, so I find something to do in another room. >> Then I hear him through the wall and feel worse. It doesn't help either of us.
  prompts:
  - Do you go towards him or keep away?
  - Do you avoid Finn when you feel guilty?
  after: f3c3e6b2
- text: I'm scared I'll not get Finn back. That this is how it is now, him being careful and me out in the hall. >> He's only seven the once. I can feel it going past, and it frightens me.
  prompts:
  - You're afraid you won't get that closeness back.
  - You're scared you've lost him.
  after: f3c3e6b2
- text: So I keep away because he's wary, and he stays wary because I keep away. He never gets to find out I'm all right. >> I thought I was doing him a kindness. That's a sickener.
  prompts:
  - Keeping your distance keeps Finn wary, which feeds the guilt.
  - Can you see the loop with Finn?
  after: 0f7adb87
- text: What I'm taking away is that Finn needs to hear it from me, in words. I'd been hoping it would just wear off. >> It's not the job I came in for. But it's the one that matters, and I feel steadier for knowing.
  prompts:
  - What are you taking away from today?
  - What's the main thing you've realised about Finn?
  after: 3f8346ab
- text: We can come back to it next week. I'll likely try and talk about worktops, so don't let me. >> I'll not enjoy it. But I'd sooner finish a job than leave it half stripped.
  prompts:
  - Shall we come back to this next week?
  - Perhaps we could pick this up again next time.
- text: It's not the first time I've been found wanting, no. I grew up getting inspected. You get so you can feel it coming. >> I'm ready for it before anybody's opened their mouth. It's tiring.
  prompts:
  - Have you felt judged like that before?
  - Is it a familiar feeling, being found fault with?
- text: I'm not saying you're bad at your job. It's more likely the material. I'm just feart I'm the one that can't be fixed. >> It's easier to moan about the service than think that. It worries me sick.
  prompts:
  - So either I'm no good or you're no good.
  - Do you think I'm not up to the job?
  after: e30b3d1a
- text: Fixing things is all I do. You find the fault, you get the part, and it's done by teatime. I can't find the part for this. >> I keep going over it looking for something to tighten. It makes me feel handless.
  prompts:
  - You're used to being able to fix things.
  - This isn't something you can mend like a kitchen.
- text: When I'm watching, Lewis goes to bits. On Tuesday he cut an oak worktop short, and I went through him in front of the customer. >> He'd likely have got it right if I'd been in another room. I feel rotten about it.
  prompts:
  - What happens when you watch Lewis work?
  - How is your apprentice when you're standing over him?
  after: 35103ad4
- text: It's the temper I'm scared can't be fixed. That it's not a habit, it's just how I'm built. >> You can't plane that out of a man. I try not to think about it.
  prompts:
  - What are you afraid can't be fixed?
  - What do you fear is wrong with you?
- text: You'll be wanting me to say my father. He'd a temper, right enough. I'm not keen on blaming him for mine. >> I can't stand folk that hide behind their childhood. It makes me uneasy even bringing him up.
  prompts:
  - Where do you think the temper came from?
  - I wonder who you got that from.
- text: I'm always the one in charge. Work, home, my father's. Everybody turns round to me and I'm meant to know. >> There's no knocking off from it. I'm tired of being the one with the answer.
  prompts:
  - You always have to be in charge.
  - It all rests on you.
- text: If I let myself feel it about my father, I think I'd be raging. Or I'd greet. I don't fancy either. >> It's been shut that long I don't know what's in there. It makes me jumpy.
  prompts:
  - What might you feel about your father if you let yourself?
  - What are you afraid of feeling about him?
- text: I've not told Lorna how it feels, being watched. I've hardly the right to complain, have I. It was me that broke the door. >> So I just take it and say nothing. It builds up, mind.
  prompts:
  - Have you told Lorna how it feels to be on trial?
  - Could you tell her that being watched gets to you?
  after: 6bc3fb83
- text: I am still scared of my father. Nine stone and can't stand up, and my stomach goes when he looks at me. >> You'd think it would wear off. I feel about nine, and I hate it.
  prompts:
  - You're still frightened of him.
  - He still has that hold on you.
  after: c2d89e42
- text: I did tell you I was annoyed without roaring, didn't I. I'd not counted that. It didn't feel like much of a tool. >> It felt like standing there with no trousers on. But nothing got broke.
  prompts:
  - You were angry with me today and you used words.
  - You managed to tell me without shouting.
  after: 0a4dcb94
- text: He's only seven, right enough. There's time yet, I suppose. I keep forgetting it's not finished, I'm that busy sentencing myself. >> If it's not finished then it's down to what I do next. That's frightening, but it's better.
  prompts:
  - It isn't too late with Finn.
  - The story isn't over, he's still young.
  after: f3c3e6b2
- text: My father's got carers in four times a day. I do the Sundays and the repairs. My sister's in Aberdeen, so she sends a hamper. >> It mostly lands on me. I don't grudge it, exactly, but I feel it.
  prompts:
  - Do you get any help with your father?
  - Who else looks after your dad?
  after: 1d741d7b
- text: It is easier calling myself names than going in to Finn. That way I can feel terrible without him ever getting to turn me down. >> It does him no good at all, mind. That's the shaming bit.
  prompts:
  - Punishing yourself is easier than approaching him.
  - Your guilt keeps you at a distance from Finn.
  after: f3c3e6b2
- text: Leave Lewis to do a job on his own, watch for my teeth, and walk when they clamp. And mark it in the book. >> It's a fair week's work. But I know what I'm doing, and that's a relief.
  prompts:
  - Can you tell me the plan in your own words?
  - What are your tasks this week, with Lewis and the time-out?
  after: 8abb20eb
- text: I'm feart Finn'll turn me down. He'd do it nicely, too. I can take a row off anybody, but not that. >> So I don't ask. It's a poor show, a grown man scared of a wee boy's no.
  prompts:
  - You're afraid he'll reject you.
  - Are you scared Finn will turn away?
  after: f3c3e6b2
- text: I'd like to get back to the canoe. But I'd stand there thinking I should be pricing a job. It'd feel like skiving. >> It's the one thing that was just mine. I do miss it.
  prompts:
  - Could you get back to the canoe?
  - Why not spend some time on your hobby this week?
  after: a76a6552
- text: The job this week is Finn. Get him on his own and tell him it wasn't the milk, it was me. >> One job, and I'm more nervous of it than a whole kitchen. But he's owed it.
  prompts:
  - So what are you going to do this week?
  - What's your task with Finn?
  after: 3f8346ab
- text: The most use was getting a day for the accountant. I've been driving round that since the summer. >> It's not what I came about. But I feel better for having it booked.
  prompts:
  - What's been most useful today?
  - What are you taking away about the firm?
  after: 91d69abb
- text: If I lost them, all the graft would be for nothing. I'd just be a man that fits kitchens for other folk's families. >> I'd get up and go to work, right enough. But it'd be hollow, and that frightens me.
  prompts:
  - What would it mean for your life if you had to leave?
  - What would be left if you lost your family?
- text: I near didn't come. I didn't like how last week ended, you asking if my kids were safe and then it's time up. >> I'd the text typed out to cancel. I was sorer than I let on.
  prompts:
  - Were you in two minds about coming back?
  - Did you think of not coming today?
- text: It did feel like a trap. You'd me talking about my weans, all soft, and then out comes the question. >> I felt a mug for letting my guard down. I'll not do it so quick again.
  prompts:
  - It must have felt like a trap.
  - You'd opened up and then I turned on you.
  after: 11b1ba9a
- text: Nobody made me, I suppose. I said yes to every job myself. It never felt like choosing, it felt like keeping up. >> I'd sooner think I'd no option. It's not comfortable, owning it.
  prompts:
  - You chose to work like that.
  - Nobody forced you to take all that on.
  after: a2ce349c
- text: I've known it turn quick, aye. In our house you could be getting on great, and then you'd said the wrong thing. >> So I never quite relax when folk are being nice. It's a tiring way to be.
  prompts:
  - Have you known warmth turn without warning before?
  - Does that sudden switch remind you of anything?
- text: I did what I always did, right enough. Mouth shut and get out the road. I'd not thought of you as him, but it was the same drop in the gut. >> Forty-one and still making for the stairs. It's embarrassing.
  prompts:
  - For a moment I became your father.
  - You reacted to me the way you did with him.
  after: e0fc8356
- text: I'm always on watch. I'm reading faces before folk have their coats off. I thought everybody did it. >> It never switches off, even in here. No wonder I'm knackered.
  prompts:
  - You're always on the lookout for trouble.
  - You listen to my tone the way you listened for him.
- text: Now I'm big, I get in first. If I think I'm about to be got at, I'm the one that goes off. >> It beats waiting for it. But it means I'm the thing other folk are waiting for.
  prompts:
  - What do you do now when you sense an attack coming?
  - How do you protect yourself as an adult?
- text: I am scared I'm turning into my father. I hear him coming out my mouth, and I see my boy doing what I did. >> It's the one thing I was never going to be. It makes my blood run cold.
  prompts:
  - Are you afraid you're becoming your father?
  - You fear you're just like him.
  after: 89ae77af
- text: He'd go home and say sorry to his son. Properly. And then he'd come in the same way every night till it was believed. >> It's not complicated, when you put it that way. It's just hard.
  prompts:
  - What would that man do tomorrow?
  - What would it look like to start being that dad?
  after: 3157d15e
- text: It's Lorna and the weans that wait for it now. And the boys at work. All of them listening to how I shut a door. >> I know what that's like from the inside. It makes me sick.
  prompts:
  - Who is waiting for you to go off now?
  - Who's on the receiving end these days?
  after: cf7e2aca
- text: What'll stop me is pride. I'll get as far as the unit, see the boy, and ask him if the van's loaded instead. >> It's the first word that sticks. I feel about two feet tall.
  prompts:
  - What might get in the way of apologising to Lewis?
  - What could stop you saying sorry tomorrow?
  after: f7087564
- text: It's a queer thing, telling you the very thing I was raging at you for asking. I suppose that's why I was raging. >> You'd put your finger right on it. I feel bare, but it's easier than fighting you.
  prompts:
  - What's it like to tell me this, after last week?
  - How is it to say this to me of all people?
  after: 321d54c3
- text: It's strange, leaning on somebody. I keep testing it, like a ladder that's not mine. I've not put my full weight on. >> I'd like to. I'm just not used to anything holding but me.
  prompts:
  - What's it like to lean on someone here?
  - How does it feel to let me support you a bit?
- text: It is still open. Nobody's stopping me going in to Finn tonight. It's only me that's in the road. >> That's a lot less comfortable than thinking it's too late. But I'd sooner have it.
  prompts:
  - It's a choice that's still open to you.
  - You can still choose to talk to him.
  after: 5cda2760
- text: If I told Lorna I love her now, it would sound like I was after something. Like a man pleading his case. >> I feel I've to earn the right first. So it just sits there, unsaid.
  prompts:
  - What stops you telling her you love her?
  - Why haven't you said it to her?
  after: 7289df08
- text: I will test it, mind. I'll likely give you a hard time while I'm at it. Don't take it to heart. >> It's the only way I know of finding out if a thing's sound.
  prompts:
  - You can test me as long as you need.
  - There's no hurry to trust me.
  after: 90d880ad
- text: I'd love to hand Lorna one end of it. She'd take it, too. I just feel I've given her enough to carry already. >> I can't picture how I'd start. But it gives me a kind of ache, thinking of it.
  prompts:
  - Could you let Lorna share the weight?
  - What would it be like to lean on your wife?
  after: 9fc245ad
- text: I was angry with you, aye. Raging, all the road home. I'd told you about my weans and you made me feel like a suspect. >> It's gone down a bit since. But I came in today with my guard up.
  prompts:
  - You were angry with me last week.
  - Were you furious with me when you left?
  after: 0a4dcb94
- text: I'm glad you believe me. It's the truth. It'd have been handy to hear it last week, mind. >> I spent seven days thinking you didn't. It was a long week.
  prompts:
  - I do believe that you've never hit anyone.
  - I want you to know I believe you.
- text: I was expecting a row off you, aye. I'd my answers all ready coming up the stair. >> I thought I'd get it in first, before you did. I feel a bit daft now.
  prompts:
  - Did you expect me to tell you off?
  - I wonder if you thought I'd be hard on you about Tuesday.
  after: ddcd06dd
- text: Work's always pulling at me. Every hour I'm sat here is an hour I'm not earning, and I can't spare many just now. >> I can feel the phone in my pocket like a hot brick. It's hard to settle.
  prompts:
  - Your mind's still on the job.
  - It's hard to leave work behind to come here.
  after: be93321d
- text: It was harsh, aye. I know fine it was. I didn't pay fifty-five quid to find that out. >> I've been telling myself since Tuesday. It doesn't help getting it twice.
  prompts:
  - Don't you think you were too hard on him?
  - Wasn't that a bit over the top?
  after: 5a8e0ca8
- text: You'd earn it by being straight with me. And by not jumping on every wee thing I say like it's a clue. >> I'll get there quicker if I'm not being led. I'm wary, that's all.
  prompts:
  - What would it take for you to trust me?
  - How would I earn that?
- text: My father never hit any of us, if that's what you're asking. He was loud, and he was hard to please. >> I'll leave it at that. It puts me on edge, being asked.
  prompts:
  - Was your dad violent?
  - Was your father ever abusive?
- text: I do go quiet on Lorna. Whole evenings, lately. I tell myself it's better than shouting. >> She tiptoes about, waiting for it to lift. I know exactly what that's like, and I still do it.
  prompts:
  - Do you give Lorna the silent treatment?
  - Do you go quiet on your wife the same way?
  after: 8a2fd765
- text: Going soft's when they get you. That's how I was reared. You show a soft bit and somebody puts their thumb in it. >> I know that's not what you're at. But I feel it anyway.
  prompts:
  - What's wrong with being soft?
  - Why is it so bad to show your feelings?
- text: It's sore, being told I'm like my father. If anybody else said it I'd be out that door. But I can't say you're wrong. >> I've spent my life trying not to hear that. It's gone right to the nerve.
  prompts:
  - How is it to hear me compare you to your father?
  - What's it like when I say you're like him?
- text: I thought that contract was me made. I told everybody. I'd the money spent in my head. >> That's what makes me cringe. I was that pleased with myself.
  prompts:
  - You're embarrassed that you got your hopes up.
  - That contract meant a lot to you.
  after: 99153cf6
- text: What Lorna said hit home because she'd seen it. The weans listening for me. I'd been kidding myself nobody noticed, and she'd been watching it for months. >> I'd no defence. I felt about two feet high.
  prompts:
  - What do you mean, found out?
  - What had Lorna seen that you didn't want her to?
  after: ebc9157e
- text: Talking to a chair. Right. Did you know, Dad? Did you know we were all up there listening for you? >> My voice is going. I never thought I'd hear that out loud.
  prompts:
  - Imagine your father in that chair and ask him.
  - Say it to your dad as if he were here.
  after: 6ac2bb58
- text: It's the feeling in that house. I'm nine again as soon as I'm in the door, watching my father's face for what I've done. >> I don't take a right breath till I'm back in the van. It's daft, at my age.
  prompts:
  - What are you glad to get away from at your father's?
  - What is it about being in his house?
  after: dbcbf2e4
- text: My throat's shut and my heart's going like a nail gun. My hands have gone cold. >> It's the same as when I was wee. I'm not angry at all, I'm feart.
  prompts:
  - What's happening in your body as you say that to him?
  - What do you notice physically, right now?
- text: I know I'm safe, in my head. It's a wee room in Paisley. The rest of me's not had the memo. >> It's easing, mind. It helps that you're just sitting there.
  prompts:
  - You're safe here.
  - Nothing is going to happen to you in this room.
- text: My father would say, "You were fed, weren't you?" And then he'd look out the window. >> Or he'd say nothing and his good hand would go. I don't know which would be sorer.
  prompts:
  - What would your father say back?
  - How do you imagine he'd answer you?
  after: 6ac2bb58
- text: I'd tell him, "Aye, we were fed. We were feart as well. You could have done both, Dad, fed us and been kind." >> I've never answered him back in my life. My legs are like string.
  prompts:
  - What do you want to say back to your father?
  - Answer him.
  after: 33f300e4
- text: I'll maybe try just looking at my father on Sunday. See if he's only an old man with a chin. >> I doubt I'll manage it first go. But I'm curious, and that's new.
  prompts:
  - What will be different when you see your father on Sunday?
  - What will you take with you to your dad's?
  after: c2d89e42
- text: What I'm taking down the stair is that me and Finn are the same wee boy. And I know what that one needed. >> It's heavy. But it's a thing I can do something with.
  prompts:
  - What will you carry away from today?
  - What stays with you about you and Finn?
  after: 321d54c3
- text: What I'm taking away is that I said it to him. Only to a chair, but I said it, and nothing fell down. >> I've had that in me thirty years. I feel about a stone lighter.
  prompts:
  - What are you taking from today?
  - What stays with you after speaking to your father?
  after: '51447961'
- text: It's good of you to say I'm not nothing. I'll not believe it yet. But you've heard the lot and you're still civil. >> I'd expected pity, and I couldn't have stood that. This is easier.
  prompts:
  - You're not nothing to me.
  - Needing help doesn't make you worthless.
  after: 9253d97b
- text: You were a bit pushy, aye. But I'd sooner that than being tiptoed round. I get enough of that at home. >> Just give me a second to answer, next time. I don't like being rushed.
  prompts:
  - Was I too pushy today?
  - Did I come on too strong?
- text: I think Lorna's more wary than angry. Angry I'd recognise, she bangs the hoover about. This is quieter, and she's always got one ear on me. >> I'd far sooner she was raging. I don't like thinking what the other word for wary is.
  prompts:
  - Do you think Lorna's scared?
  - Is she frightened or just angry?
  - How do you think your wife feels about it all?
- text: I could tell Lorna the real figure, in the sense that I've a mouth. But she's only just still in the house as it is. >> I know it's the right answer. My gut turns over every time I get near it.
  prompts:
  - Could you tell Lorna the real number this week?
  - Could you maybe be honest with your wife about the money?
  - What about showing Lorna the figures?
- text: At its height the anger was ninety-five out of a hundred. I'm keeping the other five because I didn't throw anything. >> It was about sixty before anything had even happened. That's the figure that worries me.
  prompts:
  - How high was the anger with Lewis, 0 to 100?
  - Rate the anger at that moment out of a hundred.
  - What percentage was the anger at its peak?
- text: Right at that moment it was a nine out of ten. It gets there in about the time it takes to drop a hammer. >> Coming back down takes the rest of the day. I'm wrung out after.
  prompts:
  - How angry were you at that moment, out of ten?
  - On a scale of one to ten how strong was it right then?
  - Give the feeling a mark out of ten at its worst.
- text: Looking at it that way, the anger's down to about forty. Four out of ten. There's a fair bit of feeling rotten come in behind it. >> It's a quieter thing to sit with. I'm not sure I like it any better.
  prompts:
  - How strong is the anger now, with that new thought in mind?
  - Re-rate the feeling now, 0 to 100.
  - Has the feeling come down, looking at it that way?
- text: I believe the new version about sixty per cent, sat here. Ask me at five o'clock with something broken and it'll be twenty. >> It's not bedded in yet. But it doesn't feel like a lie, and that's a relief.
  prompts:
  - How much do you believe the new thought?
  - How true does the balanced version feel, as a percentage?
  - Do you actually believe that alternative?
- text: Going through the one time suits me, it's something solid. It'd be Tuesday, when the apprentice cut a worktop short and I let fly. >> I'll not enjoy the replay. But I'd sooner that than talk in general.
  prompts:
  - Would it be all right to spend today on one time you got angry this week?
  - Shall we look at one incident and what came just before it?
  - Can we use today to go through a recent blow-up?
- text: It does hurt, the weans checking which dad's come in. You see two wee faces come up from the telly and take a reading. >> I try to get my face right in the porch. It's sore that I have to.
  prompts:
  - It hurts to think of them watching to see which dad has come home.
  - Your kids never know which dad they're getting.
  - What's it like knowing the children check your mood?
- text: I could have done with somebody saying that to me, aye. In our house if a thing got spilt, there was an inquiry. >> I'd not thought I was still in the market for it. It's caught me in the throat.
  prompts:
  - I wonder if you needed someone to say that to you, too.
  - Did anyone ever tell you it wasn't your fault?
  - Perhaps you needed to hear those words yourself as a boy.
- text: I did get out the van, aye. I thought about driving off, then I thought about telling Lorna I had. And about the wee man. >> It doesn't feel like much of an achievement. But I'd have felt a lot worse by now if I'd not.
  prompts:
  - And you still got out of the van today.
  - You came back, even though it was hard.
  - What got you up the stairs today?
- text: Hearing my father in my own voice is like finding his boots on my feet. I want to spit, and it's already out. >> I never asked for it and I can't find the switch. It gives me the grue.
  prompts:
  - A shock, hearing him in your own voice.
  - What's it like to hear your father come out of your mouth?
  - You sound like him and you don't want it to be you.
- text: The temper got worse in the spring. I'd finished the biggest job I ever took, the money didn't come, and I started working Saturdays. >> I thought it'd be a bad month. It's wearing, a bad month that doesn't stop.
  prompts:
  - What was happening when the temper got worse?
  - What changed eight months ago?
  - Did something set all this off?
- text: What I shouted at Finn was, "Can you not watch what you're doing for one minute of your life?" There was swearing round it. >> He'd only been reaching over to show me a picture. I feel sick every time I hear it back.
  prompts:
  - What exactly did you shout at Finn?
  - What did you say when the milk went over?
  - What were your words that night with the cupboard?
- text: That night I came in late, no lunch, and spread my invoices on the tea table. Finn's milk went over them. I roared, went for a cloth, and slammed the cupboard. >> The whole thing was maybe ten seconds. I've been living in them for six weeks.
  prompts:
  - Take me through the night of the cupboard door, step by step.
  - What happened just before you broke the door?
  - Talk me through that teatime.
- text: I blame myself, aye. I'll blame everybody else first, for about ten minutes, but it always comes back to the right address. >> It's generally waiting for me at five in the morning. I'm worn out with it.
  prompts:
  - Do you blame yourself?
  - Do you feel it's all your fault?
  - It sounds like you hold yourself responsible for everything.
- text: Lonely's not a word I'd have picked, with a phone that never stops. But the longest talk I had this week was with the dog. >> She's a good listener, mind. It's a bit bleak when I say it out.
  prompts:
  - Are you lonely?
  - Do you feel alone with all this?
  - It sounds isolating.
- text: My mother looked after us, as far as dinners and clean shirts. She'd her hands full with my father, so I tried not to need much else. >> I was known for being no bother. It's a sad wee thing to be known for.
  prompts:
  - Who looked after you as a boy?
  - Who took care of you when you were small?
  - Who could you go to as a child?
- text: I looked after my wee sister. Kept her out the road, mostly, when it was a night for being out the road. >> Nobody asked me to. I don't mind ever feeling off duty.
  prompts:
  - Did you have to look after anyone as a child?
  - Were you the responsible one growing up?
  - Who did you protect when you were young?
- text: The first I mind being angry, I was about ten, and I'd a squint joint handed back to me. I went round the shed and bit my sleeve. >> You'd not have known to look at me. It's strange to think how quiet I was.
  prompts:
  - What's your earliest memory of being angry?
  - When did you first feel this kind of rage?
  - Did you have a temper as a child?
- text: Nobody in my family was ever diagnosed with anything, they'd not have gone. My mother had her nerves, and my father had his moods. >> It was all just called how folk were. I wonder now, and it makes me uneasy.
  prompts:
  - Is there any mental illness in your family?
  - Does anyone else in the family have problems like this?
  - Is there a family history of depression or anger?
- text: My worry is I'll do it perfectly on the easy days and forget it exists on the one that counts. >> Then I've to come back and tell you. I hate reporting a failed job.
  prompts:
  - Do you have any worries about the task?
  - How do you feel about trying this before next week?
  - Is anything bothering you about doing it?
- text: Next time I'd like to work on the house. How you go in the door and be normal, instead of just not shouting. >> I've the not doing more or less learned. It's the doing that's got me beat.
  prompts:
  - What would you like to work on next time?
  - What should we pick up next week?
  - Is there something you want to come back to next session?
- text: I'll be back next week. I'll likely sit outside arguing with myself first, but I've never left a job half done. >> It's not only because I've been told to, now. That's a bit unnerving.
  prompts:
  - Will you come back next week?
  - Do you think you'll keep coming?
  - Are you going to stick with this?
- text: I'm feart you think I'm one of those men off the posters. That you go home and say, I'd a right bad one in today. >> I've no way of checking, that's the thing. It bothers me more than it should.
  prompts:
  - What are you afraid I think of you?
  - Do you worry I'm judging you?
  - What's the worst thing I could be thinking about you?
- text: We're different, right enough. I doubt you've ever had wages to find on a Thursday night. But I'd not say any of this to another joiner. >> I just don't want talked down to. I'm quick to feel it, even when it's not there.
  prompts:
  - Do you think I can understand, being so different from you?
  - Does it matter that we come from different backgrounds?
  - What's it like talking to someone who isn't like you?
- text: What I'm taking away is that I can talk about it for an hour and nothing gets broken. And there's more to it than a short fuse. >> I've not got it sorted in my head yet. I feel easier than when I came in.
  prompts:
  - What will you take away from today?
  - What's stuck with you from this session?
  - What's been most useful about today?
- text: The plan is I do what we agreed, give it a fair go for the week, and tell you straight whether it held. >> I can work to that. I'm happier with a job sheet than without.
  prompts:
  - Can you tell me the plan in your own words?
  - So what are you going to do this week?
  - Just to recap, what have we agreed?
- text: I was angry with Lorna for about a week. I'd a great speech about all I do for that house. I never found the day for it. >> There's a wee coal of it left. Mostly I'm just sore she had to.
  prompts:
  - Are you angry with Lorna?
  - Do you resent her for the ultimatum?
  - Do you blame your wife for making you come?
- text: If Lorna knew about Tuesday she'd ask what age the boy is. She knows fine what age he is. Then she'd go and fold something. >> I'd not know if that was me finished. It's the not knowing I couldn't stand.
  prompts:
  - What would Lorna say if she knew about Tuesday?
  - How would your wife react if she heard you'd shouted at work?
  - What if Lorna found out about Lewis?
- text: I miss Finn something terrible, and he's across the table. He used to tell me things through the toilet door. >> I used to ask for five minutes' peace. I'm sick that I got it.
  prompts:
  - Do you miss Finn?
  - Do you miss how things were with your son?
  - You sound like you miss your wee boy.
- text: Erin's angry with me, I'd say. She does it very politely, with her earphones in. She's stopped asking me to take shots at her in the garden. >> I'd take that over her being feart. It still stings, every night.
  prompts:
  - How does Erin feel about it?
  - Is your daughter angry with you?
  - How has this affected Erin?
- text: I try not to blame my father. He wasn't in my kitchen that night, I was. He maybe supplied the materials. >> If I start on blaming him I don't know where I'd stop. That makes me wary.
  prompts:
  - Do you blame your father?
  - Is it your dad's fault you're like this?
  - Do you hold your father responsible for your temper?
- text: I miss my mother most on the bad weeks. She'd put soup in front of you and not ask, and somehow you'd been asked. >> Her number's still in my phone. I get a dunt every time I scroll past it.
  prompts:
  - Do you miss your mum?
  - Do you still think about your mother?
  - It sounds like you miss her, your mum.
- text: I could talk to Shug. He'd look out the windscreen and let me get to the end. It's just nine years of sandwiches to break into. >> I'm his boss as well as his pal. I'd be feart of worrying him.
  prompts:
  - Could you talk to Shug?
  - Is Shug someone you could confide in?
  - Have you thought of telling Shug what's going on?
- text: I learned that at my father's bench. If you were stuck he took the tool out your hand and did it himself, and you stood there. >> He never said a word doing it. I can feel my ears burning yet.
  prompts:
  - Where did you learn never to let them see you stuck?
  - Where does that rule come from?
  - Who taught you it has to be right first time?
- text: Accused is the word. I'd handed you the best thing I've got, my weans, and it felt like you'd bagged it for evidence. >> I don't bring them out for just anybody. It hurt, more than it angered me.
  prompts:
  - You trusted me with what matters most to you, and then felt accused.
  - You'd opened up and I made you feel under suspicion.
  - It felt like I used something precious against you.
  after: 5a19e730
- text: The worst part was I'd been enjoying myself. For five minutes I was just a dad blethering about his kids, and then I minded what I'm here for. >> I felt a fool for forgetting. That's what I took down the stair.
  prompts:
  - What was the worst part of that?
  - What hurt most about feeling like a suspect?
  - I seemed to see a dangerous man. Which bit stung the most?
  after: 5a19e730
- text: I'm scared it's too late to be somebody they're easy with. That I could do everything right from here and they'd still be listening for me. >> You can't un-hear a thing. That's what I lie awake with.
  prompts:
  - What are you scared it's too late for?
  - Too late for what?
  - You don't know how, and you're scared you've missed your chance.
  after: 6a50cdf9
- text: Some of it's aimed at you, aye. I've paid a hundred and ten pounds and I was the same man on Tuesday I always was. >> I know it's not you that did the shouting. It's just handier being annoyed at somebody else.
  prompts:
  - Two sessions well spent. Are you annoyed with me?
  - It sounds like you feel I've let you down.
  - Is some of that aimed at me?
  after: ddcd06dd
- text: Lewis is my apprentice. Eighteen, second year, keen as a pup. It was the first oak top I'd trusted him with. >> He'd been that pleased to be asked. That's the bit that keeps coming back to me.
  prompts:
  - Who's Lewis?
  - Is Lewis one of your workers?
  - Tell me about Lewis.
  after: ddcd06dd
- text: Went through him means with my mouth. I never went near the boy. I stood at the far end of the kitchen and told him what I thought of him. >> It's plenty, mind. I felt rotten before the echo had stopped.
  prompts:
  - What do you mean, you went through him?
  - Did you hit him?
  - Did it get physical?
  after: ddcd06dd
- text: The five weeks happened, I suppose. But it's like the sign on a building site, days since the last accident. It goes back to nought. >> I'd been proud of that number, privately. It's sore rubbing it out.
  prompts:
  - Are you really back at nothing?
  - Does one slip wipe out five weeks?
  - Those five weeks still happened.
  after: 1d7866ab
- text: I managed five weeks on fright, mainly. I kept seeing my boy's face, and I bit down on everything. There was no technique in it. >> It's like holding a door shut with your back. I was always going to get tired.
  prompts:
  - How did you manage five weeks?
  - What were you doing that worked?
  - What helped you keep your voice down that long?
  after: 1d7866ab
- text: I was counting so I'd have something to show Lorna. I'd a notion that at a hundred days I'd mention it, casual like. >> She doesn't even know there was a count. I feel daft, and gutted.
  prompts:
  - Why were you counting?
  - What did the count mean to you?
  - Who were you counting for?
  after: 1d7866ab
- text: There was a drop before the heat, right enough. Like missing a stair. I'd not have called it worry, it was away that quick. >> I'd sooner talk about the shouting. That other bit makes me uneasy.
  prompts:
  - It sounds like worry came before the anger.
  - Was that first reaction fear?
  - Is there panic in that thought?
  after: c3e5d784
- text: Everything comes out of me. The boys get the same wage whether it's cut right or not. I'm what's left over at the end of the sum. >> I chose that, I know. It's still a lonely place to stand.
  prompts:
  - Does everything come out of you?
  - It always lands on you.
  - Do you feel you're the one who pays for everybody's mistakes?
  after: c3e5d784
- text: Slowed down, I heard the saw stop. They offered the top up, and I saw daylight at the wall end. Lewis looked at me. Then I was off. >> There's maybe three seconds in there, right enough. I don't like looking at them.
  prompts:
  - Could we slow Tuesday down and look?
  - Let's go frame by frame. What happened first?
  - Take me through the seconds before you shouted.
  after: 8894e267
- text: The guy roaring's older than me, and he's never been wrong in his life. I've a fair idea where I met him. >> I'd sooner not do the introductions just yet. It makes my neck prickle.
  prompts:
  - Who is that guy roaring?
  - You talk about him as if he's someone else.
  - Does he remind you of anyone?
  after: 8894e267
- text: Fine's maybe overstating it. Fine is doing sums, with heartburn, and the phone going. It's just what I'm used to. >> I'd not know calm if it chapped the door. That's a bit worrying.
  prompts:
  - Are you really fine beforehand?
  - What does fine mean?
  - How tense are you on an ordinary day?
  after: 8894e267
- text: My teeth are together now, since you ask. There's no heat with it. It's just ticking over, like the van at the lights. >> I'd not have noticed if you hadn't said. It's annoying how much it does without me.
  prompts:
  - Can you feel any of that now?
  - Is your jaw tight as we talk?
  - What's your body doing at the moment?
  after: 81b04881
- text: Once I feel that, the only thing that's any use is my feet. If I'm still in the room when my ears go, it's happening. >> I'd need to shift before I'd decided I was right. That goes against the grain.
  prompts:
  - What could you do when you notice that?
  - What might help once the heat starts?
  - What would you do with that warning?
  after: 81b04881
- text: I'd say, "Lewis, I was out of order on Tuesday. You're not thick, and I'm sorry." And then shut up, before I add a but. >> The but's all ready, that's the danger. My face is hot just rehearsing.
  prompts:
  - What exactly would you say to Lewis?
  - Can you try the apology out on me?
  - What words will you use?
  after: f7087564
- text: Lewis will go scarlet and say it's fine, it was his fault. Then he'll likely drop something. He might tell his mother, mind. >> I'd like him to have that to take home. He took the other thing home.
  prompts:
  - How do you think Lewis will react?
  - What will he say?
  - What would it mean to him?
  after: f7087564
- text: Nobody ever said sorry to me, in the trade or before it. I'd a foreman hit the wall beside me with a mallet, and he gave me a mint. >> I was grateful for the mint, that's the sad part.
  prompts:
  - Did anyone ever apologise to you like that?
  - Did a boss ever say sorry to you?
  - Have you ever heard a man say sorry?
  after: f7087564
- text: Early enough's when I'm still only being sarcastic. If I hear myself say "that's marvellous", I should be reaching for the door. >> It's just that I'm enjoying myself at that stage. That's shaming to admit.
  prompts:
  - How early is early enough?
  - How would you know when to go?
  - What tells you it's time to get outside?
  after: 691889cb
- text: Outside helps because I can't see the thing. Counting, you're stood staring at it the whole time, getting ten more reasons. >> And the cold gets at my neck. I feel about a size smaller, in a good way.
  prompts:
  - What is it about outside that helps?
  - Why does going out work?
  - What changes when you leave the room?
  after: 691889cb
- text: Lorna's watching for the first bubble. My jaw, how I put my keys down, how long I take to answer a question. >> She's usually right, as well. It's maddening, being read before you've been written.
  prompts:
  - What's she watching for?
  - What does she think will happen?
  - Watching for you to boil over?
  after: 6bc3fb83
- text: I feel on trial here as well, aye. I've you down as the expert witness. I keep thinking there'll be a report. >> So I watch what I say in both places. There's nowhere I get to take my tie off.
  prompts:
  - Do you feel on trial here too?
  - Am I part of the trial?
  - Is this room another court?
  after: 6bc3fb83
- text: I'd not have come without Lorna's boot behind me. But I've seen my boy's face, and I'd be here now if she called it off. >> Don't tell her that. I feel bare enough admitting it to you.
  prompts:
  - Are you only here because she told you to come?
  - Do you want to be here yourself?
  - Would you have come without the ultimatum?
  after: 6bc3fb83
- text: When her head comes up I feel accused, and it was only a cup. Then I'm annoyed, so now there is something to watch. >> She ends up right every time. I feel boxed in.
  prompts:
  - What do you feel when her head comes up?
  - What gets under your skin about it?
  - What does that look say to you?
  after: 6eb11932
- text: I'd far rather Lorna said something. A year ago she'd have said, "Mind my good mugs, you big ape," and that would've been that. >> You can answer that. I don't know what to do with a look, and it wears me down.
  prompts:
  - Would you rather she said something?
  - What do you wish she'd do instead?
  - Is the silence worse?
  after: 6eb11932
- text: It must be knackering for Lorna, I suppose. She's on her feet all day, then she comes home and does a night shift on me. >> I'd only thought of it as something done to me. That's a bit shaming.
  prompts:
  - What's it like for her, do you think?
  - Why might she be so alert?
  - Could she be anxious rather than judging you?
  after: 6eb11932
- text: There's some bad news, aye. It's work. She's nearer the mark than she knows, and I nearly dropped my fork when she said it. >> I'm not ready to go through it with her. It sits there at every meal.
  prompts:
  - What's the bad news?
  - Has the lodger had bad news?
  - Is there something you're not telling her?
  after: d1c9c1d2
- text: I've not found much between shouting and silence. It's like a tap that's off or soaking you. I used to have a trickle, it was called conversation. >> I don't know when it seized. I miss it as much as she does.
  prompts:
  - Is there anything between shouting and silence?
  - Are those the only two options?
  - What would a middle way look like?
  after: d1c9c1d2
- text: I do feel like a lodger. I caught myself asking if it was all right to put the football on. In a room I floored. >> They all said yes very quickly. I felt worse than if they'd said no.
  prompts:
  - Do you feel like a lodger?
  - Does it still feel like your home?
  - You've become a stranger in your own house.
  after: d1c9c1d2
- text: When I see the two hands I study my dinner. Once I said, "You're all right, pal," and he got such a fright he nearly spilt it. >> So I say nothing, and he gets it to the table. We all breathe out, and I feel sick.
  prompts:
  - What do you do when you see him carrying it like that?
  - Do you say anything to him?
  - How do you react to the two hands?
  after: f3c3e6b2
- text: It's not the cup that's the bomb, I know that fine. He's not even looking at the cup. He's looking at me. >> Seven years old and in bomb disposal. I'm ashamed to my boots.
  prompts:
  - Like a bomb. Is that how you feel, too?
  - Who's the bomb, really?
  - It's as if he's afraid of setting something off.
  after: f3c3e6b2
- text: A skelf's a splinter. It's nothing to look at, and you feel it every time you close your hand. >> That's the guilt exactly. I can't pick anything up without it jagging me.
  prompts:
  - What's a skelf?
  - Sorry, a skelf?
  - I don't know that word.
  after: 5f9e39f0
- text: The guilt mostly goes into jobs. I've put a shelf up in Finn's room and oiled his bike twice. What's left over comes out as crabbit. >> So he gets a shelf and a scowl. It's no use to him, and I know it.
  prompts:
  - What do you do with the guilt?
  - Where does that guilt go?
  - How do you cope with feeling so guilty?
  after: 5f9e39f0
- text: I care about him, right enough. But he can't see guilt, and he can't eat it. It's not doing a hand's turn for him in there. >> I'd like to turn it into something he could use. I feel stuck for how.
  prompts:
  - The guilt shows how much you care about him.
  - You wouldn't feel that if you didn't love him.
  - What does the guilt tell you about what matters?
  after: 5f9e39f0
- text: The Lego was meant to say sorry for me. I pictured the two of us on the carpet, and it all being back to normal by the ladder. >> It's a lot to ask of a toy. I feel a fool.
  prompts:
  - What did you hope the Lego would do?
  - What were you trying to say with the present?
  - Was the fire station an apology?
  after: 43ac2196
- text: I could ask to build it with him. I'd need to let him do it wrong, mind, and keep my hands in my oxters. >> I'm feart he'd say yes just to please me. I'd not be able to tell.
  prompts:
  - Could you build it with him?
  - Why not offer to open it together?
  - What if you sat down and started it with him?
  after: 43ac2196
- text: The door was two hinges and a bit of filler. I was near enjoying it. Then Finn came down for breakfast and walked round it. >> It's the best repair I ever did, and it's fixed nothing. That's sickening.
  prompts:
  - The door was easier to fix than Finn.
  - You'd never know, but he knows.
  - You can mend the cupboard but not what happened.
  after: 43ac2196
- text: Tired's not the truth, it's just what gets said. It's what was said in our house when I was wee. I never believed it either. >> All it tells a wean is to keep the noise down. I'm sorry I reached for it.
  prompts:
  - Was it really tiredness?
  - Is tired the truth?
  - Who else used to say Daddy's tired?
  after: ab6b46a5
- text: Being that boy was a full-time job. You'd be playing with your cars with one ear out in the street. I don't think I ever finished a game. >> I'd a sore tummy most of primary school. It's sad, minding that.
  prompts:
  - What was it like for you, being that boy?
  - What did it cost you, being good?
  - How did it feel, always listening?
  after: 321d54c3
- text: I can't keep the promise the way I made it. He's learned it now. I could maybe see to it he gets to stop needing it. >> Nobody ever stood me down. I'd like to do that for him, and it scares me I'll botch it.
  prompts:
  - Can the promise still be kept?
  - Is it too late to keep your word to him?
  - What could you do that nobody did for you?
  after: 321d54c3
- text: I think Finn would tell me he thought I was coming for him next. He'd say it quite matter of fact, like one of his shark facts. >> Then I'd know, and I'd never not know. My throat's closing at the thought.
  prompts:
  - What do you think he'd tell you?
  - What are you afraid Finn would say?
  - What might it have been like for him?
  after: 5e0b480b
- text: I'd say, "See that night with the milk, pal? Milk's just milk. I shouted and that was wrong, and it's my job to fix, not yours." >> That's the first time I've heard it out loud. I'll need to do it without my chin going.
  prompts:
  - Try saying it now, as if he were here.
  - What words would a seven-year-old understand?
  - How would you put it to him?
  after: 3f8346ab
- text: I'd tell Lorna first, so she's not wondering why I've got him on his own. He might want her in sight, and that's fair. >> It's sore, needing a chaperone with your own son. But it's his say.
  prompts:
  - Would you tell Lorna you're going to?
  - Should Lorna be there?
  - Could your wife help with that conversation?
  after: 3f8346ab
- text: I've sent Drummond statements, I phone every week, and I've paid a solicitor to tell me it's hopeless. He's never once said no, mind. >> If he'd say no I could get angry and be done. It's the soon that's killing me.
  prompts:
  - What have you done to get the money?
  - Have you chased him?
  - Could you take him to court?
  after: 99153cf6
- text: I'm managing by the skin of my teeth. This week's deposit pays for last month's timber. I've used up things I shouldn't have. >> It's all plates spinning. I feel sick if I stop to look.
  prompts:
  - How are you managing without that money?
  - What's it doing to the business?
  - How are you keeping the firm afloat?
  after: 99153cf6
- text: I could give Drummond a date, in writing, no jokes. The worst he can do is not pay me, and he's doing that already. >> I've only ever pictured crawling or roaring. A plain letter makes me oddly nervous.
  prompts:
  - What would happen if you were firm with him?
  - Could you be assertive without roaring?
  - What about giving him a deadline?
  after: 8a29d8c3
- text: '"No bother" is the biggest lie I tell all week. It''s the most bother I''ve ever been in. It comes out in a wee high voice, as well. >> I make sure the van windows are up. I''d die if the boys heard.'
  prompts:
  - Do you say no bother to other people too?
  - Is it really no bother?
  - What's it like hearing yourself say that?
  after: 8a29d8c3
- text: There's about a dozen envelopes, in the door pocket under the de-icer. The tax, the merchant and the bank. I can tell them by the windows. >> I know near enough what they say. It's seeing it typed I can't face.
  prompts:
  - What's in the envelopes?
  - How many are there?
  - What are you afraid you'll find when you open them?
  after: 0b252ba8
- text: I could hand the accountant them shut, I suppose. She's got a wee knife for the purpose. I'd only have to sit there. >> That's more doable than opening them in a lay-by. I feel a coward, but a coward with a plan.
  prompts:
  - Could someone open them with you?
  - Would it help not to do it alone?
  - Could you just hand them to her unopened?
  after: 0b252ba8
- text: Lorna likely thinks it's her, or the kids. She asked me in the summer if I was still happy being married. I said don't be daft. >> I let her go to bed wondering, sooner than show her a bank statement. That's rotten.
  prompts:
  - Could Lorna think your mood is about her?
  - What does she make of it, not knowing?
  - How does she explain your temper to herself?
  after: 943ac8b9
- text: A reason's not an excuse, I'll give you that. If a shelf comes down you want to know it was overloaded. You still have to put it back up. >> I can look at it on those terms. It's a relief not to have to pick.
  prompts:
  - A reason isn't the same as an excuse.
  - Can it explain it without excusing it?
  - Understanding it doesn't let you off.
  after: ddc616fd
- text: If the money came tomorrow I'd be lovely for a month. But I'd know what I do when I'm squeezed, and there's always another squeeze. >> So would the family. That's what frightens me.
  prompts:
  - If he paid tomorrow, would the temper go?
  - Would the money fix it?
  - Is it only the money?
  after: ddc616fd
- text: I want it understood because folk hear temper and picture belts. He wasn't that. And I've been asked the same kind of question myself lately. >> If there's a line, we're both on the right side of it. I need that more than I like.
  prompts:
  - Why is it important I understand he never hit you?
  - You want that understood.
  - You're quick to defend him.
  after: 99dbf33f
- text: Mine listen for the van, not the key. It's a diesel, so they get more notice than I did. That's about all the improvement I've made. >> I've thought of parking round the corner. It makes me sick that I have.
  prompts:
  - Do your children listen for your key?
  - Is it like that in your house now?
  - Do you see that happening with Finn?
  after: 99dbf33f
- text: At ten to six I'd do a round of the house. Shoes straight, bike in, telly down. Then I'd sit with a book open, not reading it. >> My mother did the same round with a cloth. We never once mentioned it, and I feel tight yet.
  prompts:
  - What did you do at ten to six?
  - Where would you be when he came in?
  - How did you get ready for him?
  after: b7d89038
- text: Nobody knew I was frightened. I'd not have known to call it that. I thought every house went quiet at teatime, till I ate at a pal's. >> His dad came in and nobody even looked up. I was that jealous I couldn't finish my fish fingers.
  prompts:
  - Did anyone know how frightened you were?
  - Did you ever tell anybody?
  - Who could you go to?
  after: b7d89038
- text: I still get it about ten to six, wherever I am. A kind of hurry in the stomach. I'd always put it down to wanting my tea. >> So I walk in my own door already braced. That's a queer thing to realise.
  prompts:
  - Do you still feel it at that time of day?
  - Is that fear still in you?
  - Does teatime still get to you?
  after: b7d89038
- text: It didn't feel like a lot at the time, it was just my job. I kept a torch and a packet of Polos in a shoe, ready. >> Imagine a wean thinking to stock it. It gives me a lump, that.
  prompts:
  - That's a lot for an eight-year-old.
  - You were only a child yourself.
  - You were protecting her when you needed protecting.
  after: 040e232c
- text: That's where the voices came from, aye. I still get funny when I'm feart. You'll have had a fair bit of the act yourself. >> It's the one good thing I took out that house. It's strange knowing what it was for.
  prompts:
  - You still do the voices, for Finn.
  - Is that where the funny voices come from?
  - Do you still use humour when you're frightened?
  after: 040e232c
- text: Shaving him's the queerest half hour of my week. I've to lift his nose with my thumb, and he lets me. I talk about St Mirren throughout. >> I can feel his breath on my wrist. I never know whether I want to greet or run.
  prompts:
  - What's it like being so close to him?
  - How do you feel while you shave him?
  - That's a very intimate thing to do for him.
  after: c2d89e42
- text: While I'm away they'll likely get on fine. But if there's a wrong hole to be drilled, I picture it being drilled about now. >> I can't settle unless I can see it all. It's tiring, being like that.
  prompts:
  - What do you think will happen while you're away?
  - Don't you trust them to get on?
  - What worries you about leaving them?
  after: be93321d
- text: The six days were fine because nothing went wrong, mainly. Two units came in damaged on the Thursday and I only sighed, mind you. >> Nobody notices a man not shouting. It's a thankless kind of work.
  prompts:
  - What made the six days fine?
  - Tell me about the good days.
  - What was different on the other days?
  after: 5a8e0ca8
- text: Tight enough that I know the balance without looking. The wages get paid, and after that it's a raffle. >> I'd not normally say even that much. It makes my stomach burn.
  prompts:
  - How tight is tight?
  - Are you in real trouble?
  - Are you worried about the business?
  after: ae9e99e0
- text: It's a start the way seeing the puddle's a start. I did notice sooner than usual, mind. I was only about three sentences in. >> I still finished the other twenty. It's frustrating, watching yourself.
  prompts:
  - Noticing it at all is a start.
  - That still counts as noticing.
  - So you did catch something, even if it was late.
  after: fcc84c63
- text: The noticing felt like being asked to watch for lightning. I gave it an honest go. I just thought there'd be a second half to the instructions. >> I don't like handing in a blank sheet. It makes me cheeky.
  prompts:
  - Did the task feel pointless?
  - You sound fed up with the homework.
  - Was it a daft thing to ask of you?
  after: fcc84c63
- text: I've managed it by saying very little and spending a lot of time in the garage. If I feel it coming, the dog gets a walk. >> That dog's never been so fit. It's not a way to live, and I know it.
  prompts:
  - How have you managed that?
  - What's helped you not shout at home?
  - What are you doing differently in the house?
  after: 0837d032
- text: Lorna's noticed, she notices everything. She's not said. You don't thank a man for not doing what he shouldn't have been doing. >> I'd still like her to. It's childish, how much.
  prompts:
  - Has Lorna noticed?
  - Has your family said anything about it?
  - Is it making a difference at home?
  after: 0837d032
- text: I've been Lewis, aye. I hung a door upside down at seventeen and got it in front of a whole site. I can tell you what I was wearing. >> I said I'd never do that to a boy. It turns my stomach.
  prompts:
  - Were you ever shouted at like that as an apprentice?
  - Has anyone done that to you?
  - Do you know what it's like to be Lewis?
  after: fea365d4
- text: It's a fair weight, thirty-eight grand. I get about two seconds when I wake before I mind, and then it climbs on. >> I've got that used to it I forget it's not normal. It's odd having somebody wince.
  prompts:
  - That's a huge amount to carry.
  - Eight months of waking up to that.
  - No wonder you're on edge.
  after: 0ac899fe
- text: Aye, take Tuesday to bits if you like. It's the freshest. I'll tell you what I mind and you tell me where the fault is. >> I'm happier with something on the bench. I'll not enjoy hearing it again, mind.
  prompts:
  - Shall we go through the last time and look for the signs?
  - Can we use Tuesday to work that out?
  - Let's map what happens before it goes off.
  after: efd06afd
- text: If I could catch it I could stop guarding it all day. I could sit at my own tea table without feeling like an unexploded shell. >> And I could promise Lorna and mean it. I'd give a lot for that.
  prompts:
  - What would catching it give you?
  - Why does that matter so much?
  - What would be different if you could?
  after: efd06afd
- text: You'll get told, don't worry. It's a change, somebody asking for the snag list before the job's started. >> I'll give it a fair go first, mind. I'd like it to work more than I'm letting on.
  prompts:
  - I'd want you to tell me.
  - Please do say if it's rubbish.
  - I'd rather you were honest about it.
  after: 3b7cd0e5
- text: Seven out of ten that I'll do it. If I say I'll do a thing I generally do. Whether it's any good's another figure. >> The missing three's for a bad Friday. I'm wary of those.
  prompts:
  - How confident are you that you'll do it?
  - Out of ten, how likely are you to try it?
  - Will you really give it a go?
  after: 3b7cd0e5
- text: It was you asking if my kids were safe, and then the pen going. You've a very level way of nodding, as well. >> It could be just your face. I'm that ready for it I'd see it in anybody.
  prompts:
  - What have I done that gave you that idea?
  - What makes you think I see you as a bully?
  - Was it something I said?
  after: 11b1ba9a
- text: It's decent of you to say I'm not a bully. You've only met me sitting down, mind. But I'll take it you mean it. >> My shoulders came down when you said it. I'd not known how much I was waiting.
  prompts:
  - I don't see you as a bully.
  - That isn't how I think of you.
  - I see someone who's worried about what he's done.
  after: 11b1ba9a
- text: I've been this tired since the spring, I think. I just don't usually sit still long enough for it to catch up. >> The temper's been keeping me upright. I'm a bit feart of what I'd be without it.
  prompts:
  - How long have you been this tired?
  - Is the tiredness always there underneath?
  - What are you tired of?
  after: 8deb9aae
- text: My hands would like to stay where they are. It's the first they've been empty all day. They look like somebody else's, lying there. >> I keep thinking I should be holding something. It's quite peaceful, not.
  prompts:
  - What would your hands like to do?
  - Can you let them be heavy for a moment?
  - What's it like to let them rest?
  after: 8deb9aae
- text: It's better because I got to finish what I was saying. And I felt you were talking to me, not checking me against a list. >> I came in braced for round two. It's a relief not to have needed it.
  prompts:
  - What made it better than last week?
  - What was different today?
  - What helped this time?
  after: c48110a7
- text: It was worth the carry, I think. It's heavy, but it's up the stair now, and not lying in the van. >> I'll feel it tomorrow. I'd sooner be sore from this than from the other thing.
  prompts:
  - Was it worth the carry?
  - Was it too much for one session?
  - Did I work you too hard?
  after: c48110a7
- text: Ask me next week and don't take the first answer. Some of it's work and some of it's a good bit older. >> That's as much of a label as I'll put on the box. I'm nervous even leaving it with you.
  prompts:
  - Do you want to give me a heading for next time?
  - What's the more about?
  - Shall I ask you about it next week?
  after: 0d3584f6
- text: I'll sit in the van five minutes and eat something, then back to the job. I'm fine to drive. I'll maybe leave the radio off. >> I feel like I've been at the dentist. Numb, and glad it's done.
  prompts:
  - How will you look after yourself after this?
  - Are you going straight back to work?
  - Are you all right to drive?
  after: 0d3584f6
- text: If the boys knew, there'd be a week of jokes about couches. Then Shug would say, "Not before time," and pass me a biscuit. >> They'd likely be relieved. It's me that's not ready to be looked at.
  prompts:
  - What would happen if they knew the truth?
  - What would the boys say if you told them?
  - Could you tell them where you really go?
  after: ca8ea33b
- text: Right. Cheerio, then. You'll notice I said it this time. And get that door seen to. >> It's a better way to go down a stair. I feel near enough human.
  prompts:
  - See you next week, Craig.
  - Take care till then.
  - Goodbye for now.
  after: ca8ea33b
- text: It'd work at home if Lorna's in. If it's just me and the weans I'd go no further than the back step, and tell them I'm cooling down. >> I'd not want them thinking they'd chased me. That would be sore.
  prompts:
  - Could you do that at home too?
  - Would that work with the kids there?
  - What about when it happens in the house?
  after: 71f8a9ef
- text: If I'm still raging after ten, I'll stick my head in and say "another ten". It's a long street, there's plenty of it. >> Better late than loud. I'll feel a right tube, mind.
  prompts:
  - What if you're still angry after ten minutes?
  - What if ten isn't enough?
  - What if you come back still raging?
  after: 71f8a9ef
- text: Right. I wasn't expecting you to own it. It was the timing, more than the question. You don't lift a floor at five to five. >> I'd a whole argument ready and nowhere to put it now. I feel a bit easier.
  prompts:
  - I'm sorry, I timed that badly.
  - I shouldn't have left that question to the last minute.
  - That was my mistake, and I apologise.
  after: 0a4dcb94
- text: What I heard was, this man might hurt his children. You said it nicer. But that's what was in the van with me going home. >> Nobody's ever looked at me and wondered that. It made me feel dirty.
  prompts:
  - What did you hear in that question?
  - What did it seem I was saying about you?
  - What did you think I meant by asking?
  after: 0a4dcb94
- text: I know you've to ask about the kids. I've to ask folk where their gas pipe is. I just don't do it on my way out the door. >> I'm not wanting special treatment. I wanted a minute to answer properly.
  prompts:
  - I do have to ask about children's safety.
  - Do you understand why I asked?
  - It's a question I'd ask anyone in your position.
  after: 0a4dcb94
- text: What stung was that you'd had two hours of me and still needed to ask. I thought it would be obvious, from how I talk about them. >> Then I thought, maybe it's not obvious. That's the bit that kept me up.
  prompts:
  - What stung the most?
  - Which part hurt?
  - Why did it sting so much?
  after: eef8d451
- text: I told nobody it had stung. I could hardly go to Lorna and say, imagine asking if the kids are safe. She might not have been outraged. >> So I had it to myself all week. It's poor company.
  prompts:
  - Did you talk to anyone about it?
  - Did you tell Lorna how it had left you?
  - Were you alone with that all week?
  after: eef8d451
- text: Lorna's not given me a spec for sorted. I took it to mean no shouting. I'm starting to think she means something bigger. >> I've not dared ask, in case I can't supply it. That makes me anxious.
  prompts:
  - What would sorted look like to her?
  - What does she mean by sort it?
  - Has she said what she needs from you?
  after: b079198c
- text: The pressure makes it worse, aye. It's like being told not to drop it, the whole way up a stair. Your hands sweat. >> I don't blame her for it. I'm just never off duty, and I'm tired.
  prompts:
  - Does that pressure make it harder?
  - How do you stay calm with so much at stake?
  - It's a lot of pressure to never slip.
  after: b079198c
- text: It wasn't all about the worktop, no. The boy did about forty mil's worth and got eight months' worth. >> He wasn't to know what he was standing on. I feel rotten about that.
  prompts:
  - So it wasn't really about the worktop.
  - Was Lewis getting anger meant for someone else?
  - It sounds like the money was doing the shouting.
  after: 53df0cd5
- text: Two seconds is enough to put down what I'm holding and turn my feet to the door. It's not enough for anything clever. >> It'd need to be drilled, like a fire alarm. I feel better thinking of it as that.
  prompts:
  - What could you do in those two seconds?
  - How could you use that gap?
  - What's possible in two seconds?
  after: 7d56e1a4
- text: After I've said it I'll want to go and hide in the timber rack. By tea break I think I'll be able to look at the boy again. >> I've been talking to his boots since Tuesday. It'll be a relief to stop.
  prompts:
  - How will you feel afterwards?
  - What will it be like once you've said it?
  - What do you think it'll change?
  after: e7fffb73
- text: Give me a shout at ten minutes to go, every week. Same as on a site. It lets you put your tools away and sweep up. >> I don't like being caught with everything out. I'd feel safer knowing.
  prompts:
  - Would it help if I always gave you a warning?
  - Shall I tell you when there's ten minutes left?
  - How would you like us to end in future?
  after: c913b57d
- text: I don't usually finish things like this, I just leave. There's a door shuts and that's the end of the discussion. >> Staying to the end's a new one. It feels a bit like having my jacket on back to front.
  prompts:
  - Are endings usually hard for you?
  - Do you often leave with things stuck in you?
  - How do you normally finish a difficult conversation?
  after: c913b57d
- text: Lorna wouldn't leave over money. We lived on toast the first year and she thought it was a laugh. It's me that can't stand her seeing it. >> So I'm hiding behind her, a bit. That's not nice to notice.
  prompts:
  - Do you think she'd leave over money?
  - Is it the money she cares about?
  - Would Lorna really think less of you for being owed?
  after: 3b3321e7
- text: It might make more sense to Lorna, knowing. Just now she's got a man that turned nasty for no reason. That's maybe the more frightening one. >> I'd not looked at it from her chair. It makes me feel I've been cruel by accident.
  prompts:
  - Might it help her make sense of the temper?
  - Could knowing be a relief to her?
  - What if she'd rather know?
  after: 3b3321e7
- text: I am deciding for her, aye. And I go spare when folk tiptoe round me, deciding what I can take. >> She'd be livid to be spared. I know that, and I'm still feart.
  prompts:
  - Is that your decision to make for her?
  - Aren't you deciding what she can cope with?
  - You're protecting her, or yourself?
  after: 3b3321e7
- text: I'm fed up with this because I leave with nothing in my hand. I've talked for two hours and I couldn't tell you what's been fitted. >> I'm not wanting to chuck it. I just get anxious when I can't see progress.
  prompts:
  - Tell me about being fed up with this.
  - What's the wee bit with this?
  - Are you fed up with counselling?
  after: 0fcb3a8b
- text: It's mostly myself. The boy's about ten per cent, you're five, and I've the rest. He's meant to make mistakes, he's an apprentice. >> I'm time-served, I've no excuse. It sickens me.
  prompts:
  - Which is biggest, the boy or yourself?
  - Who are you most fed up with?
  - How much of it is with yourself?
  after: 0fcb3a8b
- text: Lewis is neither. He's quick, and he cares that much he comes in early to sweep. I knew that while I was saying it. >> That's what made it a good thing to say, if you wanted to hurt him. I'm ashamed I knew.
  prompts:
  - Do you think he is thick, or doesn't care?
  - Is either of those true of Lewis?
  - Did you mean it?
  after: d155e33b
- text: I say I never went near him because I can see you wondering. And it's the one thing I got right, so I like it minuted. >> It's a poor wee thing to be clinging to. I know that.
  prompts:
  - You make a point of saying you never went near him.
  - Why is it important that you didn't go near him?
  - Were you afraid I'd think you had?
  after: d155e33b
- text: Seeing him go white took the legs from me. He's six foot, and he looked about eleven. He did the corners and everything. >> I wanted to take the brush off him and I couldn't move. I felt a brute.
  prompts:
  - What was it like seeing him go white?
  - How did you feel watching him sweep?
  - What did his face do to you?
  after: aa637bb6
- text: I've seen it before, aye. My wee boy tidies as well. And I was a great one for sweeping, myself, at one time. >> It's what you do when you want to be no trouble. It turns my stomach to be the cause.
  prompts:
  - Does he remind you of anyone?
  - Is that like Finn?
  - Have you seen that reaction before?
  after: aa637bb6
- text: Lewis is feart of me, aye. He's been measuring everything four times since, and asking Marek instead of me. >> He used to follow me about with questions. I miss being pestered.
  prompts:
  - Do you think he's frightened of you?
  - Is Lewis scared of you?
  - How is he around you now?
  after: aa637bb6
- text: There was a before, then. I was looking for it in the last second, and it started at seven in the morning. >> The boy just walked in at the end of it. It's annoying to be wrong, and a bit of a relief.
  prompts:
  - So there was a before.
  - That sounds like quite a build-up.
  - Hungry, worried and tense before Lewis did anything.
  after: 3dc8fab7
- text: The merchant said he'd need something off the account by the end of the month. Very pleasant. I've dealt with him eleven years and he called me Mr Galbraith. >> I said no bother, and drove on with my ears burning. I felt like a chancer.
  prompts:
  - What did the merchant say?
  - What was the call about the bill?
  - How did that phone call leave you?
  after: 3dc8fab7
- text: I don't know that Lewis took it as an apology. He tried to give me the two pound eighty. Then he ate it facing the wall. >> So I'm not sure it was delivered. I felt cheap.
  prompts:
  - Did Lewis know it was an apology?
  - How did he take the roll?
  - Do you think he got the message?
  after: adc77269
- text: A roll's not enough, no. It covers a sharp word. For what I said you'd need to buy him the van. >> It's still lying there between us every morning. I feel it when he says hello.
  prompts:
  - Is it enough, do you think?
  - Would a roll have done for you, at his age?
  - Does that put it right?
  after: adc77269
- text: If somebody saw me shaking they'd be kind, and I'd go to bits. Or they'd think I was looking for sympathy, after what I'd just done. >> I've no right to be the upset one. So I keep it in the van.
  prompts:
  - What would happen if someone saw that bit?
  - What if Lorna saw you shaking?
  - Why does nobody get to see it?
  after: e4808aae
- text: It's queer, telling you about the van. It's like showing somebody the back of a unit, all the pencil marks and staples. >> I've my hands under my legs, you'll notice. I feel bare, but I'm glad somebody knows.
  prompts:
  - You're letting me see it.
  - What's it like telling me that part?
  - Now someone knows about that bit.
  after: e4808aae
- text: The anger's the thing I grab on the way down, aye. One second I'm falling and the next I'm the biggest man in the room. >> It's just that it's usually somebody's head I've grabbed. That's a horrible way to save yourself.
  prompts:
  - So the anger rescues you from the panic.
  - The shouting gives you something to hold on to.
  - Anger feels safer than fear.
  after: 42e3c09a
- text: If the panic did the talking it would say, "Oh no, I can't afford that." In quite a wee voice. That's all there is to it. >> I can't picture saying that in front of the boys. It would be a lot quicker, mind.
  prompts:
  - What if you said the panic instead of shouting?
  - Could you tell people you've had a fright?
  - What would the panic say, in words?
  after: 42e3c09a
- text: I'd that feeling long before I was up a ladder. It's the one you got when you heard something smash and knew it was you. >> I'm about eight, for that second. It's no wonder I don't hang about in it.
  prompts:
  - When did you first know that feeling?
  - Is that panic familiar from childhood?
  - How old do you feel in that split second?
  after: 42e3c09a
- text: It maybe doesn't wipe it out for them. But it spoils it, for they spend the next good month wondering when. >> It's like one rotten tread on a stair. You don't trust the other twelve, and that's disheartening.
  prompts:
  - Does it really wipe it all out?
  - Do others forget the good month, or just you?
  - Is the decent month really gone?
  after: b019c199
- text: Decent's just ordinary. Running Erin to training, making the boys laugh, doing an old wife's hinge for nothing. I'm like that most of the time. >> Nobody tells stories about it. It's sore, being known for the two minutes.
  prompts:
  - What does being decent look like?
  - What do you do in the good month?
  - Tell me about the decent part.
  after: b019c199
- text: Sanding helps for as long as I'm sanding. I have the whole argument in time with the block, and I win. Then I stop and it's still there. >> I've gone through a veneer that way. It's exhausting.
  prompts:
  - Does the sanding help?
  - Does biting it back work?
  - What happens to the anger then?
  after: af4c15dd
- text: What I bite back's often fair enough. That's not level, or, I asked you to get milk. But I can't trust the volume, so none of it goes out. >> So nobody knows I minded, till the day they get the lot. I feel choked with it.
  prompts:
  - What is it you're biting back?
  - What would you say if you let it out calmly?
  - What doesn't get said?
  after: af4c15dd
- text: It's letting them off with not feeling it. I'm stood there with my guts in a knot, and I want somebody else's in a knot too. >> That's not teaching, is it, that's company. I don't like the sound of that.
  prompts:
  - Letting them off with what?
  - Do they need to be punished?
  - Why does someone have to pay?
  after: 988bf14e
- text: Shug never shouts. He looks at a bad joint, and says, "Are you happy with that?" And the boy has it out and redone before dinner. >> It works better than mine, and it's free. That's galling.
  prompts:
  - Who do you respect who doesn't shout?
  - How does Shug show that something matters?
  - Have you seen anyone correct a mistake calmly?
  after: 988bf14e
- text: It says they care, doesn't it. You don't give up two Saturdays for a firm you're taking a loan of. I'd just not entered it in the books. >> I only seem to keep the one column. I feel mean, seeing that.
  prompts:
  - What does that say about whether they care?
  - Does that fit with nobody caring but you?
  - What do you make of that?
  after: 20b0fb1c
- text: I told Lewis not to be so stupid. I meant it kindly, but it was an unfortunate choice of word. He'd worked out the instalments. >> Twenty pound a week, on the back of a receipt. I had to go and look in the van for something.
  prompts:
  - What did you say when Lewis offered?
  - Did you take his money?
  - How did you respond to that?
  after: 20b0fb1c
- text: I think Shug's guessed things are tight. I've not thanked him, for then we'd both have to know why he did it. >> It's the kindest thing anybody's done for me this year. It makes me want to hide.
  prompts:
  - Why do you think Shug did that?
  - Does Shug know you're struggling?
  - Have you thanked him?
  after: 20b0fb1c
- text: I was hopeless with somebody over me. I could cut a perfect tenon alone, and saw my own thumb if the foreman coughed. >> So I know the effect fine. It's shaming that I never turned it round.
  prompts:
  - Do you work well with someone standing over you?
  - Were you nervous when you were watched?
  - How did you do under a boss like that?
  after: 5cb4650c
- text: Keeping it from Lorna's rotten. She said on Wednesday I seemed to be doing well, and I said I was trying. I could hardly swallow my tea. >> It's the first good word I've had, and it wasn't mine. I felt a fraud.
  prompts:
  - What's it like keeping it from her?
  - How does it feel having that secret?
  - Is it weighing on you, not saying?
  after: '19151691'
- text: She could hear it, aye. It's Paisley. That customer likely gets her eyes tested at Lorna's. It'd be better from me. >> I jump every time she says "guess who I saw". It's no way to live.
  prompts:
  - Could she hear it from someone else?
  - What if she finds out anyway?
  - Would it be better coming from you?
  after: '19151691'
- text: I told you because there's no sense paying a man to look at a leak and hiding the wet bit. I did think about it, on the stair. >> I wanted somebody to know that wasn't there. It's a slight relief.
  prompts:
  - Why did you tell me?
  - You chose to tell me, though.
  - You could have kept it from me too.
  after: '19151691'
- text: Winning would be Lorna looking up when I come in, and just looking back down at her book. Not bothered. That's all the cup I'm after. >> I had that for years and never knew it was a prize. It makes me sad.
  prompts:
  - What would winning look like?
  - Is it about winning?
  - What would getting it right be?
  after: a03a8284
- text: I could ask Lorna. I'd never start a kitchen without asking the customer. I've just been guessing and getting huffy when it's wrong. >> I'm feart the answer's "talk to me". I've none of that in stock.
  prompts:
  - Could you ask her what she needs?
  - Have you asked her?
  - Why not check with Lorna?
  after: a03a8284
- text: Lorna's no idea I look for the car. If I told her, she'd maybe feel she couldn't go, and I'd not want to keep her that way. >> I want her to stay because she'd like to. It's lonely, not being able to ask.
  prompts:
  - Does she know you're that frightened?
  - Have you told her about looking for the car?
  - What if you told Lorna that?
  after: 7289df08
- text: When I see the car I could kiss it. A wee grey Corsa with a dent. I sit a second with my forehead on the wheel. >> Then I go in and ask who left the bike out. I could kick myself.
  prompts:
  - What do you feel when you see it's there?
  - And when the car's in the drive?
  - What happens once you see it?
  after: 7289df08
- text: Lorna's never said she'd go. It was me that was to move out. And she'd not sneak, she'd tell me to my face with a list. >> I know that all day. It's no help at the roundabout, I'm still terrified.
  prompts:
  - Has she said she would just leave?
  - Is that likely, her going without a word?
  - What's the evidence she'd take them?
  after: 7289df08
- text: So she's in there listening for the van, and I'm out there looking for the car. Two feart folk, either side of a front door. >> You'd think one of us would mention it. That's awful sad.
  prompts:
  - You're both listening out for each other.
  - She listens for your van and you look for her car.
  - You're each frightened of the other.
  after: 7289df08
- text: What's hard to watch is his tongue. He sticks it out when he's concentrating. It used to be for drawing, and now it's for not annoying me. >> All that effort, on my account. It breaks my heart.
  prompts:
  - What do you see when you do watch?
  - What makes it so hard to watch?
  - What's the worst part of seeing it?
  after: 1c129173
- text: Next time he spills I'd like to say "oops" and hand him a cloth. I've thought of knocking over my own tea, to show him nobody dies. >> He'd likely apologise for it. But I'm near desperate enough to try.
  prompts:
  - What could you do next time he spills something?
  - How would you like to react when he does spill?
  - Could you show him spilling is okay?
  after: 1c129173
- text: I didn't spill things. I mind doing it once, a jug of gravy, and I can still tell you the pattern on the cloth. >> I was a very tidy eater after that. It's not a thing I wanted to hand down.
  prompts:
  - Were you allowed to spill things?
  - What happened when you spilt something as a boy?
  - Could you be careless at seven?
  after: 1c129173
- text: There's other bits of Finn that are mine, I suppose. He does voices for his sharks. And he'll not leave a jigsaw till it's right. >> I forget I'd a hand in the good of him. It's nice to be reminded, and it hurts.
  prompts:
  - Is that all your workmanship in him?
  - What else have you built in Finn?
  - What good things has he got from you?
  after: 7ddad3fe
- text: With a bad job I go back, say it was me, and put it right at my own cost. And I call in after to see it's held. >> I've never once done that in my own house. That's pulled me up short.
  prompts:
  - What do you do when you find a fault in your work?
  - Can workmanship be repaired?
  - How would you put a bad job right?
  after: 7ddad3fe
- text: I could sit in while Lorna reads, I suppose. On the floor, by the door, and just come in as the farmers when I'm wanted. >> He'd have his mum between us, and the door open. I'd be glad of a walk-on part.
  prompts:
  - Could you read with Lorna there too?
  - What if you joined them for the story?
  - Could you just do one of the voices?
  after: 824f1c76
- text: Nobody read to me. Bedtime was a light going off. I'd never heard half those books till I read them to Erin, I was dying to know the endings. >> So it was my story as well. I miss it for me, if I'm honest.
  prompts:
  - Did anyone read to you?
  - Did your father do bedtime stories?
  - What was bedtime like when you were small?
  after: 824f1c76
- text: It was four in the morning and Lorna was sleeping. I said into his wee hat, "You'll never be feart of me." I'd said the same to Erin. >> I was that sure. I can hardly bear to think of that man.
  prompts:
  - What exactly did you promise him?
  - What did you say to him in the maternity?
  - Tell me about that moment.
  after: 59a22add
- text: I'd have said broken's broken. But I've glued chairs that were stronger after. You've to clean the joint out first, mind, you can't just push it together. >> I'd like to make it again, knowing what it takes. I'm feart to.
  prompts:
  - Broken, or damaged?
  - Can a broken promise be made again?
  - Does breaking it once end it?
  after: 59a22add
- text: It mattered because it was the one good use for how I grew up. If mine never had it, then it had been for something. >> Now it's just a thing that happened to me, and then to him. That's bitter.
  prompts:
  - Why did that promise matter so much?
  - What did you want to spare him?
  - What were you promising he'd never have?
  after: 59a22add
- text: Finn's not a plank, right enough. He's more the tree. You see it in a board sometimes, where it's had a knock and grown on round it. >> The mark's there, but it's sound. I'd settle for that, and be thankful.
  prompts:
  - Finn isn't timber. He's still growing.
  - Children can heal in a way wood can't.
  - Is a boy really like a plank?
  after: eca1f47d
- text: I'd count Lorna, and Lewis. If you want the other list, there's a greyhound that came to us shaking and now sleeps on her back. >> That took me a year of sitting on the floor. I'd forgotten I could, and it's a comfort.
  prompts:
  - What else do you think you've damaged?
  - Is that really what you always do?
  - What have you looked after well?
  after: eca1f47d
- text: I suppose I think I was spoiled, aye. Cut wrong early on, and used anyway. You put that side to the wall. >> I've never said that. It's a sore thing to think about a wee boy, even me.
  prompts:
  - Do you feel you were spoiled like that?
  - Is that how you see yourself, damaged?
  - Who damaged you?
  after: eca1f47d
- text: If I kept looking I think my face would go. He'd see his dad with his eyes swimming over the fish fingers. >> It'd maybe be better than what he's getting. I'm just feart of giving him another fright.
  prompts:
  - What if you kept looking?
  - Could you let him see the love?
  - What would happen if you didn't look away?
  after: 862a9add
- text: I used to tell him every night, it came with the story. Now I say it when he's sleeping, which is a lot of use. >> I think he knows. I don't think it's the thing he's unsure about, and that's sore.
  prompts:
  - Do you tell him you love him?
  - When did you last say it to him?
  - Does Finn know you love him?
  after: 862a9add
- text: Being nice has got me nothing. Eight months of it. The roofer turned up at his office with a flask and sat there, and he got paid. >> I'm likely at the bottom because I'm no trouble. That's a sickener.
  prompts:
  - Has being nice got you up the pile?
  - Is the politeness working?
  - Has it got you paid?
  after: a8e077d7
- text: It's the laughing I want to wash off. He tells me about his golf, and I hear myself going "ha ha, brilliant", with my wages in his pocket. >> I've always prided myself on being straight. I feel greasy.
  prompts:
  - What is it you want to wash off?
  - What feels dirty about it?
  - Why a wash?
  after: a8e077d7
- text: I'd phoned him at four that Friday. He said the girl that does the payments was in Tenerife. I said, "Lucky her," and drove home. >> That's why the invoices were on the table. I feel sick, laying it end to end.
  prompts:
  - Had you phoned him that day?
  - What had Drummond said that Friday?
  - What happened on the call before the cupboard?
  after: 42887b4b
- text: I could phone him in the morning, so I've a day's work to sweat it out on. And not go near the house till I've walked it off. >> It's daft I've been ringing him last thing and taking it straight home. I feel better for a fix.
  prompts:
  - What could you do after the call instead?
  - Could you phone him at a different time?
  - How could you make Fridays safer?
  after: 42887b4b
- text: What's making me ill is it was never the milk. The wee man's been carrying that cup for six weeks on account of a man he's never met. >> He could have spilt it on the Thursday and got a cloth. That's hard to stomach.
  prompts:
  - What's making you feel ill?
  - What is it you've just seen?
  - What's it like to put that together?
  after: f8fb005c
- text: It helps, in a horrible way. It's not lightning, it's got a timetable. If I know the day, I can be ready for it. >> I'd sooner have a fault I can find. I still feel rotten.
  prompts:
  - Does knowing that help?
  - What could you do with that link?
  - Might that be useful?
  after: f8fb005c
- text: Erin's picked the colour. She's in a box room you can touch both walls of, and she's a folder of ideas. She asks when I'm starting. >> I say after this next job. I feel like I've been in her purse.
  prompts:
  - Does Erin know about the loft?
  - What about Erin's room?
  - Is your daughter expecting it?
  after: a1474e5c
- text: The secret's half my temper in that house. Every time Lorna's nice I feel worse, and when I feel worse I bark. She gets it for trusting me. >> I can't sit in a room with her and it. It's eating me alive.
  prompts:
  - Is the secret part of why you're so angry at home?
  - Is that why you've gone quiet with Lorna?
  - What's hiding it doing to you?
  after: a1474e5c
- text: Saying it's like setting down a cooker. My arms feel like they're floating. It's no less true, and I'd thought saying it would make it happen. >> I could sleep in this chair. It's a relief, and I'm frightened.
  prompts:
  - What's it like to say it out loud?
  - How does it feel now you've said it?
  - You've just told someone.
  after: c1c7adfc
- text: It's Lorna I'd want to turn round to. Or Shug, he's been down this road. They're both about three feet away most of the day. >> It's not that there's nobody. It's that I'd have to turn round, and I'm ashamed to.
  prompts:
  - Who would you want to turn to?
  - Who do you wish you could ask?
  - Could you ask Shug, or Lorna?
  after: c1c7adfc
- text: I'm half asking you, aye. I know you don't do VAT. I just wanted to hear what the question sounded like with somebody there. >> You've not answered and I feel better anyway. That's a queer thing.
  prompts:
  - Are you asking me what to do?
  - Do you wish I could tell you?
  - You'd like someone to take over for a bit.
  after: c1c7adfc
- text: It's a bit like that here, aye. Only you get it a page at a time, and I can keep my thumb over the bad bits. >> I do watch you reading. It's not been as bad as I'd priced for.
  prompts:
  - Is that what it's like here?
  - Are you laying it out on my desk?
  - You're doing a bit of that with me.
  after: 5efc1dac
- text: When a customer shows me a rotten floor they've hid under lino, I think nothing of it. I just wish they'd phoned sooner. >> They're always mortified, and I always wonder why. I see what you've done there.
  prompts:
  - What do you think of customers who show you a mess?
  - Do you judge people who ask you for help?
  - How do you react when someone's let a problem go?
  after: 5efc1dac
- text: The silent week, you'd ask for the salt through my mother. He'd look over your head like you were a mark on the wall. I'd leave drawings by his chair. >> He never lifted them. I felt like I'd been rubbed out.
  prompts:
  - What was the silence like?
  - What did you do during that week?
  - How did you get through the not speaking?
  after: 727c7225
- text: Anything set him off. A light left on, a cold plate, a look. The same thing could be fine on the Monday and a hanging matter on the Tuesday. >> I spent years trying to work out the rule. It's sad, there wasn't one.
  prompts:
  - What would set him off?
  - What made him roar?
  - What were the rows about?
  after: 727c7225
- text: I could tell Lewis that. The first half I can manage. It's the good joiner bit that would stick, I've never praised anybody to their face. >> You're meant to just stop criticising, and they work it out. It's a miserable system.
  prompts:
  - Could you say that to him?
  - What stops you telling him exactly that?
  - Will you tell Lewis?
  after: '47318619'
- text: I needed it from my father. The nearest I got was he used a stool I'd made. He never said, he just sat on it. >> I looked at him on that stool for years. It's pathetic what you'll live on.
  prompts:
  - Who did you need to hear that from?
  - Did anyone tell you you'd be good?
  - What would it have meant to you at eighteen?
  after: '47318619'
- text: Exact means he ironed his bootlaces, near enough. There was a right way to stack coal. You'd find out what it was by doing it the other way. >> It made me a good joiner. I still get tense folding a towel.
  prompts:
  - Very exact?
  - What do you mean by exact?
  - What was it like having an exact father?
  after: 8de57fe7
- text: It was me that found him, on the kitchen floor, with his tie on. I did all the right things and felt nothing till the Thursday. >> Then I felt about six things at once. I've not sorted them out yet.
  prompts:
  - How did the stroke affect you?
  - What was it like when he had the stroke?
  - How do you feel seeing him like that?
  after: 8de57fe7
- text: I go because it's Sunday and he's my father. I've never asked myself if I want to. It'd be like asking if I want to pay the council tax. >> He's at the window from about ten, the carers say. I don't know what to do with that.
  prompts:
  - Why do you keep going?
  - Is it duty or love?
  - Do you want to go?
  after: dbcbf2e4
- text: I'd have liked one conversation with him that wasn't about a material. I thought we'd maybe get round to it when he retired. >> Now he's not got the words and I've not got the nerve. It's a waste.
  prompts:
  - Did you wish you could talk to him?
  - Is there anything you'd like to say to him?
  - Do you regret never talking?
  after: dbcbf2e4
- text: I've said it that often it's like my address. If I rattle it off quick I don't have to see it. >> Slowed down it's a lot worse. That's why you get the short version.
  prompts:
  - You sound fed up with going over it.
  - Is it tiring, having to say it again?
  - You say it like a charge sheet.
  after: 1b011b79
- text: It did deserve more time, and thanks for saying so. I'd have given you a proper answer. All you got was the back of my jacket. >> I'm not used to folk saying it was them. It's taken the wind out of me.
  prompts:
  - I'm sorry. That deserved more time.
  - I got the timing wrong.
  - It wasn't fair to ask with two minutes left.
  after: 96e6efd0
- text: Instead of shouting I'd like to just be annoyed, like a normal person. Say, "Och, for goodness' sake," and have it over by the time the kettle's boiled. >> I see other men do it. I'm quite envious.
  prompts:
  - What would you have instead of shouting?
  - What do you want to do when you're annoyed?
  - If not shouting, then what?
  after: 44d319ea
- text: Staying in the house is the basic model. If we're doing extras, I'd like to be wanted in it. I didn't think I could afford to ask. >> It's embarrassing, saying that at my age. It's true, though.
  prompts:
  - Is staying in the house enough?
  - Is there anything you want beyond the spec?
  - What would you want for yourself?
  after: 44d319ea
- text: It's the only way I know to talk. If it's a job, it's got an end and somebody signs it off. If it's just me, I don't know where we are. >> So humour me. It makes me less nervous.
  prompts:
  - You talk about yourself like a job.
  - Are you a thing to be fixed?
  - Can a person be done to a spec?
  after: 44d319ea
- text: The sums are what's coming in against what's going out. I do them three different ways, in case one of them's kinder. >> I lie dead still so's not to wake Lorna. It's the loneliest hour of the day.
  prompts:
  - What sums?
  - What are you adding up at five in the morning?
  - What's on your mind when you wake?
  after: ab6deeb0
- text: The sleep shows in the temper, aye. On five hours I've about an inch of fuse. The odd night I get seven, folk seem a lot less stupid. >> It's funny how they improve. I'm just never rested enough to enjoy it.
  prompts:
  - Does lack of sleep affect your temper?
  - Are you worse when you're tired?
  - Is there a link between the sleep and the shouting?
  after: ab6deeb0
- text: I think Lorna knows I'm awake. Her breathing's too good. We're likely both lying there doing an impression of somebody sleeping. >> I could just say her name. I never do, and it's sad.
  prompts:
  - Does Lorna know you're awake?
  - Has your wife noticed you're not sleeping?
  - Do you tell her you're lying awake?
  after: ab6deeb0
- text: The twenty's what I know when I've had my dinner. With a clear head I can mind the odd thing that doesn't fit. In the moment there's no room. >> It's like looking through a letterbox. It's worrying how sure you can be on so little.
  prompts:
  - What makes the difference between a hundred and eighty?
  - Why is it lower with a clear head?
  - What's in the twenty per cent?
  after: 62a72228
- text: I've been a hundred per cent and wrong, aye. I once cut a sink hole in the wrong end, whistling. That's why you measure twice. >> I've never thought of checking a thought. It feels a bit insulting to it.
  prompts:
  - Does feeling certain make it true?
  - Have you been a hundred per cent sure and wrong?
  - Could you be certain and mistaken?
  after: 62a72228
- text: What's holding it is years of practice. It'd come down further if I saw it be wrong a few times, out on the job. >> Talk only gets a thing so loose. I'm curious to try it, mind.
  prompts:
  - What's holding the sixty-five in place?
  - What would bring it down further?
  - Why not lower?
  after: c9e23c4e
- text: I could put three words for what set it off. "Merchant phoned, starving." You'll not get sentences, there's no room between the sizes. >> It'll be like reading a fault log. I'm a bit nervous what it'll show.
  prompts:
  - Could you note what happened just before, too?
  - Would you add what you were thinking?
  - Could you jot down the trigger as well?
  after: facc51c7
- text: A diary's got a wee padlock and a pony on it. And it's for dwelling on things. A record's just so you know what you're dealing with. >> I know it's the same jotter. I'd just feel less of a tube.
  prompts:
  - What's wrong with a diary?
  - Why not call it a diary?
  - What puts you off the word?
  after: facc51c7
- text: I'll put a tick for the ones I catch, then. I'd not have thought to. I've only ever written down what's wrong with a job. >> It'd be nice to see a few ticks. I'm embarrassed how nice.
  prompts:
  - Will you record the times you stay calm as well?
  - Could you mark the ones you catch?
  - What about the near misses?
  after: facc51c7
- text: I promised Lorna, twice, and meant it both times. But all I had was the promise. It's like swearing a shelf will stay up, with no brackets. >> She'd stopped looking at me while I said it. That was sore.
  prompts:
  - What happened when you promised before?
  - Who did you promise?
  - Why didn't the promises hold?
  after: 7312dc00
- text: The four's because I've held it in the house six weeks, and I'm sat here. Before, I never did anything but feel bad and buy flowers. >> It's the first time I've brought in a tradesman. That gives me a bit of hope.
  prompts:
  - Why four and not lower?
  - What gives you the four?
  - What makes it not a one?
  after: 7312dc00
- text: His voice says, "Is that you finished?" Just that, mostly. It means it's not good enough, and I'm to work out why. >> I get it about everything, even this. It makes me feel handless.
  prompts:
  - What does his voice say?
  - What are the words you hear?
  - What does he say to you in your head?
  after: 9ae21928
- text: I've never answered it. I'd like to say, "Aye, it's finished, and it's fine, away and sit down." >> My heart's going just trying that. It feels like swearing in the kirk.
  prompts:
  - What would you like to say back?
  - Do you ever answer it?
  - Could you tell that voice to stop?
  after: 9ae21928
- text: I've never thought of it as something you could disagree with. It's like a spirit level. It's only lately I've wondered if the level's out. >> That would be forty years of squint work. It makes me dizzy.
  prompts:
  - Do you agree with it?
  - Is he right about you?
  - Do you have to keep listening to him?
  after: 9ae21928
- text: The weight's the lot of them, I think. Their faces. It's not sharp, it's just big and flat, and there's nowhere to get a grip. >> I've been carrying it on edge so it looks thin. It's sad, lying flat.
  prompts:
  - What's the weight made of?
  - What do you think it's about?
  - What's pressing on you?
  after: 8f25b530
- text: A full sheet's a two-man job, by rights. It's not the weight, it's the awkwardness. It's a wee bit easier just for having said it's there. >> I don't know how you'd put it down. I'd like to, I'm tired.
  prompts:
  - Could you put it down for a minute?
  - What would make it lighter?
  - Could someone take the other end?
  after: 8f25b530
- text: It's big, but it's got edges. In my head it went on for ever. Out here it's about a week's work for two men. >> I've taken on worse. It's steadying to be able to walk round it.
  prompts:
  - What size is it?
  - How big does it look, now it's out?
  - Is it bigger or smaller than you thought?
  after: cb041f82
- text: The worse part is I can't kid on I didn't say it. There's a witness. I'll have to come back next week and you'll still know. >> I'm used to being able to paint over things. I feel exposed.
  prompts:
  - What's the worse part?
  - Why worse?
  - What's harder now you've said it?
  after: cb041f82
- text: Ullapool's just where the road runs out and the signal goes. I went once as an apprentice. I'd eat a fish supper and look at a boat. >> Nobody there's waiting on a kitchen. I feel my shoulders drop just saying the name.
  prompts:
  - What's in Ullapool?
  - Why Ullapool?
  - What would you do there?
  after: 500ed766
- text: I'd tell you if that changed. You'll have noticed I'm not shy with a complaint. But it's never been there, not at the worst. >> You asked it straight and with time to spare. I appreciate that.
  prompts:
  - Would you tell me if that changed?
  - If you ever did feel that low, would you say?
  - Will you let me know if it gets worse?
  after: 500ed766
- text: I've not had a day off since the spring. A wee Ullapool would be an hour up the Braes with the phone left in the van. >> I'd be patting my pocket the whole way. I'd like it, though.
  prompts:
  - Could you take a real break?
  - When did you last have a day off?
  - Is there a smaller version of Ullapool?
  after: 500ed766
- text: Being in the wrong, where I grew up, had no end date. It got brought out at every meal. So you never admitted a thing, you'd be daft to. >> I still feel the trapdoor when I go to say it. It's fear, really.
  prompts:
  - What happens if you're in the wrong?
  - What's so bad about being wrong?
  - What did being wrong mean when you were young?
  after: 6e7b6a15
- text: I think the world of a man that says, that was me. I'd hire him on the spot. It's only on myself it looks like grovelling. >> That doesn't add up, I know. It's annoying to be caught in it.
  prompts:
  - What do you think of people who apologise?
  - Do you respect someone who owns a mistake?
  - Do you think less of others when they say sorry?
  after: 6e7b6a15
- text: Finn's never heard a man say it either, now I think. He says it forty times a day, and he's never had one back. >> I don't want him sitting somewhere at forty saying what I just said. That's got me.
  prompts:
  - What do you want Finn to learn about sorry?
  - Has your son heard a man say it?
  - Do you want it to be the same for your boy?
  after: 6e7b6a15
- text: He's looking to see if it's safe to go ahead, like crossing a road. And my face at rest looks like a shut shop, so he waits. >> I try to put a smile up in time. It's horrible, being consulted like that.
  prompts:
  - What's he looking for in your face?
  - What does he see when he checks?
  - What do you think your face tells him?
  after: 40f280eb
- text: I think Finn needs me to be dull. The same face every night, whatever's happened, till he gets bored checking. And to be told it wasn't him. >> It's a slow job, and I'm a quick worker. That's what worries me.
  prompts:
  - What would help him feel safe?
  - What does Finn need from you?
  - How could you show him he needn't be scared?
  after: 40f280eb
- text: Good. I thought you were going to tell me to think positive at the bank. It helps, having somebody agree it's as bad as it is. >> I can stop arguing for it now. I feel tired all of a sudden.
  prompts:
  - I believe you, the problem is real.
  - I'm not suggesting it's in your head.
  - That's a real crisis, not a thinking error.
  after: cc89bdbd
- text: We're living on Lorna's wage, mostly, and I move things about so it looks like I'm putting in. It's like a magic act with no rabbit. >> She thinks it's a slow patch. I feel sick every time she taps her card.
  prompts:
  - How are you paying the household bills?
  - What are you living on?
  - If you're not paying yourself, how does the family manage?
  after: cc89bdbd
- text: Shouting's not taken a pound off it. What would help is somebody that knows figures, and I've one of them leaving me messages. >> I know what the sensible thing is. It's the shame that's in the road.
  prompts:
  - Does shouting help with any of that?
  - Has the anger paid any of it off?
  - What would actually help with the money?
  after: cc89bdbd
- text: I'll say, "It's Craig Galbraith, I've been avoiding you, and I need an hour." She'll know the rest from that. >> If I start with the weather I'll end up asking about her kitchen. My mouth's dry already.
  prompts:
  - What will you say to her?
  - How will you start the call?
  - What's your first sentence to the accountant?
  after: 91d69abb
- text: What'll stop me is finding something urgent. There's always something. So I'll not turn the key till I've dialled, and the boys can wait. >> They'll think the van's broke. I feel better with a rule.
  prompts:
  - What might stop you phoning?
  - What if something comes up on Monday?
  - How will you make sure you do it?
  after: 91d69abb
- text: Straight's just saying it. If you think I'm kidding myself, say, "Craig, you're kidding yourself." Don't wonder aloud if perhaps part of me. >> I can take a plain thing. It's the wrapping that makes me nervous.
  prompts:
  - What does being straight look like?
  - How do you want me to say difficult things?
  - What counts as straight, for you?
  after: 446e41e9
- text: I'll tell you at the time, if I can. If I go very polite and start looking for my keys, that's me telling you. >> I'd sooner say than stew for a week. It's new, being allowed to.
  prompts:
  - Will you tell me if I get it wrong again?
  - Can you let me know if I spring something?
  - Would you say so at the time?
  after: 446e41e9
- text: The garage because there's things to look at that aren't each other. And he likes it, he's a jam jar of washers out there. I'll leave the big door up. >> I want him able to walk off if he likes. It's sore having to think of that.
  prompts:
  - Why the garage?
  - What makes the garage the right place?
  - Will he feel comfortable there?
  after: 4d9ca6db
- text: If I come in wound up, I'll eat first and walk the dog. If my teeth are still together, it waits till Sunday morning. Not past that. >> I'm not apologising to him with that face on. I'm anxious to get it right.
  prompts:
  - What if you've had a bad day at work?
  - What if you come home wound up on Saturday?
  - How will you make sure you're calm first?
  after: 4d9ca6db
- text: He could take the skin off you without one swear word. He'd ask you questions, mostly, that had no right answer, and wait. >> I'd stand there with my ears burning, trying to pick. I feel it yet.
  prompts:
  - What sort of things did he say?
  - What do you mean, a tongue on him?
  - What would he say to you?
  after: e0fc8356
- text: As a boy I just got good at him. You learned the signs and stayed out the road. I'd not have said frightened, I'd have said careful. >> It's maybe the same thing. I get a knot even now.
  prompts:
  - What was that like for you as a boy?
  - How did you cope with him?
  - Were you frightened of him?
  after: e0fc8356
- text: I'll leave him there for now, thanks. I'm not saying never. It's just a big wall to open up on a working day. >> It's easier to think about, for not being pushed. I appreciate it.
  prompts:
  - We don't have to go into it.
  - We can leave him for today.
  - Only say as much as you want to.
  after: e0fc8356
- text: It'll cut down for the utility on the next job, as it happens. So it's maybe two hundred lost, not six. I worked that out on the Wednesday. >> I've not told the boy that. I feel mean, letting him think it's the lot.
  prompts:
  - Could anything be salvaged?
  - Can the worktop be used for something else?
  - Was it a total loss?
  after: 3ed45c29
- text: In a year I'll not mind which kitchen it was. Lewis will, mind you. He'll be telling his own apprentice about it. >> So the oak's the cheap part of that day. It sickens me.
  prompts:
  - How big a deal will it be in a year?
  - Was it really a disaster?
  - Was it worth what it cost you?
  after: 3ed45c29
- text: It's the same with what I said, aye. That's cut now. You can put a bit of trim over it, but he'll always know where the gap is. >> I'm forever telling him to think before he cuts. It's shaming.
  prompts:
  - Some things can't be stuck back on.
  - Is that how the shouting feels too?
  - Like words, once they're out.
  after: 3ed45c29
- text: The first two days is ripping out, right enough. Bare walls and wires hanging, and the customer near greeting. I tell them it always looks like this. >> I never knew how little comfort that is. I'll be nicer to them.
  prompts:
  - What do the first two days on a kitchen look like?
  - Doesn't it look worse before it looks better?
  - Might we still be at the ripping-out stage?
  after: e30b3d1a
- text: It's Finn I see, ten years on, with some big loudmouth standing over him. And me at home thinking he's in good hands. >> That boy's mother thinks he's in good hands. I feel sick at that.
  prompts:
  - Whose son were you thinking of?
  - Does Finn come to mind then?
  - Somebody's son, like you were.
  after: fa8606fb
- text: I get the same as he got, aye, only mine goes on longer. It's the same fella doing it. He just follows me out to the van. >> I'd thought that part was conscience. It's odd to think it's only more shouting.
  prompts:
  - So you shout at him, then you shout at yourself.
  - You turn the same voice on yourself.
  - You get the same treatment he did.
  after: fa8606fb
- text: Taking a loan of you's taking you for a mug. Letting you do the worrying while they get on with their sandwiches. >> It's the thing I can least stand. It makes me feel like the daft one in the room.
  prompts:
  - What does taking a loan of you mean?
  - Taking a loan of you?
  - I don't know that expression.
  after: 079d117c
- text: It's lonely, being the only one that's bothered. I think I shout to get somebody else as worried as I am. >> All it gets me is folk worried about me. It's not the company I was after.
  prompts:
  - That sounds lonely.
  - Being the only one who cares.
  - Is it hurt, underneath the anger?
  after: 079d117c
- text: Waste's hours, to me. I see a spoiled board and I see the Saturday it'll take to pay for it. That's a Saturday I'm not at home. >> Nobody else sees the Saturday. It makes me feel robbed.
  prompts:
  - What is it about waste?
  - Why does waste get to you so much?
  - Has waste always bothered you?
  after: 91ac2e89
- text: '"Calm down" means the problem''s me now, and not the thing. Nobody in history''s been calmed by it. It''s like blowing on a barbecue. >> I feel about five, and then I act it.'
  prompts:
  - What happens when someone says calm down?
  - Why does being told to calm down make it worse?
  - What do you hear in calm down?
  after: 91ac2e89
- text: Waste was the great sin in our house. My father straightened used nails. If you left a crust, you met it again at the next meal. >> I swore I'd be easy-osy about all that. It's depressing what sticks.
  prompts:
  - What happened when things were wasted in your house growing up?
  - Was waste a crime when you were a boy?
  - Who taught you about waste?
  after: 91ac2e89
- text: Shug could run a job on his head. I just never let him. By the time I've explained how I want it, I could have done it. >> That's what I say, anyway. The truth is I'm feart to take my hands off.
  prompts:
  - Could you hand some of it over?
  - Can anyone take some of the load?
  - Could you delegate?
  after: a4449d37
- text: Nobody knows how much I've on, for I've not said. I just expect them to see it, and I'm raging when they don't. >> It's not very fair, as a system. It leaves me on my own with it.
  prompts:
  - Do they know you need help?
  - Have you asked anyone to bother?
  - Do people know how much you've got on?
  after: a4449d37
- text: When I saw the water I just thought, stopcock. And then, poor Marek, he hates being wrong. There was no sum attached. >> It's the same head that did Tuesday. It's encouraging it can do both.
  prompts:
  - What did you think when you saw the water?
  - What went through your mind that time?
  - What did you tell yourself with Marek?
  after: 2e7ac30f
- text: Marek had it capped and dried in twenty minutes, and stayed late to paint the ceiling. He said, "Thank you, boss," and he never calls me boss. >> I got more out of him than any roaring would. It felt good.
  prompts:
  - How did Marek react?
  - What did he do when you didn't shout?
  - Did it go better without the shouting?
  after: 2e7ac30f
- text: It tells me it can be done, by me, with water coming through a ceiling. I'd put it down as a fluke. >> If it's only sleep and a sandwich, I've been an awful fool. I'd be glad to be.
  prompts:
  - So you can do it.
  - That shows it isn't automatic.
  - What does that day tell you?
  after: 2e7ac30f
- text: It was offcuts they threw, mainly, and once a flask. You were meant to laugh. I used to be sick in the mornings, at the bus stop. >> I tell it as a funny story now. It wasn't, I dreaded it.
  prompts:
  - What did they throw?
  - What was your apprenticeship like?
  - What was it like working under those men?
  after: c65452a7
- text: It made me good at hiding mistakes. Anything I really learned was off an old fella called Wullie, who hummed and let you have another go. >> I always meant to be Wullie. It's sore, how I've turned out.
  prompts:
  - Did it make you a better joiner?
  - Did being shouted at teach you anything?
  - Did it work on you?
  after: c65452a7
- text: I bang things, trying not to bang them. I say "lovely" about the dinner three times. I asked Erin how school was, on a Sunday. >> They all look at me like I've been drinking. It's exhausting, acting natural.
  prompts:
  - What kind of mistakes do you make?
  - What goes wrong when you're being watched?
  - How does the tension come out?
  after: 958ffa36
- text: That'll be what it's like for Lewis, with me at his back. And the weans. I've been the police car for months and never knew. >> Six weeks of it's near finished me. I feel rotten for them.
  prompts:
  - Is that how Lewis feels with you?
  - Is that what it's like for the kids around you?
  - Do others feel that way with you behind them?
  after: 958ffa36
- text: Lorna's not trying to catch me, I know that. She'd give anything not to. She's more like the passenger, with her foot on a brake she's not got. >> That's harder to be annoyed at. It just makes me sad.
  prompts:
  - Is Lorna really the police?
  - Is she trying to catch you out?
  - Might she be on your side?
  after: 958ffa36
- text: It's a queer kind of lonely, with your knees touching theirs under the table. I could pass them the sauce, and that's about the extent of it. >> I never had it before, not in that house. It's a sore thing.
  prompts:
  - It's not daft at all.
  - You can be very lonely among people.
  - That sounds painful, so near and so far.
  after: edcb136c
- text: It's not all anger in the bottle. There's how was your day, and I'm sorry, and a good joke about the tiler. It's all stuck behind the one cork. >> I can't let the nice stuff out without risking the rest. It's stifling.
  prompts:
  - What's in the bottle?
  - What would come out if you uncorked it?
  - What are you keeping bottled?
  after: edcb136c
- text: I'd keep Lorna if she never lifted a finger. I just like her being in the room, reading bits out the paper. It's not for anything. >> It's never crossed my mind it could run the other way. I'd love it to.
  prompts:
  - Do you keep her for what she does?
  - Would you still want Lorna if she couldn't work?
  - Is that why you love your kids, for being useful?
  after: 61ed215b
- text: You're getting paid, mind. But I've been itching to do your door for three weeks, so I'd have some right to the chair. >> It's strange just sitting here being a person. I don't know if I'm doing it right.
  prompts:
  - You've not fixed anything in here, and I've valued your company.
  - You don't have to be useful with me.
  - I like talking with you, as you are.
  after: 61ed215b
- text: It was about money, and me being done in. Nothing he could spell. The milk just happened to be passing. >> He's gone and solved the wrong problem, all by himself. It breaks my heart.
  prompts:
  - What was it really about?
  - If not the milk, then what?
  - What would you want him to know it was about?
  after: b4abaf25
- text: I thought the same at his age. If I could just get everything right on the one day, we'd be fine. I never managed the full set. >> I was thirty before I thought it maybe wasn't me. I don't want him waiting that long.
  prompts:
  - Did you think it was your fault, as a boy?
  - Did you try to be good enough to stop it?
  - Do you know that feeling yourself?
  after: b4abaf25
- text: I was forever telling him to calm down and watch what he was doing. Well, he has. I've got exactly the boy I asked for. >> I'd give the van to have the other one back. It's a sickener.
  prompts:
  - Did the tornado ever annoy you?
  - Did you use to wish he'd calm down?
  - Was he hard work back then?
  after: 7f58bff4
- text: The tornado's still in there. I hear it going round the garden when he thinks I'm not home yet. It drops when the gate goes. >> I've stood behind the hedge just to listen. It's lovely, and it's awful.
  prompts:
  - Is the tornado still in there?
  - Do you ever see that side of him now?
  - Does he still get like that anywhere?
  after: 7f58bff4
- text: He used to run at me from the far end of the hall, no warning, and just jump. He never checked I was looking. >> He was that sure I'd catch him. I'd not known what a compliment it was.
  prompts:
  - What did you love about him like that?
  - Tell me a favourite memory of him.
  - What was he like with you?
  after: 7f58bff4
- text: It's a relief to be believed. I've had that answer ready for a week, polished. I thought I'd have to fight you for it. >> It's not much of a reference, never hit them. I'd like a better one.
  prompts:
  - Thank you for answering so plainly.
  - I believe you.
  - I appreciate you being straight about that.
  after: 0bc8c587
- text: If I felt it going that way I'd be out the door, and stop at Shug's. I'd tell Lorna why. I'd not wait to see. >> It's never been near that. But I feel better having it decided.
  prompts:
  - What would you do if you felt you might go further?
  - What's your plan if it builds up at home?
  - How will you keep them safe if you're close to losing it?
  after: 0bc8c587
- text: Saying I've frightened them's like swallowing a nail. But if I left it out it would be a dodgy quote, and I don't do those. >> They're the two folk I'd die for. I can't get that to sit with it.
  prompts:
  - What's it like to say you've frightened them?
  - That's hard to admit.
  - You didn't leave out the frightening.
  after: 0bc8c587
- text: I could take him swimming, if I gave up a Saturday morning. I don't know that he'd want chased by me, just now. >> I'd maybe need to be a dolphin for a while. It's sad, but I'd do it.
  prompts:
  - Could you take him swimming again?
  - Could you get one Saturday back?
  - What about going this weekend?
  after: c793cfa8
- text: I'd come along the bottom with my hand on my head for a fin, and he'd scream the place down and swim towards me. Then chips. >> He loved being feart of me, when it was kid-on. That's a sore thought now.
  prompts:
  - What was it like being the great white?
  - What did he do when you chased him?
  - Tell me about those Saturdays.
  after: c793cfa8
- text: He asked every week till about June. I kept saying when this job's done. His goggles are still on the hook by the door. >> He's stopped asking, and I was relieved at the time. I'm ashamed of that.
  prompts:
  - Does he miss it?
  - Has he asked about the swimming?
  - Did he mind when it stopped?
  after: c793cfa8
- text: Being hated's cost me my wife's good opinion and my boy's nerves. And all so the bank manager's the only one that pities me. >> Put on one sheet, it's a terrible deal. I feel a fool.
  prompts:
  - Is being hated really better?
  - What has that choice cost you?
  - What's the price of nobody knowing?
  after: 9253d97b
- text: If I nicked him he'd just shut his eyes, slow, and breathe down his nose. That's all he's got, and it's all he'd need. >> I'd be hearing it till Wednesday. I'm a grown man and it withers me.
  prompts:
  - What would happen if you got it wrong?
  - What could he do now?
  - What are you scared he'll do?
  after: 8044cc7b
- text: It's the boy that's holding the razor, right enough. The man drives up and parks, and then it's the boy goes in. >> I'd not thought of it as two of us. I feel a bit less of an idiot.
  prompts:
  - It isn't ridiculous. That fear was learned early.
  - The boy in you is still holding the razor.
  - Your body remembers him as he was.
  after: 8044cc7b
- text: I am gentle with him. I warm the flannel. I've no idea where I got that, it wasn't off him. >> I suppose it's what I'd have wanted. That's put a lump in my throat.
  prompts:
  - He's at your mercy, and you're gentle.
  - You have the power now and you take care of him.
  - You're careful with him in a way he wasn't with you.
  after: 8044cc7b
- text: The tender's when I do the back of his neck. It's got thin, like a wee boy's, with the two cords. He bends his head for me. >> I never knew he had a back of the neck. It undoes me a bit.
  prompts:
  - Tell me about the tender part.
  - What's the tenderness like?
  - When do you feel tender towards him?
  after: 92e57072
- text: I'm sick of him still being the weather. Forty years, and I'm still phoning ahead to ask the carer what kind of day he's having. >> I'd like one Sunday that wasn't about him. I feel wicked saying it.
  prompts:
  - What are you sick of?
  - Tell me about being sick of him.
  - Is there anger in there too?
  after: 92e57072
- text: I suppose they can all be true. I like one thing or the other, it's easier to order. This is like a tin of mixed screws. >> It's a relief not to have to sort them. I've been trying for two years.
  prompts:
  - Can all of those be true together?
  - Do you have to choose one feeling?
  - It's possible to love and resent someone.
  after: 92e57072
- text: I thought he was about seven foot. I was measuring him for the chair and he's five foot eight. He's never been more than five foot eight. >> I checked it twice. I felt like I'd been conned.
  prompts:
  - What did you think he was?
  - How big did he seem when you were small?
  - What was he to you back then?
  after: 09b14cf1
- text: Seeing him wee makes it harder, if anything. You can hate a giant. This is a pensioner in a bib, and I've nowhere to put it all. >> It's like turning up to a fight and finding a sick dog. I feel cheated.
  prompts:
  - Does seeing him small change anything?
  - Does it make it easier or harder?
  - What do you feel for that wee man?
  after: 09b14cf1
- text: I'll be seven foot to Finn, I suppose. And inside I'm just a worried man that's had no lunch. Maybe that's all he was. >> I don't want to understand him. It's happening anyway, and it's unsettling.
  prompts:
  - Is that how big you look to Finn?
  - Do you wonder how you seem to your children?
  - Might he have felt small inside, like you do?
  after: 09b14cf1
- text: I could say it to Lorna if we were walking. Across the kitchen it would come out like a statement to the police. >> I'd want to get to the end before she answered. I'm nervous she'd be kind.
  prompts:
  - Could you say that to her?
  - What stops you telling Lorna that?
  - Would you tell her tonight?
  after: f7ec043e
- text: She'd say, "I know how slow you are, I married you." And then she'd maybe greet, for I don't think anybody's told her she did right. >> It must have cost her, that night. I've never asked, and I'm ashamed.
  prompts:
  - What would she say back?
  - How do you think she'd respond?
  - What would it mean to her to hear that?
  after: f7ec043e
- text: She was right because I'd not have stopped. I'd have been sorry and bought things for ever. Somebody had to stand between me and the weans. >> I'm glad they've got her. It's sore that it's me they needed her for.
  prompts:
  - Why was she right?
  - You really think she was right?
  - What makes you say she did the right thing?
  after: f7ec043e
- text: In the van we're both facing the front, and she's got me strapped in with my hands full. And there's no wee brother to look out for. >> She's off duty, I suppose. It's the only time I see her be twelve.
  prompts:
  - What's different about the van?
  - Why is it easier in the van?
  - What makes those drives work?
  after: 34d386c7
- text: I've never asked Erin about that night. She'd tell me, that's the trouble, with headings. The van would be the place. >> I'm feart of spoiling the one bit we've got. But she's owed it as much as him.
  prompts:
  - Could you talk to her about what happened?
  - Have you asked Erin how she feels?
  - Could you apologise to Erin in the van?
  after: 34d386c7
- text: On the walk nobody can get me, and nothing can be done till morning. And a greyhound'll not be hurried, she's to read every lamp post. >> I end up going at her pace. It's the only rest I get.
  prompts:
  - What is it about the walk that loosens it?
  - Why does that help?
  - What's different when you're out with the dog?
  after: c2782b09
- text: I could take her out when I get in, before my tea. Then they'd get the man that comes back from the walk, instead of the one off the motorway. >> It's wasted at eleven at night, they're all sleeping. I feel daft not thinking of it.
  prompts:
  - Could you walk her before you go in at teatime?
  - Could you use that earlier in the day?
  - What about a walk when you first get home?
  after: c2782b09
- text: Lorna used to come, before the weans. I could ask Finn at the weekend, he likes holding the lead. It'd give us both something to look at. >> I'd be shy asking. Imagine that.
  prompts:
  - Could Lorna or Finn come with you?
  - Do you ever have company?
  - Would you invite one of them along?
  after: c2782b09
- text: It turned up that, aye. I didn't think it counted, it's only teeth. I was looking for something more psychological. >> It does explain the dentist's bill. I'm slightly pleased to have got something right.
  prompts:
  - So the noticing did turn something up.
  - That's a useful discovery.
  - You did notice something, then.
  after: d6c44bf5
- text: I'm biting down on about forty remarks a day. And one long groan, I think, that's been there since the spring. >> If I let my jaw go I don't know which would be out first. It makes me wary.
  prompts:
  - What are your teeth holding back?
  - What would come out if you unclenched?
  - What are you biting down on?
  after: d6c44bf5
- text: They know what it means. Erin calls them shouting presents, I overheard her. She's got a shelf of them. >> I'd thought I was being generous. I was black affronted.
  prompts:
  - Do they know that's what it means?
  - Does buying things work?
  - Do they understand it's an apology?
  after: caa6ad1d
- text: Sorry. There. It's like a stone in a shoe, only in your mouth. And that's to nobody, in a room with a box of hankies. >> It didn't kill me. I'm hot to the ears, mind.
  prompts:
  - Could you try saying it here?
  - What would it be like to say the word?
  - Can you say sorry out loud now?
  after: caa6ad1d
- text: My shoulders have come down about two inches. And I can feel my feet, which I'd not heard from since this morning. >> It's like when the compressor cuts out. I didn't know how loud it was.
  prompts:
  - What else do you notice?
  - What's happening in the rest of your body?
  - How are your shoulders now?
  after: 82b6cd5d
- text: With my teeth apart I feel a bit glaikit. Like I've left the van unlocked. It's comfier, but I keep wanting to go and check. >> I must think it's holding something up. It's strange that nothing's fallen.
  prompts:
  - What's it like with them apart?
  - How does it feel to let go?
  - Does it feel safe to relax?
  after: 82b6cd5d
- text: The eating's the easy one, so I'll do it first. I'd not want to attempt the sorry on an empty stomach. >> It's the smallest job list I've had in years. I'm more nervous of it than most.
  prompts:
  - Which will you do first?
  - Which is the easy one?
  - Which one's harder?
  after: 8146562e
- text: A proper sorry's got no "but" in it, and no roll. "I shouldn't have spoken to you like that, and I'm sorry." Then stand there. >> It's the standing there I'm dreading. I'll want to pick something up.
  prompts:
  - What will you say to the boy?
  - How will you word the apology?
  - What does a proper sorry sound like?
  after: 8146562e
- text: It matters because you've seen all sorts. If you think I'm a bad one, that's a professional opinion. It's like failing a survey. >> And you're the only one that's heard my side. I'd have nowhere to appeal.
  prompts:
  - Why does it matter what I think?
  - What would it mean if I thought badly of you?
  - Why does my opinion bother you?
  after: 733e2f9f
- text: I'd like you to think I'm a decent man that's made a mess. Not let off, just worth the bother. >> It's embarrassing to put in a request. It's true, though.
  prompts:
  - What would you like me to think?
  - How do you want me to see you?
  - What do you hope I see?
  after: 733e2f9f
- text: I've been waiting on somebody's mark all my life. Teachers, foremen, building control. It started nearer home than that. >> You're just the latest one with a clipboard. It's tiring, caring this much.
  prompts:
  - Whose good opinion have you always wanted?
  - Does that remind you of waiting for someone's verdict?
  - Have you felt that with anyone else?
  after: 733e2f9f
- text: It's me, right enough. It's just a quieter one than I'm used to. He sounds like somebody you'd feel a bit sorry for. >> I don't get him out much. It's strange hearing him in company.
  prompts:
  - And is it you?
  - Do you recognise yourself in it?
  - Does it sound like you?
  after: 72a90b35
- text: What surprised me was how plain it came out. It's been going round my head for months like a cement mixer, and it's only a sentence. >> I thought there'd be more of a bang. I feel a bit light-headed.
  prompts:
  - What surprised you in it?
  - What did you hear?
  - What's odd about hearing it?
  after: 72a90b35
- text: What comes before is worry, as near as I can tell. It's there all morning, and the shout's just where it comes through the ceiling. >> I've been mopping the wrong room. It's a relief to know where to look.
  prompts:
  - What do you think it is that comes before?
  - What have you found there so far?
  - Can you name the something?
  after: 4c4b7380
- text: This week I'll try asking what's up with me before I ask what's up with them. Even if it's only that I've not eaten. >> I'll not always like the answer. But I'm curious now.
  prompts:
  - How will you look at it this week?
  - What will you watch for?
  - What will you do with that?
  after: 4c4b7380
- text: When I'm pushed I push back, and I'm better at it. You'll know because I'll start on your qualifications. >> It's only because I feel cornered. I'm usually sorry by the car park.
  prompts:
  - What happens when you're pushed?
  - What do you do when someone pushes?
  - How would I know I was pushing?
  after: 6207f1fa
- text: I've been pushed all year. The bank, the customers, and then in here with a hand in my back. I'd like to do one thing at my own speed. >> I'll get there if I'm let. It's a relief to be told I can.
  prompts:
  - Who's pushed you?
  - Have you been pushed a lot lately?
  - Do you feel pushed into being here?
  after: 6207f1fa
- text: If I asked, they'd know I couldn't. And they'd be nice about it, and I'd owe them, and I'd have to move house. >> It's that second on the doorstep I can't do. I feel about six.
  prompts:
  - What would happen if you asked?
  - What are you afraid they'd think?
  - What's so bad about asking for a hand?
  after: e0c245b6
- text: I love being asked. I've half the street's gates hung. It makes my day, somebody at the door with a problem. >> So I'm doing folk out of that, I suppose. I'd not seen it as mean before.
  prompts:
  - Do you mind when people ask you?
  - How do you feel when someone needs your help?
  - Do you help other people?
  after: e0c245b6
- text: I did chap yours, aye. But I'm paying, so I can call it hiring. That's how I got myself up the stair. >> I know fine it's asking. It's been less bad than the fridge.
  prompts:
  - You chapped my door.
  - You asked for help by coming here.
  - Isn't this asking for a hand?
  after: e0c245b6
- text: His hand was heavy and dry, and smelled of putty. It covered the whole top of my head. It felt like being told I'd do. >> I don't think I breathed. I can feel it yet, and it's sore.
  prompts:
  - What did his hand feel like?
  - What do you remember of that touch?
  - What did it say to you, that hand?
  after: 93ddd345
- text: I think I lost it because it doesn't go with the rest. It's easier having him all the one colour. That one means he could, and mostly didn't. >> I'm glad to have it back. It hurts more than the bad ones.
  prompts:
  - Why do you think you'd lost that memory?
  - Why has it come back now?
  - What made it hard to remember?
  after: 93ddd345
- text: I'd got near something about my own two, and my throat was starting. The next thing I knew I was looking at your skirting. >> It's a good trick, it's got me through funerals. I'm a bit embarrassed you saw it.
  prompts:
  - What was making you go soft?
  - What were you feeling just before?
  - What had you got close to?
  after: 796537f1
- text: About two thousand four hundred, and that's me being kind about the door. I'd got as far as the VAT when you spoke. >> It's very calming, a price. It's a lot easier than what we were on.
  prompts:
  - What did you price it at?
  - How much for the room, then?
  - What's the damage on my room?
  after: 796537f1
- text: I was telling you about the bedtime stories, and the voices I do. I'd just got to him getting the hiccups. That's all it was. >> I wanted you to know there was that as well. It's nice to be asked back to it.
  prompts:
  - Will you tell me the good thing again?
  - I'd like to hear about reading to your boy properly.
  - Can we go back to what you were telling me?
  after: c595ce5b
- text: Some other man's the one you read about, with the neighbours saying he seemed nice. I've always been on the side that shakes its head. >> It was a shock to find which queue I was in. I felt sick.
  prompts:
  - Some other man. Not you.
  - What kind of man would you want me to ask?
  - It hurt to be put with those men.
  after: c595ce5b
- text: I needed five more minutes. Or just for you to say, that's a lovely thing, and I've a hard question too. I could have taken both. >> It was getting only the one that did it. I felt wiped.
  prompts:
  - What did you need from me then?
  - What should I have done?
  - How could I have handled it better?
  after: c595ce5b
- text: The answer I get is, safe from my hands, aye, I'd stake my life. Safe from being frightened, I've only six weeks to show. >> It's not the answer a dad should have. It keeps me awake.
  prompts:
  - And what answer do you come to?
  - What do you tell yourself when you ask it?
  - Are they safe, do you think?
  after: 67e632df
- text: It's been just me and that question, every morning at five. Then it came out your mouth, and I thought you'd been reading my post. >> It's easier with two of us looking at it. I didn't expect that.
  prompts:
  - That's a hard question to be alone with.
  - You've been carrying that for six weeks.
  - So I said out loud what you were dreading.
  after: 67e632df
- text: Safe's not having to think about it. It's lying on the floor in everybody's road with your felt pens, and not looking up when the door goes. >> They had that, and I never noticed it going. I want it back for them.
  prompts:
  - What does safe mean to you?
  - What more is there to being safe?
  - What would feeling safe look like for them?
  after: 48a257ee
- text: I know because I was never hit, and I was never safe. I'd have told you I'd a perfectly good childhood, with my shoulders round my ears. >> So I can't kid myself it's nothing. I wish I could.
  prompts:
  - Did you feel safe as a child?
  - How do you know that not being hit isn't enough?
  - You sound like you know that from experience.
  after: 48a257ee
- text: If he drops the torch, he drops it. I'll give him the old one. He'll be pointing it at the spiders half the time anyway. >> I might let a nut roll away myself, and just say oops. I'd like him to see that.
  prompts:
  - What if he makes a mistake with the torch?
  - What if something goes wrong out there?
  - How will you stay calm if he drops it?
  after: e743d6e7
- text: If he forgets himself and tells me one thing about a shark, that's a result. I'll not look for more than that. >> I'll need to not stare at him hopefully. It's hard, wanting it this much.
  prompts:
  - What do you hope will happen?
  - How will you know it's gone well?
  - What would a good outcome be?
  after: e743d6e7
- text: I'll say, "I could do with a torch man, if you're not busy." From the door, in passing, so he's room to be busy. >> I've rehearsed it like asking a lassie to a dance. It's daft how nervous I am.
  prompts:
  - How will you ask him?
  - What will you say?
  - How can you make the asking easier?
  after: 8cb1367e
- text: The other two's work running over, and me being glad of the excuse. I'll tell the customer on Friday that I'm away at two. >> Then I've nothing to hide behind. I feel better with that shut off.
  prompts:
  - What's the other two points?
  - Why not ten?
  - What might get in the way?
  after: 8cb1367e
- text: Two days behind is two days later getting paid, and the wages don't wait. And the next customer's already got her kettle in the bathroom. >> It's dominoes. I feel it in my gut every time I look at the clock.
  prompts:
  - What does two days behind mean for you?
  - Why does being behind matter so much?
  - What happens if it runs over?
  after: f1e191d5
- text: I could be the one that says it. It's queer, I've been that long waiting to get it, I never saw I'd the same words in stock. >> It'll not do anything for me. Or maybe it will, and that's making my eyes nip.
  prompts:
  - You can give him what you never got.
  - It can be different for Finn.
  - You could be the father who says it.
  after: '91538604'
- text: I know it wasn't me, in my head. It's different hearing it in the air. You're not the right man, but it's the right words. >> Give me a second. That's gone a long way down.
  prompts:
  - It wasn't you either, Craig.
  - It wasn't your fault, back then.
  - That wee boy didn't cause it.
  after: '91538604'
- text: I could tell him, I suppose. "Daddy's sad because he's sorry, and you've not to do anything about it." He'd likely fetch me a tissue regardless. >> It's a lot better than him guessing. I'm still feart of it.
  prompts:
  - Could you tell him the tears aren't his fault?
  - What if you explained why you were crying?
  - Could you say you're sad about what you did?
  after: ef30ae85
- text: I never saw my father cry, not at my mother's grave. If he'd once sat on my bed and grat about it, I'd have forgiven him the lot. >> I'd have known it cost him something. That's made me think.
  prompts:
  - Did you ever see your father cry?
  - What would it have meant if your dad had cried?
  - Would you have wanted to see that?
  after: ef30ae85
- text: The rule was, what happens in this house stays in it. My mother would say it at the door, doing up your top button. >> It's her I feel I'm letting down, more than him. She worked that hard to keep it nice.
  prompts:
  - Who would you be in trouble with?
  - What was the rule about telling?
  - What happens to people who tell tales?
  after: 3314d929
- text: I'd never thought of it as mine. It was his temper, so I took it to be his business. I was only there. >> I was there every night, mind. It's steadying to think I've a share.
  prompts:
  - It isn't telling tales. It's your story too.
  - You're allowed to say what happened to you.
  - It's your childhood to talk about.
  after: 3314d929
- text: Carrying it's like a tool belt, you stop feeling it. You just wonder why your back's sore and you walk funny. >> Thirty-odd years I've had it on. I feel light and a bit unsteady.
  prompts:
  - What's it been like carrying it?
  - How long have you carried it alone?
  - What has keeping quiet cost you?
  after: 3314d929
- text: The boys will say, "Right you are," and look at each other. Lorna will ask how long for, and write it down in her head. >> I think they'll all be glad. It's a bit humbling how glad.
  prompts:
  - How do you think they'll take it?
  - What will they say?
  - Will they understand?
  after: c319fe8d
- text: I'll tell Lorna tonight, at the dishes, and the boys in the morning. It's got to be when I'm calm, or it's just a threat. >> My neck's hot at the thought. But it's only a sentence.
  prompts:
  - When will you tell them?
  - Who will you tell first?
  - Will you tell Lorna too?
  after: c319fe8d
- text: Storming off's meant to leave them sweating. This is so they don't have to. It's the same door, but you say when you'll be back through it. >> I never knew when it would be over, as a boy. I'd not wish that on anybody.
  prompts:
  - Why does the coming back matter?
  - How is it different from storming off?
  - What makes it not a huff?
  after: c319fe8d
- text: I used to go through my father's tools in my head, in the order they hung. Tenon saw, panel saw, brace. I'd be away by the planes. >> I still do it, some nights. It's sad they were his.
  prompts:
  - What did you do with the fear?
  - How did you get to sleep on those nights?
  - How did you comfort yourself?
  after: e1fbbae4
- text: I'd have liked somebody to put their head round the door and say, "That was a bad one, eh?" Just so I'd know I hadn't made it up. >> It's not much to have wanted. It aches, thinking how little it would have taken.
  prompts:
  - What would you have wanted?
  - What did that boy need?
  - What would comfort have looked like?
  after: e1fbbae4
- text: Lorna would, if I stood still. She puts a hand on my back and I remember something I've left in the van. >> I don't know how you take it. I just go stiff and wait, and then I miss it.
  prompts:
  - Who comforts you now?
  - Do you let anyone comfort you these days?
  - Can Lorna comfort you?
  after: e1fbbae4
- text: Lorna sat with Finn that night, thank God. But the next morning I came down whistling and asked who wanted toast. So it hadn't happened in ours either. >> I knew the drill that well. It turns my stomach.
  prompts:
  - Is it like that in your house the morning after?
  - Do you act as if it hasn't happened too?
  - Did anyone comfort Finn?
  after: e1fbbae4
- text: I don't think it now. A boy that didn't care wouldn't have gone that colour. I think he cared that much he couldn't see the tape. >> I'd him tried and sentenced in a second. I feel rotten about it.
  prompts:
  - Do you still think he didn't care?
  - Was that assumption right?
  - What do you think now?
  after: 8e8a5279
- text: I expected you to go all smooth, or show me the door. Folk either fold or fight. You just said, aye, that bit was me. >> I'd nothing to push against. It was a queer feeling, and a good one.
  prompts:
  - What did you expect me to do?
  - What usually happens when you have a go?
  - Did you think I'd back away?
  after: f01264d6
- text: I could try it at home, I suppose. Stand there, take my share, and not explain. It looked easy enough when you did it. >> I didn't think less of you, that's what's stuck. I always assumed folk would.
  prompts:
  - Could you do that with someone else?
  - Could you take your share with Lorna?
  - What could you take from how we did that?
  after: f01264d6
- text: My share's walking out without a word, and then saving it up for a week. And I came in heavier than I needed to. >> You got some that was meant for other folk. I'm sorry for that, as it happens.
  prompts:
  - What was your share?
  - Was any of it yours?
  - Is there a part you'd own?
  after: f01264d6
- text: Now that's cleared I'd like to get on to Tuesday. I lost it with the apprentice, and I want to know how it got past me. >> I couldn't have told you properly with the other thing in the road. I feel readier now.
  prompts:
  - Where would you like to go from here?
  - What shall we use the rest of the time for?
  - Shall we get on with what you came for?
  after: 98c4300a
- text: Square matters, aye. I can't rest with a thing owing. And I'm not square with anybody else just now, not one person under my roof. >> You're the first account I've closed in months. It's a good feeling, I'd like more.
  prompts:
  - Does square matter a lot to you?
  - Do you keep accounts with people?
  - Who aren't you square with?
  after: 98c4300a
- text: If I start, just say "worktops". I'll know. I'll be annoyed for about ten seconds and then I'll be obliged to you. >> It's strange, handing somebody the brake. I think I trust you with it.
  prompts:
  - What should I say if you start on worktops?
  - How shall I stop you?
  - Do I have permission to interrupt?
  after: 2030412a
- text: With worktops I know the answer. The other stuff, I open my mouth and I've no idea what size it's going to be. >> I don't like being the apprentice. It makes me jumpy.
  prompts:
  - What do worktops protect you from?
  - Why are worktops easier?
  - What are you avoiding when you talk about work?
  after: 2030412a
- text: It was my father did the inspecting. Shoes, jotters, the back of your neck. He'd turn a thing over, for he knew where you'd have skimped. >> He was always right, that was the hell of it. I still feel sick when somebody picks up my work.
  prompts:
  - Who inspected you?
  - Who found you wanting?
  - Who was doing the inspecting?
  after: db8cabfc
- text: You never passed, exactly. He'd just put it down and go on to the next thing. I lived for him putting it down. >> I was about twenty before I knew other folk got told well done. It still rankles.
  prompts:
  - Did you ever pass?
  - Was anything ever good enough?
  - What happened when you got it right?
  after: db8cabfc
- text: I'm the inspector now, aye. I run my thumb along Lewis's joints. I caught myself turning over a card Finn made me, to see the back. >> I don't even know what I was looking for. I was ashamed of my own hands.
  prompts:
  - Do you inspect others now?
  - Do you do that to Lewis or the kids?
  - Have you become the inspector?
  after: db8cabfc
- text: Right. Thanks. I'd been that sure you'd say it was procedure. It's hard to stay raging at somebody that just says sorry. >> I'll maybe need a minute to climb down. I'd got quite settled up there.
  prompts:
  - I'm sorry I made you feel like that.
  - That wasn't what I meant, and I regret it.
  - I apologise for how I asked.
  after: 5a19e730
- text: I took it round the bypass twice, and then out to the garage. Nobody at home got it. Lorna asked how it went and I said fine. >> I sharpened a chisel down to near nothing. It was a lonely night.
  prompts:
  - What did you do with the anger?
  - What happened when you got home?
  - Did anyone else get it?
  after: 5a19e730
- text: I came back partly to tell you. And partly because if I didn't, you'd have thought you were right about me. >> And I've nowhere else to take it. That's the bit I don't like admitting.
  prompts:
  - Why did you come back?
  - What made you return after that?
  - You were that angry and you still came.
  after: 5a19e730
- text: She thought I was a lout, and she'd have had a few through her hands. It was the neatest row I ever got, and not a word in it. >> She gave him a biscuit as well. I felt about twelve.
  prompts:
  - What do you think she thought of you?
  - What did the missing tea say?
  - How did you read that?
  after: adf735fc
- text: I apologised to her for the delay. She said, "It's not the delay I'd be thinking about, Mr Galbraith," and went back to her crossword. >> I've to go back and fit the new top. I'm dreading that doorbell.
  prompts:
  - Have you spoken to her since?
  - Did you apologise to the customer?
  - Could you say something to her?
  after: adf735fc
- text: I was glad somebody saw to him, under the affront. Nobody ever brought me a tea after a roaring. They all just found things to do. >> I was near jealous of the boy. That's a queer thing to admit.
  prompts:
  - Were you glad someone looked after him?
  - Somebody took his side.
  - Did anyone ever make you the cup of tea?
  after: adf735fc
- text: It's annoying, for I came in with a good case. But if there's a before, there's somewhere to get a screwdriver in. >> I'd sooner be wrong than unfixable. It's a bit of a relief.
  prompts:
  - What's it like to find there was a before?
  - Is that good news or bad?
  - How does it feel to admit that?
  after: 870601fb
- text: The time to do something was after the merchant phoned. I could have pulled in and had a roll. Instead I went in looking for something to be wrong. >> And you'll always find something. I feel stupid, seeing it so plain.
  prompts:
  - Where could you have stepped in?
  - At what point could it have gone differently?
  - Looking back, when was the moment to act?
  after: 870601fb
- text: The cupboard was much the same, now I think. No lunch, a bad phone call, and sums going all the way home. It's not very original, is it. >> I'd thought each one was its own disaster. It's odd to find it's a recipe.
  prompts:
  - Was it the same before the cupboard door?
  - Do the other blow-ups have a before too?
  - Is that the usual pattern?
  after: 870601fb
- text: If they found out, they'd look at me different. I'm the one folk relax around, about money at least. "Craig'll have it sorted." >> It's the only thing I've left that they can count on. I'm terrified to lose it.
  prompts:
  - What would it mean if they found out?
  - What's so bad about not having it in hand?
  - What would they think of you?
  after: bd8c0510
- text: One worktop couldn't, no. But it doesn't feel like one. It feels like the last block in that game with the tower. >> I've had about forty last blocks since the spring. It's exhausting, and it's still standing.
  prompts:
  - Could one worktop really bring all that down?
  - How likely is it, from one mistake?
  - Is that flash accurate?
  after: bd8c0510
- text: I've not got it in hand, no. I've got it by the fingernails. There's a big bill owed me, and I've been covering the hole for months. >> That's more than I've told anybody. My heart's going.
  prompts:
  - Have you got it in hand?
  - How bad is it really?
  - Is the firm in real danger?
  after: bd8c0510
- text: Swallowing them's like eating the screws. They go down, but you know about it. I've heartburn from morning to night. >> I think Tuesday was all hundred coming back up. That's what scares me.
  prompts:
  - What's it like swallowing a hundred?
  - What does it cost you to hold them in?
  - Where do the swallowed ones go?
  after: '41226748'
- text: The ones I held, I'd mostly seen coming. I'd a second to think of my boy's face. Tuesday came round the corner at me. >> A hundred to one's not bad odds, I suppose. I only ever feel the one.
  prompts:
  - How did you manage to swallow those?
  - What's different about the ones you hold?
  - A hundred times you didn't shout.
  after: '41226748'
- text: I suppose some could just be said. "That's annoyed me." Folk do, don't they. I've heard Lorna do it, and then carry on buttering. >> It seems awful bare, with no noise round it. I'd be nervous it wouldn't work.
  prompts:
  - Is swallowing the only alternative?
  - Could you say some of them calmly?
  - Does it have to be swallowed or shouted?
  after: '41226748'
- text: It's stacked across my shoulders and up the back of my neck. By Friday I can't reverse the van without turning my whole body. >> Lorna used to rub it. I miss that, and I'd not dare ask.
  prompts:
  - Where do you feel the weight?
  - Where's it stacked?
  - Where does it sit in your body?
  after: 291dd8d0
- text: The fives used to clear it. An hour of running about and swearing at men who swore back. And blethering to Lorna in the bath. >> I stopped both when I needed them most. It's daft, and I feel it.
  prompts:
  - What used to clear it?
  - How did you let off steam before?
  - Is there a safe way to unload it?
  after: 291dd8d0
- text: When later comes, somebody gets the whole pallet for dropping a pencil. They're stood there thinking, what did I do? >> And the answer's hardly anything. That's what I'm ashamed of.
  prompts:
  - What happens when later comes?
  - Who gets it in the end?
  - And when the stack's too high?
  after: 291dd8d0
- text: The six is money, mostly. Then no sleep, and minding my tongue at home. That's before anybody's done anything. >> So I've only three notches to play with. It's no wonder I'm jumpy.
  prompts:
  - What keeps you at six?
  - Why is the idle so high?
  - What's the six made of?
  after: 137cd323
- text: Breakfast would take a point off. A night's sleep would take another. And not looking at the bank before I've my trousers on. >> It's all awful ordinary. I'd feel better if it was harder, I'd have an excuse.
  prompts:
  - What would bring it down to a four?
  - How could you lower the idle?
  - What takes the edge off?
  after: 137cd323
- text: I'm about a five just now. I was a seven on your stair. It's the sitting down, I think, and nobody needing a price. >> That's the lowest I've been this week. It's a strange place to find it.
  prompts:
  - What number are you at now?
  - Where are you on that scale at the moment?
  - And sitting here?
  after: 137cd323
- text: I can still stop at seven. At eight I know I should and I don't want to. By nine there's nobody to ask. >> So I've one notch between normal and too late. That's frightening.
  prompts:
  - At what number can you still stop?
  - Where's the point of no return?
  - When is it too late to walk away?
  after: 137cd323
- text: Four's when they finish, to be fair. It's what I pay them to. Marek's away to bath a baby. I suppose I'm just jealous. >> I'd like to be away at four myself. It's easier being annoyed than admitting that.
  prompts:
  - Does leaving at four mean they don't care?
  - Is there another way to see that?
  - Could they care and still go home on time?
  after: dd38e25a
- text: Half of what I put right, the customer would never see. A hinge a mil out, inside a corner unit. But I'd know it was there. >> And it's quiet, in an empty kitchen. I'm maybe not in a hurry home, and that's sad.
  prompts:
  - Does it really need putting right?
  - What are you fixing at night?
  - Would the customer notice?
  after: dd38e25a
- text: I could try it the once. Walk off, come back, and see if the kitchen's fallen down. I'd count the snags at the end of the week. >> If there's more I'll be in here crowing. I'm half hoping I'm wrong.
  prompts:
  - Could you test that this week?
  - Would you try it once and see?
  - How could you find out?
  after: fb8fa7fe
- text: Soft's what gets you not paid, and last in the queue. On a site it's the worst thing you can be, after a grass. >> Mind you, I'm hard, and I'm not paid either. That's a bit of a facer.
  prompts:
  - What's wrong with being thought soft?
  - What does soft mean to you?
  - What happens to soft men?
  after: fb8fa7fe
- text: The work's been worse this year, if I'm honest, and I've never shouted more. I'd been taking that as a reason to shout louder. >> You'd not keep using a glue like that. It's embarrassing.
  prompts:
  - Has the shouting stopped the work sliding?
  - Is the work better when you shout?
  - Do they make fewer mistakes for it?
  after: fb8fa7fe
- text: Those invoices were the only money I'd coming. I saw the ink go and thought, that's us finished. They were on the computer, I could print more. >> I knew that ten seconds later. It's sickening what ten seconds cost.
  prompts:
  - What did the invoices mean to you?
  - Why did it matter so much that it was the invoices?
  - What went through your mind when the milk hit them?
  after: d283c69d
- text: After, there was just the milk dripping. Lorna lifted Finn, chair and all near enough. I stood holding the handle, and then I went out to the van. >> I sat there till their lights went off. I've never felt so low.
  prompts:
  - What happened straight afterwards?
  - What did you do next?
  - What did everyone do?
  after: d283c69d
- text: I wasn't aiming at anything, I meant to shut it. But it's a heavy door and it fell where it liked. He could have been hurt, aye. >> I don't get to say I was careful. I go cold whenever I think of it.
  prompts:
  - Were you aiming at him?
  - Did you mean to break it?
  - Could he have been hurt?
  after: d283c69d
- text: I think she wants to know what's the matter. All I've given her is the noise turned off. It's like taking the battery out the smoke alarm. >> She can still smell burning. I know that, and it makes me nervous.
  prompts:
  - What do you think she does want?
  - What more might she need?
  - What would she answer?
  after: f7661199
- text: I'd like some credit, aye. It's the hardest I've ever worked, and from outside it's a man sitting quietly. >> Just a "that can't have been easy" would do. I feel like a wean wanting a sticker.
  prompts:
  - You want some credit for trying.
  - Do you feel your effort isn't seen?
  - Would you like her to notice?
  after: f7661199
- text: I've not said it, for I know the voice it would come out in. There's a nice way to ask what more she wants. I've just never heard it done. >> It's a real question, under the huff. I'd honestly like to know.
  prompts:
  - Have you said that to her?
  - Could you ask her that, gently?
  - What if you put the question to Lorna?
  after: f7661199
- text: She sees the face and thinks, here we go. So she goes careful, and I see her go careful, and that's the night set. >> All because I was glad she was there. It's a terrible waste.
  prompts:
  - What does she see when you come in?
  - What does she make of that face?
  - So she reads your fear as anger?
  after: 73aff6cf
- text: I could say, "I'm glad you're in." It's four words. She'd likely ask if I'd crashed the van. >> But she'd think about it after. I feel shy, at forty-one, of my own wife.
  prompts:
  - What if you told her you were glad to see her?
  - Could you say it as you come in?
  - What would happen if she knew?
  after: 73aff6cf
- text: A face like fizz is a face like thunder. Sour, ready for a row. It's what mine does with anything it's not sure of. >> I've seen it in the hall mirror. I'd not want to be married to it.
  prompts:
  - What's a face like fizz?
  - A face like fizz?
  - What does that mean?
  after: 73aff6cf
- text: I could go up with her on Thursday. No, Thursday's wages, I'm not fit. Sunday's my father. Call it tomorrow, before I run out of days. >> She'll wonder what's wrong when she hears me on the stair. I'm nervous already.
  prompts:
  - Which night will you do it?
  - When could you try that?
  - Could you go up with her tonight?
  after: 1a3cb9a7
- text: In the dark I don't have to see it land. And she can't see my face, which is generally what spoils things. >> We did all our best talking with the light off. I miss it.
  prompts:
  - Why is the dark easier?
  - What is it about the dark?
  - Is it easier if she can't see you?
  after: 1a3cb9a7
- text: If she took my hand I think I'd be finished. I've been keeping upright on nobody being nice to me. >> I want it that much I can feel which hand. It's frightening.
  prompts:
  - What would it be like if she took your hand?
  - Do you want her to?
  - How would that feel?
  after: 1353beb8
- text: It's not a bad ending, when I hear it. I've only ever run it as far as the questions and then switched off. >> She's never once let me down with the truth. I feel bad I've bet against her.
  prompts:
  - Is it worth the questions, to get to the hand?
  - That doesn't sound like such a bad outcome.
  - So you don't expect her to leave?
  after: 1353beb8
- text: I could get down on the floor. My knees would crack like a gun, which might make him laugh. I'm the big man now, God help us. >> I know the words better than anybody living. I'm just feart of my voice going.
  prompts:
  - Could you do that for Finn?
  - You're the big man now.
  - Could you get down on the floor and say it?
  after: 2195c18f
- text: If he'd said it, I could have stopped looking for what I'd done. I'd have had all that time back, for football or something. >> I'm still looking, is the truth. It makes me tired for that boy.
  prompts:
  - What would it have changed?
  - What difference would that have made to you?
  - How would you have felt if he had?
  after: 2195c18f
- text: The floor, because I only ever saw him from underneath. Belt buckle and nostrils. I'd have liked to see what his eyes were doing. >> That'll be Finn's view of me. It gives me a turn.
  prompts:
  - Why down on the floor?
  - Why does the floor matter?
  - What is it about him getting low?
  after: 2195c18f
- text: A carry-up's me taking him up to bed over my shoulder, like a roll of lino. I'd ask where the customer wanted it. >> He goes up on his own feet now, holding the banister. My shoulder feels empty.
  prompts:
  - What are carry-ups?
  - Tell me about the carry-ups.
  - What did he use to ask for?
  after: 0415ecc9
- text: I could leave the phone in the kitchen. Nothing's ever been paid at five in the morning. I'd just be lying there guessing, mind. >> But I might drop off again. It makes me twitchy even considering it.
  prompts:
  - Could you leave the phone downstairs?
  - What if you only checked once a day?
  - Could you wait until you're at work to look?
  after: 0f9a27e2
- text: It's what they say in Glenburn about anybody with a second van. My father never said it. He looked at my headed notepaper and asked what it cost. >> I've been waiting eleven years to prove him right. It's a bitter feeling.
  prompts:
  - Who says you got above yourself?
  - Whose phrase is that?
  - Where does that idea come from?
  after: 9e33b4a8
- text: It wasn't wrong to want it, I suppose. I wanted to get off my knees before fifty, and put a bit by for the weans. >> It's only greed because it went wrong. I'd not seen that, and it eases it a bit.
  prompts:
  - Is it wrong to have been ambitious?
  - What's wrong with wanting more?
  - Was taking the contract really a sin?
  after: 9e33b4a8
- text: I don't think they're mugs at all. I think they were done by a professional. I bought the tiler a pint and told him so. >> I never mentioned he'd done me as well. I felt a hypocrite.
  prompts:
  - Do you think they were stupid?
  - Do you blame the plumber and the tiler?
  - Would you call them mugs?
  after: a2da4235
- text: We could maybe go at him together. Three letters on the one day, off the one solicitor. It'd mean me telling them I'm in the same boat. >> I've been sympathising from the shore. It's pride again, and I'm sick of it.
  prompts:
  - Could the three of you act together?
  - Have you talked to them about it?
  - Could you join forces?
  after: a2da4235
- text: A full book says folk like what I do. It's all word of mouth, I've never advertised. That's not a failed firm, it's a robbed one. >> I forget that at five in the morning. It's good to hear myself say it.
  prompts:
  - What does a full order book say about you?
  - So people still want your work.
  - Does that sound like a failure?
  after: a2da4235
- text: He understands every word, the doctors say. I could say it quiet. It just seems a dirty trick, when he can't answer or leave the room. >> Mind you, that's how it was for us. I don't like that I've thought of that.
  prompts:
  - Could you still say it, quietly?
  - Does it have to be roared?
  - Can he still understand you?
  after: 0570ea45
- text: I think Lewis has had a few paragraphs of it. And Lorna. It's all been written, it has to go somewhere. >> They must wonder who I'm talking to. I'm ashamed of that.
  prompts:
  - Where does that anger go now?
  - Who gets the speech instead?
  - Is some of that landing on other people?
  after: 0570ea45
- text: It's maybe for the two of us, aye. I heard it as I was saying it, and some wee fella at the back put his head up. >> He's waited a good while. I don't know what to do with him, and it's sore.
  prompts:
  - You needed someone to say that to you, too.
  - Your voice went soft there. Is that for you as well?
  - Who was it you wanted to hear that from?
  after: 2cab9ebb
- text: It's got me in the throat. It's that easy to say, and he's gone six weeks without it. It took me four seconds. >> I can see him hearing it. I'll be all right in a minute.
  prompts:
  - What's happening for you right now?
  - That's touched something.
  - What's gone right for you?
  after: 2cab9ebb
- text: I've never told Lewis he's good. I've told the merchant, and Lorna, and a man at a wedding. Everybody but him. >> I'd some notion it would spoil him. It's a mean way to go on.
  prompts:
  - Have you told him he's good?
  - Does Lewis know you rate him?
  - Do you ever praise him?
  after: 35103ad4
- text: He's me at eighteen, aye. Same way of holding his breath while you look at his work. That's likely why I picked him. >> And likely why I'm hardest on him. I don't enjoy knowing that.
  prompts:
  - Does he remind you of yourself?
  - Were you like that at eighteen?
  - Do you see yourself in Lewis?
  after: 35103ad4
- text: Shug's got nothing to prove, that's what I envy. The worst's happened to him and he's still got his flask and his birds. He sleeps at dinner time. >> I look at him like you'd look at a holiday brochure. It seems a long way off.
  prompts:
  - What do you admire about him?
  - Would you like to be more like Shug?
  - What's he got that you haven't?
  after: a9133e80
- text: I'd budgeted for six. Three to find it and three to fix it. I'd have liked to be signed off by Christmas. >> I can see that's not happening. It worries me what else I've underpriced.
  prompts:
  - How long were you hoping?
  - What would you like the answer to be?
  - How long do you think it should take?
  after: 9b9e55f0
- text: It's both. It's fifty-five quid I've not really got. And I don't know how long Lorna's patience is good for. >> I feel I'm working against a clock I can't see. It keeps me on edge.
  prompts:
  - Is it the money or the time that worries you?
  - Why does it matter how long?
  - What's the hurry?
  after: 9b9e55f0
- text: A review at six would do me. That's a stage payment, I understand that. We both look at the job and say if it's worth going on. >> I can stand not knowing if there's a date on it. That's settled me a bit.
  prompts:
  - Shall we review it at six sessions?
  - What if we set a date to take stock?
  - Would a review point help?
  after: 9b9e55f0
- text: I don't stop because the boys are stopped, so that's when I do the phoning. And it feels wrong sitting chewing when I'm behind. >> I'd sack a man for running a van that empty. It's different when it's me.
  prompts:
  - Why don't you stop to eat?
  - What stops you having lunch?
  - How come you skip meals?
  after: e234af94
- text: I've never lost it on a full stomach, now you ask. Not once that I can mind. That's a humiliating thing to find out at these prices. >> I'd like it to be deeper than that. It maybe is, but I'll take the sandwich.
  prompts:
  - Does hunger make the temper worse?
  - Do you blow up more when you haven't eaten?
  - Is there a link with the shouting?
  after: e234af94
- text: It's gone down, if anything. I fall asleep in the second can. And I'd not trust myself to loosen anything just now. >> I need all the lid I've got. It's a joyless way to be sensible.
  prompts:
  - Has the drinking gone up lately?
  - Are you drinking more with the stress?
  - Do you ever drink to cope?
  after: 340557c8
- text: If it was drink, I could pour it down the sink and everybody would clap. As it is, it's just me, neat. >> There's no meetings for that, or none I'd go to. It's a lonely kind of fault.
  prompts:
  - Why do you wish it was the drink?
  - What would be easier about that?
  - So it's just you, with nothing to blame.
  after: 340557c8
- text: On the tools there's only the one thing, and it does what I tell it. A line's a line. Nobody's feelings come into it. >> I forget myself for ten minutes at a time. It's the nearest I get to a holiday.
  prompts:
  - What is it about being on the tools?
  - Why is it better when you're working?
  - What gives you the extra point?
  after: f7d0aabd
- text: I used to go about at a seven or eight. I sang in the van. Last summer but one I mind thinking, this is all right, this. >> I should have touched wood, I'd plenty. I miss that fella.
  prompts:
  - What did it use to be?
  - When was it last higher?
  - What's normal for you?
  after: f7d0aabd
- text: I don't think I'm depressed, I've not the time. But I can't mind looking forward to anything, and I'm up at five. You'd know better than me. >> I thought depressed folk were quiet. It's unsettling to think it might come in loud.
  prompts:
  - Do you think you might be depressed?
  - Could it be low mood as well as anger?
  - Is a four depression?
  after: f7d0aabd
- text: You can check a thing without kicking it, I suppose. A level doesn't call you names, it just shows you the bubble. >> I've never tried it on myself. I'm wary I'd not listen.
  prompts:
  - Is going easy the same as not checking?
  - Can you check the work without the abuse?
  - Could you be fair without being soft?
  after: e96e94b6
- text: If I let up, I think I'd sit down and not get up. Or I'd decide the door wasn't that bad. I don't know which is worse. >> So I keep the foreman on. I'm feart of the site without him.
  prompts:
  - What do you think would happen if you let up?
  - What are you afraid you'd become?
  - What would you do unsupervised?
  after: e96e94b6
- text: It cost me a good story. I'd been the only competent man in Renfrewshire for years. Then I saw my boy's face, and he'd done nothing at all. >> I couldn't make that one somebody else's. It's lonelier, but it's solid ground.
  prompts:
  - What did it cost you to stop blaming others?
  - How did you come to see it was you?
  - What changed your mind about whose fault it was?
  after: 3b24f169
- text: The fault's there's no overflow. Any sink's got a wee hole near the top, so it goes down the pipe and not through the ceiling. >> I'd need to let a bit out as I go. I've no idea how, and it makes me nervous.
  prompts:
  - What's the fault in the design?
  - Which part would you change?
  - How would you redesign it?
  after: fc931794
- text: I'd thought feeling like dirt was the brakes. If it's part of the engine, I've been pumping the wrong pedal for months. >> That's a lot of misery for nothing. I feel a bit cheated.
  prompts:
  - So the guilt feeds the next one.
  - Feeling like dirt is part of the loop.
  - Does the shame make it more likely?
  after: fc931794
- text: It's set that fine because there's too much on the one circuit. Money, no sleep, the house. Then somebody plugs in a kettle. >> And I blame the kettle. It's a relief to see it's the load.
  prompts:
  - What's set it so fine?
  - Why is it so sensitive?
  - What's overloading it?
  after: bba173e4
- text: A spark would take some load off first, before he touched the switch. Then he'd test it a few times. He'd not just tape it on. >> Taping it on's what I've been doing for six weeks. No wonder I smell burning.
  prompts:
  - Can it be reset?
  - How would you adjust it?
  - What would an electrician do?
  after: bba173e4
- text: It was likely right for the house it was first fitted in. You needed early warning there. Nobody's been round to change it since. >> So it's not faulty, it's just old. That makes me feel a bit kinder to it.
  prompts:
  - Was it set like that for a reason, once?
  - Did you need it that sensitive as a boy?
  - When did it get wired that way?
  after: bba173e4
- text: I was hoping you'd not because it's a much bigger job. I came in about a door, and you're looking at the foundations. >> And I knew they were bad. That's why I kept talking, and it scares me.
  prompts:
  - Why were you hoping I wouldn't?
  - What's hard about going there?
  - What did you fear if we went there?
  after: d76878a1
- text: Finn's in my old seat. Near enough the same spot at the table, with his back to the wall. I'm at the end, where the noise comes from. >> I can see it from both chairs at once. It makes me feel seasick.
  prompts:
  - Who's in your old seat now?
  - Who's sitting where you used to?
  - Which seat were you in before?
  after: d76878a1
- text: I never knew there was a third seat. In our house you were one or the other. I suppose it's whatever other folk's dads sit in. >> I'd have to build it from scratch, with no drawing. I'd like to try.
  prompts:
  - Is there a third seat?
  - Do you have to sit in either?
  - Could you get up from that chair?
  after: d76878a1
- text: I feel broken in here, aye. Outside I'm just busy. It's like the van only making the noise when the mechanic's listening. >> It's maybe good that it does. I still don't like being up on the ramp.
  prompts:
  - Do you feel broken?
  - Is broken how you see yourself?
  - I don't think of you as broken.
  after: 7210227b
- text: It'd help if you told me at the start what we're doing. I'd never go into somebody's house and just start taking things off the wall. >> I can stand most things with notice. It's the not knowing that winds me up.
  prompts:
  - What would make it easier to be here?
  - Would it help to know what we're doing each time?
  - How can I make this less of a wind-up?
  after: 7210227b
- text: I'm not used to being the customer. I see why they hover, now, and ask daft questions. You feel a right spare part. >> I've to trust you know where the pipes are. It doesn't come easy.
  prompts:
  - It's hard being the one who needs something.
  - You're used to being the expert.
  - What's it like not being in charge?
  after: 7210227b
- text: Sleep and food fill it, and a laugh with somebody. The fives used to. It's not a mystery, I've just been driving past the pumps. >> I keep thinking I'll stop when things ease off. I'm running on fumes, and I know it.
  prompts:
  - What fills the tank?
  - What else puts a bit in the tank?
  - How could you have more days like that?
  after: 31385e42
- text: On Tuesday the light was on before I left the house. Four hours' sleep, no breakfast, and the merchant on the phone. The pipe was the dearer mistake, as well. >> So it's not the size of the thing at all. That's food for thought.
  prompts:
  - How full was the tank on Tuesday?
  - How does that compare with the day you shouted?
  - What was different with Lewis?
  after: 31385e42
- text: The all-day one's just shut. The bad one's got a grind in it, and I breathe through my nose like a bull. I'd know it. >> I've always known it, if I'm honest. I just never took it as an instruction.
  prompts:
  - Your teeth are clamped most of the day. How will you know?
  - How will you tell that clamp from the usual?
  - What's different about the warning one?
  after: 8798988f
- text: It's based on what I'd have thought at their age, about a gaffer that went for a walk. It's not based on anything they've said. >> So it's a twenty-year-old price list. I'm a bit embarrassed.
  prompts:
  - What's the estimate based on?
  - What makes you so sure?
  - What evidence have you got that they'd think that?
  after: 04ed9d50
- text: Shug wouldn't, for he's seen what the other way costs. He'd likely just nod, and have the kettle on for me coming back. >> And the other two take their lead off him. That's maybe knocked ten off the seventy.
  prompts:
  - Why not Shug?
  - What would Shug think?
  - What's different about Shug?
  after: 04ed9d50
- text: I could get a firm price by doing it once and asking Shug what was said. He'd tell me, word for word. >> I'm not sure I want the transcript. But I'd sooner know.
  prompts:
  - Could you ask them?
  - How could you turn the estimate into a quote?
  - Would you check it out this week?
  after: 04ed9d50
- text: I'd need to say something on the way out. "It's not you, and I'll be back in ten." He never gave you either half. >> It's a wee thing to add. It would have changed my whole childhood, and that's sore.
  prompts:
  - How could you make it different from his?
  - What would tell them it's not a punishment?
  - How do you leave without it being the silence?
  after: 8a2fd765
- text: I've never thought what it was like inside his. If it was anything like mine, he was out in that shed hating himself. >> And us in the house thinking it was us he hated. What a waste.
  prompts:
  - Might he have been trying to keep the peace too?
  - Do you think his silence was like yours inside?
  - What if he was ashamed as well?
  after: 8a2fd765
- text: I could be picking my moment till he's thirty, aye. I've a talent for it. If it's not happened by Sunday night, it's the wrong moment I'll use. >> A squint one's better than none. It frightens me, having a deadline.
  prompts:
  - Could picking your moment become putting it off?
  - What if the moment never comes?
  - Is there a risk you'll keep waiting?
  after: 5cf982ac
- text: The hardest's getting outside when I'm in the right. The sorry's only the once. The other I've to do with the evidence lying in front of me. >> Every bit of me will want to stay and point at it. I'm nervous of that.
  prompts:
  - Which part will be hardest?
  - Which of those are you least sure of?
  - What's the tricky bit?
  after: cf1edd4a
- text: Trying hard's the only thing I've tried, right enough. If a screw won't go, I lean on it. It never occurs to me to drill a pilot hole. >> I'd be glad if there was a knack. I've no more lean left in me.
  prompts:
  - Maybe trying harder isn't the answer.
  - What if it needs something other than effort?
  - Is holding it in the only thing you've tried?
  after: 5ad66003
- text: What frightens me is it picking its own time. Christmas dinner, or Finn's birthday. It's like living with a dog that's bitten once. >> And I can't get it rehomed. I'm never really off guard.
  prompts:
  - What frightens you most about it?
  - What are you afraid will happen?
  - Where do you fear it ends?
  after: 5ad66003
- text: Nobody knows it frightens me. Lorna thinks I'm annoyed at being made to come. It's not crossed her mind we're feart of the same man. >> It might help her to know. It makes me feel bare, thinking of it.
  prompts:
  - Have you told anyone you're frightened?
  - Does Lorna know it scares you too?
  - Does anyone know that?
  after: 5ad66003
- text: I'll put a bit of red tape round the key. Nobody'll ask, there's tape on everything. Red tape, teeth apart. >> I like a thing you can see. I feel more confident with a bit of kit.
  prompts:
  - What will remind you?
  - How will you remember to do it?
  - Could you put something in the van as a cue?
  after: d1379373
- text: Key out would be the one that matters, in the drive. A minute with my jaw hanging before I go in to them. >> The neighbours will think I've had a turn. It'd be worth it, to come in a different way.
  prompts:
  - Could you do it before you go into the house?
  - What about when you get home?
  - Would it help on the way out of the van too?
  after: d1379373
- text: She's fearless in goal. Comes off her line like a bailiff, and shouts at the defence the whole game. I stand at the far corner and say nothing. >> I'm that proud I could burst. I wince a bit at the shouting.
  prompts:
  - What's she like in goal?
  - Do you watch her play?
  - Is she any good?
  after: b1e85f73
- text: We never get past the football. Once she turned the music down and took a breath, and I asked about the offside rule. >> I knew what I was doing. I've felt a coward since.
  prompts:
  - Do you ever talk about how she feels?
  - Does she ever mention home?
  - Do you get past the football?
  after: b1e85f73
- text: The honest answer's, bad enough that I've not been paying myself, and I've known since the spring. And there's a bit more after that. >> That's as far as I can get, even rehearsing. I feel sick.
  prompts:
  - What's the honest answer?
  - So how bad is it?
  - What would you tell her if she asked?
  after: af09a50b
- text: The first one's only money. The second's every night I sat across from her and said fine. She'll count them, she's good at that. >> She'll think, I asked him. That's what I can't face.
  prompts:
  - Why is the second one worse?
  - What's so hard about how long you've known?
  - Is it the hiding she'd mind?
  after: af09a50b
- text: It only gets longer, aye. Today's the best answer I'm ever going to have to that question. Tomorrow it's a day worse. >> It's like interest. That's put the wind up me.
  prompts:
  - Will the answer get better by waiting?
  - Doesn't it get longer every week?
  - What happens if you leave it?
  after: af09a50b
- text: I'm not nine, right enough. I don't live in his house and I don't need him to like me. I just need paid. >> I'd been carrying on as if he could send me to my room. It's steadying, seeing that.
  prompts:
  - But you're not nine now.
  - What can you do now that you couldn't then?
  - Does Drummond really hold all the cards?
  after: 433a9d36
- text: It never worked on my father either. You just thought it had, on the nights he'd have been fine anyway. >> So I've been using a lucky charm for a credit control system. I feel a fool.
  prompts:
  - Did being pleasant work with your father?
  - Did picking your moment ever help?
  - What did it get you back then?
  after: 433a9d36
- text: The heaviest's the one that won't pay, for it's under all the others. The sorest is keeping my mouth shut. It's a different kind of heavy. >> I've never laid them out in a row before. No wonder I'm tired.
  prompts:
  - Which is heaviest?
  - Which of those weighs most?
  - What's the worst of them?
  after: ca57e390
- text: My sister could take the odd Sunday, if she was asked. And the accountant's paid to take a corner of the money. I've just not let them. >> I moan that nobody helps, with my arms round the lot. It's a bit rich.
  prompts:
  - Which could you put down, or share?
  - Could anyone take one of those?
  - Is there one you could hand over?
  after: ca57e390
- text: I'm not on the list. I'm the thing the list's written on. I get twenty minutes with the dog and a can on a Saturday. >> I'd not know what to put. It makes me feel a bit blank.
  prompts:
  - Where are you on that list?
  - Is there anything in there for you?
  - When do you get anything back?
  after: ca57e390
- text: I could give him the utility room. Three units and a short top, and if it's wrong it's behind a washing machine. >> He'll think it's a trap. I'm nervous for the both of us.
  prompts:
  - What job could you give him?
  - What could Lewis do on his own?
  - Which task would you trust him with?
  after: 8abb20eb
- text: When I get the itch I'll go and measure something that doesn't need it. And I'll tell him to shout me when he's done, so it's him that decides. >> I'll be listening to every cut through the wall. It'll be a long morning.
  prompts:
  - What will you do with the itch?
  - How will you stop yourself checking?
  - What if you want to go and look?
  after: 8abb20eb
- text: I'll ask him if he can see it. If he can, that's the lesson done. And I'll say one thing that's right first, if it chokes me. >> It's how I'd have liked it. I'll feel like I'm reading off a card.
  prompts:
  - What will you do about the one thing wrong?
  - How will you tell him?
  - How will you handle the mistake?
  after: a56e9e36
- text: If he does better without me, then I've been the problem for a year and called it training. And I'm not needed, which I like even less. >> I'd be proud of him, mind. It'd be a sore kind of proud.
  prompts:
  - Why would it be hard if he does better?
  - What would it mean if he's fine without you?
  - What's hard to take about that?
  after: a56e9e36
- text: It's what I think, and I've lent her it. For all I know she'd be thinking about her lunch, or that she's seen worse since Monday. >> I always do the other person's half. It saves time and makes me miserable.
  prompts:
  - Is that what she'd think, or what you think?
  - Are you mind-reading?
  - How do you know she'd think that?
  after: ae1fd106
- text: It's my father's quiet. He'd hold a thing you'd made and say nothing, for about a year. I'd sooner be shouted at. >> She's a nice woman from Houston with a spaniel. It's daft she's got his job.
  prompts:
  - Whose quiet does that remind you of?
  - Who else went quiet over your work?
  - Why is the quiet so hard?
  after: ae1fd106
- text: If she thought it, she'd still do the sums. I think it about customers all the time, and they get a lovely kitchen. >> Ten minutes of being an idiot, for a plan. I could maybe stand that.
  prompts:
  - And if she did think that, what then?
  - Could you live with her thinking it?
  - Would she still help you?
  after: ae1fd106
- text: I felt my teeth go and I moved before I'd an opinion. That's all. I didn't try to be calm, I just tried to be in the garden. >> It's a lot easier than being a better person. I'm quite heartened by that.
  prompts:
  - How did you do it?
  - What made it possible that time?
  - What did you do that worked?
  after: fa8ace70
- text: To do it again I'd keep it the same. Same two words, same back door. I'll leave a pair of shoes there, mind. >> Once is luck and twice is a method. I'm keen to find out, and feart.
  prompts:
  - How could you do it again?
  - What would help make it twice?
  - How will you build on it?
  after: fa8ace70
- text: Good. That's good. I'd a speech ready about how it suited me anyway, with the parking. I can put that away. >> I'm more relieved than I've any business being. Don't make a thing of it.
  prompts:
  - I'm not going to bin you.
  - There's no letter coming.
  - I want to keep working with you.
  after: 88756bd1
- text: I walked out with a face on. In my experience that's you finished. You show folk the temper and they remember an appointment. >> I've been waiting on the same letter at home. I feel I'm always on a week's notice.
  prompts:
  - What did you think you'd done to deserve it?
  - Why would I get rid of you?
  - Because you were angry with me?
  after: 88756bd1
- text: I expect it off everybody, when I think about it. Lorna, the merchant, the boys. I'm always listening for the notice being typed. >> It makes me nippy, which hurries it along. It's a stupid way to be.
  prompts:
  - Do you expect that from everyone?
  - Is that how it feels with Lorna too?
  - Who else might bin you?
  after: 88756bd1
- text: Not knowing meant you couldn't enjoy the good nights either. He'd come in with a bag of chips, and you'd eat them watching him. >> I still can't relax when things are going well. It's a rotten thing to be left with.
  prompts:
  - What was it like, not knowing?
  - How did you cope with never knowing?
  - What did the waiting do to you?
  after: 89ae77af
- text: We was my mother, my wee sister and me. We never discussed it. We'd just all lift our heads at the same time, like cattle. >> It was the closest we ever were. That's a sad kind of family photo.
  prompts:
  - Who's we?
  - Who else was listening?
  - Were you on your own with it?
  after: 89ae77af
- text: What's hanging on it is my bed, my wife, and seeing my kids at breakfast. All off forty mil of oak. >> You'd never hang that much on one fixing. It's got me sweating.
  prompts:
  - What's hanging on it?
  - What could you lose?
  - What's at stake?
  after: bc1bcc1d
- text: Lorna never said one slip and out. She said get help. It's me that's made it sudden death, for that's how I'd run it. >> She's fairer than me. I'm still not keen to test it.
  prompts:
  - Does it all really hang on one day?
  - Would Lorna judge it on one slip?
  - Is one bad day the end?
  after: bc1bcc1d
- text: Rattled's like when there's something loose in the back of the van and you can't stop to look. I keep listening for it. >> There's a shorter word, I know. I'm not ready to use it.
  prompts:
  - What does rattled feel like?
  - Is rattled another word for scared?
  - Tell me about being rattled.
  after: bc1bcc1d
- text: With raging you're doing something. With the other you're just waiting to land. I did enough waiting to land when I was wee. >> I'll not be that helpless again. That's about the size of it, and it's cost me plenty.
  prompts:
  - What's so unbearable about that feeling?
  - Why is raging better?
  - What makes the panic worse than anger?
  after: 8008689c
- text: I don't know what else there is to stand on. Somebody saying, "It's all right, we'll sort it," maybe. That's usually my line. >> I could try saying it to myself. I doubt I'd believe such a shifty character.
  prompts:
  - What else could you stand on?
  - Could something else steady you?
  - What would hold you apart from anger?
  after: 8008689c
- text: They get it, don't they. I go from feart to fine, and the boy goes from fine to feart. It's just been handed over. >> I'd never seen it as a delivery. That's a rotten thing to do to somebody.
  prompts:
  - Who's left with the fear when you shout?
  - Do you pass the panic on to them?
  - So they end up feeling what you felt.
  after: 8008689c
- text: Twice a year it was near enough a family joke. Dad and the tent. Dad and the flat-pack at Lorna's sister's. I'd be laughing by teatime. >> I wonder now if they found it as funny as I did. That's an uneasy thought.
  prompts:
  - What was it like when it was twice a year?
  - Was it a problem before?
  - How did the family manage it then?
  after: f19e20a9
- text: I used to get a wean round each leg and the dog's nose in my piece bag. Lorna would shout, "Boots," without looking. It was bedlam. >> I'd moan about it, as well. I'd give anything to be tripped over.
  prompts:
  - What was coming home like before?
  - What used to happen when you came in?
  - Tell me how it used to be.
  after: b7baf94b
- text: I breathe out at the traffic lights at the end of our road, if they're red. I've been known to slow down for them. >> It's a poor thing, when that's your home comfort. I feel it.
  prompts:
  - Where can you breathe out now?
  - Is there anywhere you relax?
  - Do you get to let go anywhere?
  after: b7baf94b
- text: I'd be lovely for ten days, and think that was it cured. Nothing had changed, I'd just run out of guilt. Then somebody'd leave a light on. >> It was like painting over damp. I'm ashamed how surprised I was each time.
  prompts:
  - What happened in that fortnight?
  - Why didn't the sorry last?
  - What went wrong the other times?
  after: 7141b557
- text: This time it's six weeks, and I'm sat here. And I'm not telling her I'm cured. I used to be very sure. >> I'm a lot less confident, which is maybe a good sign. It doesn't feel like one.
  prompts:
  - What's different this time?
  - Why should she believe it now?
  - How is this not another fortnight?
  after: 7141b557
- text: It's fair enough she needs time. You don't walk on a screed because it looks dry. I'm just a terrible man for wanting to tile. >> I'll have to let her take as long as it takes. It's sore, waiting.
  prompts:
  - Can you give her time?
  - Could you let her not trust it yet?
  - Is it fair that she needs longer?
  after: 7141b557
- text: It was like finding a second set of books. I minded some of the dates. One was a night I thought we'd all had a lovely time. >> They'd been working the whole evening. I felt sick to my stomach.
  prompts:
  - What was it like, reading months of them?
  - How did it feel to scroll up?
  - What went through you when you saw that?
  after: 23ea8701
- text: Erin should be getting texts about boys and homework. She's been on call since the spring, and I thought she was just always on her phone. >> I gave her a row for it, once. I could cut my tongue out.
  prompts:
  - What's it like that Erin has that job?
  - How do you feel about your daughter getting those?
  - What does that do to a twelve-year-old?
  after: 23ea8701
- text: My mother did it with the kitchen blind. Half down meant go straight upstairs. It's only the technology that's moved on. >> I thought she was so clever. It turns my stomach to be the reason for one.
  prompts:
  - Did your mother warn you like that?
  - Was there a forecast in your house as a boy?
  - Is that familiar?
  after: 23ea8701
- text: I miss her cold feet. She used to put them on my calves without asking, and tell me who'd been in the shop. Now she wears socks. >> I lie there with my legs going spare. It's a daft thing to be heartbroken about.
  prompts:
  - What do you miss about her?
  - What do you miss most?
  - What did you have that's gone?
  after: 17eefaf0
- text: I could reach over. I've had my hand halfway, lying there on the sheet like a dropped glove. I'm feart she'd go still. >> If she put up with it, that would be worse than no. So I take it back.
  prompts:
  - Could you reach across?
  - What stops you closing the gap?
  - What would happen if you touched her hand?
  after: 17eefaf0
- text: She might miss me. I came in the other night and she'd my old jumper on. She said it was the nearest thing. >> It wasn't, it was up in the loft. I've been living on that since.
  prompts:
  - Do you think she misses you?
  - Might she feel the same?
  - Is she lonely too?
  after: 17eefaf0
- text: If she's nice, it's decided. Angry, there's still something to play for. Nice is when she's ironed your shirts for the case. >> I've seen her do it with a Saturday girl. It gives me the horrors.
  prompts:
  - Why is nice worse?
  - What would be so bad about her being kind?
  - Would you rather she was angry?
  after: 8b58c777
- text: It's to do with the firm, and what I've done to keep it going. I'll not go further than that just now. It's nothing the police would want. >> It's more than I've said to anybody. My heart's going like a hammer.
  prompts:
  - What things?
  - What aren't you ready for her to know?
  - Can you tell me what you're keeping from her?
  after: ac929078
- text: It keeps me out, aye. I can't go in the front room of a conversation without her seeing through to the back. So I stay on the step. >> She thinks it's her I'm avoiding. That's the cruel bit.
  prompts:
  - So the secret keeps you apart.
  - You can't get close while you're hiding something.
  - Is that why you've gone quiet?
  after: ac929078
- text: If I told him to fling it he'd think it was a test. I could maybe take him out the back with the hose, and get soaked first. >> He'd need to see me be the daft one. I'd love to hear him shriek.
  prompts:
  - What stops you telling him?
  - Could you let him be messy on purpose?
  - What if you did say that?
  after: a538d54b
- text: If he flung it, it'd mean he thought I could take it. You only throw things at somebody you're sure of. >> I never threw so much as a sock. I want better for him than that.
  prompts:
  - What would it mean if he did fling it?
  - Do you want him to be angry with you?
  - Why do you want him to throw it?
  after: a538d54b
- text: I wanted him to go daft, and tip it all over the floor, and boss me about. I'd cleared the whole afternoon. >> I ended up doing the gutters. I felt like I'd been stood up.
  prompts:
  - What did you want him to do?
  - How had you hoped he'd react?
  - What were you hoping for?
  after: ac7c7e81
- text: I feel like an uncle from Canada. He's very civil, and he shows me things if he's asked. Then he waits to be let go. >> I used to be furniture to that boy. It's sore, being company.
  prompts:
  - Do you feel like a visitor?
  - Is that what you've become to him?
  - Somebody visiting, not his dad.
  after: ac7c7e81
- text: I've not told Lorna. She comes out his room and finds me on the landing, and I kid on I'm looking at the smoke alarm. >> I think she knows. She's started leaving the door open a bit, and that near finishes me.
  prompts:
  - Does Lorna know you feel left out?
  - Have you told her?
  - Could you tell her you miss bedtime?
  after: c007e441
- text: I'm not angry with her, she never asked for it. I just see him go floppy against her and think, I used to get that. >> I'm glad he's got somebody. It's a mean wee feeling, and I don't like having it.
  prompts:
  - Are you angry with her for it?
  - Do you feel she's taken him from you?
  - Do you resent her?
  after: c007e441
- text: My half's for never getting to be careless. I see what he's lost in six weeks and think, I never had that to lose. >> I didn't know there was another way to be seven till I watched him do it. That's sore.
  prompts:
  - What's the grief for you?
  - What did you lose?
  - Tell me about your half.
  after: 438a88e2
- text: Maybe they don't need separating. It's the same thing that happened, thirty-odd years apart. I just feel he should get served first. >> I've been in the queue longer, mind. That's a strange thought, and a sad one.
  prompts:
  - Do they need to be kept apart?
  - Can you grieve for both of you?
  - Is there room for both boys?
  after: 438a88e2
- text: My real voice would say, "Hiya, pal," quite quiet, and maybe sit down near him. That's all I ever used to do. >> I'm feart plain sounds like angry now. So I put the tinsel on, and feel a fool.
  prompts:
  - What would your real voice say?
  - What if you were just yourself with him?
  - What's under the cheery voice?
  after: 7b5e7f2e
- text: He goes hearty back. The two of us stand there beaming like a pair of salesmen. It's just one more dad he's got to learn. >> I think it frightens him more than the scowl. That's a sickener.
  prompts:
  - How does he respond?
  - Does it work?
  - What does Finn make of it?
  after: 7b5e7f2e
- text: I believe him for about an hour, every Friday. I know fine he's at it. But if I stop believing him, the money's gone. >> So I'm paying him in hope as well. I feel a right mug.
  prompts:
  - Do you believe him?
  - Do you think he'll ever pay?
  - Is he stringing you along?
  after: 0520f0d3
- text: It was like being told I'd a winning ticket for a raffle that's been cancelled. I thanked him, and went and sat in the multi-storey. >> I'd always thought being in the right was worth something. I felt about ten.
  prompts:
  - How did you feel hearing that?
  - What was it like to be told that?
  - So you're right and it makes no difference.
  after: f6c2c28a
- text: If it never comes, I'd have to go back to me and one van, and be years paying it off. I've never let myself do that sum. >> It might be less frightening than waiting. I feel sick either way.
  prompts:
  - What if the money never comes?
  - Have you thought about having to write it off?
  - Could the firm survive without it?
  after: f6c2c28a
- text: With him I think what it'll cost before I open my mouth. That's all it is. I've just never priced it with the ones at home. >> I thought they were free. They've turned out the dearest of the lot, and I'm ashamed.
  prompts:
  - How do you keep it with him?
  - What do you do that holds it?
  - Could you use that with others?
  after: 293b832f
- text: It's the apprentice gets it, and a lassie on a trade counter, and a boy of seven. It's not a very brave list. >> I always thought of myself as standing up to folk. It makes me squirm.
  prompts:
  - Who gets it instead?
  - So who do you lose it with?
  - What about people with less power?
  after: 293b832f
- text: I'd hear, "Aye, well." That's all. Meaning he'd always known, and he'd been good enough not to mention it. >> I've been working eleven years to not hear two words. It's pitiful.
  prompts:
  - What would you hear?
  - What would he say?
  - What would your father's verdict be?
  after: fca21f1f
- text: He needs help to get to the toilet now. And he was a year idle himself, when I was nine. I've never thought he was nothing. >> He thought he was, I suppose. That's likely what all the noise was, and it's sad.
  prompts:
  - Wasn't he out of work himself once?
  - Did he ever need help?
  - He needs help with everything now.
  after: fca21f1f
- text: I'm running my house to suit a man that's not been in it for two years. If it's his opinion or Finn's, it shouldn't be close. >> I've been facing the wrong way. It makes me want to go home.
  prompts:
  - Does his opinion still have to count?
  - Whose opinion matters more, his or Finn's?
  - Do you need his approval?
  after: fca21f1f
- text: I suppose I could just say it. "I'm worried, it's not you." Like a label on a tin, since they can't tell from the outside. >> It'd save them guessing. I'd feel like I was going about in my vest.
  prompts:
  - What would worry look like, if it didn't come out as temper?
  - Could you just say you're worried?
  - How else could you show it?
  after: b1023db6
- text: My father's was maybe the same. He was always worst the night before the rent. I'd never have thought of him as a worrier. >> You don't, when it's that loud. It's an uncomfortable thing to have in common.
  prompts:
  - Was your father's temper worry too?
  - Who else had worry that looked like anger?
  - Did you learn that somewhere?
  after: b1023db6
- text: There's a woman married me before there was any firm. And two weans that are kind to animals. I've never thought to put them in evidence. >> They didn't feel like my doing. It's a comfort, if they count.
  prompts:
  - Is there any other proof?
  - What else says you turned out all right?
  - Would you be all right without the firm?
  after: 403e7874
- text: It was always in doubt. I was handless, and a dreamer, and I'd never stick at anything. That was the forecast, from about the age of six. >> You'd think forty-one would be long enough to call it. I still feel on approval.
  prompts:
  - Was it in doubt that you'd turn out all right?
  - Why did you need proof?
  - Who thought you wouldn't?
  after: 403e7874
- text: I don't think about it when I'm scribing a panel to a bad wall. It takes the whole head. That's about four minutes, twice a week. >> I've started hoping for squint houses. It's the only peace I get.
  prompts:
  - When don't you?
  - What gives you a break from it?
  - Is there anything that stops it?
  after: 4646597a
- text: It's never once solved anything. It's the same five figures going round, like socks in a machine. It just feels like I'm on duty. >> If I stopped, I'd feel I'd left it unattended. I'm worn out with it.
  prompts:
  - Does the thinking ever solve anything?
  - Is it planning or just worrying?
  - Does going over it help?
  after: 4646597a
- text: I miss most of what's said to me. Erin told me she'd been made captain, and I said, "That's fine, put it on the side." >> Lorna told me after. I felt like a heel.
  prompts:
  - What do you miss while you're doing sums?
  - Are you really there with the family?
  - Do they notice you're elsewhere?
  after: 4646597a
- text: The house gets the offcuts. A man that eats with his jacket on and grunts. Strangers get my patience and my good jokes. >> It's the wrong way round, and I know it. It's a sickener.
  prompts:
  - What does the house get?
  - What's left for Lorna and the kids?
  - What do they see of you?
  after: 3457974a
- text: Some of it's not even paying, I'm that tired I'm pricing it wrong. I could likely drop the Saturdays and be no worse off. >> But I'd be at home, not doing anything about it. That frightens me more than the work.
  prompts:
  - Could you turn some work down?
  - What if you did one day less?
  - Is all that work actually helping?
  after: 3457974a
- text: Nobody asked me to. Lorna would take beans and me in a good mood, any day. She's said as much. >> I thought she was just being nice. It's hard to believe I'm the better offer.
  prompts:
  - What would they rather have, the money or you?
  - Did they ask you to work like that?
  - Is that what your family wants?
  after: 3457974a
- text: I believe it about half. It's all factual, I can't fault it. It just sounds like something you'd say at my funeral. >> I'm not used to being the good guy in it. I'd like to get the hang of it.
  prompts:
  - How much do you believe that version?
  - Does that feel true?
  - Can you let yourself see it that way?
  after: d31a7975
- text: It's taken everything I had and some I hadn't. But not one of them's been a day short. Marek's baby got a pram out of it. >> I've never stood back and looked at that. I'm a wee bit proud, under the fright.
  prompts:
  - How have you kept them in work?
  - What has that taken?
  - That's quite an achievement.
  after: d31a7975
- text: I'd tell her I kept thinking it would be sorted by Friday. I wanted to come in with it fixed, like cleaning before the cleaner. >> She'll have heard it before. I'll still be red to the ears.
  prompts:
  - What would you tell her?
  - Why didn't you go sooner?
  - How would you answer that?
  after: 35f757ba
- text: I could bear it. It's a pair of glasses coming off. I've been running from that since July as if it was a bull. >> It's shrunk a bit, saying it. I feel slightly ridiculous.
  prompts:
  - Could you bear that?
  - Is that so terrible?
  - That sounds survivable.
  after: 35f757ba
- text: I'm dodging her saying it out loud. She's a very clear speaker. While it's only me that knows, it might be my arithmetic. >> My arithmetic's fine, that's the trouble. It makes me feel sick.
  prompts:
  - What are you dodging?
  - What do you think she'd tell you?
  - Why avoid the accountant?
  after: '28808793'
- text: I'd tell a customer it's a washer today and a floor by Christmas. I'm quite stern about it, I've a wee speech. >> I'm at about the joists stage myself. It's embarrassing.
  prompts:
  - What would you tell a customer who ignored a leak?
  - What happens to problems that get left?
  - Is dodging making it worse?
  after: '28808793'
- text: She'd be going, "You're right, I know, I should have." In a wee bright voice. It was worse than the roaring, for I knew it wasn't true. >> I hear that voice off Finn now. It goes through me.
  prompts:
  - What was it like hearing her agree?
  - What did she say to him?
  - How did you feel about her agreeing?
  after: af2d85c3
- text: If I'd gone down, she'd have been in there by herself in the dark. I couldn't do both. I've never thought of it as a post I was holding. >> I just thought I was hiding. That's shifted something, and it's sore.
  prompts:
  - You stayed with your sister. That wasn't cowardice.
  - You were already protecting someone.
  - Who'd have looked after her if you'd gone down?
  after: af2d85c3
- text: I'm a very good joiner. That's the first time I've said it without a joke after. I had to work it out from folk paying me. >> It's not the same as being told. I'd still like to be, at my age.
  prompts:
  - Are you a good joiner?
  - Can you say it to yourself now?
  - Did you turn out to be one?
  after: dbae7675
- text: I could give him that for nothing, on the way to the van. It's daft, I've bought him a ninety-pound square and grudged him a sentence. >> He'd be telling his mother by teatime. I'd like to be the cause of that.
  prompts:
  - You could give Lewis that year.
  - What would it do for Lewis to hear it?
  - You know exactly what it would mean to him.
  after: dbae7675
- text: I've been short with a toaster and two roundabouts. Shug asked if the physio was very sore, for I'd a face on me going to it. >> I said it was, a bit. That's the truest thing I've told him.
  prompts:
  - How has it shown this morning?
  - What have you been like since you got up?
  - Did anyone notice?
  after: eb5f0444
- text: The cans likely don't help. I had one ten minutes before the worktop, now I think. It's like revving the van in a traffic jam. >> I'd not know what's me and what's them. That's a bit worrying.
  prompts:
  - Could the caffeine be making you more on edge?
  - Do you think that affects your temper?
  - Is that helping your sleep?
  after: 3417a3ea
- text: I could drop the cans. You're not getting the tea, that's structural. I'd need to eat something instead, or I'd fall in a cupboard. >> It'd save me twenty quid a week. That's the first thing in here that's paid for itself.
  prompts:
  - Could you cut down?
  - Would you drop the energy drinks?
  - What about swapping one for water?
  after: 3417a3ea
- text: I could tell myself it's ten minutes against a whole afternoon of nobody speaking. Tuesday cost me more time than any walk. >> It's the quick way, really. I'll just not feel like it is.
  prompts:
  - What could you tell yourself then?
  - How would you answer that thought?
  - What would you say to no time?
  after: aaab0836
- text: On a rushed day I could at least go out to the van for something. There's always something in the van. That's two minutes and it looks like work. >> It's the economy version. I feel better having one.
  prompts:
  - How could you plan for a rushed day?
  - Is there a shorter version for busy days?
  - What's the least you could do when you're behind?
  after: aaab0836
- text: With it off I can hear how tired I am. And your clock, which is slow, by the way. It's not a bad sort of quiet. >> I keep waiting for it to start up again. I'd forgotten this was available.
  prompts:
  - What's it like in the quiet?
  - What can you hear now it's off?
  - What do you notice with the noise gone?
  after: 7dce3953
- text: I'd maybe do it in the van, outside the house. Nobody's to know. If I could take this in the door with me, it'd be a different teatime. >> I'll not be telling Shug. But I'm quietly impressed.
  prompts:
  - Would you do it again on your own?
  - Could you use that at home?
  - When might that be useful?
  after: 7dce3953
- text: Whoever was about to get it would notice. They'd be stood there with their shoulders up, and nothing arriving. Shug would notice and not say. >> I'd like to see their faces, only I'll be outside. It'd feel good.
  prompts:
  - Who would notice?
  - What would they see?
  - How would the others react?
  after: c2ccc588
- text: I'll get my chance on Friday, I always do. There's wages, a phone call I hate, and a worktop getting delivered. >> It's odd to be looking out for it instead of dreading it. I'm nearly keen.
  prompts:
  - Where are you most likely to get the chance?
  - When might it come up this week?
  - What situation could you try it in?
  after: c2ccc588
- text: I think I'm sad about the year. I've missed it. Finn lost his front teeth and I was told about it. It was all going on through the wall. >> You don't get that one back. It's a heavy thing, when you stop.
  prompts:
  - What's the sadness about?
  - What are you sad for?
  - If it is sadness, what's it over?
  after: 303adaff
- text: Sadness generally gets converted. It comes in as sad and goes out as who moved my pencil. I hardly see it in the raw. >> It's slower than I expected. I don't know what you're meant to do during it.
  prompts:
  - What do you usually do with sadness?
  - Where does it normally go?
  - Does it get turned into anger?
  after: 303adaff
- text: I should have been sad for my mother. I did the funeral tea and fitted a bathroom. I thought I'd get to it when things were quiet. >> That's five years. Some of this is maybe hers.
  prompts:
  - When were you last sad?
  - Did you grieve for your mother?
  - Have you let yourself be sad before?
  after: 303adaff
- text: It started off as one of them and ended up the whole house. I could see them all, sat in a row, being careful. >> I've never had them hold still long enough to tell. It's left me shaky.
  prompts:
  - Who were you talking to?
  - Who did you see in the chair?
  - Who was that for?
  after: 6a50cdf9
- text: I miss you. I'm out in that garage wanting to be asked in, and I know it's me that has to chap. I'm trying. It just doesn't show. >> That's enough, my voice is away. I meant all of it.
  prompts:
  - What else do you want to say?
  - Is there more?
  - Keep going, tell them.
  after: 6a50cdf9
- text: I'll be late, or cheeky, or tell you something bad and watch your eyebrows. It's like leaning on a banister before you trust it. >> I'll not know I'm at it till after. I'm sorry in advance.
  prompts:
  - How will you test it?
  - What would testing look like?
  - How will I know it's a test?
  after: 6808197e
- text: You say that now. But fair enough, I like a thing that comes with a guarantee. I'll try and not take a run at it. >> It's a strange feeling, being invited to. It takes half the fun out.
  prompts:
  - Test away.
  - That's all right, I can take it.
  - You're welcome to test it.
  after: 6808197e
- text: I think you'll find it's not just the temper. That you'll take one door off and go quiet, the way I do when it's bad. >> So I keep you busy at the front. It's tiring.
  prompts:
  - What fault do you think I'll find?
  - What are you afraid I'll see?
  - What do you expect me to criticise?
  after: 947fe316
- text: It works, in that nobody gets a word in. But I never find out if they were going to. Half of them were maybe only offering me a biscuit. >> I've won a lot of fights that weren't on. It's a lonely record.
  prompts:
  - Does getting in first work?
  - What does it cost you?
  - Does it stop you being hurt?
  after: 947fe316
- text: It's mostly "useless article" and "look at the state of that". It starts when I'm shaving and does a full shift. >> I'd walk off any site where I was spoken to like that. I'm stuck with this one.
  prompts:
  - What does it say to you?
  - What sort of things do you call yourself?
  - Give me an example of how you speak to yourself.
  after: e432b30b
- text: A good gaffer would say, "That's not right, what happened? Have you had your dinner?" And then he'd leave you to fix it. >> I'd work all night for a man like that. It's sad I've never employed him.
  prompts:
  - What would a good boss say instead?
  - How would a decent foreman put it?
  - Could you supervise yourself differently?
  after: e432b30b
- text: No harm done. It's just everybody's first idea, the breathing. If you've anything for half an hour before, I'm all ears. >> I appreciate you not digging in. I get prickly when I feel fobbed off.
  prompts:
  - You're right, it's too fast for that.
  - Fair enough, that was too simple.
  - Sorry, that wasn't helpful.
  after: 679d1872
- text: Earlier's a different matter. If it's for when I'm only simmering, I could see that. Like letting a radiator down before it bangs. >> Nobody's ever sold it to me as maintenance. I might give it a go.
  prompts:
  - What about earlier, before it builds?
  - Could it help lower the tension during the day?
  - What if you used it when you're only simmering?
  after: 679d1872
- text: I couldn't skim it, for somebody had cared that much. Every mark had the date, and the wee one was catching up. It's not mine to rub out. >> It'll be there when we're all dead. That pleased me more than the kitchen.
  prompts:
  - Why did you want to keep it?
  - What made you save it?
  - Why couldn't you plaster over it?
  after: 6c0a8247
- text: I told myself the photo was for the customer. I've not sent her it. I've looked at it three times since, at lights. >> I might show Lorna. I'd not know what I was telling her.
  prompts:
  - What will you do with the photo?
  - Will you show Lorna?
  - Who was the photo for?
  after: 6c0a8247
- text: I've boarded over a fair bit in my time, aye. You leave an air gap and it keeps fine. It's just nobody knows it's there. >> I'd forgotten some of it myself. It's a queer feeling, hearing it knock.
  prompts:
  - Is there anything you've boarded over?
  - Still in there, but hidden. Is that like you?
  - Do you keep things safe by covering them?
  after: 6c0a8247
- text: You've not done anything. I've just put the shutters down for a minute. It happens when it gets a bit near. >> I know it looks rude. I'm more embarrassed than annoyed.
  prompts:
  - Have I annoyed you?
  - Did I say something wrong?
  - Is something bothering you about me?
  after: f638d299
- text: I thought you wrote "danger to children", and underlined it. I've had it in your handwriting all week. I'd like to see it, aye. >> It's likely something about the time. But I've been sick over that wee scribble.
  prompts:
  - What did you think I wrote?
  - Would you like to know what I wrote down?
  - What did you imagine was in the note?
  after: 242f3f10
- text: The clock said, never mind the nice stuff, I've a box to tick before he goes. I was in the middle of a voice. >> I'd never done the voices for anybody outside the house. I felt a complete clown.
  prompts:
  - What did the clock say to you?
  - What was it like when I looked at the clock?
  - You felt I wasn't listening.
  after: 242f3f10
- text: You're talking to a man that's never missed a parents' night, and did one terrible thing he can't stop seeing. I'd like both written down. >> I'm not asking you to leave out the door. I just felt there was nothing else on the page.
  prompts:
  - Who would you like me to know I'm talking to?
  - Tell me who I'm talking to.
  - Who are you, that I missed?
  after: 242f3f10
- text: Defeated by the whole year. I've been running flat out to stay where I am, and a freezer door can undo a day of it. >> There's no enemy, even. It's just drip, drip, and I'm tired.
  prompts:
  - Defeated by what?
  - What's beaten you?
  - What feels lost?
  after: ce927e5b
- text: I think that's what the shout's for. It's the pole. As long as I'm roaring I'm not beat yet. >> No wonder I'm fond of it. It's a sad wee thing it's been holding up.
  prompts:
  - Is that what the shouting covers?
  - Was that always under the anger?
  - So the shout keeps that away.
  after: ce927e5b
- text: It wants a seat, and somebody to say, what a shame about your shopping. Not to fix it. That's all it's after. >> I've never ordered that in my life. I feel daft knowing it.
  prompts:
  - What does that feeling need?
  - What would help when you feel that?
  - What do you want when you're drooping?
  after: ce927e5b
- text: I can't keep up the lot. The hours, the kidding on it's fine, and being a saint at home on top. One of them's got to give. >> I've been hoping it wouldn't be the saint. I'm that tired.
  prompts:
  - Can't keep what up?
  - What is it you can't sustain?
  - Which part can't you keep going?
  after: f270e5d2
- text: I don't mean that, no. I've never thought of ending it. I mean I can't keep going at this pace, and I want a lie down and a hand. >> You're right to check. I want to be here, I just want it easier.
  prompts:
  - When you say that, do you mean ending your life?
  - Does that ever become thoughts of suicide?
  - Do you ever feel you can't go on living?
  after: f270e5d2
- text: If I could drop one, it'd be the kidding on. It's the only one that doesn't produce anything. And it's the heaviest. >> I'd have to tell somebody, though. That makes my stomach go.
  prompts:
  - What if you didn't have to?
  - What could you stop keeping up?
  - What would you let go of first?
  after: f270e5d2
- text: I'd just got the hull planked when the big contract started. I threw a sheet over it for a fortnight. Now it's got boxes of hinges in it. >> I can see the shape under the sheet. It looks like somebody's died.
  prompts:
  - Why did you stop?
  - What happened last winter?
  - What's kept you from it?
  after: 0196dc8b
- text: I was going to put it on Loch Lomond, early, with a flask. It's a two-seater. I'd measured the front one for a boy of about eight. >> He'll be eight next year. That's just hit me.
  prompts:
  - Where were you going to take it?
  - Who would you go out in it with?
  - What did you picture doing with it?
  after: 0196dc8b
- text: Finn could sand it. There's acres of sanding, and you can't really do it wrong. It'd be a thing to be side by side at. >> I'd need to not mind the scratches. I think I'd like them.
  prompts:
  - Could Finn help you with it?
  - Might you build it together?
  - Is it something to share with your son?
  after: 0196dc8b
- text: It's worry that does the clamping, aye. I'm not angry at anybody when it starts. The anger just finds the jaw already set and moves in. >> I've maybe been sent to the wrong department. That's unsettling.
  prompts:
  - So it's worry that clamps them, not anger.
  - It sounds like the money is underneath the temper.
  - Is the anger really anxiety?
  after: e5e16736
- text: I could do the sums once, on paper, at the unit, and leave them there. I only keep redoing them because they're not written anywhere. >> It'd mean seeing the total. I'm not keen, but my teeth would thank me.
  prompts:
  - Could you set a time for the sums?
  - What if you kept the money to one slot a day?
  - Could you write it down instead of carrying it?
  after: e5e16736
- text: I'd be giving the trees all the answers I'd thought of too late. I'd a favourite, a big sycamore. I'd apologise to it after. >> I could say sorry fine to a tree. It's a sad picture, when I see it.
  prompts:
  - What were you thinking while you hit the trees?
  - Who were the trees?
  - What were you saying up there?
  after: '84068302'
- text: It's the same arrangement, aye. Yes to the big man and then find a tree. Only the trees have names now, and one of them's seven. >> I should have stuck to sycamores. That makes me feel sick.
  prompts:
  - You're still saying yes and hitting something else.
  - Who are the trees now?
  - Is that what happens today?
  after: '84068302'
- text: It helped till I came in sight of the house. I'd blisters, and I'd be nice and empty. Then I'd wipe my feet and start filling up again. >> Nobody ever asked about the blisters. It was lonely, looking back.
  prompts:
  - Did it help?
  - How did you feel afterwards?
  - Did it get it out?
  after: '84068302'
- text: The accountant's the only one I've not tried, and the only one that's on my side. That's likely why I've left her till last. >> The other two let me stay angry. She'd make me be sensible, and I dread it.
  prompts:
  - Which of those is in your control?
  - Which one haven't you tried?
  - Which would you pick?
  after: 06a494b4
- text: I left Lorna off the list, didn't I. She'd not get me the money. She'd just mean I wasn't on my own with it. >> I don't count that as an option, it's more of a luxury. I'd like it, though.
  prompts:
  - Is telling Lorna an option?
  - You didn't mention your wife.
  - What about talking to someone at home?
  after: 06a494b4
- text: I've been treating it like there's the one tin. I suppose it doesn't come out of his share. It might even be the same stuff. >> I'm wary, all the same. It feels like helping myself from the collection.
  prompts:
  - Is there only enough sympathy for one?
  - Can't you both have some?
  - Does feeling for yourself take anything from Finn?
  after: 10206de3
- text: That wee boy knows exactly what Finn's needing, right enough. He's the only expert I've got, and I keep him locked in the van. >> I could let him advise. It'd mean listening to him, and that's sore.
  prompts:
  - Might understanding that boy help you with Finn?
  - Could your own hurt tell you what he needs?
  - What does that wee boy know that could help?
  after: 10206de3
- text: I'll tell her tonight. "I'm trying a thing, and you might see me at it." She'll want to know the ins and outs. >> It'll be the first real report she's had from here. I think she'll be pleased, and I'm shy of that.
  prompts:
  - Will you tell her, then?
  - When could you let Lorna know?
  - What would you say to her?
  after: bb6af3cc
- text: I'd want her to know and say nothing. If she reminds me in the careful voice, I'll go up like a chip pan. Maybe a nod, after. >> It's not her job to manage me, she's done enough of that. I'd just like a witness.
  prompts:
  - What would you want her to do?
  - How could Lorna help?
  - Should she remind you?
  after: bb6af3cc
- text: When a job's not coming right, I stop and have a tea and look at it. It's generally that I've been working from the wrong wall. >> I've not tried that with this, I've only tried harder. It's frustrating.
  prompts:
  - What do you do when a job isn't coming right?
  - How do you handle it when effort doesn't work?
  - What would you do at work if that happened?
  after: 9fe110aa
- text: It took me four years to be any use, and I ruined a forest. I'd not expect a boy to hang a door in his third week. >> I just never thought of myself as the boy, in here. It's a bit of a comedown.
  prompts:
  - Were you good at joinery straight away?
  - How long did it take to learn your trade?
  - Would you expect an apprentice to have it in three weeks?
  after: 9fe110aa
- text: That's good of you. It comes out as cheek, most things do. I've just everything on this one horse and I can't see it moving. >> It's easier now I've said it's worry. I feel less like picking a fight.
  prompts:
  - I didn't hear it as cheek. I hear the worry.
  - It's fine to question me.
  - You're allowed to have doubts about this.
  after: cabcd9c0
- text: I've heard it before, aye. It used to come up through the floor when I was in my bed. I'd sooner not put a name to it just yet. >> I never practised it. It gives me the creeps that it's note perfect.
  prompts:
  - Whose voice is it?
  - Does it sound like anyone you know?
  - Where have you heard that voice before?
  after: ea0585bc
- text: Inside I'm not sure of anything. I'm flapping about like a hen. And out comes this thing like the Ten Commandments. >> It's like having a big brother that fights your battles and makes them worse. I'm sick of him.
  prompts:
  - How do you feel, underneath that voice?
  - Are you as sure as it sounds?
  - What's going on inside while it talks?
  after: ea0585bc
- text: The near thing's that I nearly said the one you can't take back. Or the door nearly landed a yard to the left. I see it after, in the van. >> It's me that's the other driver, that's the trouble. I can't get away from him.
  prompts:
  - What was the near thing?
  - What nearly happened?
  - What is it you've just missed?
  after: b4345472
- text: It frightens me, aye. I'm the only one that can't leave the room when it starts. I'm in the front seat for all of it. >> I'd never say that to them, they've first claim on being feart. It's lonely, mind.
  prompts:
  - So it frightens you too.
  - You're scared of your own temper.
  - You get a fright as well as them.
  after: b4345472
- text: Nothing holds me up, that's the idea of a prop. It's just jammed in tight. If you took the weight off, I'd likely fall over. >> I've thought that, on holiday. It's a worrying thing to know.
  prompts:
  - What holds you up?
  - Who props up the prop?
  - What are you standing on?
  after: 5273af97
- text: A prop's only meant to be in till the steel comes. You'd never leave a house on one for eight months. Building control would have a fit. >> And I've not even ordered the steel. That's put the wind up me.
  prompts:
  - A prop's meant to be temporary, isn't it?
  - How long can a prop hold?
  - What would a proper support look like?
  after: 5273af97
- text: You'd always use two, on a job. It's only sense. Lorna would go under the other end tomorrow, if she knew there was a wall out. >> I've told her it's just a bit of decorating. I feel rotten about that.
  prompts:
  - Could there be a second prop?
  - Could anyone share the load?
  - Does it all have to be you?
  after: 5273af97
- text: I said, "That's not fair." Then she looked at me, and I said, "Right." I took the towels up the stair, for something to carry. >> I stood in the airing cupboard a good while. I felt like I'd been sentenced.
  prompts:
  - What did you say to her?
  - How did you answer?
  - What did you do when she said that?
  after: ebc9157e
- text: She said, that same night, "I don't want you to go." I suppose she meant that as well. I've only been quoting the other half. >> You can't pick and choose with Lorna. That's a comfort I'd overlooked.
  prompts:
  - What else has she said that she meant?
  - Has she said she loves you?
  - So when she says something good, she means that too?
  after: a4387994
- text: I've always loved it. You never have to wonder. After the house I grew up in, it was like getting a floor that's level. >> I'm the one you have to wonder about now. That's sore.
  prompts:
  - Do you admire that in her?
  - What's it like being married to someone so straight?
  - Do you trust her for it?
  after: a4387994
- text: What's wrong is the firm's in bother, and I'm feart, and I've been kidding on I'm not since the spring. That's the short version. >> It took ten seconds. I've been eight months not saying it.
  prompts:
  - What is wrong?
  - What would you tell her, if you could?
  - Can you tell me what's wrong?
  after: 17b95290
- text: She did ask for me. I skipped over that bit at the time, I was that busy being got at. It's a nice thing to be asked for. >> I'm not sure what she thinks she'd be getting. It makes me shy.
  prompts:
  - She asked for you.
  - She wants you, not just quiet.
  - What's it like to hear she wants you?
  after: 17b95290
- text: Without the roaring I'm a blether, mainly. I do impressions of customers and sing the wrong words. I didn't know it was on the same switch. >> I turned the lot off to be safe. I miss him myself.
  prompts:
  - Who are you without the roaring?
  - What's left if you take the shouting away?
  - What is she missing?
  after: 17b95290
- text: I could give you the outline. There's a man owes me a lot of money, and it's worse than Lorna thinks. That's as far as I've ever got. >> It's easier with you, you've not to live on it. My mouth's gone dry.
  prompts:
  - Could you tell me instead?
  - Would you supply it here?
  - Could you try it out on me first?
  after: d1ec2134
- text: I'd not ask again yet, it wouldn't be fair. I'd like to ask in a year, and have her say "don't be daft" before I've finished. >> That's what I'm working to, really. Four seconds down to none.
  prompts:
  - Would you ask her again now?
  - Has her answer changed, do you think?
  - What do you hope she'd say in a year?
  after: 8df3714f
- text: I think it's just sitting on the couch with nothing in my hands, and saying whatever's in my head. She makes it look easy. >> I last about a minute, and then I see a loose handle. It's panic, really.
  prompts:
  - What would handing yourself over look like?
  - What is she asking for, exactly?
  - What would it be, just you?
  after: 6a35a9a3
- text: She's had a good look, right enough, and she's a professional. If there was nothing there, she'd have stopped asking by now. >> She maybe knows something I don't. I'd love to think so.
  prompts:
  - Maybe she knows what's there and wants it.
  - She's had fourteen years to find out.
  - Would she ask if there was nothing there?
  after: 6a35a9a3
- text: I'd want to say, give me till the summer. But I've had extensions before. All I'd really have is, please don't. >> I've never said please to her about anything big. It frightens me that I might not even then.
  prompts:
  - What would you want to say?
  - Would you fight for her?
  - If you could answer, what would it be?
  after: 23c3c31a
- text: I could tell her now, I suppose. I don't think I've actually said I want to stay. I just didn't leave, and thought that covered it. >> She maybe thinks I'm only here for the garage. That's an awful thought.
  prompts:
  - Could you say it before it comes to that?
  - Why wait until she tells you to go?
  - Could you tell her now that you want to stay?
  after: 23c3c31a
- text: It's like seeing your mother's coat on your wife. I used to hate what that look did to her face. I'd have done anything to take it off her. >> And I've gone and put it on Lorna. It turns my stomach.
  prompts:
  - What's it like to see that?
  - How does it feel to notice the likeness?
  - What does that stir up?
  after: 9ce48cee
- text: She called me the Clerk of Works. She'd do my walk, going into B and Q. She told the minister I'd proposed with a quote for it. >> I'd act offended and be delighted all day. I miss it something terrible.
  prompts:
  - What did she use to say?
  - How did she tease you?
  - Give me an example of her slagging.
  after: de4d4b53
- text: She stopped about Easter. She made some wee joke about the van, and I took her head off. I saw her put it away, like the good china. >> I never said sorry. I'd give a lot for that minute back.
  prompts:
  - When did she stop?
  - Why do you think she stopped?
  - What happened to the teasing?
  after: de4d4b53
- text: I could leave her an open goal. Come down in the fleece she hates and ask if it's smart enough for a customer. >> If she just says it's fine, I'll be gutted. But it's worth a go.
  prompts:
  - Could you make fun of yourself first?
  - How could you show her it's safe to tease you?
  - Could you invite it?
  after: de4d4b53
- text: I liked that she wasn't the least bit impressed. And she had my head in a clamp and her face that close, and I felt quite peaceful. >> Nobody'd ever looked at me that carefully and not found fault. Apart from the skelf.
  prompts:
  - What did you like about her?
  - What drew you to her?
  - Why did you go back?
  after: 57f3e0b5
- text: She's at the same thing now, I suppose. There's something in there, and she's telling me to hold still, and I'll not. >> It was a great relief, the first time, once I let her. I'd forgotten that.
  prompts:
  - Does she still see you clearly?
  - She's been getting things out of your eye ever since.
  - Is she trying to do the same now?
  after: 57f3e0b5
- text: On the landing I do the voices under my breath. I know where the laugh should be, and I wait for it, and it's only a wee one. >> I'm ashamed to say I'm glad it's only a wee one. It's a lonely spot.
  prompts:
  - What do you feel, out on the landing?
  - What's it like listening from outside?
  - What goes through your mind out there?
  after: dd223e10
- text: I've done a lot of time on landings. I know to stand at the wall side, where it doesn't creak. It's a different thing I'm listening for, that's all. >> I thought I'd be in the room, by this age. It's sad.
  prompts:
  - Have you stood on a landing listening before?
  - Is that a familiar place for you?
  - You listened from outside as a boy too.
  after: dd223e10
- text: I think he knows. The other night he said, quite loud, "That's not how Daddy does him." Then there was a wee silence. >> I didn't know if it was an invitation. I stood there till my leg went dead.
  prompts:
  - Does he know you're there?
  - Do you think Finn knows you listen?
  - Has he ever called you in?
  after: dd223e10
- text: There's other things, I suppose. I cut his toast in shark fins. I know which jumper's the itchy one. I've never missed a sports day. >> They don't feel like they weigh much, against the door. It's good to list them.
  prompts:
  - What else makes you a good dad?
  - Is bedtime the only evidence?
  - What other things do you do for him?
  after: 1e1c9f57
- text: I did use it to wipe the slate. I'd roar at six and do Mr Fox at seven, and think we were quits. He'd to laugh, to let me off. >> That's a lot to put on a story. I feel sick, seeing it.
  prompts:
  - Did bedtime make up for the day?
  - Were you using it to wipe the slate?
  - Whatever else you'd been?
  after: 1e1c9f57
- text: The boy's done nothing, right enough. It's the man that broke the door. I've been docking the wee fella's wages for it. >> That's not fair on him. I feel heart sorry, when I split them.
  prompts:
  - You were a child too.
  - That boy did nothing wrong.
  - He's entitled, even if you feel you're not.
  after: 4a28bb9d
- text: If I took my half I think I'd be here till the weekend. It's been gathering interest. I'd need somebody to watch the van. >> I can feel the edge of it now. It's not as frightening as I'd thought.
  prompts:
  - What would it be like to let yourself have it?
  - What if you did take your half?
  - What would happen if you grieved?
  after: 4a28bb9d
- text: Finn's got a mother that said enough, and a father sat in here. I'd neither. It's not the same job at all, when you list the materials. >> I've been pricing his off mine. It gives me a bit of hope.
  prompts:
  - What did you not have that Finn has?
  - How is it different for him?
  - Did anyone try to mend it with you?
  after: 3a4529bc
- text: I'd not thought I was on the job sheet. I came in about him. But something's been getting done in here, and he's never been in the room. >> It's late in the day. I'd not say no.
  prompts:
  - Is it too late for you to mend?
  - Might you be mending now?
  - Could you both mend?
  after: 3a4529bc
- text: If he told me, I'd need to just sit and take it, and not explain. I'd hold on to the vice. And say, "That sounds awful frightening." >> I could fall to bits after, in here. It helps, having somewhere for that.
  prompts:
  - What would you do if he told you?
  - How could you bear it?
  - What would help you listen?
  after: 62331b0b
- text: If my father had once asked what it was like, I'd have thought I'd died and gone to heaven. And Finn stood it at seven, in his school jumper. >> I can surely stand the report. I'm ashamed I was thinking of me.
  prompts:
  - He had to stand living it.
  - What would it mean to him to be heard?
  - Would you have wanted your dad to ask?
  after: 62331b0b
- text: He told me there's one that lives four hundred years, and doesn't grow up till it's a hundred and fifty. He said that was like me. >> It was cheek, actual cheek. I near wept into the chain.
  prompts:
  - What did he tell you about sharks?
  - What did you learn?
  - What was he saying?
  after: 29e7cad1
- text: It says it's still there, under the careful. It's not been ripped out, it's just switched off at the wall. >> I forget that, by the next breakfast. It's good to be made to mind it.
  prompts:
  - What does that tell you about him and you?
  - Does that fit with him always being frightened?
  - So it's still there between you.
  after: 29e7cad1
- text: He thinks the green ones are my favourite. I can't stand them, I just took them off him once. He leaves them on my side of the bed, with fluff on. >> I eat every one. It near breaks my heart.
  prompts:
  - What do the pastilles mean to you?
  - Why the green ones?
  - How does he give them to you?
  after: 1527caf6
- text: I didn't move from Central to Gilmour Street. I'd have gone on to Ayr if he hadn't woken. He slevered on my good jacket. >> I've not had it cleaned. It was the best twelve minutes of the month.
  prompts:
  - What was it like when he slept on you?
  - How did that feel, on the train?
  - What did you do?
  after: 1527caf6
- text: He can be both, I suppose. I was. That's what's so hard on a wean, you can't even go off them. >> I'd like to leave him with just the one. It's something to work with, mind.
  prompts:
  - Can he love you and be wary?
  - Could both be true?
  - So he isn't only scared.
  after: 1527caf6
- text: I'd say, "It wasn't okay, but thanks, pal," and let him go. And I'd say he can ask me about it any time, even at the dentist. >> Then I'd go and look at a wall for a bit. It'll be hard not to follow him.
  prompts:
  - Would you let him go?
  - What would you do if he asked to leave?
  - How would you respond to that's okay?
  after: 14ab9a48
- text: She maybe thinks I've not noticed. That would be worse, wouldn't it, a man that could do that and not even see it. >> I've been keeping quiet to seem less bad, and looking worse. That's a sickener.
  prompts:
  - Might she be waiting for you to say it?
  - Would it reassure her that you've noticed?
  - Does she think you haven't seen?
  after: 23a5093c
- text: We were always good on the weans together. She'd have ideas, she's likely got them written down. I've just not been fit to be on the committee. >> I'd like back on it. I'd need to ask, and that's humbling.
  prompts:
  - Could you work on it together?
  - Could you and Lorna help Finn as a team?
  - What might she suggest?
  after: 23a5093c
- text: I started the Saturdays when a big bill didn't get paid. It was to be for a month. Nobody ever decided it was for good. >> That's thirty-odd Saturdays. I've counted, and I wish I hadn't.
  prompts:
  - Why did you start working Saturdays?
  - What happened in the spring?
  - Do you have to?
  after: d1a2bf4e
- text: I never told him why. I just wasn't there when he came down with his towel. He maybe thinks I went off sharks. >> It never crossed my mind he'd need a reason. I feel rotten.
  prompts:
  - Did you tell Finn why?
  - What does he think happened?
  - Does he know it wasn't about him?
  after: d1a2bf4e
- text: If she finds it herself, it's a thing I did to her. If I tell her, it's at least a thing I brought her. It's the same money. >> There's not much between them, but it's maybe the marriage. I feel sick.
  prompts:
  - What would it be like if she found it herself?
  - Is it better that she hears it from you?
  - What if she looks tomorrow?
  after: a965b070
- text: I'd say, "Lorna, the loft money's gone, and I took it, and I should have asked you." Worst first, like pulling a nail. >> I've never got it in order before. My hands are freezing.
  prompts:
  - How would you begin?
  - What would your first sentence be?
  - How could you tell her?
  after: a965b070
- text: It's a rotten rule, when you read it out. It means the man that terrified his family gets a good funeral, and the one that missed the rent doesn't. >> And I've been keeping to it to the letter. I'm ashamed of that.
  prompts:
  - Does that rule make sense to you now?
  - Do you agree with it?
  - Is owing really worse than bullying?
  after: c2af3756
- text: There was a family across from us had their suite taken away, in daylight. My mother shut the blinds, out of respect, like for a hearse. >> I was never allowed to play with the boy again. I can still see that couch on the pavement.
  prompts:
  - What happened to people who owed?
  - Did your family ever owe?
  - What did you see that taught you that?
  after: c2af3756
- text: I'd sooner it was, you can owe what you like, but nobody's to be feart of you. That's one I could hold my head up under. >> I'm failing both at the moment. But I know which I'd fix first.
  prompts:
  - What rule would you rather live by?
  - What would you put in its place?
  - What do you want your kids to believe instead?
  after: c2af3756
- text: It's different for me because I'd have to do it. It's grand advice from the other stool. I can't find a thing wrong with it, and I've looked. >> I could maybe manage the Monday half. The tonight half makes my knees go.
  prompts:
  - Could you take your own advice?
  - Why is it different for you?
  - What stops you doing that yourself?
  after: 7ce6860e
- text: For him it's only money. For me it's whether I'm any good. I don't know when the two got glued together. >> If I could get a chisel between them I'd sleep. It's a tight joint.
  prompts:
  - Is it only money?
  - Do you believe that for yourself?
  - What else is it, for you?
  after: 7ce6860e
- text: It counts. If somebody told me that about any other wee boy, I'd not be asking to see the bruises. >> That's the first time I've said so. I feel like I've put a window in.
  prompts:
  - Does it count, do you think?
  - What do you think now?
  - Would it count if it were Finn?
  after: 0c1e9560
- text: The marks are I can't sit with my back to a door, and I can't be told anything. And I know what everybody in a room's feeling but me. >> I thought that was just my personality. It's sad to find it's damage.
  prompts:
  - What marks did it leave?
  - Were there marks that don't show?
  - How has it stayed with you?
  after: 0c1e9560
- text: What I do counts, aye. I've known since the cup. I'd just been hoping to get it fixed without ever having to agree it was broken. >> There's no corner left to stand in. It's horrible, and it's a kind of relief.
  prompts:
  - And does what you do count?
  - What's it like to face that?
  - So it's about Finn too.
  after: ca077c3a
- text: I'd not thought of it running both ways. If a voice can do that much with no mark, it can maybe do the other thing as well. >> I've a loud one, if that's any help. That's given me a bit of heart.
  prompts:
  - Then what you do next counts too.
  - If the harm counts, so does the repair.
  - Doesn't the good you do count as well?
  after: ca077c3a
- text: He knows she's gone. He says it for anything he wants and can't name. The blanket, the window, the toilet. It's all Moira. >> That's about what she was to him, I suppose. It gets to me, all the same.
  prompts:
  - When does he say her name?
  - What does he mean by Moira?
  - Does he know she's gone?
  after: e9db9fa6
- text: Mine's not one of them. He kept tea. The speech woman says it's pure chance what stays, and I've nodded at that several times. >> I know it means nothing. I'm still jealous of a hot drink.
  prompts:
  - Is your name one of them?
  - Does he say Craig?
  - Did he keep your name?
  after: e9db9fa6
- text: We didn't do anything, did we. We were just there when he came in. I've been waiting thirty years for the charge to be read. >> It's hard to take in there isn't one. My voice is away.
  prompts:
  - You didn't do anything.
  - You were only wee.
  - There's nothing you could have done to deserve it.
  after: 94430be5
- text: If Finn asked me that I'd say, nothing, son, not one thing. I'd not need to think. It was all mine before you came in the room. >> So that's likely my answer too. That's floored me.
  prompts:
  - Could Finn ask you the same?
  - What if your son asked you that?
  - What would you answer, if it were put to you?
  after: 94430be5
- text: It wasn't you, son. There. It's not the same in my voice. Mind you, it's near enough the same voice. >> That's the first time I've been glad of that. It's gone right through me.
  prompts:
  - Can you say it to yourself?
  - Could you give yourself those words?
  - What if it has to come from you?
  after: 609eba86
- text: It's like a bill I'll have to write off. I've kept it on the books all these years, for it made the figures look better. >> I'd maybe be lighter without it. I'm just awful sad to let it go.
  prompts:
  - What's it like knowing you'll never hear it?
  - Can you grieve that?
  - How do you live without it?
  after: 609eba86
- text: I suppose you can say where the damp's coming from and still pay for the repair. I'd do that for a customer without blinking. >> As long as nobody thinks I'm asking for a discount. That would affront me.
  prompts:
  - Can you understand it without excusing it?
  - Is explaining the same as blaming?
  - Could you look at it and still take responsibility?
  after: 80dca8ec
- text: It's not worked, no. I've never mentioned him, and he's at my tea table most nights. He gets in without being talked about. >> I'd maybe be better having him where I can see him. It makes me uneasy.
  prompts:
  - Has not talking about him worked?
  - Has it kept him out of your house?
  - Does silence make it go away?
  after: 80dca8ec
- text: Nobody showed me. I copied it off Lorna's father, on the fly, like a boy in an exam. I was very stiff at first. >> It's second nature now. So I can learn a thing that wasn't in the box.
  prompts:
  - Where did you learn to cuddle them?
  - How did you know to do it differently?
  - Who showed you that?
  after: 290c252c
- text: I've changed a fair bit of it, I suppose. It's like a house I've done up, all but the one room. I just stand in that room a lot. >> It's good to be walked round the rest. I feel less doomed.
  prompts:
  - So you've already broken the pattern in places.
  - You've made different choices from him.
  - You're not simply him, then.
  after: 290c252c
- text: He's a smasher. He held a funeral for a wasp. He'd been stung by it, and he said it was only frightened. >> I've thought about that a fair bit since. It gives me a lump.
  prompts:
  - You light up when you talk about him.
  - You sound very fond of him.
  - He sounds a lovely boy.
  after: 4c525d0f
- text: I was like that, I think, very early on. I'd a hospital for worms. It wasn't a good house to be soft in, so I gave it up. >> I don't want him having to. That's what frightens me.
  prompts:
  - Were you like him at that age?
  - Were you soft-hearted?
  - Do you see yourself in him?
  after: 4c525d0f
- text: Erin's me with a better vocabulary. She goes from nothing to ninety, and then she's up in her room hating herself. I can hear her not crying. >> I know just how it feels, and I'm the last one that can tell her. It's sore.
  prompts:
  - Is she like you?
  - Does Erin have your temper?
  - Who does she take after?
  after: 075f32ed
- text: Erin's been very capable since the door, which I don't like. She's started making Finn's breakfast. Nobody asked her. >> Everybody says how well she's taken it. They said that about me, and it worries me.
  prompts:
  - How has she been since the door?
  - How is Erin coping?
  - Do you worry about her?
  after: 075f32ed
- text: The six days, I got a kitchen finished, ran Erin to two trainings, and sat through a lost gym shoe without a word. That shoe took some doing. >> It's nice to be asked. I'd nearly forgotten them myself.
  prompts:
  - Shall we talk about the six days instead?
  - Tell me about the good days, then.
  - What went right the rest of the week?
  after: ed2600be
- text: It's always the one thing. You fit forty doors and they phone about the one. I was brought up on that system, and I still resent it. >> I do it myself, mind. It's wearing from both ends.
  prompts:
  - You feel only your failures get noticed.
  - Is that how it always is, the one bad thing?
  - Does nobody see the effort?
  after: ed2600be
- text: I'll take a minute, aye. I'm still about half in the van. I've left it on a line, so if I keep looking at the window, that's why. >> It's not often I'm offered one. I can feel my shoulders thinking about it.
  prompts:
  - Do you need a minute to settle?
  - Take a moment to arrive.
  - Would you like to catch your breath?
  after: 91bae654
- text: At the fives I was just a bad left back. Nobody needed anything off me, and you could shout all you liked and it was only football. >> I'd sleep like a stone on a Thursday. I miss being that kind of tired.
  prompts:
  - What did the fives do for you?
  - What did you get out of playing?
  - Why did it help?
  after: df241d59
- text: They still put my name on the list every week, with a question mark. I send a thumbs down and a wee picture of a hammer. >> It's good of them to keep asking. I feel bad every Wednesday night.
  prompts:
  - Do the others ask where you've been?
  - Have the lads been in touch?
  - Would they have you back?
  after: df241d59
- text: I can't go to Lorna because she's who it happened to. You can't run somebody over and then ask them for a lift. >> She'd listen, too, that's the worst of it. I'd feel I was taking a liberty.
  prompts:
  - Why can't you go to her about this?
  - What stops you talking to Lorna?
  - Why not her?
  after: 9fc245ad
- text: There's Shug, at a push, and my sister if I ever phoned about anything but carers. They're there. I've just never used them for that. >> It'd be like finding out the couch is a bed. I'm a bit nervous to pull.
  prompts:
  - Is there anyone else at all?
  - Could you have more than just me?
  - Who else might you talk to?
  after: 9fc245ad
- text: Marek's from near Gdansk, and fits a kitchen like he's defusing it. New baby, no sleep, and never a mil out. He says about as much as a spirit level. >> He's started going very formal when I come in. I don't like it.
  prompts:
  - Tell me about Marek.
  - What's Marek like?
  - Why is he a machine?
  after: 374be72a
- text: The racket would be Erin and Finn fighting over the good spoon, and Lorna singing along with the radio, flat. And the dog being sick, likely. >> I used to come down and tell them to keep it down. What a fool.
  prompts:
  - What would the racket be?
  - What would you hear?
  - Who'd be making the noise?
  after: df33fffe
- text: I'd just get in the road. Steal somebody's toast, kiss the back of Lorna's neck, and not look at my phone. I'd sit down to eat. >> It's not much of a miracle, is it. I ache for it.
  prompts:
  - What would you do when you walked in?
  - What would you be doing differently?
  - How would you join in?
  after: df33fffe
- text: I could sit down for breakfast. I'm generally away before they're up, on purpose. I can't order the racket, but I could be there for it. >> It'd be quiet, the first few times. I'd need to stand that.
  prompts:
  - Does any bit of that happen now?
  - Could you do one piece of that tomorrow?
  - What part could you start with?
  after: df33fffe
- text: On Monday I'd five clean weeks behind me, and Lorna had laughed at something I said. I thought I was on the way. >> I was whistling, God help me. It's a long drop from a five.
  prompts:
  - What made it a five on Monday?
  - What were you doing on Monday that was working?
  - Why five before?
  after: e5e443b9
- text: Whatever made it a five's still there, I suppose. I've not unlearned it. It's more that I've fined myself. >> Call it a four, then. I feel like I'm haggling, but it's fairer.
  prompts:
  - Did Tuesday really take away a point and a half?
  - Is the five still in there?
  - Does one day undo it?
  after: e5e443b9
- text: Whoever's choosing goes by who'll still be there tomorrow. A customer can sack me. He's been working on the basis that family can't. >> Well, he's had a letter about that. I'm ashamed of his reasoning.
  prompts:
  - Who is it that's choosing?
  - What's he going on, when he chooses?
  - How does he decide who gets it?
  after: f26f1689
- text: With a customer I say, "Leave that with me," and go and look at something. It buys me a minute, and by then I'm only annoyed. >> I've had the tool all along, in the good van. It's galling.
  prompts:
  - What do you do with a customer instead?
  - How do you hold it with them?
  - What could you borrow from that?
  after: f26f1689
- text: Next time I'd like to choose the door handle over the door. Just go out. I'll not always manage, but I can't say now that I couldn't. >> It's a heavy thing, a choice. I'd still sooner have it.
  prompts:
  - What will you choose next time?
  - What do you want to choose?
  - So what will you do with that choice?
  after: f26f1689
- text: What's left is just that I miss them, I think. It's about here, under the ribs. There's nobody to blame in it. >> It's like a bruise coming out. I can stand it better than the heat.
  prompts:
  - What's the soreness about?
  - What's sore?
  - What's left, now it's sunk?
  after: 27d82f48
- text: I just sat there and it went down, like a pan taken off. I'd always thought it had to go somewhere, or on somebody. >> It took about two minutes. I'm a bit stunned.
  prompts:
  - You stayed with it and it passed.
  - You didn't have to do anything.
  - What's it like that it went down by itself?
  after: 27d82f48
- text: Marek studied a hinge. Shug turned the radio off and looked at me over his glasses. You could hear the brush, that was all. >> I know that kind of silence from the other side. It made my skin crawl.
  prompts:
  - What was that silence like?
  - How did the others react?
  - What did Shug and Marek do?
  after: c4f78f60
- text: When I went back in I asked if anybody wanted anything from the shop. Nobody did. I came back with four pies regardless. >> They were still on the windowsill at four o'clock. I felt a right clown.
  prompts:
  - What happened when you went back in?
  - Did you say anything afterwards?
  - How did the rest of the day go?
  after: c4f78f60
- text: Some of it's changed. It was once in six weeks, and I'm sick about it, and I brought it here. Before, I'd have told it as a story against the boy. >> I don't know that she'd see the difference. I'd like her to.
  prompts:
  - Is it true that nothing's changed?
  - What has changed, though?
  - What could you tell her that's different?
  after: 7b850bc3
- text: It might count for something, me bringing it to her. She's only ever had to find things out. She's a great one for folk owning up. >> It's a hell of a bet, on a last warning. My stomach's in my boots.
  prompts:
  - Might telling her build trust?
  - Would she respect you for owning up?
  - What would honesty show her?
  after: 7b850bc3
- text: I'll make it tonight, when Lorna's doing the weans' ones. Cheese and pickle. It'd put me in the kitchen beside her for five minutes, as well. >> That's two jobs with the one loaf. I'm quite taken with that.
  prompts:
  - What would you put in it?
  - When will you make it?
  - Will you make it tonight?
  after: 6e297031
- text: I've not sat with them since the spring. They'll think somebody's getting paid off. It used to be the best half hour of the day. >> I'd need to leave the phone in the van. I'd like to hear them talk rubbish again.
  prompts:
  - What would it be like to sit with the boys?
  - When did you last eat with them?
  - How would they react?
  after: 6e297031
- text: It's the sums that wake me, and they'll not stop till the money's sorted. I could drop the afternoon can, I suppose, and not look at the bank in bed. >> That might get me half an hour. I'd bite your hand off for it.
  prompts:
  - Is there anything that would help the sleep?
  - Why isn't sleep up to you?
  - What wakes you?
  after: 6e297031
- text: It's the worst because it means I picked. Some bit of me looked at a wee boy and a cupboard and thought, aye, this'll be allowed. >> I'd been pleading not guilty by reason of wiring. I feel sick losing that.
  prompts:
  - Why the worst?
  - What's the bad news in it?
  - What makes that hard to hear?
  after: e70ae485
- text: I'd like to spend them in the same room. That's about it. Not the loft and the holidays, just being there on a Tuesday, in a decent mood. >> It's cheaper than what I'd been planning. It's sore that it's harder.
  prompts:
  - What do you want to do with those years?
  - How would you spend that time?
  - What would you change first?
  after: 20c48084
- text: Six years is about two thousand teatimes. Put that way, there's room for a few bad ones and still come out ahead. >> I'd been thinking of it as nearly shut. That's eased me a bit.
  prompts:
  - Six years is still a lot of days.
  - There's time, though.
  - That's a lot of teatimes.
  after: 20c48084
- text: I'd like to be asked, and I'd take the head off whoever did. It's a poor arrangement. They'd have to ask and then stand well back. >> Lorna's tried, to be fair. I'm sorry for what she got.
  prompts:
  - Do you want them to ask?
  - Do you wish someone would?
  - Would you like to be asked?
  after: 5c88c9b0
- text: Without it they'd see a man that doesn't know what to do. It's like the hoarding round a site. You put it up so nobody sees the hole. >> It's a big hole. I'm not keen on a viewing window.
  prompts:
  - So the anger keeps people from seeing you struggle.
  - What would they see without it?
  - What's it hiding?
  after: 5c88c9b0
- text: At six, if you asked, you got a sigh and it taken off you. I mind standing with my laces undone for an hour, sooner than go through. >> I taught myself in the end, a way nobody else does it. I still tie them like that, and it's sad.
  prompts:
  - What happened when you asked at six?
  - What was it like asking, as a wee boy?
  - Who did you ask when you were six?
  after: b12ca473
- text: Finn used to ask me everything. Last week I found him trying to get the lid off his glue with his teeth, round the side of the shed. >> I was ten feet away with a van full of pliers. That went through me.
  prompts:
  - How do you respond when Finn asks you?
  - Do you want your son to be able to ask?
  - Does Finn ask you for help?
  after: b12ca473
- text: It was like looking in a mirror at twelve. She'd her feet planted, and she'd decided not to greet. She'd got ready in about a second. >> You don't get that quick without practice. I was ashamed to my boots.
  prompts:
  - What was it like seeing her wait for it?
  - How did you feel, seeing her chin up?
  - What did that do to you?
  after: da74bb87
- text: I think it was her chin that stopped me. I thought, she's being brave, and it's about me. And the words just went off the boil. >> She shouldn't have to be my brakes. I'm grateful, and I'm sorry.
  prompts:
  - Is that what stopped you?
  - Did her face help you hold it?
  - Was it seeing her that made the difference?
  after: da74bb87
- text: After, I said, "It's only peas." She said, "There was a lamb." I said, "I know there was a lamb," and we left it there. >> It's the best talk we've had in months. I was shaking the whole time.
  prompts:
  - Did you say anything to her afterwards?
  - Have you talked to Erin about it?
  - What did you tell her?
  after: 66fedd89
- text: It's sad because it means the shout's the normal thing. A dad that just goes out to the garden's the one that needs explaining. >> She kept looking at me all evening, like I was sickening for something. That stung.
  prompts:
  - Why is that sad?
  - What did her confusion tell you?
  - What does it mean that she was confused?
  after: 66fedd89
- text: Quiet's harder. With loud you know what to do with your arms. This just stands there, like a wet dog at the door. >> I keep wanting to give it a job. It makes me restless.
  prompts:
  - Is quiet harder than loud?
  - What's it like, such a quiet feeling?
  - Do you prefer the noise?
  after: 87fc7e8f
- text: Nobody at home's met it. They'd likely get on with it better than the other fella. Lorna would make it a cup of tea. >> I'd need to stand still long enough. I'm shy of that.
  prompts:
  - Could you let Lorna see that one?
  - Has anyone seen you like that?
  - What if your family met that feeling instead?
  after: 87fc7e8f
- text: Aye, well. It just came out with the jacket. I'd no plan to. I think I wanted it left somewhere that wasn't me. >> I feel like I've been sick. Better, and a bit wobbly.
  prompts:
  - I'm glad you told me.
  - Thank you for trusting me with that.
  - That was a big thing to say.
  after: 80d04ecb
- text: It would help to know the running order. Two or three things, said at the start, and I get to add one. Like a site meeting. >> I'd stop watching your hands so much. I'd feel less got at.
  prompts:
  - Would it help to agree an agenda?
  - Shall I tell you what I'm going to ask?
  - Would you like more say in what we cover?
  after: 516d0d04
- text: There's a couple I'm braced for. One's about money and one's about further back. You'll notice I've just handed you the both. >> That was careless. I'm maybe wanting asked, and that's unnerving.
  prompts:
  - What are you afraid I'll ask?
  - Is there a question you dread?
  - Which question are you braced for?
  after: 516d0d04
- text: She's not said one slip. I've never asked what the tolerance is. I just assumed it was nil, for that's what I'd set. >> There might be a couple of mil in it. I'm feart to ask, in case there's not.
  prompts:
  - Has she said one slip and you're out?
  - Is that her rule or yours?
  - Does she expect you to be perfect?
  after: d639dd09
- text: It's like carrying a sheet of glass through your own house, all day, with weans running about. You can't enjoy the company. >> My arms are going. That's what frightens me.
  prompts:
  - What's it like living like that?
  - That's a frightening way to live.
  - How does that affect you day to day?
  after: d639dd09
- text: I've pictured it to the skirting. Magnolia, one ring, and bunk beds for every second weekend, with the labels still on the duvets. >> I'd have it lovely in a month. That's the bit that makes me want to howl.
  prompts:
  - What would that room be like?
  - Have you pictured it?
  - What would life be like there?
  after: 2279b4c0
- text: I could shout something daft from the door, the same thing every night. So they know what they're getting before I've my boots off. >> I'd have given my bike for that, as a boy. It'd need to be true, mind.
  prompts:
  - Could you change how you come in?
  - What would you like six o'clock to be like?
  - How could you make that moment different?
  after: 7cdf81fa
- text: It's like finding I've built his house again without the drawings. Same hour, same hush. I'd have sworn I'd done it all different. >> I've gone cold to the elbows.
  prompts:
  - What's it like to notice that?
  - How does that land?
  - What do you feel, seeing that?
  after: 7cdf81fa
- text: I was listening for whistling. He did it maybe one night in ten, and then you could come down the stair two at a time. >> I used to whistle, myself. I'd like them to hear that again.
  prompts:
  - What did you long to hear, when you listened?
  - What were you hoping for at the door?
  - What sound would have told you it was safe?
  after: 0e5ed2cb
- text: I know, at least. I don't think he ever wondered why the house was so tidy. Or if he did, he never came and sat anywhere about it. >> It's not much of a difference yet. It's the only one I've got to build on.
  prompts:
  - But you know, and he didn't.
  - You're sickened by it. Was he?
  - Isn't noticing a difference between you?
  after: 0e5ed2cb
- text: It tells me to lie down and shut up, basically. Be low, be busy, and need a hand. It's the opposite of everything I've been doing. >> I've been coming at him like a salesman. It's a relief to think less might do.
  prompts:
  - So it goes better when you're not trying.
  - What does that tell you about what works?
  - What could you take from that?
  after: 870c3b69
- text: I last said it at her fortieth, into a microphone, so it hardly counts. I put it on cards. It's in the same writing as my invoices. >> She keeps them, I've seen the box. I feel I've short-changed her.
  prompts:
  - When did you last tell her?
  - Have you said it to her?
  - Does she hear it from you?
  after: 93327b13
- text: I love that she can't be fooled and she's never cruel with it. And she laughs with no noise, just the shoulders, in kirks and places. >> I've not seen the shoulders go since Easter. I miss it.
  prompts:
  - What do you love about her?
  - Tell me what you love.
  - What is it about Lorna?
  after: 93327b13
- text: Cheerio, then. There, that's it said, and the door's still on. Same time next week. >> It's a small thing. I'm oddly pleased with myself.
  prompts:
  - I'd like that.
  - Cheerio then, Craig.
  - It would be good to say goodbye properly.
  after: 27bd5395
- text: Sore's when something's been done to you. Wrung out's when you've done something. Last week I'd a skelf in, and this week it's just a day's work. >> I'll sleep, I think. That would be a novelty.
  prompts:
  - What's the difference between wrung out and sore?
  - How is this different from last week?
  - Wrung out in what way?
  after: 27bd5395
- text: Out there I listen to the house. I can tell it's bath time from the drain. I think, I'll go in after this one, and then I do another. >> It's a lot of chisels. I feel like a night watchman.
  prompts:
  - What do you think about out there?
  - What goes through your mind while you sharpen?
  - What's it like in the garage?
  after: a084205d
- text: My father had a hut. He'd be out there till all hours, and you'd hear the stone going. I thought he liked it better than us. >> I never thought he might be waiting to be fetched. That's a sore one.
  prompts:
  - Did your father have a shed?
  - Who else went off on their own like that?
  - Is that what your dad did?
  after: a084205d
- text: I could go in for the end of the bath, and hold the towel. It's a job, so I'd have an excuse to be there. >> It's only twelve steps across the drive. It's daft that I need a run at it.
  prompts:
  - Could you go in ten minutes earlier?
  - What would bring you back inside?
  - Could you leave the door open?
  after: a084205d
- text: So I have. Don't think you're getting paid for that one. It's knowing when, that's the bit I'm short of. >> I'm quite pleased, in spite of myself. I thought the cupboard was bare.
  prompts:
  - That's a good idea, and it's yours.
  - So you did know something.
  - You've just answered it yourself.
  after: 07dbe31d
- text: It does annoy me. If you asked me about your worktop and I said, what do you think, you'd put me out. I'd like to hear what you know. >> I'll do my half. I just get feart when it seems like nobody's got the manual.
  prompts:
  - You want me to give you the answer.
  - It's frustrating when I ask you.
  - Are you annoyed I turned it back on you?
  after: 07dbe31d
- text: I want her to come over that much I've cleared the sawhorse. I'd likely say, "What is it?" in the wrong voice and send her back in. >> So I can't blame her. It's a lonely wee stand-off.
  prompts:
  - Do you want her to come over?
  - Do you wish she would?
  - What if she came out to you?
  after: bdc8b977
- text: I'd always thought she was checking where I was, like you would a wasp. She might just be wondering if I'm cold. >> She's left with all the baths, as well. I'd called it keeping out her road, and I feel bad.
  prompts:
  - What do you think she's thinking, looking out?
  - Why does she look?
  - Might she be hoping you'll come in?
  after: bdc8b977
- text: I could take her one. It's the same distance from my end. I could sit on the lid of the toilet while she does his hair. >> I'd not need to say anything. I'm nervous, over a mug.
  prompts:
  - Could you take her a tea instead?
  - What if you went over to her?
  - Could you make the first move?
  after: bdc8b977
- text: I knew because I've done the listening. I could have told her which stair you sit on. She thought she was making a point, and she was reading my life. >> I've never told her that. It makes me feel bare even now.
  prompts:
  - How did you know what she meant?
  - Why did you know exactly?
  - Where did you know it from?
  after: ee8d5ee3
- text: By his rule I'd say, "Coming on. Rushes when he's hungry. Needs to ask for help sooner." That's not a bad report. >> I'd be pleased to take that home. It feels like cheating.
  prompts:
  - What would you say to Lewis about one bad cut?
  - How would you mark yourself by his rule?
  - Could you give yourself the same mark?
  after: 743853f4
- text: What might work's treating it like a snag. Note it, fix it, find out why, and no speeches. That's all I'd want off a tradesman. >> It seems awful light. I'd feel I was getting away with it.
  prompts:
  - So what might work better?
  - What would you do instead?
  - If that doesn't help, what would?
  after: fe66629e
- text: I think it's so nobody else has to. If I've been through me already, it's paid for. Only the ones I shouted at never see a penny. >> It's all going to the wrong account. That's annoying.
  prompts:
  - Why do you keep doing it, then?
  - What does the hard time do for you?
  - Is it a kind of punishment?
  after: fe66629e
- text: I suppose this is the bit they'd be talking about. "He went and saw somebody, on a weekday." It doesn't feel like much from inside. >> It's nice to think I might be in the middle of it, and not the end.
  prompts:
  - Are you doing something about it now?
  - Isn't this part of that story?
  - You've started, haven't you?
  after: 3157d15e
- text: Mine would be, he had a temper, and then he had a stroke. There's no middle bit. That's all I'm trying to put in, the middle bit. >> It's not a big alteration. It would be everything, to them.
  prompts:
  - What do you remember about your own dad?
  - What would you say about yours?
  - How is that different from your story?
  after: 3157d15e
- text: I'd choose to shut my mouth and shift my feet. And later on, to say what's actually wrong, which is hardly ever the thing in front of me. >> It's a duller man, that. I think they'd like him.
  prompts:
  - What would you choose instead?
  - What's the something else?
  - What's the other option, in the moment?
  after: d03cb817
- text: It makes the old ones worse, aye. I'll need to carry them as mine. But I'd sooner be guilty than hopeless, there's more you can do with it. >> It's a heavy swap. I think it's the right one.
  prompts:
  - Does that make you feel guiltier about before?
  - What about the times you chose to shout?
  - How do you live with having chosen it?
  after: d03cb817
- text: The drawing was me home at five, smelling of sawdust, and nobody ever hearing the word money. There was a swing in it. >> I've still got the timber for the swing. It's sad, he's near too big.
  prompts:
  - What was the original drawing?
  - What did you set out to build?
  - What was it all meant to look like?
  after: a2ce349c
- text: I could go back to it. It'd mean a smaller firm, and folk saying I'd come down in the world. The family would think we'd gone up. >> It depends whose opinion I'm building for. That's an uncomfortable question.
  prompts:
  - Could you go back to the drawing?
  - What would you change to get back to it?
  - Is it too late to redraw it?
  after: a2ce349c
- text: Tonight I'll stay in the room after my tea. That's all. When I feel the garage calling I'll notice it's me that's answering. >> I might last twenty minutes. I'm oddly keen to see.
  prompts:
  - What will you do with that this week?
  - What's the first choice you'll make?
  - How will that change tonight?
  after: 1db035a6
- text: It's both. It's like the day I went out on my own, nobody to blame and nobody to ask. I was sick in a lay-by and I'd never been happier. >> It's a bit like that now. Without the lay-by, so far.
  prompts:
  - Is that frightening or freeing?
  - How does that sit with you?
  - What's it like to leave with that?
  after: 1db035a6
- text: Not going's cost me a worktop and a cupboard door, you could argue. At six pound a week it's the cheapest thing on the van. >> I'll put it down as maintenance. I'd feel less guilty that way.
  prompts:
  - What would it cost you not to go?
  - Is it really a cost?
  - What do you get back for that hour?
  after: cd5e070e
- text: Lorna would drive me there. She's asked twice where my shin pads are, and she's no use for them herself. >> I thought she wanted me out the house. She maybe just wants me back in it, nicer.
  prompts:
  - Would Lorna mind?
  - What would your wife say about you going?
  - Would she support it?
  after: cd5e070e
- text: I could go this Thursday. I'd only need to send a thumb the other way up. I'll be sick after ten minutes and put in goal. >> I'm grinning, amn't I. I'd forgotten I could look forward to a thing.
  prompts:
  - Could you go this Thursday?
  - When would you start?
  - Will you put your name down?
  after: cd5e070e
- text: It was blunt, but it was square. I'd sooner that than be let off. I've been hoping somebody would say it, for I couldn't. >> It's gone in to the hilt, mind. Give me a second.
  prompts:
  - Was that too blunt of me?
  - That was a hard thing for me to say.
  - How was it to hear that?
  after: 5cda2760
- text: I carried my father's, aye, and he never knew the weight of it. I'd not thought I was doing the same by keeping quiet. >> I thought quiet was sparing him. That's a bitter one.
  prompts:
  - You carried it for your father.
  - Did you carry it so he didn't have to?
  - Who left you holding it?
  after: 5cda2760
- text: He'd say, just tell us what kind of night it is. We can manage a bad one. It's the guessing that's killing us. >> That's not much to ask. I could do that tonight, and it's made my throat go.
  prompts:
  - What would the boy who listened say to you?
  - What would he want from the man coming in?
  - If he could speak to you now?
  after: 05fb4acc
- text: On this side you're just tired and feart, and you hear it go quiet, and that makes it worse. I never knew he could hear us stop. >> It's lonely on both sides of that door. I wish I didn't know that.
  prompts:
  - What's it like on this side of the door?
  - What didn't you know about the man coming in?
  - How does it feel to be the one they listen for?
  after: 05fb4acc
- text: It's what I fear. The something could be the two of us sitting down with him, I suppose. I only ever run the one with the suitcase. >> She's had six weeks to put me out and hasn't. I should maybe count that.
  prompts:
  - Is that what she'd do, or what you fear?
  - Might she want to help instead?
  - Could the something be something else?
  after: '60946937'
- text: Finn gets two adults smiling at him like a hostage video. He's the only one in the house being honest about it, with his cup. >> I'm keeping my bed at his expense. That's a rotten thing to see.
  prompts:
  - What does Finn get while you both keep quiet?
  - Who pays for the silence?
  - Is it helping him?
  after: '60946937'
- text: If it was best for him I'd go tonight, and carry my own bag. I just don't think it is. I think he needs to see me stay and be different. >> I hope that's not only me wanting it. It frightens me that I can't be sure.
  prompts:
  - Would you leave, if it was best for him?
  - What if going did help Finn?
  - Could you put him first?
  after: '60946937'
- text: A rail would be one person knowing what I'm trying to do. You're one, for an hour. I could do with another for the rest of the week. >> It doesn't need to hold me, just be there. I'd walk a lot straighter.
  prompts:
  - What would be a rail?
  - What could you hold on to?
  - What would make it feel safer?
  after: 5b7ff677
- text: From up here I can see it's all the one house. The money, the boy, the shouting. I'd been treating them as separate call-outs. >> It's a fair size. But I'd sooner see it than keep bumping into it.
  prompts:
  - What can you see from up there?
  - What's the view like?
  - What's clearer now?
  after: 5b7ff677
- text: He'll not come, will he, if he's never seen it done. He'll sit in some van telling everybody he's flying. I'm teaching him that right now. >> I'd have to let him see me ask. That's a better reason than any I've had.
  prompts:
  - Will he come to your door, if he's watched you?
  - What's he learning from how you handle it?
  - Would he know he could ask?
  after: 973859d6
- text: Lorna would want me at hers, and it's the same door. She'd be as hurt as I'd be, finding out I'd stood outside all this time. >> I'd not thought of it as keeping something from her that she'd want. That's sore.
  prompts:
  - Whose door could you go to?
  - Is there anyone who'd want you at their door?
  - Who would feel that way about you?
  after: 973859d6
- text: I'd want him to see the van and say, "That's a tidy outfit." That would do. I parked it under his window for a year. >> He asked me to shift it, for the bin lorry. I can laugh, but it hurt.
  prompts:
  - What would you want him to say?
  - What are you hoping to hear?
  - What would be enough?
  after: 3ae15db7
- text: He's never going to say it, he's not got the parts. So I'm running three men and an overdraft for a prize that's been withdrawn. >> I could stop, I suppose. It feels like putting down a dog.
  prompts:
  - What if he never says it?
  - He can't say it now. What then?
  - Could you stop waiting?
  after: 3ae15db7
- text: I'd say, "I shouted, and that was wrong, and it wasn't your doing." Before the sun's down and before I've been to a shop. >> It'd be a lot quicker than two days of being nice. I might even prefer it.
  prompts:
  - What would the same-day sorry sound like?
  - How would you put it right that day?
  - What would you say afterwards?
  after: 5ac9dd56
- text: I'd bring it here. I'll be in a foul mood and blame you for the first ten minutes. But you'll get the whole thing. >> It helps that you've planned for it. I feel less like I'm on a tightrope.
  prompts:
  - Would you tell me about it?
  - Will you bring it here if it happens?
  - Would you still come back?
  after: 5ac9dd56
- text: She said, "Thanks, I thought they were a bit cold." I stood there hoping that was code as well. I think it was just radiators. >> We'd need a phrase book. It's pitiful, really.
  prompts:
  - Do you think she understood the radiators?
  - Does she know what that means?
  - Did she get the message?
  after: d7c5363f
- text: I suppose it's only information. "I miss you, no action required." I could put it like that, she'd maybe laugh. >> I'd be wanting action, mind. But I could keep that to myself.
  prompts:
  - Do you need the right to miss her?
  - Is missing her asking for something?
  - Could you say it without wanting anything back?
  after: d7c5363f
- text: I miss you, Lorna. I miss you something terrible, and I'm only in the garage. That's it. >> That's harder than sorry. My chest's gone tight.
  prompts:
  - Try saying it now.
  - How would it sound?
  - Can you say it as if she were here?
  after: d7c5363f
- text: Saturday night, when the weans are down. No work in the morning, so she can be as angry as she needs. I'll have the statements printed. >> I've said a day now. I feel like I've booked my own operation.
  prompts:
  - When will you tell her?
  - Can you name a day?
  - If not tonight, when?
  after: 0e50d00e
- text: I'd need to have said it out loud once or twice, so I don't dress it up. And to have seen the accountant, so there's a next bit. >> I don't want to hand her a hole with no ladder. It steadies me, having an order.
  prompts:
  - What do you need in order to do it?
  - What would help you tell her?
  - How can we prepare?
  after: 0e50d00e
- text: If she's angry, she's entitled, and I sit on my hands and take it. If my teeth go I'll say so and stand at the back door. >> I'll not make her pay for my shame twice. That's what I'm most feart of.
  prompts:
  - How will you keep your temper if she's angry?
  - What if she shouts at you?
  - What will you do if it goes badly?
  after: 0e50d00e
- text: I did hold it, aye. I'd been counting it as bad manners. I felt it coming and I left, which is the whole idea, isn't it. >> It only wanted a "back next week" on the end. I'm a bit taken aback.
  prompts:
  - So you did control it.
  - You walked away instead of roaring.
  - Isn't that the very thing you want to learn?
  after: e7122af1
- text: It's a trap, aye. If I object, I'm an angry man, and if I don't, I've agreed. It's the same at home. There's no way to be annoyed any more. >> It's a relief you can see it. I thought I was going daft.
  prompts:
  - That's a real trap to be in.
  - You couldn't be angry without proving the point.
  - It left you no way to object.
  after: e7122af1
- text: What I'd have roared was, "How dare you, you don't know me." With some trimmings. It sounds quite reasonable at this volume. >> It's odd, saying it and you not flinching. I feel lighter.
  prompts:
  - You can be angry with me here.
  - What would you have roared?
  - What did you want to say at the door?
  after: e7122af1
- text: That's all right. Folk want to make you feel better. I just need one person to agree it's bad, so I'm not the only one looking. >> Thanks for taking it back. I feel less like I'm shouting down a well.
  prompts:
  - I'm sorry, I was too quick to reassure you.
  - You're right, I don't see it.
  - I shouldn't have brushed it off.
  after: 1f71f31e
- text: His face goes smooth. Everything he was in the middle of just gets put away, and he says, "Hello, Daddy," like a wee receptionist. >> It takes about a second. I see it when I shut my eyes.
  prompts:
  - What is his face like?
  - Tell me what you see.
  - What does he do when you come in?
  after: 1f71f31e
- text: It was his job to protect her. That's the joke. It was a man's job and the man was busy being the thing. >> So I applied for it, at eight. I've never seen how daft that was, or how sad.
  prompts:
  - Whose job was it to protect her?
  - Who should have been the grown-up?
  - Was that ever a child's job?
  after: 8c1c3ea6
- text: My mother would have wanted me just where I was. She likely kept him in the kitchen so we could get there. We were both doing the same job. >> I never thanked her. That's caught me.
  prompts:
  - What would your mother have wanted you to do?
  - Would she have wanted you downstairs?
  - Did she blame you?
  after: 8c1c3ea6
- text: I'd open the door a wee bit and say, "You're doing a grand job, son. I'll take it from here." And I'd let him keep the torch. >> He'd not believe me, he'd want to check. God, the poor wee soul.
  prompts:
  - What would you say to that boy in the wardrobe?
  - If you could open the door, what would you tell him?
  - What does he need to hear?
  after: 4d67e844
- text: I believe it about seventy per cent, sat here. A short worktop's not going to grow while I'm out. It's not as if I'll miss my chance. >> It's the feeling it has to be now. That's what I'll be fighting.
  prompts:
  - How much do you believe that?
  - Does that feel true?
  - Would that convince you in the moment?
  after: a56ce073
- text: The short version's "It'll keep." That's what my mother said about everything. I could get that in between the teeth and the tongue. >> I like that it's hers. It's about time she got a word in.
  prompts:
  - Can you make it shorter?
  - What's the quick version?
  - How will you remember it?
  after: a56ce073
- text: That's all right. You asked it to my face and waited for the answer. I'd sooner be asked than wondered about. >> It's still a cold feeling. But it passes quicker this way.
  prompts:
  - Thank you for answering.
  - I believe you.
  - I know that wasn't an easy question.
  after: b5f36bb9
- text: Shouting hurts, I know that. I've the evidence at my own table. I only say about the hands so you know the size of the job. >> It's not a defence any more. I'm sorry it ever was.
  prompts:
  - Do you think shouting can hurt too?
  - Is not hitting the same as not harming?
  - What about the fear it causes?
  after: b5f36bb9
- text: There was nowhere, no. I used to go in on a Sunday, over the fence, just to cut something with nobody there. I did my best work trespassing. >> It was that peaceful. I've never told anybody that.
  prompts:
  - So there was nowhere you weren't checked.
  - You never got a break from it.
  - Where could you make a mistake in peace?
  after: 2e712b80
- text: He'd ask what I'd been on, and how I'd done it, and then say, "Is that how they're doing it now?" And go back to his paper. >> I'd lie awake redoing it. It still makes my ears burn.
  prompts:
  - What did your father say about your work?
  - How did he check you?
  - What happened when you came home?
  after: 2e712b80
- text: I was going to be the kind that says, "Never mind, there's more wood." I did say it, for years. I had it on a mug. >> The mug's still in the unit. I can't look at it.
  prompts:
  - What kind of boss did you mean to be?
  - What did you promise yourself?
  - How did you want to treat your own apprentice?
  after: 2e712b80
- text: It was two years after that he got laid off. I don't think I was measured again. He painted the door frame that winter, for something to do. >> I looked for the mark, in a low light. You could just see the dent.
  prompts:
  - What happened after that?
  - When did things get bad?
  - What changed later?
  after: 8031c9d3
- text: It means Finn's at the age where it goes in and stays. Whatever I do this year, he'll be finding it behind a larder at forty. >> I'd like it to be a hand, and not a door. That's put a lump in my throat.
  prompts:
  - Finn's age. What does that bring up?
  - He's the same age you were.
  - Does Finn have a memory like that?
  after: 8031c9d3
- text: Those days I'd something in my hand that needed to go to the van anyway. So I wasn't backing down, I was just taking out a box. >> It's daft what pride'll accept. I could keep a box handy.
  prompts:
  - What was different on those days?
  - How did you manage it those times?
  - What got you out in time?
  after: 8b0cb85d
- text: I could go when I think I'm fine. If I'm telling myself I'm fine, I'm not, for nobody that's fine mentions it. >> The worst that happens is I get some air. I feel better having a rule.
  prompts:
  - Could you go even when you think you're fine?
  - What if you went too early on purpose?
  - Would a false alarm matter?
  after: 8b0cb85d
- text: It makes it easier, aye. I'm just her half past ten. She'll have forgotten me by her sandwich. >> It's funny to be cheered up by not mattering. But I am.
  prompts:
  - Does that make it easier to go?
  - How does that change things?
  - Could you ring her now?
  after: 0c972f45
- text: I wanted a house with nothing wrong in it. I thought that's what a happy one looked like. It's like a show home, and about as lived in. >> That kitchen this morning was a midden, and somebody loved them. It's sore.
  prompts:
  - Why did the paintwork matter more?
  - What does that tell you?
  - What were you keeping perfect?
  after: 25a5b616
- text: I'll tell them about the wall I found, and show them the photo. Finn'll want to know if the children are dead. Then I'll get a book. >> I'll do Lorna and the dog as well. I'm quite excited, God help me.
  prompts:
  - How will you ask them?
  - What will you tell them it's for?
  - How will you bring it up?
  after: c845c5df
- text: If he's not keen, he can do me first, off a chair. Then he's the one that's up high with the pencil. I'll not push it. >> I'd like to be measured, come to think of it. That's a strange thing to feel.
  prompts:
  - What if Finn doesn't want to?
  - What if he's wary of standing there?
  - What if he flinches?
  after: c845c5df
- text: No bother. I'd want told, if I was putting the handles on the wrong side. You've taken it better than I would. >> It's a relief to say it and not have a row. I feel we might get somewhere.
  prompts:
  - Thank you for telling me.
  - That's useful feedback.
  - I'm glad you said so.
  after: a488c36a
- text: When you ask what happened, I hear it myself, and there's generally a bit I'd skipped. A tip just tells me what a sensible man would do. >> I know what he'd do. It's why I don't that I'm after.
  prompts:
  - Why does being asked help more?
  - What's better about telling it?
  - What do you get from that?
  after: a488c36a
- text: I might tell him on Sunday, when I'm doing his chin. "I minded you measuring me." He can't say anything to spoil it. >> I might put my hand on his head, after. I don't know if I could.
  prompts:
  - Will it change Sunday?
  - Will you see your father differently?
  - Would you tell him you remembered?
  after: 38a369e3
- text: A saw kicks when the cut's pinching, or the blade's blunt, or you're forcing it. It's never really out the blue. You hear the note change. >> I tell the apprentice that every week. I've walked into that one, haven't I.
  prompts:
  - What makes a saw kick back?
  - How do you prevent kickback?
  - Is there really no warning with a saw?
  after: 5b180d3c
- text: I've a hold of everything, that's my whole trade. If a thing moves when it shouldn't, I've failed. And this one's inside my own shirt. >> It's like finding the van's been going out without me. It frightens me.
  prompts:
  - What's it like not having a hold of it?
  - Is control important to you?
  - Why do you hate that so much?
  after: 5b180d3c
- text: I'd four years being shown doors. Nobody ever spent five minutes on the other thing. You were just meant to have it, like knees. >> So I'm self-taught, off a bad example. That's a bit less shaming than useless.
  prompts:
  - Who taught you to hang a door? Did anyone teach you this?
  - Were you ever shown how to handle anger?
  - Might this be a skill you never learned?
  after: 5c798364
- text: Useless is an old word. It was in regular use when I was wee, generally with "article" after it. I've just kept it on. >> It comes to hand very easy. It still stings like new.
  prompts:
  - Useless is a hard word.
  - Is that what you call yourself?
  - Whose word is useless?
  after: 5c798364
- text: What shames me most is there's a second when I enjoy it. Right at the top, when they've all stopped. Then I see whose face it is. >> I've never told anybody that. I feel sick saying it.
  prompts:
  - What are you most ashamed of?
  - What's the shame about?
  - Which part shames you?
  after: a63c70f9
- text: The shame makes me keep away from them, so they think I'm still angry. It's no use to anybody. It'd be better if it made me say sorry. >> It just sits on me till it wears off. I'm worn out with it.
  prompts:
  - What does the shame make you do?
  - How do you get rid of it?
  - Does the shame help you make amends?
  after: a63c70f9
- text: She'd say it about a hole in your sock, never about anything that mattered. If she'd seen me roar at a boy, she'd just have looked. >> She'd seen it all before, that's what I couldn't bear. I'm glad she's spared it.
  prompts:
  - What would your mother say to you?
  - You thought of your mother just then.
  - Did she use that phrase about you?
  after: a63c70f9
- text: I need telling twice myself. Lorna's been on about the landing light since March. It's only an outrage in the one direction. >> It's a daft rule, for a man with an apprentice. I feel a bit caught.
  prompts:
  - Is it reasonable to expect that?
  - Do people usually get things first time?
  - Did you ever need telling twice?
  after: 176d20ee
- text: '"I''ll not tell you again" was the family motto. You never found out what came next, you made sure of that. >> I didn''t know I''d it in me till I''d weans. It gave me a turn.'
  prompts:
  - Who else wouldn't say things twice?
  - Where did you hear that?
  - Whose rule is that?
  after: 176d20ee
- text: If I've to say it twice, the first one didn't count, so I don't count. That's the sum. It's done in about a tenth of a second. >> The boy's likely just had a saw going. It's a lot to hang on that.
  prompts:
  - What does it mean if you have to repeat yourself?
  - Why does it feel like disrespect?
  - What does it say about you?
  after: 176d20ee
- text: When the radio goes off I feel like the heidie walking into a class. I've started rattling my keys outside, to give them time. >> I bought them that radio. It hurts more than I'd let on.
  prompts:
  - How do you feel when the radio goes off?
  - What's that like for you?
  - What does that silence say?
  after: 3c33133e
- text: I found a door with the hinge holes on the wrong side, in a skip two streets away. One of them had paid for a new one himself. >> Forty quid, sooner than tell me. I felt about an inch high.
  prompts:
  - What have they hidden?
  - How did you find out they hide mistakes?
  - What does that cost you?
  after: 3c33133e
- text: We used to do the pop quiz at half ten, all four of us shouting at the radio. Marek knew every song from before he was born. >> They likely still do, when I'm at the merchant's. I miss it.
  prompts:
  - What was it like before?
  - How did it use to be on a job?
  - What do you miss?
  after: 3c33133e
- text: With five seconds I'd look at who it is. That's all. I don't see them, in the moment, I only see the damage. >> If I saw it was a boy of eighteen, I think I'd stop. That's what I'm after.
  prompts:
  - What would you do with five seconds?
  - How would you use the gap?
  - What would you say in that time?
  after: 0a76ce77
- text: I could put down whatever I'm holding, properly, square to the bench. That takes about five. And it looks like I'm thinking. >> It's a daft wee thing. I'd feel better with something for my hands to do.
  prompts:
  - How could you buy five seconds?
  - What might give you that gap?
  - What could slow it down?
  after: 0a76ce77
- text: I think I've to put something in, as well as take something out. You can't rip out a kitchen and hand them the empty room. >> I don't know what goes in its place. That's what worries me.
  prompts:
  - What else might be needed?
  - What would enough be?
  - What's missing from the plan?
  after: c299d74e
- text: It had to be done first, I suppose. You turn the water off before you do anything. I just thought that was the job. >> It's good to hear it wasn't wasted. I'd been feeling a right mug.
  prompts:
  - It was a good first step.
  - Stopping shouting still matters.
  - The plan wasn't wrong, just not finished.
  after: c299d74e
- text: From the roundabout I make bargains. If the lights are green she's there. If she's there I'll be lovely. It's four hundred yards. >> I've broken that promise by the time I've my boots off, most nights. It's shaming.
  prompts:
  - What do you do between the roundabout and the house?
  - What's that drive like?
  - What goes through your mind on that stretch?
  after: 2a0333bd
- text: I could sit a minute and let the fright drain, before I take it in to them. Then they might get the relief, instead of what's left of the dread. >> It's the relief I'd like them to see. It's the truest thing I've got.
  prompts:
  - Could you stop for a minute before you go in?
  - Could you let the fright pass first?
  - What if you sat in the van till your legs came back?
  after: 2a0333bd
- text: She speaks to me fine. Bins, dentist, is that you. I'm waiting for something that's not information. >> I prick up my ears every time she draws breath. It's pitiful.
  prompts:
  - Does she speak to you?
  - What are you hoping she'll say?
  - What would being spoken to be like?
  after: 04e59e1d
- text: I think it's me that's put me there. She's never said to lie in the hall. I just don't feel I can get up on the couch till I'm told. >> She's maybe waiting on me. That's a daft way for two folk to live.
  prompts:
  - How long do you have to stay in the doghouse?
  - Who's keeping you there?
  - Has she put you there, or have you?
  after: 04e59e1d
- text: I've never told him I'd not hit him. You don't think to, it's like telling him the floor'll hold. But he doesn't know, so it needs said. >> Imagine having to say that to your own boy. I will, though.
  prompts:
  - Could you tell him you'd never hit him?
  - Does he need to hear that?
  - Has anyone told him he's safe from that?
  after: 511d3a0b
- text: I ducked till I was about twenty-five. A barber lifted a comb once and I near went through the mirror. And I was never touched either. >> So I know it's not about being hit. That's what makes me so sick.
  prompts:
  - Did you ever flinch like that?
  - Do you know that duck from the inside?
  - Did you duck, though you were never hit?
  after: 511d3a0b
- text: One honest word would have kept me out this chair. It wasn't the roaring so much, it was nobody ever saying it happened. >> That's a thing I can do different. It's about the only one, but it's there.
  prompts:
  - What would have kept you out of this chair?
  - What could your father have done?
  - What would have made the difference for you?
  after: 49bcbcce
- text: There's worse chairs, I suppose. If he's to be in one, I'd like it to be sooner than forty, and because his dad said it was all right. >> I'd run him there myself. That's a queer sort of comfort.
  prompts:
  - Would it be so terrible if he did get help?
  - Is this chair such a bad place?
  - At least he'd know how to ask.
  after: 49bcbcce
- text: I could just tell him. "This is only my thinking face, pal, it's not about you." He likes a fact. He'd maybe make me a badge. >> It's that simple I'm ashamed I've not. I'll feel a tube, and I don't care.
  prompts:
  - How could you let him know you're not?
  - Could you tell him?
  - What would put him right?
  after: 036c0d98
- text: My father never looked at me much. I took it he couldn't stand the sight. It's never crossed my mind it might have been this. >> I'll never know, now. That's knocked the wind out me.
  prompts:
  - Did you think your father was annoyed when he wasn't?
  - Might your dad have looked away for the same reason?
  - Did you misread him too?
  after: 036c0d98
- text: Lorna took him to the doctor, who pressed his tummy and asked if anything had changed at home. His teacher's keeping an eye on him too. >> Lorna told them both the truth. I was affronted, and I'm glad she did.
  prompts:
  - Has he seen a doctor about the tummies?
  - Is anyone helping Finn?
  - Does the school know?
  after: e4741540
- text: It was most mornings at first, and now it's about one a week. Lorna marks them on the calendar with a wee dot. >> I check it when nobody's about. It's the only chart I care about.
  prompts:
  - Are the tummies getting any better?
  - Has it eased since the shouting stopped?
  - Is he improving at all?
  after: e4741540
- text: I think Erin's as feart as he is, and too proud to show it. She's only got the one face for everything. I can't think where she gets it. >> I've let her get on with it because she looks like she can. I feel bad about that.
  prompts:
  - What's behind Erin's glower?
  - What do you think Erin's feeling?
  - Do you worry about her as much?
  after: e4741540
- text: I was careful because of my father. If he was in his chair with his eyes shut, you didn't want to be the reason they opened. >> I never found out what would happen, I was that good. It's a sad thing to be good at.
  prompts:
  - Why did you have to be so careful?
  - Who were you being quiet for?
  - What would happen if a board creaked?
  after: 4c99759f
- text: I'm at it again, aye. Fifteen stone, going about my own house on the sides of my feet. So that's two careful wee boys in it. >> And nobody being the dad. That's a sore thought.
  prompts:
  - Are you creeping round your own house now?
  - Are you being that careful boy again?
  - Is that what you're doing at home these days?
  after: 4c99759f
- text: It's like being held off by the forehead, swinging. I'm not used to it, I'm generally the biggest thing in the room. >> I go home and make sure I still am. That's an ugly thing to notice.
  prompts:
  - How does it feel to be so powerless?
  - He's got all the power.
  - What's it like being the small one?
  after: 56db48f3
- text: I've nine signed sheets saying he was happy, and I know every tradesman in Renfrewshire. He'll be needing kitchens again. >> I've never thought of that as a hand. It makes me sit up a bit.
  prompts:
  - Have you got anything on your side?
  - Is a van really all you've got?
  - What cards do you hold?
  after: 56db48f3
- text: I always picked stupid. It seemed the lesser charge. I'd say, "Stupid, Dad," and he'd say, "Aye, well," and that was me dismissed. >> I said it that often it took. I still feel thick round folk.
  prompts:
  - What was it like to be asked that?
  - How did you answer?
  - Which did you pick?
  after: 6b85a2cc
- text: The true answer was, neither, I'm seven, and I care that much I can't hold the thing steady. It wasn't on the form. >> I've waited a long time to say that. It's made my eyes nip.
  prompts:
  - What was the true answer?
  - Were you either?
  - What would you answer now?
  after: 6b85a2cc
- text: You could hear the paper being folded, and you knew by how. The spoon in his tea. My mother not making a noise, which has a sound of its own. >> I could tell you the mood from the toilet flushing. I've never been able to switch that off.
  prompts:
  - What could you hear?
  - What sounds do you remember?
  - What did you listen to, in that house?
  after: 542c048a
- text: He measured everything. The dog, his dinner, my head. He'd suck his teeth and say, "That'll cost you," just like me. >> The wee tape's in the kitchen drawer now. I can't open it without a dunt.
  prompts:
  - What did he use to measure?
  - Tell me about him being your shadow.
  - What did you do together?
  after: b7e3e941
- text: The basin's everything I've not said since the door. It's right to the brim, and folk keep dropping wee things in as they pass. >> I can't look up from it to see who they are. It's lonely as well as tiring.
  prompts:
  - What's in the basin?
  - What are you carrying in it?
  - What would spill?
  after: c63404a5
- text: I could tip some out here, I suppose. That's likely what the carpet's for. I've been carrying it up your stair and back down again. >> I'd thought the idea was to show you how steady I was. It's a relief if it's not.
  prompts:
  - Where could you empty some of it?
  - Could you pour a bit out here?
  - Is there somewhere safe to put it down?
  after: c63404a5
- text: I'm feart I'll say something in good faith and there'll be a woman with a lanyard at the school gate. I've one shot at keeping my family. >> I want to tell you the truth. I just need to know what it costs.
  prompts:
  - What are you worried would happen?
  - What's your fear about social work?
  - What are you afraid I'd do?
  after: c67afd91
- text: I've been trimming it, aye. There's nothing worse than you know. But I've been saying "raised my voice" when I mean roared. >> It's no use to either of us like that. I'd like to stop.
  prompts:
  - Has that been holding you back?
  - Have you been editing what you say?
  - Is there something you've not felt able to tell me?
  after: c67afd91
- text: It was that somebody had bothered, every year. It wasn't even straight. It just said, we noticed you got bigger. >> I don't know why that should floor me. I'd to kid on it was the dust.
  prompts:
  - What was the lump about?
  - What got to you?
  - Why did it move you?
  after: 1419c871
- text: A stookie's a plaster cast, or a statue. Stood there with my mouth open and the stuff going off in the bucket. >> I lost a whole mix. I've never been stopped by a wall before.
  prompts:
  - What's a stookie?
  - Like a stookie?
  - I don't know that word.
  after: 1419c871
- text: I didn't shout, no. I've been thinking of it as a near miss, and not as a save. I suppose a goalie would take it. >> Erin would, she's a goalie. I'm a wee bit chuffed, under the fright.
  prompts:
  - But you didn't shout.
  - You got yourself out of there.
  - That sounds like a success.
  after: 1bc5e3b3
- text: It took about four minutes. I looked at the whirligig and my feet got wet. It went out of me from the top down, like a bath. >> I'd never seen the far end of one before. I didn't know they had one.
  prompts:
  - How long did it take to pass?
  - What was it like as it went down?
  - What happened out there?
  after: 1bc5e3b3
- text: If a gaffer had ever said sorry to me in front of the squad, I'd be working for him yet. I'd have gone through a wall for him. >> It's funny I can't see it from the front. That's steadied me.
  prompts:
  - What would you think of a boss who did that?
  - Would you respect a gaffer who apologised?
  - How would you have felt if yours had?
  after: 35a273ca
- text: I can stand a minute. I've held a wall unit up for longer with a wasp on me. I'll count it down and then ask who wants tea. >> The boy's had a week of it. It's the least I can do.
  prompts:
  - Can you stand that minute?
  - Is a minute's shame worth it?
  - How will you get through that minute?
  after: 35a273ca
- text: I'd ask him how he told his wife. And what the first morning after was like. Whether there's anything on the other side of it. >> He's sat there every day with his flask, so there must be. That's a comfort I've never used.
  prompts:
  - What would you ask him?
  - What would you want to know?
  - If you did ask, what would it be?
  after: 3783e76a
- text: I thought he'd been unlucky, and I was lucky to get him. I mind he'd polished his shoes. I'd have given him the job without. >> It never crossed my mind to look down on him. I keep that for myself.
  prompts:
  - Did you think he was a failure?
  - How did you see him when he came to your door?
  - What did you feel for him then?
  after: 3783e76a
- text: He'd understand better than anybody living. He likely knew before I did, he'll have recognised the walk. >> He's been waiting for me to say, I think. It makes my throat tight.
  prompts:
  - Might he understand?
  - Could he be the person to talk to?
  - Would he know what you're going through?
  after: 3783e76a
- text: I'd sleep till I woke, and then sit on a rock somewhere with a pie. I'd not even fish. Fishing's a job. >> By about three I'd be wondering what the weans were doing. It'd be nice to miss them the ordinary way.
  prompts:
  - What would you do with the day?
  - How would you spend it?
  - Where would you go?
  after: ad11900b
- text: I could take a half day, if I thought of it as a service. It's the phone I'd not manage. I'd need to give it to Shug. >> He'd likely put it in a drawer. The thought's making me sweat and smile at once.
  prompts:
  - Could you have a bit of that?
  - Could you take half a day?
  - What stops you?
  after: ad11900b
- text: He mended my bogey once, after a bad one. New axle, all painted. It was just sitting at the back door in the morning. >> I never went on it again. I knew what it was, and it wasn't enough.
  prompts:
  - What did he mend?
  - Do you remember something he fixed?
  - What was it like finding it mended?
  after: b2b77a08
- text: I knew it meant something. But you couldn't be sure, and you couldn't ask, and you'd to be grateful. So you ended up thanking him for it. >> That's my boy with his Lego. It turns my stomach.
  prompts:
  - Did you know it meant sorry?
  - Was it enough for you?
  - Did it work?
  after: b2b77a08
- text: I'd like to be the first Galbraith to say it. It's not much of a record to break. I can still mend the thing after. >> The word first, then the screwdriver. I'm nervous just putting it in that order.
  prompts:
  - Do you want to do it differently?
  - Could you be the first to say it?
  - What would you like to do instead?
  after: b2b77a08
- text: It would have cost me looking at him. The Lego, I could hand over at arm's length, with the box between us. >> Eighty quid was the cheap option. I'm ashamed I knew that.
  prompts:
  - Would it really have cost nothing?
  - Why was the Lego easier?
  - What would it have cost you?
  after: d138856e
- text: I can see her with her glasses on her head and it all in piles. She'd say, "Right," and get a highlighter. I could greet, just picturing the highlighter. >> I've missed her being on my side of a table.
  prompts:
  - What's it like imagining two of you on it?
  - How would that feel?
  - Can you picture her beside you with it?
  after: c55fb097
- text: There's about an hour in the way, when she's just heard. Her face, and the questions. It's the one hour, and I've spent five months not having it. >> That's a poor rate. I'm petrified all the same.
  prompts:
  - So what's stopping you?
  - What's in the way of that?
  - What would you have to get through first?
  after: c55fb097
- text: It moved because I said it to you and you didn't fall off your chair. It's been out my mouth once, so I know it fits. >> And I heard how long five months sounds. That's frightened me forward.
  prompts:
  - What moved it from a one to a five?
  - What's changed since you came in?
  - Why a five now?
  after: ea0398fd
- text: Having the first sentence would make it a seven. And a day. I'm no good with "soon", I've been living on it. >> Give me those and I'd likely do it. My hands are wet.
  prompts:
  - What would make it a seven?
  - What do you need to feel readier?
  - What would help?
  after: ea0398fd
- text: '"Lorna, I''ve done something with the loft money, and I need you to hear all of it." That would stop me swerving. >> That''s it, isn''t it. I feel sick, so it must be right.'
  prompts:
  - Shall we work on the first sentence?
  - How might you start?
  - What could you open with?
  after: ea0398fd
- text: Good. I'll likely curse you for it on the stair. Write it down, you've my permission this time. >> It's a relief to have it in somebody else's book. I feel a bit lighter.
  prompts:
  - I won't let you off.
  - We'll start there next week.
  - I'll remember.
  after: 1d0d6d27
- text: It comes out on its own, that. I'd say it if I was on fire. I could maybe do with a minute before I face the traffic. >> There, that's me asked for something. It's not killed me.
  prompts:
  - Is it hard to need anything?
  - You say you don't need anything very quickly.
  - Are you sure?
  after: 1d0d6d27
- text: I'll take it to the dog. Or I could tell Lorna how it went, and she might oblige. It's just not to come out of Finn's pocket. >> I'd not thought of going to her after. That's a nice thought.
  prompts:
  - What will you do with wanting the cuddle?
  - Where will you take that feeling?
  - Who can you go to afterwards?
  after: 70b67c47
- text: If he does, I'll take it and not hang on. I'll let him be the one that stops. And then I'll need to go and look at a tin of paint. >> I daren't think about that one much. It's got me already.
  prompts:
  - And if he does give you one?
  - What if he hugs you?
  - What if it goes better than you think?
  after: 70b67c47
- text: If she asks, I'll not lie. I'll say it's bad and I'll show her at the weekend, with the light on. I'm done saying fine. >> She'll not sleep, and neither will I. At least it'll be the same not sleeping.
  prompts:
  - What if she asks for the figures there and then?
  - What will you do if she asks how bad?
  - What if she wants the whole story?
  after: ec8e0e21
- text: Make it tomorrow. If I leave it, I'll get to Sunday and call that next week. I'll go up when she does. >> That's it in the book. My heartburn's started.
  prompts:
  - Which night?
  - Can you name the day?
  - When exactly?
  after: ec8e0e21
- text: A shoulder's something that happened to you. A head's something you are. That's how it's seen on a site, anyway. >> I don't know that I believe it any more. I'm still not telling them.
  prompts:
  - Why is a head different?
  - What would they think?
  - What's shameful about it?
  after: 3f582f08
- text: If one of the boys told me, I'd give him the time off and think he'd some sense. I knew a man that could have done with it. >> They'd never tell me, mind, for they've never seen me do it. That's a thought.
  prompts:
  - Would you think less of one of them?
  - What if Marek told you he was seeing someone?
  - What if Lewis needed counselling?
  after: 3f582f08
- text: Swallowed, it's still there at bedtime. Gone down, I'd have forgotten what it was by my tea. My jaw would know. >> I've had that with other folk's mistakes, years ago. I'd like it back.
  prompts:
  - What's the difference between going down and swallowing it?
  - How would you know it had gone down?
  - What would that feel like?
  after: 9a9fa548
- text: I've not told him, no. It never occurred to me he'd wonder. He's been taking his tools home every night, now you say it. >> God. The boy's been waiting all week for his books. I feel sick.
  prompts:
  - Does he know you're not sacking him?
  - Have you told him his job's safe?
  - Might he think he's going to be sacked?
  after: e8e6817f
- text: He might. His cousin's on at him about a call centre. He'd be warm, and only strangers would shout at him. >> It'd be a waste of good hands, and my doing. That keeps me awake.
  prompts:
  - Do you think he might leave?
  - Are you worried he'll quit?
  - What if he chucks it?
  after: e8e6817f
- text: I'm scared I'll lose the lot, and it'll be my own fault, and they'll be better off. That's it, start to finish. >> It's not long, is it. I've been making an awful noise to not hear it.
  prompts:
  - What are you scared of?
  - Scared of what, most of all?
  - Can you finish the sentence?
  after: 86883a15
- text: I could say it to Lorna. She's only ever had the translation. I think she'd put down whatever she was holding. >> It's her I've wanted to say it to all along. That's made my legs go again.
  prompts:
  - Who else could you say that to?
  - Could you tell Lorna you're scared?
  - What if you said it at home?
  after: 86883a15
- text: Aye, well. It's the first thing I've said in here that I'd not rehearsed. I thought I'd feel smaller. >> I feel about the right size. It's a while since I did.
  prompts:
  - Thank you for saying it.
  - That took courage.
  - I'm glad you could say it here.
  after: 86883a15
- text: At an eight it'll come out through my teeth, like a ventriloquist. It'll not be pretty. But it's three words, and then I'm facing the other way. >> They'll take it over the alternative. I'd settle for ugly.
  prompts:
  - Could you say it when you're at an eight?
  - Will it come out like that when you're angry?
  - What about in the heat of it?
  after: 80c60504
- text: At home it'd be, "Daddy's going for a wee walk, it's not you, back in ten." It needs the middle bit, for him. >> I'd need to be back in nine. He'll be watching the cooker clock.
  prompts:
  - How would you say it at home?
  - What's the version for the kids?
  - What would you say to Finn?
  after: 80c60504
- text: I'll price folk's fascias. No, that's sums. I'll count front doors that are hung wrong, there's always plenty. >> It's hard to stay raging and be smug at once. I think that might work.
  prompts:
  - How will you stop yourself rehearsing?
  - What will you think about instead?
  - What if you stew on it?
  after: '36572774'
- text: I'll know when I can think of the person's name without an adjective in front. And my ears have stopped. >> If it's not happened by the corner, I'll go round again. That feels sensible.
  prompts:
  - How will you know you're ready to go back?
  - What tells you you've cooled down?
  - When is it safe to return?
  after: '36572774'
- text: Ask whenever you like, as long as it's not with my hand on the door. I'd sooner somebody was keeping an eye. >> It's a queer comfort, not being the only one watching me.
  prompts:
  - Is it all right if I ask again sometimes?
  - Can I keep checking on that?
  - I may need to ask in future.
  after: 822c99c2
- text: What stings is it being fair. If it was a daft question I could enjoy being insulted. >> I'd like to get to where it is a daft question. That's the job, I suppose.
  prompts:
  - What still stings?
  - Where's the sting in it?
  - Tell me about the sting.
  after: 822c99c2
- text: I'd have said, "That's forty short, son. Show me how you measured it. We'll order another and you'll cut that one too." >> That's all it needed. It's sickening how easy it is with a week's notice.
  prompts:
  - Can you try it now?
  - What would you have said to Lewis that way?
  - How would Tuesday have sounded?
  after: 2c2d819d
- text: It'll not feel like enough, for the roar was never about the job. I'll have a bit left over with nowhere to put it. >> I'd need to bring that bit here. I'm not used to leftovers.
  prompts:
  - What if it doesn't feel like enough?
  - What would enough be?
  - Will you miss the roar?
  after: 2c2d819d
- text: As well as my father. And it's my mother's voice I heard it in. You'd only asked a question, and I'd the two of them in the room. >> No wonder I left. It's a lot to have put on you.
  prompts:
  - Not you as well. As well as who?
  - Who were you never going to be?
  - Whose voice was that?
  after: d753cef6
- text: I know that now. You'd not even met him, I'd made sure of it. You just stood on the one board that's rotten. >> It's good to hear it said, all the same. My chest's eased.
  prompts:
  - That isn't what I was saying.
  - I wasn't telling you you're him.
  - I don't think you're your father.
  after: d753cef6
- text: I'll have something ready to be busy with. And I'll whistle, so he can hear from the house that nothing's happened. >> I'll be whistling with a broken heart, but he's not to know. It'll be sore.
  prompts:
  - How will you manage your face?
  - How will you hide the hurt?
  - What will you do with the disappointment?
  after: 0e1834cf
- text: I'd not thought of that. A feart wean says yes. If he tells me no, he must reckon I can take it. >> So I can't lose, really. That's cheered me up more than it should.
  prompts:
  - Could a no be a good sign?
  - What would it mean if he felt able to say no?
  - Isn't saying no a kind of trust?
  after: 0e1834cf
- text: The one thing's that it doesn't come from nowhere. There's a run-up, and I can get off during it. That's worth fifty-five quid. >> I'd have paid more, but don't get ideas. I feel better equipped.
  prompts:
  - What's the one thing?
  - What will you use?
  - Which bit was worth the money?
  after: 10239a10
- text: Don't let it go to your head. I've been known to come back with a snag list. But it was a decent day's work. >> I don't say that often, ask anybody. I should maybe say it more.
  prompts:
  - That means a lot, coming from you.
  - I'm glad.
  - High praise.
  after: 10239a10
- text: The kitchens are in better nick than I am. If I was a van you'd not let me on the road. I'm just not stopping, in case I don't start. >> Nobody's asked past the kitchens before. It's caught me off guard.
  prompts:
  - That sounds like surviving, not coping.
  - Turning up isn't the same as being all right.
  - The kitchens are fine, but are you?
  after: c007573b
- text: The last right laugh was Easter, when the dog got a hot cross bun stuck on her nose. Lorna had to sit on the floor. >> I didn't know it was the last for a while. I miss the sore ribs.
  prompts:
  - When did you last laugh?
  - What used to make you laugh?
  - Do you miss laughing?
  after: c007573b
- text: I've been used to it since I was wee. Something would happen, and then it'd be bedtime. You took it up the stair with you and made the best of it. >> I thought that was just what stairs were for. It's sad, when I hear it.
  prompts:
  - Used to it since when?
  - When else have you been left with things?
  - Who left you alone with things before?
  after: 6510913a
- text: Thanks. Nobody's ever come back for one of those before. They generally just stay where they were left. >> I don't quite know what to do with it. It's eased something.
  prompts:
  - I'm sorry I left you alone with it.
  - You shouldn't have had to sit with that by yourself.
  - That must have been a lonely drive.
  after: 6510913a
- text: Aye, we can go on to this week, now that's been said. It was Tuesday. The apprentice cut a worktop short and I went off like a gun. >> I'd not have told you it right with the other thing in the road. I'm ready now.
  prompts:
  - Could we look at one time you got angry this week?
  - Shall we spend today on what came just before you shouted?
  - Would it be all right to move on to this week?
  after: 6510913a
- text: I could tell him. "See when I look like this, I'm annoyed at me, not you." He'd likely ask what I'd done, and I'd have to say. >> That might be no bad thing. It makes my mouth dry.
  prompts:
  - Could you tell him which it is?
  - How could he know the difference?
  - Could you say it's not him?
  after: 38e578b7
- text: I don't lift him in case he goes stiff. I could hold an arm out, sitting down, and let him please himself. >> It might hang there a while. I think I could stand that, if I knew it was the job.
  prompts:
  - What stops you lifting him?
  - Why not give him that squeeze?
  - Could you ask him for a cuddle?
  after: 38e578b7
- text: I'd had a week to think, and I wanted you to understand more than I wanted to win. And I stayed sitting. It's hard to roar from this chair. >> I'll maybe get one for the site. I'm a bit surprised at myself.
  prompts:
  - How did you manage it?
  - What was different with me?
  - What made it possible?
  after: dd776849
- text: It worked better, that's the galling part. We've been talking about what annoyed me, instead of how I said it. That never happens. >> I've been trying to get that for years by turning it up. I feel a bit daft.
  prompts:
  - Did it work?
  - Did you get heard?
  - Was it more effective than shouting?
  after: dd776849
- text: I could try it at home, with something small. "That annoyed me a wee bit," sitting down. Lorna will think I've been swapped. >> I'd feel bare doing it. But I know now it can be done.
  prompts:
  - Could you do that with Lewis or Lorna?
  - Where else could you use it?
  - Could you try that at home?
  after: dd776849
- text: I grat at the table once, about a rabbit. It was brought up for years, in a wee voice. "Will we get you a rabbit?" >> I never gave him another one. I can still feel my face burning.
  prompts:
  - Who put their thumb in it?
  - When did that happen to you?
  - Who taught you that?
  after: 49d62af1
- text: Last week felt like it, a bit. I'd gone soft about the weans and then came the question. Today you've kept your thumbs to yourself. >> I'm still watching them. But less than I was.
  prompts:
  - Has that happened here?
  - Have I done that to you?
  - Are you expecting me to?
  after: 49d62af1
- text: It costs me everybody that would have been gentle. Lorna's never put her thumb in anything. She's been kept out for another man's offence. >> That's not fair on her. I feel rotten, seeing it.
  prompts:
  - What does it cost you, staying hard?
  - What do you miss out on?
  - Do your kids get to see the soft bits?
  after: 49d62af1
- text: The one at the side's quite sensible. He's got his hands in his pockets. He sounds a bit like my mother, and gets about as much heed. >> He's never once been wrong. I feel bad for how I treat him.
  prompts:
  - Who is that wee bit of you?
  - Tell me about the one at the side.
  - What's he like?
  after: fef7ce9f
- text: I carry on because stopping halfway would be admitting the first half. So I put more on top, to make it look justified. >> It's good money after bad. I'm ashamed how well I know it.
  prompts:
  - Why do you carry on?
  - What stops you listening to him?
  - What would happen if you stopped mid-shout?
  after: fef7ce9f
- text: He'd need a job to give me, not just an opinion. If he said "van" instead of "that's enough", I might go. >> I'm better with an instruction. It's a wee bit hopeful, knowing he's on the staff.
  prompts:
  - How could you give him more say?
  - Could he speak up earlier?
  - What would help you listen to him?
  after: fef7ce9f
- text: If they knew, they'd maybe think I was human. But then they'd have to be sorry for me, on top of being shouted at. >> I could just say, "I felt rotten about that." It's short, and it asks for nothing.
  prompts:
  - What if they knew how you really feel out there?
  - Would you like them to know?
  - Could you tell them it makes you sick?
  after: 6c500b3c
- text: It's the clever ones I go over. The plain roaring's bad enough, but there's always one I've aimed. I can hear how pleased I was with it. >> That's the one they'll keep, as well. It makes me want to be sick.
  prompts:
  - Which words do you go over?
  - What do you hear, sitting there?
  - Which bit sticks?
  after: 6c500b3c
- text: I'd tell him, you'll go and apologise to that boy, and you'll never do it again. I'd not need him to hate himself. I'd just want it put right. >> That's a lot more practical than what I give me. It's pulled me up.
  prompts:
  - What would you say to that man?
  - What would you do at his door?
  - What would you want from him?
  after: bcab0997
- text: It's an old fright. There's a man roaring, and some bit of me doesn't check who it is. It just gets under the table. >> So I'm frightening two wee boys at once. That's a queer, sad thing.
  prompts:
  - When did you first get that fright?
  - Does your own voice remind you of something?
  - Is it an old fright?
  after: 9ebbfc30
- text: Nobody knows. It'd sound like a burglar complaining about the draught. You're the first that's heard it. >> I'm glad you didn't laugh. I feel a bit less of a freak.
  prompts:
  - Does anyone know it frightens you?
  - Have you told Lorna that?
  - Could you tell anyone?
  after: 9ebbfc30
- text: I thought they were just nice, quiet children. I used to boast about it. I told Shug you'd hardly know they were in the house. >> Folk said that about me and my sister. I could be sick.
  prompts:
  - So the peace was put on for you.
  - It wasn't peaceful, it was careful.
  - What did you think the quiet was?
  after: 3b35959a
- text: I could do my own forecast, I suppose. "Bad day, nobody's fault, give me twenty minutes." Then it's my job and not Lorna's. >> I'd like her to be able to retire from it. That would mean a lot.
  prompts:
  - What would you like the forecast to say?
  - Could you give your own forecast?
  - Could you tell them yourself what kind of day it's been?
  after: 3b35959a
- text: What winded me was how ordinary the messages were. No drama. It was in between "need milk" and "PE kit". I was just a thing to be managed. >> They'd got used to me. That's worse than if they'd been upset.
  prompts:
  - What winded you?
  - What came after the anger?
  - What hit you, after the three seconds?
  after: 3c23709a
- text: I tried to stay angry, believe me. But there was nobody to be angry at. It was like going to lean on a wall that's been taken out. >> So I got the real one, for once. I can see why I avoid it.
  prompts:
  - The anger only lasted three seconds.
  - You let the other feeling through.
  - What stopped you staying angry?
  after: 3c23709a
- text: I'd need to be on their side against it, I suppose. The four of us, and the temper outside. I'm as sick of it as they are. >> I've never told them that. They likely think me and it are pals.
  prompts:
  - How could you get on the team?
  - Is there a way back in?
  - Could you join them against the temper?
  after: 447b670d
- text: I was on one, aye. My mother, my sister and me. It was quite cosy, in a way. I never once thought what it was like to be what it was about. >> It's perishing. I'm near sorry for the man.
  prompts:
  - Were you on a team like that, as a boy?
  - Who was the team about, in your house?
  - Do you know it from the other side?
  after: 447b670d
- text: I wanted to say, I'm sorry, I'd no idea, come here. But "come here" is not a thing you can say to somebody that's just told you that. >> So I gave it all to the pot. I was heartsick.
  prompts:
  - What did you want to say?
  - What was behind that right?
  - What couldn't you say to her?
  after: 5f502b50
- text: We've not been near it since. I could go back and say I heard her, and I've thought of nothing else. She maybe thinks I took the huff. >> She was brave, telling me, and she got "right". I owe her better.
  prompts:
  - Could you go back to it with her?
  - Have you talked about it since?
  - Is it too late to answer her properly?
  after: 5f502b50
- text: I'd had a pig of a day. No lunch, and a phone call about money at four o'clock that I'd been very nice on. I brought it home whole. >> I knew in the drive I shouldn't go in. I went in anyway, and I'll always have that.
  prompts:
  - What kind of day had you had?
  - What had happened before teatime?
  - Why were you so on edge that night?
  after: 93eb8f57
- text: Polite's what you are to folk you're not sure of. He never thanked me for anything in his life, he just took it and ran. >> I used to give him rows for that. I'd love to be taken for granted.
  prompts:
  - What did the politeness tell you?
  - Why did polite hurt?
  - What's wrong with him being polite?
  after: 0905d677
- text: There was a wee flash, God forgive me. What more does he want. Then I saw him see it, and he said thank you again. >> I had to go and stand in the hall. I was that ashamed.
  prompts:
  - Were you angry with him?
  - Did you feel he was ungrateful?
  - Was there a flash of anger?
  after: 0905d677
- text: If he'd jumped on me, I'd have been let off. That's what I was buying. It's a lot to ask of a boy in his pyjamas. >> It was a present for me, really. I feel cheap, seeing that.
  prompts:
  - What would that have meant?
  - What did you need from him?
  - Would that have told you you were forgiven?
  after: 985d5cfe
- text: I'll have to wait. You can't hurry glue. I just need to be there, with my arms free, whenever it occurs to him. >> It might be months. I'd wait years, but it's sore.
  prompts:
  - Can you wait until he's ready?
  - What if it takes him a long time?
  - Could you let him come in his own time?
  after: 985d5cfe
- text: I don't think I ever stopped. I just got a mortgage. I still look up when he clears his throat, and it's only ever phlegm. >> It's a long time to have your coat on. I'm tired of it.
  prompts:
  - How long did you wait?
  - Are you still waiting?
  - When did you stop hoping?
  after: 0832dfe9
- text: It was one he's made up, about a hammerhead that goes to the dentist. It's got about forty verses. I'd stopped on the third stair to hear it. >> Then I shifted my weight. I could have cut that foot off.
  prompts:
  - What was he singing?
  - What was the song?
  - What did you hear before he stopped?
  after: 0c390d85
- text: I could shout, "Don't stop, I want to know what happens." From the stair, not going in. He might, or he might not. >> At least he'd know what the footsteps thought. It's better than creeping away.
  prompts:
  - What could you do next time?
  - Could you join in, or call out?
  - What if you told him you liked it?
  after: 0c390d85
- text: I took it he was feart. He might have just been listening to see who it was, or got soap in his mouth. I didn't wait to find out. >> I convict myself awful quick. It still felt like a knife.
  prompts:
  - Why do you think he stopped?
  - What did you take it to mean?
  - Could he just have been shy?
  after: 0c390d85
- text: It's true already, aye. Official just means somebody has to do something. It's like not getting the survey done. >> And it's Finn that's living in the house meantime. That's what shames me.
  prompts:
  - Isn't it already true, said or not?
  - Does not saying it protect anyone?
  - What changes if it's official?
  after: 5cf0f5e3
- text: It's not even on my road. I go round by them, like poking a tooth. You can see my handles from the street, when their lights are on. >> It's the best work I ever did. I come away fit to be tied.
  prompts:
  - Why do you drive past?
  - What takes you by the flats?
  - Do you go out of your way?
  after: ba020e64
- text: I generally go home after, which is not clever. I've just topped myself up, and then I walk in on fish fingers. >> I could go the other way, it's shorter. It's daft that I've never thought of it.
  prompts:
  - Where do you go after that?
  - What state are you in when you get home?
  - Does that anger come home with you?
  after: ba020e64
- text: I paid for it on the overdraft and the merchant's account, and my good name. I was that sure of him, I went for the dearer runners. >> Soft close, every drawer. It makes me want to weep.
  prompts:
  - How did you pay for it all up front?
  - Where did that money come from?
  - What did it take to fund that?
  after: ba020e64
- text: It's a father I'm describing, isn't it. Not mine, particularly. Just one off the shelf, with a pencil behind his ear. >> I'm forty-one and I want my dad, and I don't even want that one. That's sore.
  prompts:
  - Who would you want it to be?
  - Who's the somebody?
  - Who calls you son?
  after: fc522e88
- text: Shug said it once, when my mother was dying. He took the drill out my hand and said, "Away you go." I've never forgotten it. >> He'd say it again tomorrow. I'd just need to let him see me struggling.
  prompts:
  - Has anyone ever said that to you?
  - Did anyone ever take over for you?
  - When were you last looked after?
  after: fc522e88
- text: I'd likely say, "No, you're fine, I've got it." That's the joke. They'd have to say it twice and take me by the sleeve. >> I'd like to practise saying, "Aye, please." It feels like a foreign language.
  prompts:
  - Would you shift over?
  - Could you let them?
  - Would you accept it, if someone offered?
  after: fc522e88
- text: There's a bit of me would love it. Start at eight, finish at four, and it's some other poor soul that's awake at five. >> I've never admitted that. It feels like looking at other women.
  prompts:
  - Would that be so bad?
  - Is there any relief in that idea?
  - What would it be like, working for someone else?
  after: 30803bb5
- text: The weans wouldn't know the difference, bar me being in. Lorna would put the flags out. It's only folk I don't like that would talk. >> So I'm killing myself for them. That's a stupid thing to find out.
  prompts:
  - What would your family think?
  - Would Lorna mind?
  - Would the kids care whose name is on the van?
  after: 30803bb5
- text: I wanted a loft for Erin and a fortnight somewhere hot. And to be able to pay Shug what he's worth. It's not exactly a yacht. >> Greedy's maybe strong. It just feels like I must have done something.
  prompts:
  - Was it greed?
  - Is greedy the right word?
  - What did you want the money for?
  after: e4dd44e1
- text: If I'm fair, it's a fifth me for no deposit, and the rest him for not paying. I've been carrying his share, since he'll not. >> That's the second thing I've done for him for nothing. It makes me angry, in a cleaner way.
  prompts:
  - How much of it is Drummond's fault?
  - Is it all down to you?
  - What share belongs to the man who didn't pay?
  after: e4dd44e1
- text: I didn't know then. He'd a show flat and a firm handshake, and he'd paid for the first wee job on the nail. That's how he does it. >> It looks obvious from here. I felt lucky at the time, and that's what stings.
  prompts:
  - Did you know then what you know now?
  - Is that hindsight?
  - Why did you trust him?
  after: 2b3b6fe0
- text: Shug was one. He said, "That's a lot of teeth for one man." The other was a plasterer. I thought they were jealous. >> Shug's never once mentioned it since. That's harder to bear than if he had.
  prompts:
  - Who warned you?
  - What did they say?
  - Why didn't you listen?
  after: 2b3b6fe0
- text: It's a wee bit lighter. You've not done anything, you're just stood near it. But I'd forgotten it could be talked about in a normal voice. >> It's only ever been in my head, at five in the morning. It's smaller in daylight.
  prompts:
  - What's it like sharing it with me?
  - Is it any lighter, telling me?
  - Now I know a bit of it too.
  after: ba077e86
- text: With the roaring you at least existed. In the silence you'd start to wonder. And it had no size, you couldn't tell if you were halfway. >> I'd drop things on purpose, near the end, to get it over with. That's a sad wee trick.
  prompts:
  - Why was the silence worse?
  - What made it so bad?
  - What did you think during it?
  after: 9f220d2b
- text: God. I've been giving them six weeks of it, and calling it an improvement. They'll not know it's a different kind. >> It looks exactly the same from the floor. I feel sick.
  prompts:
  - Is that what your quiet is like for them?
  - Might Finn feel that now?
  - Is your silence at home the same?
  after: 9f220d2b
- text: It scraped when his hand was going. I always thought that was rage. Mine goes like that after, when I can't get the key in the van. >> So he was maybe shaking too. I don't know what to do with that.
  prompts:
  - What did the scrape mean?
  - Why would it scrape?
  - What was going on for him, do you think?
  after: c2f161c4
- text: I did Donald Duck reading the news, in a whisper. And the minister, with wind. She'd to laugh into a coat sleeve. >> I'd be listening past her the whole time. I've never worked a harder room.
  prompts:
  - What did you do to make her laugh?
  - Which voices did you do?
  - How did you keep her quiet?
  after: ca1e9281
- text: I didn't get to. One of us had to be all right. I thought I'd do it after, but after you were just tired. >> I suppose it's still in the wardrobe. That's a thought that makes my throat go.
  prompts:
  - When did you get to cry?
  - Were you allowed to be frightened?
  - What happened to your own fear?
  after: ca1e9281
- text: I never believed it. Other folk got tired and fell asleep. But it told you we weren't going to be discussing it, and to pass her the cloth. >> You end up doubting your own eyes. That's maybe the worst thing it left me.
  prompts:
  - Did you believe he was just tired?
  - What did that teach you?
  - What was it like hearing that?
  after: 24213ed0
- text: I pull in at the reservoir and look at the water till I'm forty-one again. It takes about a quarter of an hour. Some weeks it doesn't take. >> I always think I've left it there. Then I get home and find it's on my boots.
  prompts:
  - What do you do at the reservoir?
  - Why the long way?
  - What's the drive for?
  after: c98f3053
- text: They just know Sunday's a bad night. I've never said why. I could say, "I've been at Grandpa's, and it takes me a while." >> It would save them thinking it's the roast. I'd feel a bit bare, saying it.
  prompts:
  - Does Lorna know why Sundays are hard?
  - Do the family understand?
  - Could you tell them you need time after?
  after: c98f3053
- text: You can't leave me, that's the difference. And that kitchen's where it happened. I'd be saying it in front of the cupboard. >> I can feel that door listening. It makes my mouth dry.
  prompts:
  - What makes the kitchen harder?
  - Why is it easier with me?
  - What's different with her?
  after: aa0de879
- text: Up the Braes would be easier, with the dog. You're both looking at your feet, and there's wind to take the edge off. >> We did our courting up there. I'd like to think it would help.
  prompts:
  - Where would be easier?
  - Could you say it somewhere else?
  - What about on a walk?
  after: aa0de879
- text: When I see his hands go, I could send him for the rolls. Give the both of us ten minutes. It's no use teaching a boy that's vibrating. >> It's what I'd have wanted. I feel a brute for not doing it.
  prompts:
  - What could you do when you see him shaking?
  - How could you break that cycle?
  - What does he need at that moment?
  after: 5d63831a
- text: His shaking makes me worse, and I hate that. It's like he's telling me what I am. I want to shout it off him. >> I couldn't stand it in myself at that age, either. That's an ugly thing.
  prompts:
  - Why do you pile in?
  - What happens in you when he shakes?
  - Does his fear make you angrier?
  after: 5d63831a
- text: I think he knew. I do, and I'm no brighter than him. You can't come in to that hush every night and think it's respect. >> So he knew and carried on. That's the one that hurts more, I've just found out.
  prompts:
  - Do you think he knew?
  - What's your guess?
  - Did he know, do you think?
  after: 6ac2bb58
- text: I could ask. It's the one kind of question he can still answer. I've thought of that, with the razor in my hand. >> It's one word, either way. I've not had the nerve, and he's not getting younger.
  prompts:
  - Could you ask him?
  - He's still got aye and no.
  - Would you put it to him on Sunday?
  after: 6ac2bb58
- text: I'd like you to tell me what you see. You must have an opinion by now. I'd not mind doing the lifting if I knew somebody had the drawing. >> It's the nodding I can't price. It makes me feel I'm on my own in here.
  prompts:
  - What would you like me to be doing?
  - What would be my share of the work?
  - What do you want from me?
  after: cac53bd6
- text: It's a stretch just now, aye. It's the one bill I pay on the day. I think of it in hinges, coming up the stair. >> That's partly why I'm nippy about results. I'm embarrassed to say it.
  prompts:
  - Is the cost a worry?
  - Can you afford the sessions?
  - Is fifty-five pounds a stretch?
  after: cac53bd6
- text: With an old house, right enough, I say I'll not know till I've opened it up. Day rate, and I'll keep you posted. They hate it. >> So I'm an old house. I can't say it's unfair, but I see why they hate it.
  prompts:
  - Do you ever take a job you can't price?
  - What do you say when you don't know what's behind the wall?
  - Can you always give a firm quote?
  after: 4f916c4c
- text: I can thole anything if I know when it stops. It's open-ended I can't do. I've enough of that with the money and the house. >> I was hoping one thing would have a date on. It leaves me on edge.
  prompts:
  - What's hard about not knowing?
  - Why does it make you twitchy?
  - Do you need to see the end of things?
  after: 4f916c4c
- text: There's one, Davie, that split up with his wife and got very thin. We all just passed to him more. He'd likely understand. >> I never asked him a thing at the time. I'd feel a cheek, turning up now.
  prompts:
  - Could you talk to any of them about this?
  - Is there one you could confide in?
  - Would any of them understand?
  after: 806c9579
- text: I let it slide because of work, and then because they'd ask about work. You can't kid on in a changing room. >> I told them it was my knee. I'm running out of body parts, and I miss them.
  prompts:
  - Why did you let it slide?
  - What stopped you going?
  - How come you don't see them?
  after: 806c9579
- text: The canoe's sixteen foot, in wee strips no wider than your thumb. There's not a straight line in it. I wanted to make one thing that wasn't a box. >> It's the bonniest thing I've ever done. I can hardly look at it.
  prompts:
  - Tell me about the canoe.
  - How far have you got with it?
  - What made you want to build one?
  after: a76a6552
- text: I've not been since the spring, I'm working Saturdays. I've two season tickets, and Erin takes her pal's dad. I get the score off a customer's radio. >> He's getting my pie and my daughter. It rankles.
  prompts:
  - Do you still go to the football?
  - Do you take the kids to St Mirren?
  - When did you last go to a game?
  after: a76a6552
- text: If they see you stuck, they stop trusting you, and then they take it off you. That's how it's always felt. So you look busy till you've worked it out. >> I've been looking busy since the spring. It's exhausting.
  prompts:
  - What happens if they see you stuck?
  - What's so bad about being stuck?
  - What would it mean to be seen struggling?
  after: 59bdaa0c
- text: For Finn I'd want, have a go, and shout if you're stuck. That's what I tell apprentices on their first day. I've just never been on the scheme. >> It sounds awful easy-going. I'd like to live somewhere like that.
  prompts:
  - What would a better rule be?
  - How would you rewrite it?
  - What rule would you give Finn?
  after: 59bdaa0c
- text: I'm breaking it now, aye, at fifty-five pound an hour. That's likely why I'm so crabbit on your stair. >> Nothing's been taken off me yet. I keep checking.
  prompts:
  - You're letting me see you stuck.
  - Aren't you breaking that rule here?
  - What's it like being stuck in front of me?
  after: 59bdaa0c
- text: I'll keep a box of oatcakes in the door, and a banana if I mind. Not a can. It's only to take the bear off me. >> It's a daft wee thing to hang a marriage on. I feel better for it, though.
  prompts:
  - What will you eat?
  - Will you have something in the van?
  - How will you make sure there's food?
  after: 88f5de27
- text: The phone goes in the glovebox. I'll get my teeth apart and think of one thing to ask each of them. That's about five minutes' work. >> I'd like to arrive with something other than a face. It makes me a bit hopeful.
  prompts:
  - What else will you do in those five minutes?
  - How will you use the time?
  - Will you stay off the phone?
  after: 88f5de27
- text: My leg wants down that stair and into the van. It says we've been asked enough for one day and there's a kitchen waiting. >> It's got me out of a lot of rooms. I'm keeping it here on purpose.
  prompts:
  - Where does your leg want to go?
  - What does it want to get away from?
  - If your leg could talk, what would it say?
  after: 120708d1
- text: I'm braced for the next question being the one. I don't know which one. I just always think there's one coming that I'll fail. >> It's not you, I'm like this at the dentist. It's tiring.
  prompts:
  - What are you on guard against?
  - What's your jaw bracing for?
  - What do you think is coming?
  after: 120708d1
- text: It helps. I know where the edge is, so I can walk about. I'd been standing in the middle of the floor, not touching anything. >> You'll maybe get a bit more out of me. I feel easier.
  prompts:
  - Does that change what you feel able to say?
  - Is there anything you've held back?
  - Do you feel safer talking now?
  after: b7d99716
- text: I take it danger's if you thought I'd hurt them, or they were still being frightened and I wasn't bothering. I'd want you to act, then. >> It's queer to agree with it. I just never want to be that phone call.
  prompts:
  - What would count as danger, to you?
  - Do you want to know what I mean by danger?
  - Any questions about that?
  after: b7d99716
- text: If it's up to me, I'll start with Tuesday, for it's sitting on top. I lost it with the apprentice, and I've not been right since. >> It's easier when I've picked it myself. I feel less like I'm being searched.
  prompts:
  - Where would you like to start?
  - What do you want to talk about?
  - You choose, then.
  after: e1508c40
- text: When I'm praised I wait for the rest of the sentence. There was always a "but" coming, where I grew up. So I stand there holding it, like a parcel for next door. >> If there's no but, I'm lost. It's nice, mind, later on in the van.
  prompts:
  - What happens in you when you're praised?
  - Why is praise uncomfortable?
  - What do you do with a kind word?
  after: ff8a87b1
- text: My mother would, on the quiet, like slipping you a sweetie. "That's lovely, son, now put it away." It was never to be left lying. >> So I still feel it's contraband. That's a bit sad.
  prompts:
  - Were you praised as a boy?
  - Did anyone tell you well done?
  - Who used to praise you?
  after: ff8a87b1
- text: It was hard enough. I don't regret it, yet. Ask me about three in the morning. >> It's not often anybody asks and then waits. I'm a bit out of practice.
  prompts:
  - Was it hard to answer?
  - What was it like telling me?
  - Do you regret saying it?
  after: 9fca0d4f
- text: The bother's that I've to hear it as well. It's fine in the dark, where I keep it. Out here it wants something done. >> It's good bother, I think. Like clearing out the van.
  prompts:
  - What was the bother?
  - Some bother?
  - What did it cost you?
  after: 0da040b8
- text: They all leave. The weans remember homework, the boys need something from the van. Even the dog's got a prior engagement. >> I can't blame them, I've arranged it. It's still a lonely sight, all those backs.
  prompts:
  - Who leaves the room?
  - Who's left when you've been like this?
  - Do people usually go?
  after: 8df27b25
- text: It's like leaning on a door and it not opening. I don't know what comes next, I've never got this far. >> I suppose I just calm down, with you there. That's a new one.
  prompts:
  - What's it like that I'm staying?
  - How does it feel that I haven't gone?
  - I'm not going anywhere.
  after: 8df27b25
- text: I bluff from morning to night. "Leave it with me." I've not said "I don't know" since about the time I got the second van. >> You made it look quite easy. I'm a wee bit jealous.
  prompts:
  - Do you ever bluff?
  - Can you admit it when you don't know?
  - Is it hard for you to say you're unsure?
  after: 3745c1c6
- text: If you're stuck, go back to the last thing that was square. That's what I do. Ask me about the week, and we'll work out from there. >> I don't mind giving you a hand. It's a nice change, being the one that's calm.
  prompts:
  - What would be most useful now?
  - Where do you think we should go?
  - Can you help me out?
  after: 3745c1c6
- text: It was a bit glib, aye. But you've said so, and that's fine. I know talking's the answer. It's like telling me the answer's a kitchen. >> I only bit because I'd love to be able to. It's a sore point.
  prompts:
  - You're right, that was glib.
  - Sorry, I made it sound simple.
  - If it were that easy you'd have done it.
  after: 1ee2efe6
- text: I go to say, "I'm worried," and it comes out, "Who's had the heating on?" It gets changed somewhere about the collar. >> I watch it go by, all wrong. It's maddening.
  prompts:
  - What comes out instead?
  - What happens when you try?
  - What goes wrong when you open your mouth?
  after: 1ee2efe6
- text: A dry fit, you mean. Aye, that I could do. You never glue anything up without trying it first. >> I'll feel a tube. But I'd sooner get it wrong on you than on them.
  prompts:
  - Could we practise here?
  - Would it help to try the words on me first?
  - Shall we work out what the right thing would be?
  after: 1ee2efe6
- text: I want to see Erin get her licence and frighten the life out of me. I want to find out what Finn's voice breaks into. And be old with Lorna. >> It's all ordinary stuff. I want it that much it hurts.
  prompts:
  - What does being with them look like?
  - What do you want to be here for?
  - Tell me what you're staying for.
  after: 905d9b80
- text: You were right to. There's a lot of men in vans that should be asked. I'm just not one of them, I'm only tired and bad-tempered. >> It's good to have one thing I can give a clean answer to.
  prompts:
  - Thank you for being straight with me.
  - I'm glad to hear that.
  - I needed to ask.
  after: 905d9b80
- text: I imagine it was noisy, and there was jam on things. And a dad that came in and nobody minded. I've made them all up, of course. >> I've been homesick for that house all my life, I think. I just never had the address.
  prompts:
  - What do you imagine that house was like?
  - What was it you were homesick for?
  - What did they have?
  after: ad633e8e
- text: Mine could be, I suppose. It's got the weans and the jam. It was that house, for a good while, and I was the dad. >> So it's maybe my own I'm homesick for. That's worse, and better.
  prompts:
  - Could your house be that house?
  - Could you make that for your own kids?
  - Is it too late to have that?
  after: ad633e8e
- text: It's down the front, from the throat to about the belt. Like everything's been let out a notch. It's there now, a bit, from talking about it. >> I keep wanting to sit up and put it away. It's quite peaceful if I don't.
  prompts:
  - Where do you feel the drooping?
  - Where is it in your body?
  - Can you feel it now?
  after: b49bbc21
- text: It could be sadness. It's near that, but more worn out. Like the end of a flitting, when you sit on a box. >> I'd not have picked the word myself. It's not far off, and it makes my eyes nip.
  prompts:
  - Could it be sadness?
  - Is it disappointment, or tiredness?
  - Might it be grief?
  after: b49bbc21
- text: It's something, I suppose. I'm not sure it's out of the house so much as standing very still in it. But nobody's been shouted at. >> I'll take the well done and look at it later. I'm wary of it just now.
  prompts:
  - Six weeks at home is an achievement.
  - That's real progress.
  - Well done for keeping it out of the house.
  after: d2bfba52
- text: I'd like her to know I'm not sitting there being angry. I'm sitting there listening to her, and wishing I'd something safe to say. >> It's the opposite of a huff, with the same face. It's that frustrating.
  prompts:
  - What would you like her to know?
  - If she could see inside, what would she see?
  - What's really going on when it looks like a huff?
  after: 2b9a29f5
- text: I could say, "I'm not in a huff, I just don't know how to come back in." That's not blaming anybody. It's only giving my position. >> She might throw me a rope. My heart's going, thinking of it.
  prompts:
  - How could you say it without it being a complaint?
  - What words could you use?
  - Could you just tell her you miss her?
  after: 2b9a29f5
- text: She'll be lonely as well, I suppose. She's lost her pal and gained a security risk. And she can't even moan to me about it. >> I've been that sorry for myself I'd not looked. That's shaming.
  prompts:
  - Might she be lonely too?
  - What's it like for her?
  - Do you think she feels the same?
  after: 2b9a29f5
- text: It's my word. She's never called anybody useless, bar a printer. When her brother lost his job she just made up the spare bed. >> She thought more of him for telling her. I'd forgotten that.
  prompts:
  - Would she think you're useless?
  - Is that her word or yours?
  - What's the evidence she'd lose respect?
  after: 8831646d
- text: I've picked angry, aye. She'd pick the other, I know she would. You can put your arm round useless. >> So I've given her the one she can't do anything with. That's a rotten trick.
  prompts:
  - You'd rather she saw you as angry than struggling.
  - Is angry really the better option?
  - Which would she rather live with?
  after: 8831646d
- text: If Lorna was struggling I'd think no less of her. I'd be hurt she'd not said. I'd want to know what kind of man she took me for. >> That's what she'll say, isn't it. I feel sick.
  prompts:
  - Would you lose respect for her, if she were struggling?
  - What if it were the other way round?
  - How would you feel if she'd hidden it?
  after: 8831646d
- text: If I'd looked I'd have seen him trying not to greet, and I'd have had to do something about it. It was easier to study the gap. >> He'll have taken it for disgust. It was, but not at him.
  prompts:
  - What would you have seen, if you'd looked?
  - Why couldn't you look at him?
  - What were you avoiding?
  after: c9459772
- text: At school I was made to stand on a chair for a blot, in front of the whole class. I mind thinking, I'll never do this to anybody. >> And I more or less put Lewis on the chair. That's what's burning me.
  prompts:
  - What happened at school?
  - What was the time at school?
  - Who embarrassed you then?
  after: 897bef22
- text: If she'd said something I could have argued. She just let me hear myself. They must teach them it at the college. >> It's still ringing. I feel about ten.
  prompts:
  - Why was her silence so bad?
  - Would you rather she'd said something?
  - What did you want her to do?
  after: 897bef22
- text: I did it right for ten years, aye. It's not that I never learned. It's like a tune I can't get to, with all this racket going. >> That's a bit of a comfort. I'd been thinking I'd made him up.
  prompts:
  - So that easier man is still you.
  - You know how to handle it well.
  - You've done it differently before.
  after: b22157c9
- text: It could be. If you clamp a thing everywhere, it splits where it likes. You're meant to leave wood somewhere to move. >> I've not left myself a mil. It's annoying that I know better.
  prompts:
  - Might that be why it slips?
  - Is the temper where all that control runs out?
  - Could holding everything be the problem?
  after: fe7b1b28
- text: I promised Lorna it would never happen again. Never, I said, with my hand on the worktop like a Bible. She just nodded. >> I knew as I said it I'd no way to make it good. I felt like a cowboy.
  prompts:
  - What did you promise, exactly?
  - Who did you promise?
  - What were your words?
  after: 4ffd4aef
- text: I could promise to keep coming here, and to walk out when I feel it, and to own up if I don't. Those I could deliver. >> It's not as grand as never. She'd likely believe it more.
  prompts:
  - What could you honestly promise?
  - Is there a promise you could keep?
  - What could you guarantee instead?
  after: 4ffd4aef
- text: My word's all I've ever had for a contract. If I say Tuesday, it's Tuesday. I've driven through the night to keep a date for a pantry. >> So having one out that I can't stand behind makes me ill.
  prompts:
  - Your word matters a lot to you.
  - Is keeping promises important?
  - What does your word mean to you?
  after: bdf90235
- text: I say, "Aye, uh-huh, no bother," every so often. One time I found I was saying sorry into it, over and over, to nobody. >> It's the only place I've managed it. That's pathetic, isn't it.
  prompts:
  - Who do you pretend to be talking to?
  - What do you say into the phone?
  - Do you actually speak?
  after: 908e0fb9
- text: I'd like to be phoning Lorna. It used to be her I rang when a job went wrong. Or my mother, if they'd a line. >> My thumb goes to it every time. It's a lonely twenty minutes.
  prompts:
  - Who would you like to be phoning?
  - What if you really rang someone?
  - Is there anyone you could call from the van?
  after: 908e0fb9
- text: You didn't drag it, I'm only saying that for my pride. It's been sitting behind my teeth for months. You just left the gate open. >> I'm not annoyed. I'm a bit winded.
  prompts:
  - Does it feel like I dragged it out of you?
  - Are you annoyed with me for getting there?
  - Was that too much?
  after: 4513cdd0
- text: I said it once about the dark, and got shut in the lobby press till I was over it. I came out saying I was fine. >> I've been fine ever since. It's a long time, and I'm tired.
  prompts:
  - What happened when you used it then?
  - What were you feart of, in short trousers?
  - Why did you stop saying it?
  after: f3ea80af
- text: It still fits, that's the surprise. I'd have thought I'd grown out of it. It's just been let down at the hems. >> It's a relief to call a thing by its right name. I feel a bit wobbly.
  prompts:
  - What's it like to have the word back?
  - How does it feel to say it now?
  - Does it fit?
  after: f3ea80af
- text: It's a lurch in the gut, and a wee trickle of dust. You know when you're under a ceiling and it ticks. Everything in you goes to hold it. >> And that's when I roar. It's just a man under a ceiling, really.
  prompts:
  - What does the shift feel like?
  - What happens in your body when it shifts?
  - Can you describe that?
  after: 546c3596
- text: It's not come down yet. It's had a worktop, a declined card and a burst pipe. It's maybe a bit better built than I give it credit for. >> I daren't test that. But it's a thought.
  prompts:
  - Has it ever actually come down?
  - Does it hold, in the end?
  - Is it as fragile as it feels?
  after: 546c3596
- text: I wasn't listened to much, early on. You'd get halfway and be told that was enough. So I suppose I found a volume that couldn't be talked over. >> It's an old sore. It's daft that a boy with a saw can find it.
  prompts:
  - Who didn't listen to you?
  - When did you first feel not worth listening to?
  - Is that an old feeling?
  after: 5a358526
- text: It's likely just that I give six instructions at once, over my shoulder, walking away. I'd not take them in either. >> That's not disrespect, that's acoustics. I feel a bit of a fool.
  prompts:
  - Is it disrespect, or something else?
  - Why else might they not hear you?
  - Could there be another reason?
  after: 5a358526
- text: I bothered because they'd a better month. They still had it, whatever I did after. Finn got thirty quiet teatimes. >> I forget it's not just for my record. That makes it seem less wasted.
  prompts:
  - Why did you bother?
  - What was the month for?
  - Who was it for?
  after: 0b440e2e
- text: For about an hour I think, to hell with it, I'll just be what I am. Then I go home and see the wee shoes in the hall. >> So I start again. I'm just awful tired of starting.
  prompts:
  - Do you feel like giving up?
  - Are you tempted to stop trying?
  - Does it make you want to quit?
  after: 0b440e2e
- text: The awkward ones are "Are you all right?" and "Has that man paid yet?" Nobody's asked me either since about June. >> It's very efficient. It's just I've nobody left to talk to.
  prompts:
  - What awkward questions?
  - What don't you want to be asked?
  - Which questions does it keep away?
  after: 7d081f80
- text: I told nobody. You can't go home and announce you didn't shout at a man. I bought myself a caramel wafer. >> I'd have liked to tell Lorna. It's a lonely kind of success.
  prompts:
  - Did you tell anyone you were chuffed?
  - Did anyone notice?
  - Who did you share that with?
  after: ad2e89cb
- text: It was sore, seeing him wait. A grown man with a family, standing in a puddle with his eyes half shut. >> It was nice to disappoint him. I'd like to make a habit of it.
  prompts:
  - He was waiting for it. How did that feel?
  - What was it like seeing him brace?
  - So they expect it now.
  after: ad2e89cb
- text: A fairer one would be, they care, they just don't know what I know. They can't be worried about a hole I've not shown them. >> That puts it back on me. It's uncomfortable, but it's square.
  prompts:
  - Does that change the thought that nobody cares?
  - How much do you believe it now?
  - What would be a fairer thought?
  after: 5fdb2507
- text: You'd never lift granite alone, you'd lose a foot. I could tell Shug beforehand what I'm going to do. Then I can't get out of it. >> He'd just stand near, with his tea. That would help more than it should.
  prompts:
  - Would you lift granite on your own?
  - Could someone help you with it?
  - Does it have to be alone?
  after: 88063b4e
- text: It'll need to come up, I suppose, that's the only cure for a bad pie. I'd have to tell Lorna, and have a rotten half hour. >> I keep hoping it'll just go through. I feel queasy whenever she's nice.
  prompts:
  - What would settle it?
  - What would you need to do to feel better?
  - Does it need to come up?
  after: 97e1f33c
- text: Nobody could give her sure. I could give her honest, I suppose. Tell her when it's close, instead of her having to guess from my neck. >> It's not a guarantee, it's more of a service contract. She might take it.
  prompts:
  - Can anyone give her certainty?
  - Does she need a guarantee?
  - What could you give her instead?
  after: 7383fe53
- text: I want to be sure more than she does. She can at least leave the room. I'd love somebody to go over me and give me a certificate. >> So it's not really her I'm annoyed at. I'm just feart she's right to watch.
  prompts:
  - You want to be sure too.
  - Do you wish you could be certain yourself?
  - Is that your fear as well?
  after: 7383fe53
- text: That's it exactly. She's right and it's horrible. I'd thought if it was fair I wasn't allowed to mind. >> It's a relief to get to have both. I've been feeling guilty for being sore.
  prompts:
  - So you understand her, and it still hurts.
  - It can be fair and painful at once.
  - You don't blame her, but it's hard.
  after: e8b68255
- text: If I went in it would stop. They'd not mean it to. Somebody would say, "We were just talking about nothing," and start wiping something. >> I'd sooner hear it than end it. So I sit there with the telly off.
  prompts:
  - What would happen if you went in?
  - Why do you stay where you are?
  - What stops you joining them?
  after: 768be103
- text: It might start again, if I stayed long enough and peeled something. I've always left at the first hush. I've never waited it out. >> It'd be a long two minutes. I'd like to know, though.
  prompts:
  - Could you go in and just listen?
  - What if you went in quietly and stayed?
  - Might the laughing start again?
  after: 768be103
- text: Being back in would be getting the texts. "Mum's had a bad day, keep it down." I'd love to be told to keep it down for somebody else. >> It's not much of an ambition. It's given me a lump.
  prompts:
  - What would being back inside look like?
  - How would you know you were in again?
  - What do you want?
  after: 473ffab3
- text: I don't think it's locked. They only huddled because it was cold, and it was me making the draught. Then I went and stood further off. >> So I could maybe just walk over. That's frightening in a different way.
  prompts:
  - Have they shut you out, or have you stepped out?
  - Who put you outside?
  - Is the door locked?
  after: 473ffab3
- text: I said nothing because she'd have been mortified, and then I'd have had to watch her apologise for it. She's nothing to apologise for. >> And I'd have greeted. It was a photo of the dog, and I can't look at it now.
  prompts:
  - Why didn't you say anything?
  - What stopped you?
  - What would have happened if you had?
  after: dd4ae1eb
- text: I could say, "I saw the texts, and I'm sorry you've had to, and thanks for looking after them." That's not a complaint. >> I'd never thought of thanks. It's made my throat go.
  prompts:
  - Could you thank her, instead of complaining?
  - How might you raise it?
  - What would you want to say about it?
  after: dd4ae1eb
- text: I think she was deciding if it was safe to tell me. Which is the answer, really. And then she went ahead and did. >> So she was feart and she trusted me, in the one breath. I don't know what to do with that.
  prompts:
  - What do you think she was doing in those seconds?
  - Why did she take so long?
  - What was she weighing up?
  after: b71c72ac
- text: I think of it every night, changing down for our street. I've tried coasting. I can feel her stomach from the corner. >> She used to come to the window. It's the same van.
  prompts:
  - What do you do with that, when you drive home now?
  - Do you think of it in the van?
  - How is it, knowing that?
  after: d409e418
- text: I'd like her to hear it and think, oh good, he can do the potatoes. Nothing more romantic than that. >> It used to be that. I'd give the firm to have it back.
  prompts:
  - What would you like her to feel when she hears it?
  - What did she use to feel?
  - How do you want it to be?
  after: d409e418
- text: I could text from the lay-by. "Ten minutes, tired but fine." And tell the truth when I'm not. Then she's not reading the engine. >> It's a small thing to do for somebody's stomach. I'd like to.
  prompts:
  - Could you let her know how you are before you arrive?
  - Would a text on the way help her?
  - How could you ease that for her?
  after: d409e418
- text: It came out awful easy, for something I've been saving. It's a bit of a waste, telling you. No offence. >> I'd like to get it home before it goes cold. My heart's going.
  prompts:
  - What's it like saying it here?
  - You said it very simply.
  - How does it feel to hear yourself?
  after: 3ee25ea7
- text: It's about as old as I am. I mind it on Sunday nights, with my shoes polished, wondering what I was for. >> I thought I'd built over it. It's been under the floor the whole time, quite dry.
  prompts:
  - How old is that sadness?
  - How far back does it go?
  - When did you first feel it?
  after: 5432f1e0
- text: Aye, it can sit. It's not doing any harm. It's strange having somebody else in the room with it, it's never had a visitor. >> I'm not wanting to fix anything, for once. I just feel it.
  prompts:
  - Can you let it sit a bit longer?
  - We don't have to do anything with it.
  - I'm here with you in it.
  after: 5432f1e0
- text: I could ask. She'd tell me the truth, she can't help it. That's just why I don't. As long as I'm guessing I've still a house. >> It's the envelopes in the van all over again. I'm a coward for an answer.
  prompts:
  - Could you ask her?
  - Have you checked that with Lorna?
  - What if you asked where she stands?
  after: 3f5dc7b9
- text: I didn't bounce. I just got good at looking as if I had. I don't know why I believed it about him, I knew better. >> I wanted it to be true, that's all. I feel a fool.
  prompts:
  - Did you bounce?
  - Did you forget, as a child?
  - Do you believe kids bounce?
  after: 86011d09
- text: I'd only ever thought of him forgetting. I suppose he could mind it, and mind what came after as well. That'd be a different story. >> It means the after's up to me. That's better than waiting on it wearing off.
  prompts:
  - Does he need to forget?
  - Could he remember and still be all right?
  - What if it's about repair rather than forgetting?
  after: 86011d09
- text: It's a fear, with a wig on. I only say always because I still am, of mine. But mine never did anything about it. >> So there's no real precedent. That's a wee bit of daylight.
  prompts:
  - Always is a long time. Is that certain?
  - How do you know he always will be?
  - Is that a fact or a fear?
  after: df2ee50b
- text: We'd a running commentary on everything. We could go round a supermarket and have to leave separately, for laughing. I'd save things up all day to tell her. >> I still save them. I've about eight months' worth, and it's sad.
  prompts:
  - What was it like being best pals?
  - What did you do together?
  - Tell me about the good years.
  after: 4d753dd0
- text: Somebody's to say something that's not about floors. It should be me, I pressed the button. I keep watching the numbers. >> She's right there, in her coat. It's daft how hard it is.
  prompts:
  - What would get you out of the lift?
  - Who's going to speak first?
  - How could you break the ice?
  after: 4d753dd0
- text: I've said, "Good boy," God forgive me. What else do you say? So now he thinks it's working. >> I'd like to go and kick them all squint. It breaks my heart.
  prompts:
  - What do you do when he tidies?
  - How do you respond?
  - Do you say anything?
  after: 46bd5453
- text: Aye, I'll stay with it. I don't want to move my head, is the truth. It's the same as then. >> It's only a hand. I didn't know I'd been missing it for thirty-odd years.
  prompts:
  - Can you stay with that for a moment?
  - Just let it be there.
  - What's it like to feel it now?
  after: 29bcf72e
- text: The sore part's that it was only the once. He knew how. He'd a hand there the whole time, and he kept it in his pocket. >> I've two of my own. That's what's going through me.
  prompts:
  - What's the sore part?
  - Why does it hurt as well?
  - What makes it sore?
  after: 29bcf72e
- text: Right. Give me a second, for I want to say it without shouting, and I've only ever rehearsed it the other way. It's about how last week finished. >> My heart's going. I'm not used to announcing it first.
  prompts:
  - I'd like to hear it.
  - You can say it straight.
  - I'm glad you came up anyway.
  after: 950330a3
- text: It's not as bad as I'd have thought. It's a bit of a wet weekend. It doesn't want to hurt anybody, it just wants to lie down. >> I feel sorry for it, to be honest. It's been shouted over for years.
  prompts:
  - What's it like, meeting it now?
  - What do you make of it?
  - Now you've met it, what's it like?
  after: 4f768f8d
- text: The anger's been the pole, aye. I don't know what else would hold me up. Guy ropes, I suppose. Other folk, pegged out round about. >> I've never trusted anything I couldn't stand in the middle of. It makes me nervous.
  prompts:
  - Was the anger the pole?
  - What's been holding the tent up?
  - What holds you up without the shout?
  after: 4f768f8d
- text: I'll have it for a minute, then. I did a hard thing in my socks and nobody got hurt. There. >> That's enough, it's going to my head. It does feel good, mind.
  prompts:
  - You're allowed to be pleased.
  - That's worth being chuffed about.
  - Can you let yourself have that?
  after: a7bfed8c
- text: The dirty kind's from holding things in all day. This is from shifting them. It's the difference between a day's worry and a day's work. >> I might sleep on this kind. That would be a novelty.
  prompts:
  - What makes it clean?
  - How is that different from your usual tired?
  - What's the dirty kind?
  after: 051d720a
- text: I'll maybe tell Lorna more than "aye, fine". I could say it was hard going, and I'm glad I went. That's two more facts than usual. >> She'll need a seat. I'd like to see her face.
  prompts:
  - What will you take home from today?
  - What do you want to bring into the house?
  - What will you tell Lorna?
  after: 051d720a
- text: It's been like a stone in the mouth. You can talk round it, but you can't say anything long, and you can't kiss anybody. >> No wonder I've been short with folk. I feel I could lie down.
  prompts:
  - What's it been like, keeping that in?
  - Five months is a long time.
  - How have you carried that?
  after: 9586db1e
- text: She'll need to be the third. She should have been the first. I'm not promising this week, but I can see it from here. >> I couldn't, an hour ago. It makes my legs feel funny.
  prompts:
  - Could Lorna be the third?
  - Do you think you'll tell her?
  - Who should know next?
  after: a4e02a07
- text: That's just what they do with me. They go small and agree. And I've been taking it for the message getting through. >> Nothing gets through, I know that. You're only counting till it stops.
  prompts:
  - Is that what Lewis did on Tuesday?
  - Do you see that in Finn?
  - Who goes small and still with you?
  after: 04a5fb59
- text: I still go like that for half a second, if anybody's sharp with me. Then the big fella barges past and deals with it. >> Nobody sees the half second. It's the truest bit of me, and I hate it.
  prompts:
  - Do you still go small like that?
  - When do you feel that now?
  - Does that happen to you as an adult?
  after: 04a5fb59
- text: Fair enough. It caught me on the raw. It's the one thing everybody says, and nobody ever has the next sentence. >> Thanks for not digging in. I'll come down in a minute.
  prompts:
  - You're right. I'm sorry, that was a lecture.
  - That wasn't helpful of me.
  - I shouldn't have said it like that.
  after: 784914c4
- text: I need the how, and maybe the why. I've got the what, it's written on the inside of my eyelids. >> And I need you not to sound like them. I feel got at enough.
  prompts:
  - What do you need from me instead?
  - What would be more use?
  - What are you paying for?
  after: 784914c4
- text: Turning up's the same hello every night, and asking about the sharks whether I get an answer or not. And not keeping score. >> It's like oiling a worktop, a wee bit every day for ages. I can do that kind of job.
  prompts:
  - What would turning up look like?
  - How would you keep showing him?
  - What does that mean day to day?
  after: 733daeff
- text: I'd have forgiven mine in a minute, if he'd asked. Weans are dying to. I went about with it all ready for years. >> So Finn likely has his ready too. That's near too much to think about.
  prompts:
  - Have you forgiven your father?
  - Would you have, if he'd kept turning up?
  - What would it have taken for you to forgive?
  after: 733daeff
- text: We could try being annoyed at each other in ordinary voices. She'd be good at it. We might both learn something. >> She's got my fuse, she could do with seeing it done. I'd like to give her that.
  prompts:
  - What could you do instead, with her?
  - What might take its place?
  - How could you two fill the gap?
  after: 8dfb9a30
- text: I could tell her in the van. "If I go out the back, that's me not shouting." She'll say, "I know, Dad, I'm not thick." >> But she'd have been told, like a person. I think she'd like that.
  prompts:
  - Could you tell her what you're trying to do?
  - Does Erin know you're working on it?
  - Would it help to explain?
  after: 8dfb9a30
- text: I watched her, aye. She was quicker than me, so I took my reading off her. If she started humming, you lifted your sister. >> I can't hear "Moon River" to this day. It makes my hands go cold.
  prompts:
  - Did you watch her, watching him?
  - What did you learn from her face?
  - How did you know what was coming?
  after: 1875d44f
- text: I'd like to do my own watching, so Lorna can stop. It's my neck, after all. I'm nearer it than she is. >> My mother never got a night off. I'd like my wife to.
  prompts:
  - What would you like Lorna not to have to do?
  - How could you relieve her of that?
  - Could you take that job off her?
  after: 1875d44f
- text: What's kept me is I know what's on the other side of that door. It's just the van, and me, and the same again. >> And you've not looked like you wanted me to go. That's helped.
  prompts:
  - What's kept you in the chair?
  - How have you managed to stay?
  - Why didn't you leave?
  after: 396218c1
- text: I could try staying in the chair with Lorna, next time she says, "Can we talk." Just not stand up. That would be the whole technique. >> I know now it goes off after a bit. That's worth knowing.
  prompts:
  - Could you stay like that at home?
  - Where else could you stay in the chair?
  - What would it be like to do that with Lorna?
  after: 396218c1
- text: I owe her the truth first and the money second. I've been trying to do it the other way round, and that's why it's taken five months. >> The first one I could pay tonight. That's what terrifies me.
  prompts:
  - What would make it right?
  - How could you repair that?
  - What do you owe her?
  after: e851c4ee
- text: It's like finding your own level's out. I don't trust anything I've said since. I hear myself being honest about wee things, and think, who are you kidding. >> I miss being him. It was a lot less work.
  prompts:
  - What's it like, not being that man?
  - How does it feel to have lied?
  - Who are you now?
  after: c3949270
- text: The straightest man in Paisley would go home and tell her. He'd not enjoy it, but he'd not think twice. I know him well enough to know that. >> So he's still about. He's just been waiting in the van.
  prompts:
  - Could you be straight again?
  - What would the straightest man in Paisley do now?
  - Is he still there?
  after: c3949270
- text: So I have. It slipped out in the passing. It's a wee, thin kind of word, for what it's been doing to me. >> You've not looked at me any different. I feel a bit easier.
  prompts:
  - You've told me.
  - What's it like saying you're worried?
  - You just said it.
  after: 3b4faa88
- text: I'll say his name and "a minute", before I've got my jacket off. Then he's stood there, and I've to say something, and it may as well be that. >> It's like starting a cut. Once the blade's in, you've to go on.
  prompts:
  - How will you get past the pride?
  - What would help you get the first word out?
  - What could you do at that moment?
  after: f6ed15af
- text: I'd be prouder of having said it, by a mile. It's a poor sort of pride that's feart of an eighteen-year-old. >> I'll maybe set the one against the other. That's put a bit of iron in me.
  prompts:
  - What would you be prouder of?
  - Could pride work for you here?
  - Which would you respect more in yourself?
  after: f6ed15af
