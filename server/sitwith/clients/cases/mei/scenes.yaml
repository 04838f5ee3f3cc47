opening:
  arrival: (Sits with her coat still on, and waits) I never know if I start, or you do. >> It's the third week. I feel I should have picked it up.
  event:
    text: You wrote something down last time, when I mentioned my family. Who reads that? I'd not want them in a file, as a type. >> They haven't agreed to be talked about. I feel I'm informing on them.
    emotions: wary, worried, disloyal
    key_phrase: Who reads that
    reflection: You want your family protected. My notes are brief and private, and I'd only break confidence over serious risk to someone.
    open_question: I discuss my work in supervision without names, and would only tell others about serious risk. What else would you like to know?
    follow_ups:
      feeling: Uneasy. I heard the pen and stopped. >> I've been wondering all week which word it was.
      thought: I thought, that'll say "cultural issues". >> I'd hate us to be boiled down to that.
  after_explanation: (Undoes her coat) Thank you. That's a proper answer. I can work within that.
  after_evasion: (Keeps her coat on) I see. I'll stick to the office, then.
silence:
  opener:
    text: Mum sent a parcel this week. She's been clearing my grandmother's room. It was a biscuit tin, with no note. >> I left it two days before I opened it. I was afraid of it.
    emotions: apprehensive, sad, unsettled
    key_phrase: a biscuit tin
    reflection: Something of hers arrived, with nothing to tell you how to take it.
    open_question: What was it like to have it in your hands?
    follow_ups:
      feeling: Unsteady. It smelled of her wardrobe. >> I wasn't ready to be five again.
      thought: I thought, she's not dead, why are we clearing? >> It made me panicky.
      What was in the tin? What was inside?: The tin was full of paper. Things of mine, from when I was small. >> I've not got to the bottom of how it made me feel.
  absorbed:
    text: (Looks down, hands making the shape of a lid, hardly breathing) She'd kept all my drawings. And on the back of each one she'd…
    emotions: sad, wistful
    key_phrase: kept all my drawings
    reflection: There's no hurry.
    open_question: What are you seeing?
    follow_ups:
      feeling: Full. Right up to the brim, so I daren't move. >> I had no idea she'd saved anything of mine.
      thought: I'm thinking about her handwriting. It's very small and upright. >> I could look at it for hours, not reading it.
  after_waiting:
    text: (At last) She'd written on them. I held my phone over it. It's what I'd said each one was, in my own words. She took dictation. Thank you for waiting. >> So it isn't all gone, what I said then. She's had it in a tin.
    level: emotional
    emotions: sad, loved, relieved
    key_phrase: She took dictation
    reflection: She treasured your voice, and kept it safe for you.
    open_question: What is it like to be given those words back?
    follow_ups:
      feeling: I felt sad, and cherished. I didn't know they came together. >> I sat on the floor until it got dark.
      thought: I thought, she was listening that carefully. >> I'd like to deserve it.
  after_interruption: (Puts her hands away) It's only old drawings. Houses, mostly. I've lost where I was. >> It had nearly come. I feel a bit bereft.
  disengaged:
    text: (Gaze slides up to the ceiling, voice flat) That's a suspended ceiling. Anyway. Whatever's next.
    emotions: distant, numb
    key_phrase: Whatever's next
    reflection: This quiet seems different, as though you've moved further off.
    open_question: What happened just then, between us?
    follow_ups:
      feeling: Not a great deal. Sort of switched off at the wall. >> It's what comes after being embarrassed.
      thought: I was thinking it's too long a story. >> I felt tired before I'd begun it.
  still_disengaged:
    - (Counting tiles) Hm? No, carry on.
    - (Politely, from a long way off) I'm listening, more or less.
  after_naming:
    text: (Looks back down) I'd left, yes. I saw how much I'd have to explain, and I got tired and ashamed. That kind of quiet I need fetching from. >> People can't usually tell the two apart. I'm glad you came.
    emotions: ashamed, tired, relieved
    key_phrase: I need fetching from
    reflection: That silence was a lonely one, and you needed me to come and find you.
    open_question: How can I tell, next time?
    follow_ups:
      feeling: Relieved, and a bit sheepish at being found. >> It's cold, where I go.
      thought: I thought, nobody will notice, they never do. >> I'm not used to being wrong about that.
