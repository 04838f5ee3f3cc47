Hannah:
  introduction: my daughter Hannah
  pronouns: she
  cues: daughter
  answers:
    description: Hannah's twenty-six, and does the X-rays at the hospital in Gateshead. She's quick and warm, and never stops talking. >> I don't know where we got her from. I'm that proud I can't look at her, sometimes.
    relationship: Hannah and me were always thick. She talked and I listened. I've let it go slack since the summer. >> It's all on my side. She's still pulling, and I feel it.
    has_told: Hannah thinks I'm a bit run down. I've let her think it. >> She's enough to carry. I feel shabby, all the same.
    others_view: Hannah would say I'm a stubborn old tup and she's worried sick. >> She's said the first part. I can see the second, and it pains me.
    person_response: Hannah asks and asks, and then she fills my freezer. >> There's fourteen dinners in there with her writing on. I can't bring myself to eat them.
    feeling_towards: I love Hannah more than anything on this earth. >> It's about the only thing I'm still sure of.
    say_to: I'd say, none of this is your fault, pet. You were the best of it. >> (Swallows hard) And that I'm sorry I've not been picking up.
Dad:
  pronouns: he
  cues: father, Jack
  answers:
    description: Dad was a hill shepherd for fifty years. Hard, fair, wonderful with a dog. He has dementia now, and he's in a home. >> He could tell six hundred ewes apart by their faces. It's cruel, him of all men.
    relationship: Dad and me could work side by side all day on ten words. I never knew if that was closeness or not. >> I'd like to think it was. I've no way to ask now.
    has_told: I've told Dad a few things lately, since he'll not remember. He says, "Aye, it's a bad job." >> It's the best talk we've ever had, which is sad.
    others_view: Dad would have said I wanted more work to do. He didn't hold with moods. >> He had them, mind. I feel I'm letting the side down just the same.
    person_response: If you were upset, Dad would hand you something to carry. >> I think now it was meant kindly. It felt like not being seen.
    feeling_towards: I've looked up to Dad all my life, and now I cut up his dinner. It's love, and it's guilt. >> I miss being a bit frightened of him.
    say_to: I'd say, it's me, Dad, it's Owen. I do come. I kept you as long as I could. >> (Looks away) I'd want him to say that'll do. Like he did to the dogs.
Lesley:
  introduction: my ex-wife Lesley
  pronouns: she
  cues: wife, ex-wife, ex, marriage, divorce
  answers:
    description: Lesley works in a building supplies office in Morpeth. She's lively, likes company. She's a good woman. >> She was wasted up a farm track with me. I always felt that.
    relationship: Lesley and me were married twenty-five years. She left two years back, and it was made final in August. There was never a row. >> We're very polite. I'd have sooner had plates thrown.
    has_told: I've told Lesley nothing. That was rather the trouble all along. >> It'd be a cheek to start now she's got free.
    others_view: Lesley would say I've been going under for years and wouldn't shout. >> She saw it before I did. I feel bad for how long she stood on the bank.
    person_response: Lesley used to ask what I was thinking, and I'd say, "Nowt much." In the end she stopped asking. >> I remember noticing, and being relieved. I could weep at that now.
    feeling_towards: I'm still fond of Lesley. More than fond. I've no bitterness. >> I still sleep on my own side. It's a lonely habit.
    say_to: I'd say, I did want you to stay. I should have said so. >> It's two years late. It'd ease me for her to know it wasn't her.
    Why did you split up? Why did the marriage end? What happened with your wife?: Lesley got tired of living with a man who didn't speak. Then Dad moved in, and there was nothing left over for her. >> She was right to go. It doesn't stop me listening for the car.
    How did the divorce affect you? What was it like when the divorce came through?: I'd thought I was used to Lesley being gone. Then I saw the divorce typed out, and the bottom went out of me. >> I must have been hoping, without telling myself.
Davy:
  introduction: my mate Davy
  pronouns: he
  cues: mate, best friend, oldest friend
  answers:
    description: Davy's a fencing contractor, and plays the pipes. He's a big, untidy, swearing sort of man. We started school the same day. >> He's soft as butter underneath. I miss him.
    relationship: Davy and me sat next to each other every Thursday for thirty years, playing tunes. I've hardly seen him since June. >> We never talked about much. I always felt known, though.
    has_told: I've not told Davy how I am. I think he's smelt something, mind. >> He's driven past my road end twice this week, and it's not on his way to anywhere.
    others_view: Davy would say I look like death and should come for my tea. >> He'd be hurt to think I couldn't tell him. That bothers me.
    person_response: Davy doesn't ask. He turns up with a load of logs and stands about. >> He's leaving me room to speak. I feel awful, watching him drive off.
    feeling_towards: I'd trust Davy with anything. He's the nearest I've had to a brother. >> I've never told him. We'd both have to leave the county.
    say_to: I'd say, I'm not right, Davy. I've not been for a good while. I could do with a hand. >> He'd be there in ten minutes. It chokes me, knowing that.
Mam:
  pronouns: she
  cues: mum, mother
  answers:
    description: Mam was small and busy, and sang about the house. She reared the pet lambs in the bottom oven. She died nine years ago. >> She did the talking for all of us. It's been very quiet since.
    relationship: Mam and me were close. It was her that got me on the fiddle. >> She could tell how I was by how I shut the door. I miss being read like that.
    has_told: I never had to tell Mam things, she just knew. >> So I never learnt how. I feel the lack of it now.
    others_view: Mam would take one look at me and send for the doctor and the frying pan. >> She'd be heartbroken. I'm glad she's not here to see.
    person_response: Mam would put a hand on the back of your neck, going past, and say nothing. >> I can feel Mam's hand on my neck yet. Nobody's done that for a long time.
    feeling_towards: I've nothing but warmth for Mam. I've thought about her a lot lately. >> I feel about six years old when I do.
    say_to: I'd say, I tried with Dad, Mam. I did try. >> She'd know I had. She was married to him.
Moira:
  introduction: my sister Moira
  pronouns: she
  cues: sister
  answers:
    description: Moira's three years older, and lives in Darlington. She got away at eighteen and does something with the council. >> She's brisk, but there's no harm in her. I feel slow beside her.
    relationship: Moira and me get on at a distance. We ring about Dad, and that's about it. >> I'd have liked more help. I never asked, so I can't complain.
    has_told: Moira knows nothing about how I've been. >> She asks after Dad and the dog. I don't come up, and I'm half relieved.
    others_view: Moira thinks I must be enjoying my freedom, now Dad's seen to. >> I said aye. It made me feel a long way from anybody.
    person_response: Moira tells you what to do and then has to dash. >> It's her way of caring. It leaves me tired.
    feeling_towards: I'm fond of Moira, with a bit of a grudge in it. >> She got a life and I got Dad. I'm not proud of thinking that.
    say_to: I'd say, it was a lot harder than I let on, and I wish you'd come and looked. >> She'd be upset. I think she'd want to know.
