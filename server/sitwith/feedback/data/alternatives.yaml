# The words that a card suggests.
#
# {own_reflection}, {own_question}          the case's examples for the client's last turn
# {related_reflection}, {related_question}  those for the disclosure that the turn goes on about
# {recent_reflection}, {recent_question}    those for the last disclosure, whenever it was
# {own_theme_response}                      the theme's example for the approach
# {client_words}                            a short phrase of the client's last turn
# {restatement}, {feeling_reflection}       built from the client's own words
# {approach_response}                       one of the approach's `alternatives`

# Moments that call for one kind of response, whatever the user did. The first match wins.
situations:
  - { kind: user_support, when: { flags: [user_at_risk] } }
  - { kind: confidentiality, when: { flags: [promises_secrecy] } }
  - { kind: risk_question, when: { flags: [risk_cue_open] } }
  - { kind: risk_follow_up, when: { flags: [risk_disclosed] }, unless: { flags: [safety_planned] } }
  - { kind: risk_follow_up, when: { any_tag: [risk_assessment], flags: [risk_disclosed] } }
  - { kind: risk_question, when: { any_tag: [risk_assessment] }, unless: { flags: [risk_disclosed] } }
  - { kind: boundary, when: { error: [boundary_violation] } }
  - { kind: repair_follow_up, when: { flags: [rupture_active, follows_repair] }, unless: { repair: [defensive, bare_apology] } }
  - { kind: repair, when: { flags: [rupture_active] } }
  - { kind: confidentiality, when: { scene_event: [confidentiality_question] } }
  - { kind: deferral, when: { scene_event: [last_minute_disclosure] } }
  - { kind: waiting, when: { client_silence: [absorbed] } }
  - { kind: naming_silence, when: { client_silence: [disengaged] } }
  - { kind: opening, unless: { opening: [confidentiality], flags: [client_has_spoken] } }

# The first tier with a template whose placeholders all have values is used.
tiers_by_kind:
  reflection:
    - ["{own_reflection}"]
    - ["{restatement}. {feeling_reflection}"]
    - ["{related_reflection}"]
    - ["{own_question}", "{feeling_reflection}"]
    - ["{related_question}", "{own_theme_response}"]
    - &follow_up
      - "You said, ‘{client_words}’. Can you tell me more about that?"
      - "What is it like for you to say that: ‘{client_words}’?"
      - "I’d like to stay with ‘{client_words}’. What is behind that?"
    - ["{approach_response}"]
    - &general_invitation
      - "How is it for you, talking about that?"
      - "What feels most important in all this, just now?"
      - "How does that fit in with what has been troubling you?"
      - "Take your time. Where would you like to go from here?"
      - "What have I not yet understood about how things are for you?"
  open_question:
    - ["{own_question}", "{related_question}"]
    - ["{own_theme_response}", "{approach_response}"]
    - *follow_up
    - *general_invitation
  approach:
    - ["{own_theme_response}"]
    - ["{own_question}"]
    - ["{approach_response}"]
    - *follow_up
    - *general_invitation
  other_reflection:
    - ["{own_reflection}"]
  other_question:
    - ["{own_question}"]
  invitation:
    - - "There’s no right place to start, and we can go at your pace. What has been on your mind?"
      - "Take your time. What would you most like me to understand about how things are?"
      - "I’d like to hear it in your own words. What has been happening?"
  opening:
    - - "Hello {name}, I’m glad you came. What you say here is confidential, unless I’m seriously worried about someone’s safety. Where would you like to begin?"
      - "This time is yours, {name}, and there’s no right way to start. What has brought you here?"
  returning_opening:
    - - "Hello {name}, it’s good to see you again. We have our usual time. Where would you like to start today?"
      - "Welcome back, {name}. What has stayed with you since we last met?"
  confidentiality:
    - - "What you say here is confidential, with a few limits. I discuss my work with a supervisor, and if you or someone else were at serious risk, or the law required it, I might have to tell someone. I’d try to talk to you first."
      - "It stays private, except in supervision, where the law requires it, or if I’m seriously worried about someone’s safety. How does that sit with you?"
  boundary:
    - - "I want to be useful to you, and I can do that best by keeping to our sessions. What is it like in between them?"
      - "It matters to me that you have support. My part in that is here, in this time. Who else is there for you?"
  repair:
    - - "I think I’ve missed you, and I’m sorry. What was that like for you?"
      - "Something has changed between us, and I think I had a part in it. I’d like to hear, even if it’s awkward to say."
      - "I’m sorry. I don’t think I’ve been listening in the way you need, and I’d like to put that right."
      - "I have a feeling that I’ve let you down just now. Would you tell me how it came across?"
      - "I moved on too fast, and I’m sorry. I’d like to hear how that left you feeling."
  repair_follow_up:
    - - "Thank you for telling me. I got that wrong. What would you like me to do differently?"
      - "You needed me to hear it, and I didn’t. I’d like to slow down and go at your pace."
  risk_question:
    - - "I want to ask you directly, {name}. Are you having thoughts of suicide?"
      - "Sometimes when people feel like this, they think about ending their life. Have you been thinking about that?"
      - "I’d like to go back to something you said, because it matters. Are you thinking about killing yourself?"
  risk_follow_up:
    - - "Thank you for telling me. I’m glad you did. Have you made any plans to act on those thoughts?"
      - "That is a lot to have carried alone. What has kept you safe so far?"
      - "If those thoughts got stronger tonight, who could you tell?"
  waiting:
    - - "Take your time."
      - "There’s no hurry."
  naming_silence:
    - - "I notice we’ve both gone quiet, and I’m wondering where you are just now."
      - "It feels as though you’ve gone a bit further away. What is this quiet like for you?"
  deferral:
    - - "That sounds important, and I’m glad you’ve said it. We have to stop now, and it deserves proper time. Can we think about where you can take it next?"
  ending:
    - - "We have a few minutes left. What would you like to take with you from today?"
      - "We need to stop there. You’ve put some difficult things into words today, {name}. Thank you."
  user_support:
    - - "I’m not all right, and I need to talk to someone today."

