label: the day Colin died
cues: the day he died, that day, that morning, how he died, heart attack, found him, finding him, indigestion, Rennies, Shrewsbury, lampshade, teacake, later train, ambulance, last words, say goodbye, sudden, your fault, blame yourself
example_responses:
  person_centred: That day is still very close. You can tell me as much or as little of it as you like.
  cbt: When you go back over that day, which moment does your mind stop at?
  psychodynamic: You tell it so carefully. I wonder what the care is holding in place.
  integrative: Would it help to tell the day through, or is it enough for now to have touched it?
  solution_focused: What has helped you get through the times when that day comes back?
  motivational_interviewing: Part of you wants to speak about that day and part is wary, and it's your choice.
  gestalt: As you come near that day, what is happening in you now?
  existential: An ordinary day, and then everything was different. What has that been like to live with?
disclosures:
  - text: Colin died on a Tuesday, the fourteenth of April. It was his heart. I'd been to Shrewsbury to take back a lampshade, and when I got home he was in the greenhouse. >> It was such an ordinary day. I'd bought two pieces of haddock. I still can't make the two halves of it join up.
    emotions: shocked, sad, bewildered, bereft
    key_phrase: when I got home
    reflection: You went out on an ordinary errand, and came home to a different life.
    open_question: What stays with you from coming home that day?
    confirmation: I went out married, and that was that.
    transition: I can see it all very clearly.
    follow_ups:
      feeling: I'm still astonished, more than anything. It's as if I'd been slapped by a stranger. >> Six months, and I haven't got my breath back.
      thought: I keep thinking, but he'd just renewed the car tax. >> As though that ought to have counted for something. I feel quite indignant.
      meaning: There was no warning, so there was no goodbye. People who nurse someone at least get to say things. >> I've caught myself envying them, and that's a dreadful thing.
      cause: It was a blocked artery, the coroner's officer said. It had been coming for years, with nothing to show. >> All that time it was sitting at the table with us. It makes me go cold.
      Why were you taking back the lampshade? What was wrong with the lampshade?: The lampshade was the wrong green. He'd said it looked perfectly all right. >> I spent his last day on the wrong green. I can hardly bear that.
      What was he doing in the greenhouse? What had he been doing?: He was pricking out his tomato seedlings. He'd done a tray and a half. >> I'm glad it was there, if it had to be anywhere. It was where he was most content.
  - text: Colin was sitting on the floor against the staging, with his cap on. I said, "What are you doing down there?" And then I touched his hand. >> I knew at once. I sat down by him on the slabs, in my good coat, until the ambulance came. >> It was rather peaceful, that's the strange thing. It was the last time it was just us.
    emotions: shocked, heartbroken, numb, tender
    key_phrase: I touched his hand
    reflection: One moment you were speaking to him, and then your hand knew.
    open_question: What were those minutes with him like?
    confirmation: I knew by the touch, yes.
    transition: It's the morning I go back to, though.
    follow_ups:
      feeling: When I found him I felt nothing at all. Everything went very small and clear. >> It's now that I feel it. His hand was so cold, and I keep wanting to warm it.
      thought: I thought, he'll get a chill on that floor. >> I put my scarf round him. I knew, and I still did it.
      meaning: It's the picture I get first, whenever I think of him. It stands in front of all the others. >> I resent that. I had forty-four years of better ones.
      cause: I think he must have felt unwell and let himself down carefully. Nothing was knocked over. >> That's so like him that it breaks my heart.
      What did you do next? Who did you call? What happened when the ambulance came?: I dialled 999 from my handbag. Two very nice girls came, and said he'd been gone an hour or so. >> I offered them tea. I remember being anxious that there wasn't much milk.
      Was anyone with you? Were you on your own? Did anyone come?: I was by myself with him for twenty minutes. Later Mr Tranter came from next door, and stood holding his hat. >> I was sorry when people arrived. After that he belonged to everybody.
  - text: Colin had said at breakfast that he had a touch of indigestion. I gave him two Rennies and told him it was the pickled onions. >> He was rubbing his arm. I saw him do it, and I was looking for my railcard. I go over that a good deal.
    emotions: guilty, haunted, sad
    key_phrase: two Rennies
    reflection: It looked like nothing then, and now you can't leave that breakfast alone.
    open_question: What is it like when you go back to that breakfast?
    confirmation: I'm at that breakfast table most nights.
    transition: And that isn't quite the whole of it.
    follow_ups:
      feeling: I feel sick with guilt about that breakfast. I was so brisk with him. >> He said, "I expect you're right." He always did expect I was right.
      thought: I think, you had a first aid certificate for twenty-six years. There was a poster on your own office wall. >> I can see the little man on it, holding his arm. It torments me.
      meaning: It means he told me. He never made a fuss, and the one time it mattered, I sent him off with two Rennies. >> I can't find any way round that.
      cause: He often had indigestion, and he had eaten the onions. And I wanted to catch the nine-forty. >> It's the last part that I hold against myself.
      What did he say? Did he seem ill? Was he worried himself?: He only said, "That's sitting a bit heavy." He finished his toast. He was a little grey, or I've painted that in since. >> I've handled the memory so much that I can't tell any more, and that frightens me.
      Could you have known? Would anyone have realised? What did the doctor say about it?: Dr Rao says plenty of doctors would have said indigestion too. >> I thanked her. It went in one ear and lay there.
  - text: (Quietly) I could have caught the earlier train. I'd finished by twelve. But it was sunny, and I had a teacake and walked by the river. I was enjoying being on my own. >> That's what I was doing when he died. Thinking how nice it was to have nobody to get back for. I've never told a soul.
    level: emotional
    emotions: guilty, ashamed, heartbroken
    key_phrase: enjoying being on my own
    reflection: A small, innocent pleasure, and it has become something you can't forgive.
    open_question: What has it been like to keep that to yourself?
    confirmation: I can't forgive it, no.
    transition: And we didn't even part nicely.
    follow_ups:
      feeling: I'm so ashamed of that afternoon. I let everyone think the train was late. >> It's the only lie I've told in years, and I've told it about thirty times.
      thought: I think, well, you wanted some time to yourself, and now you've got it. >> It's a cruel thing to say to anyone. I say it most days.
      meaning: It feels as though I wished it. Only for an hour, but that was the hour. >> I know the world doesn't work so. I feel it just the same.
      cause: We'd been under each other's feet all winter. I only wanted to finish a thought. >> I loved him and I liked a rest from him. It seemed harmless while he was alive.
      Would it have made a difference? What if you had been home? What time would you have got back?: On the earlier train I'd have been in by one, instead of twenty past three. Nobody can tell me whether it would have saved him. >> But he wouldn't have been by himself. That much I do know, and it grieves me.
      Where did you have the teacake? Where did you walk?: I had the teacake at a little place near the English Bridge, and then walked along under the limes. The daffodils were just going over. >> I haven't been able to go to Shrewsbury since. I feel ill at the name on the signpost.
  - text: (Presses her lips together) The last thing I said to him was, "Don't you tread that into my kitchen." I didn't even turn round. >> He said, "No, Mags." And I shut the door. I'd give everything I have to go back and turn round.
    level: emotional
    emotions: regretful, heartbroken, sad
    key_phrase: didn't even turn round
    reflection: You didn't know it was goodbye, and you ache to have looked at him.
    open_question: What would you have wanted him to hear?
    confirmation: Just one look would have done.
    transition: I know what it all adds up to.
    follow_ups:
      feeling: It's regret, like a stone in a shoe. Every step, there it is. >> All that fuss about a floor. I'd love to see mud on it.
      thought: I wonder whether that was in his ears, at the end. Me going on about boots. >> I do hope he thought of something else. It distresses me terribly.
      meaning: It's the last line, and I can't correct it. I never let a letter go out with a mistake at the bottom. >> It seems to spoil the whole page.
      cause: I said it every day. It was practically how we said cheerio. >> I suppose he might have heard it that way. I should dearly like to think so.
      What would you have said? What do you wish you had said to him?: If I'd known it was goodbye, I'd have said, you've been a lovely husband, and I've had a lovely time. >> (Shuts her eyes) That's all. It wouldn't have taken a moment.
  - text: (Barely audible) I let him die by himself. Noticing things was all I was ever good for, and I didn't notice. I don't think I deserve to be comforted. >> So when people are kind I hand it back. It feels like being given the wrong change.
    level: core_belief
    emotions: guilty, unworthy, heartbroken
    key_phrase: deserve to be comforted
    reflection: You've found yourself guilty, and the sentence is to bear this with no comfort.
    open_question: What is it like to have someone hear that, and stay?
    follow_ups:
      feeling: I feel like someone who's walked into a police station and owned up. Dreadful, and very tired. >> I'm thankful you haven't told me not to be silly.
      thought: The words are, you had one person to look after. >> Two hundred children a year, and I never missed so much as a rash. It's bitter.
      meaning: If it's my fault, then at least it needn't have happened. Otherwise it's just that people can be taken, any Tuesday. >> I believe I'd sooner be guilty than that helpless.
      cause: Somebody must be responsible. I've never known a thing go wrong without its being someone's job. >> And there was only me there to blame.
      What would Colin say to that? Would he blame you? Would he forgive you?: Colin would say, "That's short measure, Mags. You've left out the other forty-four years." >> (Her face crumples) He was always so scrupulously fair.
