# Intents that are answered by their form and the material at hand, so no case lists them.
reflection:
  description: A statement that gives back what the client said
  examples: |
    (it sounds like|sounds as if|it seems|so|I hear that|what I'm hearing is that|I get the sense that|it's as though|and yet|and still|even now) {clause}
    {clause}(, and|, but|, and yet|, so|, even though|, and then|, because|, while) {clause}
    {clause}
    (you feel|you're feeling|you sound|you seem|you're|it leaves you|you must feel|that left you|and you end up) {emotion} (|about {topic}|because {clause}|and {emotion})
    (that|it|{topic}) (sounds|must be|seems|must have been|feels) (really|so|very|incredibly|) (hard|exhausting|lonely|painful|frightening|stressful|heavy|difficult|relentless|awful|confusing)
    (that's|what|such) a (lot to carry|heavy load|lonely place to be|long time|painful thing to believe|big change|lot of pressure|hard way to live|big number|powerful image)
    there's (a real|so much|a kind of|some|no) (sadness|fear|rest|let-up|relief|weight|tiredness|room for you|pride|longing|warmth) (in that|there|about {topic}|underneath)
    (so|and|) {topic} (matters|has taken over|is always there|never stops|has changed|weighs on you|is the hardest part|stayed with you|meant a lot)
    (like|as if|almost as if) you're (holding your breath|waiting for something to go wrong|on your own with it|behind glass|running on empty|on trial|not allowed to stop)
    (not|less) {emotion}(, more|, but|, then. More) {emotion}
    (nobody|no one) (sees|knows|asks|noticed) (what it costs you|how hard it is|how you really are|what you're carrying)
    (you don't know|you can't see|you're not sure|you wonder) (what to do|how to stop|who you are|why it happened|what they think|where it ends|how long you can keep going)
    (you want|you wish|you'd love|you long|you need) (to rest|it to stop|to be seen|things to be different|someone to notice|to get back to normal)
    (let me see if I've got this|to sum up|so far you've told me that|we've talked about {topic} and how|just to recap), {clause}
    (every day|all on your own|four in the morning|years of it|all that time|just gone|never enough|that's high|nothing at all|over and over)
    (mm|right|okay|I see|yes|oh|wow|gosh|of course|good|great|that's helpful|that's useful to know|I understand|fair enough|that's nice|oh right)
    So even the good things can't get in.
    There's nowhere you get to put it down.
    You've been holding all of this by yourself for months.
    Something meant as a gift feels more like an accusation.
    Part of you wants him to keep asking, and part of you dreads it.
    And yet a man who didn't care wouldn't be so troubled by it.
    You know it in your head, and it doesn't reach the rest of you.
    It matters to you what kind of father you are.
    You don't know who you'd be without it.
    You're asking yourself how long you can go on.
    That's what you tell yourself, and then you do it all again.
    You needed someone to notice, and nobody did.
    You're afraid of what would happen if you stopped.
    None taken.
    That makes sense.
    (ten minutes|an hour|forty minutes|nine hours) (on your own|in the car|in the stairwell|just sitting there)
    if you can explain it you don't have to feel it
    You've been so careful for so long.
    And that's the bit that hurts.
    So the days just run into each other.
    It's the small things that ambush you.
    You say you're managing, and the evenings are another story.
    It was your whole world, and it went in ten minutes.
    One glass is a full stop at the end of the day.
    You agree, and then you disappear a bit.
    It goes from nought to a hundred before you know it.
    You're between two worlds and at home in neither.
    No sooner is one worry settled than the next arrives.
    You didn't want to be any trouble.
    That sounds like a lonely place.
    He was the one you told things to.
    You can't see a way back in.
    It's not that you don't care.
    You'd like to, and you can't.
    So it's relief, and then guilt about the relief.
    that must be really hard
    oh that sounds awful
    You want me to know that this wasn't your choice.
    There's a lot riding on it.
    You did everything right and it still happened.
    It's as if the ground has gone.
    Something in you has gone very quiet.
    You're tired of being the strong one.
    You don't know what you'd say.
    You keep asking yourself why.
    You tell yourself it's nothing.
    You wish someone would just ask.
    Perhaps that first glass is a way of being with him again.
    I'm not going to send you away.
    I won't hurry you this time.
    I'm sorry it's ending too.
    I wonder if there was anything left unfinished between you.
    Just flat, numb.
    Nothing there at all.
hypothesis:
  description: A reflection or a guess about the client's experience, put as a yes-or-no question
  examples: |
    (is it|does it feel|is it a bit|is it almost) (that|like|as if|as though) {clause}
    (do you|did you|do you ever|do you sometimes|does that make you|does it leave you) feel (like {clause}|{emotion}|{emotion} about {topic}|that {clause})
    (are you|were you) (feeling|) {emotion} (|about {topic}|that {clause})
    (would it be fair to say|could it be that|might it be that|do you think that|am I right that|are you saying|do you mean|would you say|is it because) {clause}
    I (wonder|am wondering) (if|whether) ({clause}|you feel {emotion}|there's some sadness there too|that's lonely|underneath you're {emotion})
    (is|was) (that|it|{topic}) (hard|difficult|stressful|lonely|upsetting|tiring|frightening|painful|important|a worry) (for you|)
    does (that|it|{topic}) (bother|worry|upset|frighten|hurt|annoy|get to|matter to) you
    (is that|was that) (why|because|what) {clause}
    do you (think|feel|reckon) {person} (is right|has a point|might be right)
    (do you agree|would you agree|is that true|is there any truth in that) (with {person}|)
    I wonder if that (disturbed|hurt|frightened|surprised) you (more than {topic} did|)
    Is it a bit like being on trial?
    Does it feel as though nobody sees you?
    do you feel guilty about it
    Is there a part of you that's relieved?
    Was that frightening?
    is that hard
    Could it be that you're grieving?
    Do you think you're being fair to yourself?
    Do you mean your housemates?
    Do you mean at work?
    Are you frightened it will happen to you?
    Are you worried he'll leave?
    Could those be your early warning signs?
    Do you worry you're turning into him?
    Is that why it's been so hard?
    Is it to do with him?
check:
  description: Asks whether the counsellor has understood or been understood
  examples: |
    (have I got|did I get|am I getting|do I have|am I hearing|have I understood) (that|this|it|you) (right|about right|correctly|)
    (is|does) (that|this|any of that) (right|fair|close|it|accurate|sound right|fit|ring true|make sense|resonate|land|capture it|seem fair|match your experience|feel right|sound about right) (|for you|at all)
    (is that|would that be) (how it is|how it feels|what you mean|a fair summary|the right word|near the mark|too strong a word)
    (or|) (am I|is that) (way off|off the mark|wrong|on the right track)
    (have I missed|did I miss|am I missing|have I left out) (anything|something)
    (tell me|correct me|do say) if (I'm wrong|I've got that wrong|that doesn't fit)
    how does that (fit|land|sit) (with you|for you|with your experience|)
    (do you|can you) (see|recognise) (that|what I mean|that pattern)
    Is that right?
    Have I understood?
    Does that sound about right?
    Does that ring true at all?
    does that make sense
proposal:
  description: Asks for consent to do something
  examples: |
    (would it be|is it|is that|would that be|does that sound|does that feel|is all that) (okay|all right|alright|acceptable|manageable) (|with you|for you|so far)
    (would it be okay|is it all right|would you mind|do you mind) if (we|I) (tried something|asked a few questions|took some notes|looked at that together|shared a thought|offered an observation|slowed down)
    (shall|can|could) we (try something|give it a go|do that|look at that together|try an exercise|start there|work on that|map it out)
    (would you be|are you) (willing|happy|open|up for it|ready) (to try|to try something|to give it a go|to look at that|to that|to start|)
    how (does|would) that sound (|to you|as a plan)
    (can|may|could) I (ask you something|share something|make a suggestion|check something|offer a thought|ask a personal question)
    (would that|do you think that would|might that) (help|be useful|be helpful|work|be worth a try)
    (could you|do you think you could) (do|try|manage) that
    Does that feel doable?
    Ok?
    Is that a deal?
    Does that sound like a plan?
    How would that be?
    Do I have your consent?
    Is it OK if we go back to planning the experiment?
elaboration:
  description: Invites the client to say more
  fallbacks: home, description
  examples: |
    (can you|could you|would you|do you want to|would you like to|) (tell me|say|talk|share) (more|a bit more|a little more|a little|some more) (|about that|about {topic})
    (tell me|talk to me|I'd like to hear|I'd like to know more|I'm curious|I'm interested to hear) about (that|{topic})
    (go on|carry on|keep going|please continue|and|say more|and then|what else|what more is there)
    (can|could|shall) we (go back to|come back to|talk about|explore|turn to|look at) {topic}
    (what about|how about|how is|how are things with|what's going on with|what's happening with) {topic}
    (help me understand|can you describe|can you expand on|could you unpack|can you elaborate on) (that|it|{topic})
    what (were you going to say|were you about to say|is the rest of that sentence|was the other thing)
    I'd like to hear about that, if you're willing.
    Would you like to say a bit about it?
    Do you want to tell me about it?
    Can you take me into that a little?
    Can you say a bit more?
    tell me more about that
    Go on.
    Would you like to tell me about that?
    I'd like to hear more about that night.
    How are things at home?
    What's it like at home at the moment?
    Is everything okay at home?
    If you want to, we could go back to the wardrobe.
    We could return to that, if you like.
    You mentioned {topic}.
    You mentioned February.
clarification:
  description: Asks what the client meant by a word
  examples: |
    what do you mean (|by that|by {emotion}|by {topic}|when you say {clause}|exactly)
    when you say ({emotion}|{clause}|{topic}), what (do you mean|does that mean|does that look like|are you referring to|does that involve)
    (in what way|how so|how do you mean|in what sense|meaning what|like what|such as|{emotion} how)
    what (kind|sort|type) of (things|thing|{emotion}|stuff|mistakes|problems|trouble)
    what does ({emotion}|fine|managing|coping|that word|normal|good enough|properly) (mean|look like|involve) (|for you|exactly)
    (can you|could you) (explain|clarify|be more specific about) (that|what you mean)
    What does "fine" cover, when you say it?
    Tired in what sense?
    Can you say what you mean by that word?
    (how would you put it|what would your word be|what word would you use|what would you call it)
    (what's|what is|what was) the ("yes, but"|other column|hard time|other thing|rest of it)
    (by whom|taken by whom|of what|about what|from what|for what|like who|with what|which part)
    What do you mean by that?
    sorry what do you mean
    When you say flat, what's that like exactly?
    Funny how?
    In what way different?
    What does managing look like?
detail:
  description: Asks for a particular that only a follow-up can supply
  examples: |
    (who|where) (was|is) (that|there|it|with you)
    where (were you|did you go|do you go|did it happen|do you keep it|does {person} live)
    what (time|day|colour|year|make|size) (was|is) (it|that)
    what (is|was) ({person}|it|the place) called
    what (was|is) (in|on) (it|the letter|the box|the message|the list)
    what did (it|the message|the letter|the note) say
    how (many|big|far|old) (people|is it|was it|are there|is {person}|were there)
    (do|did) you (have|own|keep|use|drive|watch|read|buy|bring) (a car|a garden|one|it|the news|a list|them)
    (have you|did you) (ever|) (been|go|gone|reply|open it|answer|ring|finish it|see it) (there|abroad|back|)
    (is|was) (it|that|there) (a big place|far|nearby|at home|in the morning|anyone else there|a large company)
    how old (was|is|were) (the son|the boy|the girl|the patient|he|she|the man|you then)
    (who|and who) (would be|was) (waiting|there|with you) (when you got home|then)
    Who did you go with?
    Who is "everybody"?
    Who is it you mean?
    Who's at the top of the list?
    How did he die?
    What did she die of?
    Were you there when he died?
    Which one would you choose?
    How long is there between the one and the other?
    Have you said sorry to him?
    What would you have put?
    How does the sentence end?
    What was the favour?
    What did you ask him to do?
    What took you to the solicitor?
    What sort of things have you told him?
    What's made it wobbly?
    Which one do you do most often?
    Where are things headed?
    Have you been to see her since?
    I've been wondering what it was.
    What would you like to do with it?
    Lying to who?
    What have you been telling them?
    What play are you rehearsing?
    Which one pays more?
    What are the two jobs again?
greeting:
  description: A welcome, or the counsellor's introduction
  examples: |
    (hello|hi|good morning|welcome|hiya|come in|have a seat|nice to meet you|good to see you again|welcome back) (|Priya|Daniel|there)
    (hi|hello|), (I'm|my name is) (Jo|Alex|Sam|Chris)(|, a trainee counsellor|, one of the counsellors here| and I'll be your counsellor)
    (thanks|thank you) for (coming|coming in|coming along|making the time|being here) (today|)
own_mistake:
  description: The counsellor goes back to something that they said or did
  fallbacks: last_session
  examples: |
    (I think|I'm afraid|I realise) I (got it wrong|missed you|cut across you|rushed you|may have shut you down|jumped in|said that too quickly) (last week|just then|earlier|)
    (last week|last time|earlier|a moment ago) (when|) I (called you strong|asked that question|said that|changed the subject|gave you advice)(, and I think that hurt|, and I'm sorry|, I hope I didn't offend you)
    I'm wondering if (that's|this is) about (what I said|something I did|when I called you that) (last week|earlier|)
    (did I|I hope I didn't|I wonder if I) (upset|offend|hurt|say something that upset) you (last week|just then|)
    Did I say something wrong?
