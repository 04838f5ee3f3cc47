label: Dad and the home
cues: dad, father, care home, nursing home, dementia, Alzheimer's, visit, visiting, shepherd, promise, promised, caring for him, carer, looked after him, recognise you, wandering
example_responses:
  person_centred: You've cared for him for so long, and it still weighs on you every day.
  cbt: As you drive away from a visit, what do you find yourself saying about yourself?
  psychodynamic: I wonder what you've always hoped to hear from your father.
  integrative: We could think about the visits themselves, or about what they leave you with. Which matters more today?
  solution_focused: When a visit goes a little better, what are the two of you doing?
  motivational_interviewing: The visits cost you a great deal, and being a good son keeps you going back.
  gestalt: See him in his chair for a moment. What happens in you?
  existential: What is it like to be losing him while he's still here?
disclosures:
  - text: I was at the home on Sunday, seeing Dad. He was sat by the door with his cap on. He's there every day, they say, waiting for a lift back to the hill. >> Fifty years a shepherd, and his window looks on to the bins. I feel it like a stitch, every time I walk in.
    emotions: guilty, sad, helpless
    key_phrase: waiting for a lift
    reflection: He's waiting to go home, and it cuts you each time you see it.
    open_question: What is it like, walking in and finding him there?
    confirmation: It cuts, aye, every Sunday.
    transition: I did try to keep him.
    follow_ups:
      feeling: I feel like the man that's come with the wagon and isn't going to take him. >> It's guilt, from the car park on.
      thought: I think, I could just put him in the car. Who'd stop me? >> Then I remember the nights, and I hate myself for remembering.
      meaning: He never spent a day indoors in his life, and it's me that's got him behind a keypad. >> I know the number and he doesn't. That sickens me.
      cause: He thinks it's lambing and there's nobody with the ewes. >> He's frantic to be some use. I know just how he feels.
      What is the home like? Is he well looked after? Where is the home?: The home's in Alnwick. It's clean, and the lasses are lovely with him. It's just awful warm. >> I'd almost like something to complain about. There's only me to blame.
      What do you do when you visit? What do you talk about with him?: I take the mart prices and read them out. Then I say I'm just going to see to the dog, and I go. >> I've never once said goodbye. It feels a coward's way out of a room.
  - text: I had him with me three years. Washed him, shaved him, up four times a night, and then out on the round. Then in May he got out, and I found him in the burn in his pyjamas. >> He was stood up to his knees, calling a dog that's been dead since 1980. I'd slept through the door going.
    emotions: guilty, exhausted, frightened
    key_phrase: I had him with me three years
    reflection: You gave him everything you had for three years, and it's the one night you count.
    open_question: What did those years take out of you?
    confirmation: It's that night I count, right enough.
    transition: And he's gone downhill since he went in.
    follow_ups:
      feeling: I've never had a fright like that empty bed. I can still taste it. >> And he was that light, when I carried him up. It broke my heart.
      thought: I thought, you'd one job, and you slept. >> I've not had a whole night since. I don't feel I've the right.
      meaning: That night was the end of it. The social worker came on the Monday. >> It felt like having stock taken off you for neglect.
      cause: I'd been up three nights running, and I just went out like a lamp. >> Anybody would, they tell me. It doesn't ease it.
      Did you have any help? Did anyone help you care for him? Who looked after him while you worked?: A carer came while I was on the round. The rest was me, and Lesley for the first year. >> They offered more and I said we were fine. I was too proud, and I regret it.
      Was he hurt? Was he all right afterwards? What happened after you found him?: He took a chest infection, and had three weeks in hospital. He went from there to the home in June. >> He never saw the house again. I feel I tricked him.
  - text: Dad doesn't know me now. He thinks I'm a man from the mart. He's very civil. He told me he has a son, but he never comes. >> I said, "I expect he's busy, Jack." He said, "Aye, he was never much." And offered me a biscuit.
    emotions: hurt, sad, invisible, heartbroken
    key_phrase: he never comes
    reflection: You're there every week, and to him you're the son who stays away.
    open_question: What did it do to you, hearing that?
    confirmation: I'm sat right there, and I never come.
    transition: And he's a right to think badly of me.
    follow_ups:
      feeling: It was like being kicked by something you're trying to help. You can't blame it, but you're still winded. >> I ate the biscuit. I didn't know what else to do.
      thought: I thought, so that's what he reckoned, all along. It's just the manners have worn off. >> I can't get it out of my head.
      meaning: It means those three years have gone. He was the only one that saw them. >> It's as if I never did it. I feel wiped.
      cause: The nurse says he's looking for a lad of twenty, so a grey beard's no good to him. >> It makes sense. It doesn't stop it hurting.
      When did he stop knowing you? When did he last recognise you?: The last time he had my name was July. He said, "Owen, that gate wants tying." >> If I'd known it was the last, I'd have stopped longer.
  - text: (His jaw works) I promised him. When he was first told, he got hold of my wrist and said, "You'll not put me in one of them places." And I said, "Never, Dad." >> It's the only thing he ever asked me for. I signed the form on the bonnet of the van.
    level: emotional
    emotions: guilty, ashamed, sad
    key_phrase: I promised him
    reflection: You gave your word out of love, and having to break it is tearing at you.
    open_question: What has it been like, living with that promise?
    confirmation: I gave my word and I broke it.
    transition: And there's worse than that.
    follow_ups:
      feeling: I feel like a Judas. I can still feel where he had my wrist. >> He's forgotten it, so I've to remember for the both of us.
      thought: I think, he'd have kept his. He'd have dropped in his tracks first. >> I've never come up to him, and that's the proof.
      meaning: My word was about all I had. I wasn't clever, but if I said a thing, it was so. >> I don't know what I am without that. Not much.
      cause: I signed because he'd have died, at mine. I do know that. >> I sometimes think he'd have preferred it, and I feel I robbed him.
      Did you know what you were promising? What would he say if he understood? Would he forgive you?: Neither of us knew what was coming. In his right mind he'd maybe say, "You can't lamb a whole hill by yourself." >> Dad did say once that you can't lamb a whole hill by yourself, about a neighbour. I wish I could hear it about me.
  - text: (Almost whispering) The first night he was away, I was glad. I lay in that quiet house and thought, thank God. There'd been nights I'd stood at his door and wished he'd not wake. >> It was my own father I wished that on. I've never said it to a living soul.
    level: emotional
    emotions: ashamed, guilty, relieved
    key_phrase: I was glad
    reflection: You were so worn out that you longed for it to end, and you've been ashamed ever since.
    open_question: How is it to have let someone hear that?
    confirmation: I've been ashamed from that night on.
    transition: So I know what I am.
    follow_ups:
      feeling: I feel dirty with it. The lasses at the home tell me what a good son I am, and I can't look at them. >> The gladness only lasted the one night. The shame's stopped on.
      thought: I think, you didn't sleep through that door by accident. >> I don't believe that, in daylight. But it gnaws at me.
      meaning: It spoils all the rest. Every time I was gentle with him, there was that underneath. >> I'd thought it was love. Now I don't know.
      cause: I'd not had four hours together in three years. I was past myself. >> I'd forgive it in a dog. I can't seem to in me.
      Did you ever lose your temper with him? Were you ever unkind to him?: I never laid a hand on him. I shouted once, over a wet bed, and he said sorry like a little lad. >> I'd give a lot to have that back.
  - text: I failed him. When it came to the one thing that mattered, I hadn't enough in me. I don't see that I've any right to a life, when I've taken his off him. >> So when I feel bad, there's a part of me says, good. That's about the going rate.
    level: core_belief
    is_risk_cue: true
    emotions: guilty, worthless, hopeless
    key_phrase: any right to a life
    reflection: The guilt is so heavy that you feel you've no right to live. Are you thinking of ending your life?
    open_question: When you say you've no right to a life, have you been having thoughts of suicide?
    follow_ups:
      feeling: It's like a sentence that's been passed. I'm not even fighting it. >> There's a grim kind of peace in agreeing with the judge.
      thought: It goes, he's locked in there, so why should you be out here? >> It comes whenever anything's nearly nice.
      meaning: It means getting better would be getting away with it. >> I'd not seen that till now. No wonder I'm stuck.
      cause: I was reared that you don't leave one out on the hill. Whatever the weather, you go back. >> And I left him. There's no allowance in it for being tired.
      What would have been enough? What more could you have done? Could anyone have done it?: To keep him safe I'd have had to never sleep. They've six staff on, at the home, and they go off at eight. >> I'd never counted the staff at the home before. It's an odd feeling.
