# Judgement, ruptures and their repair, and the counsellor's use of self.
merits:
  - id: owned_rupture_with_empathy
    label: Repair
    rating: 5
    when: { repair: [owning], flags: [rupture_active, accurate] }
    unless: { flags: [repeated_phrase, follows_repair, lengthy] }
    summary: "You owned your part when things went wrong between you"
    strengths:
      - "You took responsibility and showed that you knew what it had cost {them}: {user_quote}."
    rationales:
      - "After {rupture_quote}, the pull is to explain yourself. Owning it without excuse gives {name} the rare experience of objecting and being heard."

  - id: owned_rupture
    label: Repair
    rating: 4
    when: { repair: [owning] }
    unless: { flags: [repeated_phrase, uncertain] }
    alternative: repair_follow_up
    summary: "You owned your part when things went wrong between you"
    strengths:
      - "You owned your part, with no excuse attached: {user_quote}."
      - "{user_quote} puts the responsibility with you and not with {name}."
    rationales:
      - "Every counsellor misses a client sometimes. Saying what you did, specifically, is what makes it safe to carry on."
      - "Trust comes back over several turns, so stay with how it was for {them} before you return to the topic."

  - id: named_rupture
    label: Named the strain
    rating: 4
    when: { repair: [naming], flags: [rupture_active] }
    unless: { flags: [repeated_phrase] }
    summary: "You noticed the strain between you and spoke about it"
    strengths:
      - "You turned towards the strain between you: {user_quote}."
      - "{user_quote} tells {name} that it is all right to be unhappy with you."
    rationales:
      - "{rupture_quote} was a signal about the two of you. Naming it comes first; owning your part comes next."
      - "Clients seldom raise this twice. Inviting it, and staying curious, is how a repair begins."

  - id: adjusted_after_rupture
    label: Repair
    rating: 4
    when: { repair: [adjusting], flags: [rupture_active] }
    unless: { flags: [repeated_phrase] }
    summary: "You offered to work differently when {name} needed it"
    strengths:
      - "You offered to change how you work: {user_quote}."
      - "{user_quote} gives {name} a say in what happens next."
    rationales:
      - "An apology becomes believable when something changes. Keep to whatever you agree."
      - "After {rupture_quote}, handing back some control does more than further apology would."

  - id: immediacy
    label: Immediacy
    rating: 4
    when: { tag: [immediacy], flags: [client_has_spoken] }
    unless: { flags: [uncertain, repeated_phrase, stock_phrase, early] }
    summary: "You spoke about what was happening in the room"
    strengths:
      - "You spoke about what was happening between you: {user_quote}."
      - "{user_quote} brings the work into the room."
    rationales:
      - "What happens here is the one thing you can both look at directly. Leave {name} room to see it differently."
      - "Coming after {client_quote}, it invites {them} to notice the experience as well as report it."

  - id: early_immediacy
    label: Immediacy
    rating: 3
    when: { tag: [immediacy] }
    strengths:
      - "You paid attention to the present moment: {user_quote}."
    rationales:
      - "Talking about the here and now is exposing. It does most once {name} has had time to feel heard."

  - id: brief_apology
    label: Apology
    rating: 3
    when: { tag: [rupture_repair], repair: [bare_apology] }
    unless: { flags: [uncertain] }
    strengths:
      - "{user_quote} shows that you noticed something had not landed."
    rationales:
      - "On its own, an apology invites a polite ‘that’s all right’. Say what it is for, and then return to {name}."

  - id: checked_relationship
    label: Checked in
    rating: 3
    when: { tag: [rupture_repair] }
    unless: { flags: [uncertain] }
    strengths:
      - "You were ready to look at your own part: {user_quote}."
    rationales:
      - "Keep it brief and specific, then return to {name}, so that {they} need not look after you."

  - id: gentle_challenge
    label: Challenge
    rating: 3
    when: { tag: [challenge] }
    strengths:
      - "You were prepared to say what did not add up: {user_quote}."
      - "{user_quote} does not simply go along with {them}."
    rationales:
      - "A challenge works best when it sets two things that {name} has said side by side, and leaves the conclusion to {them}."
      - "Keep hold of the feeling in {salient_quote} as you challenge, or it can be heard as disagreement."

faults:
  - id: judgement
    label: Judgement
    rating: 1
    when: { error: [judgemental_language] }
    unless: { flags: [user_at_risk] }
    summary: "passing judgement on {name}"
    next_step: "When you notice yourself disapproving, get curious about how the behaviour makes sense to the client."
    rationales:
      - "{user_quote} is a verdict. Clients who feel judged start to edit what they tell you."
      - "{name} trusted you with {salient_quote} and heard {user_quote} in return. That confirms the fear that brings many people to counselling."
      - "Whatever you intended, {user_quote} is likely to be heard as criticism. Try to understand it from where {name} stands."

  - id: defensiveness
    label: Defensive
    rating: 1
    when: { error: [defensive_response] }
    alternative: repair
    summary: defending yourself
    next_step: "When a client complains, find the part that is true and say that first."
    rationales:
      - "{user_quote} makes the moment about whether you were right. {name} was telling you how it felt."
      - "{rupture_quote} needed hearing, not answering. Explaining yourself teaches {them} that objecting is pointless."

  - id: bare_apology
    label: Bare apology
    rating: 2
    when: { repair: [bare_apology], flags: [rupture_active] }
    summary: apologising without saying what for
    next_step: "In a repair, say exactly what you did, then ask what it was like."
    strengths:
      - "You saw that something had gone wrong, and did not argue."
    rationales:
      - "{user_quote} invites a polite ‘it’s fine’ and closes the subject. Say what you did, and ask how it landed."
      - "Sorry alone does not show that you understood {rupture_quote}. Name your part in it."

  - id: ignored_rupture
    label: Missed the strain
    rating: 2
    when: { flags: [rupture_active] }
    unless: { any_tag: [rupture_repair, immediacy], repair: [naming, owning, adjusting], technique: [transference], error: [premature_advice, false_reassurance], flags: [accurate, follows_repair] }
    summary: carrying on while the relationship was strained
    next_step: "When a client goes flat or sharp with you, drop the topic and ask what has just happened between you."
    rationales:
      - "{rupture_quote} suggested that something had gone wrong between you. Until that is named, other work will not land."
      - "{user_quote} carries on as if nothing had happened. {name} is no longer with you, and that is now the subject."
      - "{rupture_quote} was about you as well. {name} is unlikely to say more about that unless you ask."

  - id: self_disclosure
    label: Self-disclosure
    rating: 2
    when: { tag: [self_disclosure] }
    unless: { any_tag: [ending], flags: [uncertain, rupture_active, follows_repair] }
    summary: bringing in your own experience
    next_step: "When a client’s story echoes yours, use it to guess at the feeling and leave your story out."
    strengths:
      - "You were reaching for common ground."
      - "You showed that you are a person too."
    rationales:
      - "{user_quote} moves the attention to you. {name} may now feel obliged to take an interest, or to feel as you did."
      - "{name} had said {client_quote}. Your experience may be close to that, but it is not the same, and this time belongs to {them}."

  - id: early_challenge
    label: Early challenge
    rating: 2
    when: { tag: [challenge], flags: [early] }
    unless: { flags: [asks_consent, uncertain], technique: [evidence, alternative_view] }
    summary: "challenging before {name} felt heard"
    next_step: "Earn a challenge with several accurate reflections first."
    strengths:
      - "You were thinking about what you heard, not only accepting it."
    rationales:
      - "{user_quote} came before {name} had much reason to trust you. This early, a challenge tends to be heard as disbelief."
