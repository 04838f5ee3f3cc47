label: Adrian going
cues: Adrian, ex, partner, break up, breakup, split, separation, he left, moved out, wardrobe, boxes, pack, his key, seven years, Claire, amicable, never argued, miss him
example_responses:
  person_centred: Everyone saw how gracefully it ended, and hardly anyone has seen what you lost.
  cbt: When he gets in touch, what goes through your mind before you reply?
  psychodynamic: I wonder what became of all that you didn't say to him.
  integrative: Would you like room to feel this today, or to look at how things went between you?
  solution_focused: When have you been most yourself with him, and what was different then?
  motivational_interviewing: Staying on good terms matters to you, and it keeps the wound open.
  gestalt: What happens in your breathing as you speak about him?
  existential: What ended for you, besides the relationship?
disclosures:
  - text: Adrian came round on Sunday for his post. I made him a coffee and we had a delightful chat. Everyone says we're a model break-up. >> He still has a key. He rings the bell and then lets himself in, and my heart goes up like an idiot dog's.
    emotions: sad, lonely, resentful
    key_phrase: a model break-up
    reflection: It all looks so civilised, and each visit costs you.
    open_question: What was it like after he'd gone?
    confirmation: It's a very expensive cup of coffee.
    transition: But then I set the tone on the day.
    follow_ups:
      feeling: While Adrian's there I'm rather sparkling. Afterwards, I feel as though I'd given blood. >> I left his cup on the table until Tuesday.
      thought: I think, look how easy I am. Look what you could still be having. >> It's an audition. I'm ashamed to say I change my top.
      meaning: So long as we're friends, he hasn't done anything very terrible. >> Which leaves me with all this pain and no incident to attach it to.
      cause: Adrian asked if we could stay friends, and I said of course, before he'd finished asking. >> I never checked whether I wanted to.
      Why does he still have a key? Have you asked for the key back?: I've never asked for the key. He hasn't redirected his post, either. >> Asking would look as though I minded. I mind enormously.
      What did you talk about? How long did he stay?: Adrian and I talked for half an hour, mainly about his damp. I recommended a dehumidifier. >> Seven years, and I'm a consumer helpline. It's so bleak it's nearly funny.
  - text: Adrian told me on a Saturday in October, and by the afternoon I was helping him pack. I labelled the boxes. I gave him the good colander. >> I waved him off from the step. Then I went in and stood in the hall until it got dark.
    emotions: stunned, numb, hurt
    key_phrase: I labelled the boxes
    reflection: Your life was coming apart, and you made it easy for him.
    open_question: What was happening inside you as you packed?
    confirmation: I stage-managed my own desertion, yes.
    transition: He did give a reason.
    follow_ups:
      feeling: I felt nothing at all, just very efficient. >> I think it was shock. My handwriting on those boxes is immaculate.
      thought: I thought, if I do this really well, he'll see what a mistake it is. >> He said I was being amazing. It wasn't the effect I was after.
      meaning: He drove away believing I didn't much care. I'd supplied the evidence in marker pen. >> That grieves me more than almost anything.
      cause: He was crying, and somebody had to find the tape. >> There's only ever room for one, and I never get there first.
      Why did you give him the colander? What else did he take?: I gave Adrian the colander because he does more pasta. He took very little, really, he felt so guilty. >> I think about that colander daily, with real fury.
      Did you see it coming? Was it a shock? Were there any signs?: I had no idea. I'd just booked us Lisbon. >> We'd never had a row, so I thought we were safe. I feel such a fool.
  - text: Adrian said that in seven years he'd never once known when he'd upset me. He said it was like living with a wonderful hostess. >> He said he could feel me going cold and could never find out why. I told him that was a really fair point.
    emotions: hurt, ashamed, exposed
    key_phrase: a wonderful hostess
    reflection: You worked so hard to keep things smooth, and he felt shut out by it. That's painful to hear.
    open_question: How did those words sit with you?
    confirmation: It went in up to the hilt.
    transition: And now there's a new development.
    follow_ups:
      feeling: When he said that I felt found out, and bitterly hard done by. >> All that swallowing, and it turns out he'd have preferred the row.
      thought: I thought, I could give you dates. I could give you a list with dates. >> And I offered him a sandwich.
      meaning: What I took for my best quality is why he went. >> I don't know what else to bring to a relationship. It's frightening.
      cause: I never told him because each thing was so small. And by the time it wasn't, it was years old. >> You can't suddenly be livid about a wedding in Ludlow.
      What had he done to upset you? What was on the list? When did he upset you?: It was little things that hurt. Adrian's mother asked to touch my hair, and he looked at his plate. >> I laughed at the time. I didn't let him near me for a month, and never said why.
      Was he right? Do you agree with him?: He was right. I'd go on being charming and just quietly turn the heating off. >> It must have been lonely for him. I hate knowing that.
  - text: (Turns an earring) Adrian's seeing someone. Claire. Apparently they have the most terrible rows. He told me that with his eyes shining, and I wanted to be sick. >> She threw a shoe. He's thrilled. I could have thrown a shoe. I didn't know it was allowed.
    level: emotional
    emotions: jealous, hurt, angry
    key_phrase: with his eyes shining
    reflection: She gets to be furious and be loved for it, and you never felt you could.
    open_question: What did you want to do when he told you?
    confirmation: It's the unfairness that chokes me.
    transition: And with all that, I still can't manage the bedroom.
    follow_ups:
      feeling: Green with it. Not of her having him, so much. Of her having the nerve. >> It burns, just here, like indigestion.
      thought: I thought, if I threw a shoe, somebody would call the police. >> She's small and fair. On her it's passion. That makes me very bitter.
      meaning: It means he could have stood it. All that time, he could have stood it. >> I was protecting him from something he wanted.
      cause: He tells me because I've given every sign of being delighted. >> I asked to see a photograph. I do it to myself.
      Who is Claire? When did they meet? Did he leave you for her?: She's from his running club. It began after Christmas, and I do believe that. >> I'd almost have liked an affair. One knows how to be about an affair.
      What did you say when he told you? How did you react?: I said she sounded like just what he needed. >> Then I bit the inside of my cheek so hard I tasted it.
  - text: (Voice unsteady) I still keep to my half of the wardrobe. I miss him. I haven't a funny version of that. I just miss him. >> He used to warm my side of the bed and then move over. Nobody will ever know that about him but me.
    level: emotional
    emotions: heartbroken, lonely, sad
    key_phrase: I just miss him
    reflection: No story, no joke. You miss him.
    open_question: What do you miss most?
    confirmation: (Nods, and lets the tears come) So much.
    transition: And there's a worse thought behind it.
    follow_ups:
      feeling: It's plain grief. It's like a stitch that doesn't go when you stop running. >> Please don't say anything encouraging.
      thought: I think, come home. That's all. It isn't sophisticated. >> I think it at the bins, I think it in assembly.
      meaning: If I spread my things along the rail, then that's the size of my life. >> I'm not ready to fit it.
      cause: Because I did love him. It got rather lost in how well I took it. >> I loved him the whole time I was being cold.
      What do you miss about him? What was good between you?: I miss Adrian reading bits out of the paper. His hand on the back of my neck in queues. >> Being somebody's first phone call. I ache for that.
      What is in his half? What is it like opening the wardrobe?: All that's left on his side of the wardrobe is eleven hangers and a tie he never liked. >> I get dressed very fast these days.
  - text: I don't think he left me, you see. He never met me. I sent on the understudy, because I don't believe anyone would stay for the real one. >> She's needy and she sulks and she wants to be asked twice. >> And now I'll never know whether he might have loved her.
    level: core_belief
    emotions: unlovable, regretful, sad
    key_phrase: I sent on the understudy
    reflection: You kept yourself out of sight so that he'd stay, and you're grieving the chance of being known.
    open_question: What would you have wanted him to know about her?
    follow_ups:
      feeling: Bereft. And sorry for her, stuck in the dressing room for seven years. >> She could hear it all going on over the tannoy.
      thought: It's, nobody wants that, put it away. >> I think it so fast that I used to mistake it for tact.
      meaning: It means I've never been rejected, technically. Or accepted. >> It's a very safe way to be completely alone.
      cause: I was a great deal, as a child, and I saw what it did to people's faces. >> So I made someone more convenient. I was proud of her.
      What is the real one like? Who is the real you?: The real me is loud. Easily wounded. Cries at brass bands. Wants an awful lot of attention. >> I used to rather like her.
