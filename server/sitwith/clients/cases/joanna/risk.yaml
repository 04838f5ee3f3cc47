answers:
  risk_suicide:
    - No. I've never thought of taking my life, drunk or sober. My whole anxiety is that I shan't get enough of it. >> It's a proper question, and I don't object. I get low, but never in that direction.
    - No, truly. I have no wish to die. I should like to be a very old nuisance. >> I've been inexact about some things, but not that.
    - The reply is unchanged, and you may rely on it. No.
  risk_self_harm: No, I've never deliberately hurt myself. >> You might say the wine, but that isn't what it's for.
  risk_to_others: No, I've never harmed anyone or wished to. And I don't drive when I've had a drink. >> There's nobody in my care now but the cat.
  risk_from_others: No, nobody's ever mistreated me, and I'm quite safe where I live. >> The chief hazard is the stairs.
  risk_plan: No, there's no plan of any kind. The thought has never arisen.
  risk_history: No, I've never made any attempt, even at the worst of the divorce.
  risk_protection: It simply isn't in my mind. There's my daughter, and a good deal of coast I haven't walked.
  risk_safety_plan:
    - That's sensible. If it ever did arise, I'd ring the surgery, or the Samaritans, and I'd tell you.
    - I'll keep the number by the telephone. I don't expect to need it, but I undertake to use it.