rupture:
  opener:
    text: I haven't prepared anything this week. I thought I might keep to practical matters. Time management, perhaps. >> I came away last time feeling a bit flat.
    emotions: guarded, distant, hurt
    key_phrase: keep to practical matters
    reflection: You'd like to stay somewhere safer today.
    open_question: How were you left after last week?
    follow_ups:
      feeling: I feel reserved. More than usual. >> It seems wiser.
      thought: I thought I'd bring something that needs no background. >> It's less disappointing.
  event:
    text: (Very polite) There's no need to go into my family. You covered it last week. You said there's often a lot of pressure, in my culture. >> I expect that's it. It's in all the books.
    emotions: hurt, unseen, angry
    key_phrase: in my culture
    reflection: I put a stereotype in place of your family, and I think it hurt. I'm sorry, and I'd like to hear how it was.
    open_question: What was it like when I said that?
    follow_ups:
      feeling: Nothing to speak of. A bit tired. >> It's a familiar tiredness.
      thought: I thought, ah. Here as well. >> I had hoped not.
  after_naming:
    text: (Long pause) I'd been about to tell you something. And then I was a Chinese family. Mine never pressured me at all. And I nodded, which I hated. >> I went home angry with us both.
    emotions: hurt, angry, ashamed
    key_phrase: then I was a Chinese family
    reflection: Just as you were about to trust me, I stopped seeing you. That was my assumption, and you were left to carry it.
    open_question: What did my assumption take from you?
    follow_ups:
      feeling: Disappointed. I'd started to like it here. >> It hurts more from someone whose job is listening.
      thought: I thought, you've stopped looking at me, you're looking it up. >> So I put away what I'd brought.
      What were you going to tell me? What had you been about to say?: What I'd been about to tell you was about my grandmother. It had taken me the whole week to get ready. >> I felt foolish, carrying it home again.
  after_repair:
    text: You didn't tell me what you'd really meant. Everyone does that. I've never said "that hurt" about race and had it just be allowed to stand. >> I'm shaking slightly. I think I'd like to tell you about them now.
    level: emotional
    emotions: relieved, vulnerable, hopeful
    key_phrase: allowed to stand
    reflection: For once your hurt had room, and you didn't have to look after the person who caused it.
    open_question: What would you like me to know about them?
    follow_ups:
      feeling: Unsteady, and taller. >> I keep waiting for the bill.
      thought: I'm thinking, so it can be said, and the room stays up. >> I wish I'd known that sooner.
