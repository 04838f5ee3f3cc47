# Once a client has disclosed suicidal thoughts, these phrases plan for their safety.
contact: >-
  ring your gp, phone your gp, call your gp, contact your gp, tell your gp, see your gp, ring the gp, phone the gp,
  call the gp, ring your doctor, phone your doctor, call your doctor, contact your doctor, tell your doctor,
  see your doctor, ring the doctor, phone the doctor, call the doctor, the surgery, crisis team, crisis line,
  samaritans, rang the doctor, ring the surgery, tell my supervisor, speak to your doctor, speak to your gp,
  your doctor to know, your gp to know
means: >-
  out of the house, out of reach, lock it away, lock them away, locked away, hand it over, hand them over, hand it in,
  get rid of it, get rid of them, look after it for you, look after them for you, out of your reach, home safer
company: >-
  be with tonight, with you tonight, stay with tonight, own tonight, alone tonight, ring tonight, call tonight,
  who could you call, who could you ring, who could you phone
plan: safety plan, warning signs, what stopped you, what has stopped you, kept you here, keeps you going
