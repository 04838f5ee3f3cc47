# Questions about someone in the client's life. Every person answers each of them.
description:
  description: Who the person is and what they are like
  examples: |
    (what is|what was) {person} like (|as a person|when you were young)
    (tell me|can you tell me|could you say a bit|I'd like to hear|tell me more) about {person}
    (who is|who's|sorry, who is) ({person}|that)
    (how would you describe|can you describe|what kind of person is|what sort of man was) {person}
    what (does|did) {person} do (for work|for a living)
    what about {person}
    Can you give me a picture of him?
    You mentioned your father. What sort of man is he?
    I notice we haven't heard about your mother.
    What was he like?
    tell me about him
    Can you tell me a bit about your mum?
    Who's that?
    I'd love to get a sense of her.
    What sort of person is she?
relationship:
  description: How the two of them get on, and for how long
  fallbacks: description, colleagues, family, friends, children, parents, siblings
  examples: |
    (how is|what is|what was|how would you describe|tell me about) your relationship with {person} (like|)
    (how do|do|did|how did) you (get on|get along) (with {person}|well|together)
    (are|were) you (close|close to {person}|two close)
    how (are|were|have) things (been|) (between you|with {person}|between you and {person}|between the two of you)
    how (long have you known|did you meet|often do you see|often do you speak to) {person}
    (is|was) {person} (supportive|understanding|kind|approachable|nice|strict|there for you|easy to talk to)
    (do you|do you two) (argue|row|see each other|see them|speak) (a lot|often|much)
    (have you heard from {person}|has {person} been in touch|how would you describe your marriage)
    do you (get to|) (spend much time with|see much of) {person}
    Are you two close?
    do you get on with her
    What's your relationship like with your dad?
    How are things between you?
    How did you two meet?
    is he supportive
    How are things at home with him?
    How are things with your wife?
    How are you and him getting on?
    I meant more how are you two getting along?
    What was she like with you when you were small?
    Are you still in touch?
has_told:
  description: What the person knows
  is_thematic: true
  fallbacks: others_view, support
  examples: |
    (have you|did you|have you ever|have you been able to) (told|tell|talked to|talk to|spoken to|speak to|said this to|opened up to|mentioned it to|shared this with) ({person}|anyone|anybody) (|about it|about {topic}|how you feel)
    (does|do|did) ({person}|anyone|anyone else|they) (know|realise|have any idea|understand) (|about this|how you feel|how bad it is|that {clause}|you're here)
    (how much|what) (does|do) ({person}|they) know
    (who|who else) (knows|have you told)
    is {person} aware (of it|of {topic}|)
    (who knows|does anybody know) about (this|any of this|{topic})
    (do you ever|do you|can you|are you able to) talk (about it|to {person} about it|to {person})
    Have you been able to say any of this to anyone?
    How much of this does he see?
    Have you talked to anyone about this?
    does he know
    Do your parents know?
    Have you said that to her?
    Is there anyone who knows how bad it's been?
    Have you ever told anyone that?
person_response:
  description: What the person does and says about the client's trouble
  fallbacks: others_view, aftermath
  examples: |
    (how|what) (did|does) {person} (react|respond|say|do|take it|reply) (|then|to that|when that happens|when {clause})
    what (was|is) (his|her|their) (reaction|response|answer)
    how (has|is) {person} (been|being) (about it|with you|about {topic})
    (did|does) {person} (say|do) anything
    And how did she take it?
    What does he do when you say that?
    What did he say?
    How did she react?
    What does she do when you go quiet?
    And what was his response?
    how did they take it
say_to:
  description: What the client would like to say to the person
  requires_trust: true
  fallbacks: empty_chair, wish
  examples: |
    what (would you like|do you want|would you want|do you wish you could|do you need) (to say to|to tell|say to|tell|to ask) {person}
    if you could (say anything to|tell|be honest with) {person}, what would (you say|it be)
    what do you (wish|want) {person} (knew|understood|to know|to understand|could see)
    if {person} (were|was) here (now|), what would you (say|tell them|want to say)
    what (has gone|was left|is still) unsaid
    What would you want to say to him?
    If she could hear you now, what would you tell her?
    What do you wish you'd said?
    What would you like them to understand?
feeling_towards:
  description: What the client feels towards the person
  fallbacks: relationship, feeling
  examples: |
    (how|what) (do|did) you feel (towards|about) {person} (|now|then|when you think of that)
    what (feelings come up|comes up|do you notice|happens in you) when you (think about|picture|talk about) {person}
    (what does|what did) {person} mean to you
    do you (still|) (love|miss|resent|blame) {person}
