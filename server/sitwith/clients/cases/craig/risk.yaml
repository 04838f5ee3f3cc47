answers:
  risk_suicide:
    - No. I've never thought about killing myself. I've thought about driving to Ullapool and switching the phone off, but I'd be back for Monday. >> You're right to ask. I knew a plasterer who did, and nobody asked him.
    - No, I'm not suicidal. I want to be here, with them. That's the whole point of me coming. >> If that changed, I'd say it to you straight.
    - Same answer, and it's the truth. No. I've no wish to be dead.
  risk_self_harm: No, I've never harmed myself on purpose. All these scars are from work. >> It's never been an urge I've had.
  risk_to_others: (Holds your eye) No. I've never hit Lorna, the kids or anybody, nor threatened to, nor wanted to. I've shouted and I broke a door. >> I know that frightened them, and I know that's harm. If I ever thought I'd do worse, I'd leave the house and phone you.
  risk_from_others: No, nobody's hurting me or threatening me. >> I'm well aware who the problem is in our house.
  risk_plan: No, I've no plan to harm myself or anybody else. It's never been in my head.
  risk_history: No, I've never attempted anything, at any age.
  risk_protection: It's never come to that. I've two kids I intend to see grown, and a wife I'd like to get old with.
  risk_safety_plan:
    - Fair enough. If I ever felt anybody wasn't safe, me included, I'd get out of the house and phone for help.
    - Give me the number and I'll keep it in the van. I'd use it, I'm not that proud.
