label: my father
cues: your father, your dad, old man, Alec, stroke, shave, shaving, razor, carers, like him, his temper, his key, Gillian, Glenburn, wardrobe, take after
example_responses:
  person_centred: There are a lot of different feelings about him, and none of them is simple.
  cbt: What did you learn about anger in that house, and how well does that rule hold up now?
  psychodynamic: I wonder how much of him is in the room when you judge yourself.
  integrative: We can go at your pace with this. How much would you like to say today?
  solution_focused: What have you already managed to do differently from how you were brought up?
  motivational_interviewing: You know what you want to hand on to your children, and what you don't.
  gestalt: What do you notice in your body as you speak about him?
  existential: You didn't choose what he gave you. What do you want to do with it?
disclosures:
  - text: (Folds his arms) My father never hit us. I want that understood. He didn't need to. You could tell from his key in the lock what kind of night it was going to be. >> The whole house held its breath till we knew. I was frightened every day at ten to six.
    level: emotional
    emotions: frightened, wary, sad
    key_phrase: his key in the lock
    reflection: There were no blows, and you were still a frightened boy every evening.
    open_question: What was it like, listening for that key?
    confirmation: Every night, regular as the news.
    transition: And I had a job to do, on the bad ones.
    follow_ups:
      feeling: Even now it makes me want to sit up straight. Nervous, and disloyal for telling you. >> We didn't discuss our business. I half expect him to walk in.
      thought: I'd be going through everything I'd done that day, looking for what he'd find. >> Bike in the path, light left on. I was a wee nervous wreck.
      meaning: I've always told myself it doesn't count, since there wasn't a mark on us. >> If it counts, then what I do counts. That's why I don't like going here.
      cause: I never knew why he was like that. It wasn't drink. He just came in with it some nights. >> I assumed it was us. You do, and it sticks.
      What did he do on a bad night? What was his temper like?: My father would roar till the glasses rang, or put his dinner off the wall. Then he'd not speak for a week. >> The silence was the worst. You'd be begging for the roaring back.
      How could you tell from the key? What did it sound like?: If his key went in first time, you were all right. If it scraped, you got upstairs. >> I still can't hear somebody fumble a lock without my heart going.
      What were the good nights like? Was he ever kind?: On a good night he'd let me hold the end of the tape. He taught me to cut a dovetail at ten. >> I worshipped him, those nights. That's what makes it such a mess.
  - text: When my father started, I'd take my wee sister into the wardrobe and do funny voices till it stopped. I'd be eight or nine. >> I could hear my mother downstairs, agreeing with him. I felt a coward for not going down.
    level: emotional
    emotions: frightened, helpless, guilty, sad
    key_phrase: do funny voices till it stopped
    reflection: You were terrified yourself, and you made it bearable for her.
    open_question: Who was there for you in that wardrobe?
    confirmation: Somebody had to, and I was the oldest.
    transition: And you should see the size of him now.
    follow_ups:
      feeling: Scared stiff, and being Donald Duck. It's a strange mixture. >> I can smell the coats yet. It makes me want to greet.
      thought: I used to think, when I'm big, nobody's going to make me feel like this. >> Well, I got big. I'm sorry how I went about it.
      meaning: I suppose it means I was on the right side, once. >> I'd like to think that boy's still in here somewhere. I miss him.
      cause: If my sister cried my father would come up. So she had to be kept laughing, quietly. >> It's a fine line, that. It was a lot of pressure for a wean.
      Does your sister remember? Have you talked to Gillian about it?: Gillian remembers it as a game. She says she loved the wardrobe. >> So I did a good job. It's lonely, being the only one that knew.
      What did your mother do? Did she protect you?: My mother soaked it up. She'd say, "Your father's tired," and wash the wall. >> I've used the very same words about myself. That gave me a chill.
  - text: My father had a stroke two years ago. He's nine stone and he's got about six words. I go up every Sunday and shave him. >> I've his chin in my hand, and I'm still scared of getting it wrong. It's ridiculous, and I can't shift it.
    level: emotional
    emotions: conflicted, nervous, sad, resentful
    key_phrase: every Sunday and shave him
    reflection: You look after him so carefully, and part of you is still afraid of him.
    open_question: What is it like to be that close to him?
    confirmation: He can't lift a spoon and I'm still on my toes.
    transition: And it's left me with nowhere to put it.
    follow_ups:
      feeling: With my father I feel everything at once. Sorry for him, sick of him, and sort of tender. >> It's the only time I've ever touched his face. I come away churned up.
      thought: I think, is this all you were? This wee man? >> I arranged my whole life round him. I feel swindled.
      meaning: It means I'm still trying to get a well done out of him. >> Off a man that can't say it, and wouldn't if he could. It's sad, really.
      cause: The carers leave bits, and he was always particular. I can't see him sitting there like that. >> Don't ask me if it's love. It's something, and it's heavy.
      What words does he have? Can he speak? What does he say?: My father's got aye, no, tea, Moira, and a couple I'll not repeat. Moira was my mother. >> He says her name more now than he ever did. It gets to me.
      Where does he live? Who looks after him?: He's in the same house in Glenburn, with carers four times a day. I do the Sundays and the repairs. >> Same lock on the door. I feel nine when I put the key in.
  - text: I always meant to have it out with my father. I had the whole speech. And now I can't, because you can't roar at a man you've just wiped. >> He's got away with it. I'm raging at him, and I'm cutting his toast into fingers.
    level: emotional
    emotions: angry, bitter, grieving, powerless
    key_phrase: I had the whole speech
    reflection: The stroke took your chance to be heard, and the anger has nowhere to go.
    open_question: What did you most need him to hear?
    confirmation: I left it too late, and that's that.
    transition: Then a couple of months back something happened.
    follow_ups:
      feeling: Cheated. And under that, just sore that he's never going to say sorry. >> I didn't know I was still waiting till it was off the table.
      thought: I think, you timed that well, you old devil. >> Then I feel wicked, for he's suffering right enough.
      meaning: It means I'm left holding it. There's nobody to hand it back to. >> So it gets handed down the way instead. That horrifies me.
      cause: I never said it while he was well because I was feart. There was always a Christmas coming, or a christening. >> Twenty years of not the right time. I'm annoyed at myself.
      What was in the speech? What would you have said to him? say_to: The speech was long, but it came down to, we were only wee. What did we ever do to you? >> I've never got to the end of it without my voice going.
      What did you want him to say? What would you want back?: All I wanted off my father was, "I know, son. It wasn't you." That would have done. >> Six words, funnily enough. It hurts that they're not the six he kept.
  - text: (Unfolds his arms) I dropped the basin at my father's a couple of months ago and let out a roar. And he cowered. He put his good arm up. >> I'd dreamed of that all my life, him scared of me. It was the most horrible thing I've ever seen.
    level: emotional
    emotions: ashamed, shocked, sad, guilty
    key_phrase: He put his good arm up
    reflection: The tables had finally turned, and there was no victory in it at all.
    open_question: What did you see in him at that moment?
    confirmation: I'd won, and I wanted to be sick.
    transition: And I caught sight of myself in his mirror.
    follow_ups:
      feeling: Horrified. And sorry for him, properly, for the first time. >> I didn't want to feel sorry for him. It's thrown me.
      thought: I thought, he's done that before. That arm knew where to go. >> Somebody taught him, same as he taught me. It made me awful sad.
      meaning: It means it goes back further than him. It's like damp coming up through the generations. >> I don't know if that lets us all off or none of us.
      cause: I was only shouting at the basin. But he can't get out of that chair, and I'm fifteen stone. >> I forget what I look like from below. It's a shock to be shown.
      What did you do then? What did you say to him afterwards?: I said, "You're all right, Dad, it's only water." And I finished his top lip. >> We were both shaking. It's the closest we've ever been.
      What was his own father like? What was his childhood like?: My grandfather was a riveter, and nobody has one story about him. Not one. >> I used to think that meant he was dull. It gives me a cold feeling now.
  - text: (Barely audible) I'm him. I've spent my whole life not being him, and I've his voice and his jaw and a family that listens for me coming in. I don't think I ever had a choice. >> It's like it was all measured and cut before I was born. >> I need somebody to tell me it can stop with me. And I'd not believe them if they did.
    level: core_belief
    emotions: hopeless, ashamed, frightened, sad
    key_phrase: I'm him
    reflection: After all that effort to be different, you fear that becoming him was settled from the start.
    open_question: What is it like to say that, here, where he would never have come?
    follow_ups:
      feeling: Beaten. Like I've run for thirty years and ended up at his gate. >> I'm too tired to be angry about it.
      thought: I think, blood will out. My granny used to say it about other families. >> It feels like a life sentence.
      meaning: If I'm him, then my kids will feel about me the way I feel about him. >> They'll turn up and do their duty. I couldn't bear that.
      cause: I think I'm him because I open my mouth and whole sentences of his come out. Word for word. >> I never learned them on purpose. It's frightening what's in there.
      How are you different from him? Would he have come to counselling? Is there any way you are not him?: He'd never have sat here. And I don't think he ever lost a night's sleep over us. >> Or maybe he did, and had nowhere to take it. I have, and that's something.
      What sentences of his come out? What do you say that he said?: My father's great one was, "Are you stupid, or do you just not care?" >> I know what it's like to stand there trying to pick. And I still said it.
