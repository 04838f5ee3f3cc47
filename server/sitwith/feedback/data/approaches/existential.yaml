description: >-
  Rewards description, meaning, choice and values. Marks down fixing, diagnosing and moralising.
techniques: [meaning, values, choice, autonomy, present_awareness]
alternatives:
  - "What is it like to live with that?"
  - "What does that tell you about what matters to you?"
  - "Where in all that do you feel you have a choice?"
absence_note: "Little of this was recognisably existential: meaning, values and choice went unexplored."
first_step: "Ask {name} to describe one experience closely, and then what it shows about what matters."
further_step: "When {name} meets a dilemma, hold both sides open for a few turns without resolving it."

merits:
  - id: explored_meaning
    label: Meaning
    rating: 4
    when: { technique: [meaning, values], flags: [client_has_spoken] }
    alternative: approach
    summary: "You explored what matters to {name}"
    strengths:
      - "{user_quote} asks what is at stake for {them}."
      - "You treated it as a question about {their} life and not as a symptom: {user_quote}."
    rationales:
      - "Distress points to something valued. {salient_quote} can show {name} what that is."
      - "There may be no quick answer, and it does not need one. Stay in the question with {them}."

  - id: explored_choice
    label: Choice
    rating: 4
    when: { technique: [choice, autonomy], flags: [client_has_spoken] }
    unless: { tag: [advice] }
    alternative: approach
    summary: "You helped {name} see where there is a choice"
    strengths:
      - "{user_quote} brings {their} freedom into view without saying how to use it."
    rationales:
      - "Seeing a choice in {client_quote} may bring anxiety as well as relief. Make room for both."
      - "Owning a choice is different from being blamed for it. Keep what cannot be changed in view too."

  - id: invited_description
    label: Description
    rating: 4
    when: { intent: [feeling, body, example], question: [open], flags: [relevant] }
    alternative: approach
    summary: "You asked {name} to describe and not to explain"
    strengths:
      - "{user_quote} asks for description and not explanation."
      - "You set your assumptions aside and asked how it is: {user_quote}."
    rationales:
      - "You did not assume that you knew what {client_quote} is like. Close description is where meaning shows itself."
      - "Staying with the experience as {name} lives it comes before any question about what to do."

faults:
  - id: fixing
    label: Fixing
    rating: 2
    when: { technique: [evidence, belief_rating, task, scaling, grounding] }
    unless: { flags: [risk_disclosed, uncertain] }
    alternative: approach
    summary: treating the struggle as a fault to fix
    next_step: "Before you try to reduce a feeling, ask what it might be telling the client."
    strengths:
      - "It is clearly put, and would suit a more structured approach."
    rationales:
      - "{user_quote} treats this as an error to correct. Existential work asks first what it reveals about how {name} is living."

  - id: diagnosing
    label: Diagnosing
    rating: 2
    when: { tag: [interpretation], technique: [past_link, defence, formulation] }
    unless: { flags: [uncertain] }
    alternative: approach
    summary: "explaining {name} by a cause"
    next_step: "Set your explanation aside, and ask for a closer description."
    strengths:
      - "You were trying to make sense of it with {them}."
    rationales:
      - "{user_quote} explains {name} by a cause, which leaves little room for {their} own meaning or choice."
