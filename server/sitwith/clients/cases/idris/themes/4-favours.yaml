label: doing everyone favours
cues: favours, favour, useful, helping everyone, helpful, saying yes, people pleasing, venue, Vault, bands, crew, lend, lending, lifts, lock up, load-out, birthday, empty flat, taken for granted
example_responses:
  person_centred: You give such a lot, and I'm wondering how it is for you.
  cbt: Could we take one request from this week, and look at what made it hard to refuse?
  psychodynamic: I wonder what being needed has stood in for.
  integrative: Would it help to practise an answer, or to look at what makes it so hard?
  solution_focused: When have you let someone do something for you, and how did you manage that?
  motivational_interviewing: You enjoy being generous, and you're noticing what it costs.
  gestalt: Try the words "I want", and see what comes after them.
  existential: Who are you when nobody needs anything?
disclosures:
  - text: I did that tally you suggested. Eleven favours in a week. Two airport runs, a house move, and I'm feeding a bass player's lizard. >> I don't even like the bass player. I was quite shocked, seeing it written down.
    emotions: tired, surprised, sheepish
    key_phrase: Eleven favours in a week
    reflection: Seeing it counted brought home how much of you goes to other people.
    open_question: What struck you when you saw the list?
    confirmation: There wasn't much left over.
    transition: It's the same at the venue.
    follow_ups:
      feeling: Knackered. But there's a little hit each time, when they say "you're a legend". >> It wears off by the time I've parked.
      thought: I think, that's them sorted for another month. They won't drop me yet. >> It's like feeding meters. I'm always anxious one's running out.
      meaning: I've got two hundred friends and I'm not sure any of it's friendship. >> That's a hollow thing to find in a tally.
      cause: I've got a van and no ability to pause. >> The yes is out before I've felt whether I mind.
      Did you say no to any? Which favours did you want to do?: I wanted to do one, which was Baba's gutters. I said no to one, and then did it. >> I was proud for the forty minutes in between.
      What about the lizard? Whose lizard is it?: The lizard's a bearded dragon called Lemmy. It was meant to be a weekend, and it's been five weeks. >> I've got attached, obviously. I'm dreading the handover.
  - text: I'm always last out of the Vault. I coil cables that are already coiled. I've locked up every night for seven years, and it's not even my job. >> Four hundred people, all that heat, and then it's just me and a sticky floor.
    emotions: lonely, flat, reluctant
    key_phrase: always last out
    reflection: You stay until there's no one left to leave.
    open_question: What is it like, once they've all gone?
    confirmation: I see everybody off, yeah.
    transition: Then I've got to go home at some point.
    follow_ups:
      feeling: Flat. There's a hiss when the PA's on with nothing going through it. I feel like that. >> It's the loneliest sound I know.
      thought: I think, someone might come back for their coat. >> I'm genuinely pleased when they do.
      meaning: I've picked a job where everyone I meet leaves at eleven. >> You'd think I'd be used to it. It gets me nightly.
      cause: If I go first, I'll find out the night carries on fine without me. >> I'd rather be tired than know that.
      What time do you get home? How late do you stay?: We're done by half twelve, and I get in about two. It's a ten-minute walk. >> I go the long way, by the sea, putting it off.
  - text: I've got a radio on in every room of the flat. Different stations. I leave them going when I'm out, so it sounds like someone's in when I get back. >> I say "only me" when I open the door. I've never told you that.
    emotions: lonely, embarrassed, sad
    key_phrase: a radio on in every room
    reflection: You've found a way never to walk into silence.
    open_question: What would be there, if they were off?
    confirmation: I can't do the silence, no.
    transition: It came home to me on my birthday.
    follow_ups:
      feeling: Bit tragic, saying it. At the time it's a comfort. >> The shipping forecast's got me through some nights.
      thought: I think, don't let it go quiet, or you'll hear it. >> I don't know what "it" is. I'm scared to find out.
      meaning: It means I'm no company for myself. >> Everyone else gets the good me, and I get the leftovers.
      cause: Our house went very quiet when I was a kid. Baba's not a talker. >> You could hear the clock from upstairs. I hated that clock.
      Have you tried turning them off? What happens in the silence?: I did one Sunday with the radios off, for you. I felt awful till about three, and then I made a soup. >> It was nearly peaceful. I've not dared since, in case it was a fluke.
  - text: (Picks at his sleeve) I didn't organise anything for my birthday this year, as a test. I thought, let's see. I got forty messages, and not one person said, what are you doing tonight. >> Two of the messages also asked about the van.
    level: emotional
    emotions: hurt, lonely, resentful, unappreciated
    key_phrase: as a test
    reflection: You stopped arranging it to see who'd come looking, and it hurt that no one did.
    open_question: What were you hoping someone would do?
    confirmation: Nobody came looking.
    transition: And I'm not as nice about it as I make out.
    follow_ups:
      feeling: Gutted. I sat there in a good shirt, in case. >> I ate a whole caterpillar cake, face and all.
      thought: I thought, well, there's your result. >> I felt stupid for running the experiment.
      meaning: It says I'm a service. A well-loved local service. >> People would be sorry if I closed, and that's about it.
      cause: To be fair, they probably assumed I had plans. I always look like I've got plans. >> I've hidden it so well I can't be found. That's sad, isn't it.
      Did anyone know you were alone? Did you tell anyone afterwards?: Tash found out a week later and hit me with a glove. She said, "You have to say, you idiot." >> She was really upset. I was amazed.
  - text: I keep a ledger, in my head. Every lift, every lend. I'm going "no worries, any time", and underneath I'm seething that they don't love me enough for it. >> So it's not even kindness. It's a load of contracts nobody knows they've signed.
    level: emotional
    emotions: resentful, ashamed, angry, guilty
    key_phrase: I keep a ledger
    reflection: You give in the hope of being loved, and it leaves you angry and ashamed.
    open_question: What is it that you're really asking them for?
    confirmation: That's the invoice, yeah.
    transition: I know why I daren't stop.
    follow_ups:
      feeling: Bitter, and then disgusted that I'm bitter. >> Nicest man in Brighton, grinding his teeth on the Gatwick run.
      thought: I think, after everything I've done. In a voice like somebody's aunt. >> It's horrible hearing it in there.
      meaning: It means people can't ever just give me something. I've always paid first. >> So I never get to feel it was free.
      cause: Asking straight out, you can be refused. This way I can only be disappointed. >> It feels safer, and it's making me sour.
      What do they owe you? What would settle it?: What I really want back is someone turning up at mine, for no reason, with nothing that needs mending. >> I'd probably burst into tears on the mat.
  - text: (Long breath out) I don't think I'm enough to be going on with, by myself. Just me, no van, no jokes. I can't see why anyone would come round for that. >> I'm the stand, not the mic. You don't miss a stand, you just get another one.
    level: core_belief
    emotions: worthless, sad, ashamed, lonely
    key_phrase: no van, no jokes
    reflection: You believe that you have to be useful to be wanted at all.
    open_question: What has it been like here, where you've brought nothing but yourself?
    follow_ups:
      feeling: Small. A bit naked. I want to offer to fix that blind. >> I'm going to sit here and not. It's horrible.
      thought: The rule in my head goes, make yourself useful or make yourself scarce. >> I've never once thought there was a third option.
      meaning: It's why this room's done my head in. I've been no use to you at all, and you keep being pleased to see me. >> I don't know where to put that. It's precious.
      cause: I tried just being a kid, once, and it didn't hold anybody. >> So I got some skills. It's heartbreaking, really, when you think of him.
      Who are you without the van and the jokes? What is left?: Without the van and the jokes I'm quite a quiet bloke, I think. Likes soup. Bit melancholy. >> I've only met him in here. I don't mind him, actually.
