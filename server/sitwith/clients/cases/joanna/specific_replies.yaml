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
- text: What I've seen today is that I've been calling it a choice, so as not to find out. I'm more frightened than undecided. >> It isn't a comfortable thing to take back to the office. But it feels like the true one.
  prompts:
  - What will you take away about not trying?
  - What stays with you from today?
  after: 75bd81da
- text: I could ring Bridget on Saturday, at about ten, after my coffee. She'll be in, and I shall have no excuse. >> I'll put it in the diary, as that makes it binding. I feel slightly sick already.
  prompts:
  - When will you ring Bridget?
  - Which day will you call her?
  after: 7ad3bdf9
- text: My maps are old Ordnance Survey sheets of Norfolk, mostly, and a few tithe maps. I like seeing where the lanes used to go. >> I can lose an hour in one parish. It's the nearest I come to being peaceful.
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
  after: 42371c95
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
- text: I'd say six out of ten that I'll actually do it. It would be eight if you asked me at breakfast, and four at five o'clock. >> Six is better than I usually give myself. I feel cautiously game.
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
- text: Changing would mean sitting through some very long evenings with nothing to take the edge off. And finding out whether I can. >> It's not the going without that I mind so much as the finding out. I'm frightened of it.
  prompts:
  - What would that ask of you?
  - What would you have to face, to live that way?
  - What's the price of changing?
- text: After this I shall walk back to the office the long way, round the Close, and put my face straight. I've nobody until two. >> I'll be quite all right. I'm good at resuming, it's rather my trouble.
  prompts:
  - What will you do after the session?
  - Will you be all right going back to work?
  - How will you look after yourself today?
- text: What I'm taking away is that I ought to see the doctor before I do anything heroic, and give her the real figure. And that it may not be too late. >> I came in thinking that it was either nothing or hopeless. It's odd to have something to do.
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
  after: ad936fb4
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
  after: 1440d776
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
- text: What I'm taking away is that it's Hattie I mind about, far more than the liver. And that it's up to me, which I'd been hoping it wasn't. >> It's a heavy thing to carry back to the office. But it does simplify matters.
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
- text: It was my mother I learned not to worry, I suppose. She had quite enough to be concerned about. If I was amusing at supper, everyone could relax. >> I was about seven. It seemed a small price, and I've been paying it ever since.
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
- text: I've seen that my evenings go better when there's something in them. I'd been trying to take the wine out without putting anything in. >> It seems obvious, now. I feel rather more hopeful than I'd bargained for.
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
  after: 4abc47bd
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
  after: 0b567887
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
  after: 5c659acc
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
  after: '20766564'
- text: It leaves me thinking that I shall have to do something about the wine. I'm not saying what. But I can't go on pretending it's a draw. >> That's further than I meant to go today. I feel nervous, but not mutinous.
  prompts:
  - Where does that leave you?
  - So what do you think you'll do about the drinking?
- text: I could put my boots by the door on Saturday, and buy only a half bottle. And go whatever the sky's doing. >> It leaves me very little room for argument. I resent it already, which is a good sign.
  prompts:
  - How could you make sure the walk happens?
  - How could you plan round that on Saturday?
  after: '20766564'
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
  after: '20766564'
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
- text: The person who really knows me is my daughter, Hattie. She's always seen straight through the material. But she's in Edinburgh now, and we're a shade more formal. >> I hadn't realised how much I relied on being seen through. I miss it.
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
  after: ad936fb4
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
  after: 10b4777e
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
  after: '20766564'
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
- text: The one person I never minded wanting things was Hattie. I used to long for five minutes' peace, and now she hardly asks me for anything. >> It's very odd to miss being pestered. I feel rather laid off.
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
- text: When I added up the diary I thought, that can't be mine. I actually turned the page over, to see whether I'd done a fortnight. >> It was one week, and I felt the blood come up into my face.
  prompts:
  - What went through your mind when you added it up?
  - What did you think when you saw the total?
  - What was your reaction to the diary figure?
- text: I haven't told Hattie that I miss her. I tell her that the cat does, and go into some detail about his symptoms. >> I'm so afraid of its sounding like a summons.
  prompts:
  - Have you told Hattie that you miss her?
  - Does your daughter know how much you miss her?
  - Do you ever say to Hattie that it's hard without her?
- text: If I let Hattie know that I need her, she'd come. She'd be on the next train with her washing, and I should have spoiled her going. >> I'd rather ache than be the reason she looks over her shoulder.
  prompts:
  - What would it mean to let Hattie know you need her?
  - What if your daughter knew you needed her?
  - What stops you telling her you miss her?
- text: What I'm left with is that I've said more than I came to say, and haven't been struck off. It all seems rather nearer than it did. >> I feel tired, and a little less on my own with it.
  prompts:
  - What are you left with today?
  - We're close to time. What's staying with you?
  - What will you take away from this session?
- text: I don't greatly care for myself the rest of the time. I find myself efficient and rather hard going, like a good locum. >> It's not a thing I look at closely, because it makes me sad.
  prompts:
  - Do you not like yourself the rest of the time?
  - How do you feel about yourself without a drink?
  - Do you like yourself when you're sober?
- text: Things feel easier between us than when I sat down. I've stopped listening for the catch in everything you say, or very nearly. >> I'm still wary, but it's the wariness of someone who'd like to stay.
  prompts:
  - How do things feel between us now?
  - I wonder how it is with me at this point.
  - Are we all right, you and I?
- text: The plan is to try what we've discussed, write down what really happens, and report. And today has been uncomfortable, and a good deal more use than I intended. >> I feel rather wrung out, and not sorry that I came.
  prompts:
  - Could you sum up the plan, and tell me how today has been?
  - What have we agreed, and how was the session?
  - Recap the plan and give me some feedback.
- text: The house is very quiet with Hattie gone. She used to come downstairs like a delivery of coal. The cork is the first noise of the evening now. >> I hadn't expected to miss a racket so much.
  prompts:
  - The house is very quiet with Hattie gone.
  - And then there's the quiet, now your daughter's away.
  - The wine comes out just when the house feels emptiest.
- text: The drinking went up the autumn that Hattie left. There was no supper to get and nobody to collect, so no reason to put the cork back. >> It felt like a holiday at first, and I can't say when it stopped.
  prompts:
  - What was happening when the drinking increased?
  - What set it off, going up to a bottle?
  - What was going on in your life when it crept up?
- text: Last night I got in, fed the cat, and poured with my coat on. Second glass with The Archers, third with some cheddar. Then it was midnight. >> It's dismal how little there is to tell.
  prompts:
  - Talk me through last night, step by step.
  - What happened yesterday evening, from when you got in?
  - Take me through the last time you drank.
- text: I blame myself entirely for the drinking. I've looked for a co-defendant, and it's my name on the wine merchant's account. >> It's a cold feeling, having nobody else to be cross with.
  prompts:
  - Do you blame yourself for the drinking?
  - Do you feel it's all your fault?
  - You sound as if you hold yourself entirely to blame.
- text: I do blame myself for the divorce, about two thirds. Neil used to hover in the study doorway, and I'd say, "Two minutes," without looking up. >> I feel sorry about that doorway whenever I go through it.
  prompts:
  - Do you blame yourself for the divorce?
  - Was it your fault the marriage ended?
  - Do you feel responsible for Neil leaving?
- text: I am a little angry with Neil. He might have said that he was unhappy while it was still a complaint, and not yet a decision. >> It comes over me when I'm putting out the bins, and I feel quite shaky.
  prompts:
  - Are you angry with Neil?
  - Do you resent your ex-husband for leaving?
  - Is there some anger about him going?
- text: If Neil knew how much I drink, he'd be concerned, and send me a link. He'd probably feel responsible, which I couldn't stand. >> The thought of being pitied from Ely makes me go hot.
  prompts:
  - What would Neil say if he knew how much you drink?
  - How would your ex react to the diary?
  - What would Neil think of all this?
- text: If Hattie saw the diary she'd read it right through, and say, "Thank you for showing me." Then she'd go and cry somewhere I couldn't hear. >> I feel ill at the thought of her being so good about it.
  prompts:
  - What would Hattie say if she saw the diary?
  - How would your daughter react if she knew the real amount?
  - What if Hattie knew it was eight bottles?
- text: I think Hattie feels worried, and disloyal for being worried. She has a careful voice now, which she didn't have at school. >> It grieves me to have been the one who taught it to her.
  prompts:
  - How do you think Hattie feels?
  - What is this like for your daughter?
  - Is Hattie worried about you?
- text: I'm not angry with Hattie for going. Though I did notice that there's a perfectly good university twenty minutes' walk from our door. >> It's a mean little thought, and I'm ashamed to have kept it.
  prompts:
  - Are you angry with Hattie for leaving?
  - Do you ever resent your daughter going so far away?
  - Part of you might feel abandoned by Hattie.
- text: I couldn't tell my mother about the wine. She'd straighten her knife and fork, and ask whether I'd like to see the pudding menu. >> I'd feel that I had brought something back into her house.
  prompts:
  - Could you tell your mother?
  - Would you ever talk to your mum about the drinking?
  - What would your mother say if she knew?
- text: I did resent my mother, for being no fun. Lately I resent her for never saying anything, which is rich, coming from me. >> It makes me uncomfortable, because I think she did her best.
  prompts:
  - Are you angry with your mother?
  - Do you blame your mum for not protecting you?
  - Did you ever resent your mother?
- text: My father died when I was twenty-nine. He was only sixty-one, and was ill for some weeks first. The family's account is that it was his heart. >> I'm never comfortable giving that account, and I still miss him.
  prompts:
  - What happened to your father?
  - How did your dad die?
  - What became of him, your father?
- text: Officially there's no illness in the family, bar my father's heart. The men were all what's called sociable, and none of them made old bones. >> I feel uneasy whenever a form asks me that.
  prompts:
  - Is there any illness in the family?
  - Does anyone else in your family have a problem with drink?
  - Any family history of liver trouble or depression?
- text: The earliest loneliness I remember is sitting on the landing in my dressing gown, listening to a party. I'd been a great success, and then been sent up. >> I can still feel the cold of the banister on my forehead.
  prompts:
  - What's your earliest memory of feeling lonely?
  - When did you first feel this alone?
  - Did you feel that emptiness as a child?
- text: Not being a bore I had from my father, whose eye used to wander. Not being a burden was my mother, who had her hands full. >> Neither ever said so, and I feel rather foolish for obeying so long.
  prompts:
  - Where did you learn never to be a burden?
  - Who taught you not to be a bore?
  - Where does that rule about being no trouble come from?
- text: At the worst moment I'd put the feeling at eighty-five out of a hundred. I was holding on to the edge of the worktop. >> It's embarrassing to feel so much in a fitted kitchen.
  prompts:
  - How strong was the feeling at that moment, 0 to 100?
  - Rate that feeling from nought to a hundred.
  - What percentage would you put on the urge just then?
- text: Looked at that way, the feeling comes down to about forty-five. Four or five out of ten. It's still in the room, but it has sat down. >> I'm relieved, and slightly suspicious of being relieved.
  prompts:
  - How strong is the feeling now, with that new thought?
  - Could you re-rate the feeling?
  - Has the emotion shifted, looking at it that way?
- text: I believe the new version about sixty per cent. It would succeed on the balance of probabilities, provided that it was heard in the morning. >> It's pleasant to have something kinder that might also be true.
  prompts:
  - How much do you believe the new thought?
  - How convincing is the balanced version, 0 to 100?
  - What rating would you give that alternative?
- text: My worry about trying it is that I'll do it beautifully for you, once, and learn nothing. Or else fail, and be tempted to improve the record. >> I feel nervous, as one does before anything that's going to be marked.
  prompts:
  - Do you have any worries about the task?
  - Does anything concern you about trying this?
  - What's your hesitation about the homework?
- text: Next time I'd like to look at the evenings themselves, I think, rather than the units. What they're like, and why I can't be left with one. >> I'm rather apprehensive at having volunteered that.
  prompts:
  - What would you like to work on next time?
  - What shall we pick up next week?
  - Where should we start next session?
- text: I shall come back next week. I'll draft a charming cancellation the night before, but I have a rule against sending emails after eight. >> I do want to come, which makes me feel rather shy.
  prompts:
  - Will you come back next week?
  - Do you think you'll return?
  - I wonder if you'll be tempted to cancel.
- text: I'm afraid you think that I'm a spoilt woman with a nice house, who could perfectly well stop. And that the jokes are wearing thin. >> I mind your opinion more than is convenient, after two meetings.
  prompts:
  - What are you afraid I think of you?
  - Do you worry that I'm judging you?
  - What do you fear I see when I look at you?
- text: I have wondered how different we are. Whether you drink, chiefly, and whether anyone's in when you get home. I shan't ask. >> It makes me feel at a disadvantage, being the only one who's been searched.
  prompts:
  - Does it matter that we're quite different people?
  - Do you wonder whether I can understand your life?
  - How is it talking to someone from a different background?
- text: When I was little my mother looked after the house, and I looked after the mood. I could tell from the hall what sort of evening was needed. >> I was proud of it then, and it makes me tired to remember.
  prompts:
  - Who looked after whom when you were little?
  - Did you have to take care of your parents?
  - Were you the one keeping everyone happy as a child?
- text: If my partners knew, they'd be frightfully decent, and start reading my files. One of them would suggest a sabbatical, looking at his shoes. >> I feel sick at the idea of being checked.
  prompts:
  - What would your partners say if they knew?
  - What if the firm found out about the drinking?
  - Are you worried about work finding out?
- text: Neil told me on a Sunday, while drying a colander. He said, "I think I'm going to go, Joanna," as though it were a party. >> I still can't use that colander without feeling slightly sick.
  prompts:
  - What exactly did Neil say when he left?
  - How did your husband tell you it was over?
  - What happened the day Neil told you?
- text: By half past eight I've done everything that needs doing, and there's just the evening, with nobody in it. Even the cat has gone up. >> It's the quiet I can't face, and I feel foolish, being frightened of a sitting room.
  prompts:
  - What happens at half past eight that makes it so hard?
  - What is it about that time that makes you fold?
  - What's going on for you by then?
  after: 8bd6afd6
- text: I suppose I could cry here. It would have to stop at ten to, which is rather a recommendation, and you do have the tissues. >> It frightens me less, the idea of doing it with somebody in the room.
  prompts:
  - You wouldn't have to meet those tears alone.
  - Some of the tears could come here.
  - Could you let yourself cry here, with me?
  after: c0c32b3e
- text: Tuesday and Thursday would be the two evenings. I could cook a proper supper, sit down to it, and get the old maps out afterwards. >> It sounds very wholesome, and I feel a little nervous already.
  prompts:
  - Which two evenings, and what could you do instead?
  - Which nights will you try it?
  - What will you do on those two evenings?
  after: 26be2df9
- text: My father died eighteen years ago, at sixty-one. He went into hospital in the autumn and didn't come out. We say that it was his heart. >> I still can't hear a gavel on the television without wanting him.
  prompts:
  - What happened to him?
  - Is your father still alive?
  - When did you lose him?
  after: 4db5b208
- text: Eight bottles strikes me as a party. If I saw them in somebody else's trolley, I'd assume that she was having twelve people in. >> It's most uncomfortable to have been all twelve.
  prompts:
  - What do you make of eight bottles?
  - Does that amount concern you?
  - How does the total sit with you?
  after: caa6370d
- text: The pattern in the diary is that there's no variation. Every entry begins at ten to seven, and the handwriting goes downhill from about nine. >> I found the handwriting more upsetting than the figures.
  prompts:
  - Did you notice any patterns in the diary?
  - What stood out when you read it back?
  - What did keeping it teach you?
  after: caa6370d
- text: The heat was shame, I think. It started at my collar. I tried to put it down to the menopause, but it went whenever I shut the notebook. >> I felt as though I'd been read out in assembly.
  prompts:
  - What was that heat about?
  - When you felt hot, what was the feeling?
  - Was that shame, feeling hot?
  after: 7926a708
- text: I added it up three times because I was hoping to have been stupid. I'd much sooner be bad at arithmetic than have it be eight. >> It came out the same each time, and I felt rather sick.
  prompts:
  - What were you hoping for, adding it up again?
  - Why three times?
  - You couldn't quite believe the total.
  after: 7926a708
- text: I feel caught out by myself, chiefly, with you as a witness. You only supplied the stationery. I'd find it easier if I could blame you. >> It's humiliating to be both the detective and the culprit.
  prompts:
  - Caught out by whom?
  - Who do you feel has caught you?
  - Does it feel as though I've caught you out?
  after: 67a4d724
- text: When one's caught out, there's generally a short interview and a change in how one's looked at. I've been waiting for both since I sat down. >> It makes me feel about twelve, and very upright.
  prompts:
  - What happens when you're caught out?
  - What do you expect to follow, now it's known?
  - Are you waiting to be told off?
  after: 67a4d724
- text: I think I didn't know, in the way that one doesn't know what's in a letter one has declined to open. I wasn't lying to you, quite. >> It troubles me that the distinction is so fine.
  prompts:
  - Which do you think it was?
  - Did you mislead me, or not know?
  - Could it be a bit of both?
  after: 5489d3b9
- text: That's generous of you. I dare say everybody rounds down. But I'm paid to be exact about other people's boundaries, and I was out by half. >> I feel let off, and I don't altogether like it.
  prompts:
  - I don't feel misled.
  - Most people underestimate what they drink.
  - You're not on trial here.
  after: 5489d3b9
- text: Friday is completions, so I've earned extra, and Sunday has nothing in it, so I need extra. I do see that those are opposite reasons. >> It's lowering to find that every road leads to the fridge.
  prompts:
  - What's different about Friday and Sunday?
  - Why more on those days?
  - What happens on Fridays and Sundays?
  after: b24d2886
- text: Seventy-eight is my mother's age, which is how I've been remembering it. It means that I've had the week's allowance by Tuesday supper. >> I can make it sound comic, but it frightens me.
  prompts:
  - How does it feel to say seventy-eight?
  - What do you make of that, next to fourteen?
  - That's over five times the guideline.
  after: b24d2886
- text: Thank you for not minding my first glass. People generally hurry on to the liver. It really is very nice, and I seldom get to say so. >> I feel less inclined to barricade it, now that it's been admired.
  prompts:
  - You don't have to apologise for it.
  - I'm not asking you to give up that moment.
  - It makes sense that you value it.
  after: dbb24008
- text: Nothing else gives me that feeling, at present. The last chord of something used to, and taking off walking boots. They both needed more notice. >> It's rather frightening to be down to a single supplier.
  prompts:
  - Does anything else give you that feeling?
  - Is there another time when nobody wants anything?
  - What else lets you switch off like that?
  after: dbb24008
- text: The corset is being pleasant and correct for ten hours. Never saying "I don't know" or "do go away". I lace it up at the bathroom mirror. >> I don't notice how it hurts until it's off.
  prompts:
  - What's the corset?
  - What are you holding in all day?
  - What is it that's so tight during the day?
  after: c8f81c87
- text: The self I get back is rather nice. She hums, and eats olives out of the jar, and thinks that things will probably be all right. >> I only have her for an hour, and I miss her the rest of the time.
  prompts:
  - Who is the self you get handed back?
  - What's she like, that Joanna?
  - Who are you when the corset's off?
  after: c8f81c87
- text: I've never tried loosening it by day. I suppose I might eat lunch away from the desk, or let one telephone ring out. It sounds wildly dissolute. >> I'm afraid that if I undid one hook, the whole thing would go.
  prompts:
  - Could you loosen it during the day?
  - Does the corset have to be so tight?
  - What if you didn't have to hold yourself in so much?
  after: c8f81c87
- text: I could spare the last two glasses perfectly well, in principle. It would be like cancelling a subscription that I don't read. I'm just never there to cancel it. >> It's galling to be damaging myself with the part I don't enjoy.
  prompts:
  - What would it be like to stop before those two?
  - Could you do without the last two glasses?
  - So those last glasses give you nothing.
  after: ad936fb4
- text: I wake on the sofa about five nights in seven, usually at midnight, with the television asking whether I'm still watching. >> It seems a very personal question, and I feel ashamed every time.
  prompts:
  - What time do you wake on the sofa?
  - How often do you fall asleep there?
  - Does that happen most nights?
  after: ad936fb4
- text: The voice I'm sick of is so bright. "Fresh start tomorrow," it says, like a games mistress. And then at six, just as brightly, "Well, perhaps not tonight." >> I'm worn out with being lied to by someone so cheerful.
  prompts:
  - What does that voice say?
  - What is it about your own voice that you're sick of?
  - Which voice are you tired of hearing?
  after: 266a8548
- text: The rules may be part of it. As soon as there's a rule, I've something to get round, and I'm awfully good. I might drink less unopposed. >> It's alarming to think of having none, like taking down a fence.
  prompts:
  - What if you stopped making rules?
  - Do the rules help at all?
  - Maybe the rules are part of the problem.
  after: 266a8548
- text: The only rules that have held are not in the morning and not with the car. I never think of those as rules, so I never appeal. >> It puzzles me that I can be so firm when I'm not trying.
  prompts:
  - Which rule goes first?
  - Has any rule ever held?
  - Is there one you've managed to keep?
  after: 266a8548
- text: Not getting through would be standing in the kitchen at eight, with my skin too tight, and the clock not moving. Nothing would actually happen. That's the horror. >> I feel panicky just picturing it.
  prompts:
  - What would happen if you didn't have it?
  - What does not getting through look like?
  - What do you picture, an evening without wine?
  after: d6d32a4b
- text: I earn it by being nice all day to people who ring up to ask whether there's any news. The wine's my wages, and it's paid nightly. >> I'd feel swindled if I did all that for nothing.
  prompts:
  - How have you earned it?
  - What is the wine a reward for?
  - Why does it have to be earned?
  after: d6d32a4b
- text: The quiet has a particular quality, as though the house had been like that all day and hadn't expected me. It's eleven steps to the fridge. >> I take them rather fast, because I'm afraid of it.
  prompts:
  - What is it about the quiet?
  - Tell me about the moment between key and fridge.
  - What's in that quiet?
  after: 0b567887
- text: I could go upstairs first and change out of the office. It would put a staircase between the key and the fridge, and I'd arrive as somebody else. >> It seems too small to work, but I feel I could bear it.
  prompts:
  - Could you change the order?
  - What could you do between the door and the fridge?
  - How might you break that sequence?
  after: 0b567887
- text: Of the three, the company matters most, I'm afraid. I could get a reward from a cake, and a full stop from a bath. >> I'd hoped that it would be one of the less pathetic ones.
  prompts:
  - Which of the three matters most?
  - Company, reward or full stop, which is hardest to replace?
  - Which job would you miss most?
  after: 42371c95
- text: The wine is company in that it's there when I get in, and it's pleased to see me. And one has something to do with one's face. >> It's mortifying to be so fond of a liquid.
  prompts:
  - What kind of company is it?
  - How is wine company?
  - You called it company. That struck me.
  after: 42371c95
- text: Thank you for leaving it at might. What appeals about a half bottle is that I could still finish it. I do hate to leave things. >> I feel almost inclined to, now that I needn't.
  prompts:
  - I hear the might. It's up to you.
  - You're not promising anything.
  - Might is fine. What appeals about it?
  after: a79e2bf0
- text: I'd have to buy one half bottle at a time, on the way home, and put the case in the shed. I'm frightened of the shed after dark. >> It's humbling to need spiders as a safeguard.
  prompts:
  - What would stop you opening a second one?
  - Wouldn't you just buy two?
  - What about the wine already in the house?
  after: a79e2bf0
- text: I'd eat something on toast, sitting down, before the cork. At present the first glass lands on a sandwich that I had at one o'clock. >> I feel rather touched at the idea of being given supper.
  prompts:
  - What would you eat?
  - Do you usually eat before drinking?
  - How would eating first help?
  after: a79e2bf0
- text: I last stopped in January, for nine days. The first two nights I had to change my nightdress, and after that I felt better than I had for years. >> I'm wistful about it, and a little ashamed that it didn't last.
  prompts:
  - When did you last stop?
  - How long did you go without?
  - Tell me about that time you stopped.
  after: b24a3333
- text: I had wondered whether the clamminess was withdrawal. I told myself that it was the duvet. I shan't stop outright without asking Dr Rao. >> It frightens me that my body might have an opinion in the matter.
  prompts:
  - Those sweats could be mild withdrawal.
  - Did being clammy worry you?
  - It would be wise to see your GP before stopping.
  after: b24a3333
- text: What sobered me was being somebody who needs medical advice in order not to do something. I'd thought that I merely had a habit. >> It made me feel that I'd drifted a good deal further out than I knew.
  prompts:
  - What was sobering about that?
  - What does it mean to you that stopping needs a doctor?
  - How did it feel to read "at my level"?
  after: d5818073
- text: I would ask the doctor, before doing anything sudden. It would mean telling her what I'm cutting down from, which is the snag. >> I feel queasy about that conversation, but less so than about a fit.
  prompts:
  - Would you ask the doctor?
  - Could you talk to your GP about cutting down safely?
  - Shall we think about seeing Dr Rao first?
  after: d5818073
- text: The result does frighten me, at intervals. I'll be perfectly all right, and then I'm reading a lease and I think, three times. >> It's like a cold hand on the back of the neck.
  prompts:
  - Does the result frighten you?
  - Are you worried about your liver?
  - Three times sounds scary.
  after: 09ca3a06
- text: I do keep saying that it's one enzyme. I've been treating it as a single disgruntled employee, who doesn't speak for the organ. >> I should so like it to be something that wasn't my doing.
  prompts:
  - You're quick to say it's only one enzyme.
  - It sounds as if you're arguing it down.
  - Part of you wants it to be something else.
  after: 09ca3a06
- text: I half wanted Dr Rao to say, "Really?" I'd have told her at once. But she was too polite, and so was I, and the moment closed over. >> I came out feeling that I'd got away with it, and quite desolate.
  prompts:
  - What's it like that you both knew?
  - How did it feel that she didn't challenge you?
  - Did you want her to call you on it?
  after: 1862c748
- text: I did much the same to you last week. The difference is that you sent me home with a pencil. And you haven't got my medical records. >> It's a relief to have one professional correctly instructed.
  prompts:
  - You've told me the real figure, though.
  - What's different about telling me?
  - Did the same thing happen with me last week?
  after: 1862c748
- text: I'd put the diary on her desk and say, "This supersedes what I told you." And then ask how one comes down from it safely. >> My heart's going rather, just from drafting it.
  prompts:
  - What would you say to the doctor?
  - How would you start that appointment?
  - What would you want to ask her?
  after: 89c46502
- text: I'd need a double appointment because I'd spend the first ten minutes being delightful. The truth wouldn't come on until the second half. >> It's embarrassing to know myself so well.
  prompts:
  - Why a double appointment?
  - What would you need the extra time for?
  - Ten minutes wouldn't be enough?
  after: 89c46502
- text: It is lonely, nobody knowing about the result. I had the worst news of my life, and went back and witnessed a mortgage. >> I'd have liked somebody to say "oh, Joanna", just once.
  prompts:
  - That's a lot to carry alone.
  - What's it like keeping it secret?
  - It must be lonely, nobody knowing.
  after: 617797a1
- text: What I miss most is evidence. A wet towel, a knife in the marmalade. One could tell that somebody had been by, and would be back. >> I used to shout about the marmalade, and I feel such a fool.
  prompts:
  - What do you miss most about those days?
  - Do you miss the mess?
  - What was it like with the hockey boots and toast?
  after: a8cdca64
- text: The wine does something to the quiet, certainly. After one glass it turns into peace, and after three I can't hear it at all. >> I'm uneasy at how well the two fit together.
  prompts:
  - Is the wine a way of filling the quiet?
  - Does the drinking connect with the empty house?
  - I wonder if the first glass takes the edge off the silence.
  after: a8cdca64
- text: Living alone is like being in a play after the audience has left. I go on shutting the bathroom door. The hardest part is buying one chop. >> I feel rather a failure, when other women seem to take up pottery.
  prompts:
  - What's living alone been like?
  - How have you found it, on your own for the first time?
  - What's been hardest about living by yourself?
  after: b6e689f2
- text: The day Hattie left I made up her bed in halls, and was marvellous. Then I drove seven hours, and sat outside my own house with the engine off. >> I've never wanted less to go indoors.
  prompts:
  - What was it like the day she left?
  - How was it, taking her to university?
  - Do you remember coming home afterwards?
  after: b6e689f2
- text: The wine did cost me the choir. I'd always said that it had never made me miss anything, and I'd simply stopped having things to miss. >> It makes me very sad, and rather angry with it.
  prompts:
  - So the wine has cost you the choir.
  - What's it like to see what you gave up for it?
  - You chose the drink over something you loved.
  after: bf708f99
- text: I miss singing dreadfully. I tried a few bars in the car last month, and my voice had gone furry, like a kettle. >> I felt that I'd neglected something that was only lent to me.
  prompts:
  - Do you miss singing?
  - Do you ever sing now?
  - What's it like without the music?
  after: bf708f99
- text: I'd say, "Bridget, it's the prodigal alto. I've been very rude, and I'd love to see you." I needn't go into the rest on the telephone. >> My heart's thumping, and it's only Bridget.
  prompts:
  - What would you say to Bridget?
  - How would you start the call?
  - What would you tell her?
  after: 7ad3bdf9
- text: In the morning my consonants are all present, and I'll remember what we arranged. After eight I can't guarantee either. >> It's shaming to have to schedule a friendship round that.
  prompts:
  - What do you mean, when you're reliable?
  - Why does it have to be the morning?
  - Aren't you reliable in the evening?
  after: 7ad3bdf9
- text: I don't believe in the timetable. I've seen it, and she has nothing before eleven all week. I think that she prefers me in the mornings. >> It makes me go cold to think why.
  prompts:
  - Do you believe it's her timetable?
  - Why do you think she really changed the time?
  - You don't sound convinced by the timetable.
  after: f897ab98
- text: I miss the ten o'clock calls more than I can say. I was the last person she spoke to, as I was when she was small. >> It's a real loss, and I don't feel entitled to complain of it.
  prompts:
  - Do you miss those late calls?
  - What did those ten o'clock calls mean to you?
  - That sounds like a real loss.
  after: f897ab98
- text: When I asked after him, Hattie left a little pause, and said, "We did this, Mum." Then she asked about the cat, to help me out. >> I've never felt so ashamed, or so gently treated.
  prompts:
  - How did Hattie react?
  - What did she say when you asked?
  - What happened then?
  after: 63fce421
- text: Hattie and I have never spoken of that call. I sent a cashmere scarf, and she sent a very nice note about the scarf. >> It lies between us like something under a dust sheet, and I hate it.
  prompts:
  - Have you talked to her about it since?
  - Did you ever apologise?
  - Has that night been mentioned again?
  after: 63fce421
- text: I don't know whether there were other times. That's the nature of it. She does sometimes begin, "I may have said," in a particular voice. >> It frightens me to think what else I've been told.
  prompts:
  - Has that happened other times?
  - Are there other conversations you've forgotten?
  - Was that the only time?
  after: 63fce421
- text: Before six my father was rather absent. He went about with his hands in his pockets, looking at barometers. One knew not to start anything. >> I spent the whole day waiting for him, and didn't think it odd.
  prompts:
  - What was he like before six?
  - From six o'clock. And the rest of the day?
  - Why only from six?
  after: 4db5b208
- text: Seven is young to be mixing whisky, I suppose. I had to stand on the fender. If I saw it in another house, I'd think of ringing someone. >> It upsets me to look at it from the door, because it was so lovely inside.
  prompts:
  - Seven is young to be pouring drinks.
  - How do you see that now, a child doing his soda?
  - Would you have let Hattie do that at seven?
  after: 4db5b208