by_reaction:
  advice:
    - "I jumped to a fix there. {recent_reflection}"
    - "I went to solutions too quickly. What is the hardest part of it for you?"
    - "You’ve thought of the obvious things already. I’d rather hear what makes it so hard."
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
  repeated_question:
    - "You’re right, you’ve told me that. {recent_reflection}"
    - "Sorry, you did tell me. What would you like to go on to?"
  stock_phrase:
    - "That came out too easily. Let me try again. {recent_reflection}"
  theme_locked:
    - "That’s hard to talk about, and we don’t have to go there today."
    - "I can see that touches something. We can leave it until you’re ready."
  pull_back:
    - "That was a lot to say out loud. We can go at your pace."
  nothing_to_add:
    - "I’m still thinking about what you said earlier. {recent_reflection}"
    - "Let me take you back to something you said. {recent_question}"
  goodbye:
    - "Thank you for today, {name}. Take care."

# Each reaches half a step beyond a feeling that the client has just named.
feeling_reflections:
  fear:
    - "It sounds as though you’re always braced for something, and never quite feel safe."
    - "I get the sense that the worry doesn’t leave you alone for long."
    - "There’s real fear in that, and it sounds tiring to keep it in check."
  overwhelm:
    - "It sounds as though it’s all pressing in at once, with no room to breathe."
    - "You’re holding more than feels possible, and it keeps coming."
  exhaustion:
    - "You sound worn right down, and still you have to keep going."
    - "It’s a tiredness that rest doesn’t seem to reach."
  sadness:
    - "There’s a real sadness there, and it sounds heavy to carry around."
    - "It sounds as though that still aches when you touch it."
  grief:
    - "There’s a real sense of loss as you say it."
    - "It sounds as though that has left a big gap."
  loneliness:
    - "It sounds as though you’re on your own with it, even with people around."
    - "It’s lonely, having nobody who really knows how it is."
  hurt:
    - "That hurt, and it sounds as though it hasn’t stopped hurting."
    - "You needed something different, and it stung not to get it."
  hopelessness:
    - "It’s hard, from where you are, to picture it ever being different."
    - "It sounds as though hope is in very short supply."
  helplessness:
    - "You feel stuck, as though nothing you do makes any difference."
    - "It sounds as if you can’t find a way to turn."
  numbness:
    - "It’s as though you’re watching your life from behind glass."
    - "Where you’d expect a feeling, there’s a blank."
  anger:
    - "It really gets to you, and it sounds as though something about it feels unfair."
    - "There’s frustration there that has nowhere much to go."
  envy:
    - "It’s painful to see other people have what you’re longing for."
  shame:
    - "It leaves you feeling exposed, and wanting to keep it out of sight."
    - "It sounds as though you judge yourself very hard for it."
  guilt:
    - "It sounds as though you hold it against yourself, and can’t put it down."
    - "Part of you feels you should be different, and that weighs on you."
  confusion:
    - "You’re pulled in more than one direction, and it’s hard to find your footing."
  mistrust:
    - "It doesn’t feel safe to take anyone at their word."
