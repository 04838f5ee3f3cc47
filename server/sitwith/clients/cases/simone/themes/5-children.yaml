label: the question of children
cues: baby, babies, motherhood, be a mother, having children, want children, wanted children, pregnant, fertility, clinic, eggs, niece, Ada, cardigan, too late, no rush, biological clock, donor
example_responses:
  person_centred: This is very close to your heart, and you've held it on your own.
  cbt: When this comes over you, what do you find yourself saying about the future?
  psychodynamic: I wonder what has made this wish so dangerous to speak.
  integrative: We needn't decide anything. Would you like simply to talk about it for a while?
  solution_focused: If you were taking this wish seriously, what is the first thing you'd notice yourself doing?
  motivational_interviewing: You'd like to know where you stand, and knowing is frightening.
  gestalt: What is it like to let that wish be in the room with us?
  existential: How is it to face a choice that time has a part in?
disclosures:
  - text: (After a long moment) There's something I've left out, all these weeks. I wanted children. I've always said I could take it or leave it, and that's a lie. >> I've wanted them since I was one. I've had the names since university. It hurts even to say it in the past tense.
    level: emotional
    emotions: sad, longing, exposed
    key_phrase: I wanted children
    reflection: You've longed for this, and never let anyone know how much.
    open_question: What has it been like to keep that to yourself?
    confirmation: More than I've wanted anything.
    transition: And I did raise it, after a fashion.
    follow_ups:
      feeling: As though I've put something very breakable on your table. >> I'm watching your hands, rather.
      thought: I'm thinking, please don't tell me there's plenty of time. >> I couldn't stand to be cheered up about this one.
      meaning: It wasn't only him that went in October. It was two people who don't exist. >> You can't get a card for that.
      cause: If nobody knows you want a thing, nobody can watch you not get it. >> It's the pity I've been avoiding.
      What are the names? What names did you choose?: I'll keep the names, if you don't mind. One's my grandmother's. >> I've never said them aloud. I'm afraid they'd go off in the air.
      What do you tell people? What do you say when people ask?: I say I've got two hundred at school and I give them back at three. >> It always gets a laugh. It's like pressing on a burn.
  - text: I asked Adrian when I was thirty-one. He said, "Maybe not just yet." And I said, "Absolutely, no rush." And I never mentioned it again. >> I was waiting for him to bring it up. Five years. I thought if he loved me he'd notice.
    level: emotional
    emotions: regretful, hurt, angry
    key_phrase: never mentioned it again
    reflection: You asked once, it hurt, and you waited five years in silence.
    open_question: What happened in you when he said not yet?
    confirmation: One try, and I folded.
    transition: It came up once more, right at the end.
    follow_ups:
      feeling: Sick with regret. It's the one I can't turn into a story. >> Those were the years, and I spent them being no bother.
      thought: I thought, I will never ask you for that again. You'll have to beg me. >> It felt like pride. It was only hurt.
      meaning: It's the most expensive sulk in history. >> I can't decide who to be angrier with, and it tears at me.
      cause: I didn't want a baby I'd had to nag for. I wanted to be asked. >> And I was terrified that a second try would get a proper no.
      Where were you when you asked? How did you ask him?: I asked Adrian about children in a garden centre. I said it very lightly, holding a fern. >> I'd been working up to it for six months. He can't have known.
      Did he want children? Did he ever bring it up?: He never raised it. I took that as his answer. >> Every birthday I thought, perhaps tonight. I got some lovely scarves.
  - text: When he was leaving he said, "At least you never really wanted kids. I'd have liked them, I think." I was holding the parcel tape. >> He'd thought I'd gone off the idea. He hadn't liked to press me. I have never been so close to falling down.
    level: emotional
    emotions: devastated, shocked, regretful
    key_phrase: I'd have liked them
    reflection: You found out, too late, that you'd both been waiting. That's devastating.
    open_question: What has it been like to live with that sentence?
    confirmation: We could have had them. That's what I live with.
    transition: So now I borrow other people's.
    follow_ups:
      feeling: Horror. Quite quiet, like seeing your bag go off on the train. >> It comes back at full strength, about once a day.
      thought: I thought, she'd be four. >> I knew at once, I didn't have to work it out.
      meaning: Nobody refused me. It was there for the asking, and I was too proud and too scared. >> I don't know how one forgives that.
      cause: I'd been so convincing. He believed the performance, why wouldn't he? >> We were both being considerate. It's unbearable.
      What did you say to him? Did you tell him the truth?: I said, "Yes, that's a mercy." And I found the end of the tape. >> He still doesn't know. It would only give him something to grieve as well.
  - text: (Eyes shining) I have my niece on Saturday mornings. Ada. When she falls asleep on me I can hardly breathe for wanting. Then I hand her back and say something funny. >> I bought her a yellow cardigan, before she was born, and never gave it. It's on top of the bookcase, in its tissue.
    level: emotional
    emotions: longing, envious, sad, tender
    key_phrase: hardly breathe for wanting
    reflection: Holding her is a joy, and it's where the longing is sharpest.
    open_question: What are Saturday afternoons like, once she's gone?
    confirmation: It's the best and worst of my week.
    transition: I have done one practical thing, or half of one.
    follow_ups:
      feeling: Pure love, with a splinter in it. >> And envy of my own little brother, who managed it by accident. I hate that.
      thought: I pretend, for a minute or two. In the park, when people assume. >> I don't correct them. I feel like a shoplifter.
      meaning: I know I'd be good at it. That's what she's shown me. >> It would be easier to think I'd have been hopeless.
      cause: It's the weight of her. She just lets go, completely, on top of me. >> Nobody's ever trusted me like that, and I've never done it to anyone.
      Why did you keep the cardigan? What does the cardigan mean?: I got it home and found I'd bought it for someone else. >> I take it out about twice a year. It's the only evidence there is.
      How old is Ada? What is your niece like?: Ada's two, and a tyrant. She lies down in shops. >> I hope to God nobody ever teaches her not to.
  - text: I've had a form from a fertility clinic since January. Just for the tests, to see where I stand. I'm frightened to send it. >> There's a box for partner's name. I get as far as that and go and clean something.
    level: emotional
    emotions: frightened, torn, alone
    key_phrase: frightened to send it
    reflection: You want to know, and asking means risking the answer on your own.
    open_question: What frightens you most about sending it?
    confirmation: While it's in the drawer, nobody's said no.
    transition: It's the asking, you see. It's always the asking.
    follow_ups:
      feeling: Cold fright. And a tick, tick, tick underneath it. >> Every month I don't post it, I feel I've done it to myself again.
      thought: I think, they'll say, if only you'd come two years ago. >> And I'll say, "Not to worry!" I can hear it.
      meaning: Sending the form would be saying, in writing, that I want something I may not get. >> I've arranged my whole life so as never to do that.
      cause: If it's bad news, it's over. If it's good news, I have to decide whether to do it alone. >> Both of those terrify me.
      Would you have a baby on your own? Have you thought about a donor? Would you adopt?: I might do it alone. I've read about donors, and adoption, at two in the morning. >> Everyone would say how strong I was. That's almost enough to put me off.
      Could someone go with you? Who would you take to the clinic?: Bea would come like a shot, if she knew. >> I'd have to forgive her first. I'd like to, actually.
  - text: (Whispers) I think if I have to ask for something, it doesn't count. And if I'm not offered it, I can't have deserved it. >> So I stand very nicely near the things I want. >> I've been waiting to be picked since I was nine. I don't think anybody's coming down the line.
    level: core_belief
    emotions: unworthy, sad, longing
    key_phrase: if I have to ask
    reflection: You've waited to be offered what you long for, and taken the silence as a verdict on you.
    open_question: What would you ask for, if asking counted?
    follow_ups:
      feeling: Grief, for all the standing about. >> And a flicker of impatience, which is new.
      thought: It goes, if they'd wanted you to have it, they'd have said. >> It has such a reasonable voice.
      meaning: I've been setting people tests they didn't know they were sitting. >> And failing myself on the results. What a waste of everybody.
      cause: I asked outright once, for a part I'd earned, and I've never been so punished. >> I suppose I decided wanting was safest done in secret.
      What would you ask for? What do you want now?: I want a child. There. Present tense. >> I'm shaking like a leaf. I don't want to take it back.