- text: His six o'clock and my ten to seven are rather alike, I grant you. I even use the same sort of little mat. >> I feel warm and uneasy at once, having that pointed out.
  prompts:
  - His six o'clock sounds like your ten to seven.
  - Do you see a link with your own first glass?
  - I wonder if your evening ritual brings him back.
  after: 4db5b208
- text: It has crossed my mind that Hattie could say the same of me. I've caught her telling me something with a slightly practised air. >> I know just what that costs a child, and I feel sick.
  prompts:
  - That sounds like what happened with Hattie.
  - Do you worry your daughter has the same experience?
  - Does that remind you of your own evenings?
  after: 74a835e6
- text: I decided that the evening one was my real father, and the grey one a sort of caretaker. But I was never quite sure. >> It made me anxious, loving somebody who was only there part-time.
  prompts:
  - Which one felt like your real father?
  - So you had two different fathers.
  - How did you make sense of the change?
  after: 74a835e6
- text: Reading the certificate was like being told something by a stranger that I'd always known. I was at my desk, with a sandwich. I finished the sandwich. >> I felt nothing whatever, and I've been feeling it ever since.
  prompts:
  - What was it like to read those words?
  - How did you feel when you saw the certificate?
  - Did you know before you opened it?
  after: 981c8006
- text: I am afraid of going the way he did. When Dr Rao said "liver", I saw that certificate quite distinctly, with the typing slightly crooked. >> It's the thing I've been so busy not thinking, and it terrifies me.
  prompts:
  - And now it's your liver being tested.
  - Does your own result bring that back?
  - Are you afraid of dying the way he did?
  after: 981c8006
- text: I put a good deal back in that envelope. Being angry, and being frightened, and most of the crying. It was a very ordinary manila one. >> I feel it's been bulging rather, lately.
  prompts:
  - Is some of it still in the envelope?
  - What else did you put back with it?
  - You put it away and carried on.
  after: 981c8006
- text: I'd say, Daddy, I was standing right there. I had a baby you'd hardly met. You might have put the glass down for one week and looked at us. >> I'm trembling, and I've never raised my voice to him in my life.
  prompts:
  - What would you say to him now?
  - If your father were here, what would you tell him?
  - Can you say that to him directly?
  after: 3d99f0df
- text: I hadn't known that one could be angry with him and keep him. I thought it was one or the other, like a deposit. >> It's a relief, and I feel about as steady as a foal.
  prompts:
  - It's all right to be angry with him.
  - You can love him and be furious too.
  - Your anger makes sense.
  after: 3d99f0df
- text: I suppose a doctor would call my father an alcoholic. I can get as far as "he drank", with no object, which in Norfolk is strong language. >> Even that makes me feel that I've shopped him.
  prompts:
  - What word would you use now?
  - Was your father an alcoholic?
  - What would you call it today?
  after: 3eddd0c3
- text: Growing up with it was mostly a matter of knowing the time. I could tell from the level in the decanter what it was safe to ask. >> I thought I was happy, and I was also never off watch.
  prompts:
  - What was it like growing up with that?
  - How did his drinking affect you?
  - What did you notice as a child?
  after: 3eddd0c3
- text: My father drank the better part of a bottle a night, latterly. He was never what one would call drunk. He just became gradually more upholstered. >> It chills me to notice that we use the same unit.
  prompts:
  - How much did he drink?
  - Was he drunk every night?
  - Did people know how much it was?
  after: 3eddd0c3
- text: I'm reluctant to hand it in because it contradicts my earlier evidence. The diary comes to eight bottles, and I'd led you to expect about half that. >> I feel thoroughly sheepish, and I'd like to get it over.
  prompts:
  - What makes you not want to hand it in?
  - What are you worried I'll see in the homework?
  - How did the diary go?
  after: b2d30794
- text: The slight head is from last night, yes. I have one most mornings, and I call it sinuses. It lifts at about eleven. >> I'm so used to it that I feel rather exposed, having mentioned it.
  prompts:
  - Is the slight head from last night?
  - Do you mean a hangover?
  - Do you often wake with a headache?
  after: b2d30794
- text: It's kind of you not to mark it. I'm afraid that I've already done so, in red. I'd rather you saw it, having carried it here. >> I feel a little less like being sent for.
  prompts:
  - I'm not going to mark it.
  - It isn't a test, it's just information.
  - You don't have to show me if you'd rather not.
  after: b2d30794
- text: I looked forward to being listened to for fifty minutes by somebody who isn't buying a house. I caught myself saving things up. >> It's rather alarming, after only one go.
  prompts:
  - What were you looking forward to?
  - What part of you wanted to come?
  - Tell me about the side that was glad.
  after: 1f158465
- text: I hoped you'd cancel because then I'd have been willing, and thwarted. I could have kept the diary in my bag and my character intact. >> I felt quite let down when the telephone didn't ring.
  prompts:
  - Why did you hope I'd cancel?
  - What would have been a relief about not coming?
  - What were you dreading?
  after: 1f158465
- text: My answer is that I'm a grown woman, I've never missed a day's work, and the French do it. There are subsidiary points. >> It sounded much better on the walk here, and I feel rather deflated.
  prompts:
  - What's the answer you've got ready?
  - I'm curious what you'd say if I did.
  - Go on, what's your answer?
  after: '31118882'
- text: If you're not going to tell me to stop, I hardly know what to do with my afternoon's preparation. I shall have to think about it myself. >> I'm relieved, and I feel slightly abandoned.
  prompts:
  - I'm not going to tell you to stop.
  - That decision is yours, not mine.
  - It isn't my job to make you give up.
  after: '31118882'
- text: Nobody has ever actually told me to stop. I do it myself, each morning, and I suppose I assumed that you'd be taking over. >> It's tiring, being braced against a blow that never comes.
  prompts:
  - Who else has told you to stop?
  - Where does that expectation come from?
  - Are you used to people telling you what to do?
  after: '31118882'
- text: In those five minutes I step over the post, apologise to the cat, and find the corkscrew. I'm careful not to stop moving. >> I have a feeling that something would catch up with me.
  prompts:
  - What happens in those five minutes before you pour?
  - That's quick, from door to glass.
  - What's going on between a quarter to and ten to?
  after: db6e8a5c
- text: It's the same every evening, bar perhaps one a month. I see nobody. I could do it in the dark, and in winter I very nearly do. >> It's soothing at the time, and dismal to describe.
  prompts:
  - Is that every evening?
  - Do you ever do anything different?
  - Do you see anyone in the evenings?
  after: db6e8a5c
- text: Seventy-eight was far more than I'd expected. I'd have guessed forty, and thought that rather dashing. I checked the label to see if they'd made wine stronger. >> I feel shaken, and oddly embarrassed for the pencil.
  prompts:
  - How do you feel about that number?
  - What's it like to say seventy-eight units?
  - Was that more than you expected?
  after: 4abc47bd
- text: I explain the gap by never having updated the figure. Half a bottle was true about two years ago, and I've gone on quoting it, like an old valuation. >> It unnerves me that I could be so sincerely wrong.
  prompts:
  - How do you explain the gap?
  - How did it get to double without you noticing?
  - Why do you think your estimate was so far out?
  after: e628e8b3
- text: There was no error. If there had been, I could have gone on being a person who's a little naughty about wine. I was fond of her. >> I feel rather as though she'd died.
  prompts:
  - What would an error have meant?
  - What were you hoping to find?
  - And there wasn't an error.
  after: e628e8b3
- text: It's a help not to have to decide today. I can look at a property quite calmly, so long as the agent stays in the car. >> I feel my shoulders coming down a little.
  prompts:
  - You don't have to decide anything today.
  - We can look without you committing.
  - There's no need to propose anything yet.
  after: d597a49c
- text: The diary's what I think I ought to talk about. Left to myself, I might ask why the evenings have got so long. But that isn't on the form. >> I feel rather shy, having said that.
  prompts:
  - Is that what you want, or what you think I want?
  - You say we'd better. Is it a duty?
  - What would you choose to talk about?
  after: d597a49c
- text: No admission of liability, because if I try it and it's hard, that's evidence. I'd like it understood that I'm merely taking an interest. >> I feel much braver with a disclaimer.
  prompts:
  - Why no admission of liability?
  - What would you be admitting to?
  - It matters that it isn't a confession.
  after: 26be2df9
- text: I expect the feelings column will say "tired" all the way down. If I were pressed, last night's would have been "nobody here". >> I'm a little afraid of seeing that seven times over.
  prompts:
  - What feelings do you think will turn up?
  - What might go in that column?
  - What would last night's entry have said?
  after: 83917b68
- text: One word I can manage. Given a whole line, I'd start being witty, and given a page I might find something out. >> It makes me nervous, having feelings in writing.
  prompts:
  - Why needn't it be long?
  - One word would do.
  - What's worrying about writing more?
  after: 83917b68
- text: When the half bottle's finished, I'll rinse the glass, make a pot of tea and go upstairs with a book. I mustn't sit down near the television. >> That's the moment I'm dreading, the rinsing.
  prompts:
  - What will you do when the half bottle's finished?
  - What happens at nine when it's empty?
  - How will you fill the rest of the evening?
  after: 905f0685
- text: Tuesday and Thursday have no character. Monday's a shock, Wednesday I'm apt to be wistful, and Friday's out of the question. >> I feel safer beginning where nobody's looking.
  prompts:
  - Why Tuesday and Thursday?
  - What makes those the best nights?
  - Are those easier evenings?
  after: 905f0685
- text: The brilliant reason will be that it's unscientific to run a trial on an unrepresentative day. And every day will turn out to be unrepresentative. >> I can feel myself admiring it already, which is depressing.
  prompts:
  - What sort of brilliant reason?
  - What will the advocate say at six?
  - Give me an example of your arguments.
  after: 524bd9ac
- text: After a bad afternoon I could walk home by the river, and be as rude as I liked about everybody, under my breath. It's twenty minutes longer. >> I might arrive less in need of rescue.
  prompts:
  - What could you do after a bad afternoon instead?
  - How else could you recover from a hard day?
  - What would help on the way home?
  after: 524bd9ac
- text: The hardest part will be the few seconds while Dr Rao reads it. I shall have nothing to do but look at the poster about shingles. >> I feel hot in advance.
  prompts:
  - What would be hardest about showing her?
  - How do you feel about her seeing it?
  - What worries you about that appointment?
  after: 4da6b81c
- text: By safely I mean how fast I may come down, and what would be a reason to ring her. I'd like it in writing, with dates. >> I should feel less frightened with a schedule.
  prompts:
  - What does safely mean to you?
  - Are you worried about cutting down too fast?
  - What do you want to know from her?
  after: 4da6b81c
- text: This quiet is quite different from the one at home. It has somebody else in it. I hadn't realised that there were two kinds. >> I'd like to stay in it a little, if we've time.
  prompts:
  - Can we stay with the quiet a moment?
  - What's it like to be quiet here?
  - There's no need to fill it.
  after: 2215f335
- text: The shakiness is in my knees and my chin. I think it's from having put down something that I'd been holding very level for a long time. >> I feel weak, and not at all unwell.
  prompts:
  - What's the shakiness about?
  - Where do you feel shaky?
  - What have you been getting over?
  after: 2215f335
- text: It was less fun because you didn't laugh in all the places I'd left for it. So I had to go on, and there was something underneath. >> I feel rather tender, as after the dentist.
  prompts:
  - What made it less fun?
  - What was different from last week?
  - Which part was hardest today?
  after: 7b581579
- text: In the mornings I still have the headache, so I can't pretend that there's nothing to discuss. At five I'd tell you that it was all a misunderstanding. >> It's disquieting to need to be caught at the right hour.
  prompts:
  - Why are mornings more truthful?
  - What's different about you in the morning?
  - What would I hear if we met in the evening?
  after: 2cef1151
- text: Next week, then, and thank you. I'll have Denise put it in the diary. She must think that my feet are in a shocking state. >> I feel better for having somewhere to bring it all.
  prompts:
  - Same time next week, then. Take care.
  - I'll see you next week.
  - That's booked. Look after yourself.
  after: 2cef1151
- text: If I still want it after twenty minutes, I shall have it. That's the only basis on which I'd go. But it'll be ten past seven, and I'll have eaten. >> It's oddly calming to have it postponed rather than forbidden.
  prompts:
  - What would you do after the twenty minutes?
  - And if you still want it afterwards?
  - What happens when the adjournment's over?
  after: b321a230
- text: If it's pouring, I could simply not take my coat off, and keep walking past my own gate. It's going in and coming out again that I'd never do. >> I feel rather sly, outwitting myself.
  prompts:
  - What if it's raining or dark?
  - What might stop you going round the block?
  - Is that realistic in winter?
  after: b321a230
- text: Peeled is feeling the air on parts that don't usually get any. I suspect that if somebody's nice to me in the street, I'll have to go into a shop. >> It stings, but it feels rather clean.
  prompts:
  - What does peeled feel like?
  - Tell me about feeling peeled.
  - You feel raw, having said so much.
  after: 16d7a46b
- text: When Bridget picks up I'll say that I've missed her, and ask her to lunch. I'd keep the wine for when I can see her face. >> I'm nervous, and I find that I'm rather looking forward to her voice.
  prompts:
  - What will you say when she picks up?
  - How will you open the conversation?
  - Will you tell Bridget about the drinking?
  after: 8b047856
- text: Afterwards I expect I'll sit on the stairs and wonder why it took a year. And then be absurdly cheerful, and clean something. >> It makes me ache a little, how easy it may turn out to be.
  prompts:
  - How will you feel afterwards?
  - What do you think it'll be like once you've rung?
  - What would it mean to have done it?
  after: 8b047856
- text: At five o'clock I need it to be already decided, and something to eat. I could keep oatcakes in my desk, and a note from the breakfast woman. >> I feel rather sorry for my five o'clock self, she's so tired.
  prompts:
  - What would help at five o'clock?
  - How could you get the five o'clock figure up?
  - What does the four need?
  after: 231d8452
- text: Bridget's the one because she has seen several thousand people at their worst, and liked most of them. And she never says "at least". >> I miss being known by her, and it's exactly what I'm afraid of.
  prompts:
  - What makes Bridget the one?
  - Why her, of all people?
  - What is it about her that feels safe?
  after: 471ea4b1
- text: Being on this side is like sitting in my own waiting room. I'd no idea that the chairs were so low. I keep wanting to take over the interview. >> I feel undignified, and rather at your mercy.
  prompts:
  - What's it like being on this side of it?
  - How is it to be the one who's examined?
  - You're more comfortable doing the checking.
  after: d8ac7ef4
- text: To a client I'd say, "These things happen, and it's much better that we know." And I'd mean it. I rather like them for it. >> It hasn't occurred to me to be so pleasant to myself.
  prompts:
  - What would you say to a client with a discrepancy?
  - How do you treat other people when you find one?
  - Would you judge someone else this hard?
  after: d8ac7ef4
- text: What bothers me is that it's twenty-eight hours a week, which is very nearly a job. One could learn Italian. I've nothing to show but a dent in the sofa. >> It frightens me to be so careless with something I can't replace.
  prompts:
  - What bothers you most about that?
  - Why does the waste trouble you?
  - Say more about it bothering you.
  after: 44b99589
- text: An undertaking to somebody else has a person at the other end, who'd be let down. When it's to myself there's only me, and I never complain. >> It's sad to think that I don't count as a party.
  prompts:
  - Why do promises to others count and not to you?
  - What's different about an undertaking to yourself?
  - How come you're the exception?
  after: 14439cf2
- text: If I gave the undertaking to someone else, I'd keep it. That's precisely why I've been so careful not to. >> I feel a thrill of alarm, as though you'd found the spare key.
  prompts:
  - What if you made the promise to someone else?
  - Would it help to give an undertaking to me?
  - Could you use that reliability?
  after: 14439cf2
- text: I've tried yoga, where I drafted letters, and a jigsaw, which the cat was sick on. Singing used to do it, but I let that go. >> I feel rather hopeless about being the relaxing type.
  prompts:
  - What other switches have you tried?
  - Has anything else ever worked?
  - Have you looked for another way to unwind?
  after: ab14e65e
- text: The lecture was on medieval graffiti. Little ships, scratched on the pillars by people praying for someone at sea. We went round afterwards with torches. >> I felt wide awake, and I'd forgotten how pleasant that is.
  prompts:
  - What was the lecture about?
  - What were you so interested in?
  - Tell me about that evening.
  after: 2eb6f95d
- text: That evening tells me that the thirst isn't fixed. I came home with something in my head, and there was less room for the wine. >> It's encouraging, and rather a reproach to the other evenings.
  prompts:
  - What does that evening tell you?
  - Why do you think one glass was enough?
  - What was different that night?
  after: 2eb6f95d
- text: I don't know whether it's possible. I was that person for twenty years, so it isn't fantasy. But I'm not sure that one can unlearn where the bottle is. >> I'm afraid of asking, in case the answer's no.
  prompts:
  - Do you think that's possible for you?
  - Is that a realistic goal?
  - Could you be that person?
  after: 660ca9c7
- text: The two-glass woman has things on. She's late for something on Wednesday, and somebody's coming on Sunday. She forgets the bottle because she's been interrupted. >> I envy her the interruptions more than the moderation.
  prompts:
  - What would her other evenings be like?
  - How would that woman spend the week?
  - What does she have that you don't?
  after: 660ca9c7
- text: On the tenth day a sale fell through at five to five, and a man shouted at me. I bought a bottle on the way home, quite calmly. >> It felt like going back to a bad marriage, and I was so relieved.
  prompts:
  - What happened on day ten?
  - Why did you start again?
  - What ended it?
  after: c5ae49f2
- text: In that hour I'm warmer. I forgive people, and have ideas, and think of ringing someone up. I don't ring them, but I feel like a person who might. >> It saddens me that she has to be let out with a corkscrew.
  prompts:
  - What do you like about yourself in that hour?
  - Who are you for that hour?
  - How are you different after a glass?
  after: c105595d
- text: The edges are a sort of continual correcting. That was a stupid thing to say, that cushion's crooked, you haven't rung your mother. The wine sands it down. >> It's such a rest not to be got at.
  prompts:
  - What are the edges?
  - Which edges come off?
  - What feels sharp before the wine?
  after: c105595d
- text: The ceremony is a particular glass, with a thin stem, and cutting the foil properly. I hold it up to the window, as if I might send it back. >> It makes me feel like somebody being looked after.
  prompts:
  - Tell me about the ceremony.
  - What's the ritual?
  - What do you do, exactly?
  after: c105595d
- text: Hearing that it could be reversed was a great relief, for about a day. Then I saw that it meant somebody would have to reverse it. >> I feel hopeful and cornered, in equal parts.
  prompts:
  - How did you feel hearing it can be reversed?
  - Does that give you some hope?
  - So there's still time.
  after: f93867f4
- text: In seven weeks I've bought some blueberries and come to see you. The wine has gone on exactly as before, with a worse conscience. >> I'm ashamed to have so little to report.
  prompts:
  - What have you done in those seven weeks?
  - Has anything changed since then?
  - Have you cut down since the result?
  after: f93867f4
- text: I'd look out of the window so as not to see her revise her opinion. It would only be a very small movement, about the eyebrows. >> I did so like being her sensible patient.
  prompts:
  - Why look out of the window?
  - What don't you want to see in her face?
  - What would be hard about watching her read it?
  after: 6708ceeb
- text: If I crammed and passed, I'd get a nice letter and permission to carry on. The liver wouldn't be deceived, of course. It doesn't read its post. >> I feel rather shabby, having it spelled out.
  prompts:
  - What would passing get you?
  - Who would you be fooling?
  - What would a good result mean if you'd crammed for it?
  after: 5a82fa24
- text: Five weeks isn't nothing, I suppose. I've completed on a farm in less. I'd have to start before it felt urgent, which is against my nature. >> I feel a small stirring, and I'm trying not to frighten it.
  prompts:
  - Five weeks is still some time.
  - What could you do with the five that are left?
  - How would you like to use the remaining weeks?
  after: 5a82fa24
- text: Exemplary meant no wine, and swimming. It was so splendid that there was never a day good enough to begin it on. >> I feel foolish, because merely better would have done.
  prompts:
  - What does exemplary mean?
  - Was being perfect too much to ask?
  - Maybe aiming for exemplary made it harder to start.
  after: 5a82fa24
- text: If it's past mending, then I've spent something that was Hattie's as well as mine, and on nothing. I shan't even remember the evenings. >> That thought makes me feel quite cold with fright.
  prompts:
  - What would it mean if it had?
  - What if it can't mend?
  - What do you picture if it's too late?
  after: e2bb8774
- text: Correcting it means that she'd know I drink, and also that I fib. I could bear being a patient, but not an unreliable witness. >> I squirm whenever I think of it.
  prompts:
  - What's so hard about correcting it?
  - What would it cost you to admit that?
  - What do you fear she'd think?
  after: c7ebc368
- text: If I leave it, Dr Rao will go on hunting for some other cause, at public expense. And I'll get advice meant for a different woman. >> It makes me feel guilty, and not very safe.
  prompts:
  - What happens if you don't correct it?
  - What's the risk in leaving it?
  - Can she help you without the real figure?
  after: c7ebc368
- text: '"Forgiving" touches me because I hadn''t expected it from any quarter. One has only to leave off, apparently, and it starts again without a word. >> I wish that I had half so nice a nature.'
  prompts:
  - What does forgiving stir in you?
  - Why does that word touch you?
  - Could you be as forgiving as your liver?
  after: 98271af3
- text: On that evidence it probably isn't too late. It's more that I've been sent a stiff letter, and there's still time to answer it. >> I feel relieved, and rather more responsible.
  prompts:
  - So how likely is it that it's too late?
  - What does that do to the thought that the damage is done?
  - What's a more balanced view?
  after: 98271af3
- text: If I stayed on the mat, I think I'd find that I was waiting for somebody to call out, "Is that you?" And then I'd have to hear them not. >> It makes my throat tighten, even from here.
  prompts:
  - What would you find if you stayed on the mat?
  - What if you let the sinking go on?
  - What is that feeling, do you think?
  after: cdc59ebf
- text: The sinking starts under the breastbone and goes down to the knees, like a lift in an old hotel. I can feel a little of it now. >> It's a dreary sensation, and I want to get up and do something.
  prompts:
  - Where in your body is the sinking?
  - What does it feel like physically?
  - Can you feel it now?
  after: cdc59ebf
- text: It is a relationship, I'm afraid. It's there when I get in, and it takes my side. Giving it up would be my second divorce. >> I feel quite stricken, and nobody would send a card.
  prompts:
  - It sounds like a relationship.
  - So giving up would be another loss.
  - It's been your companion.
  after: 8d856408
- text: I believe about half of it. She is separating. But the articles don't explain why she has separated only from my evenings. >> I feel cold whenever I get to that part.
  prompts:
  - Do you believe that?
  - Is that the whole story?
  - And what do you think underneath?
  after: d9853f1f
- text: The articles leave out that it hurts. They say that one has done one's job, and suggest a short break in Seville. >> I feel like a station that the trains no longer stop at.
  prompts:
  - Healthy or not, it hurts.
  - What do the articles leave out?
  - How does it feel, her separating?
  after: d9853f1f
- text: In that pause I heard Hattie work it out, and decide not to make anything of it. She sounded about forty. >> I'd have given anything for her to be rude to me.
  prompts:
  - What did you hear in that pause?
  - What do you think she was feeling?
  - How did she sound?
  after: 18e6c818
- text: To be there at eleven I'd have to have stopped at two glasses. And done it often enough for Hattie to risk ringing. It's not complicated. >> It's painful to want something so much and to know the price exactly.
  prompts:
  - What would it take to be there at eleven?
  - What would have to change for that?
  - What's between you and that call?
  after: ce0e7413
- text: We'd talk about whether her flatmate is passive-aggressive about the grill pan. It would take forty minutes, and nothing would be resolved. >> I can't think of anything that I'd like more.
  prompts:
  - What would you talk about?
  - What's nothing, with Hattie?
  - What would that call be like?
  after: ce0e7413
- text: Hattie would say, "Mum? Is everything all right?" And then she'd listen for a bit, and I think that her voice would come down off its stilts. >> I feel tearful just imagining it.
  prompts:
  - How do you think she'd react?
  - What would Hattie notice?
  - What might she say?
  after: 9af5ec5a
- text: If I announced it, it would be a promise, and she'd have to start keeping watch. I'd rather that she simply found me in. >> I'm frightened of giving her anything else to be disappointed by.
  prompts:
  - Why without announcing it?
  - Why not tell her what you're doing?
  - What would be wrong with saying so?
  after: 9af5ec5a
- text: It's embarrassing because it's been eighteen years, and I'm a partner in a law firm. One oughtn't still to want to be made room for. >> I do want it, though, quite as much as ever.
  prompts:
  - Why is it embarrassing to miss him?
  - What's embarrassing about that?
  - You miss him and straight away apologise for it.
  after: 25bcdea6
- text: In the chair I was wedged against his waistcoat, and could feel his voice through it. I had pins and needles, and wouldn't have moved for the world. >> I've never felt so exactly in the right place.
  prompts:
  - What was it like in the chair with him?
  - How did it feel when he made room?
  - Tell me about sitting with him.
  after: 25bcdea6
- text: Nobody makes room for me now, particularly. I have the whole sofa. I notice that I still sit at one end. >> It's a forlorn thing to have noticed.
  prompts:
  - Who makes room for you now?
  - Is there anywhere you feel that welcome today?
  - Does anyone greet you like that?
  after: 25bcdea6
- text: I do rather believe it of myself. I think of the daytime as the dried version, like a mushroom. One adds liquid, and there's Joanna. >> It's a bleak idea, now that I hear it.
  prompts:
  - Is that how you come to life?
  - Do you believe that about yourself?
  - Do you need it poured in too?
  after: 75c56391
- text: I've been alive without it in the middle of a Bach chorus, and on the sea wall in a gale. I'd somehow not counted those. >> It gives me a little hope, and a pang.
  prompts:
  - When have you felt alive without it?
  - Is there any other way you come to life?
  - Have you known people who didn't need it?
  after: 75c56391
- text: I am thinking of Hattie. I know just how she'll be choosing what to tell me, and saving the things that matter for somebody else. >> It's unbearable to know it from both ends.
  prompts:
  - Are you thinking of Hattie?
  - You mean your daughter knows that feeling too.
  - So you know what it's like for her.
  after: 4e791e8a
- text: I wanted him to say, over the toast, "And what happened about that spelling test?" Just once. It would have shown that I'd been kept. >> I still ache for it, which seems absurd.
  prompts:
  - What did you need from him then?
  - What would have helped that little girl?
  - What did you want him to say in the morning?
  after: 4e791e8a
- text: I miss Bridget a great deal. She used to pencil rude remarks in my score. I came across one last week, and had to sit down. >> I feel I've mislaid the best friend I had, through sheer idleness.
  prompts:
  - Do you miss her?
  - What does Bridget mean to you?
  - She sounds important to you.
  after: a41281f1
- text: The real figure's a bottle and a bit, so Dr Rao has about a third of the picture. Unless one takes a very liberal view of the word glass. >> I'm uneasy that she's relying on it.
  prompts:
  - How far off is that figure?
  - And what's the real amount?
  - So she doesn't know how much it really is.
  after: cc3be841
- text: Lunch with my mother was plaice, and a neighbour's wisteria. I was driving, so I had water, and she remarked that it made a change. >> I've been turning that remark over ever since, rather anxiously.
  prompts:
  - How was lunch with your mother?
  - What's it like seeing your mum?
  - How did it go with your mother?
  after: efa23925
- text: Writing it down spoiled the wine, rather. One can't drift and take minutes at the same time. I drank just as much, but I was there for it. >> I felt watched, and I resented it.
  prompts:
  - What was the pall?
  - How did writing it down affect you?
  - Did recording it spoil the wine?
  after: efa23925
- text: If I could have it stay made, I'd like it made in favour of less. I notice that I never lie awake resolving to drink more. >> That's more than I'd meant to concede, and I feel a bit exposed.
  prompts:
  - Which way would you like it to go?
  - If it could stay made, which would you choose?
  - Do you have a hope about the verdict?
  after: 2a107329
- text: I drink alone, almost entirely. In company I'm rather abstemious, because I know that there's some at home. >> It sounds much worse aloud, and I feel myself colouring.
  prompts:
  - Do you drink alone?
  - Is that on your own or with others?
  - Who do you drink with?
  after: e5298a83
- text: One bedroom's mine, one is Hattie's, kept like a shrine, and the third has the ironing board. I go in sometimes to give it a change. >> I feel like the last pea in the tin.
  prompts:
  - What do you do with three bedrooms?
  - Does the house feel too big?
  - That's a lot of room for one.
  after: e70e7f9e
- text: The acquaintances know that I'm amusing and can recommend a surveyor. I can't cross the market without being greeted, and none of them knows where I keep the mugs. >> It's a crowded sort of loneliness.
  prompts:
  - Do any of the acquaintances really know you?
  - What's the difference between them and a friend?
  - Lots of people, but nobody close.
  after: d1286387
- text: If I confided, I'd have to watch someone wonder what to say. And I'd end by helping them out, so it would be more work. >> I'm afraid of being a disappointment, close to.
  prompts:
  - What stops you confiding?
  - Why don't you open up to people?
  - What would happen if you did confide?
  after: 02cb60a4
- text: Paying you does help. I know that you're not missing anything by listening, and that I needn't ask after your knee. >> It's rather sad that I need an invoice to feel entitled.
  prompts:
  - And now you're paying me to confide.
  - What's it like being the one confiding here?
  - How is it to have the roles reversed?
  after: 02cb60a4
- text: It wasn't only his heart. There's a longer account, which isn't given out. I'm not sure that I can produce it just yet. >> I feel disloyal even admitting that it exists.
  prompts:
  - You say we say. Was it something else?
  - Was it really his heart?
  - What's the other version?
  after: 2f3274bc
- text: In the evening I'm tired, and there's nobody to cross-examine it. Here it has to stand up in daylight, in front of a third party. >> I feel rather at the mercy of the clock.
  prompts:
  - Why is it stronger in the evening?
  - What changes between now and then?
  - What makes it ninety-five at night?
  after: 64dfbf7e
- text: The doubting part points out that I've never actually tested it. I've always settled on the steps of the court. >> It's a thin little voice, but I feel some respect for it.
  prompts:
  - What's the thirty per cent that doubts it?
  - What makes it less than a hundred now?
  - What does the doubting part say?
  after: 64dfbf7e
- text: At seventy I'd like to be a nuisance on a footpath committee, with a grandchild who thinks that I'm rather fast. >> I want it so much that it surprises me.
  prompts:
  - What would you like to be doing at seventy?
  - What do you want to be around for?
  - Why does seeing seventy matter?
  after: c86c1f9d
- text: It stays at seven because the other three are what I'd do at ten to seven tonight. If that were answered, it would be a nine. >> I feel torn, and a little ashamed of the three.
  prompts:
  - What would make it an eight or nine?
  - Why isn't it higher?
  - What holds it at seven?
  after: c86c1f9d
- text: I'd rather aim at halving it. Stopping is like being asked to emigrate. Halving is only moving to a smaller house in the same street. >> I feel I could look at that without needing to lie down.
  prompts:
  - Which would you rather aim for?
  - Shall we start with halving it?
  - So cutting down feels more doable than stopping.
  after: '37397615'
- text: If I don't say anything clever, it just sits there, being cold. And you go on looking at me, quite kindly. I don't know what I'm for. >> It's lonely, and it's a little less so for being seen.
  prompts:
  - What if you don't say anything clever?
  - Can you let the cleverness wait?
  - You don't need to be clever here.
  after: b017bfa4
