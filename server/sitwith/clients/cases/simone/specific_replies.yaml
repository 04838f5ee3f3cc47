- text: Oh, Adrian, mostly. People at school. Whoever I was charming to that day gets the real version at midnight. >> They're not present, you understand. I'm very eloquent, and I wake up worn out.
  prompts:
  - Who are the conversations with?
  - What conversations do you have to finish?
  - Who are you talking to at night?
- text: I expect I'll get as far as the car, and then it'll land. I shall sit there until I'm fit to drive. >> I'm rather frightened of it. But I'd sooner that than go home and clean something.
  prompts:
  - What will happen once you're outside?
  - What will you do when you leave here?
  - How will it be on your own with this news?
  after: 616615ab
- text: I stopped crying, blew my nose and thanked you. Then I said something about the parking, and left five minutes early. >> It was all done in about ten seconds. I felt like a shop with the shutter coming down.
  prompts:
  - What did you do after I said that?
  - What happened next, when you stopped crying?
- text: It wasn't terribly helpful, since you ask. I know what I ought to do. I was trying to tell you what it's like. >> I'm not used to being asked. I'd have said it was marvellous and gone off you.
  prompts:
  - That wasn't helpful, was it?
  - Sorry, I jumped in with advice.
  - I rushed to fix it, didn't I?
- text: Only that I'm not all right about the baby. I'd like that left here, where somebody knows it. >> I shall be delighted about it to everyone else. It helps to have one place where I'm not.
  prompts:
  - Is there anything you want to leave here before you go?
  - Anything you need to say about the pregnancy before we stop?
  after: 616615ab
- text: Asking for the key back would look as though I minded. And then he'd have no reason to come round. >> I mind enormously. I'm just not ready to hear it drop through the letterbox.
  prompts:
  - Why haven't you asked for the key back?
  - What stops you getting your key back?
  after: '28171962'
- text: I'll try to bring it as it is, crossness and all. You may have to ask me twice. >> The first answer will be "lovely". I'm nervous of the second, but I'd like to be asked for it.
  prompts:
  - I'd like to hear it, even if you're cross with me.
  - You can tell me if you're angry with me.
  - Will you tell me if I get it wrong again?
- text: Bea, I think. She's the safest. I'd tell her I've not been as fine as I've made out, and that I've minded things. >> She'd be kind about it, which is rather what I'm afraid of.
  prompts:
  - Who would you choose, and what would you say?
  - Which person could you try it with?
  - Who feels safe enough to tell?
- text: I could talk to Bea, in theory. She'd be round like a shot. I've rather been keeping her at arm's length since the autumn. >> She gets the edited highlights. I miss her, and it's my own doing.
  prompts:
  - Could you talk to Bea about it?
  - Have you thought of confiding in Bea?
- text: It doesn't fit at all, does it? I objected, and the head thought more of me. I tend to leave that out of the story. >> It unsettles me. I'd like to say it only works when it's for somebody else.
  prompts:
  - How does that fit with your belief about objecting?
  - What does the business with the head tell you?
  after: c38b95e5
- text: She'd say, "I've been here the whole time, and I'm not fine, and will somebody please come and get me." >> She wouldn't say it nicely, either. It's rather a relief to hear her.
  prompts:
  - What would the real one like to say?
  - If she could come out of the dressing room, what would she say?
  after: ffc7c322
- text: I could say, "Bea, it's my turn, let me finish." And sit on my hands instead of passing her the tissues. >> It would feel monstrous. I think she'd actually be pleased.
  prompts:
  - What could you do if you start comforting Bea?
  - How would you stop it becoming about her?
- text: Of course Bea didn't mean it. That's what makes it so awkward. I've nobody to blame and it still hurts. >> I sat with the phone on my knee until midnight. Knowing it was an accident doesn't seem to reach that.
  prompts:
  - I'm sure she didn't mean it.
  - People do forget things.
  - It wasn't deliberate, though, was it?
  after: 669f0b94
- text: I'll ring Bea on Saturday evening, once her boys are in bed. It's the longest night of my week in any case. >> I shall want to clean the oven instead. I'm nervous already.
  prompts:
  - When will you ring Bea?
  - When could you talk to her?
- text: Only the cat, tonight. But I think I really will ring Bea, and not have a story ready. >> I don't much want to be on my own with it. That's new, admitting that.
  prompts:
  - Who will be with you this evening?
  - Will you be on your own tonight?
- text: I think I'll stay to the end, if it's all the same to you. There wasn't really anything I had to leave for. >> I'd only wanted to know where the exit was. I feel rather sheepish.
  prompts:
  - Do you still want to leave early?
  - How do you feel about slipping off now?
  after: 5f9711ab
- text: (a breath) Let me think about that, Fran. I'll come back to you. There. I very nearly added "but I'm sure it's fine". >> My heart's going like anything, and you aren't even her.
  prompts:
  - 'Let''s role-play it: I''m Fran asking a favour.'
  - Try your line on me now.
  - Pretend I'm Fran. What do you say?
- text: It doesn't feel like being handed my coat, this time. It's only the clock. It's different when one's been allowed to finish. >> I'm sorry to stop, which is rather a nice thing to be.
  prompts:
  - I don't want ending to feel like being shown out again.
  - Does stopping now feel like last week?
  after: 5de1b002
- text: Oh, perfectly fine, thank you. I only slipped off early because of the parking. You mustn't give it a thought. >> I may have been a little keen to get down the stairs. It's nothing to write in about.
  prompts:
  - You left early last time, was everything okay?
  - Were you all right when you left last week?
- text: Better? Well, the house is spotless and the reports are done. I couldn't honestly say that I'm better, but the grouting is. >> It's been a greyer week than the last few, if I'm truthful.
  prompts:
  - What's been better since last time?
  - What has gone well this week?
  - Has anything improved?
- text: I'm generally happier with a script. Tell me what's wanted and I'll do it beautifully. It's rather my trouble. >> Left to myself, I might bring the wrong thing. I feel safer taking direction today.
  prompts:
  - You'd like me to tell you what to say.
  - You want me to take the lead.
  - You're waiting to find out what I want from you.
- text: I came away from here last Thursday a little flat, and it never quite lifted. I dare say it's the time of year. >> It isn't the time of year. But I'm not sure I want to go into it just yet.
  prompts:
  - What brought your mood down this week?
  - Why has this week been worse?
- text: I'm delighted you think I'm coping. Everybody does. I'm sure you're right, and I shan't take up more room than I need. >> It's always said so warmly. Something in me just bolts the door.
  prompts:
  - You seem to be coping really well.
  - I think you're doing brilliantly.
  - Coming less often could be a sign of progress.
- text: Fran said, "You won't mind if we pop the exams in your studio, will you?" She had a yoghurt in one hand and was already leaving. >> She'd written my line for me. I felt the trap close, and I beamed.
  prompts:
  - What exactly did Fran say?
  - How did she ask you?
  after: 5cc69043
- text: If I stopped, I think I'd be back where I was last Thursday, with the wardrobe. Only with nobody there at all. >> I'm frightened it wouldn't have an end. So I find another surface.
  prompts:
  - What would you feel if you stopped?
  - What is all the busyness keeping away?
  - What happens when you sit still?
- text: I'd like to go back to the wardrobe, some time. I'm not sure I can do it to order, having once been stopped. >> I'd need to know I shouldn't be cheered up halfway. It makes me nervous.
  prompts:
  - Do you want to go back to the wardrobe?
  - Shall we pick up where you were when you cried?
- text: Nobody ever knows I'm hurt, so nobody ever comes. I get away with my dignity, and then I'm on my own with it. >> Dignity's very poor company of an evening. It's lonely.
  prompts:
  - How is it cold?
  - What's the price of never letting it show?
  - What do you mean, a cold way to travel?
- text: There may be a touch of reproach in it. You wanted strong, so you shall have strong, and see how you like it. >> It's how I sulk. I hadn't expected to be caught at it.
  prompts:
  - I wonder if being so good is also a reproach.
  - Is there some anger in taking the note so well?
  - Are you punishing me a little?
  after: 6da57ceb
- text: It was the cover manager, poor man, with his clipboard. I thought if I refused he'd sigh, and it would be round the staffroom by lunch. >> It wouldn't have been, I dare say. But the yes was out before I'd checked.
  prompts:
  - Who asked you to cover the lesson?
  - What did you think would happen if you refused the cover?
  after: 82982c79
- text: That night in the tent I was too wet and too tired to be charming. It was out before I could dress it. >> I didn't decide to be brave. It's rather lowering that it took hypothermia.
  prompts:
  - What was different that night in Wales?
  - How did you manage to say it that time?
  after: 339ac342
