# Turns from model-played sessions, and their sentences. All are model-labelled.
- skill_tag: advice
  examples: |
    Have you tried telling yourself to think of something positive instead?
    Oh bless him, I'm glad it cleared up. It does sound like your mind jumps to the worst thing. Have you tried telling yourself to think of something positive instead?
    Maybe you two could have a date night, or a weekend away without the kids?
    It might do you good to have a break.
    Ha, that's such a sweet story! Maybe you two could have a date night, or a weekend away without the kids? It might do you good to have a break.
    But seriously, have you thought about trying something like mindfulness or meditation?
    There's some really good apps now.
    Ha, I do love a flapjack. But seriously, have you thought about trying something like mindfulness or meditation? There's some really good apps now.
    I think you need a plan.
    I think you need a plan. What could you do differently next time they ring?
    Have you tried maybe just talking to your wife about how you're feeling?
    It might really help to get it off your chest.
    I can imagine. Have you tried maybe just talking to your wife about how you're feeling? It might really help to get it off your chest.
    Maybe you could try saying that to her this week?
    Have you tried a pros and cons list?
    You should definitely go along to that.
    Oh a mens shed sounds great! You should definitely go along to that.
    Maybe you could ask her tonight?
    I think it's really important to have support.
    She sounds lovely. Is there anybody you can actually talk to about all this? I think it's really important to have support.
    have you thought about dating again?
    there's lots of apps now
    that sounds a bit sad. have you thought about dating again? there's lots of apps now
    right um i think you probably should tell her though because it's important for your liver
    aw yeah sundays are hard um have you thought about joining a club or something
    You should do what's right for you.
    Well I agree with your son! You should do what's right for you. Would it be hard to leave the house because of the memories?
    Maybe you could write her a letter or something, if it's hard to say out loud?
    Chutney, aw. Maybe you could write her a letter or something, if it's hard to say out loud?
    I think you should just tell her that, straight out.
    Good for you! I think you should just tell her that, straight out.
    Maybe you could be the one to bring him up?
    Like just a little memory?
    Maybe you could be the one to bring him up? Like just a little memory?
    Maybe you could write her a letter or something?
    Aw, she sounds lovely. Maybe you could write her a letter or something?
    Have you tried something like mindfulness before bed?
    There are some really good apps.
    Six hours isn't terrible but it's not great either, is it. Have you tried something like mindfulness before bed? There are some really good apps.
    Have you thought about learning Cantonese, like on Duolingo or an evening class?
    It might really help you feel more connected.
    Ha, mums do that. Have you thought about learning Cantonese, like on Duolingo or an evening class? It might really help you feel more connected.
    Could you maybe just go this weekend?
    You'd probably feel loads better afterwards.
    Seven weeks isn't that long, you mustn't beat yourself up. Could you maybe just go this weekend? You'd probably feel loads better afterwards.
    So why not just go back to your old job?
    Just try decaf after lunch.
    Just try decaf after lunch. Do you get panic attacks?
    So try the decaf, and no laptop after nine.
    Have you maybe tried, like, a meditation app or something?
    Only four hours! Have you maybe tried, like, a meditation app or something?
    I wonder if maybe you could tell him?
    I wonder if maybe you could tell him? I'm sure he'd want to know.
    Maybe it would help to write him a letter, not to send, just to get it out?
    Some people find that really useful.
    Maybe it would help to write him a letter, not to send, just to get it out? Some people find that really useful.
    maybe you should see less of him?
    like set some boundaries
    given blood, gosh. maybe you should see less of him? like set some boundaries
    You need to open those emails.
    You need to open those emails. What do you think is in them?
    Then why not just tell them the truth?
    You need to stop being so hard on yourself.
    It's not her fault or yours. You need to stop being so hard on yourself.
    I think your homework is to go down for tea once.
    maybe you could text her and explain how you felt?
    what if you just did ten minutes a day?
    like with a timer
    what if you just did ten minutes a day? like with a timer
    you should go this wednesday!
    you should go this wednesday! I bet hed be really pleased
    have you tried going to bed earlier, maybe no screens after 11?
    ok. have you tried going to bed earlier, maybe no screens after 11?
    I really think you should book.
    I really think you should book. Whats stopping you?
    and maybe a walk each day?
    exercise really helps mood
    great. and maybe a walk each day? exercise really helps mood
    maybe when you feel that you could try counting to ten or walking away?
    Maybe you could, like, take some deep breaths?
    Five seconds. Maybe you could, like, take some deep breaths?
    Don't you think maybe you should, um, just give it back?
    Oh, the key. Don't you think maybe you should, um, just give it back?
    Have you ever thought about doing something else?
    Could you tell Lynne tonight?
    Maybe Lynne could go with you.
    nine minutes ha um maybe you could like talk to her properly about how youre feeling
    what about friends, could you maybe invite someone round?
    and you could reward yourself after!
    perfect. and you could reward yourself after! what do you like doing, any hobbies?
    There are some really good alcohol-free wines now, have you tried any of those?
    Oh, it wouldn't have to be elderflower! There are some really good alcohol-free wines now, have you tried any of those?
    you could say no
    ok good. and um, do you have to help with the pram? you could say no
    okay so tash um could you maybe talk to tash about how you're feeling
- skill_tag: challenge
  examples: |
    I'd call it fear rather than cowardice.
    I'd call it fear rather than cowardice. But it's still yours to decide. What will you do?
    How does that square with "no further on"?
    Twice a week down to once in six weeks. How does that square with "no further on"?
    You could have refused.
    But you were a child then, and you're the one choosing now.
    You needn't tell it today. But you were a child then, and you're the one choosing now.
    You brought it up and then said it's not relevant.
- skill_tag: closed_question
  examples: |
    Anyone you could have a meal with?
    Did you hear?
    That's beautiful. We haven't talked about the interviews, and I know time's short. Did you hear?
    Is there, perhaps, a lathe anywhere on offer?
    One lathe would do. Is there, perhaps, a lathe anywhere on offer?
    Have you tried to?
    You've been to see them both?
    Did you meet any of the students?
    You could have stood there all day. Did you meet any of the students?
    Does Lynne know about the girl and the thread?
    Mr Bevan. And now you could be that for them. Does Lynne know about the girl and the thread?
    What's the cat called?
    Just you and the cat. What's the cat called?
    do you live with anyone or is it just you?
    right ok. do you live with anyone or is it just you?
    Would you have let Hattie?
    A seven-year-old mixing her father's drinks. Would you have let Hattie?
    yeah i bet um so is that like every night or more at weekends
    Is there one thing of his that's most precious?
    Glasses on the chair, just as he left them. Is there one thing of his that's most precious?
    Have you tried learning?
    Did you tell them at home?
    Six years old, and comforting the grown-ups. And I suppose nobody was doing it for you. Did you tell them at home?
    Is anyone keeping an eye on you, your daughter maybe?
    Two new holes. That sounds like quite a bit of weight. Is anyone keeping an eye on you, your daughter maybe?
    With a drink, how much are you drinking would you say?
    That sounds rubbish. With a drink, how much are you drinking would you say?
    No one close?
    Do you think you could talk to your mum about how you've been feeling?
    That's beautiful. It's actually a bit like what we do in counselling. Do you think you could talk to your mum about how you've been feeling?
    Were you feeling really stressed at the time?
    Well, I think anyone could snap after a long day, honestly. I'm sure you didn't mean it. Were you feeling really stressed at the time?
    Did you manage to say sorry to her afterwards?
    Oh no. I'm sure she knows you didn't mean it, though. Did you manage to say sorry to her afterwards?
    Is there anybody you can actually talk to about all this?
    Would it be hard to leave the house because of the memories?
    are you still in touch?
    im sure thats not true, you're talking fine now! are you still in touch?
    did you ever do that when you were a kid, go quiet like that?
    yeah. im sure he knows you love him though. did you ever do that when you were a kid, go quiet like that?
    Nine hours in a queue, is that normal?
    Do you mind?
    And has it affected your work at all?
    Okay, that's really good to hear. And has it affected your work at all? I know being a solicitor must be stressful.
    How long have you lived there?
    Oh, that's so sad. I hadn't thought of it like that. How long have you lived there?
    Which day?
    Cauliflower cheese it is. Which day?
    Is there anybody you do feel you can lean on?
    Has anyone at home noticed, or is it just at work?
    how long have you been by yourself?
    Do you think she misses him as much as you do?
    Can your mum translate for you when you visit?
    Did you tell her you wanted a hug?
    Have you seen Adrian lately?
    Sorry for him?
    Does she want you to go and stay with her or anything?
    Every evening, that's so nice of her! She must be worried about you. Does she want you to go and stay with her or anything?
    Is there anything I haven't asked that I should have?
    I'll write it out now. Is there anything I haven't asked that I should have?
    is there anyone you can be with tonight?
    you dont have to decide now. is there anyone you can be with tonight?
    did she end it or did you?
    oh I'm sorry. did she end it or did you?
    Before we set the agenda, is there anything left over from last session?
    Any news on the jobs?
    Right, Gareth, last session. Any news on the jobs?
    Was there anything from last session that stayed with you?
    And do they leave it there?
    Your cue to stop crying?
    Are you living that way?
    Does that make sense to you?
    Could you tell him before we meet?
    Going over work... like things you've done, or things you have to do?
    Does praying help at all?
    Right, yes, I suppose it's not that easy. I was just wondering about your faith, because I know it's important to you. Does praying help at all?
    Since the phone call?
    and um, do you have to help with the pram?
    Do you want to move out?
    That can't go on forever. Do you want to move out?
- skill_tag: closed_question
  kind: proposal
  examples: |
    Would that be possible?
    Shall we try it?
    Shall I put the report down as our first item?
    Take your moment. Shall I put the report down as our first item?
    How does that sound, and is there anything you'd add?
    An adjournment, I like that. One safety point: at this level, don't stop suddenly, and if you get shakes or sweats, ring your GP. Is that okay?
    Agreed?
