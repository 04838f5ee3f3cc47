Renee:
  introduction: my wife Renee
  pronouns: she
  cues: wife, partner, other half
  answers:
    description: Renee's a housing officer. Sharp, funny, doesn't miss anything. >> She could always get round me. It's uncomfortable, being married to someone observant.
    relationship: Seventeen years married. It's been a good marriage. At the moment it's more of a well-run household. >> That's down to me, and I'm not easy about it.
    has_told: Renee knows about the complaint and the referral. She gets a summary. >> I don't bring the rest in the house. She's stopped asking, which I thought I wanted.
    others_view: Renee would say I went to work one day and didn't come back. >> She has a turn of phrase. It's hard to hear because it's accurate.
    person_response: Renee used to push. Now she just looks at me, and puts my dinner in the oven. >> I preferred the pushing. It felt less final.
    feeling_towards: I love Renee. I know that the way I know my blood group. I just can't feel it at present. >> What I do get is guilt. That comes through fine.
    say_to: I'd tell Renee it's not that I've stopped loving her. And to hang on a bit, if she can. >> I ought to be able to say that. It's twelve feet from the car to the door.
Kez:
  introduction: my crewmate Kez
  pronouns: she
  cues: crewmate, crew mate, work partner
  answers:
    description: Kez has been my crewmate six years. Five foot two, swears like a docker, best I've worked with. >> She still cries at jobs. I used to tease her. Now I envy it.
    relationship: Kez and I can run an arrest without speaking. We used to talk all day, as well. >> It's a quiet cab now. I feel bad, it's a long shift for her.
    has_told: I've not told Kez anything. I don't need to, she sits two feet away. >> She asked once. I said I was tired. She said "right", and I felt about so high.
    others_view: Kez thinks I'm in trouble. She's started doing the relatives, without mentioning it. >> She's carrying me, in that respect. It's humbling.
    person_response: Kez doesn't make speeches. She buys me a pasty and turns the radio up. >> I'm grateful. I haven't said so.
    feeling_towards: I'd trust Kez with my life. I'm fond of her, in so far as I'm anything. >> And a bit ashamed, in front of her. She knew me before.
    say_to: I'd say to Kez, thanks for covering. And that I know she has been. >> She'd tell me to shut up. It'd be a relief all round.
Stuart:
  introduction: my team leader Stuart
  pronouns: he
  cues: team leader, manager, boss, supervisor, line manager
  answers:
    description: Stuart's thirty-three and has been on a course. He's decent enough. I was his mentor. >> I taught him to reverse the vehicle. It's galling to be managed by him.
    relationship: Stuart and I got on fine until this. Now I'm correct with him. >> He's only doing what I'd have done. That's what's annoying.
    has_told: I've told Stuart I'm fine, in writing. >> Anything I tell him, he has to do something about. So I'm careful.
    others_view: Stuart thinks I'm an incident waiting to happen. He'd say he's worried about me. >> He may even mean it. I find that harder.
    person_response: Stuart nods a lot and says his door's always open. >> He hasn't got a door. It's open plan. It does irritate me.
    feeling_towards: Stuart irritates me, and I feel sorry for him. It's a rotten job. >> It's easier to be annoyed with him than to think he's right.
    say_to: I'd tell him he should have come to me first, man to man. >> I'd have lied to him. But I'd have liked the chance.
Maya:
  introduction: my daughter Maya
  pronouns: she
  cues: your daughter, my daughter
  answers:
    description: Maya's fourteen. Plays the cello, argues like a barrister. >> She's very like me, poor kid. I'm proud of her, and I don't say it.
    relationship: Maya and I used to be thick as thieves. Now I get one-word answers. >> Some of that's her age. I'd like to think all of it, but I don't.
    has_told: I've said nothing to Maya. She's a child. >> She's noticed, though. She watches me like I used to watch my mother, and I hate that.
    others_view: Maya probably thinks I'm not interested. >> That's a painful thought. It's the reasonable conclusion from the evidence.
    person_response: Maya says "never mind" and puts her headphones on. >> It's very polite. It goes right through me.
    feeling_towards: I'm proud of Maya, and slightly afraid of her. She sees through things. >> Mostly I feel I'm missing it, her growing up.
    say_to: I'd tell Maya that her things do matter. That nobody has to die for it to count. >> I could actually say that one. I'm nervous she'd just shrug.
Isaac:
  introduction: my son Isaac
  pronouns: he
  cues: your son, my son
  answers:
    description: Isaac's eight. Football and sharks. Never stops talking. >> He thinks I'm a superhero, which is awkward at present.
    relationship: Isaac still runs at me when I come in. He hasn't given up yet. >> I pick him up and wait to feel it. That's a rotten thing to admit.
    has_told: Isaac just knows Daddy's tired. >> He brings me a blanket. He shouldn't be having to think of that.
    others_view: Isaac drew the family for school, and I was asleep in it. >> Good likeness. It's on the fridge, so I get to feel bad daily.
    person_response: Isaac just tries again, louder. >> I dread the day he doesn't.
    feeling_towards: Isaac's the nearest I get to feeling anything. It's a sort of ache. >> He trusts me so completely. It's frightening.
    say_to: I'd tell him it's not his job to cheer me up. >> I know where that leads, and I don't want it for him.
Mum:
  pronouns: she
  cues: your mother, my mother
  answers:
    description: My mother came from Jamaica at nineteen and nursed at King's for forty years. Never had a day off sick. >> She's seventy-six and still tells me to stand up straight. I admire her. She's not cosy.
    relationship: I see Mum every week. We get on. We discuss vegetables. >> There's a lot we've agreed not to mention. It's companionable, and a bit sad.
    has_told: Mum doesn't know I'm here. >> She'd ask what I had to complain about. I'd be embarrassed.
    others_view: Mum would say you pray, you wash your face, and you go to work. >> It got her through. I feel rather feeble by comparison.
    person_response: Mum goes quiet and gives you something to carry. >> It's affection, if you know the language.
    feeling_towards: I respect my mother more than anyone living. It's not quite the same as warmth. >> I'd have liked a bit more of the other thing. I feel disloyal saying so.
    say_to: I'd like to ask her how she stood it. And whether she did, really. >> I doubt I ever will. I'm afraid of upsetting her.
Dad:
  pronouns: he
  cues: your father, my father
  answers:
    description: My father was a telephone engineer. Big laugh, could mend anything. He died when I was thirteen. >> Heart. It was a long time ago. I don't generally go into it.
    relationship: Dad and I were close. I held the torch for him. He died when I was at school. >> I'm two years off the age he was. I do notice that.
    has_told: People know my father's dead. They don't know the details. >> Renee has the outline. I've never felt able to fill it in.
    others_view: I'd like to think Dad would be proud. He'd probably say I look tired. >> He was softer than Mum. I could do with that.
    person_response: Dad would put his hand on the back of your neck and not say anything. >> I can still feel exactly where. I miss that.
    feeling_towards: I loved my father. I don't take it out and look at it much. >> It's kept rather well, unfortunately.
    say_to: (Pause) I'd say sorry. I'll leave it at that. >> And that I know what to do now. I learnt.
