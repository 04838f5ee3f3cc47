label: Catherine and her plans
cues: Catherine, daughter, move to Reading, garage, move house, moving house, moving away, annexe, sell, selling, estate agent, brochures, phone calls, rings you, Christmas, burden, her plans
example_responses:
  person_centred: You love her, and it's hard to be as you really are with her just now.
  cbt: When she asks how you are, what do you predict would follow a truthful answer?
  psychodynamic: I wonder what it stirs in you when your daughter starts to mother you.
  integrative: There's a practical side to this and a tender side. Which shall we take first?
  solution_focused: When have you and Catherine felt closest since April, and what was different then?
  motivational_interviewing: You want to ease her mind, and you want a say in your own life.
  gestalt: If Catherine were sitting here, what would you want to tell her?
  existential: What would it mean to choose for yourself how you live now?
disclosures:
  - text: Catherine rings every evening at seven, to see how I am. I have something ready. I tell her what I've had for supper, and sometimes it's even true. >> She's a good girl. But it's rather like being inspected, and I put the receiver down feeling further off than before.
    emotions: lonely, pressured, guilty
    key_phrase: I have something ready
    reflection: She rings out of love, and you give her a report instead of yourself.
    open_question: What are those calls like for you?
    confirmation: It's a bulletin, yes, not a conversation.
    transition: And now she has a scheme.
    follow_ups:
      feeling: I'm tense from about half past six. I long for the telephone and I want it over. >> It's the only time I speak, some days, and I waste it on fibs.
      thought: I think, sound cheerful, she's had a long day. >> I stand up to take the call. One sounds better standing, but it's a strain.
      meaning: It means I've become one of her jobs. I come between the children's baths and the dishwasher. >> I used to be who she rang for advice. I miss that.
      cause: She's so anxious for me to be all right. It seems unkind not to oblige. >> I can hear her holding her breath, poor love.
      What do you tell her? What do you talk about on the phone? What do you say you have eaten?: I say I've had a chop and been for a walk. We do the weather, and the children's spellings. >> I keep a note, so as not to have the same chop twice. I'm not proud of it.
  - text: Catherine wants me to sell up and go to Reading. They'd convert the garage. She's had drawings done, with a little figure in an armchair, and I realised that was me. >> It's very generous. It has a walk-in shower. I looked at it and felt I was being put away in a drawer.
    emotions: trapped, torn, anxious, guilty
    key_phrase: a little figure in an armchair
    reflection: It's kindly meant, and you can feel your life being drawn for you.
    open_question: What came up in you when you saw the drawings?
    confirmation: It's all been drawn without me in mind, somehow.
    transition: I haven't handled it well.
    follow_ups:
      feeling: The idea of Reading makes me feel cornered, and then ungrateful. >> There are women who'd give their eye teeth to be wanted. I do know that.
      thought: I thought, I'm sixty-eight, not ninety. And then, how would Colin know where I was? >> It was the second one that really upset me.
      meaning: In Reading nobody would ever have met him. I'd be just somebody's granny who came by herself. >> At home, even the man who reads the meter remembers him. I cling to that.
      cause: She's had one parent die with nobody there, and she doesn't mean to have another. >> I understand it. I feel for her, and I still don't want the garage.
      Do you want to move? Would you like to go? What do you want to do?: I don't want to go to Reading. Not now, at any rate. I want my own hill out of my own window. >> That's the first time I've said so without a "but". I feel quite daring.
      What have you told her? Have you given her an answer?: I've told Catherine the move is certainly something to think about. I've been saying that since August. >> It's what I used to tell salesmen. I feel shabby, using it on her.
  - text: We had words when she was last up. She'd started measuring my sideboard. I said, "I'm not dead as well, you know." And she went and sat in the car. >> I could see her through the nets, with her head on the wheel. I wanted to go out to her, and I peeled potatoes instead.
    emotions: guilty, angry, sad
    key_phrase: I'm not dead as well
    reflection: It burst out of you, and then you couldn't find the way across to her.
    open_question: What was going on in you as she measured?
    confirmation: It was ten yards, and I couldn't cross it.
    transition: It isn't really about the sideboard.
    follow_ups:
      feeling: I was blazing, for about four seconds. I've been sorry for three weeks. >> I'd never seen her face do that. I felt I'd struck her.
      thought: I thought, that's your father's and mine, and you haven't even asked. >> And straight afterwards, oh, Margaret, what have you said.
      meaning: It showed me that we've nobody to go between us now. Colin would have taken her out a cup of tea. >> We're two rather similar women without our interpreter. It's bleak.
      cause: I'd been agreeable for months, and I suppose it had been mounting up. >> It was the little noise the tape made, going back in. I simply couldn't stand it.
      Did you make it up? Did you talk about it afterwards? What happened when she came back in?: Catherine came in from the car after twenty minutes and said the traffic would be bad. I gave her some chutney. >> Neither of us has referred to it. It sits on the line every evening, and I feel wretched.
  - text: (Turns her ring) We never mention him. She doesn't in case it upsets me, and I don't in case it upsets her. I'm starving to hear someone say his name. >> She has his forehead, and his way of standing. She's the one person who misses what I miss, and we talk about boilers.
    level: emotional
    emotions: lonely, longing, sad
    key_phrase: starving to hear someone say his name
    reflection: You're each sparing the other, and it leaves you both alone with him.
    open_question: What would you love to be able to say about him with her?
    confirmation: We're sparing each other half to death.
    transition: And I know whose place it is to begin.
    follow_ups:
      feeling: It's a hungry, shut-out feeling. As if he'd done something disgraceful and we'd agreed to drop him. >> He deserves to be gone on about.
      thought: I think, say "Dad". Go on. Just say, "Dad would have liked that." >> And she says, "Well, I'd better let you go." I'm so disappointed, every night.
      meaning: It means he's dying out of the conversation too. >> That one we could prevent, which is why it pains me.
      cause: She mentioned him once, in May, and I said, "Now, then," and changed the subject. She's never tried again. >> I only needed a moment. I could bite my tongue out.
      What would you like to say about him? What would you like to hear from her?: I'd like to know what she remembers. He taught her to drive, and I've never heard what they talked about. >> It would be a new bit of him. I'd be so grateful for a new bit.
  - text: (Eyes brimming) Catherine has lost her dad, and I haven't once put my arms round her and let her howl. I patted her, at the funeral. I'm doing exactly what my mother did. >> I swore I never would. I know just how cold it is on the other side of that pat.
    level: emotional
    emotions: guilty, ashamed, sad
    key_phrase: exactly what my mother did
    reflection: You know what she needs because you needed it, and it grieves you not to have given it.
    open_question: What do you feel towards her as you say that?
    confirmation: I of all people ought to know.
    transition: But I can't seem to do otherwise.
    follow_ups:
      feeling: I'm bitterly ashamed. And I ache for her, she looked about six in that black coat. >> My arms actually wanted to. I kept them on my handbag.
      thought: I thought, if I hold her we shall both go down, and there are the caterers to pay. >> It seemed like strength. It looks more like fright from here.
      meaning: It means it's been handed on, like the fish knives. She'll do it to her own two. >> I should be so sorry if that were what I left her.
      cause: I can't touch her grief without setting off my own. They're on the same fuse. >> So I keep my distance from my own child. It's horrible.
      What did your mother do? How was your mother when your father died?: My mother sent me next door on the day of his funeral, with a clean hanky. She never spoke of him again. >> I thought she didn't mind. I was lonely for years on the strength of that mistake.
  - text: A mother's there to be leaned on. If I lean on her, I'm not her mother any more, I'm just a burden with a spare key. And I don't see why she'd want me. >> I've only ever been loved for being useful. Except by Colin, and I never understood what he was thinking of.
    level: core_belief
    emotions: afraid, unworthy, sad
    key_phrase: a burden with a spare key
    reflection: If you're not the strong one, you can't see what there would be to love.
    open_question: What is it like to imagine being wanted just as you are now?
    follow_ups:
      feeling: I feel very small, saying that. Like something left over at a jumble sale. >> And frightened, because I shall only get less useful.
      thought: It's, don't ever let them sigh when they see your number. >> I sighed at my mother's. I know how it's done, and I dread it.
      meaning: It means I'd sooner be admired at a distance than known close to. >> That's a chilly bargain. I hadn't seen I was making it.
      cause: After my father died I did the shopping and minded my brother, and that's when I was noticed. >> I suppose I concluded that was the arrangement. Nobody ever said it had ended.
      What did Colin love about you? What did he see in you?: I once asked Colin what he saw in me. He thought for a long time and said, "I just like it when you're there." >> I told him that wasn't a reason. Oh, I wish I'd simply said thank you.