answers:
  feeling:
    - About my father I mostly feel tight. I couldn't separate it out for you. >> It's like old paint, there's that many coats. It makes me uneasy, picking at it.
    - There's a fondness for him, which annoys me. >> It would be a lot simpler to just hate the man.
  thought:
    - I think, I'm going the same road as him. >> It comes to me at traffic lights, and I feel the blood leave my face.
    - I think, other folk had it far worse, so stop whining. >> That's in his voice, mind you. It shuts me up every time.
  body: My shoulders go up as soon as I turn into his street. I come out with a splitting head. >> I don't think I take a full breath in that house.
  example: Last Sunday I put up a grab rail for him, and he ran his good hand along it looking for a fault. >> I stood there waiting for my mark. I was furious that I cared.
  meaning: The hard thing is that everything I'm good at came from him too. The hands, the standards. >> I can't throw out one without the other. I feel stuck with him.
  self_view: Next to my father I feel like a boy in a man's jacket. >> Nothing I've done since seems to count in that house. It's deflating.
  onset: My father was like that as far back as I go. It got worse the year he was laid off, when I was nine. >> I've no memory of not being wary. That's a sad thing, I suppose.
  frequency: When I was wee it was maybe one night a week. But you didn't know which, so it was every night. >> It's the waiting that wears a child out.
  trigger: What gets me is anybody saying I'm like my father. My auntie said it about how I stir my tea, and I had to leave the room. >> It goes right to the nerve.
  impact: He's left me so I can't be criticised. I hear a wee remark and I'm fighting for my life. >> You've maybe noticed. It's embarrassing.
  behaviour: At my father's I keep busy. I talk about the football and look for things to fix. >> I've hardly ever just sat down. I'd feel too exposed.
  coping: I keep him in a box marked Sunday. >> The lid's not been fitting so well lately, and that unsettles me.
  aftermath: After I've been at my father's, I'm no use to anybody. I drive the long way home by the reservoir. >> Sunday teatime's never good in our house. I feel bad about that.
  fear:
    - I'm feart my father will die and I'll feel nothing. Or that I'll feel the lot. >> I don't know which I'm more scared of.
    - I'm feart it'll be me in that chair one day, and Finn doing my chin out of duty. >> Being careful with me. That's my nightmare.
  cause: I think my father was a worried man with no way to say so. >> I only know that from the inside. It's not a comfortable way to understand somebody.
  function: Not talking about him keeps it from being an excuse. I can't stand folk blaming their childhood. >> And it saves me feeling it, I'll grant you.
  barrier: It feels like clyping. Telling tales on a sick old man who put food on the table. >> I get a guilty feeling in my neck, even here.
  exception: There was a Sunday the snooker was on and we both just watched it. He patted my sleeve at a good pot. >> I've thought about that more than is sensible. It was peaceful.
  origin: It goes back to that house in Glenburn. Four rooms, and you could hear everything in all of them. >> I could draw you every creaking board. I get tense just picturing it.
  others_view: Outside the house my father was a gentleman. Folk stop me to say what a lovely man he is. >> I say, aye, he's some man. It's a lonely feeling.
  wish: I'd like to go up there and just see an old man. Not be nine. >> And leave it there when I come away. That would be a great peace.
  scale: Going into my father's is a seven out of ten, every week. >> For a man who can't stand up. It's galling.
  evidence_for: I've his voice, I break things, and my house goes quiet when I come in. >> You'd not need a DNA test. It's depressing.
  evidence_against: I'm not like my father in everything. I cuddle mine. I know their teachers' names. And I'm sorry after, which I never saw in him. >> It's not nothing, I suppose. I feel a wee bit less doomed.
  alternative_view: Maybe I picked up his habits, like his way of holding a saw. And I did change how I hold a saw. >> It took a year and felt wrong the whole time. That's quite encouraging.
  friend_perspective: I'd tell a pal, you're not your da, your da never worried about being your da. >> That's not bad, actually. It's caught me in the throat.
  next_step: I could phone Gillian and ask what she really remembers. Not about the carers' rota, for once. >> I'm nervous she'll say it was fine. Or that it wasn't.
  prediction: If I raised it with my sister I think there'd be a long silence, and then we'd be on for two hours. >> I'd be wrung out. I might feel less on my own.
  has_told: Lorna knows my father was strict. That's the word I've always used. >> She's no fool, but I've never given her the details. I'd feel too bare.
  What did your father do for a living? What was his job?: He was a joiner, in the yards and then for the council. The best I ever saw. >> I still use his chisels. I've mixed feelings every time I lift one.
  Did your father hit you? Was he violent? Did he hit your mother?: He never hit any of us. Plates, doors and a radio, but not us. >> I used to wish he would, so I'd have something to show. That's a terrible thing for a child to wish.
  Did your father drink? Was he an alcoholic?: Two halves at New Year, that was my father. He did it all sober. >> I envied the boys whose dads drank. At least they had a reason.
  Have you forgiven him? Do you love your father?: I don't know if I love my father. I turn up. I've never looked into what you'd call it. >> I'd be heartbroken if he went, and I resent that.
