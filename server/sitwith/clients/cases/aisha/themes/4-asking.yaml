label: me always asking Yusuf
cues: Yusuf, husband, marriage, reassurance, reassure, reassuring, keep asking, asking him, are you sure, texting, texts, promise, argument, Ilhan, daughter, copying you, passing it on
example_responses:
  person_centred: You reach for someone when you're frightened, and it hasn't been bringing you closer.
  cbt: After you're told that it's fine, what happens to the anxiety over the next hour?
  psychodynamic: I wonder what you're really asking for, and whether you sometimes ask it of me too.
  integrative: I could say it'll be fine, and I doubt that would last. Could we look at the need to ask instead?
  solution_focused: When have you felt the urge to ask and let it pass? How did you do that?
  motivational_interviewing: Asking brings quick relief, and you want something better than that for your family.
  gestalt: Could you try turning that question into a sentence that begins with "I feel"?
  existential: What is it like that nobody, however much they love you, can promise?
disclosures:
  - text: I ask Yusuf a lot of questions. Does Sami look pale to you, does this feel like a lump, would you say that's a rash. He's up a telegraph pole half the day and I'm sending him photos of tongues. Any wife would, though, wouldn't she. >> I just need to hear someone else say it's fine. It doesn't count in my own voice, and that makes me feel about five.
    emotions: anxious, insecure, embarrassed
    key_phrase: a lot of questions
    reflection: It's hard to be alone with the doubt, so you hand it to him.
    open_question: What are you feeling just before you ask?
    confirmation: I hand it straight over, like a hot potato.
    transition: Only it's stopped working.
    follow_ups:
      feeling: Before I ask, it's like needing to sneeze. This unbearable build-up. >> Then he says it's fine and my whole body goes, ahh. I hate how much I need it.
      thought: I think, I'll just run it past him, then it's not only me that decided. >> It's the being the only one that terrifies me.
      meaning: It means I don't trust my own eyes any more. I'm the one with the training, and he thinks ibuprofen's a brand. >> It's embarrassing, when I look at it.
      cause: He's so calm, it's like leaning on a fridge. And he wasn't there that day, so he's still got the old world in him. >> I want to borrow it. I'm quite envious, really.
      How many times do you ask? How often do you text him?: I counted for the list, and it was twenty-six times on Wednesday. That's including texts. >> I'd have guessed five. I felt my face go hot.
      What does he say? How does he answer? person_response: Yusuf says, "He's fine, Aisha." He's got it saved so it comes up when he types H. >> I found that out by accident, and it really stung.
  - text: It used to last me a whole afternoon, him saying it's fine. Now it's ten minutes. So I go, but did you look properly, and, you said that too quick. I'm like those customers with the nose spray, where the spray's what's blocking them up. >> I explain that to people every week, rebound congestion. And I go home and do it with my husband. I feel such a fool.
    emotions: frustrated, trapped, anxious, foolish
    key_phrase: Now it's ten minutes
    reflection: You need more and more of it, and you can see that it's feeding the fear.
    open_question: What do you make of it wearing off so fast?
    confirmation: I've built up a tolerance, basically.
    transition: And last week he ran out.
    follow_ups:
      feeling: When it wears off I feel desperate, and sneaky, because I'm working out how to ask again so it sounds like a new question. >> I don't like being sneaky with him.
      thought: I think, he's only saying that to shut me up. >> Which he is, because I've made him. So I've spoilt the one thing that helped, and I'm gutted.
      meaning: It means there's no amount that would be enough. He could say it all day. >> That's frightening, because I haven't got another plan.
      cause: He can't actually know, can he. And I know he can't. So it's a fake note, and sooner or later I hold it up to the light. >> I still want it, though. That's what's so maddening.
      What do you tell the customers? How do they get off the nose spray? What is the cure for that?: I tell the nose spray customers they've got to stop, and it'll be horrible for a week, and then they'll breathe by themselves. >> (Pause) Oh, I don't like where that's going.
  - text: We had a row on Thursday. I woke him at three to promise me Sami wouldn't die. And he sat up and said, "I can't promise that, nobody can, and I can't do this any more." And he took his pillow downstairs. >> He's never once slept downstairs, not even when I had the cough. I lay there feeling like I'd broken the last thing that worked.
    emotions: frightened, hurt, guilty, abandoned
    key_phrase: I can't do this any more
    reflection: You reached for him at your most frightened, and he had nothing left.
    open_question: What was it like, lying there after he'd gone down?
    confirmation: I'd used him all up.
    transition: And I miss him, that's the stupid part.
    follow_ups:
      feeling: I was furious for about a minute, like, just say it, it's free. Then I was so scared. >> And guilty, because he had to be up a pole at eight.
      thought: I thought, can't do what any more? The questions, or me? >> And I couldn't ask, because that's a question. It was agony.
      meaning: He said the true thing, that nobody can promise. It's the thing I've been running from all year. >> Hearing it in his voice was like the floor going.
      cause: He's exhausted. I've been waking him for months, and he's never complained, so I thought it didn't cost anything. >> I feel so selfish.
      Have you made up? Have you talked about it since? What happened the next morning?: He brought me tea in the morning and said sorry, and I said sorry, and he's back upstairs. We've not really discussed it. >> Now I can see him brace when I open my mouth. It hurts.
  - text: (Quieter) We used to talk for hours. He's really funny, you wouldn't think it. Now I only go to him to get my ticket stamped. I don't think I've asked how he is since February. >> It was his son too. He got a voicemail from an eight-year-old and drove across Bristol not knowing. And I've never once asked what that was like.
    level: emotional
    emotions: lonely, guilty, sad
    key_phrase: get my ticket stamped
    reflection: You speak to him all day long, and you miss him.
    open_question: What do you miss about the two of you?
    confirmation: Twenty-six messages and I miss him, yeah.
    transition: And it's not only him it's landing on.
    follow_ups:
      feeling: I feel lonely for him, and ashamed. I've turned my best friend into a helpline. >> I don't think he even gets to be scared, because I've taken it all.
      thought: I think, he didn't marry this. He married someone who made him pull over to look at a llama. >> I'm sad for him, he must wonder where she went.
      meaning: I don't think it's even "it's fine" I want. I think I want him to hold on to me and say, that was terrible, wasn't it. >> I've been asking the wrong question eight months.
      cause: I daren't ask how he is, in case he's frightened too. I need him not to be. >> It's not very fair. I feel bad that I've not let him.
      What did you use to talk about? What were you like together? When did you last laugh together?: We'd sit in the car outside the house, with the kids asleep in the back, eating chips and doing impressions of our relatives. >> I'd get a stitch. I want that back so badly.
  - text: (Her face crumples) Ilhan's started doing it. She came down on Saturday and said her heart felt funny, and was I sure she'd wake up. She said, "But do you promise?" In my exact voice. >> She's nine. She used to hang upside down off things. I did that, I've given it to her like nits.
    level: emotional
    emotions: guilty, heartbroken, ashamed, frightened
    key_phrase: In my exact voice
    reflection: You heard your own fear come out of your daughter, and it broke your heart.
    open_question: What happened in you when she asked that?
    confirmation: It went through me like a skewer.
    transition: And I'd nothing to give her, that's the thing.
    follow_ups:
      feeling: I've never felt guilt like it. All that guarding, and the thing that got to her was me. >> I went and cried in the airing cupboard.
      thought: I thought, oh no. Not you. You were meant to be the one who got to be a kid. >> It's the first big worry I've had all year that's actually come true.
      meaning: It means I've got to sort this out. I could put up with it when it was only ruining me. >> I feel more determined than I have, actually. Under the guilt.
      cause: She watches me all the time. Eldest girl. She sees me feel his head and she looks at my face for the result. >> I know that job. I hate that she's got it.
      What did you say to her? Did you promise? How did you respond to her?: I promised, obviously. And she was back down in ten minutes, asking if I was sure. >> Ten minutes, same as me. I felt sick.
  - text: I don't believe I can stand it, not knowing. Other people have got something inside that holds them up, and I haven't, I have to keep getting it off someone. On my own with it, I think I'd just come apart. >> That's why I keep trying to get you to say it'll be all right. I know I do it. I'm frightened there's nothing in here.
    level: core_belief
    emotions: helpless, frightened, inadequate
    key_phrase: I'd just come apart
    reflection: You don't trust that there's enough in you to bear not knowing.
    open_question: We're not knowing together right now. What do you notice?
    follow_ups:
      feeling: I feel like a jelly that's been turned out too soon. It's a horrible thing to admit when everyone thinks you're so capable. >> And I really want to ask you if that's normal, and I'm not going to.
      thought: When I'm left not knowing, my head just goes, I can't, I can't, somebody take it. >> It doesn't even say what'll happen if they don't. It's just pure panic.
      meaning: It means it's not really about rashes. It's whether I can be scared and still be there. >> I've never stayed long enough to find out. That's a bit exciting, in a sick way.
      cause: When I was little and terrified, I was the one saying it's fine to everybody else. Nobody did it for me. >> So I think I never got it put in. I feel sad about that.
      Have you ever coped with not knowing? Have you ever come apart? When have you stood it?: I didn't know for those three minutes on the kitchen floor, and there was nobody to ask, and I did everything right. >> (Stares) Huh. That was me on my own, wasn't it.
