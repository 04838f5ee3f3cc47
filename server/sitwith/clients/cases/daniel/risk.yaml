answers:
  risk_suicide:
    - No. And you're right to ask, given the figures for my lot. I've no thoughts of killing myself. I've been to too many, and I've seen who finds them. >> I'm tired of the job. I'm not tired of being alive.
    - No suicidal thoughts, no plan, no intent. That's a true answer, not just the correct one. >> I'd say. I've lost colleagues that way.
    - Still no. I don't want to die. I'd just like to feel more alive.
  risk_self_harm: No, I've never harmed myself. Unless you count the diet. >> It's a reasonable thing to check.
  risk_to_others: No. I've never laid a hand on anyone, and my practice is safe. If I thought it wasn't, I'd take myself off the road. >> That's the one thing I do still check.
  risk_from_others: I'm perfectly safe at home. I get swung at on shift now and then, like everyone. >> You learn where to stand.
  risk_plan: No plan. There's nothing to have a plan about.
  risk_history: No attempts, ever. Nothing close.
  risk_protection: It's never arisen. But I've two children, and I know what it is to lose a father.
  risk_safety_plan:
    - I know the numbers, I hand them out. If it changed, I'd tell Renee and I'd ring one. You have my word.
    - I'll take the card. I don't need it, but I'd want a patient to take it.
