label: what I did at school
cues: school gate, secondary school, teenager, bullied, bullying, classmates, twelve, coat, rain, spelling, changed your name, full name, packed lunch, flask, disown, denied, most ashamed
example_responses:
  person_centred: This is hard to look back on, and you're letting me see it slowly.
  cbt: What do you know now that you couldn't have known at that age?
  psychodynamic: I wonder how much of that schoolgirl's feeling you still carry.
  integrative: We can go as slowly as you like with this. What would make it bearable?
  solution_focused: What has helped you, at times, to be gentler with your younger self?
  motivational_interviewing: It still troubles you because of how much you care about them.
  gestalt: As you remember being that age, what do you feel towards her now?
  existential: What does it mean to live with something that can't be undone?
disclosures:
  - text: (Slowly) At secondary school I spelled my name M, A, Y. On all my books, for seven years. It's really Mei-Yan. I just cut the end off. >> Por Por chose that name. I felt I'd got away with something, and I felt sick.
    level: emotional
    emotions: ashamed, guilty, sad
    key_phrase: cut the end off
    reflection: You trimmed your own name to get by, and it has never sat easily.
    open_question: What was it like, being May?
    confirmation: It never did sit right.
    transition: The name wasn't all I got rid of.
    follow_ups:
      feeling: Embarrassed. It sounds the same, so it was only ever for me. >> That's what makes it so sad.
      thought: I thought, on paper, at least, I could be anyone. >> I used to gaze at the register, comforted.
      meaning: Nobody made me. I did it in gel pen. >> I feel like my own vandal.
      cause: A supply teacher sang my name, and it caught on. >> I was eleven, and I'd have done anything to stop it.
      What does your name mean? What does Mei-Yan mean?: Mei is beautiful, and Yan is something like a kindness you owe. I can't write the second character. >> The meaning of my name is a bit on the nose. It pains me.
      Did your parents know? When did you change it back?: Mum saw it on my books and sewed new name tapes, without a word. I changed back at university. >> I wish she'd shouted. Those tapes break my heart.
  - text: Por Por got up at six to make my lunch, in a flask. Every day I tipped it down a drain on the way to school, and told her it was lovely. >> Por Por was so pleased the flask came back empty that she started giving me more.
    level: emotional
    emotions: guilty, ashamed, sad
    key_phrase: tipped it down a drain
    reflection: You poured away something made with love, because being seen with it felt worse.
    open_question: What do you feel, remembering that walk?
    confirmation: It was love, and I knew it was.
    transition: There's one worse than that.
    follow_ups:
      feeling: Guilty. And I was starving, every afternoon. >> I felt the hunger was fair.
      thought: I used to think, sorry, sorry, sorry, until it had gone down. >> Then I'd feel light, and that was worse.
      meaning: Food was the main way Por Por said things. >> So I feel I was hanging up on her daily.
      cause: A girl said my lunch smelled like dog, and moved tables. >> It only happened once. Once was enough to terrify me.
      What was in the flask? What did she make you?: Por Por's lunches were rice, with steamed egg or spare ribs. Soup in winter. >> I'd give anything for it now. She can't stand at a cooker any more.
  - text: (Long silence) When I was twelve, Por Por came to the school gate in the rain with my coat. A girl asked if she was mine. I said, "I don't know her." >> I said it in English, and she had enough English. She was about as far away as you are.
    level: emotional
    emotions: ashamed, guilty, heartbroken
    key_phrase: I don't know her
    reflection: You've carried those four words for half your life, and it's very hard to say them here.
    open_question: What is it like to tell me?
    confirmation: Half my life, yes.
    transition: It's what she did next that I can't put down.
    follow_ups:
      feeling: I want to climb out of my skin. >> It's as fresh as this morning. It's never faded at all.
      thought: I didn't think. It was out, ready made. >> It horrifies me that I had it ready.
      meaning: All the things people have said to me, and the worst one was said by me. >> I feel I've no right to complain of anybody.
      cause: I'd just been let into a group. And she was calling out in Cantonese, with a carrier bag on her head. >> I was so frightened of going back to being alone.
      Who was the girl? What did the girl say?: The girl who asked was Lauren Platt. She said, "Oh, right," and offered me a crisp. >> She wasn't even being nasty. That makes me feel worse.
  - text: At the gate, Por Por looked at me, and then she said to the other girls, "Sorry, wrong school." And she walked home with my coat. >> She covered for me. I've never been so loved, and I've never felt so filthy.
    level: emotional
    emotions: heartbroken, ashamed, guilty
    key_phrase: Sorry, wrong school
    reflection: She protected you even then, and her love makes it hurt all the more.
    open_question: What do you imagine she understood?
    confirmation: Even then, she did.
    transition: And we never spoke of it.
    follow_ups:
      feeling: (Crying quietly) It breaks my heart. She did a little bow. >> I watched her all the way down the road.
      thought: I thought, run after her. I thought it until she'd turned the corner. >> I'm still willing that child to move.
      meaning: She knew exactly why I'd done it. So she must have known it about herself for years. >> That's the saddest thing I know.
      cause: I think she wanted me to have the friends. >> She thought it was a fair price. I can't bear that she did.
      How far did she walk? What happened to the coat?: It was two miles. When I got in, the coat was on the radiator, warming. >> I couldn't wear it again. I felt it knew.
  - text: Por Por never came to school again, and never mentioned it. I always meant to say sorry when I was older. Now she wouldn't understand me if I did. >> I had twelve years when she'd have known the words. I regret every one.
    level: emotional
    emotions: regretful, guilty, bereft, helpless
    key_phrase: meant to say sorry
    reflection: You were saving the apology, and now you fear there's no way to deliver it.
    open_question: What would you want her to know?
    confirmation: I left it too late.
    transition: So I know what I am, really.
    follow_ups:
      feeling: Sick with regret. >> It's like finding a letter I never posted.
      thought: I think, you coward, you had every Christmas. >> I can't find anything to say back.
      meaning: It means it's still going on. She's still walking home. >> I feel I can't be happy until she gets in.
      cause: Saying sorry meant admitting she'd heard. >> I was clinging to a tiny hope that she hadn't.
      Do you know how to say sorry in Cantonese? Could you still apologise?: I know the word for sorry. I haven't got the rest, the what for. >> Perhaps she'd know what for. That terrifies me, and I hope so.
  - text: (Hands over her face) I think that was the real me, at the school gate. Someone who'll sell the person who loves her most, to be let in. >> Everything since has just been manners. I don't believe I should be forgiven.
    level: core_belief
    emotions: ashamed, disgusted, guilty, unworthy
    key_phrase: that was the real me
    reflection: You've taken one frightened moment at twelve as the truth of who you are.
    open_question: What happens when you let someone know this, and they stay?
    follow_ups:
      feeling: Shame. I didn't know it could be this physical. >> You haven't changed your expression. I keep checking.
      thought: I think, if people knew, they'd take their kindness back. >> So I feel a thief whenever anyone's nice.
      meaning: It means I can't trust myself to love anybody. >> I keep a distance, for their sake, and it's lonely.
      cause: It was a test I hadn't revised for, so it must be the true result. >> I've never thought to ask who set it. That makes me a bit angry.
      What would forgiveness mean? Do you think she forgave you?: I think Por Por forgave me before she reached the corner. >> It's me that's holding out. I'm so tired.
