label: things with Sam
cues: Sam, partner, boyfriend, your relationship, at home, snap, snapped, dinner, birthday, the two of you
example_responses:
  person_centred: He matters so much to you, and it hurts to feel this come between you.
  cbt: When he asks how you are, what goes through your mind just before you answer?
  psychodynamic: I wonder what it stirs in you when someone wants to look after you.
  integrative: We've moved from work to home. Would it be useful to stay here for a while?
  solution_focused: When did the two of you last have a good hour together, and what made it possible?
  motivational_interviewing: You want to be more present at home, and work keeps winning.
  gestalt: What do you notice as you say his name?
  existential: What kind of life do you want the two of you to be living?
disclosures:
  - text: It's getting into things at home. Sam cooks, and I eat it with one eye on my phone, and then I disappear. We're like flatmates on different shifts. >> He used to ask if I was coming to bed. Now he just leaves the landing light on, and that makes me feel worse than if he'd moaned.
    emotions: guilty, sad, distant
    key_phrase: flatmates on different shifts
    reflection: You're in the same flat and missing each other.
    open_question: How is it for you, seeing that happen?
    follow_ups:
      feeling: Guilty. He gets whatever's left of me, and there isn't much. >> And I miss him, which is daft when he's in the next room.
      What was it like before? What did you use to do together?: We used to cook together with the radio on, and walk round Roundhay on Sundays talking rubbish. >> We laughed all the time. It hurts a bit, remembering.
  - text: I snapped at him last week. He only brought me a cup of tea, and I said, "Can you just leave me alone?" In this horrible voice. >> He put it down very carefully, on a coaster, and went out. I keep seeing him do that, and I feel dreadful.
    emotions: guilty, ashamed
    key_phrase: this horrible voice
    reflection: He came with kindness and you pushed him away, and you feel awful about it.
    open_question: What was happening for you just as he came in?
    follow_ups:
      feeling: Ashamed. I'm lovely to everyone at work all day, and he's the one who gets that. >> It isn't who I am. Or it wasn't.
      Did you apologise? Did you talk about it afterwards? What happened afterwards?: I said sorry about nine times and he said it was fine. We didn't actually talk about it. >> So it's still sort of there, and we're both being polite.
  - text: He keeps asking if I'm okay, and I say "just busy". I can see he doesn't believe me. >> There's a second where I could tell him. I feel it come up into my throat. Then I get scared and ask what he wants for tea.
    emotions: torn, lonely, afraid
    key_phrase: just busy
    reflection: He offers you a way in, and something won't let you take it.
    open_question: What would the true answer be?
    follow_ups:
      feeling: Torn. I want him to stop asking and I'm terrified he will. >> It's lonely, fobbing off your favourite person.
      What would the true answer be? What would you say if you were honest?: I'd say, no, I'm not okay, I'm drowning a bit. >> It's only a few words. My heart's thumping just saying them to you.
  - text: (Twists her sleeve) I forgot his birthday meal. I was at my desk, and he sat in the restaurant for forty minutes. He wasn't even angry. He just looked sad. >> He'd ordered me the starter I like. I don't think I've ever hated myself as much as I did on that bus.
    level: emotional
    emotions: guilty, ashamed, sad
    key_phrase: He just looked sad
    reflection: His sadness was harder to bear than anger would have been.
    open_question: What did it do to you, seeing his face?
    follow_ups:
      feeling: Sick with guilt. I'm so careful about everything, and I was careless with him. >> I'd have preferred shouting. I'd have known what to do with that.
      What did he say? How did he react?: He said, "I just miss you, Pri." That's all. >> I couldn't answer. I miss me too.
  - text: I'm frightened he'll get fed up. He fell for someone fun and sorted, and he's ended up with this. >> He's never said anything like that. I just watch him for signs, the same way I watch everyone.
    level: emotional
    emotions: frightened, insecure, sad
    key_phrase: he's ended up with this
    reflection: You're scared that the you who struggles isn't the one he chose.
    open_question: What is it like to carry that fear around him?
    follow_ups:
      feeling: It's a cold sort of fear. Quieter than the work one, but it goes deeper. >> I could get another job. I couldn't get another Sam.
      Has he said that? Has he given you any reason to think so?: Never. He says he's not going anywhere. >> I think, well, you haven't seen all of it yet.
  - text: (Tearful) I don't really believe anyone could love me when I'm a mess. I think I have to be easy, or people go. >> So the more I need him, the further away I keep him. I can see it's back to front. It's just so frightening to test.
    level: core_belief
    emotions: unlovable, frightened, sad
    key_phrase: I have to be easy
    reflection: It feels as if love depends on your never needing anything.
    open_question: What is it like to let me see the part that isn't easy?
    follow_ups:
      feeling: Very bare. Like I've taken my coat off in the cold. >> And sad for him, because he's never been given the chance.
      Would you love him if he were a mess? Has he ever needed you?: When his mum was ill he fell to bits, and I loved him more, if anything. >> It's never crossed my mind it could work that way round.