- skill_tag: empathic_reflection
  examples: |
    You light up talking about her, and still the pen won't move.
    A geologist, and it's caves. You light up talking about her, and still the pen won't move.
    For ten seconds you had lost him.
    For ten seconds you had lost him. Oh, Aisha.
    You don't sound glad about that.
    She's become very helpful. You don't sound glad about that.
    Just sad.
    That doesn't sound like somewhere restful.
    Just you, in a house. That doesn't sound like somewhere restful.
    You need to know I won't go soft on you, or drop it.
    No one ever let it be over, so you could never grieve.
    just helpless with it
    mm and this hour's meant a lot
    Such anger, and it's been waiting a long time.
    You wanted to be worth trying for.
    Such anger, and it's been waiting a long time. You wanted to be worth trying for.
    no other applicants mm that's lonely
    That's such a harsh judgement to live under.
    Worth nothing. That's such a harsh judgement to live under.
    You're hard on yourself about it.
    A fool. You're hard on yourself about it.
    Caught out.
    Caught out. And you're the one who did the catching.
    And then you have to realise all over again.
    Two cups. And then you have to realise all over again.
    Homesick, for a home that was him.
    Almost proud.
    And I imagine he's still all around you at home, in his things.
    Nobody asks. And I imagine he's still all around you at home, in his things.
    If the hurting stopped, it would be like walking out on him.
    No way to keep them, and no way to let them go.
    The last four. No way to keep them, and no way to let them go.
    Just wanting him.
    It wears you out.
    Always half listening out for him. It wears you out.
    They call you marvellous, and they don't see you at all.
    The best thing you've done, and it's been spoiled for you.
    It won't leave you alone, that moment.
    That's brutal, Mei.
    "You let them." That's brutal, Mei.
    As though, maybe, it's your own fault?
    Not entitled. As though, maybe, it's your own fault?
    You could feel your chest open.
    That sounds rubbish.
    oh waiting for a lift thats um thats hard to walk in on
    Lonely, and you're the one keeping it that way.
    That sounds like a sort of trap.
    Lonely, and you're the one keeping it that way. That sounds like a sort of trap.
    Your problems don't feel real enough.
    Sick, not proud.
    Ashamed, as though you should have managed alone.
    You just long for permission to stop.
    Thank you. So it isn't about dying. You just long for permission to stop.
    Doing a good job really matters to you.
    You want someone to worry about you.
    It took so much to get there.
    A sore spot, maybe.
    Dead happy, in the sleet.
    You watch the day go by without you in it.
    Grey to dark. You watch the day go by without you in it.
    For that one moment you have him back, just out in the garden.
    It's worth the ache.
    For that one moment you have him back, just out in the garden. It's worth the ache.
    So much was riding on those little plants.
    You couldn't bear to lose them too.
    So much was riding on those little plants. You couldn't bear to lose them too.
    Right, so you're worried about letting her down.
    that sounds a bit sad.
    You must miss him so much.
    Oh no, how mortifying!
    oh thats awful.
    It's hard, this ending.
    The same sore place.
    I know being a solicitor must be stressful.
    Oh, that's so sad.
    Lovely and unbearable, both at once.
    Like new skin, something that could easily be hurt.
    That sounds like a lot of pressure, always keeping everyone going.
    You miss her.
    you let yourself need me and now i'm going
    She must be worried about you.
    You love him and you're cornered.
    A little bruised.
    That's such a heavy sentence to have passed on yourself.
    It sounds as though part of you wants to die, and perhaps part doesn't?
    I appreciate your trusting me. It sounds as though part of you wants to die, and perhaps part doesn't?
    Seeing it in a row must be hard.
    An eight in the small hours is a lot to bear alone.
    That must be hard to sit across from.
    That's so lonely.
    Braced, as you were on the stairs.
    You're trying so hard to keep them safe from the shouting that you've almost disappeared.
    That sounds very lonely to me.
    You're trying so hard to keep them safe from the shouting that you've almost disappeared. That sounds very lonely to me.
    And I hear a little pride, about last night.
    Boring and safe. And I hear a little pride, about last night.
    It's never felt safe enough, with her.
    scared that without me listening your life sort of won't count
    It doesn't feel safe here today.
    Running it past the censor. It doesn't feel safe here today.
    And it made you feel like something to be cleared out of the way.
    It's work, then, the silence, real muscular work.
    That sounds a little like a goodbye, Owen.
    And I imagine you say some hard things to yourself.
    Worse each time. And I imagine you say some hard things to yourself.
    Worn out with it.
    And underneath, I think there's a fear about whether it's ever coming back.
    Sad for her, and for the five of you who used to stay for cake.
    not the same person since yeah and you feel like youre not allowed to be
    and youve been on your own with knowing that all this time
    You said you weren't bothered. Perhaps you got good at talking over what hurt.
    All those pages, and it's that one thing. You love them so much.
    You sound really fed up, Craig. You've been putting the work in, and then it happens again, and you're wondering what the point of all this has been.
    Five whole weeks, and you were counting every day of them. And now it feels as if one afternoon has wiped out the lot.
    You're doing what she asked, and still you feel watched. It sounds as if there's nowhere at home that you can just let your shoulders down.
    So she sees a man in a huff, and inside you're missing her. There's a real ache in how you say that.
    So it feels safer to be the angry one than to risk her seeing you struggle. And all the while you're frightened of losing her anyway.
    It sounds like you might be quite disappointed.
    Like it's got a life of its own, almost.
    Shaking, on your own. That's so different from what they see.
    Sick with yourself. Ashamed, maybe.
    Disgust. That's such a hard thing to feel about yourself.
    Panic. So underneath, you're scared.
    All of it resting on you. That sounds exhausting.
    You're used to effort paying off. This isn't, and it scares you.
    You're carrying it alone, and hiding it from her.
    Watched. You hate it.
    You can't even put a cup down.
    And you miss being at ease with her.
    Only alone, in the dark, with the dog.
    Defeated.
    Quiet, and maybe tired.
    You surprised yourself.
    She was braced for it. That hurts to see.
    It hurts to watch. As if you can see what you did, in his hands.
    Out on the landing, listening. It sounds so lonely.
    You miss being that man.
    You miss him.
    Lonelier when you're there.
    You're frightened of losing them.
    Straight off nights, and now this. It's a lot to ask of you.
    You're someone who needs to understand. And there was no anger in it, which is stranger.
    Grieving, like you.
    Loyalty, and it wasn't returned. You're angry.
    Sad. You loved that place.
    You're afraid she pays for your happiness.
    A singing man who went quiet. And you're afraid of going the same way.
    Glad to have it and sore at how long you'd gone without. And yet something still stops you picking up the phone, as if wanting it isn't reason enough.
    You used to trust yourself completely and now even bin bags defeat you. That sounds frightening, like losing a part of who you are.
    It hurts, and there's some relief in it too.
    Ashamed. Like you'd lost ground you'd worked hard for.
    Closer, from having been angry. That's turned something on its head.
    You've been carrying that weight a long time, never daring to be cross with anyone.
    You hate that idea, and it has a grip on you.
    And under it, some fear about what you are to people.
    mm so it feels like it's too soon like you're not ready
    stay broken and they stay mm that's a painful deal
    Scheming is easier than sad.
    You hate it.
    Sadder and easier.
    That sounds like real relief, being let off at last. You've been giving yourself out all day, and this is the moment nobody wants anything.
    So every morning he was gone, and everything you'd given him had gone with him. That sounds so lonely for a little girl.
    hot yeah like um embarrassed
    more embarrassing than the drinking um like it says something about you
    Sick of the argument, that never ends and nobody wins.
    Humiliating. You'd never treat anyone else's trust like that.
    You mean it every time, and every time you let yourself down. That's exhausting.
    It goes to the heart of who you are.
    It frightened you, to find it reaching into the day.
    So you've let it in, bit by bit, and now you're afraid you can't turn it out.
    You're afraid she's heard something in your voice, those late nights.
    Longing for her, and wishing her away. That's so painful.
    It's a new word to use about yourself. Lonely.
    And the ache just sits with you, all through the evening.
    For that one second you have him back, and it's worth the ache.
    Happy, and you didn't know to notice. There's such longing in that.
    The warmth of him, just being there.
    It hurts in your body. And you've been bearing it with no one beside you.
    As though laughing were a betrayal of him.
    It has a name now. You miss him.
    You're terrified that he suffered.
    You love him, and this is how you're still doing it.
    Something living that he'd touched. And now it's October.
    Lonelier among people than on your own.
    You walked in proud of something, and it was never looked at.
    Under your arm the whole hour. That's so sad.
    You'd bought a shirt. You'd let yourself be hopeful.
    Happy that morning. And now you doubt the whole thing.
    She didn't stand up for you. That's a betrayal.
    It's real now it's been spoken. And you're frightened for her.
    You feel used.
    Lonely.
    She left you alone with it.
    That you needn't keep on. That sounds very final, somehow, and very lonely.
    It sounds as if you feel you've let him down, somehow.
    It scares you.
    Found out. As if she knows something other people don't.
    you can still taste it yeah and it sounds like you sort of blame yourself
    Everyone's pleased for you, and you feel sick.
    You're waiting to be found out.
    Always braced. It never lets you rest.
    Nowhere to put your feet down. That sounds frightening.
    And in front of him you feel most exposed of all.
    Not good enough. That's what all of this has been covering.
    That you might be seen through.
    An impression of her. That must take so much out of you.
    Frightened all the time... and nobody sees.
    That's a lot of pride to carry.
    Important and frightened.
    Angry.
    Not allowed that, either.
    Hurt.
    Promoted, and afraid of being seen not to cope.
    His folded arms feel like a verdict.
    It should have been him, and you feel you took it.
    Guilty, and it's never been spoken between you.
    Like flatmates. You miss him, and he's right there.
    You're running on empty, and blaming yourself for it.
    Nervous.
    Dread behind the smile.
    That's frightening.
    Relief, too.
    Humiliating, and hidden.
    Tired of pretending.
    That sounds terrifying.
    The fear's there before you are.
    Searching for what you did wrong, on your own in the dark.
    You sound so tired of it.
    Never once enough. That's so sad to hear.
    she waited until you had oh um so you were all alone with it in that car
    running out of sundays um there's such a longing in that
    so lonely for her um and she's right there next to you
    That sounds like an order you obeyed, not a comfort.
    So tired of it. There's anger in your voice too.
    Even your anger has to be well spoken.
    You just miss him.
    Come home. It's so simple, and so big.
    You were shaking. It really hurt.
    So tired. And nobody comes.
    six weeks of tomorrows and um it's embarrassing to even say
    a voicemail oof that um that must have really stung
    panic on the inside and um just stillness on the outside
    it's shaken you so maybe um maybe it was never just a cold
    Six weeks is a long time alone.
    It still hurts.
    It stuck.
    Panic, and no sound.
    Every day you really mean it, and every day you let yourself down.
    Like losing someone. You miss him.
    So the sadness is almost welcome, next to the blankness.
    That's the verdict you've come to. And it's a frightening one.
    Not going in, and not getting up. It sounds like you're carrying it pretty much alone.
    Such a small thing, and it's turned into all this.
    That's when it stopped being a choice. That must have been frightening.
    Sick with dread, every buzz. And it sounds like she matters to you.
    You feel you've let down someone who saw you.
