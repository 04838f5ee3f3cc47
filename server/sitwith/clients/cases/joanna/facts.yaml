presenting_issue: I'm here about whether I drink too much. I'd like it noted that the question is still open. >> Some days it seems obvious, and some days a great fuss. I'm tired of not knowing my own mind.
arrival: Very well, thank you. A slight head. I've brought my homework, and I'm not looking forward to handing it in. >> I feel as if I were waiting outside the bursar's office.
week: Eleven completions, one collapsed chain and lunch with my mother. And writing down every glass, which cast rather a pall. >> I've felt observed all week, if only by myself.
last_session: I thought I was rather good last week, which probably isn't the idea. I gave you a figure that turns out to be wrong. >> And I didn't care for the leaflet. I went home feeling ruffled.
referral: My GP gave me your name, after a blood test. It was a suggestion, not an order. >> I came privately, so that it wouldn't be written down anywhere. I'm a little ashamed of that.
why_now: I had a liver result seven weeks ago, and I assumed I'd simply cut down. Then I noticed that I hadn't. >> That bothered me a good deal more than the result.
earlier_counselling: Last week was my debut. We didn't even have it for the divorce. >> I'd always thought of it as for people who couldn't manage. I feel rather chastened.
view_of_counselling: I'm in two minds, as about everything. I looked forward to it, and I hoped you'd cancel. >> I'm braced for you to tell me to stop. I've got my answer ready.
hopes:
  - I'd like to make up my mind, one way or the other, and have it stay made. >> The arguing is more tiring than the hangovers. I'd love some quiet.
  - I suppose I'd like to drink like a normal person, and to like my evenings. >> I'm afraid you'll tell me that I can only have the second.
questions: My only question is whether you're going to insist on abstinence. I'd rather gathered that you weren't. >> I'd find it much easier to think if I weren't guarding the door.
preferred_name: Joanna, please. Never Jo. >> Only my father shortened it, and I'm rather possessive of that.
comfort: I'm perfectly comfortable, thank you. I might have some of that water. >> I'm always thirsty until about noon. I feel self-conscious, drinking it in front of you.
journey: I walked, it's ten minutes from the office. I came the back way. >> One knows so many people. I felt like an adulteress.
age: I'm forty-seven. >> It's neither one thing nor the other. I feel too old to start again and too young to give up.
self_description: Solicitor, mother, lapsed alto. Norfolk born. I'm thought to be good value at a dinner party. >> It reads like particulars of sale. I feel there may be some damp not mentioned.
sleep:
  - I go off like a felled tree, and at three I'm wide awake with a dry mouth and a sense of doom. >> I always said that the wine helped me sleep. I'm reluctantly revising that.
  - I get six hours or so, in two instalments, the first often on the sofa. >> I can't remember waking up refreshed. I do envy people who bound.
appetite: I have a proper lunch. Supper tends to be cheese, standing up, or risotto if I need an excuse. >> I used to be a good cook. It seems such a performance for one.
alcohol: White wine, every evening. According to the diary it's a bottle a night and a little over, so eight a week. >> I'd have sworn on oath that it was half that. I'm still rather stunned.
drugs: I had one puff of something at Durham, and went to bed. I've never smoked. >> I'm a one-vice woman. I used to feel quite superior about it.
caffeine: Two very strong coffees before I can be spoken to, and tea thereafter. >> I'm wound up in the morning and let down at night, like a clock. It's no way to go on.
medication: Nothing prescribed. Rather a lot of indigestion tablets, and paracetamol some mornings, by the packet instructions. >> I ought to ask the doctor about those. I'm nervous of the conversation it would start.
health: I'm never ill. There's one liver result that's raised, and the beginnings of the menopause. >> I've always taken my constitution for granted. It's unsettling to have it answer back.
doctor: I saw the GP seven weeks ago, and she's repeating the liver test in five. >> I wasn't altogether frank with her. It's been on my conscience.
energy: I'm foggy until eleven, excellent until four, and then I start to fray. >> I used to be excellent all day. I miss being quick.
mood: I wouldn't say depressed. A bit grey in the mornings, a bit flat on Sundays. I still enjoy things when I'm made to do them. >> I can't tell any longer what's me and what's the wine. That troubles me.
mood_rating: My mood is five out of ten, taking one day with another. Seven at ten to seven. >> It's all very middling. I'd like to feel something with a bit more colour in it.
panic: I have palpitations in the small hours, but nothing I'd dignify as an attack. >> They're gone by breakfast. They're frightening while they last.
crying: I seldom cry. Occasionally at Choral Evensong, on the third glass, which I don't count. >> I'm rather afraid of what a sober one would be like.
exercise: I walk to the office and back. I used to do ten miles along the coast on a Sunday. >> It needs an early start, and I don't have those now. I do regret it.
home: I live alone, in a Victorian terrace off the Unthank Road. Three bedrooms and a cat. >> It's a charming house. I rattle in it, rather.
partner: I'm divorced. Neil and I were married for twenty years, and there's been nobody since. >> I say that I'm enjoying the freedom. Some days it's even true.
children: One daughter, Hattie. She's nineteen, and away at Edinburgh. >> She's much the best thing about me. I miss her like a limb.
family: It's a very small firm. My mother in Holt, my daughter in Scotland, and me. >> We're all extremely considerate of one another. It can feel a bit chilly.
parents: My mother's seventy-eight and indestructible. My father died eighteen years ago. >> He was the fun and she was the floor. I took her rather for granted.
siblings: I'm an only child. >> I'd have liked someone to compare notes with. One's never sure that one didn't make it up.
childhood:
  - My childhood was very nice, on paper. An old house in Aylsham, dogs, a father everyone loved. >> I was a watchful sort of child. I'm not sure that I was ever quite at ease.
  - I read a great deal, and knew how to hand round nuts. At eleven I went away to school. >> I was thought very grown-up. It felt more like being on duty.
