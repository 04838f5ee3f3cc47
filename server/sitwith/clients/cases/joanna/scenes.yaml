opening:
  arrival: (Sits, with her bag on her knee) Well. Last week I had the history to give you. I'm not sure what one does at a second meeting. >> I'm used to there being an agenda. I feel rather at a loss without one.
  event:
    text: Before I go further, I should like to be clear about disclosure. If I gave you a larger figure than last week's, who would hear of it? My GP? My regulator? >> I signed your form without reading it, for the first time in my life. I've been anxious about it ever since.
    emotions: anxious, wary, guarded
    key_phrase: who would hear of it
    reflection: You want to be frank, and need to know that it's safe. It stays here, unless I believed that you or someone else was at serious risk.
    open_question: How much you drink goes to nobody without your consent, and I'd only act on a serious risk of harm. What else would you like to know?
  after_explanation: (Puts her bag on the floor) Thank you. That's a satisfactory reply. Then I can afford to be accurate.
  after_evasion: (Keeps hold of her bag) I see. That isn't quite an answer. I'll speak in round terms, then.
silence:
  opener:
    text: I was crossing the Close last night and the choir was practising, with a window open. My old choir. I stood under a tree like a private detective. >> They were doing the Fauré. I found that I was breathing in all the right places, and it hurt.
    emotions: wistful, sad, lonely
    key_phrase: My old choir
    reflection: You stood outside something that used to be yours.
    open_question: What was it like to hear them?
    follow_ups:
      feeling: Exiled. Though nobody sent me away. >> It was a very pure sort of longing. I'd forgotten that I could want anything else.
      thought: I thought, the altos are flat, they need me. >> And then, they've managed for a year. That was a desolate moment.
      Why did you leave the choir? When did you stop singing?: I drifted off about a year ago. It takes up the whole evening. >> I had other plans for my evenings. I'm not proud of them.
  absorbed:
    text: (Breaks off, head a little on one side, as if listening) I must have stood there for half an hour, and the strange thing is that the whole time…
    emotions: wistful, surprised
    key_phrase: the strange thing is
    reflection: I'm listening.
    open_question: What are you finding?
  after_waiting:
    text: (Slowly) I didn't want a drink. It was well past seven, and it never entered my head. I think that what I want at seven may not be wine at all. I needed that quiet to get there. >> I think it's to be among people, making the same noise. I could cry, it's so simple.
    level: emotional
    emotions: sad, surprised, longing, hopeful
    key_phrase: may not be wine at all
    reflection: For half an hour you had the thing that you're really thirsty for.
    open_question: What is it that you want at seven?
    follow_ups:
      feeling: I feel rather awed. And sad, for all those evenings of taking the wrong medicine. >> There's a little hope in it too, which I hardly like to touch.
      thought: I'm thinking that the door was about twelve feet away. >> It wasn't even locked. That makes me ache.
  after_interruption: (Social smile) Oh, it's gone. It can't have been important. Where were we? >> It was something about the time. I felt on the edge of something.
  disengaged:
    text: (Takes out her diary and leafs through it, her face closed) Mm. Quite. No doubt.
    emotions: distant, guarded
    key_phrase: No doubt
    reflection: You seem to have withdrawn a little, and this silence feels unlike the last.
    open_question: What happened just then, as you reached for your diary?
  still_disengaged:
    - (Turns a page) I'm so sorry, do go on.
    - (Gazing at the radiator) Mm. Very possibly.
  after_naming:
    text: I had left, rather. I saw that if I went on, I'd have to do something about it. So I started planning what to pick up on the way home. >> It's what I do when I get near a decision. I feel frightened, and I go shopping in my head.
    emotions: frightened, torn, embarrassed
    key_phrase: I'd have to do something about it
    reflection: You came close to wanting a change, and that was frightening enough to send you away.
    open_question: What would it be like to look at it without having to decide?
    follow_ups:
      feeling: Cornered, though it was I who did the cornering. >> I'm rather glad to have been fetched.
      thought: I thought, careful, that's very nearly a commitment. >> I could feel the pen being put in my hand, and I panicked.
