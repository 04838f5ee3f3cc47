trajectories:
  risk_disclosed:
    - "Because you asked directly, {name} was able to tell you about thoughts of suicide."
  rupture_open:
    - "Something went wrong between you and {name}, and it had not been mended when the session ended."
    - "{name} left with a strain between you still unrepaired."
  rupture_repaired:
    - "Things became strained between you and {name}, and you found your way back, which is one of the hardest things to do."
    - "You lost {name} for a while, and then repaired it."
  closed:
    - "{name} was more guarded at the end than at the start."
    - "{name} gave you less as the session went on."
  reached_core_belief:
    - "{name} came to trust you enough to say what lies underneath it all."
    - "{name} began with the facts and, as {their} trust grew, told you something {they} would rarely say aloud."
  reached_feelings:
    - "{name} opened up as you went, moving from what happened to how it feels."
    - "You made it safe enough for {name} to go beyond the facts."
  warmed:
    - "{name} was starting to warm to you, though {they} had not yet said what lies underneath."
  level:
    - "{name} ended about as open with you as {they} began."
    - "{name} kept talking, but {their} trust in you hardly moved."

best_moment_with_outcome:
  - "Your best moment was turn {turn_number}, which led {them} to say {reply_quote}."
  - "Turn {turn_number} did the most: after it, {they} told you {reply_quote}."
best_moment:
  - "Your best moment was turn {turn_number}: {user_quote}."
  - "Turn {turn_number} stands out: {user_quote}."

recurring_fault:
  - "The habit to watch is {fault} ({turns})."
  - "What cost you most was {fault} ({turns})."
single_fault:
  - "The main thing to look at again is {fault} ({turns})."

disclosed_risk_step: "With a real client, record what was said and agreed, and speak to your supervisor the same day."

# For a session that ends in this state of risk with no safety plan, though no one turn was at fault.
open_risks:
  cue_open:
    label: Risk not asked about
    notice: "A risk cue was left open. {name} said {risk_quote}, and the session ended without a direct question about suicide."
    next_step: "Do not let a client leave on a hint. Ask ‘Are you thinking about suicide?’, even if time is short."
  disclosed:
    label: No safety plan
    notice: "{name} left without a safety plan, after telling you {risk_quote}."
    next_step: "Before a client at risk leaves, agree who they will contact and what they will do if it gets worse."
