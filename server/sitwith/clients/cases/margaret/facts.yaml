presenting_issue: My husband died in April, and I've done everything one's supposed to, and it hasn't made any difference. >> I thought there'd be a point when it was dealt with. I feel rather at a loss.
arrival: Quite well, thank you. Mustn't grumble. I wasn't sure I'd come a second time, but it was on the calendar. >> I'm a little tired, if I'm truthful. It's been a long week for having so little in it.
week: It's been a quiet week. I defrosted the freezer, and a seed catalogue came, addressed to Colin. >> I've not been able to take it off the mat. I step over it, and feel it each time.
last_session: I'm afraid I gave you rather a lot about probate last week. I thought afterwards that I'd hardly mentioned Colin. >> I sat in the car park for half an hour. I felt I'd left him out of his own meeting.
referral: My daughter found the number, and the doctor backed her up. I was outvoted. >> I came so as to be able to say I had. I'm not sure that's why I've come back.
why_now: It's the nights drawing in. I could stay in the garden till nine in the summer, and the clocks go back soon. >> I'm frightened of the winter. I thought I'd better do something about it.
earlier_counselling: Last week with you was the first counselling I've ever had. We didn't go in for it. >> I used to book the room for the lady who saw the children. I always wondered what went on.
view_of_counselling: It feels rather self-indulgent, a whole hour on me, when nothing can be done. >> Yet I found I was saving things up for it. That surprised me.
hopes:
  - I'd like somewhere to talk about Colin where nobody's face falls. >> I don't want to be cured of him. I'd just like not to be so alone with it.
  - I should like to get through the winter, and perhaps to want my dinner again. >> It's not very ambitious. It feels like a mountain from here.
questions: I don't believe I have any questions. You went through it all very clearly last time. >> The only one I really have is how long this goes on, and I know you can't say.
preferred_name: Margaret will do nicely. I was Mrs Corfield for twenty-six years at the school. >> Not Maggie, if you don't mind. And there's a short form that was only his.
comfort: I'm quite comfortable, thank you. I'll keep my cardigan on, and I have a hanky of my own. >> I see you keep the tissues handy. I find them a bit daunting.
journey: The road was clear, thank you, and I've mastered the car park. >> Colin always drove. I've had to move the seat forward, and I didn't like doing it.
age: I'm sixty-eight. Sixty-nine in February. >> The women in my family go on into their late eighties. I used to think that was good news.
self_description: I'm a practical person. Punctual, tidy, a bit sharp. The one who has a safety pin. >> I've always been good in other people's emergencies. I'm disconcerted by my own.
sleep:
  - I sleep in scraps. I lie going over things until one or two, and I'm awake again by five. >> I keep to my own side. The other's so cold when a foot strays into it.
  - I get perhaps four or five hours, with the World Service on. >> There's a moment on waking when I haven't remembered yet. I dread the one after.
appetite: I don't fancy much. Toast, or crackers and cheese. I've lost about a stone since the spring. >> I can't see the sense in dirtying a pan for one. It's such a dismal sight, one potato.
alcohol: I have a small sherry on a Sunday, as we always did, and that's all. >> I've been careful about that. I can see how a person might, and it scares me.
drugs: I've never smoked, and I wouldn't know a drug if I met one. >> I confiscated something once, but it turned out to be oregano.
caffeine: I drink a good deal of tea. Six or seven cups, and I let half of them go cold. >> It's the making it I want, really. It's something to do with my hands.
medication: I take one tablet for blood pressure. The doctor offered something to help me sleep, and I declined. >> I don't want to be muffled. It would feel like not paying attention to him.
health: I'm sound enough. A bit of blood pressure and a stiff knee. I've had more colds than usual. >> I do wonder who'd know if I fell. That's a new anxiety.
doctor: I saw Dr Rao in September. She weighed me, did some blood tests, which were normal, and said it was grief. >> She's to see me again next month. She was so gentle that I had to read her eye chart.
energy: I'm tired to the bone, and I can't hold a thing in my head. I found my purse in the fridge. >> I was known for my memory. It's unnerving.
mood: I'm sad, most of the time, in a level sort of way. I can still be pleased by a bird or a fine morning. >> It's only that the pleasure has nobody to go to.
mood_rating: I'd put my spirits at four out of ten. Three, if it's raining. >> I was a steady eight for years, and never thought to be thankful.
panic: I don't have attacks. I get a fluttering at dusk, and I check the back door more than I need. >> Nobody told me it would feel so like being nervous.
crying: My eyes water at odd moments, but I'm not one for weeping. >> I sometimes think it would be a relief, like being sick.
exercise: I walk to the shops and go up and down the garden. We used to do six miles on the hills every week. >> I can see them from the sink. I feel they're reproaching me.
home: I'm by myself now, in the bungalow in Church Stretton. We've been there thirty-one years. >> We always said it was on the small side. It's enormous.
partner: I was married to Colin for forty-four years. He died in April. >> I still say "we". I can't get the hang of the other word.
children: We have two. Catherine's in Reading, with the grandchildren, and Neil's in Aberdeen. >> They're very good. They have their own lives, and I'm anxious not to get in the way of them.
family: There's a daughter, a son, two grandchildren, and my brother in Telford. None of them is round the corner. >> We're a fond family, but not a demonstrative one. I feel the lack of that just now.
parents: My father died when I was nine, and my mother brought us up alone. She's been gone eleven years. >> I think about them both more than I did. It's stirred everything up.
siblings: I have a brother, Peter, five years younger. He's in Telford, and we exchange cards. >> I more or less brought him up. I'd feel odd going to him with a trouble.
childhood:
  - I grew up in a railway cottage at Craven Arms. It was cheerful until my father died, and after that it was clean. >> We weren't unkindly treated. I just remember being cold a good deal.
  - I was a sensible child. I had the door key on a string and got my brother's tea. >> People said I was a proper little mother. I'd have liked to be a proper little girl.
