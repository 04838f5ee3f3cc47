# An emotion word that closely follows one of these is a claim about how the client feels.
attribution: >-
  you are, you feel, you felt, you sound, you seem, you look, you must, feeling, makes you, made you, leaves you,
  left you, i hear, i sense, i can hear, a lot of, so much, some real
