description: >-
  Rewards fit to this client, and agreed shifts. Marks down jumping between techniques.
excluded_rule_ids: [borrowed_technique]
alternatives:
  - "Would it help more to stay with how that feels, or to look at what keeps it going?"
  - "What do you most need from me with that today?"
  - "Which part of that feels most important to look at together?"
absence_note: "You did not agree a way of working with {name}, which is what holds integrative work together."
first_step: "Once {name} feels heard, offer one way of working and ask whether it suits."
further_step: "After a shift of method, ask {name} how it was, and let the answer choose what comes next."

merits:
  - id: agreed_shift
    label: Agreed shift
    rating: 4
    when: { flags: [uses_technique, asks_consent, client_has_spoken] }
    alternative: approach
    summary: "You agreed changes of method with {name}"
    strengths:
      - "You asked before changing gear: {user_quote}."
      - "{user_quote} makes the method a joint decision."
    rationales:
      - "A shift that {name} has agreed to feels like one conversation and not a change of counsellor."
      - "{client_quote} gave you a reason for the move, and asking lets {them} tell you if it is wrong."

  - id: fitted_technique
    label: Good fit
    rating: 4
    when: { flags: [uses_technique, relevant, follows_reflection] }
    alternative: approach
    summary: "You chose methods to fit what {name} brought"
    strengths:
      - "{user_quote} is fitted to what {name} had just brought."
      - "You listened first, then chose a tool: {user_quote}."
    rationales:
      - "The move comes from {client_quote} and not from a favourite model. Stay with it long enough to see what it does."
      - "This is integration and not a mixture: you could say why this method, for this client, now."

  - id: unannounced_technique
    label: Technique
    rating: 3
    when: { tag: [technique] }
    alternative: approach
    strengths:
      - "{user_quote} gives {name} something definite to work on."
      - "You offered a clear, structured step: {user_quote}."
    rationales:
      - "It may well suit {them}. Say why you are suggesting it, and ask, so that the shift is shared."
      - "Link it aloud to {client_quote}, so that {name} can see where it has come from."

faults:
  - id: technique_hopping
    label: Jumping about
    rating: 2
    when: { flags: [switches_model] }
    unless: { flags: [asks_consent] }
    summary: jumping between techniques
    next_step: "Stay with one method for at least three turns, and ask before you change it."
    strengths:
      - "You have a range of methods to draw on."
      - "Taken alone, it is a usable technique."
    rationales:
      - "{user_quote} comes from a different model than your last move, with no bridge. {name} has not finished with the first."
      - "{name} answered with {client_quote}, and you changed method instead of using it."
