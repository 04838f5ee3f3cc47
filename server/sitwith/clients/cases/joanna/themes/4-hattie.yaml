label: Hattie
cues: Hattie, daughter, Edinburgh, university, phone calls, rings you, calls you, as a mother, as a mum, motherhood, station, Diss, collect her, pick her up, August, comes home, her visit
example_responses:
  person_centred: She means so much to you, and you mind very much how things are between you.
  cbt: After a call with Hattie, what do you find yourself thinking, and what do you do then?
  psychodynamic: I wonder what goes unsaid between the two of you, and who is protecting whom.
  integrative: This seems close to the heart of it. Would you like to stay with Hattie for a while?
  solution_focused: When did you last feel really close to her, and what helped that to happen?
  motivational_interviewing: What kind of mother do you want to be to her now, and where does the wine fit with that?
  gestalt: What happens in you as you say her name?
  existential: What do you want to be to her, now that she is grown?
disclosures:
  - text: Hattie used to ring at ten at night, walking back from the library, and tell me everything. Now she rings on Sunday mornings. She says it suits her timetable. >> It's a perfectly nice call. It's like getting the parish newsletter, and I miss the gossip dreadfully.
    emotions: sad, uneasy, hurt
    key_phrase: Now she rings on Sunday mornings
    reflection: You've lost those late, easy talks, and you're not sure that it's the timetable.
    open_question: What do you make of the change?
    confirmation: I have seen her timetable. It's mostly gaps.
    transition: I can date it, if I'm honest.
    follow_ups:
      feeling: I feel demoted, with Hattie. And apprehensive, because I don't ask why. >> I still take the phone to the sofa at ten. It's rather pathetic.
      thought: I tell myself that it's healthy, she's separating. I've read the articles. >> And underneath I think, she's picked the one time I'm certain to be sober. It makes me go cold.
      meaning: Ten at night is when things matter, at nineteen. By Sunday she's dealt with them. >> I get the outcomes. I feel shut out of the proceedings.
      cause: I expect that I wasn't at my best at ten. I'd thought I was being rather warm and wise. >> It's horrible to think how it sounded from her end.
      What did she tell you? What did you talk about?: Hattie used to tell me who'd said what, whether she was clever enough, a boy called Fergus. I could hear her boots on the cobbles. >> I felt I was walking her home. It was the best thing I had.
      Have you asked her why? Have you talked about the change?: I haven't asked. One never asks a question unless one can bear the answer. >> So we're both being tactful. It's like a wall of cotton wool.
  - text: Last spring Hattie told me that she'd broken up with her boyfriend. We talked for an hour, apparently. Two days later I asked how he was. >> There was a little pause, and she said, "We did this, Mum." I wanted the floor to open.
    emotions: ashamed, guilty, mortified
    key_phrase: for an hour, apparently
    reflection: She brought you her heartbreak, and it pains you that you couldn't keep it.
    open_question: What was it like to realise?
    confirmation: She gave it to me to hold, and I mislaid it.
    transition: I do behave myself when she's home.
    follow_ups:
      feeling: I felt scalded. I can still bring it on, just by thinking of that pause of Hattie's. >> It was her first real heartbreak. I'd been saving up things to say for years.
      thought: I thought, bluff. And I did, I said I'd meant how was he taking it. >> She let me. That was the most shaming part.
      meaning: It disposes of the idea that I'm harming nobody but myself. >> I was very attached to that idea. I feel rather sick without it.
      cause: She rang at half past ten, and I'd finished the bottle. It simply didn't record. >> I sounded quite normal, I believe. That frightens me.
      What did you say in that call? Do you remember any of it?: I remember that she was crying, and the pattern on the cushion. The rest has gone. >> I may have been wonderful. I'll never know, and it grieves me.
      Did you apologise? Have you talked about it since?: I sent her a cashmere scarf. We've never referred to it. >> She wears it, too. I feel a stab every time it's in a photograph.
  - text: When Hattie's home I have two glasses at supper, very publicly. And there's another bottle in the utility room, behind the ironing water. I do a surprising amount of laundry. >> I used to search her room for vodka. It's grotesque to have changed places.
    emotions: ashamed, guilty, torn
    key_phrase: behind the ironing water
    reflection: You want her to see you at your best, and the hiding isn't who you want to be.
    open_question: How is it for you, slipping out like that?
    confirmation: I brought her up never to be underhand.
    transition: And then there was August.
    follow_ups:
      feeling: Furtive. Standing by the boiler, drinking good wine out of a measuring jug. >> There's no pleasure in it whatever. It's just shame, chilled.
      thought: I think, it's only so that she won't worry. >> I can make it sound positively maternal. I disgust myself a little.
      meaning: I count the days until she comes, and then I spend them wishing she'd go up to bed. >> That's the saddest thing I know about myself.
      cause: Because two glasses isn't enough, and I can't have her see that it isn't. >> I'd not put it so simply before. It's alarming.
      Does she know about the bottle? Has she found it? Has she noticed?: At Easter she did a wash without being asked, and afterwards the bottle had been turned label outwards. >> Nothing was said. I've never been so thoroughly told.
      When is she next home? When will you see her?: She's home in a month, for ten days. >> I'd like there to be nothing behind the ironing water. I'm scared to promise it.
  - text: (Her voice thins) In August Hattie missed the last train and rang me from Diss station, at midnight, frightened. I couldn't drive. I told her the car wouldn't start. >> She said, "It's all right, Mum, I know it's after eight." She wasn't even being unkind.
    level: emotional
    emotions: ashamed, guilty, devastated
    key_phrase: I couldn't drive
    reflection: She needed you, you couldn't go, and it has haunted you since.
    open_question: What has stayed with you from that night?
    confirmation: It's twenty-odd miles. I'd have walked it, once.
    transition: She's been different with me since.
    follow_ups:
      feeling: I've no word for what I felt that night. Shame seems too sociable. >> I stood in the hall holding the car keys, quite useless.
      thought: For about a minute I thought, I could probably manage it, if I went slowly. >> I put the keys in the freezer so that I wouldn't. That minute terrifies me.
      meaning: I always told her, any hour, anywhere, no questions, I'll come. >> It was the main term of the contract. I'm heartbroken to have breached it.
      cause: I lied about the car because I couldn't say, "Mummy's drunk." >> She knew, so all I added was the lie. I bitterly regret it.
      How did she get home? Was she all right? What happened to her?: I got her a taxi, and stayed on the line for the fifty minutes it took. She was cold, but unharmed. >> There was a man on the other platform. I've never been so afraid.
      What did she mean by after eight? What did she say? person_response: She meant that I'm not available after eight. She said it like the opening hours of a shop. >> She must have known for ages, and planned round it. That's what undid me.
      Did you drink the next night? Did it change anything?: I swore that was the end of it. I had a glass the next evening, because I felt so dreadful. >> If that didn't do it, I'm frightened to think what would.
  - text: Hattie's started looking after me. She sends little messages, have I had supper. She's turned down a year in Montreal, and says it's the cost. I'm so afraid that it's me. >> I wanted her to be able to go anywhere and never give me a thought. I feel I've become a charge on her.
    level: emotional
    emotions: guilty, afraid, sad
    key_phrase: started looking after me
    reflection: You wanted to set her free, and you fear that worry for you is holding her back.
    open_question: What do you want for her?
    confirmation: It's all running the wrong way, like a drain.
    transition: And it goes to the one thing I was sure of.
    follow_ups:
      feeling: Guilty, and horribly touched. I like the messages, you see. >> I'm ashamed of how much I like them.
      thought: I think, she's nineteen, she ought to be neglecting me. >> I'd give anything to be taken for granted again.
      meaning: If it's costing her Montreal, then it isn't my own affair any more. >> That's the one argument I've no answer to. I don't even want one.
      cause: Because she's kind, and there's nobody else on the rota. >> I made her an only child and then I made her a worry. It weighs on me.
      Could she still go to Montreal? When does she have to decide?: There's a second round of applications in two months. I've looked it up. >> I'd like to be able to say "go", and have her believe I'd be all right.
      What do you want for her? What would you like her to feel?: I want her to be thoughtless and happy, a long way off, and certain that I'd come. >> I want that more than I want the wine. I do, actually.
  - text: (Tears, which she ignores) Being her mother was the one thing I'd done really well. And I think I've forfeited it. Backwards, all of it. Once you've let a child down like that, the good years don't count. >> I'm afraid that she'll go back through her whole childhood, wondering which bits were wine. >> None of it was. I'd like her to know that.
    level: core_belief
    emotions: ashamed, heartbroken, guilty
    key_phrase: I've forfeited it
    reflection: It feels as though this has cancelled all the years of loving her well.
    open_question: What do you most want her to keep from those years?
    follow_ups:
      feeling: Bereaved. As if I'd lost the right to the photographs. >> I can't look at the one of her on my shoulders at Holkham.
      thought: I think, you had one thing that mattered, and you knew it, and you still did this. >> There's no mitigation. It's a merciless feeling.
      meaning: If it's forfeit anyway, there's nothing to save by stopping. And if it isn't, there's everything. >> I see that despair has been rather letting me off.
      cause: In my work, one defect spoils the whole title, however far back the good part goes. >> I suppose people may not be like land. I do hope not.
      Would Hattie say that? Does she think the good years do not count?: She wrote in my birthday card that I was still the person she most wanted to tell things to. >> I fastened on "still", of course. But she did write it.
      What were the good years like? What did you do well?: I listened. I was never too busy, though I was always busy. We had a whole language about a toy rabbit. >> I was good at it. It hurts to remember, and I'm proud too.
