- text: Everyone says it. My manager, the team, my parents especially. Even the man on reception said well done. >> They're all so pleased for me. I just smile and wait for it to stop.
  prompts:
  - Who keeps congratulating you?
  - Who is "everyone"?
  after: c85ddd93
- text: I do feel I'm taking up someone else's slot. I've got a good job and a nice home, and nothing bad's actually happened. >> So I feel I ought to be able to sort it out myself. It's embarrassing that I can't.
  prompts:
  - You're not sure you deserve to be here.
  - You feel your problems aren't serious enough.
  - As if other people need this more than you.
- text: I do look after the other person, always. I'm checking they're all right before I've even noticed whether I am. >> It's so automatic. It's only afterwards I notice how tired it's made me.
  prompts:
  - You're used to looking after other people.
  - You take care of everyone else's feelings first.
  - I notice you rushed to reassure me.
- text: I should be able to manage by myself. I always have. I'm the one who sorts things out for other people. >> So needing help feels like failing at the one thing I was good at.
  prompts:
  - You feel you should have coped on your own.
  - You're ashamed of needing help.
  - It's hard not being able to fix this yourself.
- text: It was panic, when I went blank. About nine out of ten. And then embarrassment, for the rest of the day. >> It's so out of proportion to a question about a deadline. That's what gets me.
  prompts:
  - What emotion did you feel at that moment, and how strong was it?
  - How anxious were you when Martin asked, out of ten?
  after: b3e2f876
- text: The "but" is that they only see the finished thing. They don't see how many hours it takes me to look competent. >> So it never feels like it counts. It feels like I've cheated.
  prompts:
  - What's the "but"?
  - How do you discount the good feedback?
  - Why doesn't that evidence convince you?
- text: I picture someone senior reading it and frowning. Helen, or one of the directors. Just a little frown, and then they know. >> They're never angry, in my head. Just disappointed, which is worse.
  prompts:
  - Who do you imagine reading your emails?
  - Whose reaction are you picturing when you check?
  after: 65d8743a
- text: I'm not lower than that because when I decide to do something, I do usually do it. And I did get myself here. >> I'm stubborn, I suppose. It'd be nice to have that on my side for once.
  prompts:
  - Why is your confidence that number and not lower?
  - What gives you that much confidence?
- text: If it did go silent, I'd go red and want the floor to open. Then I suppose I'd move on to the next item. I'd survive. >> It would be a horrible ten seconds. But only ten, I suppose.
  prompts:
  - How would you cope if there was a silence?
  - What would you do if the meeting went as badly as you fear?
  after: 0097c214
- text: It probably means I need to tell someone the truth again, and get back in the pool. It worked last time. >> It's annoying how obvious that is. I feel a bit hopeful, though.
  prompts:
  - What does that tell you about what might help now?
  - Could any of what worked then work again?
  after: 5406950d
- text: Leaving the laptop at work is the more doable one. But telling Sam is the one that would actually help, I think. >> I'd like to try. I feel sick and a bit excited.
  prompts:
  - Which of those feels most doable?
  - Which one would you choose to start with?
  after: d8f294a0
- text: Becca's my best friend from uni. She's loud, she's a nurse, and she can always tell when I'm lying. >> Which is why I've been avoiding her, I suppose. I do miss her.
  prompts:
  - What's Becca like?
  - Tell me about your friend Becca.
- text: I'm a bit relieved to stop, and a bit sorry. I'd only just got going, and now I've got to put it all back in. >> I'll probably go over everything I said on the bus.
  prompts:
  - How do you feel about stopping for today?
  - What is it like that our time is nearly up?
- text: I could text Becca, I suppose. I'd have to start with sorry, it's been so long. >> She'd be lovely about it. That almost makes me feel guiltier.
  prompts:
  - Could you get in touch with Becca?
  - What about reaching out to your friend?
- text: I wasn't fine, not really. I haven't been for months. It's just what comes out when anyone asks. >> I say it before I've even checked. It's a bit sad, really.
  prompts:
  - Were you really fine?
  - You said you were fine, but you weren't.
  - And are you all right?
- text: People need me to be fine. Capable, on top of it, the one with the answer. At work especially, but at home too. >> Nobody's ever said so. I just feel it, as soon as I walk into a room.
  prompts:
  - What do people need you to be?
  - What do you feel is expected of you?
- text: It's the same rule at work. If I'm good enough, and never get anything wrong, nobody has to be upset. >> I'm still trying to even it out, with spreadsheets. That's quite sad.
  prompts:
  - Do you see that childhood rule operating at work?
  - Is it the same thing you're doing in your job now?
  after: a9a2a91a
- text: When it buzzed I thought, that's Helen, she's found something. I didn't even look. It could be the dentist. >> It's so fast. I'm already apologising in my head.
  prompts:
  - What was the thought when your phone buzzed?
  - What did you imagine the message was?
  after: 7f693386
- text: Part of me does want someone to ask. Properly, and then not believe me when I say I'm fine. >> And if they did I'd probably run a mile. It's so contrary.
  prompts:
  - Part of you hopes someone will notice.
  - Do you wish somebody would ask how you really are?
- text: Really, I'm not all right. I'm worn out and I'm scared, and I don't know how to stop. >> That's the first time I've answered that question honestly. I feel a bit shaky.
  prompts:
  - How are you, really?
  - What's the honest answer to "are you okay"?
- text: The people at the door wanted money. Nik had been gambling and borrowing, though I only found that out later. >> At the time I just knew Mum turned the lights off when the bell went. It was frightening.
  prompts:
  - Who were the people at the door?
  - What did they want?
  after: a9a2a91a
- text: Mum rings on Sunday. She always asks how the big job's going, so I could just not say "brilliant". >> I'll probably have it written on my hand. I feel nervous already.
  prompts:
  - When will you next speak to your mum?
  - How might you bring it up with her?
  after: 179477e0
- text: I'd need Sam not to say "just do ten minutes, then", when I get twitchy. And maybe to sit with me while it passes. >> I'd hate asking. But I think he'd be glad to have a job.
  prompts:
  - What would you need from Sam?
  - How could your partner help with this?
- text: I looked after myself, mostly. I was fed and loved, they just had no attention left. And I made sure I didn't need any. >> I was quite proud of it then. It seems lonely now.
  prompts:
  - Who looked after you during those years?
  - Was anyone there for you while that was going on?
  after: a9a2a91a
- text: I'm about half ready. I know I want to, and I know I'll feel sick when it comes to it. >> Half is more than I was this morning, though.
  prompts:
  - How ready do you feel to do that?
  - Do you feel ready to ask him?
- text: It'd help if I just picked a day. If it's "sometime", I'll put it off for ever. Thursday, say. >> Now I've said it, it feels real. That's a bit alarming.
  prompts:
  - What would make you feel more ready?
  - What would help you actually do it?
- text: I think it was saying the good things out loud. Usually I skip over them so fast they don't count. >> It's harder to argue with them when someone else has heard.
  prompts:
  - What helped that belief shift?
  - What made the difference to your rating?
- text: If it went wrong I'd want to give up on the spot. But I suppose I could just try again another night. >> I'm not used to second goes. I normally have to get things first time.
  prompts:
  - What would you do if the plan didn't work out?
  - What if you slip back that night?
- text: I'll be all right going home. I might walk a couple of stops first, to let my face go back to normal. >> I feel a bit raw, but it's not a bad raw.
  prompts:
  - Will you be okay getting home?
  - How will you look after yourself after this?
- text: Nothing was unhelpful, honestly. Though I'm not sure I'd tell you if it was. I'll work on that. >> I hate the thought of making someone feel they've done it wrong.
  prompts:
  - Was there anything today that wasn't helpful?
  - Did anything I said not sit right?
- text: I think she saw what my face does when I forget to arrange it. Tired, and frightened, probably. >> It scared me that it shows. I thought I had it better hidden.
  prompts:
  - What do you think the woman on the bus saw?
  - What had she noticed?
  after: 84aaa2b4
- text: I do hide it. I'd got very good at looking fine, and she saw through it in about two minutes. >> I felt exposed. And a tiny bit grateful, which I didn't expect.
  prompts:
  - The GP saw something you'd meant to hide.
  - You felt seen through by your doctor.
- text: Sunday night I was getting ready for Monday and I just couldn't face it. I wrote it in five minutes. I didn't even check it. >> For about an hour I felt so peaceful. Then I felt sick.
  prompts:
  - What made you write the resignation?
  - What was happening on Sunday when you wrote it?
  after: 9cdcb643
- text: (quietly) Please can somebody help. That's horrible. I've never said that to an actual person. >> My face is burning. But I do mean it.
  prompts:
  - Say that again, to me.
  - Can you ask me for help directly?
  after: c06674d1
- text: The face I'm trying to please is my dad's, I suppose. He never asked for anything. But it lit up when I'd done well, and I lived for that. >> I still do, really. It's a lot to hang on one face.
  prompts:
  - Whose approval did you work for, growing up?
  - Who were you trying to please before Helen?
- text: If I resigned, I'd get out before they found out. It would be my decision, and it would all just stop. >> I don't really want to leave. I just want it to stop.
  prompts:
  - What would resigning solve?
  - What's the appeal of handing in your notice?
  after: 9cdcb643
- text: You look kind. You're not frowning. I keep searching for the bit where you've had enough of me. >> It's really hard to keep looking. I want to check the floor.
  prompts:
  - Look at me. What do you see?
  - What do you see in my face?
- text: The rest of the time Dad looked worried. Sort of grey. There were some bad years at home, and he took it all to heart. >> I used to check his face as soon as he came in. It made my stomach knot.
  prompts:
  - What did your dad look like the rest of the time?
  - How was your father when there wasn't good news?
- text: I'm hardly breathing. It's all up here, in little sips. Oh. That was a proper one. >> It makes me feel wobbly, letting it go all the way down.
  prompts:
  - What's happening to your breathing?
  - Notice your breath. What is it doing?
- text: The clever people were the ones at uni who went to the pub the night before and got the same mark. I never knew them very well. >> For all I know they were revising in secret too. I was too envious to ask.
  prompts:
  - Who were the clever people?
  - Who do you compare yourself with?
  after: 76ac6bd4
- text: I hope quitting isn't the only way. That's sort of why I'm here, and why I haven't sent it. >> I'd like to find out there's a way of staying that doesn't hurt this much.
  prompts:
  - Is resigning the only way to make it stop?
  - Could there be another option besides leaving?
  after: 9cdcb643
- text: The one I envy is my brother, I suppose. He made an awful mess of things for years, and he never had to do anything to be loved. >> I feel mean saying that. He had a horrible time.
  prompts:
  - Was there anyone at home who got things without earning them?
  - Did someone in your family have it easier?
- text: If I feel like sending it, I'll make myself wait till morning. And I could tell Sam it's there. >> It always looks different in daylight. I feel safer having said that.
  prompts:
  - What will you do if you get the urge to send it?
  - How will you hold off until next week?
  after: 9cdcb643
- text: I think the directors would say, "We had no idea. It was only a ten-minute update." And then look at the next slide. >> They've probably forgotten it already. That's deflating, and a relief.
  prompts:
  - Answer as the directors.
  - What would the directors say back to you?
  after: 341d83ff
- text: I really want to look at it. My hand's actually itching. I'm trying to be polite. >> It's about an eight. I feel like something's burning and I'm just sitting here.
  prompts:
  - Do you want to check your phone now?
  - How strong is the urge to look?
  after: 7f693386
- text: I'll leave the phone. Five minutes. I'm going to sit on my hands, if that's all right. >> This is horrible. It's like not scratching a bite.
  prompts:
  - Could you leave your phone for five minutes?
  - Shall we see what the urge does if you don't look?
  after: 7f693386
- text: I do feel I took Martin's job off him. He'd waited eighteen years, and he taught me everything I know. >> So I feel I ought to be twice as good, to make it fair. And I'm not.
  prompts:
  - You feel you took the job from Martin.
  - You feel guilty that it wasn't him.
  after: fa9c7a82
- text: I could try and tell Sam about the letter this week. Saturday morning, maybe, when I'm not so tired. >> I might just show him it. That feels easier than saying it.
  prompts:
  - Could you tell Sam before our next session?
  - Would you talk to him about the resignation?
  after: 9cdcb643
- text: The urge has gone down a bit, actually. Maybe a five. I'd nearly forgotten it while we were talking. >> I didn't know it did that by itself. I've never waited long enough.
  prompts:
  - Where is the urge to look now?
  - How strong is it now, after a few minutes?
  after: 96ae399f
- text: If I cried I'd feel stupid, and then probably better. I suppose I would stop eventually. People do. >> It's the first minute I'm scared of.
  prompts:
  - What if you did cry in front of him?
  - Would it be so bad to cry?
- text: Nobody taught me to be sorry for crying. I just worked out that it made people worried, so I did it in my room. >> It's odd doing it with someone watching. I feel very exposed.
  prompts:
  - Who taught you to apologise for your feelings?
  - Where did you learn that crying wasn't allowed?
- text: It's a relief, you knowing. And I feel guilty, as if I've handed you something heavy and should take it back. >> I'm trying to just leave it with you. It's really hard.
  prompts:
  - What's it like that I know this now?
  - How is it to have me as a witness?
- text: I won't send the letter. If I want to, I wait till morning. And I'll try to tell Sam on Saturday. >> It's quite a short plan. I feel steadier for having one.
  prompts:
  - Can you sum up the plan?
  - What have we agreed about the resignation?
  after: 9cdcb643
- text: I do think that if I worry someone, they'll go under. I saw what it did to Dad. >> So I'm always checking people can take it. It's tiring, and I never believe they can.
  prompts:
  - You're afraid your troubles will damage me.
  - You fear worrying people the way your father was worried.
- text: I'm a fist, and I'm holding everything together. If I let go, it all falls on the floor. And I've got cramp. >> I didn't know how tired it was. I feel sorry for it.
  prompts:
  - Be the fist. What does it say?
  - Speak as that shape, starting with "I am".
  after: 5eddaffa
- text: I think the sadness is hers. Me at ten. She didn't get to have it at the time, there wasn't room. >> It's been kept very neatly. I feel sorry for her.
  prompts:
  - Whose sadness is it?
  - How old does that sadness feel?
  after: a9a2a91a
- text: It needs me to tell it it can let go for a bit. That nothing's going to drop in the next five minutes. >> I'm not sure it believes me. But it's loosened a finger.
  prompts:
  - What does the fist need from you?
  - What would you like to say to that part of you?
  after: 5eddaffa
- text: Say five emails a day, read once and sent. I could keep a tally on a Post-it. >> Five sounds like nothing and feels like loads.
  prompts:
  - How many a day shall we say?
  - How often could you try that this week?
  after: efba43ba
- text: I'm meant to go back to the GP in a couple of weeks, so she can see how I'm getting on. >> I'm already worried I won't have improved enough for her.
  prompts:
  - Are you going back to the doctor?
  - Do you have a follow-up with your GP?
- text: I expect I'll put it all away and get on with things. But I'll try not to shut the lid completely. >> It'll probably come and find me at four in the morning. I don't mind that as much as I'd have thought.
  prompts:
  - What will you do with all this when you leave?
  - What happens to these feelings between now and next week?
- text: (looks at her phone) It's Sam. He wants to know if we've got any rice. >> All that, over rice. I feel such an idiot, and so relieved.
  prompts:
  - Who was the message from?
  - You can look at your phone now. What does it say?
  after: 7f693386
- text: A week feels quite long, actually. Which is silly, I only met you an hour ago. >> I don't like noticing that I'd want to come back sooner. It feels needy.
  prompts:
  - How does the week's gap seem?
  - What's it like to wait until next week?
- text: It's been quite a lot of advice, maybe. Sorry. It's all sensible, I've just tried most of it. >> I end up feeling I'm failing at the tips as well.
  prompts:
  - Have I been giving too much advice?
  - Are my suggestions not helping?
- text: That being sure something's wrong doesn't mean it is. I was certain, and it was rice. >> I'd like to remember that at four in the morning.
  prompts:
  - What do you take from that?
  - What does that tell you about your predictions?
  after: dfeb5689
- text: It doesn't fit, really. A fake wouldn't get a review like that. Unless she was a very good fake, which is where my head goes. >> I can explain away anything nice. It's a bit depressing, hearing myself do it.
  prompts:
  - How does that good review fit with being a fraud?
  - How do you square that evidence with the thought?
  - Would they say that about someone who couldn't do the job?
  after: 374177a1
- text: I am, aren't I? I'm trying to be no trouble even here. I'd hate you to go home and think, she was hard work. >> I don't know how to be in a room any other way. It's quite sad, when you catch me at it.
  prompts:
  - Even now you're making sure you're no trouble to me.
  - You're being the easy one with me too.
- text: The card's from the team. It says "Congratulations, boss", and they've all written something nice. That's why I can't look at it. >> They meant every word, that's the trouble. I feel as if I got it under false pretences.
  prompts:
  - Who was the card from?
  - What did the card say?
  - Why can't you look at the card?
  after: 5fa362d9
- text: I was afraid someone senior would open it at nine and see I'd got it wrong. And then they'd know I'm not up to the job. >> It goes from one attachment to losing everything in about a second. It feels completely real at the time.
  prompts:
  - What did you fear would happen if it was the wrong file?
  - And if you had sent the wrong thing, what then?
- text: It leaves me stuck, really. I can see it's costing far more than it gives me, and I'm still too scared to stop. >> I argue it both ways every night, and the scared side always wins. It's so frustrating.
  prompts:
  - So where does that leave you?
  - Part of you wants to stop and part of you doesn't dare.
  - Looking at both sides, what do you make of it?
- text: I'm on four or five coffees a day, when it used to be one. Hardly any alcohol, just a glass of wine on a Friday. >> I know the coffee doesn't help the jitters. I'm scared I'd just stop without it.
  prompts:
  - How much caffeine and alcohol are you having?
  - What about coffee and drink?
- text: I was ten. I understood hardly any of it, nobody explained. I just knew everyone was frightened, and I thought we might lose the house. >> So I listened, and tried to work it out from the stairs. It was scary, having only half of it.
  prompts:
  - How old were you, and what did you understand?
  - What did you make of it as a child?
  after: a9a2a91a
- text: There's Sam, my partner. We've been together five years. No children, though. One day, maybe. >> He's lovely. I just feel bad that he's not getting much of me at the moment.
  prompts:
  - Have you got a partner, any kids?
  - Are you married, do you have children?
- text: It tells me we're still in there, me and Sam. It isn't us that's broken. It's just that I'm never without that phone. >> That's a relief, actually. And a bit sad, that it took an accident.
  prompts:
  - What does that day in the café tell you?
  - What was different that Saturday?
  after: 70d1d074
- text: I suppose it suggests I'm not that careless. If I were, some of those twenty messages would have been wrong, and none were. >> I want to say it was luck. Twenty's quite a lot of luck, though.
  prompts:
  - What do those twenty unchecked messages tell you?
  - How does that fit with the idea that you have to check?
  after: 531b754b
- text: I didn't go to anybody. They had enough on with Nik. I went to my room and waited until I'd stopped being frightened. >> They'd have come if I'd called. It's lonely, thinking how I never did.
  prompts:
  - Who did you go to when you were scared?
  - Who comforted you back then?
  - Did you tell anyone you were frightened?
  after: a9a2a91a
- text: My work phone's on the bedside table, about a foot from my head. It's the last thing I see at night and the first thing at four. >> I've tried leaving it in the kitchen. I got so agitated I went and fetched it.
  prompts:
  - Where do you keep your phone at night?
  - Is your work phone in the bedroom?
- text: I don't call anybody at four, no. Sam's right there, and I lie very still so as not to wake him. It's just what I did at ten. >> I'd never put those together. It makes me sad, that I'm still up there being quiet.
  prompts:
  - You don't call anyone now, either, when you wake frightened.
  - Is lying awake at four like being that child again?
- text: I'd like to leave the laptop in my bag on Thursday, and have dinner with Sam with my phone in the other room. >> It's only one evening. I feel twitchy about it already, and I'm quite looking forward to it.
  prompts:
  - What will you do on that evening?
  - What would you like to try first with Sam?
  after: a95073c5
- text: I do want that. I'm not sure I'll be any good at it, not being fine. But I'd like somewhere to practise. >> I'll probably turn up next week and say I'm fine. It's a relief to think you might not believe me.
  prompts:
  - I'd like this to be a place where you don't have to be fine.
  - You don't have to be okay in here.
- text: At Whitby there was no signal, so I couldn't check anything, and nobody could get at me. It wasn't my fault if I didn't answer. >> I slept nine hours. It was such a relief, having it taken out of my hands.
  prompts:
  - What was different at Whitby?
  - Why were you all right there?
  after: eba51aa8
- text: It doesn't feel like my success, really. It feels like my parents'. They're so proud, and I'm just the one who has to keep it going. >> I was pleased for about one evening. After that it belonged to everybody else, and I felt trapped.
  prompts:
  - Whose success does it feel like?
  - Who was the promotion for?
  after: c85ddd93
- text: I suppose I am a perfectionist, though it sounds like something you'd say in an interview. It doesn't feel like high standards. It feels like being scared. >> I don't even enjoy it when it's perfect. I'm just relieved, for about a minute.
  prompts:
  - Do you think you're a perfectionist?
  - It sounds like perfectionism.
  - You have very high standards for yourself.
- text: There wasn't much left for me. It wasn't their fault, they were worn out. I got "good girl" on the way past, and I lived on that. >> I made it go a long way. It's only now that it seems a bit thin, and sad.
  prompts:
  - What was left for you?
  - Your brother got all the attention. What did you get?
  after: a9a2a91a
- text: I do excuse them, don't I? They did their best, and they'd been through so much. If I blame them even a bit, I feel like a monster. >> It's easier to say it was nobody's fault. It just doesn't stop it hurting.
  prompts:
  - You're quick to excuse your parents.
  - You keep defending them.
  - It's hard to let yourself blame them at all.
  after: a9a2a91a
- text: Sam's on the other side of the wall with the telly on, and then he goes to bed. He leaves the landing light on for me. >> I hear him clean his teeth and I think, go now. And I don't, and I feel awful.
  prompts:
  - Where's Sam while you're working late?
  - What does your partner do in the evenings?
  after: 215f26b1
- text: It's dozens of times a day. Every time my phone goes, or an email comes in, or someone walks towards my desk. >> It's nearly always nothing. I still get the same lurch every single time.
  prompts:
  - How often do you think you've done something wrong?
  - How many times a day does that thought come?
- text: I see her on the stairs at my parents' house, in her nightie. Third step from the top. She's listening to them argue about my brother. >> She's sitting very still, so nobody has to notice her. It makes my throat ache.
  prompts:
  - Where do you see that ten-year-old?
  - Can you picture her? Where is she?
- text: It's only really been right once, in four months. I sent a wrong figure to the directors in my third week. Nearly every other time it's been nothing. >> That's a terrible hit rate. I wouldn't trust a report that was wrong that often.
  prompts:
  - How often has that worry turned out to be right?
  - How many times had you really done something wrong?
- text: My work wasn't any worse in the old job, no. It was good enough to get me promoted, and I only read things twice. >> I'd never put it that way round. It's annoying, and a bit of a relief.
  prompts:
  - Was your work worse when you checked less?
  - Did you make more mistakes back then?
- text: When the phone goes I could think, it's probably nothing, it nearly always is. And if it's something, I can fix it. >> I don't believe it in my stomach yet. But it's more accurate, and I do like accurate.
  prompts:
  - What would be a more realistic thought when your phone buzzes?
  - What could you tell yourself next time a message comes?
- text: You might believe me, yes. I'm very convincing. I'd be pleased I'd got away with it, and then I'd go home and feel awful. >> I'd rather you didn't take my word for it. That's a strange thing to ask.
  prompts:
  - I might believe you too, if you said you were fine.
  - Are you afraid I'll be taken in like everyone else?
- text: (quietly) This isn't yours to fix. You can go back to bed. Oh. That's really hard to say. >> I don't think she believes me yet. But she's looked round, and it makes me want to cry.
  prompts:
  - Say it directly to her.
  - Tell that little girl, "This isn't yours to fix."
  after: 8e746093
- text: The fist's looser. It's still there, but it's more like a hand that's been carrying shopping. Sort of curled, and aching. >> I expect it'll be back by the bus stop. It's nice to know it can open.
  prompts:
  - How is the fist now?
  - What's happened to that tight feeling under your ribs?
  after: 5eddaffa
- text: I think I'll take away that I was sad, under all the worry. And that when I stopped and felt it, nothing fell on the floor. >> I'd thought I'd come about sleep. I feel a bit tender, but I'm glad.
  prompts:
  - What will you take with you from staying with that feeling?
  - What stays with you from today?
- text: You weren't too blunt, honestly. I quite liked being given something to do. It's easier than people being kind. >> I did wonder a few times if I was getting the answers right. But I always wonder that.
  prompts:
  - Was I too direct today?
  - Did I push you too hard?
- text: I can't think when I last chose something just because I wanted it. Swimming, maybe. Everything else was the next thing you're meant to do. >> Exams, degree, job, promotion. I don't remember deciding any of it, and that's a bit frightening.
  prompts:
  - When did you last choose something for yourself?
  - Have you ever done something simply because you wanted to?
- text: Sam was a choice. He's the one thing I didn't revise for. I just liked him, and he liked me. >> Which makes it worse that he gets so little of me now. I feel guilty whenever I think about it.
  prompts:
  - Was Sam a choice?
  - Did you choose your partner, or was that just the next thing?
- text: At the time I think something's really wrong, either with my heart or with something I've done. It feels too strong to be about nothing. >> So I take my pulse, and then I go looking for the mistake. It's frightening either way.
  prompts:
  - What do you think the racing heart means, at the time?
  - What do you make of those sensations?
  after: 1e094f53
- text: Sam would join in, badly. Then he'd probably stop and just look at me, and say, "There you are." >> He'd be so relieved. It makes me want to cry a bit, picturing it.
  prompts:
  - What would Sam do if he saw you like that?
  - How would he respond to the change?
- text: I can't take any credit, I just forgot it. I noticed at the end of the road, and for once I didn't go back. >> I felt sick for about ten minutes. Then it rained, and I stopped thinking about it.
  prompts:
  - How did you manage to leave the phone behind?
  - How did you make that Saturday happen?
  after: 70d1d074
- text: I think I've gone into the job. There's just someone who checks things now. I miss me too, and I don't know where I put her. >> She used to be quite good fun. It frightens me that she might not come back.
  prompts:
  - Where have you gone, do you think?
  - What's happened to the person you were?
- text: I'd have to face how frightened I am, with Sam looking at me. There'd be nothing to do with my hands. He'd ask, and I'd have to answer. >> The laptop's horrible, but at least I know what it wants. Just being there with him scares me more.
  prompts:
  - What would you have to face if you stopped and sat with him?
  - What does the laptop save you from at home?
  after: a95073c5
- text: If it ever evened out, I suppose I'd get to stop. And someone would come upstairs and ask how I was. >> It never does even out. There's always another thing to be good at, and I'm so tired.
  prompts:
  - What would you get if you were finally good enough?
  - What were you hoping all that goodness would earn you?
  after: 8e7f1454
- text: Sitting here, I believe the calmer version about seventy per cent. At four in the morning it'd be more like ten. >> I might need it written on something by the bed. It's hard to be reasonable in the dark.
  prompts:
  - How much do you believe that new thought?
  - How convincing is the balanced version?
- text: I don't feel dropped, honestly. It's my own fault for saying it with my coat on. I'm just glad you didn't wave it away. >> I think I left it till the end so we couldn't talk about it. That's a bit cowardly.
  prompts:
  - We're out of time and I don't want you to feel dropped.
  - I'm sorry we can't give the letter more time today.
  after: 9cdcb643
- text: The pool's the easier one. My bag's still packed by the door. Telling someone is the one that would really help, though. >> Maybe if I did the first I'd feel brave enough for the second. That's a nice thought.
  prompts:
  - Which is easier to start with, swimming or telling someone?
  - Where would you begin, the pool or Becca?
  after: 5406950d
- text: I think I will text her, actually. Probably from the bus, before I can talk myself out of it. I'll only read it twice. >> I'll want to write three paragraphs of apology. I'm nervous she'll ring straight back.
  prompts:
  - Will you really text Becca?
  - When will you get in touch with her?
  after: ca442679
- text: I could manage the phone across the room, I think. On the chest of drawers, where I can see it but I'd have to get out of bed. >> It's only about eight feet. It's silly how jumpy that makes me.
  prompts:
  - What about just putting the phone across the room?
  - Could you keep it out of reach at night?
- text: I could go swimming on Saturday morning. It's the one time I'm not dreading anything, and the pool's only ten minutes away. >> I'll be so slow. I don't think I'll mind, once I'm in.
  prompts:
  - When might you go swimming?
  - Which day could you get to the pool?
  after: 5406950d
- text: I'm healthy, apart from headaches, and I'm not taking anything. The GP checked my heart and my bloods, and they were normal. >> She mentioned tablets, but said to try talking first. I was relieved, I'd worry about them making me slow.
  prompts:
  - How's your health, and are you on any medication?
  - Any medical conditions or tablets I should know about?
- text: Oh, you haven't been useless at all, honestly. Please don't think that. You listened, and you didn't look shocked. >> I'm doing it, aren't I? Making sure you're all right. I can't bear anyone feeling they've done badly.
  prompts:
  - I was worried I'd been a bit useless.
  - I'm not sure I've been much help today.
- text: I'd tell Sam I'm awake at four nearly every night, and that I'm trying to leave my phone alone. And that I might be a bit jumpy. >> He'll ask why I never woke him. That's the bit I'm dreading.
  prompts:
  - What would you tell Sam about the nights?
  - How would you explain the sleep experiment to him?
- text: I'd know I was done when I'd slept through for a few weeks, and sent something without rereading it, and only noticed afterwards. >> And when I'd stopped preparing for these sessions, probably. That would feel like being myself again.
  prompts:
  - How will you know when you don't need to come any more?
  - What will tell you counselling has worked?
- text: About a seven out of ten, for the swimming. It's doing something, you see. I'm better at doing things than stopping them. >> It'd be a nine if I'd slept. It's nice to feel sure of something.
  prompts:
  - How confident are you that you'll get to the pool?
  - Out of ten, how likely is the swim?
  after: 57edead5
- text: I found it fine, thanks, it's only one bus. I came straight from work, and I was twenty minutes early, so I've been walking round the block. >> I didn't want to look too keen, or be late. I'm a bit nervous, to be honest.
  prompts:
  - Did you find us all right, and have you come from work?
  - Have you come straight from the office?
- text: It's like treading water all day, and getting more and more tired. And everyone on the side thinks I'm having a lovely swim. >> I keep smiling at them, that's the stupid thing. It's frightening, not being able to touch the bottom.
  prompts:
  - Going under.
  - What does going under feel like?
  - You feel like you're drowning.
  after: 5f94cf0c
- text: Switching off would mean sitting on the sofa and only being on the sofa. Not half listening for something going wrong. I can't imagine it, really. >> It feels irresponsible even saying it. As if that's exactly when it would all go wrong.
  prompts:
  - What would switching off mean?
  - What would it be like to switch off?
- text: I used to watch my dad's face. He never frowned at me, he just looked worried a lot of the time, and I was always checking how worried. >> I could tell from the way he came in. If I had something good to tell him, it eased, and so did I.
  prompts:
  - Whose face did you watch when you were small?
  - Did you watch anyone like that as a child?
- text: I got through the rest of the meeting somehow. Then I spent an hour writing Martin an email about the deadline, and added the question to my notebook. >> It's a notebook of everything anyone might ask me. It calms me down for a bit, and then I feel ridiculous.
  prompts:
  - What did you do after you went blank?
  - How did you cope with that moment in the meeting?
  after: b3e2f876
- text: Sam's a primary teacher, he has Year Two. We've been together five years, and lived together for three. >> He's lovely. I feel bad that he's not getting much of me at the moment.
  prompts:
  - What does Sam do, and how long have you been together?
  - What's your partner's job?
- text: I am stuck. I can't leave, because nothing's wrong, and I can't enjoy it. So I just keep turning up and smiling. >> It's like being trapped at a really nice party. I feel awful even saying that.
  prompts:
  - So you're stuck.
  - There's no way out of it.
  after: c85ddd93
- text: I took Martin's "righto" to mean he'd noticed. That he was thinking, she doesn't even know her own deadlines, it should have been me. >> It's a lot to get out of one word, I know. It felt completely obvious at the time.
  prompts:
  - What did you take that to mean when Martin said righto?
  - What did you think Martin was thinking?
  after: 7aa2d869
- text: I'm curious whether there's anybody there. What I'd actually like, or do all day, if nobody was marking it. >> I might be quite lazy. Or quite fun. It's odd not to know, at twenty-nine.
  prompts:
  - Curious about what?
  - What might you find in that blank?
  after: c99f45cb
- text: It is the same job, isn't it? Staying up, listening for what's about to go wrong. I've just swapped the stairs for a laptop. >> I'd never put those together. It makes me sad, that I'm still on duty.
  prompts:
  - You listened for trouble then, and you check for it now.
  - The checking sounds like sitting on the stairs.
  after: a9a2a91a
- text: I am watching your face, yes. Sorry. I do it with everyone. I'm looking for the moment it changes. >> It hasn't, so far. I don't quite know what to do with that, and I can't stop looking.
  prompts:
  - You're watching my face the way you watch theirs.
  - I notice you checking my reaction.
- text: It doesn't really fit. Helen saw the wrong figure and still thought I was fine. To her it was just a thing that happened on a Tuesday. >> I'd decided she was only being kind. It's unsettling to think she might have meant it.
  prompts:
  - How does Helen's reaction fit with your belief?
  - What does it tell you that she wasn't bothered?
  after: 3065e0d7
- text: If I stopped keeping watch, it feels as if it would all fall down. Work, Dad, everything. And it'd be because I wasn't paying attention. >> I know that can't be true, I was only ten. It still feels like it's all resting on me.
  prompts:
  - What would happen to everyone if you came off duty?
  - What would happen if you stopped keeping watch?
  after: a9a2a91a
- text: Martin might just have wanted to know why the deadline had changed. He's got to plan his week round it. It's a perfectly normal question. >> That honestly hadn't occurred to me. I feel a bit silly, and a bit sorry for him.
  prompts:
  - What's another explanation for Martin's question?
  - Why else might he have asked?
  after: b3e2f876
- text: If one of my team sent a wrong figure, I'd say, don't worry, everyone does it once, just send a correction. And I'd forget it by lunch. >> I did say that, to our graduate. I meant it, too. I felt such a hypocrite.
  prompts:
  - What would you say to a colleague who sent that figure?
  - If someone on your team made that mistake, what would you tell them?
  after: 3065e0d7
- text: I'd have missed Sam, mostly. Sunday walks, swimming, my friends. My whole thirties, probably, going past the door while I reread something. >> None of it's dramatic. It's just my actual life, and it makes me sad how little I'm in it.
  prompts:
  - What would you be missing?
  - What is all this work costing you?
- text: I don't want her around. She's so needy, and she'd ruin everything. If I let her put her head down, I don't think she'd get up again. >> That's a horrible way to talk about someone who's only tired. I do know that.
  prompts:
  - Even you don't want that part of you around.
  - You push that tired part away.
  after: abb02f42
- text: The face slips at home, and Sam gets the tired one. But I still hide the frightened bit. I tell him I'm just busy. >> That bit only really comes out in the shower. It's sad, hiding it from the person I'm closest to.
  prompts:
  - Does the face come off at home?
  - Do you keep it up with your partner too?
  after: 4a71c450
- text: It does feel like that. If I rested, even for a day, I don't think I'd get going again. It's only not stopping that's keeping me upright. >> Like a bike. It's frightening, because I can't pedal for ever.
  prompts:
  - If you rest, it's all over.
  - Stopping feels dangerous.
  after: 4a71c450
- text: If I could choose, I'd shut the laptop and go and sit with Sam. That's all. It isn't very grand. >> It's about twelve steps from the kitchen table. I don't know why it feels so far.
  prompts:
  - What would you choose?
  - What would you rather be doing with your evenings?
- text: It does feel shameful, wanting to be looked after. I'm twenty-nine, I'm in charge of six people. It feels babyish. >> I'd never think that of anyone else. But I go hot, just having said it.
  prompts:
  - Wanting to be cared for feels shameful.
  - Why is it embarrassing to want looking after?
- text: I'd have to give up being sure. I'd have to go to bed not knowing whether there was a mistake out there with my name on. >> I'm never sure anyway, I suppose. But it feels like stepping off a kerb with my eyes shut.
  prompts:
  - What would you have to give up?
  - What would it cost you to stop checking?
- text: I've held off checking for about five minutes, at most. The urge goes up and up, and then I give in and look. >> It's like trying not to sneeze. I feel so feeble when I cave.
  prompts:
  - What's the longest you've held off checking?
  - Have you ever tried resisting the urge to check?
- text: I know nobody gets to be certain. I think I've always believed that if I worked hard enough, I might be the exception. >> It's horrible, thinking there's no amount that would do it. And a little bit restful.
  prompts:
  - Nobody gets to be sure.
  - Certainty isn't available to any of us.
- text: I don't know if I can live with not being sure. I suppose I already do, really. I just don't get any sleep for it. >> I'd like to try it for one evening. That's about as far as my nerve goes.
  prompts:
  - Can you live without a guarantee?
  - Could you bear not knowing?
