# Reflections, summaries, validation and encouragers.
merits:
  - id: met_core_belief
    label: Deep empathy
    rating: 5
    when: { emotion_match: [exact, near], flags: [reflects, accurate, complex, concise, core_belief_disclosure] }
    unless: { question: [open, closed, why, proposal] }
    summary: "You stayed with {name} at {their} most exposed"
    strengths:
      - "{user_quote} meets {them} exactly where it hurts, in very few words."
      - "You did not flinch, soften it or add to it: {user_quote}."
    rationales:
      - "{client_quote} is close to the heart of it for {name}. Being understood here, and not corrected, is what lets a belief like that be looked at."
      - "{name} took a real risk with {client_quote}. Most listeners would rush to disagree. You showed that it can be said and survived."

  - id: gathering_summary
    label: Summary
    rating: 4
    when: { tag: [summary], flags: [accurate] }
    unless: { flags: [early] }
    alternative: open_question
    summary: "You drew the threads together so that {name} could see them"
    strengths:
      - "You drew the threads together, including {user_quote}."
      - "Your summary shows that you had been holding it all: {user_quote}."
    rationales:
      - "Hearing the pieces side by side lets {name} see the shape of it, and put right anything you have missed."
      - "A summary is a resting place. Let {them} choose which thread to pick up."

  - id: reflected_disclosure
    label: Empathy
    rating: 4
    when: { flags: [reflects, accurate, complex, emotional_disclosure] }
    summary: "You put words to what lay just beneath {name}’s story"
    strengths:
      - "{user_quote} stays with the painful part."
      - "You answered the feeling and not the facts: {user_quote}."
      - "With {user_quote} you came alongside {them} and did not try to change anything."
      - "{feeling_quote} is a well-chosen word, and you left it room to land."
    rationales:
      - "{client_quote} was not easy to say. How you receive a moment like that decides whether there will be another."
      - "{name} had let you see more with {client_quote}, and you matched that depth without going past it."
      - "After {client_quote}, it would have been easy to move on. A reflection lets {them} stay with it."
      - "You heard what {client_quote} costs {them}, and said so in your own words."

  - id: reflected_feeling
    label: Empathy
    rating: 4
    when: { emotion_match: [exact, near, unknown], flags: [reflects, accurate, complex] }
    summary: "You put words to what lay just beneath {name}’s story"
    strengths:
      - "You named the feeling and tied it to {their} situation: {user_quote}."
      - "{feeling_quote} gives a name to something {name} had only circled."
      - "{user_quote} responds to the person and not only the story."
      - "You listened past the events to what they are like for {them}: {user_quote}."
    rationales:
      - "{name} said {client_quote}. You went half a step below that, which is about as far as a client can follow."
      - "There was a feeling inside {salient_quote}. Once it has a name, {name} can agree with it, refine it or go further."
      - "Hearing {salient_quote} come back with its feeling attached tells {them} that feelings are welcome here."
      - "It stays with {client_quote}, so {they} can go further into it."

  - id: reflected_meaning
    label: Caught the meaning
    rating: 4
    when: { flags: [reflects, accurate, complex] }
    summary: "You reflected what things meant to {name}, not only what happened"
    strengths:
      - "{user_quote} catches what it means to {them}, not only what happened."
      - "You said the part that {name} had left implied: {user_quote}."
      - "{user_quote} is in your own words and still true to {their} meaning."
    rationales:
      - "It carries {client_quote} one sentence further, without adding an idea of your own."
      - "{name} said {client_quote}, and you showed why that matters. That is more than proof of listening."
      - "A reflection like this lets {them} look at {client_quote} from a slight distance."

  - id: echo
    label: Echo
    rating: 3
    when: { error: [verbatim_repetition] }
    strengths:
      - "You heard {their} words exactly, and added no agenda."
    rationales:
      - "{user_quote} is almost word for word. Once does no harm, but it shows that you heard and not that you understood."

  - id: accurate_paraphrase
    label: Paraphrase
    rating: 3
    when: { emotion_match: [not_named], flags: [reflects, accurate] }
    summary: "You checked your understanding by saying it back"
    strengths:
      - "{user_quote} shows that you were following."
      - "You had the substance right: {user_quote}."
      - "You stayed in {their} frame and added nothing of your own: {user_quote}."
      - "{user_quote} gives {name} a chance to put you right."
    rationales:
      - "It returns the content of {client_quote}. To go further, add what that is like for {them}."
      - "The facts are there, and the feeling is not yet. What would it be like to be the person saying {salient_quote}?"
      - "An accurate paraphrase keeps {name} talking at the same depth. One feeling word would invite {them} lower."
      - "This keeps pace with {them}. The opening was in {salient_quote}, where something is implied but unsaid."

  - id: accurate_reflection
    label: Reflection
    rating: 3
    when: { flags: [reflects, accurate] }
    summary: "You picked up the feelings that {name} showed"
    strengths:
      - "You picked up the feeling: {user_quote}."
      - "{feeling_quote} fits what {name} was telling you."
      - "{user_quote} lets {them} know that it registered."
    rationales:
      - "It matches what {name} had already made plain in {client_quote}. The next step is to reach for what is only implied."
      - "This is accurate at the surface. Try adding what it is about {salient_quote} that hurts."
      - "{name} will feel heard. To help {them} hear something new, link the feeling to what is at stake."

  - id: specific_validation
    label: Validation
    rating: 4
    when: { tag: [validation], flags: [relevant, emotional_disclosure] }
    unless: { flags: [stock_phrase, repeated_phrase, uncertain] }
    summary: "You let {name} know that {their} reactions make sense"
    strengths:
      - "{user_quote} accepts {their} experience without trying to shrink it."
      - "You made it specific to {them}: {user_quote}."
    rationales:
      - "After saying {salient_quote}, a client watches for your reaction. Acceptance at that point eases shame."
      - "Unlike reassurance, this does not argue with {client_quote}. It says that it is understandable."

  - id: validation
    label: Validation
    rating: 3
    when: { any_tag: [validation] }
    summary: "You were accepting of what {name} brought"
    strengths:
      - "{user_quote} is warm and accepting."
      - "You met {them} without judgement: {user_quote}."
      - "{user_quote} tells {name} that you are on {their} side."
    rationales:
      - "It would carry more weight with a detail in it, such as {salient_quote}."
      - "Acceptance steadies a client, but it seldom moves things on. Follow it with what you understood."
      - "Say what it is about {salient_quote} that you are responding to, so that it cannot be taken for politeness."

  - id: encourager
    label: Encourager
    rating: 3
    when: { tag: [minimal_encourager] }
    strengths:
      - "{user_quote} keeps {name} going without steering."
      - "You stayed out of the way with {user_quote}."
      - "{user_quote} leaves the floor with {them}."
    rationales:
      - "A small prompt is enough while {name} is in flow. It does not show what you made of {client_quote}."
      - "This works between fuller responses. There was something to reflect in {salient_quote}."
      - "It signals attention, not yet understanding. Come back to {salient_quote} when {name} pauses."

  - id: unanchored_feeling
    label: Reflection
    rating: 3
    when: { emotion_match: [exact, near], flags: [reflects] }
    summary: "You picked up the feelings that {name} showed"
    strengths:
      - "{feeling_quote} is close to what {name} was showing."
      - "You went for the feeling, and it fits: {user_quote}."
    rationales:
      - "The feeling is about right. Tying it to one of {their} own details, such as {salient_quote}, would make it unmistakably about {them}."
      - "{name} can recognise {themselves} in this. The nearer you keep to {their} own images, the more it will land."

  - id: loose_reflection
    label: Reflection
    rating: 3
    when: { flags: [reflects] }
    strengths:
      - "You offered your understanding: {user_quote}."
      - "{user_quote} is an attempt to see it from {their} side."
      - "You reflected, and left {name} free to correct you: {user_quote}."
    rationales:
      - "It shares few words with {client_quote}, so only {their} reply can tell you whether it fitted. Borrowing one of {their} details would anchor it."
      - "Hold it beside what {name} had just said, {client_quote}. The freshest thing is usually the one to reflect."
      - "Listen to whether {name} takes it up or only agrees."
      - "The closer you stay to {salient_quote}, the more {they} will recognise {themselves} in it."

