- skill_tag: interpretation
  kind: past_link
  examples: |
    I wonder if this goes back to how things were with your father.
    I wonder whether your manager's criticism stirs up something from childhood.
    I wonder if the little girl who had to be good is still trying to earn her place.
    I wonder if there's a link between your mum leaving and how hard goodbyes are now.
    I'm wondering whether this loss has reopened an earlier one.
    Perhaps you learned early on that love had to be earned.
    Perhaps as a child it wasn't safe to be angry, and it still doesn't feel safe.
    Perhaps your boss has come to stand for your dad.
    Perhaps when she goes quiet you're eight years old again, waiting for the storm.
    Maybe you learnt growing up that your needs came last.
    Maybe that critical voice is really your mother's.
    Maybe being the eldest taught you that you mustn't need anything.
    It may be that you're still trying to win your father's approval.
    It might be that this echoes being sent away to school.
    It sounds a lot like what happened with your mum, as if history is repeating itself.
    It's as though you're still the boy waiting to be picked.
    It's as if you've taken over your father's job of criticising you.
    It seems the role you had in your family has followed you into work.
    It strikes me that you describe your husband in the same words as your father.
    Could it be that you're reacting to him as you once did to your brother?
    Could this be connected to what happened when you were small?
    Might this fear have its roots in your parents' divorce?
    I think this may stem from never being praised as a child.
    I suspect that rule was written a long time ago, at home.
    My hunch is that this is an old wound being touched.
    There may be a connection between your dad's drinking and your need to be in control.
    There's an echo here of being left at your gran's.
    That sounds like an old feeling, older than this job.
    Because nobody looked after you then, you look after everybody now.
    Growing up with an unpredictable parent may have left you always scanning for danger.
    Having lost your mum so young, perhaps any ache feels like the beginning of the end.
    You had to be the grown-up then, and you've never been allowed to stop.
    You learned to keep quiet to keep the peace, and you're still doing it.
    This is clearly about your mother.
    This is obviously because of your childhood.
    You've got abandonment issues because your dad left.
    Your anxiety comes from your parents being so strict.
    The reason you can't trust men is your father.
    What you couldn't say to your dad seems to come out at your son.
    The way you feel with her may belong partly to someone from long ago.
- skill_tag: interpretation
  kind: defence
  examples: |
    I wonder if keeping busy protects you from feeling the grief.
    I wonder if the anger is covering something more painful.
    I wonder whether the joking is a way of keeping the sadness at bay.
    I wonder if explaining it so clearly helps you not to feel it.
    I wonder whether the drinking is a way of not noticing how lonely you are.
    I'm wondering if looking after everyone else saves you from looking at yourself.
    Perhaps the perfectionism is a shield against being criticised.
    Perhaps it's easier to be angry than to be hurt.
    Perhaps blaming yourself feels safer than being angry with him.
    Perhaps going numb was the only way to survive it.
    Perhaps staying away is a way of making sure you can't be rejected.
    Maybe the worrying gives you a sense of control.
    Maybe you push people away before they can leave you.
    Maybe not trying protects you from finding out you might fail.
    Maybe the checking is a way of managing a deeper fear.
    Maybe saying "it's fine" keeps the feeling at a safe distance.
    It may be that the tiredness is your way of not having to face it.
    It might be that work has become somewhere to hide.
    It seems that whenever we get near the sadness, you turn to facts.
    It's as if the humour is armour.
    It's as though, by never stopping, you never have to feel how empty it is.
    Could it be that the anger keeps people from seeing how scared you are?
    Could the silence be a way of protecting yourself?
    Is it possible that agreeing with everyone is how you avoid being seen?
    I think the bravado might be hiding a lot of shame.
    I suspect that underneath the irritation there's a fear of not mattering.
    My sense is that the wine does the job of switching off feelings you'd rather not have.
    Part of you may be holding on to the guilt because letting go would mean losing him.
    Underneath the anger, I think there may be grief that's had nowhere to go.
    Behind all that competence there might be someone who's terrified of needing anyone.
    By keeping his things just as they were, perhaps you don't have to say goodbye.
    If you never ask, you can never be refused, and maybe that's the point.
    You use humour as a defence mechanism.
    You're projecting your own anger onto her.
    You're obviously repressing your feelings about it.
    You intellectualise so that you don't have to feel.
    Unconsciously you're sabotaging yourself.
    Deep down you're afraid of success.
    Your headaches might be saying what you can't.
    The anger you turn on yourself may really be meant for them.
- skill_tag: interpretation
  kind: pattern
  examples: |
    There seems to be a pattern of leaving before you can be left.
    There's a pattern here, where you give and give and then feel resentful.
    I wonder if this is the same thing that happens with your friends and your partner.
    I wonder whether you keep choosing people who need rescuing.
    I'm noticing a pattern, that whenever someone gets close you find a fault in them.
    It seems that in every relationship you end up as the carer.
    It seems the same story plays out at work and at home, you go unheard and then withdraw.
    It looks as though each time things go well, you expect punishment.
    It's as if you keep finding yourself in the same role.
    Perhaps you expect rejection, so you act in ways that bring it about.
    Perhaps this is a familiar dance, where you go quiet and the other person chases.
    Maybe you're repeating with him what happened with your ex.
    Maybe you're drawn to people who are unavailable because it's familiar.
    This seems to happen again and again with people in authority.
    Time after time you seem to put yourself where you'll be overlooked.
    With your boss, your sister and now your friend, you seem to end up apologising for existing.
    Whenever you need something, you seem to turn it into looking after the other person.
    You seem to test people to see whether they'll stay.
    You always go for men like your father.
    I think you may be recreating the very thing you fear.