- text: I'll probably feel guilty all the way home for being angry with them. And then ring Mum and be extra nice. >> But I've said it now, and I can't quite unsay it. Part of me is glad.
  prompts:
  - What will you do with having been angry here?
  - How will you feel later about saying that about your parents?
  after: 709691b4
- text: I think I'll take away that it's my actual life I'm spending on all this. And that I've got some say in it. >> That's much more frightening than being told to have a bath. I'm glad, though.
  prompts:
  - What will you take with you?
  - What stays with you from thinking about your choices?
- text: I'm glad I came too. I so nearly didn't. Thank you for not making me feel silly about it. >> I'd have spent the hour rereading emails. This was harder, and I feel better for it.
  prompts:
  - I'm glad you came in.
  - I'm really pleased you came today.
- text: Priya's fine, thank you. And I've never had counselling before, so I don't really know how it goes. >> I did read up on it, on the bus. I'm a bit worried about getting it wrong.
  prompts:
  - Is it Priya, and have you had counselling before?
  - What shall I call you, and is this your first time?
- text: I live with my partner, Sam, in a flat in Chapel Allerton. I grew up in Leicester, with Mum and Dad and my older brother. >> They're all still down there. I came up for uni and never left, and I feel a bit guilty about that.
  prompts:
  - Who's at home, and where did you grow up?
  - Tell me a bit about your background and who you live with.
- text: I am still getting everything done. I've not missed a day, or a deadline. That's why nobody would ever guess. >> It just takes everything I've got. There's nothing left over, and I'm so tired.
  prompts:
  - And you're still turning up and getting it all done.
  - Are you managing to keep up at work?
- text: I think it's everything I've been sitting on all day that gets in at four. All the fright I haven't had time for. >> It waits until I can't do anything about it. It feels quite sneaky, really.
  prompts:
  - What is it that breaks in at night?
  - What gets in when your guard is down?
  after: 1e094f53
- text: When they were arguing about my brother, I'd be on the stairs. Third from the top, where I could hear and they couldn't see me. >> I'd stay until it went quiet, and then go and do my homework. My stomach was in a knot the whole time.
  prompts:
  - Where were you when the arguments were going on?
  - Where in the house would you be?
- text: Nobody came, when I lay awake as a child. They didn't know. I was very good at pretending to be asleep. >> They'd have come if I'd called. I just thought they had enough on, so I lay there being frightened quietly.
  prompts:
  - Who came to you when you lay awake as a child?
  - Did anyone comfort that little girl at night?
- text: When I look, it's nearly always fine. The right file, the right figure. I read it twice more, just in case, and go back to bed freezing. >> You'd think I'd feel better. I do for a minute, and then I think of something else.
  prompts:
  - When you look at your phone, what do you usually find?
  - Is there ever anything wrong when you check at night?
  after: 1e094f53
- text: Nobody ever found me on the stairs. I knew which ones creaked. I'd be back in my room before the kitchen door opened. >> I think I half wanted to be caught. Then someone would have had to tell me what was going on.
  prompts:
  - Did anyone ever find you on the stairs?
  - Did your parents know you were listening?
  after: 43198f2d
- text: The waking's been going on about three months, since a few weeks into the job. It's five or six nights a week now. >> I used to sleep through anything. It frightens me that it isn't wearing off.
  prompts:
  - How long has the waking been happening, and is it every night?
  - When did it start and how often does it happen?
- text: In the bad years Dad went very quiet and grey, and spent a lot of time in the shed. Mum cooked and cooked, and didn't sleep. >> They were still kind to me. They just weren't really there, and it scared me.
  prompts:
  - What were your parents like in those years?
  - How did your mum and dad cope with your brother's troubles?
- text: If I woke Sam, he'd put the lamp on and be lovely, and then he'd know. And he'd be tired all day because of me. >> After that he'd listen out for me every night. I couldn't bear being something he loses sleep over.
  prompts:
  - What do you fear would happen if you woke him?
  - Why not wake Sam up?
  after: 1e094f53
- text: I'm scared of being caught out not being up to the job. I got promoted four months ago, and if I need help, that's the proof they shouldn't have. >> So I don't ask anyone anything. It's a frightening way to do a new job.
  prompts:
  - Caught out at what?
  - What would they catch you at?
- text: The GP said it sounded like stress, and to try talking to someone before thinking about tablets. She gave me a leaflet on sleep, and your number. >> I carried the number round for three weeks. I felt such a fraud ringing it.
  prompts:
  - What did the doctor suggest?
  - What did your GP advise?
- text: I like baking anything fiddly. Macarons, a plaited loaf. I once spent a whole weekend on croissants. I haven't had the tins out since the spring. >> I liked that if you followed it exactly, it worked. I miss the flat smelling of something.
  prompts:
  - What sort of things do you bake?
  - What do you like baking?
- text: At work it's my manager I have to be good news for. Helen. She put me forward, and I watch her face exactly like I watched Dad's. >> Every report's a spelling test, really. I feel about ten, handing it over.
  prompts:
  - Who do you have to be good news for at work?
  - Who's in your dad's place now?
  after: a4b060e7
- text: I could try baking something, I suppose. I'd probably have the laptop open next to the bowl, and then be cross if it sank. >> It'd turn into one more thing to get right. That's what's so depressing.
  prompts:
  - Maybe you could bake something this weekend?
  - Why not get back into baking?
  after: c5433d99
- text: It isn't the people, they're lovely. And I can do the actual work. It's being the one who's responsible, and everyone assuming I know what I'm doing. >> There's nobody between me and a mistake any more. That's what frightens me.
  prompts:
  - Is it the people or the work itself?
  - Which part of the job is the stressful part?
  after: c85ddd93
- text: About a six, for telling Sam. I want to. It's just that I've had the sentence ready before, and asked what he wants for tea instead. >> Having promised you makes it a bit more likely. I feel sick thinking about it, though.
  prompts:
  - How confident are you that you'll tell Sam?
  - Out of ten, how likely is it you'll show him the letter?
  after: ee0ef23a
- text: I do have to hide the hours. If they knew how long it takes me, they'd know I can't really do it. >> Other people boast about working late. I cover my tracks, and feel ashamed.
  prompts:
  - Even the hard work has to be hidden.
  - Why don't you want anyone to see the time?
  after: c54f4330
- text: The other managers could be guessing too, I suppose. I've never asked. They all look so calm. But then, apparently, so do I. >> It's an odd thought, a whole table of us pretending. It'd be such a relief.
  prompts:
  - Could the others be guessing too?
  - How do you know everyone else is so sure?
- text: I could ask my manager, Helen, whether she ever felt like this. She's nice. It's just that she's the one who picked me. >> So it'd be like asking if she's made a mistake. My stomach goes at the thought.
  prompts:
  - Is there someone at work you could ask?
  - Could you talk to one of the other managers?
- text: I wouldn't tell you, no. I'd say it had been really helpful, and thank you, and go home feeling let down. >> And it wouldn't even be your fault. It's a rotten way to treat people, and I do it to everyone.
  prompts:
  - If I missed something, you'd never tell me.
  - Would you say if I got it wrong?
- text: I'd never thought of Sam as the one lying there listening. That's horrible. I know exactly what that's like. >> I swore I'd never be the one people waited up for. It makes me feel sick.
  prompts:
  - Now Sam's the one listening out for you, as you did for Nik.
  - You've become the one who's out late.
  after: 16e5c5f8
- text: I've always said sorry a lot. Sorry. Sam says I'd apologise to a lamppost, and I have. >> It's like getting in first, in case I'm in the way. It's tiring, feeling in the way all the time.
  prompts:
  - You say sorry a lot, have you always?
  - I notice how often you apologise.
- text: I can keep a sleep diary. On paper, I suppose, or it rather defeats the object. What time I woke, and whether I looked. >> I'll try not to make it a graph. I'm already worried about having bad results.
  prompts:
  - Could you keep a diary of your nights?
  - Would you note down when you wake and whether you check?
- text: My family don't know I'm coming here. They'd only worry. They think everything's going brilliantly. >> I'd have to tell them why, you see. It feels like a guilty secret.
  prompts:
  - Do your family know you're coming to counselling?
  - Have you told your parents about this?
- text: This evening I'll go home and have dinner with Sam. I'd like to say I won't open the laptop. I might just open it later than usual. >> I don't think I could concentrate anyway. I feel a bit wrung out.
  prompts:
  - What will you do this evening?
  - What are your plans after the session?
- text: I just need a minute before I go, I think. And maybe a tissue. I don't want to get on the bus looking like this. >> I'm not used to being asked what I need. It nearly sets me off again.
  prompts:
  - Is there anything you need before you go?
  - What would help before you head back out?
- text: I think the main thing is that four o'clock is a false alarm, and looking at my phone keeps it ringing. >> It's a relief that it's a thing that happens to people, and not me going wrong.
  prompts:
  - What are you taking from today about the nights?
  - What's the main thing you've learned about the waking?
  after: 1e094f53
- text: Today's been the usual. Awake since four, meetings back to back, and a cereal bar at my desk. I told them this was the dentist. >> I've been worrying since lunch that someone will ask about my teeth. I'm a bit frazzled.
  prompts:
  - What's today been like so far?
  - How has your day been?
- text: I've read a bit about CBT. It's thoughts and behaviour, isn't it, and there's homework? I'm good at homework. >> I nearly bought the workbook, to get ahead. I'm a bit anxious about doing it wrong.
  prompts:
  - Have you heard of CBT?
  - What do you know about this kind of therapy?
- text: I told my manager, Helen, that it was the dentist. She said "good luck", and I felt awful. I'd hate work to know I'm here. >> They've only just promoted me. I don't want them thinking I can't cope.
  prompts:
  - Who did you tell it was the dentist?
  - Why not tell work where you were going?
  after: 48f413b2
- text: I didn't ring anyone from the depot. I apologised to the driver and got the next bus back. I told Sam I'd been held up. >> I was shaking all the way home. It didn't even cross my mind to ask someone to fetch me.
  prompts:
  - Who did you call from the depot?
  - What did you do when you woke up on the bus?
  after: 7325d100
- text: I do tend to do what's expected. Somebody I look up to says "you should", and I've filled in the form before I've asked if I want to. >> It's always been the next thing. I can't bear the thought of disappointing them.
  prompts:
  - Is doing what you're told a familiar pattern?
  - You went along with what she wanted.
- text: When Helen's name comes up I think, she's found something. This is it. It's there before I've even read the message. >> It's usually about a meeting room. I'm still shaky for ten minutes after.
  prompts:
  - What's the first thought when your manager contacts you?
  - What goes through your mind when Helen messages?
- text: Everyone at work's looking. My manager, the directors, the six people I used to sit with. They all look at me when there's a question. >> I keep wanting to turn round and see who's behind me. I feel so exposed.
  prompts:
  - Who is looking at you?
  - Who do you feel is watching?
  after: c85ddd93
- text: The file was only the monthly figures. They'd gone to my manager and two of the directors, and I'd already checked them three times. >> It's the directors that do it. Anything with their names on, I feel sick.
  prompts:
  - What was the file, and who had it gone to?
  - What was it you thought you'd sent wrong?
  after: ce4b0ea1
- text: My partner Sam's right beside me when I wake. Fast asleep. I lie very still so I don't disturb him. >> I could just put my hand out. I never do, and it's lonely.
  prompts:
  - Is anyone beside you when you wake?
  - Are you on your own at night?
- text: I think Sam has been looking for me. He keeps putting his head round the door, and there's just this person with a laptop. >> He never complains. I'd like to be there when he looks, and it makes me so sad that I'm not.
  prompts:
  - He's been looking for you.
  - It sounds like Sam misses the real you.
  after: a95073c5
- text: Before all this I swam three times a week, and did the pub quiz, and made ridiculous cakes. I used to sing in the kitchen. >> I wasn't wild or anything. I was just there, and I miss it.
  prompts:
  - What did you get up to before all this?
  - What were you like before the promotion?
- text: I don't think there would be anyone to pick me up. Well, there would. I've just never let anybody practise. >> I'm the one who does the picking up. It's frightening to think of being on the floor.
  prompts:
  - There'd be nobody to pick up the pieces.
  - Who would catch you if you fell apart?
- text: I did the pub quiz with Sam and my friend Becca, and whoever she dragged along. I did the maths questions and the scoring. >> The others still go, I think. They've stopped asking me, and that stings, even though it's my fault.
  prompts:
  - Who did you do the pub quiz with?
  - Who was on your quiz team?
- text: What'll stop me swimming is thinking I'll just look at my emails first. So I'd have to leave the phone and go straight out of the door. >> I could sleep in my costume. I'm only half joking, I don't trust myself.
  prompts:
  - What might get in the way of going swimming?
  - What could stop you on Saturday morning?
  after: 57edead5
- text: Now? Oh, God. Okay. "Can we move tomorrow to ten." I've read it once. It's gone. I feel sick. >> I want to open my sent items so badly my thumb's twitching.
  prompts:
  - Could you send a message right now after reading it once?
  - 'Let''s try it here: write one and press send.'
- text: I'd like to let you help. I'd just keep checking it wasn't too much for you. I don't really know how to lean on someone. >> It feels like sitting on a chair I think might break. Nice, and very nerve-racking.
  prompts:
  - How would it be to let me help?
  - Could you lean on me a little?
- text: Becca doesn't know any of it. I've not seen her for two months, and there are voice notes from her I haven't even played. >> She'd know in about a minute, that's why. I feel too guilty to open them.
  prompts:
  - Does Becca know what's been happening?
  - Have you told your best friend?
- text: If I told anyone, it ought to be Sam. He's my partner, and he's the one living with it. He already knows something's wrong. >> He'd be kind, which is what I'm scared of. I'd cry, and then it would be real.
  prompts:
  - Who would you tell?
  - Who comes to mind as someone to confide in?
- text: If you could take it, I suppose I'd have to stop looking after you. And then I think I'd cry for about a week. >> I've never tested anybody's weight. It's a frightening thought, and a lovely one.
  prompts:
  - What if I'm sturdy enough to take it?
  - Suppose I don't break?
- text: It's horrible, being looked at with nothing to do. I keep wanting to get my diary out, or ask you something about yourself. >> It's what it's like with Sam. I feel as if you can see straight in.
  prompts:
  - I'm looking at you now, and there's nothing to hide behind.
  - What's it like to just sit here with me?
- text: At home there'll be Sam, and dinner, and the laptop on the kitchen table. He'll ask how it went, and I'll say "useful". >> I'd like to say a bit more than that. I feel nervous just picturing it.
  prompts:
  - What's waiting for you at home tonight?
  - What will it be like when you get in?
- text: I suppose you see someone who's making a fuss. Tired, a bit blotchy, not nearly as together as she sounded on the phone. >> I keep wanting to tidy myself up for you. It makes me squirm.
  prompts:
  - What do you suppose I see?
  - How do you think you look to me?
- text: I don't think you've missed anything. It sounds much more sensible when you say it. It's odd, hearing it all in one go. >> It sounds like someone who might manage it. I'd like to be her.
  prompts:
  - Did I miss anything?
  - Have I left anything out of that summary?
- text: It's nice to be told it isn't silly. It feels silly, from in here. I keep hearing how small it all sounds. >> It doesn't feel small at four in the morning. I just hate making a fuss.
  prompts:
  - It isn't silly at all.
  - You're not making a fuss.
- text: I don't think anyone's ever said I could be hard work. I'd like to come back. I can't promise I'll manage to be difficult. >> I'll probably prepare something. But it's a relief to know I needn't.
  prompts:
  - You could be hard work and I'd still want you here.
  - You don't have to be easy for me.
- text: When the woman asked, I thought, oh no, it shows. If a stranger can see it, who else can? >> And then I wanted to tell her everything, which frightened me more.
  prompts:
  - What went through your mind when she asked?
  - What did you think when the woman on the bus spoke to you?
  after: 84aaa2b4
- text: Three? I can't stop worrying about work, I wake up at four every morning, and I'm being rubbish to my partner. >> They're probably all the same problem. It's embarrassing how quickly I had that ready.
  prompts:
  - What are your top three problems?
  - Can you list the main difficulties?
- text: It's just some notes I made on the bus. Symptoms, and dates, and things you might ask. I didn't want to waste your time. >> I do it before every meeting. I feel a bit silly, now you've seen it.
  prompts:
  - What's in the notebook?
  - I see you've brought notes.
- text: It's work that's doing it, really. Home's lovely. I just keep bringing work into it, and then home gets the worst of me. >> My partner's very patient about it. That almost makes me feel worse.
  prompts:
  - Is it work or things at home?
  - Is the trouble more at work or at home?
- text: I thought you'd ask when it started, and about my childhood, and to rate things out of ten. I've put answers for all of those. >> I was frightened of being asked something cold. I always am.
  prompts:
  - What did you think I might ask?
  - What questions did you prepare for?
- text: Sam isn't annoyed, that's the thing. He just goes a bit quiet, and does the washing-up. I'd find it easier if he shouted. >> He's so nice about it that there's nothing to push against. I just feel guilty.
  prompts:
  - Is he annoyed about it?
  - Does Sam get cross with you?
  after: a95073c5
- text: I did think you might be the one to notice. You must be trained to spot it. I half expected you to say, well, perhaps they did pick wrong. >> I'm watching for it now, actually. It's making me quite tense.
  prompts:
  - Perhaps I'm to be the one who notices.
  - Are you afraid I'll find you out too?
  after: 8ce30b4f
- text: A date night's a nice idea. We did try to plan one. I'd only be sitting there thinking about my inbox, and he'd know. >> We've not had an evening out since July. I feel awful even trying to pick a day.
  prompts:
  - Have you tried having a date night?
  - Could you set aside an evening together?
  after: a95073c5
- text: It would almost be a relief to be found out. At least I could stop waiting for it. I could just go home and lie down. >> That's a terrible thing to want, isn't it? I'm just so tired of bracing.
  prompts:
  - Would it be almost a relief to be found out?
  - Part of you wants to be caught.
  after: 8ce30b4f
- text: I'm avoiding telling Sam how bad it is. If we talked about the snapping, he'd ask why, and I'd have to say I'm frightened. >> Saying sorry's much quicker. It feels cowardly, and it is.
  prompts:
  - What are you avoiding with Sam?
  - Why haven't you talked about it properly?
  after: ee6f080f
- text: My brother was the one who was allowed to fail. He did enough of it for both of us. I don't think it was ever on offer for me. >> Nobody said so. I just saw what it did to them, and I was frightened to add to it.
  prompts:
  - Who was allowed to fail in your family?
  - Did anyone at home get to make mistakes?
- text: My packed lunches were jam sandwiches, mostly, cut very straight. Mum noticed after about a week, and said what a good girl I was. So I carried on. >> I think I'd hoped she'd say, don't be silly, I'll do it. It's a small thing to still feel sad about.
  prompts:
  - What did you put in your packed lunches?
  - Did anyone notice you were looking after yourself?
  after: 6c36cf5a
- text: I'm not sure I know how to take the face off. I think I'm doing it now. It's been on so long it's sort of stuck. >> I'd like to. It makes my chin go wobbly, just being told I could.
  prompts:
  - You don't have to do the face in here.
  - You needn't look on top of it for me.
  after: 4a71c450
- text: The bad news doesn't go anywhere. I just keep it. I think it's what comes out at four in the morning. >> There's about twenty years of it, all very neatly filed. It makes me feel heavy, thinking of it.
  prompts:
  - What happens to the bad news?
  - Where do your own troubles go?
- text: I do it for everyone now. My manager, Sam, Mum and Dad. I sort myself out so nobody has to, and wait to be told I needn't. >> Nobody ever does tell me. Why would they? It makes me feel quite forlorn.
  prompts:
  - Who do you do that for now?
  - Where does that show up in your life today?
- text: Before a catch-up I write down everything Helen could possibly ask, and learn the answers. It takes most of the evening before. >> Then she asks about my weekend, and I've got nothing. I feel such an idiot.
  prompts:
  - What do you do to revise for a catch-up?
  - How do you prepare for meetings with your manager?
- text: When Mum says that, I feel a little stab of something. Cross, I think. Then I feel so guilty that I ask about her knees. >> She's only being proud of me. It's horrible, resenting someone for that.
  prompts:
  - What do you feel towards your mum when she says that?
  - Are you angry with her in that moment?
  after: acd9fae5
- text: I could write it down for Sam, I suppose. I'd only do nine drafts, and then not give it to him. >> It'd be beautifully punctuated. It's him reading it that frightens me.
  prompts:
  - Would it help to write it down for him?
  - Could you write Sam a letter?
- text: Sam's notes are silly, mostly. "Eat this banana." Or a drawing of a dinosaur in a lanyard. Yesterday's just said "come home". >> I've kept them all, in my desk drawer. I can't reread them at work or I'd cry.
  prompts:
  - What do the notes say?
  - What does Sam write to you?
  after: 27a14694
- text: OCD? Oh. Do you think so? I thought I was just being thorough. Sorry, that's frightened me a bit. >> I'll be up all night reading about it now. I don't want to have a thing.
  prompts:
  - That sounds a bit like OCD.
  - Have you wondered whether it's obsessive-compulsive?
- text: Sam was in the kitchen, making tea. He called through to ask how Mum was, and I said, "Fine!" in the same voice. >> So that was two people I'd fobbed off in five minutes. I felt so lonely.
  prompts:
  - Where was Sam, after that call?
  - Did Sam know you were upset afterwards?
  after: 27f00c26
- text: You've had the bright voice today, yes. When I came in, and whenever it got near anything. It goes up at the end. >> I can hear it, now you've said. I don't know what my other one sounds like, and that's sad.
  prompts:
  - Have I heard that cheerful voice today?
  - Are you using the good-news voice with me?
- text: I'm sleeping about four hours, and I'm not eating much either. No breakfast, a cereal bar, and then whatever's put in front of me at night. >> My work trousers are getting loose. I feel like I'm running on coffee and nerves.
  prompts:
  - How are you sleeping and eating?
  - What about sleep and appetite?
- text: Next time I wake, I could tell her it's all right, nobody's coming in, it isn't hers to listen for. Instead of getting my phone. >> I'd feel a bit daft. But it's kinder than what I usually say at four.
  prompts:
  - How might you look after that little girl when you wake?
  - What could you say to her at four in the morning?
  after: 8e746093
- text: I feel as if I've been telling tales on them. They're such good people. And I feel a bit lighter, which makes it worse. >> I keep wanting to go back and add all the nice things. It's like I've left them undefended.
  prompts:
  - How is it, having said that about your parents?
  - Do you feel disloyal, talking about them?
  after: b144b21a
- text: There's nothing much in the shed. Seed trays, a radio he doesn't turn on, and a kitchen chair. He just sits there. >> I used to watch the light from my bedroom window. I couldn't sleep until it went off.
  prompts:
  - What's in your dad's shed?
  - What does he do out there?
  after: f1fd9512
- text: What's stayed with me is thinking about me at ten. I came in wanting sleep tips, and that's the bit that got me. >> I've only ever been cross with myself for waking. It's different, feeling sorry for her.
  prompts:
  - What was most useful today?
  - Which part of the session helped most?
  after: 8e746093
- text: Thursday, laptop stays in the bag, phone in the other room, dinner with Sam. And when he asks if I'm okay, I tell him the truth. >> It's only an evening. It feels like a parachute jump.
  prompts:
  - Sum up the plan with Sam.
  - So what exactly are you doing on Thursday?
  after: fc902925
- text: None of this was in the notebook. I'd put two tidy lines about home, and left a bit of space. I never meant to go into it. >> It's strange, having gone off script. I feel shaky, but I don't mind it.
  prompts:
  - Was any of this in your notes?
  - Is this what you'd planned to talk about?
  after: 7f1c1348
- text: The questions were fine, honestly. I like questions, I know what to do with them. You've been really nice. >> I'd probably say that anyway. But I did feel a bit better for some of it.
  prompts:
  - Was that okay? I feel I asked too many questions.
  - Did I do all right today?
- text: I've been the one who sorts things out since primary school. Things were difficult at home for a while, and I started doing my own packed lunches. >> I was proud of it at the time. It feels a bit sad now, how early I started.
  prompts:
  - When did you become the one who sorts things out?
  - It sounds like managing by yourself started long before this job.
  - How long have you been the capable one?
- text: I think I picked the rule up at home, about ten. Nobody said it. Everyone was worried, and me getting things right seemed to help. >> It's odd to think I'm still going by something I worked out in Year Six.
  prompts:
  - Where do you think the rule that you must always know the answer came from?
  - Where did you learn that you mustn't get things wrong?
  - Who taught you that rule?
- text: I learned not to ask for help when I was quite small. Mum and Dad had their hands full, and I could see they had. >> It felt like a present I could give them. I never thought about what it cost.
  prompts:
  - Where did you learn not to ask for help?
  - Where does the idea that you should manage alone come from?
  - Who told you that you mustn't be a bother?
- text: I believe the new thought about forty per cent. My head goes along with it, and my stomach's still reading the small print. >> Forty's more than I'd have given it on the bus. I feel cautiously pleased.
  prompts:
  - How much do you believe that new thought right now, from 0 to 100?
  - How true does the balanced thought feel?
  - What percentage would you give the kinder version?
- text: With the new thought in my head, the panic's more like five out of ten. Fifty, say. My shoulders have come down a bit. >> I didn't think a sentence could do that. I'm a bit suspicious of it, and relieved.
  prompts:
  - When you hold that thought, how strong is the panic now, out of ten?
  - With the balanced thought in mind, re-rate the anxiety.
  - Has the feeling come down at all now you see it that way?
- text: Right at that moment the anxiety was about ninety out of a hundred. Nine out of ten. I could hear my own pulse. >> It's embarrassing, giving such a big number to such a small thing.
  prompts:
  - How strong was the anxiety at that moment, from 0 to 100?
  - Out of ten, how intense was the feeling right then?
  - At the worst point, what number would you give it?
- text: If one of my team said "I'll get back to you", I'd think they were being sensible. I'd trust them more than someone who bluffed. >> It's only damning when I say it. That does seem a bit unfair.
  prompts:
  - If someone on your team said I'll get back to you, what would you think of them?
  - Would you judge a colleague for not knowing an answer?
  - What do you think when other people say they don't know?
- text: The old me was quite silly, actually. She did voices, and got competitive at the pub quiz, and could lose a whole Sunday without noticing. >> I liked being her. It scares me how long it is since I saw her.
  prompts:
  - What were you like before all this?
  - You miss the old you. What was she like?
  - Tell me about the Priya you want back.
- text: Nothing else changed when it began, only the promotion. I moved desks on a Monday in May, about four metres, and I've not felt right since. >> I keep looking for a better reason. It feels feeble, being knocked over by good news.
  prompts:
  - What was going on in your life when this began?
  - What set all this off?
  - Did anything else change around the time it started?
- text: I do blame myself. Nobody's making me work these hours, and I filled in the application, so I can't see who else there is. >> It means I can't even feel properly sorry for myself. I just feel stupid.
  prompts:
  - Do you blame yourself for all this?
  - Do you feel it's your own fault?
  - It sounds like you hold yourself responsible for struggling.
- text: I am lonely, which is odd, because I'm with people all day. I talk from eight till six and none of it's about anything true. >> I notice it most on the bus home. I feel like I've not been seen all day.
  prompts:
  - Are you lonely?
  - Do you feel alone with all this?
  - It sounds a very isolated way to live.
- text: The first dread I remember is times tables, in Year Six, waiting for my turn to come round. I knew them all, and I still felt sick. >> It's exactly the same stomach. It's sad that it hasn't grown up with me.
  prompts:
  - What's your earliest memory of feeling this anxious?
  - When did you first ever feel that dread?
  - Can you remember the first time you were scared of getting it wrong?
- text: Nobody in my family's been diagnosed with anything. Mum's a terrible worrier, and Dad had a low patch years ago, but we called it being tired. >> We don't really have words for it at home. I feel disloyal even wondering.
  prompts:
  - Does anxiety run in your family?
  - Has anyone in your family had mental health problems?
  - Is there any illness in the family?
- text: Mum and Dad did the meals and the lifts, and I sort of looked after their mood. I'd save up good marks for the bad days. >> I thought all children did that. It makes me tired, remembering.
  prompts:
  - Who looked after whom when you were growing up?
  - Did you feel you had to take care of your parents?
  - It sounds like you were looking after the adults.
- text: My worry about the task is that I'll do it wrong, and have to come and tell you. I might be tempted to improve the results. >> I know that's the whole problem in miniature. I still feel nervous about it.
  prompts:
  - Do you have any worries about the task?
  - What concerns you about trying this at home?
  - Is there anything about the homework that makes you uneasy?
- text: Next time I'd like to work on why I can't just stop in the evenings. I think the sleep and everything else hang off that. >> I'll try not to prepare. It feels good to have somewhere to put it.
  prompts:
  - What would you like to work on next time?
  - Where should we pick up next week?
  - Is there something you want on the agenda for our next session?
- text: I do want to come back. I'll probably nearly cancel the day before, and draft the email, and then turn up twenty minutes early. >> It's a relief to have decided. I'd been wondering if I was bad enough to qualify.
  prompts:
  - Do you think you'll come back?
  - Would you like another session?
  - Will I see you again next week?
- text: I'm afraid you think I'm a bit of a princess. Nice job, nice boyfriend, and she's in here going on about work. >> I keep listening for a sigh. It's tiring, and you haven't done one.
  prompts:
  - What are you afraid I think of you?
  - Do you worry I'm judging you?
  - What's the worst thing I could be thinking right now?
- text: Our backgrounds only bother me a bit. I worry you'll hear "Indian parents" and fill in the rest, and mine really aren't like that. >> I feel protective of them. It helps that you asked, instead of assuming.
  prompts:
  - Does it matter that we come from different backgrounds?
  - How is it talking to someone who may not share your culture?
  - Do you worry I won't understand your family?
- text: I honestly don't mind you being different from me, or how long you've done this. It's easier, someone who's nothing to do with my life. >> I'm much more worried about how I'm coming across. I always am.
  prompts:
  - Does it matter that I'm a different age from you?
  - Would you rather see someone more like you?
  - How do you feel about me being a trainee?
- text: I'm taking away that it makes some sort of sense, the state I'm in. I'd only ever thought of it as me being pathetic. >> I feel a bit less ashamed than when I sat down. I'd like to hang on to that.
  prompts:
  - What are you taking from today?
  - What will stay with you from this session?
  - What's the main thing you've got from our talk?
- text: The plan is to do the one thing we agreed, once, and notice what actually happens. And to tell you honestly, even if I bottle it. >> The honest part's the hard part. I feel nervous, but it's clear.
  prompts:
  - Can you tell me back what we agreed?
  - So what's the plan for this week?
  - Just to check, what are you going to do before next time?
- text: I don't like to think I'm angry with Mum and Dad. They've only ever been lovely. I do sometimes come off the phone and slam a cupboard. >> Then I feel awful, and I don't look at it any further.
  prompts:
  - Are you angry with your parents?
  - Do you blame your mum and dad at all?
  - Is there any resentment towards your family?
- text: I do miss Mum and Dad. I miss the kitchen, mostly, and being handed food before I've got my coat off. >> It's only two hours on the train. I feel guilty that it seems so far.
  prompts:
  - Do you miss your mum and dad?
  - Do you get homesick for Leicester?
  - Do you wish you saw more of your family?
- text: I get cross with Sam for sleeping, which is so unfair. He lies down and he's gone, like a dog in front of a fire. >> It's envy, really. I feel mean, because he's done nothing but be nice.
  prompts:
  - Are you ever angry with Sam?
  - Does your partner get on your nerves?
  - Do you resent Sam at all?
- text: I think Sam's lonely, though he'd never say. He's started watching our programmes on his own with the sound low, and then pretending he hasn't. >> I feel terrible when I picture him in there.
  prompts:
  - How is Sam coping with all this?
  - How do you think your partner feels?
  - What's it like for Sam?
- text: If Sam knew all of it, he'd say, "Why didn't you tell me, you daft thing?" And he'd be hurt, and try not to show it. >> It's the hurt I dread. I've left it so long that the not telling's a thing in itself.
  prompts:
  - What would Sam say if he knew how bad it is?
  - How would your partner react to the whole truth?
  - If Sam could hear you now, what would he say?
- text: I can't really be angry with Helen, she thought she was doing me a favour. I do sometimes wish she'd noticed somebody else. >> Even that feels ungrateful. I'd hate her to know I'd thought it.
  prompts:
  - Are you angry with Helen for putting you forward?
  - Do you blame your manager at all?
  - Do you resent being pushed into the job?
- text: I could tell Helen, in theory. She'd shut her laptop and listen properly. I just can't imagine being looked at the same way afterwards. >> I get as far as her door and feel sick, and ask about something else.
  prompts:
  - Could you tell your manager you're struggling?
  - What would happen if you were honest with Helen?
  - Have you thought of asking your boss for support?
- text: If Mum knew, she'd say, "I knew you'd got thin," and start cooking. Then she'd lie awake and ring me at seven to see if I'd slept. >> Part of me would love it. Mostly I'd feel I'd given her something else to carry.
  prompts:
  - What would your mum say if she knew?
  - How would your mother react if you told her you were struggling?
  - What if your mum found out how you really are?
- text: If Nik knew, he'd say, "Welcome to the club," and then he'd be really nice. He knows what it is to pretend things are fine. >> I'd feel so odd, being the one he was nice to.
  prompts:
  - What would your brother say if he knew?
  - Could you tell Nik how you're feeling?
  - How would your brother take it?
- text: I'd like not to have to be fine in here. I'm not sure what I do instead, though. I've been sitting up straight since I arrived. >> It makes my eyes sting, being told I needn't.
  prompts:
  - You don't have to be fine in here.
  - You needn't get this right or perform for me.
  - It's all right to be a mess in this room.
- text: The only thing that really eases the worry is being somewhere I can't do anything about it. The shower, or the bit of the bus route with no signal. >> It's about four minutes. I look forward to it, which is tragic.
  prompts:
  - What makes it better?
  - Is there anything that eases the worry?
  - What helps, even a little?
- text: I was sorting things out long before this job. At ten I knew where everyone's keys were, and when the bins went. Nobody asked me to. >> It made me feel safe, being useful. I don't know how to feel safe any other way.
  prompts:
  - That started long before this job, didn't it?
  - Have you always been the one who sorts things out?
  - Who made you the sorter?
  after: a371f2b9
- text: The one keeping the score sounds like me, only younger. A strict little girl with a clipboard. Nobody at home ever told me I hadn't done enough. >> I think she's frightened of what happens if she says yes.
  prompts:
  - I wonder whose voice that is, keeping the score.
  - Who decides when you've done enough?
  - Who says you haven't earned a rest?
  after: ab57d009
- text: With flu, somebody would bring me toast and I wouldn't have had to ask. And nobody could say it was because I couldn't cope. >> It's a sad thing to daydream about. I just want to be let off.
  prompts:
  - Flu would let you be looked after without having to ask.
  - What would be good about having flu?
  - So being ill is the only way you'd be allowed to stop.
  after: 6a2d0c05
- text: It's only a rest I want, honestly. A week where nobody needs an answer from me, and then my own life back. >> I feel guilty even for wanting the week.
  prompts:
  - So you're worn out but you want to live.
  - What would you like a break from?
  - It's rest you want, then.
  after: e6939b94
- text: The notebook takes about an hour a day. It brings the dread down for ten minutes, and then I think of a question that isn't in it. >> I'm on my third one. I feel panicky if it's not in my bag.
  prompts:
  - How much time does the notebook take, and does it bring the dread down?
  - Does the notebook actually help?
  - How long do you spend preparing questions?
  after: 2b70b660
- text: The me I miss used to sing in the kitchen and leave work at half five without a thought. She was a worrier, but she was fun. >> I keep thinking she'll turn up when things calm down. I'm scared she won't.
  prompts:
  - You miss her. What was she like?
  - Who is the me you want to feel like again?
  - What was different about you then?
  after: 34caf85f
- text: Martin said, "Why's this moved to the twelfth?" Quite mildly, looking at his sheet. When I said I'd get back to him, he said, "Righto." >> Written down it's nothing. I felt as if I'd been stopped by the police.
  prompts:
  - What exactly did Martin say?
  - What were his actual words?
  - How did he ask the question?
  after: b3e2f876
- text: If I picture Monday and think, I'm only four months in, the panic's about five out of ten. I'd still go red, but I could speak. >> Five feels almost roomy, after nine.
  prompts:
  - Picture Monday again with that thought. How strong is the panic now?
  - If you told yourself that in the meeting, how anxious would you be?
  - Re-rate the feeling now.
  after: f31af4da
- text: I believe that not knowing everything is normal about forty-five per cent. For anyone else I'd believe it a hundred. >> It's irritating, being the one exception. But forty-five isn't nothing.
  prompts:
  - How much do you believe that new thought?
  - From 0 to 100, how true is it that not knowing is normal?
  - Does that feel believable?
  after: f31af4da
- text: The sick feeling's real, a sort of churning, like I've had coffee on an empty stomach. I've never actually been sick. I just carry mints. >> It's worst when someone's being nice about the job. I feel so ungrateful.
  prompts:
  - Sick in what way?
  - Do you mean physically sick?
  - Tell me more about feeling sick.
  after: c85ddd93
- text: I was pleased about the promotion for one evening. We had chips and a bottle of fizz. I woke up next morning with my stomach in a knot. >> I keep trying to get that evening back. It feels like it happened to someone else.
  prompts:
  - Aren't you pleased at all?
  - Was there any part of you that enjoyed getting it?
  - Isn't a promotion a good thing?
  after: c85ddd93
