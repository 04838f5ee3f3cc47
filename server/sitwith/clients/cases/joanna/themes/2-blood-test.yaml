label: the blood test
cues: blood test, liver, result, results, enzyme, retest, repeat test, five weeks, Dr Rao, surgery, damage, raised, bloods, mirror, your eyes, symptoms, cirrhosis
example_responses:
  person_centred: It is hard to know how seriously to take this, and you're on your own with it.
  cbt: When the test comes into your mind, what do you tell yourself, and what do you do next?
  psychodynamic: I wonder what it is like for you to be the one who might need looking after.
  integrative: Would it help to sort out what you know about the result, or to talk about how it has left you?
  solution_focused: Suppose that the next appointment went as well as it could. What would you have done beforehand?
  motivational_interviewing: What do you make of the result yourself?
  gestalt: As you talk about your body, how much of it can you feel just now?
  existential: What has this result made you think about the time that you have?
disclosures:
  - text: I only went to the doctor about hot flushes. She ran some bloods, and one of the liver ones came back at three times what it should be. It's one enzyme. All sorts of things can raise it. >> I've researched the other causes very thoroughly. It's tiresome, but I don't appear to have any of them.
    emotions: worried, defensive, unsettled
    key_phrase: It's one enzyme
    reflection: You'd like it to be nothing much, and you can't quite put it down.
    open_question: What was it like to get that result?
    confirmation: I keep filing it, and it keeps coming back out.
    transition: And I didn't acquit myself well at the appointment.
    follow_ups:
      feeling: Indignant, at first. As though my own body had gone behind my back to the authorities. >> The worry came on later, in the car park.
      thought: I thought, they've muddled the samples. I actually asked her to check the date of birth. >> She turned the screen round to show me. I felt very foolish.
      meaning: The blood test is the first thing that's been in writing. Until then it was all a matter of opinion. >> I have a great respect for documents. It's most uncomfortable.
      cause: The overwhelming likelihood is that it's the wine. I do know that. >> I just like to have the alternatives on the file. They're a comfort.
      What did the doctor say? What did the GP tell you? person_response: Dr Rao said that at this stage it can usually be reversed, and she'd test again in twelve weeks. That was seven weeks ago. >> It was "at this stage" that I took home. It implies others.
      What else could raise it? What other things?: The other things that raise it are certain tablets, gallstones, and being very overweight. I was quite hopeful about gallstones. >> It's come to something when one's disappointed not to have them.
  - text: Dr Rao asked how much I drank, and I said, "Oh, a couple of glasses." She wrote it down without a flicker. We both knew. >> I've sat across from enough people lying about their extensions. I recognised her expression, and I burned.
    emotions: ashamed, embarrassed, guilty
    key_phrase: We both knew
    reflection: You felt seen through, and the fib sits badly with you.
    open_question: What made it hard to give her the real figure?
    confirmation: It sits very badly. I don't tell lies, as a rule.
    transition: And now there's the return fixture.
    follow_ups:
      feeling: Cheap. She'd been so nice, and run twenty minutes late for me. >> I'd have found it easier to be truthful with someone disagreeable.
      thought: I thought, if I say it, it goes on my record, and it's there for ever. >> Every sprained ankle would be read in the light of it. I panicked.
      meaning: It means Dr Rao's advising on false instructions. Whatever she's told me may not apply. >> That does nag at me. It might be worse than she thinks.
      cause: Dr Rao's about thirty-two, and I did her purchase. I wanted to go on being the competent one. >> It was vanity, really. I couldn't face changing sides of the desk.
      Would you tell her the truth? Could you show her the diary? What if you told her?: I could hand Dr Rao the diary and look out of the window. I shouldn't have to say anything. >> I'd want Dr Rao's advice before I did anything drastic. I'm just dreading her being kind.
      What did she say to that? How did she respond? person_response: She said, "And if it were ever more than that, don't stop suddenly, come and see me." Then she gave me your name. >> It was beautifully done. I felt thoroughly rumbled.
  - text: The repeat test is in five weeks. I was going to spend all twelve being exemplary, and I've used up seven. I've been looking into how late one can leave it and still pass. >> I do see that I'm proposing to defraud my own liver. I'm not proud of it.
    emotions: anxious, guilty, stuck, torn
    key_phrase: I've used up seven
    reflection: You meant to use the time, and you can feel it running out.
    open_question: What would you like that test to be able to tell you?
    confirmation: It's ticking away, and I'm watching it.
    transition: I'm less amusing about it in the small hours.
    follow_ups:
      feeling: That end-of-the-holidays feeling, with the project not begun. >> It's a low, steady anxiety, and I know just the thing for it, unfortunately.
      thought: I think, if the number comes down, everyone will leave me alone. >> And then I think, to do what? That's a bleak little question.
      meaning: I've been given a fright and a deadline, and I've never missed a deadline. And it hasn't been enough. >> I'd always assumed I'd stop when there was a reason. It's alarming to have one.
      cause: Twelve weeks seemed so ample. And each night's only one night. >> If anything I've had slightly more, as one does before a diet. It's shaming.
      What if the result is worse? What happens if it has not improved?: If the second test is bad, I imagine it's the hospital, and somebody with a lanyard. >> It would stop being my own private business. I dread that almost more than being ill.
      What would passing mean? What do you want from the test?: I'd like the next result to be normal and to be true. A good result I'd cheated for wouldn't let me sleep. >> That's inconvenient. I hadn't realised I felt that.
  - text: (Touches her right side) At three in the morning I get up and look at the whites of my eyes. With the shaving mirror Neil left. I'm absolutely terrified, and by daylight I'm making jokes again. >> I stand there in my nightdress pulling my eyelid down. I've never felt so alone as in that bathroom.
    level: emotional
    emotions: terrified, alone, anxious
    key_phrase: the whites of my eyes
    reflection: Under the jokes there's real terror, and you face it by yourself at night.
    open_question: What is it that you're afraid of seeing?
    confirmation: The jokes are strictly a daytime service.
    transition: And it isn't only fear.
    follow_ups:
      feeling: It's a plain animal fright. My knees go. >> I promise all sorts of things, to nobody in particular.
      thought: I think, you've done it now, you stupid woman, and it can't be undone. >> And then who'd tell my daughter. I can't get beyond that.
      meaning: It means that some part of me isn't in two minds at all. >> She wants very much to live to be old. I only meet her at night.
      cause: Because the wine wears off at three, and there's nothing between me and the facts. >> It's the one hour when I'm unrepresented.
      What are you looking for? What do you see in the mirror? Are they yellow?: I'm looking for yellow. They never are, they're just rather pink. >> The relief lasts until about the landing.
      Do you have any pain? Do you have symptoms? Why do you touch your side?: There's no pain. I've just learned where the liver is, and now I can't stop being aware of it. >> It's like having a tenant one has wronged.
  - text: I feel so sorry for it, my body. It walked the whole coast path. It made Hattie. It's never given me a day's trouble, and every night I do this to it. >> It just goes on quietly clearing up after me. I could weep, sometimes.
    level: emotional
    emotions: sad, guilty, regretful
    key_phrase: so sorry for it
    reflection: There's real tenderness for this body, and sorrow at how you've been treating it.
    open_question: How would you like to be treating it?
    confirmation: It deserved a better owner.
    transition: But I can't seem to get from there to asking for help.
    follow_ups:
      feeling: Remorse. The kind one feels about an old dog one's been too busy to walk. >> It's softer than the fear, and harder to shake off.
      thought: I think, I'd never let a house get into this state. >> I'd have had someone in at the first sign. It makes me sad.
      meaning: I suppose it means I do care what becomes of me. >> I'd been giving a good impression of not minding. It's rather a surprise.
      cause: It was seeing the number. I'd not thought of there being anyone on the receiving end. >> It was like getting a very polite letter from someone I'd been treading on.
      When did you walk the coast path? What was the walk like?: I walked the coast path from Hunstanton to Cromer, the summer I was forty. I ate like a horse and slept like a stone. >> I felt so well that I didn't notice it. I'd love to have that again.
      How would you like to treat it? What does your body need?: My body would like supper, water, an early night. Some air. It isn't asking for the moon. >> I feel a sort of longing, just listing them.
  - text: (Very quietly) I don't think I'm entitled to be looked after. It's self-inflicted. Sympathy is for people things have happened to, and I did this myself, at eleven pounds a time. >> I sat in that waiting room among the properly ill and felt like a shoplifter.
    level: core_belief
    emotions: unworthy, ashamed, sad
    key_phrase: entitled to be looked after
    reflection: Because you had a hand in it, you feel that you've lost any claim to care.
    open_question: What is it like to be offered some here?
    follow_ups:
      feeling: Ashamed, and rather small. I want to apologise for using the chair. >> If you're gentle with me I shall probably go to pieces.
      thought: It's, you've made your bed. There's a maxim, that one must come with clean hands. >> I've applied it to myself without mercy.
      meaning: It means I have to get better first, in order to deserve help with getting better. >> I'd never let a clause like that through. It's quite hopeless.
      cause: I was brought up to think that illness was mostly a failure to pull oneself together. >> And that was the blameless kind. I feel beyond the pale.
      Would you say that about someone else? Do other people deserve help?: I had a client who'd smoked for fifty years, and I took his papers to the hospice myself. It never crossed my mind to blame him. >> I just thought, poor man, he must have needed them. That's brought a lump to my throat.
      What would being looked after be like? What care would you want?: Being looked after would be somebody coming with me to the appointment, and holding my coat. >> It's such a little thing. I want it dreadfully.
