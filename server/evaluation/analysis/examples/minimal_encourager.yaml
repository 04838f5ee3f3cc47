- skill_tag: minimal_encourager
  examples: |
    Mm.
    Mm-hmm.
    Mmm, mm.
    Hmm.
    Uh-huh.
    Uh huh, yes.
    Aha.
    Ah.
    Ah, I see.
    Ah, okay.
    Oh.
    Oh, right.
    Oh dear.
    Oh no.
    Oh, gosh.
    Oh wow.
    Gosh.
    Goodness.
    Oof.
    Yes.
    Yes, yes.
    Yeah.
    Yeah, okay.
    Yeah, go on.
    Yep.
    Okay.
    OK, right.
    Okay, I see.
    Okay, carry on.
    Right.
    Right, yes.
    Right, okay, mm.
    All right.
    Sure.
    Of course.
    Absolutely.
    Indeed.
    Quite.
    I see.
    I see, go on.
    I hear you.
    I understand.
    Got it.
    Gotcha.
    I follow.
    I'm listening.
    I'm still listening.
    I'm with you.
    Yes, I'm following.
    I'm here.
    I'm right here with you.
    Go on.
    Do go on.
    Please go on.
    Go ahead.
    Carry on.
    Please, carry on.
    Please continue.
    Keep going.
    Keep going, I'm listening.
    Mm, go on.
    Mm, say more.
    Say more.
    And?
    And then?
    And so...
    But...?
    Because...?
    So...
    Really?
    Oh?
    Yes?
    Take your time.
    Take all the time you need.
    It's okay, take your time.
    No rush.
    There's no hurry.
    There's no rush at all.
    In your own time.
    When you're ready.
    Whenever you're ready.
    Take a moment.
    Mm, take a minute if you need it.
    We can just sit for a moment.
    Go on, if you want to.
    Interesting.
    Fair enough.
    Good.
    Great.
    Okay, good.
    Trapped?
    Pointless?
    Invisible...
    Too much?
    Your brother?
    Never?
    Every night.
    A burden?
    Not enough...
    Different?
    Fine?
    Mm, lonely.
    Ahh, right.
    Ohh.
    Mm, okay.
    Mm, I see.
    Yes, go on.
    Keep talking.
    Okay, keep going.
    Uh-huh, and then?
    Sure, take your time.
    Right, I'm with you.
    Yeah, I hear you.
    Mm, mm, yes.
    Go on, I'm listening.
    Please, take as long as you like.