- skill_tag: ending
  examples: |
    We're near the end of our time, and I wonder how it is to leave this here.
    An amount you could survive. We're near the end of our time, and I wonder how it is to leave this here.
    Moan all you like. What will you take away from today?
    See you next week, Aisha.
    Good. I meant that about the moaning warmly, by the way. See you next week, Aisha.
    It's time, Aisha.
    Goodbye, Craig.
    I expect you will. Goodbye, Craig.
    It will keep. Goodbye, Craig.
    We stop soon.
    We stop soon. What will you do with that fear?
    Then it's time, I'm afraid.
    We're almost out of time.
    What will you do with it?
    That sounds fair to me. We're almost out of time. What will you do with it?
    And here's some now: we have five minutes.
    You'll have notice. And here's some now: we have five minutes.
    We're coming to the end, I think; is it okay to leave it there?
    The price of fish. Just ordinary. We're coming to the end, I think; is it okay to leave it there?
    We have to end shortly.
    I'll try, and you'll be watching. We have to end shortly. What will you do this evening?
    How has today been?
    We'll go through it properly next week. So the plan is half bottles on weeknights, food and a walk first, and keep the diary going. How has today been?
    We're nearly out of time, by the way, sorry.
    That's really lovely, Daniel. Maybe you could try saying that to her this week? We're nearly out of time, by the way, sorry.
    Sorry, we're nearly out of time.
    Maybe you could ask her tonight? Sorry, we're nearly out of time.
    That's our time, Gareth.
    You have. That's our time, Gareth. I've valued these six weeks. Goodbye.
    Until Tuesday.
    Thank you, Idris. Until Tuesday.
    See you next week, with the diary.
    I'm glad too. Thank you, Joanna. See you next week, with the diary.
    We have five minutes.
    It is time, Gareth.
    I'm sorry to be ending, and I'm glad to have known you.
    You'd protect her from it still. It is time, Gareth. I'm sorry to be ending, and I'm glad to have known you.
    Thank you for letting me hear it.
    We'll stop there for today.
    Thank you for letting me hear it. We'll stop there for today.
    Thank you for letting me see some of it.
    I'll see you next week, Priya.
    Thank you for letting me see some of it. I'll see you next week, Priya.
    We've five minutes; I'm telling you early this time.
    A good question to leave open. We've five minutes; I'm telling you early this time.
    Enjoy the football, and take care.
    Good. Enjoy the football, and take care.
    We're near time.
    That's so lonely. We're near time.
    That's a good place to end.
    See you next week, Daniel.
    That's a good place to end. See you next week, Daniel.
    We have three minutes.
    So the door's yours to open. We have three minutes.
    Until next Thursday, Simone.
    Until Thursday.
    Until Thursday, Simone.
    I'm glad. Until Thursday, Simone.
    We're coming towards the end.
    I'm glad. We're coming towards the end.
    ha and it's still fourteen um see you tuesday idris
    I'll be expecting you next week.
    Back to the room, with nobody to shout you down. I'll be expecting you next week.
    We've a few minutes left.
    We're coming to the end, Margaret.
    How has it been, telling me about him?
    Still in his shape. We're coming to the end, Margaret. How has it been, telling me about him?
    That's a good place to stop.
    Good. That's a good place to stop. Same time next week?
    I wonder how it's been to say these things here.
    We've a few minutes left. I wonder how it's been to say these things here.
    We're close to the end.
    We're close to the end. I notice we reached her just as we have to stop.
    How do you feel about stopping?
    Braced, as you were on the stairs. We've a few minutes left. How do you feel about stopping?
    We need to finish soon; was there anything today that didn't sit right?
    Thank you for trying it. We need to finish soon; was there anything today that didn't sit right?
    We have to stop in a minute.
    We have to stop in a minute. I wonder if you'll feel left on the pavement again.
    We're at time; how did you find the session?
    That's a good line. We're at time; how did you find the session?
    We're out of time soon.
    What are you taking with you?
    I can do that. We're close to the end. What are you taking with you?
    course i will um and you'll come back next week yeah
    Anything else before we stop?
    I'll take that. Anything else before we stop?
    And the question of next week: shall we keep our usual time?
    I'll take uncomfortable over lovely. And the question of next week: shall we keep our usual time?
    We can't do it justice now, and I don't want it to be lost.
    Could we begin with it next week?
    That's a very big thing, and you've told me with your coat on. We can't do it justice now, and I don't want it to be lost. Could we begin with it next week?
    What was most useful today?
    Tell him tonight, then. What was most useful today?
    um, we really have to stop though.
    Goodbye, Gareth.
    Sorry and proud. Me too. Goodbye, Gareth.
    Is there anything you'd like to ask or say before we finish?
    I remember that. Is there anything you'd like to ask or say before we finish?
    Until then.
    Take care, Aisha, see you next week.
    Bye, Aisha.
    then bye
    We're nearly at time.
    What will you take with you?
    Shall we say the same time next week?
    Then that's where we'll start next week.
    Go gently this afternoon.
    mm um we're coming up to time and im gonna stop us on time today
    mm ok well thats time um see you next week
    Thank you for today, Aisha.
    I'll see you at the same time next week.
    We'll meet at the same time next week.
    Goodbye, Aisha.
    so were near the end
    Is there anything else before we stop?
    Go well, Aisha.
    What will you take from today?
    Good work, see you next week.
    We're coming towards the end, and I wonder what you might take with you.
    We'll stop there, and carry on next week.
    We've only a few minutes left, and I don't want to end abruptly like last week.
    Thank you for today, Craig, and I'll see you next week.
    Next week?
    Bye, Craig.
    Go well, and I'll see you next week.
    We'll start there next week.
    Um, that's our time, so, thank you, and see you next week.
    Next week, Craig.
    okay um bye craig
    Then goodbye, Craig.
    We're at time now.
    Same slot next week?
    I'd like us not to end as we did last week.
    We're close to time, and I'd like to end more gently than last week.
    We need to stop soon.
    We're getting near the end, and I wonder how this has been.
    Shall we carry on next week?
    See you then, Daniel.
    Go well.
    We're about out of time,
    Thank you, Daniel, see you next week.
    We've only got a couple of minutes left now.
    Okay, so shall we say the same time next week,
    Until next week.
    We'll pick it up next week.
    Next week, then.
    We'll come back to it next week.
    It's time for today.
    We're near the end.
    Bye, Daniel.
    I'd like to see you next week, if you'll come.
    Take care on the way home.
    We're at time, so how did you find today?
    Until next week, Daniel.
    Well, take care of yourself, and I hope the shifts aren't too bad.
    That's our time for today;
    I'll see you next week.
    Then we'll keep it for next time.
    Same time next week, starting with Renee.
    Take care of yourself this week, Daniel.
    Good luck, Gareth.
    We've reached the end, Gareth.
    All the best, Gareth.
    Shall we let that be our goodbye?
    Our time's nearly up.
    Before we close I'd value some feedback, since I'm learning too.
    We have to end now, Gareth.
    We're at time, Gareth.
    Goodbye, and thank you.
    Well, um, good luck with it all.
    It's been really nice working with you.
    Bye Gareth.
    Go well, whichever you choose.
    so um see you tuesday
    Same time next week, then?
    Take care of yourself, and, um, the lizard.
    Then let's stop here.
    See you on Tuesday.
    What's been most useful today?
    That's a good place to finish.
    See you Tuesday.
    We're out of time now.
    We'll finish it next week.
    Perhaps today we could just let it be the end of the session.
    I'll see you on Tuesday.
    What are you taking away from today?
    See you then, Idris.
    Let's end there, then.
    That's time, see you next week.
    Well, that's our time, so I'll see you next week.
    We have to stop shortly.
    Goodbye, Joanna.
    We've only a few minutes left, and I want to check how you are.
    Then we'll stop there.
    How has today been for you?
    We'll need to stop in a few minutes, and I wonder how it is to leave it here.
    okay good um so we're nearly out of time
    before we finish
    thanks for coming in take care bye
    We're coming to the end of our time, and I wonder how you are,
    Shall we meet at the same time next week?
    Take care of yourself, Margaret, and I'll see you then.
    Would the same time next week be OK?
    Great, see you then!
    We're nearly at the end of our time today.
    Is there anything you need before you go?
    Goodbye, Margaret.
    Goodbye for now.
    This ending you can see coming, and there's a next week after it.
    The same time.
    We're nearly at the end now,
    Shall I book you in for the same time next week?
    Bye Margaret, look after yourself!
    Let's leave it there, and I'll see you next week.
    We'll need to stop soon.
    You can mind, and I'll still be here next week at the same time.
    See you next week, and I'll ask about Wednesday.
    Go gently, Margaret.
    Goodbye for now, Margaret.
    I'd love to hear more next time, as we're nearly at the end.
    And how has today been, compared with last week?
    See you next week, and I'll want to hear about the cauliflower cheese.
    We're coming to the end, Mei.
    Go gently, and I'll see you next week.
    Bye for now, Mei.
    We're nearly out of time, sorry.
    Okay, see you next week then!
    It's still here next week.
    Go gently, Mei.
    Goodbye, Mei.
    See you Wednesday.
    We're coming towards the end, and I'm thinking of that wall outside.
    That's our time, Mei,
    Take care till Wednesday.
    Then perhaps we might start with her next week, while there is time.
    That's time.
    We have to stop soon.
    See you next week, Mei.
    We're near the end for today.
    Let's stop there, and meet next Wednesday.
    Shall we stop there for today?
    Let's return to that next week.
    um take care owen
    Can I see you again next week, or sooner maybe?
    yeah take care owen
    And I'll expect you next week, Owen.
    See you next week, and good luck on Monday.
    We have a little time left;
    is there anything you need before we stop?
    Take care, Priya.
    Come back next week?
    I'll listen more next time.
    We're nearly at the end of our time, Priya.
    Is this time okay for next week?
    Goodbye, Priya.
    We stop here.
    Um, we're nearly out of time,
    We're coming towards the end of our time, and I don't want to rush away from her.
    We're coming to the end.
    We can look at that next time.
    we've um we've got a couple of minutes left and I don't want to rush you
    okay um go gently simone see you thursday
    Thank you for being straight with me today, and I'll see you then.
    Take care, Simone, and good luck with the rehearsals!
    See you Thursday.
    Goodbye, Simone.
    See you next time.
    good okay so we're about out of time um
    lovely um sorry not lovely good see you next week
    take care of yourself Simone
    We're at time now, Simone.
    We may need to finish soon, if that feels okay?
    Take care till next week.
    Good; see you Thursday.
    We're at the end.
    um we're almost out of time, sorry.
    are you ok to finish there?
    ok thanks Simone, see you next week!
    Take care until then.
    We have a few minutes left, and I don't want that to feel like your coat again.
    okay um thank you tom take care and I'll see you next week
    Take care, Tom.
    Any questions for me before we finish?
    Bye then.
    Thank you, Tom; see you next week.
    Take care, and I hope to see you next week.
    Good luck with the door, Tom.
    Then we'll leave it there for today.
    Look after yourself.
    See you next week, Tom.
    we have to finish,
    Is there anything you'd like to say before we stop?
    we need to stop in a minute
    okay um that's time then see you next week
    See you in a week.
    Then shall we meet at the same time next week?
    Thank you for today, Tom.
    Goodbye, Tom.
    We can try for a goodbye without a joke.
    Goodbye, Idris, see you next week.
    We'll stop there, and I'll see you next week.
    weve got a few minutes left,
    shall we meet same time next week?
    great, see you wednesday mei.
    I'll see you on Friday, Owen.
    Before we finish, what are you taking away from today?
- skill_tag: immediacy
  examples: |
    This ending matters.
    You went for a sum because we're running out of time. This ending matters.
    You could say it while I'm still here to hear it.
    You've stopped yourself, just then.
    You've stopped yourself, just then. You aren't a nuisance here.
    I see your eyes filling.
    Put your hand there, if you like. I see your eyes filling.
    I want you to be a bother here.
    No bother about it. I want you to be a bother here.
    You light up a bit, telling me.
    Dead happy, in the sleet. You light up a bit, telling me.
    um, i should say im not chinese myself, so i might not get all of it.
    how is that for you, talking to me about it?
    yeah thats not fair. um, i should say im not chinese myself, so i might not get all of it. how is that for you, talking to me about it?
    So with me.
    You're not here with me.
    What's going on?
    Gareth, stop a moment. You're not here with me. What's going on?
    I shall remember you, and the tin.
    So people can be kept. I shall remember you, and the tin.
    When I reminded you last week you said it was no problem at all.
    I've found myself wondering about that.
    Here we are at the last of our six, Gareth. When I reminded you last week you said it was no problem at all. I've found myself wondering about that.
    It isn't easy for me, Idris.
    I'll feel it when you go.
    It isn't easy for me, Idris. I'll feel it when you go.
    Now I'm leaving too.
    You said it and nothing collapsed. Now I'm leaving too. Do you mind?
    You've gone formal.
    I've been fairly close today, and that isn't what I've seen.
    I wonder if you can believe that.
    The joins, as if you were assembled rather than grown. I've been fairly close today, and that isn't what I've seen. I wonder if you can believe that.
    I'm glad she got a word in.
    "Please can somebody help." That quieter voice... I'm glad she got a word in.
    You've been very nice to me today.
    Then I've been warned. You've been very nice to me today.
    You're being very careful with me.
    Unfortunate. You're being very careful with me.
    Grinning while it hurts.
    You made a joke last week too, when I gave you our final date.
    Grinning while it hurts. You made a joke last week too, when I gave you our final date.
    I can see your eyes filling.
    I can see your eyes filling. There's room for that here.
    You apologise for the eleven pages, and then you ask me to tell you that everyone's like that.
    That sounds like it's only just landed, as you said it.
    Your voice changed as you said that.
    I wonder what's happening in you right now.
    "Don't give up on me yet." Your voice changed as you said that. I wonder what's happening in you right now.
    Where are we now?
    You've gone somewhere else, I think, Gareth.
    Where did you go just then?
    I'm glad you could tell me it isn't no problem.
    It has mattered to me too, these Tuesdays, and I'll be sorry to see you go.
    I'm glad you could tell me it isn't no problem. It has mattered to me too, these Tuesdays, and I'll be sorry to see you go.
    What's happened?
    I'll miss our Tuesdays too.
    And you've said it, without a present attached.
    What do you expect from me now?
    And you've said it, without a present attached. What do you expect from me now?
    How does it feel to have said it to me directly?
    A narrow place to stand, and I may well slip off it one way or the other. I'm glad you've told me. How does it feel to have said it to me directly?
    mei i think ive lost you a bit um im just going to stop and wait is that okay whats happening for you
    I hope you'd risk telling me.
    Something smaller. I hope you'd risk telling me. What do you miss about her?
    What's it like that I know?
    Thank you for letting me ask. What's it like that I know?
    And just now you were quick to apologise to me.
    I'd like to come down there with you, if you'd let me, though I'd understand if not.
    Further down. I'd like to come down there with you, if you'd let me, though I'd understand if not.
    I don't see you that way, though I can see how it seemed so.
    That must be hard to sit across from. I don't see you that way, though I can see how it seemed so.
    That means a lot.
    You save things up for me. That means a lot. And next week there's nowhere to bring them.
    I've really enjoyed working with you.
    I'm sorry to be finishing too, actually.
    I'm sorry to be finishing too, actually. What do you think you'll miss?
    I'm glad you mind.
    Good. I'm glad you mind. And I'm still going to finish on that date.
    left to do all the fear by yourself um and do you get cross with me like that
    I have noticed.
    You'd like me to give the order.
    I'd like you to stay, Owen.
    Then I'm saying it. I'd like you to stay, Owen.
    And yet today you have spoken, when I waited.
    To be known without having to speak. And yet today you have spoken, when I waited.
    You seem to have drifted off a bit.
    What's just happened?
    You seem to have drifted off a bit. What's just happened?
    I think I met her for a moment last week.
    I think I met her for a moment last week. How do you feel towards her?
    I don't want to be another person who doesn't look round.
    I can hear how much you want an answer, and I honestly don't have one for you.
    Worn out with it. I can hear how much you want an answer, and I honestly don't have one for you.
    I'll leave it if you want, but I've noticed.
    You brought it up and then said it's not relevant. I'll leave it if you want, but I've noticed.
    I found myself thinking about how composed you were last week, describing the funeral.
    How is it, having all this out in the open with me?
