- skill_tag: challenge
  examples: |
    You say you're fine, and yet you've been crying most nights.
    You say it doesn't bother you, but you've brought it up three times.
    You say you want to be closer to her, but you don't return her calls.
    You say it's only a couple of glasses, yet the bottle's empty by ten.
    You say you don't care, and your fists are clenched.
    You say nobody helps, though you also told me you turn down every offer.
    You say you're useless, but you've just described running the whole department.
    You said you wanted to leave, and you've just signed for another year.
    You said earlier that it was under control, and now you're telling me you missed work.
    You said family comes first, yet you've worked every weekend this month.
    You tell me you're not angry, but your voice says something different.
    You tell me it's no big deal, and at the same time you can't sleep for thinking about it.
    You told me you'd ring the GP, and it hasn't happened.
    You've said you want things to change, but you keep doing the same thing.
    You've told me he's kind, and you've also told me you're afraid to disagree with him.
    You describe it as a happy childhood, and yet every story you tell is about being alone.
    You call it a small thing, but it's kept you up for a week.
    You call yourself lazy, and yet you're working sixty hours.
    You keep saying it's fine, and I'm not sure I believe it is.
    You keep saying you have no choice, and I wonder if that's completely true.
    You talk about wanting support, but you tell everyone you're coping.
    You want him to trust you, and you're also reading his messages.
    You want your son to feel safe, and he's seen you punch a door.
    You're smiling, but what you're describing is really painful.
    You're laughing as you tell me, and yet it doesn't sound funny.
    You're very forgiving of everyone else, but you allow yourself no mistakes.
    You're telling me it's over, though you still text him every day.
    You insist it's just tiredness, but you've stopped doing everything you loved.
    I notice you say it's okay while shaking your head.
    I notice you say you're over it, but you're in tears.
    I notice that you blame yourself for everything and him for nothing.
    I notice a gap between what you want and what you're doing.
    I'm noticing a contradiction there.
    I'm struck by the mismatch between your words and your face.
    I hear you say it's not a problem, and I also hear that you hide the bottles.
    I hear that you want to finish the course, but you haven't opened a book since October.
    I'm hearing two different things, that you're happy and that you dread going home.
    I'm a bit puzzled, because last week you said the opposite.
    I'm confused, you say she doesn't care, but she drove two hours to see you.
    I want to gently challenge that.
    I'd like to push back on that a little.
    Can I challenge you on that?
    Can I gently point out that you've said "should" six times?
    I'm going to be honest, that doesn't quite add up for me.
    I'm not sure that's the whole story.
    I'm not convinced it's really about the dishes.
    I don't quite buy that it doesn't matter to you.
    I see it differently, you did have a say.
    I wonder if that's really true.
    I wonder whether "can't" is really "won't".
    I wonder how that squares with what you said about wanting to be healthy.
    I wonder if you're being entirely honest with yourself about how much it is.
    I wonder what your own part in those arguments might be.
    On the one hand you say you want to stop, but on the other you've stocked up for the weekend.
    On one hand you tell me you trust her, yet you check her phone.
    Part of you says it's harmless, but you've also said you'd hate your daughter to know.
    Earlier you said you had no friends, but you've mentioned three who've rung this week.
    Earlier you told me you didn't mind, and now it sounds like you minded very much.
    Last week you were determined to speak to him, and today you say it was never important.
    A moment ago you said never, and now you've given me two examples.
    There's a difference between what you say you want and what you're choosing.
    There seems to be a discrepancy between those two things.
    Those two things don't seem to fit together.
    That doesn't match what you told me before.
    That's the third time you've cancelled on her, and you say she's the one pulling away.
    That's one way of seeing it, but it leaves out what you did.
    It's always someone else's fault in these stories, and I wonder about that.
    It sounds like you're waiting for him to change while nothing changes on your side.
    It seems you hold yourself to a standard you'd never apply to anyone else.
    Every option we look at, you find a reason it won't work.
    We've talked about this for five weeks and each week there's a reason to put it off.
    How does that fit with saying that your health comes first?
    How do you square that with wanting to be there for your kids?
    Is it really true that nobody cares, when your sister rings every day?
    Is it that you can't, or that you don't want to?
    But you did go, didn't you, even though you say you never manage anything.
    But you just said you enjoyed it.
    But that isn't what happened, is it, by your own account.
    And yet you stay.
    And yet here you are.
    Yet you haven't told her.
    Hang on, a minute ago you said it was your idea.
    With respect, a bottle a night is more than a little.
    To be blunt, what you're doing isn't getting you what you want.
    If it really didn't matter, I don't think you'd be this upset.
    If nothing changes, you may well lose her, and I think you know that.
    You can't know what they're thinking, you're assuming.
    You apologise afterwards, but then it happens again.
    You haven't actually answered the question.
    You've talked a lot about what they did and not at all about what you did.
    You mention the drinking and then very quickly play it down.
    You believe you always fail, but you got the degree and you got the job.
    So, um, you said you're okay but you don't really seem okay.
    You reckon you're coping, but you've lost a stone.
    You describe yourself as easy-going, although you've fallen out with three colleagues.
    You say you've forgiven her, but you bring it up every time you argue.
    You say that you want a relationship, and yet you cancel every date.
    You say work doesn't matter to you, but it's all we've talked about.
    You've said the drinking isn't an issue, and you've also said you can't remember Saturday night.
    You've said a few times that you're fine, but you look close to tears.
    You told me you wanted more time with the kids, but you've just taken on another contract.
    You tell me nobody likes you, and yet you were invited to two things this week.
    You keep telling me it was nothing, but your hands are shaking.
    You describe him as supportive, but every example you give is of him putting you down.
    You talk as though you had no say, but you were the one who made the call.
    You're asking them to be honest with you while keeping this from them.
    You're describing something terrifying, and you're doing it with a big smile.
    You laugh when you say it, but I don't think it's a joke.
    I notice you say you don't mind, and then you tell me how unfair it is.
    I notice that you give everyone else the benefit of the doubt, but never yourself.
    I can't help noticing that you said you'd do it last week as well.
    I'm hearing that you want to change, and I'm also hearing a lot of reasons not to.
    I'm going to push you a little on that, because I don't think it's the full picture.
    I'd like to offer a different view, which is that you may have more choice than you think.
    I'm not sure I agree that you did nothing.
    I'm finding it hard to put those two things together.
    I wonder if it's really the case that everyone is against you.
    Can I be direct, I think you're avoiding the conversation.
    Is that really true, though, that you've never done anything right?
    There's a bit of a contradiction between wanting rest and filling every evening.
    That seems at odds with what you said about wanting to be honest.
    On the one hand you want her to open up, and on the other you leave the room when she does.
    Earlier you called it a one-off, but this is the third time you've described.
- skill_tag: challenge
  fault: judgement
  examples: |
    You're just making excuses.
    You're in denial, frankly.
    You say you love your kids but you're being a terrible father.
    Stop making excuses and admit you've got a problem.
    You're lying to yourself and it's pathetic.
    Let's face it, you're an alcoholic.
    You're playing the victim again.
    Come off it, you're not even trying.
    You can't keep blaming everyone else for your own mess.
    That's just an excuse and you know it.
    That's rubbish, you could if you weren't so lazy.
    You say you want help but all you do is moan.