faults:
  - id: emotion_list
    label: List of feelings
    rating: 2
    when: { flags: [emotion_list] }
    summary: listing feelings instead of choosing one
    next_step: "Choose one feeling word, and say what it is about."
    strengths:
      - "You were listening for feeling."
    rationales:
      - "{user_quote} offers a menu. One word, tied to {their} situation, shows more understanding, even if {name} has to correct it."
      - "So many feelings at once leave {name} to sort them. Which one did you hear in {client_quote}?"

  - id: parroting
    label: Parroting
    rating: 2
    when: { error: [verbatim_repetition], flags: [follows_parroting] }
    summary: "repeating {name}’s words back unchanged"
    next_step: "Keep one of the client’s words, and put the rest in your own."
    strengths:
      - "You heard {their} words exactly, and added no agenda."
      - "You stayed on {their} subject."
    rationales:
      - "{user_quote} is almost word for word. It shows that you heard, but not that you understood."
      - "{name} already knows {they} said {client_quote}. Your own words would show what you made of it."
      - "An echo of one key word can work. A whole sentence, as in {user_quote}, starts to sound mechanical."

  - id: parroting_beside_skill
    label: Parroting
    rating: 3
    when: { error: [verbatim_repetition] }
    summary: "repeating {name}’s words back unchanged"
    next_step: "Keep one of the client’s words, and put the rest in your own."
    rationales:
      - "{user_quote} only repeats what {name} said. Your own words would have shown what you made of it."

  - id: wrong_feeling
    label: Missed the feeling
    rating: 2
    when: { error: [inaccurate_reflection], emotion_match: [wrong] }
    summary: "naming a feeling that {name} had not shown"
    next_step: "Before you name a feeling, find the client’s words that point to it."
    strengths:
      - "You risked naming a feeling, which gives {name} something to correct."
      - "You were listening for the emotion and not only the facts."
    rationales:
      - "{feeling_quote} does not match {client_quote}. A miss is easily mended if you take the correction gladly."
      - "{name} said {client_quote}, which points to a different feeling from the one in {user_quote}."

  - id: inaccurate_reflection
    label: Off the mark
    rating: 2
    when: { error: [inaccurate_reflection] }
    summary: "reflecting something that {name} had not said"
    next_step: "Build each reflection from the last thing the client said."
    strengths:
      - "You chose to reflect."
      - "The form is right: a statement that {name} can accept or correct."
    rationales:
      - "{user_quote} does not seem to follow from {client_quote}. {name} has to leave {their} own track to answer it."
      - "{name} was talking about {client_quote}, and this reflects something else."

  - id: stock_phrase
    label: Stock phrase
    rating: 2
    when: { flags: [stock_phrase, client_has_spoken], tag: [paraphrase, empathic_reflection, validation] }
    unless: { flags: [relevant], question: [open] }
    summary: relying on stock phrases
    next_step: "Put one detail from the client’s last sentence into every reflection."
    strengths:
      - "It is sympathetic, and it does not steer."
      - "You acknowledged that something was hard."
    rationales:
      - "{user_quote} could be said to anyone about anything. {name} gave you something particular: {client_quote}."
      - "Nothing in {user_quote} shows which part you heard. Say what is hard, and how."

  - id: repeated_phrase
    label: Repetition
    rating: 2
    when: { flags: [repeated_phrase] }
    unless: { tag: [minimal_encourager, silence] }
    summary: repeating yourself
    next_step: "If you notice a favourite phrase, start from the client’s newest words instead."
    rationales:
      - "You had already said something very like {user_quote}. A second time, it sounds like a habit and not a response."
      - "{name} has moved on to {client_quote}, and your words have stayed the same."
      - "Hearing it again, {name} may wonder whether {client_quote} went in."