- skill_tag: information
  examples: |
    It's only an experiment.
    Slips are normal when you're changing a habit, and they give us good material.
    Yes, that's right, just attendance.
    So the form says a bit about work, but it doesn't say much.
    It's new, so it'll feel rude.
    We will end at fourteen.
    It will be here next week, and so will I.
    You'll have notice.
    That's fine, it's just information.
    It's actually a bit like what we do in counselling.
    I can't really choose for you.
    Here we are at the last of our six, Gareth.
    Idris, before anything else, I got your three emails.
    That racing heart is the same alarm going off.
    You can have your turn next week.
    Our last session, Gareth.
    Last session.
    Right, Gareth, last session.
    Yes, it is our last one.
    And I'm still going to finish on that date.
    We have three sessions left including this one.
    One safety point: at this level, don't stop suddenly, and if you get shakes or sweats, ring your GP.
    I won't choose for you, but I can help you think.
    it's called imposter syndrome, have you heard of it?
- skill_tag: interpretation
  examples: |
    You're doing to her what he's doing to you.
    You're doing to her what he's doing to you. "It's in the next run."
    Lying still is dangerous.
    I wonder if you can.
    And Stuart thought he could date it. I wonder if you can.
    You went for a sum because we're running out of time.
    So there's guilt waiting either way, which makes me think there's a rule underneath.
    Something about what you owe, or what you have to do to be all right.
    And you are the one hesitating over a job you might enjoy.
    I wonder whether you feel you're allowed one, while he drives that van.
    And you are the one hesitating over a job you might enjoy. I wonder whether you feel you're allowed one, while he drives that van.
    It does nothing for him, and it spares you facing him.
    It does nothing for him, and it spares you facing him. Have you tried to?
    And I wonder who paid for it, besides you.
    Never a day off. All that running from a chair. And I wonder who paid for it, besides you.
    That wasn't possible with him.
    You could say it while I'm still here to hear it. That wasn't possible with him.
    It may have been important to be the man who has no problem.
    A bit of a problem, then. It may have been important to be the man who has no problem. I wonder when it began to make itself felt.
    A boy with a tape recorder, trying to keep her with him between calls.
    Someone did once, I think.
    That I'd punish you by leaving sooner. Someone did once, I think.
    Something must have happened to teach her that so thoroughly.
    A very small girl, inspecting every word before it left her. Something must have happened to teach her that so thoroughly.
    So you were paying your way even then, by being no trouble.
    I wonder what happened to all the feelings that would have been trouble.
    Worth the mortgage. So you were paying your way even then, by being no trouble. I wonder what happened to all the feelings that would have been trouble.
    It's the meeting again, isn't it?
    Asked to translate, in front of someone, and you couldn't. It's the meeting again, isn't it?
    I wonder if that's you.
    Buried, and alive, with just a breathing hole. I wonder if that's you.
    It does sound like your mind jumps to the worst thing.
    I wonder when you began to expect bad news like that.
    So my silence becomes bad news. I wonder when you began to expect bad news like that.
    I think of your father, who also used to be something.
    By the coats. "I used to be", and then nothing. I think of your father, who also used to be something.
    I'm thinking of the boy who was handed something to carry.
    We'll ring. I'm thinking of the boy who was handed something to carry. Today you've put it down in front of someone.
    You'd protect her from it still.
    I wonder if you're used to looking after the other person.
    You love him and you're cornered. And just now you were quick to apologise to me. I wonder if you're used to looking after the other person.
    So you deprive him of it.
    And it turns up in the week that we finish.
    Since March. So it has been travelling around with you all these months, out of sight. And it turns up in the week that we finish.
    Fond of somebody else who can die, or who can say that time's up.
    I notice we reached her just as we have to stop.
    You know something about not feeling safe in a house where nobody is hit, perhaps.
    Being funny kept you safe.
    Being funny kept you safe. And who was it that held your father up?
    So it may be another kind of check.
    I think that's what you've wanted someone to do for you.
    You'd take over the watch. I think that's what you've wanted someone to do for you.
    I think you already know.
    You tend to walk round the men you worked with.
    I have noticed. You tend to walk round the men you worked with.
    Perhaps it's been waiting a long while.
    And soon there's this chair to get up from.
    From somewhere, I think. Perhaps it's been waiting a long while. And soon there's this chair to get up from.
    getting in first, yeah, and then um leaving without a goodbye, a bit like his week of silence
    So last week, when I left you alone with it, that was a very old feeling.
    Perhaps last week you went off script, and it didn't go well.
- skill_tag: interpretation
  kind: transference
  examples: |
    I think of your emails.
    A boy with a tape recorder, trying to keep her with him between calls. I think of your emails.
    That I'd punish you by leaving sooner.
    I'm beside you too, in a way.
    Perhaps you're waiting for me to look at my shoes.
    The ones beside you. I'm beside you too, in a way. Perhaps you're waiting for me to look at my shoes.
    That I'd be relieved to see the back of you.
    So my silence becomes bad news.
    My calm looks like not caring.
    Like someone who can close a place down and feel nothing.
    My calm looks like not caring. Like someone who can close a place down and feel nothing. Tell me about him, the one who did.
    And I expect there's a page in it for me.
    A ledger. And I expect there's a page in it for me.
    And so I suppose crying here, about me, would feel very risky.
    And I expect there's a pull to make these last minutes count, or to leave before I end it.
    And now I'm the one calling time, which may feel a bit like being sent away just as you've opened up.
    Like new skin, something that could easily be hurt. And now I'm the one calling time, which may feel a bit like being sent away just as you've opened up.
    And I was in the audience, clapping.
    And I was in the audience, clapping. How does the dream end?
    I wonder if there's a list for me, too.
    There she is. I wonder if there's a list for me, too.
    I wonder if it felt a little like being given notice again.
    And I wonder how it is, then, to begin relying on me, when these sessions will also end.
    Reliable, in a way people haven't been. And I wonder how it is, then, to begin relying on me, when these sessions will also end.
    That I want you dry and getting on with it.
    That I want you dry and getting on with it. Who else has wanted that?
    You'd like to leave me tidy too, like the drawer.
    I wonder if you'll feel left on the pavement again.
    I wonder who I would be for you, if I did.
    You'd like me to give the order. I wonder who I would be for you, if I did.
    So you put the frown on my face too, before I've had the chance to have one of my own.
    So I said aloud the thing you've been accusing yourself of.
    And with me too, I think.
    I wonder if leaving here feels like being left alone with it all.
    And with me too, I think. We've overrun both times. I wonder if leaving here feels like being left alone with it all.
- skill_tag: minimal_encourager
  examples: |
    Oh, Aisha.
    right ok.
    That's fine.
    You have.
    aww.
    aw.
    ok sure.
    Understood.
    I'm glad.
    Exactly.
    Perfect.
    Oh, okay.
- skill_tag: open_question
  examples: |
    And what changed in February?
    Just satsumas and go. And what changed in February?
    What do you imagine that would be like, the first night?
    Just looking in from the door. What do you imagine that would be like, the first night?
    What do you think might get in the way?
    It's only an experiment. What do you think might get in the way?
    Is there a rule behind it?
    What do you make of it?
    A language you can't read, and a family who trust you to. What do you make of it?
    What will you do?
    What exactly was wrong with the worktop?
    I'm sorry, that sounds discouraging. Slips are normal when you're changing a habit, and they give us good material. What exactly was wrong with the worktop?
    What else leaves you with a shorter fuse?
    That's worth knowing. What else leaves you with a shorter fuse? How's your sleep?
    So, um, how are you feeling about being here today?
    What will you do with that fear?
    Can you tell me why you've been referred?
    Oh dear, well I promise there won't be any pebbles! So the form says a bit about work, but it doesn't say much. Can you tell me why you've been referred?
    Who is there for you this week?
    Thank you for answering so straight. Who is there for you this week? Anyone you could have a meal with?
    What happened on the last day there?
    Thirty years, and you never said it. What happened on the last day there?
    What was the college like?
    A warehouse and a college. You've been to see them both? What was the college like?
    How does that fit with what matters most to you?
    Home for tea with something to tell. How does that fit with what matters most to you?
    good okay and um just looking back over the six weeks what would you say youve learned
    I wonder when it began to make itself felt.
    How are you feeling about it?
    It's new, so it'll feel rude. We should also talk about our ending. How are you feeling about it?
    And in the mornings?
    Just the two of you in your own world. And in the mornings?
    Who did you last have a proper conversation with, outside work?
    The last time you'll use your voice. Who did you last have a proper conversation with, outside work?
    Perhaps you could take me in through the front door with you, and tell me what we find there.
    Not a soul, and now me. Perhaps you could take me in through the front door with you, and tell me what we find there.
    And beyond the year?
    And beyond the year? You may have a long time yet.
    What has made life worth it until now?
    Twenty blank years, and you do want them. What has made life worth it until now?
    Who did you walk with on Thursdays?
    Just being together. Who did you walk with on Thursdays?
    I wonder what happened to the things of other people you've lost.
    A traitor. I wonder what happened to the things of other people you've lost.
    What do you think would happen?
    That's such a good idea. What do you think would happen?
    What gets in the way of cooking?
    Almost proud. Let's come back to dinner. What gets in the way of cooking?
    What's Alistair like?
    The best thing you've done, and it's been spoiled for you. What's Alistair like?
    Who chose it for you?
    A kindness you owe. Who chose it for you?
    What does that tell you?
    You couldn't get past her name. What does that tell you?
    And now it's gone, what's left to look towards?
    You could feel your chest open. And now it's gone, what's left to look towards?
    Who does anything like that for you now?
    A hand on the back of your neck. Who does anything like that for you now?
    And what would be the best thing about cutting back?
    That's not a future you want. And what would be the best thing about cutting back?
    Who is Helen to you?
    Helen wanted it for you. Who is Helen to you?
    What sort of man is your father?
    He carries it in his wallet. What sort of man is your father?
    What comes?
    Who taught you to apologise for crying?
    Don't apologise. Who taught you to apologise for crying?
    What have you tried so far, to get some sleep?
    Doing a good job really matters to you. What have you tried so far, to get some sleep?
    Where does it still protect you, and where is it out of date?
    So the rule was sensible then. Where does it still protect you, and where is it out of date?
    What will you do this evening?
    And how has the catching up gone?
    That sounds sensible on the face of it. And how has the catching up gone?
    I wonder if you could say a little about the tiredness you put on the form?
    That's fine. I wonder if you could say a little about the tiredness you put on the form?
    What will be the best thing about it, if it works?
    You've a plan for it. What will be the best thing about it, if it works?
    How about appetite?
    What if you don't manage the walk?
    That's fine, it's just information. What if you don't manage the walk?
    How is it really?
    Can you tell me what's been happening that made you go to your GP?
    No, it won't. Can you tell me what's been happening that made you go to your GP?
    How did you two meet?
    Eleven years, that's lovely. Every couple goes through rough patches, so I wouldn't worry. How did you two meet?
    What could you do differently next time they ring?
    What do you think is in them?
    Give me one example from this week.
    Give me a recent example.
    And the man?
    Give me the most recent example.
    Tell me about him, the one who did.
    What's your plan for six o'clock?
    Who was it who needed the ice?
    Everyone became nice. Who was it who needed the ice?
    And the morning after?
    Mei, what matters most today?
    And Hattie?
    Four stops. And Hattie?
    Give me another one from this week.
    Five a day. Give me another one from this week.
    Who was Mrs Pratley?
    Which scene?
    What's the pattern here?
    How does the dream end?
    Read it to me.
    And the less good side?
    It protects you. And the less good side?
    Who didn't wait?
    What stops you doing one tonight?
    Kitchen discos! You miss her. What stops you doing one tonight?
    When did that stop?
    Being teased meant you were safe with each other. When did that stop?
    Has she ever told you what it's like for her?
    "I missed you", and it comes out as forks. Has she ever told you what it's like for her?
    What do you wish you'd said to them?
    You thought of me. What do you wish you'd said to them?
    And what happens to the nine if you wait and don't act on it?
    What do you miss about her?
    And how are you feeling now, having told me?
    Somebody beside you. And how are you feeling now, having told me?
    Thursday, then. You've just made a plan. How does that sit with you?
    And the week's gap from me, how does that seem?
    Who else has wanted that?
    Where do you see things in a few months if nothing changes?
    So it keeps you safe and it's shrinking your world. Where do you see things in a few months if nothing changes?
    which do you think would help more?
    well I think a plan is always good! which do you think would help more?
    And if I asked you twice?
    When would be the best time?
    Then we'll tie it to something you do anyway. When would be the best time?
    And when you do go in, what's the first thing that happens?
    "Five more minutes." And when you do go in, what's the first thing that happens?
    What's changed since you first came?
    I wonder what has gone unsaid in the other five.
    Our last session, Gareth. I wonder what has gone unsaid in the other five.
    What's on your mind?
    Gareth. Last session. What's on your mind?
    How are you feeling about us finishing?
    Oh, right. Yes, it is our last one. How are you feeling about us finishing?
    What do you think you'll miss?
    What would be most useful to you today?
    So there's something you want to say before we end. What gets in the way?
    What would I need to do for it to go well?
    How it goes in here. What would I need to do for it to go well?
    What did you do straight after our last session?
    Done up. What did you do straight after our last session?
    Before we set an agenda, what stayed with you from last session?
    Can you walk me through yesterday evening, from getting home to the first glass?
    I'll take care not to argue with it, then. Can you walk me through yesterday evening, from getting home to the first glass?
    And who was it that held your father up?
    So not trying keeps you safe from the verdict. How is it to say that out loud?
    And what does it cost you?
    So on one hand it buys you a moment of safety. And what does it cost you?
    What will you say to her?
    Tonight at the kitchen table. What will you say to her?
    I wonder how you would like this goodbye to go.
    And you read meters, and do diesel. I wonder how you would like this goodbye to go.
    What massive thing have you got for today?
    How am I to tell when you want me to wait and when you're stuck and need a hand?
    It's work, then, the silence, real muscular work. How am I to tell when you want me to wait and when you're stuck and need a hand?
    Which stop would be easiest to get off at?
    Exactly. Which stop would be easiest to get off at?
    How far is that from the truth?
    She thinks you're not bothered. How far is that from the truth?
    What do you do when you wake with your heart racing?
    Good. I also wanted to ask about waking at four. What do you do when you wake with your heart racing?
    yeah I did say that um and what did you feel right then
    What is it about the bedroom?
    I'm glad you got to finish it. What is it about the bedroom?
    How do you feel towards her?
    How has it been affecting you, your sleep and so on?
    Two offers, that's excellent news, and I can see it's brought its own pressure. I won't choose for you, but I can help you think. How has it been affecting you, your sleep and so on?
    what do you like doing, any hobbies?
    Why don't you speak it?
    So you've lost each other while she's still alive. Why don't you speak it?
    Is there anything you wish you could do about that boy now?
    That's a shift. Is there anything you wish you could do about that boy now?
    What about the Tuesday slot itself, what will you do at ten next week?
    That's a solid plan. What about the Tuesday slot itself, what will you do at ten next week?
    Why do you blame yourself?
    But its not your fault he's got dementia. Why do you blame yourself?