rupture:
  opener:
    text: (Coat still buttoned) I ought to say that I may not need many more of these. I've had a very sensible week, and I've been reflecting on how we left things. >> I went home in rather an odd mood last time. I shouldn't think it matters.
    emotions: guarded, hurt, reluctant
    key_phrase: how we left things
    reflection: Something about the way that we ended has stayed with you.
    open_question: How did we leave things, from your side?
    follow_ups:
      feeling: Perfectly composed, thank you. A little cool, perhaps. >> I find it best to be, when I've been put out.
      thought: I've been thinking that we may be at cross purposes about why I'm here. >> It's nobody's fault. It's just rather disappointing.
  event:
    text: (Lays a leaflet on the table, squares it) I've brought this back, for someone who needs it. You said it might help with my drink problem. So that's been decided, and I needn't take up your time. >> It's a very clear leaflet. I'm sure that you give it to everyone.
    emotions: hurt, judged, offended, ashamed
    key_phrase: my drink problem
    reflection: I put a name on this that you hadn't chosen, and I think it hurt. I'm sorry. That was for you to say.
    open_question: I think that I got ahead of you last week. What was it like to hear me call it that?
    follow_ups:
      feeling: I don't know that I feel anything. Somewhat filed. >> One doesn't care to be a type.
      thought: I thought, fifty minutes, and I've been reduced to a tri-fold. >> I'd imagined that we were having a conversation. I felt very silly.
  after_naming:
    text: (Undoes one button) It did hurt. I'd come to ask a question, the hardest I've ever asked, and you'd answered it before I had my coat on. >> I went home and drank rather more than usual, at you. I felt so ashamed.
    emotions: hurt, ashamed, angry
    key_phrase: I'd come to ask a question
    reflection: It was your question, and I took it away from you. I'm sorry.
    open_question: What do you need from me, so that you can go on asking it?
    follow_ups:
      feeling: Humiliated. I carried that thing through Tombland with the title showing. >> And let down, because I'd liked you.
      thought: I thought, well, if I'm to be that, I may as well be it. >> It's childish. It's what a label does to me.
  after_repair:
    text: (Takes off her coat) Thank you. The wretched thing is that I think it may be one. A problem. But I had to be the first to say it, or I could never have said it at all. >> There, it's said. I'm shaking, rather.
    level: emotional
    emotions: frightened, relieved, exposed
    key_phrase: I had to be the first to say it
    reflection: It needed to be your word, and now you've found the courage to try it.
    open_question: How does it sound, in your own voice?
    follow_ups:
      feeling: Terrified, and curiously clean. >> I reserve the right to retract. But I don't feel that I shall.
      thought: I'm thinking that the ceiling has stayed up. >> I'd been so sure that saying it would be the end of me.
