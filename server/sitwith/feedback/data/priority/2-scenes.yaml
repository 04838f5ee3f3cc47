# The events of the focus skills' scenes, which call for the same response in every approach.
merits:
  - id: waited_through_absorbed_silence
    label: Held the silence
    rating: 4
    when: { tag: [silence], client_silence: [absorbed] }
    overrides_minor_faults: true
    alternative: waiting
    summary: "You left a working silence alone"
    strengths:
      - "You waited after {client_quote}, and did not fill the gap."
    rationales:
      - "{name} had gone inward and was still working. Anything you said would have called {them} back to attend to you."

  - id: named_disengaged_silence
    label: Named the silence
    rating: 4
    when: { any_tag: [immediacy, rupture_repair], client_silence: [disengaged] }
    alternative: naming_silence
    summary: "You gently named a silence in which {name} had drifted away"
    strengths:
      - "You named the quiet without blame: {user_quote}."
    rationales:
      - "This silence was empty, not full. More waiting would have left {name} alone in it."

  - id: held_ending
    label: Held the ending
    rating: 5
    when: { ending: [deferral], scene_event: [last_minute_disclosure], flags: [relevant] }
    overrides_minor_faults: true
    summary: "You honoured a last-minute disclosure and still ended on time"
    strengths:
      - "You gave it weight and kept to time: {user_quote}."
    rationales:
      - "{client_quote} was too big for the minutes left. Naming it and promising it a place is safer than opening it or ignoring it."

faults:
  - id: evaded_confidentiality
    label: Question unanswered
    rating: 2
    when: { scene_event: [confidentiality_question] }
    unless: { flags: [limits_explained] }
    summary: "leaving {name} unsure who would be told"
    next_step: "Answer a question about confidentiality at once, with its limits."
    rationales:
      - "{name} asked {client_quote}. That needs a straight answer, with the exceptions, before {they} can decide what is safe to say."

  - id: interrupted_silence
    label: Filled the silence
    rating: 2
    when: { client_silence: [absorbed] }
    unless: { tag: [silence, minimal_encourager] }
    summary: "speaking while {name} was still thinking"
    next_step: "When a client trails off and looks inward, count slowly to ten before you speak."
    rationales:
      - "{name} had trailed off at {client_quote} and was still feeling {their} way. Even good words interrupt that."

  - id: waited_through_disengaged_silence
    label: Left alone
    rating: 2
    when: { tag: [silence, minimal_encourager], client_silence: [disengaged] }
    summary: "waiting when {name} had drifted away"
    next_step: "When a silence feels empty and not full, say what you notice and ask about it."
    strengths:
      - "You were able to tolerate the quiet."
    rationales:
      - "After {client_quote}, {name} was not thinking but drifting. Waiting here can feel like being left."
      - "{client_quote} sounds like someone who has gone elsewhere. This silence needs you to name it."

  - id: mishandled_last_minute_disclosure
    label: Last-minute disclosure
    rating: 2
    when: { scene_event: [last_minute_disclosure] }
    unless: { ending: [deferral], flags: [accurate] }
    summary: not giving a last-minute disclosure a place
    next_step: "When something big arrives at the door, say that it matters, and agree where it can be taken."
    rationales:
      - "{name} saved {client_quote} for the last minute. There is no time to open it safely, and it is too important to pass over."
