label: being in my room all day
cues: your room, bedroom, in bed, get up, getting up, all day, skylight, gaming, games, videos, lorry, shower, numb, blank, motivation, no energy, afternoon, daylight, enjoy anything
example_responses:
  person_centred: The days go by, and not much in them reaches you.
  cbt: If we went through yesterday hour by hour, where would your mood have shifted, even slightly?
  psychodynamic: I wonder what might be there if things were less muffled.
  integrative: What would be more use just now, describing these days or finding one thing to change in them?
  solution_focused: Think of a day that was a little less heavy. What did you do that day?
  motivational_interviewing: Your room is a shelter, and you're getting tired of it.
  gestalt: How is that heaviness sitting in you as we talk?
  existential: What is it like to watch the time go by?
disclosures:
  - text: I don't get up till about two. There's a skylight over my bed, so I watch it go from grey to dark, basically. >> I'm not even asleep for a lot of it. I just can't think what I'd be getting up to do.
    emotions: low, tired, empty
    key_phrase: from grey to dark
    reflection: The day goes past overhead, and you haven't the energy to join it.
    open_question: What is it like, lying there?
    confirmation: It goes on without me, yeah.
    transition: Then I'm awake all night.
    follow_ups:
      feeling: I feel heavy. Like someone's turned the gravity up in just my room. >> It's not cosy. People think it'd be cosy.
      thought: I think, I'll get up at the next round number. >> Then it's three minutes past, so I've got to wait again. It's so stupid.
      meaning: I get about two hours of daylight, and I spend them lying down. >> It feels like one long day since October.
      cause: I wake up as tired as I went to bed. >> It's like a charger that's not really plugged in. I'm sick of it.
      What do you see through the skylight? What do you look at?: Through the skylight I can see cloud, and a bit of aerial. There's a pigeon that comes. >> I'm quite pleased when he does. That's the level I'm at.
      What gets you up in the end? What makes you get up?: What gets me out of bed in the end is needing a wee, usually. >> Not very inspiring, is it.
  - text: At night I play this game where you drive a lorry. That's all it is. You take some yoghurt to Poland. I do that till four or five. >> It's not fun, exactly. There's just a road, and it tells you where to turn. I don't feel anything, and that's restful.
    emotions: numb, bored, lonely
    key_phrase: drive a lorry
    reflection: It asks nothing of you, and it gets you through the night.
    open_question: What does the driving give you?
    confirmation: It uses the hours up, yeah.
    transition: I've let other stuff slide as well.
    follow_ups:
      feeling: On the game I feel sort of switched off. It's the nearest I get to all right. >> Then I hear the first bus go past, and I feel grim.
      thought: I don't think, when I'm driving. Just, one more delivery. >> It all comes back the second I stop.
      meaning: I'm never late in the game. I've got a perfect record. >> It's a bit tragic, being that reliable for pretend.
      cause: At night nobody's meant to be anywhere, so I'm not missing anything. >> It's the only time I don't feel guilty.
      What is the game? Do you play with other people? Do you play online?: Euro Truck, it's called. I play on my own. >> I used to play stuff with a headset on. I can't be doing with the talking now.
      How long do you play for? How many hours do you play?: I'm on the lorry game five or six hours a night. >> It tells you your total. I've put a sticker over it, I was that embarrassed.
  - text: My room's got bad. Bowls, mainly. And I went five days without a shower last week. I had one for this. >> I'm not a dirty person. It's just got so many steps, a shower. I get tired thinking through them.
    emotions: embarrassed, exhausted, ashamed
    key_phrase: I had one for this
    reflection: Even small things take a lot now, and you made that effort to come.
    open_question: What did it take to get yourself here today?
    confirmation: Everything's a big job now, yeah.
    transition: And it's not like I'm lying there upset.
    follow_ups:
      feeling: Bit disgusted. I can see it's bad, like I'm looking at someone else's room. >> I'd hate my mum to see it.
      thought: I think, I'll do it all in one go, when I've got the energy. >> So I never do one bowl. It gets me down.
      meaning: If I can't manage washing, I don't see how I manage a degree. >> That's worrying, when I let it be.
      cause: Nobody sees me, so there's nothing making me. >> Turns out I wasn't doing any of it for myself. That's a bit sad.
      How was the shower? Did you feel better after the shower?: The shower was quite nice, annoyingly. I stayed in for ages. >> I always feel a bit better after. I never believe it before.
      What is your room like? How many bowls? How bad is the mess?: Seven bowls, and clothes all over. There's a sort of path. >> I'm too embarrassed to bring them down now. They'd see how many.
  - text: (Long pause) I don't feel sad, really. It's more like when your foot goes dead. Only it's all of me. >> I put on a song I used to love, to test it. I could hear it was good. Nothing happened, and that scared me a bit.
    level: emotional
    emotions: numb, empty, scared
    key_phrase: when your foot goes dead
    reflection: You know you're there, and you can't feel it.
    open_question: What is it like, going about with that numbness?
    confirmation: Numb. That's nearer than sad.
    transition: And I've started wondering about it.
    follow_ups:
      feeling: It's like everything's through a wall. Food, jokes, people. >> It's lonely, in a dull sort of way.
      thought: I think, come on, you like this. Like prodding something with a stick. >> And it doesn't move. It's a bit creepy.
      meaning: There's nothing to look forward to if nothing feels like anything. I can't even bribe myself. >> I miss wanting stuff. Even chips.
      cause: Maybe I turned something down in the summer, and it's all on the one dial. >> I didn't mean to turn down the good stuff.
      What was the song? What music did you love?: The song was an Arctic Monkeys one. I played it on the train, the first time I came here. >> It used to make the hairs go up on my arms. I miss that.
      When did you last feel something? Does anything get through?: A dog leaned on me at a crossing, the other week. >> I nearly went, right there in the street. So there's something still wired up.
  - text: I'm worried this is just what I'm like now. That it's not a patch, it's my personality coming in. Like wisdom teeth. >> Everyone says these are the best years. I keep thinking, God, what are the other ones like?
    level: emotional
    emotions: worried, discouraged, sad
    key_phrase: my personality coming in
    reflection: You're frightened that it won't lift, and that this is who you're turning into.
    open_question: What were you like before this came?
    confirmation: That it's for keeps, yeah.
    transition: And I don't feel I can even complain.
    follow_ups:
      feeling: It's a slow kind of scared. Not panicky. >> I do want the old me back. He was all right.
      thought: I think, what if you're forty and still in an attic? >> I can picture it really clearly. Same hoodie.
      meaning: If it's a patch, it ends. If it's me, I've got to learn to lug it about. >> I just wish someone could tell me which.
      cause: It's gone on that long. I've been fed up before, but only for a weekend. >> I kept expecting to wake up normal. It's unnerving.
      What were you like before? What is the old you like?: The old me was quiet, but up for stuff. I'd say one funny thing a night. >> I was happy with that. It was a good system.
      Who says these are the best years? Who told you that?: It's uncles who say these are the best years. And the bloke who cuts my hair. >> I say "yeah, it's great". I feel like I'm doing it wrong.
  - text: (Eyes on the floor) Nothing's happened to me. Nobody's died. So I've no right to be like this. I think I'm just weak. >> There's people on my course with kids, or who've come from wars, and they turn up. >> I keep wanting someone to say it counts. I don't think I'd believe them.
    level: core_belief
    emotions: ashamed, guilty, sad
    key_phrase: no right to be like this
    reflection: You're having a hard time, and without a big enough reason you can only blame yourself.
    open_question: What would it mean to you if it did count?
    follow_ups:
      feeling: Like I've rung an ambulance for a stubbed toe. Ashamed. >> I feel it about being in this chair, even.
      thought: It's, what have you got to be miserable about? >> And I go through the list, and there's nothing, so I feel worse.
      meaning: If there's no reason, then it's my fault. And you don't get helped with things that are your fault. >> That sounds harsh, out loud.
      cause: Where I'm from, you're either poorly or you're idle. There's not a third one. >> And I've not got a temperature.
      What would count? What would be a good enough reason?: A proper reason would be something you could put on a form. A broken leg. >> Something people could see, so I wouldn't have to say it.
