# Concrete subjects, matched by stem. Two texts that share one are about the same thing, and a
# reflection that brings in one that the client never raised is probably about something else.
work: >-
  work, job, career, boss, manager, supervisor, colleague, coworker, team, office, staff, staffroom, meeting, deadline, project,
  promotion, promoted, workload, shift, overtime, employer, company, firm, business, customer, presentation, slide, email,
  inbox, laptop, report, role, hr, profession, professional, factory, plant, desk, rota, engineer, title
unemployment: >-
  redundant, redundancy, sacked, fired, laid off, unemployed, interview, application, apply, cv, job centre, retire, retirement,
  scrapheap, pension, job
study: >-
  university, uni, college, school, course, degree, lecture, seminar, class, tutor, teacher, exam, essay, module, grade,
  student, study, homework, coursework, revise, campus, halls, graduate, education, term, academic
money: >-
  money, debt, bank, bill, rent, mortgage, afford, pay, paid, wage, salary, savings, loan, budget, expensive, cheap, price,
  financial, finances, cash, pounds, income, sums, landlord, gamble, bet, provider, providing, breadwinner
partner: >-
  husband, wife, partner, boyfriend, girlfriend, marriage, married, spouse, fiance, ex, divorce, dating, wedding, affair,
  relationship, break up, split up, cheat
parents: mum, mam, mom, mother, dad, father, parent, stepdad, stepmum, folks, family, nan, gran, grandmother, grandfather, grandma
children: >-
  child, children, kid, son, daughter, baby, toddler, teenager, teen, boy, girl, lad, grandchildren, grandson, granddaughter,
  grandkids, parenting, pregnant, pregnancy, mummy, daddy, family, bairn, childcare, motherhood, breastfeed, newborn, birth
siblings: sister, brother, sibling, nephew, niece, cousin, aunt, auntie, uncle, family, relatives
friends: >-
  friend, friendship, mate, pal, flatmate, housemate, neighbour, social, socialise, party, invite, invitation, celebration,
  birthday, night out, going out, buddy, peers, hen do
alcohol: >-
  alcohol, drink, drank, drunk, drinker, wine, beer, pint, vodka, gin, whisky, glass, bottle, pub, bar, hangover, hungover,
  sober, booze, alcoholic, units, pour, sobriety, tipsy
smoking: smoke, smoker, cigarette, cig, fag, tobacco, nicotine, vape, pack, patch, lung, light up
drugs: drug, weed, cannabis, marijuana, pot, cocaine, heroin, meth, opioid, addict, addiction, rehab, relapse, substance, withdrawal
food: >-
  eat, ate, food, meal, diet, appetite, hungry, cook, dinner, lunch, breakfast, snack, binge, sugar, salt, sweets, dessert,
  vegetable, veggies, fruit, meat, calories, portion, taste, soda, chocolate, junk, fried, carbs, nutrition, recipe, toast
weight: weight, overweight, fat, thin, slim, slimmer, obese, skinny, diet, lbs, size, appearance
exercise: exercise, gym, workout, work out, working out, fitness, jog, swim, sport, football, rugby, yoga, active, activity, bike
sleep: sleep, slept, asleep, awake, wake, woke, insomnia, bed, bedtime, night, nightmare, nap, midnight, sleepless, dream
illness: >-
  health, healthy, healthier, illness, sick, unwell, disease, symptom, diagnosis, diagnose, cancer, tumour, lump, diabetes, stroke,
  blood, heart attack, cough, headache, migraine, scan, test, results, condition, pale, cholesterol, infection, screening, genetic,
  asthma, biopsy, mole
medical_care: >-
  doctor, gp, nurse, hospital, clinic, surgery, operation, appointment, medical, treatment, consultant, ambulance, paramedic,
  patient, ward, hospice, care home, dentist, physician
medication: medication, medicine, meds, tablet, pill, prescription, prescribe, antidepressant, dose, side effect, insulin, pharmacy
vaccination: vaccine, vaccinate, vaccination, jab, covid, immune, virus, flu
sex: sex, sexual, condom, contraception, birth control, std, sti, hiv, unprotected, intimacy, intimate
death: >-
  die, died, dying, death, dead, funeral, grave, ashes, widow, passed away, bereavement, grief, grieve, mourn, anniversary,
  bereft, fatal
housework: housework, chores, cleaning, tidy, spotless, laundry, dishes, washing, shopping
belongings: wardrobe, clothes, coat, jumper, shirt, slippers, belongings, his things, her things, tools, shed, photograph, photo
garden: garden, allotment, greenhouse, roses, plants, lawn, seeds
faith: god, church, mosque, temple, pray, prayer, faith, religion, religious, spiritual, imam, vicar, chapel
culture: culture, language, country, accent, heritage, race, racist, racism, foreign, tradition, community, immigrant
travel: car, drive, drove, motorway, road, route, bus, train, commute, crash, accident, van, detour, traffic
pets: dog, cat, pet, vet, puppy
messages: phone, text, message, ring, rang, rung, call, reply, voicemail, whatsapp, letter, contact
law: police, court, prison, jail, probation, arrest, solicitor, lawyer, legal, custody
counselling: counselling, counsellor, therapy, therapist, session