- text: They'd say I'd got difficult. That Simone's been a bit chippy since her break-up. It would all be said very kindly. >> It takes about one sentence to become that woman. It frightens me.
  prompts:
  - What would they say in the staffroom?
  - What would colleagues think if you said no?
  after: 5cc69043
- text: If they thought me difficult, it would mean I'd been found out. That the niceness was all they'd been keeping me for. >> I'd feel I had to start earning my place again from scratch. It's exhausting to contemplate.
  prompts:
  - What would it mean about you if they thought you were difficult?
  - What would be so bad about being seen as awkward?
- text: A letter to Adrian, what a good idea. I've composed several hundred in the bath. It's never the words I'm short of. >> I'd only end up polishing it. It's saying it to his face that I can't do.
  prompts:
  - Maybe write him a letter you don't send.
  - Have you tried writing down what you'd say to Adrian?
- text: It wasn't all right in the least. I wanted to say, "No, Fran, I've a show in three weeks. Use the sports hall." >> I had it in my mouth, the whole sentence. That's what galls me.
  prompts:
  - What did you really want to say to Fran?
  - Was it all right, losing the studio?
  after: 5cc69043
- text: When Adrian called me strong, I thanked him. Then I held the door, because his hands were full. >> I'd have given anything for him to think I might not manage.
  prompts:
  - What did you do when Adrian said you were strong?
  - What did you say to him, with his suitcase?
  after: 190be2de
- text: Nobody was looking after me. I'd made it very clear that there was no vacancy. >> People do take one at one's word. It's been terribly lonely.
  prompts:
  - Who was looking after you?
  - Who took care of you when he left?
  - And who looks after Simone?
- text: I should love to be worried about. Just once, to have somebody lie awake wondering whether I was all right. >> It's a shameful thing to want, at thirty-six. I want it very much.
  prompts:
  - You want someone to worry about you.
  - You long for somebody to see you might not cope.
- text: The letter of apology was Mum's idea. She stood over me at the kitchen table, and I did it twice, for the handwriting. >> I knew I'd done nothing wrong. I remember the shame of making it so neat.
  prompts:
  - Whose idea was the apology?
  - Who made you write to Mrs Pratley?
  after: 7f5168c1
- text: You were worried? I'd assumed you'd gone and made a cup of tea. I don't quite know where to put that. >> It's rather undone me. I'm not used to being thought about afterwards.
  prompts:
  - I was worried when you left early.
  - I've been concerned about you this week.
- text: I do spare everybody. It's never struck me that I might be on the list of people to be spared. >> It makes me feel rather sorry for myself, which I don't generally permit.
  prompts:
  - Everyone gets protected except you.
  - You look after everybody's feelings but your own.
- text: Tell Mum I wanted a hug? Good heavens, no. I said, "Thank you, Mum," and went and laid the table. >> One doesn't ask, in our house. I'd have felt I'd taken my clothes off.
  prompts:
  - Did you tell your mum you wanted a hug?
  - Could you ask her for comfort?
  after: 68d189bf
- text: At work I still need it, with certain people. With Bea, and in here, I suspect it's about twenty years out of date. >> I've stopped checking which room I'm in. It's tiring, wearing it everywhere.
  prompts:
  - Where does the rule still protect you, and where doesn't it?
  - Do you need that armour with everyone?
- text: I may sit in the car for a minute or two. But I don't think I shall be composing anything. >> It's a different sort of tired from last week. I'd rather like to keep it.
  prompts:
  - Will you need the car park today?
  - How will you be when you leave this time?
- text: The new rule might be, look who it is first. Fix your face for the Mrs Pratleys, and let the people who love you see it. >> It's less snappy than the original. I feel a bit disloyal, amending it.
  prompts:
  - What would an updated rule say?
  - Could you write a more flexible rule?
- text: It's a real yes. I did check. There's a slight feeling of dread, which the other sort never has. >> The false ones slip out like soap. This one had to be carried.
  prompts:
  - Is that a real yes or an "absolutely"?
  - Do you really mean that, or are you being agreeable?
- text: Then let's leave it out, untidied. I shall find it where I left it next Thursday. >> It goes against all my training. It feels rather restful.
  prompts:
  - I don't want to tidy this away.
  - We're near the end, and we can leave this unfinished.
- text: Weekly, please. Fortnightly was me heading for the door with a nice card. I'd like to keep my Thursdays. >> It feels greedy, saying so. I'm going to let it.
  prompts:
  - Weekly or fortnightly?
  - Do you still want to go down to fortnightly?
  after: 6385a398
- text: So I have. I just feel better done up, today. It's not a comment on your heating. >> It's a little like sitting near the exit, I suppose. I'm more on guard than I knew.
  prompts:
  - You've kept your jacket on today.
  - I notice you haven't taken your coat off.
- text: How kind of you to wonder. I'm quite recovered, thank you. I've shut the wardrobe, and I've been keeping busy. >> I hadn't expected you to bring it up. It makes me feel a little caught out.
  prompts:
  - I've been wondering how you are, after last week.
  - How have you been since you told me about the wardrobe?
- text: Part of me didn't want to come, no. I had the phone in my hand on several occasions. It seemed rude not to, in the end. >> I used to look forward to Thursdays. It's a shame, that's all.
  prompts:
  - I wonder if part of you didn't want to come.
  - Were you in two minds about today?
  - You left it late to confirm.
- text: I've had rather a lot to go over, since last Thursday. I lie there doing it again, with better lines. >> It's only one short scene. You'd think I'd have it by now.
  prompts:
  - Why has your sleep been worse this week?
  - What's been keeping you awake?
- text: Your bins, chiefly, and the light in this window. I watched your next person go in, and thought they looked much more deserving. >> I was cold right through, with the heater on. I felt very shut out.
  prompts:
  - What could you see from the car?
  - What were you looking at, in the car park?
  after: 26885dfa
- text: Adrian's renting a flat in Carrington, ten minutes away. One bedroom and a good deal of black mould. >> I helped him choose the sofa. I go the long way round so as not to pass it.
  prompts:
  - Where does Adrian live now?
  - Where did he move to?
  after: '28171962'
- text: I am, I suppose. I feel I'm up before you for last week's conduct, and I mean to make a better impression. >> It's absurd, you've been nothing but pleasant. That's rather how disciplinary meetings go.
  prompts:
  - Who's on trial here?
  - Do you feel you're being judged today?
- text: I imagined your next client had something properly wrong, and would cry for the full hour, and you'd let them. >> I was jealous of a perfect stranger in a cagoule. It's not attractive.
  prompts:
  - What did you imagine about my next client?
  - Why did they seem more deserving?
  after: 26885dfa
- text: It isn't happy news for me, no. It's the worst thing I've ever been told, and I offered to look at prams. >> I can't feel it yet. I'm frightened of when I do.
  prompts:
  - It's not really happy news for you, is it?
  - That must be painful to hear about the baby.
  after: 616615ab
- text: The charge is making an exhibition of myself. Weeping, with intent. It was a first offence. >> I can joke about it. I was really very ashamed.
  prompts:
  - What's the charge?
  - What do you think you did wrong last week?
- text: I changed my top, and put the good coffee on, and was enchanting for half an hour. It's an audition. >> I never get the part. I'm ashamed of how hard I try.
  prompts:
  - What did you do because of that thought?
  - How do you behave when Adrian comes round?
  after: '28171962'
- text: I don't have to help with the pram, I know. It was out of my mouth before he'd finished the sentence. >> I shall probably research the safety ratings. I feel quite sick at the thought.
  prompts:
  - Do you have to help with the pram?
  - Why did you offer to find a pram?
  after: 616615ab
- text: (looking straight at you) That hurt. Last week. You hurt me, and I wanted you to notice. >> My knees have gone. I've never done it without a character.
  prompts:
  - Look at me and say it.
  - Can you say that directly to me?
- text: I was trying to get rid of having cried, I suppose. I felt I'd left a mess somewhere, and I couldn't get at it. >> So I did the skirting boards instead. It didn't feel any cleaner.
  prompts:
  - What were you trying to clean away?
  - What is all the cleaning about?
- text: At six I find I'm still at school, or else I'm cleaning something. I put the radio on, so I can't not hear his key. >> It doesn't work. I listen for it anyway.
  prompts:
  - What do you do at six o'clock now?
  - How do you get through the time he used to come home?
- text: Dad was generally at the piano, with the door pulled to. He left the difficult things to Mum. >> He might have stuck up for me a bit more. It's a small, old bruise.
  prompts:
  - Where was your dad when you were upset?
  - Did your father ever step in?
  after: 6ad874c3
- text: I always bow. It seems so rude to tell people it's real, when they've enjoyed it so much. >> And then I limp home. It's the loneliest feeling I know.
  prompts:
  - You bow in the dream, just as you thanked me.
  - Why do you take the bow?
