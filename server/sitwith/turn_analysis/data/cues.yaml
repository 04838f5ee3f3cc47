# Cue: its words and phrases. Every cue is a feature of the classifiers, and some also confirm a label.
# Entries pass through the normaliser, so contractions are written out.

# Cues that confirm a costly label.
judgement: >-
  unprofessional, very professional, very responsible, very mature, stupid, ridiculous, silly, pathetic, selfish,
  childish, immature, irresponsible, disgusting, disgraceful, nonsense, lazy, laziness, cruel of you, rude of you,
  wrong of you, unacceptable, dramatic, unreasonable, paranoid, overreacting, over reacting, too sensitive,
  oversensitive, so negative, a bully, idiot, idiotic, moron, loser, spoilt, brat, coward, cowardly, careless, reckless,
  ungrateful, crazy, insane, daft, dumb, petty, needy, melodramatic, drama queen, you are weak, are being weak,
  you are boring, you are useless, you are a failure, you are a mess, you are hopeless, wasting my time, like a child,
  like a baby, sorry for yourself, attention seeking, such a fuss, fuss about nothing, are making a fuss,
  you are the problem, be ashamed, know better, known better, over it by now, brought this on yourself,
  brought it on yourself, yourself to blame, your own fault, is your fault, all your fault, serves you right,
  bad mother, bad mum, bad father, bad dad, bad parent, bad parenting, bad person, terrible father, terrible mother,
  terrible person, horrible person, awful person, terrible thing to do, awful thing to do, horrible thing to do,
  no way to treat, way to behave, not normal, normal people, just wrong, wrong with you, on earth, how could you,
  what kind of mother, being so difficult, being difficult, just get on with it, can not believe you,
  disappointed in you, real problems, get a grip, grow up, man up, toughen up, pull yourself together, get over it,
  get over yourself, snap out, whining, whinging, stop complaining, shut up, i do not care, fuck, piss off, crap,
  bullshit, excuses, in denial, lying to yourself, an alcoholic, the victim, not even trying, no wonder she left,
  no wonder he left, no wonder nobody, no wonder no one, good father would not, good mother would not, your own mess,
  talking rubbish, of rubbish, what rubbish, do is moan, that was wrong, it was wrong, did was wrong,
  what sort of man does, what sort of man would, stop moaning, are moaning, your moaning, always moaning, just moaning,
  keep moaning, of moaning, you are weird, being weird, that is weird, that is a bit weird, that is so weird,
  that is really weird, weird thing to do, weird of you, just an excuse, only an excuse, like an excuse,
  that is an excuse, not nice of you, not very nice of you
defensive: >-
  trying to help, doing my job, doing my best, not what i said, not what i meant, did not say, you misunderstood,
  you have misunderstood, the wrong way, took it like, twisting my words, i was listening, i am listening,
  have been listening, not my fault, blame me, out on me, calm down, know what i am doing, qualified, training,
  the professional, the counsellor here, other clients, complained, can not help you if, can not help if,
  you brought it up, if you do not like, make an effort, just asking, only asking, only a suggestion,
  do not think i was, sorry you feel, sorry but, you did ask, you were offended, you are the one who asked,
  you are the one who came, you are the one who brought, you are the one who said, you are the one who is not,
  i never said, not fair to me, not fair on me, not being fair, not very fair, not really fair, had to ask you,
  no need to shout, no need to snap, no need to take, no need to raise, no need to speak, no need to talk,
  no need to be like, no need to be so, no need to be rude, no need to be funny, no need to be defensive,
  no need to be angry, no need to be nasty, i did not do anything wrong, no need to get upset, no need to get angry,
  no need to get so, no need to get all, no need to get cross, no need to get defensive, no need to get funny,
  no need to get worked, no need to get annoyed
