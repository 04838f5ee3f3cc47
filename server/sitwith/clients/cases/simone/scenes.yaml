opening:
  arrival: (Sits, keeps her bag on her shoulder, and smiles) Here I am. I haven't brought anything in particular, so do start wherever you like. >> I usually come with a story. I didn't feel like preparing one.
  event:
    text: May I ask a dull question? You mentioned a supervisor, the first week. Do you discuss me? Would last week, for instance, have been passed on? >> I don't care to think of it being described. And I teach half the city's children.
    emotions: wary, exposed, embarrassed
    key_phrase: Do you discuss me
    reflection: You want to know who hears about you. I discuss my work in supervision without your name, and I'd only go further if someone were at serious risk.
    open_question: My supervisor hears about my work but not who you are, and otherwise only serious risk would take it outside. What concerns you about last week?
    follow_ups:
      feeling: Thinking of being discussed, I feel rather exposed. As if there were a photograph of me going round. >> I wasn't at my best.
      thought: I picture two of you with mugs, saying, she finally cracked. >> I'm sure it's more technical than that. It still makes me hot.
  after_explanation: (Lets the bag slide to the floor) Thank you. That's a straight answer, and I can live with it.
  after_evasion: (Smiles) Of course. I'm sure it's all very proper. I've nothing sensitive today in any case.
silence:
  opener:
    text: We did the love duet in rehearsal today. Two fifteen-year-olds, in a canteen. And I found I couldn't give them their notes. >> They stood there waiting. I pretended I'd lost my pencil.
    emotions: sad, touched, shaken
    key_phrase: couldn't give them their notes
    reflection: Something in their singing reached you and took your words away.
    open_question: What was it that caught you?
    follow_ups:
      feeling: Ambushed. I've heard it forty times. >> My throat simply closed.
      thought: I thought, not here, not by the tray rack. >> I was frightened I'd make a noise.
      What is the song about? What is the duet?: It's a girl who's always had to manage, being told she can stop. >> It's a silly show about a plant. I feel ridiculous.
  absorbed:
    text: (Her hands come to rest, and she looks at nothing) He tells her she can wipe off her make-up. And she just stands there, and lets him…
    emotions: longing, sad
    key_phrase: and lets him
    reflection: I'm with you.
    open_question: Where has that taken you?
  after_waiting:
    text: (Tears running, voice level) I've never let anyone. Adrian would have, I think. I never stood still long enough. You didn't say anything, just then. That was right. >> It's gone all the way through, for once. I feel rinsed.
    level: emotional
    emotions: sad, regretful, relieved
    key_phrase: I've never let anyone
    reflection: You've longed to be seen bare and cared for, and never dared stay for it.
    open_question: How is it to let the tears come here?
    follow_ups:
      feeling: Sad, and curiously peaceful. >> I'd always thought it would go on for ever if I let it.
      thought: I'm thinking that you're still there, and you don't look alarmed. >> I'm taking that in slowly.
  after_interruption: (The smile snaps on) Anyway, they were flat. Do go on. >> It was nothing. I was about to be sentimental.
  disengaged:
    text: (Smiling pleasantly at a point beside your head, car keys now in her hand) Mm. Lovely. Yes.
    emotions: distant, guarded
    key_phrase: Lovely
    reflection: You're smiling, and I have a sense that you've left. This quiet feels different.
    open_question: What happened between us just then?
  still_disengaged:
    - (Turns the keys over) Mm. No, quite.
    - (Still smiling, a long way off) Yes, indeed.
  after_naming:
    text: (Looks at the keys) I'd got as far as the ring road. I decided you were waiting for me to pull myself together, so I went. >> That kind of quiet I know from home. I need fetching out of it.
    emotions: ashamed, wary, lonely
    key_phrase: pull myself together
    reflection: That silence felt like being waited out, and you left before you could be judged.
    open_question: How could I let you know I'm still with you?