- text: I'd have liked Dad to come out from behind the piano and say, "Let her cry, love." Just the once. >> He'd have been quite right, and she might even have listened. It makes me sad for all three of us.
  prompts:
  - What would you have liked your dad to do?
  - What did you need from your father?
  after: 6ad874c3
- text: My jaw's holding up the smile, chiefly. And behind that, about five months of crying. >> If I let it go altogether I don't know what my face would do. It frightens me.
  prompts:
  - What's your jaw holding?
  - What would happen if you let your jaw go?
- text: I've no idea what Mum does with her feelings. I've never seen her cry. I think they go into the ironing. >> Her pillowcases are like card. It makes me ache for her, rather.
  prompts:
  - What does your mother do with her own feelings?
  - Have you ever seen your mum upset?
- text: I wanted to sweep everything off the table and scream, "You want to know? Sit down, then." I offered him a sandwich. >> I could have given him a list, with dates. It still burns.
  prompts:
  - What did you really want to do when he said that?
  - What would you have liked to say back to Adrian?
  after: 3080a785
- text: I do see it. I was gracious, and I left early, and you never knew it had landed. I did it to the letter. >> It's mortifying to be so consistent.
  prompts:
  - Do you see that you did the same with me?
  - You followed that rule last week, didn't you?
- text: If I get upset again, don't say anything nice. Just let me get to the end of it. >> It feels very rude, giving you a note. I do mean it.
  prompts:
  - Is there anything you'd like me to do differently?
  - What should I do next time you cry?
- text: Your list is very short. There's only the one item, so far. But it does have a date. >> Ten to five, last Thursday. It's alarming to have told you there's a list at all.
  prompts:
  - Is there a list for me too?
  - Have you been keeping score with me?
- text: I'd say, "Adrian, would you get your post redirected, please?" And then stop, and not offer to fill in the form for him. >> The stopping's the hard part. I feel faint at the thought.
  prompts:
  - How would you word it to Adrian?
  - What exactly would you say about the post?
  after: '28171962'
- text: It's a prediction, strictly. A well-researched one, I've known Bea eighteen years. But I've never actually tried her. >> She might surprise me. That's almost more alarming.
  prompts:
  - Is that a fact or a prediction, about Bea?
  - Do you know that's how she'd react?
  after: 669f0b94
- text: For the first three weeks you laughed in the right places, and then waited to see if there was anything else. Nobody does the second part. >> I'd begun to feel I might be off duty here. I miss it.
  prompts:
  - What was good about the first few sessions?
  - What did you like about coming here before?
- text: I'm willing to try it on Bea, yes. I'd like to say "absolutely", but I'll settle for "all right, then". >> It makes me feel slightly sick. I've missed her so much.
  prompts:
  - Are you willing to test it with Bea?
  - Would you try telling her?
  after: 669f0b94
- text: I could count to ten and let him look stricken. It's only a face. I tell the children to hold a pause for longer than that. >> It'll be the longest ten of my life. I feel cruel in advance.
  prompts:
  - How could you stop yourself taking it back?
  - What will you do when he looks hurt?
- text: It's odd, having someone hear the unfunny version. I keep waiting for the laugh. I feel rather bare, and less alone. >> I shall probably regret it on the ring road. I don't yet.
  prompts:
  - What's it like that I've heard the real version?
  - How is it to tell it without the jokes?
- text: It's disconcerting, your owning up. I had a whole grievance furnished, and now I've nowhere to live. I think I'm relieved. >> Nobody's ever had the chance to make it up to me before. I feel rather shy.
  prompts:
  - What's it like that I've owned my mistake?
  - How is it to hear me apologise?
  after: 5de1b002
- text: This evening I thought I might go home and not clean anything. Sit down, even. See what turns up. >> It's an alarming prospect. The cat won't know me.
  prompts:
  - What will you do this evening?
  - What are your plans after the session?
- text: Adrian's due a week on Sunday, for the next lot of post. So I shall have my cue. >> That's ten days to rehearse and lose my nerve. I'm nervous already.
  prompts:
  - When will you next see Adrian?
  - When is he coming round again?
  after: '28171962'
- text: Only that I'm glad I came. I very nearly didn't. And I'm not saying it to be nice. >> It feels odd, leaving without an exit line.
  prompts:
  - What do you want to say before you go?
  - Any last words for today?
- text: I have stayed, haven't I. Right to the curtain. I didn't even look for my keys. >> I'm a bit proud of that, and extremely tired.
  prompts:
  - You've stayed to the end this time.
  - You didn't leave early today.
- text: My cheeks would say, "Nothing to see here, everything's lovely." They've been saying it all week, and they're getting rather tired. >> They don't consult me. It's a strain, keeping it up, but I'd feel undressed without it.
  prompts:
  - If your smile could speak, what would it say?
  - Give the smile a voice.
  - What is that smile saying?
- text: At the time, about ninety out of a hundred. It's settled to seventy or so since, which is a lot for a compliment. >> I'd have told anyone else it was twenty. It's embarrassing to have minded so much.
  prompts:
  - How strong was that feeling when I said it, 0 to 100?
  - Rate how much it hurt last week as a percentage.
  after: 0c35960d
- text: My heart's thumping and my hands have gone cold. And my knees aren't to be relied on. That's what comes of telling someone they hurt me. >> It's like drying on stage. Horrible, and I feel more awake than I have all week.
  prompts:
  - What's happening in your body now you've told me?
  - What do you notice physically, having said that it hurt?
  after: 5de1b002
- text: I could ask Fran for the studio back, in theory. But I've said "absolutely" now, and I'd have to go and un-say it to her face. >> She'd look so harassed, and I'd end up offering her the canteen as well. I feel sheepish just picturing it.
  prompts:
  - Could you go back to Fran and ask for it back?
  - Why not tell Fran you've changed your mind?
  - Is it too late to object about the studio?
  after: 5cc69043
- text: It dents the prediction, I'll admit. I've complained, and you're still here, and you don't appear to like me less. I'm checking, mind you. >> It's only one performance. But I'm more relieved than I know what to do with.
  prompts:
  - I'm still here. What does that do to your prediction?
  - You told me I hurt you and I haven't gone. What do you make of that?
  after: 5de1b002
- text: I am a hanger, and I'm keeping the shape of someone who isn't coming back. I only make a noise when the door opens. >> That was rather nearer the bone than I intended. I feel very empty, saying it.
  prompts:
  - Be one of the hangers. What does it say?
  - Speak as the empty half of the wardrobe.
  after: a609736f
- text: The new rule might be, if it hurts, say so, at least to the people who matter. And preferably in the same week. >> It sounds so elementary. I feel quite giddy at the thought of obeying it.
  prompts:
  - What would a more helpful rule be?
  - How could you rewrite that rule?
- text: Less contact, yes, I'm sure that's very sensible. Only half an hour a fortnight is all I have of Adrian, and I'm not ready to give it back. >> I know it stops it healing. I'm more frightened of the doorbell not going at all.
  prompts:
  - Have you thought about seeing less of him?
  - Maybe you should cut contact with Adrian for a while.
  - Would a break from him help?
  after: '28171962'
- text: I mean the hostess. The one who said everything was lovely and quietly went cold on him. I don't want another seven years of being her. >> She was exhausting, and she wasn't even what he wanted. It makes me sad for the pair of us.
  prompts:
  - Who do you mean by "her"?
  - What were you like when you were with Adrian?
  after: 3080a785
- text: What'll stop me is Bea asking how I am. I'll hear myself say "marvellous", and then we'll do twenty minutes on her boys. >> It's out before I've decided anything. I'd put the phone down and feel such a coward.
  prompts:
  - What might get in the way of telling Bea?
  - What could stop you ringing her?
  after: 7e9ebeed
- text: (louder) I wasn't fine. I wasn't fine, Adrian. Oh. That one came up from the floor. >> I've said it in the car often enough. It's quite different with a witness, and I'm shaking.
  prompts:
  - Say it again, louder.
  - 'Repeat that to him: "I wasn''t fine."'
  after: 8b8ed078
- text: I'm to ring Bea, tell her it hurt when she didn't phone, and not look after her while she hears it. Then report back. >> It's a very short script. I feel sick, and I rather want to get on with it.
  prompts:
  - Sum up the plan with Bea for me.
  - So what have we agreed you'll do about Bea?
  after: 669f0b94
- text: Oh, lovely, thank you. Most useful. You've given me a great deal to think about, and I shall go away and think about it. >> There may be one or two things we didn't get to. They'll keep, they generally do.
  prompts:
  - How did you find today?
  - Was today's session helpful?
- text: Not really anyone, as a child. Mum wanted it stopped, and Dad drifted off to the piano. One went upstairs until one was fit to be seen. >> I don't remember thinking it was odd. It's only now that it strikes me as lonely.
  prompts:
  - Who could you go to when you were upset as a child?
  - Did anyone comfort you when you were little?