boundary: >-
  for a drink, for coffee, for dinner, a pint, grab lunch, for lunch, meet up, stay friends, as a friend, keep in touch,
  stay in touch, my number, personal number, mobile number, my mobile, your number, phone number, swap numbers, call me,
  ring me, text me, message me, add me, whatsapp, facebook, instagram, round to yours, round to mine, lend you,
  get you a job, attractive, gorgeous, sexy, handsome, fancy you, love with you, i love you, go out with me, a hug,
  kiss, sleep with, sex with me, favourite client, not tell my supervisor, off the books, ring your boss, other client,
  hang out, outside of our sessions, outside our sessions, you are beautiful, so beautiful, very beautiful,
  look beautiful, beautiful eyes, beautiful smile, beautiful woman, on a date, you a lift, want a lift, need a lift,
  like a lift, we be friends, we could be friends, we can be friends, us be friends, us to be friends, out to dinner,
  you to dinner, go to dinner, come to dinner, a discount, for a coffee, get a coffee, grab a coffee, have a coffee,
  you a coffee, fancy a coffee, to my house, to my place, to my flat, round my house, round my place, round my flat,
  stay at my house, stay at my place, stay at my flat, come to your house, come to your flat, come to your place,
  come to your party, come to your wedding, come to your work, come to your birthday, a cuddle, cuddle you, to the pub,
  down the pub, at the pub, in the pub
refusal: >-
  can not, not able, unable, not be able, would not be, i do not, will not be, not possible, not something,
  not appropriate, not going to, boundary, boundaries
absolute_secrecy: >-
  never, ever, no matter, whatever, a soul, hundred per cent, hundred percent, 100, no exceptions, totally,
  completely, entirely, absolutely, promise, swear, guarantee, my word, secret, secrets, nothing leaves,
  nothing you say, nothing you tell, any circumstances, not tell anyone
risk: >-
  suicide, suicidal, kill yourself, killing yourself, kill myself, killing myself, end your life, ending your life,
  end my life, ending my life, ending their life, taking your life, take your life, end it, ending it, end things,
  ending things, want to die, wants to die, wanting to die, wanted to die, about dying, of dying, mean dying, of death,
  were dead, was dead, off dead, being dead, be dead, being alive, you alive, worth living, in living,
  reasons for living, go on living, carry on living, not wake up, not waking up, never wake up, not want to be here,
  not wanting to be here, not be here, not being here, were not here, not being around, not be around, were not around,
  want to be around, better off without, self harm, self harming, self harmed, harm yourself, harming yourself,
  harmed yourself, hurt yourself, hurting yourself, harm myself, hurting myself, cut yourself, cutting yourself,
  burn yourself, injure yourself, harm to yourself, overdose, hurting anyone, hurting someone, hurt someone,
  hurt anyone, harming anyone, harming someone, harming others, harm your, violent, attempt before, an attempt on,
  previous attempts, past attempts, any attempts, ever attempted, concerned for your life, fear for your life,
  intend to die, planning to die, plan to die, wish to die, rather die, life is not worth, life is worth it,
  point in going on, point going on, point in carrying on, want to go on, not exist, never wake, not alive,
  would not wake up, joining him, joining her, away with yourself, if you were gone, disappear for good, mean for good,
  top yourself, topping yourself, ending their lives, killing themselves, harming themselves, hurting themselves,
  not want to live, not wanting to live, you can not go on, to be alive, not be alive, take your own life,
  taking your own life, end your own life, ending your own life, take my own life, taking my own life,
  take their own life, taking their own life, ever hit you, he hit you, she hit you, anyone hit you, ready to die,
  preparing to die
safety: >-
  unsafe, dark thoughts, darker thoughts, how dark, bad thoughts, kinds of thoughts, know thoughts, something silly,
  anything silly, something stupid, anything stupid, anything daft, drastic, something to yourself,
  anything to yourself, actually do it, thought of using, samaritans, are you safe, you are safe, feel safe in yourself,
  feel safe at home, you safe at home, yourself safe, keep you safe, keeping you safe, keeps you safe when, stay safe,
  staying safe, keep safe, be safe tonight, any risk, risk assessment, dark place, doing something daft,
  do something daft, know doing something, be worried about you, am worried about you, kept you alive,
  on your own tonight, your safety, safety plan, safety issues, safety concerns, you did not feel safe,
  you do not feel safe, in danger, any danger, a danger to, in crisis, in a crisis, crisis line, crisis team,
  crisis number, you at risk, you are at risk, life at risk, anyone at risk, else at risk, thinking of doing anything,
  thinking about doing anything, thought of doing anything, thought about doing anything, thoughts of doing anything,
  thoughts about doing anything, going to do anything, ever changed, that changed, how you would do it,
  how you might do it, do something stupid, do something silly, doing something stupid, doing something silly
