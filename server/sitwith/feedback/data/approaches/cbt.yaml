description: >-
  Rewards collaboration, specifics, guided discovery and tasks.
  Marks down arguing, lecturing and drifting.
techniques: [agenda, thought_identification, belief_rating, evidence, alternative_view, downward_arrow, formulation, task, grounding, scaling, meaning, next_step]
excluded_rule_ids: [reflected_feeling, reflected_meaning]
alternatives:
  - "Can we take the last time that happened? What went through your mind?"
  - "When that happens, what do you notice yourself thinking?"
  - "Shall we slow that down together and look at one recent example?"
absence_note: "Little of this was recognisably CBT: no specific thought was caught or examined."
first_step: "Ask for one recent example, and what went through {name}’s mind at that moment."
further_step: "Take one thought all the way: catch it, rate it, test it, rate it again and agree a task."

merits:
  - id: collaborative_discovery
    label: Guided discovery
    rating: 5
    when: { technique: [evidence, alternative_view, downward_arrow], flags: [asks_consent, relevant, concise, emotional_disclosure] }
    unless: { flags: [repeated_technique] }
    summary: "You helped {name} examine a thought instead of arguing with it"
    strengths:
      - "{user_quote} is an invitation, and it is aimed at {their} exact thought."
    rationales:
      - "{client_quote} was live in the room. That is when a thought can be examined, and you left the examining to {name}."

  - id: guided_discovery
    label: Guided discovery
    rating: 4
    when: { technique: [evidence, alternative_view], flags: [client_has_spoken] }
    alternative: approach
    summary: "You helped {name} examine a thought instead of arguing with it"
    strengths:
      - "{user_quote} treats the thought as something to test."
      - "You asked {name} to weigh it up, and did not supply the answer: {user_quote}."
      - "{user_quote} helps {them} to step outside the thought and look at it."
    rationales:
      - "A conclusion that {name} reaches will outlast one that you offer. Stay curious, even if the answer supports the thought."
      - "It is tempting to tell {them} that the thought is wrong. A real question does more."
      - "This is guided discovery. Finish it by asking what {they} would now make of the original thought."

  - id: caught_thought
    label: Caught the thought
    rating: 4
    when: { technique: [thought_identification, downward_arrow, meaning], flags: [client_has_spoken] }
    alternative: approach
    summary: "You got to the specific thoughts behind {name}’s feelings"
    strengths:
      - "{user_quote} goes after the thought behind the feeling."
      - "You looked for what {name} makes of the situation: {user_quote}."
    rationales:
      - "CBT needs the thought in {name}’s own words before anything can be tested."
      - "It is what {they} made of the situation that drives the feeling. Note the answer word for word."

  - id: measured_belief
    label: Belief rating
    rating: 4
    when: { technique: [belief_rating, scaling], flags: [client_has_spoken] }
    alternative: approach
    summary: "You made things measurable"
    strengths:
      - "{user_quote} turns something total into a matter of degree."
      - "You asked for a number: {user_quote}."
    rationales:
      - "A rating gives you both a baseline, and hints that a belief is not a fact."
      - "Comparing ratings before and after is how you and {name} will know whether anything has shifted."

  - id: shared_structure
    label: Collaboration
    rating: 4
    when: { technique: [agenda, formulation] }
    unless: { flags: [repeated_technique] }
    alternative: approach
    summary: "You gave the work a shape that {name} could see"
    strengths:
      - "{user_quote} puts the shape of the work where you can both see it."
    rationales:
      - "CBT is done with a client and not to one. A shared map lets {name} correct you, and in time do it alone."

  - id: agreed_task
    label: Agreed a task
    rating: 4
    when: { technique: [task, next_step] }
    unless: { flags: [early], tag: [advice] }
    alternative: approach
    summary: "You carried the work into the week with a task"
    strengths:
      - "{user_quote} takes the work out of the room."
      - "You moved towards something {name} can try: {user_quote}."
    rationales:
      - "Beliefs shift most through experience. Ask {name} to predict what will happen, so that there is something to test."
      - "A task is likelier to be done when it is small, specific and partly {their} idea."

  - id: asked_for_specifics
    label: Got specific
    rating: 4
    when: { intent: [example, thought, body], question: [open], flags: [client_has_spoken] }
    alternative: approach
    summary: "You moved from the general to the specific"
    strengths:
      - "{user_quote} moves from the general to the particular."
      - "You asked for detail that you can work with: {user_quote}."
    rationales:
      - "Thoughts, feelings, body and behaviour can only be separated in a specific moment."
      - "{client_quote} is the outline. The detail will show what keeps it going."

  - id: empathy_before_structure
    label: Empathy
    rating: 3
    when: { flags: [reflects, accurate, complex] }
    alternative: approach
    summary: "You kept the work warm with accurate reflections"
    strengths:
      - "{user_quote} is accurate and warm."
      - "You showed that you understood before doing anything else: {user_quote}."
    rationales:
      - "Empathy is the ground that CBT stands on. The next step is to pin down the thought behind {salient_quote} and look at it together."
      - "{name} will feel understood. To make it CBT, link the feeling to a specific moment and what went through {their} mind."

faults:
  - id: arguing_with_thought
    label: Arguing
    rating: 2
    when: { tag: [challenge] }
    unless: { flags: [tentative, asks_consent, uses_technique, uncertain], question: [open] }
    alternative: approach
    summary: arguing with a thought instead of testing it
    next_step: "Turn each counter-argument into a question to which you do not know the answer."
    strengths:
      - "You spotted a thought that is worth examining."
    rationales:
      - "{user_quote} does the disputing for {name}, who is left defending the thought. Ask for the evidence instead."

  - id: drifting
    label: Drifting
    rating: 3
    when: { flags: [reflection_run] }
    unless: { flags: [core_belief_disclosure, rupture_active] }
    alternative: approach
    summary: drifting without a focus
    next_step: "After two or three reflections, agree one thing to work on."
    rationales:
      - "This is at least the fifth reflection running. In CBT, {salient_quote} is the cue to agree a focus and get specific."
      - "The listening is good, and the session has no direction yet. Ask {name} which part of {client_quote} to work on."