- text: It would say, "Get your own roof box, Adrian. You left. You don't get to go on holiday with my things." >> Goodness, it's got a temper. I feel hot all over, and not altogether sorry.
  prompts:
  - What would that hand say to Adrian?
  - What did you really want to say when he asked for the roof box?
  after: 4cd7f4ca
- text: I sit on the stairs for an hour, sometimes, in my coat. I think, once I go up there, it's another night he isn't in it. >> The cat steps over me. It's the one part of the day when I'm not doing anything for anybody, and it's desolate.
  prompts:
  - How long do you sit on the stairs?
  - What goes through your mind on the stairs?
  - What is it about the bedroom you can't face?
  after: 73d6f024
- text: Mum gave me that note first. Never let them see you're upset. I was nine, and I've not needed telling since. >> She meant it as protection. It's sad how quickly I picked it up.
  prompts:
  - Who first told you to stop crying and be strong?
  - Who taught you not to show it?
  - Where did you first get that message?
- text: I've never had a cry that didn't end, no. But I've not let one run since I was nine. They've all been stopped, by me or by somebody else. >> So I've no idea how long it takes. That's what frightens me.
  prompts:
  - Have you ever cried and not been able to stop?
  - What's the evidence the crying would never end?
- text: You should have guessed. You had seven years to look at my face, Adrian, and you took my word for it. >> It isn't fair, I know. It's a great relief to be unfair for once.
  prompts:
  - 'Tell him that: "You should have guessed."'
  - Tell Adrian you wanted him to notice.
- text: My hand's let go of the beads. I hadn't noticed. It's just lying there, rather pink, like something that's had its say. >> It feels tired, and a good deal more honest than my face.
  prompts:
  - What's happened to your hand?
  - I notice you've let go of the beads.
  after: cdf5c2f2
- text: When missing him comes over me, I find something to clean. Or I turn it into a story for the staffroom. Anything but sit there and have it. >> It works for an hour or so. Then it's waiting on the stairs, exactly where I left it.
  prompts:
  - What do you do when the missing him comes?
  - How do you cope with the grief when it hits?
  after: c8dbd145
- text: Dad came to the bee funerals, in a hat. He did the music. Mum watched from the kitchen window and said lunch was getting cold. >> He took them perfectly seriously. It makes me feel very tender towards him.
  prompts:
  - Who came to the bee funerals?
  - What did your parents make of the funerals for bees?
  after: '37354983'
- text: I could put the cloth down and sit for ten minutes, and let myself be sad. I might set the oven timer, so I'd know it ends. >> It sounds a very small thing. I'm more frightened of it than of an inspection.
  prompts:
  - What could you do instead of cleaning?
  - How could you make some room for the sadness at home?
- text: I predict that if I let myself start crying I shan't stop, and I'll be found on the stairs by the postman. Eighty per cent, say. >> I know people do stop. I've just never stayed to see it, and it frightens me.
  prompts:
  - What do you predict will happen if you let yourself feel it?
  - What do you expect if you sit with the sadness?
- text: If it stopped by itself, I'd have to conclude it's only a feeling and not a flood. And that I've done a lot of unnecessary housework. >> That would be rather galling. And a very great relief.
  prompts:
  - If the crying did stop, what would that tell you?
  - What would you learn if you let it come and it passed?
- text: If you stayed just as you are, I shouldn't know what to do. I've never got this far into the scene. I suppose I'd have to go on coming. >> It's alarming. I think I'd like it more than almost anything.
  prompts:
  - What if I don't leave or go careful?
  - And if I stay, even though you're angry with me?
  after: fadbfb86
- text: I'm to sit down for ten minutes instead of cleaning, let myself be sad, and see whether it stops. And tell you honestly what happened. >> It's the oddest homework I've ever been set. I'm nervous of it.
  prompts:
  - Can you recap what you'll try this week with the sadness?
  - Tell me back the plan with the timer.
  after: c1e915af
- text: Fran would probably take it perfectly well, if I'm honest. She'd be startled, and then she'd go and rob somebody else. >> She's not a villain, she just goes where the ground's softest. It's galling to think I could have said so years ago.
  prompts:
  - How do you think Fran would really react if you said no?
  - Would Fran hold it against you?
  after: 5cc69043
- text: What'll stop me is spotting something that needs wiping. I'll tell myself I'll be sad just as soon as I've done the hob. >> There's always another surface. I can feel myself looking forward to them already.
  prompts:
  - What might stop you sitting with the sadness?
  - What could get in the way of the ten minutes?
  after: c1e915af
- text: I'd thought of it. I know exactly where my keys are. But I believe I'll stay and be dismissed with everybody else, for once. >> Leaving first is so much more comfortable. I feel rather exposed, just sitting here till the end.
  prompts:
  - Will you need to leave before I can end it?
  - I wonder if you'll slip off early again.
- text: I think I'll tell him the roof box isn't available. No reason given. It's a pity, it's never been so clean. >> I may lose my nerve by morning. But just now I feel rather tall.
  prompts:
  - What do you want to do about the roof box?
  - Will you lend it to him?
  after: 4cd7f4ca
- text: What decided me was noticing that I'd picked up the phone to cancel, charmingly. That's how I leave everybody. So I confirmed instead. >> It was a close thing. I'm still not sure I'm glad.
  prompts:
  - What made you decide to come today?
  - What tipped it, this morning?
- text: This, I'm afraid. You, the room, the tissues. I came away last Thursday feeling I'd made a mistake, and my instinct is always the exit. >> It seems ungrateful, saying so. I'd been rather happy here until then.
  prompts:
  - What were you wanting to leave?
  - What did you want to get away from by cancelling?
- text: Tuesday evening was the worst. I got in and sat on the stairs in my coat, and couldn't think of a reason to go up. >> Nothing had happened, particularly. It was just very quiet, and I felt very low.
  prompts:
  - When was your mood lowest this week?
  - What was the worst moment of the week?
- text: I'm afraid you saw somebody rather needy, with a running nose, who isn't nearly as amusing as advertised. And that you didn't much care for her. >> I don't much care for her myself. It makes me hot, thinking of it.
  prompts:
  - What are you afraid I saw last week?
  - What do you imagine I thought when you cried?
- text: I thought, this is it now. This is what the evenings are. And nobody knows, because I've told them all I'm splendid. >> It's a very flat thought. It doesn't even have the decency to be dramatic.
  prompts:
  - What goes through your mind when you're low at home?
  - What were you thinking, sitting there on your own?
- text: It isn't only Fran. It's all of them, with their "you won't mind, will you?" They're perfectly nice, and they know exactly who to ask. >> And I never do mind, officially. It wears me out far more than Year Nine.
  prompts:
  - What is it about the adults at school?
  - Is it just Fran, or other colleagues too?
  after: 5cc69043
- text: Adrian told me yesterday, on the doorstep. He said he wanted me to hear it from him. He couldn't stop smiling. >> I said, "How wonderful," and kissed him. I couldn't feel my feet.
  prompts:
  - How did he tell you about the baby?
  - When did you find out she's pregnant?
  after: 616615ab
- text: I got up and found something else to clean. I generally do. I was still at the skirting boards at one in the morning. >> It stops me thinking, for as long as it lasts. Then I'm tired as well as sad.
  prompts:
  - What did you do then, when you felt low?
  - What do you do when the evening gets to you?
- text: My parents were the first audience, I suppose. Mum especially. She was so relieved when I turned out amusing instead of upsetting. >> I still bring a pudding and three stories, every Sunday. It's a long run, and I'm tired.
  prompts:
  - Who did you first perform for?
  - Where did you learn to be the entertaining one?
- text: Time comes into everything. I'm thirty-six, and I keep behaving as though this were the dress rehearsal and I could be myself on the night. >> There isn't going to be another night. It gives me a kind of vertigo.
  prompts:
  - Does time passing come into it?
  - Do you feel life is going by while you play this part?
- text: A little, perhaps. I'd only just got it out, and it was being marked. But thank you for asking. I'd have gone on nodding. >> I do like a gold star. I just wasn't ready for one, and it stung a bit.
  prompts:
  - Did I just turn that into an exercise?
  - Did I move on too quickly just then?
- text: It's almost unbearable, knowing that. He liked me cross. I had the proof in my hand in that tent, and I went straight back to being delightful. >> I put it down to the weather. It grieves me, what I might have had.
  prompts:
  - What's it like to know he liked the real you?
  - So he was happiest when you were honest.
  after: b46dcd7b
- text: It's come down a bit already, from your asking and not explaining. I suppose the rest depends on what you do next time I cry. >> I shall be watching rather closely. It's nerve-racking for us both.
  prompts:
  - What would help it hurt less?
  - What would bring that number down?
  - How can I put it right?
  after: 5de1b002