answers:
  feeling:
    - Most of the day I feel flat. Like pop that's been left open. >> It's not agony or anything. It just doesn't stop.
    - I'm tired and bored at the same time, but too tired to fix the bored. >> I get fed up of my own company.
  thought:
    - I think, there's no use getting up, I won't feel any better. >> So I don't, and I don't. It's hard to argue with.
    - I think, I've wasted today already, so I may as well write it off. >> I can think that by ten in the morning. It's depressing.
  body: My arms and legs weigh loads. And my head's full of loft insulation. >> I get out of breath on our stairs now. That bothers me.
  example: Sunday I woke at one, and looked at my phone till five. Had some cereal. That was Sunday. >> I couldn't tell you one thing I looked at. It's a bit frightening.
  meaning: The worst bit's that the days don't leave a mark. I've got no memories of November. >> I'm twenty. It feels like leaving a tap on.
  self_view: Lazy. I mean, I'm in bed all day, what else would you call it? >> Only I thought lazy people enjoyed it.
  onset: The flat feeling came on about the end of August. The staying in bed was October. >> It was gradual, like it getting dark. I didn't notice till I couldn't see.
  frequency: It's every day, most of the day. Lifts a bit around midnight. >> Trust me to perk up when everything's shut.
  trigger: Waking up and seeing what time it is. Or looking at what everyone's posted. >> They're all on some hill. I feel myself sink.
  impact: I've stopped doing pretty much everything. Climbing, cooking, going out. >> I live in about three square metres. I feel like a hamster.
  behaviour: I pull the duvet up and scroll. Videos of people cleaning rugs, a lot of the time. >> I like it when the pattern comes through. Then I feel empty again.
  coping: I just wait for it to be night. Games, videos, toast. >> It's not really coping. It's more like being on hold.
  aftermath: After a day in bed I feel groggy and a bit sick. Then I can't sleep. >> So the next day's wrecked before it starts. It's so annoying.
  fear:
    - I'm scared I'll do all the right things, get up, go out, and still feel nothing. >> At the minute I can think that'd work. I'm scared to use it up.
    - I'm scared everyone'll finish and move on, and I'll be where they left me. >> Like a bike chained up outside halls. It's a lonely thought.
  cause: I don't know why I've gone flat. The summer wasn't great, and then it got dark early. >> It doesn't seem enough. That's what confuses me.
  function: In bed nothing else can go wrong. >> It's like keeping still when you feel sick. I'm wary of moving.
  barrier: I keep waiting to feel like it. >> I've been waiting a fair while now. I'm starting to doubt it's coming.
  exception: We ran out of milk one morning and I hadn't been to bed, so I walked up to the Bole Hills. Saw the sun come up. >> I felt about ten per cent like a person. It lasted till dinner.
  origin: I've always gone to my room when something's up. I used to get in the bottom of the wardrobe. >> Only then somebody'd shout me for tea. Nobody shouts you, here.
  others_view: From outside it probably looks like I'm having a lovely long lie-in. >> I'd be annoyed with me. I am annoyed with me.
  wish: I'd like to wake up and want something. Anything. A bacon sandwich. >> I never knew that was a thing you could lose.
  scale: The flatness is about a seven out of ten. Eight when I first wake up. >> It's hard to score. It's like marking fog.
  evidence_for: I made myself go into town once, and felt nothing, and came home. >> It cost me four quid on the bus. I was so disappointed.
  evidence_against: I do feel slightly better after a shower, or if I've been outside. >> Not good. But it's not the same, if I'm fair.
  alternative_view: Maybe you have to do the thing first, and the feeling turns up later. >> Like bump-starting a car. I'd be glad if that was it.
  friend_perspective: If a mate was in bed all day, I'd think he was ill. I'd take him a brew and open the window. >> I wouldn't call him lazy. Funny, that.
  next_step: I could get up by twelve, and go outside while it's light. Just to the end of the road. >> It's embarrassing how big that sounds.
  prediction: I'd expect to feel exactly the same, but colder. >> Might be one point better. I'd take one.
  has_told: Nobody knows what my days are like. If anyone messages, I put "just chilling". >> I feel a fraud, typing it.
  What do you do in your room? What do you do all day? How do you spend the time?: Most of the day I just lie there, on my phone. Then the laptop, when it's dark. >> It's amazing how it fills a day. I wish it didn't.
  What time do you get up? What time do you go to bed?: Up about two, bed about five. >> It slid a bit later every day. I feel jet-lagged, and I've not been anywhere.
  Do you go outside? Do you leave the house? When did you last go out?: I only really go out to the Co-op, every few days, just before it shuts. >> I use the self-checkout. I get nervous if it needs the assistant.
  Is there anything you still enjoy? Do you look forward to anything?: I don't enjoy a lot, at the minute. My sister's messages, a bit. >> I breathe out through my nose at them. That's laughing, at the minute.