intervention:
  opener:
    text: An old man stopped me at Piccadilly on Friday, lost, and asked me something in Cantonese. I said, "Sorry, no," and walked off fast. >> He'd picked me out of the whole station. He looked so relieved to see me.
    emotions: ashamed, guilty, sad
    key_phrase: walked off fast
    reflection: He turned to you with hope, and it hurt so much that you had to get away.
    open_question: What has stayed with you since?
    follow_ups:
      feeling: I felt wretched. I had to go and stand in Boots. >> I could have just looked at his ticket.
      thought: I thought, wrong one, you've picked a dud. >> I felt like a painted-on door.
  events:
    person_centred:
      text: There's something I get afterwards that isn't guilt. It's more like the mark on a wall where a picture's been. >> I can feel the size of it, but not what it was.
      emotions: empty, sad, wistful
      key_phrase: where a picture's been
      reflection: You can feel the exact outline of something that's gone.
      open_question: Would you like to stay by that mark for a while?
      follow_ups:
        feeling: It's a bare, faded feeling. Closer to missing someone than to being sorry. >> I think it might be me that I miss.
        thought: I think, something used to hang there. >> I'm sad that I can't remember taking it down.
    cbt:
      text: It's always the same order. Someone speaks, I think "you're a disgrace", I go hot, I leave. Then I avoid that place. I'm running out of Manchester. >> It takes about two seconds, start to finish.
      emotions: ashamed, anxious
      key_phrase: you're a disgrace
      reflection: One harsh thought, then the heat, then the escape, and your world gets smaller.
      open_question: Could we look at that thought together, and see how well it stands up?
      follow_ups:
        feeling: Scalded. It's shame, and it's very quick. >> I'm out of the door before it's finished arriving.
        thought: After "disgrace" comes "and everyone saw". >> I never check whether they did. I'm too mortified.
        Which places do you avoid? Where can't you go?: I avoid two of the three bakeries, the big Chinese supermarket, and now the main concourse at Piccadilly. >> I go in by the taxi rank, feeling absurd.
    psychodynamic:
      text: The man at the station had a carrier bag folded just like my grandmother's. Walking away from him, I had the oddest feeling I'd done it before. >> My legs seemed to know the way.
      emotions: unsettled, guilty
      key_phrase: I'd done it before
      reflection: Leaving him seemed to touch a much older leaving.
      open_question: Where does that feeling take you?
      follow_ups:
        feeling: Queasy. Like finding my own handwriting somewhere I don't remember being. >> It was far too much guilt for a stranger.
        thought: I thought, don't look round, he'll still be standing there. >> I dreaded seeing him be patient about it.
    integrative:
      text: I can't tell if I need a phrase book or a good cry. I keep starting one to get out of the other. >> I end up doing neither, and feel stuck.
      emotions: torn, sad
      key_phrase: a phrase book or a good cry
      reflection: There's something to learn and something to mourn.
      open_question: There's room for both. Which feels nearer today?
      follow_ups:
        feeling: Pulled about. One half's brisk and the other's on the floor. >> They don't think much of each other.
        thought: I think, if you'd only learn it, there'd be nothing to cry about. >> I suspect I'd be sad even fluent.
    solution_focused:
      text: I did manage something on Sunday. I said thank you in Cantonese at the bakery. It slipped out, and the woman just gave me my change. >> As if I were anyone. I was happy for an hour.
      emotions: surprised, pleased
      key_phrase: It slipped out
      reflection: For a moment it came by itself, and you were simply a customer.
      open_question: What was different on Sunday that let it slip out?
      follow_ups:
        feeling: Delighted, privately. I ate the bun in the street. >> I felt I'd been let on without a ticket.
        thought: I wasn't thinking at all. I was looking for my purse. >> Perhaps that's the knack, which is a bit galling.
    motivational_interviewing:
      text: There's a Cantonese class for people like me, who lost it. I've had the page open for weeks. I want it, and I can't face being bad at it. >> Enrolment shuts on Friday. I feel ill either way.
      emotions: torn, afraid
      key_phrase: I want it
      reflection: Being a beginner would hurt, and you've kept that page open because you want it.
      open_question: What would it give you, if you went?
      follow_ups:
        feeling: Longing and dread, about level. >> I hover over the button until the screen dims.
        thought: I think, they'll all have kept more of it than you. >> Being bottom of that class would really shame me.
        When is the class? What is the class like?: The class is on Saturday mornings, in a church hall in Ardwick. It says "no one will laugh" on the poster. >> That line made me cry, rather.
    gestalt:
      text: (Fingers resting across her lips) It's odd, I feel there's something I want to say now, and it's being kept in. >> My mouth's gone quite stiff.
      emotions: tense, stuck
      key_phrase: being kept in
      reflection: As you say that, your fingers are lying across your lips.
      open_question: Would you be willing to let that hand speak? What does it say?
      follow_ups:
        feeling: Tight. Like a drawer with too much in it. >> I'm nervous of what's jamming it.
        thought: One part's saying "go on" and one's saying "not in front of people". >> The second one's older, and frightened.
    existential:
      text: Nobody's ever going to come and tell me what I am. There's no office for it. I'd have to just decide, and have no one to check with. >> It gives me vertigo.
      emotions: frightened, alone, uncertain
      key_phrase: I'd have to just decide
      reflection: No one can grant it to you, which is both lonely and open.
      open_question: If it is yours to decide, what would you want to claim?
      follow_ups:
        feeling: Frightened, with a thin edge of excitement. >> It's like being handed an empty site.
        thought: I think, who are you to say? And then, well, who else is? >> It's lonely, being the only authority.
ending:
  opener:
    text: We must be near the end. I've said more than in both the other weeks together. My jaw aches. >> I feel tired, and a bit unwrapped.
    emotions: tired, exposed, relieved
    key_phrase: My jaw aches
    reflection: You've worked hard to speak today. We have a few minutes, so let's close it gently.
    open_question: What do you need from our last few minutes?
    follow_ups:
      feeling: I feel shy, mostly. Lighter round the edges. >> I'll probably cringe on the towpath.
      thought: I'm thinking, I hope I got them right, my family. >> I feel protective, having shown them.
  event:
    text: (Scarf on, hand on the door) The home rang Mum this morning. My grandmother's got a chest infection. They say it's mild. She's been saying my name. >> I've known all hour. I couldn't find where to put it.
    emotions: frightened, guilty, sad
    key_phrase: She's been saying my name
    reflection: That matters very much, and I'm glad you said it. We do have to stop, and I'd like to begin with her next week.
    open_question: We need to end now, and I don't want to rush this. Who could be with you in it until we meet?
    follow_ups:
      feeling: I'm frightened. I've been cold since nine o'clock. >> Saying it has made it true.
      thought: I keep thinking, mild, they did say mild. >> I don't altogether trust it.
  after_deferral: Yes. First thing, next week, before I can get on to the office. I might ring Dad tonight about a lift. >> I feel steadier for its being somewhere.
  after_dismissal: (Nods, face blank) No. It was a silly time to say it. Excuse me.