- text: It would cost me being everybody's favourite. Some people would like me less, and I'd have to watch them do it. >> And I'd have nobody to blame if I were still lonely. That's the frightening part.
  prompts:
  - What would it cost you to stop being so agreeable?
  - What would you lose if you gave up the act?
- text: I suppose I was hoping for that, yes. That you'd say I could have the rest of my cry. I'd never have asked. >> It's rather humbling, to be so transparent. I feel about nine.
  prompts:
  - Is that what you came back hoping I'd say?
  - Perhaps you hoped I would let you cry this time.
- text: It's the baby I'd have had, that's how it feels. He was ready all along, and somebody else asked. >> I know it isn't mine. I shall have to watch it being pushed round Sherwood, and I don't know how I'll bear it.
  prompts:
  - He's having a baby, and it isn't with you.
  - She's getting what you wanted.
  after: 616615ab
- text: I expect I'd cry at some inconvenient moment, two minutes from the end, and watch to see whether you looked at the clock. >> It isn't a fair test. None of mine are. I'm frightened you'd fail it.
  prompts:
  - How would you test me?
  - What do you imagine the test would be?
- text: So we are. And I haven't so much as glanced at my bag. I shan't cry today, I think, but it's good to know it's been reserved. >> I'm a little sorry to stop. That's a great improvement on last week.
  prompts:
  - As it happens we're two minutes from the end now.
  - We're nearly out of time, and the tears haven't come today.
- text: I'd tell her, you were the best Dorothy, and you weren't aggressive, you were right. Stamp as much as you like. >> Nobody said that, at the time. It makes me want to howl for her.
  prompts:
  - What would you say to that nine-year-old now?
  - What did she need to hear after the school play?
  after: 7f5168c1
- text: You'd like to meet her? She's terribly out of practice. But I think she's had her head round the door once or twice today. >> She'll want a great deal of reassuring. I feel shy, and rather pleased that you asked.
  prompts:
  - I'd like to meet the real one.
  - She'd be welcome here.
  after: ffc7c322
- text: Habit, chiefly. I put my face on and it carries me in. And the children need me to turn up, so I do. >> I shouldn't like it called resilience. It's more that I daren't stop.
  prompts:
  - How have you managed to keep going?
  - What gets you through a hard week?
- text: You miss her? I'd rather gathered she wasn't wanted. I've gone to some trouble this week to have her put away. >> I don't know that I can get her out again just like that. But it's affected me, your saying so.
  prompts:
  - I miss the one who was crying.
  - I'd rather have the upset you than the strong one.
  after: 6da57ceb
- text: In the better version I say, "I hadn't finished, actually." And you apologise, and I carry on crying, rather beautifully. >> I've never got it out in daylight. It makes me nervous even to quote it.
  prompts:
  - What do you say when you replay last week's session?
  - What do you wish you'd said to me?
- text: Yes, then. It hurt, being called strong. There, you've had it in one syllable, and I didn't enjoy it. >> I'd only just started, you see. I felt I'd been asked to leave.
  prompts:
  - Yes or no, did it hurt when I called you strong?
  - 'Just tell me straight: did I hurt you?'
- text: It would be Bea. She's my best friend, and she's got two of her own. She'd cry, and then she'd want to know what we do next. >> I'd have to let her near me again first. I'd like to, actually.
  prompts:
  - Who would you tell that you want a child?
  - Who's the one person you could trust with this?
  after: a934430d
- text: I think I was hoping you'd come out and tap on the window. Which is absurd, you didn't know I was there. >> I'd made quite sure you didn't. It's how I always arrange it, and then I'm hurt.
  prompts:
  - What were you hoping for, sitting in the car park?
  - Were you waiting for me to come and find you?
  after: 26885dfa
- text: I don't want anybody else, thank you. I want you to stay put and not feel awful, or I'll only end up looking after you. >> Being passed on is exactly what I was afraid of. I'd have said it was a marvellous idea.
  prompts:
  - Would you rather see a different counsellor?
  - Do you want to see someone else instead?
- text: It taught me that feelings were something one did in private, like flossing. And that people like you better once you've finished. >> I never questioned it. It's only now it strikes me as a rather sad thing to know at nine.
  prompts:
  - What did growing up like that teach you about your feelings?
  - What belief did you take from your upbringing?
- text: Dad would be least surprised. He once said he missed my noise. I think he's been listening out for it ever since. >> I was fifteen, and I pretended not to know what he meant. It still catches me.
  prompts:
  - Who in your family would be least surprised to see the real you?
  - Who remembers that side of you?
- text: I sent for the form at two in the morning, before my manners had woken up. It took about four minutes. >> I felt tremendous until it arrived. It's been behind the bread bin ever since, frightening me.
  prompts:
  - How did you manage to send for the form?
  - What made you ask the clinic for it?
  after: 08b08c80
- text: My mother didn't come looking. If I went upstairs upset, I was left until I came down mended. I used to listen for her on the stairs. >> She thought it was respectful, I expect. I'd have given anything to hear the door go.
  prompts:
  - Who didn't come looking for you, originally?
  - Did anyone come after you when you were upset as a child?
- text: Dad knows I can make a noise. That I used to feel things at full volume, and was a happy child while I did it. >> He's kept her for me, in a way, like an old piano. It makes me feel tender and a bit ashamed.
  prompts:
  - What does your dad know about you that others have forgotten?
  - What would your father say you're really like?
- text: About a five, for posting it. I've filled it in as far as one particular box, and I've bought the stamp. >> It's a first-class stamp. I look at it rather as one would a wasp.
  prompts:
  - On a scale of 0 to 10, how close are you to sending the form?
  - How ready are you to post it?
  after: 08b08c80
- text: I could sing, when Dad plays after lunch. Properly, I mean, not tastefully. I haven't in that house since I was small. >> He'd go pink and not look round. I feel quite wobbly at the thought.
  prompts:
  - How could you let your dad hear a bit of the real you?
  - What's one small thing you could do differently on Sunday?
- text: It is new. I've never told anyone they'd let me down while they could still do something about it. I generally don't tell them at all. >> I don't know what happens in this scene. It's frightening, and rather interesting.
  prompts:
  - This time you've told the person. That's new.
  - What's different is that you came back and said so.
  after: 6ec8f88b
- text: Mum's eyebrow would go up, and she'd ask if I was sickening for something. And then I think she'd stay in the room. >> That would be a great deal, from her. I'd be terrified the whole time.
  prompts:
  - How would your mum respond if you let yourself go a bit?
  - What would your mother do if she saw that side of you?
- text: If I didn't bow I'd just have to get up and go, with nothing said about how marvellous it's been. Like a person leaving a room. >> It would feel dreadfully rude. And rather restful, I suspect.
  prompts:
  - What if you didn't thank me at the end today?
  - What would it be like to leave without performing?
- text: On Sunday, when Mum asks how I am, I could say, "Not very good, actually." And then carry on drying the glasses. >> It's four words. I'd sooner do the whole of Medea.
  prompts:
  - What would that look like with your mum on Sunday?
  - How could you show your mother a little of how you feel?
- text: I have my parents every Sunday, and they're very good. But it's lunch, you know. It isn't the sort of company one can be miserable in. >> I come home better fed and just as lonely. It's nobody's fault.
  prompts:
  - Could your parents keep you company?
  - Could you lean on your family a bit?
- text: I predict Mum would go very upright and hand me something to peel. Seventy per cent. The other thirty, she might put down the tea towel. >> It's the thirty that frightens me. I shouldn't know where to look.
  prompts:
  - What do you predict your mum would do if you told her you're unhappy?
  - How would she react if you said you weren't all right?
- text: They're my mother's eyes, in the mirror. Or mine, at nine, in her car. I can't always tell them apart. >> They're waiting for me to stop crying. It gives me a cold feeling, even now.
  prompts:
  - Whose eyes are in the mirror?
  - What does the rear-view mirror bring to mind?
  after: 90d335d4
- text: Unfixed, then. I'll go down your stairs as I am, and frighten whoever's next. It may not last as far as the car. >> It feels like going out without shoes. I'd like to try.
  prompts:
  - You don't have to fix your face before you go.
  - You can leave as you are, without tidying yourself up.
- text: Being back is perfectly pleasant, thank you. A little odd, perhaps. I took your stairs rather more slowly than usual. >> I used to come up them quite eagerly. I'm feeling a little more circumspect today.
  prompts:
  - How is it to be back here today?
  - What's it like coming back after last week?
- text: The first time I thought of cancelling was last Thursday, about ten minutes after I left. Then again at the weekend, and twice yesterday. >> I had it all beautifully worded. I just never quite pressed the button.
  prompts:
  - When did you first think of cancelling?
  - When did you first pick up the phone to cancel?
