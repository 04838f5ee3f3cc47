label: the wine
cues: wine, bottle, glass, diary, units, cut down, cutting down, drink less, give it up, your drinking, stop drinking, first drink, craving, urge, pour, sober, alcoholic, dry January, seventy-eight
example_responses:
  person_centred: You find yourself on both sides of this, and neither side is pretending.
  cbt: Could we go through one evening, from leaving the office to the first glass?
  psychodynamic: I wonder what the wine gives you that is hard to get from anyone.
  integrative: We could look at the pattern, or at what it means to you. Which feels more useful today?
  solution_focused: Think of an evening when you drank a little less. What was different about it?
  motivational_interviewing: What do you like about the wine, and what do you like less?
  gestalt: There seem to be two voices in this. Which one is speaking now?
  existential: If it were entirely up to you, and it is, how would you want to spend your evenings?
disclosures:
  - text: (Lays a folded sheet on her knee) I kept your diary. It comes to eight bottles of wine, which is rather more than I told you. I should say at once that it wasn't a typical week. >> I've been trying to think which week would have been typical. I added it up three times, and felt quite hot.
    emotions: embarrassed, shocked, defensive, uneasy
    key_phrase: rather more than I told you
    reflection: The total took you aback, and you brought it here honestly all the same.
    open_question: What did you make of it when you added it up?
    confirmation: It did take me aback. I considered losing the sheet.
    transition: But I'd like to put the case for the defence.
    follow_ups:
      feeling: I feel caught out, by my own handwriting. >> I'm used to being the person who finds the discrepancy. It's mortifying to be it.
      thought: My first thought was that I'd carried a one somewhere. My second was, nobody need see this. >> I don't much care for the speed of that second thought.
      meaning: It means either I misled you or I didn't know. I'm a solicitor, so neither is attractive. >> I think I'd arranged not to know how much I drink. That's what unsettles me.
      cause: I top up, you see. If the glass is never empty, it's technically all one glass. >> It's a very comfortable way of counting. I'm sorry to have lost it.
      How many units is that? How much is that a night? How much are you drinking? alcohol: A bottle every night, and a bit over on Friday and Sunday. Seventy-eight units, against a recommended fourteen. >> I'd always regarded fourteen as an opening offer. Still, seventy-eight gave me a turn.
      Why was it not typical? What was different about the week? What is a typical week?: That week, a chain collapsed on the Wednesday, and I saw my mother on the Saturday. >> But a chain collapses most weeks, and I've always had a mother. It's a feeble excuse.
      What was it like keeping the diary? How did you find writing it down?: I kept the diary by the fridge with a pencil. It was like having a small, silent curate in the kitchen. >> I resented it thoroughly, and I didn't miss an entry.
      What did you tell me before? How much did you say it was?: I told you half a bottle a night, and I believed it as I said it. >> It's true of the first half. I feel rather sheepish.
  - text: The first glass is the best moment of my day. Ten to seven, shoes off, something cold from the Loire. Everybody stops wanting things. I don't see why I should apologise for that. >> The first glass is like being let out of a corset. I feel I've been handed back to myself.
    emotions: relieved, defensive, comforted
    key_phrase: Everybody stops wanting things
    reflection: It's the one moment that belongs to you, and you don't want it taken away.
    open_question: What does that first glass give you?
    confirmation: Thank you. People never let one say that it's lovely.
    transition: If it stopped there, I shouldn't be here.
    follow_ups:
      feeling: The first glass is sheer relief. It goes down the backs of my arms. >> It starts when I hear the cork, before I've swallowed anything, which I do find curious.
      thought: I think, there, you've been good all day, this is yours. >> Telling myself that I've earned the wine is the only kind remark I get, so I'm attached to it.
      meaning: The first glass is the boundary. It marks where the office ends and I begin. >> Without it the day would just go on until I fell asleep. That's a dreary prospect.
      cause: I like the wine because it's reliable. It's never late and it never has a bad day of its own. >> I can't say that of anything else, and I'm grateful to it.
      Who wants things from you? What do people want?: Everybody wants something, all day. Buyers, sellers, lenders, estate agents. Ninety files, and each one is somebody's whole life. >> I'm soothing from half past eight until six. I come home quite scraped out.
      What do you drink? What kind of wine?: I drink Sauvignon, usually. Never spirits, and never under nine pounds. >> I seem to think it doesn't count if it's delivered by the case. It's pure snobbery.
      Who is asking you to apologise? Do you feel you have to defend it?: Nobody's actually asked me to apologise for it, I suppose. I came in with my rebuttal prepared. >> It's disconcerting to lean on a door and find it isn't shut.
  - text: The truth is that I don't even taste the last two glasses. I wake on the sofa with the lamp on, and I've watched the same episode three times without finding out who did it. >> The wine takes four hours a night that I'm simply not present for. It does seem a waste, and it bothers me.
    emotions: uneasy, regretful, torn, ashamed
    key_phrase: don't even taste the last two glasses
    reflection: The first glass gives you something, and the rest take the evening away.
    open_question: What bothers you most about those lost hours?
    confirmation: One glass for me, and three for nobody.
    transition: And it's not as though I haven't legislated.
    follow_ups:
      feeling: Sordid, slightly. Cold feet, dry mouth, still in my office skirt. >> I tiptoe up to bed, in an empty house. That's how ashamed I am.
      thought: I think, right, that's the last time. I'm entirely sincere. >> I've been sincere about three hundred nights running. It's disheartening.
      meaning: Not tasting it rather undermines my argument that I drink for pleasure. >> I don't like to think what I drink for, after nine o'clock.
      cause: By the third glass the person who was going to stop has gone home. And it seems untidy to leave an inch. >> There's no decision that I can find. That's what worries me.
      Do you have blackouts? Do you forget things? Do you remember the evening?: I wouldn't say blackouts. The end of the evening is just rather lightly pencilled. >> A garlic press arrived that I've no memory of ordering. I laughed, and then I felt frightened.
      What are you watching? What is the programme?: I watch something Danish, with a body in a fjord. One can't do subtitles after half past nine. >> I used to read two novels a week. I miss having a mind in the evenings.
  - text: (Smooths the sheet flat) I make rules. Not before seven, not on Mondays, not alone. Every morning I mean it, and every evening I find the loophole. I'm so sick of my own voice. >> I've never broken an undertaking to anyone else in twenty-two years. It's humiliating to be the one person I can't rely on.
    level: emotional
    emotions: frustrated, ashamed, weary, torn
    key_phrase: every evening I find the loophole
    reflection: You really do mean it each morning, and it wears you down to keep letting yourself off.
    open_question: What does the morning side of you want?
    confirmation: I act for both parties, and it's exhausting.
    transition: And lately I've noticed something I like even less.
    follow_ups:
      feeling: I feel weary. And a sort of contempt, as one might have for a client who keeps not sending the forms. >> It's a wretched way to feel about oneself before breakfast.
      thought: At five it starts. You've had a beastly day, and it's silly to begin on a Tuesday. >> It's so reasonable. I feel myself being handled by an expert.
      meaning: My word is more or less what I am. And privately it's worth nothing. >> Breaking my word to myself grieves me more than anything to do with my liver.
      cause: The rules are made by someone with a headache, for someone who's lonely. They've never met. >> I hadn't known I was going to say lonely.
      What are the loopholes? How do you get round the rules?: A bank holiday isn't a Monday. If the radio's on, one isn't strictly alone. Risotto requires a bottle to be opened. >> I've eaten an enormous amount of risotto. It isn't really funny.
      What does the morning side want? Why do you make the rules?: The woman who makes the rules wants to wake up clear, and have nothing to piece together. >> It's such a modest request. I feel sorry for her, being overruled every day.
  - text: I've started looking at the clock at about three. Last week a client was crying in my office, a widow, and I was working out whether she'd make me late for it. That frightened me. >> I'd always thought of it as something I was fond of. I hadn't realised it had acquired rights.
    level: emotional
    emotions: frightened, ashamed, shocked
    key_phrase: whether she'd make me late for it
    reflection: You saw it come ahead of something that you care about, and that scared you.
    open_question: What was it about that moment that frightened you?
    confirmation: It had pushed to the front, and I hadn't seen it move.
    transition: You'll wonder why I don't simply try, then.
    follow_ups:
      feeling: A small, cold fright. Like finding the back door open. >> I passed her the tissues and felt a perfect hypocrite.
      thought: I thought, do get on, it's ten past six. About a woman selling the house her husband died in. >> I'm not that person. I was appalled.
      meaning: It isn't staying in the evenings. That was always the understanding. >> If it can have the afternoons, I'm afraid of what it asks for next.
      cause: I suppose because by then I need it, rather than want it. >> I've been taking great care not to use that verb.
      What do you mean by acquired rights? What rights does it have?: If you let someone cross your land for long enough, you lose the power to stop them. It's called prescription. >> It always begins with being neighbourly. I feel such a fool.
      What did you do with the client? Did you stay with her?: I stayed until twenty to seven, and she sent me a card about how kind I'd been. >> I practically ran home. I can't look at the card.
  - text: (Takes a long breath) As long as I never really try, it's a choice. If I tried and couldn't, I'd know what I am. Weak, all the way through, with a good coat on. >> So I keep the question open. I'd rather go on arguing than hear the verdict. >> And yet I do want to know. I'd so like to turn out to be someone who could.
    level: core_belief
    emotions: frightened, ashamed, exposed
    key_phrase: I'd know what I am
    reflection: Staying undecided protects you from something that you dread finding out about yourself.
    open_question: What is it like to have stopped arguing for a moment?
    follow_ups:
      feeling: I feel rather naked. I've no follow-up remark, which is unusual. >> It's frightening, and it's oddly restful.
      thought: I think, people with any backbone simply stop. >> I've thought it about others, I'm afraid. It's horrid to have it come home.
      meaning: It means all my clever arguments are just a way of not sitting the exam. >> I thought I was undecided. I think I may only be scared.
      cause: I've only ever attempted things I knew I could do. It looks like success from outside. >> So I've no experience of failing and carrying on. I imagine it as final.
      Would a slip mean you are weak? What if it took more than one try?: I'd assumed one got a single attempt. It hadn't occurred to me that there might be resits. >> That does make it slightly less terrifying.
      What would really trying look like? What would it mean to try?: Really trying would mean telling someone. Naming a date and a number, out loud, so that it could be seen not to happen. >> My palms have gone damp at the mere description.
