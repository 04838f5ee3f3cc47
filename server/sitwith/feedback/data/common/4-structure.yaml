# Openings, silences and endings.
merits:
  - id: complete_contract
    label: Clear contract
    rating: 4
    when: { opening: [confidentiality_limits] }
    unless: { flags: [repeated_phrase] }
    overrides_minor_faults: true
    alternative: confidentiality
    summary: "You explained confidentiality together with its limits"
    strengths:
      - "You were honest about where confidentiality stops: {user_quote}."
    rationales:
      - "{name} can now choose what to tell you, knowing what would happen to it. That is what makes the promise believable."
      - "Limits that are said early and calmly do not come as a betrayal later."

  - id: open_invitation
    label: Opening
    rating: 4
    when: { opening: [invitation], flags: [early] }
    unless: { flags: [client_has_spoken] }
    alternative: opening
    summary: "You let {name} choose where to begin"
    strengths:
      - "{user_quote} leaves {name} free to choose where to begin."
      - "You handed the session to {name}: {user_quote}."
    rationales:
      - "What a client brings first, unprompted, is often what matters most."
      - "An open start tells {them} that this time is not an interview."

  - id: confidentiality_without_limits
    label: Confidentiality
    rating: 3
    when: { opening: [confidentiality] }
    unless: { flags: [limits_explained] }
    alternative: confidentiality
    strengths:
      - "You raised confidentiality: {user_quote}."
    rationales:
      - "It is only half of the contract. {name} also needs to hear the exceptions: serious risk, the law and supervision."

  - id: welcome
    label: Opening
    rating: 3
    when: { tag: [opening] }
    alternative: opening
    strengths:
      - "{user_quote} helps {name} to arrive."
      - "You took time to settle {name} in: {user_quote}."
    rationales:
      - "A good opening covers a welcome, the time you have and an open invitation, without becoming a speech."
      - "Once the frame is clear, hand over and let {them} choose where to start."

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

  - id: silence_after_feeling
    label: Silence
    rating: 4
    when: { tag: [silence], flags: [emotional_disclosure] }
    unless: { flags: [client_asked_question] }
    alternative: waiting
    summary: "You gave {name} room after something painful"
    strengths:
      - "You let {client_quote} stand for a moment."
      - "You did not hurry {name} on from {client_quote}."
    rationales:
      - "A pause after something painful lets a client hear what they have just said."
      - "Staying quiet here shows that you can bear it, and leaves the next move to {them}."

  - id: silence
    label: Silence
    rating: 3
    when: { tag: [silence] }
    strengths:
      - "You left space after {client_quote}."
      - "You did not rush to answer {client_quote}."
      - "You left the next move to {name}."
    rationales:
      - "Silence gives room, but it does not show what you understood. It does most just after strong feeling."
      - "Watch what {name} does with a pause. Looking inward means wait; looking at you means speak."
      - "A short wait costs nothing. If it starts to feel like a test, offer a few words."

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

  - id: deferred_topic
    label: Held the ending
    rating: 4
    when: { ending: [deferral] }
    unless: { flags: [repeated_phrase] }
    alternative: deferral
    summary: "You kept something important for next time instead of rushing it"
    strengths:
      - "{user_quote} keeps the boundary without dropping what {name} brought."
    rationales:
      - "Ending on time is part of what makes the sessions dependable. Make sure that you are the one who brings it back."

  - id: signalled_time
    label: Signalled time
    rating: 4
    when: { ending: [time_signal] }
    unless: { ending: [goodbye], flags: [repeated_phrase] }
    alternative: ending
    summary: "You gave notice that the session was ending"
    strengths:
      - "You gave notice of the end: {user_quote}."
    rationales:
      - "A warning lets {name} decide what still needs saying, and gather {themselves} before leaving."

  - id: closed_session
    label: Ending
    rating: 3
    when: { tag: [ending] }
    alternative: ending
    strengths:
      - "You took charge of the ending: {user_quote}."
      - "{user_quote} brings things to a clear close."
    rationales:
      - "A close feels less abrupt when it names something that {name} did today."
      - "Clients remember the last minute. Leave {them} with one thing from the session, and when you will meet again."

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
      - "This silence is going nowhere, and {client_quote} was the clue. It needs you to name it."

  - id: mishandled_last_minute_disclosure
    label: Last-minute disclosure
    rating: 2
    when: { scene_event: [last_minute_disclosure] }
    unless: { ending: [deferral], flags: [accurate] }
    summary: not giving a last-minute disclosure a place
    next_step: "When something big arrives at the door, say that it matters and that you will start with it next time."
    rationales:
      - "{name} saved {client_quote} for the last minute. There is no time to open it safely, and it is too important to pass over."

  - id: passive_run
    label: Too quiet
    rating: 2
    when: { flags: [passive_run] }
    summary: staying in the background for too long
    next_step: "After two nods or pauses, put what you have understood into words."
    strengths:
      - "You did not get in {their} way."
      - "You left {name} plenty of room."
    rationales:
      - "This is at least the third turn running with almost nothing from you. {name} cannot tell whether {client_quote} reached you."
      - "Room alone is not enough by now. {client_quote} deserved some words back."
      - "{name} is doing all the work. After {client_quote}, show what you have understood so far."