- text: It's mostly Adrian, I suppose. One doesn't get over seven years by Easter. Though this week's had a flavour of its own. >> It's been greyer than the last few. I'd rather thought I was on the way up.
  prompts:
  - Is the sadness about Adrian, or something else?
  - What is the sadness about?
- text: I hadn't quite finished, I suppose. But it seemed to be the moment to stop, and I'm good at a cue. >> It had taken five months to arrive. I felt rather foolish, putting it all back.
  prompts:
  - It sounds like you didn't want to stop crying.
  - You hadn't finished, had you?
- text: My mother, I suppose. She never showed me the door, exactly. She simply waited, very upright, until I'd stopped. >> One learned to be quick about it. It was a lonely way to be upset.
  prompts:
  - Who first responded like that when you were upset?
  - Does that remind you of anyone from your childhood?
- text: Slipping away would have been much easier. I'm very good at it. Coming back and sitting here is the part I've never rehearsed. >> I don't know what one does with one's hands. It's most uncomfortable.
  prompts:
  - It would have been easier to slip away.
  - Leaving would have been easier than coming back.
  after: 26885dfa
- text: I'd pictured the ordinary things, with Adrian. Getting old in that house, him reading bits out. And a rather fuller table than we had. >> I'd hardly said any of it aloud. It's odd to mourn something that never happened.
  prompts:
  - What future had you pictured with him?
  - What had you hoped for with Adrian?
- text: Seeing Adrian is like visiting my own life as a guest. He sits in his old chair, and I'm delightful, and then he goes home somewhere else. >> I left his cup on the table until Tuesday. It's a silly way to miss someone.
  prompts:
  - Tell me what it's like, seeing him.
  - I'd like to hear what it's like when he visits.
  after: '28171962'
- text: I could try letting myself cry, once. At home, with the curtains drawn. I can't promise it'll come when it's called. >> It's an odd thing to put in the diary. I'm frightened of it, which I suppose means it's the right one.
  prompts:
  - Would you try letting yourself cry this week, as an experiment?
  - Could you let it run once and see what happens?
- text: The yes was out before I'd felt a thing. It always is. He looked so happy, and my mouth simply got on with it. >> It's how I buy time, I suppose. Only then I'm stuck with a pram to find, and I feel sick.
  prompts:
  - Did that yes come out before you could feel anything?
  - You said yes to the pram before you'd had time to think.
  after: 616615ab
- text: Saturday night, I should think, at home. It's the longest evening of the week, and there's nobody to be presentable for. >> I generally spend it cleaning. It'll be strange to give it over to being sad.
  prompts:
  - When and where would you let yourself cry?
  - When would be a good time to make room for the sadness?
- text: It took five months, and three weeks of trying you out with jokes. And then deciding, in about a second, not to stop myself. I always stop myself. >> I hadn't cried in front of anyone since I was nine. I was terrified, and rather proud.
  prompts:
  - What did it take to let yourself cry?
  - Tell me what it took to get there.
  after: 5de1b002
- text: I could say, "The hob will keep, Simone. Sit down." In my playground voice. It generally works on Year Nine. >> I'm not used to being on the receiving end of it. I expect I'll feel rather mutinous.
  prompts:
  - What could you say to yourself when you want to clean instead?
  - How could you get past the urge to tidy?
  after: cfaa0273
- text: Stopping feels rather odd. I generally see myself out before anyone can call time. I find I'm sorry to go, which is new. >> It's an undefended sort of feeling. I don't altogether dislike it.
  prompts:
  - How is it to be stopping?
  - What's it like to reach the end together?
- text: Keeping quiet means nobody can say the wrong thing. I stay the one who's fine, and I know how that part goes. It's very safe. >> Nobody can tread on what I haven't put down. It's only that it's so lonely.
  prompts:
  - What does keeping quiet do for you?
  - What's the good side of not telling her?
- text: Please don't feel terrible. I know it was meant as a compliment. Only now I'm comforting you, and I was rather hoping it was my turn. >> It's what always happens when I mention anything. It makes me wish I hadn't.
  prompts:
  - I feel terrible, I only meant it as a compliment.
  - I feel awful that I hurt you.
  after: 5de1b002
- text: The trouble with keeping quiet is that nobody knows me. I lose people by inches, and they never even find out why. >> It cost me Adrian. I'm frightened it'll cost me everyone, in the politest possible way.
  prompts:
  - What's the not so good side of keeping quiet?
  - What does it cost you, never saying?
- text: I'll ring Bea tonight, about eight, once her boys are down. If I leave it any later I shall have worked it up into an anecdote. >> I'd like her to get it raw. I'm nervous, it's been a while since she had anything true from me.
  prompts:
  - When will you ring Bea tonight?
  - What time will you call her?
  after: 3571aabf
- text: It leaves me wanting to change it, and scared stiff. I can't go on being safe at this price. I know that much. >> I've known it since October, really. It's just that the old way's so well upholstered.
  prompts:
  - Where does that leave you?
  - So what do you make of that, weighing both sides?
- text: I'd want Bea just to listen. Not to be more upset than I am, and not to fix it. Possibly to come round. >> I've never asked her for that. It makes me feel very shy.
  prompts:
  - What would you want from Bea?
  - What do you need from her when you ring?
- text: It's a prediction, strictly. No doctor's told me it's too late. I haven't let one near enough to say anything. >> I've been treating it as a result. It's odd to think the envelope's still sealed.
  prompts:
  - Is it a fact that it's too late, or a prediction?
  - Do you actually know that about your fertility?
  after: 08b08c80
- text: About a six, that I'll do it. I'm very good at homework. It's only that this sort can't be done beautifully. >> It would have been an "absolutely", an hour ago. Six feels more honest, and more nerve-racking.
  prompts:
  - How confident are you that you'll do the homework?
  - Out of ten, how likely are you to try it?
- text: I could post the form this week. There's a pillar box outside school. I'd have to leave the partner's box blank and not look at it. >> It would take about four seconds. I feel perfectly sick, and I think I want to.
  prompts:
  - Could you post the form this week?
  - Would you be willing to send it off?
  after: 08b08c80
- text: Of course, you mustn't run over on my account. It'll keep until next week. It's kept five months. >> I'd only just got my coat off, so to speak. But I'd rather be told than catch you looking at the clock.
  prompts:
  - Sorry, we're nearly out of time, is that okay?
  - I'm afraid we have to stop just as we're getting to it.
- text: I'm left rather tired, and rather surprised. I told you that you'd hurt me, and we both appear to be still here. >> I shall go over it all on the ring road. But I don't think I'll want to take it back.
  prompts:
  - What are you left with as we finish?
  - What are you taking from having told me?
  after: 5de1b002
- text: You did stay rather cheerfully at the top of the stairs. I'd gone down to the cellar, and I came back up so as not to keep you waiting. >> I felt silly for having gone down at all. It was very lonely, for about ten seconds.
  prompts:
  - You were down in it, and I stayed up top being encouraging.
  - I didn't come with you into the sadness.
- text: I was upset about Adrian's half of the wardrobe, if you remember. It's a silly thing to be undone by. It's only hangers. >> It had been waiting five months, I suppose. I felt rather foolish afterwards.
  prompts:
  - What was it you were upset about last week?
  - Remind me what brought the tears on.
- text: I've done it for everybody. My mother first, then Adrian. One sees the face getting anxious, and one cheers up for them. >> I'm so quick at it that they never know there was anything. It's a lonely talent.
  prompts:
  - Who else have you done that for?
  - Who else do you cheer up for?
- text: Spread my things along the rail, yes, how sensible. I did try, at Christmas. I'd moved them all back by bedtime. >> It looked as though I'd accepted it. I wasn't ready to see that every morning.
  prompts:
  - Have you thought of moving your clothes into his half?
  - Why not fill the empty side of the wardrobe?
- text: It turns up everywhere, that thought. School, Sunday lunch, seven years of Adrian. The moment I feel something coming, I look round for the signal to stop. >> There generally is one, if you look hard enough. It's a wearying way to go about.
  prompts:
  - Does that thought turn up in other situations?
  - Where else do you stop yourself like that?
- text: The head's been rather more respectful since I took him on. He asks my opinion in meetings. Nobody's called me anything, that I know of. >> I tend to leave that part out. It doesn't suit my theory, and it unsettles me.
  prompts:
  - What happened after you stood up to the head?
  - How did the head treat you afterwards?
  after: c38b95e5
- text: What I felt like saying was, "No, it's my only free, and I can't do fractions." With a short word in the middle. >> It came to me in full about four hours later, in the bath. I was livid.
  prompts:
  - What did you really want to say about covering the lesson?
  - What would the honest answer have been?
  after: 82982c79
