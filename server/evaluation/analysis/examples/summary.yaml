- skill_tag: summary
  examples: |
    So to sum up, work has got busier, you're sleeping badly, and you haven't felt able to tell anyone.
    To summarise, you've talked about the move, the rows with your partner and how lonely you've been.
    Let me summarise what we've covered so far.
    Let me try to pull together what you've told me.
    Let me see if I've got the whole picture.
    Can I just recap where we've got to?
    Just to recap, it began after the accident, it's worse at night, and you've stopped driving.
    I'd like to draw a few threads together.
    If I pull that together, there's the pressure at work, the worry about your mum, and no time for you.
    Pulling all this together, you've lost your routine, your friends and a good deal of confidence.
    Putting it all together, it's been a year of one loss after another, and you've had no room to grieve.
    So far you've told me about your job, your dad's illness and the trouble sleeping.
    So far we've talked about the panic attacks, what sets them off and how you've been coping.
    We've talked about your marriage, the children and your wish for something of your own.
    We've covered a lot: the redundancy, the money worries and how it's changed things with Sue.
    We've touched on three things, your drinking, your sleep and your daughter's remark.
    We've looked at what happened on Friday, the thoughts that came with it and what you did next.
    We started with the argument, moved on to your father, and ended up at how hard it is to ask for anything.
    We began with work and then got on to home, and in both you feel you can't say no.
    We've been exploring how the worry starts, how checking eases it, and how it comes straight back.
    Today you've talked about missing him, about the garden, and about not wanting to burden your daughter.
    Today we've explored the anger, where it shows up and what it's costing you.
    Over this session you've described feeling stuck at work, distant from your wife and unsure what you want.
    Over the last few weeks we've looked at your confidence, your family and the decision about the course.
    Over our six sessions you've gone from barely leaving the house to volunteering and seeing friends again.
    Looking back over what you've said, there's the exhaustion, the guilt and a wish to be looked after for once.
    Looking back over today, two things stand out, the loneliness and how hard you work to hide it.
    You've mentioned a few things: the exams, your flatmates and not wanting to go home.
    You've told me about the divorce, the house sale and starting again in a new town.
    You've described a lot today, from the night shifts to the flashbacks to the distance at home.
    You've spoken about your sister, your job and your health, and how each one pulls at you.
    You've shared a lot, how the caring began, how it's grown and how little help there's been.
    You've brought three things today, the debt, the secrecy and the fear of being found out.
    You came in talking about stress, and we've found there's also grief, and some anger at your brother.
    You started by telling me about the promotion, then the late nights, and just now the fear of being exposed.
    You began with the sleepless nights, and then went on to the rows and your worry about the boys.
    Earlier you talked about your mum, then about your boss, and now about your friend, and feeling unheard by all three.
    There seem to be two main things, the workload and the feeling that you can't ask for help.
    There are a few strands here: your health, your son and what happens when you retire.
    There's the job, there's your dad, and there's the relationship, and all of it has come at once.
    The main themes I'm hearing are loss, tiredness and not knowing who you are now.
    The main points so far are that you want to cut down, you've done it before, and evenings are the danger time.
    The thread running through everything today has been feeling that you don't count.
    A theme that has come up several times today is having to be the strong one, at home, at work and with friends.
    From everything you've said, the mornings are worst, you've pulled away from people, and you'd like that to change.
    From what you've told me so far, it began in spring, got worse over the summer, and now it's affecting your work.
    What I've heard today is that you love the job, it's wearing you down, and you're frightened to admit it.
    What I've heard so far is a lot of change, very little support and a real wish to feel like yourself.
    Here's what I've understood so far, and tell me if I've missed anything.
    Overall, it sounds like a hard year, with the illness, the move and then losing your friend.
    All in all, you're managing at work, struggling at home, and wondering how long you can keep it up.
    In a nutshell, you're doing too much, sleeping too little and feeling guilty about both.
    In summary, you'd like to feel calmer, get back to the gym and be more patient with the kids.
    Taking stock, you've noticed the pattern, tried a couple of things and found that walking helps most.
    Let's take stock of what we've talked about.
    Let me go back over the main things you've said.
    Before we go on, let me check I have it all: the new baby, your mum's fall and the letter from work.
    So, altogether, there's the pain, the time off, the money and the feeling of being no use.
    So there's a lot going on, your course, your girlfriend, your parents' expectations, and on top of it you're not eating.
    So we've got the deadlines, the new team and the lack of sleep, and under all that a fear of failing.
    So first there was the break-up, then you lost the flat, and now your hours have been cut.
    So on the one side the wine helps you unwind and it's sociable, on the other there's the sleep, the cost and what your son said, and you're starting to wonder.
    So, um, to sum up I guess, you said about work and about your mum and also the sleep thing.
    Okay, so just going back over it, you've been low since January, you've seen the GP and you're waiting to hear about the job.
    Just to bring that together, you feel pulled between two families and neither sees the whole of you.
    To gather up what we've said, the anger comes fast, it's followed by shame, and you want your kids to see something different.
    If I can sum up, you're grieving, you're tired of being told to move on, and you want somewhere to talk about her.
    Last week we talked about your father and the will, and you were going to think about ringing your brother.
    Last time you told me about the panic on the bus and we looked at what you were thinking.
    Thinking about all you've said this morning, the job, the commute and the caring have left no room for you.
    Summing up, it's been building for years and the row at Christmas was the last straw.
    To recap, we've identified the trigger, the thought and the way avoiding it keeps it going.
    We've covered quite a lot of ground today.
    You've told me about several things that are weighing on you.
    Let me play back what I've heard.
    Can I check I've got the main points?
    I want to make sure I've understood everything so far.
    A few things have come up today.
    So, bringing it all together, you've been coping alone for a long time and it's starting to show at work and at home.
    Let me reflect back the key things, the shock of the news, the anger at how it was handled and the worry about what's next.
    So, to pull together what you've said, you've been off work since spring, money is getting tight, and you're starting to avoid people.
    Let me just check I've got everything, the headaches, the trouble with your supervisor and the worry about your visa.
    We've talked today about how the caring has crept up, how little sleep you get, and how guilty you feel when you want a break.
    You've told me about the move, about losing touch with friends, and about how flat the weekends feel.
    So there are really two things going on, the grief for your dad and the falling-out with your sister.
    Over the last half hour you've described the pressure at school, the rows at home and the feeling that you can't talk to anyone.
    If I think back over everything you've brought today, a lot of it comes down to feeling unheard, at work, with Dan and with your mum.
    So we've established that it's worst in the mornings, that it eases when you're busy, and that you've had two better days.
    To draw that together, you like how it relaxes you, you dislike the arguments, and you're thinking about a few dry nights.
    Just to go over what we've discussed, you'll notice when the thought comes, and we've seen that it's mostly in meetings.
