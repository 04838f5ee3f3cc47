presenting_issue: The main thing is that I can't switch off from work. I'm worrying all day and awake half the night. >> I kept thinking I'd get on top of it by myself, and I'm a bit ashamed that I haven't.
arrival: I'm fine, thanks. Well, tired. A bit nervous, actually. >> I came straight from work and I was twenty minutes early, so I've been walking round the block.
week: This week's been much like the others. Month end, so two nights past midnight, and not a lot of sleep. >> I couldn't tell you one thing I did that wasn't work. That's depressing.
last_session: I think this is our first one? Unless I've missed something, sorry. >> I did fill in the form. I went over it twice.
referral: My GP suggested it. I went about not sleeping and she thought it might be stress. >> I wouldn't have thought of it myself. I felt a bit caught out.
why_now: The doctor gave me the number weeks ago. I finally rang after I fell asleep on the bus and ended up at the depot. >> It gave me a fright. I thought, this isn't just being busy.
earlier_counselling: I've never had counselling, so I don't really know how it goes. >> I did look up what to expect. I'm a bit anxious about doing it wrong.
view_of_counselling: I'm nervous about being here. And I feel a bit of a fraud, because people have real problems. >> I nearly cancelled twice. I'm sort of relieved I didn't.
hopes:
  - I'd like to sleep, and to do my job without feeling sick. To have my evenings back. >> I just want to feel like me again. I miss her.
  - I suppose I'd like to understand why I'm like this, and be a bit less frightened of getting things wrong. >> Even ten per cent less would be such a relief.
questions: I don't think I've got any questions, thank you. I'll probably think of five on the bus. >> I'm just a bit nervous about where to begin.
preferred_name: Priya's fine, thank you. >> It's Pri at home, but only when people are being soppy.
comfort: I'm fine, honestly, thank you. I've got my water bottle. >> Sorry, I always perch. I'll sit back in a minute.
journey: It was fine getting here, thanks. It's only one bus. >> I'd looked it up three times, so it would have been hard to get lost.
age: I'm twenty-nine. Thirty in March. >> I'm the youngest team lead by about ten years, and I feel it.
self_description: I'm from Leicester, I've been in Leeds since uni. I'm organised, a bit of a worrier. I used to be quite a laugh. >> I'm the one who books the table and remembers the birthdays. It's sad, I can only think of useful things.
sleep:
  - My sleep's terrible. I get to bed about half twelve and I'm awake at four with my heart racing, so four hours, if that. >> Dropping off is fine, I'm so shattered. It's the waking I dread.
  - I lie awake from four until the alarm, most nights. At weekends I crash in the afternoon. >> I've forgotten what it's like not to be tired.
appetite: I'm not very hungry. I can't face breakfast and lunch is a cereal bar. I eat at night because Sam cooks. >> My work trousers have got loose. Someone said I looked well, which felt strange.
alcohol: I hardly drink. A glass of wine on a Friday, and I'm asleep before the end of it. >> I'd be too worried about being fuzzy the next day.
drugs: I don't smoke and I've never taken anything. >> I was the one who held the coats.
caffeine: I'm on four or five coffees a day. It used to be one. >> I know it doesn't help the jitters. I'm scared I'd just stop without it.
medication: I'm not on anything. The GP mentioned tablets, but she said to try talking first. >> I was relieved. I'd worry about them making me slow.
health: I'm healthy, apart from headaches. I've never been diagnosed with anything, and my bloods were normal. >> So there's nothing wrong with me, officially. I felt a bit silly.
doctor: I saw the GP last month. She checked my heart, said it was fine, and that it sounded like stress. >> She was really kind. I'm to go back in six weeks, and I'm already anxious to have improved.
energy: I'm running on fumes. I can concentrate in a panicky way, but things fall out of my head. >> By three o'clock I could sleep on the carpet. It worries me.
mood: I'm more wound up than down. I get teary when I'm tired, but I can still enjoy things if I ever get to them. >> I wouldn't say depressed. Frayed, maybe.
mood_rating: My mood's about a four out of ten. Less on a Sunday night. >> I'd have said eight, this time last year. That's a bit of a shock.
panic: I get the racing heart at night, and wobbly before meetings. I've never had a full attack in the day. >> I'm always a bit afraid that I will.
crying: I cry more than I did. In the shower, mostly, where it doesn't count. >> I never used to at all. It unsettles me.
exercise: I used to swim three times a week. I haven't been since May. Now it's just walking to the bus. >> My bag's still packed by the door. I feel guilty every time I step over it.
home: I live with my partner, Sam, in a rented flat in Chapel Allerton. It's nice. It's just that I've turned the kitchen table into an office. >> It used to feel cosy. Now I feel tense as soon as I see that table.
partner: I've been with Sam five years. We're not married, we've lived together for three. >> He's lovely. I feel bad that he's not getting much of me.
children: We haven't got children. One day, maybe. >> At the moment the idea of being responsible for one more thing makes me feel faint.
family: There's Mum and Dad in Leicester, and my older brother and his girls. We're close, in a not-saying-much way. >> I used to go down every month or so. They're very proud of me, which is lovely, and a lot.
parents: My parents are both in Leicester, still together. Dad's retired from the buses and Mum works at a dentist's. They're lovely. >> They've had a hard time in the past, so I feel I have to be good news.
siblings: I've got one brother, Nik. He's eight years older. >> He was the handful and I was the easy one. I've always felt I had to keep that up.
childhood:
  - It was a loving home. There were some difficult years with my brother, and I kept my head down and did well at school. >> I was a very good child. It makes me a bit sad, how good.
  - I spent a lot of my childhood in my room, with everything in order. I had a label maker. >> I remember it as cosy, but I think I was quite anxious, really.
