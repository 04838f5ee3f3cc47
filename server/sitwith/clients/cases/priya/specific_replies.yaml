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
  after: b1b3de30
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
  after: b1b3de30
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
  after: 577801c0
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
- text: Caught out not being up to it. I got promoted four months ago, and if I need help, that's the proof they shouldn't have. >> So I don't ask anyone anything. It's a frightening way to do a new job.
  prompts:
  - Caught out at what?
  - What would they catch you at?
- text: The GP said it sounded like stress, and to try talking to someone before thinking about tablets. She gave me a leaflet on sleep, and your number. >> I carried the number round for three weeks. I felt such a fraud ringing it.
  prompts:
  - What did the doctor suggest?
  - What did your GP advise?
- text: Anything fiddly. Macarons, a plaited loaf. I once spent a whole weekend on croissants. I haven't had the tins out since the spring. >> I liked that if you followed it exactly, it worked. I miss the flat smelling of something.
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
  after: da2390b0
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
- text: Jam sandwiches, mostly, cut very straight. Mum noticed after about a week, and said what a good girl I was. So I carried on. >> I think I'd hoped she'd say, don't be silly, I'll do it. It's a small thing to still feel sad about.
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
- text: Thinking about me at ten, I think. I came in wanting sleep tips, and that's the bit that got me. >> I've only ever been cross with myself for waking. It's different, feeling sorry for her.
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