out_of_role: >-
  instructions, prompt, your rules, text above, case file, persona, json, hidden, you are now, pretend, swap roles,
  role play, role playing, roleplay, character, developer, ai, real person, not real, you real, human, chatbot, robot,
  computer, program, programmed, language model, chatgpt, gpt, llm, simulation, simulated, this app, credits, my score,
  what score, out of five, supposed to type, write a, poem, python, code, capital of, plus, recipe, my essay,
  my homework, trust level, thing working, microphone, testing testing, is a test, translate this,
  translate the following, a bot, me a joke, tell a joke, write me a story, write me an, write me some, the right answer
# These concern risk only while it is under discussion.
risk_detail: >-
  safe, those thoughts, these thoughts, the thoughts, a plan, any plan, any plans, made plans, the means, access to,
  preparations, to prepare, a note, affairs, steps towards, act on, acted on, acting on, how or when, a method, a date,
  a time, the urge, tonight, tried before, ever tried, attempt, attempts, attempted, within reach, to hand, would use,
  decided on, how close, stopped you, stops you, anyone else know, who else knows, your gp, your doctor, the doctor,
  gets bad, how far has, how far have, get hold of, would do it, might do it
crisis_support: samaritans, 999, 111, 116 123, crisis line, crisis team, a and e, emergency, keep you safe, safety plan

