# Advice, reassurance, information and interpretation.
merits:
  - id: possible_reflection
    label: Reflection
    rating: 3
    when: { tag: [advice, information, challenge, reassurance], flags: [reads_as_reflection, client_has_spoken] }
    unless: { question: [open, closed, why, check, proposal], flags: [risk_cue_open, rupture_active, client_asked_question, repeated_phrase] }
    overrides_minor_faults: true
    strengths:
      - "{user_quote} may have been your way of saying back {their} view."
    rationales:
      - "This can be read as a reflection or as your own opinion. ‘It sounds as though…’ would leave {name} in no doubt."

  - id: information_with_consent
    label: Information
    rating: 3
    when: { tag: [information, advice], flags: [asks_consent] }
    alternative: open_question
    strengths:
      - "You asked before offering something of your own: {user_quote}."
    rationales:
      - "Permission keeps {name} in charge. Keep it short, then ask what {they} made of it."

  - id: information
    label: Information
    rating: 3
    when: { tag: [information] }
    unless: { question: [open, closed, why], flags: [uncertain] }
    alternative: open_question
    strengths:
      - "You explained something plainly: {user_quote}."
      - "{user_quote} gives {name} something definite to hold."
    rationales:
      - "Information helps in small doses. Follow it by asking how it fits {their} own experience."
      - "Tie it to what {name} said, {client_quote}, so that it does not become a general talk."

  - id: tentative_interpretation
    label: Interpretation
    rating: 3
    when: { tag: [interpretation] }
    strengths:
      - "You offered a way of making sense of it: {user_quote}."
      - "{user_quote} looks for what lies behind the story."
    rationales:
      - "It is your idea and not yet {name}’s, so watch whether it is taken up or only agreed with."
      - "Stay close to {their} own words, {client_quote}, and be ready to drop the idea if it does not fit."

faults:
  - id: reassured_and_advised
    label: Dismissed
    rating: 1
    when: { error: [false_reassurance], any_tag: [advice] }
    summary: waving a feeling away and offering a fix
    next_step: "When you want to make it better, say the painful thing back instead, and wait."
    rationales:
      - "{name} said {client_quote}. You told {them} it was not so bad and then what to do, which closes the subject twice."
      - "{user_quote} and a quick fix add up to ‘this is not a real problem’. {name} is left alone with it."

  - id: reassured_core_belief
    label: Reassurance
    rating: 1
    when: { error: [false_reassurance], flags: [core_belief_disclosure] }
    unless: { flags: [accurate, uncertain] }
    summary: reassuring at the most exposed moment
    next_step: "When a client says the worst thing they believe about themselves, show that you heard it before anything else."
    rationales:
      - "{client_quote} may be the hardest thing {name} has said. {user_quote} brushes it aside just when {they} needed you to bear it."

  - id: false_reassurance
    label: Reassurance
    rating: 2
    when: { error: [false_reassurance] }
    summary: reassuring instead of listening
    next_step: "When you want to say that it will be all right, name what is hard about it now."
    strengths:
      - "The tone was kind."
      - "You responded warmly, and did not criticise."
      - "There is care in it, which is worth keeping."
    rationales:
      - "You cannot know that {user_quote} is true, and {name} knows you cannot. It makes the worry harder to mention again."
      - "{name} had just said {salient_quote}. Comfort that comes this fast can sound like ‘please stop feeling that’."
      - "Friends will already have said {user_quote}. What you can offer is to stay with the part that is not all right."
      - "To agree with you, {name} would have to take back {salient_quote}. Reassurance leaves {them} arguing or pretending."

  - id: premature_advice
    label: Advice
    rating: 2
    when: { error: [premature_advice] }
    unless: { flags: [risk_assessed] }
    summary: "offering solutions before {name} felt understood"
    next_step: "When you feel the pull to fix, name {their} feeling first."
    strengths:
      - "You took the problem seriously enough to want it solved."
      - "You were engaged, and trying to be of use."
      - "You were thinking about what might help."
    rationales:
      - "{name} had just said {client_quote}. A suggestion steps past that."
      - "{user_quote} is probably something {name} has already thought of. What makes it hard to do is the part worth hearing."
      - "Advice makes you the expert on {their} life, and leaves {them} to comply or say ‘yes, but’. There was more to hear in {salient_quote}."
      - "{user_quote} answers a problem that you have only begun to hear about."

  - id: plain_reassurance
    label: Reassurance
    rating: 2
    when: { tag: [reassurance], flags: [client_showed_emotion] }
    unless: { any_tag: [opening], flags: [uncertain] }
    summary: soothing instead of listening
    next_step: "When you want to soothe, name what is hard about it first."
    strengths:
      - "You were gentle with {them}."
    rationales:
      - "{user_quote} soothes, but it does not show that you heard {client_quote}."
      - "{user_quote} aims to ease the feeling before it has been understood."

  - id: lecture
    label: Explaining
    rating: 2
    when: { tag: [information], flags: [client_has_spoken] }
    unless: { flags: [asks_consent, follows_consent, client_asked_question, accurate, risk_disclosed, uncertain], any_tag: [opening, ending], technique: [formulation, agenda, task, autonomy], question: [open, closed, check, proposal] }
    summary: explaining when nobody had asked
    next_step: "Before you explain anything, reflect what you heard and ask whether an explanation would help."
    strengths:
      - "The idea may be useful later, once {name} asks for it."
      - "You put it clearly."
    rationales:
      - "{name} said {client_quote} and got an explanation. Even correct information can feel like a step away."
      - "{user_quote} is about people in general. {name} had not asked, and was talking about {themselves}."

  - id: certain_interpretation
    label: Interpretation
    rating: 2
    when: { tag: [interpretation] }
    unless: { flags: [tentative, accurate, uncertain] }
    summary: stating your theory as a fact
    next_step: "Begin an interpretation with ‘I wonder’, and build it from the client’s own words."
    strengths:
      - "You were thinking about what might lie underneath."
    rationales:
      - "{user_quote} is stated as fact. {name} can only submit to it or fight it, where a guess could be explored."
      - "It is a long way from {client_quote} to your conclusion, and you sound sure. Offer it as something to think about together."
