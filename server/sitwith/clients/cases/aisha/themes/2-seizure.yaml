label: what happened with Sami
cues: Sami, seizure, convulsion, febrile, February, youngest, fever, temperature, thermometer, his breathing, check on him, checking him, kitchen floor, pancakes, ambulance, paramedics, went blue
example_responses:
  person_centred: Everyone else has moved on from that day, and for you it's still happening.
  cbt: Just before you go in to check on him, what are you predicting that you'll find?
  psychodynamic: You tell it very quickly. I wonder which part you're hurrying us both past.
  integrative: We could go gently through what happened, or look at the nights now. Which feels manageable?
  solution_focused: On a night when you've checked a little less, what made that possible?
  motivational_interviewing: Checking gives you a moment's peace, and you're noticing what it takes from you.
  gestalt: Let's slow right down. What is your body doing as you talk about him?
  existential: What did that day show you that you haven't been able to put away?
disclosures:
  - text: It all goes back to Sami's seizure, in February. It was only a febrile convulsion, they're really common, one in twenty, I've literally handed out the leaflet. He was eating toast by teatime. So it's fine, it was basically nothing. >> That's how everyone says it, so that's how I say it. Only I've not been the same person since, and I feel like I've no excuse.
    emotions: shaken, anxious, confused
    key_phrase: it was basically nothing
    reflection: You know all the facts, and it was nowhere near nothing for you.
    open_question: Leaving the leaflet aside, what was it like for you?
    confirmation: It wasn't nothing, no. Not to me.
    transition: You'd know that if you saw me at night.
    follow_ups:
      feeling: I feel shaky whenever I say it, which is why I say it fast. >> It's like carrying a hot dish across the kitchen. You don't hang about.
      thought: I think, you of all people should be over this, you know the statistics. >> And then I think, the leaflet doesn't say what colour they go. I get quite angry with that leaflet.
      meaning: There's before that Saturday and after it. It's like two different houses. >> And I'm the only one who moved. It's lonely.
      cause: Sami had an ear infection and his temperature shot up too quick. That's all it was. >> Such a small reason. It scares me that that's all it takes.
      Is he all right now? Has it happened again? How is he now?: Sami's perfect, alhamdulillah. He's had two colds since and nothing happened. He's currently obsessed with bin lorries. >> He's completely over it. I look at him and I still feel I've only got him on loan.
      What did the doctors say? Could it happen again? What did the hospital tell you?: The doctors said a febrile seizure does no harm, one in three have another, and he'll grow out of it by six. >> I only heard one in three. I've worked out how many nights it is till he's six.
  - text: I check him at night. I've got alarms, on vibrate, twelve, two and four. I do his temperature and hold my finger under his nose. I've got three thermometers, because I get discount, and you need a third for when two disagree. >> It's always thirty-six point something. I get back in bed and think, but did I have it in his ear properly? And I'm frightened all over again.
    emotions: anxious, exhausted, embarrassed
    key_phrase: I check him at night
    reflection: You check so that you can rest, and the relief is gone before you're back in bed.
    open_question: What is it like, standing by his bed in the dark?
    confirmation: It doesn't even last across the landing.
    transition: It's because I keep seeing it.
    follow_ups:
      feeling: Going in, it's dread, every single time. Then I feel his breath and I go weak with relief. >> I'm sort of hooked on that second. It's the only peace I get.
      thought: Outside his door I think, he's too quiet. And if he makes a noise I think, what's that noise? >> There's no right way for the poor child to sleep.
      meaning: It means I've hardly ever had more than two hours in a row since February. It's like having a newborn who never gets older. >> I'm so tired I could weep.
      cause: If it happened in the night, nobody would see. That's what I can't get past. >> It was so silent, you'd think there'd be a scream. That haunts me.
      What would happen if you did not check? Have you ever missed a check? Have you tried not checking?: I slept through the two o'clock once, and woke up and ran in so fast I broke my toe on the door. He was fine. >> You'd think that would prove something. I just felt I'd got away with it.
      Does it wake him? Does he notice? How does he react to the checking?: He turns his head for the thermometer in his sleep now. And he does his teddy's temperature. >> Everyone thinks that's so cute. It makes me feel ill.
  - text: We were making pancakes, and he was on his little step, and he just went stiff and tipped. Then the jerking, and his eyes went back, and his lips went this grey-blue. It was three minutes. I timed it, you're meant to time it. >> I did it all right, on his side, nothing in his mouth. I was like a robot. I've never been so frightened in my life.
    emotions: terrified, helpless, shocked
    key_phrase: It was three minutes
    reflection: You did everything right, and for three endless minutes you could only watch.
    open_question: What was happening inside you during those minutes?
    confirmation: I could only watch. That's the bit.
    transition: And there's a part I always leave out.
    follow_ups:
      feeling: I felt helpless, during the seizure. I'm his mum, and I was right there with my hands on him, and it made no difference at all. >> I didn't know that could happen. I thought being there was the whole thing.
      thought: Half of me was counting, and the other half was just going, please, please, take anything else. >> I'd have given my legs. I still feel I owe something.
      meaning: It showed me how thin it all is. One second he's asking to crack the egg. >> I can't walk on it normally now I know. It's like ice.
      cause: I timed it because it was the only job there was. Over five minutes is dangerous. >> I still can't look at the oven clock without my stomach going.
      Were you on your own? Who else was there? Who called the ambulance?: Yusuf was at work. Ilhan rang 999, because I told her to, and Zak hid under the table. >> She was eight, and she gave the postcode so nicely. I feel terrible that she had to.
      What happened next? Did he go to hospital? How long did the ambulance take?: The ambulance took eleven minutes, and they kept him in one night at the Children's. He loved it, there was a fish tank. >> I sat up in the chair and watched the monitor. I don't think I've ever really got out of that chair.
  - text: (Stops. Her hands go still) When the jerking finished he went completely floppy, and I couldn't see him breathing. And I thought he was dead. For about ten seconds, I had a dead son. >> Then he sighed. And everybody says, so it was all fine. But I'd been there. I know what it's like now, and I can't stop knowing.
    level: emotional
    emotions: devastated, terrified, alone, haunted
    key_phrase: I thought he was dead
    reflection: For those seconds you lost him, and getting him back hasn't undone it.
    open_question: What has it been like to carry those ten seconds alone?
    confirmation: It hasn't undone it. Nobody gets that.
    transition: And it keeps coming back at me.
    follow_ups:
      feeling: There isn't a word. Everything just went out, like a power cut, right to the edges. >> I think I'm still grieving, and he's upstairs playing. It makes no sense.
      thought: I thought, how am I going to tell Yusuf? Really calmly. >> I'd started on the sentence. I feel sick that I've got that sentence in me.
      meaning: Other mums imagine it. I'm not imagining, I'm remembering. >> That's why it's no good telling me it's unlikely. I feel so far away from them.
      cause: They go limp afterwards, it's normal, it's in the leaflet. I knew that. >> It didn't matter what I knew. His arm just fell off my knee.
      Have you told anyone that? Does your husband know you thought that? Why do you leave it out?: I've never told anyone about the ten seconds. I go straight from the timing to the fish tank. >> I felt if I said it out loud it might hear me.
  - text: (Tearful) Sometimes I'm bathing him and I see it, his face that colour, on top of his real face. And I've noticed I hold back. I do all his checks, but I don't sniff his neck any more. >> It's like I'm trying not to get any more attached. To my own baby. What kind of person does that.
    level: emotional
    emotions: ashamed, sad, frightened, guilty
    key_phrase: I hold back
    reflection: Loving him has become so frightening that part of you keeps a little distance.
    open_question: What is it like to notice yourself holding back?
    confirmation: It's frightening to love him, yeah.
    transition: And I know exactly why it happened that day.
    follow_ups:
      feeling: I'm so ashamed. He puts his arms up and I feel his forehead. >> And I miss him. I miss just squashing him.
      thought: I think, don't, don't enjoy him too much. >> As if I could get it down to an amount I could survive. It's awful.
      meaning: It means that day took something even though he lived. It took the easy way I had with him. >> He's my last one, and I'm gutted.
      cause: When he's being really gorgeous, that's when the picture comes. So I've sort of learnt to flinch. >> It's like touching a fence you've had a shock off.
      How often do you see it? Do you get flashbacks? What brings the picture back?: The picture comes a few times a week, for a second or two. The smell of batter does it, or him lying on the floor with his cars. >> I know where I am, I don't go anywhere. It just leaves me cold all over.
  - text: (Whispers) That morning I'd looked at them all and thought, I'm so happy, I've got everything. And ten minutes later he was on the floor. I took my eye off. I'm not someone who's allowed to be that happy. >> I know it was his ear. But deep down I feel like I was shown what happens, and I've been careful never to feel it again.
    level: core_belief
    emotions: guilty, afraid, sad
    key_phrase: allowed to be that happy
    reflection: It feels as if your happiness brought it on, so you daren't be happy again.
    open_question: What has it cost you, keeping happiness at a distance?
    follow_ups:
      feeling: I feel guilty, like I left a door unlocked. And so sad, because it was such a nice feeling. >> The sun was on the table and everything.
      thought: What I say to myself about that morning is, you got smug, and look. >> I'd never think that about another mum. It's such a cruel thing to think.
      meaning: It means I've been making myself miserable on purpose, as a sort of payment. >> Eight months. And nobody even asked me for it.
      cause: The two things were so close together, they've got stuck. Like two labels through the printer. >> And if it was me, then I can stop it happening again. That's less scary than an ear.
      Do you really believe being happy caused it? Had you been happy before without anything happening?: I'd been happy hundreds of times before and nobody had a seizure. I was happy for most of my twenties. >> I'd not thought of counting those. It loosens it a tiny bit.
