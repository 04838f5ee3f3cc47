label: my father
cues: your father, your dad, Daddy, auctioneer, whisky, his drinking, his death, he died, certificate, probate, his heart, runs in the family, family history, six o'clock, soda, like him
example_responses:
  person_centred: You loved him very much, and it isn't simple to look at all of who he was.
  cbt: What did you learn about drink from home, and which of those ideas do you still go by?
  psychodynamic: I wonder whether something of him is with you in the evenings.
  integrative: We can take this slowly. How much do you want to say about him today?
  solution_focused: What of his would you like to keep, and what have you already done differently?
  motivational_interviewing: When you think about his life, what does it tell you about what you want for yours?
  gestalt: Your face changes as you speak of him. What are you aware of?
  existential: How does his life bear on the way that you want to live the rest of your own?
disclosures:
  - text: (Turns an earring) My father was the most delightful man in Norfolk, from six o'clock. I used to do his soda. I was allowed to from the age of seven, and I've never been so happy since. >> He'd say, "Ah, my wine waiter," and make room in the chair. I miss him so much that it's embarrassing.
    level: emotional
    emotions: wistful, sad, nostalgic
    key_phrase: I used to do his soda
    reflection: That hour was where you had him, and you ache for it still.
    open_question: What was it like, being in that chair with him?
    confirmation: It was the warm spot in the whole house.
    transition: One didn't get him at other times.
    follow_ups:
      feeling: Homesick. I can smell it, whisky and wet tweed. >> It's the smell of being somebody's favourite.
      thought: I used to think, here he comes. As though he'd been away, when he'd been in the house since five. >> I'd watch him arrive in his own face. It was thrilling.
      meaning: I suppose I learned that that's how people come to life. One pours it in. >> It never looked like a vice. It looked like love, and I'm not sure I can separate them.
      cause: He was shy, I think, and it let him out. >> I understand that so well that it hurts.
      What was he like? What made him delightful? description: My father could mimic the whole village, and he sold me the furniture, lot by lot. He listened as if one were fascinating. >> Nobody's found me so interesting since. I adored him.
      What do you mean by doing his soda? What did he drink?: My father drank whisky, from a decanter, with one of those siphons. I knew just how long to press. It got shorter over the years. >> I was so proud of getting it right. That's rather awful, now.
  - text: In the mornings my father was grey and didn't care to be spoken to. He never remembered what we'd talked about. I'd tell him the same things again the next night, and he'd be enchanted all over again. >> I pretended it was a game. But I did feel that I was being rubbed out every night.
    level: emotional
    emotions: hurt, lonely, sad, confused
    key_phrase: He never remembered
    reflection: You had all of his attention and none of it lasted, and that hurt.
    open_question: What were those mornings like for you?
    confirmation: It was all written in water, yes.
    transition: We never called it anything, even at the end.
    follow_ups:
      feeling: Bewildered, then. Now it's more of a bruise. >> I'd come down to breakfast still full of it, and he'd look at me like a stranger on a train.
      thought: I thought I must have done something in the night. >> I tried being quieter with my cereal. I was such an anxious little thing.
      meaning: It means I know precisely what it's like to confide in someone who won't have it in the morning. >> So I can't plead ignorance. That's very hard to sit with.
      cause: He'd had most of a bottle by my bedtime. I didn't know that was why. >> I thought I just wasn't very memorable.
      Did he break promises? What did he forget?: He promised me a pony eleven times. And he missed my prize day, having sworn on the dog. >> I never reproached him. He'd have been so upset, and I couldn't bear that.
      What did your mother say? Did anyone explain?: My mother said that Daddy wasn't a morning person. >> That was the entire briefing. I felt very much on my own with it.
  - text: My father died at sixty-one, of his heart. That's what we say. But I did the probate, so I've seen the certificate, and it says alcoholic liver disease. I put it back in the envelope. >> I was twenty-nine. I've been keeping it for eighteen years, and it's got no lighter.
    level: emotional
    emotions: grieving, burdened, alone, ashamed
    key_phrase: I've seen the certificate
    reflection: You've carried the truth about his death alone, for all these years.
    open_question: What has it been like to be the one who knows?
    confirmation: Sole custodian, yes.
    transition: So you can imagine what I heard, in that surgery.
    follow_ups:
      feeling: Treacherous, for telling you. And grief, quite fresh, as if it had been in the freezer. >> I've never said those three words aloud before.
      thought: I thought, how dare they. Some registrar who'd never heard him do the vicar. >> It seemed so rude, to reduce him to that. I was furious.
      meaning: It means that it killed him, the lovely thing. The thing I helped with. >> I know that a child with a siphon isn't liable. I feel it all the same.
      cause: We say heart because my mother said it first, at the funeral, and it was too late to amend. >> And his heart did stop. We're a family of technical truths.
      Does your mother know? Have you talked to her about it?: My mother registered the death, so she knows. And she knows that I did the probate. >> We've had lunch every other Saturday for eighteen years on top of it. It's very lonely.
      What was the end like? Were you with him? How did he die?: He was five weeks in the Norfolk and Norwich, quite yellow, being charming to the nurses. I was there. >> He asked me to bring something in for him, and I did. I've never known whether that was wicked.
  - text: When the doctor said "liver", I did the subtraction before she'd finished the sentence. Fourteen years. And I'm so angry with him. He had me, and he knew, and he didn't even try. >> I've never been angry with him before. I wasn't enough to stop for, and it's agony.
    level: emotional
    emotions: angry, hurt, frightened, abandoned
    key_phrase: he didn't even try
    reflection: You're frightened of going his way, and furious that he didn't fight to stay with you.
    open_question: What would it have meant to you if he had tried?
    confirmation: I'd have settled for his trying.
    transition: And yet I can't bear to take sides against him.
    follow_ups:
      feeling: I feel rage, of a rather six-year-old kind. I want to stamp. >> And then I feel a brute, because he was so sweet.
      thought: I think, you might have had a go, Daddy. You might have failed, even. >> And then I hear it, of course. I know who else could say that.
      meaning: It means that trying would count, to a daughter. Even without succeeding. >> I hadn't seen that until this moment. It's shaken me.
      cause: I expect that he was going to, after the autumn sales. I expect he had rules. >> I understand him perfectly, and it doesn't make me less cross.
      What do you mean by fourteen years? What subtraction?: He was sixty-one and I'm forty-seven. My daughter would be thirty-three. >> It's not nearly enough. I feel quite faint when I think of it.
      Did anyone ask him to stop? Did you ever ask him?: Nobody ever asked him. It would have been like asking him to stop being tall. >> I wish I had. I was afraid he'd choose, and I'd see which.
  - text: When I pour the first one, I sometimes say, "Ah," just as he did. It's the only time I feel he's about. If I stopped, it would be like saying that he was just a drunk, and leaving him there by himself. >> It's absurd, keeping a dead man company. But I'd feel such a deserter.
    level: emotional
    emotions: torn, grieving, disloyal
    key_phrase: leaving him there by himself
    reflection: The drink is how you stay close to him, and stopping would feel like abandoning him.
    open_question: Where else do you find him?
    confirmation: It's our hour. I've simply kept it up.
    transition: There's something underneath that, which I like less.
    follow_ups:
      feeling: Tender, and torn. Like leaving someone at a boarding school. >> I know what it is to watch the car go.
      thought: I think, I'm the only one who never disapproved of him. >> It was my whole distinction. I'm loath to give it up.
      meaning: It means I'd have to lose him properly. I don't think I ever have. >> I've had it on a sort of long deferral, and I'm frightened of the bill.
      cause: Because it's what he left me. My mother got the house. >> One doesn't like to disclaim a legacy, however ruinous.
      Where else do you find him? How else could you remember him?: I could find my father in salerooms, I suppose. And he sang, a very true light baritone, perfectly sober, in church. >> I get that from him as well. I'd forgotten there was anything else, and it's a comfort.
      What would he want for you? What would he say about your drinking? others_view: My father would be horrified. He'd say, "Put it down, Jo-Jo, you're the clever one." >> He wouldn't want the company at all. That makes me cry.
  - text: (Hardly moving) My father only loved me when he'd had a drink. So I think that's what it takes. I think that, sober, I'm a rather cold, dull little person, and nobody could be fond of her. I can't, myself. >> That's what the first glass does. It makes me able to stand her. >> She's been waiting a long time for someone to like her at breakfast.
    level: core_belief
    emotions: unlovable, sad, ashamed
    key_phrase: nobody could be fond of her
    reflection: You learned that warmth came only with a drink, and took it to mean that you alone weren't enough.
    open_question: How do you feel towards her, sitting here sober now?
    follow_ups:
      feeling: Very sad, and very plain. Like a room with the pictures down. >> I don't feel any urge to be funny. It's most peculiar.
      thought: I think, be entertaining, quickly, before they notice. >> I've been thinking it since I was seven. I'm worn out.
      meaning: It means that giving up wine would be moving in with someone I dislike. >> No wonder I keep putting off the date.
      cause: I had two fathers a day, and I was the same child. I assumed the morning one was seeing clearly. >> It never struck me that he simply had a hangover.
      Who has liked you sober? Is anyone fond of you in the daytime? Are you sober now?: I'm sober now, I suppose. And my daughter always liked me best first thing, in bed, with her cold feet. >> That's evidence, isn't it. I don't know where to put it.
      What is she really like? Who is the sober you?: The sober me is serious. She notices things, and minds about them. She likes maps. >> She doesn't sound so very dreadful. I feel a bit protective of her.
