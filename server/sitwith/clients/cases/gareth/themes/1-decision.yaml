label: these two jobs
cues: decision, decide, choose, two jobs, offer, option, warehouse, Avonmouth, college, apprentices, teaching, Friday, pros and cons, scores, salary, night shift, which one, interview, advice, tell you what to do
example_responses:
  person_centred: You'd dearly like someone to settle this, and it's hard to be the one who has to.
  cbt: When you picture saying yes to each one, what goes through your mind?
  psychodynamic: I wonder what it would mean to you if I were the one who chose.
  integrative: I won't choose for you, and I do want to help. Shall we look at the jobs, or at what makes choosing so hard?
  solution_focused: Suppose it's spring and you're glad of what you chose. What are you doing on an ordinary day?
  motivational_interviewing: Each offers something that you care about, and you're the one who knows their weight.
  gestalt: Try saying "I'm taking it" about each in turn. What do you notice?
  existential: What do you want these next ten years to be for?
disclosures:
  - text: (Opens his notebook) Right. I've been offered both jobs, and they want to know by Friday. So seeing it's our last go, I'm hoping you'll tell me which. >> Five weeks you've been very good and not said. But you must have a view. I'm going round and round, and I'm worn out with it.
    emotions: torn, anxious, pressured
    key_phrase: hoping you'll tell me which
    reflection: Time's short, and it would be such a relief to have someone else settle it.
    open_question: What makes this one so hard to decide?
    confirmation: I'd love it taken off me, I would.
    transition: I'll give you the particulars.
    follow_ups:
      feeling: I'm churned up. Seven months I've wanted an offer, and now I've two I feel worse. >> When I got an offer, I thought I'd be cracking open a bottle.
      thought: I think, one of these is the wrong one, and you'll pick it. >> There's no time to put it right after, at my age. That's the worry.
      meaning: It's the last job I'll have. Whichever it is, that's how the story finishes. >> It's a lot to hang on one phone call.
      cause: I'm asking you because you've heard it all and you've no axe to grind. >> I trust you, if you want to know. More than I do myself.
      What are the two jobs? What have you been offered? What are the options?: One job's night manager in a warehouse over in Avonmouth. The other's three days a week at the college, teaching apprentices in the workshop. >> Chalk and cheese. I wish they were more alike, I could go on the mileage.
      What are you hoping I will say? Which would you want me to pick? What if I chose for you?: If you said the warehouse, I'd say right you are. And I'd be a bit flat going down the stairs. >> I don't know what that tells you. I'd sooner not look.
      When did you hear? Can you ask for more time? Why Friday?: Both rang last Wednesday, within the hour. I've had one extension already. >> I never missed a delivery date in my life. It's shaming, asking for longer.
  - text: The warehouse is nights, forty-two thousand, sixty under me. The college is three days, nineteen thousand, showing kids how to use a lathe. On paper there's no contest. >> Manager, one of them says on the badge. The other says technician instructor. I shouldn't care about a badge, but I do.
    emotions: torn, uncertain, worried
    key_phrase: On paper there's no contest
    reflection: On paper it's obvious, and something in you isn't going along with the paper.
    open_question: What doesn't show up on paper?
    confirmation: It ought to be simple, and it isn't.
    transition: So I went about it properly.
    follow_ups:
      feeling: Heavy, when I think of the warehouse. Nervous, when I think of the college. >> The college is a different sort of nervous, mind. More like before a match.
      thought: I think, no man in his right mind turns down twenty-three thousand pounds. >> I can hear them saying it in the club. I go hot.
      meaning: The warehouse would mean I'd got back to where I was. That it was only a blip. >> Taking the college is admitting my time as a manager is over. That's a hard swallow.
      cause: I've always gone by the figures. It's what I was paid for. >> The figures have never disagreed with my stomach before. It's thrown me.
      What was the warehouse like? What would the warehouse job involve?: The warehouse is a grey shed half a mile long. You watch a screen that tells you who's walking too slow. >> Nothing gets made there. I came out with a headache.
      What was the college like? What would you do at the college?: The college is twelve lathes, and a gang of seventeen-year-olds. I'd be teaching them to measure twice and keep their fingers. >> That workshop smelled of cutting oil. I could have stood there all day.
      Can you afford the college job? Could you manage on less? Do you need the money?: We could manage on the college money, just. Three years left on the mortgage, and the lump sum would cover it. No new car. >> So I can't even hide behind the money. I was sorry to find that out.
  - text: I did a scoring sheet. Eleven headings, weighted. The warehouse won, so I changed the weightings. Four times I've done that now. >> I'd have sacked a man for fiddling figures like that. One in the morning, I was, putting up the marks for parking.
    emotions: confused, frustrated, embarrassed
    key_phrase: I changed the weightings
    reflection: The sheet keeps giving you an answer, and you keep sending it back.
    open_question: What do you make of your changing it?
    confirmation: I don't seem to like what it tells me, no.
    transition: There's one thing I couldn't find a heading for.
    follow_ups:
      feeling: Exasperated. That method's chosen me three presses and a kitchen. >> It's like having your own spanner turn round on you.
      thought: Every time the total comes up I think, that can't be right. >> And I go hunting for the error. There's no error.
      meaning: I suppose it means I want something, and I'm trying to get it signed off. >> I've never had to justify a thing just on wanting it.
      cause: If the sheet says it, it's not me being soft. It's the data. >> I'd have something to show people.
      What are the headings? What is on the sheet?: The headings on my sheet are pay, pension, travel, security, prospects, and so on, down to canteen. >> Carys looked at it and asked where "happy" was. I felt a proper fool.
      Which one are you hoping will win? Has the college ever won?: I got the college within two points once. I was quite excited. >> Then I thought, Gareth, who are you cheating, by here, in your pyjamas?
  - text: (Takes off his glasses) When they showed me round the college, a girl was making a hash of a thread. I showed her, without thinking. She said, "Oh, I get it." I filled up, in the car. >> Two minutes, it took, helping that girl. First time since March I'd known something that somebody needed.
    level: emotional
    emotions: touched, hopeful, sad, longing
    key_phrase: I filled up, in the car
    reflection: For two minutes you were of use again, and you felt how much you've missed it.
    open_question: What was it about that moment that moved you?
    confirmation: It went right through me, it did.
    transition: And still I can't pick up the phone.
    follow_ups:
      feeling: Helping that girl felt like the power coming back on after a cut. Everything humming. >> And then sad, for how long it had been off.
      thought: I thought, it's all still in there. My hands knew before I did. >> I'd been afraid my skill had gone in the skip with the rest.
      meaning: It means what I know needn't stop with me. >> Old Mr Bevan showed me that same trick when I was eighteen. I'd like to think of it going on.
      cause: It was that girl's face, I think. She'd decided she was thick, and then she wasn't. >> Bringing somebody on was always the part of the job I loved. I'd forgotten, under the meetings.
      What did you show her? What was she doing wrong?: She was forcing it. Half a turn on, quarter back, I said, let it clear itself. >> I've thought since I could do with taking my own advice, and not forcing it.
      Have you told anyone about that? Does Lynne know about the girl?: I told Lynne the facilities were adequate. >> I was shy of it. It seemed too small a thing to turn down all that money for.
  - text: Fifty decisions a day I used to make, and never lose a wink. Last week I stood ten minutes in front of the bin bags in Asda. I've lost my nerve. >> I backed that firm with everything I had, see. I was certain of it. So now when I feel sure of a thing, it frightens me.
    level: emotional
    emotions: frightened, ashamed, unsure
    key_phrase: I've lost my nerve
    reflection: You trusted your judgement for years, and now you're afraid to lean on it.
    open_question: What is it like not to trust yourself?
    confirmation: I don't trust my own gauge any more.
    transition: That's why I keep on at you, I suppose.
    follow_ups:
      feeling: Unsteady. Like the first day up after flu. >> And ashamed. People used to queue at my door to be told.
      thought: I think, what do you know? You thought the place was safe. >> That doubting voice pipes up over everything, down to what to have for tea.
      meaning: Deciding was my trade. I didn't make the parts, I made my mind up. >> If my judgement's gone, I don't know what either of them's hiring.
      cause: I turned down a good job in Bridgend, eight years back, out of loyalty. >> Biggest call I ever made, and I got it wrong. It haunts me.
      What happened with the bin bags? What did you do in Asda?: I rang Lynne at work, to ask drawstring or tie. >> There was such a silence. I could have crawled in one.
      How did you make decisions before? How did you use to decide?: At work I'd walk the line, listen to everybody, and then I'd just know. The sheets were for head office. >> I'd forgotten that. It was never the sheet.
  - text: (Closes the notebook) A man's worth what he brings home. I know you're not meant to say it. If I take less than half, then I'm less than half. >> What I'd like has never come into it. I wouldn't know how to hold my head up, on liking. >> If you told me to, see, it wouldn't be me that chose it. That's what I've been after.
    level: core_belief
    emotions: ashamed, afraid, sad
    key_phrase: worth what he brings home
    reflection: Your wage has been the measure of you, so choosing what you want feels like choosing to be less.
    open_question: What else might a man be measured by?
    follow_ups:
      feeling: Old-fashioned, and a bit sick. I didn't know I believed it that hard. >> It's like finding asbestos. It's been in the walls all along.
      thought: It's, nineteen thousand, you were on that at twenty-eight. >> As if all the years between had been knocked off.
      meaning: It means I'd sooner be miserable at full price. >> That's a terrible thing, said out. Ten years of nights, for pride.
      cause: I saw what happened to my father when the wage stopped. He shrank. >> I swore at eleven years of age that it'd never be me.
      Would you judge another man that way? Is that how you measure other people? Does Lynne see it that way?: I'd never price anyone else like that. The best man I ever knew swept our yard. >> Three hundred at his funeral. I've not thought of him for years, and it's choked me.
