presenting_issue: According to the form, burnout. According to me, I'm tired and I was rude to someone. >> I'll accept I'm not what I was. I doubt it's the kind of thing that responds to conversation.
arrival: I'm fine. I came off nights yesterday, so I've been sharper. >> I'd sooner be asleep, nothing personal.
week: Four twelve-hour shifts and an overtime. Standard week. >> I couldn't tell you much about it. They run together, which I don't love.
last_session: This is the first. Of six, I'm told. >> I'm counting, yes.
referral: It wasn't my idea. My team leader referred me to occupational health after a complaint, and they passed me to you. >> It's described as voluntary. So's breathing. I do resent it a bit.
why_now: I came now because the letter said if I didn't attend they'd review my duties. >> And my wife had put it on the fridge. I felt somewhat outnumbered.
earlier_counselling: I've never had counselling. I had a debrief once, after a bus crash. A man asked us to pick a pebble. >> It didn't leave me optimistic.
view_of_counselling: Frankly, I think it's fine for people who need it. I feel like I've been brought in with someone else's symptoms. >> I'll be civil. I just don't want you to be disappointed.
hopes:
  - What I'd like from this is a letter saying I'm fit for duty. Beyond that, I hadn't thought. Sleep would be nice. >> I don't go in for hoping much. It's not been a good investment.
  - If it did work, I suppose I'd be a bit more use at home. More in the room. >> That's not a goal, don't write it down. It's just something I'd like.
questions: No questions. I read the leaflet. >> There's a typo on page two.
preferred_name: Daniel. Not Dan. >> It's Clarkey on station, but you'd have to have lifted something with me.
comfort: I'm all right as I am, thanks. >> I'd rather face the door, that's all. Habit.
journey: No trouble. I've been to this street a few times, professionally. >> I know most of London by who died where.
age: Forty-four. >> Which is about ninety in ambulance years.
self_description: Paramedic, married, two kids, south London born and bred. Methodical. I'm told I used to be good company. >> I'm not very interesting out of uniform. That's not modesty.
sleep:
  - I get about five hours, in bits. That's shift work, it wrecks the circadian rhythm. >> I drop off fine. I'm awake at three, looking at the ceiling, and I'm never rested.
  - I wake early and that's that. On rest days I can do eleven hours and feel no different. >> It's not the sort of tired that sleep gets at. That does concern me.
appetite: I eat. Garage food, mostly, at speed. I've put on half a stone. >> I used to cook, properly. I can't be bothered now, which isn't like me.
alcohol: A couple of beers after a run of shifts. Ten units a week, and that's a true figure. >> I've picked up too many drinkers to find it tempting.
drugs: No drugs, never smoked. And yes, the morphine's all accounted for. >> It's a fair question. I'd have asked.
caffeine: Six or seven coffees on a shift. >> I know the half-life, thank you.
medication: Ibuprofen for my back and something for heartburn. Nothing for my head. >> I'm not keen. I feel little enough as it is.
health: Bad back, blood pressure at the top of normal. No psychiatric history. >> I keep an eye on my heart. There's family history, and I'm a bit more vigilant than I let on.
doctor: I've not seen my GP in four years. Occupational health did the basics. >> We make terrible patients. I'd feel a fool in the waiting room.
energy: On a job I'm completely sharp. Off it, I can't follow a recipe. >> It's like a phone that only does emergency calls. I'm tired to the bone.
mood: I wouldn't say low. I'd say level. Very, very level. >> I've screened myself for depression. Borderline, depending how honest I was.
mood_rating: Mood, four out of ten. Every day, no variation. >> I'd almost prefer the odd two, if it came with the odd seven.
panic: No panic attacks. I'd almost welcome the excitement. >> I get the odd picture in my head that I didn't ask for. Everyone in the job does.
crying: I haven't cried in about two years. >> I used to, now and then. It's not restraint. It just doesn't come, and that's a bit eerie.
exercise: I carry people downstairs for a living. I used to play five-a-side on Thursdays. >> They've stopped texting. I was relieved, which isn't a good sign.
home: Three-bed terrace in Sydenham, with my wife and the two kids. It's all ticking over. >> I'm not there much. And when I am, I'm told I'm not there much.
partner: Married, seventeen years. Her name's Renee. >> She's put up with a lot of Christmases on her own. I'm conscious of that.
children: I've two children. Maya's fourteen and Isaac's eight. >> Good kids. I see them mostly asleep, and I'm sorry about that.
family: Wife, two children. My mother's in Peckham and my sister's in Birmingham. >> We're not a family that goes on about things.
parents: My mother's a retired nurse, still going strong. My father died when I was young. >> She brought two of us up on night shifts. So I feel I've not much to moan about.
siblings: One sister, Claudette, five years younger. She's a dentist. >> I more or less raised her. She still rings me about rashes, and I quite like that.
childhood:
  - Peckham, church on Sundays, homework before telly. Happy enough until I was thirteen, when my father died. Then it was busy. >> I did the shopping and got my sister to school. I don't remember minding. I don't remember much.
  - I was a responsible child. I had my own door key and I knew where the stopcock was. >> People said I was a credit. It's a tiring thing to be.