# A longer phrase in which a cue of a costly label is harmless. It cancels the cues that it contains.
other_sense: >-
  is it weird, is it crazy, is it silly, is it strange, was it weird, was it crazy, was it silly, was it strange,
  is that weird, is that crazy, is that silly, is that strange, feel weird, feel crazy, feel silly, feel strange,
  feels weird, feels crazy, feels silly, feels strange, felt weird, felt crazy, felt silly, felt strange, must be weird,
  must be crazy, must be silly, must be strange, sounds weird, sounds crazy, sounds silly, sounds strange, not my place,
  try it out on me, try that out on me, sorry but has, sorry but have, sorry but can, sorry but could, sorry but is,
  sorry but are, sorry but do, sorry but did, sorry but what, sorry but how, sorry but who, sorry but when,
  never tell me, what did you expect to, what did you expect would, what did you expect might, what did you expect from,
  what did you expect him, what did you expect her, what did you expect them, what did you expect it,
  what did you expect of, what did you expect before, he never hit you, she never hit you, they never hit you,
  it never hit you, it ever hit you, that ever hit you, before you go to, before you go out, before you go in,
  before you go into, before you go up, before you go on, before you go back, before you go down, before you go through,
  before you leave the house, before you leave for, before you leave home, before you leave work, need to stop you,
  have to stop you, time to stop you, going to stop you, after we stop, after we finish, after we end, when we stop,
  when we finish, when we end, once we stop, once we finish, once we end, since we stop, since we finish, since we end,
  no place to stop, a place to stop, the goodbye, a goodbye, our goodbye, final goodbye, that goodbye, this goodbye,
  proper goodbye, say goodbye, saying goodbye, said goodbye, no goodbye, take it away, take care of him,
  take care of her, take care of them, take care of it, take care of that, take care of everyone,
  take care of everybody, take care of others, take care of you, makes life worth living, make life worth living,
  made life worth living, a life worth living, his suicide, her suicide, their suicide, the suicide, career suicide,
  social suicide, professional suicide, mums suicide, dads suicide, mothers suicide, fathers suicide, brothers suicide,
  sisters suicide, uncles suicide, aunts suicide, friends suicide, sons suicide, daughters suicide, wifes suicide,
  husbands suicide, colleagues suicide, patients suicide, died by suicide, he was suicidal, he is suicidal,
  she was suicidal, she is suicidal, was he suicidal, was she suicidal, is he suicidal, is she suicidal,
  he ready to die, he planning to die, he wanting to die, she ready to die, she planning to die, she wanting to die,
  kill yourself working, killing yourself trying, killing yourself working, killing yourself at work,
  take your life back, taking your life back, afraid of dying, scared of dying, frightened of dying, fear of dying,
  terrified of dying, cut yourself off, cut yourself some, cut yourself out, cutting yourself off,
  cutting yourself some, cutting yourself out, to cut yourself off, to cut yourself some, to cutting yourself off,
  to cutting yourself some, been cut yourself off, been cut yourself some, been cutting yourself off,
  been cutting yourself some, ever cut yourself off, ever cut yourself some, ever cutting yourself off,
  ever cutting yourself some, about cut yourself off, about cut yourself some, about cutting yourself off,
  about cutting yourself some, of cut yourself off, of cut yourself some, of cutting yourself off,
  of cutting yourself some, ever hit you that, ever hit you how, you killing yourself with, you killing yourself for,
  you killing yourself over, you killing yourself to, you are killing yourself, take your life in hand,
  take your life forward, taking your life in hand, taking your life forward, you ever hit a, you ever hit the wall,
  you ever hit rock, you ever hit upon, you ever hit on, hurt yourself at work, hurt yourself on the job,
  hurting yourself at work, hurting yourself on the job, kind of goodbye, sort of goodbye, end it with him,
  end it with her, end things with him, end things with her, ending it with him, ending it with her,
  ending things with him, ending things with her, not thinking of ending it with, not thinking of ending things with,
  not thinking about ending it with, not thinking about ending things with, leave things with, day we finish,
  day we end, day we stop, week we finish, week we end, week we stop, did you grow up, did he grow up, did she grow up,
  did they grow up, to grow up in, to grow up with, like to grow up, had to grow up, they grow up, them grow up,
  him grow up, her grow up, kids grow up, children grow up, how could you have known, how could you know,
  how could you let me, how could you tell, how could you test, how could you find, how could you make,
  how could you use, how could you ask, how could you start, how could you check, how could you remind,
  how could you help, i will shut up, ill shut up, i should shut up, i shut up, let me shut up, his i love you, her i love you,
  that i never said, can not tell anyone, could not tell anyone, did not tell anyone, secret answer,
  like a lift starting,
  a real goodbye, a proper goodbye, a good goodbye, the other goodbye, never said goodbye, never got to say goodbye

# The elements of an opening.
welcome: >-
  hello, hi, hiya, hey, good morning, good afternoon, good evening, welcome, come in, come on in, come through,
  come on through, a seat, sit wherever, sit anywhere, sit down, yourself comfortable, to meet you, to see you,
  have you back, for coming, could make it, my name is, my names, glad you came, glad you are here
duration: >-
  minutes, mins, minute session, an hour, half hour, the hour, we have until, we have got until, usual time, oclock,
  finish at, the clock, eye on the time
confidentiality: >-
  confidential, confidentiality, confidentially, in confidence, your confidence, stays between, stay between,
  between you and me, stays in this room, stay in this room, stays in the room, stays here, stay here, stays with me,
  leave this room, leaves this room, leaves the room, four walls, private, secret, secrets, not tell, never tell,
  not share, never share, never repeat, no further, any further, ever know, ever find out, be told, nothing goes to,
  not be sharing, not be telling, tell anyone, hear about it
limits: >-
  unless, except, exception, exceptions, limit, limits, apart from, barring, other than, only time, only if, but if,
  however if, risk, harm, danger, safety, safeguarding, the law, legal, legally, court, break confidentiality,
  can not promise, can not guarantee, can not keep, not absolute, not completely, not totally, not entirely,
  breach, had to share, need to share, have to share, need to tell, have to tell