answers:
  feeling:
    - With Sami I feel like someone's handed me an egg to mind, and it's got legs. >> It's love, but it's all been turned into fear.
    - When I think about that day I go cold and a bit unreal. >> Then I feel silly, because there's parents on that ward who never got to go home.
  thought:
    - I think, if I don't check, that'll be the night it happens. >> It's so convincing at two in the morning. I'm up before I've decided.
    - I think, what if they got it wrong, and it's epilepsy, or something in his brain? >> They only kept him one night. It niggles and niggles.
  body: If Sami feels warm, my hands go numb and I get a taste like coins. >> And my knees hurt, where I knelt on the tiles. That's strange, isn't it, after eight months.
  example: On Sunday he was staring at nothing, and I screamed his name and dropped a plate. He was doing a poo. >> He burst into tears. I frightened him more than anything ever has, and I felt dreadful.
  meaning: The worst thing is that it happened in my kitchen, on a nice day, with me right there. >> There's nowhere safer than that to go. So I never feel safe.
  self_view: I feel like a mum who got a warning. Like I'm on a final written. >> I used to think I was really good at it. I've lost all my confidence.
  onset: The checking started the night we brought him home. It was only meant to be till he'd finished the antibiotics. >> Then there was never a night that felt safe to be the first one.
  frequency: I check Sami three times a night, and I feel his forehead maybe thirty times a day. I pretend I'm doing his hair. >> If he's got a sniffle I just sleep on his floor. It's relentless.
  trigger: What sets me checking Sami is pink cheeks, or him going quiet, or a message from nursery saying there's a bug going round. >> There's always a bug going round. I live in dread of that app.
  impact: I'm so tired I tried to open the front door with my work fob. And the other two get what's left, which is mostly shushing. >> Zak asked if he'd get more cuddles if he had a seizure. That killed me.
  behaviour: I feel his head, then I do the thermometer, then I make him say something so I know he's in there. >> He says, "I'm fine, Hooyo," like a tired little man. It makes me want to cry.
  coping: I write all his temperatures in a book, so I can look at the nice flat line. >> It soothes me for a minute. But it only goes up to now, that's the trouble with it.
  aftermath: After I've checked I feel all warm and floppy, for about as long as it takes to get the duvet back on. >> Then the doubt starts, and it's a bit stronger for being fed.
  fear:
    - I'm scared Sami will have a seizure in the night, on his back, and I'll be asleep, having a lovely dream. >> And I'll go in in the morning. I can't go any further than that.
    - My deepest fear is that Sami has another seizure, and this time he doesn't come round. >> (Shakes her head) That's the bottom one. There's nothing under that.
  cause: I think I never got to fall apart. I had to be calm for the ambulance, and then everyone was so relieved. >> So it's all still in there, like a parcel nobody's collected.
  function: The checking means I'm never more than two hours from knowing he's alive. >> It chops the night into bits I can stand.
  barrier: I can't drop a check, because which one? Whichever I pick, that's the one I'd never forgive myself for. >> So I feel stuck with all three.
  exception: When we stayed at my mum's, she had Sami in with her, and I slept six hours. >> Somebody else was on watch, somebody I rate. I woke up feeling like I'd been ironed.
  origin: I used to check my baby brother was breathing, when I was about nine. I'd hold a bit of tissue by his nose. >> Nobody asked me to. I'd forgotten that. I was a scared little thing, really.
  others_view: Everyone's filed it as a scare with a happy ending. The health visitor said, "Bet that gave you a fright, Mum." >> I laughed. Inside I was screaming.
  wish: I'd like to put him to bed and say see you in the morning, and just assume it. >> I used to say it every night without even listening. I long for that.
  scale: The fear about Sami is seven out of ten on a well day. If he's got a temperature there isn't a number. >> Even saying temperature's put it up one.
  evidence_for: It came with no warning last time, and one in three do have another. >> That's a real number, from a real doctor. It's what keeps me setting the alarms.
  evidence_against: I've done about seven hundred night checks and never found a thing. And the consultant said checking can't prevent them anyway. >> Seven hundred. I feel tired just hearing that.
  alternative_view: I suppose he's been getting through the nights by himself, and I've just been visiting. >> That's quite a nice thought, him being good at it. I'd like to trust him.
  friend_perspective: I tell mums at the counter all the time. I say, it's horrible to see but it doesn't hurt them, and you need your sleep. >> They go away so comforted. I stand there feeling a total hypocrite.
  next_step: I could leave the thermometer downstairs, and only look in from the door. >> Or give two of the three away. That makes me feel wobbly, but not impossible wobbly.
  prediction: If I skipped a check, I think I'd lie there rigid till the next one, and he'd be fine. >> Funny, I said he'd be fine. It's me I'm expecting to not cope.
  has_told: Everyone's had the story of the seizure, I've got it down to a routine. Nobody but Yusuf knows about the alarms. >> I'd be embarrassed. I'm meant to be the medical one.
  What happened to Sami? What happened in February? Can you tell me about the seizure?: Sami had a seizure on the kitchen floor, from a fever, one Saturday morning. He had a night in hospital and he's been well ever since. >> It takes ten seconds to say. I've been living in it for eight months.
  What is a febrile convulsion? Is it dangerous? Is it epilepsy?: A febrile convulsion's a fit little ones can get when their temperature spikes. It's not epilepsy and it doesn't damage them. >> I can say all that in my work voice. It doesn't reach the bit of me that saw it.
  How old is Sami? How old was he when it happened?: Sami's three and a half now. He was just coming up to three. >> He had his digger pyjamas on. I've had to give them away.
  Did anyone support you afterwards? Did anyone ask how you were? Did you get any help at the time?: We got a discharge letter and a sticker. Loads of people came round, but to see him, so I made them all tea. >> Nobody asked about me, and I didn't notice till about May. Then I felt really hurt.
