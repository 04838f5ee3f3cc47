label: things at home
cues: home, wife, Renee, marriage, kids, children, Maya, Isaac, your son, your daughter, the car, outside the house, go in, going in, front door, family
example_responses:
  person_centred: They're the people you most want to be with, and it's hard to reach them.
  cbt: What goes through your mind in the last few minutes before you're home?
  psychodynamic: I wonder what you're keeping from them, and what you're keeping them from.
  integrative: We've talked about work. Would it be all right to stay with home for a while?
  solution_focused: When were you last a bit more present at home? What helped?
  motivational_interviewing: Being there for them matters to you, and this isn't how you want it to be.
  gestalt: Picture arriving home, as if it were now. What do you notice?
  existential: What kind of father and husband do you want to have been?
disclosures:
  - text: Home's fine. I've taken to sitting in the car for a bit before I go in. Twenty minutes. Forty, sometimes. It's decompression. >> Engine off, no radio. I can see the kitchen light from there. I just can't seem to find the moment to open the door.
    emotions: drained, detached, guilty
    key_phrase: sitting in the car
    reflection: You get as far as the kerb, and you have nothing left to go in with.
    open_question: What is it like, sitting out there?
    follow_ups:
      feeling: It's the only place nobody wants anything. It's not enjoyable. It's just nil by mouth. >> Then I see the time and feel shabby about it.
      What do you do in the car? What do you think about in the car?: Nothing. I look at next door's bins. I sort of assemble a face. >> It takes longer than it used to, which concerns me.
      Do they know you are out there? Does your wife know?: I thought not. Then Isaac asked why Daddy lives in the car. >> He wasn't being funny. That was a bad moment.
  - text: Renee asks how my day was and I say "busy". I do the bins, I do the packed lunches. Nobody could say I don't pull my weight. >> She says she doesn't want a member of staff. I didn't have an answer to that, so I descaled the kettle.
    emotions: distant, defensive, guilty
    key_phrase: I say "busy"
    reflection: You give them everything that can be done, and she's asking for you.
    open_question: What happens in you when she asks?
    follow_ups:
      feeling: Cornered, a bit. She's asking for something perfectly reasonable and I'm out of stock. >> I can see it hurts her. I note it, like a finding.
      Did you use to tell her? What was it like before?: I used to tell her everything. We'd sit on the back step with a tea, whatever the hour. >> Then there was a year when it wasn't fit to tell, and I lost the habit. I regret that.
  - text: I've no patience with ordinary things. Maya was in tears about some friend, and I asked her if anyone had died. >> She's fourteen. She said, "No, Dad," very dignified, and went upstairs. I knew it was wrong as it left my mouth.
    emotions: guilty, irritable, ashamed
    key_phrase: asked her if anyone had died
    reflection: She brought you her hurt, and you heard yourself triage it.
    open_question: How did it leave you, when she went upstairs?
    follow_ups:
      feeling: Not good. I stood at the bottom of the stairs like a lemon. >> I'm kinder to drunks. That's a shameful thing to know.
      Did you apologise? Did you go after her? What happened afterwards?: I put a tenner in her blazer. We haven't discussed it. >> She doesn't bring me things now. She goes to her mother, and I feel that.
  - text: (Turns his wedding ring) Renee said she's lonely. She wasn't having a go. She said, "I'm lonelier when you're here than when you're on nights." >> And I lay there next to her, knowing that all I had to do was put my arm out. I couldn't make it move.
    level: emotional
    emotions: sad, guilty, helpless
    key_phrase: lonelier when you're here
    reflection: You could hear how much she misses you, and you couldn't reach across.
    open_question: What did you want to do, lying there?
    follow_ups:
      feeling: That one got through. It was like a stitch. >> I love her. It's in there somewhere, like a file I can't open.
      What did you say? How did you respond?: I said I was sorry she felt that way. Like a letter from the council. >> She turned over. I don't blame her.
  - text: I'm scared they're getting used to it. They've stopped waiting for me to join in. They've sort of healed over, round where I was. >> I hear them laughing, and it stops when I come in. Not fear. Just politeness. That's worse.
    level: emotional
    emotions: scared, lonely, sad
    key_phrase: healed over
    reflection: You're frightened of losing your place with them while you're still in the house.
    open_question: What would you want them to know?
    follow_ups:
      feeling: Like a ghost with a door key. It's very lonely, and I did it myself. >> I'd not said lonely before. That's her word.
      Do you think she might leave? Are you afraid of losing them?: She's not said so. She's got a look, like someone working out a long sum. >> I've started dreading the answer.
  - text: (Voice thickens) I think if I let them near me, they'd get it on them. All of it, what I've seen. The best thing I can do for them is keep my distance. >> I take my boots off outside. It's the same principle. Only it's me that's the boots.
    level: core_belief
    emotions: ashamed, sad, lonely
    key_phrase: they'd get it on them
    reflection: You stay away out of love, because you feel that you'd contaminate them.
    open_question: What do you think they would choose, if you asked them?
    follow_ups:
      feeling: Sad. Properly sad. I only ever wanted to be a dad who was there. >> Mine didn't get the option. I've got it, and I'm sat in a Skoda.
      What would they choose? Is that what they want?: They'd take me dirty. Renee's as good as said so. >> I've been overruling her on clinical grounds. That's arrogant, isn't it.
