label: things with Hattie
cues: Hattie, flatmate, housemate, best friend, friendship, tram, lads, shouted, abuse, harassed, passengers, forget, compliment, fridge, stuck up for, stood up for
example_responses:
  person_centred: Something has shifted with someone close, and you've been alone with it.
  cbt: What did you take her response to mean about you?
  psychodynamic: I wonder whether looking after the other person's comfort is familiar.
  integrative: Would it help to stay with what happened, or think about what you want from her?
  solution_focused: What would be a first small sign that the friendship had room for this?
  motivational_interviewing: You value this friendship, and you want to be able to be honest in it.
  gestalt: If she were in that chair, what would you notice in yourself?
  existential: What does it mean to you to be known by a friend?
disclosures:
  - text: A month ago I was on the tram with Hattie, and two lads started doing the noises at me. Pretend Chinese. It went on for four stops. >> It was quite full. Everybody found something on their phone.
    emotions: humiliated, frightened, alone, angry
    key_phrase: It went on for four stops
    reflection: You were racially abused in a full tram, and left on your own with it.
    open_question: What were those four stops like for you?
    confirmation: On my own, in a crowd.
    transition: The lads aren't really what's stayed with me.
    follow_ups:
      feeling: I was frightened, first. Then embarrassed, as though I'd spilt something. >> I felt I was spoiling everyone's journey.
      thought: I thought, don't move your face. >> And under that, any second now Hattie will say something. I was so sure.
      meaning: It can be any evening. I'd been happy, we'd been to the pictures. >> I never get to feel entirely off duty.
      cause: They were bored and I was there. >> I still went over what I was wearing, which is depressing.
      What did Hattie do? Did anyone help? Did anyone say anything?: Nobody said a word. Hattie carried on telling me about the film, slightly louder. >> I kept saying "mm" to Hattie, all four stops. I've rarely felt so deserted.
      What did the lads do? Were you hurt? Did they touch you?: The lads didn't touch me. One pulled his eyes. They got off at Cornbrook. >> They were about fifteen. It's galling to be scared of children.
  - text: Walking home from the tram, Hattie squeezed my arm and said, "It's so weird, I honestly forget you're Chinese." She meant it as a present. >> I said thanks to Hattie. I've been turning it over ever since, and it's sharp on every side.
    emotions: hurt, unseen, confused, lonely
    key_phrase: forget you're Chinese
    reflection: She meant to comfort you, and it wiped out part of who you are.
    open_question: What did you hear in those words?
    confirmation: It rubbed a bit of me out.
    transition: It's made the flat rather strange.
    follow_ups:
      feeling: I felt winded. What Hattie said hurt more than the lads did. >> They don't know me. She's had six years.
      thought: I thought, I don't get to forget. >> And then, what is it she'd think if she remembered? That unsettled me.
      meaning: It sounds as if Hattie's been kindly overlooking something. >> Hattie made being Chinese sound like a stain. I felt ashamed, with my arm in hers.
      cause: I think she felt bad for keeping quiet, and wanted us to be the same again. >> I can see her side perfectly. It's exhausting, always seeing it.
      What did you want her to say? What did you need from her?: '"That was horrible, and I should have spoken up." That would have done. >> I''d have forgiven her on the spot. I''m sad I never got to.'
  - text: I've started listening for Hattie's door before I go to the kitchen. We mostly do notes on the fridge now. She thinks I'm tired. >> She puts kisses on hers. I stand there reading them, feeling mean.
    emotions: lonely, guilty, sad, wary
    key_phrase: listening for Hattie's door
    reflection: You're keeping out of her way, in the place that used to be easy.
    open_question: How is it to live so carefully at home?
    confirmation: It was the one easy place.
    transition: And I'm not blameless in it.
    follow_ups:
      feeling: Lonely. I can hear her laughing at something through the wall. >> I usually know what it'll be, too.
      thought: I think, tonight I'll just be normal. >> Then her key goes in the lock and I tense.
      meaning: I'm ending a friendship without telling the other person. >> It seems a shabby way to do it.
      cause: If I'm in a room with her for long, it'll come out or it'll show. >> I'm nervous of both.
      What do the notes say? What does she write?: Hattie's last note said, "Soup in pan, miss your face." >> It was an unlucky choice of word. I ate the soup and felt guilty.
  - text: The thing is, I trained Hattie. I always made the joke first. I called myself a banana the night we met. I was so pleased when she laughed. >> So she's only forgotten what I asked her to. I feel I've no right to be hurt, and I am.
    level: emotional
    emotions: ashamed, hurt, guilty, torn
    key_phrase: I always made the joke first
    reflection: You joked to be safe, and now it feels as though that cancels your right to hurt.
    open_question: What were the jokes doing for you then?
    confirmation: As if I'd signed a waiver.
    transition: I do miss her, though.
    follow_ups:
      feeling: I cringe. I can hear the voice I did. >> It was my dad's accent. That's what I'm most ashamed of.
      thought: I think, you can't change the rules six years in. >> It leaves me feeling cornered.
      meaning: It means I paid my way in with my own family. >> I feel disloyal to people who never knew.
      cause: If I said it first, nobody else could. I was eighteen and wanted friends. >> It worked beautifully. I'm sad that it did.
      What does banana mean? Why a banana?: A banana is yellow outside, white inside. A cousin called me it, and I cried. >> Three years later I was using it as an ice-breaker. That's painful.
  - text: (Pause) Hattie's the best friend I've had. If I tell her, she'll cry, and I'll end up making her tea and saying it was nothing. I couldn't stand that. >> I'd like, once, to be the one who's upset. I'm frightened there's no version where I am.
    level: emotional
    emotions: frightened, lonely, resentful, sad
    key_phrase: saying it was nothing
    reflection: You long for her to hold your hurt, and fear you'd be left holding hers.
    open_question: What would it be like to stay the one who's upset?
    confirmation: I'd be holding hers, yes.
    transition: I suppose it comes down to what I think people want me for.
    follow_ups:
      feeling: I feel weary, in advance. And I miss Hattie terribly. >> She's four metres away, most of the time.
      thought: I think, she'll hear "you're a racist" and nothing after it. >> Then I feel hopeless about starting.
      meaning: If I tried and she couldn't hear it, I'd know. At present I only suspect. >> I'm scared of knowing.
      cause: Being a good person matters a lot to Hattie. She's got the tote bags. >> That was unkind. I'm more bitter than I realised.
      What makes her your best friend? What do you miss about her?: Hattie stayed up two nights gluing trees on my final model. She does voices for pigeons. >> I love her. It would be simpler not to.
  - text: I think people can only love me if they don't have to notice what I am. I'm acceptable as long as I'm no bother about it. >> So every friend I've got feels like a short let. I keep the place very tidy.
    level: core_belief
    emotions: unlovable, lonely, sad, insecure
    key_phrase: don't have to notice what I am
    reflection: You believe that being loved depends on leaving part of yourself outside.
    open_question: What has it cost you to be no bother?
    follow_ups:
      feeling: Sad. A plain, level sort of sad. >> I've known it for years without putting it in a sentence.
      thought: It goes, don't remind them. >> I obey it before I've heard it, which frightens me.
      meaning: It means the more they like me, the less of me it is. >> So being popular made me lonelier.
      cause: Whenever it's been noticed, something bad came next. >> I've never felt safe enough to run the other test.
      What do you mean by a short let? Why keep it tidy?: A short let is somewhere you can stay, but you mustn't put pictures up. >> I'd love to knock one nail in.