- text: The hollow's very old. I had it on Sunday nights at school, and on the stairs at home before that. It has merely been redecorated. >> I feel sad to have had it so long without being introduced.
  prompts:
  - How old does that hollow feel?
  - Have you known that feeling a long time?
  - Is it familiar?
  after: b017bfa4
- text: I'll come back however it goes. That's the onerous clause. My instinct would be to stay away until I had something nice to show you. >> It's a relief to be told that a failure would be admissible.
  prompts:
  - And come back however it goes.
  - Will you come even if it goes badly?
  - It's all useful, even if it doesn't work.
  after: 2d21f972
- text: It's my plan, I think. I only put it in the passive so as to have somebody to resent on Tuesday. >> I feel rather proprietorial about it, in fact.
  prompts:
  - Does that feel like your plan or mine?
  - You say "I'm to". Is it what you want?
  - Are you happy with that?
  after: 2d21f972
- text: I was expecting you to push, and I'd have pushed back, and we'd both have had a nice time. Then I could have gone home unchanged. >> Without it I feel rather becalmed.
  prompts:
  - What were you expecting me to do?
  - Were you ready for a fight?
  - What was the wind in your sails?
  after: 843acfb9
- text: With nobody to argue against, I think that it's too much, and that I'm tired of it. I'd deny that if you agreed too warmly. >> It makes me nervous to hear it in my own voice.
  prompts:
  - So what do you think, with nobody to argue against?
  - Left to yourself, what's your view?
  - What do you want, if it's really your choice?
  after: 843acfb9
- text: When I'm pushed I become a wall. I once kept a hideous sofa for six years because Neil said that it would have to go. >> It's exhausting, defending things that I don't even want.
  prompts:
  - What happens when people push?
  - What does being pushed do to you?
  - Why does pressure backfire with you?
  after: a365aaa4
- text: Left alone, I find myself thinking about how nice it would be to wake up well. Nothing grander. Just to open my eyes and not take an inventory. >> I feel quite wistful about it.
  prompts:
  - What do you find yourself thinking now?
  - And with the room to think, what comes?
  - Where does your mind go when it's left alone?
  after: a365aaa4
- text: Seeing it laid out, I feel like one of my old ladies who's been paying a man to mend the tiles that he loosens. >> I'm cross, which makes a change from being ashamed.
  prompts:
  - What's it like to see it laid out?
  - How do you feel about that circle?
  - Does that change how you see the wine?
  after: 4200197d
- text: I'd like you to be something like the person who sits with one in the corridor. Not a party to the proceedings. Just there, with a flask. >> I feel shy, asking for that.
  prompts:
  - What would you like me to be instead?
  - If I'm not the prosecution, who am I?
  - What role would actually help?
  after: 2706c90b
- text: My mother had the part originally, though she never had any lines. She did it all with the way she shut the sideboard. >> I still feel a little guilty whenever a door's closed quietly.
  prompts:
  - Who was the prosecution before me?
  - Who else have you cast that way?
  - Whose disapproval are you expecting?
  after: 2706c90b
- text: I didn't mind your asking at all. I make the same sort of enquiry about flooding, of people who live on hills. >> It's rather comforting to be checked so thoroughly.
  prompts:
  - Thank you for answering. I ask everyone.
  - I'm glad to hear that. I needed to check.
  - I hope you didn't mind my asking.
  after: e1911114
- text: I mean that I'm afraid of being cut short, by my own carelessness. There's a great deal that I'd been saving for later. >> It frightens me to think that later may have been shortened.
  prompts:
  - What do you mean, not get enough of it?
  - Are you afraid of dying early?
  - What do you want more life for?
  after: e1911114
- text: You did remember. I noticed, when you said Hattie's name without looking it up. I'd had my summary all ready, and nowhere to put it. >> It's absurd how much that affected me.
  prompts:
  - I haven't forgotten.
  - I do remember what you told me.
  - You don't need the summary. I kept it.
  after: fb0fd93e
- text: If Bridget judged me, I could be offended and carry on. If she's lovely, I shall have to get better, or else hurt her. >> I feel trapped by kindness, which is an ungrateful thing to say.
  prompts:
  - What would be so bad about a witness?
  - Why is being helped worse than being judged?
  - What's frightening about her being lovely?
  after: '96974564'
- text: When I put my face straight, it all goes into a sort of pending tray. It stays there quite quietly until about ten to seven. >> I'm a little apprehensive about this evening's post.
  prompts:
  - What happens when you put your face straight?
  - Where do the feelings go then?
  - Do you have to straighten it so soon?
  after: 06f77b03
- text: I'll take my time. I might sit in the cloisters for ten minutes, among the tourists, where one can look as odd as one likes. >> It's pleasant to be told to go gently.
  prompts:
  - That sounds like a good idea. Take your time.
  - I'm glad you have some space before two.
  - Be gentle with yourself this afternoon.
  after: 06f77b03
- text: Denise is my secretary, and she pretends not to notice a good deal. She has been pretending for sixteen years, to a very high standard. >> I'm grateful to her, and it makes me uncomfortable.
  prompts:
  - Who's Denise?
  - Does Denise notice a lot?
  - What else does she pretend not to notice?
  after: b39d6a8d
- text: After the extra glass I'd put the cork in, write it down, and go and clean my teeth. Nothing tastes nice after that. And carry on next day as drafted. >> It feels very odd to plan for being imperfect.
  prompts:
  - What would you do next, after the extra glass?
  - How would you stop there?
  - What would help you get back on track?
  after: 2b1b9d4f
- text: Usually I tell myself that the day's spoilt, so I may as well have the good of it. It's like dropping one egg and throwing the box after it. >> I feel rather silly, seeing how much that has cost.
  prompts:
  - What do you usually tell yourself?
  - What normally happens when you slip?
  - How is that different from your usual reaction?
  after: 2b1b9d4f
- text: I suppose Bridget keeps ringing because she likes me. I've looked for another explanation. She has already made her will. >> It makes me feel humble, and rather near tears.
  prompts:
  - Why do you think she keeps ringing?
  - What does it say that she hasn't given up?
  - What does Bridget see in you?
  after: 796ff7e1
- text: On the mat I expect I'll notice that I'm sad, and that the hall smells of nobody. I'll give it a count of ten. >> I'm nervous of it, and a little curious.
  prompts:
  - What do you think you'll notice?
  - What might you find on the mat?
  - What will you be listening for?
  after: 476c44a3
- text: I'm glad that noticing will do. I'd expected to be sent away with something more strenuous. I believe that I can stand on a mat. >> It's a comfort to have been set something that I can't fail.
  prompts:
  - That sounds like enough for tonight.
  - Just noticing is a real step.
  - You don't have to do more than that.
  after: 476c44a3
- text: Not knowing saved me from having to do anything. In my trade, once one has notice of a defect, one's bound by it. So one doesn't look in the cellar. >> Now I've looked, and I feel thoroughly fixed with notice.
  prompts:
  - What did not knowing protect you from?
  - Why might you have needed not to know?
  - What would knowing have meant?
  after: a70d4f67
- text: After seeing my mother I do pour rather a large one. She does nothing at all. It's just two hours of sitting up straight, inside and out. >> I drive home feeling that I've been dusted.
  prompts:
  - Does seeing your mother make you drink more?
  - What is it about your mother that's stressful?
  - What happens after you've seen her?
  after: 93749ed7
- text: Being good is never sighing where anyone can hear. I explain the same thing four times, as if it were a fresh and interesting question. >> By six I feel like a tube that's been rolled up from the bottom.
  prompts:
  - What does being good all day involve?
  - Good in what way?
  - What does it cost you to be good all day?
  after: 9fd450c1
- text: Nothing else in the day is mine, particularly. It's all in six-minute units, and belongs to somebody. Even my sandwich gets interrupted. >> It makes me feel rather fierce about the one thing that is.
  prompts:
  - Is anything else yours?
  - What else in the day is just for you?
  - Is that the only thing you give yourself?
  after: 9fd450c1
- text: It sounds a little like my father, who was a great one for treats. Nobody else has ever suggested that I'd done enough. >> I'd like to hear it from someone who wasn't holding a bottle.
  prompts:
  - Who does that voice sound like?
  - Did anyone ever say that to you?
  - Who would you like to hear that from?
  after: 9fd450c1
- text: I did keep my word about the diary. And I've kept it about never driving. So it isn't worth nothing, only it's no good after six. >> That's a smaller disgrace, and I feel slightly less sick.
  prompts:
  - Is it really worth nothing?
  - Haven't you kept your word about the diary?
  - Are there promises to yourself you have kept?
  after: 63e79393
- text: My word matters because I grew up among delightful promises, and very few of them completed. I decided at about nine that mine would. >> It grieves me to have turned out a promiser after all.
  prompts:
  - Why does your word matter so much?
  - Where did that come from, being your word?
  - Did someone break their word to you?
  after: 63e79393
- text: I suppose it might be hard because it's a hard thing, and not because I'm feeble. I'd allow that for anybody else. It is meant to be addictive. >> I feel a little less condemned, and I don't quite trust it.
  prompts:
  - Would struggling really mean you're weak?
  - Could it be hard without you being weak?
  - Is weak the only explanation?
  after: 75bd81da
- text: If I tried and could, I'd have to wonder why I'd waited. But I'd be able to look at myself in shop windows again. >> I want that so badly that I hardly dare consider it.
  prompts:
  - What if you tried and could?
  - Suppose you found you were able to?
  - What would it mean to succeed?
  after: 75bd81da
- text: The good coat is the job, and the vowels, and knowing what to say. It's very well cut. People never think to ask what I've got on under it. >> I'm frightened all the time that it'll blow open.
  prompts:
  - What's the good coat?
  - What does the coat cover?
  - You feel people only see the coat.
  after: 75bd81da
- text: I'm hiding it from a boy on the till at the Co-op, who once said, "Another party?" I don't suppose that he could pick me out of a line. >> I burned for a week, and I haven't been back on his day.
  prompts:
  - Who are you hiding it from?
  - What would happen if someone saw?
  - Why rotate the shops?
  after: bbcbfbde
- text: The concealment's like running a small, unprofitable spy ring. I wrap the empties in the Law Society Gazette, so that they won't clink. >> I feel shabby, and very tired of it.
  prompts:
  - What's it like, all that concealment?
  - That sounds tiring.
  - How do you feel at the bottle bank?
  after: bbcbfbde
- text: The prowling would last till about nine, I should think. And the bad sleep two or three nights, going by January. It isn't eternity. >> It only feels like it in advance, and I dread it.
  prompts:
  - How long do you think that would last?
  - Would the prowling go on all night?
  - Would it pass?
  after: 84d255ac
- text: If I must prowl, I might do it out of doors, where it's called a walk. Or turn out a cupboard, violently. >> I feel slightly better for having somewhere to put the temper.
  prompts:
  - What could help with the restlessness?
  - What could you do while you prowl?
  - How would you get through it?
  after: 84d255ac
- text: The furtiveness bothers me most. I can afford the money and work round the fog. But I used to be able to let anybody open any cupboard. >> I miss having nothing to hide.
  prompts:
  - Which of those bothers you most?
  - What's the worst of those costs?
  - Which would you most like to be rid of?
  after: c4a63ced
- text: Saying that it's the wine is like putting down a hand of cards that I'd been bluffing with. It was a very poor hand. >> I feel flat, and rather rested.
  prompts:
  - What's it like to say that plainly?
  - How does it feel to admit it's the wine?
  - You do know.
  after: 78efe7d7
- text: If it's the wine, then it's the one cause on the list that I could do something about. I ought to be delighted. >> I feel as though I'd been handed a mop.
  prompts:
  - If it's the wine, what follows?
  - What does knowing that mean for you?
  - So where does that leave you?
  after: 78efe7d7
- text: The repairs would be less wine, some supper, and letting the surveyor in. It's not a long schedule. Nothing structural, if I start now. >> I feel almost equal to it, put in those terms.
  prompts:
  - What would the repairs be?
  - What does the notice ask you to do?
  - What needs repairing first?
  after: c6228a23
- text: I believe "notice to repair" about seventy per cent. It's what the doctor actually said, after all. The other was my own embroidery. >> It's a relief to have the document on my side.
  prompts:
  - How much do you believe that?
  - Does that feel true?
  - How convincing is notice to repair, 0 to 100?
  after: c6228a23
- text: The mug says that nobody has been here since I left, and nobody will move it unless I do. I've thought of putting out a second, for the look of it. >> It makes me feel like an exhibit.
  prompts:
  - It doesn't sound absurd.
  - Why is the mug so lowering?
  - What does the mug say to you?
  after: 952a628f
- text: I'd like it to be Hattie's mug, with an inch of cold tea in it, left somewhere idiotic. I once found one in the airing cupboard. >> I was so cross, and I'd give anything for it now.
  prompts:
  - Whose mug would you like it to be?
  - Who do you wish had been there?
  - You'd like someone else's mess.
  after: 952a628f
- text: I drafted the transfer on a Sunday, and took great pains. It's the best thing of its kind that I've done. I had to type his middle name. >> That was the only moment when I thought I might howl.
  prompts:
  - What was it like drafting it yourself?
  - You did the paperwork for your own divorce.
  - How did you feel, writing the transfer?
  after: a9d20b6f
- text: Breathing with them was like being a small part of one large animal. If I dropped out for a bar, the note went on without me, and I could climb back on. >> I've never felt so held up, and I miss it.
  prompts:
  - What was it like, breathing together?
  - Why did that mean so much?
  - It sounds like belonging.
  after: 167c91d6
- text: Choir did do the same job as the first glass, now you say so. Everybody stopped wanting things. Only it lasted till Thursday, and I remembered it. >> I feel I've swapped the real thing for a substitute.
  prompts:
  - Is that what the wine gives you too?
  - Nobody needing anything. That sounds like the first glass.
  - Did choir do the same job as the wine?
  after: 167c91d6
- text: The Fauré's the Requiem, the gentle one, with no Last Judgment to speak of. The altos have a line with the tenors that's like being forgiven. >> I can't hear it without wanting to be in it.
  prompts:
  - What does the Fauré mean to you?
  - Do you love that piece?
  - Tell me about the Fauré.
  after: aa280825
- text: I've never said "lonely" aloud before. It's a surprisingly short word. I'd expected you to look away, as one does when somebody's skirt is tucked up. >> I feel exposed, and as though I'd put down some shopping.
  prompts:
  - What's it like to say the word?
  - How is it to tell me you're lonely?
  - Have you ever said that aloud before?
  after: 23dc2b37
- text: It was Denise, at the office. I said good morning, and it came out like a gate. She asked if I'd caught something, and I said that I thought I had. >> I went into my room and felt quite frightened.
  prompts:
  - Who did you speak to on the Tuesday?
  - What was the first thing you said?
  - Who heard the croak?
  after: 23dc2b37
- text: Loneliness is more embarrassing because it suggests that one's been tried, and not reordered. People wonder what's the matter with one. I always did. >> I feel as if I'd been left on the shelf with the price showing.
  prompts:
  - Why is loneliness more embarrassing?
  - What's shameful about being lonely?
  - What would people think if they knew you were lonely?
  after: 9fec02cf
- text: It's much easier to discuss the wine. It comes in units. I think I may have brought you the respectable complaint, as one does with a doctor. >> I feel nervous, now that you've seen the other one.
  prompts:
  - So the drinking is a cover for it.
  - Is it easier to talk about wine than loneliness?
  - Maybe the loneliness is the real issue.
  after: 9fec02cf
- text: Hearing "at last" would be like being found in hide-and-seek, when one's been in the cupboard much too long and has begun to think that they've stopped looking. >> I'd be so relieved that I'd probably be rude.
  prompts:
  - How would it feel to hear "at last"?
  - Would you like to be put in her car?
  - What would that be like?
  after: b91056ee
- text: I could stipulate coffee first, and no choir until I say. Bridget's quite good at waiting, it was half her job. >> I feel less like bolting, with a condition attached.
  prompts:
  - Could you go at your own pace?
  - Could you tell her you're not ready for Wednesday?
  - What if you just had coffee first?
  after: b91056ee
- text: The cold is knowing that Hattie must have sat down and thought, when is Mum all right? And gone through the week, and found one morning. >> I'm so ashamed that she had to do that sum.
  prompts:
  - What's the cold feeling?
  - What would it mean if that's why?
  - What's it like to think that?
  after: 0e6c8d03
- text: The squirt of soda got shorter. At seven I counted three, and by the time I was fifteen it was hardly a cough. Nobody mentioned the change in specification. >> I noticed, and I felt it was somehow my job not to.
  prompts:
  - What got shorter?
  - Why did the press get shorter?
  - So there was more whisky and less soda.
  after: 97d874f1
- text: I thought that I was making him happy, and I was. It didn't occur to me until much later what else I was making him. >> I know that I was a child, and I feel implicated all the same.
  prompts:
  - Do you feel responsible, having poured it?
  - Did you think you were helping him?
  - That's a big job for a child.
  after: 97d874f1
- text: Being rubbed out meant starting from nothing each evening. I could never build on yesterday. I had to be enchanting all over again, from scratch. >> I felt like something written on a steamed-up window.
  prompts:
  - What was it like, being rubbed out?
  - Rubbed out is a painful phrase.
  - What did that do to you?
  after: e8a960ac
- text: I do rub myself out now, don't I. Every night, from about nine. I've taken over the work and kept the same hours. >> That's a horrid thought, and it makes me very sad.
  prompts:
  - Is the wine rubbing out your evenings now?
  - Do you rub yourself out now?
  - I wonder if you do to yourself what happened then.
  after: e8a960ac
- text: My father made people feel that they'd arrived just in time. He remembered their dogs' names. It took him an hour to buy a newspaper. >> I used to hold his sleeve, and feel famous.
  prompts:
  - What made him so popular?
  - What did people love about him?
  - What was he like in a room?
  after: b8ceb0ad
- text: One was sent to the bursar when the fees were late, which mine sometimes were. I'd done nothing, and I stood there feeling guilty on the family's behalf. >> I have just the same cold knees now.
  prompts:
  - What happened at the bursar's office?
  - Were you often in trouble at school?
  - What does that remind you of?
  after: 26ed2b9e
- text: You're much nicer than the bursar. But you're about to look at some figures, and I'm about to be found wanting, so the resemblance is there. >> I feel apprehensive, and rather young.
  prompts:
  - Do I feel like the bursar?
  - What are you expecting me to do?
  - You think you're in trouble with me.
  after: 26ed2b9e
- text: I suppose the idea is to be accurate, rather than good. I've never been anywhere that one wasn't meant to do well. I shan't know if I'm winning. >> It makes me feel rather at sea.
  prompts:
  - What is the idea, do you think?
  - What would it be like not to be good here?
  - You don't have to be good at this.
  after: 3f58792e
- text: Thank you. If abstinence isn't a condition, I can stop keeping one eye on the exit. I might even consider it, some day, as a stranger would. >> I feel a good deal less besieged.
  prompts:
  - I'm not going to insist on anything.
  - The goal is up to you.
  - No, abstinence isn't a condition.
  after: 90ac6f49
- text: If you insisted on abstinence, I'd agree warmly and not come back. It's the "never" that does it. I see every wedding and every Christmas, all at once. >> It gives me a feeling of being bricked up.
  prompts:
  - What would it mean if I did?
  - What's frightening about abstinence?
  - Why is that the question?
  after: 90ac6f49
- text: I'd hoped to be cleared of having a problem. I was going to lay it before you, with a modest smile, and we'd both agree that the doctor had been hasty. >> I feel like someone whose own witness has turned.
  prompts:
  - Exonerate you of what?
  - What's the charge you hoped to be cleared of?
  - Who's accusing you?
  after: 26c38498
- text: The diary shows a woman who does the same thing every night, whatever sort of day she's had. It doesn't look like a pleasure. It looks like a prescription. >> I felt sorry for her, before I remembered.
  prompts:
  - What does it show instead?
  - What's the diary's verdict?
  - If it doesn't clear you, what does it say?
  after: 26c38498
- text: It's Hattie I'd want to answer. At present, after eight, I look at her name and do a sort of sum. I'd like just to pick it up. >> I feel a longing for that, quite physically.
  prompts:
  - Who might ring?
  - Whose call would you want to answer?
  - Why does the telephone matter?
  after: 2373e7a6
- text: With the mornings I'd go out early, when the river's smoking and there's nobody about but herons. I used to be insufferable before breakfast. >> I miss that woman, smug as she was.
  prompts:
  - What would you do with the mornings?
  - What would a clear morning be like?
  - What have you missed about mornings?
  after: 2373e7a6
- text: I think I would sign it. I've read it through, and I can't find anything that's untrue, only things that I wish were. >> It's frightening, and it's a rest from redrafting.
  prompts:
  - Is it frightening, having it final?
  - How is it now that it's not a draft?
  - Would you sign it?
  after: 5c659acc
- text: The edges mean that there's some of me outside it. It's about the size of a pudding basin. I'd always assumed that it was the North Sea. >> I feel relieved, and a little foolish to have run so far.
  prompts:
  - What are the edges like?
  - What does it mean that it has edges?
  - So it isn't bottomless.
  after: 7bcdef52
- text: The sadness is for the house being full and then not, I think. And for having been so sensible about it that nobody knew. >> It's very plain, and it aches.
  prompts:
  - What's the sadness about?
  - Who is the sadness for?
  - What are you sad for?
  after: 7bcdef52
- text: There are one or two boxes still in the strongroom. I know what's in them. I'd like to see how you treat these first. >> I feel cautious, but less so than when I came in.
  prompts:
  - For today. So there's more?
  - Is there something you're keeping for later?
  - Anything you'd like to flag for next time?
  after: 4516f186
- text: Encouragement means that somebody's hoping, and then I've something of theirs to drop. With criticism one knows where one is. >> It makes me feel wobbly, like being handed a full tray.
  prompts:
  - What's hard about encouragement?
  - Why can't you cope with it?
  - What happens when someone's kind to you?
  after: 1ad3a351
- text: You might just note things, in a neutral tone, as if reading a meter. I can take a good deal of praise if it's disguised as a finding. >> I do want it, you see, which is the embarrassing part.
  prompts:
  - Shall I not encourage you, then?
  - What would you prefer from me?
  - How should I say it instead?
  after: 1ad3a351
- text: It's odd because I'm with people all day, and never feel accompanied. They're all facing me. You seem to be facing the same way. >> I'd forgotten the sensation, and it makes me a little tearful.
  prompts:
  - Why oddly?
  - Is it unusual to feel accompanied?
  - When did you last feel that?
  after: e9bb772f
- text: I'll try to have it without offering you anything. It goes against the grain, like not bringing a bottle. >> I feel empty-handed, and rather peaceful.
  prompts:
  - You don't have to give me anything back.
  - Can you just let yourself have company?
  - There's nothing you need to do for me.
  after: e9bb772f
- text: At three I say, you stupid, greedy, ridiculous woman, with all your advantages. Then I go through the particulars, with dates. >> I lie there and take it, and feel that I deserve it.
  prompts:
  - What do you say to yourself at three?
  - What does the savage voice say?
  - What names do you call yourself?
  after: 0f8d3c2d
- text: There's no need to apologise, they're perfectly good tips. It's only that I'm not short of methods. I'm short of whatever makes one use them. >> I feel less contrary, now that you've noticed.
  prompts:
  - Sorry, I jumped in with advice.
  - You've already tried all that.
  - So tips aren't what you need.
  after: 7c48530b
- text: I think it would have to be something that I wanted to do at seven, rather than something that I mustn't. I've never got round a treat. >> I'm rather surprised to find that I have a view.
  prompts:
  - What do you think would work?
  - What would help, if not rules?
  - You know yourself best. What might be different?
  after: 7c48530b
- text: When the programme ended, I realised that I'd been treating those people as company. And they'd all gone off to have supper with each other. >> I felt dropped, and the fridge was the only one still speaking.
  prompts:
  - What was it about the fridge humming?
  - What did you feel when the programme ended?
  - What came up in the silence?
  after: a0b19d2a
- text: Next time I could have something lined up for when it finishes. A bath already running, or somebody to ring. It's the join that I fall down. >> It cheers me a little to know where the hole is.
  prompts:
  - What could you do at that moment next time?
  - How could you plan for when the radio stops?
  - What might fill that gap?
  after: a0b19d2a
- text: I mind it more than I let on. The cat does his best, but he has no small talk, and goes to bed at eight. >> I feel like the night porter in a hotel that's closed.
  prompts:
  - How is that for you?
  - What are those evenings like?
  - Do you mind being on your own?
  after: baaceb02
- text: I'd said it at the office, where everyone was doing it for January. It was safe to mention, you see, being seasonal. Denise had a chart. >> I rather enjoyed being in something with other people.
  prompts:
  - Who did you say it to?
  - Did anyone know you were doing it?
  - Did telling someone help?
  after: 995f8e82
- text: I could go back to the novel. There's one by the bed with the marker still in from the ninth night. I'd have to start again, I've forgotten who they all are. >> I feel a small pull towards it.
  prompts:
  - Could you use either of those again?
  - Might the novel work now?
  - What could you borrow from that time?
  after: 995f8e82
- text: I would like it back. It was only four nights away, that's what's so provoking. I think of it as another country, and it's about as far as Thursday. >> I feel homesick for it.
  prompts:
  - Would you like that back?
  - What's it like remembering that?
  - So your body recovered quickly.
  after: b8c63e95
- text: During the hour I'd have supper and do something with my hands. If it asks again at eight, I might adjourn it once more. I'm good at delay. >> It's pleasing to have a use for my worst professional habit.
  prompts:
  - And what happens in an hour?
  - What will you do during that hour?
  - What if it asks again?
  after: 0fa5d69a
- text: I'll write it on a card and tape it round the corkscrew. I shall have to read it in order to get at the thing. >> I'll feel a perfect fool, and I think it may work.
  prompts:
  - How will you remember that at the time?
  - Could you write that down somewhere?
  - Where could you keep that answer?
  after: 0fa5d69a
- text: On my character, I find that I'm self-indulgent, deceitful, and have wasted a good education. There's no appearance for the defence at that hour. >> I feel about as low as one can, lying down.
  prompts:
  - What do you say about your character?
  - What's the verdict on your character?
  - And what do you conclude about yourself?
  after: fa22a45f
- text: I lie there for about two hours, and drink a tooth-mug of water, and make resolutions. I generally drop off as the birds start. >> I wake feeling that I've been up all night with somebody ill.
  prompts:
  - What do you do when you're lying there?
  - How do you get back to sleep?
  - How long does it go on?
  after: fa22a45f
- text: She's the one who's there when I'm not being anything. I remember her as rather quiet, and apt to bring things up. >> I've been avoiding her so long that I feel awkward, as with a cousin.
  prompts:
  - You said her. Who is she?
  - What's she like, the one you'd be left with?
  - Why don't you want to be alone with her?
  after: fd339567
- text: I expect she'd say, "I'm not very happy, you know." And I'd have no answer, and there'd still be three hours until bedtime. >> I dread it, and I feel that I owe her the hearing.
  prompts:
  - What might she want to say?
  - What would she bring up?
  - If you sat with her, what would you hear?
  after: fd339567
- text: Until nine I'd stay late at the office, and have supper, and save the one glass for afterwards, if I could. I'd keep her photograph by the kettle. >> I think that I could do it for her voice.
  prompts:
  - How will you hold at one glass?
  - What will you do until nine?
  - What would help you wait?
  after: 1020dba4
- text: If Hattie doesn't pick up, I'll leave a message with all the consonants in. And then I'll be in some danger, and had better go straight to bed. >> I'd be dreadfully disappointed, and it's as well to know that now.
  prompts:
  - What if she doesn't pick up?
  - What if it doesn't go as you hope?
  - How would you cope if she's busy?
  after: 1020dba4
- text: Then I shall have a return date. Do ask first thing, before I've got going on something amusing. >> I feel stiffened already, and slightly sorry that I mentioned it.
  prompts:
  - I will ask you about it.
  - I'll make a note to ask next week.
  - You can count on me asking, with no marks given.
  after: 2b502e26
- text: I could simply not put one in the fridge in the morning. I do it while the kettle boils, you know, with a headache, swearing that I shan't. >> It's humbling to find that the evening's arranged at breakfast.
  prompts:
  - How could you make sure there's no cold bottle?
  - What could you do with the wine in the fridge?
  - Could you keep it somewhere else?
  after: 2b502e26
- text: Wanting to stay is very uncomfortable. It's warm, and somebody's paying attention, and I know exactly what the rest of the day is like. >> I feel like a child who's been to tea at a nicer house.
  prompts:
  - What's it like, wanting to stay?
  - What makes you not want to go?
  - You'd like to stay a little longer.
  after: 76cf0feb
- text: Next week, then. I shall try to believe in it in the meantime. Thank you for saying so before I had to. >> It stings a little, being the one who's told, but I'm still in one piece.
  prompts:
  - We do have to stop, and I'll be here next week.
  - It's time, but we'll pick this up.
  - I'll see you at the same time next week.
  after: 76cf0feb
- text: You really aren't embarrassed, are you. I'd been all ready to be, for both of us. I don't know what to do with the surplus. >> I feel shy, and rather warm.
  prompts:
  - I'm not embarrassed.
  - I feel closer to you, not embarrassed.
  - I'm glad you let me see.
  after: 8d545cc2
- text: I think you've seen that I'm not managing, and that there's nobody at home. And that the jokes are load-bearing. >> It's frightening to be known so quickly.
  prompts:
  - What do you think I've seen?
  - What's under the dressing gown?
  - What are you afraid I noticed?
  after: 8d545cc2
- text: Thank you. I'll just sit here and look at your plant until I'm the right colour. It doesn't generally take long. >> It's restful not to be hurried out.
  prompts:
  - Take all the time you need.
  - There's no rush.
  - Of course, have a minute.
  after: fe50e48a
- text: The street face is interested and slightly amused. I got it at school, and it has worn very well. >> I hadn't noticed how heavy it was until I had it off.
  prompts:
  - What's the face you put on?
  - What does the street face look like?
  - Is it tiring, wearing it?
  after: fe50e48a
- text: I'll tidy him away by turning today into a story. By Friday it'll be the time that I wept on a counsellor about a soda siphon, and rather funny. >> I'd be sorry to do that to it.
  prompts:
  - How would you tidy him away?
  - What does tidying him away look like?
  - What will happen to him by Friday?
  after: 13f75d7e
- text: What might stop me is there being nothing for three weeks, and my taking that as a sign. I'd better accept whatever they offer. >> I know my own ways, and I'm slightly ashamed of them.
  prompts:
  - What might stop you this afternoon?
  - What could get in the way of booking?
  - How might you talk yourself out of it?
  after: 47b3031c
- text: Once it's booked I shall feel sick for ten minutes, and then rather virtuous. I must take care not to celebrate. >> It would be a relief to have one thing in hand.
  prompts:
  - How will you feel once it's booked?
  - What will it be like to have done it?
  - What would that mean to you?
  after: 47b3031c
- text: What's tipped it is that the one side has an hour's pleasure, and the other has everybody I care about. I'd been giving them equal time. >> I feel a little sad for the losing party.
  prompts:
  - What's tipped it from a draw?
  - Which side is ahead?
  - What made the difference today?
  after: 0d8eca87
- text: Thank you for not asking what. If you'd got out a form, I should have taken it all back. >> I feel it's safe to leave it on the table.
  prompts:
  - You don't have to say what.
  - That's enough for now.
  - We can leave it there.
  after: 0d8eca87
- text: When a client doesn't send the forms, it generally turns out that she doesn't want to leave the house. Somebody died in it, or was born. I always soften then. >> It hadn't occurred to me to enquire of myself.
  prompts:
  - Why do clients not send the forms?
  - What's usually going on for a client like that?
  - Might that client be frightened?
  after: 6a5dcfe3
