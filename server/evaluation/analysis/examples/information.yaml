- skill_tag: information
  examples: |
    Anxiety is the body's alarm system going off when there's no real danger.
    When we're anxious, the body releases adrenaline, which makes the heart race.
    That's called the fight or flight response.
    Panic attacks usually peak within about ten minutes.
    A panic attack is very unpleasant but it isn't physically dangerous.
    Dizziness and tingling are common effects of over-breathing.
    Avoidance brings relief in the short term but tends to keep anxiety going.
    Seeking reassurance works for a little while, and then the doubt comes back stronger.
    Checking is what we call a safety behaviour.
    The brain can't easily tell the difference between a real threat and an imagined one.
    Stress hormones such as cortisol can disrupt sleep and appetite.
    Long-term stress often shows up physically, as headaches or stomach trouble.
    Burnout typically involves exhaustion, detachment and a sense of being ineffective.
    After a trauma, memories can be stored in a way that makes them feel current.
    Flashbacks and nightmares are common symptoms after a traumatic event.
    Numbness is one of the ways the nervous system responds to overload.
    Depression often affects sleep, appetite, energy and concentration.
    When mood is low we do less, and doing less lowers mood further.
    Motivation tends to follow action rather than come before it.
    Low mood can bias memory towards the negative.
    Grief doesn't follow neat stages, it tends to come in waves.
    There's a model of grief where people move back and forth between mourning and getting on with life.
    Many bereaved people see or hear the person who has died.
    Anniversaries often bring grief back to the surface.
    Anger is often described as a secondary emotion.
    It takes about twenty minutes for the body to calm down after a surge of anger.
    The guideline is no more than fourteen units a week.
    A bottle of wine contains about ten units.
    Alcohol helps you fall asleep but it disrupts the second half of the night.
    Alcohol is a depressant, so it can make anxiety worse the next day.
    Tolerance builds up, which means you need more for the same effect.
    Stopping suddenly can be dangerous for someone who drinks heavily every day.
    Cravings generally pass within twenty minutes or so.
    Caffeine stays in your system for several hours.
    Most adults need between seven and nine hours of sleep.
    Antidepressants usually take four to six weeks to have an effect.
    Side effects are something a GP or pharmacist can review.
    Research shows that exercise has a modest effect on mood.
    Studies suggest that about one in four people have a mental health problem each year.
    The evidence is that talking about suicide doesn't make it more likely.
    Impostor feelings are well documented in people who've just been promoted.
    What you're describing is sometimes called rumination.
    Psychologists call that catastrophising.
    That's known as all-or-nothing thinking.
    Negative automatic thoughts are quick, believable and often inaccurate.
    In CBT we look at how thoughts, feelings and behaviour affect each other.
    CBT is a structured, short-term therapy with tasks between sessions.
    The idea is that it's how we interpret an event that shapes how we feel.
    Core beliefs are deep assumptions that usually form in childhood.
    Person-centred counselling means that you lead and I follow.
    Psychodynamic work looks at how the past shows up in the present.
    In Gestalt we pay attention to what's happening in the moment.
    Solution-focused work concentrates on what you want rather than on the problem.
    Attachment theory says our early relationships shape what we expect from others.
    The window of tolerance is the zone where we can feel things without being flooded.
    Mindfulness is about noticing thoughts without getting caught up in them.
    Slow breathing activates the part of the nervous system that calms us.
    A thought record is a form with columns for the situation, the thought and the feeling.
    Counselling isn't about giving advice, it's a space to think things through.
    My role is to listen and help you explore, rather than tell you what to do.
    Counsellors don't diagnose or prescribe.
    I'm not medically trained, so I can't tell you what the symptom is.
    I can't give you advice, but we can think it through together.
    I'm not able to tell you what to do.
    People sometimes feel worse before they feel better in therapy.
    The service offers six sessions, with a review at the end.
    Sessions are weekly and there's no charge.
    We ask for twenty-four hours' notice if you need to cancel.
    The waiting list is about eight weeks at the moment.
    My notes are kept securely and you have a right to see them.
    I work to the BACP ethical framework.
    All counsellors have regular supervision.
    Your employer only gets told whether you attended.
    I'm not able to see clients outside of sessions.
    I don't accept friend requests from clients, it's one of the boundaries of this work.
    I can't give out my personal number, but you can leave a message with the office.
    Our relationship has to stay a professional one, even after we finish.
    I can't promise to keep that secret if your life is at risk.
    I'm afraid I can't accept gifts.
    The Samaritans are available twenty-four hours a day on 116 123.
    You can text SHOUT to 85258 at any time.
    NHS 111 has an option for mental health crises.
    In an emergency the number is 999, or there's A and E.
    Cruse is a charity that offers bereavement support.
    There's a carers' group that meets at the library on Tuesdays.
    Citizens Advice gives free help with debt and employment rights.
    The university has a wellbeing service and a process for extenuating circumstances.
    You can refer yourself to NHS talking therapies without seeing a GP.
    Employers have a legal duty to make reasonable adjustments.
    A GP can issue a fit note for stress.
    Relate offers counselling for couples.
    There are leaflets about it in reception.
    Mind has information on its website about that.
    Occupational health is separate from your line manager.
    Just so you know, the centre is closed over Easter.
    For your information, there's also an evening service.
    It's quite common for sleep to be affected by grief, because the body is on alert.
    What tends to happen is that the more we push a thought away, the more it returns.
    The way it works is that each time you avoid it, the fear gets reinforced.
    Basically, um, your amygdala sort of takes over and the thinking bit shuts down.
    One thing we know about habits is that they're triggered by cues.
    There are several options, including medication, groups and one-to-one therapy.
    Symptoms like those can have physical causes, such as thyroid problems.
    Ambivalence is a normal stage in making any change.
    Shame is about who we are, whereas guilt is about what we've done.
    Children often show distress through behaviour rather than words.
    Perfectionism and procrastination often go together.
    Redundancy is recognised as one of the major life stressors.
    When you're anxious your breathing gets faster, which can make you light-headed.
    The physical feelings of panic come from adrenaline, and they wear off on their own.
    Worry tends to grow the more we try to get certainty.
    It's common for concentration and memory to be affected by depression.
    Grief can be physical, people often feel it as tiredness or an ache in the chest.
    There's no set timetable for grief, and the idea of five stages isn't well supported.
    Trauma can leave the brain's alarm system switched on long after the event.
    Intrusive thoughts are something nearly everyone has.
    Sleep works in cycles of about ninety minutes.
    Screens late at night can delay the release of melatonin.
    A large glass of wine is roughly three units.
    The liver clears about one unit an hour.
    Withdrawal can cause sweating, shaking and anxiety.
    Nicotine replacement roughly doubles the chance of quitting.
    Anger triggers the same stress response as fear.
    Burnout is a recognised response to long-term workplace stress.
    Behavioural activation means gradually scheduling activities to lift mood.
    Exposure works by letting the anxiety rise and fall without escaping.
    CBT is based on the idea that thoughts, feelings and actions are linked.
    In this approach I won't set you tasks, we follow what feels important to you.
    Counselling usually runs for six to twelve weeks here.
    Each session lasts fifty minutes and they're normally at the same time each week.
    Your GP can refer you to a psychiatrist if that's needed.
    There's a charity called Mind that runs local support groups.
    There are specialist services for gambling, and they're free.
    Student services can arrange extensions where there are health reasons.
    You're legally entitled to a carer's assessment from the council.
    ACAS has a free helpline for problems at work.
    We call that the anxiety cycle.
    That's what's known as a safety behaviour, it helps briefly but keeps the fear alive.
    A lot of research links poor sleep with low mood.
    Around one in five women experience anxiety or depression after having a baby.