answers:
  feeling:
    - I'm fond of the wine and I'm uneasy about it, in roughly equal shares. >> It's like a friend one's begun to suspect of taking things.
    - When I think of doing without, I feel bereft. When I think of going on, I feel dread. >> So I generally arrange to think about something else.
  thought:
    - I think, I can't get through the evening without it, and I've earned it anyway. >> It arrives as settled law. I feel mutinous if anyone questions it.
    - I think, I'll deal with it after this completion, or after Easter. >> There's always a date, and it's always comfortably far off.
  body: At about five there's a tightness round my ribs, and my mouth actually waters. >> It's a restless, leaning-forward sensation. I dislike being so obviously an animal.
  example: A fortnight ago I'd resolved on a night off. I made a pot of tea, looked at it, and was holding a glass by seven. >> I don't recall crossing the kitchen. I felt defeated and delighted at once.
  meaning: The difficulty with the wine is that it's both the worst thing in my life and the nicest. >> People only ever want to hear about one of those, and I feel unheard either way.
  self_view: I'm either a civilised woman who likes wine or a drunk with a pension. It depends what time you ask. >> I'd give a good deal for a third option.
  onset: It was a glass with supper for twenty years. It became half a bottle after the divorce, and a whole one when my daughter left. >> There was never a day when it changed. I feel I've been encroached upon.
  frequency: I drink every evening. I haven't had a night off since last January. >> I had to look that up. It gave me rather a jolt.
  trigger: What sets it off is my own front door. The key, the quiet, the fridge, in that order. >> A bad day does it, but so does a good one. I feel I'm on rails.
  impact: I'm at about seventy per cent until eleven each morning, and I don't accept invitations I'd have to drive to. >> Nothing's collapsed. It's all just got smaller, and that saddens me.
  behaviour: I pour before I've taken my coat off. And I rotate the shops, and take the empties to a bottle bank across town. >> It's a lot of concealment for something I maintain is perfectly normal.
  coping: I've tried smaller glasses, soda water and not keeping any in. I just walk to the Co-op. >> Eating first does help a bit. I'm irritated by how dull the effective things are.
  aftermath: I wake at three, parched, and go through my sins. Then two paracetamol and a very crisp blouse. >> By lunchtime I feel I was overreacting. That's the treacherous part.
  fear:
    - I'm afraid that if I gave up the wine, there'd be nothing to look forward to. Just elderflower, for forty years. >> I feel quite desolate at the thought of elderflower.
    - If I don't cut down, I'm afraid that I'll become one of those women people lower their voices about. >> Poor Joanna, such a good brain. It makes me shudder.
  cause: I drink because it works. It switches me off, and I've never found the other switch. >> I'd like there to be a grander reason. It's a little humbling.
  function: The wine is company, a reward and a full stop, all for eleven pounds. >> Whatever replaced it would have to do three jobs, and I doubt anything could.
  barrier: If I announce I'm cutting down, I've admitted there was something to cut. And then people watch one's glass. >> I couldn't bear to be encouraged.
  exception: I went to a lecture at the cathedral last month, got home at half past nine and had one glass. I didn't want more. >> I'd been interested in something, you see. I felt quite full.
  origin: At home, six o'clock was when everyone became nice. One heard the ice and relaxed. >> I suppose I've always thought of it as the sound of being safe.
  others_view: People think I'm a good sport who knows about wine. I get given tea towels with jokes on. >> I've four of them now. I've begun to find that rather chilling.
  wish: I'd like to be someone who has two glasses on a Friday and forgets the bottle's there. >> I don't want to stop. I want not to care, and I envy people who don't.
  scale: The pull, at ten to seven, is eight out of ten. At ten in the morning it's nil. >> So I'm always making plans in the wrong state. It's exasperating.
  evidence_for: Every time I've planned a night off this year, I've folded by half past eight. >> It's a consistent line of authority. I find it very lowering.
  evidence_against: I did nine days last January. The evenings were long, but I did get to the end of each one. >> So "can't" is overstating it. I'm almost sorry to concede that.
  alternative_view: Perhaps I can get through an evening, and it's just that the first hour is horrid. >> An hour is a different proposition. I feel less daunted by an hour.
  friend_perspective: I'd say, darling, that's a great deal, and you don't seem to be enjoying it. What's the matter? >> I shouldn't think her weak at all. I'd just be worried.
  next_step: I might buy half bottles for the weeknights, and eat something first. Might. >> I'm not exchanging contracts. But I feel a flicker of interest.
  prediction: I expect I'd prowl about, be foul-tempered, and not sleep. >> And possibly feel rather smug in the morning. I'm curious about the smugness.
  has_told: You're the only person who's seen the true figure. >> Everyone else has had an estimate. It's alarming, and a slight relief.
  Do you get withdrawal symptoms? Do you get the shakes? What happens if you do not drink?: No shakes, and nothing like a fit. When I last stopped I slept badly and was clammy for two nights. >> I gather one shouldn't stop dead at my level without asking the doctor. That sobered me, so to speak.
  Do you drink in the morning? Do you drink during the day? Do you drink at work?: I never drink in the morning and never at the office. Sunday lunch is the earliest. >> I cling to that rather. I'm uneasily aware that I used to have a longer list of nevers.
  Do you drink and drive? Have you ever driven after drinking?: I never drive after a drink. I walk to work, and the car doesn't go out before noon. >> I've organised my whole life so that it can't arise. I used to feel proud of that.
  Do you think you are an alcoholic? Do you think you have a problem? Are you dependent?: I don't accept the word alcoholic. I'd go as far as saying that I drink more than I mean to. >> The word makes me want to leave the room. It seems to cancel everything else about one.
  Do you want to stop or cut down? What is your goal with drinking? Do you want to change?: I'd cut down, if anything, rather than stop. I want to have done it, which isn't quite the same as wanting to do it. >> Ask me at breakfast and I'm a zealot. I'm truly torn.
  Have you tried to stop before? Have you tried cutting down? What happened in January?: I lasted nine days of last January. Then a sale fell through, and I thought I'd made my point. >> I slept like a child from the fourth night. I feel wistful about that.
  What do you like about drinking? What are the good things about it?: What I like about the wine is the cold, the ceremony, the way the edges come off. I like myself better, for about an hour. >> It's a pleasure to be asked. I feel less need to defend it.
  What are the downsides? What are the less good things? What concerns you about it?: What I dislike is the three o'clock waking, the fog, four and a half thousand a year. And being furtive. >> It's the furtiveness I mind most. I was always such an open-and-shut person.
  Would you go to AA? Have you thought about a support group? Would you use an alcohol service?: I couldn't go to a group in Norwich. I'd have done the conveyancing for half the circle. >> I did look at something online, for women. I was unnerved by how like me they sounded.
