- skill_tag: ending
  examples: |
    We're coming to the end of our time.
    We're coming towards the end of the session.
    We're nearly out of time.
    We're almost at time.
    We're just about at the end for today.
    We're out of time, I'm afraid.
    We've run out of time.
    We're running short of time today.
    We have about five minutes left.
    We've got a couple of minutes left.
    We've only a few minutes remaining.
    We have ten minutes to go, so let's start to wind down.
    There are two minutes left.
    There's not long left today.
    Just to let you know, we've about five more minutes.
    I'm aware of the time.
    I'm conscious of the time, and we need to finish shortly.
    I'm mindful that our time is nearly up.
    I notice we're near the end of our session.
    I'm keeping an eye on the clock and we'll need to stop soon.
    Our time is up.
    Our time's nearly up for today.
    Time's up.
    That's our time.
    That's time, sorry.
    That's all we have time for today.
    That's it for today.
    That's the end of the session.
    That brings us to the end.
    It's time to finish.
    It's time for us to stop.
    It's nearly ten to, so we need to draw to a close.
    We need to stop there.
    We do need to finish now.
    We'll have to leave it there for today.
    We'll need to end in a minute.
    We have to wrap up.
    We'll stop there.
    Let's leave it there for this week.
    Let's stop here for today.
    Let's finish there.
    Let's wrap up.
    Let's start bringing things to a close.
    Let's call it a day.
    Shall we leave it there?
    Shall we finish there for today?
    Is it okay if we end here?
    I think that's a good place to stop.
    This feels like a natural place to pause until next week.
    I'm going to have to stop us there.
    I'm sorry, but we have to end now.
    Um, so, I think that's, like, the end, sorry.
    Right, I've got another client waiting so we'd better stop.
    Before we finish, is there anything you want to add?
    Before we end, how are you feeling?
    Before we stop, what will you take away from today?
    Before you go, how has today been for you?
    As we come to a close, what stands out?
    As we finish, how are you leaving today?
    In our last few minutes, what would be most useful?
    In the time we have left, let's think about the week ahead.
    What will you take away from today?
    What are you taking with you from this session?
    What's been most helpful today?
    How has this session been for you?
    How did you find today?
    Is there anything you need before you leave?
    Are you okay to leave it there?
    How will you look after yourself after today's session?
    Let's pick this up next week.
    We can pick up from here next time.
    We can carry on with this next session.
    Let's come back to that next week, when we can give it proper time.
    Can we start with that next time?
    I'd like to begin there next week.
    That sounds important, and it deserves more time than we have left today.
    That's too important to squeeze into the last minute, so let's hold it for next session.
    I don't want to rush that, so let's make it the first thing next time.
    I've heard it, and I'll hold it in mind until next week.
    We can't go into it today, but please bring it next time.
    I can't extend the session, but we'll make room for it when we next meet.
    See you next week.
    I'll see you next Tuesday.
    See you at the same time next week.
    Same time next week?
    Shall we book in for next week?
    Does the same time suit you for our next session?
    I look forward to seeing you next time.
    Until next week, then.
    Thank you for today.
    Thanks for everything you've shared today, and see you soon.
    Thanks for coming, take care.
    Take care.
    Take care of yourself this week.
    Look after yourself, and safe journey home.
    Have a good week.
    Go gently.
    Goodbye.
    Bye.
    Bye for now.
    Okay, bye then.
    Cheerio.
    It's been a privilege to work with you.
    It's been good working with you, and I wish you well.
    I wish you all the best.
    All the very best for the future.
    Good luck with everything.
    We've got roughly five minutes, so I'd like to start drawing things together.
    We're nearing the end of today's session.
    We're going to need to finish in a moment.
    We've reached the end of our fifty minutes.
    I'm noticing the time and we have to stop shortly.
    I'm afraid that's our time for this week.
    I want to flag that we've only a couple of minutes.
    Let's pause there and pick it up when we meet again.
    Before we wrap up, is there anything you want to say?
    As we're nearly at time, how are you feeling about going back out there?
    That feels like a lot to leave you with, and we do need to end.
    It's about time to finish, so shall we say the same time next week?
    Thanks for coming in today, I'll see you in a fortnight.
    Take good care, and I'll see you on Monday.