answers:
  feeling:
    - About school, I feel ashamed. More of what I did than what was done. >> It's a hot, crawling feeling.
    - There's some pity, very occasionally, for how hard I was trying. >> It doesn't stay long.
  thought:
    - I think, you knew better, and you did it anyway. >> There's no reply to that, so I just feel guilty.
    - I think, other children had it worse and stayed loyal. >> I feel feeble beside them, whoever they are.
  body: Remembering school, my scalp goes tight and I make a small noise. >> I've done it in lifts. It's embarrassing.
  example: I used to hide the letters about parents' evening, so nobody would hear Dad's accent. >> He thought the school didn't hold them. I feel dreadful.
  meaning: The worst is that I agreed with the people who laughed. I took their side. >> I feel like a collaborator.
  self_view: I see a sly little girl with a very neat pencil case. >> I can't warm to her.
  onset: Being ashamed of us started at about seven. It peaked at twelve. >> Being ashamed of the shame came later, and has lasted better.
  frequency: School came back to me once or twice a year. Since the stroke it's most nights. >> I'm worn down by the repeats.
  trigger: Wet afternoons bring it back, about half past three. >> I see grandmothers waiting outside schools and have to cross over.
  impact: Because of how I was then, I can't take anything from my family without flinching. >> They think I've gone grand. It hurts us all.
  behaviour: When the memory comes I count something. Bricks, usually. >> It blanks me out until it's passed.
  coping: I've coped by being very good ever since. Birthdays, thank-you cards. >> It never feels like it's touching the debt.
  aftermath: After I've remembered, I can't ring home for a few days. >> I feel they'd hear it on me.
  fear:
    - I'm afraid that's what Por Por thinks about, all day in that chair. >> It's unbearable, so I mostly don't finish the thought.
    - I'm afraid you think less of me now, and are trained not to show it. >> I feel very uncovered.
  cause: There were nine hundred children and me. I wanted a day off from it. >> Said like that, I nearly feel sympathy.
  function: Keeping the guilt going feels like a kind of loyalty. >> I'd be scared that letting go meant it didn't matter.
  barrier: Letting myself off isn't up to me. I wasn't the injured party. >> So I feel stuck, waiting on someone I can't ask.
  exception: I saw a Year Seven on the bus, in an enormous blazer. For a minute I thought, they're babies. >> I felt something loosen, briefly.
  origin: I'd seen Dad laugh along when people did his accent. I suppose I took notes. >> We were all at it, separately. That's so sad.
  others_view: My family would say I was a bit moody as a teenager. >> They're generous. It makes me feel worse.
  wish: I'd like one of those school days back. I'd only need a minute of it. >> I yearn for that more than for anything ahead.
  scale: The shame about school is a nine, when I look straight at it. >> I seldom do.
  evidence_for: I hid what I was doing, so I knew it was wrong. >> That's always felt conclusive.
  evidence_against: I was a child, I was picked on most days, and no teacher ever stepped in. >> It feels like making excuses. It is also true.
  alternative_view: Maybe I was handed the shame, and was too small to hand it back. >> I feel tearful at that, so there may be something in it.
  friend_perspective: If a friend had done it, I'd ask what had been done to her first. >> I'd want to put my arms round her.
  next_step: I could ask Mum to show me how to write my whole name. >> I'd feel shy. I think she'd be glad.
  prediction: Mum would say my strokes were in the wrong order, and then keep the piece of paper. >> That makes me well up.
  has_told: I've told no one about those years. Not a soul, until here. >> I feel light-headed.
  Were you bullied? What did the other children do?: What happened at school was nothing you could show a teacher. Noises, a song, questions about our cat. Most days. >> I was always on guard, and I thought that was just school.
  Did the teachers help? Did any adult know?: One teacher told me they were only curious. >> I felt I'd been rude to mind.
  Did you tell your parents about school? Did your family know?: I never told my parents about school. They'd moved house to get me into it. >> I felt I had to be worth the mortgage.
  Did you have friends at school? Did it work?: By Year Nine I was in with a group. I don't see any of them now. >> All that, for people I've muted. It's bitter.
