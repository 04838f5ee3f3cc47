- skill_tag: empathic_reflection
  examples: |
    You feel lost without her.
    You feel guilty for wanting some time to yourself.
    You feel as though you're failing everyone.
    You feel like a fraud, waiting to be found out.
    You feel invisible in your own home.
    You feel trapped, with no good way out.
    You feel let down by the people you trusted most.
    You feel torn between your parents and your own life.
    You feel sad.
    You feel angry because he didn't ask you.
    You feel hurt that she didn't ring.
    You feel so ashamed that hiding seems the only option.
    You feel you have to earn your place every single day.
    You feel like you don't belong anywhere.
    You feel responsible for all of it, and it's wearing you out.
    You felt humiliated in front of the whole team.
    You felt small when he said that.
    You felt completely alone in that waiting room.
    You felt relieved, and then guilty for feeling relieved.
    You felt thrown away after all those years.
    You're feeling overwhelmed by it all.
    You're feeling anxious about what they'll say.
    You're feeling pretty low at the moment.
    You're feeling stuck and a bit hopeless.
    You're frightened that it will happen again.
    You're scared that if you stop, everything will fall apart.
    You're terrified of leaving the children without a mum.
    You're worried they'll think less of you.
    You're exhausted.
    You're worn out from holding it all together.
    You're furious with him, and you miss him too.
    You're angry that nobody stood up for you.
    You're fed up with being the sensible one.
    You're ashamed of how you spoke to her.
    You're dreading Monday already.
    You're grieving for the future you'd planned.
    You're proud of that, and a little surprised at yourself.
    You're really pleased you managed it.
    You're longing for someone to ask how you are.
    You're disappointed in yourself.
    You're not just tired, you're running on empty.
    You're caught between wanting to be close and being afraid of it.
    You're carrying all this on your own and it's so heavy.
    You're desperate for a bit of peace.
    You're unsure whether you can trust her again.
    You're hurting.
    You were mortified.
    You were really frightened that night.
    You were hoping he'd notice, and it stung when he didn't.
    You miss him terribly.
    You miss being needed.
    You miss the person you used to be.
    You love her and you resent her, both at once.
    You hate feeling this out of control.
    You worry that you're becoming like your dad.
    You dread the phone ringing.
    You wish you'd been there, and that regret won't leave you.
    You blame yourself, and it's eating away at you.
    You just want it to stop hurting.
    You long to be seen for who you are.
    You sound exhausted.
    You sound really angry about that.
    You sound sad when you talk about the house.
    You sound relieved.
    You sound quite hopeful about it.
    You seem upset about how it ended.
    You seem really anxious about the appointment.
    You seem deflated by the whole thing.
    You must be shattered.
    You must have been terrified.
    You must feel so alone with it.
    You must miss her very much.
    It sounds like you're feeling really overwhelmed.
    It sounds like you felt dismissed.
    It sounds like you're scared of getting it wrong.
    It sounds like you're carrying a lot of guilt.
    It sounds like that really hurt.
    It sounds like you're lonely, even with people around you.
    It sounds like you feel taken for granted.
    It sounds like you're at the end of your tether.
    It sounds as though you're frustrated that nothing changes.
    It sounds as though it left you feeling worthless.
    It sounds as if you're bracing yourself all the time.
    It sounds as if there's real sadness there.
    It sounds exhausting, never being able to let your guard down.
    It sounds lonely.
    It sounds terrifying, not knowing what your body's doing.
    Sounds like you're gutted.
    Sounds like it knocked the wind out of you.
    Sounds like you were really embarrassed.
    Sounds really stressful.
    Sounds exhausting.
    That sounds really hard.
    That sounds so painful.
    That sounds frightening.
    That sounds incredibly lonely.
    That sounds like a lot to carry.
    That sounds tough.
    That sounds awful.
    That sounds really difficult for you.
    That sounds like such a relief.
    That must be hard.
    That must be so difficult for you.
    That must have been devastating.
    That must have hurt.
    That must feel like a kick in the teeth.
    That must be really frustrating, after all your effort.
    That must have been such a shock.
    That really stung.
    That left you feeling foolish.
    That hurt, and it still does.
    That's a heavy thing to carry around.
    That's a lot of pressure.
    That's so sad.
    That's a lonely place to be.
    That's a cruel thing to hear in your own head all day.
    That's a punishing standard to live under.
    That's a horrible feeling to wake up with.
    That's exhausting.
    That's awful for you.
    That's a painful thought to be left with.
    That's a frightening place to find yourself.
    That's a terrible loss.
    That's really tough.
    That's a lot.
    That's a nasty, critical voice to have on your shoulder.
    How painful.
    How frightening for you.
    What a shock that must have been.
    What a lonely few months.
    Such a weight, and nobody to share it with.
    It must be exhausting to keep up that front.
    It must be so lonely coming home to an empty house.
    It must have felt like the floor had gone from under you.
    It hurts that he didn't even try.
    It frightens you how quickly the anger comes.
    It scares you to think where this might lead.
    It feels hopeless at the moment.
    It feels as if nothing you do is ever enough.
    It feels like you're drowning and nobody has noticed.
    It feels unfair, and you're angry.
    It felt like a betrayal.
    It's as if you're shouting and no one can hear.
    It's like walking on eggshells, never able to relax.
    It's like being behind glass, watching everyone else live.
    It's heartbreaking to see her like that.
    It's painful to think of him on his own.
    It's frustrating to try so hard and get nowhere.
    It's left you feeling empty.
    It's the loneliness that gets to you most.
    It's all just too much right now.
    It seems like you're feeling quite resentful.
    It seems you feel pulled in every direction.
    It makes you feel useless when they take over.
    It really upsets you that they didn't ask.
    It worries you that you need it to relax.
    I can hear how much you miss her.
    I can hear how tired you are.
    I can hear the anger in that.
    I can hear real fear in what you're saying.
    I can really hear how much this hurts.
    I hear a lot of sadness.
    I hear how desperate you are for a break.
    I'm hearing a lot of frustration, and some hurt as well.
    I'm hearing that you feel unappreciated.
    What I'm hearing is that you feel abandoned.
    I can see how upset you are about it.
    I can see how much that means to you.
    I sense there's some guilt in there as well.
    I'm sensing a lot of anxiety about the future.
    I get the sense you feel quite alone with this.
    I get the feeling you're disappointed.
    I imagine that was really frightening.
    I imagine you felt very exposed.
    I guess that left you feeling pretty rejected.
    I wonder if you felt a bit hurt by that.
    I wonder if there's some sadness there too.
    I'm wondering if you're feeling lonely.
    Perhaps you feel a little forgotten.
    Maybe a bit frightened as well as cross.
    There's a lot of grief in that.
    There's real anger there.
    There's such sadness in your voice when you say his name.
    There's a deep tiredness in all this.
    There's a fear that you'll never feel like yourself again.
    There's a real ache for how things used to be.
    There's some pride in there too.
    There's a sense of dread that never quite lifts.
    Part of you is excited and part of you is petrified.
    Part of you feels relieved, and another part feels dreadful about that.
    So you feel rejected.
    So you're feeling stressed and worried about work.
    So you're left feeling that you don't matter.
    So there's this constant knot of worry.
    So it's scary, and lonely too.
    So you feel, like, really sad and stuff.
    So, um, I guess that made you feel quite upset.
    And that leaves you feeling helpless.
    And that's frightening.
    And it breaks your heart.
    And you're so tired of pretending.
    Not angry so much as hurt.
    More frightened than cross, then.
    Lonely, even in a full house.
    Exhausted, and still not able to rest.
    Numb, as if it's happening to somebody else.
    Scared, and ashamed of being scared.
    All that effort, and you still feel like you're falling short.
    After everything you gave them, it feels like being thrown on the scrapheap.
    However well it goes, the dread is still there.
    When she goes quiet, you feel sick with worry.
    When they laughed you wanted the ground to swallow you.
    Every time the phone goes your heart sinks.
    Without him the days feel empty and endless.
    Losing the job has shaken your whole sense of who you are.
    Seeing his face that night really shook you.
    Being left out like that cut deep.
    Keeping it secret is lonely and tiring.
    The silence in the house is unbearable.
    The guilt just sits on your chest.
    The thought of going back fills you with dread.
    The worry never lets you rest.
    Nobody sees how much it costs you, and that's lonely.
    You feel stupid for not seeing it sooner.
    You feel selfish for even wanting it.
    You feel like a bad mother.
    You feel pathetic for needing help.
    You feel weak when you cry, and that's hard to bear.
    You end up feeling lazy and useless.
    It feels like it's all your fault.
    You feel you'd only drag them down, so keeping away feels like the caring thing.
    You're so afraid of spoiling things for them that you'd rather miss out.
    You feel sad, angry, anxious, guilty and lonely.
    Sad, frustrated, scared, overwhelmed.
    You sound hurt, upset, worried and confused.
    You're going through a lot right now.
    It sounds like things are really difficult at the moment.
    I can hear how hard this is.
    I can only imagine how painful that was.
    That can't have been easy.
    You feel like you don't want to be here any more, it's that heavy.
    It's got so bleak that you can't see a way forward.
    You feel they'd be better off without you, and that's a desolate place to be.
    You're desperate to change, and frightened that you can't.
    You want to believe her, but you're scared of being made a fool of again.
    You love your job, but it's wearing you down to nothing.
    You're trying so hard, and it's disheartening when nobody notices.
    You're proud of what you've built, and terrified of watching it go.
    You'd love to let someone in, but it feels far too risky.
    You're worried about what it's doing to your health, but the thought of stopping is daunting.
    You say it lightly, but it sounds as though it really hurt.
    You're sick and tired of being told what to do.
    You're at your wits' end with it.
    You're hanging on by your fingernails.
    You're treading water and your arms are giving out.
    You're still reeling.
    You're kicking yourself for not speaking up.
    You feel you should be coping, and it's shaming that you aren't.
    You feel like a spare part in your own kitchen.
    You feel as if you've let the whole family down.
    You feel you're only ever one mistake away from disaster.
    You feel like you're watching your life from the outside.
    You feel there's no room for you to fall apart.
    You feel pushed into a corner.
    You feel written off.
    You feel like nobody's on your side.
    You felt about two inches tall.
    You felt like the rug had been pulled from under you.
    It feels like everything rests on you, and you can't put it down.
    It feels as though the world has moved on and left you standing there.
    It's like you're carrying a rucksack full of bricks and everyone keeps adding one.
    It's as if the colour's drained out of everything.
    It's a horrible, sinking feeling, knowing you have to go back in.
    It's galling to be treated like that after all you've done.
    It's bewildering, not knowing what you did wrong.
    It's unnerving how quickly it can take over.
    It's a relief to have said it, and a bit scary too.
    It sounds like you're absolutely drained, and there's nothing left for you.
    It sounds like you were crying out for someone to notice.
    It sounds like it's eating you up inside.
    It sounds like you feel you can't win.
    It sounds as if you're grieving for the mum you used to have.
    It sounds like underneath the irritation you're feeling quite hurt.
    It sounds so heavy, and so relentless.
    Underneath it all you sound really frightened.
    Behind the jokes I can hear a lot of pain.
    I can hear how much you loved him, and how big the gap is.
    I can hear how torn you are.
    I can hear the pride in your voice.
    I'm picking up a real sense of disappointment.
    I get a sense of how suffocating that is for you.
    I imagine that's a very isolating feeling.
    I wonder if you're feeling a bit let down by them.
    That must have felt like a slap in the face.
    That must be such a worry for you.
    That sounds utterly exhausting, always having to be on your guard.
    That sounds like it shook you to the core.
    That's such an unforgiving way to be spoken to, even by yourself.
    That's a brutal thing to believe about yourself.
    That's a miserable way to spend every evening.
    There's so much love in the way you talk about her, and so much pain.
    There's a kind of hopelessness about it, as if nothing will ever shift.
    There's something really lonely about that.
    So much worry, and nowhere to put it.
    So you're left holding all of it, and feeling pretty resentful.
    So you felt stupid, and then cross with yourself for caring.
    Hearing her say that really knocked you.
    Not knowing is agony.
    Having to ask for money feels humiliating.
    Watching him struggle leaves you feeling so helpless.
    Even the good days are tinged with dread.
    Every rejection chips away at you a bit more.
    Erm, it sounds like maybe you're feeling a bit, I don't know, down about it?
    You must see some dreadful things in that job.
    You must get so tired of it.
    You must wonder when it will ever end.
    You must think about him all the time.
    You must have a lot on your mind.
    You must find that really wearing.
    You have to stand there and watch, and you can't do a thing.
    Even a small slip doesn't feel safe.
    It isn't that you don't care, it's that you can't feel anything.
    Nothing feels safe enough to put down.
    One wrong word and it would all come crashing down.
    You can see what she needs, and you have to stay out of it, and it's agony.
    You feel stupid for caring so much.
    You end up calling yourself pathetic.
    Other people see someone who's coping, and inside it feels like chaos.
    From the outside it looks like success, and it doesn't feel that way at all.