answers:
  What have you told him? What things have you told your dad? What do you say to him?: I've told Dad I'm sorry, and that I'm tired. And that I mightn't be in so much. >> He patted my hand. It near finished me.
  feeling:
    - With Dad it's guilt, first and last. And I miss him, with him sat there in front of me. >> You can't grieve a man who's eating a biscuit. It's got nowhere to go.
    - I feel lost without him to see to. I still wake for his three o'clock. >> I cursed it at the time. I'd not reckoned on it being what held me up.
  thought:
    - I think, a better son would have kept him at home. >> It's there all the way to Alnwick and all the way back. I'm sick with it.
    - I think, that'll be me in thirty years, and my daughter in the car park, getting her face ready. >> I can't abide the thought.
  body: My chest goes tight at the smell of the place. I come out with a head like a bucket. >> I've to stand by the car and get some cold air into me.
  example: The other Sunday he followed me to the door and got his fingers round it. A lass had to undo them, one at a time. >> I could hear him from the car. I don't remember the drive home.
  meaning: The hardest part with Dad is that it's too late. Whatever we were going to say to each other, we'll not now. >> I'd always thought there'd be a day, leaning on a gate. I feel cheated of it.
  self_view: I think I'm a man that gives up when it gets heavy. >> I never used to think so. It's a sour thing to find out.
  onset: Dad started forgetting six years back, and came to me three years ago. The guilt dates from June. >> I sewed his name in his socks, and I've not felt clean since.
  frequency: I go every Sunday, and Wednesdays if I can face it. It takes me till about Tuesday to come round. >> So there's not much of the week that's clear of it.
  trigger: It's his stick that sets me off, in the porch. They'd not let him have it. >> He dressed the horn himself. I feel accused every time I go out.
  impact: Looking after Dad cost me my marriage, near enough, and most of my friends. And I've not even got him to show for it. >> I feel like I spent everything on a thing that fell down.
  behaviour: After a visit I drive about, sooner than go home. Then I have more cans than I should. >> Sunday nights are the worst I have.
  coping: I take the dog in with me. He knows her, or he knows she's a dog, and it gives us both somewhere to look. >> I couldn't get through the door without her.
  aftermath: When I come away from Dad I'm hollowed out. I'll not speak again till Monday's sorting. >> That's when my thoughts get blackest.
  fear:
    - I'm afraid that somewhere in there he knows fine what I did. >> He looks at me sometimes, quite sharp. It turns me cold.
    - I'm afraid he'll go on for years by that door. He's a heart like a tractor. >> And I'm afraid of him dying. There's no way it can go that I can stand.
  cause: I suppose I thought if I did this one thing right, he'd think well of me at last. >> It was a daft time to try and impress him. It makes me sad for the pair of us.
  function: Feeling bad is the one thing I can still do for him. >> If I was easy about it, he'd have nobody minding at all.
  barrier: They've a group for relatives, with a nurse. I can't go and be told I did my best. >> I'd either walk out or break down, and I'm scared which.
  exception: One day in September I whistled a tune, not thinking, and he came in on the second part. Note perfect. >> We went through it twice. I had my dad for about a minute, and I was happy.
  origin: I was always trailing up the hill behind him, trying to keep up. He never looked round. >> He took it for granted I'd be there. I took it he didn't care if I was.
  others_view: Everybody says I did more than most would, and should have given in sooner. >> They mean it well. It runs off me like rain off a fleece.
  wish: I'd like to take him up the hill once more, and have him know it, and know me. >> I'd settle for him not waiting by that door. That's what I ache for.
  scale: The guilt over Dad's about seven out of ten through the week, and off the end on a Sunday. >> It's not worn down any since June.
  evidence_for: I said I'd keep him and I didn't. And he's failed badly since he went in. >> That's two hard facts. I break my shins on them daily.
  evidence_against: He was failing before. He's put weight on there, and he's not been in any burns. The nurse said she'd never known one man manage so long. >> I don't often let that side speak.
  alternative_view: Maybe what he was really asking was not to be abandoned. And I do keep turning up. >> I'd like that to be it. I'm wary of letting myself off.
  friend_perspective: I'd tell another fellow he'd done three years of nights on top of a day job, and he should be ashamed of nowt. >> I'd buy him a pint. I feel a lump, thinking of it.
  next_step: I could ask if I can take Dad out in the car one fine day, as far as where he can see sheep. >> It might upset him. But I feel a flicker at the idea.
  prediction: If I took Dad out, I expect he'd find fault with the sheep, and not want to go back in. >> It'd be a bad hour after. It might be worth it for the good one.
  has_told: I've told nobody how it is with me over Dad. I say he's settling. >> My sister likes to hear that. I feel very much on my own with it.
  What is wrong with your dad? What is his diagnosis? How long has he had dementia?: Dad has Alzheimer's. He was told five years ago, and it had been coming a while. >> I first knew when he miscounted sheep. I felt the ground shift.
  How old is your dad? What age is your father?: Dad's eighty-four, and still has a grip like a vice. >> It's cruel, the body lasting so well.
  Does your sister help? Does anyone else visit him?: Moira comes up from Darlington every couple of months, with a plant. Otherwise it's me. >> I don't hold it against her. Well, I do a bit.
  Who pays for the home? Is it expensive? Are you worried about the fees?: The council pays most of it. Dad never owned anything but dogs. I put a bit to it each month. >> I've set that up so it carries on by itself, whatever happens. It eased my mind.