answers:
  feeling:
    - When I think of Hattie it's pure delight, with guilt about half a second behind. >> I used to get the delight by itself. I miss that.
    - I'm nervous of her. I prepare for her calls. >> It's wretched to be on one's best behaviour with one's own child.
  thought:
    - I think, she's lost her respect for me, and she's too well brought up to show it. >> I listen for it in everything she says. It's agony.
    - I think, I mustn't be a weight on Hattie. >> So I'm relentlessly cheerful, and we both come off the phone exhausted.
  body: When her name comes up in the evening, my heart leaps and then I go cold. I try a sentence aloud to see how it sounds. >> If it's furry, I let her ring. That feels like a stone in the chest.
  example: Last Sunday she said, "What did you do last night?" and then, quickly, "Never mind." >> She was sparing me the trouble of making something up. I felt about an inch tall.
  meaning: Hattie's the one person whose good opinion I can't do without. >> So she's the best reason to change and the last person I can tell. It's a cruel arrangement.
  self_view: I'm an excellent mother until about seven in the evening. >> It was never meant to be a part-time post. I'm ashamed of that.
  onset: Things have been careful between Hattie and me since last spring. >> Her first two terms we were closer than ever. That makes it sadder.
  frequency: We speak once a week, for about twenty-five minutes. It used to be most nights. >> I time it, I'm afraid. I feel each minute we don't use.
  trigger: It's when she says "How are you, Mum?" with the weight on the "are". >> I feel exposed, and start talking about the gutters.
  impact: We've become polite. She tells me less, and I ask less in case I've already been told. >> I keep notes of our calls now. It breaks my heart to need them.
  behaviour: I send parcels. Socks, good chocolate, things cut out of the paper. >> It's all love that can be done in the daytime. It feels rather thin.
  coping: I go to bed earlier on Saturdays, so as to sparkle on Sunday. >> So I can moderate when it's for her. I find that both cheering and damning.
  aftermath: After she's rung off I sit on the stairs and go over it for signs. >> Then the day seems very long. Sundays are my heaviest.
  fear:
    - I'm afraid that Hattie will start finding reasons to spend the holidays at her father's. >> They'd be very good reasons. I'd be destroyed.
    - I'm afraid that one day Hattie will have a baby, and won't leave it with me overnight. >> She'd be right, as things stand. That's unbearable.
  cause: She's drawn back because she can't tell who'll answer the phone. >> I'm never nasty. I'm just not there, and I think that's lonely for her.
  function: So long as neither of us says it, she can go on having the mother she used to. >> We're both keeping it up for the other's sake. It's very tiring.
  barrier: If I tell Hattie I'm going to cut down, she'll hope. >> I can stand disappointing myself. I'm terrified of doing it to her.
  exception: I went up in May and we climbed Arthur's Seat, and saw a film, and I had one glass all day. We shared chips on the way back. >> She talked until midnight, and I remember every word. I was so happy.
  origin: I knew which times of day to ask my own parents things. I thought all children did. >> I never meant to hand that on. It's a sickening thought.
  others_view: Her father says that Hattie's "a bit concerned", which from him is a klaxon. >> So they've discussed me. I felt utterly humiliated.
  wish: I'd like Hattie to ring at eleven at night about nothing, and for me to be there. >> And to have the car keys on the hook, meaning something. I long for that.
  scale: How much I mind about Hattie is ten out of ten. Nothing else gets above six. >> That's rather clarifying, said aloud.
  evidence_for: She's stopped asking my advice, and she doesn't bring friends home. >> She used to show me off, rather. It's a painful change.
  evidence_against: She sends me her essays, still. And she's hardly missed a Sunday. >> One doesn't do that for somebody one despises. It's some consolation.
  alternative_view: Perhaps she hasn't lost respect. Perhaps she's just frightened, and misses me. >> That's harder to bear, in a way. But one could do something about it.
  friend_perspective: I'd say, the child already knows. All you're keeping from her is that you know too. >> That's annoyingly good. I feel it go home.
  next_step: I could ring Hattie one evening at nine, having had only the one glass. Without announcing anything. >> She'd hear it straight away. I feel quite fluttery at the idea.
  prediction: If I raised it, I think she'd cry, and then be angry, and then be relieved. >> I could manage the first and the last. I'm dreading the middle.
  has_told: Hattie doesn't know about the blood test, or about you. >> I'd like to present it as a completed matter. I suspect that's cowardice.
  What is she studying? Where is she at university? How old is Hattie?: She's nineteen, in her second year at Edinburgh, reading French and history. >> It's about as far as one can get from Norwich by train. I was so proud, and so stricken.
  Has Hattie said anything about your drinking? Has she asked you to stop?: Hattie's never said it outright. She gave me some very expensive alcohol-free gin for my birthday. >> We both admired the bottle. I could have died.
  Does Hattie drink? Do you worry about her drinking?: She hardly touches it. She's always the one who gets the others home. >> I used to boast about that. Now I wonder where she got the practice, and feel awful.
  Did you drink when she was little? Was it like this when she lived at home?: When she was small it was a glass with supper, if that. It only crept up in her last two years at school. >> She had a sober childhood. I hold on to that very tightly.
