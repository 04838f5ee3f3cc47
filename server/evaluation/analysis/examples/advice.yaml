- skill_tag: advice
  examples: |
    You should talk to your manager.
    You should tell her how you feel.
    You should see your GP.
    You should get out more.
    You should leave him.
    You should try yoga.
    You should probably cut down a bit.
    You should definitely apply for it.
    You should just say no.
    You really should take some time off.
    You shouldn't check your emails at night.
    You shouldn't let them treat you like that.
    You ought to ring your daughter.
    You ought to get that looked at.
    You need to set some boundaries.
    You need to look after yourself.
    You need to stop drinking.
    You need to get back into a routine.
    You need to let it go and move on.
    You need a holiday.
    You just need to be more confident.
    You have to put yourself first.
    You have to be honest with them.
    You've got to stand up to him.
    You must tell your tutor.
    You must make time to eat.
    You'd better apologise.
    You'd be better off finding another job.
    You'd feel better if you did some exercise.
    You could try going for a walk every day.
    You could join a club.
    You could always ask for an extension.
    You could write him a letter.
    You could maybe talk to HR or something.
    You might want to keep off the coffee.
    You might find it helpful to make a list.
    You may want to think about couples counselling.
    I think you should go to the party.
    I think you need to have a proper conversation with him.
    I think it would be good for you to get a hobby.
    I think the best thing is to come clean.
    I think it's time you cleared out his things.
    I don't think you should go back to her.
    I really think you ought to see a doctor.
    I suggest you write it all down before bed.
    I'd suggest taking a week off.
    I'd recommend a meditation app.
    I would recommend speaking to a solicitor.
    I'd advise you to keep a record of everything.
    I'd encourage you to reach out to your friends.
    I'd just ignore her.
    I'd start by updating your CV.
    I would tell them straight.
    I want you to go to every lecture this week.
    If I were you I'd hand in my notice.
    If I were you, I would talk to my wife.
    If I was in your shoes I'd get a second opinion.
    In your position I'd sell the house.
    My advice is to sleep on it.
    My advice would be to stop googling symptoms.
    My suggestion is that you delegate more.
    What you need is a good night's sleep.
    What you should do is make a timetable.
    What I'd do is switch the phone off at six.
    The best thing you can do is keep busy.
    The best thing would be to tell the truth.
    The answer is to be more organised.
    The first thing to do is ring the bank.
    It would be a good idea to see your doctor.
    It would help to get up at the same time every day.
    It might be worth speaking to your tutor.
    It might help to talk to a friend.
    It might be a good idea to have a few nights off the wine.
    It's worth asking for a pay rise.
    It's important that you eat properly.
    It's time to start dating again.
    It'd do you good to get some fresh air.
    Maybe you should take a break.
    Maybe you could ask your sister to help.
    Maybe try having a bath before bed.
    Maybe just tell him.
    Maybe it's best to give her some space.
    Perhaps you should look for something less stressful.
    Perhaps you could volunteer somewhere.
    Perhaps try counting to ten.
    Why don't you talk to her?
    Why don't you just leave?
    Why don't you take up a hobby?
    Why don't you ask for some help at work?
    Why not give him a ring?
    Why not get a dog?
    Have you tried meditation?
    Have you tried talking to him about it?
    Have you tried going to bed earlier?
    Have you tried just not thinking about it?
    Have you tried making a to-do list?
    Have you thought about joining a group?
    Have you thought about getting a new job?
    Have you thought of doing some voluntary work?
    Have you considered moving closer to your daughter?
    Have you considered antidepressants?
    How about going for a run when you feel like that?
    How about inviting a friend round?
    What about taking up swimming?
    What about asking your mum to babysit?
    What if you just told them the truth?
    Couldn't you just ask for fewer hours?
    Can't you get your husband to do it?
    Could you not just turn your phone off?
    Just tell her.
    Just call him and say sorry.
    Just ignore them.
    Just be yourself.
    Just say no next time.
    Just go, you'll enjoy it.
    Just text your mates.
    Just stop buying it.
    Just try to relax.
    Just phone your mum.
    Try to get more sleep.
    Try to think positively.
    Try going to the gym.
    Try not to drink during the week.
    Try writing things down.
    Try camomile tea.
    Talk to your boss.
    Speak to your GP about medication.
    Go and see your tutor tomorrow.
    Go for a walk when you feel wound up.
    Get some exercise.
    Get yourself a diary and plan the week.
    Take a few days off.
    Tell him it's over.
    Ask for help.
    Stop checking.
    Stop comparing yourself to other people.
    Start looking for another job.
    Make a list and do one thing at a time.
    Make sure you eat breakfast.
    Keep yourself busy.
    Put your phone in another room.
    Cut out caffeine.
    Give her a call tonight.
    Join a choir or something.
    Book a holiday.
    Leave work at five and don't look back.
    Don't answer emails after six.
    Don't text him back.
    Don't bottle it up, talk to your family.
    Don't let her walk all over you.
    Focus on the positives.
    Remember to take breaks.
    Be firm with them.
    Forget about him.
    Sit down with her and have it out.
    Walk away and count to ten.
    A bit of exercise would do you the world of good.
    A routine would really help you.
    Getting a part-time job might be the answer.
    Mindfulness would be good for you, you should give it a go.
    One thing you could do is set an alarm.
    Promise me you'll talk to your wife.
    Please go and see the doctor this week.
    You should really have a word with HR about that.
    You need to start putting yourself first for a change.
    You want to get that in writing.
    You could try setting an alarm and getting up at the same time.
    You might want to cut back on the energy drinks.
    You really ought to tell your parents before they find out.
    You just have to stop answering the phone to her.
    I think you should give yourself a night off.
    I think you'd feel better if you got it off your chest and told him.
    I reckon you should go for it.
    I'd definitely get some legal advice.
    I'd have a chat with your tutor if I were you.
    I'd say the best plan is to wait a week and then write to her.
    I'd strongly recommend getting back to the gym.
    Can I suggest you try a warm bath and no screens before bed?
    It would be sensible to make a budget.
    It might be best to keep your distance for a while.
    It'd be worth looking into evening classes.
    Maybe you need to sit him down and explain.
    Maybe you could try getting out for a walk at lunchtime.
    Perhaps you should think about going part time.
    Have you tried keeping your phone out of the bedroom?
    Have you thought about just telling her the truth?
    Have you considered getting a lodger?
    Why don't you write it all down and send it to him?
    Why not ask your neighbour to sit with her for an afternoon?
    What you need to do is draw a line and stick to it.
    The obvious thing is to ask for a transfer.
    Try to eat three meals a day and get some daylight.
    Try being a bit more assertive with them.
    Just tell them you're not available.
    Just put it out of your mind and get an early night.
    Make an appointment with your GP and ask about sleeping tablets.
    Get out of the house every day, even for ten minutes.
    Set yourself a limit and stick to it.
    Block his number.
    Delete the app.
    Ring her tonight and clear the air.
