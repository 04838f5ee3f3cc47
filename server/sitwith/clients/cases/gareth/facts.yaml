presenting_issue: Same as I came with, really. The works shut and I don't know what to do with myself. Only now there's two jobs and a deadline. >> I thought an offer would cure it. I'm disappointed to find it's still me.
arrival: Not so bad, thanks. Bit of a head on me, from thinking. >> And it's the last one, isn't it? I've been up since five.
week: Eventful. Both those interviews came good, and I've been in a stew ever since. >> I've worn a track in the lawn this week, walking up and down.
last_session: Last week I was waiting to hear, and sure I'd get neither. And you reminded me today was the finish. >> I said no problem. I thought about it all the way home.
referral: It came with the redundancy. Six sessions, in the same envelope as the P45. >> It was behind the clock for five months. I was insulted by it, at first.
why_now: Carys found me in the garage in September, sorting screws by length. She rang the number and handed me the phone. >> I was furious. I've thanked her since.
earlier_counselling: Only these five weeks with you. I'd sent plenty of men for it, mind. >> I used to think, poor dab. I feel a bit humbled.
view_of_counselling: It's done me good, and I can't work out how. You've not told me one thing. >> I'm hoping you've been saving it for today.
hopes:
  - To walk out of here knowing which job. That's top of the list. >> And to finish properly. I'm less sure how that's done.
  - Longer term, I'd like to get up with something to do and go to bed having done it. >> That's all I ever had. I didn't know it was happiness.
questions: I've only the one question, and you know what it is. Which job. >> I live in hope.
preferred_name: Gareth, same as always. >> Gar, I was, at the works. I've not heard that for a while.
comfort: Tidy, thanks. I've got used to this chair. >> That back leg still wants tightening. It's been bothering me for six weeks.
journey: Twelve minutes. The lights were with me. >> I was here at twenty to, as usual. I like a bit of a sit outside.
age: Fifty-seven. >> Too young to stop and too old to start, is how it feels.
self_description: Newport born and bred. Married, one daughter, one grandson. Toolmaker by trade. >> I used to lead with the job. It still leaves a gap at the front.
sleep:
  - I'd got back to six or seven hours. This week it's more like four. >> I lie there doing the two commutes.
  - I'm awake at ten past five regardless. No alarm. >> I keep still so as not to wake Lynne. It's a long hour.
appetite: Nothing wrong with my appetite. I've put on a stone, being near the biscuits. >> It's boredom, mostly. I'm not pleased about it.
alcohol: A couple of bottles of bitter at the weekend. It crept up in May, and I knocked it back down. >> I found I was looking at the clock for it. That scared me off.
drugs: Never touched them. I gave up the fags when Carys was born. >> I've fancied one this week, I'll admit.
caffeine: Eight or nine teas a day. >> It's something to do that has a beginning and an end.
medication: One for blood pressure, and Rennies. >> The doctor offered me something for my mood, and I said I'd see how I went with you.
health: Blood pressure, and knees from the concrete. I had some bloods done the other week. >> I never had time to be looked at before. I don't much like it.
doctor: I was down the surgery a fortnight ago, for the over-fifties check. She knows about the redundancy. >> Nice woman. She looked about fifteen, and I felt ancient.
energy: I've too much, that's the trouble. I'm like an engine out of gear. >> Then I'm done in by evening, from nothing. It's not a nice tired.
mood: My mood's better than when I came. I get flat days, but not flat weeks. >> I caught myself whistling on Monday. Gave me quite a start.
mood_rating: My mood's six out of ten. I told you three, the first week. >> I've kept a graph. It's a comfort to look at.
panic: Nothing I'd call panic. I get tight in the chest over a decision. >> It goes off if I walk.
crying: I've filled up a few times this year. Once in here, as you know. >> Before that it was the Grand Slam. I'm less ashamed of it than I was.
exercise: I walk the sea wall most mornings. Five miles. >> I've got to nodding terms with some birdwatchers. It does me good.
home: A semi in Malpas, with Lynne. Twenty-six years we've been there. >> There's not a thing left to fix in it. I've looked.
partner: Married to Lynne, thirty-two years last June. >> She's had more of me since March than in all the rest, poor woman.
children: One daughter, Carys, and a grandson, Osian. He's four. >> He thinks I've stopped work to play with him. I don't put him right.
family: Lynne, our Carys and her boy, my mother, and a sister in Cwmbran. >> They've all been very good. I get tired of people being very good.
parents: Mam's still going, at eighty-four. Dad died when I was thirty. He was laid off from the steelworks and never worked again. >> I've thought about him more this year than in all the time since.
siblings: One sister, Sian, two years younger. >> Her husband's full of suggestions. I dread Sundays, a bit.
childhood:
  - Happy till I was eleven, and then careful. Dad lost his job and we all went about quietly. >> I had a paper round within the month. I've not stopped since, till now.
  - Council house in Ringland, free dinners. You had a different coloured ticket. >> I can see that ticket now. I burned with it.
