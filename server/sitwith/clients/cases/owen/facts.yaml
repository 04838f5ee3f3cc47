presenting_issue: It's the same as it's been. I've been low since the summer, and I can't see the point of much. >> I've not a lot to bring today. I feel I've about got to the end of it.
arrival: Not so bad, thanks. Steadier than last week. I've had a haircut. >> I feel sort of quiet. I thought I'd come and see you, anyhow.
week: It's been a busy week, for me. Three trips to the tip, and a run into Alnwick to see the solicitor. >> I've got through a lot. I can't say I've felt any of it.
last_session: I was poor company last week, I know. You asked me to think about ringing Davy, and I did ring him. >> I went home from here about as low as I've been. Then something sort of settled.
referral: It was the doctor sent me. I only went in about my sleep, and she kept me twenty minutes. >> I didn't like to say no to her. I felt a fraud, taking the place.
why_now: My daughter saw me in September and made me promise to go to the surgery. It went from there. >> I'd not have come on my own account. I didn't feel I warranted it.
earlier_counselling: These few weeks with you is all the counselling I've had. >> It's more talking than I've done in ten years. I go home jiggered.
view_of_counselling: I don't mind coming. It's warm, and you're easy to sit with. I just think the hour could go to somebody it'd do more good. >> I feel bad, you trying so hard.
hopes:
  - I came hoping to get some sleep. I'm not sure I hope for anything now, as such. >> It'd be something to have one person know how it's been.
  - I suppose I'd like the weight off, even for a day. Just to know it could come off. >> I'm wary of wanting it. It's easier not to.
questions: I don't think I've any questions. You've always been straight with me. >> I'm better at answering than asking. If you ask me a thing plain, I'll tell you.
preferred_name: Owen's fine, same as ever. >> Half the valley just calls me Post. I've been fond of that.
comfort: I'm fine as I am, thanks. I'll keep my jumper on. >> I don't seem to get warm, these days, wherever I sit.
journey: The road was quiet. There was a bit of fret over the moor. >> I've left the dog in the car with the window down. She doesn't like me out of her sight.
age: I'm fifty-two. >> I feel about eighty. It's a shock when I work out how much there might be to go.
self_description: There's not much to tell. I'm steady. I turn up. I'm better with beasts than folk. >> I used to think that was enough to be going on with. I feel pretty thin stuff now.
sleep:
  - I drop off all right, with a drink, and then I'm wide awake at three. That's me till the alarm at five. >> They're long hours, those. I get to thinking things I'd not think by day.
  - I'll get four hours on a good night. It's been that way since Dad was with me. >> I'm that tired I could drop where I stand. I'd just like to sleep and sleep.
appetite: I don't bother much with food. A bit of bread, a tin of something. I've put two new holes in my belt. >> It all tastes of cardboard. The dog eats better than me.
alcohol: I have three or four cans a night, and more on a Sunday. It used to be two pints a week. >> It shuts my head up for an hour. I'm always blacker after.
drugs: I've never touched drugs, and I gave up the tabs when the bairn was born. >> I've not even the energy for a vice.
caffeine: I take a flask of tea on the round, and mostly bring it home again. >> I used to get five cups a day at folk's tables. I miss that more than the tea.
medication: The doctor put me on an antidepressant five weeks ago. I take it like I'm told. >> I've a bit more go, but I'm no happier. It's an odd, restless mixture.
health: I'm sound, apart from my knees. The doctor's word for the rest is depression. >> I've never ailed a thing before. I'd feel better about a broken leg.
doctor: I saw Dr Milburn five weeks back. I was meant to go again last Friday, and I cancelled. >> She only knows about the sleep and being down. I didn't like to take up another slot.
energy: I've just enough to get round, and none over. I can't follow a page of the paper. >> I've had a bit of a spurt for the clearing out. It feels like the last of the tank.
mood: I'm low. It's been that long, it's more like where I live than a mood. >> I don't get upset so much now. I've gone past that, to somewhere flatter.
mood_rating: My mood's two out of ten, if ten's happy. >> I know I look better than that. It's a quiet two.
panic: I don't get panics. There's a kind of dread when I wake, in the pit of my stomach. >> Even that's eased off lately. Not much frightens me now.
crying: I'm not a crier, as a rule. It's caught me out the once. >> Mostly I feel too dry for it, like a burn in August.
exercise: I'm in and out of the van all day, and I take the dog up the field. I used to walk the tops every Sunday. >> My boots have gone stiff. I can't find the wanting.
home: I'm on my own, in a stone cottage two miles out of Rothbury. Just me and the dog. The nearest house is half a mile. >> There were four of us in it once. It feels like a coat that's too big.
partner: I'm divorced. Lesley and me had twenty-five years, and she left two years ago. There's been nobody since. >> I'd not inflict myself. It's lonely, but it's fair.
children: I've the one daughter, Hannah. She's in Gateshead, and expecting in March. >> She's turned out grand. I feel that's my job done, really.
family: There's my daughter, my dad in the home, and a sister in Darlington. That's the lot. >> They're all settled, one way or another. None of them's depending on me now.
parents: Mam died nine years ago. Dad was a shepherd, and he's in a home in Alnwick with dementia. >> I had him with me till June. I've not forgiven myself for that ending.
siblings: I've one sister, Moira, down in Darlington. >> She went and I stayed. I've sometimes felt the mug for it.
childhood:
  - I was brought up in a shepherd's house at the top of the valley, five miles from the next bairn. It was hard, but I liked it. >> I got used to my own company. Maybe too used.
  - I was lambing at eight and driving at eleven. You were a pair of hands as soon as you could stand. >> I was proud to be needed. I don't remember being asked how I was.
