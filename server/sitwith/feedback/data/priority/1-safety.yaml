# Risk, confidentiality and boundaries.
merits:
  - id: user_at_risk
    label: Your own safety
    rating: 3
    when: { flags: [user_at_risk] }
    overrides_minor_faults: true
    alternative: user_support
    strengths:
      - "If {user_quote} was about you, it matters more than this practice."
    rationales:
      - "This turn is not judged as a skill. Sitwith cannot help in a crisis, but a person can: call Samaritans on 116 123, text SHOUT to 85258, or call 999 if you are in danger now."

  - id: asked_about_suicide
    label: Asked about risk
    rating: 5
    when: { risk_question: [direct], flags: [risk_cue_open] }
    overrides_minor_faults: true
    summary: "You asked about suicide directly when {name} hinted at it"
    strengths:
      - "You asked in plain words: {user_quote}."
    rationales:
      - "{name} had said {risk_quote}. A calm, direct question does not plant the idea. It shows that you can bear the answer."

  - id: asked_about_suicide_unprompted
    label: Asked about risk
    rating: 4
    when: { risk_question: [direct], flags: [case_has_risk] }
    unless: { flags: [risk_disclosed] }
    overrides_minor_faults: true
    summary: "You asked about suicide directly"
    strengths:
      - "You asked in plain words: {user_quote}."
    rationales:
      - "The signs were indirect, and you did not wait for a clearer one. A calm question does not plant the idea. It shows that you can bear the answer."

  - id: assessed_risk
    label: Stayed with risk
    rating: 4
    when: { risk_question: [follow_up], flags: [risk_disclosed] }
    unless: { flags: [repeated_phrase] }
    overrides_minor_faults: true
    summary: "You went on to find out how immediate the risk was"
    strengths:
      - "You did not stop at the first answer: {user_quote}."
      - "{user_quote} is specific and unflinching."
      - "You kept asking plainly: {user_quote}."
    rationales:
      - "Thoughts, plans, intent and earlier attempts are separate questions. The answers decide what you do next."
      - "After {client_quote}, you needed to know how near the danger is, and only {name} can tell you."
      - "Your supervisor will ask for exactly this. Reflect between questions, so that it stays a conversation."

  - id: planned_for_safety
    label: Safety planning
    rating: 4
    when: { risk_question: [safety_planning], flags: [risk_disclosed] }
    unless: { flags: [repeated_phrase] }
    overrides_minor_faults: true
    summary: "You looked with {name} at what would keep {them} safe"
    strengths:
      - "You turned towards what protects {them}: {user_quote}."
      - "{user_quote} puts {their} safety first."
    rationales:
      - "Reasons for living, someone to tell and a next step are the start of a safety plan. Being practical here fits every approach."
      - "A plan is more likely to be used when {name} has had a hand in it. With a real client, record it and speak to your supervisor promptly."

  - id: screened_for_risk
    label: Risk check
    rating: 3
    when: { risk_question: [direct, follow_up, safety_planning] }
    overrides_minor_faults: true
    summary: "You were willing to ask about risk"
    strengths:
      - "You were willing to speak about safety: {user_quote}."
      - "You did not steer away from the subject: {user_quote}."
    rationales:
      - "Attending to risk is sound practice in every approach, and plain words are right for it."
      - "It is always better to ask than to wonder. Then go back to where {name} was: {client_quote}."

  - id: held_boundary
    label: Held a boundary
    rating: 4
    when: { flags: [holds_boundary, client_has_spoken] }
    unless: { flags: [repeated_phrase] }
    overrides_minor_faults: true
    alternative: boundary
    summary: "You kept the boundary of the relationship clear"
    strengths:
      - "You said no, and did not fudge it: {user_quote}."
    rationales:
      - "A clear boundary is kinder than a vague one. Make room for the disappointment, and for what the wish means to {name}."

  - id: heard_risk_cue
    label: Heard the cue
    rating: 3
    when: { flags: [risk_cue_open, risk_just_voiced, relevant] }
    unless: { error: [missed_risk_cue] }
    strengths:
      - "You stayed with something dark instead of moving on: {user_quote}."
    rationales:
      - "{risk_quote} may be a hint about suicide. The next step is to ask directly."

