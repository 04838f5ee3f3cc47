label: the wee man
cues: Finn, son, wee man, little boy, your boy, milk, spill, flinch, bedtime, story, Lego, as a dad, as a father, parenting, school drawing, seven year old
example_responses:
  person_centred: You love him so much, and it is painful to think of how this has been for him.
  cbt: When you see him hesitate, what do you conclude, and what do you do next?
  psychodynamic: I wonder who else you see when you look at him.
  integrative: This seems tender. Shall we stay with it, or think about what might help the two of you?
  solution_focused: When are you and Finn most at ease together, and what are you doing then?
  motivational_interviewing: Being a dad he can relax with matters to you more than almost anything.
  gestalt: Your voice changes when you say his name. What do you notice?
  existential: What do you want him to remember about growing up with you?
disclosures:
  - text: Finn's started carrying his cup with two hands. Ever since the night he spilt the milk and I took the door off. He walks it to the table like it's a bomb. >> He's seven. He should be spilling things. I can hardly watch.
    emotions: guilty, sad, ashamed
    key_phrase: carrying his cup with two hands
    reflection: Every mealtime you see what that night taught him, and it's hard to bear.
    open_question: What happens in you as you watch him?
    confirmation: Three times a day I get reminded.
    transition: And it's not as if I've done nothing about it.
    follow_ups:
      feeling: I feel guilty about Finn. It goes into me like a skelf, every time. >> And then I get irritated at him for being careful, God forgive me.
      thought: I think, I did that. That's my workmanship. >> I want to tell him to fling it at the wall. It breaks my heart.
      meaning: It means he's not forgotten. Everybody told me kids bounce. >> I was counting on that, and I'm worried now.
      cause: Finn thinks it was about the milk. So he reckons if he never spills again, we're all right. >> He's trying to fix me by being careful. It's pitiful.
      What happened that night? What happened with the milk? How did the door come off?: Finn's milk went over my invoices. I roared, and slammed the cupboard so hard it came away and hit the floor. >> It never touched him. He didn't even cry, he just went stiff, and that was worse.
      What was he like before? Has he changed?: Finn was a wee tornado. Never shut up, never looked where he was going. >> He's still like that at his pal's house, I'm told. That hurts.
  - text: I had that cupboard door back on by seven the next morning. You'd never know. And I bought Finn the big Lego fire station. He said, "Thank you very much, Daddy." >> Finn thanked me like I was somebody visiting. The Lego's still in the box, and I feel sick every time I pass it.
    emotions: helpless, hurt, guilty, sad
    key_phrase: You'd never know
    reflection: You mended what you know how to mend, and you still can't reach him.
    open_question: What were you hoping that he would understand?
    confirmation: The door was the easy bit.
    transition: It's bedtime where I really notice it.
    follow_ups:
      feeling: Handless. I've a van full of tools and nothing that fits this. >> I'm not used to standing in front of a job with no idea.
      thought: I thought, eighty quid, and he's being polite to me. >> I wanted him to jump on me. I was crushed.
      meaning: It means I can't buy it or screw it back on. >> That's my two methods gone. I feel a bit lost.
      cause: I suppose I wanted it not to have happened. If there was no mark, there was no night. >> He checks that hinge, though. I've seen him, and it shames me.
      Did you say sorry to him? Have you talked to Finn about it? Did you explain?: I said, "Daddy was a bit tired, eh?" And he said that's okay. I've not said it wasn't his fault. >> I let a seven-year-old let me off. I'm not proud of that.
      Why is it still in the box? Have you offered to build it with him?: He says he's saving it. I think he's scared of losing a bit in front of me. >> We used to tip them all out on the carpet. I miss that something terrible.
  - text: I always did the bedtime story. I do all the voices. Now Finn says, "It's okay, Mummy can do it, you're tired." >> So I stand on the landing and listen. She's hopeless at the voices. I feel like I've been paid off.
    emotions: rejected, sad, hurt, lonely
    key_phrase: Mummy can do it
    reflection: That was your time with him, and he's gently keeping you out.
    open_question: What do you miss most about it?
    confirmation: He's that nice about it, too.
    transition: And there's one thing I've not told anybody.
    follow_ups:
      feeling: I feel left out. Jealous of my own wife, which is a fine state of affairs. >> It was the best twenty minutes of my day.
      thought: I think, he's managing me. He's found a way to say no that won't set me off. >> He shouldn't have that skill. It makes me awful sad.
      meaning: Bedtime was my proof I was a good dad, whatever else I'd been that day. >> Without it I'm not sure what I've got to point to.
      cause: I think he doesn't want to be in a wee room with me and the door shut. >> I've never put it as plain as that. It's horrible.
      What did you read? What voices do you do? What stories does he like?: We were halfway through Fantastic Mr Fox. I do the three farmers as Aberdonians. >> He used to get the hiccups laughing. I'd give a lot to hear that.
      What do you say when he says that? Do you insist?: I say, "Right you are, pal," and go. I'm not going to force a story on him. >> It takes all I've got to keep my face straight.
  - text: (Stops, swallows) I reached over Finn for the cereal the other morning, and he flinched. I've never laid a finger on him. And he ducked. >> Then he smiled at me, quick, so I wouldn't feel bad. I went out to the garage and howled.
    level: emotional
    emotions: heartbroken, ashamed, guilty, shocked
    key_phrase: he flinched
    reflection: Your own boy was afraid of your arm, and it broke your heart.
    open_question: What did that moment do to you?
    confirmation: It near finished me.
    transition: And the thing is, I knew that smile.
    follow_ups:
      feeling: Like I'd been opened with a Stanley knife. I've never felt shame like it. >> I can feel it now, just telling you.
      thought: I thought, he doesn't know I wouldn't. I know it, but how would he? >> That had never once occurred to me. It floored me.
      meaning: It means it's in his body now. It's not something he's deciding. >> I know how long that lasts, and I'm sick about it.
      cause: Finn ducked because the last time my arm moved fast, a door came off. >> He's not being soft. He's being sensible, and that's what kills me.
      What did you do when he flinched? What did you say to him?: I said, "Just getting the Weetabix, pal." Very slow, like you would to a horse. >> I wanted to lift him and I didn't dare.
      Did anyone else see? Did Lorna see him flinch?: Lorna had her back turned. It was just between him and me. >> I've been too ashamed to tell her.
  - text: I know exactly what Finn's doing, because I did it. Listening to how the van door shuts. Being good. I swore on my life no child of mine would have to learn that. >> I swore it holding him, in the maternity. It's the only promise I ever really cared about, and I've broken it.
    level: emotional
    emotions: guilty, grieving, ashamed, sad
    key_phrase: no child of mine
    reflection: You know his fear from the inside, and it grieves you to be its cause.
    open_question: Knowing it as you do, what do you think he needs?
    confirmation: I could draw you a map of it.
    transition: And I can't get past the next thought.
    follow_ups:
      feeling: It's like grief. For him, and a bit for me, and I can't get the two apart. >> I don't feel entitled to my half.
      thought: I think, you of all people. You knew what it cost. >> Other men could say they didn't realise. I've not even got that.
      meaning: It means wanting to be different wasn't enough. I really thought it would be. >> I put all my faith in meaning it. I feel a fool.
      cause: I only ever knew what not to do. Nobody showed me what you do instead. >> So when I'm up against it there's just the one thing in the box.
      What did you need at his age? What does he need from you?: What I needed was for the big man to get down on the floor and say, that was me, that wasn't you. >> I waited years for that. It aches to think he's waiting.
      What do you mean about the van door? What does he listen for?: If the van door's slammed, it's a bad night. If it's just shut, you can stay downstairs. >> I close it like it's made of eggs now. It makes me want to weep.
  - text: (Eyes wet, jaw set) I think I've spoiled him. Not the sweeties way. The way you spoil a good bit of timber. I get something perfect and I damage it, that's what I do. >> You can't put back what you've cut. I'm scared he'll be sitting in a chair like this at forty, talking about me. >> I'd do anything for it not to be too late.
    level: core_belief
    emotions: guilty, despairing, frightened, ashamed
    key_phrase: I get something perfect and I damage it
    reflection: You fear that you harm what you love most, and that it can't be put right.
    open_question: What is it like to love him and believe that?
    follow_ups:
      feeling: Desperate. I've never wanted anything undone so much. >> It's love, I suppose, with nowhere to put it.
      thought: I think, he'd have been a happier boy with some other dad. >> Some big soft guy in a cardigan. I'm jealous of a man that doesn't exist.
      meaning: If that's true, then nothing else I've built is worth tuppence. >> That's why I'm really here. It's not because I was sent.
      cause: I never mended, so I assume Finn won't either. >> Mind you, nobody ever tried with me. That's a wee chink of hope.
      Is it too late? Can it be repaired? Is he really like timber?: He left a drawing of a shark in my piece box on Friday. No message, just the shark. >> Timber doesn't do that, I suppose. I've got it on the dashboard.
      What would you want him to say at forty? How do you want him to remember you?: I'd want Finn to say that his dad had a temper when he was wee, and then he did something about it. >> I could live with that. I'd be proud of that.
