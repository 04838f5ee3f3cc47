description: >-
  Rewards the client's frame, empathy and acceptance.
  Marks down leading, advice, interpretation and runs of questions.
excluded_rule_ids: [reflected_feeling]
alternatives:
  - "I want to be sure I understand what that is like for you."
  - "It sounds as if there is more in that than is easy to say."
  - "I’d like to stay with that, if you would. Take your time."
absence_note: "Person-centred work rests on reflecting feeling, and there was little of that here."
first_step: "Try five turns in a row with no question: only what you understand {name} to be feeling."
further_step: "Listen for the feeling at the edge of what {name} says, and offer it tentatively in fewer words."

merits:
  - id: empathic_understanding
    label: Empathy
    rating: 4
    when: { emotion_match: [exact, near, unknown], flags: [reflects, accurate, complex] }
    summary: "You put words to what lay just beneath {name}’s story"
    strengths:
      - "You named the feeling and tied it to {their} situation: {user_quote}."
      - "{feeling_quote} gets at what this is like from the inside."
      - "{user_quote} stays wholly in {their} frame of reference."
      - "You listened past the events to what they are like for {them}: {user_quote}."
      - "With {user_quote} you came alongside {them} and did not try to change anything."
    rationales:
      - "{name} said {client_quote}. You went half a step below that, which is about as far as a client can follow."
      - "There was a feeling inside {salient_quote}. Once it has a name, {name} can agree with it, refine it or go further."
      - "Hearing {salient_quote} received without judgement makes it easier for {them} to accept it too."
      - "It stays with {client_quote}, so {they} can go further into it."
      - "After {client_quote}, it would have been easy to go to the facts. Naming it lets {them} stay with the feeling."

faults:
  - id: interpreting_for_client
    label: Interpretation
    rating: 2
    when: { tag: [interpretation] }
    unless: { flags: [accurate, uncertain] }
    summary: "explaining {name} to {themselves}"
    next_step: "When you have a theory, set it aside and reflect what the client is aware of now."
    strengths:
      - "You were looking for the sense in what {they} said."
    rationales:
      - "{user_quote} comes from your frame of reference. Person-centred work trusts {name} to make the links."
      - "{name} was at {client_quote}. An interpretation puts you ahead of {them}, where this approach asks you to stay alongside."

  - id: directing_client
    label: Directing
    rating: 2
    when: { tag: [technique, challenge] }
    unless: { technique: [present_awareness, meaning, values, best_hopes, agenda, autonomy], flags: [risk_disclosed, uncertain] }
    summary: directing the session with techniques
    next_step: "When you reach for a technique, reflect instead and see where the client takes it."
    strengths:
      - "It is a recognisable move, and would be at home in a more directive approach."
      - "You were engaged with the problem."
    rationales:
      - "{user_quote} sets {name} a task. In person-centred work the direction comes from {them}."
      - "{name} said {client_quote}. This works on that from outside, where the approach asks you to understand it from inside."

  - id: question_run
    label: Run of questions
    rating: 2
    when: { flags: [question_run] }
    unless: { any_tag: [risk_assessment], flags: [closed_question_run, risk_disclosed] }
    summary: asking one question after another
    next_step: "Offer two reflections for every question you ask."
    strengths:
      - "Taken alone, it is a reasonable question."
      - "You stayed interested in {them}."
    rationales:
      - "{user_quote} is at least the fourth question running. You are leading now, and {name} is following."
      - "{name} keeps answering, most recently with {client_quote}, and has not heard what you understand."

  - id: questioning_before_understanding
    label: Questioning
    rating: 2
    when: { tag: [open_question, closed_question], question: [closed, why], flags: [client_has_spoken] }
    unless: { any_tag: [risk_assessment, opening, ending], error: [leading_question, multiple_questions, missed_emotion], flags: [reflects, follows_reflection, closed_question_run, risk_disclosed] }
    summary: asking for facts and reasons before showing understanding
    next_step: "When a question comes to mind, reflect instead. The answer often arrives unasked."
    strengths:
      - "You wanted to understand {their} situation."
      - "It is clear and easy to answer."
    rationales:
      - "{user_quote} serves your picture of things. {name} has not yet heard that you understand {their} own."
      - "Asking for a fact or a reason takes {name} out of {client_quote} and into answering you."