school: Boarding school in Suffolk, then law at Durham. I was always second in the year. >> I discovered that if one was funny, one was left alone. It was a great relief.
friends: I have a great many acquaintances, and Bridget, whom I'm neglecting. >> I've let them all go to seed rather. It makes me feel guilty and a bit scared.
support: I don't really confide. People confide in me, and I charge them. >> There's a friend I could ring. It's pride that stops me, and it's lonely.
work: I'm a solicitor, a partner in a small firm by the cathedral. Residential conveyancing. >> I find out what's wrong with things before people commit to them. I'm aware of the irony.
work_history: I qualified twenty-two years ago, and I've been with the same firm for nineteen. >> I meant to be a barrister, but I didn't like to risk it. I sometimes feel wistful.
work_satisfaction: I like old deeds, and ringing people to say they can collect the keys. The rest is being chased. >> It's the one place where I'm quite sure who I am. I'd be terrified to lose it.
workload: Half past eight until six, with about ninety files open. Fridays are bedlam. >> Work's no worse than it ever was. I'd like to blame it, but I can't in conscience.
colleagues: Three other partners, all men, all gardening. And Denise, my secretary, who runs everything. >> They think I'm a safe pair of hands. I feel sick at the idea of their finding otherwise.
time_off: I had a week in the Dordogne in June, where it's practically compulsory. >> I don't take all my holiday. The days are so long without the office, and I dread them.
money: I'm comfortable. The wine comes to about four and a half thousand a year, which I worked out on Sunday. >> That's most of my daughter's rent. I felt rather ill.
faith: Church of England, for the music. I'm not sure that there's anyone in. >> I do like the general confession. It's restful, everybody having erred together.
culture: Provincial, professional, English. Everything's marked with a drink, and nothing's ever mentioned. >> It would cause far more comment if I stopped. I dread being thought earnest.
interests: I like singing, walking, old maps, novels. I notice that I'm giving you a list from three years ago. >> They've all been gradually bought out by the one interest. It's sad.
relaxation: Well, that's rather the point. I have one method. >> People suggest baths. I feel that they haven't grasped the scale of the thing.
typical_day: Up at seven, feeling frail. Office, telephone, sandwich, telephone. Home, cork, sofa. >> It's very regular. I could be replaced by a timer switch, and it depresses me.
evenings: I'm in by a quarter to seven and I've poured by ten to. Then the radio, some cheese, and something with subtitles. >> The first hour is heaven. I'm not a reliable witness to the rest.
weekends: Errands on Saturday, and my mother every other week. On Sunday my daughter rings, and then there's a great deal of Sunday left. >> I'm always relieved to see Monday, which I'd never admit at the office.
pets: I have an elderly cat called Denning, who dissents. >> He's somebody to say good evening to. I'm foolishly dependent on him.
screens: Radio Four, and Scandinavian murders. I've a rule against sending emails after eight. >> I check my phone each morning to see that I kept it. That's a nasty moment.
losses: My father, when I was twenty-nine. And the marriage, if one counts that. >> I was thought to have taken both very well. I'm not sure that I took them at all.
future: I can see two. In one I'm a wiry old thing striding along a sea wall, and in the other I'm not. >> I keep behaving as though I needn't choose. It frightens me when I stop.
Has drinking affected your work? Have you made mistakes at work? Have you missed work?: I've never missed a day. I did overlook a right of way in the spring, at nine in the morning, and my secretary caught it. >> No harm was done. I went and sat in the strongroom until I'd stopped trembling.
Did you keep the diary? How did the diary go? Did you do the drinks diary?: I kept the diary scrupulously. It comes to eight bottles in the week, or seventy-eight units. >> I'd hoped that the diary would exonerate me. I feel rather let down by it.
Did you read the leaflet? What did you think of the leaflet?: I read the leaflet. It had a photograph of a woman gazing out of a window, holding her own elbow. >> I didn't recognise myself in that leaflet, and I was offended that you had.
How did your father die? What did your father die of?: My father died at sixty-one. We say it was his heart. >> It's a form of words. I'm not easy about it.
What did you make of that number? What did you make of the diary total?: I added it up three times, hoping for an error. It's more than double what I'd have sworn to. >> I was shocked, actually. I'm not often wrong about figures.
