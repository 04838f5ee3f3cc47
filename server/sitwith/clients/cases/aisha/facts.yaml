presenting_issue: It's the worrying, same as ever, it's just got more branches. The kids, my heart, the kids again. I can't find the off switch. >> I keep thinking if I explain it all properly you'll spot the bit that's wrong. I'm so tired of it.
arrival: I'm good, I'm fine, I'm a bit out of breath. I've got my phone face up, if that's okay, in case it's the school. >> I've got so much to tell you I feel like a shaken-up can.
week: Oh, it's been a week. Zak had a cough, the school rang, Mum had her bloods, and I've slept about five hours a night, in bits. Nothing actually happened. >> That's every week, isn't it. Nothing happens and I'm wrecked by it.
last_session: Last time you asked me to write my worries down, and I did, I had to buy a second notebook. And I know we ran over, sorry. >> I got home and realised I'd spent twenty minutes on the boiler. I felt I'd wasted you.
referral: I referred myself, online, at three in the morning. My sister sent the link and the GP had been hinting. >> I ran out of room in the box. I felt better just for pressing send.
why_now: It was having a panic attack in the summer, and then the waiting list. And my daughter's started watching my face. >> I could put up with it for me. I'm frightened of what it's doing to them.
earlier_counselling: Just these two sessions with you. I'd never had any before, I thought it was for people who couldn't talk. >> Turns out you can talk all day and not say it. That's been a bit of a shock.
view_of_counselling: I love coming, it's the only time I sit down. I do get frustrated that you won't just tell me it's all fine. >> I know there's probably a reason. I still feel a bit short-changed on the stairs.
hopes:
  - I want to enjoy my kids again. I want to look at them and just see them, not symptoms. >> It's such a small thing and I want it so badly.
  - I'd like to sleep through, and have a worry without having to do something about it. Just let it go past, like a bus that's not mine. >> I can't imagine how restful that'd be.
questions: I've always got questions, but they're all the same one really, and you're not going to tell me it'll be fine. >> So I'll sit on it. It's very uncomfortable, I hope you know.
preferred_name: Aisha's perfect, you say it right. Eye-sha. >> I had a teacher call me Asia for five years and I never said. Me, not saying something.
comfort: I'm all right, thanks, I've got water, I've got tissues, I've got a whole chemist's in this bag. >> I'll just keep my phone where I can see it. I get jumpy otherwise.
journey: The M32 was solid, so I came the back way, and then someone had parked across two spaces. Anyway, I'm here. >> An ambulance went past and I only rang home once. I was quite proud.
age: I'm thirty-four. >> Which is young for heart problems, but not unheard of. Sorry. You see how it gets in everywhere.
self_description: I'm Bristol born and bred, mum of three, big mouth, big handbag. I'm the one everybody rings when they need to know what to do. >> I used to be a really good laugh. I hope that's still in there.
sleep:
  - I'm up every two hours checking on my youngest, and in between I'm on my phone. So about five hours, in bits. >> I'm so tired my eyelid's been twitching since August. I have looked that up.
  - I can't drop off till gone one, because that's when my brain does its big shop. Then I'm up for dawn prayer anyway. >> I fantasise about sleep the way other people do about kitchens.
appetite: I eat standing up, mostly crusts off other people's plates. My stomach's too knotted for a proper meal till about nine at night. >> Then I have four biscuits and feel guilty about my arteries.
alcohol: I don't drink at all, I never have, I'm Muslim. >> So this is me with nothing in me. Imagine.
drugs: I've never smoked or taken anything. I read the leaflet for Strepsils. >> I'd be far too scared of the side effects.
caffeine: I have about seven cups of tea, Somali tea, strong, with cardamom and loads of sugar. And an energy drink if it's been a bad night. >> I know, with palpitations. I'd tell a customer off. I'm just so tired.
medication: I'm only on vitamin D. The GP offered me something for the anxiety, and I know it's a good drug, I hand it out all day. >> But I know the leaflet by heart. I'm too anxious to take the anxiety tablets.
health: On paper I'm really healthy. I get palpitations and headaches, but they've done heart tests and bloods and it's all normal. >> I should be thrilled. I just feel like they haven't found it yet.
doctor: My GP's been brilliant, she's checked everything properly. She says it's anxiety, and she's booked me in monthly so I stop ringing. >> I count the days to it. I'm embarrassed how much I look forward to her.
energy: I'm exhausted and I can't sit still, both at once. Like a phone that's on two per cent with the torch on. >> I lose the ends of my sentences. It worries me, obviously.
mood: I'm not depressed, I don't think. I still want to do things, I'm just too scared to. I get weepy when I'm tired. >> There's a happy person in here, she's just being sat on.
mood_rating: Mood's about five out of ten. It goes up and down forty times a day, so that's an average. >> I used to be a nine, I was quite annoying. I miss it.
panic: I've had one proper panic attack, in Lidl in June, and a few nearly ones. Racing heart, tingly hands, can't get a breath. >> I'm always half listening for the next. It's like living with a wasp in the room.
crying: I cry at adverts and in the car, quick ones, at the lights. I've not had a real big one. >> I haven't had a slot. I think I'm a bit scared of it.
exercise: I used to do ladies' Zumba on a Tuesday, and I loved it. I stopped because of my heart rate. Now it's just the school run. >> I miss being sweaty and stupid with my friends.
home: We're in a terrace in Easton, me, my husband and the three kids. Mum's four streets away. It's loud and there's Lego in everything. >> It's a happy house, really. I just go round it seeing hazards.
partner: I'm married to Yusuf, eleven years. He's lovely, he's very calm. >> He's getting the worst of all this, and I feel bad about it.
children: I've got three. Ilhan's nine, Zak's six and Sami's three. They're all healthy, alhamdulillah, touch wood, all of it. >> They're the best thing ever. It's like having three hearts out walking near roads.
family: There's my husband and three kids, then Mum and Dad round the corner, a sister, three brothers, and about two hundred cousins. >> I'm never alone for a second. It's funny how lonely you can get in that.
parents: Mum and Dad are both in Easton, they came from Hargeisa before I was born. Dad drove taxis. Mum was very ill when I was young, but she's fine now. >> I've always looked out for them. I don't know how to not.
siblings: I'm the eldest of five. There's my sister Sagal and then three boys, who are all enormous and can't book a dentist. >> I half raised them. I love them, and I feel about sixty.
childhood:
  - It was happy and noisy, seven of us in a flat in Barton Hill, on the ninth floor. I did the translating, so I was always in offices. >> I felt very important. I don't remember playing much.
  - I was a little old lady, basically. I knew our National Insurance numbers when I was eight. Then Mum got ill and I sort of took over. >> Everyone said how good I was. Nobody noticed I was scared stiff.
