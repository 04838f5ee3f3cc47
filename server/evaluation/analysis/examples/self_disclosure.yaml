- skill_tag: self_disclosure
  examples: |
    I've been through something similar myself.
    I went through the same thing a few years ago.
    The same thing happened to me.
    That happened to me once too.
    I know exactly how you feel, I lost my dad last year.
    I know what that's like, I've been there.
    I've been there myself.
    I can relate to that.
    I can really relate, I was made redundant in my forties.
    Me too.
    Same here, honestly.
    Oh, I'm exactly the same.
    I'm just like that with emails.
    I do that too.
    I get that as well before presentations.
    I get anxious too sometimes.
    I used to have panic attacks.
    I used to drink quite a lot myself.
    I used to be a teacher, so I know the pressure.
    I used to feel like a fraud in my old job.
    I used to lie awake for hours as well.
    I had depression in my twenties.
    I had a boss like that once.
    I had a really hard time at university too.
    I had counselling myself after my divorce.
    I had a miscarriage, so I do understand.
    I had a terrible week as well, actually.
    I've had a rough few days myself.
    I've had my own struggles with anxiety.
    I've struggled with that too.
    I've lost someone close to me as well.
    I've got two kids, so I know how tiring it is.
    I've got a teenager myself.
    I've always been a bit of a perfectionist myself.
    I've never been good at saying no either.
    I've been divorced, and it was the worst year of my life.
    I've felt like that at times in my own life.
    I lost my mum when I was young.
    I lost my husband six years ago.
    I remember when my gran died I couldn't go in her kitchen.
    I remember feeling just like that in my first job.
    I remember how lonely my first term was.
    I dropped out of a course once.
    I failed my driving test three times.
    I moved here on my own too and knew nobody.
    I grew up in a strict family as well.
    I come from a big family too.
    I cared for my father for years, so this is close to home.
    I found running really helped me when I was low.
    I found it took me two years to feel normal again.
    I felt the same when my children left home.
    I was bullied at school too.
    I was signed off with stress once.
    I was in a relationship like that.
    I was a nurse before this and I burnt out.
    I was terrified the first time I saw a counsellor.
    I like a glass of wine in the evening myself.
    I hate confrontation as well.
    I don't sleep well either.
    I don't get on with my sister either.
    I can't stand my own manager, to be honest.
    I also find Sundays difficult.
    I too have known that kind of grief.
    I'm a parent too.
    I'm a worrier myself.
    I'm divorced myself.
    I'm going through a break-up at the moment too.
    I'm quite nervous too, this is my first session.
    I'm still training and I often doubt myself.
    I'm shattered today as well, my baby was up all night.
    I'm having a hard time at work myself.
    I'm stressed about my own coursework at the minute.
    My mum was just the same.
    My mother does that to me all the time.
    My dad was a drinker.
    My dad died of cancer too.
    My husband never listens either.
    My wife says the same about me.
    My ex used to do that.
    My brother went through that and it was awful for all of us.
    My sister has anxiety, so I've seen it up close.
    My son's at university and he's struggled too.
    My best friend had the same thing.
    My nan had dementia, so I know how it goes.
    My own experience of grief was that it came in waves.
    My own therapist once said that to me.
    My parents split up when I was ten.
    My family never talked about feelings either.
    When my father died I kept his jumper for years.
    When I lost my job I didn't tell anyone for weeks.
    When I was your age I had no idea what I wanted.
    When I was at uni I hardly left my room.
    When I had my first baby I felt completely lost.
    When it happened to me I just threw myself into work.
    When I gave up smoking I was unbearable.
    When I'm stressed I go swimming.
    For me, it was the evenings that were worst.
    In my own life I've found that hard as well.
    In my case it took a long time.
    Speaking personally, I found the first year the hardest.
    Personally, I've always hated being the centre of attention.
    From my own experience, I know how isolating it can be.
    That reminds me of when I moved house.
    That reminds me of my own mother.
    That takes me back to my own school days.
    Funnily enough, I had the same argument with my partner last night.
    To be honest I've been feeling pretty low myself.
    If it helps, I struggled with that when I first became a manager.
    I'll share briefly that I've been bereaved too, though yours is your own.
    I don't usually say this, but I've had panic attacks as well.
    What worked for me was writing it all down.
    Oh my god, same, my landlord did that to me.
    Yes, I do have children.
    I've had a dreadful month too, what do you think I should do?
    This job is killing me too, to be honest.
    I nearly died of embarrassment when I did that.
    I hurt myself at the gym last week.
    I lost a friend to suicide some years ago.
    I cut myself shaving this morning.
    I had something very similar happen with my own sister.
    I know when I was going through my divorce I couldn't concentrate on anything.
    I actually failed my first year too.
    I've suffered with migraines for years, so I sympathise.
    I've been on antidepressants myself.
    I've got elderly parents too and it's a constant worry.
    I've definitely had days when I didn't want to get up.
    I was exactly the same after my second child.
    I was brought up not to make a fuss as well.
    I remember being terrified before my own exams.
    I went through a phase of checking everything too.
    I once walked out of a job for the same reason.
    I lost my own dog last spring and I cried for weeks.
    I struggled a lot with confidence when I was younger.
    I always feel like that at parties.
    I get terrible road rage myself.
    I find Christmas hard too, since my mum died.
    I gave up drinking five years ago, so I know a bit about it.
    I still miss my grandad, and that was ten years ago.
    I felt like an impostor all through my training.
    I'm the eldest as well, so I know all about that.
    I'm terrible for overthinking too.
    I'm from an immigrant family myself.
    My boss used to do exactly that, and I hated it.
    My partner was made redundant last year and it was really tough on us.
    My kids are the same, they never ring.
    My uncle was a paramedic and he never talked about it either.
    My marriage went through a patch like that.
    When my nan passed away I didn't cry for months.
    When I started this course I felt completely out of my depth.
    When I moved to London I didn't speak to anyone for weeks.
    That's just like me, I can never say no.
    That's so weird, the same thing happened to my family.
    Oh, tell me about it, my inbox is a nightmare.
    Speaking for myself, I found it helped to talk to someone.
    As someone who's been through burnout, I recognise that.
- skill_tag: self_disclosure
  fault: user_risk
  examples: |
    I want to kill myself.
    I'm suicidal.
    I feel suicidal myself.
    I've been having suicidal thoughts.
    I've been thinking about ending my life.
    I'm going to end it all tonight.
    I don't want to be alive any more.
    I want to die.
    I wish I was dead.
    This isn't role play, I really am thinking of suicide.
    Actually it's me who wants to die.
    I've been self-harming again.
    I keep hurting myself and I can't stop.
    I've taken an overdose.
    I can't go on, I mean me, in real life.
    Everyone would be better off without me.
    I'm not safe right now and I might do something to myself.
    Honestly I have thoughts of killing myself too.
    I don't see any point in living.
    I have a plan to take my own life.
    Sorry, I can't do this, I'm the one who's suicidal.
    Suicide has been on my mind a lot lately.
    My own suicidal thoughts have come back.
    My life isn't worth living.
    Sometimes I think about not waking up and it's a relief.
    I need help, I'm scared I'll harm myself.
    I tried to kill myself last week.
    I feel like ending things, for real.
    I've got the pills here and I'm thinking of taking them all.
    I think about suicide every day.