rupture:
  opener:
    text: (Jacket buttoned, smiling) I may have to slip off a bit early today. I've nothing much to report, I'm afraid. It's all been very calm. >> I nearly rang to give someone else the slot.
    emotions: guarded, distant, hurt
    key_phrase: slip off a bit early
    reflection: You're here, and already thinking about leaving.
    open_question: How was it to come back after last week?
    follow_ups:
      feeling: Oh, serene. A little detached, possibly. >> I don't feel much like delving.
      thought: I thought I'd keep it short and sweet. >> It seems to be what suits.
      Why do you need to leave early? Where do you have to be?: Oh, things for the show. There's always something wanting glue. >> Nothing that couldn't wait, strictly.
  event:
    text: (Warmly) No, you're absolutely right. And as you said last week, I'm a very strong person. So I'm sure I don't need to go on about it. >> It was a lovely thing to say. It quite dried me up.
    emotions: hurt, resentful, guarded
    key_phrase: I'm a very strong person
    reflection: I said that just as you began to cry, and I think it stopped you. I'm sorry, and I'd like to know how it was.
    open_question: You're agreeing with me and you feel further away. What was it like when I called you strong?
    follow_ups:
      feeling: Being called strong, I felt flattered, naturally. A little winded. >> It's a lot to live up to, with a wet face.
      thought: I thought, message received. >> I've had it before, from other senders.
  after_naming:
    text: (A long pause, and the smile goes) I minded. I hadn't cried in front of anyone since I was nine, and I'd barely begun. I felt you wanted it put away. >> So I put it away. I've been furious all week, and ashamed of being.
    emotions: hurt, angry, ashamed
    key_phrase: you wanted it put away
    reflection: You trusted me with your tears and I hurried you out of them. I can see why you minded.
    open_question: What would you have wanted me to do instead?
    follow_ups:
      feeling: Frightened, now. I've never told anyone off to their face, not on my own account. >> I'm waiting for you to explain yourself.
      thought: I'm thinking, take it back, quick, say you were tired. >> I'm not going to.
  after_repair:
    text: (Undoes her jacket) Thank you. I'm not strong, you know. I'm just well rehearsed. I go home and sit on the stairs because I can't face the bedroom. >> That's what I was going to tell you last week. It's a relief to get to the end of the sentence.
    level: emotional
    emotions: relieved, sad, lonely
    key_phrase: just well rehearsed
    reflection: Behind all that composure you're grieving, and there's room for it here.
    open_question: What is it like, there on the stairs?