- text: The contempt doesn't help in the least. By evening I've been so disagreeable to myself all day that I feel I deserve a drink. >> It's a miserable sort of household to live in.
  prompts:
  - Contempt is a strong word.
  - Does the contempt help?
  - What does that contempt do to you?
  after: 6a5dcfe3
- text: It did go up each time that somebody left. Half a bottle per head. I hadn't seen that there was a tariff. >> It makes me sad to see it so neatly, and glad that the cat's in good health.
  prompts:
  - So it went up with each loss.
  - Each time someone left, the wine increased.
  - Do you notice what those two moments have in common?
  after: b512bf88
- text: When it was one glass, there was somebody talking across it. And then spellings to hear, and the washing-up. I often left it on a bookcase. >> I can hardly believe in that woman, and I envy her.
  prompts:
  - What was different when it was one glass?
  - What kept it at a glass for twenty years?
  - How did you drink back then?
  after: b512bf88
- text: I've turned down two weddings, a sixtieth and anything in Suffolk. I say that I don't care for driving at night. It's been put down to my eyes. >> I feel I'm being gradually confined to barracks.
  prompts:
  - What invitations have you turned down?
  - What have you missed because of the driving?
  - What has that cost you?
  after: 9d57bad8
- text: Old things interest me, chiefly. Churches, field names, why a lane bends. I can be filled up by quite a small fact, if it's five hundred years old. >> I feel hungry for it, now that I'm reminded.
  prompts:
  - What else interests you?
  - What gives you that full feeling?
  - What else might fill you like that?
  after: c1257ac3
- text: I suppose that usually I'm rather empty by seven. Nothing's gone in all day but other people's dates. The wine is at least the right shape for the hole. >> It's a forlorn thought, that I may simply be underfed.
  prompts:
  - So what are you usually empty of?
  - Full is an interesting word.
  - Is the wine filling something?
  after: c1257ac3
- text: Before six the house was rather like a waiting room. People passed one another on the stairs. One didn't practise the piano or ask for things. >> I was always slightly holding my breath.
  prompts:
  - What was it like before six?
  - What were people like the rest of the day?
  - And before the ice?
  after: ec8dccd0
- text: It was my father's ice. When I say that everyone became nice, I suppose I mean that he did, and the rest of us could stand down. >> I still feel my shoulders drop at that sound.
  prompts:
  - Who was it that drank?
  - Whose ice was it?
  - Who became nice at six?
  after: ec8dccd0
- text: It used to be never alone, and never on a school night, and never a whole bottle. They went one at a time, with no announcement. >> It makes me uneasy about the ones that I've got left.
  prompts:
  - Has the line ever moved?
  - What used to be on your list of nevers?
  - Which nevers have gone?
  after: 539a51e1
- text: I've never wanted one in the morning. The thought revolts me until about three. I do check, rather as one feels for a step in the dark. >> I'm frightened of the day when it mightn't.
  prompts:
  - Have you ever wanted one in the morning?
  - Do you ever feel you need a drink earlier?
  - Are you tempted at work?
  after: 539a51e1
- text: Things did happen to me, I suppose. People left. But they were such ordinary things, and other women have them and take up running. >> I feel that I've made a disproportionate claim.
  prompts:
  - Did things not happen to you?
  - Didn't you have losses too?
  - Did you choose all of this?
  after: 87af2953
- text: If she'd assumed as much, I should feel like someone who has been holding her stomach in for seven weeks in front of an X-ray machine. >> I'd be mortified, and then enormously relieved.
  prompts:
  - How would that feel?
  - Would that be a relief?
  - What would it be like if she already knew?
  after: ea0cc187
- text: It isn't so terrible. What stops me is that afterwards it would be a medical fact, with a follow-up. At present it's still only my private opinion. >> I'm rather clinging to the last few days of that.
  prompts:
  - So what's stopping you?
  - Then what is there to be afraid of?
  - That doesn't sound so terrible.
  after: ea0cc187
- text: Gradually, and with the doctor. That's clear, and less dramatic than I'd feared. It rules out the grand gesture, which is the only kind that I'd planned. >> It's sobering to be told, and I'm glad that you did.
  prompts:
  - At your level it's safest to cut down gradually, with your GP.
  - Stopping suddenly can be dangerous, so please see the doctor first.
  - The advice is to reduce slowly rather than stop dead.
  after: fbf0997e
- text: I hadn't taken in that less would count. I'd thought that it was all or nothing, like a pregnancy. So half would actually show. >> I feel a bit more hopeful, and rather short of excuses.
  prompts:
  - The liver can often recover if you drink less.
  - Results like yours often improve within weeks.
  - Cutting down even partly makes a difference.
  after: fbf0997e
- text: Not speaking all evening is like being put away in a drawer. Things occur to me, quite good things, and just go back down. >> By morning I feel slightly unreal.
  prompts:
  - What's it like, not speaking all evening?
  - How does that thought feel?
  - That's a long silence until morning.
  after: c1764c80
- text: I'd like to talk to almost anyone who didn't need it to be about something. I'd say, "You'll never guess who I saw in Jarrold's." That's the level. >> It's the small talk that I pine for.
  prompts:
  - Who would you like to talk to?
  - Could you ring someone in the evening?
  - What would you say, if someone were there?
  after: c1764c80
- text: It needn't be permanent. Bach has been dead since 1750 and isn't going anywhere. It's only that I'd have to walk in. >> I feel a pang of hope, which is worse than the shame.
  prompts:
  - Is it too late to swap back?
  - Could you have Bach again?
  - Does it have to be permanent?
  after: 0d21775c
- text: I'd cry for Hattie first, because it's allowed. Neil's underneath, and I suspect that he's larger. I've never had him properly surveyed. >> I'm frightened of finding how much I minded.
  prompts:
  - Which is the bigger grief?
  - Is it more Neil or Hattie?
  - Who would you cry for first?
  after: c0c32b3e
- text: What I miss is the three of us in the car, coming back from somewhere, with Hattie asleep. Neil would turn the radio down without being asked. >> I didn't know that it was the good part, and I could howl.
  prompts:
  - What do you miss most about being a family?
  - What was the best of it?
  - Tell me about that family.
  after: 685ab49e
- text: I'm still Hattie's mother, of course. But the thing with a kitchen table is over. There'll be visits now, and people will be asked if they slept well. >> I grieve for it, and I feel that I oughtn't.
  prompts:
  - Is it really over?
  - Aren't you still Hattie's mother?
  - Has it ended, or changed?
  after: 685ab49e
- text: While Hattie had exams, I made flapjack and tested her on the Third Republic. I knew more about it than she did. There wasn't a minute to be left in. >> I dreaded her last paper far more than she did.
  prompts:
  - How did you hide in her exams?
  - What did being busy with Hattie do for you?
  - So she kept it at bay.
  after: 9740b08f
- text: Acute is when I make a second trip to the post office because the woman there calls me "my darling". She calls everybody that. >> I'm ashamed of how much I look forward to it.
  prompts:
  - What does acute feel like?
  - What's this last year been like?
  - How bad has it got?
  after: 9740b08f
- text: On a Wednesday I'd be at choir. I sang for fifteen years, and I still can't put the bins out that night without feeling that I'm late for something. >> I miss it more than I like to say.
  prompts:
  - Where would you be on a Wednesday?
  - Why Wednesday?
  - Is there somewhere you have in mind?
  after: 2ffb9945
- text: I could ask Bridget on a Sunday, or my neighbour, who's a widow and eats at the same time as I do, four feet away through the wall. >> I feel shy at the thought, and I do know how to roast a chicken.
  prompts:
  - Who could you eat with on a Sunday?
  - Is there anyone you could ask to lunch?
  - Could you invite someone?
  after: 2ffb9945
- text: I expect I sounded slow, and very loving, and said the same thing three times. I believe that I told her she was a remarkable person rather often. >> I curl up inside when I think of her listening.
  prompts:
  - What do you think you sounded like?
  - How might it have been for Hattie?
  - What would she have heard?
  after: b3c0dbc7
- text: By ten I'd have had the bottle, or as near as makes no matter. I used to sit up straight to answer, as if that would help. >> I'm ashamed that I thought I was getting away with it.
  prompts:
  - Had you been drinking when she rang?
  - How much would you have had by ten?
  - Do you mean because of the wine?
  after: b3c0dbc7
- text: The worst part is that Hattie had trusted me with it, and gone to sleep thinking that her mother knew. And nobody knew. She'd told it to a sofa. >> I can't forgive myself for those two days.
  prompts:
  - What's the worst part of it?
  - What burns most?
  - What does that pause say about you?
  after: d80eb911
- text: It hurts because listening to Hattie was the thing that I was for. I shouldn't be scalded by forgetting anybody else. >> I suppose that there's some comfort in still being able to feel it.
  prompts:
  - It hurts because you love her.
  - That pain shows how much she matters.
  - What does the scalding tell you about what you value?
  after: d80eb911
- text: If Hattie hopes, she'll start listening for it on the telephone, and being pleased with me. And then one night she'll hear that it's over, and be nice. >> I couldn't bear to watch her put it away again.
  prompts:
  - What would be so bad about her hoping?
  - Why is hope dangerous?
  - What happens if she hopes?
  after: c0b2e03a
- text: I suppose she's hoping already, with nothing to go on. I'd only be giving her something to attach it to. >> It's painful to think of her doing it all by herself.
  prompts:
  - Might she be hoping already?
  - Do you think she's stopped hoping?
  - Isn't she worrying anyway?
  after: c0b2e03a
- text: I could say that I'm looking into it, and that she's not to expect a miracle or do any checking. It's what I'd say about damp. >> That feels less terrifying, and very nearly honest.
  prompts:
  - Could you tell her you're trying, without promising?
  - Does it have to be a promise?
  - What if you just said you were looking at it?
  after: c0b2e03a
- text: I can stand disappointing myself because I've had the practice, and I never expected much. Hattie still thinks that I can do things. >> I'd like to keep one person who does.
  prompts:
  - Why can you stand disappointing yourself?
  - Don't you matter as much?
  - You're used to letting yourself down.
  after: a87c53be
- text: I do know what it's like, as a daughter. One goes on believing it, each time, out of politeness. It's very wearing for a child. >> I'd do almost anything not to hand that on.
  prompts:
  - Do you know what that disappointment is like, as a daughter?
  - Did a parent ever raise your hopes?
  - Were you ever let down like that?
  after: a87c53be
- text: I thought that I'd perhaps shown off too much, and he'd thought it over in bed and gone off me. I used to review my remarks. >> I still do, at three in the morning, and it feels just the same.
  prompts:
  - What did you think you'd done?
  - So you blamed yourself.
  - How did you explain it to yourself?
  after: ca990fbc
- text: I'd tell her that Daddy has a headache, and it comes out of that bottle, and it's nothing to do with her. It would have taken ten seconds. >> I'm rather angry that nobody could spare them.
  prompts:
  - What would you tell that little girl now?
  - It wasn't anything you did.
  - What did she need to know?
  after: ca990fbc
- text: I suppose it mayn't have been a question of enough. I love Hattie more than my life, and I still pour it. It doesn't go through that department. >> That's the first thing that has ever made me feel he might have loved me anyway.
  prompts:
  - Was it really about you not being enough?
  - Could any child have been enough?
  - Maybe it wasn't a measure of his love.
  after: 60ea16c7
- text: I'm terrified that Hattie feels it. That she's lying in Edinburgh, wondering what she'd have to be, for me to put it down. >> She's enough, she's more than enough, and I can't bear her not to know.
  prompts:
  - Do you fear Hattie feels that?
  - Might your daughter wonder if she's enough to stop for?
  - Does that make you think of Hattie?
  after: 60ea16c7
- text: I don't know if one can do both. I suppose that Hattie sees me pretty squarely, and she still rings. I've never thought of trying it in the other direction. >> It makes me feel a little braver, and very sad.
  prompts:
  - Does it have to be one or the other?
  - Could you see him clearly and still love him?
  - Can love survive knowing?
  after: 2d92c5f5
- text: If I looked squarely, I'd see a man who was drunk every night in charge of a small girl. And a wife in the kitchen, not being thought about. >> I feel that I've said something unforgivable, and he's still there.
  prompts:
  - What would you see if you looked squarely?
  - What are you afraid you'd find?
  - What's there that you avoid?
  after: 2d92c5f5
- text: We don't discuss my father, my divorce, her hip or anything that either of us feels. It leaves a surprising amount of clematis. >> I sometimes long to put down my fork and say, "Mummy, are you all right?"
  prompts:
  - What don't you discuss?
  - What would you like to talk about with her?
  - Is there anything underneath the gardens?
  after: 5d400ca9
- text: When I noticed, I went back through the diary to see when it began. It was February. Denise has been steering round me for months, like a hole in the road. >> I felt hot with shame, and horribly grateful.
  prompts:
  - How did you feel when you noticed?
  - What was it like to realise that?
  - What do you make of her doing that?
  after: e782bb3e
- text: I'm sure that Denise knows. She has never said a word, and if I raised it she'd say, "I can't think what you mean," and we'd both have to resign. >> It's lonely, being so well looked after in silence.
  prompts:
  - Do you think she knows?
  - Has Denise said anything?
  - Could you talk to her about it?
  after: e782bb3e
- text: I'm afraid that it is the wine that wakes me. It didn't happen in January, when I stopped. I'd been blaming the menopause and a street lamp. >> It's galling to be kept awake by my sleeping draught.
  prompts:
  - Do you think the wine is waking you?
  - Alcohol often causes that early waking.
  - Is there a link with the drinking?
  after: faf10ffe
- text: I've woken at three most nights for about a year. I know the milkman's engine, and which of the neighbours has a bladder. >> I'm so tired that I've stopped noticing it as tiredness.
  prompts:
  - How long has that been going on?
  - Is that every night?
  - How often do you wake like that?
  after: faf10ffe
- text: At three in the morning it's about a two. So the wine lends me two points at seven, and takes back three, with no paperwork. >> I feel rather swindled, now that I work it out.
  prompts:
  - What about the rest of the night?
  - And what is it at three in the morning?
  - How low does it go?
  after: a3d529f2
- text: It was last a steady eight on a walking holiday, some years ago, with blisters. For a six I'd only need to wake up without apologising. >> It's sad that I have to go back so far.
  prompts:
  - When was it last higher than five?
  - What would make it a six?
  - When did you last feel really good?
  after: a3d529f2
- text: He's named after Lord Denning, the judge, who also did as he pleased. He dissents from the food, the weather and my being in that chair. >> I'm very fond of him, and he tolerates it.
  prompts:
  - Why Denning?
  - How did he get that name?
  - What does he dissent from?
  after: '69844620'
- text: Denning is a comfort. He comes and sits on whatever I'm reading. He's sixteen, and I try not to do the arithmetic. >> I don't know what I'd say good night to, without him.
  prompts:
  - Is he a comfort?
  - What does the cat mean to you?
  - He sounds like good company.
  after: '69844620'
- text: I think that it was the wine. It was marked in brown on the plan, as plain as a motorway. I'd looked straight at it, through a headache. >> It frightens me, because I felt perfectly competent at the time.
  prompts:
  - Do you think that was the wine?
  - Would you have missed it otherwise?
  - Was that connected to the night before?
  after: 9271873f
- text: If Denise hadn't caught it, a young couple would have had the public walking through their kitchen garden for ever. And I'd have had a claim, and questions. >> I still go cold when I pass the end of their road.
  prompts:
  - What if she hadn't caught it?
  - What could have happened?
  - How serious would that have been?
  after: 9271873f
- text: There was a quiz in the leaflet, which I did in pencil and rubbed out. I'm afraid that I did rather well. >> It's much easier to be rude about the photograph.
  prompts:
  - Was there anything useful in it?
  - What did you think of what it said?
  - Did any of it ring true?
  after: 7a275643
- text: Thank you. It's handsome of you to say so. I dare say that I shouldn't have minded so much if it had been wider of the mark. >> I feel a good deal less stiff, for being apologised to.
  prompts:
  - I'm sorry. That was clumsy of me.
  - I shouldn't have handed it to you like that.
  - I can see why that offended you.
  after: 02e9b679
- text: I'd like to be seen as a particular person who has got into a particular muddle. That woman had no job and no jokes. She'd obviously never been to Cromer. >> It hurts to be taken for a category.
  prompts:
  - How would you like me to see you?
  - What did the leaflet miss about you?
  - Who are you, if not that woman?
  after: 02e9b679
- text: It says that I can do a disagreeable thing when I've decided to, and that I prefer the truth, on the whole. Those would be useful in a person cutting down. >> I feel rather bashful, being called as my own character witness.
  prompts:
  - What does that say about you?
  - What do those two things tell you?
  - That doesn't sound like someone with no willpower.
  after: 3020d9a6
- text: I could note the crossness out of ten, every quarter of an hour, and the time of any surrender. I'm used to recording my time. >> I feel more like an investigator than a defendant, which helps.
  prompts:
  - How will you know if the prediction's right?
  - What will you record?
  - How could we measure it?
  after: 981b54f4
- text: Picturing it makes me feel quite ill, because it's so easy. I shouldn't have to do anything. There'd be a lunch, and a garden voucher. >> I don't want it, and I'm surprised by how fiercely.
  prompts:
  - How does it feel to say that?
  - What's it like to picture that?
  - That's a stark picture.
  after: 364bdb69
- text: If I changed, in five years I'd be senior partner, and back in the altos. And I'd have driven to Hattie's graduation, and been there for the evening. >> It's so ordinary, and it makes me want to cry.
  prompts:
  - And if you did change?
  - What's the other future?
  - Where would you be in five years if you cut down?
  after: 364bdb69
- text: The wine sits very badly with all three. I keep it from my daughter, I misreport it, and after eight I couldn't be called on to post a letter. >> It's painful to be so exactly what I disapprove of.
  prompts:
  - How does the wine fit with those?
  - Is your drinking in line with those values?
  - What does the wine do to them?
  after: eb5e741d
- text: Being called on is what I was always good for. I once drove to Leeds at two in the morning, for a friend whose husband had gone. With sandwiches. >> I miss being that woman, and I was proud of her.
  prompts:
  - Why does being called on matter so much?
  - Tell me about being someone people can call on.
  - When have you been that person?
  after: eb5e741d
- text: It's worse in that it's got no jokes in. In my head it always comes with a commentary. Out loud it was just a woman, saying a sad thing. >> I felt sorry for her, which I hadn't bargained for.
  prompts:
  - In what way worse?
  - What's the worse part?
  - What sounded bad about it?
  after: 8499d95d
- text: Ordinary is rather a relief. I'd thought that it was a unique disgrace. It sounds like the sort of thing that there might be a procedure for. >> My vanity's a little hurt, and the rest of me is thankful.
  prompts:
  - Is ordinary a relief?
  - How is it to be ordinary?
  - What's ordinary about it?
  after: 8499d95d
- text: They adjoin at about six in the evening. Then as now, one gets through the day, and there's a clink, and it's all right to be alive. >> It makes me sad to find that I've never really moved house.
  prompts:
  - Where do they adjoin?
  - What's the connection, as you see it?
  - What do then and now have in common?
  after: f50be03a
- text: Seeing it, I feel less wicked and more worried. If it came with the property, it isn't my fault. But it'll be harder to shift. >> I feel rather solemn about it.
  prompts:
  - What's it like to see that?
  - How do you feel, putting them together?
  - Does that change anything?
  after: f50be03a
- text: Thank you. I don't think that I could stop them, in fact. I'd forgotten that it makes one's nose run. >> It's undignified, and it's the most comfortable I've been all week.
  prompts:
  - You don't have to stop them.
  - Let them come.
  - It's all right to cry here.
  after: 7fbc45b9
- text: I could see her sooner. There's nothing to prevent it but my having to say why. I suppose that five weeks is a good many bottles to wait. >> I feel reluctant, and I know that you're right, which is irritating.
  prompts:
  - Could you see her sooner?
  - Five weeks is a long time to wait.
  - Would you bring the appointment forward?
  after: 69d3daa5
- text: I gather that it's shaking, sweats, seeing things, or a fit. If I had any of that I'd ring for help at once, and not wait to be presentable. >> It frightens me that it could apply to me.
  prompts:
  - Do you know what the warning signs are?
  - What would you do if you got shaky or confused?
  - Do you know why stopping suddenly is risky?
  after: 69d3daa5
- text: I don't mind in the least. It's a proper enquiry, and it's pleasant to have one that I can answer without qualification. >> I feel rather looked after, being asked.
  prompts:
  - Thank you, I needed to ask.
  - I'm glad to hear it.
  - That's a routine question, I hope you don't mind.
  after: f005ebcf
- text: I've had one or two bruises that I couldn't account for, and I once sat down rather suddenly on the stairs. Nothing that needed seeing to. >> It does worry me, living alone.
  prompts:
  - Have you ever hurt yourself by accident when drinking?
  - Any falls or injuries?
  - Have you had any accidents after wine?
  after: f005ebcf
- text: If they were nice, I'd feel what I'd been missing, all at once, in front of the basses. Coldness I could have risen to. >> I'm afraid that I'd simply stand there and leak.
  prompts:
  - What's hard about them being nice?
  - Why would niceness be so difficult?
  - You'd rather they were cold?
  after: fec17cbe
- text: It goes home at six because it's been on its feet since eight, not telling people what I think of them. There's none left over for me. >> I feel almost sorry for it.
  prompts:
  - Why does it go home at six?
  - What uses it up during the day?
  - What happens to it in the evening?
  after: bfc186f3
- text: I could have it do the arranging before it leaves. Buy the supper, not buy the bottle, promise somebody that I'll be somewhere. Like leaving a casserole. >> I rather like the idea of being provided for.
  prompts:
  - Could you use it while it's on duty?
  - What could you set up in the daytime?
  - How could the daytime you help the evening you?
  after: bfc186f3
- text: If you told me off, I could pay the fine and go. Kindness leaves the account open. And I might get used to it. >> It makes me feel defenceless, and about six.
  prompts:
  - Why would being told off be easier?
  - What would a telling-off give you?
  - What's harder about kindness?
  after: 4773cc6f
- text: I'll try to let a little in. I have had the telling-off covered for some time, it's true. It would be a duplication. >> My eyes are stinging, and I'm going to let them.
  prompts:
  - I'm not going to tell you off.
  - You've done enough of that yourself.
  - Can you let it in, just a little?
  after: 4773cc6f
- text: Sundays used to be a joint, and a row about homework, and somebody's kit to be dried by morning. I was always longing for half an hour to myself. >> I've been given all the half hours at once, and I hate them.
  prompts:
  - What were Sundays like before?
  - What did you use to do on Sundays?
  - How were they when the family was home?
  after: f6c21258
- text: I think that my mother was lonely and frightened, with a fish pie drying up. She could hear us laughing through the hatch. >> I never once went in to her, and I feel dreadful about it.
  prompts:
  - What do you think it was like for her?
  - How do you imagine your mother felt?
  - What was she feeling in that kitchen?
  after: '87491519'
- text: At the time I'd have hated her to come in. Now I wish that she'd walked in just once, and said, "That child should be in bed." >> I'd have been furious, and I'd have felt so safe.
  prompts:
  - Did you wish she'd come in?
  - Did you want her to stop it?
  - Should she have said something?
  after: '87491519'
- text: If this is the only set, I'd like to use them for best. Singing, and people, and being out in the weather. I'd like to be able to tell them apart. >> I feel a sort of urgency, which is new.
  prompts:
  - How would you like to spend them?
  - What do you want to do with the time you have?
  - If they're the only set, what then?
  after: 70ce8ae7
- text: They weren't small to me. Caroline was the great tragedy of my life. He was so good about her, and he was so good about her again the next night. >> It makes my throat ache for that child.
  prompts:
  - They don't sound small.
  - Those things matter a lot to a child.
  - And he didn't keep them.
  after: 3f5c05f3
- text: I don't tell small things to anyone now. I found a very good conker on Monday, and it's still in my coat pocket, unreported. >> I feel absurdly moved at having told you.
  prompts:
  - Who do you tell small things to now?
  - Does anyone get your small things today?
  - What's a small thing from this week?
  after: 3f5c05f3
- text: Half a bottle feels possible, just. It's the half that I actually enjoy. I'd only be giving up the part that I'm not there for. >> Put like that, I feel hardly deprived at all, until about eight.
  prompts:
  - How does half a bottle feel as a goal?
  - Does that seem achievable?
  - Is that a realistic target?
  after: 9fcde282
- text: They both need somebody to say, next morning, "I've been thinking about what you told me." I can't arrange it for the first. I could for Hattie. >> It hurts, and it's the first thing that has made me really want to.
  prompts:
  - What does that little girl need?
  - What would you like to give them both?
  - What could you do for the second one?
  after: bfdfba8f
- text: It is very sad. I keep seeing them side by side, in the same dressing gown. I don't want to say anything amusing about it. >> It's heavy, and it feels like the right weight.
  prompts:
  - Stay with the sadness a moment.
  - It's very sad.
  - You can be sad for her, and for you.
  after: bfdfba8f
- text: I buy the cereal because otherwise I'd have to walk past it. For the length of one aisle I'm somebody with a child at home. >> Throwing it out is horrid, and I do it with my eyes shut.
  prompts:
  - What do you feel when you throw it away?
  - What's it like buying the cereal?
  - Why do you keep buying it?
  after: 4297956a
- text: What I miss most is Hattie coming in and lying on the kitchen floor to tell me things. One had to cook round her. >> I still step over the place, and it catches me every time.
  prompts:
  - What do you miss most about her?
  - What was it like having her there?
  - Which part of her do you miss?
  after: 4297956a
- text: I don't suppose I'd observe for long. Somebody would hand me a copy, and the altos would miss an entry, and I'd be unable to bear it. >> I feel a little fizz at the thought, which I'm trying to suppress.
  prompts:
  - Could you really just observe?
  - Do you think you'd end up singing?
  - What if you enjoy it?
  after: 81eb1532
- text: '"Nobody need see this" is practically my motto. It covers the recycling, the back bedroom, and most of what I feel. It ought to be on the writing paper. >> I''m rather tired of having so much round the back.'
  prompts:
  - Is nobody need see this a familiar thought?
  - What else does nobody see?
  - Do you often keep things out of sight?
  after: 6a2636f5
- text: The curate didn't disapprove, exactly. He just looked at each glass, and then at me, with great sweetness. I could have done with some hellfire. >> It made me feel that I was letting him down personally.
  prompts:
  - Did the curate disapprove?
  - What would the curate say?
  - Did you feel judged by the diary?
  after: 10b4777e
- text: The pencil slowed me down once, on the Tuesday, when I left an inch rather than write it in. Then I had the inch, and wrote it in. >> It's the first hesitation that I've had in a year, and I felt it.
  prompts:
  - Did having it there change how much you drank?
  - Did the pencil slow you down?
  - Did you drink differently for being watched?
  after: 10b4777e
- text: It's relief from being responsible. All day I've a feeling that something's about to be my fault. With the first mouthful, the office is shut. >> I hadn't known how frightened I am, in a low way, until it stops.
  prompts:
  - Relief from what?
  - What lifts, in that moment?
  - What have you been carrying until then?
  after: 232b2c7d
- text: It grieves me more because the liver is only something that I've got. Being trustworthy is something that I was. I used to be rather restful to be. >> I miss my own good opinion.
  prompts:
  - Why does that hurt more than the liver?
  - What are you grieving?
  - Say more about the grief.
  after: bf976fb2
- text: To trust myself again I'd have to promise something very small, and do it. Supper before the cork, say. As one does with a bankrupt, a little at a time. >> It's humbling, but I feel that I could begin there.
  prompts:
  - What would it take to trust yourself again?
  - How could you win that back?
  - What small promise could you keep?
  after: bf976fb2
- text: It frightened me because I liked her, and I was sorry for her, and it made no difference. Something else had the casting vote. >> I felt that I'd been moved down the table in my own head.
  prompts:
  - What frightened you about it?
  - What did that moment show you?
  - Why was that the one that scared you?
  after: 1c5fe810
- text: I suppose that it's a craving, though I'd have called it looking forward. From three I do a little sum every half hour, like a child in a car. >> It makes the afternoons very long, and I'm ashamed of it.
  prompts:
  - Is that a craving?
  - What's it like from three o'clock on?
  - What happens as you watch the clock?
  after: 1c5fe810
- text: The unease is that it has begun making my arrangements for me. I find that I've declined things, and I don't remember being consulted. >> It gives me a creeping feeling, like finding the furniture moved.
  prompts:
  - And the unease?
  - What makes you uneasy?
  - What's the not so good side?
  after: 4b6cf569
- text: Looking at the tea, I thought, is that it? Is that what I get? It looked so like something that one would be given after an accident. >> I felt deprived, out of all proportion.
  prompts:
  - What went through your mind, looking at the tea?
  - What did you think just then?
  - What was wrong with the tea?
  after: ee00c7f1
- text: Once I'd poured, I told myself that it had been a rehearsal, and had gone quite well. The teapot sat there all evening, in its cosy. >> I couldn't meet its eye, and I felt a worm.
  prompts:
  - What did you feel after you'd poured?
  - How was it, holding the glass?
  - What did you tell yourself afterwards?
  after: ee00c7f1
- text: It's the nicest thing because it's the only part of the day that's glad to see me. Everything else is either a duty or a sandwich. >> It's a relief to be allowed to say so.
  prompts:
  - Tell me about the nicest.
  - What makes it the nicest thing?
  - I'd like to hear both. Start with the good.
  after: 1de54283
- text: It's the worst thing because it's the only one that I'm ashamed of. I've had sadder things happen, but I could mention those. >> It sits in the middle of my life like something under a rug.
  prompts:
  - What makes it the worst?
  - And the worst side?
  - How is it the worst thing?
  after: 1de54283
- text: It isn't much of a compliment to the rest of my life, is it. The competition has been rather weak, these last few years. >> That makes me sadder than the liver does.
  prompts:
  - What's it like that it's the nicest thing you have?
  - Is there nothing else as nice?
  - That says something about the rest of your life.
  after: 1de54283
- text: I do get to half past eight, on the better attempts. I keep moving, and do things to the kitchen. I'd only ever thought of it as the time of the defeat. >> It's odd to have it pointed out as a distance.
  prompts:
  - So you get as far as half past eight.
  - That's an hour and a half without.
  - How do you manage until then?
  after: 8bd6afd6
- text: For the first hour I'd need to be out of the kitchen, and preferably wet. A bath or a walk. One can't brood properly in either. >> It feels manageable, so long as I know when it ends.
  prompts:
  - What would get you through that first hour?
  - How could you make the hour less horrid?
  - What could you do between seven and eight?
  after: e793033e
- text: The first hour is like waiting for a train that's been cancelled, while refusing to believe the board. I keep going to the edge of the platform. >> I feel itchy, and aggrieved, and about to cry.
  prompts:
  - What's horrid about it?
  - What happens in that hour?
  - What does the first hour feel like?
  after: e793033e
- text: To have done it would be like having had the roof seen to. I'd lie in bed and listen to the rain quite smugly. It's the scaffolding that I can't face. >> I do long for that feeling of its being behind me.
  prompts:
  - What would it be like to have done it?
  - Imagine it's done. What's different?
  - Why do you want to have done it?
  after: 56b8ac50
- text: What I needed that day was to tell someone what the man had said, and have them say, "What a pig." It would have taken two minutes. >> It's sad to think that it went for want of that.
  prompts:
  - What could you do differently if a sale fell through again?
  - What did you need that day?
  - How else might you have coped?
  after: 9f1315d6
- text: It is terrifying. I've never told anybody about the mirror. It's odd to have you know, as if there'd be someone on the landing next time. >> I feel shaky, and a little less mad.
  prompts:
  - That sounds terrifying, and very lonely.
  - You're all alone with it in that bathroom.
  - I'm glad you've told me how frightened you are.
  after: 90822fae