- text: If I looked at the card I'd have to read how sure they all are of me. I keep my stapler somewhere else now, so I needn't open the drawer. >> It's a bit of cardboard, and I'm frightened of it. I feel ridiculous.
  prompts:
  - What would happen if you took the card out?
  - Why can't you look at it?
  - What do you feel when you open that drawer?
  after: 5fa362d9
- text: The exam could be anything, that's the trouble. Any question from anyone, at any time. At least at school they told you the date. >> I feel as if I'm permanently standing outside the hall, going over my notes.
  prompts:
  - What's the exam you're waiting for?
  - Who's marking this exam?
  - So it feels like you're always about to be tested.
  after: 5fa362d9
- text: I was always like this before exams. I'd have three spare pens and no breakfast. But then you did the paper and it went away. >> It's the not going away that I can't get used to.
  prompts:
  - Were you like this before exams at school?
  - Did exams always make you feel that way?
  - Is that an old feeling, the exam one?
  after: 5fa362d9
- text: I'm dreading the day they stop saying well done. I don't know when it is, but every congratulation feels like it's on the way there. >> It's like waiting for a bill. I can't enjoy anything until it's come.
  prompts:
  - What is it you're dreading?
  - Dread of what?
  - What do you think is coming?
  after: c3b2c890
- text: I smile because they're being kind, and it's my turn. You can't say "actually it's awful" to someone holding a cake. >> It leaves me feeling a bit further away from them each time.
  prompts:
  - Why do you smile if you feel like that?
  - What would happen if you didn't smile?
  - So the outside doesn't match the inside.
  after: c3b2c890
- text: They don't know how hard I find it. They think I'm breezing along, and really I'm rehearsing how to say good morning. >> I feel like I'm accepting compliments meant for someone else.
  prompts:
  - If they knew what?
  - What is it they don't know?
  - What would they find out?
  after: 77bf47e3
- text: If they knew, I think they'd say, "Oh," and go a bit quiet. And later someone would say, "Well, she was very young for it." >> I've heard that sentence so often in my head that it makes me wince.
  prompts:
  - What would they say instead, if they knew?
  - How do you imagine they'd react to the truth?
  - What do you think they'd think of you then?
  after: 77bf47e3
- text: The right person would probably have been Martin, in my team. He's been there eighteen years and never has to look anything up. >> I feel like I've pushed in front of him in a queue.
  prompts:
  - Who would have been the right person?
  - Who should they have picked?
  - Is there someone you think deserved it more?
  after: 8ce30b4f
- text: I felt like the wrong person at uni too. For the whole first term I thought there'd been a mix-up with another Priya Mistry. >> It wore off once I had some marks. This time nothing seems to shift it.
  prompts:
  - Have you felt like the wrong person before?
  - Is that a familiar feeling, waiting to be found out?
  - Did you feel this at university too?
  after: 8ce30b4f
- text: The impression's mostly nodding slowly and saying "good question". I've copied bits off my manager. I even bought the same sort of blazer. >> I feel like a child in her mum's shoes, and it's so tiring.
  prompts:
  - What's it like doing an impression of her all day?
  - That sounds like constant acting.
  - How do you do the impression?
  after: 067fc22d
- text: I've not told anyone because they might agree. You're safer, you don't work there, and you've never seen me be good at anything. >> It still made my heart go, saying it.
  prompts:
  - Why haven't you told anyone?
  - What's kept you from saying it before?
  - What made it possible to say it here?
  after: 067fc22d
- text: I've never actually met the proper team lead. She's sort of made out of everyone's best days. She's definitely never had a stain on her top. >> I know she's made up. I still feel I'm letting her down.
  prompts:
  - Does that proper team lead really exist?
  - Do you know anyone who always knows what to do?
  - Is she a realistic standard?
  after: 067fc22d
- text: I read Martin's folded arms as "go on, then, impress me". Though he does sit right under the air conditioning. >> I can think of other reasons now. On a Monday there's only the one, and it makes me shrink.
  prompts:
  - What do you think his folded arms mean?
  - How do you read Martin's body language?
  - Could he be folding his arms for another reason?
  after: fa9c7a82
- text: Martin's a bit like my dad, I suppose. Quiet, about the same build. You can't tell what either of them's thinking, so I watch extra hard. >> I'd not noticed that before. It makes me feel slightly odd.
  prompts:
  - Does Martin remind you of anyone?
  - Have you had to watch someone's face like that before?
  - An older man sitting silently. Is that familiar?
  after: fa9c7a82
- text: If I dropped the face, I think someone would say, "Are you all right?" and I'd cry, right there by the printer. >> And you can't take that back. I'd always be the one who cried.
  prompts:
  - What would happen if you let the face drop?
  - What if people saw you without it?
  - Could you try not doing the face?
  after: 4a71c450
- text: I'm doing about half the face now. I had all of it on when I came in. I can feel it trying to come back whenever you look concerned. >> It's a bit frightening, having it slip. It's a rest as well.
  prompts:
  - Are you doing the face now, with me?
  - Is the face on in here?
  - Do you feel you need to be bright for me?
  after: 4a71c450
- text: I think I had the face by the end of primary school. It's in all the school photos. It was for coming home with, mostly. >> I look so pleased in those pictures. It makes me sad to know better.
  prompts:
  - When did you first learn to do that face?
  - How old is that bright face?
  - Who was the face first for?
  after: 4a71c450
- text: I don't know who I'm not good enough for. Everyone, in general. It's like there's a pass mark, and other people were told what it is. >> I've never asked for whom. It's unsettling that there isn't a name.
  prompts:
  - Not good enough for whom?
  - Good enough for what?
  - Who would you have to be good enough for?
  after: e4c47347
- text: If I stopped, they'd see someone quite ordinary and slow, who's been standing on tiptoe for years. >> It doesn't sound like a crime. It feels like the most shameful thing there is.
  prompts:
  - What would they see if you stopped?
  - What exactly would everyone see?
  - What's there when you stop?
  after: e4c47347
- text: It's kind of you to say I'm good enough. I just think, well, you've only known me an hour, and I've been trying really hard. >> Sorry. It's like posting something through a letter box that's been taped up.
  prompts:
  - I think you are good enough.
  - That's not true, you're clearly very capable.
  - You shouldn't think that about yourself.
  after: e4c47347
- text: A two-line email takes me about ten minutes. Anything to a director can be forty. I must lose half the day to it. >> I'd be horrified if one of my team did that. I feel so inefficient.
  prompts:
  - How long does one email take you?
  - How much time does all that checking add up to?
  - How much of your day goes on rereading?
  after: 65d8743a
- text: I send it when I get a sort of click in my chest. Or when I'm late for a meeting. It's nothing to do with the email. >> Some days the click doesn't come at all, and I feel frantic.
  prompts:
  - How do you know when you can send it?
  - What tells you it's been checked enough?
  - Why seven times?
  after: 65d8743a
- text: I read "Is this right?" as "Who on earth gave her this job?" He probably typed it on his phone in a lift. >> I've had four months of conversation with those three words. It's exhausting.
  prompts:
  - What did you take "Is this right?" to mean?
  - How did you read that reply?
  - What did you think the director was really saying?
  after: 3065e0d7
- text: Nothing came of the wrong figure. I sent a correction, the director wrote "thanks", and the meeting went ahead. Nobody's brought it up. >> I'm still waiting for the rest of it. I can't believe that was all.
  prompts:
  - What actually happened afterwards?
  - Were there any consequences?
  - Did you get into trouble for it?
  after: 3065e0d7
- text: I know everyone makes mistakes. I'd just hoped to get a bit further than week three, and not have it copied to eleven people. >> It feels different when it's mine. I still go hot thinking about it.
  prompts:
  - Everyone makes mistakes, don't they?
  - It was only one mistake.
  - Isn't that normal in a new job?
  after: 3065e0d7
- text: If they saw a mistake, it'd mean I'm careless, and they'd been wrong about me. It wouldn't be the email that was wrong, it'd be me. >> I know that's a leap. I do it so fast that it feels like a step.
  prompts:
  - What would it mean about you if they saw it?
  - And if everyone did see a mistake, what then?
  - What's so bad about them seeing it?
  after: 7beb5aab
- text: When someone else's email has a typo I think, oh, they're busy. If anything it makes them seem important. I've forgotten it by the next one. >> It's never occurred to me that I might get the same treatment.
  prompts:
  - What do you think when someone else's email has a typo?
  - Do you notice other people's mistakes?
  - Do you judge colleagues for their slips?
  after: 7beb5aab
- text: When I want to look in my sent items, I could get up and fill my water bottle. It's at the far end, so that's three minutes. >> I'll be very well hydrated. I feel anxious just planning it.
  prompts:
  - What will you do when you get the urge to look in sent items?
  - How will you manage the twitchiness afterwards?
  - What could you do instead of rechecking?
  after: efba43ba
- text: I could count how many emails anybody actually complains about. And write down how anxious I am straight after, and an hour later. >> I do like having something to count. It makes it feel less like jumping off something.
  prompts:
  - How will you know if it's gone well?
  - What would count as the result?
  - How could we measure what happens?
  after: efba43ba
- text: What's broken in always turns out to be work. I lie there listening, and then it's, oh, it's the month-end pack. >> I'd almost prefer a burglar. At least I could ring someone.
  prompts:
  - Like someone's broken in. Who or what is the intruder?
  - What do you think has got in?
  - What's the danger at four o'clock?
  after: 1e094f53
- text: I'm going through the day for the moment I gave myself away. A funny look, or something I said too fast. It's like checking CCTV. >> There's never anything definite, so I have to watch it again. I feel so worn down.
  prompts:
  - What are you looking for when you go through the day?
  - What kind of things do you replay?
  - What are you hoping to find?
  after: bb21cda0
- text: I only disappear as far as the kitchen table. We clear the plates, I open the laptop, and Sam takes himself off to the front room. >> It's one wall. I feel as if I'm working abroad.
  prompts:
  - Where do you disappear to?
  - What do you do after dinner?
  - Where do you go when you leave him?
  after: a95073c5
- text: Sam hardly says anything about it. He'll start telling me about his class, and see my eyes go to the phone, and say, "It'll keep." >> I've no idea what's happened to him since about June. I feel awful.
  prompts:
  - Has Sam said anything about it?
  - Does he complain?
  - How does he react when you're on your phone?
  after: a95073c5
- text: I've tried putting the phone face down at dinner. I just listen to it instead. Sam says it's like eating with someone who's on call. >> I want to be there, that's what's so frustrating.
  prompts:
  - Could you put the phone away at dinner?
  - What about a no-phones rule at the table?
  - Have you tried eating without it?
  after: a95073c5
- text: Sam would look at me carefully. Like you look at something on the hob. He'd always be checking, and I'd see him doing it. >> I like being the one he doesn't have to think about. I'm scared to lose that.
  prompts:
  - How would he look at you?
  - Differently in what way?
  - What do you imagine seeing in his face?
  after: 93ac7af7
- text: Sam worrying feels like something I've done to him. I've seen what worry does to people, and I don't want to be the cause of any. >> I know he's a grown man. I still feel guilty at the thought.
  prompts:
  - What's so bad about him worrying?
  - Isn't he allowed to worry about you?
  - Why mustn't anyone worry about you?
  after: 93ac7af7
- text: If Sam were struggling I'd want to know straight away. I'd be gutted to find he'd been hiding it for months. >> Oh. That's not a comfortable thing to hear myself say.
  prompts:
  - Would you look at him differently if he told you he was struggling?
  - What if it were the other way round?
  - Would you want Sam to tell you?
  after: 93ac7af7
- text: Once it's real, something has to be done about it. At the moment I can still tell myself it's a busy patch. >> I suppose it's real anyway. I'm just frightened of there being a witness.
  prompts:
  - What would be so bad about it being real?
  - Isn't it real already?
  - What changes once it's real?
  after: b451b89e
- text: If I cried, Sam would turn the hob off and hold on to me. He's very good with crying, he gets it every playtime. >> I want that so much it frightens me.
  prompts:
  - What would Sam do if you cried?
  - How does he respond to tears?
  - Would he comfort you?
  after: b451b89e
- text: I don't really feel proud myself. I see it on Dad's face and think, that looks nice. It's like watching someone else eat. >> I'd love to have a bit. I just feel responsible for it.
  prompts:
  - Are you proud of yourself?
  - Can you share in their pride at all?
  - Do you feel any of that pride?
  after: 1707258a
- text: It was mostly Mum and Nik shouting, in Gujarati and English at once. "How much?" over and over. Dad hardly said anything. >> Dad's quiet frightened me more than the noise did.
  prompts:
  - What was the shouting about?
  - Who was shouting?
  - What do you remember hearing?
  after: a9a2a91a
- text: Nobody comforted me that night, because I didn't look as if I needed it. I said night-night and went back up and lay there with my heart going. >> I'd cheered him up, so I thought I ought to feel better. I didn't.
  prompts:
  - Did anyone comfort you that night?
  - Who looked after you afterwards?
  - What happened to your own fright?
  after: 7a2fc691
- text: I've never mentioned that night to Dad. He's still got the spelling test, though. It's in the tin with the passports. >> I saw it last year, and had to go and stand in the garden.
  prompts:
  - Have you ever talked to him about that night?
  - Does your dad remember it?
  - Does he know what it meant to you?
  after: 7a2fc691
- text: If I'm not the good news, I feel as if there isn't any. As if they'd all just be sitting there in that kitchen. >> I know they've got grandchildren now, and a conservatory. It still feels like it's down to me.
  prompts:
  - What happens if you're not the good news?
  - What if you had bad news for once?
  - Are you allowed to be anything else?
  after: a4b060e7
- text: I don't think I want to be the good news any more. I'd like to just be news. Some weeks good, some weeks a bit rubbish. >> It feels wicked to say so, and a bit exciting.
  prompts:
  - Do you still want that job?
  - Could you resign from being the good news?
  - What would it be like to put that job down?
  after: a4b060e7
- text: I have been trying to be good news for you. I was already planning to be a bit better by next week, so you'd feel it was working. >> It's embarrassing to be caught at it so soon.
  prompts:
  - Do you have to be good news for me too?
  - Are you bringing me spelling tests?
  - Is that happening here as well?
  after: a4b060e7
- text: If I let myself, I'd say, "I was there too. I was ten, and you never once asked." And I'd not say sorry after. >> My hands have gone all hot. I've never got to the end of that sentence before.
  prompts:
  - What would you say to them if you let yourself be angry?
  - What does the anger want to say?
  - If you could tell them, what would it be?
  after: 709691b4
- text: I don't feel allowed to be angry. Nobody hit me or forgot my birthday. It's like complaining about a present. >> It helps that you don't look appalled. I'm a bit appalled.
  prompts:
  - Are you allowed to be angry?
  - What's wrong with feeling angry about that?
  - It makes sense that you'd be angry.
  after: 709691b4
- text: The last flash was when Mum told me how well Nik's doing, because he'd paid his own car insurance. She was nearly in tears about it. >> I said, "That's brilliant," and bent a teaspoon. I felt so petty.
  prompts:
  - When do the flashes come?
  - What sets that anger off?
  - When did you last feel it?
  after: 709691b4
- text: I leave out the frightened part because tired is respectable. Anyone can be tired. Frightened needs explaining, and then Sam would know I can't do it. >> So he gets the symptoms and not the reason. It feels a bit dishonest.
  prompts:
  - What stops you telling him you're frightened?
  - Why haven't you told Sam?
  - Why leave out the frightened part?
  after: ee474921
- text: Sam's probably guessed some of it. He spends all day with children who say they've got tummy ache when they're scared. >> I think he's waiting for me to say. That makes me feel guilty and a bit loved.
  prompts:
  - Do you think he's guessed?
  - Might Sam know more than you think?
  - Can he tell anyway?
  after: ee474921
- text: I worry that I've got something wrong and don't know yet. An email, a figure, something I said in a meeting. It's never one big thing. >> As soon as one turns out fine, the next one steps up. It's relentless.
  prompts:
  - What do you worry about?
  - What kind of worries are they?
  - What goes round in your head about work?
  after: 5f07e64f
- text: Work changed in May, when I was promoted to team lead. Before that I could leave it at the bus stop. >> It's meant to be a good thing, which makes me feel worse for not coping.
  prompts:
  - Has something changed at work?
  - Has work always been like this?
  - What's happened to make it so hard to switch off?
  after: 5f07e64f
- text: Real problems are bereavement, or being ill, or having no money. Mine's that I got a pay rise. I'd be embarrassed to say it in the waiting room. >> It does feel real at night. I just don't feel I've earned the chair.
  prompts:
  - What counts as a real problem?
  - Why wouldn't yours be real?
  - Who has real problems?
  after: 35a00bda
- text: I'm nervous you'll ask something and I won't have an answer. Or that I'll cry, and it'll be over something tiny. >> It helps a bit just to have said so.
  prompts:
  - What are you nervous about?
  - What's the scariest part of being here?
  - Is there anything that would help you feel less nervous?
  after: 35a00bda
- text: I feel a fraud at work as well, most days. So I'm not good enough for there, and not bad enough for here. >> That's almost funny. It doesn't leave me anywhere to sit.
  prompts:
  - Do you feel like a fraud anywhere else?
  - Fraud is a strong word.
  - Is that a familiar feeling, being a fraud?
  after: 35a00bda
- text: If I could only have one, I'd have the sleep. I think I could be braver about the rest if I wasn't so tired. >> I feel greedy, having come with three.
  prompts:
  - Which of those matters most?
  - Which goal should we start with?
  - If you could only have one, which would it be?
  after: 34caf85f
- text: With my evenings back I'd go for a swim, and come home with wet hair, and watch something stupid with my partner. That's all. >> It's so ordinary. I could cry at how much I want it.
  prompts:
  - What would you do with your evenings?
  - What would a good evening look like?
  - How would you spend the time if you had it back?
  after: 34caf85f
- text: Thank you, I'll save them up. I'll try not to arrive with a numbered list. I can't promise. >> It's nice to know I haven't missed my only chance.
  prompts:
  - You can bring them next time.
  - Feel free to ask whenever they come to you.
  - You could jot them down.
  after: 4e604511
- text: I always think of things afterwards. At the time I'm too busy looking as if I've understood. The bus is where I do my replays. >> It's tiring, having every conversation twice.
  prompts:
  - Do you often think of things afterwards?
  - Do you tend to go over conversations on the bus?
  - Is it hard to ask in the moment?
  after: 4e604511
- text: I'm up till half twelve because I'm on the laptop till midnight. I shut it, clean my teeth, and get into bed still composing things. >> I know it's daft. I just can't face bed with things not finished.
  prompts:
  - Why do you go to bed so late?
  - What keeps you up until half twelve?
  - What are you doing before bed?
  after: a10d5f58
- text: I get through the day on coffee and fright, mostly. I'm fine while someone's talking to me. It's when I sit still that my eyes go. >> I'm scared of how normal it's started to feel.
  prompts:
  - How do you function on four hours?
  - How do you get through the day?
  - That must leave you exhausted.
  after: a10d5f58
- text: When the half hour's up I've always just spotted something. So I fix that, and then I don't trust the bit before it, and I start again. >> I look up and the heating's gone off. I feel robbed, and I did it myself.
  prompts:
  - What happens when the half hour's up?
  - Why doesn't it stop at half an hour?
  - How does half an hour turn into midnight?
  after: 6dc786ef
- text: If I leave the laptop shut I can feel it from the sofa. I last about twenty minutes, jiggling my foot, and then say I'm getting a glass of water. >> It's horrible, being that twitchy in my own home.
  prompts:
  - What would happen if you didn't open it?
  - Could you leave the laptop shut one night?
  - What's an evening without the laptop like?
  after: 6dc786ef
- text: Nobody's said I should have arrived. My manager actually told me it takes a year. I just assumed she was saying that for people in general. >> I always think the allowances are for somebody else.
  prompts:
  - Who says you're supposed to have arrived?
  - Where does that supposed to come from?
  - Did anyone expect you to know it all already?
  after: f24f132d
- text: I can't remember being allowed to be a beginner. I did the theory test three times online before I'd let anyone give me a driving lesson. >> It must be lovely, just being bad at something in front of people.
  prompts:
  - When were you last allowed to be learning?
  - Have you ever let yourself be a beginner?
  - What would it be like to be a learner?
  after: f24f132d
- text: It isn't fair, having a different rule for me. If I found it in a report I'd flag it as an inconsistency. >> I'm just scared that the unfair rule is the only reason I've got anywhere.
  prompts:
  - Is that fair on you?
  - Why should there be a different rule for you?
  - That's a double standard, isn't it?
  after: f24f132d
- text: Scruffy. Okay. I'll do one line each time, and not go back and fix the spelling. That might be the harder bit. >> I feel oddly naughty, being told that.
  prompts:
  - It's allowed to be scruffy.
  - It doesn't need to be perfect.
  - A few rough notes is plenty.
  after: 5ef0e691
- text: I'll fill it in straight after it happens, or on the bus home. What set it off, what I thought, and a number. >> I won't forget. Forgetting's not really my problem.
  prompts:
  - When will you fill it in?
  - How will you remember to do it?
  - What will you write down?
  after: 5ef0e691
- text: I'd tell Sam, "I'm trying something this week, and I might be a bit odd, and please ask me how it went." >> He'd be so pleased to be let in on something. That makes me feel a bit guilty.
  prompts:
  - What would you say to Sam?
  - How could Sam help?
  - What would you ask him to do?
  after: b4146e63
- text: When I think "this one's too important", I could remind myself that I say that about all of them. I said it about a leaving collection. >> I might put that on a Post-it. I don't feel very sure I'll listen.
  prompts:
  - What could you say back to "this one's too important"?
  - How will you answer that thought?
  - What will you do on a bad day?
  after: b4146e63
- text: She'd say, "I'm fine, thank you," I expect. And then if they stayed anyway, she'd sort of lean. >> It's the staying anyway that gets me. My throat's gone.
  prompts:
  - What would she say back?
  - How would she react if someone did that?
  - Would she believe them?
  after: 8e746093
- text: I wanted it to be Mum who came. With her dressing gown on, not in a hurry, not on the way to something else. >> I can smell her hand cream. It's such an old thing to still be wanting.
  prompts:
  - Who did you want it to be?
  - Who should have come and sat with her?
  - Who was she hoping would come?
  after: 8e746093
- text: Just being ten would have been losing my PE kit, and sulking, and leaving felt tips with the lids off. I never did any of that. >> I feel quite jealous of that child. She sounds like a pain.
  prompts:
  - What would just being ten have looked like?
  - What did she miss out on?
  - What would she have done if she could just be a child?
  after: 8e746093
- text: I think I'm sad about how long I've been like this without telling anyone. All those days of saying "fine, thanks". >> It feels like such a waste. I could have just said.
  prompts:
  - What's the sadness about?
  - What are you sad for?
  - Do you know where the sadness is from?
  after: a6eca91f
- text: The lump would say, "I've had enough now." Not crossly. Like a child at the end of a long party. >> It's got bigger, saying that. I feel really close to crying.
  prompts:
  - What would the lump say if it could speak?
  - If that lump had words, what would they be?
  - What's stuck in your throat?
  after: a6eca91f
- text: Thank you. I might cry a bit. I'm not used to doing it dry, it's normally in the shower. >> It's a relief not to be swallowing it.
  prompts:
  - It's okay to cry.
  - You can let it out if you want.
  - There are tissues there if you need them.
  after: a6eca91f
- text: I think I unclenched because you didn't need anything from me for a minute. My jaw's come undone. I didn't know it was done up. >> It's strange. I feel like I could sleep right here.
  prompts:
  - What helped it unclench?
  - What's let go a little?
  - What do you think made the difference?
  after: 5b32d279
- text: The tiredness just wants to sit here and not be useful. Would that be all right, for a minute. Sorry, that wasn't really a question. >> It's lovely, actually. Nobody's waiting for anything.
  prompts:
  - What does the tiredness need?
  - What would you like to do with that heaviness?
  - Would you like to just rest a moment?
  after: 5b32d279
- text: It's embarrassing because it's so small, out loud. In my head it's a catastrophe, and in the room it's a woman worrying about her job. >> I feel a bit exposed, like I've shown you my search history.
  prompts:
  - What's embarrassing about it?
  - Why embarrassed?
  - Which part makes you cringe?
  after: 628a3b0c
- text: The relief is that it's not only in me now. Someone else has heard it and is still sitting there with an ordinary face. >> I hadn't realised how much work it was, keeping it in.
  prompts:
  - What's the relief?
  - Tell me about the relief part.
  - What feels better for having said it?
  after: 628a3b0c
- text: This week I might just notice when I'm frightened, and call it that, instead of calling it busy. >> It's not much of an action point. It feels quite big to me.
  prompts:
  - What will you do with that this week?
  - How might that change things?
  - What could you do differently, knowing that?
  after: d4abe3e4
- text: I expected to be given a diagram and told to have more baths. Or that you'd be very silent and I'd have to guess the answers. >> It was just talking. I feel silly for dreading it all week.
  prompts:
  - What were you expecting?
  - How did you think it would go?
  - Better than you expected in what way?
  after: 44404e31
- text: I don't regret saying so much, yet. I'll probably go through it all tonight, looking for the bit where I went too far. >> Just now it feels good to have it out.
  prompts:
  - Do you regret saying more than you meant to?
  - How do you feel about having said so much?
  - Is there anything you wish you hadn't said?
  after: 44404e31
- text: Having told someone feels like taking off a rucksack. I'm sort of floating, and my shoulders hurt more than when it was on. >> I'm a bit scared of you knowing. Mostly I'm glad.
  prompts:
  - How does it feel to have told someone?
  - What's it like, having said more than ever before?
  - That took some courage.
  after: d05e1285
- text: It's good to know it can wait for next time. I'd been treating today like an exam where you can't go back to a question. >> I feel less rushed already.
  prompts:
  - If something comes to you later, bring it next week.
  - Anything you've forgotten can wait till next time.
  - We don't have to cover everything today.
  after: d05e1285
- text: I'll call it a meeting because the whole team can see my calendar. And because I never cancel meetings, only nice things. >> It's a bit sad that I have to trick myself into coming.
  prompts:
  - Why as a meeting?
  - You'd put it down as a meeting?
  - Does it have to be disguised?
  after: c086f484
- text: I'll try to come without preparing. I don't think I've ever turned up to anything empty-handed. >> It makes me feel a bit panicky, and a bit light.
  prompts:
  - You don't need to prepare anything.
  - Just come as you are next week.
  - No homework needed, just turn up.
  after: c086f484
- text: If I don't manage it, I'll try to write that down too, and still come. My instinct would be to cancel until I had better results. >> It's a relief that not managing counts as information.
  prompts:
  - What if it doesn't go to plan?
  - What if you don't manage it?
  - It's fine if it goes wrong.
  after: cb7f8d6d
- text: I'm about seven out of ten that I'll do it, because it's small and you're going to ask. I've never not handed something in. >> I feel nervous, but it's a cleaner sort of nervous.
  prompts:
  - How confident are you that you'll do it?
  - Out of ten, how likely are you to try it?
  - Does that feel doable?
  after: cb7f8d6d
- text: Having company in it is like someone taking one handle of the bag. I keep wanting to say, no, honestly, I've got it. >> I'm trying not to say it. It's really nice.
  prompts:
  - What's it like to have company in it?
  - How does it feel, not being alone with it?
  - What happens in you when someone stays?
  after: 389d8bdb
- text: I'm not used to company because I do my being upset in private. I go off, get it over with, and come back when I'm presentable. >> People would have come, I think. I've never left the door open.
  prompts:
  - Why aren't you used to it?
  - Has nobody kept you company before?
  - Who's usually with you when you're upset?
  after: 389d8bdb
- text: I know I needn't apologise. It comes out with the tears, like a set. I feel I'm making you do something you didn't sign up for. >> Which is silly, you've got the tissues out ready. I do feel a bit safer.
  prompts:
  - You don't need to apologise.
  - There's no need to be sorry for crying.
  - Why sorry?
  after: 3a886759
- text: What caught me was you noticing. I can say almost anything as long as nobody looks sorry about it. >> I think I've been wanting someone to for months.
  prompts:
  - What caught you?
  - Which part brought the tears?
  - What touched you just then?
  after: 3a886759
- text: I bite my nails while I'm rereading things, mostly. I'd stopped for years. Now I keep my hands under the table in meetings. >> It's only a habit. I just hate that it shows.
  prompts:
  - When do you bite your nails?
  - Is the nail biting worse lately?
  - Do you bite them when you're anxious?
  after: c93c9492
- text: I didn't mind being asked, honestly. And I would tell you if it changed. It's quite nice to have a question I'm sure of the answer to. >> It makes me feel you're taking it seriously.
  prompts:
  - Thank you for answering. I have to ask everyone.
  - I hope you didn't mind me asking.
  - Would you tell me if that changed?
  after: c93c9492
- text: In the sea I wasn't anybody. I was just cold, and looking at the sky. I remember not having an expression on my face. >> It was such a rest. I stayed in till my fingers went white.
  prompts:
  - What was it like, nobody needing you to be anything?
  - Who were you, floating there?
  - What did you feel in the water?
  after: eba51aa8
- text: The pool used to give me a bit of that feeling. Ears under, nobody able to get at me. I've not been since May. >> I'd forgotten that's what it was for. I thought it was exercise.
  prompts:
  - Could you get some of that feeling now?
  - Is there anywhere closer that gives you that?
  - How could you have a bit of Whitby in your week?
  after: eba51aa8
- text: I'd got it down to three things I might have done wrong. A date, an attachment, or being short with someone at lunch. I'd started on the apology. >> All from one buzz. I feel quite sick, and I've been sitting here nodding.
  prompts:
  - What did you decide you'd done wrong?
  - What did you come up with?
  - What mistake were you imagining?
  after: 7f693386
- text: Putting it back in is like repacking a tent. It came out of that bag, so it must go, but I can't think how. >> I might leave a corner sticking out. I'm too tired to do it neatly.
  prompts:
  - What's it like to put it all back in?
  - Where does it go when you put it away?
  - Do you have to put it all back?
  after: 25b67c92
- text: It helps to know we can pick it up again. I'd like to not have to start from "I'm fine" next time. >> I feel a bit less like I'm being switched off mid-sentence.
  prompts:
  - We can pick it up next week.
  - It'll still be here next time.
  - We'll have more time to come back to it.
  after: 25b67c92
- text: Normal is the face that says nothing's happened. If I walked in like this, Sam would ask, and I'm not sure I've any words left. >> Part of me would like to let him see it. That's new.
  prompts:
  - What's normal for your face?
  - Why does your face need to go back to normal?
  - What if you went home looking as you feel?
  after: 8003b442
- text: Tonight I might get chips on the way, and eat them before I open anything. That's about as kind as I know how to be. >> I'm actually a bit hungry, which I haven't been for ages.
  prompts:
  - Can you do something kind for yourself tonight?
  - How will you look after yourself this evening?
  - What will you do when you get in?
  after: 8003b442
- text: If I said it was horrible, people would think I was showing off. Like moaning about your big house. Other people wanted that job. >> So I say "full on, but great". I feel lonelier every time.
  prompts:
  - What would happen if you told someone it's horrible?
  - How do you think people would react?
  - Why can't you say it's horrible?
  after: b561f894
- text: It is horrible. I wake up dreading it and I go to bed dreading it, and in between I'm in meetings. >> I feel like I've sworn in a temple. It's a relief, though.
  prompts:
  - You can say it's horrible here.
  - How horrible is it?
  - Tell me about the horrible part.
  after: b561f894
- text: I think they're about to say, "There've been some concerns." I've got the whole speech. I even know which chair I'll be in. >> I've been sacked about four hundred times, in my head. It never gets easier.
  prompts:
  - Here what is?
  - What do you think they're about to say?
  - What's the "it" you're expecting?
  after: 88e496c3
- text: '"Have you got a minute" has never once been bad news. Last time it was someone wanting to know if I''d sponsor their half marathon. >> I gave him thirty pounds, out of sheer relief. I felt so silly.'
  prompts:
  - Has it ever actually been that?
  - What does it usually turn out to be?
  - How often has "got a minute" been bad news?
  after: 88e496c3
- text: I look up things like what an acronym stands for, or "how to chair a meeting". Usually I did know, I just wanted to see it written down. >> I clear my history afterwards. It feels so shabby.
  prompts:
  - What do you look up?
  - What sort of things do you need to check?
  - What don't you know?
  after: 25b40adc
- text: I do it in the toilets because it's the only door that locks. At my desk somebody might see the screen and think, shouldn't she know that? >> I flush, for realism. That's the bit I'm most ashamed of.
  prompts:
  - Why in the toilets?
  - Why do you have to hide it?
  - What's wrong with looking things up?
  after: 25b40adc
- text: On the bus my whole face sort of slides. I sit upstairs at the back and stare at nothing. I've caught my reflection and not known her. >> She looks about fifty. I feel sorry for her, and then it's my stop.
  prompts:
  - What happens when it comes off on the bus?
  - What's underneath, on the way home?
  - What's it like when the face drops?
  after: 76e491ec
- text: I could maybe let it slip a bit with one person. Just say "bit of a week, actually" by the kettle, and see if the building stays up. >> Even that feels like undoing a top button in public.
  prompts:
  - Could you do it a little less well?
  - What if you let it slip with one person?
  - Who could you let see behind it?
  after: 9742b582
- text: When I hear it I speed up. I open another tab, or make a list, or volunteer for something. As if I could outrun it. >> It just jogs along beside me. I'm so out of breath.
  prompts:
  - What do you do when you hear that?
  - How do you respond to that thought?
  - What does the thought make you do?
  after: a63723fe
- text: When Martin asked, I thought, a real manager would know this, and he's seen that I don't. There wasn't room for the answer after that. >> It came back to me in the corridor, complete. I could have screamed.
  prompts:
  - What went through your mind right then?
  - What were you thinking when he asked?
  - What did you tell yourself in that moment?
  after: b3e2f876
- text: Nobody else reacted at all. One of them was peeling a satsuma. We went on to the next item. >> I decided they were being tactful. I can't seem to believe in people just not noticing.
  prompts:
  - Did anyone else seem to notice?
  - How did the others react?
  - What did the rest of the team do?
  after: b3e2f876
- text: Before, I worried about trains, and whether I'd offended someone. Each worry had an end. The train came, and I had a sandwich. >> This one's got no end on it. That's what frightens me.
  prompts:
  - What did you worry about before?
  - What kind of worrier were you?
  - How was it different when you could put it down?
  after: cf1407f0
- text: I've never known Helen take anyone into the little room for that. It's mostly used for birthday cakes and phone calls to the vet. >> I still can't walk past it without my stomach going.
  prompts:
  - Has Helen ever done that to anyone?
  - What's the little room?
  - Have you seen that happen to someone?
  after: 33b639fe
- text: If Helen said it wasn't working out, it'd mean I'd been right about myself all along, and everyone else had just taken a while to catch up. >> It's the being right I can't bear. I feel ashamed in advance.
  prompts:
  - What would it mean about you if she did?
  - What would be the worst part of that?
  - What would that say about you?
  after: 33b639fe
- text: Martin's had eighteen years to know things. I suppose at four months he was looking stuff up too. I just can't picture him new. >> It's not a very fair comparison. I'd never let it through in a report.
  prompts:
  - Is it fair to compare yourself with Martin?
  - How long has Martin had to learn all that?
  - Did Martin know it all at four months?
  after: '01027345'
- text: I nearly always know the answer about a minute after I've gone blank. So I suppose it's more fright than ignorance. >> I'd not separated those before. It makes me feel slightly less thick.
  prompts:
  - Does going blank mean you can't do the job?
  - Could the blankness be anxiety?
  - Do you know the answers afterwards?
  after: '01027345'
- text: The review said the team was settled, the reports were on time, and I explain things clearly. The only development point was to delegate more. >> I've read the development point about fifty times, and the rest once.
  prompts:
  - What else did the review say?
  - What was it you exceeded?
  - What did your manager write?
  after: 374177a1
- text: If I believed I was just new, I'd ask things. I'd say, "Remind me how that works," and write it down in front of people. >> It sounds so restful. I'd probably learn it all a lot faster, too.
  prompts:
  - What would you do differently if you believed that?
  - How would Monday go with that thought?
  - If that were true, what would change?
  after: f31af4da
- text: I could write "four months" inside the cover of my notebook. Nobody else would know what it meant, and I look in there constantly. >> It'd be the only kind thing in it. That's a bit sad.
  prompts:
  - How could you remember that when you need it?
  - Could you write that down somewhere?
  - How will you hold on to that thought?
  after: f31af4da
- text: I could ask Martin about the year-end timetable. I honestly don't know how they did it last time, and he'll have it all in a folder. >> I've been trying to work it out secretly for a fortnight. That feels a bit daft now.
  prompts:
  - What could you ask him about?
  - Which question would you use?
  - Is there something you really don't know?
  after: 0097c214
- text: '"I don''t know, actually. What do you think?" That came out very high. And I nearly put a sorry on both ends. >> My palms are wet, and it''s only you. It did get to the end, though.'
  prompts:
  - Shall we practise it now?
  - Try saying it to me.
  - How would it sound out loud?
  after: 0097c214
- text: I could count the silence. More than five seconds would be horrible. And I'd have to actually look up, to see if they look at each other. >> I normally stare at my pad, so I've never had any data. That's a bit embarrassing.
  prompts:
  - How will you know whether that's happened?
  - How long is a horrible silence?
  - What exactly will you watch for?
  after: df38abf4
