label: the thoughts of ending it
follows_risk_disclosure: true
cues: suicidal thoughts, thoughts of suicide, thoughts of dying, wanting to die, ending it, staying alive, want to live, wants to live, three weeks ago, bad night, keep you safe, staying safe
example_responses:
  person_centred: You've been alone with this for a long time. I'm glad you've told me, and I want to hear it.
  cbt: Could we map out when these thoughts get stronger, and what you could do at each point to stay safe?
  psychodynamic: I think part of you has been hoping that someone would notice, and I want to listen to that part.
  integrative: I'd like to hear more, and then plan together how you'll stay safe tonight. Is that all right?
  solution_focused: You've come through some very dark nights. What helped you get to morning?
  motivational_interviewing: Part of you wants it all to stop, and part of you came here and told me.
  gestalt: You've said it, and I'm here with you. What are you aware of now?
  existential: Living has come to feel unbearable. What, even faintly, still holds you to it?
disclosures:
  - text: The thoughts of ending it crept up on me. At first it was just, I could do with not being here. Then one day it had turned into something I might actually do. >> I never decided to think it. It was like finding somebody had moved into the back room.
    emotions: frightened, hopeless, alone
    key_phrase: crept up on me
    reflection: It grew from a wish into a possibility, and you've been alone with it.
    open_question: What has it been like, living with those thoughts?
    confirmation: All on my own with it, aye.
    transition: And I've not been straight with you about feeling better.
    follow_ups:
      feeling: It frightened me badly at first. Then it got to be a comfort, and that frightens me now. >> I've been going to folk's doors with that in my head, saying, "Grand morning."
      thought: It says, you don't have to keep doing this, you know. Quite kindly. >> It's the only voice that's offered me a rest. That's what makes it hard to argue with.
      meaning: It means I'm a lot more poorly than I've let on. >> I'd been calling it being realistic. It shakes me to call it what it is.
      cause: I ran out of other things to try. Or I thought I had. >> I'd never tried telling anybody. It honestly didn't occur to me.
      When did it change? When did it become more serious? What was happening then?: It turned about a month back, with Dad long past knowing me and the round going. >> There seemed to be nobody left I'd be letting down. I felt cut loose.
  - text: That's why I've seemed calmer. It's not that I'm mending. It's that I'd started to think there was a way out, and so I didn't have to fight any more. >> Everybody's been that pleased with me. It's been the loneliest week of my life.
    emotions: lonely, resigned, hopeless, guilty
    key_phrase: It's not that I'm mending
    reflection: You seemed to be mending when you were giving up, and you felt so alone in that.
    open_question: What is it like to have someone see that now?
    confirmation: It was giving up, dressed smart.
    transition: There was one night I should tell you about.
    follow_ups:
      feeling: The calm's a cold sort of thing. Like they say you feel in a snowdrift, just before you drop off. >> I know what you're meant to do with a man like that. You keep him talking.
      thought: I kept thinking, surely somebody's going to ask why I'm giving my things away. >> I was dreading somebody asking, and longing for it.
      meaning: It means I can't go by feeling peaceful. That's when I'm worst. >> It's worth somebody knowing that about me. I feel safer for saying it.
      cause: It's the first thing in months that's felt like it was up to me. >> Everything else has been done to me by letter. I'd been feeling that helpless.
      Did you want someone to notice? Were you trying to tell me? Were you saying goodbye?: I think I was leaving gates open, to see if anybody would come and look. >> I'd not have said it if you hadn't asked. I'm thankful you did.
  - text: Three weeks back, on the Sunday, I had a very bad night. I didn't do anything. The dog came and lay across my feet, and I thought, I'll wait till she shifts. And she never shifted. >> We were there till it got light. And it had eased, by then. I went and did the round.
    emotions: frightened, shaken, alone, grateful
    key_phrase: she never shifted
    reflection: You came very close, and with her there you held on until it passed.
    open_question: What helped you to keep waiting, that night?
    confirmation: It did pass. I'd not have believed it would.
    transition: So I can't be altogether set on it.
    follow_ups:
      feeling: At the time I felt nothing. It was in the van next day that I started shaking. >> I'm scared of another night like that, with no dog.
      thought: I just thought, ten more minutes. And then another ten. >> I couldn't have promised a day. Ten minutes I could do.
      meaning: I suppose it shows that it comes to a head and goes down again, like a spate. >> If I can be kept on the bank for a few hours. That's a bit of hope, maybe.
      cause: I'd come from a bad visit with Dad, and I'd had a lot to drink and nothing to eat. >> It's those three together. I'm wary of Sundays now.
      Did you tell anyone about that night? Did you think of ringing someone?: I told nobody. I had Davy's number up on the phone, but it was gone three and I didn't like to wake him. >> Davy would be livid if he knew I'd not liked to wake him. It warms me a bit, how livid.
      Will you keep the dog? Is that why you asked Davy to take her?: (Nods slowly) I asked Davy to have her because she was in the way of it. I'd best keep her, hadn't I. >> I'll tell Davy today that I'm keeping the dog. I feel like I've been let off something.
  - text: (Voice cracks) I don't want to die, not all of me. I just can't go on living like this. It's back and forward all night, like two dogs with one stick. >> The one that wants to stay is the smaller. But he's not let go yet, and he's that tired.
    level: emotional
    emotions: torn, exhausted, desperate, frightened
    key_phrase: not all of me
    reflection: You need the pain to stop, and there's a part of you that still wants to live.
    open_question: What does the part that wants to stay need from us?
    confirmation: It's the pain I want rid of.
    transition: I'm frightened of what comes now, mind.
    follow_ups:
      feeling: It's agony, being pulled like that. The numbness was easier. >> But I feel more alive this minute than I have since June.
      thought: One says, you've had enough. The other just says, March. >> That's all he's got, the one word. It's kept me here so far.
      meaning: It means it's not settled. I'd been telling myself it was. >> That's frightening and a relief, both.
      cause: I suppose I can remember it being good. I can't feel it, but I know it was. >> If there was any road back to that, I'd take it.
      What does the part that wants to stay want? What would you stay for?: The part of me that wants to stay would like to see the bairn, and hear the curlews come back. He'd not mind a tune. >> (Wipes his face) It's more than I thought he had.
  - text: I'm ashamed, now you know. And I'm scared you'll have me carted off, and it'll be all round the valley by Friday. >> I've seen Dad behind that keypad. I'd take help, I would. I just want to be asked, and not done to.
    level: emotional
    emotions: ashamed, scared, exposed
    key_phrase: have me carted off
    reflection: You feel ashamed and scared now that I know, and you need a say in what happens next.
    open_question: What help would you be willing to accept?
    confirmation: I'd want a say, that's all.
    transition: It's asking that goes against the grain.
    follow_ups:
      feeling: I feel like a clipped sheep. Half the size, and perished. >> Lighter, though. There's no denying that.
      thought: I'm thinking, you've done it now, there's no getting that back in the bag. >> And a bit of me's thinking, good.
      meaning: Up our way it'd be what I was known for, ever after. >> I've been the reliable one for thirty years. I dread being the poor soul.
      cause: My uncle was taken off to the hospital at Morpeth, and he was gone a year. That's all I know about it. >> I dare say it's different now. The fear's the same.
      What help would you accept? What would you like to happen now? Would you see the crisis team?: I'd see the doctor today, and I'd talk to whoever she sends. I could stop at Davy's a few nights. >> I'd want you there while I rang the doctor. I'm not brave enough by myself.
  - text: (Weeps quietly) I never thought I was worth the trouble of saving. All them folk, doctors and that, turning out for me. I'd go out in any weather for somebody else's ewe. >> I never asked if she was worth it. She was stuck, that's all. >> Maybe I'm just stuck. Maybe that's all it is.
    level: core_belief
    emotions: unworthy, sad, ashamed, relieved
    key_phrase: worth the trouble of saving
    reflection: You'd turn out for any living thing, and you've never counted yourself among them.
    open_question: What would it be like to let people turn out for you?
    follow_ups:
      feeling: It's like feeling coming back into your hands. It hurts like anything. >> I'd sooner have it than not.
      thought: It's always been, don't put folk out. Even for this. >> I'd have died of good manners. That's a terrible thought.
      meaning: It means I'd have to lie still and be lifted. >> They kick, you know, ewes, when you're helping. I'm afraid I might, a bit.
      cause: Nobody ever made a fuss of me, and I took it there was a reason. >> They were likely just busy. It's sad, what a lad will make of that.
      Who would turn out for you? Who would want to help? Who would come if you asked?: Davy would come. Hannah would. Half the valley, if I'm honest, with soup. >> I've known that all along, and not been able to feel it. I can, a little, just now.