answers:
  feeling:
    - With Catherine I feel loved and hounded, in about equal parts. >> And then guilty, for feeling hounded by love.
    - I feel shy of her, which is absurd when I've changed her nappies. >> We're both so careful. It makes me sad.
  thought:
    - I think, if she knew how I really am, she'd have me in that garage by Christmas. >> So every sniff is evidence. I'm on my guard the whole time.
    - I think, she has enough on her plate without me on it. >> She looks so tired. I worry about her more than she knows.
  body: My jaw sets when the telephone goes, and my voice goes up into my office voice. >> Afterwards my face aches, and I feel quite spent.
  example: On Sunday she asked if I'd been crying, and I said it was a cold coming. She's since posted me some vitamins. >> I hadn't been, but I'd been near. I felt such a cheat, opening the parcel.
  meaning: What hurts is that we've never been in touch so often or said so little. >> I've lost him, and I seem to be mislaying her.
  self_view: I think I'm a stubborn old woman who's making things harder for a kind daughter. >> I shouldn't care to have me for a mother just now.
  onset: She began ringing daily the week he died. The business about moving started in August, when she saw inside my fridge. >> There was a lemon in it. I've felt under observation ever since.
  frequency: She telephones every night, and the move comes up about twice a week. She visits once a month. >> I'm counting the days until she comes, and then the hours until she goes. Isn't that sad.
  trigger: It's when she says "Mum" in a particular voice, with her head on one side. I can hear the angle. >> I stiffen at once. It makes me feel about a hundred.
  impact: I've stopped telling her anything, even that I'd slipped on the step. So there's nobody who knows how I am. >> It's a lonely way to keep one's independence.
  behaviour: I turn it round and ask about the children. She's good for ten minutes on the children. >> It works every time, and I'm always a bit sorry that it has.
  coping: Before she visits I fill the fridge and put a library book face down on the sofa. >> It's like getting ready for Ofsted. I'm exhausted before she's parked.
  aftermath: When she's rung off I stay in the hall a while, thinking of what I might have said. >> Then the evening seems twice as long.
  fear:
    - I'm afraid I'll be worn down, and wake up in Reading, having been sensible. >> One can't buy one's home back. That does alarm me.
    - I'm afraid that if I refuse, she'll take me at my word and stop ringing. >> I grumble about seven o'clock, but I don't know what I'd do without it.
  cause: Catherine organises when she's unhappy. I can't imagine where she gets it from. >> Those drawings are her way of crying, I think. It softens me, when I remember.
  function: So long as I'm all right, she has one parent who's the same as ever. >> It's the only thing I've been able to give her. I'm loath to take it away.
  barrier: I don't know how one begins. We've no precedent for it in our family. >> I get as far as "Actually, dear," and lose my nerve.
  exception: In July we shelled his broad beans together on the step, and didn't speak. She leaned on my arm a little. >> Nobody was asking how anybody was. I felt closer to her than I have all year.
  origin: My mother and I were just the same. Forty years of Sunday calls, all about washing. >> When she died I felt I'd never been introduced.
  others_view: My son says I should do as I like. My friend Pauline says I'd be mad to live in a garage. >> Neither of them has to hear Catherine's voice go small. I feel pulled all ways.
  wish: I'd like her to come without a tape measure, and sit on the bed, and talk about her dad. >> I'd like that more than any shower.
  scale: The strain with Catherine is five out of ten on the telephone, and eight when she's in the house. >> It used to be nought. We used to go round garden centres.
  evidence_for: I once admitted to a bad night, and the next day she'd been on to an estate agent. >> So I've some grounds. It made me very wary.
  evidence_against: She can't actually sell my house. And she did say once, "I only want to know how you really are." >> I took it for a trap. It may have been just what it said.
  alternative_view: Possibly she pushes because I tell her nothing, and she has to imagine it. >> The truth might frighten her less than the chops. That's an uncomfortable thought.
  friend_perspective: I'd say, tell the girl you're sad and you're staying put, and that both can be so at once. >> It sounds quite simple. I feel rather envious of this friend.
  next_step: I might say, one evening, "I was thinking about your dad today." And then not change the subject. >> My mouth's gone dry at the idea. But it's only one sentence.
  prediction: I expect there'd be a silence, and then she'd cry, and I'd have to stay on the line. >> I might join in. I'm frightened of that, and I half want it.
  has_told: Catherine has no idea how low I've been, or that I don't want to move. >> I've taken such trouble to keep it from her, and I'm hurt that she hasn't guessed.
  What will you do at Christmas? Where will you spend Christmas?: I'm to go to Reading for five days at Christmas. It's been on a spreadsheet since September. >> Someone else will carve. I'm dreading that more than I can say.
  Do you have grandchildren? How old are your grandchildren? Do you see the grandchildren?: There's Ellie, who's ten, and Joe, who's seven. I see them in the holidays. >> Joe asked me outright if I missed Grandad. I could have kissed him.
  How is Catherine coping? How has she taken his death? Is she grieving too?: Catherine went back to work after a week and took up running. She's got very thin. >> She tells me she's managing. It gave me quite a turn to hear it.
  Were you close before? What were things like between you before he died?: Catherine and I got on very well before. She'd ring on Sundays, talk to me about arrangements, and then ask for her dad. >> He got the confidences. I never minded until now.