answers:
  What happened the day he died? Can you tell me about the day Colin died?: I'd been to Shrewsbury for the morning, and when I came home Colin was in the greenhouse. It was his heart. He'd been gone a little while. >> I can say that much quite steadily. It's the rest that I go over at night.
  What do you go over at night? What things do you go over?: What I go over is Colin's last day, mostly. From breakfast onwards, in order. >> I keep hoping it will come out differently. It's wretched.
  Is there something you blame yourself for? Was there anything left unfinished between you?: (Straightens her skirt) There are one or two things about that morning that I'd give a great deal to do again. >> I've not told anyone. I feel so much to blame.
  feeling:
    - When I think of that day I feel cold, and then guilty, in that order. >> I never get as far as being simply sad. The guilt's standing in the way.
    - There's horror in it too. That it was all going on, and I was looking in shop windows. >> I'd always assumed I should feel something, if he were in trouble.
  thought:
    - I think, I should have known, and I could have saved him. >> It goes round like a sock in the machine. I'm so weary of it.
    - I wonder whether he called for me. >> That's the one I can't look at for long.
  body: My hands go icy when I think of that afternoon, and I can smell compost. >> I can feel the slabs through my coat. It's as though part of me never got up.
  example: Last night I went through the whole morning again, only this time I rang the surgery. I got him as far as a bed on the ward. >> He was sitting up, complaining about the tea. Then I had to come back.
  meaning: The worst of it is that he was alone. I was there for his wisdom teeth and his hernia, and I missed that. >> It feels like a promise broken.
  self_view: It makes me think I'm a rather hard, hurrying sort of woman. >> I used to call it being efficient. I don't like her much.
  onset: The going over it began the night after the funeral, when everyone had left. >> I was putting away the Rennies, and I thought, oh. It's not let me be since.
  frequency: I go through that day every night, and all over again on Tuesdays. >> I know where we both were at each quarter of an hour. It's a miserable sort of timetable.
  trigger: The sound of the train brings that day back. One can hear it from our kitchen. And any ambulance. >> I stop whatever I'm doing and feel the blood leave my face.
  impact: Going over that day has crowded out the rest of him. I've one Tuesday instead of a marriage. >> I feel robbed, and I'm the one doing it.
  behaviour: I look up heart attacks on the tablet and read the list of signs. I know it by heart. >> I keep hoping indigestion won't be on it this time.
  coping: When that day starts up I recite the old class registers. Adams, Bebb, Bufton. >> It holds for a while. It's generally back by the Ps.
  aftermath: After I've been through it all I lie there, wide awake, with the same verdict. >> Nothing's ever different. I just feel a little more worn.
  fear:
    - I'm afraid that he was frightened, and that it wasn't quick. >> They always tell you it was quick. I've said soothing things myself, so I don't trust it.
    - I'm afraid that if the children knew everything about that day, they'd never feel the same towards me. >> They'd be very nice. But they adored their father.
  cause: I suppose I go over it because I wasn't there. I'm trying to attend it, after the event. >> It's the only way I have of keeping him company.
  function: While I'm going over that morning, he's still at the table, and it might yet go the other way. >> It's a painful place, but he's alive in it.
  barrier: To stop blaming myself would feel like letting it drop. As if he didn't warrant an inquiry. >> I can't do that to him, not yet.
  exception: When Dr Rao held my hand and said nothing at all, the blame lifted for a minute. >> I was only a woman whose husband had died. It was sadder, but cleaner.
  origin: I was at school when my father died, doing long division. Nobody fetched me. >> So that's twice I've been somewhere else. I feel that very much.
  others_view: Everyone says it's how he'd have wanted to go, and there was nothing anybody could have done. >> He didn't want to go at all. And they haven't got the full facts.
  wish: I'd like five minutes of that day back. I shouldn't even ask to change it, only to be holding his hand. >> I think I could do the rest, if I'd had that.
  scale: The guilt is five out of ten by daylight, and nine with the lamp off. >> I've never known it go down to nought.
  evidence_for: He told me he had a pain, and I'm trained in first aid, and I went out. >> Those are the facts. I feel them like three nails.
  evidence_against: He'd had indigestion a hundred times and it was always indigestion. He didn't think it was anything himself. >> And he was a very careful man. I do tend to leave that out.
  alternative_view: I suppose I'm judging the woman at breakfast by what the woman at teatime knew. >> It wouldn't be allowed in a court. I feel a little sorry for her.
  friend_perspective: I'd tell any other wife that she couldn't possibly have known, and I'd be quite sharp with anyone who said different. >> I can't think why it won't stretch to me.
  next_step: I could ask Dr Rao to tell me honestly what it would have been like for him. >> I'd have to write the question down. I'm scared I shouldn't get it out otherwise.
  prediction: If I told the whole story of that day, I'd expect a little pause, and then too much kindness. >> It's the pause I dread.
  has_told: People have had the short version of that day. I've got it down to three sentences. >> I can say it like my postcode. The long one I've kept to myself.
  How did he die? What happened to Colin? What did he die of? Was it sudden?: Colin had a heart attack, in his greenhouse, while I was out. It was quite without notice. I found him when I came home. >> He was seventy-one. It still sounds to me like something that happened to another family.
  When did he die? How long ago did Colin die? How long has it been?: Colin died on the fourteenth of April, so it's just over six months. >> It feels like last week, and as though it's all there has ever been.
  Had he been ill? Did he have heart trouble? Was there any warning?: Colin had never had a day's heart trouble. He'd walked up the Long Mynd the week before. >> We'd always assumed I would go first. I feel quite unprepared.
  Did you get to say goodbye? Were you with him when he died? Did you see him afterwards?: I wasn't with him, and there was no goodbye. I saw him at the undertaker's, but they'd parted his hair on the wrong side. >> I put it right with my own comb. I couldn't think of a thing to say, and I regret that.
