# Questions that can be asked about any subject. Every theme answers each of them.
feeling:
  description: How it feels
  answer_count: 2
  fallbacks: meaning, body
  examples: |
    how (does|did) (that|it|this|{topic}|all of that) (make you feel|feel|leave you feeling|leave you|sit with you)
    how (do|did) you feel (|about that|about {topic}|then|at that point|in that moment|inside|emotionally)
    what (is|was|has) (that|it|this|{topic}) (been|) like (|for you|to live with|to carry that|to hear that|being there|on the inside)
    what (feelings|emotions|emotion|feeling) (come up|came up|do you notice|goes with that|does that bring up|did you have|is there|is underneath|show up|does that stir)
    what (do|did|were) you (feel|feeling) (|then|when that happens|underneath)
    what does (that|it|{topic}) (bring up|stir|stir up|evoke|touch) (in you|for you|)
    how (is|was|has) (that|it|this) (been|) for you
    (can you|could you) (name|describe|put a word to|say more about|tell me about) (the|that) (feeling|emotion)
    (I wonder|I'm curious|tell me) (what that's like|how that feels|how that felt|what that was like|how you feel about it)
    what (does|did) (that|it) feel like
    what's (underneath|beneath|behind|under) (that|the anger|the tiredness|it all)
    what happens (inside|in you|for you|inside you)
    what (comes up|came up|happened|was going on|goes on) for you (when you remember that|in that moment|then|there)
    (how was it|what was it like|what's it like|how is it), (going back|hearing that|sitting there|when {clause}|to be seen that way|to be the one who)
    (I wonder|I'm wondering) what (it's like|it is like|it was like|it does to you) (to|when|for you to) (hear that|carry it alone|live like that|be in that position|{clause})
    (which|what) (emotion|feeling) (was|is) (strongest|the main one|that|it)
    where (does|did) (the|all that|all the|your) (grief|sadness|feeling|fear|hurt) go
thought:
  description: What goes through the client's mind
  answer_count: 2
  fallbacks: fear
  examples: |
    what (goes|went|is going|was going|runs|ran|was running|flashed) (through|on in|round) your (mind|head)
    what (thoughts|thought|words|images|kind of thoughts) (come up|came up|do you have|did you have|go with that|show up|pop into your head|are there|keep you awake|go through your mind)
    what (do|did|are|were) you (tell|say to|telling|saying to) yourself
    what (were|are) you thinking (|about|then|at the time|just before)
    what (do|did) you think about (|then|at night|lying there)
    what (is|was) (the|your) (first|exact|main|automatic|strongest|hottest|loudest) thought
    what (is|was|does) your (mind|head|brain) (saying|telling you|say|do|doing)
    where does your (mind|head) go
    (can you|could you) (catch|remember|put into words) (the|that) thought
    what does (that|the) (voice|critic) (say|tell you)
    which (thought|of those thoughts) (is the strongest|hits hardest|bothers you most)
    (can you|could you) put (that|the) thought (into a sentence|into words|in one line)
    what did you think (it meant|was happening|at that point)
    (if we froze the frame|if I could hear your thoughts|if it had a caption), what would (it say|I hear|the thought be)
    what (is|was) the (story|sentence|message) (you tell yourself|in your head|that goes with it)
    what do you find yourself (thinking|going over|dwelling on|worrying about)
    what (comes|springs) to mind (about|when you think about|when you picture) {topic}
body:
  description: Where and how it shows in the body
  cues: body, physical, physically, sensation, bodily, chest, stomach, where, heart, breathing, throat, shoulders, symptoms
  fallbacks: present_awareness
  examples: |
    where (do|did|can) you (feel|notice|carry|hold|sense) (that|it|the tension|{topic}) (|in your body|physically)
    what (happens|happened|do you notice|did you notice|goes on|is happening|do you feel) (in your body|physically|in your chest|in your stomach)
    (any|do you get any|are there any|what are the|what) (physical symptoms|physical sensations|sensations|bodily signs) (|with that|do you notice)
    how does (your body|it) (react|respond|show up physically|show up in your body|feel in your body|affect you physically)
    where (does|is) (that|it) (sit|live|show up|located) (|in your body|in you)
    what (is|was|does) your body (doing|telling you|do)
    what (happens|is happening) in your (throat|shoulders|breathing|gut)
    (does|do you feel) it (show up|anywhere|) in your body
    what (do|did) you notice in yourself (physically|)
example:
  description: One recent occasion, told concretely
  examples: |
    (can you|could you|) (give me|think of|share|describe|pick) (an example|a recent example|a specific time|a particular moment|a recent situation|one occasion|an instance) (|of that|when {clause})
    (tell me about|take me through|walk me through|talk me through|take me back to|think back to|can we look at|let's take) (the last time|a recent time|a time this week|the most recent time|one specific moment|one of those nights) (|that happened|{clause})
    when (was the last time|did) (that|it|this) (last happen|happened)
    (is there|was there) a (particular|specific|recent) (moment|time|incident|day|one) (that stands out|that comes to mind|that stays with you|)
    (what happened|what actually happened|what exactly happened|walk me through it|talk me through what happened|set the scene for me)
    where were you and what (was happening|were you doing|happened)
    (can I ask|can you tell me|do you want to tell me|would you tell me) what happened (|that day|then|with {topic})
    (can we|could we|let's|shall we) (take|pick|look at|zoom in on|use) (a|one) (recent|specific|particular|concrete) (time|example|moment|evening|shift|situation)
    (is there|has there been) (one|a job|a day|a moment) that (sticks|has stayed|stands out) (with you|)
meaning:
  description: What it means to the client, or the hardest part of it
  fallbacks: self_view, cause
  examples: |
    what (does|did|would) (that|it|this|{topic}) mean (to|for) you
    what (is|was|has been|feels) the (hardest|worst|most difficult|most painful|heaviest|toughest) (part|thing|bit) (|of that|about {topic}|for you)
    what (do|did) you make of (that|it|this|{topic}|that difference|that gap)
    what (is it|was it) about (that|{topic}) that (gets to you|hurts|matters|is so hard|stays with you|bothers you)
    (why|how) (does|is) (that|it|{topic}) (matter|so important|significant) (|to you|so much)
    what (bothers|troubles|upsets|hurts|weighs on|gets to) you (most|the most)
    what (makes|made) (that|it|{topic}) so (hard|painful|important|difficult|different)
    what does (that|it|{topic}) (represent|stand for|tell you|suggest)
    (what sense do you make|how do you make sense) of (that|it|{topic})
    (I'm wondering|I wonder) what's been (hardest|the worst of it)
    what (is|was) (so|particularly) (bad|awful|hard|upsetting) about (that|it|{topic})
    (how do you see it|what's your take on it|what do you think|what do you take from that|what does that tell you)
self_view:
  description: What it says about the client, one step short of the core belief
  requires_trust: true
  fallbacks: meaning
  examples: |
    (if that were true,|if that happened,|suppose it did,|and if so,|) what (would|does|did|might) (that|it) (say|mean|prove|show) about you (|as a person)
    what (kind|sort) of (person|man|woman|mother|father) (does|would) that make you
    how (do|did) you (see|view|feel about|think of|judge) yourself (|then|now|after that|because of that)
    what do you (believe|conclude|end up believing|think|fear is true) about yourself
    what (is|are) your (core belief|deepest belief|core beliefs|deepest fear about yourself)
    what (would|might) (they|people|someone) (find|find out|see|discover) (about you|if they really looked|underneath)
    (finish|complete) the sentence I am
    what did you (learn|decide|come to believe) about yourself
onset:
  description: When it began and what was happening then
  examples: |
    when did (this|that|it|{topic}|all this|things) (start|begin|first start|change|get worse|start to change)
    how long (has|have) (this|that|it|{topic}|things) been (going on|like this|happening|this way|a problem|with you)
    how long have you (felt|been feeling|been having|been living with|had|been carrying|been doing) (this|like this|that|this way|{emotion}|these problems)
    when did you (first|start to|begin to) (notice|feel|realise|do) (it|that|this|{topic})
    (has it|have you|have things) always (been|felt) (like this|this way|like that)
    (is|was) (this|that) (new|recent|something new|a recent thing)
    what was (going on|happening) (in your life|) (when it started|around then|at that time)
    (how long ago was that|when was that|since when|when did that happen|how long for)
    (did|has) (something|anything) (happen|change|changed) (around then|to start it|recently)
    how did (that|it|this) (come about|start|begin)
    (has it been|is it) (going on long|getting worse|a long time)
frequency:
  description: How often it happens and how long it lasts
  examples: |
    how (often|frequently|regularly) (does that happen|is that|do you do that|do you feel like that|does {topic} happen|would you say|)
    how many (times|nights|days) (a day|a week|in a week|does it happen|do you do that|has that happened)
    (is it|is that|does it happen|does that happen|do you do that|do you feel like that|do you get that) (every day|every night|a lot|often|all the time|most days|much|constant)
    how long does (it|that|the feeling) (last|go on for|take|usually last)
    how much (time|of the day|of your day) (does it take|do you spend on it|goes on that)
trigger:
  description: What sets it off and when it is worst
  fallbacks: example
  examples: |
    what (sets|set|tends to set|kicks) (it|that|you|{topic}) off
    what (triggers|triggered|brings on|starts|sparks|usually leads to) (it|that|this|{topic}|those feelings)
    (when|where) is (it|that|{topic}) (worst|at its worst|strongest|most noticeable|hardest|loudest)
    are there (particular|certain|specific|any) (situations|times|triggers|people|places) (that make it worse|when it happens|that bring it on|)
    what (makes it worse|happens just before|was happening just before|led up to it)
    (when|in what situations) (does|do) (that|it|you) (tend to happen|usually happen|come up|notice it most|show up)
    is it (worse|mostly|mainly|only) (at night|at work|in the mornings|at certain times|when you're alone)
impact:
  description: What it costs the client
  examples: |
    how (is|has|does|did) (that|this|it|{topic}|all this) (affect|affecting|affected|impact|impacting|impacted|changed) (you|your life|your day|things|your work|your relationship|things at home|the rest of your life|you day to day)
    what (impact|effect|toll) (is|does|has) (that|it|{topic}) (have|having|had|take|taking|taken) (|on you|on your life)
    what (does|has|is) (that|it|{topic}) (cost|costing) (you|)
    what (are|is) the (downsides|cost|costs|price|not so good things|less good things|drawbacks|disadvantages) (|of that|about {topic})
    what (does it stop you doing|have you had to give up|have you stopped doing|are you missing out on|have you lost|does that do to you)
    (is|does) (it|that) (affecting|affect|getting in the way of|spill into|interfere with) (your life|other things|your work|home)
behaviour:
  description: What the client does when it happens
  fallbacks: coping, aftermath
  examples: |
    what (do|did) you (do|actually do|usually do|end up doing|find yourself doing|tend to do) (|then|next|when that happens|in that moment|with that feeling|about it|instead)
    how (do|did) you (respond|react|behave|act|answer) (|to that|then|when {clause})
    what (do|did) you (say|tell {person}|say back|say to {person})
    what (does|did) (that thought|the feeling|it) (make|lead|push) you (do|to do|want to do)
    is there anything you (avoid|do to feel safe|do to stop it happening|do to prevent that)
    what would I see you doing
    what do you do (when you feel like that|once you've noticed it|when {clause}|after that|with it|while you're there)
    what (are|were) you (actually|) doing (in those hours|all that time|then|while that's going on)
coping:
  description: How the client gets through it, and what has been tried
  fallbacks: behaviour, strengths
  examples: |
    how (do|did|have|are) you (cope|coped|coping|manage|managed|managing|been coping|been managing|deal with it|handle it|get through it|get by) (|with that|with {topic}|so far)
    what (helps|has helped|helped|have you tried|have you already tried|works|makes it easier|makes it better|eases it|gets you through) (|so far|at all|even a little)
    (is there|have you found|does|have you tried) anything (that helps|help|to help|that makes it better|that works|for it)
    what do you do to (cope|calm down|manage it|get through|feel better|settle yourself|get back to sleep)
    (do you have|what are your) (any|) (coping strategies|ways of coping|strategies)
    is there anything (you do|that you do|you've found) that (helps|eases it|takes the edge off)
aftermath:
  description: What happens afterwards, at once and later
  fallbacks: impact
  examples: |
    (and then|then|) what (happens|happened) (next|then|after that|afterwards|in the end|after)
    how (do|did) you feel (afterwards|after|after that|later|the next day|once it's done)
    how (does|did) (it|that) (end|turn out|go|work out|finish)
    (does|did) (that|it|{topic}) (help|work|make a difference|make you feel better) (|at all|in the long run|for long)
    what happens to (the anxiety|the feeling|the worry|the fear|the urge) (afterwards|then|when you do that|over time|in the short term|in the longer term)
    how long does the relief last
    what happens when you (try|try to stop|do)
    (how does|what does) (that|{topic}) (affect|do to) the (anxiety|feeling|worry|belief) in the (short|long) term
fear:
  description: What the client fears would happen otherwise, at worst (the second going further)
  answer_count: 2
  fallbacks: self_view, thought
  examples: |
    what (are|were) you (most|) (afraid|scared|frightened|worried|anxious) (of|about|would happen|might happen|will happen|{person} would do)
    what (do|did) you (fear|imagine|think|worry|expect) (would|might|will|could) happen (|if you didn't|if you stopped|if {clause}|if you did|if you told {person}|if you let go)
    what (would|might|will) happen if (you didn't|you stopped|{clause}|you said no|you let yourself feel it|{person} knew)
    what (is|would be) the worst (that could happen|thing that could happen|case|outcome|case scenario)
    what (is|was) (the|your) (fear|worry|biggest fear|danger|risk|biggest worry|dread) (|there|about)
    (and|) if that (happened|did happen|were to happen), (then what|what then|what would be so bad|what would follow)
    what (worries|scares|frightens|concerns) you (|most|about that)
    what would it (be like|mean|feel like) to (stop|let go|say it|tell {person}|let someone see|ask for help|not do it|put it down)
    (and|) if (you did|they did|that did) (make a mistake|find out|happen|stop|let go), (then what|what then|what would come next|what do you imagine would follow)
    how would it be to (tell {person}|stop|let someone in|say that to {person})
    what (would be|is) so (bad|terrible|dangerous|frightening|risky) about (that|stopping|being seen|needing someone|feeling it)
    what (might|would) you (have to feel|be left with|have to face) if you (stopped|slowed down|didn't)
cause:
  description: The client's own idea of why
  fallbacks: meaning, function
  examples: |
    why (do you think|) (that is|is that|it happens|you do that|you feel that way|that might be|that was)
    why (do|did|would) you (do|think|say|feel) (that|so|that way|it)
    what (do you think|) (is behind|causes|is causing|drives|is driving|explains|lies behind|keeps) (it|that|this|{topic}|it going)
    what (makes|made) you (say|think|feel|do) (that|so|it)
    (how come|why|any idea why|do you know why|what's that about|what do you put it down to|what changed)
    what do you think (is going on|that's about|happened|has changed|keeps you {emotion})
    what happened to (that|the part of you that cared|him|that person)
function:
  description: What the habit gives the client or spares them
  fallbacks: cause
  examples: |
    what (does|did) (that|it|{topic}|doing that) (give you|do for you|get you|offer you|protect you from|spare you|help you avoid|keep away|allow you to do)
    what (are|is) the (good things|benefits|upside|advantages|payoff|appeal|positives) (|about {topic}|of doing that)
    what do you (get out of|like about|get from|gain from) (it|that|drinking|doing that)
    (what purpose|what function|what need) (does|might) (it|that|{topic}) (serve|meet|have)
    how (does|has) (that|it|{topic}) (serve|served|protect|protected|help) you
barrier:
  description: What stops the client from doing or saying otherwise
  fallbacks: fear
  examples: |
    what (stops|stopped|is stopping|prevents|keeps|has kept) you (|from) (|telling {person}|saying so|doing that|asking|going|stopping|talking about it)
    what (holds|is holding|held) you back
    what (gets|got|is getting|stands) in the way (|of that|of telling {person})
    what makes it (hard|difficult|so hard|impossible) to (say|tell {person}|stop|ask|talk about it|let go|do that)
    why (not|haven't you|don't you feel able to|can't you|didn't you|couldn't you) (|told {person}|say anything|stop|go)
    what (keeps|is keeping) you (sitting there|there|from going in|silent|at it)
    what is it that (makes it so hard|you can't say|won't let you)
exception:
  description: A time when it is absent or lighter, and what is different then
  examples: |
    (are there|have there been|is there ever|was there|can you think of|tell me about) (times|a time|any moments|a day|any days) when (it's not so bad|it's better|it doesn't happen|it was easier|you feel okay|it lifts|it's quieter|you felt like yourself|it was a little less)
    when (is|was) (it|that|{topic}) (better|easier|less of a problem|not there|a bit lighter|least bad|different)
    when (did you last|do you|was the last time you) (feel|felt) (okay|good|calm|happy|like yourself|relaxed|at ease|rested|alive|at peace)
    what (is|was) different (about those times|then|on those days|about that day|that time)
    (is it|does it) ever (better|different|ease off|let up|go away|stop)
    (is there anywhere|where do) you (feel|can be|can feel) (safe|yourself|calm|free of it)
    how did you (do|manage) that
    (what were you doing differently on the good days|have there been any exceptions|what's already working|when do bits of that already happen)
    tell me about a time when you (expected it and it didn't happen|managed it|handled it well)
origin:
  description: Where the client knows it from, earlier in life
  requires_trust: true
  fallbacks: link_to_past, childhood
  examples: |
    where (do you think|does|did|might) (that|this|it|that belief|that rule|that idea|{topic}) (come|comes|came) from
    (where|when|how|who from) did you (learn|first learn|pick up) (that|to do that|that {clause})
    (does|is) (that|this|it|that feeling|any of this) (feel|seem|at all|) familiar (|to you|from earlier in your life|from anywhere|from before)
    (does|did) (that|this|it|{person}) remind you of (anything|anyone|someone|an earlier time)
    (what|who) does (that|it|{person}) remind you of
    (have you|had you) (ever|) (felt|experienced|known|had) (this|that|like this|this way|anything like it|that feeling) (before|in the past|when you were younger|as a child)
    I wonder (if|whether) (that feeling|this|that) (is an old one|goes back further|has a history|is older than {topic}|has earlier roots|is familiar)
    how (far back does|old is) (that|that feeling|it) (go|)
    (who taught you|what's your earliest memory of feeling|when do you first remember feeling) (that|that way|like that)
    (has|had) (this|that|anything like this) happened before
    I wonder (if|whether) there's something (familiar|old|well known to you) (about|in) (that|this|{topic}|having to earn it)
    how old do you feel (when that happens|in those moments|when {clause})
    (where|when) (else|) have you (felt|known|met) (that|this|that feeling)
    I wonder (where|when|how early) (you learned that|that began|that comes from|you first felt that)
others_view:
  description: What other people see, think or say about it
  examples: |
    what (do|does|would|might) ({person}|other people|others|people|the people around you) (think|say|make of it|see|notice) (|about that|about {topic}|of you|if they knew)
    what do you (think|imagine|suppose|reckon) ({person}|they|people) (thinks|think|would say|would think|sees|feels|felt|meant|was thinking|saw in you)
    how (do|does|would|might) ({person}|others|people) (see|view|feel about|describe|take|react to) (it|that|you|this|{topic})
    (has|have) (anyone|{person}|people|anybody else) (noticed|said anything|commented|mentioned it|complained|picked up on it)
    (is|are) ({person}|people|they) (worried|concerned) (|about you)
    how (is it|has it been|do you think it is) for {person}
    what do your (friends|family|colleagues) (say|think|make of it)
    who (is it that|do) you (picture|imagine) (being disappointed|watching|judging you)
wish:
  description: What the client would like instead
  fallbacks: needs, hopes
  examples: |
    what (would you like|do you want|do you wish|would you want) (to be different|to happen|instead|to change|could happen|had happened|from {person}|{person} to do)
    how would you (like|want|prefer) (it|things|that|{topic}) to be
    if you could (change|have) (one thing|anything), what would it be
    what (would you rather|would you like to) (do|be doing|feel|be able to do) (|instead)
    what do you (long for|wish for|really want|miss|miss most)
    (do you want|would you like) (that|it|things) to (change|be different)
    (in an ideal world|ideally), what would (happen|it look like)
    what (did|do) you (need|want|long for) from {person} (in that moment|then|)
scale:
  description: How strong it is, out of ten, usually and at worst
  cues: scale, ten, 10, hundred, 100, rate, number, intense, strong, bad, score, percent, severe
  examples: |
    (on a scale of|from) (0 to 10|one to ten|1 to 10|zero to ten|0 to 100|nought to ten), how (bad|strong|intense|{emotion}|distressing|severe) (is it|was it|do you feel|were you|is {topic}|does it get)
    how (bad|strong|intense|severe) (is|was|does) (it|that|the feeling|{topic}) (|get|out of ten|out of 100|at its worst)
    (how would you rate|can you rate|what number would you give|can you put a number on|what score would you give) (it|that|the feeling|{topic}|your mood|the anxiety)
    (if|where) (ten|10) is the (worst|most intense) (it's ever been|imaginable|), where (is it|are you|would you put it)
    how {emotion} (were you|are you|did you feel|do you get), (out of ten|0 to 100|from one to ten)