answers:
  feeling:
    - About children, it's a hunger. I don't know a politer word. >> It's there under everything, like a bass line.
    - I'm in mourning, and I feel I've no right to be, since nobody died. >> There's no one to tell me they're sorry.
  thought:
    - I think, you've missed it, and you missed it by being polite. >> It's a merciless thought. It comes at traffic lights.
    - I do arithmetic. Meet someone by thirty-eight, two years to be sure. >> It never comes out. I feel panicky and start again.
  body: It's in my arms. The insides of my arms actually ache. >> I thought that was only in novels.
  example: A colleague brought her baby into the staffroom on Friday. I organised the collection and made the speech. >> Then I was sick in the staff loo, quite quietly.
  meaning: I'd always assumed I was in the part before. That this was all the first act. >> It may be the whole play. I can't take that in.
  self_view: I see myself as a woman who let the main thing go by because she didn't like to make a fuss. >> I find her very hard to forgive.
  onset: I've always wanted them. It became a pain at about thirty-three, and an emergency in October. >> I've been sitting on it so long I'm numb in places.
  frequency: I think about a baby every day. Monthly, with particular force. >> It's like being sent a reminder for a bill.
  trigger: Scan photographs. Small wellingtons. Being called Mum by accident, by a Year Seven. >> They're so embarrassed, and I have to go and stand in the corridor.
  impact: I've drifted from every friend who's had one. I send superb presents and don't visit. >> They think I find babies dull. It's cost me a lot of people.
  behaviour: When someone announces, I shriek first and loudest. >> It gives me something to do with my face. I feel ghastly afterwards.
  coping: I keep it in a separate room and don't go in. And I pour a lot into the children at school. >> It's real, what I feel for them. It isn't the same.
  aftermath: When it's come over me, I'm wiped out, and very brisk the next day. >> People get a lot of emails from me.
  fear:
    - I'm afraid it's already too late for a baby, and I'm the only one who hasn't been told. >> I dread some kind person turning a screen towards me.
    - I'm afraid I'll turn into a marvellous aunt, and be bitter, and no one will ever guess. >> I'm frightened by how well I'd do it.
  cause: I haven't got children because I never properly said I wanted them. >> I'd love a more tragic reason.
  function: Pretending not to care means nobody tilts their head at me. >> It keeps it mine, too. I'm protective of it.
  barrier: Doing anything about it means admitting it to a receptionist. >> Out loud, at a desk. I quail.
  exception: Some Saturdays with my niece I forget to be sad, and just enjoy her. >> We did puddles for an hour last month. I was simply happy.
  origin: I had eleven dolls and a register. I always meant to have a houseful. >> I was going to let them all cry as much as they liked.
  others_view: People think I'm a career woman. Mum's never asked, which may be tact. >> I feel so misdescribed, and I wrote the description.
  wish: I'd like to have tried. Even if it comes to nothing, I'd like to have gone and asked. >> I think I could grieve that. I can't grieve this.
  scale: The wanting is ten out of ten. It's the only ten I haven't exaggerated. >> It's a relief to give it its proper size.
  evidence_for: I'm thirty-six and single, and I've seen the graph. >> It looks like a ski slope. It frightens me to death.
  evidence_against: I've never had a single test. My grandmother had her last at forty-two. >> So I don't actually know. Hope's rather more uncomfortable than despair.
  alternative_view: Perhaps I've missed one way of doing it, and there are others I haven't looked at. >> I'd need to be sad about the first one before I could.
  friend_perspective: I'd say, oh, my love, why didn't you tell me? And then I'd drive her to the appointment. >> It makes me cry, how nice I'd be.
  next_step: I could tell one person that I want a child. Someone who isn't paid. >> Forgive me. You've been a useful dress rehearsal.
  prediction: I think whoever I told would say they'd always known. >> I'd be furious, and so relieved.
  has_told: Not a living soul knows I want children. Only you, now. >> I feel light-headed, and rather at your mercy.
  Do you still want children? Is it something you still hope for?: I still want them. I've tried very hard to go off the idea. >> It's like trying to go off water.
  Have you seen a doctor about it? Have you had any tests? Is there a medical problem?: I've had no tests, and there's no problem that I know of. >> Not knowing has been a kind of shelter. It's getting draughty.
  Have you ever been pregnant? Did you ever try for a baby?: Adrian and I never tried for a baby. I was scrupulously careful for seven years. >> I think of all that diligence and could weep.
  Does your family ask about children? Is there pressure to have children?: There's no pressure at all. An aunt used to ask, and Mum silenced her. >> I rather miss being asked. It meant it was still thought possible.