- text: The other thirty per cent is that somebody just tells me the answer, and looks quite pleased to be asked, and we finish early. >> I feel almost wistful, imagining it.
  prompts:
  - What's the other thirty per cent?
  - What else might happen?
  - What's the best that could happen?
  after: df38abf4
- text: I keep it from home because that's where I'm meant to be happy. My partner was so pleased for me. He made a banner. >> I can't bear to tell him what it's turned into. It feels like returning a present.
  prompts:
  - Why not at home?
  - What stops you telling your partner?
  - How come even home doesn't know?
  after: '43763591'
- text: I change a heading, mostly, or line up the decimal points. I've found one real error in the team's work since May, and they'd already spotted it. >> That's about two hundred hours for some tidier columns. I feel a bit ill.
  prompts:
  - How much do you actually change?
  - What do you find in their reports?
  - Is it worth the hours?
  after: c54f4330
- text: I'm not strictly the last pair of eyes. Helen signs the big ones off, and there's an audit team. I just don't count them. >> By the time it's reached them, it'd be my mistake they found. That's what scares me.
  prompts:
  - Are you really the last pair of eyes?
  - Does anyone else look at it after you?
  - Is it all down to you?
  after: 136e56dc
- text: It's me I don't trust. I think I'll be looking straight at something and not see it, because I'm tired, or because I'm not really up to it. >> It's horrible, not being able to rely on the person you've got to use.
  prompts:
  - So it's yourself you don't trust.
  - Who is it you don't trust, then?
  - You doubt your own eyes.
  after: 136e56dc
- text: '"Thanks" looked curt, as if I thought I was important. "Many thanks" looked like I was creeping because the figures were late. They weren''t late. >> I could see Helen''s face for both. I felt completely stuck.'
  prompts:
  - What was the difference between thanks and many thanks?
  - What were you afraid she'd think?
  - Why did the wording matter so much?
  after: eb7307eb
- text: Helen answered in under a minute, with a thumbs up. I don't suppose she got as far as the thanks. >> Forty minutes for four seconds. I felt about an inch tall.
  prompts:
  - How long do you think Helen spent reading it?
  - Did she notice the wording?
  - What did she reply?
  after: eb7307eb
- text: For the whole forty minutes I was about eight out of ten, with my nose nearly on the screen. My tea went cold and my foot went dead. >> When it finally went I didn't feel better, just emptied.
  prompts:
  - What were you feeling during those forty minutes?
  - How anxious were you while you wrote it?
  - What was going on in your body?
  after: eb7307eb
- text: I don't actually know it's the checking that works. I've got no control group. I'd have to not check some, and compare. >> It's annoying to be caught out on method. And frightening, because I can see what's coming.
  prompts:
  - How do you know it's the checking that's working?
  - Might nothing have gone wrong anyway?
  - How could you find out if it's really needed?
  after: 1a8f1d60
- text: If I only did the new work I'd be finished by about five. I've never said that out loud. The job actually fits in the day. >> So I can't even blame the workload. I feel a bit winded.
  prompts:
  - What would happen if you only did the new work?
  - How long would the real work take?
  - What would your hours be without the going over?
  after: '54855747'
- text: I didn't want Sam to leave me alone at all. I wanted him to shut the laptop and take me to bed like a toddler. >> It came out as the exact opposite. I felt so desolate when he did what I'd asked.
  prompts:
  - Did you want him to leave you alone?
  - What did you really want just then?
  - What were you really trying to say?
  after: ee6f080f
- text: If Sam held me I'd go stiff for a second, and then I think my legs would go. I've not put my whole weight on anyone for ages. >> I want it so badly it makes me feel a bit sick.
  prompts:
  - What would it be like to be held?
  - How would it feel to have his arms round you?
  - Could you let him?
  after: 6e394823
- text: It isn't terrible, being hugged by Sam. The frightening part's afterwards, when I've blown my nose and he knows, and I can't go back to being fine. >> I don't know who I am in the next bit.
  prompts:
  - That doesn't sound so terrible.
  - So what's frightening about that?
  - What makes that so scary?
  after: 6e394823
- text: I'm cornered because there's no way out that doesn't go past Dad. I can't fail, or leave, or even have a moan, without it landing on him. >> And he's just standing there beaming. I feel awful for wanting to get by.
  prompts:
  - Cornered how?
  - What's the corner?
  - What can't you get out of?
  after: f0f04364
- text: I suppose I can love Dad and feel cornered. I usually think the second one cancels the first, and I've got to get rid of it quick. >> It's a bit of a relief to leave them both on the table.
  prompts:
  - Is it okay to feel both?
  - Can you love him and still mind?
  - Both can be true.
  after: f0f04364
- text: I'd like Mum to say, "And how are you really, beta?" and then not start on about next door. Just leave a gap. >> I might not even use it. I'd love to know it was there.
  prompts:
  - What would you like her to say instead?
  - What do you wish your mum would ask?
  - What would you rather hear?
  after: acd9fae5
- text: The "at least" is because of my brother. He gave them some very bad years. It's all over now, but she still says it, like touching wood. >> So I'm what they got instead. It's a heavy sort of compliment.
  prompts:
  - Who do they have to worry about?
  - At least? Compared with whom?
  - Why does she say "at least"?
  after: acd9fae5
- text: On the stairs I was listening for the word "house". I thought if I heard it coming I could get ready. I'd worked out what I'd pack. >> It was mostly stationery. I was so frightened, and so organised.
  prompts:
  - What were you listening for?
  - What were you afraid you'd hear?
  - Why did you sit there?
  after: c238e698
- text: It's the same knot I get at work, just under the ribs. When two managers go into a room and shut the door, I'm straight back on the stairs. >> I'd never joined those up. It makes me feel very young.
  prompts:
  - Is that the same knot you get now?
  - Do you recognise that feeling at work?
  - Does your stomach still do that?
  after: c238e698
- text: Being good got me left in peace, which wasn't what I was after. I think I hoped that if I was good enough, someone would come and see. >> It had the opposite effect. That still stings.
  prompts:
  - What did being good get you?
  - Did it work?
  - What were you hoping for?
  after: 6c36cf5a
- text: I never rebelled. I once wrote "bum" very small on the underside of my desk, and then lay awake and rubbed it off. >> That was my whole adolescence. I feel I've missed something.
  prompts:
  - What happened to the not-good parts of you?
  - Did you ever get to be naughty?
  - Did you never rebel?
  after: 6c36cf5a
- text: If Sam stopped asking, that'd be it, I'd have got away with it. His asking's the only sign that anyone thinks I might not be fine. >> I need it every night, and I bat it away every night. Poor man.
  prompts:
  - Please don't stop asking.
  - What would it mean if he stopped asking?
  - Why does his asking matter so much?
  after: 5ee25536
- text: I might manage the first bit with Sam. "It isn't you." He deserves that much. The rest might just follow it out. >> My heart's going. It feels much more possible now I've heard it once.
  prompts:
  - Could you say that to him for real?
  - What would it take to tell him that?
  - Might you say those words tonight?
  after: 5ee25536
- text: I compare myself with Helen constantly. I suppose she was twenty-nine once, but I imagine she was just the same, with different hair. >> She might have cried in the same toilets. It's a strange thought.
  prompts:
  - Do you compare yourself with her?
  - Do you think Helen's never doubted herself?
  - Was she always so unflustered?
  after: 37636d83
- text: Helen said she put me forward because people come to me when they're stuck. She's a very good judge, normally. I'm her one blind spot. >> I can hear how that sounds. I still feel it's true.
  prompts:
  - Why do you think she put you forward?
  - What does Helen see in you?
  - Is she a good judge of people?
  after: 37636d83
- text: The figures feel like a huge responsibility. Really the directors look at a graph for a minute and ask about something else. Nobody's mortgage depends on it. >> I know that, and I still carry them about like a donor organ.
  prompts:
  - That sounds like a lot of responsibility.
  - What happens if the figures are wrong?
  - How much rides on those figures?
  after: 04672b26
- text: What's holding the sixty up is that it's all been talk so far. I'd need to actually get something wrong, in public, and find I was still there. >> I can't believe I've just suggested that. I feel queasy.
  prompts:
  - What's keeping it at sixty?
  - What's the part that still believes it?
  - What would bring it lower?
  after: 3c46764d
- text: The wobble's like a loose tooth. I keep wanting to push it, and I'm a bit scared of the gap. >> Mostly I feel hopeful. I'd thought it was load-bearing.
  prompts:
  - What's it like to feel it wobble?
  - How does that feel?
  - Is the wobble welcome?
  after: 3c46764d
- text: I'm nervous that it'll go wrong the very first time, and then I'll have proof, and I'll never be able to try again. >> At the moment I've at least got a maybe. It's frightening to spend it.
  prompts:
  - What makes you nervous about it?
  - What's the scary part?
  - What are you afraid will happen?
  after: 462d2b2e
- text: Small enough would be something only my own team sees, on a quiet day. Nothing with a director on it, and nothing with a pound sign. >> That rules out quite a lot. But I could do that, I think.
  prompts:
  - What would be small enough?
  - What could you start with?
  - What feels manageable?
  after: 462d2b2e
- text: It'd be a six if I had something to do instead. If you turn the not-doing into a task, with a box to tick, I'll be brilliant at it. >> I know that's cheating slightly. I feel keener already.
  prompts:
  - What would make it a six?
  - What would help you feel more confident?
  - How could we raise that a point?
  after: 943620a2
- text: Not doing things is hard because the feeling's still there and my hands are empty. Doing something at least gives it somewhere to go. >> I just have to stand there and be scared. I've very little practice.
  prompts:
  - What's hard about not doing things?
  - What happens when you hold back?
  - Why is stopping harder?
  after: 943620a2
- text: I think one hand's holding the other so it doesn't do anything. It's saying, "Stay there, keep it together, nearly done." >> I've left nail marks. I feel quite sorry for the one underneath.
  prompts:
  - What is your hand doing?
  - If the hand could speak, what would it say?
  - What's that grip about?
  after: 7064c3dc
- text: If you looked shocked, I'd know it really is as bad as I think. I'd start taking it back straight away, and say I was just tired. >> I've got the retraction all ready. It's odd not to need it.
  prompts:
  - What would it mean if I were shocked?
  - What do you imagine I'd be shocked by?
  - Why would I be shocked?
  after: f5a12a81
- text: You don't look shocked. You look as if it's quite an ordinary thing for a person to feel. I keep checking, in case it's delayed. >> It's making me feel a bit less of a freak.
  prompts:
  - I'm not shocked.
  - Nothing you've said shocks me.
  - What do you actually see in my face?
  after: f5a12a81
- text: I was quite worried about work finding out. I've not long been promoted, and I'd hate it to be on a file somewhere that I needed help. >> They'd be ever so supportive. That's what I'm afraid of.
  prompts:
  - Were you worried about work finding out?
  - What would it mean if work knew?
  - Why does it matter that work doesn't hear?
  after: fcb17448
- text: If you weren't all right, I'd stop at once and say it was nothing much. I'd probably end up hearing about your week. >> I'd be much more comfortable. That's a bit of a giveaway, isn't it.
  prompts:
  - What would you do if I weren't all right?
  - Why do you need to check on me?
  - Is it your job to look after me?
  after: 8a33c3e5
- text: To find out, I'd have to skip the safe thing once, on purpose, and then just wait. Like not touching a wobbly shelf. >> I can see it's the only way. I really wish it weren't.
  prompts:
  - How could you find out?
  - What would break the cycle?
  - What could you do to test it?
  after: 5f893c59
- text: The loop does fit. Every time it goes fine I think, good thing I was so careful, and I'm a bit more careful next time. >> So I've been training myself to be worse. I feel a bit cheated.
  prompts:
  - Does that fit your experience?
  - Does that make sense to you?
  - Can you see that loop in your own week?
  after: 5f893c59
- text: Doing it properly would be having insights at the right moments, and crying once, not for too long, and being better by week six. >> I'd like you to be able to tell someone it went well. It's tiring, hearing myself.
  prompts:
  - What would doing it properly look like?
  - What makes a good client?
  - What do you think I want from you?
  after: 08042c0e
- text: On the bus I'd planned, "I've been experiencing some work-related stress." With three examples, and a bit where I said I knew I was lucky. >> It was very balanced. It had nothing of me in it.
  prompts:
  - What did you plan to say?
  - What was in the script?
  - What did you rehearse on the bus?
  after: 08042c0e
- text: If I did this badly, I think you'd be perfectly nice, and be a bit glad when it was time. I'd be able to tell. >> I hate the thought of being somebody's long hour.
  prompts:
  - What if you got it wrong here?
  - What would happen if you did this badly?
  - There's no way to fail at this.
  after: 08042c0e
- text: Oh. I'm not very good when there's no right way. I'd sort of hoped there'd be a form. I'll just talk, then, and you can stop me. >> I feel like I've been handed a blank page and a nice pen.
  prompts:
  - There's nothing you're supposed to do.
  - There's no right way to do this.
  - You can't get it wrong.
  after: 40487c66
- text: I hate not knowing what I'm supposed to do. I look at the menu before I go to a restaurant. I looked at your building on the map. >> I feel very unprepared, considering how much I prepared.
  prompts:
  - What's it like, not knowing what to do?
  - Is it uncomfortable not knowing the rules?
  - Do you usually like to know what's expected?
  after: 40487c66
- text: All week I'd been picturing a letter going to HR, and someone putting it in a folder with my name on. I know that's not how it works. >> I nearly rang to ask, but I didn't want to seem paranoid.
  prompts:
  - What were you afraid would happen?
  - What had you been imagining all week?
  - Why did it bother you so much?
  after: 51771a52
- text: I'm glad I asked, too. I normally just worry about a thing instead, it's less bother for everyone. >> I feel I can sit back a bit now.
  prompts:
  - I'm glad you asked.
  - You carried that all week without asking.
  - It's good that you checked.
  after: 51771a52
- text: I suppose a resignation letter isn't nothing. I've had it in my mouth the whole hour. It was easier to say once I'd picked up my bag. >> I feel bad, dropping it on you at the door.
  prompts:
  - That doesn't sound like nothing.
  - That's a big thing to mention at the end.
  - Why tell me now, as we're finishing?
  after: 9cdcb643
- text: The letter's three lines. It thanks my manager for the opportunity and says it's for personal reasons. It doesn't even say sorry, which isn't like me. >> It's the calmest thing I've written since May. That scares me.
  prompts:
  - What does the letter say?
  - What reason did you give?
  - What did you write?
  after: 9cdcb643
- text: To deserve the slot, I think I'd have to have collapsed, ideally somewhere with witnesses. Then it wouldn't have been my idea. >> I'd never make anyone else wait that long. It's a bit grim.
  prompts:
  - Does something bad have to happen before you deserve help?
  - How bad would it have to be?
  - What would make you deserve the slot?
  after: 38065acf
- text: Thank you. I'll try to believe it's my slot. It has got my name on it, I suppose. I saw it on your sheet. >> I feel a bit teary, being told I can stay.
  prompts:
  - This time is yours.
  - You have as much right to be here as anyone.
  - You're not taking anyone's place.
  after: 38065acf
- text: I imagine Helen's found a number that doesn't match another number. And she's sitting there with both of them up, scrolling back to see what else. >> I can see her glasses pushed up on her head. My stomach's in my shoes.
  prompts:
  - What do you imagine she's found?
  - Found what?
  - What could she have found?
  after: 88ed8642
- text: I'd want it to be my mum who asked. Which is odd, because she's the one I work hardest at fooling. >> I think I want her to be better at it than I am. That makes me sad.
  prompts:
  - Who would you want it to be?
  - Who do you wish would ask?
  - Is there someone in particular?
  after: 022dc8f0
- text: It wasn't even a special Monday. I was ironing the shirt with the high collar, and I thought, I'll be doing this next Sunday too. >> It was all the Sundays at once. I felt I couldn't lift the iron.
  prompts:
  - What couldn't you face?
  - What was it about that Monday?
  - What tipped you over?
  after: e4b49ad6
- text: It's the only thing I've not checked in four months. I suppose it didn't matter what they thought of me, if I was going. >> It was lovely, not caring. I'd like that without having to resign.
  prompts:
  - You didn't check it.
  - What do you make of not checking it?
  - That's the one thing you haven't reread.
  after: e4b49ad6
- text: All right. I'll leave it with you, then. I feel like when someone else insists on paying, and I've still got my purse half out. >> It's very uncomfortable, and I'm so grateful.
  prompts:
  - You don't need to take it back.
  - It's not too heavy for me.
  - I'm glad to hold it with you.
  after: a6dfbca0
- text: I think I learned it at home, when everybody's arms were already full. You didn't hand anyone anything. You looked for something to take. >> It's strange to be with someone who's got a hand free.
  prompts:
  - Where did you learn your feelings are too heavy for people?
  - Who couldn't carry it before?
  - Why would it be too much for me?
  after: a6dfbca0
- text: In the background I could get things right in private and then hand them over. Nobody watched me not knowing yet. >> It was cosy. I miss being a nice surprise.
  prompts:
  - What did you like about the background?
  - What was good about not being seen?
  - Why was the background safer?
  after: 3a33d33f
- text: When they look, I think they see my neck going red and my hands not knowing what to do. A girl in a blazer. >> They probably just see whoever's talking. I feel see-through, though.
  prompts:
  - What do you think they see when they look?
  - What are they looking for?
  - What might they notice?
  after: 3a33d33f
- text: It's awkward managing people I used to moan with. The chat stops when I come back to my desk. They're probably only talking about telly. >> There's a group chat I'm not in now. It's quite right, and it hurts.
  prompts:
  - What's it like managing people who were your friends?
  - How has it changed things with your old colleagues?
  - Is it awkward being their boss?
  after: f4330af5
- text: She'd like anyone in a cardigan to take over. Someone older, who'd say, "Leave that, I'll do it," and not need it explaining. >> I go all weak just picturing it. It's embarrassing.
  prompts:
  - Who would she like to take over?
  - Who does she want to come?
  - Who could take it off her?
  after: abb02f42
- text: She needs a lie-down, and for nobody to be disappointed about it. I don't think she's complicated. >> I've just never thought of asking her. I'm usually telling her to sit up.
  prompts:
  - What does she need?
  - What would help her?
  - What would she ask for?
  after: abb02f42
- text: What's shameful is that she wants to give up, and she's been given everything. She's like a child whining at Disneyland. >> I'm frightened that if people met her, they'd think she was the real one.
  prompts:
  - What's shameful about her?
  - Why does she have to be hidden?
  - What has she done wrong?
  after: 5d637f7e
- text: I think she's a bit out already. She's the one who's slid down in this chair. She's not got much to say, she's just tired. >> It's strange that you'd want to meet her. Nobody's ever asked for her.
  prompts:
  - Could she come out a little here?
  - She's welcome in this room.
  - I'd like to meet her.
  after: 5d637f7e
- text: I thought you'd either rush to tell me it wasn't true, or write it down with a little nod. I don't know which I was dreading more. >> You just let it sit there. It feels less poisonous, out in the air.
  prompts:
  - What did you think I'd do?
  - What did you expect when you said it?
  - Did you think I'd leave?
  after: f35543ce
- text: The shame's all in my face and the tops of my ears. It makes me want to pull my jumper over my head. >> It's going down a bit, while nobody does anything about it.
  prompts:
  - Where do you feel the shame?
  - What's the shame like?
  - Can you stay with that shame a moment?
  after: f35543ce
- text: The fake part's the confidence. The work's real, I do really do it. It's the "no problem, leave it with me" that's made up. >> I feel as if that's the bit they're paying for.
  prompts:
  - What's the fake part?
  - Which bit isn't real?
  - What are you faking?
  after: 72be84da
- text: I got a C once, in French, and hid it in my sock drawer. Nobody ever found out, so I never learned what would have happened. >> I felt sick for a whole term. I think I'm still waiting.
  prompts:
  - What happened if the mark wasn't good?
  - Did you ever get a bad mark?
  - What if you hadn't done well?
  after: 0c4c126a
- text: When I saw the mark was good, I felt let off. It lasted till about the bus. Then it was just the new one I had to keep up. >> I don't think I was ever pleased. Only not in trouble.
  prompts:
  - How did you feel when you saw the mark?
  - Could you enjoy doing well?
  - What happened once you knew it was good?
  after: 0c4c126a
- text: They've known me five years, and they picked me on purpose. It's much harder with "me" in it. I want to add "allegedly". >> It did go in a little way, though. I feel a bit warm and stupid.
  prompts:
  - Could you say that to yourself?
  - What if that's true for you too?
  - Try saying it with "me" in it.
  after: 5dc49ed5
- text: Helen might have meant it. She isn't one for being polite, really. If she doesn't like something she says "no" and carries on eating. >> So I've had to make her very tactful, just for that one day. That's a bit odd of me.
  prompts:
  - Do you think she meant it?
  - Could Helen have been telling the truth?
  - What if it really was easily done?
  after: 4d54cb53
- text: I said no to the coffee. I didn't think I should have one. I went back to my desk and rechecked everything I'd sent since I started. >> She'd probably only wanted a chat. I feel sad about that now.
  prompts:
  - Did you have the coffee?
  - What did you say to her?
  - How did you respond?
  after: 4d54cb53
- text: I miss the swimming most. It was the only half hour when my head went quiet, because I was counting lengths. >> I can smell chlorine on other people on the bus, and I feel so jealous.
  prompts:
  - What do you miss most?
  - Which of those would you want back first?
  - What's the biggest loss?
  after: 751aeb20
- text: It stings that my friends have stopped asking, even though I'd only say no. I see the photos afterwards, and there's no gap where I'd have been. >> It's a relief too, one less person to let down. That's the saddest bit.
  prompts:
  - How does it feel that they've stopped asking?
  - Does it hurt that your friends gave up?
  - What's it like not being invited?
  after: 751aeb20
- text: That day nobody could have expected them to be perfect, so I didn't either. I had an excuse ready, and it turned out I didn't need it. >> It's the permission I can't make for myself. It's so frustrating.
  prompts:
  - What was different that day?
  - How did you manage not to check?
  - Why was it okay then?
  after: 531b754b
- text: I did read all twenty that night, in bed. There was nothing wrong with any of them, and they'd all done what I asked. >> I was almost offended. All that care, and reading them once works just as well.
  prompts:
  - Did you go back and check them later?
  - Did you reread them that night?
  - Did you look afterwards?
  after: 531b754b
- text: If someone picked me up on it, I'd go hot, and write "good spot, thanks", and fix it. That's what other people do. It takes them about a minute. >> I'd be dying inside. But I suppose from outside it would look normal.
  prompts:
  - If someone did pick you up on it, how would you cope?
  - What would you do if there was a mistake?
  - And if it happened, then what?
  after: f4bb454c
- text: I don't think other people have to earn rest. Sam has a nap because it's Sunday, and I think, bless him. I put a blanket on. >> It's never struck me that he hasn't filled in a form for it.
  prompts:
  - Does everyone have to earn rest?
  - Does Sam have to deserve his sleep?
  - Would you say that to anyone else?
  after: ab57d009
- text: I never really saw anyone rest at home. Mum eats standing up. Dad did split shifts and then the garden. Sitting down was for guests. >> Nobody said I couldn't. I'd just have felt so obvious.
  prompts:
  - Did you ever see your parents rest?
  - Who rested in your house?
  - Where did you learn rest has to be earned?
  after: ab57d009
- text: There's never anything new on the phone at four. Everyone's asleep. There's an automatic one from the car park system, and I read that. >> Then I start on my own sent items. I feel so pathetic, lit up blue.
  prompts:
  - What's on the phone at four?
  - Is there ever anything there?
  - Has anyone actually emailed?
  after: bec87193
- text: None of it's helped. The podcast man says "let your thoughts drift by", and mine have got lanyards on. I counted back from a thousand and got to nought. >> I think I do them too hard. It's so dispiriting.
  prompts:
  - Has any of it helped?
  - Did the podcast work?
  - Why do you think those don't work?
  after: f3204b41
- text: When I get up I only end up at the laptop. It's on the kitchen table, and there's nowhere in the flat you can't see it from. >> So I stay put, feeling trapped.
  prompts:
  - What about getting up for a bit?
  - Have you tried leaving the bedroom?
  - Could you read instead of lying there?
  after: f3204b41
- text: My brother would come in at three or four. I'd hear his key miss the lock, and then the landing light would go on under my door. >> Three or four. Oh. That's given me goosebumps.
  prompts:
  - What time did your brother come in?
  - What did you hear when he came home?
  - What were those nights like?
  after: ac0f71f3
- text: Now I think I'm listening for trouble coming in at work. It's the same idea, that if I'm awake for it, it won't be as bad. >> It never made any difference then, either. I feel so tired for her.
  prompts:
  - What are you listening for now?
  - Who are you waiting up for these days?
  - Is it the same listening at four?
  after: ac0f71f3
- text: If I wake and want the phone, I'll tell myself it can have me at half six. And I might put a book where it usually goes. >> I expect I'll lie there hating you a bit. Sorry. I'm nervous.
  prompts:
  - What will you do if you wake and want it?
  - How will you stop yourself fetching it?
  - What's the plan for four o'clock?
  after: 72335e8c
- text: I'll tell myself I need the phone for the alarm. But Sam's got one, and there's a clock in a drawer somewhere. So that's that excuse gone. >> I feel a bit cornered by my own good sense.
  prompts:
  - How will you wake up without it?
  - Do you need it for your alarm?
  - What might get in the way?
  after: 72335e8c
- text: Being looked after makes me feel I'm running up a bill. Every cup of tea, I'm thinking, that's another one, and when will he want to stop? >> I can't lie there and just have it. I get so itchy with guilt.
  prompts:
  - Why does it make your skin crawl?
  - What's so awful about being looked after?
  - That's a strong reaction.
  after: 3d9443ea
- text: I love looking after Sam. When he had tonsillitis I made a chart. It never crossed my mind he was being a burden. >> I suppose I'm not letting him have any of that. It's a bit selfish, put that way.
  prompts:
  - Do you ever look after him?
  - Do you mind when Sam needs you?
  - How is it when he's the one struggling?
  after: 3d9443ea
- text: Dad would lose having something to say when people ask after the family. For years he used to change the subject. Now he gets his wallet out. >> I can't send him back to changing the subject. It would break my heart.
  prompts:
  - What would he lose?
  - What does your job mean to your dad?
  - Why is it his as well?
  after: 8a3aaf84
- text: Dad's never said anything of the kind. He'd be horrified. All he ever asks about the job is whether they give me a proper lunch break. >> I've loaded it all on by myself. It doesn't make it any lighter.
  prompts:
  - Has he ever said that?
  - Did he ask you to carry that?
  - Would he see it that way?
  after: 8a3aaf84
- text: It never evened out. Nik got better because Nik got better, it had nothing to do with my spellings. I do know that. >> But I was being good at the time, so I've never dared stop.
  prompts:
  - Did it ever even out?
  - Did being good work?
  - Did it make any difference?
  after: 8e7f1454
- text: It was frightening because it had worked. If I could make him stop crying, then it'd be my fault if he started again. >> And there was another test on Friday. I remember thinking that, on the way upstairs.
  prompts:
  - What was frightening about it?
  - Why frightened, if he was pleased?
  - What scared you about "thank God for you"?
  after: ea668744
- text: I wish Dad had said, "I'm just sad tonight, it's not for you to worry about," and carried me back to bed. >> I was still small enough to be carried. That makes me want to cry.
  prompts:
  - What do you wish he'd said?
  - What should he have said instead?
  - What did you need from him then?
  after: ea668744
- text: I suppose they could have done their best and it still not have been enough for me. I've always thought I had to pick one. >> It feels dangerous, having both. But less like choking.
  prompts:
  - Can they have done their best and still have missed you?
  - Could both be true?
  - Does being angry make you a monster?
  after: 0d7173ac
- text: When I swallow it, I think it turns round and has a go at me. I'm always extra hard on myself after I've rung home. >> I'd not connected those. It's a bit sickening.
  prompts:
  - What happens to the anger when you swallow it?
  - Where does it go?
  - What does swallowing it cost you?
  after: 0d7173ac
- text: The photo's usually me and Sam on a walk, from months ago. I've got a little stock. Mum sends back eleven hearts. >> I feel like I've paid a fine.
  prompts:
  - What's in the photo?
  - Why a nice photo?
  - What do you send her?
  after: 0d7173ac
- text: I'm nervous because I don't know what you're going to ask. I usually get an agenda. And I don't want to waste your time. >> It's a bit better now I'm actually in the chair.
  prompts:
  - What's making you nervous?
  - What are you nervous about?
  - It's natural to be nervous. What's the worry?
  after: e8450da6
- text: '"Fine" always comes out first, it''s like a sneeze. Tired''s the true one. I''ve been awake since four. >> It''s odd to be picked up on it. People usually take the first answer.'
  prompts:
  - You said fine, and then tired.
  - Which is it, fine or tired?
  - Fine came out first.
  after: e8450da6
- text: I waited because I kept thinking I'd be better by the weekend, and then I'd have bothered someone for nothing. The number went soft in my pocket. >> Ringing felt like owning up. I did it from a stairwell.
  prompts:
  - What made you wait?
  - Why did it take weeks to ring?
  - What stopped you calling sooner?
  after: 7325d100
- text: At the depot the lights were off and the driver was shaking my shoulder. I didn't know what day it was. My first thought was my inbox. >> That's what scared me, that it came before "where am I".
  prompts:
  - What was it like waking up at the depot?
  - What went through your mind?
  - That sounds frightening.
  after: 7325d100
- text: I kept my head down because there was enough going on. It wasn't that I'd be shouted at. I just didn't want to be one more thing. >> I got so good at it that I'm not sure I ever put it up again.
  prompts:
  - Why did you have to keep your head down?
  - What would have happened if you hadn't?
  - What were you keeping it down from?
  after: 1fd42188
- text: It's odd because I know all their dodges, I used to do them too. Now they say "would it be all right if" to me, about the dentist. >> I want to say, it's only me. I feel lonely in the middle of them.
  prompts:
  - Odd in what way?
  - What's changed between you?
  - How do they treat you now?
  after: 6d4fbc37
- text: I was close to Martin, the senior one, we did the crossword. But you can't really confide in someone whose appraisal you're doing. >> So I've six nice people and no one to talk to. I miss it.
  prompts:
  - Is there anyone in the team you're close to?
  - Could you talk to any of them?
  - Do you have a friend at work?
  after: 6d4fbc37
- text: I never decided to stop. I missed one week to finish something, and then it seemed wrong to be enjoying myself with things unchecked. >> They just fell off, one by one. I feel quite bare without them.
  prompts:
  - Why did you stop?
  - What got in the way of all that?
  - What happened to those things?
  after: 774b128d
- text: Swimming's the only thing I've never tried to be good at. I just go up and down. Afterwards I'd be starving and not worried about anything. >> I'd love to feel that sort of tired again.
  prompts:
  - What did swimming give you?
  - What do you love about swimming?
  - How did you feel after a swim?
  after: 774b128d
- text: It's lower here because nobody's waiting for an answer, and my heart's not going. The facts are the same, I suppose. >> So fifteen per cent of it's just adrenaline. That's quite interesting, actually.
  prompts:
  - Why is it lower sitting here?
  - What's different now from in the moment?
  - What accounts for the gap?
  after: 505e9769
- text: The other twenty-five per cent is a small voice going, but you have actually been doing it. For four months. Every day. >> It doesn't get much airtime. I feel a bit sorry for it.
  prompts:
  - What's the other twenty-five per cent?
  - What does the doubting part say?
  - What stops it being a hundred?
  after: 505e9769
- text: I'd be better at the job because I'd hear what people said the first time. Half my going blank is probably just being shattered. >> So I'm making myself worse in order to be good enough. That's maddening.
  prompts:
  - Better at the job?
  - So doing less might make you better at it.
  - How would sleep help your work?
  after: e4dba300
- text: I think it's sad that I try so hard and never get to enjoy any of it. It's been standing behind the worry, waiting its turn. >> It's very patient. I feel sorry I've kept it so long.
  prompts:
  - What's the sadness about?
  - What is it sad for?
  - What does the sadness know?
  after: 7c2b518a
- text: For the ten minutes I'll stand at the window with the tea and hold it with both hands. Then they can't be holding anything else. >> I'll be watching the cooker clock the whole time. I feel jittery already.
  prompts:
  - What will you do in the ten minutes?
  - How will you get through them?
  - What will help you wait?
  after: 49c289e3
- text: If it's still there after ten minutes, I could give it a number and see if it's any lower. And maybe do another five. >> I'd at least have not jumped the second it told me to.
  prompts:
  - What if it hasn't passed after ten minutes?
  - And if the worry's still there?
  - What then?
  after: 49c289e3
- text: If you're nice about it, I can't tell how bad it is. People are nicest when they've given up on you a bit. >> So kindness makes me really nervous. It's a stupid way round to be.
  prompts:
  - Why is being nice about it so bad?
  - What's wrong with me being nice?
  - Niceness sounds like the worst part.
  after: 06be0ab4
- text: It's my dad I picture, being disappointed and nice. He's never actually done it. I've just always known exactly how it would look. >> I've spent my life avoiding a face I've never seen.
  prompts:
  - Whose disappointment are you really afraid of?
  - Who has been disappointed and nice before?
  - Does that remind you of anyone?
  after: 06be0ab4
- text: I think I'm the exception because I've got inside information. I suppose they've all got inside information too. I scored nineteen out of twenty on the quiz. >> I was annoyed about the one. That probably tells you something.
  prompts:
  - What makes you the exception?
  - How do you know they're good and you're not?
  - Wouldn't they say the same?
  after: b9b8b611
- text: Having a name for it helps a bit. It means other people have had it and kept their jobs. It just sounds more glamorous than it feels. >> It doesn't stop it at four in the morning, knowing what it's called.
  prompts:
  - Does it help to have a name for it?
  - How does the label feel?
  - Does imposter syndrome fit?
  after: b9b8b611
- text: Seeing the link is like finding out two people you know are related. I can't stop seeing the likeness now. >> I feel sad, and a bit less stupid for being so scared at work.
  prompts:
  - What's it like to see that link?
  - How does it feel, putting them together?
  - What comes up as you notice that?
  after: 738989eb
- text: What's different is that nobody at work is going to fall apart if I'm not good news. They'd just say "never mind" and go to lunch. >> I know that. I don't think anyone's told my stomach.
  prompts:
  - What's different now from then?
  - Do the people at work need you the way he did?
  - Are you still that child?
  after: 738989eb
- text: Too much would be crying so I couldn't talk, and saying the same thing over and over, and not having a point. >> That's what it's like inside. I give you the summary, and feel a bit of a fake.
  prompts:
  - What would too much look like?
  - What would the untidy version be?
  - What are you tidying away?
  after: d974944f
- text: Nobody's ever said I'm too much. I've never let it get near that. I've always stopped at about a third. >> So I don't actually know where the edge is. That's frightening in itself.
  prompts:
  - Has anyone ever told you you're too much?
  - Who found you too much?
  - Where did you get that idea?
  after: d974944f
- text: I'd have said it's been waiting since May. But it feels older than that. It feels like it's got school shoes on. >> I don't know where that came from. It's made me cry more.
  prompts:
  - How long has it been waiting?
  - Since when?
  - Has it been there longer than this job?
  after: ef0e8de6
- text: Okay. I'll stop dabbing at it, then. It's very odd, crying without hurrying. >> It isn't as bad as I thought. It's sort of warm.
  prompts:
  - Let it come.
  - There's room for it now.
  - Take your time, it can be here.
  after: ef0e8de6
- text: What I heard was, this is very common and not very interesting. Like when the doctor says there's a lot of it about. >> I'd been hoping somebody would say it sounded awful. I felt so silly for hoping.
  prompts:
  - What did you hear me saying?
  - What did it mean to you when I said that?
  - How did my words land?
  after: fb063108
- text: Telling you was horrible, my heart's still going. But you're still here, and I don't seem to have to pretend to like you. I actually do. >> I didn't know it could go that way round.
  prompts:
  - What's it like to have told me?
  - How was it to say I'd upset you?
  - You told me, though.
  after: 5f94cf0c
- text: When someone upsets me I'm extra nice to them, and then I have it out with them in the shower for about a year. >> They never get a chance to say sorry. I'd not thought of it as unfair on them.
  prompts:
  - What do you usually do when someone upsets you?
  - Why do you never tell people?
  - What happens to it instead?
  after: 5f94cf0c
- text: Nobody says I should manage alone. It's just that I always have, so it'd be a change in the service. People have planned round it. >> I'd feel I ought to give notice. It's ridiculous, isn't it.
  prompts:
  - Who says you should?
  - Why should you manage alone?
  - Is that rule fair?
  after: a371f2b9
- text: I never think less of the people who come to me. I think they're sensible, and I'm flattered. I like them more afterwards. >> I don't know why I assume it'd go the other way for me.
  prompts:
  - Do you think less of people who come to you?
  - Are the people you help failing?
  - What do you think of others who need help?
  after: a371f2b9
- text: The thought was, that's it, they've all seen. As if three seconds of nothing had shown them the whole inside of my head. >> It felt like my skirt had fallen down. I wanted to vanish.
  prompts:
  - What was the thought behind the panic?
  - What did going blank mean to you?
  - What were you telling yourself?
  after: 861cc557
- text: I suppose I could cope. Ten bad seconds is less than I do to myself every night for free. I'll try it. >> I feel sick, but it's a sort of decided sick.
  prompts:
  - So you could cope.
  - Is it worth ten bad seconds to find out?
  - Knowing you'd survive, will you try?
  after: e40170dc
