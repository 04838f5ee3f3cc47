# Emotion family: its words and phrases. Inflections are listed, because stems would confuse
# "hopeful" with "hopefully" and "stressed" with "stress the point".
fear: >-
  fear, fears, feared, fearful, fearing, afraid, scared, scary, scares, scare, frightened, frightening, frightens, fright,
  terrified, terrifying, terrifies, terror, petrified, anxious, anxiety, worried, worry, worries, worrying, nervous,
  nerves, nervousness, panic, panicky, panicked, panicking, dread, dreading, dreaded, uneasy, unease, apprehensive,
  apprehension, on edge, edgy, jumpy, tense, concerned, concern, concerns, alarmed, threatened, unsafe, insecure,
  vulnerable, unsettled, unsettling, daunted, daunting, shaky, jittery, on eggshells, on high alert, braced, intimidated,
  fretting, rattled, restless, uncomfortable, frantic, haunted, fragile
overwhelm: >-
  overwhelm, overwhelmed, overwhelming, stressed, stress, stressful, pressure, pressured, pressurised, swamped,
  overloaded, drowning, snowed under, stretched, frazzled, burdened, weighed down, strain, strained, flustered,
  breaking point, can not cope, all too much, harassed, suffocating, suffocated, smothered, rushed
exhaustion: >-
  exhaustion, exhausted, exhausting, tired, tiring, tiredness, drained, draining, weary, weariness, worn out, worn down,
  wearing you down, wearing you out, shattered, knackered, burnt out, burned out, depleted, running on empty,
  wiped out, fatigued, nothing left, wrung out, run down, ground down
sadness: >-
  sadness, sad, sadder, saddened, unhappy, unhappiness, miserable, misery, low, depressed, depressing, feel down,
  feeling down, felt down, so down, really down, you down lately, tearful, upset, upsetting, upsets, gloomy, sorrow,
  gutted, disappointed, disappointing, disappointment, deflated, disheartened, discouraged, discouraging, crying, cried,
  cry, tears, glum, distressed, distressing, dejected, wistful
grief: >-
  grief, grieving, grieve, bereft, mourning, heartbroken, heartbreaking, heartbreak, heartache, loss, devastated,
  devastating, miss him, miss her, miss them, miss it, you miss, i miss, missing him, missing her, missing them,
  longing, yearning, ache, aching, homesick, nostalgic, pining
loneliness: >-
  loneliness, lonely, lonelier, alone, isolated, isolating, isolation, cut off, left out, on your own, on my own,
  invisible, unseen, unheard, excluded, outsider, disconnected, forgotten, left behind, shut out, misunderstood,
  alienated, out of place, unsupported
hurt: >-
  hurt, hurts, hurtful, hurting, wounded, pain, painful, rejected, rejection, betrayed, betrayal, let down, abandoned,
  abandonment, dismissed, ignored, unwanted, unloved, unappreciated, undervalued, taken for granted, stung, stings,
  crushed, discarded, belittled, criticised, judged, disrespected, patronised, overlooked, insulted, offended, cast aside,
  slighted, unimportant, blamed, attacked
hopelessness: >-
  hopelessness, hopeless, despair, despairing, desperate, desperation, pointless, no point, bleak, defeated, no way out,
  given up, giving up, no hope, futile, meaningless, resigned, despondent, no future, purposeless
helplessness: >-
  helplessness, helpless, powerless, powerlessness, trapped, stuck, cornered, out of control, paralysed, boxed in,
  no control, frozen, hemmed in, no choice
numbness: >-
  numbness, numb, empty, emptiness, hollow, feel flat, feeling flat, feels flat, flatness, detached, blank, shut down,
  dead inside, switched off, indifferent, bored, boredom, apathetic, autopilot, going through the motions, distant,
  withdrawn, unmotivated
anger: >-
  anger, angry, angrier, angers, furious, fury, rage, raging, enraged, livid, fuming, seething, mad, cross, annoyed,
  annoying, annoyance, annoys, irritated, irritating, irritation, irritable, frustrated, frustrating, frustration,
  frustrates, resentful, resentment, resent, bitter, bitterness, fed up, wound up, pissed off, sick of, outraged,
  indignant, exasperated, infuriating, infuriated, hate, hatred, impatient, aggrieved, wronged, defiant
envy: envy, envious, jealous, jealousy
shame: >-
  shame, ashamed, shameful, shamed, embarrassed, embarrassing, embarrassment, humiliated, humiliating, humiliation,
  mortified, mortifying, worthless, useless, inadequate, inadequacy, not good enough, never good enough, failure,
  fraud, impostor, imposter, exposed, stupid, foolish, pathetic, self conscious, a disappointment, a burden, disgusted,
  disgust, self loathing, incompetent, unworthy, unlovable, inferior, feel small, felt small, found out, self doubt,
  awkward, sheepish, shy
guilt: >-
  guilt, guilty, regret, regrets, regretful, remorse, remorseful, my fault, to blame, blame myself, blame yourself,
  blaming yourself, blaming myself, selfish, disloyal, let people down, letting people down, let them down,
  letting them down, let everyone down, letting everyone down, let her down, let him down, letting her down,
  letting him down, feel responsible, self blame
confusion: >-
  confusion, confused, confusing, torn, conflicted, unsure, uncertain, uncertainty, feel lost, feeling lost, felt lost,
  bit lost, so lost, adrift, muddled, bewildered, puzzled, baffled, in two minds, mixed feelings, ambivalent,
  ambivalence, doubtful, disoriented, at sea, hesitant
mistrust: >-
  mistrust, distrust, wary, wariness, suspicious, sceptical, skeptical, guarded, cautious, defensive, reluctant,
  cynical, mistrustful, distrustful
surprise: surprise, surprised, shocked, shock, shocking, stunned, shaken, amazed, taken aback, startled, disbelief
relief: >-
  relief, relieved, calm, calmer, peaceful, at peace, relaxed, at ease, lighter, settled, reassured, comforted, comfort,
  soothed, feel safe, felt safe
joy: >-
  joy, joyful, happy, happier, happiness, glad, pleased, delighted, excited, exciting, excitement, thrilled, cheerful,
  content, contented, enjoy, enjoyed, amused, feel alive, felt alive
hope: hope, hopeful, optimistic, encouraged, determined, motivated, looking forward, eager, curious
pride: pride, proud, confident, chuffed, accomplished, capable, satisfied, valued
love: >-
  love, loved, loving, fond, fondness, affection, affectionate, tender, tenderness, grateful, gratitude, thankful,
  protective, devoted, warmth, touched, adore, adored