answers:
  feeling:
    - Over these jobs, I'm pulled in two. Like a test piece. >> I keep waiting to hear which end goes.
    - I'm panicky, with Friday coming. I'm not a man who panics. >> I feel ungrateful with it. There's boys from our place with no offers at all.
  thought:
    - I think, if I take the college, I'm letting everybody down. >> Taking the easy road while Lynne's out full-time. It sits very badly.
    - I keep thinking somebody must know the right answer, and they're not telling me. >> I know that's daft. It makes me quite irritable.
  body: It's a band round my chest, and heartburn. I'm living on Rennies. >> It slackens when I think of that workshop, I have noticed that.
  example: Yesterday I dialled the warehouse to accept. Got to the last digit and went and cleaned the gutters. >> They didn't need doing. I felt a coward up that ladder.
  meaning: I've never chosen a job before. I walked in at eighteen and they kept promoting me. >> Fifty-seven, and it's my first go. I feel green as grass.
  self_view: I see myself as a ditherer, now. I could never abide a ditherer. >> It's galling to be shaving one every morning.
  onset: Since the phone calls last Wednesday. But I've been poor at deciding since the spring. >> This has only shown it up.
  frequency: I change my mind about hourly. Warehouse at breakfast, college by the time I've washed up. >> It's like living with a committee.
  trigger: A bill on the mat sends me one way. Seeing the bridge on the traffic news sends me the other. >> I'm at the mercy of anything. It's wearing.
  impact: I've not slept right for a week, and I've not heard a word anyone's said to me. >> It's spoiled what should have been good news.
  behaviour: I ask people. The neighbour, the barber, the man who came about the meter. >> Then whatever they say, I argue the opposite. I must be a misery.
  coping: I gather more information. I've driven to Avonmouth twice, at night, to time it. >> It feels like progress for as long as the engine's running.
  aftermath: Once I've settled on one, I get ten minutes' peace. Then I start grieving for the other. >> Worse when it's the college I've let go, mind.
  fear:
    - My fear is I take the college, the roof goes, and Lynne's working till seventy because I fancied a change. >> If Lynne had to work on because of me, I couldn't look at her.
    - I'm afraid I'll take the warehouse, and be a grey old man asleep all day, and then I'm sixty-seven. >> That one gives me the horrors, quietly.
  cause: One job's what I ought to do and one's what I'd like. They've always been the same thing before. >> I've no procedure for choosing between ought and like.
  function: As long as I've not chosen, I'm a man with two offers. >> It's the most wanted I've felt all year. I'm loath to give it up.
  barrier: It's saying no to forty-two thousand, out loud, to a person. >> I can't get my mouth round it. It feels wicked.
  exception: Driving home from the college I was quite clear. Singing, I was. >> It lasted as far as the Coldra roundabout. Lovely while it did.
  origin: In our house you took the best-paid thing going and were thankful. We'd seen the alternative. >> Enjoying it was for people with a piano.
  others_view: Lynne says it's up to me. Carys says the college. My brother-in-law says I want my head read. >> I was hoping you'd be the casting vote.
  wish: I'd like to wake up Saturday with it done, and not be sorry. >> And to feel it was me that did it, I suppose.
  scale: The worry over it's eight out of ten. >> I've had a press on fire and been calmer.
  evidence_for: The college is less than half the money. Lynne would have to stay full-time two more years. >> That's a real cost, and it's not me that pays it. I feel that.
  evidence_against: Nobody's actually asked me to earn more. Lynne said she'd like to see me in daylight. >> I took it for politeness. She's not a polite woman, come to think.
  alternative_view: Could be that coming home in a good mood is providing, of a kind. >> I'd not have given that a column. It eases me a bit.
  friend_perspective: To a friend I'd say, you've done thirty-nine years, butt, you've paid in. Do the one you'll get up for. >> I've said it, to men in my office. I meant it, too.
  next_step: I could ask Lynne what she really thinks, and tell her what I really want. Without the sheet. >> Tonight, that'd have to be. My stomach's gone.
  prediction: I expect Lynne would say, "Well, thank God for that." Or else go quiet and get the calculator. >> It's the calculator I'm afraid of.
  has_told: Everybody knows about the offers. I've not told a soul which way I lean. >> I've hardly told myself.
  Which do you want? Which way are you leaning? What does your gut say?: (Rubs his chin) My head says the warehouse. The rest of me keeps driving past the college. >> I don't know which of them's in charge. It's unnerving.
  What if money were no object? What would you do if they paid the same?: If they paid the same, I'd take the college like a shot. >> That came out quick, didn't it? I'm a bit taken aback.
  Why do you want me to decide? What would it be like if I told you? What would my advice give you?: If you told me, I could stop. And I'd have somebody to blame. >> I'm only half joking. It's lonely, being the one who signs.
  How many jobs have you applied for? How has the job search been?: Forty-three applications, and these two were the only interviews. >> Most never replied. Overqualified, the rest said. It means old, and it stings.
  Could you do both? Could you negotiate? Is there a third option?: The college said there might be a fourth day next year. The warehouse is take it or leave it. >> I've looked for a way round choosing, believe me.
