Sam:
  introduction: my partner Sam
  pronouns: he
  cues: partner, boyfriend, husband, other half
  answers:
    description: Sam teaches Year Two. He's calm, a bit scruffy, sings when he's cooking. He's the kindest person I know. >> He leaves work at work. I watch him do it like it's a magic trick, and I feel a bit envious.
    relationship: We're good, underneath. Five years, and he's always been on my side. I'm just not very there at the moment. >> He'd do anything to help, and I won't let him. I feel bad about that.
    has_told: Sam knows I'm working a lot and sleeping badly. I haven't told him I'm frightened. >> He knows I'm here today. I said it was for sleep tips, and felt like a coward.
    others_view: I think Sam would say I'm brilliant and I'm making myself ill. >> He has to say the first part. It's the second part that worries me.
    person_response: Sam goes gentle. He brings me things and says "don't stay up too late". >> He doesn't push. Sometimes I wish he would.
    feeling_towards: I love Sam to bits. And I feel guilty nearly every time I look at him. >> The guilt's got in front of the love, lately. I want it the other way round.
    say_to: I'd say, it isn't you. I'm scared all the time and I didn't want you to see. Please don't stop asking. >> Oh. That last bit surprised me.
Helen:
  introduction: my manager Helen
  pronouns: she
  cues: manager, boss, line manager, supervisor
  answers:
    description: Helen's head of the department. Fifty-ish, very quick, never flustered. She's the one who put me forward. >> I'd like to be her, really. That's why it matters so much what she thinks.
    relationship: Helen's been nothing but supportive. We have a catch-up every other week, and I revise for it. >> It would almost be easier if she were awful. I'm so scared of letting her down.
    has_told: Helen has no idea. She asks how I'm finding it and I say, "Loving it, thanks." >> She stuck her neck out for me. I'd feel like I was telling her she'd got it wrong.
    others_view: Helen says I'm doing well. If she knew the hours, I think she'd be horrified, and tell me to stop. >> And then privately wonder why I need them. That's the bit I dread.
    person_response: Helen's always very relaxed about things. She says "good stuff" and goes to her next meeting. >> And I spend an hour anxiously working out what she meant by it.
    feeling_towards: I admire Helen, and I'm grateful, and I'm terrified of her. >> She's done nothing to earn the last one. It's just that her opinion matters so much.
    say_to: I'd like to ask her, did you ever feel like this? And am I honestly doing all right? >> I don't know if I'd believe the answer. I'd love to hear it, though.
Martin:
  introduction: my colleague Martin
  pronouns: he
  cues: Martin
  answers:
    description: Martin's the senior analyst. He's in his fifties, doesn't say much, knows where everything is. He trained me. >> And now I sign off his holidays. I feel awkward every time.
    relationship: Martin and I used to do the crossword at lunch. He's perfectly polite now, and so am I. >> I don't know which of us stopped. I miss it.
    has_told: I've never talked to Martin about it, not even about him going for the job. >> It just sits there between us, and I tiptoe round it.
    others_view: I assume Martin thinks it should have been him. He's never actually said anything like that. >> He might just be someone who folds his arms. I'm too nervous to find out.
    person_response: Martin just nods and says "righto", and writes something down. >> I'd give anything to know what he writes. It makes me so paranoid.
    feeling_towards: Martin makes me feel guilty and about twelve. I used to be really fond of him. >> I still am, under the nerves.
    say_to: I'd say, I'm sorry it wasn't you, and I could really do with your help. >> He'd probably be pleased. It's terrifying, though.
Dad:
  pronouns: he
  cues: father
  answers:
    description: My dad drove buses in Leicester for thirty years. He's quiet, very gentle, grows chillies on every windowsill. >> He takes things to heart and never says. I've always felt protective of him.
    relationship: Dad and I are close without talking much. He checks my tyres when I visit. >> I can read his face from across a room. I've been anxiously reading it all my life.
    has_told: Dad doesn't know any of this. He thinks I'm having the time of my life. >> He's so happy about it. I'd feel cruel.
    others_view: Dad thinks I can do anything. If he knew, he'd blame himself. >> That's what I couldn't bear. Not him being cross, him being sorry.
    person_response: Dad doesn't say a lot. He lights up when it's good news, and when it's bad he goes out to the shed. >> I'd do nearly anything to keep him out of that shed.
    feeling_towards: I feel so tender about Dad it almost hurts. >> And a bit trapped by it. You can't be cross with someone that gentle.
    say_to: I'd say, Dad, I'm finding it really hard, and I need you to be okay anyway. >> I've never asked him for that. It makes me want to cry.
Mum:
  pronouns: she
  cues: mother
  answers:
    description: Mum's a receptionist at a dentist's. She's chatty, always on her feet, feeds everybody. >> She worries for England. I suppose I get it from her, only I do mine in secret.
    relationship: Mum and I get on really well. We talk every week, just not about anything difficult. >> I sometimes feel lonely in the middle of a perfectly nice chat with her.
    has_told: I haven't told Mum. Not even that I went to the doctor. >> She'd be so hurt that I hadn't, which makes it harder each week.
    others_view: Mum thinks I'm the sorted one. She might suspect something, she keeps asking if I'm eating. >> Part of me hopes she'll guess.
    person_response: Mum goes into action. She cooks, she rings people, she lies awake. >> You end up comforting her. It's less tiring not to say.
    feeling_towards: I love Mum, and I miss her, even when I'm with her. >> There's a little bit of crossness too, that she can't tell.
    say_to: I'd say, Mum, I'd quite like you to worry about me, just for a bit. >> That feels such a greedy thing to want.
Nik:
  introduction: my brother Nik
  pronouns: he
  cues: brother
  answers:
    description: Nik's thirty-seven, loud, very funny. He had some bad years with money, and now he's got a van and two little girls. >> He's the most relaxed of all of us. It does feel slightly unfair.
    relationship: Nik and I get on, mostly by sending each other stupid videos. >> I'm fond of him. We've just never talked about what it was like back then.
    has_told: I've not said anything to Nik. He's probably the one who'd understand. >> I'd be embarrassed, though. I've always been the one who lends him things.
    others_view: Nik calls me Head Girl. I think he thinks it all comes easily. >> It stings a bit, though he means it fondly.
    person_response: Nik makes a joke first and then says something unexpectedly wise. >> It catches me off guard, so I'm wary of giving him the opening.
    feeling_towards: I'm fond of Nik, and a bit jealous. He got it all wrong and he's happy. >> I feel mean, admitting that.
    say_to: I'd say, I was on the stairs, you know. I heard all of it. >> I don't want him to feel bad. I'd just like somebody to know.
