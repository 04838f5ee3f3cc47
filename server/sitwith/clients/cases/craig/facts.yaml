presenting_issue: Same as it was. My temper. I broke a door in front of my boy, and I've to sort it or pack a bag. >> I thought I'd be further on by week three, and it's getting to me.
arrival: I'm here. I've left two men standing in a kitchen in Bishopton, so I'm not in the best of trim. >> I've been wound up since this morning, knowing I was coming.
week: Six days of it were fine. On Tuesday I bawled out the apprentice. >> And it's the one day we'll be talking about. That's what annoys me.
last_session: What I mind from last week is you asking if my kids were safe, with two minutes to go. >> I know it's your job. I was still stinging on the Saturday.
referral: Lorna found you. She left the number on my dashboard, on a Post-it. >> I did the phoning myself, I'd like that noted. It took some doing.
why_now: I'm here because six weeks ago I slammed a cupboard door off its hinges with my son standing there, and my wife said that's enough. >> I'd have gone on for years otherwise. That's not a nice thing to admit.
earlier_counselling: The two sessions with you are my entire experience. >> Nobody belonging to me has ever been to anything like this. I still feel a bit of a freak.
view_of_counselling: The jury's out. It's fifty-five pounds a go and I do all the work. >> I keep coming, mind. I'd be worried if you said not to.
hopes:
  - I want to stop shouting, and I want to stay in my house. That's the spec. >> I'd like my family to be pleased when I come in. It's sore that I've to ask for that.
  - I'd like to know what it's about. I don't like a fault I can't trace. >> I'd feel a lot safer if I understood it.
questions: My only question's the usual one, how long this takes. And I know you'll not tell me. >> I'd never get away with that on a quote. It makes me twitchy.
preferred_name: Craig, same as last week. >> Mr Galbraith's my father, and I'd rather not.
comfort: I'm all right. This chair's too low, and your door's still catching at the top. >> I could sort that in five minutes. It's easier than sitting here.
journey: It was roadworks the whole way here, and nowhere to put a van. >> I sat outside a minute to get my face straight. I was fair wound up.
age: Forty-one. My knees are about sixty. >> I thought I'd have calmed down by this age. It's a let-down.
self_description: Paisley born and bred, joiner to trade, married, two kids. I'm straight with people and I turn up when I say. >> I'd have said good-natured, at one time. It bothers me that I can't.
sleep:
  - I go out like a light about midnight and I'm awake before five, doing sums. >> I grind my teeth as well. I wake up feeling I've been in a fight.
  - Five hours is a good night. I've not had a lie-in since the spring. >> I know I'm worse when I'm tired. I'm just never anything else.
appetite: I skip breakfast, eat rubbish out of a garage at two, and I'm starving by teatime. >> Teatime's when most of the bother's been, right enough. I'm like a bear.
alcohol: I drink three or four cans on a Saturday. I'm driving at seven every other morning. I've been stone sober every time I've lost it. >> I nearly wish it was the drink. I'd have something to give up.
drugs: I've no interest in drugs, and I stopped the fags when Erin was born. >> I could murder one most days. I'm quite proud I haven't.
caffeine: I drink about eight teas a day, and a couple of those big energy cans. >> My eyelid's been jumping for a month. I feel wired, but it keeps me upright.
medication: I take nothing but Rennies. >> I don't want doped. I work with saws, and it would scare me.
health: Heartburn, bad knees, and the dentist says I've cracked a molar with clenching. >> I can't afford to be ill, so I try not to think about it.
doctor: I saw the doctor last year for my knee. She said my blood pressure was up and to come back. I've not been. >> I've a fair idea what it'll say now, and I'm not keen to hear.
energy: I can graft all day, but I sit down at night and I'm like a dropped puppet. I've started forgetting measurements. >> I never used to write a size down. It's unnerving.
mood: Crabbit, mostly. I'd not say depressed. I get up, I get on. >> I can't mind when I last had a right laugh, though. That's a bit grim.
mood_rating: Call my mood a four. Five when I'm on the tools. >> I used to be a cheery sort of article. I miss it.
panic: I've never had a panic attack that I know of. My chest goes tight when certain folk phone. >> I put it down to the pies. It does give me a wee fright.
crying: I'm not a greeter. I got through my mother's funeral dry. It's been nearer the surface lately, and it's got out the once. >> An advert nearly got me the other night. I was alarmed.
exercise: I lift kitchens for a living. I played fives on a Thursday till I got too busy. >> I came home from that like a lamb. I do miss it.
home: We've a semi in Ralston, me, Lorna and the two kids. I've done every room myself. >> It's a lovely house. I just feel like a visitor in it at the moment.
partner: I've been married to Lorna fourteen years. >> I'm hoping for fifteen. It's not a given, and that's a horrible feeling.
children: I've two kids. Erin's twelve and Finn's seven. >> They're the best thing I've had a hand in. That's why this is so sore.
family: There's Lorna and the kids, my father up in Glenburn, and a sister in Aberdeen. My mother's dead. >> We're not a big clan. It mostly falls to me, and I feel it.
parents: My mother died five years ago. My father's had a stroke and I see to him on Sundays. >> The wrong one went first. That's a shocking thing to say, and I think it most weeks.
siblings: One sister, Gillian, three years younger. She's up north. >> I looked out for her when we were wee. I suppose I still feel I should.
childhood:
  - Council house in Glenburn. We were fed, clean and on time. My father was strict. >> I don't go back over it much. It puts me on edge.
  - I was out a lot, as a boy. Up the Braes till it was dark, in all weathers. >> I was happiest out of the house. I never thought that was odd till lately.