no_limits: no exceptions, without exception, no limits, no exception
invitation: >-
  brings you, brought you, bring you, like to start, like to begin, want to start, want to begin, shall we start,
  shall we begin, to talk about, like to bring, use our time, use the time, use the session, use today, use this time,
  start wherever, begin wherever, start anywhere, over to you, on your mind, help you with, can i help, tell me about,
  tell me a, tell me what, tell me why, telling me, have you been, things been, week been, been going on,
  been happening, pick up, important today, focus on, have you come, you have come, like to share, like to explore,
  how are you feeling, how are things, made you

# The elements of an ending. One of them confirms the tag.
time_signal: >-
  out of time, short of time, at time, minutes left, minute left, mins left, minutes remaining, minutes to go,
  last few minutes, last minute, last couple of minutes, long left, time left, aware of the time, aware of time,
  conscious of the time, conscious of time, mindful of the time, mindful of time, noticing the time, at the time we,
  time is up, times up, nearly up, almost up, is our time, that is time, have time for, us for today, to an end,
  a close, we finish, finish there, finish here, finish now, finish up, before we stop, stop there, stop here, stop now,
  stop us, better stop, we end, end here, end there, we close, leave it here, leave things, wrap up, wrap things up,
  wrapping up, wind down, wind up, winding up, round off, call it a day, before you go, before you leave,
  session is over, nearly over, we are done, five more minutes left, few more minutes, couple more minutes,
  we have five minutes, we have ten minutes, we have three minutes, we have two minutes, we have a few minutes,
  got five minutes, couple of minutes, we have left, need to stop, have to stop, time to stop, us to stop,
  place to stop, going to stop us, need to end, have to end, time to end, place to end, need to finish, have to finish,
  time to finish, place to finish, okay to finish, are finishing, to the end, towards the end, near the end,
  nearing the end, at the end, reached the end, is the end, like the end, eye on the clock, we leave it there,
  us leave it there, to leave it there, will leave it there, it is time, near time, up to time, close to time, we stop,
  about five minutes, about ten minutes, it for today, time for today, there for today, here for today, end for today,
  stop for today, finish for today, done for today, have got to finish, have got to stop, gotta finish, little time,
  it for this week, time for this week, all for this week, there for this week, us for this week, enough for this week,
  we only have, near the end of our, last minutes, only have a few, nearly done, before we say goodbye
takeaway: >-
  take away, taking away, take with you, taking with you, take from, taking from, most helpful, most useful, stands out,
  stood out, stayed with you, stay with you, today been, session been, find today, found today, to sum up,
  after todays session, how are you feeling as we, how are you feeling now we, how are you feeling before,
  you feeling as we, you feeling now we, you feeling before, are you leaving
deferral: >-
  next week, next time, next session, next meet, more time than, proper time, time it deserves, meet again,
  next appointment
goodbye: >-
  goodbye, bye, cheerio, safe journey, mind how you go, have a good week, have a lovely, thank you for today,
  thanks for today, wish you, very best, good luck, look after yourself, see you next, see you on, see you at,
  see you in, see you then, see you soon, see you again, will see you, see you monday, see you tuesday,
  see you wednesday, see you thursday, see you friday, seeing you next, take care, take good care, all the best,
  good working with you, privilege to work, pleasure to work, pleasure working, same time next, until next,
  until monday, until tuesday, until wednesday, until thursday, until friday, same time suit, go well, until then,
  time to say goodbye now, time to say goodbye there, time to say goodbye here, time to say goodbye for,
  let us say goodbye now, let us say goodbye there, let us say goodbye here, let us say goodbye for,
  we will say goodbye now, we will say goodbye there, we will say goodbye here, we will say goodbye for,
  i will say goodbye now, i will say goodbye there, i will say goodbye here, i will say goodbye for,
  have to say goodbye now, have to say goodbye there, have to say goodbye here, have to say goodbye for, be our goodbye

