label: being on my own
cues: Neil, divorce, ex-husband, marriage, living alone, live alone, empty house, quiet house, lonely, loneliness, on your own, choir, singing, Bridget, company, invitations, supper, dating
example_responses:
  person_centred: Life at home has changed a great deal, and you're the one who is there with it every night.
  cbt: What do you do between getting home and going to bed, and how does each part leave you feeling?
  psychodynamic: I wonder what you might hear in the quiet, if nothing softened it.
  integrative: Shall we stay with what the evenings are like, or think about what you'd want in them?
  solution_focused: Tell me about a recent evening that was even a little better. Who or what was in it?
  motivational_interviewing: You value your own space, and you'd like more in your evenings than there is.
  gestalt: Imagine that you're opening your front door now. What do you notice?
  existential: With nobody else to arrange it around, what do you want your life to be for?
disclosures:
  - text: The house is extremely quiet. I come in, and everything's exactly where I left it. I used to long for that, when it was all hockey boots and other people's toast. >> There's a mug on the draining board, and it's my mug. It's absurd how lowering that is.
    emotions: lonely, sad, empty
    key_phrase: exactly where I left it
    reflection: You've got the peace that you once wanted, and it feels like nobody's there.
    open_question: What is it like when you first come in?
    confirmation: It turns out that I liked being interrupted.
    transition: Not that there was any great drama about it.
    follow_ups:
      feeling: There's a sort of sinking, on the mat, when I come in. It lasts as long as it takes to reach the kitchen. >> I don't let it go on long enough to find out what it is.
      thought: I think, well, that's the last time I'll use my voice today. >> Sometimes I say something to the cat, to round things off. It's a bit forlorn.
      meaning: It means that nothing happens unless I do it. Nothing at all. >> One gets so tired of being the only cause of things.
      cause: There were three of us, then two, and now there's me. It's simple subtraction. >> Each step was perfectly natural. I feel silly for being so winded.
      How long have you lived alone? When did it get so quiet?: I've been on my own since my daughter went to Edinburgh, the September before last. I'd never lived alone before. >> I thought I'd be rather good at it. It's a disappointment.
      What was it like before? What was the house like then?: When they were at home, someone was always shouting a question from another room. I used to hide in the bath. >> I was happy, I think, and too busy to be told.
  - text: Neil left three years ago. There wasn't anybody else. He said he didn't think I'd notice much, and we did the whole thing by agreement. I drafted the transfer myself. >> Everybody said how civilised we'd been. I'd have liked to break something, but the moment passed.
    emotions: hurt, rejected, sad
    key_phrase: didn't think I'd notice much
    reflection: It was all so well-mannered that there was nowhere for the hurt to go.
    open_question: What was it like to hear him say that?
    confirmation: I noticed. I simply didn't mention it.
    transition: And since then I've rather let things lapse.
    follow_ups:
      feeling: Wounded, still, which is tedious after three years. >> I'd have preferred a mistress. He left me for a flat in Ely.
      thought: I thought, if that's what you believe, I'm certainly not going to beg. >> So I proved him right. I do regret that.
      meaning: It means that one can love somebody for twenty years without its showing. >> That seems to me a terrible thing to have managed.
      cause: He said he felt like a matter I was handling well. >> It was the only really good remark he ever made, and it still stings.
      Do you miss him? Do you still love Neil? Would you want him back?: I don't want Neil back. I miss there being someone to say "listen to this" to. >> I still fold down the corner of the paper. It gives me a pang.
      What did you say when he left? How did you react?: When Neil told me, I said, "I see," and asked whether he'd thought about the pensions. >> Then I was sick in the downstairs loo, very quietly, with the tap running.
  - text: I sang in a choir for fifteen years, on Wednesdays. I stopped last year. I tell people it's pressure of work, but it doesn't finish until half past nine, and that's a long time to wait for a drink. >> Bridget still saves my chair in the altos. I feel a pang every Wednesday at seven.
    emotions: regretful, ashamed, sad
    key_phrase: a long time to wait
    reflection: The wine was meant to keep you company, and it has cost you the company that you had.
    open_question: What did singing give you?
    confirmation: It's seen off the competition, yes.
    transition: The weekends are where it shows.
    follow_ups:
      feeling: I'm ashamed about the choir. I gave up Bach for a supermarket Sauvignon. >> I've never stated it so baldly. It makes me wince.
      thought: I thought, I'll just miss this week. I never decided to leave. >> I don't seem to decide anything. It's dismaying.
      meaning: It means I drink because I'm on my own, and I'm on my own so that I can drink. >> It's perfectly circular. I feel rather trapped, looking at it.
      cause: I'd begun spending the second half watching the clock, and hating the tenors for needing it again. >> It was spoiled already. Leaving was less painful than noticing.
      What did you like about the choir? What did singing give you?: What I loved about choir was breathing in at the same moment as forty other people. And nobody needing my opinion. >> I used to come home quite rinsed. I miss it badly.
      Could you go back? Would they have you back?: The choir would have me tomorrow, they're desperate for altos. They're doing the Fauré. >> I know every note. I feel shy, of all things.
  - text: (Looks out of the window) One bank holiday I realised on the Tuesday that I hadn't spoken since Friday. My voice came out as a croak. I'm lonely. What a thing to have to say. >> I find being lonely much more embarrassing than the drinking. At least drinking sounds as though one's having a good time.
    level: emotional
    emotions: lonely, ashamed, sad
    key_phrase: hadn't spoken since Friday
    reflection: You're deeply lonely, and it costs you a lot to admit it.
    open_question: What is that loneliness like?
    confirmation: It's the more shaming of my two secrets.
    transition: So you see what I'd be giving up.
    follow_ups:
      feeling: It's an actual ache, in the upper arms. I hadn't known it would be physical. >> The hairdresser washed my hair last month and I nearly wept.
      thought: I thought, three days, and nobody's done anything wrong. They all just assumed I was busy. >> I've worked hard to give that impression. It's a bitter success.
      meaning: One thinks of loneliness as something that happens to old men. Not to people with a full diary. >> I feel I've failed at something everyone else finds easy.
      cause: Our friends came in pairs, and I make the table odd. And I've said no so often. >> People do stop asking. I can't blame them, but it hurts.
      What did you do all weekend? How did you spend those days?: I cleaned the oven, did the big crossword and waited for it to be ten to seven. >> The afternoons are like wading. I dread a fine one most.
      Could you have rung someone? Why did you not call anyone?: I had the phone in my hand. But it was a bank holiday, and they'd all be with their people. >> I couldn't bear to be fitted in.
  - text: The wine is who I go home to. I know how that sounds. But if I give it up, I'll have to sit in that kitchen and feel all of it, and I'm afraid it would be bottomless. >> I never did cry about Neil, or about Hattie going. I think it's all still there, waiting for a sober evening.
    level: emotional
    emotions: afraid, grieving, lonely
    key_phrase: who I go home to
    reflection: Giving it up would be another loss, and would leave you alone with the others.
    open_question: What do you imagine is waiting in that kitchen?
    confirmation: It would be like being left a third time.
    transition: And I know what I'd conclude, sitting there.
    follow_ups:
      feeling: Panic, rather. As though you'd proposed taking away the banister. >> And grief, in advance. I'd truly mourn it.
      thought: I think, not that as well. I've been so good about everything else going. >> It feels like the last thing that's mine.
      meaning: It means that it isn't really a question of units. >> That's why the leaflets make me so cross. They're answering something else.
      cause: Because it stayed. It's as simple and as pitiful as that. >> One feels a loyalty, even to something that's doing one harm.
      What would you feel? What is all of it? What is waiting?: What I'd have to feel is that I had a family, and it's over, and it went so quickly. >> (Presses her lips together) There. That's the top inch of it.
      Has it ever been bottomless? What happened on the sober evenings?: One night last January I cried over a name tape, for about twenty minutes. Then I was hungry. >> So there was a bottom, on that occasion. I'd overlooked that.
  - text: (Evenly) I think I'm a person people pass through. Like my clients. I'm very useful while they're getting somewhere, and then they've got the keys. Nobody actually stays for me. >> I don't say it bitterly. It just seems to be what I'm for. >> I should so like to be somewhere that somebody was going.
    level: core_belief
    emotions: unwanted, sad, lonely
    key_phrase: a person people pass through
    reflection: You've come to believe that you can be needed for a while, and never chosen.
    open_question: What is it like to live with that belief?
    follow_ups:
      feeling: Desolate, in a quiet way. Like a house between owners. >> It's a relief not to be making it amusing.
      thought: I think, don't presume. They'll be wanting to get on. >> I end every telephone call first. It's so that I needn't hear them do it.
      meaning: It means there's no use in reaching out, so I may as well stay in and open something. >> It's a very handy belief, for a drinker. That hadn't struck me.
      cause: Two people have lived with me as an adult, and both have gone. I know one was only growing up. >> It isn't a fair sample. It feels like one.
      Has anyone stayed? Is there anyone who has not passed through? What about Bridget?: Bridget has rung every fortnight for a year, and got nothing for it. She doesn't even need a solicitor. >> I can't account for her at all. It makes me want to cry.
      Do you let people stay? Do you ever ask anyone to stay?: I've never asked anyone to stay in my life. I help them find their coats. >> I suppose they may have thought that I wanted them to go. How sad.
