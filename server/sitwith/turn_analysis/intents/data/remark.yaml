# Statements that call for a reply of their own. A case answers them in techniques.yaml.
confidentiality:
  description: Reply to confidentiality and its limits
  answer_count: 2
  is_lead_in: true
  cues: confidential, confidentiality, between us, private, stays, supervisor, share, report, told, tell, notes, goes back
  examples: |
    (everything|what|anything|whatever) (you say|we talk about|you tell me|we discuss) (here|in this room|) (is confidential|stays between us|is private|stays in this room|stays here) (|unless I'm worried about your safety|unless someone is at risk of serious harm)
    the (only|main) (exception|limit|time I'd break confidentiality) (is|would be) if (you or someone else were at risk|I thought there was a risk of serious harm|the law required it)
    I (won't|don't|will not) (tell|report to|share anything with|send notes to) (your employer|your GP|anyone|your family|occupational health) (|without your consent)
    nothing (goes back|is reported|gets passed) to (work|your manager|your doctor)
    I (discuss my work with a supervisor|keep brief notes|want to explain confidentiality)
    Occupational health only hear whether you attended, not what you say.
    Nothing goes to your employer or your GP without your say-so.
    If I ever had to break that, I'd try to talk to you first.
    They only get told whether you attended, not what you say.
    No, they don't get a report of what you say.
    It's confidential.
    I do talk to my supervisor, but without your name.
    No one at work will be told.
session_frame:
  description: Reply to how long the session is and how counselling works
  is_opening: true
  is_lead_in: true
  cues: minutes, hour, sessions, work, listen, counselling, cbt, approach, role, job, questions
  examples: |
    (we have|we've got|the session lasts|we'll have) (about|around|up to|) (fifty minutes|50 minutes|an hour|ten minutes) (together|today|)
    (my role|my job|the way I work|what I do) is (to listen|mostly to listen and understand|to help you explore things|quite practical|collaborative)
    (in CBT|in counselling|in this approach|in these sessions) we (look at|explore|work on|try to understand) (things together|what keeps it going|what matters to you)
    (today|first) I'll ask (some|a few) questions (to get a picture|and we'll make a plan)
    I won't be telling you what to do, mostly I'll listen and try to understand.
    CBT is fairly structured, and we'll work as a team.
    I don't have (a set of|a list of|any set) questions
no_pressure:
  description: Reply to being told that there is no right way and the choice is theirs
  answer_count: 2
  is_lead_in: true
  cues: right, wrong, have to, up to you, your, pressure, need to, choice, force, make you, push
  examples: |
    there's no (right or wrong|right way|wrong answer|pressure|agenda|wrong place to start) (here|to do this|)
    you don't (have|need) to (talk about anything you don't want to|have the answers|get it right|know|go there|explain|decide today|say more|perform) (|here|with me)
    (this is|it's) your (time|space|session|choice|decision|call) (|to use as you like)
    (it's|that's) (entirely|completely|) up to you
    (I'm not going to|I won't|nobody can|I'm not here to) (push you|force you|make you talk|make you change)
    we can (go at your pace|leave that for now if you need to)
    You can't get this wrong.
    You don't need to have it neatly worked out.
    We only go where you want to go.
    That's fine, we don't have to go there.
    I won't push, and it's there if you want to come back to it.
    you don't have to (do the face|pretend|be fine|hold it together|put on a front) (here|with me)
    We can go as slowly as you like, it's up to you.
    You don't have to talk about it.
    There's no pressure to say anything.
    thats fine you dont have to
take_your_time:
  description: A few words on being given time. The client then goes on.
  answer_count: 2
  is_lead_in: true
  cues: time, rush, hurry, ready
  examples: |
    (take your time|take all the time you need|there's no rush|no hurry|whenever you're ready|in your own time|we have time)
permission_to_feel:
  description: Reply to "no need to apologise" or "it's okay to feel that"
  answer_count: 2
  is_lead_in: true
  cues: okay, ok, all right, alright, apologise, sorry, allowed, fine, welcome, silly, stupid
  examples: |
    (there's no need to|you don't need to|you don't have to|please don't|no need to) (apologise|be sorry|say sorry)
    it's (okay|all right|fine) to (cry|be upset|feel that|feel {emotion}|not know|be nervous|not be okay) (here|)
    (you're allowed to|you are allowed to) (feel that|be angry|struggle|be tired|grieve)
    (it doesn't sound|that's not|it isn't|I don't think it's) (silly|stupid) (at all|to me|)
    You don't need to tidy it up for me.
    The tears are welcome here.
    It didn't sound dramatic to me.
normalising:
  description: Reply to hearing that it is common or understandable
  answer_count: 2
  cues: normal, common, understandable, sense, people, natural, wonder, anyone, human
  examples: |
    (that's|it's|what you're feeling is|that reaction is) (completely|very|really|perfectly|quite|) (normal|common|understandable|natural|human) (|in your situation|after what happened)
    (a lot of|many|lots of|most) people (feel that way|go through this|feel like that|find that|struggle with this|experience that) (|in your position|at first)
    (it makes sense|no wonder|it's no wonder|it makes complete sense) (that|) (you feel that way|you're {emotion}|{clause})
    anyone (would|in your position would) (feel that|struggle|find that hard)
    Given all that, it would be strange if you weren't exhausted.
    That's really understandable.
    Lots of people feel that after a loss.
    It makes sense that you'd feel that way.
    its totally normal to feel like that
praise:
  description: Reply to being called brave, strong or caring
  answer_count: 2
  cues: brave, courage, strength, strong, well done, credit, impressive, resilient, proud, step, admire, guts, achievement
  examples: |
    (that's|that was|it's|you're|you've been) (really|very|so|) (brave|courageous|strong|resilient|impressive) (|of you|to say that|to come here)
    it (takes|took|must have taken) (a lot of|real|some|) (courage|strength|guts) to (come here|say that|keep going|admit that)
    (well done|you should be proud of yourself|give yourself credit|I admire you) (for coming|for that|for saying it|)
    (coming here|that|saying it) is a (big|huge|really important|good first) step
thanks:
  description: A few words on being thanked for saying something. The client then goes on.
  cues: thank, thanks, appreciate, grateful
  answer_count: 2
  is_lead_in: true
  examples: |
    (thank you|thanks) for (telling me|sharing|being honest|trusting me with|saying|being so open about|being straight with me about) (that|this|)
    I (appreciate|am glad about|am grateful for) (your honesty|you telling me|you saying so)
    I'm (really|) glad you (told me|said that|came|felt able to say it)
sympathy:
  description: A few words in reply to "I'm so sorry"
  cues: so sorry, really sorry, very sorry, sorry to hear, sorry for your, sorry that, sorry you, sorry about, poor, condolences
  answer_count: 2
  is_lead_in: true
  examples: |
    I'm (so|really|very|) sorry (to hear that|for your loss|that happened|you're going through this|you've had to deal with that|about {person})
    (oh you poor thing|my condolences|oh no, I'm sorry|poor you)
congratulation:
  description: Reply to congratulations or "that's great"
  cues: congratulations, great, wonderful, fantastic, brilliant, amazing, exciting, good news
  examples: |
    congratulations (|on that|on the promotion|on the new job|by the way)
    (that's|how) (great|wonderful|fantastic|brilliant|amazing|exciting) (news|though)
presence:
  description: Reply to "I'm here with you" or to the counsellor being moved
  answer_count: 2
  cues: here, listening, moved, touched, judge, judging, with you, i feel, i notice, myself
  examples: |
    I'm (here|right here|listening|here with you|here to listen|not going anywhere|not here to judge|not judging you)
    (I feel|I notice I feel|I find myself feeling|I'm) (moved|sad|touched|a heaviness|protective|tender) (as you say that|hearing that|listening to you|as I listen)
    you (don't have to be|are not) (alone|on your own) with (it|this) here
    I feel really moved hearing that.
    I'm still here, and I don't think any less of you.
counsellor_unsure:
  description: Reply to a counsellor who is nervous or has lost the thread
  answer_count: 2
  is_lead_in: true
  cues: nervous, lost, new, blank, sure what, know what, trainee, training, first, forgot, wrong, badly, rephrase
  examples: |
    (sorry|um|), I'm (a bit nervous|quite new to this|still training|a trainee|not sure what to ask next|not sure what to say)
    (sorry|), (I've lost my thread|my mind's gone blank|I forgot what I was going to ask|I don't know what to say|I've lost my train of thought)
    (sorry|), (that came out wrong|I put that badly|let me rephrase that)
    you're (one of my first clients|my first client)
no_answers:
  description: Reply to a counsellor who declines to advise, promise or claim to know
  cues: answer, what to do, promise, fix, advice, wand, your job, know, decide for, been through, will be fine
  examples: |
    I (can't|don't think I can|am not going to|won't) (tell you what to do|give you the answer|promise that|fix it|decide for you|give you advice|tell you it will be fine)
    I (don't have|wish I had) (a magic wand|the answer|a quick fix|an easy answer)
    (you're right|it's true|), I (haven't done your job|don't know what it's like|have never been through that|can't know how it feels|won't pretend to know)
    You're right, talking won't fix the system.
offer_of_help:
  description: Reply to "we can work on this together"
  cues: together, we, help
  examples: |
    (we can|we'll|I'd like us to|let's) (work on|figure out|look at|make sense of|get through|explore) (this|that|it) together
    (this is|that's) something (we can work on|counselling can help with|I can help with)
    (counselling|talking|therapy) (can be really helpful|can help|gives you a space to talk about things)
cycle:
  description: Recognising a vicious circle that the counsellor lays out
  cues: cycle, circle, loop, feeds, keeps, maintains, spiral, reinforces, short term, never get, the more, briefly, drives, round
  examples: |
    (it sounds like|there's|that's|I can see|this looks like|so we have) a (vicious circle|vicious cycle|cycle|loop|spiral) (here|where {clause}|)
    (the thought|the worry|the checking|avoiding it) (feeds|keeps|maintains|reinforces) (the anxiety|itself|the fear|the belief) (going|alive|)
    it (helps|brings relief|works) in the short term but (keeps it going|makes it worse|costs you) (in the long run|)
    so you never get (to find out|the chance to learn) (what would happen|that it would be okay)
    So the thought triggers the anxiety, the anxiety drives the checking, and the checking means the thought never gets tested.
    The more you pull back, the worse you feel, and the worse you feel, the more you pull back.
    So it brings the anxiety down briefly but stops you learning that it would have been fine.
    When we're low we do less, and that makes us feel lower still, like a vicious circle.
psychoeducation:
  description: Reply to an explanation of how stress, mood or grief works
  cues: body, brain, adrenaline, nervous system, fight, thoughts, response, alarm, hormones, mind
  examples: |
    (that's|it's|this is) (your body's|the brain's|the nervous system's|the) (fight or flight response|alarm system|threat response|stress response|way of protecting you)
    when (we're|people are) (anxious|stressed|under threat|low|grieving|overloaded), (the body|the brain|our mind) (releases adrenaline|goes on alert|shuts down|looks for danger)
    (our|your) thoughts(, feelings and behaviour are linked| affect how we feel| aren't facts| and feelings feed each other)
    Anxiety works like an oversensitive smoke alarm, and your body reacts as if there's real danger.
label:
  description: Reply to a name for the problem, such as burnout or perfectionism. Do not repeat the name.
  cues: syndrome, burnout, burnt out, depression, anxiety, perfectionism, perfectionist, ptsd, trauma, called, call, thinking, fatigue, ocd
  examples: |
    (that sounds like|it could be|you might have|this is a bit like|have you heard of|maybe it's|do you think you have) (impostor syndrome|imposter syndrome|burnout|depression|an anxiety disorder|perfectionism|PTSD|compassion fatigue|OCD)
    (we call that|that's called|that's what's known as|in CBT we'd call that|some people call it) (mind reading|all or nothing thinking|a thinking trap|a safety behaviour|black and white thinking|discounting the positives|fortune telling)
link_to_past:
  description: Reply to a link between now and childhood
  answer_count: 2
  requires_trust: true
  cues: child, childhood, father, dad, mother, mum, parents, young, younger, little, growing, back then, early, earlier, old, girl, boy, past, learned, learnt, echo, long ago
  examples: |
    I wonder (if|whether) (this|that|{topic}|what happens with {person}) (echoes|goes back to|is connected to|is linked to|repeats|mirrors) (your childhood|how it was with your father|something earlier|what happened with your mum|growing up)
    (perhaps|maybe|it sounds as though|it's as if) you (learned|learnt) (early on|as a child|very young|long ago|growing up) (that {clause}|to keep quiet|to be good|that love had to be earned)
    (it's|that's|that sounds) (a bit|rather|just|very much) like (it was with your dad|being that child again|what you said about your mother|when you were little)
    (as if|it's as though|perhaps) {person} (has become|stands in for|is a bit like|takes the place of) your (father|mother|dad|mum)
    (that little girl|that boy|the child you were) is still (there|waiting|trying|with you)
    (do you see|is there|could there be) a (link|connection|parallel) (with|between this and) (your father|your childhood|your mum|back then|the past)
    I'm thinking of the girl on the stairs, and the woman awake at four, both listening for trouble.
    It seems you became the one who copes very young, and you've been doing it ever since.
    Perhaps your manager's praise lands in the same place as your father's pride.
    It sounds a little like how things were with your mother.
    I wonder if that's the same boy who had to keep quiet at home.
    Perhaps that's an old job, one you took on as a child.
    You learned very young that being good kept everyone safe.
link_to_counsellor:
  description: Reply to the idea that the same thing happens here, with the counsellor
  cues: me, us, here, room, client, i will, i might, i am, i too, i never, i become, i have become, i should, i know, i see you, i can, my
  answer_count: 2
  examples: |
    I wonder (if|whether) (that happens|something similar is happening|you feel that|some of that is|it's the same) (here|with me|between us|in this room) (too|as well|now|)
    (perhaps|maybe|I wonder if|it may be that) you (feel you have to|need to|are trying to|want to) (get it right|be a good client|look after|please|impress|protect|perform|keep it together) (here too|with me|for me|me)
    (perhaps|maybe|I wonder if) you (expect|fear|worry|imagine) (that|) (I|I too) (will judge you|will find you out|will leave|won't cope|will be disappointed|can't bear it|am assessing you|will let you down)
    (does|is) (that|the same thing) (happen|happening) (here|with me|between us)
    (perhaps|maybe) (I become|I'm|you see me as) (another|one more) (person to please|examiner|person who doesn't understand)
    (even here|here too|even with me), (you're checking|you apologise|you're on guard|you keep me at a distance|you're testing me)
    (perhaps|maybe|I wonder if) it (feels|is) (risky|important|hard|dangerous|safer) (to need anything from me|that I know you don't need me|to let me see it|to let me help|that I see you as coping)
    (perhaps|I wonder if) you're (showing|telling) me (the capable version|what you think I want|that I can't help either)
    I wonder if I've become another person you have to give the good news to.
    Perhaps you're letting me know that I shouldn't expect to get very far either.
    It may be that you're watching my face too.
    I wonder whether you're sparing me, the way you spare them.
    I wonder if you feel you have to be a good client too, so that I never have to worry about you.
    you don't (need|have) to (take care of|look after|protect|worry about) me
    I wonder if you're doing that with me now.
    Perhaps it's hard to disagree with me, too.
    Maybe you expect me to tell you off as well.
    I wonder whether you worry I'll find it too much.
protection:
  description: Reply to the idea that a habit protects the client from a feeling
  answer_count: 2
  cues: protect, safe, safer, defence, shield, armour, bay, distance, avoid, easier, away, way of, wall, guard, too much, as long as, in order to, to survive, had to
  examples: |
    (I wonder if|perhaps|maybe|it may be that|it's as if) ({topic}|keeping busy|the joking|staying in control|the numbness|the anger) (protects you|keeps you safe|is a way of not feeling|shields you|is a kind of armour|is a defence|keeps something at bay) (|from something|from the pain)
    (perhaps|maybe|I wonder if) it's (easier|safer) to (stay busy|talk about facts|be angry|explain it|think|look after others|feel nothing) than to (feel it|be sad|need anything|be seen)
    (it keeps|that keeps|you keep) (the feelings|people|the grief|it all) (at a distance|at bay|at arm's length|away)
    Perhaps as long as it's a problem with the system, it doesn't have to be something that happened to you.
    I wonder if the checking is a way of keeping a much bigger fear under control.
    Maybe the numbness arrived because something was too much to feel.
    I wonder if you've had to (stop feeling|go numb|shut down|stay busy) (in order to keep going|to survive|to get through it)
    Perhaps the anger is easier than the hurt.
    Maybe keeping busy keeps the grief away.
    I wonder if agreeing keeps you safe.
    It may be that thinking about it protects you from feeling it.
pattern:
  description: Reply to the idea that the same thing recurs across relationships
  cues: pattern, same, theme, again, thread, both, everywhere, similar, wherever
  examples: |
    (I notice|there seems to be|I wonder if there's|do you see|is there|I'm hearing) a (pattern|theme|common thread) (here|in this|across these|where {clause})
    (the same thing|something similar) (happens|seems to happen|comes up|shows up) (with {person}|at home and at work|again and again|everywhere)
    does (that|the same thing) (happen|show up|come up) (in other relationships|elsewhere|with other people|in other parts of your life)
    It seems that wherever you are, you end up being the one who is fine.
inner_critic:
  description: Reply to "you are hard on yourself"
  answer_count: 2
  cues: harsh, hard on, critic, critical, cruel, unkind, punishing, tough on, beat, unforgiving, standards, pressure on, yourself
  examples: |
    (you're|you are being|you sound|you seem) (very|so|really|awfully|quite|) (hard on|tough on|critical of|unkind to|harsh with) yourself
    (that's|what|it's) (such|) a (harsh|cruel|punishing|critical|unforgiving) (voice|word|way to talk to yourself|thing to say about yourself|judgement|verdict) (|to live with)
    you (hold yourself to|set yourself|have) (very high|impossible|such high) standards
    you (put a lot of pressure on|beat) yourself (up|)
    I'm struck by how (hard you are on yourself|harsh that voice is|harshly you speak to yourself|little mercy you show yourself)
    There's a very critical voice in you.
    Coward is a harsh word.
hidden_anger:
  description: Reply to the idea that the client may be angry underneath
  cues: anger, angry, resent, resentment, cross, furious, rage
  examples: |
    I wonder (if|whether) (there's|there might be|you feel|part of you feels) (some|a bit of|) (anger|resentment|angry|rage) (underneath|there too|towards {person}|as well)
    (where does|what happens to|what do you do with) (the|your) (anger|resentment) (go|)
    (do you ever|did you ever|are you allowed to) (get|feel) (angry|cross|resentful) (|with {person}|about it)
    I notice there's no room for you to be cross with them.
    Perhaps there's some resentment there that's hard to own.
    where does (the|all that|your) (rage|fury|anger) go
self_neglect:
  description: Reply to "who looks after you?"
  cues: after, care, everyone, everybody, others, holds, in all, worries about you
  examples: |
    (who|and who) (looks after|takes care of|cares for|is there to look after|holds) you
    you (look after|take care of|are there for|carry|hold) (everyone|everybody|others) (else|) (but nobody looks after you|except yourself|and put yourself last)
    (what about you|where are you|where do you come), in all (this|that)
    I find myself wondering who worries about you.
    Everyone gets looked after except you.
notice_smile:
  description: Reply to a remark on smiling or joking about something painful
  cues: smile, laugh, joke, humour, light, grin, lightly, funny
  examples: |
    (I notice|I noticed|I'm aware|I see) (that|) you (smile|smiled|laugh|laughed|made a joke|are smiling|make light of it) (as you say that|when you said that|just then|when it gets painful|)
    you (laugh|smile|joke|say it lightly)(, but it sounds painful|, and yet it isn't funny| about it)
    what (is|was) (the|that|behind the) (smile|laugh|joke) (about|saying|)
    You make it funny, and I notice I nearly missed how painful it is.
notice_tears:
  description: Reply to a remark on visible emotion
  cues: can see, notice, eyes, voice, welling, those tears, tearful, are tears
  requires_trust: true
  examples: |
    (I can see|I notice|I see|there are) (the|some|) (tears|your eyes filling|you welling up|you're tearful|that moved you) (|as you say that|now)
    (I noticed|I heard|) your voice (changed|dropped|cracked|went quiet|caught|softened|wobbled) (just then|when you said that|as you mentioned {person})
    what are (the|those) tears (about|saying|for)
notice_body:
  description: Reply to a remark on a gesture or posture. Do not name the gesture.
  answer_count: 2
  cues: hand, hands, arms, shoulders, jaw, foot, leg, looked, look, fist, posture, breath, fidget, sigh, sighed, sat, ring, sleeve, watch
  examples: |
    (I notice|I noticed|I'm aware that|I can see) (your hands|your shoulders|your jaw|your foot|your arms|your fist) (are clenched|tightened|is tapping|went up|are folded|moving) (|as you say that|just then)
    (I notice|I noticed|) you (looked away|looked down|sighed|held your breath|folded your arms|sat back|looked at the door|looked at your watch) (just then|as you said that|when I asked)
    (what are|are you aware of what) your (hands|feet|shoulders) (are|) doing
notice_minimising:
  description: Reply to a remark that the client plays it down, takes it back or apologises
  answer_count: 2
  cues: notice, noticed, struck, keep, brush, dismiss, play, minimise, quick, quickly, times, twice, call it, apologised
  examples: |
    (I notice|I noticed|I'm struck that|it strikes me) you (keep saying it's fine|say it's nothing|call it silly|apologise a lot|keep apologising|play it down|said just|took it back|dismiss it|say sorry)
    you (brush it off|dismiss it|play it down|minimise it|take it back|are quick to dismiss it|brush it aside) (|as soon as you've said it|very quickly)
    you've (said|used the word) (fine|sorry|silly|only|should) (a few|several|three) times
    I'm struck by how (quickly|often|readily) you (apologise|dismiss it|take it back|say it's fine|tidy it away)
    You call it stupid, just as you get close to it.
    You apologised just then, as if your feelings were an imposition.
notice_avoidance:
  description: Reply to a remark that the client moves away from feelings
  answer_count: 2
  cues: notice, noticed, subject, away, struck, moved, facts, asked, instead, steer, head, clinical, third person, quickly, past
  examples: |
    (I notice|I noticed|I'm struck that) (that|) (you|we) (changed the subject|moved away from it|moved on quickly|steer away|go to the facts|go into your head|talk about everyone else|pulled back) (|when it gets close|when I ask about feelings|just then)
    (when I ask|I asked) (how you feel|about you|what it was like), (and|) you (tell me what you think|gave me an explanation|talk about {person}|told me the facts|answer with a theory) (instead|)
    you (describe|talk about|tell) it (like a report|in a clinical way|as if it happened to someone else|in the third person|from a long way away)
    (you|I notice you) (pass over|skip past|hurry past|move past|slid over) (that|it) (very|rather|) quickly
    I'm struck by how (calmly|flatly|matter-of-factly|precisely) (you're telling me|you say|you describe) (something so awful|that|it)
    I notice you (tell me|describe it|report it) (the way you'd give a handover|like case notes|without any feeling)
    You give me the mechanism, and I notice we've lost you in it.
    You said "you" there, rather than "I".
    I notice you didn't pick up on that.
notice_quiet:
  description: Reply to a remark that the client has gone quiet
  cues: quiet, silent, silence, go, went, paused, stopped, away, trailed, drifted, lost you
  examples: |
    (you've gone|you went|I notice you've gone|you seem to have gone) (quiet|silent|somewhere else|a bit quiet|far away) (|just then|there)
    where did you go (just then|just now|there)
    (you paused|you stopped yourself|you trailed off|you drifted off) (there|just then)
    what (was happening|is going on|happened) in (that|the) silence
    (I notice we've both gone very quiet|I feel like I've lost you in the last few minutes|we've been quiet for a while)
scepticism:
  description: Reply to "you aren't sure that this, or I, can help"
  cues: help, talking, use, waste, point, understand, difference, counselling
  examples: |
    (you're|you sound|you seem|perhaps you're|it's fine to be) (not sure|doubtful|sceptical|not convinced|unsure) (that|whether) (talking|this|counselling|sitting here talking|someone like me|I) (can help|will be any use|could change anything|could understand|will make a difference)
    (you don't see|you can't see|you wonder) (the point of being here|what talking will do|how this could help|what use I could be)
    (this|it|coming here) (feels|may feel|must seem) like a waste of (your|) time
hidden_sadness:
  description: Reply to the idea that there is sadness or hurt underneath
  requires_trust: true
  cues: underneath, beneath, behind, under, too, as well
  examples: |
    I wonder (if|whether) (there's|there might be) (some|a lot of|a|) (sadness|grief|hurt|loss|pain) (underneath|there too|behind it|beneath all that|as well)
    (underneath|behind|beneath) (the anger|all that competence|the tiredness|the jokes|{topic}), I (think|sense|imagine) there (may be|is) (grief|a lot of sadness|hurt|something very sad)
dependence:
  description: Reply to the idea that it is hard to need anyone or to accept help
  cues: need, help, depend, rely, lean, vulnerable, looked after, cared for, receive, patient
  examples: |
    (it's|it seems|perhaps it's|I wonder if it's|it must be|maybe it feels) (hard|difficult|dangerous|shameful|frightening|unbearable|unfamiliar) (for you|) to (need anyone|ask for help|depend on someone|be the one who needs help|be looked after|let yourself be vulnerable|lean on anybody|be on the receiving end|be the patient)
    (needing someone|asking for help|being looked after|having needs) (feels|seems|has become) (dangerous|like weakness|like failing|out of the question)
    (what is it like|how is it|what would it mean) (for you|) to (ask for help|need someone|be the one being helped|be looked after)
    what comes to mind when you think of (being looked after|needing help)
conditional_worth:
  description: Reply to the idea that the client has to earn love or a place
  cues: earn, worth, conditional, only, depends, acceptable, lovable
  requires_trust: true
  examples: |
    (as if|it's as though|I wonder if|perhaps|it sounds like) (love|your place|being wanted|approval) (has to be earned|is conditional|depends on what you do|depends on getting it right)
    (I wonder whether|perhaps|it seems) your (worth|value|sense of worth) (has got tied up with|depends on|rests on) (being useful|achieving|coping|being good|the job)
    (as if|perhaps you feel) you're only (acceptable|lovable|worth something|allowed to be here) (if|when|as long as) you're (useful|perfect|no trouble|strong|pleasing people)
childhood_burden:
  description: Reply to "that was a lot for a child"
  cues: child, young, little, boy, girl, year old, age, grow up, only
  requires_trust: true
  fallbacks: link_to_past
  examples: |
    (that's|that was|what) (a lot|an enormous amount|a heavy thing|so much|a big job) for a (child|little girl|young boy|ten year old|boy of thirteen) (to carry|to take on|)
    you (were only|were just|were still) (a child|ten years old|a boy|a little girl|so young)
    you had to (grow up very fast|be the grown-up so young|stop being a child)
    (nobody|no one) (asked|noticed|came to see|comforted|looked after) (that little girl|that boy|how that child was)
    (that's|that is|you were) (very|so|terribly) young to (lose him|go through that|take that on)
