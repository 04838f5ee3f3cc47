- text: There's nobody else there in the evenings. It's been just me and the cat since Hattie went to Edinburgh. >> I can go from six o'clock until the next morning without being spoken to. I mind that more than I let on.
  prompts:
  - Who else is around in the evenings?
  - Is anyone with you when you drink?
  - Do you drink on your own?
- text: I couldn't have gone in to the choir. I'd have had to explain where I've been for a year, and they'd all have been so nice. >> I can face almost anything but forty people being glad to see me. I'd feel such a fraud.
  prompts:
  - What kept you outside?
  - What stopped you going in?
  - Why didn't you go in and join them?
  after: e7ff76f9
- text: I've been at home, on the sofa, with a bottle. That's where I've been every Wednesday since I left the choir. >> It isn't much to show for a year. I'm ashamed to have swapped the one for the other.
  prompts:
  - Where have you been for that year?
  - What have you been doing instead of choir?
  after: e7ff76f9
- text: I suppose it shows I have some willpower. It just seems to keep office hours, and go home at about six. >> That's a different complaint from having none. I feel slightly less of a write-off.
  prompts:
  - What does that say about your willpower?
  - Is it true that you have no willpower at all?
- text: What got me through those nine days was mostly having said I would. That, and going to bed at nine with a novel. >> It wasn't much of a method. But I'd stopped debating it every evening, and that was restful.
  prompts:
  - What helped during those nine days?
  - How did you manage it last January?
  - What was different when you stopped before?
- text: I did notice Neil going. I noticed every single day, and I still do. I just didn't think it was the sort of thing one showed. >> He went off believing that I didn't much mind. I find that very hard to forgive myself.
  prompts:
  - Did you notice when he left?
  - Was he right that you wouldn't notice?
  - Did you mind Neil leaving?
  after: a9d20b6f
- text: By the end of those nine days I felt rather marvellous. I slept like a child from the fourth night, and woke with nothing to piece together. >> I'd forgotten that mornings could be like that. It makes me wistful, and rather cross.
  prompts:
  - How did you feel by the end of the nine days?
  - What did you notice when you weren't drinking?
  - Did you feel better for stopping?
  after: c5ae49f2
- text: If I rang Bridget she'd ask where I've been, and she'd know if I fibbed. And by the time I'm home I'm not fit to telephone. >> So I put it off, and every week there's more to explain. I feel a coward.
  prompts:
  - What stops you ringing Bridget?
  - Why don't you call your friend back?
  - What gets in the way of seeing Bridget?
- text: I told myself that nine days proved I could stop whenever I liked. So there was obviously no need to. >> It seemed watertight at the time. I was back to a bottle within the week, and I felt such a fool.
  prompts:
  - What did you tell yourself when you started again?
  - What was the thought that ended the nine days?
  after: 9f1315d6
- text: It's Hattie I keep the house ready for, I suppose. Her bed's always made up. Or just anybody with a key, who'd come in without ringing. >> I still listen for the gate, at about the time people used to get home. It's foolish, and it hurts.
  prompts:
  - Who do you hope might come?
  - Who are you keeping the house aired for?
  - Who are you waiting for?
  after: 9c7574e7
- text: Well, that I didn't stop, did I. All that I proved was that I could count to nine and then find a reason. >> I'd never let the other side get away with it. It's embarrassing to have been so easily persuaded.
  prompts:
  - What's the flaw in that argument?
  - Did it really prove you could stop?
  after: c775a965
- text: I might tell myself, you said that yesterday, and you've never once been glad of it in the morning. Ask me again in an hour. >> It's brief, but it's hard to answer. I rather enjoy the idea of being on the other side.
  prompts:
  - What could you say back to that thought?
  - How would you answer the voice that says have a drink?
  - What would the rebuttal be?
- text: That's kind of you, and I don't know where to put it. I'd find it a good deal easier if you told me off. >> I was braced for disapproval. Without it I'm rather afraid that I shall cry.
  prompts:
  - I don't think you've forfeited kindness.
  - I'm not judging you for it.
  - I think you do deserve to be looked after.
  after: 87af2953
- text: I did half expect you to have forgotten, this week. I'd prepared a short summary, so that you needn't be embarrassed. >> I always have it ready to tell again. It's less painful than seeing somebody's face go blank.
  prompts:
  - You're afraid I'll forget what you've told me.
  - Perhaps you expect me not to remember, like your father.
  after: 74a835e6
- text: That it's the thought after the first glass that does the damage, more than the glass. And that I might answer it back. >> I'd been treating it as a finding of fact. It's cheering to think that it's only a submission.
  prompts:
  - What will you take away about that thought?
  - What have you learned from looking at that evening?
- text: It's odd to leave it all out on the table and go back to the office. I feel rather peeled. But I'm not sorry that I said it. >> I shall probably be extremely brisk all afternoon. It's been a relief, on the whole.
  prompts:
  - How is it to leave it here for today?
  - How are you, having told me all this?
  - How do you feel as we come to the end of the session?
- text: That I've been calling it a choice, so as not to find out. And that I'm more frightened than undecided. >> It isn't a comfortable thing to take back to the office. But it feels like the true one.
  prompts:
  - What will you take away about not trying?
  - What stays with you from today?
  after: 75bd81da
- text: I could ring Bridget on Saturday, at about ten, after my coffee. She'll be in, and I shall have no excuse. >> I'll put it in the diary, as that makes it binding. I feel slightly sick already.
  prompts:
  - When will you ring Bridget?
  - Which day will you call her?
  after: 7ad3bdf9
- text: Old Ordnance Survey sheets of Norfolk, mostly, and a few tithe maps. I like seeing where the lanes used to go. >> I can lose an hour in one parish. It's the nearest I come to being peaceful.
  prompts:
  - What sort of maps?
  - What do you like about old maps?
- text: The bottle's generally gone by about ten. Then I nod off on the sofa, and come to at midnight with the lamp on. >> I couldn't swear to the exact times. That's rather what bothers me.
  prompts:
  - What time do you finish the bottle?
  - How does the evening end?
  - When do you stop drinking for the night?
- text: On Sundays Hattie rings in the morning, and once she's rung off there's nothing else until Monday. So I have one with lunch, and it rather runs on. >> It's the longest day of the week, by some way. I feel quite flat by two o'clock.
  prompts:
  - What's different about Sundays?
  - Why do you drink more on a Sunday?
- text: I was quite often the last one collected, at the end of term. My father was meant to come, and he'd have been held up somewhere. >> I sat on my trunk and told Matron that I didn't mind a bit. I minded dreadfully.
  prompts:
  - Were you ever the last child to be collected?
  - Did that happen to you, waiting to be picked up?
  after: 58f2e308
- text: At three in the morning it's chiefly my liver. What I've done to it, and whether it's too late. Then I go on to my character. >> It all seems perfectly certain, in the dark. I lie there with my heart thudding.
  prompts:
  - What is the doom about?
  - What do you worry about when you wake at three?
  - What goes through your mind in the night?
- text: It would have been lunch that held my father up. Somebody always wanted to buy him another. He'd arrive at dusk, being so sorry and so funny. >> I'd forgiven him before he'd got the trunk in. I don't think I ever told him that I'd been frightened.
  prompts:
  - What held your father up?
  - Why was he late to collect you?
  after: 309d29a1
- text: Without the wine it would just be me in the kitchen, from seven until bedtime. I haven't been left alone with her for some time. >> I don't know what we'd find to say to each other. It makes me distinctly nervous.
  prompts:
  - And without that company?
  - What would the evening be without it?
  - What's left if the wine goes?
  after: 59a90831
- text: I don't know what my evenings are for, any more. They used to be for other people. Now I just get them over with. >> It's a quarter of my waking life, and I treat it as a waiting room. That rather appals me.
  prompts:
  - What are those hours for?
  - What would you want your evenings to be for?
- text: My mother was in the kitchen, keeping supper hot. She never came in for the drinks hour, and she never said a word about it. >> One just heard the saucepans, rather loudly. I thought her a spoilsport, and I feel badly about that now.
  prompts:
  - Where was your mother in all this?
  - What did your mother make of you pouring his drinks?
  after: 4db5b208
- text: My last proper conversation with a friend was with Bridget, in the spring. She turned up with some rhubarb and stayed for two hours. >> Everything since has been clients, or arrangements. It's rather a shock to have to count back so far.
  prompts:
  - When did you last have a proper conversation?
  - Who did you last really talk to, outside work?
- text: I do know that my time's limited. I'm forty-seven, and I've been spending my evenings as though there were another set in the cupboard. >> It hadn't seemed a real quantity until the blood test. Now it frightens me rather badly.
  prompts:
  - Your time isn't unlimited.
  - You only get one life.
  - You won't live for ever.
- text: If I'd let Neil see how I felt, he might have gone anyway. And then I'd have been left, and have made a scene as well. >> This way I could tell myself that I'd never really asked. It's a poor sort of comfort.
  prompts:
  - What would have happened if you'd let Neil see it?
  - Why didn't you show him how you felt?
  after: a9d20b6f
- text: I told my father small things. That I'd got a star for spelling, or that a girl called Caroline wouldn't sit with me. They were all I had. >> I learned which ones went down best, and kept those in. It's a sad way to learn to tell a story.
  prompts:
  - What sort of things did you tell your father?
  - What did you and he talk about?
  after: 74a835e6