intervention:
  opener:
    text: Adrian rang last night to ask if he could borrow my roof box. For a holiday. I said I'd give it a wipe. >> I was out there at ten o'clock with a sponge, hating us both.
    emotions: resentful, hurt, ashamed
    key_phrase: I'd give it a wipe
    reflection: It hurt to be asked, and you heard yourself offering more.
    open_question: What happened in you when he asked?
    follow_ups:
      feeling: Scalded, and then ashamed of being such a doormat. >> We bought it for Cornwall.
      thought: I thought, how can you ask me that? And I said, "When do you need it?" >> There wasn't a breath between the two.
  events:
    person_centred:
      text: Standing in the dark with that sponge, I had a feeling I can't place. Not anger. More like being a house with all the lights on and nobody expected. >> I'd like to get it right, and not make it funny.
      emotions: lonely, sad, empty
      key_phrase: nobody expected
      reflection: All lit up and ready, and no one on their way to you.
      open_question: What else belongs to that feeling?
      follow_ups:
        feeling: Forlorn. That might be the word. >> It's an old-fashioned sort of feeling.
        thought: I thought, who is all this for? >> I couldn't think of anyone, and I went on wiping.
    cbt:
      text: There was an instant when I might have said no. And I thought, he'll tell everyone I've turned bitter. My stomach dropped, and out came the yes. >> Then I felt safe for about a minute, and sick until two.
      emotions: anxious, ashamed
      key_phrase: I've turned bitter
      reflection: One prediction, a jolt of fear, and the yes made it stop for a minute.
      open_question: Would you like to test that prediction with me? How sure of it were you?
      follow_ups:
        feeling: A flash of real fear, quite out of scale. >> It was a roof box, not a firing squad.
        thought: That one no would cancel five months of being admirable. >> It felt entirely certain.
    psychodynamic:
      text: I caught sight of myself in the car's wing mirror, and I'd arranged my face. In the dark, on my own. It was my mother's expression exactly. >> I felt I'd been caught about to cry, and I don't know who by.
      emotions: unsettled, sad, ashamed
      key_phrase: my mother's expression
      reflection: Even alone, it was as though she were there to see your face.
      open_question: What comes to mind about her, and mirrors?
      follow_ups:
        feeling: Haunted, a bit. And small. >> I wanted someone to tell me I could stop.
        thought: I thought, so that's what it feels like from inside her. >> It had never struck me that it might hurt.
    integrative:
      text: I can't decide whether I want to rehearse saying no, with you as Adrian, or whether I want to lie on your carpet and howl. >> And if you pick, I'll agree, so that's no good.
      emotions: torn, sad, frustrated
      key_phrase: lie on your carpet and howl
      reflection: There's something to practise and something to grieve, and it matters that you do the choosing.
      open_question: If you take your time and leave me out of it, which do you want?
      follow_ups:
        feeling: Flustered. I'm not used to consulting myself. >> It's like being handed the wine list.
        thought: I'm trying to work out which you'd prefer. >> It's maddening to catch myself at it.
    solution_focused:
      text: I did do one odd thing. He asked if I'd drop it round, and I said, "No, you can fetch it." It just popped out. He said, "Fair enough." >> I had to sit down afterwards. I felt rather splendid.
      emotions: surprised, proud, hopeful
      key_phrase: you can fetch it
      reflection: You said a plain no, and it held.
      open_question: What made that no possible?
      follow_ups:
        feeling: Giddy. Like the first time without stabilisers. >> I've been taking it out and looking at it all day.
        thought: I didn't think. I was too tired to be nice. >> Perhaps I should be exhausted more often.
    motivational_interviewing:
      text: I ought to stop seeing him. It reopens everything. But if I'm not useful to him, I shan't see him at all, and I'm not ready. >> I argue both sides beautifully and then answer the phone.
      emotions: torn, sad, afraid
      key_phrase: It reopens everything
      reflection: Helping keeps him near, and you can feel that it stops you healing.
      open_question: What might some distance give you?
      follow_ups:
        feeling: Stretched between the two, like washing. >> I'm tired of hurting on a fortnightly basis.
        thought: I think, just until the summer. >> I said that about Christmas.
    gestalt:
      text: (Smiling widely, one fist closed tight round her necklace) It's quite funny, really. I don't mind at all. I seem to be strangling my beads. >> My hand appears to have a different view.
      emotions: angry, tense
      key_phrase: strangling my beads
      reflection: Your mouth is smiling, and your hand is gripping hard.
      open_question: Would you be willing to let that hand speak? What does it say?
      follow_ups:
        feeling: There's heat all the way up that arm. >> It's rather frightening, and not unpleasant.
        thought: I'm thinking, let go, you'll break the string. >> And that I'd quite like to hear them hit the floor.
    existential:
      text: I thought, I could do this until I die. Be lovely about things. And nobody would ever have met me, and it would have been my own decision. >> There's no one coming to call a halt. That was a cold moment.
      emotions: frightened, alone, sad
      key_phrase: nobody would ever have met me
      reflection: You saw a whole life lived unknown, and that only you can choose otherwise.
      open_question: What would it ask of you to be met?
      follow_ups:
        feeling: A sort of vertigo. >> And under it, something like resolve.
        thought: I thought, this isn't the rehearsal. >> I have that on a mug. It's different when it's true.
ending:
  opener:
    text: We must be nearly at time. I've stayed to the end this week, you'll notice. Last Thursday, Adrian, my mother. We've had the full company on. >> I feel as if I've done a matinee and an evening.
    emotions: tired, relieved, exposed
    key_phrase: stayed to the end
    reflection: You stayed, through some hard things. Let's use our last few minutes to gather them.
    open_question: As we come to a close, how are you leaving today?
    follow_ups:
      feeling: I feel tender, like new skin. >> I'm a little nervous of the car park.
      thought: I'm thinking that I mustn't round it off too prettily. >> It's a great temptation.
  event:
    text: (Standing, winding her scarf) Oh, and Adrian's girlfriend is pregnant. He told me yesterday. I've said I'll help them find a pram. Anyway! Same time? >> I thought I'd say it with my coat on. I can't feel it yet, and I'm frightened of when I do.
    emotions: devastated, stunned, frightened
    key_phrase: girlfriend is pregnant
    reflection: That's very big news, and I don't take it lightly. We do have to stop, and I'd like us to begin there next week.
    open_question: I'm not going to assume you're fine, and our time is up. Who could be with you tonight, until we can give this a whole hour?
    follow_ups:
      feeling: Nothing yet. It's like the gap between the lightning and the thunder. >> I know it's coming.
      thought: I thought, it took them ten weeks. >> I can't get any further than that.
  after_deferral: (Stops winding) Yes. First thing, before I can be amusing about it. I might ring Bea tonight. >> Thank you for not telling me I'll cope.
  after_dismissal: (Radiantly) Of course. It's happy news, really. Have a lovely week.
