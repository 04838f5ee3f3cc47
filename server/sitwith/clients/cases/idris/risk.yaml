answers:
  risk_suicide:
    - No. I've been very sad, but I've never thought about killing myself. And I wouldn't say I had to get more sessions. >> I'm glad you asked it straight. I like being alive, I just want company for it.
    - No, genuinely. Not when Cass went, and not about this finishing. >> I'd never put that on you as a bargaining chip.
    - Still no, hand on heart. I'm going to be gutted, and I'm going to be safe.
  risk_self_harm: No, I've never hurt myself on purpose. >> I lift things I shouldn't, but that's showing off.
  risk_to_others: God, no. I'd never hurt Cass, or you, or anyone. If I'm told to stay away, I stay away. >> I'd be horrified to think I'd frightened somebody.
  risk_from_others: Nobody's hurting me, and nobody ever has, not like that. >> The odd drunk wants more bass. That's the height of it.
  risk_plan: No plan, no. It's never been in my head to make one.
  risk_history: No, never tried, not even at my lowest.
  risk_protection: I've never got near it. There's Baba, and Tash, and too much I've not heard yet.
  risk_safety_plan:
    - If it ever went that way I'd ring Tash, and the doctor. I know your inbox isn't for that.
    - I've still got the card you gave me in week one, with the helpline. I'd use it, promise.
