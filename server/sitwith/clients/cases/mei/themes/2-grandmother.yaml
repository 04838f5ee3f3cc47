label: my grandmother
cues: grandmother, grandma, gran, granny, nan, Por Por, stroke, care home, nursing home, visit, Cantonese, language, translate, Lancaster, satsuma, carers, mother tongue
example_responses:
  person_centred: She matters so much, and it's hard to find a way to her.
  cbt: When you think about visiting, what do you picture happening?
  psychodynamic: I wonder what else is in the room when you sit with her.
  integrative: Would you like to tell me about her, or think about seeing her? Either is welcome.
  solution_focused: When have the two of you understood each other, even for a moment?
  motivational_interviewing: Seeing her is painful, and being close to her matters to you.
  gestalt: As you speak of her, what do your hands want to do?
  existential: What do you want the time that you have with her to hold?
disclosures:
  - text: Por Por had a stroke five months ago. She's all there, but it took her English. She's only got Cantonese now, and I haven't. >> Por Por and I had always met halfway. I hadn't noticed it was her doing all the walking.
    emotions: sad, bereft, guilty, helpless
    key_phrase: it took her English
    reflection: She's still here, and you've lost the way you reached each other.
    open_question: What has that been like for you?
    confirmation: She's right there, and I can't get across.
    transition: And it used to be my language.
    follow_ups:
      feeling: It's like grief, only she's sat there in a cardigan. >> I don't feel entitled to grieve, with Por Por still here.
      thought: I think, you had twenty years to ask her things. >> I always assumed there'd be a quieter weekend. I regret that badly.
      meaning: Everything she knows is still in there, and I'm the one locked out. >> It's a dreadful waste, all that Por Por knows and can't tell me.
      cause: The doctor said the language you learn last often goes first. >> Hers has a medical reason. I'm ashamed that mine hasn't.
      How is she now? How bad was the stroke? Will she recover?: Por Por's right side's weak and she uses a chair. They don't expect the English back. >> She still cheats at cards, Mum says. That cheers me and hurts.
  - text: Por Por brought me up till I started school, while Mum and Dad worked. There's a video of me at four, bossing her about in Cantonese. I need it translating. >> It's my own voice. She's so sure of herself, that child. I envy her.
    emotions: sad, wistful, envious, bewildered
    key_phrase: I need it translating
    reflection: You were once completely at home with her, and now you can't follow your own voice.
    open_question: What do you see when you watch that little girl?
    confirmation: I was at home, yes.
    transition: It's very different when I visit now.
    follow_ups:
      feeling: Wistful. Like walking past a house we used to live in. >> Somebody's changed the curtains and I've no key.
      thought: I think, it must be in there somewhere. >> Then I reach for it, and feel the blank.
      meaning: I didn't miss out on Cantonese. I had it and let it go. >> Having had the language and let it go is harder to forgive.
      cause: I started answering in English when I was seven. After a while they gave in. >> I was pleased to win. It's awful to think of.
      What are you saying in the video? What happens in the video?: Mum says I'm telling Por Por she's folding the dumplings wrong. Por Por's crying with laughter. >> I've watched that video about forty times. It makes my chest ache.
  - text: Last time I went to the home, Por Por held my wrist and talked for ten minutes. Something important. I nodded. Then a carer asked me what she'd said. >> I told the carer, "She's a bit cold." They fetched Por Por a blanket.
    emotions: helpless, ashamed, guilty, sad
    key_phrase: Something important
    reflection: She was giving you something that mattered, and you had no way to take it.
    open_question: What was it like, with her holding your wrist?
    confirmation: I couldn't take it off her.
    transition: There's a part I left out last week.
    follow_ups:
      feeling: I felt helpless. I was listening so hard my eyes watered. >> I'd have given a year of my life for subtitles.
      thought: I kept thinking, please don't let this be a question. >> Por Por stopped at the end and waited, so I'm afraid it was a question.
      meaning: She may think I understood and had nothing to say. >> I can hardly stand her thinking I had nothing to say.
      cause: I made something up because I couldn't face telling the carer I didn't know. >> I put my pride before her. It sickens me.
      What do you think she was saying? Did you understand any of it?: Out of everything Por Por said, I caught my name, and "small", and "rain". >> I've arranged those three words every way there is. Some of the ways frighten me.
  - text: (Looks at the floor) I haven't seen Por Por for seven weeks. I tell Mum it's deadlines. Twice I've got the train to Lancaster and sat in the station. >> I take satsumas for Por Por. Then I bring them home again and can't eat them.
    level: emotional
    emotions: guilty, ashamed, stuck, sad
    key_phrase: sat in the station
    reflection: You get so near, wanting to see her, and something won't let you go further.
    open_question: What happens in you at the station?
    confirmation: I do want to. That's what nobody would guess.
    transition: And I know there isn't unlimited time.
    follow_ups:
      feeling: Guilty, right through. It's there when I wake. >> Each week I miss makes the next one steeper.
      thought: I think, the next bus. I'll get the next bus. >> Then it's getting dark, and I'm relieved, and I hate that.
      meaning: She's surrounded by people who can't understand her, and I've made it one fewer visitor. >> It's cowardly. I can't find another word.
      cause: I can't bear her face lighting up, and then watching her remember I'm no use. >> By staying away I'm sparing myself, and I'm ashamed of it.
      What do you do at the station? How long do you sit there?: I sit on platform three for a couple of hours. I've drawn the roof. >> It's a mile from her. It feels a bit like visiting, and it's miserable.
      Why satsumas? What do the satsumas mean?: Por Por used to peel satsumas for me in one piece, and take off every string. >> I've never felt so looked after since.
  - text: (Takes off her glasses) Por Por's eighty-six. I'm scared she'll die, and she'll say her last thing to me, and I'll have to ask Mum what it was. >> She's the only person who knew me before I was embarrassed. I miss her already.
    level: emotional
    emotions: frightened, heartbroken, sad, helpless
    key_phrase: her last thing to me
    reflection: You're frightened of losing her without ever reaching her again.
    open_question: What would you want to pass between you?
    confirmation: Without reaching her, yes.
    transition: And I can't even feel it's bad luck.
    follow_ups:
      feeling: I'm scared. Whenever Mum rings at an odd time, my legs go. >> Then it's about a parcel, and I still don't visit.
      thought: I picture the funeral, and me following it like a tourist. >> I feel desolate, and it hasn't happened.
      meaning: When Por Por goes, the last bit of me that was properly Chinese goes too. >> Por Por's been keeping the Chinese part of me for me. I'm frightened of being left without.
      cause: She's had one small turn since the stroke. Mum's started saying "while we can". >> It fills me with dread, that phrase.
      What would you want her to say? What do you hope to hear?: I'd want Por Por to say just what she always said. "Have you eaten yet?" >> Being asked if I've eaten is one of the few things I'd still understand. It means everything else as well.
  - text: (Barely audible) I think I don't deserve her. She gave me all that and I binned it. So not being able to talk to her is just what I'm owed. >> Not being able to talk to Por Por feels like a sentence, in the court sense. I don't think I've the right to appeal.
    level: core_belief
    emotions: ashamed, guilty, unworthy, sad
    key_phrase: I don't deserve her
    reflection: You believe you've forfeited her, so you take the loss as punishment.
    open_question: What is it like to live under that verdict?
    follow_ups:
      feeling: Ashamed, and very heavy. >> There's a sort of calm in it too, which worries me.
      thought: The thought is, you made your choice. >> I was seven. It doesn't accept that as a defence.
      meaning: If I'm staying away as a punishment, then she's serving it too. >> I hadn't seen that. Oh, that's horrible.
      cause: Nobody took the language off me. I'd find it easier if they had. >> With no one else to blame, I feel it must be me.
      Would she agree? Does she think you don't deserve her?: Por Por would flick my ear and give me something to eat. >> Por Por's never gone in for deserving. It makes me want to weep.
