label: going out and seeing people
cues: Pauline, couples, walking group, walkers, invitations, invited, going out, seeing people, widow, odd number, laughed, laughing, enjoy yourself, camper van, retirement, years ahead, rest of your life, cheated
example_responses:
  person_centred: Being among people is a different thing now that you go by yourself.
  cbt: When an invitation comes, what do you picture happening if you accept?
  psychodynamic: I wonder whether being with others brings up feelings that are hard to allow.
  integrative: Shall we stay with how company feels now, before we think about whether anything should change?
  solution_focused: Whose company has been easiest lately, and what makes it so?
  motivational_interviewing: Staying at home spares you something, and you miss people too.
  gestalt: Picture yourself at the door, about to go out. What are you aware of?
  existential: Who are you finding yourself to be, now that you go through the world without him?
disclosures:
  - text: I've rather dropped out of things. We always walked on Thursdays, with three other couples. Pauline keeps asking me back, and I keep having the chiropodist. >> I've claimed more appointments than I have feet. I do miss them. I watch the weather on Thursdays and think where they'll have got to.
    emotions: lonely, sad, reluctant
    key_phrase: dropped out of things
    reflection: You miss them, and you can't yet face being there without him.
    open_question: What is it like when she asks you?
    confirmation: I want to be there, and not as I am.
    transition: I did try it once.
    follow_ups:
      feeling: When I'm invited I feel a little flare of pleasure, and then dread comes and sits on it. >> By the time I've made my excuse I'm just flat.
      thought: I think, they're only asking because they ought. >> I've been kind to widows myself. I know the tone, and it makes me shrivel.
      meaning: We were Colin-and-Margaret, all one word. I don't know that anybody ordered just the Margaret. >> I feel like one glove.
      cause: He always went behind me at stiles, with a hand out. I can't face the stiles. >> I never needed the hand. It's knowing it isn't there.
      Who is in the group? Who do you walk with? Where did you walk?: The walking group is Pauline and Ken, the Bebbs and the Harpers. Six miles on the hills and a pub lunch, ever since I retired. >> Colin carried the map. I hear they've been lost twice, and I was meanly pleased.
  - text: I went to the lunch, in June. They'd asked for a table for seven, and the girl took a chair away. Everybody was so nice that I had to go and sit in the Ladies. >> It was watching her carry it off, over her head. Nobody looked at it. I've never felt so conspicuous or so left out.
    emotions: lonely, exposed, hurt, sad
    key_phrase: took a chair away
    reflection: There among your friends, his absence was plainer than ever.
    open_question: What was it like to watch that chair go?
    confirmation: It was lonelier than stopping at home.
    transition: There was one other occasion.
    follow_ups:
      feeling: I felt like a draught in the room. They'd all been laughing until I came in. >> It's miserable to be the reason people lower their voices.
      thought: I thought, leave it, he's only parking the car. >> I very nearly said it aloud. That shook me.
      meaning: I'm an odd number now. I shall be making tables awkward for the rest of my days. >> And I'm what's going to happen to one of each of them. I could feel them knowing it.
      cause: It was the niceness that did it. Ken cut up the garlic bread for me. >> If someone had only said, "Colin would have hated this gravy," I could have stayed.
      What did they say? How did your friends behave? Did anyone mention him?: They asked if I was warm enough, four times. Not one of them mentioned Colin. >> I'm sure they'd agreed it beforehand, out of kindness. It hurt like anything.
      What did you do in the Ladies? Did you go back to the table? Did you stay?: In the Ladies I read the notice about the hand dryer for ten minutes. Then I went back and had the crumble. >> I wrote and thanked them all. I was in bed by six, quite flattened.
  - text: Pauline called last month and told me about Ken getting stuck in a deckchair, and I laughed. Really laughed. For a whole minute I forgot. >> Then I heard myself, in that kitchen. I felt as if I'd left a baby outside a shop.
    emotions: guilty, shocked, sad
    key_phrase: For a whole minute I forgot
    reflection: For a moment you were alive to something else, and it felt like deserting him.
    open_question: What happened in you when the laughing stopped?
    confirmation: It did feel like desertion.
    transition: And I have worse feelings than that.
    follow_ups:
      feeling: The laughing was lovely, like taking off tight shoes. The guilt afterwards was sickening. >> I've not asked her in since, in case she's funny.
      thought: I thought, how could you, with his jacket hanging there? >> I actually apologised to it when she'd gone.
      meaning: It means that I could get better. It's in there, waiting, like a bulb. >> I wasn't at all pleased to find it.
      cause: Pauline does all the actions. And she'd forgotten to be careful with me, for once. >> I was so grateful to be treated as a person.
      What happened with the deckchair? What was so funny? Would Colin have laughed?: The deckchair folded up with Ken inside, and he went on holding his sherry. Colin would have wept. >> He laughed without any sound, just shaking. Oh, I should like to have told him.
  - text: (Lowers her voice) I look at old couples in the Co-op, squabbling over biscuits, and I hate them. I've never hated anybody. I think, why have you still got yours? >> Some of those men have smoked since they were twelve. I've even thought it about Ken. I'm appalled at what's in me.
    level: emotional
    emotions: envious, angry, ashamed
    key_phrase: why have you still got yours
    reflection: It's so unfair that it burns, and you hardly recognise yourself.
    open_question: What is it like to find such a fierce feeling in you?
    confirmation: It does burn. I hadn't known I could.
    transition: And it isn't only them I'm angry with.
    follow_ups:
      feeling: It's envy, pure green. It goes through me like a hot wire. >> Then I hold the door for them, and feel a hypocrite.
      thought: I want to take the wife by the sleeve and say, let him have the custard creams, you stupid woman. >> It's myself I'm shouting at, I expect.
      meaning: It means grief hasn't made me gentle and wise. I'd understood that it did. >> I'm disappointed to find it's made me nasty.
      cause: Colin did everything right. Porridge, walking, one glass of beer. It's simply not fair. >> I used to tell the infants that life wasn't. I'd no idea how it felt.
      Who is Ken? What did you think about Ken?: Ken is Pauline's husband. He's seventy-six and lives on pork pies. I've looked at him and thought, it should have been you. >> He's a dear man, he does my hedge. I could die of shame.
  - text: (Grips her handbag) I'm furious with Colin. We'd bought a camper van. We were going right round Scotland in May. I waited all those years for our turn, and he went off without me. >> He's left me with the drains and the dark evenings and being old. He promised he'd see to all that with me.
    level: emotional
    emotions: angry, abandoned, guilty, bereft
    key_phrase: went off without me
    reflection: You were robbed of your time together, and he's the one who left.
    open_question: What would you want him to know about how angry you are?
    confirmation: He's left me holding the tickets.
    transition: And I can't see what comes instead.
    follow_ups:
      feeling: I feel jilted. At my age. I could shake him till his teeth rattled. >> And then I'd never let go of him. It's all the same feeling, really.
      thought: I think, it's all right for you. You got to be married right up to the end. >> He never had to do a day of this. I do resent it.
      meaning: It isn't only the past I've lost. There were twenty years I'd already furnished. >> Nobody sends a card for those.
      cause: We always put things off. The children, then his mother, then the roof. He'd say, "Plenty of time." >> I believed him, because he was never wrong about quantities.
      Where is the camper van now? What will you do with the van? Did you ever use it?: The van's on the drive under a cover. We had one night in it, at Bala, to test the kettle. >> I go out by the side door so as not to pass it. It makes me feel sick with waste.
      What had you planned? Where were you going in Scotland?: The Scotland trip was to be six weeks, up the west coast and over to Orkney. Colin had typed out the route, with the mileages. >> I knew where we should have been each day. I followed it, all through May, and it was agony.
  - text: I don't believe there's a whole person left. I was somebody's daughter, and then I was Colin's wife. I think my life's been had, and this is just the clearing up. >> I don't want it to end, don't mistake me. I'd only like to know who it is that's going to live it.
    level: core_belief
    emotions: empty, adrift, frightened, sad
    key_phrase: just the clearing up
    reflection: Without him you can't find who Margaret is, or what her years are for.
    open_question: What is it like to stand in that not knowing?
    follow_ups:
      feeling: It's a blank sort of fear, like a new exercise book. >> I never liked the first page. I was always afraid of spoiling it.
      thought: I think, I don't even know what I like. I stood in front of the marmalade and only knew which was his. >> I came away without any. I felt such a nobody.
      meaning: It means I'd have to begin, and not merely carry on. I'm good at carrying on. >> Beginning frightens the life out of me.
      cause: I was twenty-one when I met him. I grew round him, like a tree round a railing. >> I don't regret it. But it's left me a very odd shape.
      Who were you before Colin? What did you like before you married? What was just yours?: There was a girl who sang alto, and wanted to learn Italian. I haven't thought of her for years. >> I feel a little curious about her. I don't suppose she's kept.
