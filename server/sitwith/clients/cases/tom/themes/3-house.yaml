label: the lads in the house
cues: housemate, flatmate, the lads, Josh, Femi, Ollie, kitchen, downstairs, knock, mates, pub, climbing, group chat, next year's house, left out, invite, avoid them
example_responses:
  person_centred: They're only a staircase away, and it feels a very long way.
  cbt: When you hear them downstairs, what do you expect would happen if you joined them?
  psychodynamic: I wonder whether being at the edge of a group is somewhere you've been before.
  integrative: The house seems to be part of this. What would you like me to understand about it?
  solution_focused: When was it last a bit easier to be around one of them, and what helped?
  motivational_interviewing: Keeping out of their way spares you something, and you miss the company.
  gestalt: What do you notice in yourself as you talk about them?
  existential: What is it like to be alone in a house full of people?
disclosures:
  - text: I live with three lads. They're sound. I just listen at my door till the kitchen's empty, before I go down. >> I know all their footsteps. It's like being a mouse, only I pay rent.
    emotions: lonely, awkward, anxious
    key_phrase: till the kitchen's empty
    reflection: You like them, and you're arranging your day so as not to meet them.
    open_question: What is it like, waiting behind that door?
    confirmation: I'm hiding from people I like, yeah.
    transition: It wasn't like that last year.
    follow_ups:
      feeling: Tense. And hungry, usually. >> Then I feel ridiculous, because it's only Femi making pasta.
      thought: I think, if I go down they'll say "he's alive!" >> They mean it nicely. I just want to go through the floor.
      meaning: It's my house, and I creep about in it. >> There's nowhere I can properly relax.
      cause: If I go down, the lads'll ask what I've been up to. >> It's such an easy question. I dread it.
      Who do you live with? Who are the three lads? What are they like?: I live with Josh, Femi and Ollie. We were on the same corridor in halls. They're loud, but nice loud. >> I was dead pleased when they asked me to share.
      What if they don't leave? How long do you wait?: I can wait an hour for the kitchen, sometimes. If they've got people round I just don't have tea. >> I keep cereal upstairs now. It's a bit grim.
  - text: Me and Josh used to go climbing every Wednesday. He kept knocking for me, this term, and I kept saying next week. He's stopped knocking. >> I still hear him get his bag. He sort of slows down at the bottom of my stairs, and I hold my breath.
    emotions: sad, guilty, lonely
    key_phrase: He's stopped knocking
    reflection: You couldn't say yes, and it still mattered that he asked.
    open_question: How are Wednesdays for you now?
    confirmation: I liked being asked. Even saying no.
    transition: And now there's next year coming up.
    follow_ups:
      feeling: When Josh stopped knocking I was relieved, the first week. Then gutted. >> I got what I asked for. I can't really moan.
      thought: When Josh stopped knocking I thought, that's fair. That's about how many goes you get. >> It still felt like missing the last train.
      meaning: That knock was the last thing in my week with a time on it. >> I miss it more than the climbing.
      cause: I said no to Josh because I'd no energy, and he'd have seen something was up. You can't hide much on a wall. >> I didn't want him to see me rubbish.
      What was climbing like? What did you like about climbing?: You sit on a mat next to someone, looking at the same wall. You don't have to chat. Then chips. >> It's the most comfortable I've been with anyone.
      When did he stop? How many times did he ask?: Josh knocked five Wednesdays running. Stopped a fortnight ago. >> Five's a lot, really. I feel bad about every one.
  - text: The lads are looking at houses for next year. I heard through the floor. Ollie said, "Is it three or four, then?" And nobody said anything. >> Then someone put the kettle on. I lay there with my heart going, waiting for one of them to say four.
    emotions: hurt, worried, left out
    key_phrase: three or four
    reflection: You were listening for someone to count you in, and it didn't come.
    open_question: What did you make of that silence?
    confirmation: I just wanted one of them to say it.
    transition: I hear a lot through that floor.
    follow_ups:
      feeling: It winded me a bit. >> I didn't think I could still get hurt by stuff. So that's something.
      thought: I thought, they want it to be three, and they're too nice to say. >> I've gone over it so much I've worn it out.
      meaning: If I'm not with them, I don't know anybody. I'd be in with strangers off a website. >> That really worries me.
      cause: They probably don't know if I'm still at uni. I've not told them. >> So it's a fair question. It hurt anyway.
      Do you want to live with them? Have you told them you want to stay?: I want to stay with them. I've not said. >> It feels cheeky to ask, when I've been such a ghost.
      When did you hear that? When do they have to decide?: It was a week last Sunday. People sign before Christmas. >> So there's a clock on it, and I'm lying there listening to it.
  - text: (Rubs his nose with his sleeve) When they're all laughing downstairs, I turn my stuff off so I can hear. It's dead lonely. >> I can't get the words, just the tune of it. Sometimes I know exactly what I'd have said.
    level: emotional
    emotions: lonely, sad, left out
    key_phrase: so I can hear
    reflection: You want to be among them so much that you listen from upstairs.
    open_question: What do you miss most about being down there?
    confirmation: I do want to be down there.
    transition: And then something nice happened, and that was worse.
    follow_ups:
      feeling: It aches a bit. Like being sent to bed early in summer. >> Except nobody sent me.
      thought: I think, go on, it's thirteen stairs. >> Then I think, they'd stop laughing to be nice to me. So I stay put.
      meaning: It sounds exactly the same as when I was there. >> That's what gets me. There's no hole in it.
      cause: It's company, sort of. It's the most I can manage. >> I'd rather have it through a floor than not at all.
      What are they laughing at? What do they do downstairs?: It's usually Mario Kart they're laughing at. Or Ollie's cooking. >> I had the end of the settee, by the radiator. I loved that spot.
  - text: Josh left a plate outside my door. Fajitas, with foil on. I ate them on the floor and nearly cried. I've not even said thanks. >> He'd left the peppers out, because I don't like them. I feel so bad that he remembered that.
    level: emotional
    emotions: guilty, touched, ashamed, sad
    key_phrase: left a plate outside my door
    reflection: His kindness got right through, and you haven't known how to answer it.
    open_question: What did that plate say to you?
    confirmation: It got to me more than anything has.
    transition: I can't work out why he'd bother.
    follow_ups:
      feeling: Sort of warm and awful together. >> I'd thought I was getting away with it. It meant he knew.
      thought: I thought, text him. Just put "cheers". >> Then it was the next day, and it needed more than cheers. I'm ashamed of that.
      meaning: Somebody thought about me when I wasn't in the room. >> I didn't really know that happened.
      cause: If I thank Josh, he'll ask if I'm okay, and I'll have to answer. >> I'm scared what my face would do.
      When did he leave the plate? Did he say anything? Was there a note?: Last Thursday. No note. He just tapped once and went back down. >> I've washed the plate. It's the only one I have washed.
  - text: (Quietly) I don't think I'm anyone's actual friend. I'm just someone people don't mind. I make the numbers up. >> Like the plain one in a multipack. Nobody's against it. >> So I've never asked anyone for anything. I don't think I've got the credit.
    level: core_belief
    emotions: unwanted, lonely, sad, ashamed
    key_phrase: someone people don't mind
    reflection: You feel put up with, and it's hard to believe anyone would choose you.
    open_question: How long have you seen yourself that way?
    follow_ups:
      feeling: Small. It's an old feeling, it's not just this year. >> I'm usually all right with it. Saying it's made me sad.
      thought: I think, they'd have had whoever got that room in halls. >> It was alphabetical or something. I was just lucky.
      meaning: It means I'm fine to have around as long as I'm no effort. >> And now I'm effort. So I'm keeping my head down.
      cause: I've always got in with people by standing near them till it's normal. >> So I've never found out if anyone would pick me.
      How would you know if you were a real friend? What would a real friend do?: They'd notice if you weren't about, I suppose. Come and knock. Bring you food. >> Oh. Yeah, all right. I heard that.
