Por Por:
  introduction: my grandmother Por Por
  pronouns: she
  cues: grandmother, grandma, gran, granny, nan
  answers:
    description: Por Por's four foot eleven and worked thirty years in a hotel laundry. She likes snooker and being right. >> She's the least embarrassed person I know. I'm in awe of it.
    relationship: Por Por and I shared a bedroom till I was nine. She was my person. >> I've not felt that close to anyone since.
    has_told: Por Por doesn't know how I feel. I've no means of telling her. >> It's a helpless position.
    others_view: Por Por tells the carers I build skyscrapers. She does it in mime. >> She's proud, and I squirm.
    person_response: Por Por clicks her tongue and feeds you. That covers most events. >> I miss being tutted at.
    feeling_towards: I love Por Por more than anyone, and I can hardly look at her. >> The love and the shame are the same size.
    say_to: I'd say, I know you. You're mine. I should have told everybody. >> That's hard to get out, even in English.
Hattie:
  introduction: my flatmate Hattie
  pronouns: she
  cues: flatmate, housemate, best friend
  answers:
    description: Hattie's from Harrogate and works for a wildlife charity. She's tall, warm, and loses things. >> She talks enough for two, which I used to find restful.
    relationship: Hattie and I have lived together since we were eighteen. Lately I've been keeping my distance. >> It feels like limping.
    has_told: Hattie doesn't know what's wrong. She thinks this hour is Pilates. >> I feel shabby about that.
    others_view: Hattie would say I'm her rock, and very low-maintenance. >> It's meant as praise, and it depresses me.
    person_response: Hattie hugs first and listens after. >> I can feel quite lonely inside a hug.
    feeling_towards: I'm fond of Hattie and sore at her, in equal parts. >> It's confusing to miss someone I'm avoiding.
    say_to: I'd say, I need you to remember I'm Chinese, and like me anyway. No. Not anyway. >> That "anyway" has shaken me.
Alistair:
  introduction: my director Alistair
  pronouns: he
  cues: boss, director, manager
  answers:
    description: Alistair founded the practice. He's sixty, cycles, and has been to Japan. He's a very good architect. >> I wanted to work for him for years, so it's deflating.
    relationship: Alistair's always been pleasant to me. Since the meeting he's been pleasant from further off. >> I feel like something he broke in a shop.
    has_told: Alistair has no notion how much I minded. >> I made sure of it, and now I resent him for not knowing.
    others_view: Alistair thinks I'm diligent. I doubt he could name anything I've drawn. >> That's dispiriting.
    person_response: Alistair says "marvellous" and backs out of the room. >> I'm left feeling I've been the awkward one.
    feeling_towards: I look up to Alistair, and I'd like to let his tyres down. >> I'm not used to feeling both.
    say_to: I'd say, you could have asked me. It would have taken four seconds. >> My voice went hard then. I quite liked it.
Mum:
  pronouns: she
  cues: mother
  answers:
    description: Mum alters wedding dresses. She came from Hong Kong at fourteen. She's brisk, and very funny in both languages. >> I only get half the jokes, which saddens me.
    relationship: Mum and I text daily, mainly photographs of meals. >> It's affectionate. I feel it could bear more weight, if I dared.
    has_told: Mum doesn't know I come here. She wouldn't disapprove, she'd just want to know what she did. >> I couldn't face her wondering.
    others_view: Mum thinks I've had it easy, and she's glad. That was the plan. >> I feel ungrateful for not enjoying it.
    person_response: Mum goes silent, with pins in her mouth, and brings it up a month later. >> The month is nerve-racking.
    feeling_towards: I admire Mum. I'm slightly angry that she let me drop the language. >> It's unfair of me. I fought her like a cat.
    say_to: I'd ask Mum what it was like for her, at fourteen. >> I'm ashamed it's never occurred to me.
Dad:
  pronouns: he
  cues: father
  answers:
    description: Dad's a driving instructor. He's taught half of Morecambe, and has a season ticket for the football. >> He calls everyone "boss". I used to cringe, and now it makes me tender.
    relationship: Dad and I get on best in the car. He collects me from places I could easily walk from. >> I feel safest in that passenger seat.
    has_told: I've told Dad nothing about all this. >> He's put up with far more, so I'd feel precious.
    others_view: Dad thinks I'm an architect already. I've stopped correcting him. >> It's sweet, and I feel a bit of a cheat.
    person_response: Dad says, "Never mind, mirror, signal," whatever's happened. >> It's comforting up to a point.
    feeling_towards: I feel protective of Dad, and sorry for ever wishing he'd talk less. >> The sorry part sits heavily.
    say_to: I'd ask Dad whether he really finds it funny, when they do his voice. >> I'm scared of either answer.
Calvin:
  introduction: my brother Calvin
  pronouns: he
  cues: brother
  answers:
    description: Calvin's nineteen, doing sports science in Preston. He's never had an unspoken thought. >> I find him restful and annoying.
    relationship: Calvin and I insult each other by text. We're close, I think. >> I'd be lost without the abuse.
    has_told: I've not said anything serious to Calvin. >> I'm the eldest. I'd feel undressed.
    others_view: Calvin thinks I overthink. He's put it on a mug. >> It needles me, being accurate.
    person_response: Calvin says "that's mad" and then turns up with chips. >> I'm touched, usually.
    feeling_towards: I envy Calvin. His Cantonese is worse than mine and he just shouts it at Por Por, happily. >> I feel stiff as a board beside him.
    say_to: I'd ask Calvin how he doesn't mind. >> I'd be sad if it turned out he does.