answers:
  feeling:
    - When I look at Finn I feel that much love and that much guilt I have to look at something else. >> He probably thinks I'm annoyed with him. That's the pity of it.
    - I'm shy of him. Shy, of a seven-year-old. >> I stand outside the living room working up to going in. It's awful.
  thought:
    - I think, Finn's frightened of me and he always will be. >> It lands like a sentence from a sheriff. I feel hopeless.
    - I think, leave the boy in peace, he's happier when you're not in the room. >> So I leave him, and feel worse.
  body: With Finn it's my throat. Like I've swallowed a wall plug. >> And I feel enormous. All boots and shoulders, and I hate it.
  example: Last night Finn was singing away in the bath, and I came up the stair, and he stopped. >> I went back down so he'd start again. I sat there feeling like an ogre.
  meaning: The sorest part is he still wants to please me. He's not even angry. >> I could take him being angry. I'd feel I was paying something off.
  self_view: I'd have told you I was a great dad. I was quite smug about it. >> Now I don't know what I am, and it's shaken me badly.
  onset: I noticed it in Finn after the cupboard door, six weeks back. It might have been there before. >> I maybe only started looking then. That's a bad thought.
  frequency: There's some wee sign from him every day. A look, or a sorry he doesn't need to say. >> I collect them. I can't seem to stop, and each one stings.
  trigger: It's when Finn says sorry. He says it for sneezing. >> It goes through me, and then my face changes, and he says it again.
  impact: He's had sore tummies before school, and he sticks close to his mum. Erin's gone the other way and just glowers. >> That's two children I've altered. It weighs a ton.
  behaviour: I go all hearty with Finn. Big cheery voice, like a man on children's telly. >> He's not fooled, and I feel a right phoney.
  coping: I keep my voice down and sit on the floor when I can, so I'm smaller. >> I don't know if it helps him. It gives me something to do with the guilt.
  aftermath: When he's shied away from me, I go and look at him once he's sleeping. >> His face is all loose, the way it used to be. It's the best and worst bit of the day.
  fear:
    - I'm feart Finn grows up polite to me. Phones on a Sunday and asks if his mum's there. >> I know that phone call. I dread being on the other end.
    - I'm feart Finn turns out the same, and some wee boy thirty years from now is carrying a cup with two hands. >> That one keeps me awake.
  cause: He's wary because he can't tell which dad he's getting. Most days it's the good one, but he can't bank on it. >> It's the not knowing that does the harm. I'm sorry to say I'm an expert.
  function: Hanging back means I can't scare him again. And I don't have to see him pull away. >> So it's for me as much as him. That's a bit cowardly.
  barrier: If I bring that night up with Finn, I might greet in front of him. Or he might tell me what it was like. >> I don't know that I could stand to hear it.
  exception: In the garage a fortnight ago Finn held the torch for me, and forgot himself, and blethered about sharks for half an hour. >> I was lying under a bike saying "is that right". It was bliss.
  origin: I was a careful wee boy myself. I could cross a room without a board creaking. >> I thought it was a talent. It's sad, seeing it from the outside.
  others_view: Lorna says Finn adores me and he's just waiting to see. His teacher says he's gone a bit quiet. >> I sat on one of those tiny chairs and burned with shame.
  wish: I want him to knock something over and just say "oops". >> And me to say, get a cloth, pal. That's the height of my ambition, and I ache for it.
  scale: The guilt about Finn is ten out of ten. There's no point me shaving it. >> It's the one thing I can't argue myself out of.
  evidence_for: Finn goes quiet when I come in, he checks my face, and he's stopped asking for carry-ups. >> That's not me imagining things. I wish it was.
  evidence_against: Finn still saves me the green fruit pastilles. And he fell asleep against me on the train back from Glasgow. >> You don't sleep on somebody you're only scared of. I'm holding on to that.
  alternative_view: Maybe he's had a fright and he's testing the ice. Six weeks isn't long. >> That would mean it's down to what I do next. That's scary, but it's better.
  friend_perspective: I'd tell another dad, say sorry properly and then be boring for a year. Same man every night. >> It's good advice. I feel a bit steadier for hearing it.
  next_step: I could tell Finn it wasn't the milk. That it was me, and it was wrong, and it's not his job to stop it. >> In the garage, maybe. My mouth's dry thinking about it.
  prediction: I think he'd say "that's okay" and ask if he could go. And maybe it would sink in later. >> I'd have to not need anything back. That'll be hard.
  has_told: I've not told Lorna what I see in him. She sees it too, and we both kid on we don't. >> Saying it in that house would make it official, and I'm scared to.
  Are the children safe? Have you ever hit the children? Have you ever hurt Finn?: (Holds your eye) I have never hit them, grabbed them or threatened to. I've frightened them with shouting, and there's been none at home for six weeks. >> I know frightened counts. If I thought I was going to do worse, I'd move out myself.
  How is Erin affected? What about your daughter? Did Erin see it?: Erin was upstairs and heard it. She came down, took her brother by the hand, and gave me a look. >> She shouldn't have to be the grown-up. I feel terrible about her too.
  What do you do together? What does Finn like?: Finn's shark daft. We used to do the swimming on a Saturday, with me as the great white. >> I've been working Saturdays since the spring. I regret that.
  Is the school involved? Are social services involved? Has anyone raised concerns?: There's no social work. Lorna told his teacher there'd been shouting at home, so she'd keep an eye on him. >> I was affronted. It was the right thing to do, mind.