- text: The jokes are how I get dressed. I couldn't go to the office as the woman with the mirror. But I think that she's the one who has read the file. >> I feel rather treacherous, leaving her there every morning.
  prompts:
  - What do the jokes do for you?
  - Where does the terror go by day?
  - Which is the truer you, night or day?
  after: 90822fae
- text: I kept Neil's mirror because it magnifies. And I suppose it's the nearest thing to waking him up. He was very good at three in the morning, he never said anything. >> I miss having a back to lie against.
  prompts:
  - Why did you keep Neil's mirror?
  - It's Neil's mirror you use.
  - Do you wish he were there at three?
  after: 90822fae
- text: At this moment I'm airy on top, like a meringue. If you were to press, I think that you'd go straight through. >> I'm more frightened than I look.
  prompts:
  - Which are you now?
  - Are you airy or petrified today?
  - Where are you with it at this moment?
  after: c309ed0e
- text: They'd say, "Had you any idea?" and go back over every time I'd been amusing. It would all be reclassified. I'd have been a symptom. >> I feel sick with shame at the thought.
  prompts:
  - What would be worst about people knowing?
  - Why does the knowing matter so much?
  - What do you imagine they'd say?
  after: a174fab9
- text: I have been the daughter, visiting. I know which lift one takes. It isn't a thing that I generally go into. >> I feel cold all over at the thought of Hattie learning the way.
  prompts:
  - Have you seen someone like that?
  - Where does that picture come from?
  - Have you been the daughter visiting?
  after: a174fab9
- text: I'd like to come in and find that a light had been put on. Or that somebody had finished the milk. I'm not fussy about its being helpful. >> I'm so tired of never being surprised.
  prompts:
  - What would you like to just happen?
  - What do you wish someone else would do?
  - What's it like being the only one who does anything?
  after: e3f33cf4
- text: I do make it sound like a sum. It was two people, and I knew what both of them liked for breakfast. I've nowhere to put the information. >> It hurts a good deal, when I stop being mathematical.
  prompts:
  - It's simple arithmetic, but it hurts.
  - That's a lot of loss in a short time.
  - You make it sound like a sum.
  after: 2329f8e8
- text: I miss being shouted for. "Mum, where's my," and then something inaudible. I lie in the bath now with the door open, and nobody wants a thing. >> It's astonishing how lonely a bath can be.
  prompts:
  - What do you hide from now?
  - And now there's nobody to hide from.
  - Do you miss being shouted for?
  after: e8e911f8
- text: Below that, I think, is that I don't know what I'm for now. And further down there's something much older, which I'd rather not disturb today. >> I feel I've put a toe in, and it's very cold.
  prompts:
  - What's below the top inch?
  - Would you like to go a little further down?
  - What's underneath that?
  after: 10a64cc3
- text: I am still here. It was horrid, and it stopped where I stopped. I'd thought that it would all come at once, like a ceiling. >> I feel shaky, and slightly proud.
  prompts:
  - And you're still here.
  - How was it, feeling that inch?
  - You touched it and didn't drown.
  after: 10a64cc3
- text: I like having the whole newspaper, and nobody's bicycle in the hall. And eating a pear over the sink, if I choose. It's good for about a day and a half. >> I feel that I ought to be getting more out of it.
  prompts:
  - What are the parts you like?
  - What's good about living alone?
  - What do you enjoy about it?
  after: 28ad1581
- text: At four on Sunday the light goes, and one can smell other people's dinners. Everyone's being gathered in. It was always the hour when I went back to school. >> I feel left out on the line.
  prompts:
  - What is it about Sunday at four?
  - Why Sunday afternoon?
  - What happens at four?
  after: 28ad1581
- text: I never do howl. The walls are only one brick. I have a glass instead, and listen to Choral Evensong, where it's done for one. >> It stays in my chest, like a swallowed sweet.
  prompts:
  - Do you ever let yourself howl?
  - What would the howl say?
  - What do you do instead of howling?
  after: 28ad1581
- text: I'd like somebody to look up and say, "You're late." Neil used to, without turning round. I thought it rather a nerve at the time. >> It would mean that I'd been expected, and I do miss that.
  prompts:
  - Who would you like to know?
  - Who used to know when you got in?
  - What would it mean for someone to know?
  after: 17e5565f
- text: I suppose that I could send Bridget the word "in". She lives alone too. It had never crossed my mind that nobody knows what time she gets in. >> I feel rather ashamed, and rather drawn to it.
  prompts:
  - Could you text someone when you're home?
  - Is there anyone who'd like to know?
  - Could you and a friend check in?
  after: 17e5565f
- text: I don't pick up because they might hear it in my voice. And because I'd have to put the glass down, and be somebody again. >> I stand and listen to them leaving the message, and I ache.
  prompts:
  - Why don't you pick up?
  - What stops you answering?
  - What would happen if you took the call?
  after: 434456f5
- text: The lamps and the radio are what one's advised to do against burglars, to make it look as though somebody's in. It very nearly takes me in too. >> It's rather pitiful, when I describe it.
  prompts:
  - Why all the lamps?
  - What does the radio do for you?
  - Are you making it feel as if someone's home?
  after: 434456f5
- text: While Bridget was there I didn't want anything. We topped and tailed things, and she told me about a breech birth in a caravan. I'd simply been fed. >> It tells me something that I find both hopeful and inconvenient.
  prompts:
  - What was different about that evening?
  - Did you want a drink while she was there?
  - What does that tell you?
  after: 413fe4e0
- text: I could ask her round. I've still got her dish. It's been on the dresser since the spring, being a reason that I haven't used. >> I feel nervous, and I'd like it very much.
  prompts:
  - Could you ask her round again?
  - What if you invited her?
  - Would you like more evenings like that?
  after: 413fe4e0
- text: My neighbour's a widow, and very nice. She asks me in at about seven, for a sherry. One sherry. I couldn't think what I'd do with the rest of the hour. >> I'm ashamed to have refused a kind woman on grounds of quantity.
  prompts:
  - Why do you say no to your neighbour?
  - What stops you going in?
  - Tell me about the neighbour.
  after: e96e431e
- text: It doesn't fit at all well with not being wanted. There appears to be a small queue. I've been lying behind the sofa, complaining that nobody calls. >> I feel foolish, and a little warmer.
  prompts:
  - So people do want you.
  - What does that do to the idea that nobody's interested?
  - How does that fit with not being wanted?
  after: e96e431e
- text: It has cost Hattie somewhere to put things. She has to be careful now, at the one number where she never had to be. >> I feel sick at having taken that from her.
  prompts:
  - How do you think it's harmed her?
  - What has it cost Hattie?
  - Who else is it affecting?
  after: c45ca19e
- text: It means that I can't go on calling it a private matter. A nuisance that crosses the boundary has to be abated. That's the law. >> I feel cornered, and not entirely sorry to be.
  prompts:
  - What does that mean for you now?
  - Where does that leave you?
  - Does that change how you see the wine?
  after: c45ca19e
- text: Bridget would say, "Put the kettle on," and ring off. She'd be there in twelve minutes, in her gardening trousers. >> It makes me want to cry, knowing it so certainly.
  prompts:
  - What do you think she'd say?
  - How would Bridget answer?
  - What would she do?
  after: 4e019927
- text: I could say all of it but the bottle. That's the clause that gives it away. And it's the only one that matters. >> My heart's thumping, just having said it to you.
  prompts:
  - Could you really say that to her?
  - Would you send that?
  - What stops you saying it?
  after: 4e019927
- text: Thank you. If it's really open, I don't mind looking at it. It's only when people have the answer behind their backs that I get difficult. >> I feel I can sit back a little.
  prompts:
  - It's noted. The question's open.
  - I haven't decided either.
  - We can keep it open as long as you like.
  after: 5b5f7116
- text: I used to say that it would be too much if I hid it, or couldn't stop, or it showed in a test. I've since had to revise the criteria. >> I feel uneasy about how often I move them.
  prompts:
  - How would you know if it was too much?
  - What would settle it for you?
  - What would too much look like?
  after: 5b5f7116
- text: The grey may well be the wine. In January it lifted on about the fifth day, and I thought that the weather had improved. >> It's annoying to suspect my comfort of being the cause.
  prompts:
  - Could the wine be causing the grey?
  - Do you think the drinking affects your mood?
  - Was your mood better when you stopped?
  after: 5c2ac5f3
- text: Off paper it was rather a strain. It was a house with a timetable that nobody admitted to, and one had to know it by heart. >> I loved it, and I always had a slight stomach ache.
  prompts:
  - And off paper?
  - What was it really like?
  - You say on paper.
  after: 3bbe93a6
- text: My mother was the one who knew where things were. She's not in many of the photographs, because she was holding the coats. >> I feel guilty at how easily I leave her out.
  prompts:
  - And your mother?
  - You haven't mentioned your mum.
  - Where was your mother in all that?
  after: 3bbe93a6
- text: Three years ago my husband left, and I meant to do all those things much more. Instead I sat down for a moment, with a glass. >> It's sad how gently they all went.
  prompts:
  - What happened three years ago?
  - Why did they stop?
  - What's replaced them?
  after: e98e3aa3
- text: Then, without prejudice, I think that it's too much, and I think I've known since about Easter. And I've no idea what I'd do instead. >> It's a great relief to say it without its being seized on.
  prompts:
  - Think aloud. I won't hold you to it.
  - Nothing here is a promise.
  - Go ahead, it's all without prejudice.
  after: cb213ebe
- text: Once it's a promise, I start looking for the way out, and stop thinking. I've had my best ideas about it when nobody was writing them down. >> I feel safer in draft.
  prompts:
  - Do people usually hold you to things?
  - What happens when it becomes a promise?
  - Why is that important?
  after: cb213ebe
- text: Haven't you? I'd been so sure that I'd practically read it upside down. I suppose that people in denial don't generally bring the figures. >> I feel relieved, and rather disarmed.
  prompts:
  - I haven't written that.
  - That's not what I think of you.
  - You don't seem in denial to me.
  after: 81441b83
- text: I don't think that I'm in denial. I know it all perfectly well. I'm in something more like arrears. >> It's uncomfortable, because denial would at least be restful.
  prompts:
  - Is that what you think of yourself?
  - Do you think you're in denial?
  - Whose phrase is that?
  after: 81441b83
- text: I hadn't expected it to go down by itself. I've always hit it with something on the way up, and given the credit to the wine. >> I feel rather astonished, and a little cheated.
  prompts:
  - What's it like that it goes down by itself?
  - Did you expect that?
  - So you didn't have to do anything.
  after: 334b7ad0
- text: I might try it at home. It would be harder without somebody sitting there. But I'd know now that there's a far side to it. >> I feel nervous, and faintly curious.
  prompts:
  - Could you let it do that at home?
  - Might the evening feeling pass the same way?
  - What if you tried this at ten to seven?
  after: 334b7ad0
- text: The side that wants to change sounded stronger today. The other has all the best lines, but I noticed that it's been using the same ones for years. >> I feel a bit sorry for it, like an old actor.
  prompts:
  - Which side sounded stronger today?
  - Which one do you want to listen to?
  - What did you hear from each?
  after: bee58b07
- text: It's lonelier, having both sides be mine. I can't storm out. But it does mean that I could settle, without anybody's having won. >> I feel rather grown-up, and I don't much like it.
  prompts:
  - What's it like, having both sides be yours?
  - Is it harder with nobody to argue with?
  - How does that feel?
  after: bee58b07
- text: Since you ask, it was something that happened at the door. You handed me a leaflet, and used a certain phrase. I'm sure that it was kindly meant. >> I'd rather hoped not to have to bring it up, and I feel very stiff.
  prompts:
  - I think it does matter.
  - I'd like to hear about that mood.
  - Did something I said upset you?
  after: 835b11b5
- text: It was the mood that one's in after being very politely refused a loan. I walked home fast, and was short with the cat. >> I suppose I was hurt, though I don't care for the word.
  prompts:
  - What sort of odd mood?
  - How did you feel when you left?
  - What was the mood like?
  after: 835b11b5
- text: The question was whether I'm all right. Whether it's just a bad patch with wine in it, or something with a name. It had taken me weeks to get it to your door. >> I feel frightened, picking it up again.
  prompts:
  - What was the question?
  - What had you come to ask?
  - Would you like to ask it now?
  after: 1b68ca0d
- text: It's a problem because I decide not to, and then I do. That's all, really. The quantity is only the evidence. >> It's very plain, and I feel rather sick and rather calm.
  prompts:
  - What makes you think it's a problem?
  - What tells you that?
  - In your own words, what's the problem?
  after: faf477a8
- text: It did take rather a lot. Thank you for getting out of the way. I feel as though I'd been carrying a wardrobe downstairs, and somebody had stopped helping. >> I'm trembling, and it's mine.
  prompts:
  - Thank you for saying it.
  - That took a lot.
  - You said it yourself, in your own time.
  after: faf477a8
- text: What came of trying, strictly, was an hour and a half without, and then the usual bottle. So I was no worse off, except in my feelings. >> It seems rather hard on trying, put like that.
  prompts:
  - What does come of trying?
  - Was it the trying that caused it?
  - Is that a fair conclusion?
  after: fef749ed
- text: To a friend I'd say, "Twenty past eight, on your first go? Well done. What happened at twenty past?" I'd treat it as a survey. >> It's galling how much more sense I have for other people.
  prompts:
  - What would you say to a friend who'd tried and slipped?
  - Is there another way to see Monday?
  - Could it count as practice?
  after: fef749ed
- text: The holiday is from hoping. Once I've failed, nobody expects anything until morning, and I can stop holding my stomach in. >> It's a horrid sort of happiness, and I do look forward to it.
  prompts:
  - Tell me about the holiday feeling.
  - What's the holiday from?
  - Why does failing feel like a release?
  after: 417e7067
- text: The despair said that I'd never be any different, and that I'd now proved it under laboratory conditions. It wasn't about dying, only about going on being me. >> It was very heavy, for the minute that I let it last.
  prompts:
  - What was the despair saying?
  - How deep did the despair go?
  - What were you despairing of?
  after: 417e7067
- text: If they knew that I came, they'd want to know what for, and there's only one thing that it could be. It would be like being seen going into a pawnshop. >> I'm ashamed of needing it, and I do need it.
  prompts:
  - Why the secrecy?
  - What would it mean if they knew?
  - What's shameful about coming here?
  after: 30206de2
- text: It's lonely, having nobody know. I shall go back from the most important hour of my week, and be asked about my corns. >> I'd quite like someone to say, "How did it go?"
  prompts:
  - What's it like having nobody know?
  - That's another thing you carry alone.
  - Does it feel lonely, keeping this hidden?
  after: 30206de2
- text: I'd like somebody to say, "Sit down, I'll do that," and not take any notice when I argued. And bring me something on a tray. >> I feel quite faint with longing, over a tray.
  prompts:
  - What would being looked after be like?
  - What would you want someone to do?
  - How would you like to be cared for?
  after: '68772003'
- text: I make it almost impossible. If anyone tries, I'm so grateful and amusing that they end up sitting down while I make the tea. >> It's lonely, and I can see that I've arranged it.
  prompts:
  - Would you let anyone?
  - Has anyone offered?
  - Do you make it hard for people to look after you?
  after: '68772003'
- text: I wanted someone to know because a thing that only I know can go on for ever. And you seemed unlikely to turn up at a party. >> It's frightening, and I feel less as if I'd made it up.
  prompts:
  - Why did you want someone to know?
  - What does it give you, my knowing?
  - Why me?
  after: '91950334'
- text: The nicer version came to five bottles, with a dry Tuesday for verisimilitude. I'd even used two different pens. It's in the recycling. >> I'm ashamed of how much I enjoyed the drafting.
  prompts:
  - What was in the nicer version?
  - What would the other figure have been?
  - How close did you come to bringing it?
  after: '91950334'
- text: What's lighter is not having to remember what I told you. I've been keeping up several versions, like a bigamist. >> It's restful to have one room where they agree.
  prompts:
  - What feels lighter?
  - What's been lifted?
  - Tell me about the lighter part.
  after: 4634c654
- text: I'm afraid that you'll do something with it. Look grave, or refer me. I've handed over the deeds, and I don't know you very well. >> I feel nervous, and I'm watching your pen.
  prompts:
  - What's the exposed part afraid of?
  - What do you fear I'll do with it?
  - How is it, my having the facts?
  after: 4634c654
- text: I'd like undemanding company. Somebody doing something else in the same room, and occasionally reading a bit out. Bridget would do beautifully. >> I feel a real hunger for it, now that it has a name.
  prompts:
  - Whose company would you like?
  - Who would you want there at seven?
  - What sort of company?
  after: 180c8bb8
- text: I could ring somebody at seven, before the cork. Or be somewhere that has people in it, even the library. It would mean admitting that I'd like to. >> I feel shy, as though I were new to the district.
  prompts:
  - How could you get some company at seven?
  - What could you do about that?
  - Where might you find it?
  after: 180c8bb8
- text: It's like carrying a sheet of glass between us, and talking about something else. We're both very good at it. Neither of us can put it down. >> I miss being careless with her.
  prompts:
  - What's it like, both knowing and not saying?
  - How is it to step round it?
  - What does the silence cost you both?
  after: d820cdd8
- text: I bristled whenever a question seemed to have the answer folded inside it. I ask those myself, so I can hear the paper crackle. >> It passed off, and I feel better for having been asked.
  prompts:
  - When did you feel steered?
  - What made you bristle?
  - Which moment was that?
  after: aee69490
- text: I'll try to tell you at the time. Failing that, if I say, "That's very helpful," you may take it that I'm furious. >> It feels rather daring, handing over the code.
  prompts:
  - Will you tell me if I do push?
  - I'd like you to say when it happens.
  - Could you let me know at the time?
  after: aee69490
- text: I could put in one thing that starts at seven and has other people in it. And supper, on a plate, on the other nights. >> It feels more like furnishing than giving up, and I like that.
  prompts:
  - What could you put in?
  - What would you like in your evenings?
  - What might go in first?
  after: be2fe36b
- text: It changes it from a punishment to a vacancy. I'm no good at going without, but I'm quite good at filling a post. >> I feel almost interested.
  prompts:
  - What difference does it make, seeing it that way?
  - How does that change things?
  - Is that more hopeful?
  after: be2fe36b
- text: Thank you. If it's still open, then I'll come back in and sit down, so to speak. I'd been standing in the hall with my gloves on. >> I feel much less prickly, and a bit silly.
  prompts:
  - I'm sorry. It is still open.
  - I didn't mean it as an answer.
  - That was thoughtless of me.
  after: 222b9f2a
- text: I'd have liked you to say, "See you next week," and leave me my doubt to take home. I'd grown rather attached to it. >> It's a relief to be asked, even afterwards.
  prompts:
  - What would you have liked instead?
  - What should I have done?
  - What did you need from me then?
  after: 222b9f2a
- text: If I let it empty, I should have to decide on another, each time, and be present at the meeting. I dare say that the fourth would find it harder to get a seconder. >> I feel reluctant, which suggests that it might work.
  prompts:
  - What if you finished each glass first?
  - Could you try not topping up?
  - Would it be different if you counted each one?
  after: 775c1e52
- text: The glass is one of those that one could keep a goldfish in. I measured it for the diary, and three of them is the bottle. >> I felt quite betrayed, as it was a wedding present.
  prompts:
  - How big is the glass?
  - How many glasses is it really?
  - What size do you pour?
  after: 775c1e52
- text: Ninety files is like having ninety saucepans on. I wake up knowing which is about to catch. They're all so frightened, and they all think that they're the only one. >> I'm fond of them, and by six I can't bear them.
  prompts:
  - What's it like, carrying ninety lives?
  - That's a lot of people depending on you.
  - How do you bear all that need?
  after: 32ef1b93
- text: In the morning I have to establish when I went up, whether I ate, and if I've written to anyone. I go round like a loss adjuster. >> It's a sickening few minutes, even when there's no damage.
  prompts:
  - What do you have to piece together?
  - What are the mornings like now?
  - What does she have to reconstruct?
  after: 22d2eb49
- text: I might let her have one night a week, as one would with any other joint owner. She has been paying the outgoings for years. >> I feel that I owe it to her, rather.
  prompts:
  - What could you do for her?
  - How could she get a say in the evening?
  - What if she won for one night?
  after: 22d2eb49
- text: It has acquired a say in where I go, whom I see and when I leave the office. It has first refusal on every evening. I never signed anything. >> I feel like a lodger in my own day.
  prompts:
  - What rights has it acquired?
  - What does it demand of you?
  - What does it get to decide?
  after: b5a7ba10
- text: In law one stops it by putting up a gate, and shutting it now and then, to show whose land it is. Even once a week would do. >> That's rather a useful thought, and it makes me nervous.
  prompts:
  - Can those rights be taken back?
  - How would you end an arrangement like that?
  - Could you contest it?
  after: b5a7ba10
- text: When the tightness comes I start tidying my desk, very fast, and being short with the last caller. I'm mentally already on the doormat. >> I dislike the woman that I am between five and six.
  prompts:
  - What do you do when you feel that?
  - How do you respond to the tightness?
  - What happens next?
  after: 0f418f23
- text: Some of it may be hunger. I've had nothing since a sandwich at one. It would be humiliating if what I'd been craving was a bun. >> I feel rather hopeful, all the same.
  prompts:
  - Could it be hunger or tiredness?
  - Have you eaten by then?
  - What else might your body want at five?
  after: 0f418f23
- text: The crisp blouse is an alibi. The worse I feel, the more starch. If you ever see me really immaculate, you should send for someone. >> It's tiring, being my own front.
  prompts:
  - What's the crisp blouse for?
  - So nobody would guess.
  - You cover it up well.
  after: fbe31f97
- text: I take two paracetamol perhaps three mornings a week, never more than the packet says. Dr Rao doesn't know, and I suppose that with this liver she ought to. >> It makes me uneasy, now that you ask.
  prompts:
  - Does your doctor know about the paracetamol?
  - How often do you take painkillers?
  - Is paracetamol safe with your liver result?
  after: fbe31f97
- text: I could try it on myself. I've never been called darling by the management. I think that I'd be so surprised that I might answer. >> It makes me feel rather tearful, and a bit of a fool.
  prompts:
  - That's much kinder than you are to yourself.
  - You'd be worried for her, not cross.
  - Could you speak to yourself like that?
  after: 7f9ac783
- text: I was hoping to find something blameless, with a Latin name. Something that people would send flowers for, and that could be had with a glass of wine. >> It's shaming to have wished for a disease.
  prompts:
  - What were you hoping to find?
  - You wanted it to be something else.
  - Why research so thoroughly?
  after: 425d9ee6
- text: If Dr Rao is kind, I shall cry, in front of someone whose stamp duty I calculated. And it would mean that there's something to be kind about. >> That frightens me much more than a lecture would.
  prompts:
  - Why dread kindness?
  - What would her being kind do to you?
  - Would it be easier if she were stern?
  after: 4136de3e
- text: I'd ask how quickly I may safely come down, what to look out for, and whether half would be any use. And about the paracetamol. >> I feel steadier with a list of enquiries.
  prompts:
  - What advice would you want?
  - What would you ask her?
  - What do you need to know?
  after: 4136de3e
- text: I think that fright's no use because the wine is what I take for fright. It's like threatening someone with rain to get them out from under an umbrella. >> I feel rather stuck, and a little less stupid.
  prompts:
  - Why do you think it hasn't been enough?
  - What does it tell you that fear didn't work?
  - If a fright won't do it, what might?
  after: 5e93474d
- text: It means that this isn't like other things, and can't be done by being me but harder. I've never met anything that couldn't. >> I feel frightened, and rather insulted.
  prompts:
  - What does that mean about you?
  - What do you conclude from that?
  - How do you feel, missing this deadline?
  after: 5e93474d
- text: It's strange to have you picture it. I've always thought of that bathroom as not being anywhere. Now it's had a visitor. >> I feel embarrassed about the nightdress, and very much comforted.
  prompts:
  - I'm picturing you there, and I feel for you.
  - That's a very lonely image.
  - You shouldn't have to be alone with that.
  after: d4130d96
- text: The first three pages say to drink less and see one's doctor. The one that says it's fine is generally selling something, in Arizona. >> I don't believe it, and I go to bed on it anyway.
  prompts:
  - What do the first three pages say?
  - What do you skip past?
  - Do you believe the site that says it's fine?
  after: b6728159
- text: I haven't mentioned the bruising. I've always marked like a pear, and I do walk into things after ten. But I suppose that it's for her to say. >> I'm frightened of adding it to the file.
  prompts:
  - Have you told the doctor about the bruising?
  - Is the bruising new?
  - Should that be checked?
  after: 1b61d90c
- text: I dread it. It sits there in the diary like a dentist at the end of a corridor. Every Thursday I think, that's one fewer. >> I feel slightly sick whenever I turn the page.
  prompts:
  - How do you feel about it?
  - What's it like having that date ahead?
  - Are you dreading it?
  after: 8705bd30
- text: I'd like someone to say, "Get your coat, we're going out." Hattie used to cause things constantly, mostly at ten minutes' notice and involving cardboard. >> I complained, and I was never once bored.
  prompts:
  - What would you like someone else to cause?
  - What would it be like to be done for?
  - Who used to make things happen?
  after: 1696356f
- text: The wine does happen to one, that's true. I pour the first, and after that the evening's out of my hands. It's like being driven. >> It's such a rest, and I'm ashamed of where we end up.
  prompts:
  - Is the wine something that happens to you?
  - Does drinking let you stop being in charge?
  - Is that part of its appeal?
  after: 1696356f
- text: Bridget puts her cardigan on it, I'm told, and glares at new people. It's been a year. It's like having a candle lit for one. >> I feel unworthy, and I'd be devastated if she stopped.
  prompts:
  - What does it mean that she saves it?
  - How do you feel about that empty chair?
  - She's still hoping you'll come.
  after: b973413c
- text: On Wednesdays at seven I think, they'll be doing the warm-up, and I pour a rather larger one. I keep off Radio Three. >> It's the evening when I most dislike myself.
  prompts:
  - What do you do on Wednesdays at seven now?
  - What happens when the pang comes?
  - How do you get through Wednesdays?
  after: b973413c
- text: The diary's full of people who want a house. I had thirty-one conversations yesterday, and I could have been a recording. >> It's a peculiar thing, to be hoarse and lonely at once.
  prompts:
  - Who's in the full diary?
  - Can you be busy and still lonely?
  - Are any of those people there for you?
  after: 698c84cb
- text: I suppose that it does happen to all sorts. We don't wear a badge. I may have been saying "blissfully quiet" to people who were saying it back. >> That makes me feel less of a freak, and rather sad for us all.
  prompts:
  - It happens to all sorts of people.
  - Loneliness isn't a failing.
  - Many people in your position feel it.
  after: 698c84cb
- text: They're spoken for by the wine, yes. It's like having a jealous husband. I can go out, but there's an atmosphere, and I have to be back early. >> I'm beginning to resent it, which is new.
  prompts:
  - Spoken for by the wine?
  - Who has spoken for them?
  - That sounds like a prior engagement.
  after: 6b91a711
- text: I could see people by day. There's such a thing as coffee, and Saturday has a morning. I've rather let the evenings stand for everything. >> I feel a bit caught out, and a bit encouraged.
  prompts:
  - Could you see people in the daytime?
  - What about lunch or a weekend walk?
  - Does it have to be evenings?
  after: 6b91a711
- text: I haven't felt so light since. It was like finding that a noise had stopped. I washed up two cups, and was pleased that there were two. >> I'd like it again, very much.
  prompts:
  - When did you last feel that light?
  - What was the lightness like?
  - Would you like more of that?
  after: c6b3a665
- text: It isn't much to ask, is it. I keep it small so that it shan't look like a complaint. And so that if I don't get it, nobody need feel awkward. >> I want it rather more than I've made it sound.
  prompts:
  - It doesn't sound like too much to ask.
  - That seems a modest wish.
  - Why do you feel you have to keep it small?
  after: 599872a2
- text: The loneliness is back at nine by the middle of the night, with a headache. So the wine doesn't remove it, it only moves it to a worse time. >> I feel rather cheated, put like that.
  prompts:
  - And later in the night?
  - What happens when it wears off?
  - Does it stay at three?
  after: 35eb4ea1
- text: A proper conversation brings it down to about two, and it stays there until morning. But that has to be arranged, and the wine is already in. >> It's sad to be choosing the worse thing for convenience.
  prompts:
  - What else brings it down?
  - Does anything other than wine lower it?
  - When is it lowest without a drink?
  after: 35eb4ea1
- text: The interest is ruinous. I borrow four points at seven and repay six at three, every night. I'd tell a client to report the lender. >> I feel rather a fool, and rather angry.
  prompts:
  - What's the interest on the loan?
  - What does it cost you to borrow?
  - Is it a good deal?
  after: 29e40b46
- text: People would, I suppose. That's income rather than borrowing. It comes in more slowly, and one has to go out and earn it. >> I feel tired at the thought, and I know that it's right.
  prompts:
  - What would pay it off instead?
  - What would actually help the loneliness?
  - What wouldn't be a loan?
  after: 29e40b46
- text: The wanting is slightly stronger, today. I'd like to be in that car, with the dog hairs, being told who has left whom. >> It gives me a lump in the throat.
  prompts:
  - Which is stronger, the fear or the wanting?
  - Tell me about the wanting.
  - What's the part that wants it?
  after: cc00d816
- text: The fear is that I'd get there and spend the whole time wanting to go home to the fridge. Then I'd know that even the real thing doesn't work. >> I'd rather keep it as something that would have saved me.
  prompts:
  - What's the fear?
  - What are you afraid would happen?
  - What's frightening about being fetched?
  after: cc00d816
- text: I've been demoted from confidante to relative. I used to hear things while they were still going on. Now I'm on the circulation list. >> It hurts, and I can't claim that it was unfair dismissal.
  prompts:
  - Demoted from what?
  - What was your old position?
  - What have you lost?
  after: 0f04ef3c
- text: When I said that the car wouldn't start, Hattie said, "It's all right, Mum, I know it's after eight." She said it quite kindly. >> I've never been so ashamed in my life.
  prompts:
  - What did Hattie say?
  - How did she take it?
  - Did she believe you about the car?
  after: e424c213
- text: It didn't cancel my father, for me. I've kept every good minute that he gave me, and polished it. I hadn't thought that Hattie might do the same. >> That's a mercy that I don't feel I've earned.
  prompts:
  - Do your own good memories of your father not count?
  - Did his drinking cancel everything for you?
  - Is that how you feel about your own parent?
  after: d8dd37ba
- text: I am still her mother. She's only nineteen, there are decades of it to go. I've been talking as though the file were closed. >> It frightens me, because then it matters what I do tonight.
  prompts:
  - You're still her mother.
  - It isn't over yet.
  - What could you still give her?
  after: d8dd37ba
- text: I'd be a weight if she had to think of me before saying yes to things. If she ever said, "I'd better not, because of Mum." >> I'd rather be lonely for ever than hear that.
  prompts:
  - What would make you a weight?
  - Would missing her be a weight?
  - What are you afraid of putting on her?
  after: 1aef608c
- text: I know what the weight's like. I used to lie in the dormitory, wondering how things were at home without me. It spoiled a good deal of hockey. >> I swore that no child of mine would, and I'm frightened that she does.
  prompts:
  - Did you carry a parent yourself?
  - Where did you learn that?
  - Do you know what that weight is like?
  after: 1aef608c
- text: I don't think that she's fooled. She's relentlessly cheerful back. We're like two people trying to pay the same bill. >> I put the telephone down feeling that I've missed her again.
  prompts:
  - Do you think she's fooled?
  - Is she being cheerful back?
  - Does the cheerfulness protect her?
  after: '28420366'