- text: I don't suppose anyone would remember by lunch. I can't remember a single thing anyone else has said in a Monday meeting. >> It's humbling, how little they're probably thinking about me. And rather lovely.
  prompts:
  - Would anyone remember it by lunch?
  - How long would the others think about it?
  - Would it matter a week later?
  after: e40170dc
- text: Becca would say, "You look like death, what's going on?" in the doorway, at full volume. And she wouldn't take her coat off till I told her. >> It sounds awful, and I'd love it.
  prompts:
  - What would Becca say if she saw you now?
  - What would she make of all this?
  - How would she react?
  after: d6e0ed26
- text: I could put, "Sorry I've been rubbish. Not doing brilliantly. Are you around?" That's more than I've told anyone, and it's only ten words. >> She'd ring before I'd put the phone down. I feel fluttery thinking of it.
  prompts:
  - What would the text say?
  - What could you write to her?
  - How would you word it?
  after: ca442679
- text: I don't suppose Becca wants a sorry. She's vanished for months herself, on nights, and just turned up again with crisps. >> I never minded. I was only pleased to see her.
  prompts:
  - Do you need to start with sorry?
  - Would she want an apology?
  - Do you think she's cross?
  after: ca442679
- text: I think Sam will read it twice and say, "Oh, Pri." He won't care about the job. He'll care that I wrote it with him in the next room. >> That's the part I'm ashamed of.
  prompts:
  - How do you think he'll react to the letter?
  - What will Sam say?
  - What do you expect when you show him?
  after: ee0ef23a
- text: I could start with, "I need to show you something, and I haven't sent it." So he doesn't have time to imagine anything worse. >> I'll want to make him breakfast first. I feel so nervous.
  prompts:
  - How will you begin?
  - What will you say first?
  - How could you open the conversation?
  after: ee0ef23a
- text: It tells me the urge goes off on its own, like a car alarm. I always thought looking was what turned it off. >> So I've been giving the checking the credit. I feel slightly conned.
  prompts:
  - What does that tell you?
  - What do you make of it going down?
  - What have you learned from that?
  after: 8a855aaa
- text: I could try waiting five minutes at home, when it buzzes at dinner. It was easier with you talking, so I might need Sam to talk. >> He won't need asking twice. I feel a tiny bit hopeful.
  prompts:
  - Could you try that at home?
  - Could you wait like that at work?
  - Where else could you use this?
  after: 8a855aaa
- text: I'll do the first five to my own team each morning, whatever they are. If I let myself choose, I'll pick ones that just say "thanks". >> I know my own tricks. It makes me nervous, closing the loophole.
  prompts:
  - Which five will you choose?
  - What kind of emails?
  - How will you pick them?
  after: 10f933d3
- text: If I slip, I'll try to just count the ones I managed. I'd normally tear the Post-it up and start a clean one. >> Three out of five would be sixty per cent. I've never had sixty per cent in anything.
  prompts:
  - What if you slip and reread one?
  - What if you only manage three?
  - It doesn't have to be a perfect five.
  after: 10f933d3
- text: Leaving the lid open might just be asking myself how I am, on the bus, and waiting for the second answer. >> It's not much. It feels like leaving a light on for someone.
  prompts:
  - What would leaving the lid open look like?
  - How will you keep it ajar?
  - How could you stay in touch with it this week?
  after: fc0fa6e0
- text: If it got too much I'd try to tell Sam, even just "I'm having a wobble". Or go for a walk round the block without my phone. >> I don't think it will. But I feel better for having thought.
  prompts:
  - What if it gets too much during the week?
  - What will you do if it spills out?
  - Who could you turn to?
  after: fc0fa6e0
- text: One of them wrote, "Couldn't have gone to a better person." And our graduate put, "I want to be you when I grow up." >> I thought, oh, love, you really don't. It made me feel sick.
  prompts:
  - What did they write?
  - Which message is hardest to read?
  - What nice things did they say?
  after: 36ee31e6
- text: They have sat next to me for years. They've seen me with a cold, and when the printer ate my appraisal. So they do know me a bit. >> It's hard to see how I'd have fooled all six. I feel confused, more than comforted.
  prompts:
  - What if they meant it?
  - Could they be right about you?
  - They know you well, don't they?
  after: 36ee31e6
- text: I don't think I'd have applied on my own. I wanted Helen to be pleased, and I wanted to be asked. I never really pictured doing it. >> I'd planned on coming a close second. That would have been perfect.
  prompts:
  - Did you actually want the job?
  - Was it your choice or Helen's?
  - Would you have applied on your own?
  after: '89504769'
- text: When Helen rang to say I'd got it, I was in the cereal aisle. I said, "Are you sure?" She laughed. I wasn't joking. >> I was thrilled till about bedtime. Then it sank in, and I felt sick.
  prompts:
  - How did you feel when you got it?
  - What was it like when they told you?
  - Do you remember hearing the news?
  after: '89504769'
- text: Helen says "no idea, ask Martin" about twice a day. I think it's marvellous when she does it. It sounds so senior. >> It's the same words, more or less. I can't work out why mine sound like a confession.
  prompts:
  - Do real managers always know?
  - Does Helen ever say she doesn't know?
  - Have you heard other managers say that?
  after: 4b34742d
- text: If I don't know, it means I'm only pretending, and I've just shown them the join. Every "I'll get back to you" feels like using up a life. >> I don't know how many I get. It keeps me on edge all day.
  prompts:
  - What does it mean about you if you don't know?
  - And if you're not a real manager, what then?
  - What's so bad about saying I'll get back to you?
  after: 4b34742d
- text: I always get back to them, usually within twenty minutes, with a table. Half the time they've forgotten they asked. >> They look a bit alarmed, actually. I feel such a swot.
  prompts:
  - Do you get back to them?
  - What happens after you say it?
  - Does anyone mind waiting?
  after: 4b34742d
- text: People have asked about three of the questions, out of two hundred or so. And I knew those ones without looking. >> It's more of a comfort blanket with an index. I feel silly, saying that.
  prompts:
  - Has anyone ever asked one of the questions?
  - Do you ever use the notebook?
  - How often have you needed it?
  after: 2b70b660
- text: If I left the notebook at home I'd go back for it. I did once, from the ring road. Without it I'd feel like I'd no shoes on. >> I suppose I've never found out what I know by myself. That's scary.
  prompts:
  - What would happen if you left it at home?
  - Could you go into a meeting without it?
  - What if you didn't prepare?
  after: 2b70b660
- text: If I sound bossy they'll think, who does she think she is? So I put "just" and "no worries if not" on everything, even deadlines. >> Then I worry I sound feeble. There's about a millimetre in between.
  prompts:
  - What's wrong with sounding bossy?
  - Aren't you the boss, though?
  - Why does bossy worry you?
  after: 346fcf6b
- text: Nobody's ever said I sound stupid. The only comment I've had on my emails is that they're quite long. >> That's all the cushioning. I was mortified for a week.
  prompts:
  - Has anyone ever said you sound stupid?
  - Has anyone complained about your emails?
  - What feedback have you had on them?
  after: 346fcf6b
- text: The other reads aren't for the email, I suppose. They're for me. It's like patting your pocket when you've just seen your keys go in. >> I'm trying to get a feeling out of it, and it hasn't got one. That's so frustrating.
  prompts:
  - So what are the other six reads for?
  - Why keep going after the first read?
  - What do the extra checks achieve?
  after: 25873e76
- text: If the comma went out, nothing would happen. I know that. Nobody's ever been walked off the premises over a comma. >> But I'd know it was out there. I'd feel it, like a stone in my shoe.
  prompts:
  - What would happen if the comma went out?
  - Would anyone notice a comma?
  - How bad is a missing comma?
  after: 25873e76
- text: I think each check sort of proves there was something to check for. And then I can't remember if I checked properly, so that needs checking. >> It's like drinking salt water. I feel stupid for going back to it.
  prompts:
  - Why do you think the doubt comes back stronger?
  - What do you notice about that pattern?
  - So checking feeds the doubt.
  after: 7b962b03
- text: For the first minute I just hold the duvet and wait for my heart. Then my brain arrives with a list of suggestions for what it might be about. >> I almost welcome them. It's worse being frightened of nothing.
  prompts:
  - What do you do in those first moments?
  - How do you calm yourself?
  - What happens next?
  after: 5bfaac46
- text: If Sam saw me on the edge of the bath with my emails, he'd know it isn't just being busy. Nobody's that busy. >> He'd stand there in his pants, looking so worried. I couldn't bear it.
  prompts:
  - What would he think if he saw?
  - Why mustn't Sam see?
  - What would happen if he caught you?
  after: f0c47bcd
- text: Putting my feet on the cold floor helps a bit. I've tried slow breathing, but I start checking whether it's working, and that speeds it up. >> It goes in its own time. I feel like a passenger.
  prompts:
  - Does anything help it slow down?
  - Have you tried breathing slowly?
  - What calms your body?
  after: b00a4e2a
- text: On a Friday nobody's going to open anything till Monday. If I've got something wrong, it's just lying there in the dark, not being found. >> So I can sleep, there's nothing broken. That's a relief and a bit annoying.
  prompts:
  - What's different about Fridays?
  - Why can you sleep on a Friday?
  - What does that tell you?
  after: 690a5d8d
- text: I didn't believe it was fine. Sam said it to the washing-up. And he's knocked before coming into the kitchen ever since. >> It's his own kitchen. I feel awful every time I hear it.
  prompts:
  - Did you believe him that it was fine?
  - Was it fine?
  - Do you think he was hurt?
  after: ee7eb28f
- text: Angry I could have apologised to. Sad just sits there. I've never been able to stand a man I love looking sad at a table. >> Oh. That's come out more exact than I meant. I feel a bit cold.
  prompts:
  - Would it have been easier if he'd been angry?
  - Why is sad worse than angry?
  - What did his sad face do to you?
  after: 752cf5c6
- text: Sam forgave me before the pudding. I haven't. I bought him a coat we can't afford, and I feel sick whenever he wears it. >> He wears it all the time, to show it's all right.
  prompts:
  - Has he forgiven you?
  - Have you forgiven yourself?
  - Have you made it up to him?
  after: 752cf5c6
- text: Nobody's ever actually gone. But I've never been difficult, so I've put that down to my good management. >> It's the same as the checking, isn't it. I never get to find out.
  prompts:
  - Has anyone ever gone?
  - Who left when you weren't easy?
  - What's the evidence that people go?
  after: 593ae842
- text: You haven't gone, no. I keep thinking, well, it's your job. But you don't look like someone who's waiting for it to be over. >> I don't know where to put that. It makes me want to cry again.
  prompts:
  - You've been a bit of a mess here, and I haven't gone.
  - Do you think I'll go?
  - Do you have to be easy with me?
  after: 593ae842
- text: We were laughing because Sam's hair had gone flat and he looked like a Lego man. We shared a teacake and steamed up the window. >> I didn't think about work for two hours. I'd forgotten I had that laugh.
  prompts:
  - What were you laughing about?
  - What was it like in the café?
  - Tell me more about that day.
  after: 70d1d074
- text: I could leave the phone behind on purpose one Saturday. It's harder when it's not an accident, because then it's my fault. >> Maybe Sam could hide it. I'd quite like to be overruled.
  prompts:
  - Could you do that again on purpose?
  - Could you leave the phone at home this Saturday?
  - How could you have more of that?
  after: 70d1d074
- text: Sam asks every night, about when he's draining the pasta. If he didn't, I suppose I could say, "Ask me again." >> That's almost harder. It makes my throat tight.
  prompts:
  - What if he doesn't ask?
  - Could you tell him without being asked?
  - What if the moment doesn't come?
  after: 24a691be
- text: When Sam goes quiet I listen to everything he does, how he shuts the cupboards. I'm trying to work out how bad it is. >> It's probably just a man putting plates away. I feel sick till he hums again.
  prompts:
  - What's it like when he goes quiet?
  - What do you imagine he's thinking?
  - How do you feel in the silence?
  after: 8a999eea
- text: I've never been able to do rows. Raised voices make me want to go upstairs and tidy something, and we haven't even got an upstairs. >> I'd rather be in the wrong and have it over. It's a bit cowardly.
  prompts:
  - Are you afraid of arguing?
  - Why don't you argue?
  - What would a row be like?
  after: 8a999eea
- text: I can't breathe because every person he tells is another one who'd have to be told if it went wrong. Now it's the boiler man as well. >> I keep a sort of list. It's half of Leicester.
  prompts:
  - What takes your breath away about it?
  - Why can't you breathe?
  - What's the suffocating part?
  after: eb6fc156
- text: I couldn't ask Dad to stop. It'd be like taking a balloon off a child. He's not had many things to be loud about. >> So I stand there going, "Oh, Dad." And I feel it tighten.
  prompts:
  - Could you ask him to stop?
  - Have you told him it's too much?
  - What if you said something?
  after: eb6fc156
- text: Before I was no trouble, I was apparently a terror. I cut my own fringe and bit a cousin. Mum tells those stories with her whole face lit up. >> She seems to have loved that one. I'd never thought of it as evidence.
  prompts:
  - What else might you be to them?
  - Who were you before you were no trouble?
  - Were you loved before you were good?
  after: 5a57d068
- text: I could say to Helen, "It's a steeper curve than I expected." That's the sort of thing managers say. It's got a graph in it. >> She'd probably just say "it is, isn't it". I feel shaky even so.
  prompts:
  - Could you say something between loving it and the whole truth?
  - What's a slightly more honest answer?
  - Is there a small thing you could tell her?
  after: bc1c473d
- text: It is a guess. All I've really got on Martin is folded arms and "righto", and he did both of those before. >> I've written him a whole inner life. I'd be embarrassed if he read it.
  prompts:
  - So that's a guess about what he thinks.
  - Are you mind reading?
  - What's the evidence he thinks that?
  after: b6fd1b05
- text: Martin might be relieved, for all I know. He's seen my diary. He leaves at ten to five on Wednesdays for his bowls. >> I'd never thought he might look at me and think, thank God. That's almost funny.
  prompts:
  - What else might he be thinking?
  - Could he be glad not to have it?
  - Is there another possibility?
  after: b6fd1b05
- text: I've tried lists, an app, getting up earlier, and a book about confidence that I hid inside another book. Mainly I've tried working harder. >> Everything I try turns into more work. I feel I've run out of ideas.
  prompts:
  - What have you tried so far?
  - How have you been trying to get on top of it?
  - What did you do by yourself?
  after: b8897fe5
- text: I imagined a sofa and being asked about my mother. Or that you'd know things about me from how I sit. I've been trying to sit neutrally. >> It's a relief that it's just chairs.
  prompts:
  - What do you imagine happens?
  - What were you expecting?
  - What's your picture of counselling?
  after: 33cc7d7b
- text: My last coffee's about eight at night, when I open the laptop. I know. I can hear it now I've said it. >> It feels like the only thing on my side at that hour.
  prompts:
  - When's your last coffee of the day?
  - Do you drink it in the evening?
  - How late do you have one?
  after: e9a87935
- text: I could swap the evening coffee for decaf, I suppose. I doubt it's the whole story, but it can't be helping my heart. >> The morning ones you'd have to prise off me. I'd be scared of nodding off in a meeting.
  prompts:
  - Could you cut down?
  - Do you think the coffee affects your heart and sleep?
  - Would you try decaf?
  after: e9a87935
- text: I'd rather not have tablets, if I can help it. I'd read the leaflet and get all the side effects. And it would feel so official. >> I wouldn't think that about anyone else. I'd take them if I really had to.
  prompts:
  - How do you feel about tablets?
  - Would you consider medication?
  - Would you take something if it was offered?
  after: d14173cf
- text: The last thing I enjoyed was a dog on the bus, on Tuesday. It put its chin on my knee. I was happy for three stops. >> So it does still work. I'm just never there for it.
  prompts:
  - What did you last enjoy?
  - When did you last have fun?
  - What can you still enjoy?
  after: 404318d7
- text: Wound up is like being a mousetrap. I'm not doing anything, I'm just set. Somebody drops a spoon and I'm on the ceiling. >> It takes so much energy, just sitting there.
  prompts:
  - What does wound up feel like?
  - Tell me about being wound up.
  - Where do you feel the tension?
  after: 404318d7
- text: I don't talk to them because then they'd have it too, and I'd have to keep them updated. And they both think I'm the sorted one. >> I like being her. I'm scared of the look when they find out I'm not.
  prompts:
  - What stops you talking to them?
  - Why don't you?
  - What gets in the way of opening up?
  after: 8e7c8d10
- text: I love it when a number's wrong and you follow it back and back, and there's one little thing at the bottom. It's like being a detective, sitting down. >> I used to forget to have lunch, in a good way. I miss that.
  prompts:
  - What do you like about the numbers?
  - What did you love about it?
  - What drew you to that work?
  after: 0119714e
- text: I've not booked leave because someone would have to cover, and they'd see inside everything. And I'd have to get it all perfect before I went. >> I'd need a holiday to get ready for it. It feels safer just to stay.
  prompts:
  - Why haven't you booked any leave?
  - What stops you taking time off?
  - Could you take a week?
  after: 87226d70
- text: I don't really have breaks. Lunch is a cereal bar over the keyboard. I do go to the far toilets, because it's a longer walk. >> That's my me time. It's pitiful, isn't it.
  prompts:
  - Do you get any breaks?
  - When do you have lunch?
  - Is there any time for you in that?
  after: 49e5a6cc
- text: If one of my team did those hours I'd sit them down and be really concerned. I'd think I was a terrible manager. >> I suppose I am one, to me. That's an uncomfortable thought.
  prompts:
  - That's about fourteen hours of work.
  - How long can you keep that up?
  - Would you let one of your team work like that?
  after: 49e5a6cc
- text: At four there's nothing to compare it with. No people, no daylight, nobody saying "morning" in a normal voice. It's just me and the one idea. >> It's like a shadow on the wall. I know it's a dressing gown and I'm still scared.
  prompts:
  - What makes it a certainty at four?
  - Why is it so different at night?
  - What changes in the small hours?
  after: 733a148a
- text: I'd use the daytime figure. The four o'clock one's from an unreliable source with a very poor record. >> I quite like thinking of it as bad data. It makes me feel less mad.
  prompts:
  - Which estimate do you trust more?
  - Which is more accurate, day or night?
  - As an analyst, which figure would you use?
  after: 733a148a
- text: It's odd to know I'd survive. I'd always stopped the film at the worst bit. It turns out there's a next morning, with toast in it. >> It takes the edge off, a bit. I'm still not volunteering.
  prompts:
  - What's it like to know you'd survive?
  - How does it feel to say that?
  - Does that change the fear at all?
  after: 97dc56ea
- text: The note will just say "once". Anyone walking past will think it's a password. >> I'll probably rewrite it so it's neater. I feel nervous and a bit keen.
  prompts:
  - What will the note say?
  - What will you write on it?
  - What reminder would help?
  after: f381fb28
- text: I suppose I could be stubborn about stopping, instead of about carrying on. If I decided it was the task, I'd be quite hard to shift. >> I've never thought of aiming it the other way. I feel a bit perkier.
  prompts:
  - How could those strengths help you now?
  - Could you use that stubbornness here?
  - What if you turned that care on yourself?
  after: 22e5f249
- text: Caring and explaining things does sound a bit like the job description. I'd thought the job was knowing everything, and those were just my hobbies. >> I feel quite flustered. You've sneaked that up on me.
  prompts:
  - Do those sound like a good team lead?
  - Might that be why they chose you?
  - Those sound like a manager's qualities.
  after: 22e5f249
- text: When I told Becca, she said, "Well, obviously," and gave me half her Twix. She'd known for weeks. She didn't think any less of me. >> I'd been so sure it would change things. It only made us closer.
  prompts:
  - What did Becca say when you told her?
  - How did she react back then?
  - What happened when you told the truth?
  after: 5406950d
- text: In my final year I stopped sleeping and rewrote one chapter eleven times. I lived in the library on crackers. It was quite like now, actually. >> I'd filed it under exams. It's unsettling that it might be a thing I do.
  prompts:
  - What state were you in?
  - What happened in your final year?
  - Was it like this?
  after: 5406950d
- text: It's a nine because I can see what it's eating. If it was only making me miserable I'd probably put up with it, but it's got to Sam. >> That's a bit sad, that I wouldn't count on my own.
  prompts:
  - Why nine and not lower?
  - What makes it so important?
  - Why does it matter that much?
  after: af0c46db
- text: Sam's never said a word about leaving. I just don't think anyone can go on living with the back of someone's head for ever. >> It frightens me more than the job does, when I let it.
  prompts:
  - Do you really think you could lose him?
  - Has Sam said anything about leaving?
  - Is the relationship at risk?
  after: af0c46db
- text: Being off sick would mean everyone knowing, and a card going round. Another card. I'd lie there imagining who was in my files. >> A tiny bit of me thinks it sounds lovely, and that scares me most.
  prompts:
  - What would being off sick mean to you?
  - What's it like to picture that?
  - How would it be, being signed off?
  after: 1fa13134
- text: By Christmas I'd like to have my out-of-office on and mean it. And be cross about Monopoly, like a normal person. >> It's only a few months. I feel a bit of a pull towards it.
  prompts:
  - What would you like Christmas to look like instead?
  - And if things did change?
  - How do you want it to be by then?
  after: 1fa13134
- text: When people fix it, I have to go off and do the fix, and report back that it worked. It's just more homework. >> And I never get to the end of saying how bad it is. I feel hurried along.
  prompts:
  - What's it like when people try to fix it?
  - Why not be fixed straight away?
  - What happens when you get advice?
  after: 0f7c3ec4
- text: I suppose the dream's work. Everyone else getting on with it, and me not even able to read the question. I don't know why Dad's got to be there. >> Well, I do, a bit. It makes me uneasy.
  prompts:
  - What do you make of the dream?
  - What do you think it means?
  - Does it connect with anything?
  after: '16723344'
- text: In the dream I never put my hand up. I pretend to write, so Dad will see the pen moving. I do pages of loops. >> He's the one person who could change the paper. I wake up so sad.
  prompts:
  - Could you put your hand up?
  - Can you ask your dad for help in the dream?
  - What do you do in the dream?
  after: '16723344'
- text: If Dad saw the paper, the smile would stay on but he'd have gone from behind it. I always wake up as he's coming down my row. >> I can hear his shoes. My heart's going now, just telling you.
  prompts:
  - What would happen if he saw the paper?
  - What if he knew you couldn't read it?
  - What if he stopped smiling?
  after: 04bcbabf
- text: It's just like that in real life. Dad's so sure of me that there's nowhere to put not being sure. He's never once asked if it's hard. >> It's meant as faith. It feels really lonely.
  prompts:
  - Is that how it feels when he's proud of you?
  - Is it like that in real life too?
  - His confidence in you feels like pressure.
  after: 04bcbabf
- text: If it was just me, I'd have been all right the whole time. That's lovely, and it also means I did all those nights for nothing. >> I think I'd need to be sad about that for a bit.
  prompts:
  - What would it be like if it was just you?
  - How does "just me" feel?
  - Could you take the credit?
  after: f46dcd19
- text: I'd want about twenty goes before I believed it. That's a decent sample. One going wrong would convince me straight away, of course. >> I can see that's rigged. I'm a bit ashamed of my own methods.
  prompts:
  - How many times would convince you?
  - What would it take to believe it?
  - How much evidence would you need?
  after: f46dcd19
- text: When I stop, it's like when the fridge goes off and you hear the house. There's this cold feeling that I'm not all right and never have been. >> I last about a minute. Then I remember something I need to check.
  prompts:
  - What gets you when you stop?
  - What happens when you stop?
  - What's waiting in the quiet?
  after: 5aa039b6
- text: I could try stopping here. It's a bit easier with someone else in charge of the clock. My foot's still going, sorry. >> There. It's not nice, but it isn't eating me.
  prompts:
  - Could you stop for a moment here?
  - What if we paused now?
  - Shall we see what happens if you stop?
  after: 5aa039b6
- text: Being looked after would be someone else deciding. Running me a bath, and saying I'm not going in tomorrow, and ringing them for me. >> I'd put up a bit of a fight, and lose. It sounds like heaven.
  prompts:
  - What would being looked after look like?
  - How would you like to be cared for?
  - What do you picture?
  after: d212c2c2
- text: The app did turn into another job. It gives you badges, so obviously I had to get them all. I was top five per cent for calm. >> I've never felt less calm in my life. It's quite funny, when it's not me.
  prompts:
  - So that wasn't much help.
  - It sounds like relaxing becomes another task.
  - Even the app turned into work.
  after: bb90e31b
- text: What's in the gap is the laptop. I used to swim at seven, and now that's when I'm doing emails on the bus to get ahead of the emails. >> I suppose there's time, really. I just don't feel I can have it.
  prompts:
  - What's filling the gap?
  - Where did the time go?
  - What would have to give to make room?
  after: 4261dc1a
- text: When I'd done well, Dad's forehead went smooth and he looked about ten years younger. He'd read the report twice, with his finger. >> I felt like I'd turned the lights on. I've never found anything else as good.
  prompts:
  - How did his face change?
  - What did he look like when you'd done well?
  - What did you see in him?
  after: e888ed25
- text: I could take Helen's name out of the "to" box. Then I couldn't do it with one thumb at four in the morning. >> I don't want to delete it yet. I feel safer knowing it's there.
  prompts:
  - Could you move it out of your drafts?
  - Would it help to take the address off?
  - How could you make it harder to send?
  after: 081eb4a3
- text: Next time I'm certain, I'm going to say "rice" to myself. It's short enough to remember at four in the morning. >> It's the first thing about all this that's made me laugh.
  prompts:
  - When could you use that this week?
  - How will you remember it?
  - What will you say to yourself next time?
  after: 00a27aac
- text: Martin's face tells me nothing, it's the same all the way through. So I go by blinks. If he looks out of the window, I've lost him. >> I couldn't tell you what the other five look like on a Monday. It's so draining.
  prompts:
  - What does his face tell you?
  - What are you watching for?
  - How do you score yourself from his face?
  after: e523fd89
- text: Without the script I think I'd open my mouth and nothing would be there. Though I've been saying good morning for years without notes. >> I could maybe leave that bit off. Even that makes me anxious.
  prompts:
  - What would happen without the script?
  - Could you try just bullet points?
  - Do you need to write it all out?
  after: e523fd89
- text: My face wants to just hang. Mouth down, eyes half shut, like a bulldog. I do it in the lift if I'm on my own. >> It's three floors. It's the best bit of my day.
  prompts:
  - What does your face want to do instead?
  - If your cheeks could rest, what would we see?
  - What's your real expression?
  after: 721552b4
- text: Hard work feels like cheating, to me. Like getting up the mountain on the train. The clever people walked, and I'm in the same photo. >> I know that's backwards. I'd never say it to anyone else.
  prompts:
  - Isn't working hard a way of earning it?
  - Why doesn't effort count?
  - Doesn't hard work deserve credit?
  after: 76ac6bd4
- text: When I got my first, I rang the department to check. At graduation Dad cried, and I kept thinking someone would come on with a clipboard. >> I look frightened in all the photos. It's such a waste of a nice day.
  prompts:
  - How did you feel when you got your degree?
  - What was graduation like?
  - Did you celebrate your first?
  after: 76ac6bd4
- text: I suppose I wasn't born thinking it. There's a video of me at five, showing off horribly. So it must have been put in at some point. >> That's a strange thought. You can't put in somebody's height.
  prompts:
  - Could it be a belief and not a fact?
  - What if it's only something you learned?
  - Were you born thinking it?
  after: '79106341'
- text: Covering it up has taken nearly everything I've got. I've never tried anything I might be bad at, or let anyone see me halfway through. >> I wonder what I'd have done with all that energy. It makes me so sad.
  prompts:
  - What has covering it up cost you?
  - What's it been like, hiding it for years?
  - What would you do if you didn't have to cover it?
  after: '79106341'
- text: When my face goes hot I think, they can see, they can all see. So then I'm doing the meeting and watching myself go red at the same time. >> There's not much brain left over. It's horrible.
  prompts:
  - What goes through your mind when you feel that?
  - What's the thought that goes with it?
  - What do you tell yourself when your face gets hot?
  after: e7491901
- text: Nobody's ever mentioned it. I saw myself on a recorded call once, when I'd been dying, and I just looked like someone listening. >> I watched it three times to find the panic. I was almost annoyed.
  prompts:
  - Can other people actually see it?
  - Has anyone ever commented?
  - Do you think it shows as much as it feels?
  after: e7491901
- text: I want the part where I get to make things better for the team. I got rid of a pointless weekly report, and they actually cheered. >> I'd be good at it, I think, if I wasn't so scared. I've never said that.
  prompts:
  - What do you want about it?
  - What would you be gutted to lose?
  - What's good about the job?
  after: 3ecc6606
- text: In the daydream I've got my headphones on and one big spreadsheet, and somebody else is in the meeting. It's raining, and I've got a flapjack. >> It's not exactly the Bahamas. I ache for it, though.
  prompts:
  - What's the daydream?
  - What was so good about your old desk?
  - What do you miss about the old job?
  after: 3ecc6606
- text: The real me is slapdash. She pastes the wrong month and wanders off. I've had her locked in the back for years, and she got to a keyboard. >> I know it was one cell. It felt like being recognised.
  prompts:
  - Who's the real you?
  - What did they glimpse?
  - What got out?
  after: 3ada82f5
- text: I don't know why the one wrong figure's the real me and five years of right ones aren't. The right ones feel like things I did. That felt like what I am. >> It's not very good statistics. It's just how it lands.
  prompts:
  - Why is the mistake the real you, and not the rest?
  - What about all the reports you got right?
  - Is one error more real than five years?
  after: 3ada82f5
- text: Nobody would call me careless. I alphabetise the spices. But I think that's because I know what I'm really like, and I've taken precautions. >> There's no way of proving me wrong, is there? That's a bit worrying.
  prompts:
  - What's the evidence that you're careless?
  - Have you ever really been careless?
  - Would anyone who knows you call you careless?
  after: 9c0f980c
- text: It's like having a supervisor stood behind my chair, even in the bath. She never goes on a break, and she never says that'll do. >> I'd love one afternoon without her. I feel so crowded.
  prompts:
  - What's it like being watched all the time?
  - How does it feel to be your own guard?
  - That sounds relentless.
  after: 9c0f980c
- text: It's spread from reports to emails to messages. Last week I caught myself proofreading a birthday card, and then ringing to check I'd signed it. >> I'm scared of what's next. There's not much left.
  prompts:
  - How has it grown since?
  - Has the checking spread?
  - Is it getting worse?
  after: b730a84b
- text: It's only words and numbers, really. I don't check locks or the cooker. I could leave the front door wide open as long as the email was right. >> It's only things people can mark. I suppose that says something.
  prompts:
  - Do you check other things, like locks?
  - Do you check things at home too?
  - Is it only work you check?
  after: b730a84b
- text: I doubt Sam believes it. Nobody wees for forty minutes. He did ask if I should see someone about my bladder. >> I said I'd mention it. I felt so low, lying about that.
  prompts:
  - Does he believe you?
  - Do you think Sam knows?
  - Has he noticed how long you're gone?
  after: e235ae10
- text: The best of me goes to people I'm frightened of. I was charming to a man from compliance for an hour today. Sam'll get a grunt. >> It's the wrong way round, and I do it every day.
  prompts:
  - Who gets the best of you?
  - Where does the rest of you go?
  - Who's getting what should be his?
  after: c4e3647f
- text: I don't think Sam wants much. He'd like me to look up when he comes in, and finish a story. He'd settle for twenty minutes. >> It's so little, and I can't find it. That's what makes me feel so guilty.
  prompts:
  - What do you think he needs from you?
  - What would Sam like?
  - Is he asking for much?
  after: c4e3647f
- text: When I say "just busy", Sam says, "Okay," and stands there a second longer, with the tea towel. Then he goes. >> He's leaving a gap for me. I watch it close every night, and feel sick.
  prompts:
  - What does he do when you say that?
  - How does he take it?
  - How can you tell he doesn't believe you?
  after: 26b34bbe
- text: Sam says he fell for me because I argued about a quiz answer and then lost my shoe. So not that sorted, I suppose. >> I've edited it since. It's odd to think he might like the bits I've cut.
  prompts:
  - Is fun and sorted all he loves about you?
  - What else did he fall for?
  - What does Sam say he loves about you?
  after: a1bfe1d9
- text: By "this" I mean a grey person in a dressing gown who flinches when you speak to her. I wouldn't swipe right. >> It's a horrible way to talk, I know. I just feel so unlovely.
  prompts:
  - What do you mean by "this"?
  - What has he ended up with?
  - That's a harsh way to describe yourself.
  after: a1bfe1d9
- text: I'd like to say, "Actually, Mum, you could worry a little bit." Just that. I've had it ready in my mouth. >> Then out comes the chirp. I feel like I've shut my own fingers in the door.
  prompts:
  - What would you like to say instead?
  - What if you said, actually, you do?
  - What's the true reply?
  after: 373bbb3b
- text: I'm on the outside of the door, on the landing. They're all in the warm with their problems, and I'm not allowed in because I haven't got one. >> It's such an old feeling. I can almost feel the carpet.
  prompts:
  - Which side of the door are you on?
  - What's it like behind that door?
  - Who's shut out?
  after: 373bbb3b
- text: My turn would be them sitting me down and saying, "Right, Nik's sorted. Now, what about you?" With the good biscuits, and the telly off. >> When it ended they just went back to normal. I felt like I'd been left in the waiting room.
  prompts:
  - What would your turn look like?
  - What were you waiting for?
  - What did you hope would happen?
  after: 7ddb24ff
- text: I suppose I could ask for a turn. But it was meant to be offered. If I have to ask, it's not a reward, it's just me being a problem. >> I might have to let go of the reward. That really hurts.
  prompts:
  - Could you ask for your turn now?
  - Is it too late?
  - What if you told them you need one?
  after: 7ddb24ff
- text: When I'm with Sam I'm mostly in tomorrow. He's talking, and I'm in a ten o'clock meeting, answering something nobody's asked yet. >> I come to and he's finished, and I say "mm". I hate it.
  prompts:
  - Where are you, if you're not there?
  - Where do you go?
  - What takes you away from him?
  after: 8025ba88
- text: Sam does all the cooking now, without ever having announced it. And he did my interview questions with me for three weeks, in a tie. >> He's never once kept score. I feel I don't deserve him.
  prompts:
  - How has he been on your side?
  - How does he support you?
  - What does he do for you?
  after: 8025ba88
- text: The catch-ups are just a coffee, really. Helen asks what I need from her, and I say nothing, and we finish ten minutes early. >> It's meant to be my time for help. I treat it like a viva, and come out drained.
  prompts:
  - What are the catch-ups actually like?
  - What does she ask you?
  - Does she test you?
  after: b645cf0a
- text: Helen's support feels like a loan. The nicer she is, the more I owe, and the worse it'll be when she finds out what she's put it into. >> I wish I could just enjoy being liked.
  prompts:
  - Is it hard to accept her support?
  - Why doesn't her support reassure you?
  - What's it like that she's so supportive?
  after: b645cf0a
- text: Martin was lovely when I was new. He'd say, "There's no daft questions," and then answer my daft question for half an hour, with a diagram. >> I asked him things all day long. I'd forgotten I used to do that.
  prompts:
  - What was he like as a trainer?
  - How did he treat you when you were new?
  - Was he patient with you?
  after: 6e9647d0
- text: I could just leave the crossword on his desk with one clue done. That's how it started the first time. I wouldn't have to say anything. >> If he didn't fill one in I'd be crushed. But I'd like to.
  prompts:
  - Could you bring the crossword back?
  - What if you asked him to do the crossword again?
  - Could you make the first move?
  after: 9eed8a2c
- text: From Martin's side, I got promoted and stopped coming to lunch. Oh. It probably looks as if I think I'm too important. >> That's awful. I've been so busy being scared of him.
  prompts:
  - Could he think you dropped him?
  - How might it look from his side?
  - Might Martin miss it too?
  after: 9eed8a2c
- text: When Dad went to the shed the whole house went on tiptoe. I'd take him a tea and leave it on the step, and check later if it had gone. >> If it was still there, I felt it was my fault.
  prompts:
  - What's it like when he goes to the shed?
  - How did you feel when he went out there?
  - What did you do while he was in the shed?
  after: f1fd9512
- text: I've never once sent Dad to the shed. It's the thing I'm proudest of, which is a funny thing to have instead of a hobby. >> Twenty-nine years, unbeaten. I'm terrified of breaking the run.
  prompts:
  - Did you ever send him to the shed?
  - Have you ever given him bad news?
  - Has he gone out there because of you?
  after: f1fd9512
- text: I was reassured for about a day. Then I felt told off, though she was lovely. Stress sounds like something I should have managed better. >> A heart thing would have been nobody's fault. That's an awful thing to think.
  prompts:
  - Were you reassured?
  - Did you believe her?
  - How did you feel when she said stress?
  after: d489c60a
- text: If they looked closely they'd see it's all effort. Like the back of a tapestry, all knots. There's no natural talent anywhere in it. >> I feel queasy just picturing someone turning it over.
  prompts:
  - What would they see if they looked closely?
  - What mustn't they find?
  - And if they did look?
  after: 38de22bf
- text: It isn't possible, never getting anything wrong. I send about two hundred things a week. I could work out the odds, and I'd rather not. >> So I've set myself something I'm bound to fail. No wonder I feel doomed.
  prompts:
  - Is it possible never to get anything wrong?
  - Can anyone keep that rule?
  - How realistic is that?
  after: 38de22bf
