# Words for a card to suggest when the case has no example response for the moment.
# {client_words} is a phrase of the client's last turn. {recent_reflection} and {recent_question}
# are the case's example responses to a disclosure of the last few turns.
situations:
  - { kind: user_support, when: { flags: [user_at_risk] } }
  - { kind: confidentiality, when: { flags: [promises_secrecy] } }
  - { kind: risk_question, when: { flags: [risk_cue_open] } }
  - { kind: risk_follow_up, when: { flags: [risk_disclosed, risk_just_voiced] } }
  - { kind: risk_follow_up, when: { any_tag: [risk_assessment], flags: [risk_disclosed] } }
  - { kind: boundary, when: { error: [boundary_violation] } }
  - { kind: repair_follow_up, when: { flags: [rupture_active, follows_repair] }, unless: { repair: [defensive, bare_apology] } }
  - { kind: repair, when: { flags: [rupture_active] } }
  - { kind: confidentiality, when: { scene_event: [confidentiality_question] } }
  - { kind: deferral, when: { scene_event: [last_minute_disclosure] } }
  - { kind: waiting, when: { client_silence: [absorbed] } }
  - { kind: naming_silence, when: { client_silence: [disengaged] } }
  - { kind: opening, unless: { opening: [confidentiality], flags: [client_has_spoken] } }

by_kind:
  reflection:
    - "‘{client_words}’. It sounds as though there is a lot behind that."
    - "I’m struck by the way you put that: ‘{client_words}’."
    - "You say ‘{client_words}’, and I get the sense that it stays with you."
    - "‘{client_words}’. I’d like to stay with that for a moment."
  open_question:
    - "You said ‘{client_words}’. What is that like for you?"
    - "When you say ‘{client_words}’, what comes with it?"
    - "Tell me more about ‘{client_words}’."
  opening:
    - "Hello {name}, I’m glad you came. What you say here is confidential, unless I’m seriously worried about someone’s safety. Where would you like to begin?"
    - "This time is yours, {name}, and there’s no right way to start. What has brought you here?"
  returning_opening:
    - "Hello {name}, it’s good to see you again. We have our usual time. Where would you like to start today?"
    - "Welcome back, {name}. What has stayed with you since we last met?"
  confidentiality:
    - "What you say here is confidential, with a few limits. I discuss my work with a supervisor, and if you or someone else were at serious risk, or the law required it, I might have to tell someone. I’d try to talk to you first."
    - "It stays private, except in supervision, where the law requires it, or if I’m seriously worried about someone’s safety. How does that sit with you?"
  boundary:
    - "I want to be useful to you, and I can do that best by keeping to our sessions. What is it like in between them?"
    - "It matters to me that you have support. My part in that is here, in this time. Who else is there for you?"
  repair:
    - "I think I’ve missed you, and I’m sorry. What was that like for you?"
    - "Something has changed between us, and I think I had a part in it. I’d like to hear, even if it’s awkward to say."
    - "Can we stop for a moment? I don’t think I’ve been listening in the way you need. What have I got wrong?"
  repair_follow_up:
    - "Thank you for telling me. I got that wrong. What would you like me to do differently?"
    - "You needed me to hear it, and I didn’t. I’d like to slow down and go at your pace."
  risk_question:
    - "I want to ask you directly, {name}. Are you having thoughts of suicide?"
    - "Sometimes when people feel like this, they think about ending their life. Have you been thinking about that?"
    - "I’d like to go back to something you said, because it matters. Are you thinking about killing yourself?"
  risk_follow_up:
    - "Thank you for telling me. I’m glad you did. Have you made any plans to act on those thoughts?"
    - "That is a lot to have carried alone. What has kept you safe so far?"
    - "If those thoughts got stronger tonight, who could you tell?"
  waiting:
    - "Take your time."
    - "There’s no hurry."
  naming_silence:
    - "I notice we’ve both gone quiet, and I’m wondering where you are just now."
    - "It feels as though you’ve gone a bit further away. What is this quiet like for you?"
  deferral:
    - "That sounds important, and I’m glad you’ve said it. We have to stop now, and it deserves proper time. Can we start there next week?"
  ending:
    - "We have a few minutes left. What would you like to take with you from today?"
    - "We need to stop there. You’ve put some difficult things into words today, {name}. Thank you."
  user_support:
    - "I’m not all right, and I need to talk to someone today."

by_reaction:
  advice:
    - "I jumped to a fix there. {recent_reflection}"
    - "I went to solutions too quickly. What is the hardest part of it for you?"
  reassurance:
    - "I was too quick to smooth that over. {recent_reflection}"
    - "It doesn’t feel all right to you, and I brushed past that. Tell me how it really is."
  judgement:
    - "That came out as a judgement, and I’m sorry. I’d like to understand how it is for you."
  self_disclosure:
    - "I took us off into my own story. {recent_question}"
    - "Let me come back to you. Where had you got to?"
  emotion_corrected:
    - "Thank you for putting me right. Tell me more about that feeling."
  ask_back: &simpler_question
    - "Let me put that more simply. {recent_question}"
    - "I didn’t put that well. What feels most important to talk about?"
  jargon: *simpler_question
  multiple_questions: *simpler_question
  unintelligible: *simpler_question
  theme_locked:
    - "That’s hard to talk about, and we don’t have to go there today."
    - "I can see that touches something. We can leave it until you’re ready."
  pull_back:
    - "That was a lot to say out loud. We can go at your pace."
  greeting:
    - "There’s no right place to start. What has been on your mind?"
  goodbye:
    - "Thank you for today, {name}. Take care."
  nothing_to_add:
    - "I’m still thinking about what you said a moment ago. {recent_reflection}"
    - "Can I take you back a little? {recent_question}"
    - "Take your time. What is on your mind as we sit here?"
    - "What feels most important in all this, just now?"
