label: all the what-ifs
cues: what ifs, worry list, worry diary, notebook, eleven pages, so many worries, one worry, racing mind, tabs, school trip, coach, talking fast, talk so much, slow down, worst case, on guard, lookout
example_responses:
  person_centred: So much is coming at you at once, and there's no gap to breathe in.
  cbt: Could we pick just one of those worries, and follow it through from the moment it started?
  psychodynamic: I wonder what might catch up with you if the words stopped for a moment.
  integrative: Can I pause us, because I don't want to lose you in the detail? Which of these matters most today?
  solution_focused: When this week was your mind even a little quieter, and what were you doing?
  motivational_interviewing: Worrying feels like looking after them, and you're here because of what it costs.
  gestalt: I notice how fast we're going. What happens if we both take one breath here?
  existential: What is it like to love people so much, and not be able to know what will happen?
disclosures:
  - text: So I did the worry list, and it's eleven pages, sorry. There's Zak's cough, the boiler, a mole on Yusuf's neck, which he says is a freckle, oh, and the school trip. My head just doesn't stop. Everyone's a bit like that, though, aren't they. >> It's like having forty tabs open and one of them's playing music and I can't find which. I wake up and it's already going.
    emotions: anxious, overwhelmed, frazzled
    key_phrase: My head just doesn't stop
    reflection: One worry after another, with no let-up, and you're hoping it's not as bad as it feels.
    open_question: Of all those pages, which worry would you most like us to stay with today?
    confirmation: No let-up, none, not even in the shower.
    transition: And it's the speed they grow at.
    follow_ups:
      feeling: It's like being permanently about to drop a tray. I'm never actually dropping it, I'm just always about to. >> It's so tiring. I'm tired in my teeth.
      thought: It's all what if. What if it's not a cough, what if it's not a freckle, what if I'm the only one who's noticed. >> And each one feels like the real one, that's what's so scary.
      meaning: Seeing it written down, I thought, that's my whole week. That's where I was when I was meant to be with my kids. >> It made me feel quite sick, actually.
      cause: I think my brain's decided that anything can happen now, so it's trying to cover everything. >> It used to let some things go past. I really miss that.
      What is on the list? What else do you worry about? What sort of worries?: The list's mostly people getting ill. Then fires, roads, grapes, button batteries, and a bit about whether I've offended Denise at work. >> Written down they all look the same size. They feel the same size too, that's what's mad.
      Which worry is the biggest? Which one matters most? Which would you like to stay with?: (Stops for a second) The worry under all the others is the kids. Something happening to one of them, and me not being quick enough. >> All the rest is sort of packaging round that one. It frightens me even to say it.
      What about the cough? What about the mole? What is wrong with the boiler?: The cough's gone, the mole's been seen twice, and the boiler needed one little part. So nothing, basically. >> But you see how I'd happily do ten minutes on each. It's easier than feeling it.
  - text: Like, the school rang on Tuesday, and between seeing the number and picking up I'd done the ambulance, intensive care, and who'd have the other two. It was about a water bottle. Which wasn't even ours, ours has got a shark on. >> Four seconds, and I'd lived the whole thing. I had to go and sit on the step stool in the dispensary, my legs had gone.
    emotions: panicky, frightened, embarrassed
    key_phrase: I'd done the ambulance
    reflection: In a few seconds you'd lived through the very worst, and your body believed it.
    open_question: What were those few seconds like for you?
    confirmation: My body totally believed it.
    transition: So then I try and get ahead of it all.
    follow_ups:
      feeling: Pure terror, and then I felt like such an idiot, going, "Oh, no problem, thanks for ringing." >> But the terror doesn't know it's been cancelled. It hangs about all afternoon.
      thought: I thought, this is it, this is the call. Not this might be. This is. >> I could see the corridor and everything. It's horrible how clear it is.
      meaning: It means I lose one of my children about three times a week. In my head, but it still takes it out of you. >> And nobody brings you food for it, because nothing's happened.
      cause: Because once it really was the bad thing, out of a clear sky. So now every phone's that phone. >> I can't tell the difference any more, and that scares me.
      What happened after the call? How long did it take to calm down? What did you do then?: I rang them back ten minutes later to check they weren't keeping anything from me. I was wobbly till teatime. >> The lady in the office knows my voice now. I'm so embarrassed.
  - text: I've got a plan for everything. There's a hospital bag in the boot, I know where all the defibrillators are. And I've not signed Ilhan's form for the trip to Cheddar, because it's a coach, and it's caves. It's been on the fridge three weeks. >> She's stopped asking. She just moves it to the front of the fridge, under the good magnet, and I feel terrible.
    emotions: anxious, guilty, torn
    key_phrase: a plan for everything
    reflection: You work so hard to keep them safe, and you can see it starting to cost her.
    open_question: What happens in you when you look at that form?
    confirmation: It's her that's paying for it, yeah.
    transition: And I know I'm going on, I can hear myself.
    follow_ups:
      feeling: I feel torn in half. If I sign it I'm sending her into a cave, and if I don't I'm that mum. >> I swore I'd never be that mum. I was the one who wasn't allowed on things.
      thought: I think, if I sign it and something happens, that's my signature. >> I've had the pen in my hand. It's like signing a confession in advance.
      meaning: It means it's not just in my head any more, it's got out. It's deciding things for my kids. >> That's what I'm most ashamed of.
      cause: If I've planned for it, it can't jump out at me. That's the theory. >> Only every plan shows me three more things I haven't planned for. I never get to feel ready.
      When is the trip? Does she want to go? When does the form have to be in?: The trip's in a fortnight and the form's due Friday. She's desperate to go, she's read a whole book about stalactites. >> I want her to go. I just want her to have already come back.
      What is in the hospital bag? What other plans have you made?: The hospital bag's got pyjamas in three sizes, chargers, and everyone's NHS numbers, laminated. I swap the snacks when they go out of date. >> It's never been used. I feel uneasy if we take the other car.
  - text: (Slows down) I know I talk too much. I can see people's eyes go. But if I stop, it's there, waiting. So I just keep laying track in front of the train. >> I've done it to you for two weeks. I go home and think, I never said the actual thing, and I feel so alone with it.
    level: emotional
    emotions: frightened, embarrassed, lonely
    key_phrase: if I stop, it's there
    reflection: The talking keeps you just ahead of something that really frightens you.
    open_question: If we let it be quiet for a moment, what is it that's waiting?
    confirmation: Just ahead of it, yeah. About an inch.
    transition: And I can't keep this speed up.
    follow_ups:
      feeling: When it goes quiet I get this cold drop, like a lift going. >> It's not about anything. It's just fear, on its own, with no subject.
      thought: I think, quick, say something, say the thing about the parking. >> And another bit of me's going, shut up, Aisha, they're sick of you. It's not nice in here.
      meaning: It means everyone thinks they know all about me, because I never stop, and actually nobody's got near. >> It's a very noisy way of being lonely.
      cause: While I'm telling it, it's a funny story. It's got a beginning and an end and I'm in charge. >> When I'm not telling it, it's just happening to me.
      What is waiting? What is there when you stop? What is the actual thing?: (Quietly) What's waiting when I stop talking is that my kids could die. Any of them, any day, and I couldn't stop it. >> That's it. That's the eleven pages.
  - text: (Her eyes fill) I'm missing them. They're right there, being little, and I'm stood at the side like a lifeguard. Zak told me a whole joke yesterday and I was looking at the colour of his lips. >> He said, "You didn't laugh, Hooyo." I used to be the fun one. I used to do voices.
    level: emotional
    emotions: sad, guilty, exhausted
    key_phrase: like a lifeguard
    reflection: You're so busy guarding them that you don't get to be with them, and it hurts.
    open_question: What do you miss most about being with them?
    confirmation: I never get to be in the water.
    transition: But I can't come down off the chair.
    follow_ups:
      feeling: It's proper sadness, that one. It's different from the worry, it's slower. >> He's only going to be six once and I'm spending it doing observations.
      thought: I thought, he's going to remember me frowning at him. >> That's going to be my face, in his head, when he's grown up. It breaks my heart.
      meaning: I'm so scared of losing them that I'm sort of losing them anyway. >> (Presses her lips together) I haven't put it like that before.
      cause: You can't watch and play at the same time. If I'm laughing, I'm not looking. >> So I pick looking, every time, and I feel robbed.
      What was the joke? What did you use to do with them? What were you like before?: We used to have kitchen discos, and I did all the voices at bedtime. I couldn't even tell you what the joke was. Something about a cow. >> I'd love to have that mum back. I liked her.
      What does Hooyo mean? Is that what they call you?: Hooyo's just Mum, in Somali. And you say it back to them, so I call them Hooyo too. >> It's my favourite word. It hurts when he says it disappointed.
  - text: (Very quietly, for her) I think the worrying's what's keeping them alive. I know how that sounds. But I believe if I ever relax, that's when it'll happen, and it'll be because I relaxed. >> So when you try and help me worry less, part of me thinks you're asking me to let go of the rope.
    level: core_belief
    emotions: terrified, burdened, trapped
    key_phrase: keeping them alive
    reflection: It feels as though their lives hang on your never resting.
    open_question: What is it like to hold that much, all by yourself?
    follow_ups:
      feeling: It's so heavy. And I feel a bit mad, saying it, and a bit relieved. >> It's gone really quiet in my head, actually. That's weird.
      thought: The voice in my head goes, don't you dare get comfortable. >> Any time things are nice. It's like being tapped on the shoulder by something cold.
      meaning: It means I can't ever be off. Not when they're twenty, not when they're forty. >> I hadn't thought about it being for life. That's unbearable.
      cause: I've worried every day since February, and every day nobody's died. So the worrying's got a perfect record. >> I'd never accept that from a drug trial. But I'm too scared to be the control group.
      How does worrying keep them safe? Has worrying ever stopped anything? Does it really work?: I can't think of one actual thing the worrying's prevented. The stair gate has. The worrying's just sort of gone on alongside. >> That makes me feel a bit cheated, after all that work.
