# A judging or defensive phrase that follows one of these in its sentence is not the user's own view.
denial: >-
  is not, are not being, you are not a, were not, was not being, does not make you, does not sound, i do not think,
  nothing, do not have to, do not need to, no need to, not asking you to, not telling you to, not waiting for,
  not expect you to, i do not see, i was not calling, i am not calling, i am not saying, i was not saying,
  could not think, would not call
report: >-
  you feel, you felt, you are feeling, it feels, feel like, you think, you believe, you worry, you fear, you are afraid,
  you are worried, tell yourself, telling yourself, call yourself, calling yourself, called yourself, see yourself,
  part of you, voice, saying, treated, says, said, tells you, telling you, told you, calls you, called you, thinks,
  they think, the thought, the word, as though, as if, you already think, you picture, you imagine, you expect,
  you decide, you decided, you heard, you assume
