label: my heart and the panicky feelings
cues: your heart, palpitations, pulse, heartbeat, panic attack, Lidl, supermarket, ECG, symptoms, google, googling, look it up, smartwatch, your watch, your own health, chest, dizzy, collapse
example_responses:
  person_centred: It's frightening when your own body stops feeling like a safe place.
  cbt: When you notice that sensation, what do you take it to mean, and what do you do next?
  psychodynamic: I wonder whether your body is saying something that there's been no room to say.
  integrative: Would it help to understand what happens in those moments, or first to find a way to steady yourself?
  solution_focused: When a flutter has come and gone without taking over, what did you do differently?
  motivational_interviewing: You look things up to feel safer, and you've noticed how you feel afterwards.
  gestalt: Rather than measuring it, could you describe what you sense in your chest right now?
  existential: What has it been like to feel, so sharply, that you're mortal too?
disclosures:
  - text: And now it's me as well, I get these palpitations. Like a flip, like a fish. I've had an ECG and bloods, thyroid, iron, all normal, and the GP's lovely, she's just had twins. But an ECG's only ten seconds, isn't it. It could easily miss something. >> Everyone keeps giving me good news and I can't get it to stay in. I walk out relieved and I'm scared again by the car.
    emotions: worried, frightened, doubtful
    key_phrase: It could easily miss something
    reflection: You've been told that it's fine, and the doubt finds a way back in.
    open_question: What is it like when you feel that flip?
    confirmation: It always finds a gap, yeah.
    transition: It's because of what happened in the summer.
    follow_ups:
      feeling: When my heart flips I get this wash of cold fright, and I stand completely still, waiting for the next beat. >> It's like living over a faulty boiler.
      thought: I think, that's it, that's the thing they'll say afterwards. She'd mentioned palpitations. >> I can hear them saying it, at my own funeral. It's horrible.
      meaning: It means I can't even rely on the one doing the watching. >> If I'm faulty, the whole system's down. That really frightens me.
      cause: The GP says it's adrenaline, no sleep and too much tea. Which, fair enough. >> It just feels too big to be tea. I feel a bit fobbed off, even though she's right.
      What tests have you had? What did the GP say about it? Have you had it checked?: I've had two ECGs, a twenty-four-hour tape and all the bloods. They said extra beats, harmless, everybody gets them. >> It behaved itself the whole time I had the tape on. I was so frustrated.
  - text: I had a full panic attack in Lidl in June. By the bakery. My heart was going, my hands went into claws, I couldn't get air. I gave a total stranger my kids' names and which school. >> I really thought I was dying, next to the croissants. And then I wasn't, and I had to get up and pay.
    emotions: terrified, embarrassed, shaken
    key_phrase: a full panic attack
    reflection: You believed that you were dying, and even then you were thinking of the children.
    open_question: What has stayed with you most from that day?
    confirmation: All I could think was, who's doing pick-up.
    transition: So ever since, I keep an eye on it.
    follow_ups:
      feeling: It was total terror, and then total shame. Sat on the floor with my hijab all skew-whiff and people stepping round. >> I stand out enough as it is. I felt so exposed.
      thought: I thought, it's my heart, I'm thirty-four, and nobody knows Zak's got a dentist's appointment. >> It's funny now. It wasn't at all funny.
      meaning: It showed me I can just go down, in public, with no say in it. >> I've not trusted myself since. It's like having a friend who once left you somewhere.
      cause: There was a toddler lying on the floor having a tantrum, kicking. I saw him out the corner of my eye. >> (Slowly) I've never connected that before. Oh, that's upset me.
      Have you had another one? Have you been back there? Do you avoid the shop?: I've had two or three near ones, but not a full one. I get the shopping delivered now, and say it's for the points. >> I go the long way so I don't pass it. I feel pathetic, scared of a Lidl.
      How did it end? Who helped you? How long did it last?: The panic attack lasted about fifteen minutes. The stranger held my wrists and told me about her caravan till it wore off. >> It did just wear off, by itself. I always forget that part.
  - text: I got one of those watches, so I look at my pulse about fifty times a day. And then I google. I start on the NHS site, like a professional, and by one in the morning I'm on a forum with a woman in Ohio. >> I'm looking for the one page that says, Aisha, you specifically are fine. I always come off more frightened than I went on.
    emotions: anxious, frustrated, trapped
    key_phrase: And then I google
    reflection: You go looking for certainty, and come back with more to fear.
    open_question: What are you hoping to find when you start searching?
    confirmation: I come back with three new diseases.
    transition: It's not even dying I'm scared of, exactly.
    follow_ups:
      feeling: While I'm searching it's this itchy, greedy feeling. Afterwards I feel sick and grubby. >> Like I've eaten a whole packet of something in the dark.
      thought: I think, just one more, just to rule it out. >> I've never ruled out a single thing. It's so frustrating, I'm not a stupid person.
      meaning: It means I've turned into my own full-time patient. >> I've got three kids and a job, and I'm up all night with her. I resent it.
      cause: I know just enough to be dangerous. I know what all the tablets are for, so I know what's out there. >> I envy people who think the heart's just a shape.
      What does the watch say? What happens to your pulse when you look? What do you find online?: The watch says about seventy-eight, and then I look at it, and it says ninety-five. And online it's always someone who was told it was anxiety. >> So I know I'm putting it up myself. It still scares me every time.
  - text: (Voice thickens) I picture the kids, and it's them without me. I lie there doing it in detail. Nobody knowing Ilhan goes quiet when she's upset, not loud. Sami not remembering me at all. >> He's three. He'd only have photos, and I'm not in any, I'm always taking them. I cry about it as if it's booked.
    level: emotional
    emotions: heartbroken, frightened, sad
    key_phrase: them without me
    reflection: What you can't bear is the thought of them needing you, and you not being there.
    open_question: What is it like to lie there, picturing that?
    confirmation: Them calling and me not coming. Yeah.
    transition: I've actually done something a bit mad about it.
    follow_ups:
      feeling: It's like grief, but backwards. I'm missing them from after I'm gone. >> I wake up with puffy eyes and have to say it's hay fever.
      thought: I think, who'd do Ilhan's hair? He'd try, and he'd get it wrong, and she wouldn't say. >> It's always the hair that finishes me off.
      meaning: I'm where everything's kept. All the little things about them, it's only in me. >> There's no backup. It makes me feel so breakable.
      cause: I know what it's like to be a kid and think your mum's going to die. I had a year of it. >> I'd do anything for them not to have that feeling.
      Who would look after them? Would your husband cope? Would they be cared for?: They'd have Yusuf, my mum, my sister and about forty aunties. They'd be so loved, they'd never be put down. >> I do know that. It helps a bit, and it also makes me jealous.
  - text: (Embarrassed) I've made a manual. For if my heart goes. Shoe sizes, what to say when they get periods or get dumped. It's sixty pages. I want to live so much, and I spend my evenings on that. >> I was doing the bit for Ilhan's wedding while she was asking me to come and watch her cartwheel. I said, "Not now." I felt so sad afterwards.
    level: emotional
    emotions: sad, ashamed, frightened
    key_phrase: I've made a manual
    reflection: You long to be there for their lives, and preparing to miss them is taking you away.
    open_question: What do you feel when you see where those evenings go?
    confirmation: It's eating the actual time I've got.
    transition: But I can't leave it to anybody else.
    follow_ups:
      feeling: While I'm typing I feel calm and useful. Then I shut the laptop and feel desolate. >> It's the most loving thing I've ever written, and I hope nobody reads it.
      thought: I think, once it's finished I can relax. >> But they keep growing, so it keeps needing updating. I feel trapped by it.
      meaning: I suppose it's me trying to be their mum even if I'm not there. To make it not matter. >> And it would matter. I can't fix that, and I hate it.
      cause: It started as a note of the passwords, after Lidl. Then I thought of one more thing. >> I'm not planning on going anywhere, I'm terrified of it. It's just how I am with lists.
      Does anyone know about the manual? Where do you keep it? What else is in it?: Nobody knows. It's on the laptop, in a folder called Boiler. There's recipes, and which one needs the landing light. >> I feel shy, telling you. It's like you've seen my diary.
  - text: I'm not allowed to go wrong. I never have been. Everybody's leaning on me, and if I go down, they all go down, and there's nobody behind me. >> (Long breath) I'd just like, once, to be poorly and have it only be about me. That's a terrible thing to want.
    level: core_belief
    emotions: burdened, alone, frightened, exhausted
    key_phrase: there's nobody behind me
    reflection: You hold everyone up, and you can't feel anyone there to catch you.
    open_question: What would it be like to feel someone behind you?
    follow_ups:
      feeling: It's lonely. Like being the bottom one in a human pyramid, everyone's smiling for the photo. >> My arms are shaking and I can't tell anybody, because they're stood on me.
      thought: What I tell myself is, you can't be ill, you haven't got cover. >> Like at work, when there's no locum. I've felt like that since I was at primary school.
      meaning: Maybe that's what my heart's doing. Handing in a sick note, because I won't. >> That's made me feel quite sorry for it.
      cause: I was the one with the English, so I was the one who dealt with things. There really wasn't anyone behind me, then. >> I suppose I've never turned round to see if that's changed.
      Is there really nobody? Who could you lean on? Would anyone catch you?: When I had flu, Yusuf did everything for a week and they all survived. They had odd socks and they were thrilled. >> I was a bit offended. But he was there, behind me. He probably still is.