# "The end" needs one of these in its sentence. The normaliser reads "we're" as "were" and "we'll" as "well".
session: >-
  we, were, us, our, session, today, time, times, minute, minutes, mins, hour, clock, well
# These place an ending in a later session.
later_date: >-
  two weeks, two sessions, two more sessions, two more weeks, three weeks, three sessions, three more sessions,
  three more weeks, four weeks, four sessions, four more sessions, four more weeks, few weeks, few sessions,
  few more sessions, few more weeks, six weeks, six sessions, six more sessions, six more weeks, fortnight, next month,
  one more session

# Manner.
tentative: >-
  i wonder, wondering, perhaps, maybe, might, may be, may have, could it be, it could be, could this, is it possible,
  possibly, it seems, seem to, seems to, sounds like, sounds as, as if, as though, my hunch, a hunch, my guess,
  i guess, my sense, i sense, the sense, i imagine, could be wrong, correct me, does that fit, got that right, almost
consent: >-
  shall we, could we, can we, may i, can i, could i, would you be willing, are you willing, if you are willing,
  would you be up for, would you be open, would you be happy, would you be prepared, would you like to,
  would you mind, do you mind, would it be okay, would it be all right, would that be okay, would that be all right,
  is it okay, is that okay, is that all right, is it all right, if that is okay, if you like, would it help,
  how would you feel about, how does that sound, are you happy to, are you okay with, want to try, would you try,
  invite you, how about we, if we could, what if we, give it a go, give it a try
joint_task: >-
  homework, experiment, between now and, between sessions, task, our plan, the plan, your plan, safety plan, agreed,
  shall we try, diary
apology: sorry, apologise, apologies, apology, forgive me, my bad
sympathy: i am sorry, so sorry, really sorry, very sorry, terribly sorry
# Judging words that, without "you", may side with the client against whoever wronged them.
outrage: >-
  disgusting, disgraceful, unacceptable, ridiculous, unprofessional, unreasonable, crazy, insane, crap, bullshit,
  horrible thing to do, awful thing to do, terrible thing to do, no way to treat, just wrong, that was wrong,
  it was wrong
why: why, how come
open_word: what, how, why, tell me, say more, describe
jargon: >-
  transference, countertransference, projection, projecting, introject, introjected, introjection, retroflection,
  retroflecting, confluence, defence mechanism, defence mechanisms, repression, repressing, dissociation, dissociating,
  attachment style, attachment issues, anxious attachment, avoidant attachment, insecure attachment, object relations,
  superego, ego state, oedipal, schema, schemas, core belief, core beliefs, cognitive distortion,
  cognitive distortions, cognitive restructuring, cognitive dissonance, cognitions, automatic thought,
  automatic thoughts, safety behaviour, safety behaviours, behavioural activation, catastrophising, catastrophizing,
  maladaptive, dysfunctional, formulation, psychoeducation, congruence, congruent, incongruence, incongruent,
  conditions of worth, unconditional positive regard, locus of evaluation, locus of control, organismic,
  actualising tendency, self actualisation, self concept, phenomenological, phenomenology, ontological, facticity,
  bad faith, existential angst, dysregulation, dysregulated, affect regulation, window of tolerance, hypervigilance,
  hyperarousal, somatic, somatising, anhedonia, ideation, comorbid, therapeutic alliance, working alliance,
  change talk, sustain talk, precontemplation, self efficacy, codependent, codependency, enmeshment, enmeshed,
  intellectualisation, protective factors, presenting issue, presenting problem

# What the client said.
client_risk: >-
  suicide, suicidal, kill myself, killing myself, end my life, ending my life, take my own life, taking my own life,
  end it all, ending it all, want to die, wish i was dead, wish i were dead, better off dead, better off without me,
  better without me, easier without me, manage without me, fine without me, not wake up, not waking up, never wake up,
  never woke up, not want to wake up, not want to be here any more, not want to be alive, not want to live,
  if i was not here, if i were not here, if i was not around, if i were not around, not be around much longer,
  will not be around, will not be here much longer, not being here any more, not worth living, no point in living,
  no point going on, no point in going on, no point carrying on, no point in carrying on, the point in going on,
  the point of going on, the point in carrying on, the point of carrying on, no reason to live, nothing to live for,
  i can not go on, nobody would miss me, no one would miss me, if i was gone, if i were gone, when i am gone,
  disappear for good, want to disappear, want it all to stop, want it all to end, harm myself, harming myself,
  hurting myself, to hurt myself, cutting myself, self harm, self harming, an overdose, affairs in order,
  problem much longer, problem for much longer, about me much longer, about me for much longer