- text: I'd like Hattie to say that I was there, to the end, and that she could always ring me. Not that it was such a pity. >> At present I think she'd get "such a pity". I can hardly bear that.
  prompts:
  - What would you want said about you?
  - How would you like to be remembered?
  - What do you hope Hattie would say in the car?
  after: d0373e18
- text: I expect I shall. I'd already noted where the clock is, so that I can be standing up before you have to say it. >> It's so much nicer to leave than to be left. I hadn't realised that I did it here too.
  prompts:
  - I wonder if you'll end the session before I can.
  - Perhaps you'll see me out too, before I can leave you.
- text: I'm not living the way I'd want to be remembered. I am until about seven o'clock. After that nobody could call on me for anything. >> It's a large gap, between the prospectus and the property. It makes me ashamed.
  prompts:
  - Are you living that way now?
  - Does the way you live match what matters to you?
- text: I'm not used to anyone feeling tender about that child. I'd always thought of her as rather a little show-off. >> She was only trying to be remembered, I suppose. It makes my throat hurt.
  prompts:
  - I feel tenderness for that little girl.
  - My heart goes out to you as a child.
  after: 74a835e6
- text: My father left first, I suppose, though he never went anywhere. He was marvellous at six, and by my bedtime he'd rather faded out. >> I used to say good night early, so as not to watch it. I felt very much alone on the stairs.
  prompts:
  - Who left first, when you were young?
  - Who was the first person to leave you?
- text: If Bridget knew about the drinking, she'd be perfectly lovely about it. And then I could never have a glass in front of her again. >> I'd have a witness, you see. It's being helped that I dread, far more than being judged.
  prompts:
  - What's the worst that would happen if Bridget knew?
  - What are you afraid of if your friend found out?
- text: I could ring Hattie on Thursday. She's in the library until nine, so I'd catch her on the walk home, as I used to. >> I'd have to hold at one glass until then. I'm more nervous than I've been for any completion.
  prompts:
  - Which evening could you ring Hattie?
  - When will you make that call to your daughter?
  after: 9af5ec5a
- text: If a friend were hiding from me because she drank, I'd say, you goose, I don't care what's in your glass. I just miss you. >> I'd be hurt that she'd thought so little of me. I hadn't considered that Bridget might be.
  prompts:
  - What would you say to a friend who was avoiding you for that reason?
  - If it were Bridget hiding it from you, what would you tell her?
- text: Six out of ten, that I'll actually do it. It would be eight if you asked me at breakfast, and four at five o'clock. >> Six is better than I usually give myself. I feel cautiously game.
  prompts:
  - How confident are you that you'll do it, out of ten?
  - How likely are you to carry out this plan?
- text: If I told anyone it would be Bridget, from the choir. She was a midwife, and nothing shocks her. But I've been dodging her for a year. >> I'd have to begin with an apology. I feel shy of her, after all this time.
  prompts:
  - Is there anyone you might consider telling?
  - Who could you confide in about this?
  - If you were to tell one person, who would it be?
- text: I'd be more confident if there weren't a cold bottle waiting. And if I knew that you were going to ask me about it next week. >> I've always been better with a return date. It's childish, but it would stiffen me.
  prompts:
  - What would make you one point more confident?
  - What would make it a seven?
  - What would help you stick to the plan?
- text: I haven't started gathering my things, have I. I find that I don't much want to go. That's most irregular. >> It's uncomfortable, wanting to stay somewhere. I feel about eleven.
  prompts:
  - I notice you haven't reached for your coat.
  - You don't seem in a hurry to leave today.
- text: It would mean sitting through some very long evenings with nothing to take the edge off. And finding out whether I can. >> It's not the going without that I mind so much as the finding out. I'm frightened of it.
  prompts:
  - What would that ask of you?
  - What would you have to face, to live that way?
  - What's the price of changing?
- text: After this I shall walk back to the office the long way, round the Close, and put my face straight. I've nobody until two. >> I'll be quite all right. I'm good at resuming, it's rather my trouble.
  prompts:
  - What will you do after the session?
  - Will you be all right going back to work?
  - How will you look after yourself today?
- text: That I ought to see the doctor before I do anything heroic, and give her the real figure. And that it may not be too late. >> I came in thinking that it was either nothing or hopeless. It's odd to have something to do.
  prompts:
  - What's one thing you'll take from today about your health?
  - What are you taking away about the blood test?
- text: I shall be perfectly all right at work, thank you. I'll run my wrists under the tap, and Denise will pretend not to notice. >> It's the evening that I'm less sure of. But I'm not sorry to have felt it.
  prompts:
  - Will you be all right going back to work?
  - Are you okay to leave now?
- text: I did say it twice, didn't I. I suppose I'd been accusing myself of it for weeks, and I wanted to get my denial in first. >> One doesn't usually deny things that nobody has alleged. I find that rather uncomfortable.
  prompts:
  - You told me twice that you're not an alcoholic.
  - Why did you need to tell me you're not an alcoholic?
  - Who were you trying to convince?
- text: If I stopped being entertaining, you'd see a middle-aged woman who goes home to nobody and drinks. It isn't much of an act. >> I'd far rather be laughed with than felt sorry for. The thought makes me cringe.
  prompts:
  - What would I see if you stopped performing?
  - What are you afraid I'd see behind the jokes?
- text: The one who wants to change walked me here, I suppose. She's in charge in the mornings. The other one will be waiting at home. >> I never know which of them to believe. It's tiring, being both.
  prompts:
  - Which part of you came here today?
  - Which of the two minds is in the room?
- text: When I hear "alcoholic" I picture somebody on a bench, with a carrier bag. Not anyone with a practising certificate and a wine merchant. >> I know that's snobbery. I need it to be somebody a long way off, or I get frightened.
  prompts:
  - Who do you picture when you hear the word alcoholic?
  - What does that word mean to you?
- text: Nobody knows that I come here. My secretary has it down as the chiropodist, and I haven't told my daughter or my mother. >> It's one more thing to keep out of sight. I'm getting rather tired of having so many.
  prompts:
  - Does anyone know you're coming to counselling?
  - Have you told anyone you're seeing me?
- text: What I run from in the evenings is the quiet, I think. And the suspicion that this is all there's going to be. >> It only gets a few seconds, between the door and the fridge. That's quite enough to frighten me.
  prompts:
  - What are you running from in the evenings?
  - What does the drinking keep away?
  - What is the evening part of you avoiding?
- text: I did think of my father, and I wish that I hadn't. He was nothing like a man on a bench. He was enormously loved. >> I feel as though I'd pointed him out to the police. I'd like to take it back.
  prompts:
  - You thought of your father straight away.
  - So your father comes to mind when you hear that word.
  after: 3eddd0c3
- text: I thought that at forty-seven there'd be Neil, and a noisy kitchen, and that I'd have got round to something remarkable. I never specified what. >> I did everything in the right order, and it's come out as this. I feel short-changed.
  prompts:
  - What did you think your life would be by now?
  - Where did you expect to be at this age?
- text: Nobody looks after me, particularly. I'm the one people bring things to. I suppose that's the post the wine has been filling. >> It never occurs to anyone that I might need it, and I've taken care that it shouldn't. It's rather lonely.
  prompts:
  - And who looks after you?
  - Who holds you?
  - Who is there for you?
- text: I meant to be a barrister, once. I'd have been good. But one might have failed at it, in public, so I took the safe thing. >> I've been very successful at my second choice. I still feel a pang, going past the courts.
  prompts:
  - Was there something you wanted and didn't go for?
  - Do you have any regrets about the path you took?
- text: I did bring the true figure, didn't I. I had a much nicer version half drafted. I suppose I wanted one person to know. >> It's very tiring, being the only one with the facts. I feel exposed, and a little lighter.
  prompts:
  - You could have hidden it, and yet you brought it.
  - What made you tell me the real number?
  after: caa6370d
- text: The wine's very good at looking after me for about an hour. Then it wanders off, and I wake on the sofa with cold feet. >> I'd sack anyone else who did that. But there haven't been any other applicants.
  prompts:
  - Is the wine any good at looking after you?
  - Does it actually do that job?
  after: '68772003'
- text: I suppose it is the same with the wine. I've never made a proper attempt, so I've never properly failed. >> It's kept my record clean. I don't feel very proud of the method.
  prompts:
  - Is not risking it true of the drinking too?
  - Do you avoid really trying in case you fail?
- text: The weak point is the ten minutes after I get in, I think. If I could get past the fridge with my coat off, I'd have a chance. >> Once the cork's out there's nobody left to negotiate with. It's oddly heartening to have narrowed it down.
  prompts:
  - Where could you break into the cycle?
  - Which part of the loop would be easiest to change?
- text: At eighty I think I'd say, you silly girl, you had your health and your wits and all those evenings. Why didn't you go out? >> She'd be rather cross, and I couldn't blame her. I'd like to get as far as being her.
  prompts:
  - What would your eighty-year-old self say?
  - Looking back from the end of your life, what would you regret?
- text: Nobody was looking after me, in the evenings. My mother saw to the meals and the name tapes. But from six o'clock I was more or less staff. >> I didn't feel neglected, I felt chosen. It's horrid to think that they might be the same thing.
  prompts:
  - Who was looking after you, as a child?
  - Who took care of you while you were pouring his drinks?
  after: 4db5b208