- text: A kinder rule might be, "Do it properly once, and fix it if it's wrong." That's more or less what I tell the team. >> It sounds so grown-up. I feel like I'd need permission.
  prompts:
  - What would a kinder rule be?
  - How could you rewrite that rule?
  - What would be more workable?
  after: 38de22bf
- text: I'll write down whether anyone says anything, and how long I feel sick for. With times, so I can't round it up afterwards. >> It'll be odd, half hoping to be wrong. I'm never hoping that.
  prompts:
  - How will we check that prediction?
  - What will you write down?
  - How will you know if you were right?
  after: 947d1410
- text: The room's mostly in my chest. It's like when you take your bra off at the end of the day. Sorry, that's probably too much information. >> I hadn't known how tight it all was. It's lovely.
  prompts:
  - Where's the extra room?
  - Where do you feel calmer?
  - What's changed in your body?
  after: 2f564f39
- text: I could try it before meetings, in the lift. At four I'm not sure I'd remember I had lungs, but I could give it a go. >> I'll try not to get competitive about it.
  prompts:
  - Could you use that during the week?
  - When might you try it yourself?
  - Would that help at four in the morning?
  after: 2f564f39
- text: I'd tell Sam that it's not the amount of work, it's that I'm scared. Just that bit. He thinks I need a better to-do list. >> It's one sentence. I feel sick, but I can imagine it.
  prompts:
  - What would you tell Sam?
  - Which bit would you share?
  - How would you put it to him?
  after: d8f294a0
- text: Without the laptop I'd probably pace about like a dog whose owner's gone in a shop. Then maybe I'd have a bath, or find out what's on telly these days. >> At least I couldn't cave. That's frightening and quite appealing.
  prompts:
  - What would the evening be like without the laptop?
  - What would you do that night?
  - How would it feel to leave it behind?
  after: d8f294a0
- text: Cheering the house up was wonderful, like being magic. But then if the house was sad, I thought I must have not done enough. >> I could never just come home with nothing. It was a lot, in a book bag.
  prompts:
  - What was it like, being able to cheer the whole house up?
  - That's a lot of power for a child.
  - How did it feel to have that effect?
  after: 353a6a1a
- text: If I'd shown them a bad mark, I think Mum would have said, "Never mind," and done me an egg. That's honestly all. >> It's sad to think that was available the whole time.
  prompts:
  - What do you think would have happened if you'd shown them?
  - How would they have reacted?
  - What if they'd found out?
  after: 353a6a1a
- text: It's harder to feel it for me now. But I'm doing just the same thing as her, only with a lanyard. I suppose she didn't go anywhere. >> If I think of it as her at the laptop, I want to take it off her.
  prompts:
  - Can you feel that for yourself now?
  - You're still trying so hard.
  - Could you be that gentle with the grown-up you?
  after: a9053f13
- text: A wrong answer would be a boring one, or "I don't know". I'd see you have to think of another question, and feel I'd made work for you. >> I know it's not a test. It's just that everything is.
  prompts:
  - What would a wrong answer be?
  - What would happen if you gave me a wrong one?
  - Are there right answers here?
  after: e224e139
- text: I'm tired of never being finished. Of waking up already behind. I'd like one day where I'm not trying to make up for something. >> I don't even know what I did. I'm just so tired.
  prompts:
  - What are you most tired of?
  - Tired of what?
  - What's the "it"?
  after: 92b0be81
- text: Okay. I think I am, a bit. Sorry about the noise. I'm not going to say sorry again, I'm just going to do it. >> It's like being sick, I feel better already.
  prompts:
  - You can cry here.
  - Let the tears come.
  - You don't have to hold it.
  after: 92b0be81
- text: The loud one's the one who gets me up and dressed. She thinks if we stop, everybody finds out. She's not cruel, she's just terrified. >> She's been shouting over the little one for years. I feel sorry for both of them.
  prompts:
  - Who is the first voice?
  - Who's saying don't stop?
  - What's the loud one afraid of?
  after: c06674d1
- text: The quiet one doesn't want anything clever. She wants someone to notice and say, "You can't go on like this," and mean it kindly. >> She's been asking so politely that nobody's heard.
  prompts:
  - What help does the quiet voice want?
  - Who is it asking?
  - What would help look like?
  after: c06674d1
- text: It's all right. It's what I'd say too. I just need to understand why I can't, I think, more than be told that I should. >> It's nice that you noticed. I'd have gone on nodding.
  prompts:
  - You're right, that was too simple.
  - Sorry, I jumped to advice.
  - I imagine you've heard that before.
  after: 53fcfb5b
- text: I got off because if she'd asked once more I'd have told her. All of it, on the number two bus, with her shopping on her knee. >> I stood on the pavement shaking. It was such a near thing.
  prompts:
  - Why did you get off?
  - What were you getting away from?
  - What was it about her kindness?
  after: ec31c786
- text: The calm's from knowing there's a door. I look at it and think, I could be nobody by Christmas. No team, no Mondays. >> Then I remember Dad, and the deposit, and that's the terrified.
  prompts:
  - What's the calm about?
  - What's calming about it?
  - What does the letter give you?
  after: 3f2b5a8b
- text: I wish one of them would say, "God, that sounds stressful, are you all right?" Then I could say, "Not very." >> You can't get there from "well done". There's no way in.
  prompts:
  - What do you wish they'd say instead?
  - What would you rather hear?
  - What would help more than well done?
  after: b98dd720
- text: I decided to learn to swim properly at twenty-two, in a class of pensioners, and I went every week till I could. I swallowed half the pool. >> I was rubbish for ages, actually, and I didn't die. I'd forgotten that.
  prompts:
  - When have you done that before?
  - Give me an example of deciding and doing.
  - What have you stuck at?
  after: 8609cd50
- text: When the bell went Mum turned the lights off and we stood in the kitchen, not moving. I'd hold the cutlery drawer so it wouldn't rattle. >> I thought that was my job. I can still feel the handle.
  prompts:
  - What did you do when they came?
  - What was it like when the bell went?
  - Do you remember them coming?
  after: 329db539
- text: It's very like when my phone goes now. Someone's come to collect, and we haven't got it. I even go still in the same way. >> I'd never seen that. It's made me go cold.
  prompts:
  - Is that like when your phone goes now?
  - Do you still jump when someone's at the door?
  - Does that feeling come back at work?
  after: 329db539
- text: I could say to Sam, "If I start bargaining, don't be nice." He does it all day with seven-year-olds, he's got a voice for it. >> I'll hate the voice. I think I'd feel safe, though.
  prompts:
  - Could you ask him for that?
  - How would you put it to Sam?
  - Will you tell him what you need?
  after: 20e20207
- text: I suppose I could do it and feel sick. I do everything else feeling sick. It'd make a change to feel it for something I'd chosen. >> That's oddly encouraging.
  prompts:
  - Could you do it while feeling sick?
  - Do you have to feel ready first?
  - Is feeling sick a reason not to?
  after: 45d9e401
- text: While I'm waiting my whole left side's leaning towards my bag. And my head keeps offering me reasons, like, what if it's an emergency. >> It's very persuasive. I feel like I'm ignoring a crying baby.
  prompts:
  - What do you notice while you wait?
  - What's happening in your body now?
  - What's it like, not looking?
  after: 96ae399f
- text: It means I might not have to do what it says. I could just be uncomfortable for a bit, and then not be. That's a whole other option. >> I feel a bit cheated that nobody mentioned it.
  prompts:
  - What does that mean for the checking?
  - How could you use that?
  - What might happen if you waited at home?
  after: 4982c043
- text: The plan feels manageable. It's mostly not doing something, and then one conversation. I'll be dreading Saturday from about now. >> But it's a better dread than the usual one. It's got an end.
  prompts:
  - How does that plan feel?
  - Are you okay with that?
  - Does that feel manageable?
  after: 422ce248
- text: If I bottle it on Saturday, there's Sunday. And if I bottle that, I'll come and tell you I did, instead of pretending. >> That might be the hardest part of the lot.
  prompts:
  - What if you can't tell him on Saturday?
  - What if you lose your nerve?
  - And if it doesn't happen?
  after: 422ce248
- text: Now I know, my legs have gone to jelly. I'd got all that ready, and there's nothing to use it on. We have got rice, as it happens. >> I do that thirty times a day. No wonder I'm shattered.
  prompts:
  - How do you feel now you know?
  - What's happened to the anxiety?
  - What's your body doing now?
  after: dfeb5689
- text: Thank you for not thinking it's silly. It's just that I've been holding my breath since May, and now I've got to go back under. >> At least I know where the air is. I feel a bit less panicky.
  prompts:
  - It isn't silly.
  - It makes sense that a week feels long.
  - It's all right to want to come back.
  after: a66a77b4
- text: I think I'll get through by saving things up to tell you. It'll make the bad bits feel like material, instead of just bad. >> That's probably a bit swotty. It does help, though.
  prompts:
  - What will help you get through the week?
  - What can you hold on to until then?
  - How will you manage till next time?
  after: a66a77b4
- text: I didn't actually lie about anything. Everything on the form was true. I just didn't mention that I'd be terrified, and nobody asked. >> I suppose that's not fraud, technically. It feels like it.
  prompts:
  - What false pretences?
  - What did you pretend?
  - Did you actually deceive anyone?
  after: 48962d1f
- text: After dinner we might do the washing-up together, with the radio on. And then I'll sit on the sofa and see what happens to me. >> I'm a bit shy about it. It's like a first date with someone I live with.
  prompts:
  - What will you and Sam do after dinner?
  - How will you spend the evening?
  - What will you do with the time?
  after: fc902925
- text: I'm meant to be grateful to everyone. My manager for picking me, my parents for everything, the three people who didn't get it. >> It's like having a stack of thank-you letters I can never finish.
  prompts:
  - Who are you meant to be grateful to?
  - Who says you have to be grateful?
  - Ungrateful to whom?
  after: 38124e93
- text: I suppose it could be good news and hard. People say that about babies. Nobody seems to say it about being made team lead. >> It'd be a relief to only have to feel the one bad thing, not two.
  prompts:
  - Can it be good news and still be hard?
  - Could both be true?
  - You can be grateful and scared.
  after: 38124e93
- text: My manager would be the landlord, I suppose. Though she keeps coming round and saying how nice I've got it looking. >> I think it's me that's got the boxes packed. That's a bit sad.
  prompts:
  - Who's going to evict you?
  - Who's the landlord?
  - Who would throw you out?
  after: 5a6395e5
- text: If I knew I was staying I'd bring in my own mug, and a plant. I'd adjust the chair. It's still set for the last man, who was six foot two. >> My feet don't touch the floor. I've felt I'd no right to change it.
  prompts:
  - What would settling in look like?
  - How would you act if you knew you were staying?
  - What would it be to unpack?
  after: 5a6395e5
- text: My guesses mostly turn out right, annoyingly. I suppose if someone else did it I'd call it judgement. It's only guessing because I can see it happening. >> I feel lucky rather than clever, every single time.
  prompts:
  - How do your guesses turn out?
  - Are you usually right?
  - Is it guessing, or judgement?
  after: 8155bc67
- text: I am thorough, and people do trust me. It's all true, as far as it goes. I just feel there's a third thing they forgot to ask about. >> I couldn't tell you what it is. I only know I haven't got it.
  prompts:
  - Could they be right about you?
  - Are you thorough? Do people trust you?
  - Is any of that untrue?
  after: dffa120b
- text: They'd seen five years of my work before the interview. So I'd have had to be good at interviews for five years, continuously. >> It does sound unlikely. It's irritating how little that helps.
  prompts:
  - Did they only know you from the interview?
  - Hadn't they seen your work for years?
  - Could one interview fool them?
  after: dffa120b
- text: I'm describing Helen, really. Though I did once see her in the car park, talking to herself before a board meeting, with hand gestures. >> I decided she was on the phone. It's unsettling to think she wasn't.
  prompts:
  - Do you know anyone like that?
  - Is anyone really like that?
  - Who are you describing?
  after: 6cb789f2
- text: I suppose the team get the same answer whether I rehearsed it or not. It's only me that knows it's not live. >> I feel like I'm miming, though. I keep waiting for the tape to stick.
  prompts:
  - Does rehearsing make you a worse team lead?
  - What's wrong with preparing?
  - Why does it have to be effortless?
  after: 6cb789f2
- text: At twelve things were quite tense at home, and I was being very sensible. I was always the one left in charge when the teacher went out. >> I hated it. I'd sit at the front praying nobody did anything.
  prompts:
  - What was happening when you were twelve?
  - Why twelve?
  - What was it like being twelve?
  after: '71870062'
- text: I feel twenty-nine when I'm explaining something I know. I can hear my voice drop. Then someone folds their arms and I've got plaits again. >> It's like a lift going down. I can't find the button.
  prompts:
  - When do you feel your real age?
  - Are there times you feel twenty-nine?
  - What brings you back to being an adult?
  after: '71870062'
- text: If they saw my neck they'd know I was scared, and then they'd be embarrassed for me. It's like having a little screen with the truth on. >> I can do my face. I hate that I can't do my neck.
  prompts:
  - What would people think if they saw the blotches?
  - What's humiliating about it?
  - What would it give away?
  after: 3c114405
- text: Nobody's ever mentioned my neck. Someone did ask if I was cold, in July. I could try an ordinary top, but I'd have my hand there all meeting. >> It makes me feel hot just thinking about it.
  prompts:
  - Would you try a Monday without the collar?
  - Has anyone ever noticed?
  - What if you didn't cover it?
  after: 3c114405
- text: It's sad because she's believed it all this time and never told anyone. Me, I mean. It's such a lonely thing to have been so sure of. >> I'd like to put an arm round her. That's not like me.
  prompts:
  - What's sad about it?
  - Who are you sad for?
  - Can you stay with the sadness?
  after: 76c946c3
- text: At ten or eleven my brother was in a lot of trouble, and Mum and Dad were ill with worry. I was trying to make it better, and I couldn't. >> Maybe that's what I wasn't good enough for. Oh. That's really sad.
  prompts:
  - What was happening when you were ten or eleven?
  - What went on around that age?
  - Why then, do you think?
  after: ad2e6d8b
- text: Before ten I was quite bossy and pleased with myself, going by the photos. I used to put on shows and charge the family to watch. >> I don't remember being her. I wish I did.
  prompts:
  - What were you like before that?
  - Was there a time before you believed it?
  - Do you remember being younger than that?
  after: ad2e6d8b
- text: If somebody talks to me they might ask something, and I'd have my mouth full and no notes. Even "good weekend?" needs an answer I haven't got. >> So I put my headphones in with nothing playing. It's so lonely.
  prompts:
  - What would happen if somebody did talk to you?
  - Why do you hope nobody talks to you?
  - What are you avoiding at lunch?
  after: 673a35dd
- text: I could go to lunch with them one Friday. They do still ask, in a hopeless sort of way. I'd worry they couldn't relax with me there. >> I'd love to hear what they're all laughing about.
  prompts:
  - Could you join them for lunch one day?
  - What about one lunch away from your desk?
  - Would they like you to come?
  after: 673a35dd
- text: I'd tell them in the kitchen, and Mum would say it didn't matter, too fast. And Dad would nod and go and look at his chillies. >> They'd be so kind. I'd never get over it.
  prompts:
  - What would telling your parents be like?
  - What would your parents say?
  - How do you imagine that conversation?
  after: 4fd4895c
- text: It'd mean I'd been given my one go at being something, and shown everyone what I really am. And I'd have let down people who'd had enough of that. >> It makes me want to curl up. It goes a long way down.
  prompts:
  - What would it mean about you?
  - And if all that happened, what would it say?
  - What's at the bottom of that fear?
  after: 4fd4895c
- text: When she called me unflappable I said, "Oh, you know, swan." I'd been in the toilets with my wrists under the cold tap ten minutes before. >> I felt proud and completely alone.
  prompts:
  - What was it like to be called unflappable?
  - How did that feel?
  - What did you say?
  after: 787c0843
- text: It can't show as much as I think. I'm always sure I'm lit up like a fruit machine, and apparently I look like someone waiting for a bus. >> That ought to be comforting. It mainly makes me feel far away.
  prompts:
  - So the panic doesn't show.
  - What does it tell you that they can't see it?
  - Maybe you look calmer than you feel.
  after: 787c0843
- text: Checking gets the credit whatever happens. If I find something, thank God I checked. If I don't, it's because I'm such a careful checker. >> I wish I had its job security.
  prompts:
  - So checking gets the credit either way.
  - What would ever show you it wasn't needed?
  - You can't win with that logic.
  after: 015e0729
- text: If the team knew, they'd think I didn't rate them. One of them's already said she doesn't remember doing that chart in blue. >> I said it must be the template. I felt like a criminal.
  prompts:
  - What would the team think if they knew?
  - How would they feel about you changing their work?
  - What if they found out?
  after: a2e50e1c
- text: I don't tell them because I'd have to be someone who criticises people, and they might think, who's she to talk? It's quicker to do it in the night, like an elf. >> So they'll never improve, and I'll never sleep. I can see it's a bad system.
  prompts:
  - How will they learn if you don't tell them?
  - Could you give them the feedback instead?
  - Why not tell them?
  after: a2e50e1c
- text: I suppose it could have been too small to talk about, not too bad. They'd look exactly the same from where I was sitting. >> I picked the awful one without noticing there was a choice.
  prompts:
  - Is there another explanation?
  - Could it have been too small to talk about?
  - What else might her kindness mean?
  after: 4223f568
- text: I could ask Helen, but I've a horrible feeling she'd say, "What figure?" And I'd have had four months of it for nothing. >> I don't know if I'd be relieved or offended.
  prompts:
  - Could you ask her?
  - Have you ever checked that with Helen?
  - Would she even remember it?
  after: 4223f568
- text: I'd never think that of anyone else. When Sam's kids get a sum wrong he says, "Ooh, good, an interesting one." I think that's beautiful. >> I had to leave the room the first time I heard it. I didn't know why.
  prompts:
  - Is Sam a mistake when he makes one?
  - Would you say that about anyone else?
  - Is that true of a child who gets a sum wrong?
  after: e79aff6b
- text: If a mistake was just a thing I did, I could put it down and look at it. I could say "whoops". I don't think I've ever said whoops. >> It sounds so light. I feel quite envious.
  prompts:
  - What would it be like to just make a mistake?
  - What if a mistake was only something you did?
  - Can you imagine it staying small?
  after: e79aff6b
- text: It's about twenty hours a week, isn't it. That's a part-time job. I could have learned Spanish, or seen my boyfriend. >> And I've nothing to show for it but the same emails. I feel robbed.
  prompts:
  - What else could you do with that time?
  - What's that costing you?
  - That's nearly twenty hours a week.
  after: 7d04fce5
- text: After the wrong figure, nobody went back through anything. Only me. The director asked me for another report the same week. >> So he can't have minded much. I'd never counted that.
  prompts:
  - Did that happen after the wrong figure?
  - Did they go back through your work last time?
  - Has that ever happened?
  after: '66369038'
- text: I've never stopped trusting anyone over one mistake. Martin once sent the wrong year's figures to the regulator, and I'd trust him with my life. >> It's a funny story now. I can't imagine mine ever being a funny story.
  prompts:
  - Have you stopped trusting someone over one mistake?
  - Would you do that to a colleague?
  - Is that how trust works?
  after: '66369038'
- text: I can't control what people think of me, or what they'll ask, or whether I'm actually any good. It's all in other people's heads. >> So I go for the commas. It's like tidying your cabin on the Titanic.
  prompts:
  - What can't you control?
  - What feels out of your hands?
  - What's the rest, that you can't control?
  after: 119a12f1
- text: If it did matter, I suppose I'd send a correction and feel dreadful. There's not much in my job that can't be fixed by Thursday. >> It's not air traffic control. I do have to keep reminding myself.
  prompts:
  - And if it did matter, what then?
  - What if that one time happened?
  - Could you put it right?
  after: f4a62c83
- text: My teacher noticed, and held my book up to the class as an example. She didn't know it was the third copy. I got a sticker. >> So that was that, really. I felt seen and completely missed.
  prompts:
  - Did anyone notice you doing it?
  - What did your teachers say?
  - Did your parents know?
  after: 71da669f
- text: It's exactly what I do with the emails. Same hunch, same tongue sticking out. I've just got a delete key now. >> I thought it was a new problem. It's a bit of a shock that it's twenty years old.
  prompts:
  - Is the checking the same thing now?
  - That sounds like your emails.
  - Are you still copying it out?
  after: 71da669f
- text: I think if I waited it'd go to ten, and stay there, and I'd sort of burst. I can't picture it going down without me doing something. >> I suppose nobody's ever actually burst. It doesn't feel that way.
  prompts:
  - What do you think would happen if you waited?
  - Would it come down on its own?
  - What's your prediction?
  after: dff3096d
- text: If Sam knew it was the same email, he'd know he's been eating on his own for nothing. At the moment he thinks I'm doing something important. >> I can't bear to tell him what he's been coming second to.
  prompts:
  - What would Sam think if he knew?
  - What's embarrassing about it?
  - Why haven't you told him?
  after: 907b551f
- text: The GP pushed the tissues over and said, "That's been wanting to come out, hasn't it?" She ran ten minutes late for me. >> I apologised to the whole waiting room with my eyes. But I've thought about it a lot.
  prompts:
  - What did the GP say when you cried?
  - How did she respond?
  - What happened then?
  after: 649f1702
- text: I have got work in the morning too. I suppose I think of my sleep as already ruined, so there's no sense spoiling a good one. >> It's like taking the burnt toast. I do it without thinking.
  prompts:
  - Haven't you got work in the morning too?
  - Why does his sleep matter more than yours?
  - What about your morning?
  after: ebf4d1c3
- text: If I got to choose, I'd drop going through the team's reports. It's the biggest, and nobody knows I do it, so nobody would know I'd stopped. >> That's quite funny, actually. I feel a bit light-headed at the idea.
  prompts:
  - Could you choose what gives?
  - What could you put down before it breaks?
  - Is there anything you could drop?
  after: 01d0b8a9
- text: I don't drive to work, thank goodness, it's the bus. I did step off a kerb without looking last week, just from being dopey, and a cyclist swore at me. >> It gave me a real fright. I'd like to be awake for my own life.
  prompts:
  - Is it safe, being that tired?
  - Are you driving like that?
  - Has anything dangerous happened?
  after: 01d0b8a9
- text: The one thing I caught could easily have waited till nine. It was a meeting room. I couldn't even book it till the system came on at seven. >> So I lay there for three hours guarding it. I feel a bit ridiculous.
  prompts:
  - Could it have waited till nine?
  - What would have happened if you'd slept?
  - Did it need fixing at four?
  after: d9615b23
- text: It tells me there's nothing wrong with my sleeping. The equipment works. It just won't switch on while there's any way of being got at. >> That's hopeful, I suppose. I can't move to Whitby, though.
  prompts:
  - What does that tell you?
  - So you can sleep.
  - What do you make of that?
  after: 14b4e395
- text: When the signal came back, on the moors, I had eleven emails and none of them mattered. One was about a cake sale. >> I'd been sick with nerves from Pickering. I was almost let down.
  prompts:
  - What happened at work while you were away?
  - Did anything go wrong while you had no signal?
  - What was waiting when you got back?
  after: 14b4e395
- text: The landing light says he's stopped expecting me, and he still doesn't want me to trip. It's so kind, and it's given up. >> I turn it off at half twelve and stand there in the dark, feeling awful.
  prompts:
  - Why does the light feel worse?
  - What does the landing light say to you?
  - What does it mean, that he leaves it on?
  after: 2a0e8a2d
- text: I do wish he'd still ask. I always said "five minutes", but I liked being wanted. I could just get up when I hear him do his teeth. >> He'd probably think I was ill. That's a sad thought.
  prompts:
  - Do you wish he'd still ask?
  - Would you go if he asked?
  - Could you go to bed with him one night?
  after: 2a0e8a2d
- text: The hurt's that it was so easy to leave me. I made it easy, but I thought they'd see through it. I thought that's what parents were for. >> I feel about ten, saying that. My throat's aching.
  prompts:
  - Tell me about the hurt.
  - What hurt you most?
  - What's the hurt about?
  after: 4db0fcee
- text: Before the guilt it's actually quite nice. I feel tall. It's the only time I think I might have deserved something. >> It's gone again now. But I had it for a second longer than usual.
  prompts:
  - Could you stay with the heat before the guilt comes?
  - What if you let the anger stay a moment?
  - What's it like before you feel guilty?
  after: 4db0fcee
- text: If it never comes, then I was good for nothing. I mean, for no reason. Oh, that's a horrible slip. >> I think I'd have to be really sad for a while. And then maybe do something I actually wanted.
  prompts:
  - What if it never comes?
  - How long will you wait?
  - What would it mean to stop waiting?
  after: 88f7d9c9
- text: I suppose this is a sort of turn. An hour, and nobody else's problem in it. I keep wanting to offer some of it back. >> It's not from who I wanted. It does still count, I think.
  prompts:
  - Could you give yourself a turn?
  - Could this be your turn?
  - Might someone else give you one?
  after: 88f7d9c9
- text: Dad did get through it, I suppose. He drove a bus every day of it. I only think of the grey, I never think that he came out the other end. >> He might be tougher than I give him credit for. I'd be scared to test it.
  prompts:
  - Is your dad as fragile as you think?
  - Might he cope better now?
  - Didn't he get through it last time?
  after: db2c0651
- text: So I'm not sleeping so that Dad can. I'd not seen it like that. It's like there's one lot of lying awake in the family, and I've taken it. >> He'd be heartbroken if he knew. He'd want it back.
  prompts:
  - Is it your job to protect his sleep?
  - So you lose your sleep to save his.
  - You're the one who's awake instead.
  after: db2c0651
- text: What I really needed was someone to tell me what was going on. And new school shoes. I wore mine a size small for a year, and said they were fine. >> My toes are still a bit bent. I've never told Mum why.
  prompts:
  - What did you need, really?
  - What happened to your needs?
  - What did you go without?
  after: 9c88f489
- text: I still try to need nothing. I say "whatever's easiest" about everything. Sam says it's like living with a very polite guest. >> I honestly don't always know what I want. That frightens me a bit.
  prompts:
  - Do you still try to need nothing?
  - Is that rule still running?
  - Does that carry on now?
  after: 9c88f489
- text: Sam's kindness is lovely when I'm all right. When I'm not, it's like someone pressing on a bruise. I have to get out of the room. >> He must think I don't like it. I like it too much.
  prompts:
  - What's it like being with someone so kind?
  - Can you let him be kind to you?
  - Is his kindness hard to take?
  after: d9127979
- text: I'm afraid if I raised it Martin would say, "Yes, it should have been me," quite calmly. And I'd agree, and then we'd have to do the Monday meeting. >> While it's not said, I can still sit in the chair.
  prompts:
  - What stops you?
  - What are you afraid he'd say?
  - Why haven't you raised it?
  after: 98cdd97b
- text: By "like this" I mean unable to leave anything alone. Other people do a thing and then it's done. I do it and then it follows me home. >> I'd just like to know it's not simply that I'm defective.
  prompts:
  - Like what?
  - What do you mean by "like this"?
  - How would you describe the way you are?
  after: dfcd3890
- text: I've always assumed I just came like it. But I wasn't a nervous toddler, apparently. I got very careful at about ten, when things were hard at home. >> I don't like blaming that. It feels disloyal.
  prompts:
  - Do you have any ideas about why?
  - What's your own theory?
  - Where do you think it comes from?
  after: dfcd3890
- text: It's about seventy hours, isn't it. I worked out once that I'm on less an hour than before I was promoted. I checked it, obviously. >> I felt such a mug. And then I opened the laptop.
  prompts:
  - That's nearly double.
  - You're doing almost two jobs.
  - How does it feel to hear that added up?
  after: d2b5ca66
- text: I think my shoulders live up there. The hairdresser's always pressing them down. I don't really notice I've got a body till it gets a headache. >> It's a bit sad. It's been sitting here all this time, putting up with me.
  prompts:
  - Are your shoulders usually up there?
  - Do you carry tension like that all day?
  - How often do you notice your body?
  after: 285a7f73
- text: I'm choosing not to feel sick for the next ten minutes. That's all it is. I buy ten minutes, and I pay with the whole evening. >> It's a terrible deal. I'd never sign it off at work.
  prompts:
  - What are you choosing, when you open the laptop?
  - What do you get from that choice?
  - Why do you choose it?
  after: 8ae254ba
- text: Thank you. I did sort of know you wouldn't be. It's odd hearing someone say it sounds hard, I want to argue you down. >> I won't, though. It's gone in a bit.
  prompts:
  - That's not what I'm thinking.
  - I don't hear it as moaning.
  - I'm actually thinking how hard this sounds.
  after: 6b8eb952
- text: It's what I think, really. I've just lent it to you. I say "stop moaning" to myself about forty times a day. >> It's a bit rude of me, giving you my worst lines.
  prompts:
  - Is that what you think of yourself?
  - Whose words are those really?
  - Might that be your own voice?
  after: 6b8eb952
- text: Out loud it sounds like bullying. If I overheard someone saying that to a girl on the bus, I'd want to go and sit next to her. >> And I get it all day, and call it being realistic. That's upset me.
  prompts:
  - Harsher how?
  - What do you hear in it now?
  - Would you say it to anyone else?
  after: f880bf99
- text: I'm okay to carry on. Could I just have a sip of water first. My hand's not very steady, sorry. >> It's a good sort of shaky, I think. Like after a near miss.
  prompts:
  - Would you like to pause a moment?
  - Are you okay to carry on?
  - What do you need while you feel shaky?
  after: f880bf99
- text: Normally I pass a compliment straight on, like a hot dish. "Oh, it was the team." Or I find the flaw in it on the way home. >> I've never kept one overnight. I wonder what it'd be like.
  prompts:
  - Where does it usually go?
  - What do you normally do with a compliment?
  - What happens to praise?
  after: 527c30e3
- text: Thank you. Full stop. That's really hard, there's a whole paragraph trying to get out after it. >> I've gone pink. It's quite nice, actually.
  prompts:
  - Could you just let it in?
  - Try just saying thank you.
  - What if you kept this one?
  after: 527c30e3
- text: If you did worry a bit, I'd feel I'd spilt something. And then I think I'd feel really looked after. I don't know which would come first. >> I'm trying not to smile now. My face doesn't know where to go.
  prompts:
  - You don't need to stop me worrying.
  - You don't have to smile for me.
  - What if I did worry a little?
  after: e096e605
- text: When I'm helping, nobody's looking at me, and I know I'm wanted. It's the one position where you can't be a disappointment. >> I do really like it, too. But it's a good place to hide.
  prompts:
  - What do you get from being the helper?
  - Why is helping easier?
  - What's safe about helping?
  after: 954e3ed8
- text: A good moment would be when I'm feeling better, so I could tell it as a funny story about how I'd been. >> I suppose that's not really telling. I feel a bit caught out.
  prompts:
  - What would a good moment look like?
  - Will there ever be a good moment?
  - What are you waiting for?
  after: 21f07ff3
- text: At work it'd be Helen who was upset. Except I've never seen her more than mildly put out, and that was about a sandwich. >> I'm protecting a very robust woman from nothing. It still feels like life and death.
  prompts:
  - Who would be upset at work?
  - Who are you protecting now?
  - Whose upset are you preventing?
  after: ed75ded8
- text: I don't know how to be near someone upset and not think it's mine. It's like hearing a phone ring. I can't just let it. >> It'd be so restful to think, oh dear, poor them, and carry on.
  prompts:
  - Are other people's feelings your job?
  - What if someone was upset and it wasn't yours to fix?
  - Could you let them be upset?
  after: ed75ded8
- text: Thank you for believing me. I keep wanting to add "but it's fine". It's right there behind my teeth. >> I'm going to leave it off. It feels like going out without a coat.
  prompts:
  - Thank you for telling me the truth.
  - I believe you.
  - I'm glad you didn't say fine.
  after: 139ad108
- text: I'm most scared that this is just what I'm like now. That there isn't a busy patch, and it's going to be this until I retire. >> I've not let myself think that in daylight before.
  prompts:
  - What are you most scared of?
  - Scared of what?
  - What frightens you most?
  after: 139ad108
- text: I think it'd help more if you just asked me what it's like. I don't think I've ever got to the end of describing it. >> Sorry. I feel awful, giving you feedback.
  prompts:
  - What would be more helpful?
  - What do you need instead?
  - How can I do this differently?
  after: 189461ad
- text: Oh. I thought you'd be hurt. I've been working up to saying that for about ten minutes. >> I feel a bit shaky, and more like I'm really here.
  prompts:
  - Thank you for telling me.
  - You don't need to apologise, that's useful.
  - You're right, I've been giving too much advice.
  after: 189461ad
- text: The one on guard's about ten. She's in a nightie, with cold feet, and she's very serious. She's been told nothing, she's just worked out that someone should. >> She doesn't even know it's over. That makes me want to cry.
  prompts:
  - How old is the one standing guard?
  - What does she look like?
  - Can you picture her?
  after: ad3c922f
- text: She might sit down if someone she trusted said, "I'll listen out, you sleep." Sam would do it. She'd keep one eye open for the first few nights. >> Just imagining it makes my whole body go heavy.
  prompts:
  - Could someone else take a shift?
  - What would let her rest?
  - Who could relieve her?
  after: ad3c922f
- text: Before I looked I was a hundred per cent sure. I could see the wrong file name. I'd have sworn to it in court. >> And it was completely made up. It's unnerving, what my head can do.
  prompts:
  - How certain were you, before you looked?
  - From 0 to 100, how sure were you it was wrong?
  - How strong was the belief?
  after: ce4b0ea1
- text: I didn't get back to sleep. It was the right file, so I started wondering if it was the right version of the right file. >> Then it was six o'clock and the birds had started. I could have wept.
  prompts:
  - Did you get back to sleep?
  - What happened after you'd looked?
  - Did that settle you?
  after: ce4b0ea1
- text: It does go round. I'm foggy, so I check more, so I'm up later, so I'm foggier. I could draw it, with arrows. >> I just can't see which arrow I'm allowed to rub out.
  prompts:
  - So the tiredness makes you doubt yourself more.
  - Does the fog feed the checking?
  - It sounds like a vicious circle.
  after: 92707fa3
- text: I don't think anyone's noticed. I called a spreadsheet "the squares" last week, and they thought I was being funny. >> I laughed along, and went cold. I used to be so quick.
  prompts:
  - Has anyone noticed?
  - Has it affected your work?
  - What words do you lose?
  after: 92707fa3
- text: I could say, "Oh, it's you," like to a cold caller. "Put it in writing and I'll look at it at nine." >> I quite like being a bit rude to it. I'm never rude to anything.
  prompts:
  - What would you say back to four in the morning?
  - How could you answer it?
  - What could you tell yourself then?
  after: 42123b5b
- text: I don't know what disaster, exactly. Nobody's even at work between midnight and six. It would have to be a disaster that did itself. >> Said out loud, it's a bit thin. It's very vivid at the time.
  prompts:
  - What sort of disaster?
  - What could happen overnight?
  - What would be waiting?
  after: 4dc83fb5
- text: I suppose it's worth one night. I'm having a bad night anyway, so it'd only be a bad night with some information in it. >> I feel jumpy, but I'd like to know.
  prompts:
  - Is it worth one night to find out?
  - Would you try it once?
  - Could you risk one bad night?
  after: 4dc83fb5
- text: I did put "a bit" on, didn't I. You can't really drown a bit. I suppose I was leaving him room to not get wet. >> I'm drowning. There. That's horrible, and it's more accurate.
  prompts:
  - Only a bit?
  - Drowning a bit?
  - You softened it at the end.
  after: a6cb1745
- text: It went straight in. I'd got all my apologies lined up for being told off, and he just wanted me. I'd nothing ready for that. >> I ate a whole bread basket so I wouldn't cry.
  prompts:
  - What was it like to hear that?
  - How did it feel that he misses you?
  - He wasn't blaming you.
  after: a9118ab6
- text: When Sam looks after me I keep getting up to help. I had a temperature once and he found me cleaning the sink so he wouldn't have to. >> He said it was like nursing a Roomba. I felt so uncomfortable lying down.
  prompts:
  - What happens when Sam tries to look after you?
  - How do you react to being cared for?
  - What do you do when someone fusses?
  after: ee10f329
- text: Sam might think I've gone off him. I'm on my phone all the time, I flinch, I come to bed after he's asleep. It's what you'd think. >> Oh, that's awful. I've been so busy sparing him, and he's got something worse.
  prompts:
  - What might he think he's done?
  - Could he be blaming himself?
  - What do you think he's imagining?
  after: '87113483'
- text: It does change it. If telling him would stop him worrying, then it's practically doing him a favour, and I can do those. >> That's a sneaky way round. I think it might work, though.
  prompts:
  - Does that change how you feel about telling him?
  - Might the truth be a relief to him?
  - Would it be kinder to say?
  after: '87113483'
- text: Nothing's stopping me, really, it's the same sofa. I could do ten minutes tonight. I'd just have to not bring anything with me. >> He'd probably keep very still, like when a robin lands on you.
  prompts:
  - What stops you doing that tonight?
  - Could you have ten minutes of that?
  - What's in the way?
  after: 1a2a1e13