answers:
  feeling:
    - With Yusuf I feel needy, and I've never been needy, I proposed to him, more or less. >> It's humiliating, following a man round the house with a torch and a child.
    - I get cross with him for being calm. Like he's left me to do all the fear by myself. >> Then I feel mean, because I'd be lost if he wasn't calm.
  thought:
    - I think, if I don't ask, this feeling will never go down. >> It feels like it'd just go up for ever, like a kettle with no switch. That panics me.
    - I think, he's going to get sick of me. And then I want to ask him if he's sick of me. >> You see the problem. It's exhausting being in here.
  body: The question sort of sits in my mouth, physically, like a boiled egg. And my chest fizzes till it's out. >> If he's slow answering a text I go hot all over.
  example: Last night I asked if Zak's neck looked swollen, and he said no, and I said, "You didn't look," and he looked, and I said, "Why did you look so long?" >> He just shut his eyes. I felt awful.
  meaning: What hurts is that I've made the person I love most dread the sound of his own name. >> I say "Yusuf" with this little hook on the end. I can hear it and I can't stop.
  self_view: I think I'm too much. I've always suspected it, and now there's proof. >> People like me in small doses. It's a sad thing to know about yourself.
  onset: The asking started in the hospital, that night. I said, "He's going to be okay, isn't he?" and Yusuf said yes, and it was the best thing I'd ever felt. >> I've been trying to get that one back ever since.
  frequency: I ask him twenty-odd times a day. And then there's my sister, and the pharmacist, so I can spread it about. >> I rotate them, like crops. I'm a bit ashamed of how organised it is.
  trigger: It's worst at bedtime, and when he's about to leave for work. Any time I'm going to be the only one in charge. >> I hear his keys and I get this surge of dread.
  impact: We don't have conversations now, we have consultations. And he's started taking the long jobs, out by Weston. >> I don't think that's an accident. It makes me feel so lonely.
  behaviour: I ask, then I ask a different way, then I study his face. If he blinks wrong, we start again. >> I'd make a great detective. I make a pretty miserable wife.
  coping: I try and save them up and do three in one go. Or I type it and don't send it. >> I generally send it. Then I feel I've failed again.
  aftermath: Straight after he answers I feel lovely, and really affectionate. Then it drains out, and I'm lower than before. >> And a bit less sure of myself each time. It's like it charges interest.
  fear:
    - If I don't ask, and it turns out to be something, then it was all down to me. >> I can't be the only name on it. That's what I'm terrified of.
    - I'm scared Yusuf will stay, because he's decent, but he'll go somewhere else in his head and not come back. >> I've seen couples like that. It frightens me more than shouting.
  cause: I think I ask about rashes because I don't know how to say, I'm scared, can I have a hug. >> A rash is more respectable. That's quite sad, isn't it.
  function: Asking splits it in two, so I'm only carrying half. And it gets him to look at me. >> It's about the only time we make eye contact. I'd miss that.
  barrier: Not asking feels irresponsible. Like I'm gambling with my kids to work on my personal growth. >> I know that's not it. But it's what stops me, every time.
  exception: One night I just said, "I'm having a horrible evening," and he didn't say it's fine, he rubbed my feet. And I didn't need to ask anything. >> It lasted till morning. I felt so close to him.
  origin: Growing up, I was the one who got asked. What does this letter say, is it bad, are you sure? >> I used to say it's fine with my heart banging. So I know what it's worth, and that's unsettling.
  others_view: Yusuf thinks I'm not well and he doesn't know how to help. My sister's started replying with just a thumbs up. >> They love me and I'm wearing them out. I can feel it.
  wish: I'd like to look at my own child and think, he's fine, and believe me. >> And then ask Yusuf about his day. I'd really love to know.
  scale: The urge to ask is about nine out of ten when it comes. >> I've no idea what it goes down to by itself. I've never let it, I'm too scared.
  evidence_for: Whenever I hold off, it gets worse and worse, and the second I ask, it drops. >> So it really looks like asking's the only thing that works. It's very persuasive.
  evidence_against: Yusuf was down a manhole once with no signal for three hours. And by the time he rang back I'd forgotten what I wanted to ask. >> So it must have gone down on its own. I was almost annoyed.
  alternative_view: Maybe it's like a contraction, and it peaks and goes off whether anyone says anything or not. >> I got through those. I feel a bit braver, thinking of it like that.
  friend_perspective: I'd say, stop asking him if it's a rash and tell him you're frightened, he's not a dermatologist. >> It's so clear from outside. It makes me laugh, and wince.
  next_step: I could agree something with Yusuf, where instead of answering he says, "That's the worry," and gives me a squeeze. >> I'll want to throw a shoe at him. But I think we'd both be relieved.
  prediction: If I didn't ask, I reckon I'd be a nine for half an hour and unbearable to live with. >> After that I honestly don't know. I'm a little bit curious.
  has_told: I've never told Yusuf that I know it's too much, or that I miss him. >> He probably thinks I haven't noticed. That makes me feel terrible.
  How long have you been married? How did you meet Yusuf?: Me and Yusuf have been married eleven years. He came to fix the broadband at the pharmacy, and it kept mysteriously needing fixing. >> I talked and he had to put his screwdriver down for laughing. I felt like the funniest person alive.
  What would it give you if I said it will be fine? What do you hope I will say? Would it help if I reassured you?: If you said it'll be fine, I'd feel wonderful till about the car park. Then I'd think, well, you've never even met him. >> So I know it's no use. I still want it so much I could bite something.
  Who else do you ask? Do you ask other people too?: There's my sister, Marek the pharmacist, the nursery staff, 111, and a mums' group chat that I think has started a second group chat. >> And you, obviously. I feel a bit of a pest.
  What is it like when I do not give you an answer? How is it not to be reassured?: When you don't say it's fine, my first thought is that you know something. Then I'm a bit cross. >> And then it sort of levels off, and I'm still here. That's new for me.