answers:
  feeling:
    - With Sam it's mostly guilt. It's there as soon as I hear his key. >> He's so patient, and somehow that makes it heavier.
    - I feel far away from him. Like I'm waving from a train. >> It makes me really sad, when I let it.
  thought:
    - I think, he deserves better than this. And then, I'll make it up to him when things calm down. >> I've been saying that since the spring. I don't believe it any more.
    - When he's kind, I think, please don't, or I'll fall apart and I've still got work to do. >> So I go brisk. It's horrible.
  body: I get a lump in my throat when he's nice to me. And I go stiff when he hugs me. >> If I softened I'd cry, so I sort of wait for it to finish. That's awful, isn't it.
  example: On Sunday he put a film on for us, and I said I'd be two minutes. When I came through it was the credits and he was asleep. >> I put a blanket on him and felt like the worst person alive.
  meaning: What hurts is that I'm spoiling the one thing that was never hard. >> I'm giving my best to people I'm scared of, and the scraps to someone I love.
  self_view: That I'm selfish. Or just hard work, and I've always tried so hard not to be hard work. >> It makes me want to hide.
  onset: We were fine until the job. It's crept in over the last three months or so. >> There wasn't a row. We just got quieter, and that scares me more.
  frequency: Most evenings we barely talk. The actual snapping is maybe once a week. >> Once a week is a lot, for someone who never used to. I'm ashamed of it.
  trigger: It's when he interrupts me, or asks how long I'll be. >> He's only asking. I hear it as one more person I'm letting down.
  impact: We've stopped planning things. We were going to look at houses this year, and neither of us has mentioned it. >> It's like everything's on hold until I'm better, and I feel responsible.
  behaviour: I say I'm fine and go in the other room. Then I feel bad and buy him something from the bakery. >> He's had a lot of custard slices. It's easier than talking.
  coping: I try to keep Saturday mornings for us. And I apologise a lot. >> It keeps us ticking over. It doesn't feel like enough.
  aftermath: He goes quiet and does the washing-up, and I go back to the laptop feeling worse. >> Then we're extra polite for a day. I hate the politeness.
  fear:
    - If I told him how bad it is, he'd worry, and he'd look at me differently. >> I'd be someone he has to look after. That makes my skin crawl.
    - That he'd be lovely about it for a while, and then slowly get tired of me. >> And he'd be too nice to say. That's what really frightens me.
  cause: I think he gets the worst of me because he's the only one I'm not performing for. >> It's a rotten sort of compliment.
  function: If I keep him out of it, there's one place where I'm still the old me. In his head, at least. >> I'm scared to lose that.
  barrier: If I start telling him, I'll cry, and I don't know if I'd stop. And then it's real. >> There's never a good evening to fall apart.
  exception: A few Saturdays ago we got caught in the rain and ended up in a café, laughing. I'd left my phone at home. >> He said, "There you are." I felt so happy, and then I nearly cried.
  origin: I've never been good at being looked after. At home I was the one who was fine. >> I used to take myself to bed when I was poorly and not tell anyone. I was proud of that.
  others_view: I think he's worried, and a bit hurt. He might think it's something he's done. >> That's awful, actually. I hadn't thought of him lying there wondering.
  wish: I'd like to sit on the sofa with my feet on him and not be anywhere else. >> And to tell him the truth and have it be all right. I want that so much.
  scale: The guilt about Sam is a six out of ten most days. After I've snapped, it's ten. >> It never goes to nothing, even when we're getting on.