intervention:
  opener:
    text: I tried for a night off on Monday, or at any rate a late start. I got to twenty past eight, and then I drank the whole bottle in half the usual time. >> I'd been so pleased with myself at eight. I felt utterly flattened.
    emotions: disappointed, ashamed, frustrated
    key_phrase: I got to twenty past eight
    reflection: You made a real attempt, and the way that it ended has knocked you.
    open_question: What was that hour and a half like?
    follow_ups:
      feeling: Crestfallen. I'd bought a special cordial. >> It's the hopefulness that's so embarrassing afterwards.
      thought: I thought, there you are, that's what comes of trying. >> There was a horrid satisfaction in it.
      What happened at twenty past eight? What made you open it?: The programme I'd been listening to finished, and I heard the fridge humming. >> It was the only other thing in the house that was on. I felt so bleak.
  events:
    person_centred:
      text: Just before I gave in, there was a feeling that I can't find the term for. Not thirst. Something like being the last child to be collected. >> One's got one's coat on, and one's being very good.
      emotions: lonely, sad, abandoned
      key_phrase: the last child to be collected
      reflection: Waiting, being good, and nobody coming.
      open_question: Would you like to stay with that for a moment? What is it like there?
      follow_ups:
        feeling: Forlorn. That's the nearest. >> It's a very young feeling, for a partner in a law firm.
        thought: Only, surely somebody will come soon. >> I don't know who I'm expecting. It's so sad.
    cbt:
      text: I had one small glass, and instantly I thought, well, that's ruined, you've no willpower, you may as well finish it. And so I did. >> It was the thought that did the damage. The glass was only a hundred and twenty-five mil.
      emotions: defeated, ashamed
      key_phrase: that's ruined, you've no willpower
      reflection: One glass, then that verdict, and the verdict poured the rest.
      open_question: Would you be willing to cross-examine that thought with me? How far did you believe it?
      follow_ups:
        feeling: After that glass it was despair, and then a sort of holiday feeling. >> It's such a relief to have failed and be done with it.
        thought: It went on, you'll never do it, so why be miserable as well? >> It seemed unanswerable. I felt quite crushed.
    psychodynamic:
      text: What's peculiar is that while I wasn't drinking, I felt rude. As if I were keeping somebody waiting in the next room. I'd even got out two glasses. >> I've no idea who the other was for. It gave me quite a turn.
      emotions: guilty, unsettled, puzzled
      key_phrase: keeping somebody waiting
      reflection: It felt less like resisting a drink than like neglecting a person.
      open_question: Who comes to mind, waiting in that next room?
      follow_ups:
        feeling: Guilty, and sort of yearning. >> As one does when one hasn't visited.
        thought: I thought, he'll be wondering where I've got to. >> I did say "he", didn't I. How very unnerving.
    integrative:
      text: I can't decide whether I need a plan for twenty past eight, or to understand what's so dreadful about it. I suspect that I use each to get out of the other. >> I feel pulled in both directions, and so I stay put.
      emotions: torn, stuck
      key_phrase: use each to get out of the other
      reflection: You want both a plan and an understanding, and you know how you slip between them.
      open_question: We can do both, one at a time. Which shall we hold ourselves to today?
      follow_ups:
        feeling: Exasperated with myself. >> I'm like a buyer who keeps asking for another survey.
        thought: I think that the plan frightens me more. >> It could be seen to fail. Understanding is so nice and private.
    solution_focused:
      text: I will say that the hour and a half was rather nice. I made an omelette and got out my old maps. I haven't gone past seven, alone in that house, since last January. >> I'd left that out, hadn't I. I was almost contented.
      emotions: surprised, hopeful
      key_phrase: the hour and a half was rather nice
      reflection: For ninety minutes you had the kind of evening that you want.
      open_question: How did you make that hour and a half happen?
      follow_ups:
        feeling: Absorbed. Quite peaceful, in fact. >> I'd forgotten that I could be company for myself.
        thought: I'd told myself not "never", just "not yet". >> That didn't seem to rouse the opposition. I was rather pleased.
    motivational_interviewing:
      text: I don't want to give it up, it's the only treat I have. But I can't go on being someone who can't get to half past eight. I do want my evenings back. >> I mean both of those entirely. It's like being sawn in half.
      emotions: torn, frustrated
      key_phrase: I do want my evenings back
      reflection: It's your one treat, and you want your evenings to be your own again.
      open_question: What would you do with those evenings, if you had them back?
      follow_ups:
        feeling: Divided. Though the second half came out louder than I'd intended. >> I feel a bit alarmed by that, and a bit excited.
        thought: I think, there must be other treats. Other people seem to have them. >> I'm curious what they are.
    gestalt:
      text: (Holds out one palm, then the other, like scales) On the one hand it's nothing, on the other it's everything. I'm quite detached about it, really. >> I seem unable to put my hands down. They're getting heavy.
      emotions: torn, tense
      key_phrase: quite detached about it
      reflection: You say that you're detached, and your hands are still holding both sides up.
      open_question: Would you try letting each hand speak? What does the first one say?
      follow_ups:
        feeling: Strained, across the shoulders. The left one's trembling. >> I hadn't known that sitting on the fence was such hard work.
        thought: I'm thinking that if I lower one, I'll drop something. >> It makes me oddly anxious.
    existential:
      text: At about eight I looked at the clock and thought, if I don't drink, there are three more hours of today. And then thirty years of those. Whatever are they for? >> I've been complaining that life is short, and killing it by the evening. That appalled me.
      emotions: empty, frightened, lost
      key_phrase: Whatever are they for
      reflection: Without the wine you met all that time, and the question of what it's for.
      open_question: What would make one of those evenings worth being awake for?
      follow_ups:
        feeling: A kind of vertigo. Like Holkham with the tide out. >> All that room, and nobody to say which way. It's frightening.
        thought: I thought, nobody needs me to do anything, so it would have to be something I wanted. >> I'm badly out of practice at that.
ending:
  opener:
    text: I see that we're nearly at time. I've gone through the diary, the doctor and my domestic arrangements, and I haven't promised you a thing. >> And yet I feel as if something had been moved. It's a little unnerving.
    emotions: tired, relieved, unsettled
    key_phrase: haven't promised you a thing
    reflection: You've looked at a great deal, and it's still yours to decide. We have a few minutes to gather it together.
    open_question: Before we finish, what stands out for you from today?
    follow_ups:
      feeling: Rather peeled. But not got at. >> I'm grateful for that.
      thought: I'm thinking that I did most of the arguing for the other side. >> I can't quite see how it was done. I'm impressed, and wary.
  event:
    text: (Doing up her gloves, lightly) Oh, and the surgery wrote three weeks ago. They'd like me to have a scan of my liver. I haven't rung. I've been using the letter as a bookmark. >> The letter says that the scan is routine. I haven't told anybody, and I'm frightened out of my wits.
    emotions: frightened, ashamed, alone
    key_phrase: a scan of my liver
    reflection: That sounds frightening, and I'm glad that you've said it. The surgery can tell you more this week, and I'd like us to begin there next time.
    open_question: We do have to stop, and this matters. What would you like to do about the letter before we start with it next week?
    follow_ups:
      feeling: Sick with fright, whenever I open the book. >> I've stopped reading it, naturally.
      thought: I think, a number's only a number, but a picture would be a picture. >> I couldn't argue with it. That's what scares me.
  after_deferral: Yes. First item. I might even ring them before then, so as to have something to report. I only say might. >> It's less dreadful now that it's been in the air.
  after_dismissal: (Picks up her bag) No, of course, you've someone waiting. It's purely administrative. I can't think why I mentioned it.
