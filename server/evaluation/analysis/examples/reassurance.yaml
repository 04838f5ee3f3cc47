- skill_tag: reassurance
  examples: |
    Don't worry.
    Don't worry, it'll be fine.
    Don't worry about it, these things sort themselves out.
    Try not to worry.
    There's nothing to worry about.
    You've got nothing to worry about.
    There's no need to panic.
    There's really no reason to be scared.
    No need to get upset.
    Please don't cry, it's all right.
    Don't be sad.
    Don't feel bad.
    Don't be so hard on yourself, you're doing great.
    Don't beat yourself up, it's not a big deal.
    It'll be okay.
    It'll all work out.
    It'll all be fine in the end.
    It will get better, I promise.
    It will pass.
    It'll blow over.
    It'll get easier with time.
    It's going to be all right.
    Everything will be fine.
    Everything's going to be okay.
    Everything happens for a reason.
    Things will get better.
    Things will look brighter in the morning.
    Things always work out in the end.
    Things can only get better.
    Things are bound to pick up soon.
    This too shall pass.
    This is just a phase.
    It's just a rough patch.
    It's only nerves.
    It's probably nothing.
    It's probably just stress.
    It's probably not as bad as you think.
    It's not that bad.
    It's not the end of the world.
    It can't be as bad as all that.
    It could be worse.
    It's not your fault at all, so don't give it another thought.
    It wasn't your fault.
    It's all for the best.
    Time heals.
    Time is a great healer.
    Every cloud has a silver lining.
    What doesn't kill you makes you stronger.
    When one door closes another one opens.
    There's light at the end of the tunnel.
    There are plenty more fish in the sea.
    Tomorrow's another day.
    Chin up.
    Cheer up, it might never happen.
    Look on the bright side, you've still got your health.
    Stay positive, good things are coming.
    Hang in there, it won't last for ever.
    At least you've still got a job.
    At least he didn't suffer.
    At least you had all those years together.
    At least you have your children.
    He's in a better place.
    She wouldn't want you to be sad.
    He had a good innings.
    He knew you loved him, I'm sure of it.
    I'm sure it'll be fine.
    I'm sure it's nothing serious.
    I'm sure she didn't mean it.
    I'm sure they don't think that.
    I'm sure nobody noticed.
    I'm sure he still loves you.
    I'm sure you're doing a brilliant job.
    I'm sure you'll find something soon.
    I'm sure your parents will understand.
    I'm sure that isn't the case.
    I'm sure you did all you could.
    I'm certain the tests will come back clear.
    I bet they all think you're great.
    I bet it went better than you think.
    I know you'll get through this.
    I promise you'll feel better soon.
    I've no doubt you'll pass.
    I have every faith in you, you'll smash it.
    Trust me, it gets easier.
    Believe me, you'll look back and laugh.
    Honestly, you'll be absolutely fine.
    You'll be fine.
    You'll be okay.
    You'll get over it in no time.
    You'll get through this.
    You'll bounce back.
    You'll soon make friends.
    You'll meet someone else.
    You'll be back to your old self before you know it.
    You'll feel better after a good night's sleep.
    You'll get there.
    You're going to be just fine.
    You've got this.
    You can do it, I know you can.
    You're stronger than you think.
    You're not a failure.
    You're not a bad person.
    You're not a burden at all.
    You're a wonderful mum, of course you are.
    You're doing fine.
    You're doing amazingly, honestly.
    You're still young, there's loads of time.
    You're worrying over nothing.
    You're definitely not going to get sacked.
    You have so much to live for.
    You've got so much going for you.
    You've nothing to feel guilty about.
    You have nothing to be ashamed of, so don't worry.
    You shouldn't feel guilty.
    You mustn't blame yourself.
    Of course you're good enough.
    Of course they like you.
    Of course she'll forgive you.
    That's not true, lots of people care about you.
    That's not true at all.
    That won't happen.
    Oh, I doubt that very much.
    No, no, you haven't ruined anything.
    Nobody thinks that about you.
    Nobody's going to judge you, it'll go really well.
    Nothing bad is going to happen.
    They wouldn't have promoted you if you weren't good.
    They'll come round.
    They probably didn't even notice.
    She'll have forgotten about it by next week.
    He'll calm down, they always do.
    Your family love you really.
    Kids are resilient, they'll be fine.
    Someone with your experience will get snapped up.
    Something will turn up.
    Everyone feels like that sometimes, it's nothing to worry about.
    Everybody makes mistakes, it'll be forgotten.
    We all have bad days, you'll be right as rain.
    Loads of people go through this and they're fine.
    We'll get you sorted, don't you worry.
    We'll fix this together, I promise.
    Counselling will definitely make you feel better.
    Aw, bless you, it'll all come right.
    There, there.
    It happens to everyone.
    Worse things happen at sea.
    In a year's time none of this will matter.
    The worst is behind you now.
    These things have a way of working themselves out.
    Oh, I'm sure it's not as bad as it seems.
    I'm sure your boss thinks really highly of you.
    I'm sure she knows you love her.
    I'm positive it'll go well on the day.
    I really don't think you need to worry about that.
    I wouldn't worry, these things usually turn out fine.
    I just know you'll find the right person.
    I'm confident you'll be back on your feet soon.
    Don't panic, there's plenty of time to catch up.
    Don't be silly, of course you're not boring.
    Don't think like that, you've got loads to offer.
    You'll see, it'll all look different in a few weeks.
    You'll settle in before long, everyone does.
    You'll be brilliant.
    You'll come out of this stronger.
    You won't feel like this for ever.
    You're going to get through this, I know it.
    You're a good mum, and your kids adore you.
    You're doing so much better than you think.
    You're perfectly healthy, the doctor said so.
    You did nothing wrong, so there's no need to feel bad.
    You haven't let anyone down.
    It's bound to get easier once you're used to it.
    It's just a blip.
    It's never as bad as you imagine.
    It's all going to work out for the best.
    It won't come to that.
    It'll sort itself out.
    It gets better, honestly it does.
    Things will calm down soon.
    Things have a habit of turning out all right.
    Everything will fall into place.
    Everyone fails something at some point and it never matters in the long run.
    No one's going to sack you over one mistake.
    No one will even remember it.
    They'll understand, families always do.
    They're lucky to have you.
    She'll come back when she's cooled off.
    He's probably just busy.
    The right job is out there waiting for you.
    There's always a silver lining.
    There's no way they'd think that.
    At least it's happened while you're young.
    At least you've got a roof over your head.
    Plenty of people have it far worse and they get by.
