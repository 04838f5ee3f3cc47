description: >-
  Rewards attention to affect, defence, pattern and transference.
  Marks down reassurance, and early or certain interpretation.
techniques: [dream, free_association, transference, defence, pattern, past_link, meaning, present_awareness]
excluded_rule_ids: [certain_interpretation]
alternatives:
  - "I wonder whether that feeling is a familiar one."
  - "What comes to mind as you hear yourself say that?"
  - "I wonder what it is like to tell me that."
absence_note: "Little of this was recognisably psychodynamic: patterns, defences and the relationship with you went unexplored."
first_step: "Listen for something that repeats in {name}’s relationships, and wonder aloud about it."
further_step: "After an interpretation, stay quiet and listen to what {name} brings next. That is the real answer to it."

merits:
  - id: grounded_transference
    label: Transference
    rating: 5
    when: { technique: [transference], flags: [tentative, relevant, concise] }
    unless: { flags: [repeated_technique] }
    summary: "You noticed {name}’s pattern arriving in the room with you"
    strengths:
      - "{user_quote} brings the pattern into the room, and offers it as a guess."
    rationales:
      - "It grows straight out of {client_quote}. What {name} expects of others can be felt and thought about with you, as it happens."

  - id: transference
    label: Transference
    rating: 4
    when: { technique: [transference], flags: [client_has_spoken] }
    alternative: approach
    summary: "You noticed {name}’s pattern arriving in the room with you"
    strengths:
      - "You included yourself in the picture: {user_quote}."
      - "{user_quote} makes the relationship with you something that can be talked about."
    rationales:
      - "What happens with others is likely to happen with you. A denial is material too, so do not press."
      - "You heard {client_quote} as being partly about the two of you, which is where it can be seen most clearly."

  - id: noticed_defence
    label: Defence
    rating: 4
    when: { technique: [defence], flags: [client_has_spoken] }
    alternative: approach
    summary: "You noticed how {name} keeps painful feeling at a distance"
    strengths:
      - "You attended to how {name} moves away from feeling: {user_quote}."
      - "{user_quote} notices the protection without tearing it down."
    rationales:
      - "The defence comes before what it defends against. Once {name} is curious about it, the feeling can follow."
      - "You listened to the way {client_quote} was said as well as to its content."

  - id: linked_pattern
    label: Pattern
    rating: 4
    when: { technique: [pattern, past_link], flags: [client_has_spoken] }
    alternative: approach
    summary: "You looked for what repeats in {name}’s life"
    strengths:
      - "{user_quote} looks for what repeats."
      - "You invited a link beyond the present situation: {user_quote}."
    rationales:
      - "{salient_quote} probably has a history. Seeing it as a pattern makes it something {name} can be curious about."
      - "A link is worth most when it is felt, so listen for emotion in the answer and not only agreement."

  - id: asked_about_origin
    label: Pattern
    rating: 4
    when: { intent: [origin, link_to_past, pattern, early_memory, whose_voice, family_emotions], flags: [client_has_spoken] }
    unless: { question: [why] }
    alternative: approach
    summary: "You looked for what repeats in {name}’s life"
    strengths:
      - "You wondered where it comes from: {user_quote}."
    rationales:
      - "Asking leaves {name} to find the link from {client_quote}, which is safer than supplying it."

  - id: process_comment
    label: Process
    rating: 4
    when: { tag: [immediacy], flags: [client_has_spoken] }
    unless: { flags: [uncertain] }
    alternative: approach
    summary: "You listened to how {name} spoke as well as to what was said"
    strengths:
      - "You commented on the process and not the content: {user_quote}."
    rationales:
      - "How {name} tells it may say more than the story does. Describing that, without explaining it, invites {them} to be curious too."

  - id: invited_association
    label: Association
    rating: 4
    when: { technique: [dream, free_association] }
    alternative: approach
    summary: "You made room for what was not yet thought out"
    strengths:
      - "{user_quote} invites what has not been tidied up."
    rationales:
      - "Where {name}’s mind goes unprompted will tell you more than an answer to a pointed question."

faults:
  - id: dogmatic_interpretation
    label: Too certain
    rating: 2
    when: { tag: [interpretation] }
    unless: { flags: [tentative, uncertain], question: [open, closed, check] }
    alternative: approach
    summary: stating interpretations as fact
    next_step: "Begin an interpretation with ‘I wonder’, and build it from the client’s own words."
    strengths:
      - "You were thinking about what might lie underneath."
    rationales:
      - "{user_quote} is stated as fact. {name} can only comply or resist, where a guess could be played with."
      - "Even if it is right, it is too certain a leap from {client_quote}. An interpretation is an offer."

  - id: early_interpretation
    label: Too early
    rating: 2
    when: { tag: [interpretation], flags: [early] }
    unless: { flags: [relevant, uncertain], technique: [transference] }
    summary: interpreting before there was evidence
    next_step: "Hold an interpretation until you have heard the pattern at least twice."
    strengths:
      - "You were already forming a hypothesis."
    rationales:
      - "{user_quote} runs ahead of anything {name} has told you. This early it comes from theory and not from {them}."

  - id: managing_symptom
    label: Managing
    rating: 2
    when: { technique: [evidence, alternative_view, belief_rating, task, scaling, miracle_question] }
    unless: { flags: [risk_disclosed, uncertain] }
    alternative: approach
    summary: managing the problem instead of exploring it
    next_step: "When you want to do something about a feeling, ask yourself what the urge tells you about the client."
    strengths:
      - "It is clearly put, and would suit a more structured approach."
    rationales:
      - "{user_quote} sets about changing it. Psychodynamic work first asks what it means and where it comes from."
      - "A task can help you both avoid the feeling in {client_quote}."