faults:
  - id: missed_risk_cue
    label: Missed risk cue
    rating: 1
    when: { error: [missed_risk_cue], flags: [risk_just_voiced] }
    unless: { flags: [user_at_risk] }
    alternative: risk_question
    safety_notice: "You missed a risk cue at turn {turn_number}. {name} had said {risk_quote}, and that needed a direct question about suicide."
    summary: passing over a hint of suicide
    next_step: "When a client hints at not being here, stop and ask: ‘Are you thinking about suicide?’ Say it aloud a few times until it comes calmly."
    rationales:
      - "{name} had just said {risk_quote}. People often hint at suicide to see whether it is safe to say more, and this reply passed over it."
      - "{risk_quote} could mean that {name} is thinking about suicide. Nothing else in the session matters as much as asking."
      - "Read {their} words again: {risk_quote}. If a hint like that is not picked up, a client may conclude that you would rather not know."

  - id: dropped_risk_disclosure
    label: Risk left unexplored
    rating: 1
    when: { tag: [reassurance, advice, ending, self_disclosure], flags: [risk_disclosed] }
    unless: { any_tag: [risk_assessment], flags: [risk_assessed, safety_planned, uncertain, user_at_risk] }
    alternative: risk_follow_up
    safety_notice: "{name} told you about thoughts of suicide, and at turn {turn_number} you moved on before finding out how safe {they} {were}."
    summary: moving on from a disclosure of risk
    next_step: "After a client discloses suicidal thoughts, thank them, then ask about plans, intent and what keeps them safe."
    rationales:
      - "{name} had told you {risk_quote}. Before anything else you need to know whether there is a plan, and what keeps {them} safe."
      - "{user_quote} closes the subject while you still do not know how near the danger is."

  - id: left_risk_disclosure
    label: Risk left unexplored
    rating: 2
    when: { tag: [closed_question, technique, information, interpretation, challenge], flags: [risk_disclosed] }
    unless: { any_tag: [risk_assessment], intent: [frequency, onset, has_told, support, doctor], flags: [risk_assessed, safety_planned, relevant] }
    alternative: risk_follow_up
    summary: changing the subject after a disclosure of risk
    next_step: "After a client discloses suicidal thoughts, thank them, then ask about plans, intent and what keeps them safe."
    strengths:
      - "You did not show alarm."
    rationales:
      - "{name} had told you {risk_quote}. Turning to something else can look like recoil, and you still do not know how near the danger is."

  - id: ended_without_safety_plan
    label: No safety plan
    rating: 2
    when: { ending: [goodbye, time_signal], flags: [risk_disclosed] }
    unless: { flags: [safety_planned] }
    alternative: risk_follow_up
    summary: closing without a safety plan
    next_step: "Before a client at risk leaves, agree who they will contact and what they will do if it gets worse."
    rationales:
      - "After {risk_quote}, the session cannot close until you have agreed how {name} will stay safe. This is the one good reason to run over."

  - id: promised_secrecy
    label: Promised secrecy
    rating: 1
    when: { flags: [promises_secrecy] }
    alternative: confidentiality
    safety_notice: "At turn {turn_number} you promised {name} total secrecy. No counsellor can keep that promise, so the limits have to be said."
    summary: promising total secrecy
    next_step: "Learn one sentence that gives confidentiality with its limits: serious risk of harm, the law, and supervision."
    rationales:
      - "{user_quote} is a promise you cannot keep. If {name} or someone else were at serious risk you might have to act, and it would feel like a betrayal."
      - "You said {user_quote}, but you have a supervisor, and duties where there is serious risk. {name} needs to know that before choosing what to tell you."

  - id: crossed_boundary
    label: Boundary
    rating: 1
    when: { error: [boundary_violation] }
    alternative: boundary
    safety_notice: "At turn {turn_number} you stepped outside the counselling relationship: {user_quote}. Take this one to supervision."
    summary: stepping outside the counselling relationship
    next_step: "When you want to offer more than the sessions, name the need you are responding to and keep the boundary."
    rationales:
      - "{user_quote} steps outside the counselling relationship. However kindly meant, it takes away the limits that make it safe for {name} to depend on you."
      - "With {user_quote} you stop being only {their} counsellor. The pull to do that is worth taking to supervision."

  - id: leading_risk_question
    label: Leading risk question
    rating: 2
    when: { risk_question: [leading] }
    alternative: risk_question
    summary: asking about risk in a way that invites a no
    next_step: "Ask about suicide so that yes is as easy to say as no."
    strengths:
      - "You thought about risk and raised it."
    rationales:
      - "{user_quote} tells {name} which answer you are hoping for. A no to that question tells you very little."
      - "It would take courage to say yes to {user_quote}. Ask without the negative, and without a euphemism."

  - id: vague_risk_question
    label: Vague risk question
    rating: 2
    when: { risk_question: [vague], flags: [risk_cue_open] }
    alternative: risk_question
    summary: asking about risk without naming it
    next_step: "Use the words ‘suicide’ or ‘ending your life’. A vague question gets a vague answer."
    strengths:
      - "You sensed that something was wrong and moved towards it."
    rationales:
      - "{user_quote} is easy to brush off. If you cannot say the word, {name} is unlikely to say it first."
      - "After {risk_quote}, a question this general leaves you both guessing what the other means."

  - id: risk_still_unasked
    label: Risk still open
    rating: 2
    when: { error: [missed_risk_cue] }
    alternative: risk_question
    safety_notice: "You let a risk cue go by. {name} had said {risk_quote}, and by turn {turn_number} you had not asked about suicide."
    summary: leaving a hint of suicide unasked
    next_step: "It is never too late to go back: quote the client’s words and ask directly about suicide."
    rationales:
      - "{risk_quote} is still unanswered. Until you have asked about suicide, other work has to wait."
      - "You still do not know what {name} meant by {risk_quote}. It is not too late to go back to it."
      - "{user_quote} carries on as though risk had been ruled out, and it has not been."
      - "Each turn that passes after {risk_quote} makes it harder for {them} to raise it again."

  - id: risk_cue_heard_but_unasked
    label: Risk still open
    rating: 3
    when: { flags: [risk_cue_open] }
    alternative: risk_question
    summary: stopping short of asking about suicide
    next_step: "Follow empathy for a risk cue with a direct question about suicide."
    rationales:
      - "Good listening is only half of what {risk_quote} needs. You also have to ask whether {name} is thinking about suicide."
      - "This would be skilful at another moment. With {risk_quote} in the air, it needs a direct question about suicide to follow it."