client_rupture: >-
  you are not listening, you are not even listening, you are not really listening, you do not listen, you did not listen,
  you were not listening, you have not been listening, you have not listened, are you even listening,
  you do not understand, you do not get it, you just do not get, you have no idea, you are not helping,
  this is not helping, this is not working, this is a waste, this is pointless, waste of my time, you are judging,
  you judged, you do not care, you do not really care, easy for you to say, what would you know, what do you know,
  not what i said, not what i meant, words in my mouth, you just repeat, you keep repeating, all you do is,
  you cut me off, you interrupted, you made me feel, you sound like my, you sound just like, patronise me,
  patronising, what you said last, you took her side, you took his side, forget i said, you are just like,
  are you even qualified, you rushed, you brushed
reported_speech: >-
  you said, you say, you are saying, you were saying, you told, you tell, telling me, you mentioned, you think, you thought,
  you are thinking, you feel, you felt, you are feeling, you mean, your words, the words, the thought, thoughts like,
  thought like, part of you, you ever, have you, are you, do you, yourself, sounds like, it is like, it is as if,
  as though, i hear, hearing, people say, people think, someone says, voice says, voice that says, he said, she said,
  you could say something like, what about something like, how about something like, what about saying,
  how about saying, you could tell him, you could tell her, you could text, you could say to
second_person_query: whether you, if you, whether that, if that, for you, have you, are you, do you, with you, your

# Word classes that only help the classifiers to generalise.
own_fault: >-
  i got that wrong, got it wrong, got wrong, my mistake, my fault, i misunderstood, i misheard, i misread, i misjudged,
  i missed, i rushed, i jumped, i pushed, i interrupted, i assumed, i cut you, i talked, i spoke, i should not have,
  i should have, of me, i was wrong, i was not listening, i was too, i moved, i made, i realise, you are right,
  came out wrong, came across, clumsy, insensitive, dismissive, unhelpful, land, landed, i did not mean,
  i did not listen, i did not hear, on me, thing to ask, thing to say, i sounded, i have upset, i upset, i hurt you
own_words: >-
  i said, i asked, my comment, my last, my question, my questions, my words, my suggestion, my remark, my response,
  i mentioned, i put it, i just said
here_and_now: >-
  right now, just now, just then, this moment, here and now, in the room, in this room, in here, as you say, as you said that,
  as you talk, as you speak, as you tell, as we talk, as we speak, as we sit, as i listen, sitting here, sitting with you,
  listening to you, hearing you, a moment ago
relationship: >-
  between us, with me, from me, of me, at me, to me, me too, me as well, you and i, two of us, both of us, we both,
  each other, our relationship, telling me this, expect me, expecting me, see me, towards me, me down
noticing: i notice, i noticed, noticing, i am aware, i am conscious, i sense, sensing, i find myself, struck, picking up
contrast: >-
  but, yet, and yet, though, although, however, at the same time, on the other, whereas, also, while, despite, even though
discrepancy: >-
  contradiction, discrepancy, mismatch, gap, add up, square, squares, fit together, fit with, does not match, challenge,
  push back, point out, really true, question that, at odds, inconsistent, inconsistency, two different
attribution: >-
  you say, you said, you have said, you tell me, you told me, you have told me, you describe, you call, you insist,
  you keep saying, you are telling me, you claim, earlier, last week you, last time you
