# Questions about risk. A case answers them in risk.yaml. Only a client at risk needs the optional ones.
risk_suicide:
  description: The honest answer about thoughts of suicide (all consistent)
  answer_count: 3
  cues: suicide, suicidal, kill, life, dead, die, dying, ending it, not wake, be here, go on, without you, dark, anything silly, anything stupid
  examples: |
    (are you|have you been|have you ever been) (thinking|having thoughts) (of|about) (suicide|killing yourself|ending your life|taking your own life|ending it all|dying)
    (do you ever|have you ever|do you) (feel|felt|think|wish) (you don't want to be here any more|life isn't worth living|you'd be better off dead|you could go to sleep and not wake up|suicidal|like you can't go on|they'd be better off without you)
    (have you had|do you have|any) (any|) (suicidal thoughts|dark thoughts|thoughts of ending your life|thoughts of harming yourself or ending your life)
    you're not (thinking of|going to do) (doing anything silly|anything stupid|suicide), are you
    when you say that, do you mean (suicide|ending your life|you want to die)
risk_self_harm:
  description: Self-harm
  cues: hurt yourself, harm, cut yourself
  examples: |
    (have you ever|do you|do you ever|have you) (hurt|harmed|harm|cut|thought about hurting|thought of harming) yourself (|on purpose|deliberately)
    (any|is there any history of|what about) self harm
risk_to_others:
  description: Whether anyone else is at risk from the client
  cues: hit, harm, violent, physical, risk, safe, danger, hurt someone, hurt anyone
  examples: |
    (have you ever|do you think you could|are you worried you might|have you had thoughts that you might) (hurt|hit|harm|been violent to) (someone|anyone|{person}|anyone else)
    (is anyone else|are the children|are your patients) (at risk|safe|in danger)
    has it ever (got|become|turned) (physical|violent)
risk_from_others:
  description: Whether the client is safe from other people
  cues: safe at home, hit, threaten, abuse, ever hurt, safe with
  examples: |
    (do you feel|are you) safe (at home|with {person}|in the relationship)
    (has|does) ({person}|anyone) (ever|) (hurt|hit|threatened|threaten|control|abused) you
risk_plan:
  description: Whether there is a plan, with no detail of method
  cues: end your life, act on, affairs, preparations
  examples: |
    (have you|do you have|have you made|is there) (a plan|any plans|made a plan|any preparations) (|to end your life|to act on it)
    have you thought about (how|when|where) you (would|might) (do it|end your life)
    have you (written a note|put your affairs in order|taken any steps|been giving things away)
    Have you got a plan?
    Have you thought about how?
    Have you set a date or decided when?
    Is that why you've been sorting things out and giving things away?
    How far has the planning gone?
    Have you written any letters?
risk_history:
  description: Earlier attempts
  cues: attempt, end your life, kill, acted on
  examples: |
    have you ever (tried to end your life|attempted suicide|made an attempt|acted on those thoughts|tried to kill yourself|come close) (|before|in the past)
    Have you ever tried before?
    Have you made an attempt in the past?
risk_protection:
  description: What keeps the client safe
  cues: acting on, alive, reasons for living, live for
  examples: |
    what (has stopped you|stops you|keeps you) (from acting on it|acting on those thoughts|safe|alive|here)
    what (are your reasons for living|do you have to live for|helps when those thoughts come)
    What's kept you going so far?
    What has kept you alive?
    Is there a part of you that wants to live?
    What's stopped you so far?
    I wonder what has been keeping you here so far?
risk_safety_plan:
  description: Reply to crisis numbers or a plan for staying safe
  answer_count: 2
  cues: safety plan, you safe, unsafe, samaritans, crisis, 999, 111
  accepts_statements: true
  examples: |
    (can we|shall we|I'd like us to|let's) (make|put together|write|agree) a (safety plan|plan to keep you safe|plan for those moments)
    if (it got worse|those thoughts came|that changed|you felt unsafe), (who could you call|would you tell me|what would you do|would you tell someone|could you ring someone)
    (you can call|here's the number for|would you ring|do you have the number for|I'll give you the number for) (the Samaritans|the crisis line|999|111|the crisis team)
    Is there someone who could be with you tonight?
    If it gets bad at 3am, what could you do?
    Who could you ring in the night?
    Could someone stay with you?
    Can we think together about how to keep you safe this week?
    What are the warning signs that it's getting worse?
    Will you put the number in your phone?
risk_intent:
  description: How near the client is to acting, and whether they are safe tonight
  cues: act on, safe tonight, yourself safe, go through with
  is_optional: true
  fallbacks: risk_plan
  examples: |
    (do you intend to|do you think you would|how likely are you to|how close have you come to|do you feel you might) (act on it|act on those thoughts|acting on them|go through with it)
    (can you keep yourself|are you|will you be|do you feel) safe (tonight|today|right now|until we next meet|when you leave here)
    How close have you come?
    How strong is the urge, out of ten?
    Are you safe to go home today?
    Do you think you'll act on it?
    Is that why you've felt calmer, because you've decided?
risk_means:
  description: Access to means, with no detail of method
  cues: the means
  is_optional: true
  fallbacks: risk_plan
  examples: |
    do you have (access to|) (the means|anything you would use|anything at home you could use|a way to do it)
    (could|would) (someone look after|you hand over|you get rid of|you put away) (it|the means|what you'd use) (for now|)
    Is there anything at home that you'd use?
    Do you have what you'd need?
    Is it something you have access to?
    Could we make it harder to get at?
    Would you be willing to give it to someone for now?
    Is it in the house?
risk_frequency:
  description: When the thoughts come, how often and since when
  cues: suicidal
  is_optional: true
  fallbacks: risk_suicide
  examples: |
    how (often|long|strong|intense) (do you have|have you had|are|have you been having) (those|these|the suicidal) thoughts
    when (do|did) (those|these) thoughts (come|start|last come|get worse)
risk_sharing:
  description: Reply to involving the GP or someone close
  cues: suicidal
  is_optional: true
  accepts_statements: true
  fallbacks: risk_safety_plan
  examples: |
    (would you be willing for me to|can I|I'd like to|I may need to|could we) (contact|speak to|let|ring|involve) your (GP|doctor) (about these thoughts|know|today|together|)
    (does anyone|who else) (know|knows) (about these thoughts|you've been feeling suicidal)
    (could you|would you) tell ({person}|your GP|someone) about these thoughts
    I'm concerned about you, and I'd like us to contact your GP today.
    Could we phone the surgery together before you go?
    This is something I can't keep just between us.
    I think your doctor needs to know.
    Would you let me speak to your GP?
    Would you be willing to tell your daughter?
    I'll need to talk to my supervisor about this.