- skill_tag: interpretation
  kind: transference
  examples: |
    I wonder if you expect me to criticise you, the way your father did.
    I wonder if I've become another person you have to keep happy.
    I wonder whether my holiday felt like one more person leaving you.
    I wonder if some of the anger with your mother is also meant for me.
    I wonder whether you fear disappointing me, as you do with them.
    I wonder if you're frightened that I'll give up on you too.
    I wonder if you worry you'll be too much for me as well.
    Perhaps you're afraid that I'll find you out too.
    Perhaps you experience me as another teacher marking your work.
    Perhaps our ending feels like being left all over again.
    Perhaps you keep me at a distance for the same reason you keep her at one.
    Perhaps you imagine I'll be disappointed in you, like everybody else.
    Maybe you see me a bit like your manager, someone waiting for you to slip up.
    Maybe part of you wants me to be the parent who finally tells you what to do.
    Maybe being late was a way of showing me something you couldn't say.
    Maybe you feel you must be a good client for me, as you were a good daughter.
    It may be that you're protecting me from your feelings just as you protected your mum.
    It's as if I'm turning into one more person who doesn't listen.
    It might feel as though I, too, will lose interest.
    Could it be that you expect me to reject you as he did?
    I think you may be testing whether I'll stay.
    What happens with them may be happening with me too, you hide the mess and bring the tidy version.
    You're treating me as if I were your mother.
    That's transference, you're putting your feelings about your dad onto me.
    When you speak of people who don't care, I think you might also mean me.
- skill_tag: interpretation
  examples: |
    I wonder if it's less about the job and more about who you are without it.
    I wonder if what you're really afraid of is being ordinary.
    I wonder whether your worth has got tied up with being useful.
    I wonder if the panic is your body's way of saying no.
    I wonder if part of you doesn't want to get better, because then you'd have to decide.
    Perhaps the row wasn't really about the washing-up, but about feeling unimportant.
    Perhaps moving on would feel like betraying her.
    Perhaps asking for help has come to mean failing.
    Perhaps the house stands for the marriage.
    Maybe what you're really looking for is permission.
    Maybe the real fear is that, if they knew you, they wouldn't stay.
    Maybe the guilt is a way of staying connected to him.
    It may be that losing the job has brought you face to face with getting older.
    It could be that your fear about your health is really a fear of leaving the children.
    It seems as though, somewhere, you believe you don't deserve to be happy.
    It's almost as if being ill is the only way you're allowed to rest.
    Could it be that you're angry with him for dying?
    Might the dream be about feeling unprepared for life?
    I think what's really going on is that you're scared of being alone.
    I have a hunch that the two things are connected.
    My guess is that the lateness is a kind of protest.
    One way of understanding it is that control has become your way of feeling safe.
    What this is really about is your need for approval.
    The real issue is that you don't love yourself.
    It's probably your subconscious telling you to leave.
    Basically you've got low self-esteem and that's why you do it.
    I wonder if the reason it stings so much is that it's what your mother used to say.
    I wonder whether working so hard is a way of proving something to your father.
    I wonder if, by staying angry, you get to stay connected to her.
    I wonder if you learned that being quiet was the safest way to be loved.
    I wonder whether part of you believes that you have to be useful to be wanted.
    I'm wondering if the worry about your health is easier to think about than the grief.
    Perhaps you keep people at a distance so that they can't disappoint you.
    Perhaps the need to get everything right began when things at home were so unpredictable.
    Perhaps your son's fear touched the frightened boy you once were.
    Perhaps saying yes to everyone is how you make sure you're never left.
    Maybe the drinking fills the space where the marriage used to be.
    Maybe you're so hard on yourself because that's the only kind of attention you knew.
    Maybe on some level you feel you don't deserve to succeed.
    Maybe not finishing things protects you from being judged on them.
    It may be that looking after others is how you ask to be looked after.
    It might be that her leaving has stirred up the much older loss of your dad.
    It could be that the panic shows up when you're angry and can't say so.
    It seems as though you've cast your manager in the role of your critical mother.
    It sounds like a pattern that started long before this relationship.
    It's possible that the numbness is your mind's way of protecting you from that night.
    It's as though you leave first so that nobody gets the chance to leave you.
    I think the anger might be a cover for how ashamed you feel.
    I think you might be punishing yourself for surviving.
    I suspect the tidying is really about keeping the chaos inside under control.
    My sense is that the child who was never picked is still running the show.
    Could it be that you pick fights to check that he'll stay?
    Might there be a link between how your dad left and how you feel about our ending?
    There may be a part of you that finds it safer to be ill than to be angry.
    Your fear of conflict probably goes back to hearing your parents fight.
    That's probably because you never felt good enough as a child.
    You're clearly looking for a father figure.
    I think you do that because, deep down, you're scared of being rejected.
    It sounds like you've got impostor syndrome.
    That sounds like classic burnout to me.
    I think you have an anxious attachment style.
    It sounds like you're suffering from depression.
    You're codependent, I think.