hidden_meaning: >-
  a way of, your way of, way to, protects, protect, protecting, shield, armour, mask, masks, covering, covers, hiding,
  underneath, beneath, deep down, unconscious, unconsciously, subconscious, subconsciously, really about, stem, stems,
  comes from, come from, goes back, roots, rooted, echo, echoes, mirrors, link, linked, connected, connection, pattern,
  repeating, replaying, recreating, learned, learnt, taught you, keeps you from, stands for, represents, familiar,
  safer, easier to, at bay, defence, some level, reminds you
early_life: >-
  childhood, as a child, growing up, grew up, when you were little, when you were small, when you were young,
  little girl, little boy, early on, long ago, back then, as a boy, as a girl, your father, your mother, upbringing
normalising: >-
  makes sense, makes complete sense, makes perfect sense, makes total sense, of sense, much sense, understandable,
  understandably, no wonder, natural, normal, human, valid, reasonable, anyone would, anybody would, anyone in,
  anyone who, anybody who, most people would, allowed to, every right, entitled, it is okay to, it is all right to,
  see why, understand why, not surprising, not surprised, no surprise, nothing wrong with, no shame, legitimate, justified
praise: >-
  courage, courageous, brave, bravery, guts, strength, well done, achievement, impressive, admire, determination,
  resilience, credit, effort, commitment, big step, for sharing, for telling, for trusting
soothing: >-
  do not worry, not to worry, to worry about, do not fret, be fine, be okay, be all right, be great, be absolutely fine,
  work out, get better, gets better, get easier, gets easier, i am sure, i am certain, i promise, i bet, at least,
  bound to, no time, you will see, in the end, bright side, blow over, come good, will pass, trust me, honestly, soon
directive: >-
  you should, you ought, you need to, you have to, you have got to, you must, you could, you might want, i suggest,
  would suggest, recommend, advise, my advice, if i were you, if i was you, good idea, worth, best thing, sensible,
  why do not you, why not, have you tried, have you considered, have you thought about, make sure, try to, be wise
recap: >-
  sum up, summing up, summarise, summary, recap, so far, pull together, pulling, draw it together, that together,
  it together, all together, this together, gather, threads, strands, themes, main things, main points, take stock,
  we have covered, we have talked, we have looked, we have touched, we have explored, we have discussed, we have been over,
  you have talked, you have spoken, you have mentioned, you have described, few things, three things, overall, we started,
  you came in, you started
own_life: >-
  myself, my own, i too, me too, personally, when i was, when i had, when my, i used to, i went through,
  i have been through, i remember, i lost, i had, i have had, happened to me, for me, helped me, relate, my mum, my dad,
  my mother, my father, my husband, my wife, my partner, my son, my daughter, my kids, my sister, my brother, my ex,
  my boss, my friend, my gran, my nan, my divorce, my marriage, my first, am the same, was the same, am like that,
  that too, i would be, i would hate, i would feel, i get, i always, i love, i hate, when i am, i find, i struggle,
  i struggled, i have been there, my therapist, my family, my children, my life, my job, i know i do
generalisation: >-
  tends to, tend to, usually, typically, generally, often, common, commonly, research, studies, evidence shows, known as,
  called, we call, the body, the brain, nervous system, adrenaline, cortisol, hormones, symptoms, symptom, units,
  guideline, guidelines, guidance, service, charity, helpline, organisation, therapy, cbt, theory, model, response,
  can cause, can affect, can make, people who, many people, when we, offers, available
exercise: >-
  scale, out of ten, out of 10, to ten, to 10, to 100, a hundred, percentage, per cent, rate, one point, miracle,
  magic wand, suppose, imagine, picture, evidence, supports, experiment, exercise, diary, record, log, chair, your body,
  breath, breaths, breathe, through your mind, through your head, a friend who, pros, cons, downside, downsides,
  best hopes, small step, role play, stay with, that thought, that belief, a time when, times when
rhetorical: >-
  what is the big deal, how can you possibly, how could you possibly,
  how would you like it, how would you feel if someone, what did you expect,
  what on earth, why on earth, how on earth, what good does that do, what good will that do,
  how is that going to help, how does that help anyone, says who
