answers:
  risk_suicide:
    - No, oh my days, no. I've never thought about ending my life. It's the complete opposite, I'm desperate to stay alive till I'm ninety. >> It's fine that you asked, we have to ask things at work. It's just really not that.
    - No, never, not even on the worst night. I don't have any thoughts of suicide. >> And you know me, if I did you'd have heard about it in the first five minutes.
    - Definitely no. It's the one thing I'm completely sure of. I want to be here.
  risk_self_harm: No, I've never harmed myself, and I've never had the urge to. >> I put a plaster on a paper cut. I'm very much the other way.
  risk_to_others: No, I'd never hurt anybody, and the kids are safe with me. The most I do is shout about shoes. >> They're probably the most looked-after children in Bristol.
  risk_from_others: Nobody's hurting me or controlling me, nothing like that. Home's a safe place. >> Yusuf's idea of losing his temper is sighing and going to look at the router.
  risk_plan: No, I haven't got any plan, because I've never wanted to die. All my plans are for fire drills.
  risk_history: No, I've never attempted anything, not as a teenager, not after the babies, never.
  risk_protection: I've not had those thoughts to need stopping. But I've got my kids, my husband, my faith, I've got everything to stay for.
  risk_safety_plan:
    - Yeah, course. I really can't see it happening, but I'd tell Yusuf and ring the surgery the same day.
    - I know those numbers, we've got the cards on the counter at work. I'd use them if I ever had to.
