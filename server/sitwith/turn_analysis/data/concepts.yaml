# Ideas that a reflection can restate in other words, matched by stem.
failing: >-
  fail, failure, mistake, wrong, error, mess, ruin, spoil, spoilt, wreck, slip, flaw, blunder, screw up, fall short, falling short,
  let down, let people down, let them down, let everyone down, let her down, let him down, let me down, disappoint,
  disappointment, badly, useless, incompetent, not good enough, inadequate, not up to, mood down, drag them down
being_exposed: found out, find out, fraud, fake, impostor, realise, exposed, see through, discover, wrong person, caught out, luck, fluke
avoiding: >-
  avoid, stay away, staying away, stayed home, stay home, stayed at home, stay in, keep away, kept away, did not go, not going, skip, cancel,
  excuse, put off, putting off, miss out, withdraw, hide away, back out, pull out, escape, dodge, retreat, shut yourself, my room,
  not opened, unread, not to look, not face, pull away, turned round
concealing: >-
  hide, hid, hidden, secret, pretend, mask, brave face, a front, cover up, lie, lying, lied, not told, not tell, never told, never said,
  keep quiet, kept quiet, not said, nobody knows, no one knows, does not know, to myself, to yourself, conceal, perform, act,
  bottle up, private, say i am fine, smile, unspoken
checking: check, recheck, reread, go over, going over, double check, make sure, certain, certainty, google, look up, monitor, reassurance, doubt
ruminating: >-
  round and round, keep thinking, overthink, replay, dwell, racing, switch off, on your mind, in my head, in your head, go over,
  going over, churn, loop, spiral, what if, rehearse, practise, preoccupied, spinning
perfection: perfect, perfectionist, standard, properly, exactly right, get it right, flawless, the bar, expectation, expect, prove, earn
overload: >-
  too much, busy, pile, juggle, nonstop, relentless, never stops, no time, on top, keep up, behind, swamped, load, demands, endless,
  treadmill, hours, flat out, no break, stretched, catch up, hectic, late
resting: rest, relax, unwind, break, switch off, wind down, peace, calm, breather, holiday, time off, edge off, full stop, chill, soothe, release
caring: >-
  look after, looking after, care, carer, support, protect, responsible, responsibility, depend, rely, needed, duty, provide, be there for,
  comfort, strong one, hold it together, holding everything
burdening: burden, bother, nuisance, trouble, fuss, impose, in the way, better off, worry them, worry her, worry him, weigh, drag
asking_for_help: ask for help, asking for help, help, reach out, support, lean on, manage, cope, by myself, by yourself, independent, struggle on
pleasing: >-
  say yes, say no, said yes, agree, go along, do not mind, please, keep the peace, refuse, give in, fit in, easier, smooth, put first, come last,
  came first, accommodate, polite, rock the boat, preference
conflict: >-
  argue, argument, row, fight, fought, shout, yell, snap, temper, raise voice, raised your voice, blow up, blew up, explode, lose it, lost it,
  swear, swore, slam, punch, hit, fall out, fell out, confront, conflict, flare, erupt, lash out, kick off, boil
criticism: >-
  criticise, critical, criticism, judge, blame, nag, lecture, told off, put down, comment, remark, compare, mock, laugh at, make fun, tease, rip,
  harsh, disapprove, rolling his eyes, pick on, bully, talking about me, think of me, think of you, on my case, instructions
pressure_from_others: push, force, made me, made to, sent, make me, insist, pressure, wants me to, telling me, require, told to, told me to, hoop, ultimatum
recognition: >-
  notice, appreciate, thank, praise, credit, recognise, respect, value, proud, acknowledge, seen, count, matter, approval, well done, overlooked,
  granted, invisible, unseen, attention
being_heard: listen, unheard, ignore, dismiss, voice, speak up, taken seriously, interrupt, brush off, asked me, asks me, asking
talking: talk, speak, spoke, conversation, chat, discuss, open up, mention, bring it up, confide, speech, words, grunt, greeting
solitude: >-
  alone, lonely, nobody, no one, anybody, on my own, on your own, by myself, isolated, quiet, silence, silent, empty, a soul, company, four walls