school: I did well at school, and got a first in maths at Leeds. I worked ridiculously hard for it. >> I was sick before every exam. Everyone just remembers the results.
friends: I've got good friends, Becca especially, from uni. I've just not seen anyone for about two months. >> There are voice notes from her I haven't even played. I feel too guilty to open them.
support: There are people I could talk to. Sam, or my friend Becca. I just don't. Apart from the GP, you're the first, really. >> I'm usually the one people come to. I feel awkward the other way round.
work: I lead a reporting team at a building society. Six analysts. We do the figures that go to the directors. >> I used to build the reports, and I loved that. Now it's meetings and being responsible, and I feel out of my depth.
work_history: I've been there five years, four months as team lead. I went into it because I like things that add up. >> I was happy as an analyst. I sometimes wish I'd kept my hand down.
work_satisfaction: I used to love it. I still like the actual numbers, and helping someone who's stuck. It's just buried under the worry. >> I don't want to leave. I want to stop being scared of it.
workload: I'm in from eight till six, then I work from about eight till midnight at home. It's meant to be thirty-seven hours. >> Nobody's asking me to. That's what's so embarrassing.
colleagues: There are six in the team and they're nice. I was one of them until the spring, which makes it odd. >> They go for lunch without me now. It's normal, but I feel left out.
time_off: I had a weekend in Whitby in June. I've got nineteen days' leave I haven't booked. >> I'm nervous of what they'd find while I was away.
money: Money's fine. The rise is going towards a deposit. >> Which is another reason I feel I can't step back down.
faith: We're Hindu, in a Diwali-and-weddings way. Mum's the one who prays. >> She lit a lamp for my interview. I felt I'd better get it, after that.
culture: My family's Gujarati. People assume pushy parents, and they're really not. I am the only Asian manager on my floor, though, and I do feel that. >> Like if I mess up it'll be remembered. It's one more reason to be careful, and it's tiring.
interests: Swimming, and I used to go to a pub quiz on Tuesdays. I like baking complicated things. I've not done any of it for months. >> I miss the swimming most. Nobody can email you in a pool.
relaxation: I don't really relax. If I sit down, I feel I'm meant to be somewhere. >> I had a bath the other week and took my phone in with me. It's hopeless.
typical_day: Up at half six, emails on the bus, meetings all day. Home at half six, eat, then the laptop until midnight. >> Said out loud, there's no me in it anywhere. That's bleak.
evenings: We eat about seven, and then I say "I'll just do half an hour" and open the laptop. And then it's midnight, and I'm still checking things. >> I can hear the telly through the wall. I feel like I'm being kept in at playtime.
weekends: Saturday I mostly sleep and do washing. Sunday I start getting ready for Monday. >> We used to go places. I feel I'm wasting my twenties.
pets: We haven't got any pets, the landlord won't have them. I'd love a cat. >> Something that's completely unimpressed by me. That sounds restful.
screens: I've got work email on my phone, so I'm never off it. I can't follow a programme or a book any more. >> It's the last thing I see at night. I feel twitchy if it's in another room.
losses: My grandmother died when I was at uni, but she was ninety. Nothing terrible has ever happened to me. >> That's partly why I feel silly for being in such a state.
future: I can't see much past Friday. We'd like a house, eventually. >> When I think of thirty more years of feeling like this, I go cold.
