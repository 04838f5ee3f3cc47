# Questions, and techniques that the session's approach has no rule for.
merits:
  - id: following_question
    label: Open question
    rating: 4
    when: { tag: [open_question], question: [open], flags: [relevant, concise, follows_reflection] }
    unless: { flags: [uncertain, stock_phrase] }
    alternative: approach
    summary: "Your open questions grew out of what {name} had just said"
    strengths:
      - "{user_quote} is short, open and built from {their} own material."
      - "You followed {their} lead with {user_quote}."
      - "{user_quote} asks one thing, and does not hint at the answer."
    rationales:
      - "It opens up what {name} brought instead of changing the subject, and you had reflected first, so it does not feel like an interview."
      - "{name} has to stop and look in order to answer it. That takes {them} further in."
      - "A question lands best on ground that a reflection has prepared, as this one did."

  - id: deepening_question
    label: Deepening question
    rating: 4
    when: { tag: [open_question], question: [open], intent: [feeling, meaning, fear, body, self_view], flags: [client_showed_emotion, concise, follows_reflection] }
    unless: { flags: [uncertain] }
    summary: "Your open questions grew out of what {name} had just said"
    strengths:
      - "{user_quote} asks about {their} experience and not for more facts."
      - "You stayed where {name} was and went one step down: {user_quote}."
    rationales:
      - "{salient_quote} had more behind it, and this leaves {name} to find the words."
      - "You had offered a reflection first, so the question comes as interest and not as probing."

  - id: invitation_to_elaborate
    label: Open question
    rating: 3
    when: { tag: [open_question], intent: [elaboration, clarification] }
    alternative: open_question
    summary: "You asked open questions that left {name} room"
    strengths:
      - "{user_quote} follows {name} and adds no agenda."
      - "You asked for more and did not assume: {user_quote}."
    rationales:
      - "A general invitation usually brings more of the story. Pointing it at {salient_quote} would bring more of the feeling."
      - "It is a safe, useful prompt. Naming the part you want to hear about would show what you had noticed."

  - id: borrowed_technique
    label: Technique
    rating: 3
    when: { tag: [technique] }
    alternative: approach
    strengths:
      - "{user_quote} gives {name} something definite to work on."
      - "You offered a clear, structured step: {user_quote}."
    rationales:
      - "It is a reasonable move, though not a typical one for the approach you chose. Be clear with yourself why it fits {client_quote}."
      - "A technique does most when {name} knows why you are suggesting it, and you ask afterwards what it was like."

  - id: checked_understanding
    label: Check
    rating: 3
    when: { tag: [closed_question], question: [check, proposal] }
    strengths:
      - "You checked instead of assuming: {user_quote}."
      - "{user_quote} gives {name} the chance to say no."
    rationales:
      - "Checking keeps the work shared. Listen for a yes that is only polite."
      - "A closed question is right for this. Then go back to {client_quote}."

  - id: why_question
    label: Why question
    rating: 3
    when: { question: [why] }
    alternative: open_question
    strengths:
      - "{user_quote} shows that you want to understand."
    rationales:
      - "‘Why’ asks for reasons, and can sound like a call to justify {client_quote}. ‘What’ or ‘how’ gets you the experience."
      - "Clients seldom know why, so they guess or defend themselves. Ask what happens, or what it is like."

  - id: open_question
    label: Open question
    rating: 3
    when: { any_tag: [open_question] }
    alternative: approach
    summary: "You asked open questions that left {name} room"
    strengths:
      - "{user_quote} cannot be answered with a yes or a no."
      - "{user_quote} leaves {name} to choose what to tell you."
      - "You asked an open question: {user_quote}."
      - "You were curious, and kept it open: {user_quote}."
    rationales:
      - "It keeps things moving. It would do more if it started from {their} own words, {salient_quote}."
      - "A question asks {name} for more before showing what you made of {client_quote}. A few words of reflection first would do both."
      - "This is a fair thing to ask. The most alive part of {their} last turn was {salient_quote}, and that is where to aim."
      - "You choose the direction whenever you ask, so follow the answer with a reflection and let {them} lead again."

  - id: closed_question
    label: Closed question
    rating: 3
    when: { tag: [closed_question] }
    alternative: open_question
    strengths:
      - "{user_quote} is clear and easy to answer."
      - "You asked for one definite thing: {user_quote}."
      - "{user_quote} checks one specific point."
    rationales:
      - "One closed question does no harm, but it can be answered in a word, and then the work is back with you."
      - "It tests your idea. An open question about {client_quote} would bring you {name}’s."
      - "Ask yourself whether you needed the fact. There was more to be had from {salient_quote}."

