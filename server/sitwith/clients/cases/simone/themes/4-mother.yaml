label: how I was brought up
cues: mum, mother, dad, father, parents, family, childhood, growing up, brought up, as a child, little girl, nine years old, Dorothy, Mrs Pratley, junior school, West Bridgford, Sunday lunch, fix your face
example_responses:
  person_centred: You can see the love in how you were raised, and you can feel what it left out.
  cbt: What rule did you take from home about showing how you feel, and where does it still fit?
  psychodynamic: I wonder whether something of that early time is alive when you're upset with someone now.
  integrative: We've arrived at your family. How would it be to see what connects it with the present?
  solution_focused: What from your upbringing do you want to keep, and what would you do differently?
  motivational_interviewing: You respect what you were taught, and you're wondering how much of it you still want.
  gestalt: How old do you feel as you tell me this?
  existential: Which of the things handed down to you would you choose for yourself?
disclosures:
  - text: I go to my parents' every Sunday. Mum's response to the break-up was to look me up and down and say, "Well, you've kept your standards up." >> That's high praise. She was a ward sister for thirty years. I'd been hoping, idiotically, for a cuddle.
    emotions: disappointed, lonely, fond
    key_phrase: kept your standards up
    reflection: She admired how you were holding up, when you wanted to be held.
    open_question: What were you hoping for when you walked in?
    confirmation: I passed inspection, and that was that.
    transition: I wasn't always so well turned out.
    follow_ups:
      feeling: A little glow, and then a long drop. >> I'm thirty-six and I still live for her approval, even when it's the wrong thing.
      thought: I thought, if I'd come in my dressing gown, would you have had to hug me? >> I'll never have the courage to find out.
      meaning: In our family, looking all right is being all right. >> So there's no way to report that you aren't. It's stifling.
      cause: She believes that sympathy makes people give way. She's seen it on the wards. >> She's holding me up, as she sees it. It just feels like being held off.
      What are Sundays like? What happens at your parents' house?: Chicken, rice and peas, the good glasses. Dad plays something afterwards and we all don't discuss things. >> I love it, and I come home with a headache.
      Does she ever hug you? Is she affectionate?: She does collars. She'll straighten your collar with tremendous feeling. >> I sometimes turn mine in on purpose.
  - text: I was an enormous child. Emotionally, I mean. I wept, I sang, I held funerals for bees. They called me Sarah Bernhardt. >> There's a photograph of me at six, mid-howl, in a tutu. I look at it the way you'd look at a house you used to live in.
    emotions: wistful, fond, sad
    key_phrase: funerals for bees
    reflection: You felt everything, out loud, and you miss that girl.
    open_question: What was it like to be her?
    confirmation: I do miss her. She was exhausting.
    transition: I can tell you the day she was taken off.
    follow_ups:
      feeling: Tender, and slightly embarrassed, as one is by a relative. >> She had such a good time, even when she was miserable.
      thought: I think, where did you put all that? >> It can't just have evaporated. That makes me uneasy.
      meaning: It means I wasn't born gracious. It's an accent I acquired. >> There's some hope in that, I suppose.
      cause: Nobody had told me yet that there was a size I was meant to be. >> I just assumed people would want to know how I felt. Imagine.
      Who called you that? How did your family react to you? Did you mind the nickname?: Mum started the name. Dad used to come to the bee funerals, in a hat. >> It was affectionate at first. Later it was how I was told to stop.
  - text: When I was nine I was much the best Dorothy, and Mrs Pratley made me a tree. I said it wasn't fair. Loudly. She rang home and said I'd been aggressive. >> I was the only Black child in the year. She said Dorothy had to look like Dorothy. All I did was stamp.
    emotions: hurt, indignant, humiliated
    key_phrase: said I'd been aggressive
    reflection: You were wronged, you said so, and you were made the problem.
    open_question: What was that like for you, at nine?
    confirmation: I was right, and I was the one in trouble.
    transition: And then Mum came to fetch me.
    follow_ups:
      feeling: I can still feel the heat of it. Pure outrage, and then bewilderment. >> She took a step back from me. A grown woman. I'd never been frightening before.
      thought: I thought, as soon as I explain, they'll put it right. >> I had such faith in the system. It's heartbreaking, really.
      meaning: It's when I found out that my being upset looked different from other girls' being upset. >> Lucy Farrow cried about being a Munchkin and got a biscuit.
      cause: It was racism, of the cardigan-wearing kind. I didn't have the word. >> So I concluded it was something about my volume.
      Who was Mrs Pratley? What was the play?: Mrs Pratley was my class teacher. The play was The Wizard of Oz, and I knew everybody's lines. >> I'd adored her. That made it much worse.
      Did you play the tree? What happened in the end? Did anyone stand up for you?: I wrote a letter of apology and I played the tree. I smiled throughout. >> Everyone said what a good sport I was. It was my first rave.
  - text: (Slowly) In the car, Mum turned the mirror towards me and said, "Fix your face. You never let them see." And she waited until I had. >> Her hands were shaking on the wheel. I thought she was ashamed of me. I watched myself stop crying, in that little mirror.
    level: emotional
    emotions: ashamed, hurt, alone, sad
    key_phrase: Fix your face
    reflection: You needed comfort, and you were taught to make the hurt disappear.
    open_question: What did you need from her in that car?
    confirmation: That's where I learned it, in a Ford Escort.
    transition: I understand it better now, which doesn't altogether help.
    follow_ups:
      feeling: In that car I felt utterly alone. Mum was a foot away. >> And then a horrid little pride, when I managed it and she nodded.
      thought: I thought, so I was wrong, then. If Mum's not on my side, I must have been. >> I believed that for years.
      meaning: She meant them, the Mrs Pratleys. But she never said who was safe, so I assumed nobody. >> Including her. I don't think she intended that.
      cause: She'd had patients refuse to be touched by her. She was giving me what had got her through. >> It was the best thing she owned. It just wasn't a hug.
      Why were her hands shaking? Was she ashamed of you? What was she feeling?: I think now that Mum was beside herself with rage, on my behalf. >> I wish so much that she'd let me see it.
      Have you ever talked about that day? Does she remember it?: We've never mentioned it. She won't have that film on, though. >> She gets up and does something in the kitchen. It makes my throat ache.
  - text: I can't even be cross with her, because she was right. It's worked. But I've never seen my mother cry, and she's seventy, and we're running out of Sundays. >> We stand side by side drying the good glasses, two marvellous women. I'm so lonely for her.
    level: emotional
    emotions: sad, longing, lonely, torn
    key_phrase: running out of Sundays
    reflection: What she gave you protected you, and it keeps the two of you apart.
    open_question: What would you like to happen between you, while there's time?
    confirmation: We're each in our own armour, yes.
    transition: And I know what I took from it all.
    follow_ups:
      feeling: What I feel for Mum is a great soft ache. It's love with nowhere to sit down. >> I feel it most when I see the back of her neck.
      thought: I think, who did you ever get to tell? >> And I hand her another glass.
      meaning: One day I'll give a beautiful eulogy, dry-eyed, and she'd be proud. >> I can't think of anything sadder.
      cause: Neither of us will go first. It'd feel like telling her she did it wrong. >> And she gave up so much to do it. I couldn't bear to.
      Is she unwell? How is her health? Why is time running out?: She's in excellent health. She's just begun holding the banister. >> I saw it at Christmas and had to look away.
  - text: (Hand at her throat) I believe my feelings are ugly. Other people's are moving. Mine are a thing you'd want to clear up before anybody came. >> I saw it in that mirror, all swollen and wet, and I saw her want it gone. >> I'd like somebody to look at that face and not need it fixed.
    level: core_belief
    emotions: ashamed, sad, exposed
    key_phrase: my feelings are ugly
    reflection: You came to feel that your hurt isn't fit to be seen. It doesn't need fixing here.
    open_question: How is it to have me looking now?
    follow_ups:
      feeling: Ashamed, right down to the soles. I want very badly to get my compact out. >> I'm not going to. But I want you to know the effort.
      thought: It's just, look at the state of you. >> I'd never say it to a child. I'd be struck off.
      meaning: It means I can only be comforted for things I've already got over. >> By the time I'm presentable, I don't need it.
      cause: Every time I showed them, someone I loved looked alarmed. >> A child doesn't think, they're frightened for me. She thinks, I'm frightful.
      What do you see when others cry? Are other people's tears ugly?: When one of my pupils cries I think they've never looked more like themselves. I feel honoured. >> It hadn't occurred to me that anyone might feel that about me.
