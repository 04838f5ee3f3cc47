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
    when: { tag: [opening], flags: [early] }
    alternative: opening
    strengths:
      - "{user_quote} helps {name} to arrive."
      - "You took time to settle {name} in: {user_quote}."
    rationales:
      - "A good opening covers a welcome, the time you have and an open invitation, without becoming a speech."
      - "Once the frame is clear, hand over and let {them} choose where to start."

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
      - "Ending on time is part of what makes the sessions dependable. Make sure that it does get its place."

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
      - "Clients remember the last minute. Leave {them} with one thing from the session."

faults:
  - id: abrupt_ending
    label: Abrupt ending
    rating: 2
    when: { tag: [ending], ending: [goodbye] }
    unless: { flags: [ending_announced, accurate], ending: [takeaway, deferral], any_tag: [summary] }
    alternative: ending
    summary: ending without warning
    next_step: "Say when a couple of minutes are left, before you say goodbye."
    strengths:
      - "You kept to time, and did not leave the ending to {name}."
    rationales:
      - "{user_quote} is the first that {name} has heard of the ending. A little notice lets a client gather themselves before they go."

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
      - "Room alone is not enough by now. {salient_quote} deserved some words back."
      - "{name} is doing all the work. After {client_quote}, show what you have understood so far."
