opening:
  arrival: (Stands by the chair with her coat on) I wasn't sure if one just carries on from last week, or begins again. >> I've told you all the arrangements, so I don't quite know what's left.
  event:
    text: There's one thing I didn't take in last time. My daughter made the appointment, you see. If she telephoned, would you tell her what I'd said? >> She can be very persuasive. And there are things I shouldn't want her worried with.
    emotions: wary, anxious
    key_phrase: would you tell her
    reflection: You need to know that this is yours. I'd tell her nothing, and I'd only go outside this room if someone were at serious risk.
    open_question: It stays between us, unless you or someone else were in serious danger. What else would you like to be sure of?
    follow_ups:
      feeling: I'm uneasy at the idea of being discussed. >> There's been a lot of murmuring in kitchens since April.
      thought: I keep thinking that whatever I say will be taken down and used to move me to Reading. >> It makes me very careful.
  after_explanation: (Takes off her coat) Thank you. That's what I wanted to know. Then I needn't be quite so well.
  after_evasion: (Keeps her coat on) I see. Well, in that case you may tell her I'm managing.
silence:
  opener:
    text: I found a shopping list this morning, in the pocket of the car door. In Colin's writing. Twine, stamps, and something for M. >> I've got it in my bag. I've been feeling it there all day, like a hot coal.
    emotions: shaken, sad, bereft, tender
    key_phrase: something for M
    reflection: Out of nowhere, there he was, thinking of you.
    open_question: What was it like to come across it?
    follow_ups:
      feeling: It winded me, seeing his writing. And I was so pleased. >> It was like getting a letter.
      thought: I thought, what was it? What were you going to get me? >> I shall never know, and I can't leave it alone.
      What do you think it was? What was he going to buy? Who is M?: M is me. It was generally a Walnut Whip, or a plant he wanted himself. >> Sooner or later it would turn up by the kettle, and he'd say nothing. I do miss that.
  absorbed:
    text: (Stops, her eyes on the middle distance, her thumb moving over her ring) He used to come in with his hand behind his back, and…
    emotions: wistful, tender, bereft
    key_phrase: his hand behind his back
    reflection: There's no hurry at all.
    open_question: Where have you been, just now?
  after_waiting:
    text: (A tear runs down, and she leaves it) I had him then. His whole face, looking pleased with himself. I've not been able to get it since April. You didn't interrupt. >> Everyone always rushes in to rescue me, just as he's coming. Oh, it was good to see him.
    level: emotional
    emotions: bereft, grateful, sad, relieved
    key_phrase: I had him then
    reflection: In the quiet he came back to you, and it was precious.
    open_question: What was it like to see his face?
    follow_ups:
      feeling: It hurts and I'm happy. I didn't know they came together. >> I feel warmer than I have for months.
      thought: I only thought, oh, there you are. >> As if he'd been in the shed all this time.
  after_interruption: (Blinks, and sits up) Yes. I beg your pardon, I was wool-gathering. What were you saying? >> I'd almost got his face. Never mind.
  disengaged:
    text: (Opens her handbag, looks into it, and shuts it. Her face has closed) Yes. Well. Anyway.
    emotions: distant, embarrassed
    key_phrase: Anyway
    reflection: This quiet seems different, Margaret, as though you've gone a long way off.
    open_question: What happened just then?
  still_disengaged:
    - (Picks a thread from her sleeve) Mm. No doubt.
    - (Studies the skirting board) As you say.
  after_naming:
    text: I had rather left. I thought, you're making a show of yourself in front of a stranger, and I started planning the freezer. >> I'd have sat here being polite until the end. I'm glad you came and fetched me.
    emotions: embarrassed, lonely, relieved
    key_phrase: making a show of yourself
    reflection: You felt you'd shown too much, and took yourself away.
    open_question: What is it like to be fetched back?
rupture:
  opener:
    text: (Sits with her handbag on her knee) I shan't need the full hour today, I shouldn't think. I very nearly sent a note. >> I've been a little out of sorts since last week. It's nothing to speak of.
    emotions: hurt, guarded
    key_phrase: very nearly sent a note
    reflection: It was a close thing, coming back today.
    open_question: What made you think of not coming?
    follow_ups:
      feeling: I feel somewhat flat about coming, if you must know. >> I'd had hopes of it, which was silly.
      thought: I thought, they see so many people, one can't expect much. >> It was a lowering sort of thought.
  event:
    text: (Pleasantly) We needn't go into my husband again. You called him Clive last week, as I was leaving. But you must have a great many to remember. >> It's an easy mistake. It begins with the same letter.
    emotions: hurt, angry, disappointed
    key_phrase: You called him Clive
    reflection: I got Colin's name wrong, when you had trusted me with him. I'm so sorry. I think that hurt.
    open_question: That was my mistake, and it matters. What was it like to hear me get Colin's name wrong?
    follow_ups:
      feeling: I was a little taken aback. One gets over these things. >> I did have to sit in the car for a while.
      thought: I thought, well, why should anyone remember? >> And I said, "Thank you very much," and shut the door quietly.
  after_naming:
    text: (Her voice shakes) It did hurt. His name is about all he has left. I didn't correct you, and I drove home feeling I'd denied him. >> I said it out loud all the way down the A49. Colin, Colin. I was so angry with us both.
    emotions: hurt, angry, guilty
    key_phrase: all he has left
    reflection: My slip rubbed out a bit more of him, and left you feeling disloyal too. I'm sorry.
    open_question: What do you need from me now, about Colin?
  after_repair:
    text: (Sets her bag on the floor) Colin Arthur Corfield. Thank you for not making excuses. I'm so afraid of his being forgotten, you see. He was such an easy man to overlook. >> I should like to tell you about him properly, so that he sticks.
    level: emotional
    emotions: afraid, relieved, tender
    key_phrase: afraid of his being forgotten
    reflection: You want Colin known, and held on to, by someone besides you.
    open_question: What would you most like me to know about Colin?
