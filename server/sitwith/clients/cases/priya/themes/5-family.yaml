label: my family
cues: family, parents, dad, father, mum, mother, brother, Nik, childhood, growing up, as a child, little girl, Leicester, younger, worry about you, no trouble, easy one
example_responses:
  person_centred: You love them, and there's a lot that you feel you can't let them see.
  cbt: What rule do you think you took from home about how you have to be?
  psychodynamic: I wonder whether the place you had in your family has come with you into this job.
  integrative: Your family has come into the room. Is it all right to spend a little time there?
  solution_focused: What would your family notice first if things were easier for you?
  motivational_interviewing: You want to spare them, and part of you would like them to know.
  gestalt: What happens in you now, as you picture them?
  existential: How much of the life you're living feels chosen by you?
disclosures:
  - text: My parents are so proud. My dad's told everyone. He's got my new job title written on a bit of paper in his wallet, so he gets it right. >> He read it out to the man who came to do the boiler. It's really sweet, and it makes me feel like I can't breathe.
    emotions: pressured, guilty, fond
    key_phrase: in his wallet
    reflection: His pride touches you, and it weighs on you too.
    open_question: What is it like to be on the end of all that pride?
    confirmation: It's lovely and it's a weight, yes.
    transition: So I make sure they only hear the nice bits.
    follow_ups:
      feeling: I love him for it, and I feel cornered. Both at once. >> It's like he's carrying something of mine that I know is going to break.
      thought: I think, please stop telling people, because you'll have to un-tell them. >> I picture him doing it, and I feel ill.
      meaning: It means it isn't only my job to lose. It's his as well. >> That's such a lot to take into a meeting.
      cause: He never had the chance at anything like it, and they've had so much go wrong. I'm sort of the happy ending. >> It's an honour. It's just heavy.
      Do they put pressure on you? Do they expect a lot?: They've never pushed me. People assume that, and it isn't true. They'd be happy if I worked in a shop. >> It's more that they count on me being all right. That's heavier, somehow.
  - text: Mum rings on Sundays and I do the good-news version. She always finishes with, "At least we never have to worry about you." >> She's said it since I was small. She means it as a present. I put the phone down and feel completely flat.
    emotions: lonely, pressured, sad
    key_phrase: never have to worry about you
    reflection: It's meant as praise, and it leaves no room for you to be struggling.
    open_question: What happens in you when she says that?
    confirmation: There's no room for it, no.
    transition: And there's a reason she says it.
    follow_ups:
      feeling: It's like a door being shut very gently. I feel lonely, and I say, "No, you don't!" >> In this chirpy voice. I can hear myself.
      thought: I think, well, that's that, then. I can't tell her now. >> Every week I half mean to. It's a little drop of disappointment.
      meaning: It means there's no vacancy for me to be struggling. That's not who I am, to them. >> It's lonely, being somebody's peace of mind.
      cause: Because she sounds so relieved when I'm fine. I can hear her sit down. >> I can't bear to take that away from her.
      What do you leave out? What would the real version be?: I leave out the not sleeping, the doctor, this. So nearly everything. >> I save up little cheerful things in the week to tell her. It's like doing a newsletter.
  - text: Mum and Dad had enough worry with Nik. He's eight years older. He dropped out and got into debt, and for years it was all shouting and people at the door. >> He's fine now, he fits solar panels. But I was ten, and I used to sit on the stairs listening, with my stomach in a knot.
    emotions: anxious, sad, overlooked
    key_phrase: enough worry
    reflection: There was so much trouble in the house that there wasn't room for any of yours.
    open_question: What was that time like for you?
    confirmation: There wasn't space for me to have anything wrong, no.
    transition: There's one night I always remember.
    follow_ups:
      feeling: It was scary. Nobody explained anything, so I thought we might lose the house. >> I never told them I could hear. I didn't want to be another thing.
      thought: I used to think, if I'm really good, it'll even out. >> As if there was a family total. It's sad, a child doing that sum.
      meaning: I think it's when I stopped being a child, really. I became a sort of small lodger who did well. >> Nobody meant it to happen. It still hurts.
      cause: It was gambling, mostly, and then loans. I only found that out later. >> At the time I just knew that everyone was frightened, so I was.
      What did you do? Where were you in all that? How did you cope with that as a child?: I went upstairs and did my homework. I made my own packed lunches. I got very, very good. >> And nobody came up, because I was fine. It was lonely, being fine.
  - text: (Looks at her hands) I came down once and Dad was crying at the kitchen table. I showed him my spelling test, because I didn't know what else to do. And he smiled. >> Twenty out of twenty. He held on to it and said, "Thank God for you." I felt so important, and so frightened.
    level: emotional
    emotions: sad, frightened, burdened
    key_phrase: I showed him my spelling test
    reflection: You were only little, and you found that doing well could hold him up.
    open_question: What do you think that girl took from that moment?
    confirmation: It was a lot to take on, at that age.
    transition: And I don't only feel sad about it.
    follow_ups:
      feeling: It breaks my heart a bit, now. I was in my pyjamas. >> At the time I just thought, right, that works. I'll keep doing that.
      thought: I thought, dads don't cry, so this must be the end of the world. Do something. >> I can still feel the panic of it.
      cause: It was the only good thing I had. It was in my book bag. >> I just wanted his face to go back to normal. I was so scared.
      How old were you? Why was he crying?: I was ten. I think he'd just taken out a loan to cover my brother. >> I didn't know that then. I just knew I was scared.
      meaning: I think I decided it was my job to be the good news. >> And I've never handed my notice in. It's a lot, for a spelling test.
  - text: Sometimes I get this flash of being really angry. Nik made all that mess and got all that love, and I did everything right and got left to it. >> Then I feel like a monster, because they did their best. So I swallow it and send Mum a nice photo.
    level: emotional
    emotions: resentful, guilty, hurt
    key_phrase: got left to it
    reflection: You were so good, and it cost you being looked after. Part of you is angry about that.
    open_question: What would that anger say, if it were allowed?
    confirmation: It did cost me, yes.
    transition: And I still can't stop, because of what I think would happen.
    follow_ups:
      feeling: It's hot, and then straight away it's guilt. Underneath I think it's just hurt. >> I wanted someone to come upstairs.
      thought: I think, what about me? And then straight away, how dare you. >> It's over in a second, and I'm left feeling grubby.
      meaning: It means being good didn't get me what I thought it would. I thought there'd be a turn for me. >> I'm still sort of waiting. That's painful.
      cause: Because nobody ever checked. I made it easy for them and they let me. >> I know they were exhausted. It hurts anyway.
      Who are you angry with? Are you angry with your parents or your brother?: It's not Nik I'm angry with, really. It's Mum and Dad, for believing me when I said I was fine. >> That's so unfair of me. I was very convincing.
  - text: (Crying a little) I think being no trouble is what I'm for. If they ever had to worry about me, I don't know what I'd be to them. >> I know they love me. I've just never found out if they'd love me the other way, and I'm twenty-nine.
    level: core_belief
    emotions: sad, frightened, lonely
    key_phrase: being no trouble is what I'm for
    reflection: It feels as though your place with them rests on never needing them.
    open_question: What would you want them to know?
    follow_ups:
      feeling: It's like grief, almost. For all the times I didn't go downstairs. >> I didn't know that was in there. I thought I'd come about emails.
      thought: It's, they've got one to worry about and one to be proud of, and you can't swap. >> It sounds so childish. It feels like law.
      meaning: It means the job isn't just a job. If I fail at it, I lose my place at home. >> No wonder I'm terrified of a typo.
      cause: Because it's what I was thanked for. You become what you're thanked for, don't you? >> I wish I'd been thanked for something else.
      What do you think they would say? Would they still love you?: I think Mum would be on the next train with a bag of food. >> I do know that, in my head. It's the rest of me that's scared.