answers:
  feeling:
    - I adored my father, and thinking about him makes me uneasy now, which I resent. >> He was my one uncomplicated thing.
    - I feel cheated of him. He'd only be seventy-nine. >> He missed nearly all of his granddaughter. It's such a waste.
  thought:
    - I think, it's in the blood, so I'll go the way he did whatever I do. >> It's frightening, and there's a dreadful cosiness to it.
    - I think, but he was nothing like an alcoholic, he had beautiful shoes. >> I do hear myself. It's the same defence I run.
  body: Talking about him, I get an ache at the root of my tongue. >> It's where I've always kept it. It makes my voice go rather grand.
  example: I passed a soda siphon in an antique shop on Elm Hill, and had to go and stand in a churchyard. >> It was eighteen pounds. I felt as though I'd seen him in the window.
  meaning: The best thing in my childhood and the worst were the same thing. >> I can't condemn it without losing it. I feel quite stuck.
  self_view: I'm my father's daughter. People have always said so, and I used to glow. >> It's begun to sound like a prognosis.
  onset: He drank all my life. I was about fifteen before I noticed that other fathers didn't. >> I went to stay with a friend and thought they must have had a row. I felt so sorry for them.
  frequency: I think of him every evening, at the first glass. Hardly ever otherwise. >> It's a standing appointment. I'd be lost without it.
  trigger: What brings my father back is the sound of ice going into a glass in another room. >> I'm seven at once, and so glad. Then I remember, and it drops.
  impact: He's left me very good at not noticing things, and at being amusing about the rest. >> They've been useful accomplishments. I'm rather tired of them.
  behaviour: I tell stories about him. I've about a dozen, highly polished. >> People say he sounds wonderful, and I feel I've got him past the inspectors again.
  coping: I keep to the authorised version, and I don't visit the grave. >> It works so long as nobody asks. I feel rather unsteady now that you have.
  aftermath: When I've been thinking about him, I generally have an extra glass, in his honour. >> I do see the difficulty with that. It's a sad sort of toast.
  fear:
    - I'm afraid that if I look at my father squarely, I shan't be able to love him any more. >> And then I'd have had nobody. That terrifies me.
    - I'm afraid that my daughter will be handed an envelope one day, and tell people it was my heart. >> She'd do it so loyally. I can't stand it.
  cause: I think he was a sad man, and nobody ever enquired. >> He'd wanted to be an actor. I feel such pity for him.
  function: Keeping him golden means I needn't have had an unhappy childhood. >> And if he was all right, then so am I. It's a comfort, on both counts.
  barrier: One doesn't speak ill of him. It's practically the family religion. >> I feel as if my mother could hear me from Holt.
  exception: He took me to see the seals once, at dawn, before he'd had anything. He hardly spoke, but he did up my hood. >> I don't know why I never tell that one. It makes me feel very peaceful.
  origin: His own father was the same, I gather. He was described as convivial. >> We've a wonderful vocabulary for it. It's rather sinister, laid end to end.
  others_view: There were four hundred at his funeral, and every one of them had bought him a drink. >> They all said he was his own worst enemy, fondly. I wanted to scream.
  wish: I'd like to be able to love my father and not join him. >> I hadn't known that was what I wanted. It feels like rather a lot to ask.
  scale: Missing him is still a six out of ten, after eighteen years. >> I don't think it's had a chance to go down. I keep it topped up.
  evidence_for: Same hour, same charm, same organ. And his father before him. >> It's a good root of title. It fills me with gloom.
  evidence_against: He never saw a doctor until he was yellow, and he certainly never counted. I've done both. >> And I'm half my mother, who could give up oxygen. That's faintly encouraging.
  alternative_view: Perhaps I've inherited a tendency and not a sentence. And I've had the warning he didn't. >> One can decline to take up an option. I feel a little freer.
  friend_perspective: I'd tell her that she can keep the man and leave the decanter. >> It sounds so feasible, for someone else.
  next_step: I might ask my mother one true question about him. In the car, where we needn't look at each other. >> I quail at the prospect.
  prediction: My mother would say, "What an extraordinary thing to bring up." And then, about a week later, she might ring. >> I'd be frightened of either.
  has_told: I've never told anyone what my father was really like. My husband got the anecdotes. >> It feels disloyal, and like putting down two heavy bags.
  Did your father drink? Is there a family history of drinking? Was he an alcoholic?: My father drank whisky every night of his life. We'd never have used any word for it. >> I still can't use any word for it, about my father. It feels like striking him.
  When did your father die? How old were you when he died?: My father died eighteen years ago, in November. I was twenty-nine, with a baby just walking. >> I was too busy to take it in. I'm not sure I've had a free moment since.
  Was he ever violent? Were you frightened of him? Was he unkind?: He was never violent, or even cross. He just gradually went out, like a tide. >> It makes it hard to have a grievance. I feel I've no standing.
  What did your father do? What was his job?: He was an auctioneer, in Aylsham. Furniture, farm sales, dead people's spoons. >> He could make a room long for a wardrobe. I was bursting with pride.