answers:
  feeling:
    - About Adrian, it depends on the hour. Sad in the mornings, and caustic by teatime. >> I'm fine in company. It's the stairs at night.
    - Cheated. I kept all the rules and still lost. >> I realise nobody else knew there were rules.
  thought:
    - I think, I gave him no trouble at all and he still went, so what hope is there? >> It's a very flattening thought to have in a supermarket.
    - I keep thinking that Adrian's relieved. That he's sitting in that damp flat, breathing out. >> I can't bear having been an atmosphere.
  body: It's under my collarbones, when I think of him. Like a held note. >> I catch myself sighing in the corridor. The children have started to imitate it.
  example: He texted on Tuesday to ask what size his own shirts are. I told him, with a smiley face. >> Then I lay on the studio floor for the whole of break.
  meaning: He was the one I thought I'd got right. Kind, solvent, liked my father. >> If it didn't work with him, I can't blame the casting.
  self_view: The break-up tells me that I'm very nice to meet and rather hard to live with. >> It's a lowering thing to learn at my age.
  onset: He left on the fourteenth of October. Five months ago. >> He says he'd been lonely for two years. I find that number very hard.
  frequency: I see him every other week or so, and he texts in between. I think about him hourly. >> It never gets a chance to scab.
  trigger: Six o'clock, when he'd have been coming in. And recipes that serve two. >> It's never the big things. I sailed through Valentine's Day and was felled by a lasagne.
  impact: I've stopped having people round. I eat standing up. >> The house feels like a set after the run's finished, and I don't like to linger.
  behaviour: When he gets in touch I reply at once, warmly. Then I'm vile to the cat. >> Only verbally. I feel dreadful about it.
  coping: I've turned it into a routine. I do the break-up at dinner parties, with voices. >> It gets a big laugh, and I go home feeling I've sold something.
  aftermath: After I've seen him I'm high for an hour, and then no use for two days. >> I go over everything I said, admiring it and wanting to howl.
  fear:
    - I'm afraid that if I told Adrian how I really feel, he'd stop coming round. >> Half an hour a fortnight isn't much, but I'm frightened to be without it.
    - I'm afraid I'll do it all again with the next man, just as nicely. >> And be sixty, with a great many fond ex-boyfriends.
  cause: It ended because we never had anything out. It just silted up. >> I thought no rows meant no problems. I'm sad at how wrong that was.
  function: Staying friends means I keep a bit of him, and my dignity. >> I'm not sure how much comfort dignity is, at night.
  barrier: I've been so splendid about it that I can't very well start screaming now. >> I feel I've signed something.
  exception: I did snap once, in a tent in Wales. I told him I hated camping and always had. >> He laughed till he cried, and we found a hotel. It was the happiest night we had.
  origin: The two before Adrian ended the same way. No shouting, and they both came to my thirtieth. >> I used to boast about that. It chills me now.
  others_view: People think I've been magnificent. His mother wrote to say so. >> Not one of my friends has brought me a casserole. I notice that, and it hurts.
  wish: I'd like to have one honest, ugly conversation with him. >> Not to get him back. Just so that I'd have been there when it ended.
  scale: Missing him is a six out of ten, with sudden nines. >> It was supposed to be going down by now. I'm discouraged.
  evidence_for: Three relationships, three nice men, three exits. >> The common factor is sitting in your chair, feeling sorry for herself.
  evidence_against: He didn't say I was unlovable. He said he couldn't find me. >> I suppose that means he was looking. That's painful, and not entirely bad.
  alternative_view: Perhaps giving no trouble was the trouble, and that's a habit and not a fate. >> I can feel a very small draught of hope from that.
  friend_perspective: I'd say, get your key back, and stop doing his admin. You're allowed to be the injured party. >> I'd be incandescent on her behalf.
  next_step: I could ask him to have his post redirected. >> It's a form. It costs about forty pounds. I feel faint at the thought.
  prediction: He'd look stricken, and I'd take it all back. >> Or he'd be pleased to get a reaction at last, which would be maddening.
  has_told: Everyone's had the comic version of the break-up. Nobody's had the other. >> You had about a minute of it, last week.
  How long were you together? How did you meet Adrian?: Seven years. He came to talk to Year Eight about road safety, and died on his feet. I rescued him. >> He was so grateful. I did love being looked at like that.
  Do you want him back? Would you take him back? Do you still love him?: Most days I want him back. I don't want to go back to being her, though. >> It's confusing, pining for something that was giving me lockjaw.
  Are you still in contact? Do you still see him?: I'm in touch with Adrian constantly. He pops in, he texts. We're terrific pals. >> Each time it's like having a plaster taken off slowly.
  Are you seeing anyone? Have you thought about dating? Have you met anyone else?: I've been on one date. He talked about his loft for two hours, and I said I'd had a wonderful time. >> He wants to meet again. I despair of myself.
