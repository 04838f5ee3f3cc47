Lynne:
  pronouns: she
  cues: wife, partner, other half, missus
  answers:
    description: Lynne's fifty-five, small, and misses nothing. She can spot a forged passport or a husband with something on his mind. >> I married above myself, and I've always known it.
    relationship: Thirty-two years, Lynne and me. Sound underneath, but we're rubbing, with me home. >> We never had to share a weekday before. I'm sorry for what she's had to put up with.
    has_told: Lynne knows more than she did. I've told her I've been sad. >> There's a good bit still in the stores. I'm letting it out in small lots.
    others_view: Lynne says she doesn't care if I sweep the roads, so long as I stop sighing. >> I can't quite believe her. I'd like to.
    person_response: Lynne looks at me over her glasses and waits. Then she says one sentence, and it's generally right. >> It's very trying.
    feeling_towards: I think the world of Lynne. I feel I'm short-changing her. >> She signed up for a going concern.
    say_to: I'd say to Lynne, I don't know what I'm doing, love, and I'd like to not know with you. >> Duw. I might write that down.
Carys:
  introduction: my daughter Carys
  pronouns: she
  cues: daughter
  answers:
    description: Carys is thirty, a physio in Cardiff, with a boy of four. Bossy. I can't think where she gets it. >> I'm that proud of her I have to leave the room.
    relationship: Carys and I get on better now than when she was small. I was at work for most of that. >> I'm sorry for it. I'm trying to do it right with the little one.
    has_told: Carys knows I come here. It was her made me use the voucher. >> I don't tell her the low bits. You don't, with your child.
    others_view: Carys thinks I should take the college and stop being a martyr. >> She says it with her mouth full, as if it was easy. I envy her that.
    person_response: Carys says, "Oh, Dad," and sends me a podcast. >> I've eleven waiting. It's nice to be thought of.
    feeling_towards: Soft as butter, I am, about Carys. >> I don't like her seeing me at a loose end. I was always the one who knew things.
    say_to: I'd say, sorry about the sports days. I thought I was doing it for you. >> She'd tell me not to be so dull. I'd still like it said.
Kev:
  introduction: my old mate Kev
  pronouns: he
  cues: best friend, best man, oldest friend, mate
  answers:
    description: Kev was our toolsetter. Big, untidy, laughs like a drain. He'd give you his last Rolo. >> There's no side to him at all. I always felt better for seeing him.
    relationship: Kev and I go back to eighteen. I've not seen much of him since we shut. >> (Looks at his notebook) One thing and another. It's a pity.
    has_told: I've not talked to Kev, not about anything that matters. >> It's a bit complicated, with Kev.
    others_view: Kev thinks I'm the straightest man in Gwent. He said so at my fiftieth. >> I wish he hadn't.
    person_response: Kev makes a joke and gets a round in. That's his answer to most things. >> It's not a bad one. I miss it.
    feeling_towards: I love Kev like a brother. It's not comfortable, thinking about him. >> He's had a rougher year than me.
    say_to: I'd say, it's nothing you've done, Kev, me stopping away. >> There's more, but that's as far as I can get.
Dad:
  pronouns: he
  cues: father, old man
  answers:
    description: Dad was a furnaceman at Llanwern, till they cut it back. A big, singing sort of man, and then a quiet one. >> I only had the first kind for eleven years. I miss him.
    relationship: Dad and I were civil. I was always on my way out to work, rather pointedly. >> I'm not proud of that.
    has_told: Dad's been gone twenty-seven years. We never spoke about him losing his job. >> He's the one man I'd like to ask, now.
    others_view: Dad would say take the money, boy. Or he might not. He knew what it was to be no use. >> I never found out what he thought about anything. That's sad.
    person_response: Dad would nod and look out of the window. >> I took it for not caring. I know that look from the inside now.
    feeling_towards: I was ashamed of Dad, and now I'm sorry for him. >> It's come very late. It aches.
    say_to: I'd say, I understand now, Dad. Shove up. >> (Takes out his handkerchief) Dear me. That came from nowhere.
Mam:
  pronouns: she
  cues: mother, mum
  answers:
    description: Mam's eighty-four, in a sheltered flat in Malpas. Sharp as a tack. She cleaned offices for twenty years to keep us. >> I've never seen her sit through a whole programme. I'm in awe of her, a bit.
    relationship: I see Mam every Sunday and do her jobs. She saves them up for me, lately. >> I think she breaks things on purpose. It's kind of her.
    has_told: Mam knows the works has shut. I've told her I'm consulting. >> I couldn't have Mam go through it a second time.
    others_view: Mam watches me when I sit down. She doesn't say anything. >> I know who she's seeing, and it's horrible for us both.
    person_response: Mam says, "Well, there we are," and cuts you some cake. >> It's seen her through a lot. It doesn't leave much of an opening.
    feeling_towards: I'm grateful to Mam, more than I could tell her. >> I wanted to be the one man she never had to keep.
    say_to: I'd say, I'm not going the way he went, Mam. You can stop watching. >> I'd like to be sure before I said it.