- text: I think that Hattie still loves me, and has stopped recommending me. She used to say, "Ask my mum, she'll know." >> I feel the difference like a step that isn't there.
  prompts:
  - What do you think her opinion is now?
  - Do you fear you've lost it?
  - How does Hattie see you?
  after: 69e6fcea
- text: I'd like her to think, Mum got into a mess and got herself out. It's not as good as never having been in one. But she could use it. >> I feel a small, fierce wish to give her that.
  prompts:
  - What would you like her to think of you?
  - How do you want her to see you?
  - What would make her proud?
  after: 69e6fcea
- text: Careful is that we both say, "Is this a good time?" And nobody interrupts. We used to talk over each other like starlings. >> I hate how nicely we behave.
  prompts:
  - What does careful look like?
  - How are you careful with each other?
  - What's different between you?
  after: cf885b64
- text: I don't know where he'd been. Somewhere grey and a long way down, I think. His body came home at five and read the post. >> I felt that it was up to me to fetch him, and I was so proud when I did.
  prompts:
  - Where had he been, do you think?
  - What was he like before he arrived?
  - So he was there and not there.
  after: 0fd769da
- text: I do rather wait for myself like that. Halfway down the first glass I think, here she comes. It's the very same gladness. >> It's horrible to find that I'm both the child and the chair.
  prompts:
  - Do you wait for yourself like that now?
  - Do you arrive with the first glass too?
  - Did Hattie watch for you that way?
  after: 0fd769da
- text: It would count to Hattie, I think, just to see me have a go. I'd been waiting until I could guarantee the result. She may only want to be worth the attempt. >> I feel quite shaken, and less afraid of failing.
  prompts:
  - Would it count to Hattie?
  - What does that mean for you and your daughter?
  - So you wouldn't have to succeed perfectly.
  after: 30b0f558
- text: He wasn't just a drunk. He was a drunk and the nicest man that I ever knew. I've never been able to get both into one sentence before. >> It hurts, and he seems to have survived it.
  prompts:
  - Was he just a drunk?
  - Would stopping really say that about him?
  - Can he be both a drinker and your lovely father?
  after: 6a8bc8e4
- text: Bridget texts back, "Still snowing, then." She doesn't believe a word. And a fortnight later she rings again. >> It makes me laugh, and then I feel dreadful.
  prompts:
  - Do you think she believes you?
  - What does Bridget say back?
  - How does she respond?
  after: bc95e6c3
- text: That's good of you. I nearly didn't mention it. In my family one would simply have changed counsellors, and sent a nice card. >> I feel less ruffled already, and slightly daring.
  prompts:
  - I'm sorry about that.
  - I'm glad you've told me.
  - Thank you for saying. I got that wrong.
  after: da718f09
- text: Noticing was like pressing the brake and finding that the car went on at the same speed. Not faster. It just took no notice. >> That's what really frightened me into ringing you.
  prompts:
  - What was it like to notice that?
  - Why did that bother you so much?
  - What did it mean that you hadn't?
  after: cde4ae74
- text: They were resolutions rather than plans. I never did anything different, I just meant it harder. It's really the same attempt, several hundred times. >> That makes the case look thinner, and I feel a bit better.
  prompts:
  - Were those resolutions or actual plans?
  - How did you go about it, those times?
  - Did you ever have help or a method?
  after: fea37687
- text: I'd sing first, and then I'd finish Middlemarch. I left poor Dorothea in Rome two years ago, having a wretched honeymoon. >> I feel quite greedy, thinking of it.
  prompts:
  - What would you read first?
  - What would you sing?
  - Which of those do you want most?
  after: af68e07f
- text: My face has gone soft at the edges, like a cake left out. I saw myself in a shop window and thought, that woman drinks. >> It gave me a horrid shock, and I crossed the road.
  prompts:
  - Has the wine changed how you look?
  - What do you see in the mirror now?
  - Does your face bother you?
  after: af68e07f
- text: The uncharitable reading is that I've done the bare minimum, late, and made a good story of it. I generally prefer that one, it feels safer. >> It's uncomfortable to leave yours unamended.
  prompts:
  - What's the uncharitable reading?
  - How would you have put it?
  - What do you want to argue back?
  after: 91089cdc
- text: Letting it stand is like wearing a hat that somebody else has chosen. I keep wanting to look in a window. >> I feel self-conscious, and I think that it may suit me.
  prompts:
  - What's it like to let it stand?
  - Can you take it in?
  - How does it feel to be seen that way?
  after: 91089cdc
- text: When you won't take the brief, I'm left holding both bundles. And I find that I've read the prosecution's rather more carefully. >> It makes me nervous, because I think that it's the better case.
  prompts:
  - What's unsettling about it?
  - What happens when I don't argue?
  - What are you left with?
  after: a68cba01
- text: Part of me would love you to prosecute. I could be magnificent, and lose, and go home and have a drink about it. Please don't. >> I feel safer with you on no side, though it's harder work.
  prompts:
  - Would you like me to prosecute?
  - Would it be easier if I told you off?
  - Do you want me to take a side?
  after: a68cba01
- text: I might try being civil. Not kind, that's too big a jump. Just, "Well, that didn't go as planned, go back to sleep." >> I'm afraid of getting above myself, but I'd like the rest.
  prompts:
  - What might work better?
  - What if you tried being kind instead?
  - What would happen if you eased off?
  after: c1a5a7bd
- text: It's quite all right. It's probably even correct. It's only that it's what people say when they'd like one to be somebody else's concern. >> I feel less like a parcel, now that you've taken it back.
  prompts:
  - Sorry, that was glib.
  - That wasn't a helpful suggestion.
  - You've heard that too many times.
  after: 24261e1f
- text: It sounded decided. One doesn't give people leaflets about open questions. But if you're withdrawing it, I suppose that I might keep my coat on and listen. >> I feel very stiff, and I don't really want to go.
  prompts:
  - It hasn't been decided.
  - That's for you to decide, not me.
  - I'd like you to stay, and the question is still yours.
  after: d3eb531b
- text: I'm not angry. I merely thought that it would be tidier to bring the matter to a close. I've brought my chequebook. >> I'm rather more upset than I'd like you to notice.
  prompts:
  - You sound angry with me.
  - I think I've offended you.
  - Are you thinking of leaving?
  after: d3eb531b
- text: One small glass at twenty past eight doesn't ruin anything. It would have been my best night since January. I threw away a win because it wasn't a walkover. >> I could kick myself, and it's also rather cheering.
  prompts:
  - Does one glass really ruin it?
  - Is that thought true?
  - What's another way to see that one glass?
  after: 8eda18a4
- text: I do think in those terms. A title is good or it's bad. I once abandoned a whole tapestry over one wrong stitch, in a place that would have gone under the cat. >> It's an expensive way to be, and I'm tired of it.
  prompts:
  - That sounds like all-or-nothing thinking.
  - So it's either perfect or ruined.
  - Do you often think in those terms?
  after: 8eda18a4
- text: I'm glad that I've told you. I'd meant to mention it at the beginning, and then at the middle. It's been in my bag the whole time, ticking. >> I feel weak at the knees, and better.
  prompts:
  - I'm glad you've told me.
  - That's a lot to have kept to yourself.
  - Three weeks alone with that letter.
  after: 5812a946
- text: I have to be first because "Well, I mustn't keep you" is the worst sentence in the language. I do it with everybody, even the dentist. >> If I'm already standing, it doesn't hurt, or not where it shows.
  prompts:
  - Why do you need to be first?
  - What's so bad about being told it's time?
  - Do you do that with everyone?
  after: 2fd14a70
- text: If I relied on you, I'd start needing one morning a week, and then you'd move to Devon. People do. I'd have to be nice about it. >> It frightens me how easily I could.
  prompts:
  - What would happen if you relied on me?
  - What's the risk in depending on this?
  - Why take such care?
  after: 2ba439cc
- text: That's a novel idea, being consulted about an ending. I've generally been informed. I might rub out the six, and leave it blank. >> It makes me feel unsafe, and rather wanted.
  prompts:
  - We can decide the ending together.
  - It doesn't have to be six.
  - You'd have plenty of notice.
  after: 2ba439cc
- text: If I weren't defending, I'd just say that it's a lot, and I don't know how it happened, and I'm worried. That's the whole of it. >> It sounds very bare, and I feel rather cold without the wig.
  prompts:
  - What if you didn't need a defence here?
  - You're not on trial with me.
  - What would you say if you weren't defending?
  after: d97c4dbc
- text: I think that Hattie would be quiet, and then say, "It's ages ago, Mum." And then, if I waited, she might begin with the bit at the bus stop. >> I'd give anything to hear it, and I'd not lose a word.
  prompts:
  - How do you think she'd respond?
  - What would Hattie say?
  - Would she tell you again?
  after: 72847a13
- text: Saying it here, I notice that there's no "but" in it. I've never drafted anything without one. It just stops, and waits for her. >> I feel raw, and more like her mother than I have for months.
  prompts:
  - How does it feel to say it here?
  - What was that like, saying sorry aloud?
  - What do you notice now?
  after: 72847a13
- text: My father was between six and half past seven, when he'd agree to anything. For things that had actually to happen, it was my mother, before lunch. >> I was rather proud of knowing, and it makes me sad now.
  prompts:
  - What were the right times?
  - When could you ask them things?
  - How did the timetable work?
  after: '02044777'
- text: I found out at a friend's house, when she just walked up to her father and asked him something. At breakfast. Without looking at him first. >> I was shocked, and then I felt very lonely.
  prompts:
  - When did you find out other children didn't?
  - What was it like to learn that wasn't normal?
  - Did you ever see another family do it differently?
  after: '02044777'
- text: The keys would mean that I could come. At present, after seven, they're an ornament. I'd like to go to bed as somebody who could be got out of it. >> It's what I've always thought that a mother was.
  prompts:
  - What would the keys mean?
  - What do they mean now?
  - Why the car keys?
  after: '32697933'
- text: I could have it one night, I suppose, once the doctor has said how. I needn't tell Hattie which. I'd just know that I was on call. >> I feel quite stirred, as though I'd been given back a uniform.
  prompts:
  - Could you have that one night a week?
  - What would it take for the keys to mean something?
  - Is that something to aim for?
  after: '32697933'
- text: The gin meant, "I know, and I can't say it, and I've spent thirty pounds of my loan." She must have stood in that shop for ages. >> It breaks my heart to think of her choosing it.
  prompts:
  - What do you think she was telling you?
  - What did the gin mean?
  - Was that a message?
  after: 2bfab13f
- text: It's on the dresser, unopened. If I drank it I'd be admitting service, and if I put it away she'd notice. I dust it. >> I feel reproached every time I reach for the marmalade.
  prompts:
  - Have you opened it?
  - Did you try the gin?
  - Where is it now?
  after: 2bfab13f
- text: I used to think that my mother was protecting his name. Lately I wonder if she's protecting me. She let me go on having a wonderful father. >> If so, it's the most loving thing that she's ever done, and I've never thanked her.
  prompts:
  - Why do you think she keeps silent?
  - What is the silence for?
  - Who is she protecting?
  after: 3bea6f6c
- text: She must be lonely too. She has had it longer than I have, and she had the nights. We sit there, two feet apart, each being the only one who knows. >> It seems such a waste of a mother.
  prompts:
  - Do you think she's lonely too?
  - What might it be like for her?
  - You're both alone with the same thing.
  after: 06aa27cd
- text: What's shaken is my excuse. I'd thought that a failed attempt would be worse for Hattie than none. And I'm the one person in a position to know that it isn't. >> I feel as if a wall had turned out to be a door.
  prompts:
  - What's been shaken?
  - What's it like to see it?
  - Take a moment. What's happening?
  after: 8b30ed46
- text: It leaves me wanting to have a go. Badly, if necessary, and where she can see. I've never wanted that before, I've only thought that I ought to. >> I'm frightened, and it's a different fright.
  prompts:
  - What do you want to do with that?
  - Does it change anything?
  - Where does that leave you?
  after: 8b30ed46
- text: I'd say, "But then who'll sit with you, Daddy?" And I suppose he'd say that he's been dead for eighteen years and is managing nicely. >> I'm laughing and crying, which he'd have liked.
  prompts:
  - What would you say back to him?
  - How would you answer him?
  - Can you reply to him?
  after: 8c8e6ebe
- text: Nobody has said Jo-Jo since the hospital. I didn't know that I was going to. It's like finding his glove in a pocket. >> I feel about six, and very much loved.
  prompts:
  - What's it like to hear him say Jo-Jo?
  - Is that what he called you?
  - Nobody else calls you that.
  after: 8c8e6ebe
- text: It mightn't be desertion, if he told me to. It would be more like running an errand for him. The one that he never got round to. >> That's the first way of putting it that I can bear.
  prompts:
  - So you could put it down and not be deserting him.
  - It sounds as if he'd give you permission.
  - Might stopping be a way of honouring him?
  after: 8c8e6ebe
- text: You have only met me sober, haven't you. I'd been counting you as not having seen me at my best. It hadn't struck me that this might be the article itself. >> I don't know where to look, and I'd like it to be true.
  prompts:
  - You're sober now, and I don't find you cold or dull.
  - I've only ever met you sober.
  - The person I'm with isn't dull.
  after: 1440d776
- text: I might take some flowers to Aylsham, in the morning, and tell him the news. Or go to a sale and bid for something idiotic. >> It would be visiting him instead of moving in, and I feel that I could.
  prompts:
  - What would that look like?
  - How could you love him without joining him?
  - What would you do instead of the glass?
  after: 72d44a33
- text: I hope that it's possible. I've always assumed that one had to take the whole estate or disclaim it. Perhaps one can just keep the singing. >> I feel a cautious sort of gladness.
  prompts:
  - It doesn't sound too much to ask.
  - I think that's possible.
  - You can love him and live differently.
  after: 72d44a33
- text: I am proud of her, quite disgustingly. I have to ration myself at the office. She's the only thing that I've ever had a hand in that I wouldn't amend. >> It makes my chest ache, in a nice way and then in the other.
  prompts:
  - You light up when you talk about her.
  - You sound very proud of her.
  - She means a great deal to you.
  after: 6460d06e
- text: Hattie has my conscience and Neil's legs. And she watches people's faces, to see how they are. I wish that I could think she'd been born with that. >> It makes me uneasy, because I know where I got mine.
  prompts:
  - Is she like you?
  - Who does she take after?
  - What does she get from you?
  after: 6460d06e
- text: My mother has never said what she thinks of drink. She holds that sherry as if it might go off. I believe that she has seen enough of it. >> I feel about two feet tall, ordering a glass in front of her.
  prompts:
  - Why only one sherry?
  - What does she think of drinking?
  - Does she disapprove of alcohol?
  after: 755251be
- text: My mother showed affection through name tapes. Everything that I owned was marked, in tiny stitches, even my flannel. I took it for thoroughness. >> I'd have liked a lap, but I'm beginning to see that it was something.
  prompts:
  - Was she affectionate when you were small?
  - What was she like as a mother?
  - Did you feel loved by her?
  after: 755251be
- text: I hate it because I'm supposed to be the one who's relied on. Every mint that she puts on my desk is a small demotion. >> I'm ashamed, and I'd be lost without her.
  prompts:
  - Why do you hate it?
  - What's hard about being grateful?
  - Is it hard to need her?
  after: f0492e9b
- text: I came the back way because the front goes past two estate agents. They sit in the window like herons. It would be round Norwich by lunch. >> I felt furtive, and I'm rather tired of feeling that.
  prompts:
  - Why the back way?
  - Were you worried about being seen?
  - Who might have seen you?
  after: d9ebf1fa
- text: On the way I was rehearsing how to present the diary. I'd got as far as "contextual factors" by the time I reached your bell. >> I felt as one does on the way to the dentist, having just flossed.
  prompts:
  - What were you thinking about on the way?
  - How did you feel walking here?
  - What was on your mind as you came?
  after: d9ebf1fa
- text: I felt like an adulteress because I was slipping off in the daytime to talk intimately to someone. And I suppose that I'm going behind the wine's back. >> I hadn't meant that to be true, and I feel a bit odd.
  prompts:
  - Why an adulteress?
  - Does coming here feel illicit?
  - Who are you being unfaithful to?
  after: 3582042f
- text: They'd think, "Joanna? But she's so sensible." And then they'd start to wonder, and somebody would remember the Christmas party. >> I dread being a subject.
  prompts:
  - What would people think if they saw you?
  - Is it shameful to need counselling?
  - What if someone knew?
  after: 3582042f
- text: The walks stopped because one has to be at the coast by nine, and fit to drive at eight. Saturday night rather ruled that out. My boots have a spider in. >> I miss them, and I try not to look at the weather forecast.
  prompts:
  - Why did you stop?
  - What happened to the Sunday walks?
  - What gets in the way now?
  after: c64175e9
- text: What brought it down was being asked for particulars. It had always been taken as read. It turns out to rest on one witness, who was tired and had been drinking. >> I feel rather embarrassed for having been so impressed.
  prompts:
  - What brought it down?
  - What introduced the doubt?
  - Which evidence made the difference?
  after: 012ce4a3
- text: To get it lower I'd need fresh evidence. One actual evening, going differently. No amount of argument will do it, I'm too good at that. >> I feel nervous, because that means doing something.
  prompts:
  - What would bring it lower?
  - What keeps it at fifty-five?
  - What would you need to see?
  after: 012ce4a3
- text: I'd write a client a very stiff letter, beginning, "I must strongly advise." And make her sign to say that she'd read it. >> It's chilling to be the sort of client that I tell stories about.
  prompts:
  - What would you advise a client with those odds?
  - What would you tell someone else?
  - Would you let a buyer go ahead?
  after: 7c0f145e
- text: It does depend on me, to an unusual degree. Most risks one can only insure against. This one I could actually go and remove. >> I feel powerful and rather sick.
  prompts:
  - So a lot depends on what you do.
  - That's a big difference between the two.
  - It's in your hands, then.
  after: 7c0f145e
- text: I'd be driving to something in a village church, with a cushion and a flask. And giving somebody a lift home, and sitting outside her house talking. >> It's such a small heaven, and I do want it.
  prompts:
  - Where would you be driving?
  - What would you have on?
  - What's the evening plan, in that picture?
  after: b5e7cb45
- text: I could have the something on. That doesn't need a miracle, only a ticket. And if I took the car, the rest would follow by law. >> I feel rather cunning, and a little scared.
  prompts:
  - What's one piece of that you could have this week?
  - Which bit could you try first?
  - How could you get a little closer?
  after: b5e7cb45
- text: It's like finding that my own house is over the boundary. I've been so strict with everybody else. I can't think how I've been walking past it. >> I feel ashamed, and rather clear-headed.
  prompts:
  - What's it like to see that?
  - Stay with that pain a moment.
  - That's hard to look at.
  after: 6a217ba3
- text: I'd mend the honesty first, since it can be done in office hours. I've begun with you. The doctor's next, and Hattie is the top of the hill. >> It's daunting, but it's at least in an order.
  prompts:
  - Which breach would you mend first?
  - What would you like to do about it?
  - Where could you start?
  after: 6a217ba3
- text: If I remembered that it was mine, I think I'd choose less. Not none, and not because I'd been told. Just less, as one might choose a smaller car. >> It sounds so peaceful that I'm suspicious.
  prompts:
  - What would you choose, if you remembered?
  - What do you want to do with the choice?
  - If it's yours, which way?
  after: 357fd788
- text: At ten to seven it doesn't feel like a choice, it feels like the next thing. One doesn't choose the bottom stair. >> It unnerves me how little I'm consulted.
  prompts:
  - Why do you forget when you're alone?
  - What happens to the choice in the evening?
  - Does it feel like a choice at ten to seven?
  after: 357fd788
- text: It's been a decision to carry on, renewed nightly, without my having to be seen at the meeting. The wine wins every adjournment. >> I feel rather sly, and not in a way that I enjoy.
  prompts:
  - What has that decision been?
  - What have you been choosing?
  - Decided in favour of what?
  after: 58f18911
- text: Not deciding has let me have the wine and the good intentions. I've been drawing both pensions. If I decide, I lose one. >> I'm reluctant, and I'm ashamed to be.
  prompts:
  - What has not deciding given you?
  - Why has it been easier to leave it open?
  - What would you lose by deciding?
  after: 58f18911
- text: I'm not sure that I have one. I think I'm the child on the stairs, listening. If she were asked, I think she'd say, "Could we all just have supper?" >> It's rather a sensible remark, and I feel sorry that nobody's heard it.
  prompts:
  - Which is your own voice?
  - Where are you between them?
  - What would you say, if they were both quiet?
  after: 1560da2d
- text: My father wins the evening and my mother gets the morning, exactly as in life. I go from one to the other, being loyal. >> I'm worn out with the access arrangements.
  prompts:
  - Which one usually wins?
  - Whose side do you take?
  - Which do you listen to?
  after: 1560da2d
- text: It's dangerous because I might take you up on it. I've got used to a very small ration, and it doesn't do to be reminded that there's more. >> I feel a bit greedy, and frightened of showing it.
  prompts:
  - Why dangerous?
  - What's the danger?
  - What might happen if you believed it?
  after: 0fc58ee9
- text: Then I'm happy to proceed, subject to contract. It will be a novelty to go over it with somebody who doesn't already know my lines. >> I feel rather relieved to have company.
  prompts:
  - You're not being signed up for anything.
  - No commitments, just thinking together.
  - You can stop whenever you like.
  after: d0f9fb2a
- text: I think that the green ones are Neil. Some are the partners, and a good many are me. There's one at the end that I throw hardest, and I don't ask who that is. >> I come away quite pink, and rather refreshed.
  prompts:
  - Who are the bottles aimed at?
  - Who are you angry with?
  - What's the force about?
  after: fc585bc4
- text: Anger wasn't kept in our house. My mother went and did the silver. I once slammed a door, at nine, and everyone was so concerned that I never did it again. >> It makes me feel coarse even to think of it.
  prompts:
  - Was anger allowed when you were growing up?
  - Why never angry?
  - What happened to anger in your family?
  after: fc585bc4
- text: The wine does keep it down. I come in wanting to bite somebody, and by the second glass I can see their point of view. I'd called that being civilised. >> I wonder what I'd have said, all these years, and it makes me nervous.
  prompts:
  - Does the wine keep it down?
  - Do you drink instead of getting angry?
  - Where does it go in the evenings?
  after: b51ef2ec
- text: What I want at seven is to be among people, I think, all making the same noise. Even from outside a window it was enough to be going on with. >> It's so simple that I could cry.
  prompts:
  - What do you think you do want at seven?
  - If it's not wine, what is it?
  - What were you getting under that tree?
  after: 2a5f8148
- text: When I got home I had the usual, I'm afraid, but late, and without much conviction. I kept humming. I left some, which I put down to the Fauré. >> I felt sad, and more awake than I generally allow.
  prompts:
  - What happened when you got home?
  - Did you drink afterwards?
  - How was the rest of that evening?
  after: 2a5f8148
- text: I think that I will, a little. All that fuss about units, and I only wanted to stand next to somebody and go "ah" on the same note. >> It's a relief, and it hurts like getting warm.
  prompts:
  - Let yourself cry, if you need to.
  - It is simple, and it matters.
  - Stay with that.
  after: 3b2d0dde
- text: I was afraid that I'd have to say a number, and a day. I could see it coming, like a collection plate along the pew. >> So I went and stood in the Co-op, and I feel a coward.
  prompts:
  - What were you afraid you'd have to do?
  - What was the something?
  - What decision were you getting near?
  after: 5bcad0f3
- text: It was cat food, ostensibly. And then I thought, while I'm there. I'd got as far as the second shelf down. >> It's mortifying to have been caught at it in your very room.
  prompts:
  - What were you going to pick up?
  - Was it wine you were planning to buy?
  - What was on the shopping list?
  after: 5bcad0f3
- text: Thank you. If I needn't do anything, I think that I can stay. It's only when I hear the pen being uncapped that I go. >> I feel rather sheepish, and more here.
  prompts:
  - You don't have to do anything about it today.
  - We can slow down.
  - Thank you for coming back. There's no pressure.
  after: 5bcad0f3
- text: Either way, then. That's a help. If I had to have done it, I shouldn't come, and as I needn't, I probably shall. >> I feel less alone with that letter than I have for three weeks.
  prompts:
  - Might is fine.
  - I'll ask about it next week either way.
  - It's first on our list, whether you ring or not.
  after: 9d6ad782
- text: It's sure to come back, at about the ninth day, looking very well. I'd have to say, "How nice, then you won't mind doing a tenth." >> I feel better armed for having met it before.
  prompts:
  - Might you tell yourself that again?
  - How would you answer it next time?
  - What could you do if that thought comes back?
  after: c775a965
- text: The fright is of trying my hardest and its not being enough. But it's odd, I know what to do with a frightened person. I never knew what to do with an undecided one. >> I feel rather gentler towards her.
  prompts:
  - What's the fright about?
  - What are you most afraid of finding out?
  - How does it feel to call it fear?
  after: fc53e586
- text: A frightened client needs a small first step, and to be told that it can be undone. And somebody who'll answer the telephone. I suppose that I'm no different. >> It's humbling, and a comfort.
  prompts:
  - What would help with the fear?
  - What does a frightened person need?
  - How could you make finding out less scary?
  after: fc53e586
- text: I love that nothing's ever quite gone. A lane is ploughed up, and two hundred years later there's still a kink in the hedge. One can see where people used to go. >> It makes me feel peaceful, and in company.
  prompts:
  - What do you love about them?
  - Why where the lanes used to go?
  - What draws you to old maps?
  after: 732d28f1
- text: I'm nervous that she'll turn out to be very sad, and I shall have to do something about her. Or worse, that there'll be nobody much there. >> I'd rather not know which, and I'm ashamed of that.
  prompts:
  - What makes you nervous?
  - What's the worst that could happen, alone with yourself?
  - What are you afraid you'd find?
  after: 004ad151
- text: I might manage ten minutes, with something to do, as one does with a difficult godchild. We could peel something. >> I feel shy, but it's less alarming than a whole evening.
  prompts:
  - Could you try ten minutes with her?
  - What about a short visit?
  - How might you get reacquainted?
  after: 004ad151
- text: I'd have to be there after eight, and go on being, for about thirty years. It's not a thing that one could arrange at the last minute. >> It's a long undertaking, and I find that I want to give it.
  prompts:
  - What would you need to do for her to say that?
  - How could you make that true?
  - What would have to change?
  after: 7534eea7
- text: I might extend my hours gradually, like a shop. Open until nine on Thursdays, to begin with, and see if there's any custom. >> I feel it's a poor offer, and better than being shut.
  prompts:
  - What would close that gap?
  - How could you extend your hours?
  - What would it take to be there after seven?
  after: a6059d3c
- text: It is painful. But I am her until seven, that's true. It isn't that I've to become somebody else, only to stay on a bit. >> That feels less hopeless than I'd expected.
  prompts:
  - That's a painful thing to see.
  - How does it feel to say so?
  - And yet until seven, you are that person.
  after: a6059d3c
- text: I could see it start. He'd laugh a little late, and then at nothing. I used to talk faster, to keep him, like running beside a train. >> I felt that if I'd been more interesting, he'd have stayed.
  prompts:
  - What was it like watching him fade?
  - How did you know he was going?
  - What did that do to you?
  after: 3b05c4df
- text: I suppose that they needn't be sat through. I'd pictured a hard chair and a clock. There's no rule that one mayn't go out, or have someone in. >> I feel rather foolish, and a good deal less grim.
  prompts:
  - What would help you through them?
  - Would you have to sit through them alone?
  - Do they have to be empty?
  after: 2923e9a2
- text: You'd like to know her. Well, she's not used to callers. She'll probably just sit there, and you'll have to do some of the work. >> I feel exposed, and absurdly grateful.
  prompts:
  - I'd like to know that woman.
  - She doesn't need an act with me.
  - I'm interested in her, entertaining or not.
  after: eb742f3c
- text: I suppose that there's a bit more. She's kind to frightened people, and can read a tithe map. And she did come here, which can't have been easy. >> It's uncomfortable, speaking up for her.
  prompts:
  - Is that all I'd see?
  - What else is there to her?
  - That's a harsh summary.
  after: eb742f3c
- text: Real looking after would see me up to bed. It would put a blanket over the feet, and still be there in the morning, and not have given me a headache. >> I feel a great longing for that, and I don't know where one applies.
  prompts:
  - What would real looking after be?
  - What do you need that it doesn't give?
  - Who would stay past the hour?
  after: '35967424'
- text: It's very like my father, now you say so. Heaven for an hour, and then one was on one's own with the lamp. I seem to have engaged the same staff. >> That gives me a queer, sad feeling.
  prompts:
  - Does that remind you of anyone?
  - Lovely for an hour and then gone. Is that familiar?
  - Who else wandered off like that?
  after: '35967424'
- text: I haven't advertised. And I suppose that Bridget has applied, fortnightly, for a year. I've been telling her that the post is filled. >> I feel rather ashamed, and rather hopeful.
  prompts:
  - Have you advertised?
  - Would you let anyone apply?
  - Have there really been none?
  after: 3dcb9f81
- text: I could apply myself, I suppose. I've excellent references, from a daughter and a cat. I've just never thought of myself as the sort of person that I'd take trouble over. >> It makes me feel shy, and a bit sad.
  prompts:
  - Could you apply yourself?
  - Could you look after you?
  - What if you took the job?
  after: 3dcb9f81
- text: It has occurred to me lately that my mother may have been getting me out. They couldn't really afford it. She sold a piano. >> I've held it against her for thirty-six years, and I feel dreadful.
  prompts:
  - Why do you think they really sent you?
  - Could there have been another reason?
  - Might your mother have been protecting you?
  after: 8637593f
- text: I was homesick every day at six o'clock, in prep. I used to look at the clock and think, he'll be doing his own soda, and he'll get it wrong. >> I felt that I'd deserted my post.
  prompts:
  - What was school like for you?
  - How did you cope at eleven?
  - Were you homesick?
  after: 8637593f
- text: For myself, I'd like to find out what happens next. I've been reading the same page for three years. And I'd like to wake up and not be sorry. >> It feels rather forward, having a reason of my own.
  prompts:
  - What would be in it for you?
  - What would you want for yourself?
  - What's your own reason?
  after: 88e8f660
- text: I've always done things for people, it's how I know that they're worth doing. For myself feels like cooking for one. It hardly seems worth getting the pan out. >> That's a sad thing to hear myself say.
  prompts:
  - Why is it hard to be your own reason?
  - Aren't you worth doing it for?
  - What's presumptuous about that?
  after: 88e8f660
- text: I shan't change it. If you made it any smaller I'd be insulted, and any larger I'd abscond. It's about the size of thing that I might actually do. >> I feel nervous, in rather a bracing way.
  prompts:
  - Would you like to change any of it?
  - Is it too much?
  - Shall we make it smaller?
  after: 0c1404df
- text: Instead of looking things up, I could ask the one person who has seen my blood. It would take ten minutes, and I shouldn't be able to go on to page four. >> That's what frightens me about it, and why it would work.
  prompts:
  - What could you do instead of looking things up?
  - Could you stop searching for a week?
  - What would actually settle the worry?
  after: ad8dd36b
- text: I'd hoped that it was up to the doctor, or you, or some crisis. Then I could have been dragged, protesting, and kept my self-respect. >> It's lonely, having to walk there by myself.
  prompts:
  - Why were you hoping it wasn't up to you?
  - What's heavy about it being yours?
  - Who did you hope it was up to?
  after: 79c1f484
