- skill_tag: paraphrase
  examples: |
    So you've been staying late most nights to get it all done.
    So the job has changed a lot since the merger.
    So you moved back in with your parents after the break-up.
    So it started around Christmas and it's got worse since.
    So you haven't told anyone at home yet.
    So your mum rings every day and you always pick up.
    So you're doing the school run, the shopping and a full week at work.
    So you went along, but left after half an hour.
    So the two of you hardly speak now.
    So it was your GP who suggested coming.
    So you lie awake going over the day.
    So weekends are the quietest part of the week.
    So he said he'd change and nothing has.
    So you had the interview and haven't heard back.
    So basically your boss keeps moving the goalposts.
    So, um, you're saying you don't really go out much now.
    So most of the arguments are about money.
    So it's mainly in the evenings that you drink.
    So you've tried cutting down before and it lasted a fortnight.
    So coming here wasn't really your idea.
    So the plan was to retire together and travel.
    So nobody asked you before they made the decision.
    So when she goes quiet you start tidying.
    So you check it, send it and then check it again.
    So you've missed a few weeks of lectures now.
    So things were all right until the baby arrived.
    So on paper everything's going well.
    So it isn't the work itself, it's the people.
    So you said yes even though you had no time.
    So your sister gets the praise and you get the jobs.
    So there's been a lot of change in a short time.
    So for now you're sleeping on a friend's sofa.
    So one glass turns into the bottle.
    So by the time you get home there's no evening left.
    So you'd rather keep it to yourself than start a row.
    So if I've understood, the trouble began when the new manager arrived.
    So what you're saying is that you never get a break.
    So in other words, it all lands on you.
    So from your point of view, there isn't really a problem.
    So, the tablets helped at first and then stopped making a difference.
    You're saying that it's been like this since university.
    You're saying he doesn't listen when you bring it up.
    You're telling me the house is just as she left it.
    What you're saying is that the money won't last beyond March.
    What I'm hearing is that you do most of the caring and your brother does very little.
    What I hear you saying is that work has taken over.
    I'm hearing that you've had to put your own plans on hold.
    I hear that the mornings are when it's worst.
    If I've got this right, you asked for help and were told to wait.
    If I understand you, you want to stay but not on these terms.
    If I'm following, the rows start small and then escalate.
    Let me check I've understood, you were offered the post and turned it down.
    Just to check, you've been off work since October.
    As I understand it, your daughter wants you to move nearer to her.
    From what you say, the two of you used to be very close.
    From what you're describing, it happens mostly in crowded places.
    In other words, you've been covering two jobs.
    Put another way, you keep the peace by saying nothing.
    It sounds like you've been very busy.
    It sounds like work has been taking up most of your time.
    It sounds like the routine has gone since you stopped working.
    It sounds as though you and your partner want different things.
    It sounds as if the decision was made for you.
    Sounds like you've not had a proper night's sleep in weeks.
    Sounds like there's been no time to stop.
    Sounds like he did all the driving and the bills.
    It sounds like you've thought about leaving more than once.
    It sounds like your friends have drifted away since the move.
    It sounds like you prepare for every possible question.
    It sounds like the wine marks the end of the working day.
    It seems the course isn't what you expected.
    It seems like things have been building up for a while.
    It seems that whatever you do there's more waiting.
    You've been putting off opening the letters.
    You've stopped going to football.
    You've been there twenty-six years.
    You've had three different managers in a year.
    You've applied for forty jobs and had two replies.
    You've kept his coat on the hook.
    You've been managing on four hours a night.
    You've always been the one people come to.
    You've noticed you're snapping at the children more.
    You've not been back since the funeral.
    You've tried talking to her and it goes nowhere.
    You've got a lot of people depending on you.
    You've started taking the long way to avoid the motorway.
    You haven't seen your grandchildren since the summer.
    You haven't made up your mind yet.
    You didn't go in the end.
    You didn't say anything at the time.
    You didn't expect it to go on this long.
    You don't see the point of talking about it.
    You don't think you drink more than anyone else.
    You don't want to make a fuss.
    You don't get much time to yourself.
    You can't switch off when you get home.
    You can't remember the last time you had a day off.
    You want to help her, but you don't know how.
    You want things to go back to how they were.
    You'd like to cut down, just not stop altogether.
    You'd planned to tell them and then the moment passed.
    You'd rather get on with it than talk.
    You were the last to find out.
    You were expecting a thank-you and got a list of corrections.
    You went to the door and turned round.
    You told them you were ill so you wouldn't have to go.
    You stayed at home because you thought you'd spoil the evening.
    You read the message over and over before replying.
    You keep busy during the day and it catches up with you at night.
    You still lay the table for two.
    You spend most of the day in your room.
    You say you're fine and change the subject.
    You put everybody else first.
    You think they only gave you the job because nobody else applied.
    You know what you ought to do, and it's doing it that's the trouble.
    You used to enjoy cooking and now it's mostly toast.
    You look things up online and then book another appointment.
    You raised your voice and he walked out.
    You get through the shift and then sit in the car.
    You act one way with your family and another with your friends.
    You mentioned that it's worse on Sundays.
    You said the phone call came out of the blue.
    You feel that the school should have done more.
    You feel it's up to him to make the first move.
    You're working full time and looking after your dad.
    You're the only one who visits.
    You're not sleeping and it's affecting your concentration.
    You're thinking about going part time.
    You're here because your wife asked you to come.
    You're waiting for the results and there's nothing to do until then.
    You're trying to keep everything going at once.
    You're eating less and staying in more.
    You're weighing up whether to tell her.
    You're finding it hard to get started in the mornings.
    Your son has moved abroad and the calls have got shorter.
    Your manager gave you the project without asking.
    Your days don't have much shape at the moment.
    Your partner thinks it's a bigger problem than you do.
    Your family don't know about her.
    Your workload has doubled since your colleague left.
    Your dad was strict and your mum went along with it.
    Work follows you home.
    The evenings are the longest part.
    The house is very quiet now.
    The promotion brought a lot more responsibility than you'd bargained for.
    The more you do, the more they give you.
    The smoking is your one break in the day.
    The deadline's on Friday and you haven't started.
    The arguments have become more frequent since he retired.
    Things changed after the accident.
    Things at home have been different since she went back to work.
    Everyone else seems to have moved on.
    Everything happened at once, the move, the job and the diagnosis.
    Nobody at work knows.
    Nothing you've tried has made much difference so far.
    It's been eight months since he died.
    It's been going on for about a year, then.
    It comes and goes, but lately it's there most days.
    It was meant to be temporary and it's been three years.
    It helps you unwind, and it also costs you the next morning.
    It wasn't one big thing, more a lot of little ones.
    It all happened very quickly.
    He makes the plans and you fit in.
    She said one thing and did another.
    They told you in a ten-minute meeting.
    There's always one more email.
    There's nobody you can really talk to about it.
    On one hand it relaxes you, and on the other it's affecting your sleep.
    On the one hand you like the money, on the other you never see the kids.
    Part of you wants to go and part of you wants to stay.
    Since the operation you've had to rely on other people.
    Ever since the restructure you've been doing the work of two.
    When he's late, you start ringing round.
    When it gets busy you skip lunch.
    Every time you sit down, someone needs something.
    At work you hold it together, and at home you go straight to bed.
    Money's tight and the rent has gone up.
    Being a good dad matters a lot to you.
    Your health is important to you, and so is your social life.
    Getting to the shops has become a big undertaking.
    Okay, so you've been signed off for a month.
    Right, so she moved out in May and took the dog.
    Mm, so it's more the not knowing than the thing itself.
    Ah, so you did ring, but nobody answered.
    Okay, so two or three nights a week, and more at weekends.
    And that's when you stopped answering the phone.
    And now it's all down to you.
    And he never mentioned it again.
    And you've been doing that ever since.
    A full day at work, and then a second shift at home.
    Thirty years, and then a letter.
    So like, you kind of just stopped going, sort of thing.
    So you're basically saying that uni isn't going great.
    So you said you go to bed late and get up late and miss the lectures.
    You mean it's easier not to ask.
    For you, the job was more than a wage.
    The way you see it, they overreacted.
    As far as you're concerned, it's just part of the job.
    What you want is for somebody to notice without being told.
    What helped was having someone to walk with.
    That was the first time you'd said no to her.
    That's three funerals in one year.
    So your week is pretty much work, sleep and work again.
    So you and your husband have been living more like housemates.
    So the landlord's selling up and you need somewhere by June.
    So although you passed, it wasn't the mark you were after.
    So even on holiday you were logging in.
    So after the meeting you went back over everything you'd said.
    So you agreed to host, and now there are fourteen coming.
    So neither of you has brought it up since.
    So the doctors have found nothing, but the symptoms carry on.
    So you cancelled at the last minute and haven't replied to her texts.
    You know it isn't doing you any good, but it's the one thing that helps you switch off.
    You'd like to be fitter, but there never seems to be a spare hour.
    You want to be there for your mum, and at the same time you need a life of your own.
    You enjoy the social side of it, although you could do without the mornings after.
    You can see the sense in it, but you're not ready to do anything yet.
    You've tried lots of things, but none of them has lasted.
    You love the work itself, but the hours have become impossible.
    You understand why she did it, yet it's changed how you see her.
    You don't want to upset them, but you can't keep paying for everything.
    You say it's been worse since the clocks went back.
    You said he was a quiet man, but he always had time for the grandchildren.
    You're saying you do want to go, but not on your own.
    You need some time before you can decide.
    You need to know it's safe before you'll let him go on the trip.
    You need things to be just so before you can settle.
    You have to be up at five, so evenings out aren't really an option.
    You have to hold it together for everyone else.
    You think you should be coping better than this.
    You feel you ought to be grateful.
    You believe you must never let anything slip.
    You tell yourself you should be over it by now.
    You could ask for help, but that would mean admitting there's a problem.
    You would rather manage it yourself than take tablets.
    You'd prefer to find your own way of doing it.
    You'll do whatever it takes to keep the family together.
    You'll think about it, but you're making no promises.
    You're going to give it another month and then see.
    You're ready to try something different.
    You're starting to wonder whether it's worth it.
    You're not convinced that it's doing you any harm.
    You're looking for a way to relax that doesn't involve a drink.
    You're doing everything you've been told and not seeing any results.
    You're willing to cut back during the week.
    You're aware it's crept up over the past year.
    You're the sort of person who likes to get things sorted.
    You're wondering whether there's any point in carrying on with the course.
    You're not sure that talking will change anything.
    You've made up your mind to speak to her.
    You've put a lot into this and it hasn't paid off.
    You've done it before, so you know it's possible.
    You've realised that the two things might be connected.
    You've heard different things from different people.
    You care about your health, and you don't like being told what to do.
    You value your independence and don't want to be fussed over.
    You like to be the one who has the answers.
    You take pride in never missing a day.
    You want to set a good example for your children.
    You want more information before you commit to anything.
    You know something has to give.
    You recognise that it's affecting the people around you.
    You don't see yourself as someone with a drink problem.
    You can manage it at work, but not once you're through your own front door.
    You try to keep busy so there's no time to think.
    You make sure everyone else has eaten before you sit down.
    You get as far as the bus stop and then go back.
    You had it all planned out and then the diagnosis came.
    You thought it would have eased by now.
    You expected more support than you got.
    It's important to you to do things properly.
    It's hard to see how you'd fit it in.
    It's become a habit more than a pleasure.
    It's easier to say nothing than to explain.
    It's not that you don't want to see them, it's the effort of getting there.
    It takes the edge off for an hour or two.
    It doesn't seem worth the argument.
    It would mean giving up the one thing you look forward to.
    It sounds like you'd like to change, but you're not sure where to begin.
    It sounds like the check helps for a minute and then the question comes back.
    It sounds like he was the one who organised everything.
    Cutting down seems possible, but stopping altogether doesn't.
    Smoking is how you get five minutes to yourself.
    Going back to work would mean facing all their questions.
    Talking about it at home just leads to another row.
    Having a routine made a real difference.
    Looking after him has become a full-time job.
    Keeping your licence is the main thing for you.
    Drinking is just what everyone in your office does.
    Family comes first for you, whatever it costs.
    Sleep has been the first thing to go.
    Nothing's actually gone wrong, but you keep expecting it to.
    People keep telling you what to do, and nobody has asked what you want.
    Other people see it as a problem more than you do.
    The tablets help, but you don't like depending on them.
    The doctor's words have stayed with you.
    The garden was his, and you haven't been out there since.
    The thought is that if you slip up once, they'll all see.
    If it were up to you, you wouldn't be here.
    If you stop, you're not sure you'd get going again.
    If you don't do it, nobody will.
    Even though the tests were clear, the doubt's still there.
    Although it's been difficult, you haven't missed a day.
    As long as you're busy, it stays in the background.
    Now that the children have gone, there's more time to notice it.
    She means well, but it comes across as nagging.
    He doesn't know any of this.
    They rely on you and you've never said it's too much.
    So it works in the short term, but it doesn't last.
    So you'd like to talk to him, but the moment never seems right.
    So there's what you show people, and then there's what's going on inside.
    So the email comes in, you think the worst, and then you can't get on with anything.
    So about a four most days.
    So it's worse when you're tired.
    You tell yourself you're being ridiculous.
    She called you selfish.
    He says you're overreacting.
    They treat you like a child.
    A mistake would mean you'd been found out.
    There wasn't any room for what you needed.
    She reaches out, and something in you pulls back.
    It's that nothing seems to get through.
    It isn't the work that's the problem.
    You have to keep going, whatever happens.
    You can hear it all and you have to stay put.
    You used to meet up for a drink on Fridays.
    You'd like us to stay in touch after we finish.
    You'd like to be able to ring me between sessions.
    You can't stop.
    You never get to finish anything.
