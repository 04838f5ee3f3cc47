# Skill tag: the phrases that confirm its skill error. "You have to" is absent, because it more
# often reflects the client's sense of duty.
advice: >-
  should, ought, you need, you just need, you really need, you just have to, you really have to, think you have,
  you could, you might, you may want, you would better, would feel better, suggest, suggestion, recommend, advise,
  advice, encourage you, if i were, if i was, i want you to, good idea, be worth, is worth, best thing, be best,
  sensible, wise, would help, might help, will help, really help, good for you, do you good, world of good,
  important that, is time, why do not you, why not, have you tried, have you considered, have you thought, how about,
  what about, what if you, could not you, can not you, could you not, make sure, try, promise me, the answer,
  be better off if, i would try, i would just, i would go, i would tell, i would talk, i would start, i would leave,
  i would say no, i would definitely, i would get, i would give, i would take, i would ring, i would cut, i would keep,
  i would have a, i would speak, have you maybe tried, have you ever tried, have you ever thought,
  have you ever considered, could you maybe, you want to get, really important to have, is important to have,
  important to keep, important to get, important to talk, important to take, important to look, important to make
reassurance: >-
  worry, worrying, fret, fine, okay, all right, sure, certain, positive, confident, promise, i bet, i know, doubt,
  at least, bound to, going to, probably, definitely, honestly, trust me, believe me, of course, better, easier, worse,
  not true, not your fault, not that bad, not as bad, not the end, no need, nothing to, you are not, you have not,
  you are doing, you are a, you have got this, you can do it, should not, must not, do not be, do not feel, do not cry,
  do not panic, everyone, everybody, nobody, no one, we all, just a, just stress, only, plenty, heals, healer,
  for a reason, silver lining, bright side, chin up, cheer up, hang in, work out, for the best, stronger, so much,
  lucky, the tunnel, will pass, will get, will work, will come, will feel, will find, will see, will understand,
  will love, will forgive, will manage, will cope, will settle, will sort, will turn, will meet, will bounce, will blow,
  will not happen, will not last, will not mind, will all, will soon, will look back, will do great, will be great,
  will be back, will be brilliant, will smash

# Advice is also confirmed by an imperative as its first word, after any softeners.
softener: just, maybe, perhaps, please
imperative: >-
  go, get, take, tell, talk, speak, ask, ring, call, phone, text, stop, start, make, keep, put, cut, give, join, book,
  leave, do, focus, remember, be, forget, sit, walk, set, block, delete, write, send, eat, see, find, quit, ignore, say,
  let, think, look, turn, switch, avoid, apologise, exercise, relax, move, stand, dump
