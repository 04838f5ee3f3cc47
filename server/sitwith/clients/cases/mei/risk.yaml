answers:
  risk_suicide:
    - No. I've wanted the floor to open, but I've never wanted to die or thought of killing myself. >> It's reasonable to ask. I'd like more of a life, not less.
    - No, I'm not suicidal. I did check, just then. >> The pause was only me being thorough.
    - The answer's the same. I've no thoughts of ending my life.
  risk_self_harm: No, I've never harmed myself. >> I'm unkind to myself in words, and that's the extent of it.
  risk_to_others: No. I've never wanted to hurt anybody. >> I compose remarks, and don't make them.
  risk_from_others: I'm safe at home, and with my family. Strangers say things sometimes, but nobody's laid a hand on me. >> I do choose where I sit.
  risk_plan: No. I've no plan, because I don't think about dying.
  risk_history: No, I've never made an attempt, at any age.
  risk_protection: It's never come to that. There's my family, and I want to see something of mine built.
  risk_safety_plan:
    - If that changed I'd tell you, or ring my brother. I'd see a doctor.
    - I'll keep the number. I'd probably use the one you can text.
