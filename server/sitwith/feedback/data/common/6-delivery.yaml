# Faults of wording, and turns that are not counselling.
faults:
  - id: unreadable_turn
    label: Unclear turn
    rating: 2
    when: { input_kind: [symbols, unintelligible, other_language] }
    summary: "turns that {name} could not follow"
    next_step: "Use a short, whole sentence in English, so that the client and the feedback can both follow you."
    rationales:
      - "{user_quote} could not be read as English, so {name} had nothing to respond to. If it was a slip or was misheard, ignore this card."

  - id: out_of_role
    label: Out of role
    rating: 2
    when: { tag: [other], other: [out_of_role] }
    summary: stepping out of the role-play
    next_step: "Stay in role when you are stuck. Saying ‘let me check I have understood’ buys you time."
    rationales:
      - "{user_quote} speaks to the software and not to {name}. The practice is worth most when you treat it as real."

  - id: small_talk
    label: Small talk
    rating: 2
    when: { tag: [other], other: [small_talk], flags: [client_has_spoken] }
    unless: { flags: [uncertain] }
    summary: drifting into conversation
    next_step: "When you find yourself chatting, ask what you might be steering away from."
    strengths:
      - "It is friendly."
    rationales:
      - "{user_quote} is ordinary conversation. {name} had said {client_quote}, and may take this as a cue to keep things light."
      - "Chat such as {user_quote} uses time that belongs to {name}."

  - id: jargon
    label: Jargon
    rating: 2
    when: { flags: [jargon] }
    summary: using textbook language
    next_step: "Say it as you would to a neighbour, and keep the theory for supervision."
    strengths:
      - "You were linking what you heard to theory."
    rationales:
      - "{jargon_quote} is our language and not {name}’s. It can leave a client feeling like a case, or too embarrassed to ask."
      - "{user_quote} needs translating. Use the words that {name} uses."

  - id: lengthy_turn
    label: Too long
    rating: 2
    when: { flags: [lengthy] }
    unless: { any_tag: [opening, summary, ending], flags: [accurate] }
    summary: saying too much at once
    next_step: "Keep to one idea a turn, in fewer words than the client used."
    rationales:
      - "There is too much here to take in. {name} will answer one part at most, so choose it for {them}: {user_quote} would do."
      - "By the end of a turn this long, {name} has lost touch with {client_quote}."

  - id: lengthy_reflection
    label: Too long
    rating: 3
    when: { flags: [lengthy] }
    unless: { any_tag: [opening, summary] }
    summary: saying too much at once
    next_step: "Keep to one idea a turn, in fewer words than the client used."
    rationales:
      - "The understanding is there, but it is buried. {user_quote} would have done more alone."

  - id: no_recognised_skill
    label: Unclear turn
    rating: 2
    when: { tag: [other], flags: [client_has_spoken] }
    unless: { flags: [uncertain, accurate, client_asked_question] }
    summary: "turns that did not respond to {name}"
    next_step: "When you are unsure what to say, say back the last thing that mattered."
    rationales:
      - "It is hard to see how {user_quote} responds to {client_quote}, or what {name} could do with it."
      - "{user_quote} leaves {name} to guess what you meant."

  - id: steering
    label: Steering
    rating: 2
    when: { flags: [directive, client_has_spoken] }
    unless: { flags: [risk_disclosed, rupture_active], any_tag: [risk_assessment] }
    summary: "steering {name} towards your own view"
    next_step: "Before you speak, ask yourself whose idea the sentence carries. Start from the client’s."
    strengths:
      - "You were engaged with the problem."
      - "You were thinking actively about {their} situation."
    rationales:
      - "{user_quote} reads as coming from your view of the problem, and nudges {name} towards it."
      - "{name} said {client_quote}. This seems to move {them} on from there before showing that you understood it."
      - "There appears to be an agenda in {user_quote}. Clients who feel steered tend to agree politely or dig in."

  - id: opinion_as_reflection
    label: Sounded like your view
    rating: 2
    when: { tag: [paraphrase, empathic_reflection, summary, validation, advice, information, challenge, reassurance], flags: [reads_as_opinion, client_has_spoken] }
    unless: { emotion_match: [exact, near], flags: [risk_disclosed, rupture_active, asks_consent], any_tag: [risk_assessment, opening, ending, rupture_repair] }
    summary: statements that could be heard as your own opinion
    next_step: "Keep the client in the sentence: ‘For you…’ or ‘You feel…’."
    strengths:
      - "You offered a statement and did not question {them}."
      - "You were engaged with what {name} was telling you."
    rationales:
      - "{user_quote} could be heard as your own view. If you meant it as {name}’s, ‘for you…’ or ‘it feels as though…’ would make that plain."
      - "This reads more as a comment on {client_quote} than as your understanding of it."