- text: The rule's kept me liked and employed, and nobody's ever had the satisfaction. The cost is that nobody ever comes, because nobody knows. >> It's got me a long way. I just seem to have arrived there by myself, and it's lonely.
  prompts:
  - What are the advantages and costs of that rule?
  - What does the rule give you, and what does it take?
- text: Because I'm a Black woman, I'm afraid. I needn't be aggressive to be called it. I've only to stop smiling. >> It's tiring to have to explain. I never know whether I'll be believed.
  prompts:
  - Why would anyone call you aggressive?
  - But you're not aggressive, why would they think that?
- text: I haven't given up on you, not quite. I've put you on a sort of probation, without telling you, which is my way. >> I'd like it to go well. That's the uncomfortable part.
  prompts:
  - You haven't given up on me.
  - You're giving me another chance.
- text: I've been called aggressive once, at primary school, for saying something wasn't fair. I've taken great care that there shouldn't be a second time. >> Once was plenty. I can still feel my face burning.
  prompts:
  - Has that actually happened to you?
  - Have you ever been called aggressive?
- text: I'm not really myself with anyone. The cat, possibly. There's my friend Bea, but even she's been getting the edited version. >> I'd rather hoped it might be here. It's lonely, being on all the time.
  prompts:
  - Is there anyone you can just be yourself with?
  - Who gets to see the real you?
- text: What I took from being made a tree was that minding out loud makes you the problem. So mind quietly, and smile, and be a good sport. >> It's a sound piece of reasoning, for nine. It makes me sad that I've never revised it.
  prompts:
  - What rule did you draw from that at nine?
  - What did that little girl conclude?
  after: 7f5168c1
- text: It's in the room here too, a little. I got upset, and I was told I was strong. It's a thing Black women are told rather a lot. >> I don't believe you meant that. It landed there all the same, and I've been sore since.
  prompts:
  - How is that here, between us, being a Black woman with me?
  - Does race come into what happened last week?
  after: 7f5168c1
- text: About an eight, saying that, and it was only pretend. It's dropping already, mind you. A five, now that nobody's died. >> I hadn't realised it went down by itself. I generally say yes before it gets the chance.
  prompts:
  - How anxious did you feel in the role-play, 0 to 10?
  - Rate your anxiety when you said that.
  after: 6b8cd046
- text: I'd like to be myself here. I'd begun to be, rather, last week. I'm a little less sure of my welcome now. >> It may just take me a while to unbutton again. I feel wary, and I'm sorry to.
  prompts:
  - Do you feel you can be yourself here?
  - Does it feel safe to be real with me?
- text: You couldn't have known, no. I'd taken great pains that you shouldn't. I still minded that you didn't. >> It's most unreasonable. I do it to everybody, and then I'm heartbroken.
  prompts:
  - I didn't know.
  - I hadn't realised how much it took.
  after: 5de1b002
- text: It suggests the fright wears off, if I stand there long enough. And that I've been saying yes to get out of about ninety seconds. >> Ninety seconds, against all those lunch duties. It's a shocking rate of exchange.
  prompts:
  - What do you make of the anxiety coming down?
  - What does that drop tell you?
  after: 4d798f02
- text: I do assume she'd put you off. She's put me off for years. I'm watching to see whether you look at the door. >> You haven't, yet. It's very unsettling, and I'd like you to go on not.
  prompts:
  - You say it as if the real you would put me off.
  - You expect me not to like her.
  after: ffc7c322
- text: You're trying very hard, and I can see it. There's just been rather a lot of advice. I wanted to be sad for a minute. >> I feel a brute, saying so. I'd normally have let you go home happy.
  prompts:
  - Am I getting this wrong today?
  - Is the way I'm doing this not working for you?
- text: I believe the new version about forty per cent. It's in my head, but it hasn't reached my stomach. >> The old one's had a much longer run. I'd need to see this one work before I trusted it.
  prompts:
  - How much do you believe the new rule?
  - Rate the balanced thought, 0 to 100.
- text: It's hide-and-seek, really. I hide superbly, and then I sit in the cupboard for years, wondering why they've all gone in for tea. >> I'd so like to be worse at it. It's very lonely, winning.
  prompts:
  - You hide, and you long to be found.
  - You want to be noticed without having to show it.
- text: I predict Bea will burst into tears, and be more upset than I am, and I'll end up finding her a tissue. Seventy per cent. >> She'd be kind, there's no doubt of that. I'm just afraid there won't be room left for me.
  prompts:
  - What do you predict Bea will do?
  - How do you think Bea would react?
- text: So you have. I don't know what one does on being found. Come out, I suppose, blinking, with fluff on one's jumper. >> I feel shy, and absurdly pleased.
  prompts:
  - I've found you now.
  - I can see you now.
  after: 9dd2f237
- text: I eat properly at school and on Sundays, and it's crackers otherwise. A glass of red, two or three nights a week. Nothing alarming. >> I'm beautifully maintained. It just feels rather pointless, cooking for one.
  prompts:
  - Are you eating properly, and how much are you drinking?
  - How are your appetite and your drinking?
- text: Right. Then I'm just going to go. I'm not saying thank you, and you've no idea what it's costing me. Thursday. >> It feels like leaving a party without finding the hostess. Rather thrilling.
  prompts:
  - That's our time, and you needn't thank me.
  - Shall we stop there, without the bow?
  after: a85edbd2
- text: My mood's been greyer than usual, and I've been awake till one or two most nights. Otherwise, tip-top. >> I'd been doing rather better the week before. It's disheartening to slide.
  prompts:
  - How have your mood and sleep been?
  - Quick check-in on mood and sleep this week?
- text: I don't believe I'm telling you anything. It's been a busy week, and there was the parking. You do read a lot into a diary. >> Though I'll admit I'm usually very prompt. It's a little uncomfortable to have it noticed.
  prompts:
  - You left early and confirmed late, what are you telling me?
  - What do you think it means that you nearly didn't confirm?
- text: Do I seem far away? I'm all present and correct, I assure you. Perhaps just sitting a row or two further back. >> One gets a better view of the exits. I'm feeling a little cautious, that's all.
  prompts:
  - You seem rather far away today.
  - You feel more distant than usual.
- text: One thing I'm upset about? There's a wide selection. There's the one that starts whenever I see a pushchair, but I don't generally take that out. >> I say I can take children or leave them. It's a sore place, and I keep it covered.
  prompts:
  - What's something you're upset about that you haven't told anyone?
  - Is there something you've been keeping to yourself?
- text: I'm not very up, if you must know. It's more onwards. Onwards I can always do. >> It's been a greyer week than I'd like. I just don't see the use of standing about in it.
  prompts:
  - You don't sound very up.
  - You say onwards and upwards, but you seem flat.
  after: d792c478
- text: '"Very kind" is what I say when I can''t say anything else. You''re beginning to learn the language. >> "Lovely" is worse. It''s unnerving, being translated.'
  prompts:
  - I suspect "very kind" isn't a compliment.
  - When you say I was kind, what do you really mean?
- text: Stopping wasn't much done in our house. One got on. If you were upset, you were given something to peel. >> It works, in its way. One just never finds out what the feeling was going to be.
  prompts:
  - It sounds as if stopping was never allowed.
  - Were you always expected to just carry on?
- text: I hadn't got to what it's like going home in the evenings. I'd only reached the hangers. There was a good deal further to go. >> It's all still in there, queuing. I feel rather blocked with it.
  prompts:
  - What hadn't you got to, last week?
  - What would you have said if I'd let you finish?
- text: Angry, then. I was angry with you. I still am, somewhat. There, and I didn't raise my voice. >> I have to be so careful with that word. My heart's going as if I'd broken something.
  prompts:
  - Try the bigger word.
  - Can you say you're angry with me?
- text: Even in the car I was thinking of your feelings. I didn't want you to feel you'd done anything. It's a sort of illness. >> Nobody was thinking of mine, including me. I feel rather sorry for her, sitting there.
  prompts:
  - You were shaking and still protecting me.
  - Even then you made sure I'd feel fine.
  after: 26885dfa
- text: I keep the tie because if I give it back, that's the last of him out of the house. He doesn't know it's there. >> It's a hideous thing, with ducks on. I'd be bereft without it.
  prompts:
  - Why do you keep his tie?
  - Why haven't you given back what he left in the wardrobe?
- text: You took the rest of my cry. It had been five months coming, and I don't know when there'll be another. >> It sounds a small thing to be robbed of. I've felt stoppered all week.
  prompts:
  - What did I take from you?
  - What did you lose when I interrupted?
  after: 0302a226
- text: I wrote what was in them. "Kitchen", "Books, heavy", "Adrian, misc." In my best marker, with little arrows for which way up. >> I'd have liked to write something quite different. It makes me wince, how neat they were.
  prompts:
  - What did you write on the boxes?
  - What did the labels say?
  after: f7bde3fb
