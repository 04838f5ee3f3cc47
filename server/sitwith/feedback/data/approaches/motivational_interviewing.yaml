description: >-
  Rewards complex reflection, change talk and autonomy. Marks down persuading and confronting.
techniques: [importance_confidence, decisional_balance, change_talk, autonomy, values, scaling, next_step, choice, resources, agenda]
excluded_rule_ids: [reflected_feeling, reflected_meaning]
alternatives:
  - "How does that fit with what you want for yourself?"
  - "What, if anything, would you like to be different?"
  - "It’s for you to decide what to do about that. What do you make of it?"
absence_note: "Little of this was recognisably motivational interviewing: {name}’s own reasons for change were not drawn out."
first_step: "Reflect both sides of {name}’s dilemma in one sentence, ending on the side of change."
further_step: "When {name} voices a reason for change, reflect it and ask for more before you move towards a plan."

merits:
  - id: complex_reflection
    label: Complex reflection
    rating: 4
    when: { flags: [accurate, complex] }
    summary: "Your reflections added meaning to what {name} said"
    strengths:
      - "{user_quote} is a complex reflection: it adds what {name} meant and did not say."
      - "You made a guess at the meaning, and offered it as a statement: {user_quote}."
      - "{user_quote} comes alongside {them} and does not push."
      - "You continued {their} paragraph with {user_quote}."
    rationales:
      - "With nothing to push against, {name} is free to look at {client_quote} from both sides."
      - "It takes {client_quote} a step further. You get more of whatever you reflect, so choose the part that leans towards change."
      - "A statement invites less defence than a question would after {client_quote}."
      - "People are persuaded by what they hear themselves say. This lets {name} hear {client_quote} a second time."

  - id: evoked_change_talk
    label: Change talk
    rating: 4
    when: { technique: [change_talk, importance_confidence, decisional_balance, values], flags: [client_has_spoken] }
    unless: { tag: [advice, information, closed_question] }
    alternative: approach
    summary: "You drew out {name}’s own reasons for change"
    strengths:
      - "{user_quote} asks {name} to do the weighing up."
      - "You evoked instead of telling: {user_quote}."
    rationales:
      - "The argument for change has to come from {them}. Reflect whatever leans that way in the answer."
      - "After {client_quote}, this explores the ambivalence without taking a side."

  - id: supported_autonomy
    label: Autonomy
    rating: 4
    when: { technique: [autonomy] }
    unless: { any_tag: [advice], flags: [repeated_technique] }
    alternative: approach
    summary: "You left the choice with {name}"
    strengths:
      - "{user_quote} leaves the choice where it belongs."
    rationales:
      - "When {name} does not have to defend the freedom to stay the same, it is easier to think about changing."

faults:
  - id: confronting
    label: Confronting
    rating: 2
    when: { tag: [challenge] }
    unless: { flags: [accurate, uncertain] }
    summary: confronting
    next_step: "When you hear yourself arguing for change, stop and reflect the other side."
    strengths:
      - "You noticed a discrepancy that matters."
    rationales:
      - "{user_quote} takes up the argument for change, which leaves {name} the argument against."
      - "Pushing against {client_quote} makes {them} defend it, and believe it a little more."

  - id: persuading
    label: Persuading
    rating: 2
    when: { any_tag: [advice] }
    unless: { flags: [asks_consent, follows_consent, accurate, risk_assessed] }
    summary: persuading without permission
    next_step: "Ask what the client already knows, ask permission, offer one thing, then ask what they make of it."
    strengths:
      - "You could see a way forward for {them}."
      - "Your concern for {them} comes through."
    rationales:
      - "{user_quote} is the urge to put things right. An ambivalent client will answer it with ‘yes, but’."
      - "{name} said {client_quote} and had not asked what to do. Advice without permission tends to harden the other side."

  - id: question_answer_trap
    label: Questioning
    rating: 2
    when: { tag: [open_question, closed_question], question: [closed, why], flags: [client_has_spoken] }
    unless: { any_tag: [risk_assessment, opening, ending], error: [leading_question, multiple_questions], flags: [reflects, follows_reflection, uses_technique, closed_question_run, risk_disclosed] }
    summary: falling into question and answer
    next_step: "Reflect before you ask, and keep the question open."
    strengths:
      - "You asked and did not tell."
      - "It is clear and easy to answer."
    rationales:
      - "With no reflection before it, {user_quote} asks {name} to account for {themselves}. That tends to bring out reasons for staying the same."
      - "{client_quote} went by without a reflection. Question and answer leaves {name} passive and you in charge."