- text: In mitigation, the defendant was left rather suddenly, twice, and had nobody to tell. She has no previous, and has come forward of her own accord. >> I feel rather moved by that, though I drafted it.
  prompts:
  - And what's the defence?
  - Is there any mitigation?
  - What would you say on your own behalf?
  after: 1feae916
- text: I suppose that being educated only gets one a better class of excuse. I've known two judges and a surgeon. It doesn't seem to be an exam that one can pass. >> That makes me feel less of a disgrace, and less safe.
  prompts:
  - Does being educated protect anyone?
  - Why should knowing make it easy?
  - Is it really about knowing better?
  after: 1feae916
- text: I might grant it in different terms. "You've certainly earned something. Is this what you'd like?" I've never been offered the choice of prize. >> I feel rather interested to hear what I'd say.
  prompts:
  - What would happen if you refused the licence?
  - Could you turn down the application?
  - How could you answer "I've earned it"?
  after: bf6af33a
- text: If they ask, I suppose I'd say eight bottles. I've had a rehearsal now. I don't imagine that the receptionist would drop the telephone. >> I feel sick at the thought, but I've said it once and lived.
  prompts:
  - What would you tell them about the drinking?
  - Could you give them the real figure?
  - What if they do ask?
  after: 6eaed8b6
- text: It used to be marked by Hattie falling on me in the hall. I suppose that any definite event would do. A bath, or changing into something with holes in. >> They seem rather feeble fences, but I'd like to have a spare.
  prompts:
  - What else could mark that boundary?
  - Could something else draw the line?
  - How did you mark it before the wine?
  after: f363663e
- text: On the other side there's somebody who likes olives and has opinions about the Archers. She gets about an hour before she's flooded. >> It's sad that the thing that lets her out also drowns her.
  prompts:
  - And who are you, on the other side?
  - Where do you begin?
  - What's that self like?
  after: f363663e
- text: I'd relied on pleasure. It's such a respectable motive, and puts the other side in the wrong. Without it I'm just somebody finishing a bottle. >> I feel rather bare, and not at all French.
  prompts:
  - What's it like to lose that argument?
  - How does it feel to admit that?
  - You'd relied on it being a pleasure.
  after: f5fb3622
- text: It has one for every day. Wednesday's the middle, Thursday's nearly Friday, and the weekend would be perverse. Monday it regards as too obvious. >> I feel a fool, since I can see how it's done.
  prompts:
  - Is it ever a good day to begin?
  - What does it say on other days?
  - Does it have a reason for every day?
  after: 5222c47c
- text: It has a point about the day. It's the only party that notices that I've had one. I wish that it knew more than one remedy. >> I feel almost fond of it, which is the trouble.
  prompts:
  - Does that voice have a point about the day?
  - What do you really need after a beastly day?
  - Is it trying to look after you?
  after: 5222c47c
- text: It does worry me. There's nothing else that I've done every day for that long, except clean my teeth. I've had flu in that time, and managed it. >> It gives me a trapped feeling, when I count.
  prompts:
  - How do you feel about that?
  - Does it worry you, every single evening?
  - That's a long run without a break.
  after: 098bb23c
- text: I suppose there's some ground between a bottle and elderflower. I always leap to the far end, because it's so easy to refuse. >> I feel a little caught out, and a little less bleak.
  prompts:
  - Does it have to be giving up?
  - Is elderflower the only alternative?
  - Is there something between a bottle and nothing?
  after: 5f587d42
- text: At present I look forward to the wine, and to Hattie's holidays. I used to have something most days. Wednesdays, the next chapter, the first asparagus. >> It's frightening how the list has been eaten from the bottom.
  prompts:
  - What else do you look forward to?
  - Is the wine the only thing?
  - What did you use to look forward to?
  after: 5f587d42
- text: Once it's on the record, I'd be "known to drink" to every locum for the rest of my life. I know what an entry on a register does. One can never get them off. >> I feel branded at the mere idea.
  prompts:
  - What would be so bad about it being on record?
  - Who would see it?
  - What do you fear it would mean?
  after: 5bb10e9c
- text: I suppose that if I were brought in unconscious, it would be as well for somebody to know. I've been protecting the file at the expense of the property. >> That's uncomfortable, and rather hard to answer.
  prompts:
  - Might it help to have it on record?
  - Could she treat you better if she knew?
  - Is there a cost to keeping it off?
  after: 5bb10e9c
- text: On the other side of the desk one has to say "I don't know" and sit on the low chair. I've seen very able people do it, and thought none the worse of them. >> I just never meant to be one, and it makes me feel small.
  prompts:
  - What would it be like to be the one needing help?
  - Can you be competent and need a doctor?
  - Is it hard to change sides of the desk?
  after: 848d6670
- text: Dr Rao was hopeless as a client. She cried about a flying freehold. I liked her enormously, and it never crossed my mind that she was any less of a doctor. >> I hadn't thought of its working both ways, and it eases me.
  prompts:
  - Did you think less of her when she needed you?
  - How was she as a client?
  - Did she have to be competent with you?
  after: 848d6670
- text: It lets me have a glass with a tragic expression. If all's lost, it would be petty to count. I notice that it's at its most convincing at about a quarter to seven. >> I'm ashamed to be using despair as a mixer.
  prompts:
  - What does that thought let you do?
  - Where does believing that lead?
  - Is it a convenient thought?
  after: b48e8767
- text: The queasiness is about the box marked "reason for appointment". I shall have to put something. "Correction" might do. >> It's the first time that it will have been typed, and that frightens me.
  prompts:
  - What's the queasiness about?
  - What makes you feel sick about it?
  - Which part is hardest?
  after: 5d9514a2
- text: If it were mine, I'd put the maps up in the dining room and get rid of Neil's mother's sideboard. It had honestly not struck me that it is mine. I did the transfer. >> I feel rather daring, and a bit bereaved.
  prompts:
  - What would it be like to live there yourself?
  - Could it be your home, not just one you look after?
  - What would you change if it were yours?
  after: 9c7574e7
- text: When somebody turns up in my life I'm thrilled, and talk about it to the cat for days. It's only my own arrival that I think of as an imposition. >> It's a lopsided sort of modesty, and it makes me sad.
  prompts:
  - How do you feel when someone turns up in yours?
  - Would you mind if a friend called on you?
  - Do you feel that about other people?
  after: a93890ea
- text: I haven't told Hattie because she'd look it up, and then she'd be on a train. And she'd be frightened, with essays to write. >> I tell myself that it's for her sake, and about half of it is.
  prompts:
  - Why haven't you told her?
  - What stops you telling Hattie?
  - What would happen if she knew?
  after: 900d9e70
- text: She might be relieved that I come here. It would mean that somebody else was on the case, and she could go off duty. I hadn't thought of it as good news. >> That makes me rather want to tell her.
  prompts:
  - Might she be relieved you're getting help?
  - Would she be glad to know you come here?
  - Could it reassure her?
  after: 900d9e70
- text: The mint means that I'm not quite fit to be breathed on a client. It comes at ten past nine, on a saucer. There's no other possible construction. >> I want to die of shame, in the figurative sense, and I eat it.
  prompts:
  - What does the mint say?
  - What do you think she means by it?
  - Does that mean she knows?
  after: ed64a399
- text: I observed that I don't sit down to the first glass, and that I've poured the third before I've finished the second. And that I hardly ever look as if I'm enjoying it. >> It was like seeing myself on a shop's camera.
  prompts:
  - What did you observe?
  - What did you see, watching yourself?
  - What did you learn?
  after: 206cbfa5
- text: I did feel that you were somewhere near the bread bin. You didn't say anything. I'm afraid that I was rather rude to you on the Friday. >> It was annoying, and it was also company.
  prompts:
  - Did you feel I was watching too?
  - Was I the observer, in your mind?
  - Was it a critical eye?
  after: 206cbfa5
- text: The right medicine seems to be other people, taken weekly, in a cold building. I had a repeat prescription for fifteen years and let it lapse. >> I feel foolish, and rather hopeful.
  prompts:
  - What's the right medicine?
  - What did you really need?
  - What would the right medicine be?
  after: 9934624a
- text: I suppose that I did have the symptom right. Something hurt at seven o'clock, and I took what was in the house. >> I feel sorry for her, rather than cross, which is new.
  prompts:
  - You were doing your best with what you had.
  - Can you forgive yourself those evenings?
  - It makes sense you reached for something.
  after: 9934624a
- text: The commentary says, "Have you rung the Hendersons, that was a silly remark, you're out of bin liners, is this it?" All in the same tone. >> It's the last item that I'm really drinking at.
  prompts:
  - What does the commentary say?
  - Whose voice is it?
  - Is it critical?
  after: 6a19eecc
- text: It stops when I'm counting bars, or following a parish boundary with my finger. It can't talk and do that at the same time. >> I'd forgotten that I had other ways, and I feel a bit richer.
  prompts:
  - What else quietens it?
  - Does it ever stop without wine?
  - When is your mind at rest?
  after: 6a19eecc
- text: After the call I shall go and buy a bun, and eat it in the Close. And I might write the date on the letter, and find the book a proper bookmark. >> I expect to feel wobbly, and about a stone lighter.
  prompts:
  - What will you do after the call?
  - How will you look after yourself afterwards?
  - Who could you tell once it's done?
  after: 367c0163
- text: What they had in common is that it was settled beforehand, and there was something else to do. I've never once managed it by being strong at the time. >> That's rather a relief, as I'm better at arrangements.
  prompts:
  - What helped on those occasions?
  - What did those times have in common?
  - What can you take from them?
  after: d11d18d4
- text: It was horrid for the first four words, and then it was only a telephone call. I noticed that I used my office voice. >> My mouth's dry, and I feel that I could do it again.
  prompts:
  - How was it to say that?
  - That sounded clear. How did it feel?
  - You just did it.
  after: f6110534
- text: I expect that she'll say, "Date of birth?" I've been imagining a sharp intake of breath, but I suppose that half of Norwich is sitting on a letter. >> It's deflating, and very reassuring.
  prompts:
  - What do you think she'll say?
  - How will the receptionist react?
  - Do you expect to be told off?
  after: f6110534
- text: On my own I'd get to the gate, hear them all laughing, and think that they sounded complete. Then I'd remember something that I'd left on. >> I feel cowardly, but at least I know where the ditch is.
  prompts:
  - What would happen at the gate on your own?
  - Why might you turn back?
  - What would you be thinking there?
  after: 9c6c6e19
- text: It feels manageable, rather to my annoyance. I'd built it up into something that would need a general anaesthetic. >> I'm frightened, but it's a fright with a time on it.
  prompts:
  - How does that feel?
  - Is that manageable?
  - Are you all right with that plan?
  after: 1f34defe
- text: I'll come either way. I should like that in writing, but I'll accept it orally. >> It's a great comfort not to have to earn the appointment.
  prompts:
  - And if you don't manage it, come anyway.
  - Will you come back even if you haven't rung?
  - No telling-off either way.
  after: 1f34defe
- text: Behind the material I was wondering if you could smell last night on me. And whether I'd get to the end without crying. I had my nails in my palm throughout. >> I was terrified, and I believe that I've never been funnier.
  prompts:
  - What would I have seen without the performance?
  - What was behind the material?
  - What were you nervous of?
  after: 5f32b0e7
- text: I'm performing a little less. You can tell when it's real, because the sentences get short and I stop saying "rather". >> It makes me nervous to have told you that.
  prompts:
  - Are you performing now?
  - Is today any different?
  - How will I know when it's real?
  after: 5f32b0e7
- text: What every day has in common is that I come home at the end of it, and there's nobody there. That's the only constant in the data. >> I'd have much preferred it to be stress.
  prompts:
  - So if it isn't stress, what is it?
  - What do all the days have in common?
  - What's the same every evening?
  after: 7ca16392
- text: A good deal of it's habit. My arm does it, as it finds the light switch. I believe that if the fridge were moved, I'd stand there opening the wall. >> It's humbling to be so like a laboratory pigeon.
  prompts:
  - Is it just habit now?
  - Does it happen automatically?
  - Do you even decide to have it?
  after: 7ca16392
- text: Friday is when everybody moves house, so I'm wrung out. And the whole office says, "Have a lovely weekend," and I see it stretching ahead like the A11. >> I drink partly to celebrate and partly in dread.
  prompts:
  - And Friday?
  - What makes Friday heavy?
  - Is Friday different?
  after: fcc22746
- text: I dread the length of it. Four hours, and every one of them up to me. It's like being handed a blank sheet in an examination, nightly. >> My heart goes down into my shoes.
  prompts:
  - What do you dread?
  - What's the dread about?
  - What do you think is coming?
  after: fab03509
- text: The sadness is that I still come in as though there were someone to tell. I've got the first sentence ready, and then I have to swallow it. >> It's a small thing, and it hurts every single day.
  prompts:
  - What's the sadness?
  - Who is the sadness about?
  - What are you missing in that moment?
  after: fab03509
- text: It's far too much to rest on one call. Hattie thinks that she's ringing her mother, and she's holding up the entire week. I hope to goodness that she doesn't know. >> I feel guilty, and I'd like to have something else to lean on.
  prompts:
  - That's a lot to rest on one call.
  - Is Hattie the only event in your week?
  - Does she know it's the highlight?
  after: 4ed42434
- text: Blakeney's nearly all sky. There's a bank that one walks along, with the masts clinking, and geese going over in the winter like a crowd leaving a match. >> I feel my chest open, just describing it.
  prompts:
  - What do you love about Blakeney?
  - Why Blakeney?
  - What's it like there?
  after: '20766564'
- text: I'd go alone, the first time, in case I'm no good at it any more. After that I might mention it to Bridget, who has a dog that needs tiring. >> I feel shy, but it's nice to have an after that.
  prompts:
  - Would you go alone?
  - Could someone come with you?
  - Might you ask a friend?
  after: '20766564'
- text: It has never actually happened. I've had clients cry as though the world had ended, and in ten minutes they're asking about the parking. I suppose that I'd run down too. >> It's hard to believe, from this side of it.
  prompts:
  - Has that ever actually happened?
  - When you've cried before, did it stop?
  - Do you know anyone who never stopped?
  after: a34c0b76
- text: It would be different with somebody there. It's crying into an empty house that frightens me, with nobody to notice when it's over. >> I think that I could risk a little, here.
  prompts:
  - What if someone were with you?
  - Would it be safer to cry here?
  - Would you need somebody there?
  after: a34c0b76
- text: What's left of me by ten is very affectionate and can't follow the plot. It says, "Oh, darling," a good deal. It's like ringing a cushion. >> I'm ashamed that it's been answering in my name.
  prompts:
  - What's left of you, by then?
  - Who does she get now?
  - What's the difference between the two?
  after: 6249899a
- text: Rain never used to stop me. I once did Wells to Holkham in a gale, and boasted of it for a year. It's only since the wine that I've become so delicate. >> I feel rather ashamed of blaming the sky.
  prompts:
  - Would rain really stop you?
  - Have you walked in the rain before?
  - Is the weather the real reason?
  after: 0c1c5ba8
- text: I'd be willing to watch it, once or twice, provided that I may have the glass afterwards if I still want it. I'd use the kitchen timer. >> I'm apprehensive, and I do like a finding of fact.
  prompts:
  - Would you be willing to find out?
  - Could you try waiting and watching it?
  - Shall we test that?
  after: 7945bbfe
- text: For twenty minutes I could feed the cat, change my clothes and boil an egg. Or simply stand there and observe it, like a birdwatcher, with loathing. >> I feel that I could bear almost anything with a timer on.
  prompts:
  - What could you do while you wait?
  - How would you fill the twenty minutes?
  - What would help you ride it out?
  after: 839edf9b
- text: I half believe it. I suppose that it must have gone down by itself in January, or I'd still be standing there. I just never saw it leave. >> I'm sceptical, and I'd love to be wrong.
  prompts:
  - Do you believe it?
  - Does that sound plausible?
  - Has it ever faded without you noticing?
  after: 839edf9b
- text: I ought to drink about a fifth as much, and take up swimming. Everybody knows that. It's so obviously right that I can't work up any interest in it. >> The word "ought" makes me feel tired all over.
  prompts:
  - What ought you to do?
  - What's the ought?
  - Who says you ought?
  after: 97588e17
- text: I think that I can't decide because it's never the same person who's asked. And because, whichever wins, I lose something that I can't do without. >> I feel like a child being asked which parent.
  prompts:
  - Why do you think you can't?
  - What keeps you undecided?
  - What makes it so hard to settle?
  after: 97588e17
- text: The first wants me to be alive, and the second wants me to have a reason to be. I suppose that they'd get on, if they were ever in at the same time. >> It's rather touching, and I'd not seen it.
  prompts:
  - What does each side want for you?
  - Are they both trying to help?
  - What are they each afraid of?
  after: 11450b3f
- text: A mediator would say, let her have two glasses and some friends. Both sides would be outraged, which is usually the sign of a fair settlement. >> I feel rather drawn to it, in a tired way.
  prompts:
  - Is there a third voice?
  - What would a mediator say?
  - Could they reach a settlement?
  after: 11450b3f
- text: What stands out is how short the case for the wine is. It's one sentence, and the rest is all people that I miss. >> I feel rather sobered, if you'll forgive the word.
  prompts:
  - What stands out, hearing it together?
  - What's different about it in one paragraph?
  - What strikes you?
  after: 2bd42250
- text: In the waiting room I'd have the diary already out, on my knee, so that I can't pretend to have come about my feet. And I'd think about the car park. >> It helps to know that the worst is the bit with the magazines.
  prompts:
  - What would help in the waiting room?
  - How will you get through the nine?
  - What could steady you beforehand?
  after: df68da6a
- text: It moved because I heard myself give all the reasons, and nobody said, "Exactly." I kept waiting to be agreed with, so that I could change my mind. >> I feel that I've been left alone with a rather persuasive woman.
  prompts:
  - What moved it from three to six?
  - Why six and not three?
  - What's changed since you walked in?
  after: 9b7b0a55
- text: Thank you. If anyone cheers, it becomes a performance, and I shall be looking for the exit. A slight nod would be acceptable. >> I'm secretly rather pleased, and trying not to show it.
  prompts:
  - I promise not to cheer.
  - No cheering, then.
  - Why mustn't anyone cheer?
  after: 9b7b0a55
- text: The doctor will be the hardest. The walk only needs boots, and the diary has become a sort of pet. I'd better do the doctor first, while I'm still frightened enough. >> I feel daunted, but not overloaded.
  prompts:
  - Which of those will be hardest?
  - Which might slip?
  - Is that too much for one week?
  after: 09ad7dce
- text: Instead of names, I might just state the facts. "Joanna has had a long day and would like a drink." It's hard to be crushed by that, or to drink at it. >> It feels oddly respectful.
  prompts:
  - What could you say instead?
  - What would be a fairer thing to call yourself?
  - How could you talk to yourself differently?
  after: 5c565565
- text: I say "old soak", chiefly, and "pathetic". On bad nights it's "just like your father", which used to be a compliment. >> They sting every time, though I know them so well.
  prompts:
  - What names do you use?
  - What do you call yourself?
  - What exactly do you say?
  after: 5c565565
- text: Thank you. I'd thought that one needed something more dramatic, to account for eight bottles. It's only that it's every day. >> I feel rather tearful, at having it taken seriously.
  prompts:
  - It doesn't sound feeble.
  - That's a real thing to be the matter.
  - Being on your own is hard.
  after: fc8addba
- text: Counting might stop it, I suppose. It only doubled because nobody was on the door. It hasn't had to get past a pencil before. >> That's some comfort, though I don't feel safe yet.
  prompts:
  - What could stop it?
  - What would keep it from going further?
  - Is there anything that would hold it?
  after: 32880de4
- text: I expect I'd be twitchy until about the interval. But one can't crave and sight-read at once, there isn't the room. I'd eat first, and take a peppermint. >> I'm nervous of it, and I'd like to know.
  prompts:
  - What would the hours before be like?
  - How would you manage from seven to half past nine?
  - Would you be craving during rehearsal?
  after: 76ff1367
- text: If I did want it, I'd rather that it weren't there. I could have only a half bottle in on Wednesdays, and go up to bed still humming. >> I feel safer, not relying on being uplifted.
  prompts:
  - What if you did want the bottle?
  - What if you tried to catch up?
  - How could you keep it to one?
  after: 76ff1367
- text: It happened when I rang home from school, my first term, in tears. My mother was very nice, and said that the pips would be going in a moment. I never did it again. >> I can still feel the cold of that receiver.
  prompts:
  - Has that happened to you?
  - Who looked at their watch?
  - Where did you learn to expect that?
  after: dd112adb
- text: I do feel it a little here. You have an actual clock. But you told me about it in advance, which is quite different from glancing. >> It stings less than I'd have thought.
  prompts:
  - Do you expect that from me?
  - I do have to watch the time. How is that for you?
  - Do you feel it here?
  after: dd112adb
- text: Bridget wouldn't. She once stayed thirty-one hours with a woman in Dereham. I don't think that she owns a watch, except the upside-down kind. >> It frightens me that my theory has such a large hole in it.
  prompts:
  - Would Bridget look at her watch?
  - Is everyone like that?
  - Is there anyone who wouldn't?
  after: dd112adb
- text: If she's at the allotment, I'll leave a message, and then it's done and can't be got back. And a thick head is no bar to dialling. >> I feel rather hemmed in by my own good sense.
  prompts:
  - What could you do about that?
  - How will you get past those excuses?
  - What if she is at the allotment?
  after: cb1d1703
- text: It goes back as far as I do. There was always something wrong at home that nobody named, and I assumed that in due course it would be traced to me. >> I've been waiting forty years for the interview, and I'm tired.
  prompts:
  - When did that start?
  - Did you feel that as a child?
  - What did you think you'd be sent for?
  after: 2392349a
- text: If nobody's going to send for me, I've wasted a great deal of preparation. I can't imagine what one would do with one's mind. Look out of the window, I suppose. >> It sounds heavenly, and rather exposed.
  prompts:
  - What if nobody's coming to send for you?
  - What would it be like not to be on trial?
  - Could you put the papers down here?
  after: 2392349a
- text: I'd say under-occupied. Or that I have spare capacity in the evenings. I do hear that those are the sort of thing that one says about an airport. >> I feel rather pressed, and I know why.
  prompts:
  - What word would you use?
  - If not lonely, then what?
  - How would you put it?
  after: 34532ba2
- text: It's quite all right. I only flinched because you'd trodden near something. I may come round to the word, if I'm left alone with it. >> I feel less inclined to deny it, now that you've let go.
  prompts:
  - Sorry, that was my word, not yours.
  - I may have gone too fast.
  - We don't have to call it that.
  after: 34532ba2
- text: Since you ask, I think that we talked a good deal about wine, and I can do that at home. I'd half hoped to be asked something that I hadn't an answer ready for. >> I feel ungracious, saying so, but less flat.
  prompts:
  - You're being polite. What was missing?
  - It sounds as if it fell a bit flat.
  - What would have been more useful?
  after: e95981a6
- text: I suppose that I was hoping for a sentence that would do it for me. I know that there isn't one. Next time I might try talking about the evenings, instead of the bottles. >> I'm a little disappointed, and it isn't really with you.
  prompts:
  - What were you hoping for?
  - Did you want to be told something?
  - What would you like next time?
  after: e95981a6
- text: The other set had everything in it, to the glass. It always knew when we were running low. It has never once let me be without on a bank holiday. >> It's eerie to find that I've such an efficient partner.
  prompts:
  - What was in the other set?
  - What did the hidden books show?
  - What did that part of you know?
  after: 7c9bf6fa
- text: It was protecting the supply, I suppose. It knew that if I ever saw the figures I'd be obliged to act. It thinks that I can't manage without. >> I'm angry with it, and rather touched.
  prompts:
  - What was that part protecting?
  - Why did it need to hide it from you?
  - What would have happened if you'd counted?
  after: 7c9bf6fa
- text: I'd do a kipper, or cauliflower cheese. Things that I like and nobody else ever did. It hadn't struck me that there's no longer anyone to object. >> I feel quite peckish, and rather free.
  prompts:
  - What would you cook?
  - What's a proper supper?
  - What would you enjoy eating?
  after: 09777cad
- text: I could try it on Tuesday. I'd get the maps out in the morning and leave them on the table, so as to come home to something already begun. >> It would be almost like being expected, and I like that.
  prompts:
  - Which night could you try that?
  - When might you do it?
  - Could you try it once this week?
  after: 09777cad
- text: A treat used to be a bath in the afternoon, or a new pencil. Or going to the cinema by myself and telling nobody. I was very cheaply pleased. >> I feel wistful for that person.
  prompts:
  - What did you use to do for a treat?
  - What treats did you have before wine?
  - What feels like a treat to you?
  after: 09777cad
- text: It's reliable about arriving. I suppose that it's equally reliable about three in the morning. One has to admire the consistency. >> I feel disloyal, pointing that out behind its back.
  prompts:
  - Is it really reliable?
  - Does it always deliver?
  - Does it ever let you down?
  after: 290e6e39
- text: I'd have to do it at the second glass, while she's still in her coat. Put the cork in and the bottle in the shed. After that there's nobody with authority to sign. >> It's useful to know the closing time, though it's earlier than I'd like.
  prompts:
  - When would you have to decide, then?
  - Is the second glass the last chance?
  - Could you act before she goes home?
  after: 0ce1ae37
- text: An inch left would be there in the morning, looking at me, and then I'd know exactly what I'd had. An empty bottle goes in the box and is no longer anybody's. >> I feel rather sly, now that I've explained it.
  prompts:
  - What would it be like to leave an inch?
  - Why is it untidy?
  - What's wrong with leaving some?
  after: 0ce1ae37
- text: Most nights I lose the last hour or so. I know that I've locked up, because it's locked. It's like coming into a room that a tidy stranger has just left. >> It frightens me more than I let on.
  prompts:
  - What can't you remember?
  - How much of the evening goes missing?
  - How often does that happen?
  after: bfe7bbc9
- text: I suppose that the difference is chiefly one of tone. Blackouts happen to people in doorways. If I used the word, I'd have to tell the doctor. >> I feel uneasy, because I think that I ought to.
  prompts:
  - That does sound like memory loss.
  - What's the difference between that and a blackout?
  - Why not call them blackouts?
  after: bfe7bbc9
- text: The arguing costs me about as much as the worst verdict would. I feel weak every morning as it is. I'm serving the sentence to avoid the trial. >> That's rather a shock, put so.
  prompts:
  - What does the arguing cost you?
  - How long can you keep it open?
  - Is it worth it, not knowing?
  after: f0a53edf
- text: If I could, I'd feel that there was something in the middle of me after all, like the lead in a pencil. I shouldn't tell anyone. I'd just walk differently. >> I want it so much that my hands have gone cold.
  prompts:
  - What would it be like to be her?
  - Tell me about someone who could.
  - What would it mean to find out you can?
  after: e6bbda73
- text: There were the nine days. And somebody kept that diary, when it would have been so easy not to. She may be about the place somewhere. >> I feel shy of hoping, as if I'd scare her off.
  prompts:
  - Is there any sign you might be?
  - What makes you think you could?
  - Have you glimpsed her?
  after: e6bbda73
- text: Thank you. I'll just sit, then. It's very odd, like a clock having stopped. I can hear your radiator. >> I feel frightened, and rested.
  prompts:
  - You don't need a remark.
  - We can just sit here.
  - It's all right to have nothing to say.
  after: a41542a7
- text: The bereftness is sharper, but I suppose that it would wear off. The dread is the kind that appreciates. On a long view there's only one that I could live with. >> I don't like having worked that out.
  prompts:
  - Which is stronger?
  - Which could you bear better?
  - Would either ease with time?
  after: 7feb3e89
- text: When I saw my own name on it, I had the feeling of a lift stopping between floors. I said, "Well, that's very thorough." >> I was frightened, and I thanked her for it twice.
  prompts:
  - And when it was yours?
  - What did you feel when you saw the screen?
  - How was it to see your own name there?
  after: 45eb2f12
- text: I had suspected. That's why I was so quick with the muddled samples, I'd had it ready for about two years. >> I feel rather ashamed of how well prepared I was.
  prompts:
  - You really didn't want it to be you.
  - Why was it so hard to believe?
  - Had you never suspected?
  after: 45eb2f12
- text: Before, it was only my opinion at three in the morning, against my opinion at seven in the evening. Nobody else had been asked. It was quite evenly balanced. >> I miss the days when it could be argued.
  prompts:
  - Whose opinion was it before?
  - What were the opinions?
  - Had anyone said anything?
  after: 6bf18903
- text: With something in writing, one acknowledges receipt and takes action within a reasonable time. I've done neither. It's been lying on the mat for seven weeks. >> It offends me professionally, as well as frightening me.
  prompts:
  - What does the document say to you?
  - Can you argue with it?
  - What do you do with something in writing?
  after: 6bf18903
- text: I left "reversed" in the surgery, I'm afraid. I'm trained to read the qualifying words. It's very useful at work, and ruins all good news. >> It's a comfort to have it sent on.
  prompts:
  - Did you take home the reversed part too?
  - She also said it can mend.
  - Why that phrase and not the hopeful one?
  after: 1efdf48a
- text: I suppose that the truth is about a six. Enough to make an appointment, and not enough to choose hymns. I'm never at six long enough to do anything. >> It's exhausting, going past it twice a day.
  prompts:
  - Which figure is nearer the truth?
  - Is noon right, or three o'clock?
  - What would a realistic level be?
  after: fa37a29e
- text: '"This" is one fork, one chop, and the weather forecast. I see it going on like wallpaper, with the pattern repeating, round all the corners. >> It makes me feel very heavy in the legs.'
  prompts:
  - What's "this"?
  - What do you picture the rest being?
  - What does the rest look like?
  after: 2601ce1f
- text: I suppose that it needn't be. I'm forty-seven, and people have founded religions later than that. It's only that nothing will arrive unless I send for it. >> I feel daunted, and not entirely without curiosity.
  prompts:
  - Does it have to be?
  - What would you like the rest to be?
  - Could it be different?
  after: 2601ce1f
- text: I say, "We must," in a tone that closes the subject. And I walk very fast, with a file. I shouldn't approach me either. >> It's sad to have been so good at it.
  prompts:
  - How have you convinced them?
  - What signals do you give?
  - What do they see?
  after: 8606e5b3
- text: The newsletter has marks, the boiler, and a forthcoming production. Everyone in it is well. I give her the same in return, with more about the cat. >> We ring off, and I feel that I've been to a very nice fête.
  prompts:
  - What's in the newsletter?
  - What does she tell you now?
  - What are the Sunday calls like?
  after: 5f16f2bd
- text: I could say that I miss the gossip. But she might tell me why it stopped. It would be like pulling one thread of a jumper that we're both wearing. >> I long to, and I daren't.
  prompts:
  - Could you tell her you miss the gossip?
  - Have you said that to her?
  - What if you asked for more?
  after: 5f16f2bd
- text: It's like finding that a photograph hasn't come out, of the one thing that one went for. I keep going back to look, in case it has developed. >> I grieve for that hour more than for whole years.
  prompts:
  - How does it feel that it's gone?
  - What's it like not to have that hour?
  - That's a real loss.
  after: 4c7f35f9
- text: It was as if all my blood had been replaced with cold water. I could see myself in the hall mirror, with the telephone, and I didn't know her. >> I can feel it now, at the back of my knees.
  prompts:
  - What was it like in your body?
  - Can you describe it without a word?
  - Where did you feel it?
  after: d9da3f88
- text: I've never told anyone. I thought that if I said it, the other person's face would confirm it. Yours hasn't, so far. >> I feel sick, and slightly less as if I were in a cellar.
  prompts:
  - Have you told anyone before?
  - You've been alone with that since August.
  - What's it like telling me?
  after: d9da3f88