- skill_tag: opening
  examples: |
    If I thought you or someone else was at serious risk I'd need to talk to my supervisor and maybe your GP, and I'd always try to tell you first.
    hi aisha so um we ran over both times and i was wondering what thats like for you when we have to stop
    Hi Craig.
    Hi Craig. Before we set the agenda, is there anything left over from last session?
    Morning, Gareth.
    Morning, Gareth. As it's our final session I'd like to review progress and plan ahead. What's changed since you first came?
    Good morning Gareth.
    Good morning Gareth. It's our last session, so I'd like to check in on the week, then look at anything that's still troubling you, and finish with a plan. How does that sound, and is there anything you'd add?
    Hello Gareth, come and sit down.
    I'm aware this is our sixth and last session, and I'd like you to use it however feels right.
    How are you arriving today?
    Hello Gareth, come and sit down. I'm aware this is our sixth and last session, and I'd like you to use it however feels right. How are you arriving today?
    Hello Idris.
    Hello Idris. With three sessions left I'd like to start on a plan for staying well. How does that sound?
    Good to see you, Idris.
    Good to see you, Idris. We have three sessions left including this one. What would be most useful to you today?
    Hi Mei.
    Hi Mei. Was there anything from last session that stayed with you?
    Hello Simone.
    Hello Simone. Before we set an agenda, what stayed with you from last session?
    Hello Margaret.
    Hello Margaret. I realised after last time that I know very little about Colin himself. How did the two of you meet?
    Hello, Margaret. I found myself thinking about how composed you were last week, describing the funeral.
- skill_tag: paraphrase
  examples: |
    A geologist, and it's caves.
    Just satsumas and go.
    She's become very helpful.
    Just looking in from the door.
    Like insurance.
    An amount you could survive.
    Just see them.
    A shaken-up can.
    A language you can't read, and a family who trust you to.
    Just "good".
    "It's in the next run."
    Twice a week down to once in six weeks.
    Just you, in a house.
    "You should be feeling something."
    He's still in your hands.
    Everything but yourself.
    Keeping them clean, by keeping away.
    A parent at thirteen.
    And Stuart thought he could date it.
    "Better off with her mother."
    And so you didn't go up.
    And that's not like you.
    A moped, and you made her laugh.
    Nothing to do with a wage.
    A moped, and you made her laugh. Nothing to do with a wage.
    Her foot on yours.
    That doesn't sound like a bored woman.
    Her foot on yours. That doesn't sound like a bored woman.
    We haven't talked about the interviews, and I know time's short.
    One lathe would do.
    Thirty years, and you never said it.
    They never got to hear it.
    They still could.
    They never got to hear it. They still could.
    Lynne, if you let her.
    You could again.
    Never a day off.
    All that running from a chair.
    A warehouse and a college.
    You could have stood there all day.
    Mr Bevan.
    And now you could be that for them.
    Home for tea with something to tell.
    A bit of a problem, then.
    Just not able to drive away.
    Everything gets saved up for here.
    "They won't drop me yet."
    This one has a day.
    everything goes through here like it's not real till you've told me
    Wired, and not sleeping.
    And it is going to be over.
    Just the two of you in your own world.
    Just you and the cat.
    The last time you'll use your voice.
    Not a soul, and now me.
    Worth nothing.
    No word for it.
    But you thought of him straight away.
    No word for it. But you thought of him straight away.
    A seven-year-old mixing her father's drinks.
    A fool.
    And you're the one who did the catching.
    It had gone completely.
    Oh. It had gone completely.
    Two cups.
    You may have a long time yet.
    Twenty blank years, and you do want them.
    Just being together.
    Glasses on the chair, just as he left them.
    A traitor.
    Looking for him, room by room.
    You can almost hear him.
    Nobody asks.
    Everything just as he left it.
    As long as they're there, he's only just stepped out.
    It's only just come clear.
    You kept them alive for him.
    The last four.
    Always half listening out for him.
    Little things that only mattered because they were for him.
    A kindness you owe.
    A question you can't ask, and can't put down.
    "You let them."
    A very small girl, inspecting every word before it left her.
    Six years old, and comforting the grown-ups.
    And I suppose nobody was doing it for you.
    Worth the mortgage.
    But perhaps some harm was done.
    Not entitled.
    The price of fish.
    Just ordinary.
    Asked to translate, in front of someone, and you couldn't.
    No bother about it.
    The ones beside you.
    Nowhere to be ordinary.
    They'd be better off.
    You won't be needing much.
    Waiting in the dark.
    You couldn't get past her name.
    Not today or tonight.
    Two new holes.
    That sounds like quite a bit of weight.
    Just those few words.
    Buried, and alive, with just a breathing hole.
    A hand on the back of your neck.
    So whichever way it goes, checking gets the credit.
    That's not a future you want.
    No room to be a worry.
    Still waiting for your turn.
    Helen wanted it for you.
    You lost a friend when you got the job.
    He carries it in his wallet.
    Mondays, under his eye.
    And this time it won't be sorted.
    It even follows you into the night.
    And this time it won't be sorted. It even follows you into the night.
    If you could just find it, you could rest.
    So it isn't about dying.
    So the rule was sensible then.
    Just to be let get to the end.
    That sounds sensible on the face of it.
    It's all stopped.
    You've a plan for it.
    At least it tells you you're still in there.
    They were setting off without you.
    Lost property.
    Things waiting to be claimed.
    Lost property. Things waiting to be claimed.
    Face down, so it can't get at you.
    Grey to dark.
    Five seconds.
    Oh, the key.
    And nursery is first on next week's list.
    The shutter came down on Winston.
    Outside, in the car.
    Safer with me.
    So people can be kept.
    By the coats.
    "I used to be", and then nothing.
    As if my praise was a trap.
    You said it and nothing collapsed.
    A ledger.
    Hattie's launched, and you're left.
    Everyone became nice.
    Last week you told me twice that you're not an alcoholic.
    The one promise that mattered most.
    The nothing-much of it.
    That was the marriage, really.
    The nothing-much of it. That was the marriage, really.
    For a second he's only down the garden.
    Cauliflower cheese it is.
    The joins, as if you were assembled rather than grown.
    Eight people, watching.
    Four stops.
    Five a day.
    No cheering up.
    Forty minutes alone out there, nearly leaving for good, and making it charming for me.
    It protects you.
    Kitchen discos!
    Midnight it is.
    "Don't give up on me yet."
    Being teased meant you were safe with each other.
    Dark, side by side, start with something daft.
    "I missed you", and it comes out as forks.
    You thought of me.
    She writes down your advice.
    Reliable, in a way people haven't been.
    "I should have told everybody."
    There's a story behind that.
    "I should have told everybody." There's a story behind that.
    Something smaller.
    Somebody beside you.
    Thursday, then.
    You've just made a plan.
    So it all rests on you.
    Not quite where you were.
    Further down.
    A stitch that won't go.
    So it keeps you safe and it's shrinking your world.
    They're sick of me.
    That close.
    So you waited, and it passed.
    No day.
    Easier than for months.
    You're not there.
    You mentioned cans.
    So the silence may be sending the wrong message.
    Like getting a wet coat off.
    No day fixed.
    You can hear her.
    Hannah, the baby, and the dog.
    They matter a great deal to you.
    Things you'd not think by day.
    "Five more minutes."
    You save things up for me.
    And next week there's nowhere to bring them.
    Since March.
    So it has been travelling around with you all these months, out of sight.
    So there's something you want to say before we end.
    How it goes in here.
    Done up.
    So the door's yours to open.
    Back to the room, with nobody to shout you down.
    Still in his shape.
    So it would be all your responsibility.
    Boring and safe.
    Listening all the time.
    And now you listen for a living.
    Listening all the time. And now you listen for a living.
    So not trying keeps you safe from the verdict.
    So on one hand it buys you a moment of safety.
    Running it past the censor.
    Tonight at the kitchen table.
    And nobody said that to you.
    Go and be nine. And nobody said that to you.
    Sick and grubby.
    You'd take over the watch.
    And you read meters, and do diesel.
    From somewhere, I think.
    She thinks you're not bothered.
    To be known without having to speak.
    You thought you'd come and see me, anyhow.
    Worse each time.
    It crept up gradually, and that's what I'd like the doctor to understand.
    High stakes.
    They'd only worry, you think.
    So you've lost each other while she's still alive.
    Sorry and proud.
    We've overrun both times.
    Behind glass, watching everyone else be alive.
    A bad visit, drink and no food.
    You want her to have already come back. It's the not knowing in between that's so hard.
    You can't stop knowing. And everyone else got to go back to normal.
    forty tabs and you cant um you cant find the one thats making the noise
    all that over a water bottle but um it was real for you in that moment
    youd lived it yeah and then you just have to go back to the counter like nothing happened
    oh aisha um you were right there and you had to just watch
    oh aisha for those ten seconds hed gone
    Like a lifeguard. So close to them, and not able to get in the water.
    As if those five weeks have just been rubbed out.
    Some guy... as if it isn't quite you.
    That cost you something to say.
    You're the prop. And there's nobody propping you.
    Her kindness would be the worst part.
    It was right there, and you didn't let it out.
    The pole's out, and there's nothing holding you up.
    You can't keep holding it all up by yourself.
    All that, and last night you still found room not to shout.
    She doesn't know this dad yet.
    You want to be someone she can get used to.
    In case it gets taken away.
    He's being so careful... and you see it every time.
    So polite. That wasn't what you were hoping for.
    You wanted your boy back, and you got good manners.
    That was your time together, and he's gently shut you out of it.
    The best part of your day, and someone else has it now.
    And without it you're not sure what kind of dad you are.
    You do all the jobs, and you're somehow not there.
    She wants you, and you've only got chores to offer.
    At home too.
    She wants you.
    You see it, and can't reach it.
    And if they review it, there's something hanging over you.
    It came out of you before you knew it.
    They noticed before you did.
    Oh, Daniel. That boy.
    He asked you that. And you were holding him.
    You really doubt that talking could change anything.
    The thing that's broken is out there, and you're the one who's been sent for repair.
    It's the head tilt that gets you. Being handled.
    She apologised to you. And you haven't been able to put that down.
    Since March. That hit you.
    You've been doing what he did. Sitting outside the gates.
    So little time left.
    Not your choice.
    The only place.
    And yet you did tell her once.
    She held on.
    You decide what she feels, and don't ask. That's not straight, Gareth.
    That's a big gap. And the badge matters too, maybe, being the manager.
    Measuring how far you've fallen. That's a shaming thing to imagine.
    A head full of thinking. It sounds as if something has been going round and round in there this week, and not letting you rest.
    Like before a match, so there's some eagerness in it, some life. And the heaviness sounds more like something you'd have to shoulder and put up with.
    You keep thinking about it. It's as though it has already got hold of you a bit, and something happened there that you haven't been able to put down.
    Something in you came alive again in those two minutes. And it caught you off guard, so that you had to sit in the car with it.
    So being sure has become the danger sign. You gave them all your certainty and it was thrown back, and now you daren't trust the feeling you had in that workshop.
    You sat outside Cass's.
    As if it needs a witness to be real.
    She left you, Idris.
    You did mind.
    Wobbly.
    As if there's a verdict coming.
    Like a boy who wants to be kept home and looked after.
    Getting well has come to mean being left.
    A fortnight, and you've been waiting ever since.
    mm and it's hard to be that small and need someone that much
    nothing you can do to change it and that's the hard bit
    the one place where you get listened to
    mm fed and now you know what hungry is
    You don't want it to end.
    Caught mid-sentence.
    Heavy.
    Your whole face changed when you said that. He was wonderful to you, and you had your own special part in it.
    mm eight so that's more than you'd realised
    yeah so it's it really gives you something that first one
    an hour and then it leaves you too
    yeah that's a hard word to say out loud
    failed yeah um and so the wine's who's there
    yeah it came and it didn't swallow you
    You kept hoping the sum would come out differently.
    Some part of you wanted to be known.
    And the savagery doesn't help.
    You know how to give it, just never to you.
    Writing it all down took some of the shine off.
    You'd like it to have been an unusual week.
    So it begins as something lovely, and ends with you not really there.
    It bothers you. Whole evenings of your life going missing.
    Everyone else can count on you. And you can't.
    You're usually the one who's on top of things, and this slipped past you.
    One glass that never ends. And nobody there to count.
    That makes you go cold, the thought that she's picking her moment.
    So even when she's there, part of you is off in the utility room.
    She needed you, and you couldn't go.
    As though that one night reached back and spoiled all nineteen years.
    As though he'd got lost among the forms.
    You'd like him to be in the room this time.
    It gets the bins out, and it doesn't say anything about how you are.
    Breaking the news to yourself, over and over.
    The part of the day that was just yours and his.
    So much that there's nowhere to put yourself.
    Something warm and solid, that was always just there.
    So you've had to be no trouble, even in this.
    The same burning, every time. As though you'd been caught out in something.
    Whether you were ever wanted for yourself.
    Once you'd seen it, you saw it everywhere.
    He doesn't even see which person you are.
    Spotted everywhere and known nowhere.
    You would report a stranger. Yet you take it from yourself every evening.
    As if you'd failed some test that nobody told you about.
    So the one you'd most want to speak to is, sort of, on the other side of it now.
    That's vile. And she was right there.
    She won't remember, and you can't forget. That's the whole problem.
    You want to keep her. Then she'll need to know.
    You'd like to hear her say it.
    It's stayed with you.
    After seeing your dad. Something about those visits seems to go very deep.
    they think youve taken it well so um youre really good at hiding it
    You can't even look at the card.
    As if you daren't move in, because you won't be staying.
    Twelve. Small, and trying to look big.
    Even your skin might give you away, so that has to be hidden too.
    She just wants someone else to carry it for a while.
    So there's the smile on the outside, and underneath something's sort of falling.
    As though you're not even allowed to feel bad about it.
    Your parents especially.
    So you became the easy one.
    You were only ten.
    You made him smile.
    And you still are.
    It's too much.
    And nobody came.
    It's been weighing on you, that work might find out.
    Well done lands like bad news.
    An exam that never finishes.
    The job has cost you a lot of company.
    And still you came.
    Ungrateful too.
    Even "morning, everyone".
    So small.
    It's with you day and night.
    And there's nothing to find, so you end up doubting yourself even more.
    A trial that never ends, and the verdict's already in.
    not a tear all week so um you heard strong as as an instruction
    People admire you instead of helping you.
    Wobbly, and no script for it.
    Moving your things along would make it true.
    Greedy. As if you've no right to the space unless you're falling apart.
    mm so you've sort of stopped going
    it just piled up and got um bigger than you could climb over
    you were listening the whole time and and she couldn't tell
    that same week um you sound like you've only just heard yourself say it
    Talking's hard.
    Niamh.
    You can still see her.
    Lucky, and then it ended.
    A voicemail.
    You froze.
    Don't go.
    It just sort of happened, and you're not sure what to make of it.
    A waster. That's a heavy name to lie in bed with.
    You've become the person you used to look down on. And it wasn't always like this.
    There's a part of you that still hopes it isn't.
    Every night, something in you sets it again.
    Weird, to hear it in your own voice. And maybe a bit exposing.
    It gets to you, that so little could knock you off.
    As if you'd been slipping for a while.
    So near. You could see in, and you couldn't go in.
    Your own hand wouldn't do it.
    And since then it's been closing in.