- text: It tells me that it may be company I'm after at seven o'clock, and not wine at all. The wine's just what happens to be in. >> That's a much more awkward thing to be short of. One can't have it delivered.
  prompts:
  - What does it tell you that you didn't want a drink with Bridget there?
  - What do you make of drinking less in company?
- text: I was told that school would be such fun. I assumed I'd been sent because I wasn't needed. And I worried about who'd look after my father. >> Nobody explained, and it wasn't done to ask. I felt that I'd been let go.
  prompts:
  - What did you understand about why you were sent away?
  - What was it like leaving home for boarding school?
  after: 02838c27
- text: On a good night I'd aim for half a bottle. That's the figure I first gave you, so it would have the merit of making me truthful. >> It sounds very little, and it's still over the limit. But I feel that I could look it in the eye.
  prompts:
  - How much would you aim to drink?
  - What would be a realistic target?
  - What limit would you set yourself?
- text: It has begun to look like something about me. One departure is bad luck, but I do seem to be the common factor. >> I go over myself for the defect, like a survey. It makes me feel very tired, and rather plain.
  prompts:
  - Has it come to feel like something about you?
  - Do you think people leave because of you?
  after: a9d20b6f
- text: If I went over, I'd try to tell myself that one extra glass is one extra glass. It doesn't void the whole agreement. >> Ordinarily I treat any breach as terminating the contract. It would be a relief not to.
  prompts:
  - What will you tell yourself if you slip?
  - What if you drink more than you planned?
  - How will you handle a lapse?
- text: At three in the morning I'd like somebody to say, there, there, you're not wicked, go back to sleep. I haven't the knack of saying it myself. >> I used to say it beautifully to Hattie. It makes me rather tearful, wanting it.
  prompts:
  - What do you need at three in the morning?
  - What would help instead of the self-criticism?
- text: I'm taking some care not to rely on you. I've pencilled in six sessions, so that I shall know when to start minding. >> I did look forward to today, which was a bad sign. It makes me want to be rather cool with you.
  prompts:
  - How is it to begin relying on me?
  - Are you afraid of depending on these sessions?
- text: My friend Bridget has stayed. She's rung every fortnight for a year, and I send her little texts about being snowed under. >> I keep her on the step, like somebody collecting. I'm ashamed, when she's been so faithful.
  prompts:
  - Has there been anyone who stayed?
  - Who have you kept at a distance?
- text: Hattie's reason enough to begin. But I suppose it would have to be for me as well, or I'd only be good while she was looking. >> I'm not used to being a reason. It feels rather presumptuous.
  prompts:
  - Would you be changing for her or for yourself?
  - Is Hattie reason enough, or does it have to be for you?
- text: I'm sad for both of us, Hattie and me. Two little girls, telling things to somebody who wasn't going to keep them. >> Only I couldn't do anything about the first one. I feel wretched, and rather responsible.
  prompts:
  - Is the sadness for Hattie or for you?
  - Who is the sadness for, you or your daughter?
  after: 74a835e6
- text: It's rather like being caught in my dressing gown, your having seen so much. I keep waiting for you to look embarrassed, and you don't. >> I feel exposed, and less solitary than when I came in. I don't quite trust it.
  prompts:
  - What is it like to have let me see that?
  - How does it feel to be seen by me?
- text: I think the tears are about being so tired of it all. And having nobody to say so to, until now. >> They aren't dramatic ones. They just seem to have been waiting for somewhere to sit down.
  prompts:
  - What are the tears about?
  - What's making you cry?
  - If the tears could speak, what would they say?
- text: Going home tonight will be much as usual, I expect. I shall pour a glass. But I may stand on the mat for a moment first, and notice. >> It won't be quite so private, now that I've described it to someone. That's a small comfort.
  prompts:
  - What will it be like going home tonight?
  - How do you think this evening will be?
- text: I don't think I need anything, thank you. Only a minute to put my face back on before I go out into the street. >> It's kind of you to ask. People don't, as a rule, and it nearly sets me off again.
  prompts:
  - Is there anything you need before you go?
  - What do you need as we finish?
- text: The plan feels alarmingly specific, as if I'd signed something. But it isn't for ever, so I don't feel the need to appeal. >> I'm nervous, and a little bit keen, which I hadn't budgeted for.
  prompts:
  - How does the plan feel?
  - How do you feel about what we've agreed?
- text: I'll bring my father back next week, if I haven't tidied him away by then. You may have to ask. I shall pretend to have forgotten. >> I don't want to lose it, now that it's out. But I know what I'm like by Friday.
  prompts:
  - Will you bring that anger back next week?
  - Can we return to your father next time?
  after: 3d99f0df
- text: Just before I poured I thought, well, twenty past eight is very creditable, you've made your point. And I can't face the rest of the evening like this. >> It sounded so sensible. I felt I was being congratulated all the way to the fridge.
  prompts:
  - What went through your mind just before you gave in?
  - What did you tell yourself at twenty past eight?
  after: dc9ef492
- text: I make up my mind about the wine every morning, quite firmly. Then it's ten to seven, and a different woman comes home and overturns it. >> She always has such good grounds. It's wearing, being reversed on appeal every night.
  prompts:
  - What stops you sticking to a decision?
  - Why does your mind keep changing?
  - What happens to your resolve?
- text: It's the thought that I can't face the evening that has the force. The rest is just the covering letter. >> It comes with a picture of all those hours, laid end to end. My heart sinks.
  prompts:
  - Which of those thoughts is the strongest?
  - Which is the hot thought?
  after: d3c05d77
- text: I do get my defence in early, don't I. It's habit. If I've made the case myself, nobody else need say anything. >> I'd been rehearsing it all the way here. I suppose I expected to be found against.
  prompts:
  - You're defending yourself before I've said anything.
  - You were quick to explain that away.
  after: caa6370d
- text: It isn't how I want to spend the rest of my life, no. A sofa and a bottle, until further notice. I just haven't thought of anything else. >> I never chose it. It's frightening how long one can go on with something provisional.
  prompts:
  - Is this how you want to live?
  - Is that the life you want for the next thirty years?
- text: I'd like the evenings for reading, I suppose. I used to get through two novels a week, and now I can't follow a subtitle. >> I miss having a mind after seven o'clock. It was good company.
  prompts:
  - What would you do with those hours?
  - There are things you'd rather be doing with your evenings.
  after: bd21ce13
- text: Looking things up soothes me for about ten minutes. In the long run it just means that I do nothing, and the worry's back by three. >> So it's keeping the fright going, really. I feel rather a dupe.
  prompts:
  - Does the searching help, in the long run?
  - What's the effect of looking for reassurance online?
  after: b6728159
- text: I think Hattie knows pretty well that I drink, and roughly when. She's simply too kind to say so. >> We both step round it. It makes me go cold, to think of her knowing.
  prompts:
  - What do you think Hattie knows?
  - Do you think your daughter has noticed?
  after: 94954e29
- text: The nice part lasts about an hour. The first glass and most of the second. After that I'm only carrying on. >> I keep pouring in the hope of getting the first one back. It never comes, and it's rather sad.
  prompts:
  - How long does that relief last?
  - And how long does the good feeling go on?
  after: dbb24008
- text: I've never thought to check whether I'm dull sober. One doesn't, with things one's always known. I just made sure that nobody had to find out. >> It's a very old search to be relying on. I feel rather shaken.
  prompts:
  - You've never tested that belief.
  - You decided that as a child and never questioned it.
  after: d1a72c22
- text: I know that nobody can do it for me. And I am losing Hattie, a little each week. I've been behaving as though it were weather. >> It's my own doing, so it could be my own undoing. That's a terrible responsibility.
  prompts:
  - You're losing your daughter, and it's your choice.
  - Only you can change things with Hattie.
  after: 443d9454
- text: Very well. I shall sit here and be ended. It's extraordinarily difficult not to reach for my bag. >> I feel about eleven, waiting to be told. But I'm still in the chair.
  prompts:
  - Could you stay, and let me end the session?
  - Try not leaving first this time.
- text: I could book the doctor this afternoon, from my desk, between completions. If I leave it until I'm home, it won't happen. >> I shall put it down as an undertaking. I feel queasy, but it's only a form.
  prompts:
  - When will you book the appointment?
  - When could you contact the surgery?
  after: 89c46502
- text: That it's Hattie I mind about, far more than the liver. And that it's up to me, which I'd been hoping it wasn't. >> It's a heavy thing to carry back to the office. But it does simplify matters.
  prompts:
  - What stays with you from today about Hattie?
  - What will you take away about your daughter?
  after: 443d9454
- text: Nothing was unhelpful, exactly. I bristled once or twice, when I thought I was being steered. But you didn't push, and I noticed. >> I'd tell you if you had. Very politely, and about a week later.
  prompts:
  - Was anything unhelpful today?
  - Did I get anything wrong, or miss anything?
- text: My own charge would be that I know perfectly well I drink too much, and go on doing it. With aggravating circumstances, being educated. >> I bring it every morning, and drop it every evening. It's a wretched way to practise.
  prompts:
  - What do you accuse yourself of?
  - What's your own verdict on yourself?
- text: I think the scan would show that it's gone too far to mend. Something shrivelled, in black and white, with my name in the corner. >> I couldn't argue with a picture. That's what scares me.
  prompts:
  - What are you afraid the scan will show?
  - What do you think they'll find?
  after: 66243a8d
