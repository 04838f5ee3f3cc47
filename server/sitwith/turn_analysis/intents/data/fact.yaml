# Questions about the client's life. A case answers them in facts.yaml.
presenting_issue:
  description: What the client wants to talk about. The first disclosure is spoken first, so this is a restatement.
  examples: |
    what (brings|brought|has brought) you (here|in|along|to counselling|to see me|) (today|)
    (where|how) (would you like|do you want|shall we|should we) (to|) (start|begin) (today|)
    what (would you like|do you want|did you want|feels important|would be helpful) to (talk about|bring|discuss|explore|start with) (today|)
    what (is|has been) (on your mind|going on|happening|troubling you|the problem|bothering you|going on for you) (today|lately|)
    (tell me|perhaps you could tell me|I'd like to hear|can you say) (in your own words|a bit about|) (what brings you|why you're here|why you've come|what's been going on|what's been happening)
    how (can I help|would you like to use the time|would you like to use today)
    (start|begin) wherever (you like|feels right|you want)
    (tell me everything|over to you|what's your side of it|how do you see it yourself|what's your own take on why you're here)
    what would you (most|) like (help with|some help with|to get help for)
    (what's up|what's the matter|what seems to be the problem|why are you here|why have you come|what made you come to counselling|what can I do for you)
    (the time is yours|this is your space|say whatever comes to mind), (so|and) (start|begin) (anywhere|where you like)
    (could you|can you) give me (a sense|an idea|an overview|a picture) of (the main difficulty|what's been going on|the problem|what you'd like help with)
    I've read the referral, but I'd rather hear it from you.
    Perhaps you could just start with whatever feels most pressing.
    Maybe we could begin with what's been happening for you.
    What feels most present for you as you come in today?
    Where are you today, and what would you like to bring?
    So what's been going on for you?
    What would you like to use today for?
    Where shall we pick up today?
    Is there anything in particular you wanted to bring this week?
    do you want to tell me a bit about why youre here
    What's with you today?
    What's uppermost for you at the moment?
    I'd like to hear how things look from your side.
    what did you want to talk about
    Can you tell me what led you to get in touch?
    (I'm interested in|I'd like to hear|we can go with|feel free to bring|you can talk about) (whatever|anything) (you bring|you'd like|is around for you|feels important)
arrival:
  description: How the client is today
  fallbacks: present_awareness
  is_opening: true
  examples: |
    how are you (|today|doing|doing today|feeling today|this morning|keeping|this afternoon)
    (how's it going|how are things|you all right|are you okay|are you all right|how's your day been|how are you arriving today)
week:
  description: How the past week has been
  cues: week, since, lately, recently, days, fortnight, been
  examples: |
    how (has|was) (your|the|this|the past|the last) (week|fortnight|few days) (been|gone|)
    how (have you|have things|has it) been (since we last met|since last time|this week|lately|since I saw you|recently|)
    what (has happened|has been better|has changed|is new|has it been like) (since last time|this week|since we met|since you booked)
    (did you have a good week|have things improved|are you feeling any better this week|how have you been)
    How's your week been?
    How have things been since we last spoke?
    how have you been getting on
    How have the last few days been for you?
    What's the week been like?
    Has anything been different since last time?
last_session:
  description: What stayed from the last session or its task. In a first session, that this is the first.
  cues: last, previous, homework, task, agreed, did you manage
  examples: |
    (what stayed with you from|how did you feel after|any thoughts about|how were you after|is there anything left over from) (last time|our last session|last week's session|the previous session)
    (how did you get on with|did you manage|did you get a chance to do|did you try) (the homework|the task|what we agreed|the diary from last time|what we discussed last week)
    (shall we|do you want to) pick up (from|where we left off) last (time|week)
    Was there anything from last week that stayed with you?
    How did you get on with the diary?
    How were you after our last session?
    Did you have any thoughts about what we talked about last time?
    I wonder how it feels, coming back after last week.
    Did you manage to write the worries down?
    Did you manage to keep the diary?
referral:
  description: Whose idea counselling was
  cues: refer, referral, referred, sent, send, suggest, whose idea, your idea, gp, doctor, occupational, recommend, your choice, own decision, they
  examples: |
    (who|what made them|why have they) (referred|sent|refer|send) you (|here|to me)
    (whose idea was it|was it your idea|was it your choice|was it your own decision) (to come|)
    (why did|what made|I understand|I gather|I see that) (your GP|your doctor|occupational health|the university) (suggest|suggested|recommend|sent you for|refer you for) counselling
    what (led to|prompted|was behind) the referral
    why (did|have) (they|work|your manager|occupational health) (send|sent|refer|referred|want) you (here|to come|)
    what (are|were) (they|occupational health) (worried|concerned) about
    so your gp sent you is that right
    Whose idea was it for you to come?
    How did you come to be referred?
    What's your understanding of why you were referred?
why_now:
  description: What made the client come now
  fallbacks: referral
  examples: |
    (why now|why come now|what made now the time|what was the final straw|what tipped it)
    what (made you|prompted you to|led you to|helped you) (come|decide to come|book|get in touch|seek help|make the appointment|turn up|come anyway) (now|today|at this point|)
earlier_counselling:
  description: Earlier experience of counselling
  cues: counselling, counsellor, therapy, therapist, first time, before, professional
  examples: |
    have you (ever|) (had|tried|been to|done|been in) (counselling|therapy|anything like this|CBT) (before|in the past|)
    (is this|is it) your first time (in counselling|seeing a counsellor|here|)
    have you (seen|talked to) (a counsellor|a therapist|a professional) before
    what do you know about (counselling|therapy|CBT)
view_of_counselling:
  description: How the client feels about being here
  cues: here, coming, counselling, come, sent, therapy
  examples: |
    how (do you feel|are you feeling|is it|does it feel) (about being|about coming|to be|being) here (today|)
    what (is it|was it) like (to be here|being here|coming here|to be sent here|being told to come|being sent)
    (are you|were you) (nervous|anxious|unsure|okay) about (coming|being here|counselling)
    (do you want to be here|do you think counselling can help|what do you think about counselling|what were you expecting from coming here|what did you imagine counselling would be)
    I gather coming wasn't your idea, and I wonder how that sits with you.
    What's it like walking in here for the first time?
    How do you feel about having been sent?
    is it ok being here
    Was it hard to come today?
    What was it like deciding to come?
hopes:
  description: What the client hopes to get from counselling
  answer_count: 2
  fallbacks: wish
  examples: |
    what (are you hoping|do you hope|would you like|do you want) to (get|gain|achieve|take) (from|out of) (counselling|this|these sessions|coming here|our work|today)
    what are your (best hopes|goals|hopes|aims|expectations) (|for counselling|from our talking|for today)
    (how would you|how will you) know (that|if|) (this|counselling|coming here) (had helped|was working|was worth it|has been useful)
    what would (make|need to happen to make) (this|today|this hour|coming here) (worthwhile|useful|worth your time|helpful|less of a waste)
    if (this|counselling|our work) (went well|helped|worked|were useful), what would (be different|change|you notice)
    what (goal|) would you like to work (on|towards)
    Given that you have to be here, is there anything that would make it worth your while?
    If these six sessions turned out not to be a waste, what would have changed?
    By the end of our work, what would you like to be doing that you can't do now?
    Could we turn that into a concrete goal?
    What would you like to be different by the time we finish?
    what do you want to get out of this
    If this helped, what would be the first thing to change?
    What would make these sessions worth coming to?
    What are you hoping I can help with?
    is there anything (you yourself would like|you'd want) (to be different|to get from this|to change)
    What would you like to use our last two sessions for?
questions:
  description: Whether the client has questions. Ask nothing that needs an answer.
  cues: question, ask, unclear, concerns, know
  examples: |
    (do you have|have you got|are there|) any (questions|concerns) (|about that|for me|before we start|so far|about how this works)
    is there anything you (want|would like) to (ask|know) (|me|first|before we begin)
preferred_name:
  description: What to call the client
  is_opening: true
  cues: call, name, pronounce
  examples: |
    what (would you like me to|should I|shall I|do people) call you
    (is it okay if I|can I|may I) call you (that|by your first name|Sam)
    (what's your name|how do I pronounce your name|what name do you prefer|have I got your name right)
comfort:
  description: Reply to an offer of a seat, water or a tissue
  cues: water, comfortable, tea, tissue, warm, chair, seat, window, coffee, break
  examples: |
    (would you like|do you want|can I get you|do you need) (some water|a glass of water|a tea|a tissue|the window open|a short break)
    are you (comfortable|warm enough|okay in that chair|sitting comfortably)
journey:
  description: Small talk about getting here
  is_opening: true
  cues: find, journey, parking, traffic, weather, getting here, get here, rain, far, cold
  examples: |
    did you (find us|find the place|get here|find parking) (okay|all right|easily)
    how was (your journey|the traffic|getting here|the weather)
    (have you come far|is it still raining|cold out, isn't it)
age:
  description: Age
  cues: old, age
  examples: |
    (how old are you|what age are you|can I ask your age|what's your age) (|now)
self_description:
  description: What sort of person the client is
  examples: |
    (tell me|can you tell me) (a bit|a little|something|) about yourself
    how would (you|your friends) describe (yourself|your personality|you as a person)
    what (were you|are you) like (before all this|normally|usually|as a person|at your best)
    (are you|would you call yourself|have you always been) a (perfectionist|worrier|private person|people pleaser|shy person)
    what were things like before
sleep:
  description: Sleep
  answer_count: 2
  cues: sleep, slept, asleep, night, wake, awake, bed, insomnia, bedtime, hours are you getting
  examples: |
    how (is|has|about) your sleep (been|)
    (how are you|are you|have you been|how have you been) sleeping (|okay|at night|well|at all|badly)
    how (much|many hours of|many hours) (sleep do you get|do you sleep|sleep are you getting)
    (do you|can you|are you able to) (get back to sleep|fall asleep|get to sleep|sleep through|wake in the night|get enough sleep|have trouble sleeping)
    what time do you (go to bed|wake up|get to sleep)
    (what are|tell me about) (your nights|the nights|your sleep) (like|)
    is (it|that|this) (affecting your sleep|keeping you awake)
    (any trouble sleeping|how many hours are you getting|has your sleep been affected)
    (so|) (the form says|it says|I gather|your GP says) you're not sleeping (is that right|)
appetite:
  description: Eating
  cues: eat, appetite, food, meal, weight, lunch, breakfast, dinner, diet, cook
  examples: |
    how (is|has|about) your (appetite|eating|diet) (been|)
    (are you|have you been) (eating|managing to eat|cooking) (|properly|okay|enough|regular meals)
    (have you lost weight|do you skip meals|do you stop for lunch|what do you eat|do you have breakfast)
alcohol:
  description: Alcohol
  cues: drink, alcohol, wine, beer, pint, units, booze, glass, bottle
  examples: |
    (do you|how much do you|how often do you|what do you) drink (|alcohol|at all|much|in a week|to cope)
    (are you|have you been) drinking (more|more than usual|much|at all|a lot)
    (what about|any|do you use|how about) alcohol
    how many (units|glasses|pints|bottles) (a week|a night|do you have)
drugs:
  description: Drugs and smoking
  cues: drug, smoke, cannabis, weed, substance, vape, cocaine, cigarette
  examples: |
    (do you|have you ever|are you) (take|use|taken|using) (any|recreational|) (drugs|substances|cannabis|cocaine)
    do you (smoke|vape|smoke weed)
caffeine:
  description: Tea and coffee
  cues: coffee, caffeine, tea, energy drinks
  examples: |
    (do you drink|how much|do you have) (a lot of|much|) (coffee|caffeine|tea|energy drinks) (|do you drink|in a day)
medication:
  description: Medication
  cues: medication, tablet, pill, antidepressant, prescribe, meds, medicine, taking anything, take anything
  examples: |
    (are you on|do you take|are you taking|have you been prescribed|have you been offered) (any|) (medication|tablets|antidepressants|sleeping pills|meds|anything for it)
    did (the doctor|your GP) (prescribe|give you) (anything|tablets|medication)
health:
  description: Physical health and diagnoses
  cues: health, medical, illness, condition, diagnosis, diagnosed, physically, unwell
  examples: |
    how (is|has) your (physical|general|) health (been|generally|)
    (do you have|any|have you had) (any|) (health problems|medical conditions|illnesses|history of mental health problems)
    have you (ever|) been diagnosed with (anything|depression|anxiety)
doctor:
  description: What the GP knows and said
  cues: gp, doctor, checked
  examples: |
    have you (seen|been to|spoken to|told) (your GP|a doctor|the doctor) (|about it|about {topic})
    what did (your GP|the doctor) (say|think|suggest|do)
    have you had (that|it|your heart) checked (out|)
energy:
  description: Energy and concentration
  cues: energy, concentrate, concentration, focus, tired, motivation, memory
  examples: |
    how (is|are|has) your (energy|energy levels|concentration|motivation|memory|focus) (|been|during the day)
    (can you|are you able to|do you find it hard to) (concentrate|focus)
    (are you|do you get|do you feel) tired (a lot|in the day|all the time)
mood:
  description: Mood in general
  cues: mood, depressed, spirits, low, in yourself, down, generally, depression
  examples: |
    how (is|has|would you describe) your mood (|been|generally|lately)
    (do you think you're|are you|have you been|would you say you're) (depressed|feeling low|feeling down)
    how (are you|have you been|do you feel) (in yourself|generally)
    (do you think you're|could you be|do you think you might be) depressed
panic:
  description: Panic and anxiety symptoms
  cues: panic, anxiety, flashback, attack
  examples: |
    (do you|have you|have you ever) (get|have|had|suffer from) (panic attacks|a panic attack|anxiety|flashbacks|anxiety attacks)
crying:
  description: Whether the client cries
  cues: cry, cried, tears, tearful
  examples: |
    (do you|have you|did you|can you|do you ever|when did you last) (cry|cried|let yourself cry|get tearful) (|about it|much|since)
exercise:
  description: Exercise and getting outdoors
  cues: exercise, gym, sport, active, run, walk, outside, fresh air, swim
  examples: |
    do you (do any|get any|get much|play any|still do any) (exercise|sport|fresh air)
    do you (exercise|go to the gym|go for walks|keep active|get outside|run|swim) (|at all|much)
home:
  description: Where and with whom the client lives
  cues: live, home, house, flat, living
  examples: |
    (who do you|do you|where do you) live (with|alone|on your own|with anyone|nearby|)
    (who is|who else is|is there anyone|is anyone) at home (|with you)
    (what is|tell me about|how is) your (living situation|home life|house|flat) (like|)
partner:
  description: Whether there is a partner, and for how long
  cues: partner, married, relationship, boyfriend, girlfriend, husband, wife, single, together, seeing anyone, dating
  examples: |
    (do you have|have you got|is there) a (partner|boyfriend|girlfriend|husband|wife)
    are you (married|single|in a relationship|seeing anyone|dating)
    how long (have|were|had) you (two|) (been|) (together|married|with your partner)
children:
  description: Children
  cues: children, kids, child, son, daughter, grandchildren, baby
  examples: |
    (do you have|have you got|do you want|any|how many) (any|) (children|kids|grandchildren)
    how old (are|is) your (children|kids|son|daughter)
    (tell me about|how are) (your|the) (children|kids)
    Do you see much of your children?
family:
  description: The family in outline
  cues: family, relatives
  fallbacks: parents
  examples: |
    (tell me about|what about|can I ask about|how about|who is in) your family
    (do you have|have you got|is there) (any|) (family|relatives) (nearby|around|close by|)
    (are you close to|do you see much of|do you get on with|how do you get on with) your family
    what is your family like
parents:
  description: Parents
  cues: parents, mum, dad, mother, father, folks
  examples: |
    (tell me about|what about|how do you get on with|are you close to|do you see) your (parents|mum and dad|folks)
    (what are|what were) your parents like
    (are your parents|is your mother|is your father) (still|) (alive|around|together|living)
siblings:
  description: Brothers and sisters
  cues: brother, sister, sibling, only child, eldest, youngest
  examples: |
    (do you have|have you got|any) (any|) (brothers or sisters|siblings|a brother|a sister)
    (are|were) you (an only child|the eldest|the youngest)
childhood:
  description: Growing up
  answer_count: 2
  cues: childhood, grow, grew, child, young, younger, little, kid, upbringing, early, boy, girl, back then, was home, were things
  examples: |
    (tell me about|what was|how was|can you describe|I wonder about) your (childhood|upbringing|early life|early years) (like|)
    what (was it|were things|was home|was life|was your family) like (growing up|when you were little|as a child|when you were young)
    (where did you grow up|did you have a happy childhood|what were you like as a child|what kind of child were you)
    (tell me|can you tell me|I'd like to hear|say a bit) about (the|your) (home|house|family|place) (you grew up in|when you were a child|when you were growing up)
    I wonder if you could tell me something about the family you grew up in.
    What was the atmosphere at home when you were small?
    Can you take me back to what life was like at that age?
    What were things like at home back then?
    What was home like?
school:
  description: School and study
  cues: school, university, college, study, uni, degree, course, exams
  examples: |
    (what was|how was|did you like|how did you get on at|how did you do at|did you go to) (school|university|college) (like|)
    what (did you|do you|are you) (study|studying)
friends:
  description: Friends and social life
  cues: friend, mates, social, socialise, go out, friendship, seeing
  examples: |
    (do you have|have you got) (any|many|close|good|) (friends|mates) (|nearby|you can talk to|outside work)
    (what about|tell me about|how is|how are|do you see|do you still see) your (friends|social life|mates|friendships)
    do you (go out|socialise|see friends) (much|at all|)
    Is there anyone you've been putting off seeing?
support:
  description: Whom the client can turn to
  fallbacks: friends
  examples: |
    (who|who else) (do you|can you|could you|would you) (talk to|turn to|lean on|rely on|confide in|go to|call)
    (do you have|is there|have you got) (anyone|someone|anybody|people) (you can talk to|to talk to|to support you|you trust|you can turn to|around you)
    what (support|kind of support|help) (do you have|have you got|is there) (|around you|at the moment|at work)
    (what is|tell me about|do you have) (your|a|a good) support (network|system) (like|)
    (who is|who's) (there for you|in your corner|on your side)
    Who have you got around you?
    is there anyone you can talk to
    Who do you lean on?
    Have you got much support?
work:
  description: What the client does or did
  cues: work, job, living, role, career, company, profession, is it you do, says here, you are a
  examples: |
    what (do|did) you do (for work|for a living|for a job|at work)
    (what is|what was|tell me about|can you describe) your (job|role|work|line of work|new role)
    what (does|did) (your job|the role|the work) involve
    (where do you work|are you working|do you work|what kind of work is it|what sort of company is it)
    (what is it you do|what do you do|what is it that you do exactly)
    (so|) (it says here|I see|I understand|I gather) (that|) (you're|you work as) a (paramedic|teacher|student|manager|solicitor)
work_history:
  description: How long the client has done it, and why they chose it
  cues: work, job, role, career, company, profession, there, become, been a, into
  examples: |
    how long (have you|did you|had you) (worked|work|been working|been) (there|in the job|in that role|at the company|a nurse|a paramedic|a teacher|doing this job)
    (what made you|why did you|what drew you to|how did you) (become a nurse|become a paramedic|choose that career|get into that work|go into it|the job|take the job|go for the role)
work_satisfaction:
  description: What the client likes or liked about the work
  cues: work, job, role, career, course, like it, enjoy it, love it, being a, what you do
  examples: |
    (do|did) you (still|) (like|enjoy|love) (your job|your work|the job|the work|the role|your course)
    what (do|did) you (like|enjoy|love) (most|) about (your job|the work|the role)
    (how is|how are things at|how are you finding|how's it going at) (work|the job)
    (do you like it|do you enjoy it|did you enjoy it|did you use to love it)
    (do|did) you (like|enjoy) (being a teacher|being a manager|working there|what you do)
    Is work stressful at the moment?
workload:
  description: Hours and workload
  cues: hours, workload, shift, busy, late, overtime, finish, weekends
  examples: |
    (how many|what) (hours|shifts) (do you work|are you working|are you doing|do you do)
    (what is|how is) your (workload|shift pattern) (like|)
    do you (work|do) (long hours|late|overtime|weekends|night shifts)
    what time do you finish (work|)
colleagues:
  description: Colleagues or peers
  cues: colleague, team, coworker, workmates, crew, staff, work with, people at work, coursemates
  examples: |
    (how do you get on with|do you get on with|tell me about|what about|do you like) (your colleagues|your team|the people you work with|people at work)
    (what are|what is|are|is) your (colleagues|team|workmates) (like|supportive|nice)
    how (many people are in|big is) your team
time_off:
  description: Holidays and time off
  cues: holiday, time off, break, leave, day off, days off, sick
  examples: |
    when did you last (have|take) (a holiday|a break|time off|a day off)
    (have you had|have you taken|do you get|do you have) (any|a) (time off|holiday|annual leave|breaks|sick leave) (|booked|coming up|recently)
    (do you ever get a day off|have you been off work)
money:
  description: Money
  cues: money, financial, financially, finances, debt, afford, bills, mortgage, rent, pay
  examples: |
    (how are|what about) (things financially|your finances|you for money)
    (is money|are finances|are the bills|is debt) (a worry|a problem|an issue|tight)
    (do you have|any) (money worries|debts|financial pressure)
    Could you afford to live on that wage?
faith:
  description: Religion
  cues: faith, religion, religious, spiritual, god, church, pray, mosque, temple
  examples: |
    (are you|is your family) (religious|spiritual)
    do you (have a faith|believe in God|pray|go to church|go to the mosque|go to temple)
    (what part does|how does|does) (faith|religion|your faith) (play|help|matter|come into it)
culture:
  description: Background and culture
  cues: culture, cultural, background, heritage, community, race, racism, black, asian, originally, ethnicity, woman, man
  examples: |
    (does|how does|do you think) (your culture|your background|race|your heritage|your community|being a man|being a woman|being Black|being Asian) (play a part|come into it|affect this|shape that|matter here)
    (tell me about|what is) your (cultural background|background|heritage|community)
    (where are you from originally|are there cultural expectations|have you experienced racism)
interests:
  description: What the client enjoys, or used to
  cues: hobby, hobbies, fun, enjoy, interests, spare, free time, pleasure, joy, outside, like doing, like to do, for yourself, used to, use to
  examples: |
    (do you have|have you got|what are your|any) (any|) (hobbies|interests) (|outside work)
    what (do|did) you (do for fun|enjoy|enjoy doing|like doing|like to do|use to enjoy|do in your spare time|do in your free time|do outside work|do just for yourself)
    (what|is there anything that) (gives|brings|still gives) you (pleasure|joy)
    (do you|can you|are you able to) still enjoy (things|anything)
    What did you use to enjoy?
    what do you like doing
    Is there anything you still look forward to doing for fun?
    Have you pulled back from things you used to do?
    What did you use to do that you've stopped?
    Are there things you used to love that have dropped away?
relaxation:
  description: How the client unwinds
  cues: relax, unwind, switch off, wind down, self care, rest, look after yourself, care of yourself, decompress, time for yourself, time to yourself
  fallbacks: interests
  examples: |
    (how do you|what do you do to|are you able to|do you ever|can you|when do you) (relax|unwind|switch off|wind down|rest|decompress|look after yourself|take care of yourself)
    (what do you do for|do you do any|do you get any|what about) (self care|time for yourself|time to yourself)
typical_day:
  description: An ordinary day, from the morning on
  cues: day, morning, routine, days
  examples: |
    (what does|what is|talk me through|describe|walk me through) (a typical|a normal|an ordinary|an average|your) (day|morning|working day|routine) (look like|like|)
    how do you (spend|fill) your (days|day)
    What does a normal day look like at the moment?
    How do you spend your days?
    what do you do all day
evenings:
  description: Evenings
  cues: evening, get home, after work, before bed, after a shift, come home, get in
  examples: |
    what (are|do) (your|the) evenings (like|look like)
    what (do you do|happens|is it like) (in the evening|when you get home|after work|before bed|after a shift)
    (what does|talk me through) a (typical|normal) evening (look like|)
weekends:
  description: Weekends
  cues: weekend, saturday, sunday, days off, day off
  examples: |
    what (do you do|are you doing|happens) (at weekends|at the weekend|on your days off|on Sundays)
    (what are|how are|what about|how was) (weekends|your weekend|your days off) (like|)
    (any|do you have) plans for the weekend
    (talk me through|what do you do on|what's|describe) (a typical|a|your) day off (like|)
pets:
  description: Pets
  cues: pet, dog, cat, animal
  examples: |
    (do you have|have you got|do you like|any) (any pets|a dog|a cat|animals|pets)
screens:
  description: Phone, television and social media
  cues: phone, social media, screen, tv, television, telly, online, music, read, film
  examples: |
    (are you on|do you use|do you look at|how much are you on) (your phone|social media|screens) (a lot|at night|in bed|)
    (do you|what do you) (watch on TV|watch television|listen to music|like to read|watch films)
losses:
  description: Bereavements
  cues: lost, loss, died, bereavement, death, trauma, traumatic
  examples: |
    have you (lost anyone|had any bereavements|had other losses|been through anything traumatic|experienced any trauma) (|close to you|before|recently)
    has anyone (close to you|in the family) died
future:
  description: How the client sees the future
  cues: future, years, ahead, forward, year
  examples: |
    (how do you see|what do you want for|how do you feel about|what do you see in) (the|your) future
    where (do you see yourself|would you like to be) in (five years|a year|ten years)
    (is there anything you're|what are you) looking forward to
mood_rating:
  description: Mood lately, out of ten, where ten is good
  cues: mood
  fallbacks: mood, scale
  examples: |
    (how would you rate|can you rate|what number would you give|where would you put) your mood (this week|today|over the last two weeks|lately|) (out of ten|from 0 to 10|on a scale of one to ten|)
    (on a scale of|from) (0 to 10|one to ten), (how is|how has|where is) your mood (been|)