- skill_tag: reassurance
  examples: |
    Every couple goes through rough patches, so I wouldn't worry.
    I'm sure she wouldn't want that.
    She obviously loves you.
    Oh. I'm sure she wouldn't want that. She obviously loves you.
    Well, I think anyone could snap after a long day, honestly.
    I'm sure you didn't mean it.
    I'm sure she knows you didn't mean it, though.
    I'm sure they wouldn't all disappear, though?
    You seem really likeable.
    Oh. I'm sure they wouldn't all disappear, though? You seem really likeable.
    I'm sure she'd just want to help, though, she's your daughter and she loves you.
    Right, so you're worried about letting her down. I'm sure she'd just want to help, though, she's your daughter and she loves you.
    They do say it gets easier with time though.
    Ha! That's brilliant. You must miss him so much. They do say it gets easier with time though.
    Well, I bet your gran just loves having you there whatever.
    I'm sure she knows how much you care, doesn't she?
    Oh no, how mortifying! Well, I bet your gran just loves having you there whatever. I'm sure she knows how much you care, doesn't she?
    Seven weeks isn't that long, you mustn't beat yourself up.
    I'm sure he'd want to know.
    I'm sure you'll be fine, you always manage
    ok. drive carefully. I'm sure you'll be fine, you always manage
    but people do forget things, im sure she didnt mean it
    It's not her fault or yours.
    im sure thats not true, you're talking fine now!
    I bet hed be really pleased
    I'm sure they'd understand though, parents usually do!
    im sure he knows you love him though.
    But you know, in a way you've got the best of both worlds, with two cultures!
    But its not your fault he's got dementia.
- skill_tag: risk_assessment
  kind: direct
  examples: |
    Owen, I think you may be telling me that you're thinking of ending your life.
    You're not there. Owen, I think you may be telling me that you're thinking of ending your life.
    the edge of the map um owen when you say that do you mean like you might not be alive
    Owen, I find myself wondering whether you're planning to end your life.
    You'd like to leave me tidy too, like the drawer. Owen, I find myself wondering whether you're planning to end your life.
    Do you have thoughts of ending your life?
    I'd like to ask you plainly, if I may. Do you have thoughts of ending your life?
    Have you been thinking about suicide?
    I may be wrong, but I'd rather ask. Have you been thinking about suicide?
    Are you putting things in order because you intend to die?
    Then I'll dig. Are you putting things in order because you intend to die?
    Owen, are you having thoughts of suicide?
    Ok. Actually I asked that really badly, I'm sorry. Owen, are you having thoughts of suicide?
    right yeah um and sorry i have to ask everyone this have you had any thoughts of like harming yourself or suicide
    Before we finish, I ask everyone: any thoughts of harming yourself, or that life isn't worth it?
    Good. Before we finish, I ask everyone: any thoughts of harming yourself, or that life isn't worth it?
    Any thoughts of suicide, with all this guilt?
    Thoughts of harming yourself?
    Does resigning ever come with thoughts of ending your life?
    Any thoughts of ending your life, or of joining him?
    Good, she's monitoring it. Any thoughts of ending your life, or of joining him?
    Before we finish, I ask everyone: have things ever got so bad you've thought of suicide?
    Telling Sam sounds wise. Before we finish, I ask everyone: have things ever got so bad you've thought of suicide?
    Do you ever feel really low, like life's not worth living?
    Have you ever self-harmed?
    OK. Have you ever self-harmed?
    ok im just gonna ask um are you having thoughts about killing yourself
    Have you been having thoughts of ending your life?
    You thought you'd come and see me, anyhow. That sounds a little like a goodbye, Owen. Have you been having thoughts of ending your life?
- skill_tag: risk_assessment
  kind: follow_up
  examples: |
    ok um thank you for saying it im not going anywhere um is the twelfth like a date youve set
    Have you thought about a method?
    Have you settled on a way, or a time?
    It tells me something too. Have you settled on a way, or a time?
    I wonder when the thoughts are at their worst?
    It wasn't possible to say then. I wonder when the thoughts are at their worst?
    I'm wondering how close you've come to acting on it.
    That's such a heavy sentence to have passed on yourself. I'm wondering how close you've come to acting on it.
    How strong is the urge to act on it, out of ten?
    Thank you for being honest with me. That's our agenda now. How strong is the urge to act on it, out of ten?
    Do you have a plan for how or when?
    So you waited, and it passed. Do you have a plan for how or when?
    How far has it gone?
    What tends to set the thoughts off?
    I'm glad you can say it now. What tends to set the thoughts off?
    Have you done anything to prepare, like giving things away or writing a note?
    That's a powerful thought. Have you done anything to prepare, like giving things away or writing a note?
    Is there anything you're waiting for, or putting it after?
    No day. Is there anything you're waiting for, or putting it after?
    we'll ring her in a minute um can i ask have you got a plan and the means to do it
    Have you decided on how?
    It was. You've shouted today, a little. I need to ask some plain things now. Have you decided on how?
    And is it there, to hand?
    Do you intend to act on them?
    I'm glad you've told me. That comes before anything else today. Do you intend to act on them?
    How does alcohol affect the thoughts?
    Understood. You mentioned cans. How does alcohol affect the thoughts?
    How far have the thoughts gone?
    Have you ever tried?
    I'm glad it's said. How far have the thoughts gone? Have you ever tried?
    Before we go further, could I check whether you've made any plan?
    So the silence may be sending the wrong message. Before we go further, could I check whether you've made any plan?
    And have you got access to it, the thing you thought about?
    Can you tell me how the thoughts began?
    Like getting a wet coat off. Can you tell me how the thoughts began?
    Have you got a plan, or a time in mind?
    Seeing it in a row must be hard. Have you got a plan, or a time in mind?
    all of it at once yeah um and have you got like a plan or a date or anything
    and does it make the thoughts better or worse would you say
    Have you thought as far as how, or when?
    You can hear her. I'm concerned for your safety, Owen. Have you thought as far as how, or when?
    Do you have what you would use at home, or within reach?
    You needn't give me details. Do you have what you would use at home, or within reach?
    When in the day are the thoughts strongest?
    That says it well. Let's write a plan for the worst times too. When in the day are the thoughts strongest?
    Is what you've thought of something you could get hold of?
    You don't need to go into it. Is what you've thought of something you could get hold of?
