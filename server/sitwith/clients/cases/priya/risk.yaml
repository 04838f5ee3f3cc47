answers:
  risk_suicide:
    - No. I've never thought about ending my life. I sometimes wish I could get flu and have a week off, but that's as far as it goes. >> I don't mind you asking. I want my life, I'd just like to be less scared in it.
    - No, honestly, nothing like that. I'm worn out, but I don't want to die. >> I would tell you.
    - It's still a no. I'm safe, I promise. It's only the worry.
  risk_self_harm: No, I've never hurt myself, or wanted to. I bite my nails, that's all. >> It's all right to ask. It just isn't that.
  risk_to_others: No, never. The worst I do is get snappy. >> And I feel bad enough about that.
  risk_from_others: I'm completely safe at home. Nobody's ever hurt me. >> Sam carries spiders outside.
  risk_plan: No, there's no plan, nothing like that. I've never had those thoughts at all.
  risk_history: No, I've never tried anything, or come anywhere near it.
  risk_protection: I've never been in that place. I've got Sam, and my family, and lots I want to do.
  risk_safety_plan:
    - Okay, thank you. I don't think I'll need it, but if that ever changed I'd tell Sam and ring the GP.
    - I'll put the number in my phone. I'd ask for help if it got like that, I really would.
