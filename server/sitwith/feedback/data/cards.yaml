# Card wording that belongs to no one rule.
no_strength:
  - "There is little to keep from this turn."
  - "This one is better replaced than adjusted."
  - "Nothing here helped {name}. It is a good turn to try again."
  - "It is hard to find something to build on here."

default_strengths:
  - "{user_quote} keeps the conversation open."
  - "Nothing in {user_quote} gets in {name}’s way."
  - "You left {name} free to go on."

default_rationales:
  - "It does no harm, and it does not yet show what you made of {client_quote}."
  - "A response that starts from {client_quote} would take {name} further."
  - "Ask yourself what you wanted this turn to do for {name}."

# Ties a card to its moment when it would otherwise quote nothing, or repeat another card.
context_notes:
  - "{name} had just said {client_quote}."
  - "This came after {client_quote}."

uncertainty_notes:
  - "This turn was hard to classify, so trust your own reading if it differs."
  - "If you meant something else by it, set this card aside."

keep_suggestion: "Keep this as it is."

outcomes:
  went_deeper:
    - "{They} went further: {reply_quote}."
    - "It was after this that {they} said {reply_quote}."
    - "Look at what came next: {reply_quote}."
    - "{They} answered with something more personal, {reply_quote}."
  pulled_back:
    - "{They} pulled back: {reply_quote}."
    - "{Their} reply, {reply_quote}, gave you nothing new."
    - "It showed in {their} reply: {reply_quote}."
  rupture_started:
    - "This is where you lost {them}: {reply_quote}."
  rupture_repaired:
    - "This is where {they} came back to you: {reply_quote}."
  corrected_feeling:
    - "{They} put you right: {reply_quote}."
    - "{Their} correction is worth using: {reply_quote}."
  not_ready:
    - "{They} {were} not ready to go there yet, which you could not have known."
    - "{They} held back this time. That tells you it matters, and needs more trust."