answers:
  feeling:
    - I feel wired, all day, like I've had six coffees and someone's about to give me bad news. >> I can't remember what it's like to just be stood somewhere.
    - Under the buzzing I'm just frightened. Like a kid who's lost her mum in a shop. >> Only I'm the mum, so there's nobody to go to the desk for.
  thought:
    - The thought that keeps coming is, something terrible's about to happen and I'm going to miss the sign. >> So everything might be the sign. It's exhausting, everything meaning something.
    - I think, what if, and then I answer it, and then it goes, yeah, but what if. >> It's like arguing with a toddler. I never, ever win.
  body: My shoulders are up round my ears, my jaw's clamped, and I only breathe with the top inch. >> The dentist asked if I'd been chewing gravel. I ache all over by night.
  example: Yesterday I heard a siren while I was doing a prescription, and I worked out it was heading roughly towards the school. So I went and rang them from the toilet. >> Half of Bristol's roughly towards the school. I felt so stupid after.
  meaning: The hardest part is there's no finish. You can't ever get to the end of things that might happen. >> I like a job you can bag up and hand over. This one makes me despair.
  self_view: I think I've turned into a neurotic. One of those customers we make faces about. >> I used to be the one who calmed them down. It's humiliating.
  onset: It properly started in February, after my youngest had his seizure. I was always a planner, but it was a cheerful sort of planning. >> By Easter it had spread to everything, like mould. I felt taken over.
  frequency: I worry basically from when I open my eyes. I tried counting for you and gave up at sixty, and that was before lunch. >> It's more that there's occasional gaps. That's depressing, isn't it.
  trigger: What sets the worry off is sirens, the phone, anything on the news with a child in it. And weirdly, when everything's lovely. >> All five of us on the sofa, that's when I get the worst jolt.
  impact: We don't go anywhere now. No swimming, no soft play, nowhere more than twenty minutes from the Children's Hospital. >> I've drawn a little circle round my family and I feel awful, because they've noticed.
  behaviour: When a worry comes I ring someone, or look it up, or go and look at whoever it's about. Usually all three. >> I can't just have it and do nothing. It feels like ignoring a smoke alarm.
  coping: I keep talking and keep moving. I've always got a podcast in one ear, so there's no gaps. >> It's not really coping, it's more outrunning. I'm shattered.
  aftermath: When it turns out fine, I get about five lovely minutes. Then the next one steps up, like the queue at work. >> I never get to feel I was wrong, only that I was lucky.
  fear:
    - My big fear is that I'll be looking the other way, doing something stupid like enjoying myself, and one of the kids will need me. >> And there'll have been a sign. That's what terrifies me.
    - The very worst would be losing one of them and having to go on living afterwards, knowing I could have caught it. >> I've seen a mum like that, she comes in for her tablets. I can hardly look at her.
  cause: I think I found out that things can just happen, and I've not been able to un-find it out. >> Everyone else is walking round like they don't know. I'm quite jealous.
  function: Worrying feels like doing something. Like I'm paying in, so we're covered. >> If I stopped I'd feel I was driving with no insurance.
  barrier: Whenever I try and leave a worry alone, it goes, fine, but this is the one that's real. >> And I can't take the chance. It knows exactly how to get me.
  exception: When it's rammed at work, flu jab season, I can go a whole hour. There's a real thing in my hands, and it's got an answer. >> I'm actually brilliant in a real emergency. I feel calm as anything.
  origin: I've been on duty since I was about eight, really. Eldest of five, counting heads on the bus. >> I had that same tight feeling then. I just thought it was what being sensible felt like.
  others_view: People think it's funny, mostly, because I make it funny. They call me Health and Safety. >> I do laugh. But it's lonely, being a running joke about the worst thing in your life.
  wish: I'd like to take them to the park and sit on the bench. Just sit, and be a bit bored, like the other mums. >> Being bored looks so luxurious.
  scale: The worry sits at about a six out of ten, and it goes to ten several times a day. >> I don't think I've seen a three since last winter. I'd love a three.
  evidence_for: Well, something terrible did happen, once, with no warning. And I see it at work, people who were fine last month. >> So it's not like I'm scared of dragons. That's what makes it so sticky.
  evidence_against: I went back through the eleven pages, and none of it happened, bar the boiler. Zak did lose a shoe, and I hadn't predicted that. >> It's a shocking success rate. I feel a bit sheepish.
  alternative_view: Maybe feeling like something's about to happen is just a feeling, and not, like, information. >> I'd been treating it as a tip-off. It'd be such a rest if it wasn't.
  friend_perspective: I'd tell her, babe, you had a massive fright and you've never sat down since. Give me the kids, go and lie on the floor. >> I'm lovely to other people. I could cry, how nice I am.
  next_step: I could sign the form for the trip. Just sign it and put it in her bag, and feel horrible, and not take it out again. >> My hands have gone sweaty. But her face would be worth it.
  prediction: If I let a worry just sit there, I reckon it'd build and build until I was on the ceiling. >> I've never actually waited to see. The longest I've lasted is about four minutes.
  has_told: Everyone's heard my worries, the postman's heard them. But I've not told anyone how frightened I am. >> It's a different thing, isn't it. That one doesn't come out as chat.
  Were you always a worrier? Have you always been anxious? Were you like this before?: I was always the one with wipes and a spare top. But I enjoyed things. I took three kids to Morocco on my own. >> I look at the photos and think, who let her do that? I miss being her.
  What was it like writing the worries down? How did you get on with the list? Did you notice any patterns?: Writing them down, I noticed it's really the same worry in different hats. And it's worst at school pick-up and bedtime. >> I also worried I was doing the list wrong. That's on page four.
  Does it affect your work? Do you worry at the pharmacy? Are you worried about making mistakes?: I'm still accurate at work, but I keep my phone in my tunic, which we're not meant to. And children's antibiotics make my hands shake. >> I want to run after the parents with extra advice. It's hard to let them walk out.
  Do you watch the news? Does the news make it worse?: I can't not click on a news story, if it's about a child. And then the phone thinks I like them and sends me more. >> I read right to the end, looking for what the mum missed. I feel ghoulish and terrified.