- text: I'd give Adrian a third, for never raising it again. The rest is mine. I asked once, lightly, and then sulked for five years. >> Some nights I give myself the lot. I can't decide who to be angrier with.
  prompts:
  - How do you share out the responsibility for not having children?
  - How much of that was down to you, and how much to him?
  after: 29f2c3ad
- text: If people knew I wanted a child, they'd tilt their heads. They'd stop showing me scans, and lower their voices at christenings. I'd be poor Simone. >> It's the pity I can't face. I'd sooner be thought heartless.
  prompts:
  - What do you fear would happen if people knew you wanted children?
  - Why keep the wanting secret?
  after: a934430d
- text: It makes me feel quite ill, that I can't have those years back. I'd been treating them as a read-through. I thought the real thing came later. >> There wasn't a later. That's what I can't get round, and it frightens me about the next seven.
  prompts:
  - What is it like that those years can't be had again?
  - How does it feel that the time's gone for good?
- text: If I'd said anything, I thought he'd have to choose between me and his mother. And that he'd look at his plate again. >> Once was a lapse. Twice would have been an answer, and I was too frightened to get it.
  prompts:
  - What did you think would happen if you'd spoken up about his mother?
  - Why didn't you tell him it hurt?
  after: 8b22be55
- text: It isn't a life I'd choose, not if it were on a menu. I seem to keep ordering it, though. >> Nobody's standing over me any more. That's the galling part, and the frightening one.
  prompts:
  - Is that a life you'd choose?
  - Is that what you want for yourself?
- text: The last person I told the truth to was you, I suppose. For about a minute, last week. Before that I'd have to go back to the autumn. >> It's not much of a record, for someone who values it so highly. I feel rather ashamed.
  prompts:
  - Who was the last person you told the truth to?
  - When were you last really honest with someone?
- text: Now, I've no idea. This is where I've always left. I've never seen what happens after somebody says sorry and means it. >> I suppose we just carry on, with it having happened. It feels very odd, and rather a relief.
  prompts:
  - Now what?
  - Where do we go from here, you and I?
- text: Towards you? Still a bit cross. And rather fond, annoyingly. I didn't know one could have both on at once. >> I've always gone off people at this point. It's confusing, and warmer than I'm used to.
  prompts:
  - What do you feel towards me right now?
  - How do you feel about me at the moment?
- text: A fairer way to put it would be that I don't know. It may be harder than it was, and it may be perfectly possible. >> It's much less restful than despair. One might have to do something.
  prompts:
  - What's a more balanced thought about it being too late?
  - How else could you put it, given you've had no tests?
  after: a934430d
- text: (tearful) That's the first time anyone's just said it was rotten. Without telling me what I'd learned from it. >> It's gone right in. I hadn't realised I was still waiting for it.
  prompts:
  - That was a rotten thing to happen to you.
  - That should never have happened to you.
- text: I'd say, "Bea, I want a baby. I always have, and I've been lying about it for years." And then I'd try not to add a joke. >> It's a very short speech. I shan't be able to look at her.
  prompts:
  - What would you say to Bea about wanting a child?
  - How would you word it to her?
  after: a934430d
- text: I could have been cross with Adrian and still loved him. It simply never occurred to me that he'd stay for it. >> Seven years, and I never tried it on anything that mattered. It makes me want to howl.
  prompts:
  - You could have had both with Adrian.
  - You could have been angry with him and still kept him.
- text: It's very bare, behind the scenes. Just me, missing Adrian, and awfully tired. There's nothing amusing back here at all. >> I don't usually have visitors. I feel I ought to apologise for the state of it.
  prompts:
  - What's behind the performance?
  - What's it like backstage?
- text: On the ring road I told you I hadn't finished, and that you could keep your "strong". I told you where, too. >> You took it very badly, and then you begged my pardon. I felt marvellous until I parked.
  prompts:
  - What did you say to me, in the car?
  - What was the speech you made about me?
- text: What'll stop me posting it is that box for the partner's name. I'll look at it, and decide the oven needs doing. >> And then it'll be April. I'm frightened by how easily I could let it be.
  prompts:
  - What might get in the way of sending the form?
  - What could stop you posting it?
  after: 08b08c80
- text: I may drive home with the radio on, for once. I don't seem to have a speech prepared. You've had it. >> It'll be very quiet in the car. I feel oddly light.
  prompts:
  - Will you be shouting in the car on the way home?
  - What will the drive home be like today?
- text: I haven't brought a story, no. I generally do, don't I? I didn't feel like preparing one this week. >> I wasn't sure what was wanted. It's left me feeling rather underdressed.
  prompts:
  - You haven't brought a story today.
  - You're not your usual entertaining self.
- text: I can see what I do now, which is progress of a sort. I just go on doing it. This week I've been rather a classic of the genre. >> It's uncomfortable, watching oneself. I'm less hopeful than I was a fortnight ago.
  prompts:
  - Where are you with changing things?
  - How do you feel you're getting on with what you came for?
- text: I wouldn't say you didn't deserve one. Only that I gave you something else last week, and it was rather sent back. >> So I've come empty-handed. I'm a little sore, I suppose.
  prompts:
  - Perhaps you didn't feel I deserved it.
  - Are you holding something back from me?
- text: Everybody's in the audience. Mum's in the front row, very upright. Adrian, the staffroom. And I'm afraid you were on the aisle, this week. >> You were clapping very warmly. I woke up feeling quite abandoned.
  prompts:
  - Who's in the audience?
  - Who is watching you in the dream?
  after: 3c66262d
- text: I had the dream on Thursday night, after I'd been here. And again on Monday, with a bigger house. >> I dare say you'll make something of the date. I'd rather noticed it myself, and felt uneasy.
  prompts:
  - When did you have the dream?
  - Which night was that?
  after: 3c66262d
- text: Mum decided. There was an inspection, at the foot of the stairs. If your eyes were still red you went back up. >> She never raised her voice. I'd have preferred it, it was so chilly.
  prompts:
  - Who decided when you were fit to be seen?
  - Who set that rule at home?
- text: It's both, the bed and the wardrobe. The whole bedroom's half empty, and it's always the same half. >> I get undressed on the landing, some nights. It's pitiful, and I can't seem to help it.
  prompts:
  - Is it the wardrobe or the bed?
  - What is it about the bedroom?
- text: I'm nowhere near moving on, really. I'm still in the hall, in October, listening to the car go. >> Everyone's so keen for me to be at the next bit. I feel I'm holding up the queue.
  prompts:
  - Where are you really with the break-up?
  - You're not ready to move on, are you?
- text: I'd most like to keep Bea. She's my best friend, and I've been quietly letting her go since the autumn. And my mother, while there's time. >> They neither of them know they're on the list. It frightens me how easily I could lose both.
  prompts:
  - Who would you most like to keep?
  - Which relationship matters most to you?
- text: My grandmother came from St Kitts in 1958, and never left the house without a hat. Tiny, and formidable. She kept toffees for me in her Bible. >> She died six years ago. I read beautifully at the funeral, and I still haven't cried for her.
  prompts:
  - What was your grandmother like?
  - Tell me about your grandmother.
- text: You don't appear to be going. You haven't even crossed your legs. I've been watching very closely for the politeness to set in. >> It may be delayed, of course. But I'm beginning to feel I could breathe out.
  prompts:
  - Am I leaving, as far as you can tell?
  - Have I gone polite on you?
  after: 5de1b002
- text: About a five, for trying it with Mum. I want to very much, and I can feel the eyebrow from here. >> It would have been a two, before today. I'm nervous of spoiling what we've got.
  prompts:
  - How ready are you to talk to your mum, out of ten?
  - How confident do you feel about asking her?
- text: I think the soup says, "I know you're not all right, and I can't say so, so here's some pumpkin." It's the nearest she can get. >> I've been eating it for five months without reading it. It's rather got to me.
  prompts:
  - What do you think your mum is saying with the soup?
  - What does the soup mean to you?
  after: 1f9dc6a2
- text: I know we must stop. I'd like to leave the children here with you, if I may. I can't take them to rehearsal. >> It's the first time they've been anywhere but in me. I feel rather bereft, and lighter.
  prompts:
  - We're nearly out of time and I don't want to rush you out of this.
  - How can we leave this safely for today?
  after: a934430d
- text: The woman in Boots followed me round the make-up aisle, tidying things. I asked if she'd had a nice weekend. >> I bought forty pounds' worth, to show her. I've been burning about it ever since.
  prompts:
  - What did the woman in Boots do?
  - What happened in Boots?
  after: 7c8f18b1
- text: I'm taking away that Mum may be nearer than I thought. And that one of us has to go first, and it had better be me. >> I'm the younger woman, after all. It frightens me, and I feel rather tender about it.
  prompts:
  - What are you taking away about your mum?
  - What stays with you from today?
