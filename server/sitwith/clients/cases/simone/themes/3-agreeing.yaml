label: my saying yes to everything
cues: saying yes, say no, saying no, go along, people pleasing, agreeing, Fran, studio, school show, rehearsal, Bea, best friend, stand up for yourself, speak up, conflict, pupil, staffroom, assertive, Kayleigh
example_responses:
  person_centred: The yes comes so quickly, and what you feel gets left behind it.
  cbt: What do you predict would happen if you said that something didn't suit you?
  psychodynamic: I wonder where the protest goes when you agree, and whether that happens here too.
  integrative: Shall we take one of those moments slowly, both what you said and what you felt?
  solution_focused: When have you said what you really thought, even in a small way?
  motivational_interviewing: Being easy to work with has served you well, and you're counting what it costs.
  gestalt: What do you notice in your face and throat as you tell me that?
  existential: What do you give up each time you agree?
disclosures:
  - text: They've taken my drama studio for exams, three weeks before the show. Fran asked if that was all right, and I said, "Absolutely." >> I'm now rehearsing Little Shop of Horrors in the canteen. I heard myself offer to help move the desks.
    emotions: resentful, frustrated, overlooked
    key_phrase: taken my drama studio
    reflection: It wasn't all right at all, and the yes was out before you could stop it.
    open_question: What would you have liked to say?
    confirmation: It was very far from all right.
    transition: It's not only at school, either.
    follow_ups:
      feeling: I feel nothing, at the time. It arrives about four hours later, like a parcel. >> Then I'm seething, alone, in a bath.
      thought: I thought, she's asked me because she knows I won't make it awkward. >> She didn't ask PE. Nobody would dare ask PE.
      meaning: Being reasonable just puts you first in the queue to be robbed. >> And it's the children who lose by it, so I feel I've failed them.
      cause: There's a half-second where I see her bracing, in case I'm going to be a problem. And I can't stand it. >> I'd give away the building to stop that look.
      What is the show? How are rehearsals going?: The show's Little Shop of Horrors. Forty children and a man-eating plant made of duvets. >> They're going to be glorious. It's the one thing I'm sure of.
      Could you ask for the studio back? Was there another room? Did you object?: I never objected. The sports hall was free, and I knew that as I spoke. >> That's what galls me. I had the answer in my mouth.
  - text: Bea forgot to ring on the day Adrian moved out. She'd promised. She was mortified, and I said not to give it a thought. I've been a bit busy ever since. >> I still send hearts. I just haven't told her anything true since October. She doesn't know she's being punished.
    emotions: hurt, let down, guilty, lonely
    key_phrase: a bit busy ever since
    reflection: She let you down when it mattered, and you've quietly moved out of her reach.
    open_question: What has it been like, keeping her at that distance?
    confirmation: I've withdrawn my custom, yes.
    transition: The joke is that I teach the opposite.
    follow_ups:
      feeling: Still sore, five months on. And petty for being sore. >> I sat with the phone on my knee until midnight, that night.
      thought: I thought, I asked for one thing. >> I never ask, so she couldn't have known how big it was. That doesn't seem to help.
      meaning: I lost the two of them in the same weekend, and one was my own doing. >> I could badly use a best friend at present.
      cause: If I said it hurt, she'd cry, and I'd spend the evening telling her she's a good friend. >> It seemed less tiring to just love her a bit less.
      Why did she forget? What happened that day? What did she say?: Her little boy had an ear infection. She rang next morning, distraught. >> It's an excellent excuse. That's why I've nowhere to put it.
      Has she noticed? Does she know you are hurt?: Bea's asked twice whether we're okay. I said, "Don't be daft." >> She looked so puzzled. I felt cruel, and slightly satisfied.
  - text: I spend all day teaching teenagers that a scene needs conflict. Say what you want, I tell them. Stand there and want it. >> I'm very good. I can get a silent thirteen-year-old to roar. Then I go to the staffroom and drink someone else's wrong coffee.
    emotions: frustrated, envious, embarrassed
    key_phrase: Stand there and want it
    reflection: You give them a freedom that you don't get to have.
    open_question: What is it like to watch them do it?
    confirmation: I can coach it, I just can't play it.
    transition: One of them caught me out, actually.
    follow_ups:
      feeling: Proud of them, and a little envious. >> They come off all pink and enormous. I remember that feeling.
      thought: I think, listen to yourself, you old hypocrite. >> Quite fondly, some days. Not lately.
      meaning: I evidently know it's survivable. I've built a career on its being survivable. >> So it isn't ignorance, it's fear. That's humbling.
      cause: In the studio there's a rule that nobody holds it against you afterwards. >> I've never found that rule anywhere else.
      Did you ever act yourself? Can you do it on stage? Were you an actor?: I acted for three years. I was a terrifying Medea, above a pub. >> Give me somebody else's words and I'll take the roof off. I miss it dreadfully.
      What do you want? What would you say you wanted?: It takes me so long to find out what I want. I'd like to be asked, and then given about a day. >> It's sad, not having it to hand.
  - text: (Looks down) A girl in Year Ten, Kayleigh, said, "Miss, why do you smile when you're raging?" In front of everyone. I had to go and look for something in the costume cupboard. >> I stood among the cloaks with my heart hammering. Fifteen years old, and she's the only one who's ever spotted it.
    level: emotional
    emotions: exposed, shaken, ashamed
    key_phrase: smile when you're raging
    reflection: She saw straight through to the anger, and it shook you to be seen.
    open_question: What came up for you in that cupboard?
    confirmation: She had me bang to rights.
    transition: And she's not wrong about the raging.
    follow_ups:
      feeling: Stripped. And, very oddly, grateful. >> I wanted to go back out and ask her what else she'd noticed.
      thought: I thought, oh God, I'm teaching them this as well. >> There are Black girls in that class watching how I do it. That shames me.
      meaning: It means it shows. I go to all this trouble and it leaks out round the edges. >> So I get the loneliness without even the secrecy.
      cause: A colleague had just walked through my lesson to borrow chairs, without a word to me. >> I'd said, "Help yourself!" I could have bitten through a bar.
      What did you say to her? How did you answer Kayleigh?: I said, "It's called professionalism, Kayleigh." She said, "It's creepy, Miss." >> I've thought of little else. She deserved a better answer.
  - text: I am angry. I think I've been angry for about twenty-five years. I do it in the car, on the ring road, with the windows up. >> Whole speeches. I'm magnificent. Then I park and put my lipstick on, and it all goes back down like a swallowed stone.
    level: emotional
    emotions: angry, exhausted, lonely
    key_phrase: with the windows up
    reflection: All those years of anger, and the only safe place for it is where nobody can hear.
    open_question: What do you say, in the car?
    confirmation: Furious, yes. It's rather bracing to admit.
    transition: But I know what the terms are.
    follow_ups:
      feeling: In the car, alive. Afterwards, hoarse and a bit sad. >> It's all that good material going to waste on a windscreen.
      thought: It's mostly, how dare you. To a rotating cast. >> And under that, why didn't you notice? That one's quieter.
      meaning: The most honest relationship I have is with a Nissan Micra. >> I can make it funny. It's actually very lonely.
      cause: A white colleague who loses her temper is having a bad day. I'd be the angry Black woman until I retired. >> I'm not imagining that. I've watched it done to someone.
      Who are you angry with? Who are the speeches to? What do you say in the car?: In the car I shout at Adrian, Fran, my mother. A woman in Boots in about 2019. >> You've featured, this week. I feel rude telling you.
  - text: (Quietly) I think I'm welcome on condition. Anywhere. So long as I'm a pleasure, I can stay. >> It was on every school report. A pleasure to have in the class. I took it as a warning. >> I'd love to be a nuisance somewhere, and still be expected on Monday.
    level: core_belief
    emotions: insecure, sad, weary
    key_phrase: welcome on condition
    reflection: It feels as though your place anywhere could be withdrawn the moment you stop pleasing.
    open_question: What might it be like to be welcome on a bad day?
    follow_ups:
      feeling: Tired to the marrow. Like a guest who can never take her shoes off. >> I was born here, I've worked there twelve years, and I still feel I'm visiting.
      thought: It's, don't give them a reason. >> I couldn't tell you who they are any more. It's everybody.
      meaning: All the affection I get feels like wages. >> I can't rest in any of it, and there's really quite a lot.
      cause: In some rooms it's simply true. The trouble is I've stopped checking which room I'm in. >> I treat my best friend like an interview panel. That's sad for us both.
      Is there anywhere you feel welcome as you are? Is it true everywhere? Is it true here?: I can be a nuisance with my niece, possibly. She's two, and has no interest in my manners. >> I'd been starting to wonder about here.