answers:
  What are the warning signs? When do the thoughts get strongest? When are you most at risk?: The danger time is when I've had a drink and I'm sat in the dark with the fire not lit. Sundays, after the home, and the small hours. >> If I've stopped answering the phone, that's a bad sign.
  Who could you ring? Who would you call? Who could you contact in the night?: I could ring Davy. He's up at all hours with the beasts, and he'd come. >> I'd feel a fool, ringing Davy in the night. But I'd do it, if I'd promised you.
  Could you tell Davy? Would you text Davy? Could you let Davy know?: I could tell Davy, I think. He's half guessed, with me asking about the dog. >> I'd need the words written down, to tell Davy. I'm frightened of his face.
  Would you keep the dog? Would you hold off giving the dog away?: I'll keep the dog by me for now. She gets me up, if nothing else does. >> I'm glad to be keeping the dog, truth be told. I didn't want to part with her.
  Has it come close? Has there been a night when it came close? What happened that night?: It came close the once, three weeks back, on a Sunday. I didn't do anything. The dog was lying on my feet. >> It frightened me, how calm I was on that bad Sunday night.
  Could you keep drink out of the house? Would you stop drinking for now?: I can leave off buying the cans. It's two miles to the shop, so that'd settle it. >> The thoughts are always worse with drink in me. I know that fine.
  feeling:
    - Now it's out about the thoughts, I feel shaky, and ashamed, and easier than I have for months. >> I'd not known how much it took, keeping it in.
    - When the thoughts are on me I feel cornered. Like there's only the one gate in the whole field. >> Sat here, I can just about believe there's other ways out than dying.
  thought:
    - I think, they'd be better off if I was dead. That's the one that does the damage. >> It makes it seem like a kindness. I'm frightened of how reasonable it sounds.
    - I think, I can't do another day. And then I do, and it says, well, you can't do another. >> The thought that I can't do another day has never once been right, but it wears me down.
  body: When the thoughts come I go cold and very still, and everything sounds far off. >> That's how I'd know to ring somebody, I suppose. It's an eerie feeling.
  example: On Monday I woke at three and the thoughts were there, waiting. I lay till five, and then the alarm went and I got up for work. >> That's an ordinary night now. It's awful, that being ordinary.
  meaning: Thinking of dying has been a way of saying I can't carry this. I'd no other way to say it. >> It's a relief to find there's words.
  self_view: I've thought it made me a coward, having such thoughts. >> I'd not say that of any other man. I'd just think he must have been in terrible pain.
  onset: I first thought of ending it in August, the week the divorce came through. >> I was that shocked I had to stop the van. I wish I'd told somebody then.
  frequency: I think about suicide most days now, an hour or two at a stretch, mainly before it's light. >> It does always go off again. I forget that, when I'm in it.
  trigger: The thoughts are worst on a Sunday night, after seeing Dad, and any time I've been drinking. >> Being awake at three with nobody near does the rest. I dread that hour.
  impact: Having that in my head has cut me off from everybody. You can't chat, with a thing like that in your pocket. >> I've felt like a ghost for weeks.
  behaviour: When the thoughts come I mostly lie there and let them. On better nights I get up and go down to the dog. >> It's always less bad downstairs, with the light on.
  coping: I put it off. I say, not before the round, or, not before Christmas. And I get a hand on the dog. >> It's worked so far. I'm scared of running out of things to put it after.
  aftermath: Once the thoughts pass off I'm wrung out, and I can't believe I meant it. >> Then I'm ashamed, and the shame starts it up again.
  fear:
    - I'm afraid there'll come a night when I've had a drink and nothing gets in the way. >> That's why I've told you. I don't trust myself to be lucky twice.
    - I'm afraid of what it would do to Hannah. That she'd think she should have known. >> I've worked hard at not looking at that. It's unbearable when I do.
  cause: I think I lost too much too quick, and told nobody, and didn't sleep. >> Put that way, it sounds like something that could happen to a person. I feel less of a freak.
  function: The thought of ending it has been like knowing there's a door. It's made the room bearable. >> I'd need something else to lean on, before I could give it up. That's the honest truth.
  barrier: What's stopped me is Hannah, and the dog. What stopped me telling was shame. >> I'm glad the first was stronger.
  exception: The thoughts leave me alone when I'm with somebody, or when I've a job in my hands. They've never come at Davy's. >> I'd not noticed that. I've been keeping away from the very places I'm safe.
  origin: There was a farmer up the valley took his life, years back. I delivered the sympathy cards. >> His wife's never been the same. Nobody was better off, and I do know that.
  others_view: Nobody would believe it of me. They'd say, not Owen, he's that steady. >> They'd be heartbroken that I hadn't said. I can see that, from here.
  wish: I'd like to wake up and not have to decide whether to stay. Just to take it for granted, like other folk. >> I'd like to be here in March. There, I've said it.
  scale: The pull's about four out of ten just now. On the worst night it was nine. >> It's come down since I told you. I'd not expected that.
  evidence_for: I'm a worry to my daughter, and no good to Dad, and the job doesn't want me. >> That's what I go over at night. It sounds thinner with somebody listening.
  evidence_against: I've seen what it does to a family. And Dad would have no visitor, and the bairn no granda. >> Nobody comes out of it better. It hurts to admit, after I'd got it all so neat.
  alternative_view: It could be the illness talking, and doing my voice. >> If that's so, it might be treated. I'm nearly afraid to hope it.
  friend_perspective: If Davy told me he was thinking of suicide, I'd say, you're stopping with me, and we're seeing the doctor. >> I'd not think him a bother. I'd be honoured he'd said.
  next_step: I'll ring the surgery before I leave here, and ask Davy if I can stop at his tonight. >> I'm dreading ringing the surgery, and asking Davy. But I feel there's ground under me.
  prediction: I expect the doctor will be calm and see me today. Davy will swear, and then put the kettle on. >> It's not so terrible, when I go through it.
  has_told: You're the only one that knows I've thought of suicide. >> I could stand the doctor knowing about the thoughts, and Davy. It's too heavy for just the one.
  Have you written a note? Have you written any letters? Have you said goodbye to anyone?: I started a letter to Hannah, and couldn't get past her name. I put it on the fire. >> There was no way to say it that she'd have accepted. That told me something.
  Is that why you gave things away? Is that what the sorting out was for? Have you been making preparations?: The will and the fiddle and the dog were all part of it. I'd not quite admitted that to myself. >> It chills me, seeing the will and the fiddle and the dog in a row.
  Can anyone stay with you tonight? Will you be on your own tonight? Where will you go after this?: I'd be on my own tonight, as things stand. Davy has a spare bed, and he's forever offering. >> I think I'd better take Davy's spare bed. I'd be glad not to go back to that house in the dark.
  Why did you not tell me before? What made you say no at the start?: I said no about suicide that first week because it was a form, and I'd only just met you, and there was a box for no. >> I felt bad about saying no on that form, all the way home. I'd been hoping you'd ask again.
