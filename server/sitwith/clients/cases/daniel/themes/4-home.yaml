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
    confirmation: Nothing left to go in with, no.
    transition: And when I do go in, I'm not much better.
    follow_ups:
      feeling: The car's the only place nobody wants anything. It's not enjoyable. It's just nil by mouth. >> Then I see the time and feel shabby about it.
      thought: I think, in a minute. That's about the extent of it. >> And sometimes, they're having a nicer time than they will when I go in. That one's unpleasant.
      meaning: I suppose it means going into my own house has become a job. One I have to get ready for. >> It used to be the bit I was getting through the day for. That's sad.
      cause: Because once I'm in, I'm supposed to be someone, and I haven't got him ready. >> In the car I'm not letting anybody down.
      What do you do in the car? What do you think about in the car?: I do nothing in the car. I look at next door's bins. I sort of assemble a face. >> It takes longer than it used to, which concerns me.
      Do they know you are out there? Does your wife know?: I thought the family hadn't noticed me sitting out there. Then Isaac asked why Daddy lives in the car. >> He wasn't being funny. That was a bad moment.
  - text: Renee asks how my day was and I say "busy". I do the bins, I do the packed lunches. Nobody could say I don't pull my weight. >> She says she doesn't want a member of staff. I didn't have an answer to that, so I descaled the kettle.
    emotions: distant, defensive, guilty
    key_phrase: I say "busy"
    reflection: You give them everything that can be done, and she's asking for you.
    open_question: What happens in you when she asks?
    confirmation: She wants me and she gets chores, yes.
    transition: And it's not only her that's getting short measure.
    follow_ups:
      feeling: Cornered, a bit. She's asking for something perfectly reasonable and I'm out of stock. >> I can see it hurts her. I note it, like a finding.
      thought: I think, which bit would you like? And none of it's suitable. So, "busy". >> I see her face close. I feel a heel.
      meaning: It means I'm doing everything except the thing she actually wants. >> I do know that. It's a miserable sort of competence.
      cause: Because jobs I can do. They've got an end. A conversation could go anywhere. >> I'm nervous of where.
      Did you use to tell her? What was it like before?: I used to tell her everything. We'd sit on the back step with a tea, whatever the hour. >> Then there was a year when it wasn't fit to tell, and I lost the habit. I regret that.
  - text: I've no patience with ordinary things. Maya was in tears about some friend, and I asked her if anyone had died. >> She's fourteen. She said, "No, Dad," very dignified, and went upstairs. I knew it was wrong as it left my mouth.
    emotions: guilty, irritable, ashamed
    key_phrase: asked her if anyone had died
    reflection: She brought you her hurt, and you heard yourself triage it.
    open_question: How did it leave you, when she went upstairs?
    confirmation: I triaged her, yes.
    transition: They're all feeling it. It's been said to me, in fact.
    follow_ups:
      feeling: After I said that to Maya I didn't feel good. I stood at the bottom of the stairs like a lemon. >> I'm kinder to drunks. That's a shameful thing to know.
      thought: I thought, this is a category five, why is it being brought to me. >> About my own daughter crying. I'm appalled, when I replay it.
      meaning: It means I've lost the scale. If it's not fatal I can't see it. And most of life isn't fatal. >> So I'm missing most of hers. That grieves me.
      cause: I'd come from a bad one, and she was so upset over something so survivable. I think I was jealous. >> That's an ugly thing to find.
      Did you apologise? Did you go after her? What happened afterwards?: I put a tenner in Maya's blazer. We haven't discussed it. >> She doesn't bring me things now. She goes to her mother, and I feel that.
  - text: (Turns his wedding ring) Renee said she's lonely. She wasn't having a go. She said, "I'm lonelier when you're here than when you're on nights." >> And I lay there next to her, knowing that all I had to do was put my arm out. I couldn't make it move.
    level: emotional
    emotions: sad, guilty, helpless
    key_phrase: lonelier when you're here
    reflection: You could hear how much she misses you, and you couldn't reach across.
    open_question: What did you want to do, lying there?
    confirmation: I couldn't reach across, no.
    transition: And people don't wait for ever.
    follow_ups:
      feeling: What Renee said got through. It was like a stitch. >> I love her. It's in there somewhere, like a file I can't open.
      thought: I thought, that's a fair assessment. And then, say something, man. >> Nothing came. I felt paralysed.
      meaning: It means my being there is worse than my absence. That's quite a finding. >> I'd thought turning up counted for something. It hurt.
      cause: Because when I'm on nights she can imagine me. When I'm there she can see I'm not. >> She explained it quite gently. I wish she'd shouted.
      What did you say? How did you respond?: I said I was sorry she felt that way. Like a letter from the council. >> She turned over. I don't blame her.
  - text: I'm scared they're getting used to it. They've stopped waiting for me to join in. They've sort of healed over, round where I was. >> I hear them laughing, and it stops when I come in. Not fear. Just politeness. That's worse.
    level: emotional
    emotions: scared, lonely, sad
    key_phrase: healed over
    reflection: You're frightened of losing your place with them while you're still in the house.
    open_question: What would you want them to know?
    confirmation: Losing my place, yes.
    transition: And the stupid thing is I think I'm doing it on purpose.
    follow_ups:
      feeling: Like a ghost with a door key. It's very lonely, and I did it myself. >> I'd not said lonely before. That's her word.
      thought: I think, they'd manage. It'd hardly be a change. >> I don't mean anything sinister. I mean if she asked me to go. It chills me.
      meaning: It means there's a window, and it's closing. I know about windows. >> I'm stood here watching it close. That's what frightens me.
      cause: They've had to. You can't keep leaving a gap for someone who doesn't come. >> It's healthy, really. It's just agony to watch.
      Do you think she might leave? Are you afraid of losing them?: Renee's not said she wants to leave. She's got a look, like someone working out a long sum. >> I've started dreading the answer.
  - text: (Voice thickens) I think if I let them near me, they'd get it on them. All of it, what I've seen. The best thing I can do for them is keep my distance. >> I take my boots off outside. It's the same principle. Only it's me that's the boots.
    level: core_belief
    emotions: ashamed, sad, lonely
    key_phrase: they'd get it on them
    reflection: You stay away out of love, because you feel that you'd contaminate them.
    open_question: What do you think they would choose, if you asked them?
    follow_ups:
      feeling: Sad. Properly sad. I only ever wanted to be a dad who was there. >> Mine didn't get the option. I've got it, and I'm sat in a Skoda.
      thought: When one of them hugs me I think, you don't know where I've been. >> I hold my breath till it's over. It's a wretched way to be a father.
      meaning: It means I've been calling it protection, and they've been getting it as rejection. >> That's a bad error. I feel sick about it.
      cause: Because they're the only clean thing I've got. I want there to be somewhere it hasn't been. >> And I'm lonely, out here, keeping it that way.
      What would they choose? Is that what they want?: My family would take me dirty. Renee's as good as said so. >> I've been overruling her on clinical grounds. That's arrogant, isn't it.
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
  self_view: I'd have to say I'm not much of a husband at present. Adequate provider. >> I'd hoped for a better write-up than that.
  onset: The car business started around March. I'd been quiet for a good year before that. >> It was five minutes, to begin with. These things creep, and it's alarming when you measure.
  frequency: After every shift, now. So four to six times a week. >> I did it on a rest day once, coming back from the shops. That worried me.
  trigger: It's worst when they're happy, funnily enough. Or when my son runs at me. >> It's such a long way up from where I am.
  impact: We don't row. We just do logistics. And my daughter's more or less stopped talking to me. >> It's all very civil. I find it quite desolate.
  behaviour: I find a job to do. There's always a gutter. Or I say I'm tired and go up. >> It looks like being helpful. I know it's hiding.
  coping: I stay useful. If I can't be good company I can at least do the ironing. >> It's not fooling anyone, and it's lonely work.
  aftermath: I go in, say the traffic was bad, and eat whatever's under the foil. >> She knows there wasn't traffic. We both let it go, and I feel worse.
  fear:
    - If I told Renee what's in my head, she'd have it in hers. You can't unhear it. >> She sleeps well. I'd hate to take that off her.
    - I'm afraid Renee would see what's left of me and decide it isn't enough. >> As long as I say nothing, she can think I'm in here somewhere. That's the fear.
  cause: I suppose I spend it all at work. There's a finite amount of attention and they're last in the queue. >> They're not dying, so they wait. It's triage, and it's not fair on them.
  function: Keeping it separate protects them. Work stays in the car. >> That was the theory. I seem to have stayed in the car with it.
  barrier: I wouldn't know where to start. It's been so long that anything I said would be an announcement. >> She'd turn the telly off. I dread that.
  exception: The one time it's all right is doing Isaac's hair on a Sunday night. He sits between my knees and goes on about sharks. >> My hands are busy and he doesn't ask me anything. I feel almost normal.
  origin: My mum did the same, after nights. She'd sit on the stairs in her coat. We knew to leave her. >> I hadn't thought of that in years. I used to hate it.
  others_view: Renee thinks I'm depressed. The kids think I'm tired. Dad's always tired. >> It's become my name, more or less. That's a sad thing to be known for.
  wish: I'd like to pull up, get out, and go in. And be glad. Like a normal man. >> I used to do a special knock. I'd like to want to again.
  scale: As a concern, home's about a seven. Higher than work, if I'm honest. >> I hadn't ranked them before. That's sobering.
  evidence_for: My wife says she's lonely, my daughter's stopped talking to me, and the room goes quiet when I come in. >> I'd not need a second opinion. It's painful.
  evidence_against: Isaac still runs at me. And Renee keeps a plate warm, every night. You don't do that for someone you're better off without. >> I'd not weighed the plate. That's rather got to me.
  alternative_view: It may be they don't need me on form. Just in the room. Tired would do. >> That's a lower bar than I've been failing to clear. It's a relief, if true.
  friend_perspective: I'd tell him to go in as he is. That his kids want their dad, not a performance. >> I'd think it was obvious. I feel a bit of a fool.
  next_step: I could go in within five minutes of parking, and say it's been a rough one instead of "busy". >> It's about six words. I've been less nervous of a roof.
  prediction: I'll be flat, they'll notice, and it'll spoil the evening. Seventy-five per cent. >> Though the evening's not up to much as it is. I'm a bit curious.
  has_told: I've not discussed home with anyone. Including the people in it. >> You're the first to hear about the car. It's embarrassing.
  Do you argue? Do you and your wife row? Are there arguments at home?: We don't row. It takes two, and I don't turn up. >> I think she'd welcome one. That's sad, isn't it.
  Do you talk about work at home? Do you tell your wife about your day? Do you bring work home?: I don't talk about it at home. I give the finish time and that's all. >> It was meant as a kindness. It's turned into a wall.
  Do you spend time with the children? What do you do with your kids? Do you do things as a family?: I drive them to things. I do Isaac's hair on Sundays. I'm present in the transport sense. >> We used to go to the lido, all of us. I miss that.
  Do you lose your temper at home? Do you shout? Are you irritable with them?: I never shout. I go short and cold, which I'm told is worse. >> I can see them checking my face. I hate that.