answers:
  feeling:
    - When I've agreed to something I hate, I feel smooth on top and curdled underneath. >> It's a sort of self-disgust. Mild, but daily.
    - Resentful. I keep a great ledger that nobody's allowed to see. >> It's heavy, and I don't like the woman who keeps it.
  thought:
    - I think, if I object, that's all they'll ever remember about me. >> Twelve years of goodwill, gone in a sentence. It scares me rigid.
    - I tell myself it's not worth it, rise above. >> I've risen above so much I'm short of oxygen.
  body: My eyebrows go up and my voice goes warm, all by themselves. And my back teeth lock. >> The dentist has made me a guard. He asked if I was under any strain, and I said not at all.
  example: On Monday I was asked to cover a maths lesson in my only free. I said, "I'd love to." >> Love to! Nobody required love. I was livid all through fractions.
  meaning: My yes isn't worth anything, since I haven't a no. >> People can't tell when I really mean it, and nor can I. That's a loss.
  self_view: All this agreeing tells me I'm a coward with good manners. And not quite honest. >> I'd always thought of it as being generous. It's a nasty drop.
  onset: I've been agreeable since junior school. It's got worse since October. >> I haven't felt I could afford to lose anybody else.
  frequency: I say yes and mean no perhaps five times a day. >> I counted, one Wednesday, and had to stop. It was too dispiriting.
  trigger: Anyone who starts with, "You won't mind, will you?" >> They've already written my line. I feel the trap close, and I beam.
  impact: I do three people's lunch duties, and I'm close to nobody. >> I'm extremely popular. It's a very isolating thing to be.
  behaviour: I agree, with knobs on. Then I take a little longer to answer their emails for a year. >> It's the feeblest revenge. They never even know.
  coping: I shout in the car and I do impressions of people to the cat. >> It lets off just enough to keep me going back. I'm not sure that's a good thing.
  aftermath: They say I'm a star. Then I lie awake delivering what I should have said. >> I wake up worn out from a row nobody else attended.
  fear:
    - I'm afraid that if I objected, the room would go quiet, and someone would say there's no need to be aggressive. >> I could say it in a whisper and that might still happen. It makes me feel ill.
    - I'm afraid that once I started I'd never stop, and it'd be twenty-five years' worth over a room booking. >> I'm frightened of the size of it.
  cause: I learned early that I'm given less rope than other people. So I never use any. >> It was sensible. It's just spread to everything.
  function: Agreeing keeps me safe, and liked, and employed. It's not stupid. >> I'd resent anyone who told me just to drop it.
  barrier: The yes is out before I know what I think. There's no gap to be brave in. >> By the time I know, it seems too late, and I feel sheepish.
  exception: When they tried to exclude one of my boys, I went to the head and took him apart, very calmly. >> I won, too. I felt ten feet tall. But it wasn't for me, you see.
  origin: It goes back to being nine, and making a scene about a school play. It was not well received. >> I've been a delight ever since.
  others_view: At school they think I'm the easiest person in the building. I got a mug that says so, more or less. >> I'd like to drop it from a height.
  wish: I'd like to say, "No, that doesn't work for me," and then just go and have my lunch. >> People do it. I watch them with a kind of lust.
  scale: Saying no is a nine out of ten for difficulty. >> I've had a wisdom tooth out with less dread.
  evidence_for: There was another Black teacher who spoke her mind in meetings. They called her abrasive, and she'd gone in two years. >> I said nothing in her defence. I'm still ashamed.
  evidence_against: I fought the head over a pupil once, and he's been rather more respectful since. >> I tend to leave that out of the story. It unsettles me.
  alternative_view: Some people would hold it against me, and some wouldn't, and I might try telling them apart. >> That feels more honest than pretending it's all in my head.
  friend_perspective: I'd tell her to choose her battles, but for heaven's sake choose one. >> And I'd go in with her and hold her coat.
  next_step: I could say, "Let me think about that." It isn't even a no. >> I'd have to rehearse. I feel jittery already.
  prediction: I'd expect a startled pause, and to be asked if everything's all right at home. >> I might survive a pause. I do teach them.
  has_told: Nobody knows I mind things. That's rather the point of the exercise. >> It feels indecent, telling you.
  Do you ever say no? When did you last say no? Can you refuse things?: I said no to a store card in January. I apologised twice. >> There haven't been many others. How mortifying.
  Do you do that with me? Do you agree with me when you do not mean it?: I've done it here once or twice. That book you mentioned, I said it sounded fascinating. >> It's unnerving to own up. I shan't be reading it.
  What is your school like? Are you supported at school?: A big comprehensive, always short of money. I'm the whole drama department, and one of two Black teachers. >> They're fond of me. It's not the same as being backed.
  What happens when there is conflict? How do you handle disagreements?: When there's conflict, I dissolve it. I make a joke and find everyone a biscuit. >> I'm admired for it, and I come away feeling rubbed out.
