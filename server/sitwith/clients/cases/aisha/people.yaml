Yusuf:
  introduction: my husband Yusuf
  pronouns: he
  cues: husband, partner, other half
  answers:
    description: Yusuf's thirty-seven, he's a broadband engineer, and he's the calmest man alive. He once slept through a ceiling coming down. He says about one word to my fifty. >> It's a good word, usually. I'm so lucky, and I feel I'm wasting him.
    relationship: Me and Yusuf are solid, eleven years, but it's strained just now. I'm always asking him things and he's always answering. >> We used to be a double act. I miss it loads.
    has_told: Yusuf knows about the checking and the questions, he could hardly not. He doesn't know what it's like inside. >> I give him all the worries and none of the feelings. That's backwards, isn't it.
    others_view: Yusuf would say I'm a brilliant mum who's had a shock and won't sit down. >> He'd say it kindly, with bags under his eyes. I feel so guilty about those bags.
    person_response: Yusuf says it's fine, and then says it again, and then goes very quiet and unloads the dishwasher. >> I can tell how he is by how gently he does the plates. It makes me nervous.
    feeling_towards: I adore Yusuf. And I want to shake him, for being able to sleep. >> Mostly I'm just grateful, and scared of using him up.
    say_to: I'd say, you don't have to tell me it's fine. I just need you to know how frightened I was. And I want to know if you were. >> That's so much shorter than what I usually say.
Sami:
  introduction: my little boy Sami
  pronouns: he
  cues: youngest, toddler, little one
  answers:
    description: Sami's three, and he's a little tank. He loves bin lorries, he waves at them like they're royalty. He's never still. >> He's the picture of health, everyone says so. I wish I could see what they see.
    relationship: Sami's my shadow, or I'm his, really. We're never in different rooms. >> I'm with him constantly and I don't enjoy him enough. That makes me so sad.
    has_told: Sami doesn't remember any of it, apart from the fish tank. He just thinks mums come with thermometers. >> I'd like to fix this before he's old enough to work it out.
    others_view: Sami thinks I'm a bit of a nuisance. He pushes my hand off his head and says, "Not hot." >> He's always right. I feel told off by a three-year-old.
    person_response: If I look worried, Sami brings me a car. He puts it on my knee and stands there. >> He shouldn't have to. It melts me and it hurts.
    feeling_towards: I love Sami so much it's like a stitch. I can't feel it without the fear coming too. >> I'd love to have them separately again.
    say_to: I'd say, go on, go and climb it. I'll be over here. You're not made of glass, that's just me. >> I want to be able to mean that.
Ilhan:
  introduction: my daughter Ilhan
  pronouns: she
  cues: daughter
  answers:
    description: Ilhan's nine, and she's so clever, she wants to be a geologist. She's got rocks in all her pockets. She's very responsible. >> Everyone says she's just like me, and my heart sinks a bit.
    relationship: Me and Ilhan are really close. She's my right hand, and I'm trying to stop her being. >> It's so easy to lean on the sensible one. I feel bad every time.
    has_told: I've told Ilhan I see someone to help with my worrying. She said, "Good." >> Just like that, not looking up. I felt about an inch tall.
    others_view: I think Ilhan thinks I might break. She tells me things in a careful order, with the ending first. >> She says, "Nobody's hurt, but." It's heartbreaking.
    person_response: Ilhan goes quiet and starts helping. She'll get the boys' shoes on without being asked. >> Other people think it's lovely. I know what it is, and I feel sick.
    feeling_towards: I'm so proud of Ilhan, and so sorry. >> I look at her and I want to give her a day off.
    say_to: I'd say, you did brilliantly that day, and you should never have had to. It's not your job. Go and be nine. >> (Wipes her eyes) I could actually say that, couldn't I.
