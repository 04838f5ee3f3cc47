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
  after: b1b3de30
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
  after: b1b3de30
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
  after: b1b3de30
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
- text: My dad's, I suppose. He never asked for anything. But his whole face changed when I'd done well, and I lived for that. >> I still do, really. It's a lot to hang on one face.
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
- text: My brother, I suppose. He made an awful mess of things for years, and he never had to do anything to be loved. >> I feel mean saying that. He had a horrible time.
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
  after: b1b3de30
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
  after: b1b3de30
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
  after: b1b3de30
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
  after: b1b3de30
- text: I do excuse them, don't I? They did their best, and they'd been through so much. If I blame them even a bit, I feel like a monster. >> It's easier to say it was nobody's fault. It just doesn't stop it hurting.
  prompts:
  - You're quick to excuse your parents.
  - You keep defending them.
  - It's hard to let yourself blame them at all.
  after: b1b3de30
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
- text: It's been right once, in four months. I sent a wrong figure to the directors in my third week. Every other time it's been nothing. >> That's a terrible hit rate. I wouldn't trust a report that was wrong that often.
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
