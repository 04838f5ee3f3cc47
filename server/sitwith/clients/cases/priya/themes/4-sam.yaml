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
    confirmation: We are missing each other, yes.
    transition: And when he does come near, I'm not even nice.
    follow_ups:
      feeling: Guilty. He gets whatever's left of me, and there isn't much. >> And I miss him, which is daft when he's in the next room.
      thought: I think, I'll just get this done and then I'll be with him properly. >> It's never done. I feel like I'm always standing him up.
      meaning: It means work's got the one bit of my life I thought was safe. >> We were always the easy part. It really upsets me.
      cause: Because work shouts and he doesn't. He'll wait, so he's the one who waits. >> It's so unfair on him.
      What was it like before? What did you use to do together?: We used to cook together with the radio on, and walk round Roundhay on Sundays talking rubbish. >> We laughed all the time. It hurts a bit, remembering.
  - text: I snapped at him last week. He only brought me a cup of tea, and I said, "Can you just leave me alone?" In this horrible voice. >> He put it down very carefully, on a coaster, and went out. I keep seeing him do that, and I feel dreadful.
    emotions: guilty, ashamed
    key_phrase: this horrible voice
    reflection: He came with kindness and you pushed him away, and you feel awful about it.
    open_question: What was happening for you just as he came in?
    confirmation: I do feel awful about it.
    transition: And he still keeps trying.
    follow_ups:
      feeling: Ashamed. I'm lovely to everyone at work all day, and he's the one who gets that. >> It isn't who I am. Or it wasn't.
      thought: I thought, if he's kind to me now I'll lose my place and I'll lose it altogether. >> And the second he'd gone, what is wrong with you? I felt vile.
      meaning: It showed me it's changing who I am. I'm not just tired, I'm turning into someone unkind. >> That frightens me.
      cause: I was right on the edge, and he was being gentle. It was snap or cry. >> I picked the wrong one. I wish I'd cried.
      Did you apologise? Did you talk about it afterwards? What happened afterwards?: I said sorry about nine times and he said it was fine. We didn't actually talk about it. >> So it's still sort of there, and we're both being polite.
  - text: Sam keeps asking if I'm okay, and I say "just busy". I can see he doesn't believe me. >> There's a second where I could tell him. I feel it come up into my throat. Then I get scared and ask what he wants for tea.
    emotions: torn, lonely, afraid
    key_phrase: just busy
    reflection: He offers you a way in, and something won't let you take it.
    open_question: What would the true answer be?
    confirmation: He keeps holding the door open and I don't go through.
    transition: And it's hurting him now, I've seen it.
    follow_ups:
      feeling: Torn. I want him to stop asking and I'm terrified he will. >> It's lonely, fobbing off your favourite person.
      thought: I think, don't, he's got enough on, you'll be fine by next month. >> It's very convincing. And then I feel lonelier.
      meaning: It means I'm lying to him, really. A little bit, every day. >> We never used to have anything we didn't say. I hate it.
      cause: Because if I say it to him, it's true. At the moment it's only in my head. >> I'm scared of seeing it land on his face.
      What would the true answer be? What would you say if you were honest?: If I answered Sam honestly I'd say, no, I'm not okay, I'm drowning a bit. >> It's only a few words. My heart's thumping just saying them to you.
  - text: (Twists her sleeve) I forgot his birthday meal. I was at my desk, and he sat in the restaurant for forty minutes. He wasn't even angry. He just looked sad. >> He'd ordered me the starter I like. I don't think I've ever hated myself as much as I did on that bus.
    level: emotional
    emotions: guilty, ashamed, sad
    key_phrase: He just looked sad
    reflection: His sadness was harder to bear than anger would have been.
    open_question: What did it do to you, seeing his face?
    confirmation: The sadness was worse, yes.
    transition: It's left me with this fear I can't shake.
    follow_ups:
      feeling: Sick with guilt. I'm so careful about everything, and I was careless with him. >> I'd have preferred shouting. I'd have known what to do with that.
      thought: I thought, you've done it now. You remembered a footnote and you forgot him. >> I still feel sick when I pass that restaurant.
      meaning: It told him where he comes. And it isn't true, but what else is he meant to think? >> That's what breaks my heart.
      cause: I was going over a report one last time, and I just lost the evening. I'd even set a reminder. >> I swiped it away without reading it. I'm so ashamed.
      What did he say? How did he react?: He said, "I just miss you, Pri." That's all. >> I couldn't answer. I miss me too.
  - text: I'm frightened he'll get fed up. He fell for someone fun and sorted, and he's ended up with this. >> He's never said anything like that. I just watch him for signs, the same way I watch everyone.
    level: emotional
    emotions: frightened, insecure, sad
    key_phrase: he's ended up with this
    reflection: You're scared that the you who struggles isn't the one he chose.
    open_question: What is it like to carry that fear around him?
    confirmation: Yes, that he only chose the other one.
    transition: I think it goes quite deep.
    follow_ups:
      feeling: It's a cold sort of fear. Quieter than the work one, but it goes deeper. >> I could get another job. I couldn't get another Sam.
      thought: I think, this isn't what he signed up for. >> And I start counting how many evenings he's got left in him. It's an awful sum.
      meaning: It means I could lose the thing I actually care about, over something I don't even enjoy. >> That makes me feel panicky and stupid at once.
      cause: Because I would be fed up, in his place. I'm no fun and I'm never there. >> I can't see what he's getting out of it, and that scares me.
      Has he said that? Has he given you any reason to think so?: Sam's never said he's fed up. He says he's not going anywhere. >> I think, well, you haven't seen all of it yet.
  - text: (Tearful) I don't really believe anyone could love me when I'm a mess. I think I have to be easy, or people go. >> So the more I need him, the further away I keep him. I can see it's back to front. It's just so frightening to test.
    level: core_belief
    emotions: unlovable, frightened, sad
    key_phrase: I have to be easy
    reflection: It feels as if love depends on your never needing anything.
    open_question: What is it like to let me see the part that isn't easy?
    follow_ups:
      feeling: Very bare. Like I've taken my coat off in the cold. >> And sad for him, because he's never been given the chance.
      thought: It's, don't be a bother, don't be a bother. Like a little engine. >> I've had it so long I thought it was just good manners.
      meaning: It means I've never really let him love me. Only the tidy bits. >> That's so sad, for both of us.
      cause: I suppose I've only ever been the easy one, so I've no proof the other sort gets kept. >> It's frightening to be finding that out at twenty-nine.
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
  self_view: The way I am with Sam makes me think I'm selfish. Or just hard work, and I've always tried so hard not to be hard work. >> It makes me want to hide.
  onset: We were fine until the job. It's crept in over the last three months or so. >> There wasn't a row. We just got quieter, and that scares me more.
  frequency: Most evenings we barely talk. The actual snapping is maybe once a week. >> Once a week is a lot, for someone who never used to. I'm ashamed of it.
  trigger: It's when he interrupts me, or asks how long I'll be. >> He's only asking. I hear it as one more person I'm letting down.
  impact: We've stopped planning things. We were going to look at houses this year, and neither of us has mentioned it. >> It's like everything's on hold until I'm better, and I feel responsible.
  behaviour: I say I'm fine and go in the other room. Then I feel bad and buy him something from the bakery. >> He's had a lot of custard slices. It's easier than talking.
  coping: I try to keep Saturday mornings for us. And I apologise a lot. >> It keeps us ticking over. It doesn't feel like enough.
  aftermath: He goes quiet and does the washing-up, and I go back to the laptop feeling worse. >> Then we're extra polite for a day. I hate the politeness.
  fear:
    - If I told him how bad it is, he'd worry, and he'd look at me differently. >> I'd be someone he has to look after. That makes my skin crawl.
    - I'm afraid Sam would be lovely about it for a while, and then slowly get tired of me. >> And he'd be too nice to say. That's what really frightens me.
  cause: I think he gets the worst of me because he's the only one I'm not performing for. >> It's a rotten sort of compliment.
  function: If I keep him out of it, there's one place where I'm still the old me. In his head, at least. >> I'm scared to lose that.
  barrier: If I start telling him, I'll cry, and I don't know if I'd stop. And then it's real. >> There's never a good evening to fall apart.
  exception: A few Saturdays ago we got caught in the rain and ended up in a café, laughing. I'd left my phone at home. >> He said, "There you are." I felt so happy, and then I nearly cried.
  origin: I've never been good at being looked after. At home I was the one who was fine. >> I used to take myself to bed when I was poorly and not tell anyone. I was proud of that.
  others_view: I think he's worried, and a bit hurt. He might think it's something he's done. >> That's awful, actually. I hadn't thought of him lying there wondering.
  wish: I'd like to sit on the sofa with my feet on him and not be anywhere else. >> And to tell him the truth and have it be all right. I want that so much.
  scale: The guilt about Sam is a six out of ten most days. After I've snapped, it's ten. >> It never goes to nothing, even when we're getting on.
  evidence_for: He's stopped asking me to come to bed. He goes to football more. And I did forget his birthday. >> It might just be him giving me room. It feels like him leaving.
  evidence_against: He still cooks for me every night. He leaves notes in my bag. He's never once said he's had enough. >> Saying that makes me want to cry.
  alternative_view: Maybe he isn't fed up, he's just missing me. And he'd rather know. >> That's a much warmer thought. I'm a bit scared to trust it.
  friend_perspective: I'd say, tell him, you idiot. He loves you, he's probably imagining something worse. >> I'd be quite impatient with her, in a fond way.
  next_step: I could have dinner with my phone in the other room. And next time he asks, say "not really". >> Just those two words. I feel shaky, but I think I could.
  prediction: I think I'd cry, and he'd look worried. And then he'd probably put his arms round me. >> It's odd that that's the thing I'm so afraid of.
  has_told: I've not told anyone that things aren't right with us. I haven't even said it to him. >> Everyone thinks we're the solid ones. I'd feel disloyal.
  Do you argue? Do you two row? Have you been arguing?: We don't really argue. I snap, he goes quiet, and I apologise. >> A proper row might be a relief.
  How did you meet? Where did you meet Sam?: I met Sam at a pub quiz. He was on the other team and he queried my answer. I was right. >> It makes me smile, still. I was so cocky that night.
  Do you spend time together? When did you last do something together? Do you get any time as a couple?: Sam and I get Saturday mornings together, if I'm awake. We've not been out in the evening since July. >> I really miss just mooching about with him.
  Has it affected intimacy? How is your sex life? Are you still affectionate?: (Blushes) The physical side with Sam has sort of stopped. I come to bed after he's asleep. >> He's never complained. I feel sad about it, and guilty.
