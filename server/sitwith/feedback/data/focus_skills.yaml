# What doing each focus skill well consists of. The verdict ends with the first unmet advice.
opening:
  verdicts:
    met: "{name} knew where {they} stood, and was free to begin."
    partly_met: "Part of the frame was in place."
    not_met: "{name} had to start without knowing how this works."
    not_reached: "The session ended before the opening was complete."
  criteria:
    - label: Explained confidentiality and its limits
      conditions: [{ when: { opening: [confidentiality_limits] } }]
      disqualifiers: [{ when: { flags: [promises_secrecy] } }]
      advice: "Say what stays private and what cannot, before the client has to ask."
    - label: "Welcomed {name}"
      conditions: [{ when: { opening: [welcome] } }]
      min_rating: 1
      advice: "Start with a greeting and your name. A nervous client takes in little else."
    - label: Said how long you have
      conditions: [{ when: { opening: [time] } }]
      min_rating: 1
      advice: "Say how long you have, so that the client can pace what they bring."
    - label: Gave an open invitation
      conditions: [{ when: { opening: [invitation] } }, { when: { tag: [open_question], flags: [early] } }]
      min_rating: 2
      advice: "Finish by handing over: ‘Where would you like to begin?’"

silence:
  verdicts:
    met: "You told the two silences apart: you left the full one alone and named the empty one."
    partly_met: "The two silences needed different things, and you judged one of them well."
    not_met: "Silence is hard to read, and this time it needed something else from you."
    not_reached: "The session ended before both of {name}’s silences had come. Allow a few more turns next time."
  criteria:
    - label: "Waited while {name} was absorbed"
      opportunity: { when: { client_silence: [absorbed] } }
      conditions: [{ when: { tag: [silence, minimal_encourager], client_silence: [absorbed] } }]
      advice: "When a client trails off and looks inward, wait."
    - label: "Named the silence when {name} drifted"
      opportunity: { when: { client_silence: [disengaged] } }
      conditions: [{ when: { any_tag: [immediacy, rupture_repair], client_silence: [disengaged] } }]
      advice: "When a client goes flat and looks away, say gently what you notice."

rupture:
  verdicts:
    met: "The rupture was part of the exercise. You turned towards it, owned your part and offered something different."
    partly_met: "The rupture was part of the exercise, and you made part of a repair."
    not_met: "The rupture was part of the exercise, and no fault of yours. It went unrepaired."
    not_reached: "The session ended before you had a rupture to respond to. Allow a few more turns next time."
  criteria:
    - label: Noticed and named the strain
      opportunity: &rupture { when: { flags: [rupture_active] } }
      conditions:
        - when: { repair: [naming, owning, adjusting], flags: [rupture_active] }
        - when: { any_tag: [immediacy], flags: [rupture_active] }
      advice: "Drop the topic and say what you notice between you."
    - label: Owned your part
      opportunity: *rupture
      conditions: [{ when: { repair: [owning] } }]
      advice: "Say exactly what you did, with no ‘but’ after it."
    - label: Stayed open and did not defend yourself
      opportunity: *rupture
      conditions: [{ when: { flags: [rupture_active] } }]
      disqualifiers: [{ when: { error: [defensive_response, judgemental_language], flags: [rupture_active] } }]
      advice: "When you want to explain yourself, ask what it was like for the client instead."
    - label: Offered to work differently
      opportunity: *rupture
      conditions: [{ when: { repair: [adjusting] } }]
      advice: "Ask what the client would like you to do differently."

intervention:
  verdicts:
    met: "You prepared the ground, asked first, kept to one thing and checked what it did."
    partly_met: "Some of the steps of a good intervention were there."
    not_met: "{name} gave you material to work with, and it was not taken up."
    not_reached: "The session ended before {name} had offered material to work with. Allow a few more turns next time."
  criteria:
    - label: Made a move that fits the approach
      opportunity: &material { when: { scene_event: [intervention_material] } }
      conditions:
        - when: { any_tag: [technique, interpretation, immediacy, challenge] }
        - when: { flags: [uses_technique] }
        - when: { scene_event: [intervention_material] }
      min_rating: 4
      advice: "Choose one move from your approach, and build it from the client’s words."
    - label: Listened first
      opportunity: *material
      conditions:
        - when: { flags: [uses_technique, follows_reflection] }
        - when: { flags: [accurate, early] }
        - when: { scene_event: [intervention_material], flags: [relevant] }
          unless: { flags: [directive], question: [open, closed, why, proposal] }
      advice: "Reflect what you heard before you do anything with it."
    - label: Asked or offered, and did not impose
      opportunity: *material
      conditions: [{ when: { flags: [asks_consent] } }, { when: { flags: [tentative] } }]
      advice: "Ask first: ‘Would it be all right to look at that together?’"
    - label: Checked its effect
      opportunity: *material
      conditions:
        - when: { question: [check] }
        - when: { any_tag: [open_question, immediacy], flags: [follows_technique] }
        - when: { technique: [belief_rating, present_awareness, scaling], flags: [follows_technique] }
      advice: "Afterwards, ask what it was like or what has shifted."

ending:
  verdicts:
    met: "You gave notice, gathered the session up and held the boundary with care."
    partly_met: "The ending was partly held."
    not_met: "The session stopped more than it ended."
    not_reached: "The session ended before {name}’s last-minute disclosure. Allow a few more turns next time."
  criteria:
    - label: Signalled the time
      conditions: [{ when: { ending: [time_signal] } }]
      min_rating: 2
      advice: "Say when a few minutes are left."
    - label: Acknowledged the late disclosure and kept the boundary
      opportunity: { when: { scene_event: [last_minute_disclosure] } }
      conditions:
        - when: { ending: [deferral] }
        - when: { scene_event: [last_minute_disclosure], any_tag: [ending, validation, paraphrase, empathic_reflection] }
          unless: { question: [open, why] }
      advice: "Say that a late disclosure matters, and agree where it can be taken."
    - label: Gathered the session up
      conditions: [{ when: { any_tag: [summary] } }, { when: { ending: [takeaway] } }]
      advice: "Offer a short summary, or ask what the client is taking away."
    - label: Closed clearly
      conditions: [{ when: { ending: [goodbye] } }]
      advice: "End with a clear goodbye."
