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
    What emotion came with that thought?
    What's the feeling that goes with it?
    I wonder what it's like to be the one nobody worries about.
    What did it stir in you to hear that?
    How did that land with you?
    What was it like for you in that house?
    If you had to put one word to it, what would it be?
    How did that leave you?
    and how do you feel about that
    What was that like, hearing her say it?
    What's it like to sit there with that?
    What did you feel when you saw it?
    How does it feel to be on your own with that?
    What's that like, never being able to stop?
    How was that for you?
    And emotionally, what came up?
    What's it been like living with that?
    I wonder how that was for you.
    What feelings go with that thought?
    How did you feel in that moment?
    What does it do to you when he says that?
    What's it like when the house is quiet?
    how does that feel
    What's there, under the anger?
    How would you feel doing that at your age?
    How did it come across?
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
    What was the very first thing that popped into your head?
    What's the thought that won't let you stop?
    What were you saying to yourself as you sat there?
    Was there an image or a picture that went with it?
    What's your mind doing while you lie there?
    What were you thinking at that point?
    What goes through your head when you wake?
    What did you say to yourself afterwards?
    What thoughts come with that feeling?
    What's the worry, in words?
    What sort of things do you lie there thinking?
    What was the thought just before you poured it?
    When you saw her face, what did you think?
    What do you tell yourself when you can't get there in time?
    what do you worry about
    What's the commentary in your head?
    What ran through your mind as you read it?
    What was going on in you just before you said it?
    What sort of things do you go over?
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
    And what was going on in your body at that point?
    Where does that sick feeling sit?
    Any physical signs, like tension or a racing heart?
    What did you notice in your body?
    Do you feel that anywhere physically?
    What does the anxiety feel like, physically?
    Whereabouts do you feel it?
    What are the first physical signs that it's building?
    Does your body give you any warning?
    Where do you feel the fear just now?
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
    Could we put one of those moments under the microscope?
    When did that last happen?
    Take me to last night.
    Can you think of a moment in the past few days when it really hit you?
    It would help to have a concrete example.
    Can you tell me about a time that happened?
    Could you walk me through the most recent one?
    What happened the last time?
    Is there a particular day that comes to mind?
    can you give me an example
    Let's look at one occasion in detail.
    Was there a moment this week when you noticed it?
    Talk me through what happened, step by step.
    Do you feel able to tell me what happened the day he died?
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
    What is it about that one that stays with you?
    Which part of that weighs heaviest?
    What do you make of that, hearing it now?
    Why do you think that one got through?
    What's the significance of that for you?
    What's the hardest part of that?
    What did it mean to you that he said that?
    whats the worst bit
    What is it about that which hurts so much?
    Why does that matter so much to you?
    What does that stand for, do you think?
    What gets to you most about it?
    What was it about that moment?
    What did you take it to mean?
    What makes that so difficult?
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
    And if that were true, what would it mean about you as a person?
    What does a thought like that say about who you are?
    What do you fear it shows about you?
    What conclusion do you draw about yourself?
    What would that say about you?
    And what does that make you?
    If that's true, what does it mean about you?
    How does that leave you feeling about yourself?
    What do you think it says about you as a mother?
    What kind of person does that make you, in your own eyes?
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
    When did you first notice the change?
    Can you remember when it started to shift?
    Was there a point when it became different?
    How long has it been like this?
    when did it start
    When did you first start feeling this way?
    Has it always been like that or is it recent?
    Was there something that set it all off?
    How long have you been doing that?
    When did things change?
    What was happening in your life when it began?
