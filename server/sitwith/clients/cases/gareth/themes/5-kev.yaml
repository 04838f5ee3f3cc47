label: the business with Kev
cues: Kev, workmates, the boys, old colleagues, best man, oldest friend, caravan, loan, knew before, kept quiet, secret, eleven weeks, signed, lied, forgive, reunion, confess, betray
example_responses:
  person_centred: This has weighed on you for a long time, and you've carried it alone.
  cbt: If you shared out the responsibility for what happened, who would have a part?
  psychodynamic: I wonder what it means that this comes now, as we are about to part.
  integrative: Would it help more to be heard on this, or to think about what you want to do?
  solution_focused: If this were a little more at rest, what would you be doing that you aren't now?
  motivational_interviewing: Staying away spares you something, and the friendship still matters to you.
  gestalt: What happens in you as you say his name?
  existential: You were caught between two loyalties. How do you want to live with what you chose?
disclosures:
  - text: (Puts the notebook on the floor) There's a thing I've not told you, and it's now or never. I knew we were closing. Eleven weeks before the boys did. >> They made me sign a paper. I walked that floor every day, saying good morning. I did the Christmas raffle.
    level: emotional
    emotions: guilty, ashamed, alone
    key_phrase: Eleven weeks before the boys did
    reflection: You had to face them every day, knowing, and you've held that alone ever since.
    open_question: What were those weeks like for you?
    confirmation: It's been on my back a twelvemonth.
    transition: And that's not the worst of it.
    follow_ups:
      feeling: I felt dirty, knowing. I used to shower when I got in, and I'd not been near the oil. >> I lost a stone. People said I was looking well.
      thought: Every face, I'd think, you don't know, and I do. >> It was like being a ghost, only the other way round.
      meaning: I came off that floor. I always said I was one of them with a tie on. >> Well, I found out which I was.
      cause: They said if it got out, the customers would pull, and there'd be no redundancy money for anyone. >> That may even be true. It's never made me feel better.
      Why tell me now? What has stopped you telling me? Why today?: I wanted you to think well of me. And after today I won't have to see you knowing. >> That's not very brave, is it? But I couldn't take it home again.
      What did you sign? When did you find out? Could you have told them?: A confidentiality agreement, last October. They announced in January. I'd have been sacked with nothing. >> So I had a reason. I'm sick of the sight of my reason.
  - text: Kev came in my office that November. He'd seen a caravan at Porthcawl, eighteen thousand, on finance. He said, "We're all right, aren't we, Gar?" And I said, "Far as I know." >> Four words. He showed me a picture of the decking. I said it looked smashing.
    level: emotional
    emotions: guilty, ashamed, regretful
    key_phrase: Far as I know
    reflection: He trusted you, you were trapped, and those four words have never left you.
    open_question: What was happening inside you when he asked?
    confirmation: I looked him in the eye and said it.
    transition: Well, you can guess the rest.
    follow_ups:
      feeling: I was sick to my boots. When Kev had gone I locked the door and put my head on the desk. >> I can feel it now, the very same.
      thought: I thought, say wait till spring. Just say that, it's not telling. >> I thought of it while he was still in the doorway, and I let him go.
      meaning: Keeping quiet was the job. That was a lie, and it was to him. >> I can't file it under anything else.
      cause: Kev can't keep a thing in. It would have been round the plant by dinner. >> And I was frightened for my own payout. That's the bit I choke on.
      Who is Kev? How long have you known him?: We started the same day, at eighteen. Toolsetter. He was my best man. >> He never once minded me getting on. That makes it worse.
      Did he buy the caravan? What happened with the loan?: Kev signed for the caravan that Saturday. >> He brought in Welsh cakes to celebrate. I had to eat one.
  - text: Kev had to sell the caravan in June. Lost six thousand. He's driving for a parcel firm now, at fifty-seven, with his back. And he's never said a word. >> They had the one Easter in it. His wife had made curtains. I think about those curtains more than the whole factory.
    level: emotional
    emotions: guilty, sad, remorseful
    key_phrase: never said a word
    reflection: You can count what it cost him, and his silence leaves you alone with it.
    open_question: What do you imagine is behind his saying nothing?
    confirmation: I know the figure to the pound.
    transition: So I've kept out of his road.
    follow_ups:
      feeling: Wretched. Every van I see, I look to see if it's him. >> And there's me with two offers. I can hardly enjoy that, can I.
      thought: I think, that's your doing, that is. >> I didn't shut the works. But I bought that caravan, as good as.
      meaning: I don't feel I've the right to a job I'd like, with him doing a hundred drops a day. >> I'd not seen that till now. Nights would be a sort of sentence.
      cause: Either he doesn't know I knew, or he does and he's sparing me. >> I can't decide which is harder to bear.
      Does he know that you knew? Has he worked it out?: I don't know. He's not stupid, he knows managers get told. >> He looked at me once, the day it was announced. I've been reading that look since January.
      Have you thought of paying him back? Have you offered him money?: I've had six thousand in an envelope, twice, and paid it back in. >> He'd throw it at me. And I'd have to say what it was for.
  - text: (Rubs his eyes) The boys meet first Thursday of the month, and I've not been once. Kev texts every time. "Seat here for you, Gar." I miss him something awful. >> I've told you I don't go because it's all moaning. That was a fib. I'd love the moaning.
    level: emotional
    emotions: lonely, ashamed, sad
    key_phrase: Seat here for you
    reflection: He keeps a place for you, and shame keeps you from taking it.
    open_question: What is it like when that text arrives?
    confirmation: I've barred myself, is what it is.
    transition: I have tried, mind.
    follow_ups:
      feeling: Lonely. They're the only ones who'd understand what I've lost. >> And they're the very ones I can't sit with.
      thought: When Kev texts about the seat, I think, you wouldn't save it if you knew. >> I put "next time, butt". Seven of those, I've sent.
      meaning: The firm took my job, but it's me that's taken my friends. >> That's a bitter one to own.
      cause: I couldn't have him buy me a pint. It'd stick in my throat. >> Being liked is the worst of it.
      Where do they meet? Who goes? When is the next one?: The back room of the Dodger. Twenty or so. There's one a fortnight Thursday. >> I always know when it is. I'm like a cat before thunder.
  - text: I've sat outside his house three times, to tell him. I get as far as undoing the seat belt. If I say it, I could lose him for good. >> This way I've still got a best friend, technically. I just can't ever see him.
    level: emotional
    emotions: afraid, torn, guilty
    key_phrase: undoing the seat belt
    reflection: You want to be straight with him, and you're afraid of what it could cost.
    open_question: What would you want him to hear?
    confirmation: I'm stuck between the car and the gate.
    transition: It's what it makes me, that's the thing.
    follow_ups:
      feeling: Heart going like a press. Then shame, driving off. >> I've faced down union men and auditors. It's a bungalow.
      thought: I think, is this for him, or only to get it off my chest? >> I can't get a clean reading on that.
      meaning: It's the one job left open. Everything else, I closed out. >> I don't think I'll settle anywhere till it's done.
      cause: I keep going back because he'd have told me. Paper or no paper. >> I know that for a fact, and it shames me.
      What would you say to him? How would you tell him?: What I'd say to him is, I knew, Kev, when you asked me. I was scared and I lied, and I'm sorry. >> That's the first time it's been outside my head. It's shorter than I thought.
  - text: (Very low) Straight, people called me. It's all I ever wanted said. And the one time it cost anything, I wasn't. So I never was. >> It's like a weld. It doesn't matter how it looked for forty years, it's what it does under load. >> I'd give the whole payout to be able to think well of myself again.
    level: core_belief
    emotions: ashamed, guilty, sad
    key_phrase: So I never was
    reflection: One failure, under terrible pressure, has come to cancel a lifetime in your eyes.
    open_question: What does it say about you that it troubles you this much?
    follow_ups:
      feeling: Ashamed to my bones. But I can breathe further down than I could. >> You've not looked at me any different. I was watching.
      thought: It's, you're a company man, and you always were. >> It's the worst thing we could call anybody.
      meaning: It means I didn't only lose the job. I lost my good opinion of myself. >> That's what I've really been coming about, I think.
      cause: I've always gone on pass or fail. There's no "mostly" on a gauge. >> It's a good system for brackets.
      Would you judge someone else so hard? Does one lie cancel everything? Can you forgive yourself?: If it was another man, I'd say he was put in a wicked position. And that a weld can be ground out and done again. >> It's often the soundest part, after. I'd like to believe that.
