# The questions and exercises of each approach. A case answers them in techniques.yaml.
agenda:
  description: Which one thing to work on first
  cues: focus, agenda, first, priority, prioritise, pressing, urgent, work on, main, biggest, start, tackle, narrow, traction
  examples: |
    (what|which|which of those|which part) (would you like to|should we|shall we|do you want to|would be most useful to|feels most important to) (focus on|prioritise|tackle|work on|look at|put on the agenda) (first|today|)
    (shall we|can we|let's) (set|agree) (an agenda|a focus|a plan for today)
    (what|which) (feels|is) (most pressing|most urgent|the priority|the biggest problem|the main thing)
    (can we|let's|could we) (narrow it down to|pick|choose) one (specific|) (goal|problem|thing) (to work on|)
    Of everything you've described, which would make the biggest difference if it shifted?
    Where do you think we'd get the most traction?
    What would be most useful to spend time on today?
belief_rating:
  description: How far the client believes the main troubling thought, as a percentage. Do not quote the thought.
  fallbacks: belief_rerating
  cues: believe, true, convinced, convincing, belief, certain, percentage
  examples: |
    how (much|strongly|far) (do|did) you believe (that|it|that thought|that {clause}) (|out of 100|from 0 to 100|as a percentage|in that moment|out of ten)
    (on a scale of|from) (0 to 100|zero to a hundred|0 to 10), how (much do you believe|true is|convincing is|true does it feel|strongly did you believe) (it|that|that thought|)
    how (true|convincing) does (that|it|that thought) (feel|seem)
    (can you|how would you) rate (that belief|your belief in it)
    (what percentage would you give it|rate how much you believe that {clause})
belief_rerating:
  description: The rating after looking at it afresh
  follows: belief_rating
  cues: now, again, still, changed, shifted, moved
  examples: |
    (having looked at the evidence|after all that|with that in mind|looking at both sides|), how (much|strongly) do you believe (it|that|the original thought|the old thought) now
    (has|does) (that|the) (number|rating|belief|percentage) (changed|shifted|moved|come down) (at all|)
    (where|what) (would you put|is|would you rate) (it|that number|the belief) now
    (is it still|would you still say) (ninety|eighty|90|that high)
evidence_for:
  description: What seems to support the thought
  is_thematic: true
  cues: evidence, support, proof, facts, basis, based, know, backs, tells you, so sure, convinces, examine, trial, fact, actually said, ever said
  examples: |
    what (is the|is your|) evidence (for|that supports|do you have for|is there for|supports|do you have that) (that|that thought|it|{clause})
    what (facts support|backs up|supports|proof is there for|is the basis for) (that|that thought|that belief|it)
    how do you know (that|that's true|that {clause})
    (is there|do you have) any (evidence|proof) (for that|that it's true|that {clause})
    what (tells you|makes you so sure|convinces you|shows|suggests to you) that {clause}
    (shall we|let's|could we) (look at the evidence|examine that belief|put that thought on trial|see whether the facts bear that out)
    is that a fact or (an opinion|a feeling)
    (has anyone|has {person}) (actually|ever) (said|told you) (that|so)
    If we put that thought in the dock, what would the prosecution say?
    What are you basing that on?
    What's the evidence for that?
    What makes you believe that's true?
    What have you got to go on?
    Has anyone actually told you that?
    What supports the idea that it was about to happen?
evidence_against:
  description: What does not fit the thought
  is_thematic: true
  answer_count: 2
  examples: |
    (what is the|is there any|what about the|what|can you think of any) evidence (against|that goes against|that contradicts|that doesn't support|on the other side of) (it|that|that thought)
    (what|is there anything that|anything that) (doesn't fit|does not fit with|goes against|contradicts|points the other way from|argues against|challenges) (that|that thought|that picture|it)
    (what|is there anything that) (suggests|tells you|might show) (it isn't true|otherwise|that's not the whole story|it might not be completely true|the opposite)
    (has|have) (that|it|the thing you fear|your predictions) ever (actually|) (happened|come true)
    (what|have you had any) (positive|good) feedback (have you had|)
    what (has gone|have you done|are you doing) (well|right)
    And what would the defence say?
    Is there anything, however small, that doesn't fit?
    How many times has the feared thing actually happened?
    What facts might you be leaving out?
    how (often|many times) has (it|that|a late email|the thing you fear) actually (been an emergency|gone wrong|turned out badly|happened)
    Is there anything that points the other way?
    What doesn't fit with that?
    Can you think of any evidence that it isn't true?
    Has there been a time when that turned out to be wrong?
alternative_view:
  description: A fairer way to put it, half believed
  is_thematic: true
  examples: |
    (is there|could there be|what might be|can you think of|what's) (another|a different|an alternative|a kinder|a fairer|a more balanced|a more realistic|a more helpful) (way of looking at it|explanation|way to see it|thought|perspective|view|way to put it|reason)
    (how else|what else) (could|might) (you see it|it mean|explain it|you read that|be going on)
    (putting|taking|looking at) (both sides|all that|the evidence) (together|), what (would be a balanced thought|could you say instead|do you conclude|would be fairer)
    how (could|might|would) you (reframe|rephrase|rewrite|reword) (that|that thought)
    (what would a kinder voice say|can we come up with a fairer way of putting it|what would a fly on the wall have seen|what would a good friend say to you about it)
    Taking both columns into account, how could you put it more fairly?
    What other explanations could there be for that?
    Could there be any other reason he did that?
    What would be a more accurate statement?
    Is there another way of seeing it?
    What might a more balanced thought be?
    What else could it have meant?
    How could you say that more fairly?
friend_perspective:
  description: What the client would tell a friend in the same position
  is_thematic: true
  cues: friend, someone, colleague, somebody, anyone, else, mate, one of, them
  examples: |
    what would you (say to|tell|advise|think of) (a friend|someone you love|a colleague|your best friend|someone else|a mate|one of your team) (|in the same position|who said that|who felt like this|in your shoes)
    if (a friend|a colleague|someone you cared about|someone else|one of your team) (said that|were in your position|told you this|did the same|made that mistake|came to you with this), what would you (say|think|tell them)
    would you (judge|say that to|think that of|blame|expect that of) (a friend|anyone else|someone else|a colleague)
    If a junior colleague told you the same story, what would you conclude about them?
    Would you think that about anyone else who did it?
    If your son grew up and came to you with this, would you think that of him?
double_standard:
  description: Why the rule is different for the client
  examples: |
    (why|how come|what makes it) (is it|it's|) different (for you|when it's you|in your case)
    (is there|do you notice|it sounds like there's|so there's) (one rule for you and another for everyone else|a double standard|a different standard for you)
    (could you|can you|what would it be like to|what stops you) (say that to yourself|offer yourself the same|apply that to yourself|give yourself that kindness|be that kind to yourself|forgive yourself|show yourself some compassion)
likelihood:
  description: How likely the feared thing really is
  cues: likely, chance, odds, probability, realistic, realistically, likelihood
  examples: |
    (realistically|), how likely (is that|is it|do you think that is|is it that {clause}) (|to happen)
    what (are the chances|are the odds|is the probability|is the likelihood) (of that|that it happens|)
    what is the most (likely|realistic) (outcome|thing to happen|scenario)
coping_with_worst:
  description: What the client would do if the worst happened
  cues: if, suppose
  examples: |
    if (the worst|that|it) (did happen|happened|came true|went wrong), (how would you cope|what would you do|could you survive it|how would you handle it|could you get through it)
personal_rule:
  description: The rule or standard that the client lives by
  cues: rule, standard, should, must, expect, enough, assumption, expectation, bar
  examples: |
    (what is|is there|what would be) (the|a|an unwritten) (rule|standard|assumption) (you live by|there|you're holding yourself to|behind that)
    what (do you expect of yourself|would be good enough|would count as enough|standards do you set yourself)
    (who says|why do you feel) you (should|must)
    If you put that rule into words, how would it go?
responsibility:
  description: How much is really down to the client
  cues: responsible, responsibility, fault, blame, control, down to
  examples: |
    how much of (that|it|this) (is|was) (really|actually|) (your responsibility|your fault|down to you|in your control|within your control)
    (who|what) else (is|was|might be) (responsible|to blame)
    do you (blame yourself|think it's your fault|hold yourself responsible)
    Is there something you blame yourself for?
experiment:
  description: Reply to a proposed test of doing it differently. Agree warily, without naming the task.
  accepts_statements: true
  cues: experiment, test, try, trying, see what, this week, find out, willing
  examples: |
    (would you be willing to|could you|shall we|how about we|I'd like us to|what if we|I wonder if we could) (try|set up|design|run|do) (an experiment|a small experiment|a behavioural experiment|a little test) (this week|to test that|before next time)
    (could we|how could we|shall we|let's) test (that|that prediction|that belief|it) (out|this week|)
    (this week|before we next meet|between now and next time|just once this week), (could you|would you be willing to|how about you|what if you) try (doing it once|leaving it|sending one|not checking|saying no|doing it differently|stopping earlier) (and see what happens|)
    (would you be up for|how about|what about|I'd like to suggest) (an experiment|a small test) (where you|like|) (send it after one read|go straight in|leave it once|do it differently) (this week|)
    how could we (find out|check) whether (that prediction is right|that's true)
    (would you be willing to|could you|how would you feel about trying to|what if you were to) (send one email without checking|go in after ten minutes|stop at ten|say one thing to {person}|do one small activity|leave it for an hour) (this week|once this week|tomorrow|before next session)
    What if we treated it as a hypothesis and collected some data?
    I wonder if we could design a small test of that for this week.
    Would you be prepared to try it just twice, and see what actually happens?
prediction:
  description: What the client predicts if they try it
  is_thematic: true
  cues: predict, prediction, expect, try it
  fallbacks: fear
  examples: |
    what (do|would) you (predict|expect) (|will happen|would happen if you tried it)
    what (is|would be) your prediction
    what does (the anxiety|your mind|the worry) predict
    If you did it this week, what do you expect it'd be like?
    What do you think will happen when you try it?
    How much do you expect to enjoy it?
record_keeping:
  description: Reply to being asked to keep notes or notice something during the week
  accepts_statements: true
  cues: diary, record, log, note, write, jot, track, homework, notice, monitor, worksheet
  examples: |
    (would you be willing to|could you|I'd like you to|how would you feel about trying to|can I ask you to) (keep|fill in|start) (a thought record|a diary|a log|a note of it|a sleep diary|a worksheet) (this week|between sessions|)
    (this week|over the next week|before next time|each time it happens), (could you|I'd like you to|try to|just) (write down|jot down|note|track|record|notice) (the thought|when it happens|what you were doing|what goes well|the situation and the feeling)
    (can I|I'd like to) (set|give you|suggest) (some|a bit of) homework
    Could you jot down what you predicted and what actually happened?
    Would you note the situation, the thought and the feeling each time, and bring it next week?
    For homework, could you jot down each time it happens, what happened and what you thought?
    Can you keep doing the diary for me?
    Could you carry on with the diary?
plan_details:
  description: When and where the client could try a small step
  cues: when, day, time, where, remember, start with, try
  follows: experiment, record_keeping
  examples: |
    (when|what day|where|what time) (could|will|would|might) you (do|try|start|fit in) (that|it|this)
    which (one|day|situation|task|evening|email) (would|could|will) you (pick|choose|start with|try it with)
    how will you (remember|remind yourself|make sure you do it|go about it)
    when would be (a good|the best|the easiest) time (to try|to start|to do it)
    Which day would be realistic for that?
    Let's make it specific: when and where?
    what time would you (like to|aim to) (stop|close the laptop|do it|go)
obstacles:
  description: What might get in the way of a plan, and what would help
  follows: experiment, record_keeping, next_step, one_point_higher, prediction, confidence
  cues: might, could, would, obstacles, barriers
  examples: |
    what (might|could|would) (get in the way|stop you|make it hard|make that difficult|trip you up) (|of doing it|this week)
    (can you see|are there|do you foresee) any (obstacles|barriers)
    what (would|might|could) (help you|make it easier to) (do it|stick to it|follow through|manage that)
    What's most likely to derail it?
grounding:
  description: Taking part in a breathing or grounding exercise now
  accepts_statements: true
  cues: breath, breathe, breathing, feet, ground, grounding, eyes, exhale
  examples: |
    (let's|shall we|can we|could you|I'd like you to|just) (take|try taking) (a|a few|three|one) (slow|deep|) (breath|breaths) (together|with me|now|)
    (breathe in|breathe out|breathe slowly) (for four|through your nose|with me|and hold)
    (feel|notice|put) your feet (on the floor|on the ground)
    (shall we|let's|would you like to) (try|do) a (short|quick|) (grounding|breathing) exercise (now|together|)
    (close your eyes|let your eyes close) (for a moment|if you like)
    (look around and tell me three things you can see|I'd like to invite you to try a minute of mindfulness now)
after_exercise:
  description: How an exercise or a new angle was
  follows: grounding, empty_chair, enactment, stay_with_feeling, evidence_against, alternative_view, cycle, give_voice
  examples: |
    how (was|did you find) (that|that exercise|doing that|trying that)
    (what do you notice|how do you feel|what's different|has anything shifted|how is it) (now|) (after doing that|after that exercise|having done that|compared with before)
    (what is it like|how does it feel|what do you notice|what strikes you) (seeing|looking at|to see|hearing) (it laid out|it written down|that back|it like that|both lists)
    do you feel (any|a bit|a little) (better|calmer|different) (now|)
miracle:
  description: The morning after the problem has gone
  accepts_statements: true
  cues: miracle, magic, woke, wake, gone, solved, overnight, disappeared, behind you, vanished
  examples: |
    (suppose|imagine|let's say) (that|) (tonight|) (while you're asleep|while you sleep|overnight|) a miracle happens (and the problem is solved|and {topic} is gone|)
    if you (woke up tomorrow|had a magic wand|could wave a magic wand) and (it was gone|this was solved|things were better|the problem had disappeared), what would (be different|you notice|it look like)
    what would be the first (thing you'd notice|sign|small sign) (when you wake up|that the miracle had happened|that it had gone)
    (imagine|picture|let's say) (waking up and things are as you'd like|yourself six months from now with this behind you|it vanished overnight), (what's different|what are you doing|how would you know)
who_would_notice:
  description: Who would notice a change, and what they would see
  follows: miracle, hopes, benefits_of_change, one_point_higher, wish, next_step
  cues: notice, see, tell, spot
  examples: |
    who (would|else would|would be the first to) (notice|spot it|see the change|be able to tell)
    what would ({person}|they|others|people) (notice|see) (that was different|you doing differently|about you that day|first)
benefits_of_change:
  description: What difference a change would make
  answer_count: 2
  fallbacks: wish
  examples: |
    what difference would (that|it) make (|to you|to your day|to {person})
    what would (be better|you gain|be the benefits|be good about it|that give you|that make possible) (if you changed|if it changed|if you did|)
    what would you (be doing|do) (instead|differently|with the time|then that you aren't now)
    (what would life|how would things|what would your day|how would you) (be like|be different|look like|feel) (without it|if that changed|if you didn't have to|if it went)
    what else would (be different|you notice)
progress_scale:
  description: Where things stand if ten is the hoped-for future
  cues: scale, ten, 10
  examples: |
    on a scale (of|from) (0 to 10|one to ten|zero to ten), (where|if|with) (ten|10) (is|being) (the miracle|your best hopes|where you want to be|the best it could be|things being sorted|that day) (and zero is the opposite|and 0 the worst|), where are you (now|today|)
    where (are you|would you put yourself|would you say you are) (on that scale|out of ten) (now|today|)
why_not_lower:
  description: Why the number is not lower. Do not name the number.
  follows: progress_scale, scale, importance, confidence, belief_rating
  cues: lower, zero, not a, rather than, 0, already, that high, instead of
  examples: |
    (why|how come|what makes it|what puts you at|what makes you say) (a three|a four|a 3|a six|that number|that) (and not|rather than|instead of) (lower|a zero|a one|a two|a 2|0)
    what (keeps it from being|stops it being|is stopping it from going) (lower|any lower|zero)
    what (are you already doing|has got you|is already helping) (to be that high|that far up|that keeps you there)
one_point_higher:
  description: What one point better would look like. Do not name the number.
  follows: progress_scale, scale, importance, confidence, belief_rating
  cues: point, higher, up, move, four, five, six, seven, eight, 4, 5, 6, 7, 8, notch
  examples: |
    what would (one point higher|one step up|a four|a five|a 5|half a point more|a notch up) (look like|be like)
    what would (it take|need to happen|help you) to (move|get|go) (up one point|to a five|to a 4|a bit higher|from a three to a four|to a seven)
    (how would you know|what would tell you|what would be different if) you (were|had moved) (one point higher|up a point|at a five|at a 6)
next_step:
  description: One small thing that the client could do
  is_thematic: true
  examples: |
    what (is|would be|might be|could be) (one|a|the) (small|first|next|smallest|tiny|manageable|realistic) (step|thing|change) (you could take|you could try|you could do this week|)
    what (could|might|will) you (do|try) (differently|this week|about it|next|first|from here)
    (what are your options|where does that leave you|what do you think you'll do|where do you go from here|what ideas do you have|what's next)
    what do you think (would|might|could) help
    is there (one|a small|any) thing you could (do|try|change)
    what do you think you (should|could|might) do
    which (bit|part) of that feels (doable|possible|manageable)
    What's the smallest version of that you could manage?
    What would be one way to test it?
    Is there something you'd be willing to do differently this week?
    What's one thing you could try this week?
    what do you think you could do about it
    Where might you start?
    What would a first step be?
    What's something small you used to enjoy that you could do?
    Is there anything you'd want to try this week, or not yet?
strengths:
  description: What keeps the client going, and what they are good at
  examples: |
    what (are your|would you say are your|would others say are your) (strengths|good qualities|best qualities|resources)
    what (are you good at|are you proud of|do you like about yourself|do people value in you|strengths do you draw on)
    (what keeps|what has kept|how do you keep|how have you kept|how have you managed to keep) (you|) going (|despite it all|through all this)
    (where do you find|what gives you) the strength
    (what qualities have got you this far|how do you get out of bed each morning with all that going on|what would people say you're good at)
past_success:
  description: A hard time that the client got through before
  cues: before, past, previous, previously, earlier, other
  examples: |
    (how have you|how did you) (got through|get through|coped with|handle|dealt with) (hard times|difficult things|something like this|changes) (before|in the past)
    what (has helped|worked|helped|got you through) (before|in the past|at other hard times)
importance:
  description: How important change is, out of ten
  cues: important, importance, ready, motivated, want
  examples: |
    (on a scale of 0 to 10|out of ten|), how (important is it|ready are you|motivated are you|much do you want) (to you|for you|) to (change|make a change|cut down|do something about it)
confidence:
  description: How confident the client is of changing, out of ten
  cues: confident, confidence, sure, likely are you, doable
  examples: |
    (on a scale of 0 to 10|out of ten|from 0 to 100|), how (confident|sure) (are you|do you feel) (that you could|you can|about being able to|that you'll) (change|do it|manage that|try it)
    (how is your confidence about that|how likely are you to do it|how doable does that feel)
no_change:
  description: Where it leads if nothing changes
  cues: nothing, carry on, continue, same, stay, keep, sustain, sustainable, carried
  examples: |
    if (nothing changes|nothing changed|things carry on like this|this continues|things stay the same), (what happens|where will you be|what will it be like|what then) (|in a year|in five years)
    how long can you (keep this up|carry on like this|keep going like this|sustain that)
    is (that|this|it) sustainable
values:
  description: What matters most
  examples: |
    what (matters|is important|is most important|really matters|counts) (most|) to you (|in life|deep down)
    what (do you value|are your values|do you care about|do you stand for) (most|)
    what (kind|sort) of (person|parent|partner|leader|father|mother|friend) do you want to be
    how does (that|{topic}) (fit|sit|square) with (your values|what matters to you|who you want to be)
life_meaning:
  description: What gives life meaning
  cues: meaning, purpose, meaningful, point, for, worth, alive
  fallbacks: values
  examples: |
    (what gives|where do you find|what used to give) (your life|you|) (meaning|purpose|a sense of purpose)
    what (is it all for|would a meaningful life look like|makes life worth it|makes you feel alive)
identity:
  description: Who the client is without the role
  cues: who are you, who would you be, real you, who you are
  requires_trust: true
  examples: |
    who (are you|would you be) (without|apart from|outside|beyond|if not for|underneath) (it|the job|that role|{topic}|all that|the uniform)
    who (is the real you|are you really|are you when nobody needs anything|are you now)
choice:
  description: What choice the client feels they have
  cues: choice, choose, choosing, free, freedom, chose, decide
  examples: |
    (do you feel you have|what is your|where is your|is there) (a|any|) (choice|freedom) (in this|here|)
    what (would you choose|are you choosing) (|if you were free|if it were up to you)
mortality:
  description: Looking back from the end of life
  cues: death, die, end of your life, eighty, mortality, finite, deathbed, remembered, dying
  examples: |
    (looking back|if you looked back) (from the end of your life|at eighty|from your deathbed), what would (matter|you regret|you want to see)
    (how do you feel about|do you think about|has it made you think about) (your own mortality|death|time being finite)
    how (do you want|would you like) to be remembered
needs:
  description: What the client needs
  cues: need, helpful, help, support, useful
  fallbacks: wish
  examples: |
    what do you need (|right now|most|from me|at the moment|in those moments|for yourself)
    what would (be most helpful|help|feel supportive|be useful) (right now|from me|for you here|just now)
    how can I (best|) (support|help) you (with this|right now|)
    (what about|where are) your (own|) needs
    what would help
    What does that tired part of you need?
    What would you need from me for this to feel okay?
    What do you need right now?
    What would help, here, now?
    What do you need from me?
dream:
  description: A dream
  cues: dream, nightmare, dreamt
  examples: |
    (do you|have you|did you) (have|had|remember|get) (any|) (dreams|nightmares|bad dreams|recurring dreams) (lately|)
    (tell me about|what happens in|what do you make of|what comes to mind about) (the|that|your) dream
    (do you dream|what do you dream about)
    do you (have|get) (nightmares|bad dreams)
free_association:
  description: A stray memory or image that comes to mind
  fallbacks: thought
  cues: mind, associate, association, head, censor
  examples: |
    (just|) (say|tell me) whatever comes (to|into your) mind
    what (comes|springs|first comes|else comes) to mind (|now)
    (let your mind wander and see where it goes|what do you associate with that|any associations)
    (say whatever comes into your head|try not to censor it)
early_memory:
  description: An early memory
  cues: memory, remember, memories
  fallbacks: origin
  examples: |
    (what is|tell me|can you share) (your earliest|an early|your first|a childhood) memory
    (is there|does) a (particular|) memory (that comes|come|come up|from back then) (to mind|)
    what do you remember (from|about) (that age|being small|back then)
    What do you remember of the day she went?
family_emotions:
  description: What happened to feelings in the childhood home, and who gave comfort
  cues: family, house, home, child, little, growing, young, younger, small, boy, girl, parents, kid, who was there, back then, that age, looked after
  examples: |
    how (were|was|did) (feelings|emotions|anger|sadness|upset|love|affection|conflict) (handled|dealt with|shown|expressed|get expressed) (in your family|at home growing up|in your house|when you were a child)
    what happened (when|if) you (were upset|cried|were frightened|got angry|needed something|were struggling) (as a child|when you were little|growing up)
    who (comforted you|did you go to|looked after you|was there for you|noticed) (when you were little|as a child|growing up|when you were small)
    (was there room for|were you allowed|did your family talk about) (feelings|to be upset|to be angry|to cry) (at home|as a child|growing up)
    (and|) who was there for you (then|at that age|back then|)
    (did anyone|was there anyone who) (notice|ask|asked|noticed|look after you|comforted you) (how you were|back then|at the time)
    Where did you take your own worries, as a child?
    Who noticed how you were, in all that, when you were young?
    What happened to your own feelings at that age?
    Who looked after her when she was frightened?
    Who looked after that boy?
family_expectations:
  description: What was expected in childhood, and what happened after a mistake or a success
  cues: family, house, home, child, little, growing, young, younger, small, boy, girl, parents, kid, school
  examples: |
    what happened (when|if) you (made a mistake|got something wrong|failed|did well|fell short|got into trouble) (as a child|growing up|at home|when you were young|at school)
    what (was expected of you|did your parents expect|were the expectations|were the rules|was your role|messages did you get) (growing up|in your family|at home as a child)
    (were your parents|was your family) (strict|demanding|critical|proud of you|pushy)
    (did you feel|was there) (pressure|a lot of pressure) (from your parents|growing up|as a child)
    how (did you get|was) (praise|approval|attention) (as a child|given in your family)
    What were things like at home when you brought back a good mark?
    How did your parents react when you did well?
    What happened at home if you got a bad mark?
younger_self:
  description: What the client felt and needed as a child, or would tell that child
  requires_trust: true
  cues: younger, little, child, girl, boy, year old, back then, young
  examples: |
    what (would you say to|would you like to tell|do you feel towards) (your younger self|that little girl|that boy|that child|the younger you|that ten year old)
    what did (that child|that little girl|that boy|the younger you|that nine year old) (need|want|feel|need to hear|long for)
    what did you need (back then|as a child) (that you didn't get|)
    How do you feel towards that girl now?
    I find myself wondering what that boy was feeling.
    What would that child have wanted someone to say?
whose_voice:
  description: Whose voice the self-criticism is
  requires_trust: true
  cues: voice, whose, who, words
  fallbacks: origin
  examples: |
    whose (voice|words|rule|standard|expectations) (is that|are those|does that sound like|might that be)
    (does that voice|does it) (sound like|belong to) (anyone|someone you know)
    who (used to say that|first said that to you|told you that|does that voice sound like)
    who (might|would|could) (the examiner|the judge|the critic|that be who's marking you) be
    I wonder who you imagine is marking it.
between_us:
  description: How it is to talk to the counsellor
  accepts_statements: true
  cues: me, us, we
  examples: |
    (how is it|what is it like|how does it feel|how are you finding it) (talking to me|being here with me|telling me this|sitting here with me|to tell me that|to have me hear that)
    how (are things|is it|does it feel|do you feel things are) between us (|right now|today)
    how (are we doing|do you feel about me|do you feel towards me|are you experiencing me)
    do you (trust me|feel safe with me|feel able to talk to me|feel understood by me)
    I wonder what it's like to be telling me this.
    How is it to have me see that?
    How is it, talking about this with me?
    How are we doing, you and I?
    What's it like to say that to me?
    You've let me see that, what has that been like?
counsellor_view:
  description: What the client imagines the counsellor thinks
  cues: i, me, my
  examples: |
    what do you (imagine|think|fear|worry|suppose) (I'm thinking|I think|I might think|I make of that|I see|I'll think|my reaction is) (|of you|about you|now)
    (are you worried|do you think|do you feel|are you afraid) (I'm|I'll be|I might be) (judging you|disappointed|thinking less of you|bored|assessing you|shocked)
    What do you imagine I'd think if you didn't do it properly?
present_awareness:
  description: What the client notices right now, body included
  answer_count: 3
  cues: now, moment, as you, here, present, aware
  fallbacks: feeling
  examples: |
    what (are you|do you) (feeling|noticing|aware of|experiencing|notice|feel|sense) (right now|in this moment|now|here and now|as you sit here|as you say that|as you talk about it|in your body right now)
    what (is|just) (happening|going on|coming up|happened|came up|stirring) (for you|inside|in you|in your body) (right now|just now|now|as you say that|as we talk|as you tell me)
    how (are you feeling|do you feel|are you doing|are you) (right now|now|in this moment|just now|as we talk about this)
    what (is it like|do you notice|happens) (right now|here|in you) (as you|when you|to) (let it drop|hear me say that|remember it|tell me this)
    What's here now?
    What are you in touch with as you say that?
    Something seemed to shift just then. What happened?
    What's happening for you right now?
    What are you feeling as you tell me?
    how are you feeling now
    What do you notice as you say that?
    What just came up?
    are you ok
saying_aloud:
  description: What it is like to have said it
  answer_count: 2
  cues: say, said, aloud, loud, hear, words, telling, admit, name, somebody knows, someone knows
  fallbacks: present_awareness
  examples: |
    (what is it|what was it|how is it|how does it feel|how was it) (like|) (to say|saying|to hear yourself say|hearing yourself say|to have said|to admit) (that|it|this|those words) (out loud|aloud|here|now|)
    (how does it feel|what's it like) (to put|putting) (that|it) into words
    (is this|is that) the first time you've said (it|that) (aloud|out loud|)
    How is it to hear yourself say that?
    What's it like for you, now that somebody knows?
stay_with_feeling:
  description: Staying with a feeling when invited to
  answer_count: 2
  requires_trust: true
  accepts_statements: true
  cues: stay, sit with, room, space, slow, pause, be there, linger, attention
  fallbacks: present_awareness
  examples: |
    (can you|could we|let's|shall we|see if you can|would it be okay to|I'd like to|maybe we can|just) (stay|sit) with (that|it|that feeling|the sadness|this|that sensation) (for a moment|a little longer|a bit|)
    (can you|let's|see if you can|just) (make room for it|let it be there|give it some space|bring your attention to it|slow down here|pause there)
    We don't have to do anything with it, we can just let it be here.
    I'd like to slow down and not rush past that.
give_voice:
  description: What the feeling or the body would say
  requires_trust: true
  cues: speak, voice, talk, words, say
  examples: |
    if (that feeling|it|the tightness|your hands|the knot|those tears|that part of you|your chest|your body) (could speak|had a voice|could talk|had words), what would (it|they) (say|tell you|want|ask for)
    (can you|try to|) give (it|that feeling|that part|the tension) a voice
    what (is|does) (that part of you|the tightness|the knot|the feeling) (trying to say|want to say)
    (speak|talk) as (the knot|that part|the feeling)
image:
  description: The feeling as a shape, a weight or a picture
  cues: shape, colour, image, picture, metaphor, texture, size, draw, look like
  examples: |
    (if it had|does it have|does that feeling have|can you give it) a (shape|colour|size|texture|shape or colour) (what would it be|)
    (is there|do you have|what is) (an image|a picture|a metaphor) (for it|that comes with that|that fits)
    if you could (draw|picture) (it|that feeling), what would it look like
enactment:
  description: Repeating a sentence or a gesture when asked to. Report the effect, without quoting it.
  requires_trust: true
  accepts_statements: true
  cues: again, repeat, exaggerate, louder, try saying, bigger, slowly, instead
  examples: |
    (can you|could you|would you|try to|I'd like you to|) (say that again|repeat that|say it again|say it louder|repeat those words) (|slowly|and notice what happens|to me)
    (try saying|could you try saying|would you try saying) (it with I|I instead of you|I won't instead of I can't|I need|that {clause})
    (can you|could you|try to) (exaggerate|repeat|do more of) (that movement|that gesture|what your hands are doing)
empty_chair:
  description: Words spoken straight to the person who matters most
  requires_trust: true
  accepts_statements: true
  cues: chair, directly, sitting, in the room, imagine
  examples: |
    (imagine|picture|suppose) {person} (is|was|were|) (sitting|) (in that chair|in the empty chair|here in the room|opposite you), what (would you|do you want to) say
    (can you|could you|try to|would you|) (say it|say that|speak|talk|tell it) (to {person}|) directly (|as if they were here)
    (shall we|would you be willing to|I'd like to) (try|do) (an empty chair exercise|some chair work|the empty chair)
    put ({person}|that voice|the critic) in (that|the other|the empty) chair
chair_reply:
  description: What that person would say back
  follows: empty_chair, say_to
  requires_trust: true
  cues: back, reply, swap, switch, other chair, answer, respond
  fallbacks: others_view
  examples: |
    what (would|does|might) {person} (say back|reply|answer|say in reply)
    (now|) (swap|switch) (chairs|seats|places) and (answer|be|reply as) {person}
takeaway:
  description: What the client takes from today
  is_closing: true
  examples: |
    what (will you|are you going to|would you like to|do you think you'll|are you) (take|taking) (away|with you|home) (from today|from this session|)
    what (has stood out|stands out|has been most useful|was most helpful|will stay with you|have you learnt|has struck you) (today|from today|from our conversation|from our work|)
    (how would you|can you) (sum up|summarise) (today|what we've covered|what you're taking)
    What's the main thing you're leaving with?
    Looking back over our sessions, what's been the most useful thing you've learned?
    What do you think has changed for you since we started?
session_feedback:
  description: How the session has been
  is_closing: true
  cues: today, session, conversation, finish, end, leave, leaving, so far, stop, talking, feedback
  examples: |
    how (has|was|did you find|have you found) (today|this session|the session|our conversation|talking today|this so far) (been|felt|) (for you|)
    how (are you feeling|do you feel|are you) (as we finish|as we come to the end|about leaving it there|before we stop|about today)
    (has|was) (this|today|the session|talking) (been|) (helpful|useful|okay|any help) (today|so far|)
    was there anything (unhelpful|that didn't fit|I could do differently) today
    Before we stop, how has this been compared with what you expected?
    Any feedback for me on today?
    how are you (leaving|going away) today
    Any feedback for me?
    You've let me see a little more today, and I wonder how that's been.
    Is there anything you wish had been different about our sessions?
view_of_ending:
  description: How the client feels about counselling coming to an end one day
  cues: ending, end, last session, finish, final, goodbye, finishing, last one
  fallbacks: session_feedback
  examples: |
    how (do you feel|are you feeling|is it) (about|knowing about) (our work ending|the ending|this being our last session|finishing counselling|our sessions coming to an end|saying goodbye)
    what (does|will) (ending|our ending|finishing here|the end of counselling) (mean|bring up|be like) (for you|)
    (what are|how have) (endings|goodbyes) (like|been) for you
    How do you feel about us finishing today?
    I wonder how it is for you, coming to the end?
anything_else:
  description: Whether there is anything more, near the end
  is_closing: true
  cues: else, anything, more
  examples: |
    is there (anything|something) (else|more) (you'd like to say|you want to add|you want me to know|on your mind|we haven't covered|) (before we finish|today|before we stop|)
    anything (else|you'd like to add|we've missed)
    Is there anything you'd like to say now, before we stop?
next_session:
  description: Whether the client will come again
  accepts_statements: true
  cues: next, again, another, come back, book, weekly
  examples: |
    (would you like to|do you want to|shall we|can we|will you) (come back|meet again|book another session|book in|carry on) (next week|again|)
    (does|is|shall we say) (the same time|this time) next week (work|okay|suit you|)
    (we can|let's|I'd like to) (pick this up|come back to this|carry on|look at that|talk more about it|review how it went) next (week|time|session)
coping_plan:
  description: What the client could do or tell themselves when it gets hard
  cues: could, might, can, will, would
  fallbacks: obstacles
  examples: |
    (when|if) the (urge|anxiety|feeling|thought) (comes|rises|shows up), what (could|might|will) you (do|say to yourself|tell yourself) (instead|)
    what (could|might|can) you (say to yourself|remind yourself of|do with the anxiety|do with the urge|tell yourself) (in that moment|instead|next time|to ride it out)
    how (could|will|might) you (sit with|ride out|tolerate|manage) the (discomfort|urge|anxiety)
    What could you do at that time instead, to get the same relief?
    When you notice it starting, what could you say and where could you go?
    What else could you do when the craving comes?
    What could you say back to that thought when it turns up?
    And what will you do if you notice the signs?
learning:
  description: What it would show if a small test went well
  cues: if, know, measure, tell
  follows: experiment, prediction, next_step, record_keeping
  examples: |
    (and|) if (nothing bad happened|it went fine|your prediction turned out wrong|nobody noticed|it went better than you expect), what (would|might) (that tell you|you learn|that mean|you conclude)
    how (would|will|could) (we|you) (know|measure|tell) (whether|if) (the prediction came true|it had worked|you were right)
plan_recap:
  description: Confirming the task for the week, without naming it
  cues: agreed, plan, going to, task, homework
  fallbacks: next_step
  follows: experiment, record_keeping, next_step, plan_details
  examples: |
    (can you|could you|just) (tell me|remind me|recap|say back) (in your own words|) what (you're going to try|we've agreed|the plan is|you'll be doing) (this week|)
    (what's|what is|so what was) (the|your) (experiment|plan|task|homework) (we agreed on|for this week)
fear_of_closeness:
  description: What the client fears if the counsellor, or anyone, came closer
  cues: i, me, someone, anyone, people
  fallbacks: fear
  examples: |
    what (are you afraid|do you fear|do you imagine|do you think) (would|might) happen if (I|someone|anyone) (got near|got close|did get near|really saw you|saw that side of you|came closer)
    what (would it be like|would it mean|is the risk|is it like) (to let|if you let|in letting) (me|someone|people) (in|get close|see the real you|help you|see the mess)
    what (might|would) I (do|think) if (you weren't fine|you let go here|I saw it)
being_let_down:
  description: Who has let the client down
  cues: let you down, let down, disappointed you, failed you, trust, not there
  examples: |
    (who|who else|I wonder who) (has|) (let you down|failed you|disappointed you|wasn't there) (when you needed them|before|)
    (have you been|were you ever|I wonder if you've been) let down (before|by someone|in the past)
    (is it|has it always been|do you find it) (hard|difficult) to trust (people|anyone)