answers:
  feeling:
    - In company I feel as though I'm behind glass. I can see their mouths going. >> It's a worse loneliness than the one at home, because it shows.
    - I feel nervous of people now, and I used to run a front office. >> I hadn't realised how much of my nerve was knowing he'd be there afterwards.
  thought:
    - I think, I'll only cast a gloom, and they'll have a nicer time without me. >> So staying away feels like a kindness. A rather dismal one.
    - I think, and then I'll have to come home and there'll be nobody to tell. >> The best of any outing was discussing it in the car.
  body: Before going anywhere my legs turn to wet sand. And my left side feels cold, where he walked. >> I find I leave room for him on the pavement.
  example: I got dressed for the harvest supper, brooch and all, and sat on the bed in my coat until it was too late. >> I could hear them stacking the chairs from the garden. I felt relieved, and very low.
  meaning: The hard part is that they're still my friends, and it's still my town, and I can't find the way in. >> It's like having the right key and the lock's been changed.
  self_view: I suspect I was the dull half. He was the one people were fond of, and I did the booking. >> I'm afraid of having that confirmed.
  onset: I went to everything for the first few weeks, on my nerves. I stopped at the end of June. >> It's remarkable how quickly one loses the knack. It's shaken me.
  frequency: I turn down something most weeks. It used to be two or three things, but people are learning. >> I'm hurt when they ask and more hurt when they don't.
  trigger: It's the word "we" that does it. We're off to Tenby, we've had our jabs. People say it constantly. >> Each one's like a little paper cut.
  impact: Apart from early church, I can go from Friday to Monday without seeing a face. My voice comes out rusty. >> I feel myself getting peculiar, and it worries me.
  behaviour: I shop at eight in the morning, when there's hardly anyone about, and I've been known to hide behind the greetings cards. >> I feel ridiculous. I've known these people thirty years.
  coping: I say "perhaps next time", and I send something. I've sent a great many flapjacks. >> It keeps my name on the list. It's not the same as being there.
  aftermath: When I've cried off, I have ten minutes' relief and then the whole day to get through. >> I generally wish I'd gone, and feel a coward.
  fear:
    - I'm afraid I'd break down in the middle of a field, with no Ladies to go to. >> They'd all stand round in their cagoules. I should never live it down.
    - I'm afraid they'll give up asking, and I'll be one of those people who's noticed because of the milk. >> I can see it coming, and still I say no. That frightens me.
  cause: All our friends came in pairs, like bookends. I never troubled to make many of my own. >> I didn't feel the need. I feel it now.
  function: If I stay in, I needn't see him not being there in any new places. >> I've got used to where he isn't at home.
  barrier: It's the arriving. Walking into a room by myself, with all the heads turning kindly. >> If I could be there already, I think I might bear it.
  exception: I was quite comfortable hearing readers at the school, the one morning I went. A little boy said, "Is your husband dead? My rabbit is." >> We had a very sensible talk. I came home almost hungry.
  origin: I was the only child in the class with no father. People were specially nice then, too. >> I've had a horror of being pitied ever since.
  others_view: I expect they think I'm keeping busy, or that I've gone stand-offish. Pauline isn't fooled. >> She looks at me over her glasses. I feel caught, and a bit comforted.
  wish: I'd like to be up on the hill with the wind blowing, and somebody to say, "Colin loved this bit." >> And to say, "He did," and keep walking. That would be a great deal.
  scale: Dread of going out is about seven out of ten. For one person and a pot of tea, perhaps three. >> I hadn't noticed there was such a difference. That's mildly encouraging.
  evidence_for: The talk does stop when I come in. And one woman crossed the road by the bank, I saw her. >> It stung dreadfully. I'd typed her son's references.
  evidence_against: Pauline has asked me every week for four months. Nobody's that polite. >> I suppose she must actually want me. It's rather touching.
  alternative_view: It may be that they're not gloomy, only nervous. And that they miss him too, and don't like to say. >> I'd not thought of their having lost anybody. I feel a bit remorseful.
  friend_perspective: I'd say, come as you are, and if you cry we'll call it the wind. >> That's very nearly what Pauline did say. I wish I could take it.
  next_step: I could ask Pauline to walk up the valley with me. Only the two of us, and only as far as the tea room. >> There are no stiles that way. I feel I might manage that.
  prediction: I imagine I'd be wretched for the first half mile, and then start noticing the bracken. >> And pay for it when I got home. But I'm low at home regardless.
  has_told: I haven't told my friends why I stay away. They've had nothing but excuses. >> It seems so rude to say, it's because you've all got husbands.
  Have you thought of a bereavement group? Do you know any other widows?: There's a bereavement group at the Methodist hall, on Mondays. I've walked past it twice. >> I don't want to be eligible. That's the long and short of it.
  How do you feel about the word widow? What is it like to be called a widow?: I had to tick "widowed" at the optician's. I'd ticked "married", and had to initial the correction. >> I feel married. It seemed like being made to tell a lie.
  Could you imagine another relationship? Would you ever want to meet someone else?: I can't imagine anybody else. It took me years to get Colin as I wanted him. >> It's not a husband I'm lonely for. It's that one.
  Do people visit? Does anyone call round? Have people been supportive?: People were wonderful for six weeks. I had eleven casseroles. Now it's just Pauline, and I keep her on the step. >> I don't blame them. I did tell them all I was managing.