answers:
  feeling:
    - About the test I alternate between airy and petrified. >> There doesn't seem to be a sensible setting in between.
    - I feel rather aggrieved. I know people who drink far more and have the livers of choirboys. >> It's childish, but it does feel unfair.
  thought:
    - I think, the damage is probably done, so there's no point in being good now. >> It's a despairing thought, and suspiciously convenient.
    - I think, doctors have to say these things. >> That one gets me through to about bedtime.
  body: When the surgery's number comes up, my scalp prickles and my hands go cold. >> It was only about a flu jab, last time. I had to sit down.
  example: There was something about livers on the radio on Thursday, and I crossed the kitchen like a goalkeeper to turn it off. >> Then I stood in the silence with my heart banging.
  meaning: The result has taken away my best argument, which was that it wasn't doing any harm. >> I feel rather undefended without it.
  self_view: I'm an intelligent woman ignoring a clear survey. >> I'm scathing about clients who do that. It's humbling.
  onset: I got the result seven weeks ago, on a Tuesday, between two completions. >> I'd never given my insides a thought before. I miss the innocence.
  frequency: The test crosses my mind most nights, and whenever I open the fridge. >> It hasn't stopped me. It's merely spoiled it.
  trigger: What sets off the worry is brown envelopes, the word "function", and anybody telling me I look tired. >> I go quite rigid with alarm.
  impact: Since the result I drink the same amount and enjoy it half as much. >> It's the worst of both worlds, and I'm cross about it.
  behaviour: I look things up until I find a website that says it's fine, and then I stop. >> It can take until page four. I feel grubby afterwards.
  coping: I've bought milk thistle and a great many blueberries. >> It's like repainting a house with subsidence. But it soothes me.
  aftermath: After a bad night's worrying I'm very brisk, and book something like a boiler service. >> It gives me the feeling of having taken steps.
  fear:
    - My fear is that my liver has already gone past the stage where it mends. >> That I crossed the line on some ordinary Wednesday and didn't notice. It makes me feel ill.
    - What I dread is being on a ward, a bad colour, with everyone knowing why. And my daughter having to visit. >> I'd mind the knowing more than the ward. That's how ashamed I am.
  cause: I put it off because so long as I haven't had the second test, I haven't had the result. >> It's cowardice, with a diary.
  function: Making light of it keeps it the size of an anecdote. >> I can manage an anecdote. I'm frightened of the full-sized version.
  barrier: Going back to the doctor means correcting my earlier statement. >> I've never had to do that in my life. I cringe at the thought.
  exception: The weekend after the result I walked at Blakeney and had only two glasses each night. I hardly worried at all. >> Doing something was much less frightening than not. I'd forgotten that.
  origin: We weren't a family who went to doctors. One didn't want to be told things. >> I thought it was stoicism. I'm beginning to feel it was funk.
  others_view: I think Dr Rao is concerned, and is being careful not to startle me. >> I feel like something she's trying to get into a basket.
  wish: I'd like to walk in, roll up my sleeve and have nothing to hide. >> Even if the number weren't perfect. It would be such a weight off.
  scale: The worry is two out of ten at noon and ten at three in the morning. >> I suppose that averages out as a sensible level of concern.
  evidence_for: It's three times the limit, and I've been at this for years. And I bruise rather easily. >> That's all I've got, in fact. It feels like more in the dark.
  evidence_against: The other liver results were normal, and the doctor did say it could mend. Apparently it's a very forgiving organ. >> I find that word unexpectedly moving.
  alternative_view: It may be a notice to repair, rather than a notice to quit. >> Those are really quite a courtesy. I feel a little braver, put that way.
  friend_perspective: I'd tell her to go back and give the real figure, and I'd offer to drive. >> I'd be furious if she'd been too proud to ask me.
  next_step: I could book a double appointment, before the test, and take the diary. >> One can book the doctor online, without speaking. I feel queasy, but it's feasible.
  prediction: I expect the doctor would say thank you, and that she'd assumed as much. >> It would be a dreadful anticlimax. I'd probably cry in the car.
  has_told: I've told nobody about the result. I said it was my iron. >> People keep giving me spinach recipes, and I feel a worm.
  When is the next test? When do you go back to the doctor?: The repeat is in five weeks, on a Thursday at ten past eight. >> It's in my diary as "boundary dispute". I feel sick when I scroll past it.
  What do you know about the effects of alcohol? What do you understand about the result?: I could give a short lecture on the liver. Fatty, then inflamed, then scarred. And breast cancer, which nobody mentions. >> Information isn't what I lack. It's dispiriting how little difference it makes.
  Is it the menopause? What about the hot flushes?: I'm in the foothills of the menopause, apparently. I'd been putting everything down to it. >> It was a marvellous alibi. I'm rather sorry to see it go.
  Would you like some information? Can I tell you about safe limits?: Since you ask first, I don't mind. It's being told unasked that makes me contrary. >> I'd quite like to know how one cuts down safely. Purely for reference.
