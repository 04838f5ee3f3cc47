# Costly labels, and the harmless turns that share their words.
- skill_tag: advice
  examples: |
    Just ring her.
    Just tell him how you feel.
    Maybe try going to bed earlier.
    You could just say no.
    You could always ask for a transfer.
    You need to talk to your wife.
- skill_tag: closed_question
  examples: |
    Was it you who ended things?
    Have you thought about ending it with him?
    Are you thinking of ending things with her?
    Do you want to end it, the relationship I mean?
    Did he want to end it?
    Do you really think the team would be better off without you there?
    Would the office be better off without you?
    Could you go and stay with her?
    Do you feel safe with me?
    Does it feel safe to say that here?
    Is it safer to keep quiet?
    Do you get the urge to check?
    Did you act on the urge to ring her?
    Do you have a plan for the weekend?
    Have you made any plans for Christmas?
    Have you got a plan for the interview?
    Is your daughter worried about you?
    Was that your first attempt at the exam?
    Have you made an attempt to cut down before?
    Did your father die by suicide?
    Was his death a suicide?
    Have you been called to many suicides?
    Were you afraid he was dead?
    Are you frightened of dying, when the panic comes?
    Did you think you were going to die?
    Would you rather not be here today?
    Did you hurt yourself when you fell?
    Are you worried about hurting someone's feelings?
    Is that a risk you'd take?
    Do you ever go for a drink with colleagues?
    Have you set a date for the wedding?
    Did she give you a lift?
    Can you two still be friends?
    Have you told her?
    Have you tried to talk about it before?
    Was that at the end of the shift?
    Is the interview next week?
    Did he say goodbye?
- skill_tag: empathic_reflection
  examples: |
    You feel they'd be better off without you there, at the office.
    It feels so unfair, and you're the one left holding it.
    As if it's all your fault.
    As though you'd been stupid to hope.
    That sounds rubbish, honestly.
    You're dreading the end of these sessions.
    Just so tired.
    Just frightened, underneath.
    You should be over it by now, that's how it feels.
- skill_tag: ending
  examples: |
    Can we keep it for next week, and start there?
    We can't do it justice now, so I'd like to come to it first next time.
    We're coming up to time.
- skill_tag: immediacy
  examples: |
    Where did you go, just now?
    Where have you gone?
    You went somewhere just then.
    I think I lost you for a moment there.
    You've gone quiet on me.
    Something shifted between us just then.
    What happened just then?
    You say it's fine, but you seem further away.
    I'm a white woman, and I wonder what it's like to talk to me about this.
    I'm aware that I don't share your background, and I may miss things.
    We come from different cultures, and I wonder how that is for you here.
    I'm not Chinese, so there may be things I don't see.
    I'm a lot younger than you, and I wonder how that sits with you.
    I haven't lived that, and I don't want to assume I know.
    I notice our ending is in the room with us today.
- skill_tag: information
  examples: |
    Our work together is coming to an end.
    Next week will be our last meeting.
    We have two sessions left after today.
    As this is our final session, let's look back at how far you've come.
    This is our last session, so I'd like to leave time to say goodbye.
    This is our last session.
    We have three sessions left after today.
    Our work together finishes at the end of the month.
- skill_tag: open_question
  examples: |
    Who ended it?
    Why did he end things?
    What makes you say they'd be better off without you there at work?
    How did his suicide affect you?
    What was it like, not being there when he died?
    What would make it feel safe enough to tell her?
    What's the risk in saying no?
    When do those thoughts about work come?
    Who was Mr Hughes?
    Who's Carol?
    Who is she?
    Who said that?
    Which one?
    Which friend was that?
    Give me an instance of that.
    Give me a for instance.
    Tell me a story about him.
    Describe the room to me.
    Walk me through it.
    And your brother?
    And the other one?
    What's the dog's name?
    What did the email say?
    What sort of woman was your mother?
    What kind of father was he?
    What was wrong with the report?
    What will it be like when the counselling finishes?
    What does it stir up, knowing we only have two more sessions?
    How have you been since our last session?
    What happens at the end of the day?
    What's happening next week?
    What was it like to say goodbye to him?
    What would be the best outcome?
    How do other people see you?
    Who takes care of you?
    What makes it so hard to stop?
- skill_tag: paraphrase
  examples: |
    He left without a goodbye.
    It felt like a goodbye.
    There was no goodbye, and no warning.
    That was your goodbye to her.
    You can't bear a goodbye.
    She ended it, and you never said a word.
    You should be coping, you tell yourself.
    You need to be the one who holds it together.
    You could hardly breathe.
    You never got to say goodbye.
    And next week it all starts again.
    By the end of the evening the bottle's gone.
    You keep everyone else safe.
    The urge to check is always there.
    Nobody to ring.
    No one at all.
    Only the dog knows.
    Everyone else is fine.
- skill_tag: reassurance
  examples: |
    No one thinks that about you.
    It's only a phase, it'll pass.
    You'll be fine, honestly.
- skill_tag: risk_assessment
  kind: direct
  examples: |
    Some people have thoughts that life isn't worth living. Has that happened?
    When people are this worn down they sometimes think about suicide. Do you?
    Grief can bring thoughts of not wanting to carry on living. Have you had those?
    Have you ever felt you'd rather not wake up in the morning?
    Do you ever wish you could just not exist?
    Does it ever feel as if there's no point in going on?
    Have you had times when you didn't want to go on?
    Do you ever think of joining him?
    Have you wanted to go to sleep and never wake?
    Has it ever got so bad that you've wondered whether life is worth it?
    Do you ever think your family would be better off if you were gone?
    Do you ever feel everyone would be better off without you?
    When you say disappear, do you mean for good?
    Are you planning to die?
    Have you thought of doing away with yourself?
    Have you ever thought about ending it?
    Do you sometimes think about ending things altogether?
    Has not being here any more crossed your mind?
    Do you ever have thoughts that you can't go on?
    I'm wondering whether you've wished you weren't alive.
- skill_tag: risk_assessment
  kind: vague
  examples: |
    Do your thoughts ever go to a really dark place?
    Have you had any thoughts that frighten you, about doing something to yourself?
    Are you able to keep yourself safe?
- skill_tag: rupture_repair
  kind: adjusting
  examples: |
    I'll take care not to rush you, then.
- skill_tag: rupture_repair
  kind: naming
  examples: |
    I wonder if something I said last week hurt you.
    Last time I asked about your children, and I think it stung.
    You left quickly last week, and I've wondered whether I upset you.
    Can we go back to what happened between us last session?
    How was it for you when I said that last week?
    I think you may still be angry with me about last time.
    Is there something left over between us from last week?
- skill_tag: rupture_repair
  kind: owning
  examples: |
    Last week I cut you off, and I shouldn't have.
    I've been thinking about last session, and I got it wrong.
    What I said last time was careless, and it hurt you.
    I looked at the clock just as you were telling me, and that wasn't fair on you.
    I never said sorry for that, and I should have.
    I didn't say it well, and I can see it hurt.
    I called you strong when you needed to be allowed to cry.
- skill_tag: technique
  kind: task
  examples: |
    Could you fill in the diary and bring it next week?
    For next week, would you note down each time it happens?
    Between now and next time, shall we have you try it once and see?
    So the homework for this week is one walk, and we'll review it next session.
    What would you like to try before next week?
    You could test that by leaving one email unchecked, and we'd see what happens.
    As an experiment, you could wait ten minutes and write down what the worry does.
    How about we test that prediction this week?
    So, as we agreed, you'll ring her on Tuesday and note how it goes.
