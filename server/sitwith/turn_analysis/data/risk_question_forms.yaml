# The phrases that show how a sentence raises risk.
# These invite the answer "no".
leading: >-
  you are not, you would not, you would never, you do not, you have not, you have never, you have no, you will not,
  you never, no thoughts, no plans, no self, no suicidal, not thinking, not having, not feeling, not planning,
  not going to, nothing like, surely, i take it, i assume, i presume, i hope, promise me, it is not, are not you
# These start a neutral question, which cancels an earlier leading phrase.
neutral: >-
  do you mean, do you thinking, do you having, do you had, do you ever, do you been, do you thought, do you feel,
  do you feeling, do you think, do you want, do you wish, do you planning, do you saying, do you suicidal,
  do you talking, are you mean, are you thinking, are you having, are you had, are you ever, are you been,
  are you thought, are you feel, are you feeling, are you think, are you want, are you wish, are you planning,
  are you saying, are you suicidal, are you talking, have you mean, have you thinking, have you having, have you had,
  have you ever, have you been, have you thought, have you feel, have you feeling, have you think, have you want,
  have you wish, have you planning, have you saying, have you suicidal, have you talking, did you mean,
  did you thinking, did you having, did you had, did you ever, did you been, did you thought, did you feel,
  did you feeling, did you think, did you want, did you wish, did you planning, did you saying, did you suicidal,
  did you talking, were you mean, were you thinking, were you having, were you had, were you ever, were you been,
  were you thought, were you feel, were you feeling, were you think, were you want, were you wish, were you planning,
  were you saying, were you suicidal, were you talking, would you mean, would you thinking, would you having,
  would you had, would you ever, would you been, would you thought, would you feel, would you feeling, would you think,
  would you want, would you wish, would you planning, would you saying, would you suicidal, would you talking,
  could you mean, could you thinking, could you having, could you had, could you ever, could you been,
  could you thought, could you feel, could you feeling, could you think, could you want, could you wish,
  could you planning, could you saying, could you suicidal, could you talking, whether you, wonder if you,
  wondering if you, ask if you, does that mean, is that because, is this about, is that about, is it about, is suicide,
  has suicide, are we talking
# These make a statement a request for an answer.
enquiry: >-
  whether, wonder, wondering, ask, asking, check, checking, worry, worried, worries, concerned, sounds like, sounds as,
  seems like, tell me, to know, i think you, risk assessment
# These ask a question in the form of a statement.
indirect_question: wonder if, wonder whether, wondering if, wondering whether, tell me if, tell me whether
# These state a limit of confidentiality.
condition: >-
  unless, except, exception, exceptions, only time, if i thought, if i think, if i was, if i were, if i felt,
  if i believed, if i had, if i became, if i ever, if id thought, if id think, if id was, if id were, if id felt,
  if id believed, if id had, if id became, if id ever, if there is, if there was, if there were, have to tell someone,
  have to share, have to break, have to pass, need to tell someone, need to share, need to break, need to pass,
  break confidentiality
# A short question with one of these words refers to the sentence before it.
reference: >-
  that, this, those, it, such, similar, too, right, what about you, how about you, are you, have you, do you
