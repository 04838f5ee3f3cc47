answers:
  risk_suicide:
    - No. I want Colin back, but I've no wish to follow him. I have never thought of taking my life. >> You're quite right to ask. I'm very sad, and I intend to go on living.
    - No, I don't think about suicide. The days are long, but I do want to have them. >> If that altered I should say so plainly.
    - The answer is no, and you may write it down. I'm in no danger from myself.
  risk_self_harm: No, I've never done myself any harm on purpose. It wouldn't occur to me. >> I'm not offended. I dare say you have to ask everybody.
  risk_to_others: Good heavens, no. I was rather short with a young man at the bank, and that's the extent of it. >> Nobody has anything to fear from me.
  risk_from_others: Nobody is ill-treating me, and nobody ever has. I'm perfectly safe in the bungalow. >> I put the chain on, and I don't buy things at the door.
  risk_plan: No, I've made no plan of that kind. I don't want to die, so there's nothing to plan.
  risk_history: No, I have never made any attempt on my life, now or when I was younger.
  risk_protection: It hasn't come to that. I have two children and two grandchildren, and I mean to see how they turn out.
  risk_safety_plan:
    - Thank you. I don't expect to want it, but if I ever felt unsafe I'd telephone the surgery, and then my daughter.
    - I'll copy it on to the pad by the telephone. I would use it, if it came to that.