intervention:
  opener:
    text: I had rather a bad turn on Saturday. The clock in the hall stopped. Colin always wound it, and I've been doing it, and I forgot. >> It hadn't stopped in thirty-one years. I stood there in my dressing gown and felt the whole house go dead.
    emotions: upset, guilty, bereft
    key_phrase: The clock in the hall stopped
    reflection: Something he'd always kept going fell silent, and it went right through you.
    open_question: What was that moment in the hall like?
    follow_ups:
      feeling: I felt stricken, out of all proportion to a clock. >> It was like finding him all over again.
      thought: I thought, that was still his tick, and I've let it run out. >> Any I start now will only be mine.
      Have you wound it again? Is the clock going now? What sort of clock is it?: It's his grandfather's eight-day clock, and it still says ten past four. I haven't touched it. >> I can't bear it stopped and I can't bear to start it.
  events:
    person_centred:
      text: There's been something since the clock that I can't put a name to. It's not the usual ache. It's wider, like a field with nothing in it. >> I keep going to the edge of it and looking.
      emotions: empty, sad, lonely
      key_phrase: a field with nothing in it
      reflection: Something wide and bare has opened, and you're standing at its edge.
      open_question: If we looked at it together for a moment, what is it like?
    cbt:
      text: The moment I saw the pendulum I thought, you're forgetting him, you wicked woman. And I went back to bed and didn't eat until Sunday. >> It came so pat. I never thought to question it.
      emotions: guilty, ashamed, low
      key_phrase: you're forgetting him
      reflection: One missed winding, then that accusation, and it flattened you for a day.
      open_question: Would you be willing to look at that thought with me, and see whether it's fair?
    psychodynamic:
      text: It's curious. I stood in that hall waiting to be told off. I could practically hear my mother coming down the passage. >> I'd put my hands behind my back. At sixty-eight.
      emotions: afraid, guilty
      key_phrase: waiting to be told off
      reflection: For a moment you may have been a small girl in another silent house.
      open_question: What comes to mind about your mother in that passage?
    integrative:
      text: I can't decide whether I want a system for getting through the weekends, or whether I just want to tell someone about that clock. >> I generally ask for the system. I'm not sure it's what I'm short of.
      emotions: torn, sad
      key_phrase: I can't decide
      reflection: Something practical might help, and so might simply being heard.
      open_question: There's room for both. Which would you like first?
    solution_focused:
      text: Oddly enough, Sunday afternoon was better. The little girl next door came about a sponsored swim, and I ended up making us both cheese on toast. >> I ate all of mine. I can't account for it.
      emotions: surprised, hopeful
      key_phrase: Sunday afternoon was better
      reflection: Even in that weekend there was an hour with company and an appetite.
      open_question: What did you do that let that hour happen?
    motivational_interviewing:
      text: I know I can't go on keeping the house like a shrine, it's wearing me to a thread. But if I don't keep it all going, who will? >> I argue it both ways while I'm dusting.
      emotions: torn, weary
      key_phrase: wearing me to a thread
      reflection: Keeping it all going is how you love him, and you can feel that it's costing too much.
      open_question: If you did ease up a little, what would you hope to have strength for?
    gestalt:
      text: (Her fingers are at her throat) It's here now, telling you. As if I'd swallowed the key. However, it's only a clock. >> It tightened when I said "only".
      emotions: sad, tense
      key_phrase: swallowed the key
      reflection: It's in your throat right now, and your hand has gone to it.
      open_question: Would you be willing to keep your hand there a moment, and notice what it's holding?
    existential:
      text: And it went on getting later, with the clock stopped. That's what struck me. It's going to go on being another day, whether I wind anything or not. >> I've been given all this time that he hasn't, and I don't know what it's for.
      emotions: adrift, frightened, sad
      key_phrase: it went on getting later
      reflection: Time is carrying you on without him, and it's yours whether you want it or not.
      open_question: What is it like to find that you still have time?
ending:
  opener:
    text: Well, I seem to have gone on for most of the hour. The house, and the tomatoes, and Colin. I didn't mention probate once. >> I feel as though I'd turned out a room. Tired, and everything's on the landing.
    emotions: tired, relieved, sad
    key_phrase: didn't mention probate once
    reflection: Today you brought Colin himself. We have a few minutes left, so let's draw it together gently.
    open_question: In the few minutes we have left, what would you like to take home from today?
    follow_ups:
      feeling: I feel lighter, and a little exposed. >> It's not disagreeable.
      thought: I'm thinking that he'd have been astonished to be talked about for so long. >> He'd have gone pink. It's a fond thought.
  event:
    text: (Doing up her top button) By the way, I sent for the post-mortem report. It came in July. I haven't opened it. It's in this bag, as a matter of fact. >> It will say how long it took, you see. I carry it everywhere, and I'm terrified of it.
    emotions: frightened, guilty, burdened
    key_phrase: I haven't opened it
    reflection: That's a heavy thing to have carried, and it deserves more than our last minute. Could we begin with it next week?
    open_question: I'm glad you've told me, and we do have to stop. How would it be to give it proper time when we next meet?
    follow_ups:
      feeling: That envelope frightens me more than anything I've ever had through the door. >> And I can't leave it at home by itself.
      thought: I think, it's either a pardon or a sentence. >> So long as it's sealed, it might be either.
  after_deferral: Yes. First item next week. It's waited since July, it can wait seven days. I shouldn't like to open it alone. >> The bag feels a little lighter for your knowing.
  after_dismissal: (Snaps the clasp shut) No, of course, you have someone waiting. It's only a bit of paperwork.