answers:
  feeling:
    - Over Kev, it's guilt. Plain, heavy guilt. >> It's there under the other things, like a bad floor.
    - I'm angry too, at being put there. They went home to Surrey and left me with the faces. >> I've not let myself have that much.
  thought:
    - I think, I sold my best friend for a payout. >> It's putting it hard. That's how it's put, at three in the morning.
    - I think Kev would never speak to me again, if he knew. >> And I'd think he was right.
  body: It's in the pit of my stomach, that one. Like cold porridge. >> I can't look up when I think of it. You'll have noticed.
  example: A parcel came last week and I saw the van, and I hid on the stairs. It wasn't even him. >> A grown man, behind his own banisters. I was disgusted.
  meaning: He asked me because I was the one person he could rely on. >> It was his trust that did the damage. I can't get past that.
  self_view: A Judas, with a company car. >> I know it's a bit strong. It's how I feel.
  onset: Since the day he asked me, last November. >> It's the one part that's not eased at all.
  frequency: Kev's on my mind every night, last thing. And all day, first Thursdays. >> It's regular as a shift. I'm tired of it.
  trigger: Caravans. You'd be amazed how many there are, once you can't look at them. >> And anyone telling me I did right by the men. I want to run.
  impact: I've cut myself off from everyone I worked with. >> A hundred and forty people, to avoid the one. It's made it a lonely year.
  behaviour: I make excuses. I've had more colds this year than in my life. >> One lie needs such a lot of upkeep.
  coping: I wrote references for all of them. Kev's was three pages. >> It was penance, really. It didn't touch it.
  aftermath: When I've put him off again, I'm foul all evening. >> Lynne gets it, and doesn't know what for. That's another thing to be sorry about.
  fear:
    - My fear is that Kev will say nothing, and just shut the door gently. >> I could take a punch. I'd welcome it, nearly.
    - I'm afraid Kev or I will die with it not said. >> We're that age. I'd be stood at the back of the crem like a stranger.
  cause: I had two duties, and they pointed opposite ways. I went with the one that had a signature on it. >> I'd like to say I weighed it. I just froze.
  function: Staying away is a sort of fine I'm paying. >> He doesn't get the money, mind. Nobody does.
  barrier: Once it's said, I can't unsay it. And it might only hurt him. >> That's the respectable reason. The other is, I'm scared.
  exception: He rang on my birthday and did his impression of the canteen manageress, and I forgot for five minutes. >> I laughed till I coughed. It was like being let home.
  origin: My father always said the managers at Llanwern knew for months. He'd spit when he said it. >> And I grew up and became one. That's a hard thought.
  others_view: The boys think I'm too grand to come, or too upset. >> I let them think it. Either's better than the truth.
  wish: I'd like to sit by Kev with a pint, and him knowing. >> Even if he was still angry. I'd feel clean.
  scale: The guilt's a nine. It's not moved since I came. >> Well, it wouldn't. I never brought it in.
  evidence_for: He asked, I knew, and I kept my payout. >> Those are the facts, and I can't make them come out any other way.
  evidence_against: If it had leaked, the whole lot might have gone with nothing. And I spent those weeks getting them better terms. >> Kev had four thousand more through that. I never count it.
  alternative_view: Maybe I did a wrong thing in a spot where there wasn't a right one. >> That's not letting myself off. But I could carry it.
  friend_perspective: I'd say, go and tell him, and let him decide. It's not for you to sack yourself as his friend. >> That's rather good. I wish I'd not heard it.
  next_step: I could text Kev and ask him for a walk. Not the pub, just us. >> Side by side is easier. My mouth's gone dry.
  prediction: Kev would call me something, and go quiet for a month. After that I don't know. >> He's never kept anything up longer than a month. There's some hope in that.
  has_told: I've told no one I knew. Not even Lynne. >> She thought I had an ulcer. It's a relief to have one person.
  Does Lynne know that you knew? Did you tell your wife at the time?: Lynne doesn't know. She's friendly with his wife, so I couldn't put it on her. >> It's the worst thing I've ever kept from her, by a long way.
  Do you want to tell him? Are you going to tell Kev?: I want to have told Kev. It's the telling I don't fancy. >> I'd ask you if I should, only I know what you'd say.
  When did you last see Kev? Have you seen him since?: I last saw Kev the day we shut, across the yard. He put his thumb up. >> Seven months. We'd never gone a fortnight, and I feel every week.
  Did you have a choice? What else could you have done?: I could have said, "I'd hold off till spring." That's all it needed. >> It might have cost everybody, or nobody. I'll never know, and that's the torment.