Zak:
  introduction: my son Zak
  pronouns: he
  cues: middle child, middle one
  answers:
    description: Zak's six, and he's a comedian. No front teeth, permanently upside down, loses a shoe a week. >> He's the one I worry about least, and then I worry about that.
    relationship: Zak and me used to be the silly ones together. He gets a bit lost in the middle now. >> He keeps trying new jokes on me. I feel I'm a really bad audience.
    has_told: I've not explained anything to Zak. He saw the seizure from under the table and he's never mentioned it. >> I should ask him. I'm nervous of what he'll say.
    others_view: Zak says I've got a "be careful" face. He does it, it's very accurate. >> I laughed, and then I went and felt terrible.
    person_response: When I'm stressed Zak gets louder and falls off things on purpose. >> He's trying to cheer me up, and I shout at him. I hate that.
    feeling_towards: Zak just delights me, when I remember to look. >> I feel I owe him about eight months.
    say_to: I'd say, tell me the joke again, I'm listening this time. >> He would, as well. He doesn't hold grudges, bless him.
Mum:
  pronouns: she
  cues: mother, mum
  answers:
    description: Mum's sixty, five foot nothing, and runs the whole street. She came here from Hargeisa with nothing and she's scared of nobody, except geese. >> She's my hero. It's quite tiring, being related to your hero.
    relationship: Me and Mum talk three times a day, and I do all her appointments. We're really close, in a practical way. >> There's things we've never gone near. I feel them, under the chat.
    has_told: Mum knows I fuss, and that I come here. She doesn't know I'm frightened all day. >> After what she's lived through I'd be embarrassed.
    others_view: Mum thinks I'm too thin and I read too much. She says the children are on loan from Allah and He's not careless. >> She means it as a comfort. It's the loan part that panics me.
    person_response: Mum says a prayer over me, blows on my head, and gives me something in a margarine tub. >> It does help, for a bit. I feel about six, in a nice way.
    feeling_towards: I love Mum so much, and I've been scared of losing her since I was eleven. >> I've never just had her, without counting.
    say_to: I'd say, Hooyo, when you were ill I was terrified, and I'm sorry for anything I got wrong. >> (Voice wobbles) I don't even know how I'd put that in Somali.
Dad:
  pronouns: he
  cues: father, dad
  answers:
    description: Dad drove a taxi for thirty years. Now he sits in a café on Stapleton Road, solving the Horn of Africa with five other men. >> I get the talking from him. I'm very fond of him.
    relationship: Me and Dad get on great, we both talk and neither listens. He was working most of my childhood. >> I wish I'd had more of him. He was always a shape under a blanket.
    has_told: Dad doesn't really know about any of it. He knows I had a turn in Lidl, and he blames Lidl. >> I like having one person who thinks I'm fine.
    others_view: Dad thinks I'm basically a doctor. He tells people I am. >> It's sweet, and I feel the weight of it.
    person_response: If I'm upset, Dad gives me twenty pounds and a proverb. >> It's never the right proverb. I do feel loved, though.
    feeling_towards: I feel soft about Dad. He wore himself out for us. >> There's a tiny bit of, where were you? I don't like that bit.
    say_to: I'd say, I know I said I could manage, Aabo, but I was only little. >> He'd be so upset. I think that's why I never have.
Sagal:
  introduction: my sister Sagal
  pronouns: she
  cues: sister
  answers:
    description: Sagal's twenty-nine, she's in marketing, and she goes bouldering. On purpose. She's never read a side effect in her life. >> I brought her up to be like that, really. I'm proud and a bit jealous.
    relationship: Me and Sagal are on voice notes all day. Mine are nine minutes and she plays them at double speed. >> She's my favourite person to laugh with. I've been a drag lately, and I know it.
    has_told: Sagal knows the most. She's the one who sent me the link for here. >> Even she only gets the comedy version. I'm the big sister, I feel I can't flop.
    others_view: Sagal says I've got trauma and need to feel my feelings. She's got it off the internet. >> It's very irritating, because I think she might be right.
    person_response: Sagal says, "Aisha, breathe," and then, "I'm not looking at another rash." >> She's the only one who says no to me. I'm cross, and I sort of trust her more.
    feeling_towards: I love Sagal to death, and I resent her a tiny bit for getting the childhood. >> It's not her fault. I'm the one who gave it to her.
    say_to: I'd say, can you be the big one for a bit? Just till Christmas. >> She'd probably love it. It's me that finds it scary.
