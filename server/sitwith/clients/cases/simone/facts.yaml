presenting_issue: I came because Adrian left, and he's the third to go without our ever having had a row. I wanted to know what I do. >> I'm beginning to get an idea, and I don't much care for it.
arrival: (Smiling) Very well, thank you. Really well. >> A little tired, perhaps. I wasn't sure until this morning that I'd be able to fit this in.
week: Oh, productive. Four rehearsals, sixty reports and a lot of housework. >> I haven't sat down since last Thursday. I haven't particularly wanted to.
last_session: (Pleasantly) Last week? I got a little damp, and you were very encouraging, and I stopped. I've thought about it a fair amount. >> I came away feeling I'd overstepped, rather. You needn't worry, it won't happen again.
referral: Bea found me your name, at Christmas. I sent myself. >> I told her it was professional curiosity. I was desperate, in fact.
why_now: I rang in February, after I'd caught myself helping Adrian choose a sofa for his new flat. >> I was bouncing on it, in the shop. I thought, this woman needs help.
earlier_counselling: Only these four weeks with you. I'd never been before. >> So I've nothing to compare you with. I don't know what's normal to mind.
view_of_counselling: Counselling's been most interesting. I enjoyed the first three weeks very much. >> I'm feeling a little more circumspect today.
hopes:
  - I'd like to be able to tell someone I'm upset while I still am. >> Rather than four years later, to a windscreen. It would feel like a superpower.
  - I'd like to be properly known by somebody, and not have it be a disaster. >> I feel rather naked, putting it like that.
questions: None at all, thank you. It's all perfectly clear. >> I did wonder what you wrote down about last week. But I shan't ask.
preferred_name: Simone, as ever. >> I answer to Miss, in an emergency.
comfort: I'm perfectly comfortable, thank you. I'll keep my jacket on. >> It's not the room. I just feel better done up, today.
journey: The ring road was its usual self. I came straight from rehearsal. >> I was here in good time. I just didn't come in straight away.
age: Thirty-six. Thirty-seven in August. >> I've begun to feel the number rather.
self_description: Drama teacher, Nottingham born, good in a crisis, excellent at parties. >> That's the programme note. I'm less sure of the rest, and it bothers me.
sleep:
  - I get six hours or so. It takes me an age to drop off, with all the conversations I have to finish. >> I still keep to my own side. It's a bit pitiful.
  - My sleep's been worse this week. I've been awake till one or two. >> And I grind my teeth, so I wake feeling I've been chewing rope.
appetite: I eat perfectly well at school and on Sundays. At home it's crackers over the sink. >> I used to love cooking. It feels silly without an audience.
alcohol: A glass of red, two or three nights a week. >> I'm careful. I'm afraid of what I might say on three.
drugs: Nothing. I smoked for a term at drama school, for a part. >> I've never liked the idea of not being in charge of my face.
caffeine: Two coffees, and a good deal of tea that goes cold on pianos. >> It's one of the few things I'm not worried about.
medication: Only an inhaler, for hay fever season. >> Nobody's suggested anything else, and I don't feel I need it.
health: I'm very well, apart from my jaw. It clicks. >> The dentist says I clench. I was rather offended at being so legible.
doctor: I haven't troubled the GP with any of this. >> I come across so well in ten minutes. It's disheartening.
energy: I've bags of energy until I shut my front door. Then it's as if someone's cut the strings. >> I've sat on the stairs in my coat for an hour before now.
mood: I'm sad, on and off, underneath. I wouldn't call it depression. I still laugh at the children. >> It's been a greyer week than the last few.
mood_rating: My mood's five out of ten. I'd got up to six, the week before last. >> I was sorry to lose the point.
panic: I've never had a panic attack. I don't even get stage fright. >> It's only saying something real to one person that makes my heart pound.
crying: I don't cry, as a rule. You've seen the only instance since October. >> (Looks at the tissues, and away) It was brief, as you'll recall.
exercise: I'm on my feet all day, and I do a dance class on Mondays. >> It's the one hour I'm allowed to stamp. I love it.
home: I'm on my own in a little terrace in Sherwood. It was mine before Adrian, so I kept it. >> It's very tidy now. I hate how things stay where I put them.
partner: Single, since October. Before that, seven years of Adrian. >> I still say "we" about the boiler. It catches me every time.
children: (Lightly) I've no children of my own. I have two hundred at school. >> That's my usual answer, anyway. It'll do for now.
family: Mum and Dad over the river, and my brother and his little girl. We lunch every Sunday. >> We're a very successful family. It can be a bit airless.
parents: Married forty-four years. She was a ward sister and he tuned pianos. >> I've never heard them quarrel. I used to think that was the goal.
siblings: One brother, three years younger. >> He got to be the baby and has never seen a reason to stop. I do envy it.
childhood:
  - My childhood was secure, musical, well ironed. I was a very loud little girl and then a very charming one. >> I feel sad about the join.
  - We were the only Black family in the road, so we were always slightly on stage. >> I was happy, mostly. I was just never off.
school: I was deputy head girl, and then I went to drama school in London. >> Everyone liked me. I remember it as hard work.
friends: I've dozens of friends, and one real one, Bea. >> I've not been letting even her very near. It's lonely in a crowded sort of way.
support: I'm more of a supplier. People don't think of me as needing it. >> This was meant to be where I got some.
work: I teach drama at a comprehensive. I'm the entire department. >> I'm good at it. It's the one place I never feel in doubt.
work_history: Three years of acting, mostly nurses with one line, and then twelve of teaching. >> I don't regret it. I was sick of being grateful for scraps.
work_satisfaction: I love the children and the work. It's the adults I find wearing. >> Teenagers tell you when they hate you. It's so restful.
workload: About fifty-five hours, with the show. A fair bit of it is other people's. >> I volunteered, so I can't complain, which is maddening.
colleagues: They're a nice lot. I do everyone's leaving speeches. >> Not one of them could tell you a thing about me. I feel that, some days.
time_off: I didn't take a day when Adrian left. Easter's coming, after the show. >> I'm rather dreading two weeks with nothing to run.
money: It's tighter on one salary, but I manage. This is my extravagance. >> So I do find myself asking whether it's doing any good.
faith: Brought up Methodist. I go at Christmas, for the descants. >> I miss having somewhere it was normal to kneel down and say you weren't coping.
culture: I'm Black British. My grandparents came from St Kitts. I've spent most of my life as the only one in the room. >> It bears on all this more than I've let on. I'm never sure it's safe to bring up.
interests: Theatre, obviously. Dancing, junk shops, fat novels. >> I've two tickets for the Playhouse next month, booked last summer. I can't bear to look at them.
relaxation: Long baths, with a play on the radio. >> Though I tend to end up arguing with someone who isn't there, and the water goes cold.
typical_day: In by half seven, five lessons, lunch duty, rehearsal till six. Then marking, and the cat. >> I'm spoken to about nine hundred times, and then not at all. It's a jolt.
evenings: I stay at school as late as the caretaker allows. Then I find things to clean. >> Between nine and eleven is the hard part.
weekends: My niece on Saturday morning, my parents on Sunday. >> That leaves Saturday night, which is about a week long.
pets: A cat, Maggie. She's foul-tempered and bites when she's had enough. >> I admire her more than I can say.
screens: No more than most. I do look at Adrian's running times online. >> He's getting faster. I take it personally.
losses: My grandmother, six years ago. And Adrian, if one's allowed to count the living. >> I read beautifully at her funeral. I've still not really cried for her.
future: I can see myself at sixty, much loved, with a bench named after me. >> It fills me with dread.