answers:
  feeling:
    - At home I feel like a visitor. Well treated, and not sure where to stand. >> It's my own kitchen. I fitted it.
    - Guilty, in a low-grade way. Like a temperature that never quite breaks. >> They haven't done anything except be pleased to see me.
  thought:
    - I think, five more minutes and then I'll be able to do it. Be Dad. >> Then it's five more. It's a bit pathetic.
    - I think, please don't let anybody need anything. >> About my own children. I don't like that.
  body: My legs go heavy as I turn into our road. And noise hurts. Cutlery, the telly. >> I can stand next to a siren all day. It makes no sense, and it bothers me.
  example: Sunday lunch. Everyone talking, and I realised I was watching my mother-in-law's colour and planning how I'd get her on the floor. >> Someone had asked me a question twice. I felt a long way off.
  meaning: The hard part is that they're the reason I do any of it, and they get the least. >> Strangers get the best of me. That's the wrong way round, and I know it.
  self_view: That I'm not much of a husband at present. Adequate provider. >> I'd hoped for a better write-up than that.
  onset: The car business started around March. I'd been quiet for a good year before that. >> It was five minutes, to begin with. These things creep, and it's alarming when you measure.
  frequency: After every shift, now. So four to six times a week. >> I did it on a rest day once, coming back from the shops. That worried me.
  trigger: It's worst when they're happy, funnily enough. Or when my son runs at me. >> It's such a long way up from where I am.
  impact: We don't row. We just do logistics. And my daughter's more or less stopped talking to me. >> It's all very civil. I find it quite desolate.
  behaviour: I find a job to do. There's always a gutter. Or I say I'm tired and go up. >> It looks like being helpful. I know it's hiding.
  coping: I stay useful. If I can't be good company I can at least do the ironing. >> It's not fooling anyone, and it's lonely work.
  aftermath: I go in, say the traffic was bad, and eat whatever's under the foil. >> She knows there wasn't traffic. We both let it go, and I feel worse.
  fear:
    - If I told her what's in my head, she'd have it in hers. You can't unhear it. >> She sleeps well. I'd hate to take that off her.
    - That she'd see what's left and decide it isn't enough. >> As long as I say nothing, she can think I'm in here somewhere. That's the fear.
  cause: I suppose I spend it all at work. There's a finite amount of attention and they're last in the queue. >> They're not dying, so they wait. It's triage, and it's not fair on them.
  function: Keeping it separate protects them. Work stays in the car. >> That was the theory. I seem to have stayed in the car with it.
  barrier: I wouldn't know where to start. It's been so long that anything I said would be an announcement. >> She'd turn the telly off. I dread that.
  exception: Doing Isaac's hair on a Sunday night. He sits between my knees and goes on about sharks. That's all right. >> My hands are busy and he doesn't ask me anything. I feel almost normal.
  origin: My mum did the same, after nights. She'd sit on the stairs in her coat. We knew to leave her. >> I hadn't thought of that in years. I used to hate it.
  others_view: Renee thinks I'm depressed. The kids think I'm tired. Dad's always tired. >> It's become my name, more or less. That's a sad thing to be known for.
  wish: I'd like to pull up, get out, and go in. And be glad. Like a normal man. >> I used to do a special knock. I'd like to want to again.
  scale: As a concern, home's about a seven. Higher than work, if I'm honest. >> I hadn't ranked them before. That's sobering.