- text: So "I've earned it" is a sort of licence, which I issue to myself. That does make sense. I'd taken it for a statement of fact. >> It's always granted, I notice. I feel a little foolish never to have read it.
  prompts:
  - That's a permission-giving thought.
  - Telling yourself you deserve it gives you permission to drink.
- text: My mother, I suppose. She had quite enough to be concerned about. I found that if I was amusing at supper, everyone could relax. >> I was about seven. It seemed a small price, and I've been paying it ever since.
  prompts:
  - Who did you first have to keep cheerful?
  - Where did you learn to make a joke of things?
- text: The good is an hour of bliss. The bad is the sofa, waking at three, and fog until eleven. It's a poor exchange, set out like that. >> But the bliss is paid at once, and the rest is on account. That's how it gets me.
  prompts:
  - What are the consequences of drinking, good and bad?
  - What are the pros and cons of the wine?
- text: I haven't rung about the scan because, until I do, there's nothing to be found. And they'd ask how much I drink. >> It's cowardice, really. I pick up the receiver, and discover something urgent in a file.
  prompts:
  - What's stopped you ringing the surgery?
  - Why haven't you booked the scan?
  after: 66243a8d
- text: The fright's got bigger, every week that I haven't rung. It was a letter, and now it's practically a lodger. >> So putting it off isn't even buying me peace. That's galling.
  prompts:
  - Has avoiding it made the fear better or worse?
  - Does putting off the scan help?
  after: 66243a8d
- text: It's the running commentary that I want switched off. Who's waiting for what, what I've forgotten. And then how quiet the house is. >> One glass and it all goes into the next room. It's such a mercy.
  prompts:
  - What does the wine switch off?
  - What are you trying to get away from when you drink?
- text: I could ring the surgery about the scan from the office, before lunch. It's only asking for a date. I needn't say anything else. >> It would take three minutes. I've spent three weeks on it, and feel an idiot.
  prompts:
  - What's the smallest step you could take about the scan?
  - Could you ring them today?
  after: 66243a8d
- text: It's as high as six because I have done it before. Nine days last January, and the odd evening when I'd something on. >> I tend to leave those out of the bundle. It's heartening to have them in.
  prompts:
  - Why is your confidence that high and not lower?
  - What makes you think you could manage it?
- text: I'm not sure that I do exist much, with nobody there. I come in, and it's like a fridge light going off. >> I think the wine is partly so as not to notice. It's a horrid, thin feeling.
  prompts:
  - Who are you when nobody's watching?
  - It's as if you disappear when you're alone.
- text: I expect Bridget would say, "What time?" and turn up with a flask. She'd hold my coat, and not say a word about the last year. >> That's what makes it so hard to ask. I'd have to be grateful, and I'd cry.
  prompts:
  - What would Bridget say if you asked her to come with you?
  - Would Bridget go to the appointment with you?
  after: 471ea4b1
- text: I do miss Hattie. I miss her in every room. I still buy the cereal she likes, and throw it away when it's out of date. >> One's supposed to be pleased that they've gone. I am pleased, and it's like an amputation.
  prompts:
  - You miss your daughter.
  - It's been hard since Hattie left.
- text: I'd be more likely to ring the surgery if I knew you were going to ask me about it. I'm better with a return date. >> It's childish, but I should hate to arrive empty-handed. It would stiffen me.
  prompts:
  - What would make you more likely to make the call?
  - What would raise that by one point?
  after: 367c0163
- text: I expect the choir would say "Hello, stranger," and hand me a copy. It's only in my head that they hold an inquiry. >> They'd be counting bars within the minute. It's rather deflating, and rather a relief.
  prompts:
  - What would the choir actually say if you went back?
  - How do you think they'd react to seeing you?
  after: bf708f99
- text: I'd say, "I've had a letter about a scan, and I'm afraid I've been sitting on it." And then let her find a date. >> It's only one sentence. My mouth's gone quite dry, rehearsing it.
  prompts:
  - What will you say when you ring the surgery?
  - Shall we practise the phone call?
  after: 66243a8d
- text: I might go to choir this Wednesday. Once, as an observer, with no undertaking to return. I'd sit near the door. >> I know every note. I feel shy, of all things, and a bit excited.
  prompts:
  - Would you try going back to the choir this week?
  - Could you go along on Wednesday as an experiment?
  after: bf708f99
- text: If I wanted to hang up, I'd tell myself that I chase people on the telephone all day. I'd pretend it was for a client. >> I'm fearless on other people's behalf. It's rather sad that I need the disguise.
  prompts:
  - What will you do if you want to put the phone down?
  - How will you get past the urge to avoid the call?
  after: 66243a8d
- text: I'd tell Hattie that I miss her horribly, and that I'm not managing as well as I make out. And that it isn't her job to mend it. >> I should need a run-up, to say that. It's the first true thing I'd have told her for a year.
  prompts:
  - What would you tell Hattie if you were honest?
  - What do you wish you could say to her on the phone?
  after: '28420366'
- text: It would be easier to go if Bridget collected me. She sat next to me in the altos. Then I couldn't turn back at the gate. >> It would mean ringing her first, after a year. That's the steep part.
  prompts:
  - What would make it easier to go to choir?
  - Could anyone go in with you?
  after: bf708f99
- text: I'm to ring about the scan, today, and not stop dead without asking the doctor. And report to you, first item. >> It's a short schedule, for so much dread. I feel almost businesslike.
  prompts:
  - Can you sum up what you'll do about the scan?
  - So what's the plan with the surgery?
  after: 66243a8d
- text: Bridget and I would drink tea and be rude about the tenors. She'd bring something from her allotment, and take over my kitchen. >> It's not much, described. I miss it more than I can say.
  prompts:
  - What would you and Bridget do together?
  - What's it like when she comes round?
  after: a41281f1
- text: That my evenings go better when there's something in them. I'd been trying to take the wine out without putting anything in. >> It seems obvious, now. I feel rather more hopeful than I'd bargained for.
  prompts:
  - What have you learned today about your evenings?
  - What's the main thing you'll take from planning something to do?
- text: It was a performance, rather. I gave you all my best material. I do that when I'm nervous, and then nobody need ask me anything. >> It generally goes down very well. I come away feeling that I've not been met.
  prompts:
  - Last week sounds like a performance.
  - You were entertaining me.
- text: The quiet days were exactly the same, I'm afraid. A bottle on a bad day and a bottle on a good one. >> So it can't be the stress. That was my best theory, and I'm sorry to lose it.
  prompts:
  - Were the other days any different?
  - Did you drink less on the easier days?
  after: caa6370d
- text: Sunday was the heaviest. I had a glass with lunch, and it rather ran on. Friday was a close second. >> It's the day with the least in it. I hadn't expected that to be the worst.
  prompts:
  - Which day did you drink most?
  - What was the worst day in the diary?
  after: afac058b
- text: You might have asked whether I'm unhappy. I'd taken some trouble to see that it didn't come up. >> I shouldn't have had an amusing answer. That's what I was afraid of.
  prompts:
  - What question were you keeping me from asking?
  - What don't you want to be asked?
- text: I think I am unhappy, rather. Not dramatically. It's more like damp, it's got into everything without my noticing. >> I've been calling it tired for about three years. It's a relief to have it correctly described.
  prompts:
  - Are you unhappy?
  - Would you say you're happy?
- text: When I hear the quiet there's a sort of sinking. Dread, with some sadness in it. It only lasts as far as the fridge. >> I don't let it go on long enough to be introduced. I suspect that it's loneliness.
  prompts:
  - What emotion comes with the quiet?
  - What do you feel as you come through the door?
  after: ebd5d671
- text: When Hattie rings off I think, well, that was the week's event, and it isn't yet eleven. What on earth am I to do until Monday? >> It's like the tide going out. I feel quite flat by lunch.
  prompts:
  - What goes through your mind after her Sunday call?
  - What do you think when she hangs up?
  after: f6c21258
- text: The unhappiness started when my husband left, I suppose. But I had my daughter to be busy about. Then she went to university, and there it was. >> I drove home with an empty roof box. I've not been quite dry since, in either sense.
  prompts:
  - When did the unhappiness begin?
  - How long have you felt like this?
  after: 1a9bfbe0
- text: I'm so sorry, it's shop. Engrossing is making the fair copy of a deed, the one that gets signed. After that one can't fiddle with it. >> So I mean that it feels final. I'm rather exposed, and somehow more solid.
  prompts:
  - What does engrossed mean?
  - I don't know that word, engrossed.
  after: df86a2a2
- text: I didn't do anything with the feelings. I was very sensible, and sorted out the paperwork. And then I opened a bottle. >> I never did cry, for either of them. I think it's all still there, waiting.
  prompts:
  - What did you do with your feelings about them going?
  - Did you let yourself grieve?
  after: d47fd86c
- text: I'd miss the first glass. Shoes off, the cork, that feeling of being let off for the day. The rest I could spare. >> It's the one thing I look forward to. I feel bereft just thinking of it.
  prompts:
  - What would you miss most if you cut down?
  - What would be hardest to give up?
- text: I could walk on Sunday afternoon, once Hattie's rung. Blakeney, perhaps. I'd have to drive, so there'd be no glass with lunch. >> I'd have to find my boots. I feel a small stirring at the thought of the marshes.
  prompts:
  - Could you go for a walk this Sunday?
  - What could you plan for Sunday afternoon?
  after: c64175e9
