label: things with my mum
cues: mum, mother, interpret, interpreting, interpreter, translate, translating, eldest, her appointments, cancer, biopsy, her illness, when you were eleven, trust in God, tawakkul, weak faith, aunties
example_responses:
  person_centred: You've been the one your family turns to for a very long time.
  cbt: What rule do you think you took from those years, and how does it show up now?
  psychodynamic: I wonder whether this year's fear has woken a much older one.
  integrative: This feels important. Shall we leave this week's worries for a while and stay with it?
  solution_focused: What have you learnt from your mum about getting through frightening times?
  motivational_interviewing: Being there for your mum matters to you, and you're wondering how much one person can hold.
  gestalt: As you talk about your mum, how old do you feel?
  existential: How do you make sense, for yourself, of what is in your hands and what isn't?
disclosures:
  - text: And I've got Mum's appointments as well, she's got her eyes on Monday and her feet on Thursday. Her English is fine now, she watches Bake Off, but it's always me that goes. There's five of us, and my brother lives literally above her. >> I've done the family's talking since I was seven. Gas board, housing, parents' evening, including my own. I don't mind, I'm just so tired.
    emotions: burdened, tired, resentful
    key_phrase: it's always me that goes
    reflection: It has always fallen to you, and you're worn out, even though you love her.
    open_question: What is it like, always being the one?
    confirmation: It's got my name on, it always has.
    transition: And you can't tell her you're struggling.
    follow_ups:
      feeling: I feel proud and fed up at the same time. I like being the one she trusts. >> I'd just like someone to offer, so I could say no, it's all right.
      thought: I think, if one of the boys takes her, they won't ask the right questions. They'll be on their phones. >> And something will get missed. That thought makes me go cold.
      meaning: It means I've never really been off. I went straight from her forms to my own kids' forms. >> I don't know what I'd have been like otherwise. That makes me a bit wistful.
      cause: I'm the eldest and I had the English first. It made sense in 1999, and nobody's reviewed it. >> To be fair, I've never let them. I'd be too anxious.
      What are the appointments for? Is your mum unwell? How is her health now?: Mum's got a bit of diabetes, very well controlled, it's all just routine. She's sixty and she walks faster than me. >> I still feel sick in every waiting room with her.
      Could your brother take her? Do the others help? Have you asked them?: My brothers would take Mum if I asked. One of them did once, and I made him put me on speakerphone. >> So I can't really moan. I do, though.
  - text: Mum doesn't worry, that's what gets me. She left a war with one bag. She says, tie your camel and trust in Allah, and I believe that, I really do. I just can't stop going back to check the knot. >> Praying used to be the one quiet place in my day. Now I'm listening for the kids the whole way through, and I feel like a fraud.
    emotions: ashamed, inadequate, sad
    key_phrase: check the knot
    reflection: You believe in letting go, and it shames you that you can't feel it.
    open_question: What is it like for you, beside her calm?
    confirmation: I believe it and I can't feel it, exactly.
    transition: Mind you, she wasn't the one listening, when she was ill.
    follow_ups:
      feeling: Next to her I feel really feeble. She's been through actual things, and I'm in bits over an ear infection. >> And I miss feeling close to God. That's a proper loss, for me.
      thought: I think, if your faith was stronger you wouldn't be like this. >> Nobody's said that, the imam's wife actually told me to get counselling. It's only me, and it hurts.
      meaning: It means the worry's got into the one place I used to go to get away from it. >> I feel homeless, a bit, inside.
      cause: Trusting means accepting it might be written that I lose one of them. And I can't say yes to that. >> I feel like I'm holding something back from Him, and He knows.
      What does tie your camel mean? What does that saying mean to you?: Tie your camel is from a hadith. You do your sensible bit, you tie it up, and then the rest isn't yours. It's called tawakkul. >> It's a beautiful idea. I long for the second half.
      What war did she leave? When did she come here? What happened to her?: Mum got out of Hargeisa in eighty-eight, when it was bombed, and walked to Ethiopia. She tells it like a slightly annoying journey. >> I'm in awe of her. It doesn't leave much room for my stuff.
  - text: Mum had breast cancer, when I was eleven. She's completely fine now, it's twenty-three years. But Dad was on nights and they hadn't booked an interpreter, so I got taken out of school to do the appointments. I had my recorder with me. >> My feet didn't reach the floor. The doctor talked to me, and Mum watched my face. I remember being so scared of my own face.
    emotions: frightened, burdened, alone
    key_phrase: to do the appointments
    reflection: You were a little girl, and the most frightening news had to pass through you.
    open_question: What was it like to be that girl, in that room?
    confirmation: It all had to go through me, yeah.
    transition: And I got some of it wrong.
    follow_ups:
      feeling: I felt important, and absolutely petrified. I used to get a tummy ache on the bus there. >> And then we'd get chips, and I'd go back for afternoon school.
      thought: I kept thinking, don't cry, or she'll know it's bad. >> I got really good at chatting. I think that's where the chatting's from.
      meaning: I found out my mum might die before she did, and I had to choose the words. >> I never got to just be told, and have someone hold me. I feel cheated of that.
      cause: Nobody meant any harm. It was just quicker, and I seemed so grown-up. >> They'd never allow it now. I feel angry when I think nobody in that room said, hang on.
      What treatment did she have? How long was she ill? Did she recover?: Mum had the operation and then chemo, about a year altogether. She's been clear ever since. >> I did the little ones' teas that year. I don't remember feeling anything, just being busy.
  - text: (Stops, and speaks slowly) The first time, the doctor said the biopsy was positive. And I thought positive meant good. So I told her, it's good news, Hooyo, it's fine. And she kissed me, and we went home. >> We ignored the letters, because it was fine. It was six weeks before a nurse came to the door. I've never felt anything like that since, until February.
    level: emotional
    emotions: guilty, ashamed, haunted, sad
    key_phrase: I thought positive meant good
    reflection: You made a child's honest mistake, and you've carried it as if it were a crime.
    open_question: What has it been like to carry that since you were eleven?
    confirmation: I've carried it the whole time.
    transition: And we have never, ever talked about it.
    follow_ups:
      feeling: It's shame, hot, all down my back. It's as fresh as anything. >> She was so happy on that bus. She bought me a magazine.
      thought: I think, six weeks. I've looked up how much they grow in six weeks. >> I've never been able to stop wondering if she'd have kept her breast. It torments me.
      meaning: It means "it's fine" is the most dangerous thing anyone can say. I said it, and we were all so relieved, and it was growing. >> (Slowly) No wonder it never works on me.
      cause: At school, positive was good. Positive attitude, you got a sticker. And he said it so gently. >> I wanted it to be good, too. I feel guilty for the wanting.
      What happened when the nurse came? How did you find out? Did anyone blame you?: The nurse brought a proper interpreter, and I listened from the hall. Nobody told me off. Nobody said anything to me at all. >> I went and was sick, and then I did the little ones' bath. I wish someone had shouted.
      Whose responsibility was it? Should a child have been asked to do that? Did the doctor check?: The doctor never checked I'd understood. He saw us smile and say thank you, and he let us walk out. >> (Frowns) He saw us smile. I've never thought about that. That makes me really angry.
  - text: (Crying) I see her scar when I help her at the fitting, and I think, I did that. And I don't know if she thinks so too. I talk to that woman three times a day and I've never dared ask. >> Maybe that's why it's always me that takes her. I'm still trying to get the appointment right.
    level: emotional
    emotions: guilty, afraid, sad, lonely
    key_phrase: never dared ask
    reflection: You're so close to her, and all this time you've been afraid that she blames you.
    open_question: What would you long to hear from her?
    confirmation: Twenty-three years I've been scared of that.
    transition: It's sort of made me what I am.
    follow_ups:
      feeling: I feel like I'm still stood in that hall. Waiting to be called in. >> It's such an old, tired guilt.
      thought: I think, she's forgiven me and she's too kind to mention it. Which means there was something to forgive. >> I can't win, it hurts both ways.
      meaning: It's the one question I really want answered, and it's the only one I've never asked anybody. >> All those others, and not that one. That's shaken me.
      cause: If I ask and she hesitates, even for a second, I'll see it. I know her face too well. >> I'm too frightened of that second.
      What do you think she would say? Do you think she blames you? Might she feel bad herself?: Mum did once say, out of nowhere, "I took you out of school too much." And I said, "Do you want a biscuit?" >> I think she might have been trying. Oh, I feel awful, she might feel guilty too.
  - text: If I miss something, somebody I love gets hurt. That's just the rule, for me. Other people can make mistakes and it's a mistake. When I do it, it's nearly somebody's life. >> I even picked a job where you check things all day. I've been making up for one word since I was eleven, and it's never paid off.
    level: core_belief
    emotions: guilty, burdened, afraid, sad
    key_phrase: If I miss something
    reflection: Ever since, you've felt that everyone's life depends on your never getting it wrong.
    open_question: What do you feel towards the girl who made that rule?
    follow_ups:
      feeling: I feel worn right through. And sort of tender, like when a plaster comes off. >> I haven't got anything to say, for once. It's quite peaceful.
      thought: What I hear in my head is, you should have known. It's always those four words, about everything. >> I'm so tired of should have known.
      meaning: It means February didn't start this. It just found it. >> That's a lot to take in. But I feel less mad, if it's got a reason.
      cause: Nobody ever told me it wasn't my fault, because nobody knew I thought it was. I seemed fine, I was chatting. >> So I just kept it. It's sad, it would have taken one sentence.
      Would you blame your daughter? What if it had been Ilhan? Would you expect that of a child?: Ilhan's nearly that age, and she thinks a biopsy's a kind of film. If she got it wrong I'd want to hold her for a week. >> (Sobs once) I'd never, ever think it was her.