answers:
  feeling:
    - About my own body I feel suspicious, all the time. Like it's a teenager who's gone quiet. >> It's had three babies for me, and I feel bad for not trusting it.
    - When it kicks off, it's sheer panic. Everything goes bright and far away. >> And the rest of the time I'm scared of being scared.
  thought:
    - I think, there's something wrong with my heart and they've missed it. >> Somebody has to be the rare case. I can't shake the feeling it's me.
    - I think, what if I go down while I'm driving them, or when they're in the bath? >> I've taught Zak to unlock my phone. He thinks it's a treat, and I feel awful.
  body: It's a thud and a gap, then racing. Then my fingers tingle, my chest goes tight and the floor feels like a boat. >> I'm getting it a bit now, just from describing it. That's annoying.
  example: On Monday I ran upstairs with the washing and my heart was pounding, so I sat on the landing for twenty minutes with two fingers on my neck. >> It was pounding because I ran upstairs. I did know that, and I was still petrified.
  meaning: The hardest bit is I can't get away from it. Other worries I can at least leave the room. >> It's in there, ticking, wherever I go. I feel cornered.
  self_view: I think I'm a time-waster. I bet there's a little flag on my notes. >> And then I worry they'll miss the real thing because of the flag. I'm ashamed either way.
  onset: The palpitations started about May, three months after Sami's seizure. Just when everyone said I could relax. >> It's like it waited till there was a free slot. I felt ambushed.
  frequency: I get the flips five or six times a day, a second each. The fright after lasts about an hour. >> So that's six seconds of heart and six hours of me. It's ridiculous.
  trigger: It's worst when I lie down and it's quiet, or in queues, or if I'm the only adult with the kids. >> Basically whenever I go looking for it. Then I'm horrified that it's there.
  impact: I've stopped anything that puts my pulse up. Zumba, hills, running for the bus. I don't drive on the motorway. >> So now I get puffed more easily, and that scares me too.
  behaviour: I freeze, look at my watch, cough, because I read that helps, and work out who's nearest. >> All while still chatting. Nobody has a clue, and that's lonely.
  coping: I carry aspirin and a bottle of water, and I stay near the door of places. >> I feel like it's only the water bottle holding me together.
  aftermath: Once it's passed I'm wrung out and weepy, and I want toast. >> And I think, that was a near miss. I never think, that was nothing.
  fear:
    - I'm scared I'll just drop, at home, with only the kids there. >> And it'd be Ilhan on the phone again, giving the postcode. I can't bear that.
    - My worst fear is that I die and they grow up as those poor children, and it bends their whole lives. >> I'd have done that to them, by not pushing for one more test. That's the dread.
  cause: I suppose I've been running on emergency for eight months, and a heart's going to have something to say about that. >> It does make sense. I feel a bit guilty, like I've been flogging it.
  function: Keeping an eye on my pulse feels like I'm keeping it going. Like watching a pan. >> I'm nervous that if I forgot about it, it'd forget as well.
  barrier: I can't take the watch off, because what if that's the day it would have caught something? >> I charge it while I'm wearing it. I feel like I'm on a tag.
  exception: At my cousin's wedding the watch died, and I danced for two hours and never had one flip. >> My pulse must have been through the roof. I felt fantastic.
  origin: When I was eleven my mum was really ill, and it started with something tiny that everyone said was nothing. >> So "it's probably nothing" makes my blood run cold.
  others_view: The GP thinks it's anxiety, my husband thinks it's the watch, and my mum thinks I need more liver. >> They're all so relaxed about it. It makes me feel I'm the only one on my side.
  wish: I'd like to forget I've got a heart. Just have it get on with things, like my kidneys. >> I never think about my kidneys. Oh, no, now I will.
  scale: The fear about my heart's a five out of ten in the background. In Lidl it was a hundred. >> It's the memory of the hundred that keeps the five going.
  evidence_for: I can really feel it, it's not imaginary. And you do hear of young women being told it's stress, and it wasn't. >> Especially women who look like me. That part's not paranoia, and it scares me.
  evidence_against: Three heart tests, all clear, and a doctor who actually listened. And it goes away when I'm distracted, which real heart disease doesn't. >> I'd find that very convincing in a customer.
  alternative_view: It might be a healthy heart that belongs to a frightened person. >> I quite like that. It makes me want to be nicer to it.
  friend_perspective: I'd say, you've been properly checked, now give me that watch and go to sleep. >> I'd actually take it off her. I sort of wish someone would.
  next_step: I could leave the watch in the drawer for one morning, at work, where there's a pharmacist and a defibrillator. >> My wrist feels naked just thinking about it. But I could.
  prediction: Without checking my pulse I think I'd be climbing the walls for an hour, and then probably get busy and forget. >> It's the forgetting that makes me nervous.
  has_told: People know I had a funny turn in the summer. They don't know I think about dropping dead every day. >> It's not something you can say at the school gate. I feel quite cut off.
  What do you search for? What do you google? How long do you spend looking things up?: When I google I put in things like "palpitations normal ECG died anyway". It's an hour or two, most nights. >> I know, you get what you ask for. I feel ashamed of my search history.
  Is there heart trouble in your family? Does anyone in the family have heart problems?: There's no heart trouble in the family at all. My grandmother's about ninety-five and still tells people off. >> I've interviewed everyone. I was almost disappointed, it would have explained the feeling.
  How often do you go to the doctor? Have you been to A and E? Do you ring 111?: I've been to the GP nine times this year, between me and the kids, and A and E twice. I know the 111 questions by heart. >> I apologise the whole way through. I hate being that person.
  Have you ever fainted? Have you ever actually collapsed? Do you get chest pain?: I've never fainted, and there's no actual pain. Even in Lidl I sat down on purpose. >> I always feel I'm just about to. It's odd that I never have.