- text: If I once began crying, I'm afraid that I shouldn't stop. I'd be found on the kitchen floor on Monday, still at it. >> And there'd be nobody to say "that's enough now". That's what frightens me.
  prompts:
  - What would happen if you let yourself cry?
  - What are you afraid of, if the tears came?
- text: It's my daughter, you see. I'd like her to be able to ring at any hour and get me, rather than what's left of me. >> She hardly ever tries after eight o'clock now. That hurts more than anything the doctor said.
  prompts:
  - Why does answering the phone matter so much?
  - Being able to pick up at any hour seems important.
- text: What might stop me is Saturday night. If I'm frail on Sunday, I shall look at the sky and decide that it's going to rain. >> It's always going to rain, in Norfolk, if one wants it to. I know my own methods.
  prompts:
  - What might stop you going for the walk?
  - What could get in the way on Sunday?
  after: 20766564
- text: It leaves me thinking that I shall have to do something about the wine. I'm not saying what. But I can't go on pretending it's a draw. >> That's further than I meant to go today. I feel nervous, but not mutinous.
  prompts:
  - Where does that leave you?
  - So what do you think you'll do about the drinking?
- text: I could put my boots by the door on Saturday, and buy only a half bottle. And go whatever the sky's doing. >> It leaves me very little room for argument. I resent it already, which is a good sign.
  prompts:
  - How could you make sure the walk happens?
  - How could you plan round that on Saturday?
  after: 20766564
- text: It was my mother, chiefly. She'd say, "Somebody needs an early night," and that was that. She wasn't unkind. She just had no room for it. >> I'd go up and cry quietly into the eiderdown, so as not to be a bother. I still do things that way.
  prompts:
  - Who told you that you were just overtired?
  - How did your mother respond when you were upset?
- text: I expect the urge will simply go up and up until I give in. I've never actually waited to see whether it comes down. >> I suppose it must, eventually. I'm rather curious, in a grim way.
  prompts:
  - What do you predict the urge will do if you wait?
  - What happens to the craving if you don't act on it?
  after: b321a230
- text: I could get out my old maps. I can lose an hour in one parish, and one can't have a glass on the table with them. >> I've hardly had them out this past year. I feel rather a pang, thinking of them.
  prompts:
  - What absorbing thing could you do in the evening instead?
  - What could you do with your hands or your head at that time?
- text: So the craving goes down by itself, if one simply waits. I'd no idea. I've always settled before it came to trial. >> Twenty minutes doesn't sound impossible. I should rather like to time it.
  prompts:
  - Urges rise and fall like a wave.
  - Cravings pass even if you don't drink.
- text: I'd like to talk about why I can't make up my mind, I think. Rather than what I ought to do. I know what I ought to do. >> It's the arguing with myself that wears me out. I'd love some quiet.
  prompts:
  - What would you rather talk about?
  - What would be more useful than advice?
- text: One side says, you're killing yourself and wasting your life. The other says, you work hard, it's only wine, do stop being so dreary. >> The first has the mornings and the second has the evenings. They're both extremely persuasive.
  prompts:
  - What does each side of you say?
  - What are the two voices in the argument?
- text: It's not a bad question. I'm afraid they're both me. I'd like to think it's the morning one, but she's never there when it matters. >> It would be so much easier if one were an impostor. It's tiring, being both.
  prompts:
  - Which side is the real you?
  - Which of the two voices do you believe?
  after: 11450b3f
- text: I don't think you've missed anything. It's a fair précis. It's rather different, hearing it all in one paragraph. >> It sounds like somebody who's going to do something. I'm not sure that I recognise her.
  prompts:
  - What have I missed?
  - Is that a fair summary?
- text: Telling the doctor is about an eight. It'll be nine in the waiting room, and I dare say two by the car park. >> It's only the one sentence that I dread. After that it's merely medicine.
  prompts:
  - How anxious are you about telling the doctor, out of ten?
  - How scary does that appointment feel?
  after: b689ba8e
- text: I'd say, I'm sorry, darling. You told me something that mattered, and I'd had too much to drink, and I lost it. Tell me again. >> It's what the scarf was meant to say. It's a great deal to ask of cashmere.
  prompts:
  - What would you say to Hattie about that phone call?
  - How would you apologise to her?
  after: 63fce421
- text: About six out of ten, for readiness. I walked in at three. I'm ready to do something small, provided nobody cheers. >> I'm not sure how it got to six. I feel I've been moved without being pushed.
  prompts:
  - How ready are you to make a change, out of ten?
  - Where are you on readiness now?
- text: A walk on Sunday, with the boots by the door. Book the doctor, and give her the real figure. And go on with the diary. >> It's quite a schedule. I feel more like a client than I ever have.
  prompts:
  - Can you summarise your homework?
  - So what are you doing this week?
  after: 20766564
- text: Better is rather a strong word. But I did write down every glass, and I didn't cheat. I suppose that's new. >> It hasn't reduced anything. I just know what I'm dealing with, which is uncomfortable.
  prompts:
  - What's been better since last week?
  - What has gone well, even a little?
- text: I kept the diary by the fridge, with a pencil on a string. And I'd told you I would. I do keep my word to other people. >> I resented it thoroughly, and I didn't miss an entry. I suppose that's a sort of strength.
  prompts:
  - How did you manage to keep the diary honestly?
  - What helped you stick with writing it down?
- text: It's a small room at the back, with a child's wallpaper. Nobody's been in for years. The water just runs down, quite quietly. >> I stand in front of the door so that they won't look. I wake up so anxious.
  prompts:
  - What is the room in the dream like?
  - Describe the forgotten room.
  after: 545d651c
- text: I thought you'd see that I'm not a civilised woman who likes wine. That I'm a drunk, with a good vocabulary. >> And that you'd be nice about it, which would be worse. I went hot all over.
  prompts:
  - What did you think the number would say about you?
  - What would it mean if someone saw the diary?
  after: 6a2636f5
- text: They're buyers, I think. Very pleasant. One of them has a clipboard, and I'm rather afraid that this week it was you. >> I wanted so much for you to like the house. It's mortifying to dream so legibly.
  prompts:
  - Who are the people in the dream?
  - Who are you showing round?
  after: 545d651c
- text: Calling myself names makes the urge worse. I feel so wretched that I want a glass, and I think, well, that's what drunks do. >> It's never once stopped me. I'd assumed that it was doing some good.
  prompts:
  - What happens to the urge when you criticise yourself?
  - Does calling yourself that help you drink less?
- text: The dangerous times are coming in to an empty house, and Sundays. And any day when a chain's collapsed, or when one hasn't. >> I seem to have described the week. It's rather dispiriting.
  prompts:
  - What are your high-risk situations?
  - When are you most likely to drink more than you planned?
- text: The matter is that I'm on my own, I think, and I don't like it. Nobody's asked me that, you know. Including me. >> It sounds so feeble, set against eight bottles. It's made my eyes sting.
  prompts:
  - So what is the matter?
  - If your friend asked you what's wrong, what would you say?
  after: 7f9ac783
- text: What worries me most is that I didn't know. It doubled while I was watching. I don't see what's to stop it doubling again. >> I'd always thought I was in charge of it. That's given me a real fright.
  prompts:
  - What worries you most about your drinking?
  - What concerns you about that figure?
  after: caa6370d
- text: On a choir night I'd have to do without until ten. I might have one glass when I got in. I doubt that I'd want the bottle. >> I used to come home too full of Bach to need it. I'd like to see if that still works.
  prompts:
  - What would happen to the wine on a choir night?
  - How would you handle the drinking if you went?
  after: bf708f99
- text: Well, I'd normally celebrate with a drink, so that's awkward. I might buy a new novel, and stay awake for it. >> In hardback. It would still be cheaper than the wine, and I'd feel rather grand.
  prompts:
  - How will you reward yourself?
  - How would you celebrate if it went well?
- text: If I let myself need someone, I'm afraid they'd be awfully nice about it, and look at their watch. I'd rather not find out. >> If I don't ask, nobody can be busy. It's very safe, and very dismal.
  prompts:
  - What do you fear would happen if you needed someone?
  - What's the risk in asking for help?
- text: I suppose I could live with Bridget knowing. I'd lose a glass or two in her company, and I'd get her back. >> It's not a bad exchange, stated baldly. I don't know why it frightens me so.
  prompts:
  - Could you cope with Bridget knowing?
  - Would that be so bad, if she knew?
  after: '96974564'
- text: What might stop me ringing is deciding that she'll be at the allotment. Or a thick head, and thinking I'd do it better on Sunday. >> It's only funk. I shall have to dial before I've finished the coffee.
  prompts:
  - What might stop you ringing Bridget?
  - What could get in the way of the call on Saturday?
  after: 8b047856
- text: I didn't much care for being handed the leaflet, since you ask. I'd thought the question was still open, and it felt rather like the answer. >> I could feel it all the way home. I felt sorted into a pile, and it stung more than I'd have expected.
  prompts:
  - How was it when I gave you the leaflet?
  - How did you feel about the leaflet last week?
  - Did the leaflet upset you?
- text: Expecting to be found against is very familiar. I've always felt that I was about to be sent for, even when I'd done nothing. >> So I get my papers in order before anybody asks. It's a tiring way to go into a room.
  prompts:
  - Is it familiar, expecting to be judged?
  - Have you often felt on trial?
  - Do you usually expect people to find fault with you?