school: I was good at science. There was talk of medicine, but we needed a wage. I did the degree later, through the service. >> I got a first, at thirty-five. I was more pleased than I let on.
friends: My friends are mostly in the job. I've not been out with them since Christmas. >> I've nothing against them. I just can't face the talking.
support: I don't really talk to anyone. There's a staff helpline. I know the people who answer it. >> I'm who people come to. It doesn't run the other way, and I've never felt it should.
work: I'm a paramedic, front line, south-east London. Anything from a stubbed toe to a stabbing. >> Mostly it's old people on floors, and then queuing outside hospital. It's less heroic than you'd think, and more wearing.
work_history: Nineteen years in the service. I wanted to be someone who knows what to do. >> That's what I said at the interview. It was true, I was very keen.
work_satisfaction: I loved it. You walk into chaos and ten minutes later it's calmer because you came. Now it's just what I do. >> I don't hate it. I'd be less worried if I did.
workload: Twelve-hour shifts, days and nights, four on and four off. They overrun, and I do overtime. Call it sixty hours. >> Nobody makes me do the extra. It's easier than being off, and I know how that sounds.
colleagues: Good people. Most of the ones I started with have left or gone sick. >> I'm the old man of the station now. It's a bit lonely at that end.
time_off: I had a week at Easter and painted the hall. I've never been off sick. >> I'm no good on leave. I get restless by the second day.
money: We manage. London mortgage, two salaries. >> I say the overtime's for the money. We don't need it that badly, which is awkward.
faith: I was raised Pentecostal. I drive my mother there and wait outside. >> I've seen too much that didn't look like a plan. I miss the singing.
culture: My parents were Jamaican. You work twice as hard and you don't tell people your business. And a Black man my size can't afford to look angry at work. >> So I do calm. I've done it so long I can't find the edge of it. It's tiring, if you want to know.
interests: I had football, cooking, records. I've got about six hundred, mostly reggae and soul. I've not put one on this year. >> I look at them sometimes. It's like someone else's collection, and that's a bit sad.
relaxation: I don't, particularly. I sit. I wouldn't call it relaxing, it's more like standby. >> If I properly stopped I'm not confident I'd start again.
typical_day: Up at five, check the vehicle, first job by half six. Queue, job, queue. Finish late, drive home, eat, bed. >> Repeat until pension. It's a bit deadening, laid out.
evenings: I get back about eight, sit outside in the car for a while, then go in and eat. Then I look at the television. >> I couldn't tell you what's on. I feel I'm just waiting for it to be late enough.
weekends: I work half of them. Otherwise it's driving the kids about and digging my mother's allotment. >> I prefer having a list. An empty day makes me uneasy.
pets: There's a hamster. I'm not involved. >> We keep the same hours, so I do feel a certain fellowship.
screens: I read journal articles on my phone at three in the morning. No social media. >> It passes for keeping up to date. It's really so I don't have to lie there.
losses: I've lost my father, when I was a boy. A colleague in the pandemic. And several hundred people I'd only just met. >> You don't count those as yours. Officially.
future: Sixteen years to the pension. I don't look at it directly. >> I can't see myself lasting, and I can't see myself doing anything else. It's not a cheerful view.