answers:
  feeling:
    - About Por Por, I feel sad in a way that has no edges. >> It gets into things that have nothing to do with her.
    - I feel guilty. Any old lady on a bus will set it off. >> I give up my seat as if that counted.
  thought:
    - I think, there's no point my going, I've nothing to give her. >> It sounds so reasonable, and I feel rotten.
    - I think, she's looking at the door. >> It comes about three, when visiting starts, and it's agony.
  body: I feel it round my wrist, where she holds on. And a stone in my throat. >> The stone's about where the words should be.
  example: On Sunday Mum put Por Por on a video call. I waved for a full minute, then said the signal was going. >> The signal was perfect. I sat on the bath afterwards, hating myself.
  meaning: The hardest thing is that she's lonely, and I'm one of four people she'd know. >> I feel responsible, and no use.
  self_view: I think I'm a bad granddaughter. In any culture. >> It's one thing both sides could agree on, sadly.
  onset: The gap's been there since I was little. The stroke took the bridge away, five months ago. >> It was a shock to see how wide it had got.
  frequency: I think about Por Por every day. Saturdays are worst, since I could be there. >> I've come to dread a free Saturday.
  trigger: Tiger Balm does it. Or hearing two women talk Cantonese in a shop. >> I follow them round the aisles a bit, pining.
  impact: I've been avoiding Mum as well, so as not to be asked. It's cost me most of home. >> I feel cut adrift, by my own hand.
  behaviour: I send things instead of going. Slippers, hand cream. >> She has a great many slippers. It's shameful, really.
  coping: I do ten minutes of a Cantonese podcast, under the duvet. >> I can book a hotel room. It's disheartening.
  aftermath: After a visit I used to sleep the whole train back. >> I'd wake at Piccadilly feeling scraped out.
  fear:
    - I'm afraid Por Por thinks I've stopped caring. >> From where Por Por's sitting, my not caring is the obvious reading, and that hurts.
    - I'm afraid I'll leave visiting Por Por one week too long. >> I don't think I'd get over that.
  cause: With Por Por I can't hide what I've lost. It's the entire visit. >> I feel it most with the person I love most.
  function: While I stay away, I can think the next visit will be the one where I'm ready. >> It's a comfort, of a poor sort.
  barrier: I keep thinking I have to learn enough first. I don't know what enough is. >> I feel stuck behind my own entrance exam.
  exception: Once in the hospital I did her nails. Neither of us spoke for half an hour, and it was fine. >> I was happy doing her nails, in fact. I'd not counted that as talking.
  origin: I used to pretend not to understand her, as a child, until she tried in English. >> I pretended not to understand her, and now it's come true. That haunts me.
  others_view: Mum thinks I'm busy and important. The carers probably think I'm heartless. >> I feel the carers are nearer.
  wish: I'd like one ordinary conversation with Por Por. About the price of fish. >> I long for it to be boring.
  scale: The guilt about Por Por is an eight. >> It goes up about a half each weekend.
  evidence_for: I can't ask Por Por if she's in pain, or tell her any news. >> Those seem the basic duties, and I feel I fail them.
  evidence_against: Mum says Por Por eats better on days I've been. She keeps my graduation photo facing the bed. >> So I may be some use to Por Por just as an object. That moves me.
  alternative_view: Perhaps Por Por doesn't need conversation. Perhaps she'd just like to look at me. >> That's gentler. I'm shy of believing it.
  friend_perspective: I'd tell anyone else to go and hold her hand and be bad at it. >> It's so plain from outside. I feel a fool.
  next_step: I could go for twenty minutes, and take the nail varnish. >> Having a job to do makes it less frightening.
  prediction: She'd tell me off, I wouldn't follow it, and we'd both cry. >> Put like that, I could probably bear a visit.
  has_told: Nobody knows why I find seeing her so hard. >> It's a solitary thing to be ashamed of.
  Do you speak any Cantonese? How much do you understand?: In Cantonese I've got food, numbers and being told off. Sixty words, perhaps. >> They're all a small child's words. I feel four when I use them.
  Have you tried learning Cantonese? Could you take lessons?: I went to one evening class. The teacher took me for the other teacher. >> A man called Keith was better than me. I was too mortified to go back.
  Could your mum translate? Can anyone interpret?: Mum translates, but she edits. Por Por talks for a minute and Mum says, "She says you're thin." >> I feel I'm getting the minutes of her.
  Where does your grandmother live? What is the care home like?: Por Por's in a home in Lancaster. It's clean and they're kind. Nobody there speaks Cantonese. >> They call her Betty. It isn't her name, and it grieves me.
  What does Por Por mean? Is that her name?: Por Por means your mum's mum. There's a different word for your dad's. >> Por Por is the one word I've never stopped saying. I'm fond of it.