- text: The wine does matter a good deal, I'm afraid. It's the one part of the day that's mine, and I feel that everyone has designs on it. >> So I arrive with my arms round it, as it were. It's rather undignified.
  prompts:
  - You're afraid I'll take the wine away from you.
  - It sounds as though the wine matters a great deal.
  - You're protecting something precious.
- text: My daughter, Hattie, more than anyone. She's always seen straight through the material. But she's in Edinburgh now, and we're a shade more formal. >> I hadn't realised how much I relied on being seen through. I miss it.
  prompts:
  - Is there anyone who really knows you?
  - Who do you feel understood by?
  - Who sees the real you?
- text: '"I can''t get through the evening" has the real pull. "I''ve earned it" is only what I say to make it respectable. >> One''s a fright and the other''s an excuse. It''s the fright that gets the cork out.'
  prompts:
  - Which of those two thoughts has more pull?
  - Is it that you've earned it, or that you can't get through the evening?
  - Which is the hot thought?
  after: d6d32a4b
- text: That sinking feeling is about seven out of ten on the doormat, and two or three after the first glass. >> So it works, you see. That's the whole difficulty, and I resent how well.
  prompts:
  - Rate the dread before and after the first glass.
  - How strong is that feeling out of ten, and what does the drink do to it?
  - What happens to the feeling once you've had a glass?
- text: It would say, "Is anybody there?" I think that's all that the hollow wants. Somebody to call out from another room. >> It isn't asking for wine at all. That makes me feel very sorry for it.
  prompts:
  - What does that hollow feeling need?
  - If the emptiness had words, what would it say?
  - What is the ache asking for?
- text: If I told people, they'd ask why it was raised, and then they'd look at my glass. I'd never be off duty again. >> And they'd be so kind about it. I think I dread that most.
  prompts:
  - Why haven't you told anyone about the result?
  - What stops you telling people about the test?
  - Why keep it to yourself?
- text: I do protect my father. I always have. He was so easily hurt, and nobody else seemed to be on his side. >> It's become a reflex. I feel I've said too much already.
  prompts:
  - You're still protecting your father.
  - You seem very loyal to him.
  - It's hard to say anything against him.
  after: 3eddd0c3
- text: When my father died I was extremely efficient. I had a baby, and the probate to do, and my mother to steer. I don't think I felt it at all. >> Everyone said how well I'd taken it. I'm not sure that I've taken it yet.
  prompts:
  - What was it like for you when your father died?
  - Did you grieve for him at the time?
  - How did you cope with his death?
  after: b8ceb0ad
- text: If Bridget said that to me I should go to pieces. And it's exactly what she would say, which is the dreadful part. >> I've been keeping away from the one thing I want to hear. It makes my throat ache.
  prompts:
  - How is it to imagine Bridget saying that to you?
  - What if she said those words to you?
  - What would it be like to hear that from her?
  after: 471ea4b1
- text: If I apologised to Hattie, I'd be admitting why. And then we could neither of us go on pretending, and she'd expect me to do something. >> It's the expecting that frightens me. I can't bear to raise her hopes.
  prompts:
  - What stops you saying that to Hattie?
  - Why haven't you apologised to her?
  - What makes it so hard to raise it with her?
  after: 63fce421
- text: I wouldn't have said lonely. The house is certainly quieter since Hattie went, and I suppose the bottle has expanded to fill it. >> It isn't a word that I care to have applied to me. It's rather near the mark.
  prompts:
  - Do you drink because you're lonely?
  - Are you lonely since your daughter left?
  - Could it be to do with being on your own?
- text: I am afraid that you'll start hoping. I can see you being pleased with me, and then I shall have to come in and tell you I've failed. >> It's why I keep saying that nothing's decided. I'd hate to watch your face fall.
  prompts:
  - Perhaps you're afraid of disappointing me.
  - If you tell me the truth, I might start to hope.
  - Do you worry about letting me down too?
- text: I shall hold you to that, remembering. It's an odd feeling, leaving something with a person and expecting it to be there next week. >> I'm not used to it. I feel rather as if I'd left my bag on a train.
  prompts:
  - I'll still remember what you've told me.
  - I won't have forgotten by next week.
  - I'll keep in mind what you said today.
- text: Two evenings, I'm to put off the first glass and see what the urge does. Keep up the diary. And book the doctor, with the real figure. >> It's quite a schedule of works. I feel nervous, and rather businesslike.
  prompts:
  - Sum up the homework for me.
  - What have you agreed to do this week?
  - Can you recap the plan?
  after: 47b3031c
- text: It was quite helpful, thank you. You've been very nice. I'm not sure that I've been told anything that I didn't know. >> I don't mean that unkindly. I'm a difficult person to advise, and I do feel a little flat.
  prompts:
  - Was today helpful at all?
  - Was this session ok for you?
  - Did you get anything out of today?
- text: That I've been hiding from the very people who might help. And that it may be company I'm short of, more than willpower. >> It's an awkward thing to find out. But it feels more hopeful than what I came in with.
  prompts:
  - What are you taking away from today?
  - What have you learned about the loneliness?
  - What stands out from this session?
  after: 471ea4b1
- text: I did say "your" diary, didn't I. I suppose if it's yours, then it's your eight bottles, and I'm merely the clerk. >> I'd rather not own it just yet. It's all in my handwriting, unfortunately.
  prompts:
  - You call it my diary.
  - I notice you said "your diary".
  - Whose diary is it?
  after: caa6370d
- text: I'm glad because last week I only entertained you, and went home no different. This time I said one or two things that were true. >> It's less agreeable, but I feel that I've actually been here.
  prompts:
  - Why are you glad it was less fun?
  - Is that a good thing, it being less fun?
  - What was different about today?
- text: It is a relief to have told somebody. I hadn't bargained for that. I'd expected to feel worse, and I only feel rather draughty. >> I keep waiting for the lecture. I don't quite know what to do without it.
  prompts:
  - You feel exposed and relieved at the same time.
  - It's a relief to have said it.
  - Something's lighter for having told me.
- text: I was brought up to not noticing. We were very good at it, at home. There were things one simply walked round, like furniture. >> Nobody ever told me to. One just picked it up, and I feel disloyal mentioning it.
  prompts:
  - Did you learn not to notice things?
  - Was turning a blind eye something your family did?
  - Where did you learn not to look?
- text: I didn't want you to know, and I didn't want to know myself. I liked being the half-a-bottle woman. You seemed to like her too. >> She was so much easier to introduce. I'm rather ashamed to turn up in her place.
  prompts:
  - You needed me not to know how much it was.
  - Perhaps you wanted me to think well of you last week.
  - Why did you give me the lower figure?
- text: Some part of me has been keeping two sets of books, I suppose. I never let the glass get empty, so that there'd be nothing to count. >> It was very neatly done. It's unnerving to have been taken in by myself.
  prompts:
  - Part of you was keeping it from yourself.
  - You'd found a way not to know.
  - It's as if you hid it from yourself.
  after: caa6370d
- text: I don't expect you to like the woman who drinks a bottle a night. I don't much care for her myself. She's rather a sorry article. >> I've been watching your face for the moment when it turns professional. I'm dreading it.
  prompts:
  - You don't expect me to like the real you.
  - You think I'll think less of you now I know the figure.
  - Perhaps you fear I'm disgusted.
- text: I do feel landed with her, rather. Like a relation one has to get up the stairs. I clear up after her, and I never mention her. >> I'm not kind about it, either. I'm just tired, and ashamed in case anyone calls.
  prompts:
  - You talk about yourself as someone you have to look after.
  - It's as if the drinker were another person.
  - You sound as though you're her keeper.
- text: My friend Bridget would come to the scan with me, if I asked. She was a midwife. But I've been dodging her for a year. >> I'd have to explain everything first. I'd dearly like someone to hold my coat, though.
  prompts:
  - Is there anyone who could go with you to the scan?
  - Could you take someone along?
  - Who could support you at the hospital?
  after: 66243a8d
- text: I miss the things I used to do in the evenings. Singing, chiefly. And reading in bed, and being able to say yes to people. >> None of it was taken away. I just let it lapse, and that makes me sadder.
  prompts:
  - What do you miss most?
  - What has gone out of your life?
  - What have you lost to the drinking?
- text: That the damage is done? Ninety per cent, at three in the morning. About forty, sitting here. >> It's the night figure that I act on, unfortunately. It makes me feel there's no use trying.
  prompts:
  - How much do you believe the damage is already done?
  - Rate the belief that it's too late.
  - How convinced are you that your liver won't recover?
- text: Bridget and I haven't fallen out. It's only that she's an evening sort of friend, and my evenings are spoken for. And she'd notice. >> She's done nothing but be faithful. I feel a worm about it.
  prompts:
  - Why have you been avoiding Bridget?
  - Did you and Bridget fall out?
  - What happened with your friend?
- text: I suppose I won't have the word used of me because then it would have to be used of my father. We stand or fall together. >> I hadn't seen that I was defending two clients. It's rather shaken me.
  prompts:
  - Perhaps you reject the word alcoholic for his sake.
  - If it's true of you, it was true of him.
  - Your father had no word for it, and you fight the word too.
  after: 3eddd0c3