answers:
  feeling:
    - About my upbringing, grateful and a bit starved. >> It seems ungracious to mention the second, given the first.
    - At my parents' I feel about eleven, and on my best behaviour. >> It's cosy, in the way a tight shoe can be.
  thought:
    - I think, if I went to pieces, Mum would think less of me. >> She's borne so much more, without a murmur. I'd feel flimsy.
    - I tell myself I've no business complaining about my upbringing. I had ballet and a piano. >> It shuts me up very effectively.
  body: I grow an inch as I go up their path. Shoulders back, stomach in. >> I don't breathe out until Trent Bridge.
  example: On Sunday I went quiet over the washing-up, and Mum said, "We're not brooding, are we?" I said I was thinking about lighting cues. >> I'd been about to tell her I was unhappy. It closed over like water.
  meaning: The person who taught me to hide is the one I most want to be found by. >> That's rather neat, isn't it? It hurts regardless.
  self_view: I suspect I'm a softer article than my mother, passing myself off as the same. >> I'm always slightly afraid she'll check the label.
  onset: I changed at nine. You can see it in the school photographs. >> The smile arrives, and it's the same one every year after. It's eerie.
  frequency: I see them every Sunday, and Mum rings on Wednesdays to confirm Sunday. >> That's a lot of contact to feel so unknown in.
  trigger: What stops me is Mum's eyebrow. She has one that goes up if your voice wobbles. >> It can stop me at forty paces.
  impact: I came out of that house able to walk into any room. I just can't be comforted in one. >> I go rigid. It's a real drawback in a love affair.
  behaviour: With my family I entertain. I bring a pudding and three stories. >> They do laugh. I feel like the cabaret.
  coping: I go and sit with Dad by the piano. We don't say anything, but he picks what he plays. >> He's been doing a lot of slow ones since October. It undoes me slightly.
  aftermath: After Sunday lunch I go home and lie on the sofa in my coat. >> I feel well fed and entirely unmet.
  fear:
    - My fear is that I'd cry in front of Mum and she'd wait for me to finish. >> I couldn't go through that twice.
    - I'm afraid that if I cracked, Mum would as well, and it'd turn out she's been in agony for fifty years. >> I don't know which frightens me more.
  cause: We were the only Black family in the road, and we were always on show. Composure was how my parents kept us safe. >> It was love. It just had a lot of starch in it.
  function: Keeping my chin up is how I belong to her. It's the family resemblance. >> If I stopped I'd feel I was leaving her on her own with it.
  barrier: There's no precedent. We'd neither of us know where to look. >> And I'm scared of seeming to blame her.
  exception: When I had flu at twenty-five, she came and washed my face with a flannel, very slowly. >> She can do it if there's a temperature. I've never been so happy to be ill.
  origin: Mum had it from her own mother, who came from St Kitts in 1958 and was spat at in a good hat. >> It's an heirloom. One doesn't feel able to take it to the tip.
  others_view: My brother thinks I'm Mum's favourite, and her clone. >> He's allowed to be hopeless, and gets his ironing done. I do feel that.
  wish: I'd like to put my head in my mother's lap and have her say, "That was a rotten thing to happen." >> About any of it. I'd let her choose.
  scale: The need to keep it together at home is a ten out of ten. >> It's the original production. Everything else is the tour.
  evidence_for: She refers to a cousin who cried at a funeral as "poor Yvonne". That was in 2004. >> I dread being poor Simone.
  evidence_against: Mum's left a tub of soup in my porch every week since October. She's never referred to it. >> So she knows, and she hasn't disowned me. That's rather got to me.
  alternative_view: Perhaps she wouldn't think less of me. Perhaps she simply wouldn't know the steps. >> That makes me feel gentler towards her.
  friend_perspective: I'd say, your mother gave you a coat for bad weather. She never said you had to wear it in bed. >> I'd be quite pleased with that. It's harder from inside the coat.
  next_step: I could ask Mum what it was like for her, on the wards, at the start. >> It's sideways, but sideways is how we'd have to go. I'd be nervous.
  prediction: Mum would say, "We got on with it." And then, a week later, she might tell me one thing. >> I'd treasure one thing.
  has_told: I've never discussed my upbringing with anyone, except as a comic turn. >> It feels treacherous without the laughs.
  Where did you grow up? Where do your parents live?: West Bridgford, over the river. Very leafy. They're in the same house. >> We had the neatest hedge in the road. We felt we had to.
  What did your parents do? What was your mother's job?: Mum was a ward sister at the City Hospital. Dad tuned pianos. >> Both of them listening all day for something slightly off. It made one careful.
  Was your brother treated the same? Was it different for Joel?: Joel got a different talk, about the police. He was allowed to be a mess indoors. >> I was indoors and out. I've always been a bit jealous.
  Do your parents know about the break-up? What did they think of Adrian?: They know he's gone. They were fond of him. His photograph was off the piano within the day. >> That was Mum being savage on my behalf. I was touched.