school: I did sixth form, then my apprenticeship, and an HNC at night. >> At that same college, as it happens. I was happy there.
friends: My friends were all at the works. I've not kept up as I should. >> (Looks away) The boys from the works do meet. I've been busy, one way and another.
support: For support I've got Lynne, and Carys. And you, till eleven o'clock. >> It's a short list. I'm a bit uneasy, looking at it.
work: Nothing, at present. Production manager, I was, till March. Now I've two offers and can't pick. >> I still don't like saying "nothing".
work_history: One firm, thirty-nine years. Apprentice, toolmaker, foreman, manager. >> The CV woman asked if that was all. I was quite hurt.
work_satisfaction: I loved it. I never said so, I said it was a madhouse. >> I'd go in on my holidays to see if it was all right.
workload: Fifty-five hours, I used to do, and on call. Now it's what I can spin out. >> I can make the post office last a morning. It's pitiful.
colleagues: Best crew you could ask for. Rude, mind. >> I don't see them now. I'd sooner not go into it just this minute.
time_off: Seven months off, I've had. We did a week in Tenby. >> It's no holiday when there's nothing to go back to.
money: We're not on the breadline. There's the lump sum and Lynne's wage, and three years on the mortgage. >> I check the balance every morning, even so. It only goes the one way.
faith: Chapel as a boy. It's just funerals now, and the hymns. >> I've kept the part about idle hands. I could have done with the rest.
culture: Welsh, without the language. Working class, whatever it said on my door. >> Round here a man's asked where he works before his name. I feel that.
interests: I watch the Dragons, which is more of a duty. I've a little lathe in the garage. >> I never needed hobbies. I feel silly, going looking for one.
relaxation: I'm no good at it. Walking's the nearest. >> If I sit in the daytime I feel I'll be reported.
typical_day: Up at five, Lynne's tea at seven, walk, job sites, dinner. Find something to mend. Start the veg. >> Two till four's the bad stretch. It's like wading.
evenings: Tea, wash up, a quiz on the telly. This week I'm at the dining table with my sheets. >> Evenings are easier. Everybody's home then, so I don't stand out.
weekends: We have Osian on a Saturday, and it's Mam on Sunday. >> I miss that Friday feeling. You can't have it without the week.
pets: None since the old spaniel went. Lynne keeps showing me pictures. >> I think she wants me to have someone to supervise.
screens: Job sites, the weather, and videos of men restoring vices. >> Very soothing, they are. I'm a bit ashamed how many I've seen.
losses: My father, years back. And the works. I'd not have put that in the same breath, before I came here. >> I took the works harder. That's an awful thing to admit.
future: Ten more years of work, one place or the other. Then a camper van, Lynne says. >> I'm starting to look forward to bits of it, which is new.
Which one would you get up for? Which job would you enjoy? Which way are you leaning?: The college is the one I'd get up for. There's no getting round that. >> It frightens me, how quick that came out.
Who is everybody? Who would you be letting down?: It's Lynne I'd feel I was letting down, mainly, with her out full-time. And my father, daft as that is. >> Neither of them's said a word. I feel it all the same.
