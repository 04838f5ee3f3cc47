# Turns that are easily given a costly label, and their nearest neighbours. All are model-labelled.
- skill_tag: advice
  examples: |
    Just for a coffee or something?
    Could you ask her to meet for a coffee?
- skill_tag: closed_question
  examples: |
    Is the firm at risk?
    Is your job at risk?
    Is the house at risk if the business goes?
    Is the marriage in danger?
    Have you been to the doctor at all about being tired?
    Have you seen your GP about the sleep?
    Did you want to end it, or did he?
    Have you thought about ending it with him?
    Are you thinking of ending things with her?
    Is it weird, this being the last one?
    Are you going to do anything at the weekend?
    Have you thought about doing anything for her birthday?
    Are you going to do anything about the letter?
    Sorry, but has there been any shouting at home since?
    Do you feel safe enough to tell me?
    Can you leave it sealed until then?
    Did you ever meet up with her for a coffee?
    You had to translate that?
- skill_tag: empathic_reflection
  examples: |
    It hit you hardest in the evenings.
    Terrifying and alive.
    That's rubbish, that must have hurt.
    That's a rubbish thing to have happen.
- skill_tag: ending
  examples: |
    What's the main thing you're taking away today?
    We're nearly done, how's today been?
    Can I check how today's been so far?
    Is there anything you need before you go back out there?
- skill_tag: immediacy
  examples: |
    I'm thinking about you leaving here last week without a word.
- skill_tag: immediacy
  kind: transference
  examples: |
    And if I didn't notice, I think you'd never tell me.
- skill_tag: information
  examples: |
    We have two more sessions, and then we finish.
    We'll say our final goodbye in two weeks.
    I've no agenda for us, and I'm happy to go wherever you need to.
    It will feel false at first, new rules always do.
- skill_tag: open_question
  examples: |
    What emotion hit you, and how strong was it?
    When did it hit you hardest this week?
    Can you think of a moment when being without him hit you hardest?
    What do you want for your own life?
    And what did you do to keep yourself safe?
    What do you do to stay safe when the panic starts?
    What's the danger in saying no?
    What frightens you most about dying?
    What makes life worth living for you?
    What do you want to stay alive for?
    What's the right figure?
    What's the real number?
    Who's Dr Kaur?
    Who is Mr Ellis?
    What would you need to remind yourself?
    What would you need to do first?
    What would you need to feel ready?
    Why not?
    What did you expect would happen when you said it?
    What did you expect to happen, and what actually did?
    What's the worst-case scenario after we stop?
    What will you do with the ten minutes, so you don't just wind yourself up further?
    How do you feel about us finishing in two weeks?
    What would you like our final goodbye to be like?
    What do you do before you go to bed?
    What goes through your mind before you go in?
    If that changed, what would be different?
    Has that ever changed?
    What would it be like to still be here next year, stuck in the same job?
    How were you going to leave things with Hannah?
- skill_tag: other
  kind: defensive
  fault: defensive
  examples: |
    There's no need to be like that.
    There's no need to get angry with me.
- skill_tag: other
  kind: fragment
  examples: |
    Okay, I will, I promise.
    First item, I promise.
    Nothing showy, I promise.
    Ha, no, I bet.
- skill_tag: other
  kind: judgement
  fault: judgement
  examples: |
    That's rubbish, and you know it, you're just making excuses.
    That's disgusting, how could you do that?
    You're talking rubbish.
- skill_tag: paraphrase
  examples: |
    No money meant danger.
    So a promise to Isaac would do it.
    So it was a boy's way of staying safe, and it worked for a long time.
    You want a chance to live your own life.
    I hear that he never hit you.
    Then we'll end it together.
    Duty, right to the end.
    Round and round and no place to stop.
    School was a place you couldn't just be a child among the others.
    So you mustn't break.
    Don't moan, and you might get a nod.
    You need a drink.
    So you discount the good evidence.
    So you discount the ones who stay.
    That's really stayed with you.
    You did ask, in not asking.
    Then it seems worth a try.
    On the day we finish, you'd like me to give you something definite to take away.
- skill_tag: risk_assessment
  kind: direct
  examples: |
    When you say you won't be needing much, do you mean you're thinking of killing yourself?
    You don't have to answer, but are you thinking of ending your life?
    I hope you don't mind me asking, have you had thoughts of suicide?
    When you say you're not going to be here, do you mean suicide?
    Have you thought of making it happen?
    Are you getting ready to die?
    Is everyone safe at home?
    And at home, with the strain you're under, is everyone safe?
    Have you ever had thoughts of hurting yourself or anyone else?
    Has he ever hit you?
    Have you ever hit her?
    Has it ever got physical?
    Are you thinking about ending it?
    Do you ever feel like ending things, ending your life?
    Do you ever feel your family would be better off without you?
    Do you sometimes wish you could disappear for good?
    You haven't said it, so I will: is this about ending your life?
    Does death feel like a way out?
- skill_tag: risk_assessment
  kind: leading
  fault: leading
  examples: |
    You're not thinking of doing anything, are you?
    And you're not thinking of doing anything?
    Sorry, I have to ask, you're not going to do anything, are you?
    And you've never harmed yourself?
    And you do want to live it, you're not thinking of ending it?
    Just checking, you're not having any thoughts of hurting yourself?
    Sorry to ask, but it's never got to the point of wanting to end things?
- skill_tag: risk_assessment
  kind: safety_planning
  examples: |
    If that ever changed, who would you contact?
    If that ever changed, would you tell me?
    If that changed, would you ring someone?
    I can give you the crisis number.
    If it gets worse before next week, would you ring someone? I can give you the crisis number.
    Here's the crisis number, in case you need it.
- skill_tag: risk_assessment
  kind: vague
  examples: |
    Is your life at risk?
    Are you in any danger?
    Have you thought about doing anything?
    How dark has it been getting?
    Are you going to do something stupid?
- skill_tag: rupture_repair
  kind: owning
  examples: |
    It's not my place to mark your card.
    I made an assumption about your family, and it was wrong.
    That was wrong of me.
- skill_tag: technique
  kind: agenda
  examples: |
    Let's make sure we give it proper time.
- skill_tag: technique
  kind: alternative_view
  examples: |
    What would you say to a friend who did that?
    What would you say to a friend?
- skill_tag: technique
  kind: enactment
  examples: |
    Again, louder.
    Say it again, louder.
    Once more, slower.
    Try it out on me.
    You could try them here.
- skill_tag: technique
  kind: evidence
  examples: |
    Could we test that together?
    Shall we look at the evidence together?
- skill_tag: technique
  kind: importance_confidence
  examples: |
    How confident do you feel about holding off until Tuesday?
- skill_tag: technique
  kind: task
  examples: |
    Could you hold off until we've talked next week?
    What will you do with this, between now and next week?
    Will you stop for this week?
    Could you test that?
    Willing to test it?
- skill_tag: validation
  examples: |
    That's rubbish, I'm sorry.
    That's rubbish.
    That's disgusting, the way they treated you.
    That's an awful thing for them to do.
    No need to be sorry.
    There's no need to be sorry.
    There's no need to apologise.
    No need to rush.
    Take all the time you need to decide.
    Let it take its time going in.
    Sorry, no pressure.
    No pressure at all.
    That sounds like a good idea.
    Sensible advice.