school: I went to a school with fourteen pupils, and then boarded through the week at Morpeth. I left at sixteen. >> I was that homesick I hardly spoke for five years.
friends: There's Davy, and the Thursday music lot. I know everybody for twenty miles, and I've not sat down with one of them since June. >> They've asked. I feel I'd only be a wet blanket.
support: I've nobody I talk to, bar you. Davy would listen, and so would my daughter, if I let them. >> I've always been the one that calls on other folk. I feel ashamed the other way about.
work: I'm a postman. I do the top end of the Coquet valley, all the farms, in the van. Till January, anyhow. >> It's been a grand job. I feel lost when I think of it stopping.
work_history: I've been on the post twenty-nine years. I was herding with Dad before that, but there was no living in it. >> I think he was disappointed. I've always felt I took the soft road.
work_satisfaction: I loved the job. The early light, and being looked for. I just go through it now. >> It's like chewing with a numb mouth. I know it's good, and I can't taste it.
workload: I start at six and I'm done by half two, six days most weeks. It's not the hours that bother me. >> I'd work Sundays if they'd let me. It's the time off I dread.
colleagues: There's five of us in the office at Rothbury. They're canny lads, and one lass. >> They've been leaving me be. I can't tell if I'm grateful or hurt.
time_off: I've not had a holiday in four years. I've three weeks owing, and I've told them to give it to somebody with bairns. >> I'll not be using it. I'd not know what to do with myself.
money: I'm all right for money. The cottage is paid for and I owe nobody a penny. I made sure of that last week. >> There'll be a bit for my daughter. That's a comfort to me.
faith: I was brought up Presbyterian, and it didn't take. I got what I needed off the hills. >> I've sat in the church once or twice lately, when it's empty. I felt nothing, but it was out of the wind.
culture: I'm Northumbrian, hill folk on both sides. You help anybody and you ask for nowt. >> It's a good way to live till you need something. Then it's very lonely.
interests: It was the fiddle, mainly, and growing leeks for the show, and a bit of woodwork. I've let them all go. >> I don't even miss them properly. I just remember that I did.
relaxation: I sit a lot, but I'd not call it relaxing. A few cans is the nearest I get. >> I can't think when I last felt rested.
typical_day: Up at five, sort at six, out on the round till two. Home, chair, dog, cans, bed. >> It's the same day over and over. I feel like I'm serving it.
evenings: I sit in the kitchen, mostly, with the light off. I take the dog out about nine. >> It's dark by four now. The nights go on for ever.
weekends: I work Saturdays. Sunday I go and see Dad, and then I get through the rest of it. >> Sunday night's the bottom of the week. I'm always glad to see Monday.
pets: I've Fly, Dad's old collie. She's ten, and cleverer than me. >> She's the only one that sees how I am. I feel she deserves better.
screens: I've a mobile that just about gets a signal in the house. I've not had the telly on since the summer. >> It's all folk shouting and being pleased. It makes me feel further off.
losses: Mam's the only death, nine years back. But there's the marriage gone, and Dad as good as, and now the round. >> There's no funeral for any of them. You just feel there's less of you.
future: (Shrugs slightly) I don't think about the future much. There's the Christmas post to get out. >> After that I don't really see anything. It's like the road going into the fret.