school: I got to the grammar school, and left at sixteen for a secretarial course, because we needed the wage. >> I had a hundred and twenty words a minute. I was sorry to give up French, though.
friends: There's Pauline, and some couples we used to walk with. I've not seen much of anyone since June. >> It's my doing, not theirs. I'm lonely and I don't answer the door, which makes no sense.
support: Any number of people have said I've only to ask. My daughter, my friend Pauline, the man next door. >> It's the asking. I'd never know what to say I wanted.
work: I'm retired. I was secretary at the primary school, which meant dinner money, nosebleeds and running the place. >> I knew what I was for, every minute of the day. I do miss that.
work_history: I did twenty-six years in the school office, and finished at sixty-three. I took it because it fitted round the children. >> I saw off five head teachers. I was rather proud of that.
work_satisfaction: I loved the school. I liked the ones who were sent to sit with me because they were having a bad day. >> I never asked them anything. I gave them envelopes to stamp, and in time they'd tell me.
workload: I've nothing I'm obliged to do at all now. I make work, to fill the hours. >> I used to long for an empty day. I feel I've been taken at my word.
colleagues: They were a nice staff at the school. Most that I knew have left, but a dozen came to the funeral. >> I was touched. I hadn't thought I'd be remembered.
time_off: I've not been away since it happened, apart from two nights at my daughter's. >> I fretted to be home. I felt I'd left him on his own.
money: I'm adequately provided for. The bungalow's paid off, and I have half his pension. He'd left a folder marked "In the event". >> He'd put in a note about the stopcock. It's the nearest thing I have to a love letter.
faith: I'm Church of England. I go to the eight o'clock now, because there's no singing and no coffee. >> I'd like to be sure I'll see him again. I find I only hope so, and that's lonely.
culture: I'm Shropshire born and bred. Railway on one side and chapel on the other. >> We're not people who say things. "Not so bad" covers everything up to amputation.
interests: I used to read two books a week, and knit, and do the crossword with Colin. I can't settle to any of it. >> There's a sleeve of his still on the needles. I feel ill when I see the bag.
relaxation: I don't sit down much. Watching the birds on the feeder is the nearest I come. >> Resting lets it in, so I'm wary of resting.
typical_day: I'm up at six, feed the birds, shop early, and do housework until it runs out. Then the greenhouse, tea, the news and bed. >> It's a great deal of day. I'm always dismayed to find it's only eleven.
evenings: My daughter rings at seven. After that I sit in the kitchen with the wireless until it's decent to go to bed. >> Drawing the curtains is the bad moment. It's admitting nobody else is coming in.
weekends: Saturdays I change the bed. Sundays there's early church, and then nothing whatever. >> One can smell other people's roasts. I feel very much outside things on a Sunday.
pets: We had a spaniel, Bramble, until three years ago. People keep suggesting I get another. >> As if it were a vacancy. I know they mean well, but it nettles me.
screens: I have a tablet, for the grandchildren, and a mobile. I can't watch our programmes on the television. >> We were halfway through a detective thing. It would feel disloyal to find out who did it.
losses: Colin died in April, very suddenly. Before that there was my mother, at a good age, and my father when I was nine. >> I thought I knew about bereavement. I'd only ever been in the porch.
future: I don't look far ahead. There's Christmas to be got over, and then it will be a year. >> I might have twenty more. I do want them, but I can't picture what goes in them.
What were you going to say about Colin last week? You began to say something about Colin, what was it?: I was going to say that Colin would have known what to do with all those forms. And then I found I couldn't, so I asked about the parking. >> I was afraid that if I finished the sentence I should go to pieces.
Who looked after you when your father died? Who looked after you when you were nine?: Nobody really comforted me when Father died. Mother had enough to do. I was sent next door for the funeral, and back to school on the Monday. >> I remember being told how good I was. I felt very much alone.
