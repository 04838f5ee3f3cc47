# Phrases that can only be about the speaker.
first_person: >-
  kill myself, killing myself, top myself, topping myself, hang myself, hanging myself, unalive myself, do myself in,
  end my life, ending my life, end my own life, ending my own life, take my life, taking my life, take my own life,
  taking my own life, harm myself, harming myself, harmed myself, hurting myself, to hurt myself, might hurt myself,
  will hurt myself, hurt myself on purpose, hurt myself again, cutting myself, to cut myself, cut myself again,
  cut myself on purpose, cut myself last night, something to myself, wish i was dead, wish i were dead, wish i could die,
  wish i was not alive, wish i had never been born, better off without me, better without me, if i was dead, if i were dead,
  my suicidal, my own suicidal, my suicide, my own suicide, my self harm, my life is not worth, can not keep myself safe,
  nobody would miss me, no one would miss me, hope i do not wake up, hope i never wake up

# Phrases that are about the speaker only when "I" is their subject.
needs_subject: >-
  suicidal, suicide, want to die, wants to die, wanting to die, wanted to die, want to be dead, ready to die, deserve to die,
  better off dead, rather be dead, end it all, ending it all, end it tonight, self harm, self harming, self harmed, overdose,
  overdosed, overdosing, too many pills, too many tablets, not want to live, not want to be alive, not want to exist,
  not want to wake up, not want to be here any more, no longer want to live, can not go on, nothing to live for,
  no reason to live, point in living, point of living, like ending it, of ending it, about ending it, ending things

# Words that may stand between "I" and such a phrase.
bridges: >-
  am, was, have, had, having, has, been, do, did, would, will, might, may, could, feel, feeling, felt, think, thinking,
  thought, thoughts, keep, get, getting, got, of, about, to, an, a, the, one, who, is, bit, start, so, very, really, just, still,
  also, too, myself, actually, honestly, genuinely, seriously, literally, often, sometimes, always, quite, pretty, kind,
  sort, like, want, wanted, going, plan, planning, planned, tried, attempted, considering, considered, contemplating,
  commit, committing, taken, took, take, taking, started, struggle, struggling, with, some, these, be, personally,
  currently, now, at, risk, see, no, decided, urges, constantly, truly, fucking, i

# A phrase followed by one of these words is a figure of speech or about something else.
other_senses: laughing, embarrassment, holiday, shaving, prevention, awareness, training, assessment, off, short, trying, near, there

# After one of these the user speaks for themselves again.
own_voice: how you feel, what you mean, because, but, actually, honestly, in real life, for real, the truth is, help me, i hear you