frequency:
  description: How often it happens and how long it lasts
  examples: |
    how (often|frequently|regularly) (does that happen|is that|do you do that|do you feel like that|does {topic} happen|would you say|)
    how many (times|nights|days) (a day|a week|in a week|does it happen|do you do that|has that happened)
    (is it|is that|does it happen|does that happen|do you do that|do you feel like that|do you get that) (every day|every night|a lot|often|all the time|most days|much|constant)
    how long does (it|that|the feeling) (last|go on for|take|usually last)
    how much (time|of the day|of your day) (does it take|do you spend on it|goes on that)
    Roughly how many times would you go over it?
    In a typical week, how many nights is that?
    How often is that happening?
    does that happen a lot
    Is that most nights?
    How many days a week would you say?
    How much of the time do you feel like that?
    How long does it go on for when it comes?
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
    Are there times of day when it's worse?
    What tends to be happening when it flares up?
    What usually sets it off?
    Is there anything that makes it worse?
    When is it at its worst?
    Are there certain situations where it comes up?
    What was going on right before?
    What times of day are hardest?
impact:
  description: What it costs the client
  examples: |
    how (is|has|does|did) (that|this|it|{topic}|all this) (affect|affecting|affected|impact|impacting|impacted|changed) (you|your life|your day|things|your work|your relationship|things at home|the rest of your life|you day to day)
    what (impact|effect|toll) (is|does|has) (that|it|{topic}) (have|having|had|take|taking|taken) (|on you|on your life)
    what (does|has|is) (that|it|{topic}) (cost|costing) (you|)
    what (are|is) the (downsides|cost|costs|price|not so good things|less good things|drawbacks|disadvantages) (|of that|about {topic})
    what (does it stop you doing|have you had to give up|have you stopped doing|are you missing out on|have you lost|does that do to you)
    (is|does) (it|that) (affecting|affect|getting in the way of|spill into|interfere with) (your life|other things|your work|home)
    What has all this been costing you?
    What's been squeezed out of your life by it?
    How is it showing up outside work?
    What's the knock-on effect the next day?
    How is it affecting you day to day?
    What effect is it having on your relationship?
    is it affecting your work
    What has it stopped you doing?
    What's it costing you to keep that up?
    How has life changed because of it?
    What are the less good things about it?
    how does (that|it|{topic}) show up (day to day|in your life|in practice)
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
    And what did you do then?
    When that feeling hits, what do you find yourself doing?
    What do you do to stop that from happening?
    How did you handle it in the moment?
    What did you do?
    So what do you do when that thought comes?
    How do you react when that happens?
    what did you say
    What do you do with all that?
    And then what do you do?
    What did you say back to her?
    How do you respond when he asks?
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
    How have you been coping?
    What gets you through?
    does anything help
    What have you tried so far?
    How do you manage on the bad days?
    Is there anything that makes it a bit easier?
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
    When you've done that, what happens to the anxiety?
    Does the relief last?
    And where does that leave you by the morning?
    What happened in the end?
    What happened then?
    and then what
    How do you feel afterwards?
    Does that help at all?
    How long does the reassurance last?
    How did it turn out?
    What's it like the next morning?
    What happened after you said that?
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
    What do you imagine would happen if you let it show?
    What's the catastrophe you're guarding against?
    Suppose that did happen, what would be the worst of it?
    What do you think you'd feel if the numbness lifted?
    I wonder what you fear would happen if you stopped.
    What would be at stake if you told him?
    What are you afraid might happen?
    What's the worst that could happen?
    What would happen if you didn't?
    what are you scared of
    What do you think would happen if you said no?
    And if that happened, what then?
    What's the fear underneath that?
    What do you imagine they'd do?
    What would it be like to tell her?
    What might happen if you let yourself cry?
    What feels risky about that?
    I wonder what would have become of everyone if you had stopped.
    What would have happened if you hadn't coped?
    What do you imagine would be there if you were sober and it was quiet?
    Dread of what, do you think?
    Afraid of what?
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
    What do you think that's about?
    What's your own theory?
    Why that, do you think?
    What do you suppose drives it?
    what do you think the (problem|trouble|matter) is
    Why do you think that is?
    why is that
    What do you think is behind it?
    Do you have a sense of why?
    What makes you say that?
    how come
    Why do you think you reacted like that?
    What do you think changed?
    I wonder what those tears were about, last week.
    What's the sorrow for, do you think?
    What do you think has made the difference?