answers:
  feeling:
    - Running round after everyone, I feel wanted and worn out at the same time. >> It's like living on energy drinks.
    - Used, sometimes. Though I'm the one handing out the leaflets. >> So I can't even enjoy the grievance.
  thought:
    - I think, say no once and they'll stop ringing. >> It puts the fear of God in me.
    - I think, it's only an hour, what else would you be doing. >> And the answer's nothing, which is the depressing bit.
  body: My lower back's wrecked, and I get a buzz in my chest when someone starts "you couldn't possibly". >> It's half dread and half delight.
  example: Sunday I drove a drummer to Crawley at six in the morning, after a late show. He slept the whole way. >> I turned the heater to his side. I felt so lonely on that road.
  meaning: The worst of it is I'll never know who'd have liked me anyway. >> I've spoiled the sample, and that's sad.
  self_view: I'm a soft touch with an agenda, basically. >> It's not a flattering mix.
  onset: I've been Mister Helpful since about ten. I was the kid who stacked the chairs. >> Teachers loved me. I just didn't want to go home yet.
  frequency: Somebody wants something every day. If they don't, I ring round and offer. >> A quiet phone makes me really uneasy.
  trigger: Anyone sounding slightly off with me, and I'm straight in with an offer. >> One short text and I'm frightened enough to lend them an amp.
  impact: I'm skint and tired, and I've not touched my own music in four years. >> I feel like I've been everyone's support act.
  behaviour: I say "easy, no bother" and then rearrange my entire life. >> I never let them see the rearranging, and then I'm hurt they don't know.
  coping: I try your thing of saying "let me check the diary". There's no diary. >> It buys me ten seconds, and I feel like a criminal.
  aftermath: After a favour I hang about a bit, in case there's a cup of tea in it. >> When there's not, I drive off feeling empty.
  fear:
    - I'm scared if I stopped, the phone would just go dark. >> I'd be in that flat with the radios for good.
    - I'm scared of getting old and not being able to lift things. >> I genuinely lie awake about who'd visit.
  cause: Being needed's the nearest thing to a guarantee I could find. >> Being liked feels so flimsy next to it.
  function: The favours get me into people's kitchens. I get to be round families. >> I do love that. I'd be sorry to lose it.
  barrier: There's a half-second after a no, before they say "that's fine". I can't get through that half-second. >> It feels like falling.
  exception: When I had flu, Tash came round and I was too ill to host. She just watched telly on my bed. >> It's one of my happiest memories, and I had a temperature of thirty-nine.
  origin: When it was just me and Baba I learned to do his tea how he liked. It made him look up. >> I was so relieved whenever he looked up.
  others_view: Ask anyone in Brighton and they'll say, Idris, what a diamond. Ask them where I live. >> It stings, being that famous and that unknown.
  wish: I'd like to be invited to something and turn up with nothing in my hands. >> I'd feel like royalty, or a burglar.
  scale: Saying no is about an eight for difficulty. It used to be off the dial. >> So that's movement. I'm grudgingly pleased.
  evidence_for: When the van was off the road for a month, a good few people went quiet. >> I noticed exactly who. It hurt.
  evidence_against: I told Tash I couldn't help her paint, and she said okay and asked me to the pub. >> I was so thrown I nearly painted anyway.
  alternative_view: Maybe I'd lose the ones who want a van, and keep the ones who want me. >> It might be a small number. It'd be a relief to know it.
  friend_perspective: I'd tell him, people like doing things for you too, and you're hogging it. >> I'd never thought of it as greedy. That's a jolt.
  next_step: I could ask Tash round for tea, with nothing to mend, and say I fancy the company. >> That last bit's the terrifying bit.
  prediction: Tash would say "are you dying?" and then she'd come. >> I'm fairly sure, actually. That's a warm feeling.
  has_told: Nobody knows I mind. I've put years into them not knowing. >> It's isolating, being this good at it.
  What does a sound technician do? What is the venue like?: The Vault's a four-hundred-capacity cellar. I make the band sound like they think they do. If I'm good, nobody knows I'm there. >> I love it, and I can see why it picked me.
  Do you make your own music? What would you do with the time?: I record things. Shingle, lifts, the starlings at the pier. I used to make pieces out of them. >> I'm shy about it. It's no use to anyone, which might be the point.
  Do you ever ask for help? Who does things for you?: I moved flat by myself, at night, so nobody would feel they had to offer. >> Then I was wounded that nobody had. I know.
  Do people pay you back? Are you owed money?: I'm owed about nine hundred quid, round town. I don't chase it. >> While they owe me they can't really vanish. That's a bit shaming.
