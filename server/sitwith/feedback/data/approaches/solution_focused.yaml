description: >-
  Rewards best hopes, exceptions, scaling and resources.
  Marks down seeking causes, and forced positivity.
techniques: [best_hopes, miracle_question, exception, scaling, resources, next_step, agenda, importance_confidence]
excluded_rule_ids: [reflected_feeling, reflected_meaning]
alternatives:
  - "What would you like to be happening instead?"
  - "When is it even slightly different?"
  - "With all that going on, how have you managed to keep going?"
absence_note: "The talk stayed on the problem. Hopes, exceptions and resources did not come up."
first_step: "Acknowledge the difficulty, then ask {name} what would be different if things were better."
further_step: "When {name} gives you a sign of change, ask ‘what else?’ until it is concrete enough to picture."

merits:
  - id: preferred_future
    label: Preferred future
    rating: 4
    when: { technique: [best_hopes, miracle_question] }
    alternative: approach
    summary: "You asked about the future that {name} wants"
    strengths:
      - "{user_quote} turns towards what {name} wants."
      - "You asked for a picture of things going better: {user_quote}."
    rationales:
      - "The answer gives the work its direction. Keep going until it is the presence of something and not only an absence."
      - "Detail makes it usable: what {they} would do, and who would notice first."

  - id: found_exception
    label: Exception
    rating: 4
    when: { technique: [exception, resources], flags: [client_has_spoken] }
    alternative: approach
    summary: "You looked for what {name} is already doing that works"
    strengths:
      - "{user_quote} assumes that {name} is already doing something right."
      - "You went looking for what works: {user_quote}."
    rationales:
      - "It does not deny {client_quote}. It asks about the rest of the picture, where a solution is likeliest to be."
      - "Follow it with ‘how did you do that?’, so that the credit goes to {them} and not to luck."

  - id: scaled_progress
    label: Scaling
    rating: 4
    when: { technique: [scaling, next_step, importance_confidence], flags: [client_has_spoken] }
    unless: { tag: [advice] }
    alternative: approach
    summary: "You broke change into small, visible steps"
    strengths:
      - "{user_quote} makes change a matter of small steps."
      - "You made progress something {name} could notice: {user_quote}."
    rationales:
      - "The useful part is what follows: what is already in place, and what one step up would look like."
      - "After {client_quote}, a small step is easier to believe in than a solution."

  - id: amplified_detail
    label: What else
    rating: 4
    when: { tag: [open_question], intent: [elaboration, anything_else, who_would_notice, benefits_of_change], flags: [follows_technique] }
    alternative: approach
    summary: "You kept asking until the picture had detail"
    strengths:
      - "You did not settle for the first answer: {user_quote}."
    rationales:
      - "{client_quote} is the headline. The second and third answers are usually where the usable detail is."

  - id: acknowledged_problem
    label: Acknowledgement
    rating: 3
    when: { flags: [reflects, accurate, complex] }
    alternative: approach
    summary: "You acknowledged the difficulty accurately"
    strengths:
      - "{user_quote} acknowledges how hard it is."
      - "You did not rush to the bright side: {user_quote}."
    rationales:
      - "Solution-focused work keeps one foot in acknowledgement and one in possibility. This is the first foot."
      - "There is a wish hidden in {salient_quote}. Reflect that too, and you have somewhere to go."

faults:
  - id: seeking_causes
    label: Seeking causes
    rating: 2
    when: { technique: [past_link, pattern, defence, transference, downward_arrow] }
    unless: { flags: [uncertain] }
    alternative: approach
    summary: looking for causes
    next_step: "When you want to know why, ask instead what the client would like to be different."
    strengths:
      - "You were taking the problem seriously."
    rationales:
      - "{user_quote} digs into the problem. In this approach you do not need its cause in order to build a solution."

  - id: asking_why
    label: Seeking causes
    rating: 2
    when: { question: [why] }
    unless: { flags: [uses_technique] }
    alternative: approach
    summary: asking why
    next_step: "When you want to know why, ask instead what the client would like to be different."
    strengths:
      - "You were curious about {their} view."
    rationales:
      - "{user_quote} asks for an explanation of the problem, and will get more problem talk."