function:
  description: What the habit gives the client or spares them
  fallbacks: cause
  examples: |
    what (does|did) (that|it|{topic}|doing that) (give you|do for you|get you|offer you|protect you from|spare you|help you avoid|keep away|allow you to do)
    what (are|is) the (good things|benefits|upside|advantages|payoff|appeal|positives) (|about {topic}|of doing that)
    what do you (get out of|like about|get from|gain from) (it|that|drinking|doing that)
    (what purpose|what function|what need) (does|might) (it|that|{topic}) (serve|meet|have)
    how (does|has) (that|it|{topic}) (serve|served|protect|protected|help) you
    What does sitting there give you?
    In the short term, what does it do for you?
    Is there any way in which it's been useful?
    What does it give you?
    What do you get from it?
    What's good about it, for you?
    How does that help you?
    What does it let you avoid?
    What would you lose if you stopped?
    What does the wine do for you in the evening?
    Start with what's nice about it.
    Shall we list the pros and cons?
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
    What makes it so hard to let him see?
    What holds you back from saying it?
    What happens in you that stops the words?
    What stops you?
    why havent you told her
    What makes it hard to say that to him?
    What gets in the way of going?
    What keeps you from picking up the phone?
    Is there a reason you haven't?
    What's in the way of asking for help?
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
    Is there anywhere you get a break from it?
    Has there been any moment lately when it was even slightly different?
    Is there anyone you don't have to do that with?
    Are there any times it's not so bad?
    Is there ever a day when it lifts?
    When did you last feel like yourself?
    When is it a little easier?
    Have there been any better moments this week?
    Was there a time you felt it coming and didn't act on it?
origin:
  description: Where the client knows it from, earlier in life
  cues: familiar, remind, before, from, learn, learnt, back, earlier, early, old, older, history, taught, first, else, past, growing, child, younger, roots, began, how long, pick up, earliest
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
    I wonder where you learned that you had to manage alone.
    Does that take you back anywhere?
    Is that a role you know from earlier on?
    I wonder if there was a time before this when you had to be the one who coped.
    Has there been anyone else in your life whose face you had to watch like that?
    How long have you been the one who holds it together?
    Where do you think that comes from?
    Does that remind you of anything?
    Is that a familiar feeling?
    Have you felt like that before in your life?
    Where did you learn that?
    I wonder how far back that goes.
    Who taught you that you mustn't make a fuss?
    Was it like that when you were growing up?
    Who else needed you to be strong?
    Who else has made you feel like that?
    I wonder if you've heard it before.
    Was it like that growing up too?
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
    What do you think she sees when she looks at you?
    How do you imagine he experiences it?
    What might your team say if I asked them?
    What do your family think?
    Has anyone else noticed?
    What do you think they'd say if they knew?
    How do you think it looks to her?
    What changes do you think he has noticed?
    What do you imagine they think of you?
    what does your wife think about it
    And what does he think?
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
    What would you have liked to happen instead?
    What do you find yourself longing for?
    How would you like the evenings to be?
    What would you like instead?
    What do you wish could be different?
    How would you like it to be?
    What do you want?
    What would you have wanted her to say?
    What do you miss most?
scale:
  description: How strong it is, out of ten, usually and at worst
  cues: scale, of ten, to ten, 10, hundred, 100, rate, number, intense, strong, bad, score, percent, severe
  examples: |
    (on a scale of|from) (0 to 10|one to ten|1 to 10|zero to ten|0 to 100|nought to ten), how (bad|strong|intense|{emotion}|distressing|severe) (is it|was it|do you feel|were you|is {topic}|does it get)
    how (bad|strong|intense|severe) (is|was|does) (it|that|the feeling|{topic}) (|get|out of ten|out of 100|at its worst)
    (how would you rate|can you rate|what number would you give|can you put a number on|what score would you give) (it|that|the feeling|{topic}|the anxiety)
    (if|where) (ten|10) is the (worst|most intense) (it's ever been|imaginable|), where (is it|are you|would you put it)
    how {emotion} (were you|are you|did you feel|do you get), (out of ten|0 to 100|from one to ten)
    How intense was the anxiety, nought to a hundred?