school: I was good at school, especially chemistry, and every report said "talks too much". I got the grades for university and didn't go. >> I was needed at home. It still gives me a little twinge.
friends: I've got loads of friends. Kerry from school's my oldest one. But I've been cancelling, because I don't like leaving the kids of an evening. >> And I hear myself going on. I'm worried I've become hard work.
support: I've got so many people, my husband, my mum, my sister. I ask them about symptoms all day long. >> I don't actually lean on them, though. It's different, and I don't really know how.
work: I'm a dispenser in a pharmacy on Fishponds Road. I make up the prescriptions and the pharmacist checks them. >> So I spend all day with what can go wrong with people. It never used to bother me.
work_history: I've been dispensing twelve years. I started on the counter as a Saturday girl. I liked knowing what all the long words meant. >> I never wanted to be in a room again where I didn't. That felt really important.
work_satisfaction: I love my job. I love the old ones who come in for a chat, and explaining things to people who've been too shy to ask. >> It's where I feel most like my old self.
workload: I do four days, nine till three, and then the second shift starts. Kids, tea, Quran class, Mum's bits. >> Work's honestly the rest. It's the day in my head that wears me out.
colleagues: There's Marek, the pharmacist, who's very patient, and Denise on the counter, who's been there since it was leeches. They're like family. >> Marek's started hiding when I get my phone out. I do feel bad.
time_off: We were meant to go to Cornwall in August and I cancelled, because it was fifty minutes from a hospital. I said it was the money. >> The kids had bought buckets. I still feel dreadful.
money: We're okay for money, not loads, but okay. I did spend two hundred pounds on a private blood test and hide the receipt. >> It was normal. I felt relieved and then really ashamed.
faith: I'm Muslim, I pray five times, and it matters a lot to me. It's always been where I get my peace. >> The worry's been getting in the way of it, and I really feel the loss.
culture: I'm Somali and I'm Bristolian, I say "cheers, drive" in a hijab. People expect me to be quiet and oppressed, which is a laugh. >> I do feel I have to be extra reasonable with doctors, so I get taken seriously. That's tiring.
interests: I used to do Zumba, and henna for weddings, I'm really good. And I love a murder documentary, or I did. >> My hands aren't steady enough for the henna now. That upsets me more than I let on.
relaxation: I don't really do relaxing, it makes me nervous. The nearest is folding washing with a podcast on. >> If I feel myself going floppy I jump, like when you nod off on a bus.
typical_day: Up for prayers, three breakfasts, three foreheads, school run, work, pick-up, tea, baths, bed, and then I start on the internet. >> And a running commentary of doom over the top. No wonder I'm worn out.
evenings: Once they're in bed I'm up and down the stairs listening, and then I'm on the laptop looking things up while Yusuf watches the football. >> We're on the same sofa. I feel miles away.
weekends: Saturday's Quran class and cousins, Sunday's everyone at Mum's. We used to do day trips, but I keep finding reasons not to. >> Saturday mornings I'm always on edge. That's when it happened.
pets: We haven't got pets. The kids want a rabbit, but I can't take on anything else that breathes. >> I'd be out there at two in the morning with a torch. I feel mean, though.
screens: My phone told me six hours a day last week, and it's nearly all symptoms and sad stories. >> I hate it and I can't put it in another room. It's like a dummy with spikes on.
losses: Nobody close to me has died, alhamdulillah. I've just had two really near ones, my mum and my son. >> So I feel I've no right to be like this. I got to keep them both.
future: I want to see them all grow up, and maybe train as a technician. But I don't like saying plans out loud. >> It feels like tempting something. I say inshallah about nine times and change the subject.
Which check do you do most often? What checks do you do? What do you check?: The thing I check most is Sami's forehead, about thirty times a day. Then his breathing at night, and my own pulse. >> My hand just goes, I don't even decide. It's exhausting.
How many of the worries came true? Did any of the worries in the diary happen?: Out of eleven pages of worries, one came true. The boiler did need a part. >> I laughed when I saw that, and then I felt a bit sick about all the hours.
What happened with Zak's cough? How is Zak's cough?: Zak coughed twice at tea and by bedtime I had him down for pneumonia. It was gone in two days. >> I sat outside his door counting his breaths. I was terrified.
