# Values of the {placeholders} in intent examples. They teach the classifier to ignore the subject.
topic: |
  (the|all the|this|that) (checking|worry|worrying|pressure|anxiety|dread|drinking|anger|grief|numbness|tiredness|guilt|shame|fear|panic|loneliness|silence|stress|sadness|arguing|pretending|waiting|avoiding|sick feeling|flatness|tension)
  (the|that) (promotion|job|meeting|email|argument|funeral|house|redundancy|complaint|call|shift|wedding|move|course|presentation|break-up|letter|incident|report|message|garden|car|wine|mistake|comment|phone call|interview)
  (being found out|being on your own|working so late|not sleeping|waking at four|keeping it to yourself|losing him|feeling nothing|sitting in the car|putting on a front|saying yes|missing lectures|losing your temper|letting people down|being in charge|holding it together|hiding it|getting it wrong)
  (work|home|all of this|what happened|what she said|what he did|that moment|that night|that day)
person: |
  (he|she|they|him|her|them)
  (he|she|him|her)
  your (partner|husband|wife|mum|dad|mother|father|manager|boss|sister|brother|son|daughter|friend|boyfriend|girlfriend|ex|tutor|crewmate|neighbour|nan)
  (Sam|Helen|John|Claire|Marcus|Anna|David|Kate)
emotion: |
  (anxious|frightened|scared|sad|low|angry|frustrated|guilty|ashamed|lonely|exhausted|tired|numb|overwhelmed|stuck|trapped|hurt|lost|worried|stressed|embarrassed|empty|torn|sick|flat|useless|alone|on edge|worn out|let down|invisible|relieved|exposed|helpless)
clause: |
  you're (lying awake at four|sitting in that meeting|on your own in the house|checking it again|driving home|at work|with {person}|about to press send|trying so hard|holding it all together|carrying this alone|waiting to be caught out|not good enough|letting everyone down|always on duty|doing two jobs|going through the motions|the one everyone relies on|not yourself|in the way|expected to cope|stuck in the middle|bracing for the worst)
  you (can't switch off|can't stop|can't rest|can't win|can't say no|can't let anyone see|can't face it|can't enjoy it|can't get it out of your head)
  you (wake up with your heart racing|read it over and over|stay up until midnight|keep it to yourself|tell everyone you're fine|put on a brave face|sit outside in the car|pour another glass|lose your temper|stay in your room|go along with it|snap at {person}|open the laptop|get home|walk through the door|made a mistake|got the promotion|lost your job|miss {person}|felt nothing|didn't choose to come|have to get everything right|don't want to be a burden|don't recognise yourself|used to love it|care about them|never get a break|work harder and harder|hide how bad it is|feel like a fraud|think they picked the wrong person|did everything you could|saw the message|heard that|have that thought|don't belong)
  {person} (asks how you are|says well done|doesn't notice|goes quiet|is worried about you|gave up so much|looks at you like that|said that|wasn't there|keeps asking|would be disappointed|needs you|tries to help|is so proud|didn't ring|walked out|found out)
  (everyone|nobody|everybody else|people) (thinks you're coping|sees the effort|expects so much|seems to manage|knows the truth|will find out|has moved on|is watching)
  (it|that|{topic}) (never stops|is never enough|takes over|comes back|gets worse at night|happens|starts|kicks in|builds up|wears you down|has cost you a lot|doesn't go away|came out of nowhere|follows you home|is all on you|matters so much|goes wrong)
  (the praise doesn't go in|the house is so quiet|the days run together|one slip would undo everything|there's nothing left for you|there's no room to breathe|something has changed|nothing feels the same|the relief doesn't last|part of you wants to stop|part of you knows|another part is scared|your mind is racing|your body won't settle|the job was who you were|home isn't restful|sleep won't come|work has eaten your evenings)
suggest: |
  (have you tried|have you thought about|have you considered|have you ever tried|why don't you try|why not try|what about|how about|could you try|can't you just try)
  (maybe you could|maybe you should|you should|you could|I think you should|you need to|you might want to|perhaps you could|you really ought to) (try|)
  (I'd suggest|I would recommend|it might help to try|it might be worth|try|my advice would be|it's important to try|some people find it helps to try|do you think it would help to try)
# Wrapped around the examples at random.
question_prefix: |
  (and|so|okay so|um|right|and so|but|well|now|just|sorry|oh)
  (can I ask|I wonder|I'm wondering|I'm curious|may I ask|if you don't mind me asking|just so I understand|if it's okay to ask|out of interest|tell me|let me ask|before we go on|thinking about it|if you're honest|looking back)
  (when|and when|so when|as|in those moments when|on the days when|given that|now that|after) {clause},
  (you mentioned|you said|going back to|thinking about|with|apart from|in terms of|speaking of) {topic},
  {clause}, (and|so|)
question_suffix: |
  (do you think|would you say|if anything|at all|if you don't mind me asking|for you|exactly|I wonder|roughly|at the moment|these days|if that's okay|or not really|or anything|Priya|Daniel|Tom)
  (when|while|after|now that) {clause}
statement_prefix: |
  (and|so|okay|um|well|you know|I think|I mean|just to say|before we start|first of all|I want to say|honestly|it seems to me|I could be wrong but)
  {clause}, and
statement_suffix: |
  (though|really|you know|I think|Priya|Daniel|if that makes sense|or something)
  (and|because|when|especially when|even though) {clause}