answers:
  feeling:
    - At home I feel rather like the caretaker. Keeping it aired, in case anyone should come. >> It's a flat, grey sort of feeling, and I don't linger in it.
    - I do like parts of living alone. And then it's Sunday at four, and I could howl. >> Both are true. It's most confusing.
  thought:
    - I think, everyone's got their own lives, and nobody wants me turning up in them. >> It passes for consideration. It feels more like defeat.
    - I think, so this is the rest of it. >> It's generally while I'm getting out one fork. My heart sinks.
  body: The quiet presses on my ears, like going into a tunnel. And there's a hollow just under the breastbone. >> I've often mistaken it for wanting a drink.
  example: On Sunday I saw a kingfisher by Pulls Ferry, and turned round to tell somebody. >> I carried it all the way home with nowhere to put it down. It quite spoiled it.
  meaning: The hardest thing is that nobody knows what time I get in. >> It's meant to be freedom. It feels like not quite existing.
  self_view: I'd always thought I was self-sufficient. It seems I was merely surrounded. >> It's a blow to one's vanity.
  onset: The loneliness began when Neil went, but I had Hattie's exams to hide in. It's been acute for a year or so. >> I drove back from Edinburgh with the empty roof box, and there it was.
  frequency: I'm alone six evenings out of seven, and quite often the seventh. >> I hadn't totted that up before. It's rather stark.
  trigger: What brings on the loneliness is other people's lit windows, on the walk home. Somebody laying a table. >> I've taken to going round by the ring road. It's less painful.
  impact: I've stopped cooking, more or less, and I live in two rooms. >> I'm getting out of the way of people, like a language. It worries me.
  behaviour: I put on the radio and all the lamps, and pour. If anybody rings, I let it go to the machine. >> So I'm pining for company and screening my calls. It's perverse.
  coping: I stay late at the office and I keep the radio on. And there's the obvious. >> It gets me to bedtime. I wouldn't call it living, exactly.
  aftermath: On Monday someone asks about my weekend and I say, "Blissfully quiet." >> They say they envy me. I feel a little more sealed in each time.
  fear:
    - I'm afraid that being on my own is simply how it'll be now, for thirty or forty years. >> We're a long-lived family, on the female side. It's an appalling thought.
    - I'm afraid that I'll slip on the stairs one Friday, and it'll be the office that notices. >> I hold the rail very carefully. It does frighten me.
  cause: I put everything into one household, and it was wound up. >> I'd have advised anyone else to diversify. I feel I was careless.
  function: If I don't ask anybody, nobody can be busy. >> It's very safe. I just hadn't expected safety to be so dismal.
  barrier: Anything sociable happens in the evening, and my evenings are spoken for. >> And I'd have to explain where I've been. I'm too embarrassed.
  exception: Bridget turned up unannounced with some rhubarb in the spring, and stayed two hours. We had tea. >> It was past eight before I thought of the fridge. I felt quite light.
  origin: I was an only child, and sent away to school at eleven. I learned to look occupied. >> I was complimented on how well I'd settled. I was wretched.
  others_view: People think I've taken to it splendidly. I'm held up as an example to the newly divorced. >> I'd like to tell them not to. It's isolating, being admired.
  wish: I'd like somewhere to be on a Wednesday, and someone to eat with on a Sunday. >> I'm not asking for romance. I'd be so content with that.
  scale: The loneliness is about seven out of ten on the doormat, and three after a glass. >> Then it's nine in the middle of the night. So it's only a loan.
  evidence_for: The invitations have dried up, and two couples we saw every month went with Neil. >> I saw the photographs of a fiftieth I hadn't known about. That hurt.
  evidence_against: Bridget keeps ringing. And my neighbour has asked me in three times. >> So it's I who've been refusing them. That's uncomfortable to see.
  alternative_view: Possibly they think I don't want them. I've been very convincing. >> That would be remediable. I feel a little stirring of hope.
  friend_perspective: I'd tell her that people love being asked, and that she should ring one of them before she's had time to think. >> I'm always touched when anyone rings me. It's odd that I exempt myself.
  next_step: I could return Bridget's call. In the morning, when I'm reliable. >> I needn't promise the choir. I feel nervous as a girl.
  prediction: Bridget would say "At last," and have me in her car by Wednesday. >> That's rather what I'm afraid of, and rather what I want.
  has_told: I've never told a soul that I mind being alone. >> They'd be kind, and invite me to things with their brother-in-law. I'd die of shame.
  How long were you married? When did you get divorced?: Neil and I were married twenty years, and it ended three years ago. We met at law college, over a photocopier. >> It's a long time to have nothing to show for but a daughter and a fish kettle. It makes me sad.
  Have you thought about dating? Are you seeing anyone? Would you like a new relationship?: I had one lunch with a widowed dentist, who showed me his conservatory plans. >> I'd have to be seen in the evenings, eventually. That puts me off.
  Did drinking affect the marriage? Did Neil leave because of the drinking? Did he drink?: It wasn't the drink. Neil and I shared a bottle over two nights, like Quakers. >> I've just gone on to have his half, and the next day's. It's a melancholy sort of inheritance.
  Have you thought of moving? Would you get a lodger?: I move people for a living and I can't face it. There are two hamsters under the pear tree. >> I'd feel I was closing the file.
