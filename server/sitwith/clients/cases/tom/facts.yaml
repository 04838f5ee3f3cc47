presenting_issue: I've not been going to uni. Or doing anything, really. I'm just tired all the time. >> I don't know if that's a proper problem. I feel a bit stuck.
arrival: All right. Bit tired. >> This is about the earliest I've been out in weeks. Everything's very bright.
week: Same as last week. Bed, mostly. >> Coming here's the only thing that's had a day attached. It's a bit bleak.
last_session: I've not been before. This is the first. >> I only did the form and that phone call. I was nervous enough about them.
referral: A woman from student welfare rang, about my attendance. She said to try this. >> I only picked up because I thought it was a parcel. I was sort of glad, after.
why_now: Welfare rang ten days ago, and asked when I'd last talked to anyone. I couldn't think. >> That frightened me a bit. So I said yes.
earlier_counselling: I've never had any counselling before. >> Nobody I know has, or they've not said. I feel a bit out of place.
view_of_counselling: Bit nervous. It's talking, and that's not really my thing. >> I do want to be here. It just might not look like it.
hopes:
  - What I'm hoping for is to get going again, I suppose. Get up, go in, see people. >> Just what I did last year without thinking. I miss it being easy.
  - I'd like to know what's up with me. >> If it had a reason I think I'd hate myself less for it.
questions: I don't think I've got any questions. >> I'm just worried I'll run out of stuff to say.
preferred_name: Just Tom. >> Thomas is for when I'm in trouble.
comfort: I'm okay here, ta. >> I'll keep my hoodie on, though. I feel better in it.
journey: I walked. Twenty minutes, the back way. >> It's ten through campus. I didn't fancy being seen.
age: Twenty. >> Twenty-one in June. I feel about twelve and about eighty.
self_description: Um. I'm from Grimsby. I do geography. I'm quiet. >> I always hated that bit, going round the circle. I never feel there's enough.
sleep:
  - I sleep loads, at the wrong end. Five in the morning till about two, on and off. >> I never feel like I've had any.
  - Nine hours or so, plus dozing. >> I'm tired all day and then wide awake at midnight. It's annoying.
appetite: I'm not that hungry. It's cereal and toast, mainly. >> It all tastes like the box. I've gone in a notch on my belt, which worried me.
alcohol: Hardly drink now. I only ever did with people. >> Four or five pints on a Friday, last year. I miss the walk home more than the beer.
drugs: I don't take anything. Tried weed once in halls. >> I went even quieter. Nobody needed that.
caffeine: An energy drink most nights. Tea, if the kitchen's free. >> They don't give me energy. I'm just tired faster.
medication: I'm not on any medication. >> I'm a bit wary of tablets. I feel little enough as it is.
health: Nothing wrong with me that I know of. Never been diagnosed with anything. >> I did hope it was glandular fever. That's bad, isn't it.
doctor: Not been to the doctor. I'm registered at the uni one. >> You've to ring at eight in the morning. I'd go, if I could get past that.
energy: I've not got any energy, or concentration. I read a line and it slides off. >> I have a sit down after putting socks on. It's embarrassing.
mood: My mood's flat. Low, I suppose. Most days, since about the end of summer. >> It's like it's always four o'clock on a Sunday.
mood_rating: My mood's about three out of ten. >> It doesn't go much lower. It just never goes higher, and that wears me down.
panic: Never had a panic attack. I go hot and freeze up, sometimes. >> Only if I might have to explain myself to someone.
crying: I don't cry. I get close and it goes off, like a sneeze. >> I think I'd feel better if I did.
exercise: I don't do any exercise now. I used to climb, and walk everywhere. >> My hands have gone soft. I was proud of them calluses.
home: I'm in a shared house in Crookes, with three other lads. I've got the attic. >> It's a good house. I just feel like I'm haunting it.
partner: I'm single. I was seeing someone, till the summer. >> (Looks away) It's a bit of a sore one.
children: No kids. >> I've not managed to keep a cactus going.
family: Mum, Dad, little sister, dog. All in Grimsby. >> They're nice. Normal. I feel bad that I can't blame them.
parents: Mum and Dad are together. Dad's on the forklifts, Mum does school dinners. >> They work really hard. It makes me feel worse about lying down.
siblings: I've got one sister. She's fourteen. >> She's a pain. I miss her loads.
childhood:
  - My childhood was fine. Bikes, the beach, tea at five. I was a quiet kid. >> I collected stones. I was pretty content, I think.
  - Nothing bad happened. Nobody said much, but you knew where everyone was. >> I felt safe. I've not really felt like that since.
school: School was all right. I got good marks without doing much. Every report said "needs to contribute more". >> I used to dread being picked. I always knew the answer, as well.
friends: My friends are the lads I live with, mainly. A couple from school. I've not really seen any of them. >> I've got forty-odd unread messages. I feel guilty at the little red number.
support: I've not got anybody I lean on, at the minute. There's people who would, probably. >> I'd have to start it, though. That's where I get stuck.
work: I'm a student. Second-year geography. No job in term. >> So I've only got the one thing to do, and I'm ashamed I'm not doing it.
work_history: I've been at uni just over a year. Summers I pack fish, back home. >> I never missed a shift there. That confuses me.
work_satisfaction: I did like the course. I think I still do, somewhere. >> It's like it's in a coat I can't find.
workload: It's eleven hours a week, plus reading. It's not loads. >> I can't even say I'm overworked. I wish I could.
colleagues: People on my course are all right. I knew a few to nod to. >> Not well enough that they'd come looking. That's a bit lonely.
time_off: I've not had any official time off. Welfare said you can take a year out. >> It's funny, six weeks of nothing and I don't feel rested at all.
money: Money's tight. I've got my loan, and Dad helps with rent. >> I'm spending nothing, at least. It's whose money it is that gets to me.
faith: Not religious. >> I get a bit of something on top of a hill. Or I did.
culture: White, northern, working class, I suppose. I never knew I was till I came here. >> People have been skiing. Nobody's nasty, I just feel a step behind.
interests: Climbing. Walking, maps. Grimsby Town, for my sins. Not done any of it lately. >> My climbing shoes are under the bed. I feel sad when I kick them.
relaxation: I lie down all day, but I wouldn't call it relaxing. >> Walking used to do it. My head went quiet in a nice way.
typical_day: Get up about two. Phone. Toast when the kitchen's empty. Computer till five in the morning. >> That didn't take long, did it. It's depressing.
evenings: I stay in my room, with headphones on. >> Evenings are when everyone's home, so I feel most shut in.
weekends: Weekends are the same as the week. >> Except I'm not missing lectures, so it's a slightly different guilt.
pets: A dog, at home. Biscuit. He's a fat Staffy. >> He just leans on you. I could really do with that.
screens: My phone says eleven hours a day. Then there's the laptop. >> I don't even like any of it. It's just somewhere to put my eyes.
losses: My grandad died when I was thirteen. Nobody since. >> I was sad, but normal sad. It wasn't like this.
future: I wanted to do flood defences, for the Environment Agency. And go to Iceland. >> I do still want that. I just can't see the bit between here and there.
