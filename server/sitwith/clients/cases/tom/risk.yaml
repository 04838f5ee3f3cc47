answers:
  risk_suicide:
    - (Looks up) No. I don't think about killing myself. I feel rubbish, but I don't want to be dead. >> It's all right that you asked. I want to get going again, I just can't find how.
    - No, not even at night. I've never had thoughts like that. >> I know I don't say much. I'd say that.
    - Still no. Properly no, I'm not just saying it.
  risk_self_harm: No. I've never hurt myself on purpose, or felt like it. >> Fair enough to check, though.
  risk_to_others: No. I've never even been in a fight. >> I've got nothing against anyone.
  risk_from_others: Nobody's hurting me or picking on me. Not here and not at home. >> Everyone's decent, really.
  risk_plan: No. I've not planned anything, because I don't think about dying.
  risk_history: No, I've never done anything like that. Not at school either.
  risk_protection: It's not got to that. There's my sister, and Mum and Dad. And I still want to see Iceland.
  risk_safety_plan:
    - Yeah, all right. If I ever did start thinking like that, I'd go down and knock for Josh, or ring someone.
    - I'll save the number. I can't see me needing it, but I'd use it.