- text: We used to sit like that every night. He'd do his marking on my shins. I think the last time was April, the week before the interview. >> I didn't know it was the last time. That makes me so sad.
  prompts:
  - When did you last do that?
  - Did you use to sit like that?
  - What was it like?
  after: 1a2a1e13
- text: The question was how many sides a fifty pence has. Sam said six. I got one out of my purse and counted them at him. >> He bought me a drink with it. I was so pleased with myself.
  prompts:
  - What was the question?
  - What did he query?
  - What were you right about?
  after: 3c64509f
- text: I was sure of myself that night. I stood up in a full pub and said, "No, you're wrong." I can't imagine it now. >> And that's who he fell for. She must still be in here somewhere.
  prompts:
  - You sound different when you tell that.
  - You were sure of yourself that night.
  - Where's that Priya now?
  after: 3c64509f
- text: I don't know it'll break. I just can't imagine anything of mine lasting in front of that many people. It's been four months and there's not a chip on it. >> I still wince whenever he picks it up.
  prompts:
  - How do you know it's going to break?
  - What if it doesn't break?
  - Why are you so sure?
  after: 9b0c75c7
- text: I say lodger because I was no bother and kept to my room. I'd come down for meals and be pleasant. I even asked before I had a biscuit. >> They'd be so upset to hear it. It was my own home, and I was on my best behaviour.
  prompts:
  - A lodger. That sounds lonely.
  - Why a lodger?
  - Didn't you feel part of the family?
  after: 8242a45e
- text: The rent was reports and certificates. I paid it on time, every term. Nobody had ever asked for it, they'd have had me for free. >> I'm still paying it. I don't know how you tell if you can stop.
  prompts:
  - What rent did you pay?
  - What did you have to do to stay?
  - So doing well was the rent.
  after: 8242a45e
- text: If they'd come up they'd have found me at my desk with my homework finished, just sitting. I used to leave the door open about an inch. >> That was me asking. It wasn't very loud.
  prompts:
  - What would they have found if they'd come?
  - What were you doing up there?
  - What would they have seen?
  after: 994db643
- text: I think I still do it. I sit in the kitchen with the laptop, hoping Sam'll come in and see. And when he does, I say I'm fine. >> Someone finally comes upstairs, and I send him down again. That's so sad.
  prompts:
  - Are you still waiting for someone to come upstairs?
  - Is that what happens with Sam now?
  - Do you still leave the door open an inch?
  after: 994db643
- text: I suppose it was their job. If one of Sam's class said they were fine with all that going on, he wouldn't believe it for a second. >> It feels disloyal, agreeing with you. It also feels like being picked up.
  prompts:
  - You were a child. It was their job to check.
  - It isn't unfair to have wanted them to see.
  - A ten-year-old shouldn't have to be unconvincing.
  after: 61a8fbf2
- text: I don't think I could tell them I'm angry. I might manage, "It was hard for me too, you know." Mum would cry, and say she'd always wondered. >> I think she might have. I'd like to hear it, and I'm terrified.
  prompts:
  - Could you ever tell them that?
  - Would you want them to know?
  - What would they say?
  after: 61a8fbf2
- text: Dad's never thrown anything away in his life. He's still got my brother's swimming badges in that wallet, and they went through all sorts. >> So he'd probably just keep it. I don't know why that makes me want to cry more.
  prompts:
  - Would he really throw it away?
  - Is that what your dad would do?
  - Does he throw things away?
  after: 23c75a72
- text: It'd feel like he was throwing away the me he liked. And he'd be left with just a daughter, who he'd have to be nice about. >> I know that's not him. It's such a clear picture, though.
  prompts:
  - What would it mean if he did?
  - What would he be throwing away?
  - What does that picture say about you?
  after: 23c75a72
- text: I'd thought I wanted Sam to leave me alone. I've been acting as if his asking was the problem. It turns out it's what I'm holding on to. >> I feel a bit winded. He's got no idea it's helping.
  prompts:
  - What surprised you about it?
  - You didn't know you wanted him to keep asking.
  - What does that tell you?
  after: 393188f8
- text: I suppose Helen might have expected me to find it hard. She did say, "The first six months are hell," and I laughed, as if it was a joke. >> She might be wondering why I'm not. That's a strange thought.
  prompts:
  - Would struggling mean she got it wrong?
  - Does finding it hard prove she made a mistake?
  - Might she expect you to struggle?
  after: b8c7814c
- text: I am protecting Helen, aren't I. I want her to get to be right about me. She's a grown woman with a parking space. >> I do it with everyone who believes in me. It's so tiring.
  prompts:
  - So you're protecting Helen too.
  - You look after her feelings as well.
  - Is it your job to make her right?
  after: b8c7814c
- text: I could ask Martin's advice on something, and see what his arms do. If he hated me, I don't think he could hide it while explaining a spreadsheet. >> It's quite a good test, actually. My stomach's just dropped.
  prompts:
  - How could you find out?
  - What would be a small way to test it?
  - Could you ask him something?
  after: 4a1494d8
- text: If Martin did mind, I suppose he'd be allowed to. He wanted something and didn't get it. It wouldn't have to mean I'd done anything. >> I find it so hard to let someone be disappointed near me.
  prompts:
  - What if he did mind?
  - Could you bear it if he was disappointed?
  - Would it be your fault?
  after: 4a1494d8
- text: I'm very like Dad. We both go quiet and do something small and careful. He pots things on, I do formatting. >> We'd probably understand each other perfectly, if either of us said anything.
  prompts:
  - Are you like him?
  - Do you take after your father?
  - What do you get from him?
  after: 2b24b75e
- text: We show it with food and lifts. Dad checks my tyres, and Mum sends me back with eleven tubs. Nobody's ever had to say anything. >> It's lovely, until you need to say something. Then I feel stuck.
  prompts:
  - How do you show you're close, then?
  - What does close look like in your family?
  - How do they show love?
  after: 1a0affda
- text: In the pool I'm not doing well at anything. And with Sam, on a good day, I'm just someone who likes crisps and gets the giggles. >> It doesn't seem enough to be a whole person. But she's nice.
  prompts:
  - Who are you with Sam, when you're not achieving?
  - Is there anywhere you don't have to do well?
  - When have you just been yourself?
  after: c99f45cb
- text: I could do something I'm bad at, and not improve. There's a pottery class near us. I could make a really horrible mug and keep it. >> I've gone all fizzy, thinking about it. Is that allowed, I wonder.
  prompts:
  - How could you find out?
  - What could you try, just for its own sake?
  - Where might the curiosity take you?
  after: 2c73c432
- text: The scary part is there might be nothing. That I'd take off all the certificates and it'd just be wall. >> Or someone really dull, who nobody'd have bothered with. That frightens me.
  prompts:
  - What's the scary part?
  - What are you afraid you'd find?
  - Why scary?
  after: 2c73c432
- text: She'd say, "Shut that thing and go and look at that nice man while he's still got hair." She'd be quite rude, I think. >> I like her. I'd like to get to be her.
  prompts:
  - What would eighty-year-old you say to you now?
  - What advice would she give?
  - What would she want you to do tonight?
  after: 129bbea0
- text: I'd like to remember being in the sea a lot, and Sam, and maybe some children, and having been nice to the people I worked with. >> None of it needs a second read. It makes me feel a bit urgent.
  prompts:
  - What do you want to remember?
  - What would you like to have done?
  - What would matter, looking back?
  after: 129bbea0
- text: I thought it'd keep going till it filled the room, and I'd have to be taken somewhere. It's about the size of a grapefruit. >> I've been running from a grapefruit. I feel a bit silly, and very relieved.
  prompts:
  - What did you think would happen?
  - How big did you expect it to get?
  - What had you been afraid of?
  after: ccf91c41
- text: Letting it be there is quite peaceful. It's like having a cat on you. It's heavy and you can't get up, and you don't really want to. >> I didn't know sad could be restful.
  prompts:
  - What's it like to just let it be there?
  - Can you keep it company?
  - How is it now?
  after: ccf91c41
- text: The fist's been tight since May, but I think it was there before. It's quite a small fist, now I look. It's a child's. >> Oh. I didn't expect that. It makes me want to put my hand round it.
  prompts:
  - How long has it been holding on?
  - When did it first close?
  - Has it always been there?
  after: 5eddaffa
- text: I did think I might be going a bit mad. Sane people don't get a pounding heart from a calendar invite. I'd not said so to anyone. >> It's such a relief that it's got a diagram.
  prompts:
  - Did you think you were going mad?
  - Were you frightened something was wrong with you?
  - Is that what you'd feared?
  after: 3e42498e
- text: My alarm thinks someone being disappointed is a fire. It goes off for emails, pauses, and anyone saying my full name. >> It's like the one in our kitchen that does it for toast. I feel a bit sorry for it.
  prompts:
  - What sets your alarm off?
  - When does the alarm ring?
  - What does it think the danger is?
  after: 3e42498e
- text: If I looked like I needed it, people would come. That's what's scary. They'd all come, and be lovely, and I'd have to lie there and be the problem. >> I've seen that from the outside. I never wanted it to be me.
  prompts:
  - What would happen if you looked like you needed it?
  - What if you let it show?
  - Could you let someone?
  after: 1dd028ed
- text: I've done the warm bath and the cool room. The bit I've skipped is no screens or work for two hours before bed. >> Which is probably the only bit that matters. I feel a bit sheepish.
  prompts:
  - Which bits haven't you done?
  - What did the leaflet say?
  - What's the part you skipped?
  after: 7cf3d025
- text: I don't think it's my sleep that's wrong. It's like giving someone a nicer pillow when there's a burglar downstairs. >> It's a relief to hear you say so. I'd thought I was just bad at leaflets.
  prompts:
  - So it's not really about sleep habits.
  - It sounds like the worry is what wakes you.
  - Tips don't reach it.
  after: 7cf3d025
- text: If they thought I wasn't coping, they'd start being careful with me, and giving the interesting things to someone else. Nobody would say anything. >> I'd just slowly become a mistake they'd made. It makes me feel sick.
  prompts:
  - What would it mean if they thought that?
  - What's so bad about not coping?
  - What do you fear they'd do?
  after: d9fbb1e0
- text: I'm coping in the sense that everything's getting done. I'm not sure I'm coping in any other sense. >> That's the most I've admitted to anybody. My heart's going a bit.
  prompts:
  - Are you coping?
  - And are you?
  - How are you really managing?
  after: d9fbb1e0
- text: I suppose coming here is sorting it out. If it was the boiler I'd get someone in, and feel quite efficient. >> I could think of you as a contractor. That does actually help a bit.
  prompts:
  - Could asking for help be a way of sorting it out?
  - Isn't coming here you dealing with it?
  - Might this be the capable thing to do?
  after: 99b4339d
- text: I suppose the finished thing is still me. Nobody else comes in at night and does it. I just feel it doesn't count unless I could do it in the time. >> I've never tried doing it in the time. So I don't actually know.
  prompts:
  - Do you look competent, or are you competent?
  - Who does the finished thing, if not you?
  - Isn't the result still yours?
  after: 9a522d8c
- text: Then they know I'm not what they thought. It's like a thread on a jumper. They see one thing, and pull, and there's nothing left of me. >> All from one little eyebrow. I feel sick picturing it.
  prompts:
  - What do they know?
  - What does the frown tell them?
  - And then they know what?
  after: e8db4a23
- text: I've never actually seen anyone read one of my emails. I did watch Helen do her inbox once. She deleted things while eating a yoghurt, with no expression at all. >> It was quite shocking. People had worked on those.
  prompts:
  - Have you ever seen them frown like that?
  - Has that ever really happened?
  - What do they actually do when they read your emails?
  after: e8db4a23
- text: If I wasn't fine, I feel as if they'd all sort of sag, like a tent. Realistically the team would be glad of a quiet week. >> It's a bit big-headed, really, thinking I'm the pole.
  prompts:
  - What would happen to them if you weren't fine?
  - Who would fall over?
  - What if you stopped?
  after: 4e3a13a8
- text: Being honest feels like getting off a boat. Everything's still moving, but it's actually the first solid thing I've stood on. >> I don't want to take it back. That surprises me.
  prompts:
  - What's it like to have been honest?
  - How does the truth feel?
  - Shaky in what way?
  after: 640ff9d4
- text: Thursday's good because Monday's meeting is as far away as it gets, and if it goes wrong there's only Friday to get through. >> I've clearly thought about this more than I realised.
  prompts:
  - Why Thursday?
  - What makes Thursday a good day?
  - Is Thursday realistic?
  after: 95c01ea9
- text: The hardest one to say was that they chose me. It's got no wriggle room. I can't put it down to hours, they just looked at me and did. >> I felt it go in, like swallowing a tablet.
  prompts:
  - Which good thing was hardest to say?
  - Which one landed most?
  - What stood out?
  after: e9b13157
- text: I could write one down each day, and not be allowed a "but" on the same line. I've a whole notebook for the other sort. >> It'll feel like boasting to a piece of paper. I'll try, though.
  prompts:
  - Could you keep a note of the good things?
  - How could you stop skipping them this week?
  - Would you write them down?
  after: e9b13157
- text: If it went wrong I could say, "That was the pilot." Nobody expects a pilot to work, it's for finding the snags. >> I believe that at work. I'd like to see if it transfers.
  prompts:
  - What would you say to yourself if it went wrong?
  - How could you be kind about it?
  - What would help you try again?
  after: 0e691b56
- text: I wouldn't tell you because you've tried so hard, and I'd see your face drop. I'd rather have a slightly worse session than that. >> Which is daft, it's meant to be for me. I do know that.
  prompts:
  - What would stop you telling me?
  - Why wouldn't you say?
  - What do you think I'd do?
  after: ce0f7e7b
- text: It might help if you asked me for one thing, every time, so it's expected. If it's a set question I'll have to answer it. >> I'll probably prepare a very small one. But it's a start.
  prompts:
  - How could I make it easier to tell me?
  - What would help you say?
  - Shall I ask each week?
  after: ce0f7e7b
- text: After resigning I'd sleep for a week. Then I suppose I'd get another job, and be good at it, and someone would tell me to go for team lead. >> I'd be taking it with me, wouldn't I. That's a depressing thought.
  prompts:
  - What would you do afterwards?
  - And then what?
  - What would life be like after resigning?
  after: f7accd29
- text: It's the fear I want to stop. The waking, and the waiting to be caught. I don't mean anything worse than that, I want to keep all the rest. >> I'd just like one ordinary boring Tuesday.
  prompts:
  - What is it you want to stop?
  - When you say you want it to stop, what do you mean?
  - What's the "it"?
  after: cded68bb
- text: Showing's easier because the letter's already been brave. I only have to hand over my phone and look at the toaster. >> He'll know how bad it's got without me having to find the words. I feel relieved just thinking of it.
  prompts:
  - Why is showing easier than saying?
  - What's hard about the words?
  - What would the letter tell him?
  after: e4a35db9
- text: I'd want Sam not to tell me to send it or not send it. Just to say, "I didn't know it was that bad," and budge up. >> I think he would. That's what makes me want to cry.
  prompts:
  - What would you want him to do?
  - What do you need from Sam when he's read it?
  - How would you like him to react?
  after: e4a35db9
- text: The first minute's when my face goes, and he sees it go, and there's no pretending it's hay fever. After that it's just crying. >> It's like getting into cold water. I've been stood on the steps for months.
  prompts:
  - What happens in the first minute?
  - What's scary about starting?
  - Why the first minute?
  after: 8b2a1de5
- text: I suppose a few minutes of stupid for feeling better is a good rate. I feel stupid most of the day for nothing. >> I might actually do it. That's made me nervous.
  prompts:
  - Would it be worth feeling stupid?
  - So you'd feel better afterwards.
  - That doesn't sound so bad.
  after: 8b2a1de5
- text: It wasn't me that worried Dad, it was my brother, and it was thousands of pounds and men at the door. It wasn't someone finding their job hard. >> I've been treating them as the same size. I feel a bit foolish.
  prompts:
  - Was it you who worried your dad?
  - Did he actually go under?
  - Was that your doing?
  after: 9a11e324
- text: I have been checking you. You look all right so far. You had a sip of water a while ago and I thought, that's it, I've worn you out. >> It's such a habit. I'd love to just assume you're fine.
  prompts:
  - Do you think I'll go under?
  - Are you checking whether I can take it?
  - Do I look as if I'm sinking?
  after: 9a11e324
- text: Helen was talking about month end, which did go out a day early. So it was true, in a way. I just know what it took. >> It felt like being admired for a cake I'd stayed up all night crying into.
  prompts:
  - Could she have been right?
  - Had you made a brilliant start?
  - What was she praising?
  after: 3ad6bd1f
- text: At home, praise always came with such relief in it. It wasn't "well done", it was "thank goodness". So I knew I couldn't stop. >> I think I still hear the thank goodness, whoever's talking.
  prompts:
  - Was praise like that when you were little?
  - Has being praised always frightened you?
  - What did praise mean at home?
  after: 3ad6bd1f
- text: On Sunday it starts when the light goes, and someone's got the Antiques Roadshow on. I get a cold feeling in my stomach and start thinking about ironing. >> So the weekend's really about a day long. I feel cheated every time.
  prompts:
  - What happens on Sunday at teatime?
  - How do you know it's starting?
  - What sets it off on a Sunday?
  after: 0c1b0ad5
- text: Everything that gets left with me goes on a list, and the list comes home. I don't think I've said no since May. I've got someone's parking dispute. >> I hear myself saying it, all bright, and I want to put a hand over my mouth.
  prompts:
  - What happens to all the things that get left with you?
  - How much have you taken on?
  - Do you ever say no?
  after: 1873ee47
- text: The preparing never makes next time easier. It just goes well, and I think, that's because I did four hours, so I'd better do five. >> It only ever goes up. I feel like I'm feeding something.
  prompts:
  - Does the preparing make next time easier?
  - Does it work?
  - Do you feel more confident afterwards?
  after: 1873ee47
- text: It'd be evidence that I'm not up to it. I feel as if there's a file open somewhere, nearly empty, and they're just waiting for one page. >> I suppose I'm the only one who's opened a file. That's a lonely thought.
  prompts:
  - Evidence of what?
  - What's the case against you?
  - Who's putting you on trial?
  after: 0df68054
- text: One of my team did tell me she was struggling, in July. I thought it was really brave, and moved a deadline. I rate her more now. >> I remember feeling so jealous, as she walked out all light.
  prompts:
  - What would you think if one of your team said they were struggling?
  - Would it be evidence against them?
  - Has anyone come to you like that?
  after: 0df68054
- text: I keep the email as a sort of warning. I've flagged it, so it's always at the top. If I deleted it I might relax. >> It's like keeping a photo of a crash on the dashboard. I can see it's not healthy.
  prompts:
  - Why have you kept it?
  - Could you delete it?
  - What's the email for, now?
  after: 218f99c6
- text: I doubt anyone else remembers it. For them it was ten minutes in May. The director's called me Preeti twice since, so I'm clearly not on his mind. >> I'm the only one still at the scene. I feel a bit foolish.
  prompts:
  - What does it tell you that nobody's mentioned it?
  - So it was fixed in ten minutes.
  - Do you think anyone else remembers?
  after: 218f99c6
- text: I corrected it and replied to everyone, with three apologies in two sentences. Then I went and sat on the toilet lid until my hearing came back. >> I was at my desk again in a quarter of an hour, smiling. Nobody knew.
  prompts:
  - What did you do next?
  - How did you handle it?
  - What happened after you saw the reply?
  after: abd6af89
- text: I meant how long it took for the truth to come out. I'd been expecting it since the first morning. It was almost like a bus arriving. >> There was a horrible sort of satisfaction in it. I'd been right.
  prompts:
  - How long it took for what?
  - As if you'd been waiting for it.
  - So you were expecting to be found out.
  after: '38066874'
- text: It wasn't it, as it turned out. That was three months ago and I'm still there, with a good review. I just never cancelled the thought. >> It's still going off, like an alarm in an empty house.
  prompts:
  - And was that it?
  - Did that turn out to be true?
  - What's happened since?
  after: '38066874'
- text: A small test would be going to Sam with my face all blotchy, instead of waiting for it to go down. Not explaining, even. Just letting him see. >> It's about six steps from the bathroom. I feel sick at the thought.
  prompts:
  - What would a small test be?
  - How could you try letting him closer?
  - What's the smallest way to find out?
  after: b6a2251d
- text: The worst would be seeing him try. Just a flicker of, oh, this is a lot. And then I'd know, and I couldn't not know. >> While I don't test it, he might love me anyway. I've been living on might.
  prompts:
  - What's the worst that could happen if you tested it?
  - What are you afraid you'd find?
  - What's so frightening?
  after: b6a2251d
- text: The untidy bits are scared, and jealous, and want carrying. There's one that'd like to lie on the kitchen floor and be no use to anyone. >> He's never met her. She's lived with him for three years.
  prompts:
  - What are the untidy bits?
  - What hasn't he seen?
  - What would he find?
  after: 8d8052d6
- text: Sam might want the rest. He's never been put off by mess, you should see his side of the bed. He does keep knocking. >> Maybe he's been lonely for her. That makes me ache.
  prompts:
  - Do you think he'd want the rest?
  - Might he already love those bits?
  - Has he seen more than you think?
  after: 8d8052d6
- text: I've never got tired of Sam needing me. When his mum was ill it went on for months, and I only ever wanted to do more. >> I suppose I assume I'm the only one with any stamina. That's a bit insulting to him.
  prompts:
  - Do you get tired of people who need you?
  - Did you tire of him when he was low?
  - Is that what you'd do?
  after: bd9ac923
- text: I'd have told Mum I'm not sleeping, and I don't think I like it. That's as far as I ever get, even in my head. >> It's been ready for about twelve Sundays. It's going stale.
  prompts:
  - What would you have told her?
  - What had you been going to say?
  - What did you want her to know?
  after: 736e48bf
- text: I could get in first, I suppose. She always says it at the end, so there's a good twenty minutes when the door's open. >> I've been letting it run out on purpose, haven't I. That's uncomfortable.
  prompts:
  - Could you tell her before she says it?
  - What if you got in first?
  - Could you say it at the start of the call?
  after: 736e48bf
- text: I suppose it is stress. I didn't think I was allowed it, it's only an office. I'd thought stress was for nurses. >> But I can't think what else has me awake at four. It's a bit of a relief to have a word.
  prompts:
  - Do you think it's stress?
  - Did you agree with her?
  - What do you make of that?
  after: 4d382b11
- text: I do worry about having one at work. I sit near the door in meetings, and I know which toilet's always empty. >> It's never happened. I've just got an evacuation plan for it, which is tiring.
  prompts:
  - Are you afraid of having one?
  - Do you worry it'll happen at work?
  - What if you did have an attack?
  after: fa22787c
- text: There isn't another room, but I could put it all in a box at night. At the moment we eat round it, like it's a relative. >> It'd be nice to see the wood again. We chose that table together.
  prompts:
  - Could you work somewhere else?
  - Could you clear the table in the evening?
  - What if the laptop lived somewhere out of sight?
  after: 423211bf
- text: I've been on my own with it since May, properly. Though I think I've been a bit on my own for much longer, in a cheerful way. >> I didn't notice till it stopped for a second, just now.
  prompts:
  - How long have you felt on your own with it?
  - Has it been lonely?
  - You've been alone with this a while.
  after: 70a52f7c
- text: It's a shock, thinking of myself as little. I still had a night light. I believed in the tooth fairy, and I was worrying about the mortgage. >> I want to go and get her. It makes me feel quite fierce.
  prompts:
  - What's it like to think of yourself as little?
  - Can you picture how small you were?
  - How do you feel towards her now?
  after: f23d247d
- text: If it was one of Sam's, he'd get down on her level and say, "That's a grown-up worry, you can give it to me." He's told me he does that. >> I had to go and do the recycling when he told me. Now I know why.
  prompts:
  - What would you do if it was one of Sam's class?
  - What would you want for a child in that position?
  - What would Sam do for her?
  after: f23d247d
- text: In that hour I made a cheese toastie and watched some people buy a house in Spain. I could taste it. I thought, this is what everyone else has. >> I'd forgotten it was available. That's what I can't stop thinking about.
  prompts:
  - What was the peace like?
  - What did you do in that hour?
  - Tell me about the peaceful hour.
  after: e032cd7d
- text: The peace ended when I thought about telling my dad. I'd got as far as picturing him answering the phone, all pleased it was me. >> That was that. I was back in the blazer.
  prompts:
  - What brought the sick feeling back?
  - What ended it?
  - Why did you feel sick?
  after: e032cd7d
- text: To stay, I'd need to go home at six and not be frightened of my phone. And to have one person at work who knew. >> It isn't really the job that'd have to change, is it. That's daunting.
  prompts:
  - What would staying need to look like?
  - What would make it bearable?
  - What would have to change?
  after: 96c0a848
- text: There must be things in between. I could take some leave, or ask for that mentor. I've only been looking at the two ends. >> They'd all mean telling someone. Resigning's the only one where you needn't explain.
  prompts:
  - Are there other options?
  - Could you step down, or take some leave?
  - What's between quitting and carrying on?
  after: 96c0a848
- text: I'm holding the job, and Mum and Dad being happy, and Sam not knowing. And Priya, mainly. I think she'd be in bits without me. >> Nobody's ever checked if it's true. I've just never dared open up and look.
  prompts:
  - What would fall on the floor?
  - What's the "everything"?
  - What are you holding together?
  after: 40cce491
- text: She was sad that it had all gone wrong at home and nobody was any fun any more. She missed her dad, and he was right there. >> It's such an ordinary thing for a child to be sad about. She should have been allowed.
  prompts:
  - What was she sad about?
  - What didn't she get to feel?
  - What was there no room for?
  after: bb6e3492
- text: I think there's room now. Nobody else is using it. She's not sure how, she keeps looking at me to see if it's all right. >> It's all right. Oh, there it is. That's really old.
  prompts:
  - Is there room now?
  - Could she have it now?
  - Can you let her be sad here?
  after: bb6e3492
- text: You can let go for a bit. Nothing's going to drop. I've got it, and it's only five minutes. >> I feel daft, and something's just gone warm under my ribs.
  prompts:
  - Can you tell it that now?
  - Try saying it to the fist.
  - Say it directly.
  after: b52bc1d9
- text: With one finger loose I can get a bit more breath in. And it aches, like when you put the shopping down and your hand won't straighten. >> Nothing's dropped. I keep checking.
  prompts:
  - What's it like, one finger looser?
  - What do you notice now?
  - How does that feel?
  after: bd12d3ca
- text: It likes being told one finger's enough. It thought you were going to want the whole hand, and it was getting ready to do that perfectly. >> I think that's loosened another one, actually.
  prompts:
  - One finger is enough.
  - It doesn't have to let go all at once.
  - It can take its time.
  after: bd12d3ca
- text: If I were being trouble, I'd say "I don't know" a lot and not help you out. I might just sit and sulk about how unfair it all is. >> It sounds wonderful. I'm nowhere near brave enough.
  prompts:
  - What would being trouble look like here?
  - What would you do if you weren't being easy?
  - What are you holding back?
  after: 1b4ae6c4
- text: The scared side only has the one argument, which is "yes, but what if". It doesn't need any evidence. It just waits till the other side's tired. >> It's like arguing with a toddler. I lose on stamina.
  prompts:
  - What does the scared side say?
  - What's its argument?
  - Why does fear win?
  after: a9d29b55
- text: It might help if I didn't have to stop altogether. If it was one small thing, with a date on it, and I could go back if I hated it. >> I could do a trial. It's for ever that frightens me.
  prompts:
  - What would help you get unstuck?
  - What would make it less frightening?
  - Could you stop just a little?
  after: a9d29b55
- text: I never asked. They were so obviously trying to keep it from me that it seemed rude to have noticed. >> So I pretended not to know, and they pretended it wasn't happening. We were all being considerate.
  prompts:
  - Did you ever ask?
  - Why didn't you ask what was happening?
  - Could you have asked anyone?
  after: fa09f495
- text: We didn't lose the house. I found out at about twenty that it was never really close. Dad mentioned it in passing, doing the gutters. >> I'd had a bag packed for three years. I just said, "Oh, right."
  prompts:
  - Was the house really at risk?
  - Did you lose it?
  - When did you find out the truth?
  after: fa09f495
- text: A fairer view might be that I'm careful by default, and it doesn't need supervising. It's probably just in there, like my accent. >> That'd be such a saving. I'd like to believe it.
  prompts:
  - So what would be a fairer view of yourself?
  - If you're not careless, what are you?
  - How would you put it now?
  after: f6a5d7cd
- text: Nobody expects me to have it by the bed. There's actually a policy saying not to. I forwarded it to the team, with a smiley face. >> I sent that at ten to midnight. On a delay, obviously.
  prompts:
  - Does work expect you to be reachable?
  - Do you need it there?
  - Has anyone ever contacted you at night?
  after: 449ae95a
- text: If I put my hand out, Sam would probably just hold it, without properly waking up. It mightn't even need to be a conversation. >> I'd never thought of that size of asking. I might be able to do that.
  prompts:
  - What would happen if you called out now?
  - Could you wake him, just once?
  - What if you put your hand out?
  after: 9703f5a1
- text: I can only rest with a note from someone. No signal, or flu, or the system being down. I can't just decide to. >> I'd love to be able to write my own note. It feels like forgery.
  prompts:
  - So you can rest when it's not your fault.
  - You needed permission.
  - It had to be taken out of your hands.
  after: 9f10f21b
- text: I could put it on flight mode at ten and pretend I'm in Whitby. I'd know it was only a button, though. >> Maybe if Sam pressed it. It's pathetic, but I think that would work.
  prompts:
  - Could you make your own no-signal time?
  - How could you recreate that at home?
  - What about switching the phone off?
  after: 9f10f21b
- text: I wanted someone to stop walking. "Good girl" was always said on the move, with a washing basket. I'd have swapped it for five minutes of anything. >> Even being told off would have taken longer. I did think about it.
  prompts:
  - What did you want instead of "good girl"?
  - What would have been enough?
  - What were you hungry for?
  after: b7e77a87
- text: I'm still living on it. Helen says "good stuff" on her way to a meeting, and I get a week out of that. >> It's even the same speed. It makes me sad, how little I run on.
  prompts:
  - Are you still living on "good girl"?
  - Is that what Helen's praise is?
  - Do you still work for that?
  after: b7e77a87
- text: I suppose it could just hurt. Like weather. I've always thought if I was hurt, someone must have done it, so I'd better not be. >> That gives me a bit of room. I can feel it filling up already.
  prompts:
  - Could it hurt without it being their fault?
  - Do you have to blame them to be hurt?
  - Can you be sad about it without a culprit?
  after: 24b491e9
- text: Nobody excuses me, least of all me. I was doing my best too, I suppose, and I'd been through the same things, from lower down. >> I've never put myself on the list of people it happened to.
  prompts:
  - Who excuses you?
  - Do you ever make allowances for yourself like that?
  - Weren't you doing your best too?
  after: 24b491e9
- text: What stops me is that I'm always nearly finished. And if I went in now, he'd be so pleased, and I'd see how long he'd been waiting. >> It's easier to come in when he's asleep and can't be nice about it.
  prompts:
  - What stops you going to him?
  - Why don't you go?
  - What keeps you at the table?
  after: 16e5c5f8
- text: The one time it was right, I fixed it in ten minutes and my manager offered me a coffee. So even the hit wasn't much of a hit. >> That's the entire disaster, in four months. I feel a bit sheepish.
  prompts:
  - And what happened the one time it was right?
  - How bad was it, that once?
  - Did you survive the wrong figure?
  after: 4a024203
- text: I could make it my lock screen. "Probably nothing, and fixable." Then it'd be the first thing I see when I grab the phone. >> It'd be like being headed off at the door. I quite like that.
  prompts:
  - How will you remember it?
  - Where could you put that?
  - What will remind you?
  after: aff1836f
- text: You'd know because I'd be really specific about how fine I am. And I'd ask about your weekend. If I say "honestly" twice, it's bad. >> I can't believe I've told you that. It's like giving someone my PIN.
  prompts:
  - How would I know you weren't really fine?
  - What should I look out for?
  - What gives you away?
  after: b144b21a
- text: Thank you. I'll probably be quite annoyed when you do. Please do it anyway. >> I feel like I've just been put on a list, in a good way.
  prompts:
  - Then I won't just take your word for it.
  - I'll ask twice.
  - I'll keep checking.
  after: b144b21a
- text: It's hard to say because if it isn't hers to fix, then she never could have. And she tried so hard, and it was all for nothing. >> I feel like I'm telling her the tooth fairy's not real. It's breaking my heart.
  prompts:
  - What makes it hard to say?
  - Why is that so difficult?
  - What catches as you say it?
  after: 1033ea99
- text: She looks so surprised that anyone's there. And a bit cross, like, where have you been? She's got a cold sore from chewing her lip. >> I'd forgotten the lip. I just want to sit down next to her.
  prompts:
  - What do you see in her face?
  - What's she like, now she's looked round?
  - What does she want from you?
  after: 368dd624
- text: I'm sitting on the step below. I'm not making her go anywhere. She's put her feet on my back, to warm them up. >> That's all either of us wants, I think. I feel very quiet.
  prompts:
  - Could you sit with her?
  - What would you like to do for her?
  - Can you stay with her a moment?
  after: 368dd624
- text: A task I can go away and do. Kindness just sits there looking at you, and there's no way to be good at it. >> It makes me feel about to cry, and I never know for how long.
  prompts:
  - Why is kindness harder?
  - What's difficult about people being kind?
  - Is a task safer than sympathy?
  after: bc29cd4c
- text: I don't know what I want. It's like being asked in a language I did at school. I'd quite like a cat, and to go in the sea more. >> They're very small, aren't they. But they're mine, I think.
  prompts:
  - What do you want now?
  - If you could choose anything, what would it be?
  - What would you pick just for you?
  after: 3bed1906
- text: I get a glimpse of her sometimes when I'm overtired and something strikes me as funny. Or in the shower, there was nearly a song last week. >> So she's not dead. She's just not being given any hours.
  prompts:
  - Where might you look for her?
  - When do you catch a glimpse of her?
  - Does she ever come back?
  after: ebe6978f
- text: She'd say, "It's a building society, Pri." And then she'd want chips. She had a really good sense of proportion. >> I miss her being rude to me. She did it so much more nicely.
  prompts:
  - What would she say about all this?
  - What would the old you tell you?
  - What would she want?
  after: ebe6978f
- text: I think I do hide in the laptop. I'd thought it was keeping me from Sam, but it's also keeping Sam from me. It's a very good excuse. >> That's horrible to realise. I'd been feeling so hard done by.
  prompts:
  - So the laptop protects you from that.
  - Is work a way of hiding from Sam?
  - It's easier to check than to be seen.
  after: 66a25ae2
- text: I suppose I don't have to believe it. I could just do what someone who believed it would do, which is lie there. >> I'm good at doing impressions. That might be a use for it.
  prompts:
  - Would ten per cent be enough to wait?
  - Do you need to believe it to act on it?
  - Could you act as if it were true?
  after: 8d24c181
- text: I did blame myself straight away, didn't I. It's quicker than minding. I suppose I am a bit sorry we can't talk about it now. >> That's as near as I get to a complaint. I feel quite bold.
  prompts:
  - It isn't your fault.
  - You don't have to take the blame for the timing.
  - I notice you blamed yourself.
  after: 83f99c4c
- text: Afterwards I'll have goggle marks and be starving. I'll get a hot chocolate from the machine, and sit there with wet hair, not being anyone's manager. >> I can nearly taste it. It's a horrible hot chocolate, and I can't wait.
  prompts:
  - How will you feel afterwards?
  - What do you think the swim will give you?
  - What are you looking forward to?
  after: 57edead5
- text: I might ask Sam to walk me there, so I can't turn round. He doesn't swim, he'd sit in the café with the paper. >> He'd be so pleased to be asked. I feel a bit shy about it.
  prompts:
  - Would you go alone?
  - Could someone go with you?
  - Would Becca or Sam come?
  after: 57edead5
- text: It'd be an eight if I booked the lane tonight. It's four pounds fifty, and I can't bear wasting a booking. >> I could do it from the bus. I feel quite excited, actually.
  prompts:
  - What would make it an eight?
  - How could you make it more certain?
  - What would help?
  after: 5ade65b2
- text: I read that it's a safe space and I should be open and honest. There was a picture of two people with a plant. You have got a plant. >> So far it's all as described. I'm still quite nervous.
  prompts:
  - What did you read?
  - What are you expecting?
  - What do you imagine it'll be like?
  after: 186b858e
- text: If I went in unprepared I might have to say, "I'm not sure, what would you do?" Which is probably what the meeting's for. >> She might even enjoy it. I feel ill just imagining it.
  prompts:
  - What if you went in without preparing?
  - Could you try one catch-up unprepared?
  - What would happen if you didn't revise?
  after: 7a8f133f
- text: I can't eat in the day because my stomach's already full of dread. It sort of shuts, till about seven at night. I'm not trying to lose weight. >> I miss being hungry. I used to think about lunch from about ten.
  prompts:
  - Why aren't you eating in the day?
  - Is it that you're not hungry, or no time?
  - What stops you having breakfast?
  after: 5eeb8409
- text: Martin's never tried to trip me up. He actually left a printout on my desk last month, of something I was about to be asked. No note. >> I took it as a dig. It might have been him helping.
  prompts:
  - Has he ever tried to trip you up?
  - Does he act like someone waiting for you to fail?
  - Has he been unhelpful?
  after: 7f16665a