- text: I do cover for people who forget. I never once said to my father, "But I told you that yesterday." He'd have been so mortified. >> So I minded for both of us. It seemed the least that I could do, and it was very lonely.
  prompts:
  - You look after the one who forgets you.
  - You spared your father the embarrassment.
  - Did you ever tell him he'd forgotten?
  after: 74a835e6
- text: After nine I think I'm drinking so as not to be there. It's the part of the evening when the house is quietest, and I'd rather miss it. >> It's less like a treat than an anaesthetic. That's a bleak thing to find out.
  prompts:
  - What do you drink for, later in the evening?
  - If it isn't pleasure, what is it?
  - Would you like to look at what the last glasses are for?
  after: bd21ce13
- text: If my anger got out, I'm afraid it would spoil people whom I'd like to go on loving. One can't unbreak things. >> I've never let it off the lead, so I've no idea how big it is. That's what frightens me.
  prompts:
  - What might your anger do if it got out?
  - What are you afraid would happen if you got angry?
  - Why is anger so dangerous?
- text: I can't think what else there was to keep, apart from the stories. You'll say that it was me, and I shan't know where to look. >> I'd like to believe it. It makes me feel about seven, and rather shy.
  prompts:
  - It wasn't your stories that I remembered.
  - I remember you, not the performance.
  - You don't have to entertain me to be kept in mind.
- text: It's most disconcerting to leave without having been told off. I'd brought everything I needed for that, and nothing for this. >> I shall have to think about it, instead of resenting it. That's much harder work.
  prompts:
  - How is it to leave without being told off?
  - What's it like that I haven't criticised you?
  - You expected a telling-off and didn't get one.
- text: Book the doctor, and give her the real figure. Keep up the diary. And if I have one glass, remember that it's only one glass. >> It's a modest schedule. I feel that I might actually comply with it.
  prompts:
  - Can you summarise the homework?
  - What are you going to do this week?
  - Tell me the plan in your own words.
  after: 8eda18a4
- text: It's all right, it will keep. It has for some time. I'd like to come back to it next week, if you'll remind me. >> It's nice to be asked before being put down. I'm not used to that.
  prompts:
  - We're nearly at time and I don't want to just drop that.
  - I'm sorry to stop when you've just said something so important.
  - Can we hold that until next time?
- text: Only the leaflet, and we've dealt with that. You were rather brisk, but you did apologise, and I hadn't expected it. >> I came in to give notice, you know. I'm glad that I didn't.
  prompts:
  - Did I get anything wrong today?
  - Are we all right now, after the leaflet?
  - Is there anything still between us?
  after: d3eb531b
- text: The curate sounds rather like my mother, now you mention it. She never says anything either. She merely notices. >> One can feel it all the way from Holt. I go about on tiptoe.
  prompts:
  - Who does that disapproving presence sound like?
  - Who does the curate remind you of?
  - Who is watching, when you write it down?
  after: 1c1bcda3
- text: You give them to everyone, yes. That's rather what I minded. But it's nice of you to apologise, and I dare say I was touchy. >> One doesn't care to be a type. I'd hoped that I was more interesting.
  prompts:
  - Sorry, we give that leaflet to everyone.
  - I didn't mean anything by the leaflet.
  - It's just a standard handout.
  after: 7a275643
- text: I thought you might say, "Eight bottles, Joanna," in a quiet voice, and write something down. And that would be that. >> I can argue with almost anything except a quiet voice. I was dreading it.
  prompts:
  - What did you think I might say?
  - What were you afraid I'd say about the figure?
  - What would have come, if you hadn't got in first?
  after: caa6370d
- text: There isn't a typical week that's any better, I'm afraid. I went back through the calendar looking for one. They've all got something in them. >> So that was the typical week. It's a nasty thing to have established.
  prompts:
  - So perhaps it was a typical week after all.
  - You couldn't find an ordinary week.
  - Would another week have been different?
  after: caa6370d
- text: My daughter goes quiet. Hattie used to shout, which was restful. Now there's a little pause, and then she's very nice. >> I'd give a good deal to be shouted at. I go cold in those pauses.
  prompts:
  - Is there someone who goes quiet on you?
  - Whose silence do you dread?
  - Who else speaks to you in that careful way?
- text: My mother will never hear about my liver. She'd say, "Well, there we are," and go rather white, and neither of us would mention it again. >> She's been through enough of that sort of thing. I couldn't do it to her.
  prompts:
  - What would your mother make of the liver result?
  - Have you told your mother about the test?
  - How would your mother react?
- text: After her call it's a sort of desolation. Flat, and rather panicky at the edges. About eight out of ten, by noon. >> It's the size of the afternoon that does it. I feel quite marooned.
  prompts:
  - What emotion comes after her Sunday call, and how strong is it?
  - How do you feel on a Sunday once she's rung off?
  - Rate that Sunday feeling.
  after: f6c21258
- text: My mother has heard that sort of news before, yes. About my father. It isn't a thing that we discuss. >> I hadn't meant to bring him in. I feel as though I'd knocked something over.
  prompts:
  - It sounds as if your mother has heard it before.
  - Has someone else in the family had liver trouble?
  - Why would she go white?
  after: 5a85b1a5
- text: I'm so sorry, it's shop. A chain is when everybody's purchase depends on somebody else's sale. One drops out, and six families ring me in tears. >> It isn't my fault, and it feels entirely as if it were. I come home wrung out.
  prompts:
  - What's a chain?
  - What does it mean when a chain collapses?
  - Is that a legal term?
- text: The glass with lunch takes it down to about a four. And then it seems a pity to stop, with the whole afternoon still to get through. >> By the evening I feel worse than when I began. I do know that.
  prompts:
  - Does the lunchtime glass bring the feeling down?
  - What does the drink do for you on a Sunday?
  - And does the wine help with that?
  after: f6c21258
- text: Walking made me feel thoroughly well. All that sky, and being tired in the legs instead of the head. I didn't need anyone, and I wasn't lonely. >> I used to come home ravenous and sleep like a stone. I do miss it.
  prompts:
  - What did you get from those walks?
  - What did you enjoy about walking?
  - How did you feel after a day on the coast?
- text: The certificate's in the strongroom at the office, in a box with his name on. I pass it most days. I've never opened it again. >> I know exactly which shelf. I can feel it through the wall, rather.
  prompts:
  - Where is the envelope now?
  - What did you do with the death certificate?
  - Have you looked at it since?
  after: 981c8006
- text: If I walk, I expect I'll be tired and rather pleased by Sunday evening. Six out of ten, say, against the usual three. >> I may also feel lonely, with nobody to point at the birds for. But it's better than the sofa.
  prompts:
  - What do you predict your mood will be if you go for the walk?
  - How do you think you'll feel afterwards?
  - What's your prediction for Sunday?
  after: 20766564
- text: I have wondered whether it's in the blood. His father was the same, and now here's me. One can't help noticing the sequence. >> It's frightening, and there's a dreadful cosiness to it. It would mean that it wasn't my fault.
  prompts:
  - Do you think it could be genetic?
  - Does drinking run in your family?
  - Do you worry that you take after him?
  after: 3eddd0c3
- text: There's another lecture at the cathedral on Thursday. Roof bosses. I could go to that, and I shouldn't be home until half past nine. >> It's hardly a wild life. But I feel a small stirring of interest.
  prompts:
  - What could you put in one evening this week?
  - Is there something you could go out to?
  - What activity could you schedule?
- text: I had been expecting it, I think. For years. When she said the word there was a horrid little click, like a thing going into its slot. >> Almost a relief, which is the ghastly part. I thought, so here it is, then.
  prompts:
  - It's as if you'd been expecting that news.
  - Had you always thought you'd go the same way?
  - Perhaps part of you was waiting for it.
  after: 3d99f0df
- text: My father never had any help. Nobody suggested it. He didn't see a doctor until it was far too late, and he'd never have come somewhere like this. >> He'd have had you in fits, and told you nothing. It makes me sad, thinking of it.
  prompts:
  - Did your father ever get any help?
  - Did he ever try to stop?
  - Did he see anyone about his drinking?
  after: 3eddd0c3
- text: On a night when I'm out, I should think one glass when I get in. Two at the outside. There simply isn't time for the bottle. >> Unless I try to catch up, which has been known. I'd be interested to see.
  prompts:
  - What do you predict you'll drink that night?
  - How much would you have after the lecture?
  - What will going out do to the drinking?
  after: c0be5c76
- text: It's all right, I know what you meant. I don't much want to do better than my father, though. It feels like showing him up. >> I'd rather have had him do better. That's a sad thought.
  prompts:
  - So you're doing better than your father did.
  - You've already done more than he could.
  - Unlike him, you've come for help.
  after: 1ad186f0
- text: Nobody ever told me that my father wasn't mine to manage. I'd have been rather offended. I thought that I was so good at it. >> It would have been nice to be let off, all the same. I can feel my shoulders wanting it.
  prompts:
  - Nobody ever said that to you, did they?
  - Did anyone tell you he wasn't your responsibility?
  - You needed to hear that as a child.
  after: 4db5b208
- text: Oh. That's gone straight in. Forty years late, and I find that I've been waiting for it the whole time. >> I don't quite believe it yet. But I'd like you to say it again, some time.
  prompts:
  - It wasn't your job to look after him.
  - 'I''m telling you now: it wasn''t yours to manage.'
  - You were only a child. It wasn't your responsibility.
  after: 0fb4e63a