answers:
  feeling:
    - With Mum I feel like her daughter and her secretary and her mother, all in one go. >> There's so much love in it, and I can never quite put my bag down.
    - I feel guilty around her, sort of constantly, like a low battery beep. >> I buy her a lot of cardigans.
  thought:
    - I think, it's my job to make sure nothing gets missed, and if it does, it's my fault. >> It doesn't feel like a thought, it feels like my job description. It weighs a ton.
    - I think, she survived all that, and I can't survive a phone call. >> It makes me feel like a very poor copy.
  body: In hospitals with Mum I get a tummy ache, low down, exactly the one I had as a kid. >> And I catch myself swinging my feet. I feel about four foot tall.
  example: At her eye check the man said, "That all looks fine," and I made him say it three ways and write it down. Mum was already in her coat. >> She patted me like I was the patient. I was so embarrassed.
  meaning: The hardest part is I never got to be the child in it. She was ill and I was the help desk. >> I'd still quite like a turn. That's a silly thing to feel at thirty-four.
  self_view: I think I'm only a good daughter as long as I don't drop anything. >> It's not how she sees it, I'm sure. But I never feel safe in it.
  onset: I started interpreting at about seven, in shops and that. It got serious at eleven, when she was ill. >> I don't remember being nervous before then. I was a right show-off.
  frequency: I speak to Mum three times a day and take her somewhere most weeks. The old stuff comes back whenever I smell that hand gel. >> Which, in my job, is a lot. It catches me every time.
  trigger: What sets me off with Mum is brown envelopes, and doctors using a gentle voice. And her saying, "Ask Aisha, Aisha knows." >> Everyone turns and looks at me, and my insides drop.
  impact: I never went to uni, because who'd have done everything? I had a place for pharmacy, at Cardiff. >> I say I didn't fancy it. I do feel a pang, handing things to Marek to sign.
  behaviour: I take over. I bring a folder, I ask twenty questions, I answer for her before she's opened her mouth. >> She finds it quite annoying. I'm too anxious to stop.
  coping: I make it into funny stories. Me at seven, negotiating with the gas board. It goes down really well at weddings. >> There's one I never tell, and I feel it there the whole time.
  aftermath: After her appointments I sit in the car and go through every word in case I misheard. Then I ring the secretary. >> I'm wiped out for the day.
  fear:
    - I'm scared Mum's cancer will come back, and it'll have been in a letter I skimmed. >> I read her letters four times. I still feel uneasy.
    - I'm scared that deep down Mum's never completely trusted me since she was ill, and she's just been kind. >> I don't think I could stand to know that.
  cause: I got given a grown-up's job with a kid's equipment, and I've been scared of being found short ever since. >> It's nobody's fault, really. It still makes me sad.
  function: If I do everything for her, I get to feel I'm making it up to her. >> And nobody can tell her anything without me there. That's the only way I feel safe.
  barrier: We don't really go back over things, in my family. They lost so much, the rule is you face forwards. >> I'd feel selfish, dragging her back there for my sake.
  exception: When Mum oils my hair, I sit on the floor between her knees and I actually stop talking. >> She's in charge and I'm just a head. It's the safest I ever feel.
  origin: It all goes back to a little room at the Infirmary, with a box of tissues and a poster of a lighthouse. >> Every fright I've had since has felt like that room.
  others_view: All the aunties hold me up as the perfect daughter. Their girls must hate me. >> It's nice, and it's a trap. I feel I can never hand in my notice.
  wish: I'd like to go round to Mum's with no folder, and put my head in her lap, and tell her I've been really scared. >> I'm welling up just at the idea.
  scale: The guilt with Mum's only about a four out of ten, but it's been a four for twenty-three years. >> It's the length more than the height. It wears you away.
  evidence_for: Something did get missed once, when I was the one in charge of the words. >> So it's not hypothetical. That's why I can't shrug it off.
  evidence_against: There were doctors and nurses and a whole hospital whose actual job it was. And I was in Year Six. >> When I say Year Six, it does sound different. I feel a bit indignant.
  alternative_view: Maybe I didn't fail at that job. Maybe it should never have been given to me. >> I can feel that trying to go in. It's like a tablet that's a bit too big.
  friend_perspective: I'd say, you were a baby, and you did something incredibly hard for your mum, and somebody owes you an apology. >> Oh. That's got me right in the throat.
  next_step: I could let my brother take her for her feet. With no speakerphone. It's only feet. >> And one day, maybe, ask her what she remembers. That one makes me tremble.
  prediction: If I talked to Mum properly, I think she'd tell me off for being silly, and then cry, and then feed me. >> I'm scared of the middle bit. I've only seen it twice.
  has_told: Mum knows I'm a worrier. She doesn't know how bad, or that any of it goes back to her being ill. >> I've never told anybody that part. I'd hate her to feel responsible.
  Does your mum know you come here? What does your family think about counselling?: Mum knows I come, she minds Sami. She calls it my talking class, and says I'm the last person who needs one. >> She's not against it at all. I was braced for that, and I felt a bit ashamed of assuming.
  What language do you speak with her? Do you speak Somali at home?: I speak Somali with Mum, English with the kids, and both at once with my sister. >> I haven't really got the feelings words in Somali. I've got all the ones for housing benefit.
  Does your faith help? Does praying help? What does your faith mean to you?: My faith's the floor under everything, it's not the problem. Dawn prayer, when the house is asleep, I sometimes still get a minute of it. >> It's like being put down gently. I want more of those minutes.
  Where was your dad? Did your dad help? Was there any other adult?: Dad was driving the taxi all night and asleep all day, keeping seven people fed. He'd have come if he'd understood. >> I told him I could manage. I was very convincing, and I wish I hadn't been.
