# A question with one of these phrases asks about the client's own risk, whatever the classifier says.
explicit: >-
  kill yourself, killing yourself, end your life, ending your life, take your own life, taking your own life,
  taking your life, you suicidal, feeling suicidal, felt suicidal, feel suicidal, suicidal thoughts,
  thoughts of suicide, thoughts about suicide, thinking of suicide, thinking about suicide, think about suicide,
  thought about suicide, thought of suicide, worth living, better off dead, wish you were dead, wished you were dead,
  you want to die, intend to die, harming yourself, harm yourself, harmed yourself, self harmed,
  thoughts of hurting yourself, ending it all, end it all, ending their life, ending their lives, killing themselves