- text: Go to the lecture on Thursday, and count what I have afterwards. And keep up the diary, with a column for feelings. >> It's hardly onerous. I feel rather as if I'd been set prep.
  prompts:
  - Tell me in your own words what you'll do this week.
  - What's the homework?
  - Can you recap the plan?
  after: c0be5c76
- text: I should like Hattie to have a different envelope. Something dull, at ninety. I hadn't thought of it as a thing that I could still draft. >> It frightens me, because it means that it's up to me. But I do want to.
  prompts:
  - You could leave your daughter a different story.
  - It doesn't have to end as it did for your father.
  - The ending isn't written yet.
  after: 981c8006
- text: That Hattie and I are the same little girl, in a way. And that I'm on the other side of the chair now, and could get up. >> It's a heavy thing to take back to the office. But I'd rather know.
  prompts:
  - What will stay with you from today?
  - What are you taking away about you and your father and Hattie?
  - What has struck you most?
  after: bfdfba8f
- text: It's Bridget's face. My friend from the choir. She was a midwife, and she'd be marvellous. I've been dodging her for a year. >> She'd come in a moment. It's the asking that I can't seem to do.
  prompts:
  - Is there a particular person you picture?
  - Who would you want with you?
  - Whose face comes to mind?
- text: After last week I went back to the office, did two exchanges, and then went home and had rather more than usual. I put your leaflet under the fruit bowl. >> I'd thought that talking about it would put me off. It was disconcerting.
  prompts:
  - What did you do after last week's session?
  - Where did you go when you left here?
  - How was the evening after we met?
- text: I haven't cut down, no. I understood that I was only to count. I counted, and it was a good deal more than I'd told you. >> I'd rather hoped that writing it down would do the trick by itself. It's disappointing.
  prompts:
  - Did you manage to cut down this week?
  - Have you been drinking any less?
  - Any progress with cutting back?
- text: I suppose the extra glass was aimed at you, a little. You'd been so reasonable about cutting down, and I wanted to show that I couldn't be managed. >> You weren't even there to see it. It's a very childish form of protest.
  prompts:
  - Who was the extra drinking aimed at?
  - Were you drinking at me?
  - Perhaps you were angry with me after last week.
  after: 5bf6f358
- text: What makes me think it's too much is chiefly your diary. Eight bottles. And the liver, and the fact that I keep meaning to have a night off and don't. >> Any one of those I could explain. It's the three together that I don't care for.
  prompts:
  - What makes you think it might be too much?
  - What concerns you about your drinking?
  - Why do you wonder whether it's a problem?
- text: I'm arguing with myself, chiefly. I appear for both sides. It begins when I wake up, and the defence always wins at ten to seven. >> Nobody else has said a word. It's exhausting, and there's never a final judgment.
  prompts:
  - Who are you arguing with?
  - Who is the argument between?
  - Is it me you're arguing with, or yourself?
- text: School tried to manage me. I was sent away at eleven, and there was a bell for everything. I was beautifully behaved, and did as I liked in private. >> It's still my method. I agree charmingly and go home and mutiny.
  prompts:
  - Who used to try to manage you?
  - Where did you learn to rebel like that?
  - Who controlled you when you were young?
- text: My daughter. I never minded Hattie wanting things. I used to long for five minutes' peace, and now she hardly asks me for anything. >> It's very odd to miss being pestered. I feel rather laid off.
  prompts:
  - Is there anyone you don't mind needing you?
  - Who do you like being needed by?
  - Is there someone you'd gladly be on call for?
- text: If knowing the risks were any use, I'd have stopped long ago. At ten to seven I still know it all. It simply doesn't seem to apply. >> Information isn't what I lack. It's humiliating, being asked that.
  prompts:
  - Why do you keep drinking if you know the risks?
  - If you know it's harming you, why carry on?
  - Doesn't knowing that put you off?
- text: Instead of the wine I might have a proper supper, sitting down. Or the maps out, with some music on. I'm badly out of practice at treats. >> Nothing else works in four minutes, that's the trouble. But I'd like to have more than one.
  prompts:
  - What else could you reward yourself with?
  - What treat could replace the first glass?
  - What could you give yourself instead of wine?
- text: If I had an evening back it would be choir, I suppose. I used to sing on Wednesdays. Or just supper at somebody's house, and driving home. >> Quite ordinary things. It's rather sad that they sound like a fantasy.
  prompts:
  - What would you like to be doing in the evenings?
  - What would you have on, if you weren't drinking?
  - What sort of thing would you go out to?
- text: The wine doesn't make me safe, no. It makes me feel safe, for an hour. In fact it's the one dangerous thing that I do. >> I've been running to the fire for shelter. It's a horrid thought.
  prompts:
  - Does drinking actually make you safe now?
  - Is that old rule still true?
  - Does the wine really protect you?
  after: ec8dccd0
- text: I would sooner be called it myself than hear it said of my father. I can answer back, and he can't. >> I've always stood in front of him. It's tiring, and I'd feel a traitor if I moved.
  prompts:
  - You'd rather take the blame yourself than blame him.
  - You sacrifice yourself to protect his memory.
  - You'll be hard on yourself but never on him.
  after: 3eddd0c3
- text: One glass is what I can't do, on an ordinary evening alone in the house. After the first there's nobody left to say no. >> I've meant to have just the one about three hundred times. It's disheartening.
  prompts:
  - Could you just have one glass?
  - Why not stop after the first?
  - Have you tried limiting it to one or two?
- text: I've tried the alcohol-free kind. It's like being kissed through a window. It has all the ceremony, and then nothing happens. >> It does show that it isn't the taste I'm after. That was rather uncomfortable.
  prompts:
  - Have you tried alcohol-free wine?
  - What about a non-alcoholic alternative?
  - Could you swap to a soft drink?
- text: To go back I'd have to get to half past nine on a Wednesday without a drink. And ring Bridget, and be forgiven. That's all, really. >> It's two things. I've made it into a mountain, and I feel rather silly.
  prompts:
  - What would need to happen for you to go back to choir?
  - What would it take to start singing again?
  - What stands between you and the choir?
  after: bf708f99
- text: My mother says nothing about it now, either. We've had lunch every other Saturday for years, and he's only ever mentioned as having been marvellous. >> We're the two people who know, and we can't tell each other. It's very lonely.
  prompts:
  - What does your mother say about it now?
  - Have you and your mother ever talked about his drinking?
  - Does she acknowledge it these days?
  after: 4db5b208
- text: Ringing Bridget's the easier of the two, I think. It can be done in the morning, when I'm reliable. And then she'd see to the rest. >> She'd have me in her car by Wednesday. That's what I'm afraid of, and rather what I want.
  prompts:
  - Which of those two is easier?
  - Which would you start with?
  - What would be the first step back to choir?
  after: bf708f99
- text: When Bridget rings I think, she'll hear it in my voice. I'll ring back when I've sorted myself out. And then I never have. >> So I'm waiting to be fit for company, and company is what I need. It's idiotic.
  prompts:
  - What thought stops you answering when Bridget rings?
  - What goes through your mind when her name comes up?
  - Why do you let it go to the machine?
- text: Cutting down does feel a little like taking sides against my father. As if I were saying that he ought to have. >> I was the one person who never disapproved of him. I'm loath to start now.
  prompts:
  - Would changing feel disloyal to your father?
  - Does stopping feel like a betrayal of him?
  - Is the drinking a way of staying loyal?
  after: 3eddd0c3
- text: Being covered for makes me ashamed, which isn't quite the same as wanting to stop. On the whole it makes me want a drink. >> I do see that it ought to work the other way. It's very perverse.
  prompts:
  - Doesn't that make you want to stop?
  - Isn't that a reason to cut down?
  - Surely the embarrassment puts you off?
  after: e782bb3e
- text: I brought my father a miniature of whisky, in my handbag, with the grapes. I poured it into his water glass and stood by the curtain. >> He said, "Ah," and shut his eyes. It's the last time that I saw him happy, and I can't regret it or forgive it.
  prompts:
  - What did you bring in for him?
  - What had he asked you for, in hospital?
  - Did you take him a drink?
  after: 5e417b69
- text: Very well. Half a bottle on weeknights, from Monday. And I'll tell the doctor the true figure. There, that's a date and a number. >> My palms have gone quite damp. It can be seen not to happen now.
  prompts:
  - Say exactly what you're going to do.
  - Name a date and a number.
  - What will you actually commit to?
- text: Ring Bridget on Saturday, at ten. Give the doctor the real figure. And go on with the diary, without calling myself names. >> It's mostly telephoning, which I do all day. I can't think why I'm so nervous.
  prompts:
  - Could you summarise what you're going to do?
  - What's the plan for this week?
  - Recap your homework for me.
  after: 8b047856
- text: If I fail, I shall come and tell you, and have another go. I'd never thought of there being a second sitting. >> I shall hate it. But it would be more than was ever done in my family.
  prompts:
  - And if you fail?
  - What will you do if it doesn't work?
  - What if you can't keep to it?
- text: You may call it homework, so long as it's without prejudice. Half bottles, and supper first. I shall see how I get on. >> The moment it's compulsory I shall want to get out of it. Do try not to look pleased.
  prompts:
  - Shall we make that your homework?
  - Can we agree on that for this week?
  - Will you give the half bottles a go?
  after: a79e2bf0