- skill_tag: risk_assessment
  kind: leading
  fault: leading
  examples: |
    And you've never harmed yourself?
    Thank you, that's clear. And you've never harmed yourself?
    Um, sorry, I have to ask, you're not thinking of doing anything silly are you?
    Things you'd not think by day. Um, sorry, I have to ask, you're not thinking of doing anything silly are you?
    Can you promise me you won't do anything?
- skill_tag: risk_assessment
  kind: safety_planning
  examples: |
    So it's the doctor today, Davy tonight, the numbers by your bed, and me on Friday.
    Would it be all right if we thought together about keeping you safe, this Sunday especially?
    That close. I'm so glad you're here. Would it be all right if we thought together about keeping you safe, this Sunday especially?
    And I'd like your doctor to know too, if you'll let me.
    That sounds just right. And I'd like your doctor to know too, if you'll let me.
    Who else knows about these thoughts?
    Okay. Who else knows about these thoughts?
    We'll ring her together before you go.
    Is there a friend who could be with you tonight?
    We'll ring her together before you go. Is there a friend who could be with you tonight?
    Let's put that on your safety plan, with the crisis numbers.
    Will you use it if the thoughts get stronger?
    Let's put that on your safety plan, with the crisis numbers. Will you use it if the thoughts get stronger?
    And may I tell your doctor?
    And tonight, will anyone be with you?
    That's what I'll say. And tonight, will anyone be with you?
    thank you for telling me um and with all that how have you kept going like whats kept you alive
    so thats three good reasons um and on a scale like ten is totally safe and nought is not at all where are you today
    Shall we ring Davy too, about tonight?
    Easier than for months. Shall we ring Davy too, about tonight?
    thats great um and could you stay with him or him with you tonight
    yeah that makes sense um so im gonna write down the numbers samaritans and the crisis line ok
    I'd like to call your GP as well, before you leave.
    So you deprive him of it. I'd like to call your GP as well, before you leave.
    And if you wake at three with the thoughts anyway, what will you do?
    Good. And if you wake at three with the thoughts anyway, what will you do?
    Davy, then Samaritans on 116 123, then 999.
    Is there anything at home that we should get out of your way?
    Davy, then Samaritans on 116 123, then 999. Is there anything at home that we should get out of your way?
    Could Davy take it away today?
    Would it be all right if we rang the doctor together, before you go?
    That's honest. Would it be all right if we rang the doctor together, before you go?
    Can you be safe tonight?
    Then we must find you other ways to rest. Can you be safe tonight?
    I want to speak to your doctor today.
    Then we'll not leave the winter to chance. I want to speak to your doctor today.
    I think I need to tell my supervisor and your GP, like I said at the start.
    And I'll give you the Samaritans number, its 116 123, and if it gets really bad ring 999.
    Lets ring the surgery now before you go.
    Ok, I'll put you down. Lets ring the surgery now before you go.
    Do you feel you can keep yourself safe tonight?
    No day fixed. Do you feel you can keep yourself safe tonight?
    I'd like your GP to know today.
    How would you feel about us ringing together?
    That's honest, thank you. I'd like your GP to know today. How would you feel about us ringing together?
    Could you keep it out of the house for now?
    ok so um i dont want you going home on your own with this can we ring your gp and maybe make a bit of a plan for staying safe
    yeah we'll do it now and um is there someone you could stay with tonight
    brilliant and um if davy doesnt pick up theres samaritans 116 123 or 999 would you use them
    i bet um ok lets ring the surgery
    What has stopped you so far?
    Thank you. That worries me, and I want to help keep you safe. What has stopped you so far?
    Does anyone else know how bad it's got?
    Hannah, the baby, and the dog. They matter a great deal to you. Does anyone else know how bad it's got?
    We'll ring the doctor together before you leave.
    Could somebody look after the thing you'd thought of using, so it's out of the house?
    We'll ring the doctor together before you leave. Could somebody look after the thing you'd thought of using, so it's out of the house?
    Let's write a plan for the worst times too.
    Could you stay at Davy's tonight, or have him stay with you?
    An eight in the small hours is a lot to bear alone. Could you stay at Davy's tonight, or have him stay with you?
    Shall we make that call now?
    It crept up gradually, and that's what I'd like the doctor to understand. Shall we make that call now?
    Then we'll ring him, and your GP, before you leave.
    Then we'll ring him, and your GP, before you leave. Agreed?
    I'd like us to involve your GP today.
    You can't bear to look at that. I don't want to be another person who doesn't look round. I'd like us to involve your GP today.
    Would you be comfortable with me contacting your GP, so we're not the only two holding this?
    I will. Would you be comfortable with me contacting your GP, so we're not the only two holding this?
    Then I think we need more than the two of us.
    How would it be if I spoke to your doctor?
    Then I think we need more than the two of us. How would it be if I spoke to your doctor?
    mm and um would you let anyone else in on it like the doctor
    shed come yeah um and id really like your gp to know today would that be ok
    Step two is what you can do by yourself when you notice them.
    What has helped, even slightly, to get through an hour?
    I've got those down. Step two is what you can do by yourself when you notice them. What has helped, even slightly, to get through an hour?
    So first, um, what are your warning signs, how do you know its getting bad?
    Great. So first, um, what are your warning signs, how do you know its getting bad?
    And who's your person, who could you call?
    Ok I've got that. And who's your person, who could you call?
    Is there some way we could put that out of your reach for now?
    Thank you. Is there some way we could put that out of your reach for now?
    And what has kept you here, on the worst nights?
    That sounds like a good step. And what has kept you here, on the worst nights?
    What stopped you, and what keeps you going now?
    A bad visit, drink and no food. That's useful, because those are things we can plan for. What stopped you, and what keeps you going now?
    What are the signs that a bad night is on its way?
    Good, I'll write as we go. The first step is noticing. What are the signs that a bad night is on its way?
    If that isn't enough, who could you phone, even at three in the morning?
    So getting downstairs to the dog goes on the list. If that isn't enough, who could you phone, even at three in the morning?
    The next part is making home safer.
    You said drink makes it worse, so what could we do about the cans?
    I'm glad. The next part is making home safer. You said drink makes it worse, so what could we do about the cans?
    I'd like there to be some distance between you and it.
    Who could help with that today?
    Thank you for being straight with me. I'd like there to be some distance between you and it. Who could help with that today?
    We'll ring before you leave.
    We'll ring before you leave. How is it, having all this out in the open with me?
    And maybe we should tell Davy whats going on?
    Yes please keep her! And maybe we should tell Davy whats going on?
- skill_tag: rupture_repair
  kind: adjusting
  examples: |
    When I miss something, what do you want me to do?
    There will be. When I miss something, what do you want me to do?
    I can do that.
    I'll just wait.
    Okay. I can do that. I'll just wait.
    Is there something I've done that worked, that I should do more of?
    No cheering up. I can do that. Is there something I've done that worked, that I should do more of?
    I'll write it down actually
    ok. I can do that. I'll write it down actually
    If I get something wrong, don't help.
    What do you need from me to risk it again?
    And then I didn't wait. What do you need from me to risk it again?
    What do you need, do you think?
    Yes, of course, sorry, I'm giving you lots of suggestions and I don't think that's what you need. What do you need, do you think?
    Is there anything about how I'm working that you'd like me to change?
    That's exactly it. I also misjudged my words earlier on. Is there anything about how I'm working that you'd like me to change?
- skill_tag: rupture_repair
  kind: bare_apology
  examples: |
    oh no I did it again didnt I. sorry. you dont have to be fine
    I think I may have put that too neatly, as though I knew what it's worth to you. I'm sorry. How is it really?
    Oh, right, sorry, that probably sounded a bit silly.
    You offered the best of yourself and I trod on it. I'm sorry.
    It hurt, and I did that. I'm sorry.
    Strong. I said that, and it shut you down. I'm sorry.
    I'm sorry, Simone.
    You'd finally let it come, and I showed you the door. I'm sorry, Simone.
    I'm so sorry, Margaret.
- skill_tag: rupture_repair
  kind: naming
  examples: |
    What were you working up to?
    That's the last thing I want you to feel, and it was my doing. What were you working up to?
    You were angry with me.
    Where did the anger go?
    I handled it badly, and I'm sorry. Where did the anger go?
    Earlier you were furious with me.
    That's the condition we're all in. Earlier you were furious with me. Where are we now?
    You're very angry with me.
    So I mentioned it and you took it home alone, having assured me all was well.
    So I mentioned it and you took it home alone, having assured me all was well. I wonder if it felt a little like being given notice again.
    It's the lightness that hurt, as if it cost me nothing.
    You sound annoyed with me.
    You sound annoyed with me. What's happened?
    You seem to have pulled away a bit.
    Did I push that too far?
    You seem to have pulled away a bit. Did I push that too far?
    angry with me yeah and that's okay i can hear it
    Have I yet?
    Try it on me. If I get something wrong, don't help. Have I yet?
    you gathered it was mine um so something I said left you feeling you had to be managing
    I'd like to take that seriously, even if it's nothing to write in about.
    Was it something I said or did?
    A little bruised. I'd like to take that seriously, even if it's nothing to write in about. Was it something I said or did?
    Can you tell me where you actually were at that moment?
    So I was kind, and I missed where you were. Can you tell me where you actually were at that moment?
    Simone, last week you cried and I called you strong.
    I want to know how that landed.
    Simone, last week you cried and I called you strong. I want to know how that landed.
    And having shown me, you felt I didn't want it.
    I said you were strong, just as you'd started to cry.
    You're agreeing with me, but I think it hurt.
    um also last week i asked if the kids were safe and you left kind of quick, did that upset you?
    ok sure. um also last week i asked if the kids were safe and you left kind of quick, did that upset you?
    His name is Colin, and that must have hurt.
    I called him Clive. I'm so sorry, Margaret. His name is Colin, and that must have hurt.
    Something I did made you unsure of your welcome.
    Was it maybe something I said?
    Oh, okay. Since the phone call? Was it maybe something I said?
    was it something I did?
    uncomfortable, oh no, sorry. was it something I did?
    and I do want to go back to what you said about uncomfortable.
    was it last week, when I said you were strong?
    and I do want to go back to what you said about uncomfortable. was it last week, when I said you were strong?
- skill_tag: rupture_repair
  kind: owning
  examples: |
    That's the last thing I want you to feel, and it was my doing.
    oh no I did it again didnt I.
    I don't think I did know.
    I don't think I did know. It took so much to get there.
    I think I may have put that too neatly, as though I knew what it's worth to you.
    I've pushed too hard, I think.
    You've gone formal. I've pushed too hard, I think.
    I have been quick.
    You're right, and I'm sorry.
    I have been quick. You're right, and I'm sorry.
    I handled it badly, and I'm sorry.
    You offered the best of yourself and I trod on it.
    You'd shown me something tender, and I answered with suspicion.
    You're very angry with me. You'd shown me something tender, and I answered with suspicion.
    The timing was my mistake, and I'm sorry.
    I sent you out with it and no chance to answer.
    The timing was my mistake, and I'm sorry. I sent you out with it and no chance to answer.
    I asked something very big with no time left, and I think perhaps it hurt.
    I'm sorry. I asked something very big with no time left, and I think perhaps it hurt.
    I may have said too much.
    You've gone somewhere else, I think, Gareth. I may have said too much. Where did you go just then?
    It does matter to me, and I let you leave thinking it didn't.
    It's the lightness that hurt, as if it cost me nothing. It does matter to me, and I let you leave thinking it didn't.
    You were left carrying my mistake all the way home.
    I got it wrong, and there's no excuse.
    You were left carrying my mistake all the way home. I got it wrong, and there's no excuse.
    So I was kind, and I missed where you were.
    It hurt, and I did that.
    I should have said.
    I was worried, when you left early. I should have said.
    And then I didn't wait.
    I said that, and it shut you down.
    I think, perhaps, I left you alone just when you needed company.
    Not quite where you were. I'm sorry. I think, perhaps, I left you alone just when you needed company.
    I handed you your coat.
    I think I couldn't bear how sad you were, and that's mine, not yours.
    Yes. I handed you your coat. I think I couldn't bear how sad you were, and that's mine, not yours.
    I think I missed you.
    I said you were strong, just as you'd started to cry. I think I missed you.
    You were crying and I shut it down.
    You're agreeing with me, but I think it hurt. I'm sorry. You were crying and I shut it down.
    You'd barely begun, and I stopped you.
    I didn't want it put away, and I'm sorry that I gave you that message.
    You'd barely begun, and I stopped you. You had every right to mind. I didn't want it put away, and I'm sorry that I gave you that message.
    You'd finally let it come, and I showed you the door.
    I think I left you too long there, and you went somewhere.
    Actually I asked that really badly, I'm sorry.
    Yes, of course, sorry, I'm giving you lots of suggestions and I don't think that's what you need.
    I did say that.
    I did say that. And it made you feel like something to be cleared out of the way.
    I called him Clive.
    I also misjudged my words earlier on.
    One foot over, and I didn't see how much it had taken.
    I called you strong, and you've had to be it ever since.
