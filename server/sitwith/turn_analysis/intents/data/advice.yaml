# Kinds of advice. A case answers them in techniques.yaml. {suggest} stands for "Have you tried" and the like.
advice_talk:
  description: Reply to "talk to them about it". Name nobody.
  cues: talk, tell, speak, conversation, open, honest, ask, chat, know, share, reach, saying
  examples: |
    {suggest} (talking to|talk to|telling|tell|speaking to|speak to|opening up to|being honest with|having a chat with|reaching out to) ({person}|someone|HR) (|about it|how you feel)
    {suggest} (asking|ask) ({person}|) for (help|support|feedback)
    Could you tell her?
    Maybe you could just try saying that to him tonight?
advice_rest:
  description: Reply to "take a break or a holiday"
  cues: break, holiday, off, rest, leave, away, slow
  examples: |
    {suggest} (taking|take|having|booking|book) (a break|a holiday|some time off|a few days off|sick leave|a rest|a weekend away|regular breaks)
advice_relaxation:
  description: Reply to "try meditation, breathing or a bath"
  cues: meditation, meditate, mindfulness, yoga, breathing, relax, relaxation, bath, app, breaths, count
  examples: |
    {suggest} (meditation|mindfulness|yoga|breathing exercises|deep breathing|a relaxation app|a hot bath|meditating|counting to ten|doing something relaxing|a mindfulness app)
    (mindfulness|meditation|yoga|deep breathing) (can be|is) (really|very|) (helpful|good) (for that|for stress|)
    Have you tried breathing exercises?
    There's one where you breathe in for 4 and out for 6.
advice_exercise:
  description: Reply to "get some exercise or fresh air"
  cues: exercise, walk, gym, run, air, sport, swimming, outside, eat
  examples: |
    {suggest} (exercise|exercising|going for a walk|go for a run|joining a gym|getting some fresh air|getting outside more|swimming|eating better)
advice_sleep:
  description: Reply to tips on sleep
  cues: bed, sleep, night, screens, caffeine, tea, milk, bedroom, bedtime
  examples: |
    {suggest} (going to bed earlier|a bedtime routine|no screens before bed|cutting out caffeine|camomile tea|an early night|leaving your phone outside the bedroom|getting more sleep|reading before bed|sleeping tablets)
advice_writing:
  description: Reply to "keep a journal or make a list"
  cues: journal, journalling, journaling, write, list, diary, letter, planner, timetable, schedule
  examples: |
    {suggest} (journalling|keeping a journal|writing it down|write things down|making a list|a to-do list|a gratitude diary|writing a letter|making a timetable)
advice_limits:
  description: Reply to "just stop, cut down or say no"
  cues: boundaries, no, stop, limit, less, delegate, cut, switch, turn, once, earlier, away
  examples: |
    {suggest} (setting boundaries|set some boundaries|saying no|just stopping|stop doing that|setting a limit|doing less|delegating|cutting down|switching it off|turning off your phone|finishing earlier|walking away)
advice_social:
  description: Reply to "join something, see people or find a hobby"
  cues: join, club, group, hobby, friends, out, volunteer, people, class, date, pet, dog, fun, nice
  examples: |
    {suggest} (joining a club|join a group|a support group|a new hobby|seeing your friends|getting out more|volunteering|meeting new people|an evening class|a date night|getting a dog|doing something fun|doing something nice together)
advice_positivity:
  description: Reply to "think positively" or "don't worry"
  cues: positive, positives, bright, worry, kinder, believe, grateful, overthink, go, confident, remind, affirmations, move on, easier
  examples: |
    {suggest} (thinking positively|think positive|focusing on the positives|looking on the bright side|not worrying so much|being kinder to yourself|believing in yourself|not to overthink|letting it go|reminding yourself of the good things|positive affirmations|moving on)
advice_big_change:
  description: Reply to "leave, move or change job"
  cues: leave, quit, job, career, move, resign, step, end, retrain, retire, drop, role
  examples: |
    {suggest} (leaving|quitting|looking for another job|a different job|a change of career|moving house|stepping down|ending the relationship|retraining|retiring|dropping out|a different role)
advice_doctor:
  description: Reply to "see your GP"
  cues: gp, doctor, medication, antidepressants, specialist, psychiatrist
  examples: |
    {suggest} (seeing your GP|see a doctor|going back to the doctor|medication|asking about antidepressants|seeing a specialist)