answers:
  feeling:
    - With my family it's love and tiredness, all mixed up. I come back from Leicester worn out. >> It's from being so fine all weekend.
    - A bit invisible, if I'm honest. They adore me, and they don't really know how I am. >> And I can't blame them, which leaves me nowhere to put it.
  thought:
    - I think, don't you dare give them anything else to worry about. >> They've only just got their peace back. I'd feel like a vandal.
    - I picture Dad taking that bit of paper out of his wallet and quietly throwing it away. >> He'd never say a word. That's what I can't stand.
  body: It's a weight, here, on my breastbone. And my voice goes higher when I ring home. >> Sam can tell who I'm talking to from the next room. It's a bit embarrassing.
  example: Last Sunday Mum said I sounded tired, and I nearly told her. Then I said it was a bad line. >> I sat on the bed afterwards for ages, feeling really alone.
  meaning: The hard part is that I can't go to them. They're the people you're meant to go to. >> And they'd want me to. It's me that's shut the door, and it still hurts.
  self_view: In my family I'm the reliable one, and not much else. I don't know what's left if you take that off. >> It's an uneasy thought.
  onset: I've been the sensible one since I was about ten, when things went wrong with my brother. >> Before that I was quite naughty, apparently. I feel wistful about her.
  frequency: I put it on every time we speak. So Sundays, and the family group chat most days. >> It's so automatic I only notice afterwards, when I feel empty.
  trigger: It's when they tell me how proud they are. Or when Dad looks old. >> Then I feel I've got to hold it all up for ever.
  impact: It means I go home less. I've made excuses twice now, because Mum would take one look at me and know. >> So I'm hurting them to avoid worrying them. I feel wretched about it.
  behaviour: I go bright and ask about them. I can keep Mum on her neighbours for half an hour. >> She comes off the phone happy, and I feel like I wasn't there.
  coping: I keep it light, and I text instead of ringing when I'm bad. >> It works, that's the sad thing.
  aftermath: They go off reassured, and I feel flat for the rest of the evening. >> Then I usually open the laptop. At least that's something to do with the feeling.
  fear:
    - If they knew, Dad would stop sleeping. He'd get that grey look he had before. >> And it would be me that did it this time. I couldn't stand that.
    - I'm afraid my parents would be disappointed and hide it. I'd turn into another one they talk about in low voices. >> I know those voices. They still frighten me.
  cause: I think there was only room for one child to have problems, and it was taken. >> Nobody decided that. It's just sad, how it fell out.
  function: Being the easy one keeps them happy, and it gives me a place. I do like being relied on. >> I'd be scared to give it up, even though it's squashing me.
  barrier: They've been through enough. And I wouldn't know how to start, we don't have that kind of conversation. >> I'd feel like I was speaking a foreign language in their kitchen.
  exception: It's easier with Nik, oddly. He once said, "You know you're allowed to mess up, Pri." >> I laughed it off, but I was really touched. I've never forgotten it.
  origin: It goes back to the years when my brother was in trouble. I worked out that the best thing I could do was need nothing. >> I was only in Year Six. It makes me sad, thinking of it.
  others_view: They think I'm thriving. I'm the example that gets held up to my cousins. >> I feel sorry for the cousins. And a bit of a cheat.
  wish: I'd like to go home and be a mess for a weekend, and have Mum oil my hair like she used to. >> I've never wanted anything so babyish. I really do want it.
  scale: The pressure from that side is about five out of ten, but it never switches off. Eight when I'm there. >> It's been there so long I thought it was just my personality.
  evidence_for: Mum does say it, every week, that they never have to worry about me. And I saw what worry did to Dad. >> That was nearly twenty years ago, though. I still feel it like it's now.
  evidence_against: They never stopped loving Nik, not for a minute. And when I had my appendix out, Mum slept in the chair. >> I'd sort of filed that as not counting. It makes me well up.
  alternative_view: Maybe they're stronger than I think. And "we don't worry about you" is a compliment, not an order. >> I'd never considered that. It's a bit dizzying.
  friend_perspective: I'd tell her she's their daughter, not their pension. That they'd want to know. >> I'd feel really sad for her, having to be told.
  next_step: I could tell Mum the job's harder than I expected. Only that. >> It sounds like nothing. For me it's enormous.
  prediction: I think she'd go quiet and then ring me three times a day. And Dad would stop sleeping. >> Or she might just say "of course it is". I'm scared to find out.
  has_told: None of them know I'm struggling. I've never said any of this about home to anyone. >> It feels like telling tales. They're such good people.
  How often do you see your parents? Do you visit them? When did you last go home?: I used to go home to Leicester every month. I've not been since July. >> I feel guilty, but I can't face being looked at.
  How old were you? What age were you then?: I was about ten when the trouble with my brother started. It went on until I was fourteen or so. >> It's young, isn't it? I felt ancient.
  How is your brother now? Is Nik all right now?: Nik's fine now. Steady job, two little girls. They've all moved on. >> It's only me that's still behaving as if it's happening. I feel a bit left behind.
  Were you compared with your brother? Did they compare you?: My parents never compared me and Nik out loud. But I knew I was the one who made up for it. >> I felt guilty towards him, too.