answers:
  feeling:
    - Round the lads I feel awkward. Like a lodger they've inherited. >> I used to feel easy with them. I hate that it's gone.
    - Lonely, I suppose. Which is daft, with four of us and one bathroom. >> I can go three days without using my voice, if nobody rings.
  thought:
    - I think, the lads are sick of me, they just won't say. >> So I stay out of the way, as a favour. It feels rotten.
    - I think I'd bring the mood down if I went in with the lads. >> I'd be sat there like a wet coat. I couldn't stand that.
  body: If I hear someone on the stairs I freeze. My throat shuts. >> Then my voice comes out croaky, and I'm embarrassed about that too.
  example: I met Femi on the landing on Monday. He said, "You good?" I said, "Yeah, you?" and went in the bathroom. >> I didn't need the bathroom. I stood in there feeling a prat.
  meaning: They're the best mates I've had, and I'm letting it go cold. >> It took me a year to get that comfortable. It's sad.
  self_view: I think I'm a bad mate. The weird one upstairs. >> Every house has one. I never thought it'd be me.
  onset: I started dodging them when I stopped going in. So they wouldn't ask. >> It was only meant to be for a few days. Now I feel stuck with it.
  frequency: I avoid them every day. I see one of them maybe twice a week, by accident. >> It takes a lot of planning. It's tiring.
  trigger: Teatime's worst, when they're all in. Or Fridays, when they're getting ready. >> The whole house smells of deodorant, and I feel really left out.
  impact: I've basically got no one to talk to now. And I eat at stupid times. >> I'm getting rusty at people. That worries me.
  behaviour: I put my headphones on, so I can say I didn't hear. >> There's usually nothing playing. I feel sly.
  coping: I put a thumbs up in the house chat now and then. And I do the bins, at night. >> It's so they know I'm not being funny with them. I hope they get that.
  aftermath: When I've dodged them I'm relieved, till I'm back upstairs. >> Then it's just me and the toast, and I wish I'd been caught.
  fear:
    - I'm scared the lads'll ask what's wrong, all looking at me, and I won't be able to say. >> And it'll go quiet. I dread that quiet.
    - I'm scared the lads'll get a place without me, and be really nice about it. >> I'd say "no worries". It'd flatten me.
  cause: I've got nothing to tell them. You need to have done something, to have a conversation. >> I feel like I'd be turning up with no bottle.
  function: If they don't see me, they can still think I'm the same as last year. >> I'm sort of saving my place. I'm scared of spoiling it.
  barrier: It's been so long that going downstairs would be an event. >> I just want to already have done it. The fuss puts me off.
  exception: The smoke alarm went one night and we all ended up in the yard. I said something about Ollie's dressing gown, and they laughed. >> It was five minutes. I felt brilliant, for me.
  origin: At school I was on the edge of a group. If I was off, nobody texted. >> I didn't blame them. It did hurt a bit.
  others_view: The lads might think I've gone off them. >> I've only just thought of that. That's horrible, if they do.
  wish: I'd like to be on the settee with them, not talking, and nobody making anything of it. >> That's all I ever did anyway. I was happy with it.
  scale: The loneliness is about a six out of ten. Nine on a Friday. >> I didn't think it'd be that high till you asked.
  evidence_for: The lads have stopped asking me to stuff. And nobody's talked to me about next year's house. >> I did say no about twenty times. It still stings.
  evidence_against: They've kept me in the chat. Josh saves me food sometimes. Femi took my washing out and folded it. >> You wouldn't fold it, if you were sick of someone. That's quite nice to think.
  alternative_view: Maybe the lads don't know what to do either. They're only twenty. >> We might all be listening through the same floor. That's sort of sad and funny.
  friend_perspective: I'd say, just go and sit there, they'll be glad. You don't need a speech. >> I'd be glad, if it was one of them.
  next_step: I could make a brew while somebody's actually in the kitchen. >> A kettle's about three minutes. I'm nervous, but I could last that.
  prediction: If I went in, the lads would go quiet and look at each other, I reckon. >> Or Josh would just shove up. I'd like to think that.
  has_told: I've not told the lads anything. I said my timetable's mostly online. >> Femi's girlfriend does geography. So that's embarrassing.
  Do you get on with your housemates? Have you fallen out? Has there been an argument?: We get on fine. Nobody's fallen out. >> There's nothing to make up, even. I almost wish there was.
  Have your housemates noticed? Do they know you are not going in? Have they said anything?: The lads must've noticed. My coat's not moved. >> Nobody's said it straight out. I'm grateful, and a bit let down.
  Do you go out with them? When did you last do something together?: I've not been out with the lads since the start of October. We went to the pub for Femi's birthday. >> I left at nine without saying. I felt like I was behind glass.
  How did you meet them? How long have you known your housemates?: I met the lads in halls, first week. Josh needed a tin opener. >> Best thing Mum ever packed. I was so relieved to know someone.