school: I was quiet at school, believe it or not. Good at techie, left at sixteen for my apprenticeship. >> I still feel thick round folk with degrees. It makes me prickly.
friends: For pals there's the boys from the fives, but I've let that slide. Shug at work, I suppose. >> Plenty would lend me a trailer. There's none I'd phone about this, and that's a bit bleak.
support: It was always Lorna I talked to, and I can't very well go to her about this. So it's you. >> One hour a week, paid for. It's a lonely arrangement.
work: I run a kitchen-fitting firm. Me, two fitters and an apprentice, out of a unit at Hillington. >> It's my name on the vans. I used to get a kick out of that, and now it just feels heavy.
work_history: Served my time at sixteen, did fourteen years on sites and shopfitting, then went out on my own at thirty. >> I wanted never to be shouted at by a gaffer again. The irony's not lost on me.
work_satisfaction: I love the actual work. A mitre closing up, there's nothing like it. It's the chasing and the paper I can't stand. >> I get about two hours a day of what I'm good at. It's frustrating.
workload: Seven till six, six days, and quotes at the table after tea. Seventy hours, near enough. >> I daren't turn anything down. I'm knackered.
colleagues: There's Shug, who's been with me nine years, Marek, who's a machine, and young Lewis. >> They're a good squad. They deserve a better-tempered boss, and I know it.
time_off: We had a week in a caravan at Arisaig last year. I spent it up a hill looking for a signal. >> If I'm off, nothing's coming in. I can't enjoy it.
money: Money's tight. I've a big customer who's very slow to pay. >> It's on my mind more than I let on.
faith: I was marched to the kirk every Sunday till I was sixteen, and I've not been back. >> I saw the difference between the pew and the house. It left me sour.
culture: West of Scotland, working class. You're allowed two feelings, fine and raging. >> I don't like being taken for a type, though. The angry wee Scotsman. It gets my hackles up.
interests: My interests are St Mirren, for my sins. And I was building a canoe in the garage, cedar strip. >> It's been half a canoe since last winter. It makes me sad to look at.
relaxation: I walk the dog last thing, when the streets are empty. That's about the only time my jaw's loose. >> Twenty minutes with nobody wanting an answer. It's a mercy.
typical_day: Up at five, unit for seven, on the tools and the phone till six. Tea, quotes, dog, bed. >> There's not an inch of play in it anywhere. I feel hemmed in.
evenings: I eat my tea, then it's paperwork or the garage. I try and keep out the road. >> I can hear them all through the wall, getting on fine. It's a lonely noise.
weekends: I work Saturdays now. Sunday's Erin's football and then my father. >> It used to be pancakes and the swimming. I feel I've been robbed of that.
pets: We've a retired greyhound, Biscuit. >> She leaves the room before I know I'm annoyed. It's shaming, being read by a dog.
screens: The phone never stops, customers at ten at night. Otherwise I watch men restoring rusty tools on YouTube. >> No talking, and it all comes up like new. I find it very soothing.
losses: My mother, five years ago. Eleven weeks from the scan to the funeral. >> I was back on the tools the next day. I don't think I ever really stopped to be sad.
future: I'd like to be in the same house with the same people, and a smaller firm. >> I can't see that far just now. It makes me nervous to try.
Did you do the homework? Did you notice what happens before you shout? How did the noticing go?: I tried your noticing. I noticed I was shouting. >> I did clock that my teeth are clamped most of the day. That was a bit of a surprise.
Have you been on an anger management course? Have you done anger management?: I looked at a course online. It was twelve men in a circle in Govan. >> I thought, I'm not like them. I was scared I'd find out I was.
Have you shouted at home since? Has it happened again at home?: There's been no shouting in the house since the cupboard door. Six weeks. >> It's like carrying a full basin everywhere. I'm worn out with it.
What did the apprentice do? What did Lewis do? What happened on Tuesday?: Lewis cut a worktop short. Six hundred quid of oak. And I went through him in front of the customer. >> He's only a boy. I felt rotten before I'd even finished.
Have you said sorry to him? Did you apologise?: I've not said sorry, not the actual word. I buy things, or I fix things. >> It sticks in my throat. I'm not proud of that.
What about the late payment? What is happening with the money you are owed?: A developer's owed me thirty-eight thousand for eight months. It's there from the minute I wake. >> I feel a mug, and I can't afford to tell him so.
