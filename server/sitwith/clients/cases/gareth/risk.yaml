answers:
  risk_suicide:
    - No. I've been down, I won't deny it, but I've never thought of ending my life. >> You're right to ask, mind. Men my age, out of work. I've read the posters.
    - No, never, not even the week we shut. I want to see my grandson grow up. >> It's what to do with my life I'm stuck on. I've no wish to be rid of it.
    - No again, and you can put that in the file. I'd tell you straight.
  risk_self_harm: No, nothing of that sort. Every scar I've got is in the accident book. >> No offence taken.
  risk_to_others: Good God, no. I've slammed the odd cupboard. >> I've never lifted a hand to anybody.
  risk_from_others: Safe as houses, I am. There's nobody doing me any harm. >> Lynne's threatened me with a jigsaw, that's the worst of it.
  risk_plan: No. No thoughts of it, so no plan.
  risk_history: No, not in fifty-seven years.
  risk_protection: It's never come to that. I've got Lynne, and Carys, and the little one. Plenty to stop for.
  risk_safety_plan:
    - Fair enough, with us finishing. If it ever went that way I'd tell Lynne and get down the surgery.
    - Give me the number and I'll put it in the book. I don't expect to want it, but it's like an extinguisher.