- text: I think the key's just saying "not great, actually" to somebody. It's on my side of the door. It's been in my hand the whole time. >> That almost makes it worse. I can't even say I'm a prisoner.
  prompts:
  - Where's the key?
  - How could you let yourself out?
  - Could you unlock it?
  after: e0a74a7c
- text: It's very tidy in here, and there's no window. I can hear everyone outside saying how well I'm doing. You're the first person who's knocked and waited. >> It's nice to have a visitor. I don't know where to put you.
  prompts:
  - What's it like in there?
  - Tell me about the loneliness.
  - Can I come in for a bit?
  after: e0a74a7c
- text: Going over it is meant to be so I'll do better next time. But I never come out with a tip. I just watch myself go red, from different angles. >> It's more like picking a scab. I feel raw by teatime.
  prompts:
  - What does going over it do for you?
  - Does the replaying help?
  - What are you looking for?
  after: 77415b26
- text: I'd like one of them to see what it costs. Not to do anything. Just to catch my eye after a meeting, like, that was hard for you, wasn't it. >> I'd deny it, obviously. But I'd feel so much less alone.
  prompts:
  - What would you like them to see?
  - If they really saw you, what would they see?
  - What's being missed?
  after: a6db34ba
- text: It's just like home, actually. Everyone lovely to me, and nobody with a clue. I've always been praised for the exact thing that was wrong. >> It's a very comfortable way to be lonely.
  prompts:
  - Have you felt unseen like that before?
  - Is that an old feeling?
  - Were people nice and not seeing you at home, too?
  after: a6db34ba
- text: It drops to about a three when I'm helping someone with an actual problem. And Saturday morning's a two, until I remember about Monday. >> So it can move. I tend to forget that.
  prompts:
  - When is it lowest?
  - Does it ever drop below seven?
  - What brings it down?
  after: 31bc42ae
- text: I could live with a three. I'd be suspicious of a nought. Three would be just enough to get me there on time. >> I can't really imagine it. It sounds like being on holiday.
  prompts:
  - What number could you live with?
  - Where would you like it to be?
  - What would be manageable?
  after: 31bc42ae
- text: I could send a correction. Other people do it all the time, they just put "sorry, now with attachment". I think they're so brave. >> It'd mean two emails with my name on, and one of them admitting something.
  prompts:
  - Can't you send a correction?
  - Is it really irreversible?
  - What do other people do when they get one wrong?
  after: cfc0d9e5
- text: It's Dad's name too, I suppose. And there's only one Mistry in the building, so nobody's going to think it was some other one. >> I feel like I'm carrying it about on a tray.
  prompts:
  - What does your name on it mean to you?
  - Why does your name matter so much?
  - What's at stake in your name?
  after: cfc0d9e5
- text: At half eleven I need someone else to say it's done. Anyone. If the laptop itself said "that's fine, Priya, go to bed", I'd be gone in a second. >> My own say-so doesn't count. That's what's so maddening.
  prompts:
  - What would help you close it?
  - What would make stopping possible?
  - What do you need at half eleven?
  after: 215f26b1
- text: My hand would say, "If I shut this and something's wrong, it'll be my fault for ever." It doesn't want to be the one who did it. >> It's just scared. I shout at it, poor thing.
  prompts:
  - What does your hand know that you don't?
  - Why won't it close the lid?
  - If your hand could speak, what would it say?
  after: 215f26b1
- text: '"She" is usually Helen. Last night it was the way she said "fine". I tried it about thirty ways, lying there, moving my lips. >> It was probably just fine. I''ll never know, and that''s what keeps me up.'
  prompts:
  - Who's "she"?
  - Whose tone do you go over?
  - Who said what like that?
  after: fad2195a
- text: The loop never gets to an answer. It feels like working something out, but it's the same three questions, like luggage nobody's collected. >> I'm just stood there watching them come round. It's so wearing.
  prompts:
  - Does the loop ever reach an answer?
  - Do you get anywhere with it?
  - Is it problem solving or just worry?
  after: fad2195a
- text: At that hour I'd just like him to turn over and put an arm on me, by accident. Sometimes I shuffle a bit nearer to improve the odds. >> It's a sad way to get a hug.
  prompts:
  - What do you long for at that moment?
  - What would you like from Sam then?
  - What would help at that hour?
  after: 61782a39
- text: I am, a bit. It's different from my usual crying, that's more like a leak. This is actually about someone. >> It's quite gentle. I don't want to stop it.
  prompts:
  - You can cry for her.
  - Let yourself feel that for her.
  - She deserves some tears.
  after: 3d997223
- text: I'd say, "Thank you, you've been really good. You can go to sleep now, I'm twenty-nine, I've got a pension." >> I don't know if she'll go. But I think she liked being thanked.
  prompts:
  - What would you like to say to her?
  - Could you tell her she can rest?
  - What does she need to hear?
  after: 3d997223
- text: It started just after I sent a wrong figure to the directors, in my third week. I woke at four that night, and it seems to have taken it as a booking. >> I'd not put the dates together till now. I feel a bit slow.
  prompts:
  - What happened a few weeks into the job?
  - Did something set it off?
  - Was there a trigger around then?
  after: cf9c5d56
- text: I say hay fever because nobody asks a follow-up. If I said I wasn't sleeping they'd ask why, and there's only one why. >> I'll need a new excuse soon, it's nearly autumn. That's actually been worrying me.
  prompts:
  - Why hay fever?
  - What stops you saying you're not sleeping?
  - Why not tell them the truth?
  after: c79d4219
- text: It's a manageable jumpy, I think. About a six. It's like before a blood test, I know I'll do it, I just won't look. >> It helps that it's only the one night.
  prompts:
  - Feeling jumpy is to be expected.
  - Could you do it even though you're jumpy?
  - Is it a manageable amount of jumpy?
  after: '96171311'
- text: It doesn't feel daft, really. I hear him laugh at something on the telly and I think, I used to know that man. >> I could just go in. It's like there's glass in the doorway.
  prompts:
  - It isn't daft.
  - You can miss someone who's right there.
  - That sounds painful, not daft.
  after: cc3e14aa
- text: I've not told Sam I miss him. It seems a cheek, when I'm the one who's gone. He'd be entitled to say, well, you know where I am. >> He wouldn't, though. He'd just be glad, and that makes me want to cry.
  prompts:
  - Have you told him you miss him?
  - Does he know?
  - Could you say that to Sam?
  after: cc3e14aa
- text: It's that he was still looking after my table. I'd just been vile, and he didn't want to leave a ring. It's how you'd move round something that might go off. >> I never wanted to be someone people are careful near. I feel sick about it.
  prompts:
  - What is it about the coaster?
  - Why does that image stay with you?
  - What did you see in how he put it down?
  after: 19dd07a7
- text: I didn't go after him. I sat and looked at the tea till it went cold, and then I drank it all, as a sort of punishment. >> He'd put honey in. I felt about an inch high.
  prompts:
  - Did you drink the tea?
  - What did you do after he left?
  - Did you go after him?
  after: 19dd07a7
- text: If I'd let him be kind I'd have put my head on the keyboard and howled. And the report wouldn't have got done, and he'd have seen. >> So I bit him instead. It seemed the smaller disaster at the time.
  prompts:
  - What would losing it have looked like?
  - What would have happened if you'd let him be kind?
  - What were you holding back?
  after: 5de9bd26
- text: It's always the kindness that does it. I can take any amount of pressure, but one cup of tea and I'm in real danger. >> So he gets punished for being the nicest. It's so unfair on him.
  prompts:
  - So his kindness felt dangerous.
  - You pushed him away to hold yourself together.
  - It was his gentleness you couldn't bear.
  after: 5de9bd26
- text: I'd only believe it if he'd seen the worst and said it again afterwards. So I'd have to show him. There's no other way of getting the data. >> It's a horrible design. I can't see a way round it.
  prompts:
  - What would it take to believe him?
  - How would you know he meant it?
  - What would convince you?
  after: 62c195ee
- text: I say "ten minutes" without looking up, in a voice like a stapler. We both know it isn't ten minutes. >> He says "righty-ho" and goes. I feel horrible, and then I've lost my place.
  prompts:
  - What do you say to him?
  - How do you answer?
  - What happens next?
  after: 97fa9aa1
- text: I think being held frightens me because I'd find out how much I've wanted it. At the moment I can tell myself I'm not bothered. >> It's like not eating because you know you won't stop.
  prompts:
  - Why do you think it frightens you?
  - What's scary about being held?
  - What do you make of that?
  after: 4a0faf10
- text: I've never let it count, because there's nobody to send it to. It's like a parcel with no address. I've just had it in the hall for years. >> It helps, you saying it's real. I feel a bit less like I'm making it up.
  prompts:
  - You're allowed to hurt, even if nobody meant it.
  - It can be no one's fault and still matter.
  - The hurt counts.
  after: 6472b5e2
- text: She's in pyjamas with rabbits on, too short in the leg. She's holding the test out with both hands, like it's a cup of something. >> She's so small next to the table. I'd remembered being much taller.
  prompts:
  - What do you see when you picture her?
  - Describe her to me.
  - What does she look like, standing there?
  after: c0ae51e7
- text: I'd walk in and pick her up, and say to Dad, "I'll take this one, you have your cry." And put her to bed with the door open. >> Nobody was going to, so I'd like it to be me.
  prompts:
  - What would you like to do for her?
  - What did she need?
  - If you could walk into that kitchen, what would you do?
  after: c0ae51e7
- text: It'd say, "Dear Mum and Dad, after nineteen years I'm stepping down as the good news. I'd like to stay on as your daughter." >> Oh. That last bit's got me. I'm not sure the post exists.
  prompts:
  - What would your notice say?
  - If you resigned from that job, what would you write?
  - Could you hand it in now?
  after: 01a6f852
- text: They don't even know I've got the job. Dad would be horrified. He thinks he had a bad night once and his little girl was sweet. >> It's odd, working so hard for people who never hired you.
  prompts:
  - Do they know you have that job?
  - Did anyone ask you to take it?
  - Would your dad want you to keep it?
  after: 01a6f852
- text: Being the example's awful. At weddings some auntie steers a miserable teenager over and says, "Ask Priya didi how she did it." >> I want to whisper, don't. I give them revision tips instead, and feel sick.
  prompts:
  - What's it like being the example?
  - How does it feel to be held up?
  - Is that a lot of pressure?
  after: 197b6a2e
- text: I might quite like three calls a day, for a bit. I've always been the one who got the Sunday slot. I used to be jealous of how often she rang Nik. >> That's a shameful thing to admit. He was in real trouble.
  prompts:
  - Would three calls a day be so bad?
  - Might you like her fussing?
  - Is part of you wanting that?
  after: 99a4872b
- text: I think it's because you don't know them, so I can't spoil them for you. And you asked, and then didn't fill the gap. >> I didn't know I had it all ready. It came out in order.
  prompts:
  - Why now, do you think?
  - What made it possible today?
  - What let you say it here?
  after: 42a8b165
- text: Sam said, "Good," a bit too quickly, and then, "Sleep tips, great." He put a KitKat in my bag this morning. >> I don't think he believed me. I think he's been hoping for months.
  prompts:
  - What did he say about you coming?
  - How did Sam react?
  - Was he glad?
  after: 64f8ff55
- text: I say coward because he was looking right at me, ready, and I ducked. I suppose frightened's the same thing, only said by someone nicer. >> I'd use your word for anybody else.
  prompts:
  - Why a coward?
  - That's a harsh word.
  - Is it cowardly, or just frightened?
  after: 64f8ff55
- text: If Helen told me to stop I'd be so relieved, and then I'd do it more secretly. Unless she checked. I'd need her to actually check. >> I'm basically asking to be grounded. It's embarrassing.
  prompts:
  - Would you stop, if she told you to?
  - What would it be like to be told to stop?
  - Do you want her to?
  after: 42a647ce
- text: I believe Helen thinks I'm doing well. She's just not got all the information. It's like a good review from someone who hasn't seen the kitchen. >> So it slides off. I'd love to be able to keep it.
  prompts:
  - Do you believe her that you're doing well?
  - Why doesn't her opinion count?
  - Could she be right?
  after: 42a647ce
- text: I was mostly rehearsing how to say what's wrong without it sounding like moaning. I did four laps. A man outside the vape shop started nodding to me. >> I nearly kept going on the last one. I'm glad I didn't.
  prompts:
  - What were you thinking as you walked round?
  - What was going through your mind?
  - How were those twenty minutes?
  after: f18478c9
- text: I'm always early, and then I hide it, so I don't put anyone out. I like to arrive exactly on time, slightly out of breath from waiting. >> It's a lot of effort to look effortless. That's me all over.
  prompts:
  - Are you usually early?
  - Do you worry about being late?
  - You could have come in and waited.
  after: f18478c9
- text: Doing it wrong would be rambling, or not having a proper problem. Or you asking how I feel and me giving you a timeline. >> I'm worried I've already started.
  prompts:
  - What would doing it wrong look like?
  - How could you get counselling wrong?
  - What are you afraid of doing?
  after: 5e8f3295
- text: That's nice to hear. It's also what people say just before something you can do wrong. Sorry. I will try to believe you. >> I think my shoulders came down about a centimetre.
  prompts:
  - You can't do it wrong.
  - There's no marking here.
  - This isn't a test.
  after: 5e8f3295
- text: The first time, I'd had one decent night and thought I was cured. The second, I just thought, what if they're nice to me and I cry. >> I'd written the email both times. It was very apologetic.
  prompts:
  - What made you nearly cancel?
  - Why did you want to?
  - What put you off?
  after: c7105c61
- text: Partly I couldn't get the cancellation email right. But there was also a small bit of me going, please don't, please let's go. >> I don't often listen to her. I'm glad I did.
  prompts:
  - What made you come anyway?
  - What stopped you cancelling?
  - Which part of you got you here?
  after: c7105c61
- text: Sam's a good cook, and I couldn't tell you what we had last night. I look down and the plate's empty and I've read nine emails. >> He's started doing my favourites, to see if I'll notice. I feel awful.
  prompts:
  - Do you enjoy what Sam cooks?
  - What are evening meals like?
  - Can you taste it?
  after: 27e3f7b2
- text: I'm four months in. Of course I don't know everything. Go to bed, Priya. It sounds like someone else is in the room. >> I'd quite like to do as she says. I feel a bit teary.
  prompts:
  - Could you say that to yourself?
  - What if you took your own advice?
  - Try saying it to you.
  after: 770bd11b
- text: It'd help if Sam came and got me at ten. An alarm I can snooze, but I can't snooze a man holding two mugs. >> I'd have to promise not to bite him. I think I could.
  prompts:
  - What would help you shut it at ten?
  - How will you stop?
  - What would make it stick?
  after: 3263925b
- text: Sam would look round as if he'd heard a noise. Then he'd move his marking off the sofa very casually, so as not to frighten me away. >> It makes me smile, picturing it. And a bit sad.
  prompts:
  - What would Sam notice?
  - How would he react?
  - What difference would it make to him?
  after: 3263925b
- text: Not arguing is really quiet. I hadn't realised how much of the tiredness was the arguing. The feeling by itself is quite small. >> I could almost be fond of it.
  prompts:
  - What's it like not to argue with it?
  - What do you notice now?
  - How does that feel?
  after: ef329f88
- text: I could try just saying "I know" to it, instead of "not now". That's all I did here, really. >> I don't know if it'll work without you sat there. I'd like to find out.
  prompts:
  - Could you do that at home?
  - Might you stop arguing with it at night?
  - How could you take this with you?
  after: ef329f88
- text: What catches is that it's true. I usually say things about myself like I'm reading them off a form. That one had me in it. >> It's like a sob that's been waiting to be introduced.
  prompts:
  - What catches?
  - What's in your throat?
  - Can you stay with that?
  after: 5e74e449
- text: It's only me that doesn't let me off. Other people try all the time. I just assume they don't really mean it, and carry on. >> It must be quite annoying for them, actually.
  prompts:
  - Who doesn't let you off?
  - Who usually keeps you at it?
  - Do you ever let yourself off?
  after: 004ead37
- text: I thought you might do a head tilt, or go very soft and say my name a lot. I'd have had to leave. >> You just carried on like it was a normal thing to say. That helped.
  prompts:
  - Did you expect it to be weird?
  - What would weird have been?
  - What were you worried I'd do?
  after: 6ef8ce9b
- text: I suppose it'd be all right. There are tissues, so it's been anticipated. I'm just going to stop smiling for a second and see. >> Oh. Yes. It was right behind it.
  prompts:
  - Would it be all right to cry?
  - You could let the smile go.
  - What if you did cry?
  after: 7b6b4c63
- text: I'd be crying because it's been so hard and I've made it sound like an anecdote. I do that, I get it all ready to be laughed at. >> It wasn't funny when it was happening. I was really frightened.
  prompts:
  - What would the tears be about?
  - What's the sadness under the smile?
  - What would you be crying for?
  after: 7b6b4c63
- text: The worry would just come too, with its own little suitcase. I think I need to sort that out first, and then have the holiday. >> It's nice not to be told to book a spa.
  prompts:
  - So a break wouldn't be a break.
  - It sounds like time off isn't the answer.
  - The worry would come with you.
  after: 1a614a0f
- text: The team would cope fine, that's the thing. I'm not sure if I'm more scared of it all going wrong without me, or of it not. >> Either way I'd be found out. I feel stuck.
  prompts:
  - What would pile up?
  - What do you imagine happening while you're away?
  - Would the team cope?
  after: 1a614a0f
- text: Less scared would be just my life, as it is, only I'd be in it. Same flat, same job, same bloke. I wouldn't change a thing but me. >> That's quite a nice thing to realise. I've got it all already.
  prompts:
  - What would less scared look like?
  - What would you do if you were less scared?
  - What do you want your life to be like?
  after: 34e80117
- text: It's like after you've been sick, or cleared out a cupboard. A bit wobbly, and there's an echo, but it's cleaner. >> I think I might actually be hungry.
  prompts:
  - What's good about it?
  - What's it like to be emptied out?
  - How does that feel?
  after: 378e4d60
- text: I feel most cut off from my partner, Sam. He thinks I've got what I wanted. It's like we're in two different versions of the same year. >> I'd like to be back in his. It looks nice.
  prompts:
  - Who do you feel most cut off from?
  - Which people?
  - Is there someone you especially miss being close to?
  after: ac3352fa
- text: I feel a bit less cut off here. You didn't know me before, so you've no reason to be pleased for me. It's surprisingly restful. >> You're the only person who hasn't said congratulations and meant the end of it.
  prompts:
  - Do you feel cut off from me?
  - Is it any different here?
  - Does telling me help?
  after: ac3352fa
- text: I've got the photo ready, it's me and Sam on the pier at Whitby with our hair going straight up. It's been in my bag since June. >> I just think of having to take it down with everyone watching.
  prompts:
  - What photo would you put there?
  - Which picture would you choose?
  - If you did, what would it be?
  after: 62520c6c
- text: Putting it up would be saying I live here. It feels like tempting fate. I suppose I could prop it, rather than stick it. >> That's about my level of commitment. I feel nervous even so.
  prompts:
  - What would it mean to put it up?
  - Could you put it there this week?
  - What stops you?
  after: 62520c6c
- text: I feel I'm getting away with being paid to know things when I only know where to find them. I suppose that's quite a lot of jobs. >> My GP looked something up right in front of me. I thought it was thorough.
  prompts:
  - What are you getting away with?
  - What's the crime?
  - Is looking things up cheating?
  after: cf5c7d90
- text: I don't know that they don't think about it. I only see them put their coats on. I put my coat on at six as well, very breezily. >> Someone might be envying me. What a horrible thought.
  prompts:
  - Do you know they don't think about it?
  - Might they worry too?
  - How do you know what happens when they get home?
  after: 2d65e6ea
- text: If I eased off I think I'd just drop, like a cartoon when it looks down. I've never tried ninety per cent to see. >> There might be a floor about an inch below. I'm too scared to put my foot out.
  prompts:
  - What would happen if you eased off?
  - What's under the effort?
  - What would you fall onto?
  after: 4e1643d1
- text: I suppose five years must have left something. I can tell a figure's wrong from across the room, and I don't try to do that. >> I'd never counted it, because it's easy. Oh. That's the thing I said I didn't have.
  prompts:
  - Haven't you learned anything in five years?
  - What about your experience?
  - Isn't there skill there as well as effort?
  after: 4e1643d1
- text: The good things sort of expire at midnight. The bad ones get carried forward, with interest. It's a really unfair account. >> I work for a building society. I'd report it, if it was a customer's.
  prompts:
  - Where does it all go?
  - Why does nothing get paid in?
  - What happens to your successes overnight?
  after: 1ffaf6b9
- text: If it all counted, there'd be a degree, five years, a promotion and no missed deadlines. I'd be quite comfortably off. >> It's like finding an old passbook. I don't quite believe it's mine.
  prompts:
  - What would be in the bank if it all counted?
  - If you added it up, what's the balance?
  - What have you earned?
  after: 1ffaf6b9
- text: I could start with Sam. He's the one I'd most hate to see it, so he's probably the one that'd count. And I've sort of started with you. >> I feel terrified, and a bit like it's the last day of term.
  prompts:
  - Where could you start?
  - Who could you stop covering up with?
  - What would be a first try?
  after: b7163865
- text: I hope they'd look at it and say, "Is that all?" Or even, "We knew." And carry on wanting me to come to things. >> I can hardly let myself think it. It makes my chest hurt.
  prompts:
  - What do you think would happen?
  - What's your guess?
  - What do you hope you'd find?
  after: b7163865
- text: I used to hide behind marks, and then behind spreadsheets. Anything I could finish in private and slide under the door. >> Now the job's just me, talking. There's nothing to stand behind.
  prompts:
  - What were your hiding places?
  - Where did you use to hide?
  - How did you keep it hidden before?
  after: 1ddd7e6f
- text: I suppose I'd never have looked at it otherwise. I'd have gone on being quietly terrified at a lower grade until I retired. >> I'm not ready to be grateful. But I can see it might be useful.
  prompts:
  - Could that be a chance to deal with it?
  - Might it be good that it's out?
  - Is there any opportunity in that?
  after: 1ddd7e6f
- text: I can't actually say how I tricked them. I turned up and did the work well for five years. It's a very long con. >> Put like that it's just having a job. It still feels like a trick.
  prompts:
  - How did you trick them?
  - What did you actually do to deceive them?
  - Did you ever lie?
  after: abc29f54
- text: I haven't let them down yet. Everything they've trusted me with has happened. It's the "yet" I live in. >> I wish I could enjoy it while it's true.
  prompts:
  - Have you let them down?
  - Has their trust been misplaced so far?
  - Could they be right to trust you?
  after: abc29f54
- text: Last week one of them left a flapjack on my keyboard, because I'd missed lunch. With a note saying "for the boss". >> I couldn't eat it. I felt I'd got it by deception.
  prompts:
  - What do they do that's kind?
  - Can you give me an example?
  - When did that last happen?
  after: 8d651c19
- text: I keep it up because I daren't find out what I'm like without it. It might be doing nothing. It might be the only thing holding the roof on. >> It's like those people who never wash their lucky socks. I feel a bit silly.
  prompts:
  - So why keep doing it?
  - If it doesn't make you safer, what's it for?
  - What keeps the notebook going?
  after: eab12b2c
- text: I think I'd only feel safe if I'd got something wrong and seen it be all right. No amount of getting it right seems to do it. >> That's annoying. It's the one thing I've been arranging never to happen.
  prompts:
  - What would make you feel safe?
  - Is there anything that would?
  - What would safe be like?
  after: eab12b2c
- text: It's probably never been close. It only feels it because my heart was going. If I'd been calm, the same meeting would've just been a meeting. >> So I'm marking it on how scared I was. That's not much of a measure.
  prompts:
  - Was it really close?
  - How close was it, actually?
  - What makes it a near miss?
  after: 5965b505
- text: I could try saying "that went fine" afterwards, even if I don't feel it. Anyone watching would say it did. They'd say it was a bit dull. >> I'd love to be dull. I feel quite wistful about it.
  prompts:
  - What if you said "that went fine"?
  - Could you try recording it differently?
  - What would an observer say?
  after: 5965b505
- text: I suppose that was the job. I'd thought of it as skiving off from the job. I felt guilty afterwards for enjoying it. >> So I was being a team lead and didn't notice. That's quite cheering.
  prompts:
  - Isn't that what a team lead does?
  - That sounds like good managing.
  - Were you doing the job then?
  after: 4df4c6e6
- text: I could try thinking about what they need in meetings, instead of how I'm coming across. I don't seem to be able to do both at once. >> It'd be such a rest, not being the subject.
  prompts:
  - Could you do more of that?
  - How could you have more hours like it?
  - Could you bring that into meetings?
  after: 4df4c6e6
- text: It felt like the whole mood of the house was riding on it. If I'd brought home a bad mark, there'd have been no good child left. >> That's a lot to hang on a geography test. I felt it every time.
  prompts:
  - What was riding on it?
  - What would a bad mark have meant?
  - What did you think would happen?
  after: 249f8f12
- text: Helen's earned it, that's the difference. She's got so much in hand she can afford not to know. Though I suppose she must have started saying it sometime. >> Maybe that's how she got like that, not the other way round.
  prompts:
  - Why would it be different for you?
  - Would they really think less of you?
  - What's the difference between you and Helen?
  after: ae666b65
- text: They picked me, and I'm exceeding expectations. That's it. It's like leaving the house without checking the mirror. >> It's just sitting there, being true. I feel really fidgety.
  prompts:
  - Could you try leaving it alone?
  - Say it again and stop.
  - What's it like without the "but"?
  after: 20bc9a8f
- text: I think the good feedback's just out of date. It's about last week, and they haven't seen this week yet. >> So I can never catch up with it. It's like being reviewed for someone else's play.
  prompts:
  - What do you make of the good feedback?
  - Do you believe it?
  - Why doesn't it reassure you?
  after: 3c00f038
- text: A bit of criticism might be a relief. I'd know they were actually looking, and that it was survivable. I'd cry, obviously. >> It's the waiting for the first one that's so awful.
  prompts:
  - Would criticism be easier?
  - Do you almost wish someone would criticise you?
  - How would you take it if they did?
  after: 3c00f038
- text: Thank you. It does feel real. It's just embarrassing being bullied by someone and it turning out to be yourself. >> I can't even go to HR.
  prompts:
  - You're not mad.
  - It makes sense, even if it's coming from you.
  - That doesn't make it less real.
  after: bf48f158
- text: I suppose if it's me, I don't have to wait for anyone else to change. That's something. I'm just not a very easy person to negotiate with. >> I feel a flicker of hope, and quite tired.
  prompts:
  - If it comes from you, might you be able to change it?
  - Is there any hope in that?
  - Could that be good news?
  after: bf48f158
- text: I don't know who's marking it. The pass mark's a hundred, and you never get your result. People just reply "ta". >> Forty exams a day, and no certificate. No wonder I'm tired.
  prompts:
  - Who's marking it?
  - What's the pass mark?
  - What happens if you fail?
  after: aa7ffe00
- text: I could leave one of Martin's alone. He's never wrong, it's practically an insult to open it. It's easier if I think of it as manners. >> I'd still lie awake. But I'd feel a bit less of a sneak.
  prompts:
  - Could you stop, for their sake?
  - What if you trusted one report?
  - Would you try leaving one unchecked?
  after: ed8fdf20
- text: If Helen redid my work in the night I'd be devastated. I'd think I'd been useless all along and she was too kind to say. >> Oh, God. That's my actual worst fear, and I'm doing it to six people.
  prompts:
  - How would you feel if Helen did that to you?
  - What if your work was secretly redone?
  - Would you want to know?
  after: ed8fdf20
- text: It can't really have been the only time. I must have rushed hundreds of things over five years. It's just the only one I got a reply about. >> I've built a whole religion on one data point.
  prompts:
  - Was it really the only time you didn't look twice?
  - Have you never rushed and been fine?
  - Is that the whole story?
  after: '45620866'
- text: I was rushing because I was doing my old job and my new one at once, they hadn't replaced me yet. I'd been in since seven. >> I never mention that part. It sounds like an excuse, though it's only true.
  prompts:
  - Why were you rushing?
  - What else was going on that day?
  - Was it a hard week?
  after: '45620866'
- text: Nobody could keep it. I made it in a toilet cubicle, in a panic. I wouldn't hold anyone else to something they'd said in that state. >> But I do keep my promises. I feel stuck with it.
  prompts:
  - Is that a promise anyone could keep?
  - Never, ever?
  - Was that fair to ask of yourself?
  after: 5a92d43a
- text: A fairer promise would be that when it happens again I'll fix it and not be horrible to myself. When, not if. >> The "when" makes me feel sick. It's more honest, though.
  prompts:
  - Could you let yourself off it?
  - What promise would be fairer?
  - Could you renegotiate?
  after: 5a92d43a
- text: It doesn't help at all. It just means I'm tired and insulted. If anything I check more, to make up for being pathetic. >> I don't know why I thought it was motivating.
  prompts:
  - Does calling yourself pathetic help?
  - What does that do to you?
  - Does it make you stop?
  after: e366e403
- text: If someone called one of my team pathetic, I'd have them in a room so fast. I'd say, "She's exhausted and she's doing her best, how dare you." >> I've gone quite hot. It's odd to find I've got that in me.
  prompts:
  - What would you do if someone did?
  - How would you stand up for them?
  - What would you say to that person?
  after: a8294dc5
- text: I'd never conclude that about anyone else from one email. I'd need months of them being hopeless, and even then I'd wonder if they were all right at home. >> I get one strike. It's a very harsh league.
  prompts:
  - Would one email really show that?
  - Does a mistake mean you can't do the job?
  - Is that what you'd conclude about someone else?
  after: 78b9d10f
- text: I spent another ten minutes on the thumbs up. I wondered if it was a bit curt. She sometimes does a smiley. >> I know. I can hear it. I'm exhausting.
  prompts:
  - What did you make of the thumbs up?
  - How did you read her reply?
  - Did that reassure you?
  after: 9a48835b
- text: I'd have got the same thumb for "Friday OK?" It's the only one she's got. So thirty-nine of those minutes were just for me. >> I could have had a bath. That makes me quite sad.
  prompts:
  - What does that tell you?
  - Was the forty minutes needed?
  - Would two minutes have got the same reply?
  after: 9a48835b
- text: Reading from the bottom up stops your brain filling things in. I got it off a proofreading website. It's meant for legal contracts. >> I use it for "see you at two". It's so out of proportion.
  prompts:
  - Why from the bottom up?
  - What does reading it backwards do?
  - Where did you get that from?
  after: 478aeee3
- text: I could drop leaving it in drafts. It doesn't do anything in there, it's not a dough. I just visit it. >> That'd be an hour back each time. I feel twitchy, but I can see it.
  prompts:
  - Which step could you drop first?
  - Could you cut one of those out?
  - What's the least necessary part?
  after: 478aeee3
- text: Being quick felt like running downstairs. I just knew what to say and said it, and there was the next one. I was a bit funny in one of them. >> I'd forgotten I'm actually good at it. I miss that so much.
  prompts:
  - What was it like to feel quick?
  - Tell me about the quick you.
  - Do you miss that?
  after: edd23788
- text: The page was the only thing in the house that did what I told it. While I was doing the margin I couldn't really hear them. >> It was quite clever of her, really. I just never found anything else.
  prompts:
  - So the page was the one thing you could control.
  - Perfect made you feel safe.
  - It was a way of coping.
  after: bf35e507
- text: Now I think the noise is just me being frightened. While I'm looking at a comma I can't hear it. The minute I stop, it comes up through the floor. >> So it's not really about the emails. I sort of knew.
  prompts:
  - Is there a noise you're drowning out now?
  - What's downstairs these days?
  - What does the checking keep quiet now?
  after: bf35e507
- text: It's an email, Priya, go to bed. It sounds so obvious. I feel like someone's opened a window. >> I wish she was there at half eleven, the one who says that.
  prompts:
  - How does it feel to hear yourself say that?
  - Try saying it to yourself.
  - What if it's true for you?
  after: 24fcff56
- text: Sam would probably say, "Give it here," read it, say, "That's an email," and press send. He wouldn't laugh. Well, he would, but nicely. >> It might actually be the quickest cure. I go hot at the thought.
  prompts:
  - What do you think he'd say?
  - Would he really judge you?
  - How would Sam react?
  after: 710c52c1
- text: The last team lead was fine. Everyone liked him. He got things wrong all the time and said "my bad", and they promoted him. >> I used to think he was a bit slack. Now I think he's a genius.
  prompts:
  - How did the last team lead get on?
  - Was he any good?
  - Did things fall apart when he left at five?
  after: 7523791a
- text: Real delegating would be giving it to someone and next seeing it when everyone else does. Like posting it. I've read about it. >> I could try with something small. My palms have gone damp.
  prompts:
  - What would real delegating look like?
  - Could you hand something over and leave it?
  - What if you didn't go through it?
  after: 8af42fa2
- text: What changed is there's nobody after me. I used to hand it to the team lead and think, well, he'll catch it. He never even read them. >> So nothing's changed except that I know. That's a bit maddening.
  prompts:
  - What changed?
  - Why isn't twice enough now?
  - What's different in this job?
  after: bb59ff52
- text: There's nobody for the defence. If there was, she'd say, "My client sent some emails and was pleasant. Why are we here?" >> I'd quite like to hire her. She sounds expensive.
  prompts:
  - Who speaks for the defence?
  - What would your barrister say?
  - Is there anyone on your side?
  after: 094ec813
- text: The verdict's always that I've got away with it for now. Never not guilty. The charge is sort of being me, without a licence. >> And we're back in tomorrow at four. I dread it.
  prompts:
  - What's the verdict?
  - What has she decided?
  - What are you accused of?
  after: 094ec813
- text: Being let off would be someone saying, "There's no case to answer, go back to sleep." I don't think it'd matter who. >> It's made my eyes prick, just saying it in that voice.
  prompts:
  - What would being let off sound like?
  - What do you long to hear?
  - Who could let you off?
  after: a8f6f01a
- text: What about me. I was there too, and I was frightened, and I did everything anyone could have wanted. I'd have liked a bit of fuss. >> The "how dare you" is hopping up and down. I'm making it wait.
  prompts:
  - What about you?
  - Stay with the first one.
  - Let's hear the "what about me".
  after: ece2802c
- text: '"How dare you" is me as well. Nobody''s ever said it. It''s the one who saw what they went through, and she''s very strict about it. >> She''s only trying to protect them. I wish someone had got her on my side.'
  prompts:
  - Who says "how dare you"?
  - Whose voice is the second one?
  - Where does that come from?
  after: ece2802c
- text: I've not seen them because I've no evenings, and because they'd ask about the job. I can't do "brilliant" for a whole meal. >> So I keep saying "after month end". There's one every month.
  prompts:
  - What's stopped you seeing them?
  - Why two months?
  - Are you avoiding them?
  after: 6dbd2c24
- text: It takes twice as long because I do everything twice. The first go's actually quite quick. So I suppose that's evidence of worrying, not of being slow. >> That's one struck off. I feel a bit short of material.
  prompts:
  - Why does it take you twice as long?
  - Is that the work or the checking?
  - Would it take as long without the rereading?
  after: eabc17bb
- text: I believe "new, not bad" about fifty per cent. Which is a lot, for something I only thought of a minute ago. >> I'd like to take it home and see if it still works there.
  prompts:
  - How much do you believe that?
  - What percentage would you give that?
  - How true does it feel?
  after: 9e2ea6c3
- text: Someone who's new would ask questions, and say yes to the mentor, and not be ashamed of it. I've been trying to skip that whole stage. >> I wonder if it's too late to be new. I'd like a go.
  prompts:
  - What would someone who's new do?
  - How would you act if you believed it?
  - What would that let you do?
  after: 9e2ea6c3
- text: I think I've been saying fine since primary school. It was what was needed at the time. It's like my email signature now, it just gets added. >> I'd have to go into the settings to take it off.
  prompts:
  - When did "fine" become automatic?
  - Who did you first say it for?
  - Have you always said it?
  after: cdc4f1ce
- text: When Dad looked grey I'd go and find something to show him. A sticker, a drawing, anything. I kept a few back, for emergencies. >> I was like a little paramedic. It makes me sad now.
  prompts:
  - Did you feel it was your job to cheer him up?
  - What did you do when he looked like that?
  - How did you respond to his worry?
  after: e14065ec
- text: The coffee can't be helping. The last one's about eight at night, when the laptop comes out. I could make that one decaf. >> I'd feel a bit undefended. But I could try.
  prompts:
  - Do you think the coffee affects your sleep?
  - Could you cut back?
  - When's your last cup?
  after: f484018d
- text: The thing that feels like mine is a report I built two years ago, that nobody knows is clever. It saves everyone a day a month. I've never told my parents. >> I sometimes open it just to look. I'd like more things like that.
  prompts:
  - What would your own success look like?
  - What would feel like yours?
  - Is there anything you're proud of just for you?
  after: 8303d6ea
- text: From the stairs I mostly got numbers, and Mum saying "again?" I used to add the numbers up. I was quite good, I was only out by a bit. >> I suppose that's where I started in reporting. That's not really funny.
  prompts:
  - What could you hear?
  - What were they saying?
  - What did you pick up from there?
  after: 43198f2d
- text: They're fine now. Dad's got his colour back, and Mum's in a walking group. They had a cruise. It's only me that still listens at doors. >> I don't think anybody sounded the all-clear. I feel a bit left behind.
  prompts:
  - Are they all right now?
  - Did they recover?
  - How are they these days?
  after: 735c7d15