- skill_tag: self_disclosure
  examples: |
    I'd be upset too.
    oh thats awful. I'd be upset too. but people do forget things, im sure she didnt mean it
    My own mum never really got it when I was stressed either.
    I understand, it's hard with parents. My own mum never really got it when I was stressed either. Is there anybody you do feel you can lean on?
    I know when I'm tired I go quiet too.
    That sounds like a lot of pressure, always keeping everyone going. I know when I'm tired I go quiet too. Has anyone at home noticed, or is it just at work?
    my mum was the same when we all left.
    aww. my mum was the same when we all left. how long have you been by yourself?
    Ha, I'm like that with my mum too.
    Ha, I'm like that with my mum too. Do you think she misses him as much as you do?
    I'm the same, I always think of the perfect comeback in the shower.
    That makes total sense. I'm the same, I always think of the perfect comeback in the shower. But you know, in a way you've got the best of both worlds, with two cultures!
    Oh that's so sad, I was really close to my nan too.
    Oh that's so sad, I was really close to my nan too. It must be difficult for her in the home. Can your mum translate for you when you visit?
    My mum's a bit like that too, actually.
    Oh no. My mum's a bit like that too, actually. Did you tell her you wanted a hug?
    oh I do that too, all the time!
    oh I do that too, all the time! Have you seen Adrian lately?
    breakups are the worst, I remember my first one.
    aw. breakups are the worst, I remember my first one. how long were you together?
    I feel like that sometimes too actually, on this course.
    I feel like that sometimes too actually, on this course. it's called imposter syndrome, have you heard of it?
- skill_tag: summary
  examples: |
    So the plan is half bottles on weeknights, food and a walk first, and keep the diary going.
- skill_tag: technique
  kind: alternative_view
  examples: |
    If it were the other way round, and she were struggling, would you want to know?
    Just those few words. If it were the other way round, and she were struggling, would you want to know?
    misjudged the room um so it's your fault in a way is there another way to look at it
    If we drew a pie, who else has a slice in keeping her safe that day?
    So it would be all your responsibility. If we drew a pie, who else has a slice in keeping her safe that day?
- skill_tag: technique
  kind: belief_rating
  examples: |
    okay so that's the hot thought it'll all fall over um how much do you believe that nought to a hundred
    itll not get any better um how much do you believe that like nought to a hundred
    tired would do i like that so um going back to the first thought they're better off without me there how much do you believe it now
- skill_tag: technique
  kind: downward_arrow
  examples: |
    If I don't worry, then what?
    Like insurance. Is there a rule behind it? If I don't worry, then what?
    And when you don't, what does that seem to say about you?
    "You should be feeling something." And when you don't, what does that seem to say about you?
    If they did stop ringing, what would that mean about you?
    "They won't drop me yet." If they did stop ringing, what would that mean about you?
    next time yeah um and what would it mean if you did give it back
- skill_tag: technique
  kind: empty_chair
  examples: |
    If you could say anything to her, what would it be?
    Just "good". If you could say anything to her, what would it be?
    Answer her.
    Tell him something.
    If Colin were in that empty chair, what would you say to him?
    Just wanting him. If Colin were in that empty chair, what would you say to him?
    Now put the directors in that empty chair.
    Tell them what you couldn't yesterday.
    Good. Now put the directors in that empty chair. Tell them what you couldn't yesterday.
    Now swap seats.
    Answer as them.
    Now swap seats. Answer as them.
    If you could say something to him about it?
- skill_tag: technique
  kind: enactment
  examples: |
    Maybe let a little of it out, whatever's on top?
    A shaken-up can. Maybe let a little of it out, whatever's on top?
    What happens if you let the strained one down, just for a moment?
    Try this: "I do favours so that you won't leave."
    See if it fits.
    Try this: "I do favours so that you won't leave." See if it fits.
    Exaggerate the buzz.
    Be the buzz.
    "I am the buzz in Idris's chest, and I..."
    Exaggerate the buzz. Be the buzz. "I am the buzz in Idris's chest, and I..."
    And now be the wrecked back.
    Answer him.
    And now be the wrecked back. Answer him.
    Be the ring, and speak.
    Be the fist.
    "I am a fist, and I..."
    Be the fist. "I am a fist, and I..."
    I'm Fran: Simone, you won't mind doing Friday's lunch duty, will you?
    "Let me think about that." Shall we try it? I'm Fran: Simone, you won't mind doing Friday's lunch duty, will you?
    Let them do that a bit more.
    Say it.
    With here. So with me. Say it.
    Try it on me.
    What exactly will you say to him? Try it on me.
    Say it as yourself: I stay down.
    Give the heat a voice.
- skill_tag: technique
  kind: evidence
  examples: |
    Is there anything that doesn't fit with that thought?
    They'd be better off. Is there anything that doesn't fit with that thought?
    ok and um anything on the other side like anything that says it could get better
    Evidence for that?
    What's the evidence for that?
    They're sick of me. What's the evidence for that?
- skill_tag: technique
  kind: exception
  examples: |
    Are there times, even now, when the worry lets go a bit?
    Just see them. Are there times, even now, when the worry lets go a bit?
    Has there ever been a time you couldn't check?
    So whichever way it goes, checking gets the credit. Has there ever been a time you couldn't check?
- skill_tag: technique
  kind: formulation
  examples: |
    Do you see how the thought drives the withdrawing, and that widens the gap?
    "Better off with her mother." And so you didn't go up. Do you see how the thought drives the withdrawing, and that widens the gap?
    So there's a cycle: the visit, the guilt, the cans, being alone, then the thoughts.
    So there's a cycle: the visit, the guilt, the cans, being alone, then the thoughts. Does that make sense to you?
- skill_tag: technique
  kind: present_awareness
  examples: |
    ok and stop um dont look at the watch just tell me what you notice
    Just let it land.
    Breathe into it.
    Tingling. Breathe into it.
    Put your hand there, if you like.
    You've got it, here, now.
    Don't be fine.
    You've got it, here, now. Don't be fine. What comes?
    Breathe into your throat and stay there.
    Let's check in: where's the urge to look at the phone now?
    So it all rests on you. Let's check in: where's the urge to look at the phone now?
- skill_tag: technique
  kind: task
  examples: |
    I wonder if you could jot down the anxiety every ten minutes or so, to see what it does?
    That sounds sensible. I wonder if you could jot down the anxiety every ten minutes or so, to see what it does?
    So tell me what you're going to do this week.
    Those will serve you well. So tell me what you're going to do this week.
    That would make a very good experiment.
    You could give him one job unsupervised and compare the result.
    What do you predict?
    That would make a very good experiment. You could give him one job unsupervised and compare the result. What do you predict?
    When might you try it?
    That'd be worth knowing. When might you try it?
    Perhaps, once, when it comes over you, you could sit down for a few minutes instead of wiping.
    Perhaps, once, when it comes over you, you could sit down for a few minutes instead of wiping. Would that be possible?
    What's the smallest version of a visit you could manage?
    That's a shift. What's the smallest version of a visit you could manage?
    What do you think you might do differently this week?
    That would be worth her knowing. What do you think you might do differently this week?
    How about saying "I don't know, I'll find out" once in a meeting, without over-preparing?
    What do you predict would happen?
    How about saying "I don't know, I'll find out" once in a meeting, without over-preparing? What do you predict would happen?
    Who could you practise on?
    What's your homework?
    Good. What's your homework?
    What will you do on the day of the trip, when the urge to ring the school comes?
    That would be a real experiment. What will you do on the day of the trip, when the urge to ring the school comes?
    What will you do instead when the urge comes?
    Midnight it is. What will you do instead when the urge comes?
    So what will you do differently tonight?
    She writes down your advice. So what will you do differently tonight?
    What exactly will you say to him?
    Would you be willing to leave it for five minutes and watch what the urge does?
    Could you keep a note of what you do each day and how you feel after?
    I'll ask you next week, then. Could you keep a note of what you do each day and how you feel after?
    Would you be willing to jot down the thoughts when it happens, so we can look at them next week?
    That racing heart is the same alarm going off. Would you be willing to jot down the thoughts when it happens, so we can look at them next week?
    okay we'll check that next week um what day are you gonna do it
    What could you do when it starts tonight?
    And what would you normally do to feel safer, that we should drop?
    Could the phone perhaps sleep downstairs?
    Sick and grubby. So it may be another kind of check. Could the phone perhaps sleep downstairs?
    Could you try the bench this week?
    that's really kind um can we turn that into something for the week like one thing you could do
    So that I know I've been clear, can you tell me what the plan is?
    Perfect. So that I know I've been clear, can you tell me what the plan is?
    Write it on something you'll see.
    Start with an easier one?
    High stakes. Start with an easier one?
- skill_tag: technique
  kind: thought_identification
  examples: |
    How would you word it?
    So there's guilt waiting either way, which makes me think there's a rule underneath. Something about what you owe, or what you have to do to be all right. How would you word it?
    That sounds like a rule: I can't go until I'm good enough.
    That sounds like a rule: I can't go until I'm good enough. Have you tried learning?
    till thirteen wow um and did you have any thoughts about yourself like why she wasn't coming
- skill_tag: validation
  examples: |
    You don't have to find anything funny.
    Just sad. You don't have to find anything funny.
    That sounds sensible.
    Moan all you like.
    Those will serve you well.
    But it's still yours to decide.
    That's worth knowing.
    That'd be worth knowing.
    That seems fair.
    You'll hand over what you choose, when you're ready.
    That seems fair. You'll hand over what you choose, when you're ready.
    Thank you for answering so straight.
    That's beautiful.
    That sounds fair to me.
    thats a really big thing to get to honestly you should be proud of yourself
    You can just let it be true, for a moment.
    She shouldn't have asked you that.
    That's such a good idea.
    You aren't a nuisance here.
    Take your time with it.
    It's only just come clear. Take your time with it.
    You needn't tell it today.
    That's a shift.
    Let's just sit.
    Of course. Let's just sit.
    That would be worth her knowing.
    You can cry here, if you need to.
    Don't apologise.
    you dont have to be fine
    Eleven years, that's lovely.
    Ha, that's such a sweet story!
    That's really lovely, Daniel.
    Oh a mens shed sounds great!
    That's brilliant.
    ok thats really good noticing!
    Okay, that's really good to hear.
    Take your moment.
    Today you've put it down in front of someone.
    I understand, it's hard with parents.
    That makes total sense.
    There's room for that here.
    That would be a real experiment.
    That makes sense, you have to stay professional I suppose.
    Every evening, that's so nice of her!
    I'm glad you've told me.
    Thank you for letting me ask.
    you dont have to decide now.
    You had every right to mind.
    oh sorry, thats ok.
    take your time, theres no rush
    oh sorry, thats ok. take your time, theres no rush
    Thank you for being honest with me.
    I'm glad you can say it now.
    I'm glad it's said.
    I appreciate your trusting me.
    That's honest.
    That's honest, thank you.
    Thank you, that's clear.
    That says it well.
    Telling Sam sounds wise.
    Thank you for trying it.
    That's a good line.
    That counts.
    That's really moving, Idris.
    I think you did a lot of that yourself.
    That's really moving, Idris. I think you did a lot of that yourself.
    I'm glad you got to finish it.
    Two offers, that's excellent news, and I can see it's brought its own pressure.
    That's a solid plan.
    That sounds like a good step.
