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
- text: I get in about six myself. Near enough the same time as he did. I'd never noticed that. >> So that's them listening for me, the way I listened for him. It makes me feel sick.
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
  after: a64926e4
- text: I could get Finn out to the garage on Saturday, after work. His bike needs a chain, and he can be in charge of the torch. >> No big talk, just a job. I'd be nervous asking, in case he says no.
  prompts:
  - How could you get more time like that with Finn?
  - What could you do with him this week?
  after: a64926e4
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
- text: Walking out without a word is his trick, right enough. I thought I was keeping the peace. It never struck me it was the same thing. >> I know what it's like to be left standing in that. I'm not proud of it.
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
  after: d0b1a242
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
- text: Because if I'm choosing it, I can choose something else. If it was just a fault in the wiring I'd be stuck with it. >> It means I've no excuse for the other times, mind. That's the heavy end of it.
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
- text: Money, nine times out of ten. Who's paid, who's not, what's going out on Friday. That's when I catch my teeth at it. >> It runs away in the background all day. I'm sick of the sound of it.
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
- text: He is living with it, and he's seven. I'm letting him carry it so I don't have to. >> Put like that it's plain cowardice. I feel ashamed.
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
- text: That I did it once. It was in my mouth and I took it out to the garden. I'll hold on to that. >> It's only the once. But it can't be un-happened, and that's a comfort.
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
  after: e14b7d08
- text: Honestly? The tips don't help, I've had them all off the internet. It's more use when you just ask me what happened. >> I'm not having a go. I can see you're trying, and I'd sooner tell you than sit here nodding.
  prompts:
  - Is this helping you at all?
  - Am I giving you too much advice?
- text: If Lorna knew I was trying it, that would put it up a point or two. I'm better when somebody's expecting it of me. >> That's how I came off the fags, I told everybody. It's pride, but it works.
  prompts:
  - What would make you more confident of sticking to it?
  - What would take that from a four to a five?
- text: That I owe a couple of proper apologies, and they'll not kill me. And that folk maybe care more than I give them credit for. >> It's not comfortable, but it's a job I can do. I feel better with a list.
  prompts:
  - What are you taking away from today?
  - What's the main thing you've learned this session?
  after: e14b7d08
- text: What stays with me is his hand on my head. I'd lost that completely. And that my own two should have one like it. >> I came in to talk about shouting, and I'm leaving with a ruler. It's left me a bit soft.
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
- text: That they're nervous of me? About sixty per cent, now I look at it. And them not caring has dropped to about forty. >> I liked it better when it was their fault. But it fits the facts, and that's uncomfortable.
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
- text: One time I feel it coming and it goes back down, without me having to swallow it. That would convince me. Something I could point to. >> I'm not asking for miracles. I just need to see a bit of the job standing up, or I lose heart.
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
  after: bf236a6e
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
  after: 37c4dd4f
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
  after: afc8ea78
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
  after: 600d604a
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
  after: f0071188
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
- text: Because she'd seen it. The weans listening for me. I'd been kidding myself nobody noticed, and she'd been watching it for months. >> I'd no defence. I felt about two feet high.
  prompts:
  - What do you mean, found out?
  - What had Lorna seen that you didn't want her to?
  after: d0b1a242
- text: Talking to a chair. Right. Did you know, Dad? Did you know we were all up there listening for you? >> My voice is going. I never thought I'd hear that out loud.
  prompts:
  - Imagine your father in that chair and ask him.
  - Say it to your dad as if he were here.
  after: 4df17d7a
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
  after: 4df17d7a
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