- text: I first told her when she was fourteen, outside a party. It was because I'd spent so long myself on school steps, waiting for a car. I was going to be the one who came. >> It was the promise that I was proudest of.
  prompts:
  - When did you first tell her that?
  - Why did that promise matter so much?
  - Where did that come from?
  after: 1259a685
- text: I could make it true again, I suppose. It's only a matter of being fit to drive. I shouldn't say it, this time. I'd just be it, and wait to be needed. >> I want that more than I can tell you.
  prompts:
  - Could you make it true again?
  - Is that promise gone for good?
  - Would you like to renew it?
  after: 1259a685
- text: I did get her a taxi, and I stayed on the line. I've never let that count. It was what one would do for a client. >> She had wanted her mother's headlights, and I can't forget it.
  prompts:
  - You did stay on the line and get her home.
  - You still came through, in a way.
  - Did you do nothing for her that night?
  after: 1259a685
- text: The wine is the six. I'd have said that it was higher, from the way that I behave. But if they were both in a burning house, I shouldn't even look round. >> It's odd to have been letting a six outvote a ten.
  prompts:
  - Where does the wine come?
  - What gets the six?
  - How does the wine compare?
  after: 5d95923f
- text: It tells me that I'm not really in two minds. I'm in one mind and a habit. That's a much less distinguished position. >> I feel clearer, and rather frightened of what it entails.
  prompts:
  - So what does that tell you?
  - What follows from that?
  - What do you want to do about the ten?
  after: 5d95923f
- text: I wanted to say, "I know why you've bought this, and I'm sorry." What I said was that it had a very pretty stopper. >> I felt the chance go by like a bus.
  prompts:
  - What did you want to say?
  - What do you wish had happened?
  - What went unsaid?
  after: 446b64c5
- text: I'm crying because he'd have wanted better for me, and he couldn't want it for himself. And because I've been sitting up with him all this time, and he'd have sent me to bed. >> It's so sad, and it's such a relief.
  prompts:
  - What are the tears for?
  - Why does that make you cry?
  - What touches you about that?
  after: 86b71ac6
- text: I might be able to leave him, if I could think that he was comfortable. I'd like to put a rug over him, and turn the lamp down, and go up. >> It hurts dreadfully, and it feels like the right way round.
  prompts:
  - Could you leave him there, then?
  - Can you say goodbye to him?
  - What would it be like to let him go?
  after: 86b71ac6
- text: Thank you. I can tell you what he did, so long as I needn't say what he was. It's the noun that I can't manage. >> I feel less as though I'd been asked to identify him.
  prompts:
  - You don't have to use any word.
  - We needn't label him.
  - You can describe it without naming it.
  after: bc9a7f53
- text: He had her for a year. He used to conduct her with a breadstick. I never left them alone together, and I never told myself why. >> It makes me very sad, both halves of that.
  prompts:
  - Did he know Hattie?
  - Did he meet your daughter?
  - What was he like with the baby?
  after: 54bd1a8f
- text: I don't mark it. I just find that I'm in a foul temper from about Bonfire Night, and that the recycling is heavier. >> It takes me by surprise every year, which is absurd.
  prompts:
  - How is November for you?
  - Do you mark the anniversary?
  - Is that time of year hard?
  after: 54bd1a8f
- text: We used to have whole conversations through the bathroom door. She'd get into my bed to do her French. I knew the name of everyone that she'd ever disliked. >> I took it for granted, like hot water.
  prompts:
  - What was it like when you were close?
  - Tell me about how you used to be.
  - What did you share?
  after: c6518946
- text: I'd say, "So do I." I hadn't known that until now. I'd like her mother back in the evenings too, she was good company. >> It makes me want to put my head down on your table.
  prompts:
  - What would you say back?
  - How would you answer her?
  - If she said that, what then?
  after: 25ce9dc3
- text: I might say it when she's next home, on a walk, where we're both facing the same way. I'd want to have done something first, so that it isn't just an announcement. >> I'm frightened, and I think that she's been waiting for it.
  prompts:
  - Could you say that to her?
  - When might you tell her?
  - What would the run-up be?
  after: 0a7692c3
- text: I chose the chiropodist because nobody ever asks a supplementary question. And it has to be weekly, and one can come back looking shaken. >> I'm rather ashamed of how well I thought it through.
  prompts:
  - Why the chiropodist?
  - What stopped you telling her the truth?
  - Why the cover story?
  after: 2c9b1483
- text: I shouldn't think that she believes it for a moment. She said, "I'm so glad that you're having them seen to," and looked me full in the face. >> I very nearly cried on the franking machine.
  prompts:
  - Do you think she believes it?
  - Has Denise guessed?
  - Is she fooled?
  after: 2c9b1483
- text: A good evening would have one thing in it that I could tell somebody about. I suspect that if I had that, the other half of the wish might see to itself. >> I feel wistful, and a little surprised at the order.
  prompts:
  - What would make you like your evenings?
  - What's a good evening?
  - Which matters more, the drinking or the evenings?
  after: 40dc0fc0
- text: What has changed is what I go home to. I used to do the same day and then start on a second one, with fish fingers. Now it just stops. >> I'd much rather that it were the files.
  prompts:
  - So if it isn't work, what is it?
  - What has changed, then?
  - What do you put it down to?
  after: dbf25b42
- text: I do try to be fair, even to the office. If I'm going to do this, I may as well be treated for the right thing. >> It leaves me feeling rather short of cover.
  prompts:
  - That's honest of you.
  - It would have been an easy excuse.
  - You're being fair about it.
  after: dbf25b42
- text: I put the pencil down and went and looked out of the back door for a while. Then I'm afraid that I poured a glass, and had to add it on. >> I felt as if I'd opened somebody else's bank statement, and it was mine.
  prompts:
  - What was the shock like?
  - What did you do when you saw it?
  - How did you react?
  after: 25ff480d
- text: In the car, after the funeral, they say the true thing. "She was never the same after," or "He did love a drink." It's one sentence, and it's what's kept. >> It frightens me that mine is being drafted now.
  prompts:
  - What do people say in the car?
  - What sort of things do you hear?
  - What do you mean, in the car?
  after: d0373e18
- text: You're doing it, on the whole. It's a matter of walking slightly behind, and not saying "nearly there". I'll tell you if you start to steer. >> I feel rather grateful, and I'm not used to being asked.
  prompts:
  - Am I letting you get there yourself?
  - What does it look like, being allowed?
  - How can I help without taking over?
  after: a39594f2
- text: I'd have supper with Bridget, if I hadn't behaved so badly. She eats anything, and does the washing-up without asking where things go. >> I feel a pang, and I could perfectly well ring her.
  prompts:
  - Who would you have supper with?
  - Is there someone you could ask?
  - Could you arrange that this week?
  after: a39594f2
- text: Thank you. Something has come up that I hadn't put on the agenda, and I'm just seeing whether it will go down again. >> It's a kindness, not being prompted.
  prompts:
  - Take all the time you need.
  - There's no hurry.
  - I'll wait.
  after: 9800ee5c
- text: I was about to say something amusing, and I found that I didn't want to. There's a sort of ache where it would have been. >> I feel rather lost without it.
  prompts:
  - What's happening for you?
  - What just came up?
  - Where have you gone?
  after: 9800ee5c
- text: I'll accept a half share, then. I did do the actual saying. It's only that I'm not used to there being credit in this connection. >> I feel rather pleased, and I shall try not to spoil it.
  prompts:
  - You did the hard part.
  - That was your doing, not mine.
  - Can you take some of the credit?
  after: 6862264e
- text: Twelve feet is nothing. I've conveyed wider flower beds. I think that I could do it, if I didn't stop under the tree first. >> My heart's beating quite hard, just measuring it.
  prompts:
  - Twelve feet isn't far.
  - What would it take to walk them?
  - Might you go through it next time?
  after: 47c9a673
- text: It wasn't only a failure, I suppose. It was ninety minutes of success with an unfortunate ending, like most marriages. >> I feel rather cheered, and I'd like to have it on the record.
  prompts:
  - So it wasn't only a failure.
  - That's the longest since January.
  - You'd left out the part that went well.
  after: f57ab794
- text: I could do it again. I've got five more eggs and the whole of north Norfolk. I might aim for a quarter to nine, and not regard the glass as a defeat. >> I feel quite keen, which is unlike me.
  prompts:
  - Could you do it again?
  - What if you built on that?
  - Might you go a little longer next time?
  after: f57ab794
- text: It was much easier with my coat on. I thought that I could drop it and run, like a flag-day tin. I'd been trying to say it since I sat down. >> I'm sorry to do it to you, and I'm very frightened.
  prompts:
  - You've told me just as we finish.
  - I wonder why it comes out at the door.
  - Was it easier to say with your coat on?
  after: 66243a8d
- text: It's a life of Nelson. He's been about to lose an arm for three weeks. I can't open it and I can't put it away, so it goes about with me. >> I feel sick whenever I see the corner sticking out.
  prompts:
  - What's the book?
  - You see it every time you read.
  - So you've kept it close and hidden.
  after: 66243a8d
- text: I'm glad too. It's been like sharing the house with a wasp. At least somebody else knows now which room it's in. >> I feel shaky, and a good deal less alone.
  prompts:
  - I'm glad you told me.
  - You're not alone with it now.
  - We'll hold it together until next week.
  after: 80acfc55
- text: Then I think that I shall, a little. I'm so sorry. It's only that nobody has been nice to me about it, because nobody's known. >> It hurts, and it's like getting into a hot bath.
  prompts:
  - You can cry here.
  - It's all right if you do.
  - Let it come.
  after: 58832e04
- text: I was braced for my mother's, I suppose, in your voice. That little pause, and the gloves. I've been carrying it about ready, to save people the trouble. >> It's strange to have nothing to lean against.
  prompts:
  - Whose disapproval were you braced for?
  - Who would have disapproved?
  - Where did you learn to expect it?
  after: 58832e04
- text: We talked about nothing much, her knees and a feud at the allotments. I laughed so that I had to hold on to the sink. It was past eight before I thought of the fridge. >> I felt like a plant that's been stood in a bucket.
  prompts:
  - What was that afternoon like?
  - How did you feel while she was there?
  - What did you talk about?
  after: f4b3a82d
- text: It's rather like being told that the train hasn't gone after all. One's delighted, and then one realises that one will have to run. >> I feel hopeful, and slightly out of breath.
  prompts:
  - How is it to think it may not be too late?
  - Does that give you hope?
  - What's it like to believe that?
  after: 58ba73d2
- text: I don't know that it's all. I've never stayed to hear the end of the sentence. It might go on, "unless you do something", for all that I know. >> I feel frightened, and a little bit curious.
  prompts:
  - Is it all there's going to be?
  - Do you believe that?
  - What else might there be?
  after: 596a2eac
- text: I always ask first. By the time that they've told me how they are, the coffee's finished. And I wear very well-organised scarves. >> It works perfectly, and I go home feeling unvisited.
  prompts:
  - How have you taken care?
  - What do you do so nobody notices?
  - Why make sure of that?
  after: 958020c1
- text: '"Like this" meant wide awake, with everything in focus, and nobody to show it to. The kitchen looked so very distinct. >> I felt as if I''d been left out overnight.'
  prompts:
  - What did "like this" mean?
  - What were you feeling just then?
  - What couldn't you face?
  after: d3c05d77
- text: Next time I might say, "You needn't face the rest of the evening, only the next ten minutes." I had, after all, just faced ninety. >> It seems obvious, and I feel a little stronger for it.
  prompts:
  - What could you say to that thought?
  - How might you answer it next time?
  - Is it true you couldn't face it?
  after: d3c05d77
- text: The evening woman has had no tea and ninety files, and has just seen that the house is dark. She isn't wicked. She's simply never been consulted about these resolutions. >> I feel rather sorry for her, now that I think.
  prompts:
  - What's the evening woman like?
  - What does she need?
  - Tell me about the one who comes home.
  after: 138e7e94
- text: If they met, I think that the evening one would say, "I'll do with less, if you'll give me something else." The morning one has only ever offered water. >> It sounds like the beginning of a deal, and I feel hopeful.
  prompts:
  - Could they talk to each other?
  - What would they both agree to?
  - What if the morning one asked her what she needs?
  after: 138e7e94
- text: I like novels in which very little happens to a clergyman's sister. Barbara Pym, and Trollope for the winter. I used to ration the last chapter. >> I miss them like people.
  prompts:
  - What did you love to read?
  - What sort of novels?
  - Who are your favourites?
  after: d1664b3b
- text: I could read first, I suppose, for half an hour, while I can still tell who's speaking. I might even get interested and forget. >> It's a modest idea, and I feel rather drawn to it.
  prompts:
  - Could you try reading one evening?
  - What would it take to read again?
  - What if you read before the first glass?
  after: d1664b3b
- text: If I stopped there, I'd have had all the pleasure and a third of the bill. It's an unanswerable proposition. The difficulty is that it's put to someone who's had two glasses. >> I feel exasperated, and rather tempted to try.
  prompts:
  - What if you stopped after that hour?
  - Could you have just the nice part?
  - So two glasses give you all the good.
  after: 79b69edf
- text: I can't go back to it. I tried last night, and heard myself think, "That's the third." It's like having had a mistake pointed out in the wallpaper. >> I feel rather evicted.
  prompts:
  - Could you go back to it?
  - Can you unknow the real number?
  - What's it like without that comfort?
  after: 436d3bee
- text: I might come down to thirty-five, without admitting anything. That's half a bottle a night. I know that the other side wouldn't regard it as final. >> It's the first time that I've named a figure, and I feel a bit giddy.
  prompts:
  - What would your counter-offer be?
  - What figure could you live with?
  - Where would you settle?
  after: 6c098d30
- text: It was the sort of turn that one gets on seeing a photograph of oneself from behind. I'd no idea that there was so much of it. >> I felt frightened, and then I felt like a drink.
  prompts:
  - What sort of turn?
  - What did you feel, seeing seventy-eight?
  - What was it that shook you?
  after: 6c098d30
- text: People say that I'm marvellous, but that's only thanks for services. Nobody says, "You look done in." I suppose that I take care not to look it. >> I'm rather starved, now that I think of it.
  prompts:
  - Does nobody else say anything kind?
  - That's sad, the only one.
  - Where else might kindness come from?
  after: b089e151
- text: I suppose that I could say it over a boiled egg. I've always thought of the remark as coming free with the bottle. >> I'd feel silly, and I think that it might still be nice.
  prompts:
  - Could you say it without the wine?
  - Does the remark need the glass?
  - What if you kept the kindness and changed the drink?
  after: b089e151
- text: Under nine pounds it would be drinking. Over nine pounds it's an interest. I don't believe that my liver has been told of the distinction. >> I'm rather ashamed of how much I lean on it.
  prompts:
  - Why never under nine pounds?
  - Does the price matter?
  - What would cheaper wine mean?
  after: fc8d2e35
- text: Without anybody to rebut, I notice that I don't altogether believe it. It was only ever meant to be used against someone. >> I feel rather foolish, standing here in my armour.
  prompts:
  - What's it like not to need it?
  - What will you do with the rebuttal now?
  - And with nobody attacking?
  after: 8bb02e91
- text: What frightened me is that somebody had been using my card, and typed the address correctly, and it was me. She might have written to anyone. >> I felt that I'd been sharing the house with a sleepwalker.
  prompts:
  - What frightened you?
  - What's scary about the garlic press?
  - Why did the laughing stop?
  after: 0695c021
- text: I once found the iron in the on position, and a very long message to Neil, mercifully unsent. That's when I made the rule about emails. >> It makes me go cold to think what I haven't found.
  prompts:
  - Has anything else like that happened?
  - Have you done other things you don't remember?
  - Is that the only time?
  after: 0695c021
- text: Before breakfast I'd like to feel nothing in particular. Just, oh, it's raining. I believe that's how other people begin. >> It sounds such a luxury that I could weep.
  prompts:
  - What would you like to feel before breakfast?
  - How would you like to wake?
  - What would be a kinder start?
  after: c8bd1df4
- text: In law it takes twenty years, and this has had about three. So strictly I'm well within time. One has only to object, and be seen to. >> That's more cheering than I'd intended the comparison to be.
  prompts:
  - Has it been long enough?
  - Have you lost the power to stop it?
  - Is it too late to object?
  after: d5540e31
- text: It did help, at first. It came round when nobody else did, that first winter. I can't really blame myself for having opened the gate. >> I feel less of a fool, and rather sad for her.
  prompts:
  - You weren't a fool to let it in.
  - It did help you at first.
  - What was it you needed when it began?
  after: 45b7a31b
- text: It's been taking small things. The ends of programmes, Wednesday nights, the odd hour of sleep. Lately I've wondered about one or two pieces of real value. >> I don't like to count the spoons, in case I'm right.
  prompts:
  - What has it been taking?
  - What's gone missing?
  - What do you suspect it of?
  after: 96283a1e
- text: With a friend like that, I'd stop having her to the house, and meet her occasionally somewhere public. I shouldn't have a scene. >> That's rather a good policy, and I feel a pang at it.
  prompts:
  - What would you do about a friend like that?
  - Would you confront them?
  - Would you keep having them round?
  after: 96283a1e
- text: When the date arrives, it turns out to have been provisional. After Easter there was a bank holiday, and then it was practically summer. >> I feel a fraud, because I mean it every time.
  prompts:
  - What happens when the date arrives?
  - Did you deal with it after Easter?
  - Has the day ever come?
  after: 0d252e79
- text: Thank you. Then it's my greatest comfort and I'm frightened of it, and neither is the real one with the other as an excuse. >> It's a relief to put them down side by side.
  prompts:
  - I'd like to hear both.
  - You can tell me both here.
  - I won't make you pick one.
  after: b9f2733e
- text: It used to reach to the coast, and to about eleven at night. Now it's the office, the Co-op and one end of the sofa. I could draw it on a postcard. >> It saddens me that I never noticed the walls coming in.
  prompts:
  - What's got smaller?
  - What did your life use to include?
  - How has it shrunk?
  after: 75935d8f
- text: Safe from the quiet, I think, and from my father's being so far away. Nobody was ever unkind. It was just that until six one didn't know if one was wanted. >> I can feel that little knot now, waiting for the ice.
  prompts:
  - Safe from what?
  - What wasn't safe before six?
  - What did you need to be safe from?
  after: 60a0d1ea
- text: '"Can''t" was such a comfortable word. Nobody can be blamed for it. If it''s only "find it very disagreeable", then I might be expected to. >> I feel rather exposed, and a little bit stronger.'
  prompts:
  - Why sorry?
  - What do you lose by conceding it?
  - What did "can't" do for you?
  after: 3576e818
- text: Thank you. "More than I mean to" I can work with. It suggests that there's somebody here who means something. >> I feel my hackles going down.
  prompts:
  - We don't need the word.
  - I'm not interested in labels.
  - More than you mean to is a good description.
  after: 5019344f
- text: I mean to have two glasses. I've meant it every night for three years. The rest is in the nature of an overrun. >> It's lowering to be so consistently over budget.
  prompts:
  - How much do you mean to drink?
  - What's the gap between what you intend and what happens?
  - How much more?
  after: 5019344f
- text: It's a look of great pleasantness, with the pen held still. I do it myself. It means, "We'll come back to that when you're ready." >> I've never thought badly of them, you know, and I burned all the same.
  prompts:
  - What was her expression?
  - What did you see in her face?
  - What do you think when people lie to you?
  after: cc9fd555
- text: If she knew, she might want more tests, or tell me how to come down gently. At present I'm being treated as a woman with an unexplained enzyme. >> It worries me that I may be missing the advice that I need.
  prompts:
  - What might she advise if she knew?
  - What could be different with the real figure?
  - Does that worry you?
  after: ffa539ac
- text: It's alarming because I'd been keeping that in reserve, like a fire escape. I've now opened the door, and it's painted on. >> I feel much less sure of myself than I did in the summer.
  prompts:
  - What's alarming about it?
  - So the reason came and you didn't stop.
  - What does that tell you?
  after: 23ced598
- text: Perhaps it does take more than a reason. I've plenty of clients with excellent reasons to move, and they still need a van. >> It's humbling to think that you may be the van.
  prompts:
  - Maybe it takes more than a reason.
  - Perhaps you need help, not just a motive.
  - What else might you need?
  after: 23ced598
- text: To make it true I'd have to drink less now, in a way that I meant to go on with afterwards. Not a fortnight's sprint and a party. >> It's a much duller plan, and I feel that I could respect it.
  prompts:
  - What would making it true involve?
  - So what would you need to do?
  - How could you get an honest result?
  after: 3564bed0
- text: I felt that I was stealing ten minutes from a man with a real cough. And sympathy, which I'd have had to hide under my coat. >> I kept my eyes down, and I was ashamed to be called by name.
  prompts:
  - What did you feel you were stealing?
  - Why a shoplifter?
  - Weren't you entitled to be there?
  after: 6db5c34f
- text: I don't suppose that they were all blameless. There must have been some cigarettes and pork pies in that room. It didn't occur to me to want them turned out. >> I feel a little less conspicuous, thinking of that.
  prompts:
  - Do you think they were all blameless?
  - Do you know why the others were there?
  - Did they all deserve it more?
  after: 6db5c34f
- text: It would be Bridget. She has held a great many coats. She'd read out bits of the posters, to make me laugh, and not ask anything until the car. >> I want it so much that I don't think I could get the request out.
  prompts:
  - Who could that be?
  - Who would you ask?
  - Is there someone who'd come?
  after: 0e2834e5
- text: It is small, isn't it. I've been treating it as though I'd asked for a kidney. It's only a coat. >> I feel tearful, and a bit less of a criminal.
  prompts:
  - It isn't too much to want.
  - That's such a small, human thing.
  - You're allowed to want that.
  after: 0e2834e5
- text: All that I've left is "I like it" and "leave me alone". They're both perfectly true, but one couldn't go to court on them. >> I feel rather like a tortoise that's been taken out to be cleaned.
  prompts:
  - What's it like without that argument?
  - What arguments are left?
  - Where does that leave you?
  after: 27cff140
- text: It's horrid, getting sympathy meant for somebody else. And I do like it, that's the worst. It shows that they'd be kind, if I gave them the right address. >> I feel a worm, and rather a lonely one.
  prompts:
  - What's it like getting their sympathy for the wrong thing?
  - They're trying to care for you.
  - What if they knew the real reason?
  after: dceca669
- text: It's "scarred" that frightens me. The others sound temporary. I can say the whole list quite briskly, so long as I think of it as happening to a diagram. >> When I remember that it's in here, I feel faint.
  prompts:
  - How does it feel to say those stages?
  - Which of those frightens you?
  - Do you think it could be you?
  after: eb8e4597
- text: If I had to guess, it's missing people. Not even anyone in particular, by now. Just the general shortage. >> It makes my throat tight to say even that much.
  prompts:
  - What's your guess?
  - What do you suspect it is?
  - If you had to name it?
  after: 8950325c
- text: I suppose that natural things can hurt. Childbirth is natural, and nobody suggests that one shouldn't mention it. I'd thought that one needed a grievance. >> It's a relief to be allowed to be winded.
  prompts:
  - Natural doesn't mean painless.
  - It isn't silly to be winded.
  - Those are real losses.
  after: 2cae90ae
- text: I'd tell her to get out of the bath and go and see what they wanted. It's only a shin pad, and it's the best of your life. >> She wouldn't listen, and I envy her so much.
  prompts:
  - What would you tell her, if you could?
  - Do you wish you'd known?
  - What would you have done differently?
  after: 0d0a33fd
- text: I'd have liked to break his cafetière, on the path, while he watched. And to shout, "Twenty years, you long streak of misery." In front of the van. >> I feel rather exhilarated, just describing it.
  prompts:
  - What would you have liked to break?
  - What was the anger about?
  - What would uncivilised have looked like?
  after: 82edd853
- text: Today it would have been a man in Diss who's been fined for keeping an emu. Neil would have said, "Hm," and asked about the planning position. >> It's gone quite flat, with nobody to read it to.
  prompts:
  - What would you have said "listen to this" about today?
  - What do you want to share?
  - What sort of things?
  after: 56ea7452
- text: I could send it to Bridget, I suppose. She loves an emu. It needn't be a whole conversation, just a cutting, with an exclamation mark. >> It seems a manageable way back in, and I feel a flicker.
  prompts:
  - Who could you say it to now?
  - Is there anyone else who'd listen?
  - Could you send it to someone?
  after: 56ea7452
- text: Behind "I see" I was screaming, quite steadily, like a kettle in another room. What I wanted to say was, "Please don't." It's the same number of words. >> I've never forgiven myself for picking the other two.
  prompts:
  - What did you feel, behind "I see"?
  - What did you want to say?
  - What was happening inside?
  after: d75f0816
- text: I ran the tap so that he shouldn't be upset. He was about six feet away, deciding that I hadn't a heart. If I'd left it off, I might still be married. >> That's the thought that I can't bear.
  prompts:
  - Why the tap?
  - You didn't want him to hear.
  - So he never knew.
  after: 84e33900
- text: I am still running it, I suppose. The jokes are the tap, and the wine, and "blissfully quiet". It must be costing a fortune. >> I'm so tired of the noise.
  prompts:
  - Are you still running the tap?
  - Is the wine a kind of tap?
  - Do you still hide what you feel like that?
  after: 84e33900
- text: The being on my own would be the easier half to break. It only needs one telephone call, whereas the other needs me every night. >> I hadn't thought of going at it from that end, and I feel a little hope.
  prompts:
  - Where could you break the circle?
  - Which half would be easier to change?
  - How might you get out of that?
  after: acb9b621
- text: I don't know that they find it easy. I only see them through their windows, at the best moment. I dare say that mine looks charming, with all the lamps. >> It makes me feel less singled out.
  prompts:
  - Do you think everyone finds it easy?
  - Is it really a failure?
  - How do you know others aren't lonely?
  after: db2d3237
- text: It was one of Hattie's, that had come off a games sock and got behind the dryer. "H. Aldous", in red. I sat on the floor with it. >> It hurt dreadfully, and I felt quite clean afterwards.
  prompts:
  - What was the name tape?
  - Whose name was it?
  - What set you off?
  after: '35606290'
- text: It tells me that it goes down about twenty minutes, and there's toast at the bottom. That's one sounding, of course. There may be deeper parts. >> I feel less terrified than I did, all the same.
  prompts:
  - What does that tell you?
  - So it wasn't bottomless.
  - You came out the other side.
  after: '35606290'
- text: I could bear twenty minutes. I've sat through longer speeches. It's only that I'd have to go in without knowing that it was twenty. >> I feel frightened, but it's a smaller fright.
  prompts:
  - Could you bear twenty minutes again?
  - Does that change the fear?
  - Might other evenings have a bottom too?
  after: 8dce6d00
- text: Asking would be like taking off all my clothes in the hall. I'd start with something small. "Must you go just yet?" to Bridget, perhaps. >> My heart's pounding at the mere draft.
  prompts:
  - What would it be like to ask?
  - Who would you ask to stay?
  - Could you say "don't go" to someone?
  after: ffd902b3
- text: I wish that I'd asked Neil. He stood in that hall for a very long time, doing up his cycle clips. I think now that he was giving me the chance. >> I handed him his helmet, and I could howl.
  prompts:
  - Do you wish you'd asked Neil?
  - Might he have stayed if you had?
  - Who do you wish you'd asked?
  after: ffd902b3
- text: The seventh is a Law Society dinner, or a drinks party where I know the house. I'm home by nine, having been a great success. >> I'm not sure that those oughtn't to count as alone too.
  prompts:
  - What's the seventh, when it isn't?
  - Who do you see?
  - When did you last have an evening with someone?
  after: 3e2d3e2f
- text: I'd be quite content with four. I like my own company when it's a change from something. It's as a staple that it palls. >> It seems a modest reduction, and I feel that I might manage one.
  prompts:
  - How many would you like it to be?
  - Would one evening with people help?
  - What would be a better balance?
  after: 3e2d3e2f
- text: I suppose that it does make sense. I want them, and I don't want them to have this. So I keep them for when I'm better, like the good towels. >> It's sad, because they're never going to get used.
  prompts:
  - It isn't perverse, it's protective.
  - What are you protecting by screening?
  - It makes sense if you're hiding the drinking.
  after: cda25c11
- text: Behind it I was simply waiting to go home. I read the whole of the encyclopaedia as far as M, so as to have somewhere to put my face at break. >> I was wretched, and I got a prize for it.
  prompts:
  - What were you really feeling?
  - What was behind looking occupied?
  - What was school like for you?
  after: 02838c27
- text: I've never left off. "Snowed under" is only the encyclopaedia, grown up. People respect it, and go away. >> It makes me feel about eleven, and very tired.
  prompts:
  - Do you still look occupied?
  - Is that what you do now?
  - Has that habit stayed with you?
  after: 02838c27
- text: It was like standing in front of a fire. I could feel myself becoming cleverer as I spoke. I've been trying to get back to that spot ever since. >> I miss it so much that I'd rather not have had it, some days.
  prompts:
  - What was it like to be listened to like that?
  - How did it feel to be fascinating?
  - What did that give you?
  after: ce76420e
- text: He'd stand on the fender and put up the piano, and I'd bid in buttons. He always let me have it just as I'd given up hope. "Sold, to the lady in the pyjamas." >> I was so happy that I used to get hiccups.
  prompts:
  - What did he sell you?
  - Tell me about the furniture game.
  - How did that go?
  after: ce76420e
- text: She'd shout, "It's not fair, I was good, I did it just how you liked, and you still went." There. I did actually move my foot. >> I feel hot all over, and rather tremendous.
  prompts:
  - Go on, stamp.
  - What would the six-year-old shout?
  - Let her have her say.
  after: 997e3784
- text: There was never room for it. One couldn't be cross with him, it would have been like kicking a spaniel. So she's been standing there for forty years with her foot up. >> I feel sorry for her, and a little afraid of her.
  prompts:
  - She has every right to be angry.
  - She never got to be cross.
  - Was there ever room for that rage?
  after: 997e3784
- text: Hattie could say every word of it. And she'd be right, and I'm still here to be said it to. That's the only difference between us, he and I. >> It's gone through me like a skewer.
  prompts:
  - Could Hattie say that to you?
  - Do you hear it applying to yourself?
  - Might you have a go?
  after: 0604bd3c
- text: The inquiry is chaired by me, and I also give the evidence. It has been sitting for a year, and has yet to call a single alto. >> I feel rather silly, and inclined to wind it up.
  prompts:
  - Who runs the inquiry in your head?
  - What does the inquiry ask?
  - What are you charged with?
  after: c1f82445
- text: The morning one needs to be able to hold her head up, and the evening one needs not to be left alone. I don't see that those conflict, in fact. >> It's odd that they've been fighting, and I feel a bit hopeful.
  prompts:
  - What does each of them need?
  - Could they both get something?
  - How might they live together?
  after: f68672f3
- text: The one that matters is that I'm worried. I'd said everything round it before, but never that, without a joke on the end. >> I feel lighter, and rather shy of you.
  prompts:
  - Which true thing mattered most?
  - What are you gladdest you said?
  - What stays with you?
  after: 1b16d546
- text: I might apply to have us tried separately. His is closed, after all, and nothing that I do can make it worse. Mine's still open. >> It feels like letting go of his hand, and I'm frightened.
  prompts:
  - Could you separate the two cases?
  - Do you have to stand or fall together?
  - Can you be you and let him be him?
  after: 12008e0a
- text: Nothing would happen to him, I suppose. He'd go on being dead and delightful. It's only that I'd know, and I'd have to be sorry for him instead of proud. >> That makes me very sad, and I think that I could bear it.
  prompts:
  - What would happen to him if you admitted it?
  - What would falling mean?
  - Would it really harm him?
  after: 12008e0a