faults:
  - id: leading_question
    label: Leading question
    rating: 2
    when: { error: [leading_question] }
    unless: { any_tag: [risk_assessment] }
    alternative: open_question
    summary: asking questions that carry their own answer
    next_step: "If you know the answer you want, it is not a question. Start with ‘what’ or ‘how’ instead."
    strengths:
      - "You had a hunch, and were thinking about {their} situation."
    rationales:
      - "{user_quote} has its answer built in. If {name} agrees, you will not know whether it is true or polite."
      - "This puts your view in the form of a question. {name}’s own view, {client_quote}, gets left behind."

  - id: multiple_questions
    label: Stacked questions
    rating: 2
    when: { error: [multiple_questions] }
    alternative: open_question
    summary: asking several questions at once
    next_step: "Ask one question, then stop, even if it was not perfect."
    strengths:
      - "You were clearly interested."
      - "There is a usable question in here."
    rationales:
      - "With several questions at once, {name} will pick the easiest or the last. {user_quote} was enough alone."
      - "{name} has to hold your questions in mind instead of staying with {client_quote}. Choose one."

  - id: closed_question_run
    label: Closed questions
    rating: 2
    when: { flags: [closed_question_run] }
    unless: { any_tag: [risk_assessment], flags: [risk_disclosed] }
    summary: running closed questions together
    next_step: "After any closed question, reflect the answer before you ask another."
    strengths:
      - "The question itself is clear."
      - "You were building up the facts."
    rationales:
      - "{user_quote} makes at least three closed questions in a row. {name} is learning to answer and wait."
      - "By now this feels like a form being filled in, and {client_quote} went by without a response."
      - "You are collecting facts and doing all the steering. {user_quote} gives {them} nowhere to go."

  - id: missed_emotion
    label: Missed the feeling
    rating: 2
    when: { error: [missed_emotion] }
    unless: { flags: [uses_technique, uncertain], intent: [feeling, body, meaning, fear, elaboration] }
    summary: "moving on when {name} had shown a feeling"
    next_step: "When a client shows a feeling, reflect it before you ask anything."
    strengths:
      - "You kept the conversation going."
      - "You showed interest in {their} life."
      - "It is clear, and might be useful at another moment."
    rationales:
      - "{name} had just said {client_quote}. Going to {user_quote} leaves that feeling unanswered."
      - "There was feeling in {salient_quote}, and this goes past it. Clients quickly learn which parts you respond to."
      - "{user_quote} can wait. {salient_quote} may not be offered again."

  - id: unrelated_closed_question
    label: Change of subject
    rating: 2
    when: { tag: [closed_question], question: [closed], flags: [client_has_spoken] }
    unless: { flags: [relevant, accurate, follows_reflection, uses_technique, risk_disclosed], any_tag: [risk_assessment, opening, ending], intent: [origin, link_to_past, pattern, exception, example, elaboration] }
    alternative: open_question
    summary: steering with closed questions
    next_step: "Let the client’s last sentence choose your next question, and open it with ‘what’ or ‘how’."
    strengths:
      - "It is simple to understand and to answer."
      - "You were trying to fill in the picture."
    rationales:
      - "{user_quote} follows your line of thought and asks for a yes or a no. {name} was at {client_quote}."
      - "{name} had offered {client_quote}. A closed question about something else takes the lead away from {them}."

  - id: technique_without_material
    label: Too soon
    rating: 2
    when: { technique: [evidence, alternative_view, belief_rating, downward_arrow, empty_chair], flags: [early] }
    unless: { flags: [client_showed_emotion, relevant, follows_technique, uncertain] }
    summary: using a technique before there was anything to use it on
    next_step: "Let the client’s story choose the technique. Listen for a few turns first."
    strengths:
      - "It is a real technique, and may have its moment later."
    rationales:
      - "{user_quote} has nothing to work on yet. {name} has barely begun to tell you what is wrong."

  - id: reflection_cut_short
    label: Moved on
    rating: 3
    when: { question: [open, closed], intent: [work, work_history, home, partner, children, family, age, interests, money, exercise, appetite, sleep, medication], flags: [reflects] }
    summary: moving on straight after a reflection
    next_step: "Stop after a reflection, and wait."
    rationales:
      - "You reflected, then asked for a fact before {name} could take it up. Stop after the reflection."

  - id: technique_past_emotion
    label: Technique over feeling
    rating: 3
    when: { error: [missed_emotion], flags: [uses_technique] }
    summary: reaching for a technique at a tender moment
    next_step: "When a client shows a feeling, acknowledge it before you work with it."
    rationales:
      - "The move fits the approach, but it goes straight past the feeling in {client_quote}. A few words of acknowledgement first would help it land."

  - id: technique_over_feeling
    label: Technique over feeling
    rating: 3
    when: { tag: [technique], flags: [core_belief_disclosure] }
    unless: { flags: [reflects, asks_consent], any_tag: [validation], technique: [present_awareness] }
    summary: reaching for a technique at a tender moment
    next_step: "When a client says something that costs them, acknowledge it before you work with it."
    rationales:
      - "The move fits the approach, but {client_quote} cost {name} a lot to say. It needed acknowledging first."

  - id: unreflective_run
    label: No breathing space
    rating: 3
    when: { flags: [unreflective_run] }
    unless: { flags: [risk_disclosed] }
    summary: asking without reflecting
    next_step: "Every two or three questions, say back what you have learnt."
    rationales:
      - "A good question, but at least the fifth in a row. Say back what you took from {client_quote} before you ask for more."
      - "{name} has answered a string of questions without hearing what you make of the answers. It is starting to feel like a procedure."
      - "Pause the questions here. A short summary would let {them} see what {client_quote} adds up to."

  - id: premature_planning
    label: Solving too soon
    rating: 2
    when: { tag: [open_question, technique], intent: [plan_details, next_step, obstacles], flags: [early, client_has_spoken] }
    unless: { flags: [reflects, follows_reflection, follows_technique], any_tag: [ending] }
    summary: planning before the problem had been heard
    next_step: "Before you ask what a client will do, make sure that they want to, and that they feel understood."
    strengths:
      - "You asked for {their} ideas and did not supply your own."
    rationales:
      - "{user_quote} assumes that {name} is ready to act. {They} had only got as far as {client_quote}."
