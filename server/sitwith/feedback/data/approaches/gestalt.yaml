description: >-
  Rewards present awareness, contact and agreed experiments.
  Marks down "why" questions and explaining.
techniques: [present_awareness, empty_chair, enactment, grounding, dream]
alternatives:
  - "As you say that, what do you notice in your body?"
  - "Would you be willing to say that again, slowly, and see what happens?"
  - "What are you aware of right now, telling me that?"
absence_note: "The session stayed with talking about things. Little attention went to what {name} was experiencing in the room."
first_step: "When {name} tells you about a feeling, ask what is happening in {their} body right now."
further_step: "When something becomes vivid for {name}, offer one small experiment with it, and ask what {they} noticed."

merits:
  - id: agreed_experiment
    label: Experiment
    rating: 4
    when: { technique: [empty_chair, enactment], flags: [client_has_spoken] }
    alternative: approach
    summary: "You offered experiments that turned talk into experience"
    strengths:
      - "{user_quote} turns talking about it into doing it."
      - "You offered an experiment: {user_quote}."
    rationales:
      - "An experiment has no right result. Whatever {name} notices, reluctance included, is the work."
      - "It grows from {client_quote}. Keep it small, and leave time to ask what it was like."

  - id: present_awareness
    label: Awareness
    rating: 4
    when: { technique: [present_awareness, grounding], flags: [client_has_spoken] }
    alternative: approach
    summary: "You brought {name} back to the present moment"
    strengths:
      - "{user_quote} brings {name} into the present."
      - "You asked for awareness and not explanation: {user_quote}."
      - "{user_quote} slows things down enough for {them} to notice."
    rationales:
      - "{client_quote} was a report. What is happening now, in {their} body, can be met directly."
      - "In Gestalt work, change comes from becoming more fully aware of what is. Stay with whatever {name} finds."
      - "You followed what stood out, and did not interpret it."

  - id: contact
    label: Contact
    rating: 4
    when: { tag: [immediacy], flags: [client_has_spoken] }
    unless: { flags: [uncertain] }
    alternative: approach
    summary: "You made contact by saying what you noticed"
    strengths:
      - "You said what you noticed, here and now: {user_quote}."
    rationales:
      - "Describing without explaining leaves {name} to find the meaning, and lets {them} feel met."

faults:
  - id: gestalt_why_question
    label: Why question
    rating: 2
    when: { question: [why] }
    alternative: approach
    summary: asking why
    next_step: "Replace each ‘why’ with ‘what’ or ‘how’, in the present tense."
    strengths:
      - "You wanted to understand {them}."
    rationales:
      - "{user_quote} sends {name} into {their} head for reasons. Gestalt asks what and how."
      - "‘Why’ leads away from the experience of {client_quote} and into a story about it."

  - id: explaining
    label: Explaining
    rating: 2
    when: { tag: [interpretation] }
    unless: { flags: [accurate, uncertain], technique: [transference] }
    alternative: approach
    summary: explaining instead of noticing
    next_step: "Say what you see and hear, and leave the meaning to the client."
    strengths:
      - "You noticed something that may matter."
    rationales:
      - "{user_quote} explains {name}’s experience, and an explanation can take the place of having it."

  - id: imposed_experiment
    label: Imposed experiment
    rating: 2
    when: { technique: [empty_chair] }
    unless: { flags: [asks_consent, follows_consent, repeated_technique], question: [open, proposal] }
    alternative: approach
    summary: starting an experiment without agreement
    next_step: "Describe an experiment, and ask whether the client is willing, before you begin."
    strengths:
      - "You saw unfinished business that an experiment could reach."
    rationales:
      - "{user_quote} starts powerful work without asking. {name} needs to know that no is an acceptable answer."