answers:
  feeling:
    - With Hattie I feel let down, and then mean for feeling it. >> The two take turns.
    - Wary. I never used to check my words with her. >> I mourn that more than anything.
  thought:
    - I think, Hattie only likes me with that part left off. >> It spoils even the good memories.
    - I think, I'd have spoken up for her. >> I'm not certain I would, which is uncomfortable.
  body: When Hattie comes in, my jaw sets. On trams it's the back of my neck. >> I get home aching from holding still.
  example: On Thursday Hattie knocked with two glasses of wine, and I pretended to be asleep. At ten past eight. >> I lay there in the dark feeling childish.
  meaning: If Hattie doesn't see it, after six years, I can't think who would. >> That's what makes me despair a bit.
  self_view: I seem to be someone who sulks instead of speaking. >> I don't admire it.
  onset: It's been off between me and Hattie for a month, since the night on the tram. >> Before that I'd have said we had no secrets. I feel naive.
  frequency: I dodge Hattie most days. Strangers shouting is only a few times a year. >> It was weekly during Covid. I've never fully unclenched.
  trigger: It's worst when she's being lovely. >> I feel the hurt, and have nowhere decent to put it.
  impact: I walk to work now, fifty minutes, and I live in my bedroom. >> My world's gone quite narrow, and I resent it.
  behaviour: I'm extremely courteous to Hattie. I do her washing-up. >> It's how I do fury. It's not very satisfying.
  coping: I stay late at the office, and look at studio flats I can't afford. >> It soothes me for about a page.
  aftermath: After I've dodged her I draft a long message, and delete it. >> I go to sleep feeling unfinished.
  fear:
    - I'm afraid of losing Hattie over one sentence. >> It would feel like my doing.
    - Or we'd stay friends and she'd read books about it at me. >> I dread becoming her project.
  cause: We've never once talked seriously about my being Chinese. So there was nothing to stand on. >> I'm sad that neither of us noticed.
  function: As long as I say nothing, technically we haven't fallen out. >> It feels safer, in a stale way.
  barrier: It's been a month. Hattie won't even remember saying it. >> I'd feel absurd, bringing it up with Hattie a month late.
  exception: The boiler went last week and we sat in our coats, laughing. I forgot to be distant. >> It was such a relief. She's still in there.
  origin: At school my friends used to say, "We don't mean you." >> I was grateful then. It's the same sick gratitude.
  others_view: Hattie thinks I'm overworked. Our other friends think we're joined at the hip. >> I feel a fake when we're invited as a pair.
  wish: I wish Hattie would bring it up herself. >> I'm tired of being the one who has to know things.
  scale: The hurt over Hattie is about a seven. The lads are a four. >> It surprises me, that order.
  evidence_for: She's never asked me one question about that side of my life. >> Six years is a long time not to wonder. It stings.
  evidence_against: Hattie drove me to the hospital the night of Por Por's stroke, and waited five hours. >> She learned how to say "Por Por". I'm touched, remembering.
  alternative_view: Maybe Hattie froze, and then said something clumsy because she was ashamed. >> I know a bit about freezing. It softens me, somewhat.
  friend_perspective: I'd say, give her the chance to get it right. >> I'd feel very wise, and it wouldn't be my kitchen.
  next_step: I could ask Hattie for a walk, and say I need her just to listen. >> Side by side feels less alarming.
  prediction: She'd cry, I'm ninety per cent sure. I don't know what she'd do after that. >> I've never imagined past the crying. I'm slightly curious.
  has_told: I've not told Hattie she hurt me, and my parents don't know about the tram. >> They've had worse and never mentioned it. I'd feel soft.
  Did you report it? Did you tell the police?: I did open the form to report the tram. It asked if there were witnesses, and I shut it. >> There were about forty. That upset me all over again.
  How long have you known Hattie? How did you meet?: I've known Hattie six years. We had rooms opposite in halls, and she'd locked herself out. >> I was so glad to be picked.
  Has that happened before? Have you had racist abuse before?: There's been something every so often since I was five. In 2020 a man moved his child away from me. >> I remember each one. I wish I didn't.
  Do you want to move out? Do you want to stay friends?: I want to keep Hattie. The lease has five months left, so that's the deadline. >> It makes me anxious to think of boxes.
