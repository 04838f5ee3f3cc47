# Words that the spelling dictionary lacks and that must not be corrected.
known: >-
  counsellor, counsellors, counselling, gp, nhs, bacp, cbt, ptsd, ocd, adhd, emdr, hr, uni, mum, mums, mam, nan, nana,
  samaritans, whatsapp, facebook, instagram, tiktok, netflix, ai, chatgpt, chatbot, llm, json, app, online, email,
  emails, texting, texted, telly, cuppa, knackered, gutted, chuffed, mindfulness, journalling, journaling,
  catastrophising, catastrophizing, countertransference, introject, introjected, introjection, retroflection,
  retroflecting, organismic, actualising, actualisation, dysregulated, dysregulation, hypervigilance, hypervigilant,
  psychoeducation, psychodynamic, burnout, covid, behaviour, behaviours, behavioural, judgement, judgemental, defence,
  defences, practise, practising, centred, centre, favourite, colour, neighbour, neighbours, honour, humour, realise,
  realised, realising, recognise, recognised, apologise, summarise, criticise, criticised, criticising, patronising,
  patronised, minimising, sceptical, grey, mm, um, huh, ah, oh, lol, haha, rota, pub, takeaway, wifi, socialise, fiance,
  vape, carbs, unalive

# Grammatical words, which say nothing about the topic.
function: >-
  a, an, the, and, or, but, so, if, then, than, that, this, these, those, there, here, it, i, me, my, mine, myself,
  you, your, yours, yourself, we, us, our, he, him, his, she, her, hers, they, them, their, itself, himself, herself,
  themselves, am, is, are, was, were, be, been, being, do, does, did, doing, done, have, has, had, having, will,
  would, shall, should, can, could, may, might, must, not, no, yes, yeah, of, to, in, on, at, by, for, with, from,
  about, as, into, onto, over, up, down, out, off, through, around, what, when, where, who, whom, which, why, how,
  whether, because, while, though, although, just, very, really, quite, too, also, even, still, yet, ever, some,
  any, all, both, each, every, such, much, many, more, most, other, another, own, same, only, well, ill, id, wed,
  okay, oh, ah, mm, um, huh, now, again, one, else, since, after, before, rather, actually, basically, pretty,
  get, gets, got, getting, go, goes, going, gone, went, let, like, thing, things, something, anything, lot, lots,
  bit, little, kind, sort, way, maybe, perhaps, almost, right, make, makes, made, making, come, comes, came, coming

# Words of counselling talk that fit any client turn. A reflection made only of these is a stock phrase.
generic: >-
  sound, sounds, sounded, seem, seems, seemed, hear, hearing, heard, say, saying, said, tell, telling, told, feel,
  feels, feeling, feelings, felt, think, thinking, know, see, understand, wonder, wondering, sense, sensing, guess,
  suppose, imagine, mean, hard, difficult, tough, challenging, rough, awful, terrible, horrible, bad, easy, big,
  huge, real, truly, incredibly, extremely, totally, completely, clearly, obviously, definitely, moment, time,
  situation, experience, experiencing, deal, dealing, happening, happened, emotion, emotions, emotional, stuff,
  struggle, struggling, important, strong, strongly, affecting, affected, lately, currently, today, part, plate,
  correct, correctly, share, sharing, carry, carrying, take, taking, problem, problems, issue, issues, mind

# Words that open a spoken sentence without being part of it.
discourse_markers: >-
  so, and, but, okay, well, um, mm, oh, ah, yeah, yes, right, now, huh, then, great, good, sure, gosh, wow, like,
  anyway, actually, basically

# Frequent words of other languages in the Latin alphabet that are not also frequent in English.
foreign: >-
  je, tu, vous, nous, le, les, une, est, suis, pas, que, qui, bonjour, merci, avec, pour, votre, vos, cest, ca, va, allez, oui,
  moi, pourquoi, hola, como, estas, esta, usted, el, los, las, una, por, gracias, muy, te, se, sientes, hoy, buenos, dias, de,
  la, du, des, ich, sie, wie, ist, und, nicht, das, der, ein, eine, geht, es, ihnen, dir, dich, guten, danke, heute, ciao, che,
  sono, stai, grazie, oggi, ti, di, il, senti, voce, tudo, bem, obrigado, hoe, het, een, gaat, niet, jij, jak, nie, jest, masz,
  czy, dobry, sut, wyt, chi, ydych, diolch, shwmae, heddiw, aap, kaise, kaisi, hai, hain, kya, nahi, tum, namaste, merhaba, habari