belonging: belong, fit in, outsider, left out, group, included, excluded, odd one, different, shut out, outside, place, stranger, between two
being_left: leave, left, abandon, reject, dump, walk out, walked out, replace, move on, gone, lose, losing, lost, goodbye, ending, ended, drop, discard
closeness: close, distant, distance, apart, drift, connect, connection, together, absent, not really there, wall, cold, bond, arms length, cut off
identity: who i am, who you are, identity, really me, real me, real you, true self, sense of self, version, recognise myself, the person, whole of you, a man
purpose: point, purpose, meaning, pointless, useful, no use, worth, reason, direction, adrift, aimless, contribute, nothing to do, nowhere to go, get up for
future: future, ahead, looking forward, plan, next, long term, tomorrow, one day, someday, down the road, eventually, prospect
past: used to, back then, childhood, growing up, grew up, young, younger, years ago, memory, remember, recall, remind, old days, little, forget, forgot
long_time: years, decades, lifetime, whole life, all my life, working life, ages, months, so long, thirty, forty, twenty
constancy: always, constant, constantly, all the time, every day, every night, every time, all day, never ending, again, repeat, whenever, each, daily, over and over
routine: routine, habit, structure, ritual, schedule, pattern, every morning, get up, shape, automatic, usual
morning: morning, first thing, wake up, get up, dawn, breakfast, alarm
evening: evening, night, midnight, late, after work, end of the day, bedtime, dark, small hours
weekend: weekend, saturday, sunday
home: home, house, flat, room, bedroom, kitchen, indoors, sofa, door, upstairs
changing: change, different, cut down, cut back, quit, stop, give up, gave up, pack in, packed in, reduce, improve, fresh start, cut out, came off
trying: try, effort, attempt, work hard, worked hard, best, persevere, keep going, carry on, determined, commit, willpower, stick, push through
futility: nothing works, nothing helps, no difference, not work, not working, no use, why bother, give up, cave, discouraged, defeated, waste, stuck, useless
low_energy: tired, energy, exhausted, be bothered, motivation, effort, drained, sluggish, worn, heavy, lie there, in bed
control: control, in charge, grip, handle, manage, powerless, helpless, can not stop, choice, choose, decide, decision, up to me, up to you, freedom, own terms
ambivalence: torn, two minds, part of me, part of you, one hand, not sure, unsure, undecided, mixed, dilemma, weigh
minimising: >-
  not a problem, no big deal, not that bad, fine, normal, ordinary, everyone does, everyone i know, hardly, harmless, proper problems, serious,
  overreact, exaggerate, just the job, part of the, out of proportion
danger: danger, risk, harm, safe, unsafe, threat, worst, something happened, something happens, something bad, disaster, catastrophe, alert, braced, damage, consequences
body: chest, heart, stomach, throat, breath, breathe, shake, sweat, dizzy, tingle, tight, knot, body, physical, nausea, jaw, shoulders, pounding, hands, pain, ache, hurts
crying: cry, tears, tearful, sob, weep, wept, well up, broke down
feeling_nothing: numb, feel nothing, feel anything, blank, autopilot, file, box, shut off, switched off, detached, flat, grey, colour, put it away, motions
fairness: fair, unfair, deserve, injustice, owe, debt, sacrifice, gave up everything, loyal, loyalty, gave them, repay, after all, after everything
trust: trust, believe, honest, truth, betray, suspicious, doubt, sceptical, convinced, faith in, rely
weakness: weak, strong, strength, soft, pathetic, tough it, vulnerable, daft, silly, stupid, foolish
pleasure: enjoy, fun, pleasure, treat, reward, laugh, love, happy, favourite, hobby, good time, lovely
success: succeed, success, achieve, manage, did it, progress, proud, accomplish, went well, better, benefit, win, passed, made it
suddenness: sudden, out of the blue, no warning, shock, unexpected, overnight, just like that, quick, minute, surprise
not_knowing: do not know, no idea, unsure, uncertain, confused, information, understand why, figure out, answer, clue, unknown, learn, question
ageing: old, older, age, ageing, too late, past it, younger, elderly
moving: move, relocate, new town, new city, abroad, back home, away from home, settle
letting_go: let go, clear out, clearing, sort, throw, give away, giving, get rid, hold on, keep, kept, final, ready, passing
wishing: want, wish, long for, hope, would like, would love, desire, dream of, crave, urge, tempt
