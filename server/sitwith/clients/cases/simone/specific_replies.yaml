- text: The night-time conversations are with Adrian, mostly. People at school. Whoever I was charming to that day gets the real version at midnight. >> They're not present, you understand. I'm very eloquent, and I wake up worn out.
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
- text: The only other thing is that I'm not all right about the baby. I'd like that left here, where somebody knows it. >> I shall be delighted about it to everyone else. It helps to have one place where I'm not.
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
- text: The person I'd tell is Bea, I think. She's the safest. I'd say I've not been as fine as I've made out, and that I've minded things. >> She'd be kind about it, which is rather what I'm afraid of.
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
- text: The real me would say, "I've been here the whole time, and I'm not fine, and will somebody please come and get me." >> She wouldn't say it nicely, either. It's rather a relief to hear her.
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
- text: The one who asked was the cover manager, poor man, with his clipboard. I thought if I refused he'd sigh, and it would be round the staffroom by lunch. >> It wouldn't have been, I dare say. But the yes was out before I'd checked.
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
- text: At work I still need the armour, with certain people. With Bea, and in here, I suspect it's about twenty years out of date. >> I've stopped checking which room I'm in. It's tiring, wearing it everywhere.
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
- text: As we're stopping, let's leave it all out, untidied. I shall find it where I left it next Thursday. >> It goes against all my training. It feels rather restful.
  prompts:
  - I don't want to tidy this away.
  - We're near the end, and we can leave this unfinished.
- text: Weekly, please. Fortnightly was me heading for the door with a nice card. I'd like to keep my Thursdays. >> It feels greedy, saying so. I'm going to let it.
  prompts:
  - Weekly or fortnightly?
  - Do you still want to go down to fortnightly?
  after: 6385a398
- text: I have kept my jacket on. I just feel better done up, today. It's not a comment on your heating. >> It's a little like sitting near the exit, I suppose. I'm more on guard than I knew.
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
- text: From the car park I looked at your bins, chiefly, and the light in this window. I watched your next person go in, and thought they looked much more deserving. >> I was cold right through, with the heater on. I felt very shut out.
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
  after: 84da1e23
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
- text: The only thing to add is that I'm glad I came. I very nearly didn't. And I'm not saying it to be nice. >> It feels odd, leaving without an exit line.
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
  after: '71081428'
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
  after: 84da1e23
- text: What'll stop me is Bea asking how I am. I'll hear myself say "marvellous", and then we'll do twenty minutes on her boys. >> It's out before I've decided anything. I'd put the phone down and feel such a coward.
  prompts:
  - What might get in the way of telling Bea?
  - What could stop you ringing her?
  after: 7e9ebeed
- text: (louder) I wasn't fine. I wasn't fine, Adrian. Oh. That one came up from the floor. >> I've said it in the car often enough. It's quite different with a witness, and I'm shaking.
  prompts:
  - Say it again, louder.
  - 'Repeat that to him: "I wasn''t fine."'
  after: c5b65f24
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
- text: I'd thought of leaving early today. I know exactly where my keys are. But I believe I'll stay and be dismissed with everybody else, for once. >> Leaving first is so much more comfortable. I feel rather exposed, just sitting here till the end.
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
- text: What I nearly walked away from is this, I'm afraid. You, the room, the tissues. I came away last Thursday feeling I'd made a mistake, and my instinct is always the exit. >> It seems ungrateful, saying so. I'd been rather happy here until then.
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
- text: That did sting a little, perhaps. I'd only just got it out, and it was being marked. But thank you for asking. I'd have gone on nodding. >> I do like a gold star. I just wasn't ready for one, and it stung a bit.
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
- text: I'd tell my nine-year-old self, you were the best Dorothy, and you weren't aggressive, you were right. Stamp as much as you like. >> Nobody said that, at the time. It makes me want to howl for her.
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
- text: It hurt, being called strong last week. There, you've had it in one syllable, and I didn't enjoy it. >> I'd only just started, you see. I felt I'd been asked to leave.
  prompts:
  - Yes or no, did it hurt when I called you strong?
  - 'Just tell me straight: did I hurt you?'
- text: The person I'd tell would be Bea. She's my best friend, and she's got two of her own. She'd cry, and then she'd want to know what we do next. >> I'd have to let her near me again first. I'd like to, actually.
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
- text: Growing up like that taught me that feelings were something one did in private, like flossing. And that people like you better once you've finished. >> I never questioned it. It's only now it strikes me as a rather sad thing to know at nine.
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
  after: 4db5ba2e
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
- text: The first person who wanted me to stop was my mother, I suppose. She never showed me the door, exactly. She simply waited, very upright, until I'd finished. >> One learned to be quick about it. It was a lonely way to be upset.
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
  after: 5d9a90b3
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
  after: efde76ae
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
  after: b29df748
- text: I had the dream on Thursday night, after I'd been here. And again on Monday, with a bigger house. >> I dare say you'll make something of the date. I'd rather noticed it myself, and felt uneasy.
  prompts:
  - When did you have the dream?
  - Which night was that?
  after: b29df748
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
  after: fb8fba1f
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
- text: Thank you for offering the time. I don't know that the tears will come when they're called. But I'll leave the door on the latch, and we'll see. >> There's something just behind my eyes, listening. It wants to know whether you mean it.
  prompts:
  - We have time now, and I won't tidy it up.
  - There's room to get to the end of it today.
  - You can finish crying now if you want, I won't stop you.
- text: I should like to be let cry to the end, some time. It may be very long and dull, and you'd have to sit through all of it. >> It frightens me rather, being taken up on it. I feel as if I'd been given a date for an operation.
  prompts:
  - We could find out sometime, I won't stop you next time.
  - Next time you cry I'll just let you.
  - If it comes again, you can take as long as you need.
- text: People call me strong about once a week. Colleagues, aunts, the man who did the boiler. It's generally the last thing said before the subject's changed. >> I've learned to hear it as a goodbye. It makes me tired before they've finished the word.
  prompts:
  - Do people call you strong a lot?
  - Is being called strong something you get often?
  - Have other people told you you're strong?
- text: I haven't anyone to be sad with, at present. It used to be my friend Bea, a little. Now it's the cat, who leaves the room. >> I've any number of people to be cheerful with. It's a lonely sort of plenty.
  prompts:
  - Do you have anyone you can be sad with, outside of here?
  - Is there anybody you can cry in front of?
  - Who gets to see you when you're low?
- text: Being a Black woman is a great part of it. I can't be cross, you see, only aggressive. So I keep my voice low and my hands where they are. >> It's a relief not to have to bring it up myself. I'm always braced to be told I'm imagining it.
  prompts:
  - As a Black woman, have you had to be careful with anger?
  - Is race part of why you can't show you're angry?
  - I wonder if people read your anger differently because you're Black.
- text: When Adrian wanted more of me, I gave him more of the same. He'd ask what I was thinking, and I'd tell him something amusing about Year Nine. >> He asked less and less. I was relieved at the time, and now it makes me wretched.
  prompts:
  - What happened when Adrian wanted more of you?
  - Did Adrian ever try to get closer?
  - What did you do when he asked what was wrong?
- text: I expect I shall want to cancel, at about Tuesday. I'll feel I've been seen in my slip. If you get a charming message, don't believe it. >> It helps to have said so in advance. I feel I've handed in my passport.
  prompts:
  - I wonder if you'll feel like cancelling next week, after letting me see this.
  - Might you want to pull away after today?
  - Will part of you regret this and not come back?
- text: I'd like to just sit, for a bit. I may keep glancing over to check you aren't waiting for me to rally. >> It's very strange, not being expected to do anything. My shoulders don't quite believe it.
  prompts:
  - You don't have to pull yourself together, we can just sit here a bit.
  - I'm not waiting for you to be fine.
  - No need to perform, let's just sit for a moment.
- text: If I just got angry, I think the room would go quiet and everyone would be very careful. And that's who I'd be, from then on. >> Other people get to have had a bad day. It frightens me that I'd have a reputation by lunch.
  prompts:
  - What would happen if you just got angry?
  - What if you let yourself lose your temper?
  - What do you imagine people would do if you showed you were cross?
- text: I did leave last week before I could be shown out. You'd gone kind and bright, and I know what comes after that, so I got my bag. >> It's a relief to have it make sense to somebody else. I'd been feeling merely rude.
  prompts:
  - Last week you let me see, and I was polite. No wonder you left.
  - It makes sense that you left early last week.
  - You left last week before I could leave you.
- text: I began being pleasant at junior school. There was some unpleasantness over a play, and I found life went more smoothly if I smiled. >> It worked so well that nobody thought to tell me I could stop. It's sad, how early it set.
  prompts:
  - What was going on when you first started hiding your hurt?
  - What set off all this agreeing?
  - When did you begin being so pleasant about everything?
- text: The last time was Monday break. I was asked to cover maths in my only free, my stomach sank, my eyebrows went up, and I said, "I'd love to." >> The whole thing took two seconds. I was livid until about Wednesday.
  prompts:
  - Talk me through the last time you said yes and meant no.
  - When did you last hide that you were hurt, step by step?
  - Give me a recent moment when you swallowed it.
- text: I blame myself for the break-up on weekdays, and Adrian at weekends. Mostly myself. He did keep asking if I was all right. >> It's hard to be the injured party and the culprit at once. I feel I ought to send myself flowers and a solicitor's letter.
  prompts:
  - Do you blame yourself for the break-up?
  - Do you think it was your fault he left?
  - It sounds like you hold yourself responsible for it ending.
- text: I'm extremely lonely. It seems ungrateful, with so many invitations. I sometimes notice on a Saturday night that I've not said a true thing since breakfast. >> It isn't people I'm short of. I ache to be known by one of them.
  prompts:
  - Are you lonely?
  - It sounds very lonely.
  - Do you feel alone with all this?
- text: Mum looked after our bodies, Dad looked after the piano, and I looked after the atmosphere. If she came in grey from the ward, I did a turn. >> I could tell from how she put her keys down. It was a lot of listening, for a small person.
  prompts:
  - Who looked after whom when you were little?
  - Did you have to take care of your parents' feelings?
  - What was your job in the family as a child?
- text: The first time I remember hiding it, I was nine, in a school hall, smiling in a brown costume until my cheeks hurt. Everybody said I was marvellous. >> I can still smell the floor polish. It gives me the same stiff feeling in the face.
  prompts:
  - What's your earliest memory of being hurt and hiding it?
  - When did you first feel like this?
  - How far back does that feeling go?
- text: There's no illness in the family that's been admitted to. Dad has a hip. My grandmother used to have "a lie-down" for most of February. >> Nobody would have called it anything. It makes me wonder what else went upstairs.
  prompts:
  - Is there any illness in the family?
  - Has anyone in your family had depression?
  - Do mental health problems run in the family?
- text: At the moment itself, about eighty out of a hundred. From the outside you'd have put it at five, and thought I was having a nice time. >> It's odd to give the real figure. I feel I've told you my weight.
  prompts:
  - How strong was the feeling at that moment, 0 to 100?
  - What percentage would you put on it at the time?
  - Rate how intense that was out of a hundred.
- text: Eight out of ten, right then. I was going to say three, and then I remembered where I was. >> It's rather a lot to have had behind a smile. No wonder my teeth hurt.
  prompts:
  - Out of ten, how strong was it right then?
  - How bad did that feel on a scale of one to ten?
  - Can you give that moment a number out of ten?
- text: Seen that way, the feeling's down to about fifty. Five out of ten. I did check that I wasn't lowering it to be obliging. >> It's still there, only it's sitting down. I feel a little less hunted.
  prompts:
  - How strong is the feeling now, with the balanced thought?
  - Re-rate the feeling after seeing it that way.
  - Has the intensity shifted now?
- text: My worry is that I'll do the task for you and not for me, and bring it back with a ribbon on. Or funk it, and tell you it went beautifully. >> You'd better ask me twice. I'm nervous of disappointing you, which is rather the whole complaint.
  prompts:
  - Any worries about doing this task?
  - What concerns you about trying it this week?
  - Is anything about the homework making you uneasy?
- text: Next time I'd like to work on saying I mind while I'm still minding. And I'd like to get back to missing Adrian, without the jokes. >> You may need to remind me I asked. I feel rather forward, ordering in advance.
  prompts:
  - What would you like to work on next time?
  - Where should we start next week?
  - What do you want to come back to in our next session?
- text: I shall come back next week. I'd say that in any case, of course, so you'll have to go by the fact that I haven't called it lovely. >> I do want to. It makes me uneasy, wanting to.
  prompts:
  - Will you come back next week?
  - Do you want to keep coming?
  - Am I going to see you again?
- text: I'm afraid you think I'm hard work after all. That you signed up for the amusing one, and now there's this touchy person in her chair. >> I've been reading your face like a review. It's exhausting, and I can't stop.
  prompts:
  - What are you afraid I think of you?
  - Do you worry that I'm judging you?
  - What's the worst I might be thinking?
- text: The difference between us does matter, a little. I never know how much I'll have to explain, or whether I'll end up reassuring you afterwards. >> I'd sooner you asked and got it slightly wrong. It's the tiptoeing that makes me lonely.
  prompts:
  - Do the differences between us matter here?
  - What's it like talking about race with me?
  - Do you worry I won't understand your experience as a Black woman?
- text: I'm taking away that I said one or two true things, and the ceiling stayed where it was. I shan't make it any prettier than that. >> It's a small thing to carry out to the car. I feel rather protective of it.
  prompts:
  - What are you taking away from today?
  - What will stay with you from this session?
  - What's one thing you'll remember from this hour?
- text: The plan is to try the one thing we settled on, once, and notice what really happens. Then tell you next Thursday, without improving it. >> It sounds very manageable from this chair. I expect to feel sick on the day.
  prompts:
  - Can you tell me back the plan for this week?
  - So what are you going to do before next Thursday?
  - Let's recap what we agreed.
- text: I am angry with Adrian, in a way he'd never detect. He left, and he still gets his coffee made just as he likes it. >> It's like being angry with a spaniel. I feel a brute, and it doesn't go away.
  prompts:
  - Are you angry with Adrian?
  - Do you blame Adrian for leaving?
  - Is there any anger at him under the friendliness?
- text: I do miss Adrian. I bought his marmalade again last week, without thinking. There are three jars now, and I can't stand the stuff. >> I make it sound funny. It wasn't, in the shop.
  prompts:
  - Do you miss Adrian?
  - Do you miss having him around?
  - You must miss him a lot.
- text: If Adrian knew how I really feel he'd sit down on the nearest thing and say, "Why didn't you tell me?" Then he'd cry. >> And I'd put the kettle on. It makes me tired, how well I know the scene.
  prompts:
  - What would Adrian say if he knew how you really feel?
  - How would he react if he heard you now?
  - What if Adrian knew you weren't fine?
- text: I could tell Adrian I'm hurt, in theory. But he looks so grateful when I'm all right, and it's the only present I've left to give him. >> And he might stop calling round. I'm frightened of that, more than I like to admit.
  prompts:
  - Could you tell Adrian that you're hurt?
  - What stops you being honest with him?
  - Have you thought of telling him you're not okay?
- text: I think Adrian feels guilty, and lighter, and guilty about being lighter. He lingers in the hall as if he'd forgotten something. >> I'd like to think it's me. It's painful, not being able to ask.
  prompts:
  - How do you think Adrian feels?
  - What was it like for him, do you think?
  - Does Adrian miss you?
- text: Angry with Mum feels like being angry with the lifeboat. But there's something. It comes on when she tells me I look well. >> I feel disloyal before I've even finished the thought. She did so much.
  prompts:
  - Are you angry with your mum?
  - Do you blame your mother?
  - Do you resent how your mum handled your feelings?
- text: If Mum knew I was unhappy she'd say, "Well, we can't have that," and look round for something to boil. I've never risked it. >> She'd lie awake, too, and never mention it. I can't bear to do that to her.
  prompts:
  - What would your mum say if she knew how unhappy you are?
  - Could you tell your mother you're struggling?
  - How would your mum react if she saw you cry?
- text: Mum's fiercely proud of me. She keeps my show programmes in a box file, in date order. I've only ever heard about it from Dad. >> I don't doubt the love. I only wish I knew whether it covers the untidy parts.
  prompts:
  - How does your mum feel about you?
  - Do you think your mother loves you as you are?
  - Is your mum proud of you?
- text: If Bea knew, she'd shout, "You absolute cow, why didn't you say?" and be on my doorstep in her slippers within twenty minutes. >> I'd like that so much. It's ridiculous that I'm the only thing preventing it.
  prompts:
  - What would Bea say if she knew?
  - How would your best friend react to hearing this?
  - What if Bea could hear you now?
- text: I miss Bea dreadfully. I keep seeing things only she would find funny, and getting my phone out, and putting it away again. >> She's ten minutes up the road. It's a very stupid way to be bereaved.
  prompts:
  - Do you miss Bea?
  - Do you miss being close to your best friend?
  - It sounds like you've lost Bea a bit too.
- text: I could nearly talk to Dad. He'd say, "Oh, duck," and his eyes would fill, and then he'd go and ask Mum what to do. >> It would be sweet while it lasted. I'd feel I'd handed him something too heavy.
  prompts:
  - Could you talk to your dad?
  - What would your father say if he knew you were unhappy?
  - Is your dad someone you could cry with?
- text: Adrian said, "I don't think I can do this any more, Sim, and I don't think you'll mind as much as I do." He was holding a tea towel. >> I could have corrected him. It's the second half I still hear, and it stings every time.
  prompts:
  - What exactly did Adrian say when he told you?
  - What were his words when he ended it?
  - How did he break it to you?
- text: Saying it doesn't prove it, no. I say all sorts of delightful things myself. I shall have to see what you do over a few Thursdays. >> I'd like to believe you now. It's tiring, being on sentry duty.
  prompts:
  - Me saying it doesn't prove it, does it?
  - I guess you'll need to see it rather than hear it.
  - You'll only believe me over time.
- text: The car was Mum's, outside my junior school. I was nine, I'd been in trouble for saying something wasn't fair, and I was crying. It was a short cry. >> Mum saw to that, in her way. I can still feel the seat sticking to my legs.
  prompts:
  - The back of the car. What happened there?
  - What happened in the car when you were little?
  - Why the car, what was going on for that girl?
  after: da836b40
- text: Telling you about Dorothy now, I feel hot in the face and about four feet tall. I usually do it with Mrs Pratley's voice, and it goes down very well. >> Without the voice it's just a nasty thing done to a child. I want to cry, rather.
  prompts:
  - That was racist. What do you feel now, telling me?
  - How is it to tell me about Dorothy now?
  - You were right to stamp. What's coming up as you say it?
  after: 7f5168c1
- text: Hearing it called what it was, I feel shaky, and oddly grateful. People generally say it was a different time. It was the nineteen-nineties. >> I'd been ready to defend her for you. It's a relief not to have to.
  prompts:
  - That was racist, and you were a child. What do you feel now?
  - How does it feel to hear me call it racism?
  - What's it like saying that out loud to me?
  after: aa4990d4
- text: After the door closed I stood in the hall, still smiling, until I heard his car. Then I sat on the stairs, and it was somehow six o'clock. >> I couldn't wash his cup. I felt as if I'd been emptied out with a spoon.
  prompts:
  - And after the door closed?
  - What happened once he'd gone?
  - How were you after Adrian left on Sunday?
  after: '28171962'
- text: Fortnightly may have a little to do with last week. Nothing you could put your finger on. I simply came away feeling I'd been rather a lot. >> I thought you might like a rest from me. It makes me uncomfortable, being asked so directly.
  prompts:
  - Is wanting to go fortnightly about something that happened here?
  - Did something last week make you want to come less?
  - I wonder if fortnightly is a way of stepping back from me.
  after: d792c478
- text: If I weren't busy I should have to sit down, and things do tend to come and sit next to one. So I've stayed on my feet. >> My legs ache like anything. I'm a little afraid of the sofa.
  prompts:
  - What would happen if you weren't busy?
  - What is all the busyness keeping away?
  - Are you keeping busy so as not to feel something?
  after: d792c478
- text: Fortnightly, then, how accommodating of you. I'd thought it might take more arranging. It's nice to know I can be so easily spared. >> That's lovely, really. I don't know why I feel as though I'd missed a step.
  prompts:
  - Sure, we can do fortnightly if you like.
  - Would every two weeks suit you better?
  - Shall I change the appointments then?
  after: d792c478
- text: I say apparently because I've been told I'm managing, and by a professional. One hadn't been sure, from the inside. >> It's a little like reading a review of a play one wasn't in. I feel rather flat about it.
  prompts:
  - Apparently?
  - Who says you're managing so well?
  - You don't sound convinced that you're managing.
  after: e9ecfed8
- text: It feels greedy because somebody with a real catastrophe could be in this chair. I've only a man who left nicely. >> I've always felt I should take the smallest piece. It leaves one rather hungry.
  prompts:
  - Greedy is a strong word.
  - Why would it be greedy to have your slot?
  - Do you feel you don't deserve the time?
  after: e9ecfed8
- text: That's handsome of you. I was all ready to say there's nothing to be sorry for, and I find I don't quite want to. >> I'm not used to anyone going back for something they dropped. It makes me rather shaky.
  prompts:
  - I think I got that wrong. I'm sorry.
  - That wasn't meant as an instruction, and I'm sorry it stopped you.
  - I wish I hadn't said that when you were crying.
  after: 6da57ceb
- text: Being strong involves getting up at six, lipstick, and not opening the wardrobe more than necessary. One answers "Onwards!" to most questions. >> It's not a demanding part, I've played it for years. It's just rather airless.
  prompts:
  - What does being strong involve?
  - What has being a strong person looked like this week?
  - How do you do strong?
  after: 6da57ceb
- text: It was the brightness that made it a cue. Your voice went up at the end, and you sat forward a little, as people do when the bill's come. >> I may have imagined the sitting forward. I felt it like a tap on the shoulder.
  prompts:
  - What told you it was a cue?
  - What was it in my words that said stop?
  - How did you know I wanted you to stop?
  after: 5f687f5f
- text: If I'd carried on crying, I thought you'd go on being nice, in a slightly more strained way, and be glad when it was five o'clock. >> I couldn't have borne to watch you be patient. It's the thing I dread most.
  prompts:
  - What would have happened if you'd missed the cue?
  - What if you'd carried on crying?
  - Suppose you hadn't stopped?
  after: 5f687f5f
- text: Doing better would have meant getting through the wardrobe with dry eyes and a good last line. Crying's rather like forgetting your words. >> I know that isn't the modern view. I felt I'd let the side down, all the same.
  prompts:
  - What would doing better have meant?
  - Better than crying?
  - Is crying doing badly, to you?
  after: b53dc04b
- text: You weren't meant to know I was out there. I'd parked behind the recycling on purpose. I could see your lamp the whole time. >> It's odd to have you sorry about it now. I feel as if someone had come back with a blanket, a week late.
  prompts:
  - I had no idea you were out there.
  - I'm sorry you were alone with that.
  - I was in here not knowing, and you were just outside.
  after: 26885dfa
- text: An honest message would have said, "I was in the middle of something." That's all. Seven words, and I couldn't make my thumb do them. >> The charming one ran to three paragraphs. It's shaming, how much easier it was.
  prompts:
  - Why did the message have to be charming?
  - What would an honest message have said?
  - What did you really want to write?
  after: 26885dfa
- text: Quite a few people have had that message. A flatmate, two choirs, a hairdresser I'd been with nine years. They all think I got busy. >> Some of them still send Christmas cards. I feel like a very courteous poisoner.
  prompts:
  - Who else has had a message like that?
  - Have you left other people that way?
  - Is that how you usually end things?
  after: b4868b04
- text: Not sending it felt like leaving a sneeze unfinished. I've been uncomfortable for seven days. It's still in my drafts. >> I look at it sometimes, as one might a fire escape. I'm not ready to delete it.
  prompts:
  - What was it like to do something different?
  - So not sending it was a change.
  - How did it feel to break the pattern?
  after: b4868b04
- text: Thank you. Everything in me wants to say, "Not at all, don't be silly." I'm going to sit here and let you be sorry for a moment. >> It's most peculiar. Something in my chest has put its bags down.
  prompts:
  - I'm sorry. I got that wrong and it hurt you.
  - I stopped you when you needed to go on, and I'm sorry.
  - That was my mistake, not yours.
  after: 5de1b002
- text: Being handed your coat is how nice people tell you the evening's over. They hold it open for you, smiling. You can't even say you were thrown out. >> I put my arms in, of course. I felt so ashamed of having stayed too long.
  prompts:
  - Handed your coat, as if I wanted you to leave?
  - What does being handed your coat mean?
  - It felt like being shown the door.
  after: 5de1b002
- text: Telling you it hurt feels like having broken something in a shop. I'm standing here with the pieces, waiting to hear the price. >> My ears are ringing slightly. I don't want to take it back, though.
  prompts:
  - What's it like to tell me that now?
  - How does it feel saying it to my face?
  - What's happening in you, having said it hurt?
  after: 5de1b002
- text: I imagine the end of it is rather quiet. Hiccups, and a headache, and somebody still sitting there. I've seen the children get to it. >> They generally want toast. I do envy them that part.
  prompts:
  - What would the end of it be like?
  - What do you imagine is at the end of the crying?
  - How would you feel if you got all the way through?
  after: e37aaab9
- text: You did glance at the clock, just the once. I dare say you always do at ten to. I notice these things as a hare notices dogs. >> It's not a crime, you've a job to do. It made me feel like an overrunning act.
  prompts:
  - Did I look at the clock?
  - Do you watch for me checking the time?
  - Did it seem like I was short of time?
  after: e37aaab9
- text: Nobody's let me cry to the end since I was very small. Dad did, under a piano he was tuning. He just carried on with the notes. >> I hadn't thought that was what I was asking for. It makes me feel about four.
  prompts:
  - Has anyone ever just let you cry?
  - Has anybody given you that?
  - Who has stayed quiet and let you finish?
  after: e37aaab9
- text: When the hangers knock, I put my hand out and hold them still. Then I stand there in my slip, holding some hangers, until I'm late. >> It's the nearest I get to touching his shoulder. I feel quite hollow afterwards.
  prompts:
  - What do you do when you hear the hangers?
  - What happens in you when you open that door?
  - What's that moment like each morning?
  after: '71081428'
- text: Five blue shirts used to hang there, all the same, and a cagoule, and his funeral suit. It smelt of bicycle. It still does, faintly, at the back. >> I ration opening it, so the smell will last. That's how much I miss him.
  prompts:
  - What used to hang there?
  - What was on his side?
  - What do you picture in that half?
  after: '71081428'
- text: You did join the queue, I'm afraid. You're the first in it who's turned round and asked what it was like. >> I don't want you to grovel. It's enough that you've heard it, and I feel a bit less mad.
  prompts:
  - And I did the same. I said it and didn't help you.
  - So I joined a long line of people.
  - I'm sorry I added to that, especially given what it means for Black women.
  after: 190be2de
- text: I'd like to be called "poor thing". Just once, by somebody who then stayed. I've heard it said to women with a head cold. >> It's not a very feminist ambition. I long for it, though.
  prompts:
  - What would you like to be called instead?
  - If not strong, then what?
  - What word would you rather hear?
  after: 190be2de
- text: Adrian's was the worst. He said, "You'll be all right, you're so strong," and I saw it comfort him. It was what let him pick up the suitcase. >> If I'd looked less able to bear it he might have stayed to tea. That's a bitter thing to know.
  prompts:
  - Which one hurt the most?
  - Whose was the worst to hear?
  - Was Adrian's the hardest?
  after: e24699f0
- text: It's the tiredness of holding a door for a very long procession. Everybody says thank you as they go through. Nobody takes the door. >> I'd like to let it swing and see who it hits. I'm too weary even for that.
  prompts:
  - What's the tiredness like?
  - How tired are you?
  - What would it be like to put that word down?
  after: e24699f0
- text: Too much is wet, loud and still going on about it on Tuesday. It's needing a second apology because the first didn't take. >> I can feel her in there, all elbows. I'm ashamed of her before she's said a word.
  prompts:
  - What does too much look like?
  - Too much for whom?
  - What do you mean by too much?
  after: fadbfb86
- text: Nobody's actually left because I showed I was hurt. I've never given them the opportunity. The ones who left had all been beautifully treated. >> That's rather a hole in the plot. It makes me feel foolish, and a bit sick.
  prompts:
  - Has anyone actually left because you showed hurt?
  - What's the evidence that people go?
  - When has that really happened?
  after: fadbfb86
- text: I hear you say I'm not too much. I've put it on the mantelpiece, where I can look at it. I can't quite open it yet. >> I'd like it so much to be true that I feel ill.
  prompts:
  - You've let me see. Are you too much for me?
  - You're not too much for me.
  - I'm hurt by nothing you've said, and I'm not going.
  after: fadbfb86
- text: The bruise is from something near the end. A remark, perfectly well meant. I happened to have no skin on at the time. >> I feel petty even pointing to the place. It's still rather tender.
  prompts:
  - Bruised by something I said?
  - Did I do something that bruised you?
  - Which part of last week left the bruise?
  after: 5dad00ba
- text: You'd like the complaint? Nobody ever has. I'm not sure I know the form. I should probably begin by saying how much I've enjoyed the service. >> It makes me nervous, being invited. I keep thinking it must be a trap.
  prompts:
  - I'd like you to write in about it.
  - It matters to me even if it's small.
  - I'd rather hear the complaint.
  after: 5dad00ba
- text: I always clean when I'm upset. So does Mum. You could date every sorrow in our family by the state of the brass. >> It's a comfort to have something come up nicely. It never lasts beyond the drying.
  prompts:
  - Is cleaning what you always do when you're upset?
  - Where did you learn to clean when it hurts?
  - Does anyone else in your family do that?
  after: 12eeeb41
- text: I wished I hadn't because of what came back. It was very nice, what came back. It was just the sort of thing one says to round off. >> So I felt I'd misread the invitation. I went hot all down my neck.
  prompts:
  - What made you wish you hadn't?
  - What happened that made you regret it?
  - Was it how I responded?
  after: 9f882300
- text: I showed you somebody who isn't over it. She was only on for a minute, and she hadn't any lines. >> I don't let her out in company as a rule. I've felt rather exposed ever since.
  prompts:
  - What did you show me?
  - What do you think I saw?
  - Which part of you came out last week?
  after: 9f882300
- text: You're glad I showed you? That isn't what I took home. I shall have to go back over the scene with that in mind. >> It's rather thrown me. I'd got quite settled into being unwelcome.
  prompts:
  - I'm glad you showed me.
  - I didn't wish you hadn't.
  - I'd like to see that part of you again.
  after: 9f882300
- text: Where I was, was on the bedroom floor, so to speak, looking up at some hangers. And you were giving me a medal. >> One can't very well take a medal lying down, so I got up. It was a lonely moment.
  prompts:
  - Where were you?
  - Where were you that I missed?
  - So I missed you. Tell me where you really were.
  after: ef9ee4d8
- text: What would have met me was very little. "Oh, Simone," perhaps. Or nothing, and staying put. I didn't need anything made of it. >> It feels dreadfully rude to tell you your job. My heart's going.
  prompts:
  - What would have met you where you were?
  - What should I have said?
  - What did you need from me then?
  after: ef9ee4d8
- text: Further down it's very plain. There are no anecdotes. It's just that he's gone and I don't like it, over and over. >> I'd only been there a few seconds. It was almost restful, until I had to come up.
  prompts:
  - What was it like down there?
  - Tell me about further down.
  - What's further down?
  after: fea68c70
- text: You may come down, if you'll mind your head and not bring a torch. I can't promise I'll find the same stairs today. >> Nobody's offered before. I feel wary, and rather touched.
  prompts:
  - Can I come down to where you are?
  - Would you let me join you there now?
  - Could we go back down together?
  after: fea68c70
- text: People do say one's allowed to be angry. It's rather like "make yourself at home". One isn't meant to get into the bath. >> I'd like to believe you're the exception. It makes my pulse jump, just considering it.
  prompts:
  - You're allowed to be angry with me.
  - I can take it if you're angry.
  - It's okay to be cross with me.
  after: 251d411f
- text: When I'm cool I'm on time, I say your name, and I admire your plant. I also left your reminder unanswered for six days. >> It's the most savage thing I know how to do. I'm a bit ashamed of how I enjoyed it.
  prompts:
  - What does cool look like?
  - How have you been cool towards me?
  - How would I know you'd gone cool?
  after: 251d411f
- text: What I heard was, "That'll do, now." Very warmly put. The way one might take a glass from somebody at a party. >> I know those weren't the words. It went through me like cold water, all the same.
  prompts:
  - What did you hear when I said that?
  - What did those words mean to you?
  - How did you take it?
  after: 970969ca
- text: I've replayed that sentence a good deal. I can do your pause before "strong". It's the "clearly" I keep catching on. >> Clearly, when I thought I was so obviously coming apart. It made me feel invisible.
  prompts:
  - You remember it exactly. It must have landed hard.
  - How often have you replayed it?
  - Those words have stayed with you.
  after: 970969ca
- text: Being a model break-up is like being a show home. People walk round saying how well it's been done, and nobody could possibly live there. >> I'd swap it for one slammed door. It's very lonely, being exemplary.
  prompts:
  - What's it like being a model break-up?
  - Do you want to be a model break-up?
  - Is that how it feels to you, a model?
  after: '28171962'
- text: Instead of chatting I wanted to say, "Do you ever miss it here?" I had it ready the whole time the kettle was boiling. >> I asked if he wanted a biscuit. I was afraid he'd answer kindly.
  prompts:
  - What did you want to say instead of chatting?
  - What went unsaid over the coffee?
  - What would the honest conversation have been?
  after: '28171962'
- text: A hostess sees that you've everything you need and never sits down. You have a marvellous evening and couldn't say if she likes you. >> It was my own house, and I'd made him a guest in it. That went in very deep.
  prompts:
  - What does a hostess do?
  - What did he mean by a hostess?
  - What's it like being called a hostess?
  after: 84da1e23
- text: You wouldn't know if you'd upset me, no. Not from the service. If anything, it would improve. >> I have been handing round the nuts rather, today. It's alarming to have you ask.
  prompts:
  - Is that happening here too?
  - Would I know if I'd upset you?
  - Are you being a wonderful hostess with me?
  after: 84da1e23
- text: I miss him most first thing, before I've remembered. There's about two seconds when I'm careful not to wake him. >> Then I remember, and I have to get up and be thirty-six. It's the same drop every day.
  prompts:
  - When do you miss him most?
  - What time of day is hardest?
  - When does it hit you?
  after: c8dbd145
- text: Then I'll just miss him, for a minute, with you there. I don't know where to look. I've never done it in company. >> It's heavier without the jokes, and somehow easier to hold.
  prompts:
  - You don't need a funny version.
  - It doesn't have to be funny here.
  - I'm glad there's no joke. Just miss him.
  after: c8dbd145
- text: Adrian hasn't the least idea I miss him. I told him I was loving having the whole duvet. He laughed, and looked a bit hurt. >> I saw that, and I was pleased. Then I went upstairs and felt like death.
  prompts:
  - Does he know you miss him?
  - Have you told Adrian that?
  - Could you say that to him?
  after: c8dbd145
- text: Getting into the warm side was the one time of day I was looked after without having to be gracious about it. He pretended he'd just been lying there. >> I pretended to believe him. I never once thanked him, and it was the thing I loved best.
  prompts:
  - What was it like getting into the warm side?
  - How did that make you feel?
  - What did that gesture mean to you?
  after: a5cfd0f4
- text: Now I have a hot-water bottle, in a knitted cover. I put it on my side for ten minutes, and then I move it over to his. >> I hadn't meant to tell anyone that. It's so sad I can hardly look at it.
  prompts:
  - What's bedtime like now?
  - How is it getting into a cold bed?
  - What do you do at night now?
  after: a5cfd0f4
- text: The stitch is here, under the left ribs. It catches when I breathe right in, so I've been taking rather small breaths since October. >> I've got my hand on it now. It's a relief not to pretend it's my waistband.
  prompts:
  - Where do you feel the stitch?
  - Where's the grief in your body?
  - Can you show me where it hurts?
  after: 02569ed1
- text: I haven't let myself grieve, no. It seemed excessive, for a man who's alive and in Carrington. There's no service, and nobody sends ham. >> So it's just followed me about. I'm very tired of outrunning it.
  prompts:
  - Have you let yourself grieve?
  - Has there been any room to mourn him?
  - Do you feel allowed to call it grief?
  after: 02569ed1
- text: Thank you for leaving it be. It just hurts, and there's nothing to be done, and it's extraordinary to have somebody agree. >> I can feel it spreading out a little, now it's not being hurried.
  prompts:
  - I won't try to fix it.
  - I'm not going to say anything encouraging.
  - I'll just stay here with you in it.
  after: 02569ed1
- text: The understudy's marvellous. Never ill, never sulks, likes whatever you've cooked. She's been word perfect for years and has no inner life at all. >> I can't even dislike her, she's worked so hard. I'm just tired of doing her laundry.
  prompts:
  - What's the understudy like?
  - Who did Adrian live with, then?
  - Tell me about the one you sent on.
  after: ffc7c322
- text: It's the real one talking, I think. The understudy would have put it better. She's just behind me, holding the script and looking appalled. >> I feel very underdressed. I'd like to stay on a little longer, though.
  prompts:
  - Which one is here with me now?
  - Am I meeting the understudy or the real one?
  - Who's talking at the moment?
  after: ffc7c322
- text: You've had one or two of the same absolutely, I'm afraid. It's a good sturdy word, one can hide almost anything behind it. >> My real yes is much smaller and rather grudging. It's unnerving to hand you the glossary.
  prompts:
  - You say absolutely to me too.
  - Is that the same absolutely I get?
  - When you tell me absolutely, should I wonder?
  after: 5cc69043
- text: That night I needed Bea to say, "How bad is it?" I'd decided I was going to tell her. I'd been saving it all day, like a breath. >> By morning it had set. I don't think I've been that ready since, and it grieves me.
  prompts:
  - What did you need from Bea that night?
  - What would her call have meant?
  - What were you hoping for when she rang?
  after: 669f0b94
- text: By busy I mean I've had a rehearsal every time Bea's suggested anything. Some of them were real. >> She keeps offering other dates, so hopefully. I feel mean, and I can't seem to stop.
  prompts:
  - Busy, as in avoiding her?
  - Is being busy your way of being angry with Bea?
  - Have you been keeping away from her?
  after: 669f0b94
- text: You were about to get what Bea got, yes. Warm regards and a full diary. I hadn't put the two side by side. >> It's rather horrible to see the machinery. I don't want to lose both of you to it.
  prompts:
  - Is that like going fortnightly with me?
  - Did I get the Bea treatment this week?
  - I wonder if you've been a bit busy with me too.
  after: 669f0b94
- text: My teacher received it very badly, and telephoned home. Then my mother came to fetch me, in her uniform. It was the quietest drive of my life. >> I'd thought she was coming to sort them out. I can still feel my stomach going.
  prompts:
  - Who didn't receive it well?
  - How did the adults react?
  - What did they do when you made a scene?
  after: 217f6726
- text: Nobody stood up for me, out loud. Mum went in and was extremely civil. The caretaker told me I'd have been a smashing Dorothy, by the bins. >> I've remembered him for twenty-seven years. It shows how little it would have taken.
  prompts:
  - Did anyone stand up for you?
  - Did your parents challenge the school?
  - Was anybody on your side?
  after: 7f5168c1
- text: I had to look aggressive up. It said "likely to attack". I remember sitting on the landing with the dictionary, looking at my hands. >> I thought she must have seen something in me that I hadn't. I've been a little afraid of it ever since.
  prompts:
  - What did the word aggressive do to you?
  - What was it like being called aggressive at nine?
  - Did you understand what she meant by aggressive?
  after: 7f5168c1
- text: In the car I needed Mum to say, "That woman is wrong." She could have told me to fix my face afterwards. I'd have done it gladly. >> It was only the order of things. I've ached for that one sentence ever since.
  prompts:
  - What did you need from her in the car?
  - What do you wish your mum had done?
  - What would you have liked her to say?
  after: ddfdc90f
- text: Last week did have the same tune. You said it far more sweetly, but I heard the mirror squeak round, and I fixed my face. >> It isn't fair on you, being cast as my mother. It's why it went so deep.
  prompts:
  - Did I turn the mirror on you last week?
  - Was my calling you strong like fix your face?
  - That sounds like what happened here with me.
  after: ddfdc90f
- text: In the mirror I saw a swollen little girl with one plait coming down. Then I watched her go smooth, from the chin upwards. It took about a minute. >> I can do it in under a second now. I feel I watched somebody leave.
  prompts:
  - What did you see in the mirror?
  - What did your face look like?
  - What do you remember seeing?
  after: ddfdc90f
- text: I've told you today because you stayed put for the smaller thing. I suppose I was seeing whether the shelf would take any weight. >> I hadn't planned it. I feel as if I'd taken off a shoe I've had on for years.
  prompts:
  - What made you tell me today?
  - Why now, after all these weeks?
  - What let you say it?
  after: a934430d
- text: I did say it twice, didn't I. One of them's probably true. I'm well in the sense that everything's been done. >> It's been rather a long week to be well in. I'm a bit worn.
  prompts:
  - Really well?
  - That's two wells. How are you actually?
  - You say that very brightly.
  after: 16eef732
- text: What's gone well is the plant for the show, which now opens and shuts. And my reports are in early. I'm a credit to you. >> It's nice that you're pleased. I feel oddly far away, saying it.
  prompts:
  - I'm glad. What's been going well?
  - That's great to hear, what's been good?
  - What's gone well this week?
  after: 16eef732
- text: It's rather more housework than usual. I've done behind the cooker, and the tops of the doors. Nobody's been, it's purely speculative. >> I seem to have needed something to scrub. My hands are quite raw.
  prompts:
  - That's a lot of housework.
  - Why so much cleaning?
  - Is that more housework than usual?
  after: f17b8e78
- text: How I felt wasn't really on the timetable. Brisk, mostly. There was a moment on Tuesday, on the stairs, but I got up again. >> It's been a grey sort of week underneath. I've tried not to look down.
  prompts:
  - That's what you did. How did you feel?
  - And how were you, in all that productivity?
  - Was there any room for you this week?
  after: f17b8e78
- text: I've been thinking chiefly about how quickly I stopped. You said your encouraging thing, and it was like a tap being turned by somebody else. >> I've wondered what would have come out next. It leaves me feeling rather unfinished.
  prompts:
  - What have you been thinking about it?
  - What did you go over?
  - What's stayed with you from that moment?
  after: 42bcc3dc
- text: The encouragement was beautifully done. It may have come in a few bars early. I'd hardly got going. >> I feel ungracious mentioning it. You looked so pleased for me.
  prompts:
  - Was my encouragement unhelpful?
  - Did I stop you crying?
  - I wonder if being encouraging was the wrong thing.
  after: 42bcc3dc
- text: Crying, then. I was crying. "Damp" makes it sound more like a problem with the building, and less like me. >> The real word makes my face go hot. I don't use it much in the first person.
  prompts:
  - A little damp? You were crying.
  - That's a small way to describe your tears.
  - You make it sound like weather.
  after: 42bcc3dc
- text: What needs tidying is the last ten minutes. I left rather abruptly, and I believe I left a tissue on your arm rest. >> I've felt it lying there all week. I'm not sure whether I want it cleared away or looked at.
  prompts:
  - What needs tidying from last week?
  - What was left untidy?
  - What do you mean by tidy up?
  after: dac2a99e
- text: What I want takes me a while to locate. I think I'd like last week mentioned, and I'd like it to be you who mentions it. >> That's as near to a demand as I get. I feel quite breathless.
  prompts:
  - I'd rather know what you want.
  - What would you choose, if it weren't up to me?
  - You're leaving it to me. What do you think?
  after: dac2a99e
- text: It needn't be tidy, I suppose. I've just never been in a room where that was an option. One generally leaves things as one found them. >> The idea makes me itch. It's also rather tempting.
  prompts:
  - Does it have to be tidy?
  - What if we left it messy?
  - Maybe we don't need to tidy it.
  after: dac2a99e
- text: After the gap I might say, "Not very good, actually." I shouldn't need any more. Bea can do a three-act play from less. >> It's the silence beforehand that frightens me. I've always filled it.
  prompts:
  - What would you say in the gap?
  - What might come out if you left a gap?
  - And after the gap?
  after: 81c87619
- text: Being caught was mortifying, and then like getting into a bath. I think I've been leaving clues for years, in the hope of a competent detective. >> I feel rather limp now. It's a relief not to be at large.
  prompts:
  - What was it like being caught?
  - How did it feel when I noticed?
  - Did you want to be caught at it?
  after: 69c354be
- text: I'll know I've gone polite when I hear myself say "so kind". And my back leaves the chair. Those are the first two symptoms. >> I may only spot it afterwards, to begin with. Even that would feel like company.
  prompts:
  - How will you notice when you go polite?
  - What are the signs you've gone polite?
  - How could you catch it yourself this week?
  after: 69c354be
- text: The most uncomfortable part was when you didn't laugh. I'd made rather a good joke, and you just went on looking at me, kindly. >> I had to stand there with what I'd actually said. It was horrid, and I'd like you to do it again.
  prompts:
  - Which places were uncomfortable?
  - What was the hardest part today?
  - Where did it get uncomfortable?
  after: 7b721540
- text: Uncomfortable is better because I was there for it. When a thing's been lovely, I've generally watched it from the car park. >> I'm aching all over, like after a first dance class. I rather trust that.
  prompts:
  - Why is uncomfortable better than lovely?
  - What makes that better?
  - What would lovely have meant?
  after: 7b721540
- text: I'm having a look for anything I minded. Nothing's come up so far, but my post is slow. If something arrives, I'll bring it on Thursday. >> It's very nice to be asked while I'm still in the building. I feel rather looked after.
  prompts:
  - Is there anything I did today that landed badly?
  - Did I say anything you'll be sitting in the car with?
  - Anything you minded today?
  after: 7b721540
- text: I'm keeping it weekly because a fortnight's long enough for me to get the whole thing varnished. In seven days it'll still be tacky. >> And I'd miss it. That's harder to say, and makes me feel shy.
  prompts:
  - What changed your mind about fortnightly?
  - Why weekly after all?
  - What made you decide to keep it weekly?
  after: c6db4e73
- text: That's brave of you, inviting tests. I'll try to tell you when one's in progress, which is more than anybody else has had. >> It rather takes the sting out, being allowed. I feel less like a spy.
  prompts:
  - You're welcome to test it.
  - Test away, I'll still be here.
  - I might not always pass, but I'd want to know.
  after: 31072a92
- text: Having you just stay is like leaning on a wall and finding it's a real one. I'm so used to scenery. >> I keep putting a bit more weight on. It makes me want to cry, in quite a peaceful way.
  prompts:
  - What's it like, having me just stay?
  - How is it with nobody doing anything?
  - What do you notice as we sit here?
  after: d611a8ce
- text: People usually pass me something. A tissue, a silver lining, the name of a podcast. Then I have to hold it and be grateful. >> It means my hands are always full. It's lovely to have them empty, and I mean the word this time.
  prompts:
  - What do people usually do?
  - What is it you're asking me not to do?
  - What does doing something look like?
  after: d611a8ce
- text: It's comforting because I don't have to get better for you. You're not waiting for anything. I can feel you not waiting. >> I hadn't known how much of being upset was hurrying. I feel quite slow and warm.
  prompts:
  - What's comforting about it?
  - Why does that help?
  - What does it give you?
  after: a7d5b1b4
- text: Dad comes nearest. He lets me sit by the piano and doesn't ask. But he's got the piano to look at, and you've only got me. >> It's more alarming this way, and goes further in.
  prompts:
  - Have you had that from anyone before?
  - Does anyone else sit with you like that?
  - Who else can just be there?
  after: a7d5b1b4
- text: This time I'd like to not oblige. The other person wants it to stop, and I go on anyway, and they find they can bear it. >> I've no idea how it's staged. I feel sick and rather excited.
  prompts:
  - How would you like the scene to end this time?
  - What could be different this time?
  - What if you didn't oblige?
  after: 6ec8f88b
- text: When I oblige, the upset doesn't go anywhere. It just sits down in the wings, in costume. There must be hundreds of them back there by now. >> And I like the other person a little less. That's the cost, and it makes me sad.
  prompts:
  - What does obliging cost you?
  - What happens to the upset when you stop?
  - Where does it go when you oblige?
  after: 6ec8f88b
- text: Bea's safest because she's seen me be sick in a wig, and she's never once thought I was dignified. Eighteen years, and she still rings. >> If it goes wrong with her it'll go wrong with anyone. That's what makes it frightening.
  prompts:
  - What makes Bea the safest?
  - Why Bea?
  - What is it about her that you trust?
  after: e7b1a75e
- text: I'd tell Bea I minded Adrian going, far more than I let on. And there's a small thing of hers, from the autumn, that I might work up to. >> The second's much harder. It makes my mouth dry, thinking of it.
  prompts:
  - What have you minded?
  - Which things would you tell her about?
  - What would you say you'd minded?
  after: e7b1a75e
- text: I'll start with, "Have you got a minute? It isn't a funny one." That should stop her putting me on speaker. >> Once I've said that I can't very well do the Year Nine story. I feel queasy already.
  prompts:
  - How will you start the call?
  - What will your first words be?
  - What will you say when she picks up?
  after: 7e9ebeed
- text: Saturday's longest because it was ours. Curry, and a film he'd fall asleep in. Now I hand my niece back at one and there are ten hours to go. >> I can hear other people's taxis. It's when I feel most left.
  prompts:
  - Why is Saturday the longest night?
  - What are Saturday nights like?
  - What makes Saturday so hard?
  after: 7e9ebeed
- text: It's different this time because you let me get to the full stop, and then you mentioned the time as if it were only the time. >> I don't feel got rid of. I feel like somebody who's going home and coming back.
  prompts:
  - What makes it different this time?
  - What let you finish today?
  - How is this ending different from last week?
  after: ca6e2aac
- text: I'd like a five-minute call before the end, as one gets in the theatre. Plainly, with no compliment attached. >> Then I can put myself away at my own speed. It feels bold, having a preference.
  prompts:
  - How can we make endings easier?
  - Would a warning before the end help?
  - How should I tell you when time's nearly up?
  after: ca6e2aac
- text: If you slip and say something nice, I'll put my hand up, like a Year Seven. I may not manage words. >> You'll have to notice the hand. It's frightening, promising even that much.
  prompts:
  - I will. And if I slip, will you tell me?
  - What should happen if I forget and say something nice?
  - How will you let me know if I do it again?
  after: ca54c779
- text: Instead, just stay where you are and look as if you'd nowhere to be. You might push the tissues an inch, but don't hand me one. >> I seem to have thought about this in some detail. It's embarrassing, how much I want it.
  prompts:
  - What would you like me to do instead?
  - Should I stay silent?
  - Is there anything I can do while you cry?
  after: ca54c779
- text: I should think you'll know I've reached the end when I blow my nose and say something dull. If it's witty, I've only stopped. >> I'm guessing, of course. It's odd to be nervous of my own last page.
  prompts:
  - How will I know you've reached the end?
  - What does the end look like?
  - How long might it take?
  after: ca54c779
- text: I believe you're glad, which is unlike me. I'm not going to say anything graceful back. I'll just take it with me. >> It's warm, like a baked potato in a pocket. I feel rather shy.
  prompts:
  - I'm glad you came too.
  - It matters to me that you came back.
  - I'm really pleased you didn't cancel.
  after: d793ea66
- text: I gathered it from your closing remarks, last week. You gave me a very good character. I assumed that was the verdict. >> One doesn't expect to be passed fit in the middle of a sentence. It left me rather at a loss.
  prompts:
  - What gave you the idea that's my view?
  - How did you gather that?
  - Did I say something to suggest you're managing?
  after: 454f6a88
- text: My own view is that I'm managing as one manages a shop. It opens on time. I shouldn't like you to see the stockroom. >> Nobody's asked for a minority report before. I feel a bit wobbly, giving it.
  prompts:
  - What's your own view?
  - Are you managing?
  - Never mind the general view, how do you think you're doing?
  after: 454f6a88
- text: The note I took was, less of the weeping, more of the pluck. It's quite a common one. I've had it from several managements. >> I put it in straight away. It's rather a dead feeling, getting it right.
  prompts:
  - What note did you think I was giving?
  - What was the note?
  - What did you hear me asking for?
  after: 7270a111
- text: You may certainly withdraw the note. It takes me much longer to take a thing out than to put it in, I'm afraid. It's in the body now. >> But I'm glad you want to. Something's loosened, just slightly.
  prompts:
  - Can I take the note back?
  - What if I gave you a different note?
  - I'd like to withdraw that one.
  after: 7270a111
- text: I told myself the shaking was cold. I think it was the rest of the crying, with nowhere to go. It came out through my thumbs. >> I've never been so upset while using the word "enormously". It frightened me a little.
  prompts:
  - What was the shaking about?
  - Why were you shaking?
  - What was your body saying while you typed?
  after: 66a818a3
- text: The first three weeks had been helpful, so it wasn't quite a lie. I was simply using it to hit you with, very softly. >> You'd have been pleased, that's the dreadful part. I'd have hated you for being pleased.
  prompts:
  - Had it been enormously helpful?
  - Was any of that message true?
  - Did you mean it?
  after: 66a818a3
- text: The stubborn part wanted her money's worth. She said, you've been climbing those stairs for a month, you are not going to be seen off by an adjective. >> I don't hear from her often. I'm rather fond of her.
  prompts:
  - I'm glad of the stubbornness. What does it want?
  - Tell me about the stubborn part of you.
  - What was the stubbornness holding out for?
  after: a4389099
- text: It was humiliating because I'd thought we were doing the same scene. I'd taken everything off, and you were still in your coat, applauding. >> I wanted to cover myself with the cushion. I go hot even now.
  prompts:
  - What was humiliating about it?
  - Why humiliated?
  - What made it so shaming?
  after: 0c35960d
- text: Some of the humiliation's still here. I've checked my nose twice since I sat down. But it's less, for being said to the right person. >> It had been going off, rather, in the dark. I feel it's been aired.
  prompts:
  - Is the humiliation still here?
  - Do you still feel that with me now?
  - And now, how is it?
  after: 0c35960d
- text: I have been exceptionally nice to you today. I believe I admired your lamp. You may draw what conclusions you like. >> I can't seem to say it any more directly than that. My heart's going as it is.
  prompts:
  - Are you being nice to me now?
  - Have you been nicer than usual today?
  - Should I be worried about how pleasant you've been?
  after: 0e65f4a9
- text: Getting nicer puts a good thick layer between us. Nobody can get at you through that much charm, and they can't complain of it either. >> It's like lagging a pipe. I feel very safe and rather cold inside it.
  prompts:
  - What's the niceness for?
  - What does getting nicer do for you?
  - Why nicer rather than cross?
  after: 0e65f4a9
- text: Hardly anyone sees through it. Bea says I've gone shiny, but she doesn't know why. Most people just think we're getting on particularly well. >> I despise them a little for being fooled. It's most unfair, and very lonely.
  prompts:
  - Does anyone ever see through it?
  - Has anybody noticed that about you?
  - Do people realise you're put out?
  after: 0e65f4a9
- text: So you were moved. I'd had you down as bored, or alarmed. It's quite a different play if you were only fumbling. >> It still hurt. But I feel less like something that was cleared away.
  prompts:
  - I was moved, and I did reach for the wrong thing.
  - That's true, I wanted to comfort you and I rushed.
  - You're right, I think I got anxious.
  after: 9746c944
- text: I am rather quick to write your defence. It can be understandable and still have hurt, I suppose. I've always thought one had to pick. >> I'd like to keep my bruise a little longer, if it's all the same. It feels daring.
  prompts:
  - You don't have to make excuses for me.
  - Are you letting me off the hook?
  - Can it be understandable and still have hurt?
  after: 9746c944
- text: Let's agree on the hand, then. It may only get as far as my necklace, so do count that. >> It's like being given a cord to pull on a train. I feel safer, and terrified of the fine.
  prompts:
  - Shall we agree on that signal?
  - I'd welcome the hand. Shall we try it?
  - Let's make that our arrangement.
  after: 41960bb1
- text: There was half a hand, early on, when you asked how my week had been so cheerfully. Nothing since. I've been keeping count, naturally. >> There, that's one reported on the same day. I feel rather faint.
  prompts:
  - Has anything landed badly today?
  - Would you have put your hand up at any point so far?
  - Is there a hand up now?
  after: 41960bb1
- text: What would stop me is your face, all interested and well-meaning. It'd be like putting my hand up to tell a child its drawing's bad. >> And I mayn't know I've minded till the ring road. That's the discouraging part.
  prompts:
  - What would make it hard to put your hand up?
  - What might stop you telling me?
  - What would you be afraid of?
  after: 41960bb1
- text: I'd know because you'd laugh a fraction later, and begin saying "I hear that". You'd be scrupulously fair to me. >> Nobody's fair to people they're fond of. It makes me cold to think of it.
  prompts:
  - How would you know I liked you less?
  - What would you look for?
  - What would the signs be?
  after: 26f46262
- text: If you liked me less I shouldn't know what I was doing here. Being liked is how I pay. The fee's only money. >> That's rather an awful thing to have said. It makes me feel very poor.
  prompts:
  - What would it mean if I did like you less?
  - Why does my liking you matter so much?
  - Could you bear being liked a bit less?
  after: 26f46262
- text: You don't like me less. I've gone over that for the false note, and I'm bound to say I can't find one. >> I shall keep listening. But I feel something unclench, at the back of my neck.
  prompts:
  - I don't like you less.
  - Actually I feel closer to you for it.
  - I feel I've met more of you.
  after: 26f46262
- text: When I hear the key, my heart thinks he's home and it's all been a misunderstanding. It has to be told again every time, in the hall. >> It never learns, poor thing. I feel so sorry for it I could kick it.
  prompts:
  - What does your heart think is happening?
  - What do you hope when you hear the key?
  - What's that leap about?
  after: d1a78905
- text: He rings because he's left, and lets himself in because he hasn't quite. It's Adrian all over. He can't bear to be rude to either arrangement. >> And I stand there not knowing whether to go to the door. It's a horrible little moment.
  prompts:
  - Why does he ring and then let himself in?
  - What do you make of him doing both?
  - Is he a visitor or does he live there?
  after: d1a78905
- text: I helped him pack because the alternative was to stand and watch, and I couldn't answer for my face. With a box, one can look down. >> And it was the last thing we'd do together. I wanted it to go well, God help me.
  prompts:
  - Why did you help him pack?
  - What made you label the boxes?
  - Did you have to be so helpful?
  after: 5d9a90b3
- text: I wanted to sit on the suitcase and say, "No." Just that, like a toddler in a shop, until he had to ring somebody. >> I could feel it in my legs all afternoon. I'll always wonder what he'd have done.
  prompts:
  - What did you want to do instead?
  - What would you have done if you'd let yourself?
  - What was the unhelpful version?
  after: 5d9a90b3
- text: I never asked him to stay. I said I completely understood. He waited rather a long time by the car, doing something to the wing mirror. >> I think that was my cue. It makes me sick to think I stood there waving.
  prompts:
  - Did you ask him to stay?
  - Did you tell him you didn't want him to go?
  - Did you fight for it at all?
  after: 5d9a90b3
- text: It wasn't little, no. I call it that because it took four seconds and there was trifle afterwards. I was a guest, and I was handled like a coat. >> It's a relief to have someone else wince. I've been wincing alone for six years.
  prompts:
  - That's not a little thing.
  - His mother touching your hair was racist, and he said nothing.
  - Why call that little?
  after: efde76ae
- text: I needed Adrian to say, "Mum, no." Two words, he needn't even have put his fork down. Then I could have been gracious about it. >> As it was I had to be both the injury and the ambulance. I've never quite forgiven the plate.
  prompts:
  - What did you need Adrian to do?
  - What do you wish he'd said?
  - How should he have responded?
  after: efde76ae
- text: I let her. I bent my head, so she could reach. She said it was much softer than she'd expected, and I said people often found that. >> It's the bending I can't get over. I feel ashamed, and it wasn't even my rudeness.
  prompts:
  - Did you let her?
  - What did you do when she asked?
  - How did you respond to his mother?
  after: efde76ae
- text: If he did come home I should like to think I'd howl at him. I'm very much afraid I'd ask whether he'd eaten. >> And we'd be off again, for another seven years. It frightens me that I'd take it.
  prompts:
  - What would you do if he did come home?
  - Do you want him back?
  - And if he walked in tonight?
  after: 8961625f
- text: Come home, Adrian. Oh. It's much smaller out loud. It sounds like somebody calling a cat in. >> My chin's going. I've never let it have any breath before.
  prompts:
  - Could you say it out loud here?
  - Try saying it as if he could hear.
  - What's it like to say come home?
  after: 8961625f
- text: His hand on my neck meant, this one's with me. I didn't have to be doing anything. We'd just be waiting to pay for compost. >> It's the only time I wasn't on. The back of my neck's been cold since October.
  prompts:
  - What did his hand on your neck tell you?
  - What did that touch mean?
  - How did it feel, his hand there?
  after: 8487d9d9
- text: He read out planning disputes, mostly, and obituaries of people who'd invented things. I used to say, "Adrian, I'm marking." >> I'd give a year's salary to hear about a bypass. The mornings are so quiet.
  prompts:
  - What did he read out?
  - What sort of bits from the paper?
  - Did you like being read to?
  after: 8487d9d9
- text: I have counted them. I count most mornings, in case there's been a development. Nine wooden and two from the dry cleaner's. >> It's like putting your tongue in a tooth. I know what I'll find, and it hurts, and I go back.
  prompts:
  - You've counted them.
  - Eleven exactly?
  - How often do you look?
  after: b9554380
- text: I do feel a certain fellowship with the tie. Perfectly good, nothing wrong with it, never quite him. He was always very polite about it. >> That's rather too apt. It's made my throat close.
  prompts:
  - Do you feel like the tie, left behind?
  - Is the tie a bit like you?
  - He left what he didn't want.
  after: b9554380
- text: I'd end up looking after Bea, yes. It's how it always goes. I bring out my hurt, and it upsets someone, and then there are two patients and one nurse. >> Mine just goes back in the bag, a bit more squashed. It's so wearying.
  prompts:
  - So you'd end up looking after her.
  - Who would comfort you, in that scene?
  - Does it always become about the other person?
  after: c2a9ef55
- text: I did expect to have to look after you. I pictured you stricken, and me saying how much you'd helped, for the rest of the hour, at my own expense. >> It seemed cheaper to be fine. It's sad how automatically I did the sum.
  prompts:
  - Are you afraid you'd have to look after me too?
  - Is that why you didn't tell me?
  - Did you expect to have to comfort me?
  after: c2a9ef55
- text: Just before I said it I thought, he's got to ask somebody, and he'll remember who made it hard. It was hardly words, more a flinch. >> Then came the beam. I felt safe for about as long as it took him to turn round.
  prompts:
  - What went through your mind just before you said it?
  - What did you think would happen if you refused?
  - What was the thought in that split second?
  after: 82982c79
- text: That free was when I was going to eat, and ring about the plant costume, and be in a room with nobody. I did the ringing at ten that night. >> It's only an hour. But it was the only one with my name on, and I grudge it bitterly.
  prompts:
  - What did you lose by giving up your free?
  - What had you planned for that hour?
  - What did it cost you?
  after: 82982c79
- text: Next time I could say, "I can't today, I'm afraid." And not add what I'm doing instead, or offer him Wednesday. >> It looks so short, written down. I feel as if I'd be going out without a skirt.
  prompts:
  - What could you say next time?
  - How else might you have answered?
  - What would a no sound like?
  after: 82982c79
- text: Thank you for not calling it a distortion. It's a real risk, I've seen the bill. I only wish I could tell when it's in the room and when I've brought it. >> Being believed makes it easier to look at. I feel less as if I had to prove it first.
  prompts:
  - That's a real risk for a Black woman, not just a thought.
  - I don't think you're imagining that.
  - That fear comes from real racism.
  after: e3e8cfa0
- text: If someone said it, I'd like to answer, "I'm not being aggressive, I'm disagreeing with you." Very level. I've had it ready since about 2010. >> In life I'd probably apologise. But it's steadying to hear it in the air.
  prompts:
  - What would you do if someone said it?
  - How could you answer that?
  - Could you cope if they did?
  after: e3e8cfa0
- text: With the thinking time I'd go to the costume cupboard and find out whether I mind. It generally takes about four hours to come through. >> I might still say yes. But it would be mine, and that would feel quite different.
  prompts:
  - What would you do with the thinking time?
  - And after you've thought about it?
  - How would that pause help?
  after: 3e7f2c2c
- text: I'd try it first on the cover manager. He's refused all day long by all sorts, and I doubt he'd look up from his clipboard. >> It's a studio performance before the main house. I'm still jittery.
  prompts:
  - Who would you try it on first?
  - Who's the easiest person to start with?
  - Where could you use that line this week?
  after: 3e7f2c2c
- text: That child was taken off at nine, after a bad notice. There was some trouble at school, and she was felt to be unsuitable for touring. >> I never decided to get rid of her. I just stopped letting her answer the door, and I miss her.
  prompts:
  - Where did that child go?
  - What happened to her?
  - When did you stop being enormous?
  after: '37354983'
- text: I adored being Sarah Bernhardt until I found out it meant I was putting it on. I never was, you know. I really did mind about the bees. >> It's left me never quite sure that I'm feeling a thing and not doing it. That's rather a theft.
  prompts:
  - Did you like being called Sarah Bernhardt?
  - How did the nickname feel?
  - Was it affectionate or a put-down?
  after: '37354983'
- text: She's still in there. She comes out for brass bands, and on the ring road. I rather think that was her last week, with the hangers. >> She'd waited a long time for an entrance. I feel protective of her, and embarrassed.
  prompts:
  - Is she still in there?
  - Does she ever come out now?
  - Was that her crying last week?
  after: '37354983'
- text: I know now that Mum wasn't ashamed. But the news has never reached the back seat. Whenever I start to cry, I still feel I'm showing her up. >> It's odd how little knowing helps. I feel nine, and a disgrace.
  prompts:
  - Do you still think she was ashamed?
  - Does part of you still believe that?
  - What does the nine-year-old still think?
  after: 247a18d8
- text: When we got home Mum made my favourite, fried dumplings, on a weekday. Nobody said why. I ate them very neatly and said they were lovely. >> I believe that was my first "lovely". It makes me so sad for us both.
  prompts:
  - What happened when you got home?
  - What did you do after the car?
  - Was anything said that evening?
  after: 247a18d8
- text: I've felt that alone a good deal since, and always at about a foot. In bed with Adrian. In this chair, last Thursday. >> I'm never lonely at a distance. It's the nearness that does it, and it aches.
  prompts:
  - Do you feel that alone with people now?
  - Is that a familiar feeling, alone with someone close by?
  - Did you feel that with me last week?
  after: 44f931dc
- text: I wanted Mum to undo her seat belt. That's all I could think of. If she undid it, she'd be going to reach for me. >> I watched that buckle the whole time. I can't hear one click without feeling a bit bereft.
  prompts:
  - What would have closed that foot?
  - What did you want her to do?
  - Did you want her to hold you?
  after: 44f931dc
- text: Before the Sundays run out I'd like to see my mother with her face off, once. And for her to see mine, and neither of us to mention peas. >> It needn't be long. I'm so afraid I'll get it only when she's too ill to prevent it.
  prompts:
  - What would you like to happen before the Sundays run out?
  - What do you want with her while there's time?
  - What would you regret not saying?
  after: 979be1b4
- text: I suppose Mum could be right and I could still be cross. It worked, and it cost me being comforted, ever, by anyone. She didn't mention the price. >> I don't think she knew it. It makes me cross and sorry in the same breath.
  prompts:
  - Can she be right and you still be cross?
  - Are you allowed to be angry even so?
  - It worked, but what did it cost?
  after: 979be1b4
- text: If Mum said that, I think I'd sleep for a week. It would mean it had really happened, and I needn't keep it going all by myself. >> I can almost feel her skirt against my cheek. It makes me ache all down one side.
  prompts:
  - What would it be like to hear her say that?
  - How would you feel if she did?
  - What would that give you?
  after: f80aae2b
- text: If I put my head in her lap, Mum would feel my forehead and ask what I'd eaten. She might leave her hand there, though, to be thorough. >> I've thought of feigning a temperature. It's pitiful, at thirty-six.
  prompts:
  - Could you ask her for that?
  - What would happen if you did put your head there?
  - Have you ever tried?
  after: f80aae2b
- text: The true answer was, "When, then? Because I want one so much I can't walk past Mothercare." There was every rush. I'd already counted months. >> I said no rush and bought the fern. It's still alive, which I find very hard.
  prompts:
  - What did you want to say instead of no rush?
  - Was there a rush?
  - What was the true answer?
  after: 29f2c3ad
- text: When he said not just yet, I heard, not with you. He probably meant after the kitchen was done. I never asked which. >> It was so quick, the shutter. I grieve for that one second more than anything.
  prompts:
  - What did you hear when he said not just yet?
  - Did you take it as a no?
  - What did you think he meant?
  after: 29f2c3ad
- text: What frightens me most is a number. At present it's a vague dread, and I can drape things over it. They'd give it to me to one decimal place. >> And I'd be on my own, in a paper gown, being marvellous. I can't bear that picture.
  prompts:
  - What frightens you most about sending it?
  - What's the worst thing that could come back?
  - What are you afraid they'll say?
  after: 08b08c80
- text: The form's behind the bread bin. I've done my name, my date of birth and my doctor, in my best pen. I see the corner of it whenever I make toast. >> I've rather gone off toast. It's like living with a summons.
  prompts:
  - Where is the form now?
  - Where do you keep it?
  - Have you filled any of it in?
  after: 08b08c80
- text: I let Adrian believe it because it's the last thing I've got that he admires. And if he knew, he'd be kind, and I'd have to be somebody he felt bad about. >> I'd rather be missed than pitied. I don't seem to be getting either, and it hurts.
  prompts:
  - Why let him believe that?
  - What do you get from him thinking you've bounced back?
  - Who are you protecting?
  after: accdeb5f
- text: It wasn't strictly the diary. Thursday at four has been free since February. I just kept looking at your reminder and finding I had to go and do something. >> It's not like me, I answer things by return. I've felt rather furtive.
  prompts:
  - What made it hard to fit in?
  - Was it really about time?
  - Were you thinking of not coming?
  after: 0517a2f4
- text: I'm tired from staying up, chiefly. I've been getting to bed about one, and then lying there going over a conversation. >> It isn't even a long one. I feel I've been on a night shift with it.
  prompts:
  - What's making you tired?
  - Have you not been sleeping?
  - Tired in what way?
  after: 0517a2f4
- text: What usually happens is that I say it's fine, feel it at bathtime, and have the speech perfect by the following spring. By then they've moved house. >> I've never once delivered it to the right address. It's such a waste.
  prompts:
  - What usually happens instead?
  - How long does it normally take you?
  - When do you tell them now?
  after: 976bc092
- text: There is somebody I'm a little upset with at present, as it happens. It's fairly fresh. They're not a million miles from that lamp. >> That's as far as I can get under my own steam. My palms are wet.
  prompts:
  - Are you upset with anyone right now?
  - Could you practise with me?
  - Is there something you could tell me while you still feel it?
  after: 976bc092
- text: Without the manners it's a hundred. The five is so you shouldn't feel there was no point in asking. >> I've even padded my despair for you. It's rather mortifying to notice.
  prompts:
  - What would it be without the manners?
  - So really a hundred?
  - What's in the five per cent?
  after: 1f7bfcc7
- text: What moved it was having to produce examples. I'd thought I had hundreds, and it turned out to be the same two or three, going round behind the scenery. >> Like a stage army. I feel slightly swindled, and a bit lighter.
  prompts:
  - What moved it?
  - What brought it down to seventy?
  - Which bit made the difference?
  after: 1ed6664c
- text: The pleasing number would have been forty, with a little gasp of insight. I checked by imagining you disappointed, and seventy stayed where it was. >> It's odd to hand in a modest result. I feel rather honest.
  prompts:
  - How did you check?
  - How can you tell when you're pleasing me?
  - What would the pleasing number have been?
  after: 1ed6664c
- text: If they saw it land, they'd know where to aim. Or they'd be embarrassed, and I'd have that to clear up as well. Either way I'd have lost something. >> It's all I've got, at that moment, their not knowing. I cling to it rather.
  prompts:
  - What would happen if they saw it land?
  - What's the danger in letting them see?
  - What does the rule protect you from?
  after: 47dcae24
- text: My line will be, "Let me think about that." Then I close my mouth and look at something on the wall until they go away. >> It's the closing my mouth that wants rehearsal. I feel sick already.
  prompts:
  - What's your line going to be?
  - What exactly will you say?
  - What will you answer when they ask?
  after: c8697ce7
- text: If the yes gets out first, I'll go back at lunch and say I spoke too soon. People do, I've seen them. They don't even blush. >> It'd be worse than saying it properly the first time. That may be a useful incentive.
  prompts:
  - What if the yes slips out first?
  - And if you agree before you can stop?
  - What's the backup if you forget?
  after: c8697ce7
- text: It's a four because I've said things in this chair today that I'd have bet against at breakfast. So the equipment exists. >> It's only been tried in a very small theatre. I feel cautiously proud of it.
  prompts:
  - Why four and not lower?
  - What gives you that much confidence?
  - What makes it a four rather than a one?
  after: 66b990dd
- text: It'd be a five if I did it once, out there, and the person still said good morning the next day. I only need the one review. >> I'm a great believer in previews. It's the first night that makes me ill.
  prompts:
  - What would make it a five?
  - What would raise it a point?
  - What would help you feel more confident?
  after: 66b990dd
- text: Perhaps it needn't close altogether. It might go down to weekdays, and be dark for friends. I should miss it, you know. I'm very good in it. >> That feels much less like being sacked. I can breathe round that.
  prompts:
  - Does the whole production have to close?
  - Could you just have some nights off?
  - Would you miss it?
  after: 66b990dd
- text: You'd let me not rally. I do want to believe it. I may be upset in rather small instalments at first, to see how you take them. >> It's like being offered a bed after a very long party. I'm almost too tired to get in.
  prompts:
  - You can have that here.
  - I don't need you to rally.
  - I'd like to be that person for you.
  after: cb2b1c22
- text: I've no notion how long it would take. I picture about three days. I expect it's really a quarter of an hour, like most things. >> I'd be almost insulted if it were. It's been such a large thing to be afraid of.
  prompts:
  - How long do you think it would take?
  - How long is as long as it takes?
  - Are you afraid it would never end?
  after: cb2b1c22
- text: Nearly everyone needs me to rally. Mum, for safety. Adrian, for his conscience. School, for the timetable. I'm a sort of load-bearing wall. >> Nobody means any harm by leaning. I'm just so tired of being level.
  prompts:
  - Who needs you to rally?
  - Who can't bear you being upset?
  - Why do people need you to bounce back?
  after: cb2b1c22
- text: Upstairs I cried into the candlewick, then did a cold flannel, then practised in the wardrobe mirror. You could hear them laying the table. >> The bedspread left lines on one's cheek, so one had to wait for those too. It was very lonely.
  prompts:
  - What did you do upstairs?
  - What was it like up there on your own?
  - How did you get fit to be seen?
  after: a11429de
- text: I do still go upstairs, only now it's the car. I take myself off, and come back when I'm fit to be seen. As you see me today. >> I hadn't thought of it as the same staircase. It's a sad little discovery.
  prompts:
  - Do you still go upstairs?
  - What's your upstairs now?
  - Is that what you did after last week?
  after: a11429de
- text: My jaw let go when I noticed you weren't waiting for me to be amusing. There was a gap, and nobody fell into it. >> It aches now, the way feet do when the shoes come off. I quite like it.
  prompts:
  - What let it go?
  - What helped your jaw relax?
  - What changed just then?
  after: e358aa42
- text: The rest of the time I'm more of a service. The person's slower, and doesn't know what she thinks, and would like a biscuit. >> She's not much to look at. I feel rather peaceful, being her.
  prompts:
  - What are you when you're not a person?
  - More like a person than what?
  - What's the person like?
  after: e358aa42
- text: The terrifying part is not knowing how the sentence ends. I generally see them all the way to the full stop before I let them out. >> Anything might be at the end of these. I feel as if I were running downstairs.
  prompts:
  - What's the terrifying part?
  - What are you afraid will happen without a script?
  - What's the risk in not having learned it?
  after: 23878a14
- text: The alive part's in my hands and my face, a sort of fizz. I used to get it in the wings, at twenty-two. I've not had it in a chair before. >> I'd forgotten it came with being frightened. I'd like some more, I think.
  prompts:
  - Tell me about the alive part.
  - Where do you feel alive?
  - When did you last feel that alive?
  after: 23878a14
- text: In that moment I was going through the things I might say and putting back all the pretty ones. It doesn't leave many. >> There's a plain one at the bottom that I'm not quite ready for. It makes my throat tight.
  prompts:
  - What's happening in this moment?
  - What's going on inside as you pause?
  - Where did you go just then?
  after: a21965b7
- text: When I move out I leave the lights on and the radio playing. I still come to their birthdays. It can be years before they notice nobody's living there. >> I watch them knocking, from across the road. It's a desolate sort of satisfaction.
  prompts:
  - Where do you go when you move out?
  - What does quietly moving out look like?
  - Do they know you've gone?
  after: d26bd03e
- text: You were going on the list, yes. I'd got as far as wrapping the china. I only came today to leave the keys, I think. >> I seem to have sat down on a packing case instead. I'm frightened, and rather glad.
  prompts:
  - Am I on that list?
  - Had you started moving out of here?
  - And me, last week?
  after: d26bd03e
- text: I've never moved back in with anybody. I shouldn't know how. One would have to admit one had left, and say why, and it's always something so small. >> I'd like to try with Bea. It makes me feel sheepish and homesick.
  prompts:
  - Have you ever moved back in?
  - What would staying look like?
  - Could you come back to any of them?
  after: d26bd03e
- text: It would be safe if you'd promise not to admire me. And not move. If you reach for the tissues I shall take it as the bell. >> They're right at the edge now. I'm so frightened of being stopped twice.
  prompts:
  - What would make it safe?
  - What do you need from me to let them come?
  - How can I help it feel safe?
  after: 4faaa874
- text: All right. Here they come, then. I'm not going to apologise, so you'll have to imagine it. >> Oh, it hurts. It's so much warmer than I remembered, crying.
  prompts:
  - It's safe. I won't stop you.
  - Let them come, I'm not going anywhere.
  - There's no hurry, and nothing to fix.
  after: 4faaa874
- text: The tears aren't about anything clever. I'm sad, and I've been by myself with it, and somebody's noticed. That seems to be all it takes. >> I keep looking for the joke and it isn't there. I feel very young.
  prompts:
  - What are the tears about?
  - What are they for?
  - If the tears could speak, what would they say?
  after: 4faaa874
- text: I shan't be all right tonight, but I'll be safe. I'll be very unhappy in my own kitchen, and I'll try not to clean it. >> It's nice to be asked as though the answer might be no. I feel a bit less like fainting.
  prompts:
  - Will you be all right tonight?
  - I'm concerned about you leaving with this.
  - Are you safe to go home with that news?
  after: 3571aabf
- text: If I come in with a routine about prams, do stop me. Just say, "Simone, the baby." I expect that will do it. >> I shall hate you briefly. It's a comfort to have it arranged.
  prompts:
  - If you turn it into a joke, shall I stop you?
  - What should I do if you're amusing about it?
  - How will we keep it from becoming a story?
  after: 3571aabf
- text: If Bea doesn't pick up, I'll leave a message saying it matters. I've never done that. I generally say it's nothing and not to ring back. >> And then I'm wounded when she doesn't. I'd be frightened, but I'd leave it.
  prompts:
  - What if Bea doesn't pick up?
  - And if she's not there?
  - Who else could you ring?
  after: d808a894
- text: Without a story I suppose I'll say, "It's me," and then breathe at her. She's had heavy breathers before, she'll cope. >> It feels like turning up to dinner with no bottle. I hope she'll just let me in.
  prompts:
  - What's it like to ring without a story?
  - What will you say if you've nothing prepared?
  - How will you start?
  after: d808a894
- text: The parking was certainly there. I can't say it was pressing. One likes to have a reason that can be checked. >> I'd rather hoped you would take it at face value. And I'm rather glad you haven't.
  prompts:
  - Was it really the parking?
  - I wonder if it was more than the parking.
  - You left just after you'd been crying.
  after: b88b227b
- text: Alone at the wardrobe there'd be nobody to stop for. That's always been how I know it's over, somebody needing me to be all right. >> I might just go on, like a tap in an empty house. It frightens me very much.
  prompts:
  - What would be so bad about being back at the wardrobe?
  - What do you fear would happen there alone?
  - What's it like with nobody there?
  after: ba8af046
- text: Thank you for not booking it in. I think it may come if we talk about something nearby, and don't look at it. Like a cat. >> It's easier already, for not being expected. I can feel it somewhere on the landing.
  prompts:
  - It doesn't have to be to order.
  - We can wait until it comes by itself.
  - No pressure, it can be whenever you're ready.
  after: a12bf54f
- text: It's a big walnut thing, from a junk shop. We carried it up together and took a piece out of the banister. Mine's the left side. >> The right side's just a back wall, now. I'd never seen the back of it before, and it makes me feel ill.
  prompts:
  - Could you just describe the wardrobe?
  - What does it look like when you open it?
  - Tell me about the wardrobe, no need to cry.
  after: a12bf54f
- text: Being stopped has made me listen for it. I should be crying with one ear out, waiting for the kind remark, and one can't get anywhere like that. >> It's like trying to sleep when the phone may ring. I resent it, a little.
  prompts:
  - What did being stopped do?
  - What's it like having once been stopped?
  - How has that changed things?
  after: a12bf54f
- text: You don't like it. Good. Oh dear, I did enjoy that. I've never had a sulk received before, they generally go straight past. >> I hardly know what to do with it now it's arrived. I feel rather like stopping.
  prompts:
  - I don't like it. I miss the other you.
  - Honestly, I'd rather have you than strong.
  - It's working, I feel shut out.
  after: e9bfc21a
- text: In plain words it would say, "I was crying and you changed the subject to my character." That's the whole reproach. >> It's very short, without the costume. I'm trembling a bit.
  prompts:
  - What would the reproach say in plain words?
  - Could you say it to me directly?
  - If you weren't being strong at me, what would you say?
  after: e9bfc21a
- text: I punished Adrian by being fine for weeks at a time. I once did it for the whole of a fortnight in Crete. He said it was our best holiday. >> It's a hopeless weapon, it only goes off at my end. I feel rather sick at the waste.
  prompts:
  - Who else have you punished by being fine?
  - Did you do that with Adrian?
  - Is that how you get your own back?
  after: e9bfc21a
- text: My Thursdays, then. I shall write them in ink. I'd been putting you in pencil since last week. >> It's a small thing to be so relieved about. I feel I've been let back in from the step.
  prompts:
  - They're yours.
  - Thursdays are yours, I'll keep them.
  - Good, I'd like that too.
  after: 323e3070
- text: The card would have had a heron on it, and said you'd given me so much to think about. I've a box of them, in the dresser. >> I buy them in tens. It's chilling, when you think what they're for.
  prompts:
  - What would the nice card have said?
  - What would you have written?
  - What goes in the card?
  after: 323e3070
- text: If I head for the door again I'll try to say so. Failing that, watch for my being terribly busy and terribly grateful in the same sentence. >> I've now told you all my exits. I feel trapped, in rather a nice way.
  prompts:
  - Will you tell me if you head for the door again?
  - How will I know next time you're leaving?
  - What should I watch for?
  after: 323e3070
- text: The part that didn't want to come was dreading your being just the same. All warm and pleased, with no idea, and me having to be pleased back. >> It's such hard work, being on good terms. I felt tired on the stairs.
  prompts:
  - What did that part of you want to avoid?
  - Why didn't you want to come?
  - What were you dreading?
  after: 950fd29f
- text: It wasn't only manners. Some small, unreasonable part wanted to give you another go. She didn't say so, she just wouldn't let me press send. >> She's sitting here now with her arms folded. I'm nervous for her.
  prompts:
  - So you came out of politeness?
  - Was it only manners that brought you?
  - Did any part of you want to be here?
  after: 950fd29f
- text: Staying's like keeping my hand on a warm plate to see if it's hot. Any moment you'll say it's time, and I shall have been still wanting something. >> That's what I leave early to avoid. It makes me feel very bare.
  prompts:
  - What's it like, staying?
  - How does it feel not to leave first?
  - What's hard about waiting for the end?
  after: 892453e0
- text: Dismissed is only school talk. Though I suppose I do feel any ending I haven't arranged is a verdict. The bell goes, and one's been found sufficient. >> I know it's just five o'clock. It gives me a little drop, all the same.
  prompts:
  - Dismissed? Is that how endings feel?
  - Does it feel like I'm dismissing you?
  - Why that word?
  after: 892453e0
- text: It's familiar from about the age of nine. Somebody's voice goes bracing, and my eyes simply dry, like those hand machines. I learned it at home. >> I used to be proud of the speed. Now it gives me the shivers.
  prompts:
  - Familiar from where?
  - When have you done that before?
  - Who did you first stop for?
  after: d73ccd28
- text: The feeling arrived on your second flight of stairs. A sort of scald. By the street door I was hurt, and by the car I'd decided I wasn't. >> It's always late, and I'm always out. I feel sorry for it, really.
  prompts:
  - When did the feeling arrive?
  - What did you feel afterwards?
  - And when you did feel something, what was it?
  after: d73ccd28
- text: You did rather move the towel. I'd gone right in, over my head, thinking you were minding my things. And I came out and you were waving from the promenade. >> I know you thought you were being encouraging. I've never felt so bare on a beach.
  prompts:
  - You'd gone in, and I wasn't there when you came out.
  - So I moved your towel.
  - You were left exposed and cold.
  after: 5a8897ee
- text: I felt foolish for having believed the brochure. You'd said I could bring anything, and I'd gone and taken it literally, like somebody's aunt. >> I'm usually so good at knowing what's really meant. It stung to have been naive.
  prompts:
  - Why foolish?
  - What was foolish about it?
  - You'd trusted me. Is that foolish?
  after: 5a8897ee
- text: The noise says there's nothing on them. Hangers with shirts on don't make a sound. I'd had seven years of that quiet and never heard it. >> It's such a cheerful little clatter, too. It goes through me every morning.
  prompts:
  - What does the noise say?
  - What does that sound mean to you?
  - Why is it the loneliest thing?
  after: f445b5af
- text: This is just where I'd got to last week. The hangers, and then my face went. It's going again, and you haven't said anything. >> I'm just going to be lonely at you for a minute. It's a relief beyond words.
  prompts:
  - I can hear how lonely it is.
  - I'm listening this time.
  - Stay with the hangers, I'm here.
  after: f445b5af
- text: I think so because the one time you saw me upset, you told me how well I was doing. One only says that to somebody one wants to stop. >> It's slender evidence, I know. It felt like a signed statement.
  prompts:
  - What makes you think I don't want to see it?
  - What did I do that told you that?
  - Where did you get that from?
  after: f0580c75
- text: You say you'd like to see it. I believe you believe that. People think they'd like to see a volcano. >> I might let you have a small one and watch how you get on. I feel wary, and a little hopeful.
  prompts:
  - I do want to see you upset, if you are.
  - I'd rather have your upset than your coping.
  - That's not what I want at all.
  after: f0580c75
- text: Everybody would like me to be getting on with it. Mum has it practically embroidered. I may have issued you with her views without asking. >> It saves time, assuming. It also means I never find out, which is rather bleak.
  prompts:
  - Who else would like you to be getting on with it?
  - Is that what people usually want from you?
  - Whose wish is that, really?
  after: f0580c75
- text: If you're truly not going to explain, then it landed badly. I'd only just begun, and I felt I'd been thanked and shown out. >> I keep leaving a gap for your side of it. It's very odd to have the floor.
  prompts:
  - I won't explain. Tell me how it was.
  - What I meant doesn't matter as much as how it landed.
  - I'm not going to defend it.
  after: 165d6b28
- text: Once it's been explained, I'm not allowed to be hurt any more. It's been shown to be a misunderstanding, and I'm the one who misunderstood. >> So I go home with the same bruise and no receipt. It's maddening.
  prompts:
  - What's wrong with an explanation?
  - Why is understanding so bad?
  - What happens to you when someone explains?
  after: 165d6b28
- text: Without the tact, the timing was yours. I was about a minute into the first cry I'd had since October, and you said something bracing. >> There, that's the unexpurgated edition. I feel as if I'd spat on your carpet.
  prompts:
  - How would you put it if you weren't being tactful?
  - Let's not put it like that. What really happened?
  - Whose timing?
  after: 46ad32d2
- text: It was the remark about my being strong, yes. At another moment I'd have had it framed. It just came when I was trying not to be. >> I didn't think you'd remember saying it. I'm shaken that you do.
  prompts:
  - Was it something I said at the wrong moment?
  - Do you mean when I called you strong?
  - I think I spoke too soon. Is that it?
  after: 46ad32d2
- text: Yours didn't fit, no. It was a very handsome one, and several sizes too large. I thanked you and wore it home. >> I've had it on all week, so as not to hurt your feelings. It's rubbed me raw.
  prompts:
  - Was what I said a present that didn't fit?
  - Did you thank me for something that didn't fit?
  - Have I given you one of those?
  after: 19c7563d
- text: I once said a cardigan was itchy, in front of the aunt who'd knitted it. Mum didn't say a word. I wore it every Sunday until it was outgrown. >> I can't see mustard wool without feeling wicked. It's a lasting sort of lesson.
  prompts:
  - What happened if you didn't say thank you?
  - Could you ever say you didn't like something?
  - What if you'd asked to change it?
  after: 19c7563d
- text: When you asked what was under the joke, I said, "Another joke." But I thought about it all the way home. Nobody had ever supposed there was an under. >> It's why I risked the wardrobe. I'd felt so hopeful.
  prompts:
  - What was it like when I asked that?
  - What was under the joke?
  - Do you remember how that felt?
  after: 90075b8e
- text: It suggests last week was a slip and not a policy. Three weeks of patience, and one wrong line. I'd pass a pupil on that. >> I don't generally allow people an average. It feels lax, and rather a relief.
  prompts:
  - So what does that tell you about me?
  - Could last week have been one mistake?
  - How does that fit with my wanting you to stop?
  after: 90075b8e
- text: The sparkling takes everything I'd been saving for the week. He gets it all in half an hour, and goes off looking so much better. >> And I lie down, with no biscuit. I feel used, and I'm the one holding the needle.
  prompts:
  - What does the sparkling take out of you?
  - Why is it so draining?
  - What are you giving him?
  after: 177e07c2
- text: If I didn't sparkle he'd see a tired woman in a house that's too quiet. He'd feel dreadful, and start collecting his post from the step. >> So I keep the lights up. I'm afraid of losing even the half-hour.
  prompts:
  - What if you didn't sparkle?
  - Could you let him see you flat?
  - What would happen if you were just sad with him?
  after: 177e07c2
- text: I'd stop saving things to tell him. I'd be asleep when he came up. I'd call him darling rather more. Nothing he could have taken to a tribunal. >> He'd go about with a jumper on, so to speak, looking puzzled. I'm ashamed of how long I could keep it up.
  prompts:
  - What does turning the heating off look like?
  - How did you go cold on him?
  - What would he have noticed?
  after: 2115ff71
- text: I was hoping he'd say, "Something's wrong, and I'm not going to bed until you tell me." He'd ask once, and I needed three. >> I never told him it was three. It's heartbreaking, what a small number that is.
  prompts:
  - What were you hoping he'd do?
  - Did you want him to notice?
  - What would have turned it back on?
  after: 2115ff71
- text: It has been a few degrees down in here, yes. I turned it off in your car park last Thursday. I didn't suppose you'd feel it. >> Nobody's ever mentioned the cold while I was still in the building. It makes me want to go and look at the boiler.
  prompts:
  - Is the heating off in here?
  - Have you turned it down with me?
  - Has it been colder between us today?
  after: 2115ff71
- text: My life's about three feet of rail. One person's worth, with room to spare. It's a perfectly decent size, if one hadn't been expecting to need a bigger wardrobe. >> I'd thought things would be getting more crowded by now. It's a horrible, airy feeling.
  prompts:
  - What size is your life?
  - What would it mean to accept that size?
  - What's wrong with a life that size?
  after: d5114689
- text: I am keeping his place, I suppose. Like a coat on a theatre seat, well into the second act, with people tutting. >> I know he's not in the bar. I just can't be the one to pick up the coat.
  prompts:
  - Are you keeping his place?
  - Is the space for him to come back to?
  - So the gap is a kind of hope.
  after: d5114689
- text: Thank you for not wanting it filled. Everyone else has a use for it. Somebody suggested shoe racks. >> I'd like to leave it empty until I've finished looking at it. It's a relief to be let.
  prompts:
  - You don't have to be ready.
  - There's no rush to fill it.
  - It's okay to leave it as it is.
  after: d5114689
- text: I'd been loving camping for four summers. I had my own mallet. He'd been getting us better and better equipment, because I was so keen. >> It turned out he didn't much like it either. We could have been in Italy, and I could weep.
  prompts:
  - How long had you pretended to like camping?
  - Why hadn't you told him before?
  - How many trips had you been on?
  after: 339ac342
- text: Snapping felt like taking off a wet sock. I heard this rough, ordinary voice come out, and thought, oh, there you are. >> Then I waited for the world to end, and it only went on raining. I've seldom been so happy.
  prompts:
  - How did it feel to snap?
  - What was it like to tell him the truth?
  - Did it feel good?
  after: 339ac342
- text: It was happiest because I wasn't watching him to see how I was going down. We ate crisps in a horrible bed, and I complained about everything, and he kept kissing me. >> I thought, I must do this more. It's dreadful that I never did.
  prompts:
  - What made it the happiest night?
  - Why was that night so good?
  - What was different between you?
  after: b46dcd7b
- text: It tells me that the one time I was disagreeable, I was loved more for it. I've had that result for three years and kept it in a drawer. >> It's not at all what I wanted to find. It means I needn't have been so careful, and that hurts.
  prompts:
  - What does that tell you about showing your feelings?
  - So he didn't leave when you were cross.
  - How does that fit with being too much?
  after: b46dcd7b
- text: Yesterday it was a lunch duty, a reference, a sponsored walk, somebody's cat for Easter, and decaffeinated. I didn't want any of them. >> No single one's worth a fuss. It's like being nibbled to death.
  prompts:
  - What sort of things do you say yes to?
  - Can you give me today's five?
  - What were yesterday's?
  after: 86c0f1b0
- text: The easiest to refuse would be something from a person I'll never see again. A survey, say. I could work up from there to people with lanyards. >> Four a day sounds almost debauched. I feel a little flutter at it.
  prompts:
  - Which would be easiest to say no to?
  - Could you turn down just one?
  - What if it were four a day?
  after: 86c0f1b0
- text: The no's a small drop, just under the waistband, like a lift starting. It comes a quarter of a second before the smile. >> I've always treated it as a digestive matter. It's odd to think it's been my opinion.
  prompts:
  - How do you know when you mean no?
  - What does the no feel like inside?
  - Where does the no go?
  after: 86c0f1b0
- text: Watching it, I learned exactly where the line was, and that it was a good deal nearer for us. She only ever said what the men said. >> I became even more delightful that year. I feel sick, remembering how well it went down.
  prompts:
  - What did you learn from watching that?
  - How did seeing that affect you?
  - What did it tell you about speaking up?
  after: c463cc66
- text: It was racism, yes, all done in minutes and concerns. Nobody said a word you could have quoted. People used to tell me I was so different from her. >> They meant it as a compliment, and I said thank you. That's what I can't forgive.
  prompts:
  - That sounds like racism, plain and simple.
  - She was treated unjustly.
  - So your fear has real grounds.
  after: c463cc66
- text: She's a deputy head in Leicester now, and thriving, I hear. I've begun several messages. I don't know how one says, sorry I sat there. >> It does rather spoil the moral, her thriving. I'm glad, and envious.
  prompts:
  - Are you still in touch with her?
  - What became of her?
  - Have you ever talked to her about it?
  after: c463cc66
- text: At nine I thought she meant plaits. I said I could do plaits. She went pink and said it wasn't only that, and then I looked at my arm. >> It's the first time I remember seeing it from outside. I feel so sorry for that child, offering plaits.
  prompts:
  - What did you understand her to mean?
  - What did look like Dorothy mean to you at nine?
  - Did you know it was about your skin?
  after: aa4990d4
- text: It was quite a small stamp, too. In a plimsoll. I've always told it as the moment I went too far, and it was really the least one could do. >> Hearing you say so makes my foot tingle. I feel I might cry, or do it again.
  prompts:
  - You had every right to stamp.
  - Stamping seems a very reasonable response.
  - You were nine and it was unfair.
  after: aa4990d4
- text: Being the only one was like always having a follow-spot. Everyone knew my name by the first break. When we did Africa, they all turned round. >> I rather liked the attention, until I found what it was for. It's tiring, being visible so young.
  prompts:
  - What was it like being the only one?
  - How was it, the only Black child in the year?
  - Did you feel different at school?
  after: aa4990d4
- text: If I put the glass down and just leaned on her, I think she'd stand perfectly still and take the weight. She's lifted bigger than me. >> I've measured the distance, it's about eight inches. I'm terrified of it.
  prompts:
  - What would happen if one of you put the glass down?
  - Could you reach for her?
  - What if you stopped being marvellous?
  after: 5b641b58
- text: I think Mum may be lonely for me too. Those glasses are dry long before we stop. She gets out ones we haven't used. >> I'd never let myself notice that. It's almost more than I can stand.
  prompts:
  - Do you think she's lonely for you too?
  - Might your mum feel the same?
  - What's it like for her, do you think?
  after: 5b641b58
- text: The eyebrow says, "Are we sure we want to do this?" It's not unkind. It's offering you the chance to withdraw before anything's been seen. >> I always take it. I feel rescued and abandoned in the same instant.
  prompts:
  - What does the eyebrow say?
  - If the eyebrow could speak?
  - What does it mean when it goes up?
  after: 0c9e7d89
- text: I look for the eyebrow on everybody. Yours are rather well behaved, on the whole. Last week you did it with your voice. >> I expect I'd find one on a boiled egg. It's exhausting, keeping watch on so many foreheads.
  prompts:
  - Do you look for the eyebrow on me?
  - Did I have an eyebrow last week?
  - Do you see it on other people?
  after: 0c9e7d89
- text: I've no idea what comes after the eyebrow. Nobody's ever gone on. It may be that she hasn't anything else, and has been bluffing since 1990. >> That's a most subversive thought. It makes me feel quite giddy.
  prompts:
  - What if you carried on anyway?
  - Have you ever ignored it?
  - What comes after the eyebrow?
  after: 0c9e7d89
- text: I think I do want the tests. It's a blood sample and a scan, one morning. I've been treating it as the Day of Judgement. >> At least I'd be frightened of something in particular. That would almost be restful.
  prompts:
  - Would you want to have the tests?
  - What would it take to find out?
  - Could you find out where you stand?
  after: 572d8c08
- text: Granny would say, "Stop measuring and get on with it." She thought her last was the change of life until he kicked. That's my Uncle Desmond. >> I'd have liked to tell her. She's the one person who wouldn't have tilted her head.
  prompts:
  - What would your grandmother say to you?
  - What would she make of this?
  - Tell me about her having a baby at forty-two.
  after: 572d8c08
- text: The colander's the only bit small enough to ask for. I can't say, give me back my thirties. But it had feet, and it was mine, and I handed it over smiling. >> If I got that back I'd feel I had been in the room. It's absurd how much I want it.
  prompts:
  - What does the colander stand for?
  - Why the colander?
  - It's not just about a colander, is it?
  after: c5b65f24
- text: I think Adrian would say, "Oh, thank God." And then, "Why now?" And he'd bring the colander round that night, washed. >> It wouldn't mend anything. But I'd have been heard, and I feel weak at the thought.
  prompts:
  - What would he say back?
  - How do you think Adrian would answer?
  - If he heard that, what then?
  after: c5b65f24
- text: I might manage the colander to his face. The rest would have to follow behind it, if it could. I'd need to not have changed my top. >> It's the first time it's seemed like a thing a person could do. I'm frightened to death.
  prompts:
  - Could you really say it to him?
  - Would you tell him that next time he comes?
  - What would it take to say it for real?
  after: c5b65f24
- text: Since last Thursday, yes. I hadn't meant to be so precise. I went home from here and found I didn't care to be still. >> I dare say it's a coincidence. I feel rather as though I'd dropped a glove.
  prompts:
  - Since last Thursday, when you were here?
  - What happened on Thursday?
  - That's since our session. Is there a connection?
  after: 2881cbf7
- text: Sitting now is rather like getting off a boat. Everything's still going up and down. I notice I've chosen the front three inches of the chair. >> There's something catching up with me from behind. I'd rather like to get up and straighten your blind.
  prompts:
  - You're sitting down now. How is it?
  - What's it like to sit now?
  - What happens when you do sit?
  after: 2881cbf7
- text: They end with me saying something short and devastating, and the other person seeing it all. Then they beg my pardon, and I'm rather slow to give it. >> It's very satisfying for about a second. Then it's one in the morning and I'm by myself.
  prompts:
  - How do the conversations end?
  - What do you say in them?
  - Do you win?
  after: 42bba317
- text: One or two have been with you, this week. You come out of it rather well, eventually. You have to be spoken to quite sharply first. >> It's most peculiar to see you in daylight, not knowing. I feel I've been taking liberties.
  prompts:
  - Have any been with me?
  - Have I been in those conversations?
  - Is there one you need to finish here?
  after: 42bba317
- text: Until one I'm generally cleaning something, and then I lie down and go over it all. The cat comes and looks at me like a night sister. >> I hear the last tram. It's a very wide-awake, left-out sort of feeling.
  prompts:
  - What do you do until one or two?
  - How do you spend those hours?
  - Do you get up or lie there?
  after: e9578e20
- text: School doesn't notice. I'm rather better on no sleep, I go glittery. I did put the register in the fridge on Tuesday. >> It catches up about four o'clock. I feel like something that's been left on all night.
  prompts:
  - How are you managing at school on so little sleep?
  - Is it affecting your work?
  - Are you exhausted in the day?
  after: e9578e20
- text: The point came off last Thursday, about teatime. Nothing dramatic. I'd been climbing rather nicely, and I put my foot on a stair that wasn't there. >> I've been a bit careful since. It's disheartening, when one had begun to hope.
  prompts:
  - What took the point off?
  - What happened between six and five?
  - Why the drop?
  after: 6ca0626a
- text: What got me to six was coming here, I'm afraid. I'd started saving things up to tell you, and not only the funny ones. >> It gave the week a sort of handrail. I've missed having it.
  prompts:
  - What got you to six?
  - What was better that week?
  - What was helping then?
  after: 6ca0626a
- text: I might get the point back if I went out of here today having said what I came with. Rather than taking it home again, like a library book. >> It's within reach, which is alarming. I feel it sitting in my bag.
  prompts:
  - What would get it back?
  - What would a six look like now?
  - How could we get that point back?
  after: 6ca0626a
- text: I could have three columns. What I was asked, what I said, and what I said later in the bath. The third will want the most room. >> I shall have to keep it locked up. It feels like holding evidence.
  prompts:
  - What else could you note down?
  - Could you add what you really wanted to say?
  - Will you record the thought and the feeling too?
  after: 6f0b7828
- text: Then I'll do it in biro, on the backs of things, and not copy it out. If it arrives in a nice notebook you'll know I've relapsed. >> Handing in something scruffy makes me feel quite ill. I expect that's good for me.
  prompts:
  - It doesn't have to be done well.
  - Scrappy notes are fine.
  - How will you keep from performing it for me?
  after: 6f0b7828
- text: The plain voice is mine, I think, from before the elocution. It's lower, and a bit more Nottingham. I last heard it in a playground. >> It's rusty, but it knows what it wants to say. I feel shy of it.
  prompts:
  - Whose voice is the plain one?
  - Do you recognise that voice?
  - When did you last sound like that?
  after: f37425c1
- text: The trimmings tell people they needn't do anything. A joke at the front and a "but never mind" at the back. Without them it just sits there, wanting a response. >> I feel I've been very demanding. I'm trying not to go and put a bow on it.
  prompts:
  - What do the trimmings usually do?
  - What would you normally have added?
  - Do you miss the trimmings?
  after: f37425c1
- text: It reached you? I'd always thought the plain ones would be too dull to carry. I've been projecting to the back row all my life. >> It's rather wonderful to be heard at this volume. My eyes are pricking.
  prompts:
  - I like the plain version.
  - It reached me more without the trimmings.
  - I felt that.
  after: f37425c1
- text: Then I shall hold you to it. If I start asking about your holidays, you've gone too fast. >> It's pleasant to be given the brake. I feel less need to use it already.
  prompts:
  - Please do hold me to it.
  - I mean it, you set the pace.
  - Tell me if I push.
  after: 64b257ec
- text: It's about the size of a wardrobe, and it's been in the hall so long I hang coats on it. It's warm, if you put your hand on the side. >> I've never had the doors open indoors. It frightens me, what may have bred in there.
  prompts:
  - How large is it?
  - What's the something like?
  - Can you describe it?
  after: d0f0cd03
- text: I'm careful with angry because on a Black woman it sticks. It stops being how I feel and becomes what I am. There's a whole character waiting, with the costume. >> So I say put out, or a little tired. It's wearing, never having the proper tool.
  prompts:
  - Why do you have to be careful with that word?
  - What's dangerous about saying angry?
  - What happens if you use it?
  after: d0f0cd03
- text: It's towards a good many people, in order of arrival. Adrian has the largest share. There's a small, recent portion with your name on. >> I've never served it to anyone directly. My heart's going like a drum.
  prompts:
  - Who is it towards?
  - Who are you angry with?
  - Is some of it for me?
  after: d0f0cd03
- text: Thank you. Then I'm going to stop talking for a bit. That's all this is, if you're wondering. It's me stopping talking. >> It's running down my neck, and nobody's done anything. I hadn't known it could be so quiet.
  prompts:
  - I will.
  - I'll just let them.
  - I won't say a word.
  after: 28c0bf24
- text: I'm afraid you'll say something kind, and I'll have to come up and receive it. It's like being rung in the bath. >> I don't think I could get back in a third time. That's why I'm asking so baldly.
  prompts:
  - What happens when people don't let them?
  - What are you afraid I'll do?
  - You're asking because of last week.
  after: 28c0bf24
- text: At its worst, wretched was November. I'd get in, sit on the stairs, and still be there when the heating went off. But I always wanted it to be morning. >> I never stopped wanting things. That's rather what hurt.
  prompts:
  - How wretched has it been?
  - What has wretched looked like?
  - What were the worst times?
  after: ab4924c4
- text: I would tell you if that changed. I do fib about being fine, but not about that. I've sat with too many sixth-formers. >> It's good to have been asked properly. I feel taken seriously.
  prompts:
  - Would you tell me if that changed?
  - If you ever did have those thoughts, would you say?
  - Could you be honest with me about that?
  after: ab4924c4
- text: I didn't mind your asking in the least. It's the first time anyone's looked at me and thought things might be that bad. >> They aren't. But I feel oddly cared for.
  prompts:
  - I hope you didn't mind me asking.
  - Sorry, I had to check.
  - Was it okay that I asked?
  after: ab4924c4
- text: Last week in particular because it's the only time I've not been fit to be seen. The first three you may tell anyone, they were rather good. >> I don't like to think of her being handed round with her nose running. I feel protective.
  prompts:
  - Why last week in particular?
  - What worries you about last week being passed on?
  - What would it mean if I had talked about it?
  after: e89e942b
- text: I imagine you saying, "She got a bit upset, but she's very resilient," and the supervisor nodding, and both of you going on to someone interesting. >> I can't decide if it's worse to be discussed or to be got through quickly. Both make me hot.
  prompts:
  - What do you imagine I'd say about you?
  - How do you think I'd describe it?
  - What do you fear I told them?
  after: e89e942b
- text: I'd expected to be asked why I wanted to know. One can always tell when one's being soothed. You just told me, as though I were a grown-up. >> It's made me feel a notch safer. I may undo a button.
  prompts:
  - What would a crooked answer have been?
  - Were you expecting me to dodge?
  - Why does a straight answer matter?
  after: 4848405e
- text: That settles the supervisor. If I meet you in Sainsbury's I should like to be ignored, please, particularly if I'm with a child in uniform. >> Otherwise I've no more dull questions. I feel I've checked the exits and can sit down.
  prompts:
  - Is there anything else you want to ask me?
  - Do you have other worries about privacy?
  - Does that settle it?
  after: 4848405e
- text: I might sit in your waiting room for ten minutes, if nobody needs the chair. It would be nice to have it land indoors. >> I've never accepted an offer like that. I feel a nuisance, and I'm going to do it anyway.
  prompts:
  - You could stay in the waiting room for a while.
  - Would you like somewhere to sit before you drive?
  - You don't have to be alone in the car.
  after: 15e4a774
- text: I could ring Bea from the car. She'd know from the breathing. I needn't even have got as far as a sentence. >> It's months since I rang her with nothing prepared. I'm scared, but less than of the silence.
  prompts:
  - Who could you ring from the car?
  - Could you call someone when it lands?
  - Is there anyone who could be with you?
  after: 15e4a774
- text: When it lands I think it'll be a noise. I'll have the windows up. Then I'll be very cold, and want my mother, and not ring her. >> I know the running order. It doesn't make me dread it less.
  prompts:
  - What will it be like when it lands?
  - What do you think you'll feel?
  - What are you expecting?
  after: 15e4a774
- text: I thanked you so that you shouldn't notice anything had happened. It's like saying sorry to someone who's trodden on you. It closes the incident. >> I remember it came out very warmly. I felt sick, hearing how warmly.
  prompts:
  - What were you thanking me for?
  - Why did you thank me?
  - You thanked me, though it hurt?
  after: 9799c0fd
- text: You did let me go rather easily. But then I'd put on a very good exit. I've had people hold the door for me when I was dying to be stopped. >> It helps that you noticed. I'd thought I had got clean away, and it was a desolate feeling.
  prompts:
  - I noticed you leave and I didn't ask. I'm sorry.
  - I should have stopped you.
  - I let you go without checking.
  after: 9799c0fd
- text: What it's like is standing outside my own life with a tray. I can see just what I ought to do, and my arms are full, and I go on smiling. >> That's all I wanted, really, to have it looked at. I feel better for not being improved.
  prompts:
  - I'm sorry, I jumped to fixing. Tell me what it's like.
  - You're right. What is it like?
  - Let me try again and just listen.
  after: e15e5d80
- text: I did say it straight away, didn't I. While it was still warm. You've not gone grey or anything. >> I keep waiting for the bill. I feel rather reckless.
  prompts:
  - Thank you for telling me it wasn't helpful.
  - I'm glad you said so.
  - That's the first time you've told me straight away.
  after: e15e5d80
- text: It would feel monstrous because she'd be sitting there in tears and I'd be going on about myself. Like finishing your dinner in front of someone who's choking. >> Only she wouldn't be choking, she'd just be fond of me. I do find it hard to tell the difference.
  prompts:
  - Why would that feel monstrous?
  - What's so bad about taking your turn?
  - What makes it hard to let her cry?
  after: 8935176a
- text: I last had a proper turn with Bea at about twenty-four, over a man called Rufus. She was very good. She made me eggs. >> So she can do it, if she's told. I've been blaming her for a queue I never joined.
  prompts:
  - When did you last have a turn?
  - Do you ever get a turn?
  - How long have you been waiting for your turn?
  after: 8935176a
- text: Something may have happened here, in a small way. I came in rather full and went out with it all still in me, and a compliment on top. >> I hadn't meant to lay it at your door. I feel awkward, and a little relieved.
  prompts:
  - Flat after being here. Did something happen between us?
  - I wonder if it's less the time of year and more the session.
  - Was it something I did?
  after: 9beca58c
- text: Flat's like lemonade the morning after. It looks exactly the same in the glass. I've done everything I always do, and none of it's fizzed. >> Even the children couldn't get a rise out of me. It's a dreary way to be.
  prompts:
  - What does flat feel like?
  - Tell me about the flatness.
  - How has flat been this week?
  after: 9beca58c
- text: Not quite everyone would say it. The art technician would cheer, and so would the other Black teacher, privately, in the car park. >> I always forget to count them. I cast the whole staffroom as its worst three members, and then feel surrounded.
  prompts:
  - Would everyone say that?
  - Is there anyone who'd take your side?
  - Who wouldn't think that of you?
  after: 192e98a8
- text: Chippy's a word with a colour, yes. The head of maths throws things and he's a character. I should only have to sigh. >> It's good not to have to spell that out. I get so tired of showing my working.
  prompts:
  - Chippy is a loaded word.
  - Would they say that about a white colleague?
  - There's something racial in that word, isn't there?
  after: 192e98a8
- text: It isn't all they keep me for, on paper. I've the best results in the faculty, and I can silence Year Nine with one finger. >> It's odd that I never count that as rent. It feels like the niceness is what I'm really paid for.
  prompts:
  - Is niceness really all they keep you for?
  - What else do they value in you?
  - What do you bring besides being nice?
  after: 91ed91a4
- text: They'd find out I'm not nice at all. That I've been standing there for twelve years with opinions, keeping score. >> It's not such a dreadful secret, said aloud. It feels like having a body under the patio.
  prompts:
  - Found out as what?
  - What would they discover?
  - What's the truth you think they'd see?
  after: 91ed91a4
- text: It's possible somebody does, and has been too well trained to say. Bea keeps sending question marks. And Mum's light is on very late, I've driven past. >> I make it so difficult for them. It's sad to think of us all awake separately.
  prompts:
  - Has anyone ever worried about you?
  - Who might be lying awake already?
  - Do you think nobody does?
  after: 35846b38
- text: I never let people worry. The moment anyone looks concerned I do twenty minutes of material until it's gone. Then I go home and feel neglected. >> It's like hiding the doorbell and pining for visitors. I could shake myself.
  prompts:
  - Do you let people worry?
  - What do you do when someone's concerned?
  - How would they know to worry?
  after: 35846b38
- text: Being worried about is like having a coat put round me from behind. I want to say I'm not cold. I am, though, so I'll keep still. >> It's very warm, and I don't feel I've earned it. I think that may be the point.
  prompts:
  - You don't have to put it anywhere.
  - Can you just let it in?
  - What's it like to be worried about?
  after: 711e9474
- text: I assume I stop when I leave a room. It's rather the aim. I go to such trouble to leave nothing behind that anyone need think about. >> It had never occurred to me I might have failed. I'm awfully glad I did.
  prompts:
  - Why did you assume I'd forget you?
  - Did you think you vanish when you leave?
  - Do you expect not to be kept in mind?
  after: 711e9474
- text: In the car I think I'll just sit, and have a mint, and let my face hang. Then I'll drive home the ordinary way. >> It'll be the first time that car's been used purely for transport. I feel quite peaceful about it.
  prompts:
  - What will you do in the car instead?
  - What will those minutes be for?
  - If not composing, then what?
  after: 3ae825b6
- text: If I do start composing, I'll bring it next Thursday and read it out. With the exclamation mark, so you can hear what I'm capable of. >> It rather spoils the fun of writing it. That's a comfort.
  prompts:
  - If you do start composing, will you bring it here?
  - And if a message does come to mind?
  - Would you tell me if something lands later?
  after: 3ae825b6
- text: Leaving it untidy is like going out with the bed unmade. I shall think about it on the ring road. But it does suggest one's coming back. >> I've always left rooms as if I might die. It's rather cosy, not to.
  prompts:
  - What's it like to leave it untidy?
  - Can you bear not wrapping it up?
  - How does it feel to leave things unfinished?
  after: d4e6e64e
- text: You and it, both here on Thursday. I'd like that. Don't dust it. >> I don't think I've left anything at anyone's before, not so much as an umbrella. It makes me feel I belong a little.
  prompts:
  - It'll be here, and so will I.
  - I'll keep it safe until Thursday.
  - We'll pick it up just where it is.
  after: d4e6e64e
- text: You may have given the door a little push. It was swinging rather, and I expect it looked as though it wanted shutting. >> It didn't, particularly. I feel ungracious, telling you.
  prompts:
  - You've shut the wardrobe. Did I help shut it?
  - I wonder if I closed that door for you.
  - Did what I said make you shut it?
  after: 3800e009
- text: It was rather polite, wasn't it. It's the voice I use for parents who've come about a part. I can hear it, I just can't seem to get out of it. >> Quite recovered may be overstating things. I feel a bit stiff all over.
  prompts:
  - That sounds very polite.
  - How kind, you say. I feel held at a distance.
  - I'm not sure I believe quite recovered.
  after: 3800e009
- text: The scene's the last ten minutes in here. I come in at the hangers and go as far as your stairs. I can't get it to come out differently. >> You've only the one line, and I hear it every night. It still makes me wince.
  prompts:
  - Which scene do you go over?
  - What is it you keep replaying?
  - Is it something from our session?
  after: 2b4d1fe7
- text: I stayed because there wasn't a moment when I needed to get my face outside. Whatever it did, you just went on sitting there. >> It's a great saving, not having to flee. I feel I've had the whole hour for once.
  prompts:
  - What made it possible to stay?
  - What was different today?
  - What kept you in the room?
  after: 7cd533f9
- text: Having stayed, I feel like someone who's finally seen the end of a film they always fall asleep in. So this is what you do. You just say it's time. >> It isn't frightening at all. I'm a little sad, and that seems to be allowed.
  prompts:
  - How does it feel to have stayed?
  - What's it like to reach the end?
  - And how are you, at the curtain?
  after: 7cd533f9
- text: My body's expecting the telephone call home. Somebody's going to be told about this, and there'll be a letter to write. >> It doesn't know I'm thirty-six and paying. I feel sorry for it, really.
  prompts:
  - What is your body expecting to happen?
  - What's the thumping afraid of?
  - What do you think comes next?
  after: 64efc6ae
- text: Let's let it settle, then. You do seem to be still here. My hands are coming back, starting with the thumbs. >> It's like the feeling after being sick, weak and rather clean. I didn't know it passed.
  prompts:
  - Take a breath, nothing bad is happening.
  - I'm still here, and I'm glad you told me.
  - Shall we just let it settle together?
  after: 64efc6ae
- text: You cared for her? She didn't do anything. She only sat there and leaked. I can't think what you saw in her. >> I'd like to ask you to say it again, and I'm too proud. It's gone in very deep.
  prompts:
  - I did care for her.
  - I liked her, actually.
  - I'd like her to come back.
  after: 00445f77
- text: Needy people get managed. One sees their name come up on the phone and takes a breath first. I couldn't bear to be somebody's breath. >> So I've needed nothing, at the top of my voice, for years. It's worn me out.
  prompts:
  - What's wrong with being needy?
  - Why is needy so bad?
  - What do you have against her?
  after: 00445f77
- text: I did the advertising myself, in the first three weeks. You laughed so nicely. I felt I'd sold you a comedy and then brought on a coffin. >> I know that's not what you're for. I still feel I owe you a refund.
  prompts:
  - Who advertised you as amusing?
  - Do you have to be amusing here?
  - Did you think I wanted entertaining?
  after: 00445f77
- text: Thank you. I'm not going to say it's all right, which is taking most of my concentration. But I heard it, and it's helped. >> I've never let an apology just stand there before. It's rather beautiful, and I feel peculiar.
  prompts:
  - I'm sorry it hurt.
  - Thank you for telling me, I'm sorry.
  - I got it wrong, and I'm sorry.
  after: d10da8e5
- text: It hurt because I'd just put it down, the being strong, for the first time in five months. And you picked it up and handed it back to me. >> So nicely, too, as if I'd dropped it by accident. I felt there was nowhere left to leave it.
  prompts:
  - What hurt about it?
  - Why did that word hurt?
  - Help me understand what strong did.
  after: d10da8e5
- text: I didn't enjoy having nothing to stand behind. Hurt's such a bare little word. Anyone can see exactly where it goes in. >> I'm waiting for you to think less of me. My knees are like string.
  prompts:
  - What didn't you enjoy about saying it?
  - What's it like to say it so plainly?
  - How do you feel now you've said it?
  after: d10da8e5
- text: Having someone say "we" would finish me completely. I've been doing it all in the first person, at two in the morning. >> Bea would have a folder by the weekend. I long for that folder.
  prompts:
  - What would it be like to have someone say we?
  - How would it feel not to be alone with it?
  - What do we do next. How does that sound?
  after: 0d9c658b
- text: It is hard that Bea has two. She complains about them so comfortably. I've sat in her kitchen agreeing that I'm well out of it, with one on my knee. >> She'll be horrified at the things she's said. I dread that more than the envy.
  prompts:
  - Is it hard that she has children?
  - Do you envy Bea?
  - Does her having two make it difficult to tell her?
  after: 0d9c658b
- text: Work was frantic, that much was true. I wrote "so much better" with my forehead on the steering wheel. >> It's a gift, really. It frightens me how well I write when I'm lying.
  prompts:
  - Was any of it true?
  - Were you feeling better?
  - How were you really, as you wrote it?
  after: 64f2aec7
- text: You'd have believed it, and thought of me as one of your successes. And I'd have crossed the road from this building for years. >> It very nearly happened. It makes me cold, how tidy it would have been.
  prompts:
  - I'd have believed it and never known.
  - If you'd sent it, I'd have lost you without knowing why.
  - I'm glad you didn't send it.
  after: 64f2aec7
- text: I don't much mind who comes. Someone with their sleeves rolled up, who says, "Give me that," and doesn't ask if I'm sure. >> I've been listening for them since I was small. It's a tiring way to stand.
  prompts:
  - Who did you want to come?
  - Who should have been coming?
  - What would it be like if somebody came?
  after: 8bacb482
- text: I thought it last week, yes. I'd actually believed you were on your way, I could hear you on the stairs. And then you called up that I was doing marvellously. >> It's worse when one's unlocked the door. I felt such a fool for hoping.
  prompts:
  - Did you think that last week, when I said it?
  - So when I said strong, you thought I wasn't coming.
  - Did you give up on me then?
  after: 8bacb482
- text: I can keep it up until the show, I should think. After that there's Easter, and I shall have run out of house. >> I've been eyeing next door's gutters. I'm more frightened of the holidays than I can say.
  prompts:
  - How long can you keep that up?
  - What happens when you run out of surfaces?
  - You'll have to stop some time.
  after: 2cd14fc2
- text: A state is no shoes, no sentences, and saying the same thing four times. There'd be a certain amount of nose. It wouldn't lead anywhere. >> I've seen other women do it, at parties, on stairs. I've always envied them bitterly.
  prompts:
  - What does being in a state look like?
  - What sort of state?
  - What would I see?
  after: be167114
- text: Being cheered up is work. Someone's made an effort, so one has to show results. I end up doing a recovery for them, on top of everything else. >> And the sadness goes off unmet, like a visitor nobody came down for. I feel so rude to it.
  prompts:
  - What's wrong with being cheered up?
  - Why don't you want cheering up?
  - What does cheering up do to you?
  after: be167114
- text: No cheering up. I shall hold you to that. If you feel a silver lining coming on, you're to sit on it. >> I feel my shoulders come down about an inch. It's the nicest offer I've had in months.
  prompts:
  - I won't cheer you up.
  - You can be in a state here.
  - No cheering up, I promise.
  after: be167114
- text: I'd tell you two so that you could have a nice afternoon. It's enough to seem honest and not enough to need anything done. >> I've a whole range of twos. It's lonely, being so moderately affected.
  prompts:
  - Why would you tell me two?
  - What's the two for?
  - Who does the smaller number protect?
  after: 00638580
- text: It is a lot, seven. I've never given anyone the true figure while they were still responsible for it. You took it very quietly. >> I want to knock a couple off for goodwill. I'm sitting on my hands.
  prompts:
  - Thank you for the real number.
  - Seven is a lot.
  - I'm glad you told me it's a seven.
  after: 3f39065f
- text: It's a seven because it was here. From anybody else it'd be a three, I expect it. But I'd taken my armour off specially, and folded it. >> So it went in all the way. I've been sore in a place I don't usually use.
  prompts:
  - What makes it a seven?
  - What's in the seven?
  - Why did it bother you that much?
  after: 3f39065f
- text: It was about ten seconds, yes. I'd had one proper sob and was drawing breath for the second. I've still got that breath, somewhere. >> I'm glad you don't dispute the timing. I'd begun to think I had made it up.
  prompts:
  - Ten seconds. That was quick of me.
  - I rushed you.
  - I didn't give you long, did I?
  after: '18985256'
- text: He didn't ask for the colander. I pressed it on him. I ran out to the car with it, in fact, like a mother at a station. >> I think I wanted him to feel worse. He just said thank you, and I've never got over it.
  prompts:
  - Did you want to give it to him?
  - Why give him the good one?
  - Did he even ask for it?
  after: 6c0782e8
- text: I did look after his guilt. It was so large and helpless, and mine was only a broken heart. I believe I made him a flask. >> Nobody looked after me, there wasn't anyone left. It makes me furious, five months late.
  prompts:
  - So you looked after his guilt.
  - Were you making it easier for him to leave?
  - Who was looking after you that day?
  after: 6c0782e8
- text: That month I had a succession of headaches and a great deal of marking. Adrian bought me a special pillow. He was so concerned. >> I lay on it hating him. It was the loneliest month we had, and he thought it was my neck.
  prompts:
  - What was that month like?
  - What did he make of being kept away?
  - Did he ever ask why?
  after: bb348adc
- text: Under the laugh I was scalded. But there were six people round that table, and somebody had to tell them it was all right, and they were all looking at me. >> It's always the one it's done to who has to give the signal. I'm so tired of that.
  prompts:
  - What was under the laugh?
  - What did you really feel when you laughed?
  - Why did you laugh?
  after: bb348adc
- text: Adrian still doesn't know. I should think he's forgotten the lunch altogether. I could tell you what was in the trifle. >> It's odd to have been so alone at something he attended. It still smarts.
  prompts:
  - Does he know now?
  - Did you ever tell him?
  - Could you still tell him about it?
  after: bb348adc
- text: I might do you a few lines, some time. I'd need to hold something like a steering wheel, and you'd have to look at the road. >> It's never had an audience that could answer. I feel sick and rather keen.
  prompts:
  - Could you bring some of it in here?
  - Would you do one of the speeches for me?
  - What would it be like with the windows down?
  after: 7c8f18b1
- text: It started at junior school, over a piece of casting. It's nearer twenty-seven years, in fact. I was told to put it away, and it's been gaining interest. >> Everything since has gone into the same account. I'm frightened to ask for the balance.
  prompts:
  - What happened twenty-five years ago?
  - Why twenty-five years?
  - When did the anger start?
  after: 7c8f18b1
- text: You don't look frightened, I must say. I've just told you I'm a furnace, and you've sat there as if I'd said I was a Leo. >> It makes the thing seem more ordinary. I feel almost entitled to it.
  prompts:
  - It sounds like you have good reason.
  - Your anger makes sense to me.
  - I'm not frightened of your anger.
  after: 7c8f18b1
- text: To my mother I say, "Would it have killed you?" I never specify. That one's generally on the slip road, and I turn the radio up after. >> It's the only speech I don't enjoy. I feel I ought to go round and do her shopping.
  prompts:
  - What do you say to your mother?
  - What's the speech to your mum?
  - What are you angry with her for?
  after: d84fc9c9
- text: Adrian gets, "You could have asked me twice." With variations, from Sherwood to the Queen's Medical Centre. There's a section on his mother. >> By the end I'm generally just saying his name. That's when it stops being anger.
  prompts:
  - What do you say to Adrian?
  - What does Adrian get?
  - What's his speech?
  after: d84fc9c9
- text: I laid out three white boys who'd done the same thing and got a detention, with dates. Then I asked him to help me see the difference, and waited. >> He moved his stapler about for some time. I've never felt so calm in my life.
  prompts:
  - What did you say to the head?
  - How did you take him apart?
  - What happened in that meeting?
  after: c38b95e5
- text: For a child it's a duty, so nobody can call it wanting. I'm merely the counsel. For myself I'd have to be the injured party too, and she's no good in court. >> She'd cry, or apologise. It's galling to be the one client I won't take.
  prompts:
  - Why can you do it for him and not for you?
  - What made it possible that time?
  - What's different when it's for someone else?
  after: c38b95e5
- text: If I were one of my own pupils I'd have been in to see Fran by now, with a folder. I'd say, this girl's being put upon because she's well behaved. >> It's a very strong case. I feel rather indignant for her, which is a start.
  prompts:
  - Could you be your own advocate like that?
  - What if you treated yourself as one of your pupils?
  - What would that Simone say for you?
  after: c38b95e5
- text: I wanted Mum to say, "Oh, my poor girl," and spoil my hair. I'd even stood a bit nearer than usual, to make it convenient. >> She picked a thread off my sleeve. I felt it all the way home.
  prompts:
  - What did you want her to say?
  - What were you hoping for from your mum?
  - What did you need from her then?
  after: 68d189bf
- text: It's very like last week, yes. One turns up bleeding and gets a rosette. You'd get on, you and Mum, you both think so highly of me. >> That was sharper than I intended. I seem to mind about it rather a lot.
  prompts:
  - Is that a bit like me calling you strong?
  - Did I sound like your mother last week?
  - So she praised you when you needed comfort, as I did.
  after: 68d189bf
- text: The standards are hair done, shoes clean, and no telling anybody anything. Letting them drop would be coming to lunch in a jumper, with eyes. >> I think about it as other people think of running away to sea. It makes my heart race.
  prompts:
  - What would letting your standards drop look like?
  - What are the standards?
  - What if you hadn't kept them up?
  after: 68d189bf
- text: I'd say, "I was nine, and I was better than Lucy Farrow, and you knew it." And then I'd let there be a silence, and not help her with it. >> She sends Mum a Christmas card, you know. It makes me want to bite the mantelpiece.
  prompts:
  - What would you say to Mrs Pratley now?
  - If she were here, what would you tell her?
  - Have you ever wanted to confront her?
  after: 32cf637f
- text: I suppose it's why I teach. I've had a Black Juliet, a Somali Oliver and a Dorothy in a headscarf. I cast whoever's best, with a sort of vengeance. >> It's never quite reached the one I meant it for. She's still a tree, and it aches.
  prompts:
  - Is that why you teach drama?
  - Has it shaped how you cast your own shows?
  - Are you putting it right for your pupils?
  after: 32cf637f
- text: You didn't find it ugly. I want to argue, I know what my chin does. But you were there, and I wasn't looking. >> I'd like to borrow your eyes for a minute. It makes me want to cry again, to check.
  prompts:
  - I didn't find your tears ugly.
  - I saw you cry and it wasn't ugly.
  - What I saw last week moved me.
  after: fb9f759a
- text: I've never had it explained why mine are different. When the other little girls cried, people bent down. When I did, they stepped back. I drew the obvious conclusion. >> It never occurred to me the fault might be in the looking. That makes me feel quite unsteady.
  prompts:
  - What makes yours different from other people's?
  - Why are theirs moving and yours ugly?
  - Who decided yours were ugly?
  after: fb9f759a
- text: This is more or less it, now. This is the face. I'm leaving it where it's fallen, and I'd be obliged if you'd go on looking. >> It's like holding my hand over a candle. And you haven't flinched, I've been watching.
  prompts:
  - Could you let me see that face now?
  - What if you didn't clear it up?
  - Can it stay as it is for a moment?
  after: fb9f759a
- text: Joel was told, hands where they can see them, say sir, and never run for a bus. He was eleven. Dad did it, in the shed, and came out grey. >> I listened at the door. It frightens me still, whenever he's late.
  prompts:
  - What talk did Joel get?
  - What did they tell him about the police?
  - What was his talk?
  after: e880765c
- text: I think because Joel's danger stopped at the front door, and mine was supposed to be my character. And I was the girl, so I was going to be Mum. >> Somebody had to be trained for the succession. I'd have liked an evening off.
  prompts:
  - Why wasn't it the same for you indoors?
  - Why could he be a mess and not you?
  - Was it because you were a girl?
  after: e880765c
- text: I do resent Joel, a little, and he hasn't the faintest idea. He once wept for a whole weekend over a hamster and was brought things on a tray. >> I carried the tray. I can still feel the edge of it, and I'm ashamed to.
  prompts:
  - Do you resent him for it?
  - Are you angry with Joel?
  - Does he know how different it was for you?
  after: e880765c
- text: I wanted to say, "I've wanted them every day for five years, and I was waiting for you." It was all there, in order. It would have taken four seconds. >> He mightn't even have stayed. But it would have been true, and I grieve for that.
  prompts:
  - What did you want to say?
  - What would the truth have been?
  - If you could answer him again, what would you say?
  after: 00d3f901
- text: It was devastating, yes. Thank you for not finding a use for it. We both wanted them, in the same house, and we each kept it as a surprise. >> I've not had anybody gasp before. It makes it real, and I can hardly breathe.
  prompts:
  - Oh, Simone. That's devastating.
  - What a terrible thing to hear.
  - I'm so sorry. You both wanted them.
  after: 00d3f901
- text: I don't know if I'll tell Adrian. It would be handing him a grief he's managed to miss. But it's half his, and I'm tired of carrying both ends. >> I'd like one other person to have lost her. That's not very noble, and it's true.
  prompts:
  - Will you ever tell him?
  - Does he deserve to know?
  - Do you want him to know the truth?
  after: 00d3f901
- text: It wasn't only politeness, I suppose. It was terror, with good manners on top. She'd been taught very young what happens when you ask for the part. >> I can almost be sorry for her, put that way. Then I remember what she cost me.
  prompts:
  - Is that fair to yourself?
  - Was it only politeness?
  - Could you be gentler with the woman who kept quiet?
  after: d8665d32
- text: Mum would think I'd been telling a stranger our business, and paying for it. She'd ask what you had that a good walk hadn't. >> Then she'd wonder what she had done wrong, all night, in silence. That's what I can't face.
  prompts:
  - What would she think about you coming here?
  - Why haven't you told her about counselling?
  - Would she disapprove?
  after: dbf6184a
- text: I'd like Mum to know without my having told her. To just look up from the gravy one Sunday and see it. >> It's how I want everything, I'm afraid. It's a very hungry way to live.
  prompts:
  - Would you like her to know?
  - Do you wish she knew?
  - What would it mean if she did?
  after: dbf6184a
- text: It's the "can I come round" that's undone me. The rest's a grievance, I've plenty of those. That bit's just wanting her. >> I can see her kitchen so clearly. I'm homesick for it.
  prompts:
  - How was it to say that?
  - What do you feel, hearing yourself ask?
  - What's it like saying can I come round?
  after: 106d2b70
- text: The hardest is "I needed you". I can do "you didn't ring", that's only a fact. But I've never admitted to needing anyone in the past tense, when it's too late to be brave. >> It leaves me with nothing on. I feel cold just rehearsing it.
  prompts:
  - Which part would be hardest to say?
  - What's the most difficult bit?
  - Where would you stumble?
  after: 106d2b70
- text: The disaster would be their face. They'd get to the middle, and I'd see them think, oh, is that all, and it's so cross. And then be decent about it. >> I could survive being disliked for the act. I don't think I could for the real thing.
  prompts:
  - What would the disaster be?
  - What are you afraid would happen if someone knew you?
  - Why would being known go wrong?
  after: fbe4b6b4
- text: My father came close, when I was small. Bea has, in patches, on night buses. And there was about a minute in here. >> It's not a long list, for thirty-six years. I treasure it rather.
  prompts:
  - Has anyone come close?
  - Who knows you best?
  - Has anybody ever really known you?
  after: fbe4b6b4
- text: You'd need to know that I mind nearly everything. I'm not easy-going in the least. I've just got very good suspension. >> That's the main thing, really. I feel I've given you the spare key.
  prompts:
  - What would I need to know, to know you properly?
  - Tell me one thing nobody knows.
  - Where would we start?
  after: fbe4b6b4
- text: Thank you. I may undo it later, if the plot requires. It's nice not to be coaxed. >> It's only a bit of linen, but I feel it's holding me together today.
  prompts:
  - That's fine, keep it on as long as you like.
  - However you're comfortable.
  - You don't have to take anything off.
  after: b9644a76
- text: I stay late because at home there's a moment when I shut the door and nobody says, "Is that you?" I like to put it off until I'm too tired to notice. >> I always notice. It's like missing the bottom stair every night.
  prompts:
  - What are you avoiding at home?
  - Why stay so late?
  - What's hard about going home?
  after: 91a36296
- text: Evenings used to be onions frying and somebody in the way. I'd do the day for him, with voices, and he'd do the washing-up wrong. >> I didn't think of it as happiness, it was just Tuesday. I'd give anything for one.
  prompts:
  - What would you like your evenings to be?
  - What did evenings use to be like?
  - What would a good evening look like?
  after: 91a36296
- text: The caretaker's noticed. He's started doing my corridor last, and coughing. Once he left a biscuit on the piano. >> He's never said a word. It's the most tactful care I receive, and it makes me want to weep.
  prompts:
  - Does the caretaker notice?
  - Does anyone at school see how late you stay?
  - Has anyone asked why you're still there?
  after: 91a36296
- text: You'd be the most recent, yes. Much the gentlest. But it did go straight in the file with the others, under "there you are, you see". >> I was almost pleased, in a horrible way. It's so restful to be right.
  prompts:
  - And me, last week?
  - Am I on that list too?
  - Did I hurry to stop it as well?
  after: ac04ede3
- text: It may have been about them. Mum was frightened, the teacher was guilty. I'd always taken it as a measurement of me, like people backing off from a fire. >> Perhaps they just hadn't the knack. That's a dizzying idea.
  prompts:
  - Why do you think they hurried?
  - Was that about you, or about them?
  - Could it be their discomfort rather than your being too much?
  after: ac04ede3
- text: Dad didn't hurry, when I was very small. And Adrian once, in a tent, positively enjoyed it. I tend to leave those out as unrepresentative. >> They're rather important, aren't they. I feel I've been cooking the books.
  prompts:
  - Has anyone not hurried?
  - Is there an exception?
  - Was there anyone who let you be upset?
  after: ac04ede3
- text: Coming back suggests that I want this more than I want to be right about you. Which is new. I've always preferred being right. >> It took two goes round the block. I feel I've done something rather athletic.
  prompts:
  - What does coming back say about you?
  - What do you make of having done that?
  - What did it take?
  after: 3f149c2b
- text: In here I need to be disagreeable a few times and find you still there the next week, no cooler. It's a sort of dress rehearsal. >> If I can't do it with someone who's paid to bear it, there's no hope for Fran. That's what frightens me.
  prompts:
  - What needs to happen in here?
  - How would you like it to go?
  - What do you need from me?
  after: e84b6c51
- text: I expect you will get it wrong again. I don't think I need you to be perfect. I need it to be mentionable when you aren't. >> That's rather wise, I wonder where I got it. I feel steadier for saying it.
  prompts:
  - That's a lot riding on me. What if I get it wrong again?
  - I'll probably make more mistakes.
  - What happens if I slip?
  after: e84b6c51
- text: I don't think it needs Freud. I'm in agony and it's going down very well. It's more or less a documentary. >> I'm rather insulted that my unconscious is so on the nose. It still leaves me wretched all morning.
  prompts:
  - What do you make of the dream?
  - What do you think it means?
  - Does that feel like your life?
  after: b29df748
- text: You did clap, rather. I'd just shown you the bone, and you said what a wonderful performance. I don't suppose you could see it from where you sat. >> I make sure nobody can. It's dreadful to be so good at it.
  prompts:
  - Was I clapping last week?
  - Is that what happened when I called you strong?
  - It sounds like I applauded when you were hurt.
  after: b29df748
- text: I'd want one person to stand up and say, "Stop, she's hurt," and have the house lights put on. And come up the little steps at the side. >> They needn't be a doctor. It makes my eyes sting, just imagining the steps.
  prompts:
  - What would you want the audience to do?
  - How should the dream end?
  - What if someone realised it was real?
  after: b29df748
- text: When I wake I feel my leg, to see. Then I lie there with nobody to tell, and by breakfast I've made it into quite a good story for the staffroom. >> They love that one. It's the dream all over again, and I can't seem to stop.
  prompts:
  - What do you do when you wake?
  - How do you feel the next morning?
  - What's the desolation like?
  after: 6f533eb0
- text: The most rotten part was having nobody see it was. I did it all so nicely that there was never a moment when anyone could have said so. >> You're rather late, but you're the first. It's loosened something in my throat.
  prompts:
  - What was the most rotten part?
  - Which bit was worst?
  - Do you want to say more about it?
  after: b26162a0
- text: I prefer it because I can tell you're there. When people have the right thing ready, I get mine out too, and then it's just two scripts having a nice time. >> It's a relief to see someone else grope. I feel less obliged to be finished.
  prompts:
  - What do you prefer about it?
  - Why is that better?
  - You'd rather I didn't know what to say?
  after: fdf0e81a
- text: Last week did sound a little like something off a tea towel. A very good one. I'd sooner have had you say "Oh dear" and mean it. >> I'm a fine one to talk, of course. It feels cheeky, giving you notes.
  prompts:
  - Did last week sound like a script?
  - Was strong a line, do you think?
  - Have I been too scripted with you?
  after: fdf0e81a
- text: It was a polite yes, I'm afraid. I've been recommended boundaries by two magazines and a dental hygienist. I know where they're sold. >> It's nice of you to come back for it. I'd already started going off you.
  prompts:
  - That sounded like a polite yes.
  - I think I just gave you advice you didn't need.
  - Did that land badly?
  after: 9c82d0bd
- text: When my colleagues set a boundary, it's self-care. When I do, it's an attitude. I have to work out each time whether I can afford the reputation. >> It's like shopping with a different price list. I get tired of being told it's the same shop.
  prompts:
  - What makes boundaries hard for you?
  - What does it cost you to set one?
  - Why is that harder for some people?
  after: 9c82d0bd
- text: Not since I was nine. There was an upset at school, and my mother showed me how to stop. It took so well that I did Granny's funeral and Adrian's leaving without a drop. >> So you had the first in twenty-seven years. I'd have liked it to have had a better reception.
  prompts:
  - Not since you were nine?
  - What happened when you were nine?
  - Twenty-seven years without crying in front of anyone.
  after: c6ce824f
- text: I put it back where it came from, but it had swollen, like a map that won't refold. I've been going about all week with a corner sticking out. >> It catches on everything. I'm sore from holding it shut.
  prompts:
  - Where did you put it?
  - What happened to the crying afterwards?
  - What was it like putting it away?
  after: c6ce824f
- text: The bedroom's where it's true. Downstairs he might just be out. Up there it's one pillow with a dent in it, and the wardrobe. >> I've slept on the sofa twice, and told myself it was the film. I dread that door.
  prompts:
  - What's in the bedroom that you can't face?
  - Why the bedroom?
  - What's up there?
  after: 73d6f024
- text: Strong would be not minding. Rehearsed is minding dreadfully and knowing where to stand. My mother took me through it when I was nine. >> From the stalls they look the same. It's lonely, being the only one who knows.
  prompts:
  - Well rehearsed. Who taught you the part?
  - How long have you been rehearsing?
  - What's the difference between strong and rehearsed?
  after: 73d6f024
- text: You may sit on the stairs. It's the fourth one up, there's a worn patch. One can see the coat hooks, and his is the one with nothing on it. >> I've never had company there. It's much less dreadful with two.
  prompts:
  - Can I sit on the stairs with you for a bit?
  - Tell me about the stairs, I'm listening.
  - Let's stay on the stairs a moment.
  after: 73d6f024
- text: I've always thought one needed a culprit, or one had no case. It hadn't struck me I could just say, "That hurt," as one might about a door. >> Bea could be sorry without being guilty. That would be so much less work for us both.
  prompts:
  - Does it need to be someone's fault for it to hurt?
  - Can it hurt without anyone being to blame?
  - Are you allowed to be hurt by an accident?
  after: de48774c
- text: It's just like you, yes. I seem to specialise in being wounded by people who adore me. It leaves one with nowhere to send the bill. >> So I pay it myself and sulk. It's a relief to have that noticed.
  prompts:
  - Is that like last week, when I didn't mean it either?
  - I didn't mean it either, and it still hurt.
  - Does the same go for me?
  after: de48774c
- text: Then I'll put my bag on the floor. It's been on my knee since I came in, you may have noticed, like a woman on a bus. >> It's nice to be wanted for the second half. I feel a little shy now.
  prompts:
  - I'm glad you're staying.
  - Good, I'd like you to stay.
  - You're welcome to the whole hour.
  after: 15af8251
- text: I wanted an exit in case you were encouraging again. I thought I could manage forty minutes of it, but not the full hour. >> It's rather awful to have come in with my escape booked. I feel I owe you the time back.
  prompts:
  - Why did you need an exit today?
  - What did you think might happen?
  - What was the early leaving for?
  after: 15af8251
- text: Leaving it off felt like stopping with one foot in the air. There was this great hole after "you", where I usually put the cushion. >> And you just stood there, being Fran, and didn't die. I feel quite light-headed.
  prompts:
  - What was it like not adding it?
  - How did it feel to stop there?
  - What happened when you left that off?
  after: 6b8cd046
- text: If she pushes I'll say, "Then it had better be no, for now." Good heavens. I don't know where that came from. >> I'd never manage it with the real yoghurt in front of me. But my blood's up.
  prompts:
  - What if she pushes? Come on, I need an answer now.
  - Suppose Fran says, oh go on, you never mind.
  - And if she looks disappointed?
  after: 6b8cd046
- text: Let me think about that, Fran. There, no teeth that time. It's quite a different sentence without them. It sounds as if I really might. >> My face feels naked. I rather like her, whoever that was.
  prompts:
  - Shall we try it once more?
  - Could you say it again, a bit slower?
  - Try it again without the smile.
  after: 6b8cd046
- text: A sigh means I've become one of the things wrong with somebody's day. I've spent my life being the thing that goes right. >> It's only air, I know. I feel it like a slap.
  prompts:
  - What's so bad about a sigh?
  - What would his sigh mean?
  - Why does a sigh frighten you?
  after: 1e742cc3
- text: Other people refuse him constantly. Geography just says "Nope" and keeps walking. I've never heard it mentioned, in the staffroom or anywhere. >> It may be different for me. But I've never tested it, and that's a little embarrassing.
  prompts:
  - Do other teachers refuse him?
  - What happens when others say no?
  - Have you ever heard gossip about someone refusing cover?
  after: 1e742cc3
- text: I don't know how to get there on purpose. I suppose I'd have to speak before the dresser arrives. There's about a second, if I'm quick. >> It would be like running out of the house in my slip. I feel breathless at the idea.
  prompts:
  - Could you be undressed like that on purpose?
  - Do you have to be exhausted to be honest?
  - How could you get there without the rain?
  after: df92ce27
- text: Dressed, it would have been, "Isn't it atmospheric? I wonder if one could ever have too much of it." And he'd have booked again for next year. >> I hide the complaint so well that it's really a riddle. Then I'm hurt when nobody solves it.
  prompts:
  - What do you usually dress it in?
  - How would you have dressed it?
  - What would the charming version have been?
  after: df92ce27
- text: It does sound reasonable, out loud. It's even helpful, there's a sports hall in it. In my head it had flames coming out. >> I've been guarding the building against that. I feel rather silly, and rather cheated.
  prompts:
  - That sounds perfectly reasonable.
  - There's nothing aggressive in that.
  - How does it sound to you, out loud?
  after: 3a5e16d7
- text: I wanted to let go of the door and say, "I'm not, you know." And slide down it, and be an obstruction. >> He'd have had to put the boxes down. I'll never know if he'd have picked them up again.
  prompts:
  - What did you want to do instead of holding the door?
  - What did you wish you'd said to him?
  - What would not strong have looked like?
  after: aa1c42e8
- text: You had his very line, yes. You couldn't have known. I heard the suitcase wheels as you said it, and I thanked you in just the same voice. >> So I thought you were leaving too. It's a relief to have that out.
  prompts:
  - And you thanked me too.
  - So last week I said his very words.
  - No wonder it hurt when I said it.
  after: aa1c42e8
- text: Being undone is like when the zip goes on a tight frock. Alarming, and one can breathe. I'll stay like this a moment, if nobody's coming in. >> My eyes are filling, and I'm not doing anything about it. It feels very daring.
  prompts:
  - What's it like to be undone?
  - Can you stay undone for a moment?
  - You don't have to do yourself up again.
  after: 6385a398
- text: I think about everybody afterwards, I lie awake over other people's Year Sevens. It simply never occurred to me that the traffic went both ways. >> I'd thought of myself as the one who does the remembering. It's very strange to be on somebody's list.
  prompts:
  - Do you think about other people afterwards?
  - Do you keep others in mind like that?
  - Why wouldn't people think of you?
  after: 6385a398
- text: I could ask myself whether this person has ever actually punished me for anything. It's a simple enough question. With Bea the answer's no, in eighteen years. >> I've been frisking my friends at the door. It makes me feel rather ashamed, and hopeful.
  prompts:
  - How could you tell which room you're in?
  - What would tell you it's safe?
  - How might you check?
  after: cf20d135
- text: I still need it with one deputy head, two governors, and any parent who asks if I'm the teaching assistant. That's about four people and a type. >> It's a much shorter list than everybody. I feel I could carry that.
  prompts:
  - Who do you still need it with?
  - Which people at work?
  - Where is the armour still useful?
  after: cf20d135
- text: In here, without it, I'd say "no, that's not it" when you're wrong, and not laugh first. I might be rather dull and sulky for a few weeks. >> I hope you're prepared. I'm nervous, and I'd love it.
  prompts:
  - What would taking it off here look like?
  - Could you put it down in this room?
  - What would you do differently with me?
  after: cf20d135
- text: Dad could hear perfectly well. When I was sent upstairs he used to play louder, and always my favourites. It came up through the floor. >> It was company, of a sort. I'd rather have had the man than the Chopin.
  prompts:
  - Did he know you were upset?
  - Could he hear you from there?
  - Do you think he noticed?
  after: 9b2da2a7
- text: Adrian's very like Dad, now you say it. Two dear, soft men, looking at their plates. I seem to go for the ones who'd never hurt me and never quite turn up. >> I'd thought I was choosing kindness. It's a nasty little jolt.
  prompts:
  - Was Adrian like your dad in that?
  - Do you choose gentle men who don't step in?
  - Does that remind you of anyone?
  after: 9b2da2a7
- text: Last week was a bow, yes. "Thank you so much," and off, stage left, with the parking. I thought it was one of my better ones. >> I'm trying not to do it now. I can feel my back wanting to bend.
  prompts:
  - Did you bow last week?
  - Was thanking me a bow?
  - Are you bowing now?
  after: d3960238
- text: If I told them it was real, they'd feel dreadful for having clapped. And I'd have three hundred people to comfort, with a broken leg. >> It's less trouble to limp. I do see that's insane, and it makes me very sad.
  prompts:
  - What would happen if you told them it's real?
  - Could you stay down and not bow?
  - What if you said, this isn't acting?
  after: d3960238
- text: I think Dad thought Mum knew best how to keep a Black child safe, and that he'd only make me soft. He was a bit ashamed of being soft himself. >> So he left me to the expert. I understand it, and I still wanted him.
  prompts:
  - Why do you think he didn't?
  - What kept him behind the piano?
  - Was he afraid of your mum?
  after: eed2abe4
- text: Let her cry. Oh, that's not fair, it works even from you. Something's just sat down on the floor inside me. >> She's been standing up for such a long time. I feel about nine, and let off.
  prompts:
  - Could you say it to yourself now?
  - Let her cry. Can she, here?
  - What if I said it, let her cry?
  after: eed2abe4
- text: I could tell Dad, but he'd be so sorry that it might finish him. I think he knows. He's been apologising in slow movements for years. >> I might just sit a bit closer on the stool. That's about our level, and it makes me tender.
  prompts:
  - Could you tell him that?
  - Have you ever talked to your dad about it?
  - Would he understand if you said so?
  after: eed2abe4
- text: In the fourth week there was something else, at last, and you didn't wait. That's all. You'd been fishing so patiently, and then you threw it back. >> I'd thought that was what all the waiting was for. I felt so muddled.
  prompts:
  - And last week I didn't wait.
  - So last week I skipped the second part.
  - What changed in the fourth week?
  after: cbcf7110
- text: There is something else, since you're waiting. I've missed you, this week, the you from before. It's been like falling out with someone who doesn't know. >> That's a very embarrassing thing to tell a professional. I feel better for it.
  prompts:
  - Is there anything else now?
  - I'm waiting now.
  - Let me do the second part again.
  after: cbcf7110
- text: It'd be easier if I texted first, to say I've something to tell her and I'm not to be let off. Then she'll hunt me down. >> It's like asking to be pushed off the board. I feel queasy, and safer.
  prompts:
  - What would make it easier?
  - How can you make it more likely?
  - What support would help?
  after: eb922895
- text: It is sad, isn't it. I've told it so often the other way that I'd forgotten. It's like seeing a clown in the supermarket, buying one chop. >> There I go again. Give me a moment, I'd like to stay sad with you.
  prompts:
  - It isn't funny to me, it's sad.
  - I don't want to laugh.
  - There's no laugh coming.
  after: '35670842'
- text: The laugh tells me I've not been a burden. It's a receipt. It means they've had something for their trouble, and I may come again. >> Without it I don't know what I owe. It's an anxious, rather free feeling.
  prompts:
  - What does the laugh usually give you?
  - What do you get from making it funny?
  - Why do you need the laugh?
  after: '35670842'
- text: I expect Adrian will turn up, in the sense of his not being there. And I shall probably cry, in an amateur way, into the cat. >> It's been waiting so politely. I feel I owe it an evening.
  prompts:
  - What do you think might turn up?
  - What are you expecting to feel?
  - And if sadness turns up?
  after: 9035c3e4
- text: I'll sit on the sofa, at his end, with my coat off for once. I might heat some of Mum's soup and have it out of a bowl. >> It sounds like convalescence. I feel rather tender towards the idea.
  prompts:
  - Where will you sit?
  - How will you make it comfortable?
  - What would make this evening gentle?
  after: 9035c3e4
- text: The people who matter are Bea, Mum, Dad and my brother. And you, for the present, as a sort of practice wall. Fran can wait for the second edition. >> It's only five. I'd been trying to be loved by the whole East Midlands.
  prompts:
  - Who are the people who matter?
  - Who would be on that list?
  - Who does the new rule apply to?
  after: befff3d2
- text: This week I could wait for the first small thing that stings, and say "ouch" by Sunday. I shan't have to wait long. >> I'm almost hoping somebody's thoughtless. It's a most peculiar feeling.
  prompts:
  - How could you try it this week?
  - What would following it look like?
  - What's the first chance to use it?
  after: befff3d2
- text: If I miss the week, I suppose I say it late, rather than adding it to the collection. I mustn't turn it into one more thing to be perfect at. >> I can feel myself wanting a chart. It's a relief to be allowed to be bad at it.
  prompts:
  - What if you miss the week?
  - What happens if you slip back to the old rule?
  - Does it still count if it's late?
  after: befff3d2
- text: I felt we'd covered the wardrobe, and my feelings about it. There was a sort of summing-up. One doesn't like to reopen an item. >> I had a little more to say, as it happens. It's been sitting rather heavily.
  prompts:
  - Covered what?
  - What did you feel we'd covered?
  - Had we really covered it?
  after: f3db9c15
- text: Covered over is nearer, perhaps. As one does a parrot. It was done very gently, and I went quiet at once. >> I've been sitting in the dark under it all week. It's a bit stuffy.
  prompts:
  - Covered, or covered up?
  - Do you mean I covered it over?
  - It sounds like I put a lid on something.
  after: f3db9c15
- text: I really left because I could feel the rest of it coming, and I'd just been told I was strong. I couldn't very well do it then, after the review. >> So I took it down to the car. I felt like someone smuggling a dog out of a restaurant.
  prompts:
  - So why did you really leave?
  - What was the real reason?
  - What were you getting away from?
  after: 3a5c6cef
- text: Owning up about the parking feels worse than it should. I've told thousands of those, and never once gone back and corrected one. >> You'll doubt all my errands now. It's rather a relief.
  prompts:
  - What's it like to tell me it wasn't the parking?
  - How does it feel to admit that?
  - Thank you for telling me the truth about that.
  after: 3a5c6cef
- text: You don't prefer her. She'll be very put out, she's been working on you for a month. I don't quite know who to send instead. >> The other one hasn't anything prepared. It makes me want to cry, being asked for.
  prompts:
  - I don't prefer her.
  - I'd rather have the one who was crying.
  - I enjoy the anecdotes, but it's you I want to meet.
  after: 9157ffb2
- text: I prefer her myself, that's the trouble. She's quick and she's never in the way. I'd much rather be stuck in a lift with her than with me. >> So I can hardly blame you. It's sad to be on the majority's side against oneself.
  prompts:
  - Do you prefer her?
  - Which one do you like better?
  - How do you feel about the one with the anecdotes?
  after: 9157ffb2
- text: I imagine it going on until someone has to be sent for. There's twenty-seven years of it, and I assume it comes out at the rate it went in. >> I know that can't be how it works. It frightens me just as much as if it were.
  prompts:
  - How long do you imagine it goes on?
  - What's your guess?
  - Are you afraid it wouldn't stop?
  after: 7108d372
- text: I'd like to find out, with you there. We might need to start it early in the hour. I should hate to be halfway through when your next person rang the bell. >> It's the first time it's sounded like a thing with another side. I feel frightened, and rather looked after.
  prompts:
  - We could find out together.
  - I'd stay while you found out.
  - I won't stop you next time.
  after: 7108d372
- text: Badly lit, it would say, "Stop admiring me and pick something up." There'd be some Nottingham in it, and a word my mother doesn't know I know. >> I can feel it in my back teeth, wanting to. It's rather exhilarating.
  prompts:
  - What would the anger be like badly lit?
  - What if it weren't well-spoken?
  - What does the unpolished anger say?
  after: 61a1c6d0
- text: It has to be well-spoken so nobody can say they felt threatened. If I'm going to be angry I must do it like the Queen's Christmas message. >> By the time it's fit to broadcast there's no anger left in it. That makes me angrier still.
  prompts:
  - Why does it have to be well-spoken?
  - Who's the good lighting for?
  - What happens if your anger isn't presentable?
  after: 61a1c6d0
- text: Careful is a soft voice and a little run-up before every sentence. "I wonder if it might perhaps." As though I were a parcel that had started ticking. >> It would mean I'd become a difficult client. I couldn't bear to be handled.
  prompts:
  - What would careful look like?
  - How would you know I was being careful?
  - What's wrong with being careful?
  after: 8ab2b10a
- text: You're not being careful yet. You were a bit, just then, asking. But you looked straight at me while you did it, so I'll let it pass. >> I'd like you to stay slightly clumsy. It's how I'll know we're all right.
  prompts:
  - Am I being careful now?
  - Have I started?
  - Tell me if I do.
  after: 8ab2b10a
- text: I'd like you to go on as before, and risk it. Say the wrong thing again, if it comes. I'd rather be trodden on than tiptoed round. >> I can't believe I'm asking for that. It feels like real friendship, or what I imagine of it.
  prompts:
  - What would you like instead?
  - How do you want me to be with you?
  - If not careful, then what?
  after: 8ab2b10a
- text: It was the right room, then, and you had an off night. I hadn't considered that. I always assume it's I who've come to the wrong address. >> It would mean I could try again. I feel wary, and a bit less of a fool.
  prompts:
  - You didn't misjudge it, I did.
  - The room was right, my response wasn't.
  - It was the right place to cry.
  after: 696701cb
- text: It means you'd get a very nice client. Punctual, insightful, making steady progress. We could go on for months and you'd never see me again. >> I was quite resolved on it, on the stairs. It sounds rather dismal now.
  prompts:
  - What does not doing it twice mean for us?
  - So you won't cry here again?
  - What will you hold back now?
  after: 696701cb
- text: Thank you. Then it just hurts, and he's not coming back, and it's a Thursday. That's all there is. >> It's so plain, without anybody helping. I can almost rest on it.
  prompts:
  - I won't.
  - Nothing encouraging, I promise.
  - I'm just here.
  after: d965af99
- text: Encouragement moves me along. It's a hand in the small of the back. And I've only just got here, and it's the one place I can still feel him. >> I don't want to be over it yet. That's the truth, and it's a lonely one.
  prompts:
  - What does encouragement do to you?
  - Why is encouraging so hard to hear?
  - What would it take away?
  after: d965af99
- text: Outside here there's nobody I'm sad with. Bea could be, if I let her, though she'd need telling not to help. Dad does it by piano. >> Mostly I do it on the stairs, with the cat going past. It's not enough.
  prompts:
  - Do you have anyone you can be sad with?
  - Who else can sit with you in this?
  - Is there anybody outside who wouldn't try to cheer you up?
  after: d965af99
- text: I loved that he was the same all the way through. He'd stop to move a worm off a path and then be late and tell you why. I never had to wonder what he meant. >> It was like living next to a lake. I don't think I ever told him, and that's the grief.
  prompts:
  - What did you love about him?
  - Tell me about loving him.
  - What was it about Adrian?
  after: af6efc26
- text: I told him constantly, in the voice I tell everybody things. I don't know that he could pick it out from the general warmth. >> I'd have needed to be horrible sometimes, for contrast. It breaks my heart that he mayn't know.
  prompts:
  - Did he know you loved him?
  - Did you tell him?
  - Do you think he felt loved?
  after: af6efc26
- text: I do still love him. It's going on quite by itself, like a fridge in an empty house. Nobody's told it. >> I don't know where one goes to have it turned off. I'm not sure I'd go.
  prompts:
  - Do you still love him?
  - Is it past tense?
  - And now?
  after: af6efc26
- text: She does sound fairly ordinary, read out. I'd always thought of her as a sort of Mrs Rochester. She's really just anybody, on a bad day. >> All that security, for someone who wants a bit of fuss. I feel I owe her an apology.
  prompts:
  - She sounds very human.
  - Is that so terrible, wanting to be asked twice?
  - I rather like the sound of her.
  after: ad5da16f
- text: Really, I'm wretched, and I'm tired, and I want somebody to make my tea. There. It does come, on the second ask. It's been there all along. >> Nobody's ever used the knock. I feel I might howl.
  prompts:
  - Then I'll ask twice. How are you really?
  - Let me ask you a second time.
  - How are you? And how are you really?
  after: ad5da16f
- text: She needs to be gone after. When she stalks off, someone's to follow, and stand outside the door, and be boring about it until she comes out. >> It's very childish. It's because it never happened when it was age-appropriate.
  prompts:
  - What does she need?
  - What's she needy for?
  - What does she want from people?
  after: ad5da16f
- text: If he stopped coming I'd lose the last person who knows where the mugs are. For half an hour the house makes sense. >> And I'd have to begin missing him properly, without top-ups. I'm terrified of that.
  prompts:
  - What would you lose if he stopped coming?
  - What do the visits give you?
  - Why does that half-hour matter so much?
  after: 88bfb186
- text: I don't know that he'd stop. He did leave for want of it. It would be like him to be thrilled, and start coming twice a week to be shouted at. >> That frightens me too, oddly. I'd have to find out it was too late all the same.
  prompts:
  - Would he really stop?
  - What's the evidence he'd stay away?
  - Could he want the truth?
  after: 88bfb186
- text: It isn't me he's visiting, I suppose. It's the same woman he left, being nicer. I'm keeping him by the very method that lost him. >> Put like that it's rather hopeless. I feel tired to my shoes.
  prompts:
  - Is it you he's visiting, if you can't be honest?
  - Who is he coming round to see?
  - Are those visits worth the pretending?
  after: 88bfb186
- text: The other version is that he was unhappy for two years, in my house, and I didn't notice because I was so busy not minding things. Then he went, and I miss him. >> That's all. It hasn't any voices in it, and I feel sick telling it.
  prompts:
  - What's the other version?
  - Would you tell me the one nobody's had?
  - How does the unfunny one go?
  after: ce142c4a
- text: The comic one has me labelling his boxes and chasing the car with kitchenware. I do his face. It runs about six minutes and ends with the cat looking relieved. >> People ask for it. Each time I feel I've sold another bit of the furniture.
  prompts:
  - How does the comic version go?
  - What's in the funny one?
  - What do you tell people?
  after: ce142c4a
- text: I said it was wonderful because he looked so hopeful, and he'd brought photographs of the joists. What I really thought was, I'd like to be at home with Adrian, describing you. >> I cried on the tram, nearly. It was too soon, and I knew it.
  prompts:
  - Why did you say it was wonderful?
  - What did you really think of the date?
  - What would you have liked to say?
  after: 2a4534f0
- text: I ought to say no to the loft man. At present I've said I'm frantic until Easter. At this rate I shall marry him to avoid an awkwardness. >> It'd be a good one to practise on. I feel a brute already.
  prompts:
  - Will you see him again?
  - What will you tell him?
  - Could you say no to a second date?
  after: 2a4534f0
- text: He didn't ask me a thing, but then I never left a gap. I'm so good at drawing people out that they can't get back in. >> He said I was the most interesting woman he'd met in years. It made me feel quite dead.
  prompts:
  - Did he ask anything about you?
  - Did you get a word in?
  - Were you there at all?
  after: 2a4534f0
- text: In the parcel there's rage, mostly, with the perfect reply packed on top. And right at the bottom, a small hurt feeling that nobody thought of me. >> I generally play with the rage and leave that in the box. It's the one that aches.
  prompts:
  - What's in the parcel when it comes?
  - What do you feel four hours later?
  - What arrives?
  after: ef3e9290
- text: I think it waits until there's nobody about. It's been well brought up. It won't come to the door while I've got company. >> If I could get it down to ten minutes I might catch the person in the corridor. That's an alarming prospect.
  prompts:
  - Why the delay, do you think?
  - What holds the feeling up?
  - Could you get it to arrive sooner?
  after: ef3e9290
- text: Being picked for that is like being the low bit of the wall. It's nothing personal, it's only where everybody climbs over. >> And I've put a little step there, and a mat. I'm furious with us all.
  prompts:
  - How does it feel to be picked for that?
  - What's it like being the easy option?
  - Do you feel taken advantage of?
  after: ec671e0b
- text: Making it awkward would only mean not helping. Letting her ask, and saying, "Hm," and leaving her standing there with it for a moment. >> I rush in to save people from their own requests. It would feel like watching someone drown in a puddle.
  prompts:
  - What would making it awkward look like?
  - Could you make it a bit awkward?
  - What if you did?
  after: ec671e0b
- text: The punishment is getting the same as everyone else. I hadn't set a term. I think I was waiting for her to notice and be heartbroken, and then I'd relent. >> It's been five months and I'm the only one in prison. I do see that.
  prompts:
  - What's the punishment?
  - How long is her sentence?
  - When will she have been punished enough?
  after: 5635c179
- text: It's hurting me more, by a mile. Bea's a bit puzzled. I've gone through the worst winter of my life without my best friend, to teach her a lesson she doesn't know is on. >> I could shake myself. I miss her so much it's like toothache.
  prompts:
  - Who's it hurting more?
  - Is it punishing you too?
  - What's it costing you?
  after: 5635c179
- text: The first true thing would be that I'm not all right. She thinks I've taken up dancing and never looked back. She tells people I'm an inspiration. >> It would be such a relief to disappoint her. I feel it in my chest.
  prompts:
  - What true thing would you tell her first?
  - What haven't you told her?
  - What's she missed?
  after: 5635c179
- text: I don't remember other people that way. The head of music had a tantrum about a glockenspiel, and I think of him as a dear. >> But he's allowed to be several things. I've never felt sure that I am.
  prompts:
  - Is that how you remember other people?
  - Do you only remember colleagues for objecting once?
  - Would one no wipe out twelve years?
  after: d8265a50
- text: I'd like them to remember that I was good, and that I wouldn't be messed about. There was a Miss Okafor at my own school like that. We worshipped her. >> Nobody ever called her a pleasure. I feel quite envious.
  prompts:
  - What would you like them to remember?
  - How do you want to be known?
  - What if they remembered you as someone who spoke up?
  after: d8265a50
- text: I learned it at junior school, by doing exactly what another little girl did and getting a phone call home. And then about once a year since, as a booster. >> It's very thorough teaching. I resent how well I've taken it in.
  prompts:
  - How did you learn that?
  - What taught you that you get less rope?
  - When did you find that out?
  after: c78fe381
- text: There must be some rope. Less isn't none. I've been standing right up against the post for so long that I've no idea where it would pull. >> I might have yards. It would be maddening to find that out at sixty.
  prompts:
  - Is there some rope you could use?
  - Less isn't none. How much do you have?
  - Could you use a little?
  after: c78fe381
- text: It is unfair. I so seldom say so, it sounds like the beginning of a scene. It's unfair, and I've been paying it like council tax. >> It's nice to have someone else be indignant. I can put my feet up for a moment.
  prompts:
  - That's unfair, and it's real.
  - You shouldn't have to live like that.
  - That's racism, and it's exhausting.
  after: c78fe381
- text: I suppose one could be brave afterwards. Go back next day and say, "I agreed too fast." It had never struck me that a yes could be returned, like a skirt. >> I'd want to have kept the receipt. It makes me feel hot, but it's possible.
  prompts:
  - Could you go back afterwards?
  - Can you change your mind after saying yes?
  - Does the bravery have to be in the moment?
  after: df9f33f7
- text: Just before the yes, my eyebrows go up and I take a little breath, like someone about to blow out a candle. That's all the warning there is. >> If I could catch the breath and simply keep it, that might be a gap. I feel quite interested.
  prompts:
  - What happens in your body just before the yes?
  - Is there any warning?
  - What's the first sign?
  after: df9f33f7
- text: If they asked about home I could say, "Everything's fine, I just can't do Tuesday." And not produce a tragedy to account for it. >> The temptation would be to give them Adrian, as a sick note. I'd feel cheap if I did.
  prompts:
  - What would you say if they asked that?
  - How would you answer?
  - And if they do ask about home?
  after: 28d7ebcd
- text: I could live with a pause. It'd be three seconds, I should think. I've held longer than that for a late entrance, dressed as a nun. >> It's odd how small it is, measured. I've been running from it for decades.
  prompts:
  - Could you live with that?
  - Is a startled pause so bad?
  - How long would the pause last?
  after: 28d7ebcd
- text: On the night I stood with my arms out for fifty minutes, mouthing Dorothy's lines. She forgot one, and I gave it to her, through the smile. >> She got a bouquet. My arms ached for days, and I never mentioned it.
  prompts:
  - What was it like, smiling as the tree?
  - How did it feel on the night?
  - What was going on behind the smile?
  after: c93ba2f9
- text: I've been the tree ever since, yes. Upstage, holding things, knowing everyone's lines. It's been a very long engagement. >> I'd like to put my arms down. I can feel them, now you say it.
  prompts:
  - Are you still playing the tree?
  - Is that what you do now, smile throughout?
  - It sounds like you've been the tree ever since.
  after: c93ba2f9
- text: Safe from being talked about, first. And from the other things. We had something through the letterbox once, when I was five, and Mum had it cleaned up before breakfast. >> She told us it was a fox. I've only lately understood, and it makes me feel ill for her.
  prompts:
  - Safe from what?
  - What were they protecting you from?
  - What happened in that road?
  after: 108e33df
- text: Being on show meant no shouting in the garden and no washing out on Sundays. If Joel or I dropped a sweet paper, it was dropped by all Black people. >> I was rather proud of the responsibility. It's only now I feel the weight.
  prompts:
  - What was it like being on show?
  - How did that feel as a child?
  - Could you ever relax?
  after: 108e33df
- text: You did land on rather a lot, with one small word. It's the family business, strong. I'd come here to see if there was any other line of work. >> I don't blame you for not knowing. It helps that you do now.
  prompts:
  - And then I praised you for composure.
  - So calling you strong touched all that.
  - No wonder strong landed so badly.
  after: 108e33df
- text: I'd like to know where she went, when a patient wouldn't have her. There must have been a sluice or a cupboard. I want to know what she did in there. >> If she ever cried, it was there. I'd feel I had found her at last.
  prompts:
  - What do you hope she'd tell you?
  - What would you like to know?
  - Why ask about the wards?
  after: 2f5aaf03
- text: I'd ask on Sunday, over the glasses. We're both facing the window, and she can't leave until they're done. >> I shall have to not make it sound like a school project. My stomach's turning over.
  prompts:
  - When could you ask her?
  - Could you try this Sunday?
  - Where would be the best moment?
  after: 2f5aaf03
- text: The one thing would be very small and dropped in passing. "There was a man in Bed Nine who wouldn't take a cup from me." And then, "Mind the step." >> I'd know what it had cost. I should want to sit down on the path.
  prompts:
  - What might the one thing be?
  - What do you imagine she'd tell you?
  - What would it mean to get one thing?
  after: 15cfb5f2
- text: I might give her one back, a week after that. "I don't like going upstairs, Mum." At that rate we'd know each other by about 2040. >> It's slow, but it's our speed. I feel quite hopeful, in a small way.
  prompts:
  - Would you tell her one thing back?
  - Could you trade her one of yours?
  - And then what would you say?
  after: 15cfb5f2
- text: He could have loved me and not noticed, yes. I'd hidden it like a professional. It's rather like burying something and blaming the dog. >> I wanted to be loved so much that hiding wouldn't work. It's a child's idea, and it's cost me a child.
  prompts:
  - Could he have loved you and not noticed?
  - Is noticing the only proof of love?
  - How would he have known?
  after: 61a89ccd
- text: Those five years I left things about. I'd linger by small shoes. I once borrowed a friend's baby for a whole afternoon and held it at him. >> He said I was a natural and went to put the kettle on. I could have died.
  prompts:
  - What were those five years like?
  - How did you bear the waiting?
  - What was it like, saying nothing all that time?
  after: 61a89ccd
- text: I was waiting for you to notice, yes, all week. I'd decided that if you were any good you'd know. It's the only exam I set. >> You've done better than most, you've asked for the paper. I feel rather ashamed of the system.
  prompts:
  - Are you waiting for me to notice things too?
  - Do you test me like that?
  - Is that what happened after last week?
  after: 61a89ccd
- text: The box is exactly the length of his name. I've checked. Leaving it empty is the first time I'd have put in writing that there isn't anyone. >> It's only an inch and a half of paper. It makes me feel so left.
  prompts:
  - What does that box say to you?
  - What happens when you reach it?
  - Why is that the hard bit?
  after: 3dead1b5
- text: I could leave it blank. It does say "if applicable". Or put a neat line through, as one does for "other convictions". >> Plenty of women must. It helps a little, to think of all those lines.
  prompts:
  - Could you leave it blank?
  - What could you write there instead?
  - Do you need a partner to send it?
  after: 3dead1b5
- text: It mightn't be altogether over. There are other ways, I've read the leaflets. But the one I've been picturing would be, the one with my chin. >> I'd need to be allowed to mourn her before anybody mentioned alternatives. I'm frightened nobody would wait.
  prompts:
  - Would bad news really mean it's over?
  - Are there other ways to be a mother?
  - Is it all or nothing?
  after: 3c9f0918
- text: Alone needn't mean with nobody, I suppose. Mum would run it like a ward, and Bea has a loft full of equipment. It would only mean asking. >> That's the part I've been calling alone. It's the asking I'm terrified of.
  prompts:
  - Would you have to be alone?
  - Who would help you?
  - Does alone mean with no one?
  after: 3c9f0918
- text: I needn't decide before I know, no. I've been trying to choose a school before I've posted the envelope. It's only a blood test. >> One step's a good deal less than the whole staircase. I can breathe a bit.
  prompts:
  - Do you have to decide before you know?
  - Could you take just the first step?
  - What if finding out is all you do for now?
  after: 3c9f0918
- text: The graph doesn't know me, I suppose. It's an average of a great many women, some of them French peasants. I've just put my own face on the steep bit. >> I could be anywhere on it. That's nearly as frightening, but it's not the same.
  prompts:
  - What does the graph say about you in particular?
  - Is the graph the same as your own results?
  - Do you know where you are on it?
  after: ab6acfb6
- text: I look at it about two in the morning, under the covers, like something improper. It's never changed. I tilt the phone sometimes. >> Then I can't sleep for arithmetic. It's a horrible habit, and it feels like doing something.
  prompts:
  - When do you look at it?
  - How often do you look things up?
  - Does searching help?
  after: ab6acfb6
- text: It counts with you, but you can't bring it up at Christmas. An unpaid person would go on knowing, in shops, for years. That's what makes it real. >> You've been a very safe place to put it down first. I am grateful, in the plain sense.
  prompts:
  - Does it count less because I'm paid?
  - Does my being paid bother you?
  - What's different about someone unpaid?
  after: cb3b9fda
- text: I think the job's so you can stay near her without either of you having to look. It's what she did with relatives on the ward. You're being kept under observation. >> It's love, in the form of peas. I know that, and I'd still like a hug.
  prompts:
  - What's the job for, do you think?
  - Is that her way of caring?
  - Why does she give you a job?
  after: 6c2b489a
- text: I do exactly the same. The moment I wobble I hand myself a cloth. I've been being my own mother all week, on the skirting boards. >> I'm no better at the hug than she is. That's rather a sad thought.
  prompts:
  - Do you do the same to yourself?
  - Is that where the cleaning comes from?
  - So you give yourself jobs too.
  after: 6c2b489a
- text: It suggests I've been taking the poison as the antidote. The thing I do to keep people is the thing they give as their reason. >> You'd think that would cure me on the spot. It only makes me want to do it better, which is frightening.
  prompts:
  - So what does that do to your belief?
  - What do you conclude from that?
  - Then is hiding really keeping people?
  after: d2677544
- text: If I'd shown him, we'd have had some dreadful evenings, and he might be in my kitchen now. Or he'd have gone anyway, but from me. >> Either would be better than this. It's very hard to know that so late.
  prompts:
  - What if you had shown him?
  - Might he have stayed?
  - What would he have done with the real feelings?
  after: d2677544
- text: I check by imagining you saying, "Never mind, let's not." If I feel let off, it was a false one. That time I felt rather disappointed. >> It's the first instrument I've had for the purpose. I'm quite pleased with it.
  prompts:
  - How do you check whether you mean it?
  - What did you just do to find out?
  - How can you tell it's a real yes?
  after: 01ac454c
- text: I know I can say no, in theory. It's good of you to leave the gate open. I've had a look at it, and I find I'm still here. >> It makes the yes feel more like mine. I'm nervous in quite a wholesome way.
  prompts:
  - You can say no to this too.
  - It's fine if you don't want to.
  - Would you tell me if you didn't mean it?
  after: 01ac454c
- text: I've retired about a dozen. A flatmate who read my diary, a godmother who said I'd filled out. One lovely woman who simply forgot I was coming. >> I think of her most. She'd have been so sorry, and I'd still have her.
  prompts:
  - Who have you retired?
  - Who would you like to have kept?
  - How many people have you lost that way?
  after: 7a47a7c0
- text: Keeping someone would mean a bad ten minutes. I say it hurt, they go red, we both feel awful, and then there's tea. >> I've been giving up whole people to avoid ten minutes. It's a shocking way to budget.
  prompts:
  - What would keeping someone involve?
  - What would you have to do differently?
  - How do you keep a person who's slipped?
  after: 7a47a7c0
- text: I believe I'm keeping you. You'd be the first to have slipped and stayed on the books. I don't know what the paperwork is. >> It's an odd, solid feeling, like a mended chair. I trust it rather more than a new one.
  prompts:
  - Are you going to keep me?
  - I slipped. Am I being retired?
  - Does that include me?
  after: 7a47a7c0
- text: It might be the man in my department who uses my mug. It's been three years. I could just say, "That one's mine, actually." >> It's so tiny that I'm ashamed to need a run-up. But I do.
  prompts:
  - What small thing might it be?
  - Is there something from this week?
  - Which thing would you pick?
  after: 35711caa
- text: Today might count, I suppose. Thursday to Thursday, just inside the week. I hadn't thought of you as a person, if you'll forgive me, more as a rehearsal. >> So I may be a point up already. I feel rather sly.
  prompts:
  - Does today count?
  - Haven't you just done that with me?
  - You've told me something you minded.
  after: 35711caa
- text: Without the joke it goes past the collar. It's in my jaw now, and behind my nose. I don't think I shall be able to talk in a moment. >> It isn't bursting, it's only brimming. I'm frightened, and I'm letting it.
  prompts:
  - What if you don't say anything amusing?
  - Can you let it rise?
  - See what happens without the joke.
  after: 0f184d79
- text: It's sorrow, I think. Not about any one thing. It's just everything I said was fine, coming up together like people from the Underground. >> They all look so tired. I feel I ought to have come sooner.
  prompts:
  - What is it that's rising?
  - Does it have a name?
  - What's the feeling?
  after: 0f184d79
- text: Since you ask twice, I'd like to know you won't be different next week. That's all. It would have kept, but it would have gone off rather. >> That's the one I'd have thought of on the stairs. I'm pleased to have caught it indoors.
  prompts:
  - Would you rather it didn't have to keep?
  - Let me ask twice. Is there anything else?
  - Are you sure?
  after: 0b318f12
- text: If it comes on the stairs I'll write it on my hand, unimproved, and bring it on Thursday. You may have to ask to see the hand. >> It's nice to have somewhere to send late post. I feel less hurried.
  prompts:
  - Bring it next week if it comes to you.
  - If something arrives on the stairs, write it down.
  - We can start with it next time.
  after: 0b318f12
- text: I only ask because I understood the same last week, and there turned out to be a limit. One likes to know the height of the ceiling before one stands up. >> I don't mean to be tart. I banged my head rather.
  prompts:
  - You sound doubtful.
  - You don't believe me?
  - Why do you ask?
  after: 06d23819
- text: It's hard because I give my own word so freely, and I know what it's worth. I shall believe it the first time I'm a mess and you don't tidy me. >> So one of us has to go first, and I'm afraid it's me. I feel rather sick.
  prompts:
  - What makes it hard to take my word?
  - Only try?
  - What would help you believe it?
  after: d2cb10ae
- text: The photograph's of me with my mouth square, like a baby's, and mascara to the chin. Caught in the act of wanting something. >> I've spent my life making sure there were none like that. It makes me want to ask for the negative.
  prompts:
  - What's in the photograph?
  - What would it show?
  - What do you look like in it?
  after: b33da729
- text: Only you, then. I can just about bear that. It's odd, I'd been minding the thought of your showing it, and now I rather mind the thought of your mislaying it. >> I suppose I want it kept and not looked at. There's no pleasing me.
  prompts:
  - Nobody has seen it but me.
  - There's no photograph going round.
  - I treated it with respect.
  after: b33da729
- text: If I stood still, somebody would see me with no eyebrows on, so to speak, and go on standing there. I think I'd shake for a bit, and then be very sleepy. >> It's what the girl in the song does. I've never wanted anything so much.
  prompts:
  - What would it be like to let someone?
  - What if you stood still?
  - What would happen if you let someone see you without it?
  after: f8b76363
- text: Your saying nothing left room for the end of the thought. I didn't know it had one. People generally come in at the comma. >> It's like being let walk down a whole staircase. I feel I've arrived somewhere.
  prompts:
  - What was right about my saying nothing?
  - What did the silence give you?
  - How did that help?
  after: f8b76363
- text: Adrian used to sit on the edge of the bath while I took my make-up off, hoping. I always did it facing the other way and put the cream straight on. >> He just wanted to see. It makes me so sorry, that I never turned round.
  prompts:
  - How do you know Adrian would have?
  - Did he ever try?
  - What makes you think he'd have wanted to?
  after: f8b76363
- text: I'll keep it out of the wind. No ringing anybody who needs entertaining, and no reports. I might have a bath without arguing in it. >> I'm not used to being something that needs care. It's rather nice, and I feel shy.
  prompts:
  - How will you look after the new skin?
  - What do you need this evening?
  - How can you be gentle with yourself?
  after: 29ac7006
- text: I'd like a minute before I go, just to find my feet. I shan't use it to put my face on. I only want to know where the edges are. >> It's a different thing from last week. I feel sore, but not sent away.
  prompts:
  - What's it like to leave feeling tender?
  - Is it okay to go out like that?
  - Do you need a minute before you go?
  after: 29ac7006
- text: I saved it for the door so there'd be no time for your face. If you'd been kind about it for fifty minutes I should have had to know it. >> This way it's been said and not yet happened. I'm holding it very level, like a full bowl.
  prompts:
  - You've told me just as we're ending.
  - Why save that for the door?
  - I notice you said that with your coat on.
  after: 616615ab
- text: It would take my ringing without a reason. I always have one, a date or a recipe. She'd know at once something was up, and then it'd be out of my hands. >> That's both the obstacle and the attraction. I feel my pulse go, thinking of it.
  prompts:
  - What would it take to make it more than theory?
  - What stops you?
  - Could you let her closer this week?
  after: d6328842
- text: You have rather done it again, yes. I'm impressed that you heard it. Most people take "delighted" at face value and go on their way rejoicing. >> I'd already got one arm in my coat. I'll take it out, if you're really asking.
  prompts:
  - I think I've just done it again.
  - That didn't land well, did it?
  - You sound anything but delighted.
  after: b578d555
- text: I've no idea how much room I need. I've always taken what was left. Rather a lot, I suspect, with a bit over for flinging my arms about. >> It's alarming to be offered the whole floor. I feel like a dog let into the drawing room.
  prompts:
  - How much room do you need?
  - I want you to take up room.
  - You can have all the room there is.
  after: b578d555
- text: I'm not coping, particularly. I'm continuing. They look very alike from the front. >> Thank you for going back and asking. It's made my eyes sting.
  prompts:
  - Are you coping?
  - Is everybody right?
  - I shouldn't have assumed. How are you really?
  after: b578d555
- text: By them she meant white people in charge of things, I think. But she didn't specify, and I was nine and thorough. I applied it to the entire population. >> Including her, and everyone I've ever loved. It's a sad case of over-revising.
  prompts:
  - Who were them?
  - Who mustn't see?
  - Who did she mean by them?
  after: c80624cb
- text: I wouldn't give it to a child, not like that. I'd say, don't let those ones see, and then come straight home and show me. >> It's the second half I never got. It makes me ache, how easy it is to add.
  prompts:
  - Do you still agree with it?
  - Is it still good advice?
  - Would you give that note to a child?
  after: c80624cb
- text: My pupils stop by themselves. Ten minutes, for a real tragedy. They give a big shudder and ask if they've missed lunch. >> I've seen it hundreds of times and never thought it applied to me. That's rather comforting.
  prompts:
  - What happens when your pupils cry? Does it stop?
  - Have you seen other people's crying end?
  - How long do other people cry for?
  after: 9d840ac3
- text: It'd be wrong if I stopped of my own accord, before the milk comes. Say within the hour, with nobody having rung or needed anything. >> I shall have to not stop on purpose, to be fair to it. That's the frightening part.
  prompts:
  - What would show the prediction was wrong?
  - How will you know?
  - What would count as stopping?
  after: '52408617'
- text: If it really went on, I could ring Bea and just make the noise at her. Or wash my face and put the radio on. I do know where the brake is, after all. >> It's the only part I'm expert in. That makes it less alarming.
  prompts:
  - What could you do if it felt too much?
  - What's your safety net?
  - Who could you ring if you didn't stop?
  after: '52408617'
- text: It doesn't feel absurd when you say it like that. It feels like something a person might want. I watched your door for forty minutes, you know. >> It opened twice. I'm embarrassed by what my heart did.
  prompts:
  - It isn't absurd to want that.
  - Of course you wanted me to come.
  - I wish I'd known you were there.
  after: 30cae7d9
- text: If you'd tapped, I'd have wound it down and said I was just listening to the end of something. And prayed you wouldn't believe me. >> You'd have had to tap twice. It's always twice, with me.
  prompts:
  - What would you have said if I had?
  - And if I'd tapped on the window?
  - What would have happened then?
  after: 30cae7d9
- text: I think you're doing it. You've not explained and you've not collapsed. I'd like you to remember it next week, without my having to bring it up. >> It seems a very small repair for such a long grievance. Perhaps they all would have been.
  prompts:
  - What would you like me to do about it?
  - What can I do, now that I know?
  - How can I put it right?
  after: cb73e80f
- text: It was possible because you kept on asking after I'd said it was fine. And I thought, if I can't do it here, I shall be doing this at eighty, to a care assistant. >> It was despair as much as courage. I'm glad of it, whichever it was.
  prompts:
  - What made it possible with me?
  - Why now, why here?
  - How did you manage to tell me?
  after: cb73e80f
- text: Bea would be next. She can still do something about it, she's only up the road. I've been treating her as if she'd died without making amends. >> Having done it once, I know where the handle is. I'm still frightened.
  prompts:
  - Who else might you tell?
  - Could you do this with someone outside?
  - Who's next?
  after: cb73e80f
- text: In that second you weren't doing anything, just looking as if you had all afternoon. And I thought, oh, go on, then. Like stepping off the side of the baths. >> It's the bravest thing I've done in years, and it looked like a woman sniffing. I was so proud.
  prompts:
  - What made you decide not to stop?
  - What happened in that second?
  - Why did you let it come?
  after: 96d3cf2e
- text: The jokes were soundings, yes. Each had something true in it, a bit bigger than the last. I wanted to see whether you'd find the sixpence or just eat the pudding. >> You found two. That's why I thought it was safe.
  prompts:
  - So the jokes were tests.
  - You were trying me out?
  - What were you testing for?
  after: 96d3cf2e
- text: You didn't know what it had taken. I'd made it look like nothing, it's my great gift. But thank you for knowing now. >> It's all I wanted, really, for someone to have seen the size of the jump. I feel much quieter.
  prompts:
  - And after all that, I stopped you.
  - I'm sorry, I didn't know what it had taken.
  - That makes what I said so much worse.
  after: 96d3cf2e
- text: I suppose you did the covering, since you ask. Very deftly, like someone putting a cloth over a birdcage. I'm sure it was time. >> I hadn't meant that to be audible. I feel rather caught.
  prompts:
  - Covered by me?
  - Who did the covering?
  - Do you mean I closed it down?
  after: 342f1ac7
- text: The difference is whether one had finished. If we'd covered it, I should have gone home tired. As it was I went home and did the grouting. >> So I suppose it was the other. It's uncomfortable to be so precise.
  prompts:
  - What's the difference between the two?
  - Which was it?
  - That sounds like an important distinction.
  after: 342f1ac7
- text: The bathroom didn't strictly need it. I came in on Thursday and wanted to scrape something out with a small sharp tool. >> It's very white now. I can't say I feel any better for it.
  prompts:
  - Regrouted the bathroom? What brought that on?
  - Why the grouting?
  - Did it need doing?
  after: dad4c428
- text: There was no time for me as such. I saw about nine hundred people and my parents. I had a bath, to try out the grouting. >> I didn't linger. It's been the sort of week where one doesn't care to be left alone with oneself.
  prompts:
  - Was there any time for you in all that?
  - Did you have any rest?
  - Did you see anyone this week?
  after: dad4c428
- text: It was the cold you get after being sick, or after an accident. From the middle outwards. I've had it once before, in the hall, the day Adrian went. >> No heater touches it. I think it's just what being left feels like.
  prompts:
  - What kind of cold was it?
  - What was the cold about?
  - Have you felt that cold before?
  after: 126a113b
- text: Otherwise I might come apart where people could see, and have to be swept up by someone who hadn't bargained for it. Pleasant holds it all together as far as the car. >> It's like carrying a cracked dish very level. My arms ache by evening.
  prompts:
  - What would happen to you otherwise?
  - In one piece? What might break?
  - What's the danger in the room?
  after: 00724b21
- text: I am doing it now, a little. I've had the door in the corner of my eye since I sat down. I didn't use to need it in here. >> I'd rather like to not need it again. It makes me sad to be back at the beginning.
  prompts:
  - Is that what you're doing now?
  - Are you trying to get out of this room in one piece?
  - Do you need that here?
  after: 00724b21
- text: I'd rather have discussed whether he ever wakes up and doesn't know where he is. But one can't get there from condensation. >> I did try. I said damp could be very lowering, and looked at him, and he agreed about the damp.
  prompts:
  - What did you want to talk about?
  - What wasn't said in that half hour?
  - What would you rather have discussed?
  after: 5bf11edf
- text: I am still looking after him. I sent him three links afterwards, with prices. I'm making the place he left me for more comfortable. >> If I stopped I'd have no reason to text. It's abject, and I know it.
  prompts:
  - You're still looking after him.
  - Why help him with his flat?
  - Is that your job now?
  after: 5bf11edf
- text: I did it to his face, yes, while he was describing it. He actually said, "You're doing it now." And I said, "Am I? How interesting." >> He shut his eyes. I think that's when he really left, and I felt it go.
  prompts:
  - So you went cold even as he said it.
  - You did the very thing he was describing.
  - Did you notice you were doing it right then?
  after: 4be57a6f
- text: When it comes in assembly I look hard at the fire notice and glare at a Year Eight. They think I'm very strict about posture. >> It's like having a tune on the brain, only it's two words. It wears me out.
  prompts:
  - What do you do when it comes in assembly?
  - How do you carry on with that in your head?
  - What happens when you think it?
  after: 993341c8
- text: It stops in rehearsal, mostly, and for the hour I'm dancing. Then I come out to the car park and there it is, waiting by the car like a dog. >> I'm almost glad to see it. It's the last of him I have.
  prompts:
  - So it's with you all the time.
  - Is there anywhere you don't think it?
  - Does it ever stop?
  after: 993341c8
- text: Being ready would mean I'd stopped expecting him. I'd be a woman who lives alone, and not one who's been left for a bit. >> It's a perfectly good thing to be. I just can't get my arms into it yet.
  prompts:
  - What would being ready mean?
  - What would you be accepting?
  - What would it mean to fit it?
  after: 3972f0d0
- text: She had such a good time. She loved people violently and told them, and when she was hurt, it was over by tea. Nothing was ever left in her overnight. >> I've been so much better behaved and so much less happy. I do miss her.
  prompts:
  - What did you like about her?
  - She sounds wonderful.
  - What's good about her?
  after: 04e2db70
- text: It's all those big plain men, breathing together, making something so tender. One caught me outside Marks at Christmas, and I had to pretend to be reading a bus timetable. >> I didn't quite go. It was the nearest I'd come, until your wardrobe.
  prompts:
  - What is it about brass bands?
  - Why brass bands?
  - When did a band last get you?
  after: 04e2db70
- text: I was brought up to think wanting attention was a sort of stealing. So I went into a profession where you get it legally. But it's always for someone else's lines. >> I'd like some just for coming in. That feels a shocking thing to say.
  prompts:
  - Is it wrong to want attention?
  - What's bad about wanting a lot of attention?
  - Did you get enough?
  after: 04e2db70
- text: For two days I teach like an answering machine and eat standing up. I go over what he said for hidden meanings, and there aren't any, he's Adrian. >> By the third day I'm nearly level, and he texts. I'm so tired of the stairs.
  prompts:
  - What are the two days like?
  - What does no use look like?
  - How do you get through them?
  after: f68a898f
- text: It isn't worth it, on paper. One hour for forty-eight. I'd be very severe with a sixth-former who was doing that with a substance. >> But it's such a good hour. I'm ashamed how much I look forward to it.
  prompts:
  - Is the hour worth the two days?
  - Does that trade make sense?
  - Would you be better off not seeing him?
  after: f68a898f
- text: The high is thinking it went well. That he lingered, that he noticed my hair, that it can't be long now. I go round the house like someone who's had a recall. >> Then it dawns on me there's no part. It's the same fall every time.
  prompts:
  - What's the high about?
  - What are you hoping in that hour?
  - Why high?
  after: f68a898f
- text: Without it there'd be nothing to get the good coffee in for. The weeks would just go on, with no handrail, all the way to the end. >> I know people build other things. I can't see them from here, and it's frightening.
  prompts:
  - What would be there without it?
  - What are you frightened of exactly?
  - What would the fortnight be like with no visit?
  after: 8a306df0
- text: It is crumbs. I'd say so to anybody. But I've always been good at making a little go round and telling everyone I've eaten. >> I'd like a whole dinner, some time, from someone. It makes me want to cry, saying so.
  prompts:
  - Do you deserve more than half an hour?
  - Is that enough for you?
  - You're living on crumbs.
  after: 8a306df0
- text: One said he felt he was always being shown round. The other said I was the nicest person he'd ever met, and he couldn't stand it any longer. >> I thought they were unusually odd men. It's chilling to lay the three side by side.
  prompts:
  - What did they say when they left?
  - Why did those relationships end?
  - Did they give the same reason?
  after: 300f3cbd
- text: I was dreadfully hurt, both times. I lost a stone over the first and was complimented on it. Then I did a reading at his wedding. >> I don't think I've ever finished with either. They're all still in there, like coats on a bed.
  prompts:
  - Were you hurt when they went?
  - Did you grieve those ones?
  - How did you really feel about them leaving?
  after: 300f3cbd
- text: What I do is get hurt about eighteen months in, over something small, and not say. And then I begin leaving, so slowly that they think it's their idea. >> So I've never really been left, I've only been overtaken. That's a horrid thought.
  prompts:
  - What do you make of the pattern?
  - What's the common thread?
  - What do you think you do?
  after: 300f3cbd
- text: A little trouble might be saying which film I want. Or that I'm cold, while there's still time to shut the window. One needn't begin with shoes. >> It sounds so mild. I feel like a nun planning a spree.
  prompts:
  - What would giving some trouble look like?
  - How could you start being a bit of trouble?
  - What's a small trouble you could give?
  after: fc10536e
- text: If it's a habit, it was learned, and I teach people out of habits all day. I once cured a boy of saying "basically". A fate one just has to wear. >> It's rather more work than being doomed. But I feel a bit of colour coming back.
  prompts:
  - What difference does it make if it's a habit?
  - Why does that matter?
  - What's hopeful about that?
  after: fc10536e
- text: I do the speech to the taps, with gestures, and get water on the floor. Then I mop it up and send her a nice email about the desks. >> It all goes down the plughole, more or less. I get out feeling boiled and no better.
  prompts:
  - What do you do with the seething?
  - Where does it go after the bath?
  - Does it get you anywhere?
  after: fb686f81
- text: I've never seethed in company. Bea would adore it, she'd bring crisps. It might even turn into something one could use, with another person there. >> On my own it just goes round. I feel rather wistful for a fellow seether.
  prompts:
  - What would it be like not to be alone with it?
  - Could you seethe with someone?
  - Who could you be angry in front of?
  after: fb686f81
- text: I see her shoulders go up. It's possible they go up for everybody, she has to ask people for things all day. I've never watched her do it to anyone else. >> I might, this week. It would be odd to find it wasn't about me.
  prompts:
  - Is she really bracing, or do you expect it?
  - What do you actually see?
  - Could that look mean something else?
  after: f4c9c615
- text: I first saw it on a teacher, when I was nine. She took a step back. I've been able to spot the beginnings of that step ever since, at any distance. >> I'll do anything to head it off. It still makes me feel like something dangerous.
  prompts:
  - Where have you seen that look before?
  - Who first braced like that?
  - Does that look remind you of someone?
  after: f4c9c615
- text: If I let her brace, she'd just be a woman with tense shoulders for a moment. And then I'd say something perfectly civil, and they'd come down. >> I've never stayed for the coming down. It makes me feel sick, and curious.
  prompts:
  - What if you let her brace?
  - Could you stand it for a few seconds?
  - What would happen if you didn't rescue her?
  after: f4c9c615
- text: I do love it. There's a boy playing the dentist who hadn't spoken above a mutter since Year Seven, and now we can't get him to stop. >> It's the one place I'm never pretending. I feel quite different, just mentioning it.
  prompts:
  - You light up talking about them.
  - You really care about this show.
  - What do you love about it?
  after: c7037e63
- text: The canteen's a nightmare. We can't start till the floor's dry, and the fridges hum in B flat. The children have been angels about it. >> One of them asked why I hadn't said no. I felt about an inch high.
  prompts:
  - How are rehearsals going in the canteen?
  - What's it like without your studio?
  - Has losing the studio hurt the show?
  after: c7037e63
- text: I'm the little man who keeps feeding it, obviously. A drop here, a lunch duty there, anything for a quiet life. It ends with his being eaten. >> I chose it for the tunes. It's rather unnerving, what one picks.
  prompts:
  - A plant that has to be fed and is never satisfied. Does that ring any bells?
  - Do you identify with anyone in it?
  - Which character are you?
  after: c7037e63
- text: It feels like admitting I've been wearing your dressing gown. You've been shouted at all week without your knowledge, and you look so unharmed. >> I'm waiting for you to be wounded, so I can take it back. It's odd that you aren't.
  prompts:
  - How does it feel to tell me I've featured?
  - What's rude about it?
  - What do you expect me to do?
  after: 0264c150
- text: You do have to matter, to get in. I don't take just anybody round the ring road. It's mostly family. >> I hadn't thought of it as a compliment. It makes me feel rather exposed, and fond.
  prompts:
  - I'm glad I mattered enough to be shouted at.
  - It sounds like I deserved it.
  - I'm honoured to be in the cast.
  after: 0264c150
- text: Bea wouldn't, nor Dad. Fran, probably not, she'd forget by the stairs. There's a deputy head who certainly would, and would call it a concern. >> That's three to one. I'd been assuming it was unanimous, and I feel rather foolish.
  prompts:
  - Who wouldn't hold it against you?
  - Who would go in the safe pile?
  - Can you sort a few people now?
  after: f310f8d7
- text: I could try something very small on them and watch. Disagree about a biscuit. The safe ones will argue back, and the others will go quiet and remember it. >> It's like testing ice. At least I'd be near the edge if it went.
  prompts:
  - How would you tell them apart?
  - What signs would you look for?
  - How could you find out safely?
  after: f310f8d7
- text: You were in the safe pile, then you spent a week in the other, and at present you're in my hand. I'm inclined to put you back. >> I've never moved anyone in that direction. It makes me a little nervous.
  prompts:
  - Which am I?
  - Would I hold it against you?
  - Which pile have you put me in?
  after: f310f8d7
- text: I tell them a pause belongs to whoever doesn't fidget. Breathe out, keep your feet still, and let the other person wonder. It always feels three times as long as it is. >> It's excellent advice. I'm annoyed to find it applies.
  prompts:
  - What do you teach them about pauses?
  - What would you tell a pupil?
  - How do you hold a pause?
  after: bfd69a6e
- text: I wasn't wrong. It was unfair, and I said so, accurately, at nine. It's the last time my feelings and my mouth were in complete agreement. >> I'd like to go back and second the motion. It makes me tearful, and rather proud of her.
  prompts:
  - Were you wrong?
  - Was it unfair, what happened?
  - What would you tell her now?
  after: b5021ba4
- text: I still do. If I'm hurt and the other person looks calm, I conclude I've made a mistake. You looked so calm last week that I nearly apologised. >> I don't trust a feeling until someone's countersigned it. That's a lonely way to bank.
  prompts:
  - Do you still assume you're wrong when you're hurt?
  - Does that happen now?
  - Did you think that last week?
  after: b5021ba4
- text: I know because I've had those hands myself, on a steering wheel. It came to me one day on the ring road. I looked down and they were hers. >> I had to pull into a garage. All those years I'd thought it was shame.
  prompts:
  - What makes you think so?
  - How do you know she was raging?
  - When did you work that out?
  after: 54f5081a
- text: If she'd shown it, I'd have known I was worth being furious over. We could have been livid together, and then had chips. >> I'd be a different woman. It grieves me that it was all there, a foot away.
  prompts:
  - What would it have meant to see her rage?
  - What if she'd shown it?
  - What difference would it have made?
  after: 54f5081a
- text: I might ask, one day. "Were you angry, Mum, about the tree?" She'd know at once what I meant. She's never needed the context. >> I think she's been waiting twenty-seven years to be asked. It terrifies me.
  prompts:
  - Could you ask her?
  - Would you ever talk to her about that day?
  - Might she tell you now?
  after: 54f5081a
- text: When it stops me, everything that was coming up simply turns round and goes back down, like people who've found the shop shut. And I say something about the gravy. >> It doesn't even hurt till later. I'm so well trained it's frightening.
  prompts:
  - What happens in you when it stops you?
  - What does it feel like to be stopped?
  - What do you do when you see it?
  after: ad73a8f4
- text: I have got it, I'm afraid. I use it on Year Nine, and on myself, from the inside. I caught it in a shop window once, when I'd been about to feel something. >> She needn't even be present. It's very economical, and rather bleak.
  prompts:
  - Do you have the eyebrow too?
  - Do you use it on yourself?
  - Have you inherited it?
  after: ad73a8f4
- text: I've never mentioned the soup. I wash the tub and leave it on her step, and it comes back full. It's like corresponding with a spy. >> I could put a note in the tub. My heart's going at the very idea.
  prompts:
  - Have you ever thanked her for it?
  - Could you mention the soup?
  - What if you referred to it?
  after: fb8fba1f
- text: When I see the tub I generally have to stand in the porch a moment. She's driven over the river and not rung the bell, so I shan't have to be seen. >> It's still warm, sometimes. I must just miss her, and it makes me ache.
  prompts:
  - What's it like finding it there?
  - How do you feel when you see the tub?
  - Do you eat it?
  after: fb8fba1f
- text: One thing would prove there's somebody in there who's been having it all too. I shouldn't be the only soft one, I'd just be the one who's worse at hiding. >> I'd take it out and look at it for years. I feel greedy for it.
  prompts:
  - Why would one thing mean so much?
  - What would it give you?
  - What would you do with it?
  after: f7582c3b
- text: I pictured a girl and then a boy, both noisy. Mostly I pictured the backs of their heads, in the bath, and shouting up the stairs about shoes. >> It was never anything grand. It hurts that I know them so well.
  prompts:
  - What did you imagine, when you pictured them?
  - Tell me about the children you wanted.
  - What did you dream of?
  after: 56567fba
- text: I've carried it like a hot dish with nowhere to put it down, going from room to room, saying "Mind your backs" and smiling. >> You're the first flat surface I've come to. My hands are still shaking.
  prompts:
  - How have you carried that alone?
  - That's a long time to keep it secret.
  - What's it been like, hiding that?
  after: 56567fba
- text: He was waiting too, yes. Two people holding the same door for each other for five years. It would be a very good sketch. >> I can't do it as one. It's the only thing that's ever happened to me that I can't.
  prompts:
  - So he was waiting for you, too.
  - You were each waiting for the other.
  - He was being careful of you.
  after: 8118f495
- text: If I'd fallen down he'd have known. It would have told him everything, without my having to ask for a thing. My knees offered, and I overruled them. >> I think I've been about to fall ever since. I'm very tired of not.
  prompts:
  - What if you had fallen down?
  - Could you let yourself fall now?
  - What would falling have said?
  after: 8118f495
- text: I said it because the other answer would have killed us both, there in the hall, with the van outside. And it was what the line called for. >> I denied them, you see. Out loud. I feel I owe those children an apology.
  prompts:
  - Why did you say that?
  - What made you agree with him?
  - A mercy?
  after: 990ded0f
- text: I was in shock, I suppose. One doesn't blame people for what they say under a bus. I'd forgive anybody else before they'd finished telling me. >> I can't get it to apply. But it helps to have it suggested.
  prompts:
  - Can you forgive yourself for that?
  - You were in shock.
  - What else could you have done, in that moment?
  after: 990ded0f
- text: When Ada lies down in a shop I stand guard over her like a steward. People tut, and I think, don't you dare. It's the finest acting I see all week. >> I'm so envious I could join her. It makes me fierce and soft at once.
  prompts:
  - What's it like watching her do that?
  - Do you envy her?
  - How do you feel when she lies down?
  after: 0b078b3a
- text: She's me exactly. Mum's noticed, I've seen her notice. She watches Ada roar with the oddest look, and so far she hasn't said a word. >> I don't know if she's mellowed or she's sorry. I hold my breath every time.
  prompts:
  - Does she remind you of yourself?
  - Were you like that?
  - Do you see little Simone in her?
  after: 0b078b3a
- text: I get down on the floor and say, "That's very bad, isn't it," and wait. She goes right to the end and then wants a rice cake. >> So I do know how it's done. It's strange to be able to give what I've never had.
  prompts:
  - What do you do when she's upset?
  - How do you comfort her?
  - Do you tell her to stop?
  after: 0b078b3a
- text: If they said that, it would be official that I'd done it to myself. I'd have the date. I'd be able to work out which scarf I was unwrapping at the time. >> I think I'd survive the news. It's the blame I'm frightened of.
  prompts:
  - And if they did say that?
  - What would that mean to you?
  - Could you bear to hear it?
  after: 9bcba453
- text: I can picture it quite well. A great deal of washing, and being too tired to be charming. Somebody small, roaring, in Adrian's half of the bedroom. >> It frightens me, and it's the only picture of the future with any noise in it.
  prompts:
  - How does it feel to imagine doing it alone?
  - Can you picture it?
  - What would that life be like?
  after: 769f6df5
- text: At two it doesn't count. It's like eating from the fridge. If I read it at four in the afternoon, with a pen, I'd be a person who was considering it. >> I might try one page on Saturday. I feel quite faint.
  prompts:
  - Why only at two in the morning?
  - Could you look at it in daylight?
  - What would it be like to think about it by day?
  after: 769f6df5
- text: Mum would be silent for a day, on account of the neighbours. Then she'd arrive with a steriliser and never go home. Dad would just cry. >> They'd love it to distraction. I've never let myself think that far, and it's undone me.
  prompts:
  - What would your mother say?
  - How would your family react?
  - Would your parents support you?
  after: 769f6df5
- text: As a mother she was superb, in the way a good hospital is. One was never cold, late or unprepared. One just didn't like to ring the bell. >> I've never doubted she'd die for me. I'd have liked her to sit on the bed.
  prompts:
  - What was she like as a mother?
  - What was it like being her daughter?
  - Was she warm with you?
  after: 8a7cb8fa
- text: I'm told I'm her image. I have the back and the voice. The difference is that I think with her it goes all the way through, and with me it's icing. >> Unless it's icing with her too. That's a thought I can't stay with for long.
  prompts:
  - Are you like her?
  - Do you take after her?
  - Do you want to be like her?
  after: 8a7cb8fa
- text: His little girl's Ada, she's two, and I have her on Saturday mornings. She calls me Moan, which is the best she can do and rather perceptive. >> I'm besotted. I'm always a bit quiet after I've handed her back.
  prompts:
  - What's it like that he has a child?
  - How is it being an aunt?
  - Tell me about his little girl.
  after: 49f02de9
- text: It comes up when I stop. Red lights, the kettle, the bit after the bell when they've all gone. It's like a floor that's only there when the furniture's out. >> So I keep a lot of furniture. It's tiring, all the same.
  prompts:
  - When does it come up?
  - When do you notice it most?
  - What brings it to the surface?
  after: 4f13054d
- text: Nobody knows I'm sad. I'm thought to be blooming. Two people have asked what I'm using on my skin. >> It's odd to be so miserable and get such good notices. It makes me feel like a ghost.
  prompts:
  - Does anyone know you're sad?
  - Do you show it to anybody?
  - Who sees the underneath?
  after: 4f13054d
- text: If it agrees first, I'll have to go back and say, "I answered too quickly." I could do it by email, to begin with, with my eyes shut. >> It would still count, wouldn't it. That makes it feel less all-or-nothing.
  prompts:
  - What will you do if it does agree first?
  - Could you go back and change it?
  - What's plan B?
  after: 0feadba7
- text: I don't join in because somebody has to keep watch. And I once tried, lying on the studio floor, and felt something start to come up, with thirty of them there. >> I've walked round with the tambourine ever since. It's safer, and I do feel left out.
  prompts:
  - Why don't you join in?
  - What stops you doing it with them?
  - What would happen if you did?
  after: bca9808a
- text: Doing it myself, I notice I haven't breathed below the collarbones since about October. There's a whole downstairs. >> It's rather cold and full of things under sheets. I feel wobbly, but I'd like to look round.
  prompts:
  - What's it like to be the one doing it?
  - How is it, joining in now?
  - What do you notice?
  after: bca9808a
- text: I'd like to stay wobbly a moment longer, if you'll not remark on it. It's like a loose tooth. I want to see how far it goes. >> Quite far, apparently. I'm frightened, but not of you.
  prompts:
  - Is it okay to be wobbly here?
  - Shall we stay with the wobble?
  - Do you want to stop or carry on?
  after: '53593708'
- text: Nothing stops me, except that I've been so sunny at her for five months that she'd think I had been kidnapped. I'd have to explain the sun. >> But I could. I have a foul mood in stock most evenings.
  prompts:
  - What stops you doing that now?
  - Could you ring her in a foul mood this week?
  - Do you need to wait for a miracle?
  after: e7577b63
- text: I'd say, "I hate everyone and my feet hurt," and she'd say, "Ooh, who first?" And we'd go through them until the baby woke. >> We used to, at twenty. It makes me homesick just doing the voices.
  prompts:
  - What would you say in the foul mood?
  - What would that call sound like?
  - How would it go?
  after: e7577b63
- text: She'd be overjoyed because she's always the one in a heap. She once said being my friend was like being a permanent outpatient. She'd love a turn at the desk. >> I've been depriving her, really. I'd thought I was being generous.
  prompts:
  - Why would she be overjoyed?
  - What would it mean to Bea?
  - Does she want that from you?
  after: df787c17
- text: It does suggest that a bad mood can be a sort of present. It says, I trust you to still be here. I'm always so pleased when people bring me theirs. >> I've been turning up empty-handed for years, with all my lovely manners. That's a strange thought.
  prompts:
  - So your bad moods could be a gift.
  - What does that say about being too much?
  - Does that change how you see it?
  after: df787c17
- text: The five went last Thursday. I'd tried something new in here, and it didn't go as I'd hoped, and I've been back on the old model since. >> It runs as well as ever. That's what's so discouraging.
  prompts:
  - What happened to the five?
  - Why has it dropped?
  - What changed in the last fortnight?
  after: 59f97bda
- text: I don't want it. It's a perfectly nice life, and I can see every day of it from here, like a corridor. Even the cats are only a succession. >> It makes me want to break something while there's time.
  prompts:
  - How does that future feel?
  - Is that enough for you?
  - Do you want that life?
  after: dc99099b
- text: Being the favourite gets me a lot of cards. I'd trade the whole drawer for one person who found me a bit much and came round anyway. >> I hadn't known that till I said it. It feels like a decision.
  prompts:
  - Is being the favourite worth it?
  - What do you get from being everyone's favourite?
  - What would you trade it for?
  after: dc99099b
- text: Funnily enough because I tell about forty lies a day, all of them kind. I'm like a vegetarian who works in a butcher's. >> I do mind. It's a low, steady shame, like a pilot light.
  prompts:
  - Why funnily enough?
  - Do you live by telling the truth?
  - What's it like to value truth and hide so much?
  after: f84df282
- text: I seem to have left myself off the register. I'd go to the governors for any child's right to be a nuisance. Mine lapsed at nine, and I never appealed. >> It isn't fair, is it. That word still makes my foot want to go.
  prompts:
  - Are you allowed to take up space?
  - Does that go for you too?
  - Is it fair, how you treat yourself?
  after: f84df282
- text: This week I could tell one person one true thing that isn't flattering to either of us. And let it take up as much room as it takes. >> It'd be nice to agree with myself for once. I feel a little taller, thinking of it.
  prompts:
  - What would living by those values look like this week?
  - How could you be more truthful?
  - What's one fair thing you could do for yourself?
  after: f84df282
- text: Behind the smile my face would like to go straight down, like a blind. It's not tragic, it's just extremely tired and a bit cross. >> I can feel it back there, waiting for everyone to leave. It's a strain.
  prompts:
  - What's the smile covering?
  - What's behind the smile?
  - What would your face do without it?
  after: 808f0671
- text: There. That's it off. It feels as though I'm being very rude to you, or about to be sick. >> You look just the same. It's most peculiar, my cheeks are buzzing.
  prompts:
  - Could you let it drop for a moment?
  - Try not smiling, just for a second.
  - What happens if you stop?
  after: 808f0671
- text: I should like someone to say that to me, more than I can tell you. "You can take it off now." And then hold out a hanky and not look away. >> It's a very silly song. I can't get to the end of it even in my head.
  prompts:
  - Have you ever let anyone?
  - Is that something you long for?
  - Would you like someone to say that to you?
  after: 916f53ee
- text: You came in a little early, that's all. I was in the middle of something, and now I can't find it, so I'm saying lovely. >> It's good of you to notice. I'd have kept it up till five.
  prompts:
  - Did I say something that hurt?
  - What just happened?
  - Have I missed something important?
  after: '62751263'
- text: You'd like me to go on about it. How confusing. I'd understood that going on about it was what we were moving away from. >> I've packed it all up now, you see. It's rather cross-making to be asked for it again.
  prompts:
  - I'd like you to go on about it.
  - You can go on about it as much as you want.
  - Being strong doesn't mean you can't talk about it.
  after: 0ce7fc6c
- text: There may be a very slight edge. I didn't think it showed. I'm generally able to agree with people so hard that they don't notice they've been hit. >> It's disconcerting to have you rub your arm. I feel I've been found with the weapon.
  prompts:
  - Absolutely right? That sounds too agreeable.
  - I don't think you really agree with me.
  - Is there an edge in that?
  after: 0ce7fc6c
- text: If nothing's wanted I shall have to stand here as I am, like someone who's come to the wrong rehearsal. It may be rather a long wait. >> I can feel myself scanning you for clues. It's quite panicky, not finding any.
  prompts:
  - I don't want to give you a script.
  - What if there's nothing wanted?
  - There's no right thing to bring.
  after: 8e33cf70
- text: I'd guessed you wanted the brave one, making progress. A little wry, a little wiser, off your books by summer. I've been doing her since I came in. >> I thought she was going rather well. It's lonely in here, though.
  prompts:
  - What script do you think I want?
  - What have you guessed I'm after?
  - What part are you playing for me today?
  after: 8e33cf70
- text: Left to myself I might bring last week back, and ask what you meant by it. That's just the sort of thing I mean. >> There, it's half out of the bag. I feel rather sick.
  prompts:
  - What would you bring, left to yourself?
  - What's the wrong thing you might bring?
  - What would you say unscripted?
  after: 8e33cf70
- text: You've noticed. That's all it was for, you know, the whole week. The fortnightly, the jacket, the being so nice. >> I don't need anything else done. I feel as if I'd been put down after being carried a long way, the wrong way up.
  prompts:
  - I've noticed now, and I'm sorry.
  - I hear you. I hurt you.
  - Thank you for telling me. I'm sorry I missed it.
  after: 72ccbad9
- text: I left clues all over the place. I went five minutes early, I didn't confirm till this morning, I said "absolutely" twice. By my standards it was a brick through the window. >> I do see that it mightn't have read from the stalls. It's a relief to use words.
  prompts:
  - What did you do to make me notice?
  - How were you trying to show me?
  - Did you leave me clues?
  after: 72ccbad9
- text: The bow's so that nobody's left wondering whether they did all right. I review everybody on the way out. It's a sort of tip. >> And it means I've had the last word, so I can't be sent off. I do cling to that.
  prompts:
  - What's the bow for?
  - Who is the bow for?
  - What does saying it's been marvellous do?
  after: a85edbd2
- text: It would be enough if she didn't correct it. If she just said, "No," and took the next glass. I don't need the lap, to begin with. >> We'd both know it had been said. I think I could live on that for a month.
  prompts:
  - What would you want her to do?
  - What are you hoping for?
  - What would be enough?
  after: 9fd90143
- text: If I get the eyebrow, I'll try to stand under it and not take it back. Then I'll go and sit with Dad, and tell you on Thursday. >> It would hurt like anything. But I'd have gone first, and that would be mine.
  prompts:
  - What if she tells you to buck up?
  - How will you cope if it goes badly?
  - And if you get the eyebrow?
  after: 9fd90143
- text: I believe the crossness is for you, since you're the only one here. It's about last Thursday. It's been following me about all week, waiting to be introduced. >> It's got hotter for being pointed at. I feel dreadfully ill-mannered.
  prompts:
  - Who is the crossness for?
  - Is it with me?
  - What are you cross about?
  after: cb8e280b
- text: The heat wants to say, "Oi." That's the whole of its vocabulary. It would also quite like to kick the leg of your table. >> I'm letting it sit there, for now. It's rather companionable, like a hot brick.
  prompts:
  - What does it want to do?
  - If the heat could speak, what would it say?
  - Can you let it be there?
  after: cb8e280b
- text: It's much older than Adrian. He's only the top layer. Further down it's wearing ankle socks. >> It doesn't seem to want anything done. I think it's just glad to be sat with.
  prompts:
  - How old is the sorrow?
  - Is it all about Adrian?
  - How long has it been there?
  after: f88a5955
- text: I can stay with it, I think. It's like standing in the sea up to one's neck. So long as nobody splashes, it holds one up, rather. >> I'd always thought it would close over my head. I feel very quiet.
  prompts:
  - Can you stay with it?
  - We can just let it be big.
  - There's room for it here.
  after: f88a5955
- text: Something nice would have given me a thing to be, and I'd have had to go and be it. As it was I could just stay where I'd fallen. >> Nobody's ever left me there before. It's the most looked after I've felt in years.
  prompts:
  - What would something nice have done?
  - Why does that matter so much?
  - What did the quiet give you?
  after: 41684c0b
- text: I could see you wanting to. Your mouth went. I thought, here it comes, and then you swallowed it, for me. >> I know what that costs, I do it all day. I'm very touched.
  prompts:
  - It was hard not to.
  - I wanted to, and I stopped myself.
  - I nearly did.
  after: 41684c0b
- text: A real ending would have me saying I'll miss it, and that one or two things annoyed me, and crying on your stairs. And no plant. >> I've never had one like that with anybody. I'd be rather proud to.
  prompts:
  - What would a real ending look like?
  - How would you like to end here, when it's time?
  - What would you do instead of the plant?
  after: 3d242d4d
- text: Behind the plant I'm generally either heartbroken or livid. The bigger the plant, the worse it was. My last head of department got a small tree. >> She was so moved. I felt I'd buried something in it.
  prompts:
  - What's hidden behind the plant?
  - What don't you say at endings?
  - What do you really feel when things end?
  after: 3d242d4d
- text: It was there long before Adrian left. I think since I was about nine. He only took away the furniture that was standing in front of it. >> I'd thought it was just what being a person felt like. It's strange to give it a name.
  prompts:
  - How long is a long time?
  - When did the sadness begin?
  - Was it there before Adrian left?
  after: 5fe821ed
- text: Saying it simply is like putting down the shopping. There's a red line across my fingers, and I can't think why I didn't do it sooner. >> I keep expecting to add something. There isn't anything, and that's restful.
  prompts:
  - What's it like to say it so simply?
  - How does it feel to tell me that?
  - You said that without a joke.
  after: 5fe821ed
- text: Cracked is how it felt. A good plate, that's been in the family for years. And "finally" because I always suspect people are waiting to see if I will. >> I don't suppose you were. It's my own word, and it's not a kind one.
  prompts:
  - Is that how you see it, cracking?
  - Why cracked?
  - Finally? As if we'd been waiting?
  after: 5042d63e
- text: You didn't think of it as cracking. I'd like to know what you did call it, and I'm afraid to ask. Something with fewer pieces, I hope. >> It helps to have the mugs taken away. I feel a bit less like gossip.
  prompts:
  - That isn't how I think of it.
  - Nobody said that about you.
  - I thought of it as you trusting me.
  after: 5042d63e
- text: You weren't waiting. Then I'll come back from the ring road, if I can find somewhere to turn. I'd like to just sit, so long as I know that's what we're doing. >> It only needed saying. It's a quite different silence now, and I feel warmer.
  prompts:
  - I wasn't waiting for that. We can just sit here.
  - You don't have to pull yourself together.
  - No, I wasn't waiting for you to recover.
  after: d24020c9
- text: You can tell it's gone wrong when I start looking pleasant. If I'm frowning at the carpet, leave me. If I smile at the window, say my name. >> I've never given anyone the instructions. I feel like an appliance, in a nice way.
  prompts:
  - How can I tell when a silence has gone wrong?
  - What should I do when you go?
  - How do I fetch you?
  after: d24020c9
- text: Winded as in walking into a glass door. It was perfectly clean and well meant, and I'd thought it was open. >> One stands there holding one's nose, saying how silly. I was rather hurt, actually.
  prompts:
  - Winded, as if I'd hit you?
  - Why winded?
  - That doesn't sound like a compliment landing.
  after: 262f7b4a
- text: Flattered is what one's supposed to be, so I put it first. I can't say I've found any when I've looked. >> It's mostly the other thing. I feel ungrateful, admitting it.
  prompts:
  - Were you really flattered?
  - Is flattered the true word?
  - Naturally?
  after: 262f7b4a
- text: The real version generally begins, "Actually, since you ask," though they haven't. Then it's what I minded, in order, with what they should have done instead. >> It's very clear and fair. It's such a pity nobody's ever heard it.
  prompts:
  - What's the real version?
  - What do they get at midnight?
  - What do you say to them?
  after: 0044ec34
- text: You'd be due one tonight, yes. It would start, "About last week." I suppose I could save us both the late night. >> It's much harder with you looking at me. At midnight you're more of a shape.
  prompts:
  - Will I get one tonight?
  - Could I have the real version now?
  - What would my midnight version be?
  after: 0044ec34
- text: Thank you. Then I'm not all right, and you know, and that's where it lives. I can go and be delighted for a week on that. >> It's like leaving a dog with someone kind. I feel awful, and I can get to the door.
  prompts:
  - I know it, and I'll keep it here.
  - You don't have to be all right about it.
  - It's safe here until next week.
  after: c218dc12
- text: It does touch something of my own. More than I can begin on with my coat on. Let's say it isn't only that he's moved on. >> I'd like you to ask me again, with a whole hour. I'm frightened of it already.
  prompts:
  - Does it touch something of your own?
  - Did you want a baby?
  - Why does the baby hurt so much?
  after: c218dc12
- text: I needn't be delighted, I suppose. I could be civil. I could say, "That's big news," which commits one to nothing. >> It would save a good deal of blood. I'd feel very daring.
  prompts:
  - Do you have to be delighted?
  - Could you be less than delighted with someone?
  - What if you didn't perform it?
  after: 480fc51c
- text: Bea could be a second place. She'd say something unrepeatable about him, and I'd not have to defend him, for once. >> I'd like to hear it, actually. That's the first warm feeling I've had since yesterday.
  prompts:
  - Could there be a second place?
  - Could Bea know too?
  - Who else could you not be all right with?
  after: 480fc51c
- text: If he knew I minded, he'd have something of mine and I'd have nothing of his. At present we're level. We've both moved on, only one of us has. >> It's pride, and it's all I've got to wear. It isn't very warm.
  prompts:
  - But you do mind.
  - What's wrong with looking as though you mind?
  - Why mustn't he know you mind?
  after: 80f1c6a6
- text: As long as he has the key, he could come in. At any time, in the night, having thought better of it. I leave the chain off. >> I've never told anyone about the chain. It makes me feel about a hundred.
  prompts:
  - What does the key mean to you?
  - What's the key keeping open?
  - As long as he has it, what?
  after: 80f1c6a6
- text: I leave it out because if it's true, I could have been objecting all along. It's much more comfortable to have had no choice. >> One doesn't like to find the cage was only on the latch. It makes me feel rather ill.
  prompts:
  - Why do you leave it out?
  - What would it mean to keep it in?
  - What's uncomfortable about that evidence?
  after: fc2929bd
- text: I don't know if it would work for me, I've never sent myself in. I could try something small, in the same voice. The voice doesn't know who it's for. >> That's rather clever. I feel I might slip it past myself.
  prompts:
  - Would it work if it were for you?
  - Could you test it on your own behalf?
  - What if you objected for yourself?
  after: fc2929bd
- text: I'd say, "I know. I'm sorry, I put you in there and I forgot to come back. Get your things." She'd make me wait, naturally. >> But she'd come. I can feel her on the stairs, stamping.
  prompts:
  - What would you say back to her?
  - Can you answer her?
  - Will you go and get her?
  after: 42083ea8
- text: She'd like it to be Mum. She'd settle for you. I've a nasty feeling it has to be me, and she doesn't trust me an inch. >> I can't blame her. It makes me cry, how long she's waited.
  prompts:
  - Who does she want to come?
  - Who should fetch her?
  - Can I come and get her?
  after: 42083ea8
- text: I was keen to get away from having been seen, I think. And from the remark that followed. The two together were rather more than I'd budgeted for. >> It wasn't you, exactly. Well, it was a little. I feel hot saying so.
  prompts:
  - What were you keen to get away from?
  - Why so keen?
  - Was it me you were leaving?
  after: 81ed6f0e
- text: You don't think it's nothing. No, well, nor did I, at one in the morning. I'd just got it down to nothing in time for today. >> It'll spring back up if you keep looking at it. I'm half hoping you will.
  prompts:
  - I'd like to hear about it, even if it's small.
  - It might be something to write in about.
  - I don't think it's nothing.
  after: 81ed6f0e
- text: I'm not better, no. I'm rather worse, and very clean. I'd been getting somewhere, and this week I seem to have gone back in. >> It's a relief not to have to show improvement. I'd been dreading letting you down.
  prompts:
  - So you're not better.
  - How are you, as opposed to the grouting?
  - Never mind the house, what about you?
  after: 6a1f8746
- text: I picture not being able to go in on Monday. Then not on Tuesday. And people saying, "Simone? But she was doing so well," and someone else directing my show. >> It's the being discussed in the past tense. I go cold at it.
  prompts:
  - What would no end look like?
  - What do you imagine would happen?
  - What's the worst you picture?
  after: 15f148ea
- text: I'd have to be seen wanting something and possibly not getting it. That's all dignity is, never being caught asking. I might part with a little, on approval. >> It's never once put the kettle on for me. I don't know why I'm so loyal.
  prompts:
  - What would it cost to let someone know?
  - Would you trade some dignity for company?
  - What if you gave up the dignity?
  after: 10481ceb
- text: You do know, now. And you've come, in the sense of not going anywhere. I'm not sure what I thought would happen next. >> It's very quiet, being come for. I'd expected more sirens.
  prompts:
  - I know now.
  - You've let me know.
  - Somebody knows today.
  after: 10481ceb
- text: It was a polite no, yes. Well spotted. I'd have written it, too, and brought it in, and we'd both have admired it. >> It's rather wonderful to be let off. I feel I might tell you what I do want.
  prompts:
  - That was a polite no, wasn't it?
  - I don't think the letter idea helps.
  - Shall we drop the letter?
  after: abf0b0f9
- text: I'm short of nerve, and of somebody on the other end. I need to say one clumsy thing to a live face and stay there while it lands. >> Anything I can do alone I've already done beautifully. That's what's so lonely.
  prompts:
  - If not words, what are you short of?
  - What's missing, then?
  - What do you need instead?
  after: abf0b0f9
- text: If he'd thought I mightn't manage, he'd have rung that night. He'd have asked someone to look in. I'd have been something he had to worry about leaving. >> As it was I was like a house with good locks. It hurts to have been so easy to go from.
  prompts:
  - What would he have done, if he'd thought so?
  - What did you want from him?
  - Why did you want him to think that?
  after: e64e210f
- text: I didn't manage, particularly. I stood in the hall till it was dark and then slept in my shoes. But there was nobody to see, so it didn't count. >> By Monday I was marvellous. I've never told anyone about the shoes.
  prompts:
  - Did you manage?
  - Have you been managing?
  - Were you all right that night?
  after: e64e210f
- text: There's a vacancy now, I think. It's never been filled, so there's no job description. Light duties, some tea, must be prepared to be told it's not necessary. >> I feel very shy, putting the card in the window.
  prompts:
  - Is there a vacancy now?
  - Would you like to advertise?
  - Could you let someone apply?
  after: 488e236d
- text: One or two tried. A woman in the English department touched my arm, and I asked so warmly after her hip that she forgot what she'd come for. >> I saw her off in under a minute. Then I felt utterly neglected.
  prompts:
  - Did anyone try?
  - Did people offer?
  - Who might have, if you'd let them?
  after: 488e236d
- text: I think she made me write it so there'd be nothing on my record. She knew what "aggressive" could turn into by secondary school. It was a sort of bribe. >> She pressed so hard on the envelope that it tore. I didn't understand, and I felt sold.
  prompts:
  - Why do you think she made you write it?
  - What was your mum trying to do?
  - Did she think you were in the wrong?
  after: 95251bcc
- text: It said, "Dear Mrs Pratley, I am sorry I was rude. I will be a very good tree." I drew a border. >> I've been writing it ever since, to everybody. That's rather a dreadful thought.
  prompts:
  - What did the letter say?
  - Do you remember the words?
  - What did you have to write?
  after: 95251bcc
- text: Now I'd write, "Dear Mrs Pratley, I was not rude, I was right. You owe me a pair of red shoes." And no border. >> Oh, that's nice. I can feel it all down my arms.
  prompts:
  - What would you write now?
  - What should the letter have said?
  - If you could rewrite it?
  after: 95251bcc
- text: The dread's because I'll actually have to do it, and mind how it goes. The false ones are free, I'm not really in them. >> So it's a good sign, like a tooth hurting when the feeling comes back. I still don't care for it.
  prompts:
  - What's the dread about?
  - Why does a real yes come with dread?
  - What are you dreading?
  after: 367b849b
- text: A false one comes at once and has an adverb. A real one takes a moment and sounds a bit sulky. Do keep checking, I can't always tell myself. >> It's nice to have someone else on the door. I feel less likely to be robbed.
  prompts:
  - How can I tell the difference?
  - Shall I keep checking?
  - What does a false yes sound like?
  after: 367b849b
- text: They looked more deserving because they looked awful. They'd not brushed their hair. I thought, that's how it's done, nobody's going to call that strong. >> I've never been able to look how I feel. It's like having no passport.
  prompts:
  - More deserving than you?
  - What made them more deserving?
  - Don't you deserve the time?
  after: 918d1a12
- text: The light looked so warm, and I'd just been in it. I thought, it's all going on in there without me, and I've used my turn. >> I felt like the little match girl, with a Micra. It was very bleak.
  prompts:
  - What did the light in the window mean to you?
  - What was it like, looking up here?
  - How did it feel to be outside?
  after: 918d1a12
- text: Properly wrong is when somebody's died, or hit you. Mine's only that a nice man went to live in Carrington. I feel I've come to Casualty with a feeling. >> It does hurt like something proper. I just can't get it to show on the X-ray.
  prompts:
  - Isn't yours properly wrong?
  - What would count as properly wrong?
  - Why doesn't your pain qualify?
  after: fae1d7c2
- text: I could have the full hour, as I am, without getting any worse first? It seems like being let in without a ticket. >> I'd like that so much I daren't look at it. My chin's starting.
  prompts:
  - You could have the full hour too.
  - I'd let you, too.
  - You don't need to be worse to be allowed to cry.
  after: fae1d7c2
- text: I could take back the pram. I could text, "I spoke too soon, I can't do that." He'd be mortified, he'd see it all at once. >> That's rather why I haven't. But I don't think I can stand in that shop.
  prompts:
  - Could you take back the pram offer?
  - Do you have to go pram shopping?
  - Could you tell him you can't?
  after: e869c050
- text: Thank you. Everyone else is going to say, "How do you feel about it?" in a bright voice. You've just assumed it's dreadful, and it is. >> I can feel it beginning to arrive, a long way off. I'm glad I'm sitting down.
  prompts:
  - I'm so sorry.
  - That's a terrible blow.
  - Oh, Simone.
  after: e869c050
- text: It has worked hard, poor thing. Five months without a day off, and nights. It clicks now when I say "absolutely". >> I'd like to give it a holiday. I feel quite sorry for it, which I suppose is for me.
  prompts:
  - That's a lot for one jaw.
  - No wonder it aches.
  - Your jaw's been working very hard.
  after: f5b3ff4f
- text: There, that's about a quarter of an inch. My lip's started going, you see. That's what it was sitting on. >> Nothing's fallen off. I feel like a very small child at a bus stop.
  prompts:
  - Could you let it go a little?
  - What if it loosened just a bit?
  - Try letting your mouth fall open.
  after: f5b3ff4f
- text: Mine go into the grouting, so I'm hardly in a position to talk. Between us we've the two cleanest houses in the county. >> I'd never thought of hers as the same thing. It makes me wonder what the sheets have been about.
  prompts:
  - Where do yours go?
  - Is that like your cleaning?
  - So you both put it into housework.
  after: '71903254'
- text: I'd have begun with his mother, and gone on to a wedding in Ludlow where he left me with an uncle for three hours. And ended with the thing I never say. >> It would have taken till Monday. I think he'd have stayed for all of it, that's the pity.
  prompts:
  - What would you have told him, once he sat down?
  - What was on the list?
  - What would you have screamed?
  after: 37fa1c2b
- text: I do wish I had. He'd asked, at last, in plain words, and it was the last bus. I stood there and buttered it. >> It was cheese and pickle. I've not been able to face one since.
  prompts:
  - Do you wish you had?
  - What if you had screamed?
  - Do you regret the sandwich?
  after: 37fa1c2b
- text: I could try her with something middling, and tell her the rules first. "I'm going to be sad and you're not to be sadder." It's only fair to give her the script. >> I've been failing her on an exam she's never sat. I feel rather bad about that.
  prompts:
  - How could you try her?
  - What would be a fair test?
  - Would you like to find out?
  after: 535a0a72
- text: She might just go quiet and say, "Go on." She does it with her boys, I've seen her. I've never given her anything serious enough. >> Then I'd have no excuse left. It's alarming, and I want it.
  prompts:
  - How might she surprise you?
  - What's the best that could happen?
  - What if she just listens?
  after: 535a0a72
- text: The grievance was very snug. I knew where everything was, and I was in the right in every room. One needn't risk anything, living there. >> I shall miss it a little. It's draughty out here, being on good terms for real.
  prompts:
  - What was the grievance like to live in?
  - Will you miss it?
  - What did the grievance give you?
  after: 6131b569
- text: I can keep it a bit? How civilised. I'd assumed that once you'd apologised I had to be out by noon. >> I think I'll stay cross till about Saturday, in a friendly way. It feels like a luxury.
  prompts:
  - You don't have to give it up yet.
  - You can still be cross.
  - My apology doesn't mean you have to be over it.
  after: 6131b569
- text: I'd say, "Fran, I said absolutely and I shouldn't have. I need the studio. The sports hall's free." And then hold on to something. >> It's three sentences. I feel as if I'd been asked to swim the Trent.
  prompts:
  - What would you say to her?
  - How could you un-say it?
  - What words would you use?
  after: 1174a7ad
- text: For the children I could do it tomorrow. They're dancing on chip fat. It's cheating, rather, but it would get me through her door. >> And I might slip in a word for myself while I was there. That makes me feel quite sly.
  prompts:
  - Would it be easier for the children's sake?
  - Could you do it for your pupils?
  - Don't the kids need the studio?
  after: 1174a7ad
- text: I've found nothing so far. You're leaning the same way, and your voice hasn't gone upholstered. If anything you seem more awake. >> It's very inconvenient for my theory. I feel like a customs officer with an empty suitcase.
  prompts:
  - What have you found, checking?
  - What do you see when you check?
  - Any signs that I like you less?
  after: d816d4d1
- text: It might be true of others. You're trained, of course, so you're hardly a fair sample. But Bea's untrained and much fonder of me. >> I suppose she's the next performance. I feel sick, in an interested way.
  prompts:
  - Could it be true of other people too?
  - Who else might stay if you complained?
  - Would you try it outside?
  after: d816d4d1
- text: Thank you. I know I'll have to, some time. I'd just like to be allowed to be stupid about it a little longer, with someone who knows I know. >> It's much easier to think about when nobody's pulling. I feel less like digging in.
  prompts:
  - I pushed that too fast.
  - You don't have to give it up.
  - Sorry, that was advice you didn't ask for.
  after: 3d0c0f0e
- text: I think I'd be ready if I'd once told him the truth. I can't stop seeing him while he still thinks I'm fine. It would be leaving the wrong person's name on the grave. >> So there's a conversation to have first. That's what I'm really putting off.
  prompts:
  - What would make you ready?
  - How will you know when it's time?
  - What would need to change first?
  after: 3d0c0f0e
- text: The hardest will be not looking after her. She'll make a little noise, and my whole body will want to say it didn't matter. >> I shall have to hold on to the radiator. I feel cruel already.
  prompts:
  - Which part will be hardest?
  - What worries you most about it?
  - Where might it go wrong?
  after: 8ca4b577
- text: Afterwards I shall want to send her six texts taking it back. I'll put the phone in the bread bin and have a bath. >> With luck she'll be at the door before it's run. I hardly dare hope for that.
  prompts:
  - What will you do afterwards?
  - How will you look after yourself after the call?
  - And when you've put the phone down?
  after: 8ca4b577
- text: On the stairs I don't do anything. I look at the meter cupboard. The hall light's on a timer, so after three minutes I'm in the dark, and I let it. >> It's the truest hour of my day. I dread it and I'd miss it.
  prompts:
  - What do you do while you sit there?
  - What goes on in that hour?
  - What's it like on the stairs?
  after: c0a007ad
- text: What gets me up is generally the cat, or pins and needles. I go up very briskly, talking, as if there were someone behind me with the luggage. >> Then I get in on my side without looking. It's a shabby little routine.
  prompts:
  - What gets you up in the end?
  - How do you finally go to bed?
  - What ends it?
  after: c0a007ad
- text: With my coat on I haven't strictly got home. I might still be going somewhere, or waiting for a lift. >> Once it's on the hook, that's the evening, and I'm in it by myself.
  prompts:
  - Why keep your coat on?
  - What's the coat for?
  - Why not take your coat off?
  after: c0a007ad
- text: The bee went in a matchbox, and I gave the address and wept till I was sick. Dad played "Abide with Me" on a comb. Then there was squash. >> I felt marvellous afterwards. I've never been so good at grief since.
  prompts:
  - What were the funerals like?
  - Tell me about a bee funeral.
  - What did you do at them?
  after: c0297e9a
- text: I used to think she disapproved. But she watched every one, right to the end, and lunch was only ever salad. >> I wonder now if she'd have liked to come. It makes my heart hurt.
  prompts:
  - What do you think your mum felt, at the window?
  - Why didn't she come out?
  - Did she disapprove?
  after: c0297e9a
- text: I never gave Adrian and me one. Seven years, and less ceremony than a bee. I could do with a matchbox and somebody in a hat. >> That's not altogether a joke. I'd like to be chief mourner, just for an afternoon.
  prompts:
  - Does anything need a funeral now?
  - Have you had one for your relationship?
  - What would you bury today?
  after: c0297e9a
- text: If it's only a feeling, I could have it when it comes, like a sneeze, instead of building my week round not. I'd get my evenings back. >> I might even read a book. It's a dizzying prospect.
  prompts:
  - What would that change?
  - What would you do differently then?
  - How would life be if it's only a feeling?
  after: ccd41b7e
- text: If nothing comes I'll have sat down for ten minutes, which is a first in itself. I mustn't start producing it, I'm quite capable. >> It's hard to have homework one can't be good at. It makes me fidget.
  prompts:
  - What if nothing comes?
  - And if you can't cry?
  - What if you just sit there?
  after: d691e1e4
- text: It isn't really Fran. She's just standing where the fear is. I look at a tired woman with a yoghurt and see a telephone call home. >> It's rather unfair on her. I feel I ought to learn her actual face.
  prompts:
  - Then what's stopping you?
  - If she'd take it well, what's the fear?
  - So is it Fran you're afraid of?
  after: a4588fec
- text: I'd feel guilty about whoever she robbed instead. It'd be that new boy in music, who can't say no either. But he'll have to have his own breakdown. >> That's the most selfish thing I've said in years. It's quite bracing.
  prompts:
  - How would you feel about her robbing someone else?
  - Would you feel guilty?
  - Is that your problem?
  after: a4588fec
- text: I could do it in the car, there's nothing to wipe but the mirror. Or put the cloths in the shed beforehand, like an alcoholic. >> It's come to something. I feel rather bereft at the thought of the shed.
  prompts:
  - Could you put the cloths away first?
  - How could you make cleaning harder?
  - Is there somewhere with nothing to wipe?
  after: cfaa0273
- text: I did catch myself. It's the first time I've seen it from the front, with my thumb actually over the button. I thought, oh, this is how it's done, this is the murder. >> It was so small and pleasant. It gave me a real fright.
  prompts:
  - So you caught yourself.
  - You noticed the pattern and did something else.
  - That was a real choice.
  after: 6e0c7cc5
- text: I'm gladder than I was in the waiting room. Ask me at ten to five, that's when it went wrong last time. >> But I'd rather be here being uncomfortable than at home being gracious. I'm fairly sure of that.
  prompts:
  - Are you glad you came, now?
  - How do you feel about having confirmed?
  - Was it the right decision?
  after: 6e0c7cc5
- text: It's all right, and I mean the ordinary all right, not the lovely kind. You came back for it in under a minute. Last time it took a week. >> We're getting quicker. I feel rather companionable about it.
  prompts:
  - I'm sorry, I did it again.
  - I rushed to praise you.
  - I'll try not to mark it.
  after: 956d737e
- text: Instead I'd like you to just hold it for a second, as if I'd passed you a baby. You needn't tell me how well I passed it. >> Then I can see what it looks like from over there. That's all I want, really.
  prompts:
  - What would you have liked instead?
  - What should I do when you've just got something out?
  - How could I receive it better?
  after: 956d737e
- text: I went back because I thought I'd got away with it, not that I'd been loved for it. One doesn't rob the same bank twice. >> It never crossed my mind it was an invitation. I could weep for the stupidity.
  prompts:
  - Why did you go back?
  - What made you return to being delightful?
  - Why didn't you trust it?
  after: a801fb52
- text: I suppose it's still proof, even if he's gone. One man, at least, preferred me cross. There may be others, it can't be so rare a taste. >> It's too late for the one I wanted. But I'd like to keep it, like a ticket.
  prompts:
  - Can you take that proof with you now?
  - What could it mean for the future?
  - Might someone else like you cross too?
  after: a801fb52
- text: You would have to stop, I know. I think I could bear it if you said so straight out, and were sorry. It's being wound up in disguise that I can't stand. >> "We have to stop and I wish we didn't." That would pass. I feel odd, giving you the answers.
  prompts:
  - What if I did have to end on time?
  - I would still have to stop at the hour.
  - Would ending mean I'd failed?
  after: ca752fa7
- text: Two minutes from the end is safest because there's a fire door. If it goes wrong I'm out in no time. At ten past four I'd be stuck with it. >> I might work backwards, five minutes a week. It frightens me less as a schedule.
  prompts:
  - Could you cry earlier, so there's time?
  - Why two minutes from the end?
  - What makes the end safer?
  after: ca752fa7
- text: She's the one who said it hurt. You can tell her by the short words. Whenever I've been rather rude and not very interesting, that was her. >> I kept pulling her back by the cardigan. I'm glad you saw her anyway.
  prompts:
  - When did she put her head round?
  - Which moments were her?
  - How would I recognise her?
  after: dd55cf59
- text: She needs telling she can stay even if she's no fun. And then telling again, since she won't have believed it. She may be horrid at first, to check. >> It's a lot to ask. I feel like someone rehoming a difficult cat.
  prompts:
  - What reassurance does she need?
  - What would help her come in?
  - What should I say to her?
  after: dd55cf59
- text: That's your line, yes. You've said it better than I had you do it. And now I'm supposed to carry on crying, and I rather think I'm going to. >> It isn't going to be beautiful, I'm afraid. Oh, it's such a relief.
  prompts:
  - You hadn't finished. I'm sorry.
  - Then here's my line. I apologise.
  - Let's do the better version now. I'm sorry I stopped you.
  after: 418c320e
- text: In the bath it's beautiful, a single tear, like a French film. In life I go blotchy and honk. I suppose I think I'd only be let continue if it were worth watching. >> That's rather sad, isn't it. I'd like to be allowed to be a bad show.
  prompts:
  - Does it have to be beautiful?
  - Why beautifully?
  - What if you cried badly?
  after: 418c320e
- text: I believe it in my body and not in my lesson plans. I like people far better in the middle. It's the only time one can get near them. >> I've been showing everyone the one part I'd skip. What a waste.
  prompts:
  - Do you still believe that?
  - Is that true, that people like you better after?
  - Would you teach that to a child?
  after: 22c341f7
- text: I'd rather have learned that feelings are something one does with people, like the washing-up. One has them and the other dries. >> It would have been such a different life. I feel wistful, and a bit robbed.
  prompts:
  - What would you rather have learned?
  - What do you wish you'd been taught?
  - What should a nine-year-old know?
  after: 22c341f7
- text: I was listening for the fourth stair, which creaked. If she'd come she needn't have spoken. She could have just put away some laundry in my room, slowly. >> Once it did creak, and then it creaked again, going down. I've never known what to do with that.
  prompts:
  - What would you have wanted her to do?
  - What if she had come up?
  - What were you listening for?
  after: 7d3d53ac
- text: I'm still listening, yes. I go off somewhere and keep very quiet and wait to be missed. It's never once worked, and I've never tried anything else. >> I suppose one could call down. It seems such an obvious idea, and it terrifies me.
  prompts:
  - Are you still listening for someone on the stairs?
  - Is that why you sit on the stairs now?
  - Do you still wait to be fetched?
  after: 7d3d53ac
- text: If she put down the tea towel we'd both be standing there with nothing in our hands, for the first time since I was born. I think she might say my name. >> I'd go to pieces. And she might too, and then who'd do the glasses?
  prompts:
  - What would it mean if she put it down?
  - What happens in the thirty per cent?
  - And if she does put down the tea towel?
  after: b0ba8566
- text: I could bear the seventy. I've peeled before. And she'd have heard it, she'd be thinking about it all through the potatoes. >> It might come back in the soup, some weeks later. That would be worth it.
  prompts:
  - Could you bear the seventy?
  - Would being handed something to peel be so bad?
  - Is it worth trying even so?
  after: b0ba8566
- text: If I may contradict it, then, the reviewer left at the interval. The second half's quite different, and hardly anybody's seen it. >> I've never written in about a good notice before. I feel very ungracious, and rather better.
  prompts:
  - Please do contradict it.
  - What if the review was wrong?
  - I'd like to be corrected.
  after: 3a7a10e4
- text: A good review has to be lived up to, nightly. People come on the strength of it. One can't very well go on and be something else. >> I've had nothing but raves since I was nine. I'm longing for a mixed notice.
  prompts:
  - What's wrong with a good review?
  - Does praise trap you?
  - What does a good review cost you?
  after: 3a7a10e4
- text: Dry isn't comfortable, no. It's like a flower that's been pressed. One keeps the shape and the colour, more or less, and mustn't be handled. >> I crackle slightly when people are nice. It's a brittle way to get through a week.
  prompts:
  - Is dry comfortable?
  - What's it like being so dry?
  - Do you like it that way?
  after: 368f9d74
- text: The tears have gone back behind my face, I think. There's a sort of fullness there, like a cold that won't come out. >> I've been taking decongestants for it. I do know that's absurd.
  prompts:
  - Where has the wet gone?
  - What happened to the tears?
  - Are they still there somewhere?
  after: 368f9d74
- text: I'd tried being upset at somebody. I'd always wondered if it might be the answer, everyone speaks so well of it. So I'd had my go, and now I knew. >> It's rather awful to use up one's last idea. I felt very flat.
  prompts:
  - What had you been trying?
  - What was it you'd tried?
  - Tried what?
  after: 88db7b70
- text: I might try again. I'd never close a show on one preview, with the leading lady nervous and the other party new. It's only that it took so long to get on. >> I'd want to know you had learned your part. I feel wary, but I'm listening.
  prompts:
  - Would you try again?
  - Is one try enough?
  - Could it have a second go?
  after: 88db7b70
- text: You have noticed, rather later than I'd have liked and much sooner than anybody else. I'd given you until half past. >> I don't know what to do now. I'd only prepared for your failing.
  prompts:
  - And did I notice?
  - Have I passed?
  - How am I doing?
  after: b633a46e
- text: If you hadn't, I'd have given you a delightful hour, gone fortnightly, and been too busy by May. You'd have had a card at Christmas. >> And I'd have been right again. It frightens me how much I'd have liked that.
  prompts:
  - What if I hadn't?
  - What would you have done if I'd missed it?
  - And if I'd just carried on?
  after: b633a46e
- text: Thank you. That's the right size of sorry. I was afraid you'd either not see it or see it so much that I'd have to get you a chair. >> I can leave it with you, then. It's a great relief not to be the only one holding it.
  prompts:
  - It doesn't matter what I meant, it landed there.
  - I should have thought about what that word carries.
  - I'm sorry, I missed what it means for you as a Black woman.
  after: 9778fc6d
- text: That spot's where I'm supposed not to need things. It's had doctors on it, and teachers, and every film where someone like me is wise and has no home life. >> It's never had time to heal, so quite a light thing will do it. I get so tired of wincing invisibly.
  prompts:
  - Tell me about that spot.
  - What's it like when something lands there?
  - What else has landed there?
  after: 9778fc6d
- text: I'd like to be able to talk about it here, without its being an occasion. It's in most things, like salt. I've been leaving it out to spare you. >> It's made everything I've told you slightly untrue. I'd be glad to stop.
  prompts:
  - Can we talk about race here?
  - Would you tell me if it happens again?
  - Is it safe to bring that here?
  after: 9778fc6d
- text: No next line. And nobody's prompting, and nobody's asked for their money back. We're just two people, in some chairs. >> It's what I've always been most afraid of, and it's rather peaceful.
  prompts:
  - You don't need a next line.
  - We can both not know.
  - It's okay to dry here.
  after: d740183c
- text: When you dry, you're meant to look at the other actor and breathe. The line's generally in their face. It's the only time some people ever really look. >> So I'm looking at you. It's dreadfully intimate.
  prompts:
  - What happens when an actor dries?
  - What do you tell your pupils to do?
  - How do you get through it on stage?
  after: d740183c
- text: You're keeping me. Even now that I've turned out to be this sort. I'd got my gracious speech all ready, about the colleague. >> I shan't need it. I feel like a dog that's been driven past the vet's.
  prompts:
  - I'm not going to pass you on.
  - I want to keep working with you.
  - I'm not sending you anywhere.
  after: 6207b7a0
- text: I expect it because it's what nice people do with a complaint. They don't argue, they find you somewhere you'd be happier. I was moved to another table at nine. >> It's always for one's own good. It makes me feel like a parcel.
  prompts:
  - Why would I do that?
  - What makes you expect it?
  - Has someone passed you on before?
  after: 6207b7a0
- text: I'm braced for you to bring up last week, and equally for you not to. It's hard to find a position that does for both. >> So I'm sitting like my mother at a bus stop. My back's killing me.
  prompts:
  - What are you braced for?
  - What's your body expecting?
  - Why so upright?
  after: 92d8f8e8
- text: I could lean back. There. It's a surprisingly good chair, I've never been all the way into it. The breath's gone down about two ribs. >> It makes me feel I might say something. That's why I don't, as a rule.
  prompts:
  - Could you breathe lower down?
  - What if you leaned back?
  - Would you like to try softening?
  after: 92d8f8e8
- text: I believe you've had one or two. And I said your remark last week was a lovely thing to say, to myself, all the way down the stairs. >> So yes, you might worry a little. It's a relief to have told you the code.
  prompts:
  - Have you told me anything's lovely?
  - Have I had a lovely today?
  - Should I be worried now?
  after: e1d88412
- text: When you hear lovely, you might just say, "Oh dear." And wait. I'll either laugh or tell you, and possibly both. >> Nobody's ever had the antidote before. I feel rather disarmed.
  prompts:
  - What should I do when I hear it?
  - Shall I challenge the lovely?
  - How do I respond to lovely?
  after: e1d88412
- text: When I really like something I go quiet and say, "Yes, that's it." Or I'm rather rude about it. It's much less gratifying. >> You've had one of those too, in the second week. I don't suppose you noticed, and I was quite shy about it.
  prompts:
  - What do you say when you really like something?
  - What's the real word?
  - How would I know if you meant it?
  after: e1d88412
- text: Watching's exhausting. I can tell you what every face in the staffroom did on Tuesday. I've never seen a film with anyone without also seeing them see it. >> I'd love to look out of a window. I feel like a lighthouse keeper.
  prompts:
  - What's it like, always watching?
  - That sounds exhausting.
  - Do you ever get to stop watching?
  after: d9c4657b
- text: I could ask, I suppose. "Have you gone off me?" It's so bald. I've always preferred to gather evidence for six months and then convict. >> It would save time. It makes me blush to the ears, just trying it on.
  prompts:
  - Could you ask me instead of watching?
  - If you think you see it, will you check?
  - You can ask whether I like you less.
  after: d9c4657b
- text: The hawk does get it wrong. I once gave up a friend for a look that turned out to be a contact lens. >> I only heard years later. It makes me uneasy about the rest of my convictions.
  prompts:
  - Would you see it even if it wasn't there?
  - Could you misread me?
  - Does the hawk ever get it wrong?
  after: d9c4657b
- text: It's uncomfortable because now you know I'm capable of it. I can't go back to being someone who never minds. It's like being seen without one's wig. >> I keep wanting to bring you a biscuit. I'm resisting.
  prompts:
  - What's uncomfortable about it?
  - What do you fear now you've admitted it?
  - What might happen?
  after: 9f548f1a
- text: You're glad. How perverse. I've just told you I went off you, and you look as if I'd brought flowers. >> It makes me wonder what you'd do with the rest. I feel a little bolder.
  prompts:
  - I'm glad you did.
  - Thank you for admitting it.
  - That much is welcome here.
  after: 9f548f1a
- text: It would help if you were curious rather than kind. Ask me things, and don't believe the first answer. And don't tell me what I'm like. >> That's three notes, which is a lot for one rehearsal. I feel rather exposed, having needs.
  prompts:
  - What would help you trust me?
  - What do you need from me?
  - How can I earn it back?
  after: b79fe895
- text: Thank you for not wanting it by five o'clock. I generally hand over a replica, to save people waiting. The real one's slower. >> It's already come a step nearer, for not being called. I feel it.
  prompts:
  - You don't have to trust me yet.
  - Take as long as you need.
  - It makes sense to be cautious.
  after: b79fe895
- text: Hard done by because I'd done it for him. Seven years of not making a fuss, as a present, and he'd been experiencing it as a draught. >> It's like knitting someone a jumper and being told it's why they left. I could scream.
  prompts:
  - Hard done by how?
  - What felt unfair?
  - Why bitterly?
  after: dee8c28d
- text: He'd found out there was somebody in there, not speaking to him. I'd thought she was perfectly hidden. He'd been hearing her move about for years. >> I felt like a burglar with the light put on. And a tiny bit glad.
  prompts:
  - What had he found out?
  - Found out as what?
  - What did he see?
  after: dee8c28d
- text: I'd have called it being easy to live with. No scenes, no sulks that showed, never a cross word. I'd have put it on my gravestone. >> It seems I may as well have. It's very disorientating.
  prompts:
  - What was the quality?
  - What did you think was best about you?
  - What would you have called it?
  after: b71d1f20
- text: He said once that he loved how I shouted at the radio. And my feet on him in the night. I thought those were the things he was putting up with. >> I seem to have had the accounts upside down. It makes me want to cry.
  prompts:
  - What else do you have to offer?
  - What other qualities do you have?
  - What did he love that wasn't that?
  after: b71d1f20
- text: She sat there in her make-up, listening to him laugh at somebody else's lines. Now and then he'd come and try the door, and she'd hold her breath. >> She was in love with him too, you know. Nobody's sent her a card.
  prompts:
  - What was it like for her in there?
  - What did she do for seven years?
  - What did she hear?
  after: 08b77da8
- text: I'd like to tell her I'm sorry, it was her part, and I was frightened she'd be booed. And that I don't think she would have been. >> She isn't speaking to me yet. But I can feel her listening.
  prompts:
  - What would you like to say to her?
  - Can you tell her you're sorry?
  - What does she need from you?
  after: 08b77da8
- text: I stopped liking her when she got me into trouble. I was nine, and I needed someone to blame, and she was the one who'd stamped. >> I took the grown-ups' side against her. It's the meanest thing I've ever done.
  prompts:
  - When did you stop liking her?
  - What turned you against her?
  - Why used to?
  after: 5c2fc7db
- text: I could like her again, I think. I like her in other people, I'm always casting her. We'd have to begin with something small, like being cross in a queue. >> I feel shy, as one does with an old friend one's dropped.
  prompts:
  - Could you like her again?
  - Would you want her back?
  - What would it take to be friends with her?
  after: 5c2fc7db
- text: I don't know if I could have him without being her. He only has to ring the bell and she's got the cups out. It would need a different house, and possibly a different man. >> That's the first time I've thought so. It's like a stair that isn't there.
  prompts:
  - Could you have him without being her?
  - Would it be different now?
  - What if he met the real you?
  after: 1b9750e8
- text: On the other days I notice I've had the radio on what I like, and my jaw doesn't hurt. I lie diagonally for about a minute, in my mind. >> Then I feel disloyal to my own heartbreak. It's very confusing.
  prompts:
  - And the other days?
  - What about the days you don't want him back?
  - What's different on those days?
  after: 1b9750e8
- text: I offered because "absolutely" had come out a shade thin, and I was afraid she'd heard. So I threw in the desks, to be on the safe side. >> The crosser I am, the more I give away. I'd have a house left if I were only mildly annoyed.
  prompts:
  - You offered to help them take your room?
  - Why did you offer?
  - What made you go the extra step?
  after: 3caa165a
- text: I moved sixty desks, in my lunch hour, in heels. I put them in beautiful rows. Somebody said I was an example to us all. >> I've a bruise on my thigh the shape of Wales. I press it sometimes, to remind myself I minded.
  prompts:
  - Did you move them?
  - Did you actually carry the desks?
  - What was it like, moving them?
  after: 3caa165a
- text: She has asked twice, hasn't she. That's supposed to be my price. I seem to have put it up to three without telling anyone. >> I don't think there's a number. That's a horrid thing to find out about oneself.
  prompts:
  - So she has asked twice.
  - Isn't that what you wanted, to be asked again?
  - She's noticed, then.
  after: 72f563bd
- text: If she asks again I could say, "Not quite, actually." That's all. She'd go white, and we'd be off. >> I'm afraid she's stopped asking. It would serve me right, and I'd be desolate.
  prompts:
  - What will you say if she asks again?
  - Could you answer differently next time?
  - What's the true answer?
  after: 72f563bd
- text: It's worse since October because I'd just been left, and the only remedy I know is to be nicer. So I doubled the dose. >> That it was the niceness he left hasn't got through to the dispensary. I feel rather a fool.
  prompts:
  - Why worse since October?
  - What changed when Adrian left?
  - How has it got worse?
  after: abd36b6b
- text: One had a bad knee in 2021, one has a long commute, and one simply asked. The knee's since run a half marathon. >> I sponsored it. I stand in that playground in the rain, hating everybody, with a lovely smile.
  prompts:
  - Whose duties are they?
  - How did you end up with three?
  - Why do you do theirs?
  after: 3d0def13
- text: I could give back the knee's. I'd only have to say, "I think this is yours." She probably doesn't even know I'm still doing it. >> I'd have a Wednesday lunchtime. I hardly know what one does with them.
  prompts:
  - Could you give one back?
  - Which would you drop first?
  - What if you only did your own?
  after: 3d0def13
- text: I think they are connected. One can't be close to people one's secretly invoicing. Every duty I take, I like them a little less. >> So the more I do for everyone, the lonelier I get. It's a very poor scheme.
  prompts:
  - Do the favours keep people at a distance?
  - Are those two things connected?
  - Does being useful stop you being close?
  after: 3d0def13
- text: When the other girls were upset they looked small. When I was, I apparently looked large. It was the same crying, I'd learned it from them. >> I went home and did it in the mirror, to see what was wrong with it. I couldn't find anything, and that frightened me.
  prompts:
  - How did yours look to them?
  - What did they see when you were upset?
  - What was the difference?
  after: 8d094733
- text: It's still so. A colleague wept in a meeting last term and was taken for a coffee. I said "I disagree" and was asked if I'd like a moment. >> I notice it every time, and say nothing every time. It's like a stone in a shoe I'm not allowed to take off.
  prompts:
  - Do you still feel that?
  - Is it still like that now?
  - Does that happen as an adult?
  after: 8d094733
- text: If I drew up the list myself, I'd have Dad, and Bea, and my niece. And Mum, with a question mark. I'd pencil you in. >> It's rather late to be finishing her sentence. But it feels like getting the other half of a map.
  prompts:
  - Who is safe, do you think?
  - Who would you put on the safe list now?
  - Could you decide for yourself?
  after: 4b583cbf
- text: I don't think anybody was safe, for her. She couldn't tell me because she'd never found out. She gave me the whole of what she had. >> That hadn't struck me. I feel so sorry for her I can hardly sit still.
  prompts:
  - Who was safe for her?
  - Did your mum have anyone?
  - Maybe she didn't know either.
  after: 4b583cbf
- text: It would like to sit on the arm of her chair and lean. That's all. It's been standing in her kitchen for years with its coat on, being offered things. >> I don't think she'd push it off. It makes my eyes run, how near it is.
  prompts:
  - Where would it like to sit?
  - What would give it somewhere?
  - What does that love want to do?
  after: 1359edd0
- text: We don't say it. We say, "Ring when you get in." I could try straightening her collar, I suppose. It's her own language. >> She'd know exactly what I meant. I'm trembling at the thought.
  prompts:
  - Does she know you love her like that?
  - Have you told her?
  - Could you show her?
  after: 1359edd0
- text: In the earlier ones I'm scowling, or blurred, or telling the photographer something. At seven I've been crying and I'm rather proud of it. >> Mum has the later ones on the piano. I keep the seven in my bedside drawer.
  prompts:
  - What do the earlier photographs show?
  - What did you look like before?
  - What's the difference in the pictures?
  after: 2aa8548b
- text: I don't suppose twice in five years is nagging, by most standards. But to me anything after the first time is begging. One asks, lightly, and then it's up to them. >> I've never seen anyone else observe that rule. It's cost me everything, and I made it up.
  prompts:
  - Would asking twice have been nagging?
  - Is wanting something the same as nagging?
  - Who says it's nagging?
  after: 4c1dc25b
- text: Being asked would have meant he'd looked at me and wanted more. Two of me, even. I can't think of any other proof I'd have believed. >> So I staked them on a compliment. I can hardly bear to know that.
  prompts:
  - What would being asked have meant?
  - Why did it have to come from him?
  - What would it have proved?
  after: 4c1dc25b
- text: What stops me is that I'd have to ring her up after five months of hearts and say, "I've been sulking, and will you come to a clinic." It's rather a lot for one call. >> She'd only hear the second half. That's what makes me want to cry.
  prompts:
  - Could you let her know?
  - Will you tell her?
  - What stops you asking Bea?
  after: 7449352e
- text: Bea would bring sandwiches and ask the doctor all the things I was being too pleasant to. And if it was bad, she'd howl, and I could stand behind it. >> I could put her in the box for partner. It makes me feel almost brave.
  prompts:
  - What would it be like to have her there?
  - How would it help?
  - What would Bea do at the clinic?
  after: 7449352e
- text: His relief seems to come first, yes. It's so visible, and mine's only hypothetical. I've been paying for his peace of mind by standing order. >> He left me, and I'm the one sending maintenance. It makes me cross, put like that.
  prompts:
  - Whose relief matters more, his or yours?
  - You're protecting him again.
  - What about your heart?
  after: f396eea7
- text: I'd like him to feel bad for about a fortnight. Properly, off his food. Not for ever, I'm fond of him. I just think somebody besides me should have lost some weight. >> That's the most honest thing I've said about him. It feels delicious and wicked.
  prompts:
  - Does he deserve to be relieved?
  - Should he get off so lightly?
  - Would you like him to feel bad?
  after: f396eea7
- text: The loud one was happier, though she cried far more. The charming one had a much better time at parties and used to get stomach aches. >> I'd like to have been allowed to be both. It seems such a waste of the first.
  prompts:
  - Which girl was happier?
  - Which do you prefer?
  - Do you miss the loud one?
  after: 1bb31e8d
- text: It's got me a good job, a nice house and nobody in it. I've arrived in excellent condition. I just don't seem to be being met. >> I keep looking along the barrier for my name. It's a forlorn sort of success.
  prompts:
  - Where has it got you?
  - Has it got you where you wanted?
  - A long way to where?
  after: 93da4ca5
- text: A warmer way would be with other people, I suppose, in a heap, quarrelling about the window. One would arrive creased. >> I've always looked down on them from first class. I'm so envious I could spit.
  prompts:
  - What would a warmer way be?
  - Is there another way to travel?
  - What would you change?
  after: 93da4ca5
- text: With a lunch hour I'd go and sit in the costume cupboard with a novel and a hot pie, and not be found. Or eat with someone I actually liked. >> It sounds like the Riviera. I feel quite greedy.
  prompts:
  - What would you do with your lunch hours?
  - How would you spend that time?
  - What would you do with a free lunch?
  after: 25d45f67
- text: What's here is a weight in my chest, and the sound of your clock, and my own hands. It's very undramatic. I keep expecting a lighting change. >> I don't think I've been anywhere so plainly for years. It's sad, and I don't want to leave.
  prompts:
  - What's here with you?
  - What do you notice?
  - What's it like, being here?
  after: 1110a91f
- text: I know you are. I can tell without looking, which is new. I generally have to keep checking people, like a pan. >> I'm going to look at the carpet for a bit, and trust you. It feels enormous.
  prompts:
  - I'm here too.
  - So am I.
  - I'm with you.
  after: 1110a91f
- text: Applause comes from out there, and means it's over. Company's on the same side of the lights, and can see the safety pins. There's nothing to do back. >> I only know how to bow. It leaves me all at sea, and I like it.
  prompts:
  - What's the difference between the two?
  - What does applause do that company doesn't?
  - Why is company wobblier?
  after: c4dff7c9
- text: I'd rather have the company. I've had enough applause to last me, and one can't lean on it. It's a good wobble, like getting off a boat. >> I may need to be offered it several times. I feel very new at this.
  prompts:
  - Which would you rather have?
  - Do you want the company?
  - Is it a good wobble?
  after: c4dff7c9
- text: It's me, of course, in a worse wig. I've been directing it for six weeks and only noticed today, by the tray rack. >> I've been giving that child notes on how to be relieved. I've no idea how it's done.
  prompts:
  - Is that you?
  - Have you always had to manage?
  - Do you see yourself in her?
  after: 6b8bcb9f
- text: If someone told me I could stop, and meant it, I think I'd go down like a tent. Nobody ever has. They tell me I'm marvellous for going on. >> I want it so much I can't listen to the song. It's humiliating.
  prompts:
  - What would it be like to be told you can stop?
  - Has anyone ever told you that?
  - Do you want to stop?
  after: 6b8bcb9f
- text: Twice, then. It's a bargain. I shall try not to make you go to three, but I can't answer for the first week. >> It's the nicest arrangement I've ever come to. I feel oddly spoken for.
  prompts:
  - I'll ask twice.
  - I'll keep asking.
  - Twice it is.
  after: b98b2f46
- text: One day I might skip the first answer. It's only a sort of doormat, for wiping people's feet. I'd have to be sure you were coming in anyway. >> Give me till the summer. It's nice to think there'll be a summer.
  prompts:
  - Could you skip the first answer one day?
  - What would it take to say it first time?
  - Will you always need asking twice?
  after: b98b2f46
- text: Then I'll take your word, and we might go and stand near it. The door sticks, you have to lift it. And then there's the noise. >> I can feel it starting already, just from the door. Don't say anything.
  prompts:
  - I won't cheer you up. You have my word.
  - No cheering up, I promise.
  - I'll stay quiet this time.
  after: f3014333
- text: I'd only know by your not doing it. But it would help if you sat back, and put the pen down, and looked as though you'd had your lunch. >> People lean forward when they're about to rescue one. It makes me hurry.
  prompts:
  - How could I show you?
  - What would reassure you?
  - How would you know I won't?
  after: f3014333
- text: The jacket's keeping in what got out last week. I thought if I had something with buttons I'd be less likely to spill. >> It's rather tight across the chest, as it turns out. I feel like a well-wrapped parcel with something broken in it.
  prompts:
  - What are you keeping done up?
  - What would happen if you undid it?
  - What's the jacket protecting?
  after: 604e339f
- text: I didn't need it last week, no, and look what happened. I thought today I'd come dressed for the weather. >> That's rather pointed. I hadn't meant to let it show.
  prompts:
  - Why today?
  - What's different about today?
  - You didn't need it last week.
  after: 604e339f
- text: She'd say, "I know," and burst into tears, and then ask if she could still have the shoes. She was never one to waste an opening. >> I'd get her the shoes. It's making me cry, how easy she'd have been to put right.
  prompts:
  - What would she do if she heard that?
  - How would she respond?
  - What does the little girl say?
  after: aee5ee65
- text: You weren't aggressive, Simone, you were right. Oh. It's quite different with the name on. It goes in at the same place. >> She and I seem to have only the one chest. It hurts, and it's warm.
  prompts:
  - Can you say it to yourself now?
  - Does the grown-up need to hear it too?
  - Is it still true for you today?
  after: aee5ee65
- text: What slowed me was remembering going down them. I could see just where I'd been when my face went. It's the step with the loose rod. >> I stood on it a moment, deciding. I felt rather as one does going back to a shop to complain.
  prompts:
  - What slowed you down?
  - Why more slowly?
  - What were you feeling on the stairs?
  after: 1640ecc3
- text: It's odd in that everything's just the same. The lamp, the tissues. I'd somehow expected the room to look embarrassed. >> It's only me, evidently. That makes me feel a little lonely.
  prompts:
  - Odd in what way?
  - What's odd about being back?
  - Perfectly pleasant sounds rather formal.
  after: 1640ecc3
- text: Being sorry to go is a small tug, just here, like a child on one's sleeve. I've always made sure to leave before it could get hold. >> It means I've had something. I think I'll let it pull all the way to the car.
  prompts:
  - What's it like to be sorry to go?
  - Can you let yourself be sorry?
  - Is that a good feeling or a bad one?
  after: cef2a232
- text: Next Thursday, then. I know you will, which is a curious thing to know. I shan't even need to be invited. >> It makes the stairs look quite different. I feel I'm only popping out.
  prompts:
  - I'll be here next Thursday.
  - We'll carry on next week.
  - It's only until next week.
  after: cef2a232
- text: It'd be a seven if I knew I could come back and say I'd funked it, and you'd be interested rather than disappointed. >> Then it wouldn't be a performance. Oddly, that makes me much more likely to.
  prompts:
  - What would make it a seven?
  - What would raise it?
  - How could we make it more likely?
  after: 644861da
- text: Doing it badly would be mumbling, at the wrong moment, with a red neck. I suppose that's how everybody else does it. >> I shall aim for badly, then. It's the first target I've ever been frightened of missing by excess.
  prompts:
  - It doesn't need doing beautifully.
  - Badly is fine.
  - What would doing it badly look like?
  after: 644861da
- text: I'll post it tomorrow, on the way in. Twenty past seven, before I'm properly awake and have had time to be sensible. >> Then I'll have to go and teach mime. I feel sick, and it's a clean sort of sick.
  prompts:
  - Which day will you post it?
  - When exactly?
  - Could you do it tomorrow?
  after: 2dfbc88d
- text: Once it's gone I expect I'll stand there with my arm in the slot. Then I'll have asked for something, in writing, and the world will know. >> Whatever they say, I'll have done that. I think I might feel rather tall.
  prompts:
  - How will you feel once it's gone?
  - What will you do afterwards?
  - What happens after the pillar box?
  after: 2dfbc88d
- text: I wasn't the problem. The problem was a woman who couldn't picture a brown girl in gingham. I only drew attention to it. >> I've been carrying her share for twenty-seven years. I should like to leave it on her step.
  prompts:
  - Were you the problem?
  - Who was really the problem that day?
  - Was it your minding that was wrong?
  after: 04de0693
- text: I think it was generally going to be, "I want my mum." Which was awkward, as she was the one handing me the potatoes. >> It's much the same now. I feel about six, saying it.
  prompts:
  - What do you think the feeling was going to be?
  - What would you have found, if you'd stopped?
  - What got peeled away?
  after: bd4cc8d3
- text: With nothing to peel, my hands feel enormous. And there's something coming up the middle of me, rather slowly, like a lift in an old hotel. >> I'd like to see who gets out. I'm nervous, but I'll wait.
  prompts:
  - Could you stop here?
  - What if you had nothing to peel?
  - There's nothing to do here. What comes up?
  after: bd4cc8d3
- text: Louder, it would be, "I was crying, and you stopped me!" Good Lord. That was nearly a six. Is there anyone in your waiting room? >> My whole face is ringing. I feel marvellous, and I want to hide under the chair.
  prompts:
  - You can raise it if you like.
  - You're allowed to raise your voice.
  - What would it sound like louder?
  after: 0302a226
- text: You can take it. So it seems, you're still the same shape. I've always thought of it as something that would go through people like a train. >> It's only gone into the room, like weather. I feel lighter by about a stone.
  prompts:
  - I'm glad you've told me. I can take it.
  - Your anger makes sense.
  - You've every right to be angry with me.
  after: 0302a226
- text: I'd like you to do nothing with it. Don't fix it, and don't be too sorry. Just let me be a bit angry and still have my appointment. >> I've never had both. It feels like getting away with something.
  prompts:
  - What do you need from me now?
  - What would help with the anger?
  - What would you like me to do with it?
  after: 0302a226
- text: It didn't occur to me because I'd never seen it done. My parents have never had a row. I thought it was like a plane crash, a thing that happened once. >> Nobody told me people have them and then have supper. I feel so uneducated.
  prompts:
  - Why didn't it occur to you?
  - Who taught you people don't stay?
  - Did you ever see a row end well?
  after: 585b6f01
- text: I seem to be trying it on you. I've been cross, and I'm still rather attached, and you haven't left the building. It's like patting one's head and rubbing one's stomach. >> I wish I'd learned on him. But I'm glad to be learning.
  prompts:
  - Can you be cross with me and still come back?
  - Could you try that here?
  - Are you finding out now that someone stays?
  after: 585b6f01
- text: In the hall it's getting dark, and there's a clean square on the floor where the boxes were. He's changing down for the corner. I'm still smiling. >> If I move, that'll be the first thing that happened after. So I haven't.
  prompts:
  - What's it like in that hall?
  - What do you hear?
  - Can you take me there?
  after: 41fcc9b0
- text: Thank you. Then I'll stay in the hall, and you can stand by the coats. It's the first time anybody's come to where I actually am. >> They all keep calling from the garden. I feel I could take my shoes off.
  prompts:
  - You don't have to move on.
  - I'm not hurrying you.
  - We can stay in the hall.
  after: 41fcc9b0
- text: What hasn't happened is the crying. It was meant to go there, between the car and the evening, and I skipped it. I don't think I can get out of the hall until I've gone back and done it. >> That's what last week was. I'd only just found my place.
  prompts:
  - What do you need, there in the hall?
  - What would help you leave it?
  - What hasn't happened yet?
  after: 41fcc9b0
- text: Then I'll breathe out. There. That's been in since about 1997. >> I've gone all limp, and I've nothing to say. It's perfectly heavenly, and I don't mean lovely.
  prompts:
  - I'm not going.
  - I'm staying right here.
  - You can breathe out.
  after: 2b3f60d8
- text: The politeness would begin with your thanking me for my honesty. Then there'd be a little more space between your sentences, and you'd see me to the door. >> I know it so well because it's mine. It's odd to be dreading my own trick.
  prompts:
  - What would the politeness look like?
  - How would you know if it set in?
  - What are you watching for?
  after: 2b3f60d8
- text: I set the allowance myself, by watching faces. There's generally a moment when one's had one's share, and I like to spot it before it's pointed out. >> I thought I saw it last week. It's a mean little way to live, always on the last biscuit.
  prompts:
  - Who sets the allowance?
  - Why would there be an allowance?
  - There's no limit on your goes.
  after: 53d8f867
- text: That night I had something going round in me like a wasp in a car. I thought if I sat down it would land. I'd come straight from here, you see. >> It was a remark, mostly. I scraped at it till one and it didn't come out.
  prompts:
  - What wouldn't let you sit down?
  - What were you feeling that night?
  - That was the night after our session.
  after: dd9b902c
- text: Inside there's generally an instruction. "You're so good with the difficult ones" means here's another. "You're so strong" means kindly go on being. >> I unwrap them in the car. It's made me very poor at being praised.
  prompts:
  - What's usually wrapped in a compliment?
  - What was inside the wrapping?
  - They? What are they?
  after: c9d4dfa6
- text: It didn't feel like one, no. It felt like a hand laid very gently over my mouth. A clean, well-meaning hand. >> I've never said that about anything nice before. I feel rather wicked.
  prompts:
  - Did it feel like a compliment?
  - It didn't land as one, did it?
  - It sounds like it hurt.
  after: c9d4dfa6
- text: Less of the wardrobe, I understood, and more of the woman who's getting on so well. It's a perfectly playable note. >> I'd just thought the wardrobe was the best work I'd done. It was disheartening.
  prompts:
  - Less of what?
  - What did you think I wanted less of?
  - And more of what?
  after: c16c3ebe
- text: I have been treating you as the director, I suppose. You sit out front, and you've a pad. It hadn't occurred to me you might not be after anything. >> I don't know how to be in a room with nobody to please. It makes me rather dizzy.
  prompts:
  - Do you see me as your director?
  - Am I here to give you notes?
  - What if this isn't a performance?
  after: c16c3ebe
- text: It came up on Saturday, when I opened the wardrobe too fast. And on Monday for no reason, over a tin opener. I felt it get as far as my nose. >> I said, "No, we're strong," out loud. I'm afraid I did your voice.
  prompts:
  - What brought it up?
  - When did it come?
  - What set it off?
  after: 10db52b6
- text: I stopped it because it had been so recently declined. One doesn't like to send a thing out again that's just come back. >> And there was nobody there, so it seemed a waste. That's a bleak thing to think about one's own tears.
  prompts:
  - What if you'd let it?
  - Why did you stop it?
  - Could you have let yourself cry?
  after: 10db52b6
- text: It annoyed me because I'd paid good money to find out what I do, and now I couldn't enjoy doing it. You'd spoilt the exit without even being there. >> I sat there feeling thoroughly interfered with. I suppose that's called progress.
  prompts:
  - Why did it annoy you?
  - Annoyed with whom?
  - What was annoying about it?
  after: 4112c595
- text: It's safe for them. If I'm magnificent they needn't come any nearer, as with a cathedral. And I do rather keep the grass nice, so nobody likes to walk on it. >> I'd love somebody to come right up and lean a bicycle on me. It's very lonely, being a view.
  prompts:
  - Safe for whom?
  - Why do they keep their distance?
  - What keeps people at that distance?
  after: dfe3be77
- text: I'd rather be known to be a bit hopeless about something. Have people say, "Oh, you know Simone," and save me a seat because I'd never manage. >> That's how they talk about the ones they love. I do envy it.
  prompts:
  - What would you rather have than admiration?
  - What would closeness look like?
  - What do you want instead?
  after: dfe3be77
- text: Being present, everything's rather loud and in colour. Your carpet's green, I'd never noticed. I think I've been living about a foot above my own head. >> It's cramped down here, and it hurts. I don't want to go back up.
  prompts:
  - What's it like to be present?
  - What do you notice, being so present?
  - Where have you been, all these months?
  after: a7d5d2ce
- text: I'd been upset about not being Dorothy. That's all. I wanted to sing the song. Nobody ever said, "What a shame, you'd have been good." >> It's been waiting twenty-seven years in the outer office. I feel so silly and so sad.
  prompts:
  - What had you been upset about?
  - Can we get back to it now?
  - What never got heard?
  after: 981905ba
- text: You haven't once mentioned my tone, it's true. I've been waiting for it. We've stayed on what I was upset about for quite ten minutes. >> It's like a bus going where it says on the front. I hardly know how to behave.
  prompts:
  - Your objecting isn't a crime here.
  - I want to hear what you were upset about, not how you said it.
  - I won't make your complaint the problem.
  after: 981905ba
- text: I've only ever been to them as the friend, holding somebody else's tissues. But I always sit as if it were me they'd really sent for. >> I've been expecting the summons since junior school. It's tiring, being so ready.
  prompts:
  - Have you been in one?
  - When have you been disciplined?
  - Whose meetings were they?
  after: d82da0d8
- text: I had begun to go off you, yes. About Saturday I noticed I didn't care for your shoes. It always starts with something like that. >> They're perfectly nice shoes. I feel sad, catching myself at it.
  prompts:
  - Have you gone off me?
  - Did that happen with me?
  - Is that what's happened this week?
  after: 3690368c
- text: I go off them for believing me. I've just told them the most enormous lie, and they look so relieved, and I think, well, you can't have been paying much attention. >> It's a trap, of course. I feel lonely and superior, which is a nasty mixture.
  prompts:
  - Why do you go off them?
  - What makes you withdraw?
  - What can't you forgive?
  after: 3690368c
- text: Then my complaint is that you meant well at me just when I needed you to do nothing. It was like being helped across a road I didn't want to cross. >> There. I feel a perfect brute, and about a stone lighter.
  prompts:
  - You can complain even though I meant well.
  - Meaning well doesn't mean it didn't hurt.
  - I'd like to hear the complaint anyway.
  after: 109d0a74
- text: Nearly everyone who's hurt me has meant well. My mother, Adrian, a whole staffroom. I've hardly had a proper enemy in my life. >> I'd love one. It must be so restful to be allowed to mind.
  prompts:
  - Who else has meant well?
  - Do most people who hurt you mean well?
  - Is that a familiar bind?
  after: 109d0a74
- text: The sentence began, "The worst time is," and I stopped. And you waited, and after a bit I said, "about six." That was all. >> It's the first thing I'd told anyone that wasn't polished. I've been rather homesick for it.
  prompts:
  - What was the sentence?
  - What had you been about to say?
  - Did you finish it?
  after: 90bb6418
- text: It did make last week worse. If you'd been hopeless all along I shouldn't have minded. But I knew you could wait, I'd seen you. >> So I thought it must be me, that I'd finally brought something too awful. That's what stung.
  prompts:
  - So I can do it, and last week I didn't.
  - What was different last week?
  - That must have made last week worse.
  after: 90bb6418
- text: A girl was crying about her father, and I said, "You're being so brave," and she stopped dead. I'd said it because I was about to cry myself. >> I knew at once. I've thought about her a good deal this week, and felt ashamed.
  prompts:
  - What happened when you did it to a child?
  - What made you reach for the wrong thing?
  - Tell me about that.
  after: a660eb5d
- text: It's real, I think. The polite kind comes all at once, and this is only at the edges, like butter. The middle's still quite hard. >> It's nice not to be hurried. I feel I'm thawing at my own speed.
  prompts:
  - You needn't soften yet.
  - Don't forgive me too quickly.
  - Is the softening real, or polite?
  after: a660eb5d
- text: Today I do rather disagree. Not with anything you've said just now. More with the general impression that everything's all right between us. >> That's the boldest thing I've said in some years. My ears have gone hot.
  prompts:
  - Do you disagree now?
  - So what do you really think?
  - What's behind the politeness today?
  after: 71a96e02
- text: When I really agree I interrupt. If I let you get to the end and then say how true, I've been thinking about something else. >> You've been let finish rather a lot today. I feel a bit mean, telling you.
  prompts:
  - How can I tell when you mean it?
  - How would I know the difference?
  - What does real agreement look like?
  after: 71a96e02
- text: Easy isn't what he wanted, no, he was quite clear. I'm auditioning with the very speech I was turned down for. It's the only one I know. >> I just do it louder. It makes me want to put my head in the bread bin.
  prompts:
  - Is easy what he wanted?
  - Does showing him that work?
  - Didn't he leave because of that?
  after: 957d6965
- text: Otherwise he'd see me in yesterday's jumper, not getting up, saying, "You've got a nerve." It might be the first interesting thing I'd done in years. >> He might even sit down. That's what frightens me.
  prompts:
  - What would you show him if you weren't auditioning?
  - What's the not easy version?
  - What would he see otherwise?
  after: 957d6965
- text: I don't want to be friends. I want him back or I want him in Australia. Friends is like being asked to stay on as the housekeeper. >> I've never said that, even in the car. It's rather a shock.
  prompts:
  - Do you want to be friends?
  - What would you have said if you'd checked?
  - Is friendship what you want?
  after: 02421079
- text: I could change it, I suppose. "I said friends, and I find I can't, just yet." People do withdraw from things on medical grounds. >> He'd understand at once, damn him. And then he wouldn't come, and I'm not ready.
  prompts:
  - Could you change your answer?
  - Is it too late to say you're not ready?
  - What if you told him you need space?
  after: 02421079
- text: I'd been about to say, "Mum, I'm not doing very well." I had it lined up behind the gravy boat. I'd even turned the tap off. >> She must have heard it coming, she's never wrong. I felt the door close before I'd knocked.
  prompts:
  - What were you really thinking?
  - What had you been about to say?
  - What would you have told her?
  after: c4ea2fab
- text: I think she was frightened. She said "we", you notice. If I start brooding she might have to, and she's got forty years of it put by. >> She was holding the door for both of us. I can see that, and I still felt dreadfully alone.
  prompts:
  - Why do you think she said that?
  - Was she frightened?
  - What was she heading off?
  after: c4ea2fab
- text: Granny wiped it off with her glove, said "Good morning," and went on to chapel. She told it as a story about the glove. It never came clean. >> She kept it, though. I found it in her drawer, and I had to go and sit in the bath.
  prompts:
  - What did your grandmother do?
  - How did she respond?
  - What happened when she was spat at?
  after: 03b29061
- text: It's three generations, and it got us a house in West Bridgford. I'm the first who's been safe enough to find it inconvenient. >> That feels like a privilege and a betrayal. I want to thank them and take it off.
  prompts:
  - So strength was how they survived.
  - It's been handed down for good reason.
  - That's three generations of not showing it.
  after: 03b29061
- text: I'd keep the hat and leave the glove. Hold my head up, by all means, but come home afterwards and say it was horrible. >> I'd like my niece to get that version. It makes me feel I've a job to do.
  prompts:
  - Do you have to pass it on?
  - Could you honour it without wearing it?
  - What would you keep, and what would you leave?
  after: 03b29061
- text: He'd no idea. He was looking at bird tables. I took a solemn vow eighteen inches from him, and then we had a scone. >> I kept it for five years, to the letter. It's the only promise I wish I'd broken.
  prompts:
  - Did he know he was meant to beg?
  - Did he know you'd made that vow?
  - How could he have known?
  after: ac9ed764
- text: Underneath I was just saying, "Ow." I'd held out the softest thing I had, and he'd said not just yet, as if it were a second helping. >> If I'd said ow, he'd have put down the bird table. I know that, and it's unbearable.
  prompts:
  - What was the hurt underneath?
  - What did you really want to say?
  - What did his answer do to you?
  after: ac9ed764
- text: I do know where I got it. I asked for something once, loudly, and was made to write a letter. It wasn't pride, really, it was a burn. >> That doesn't give me the years back. But I hate her a bit less.
  prompts:
  - Where did the fear come from?
  - Was it pride, or had you been taught not to ask?
  - Can you understand why you were scared?
  after: d3d993de
- text: There's an appointment for the asking. And a best friend, and possibly a mother. It's all still laid out, like a buffet nobody's started. >> I'd hate to be saying this again at forty-one. That frightens me more than asking.
  prompts:
  - What's there for the asking now?
  - Is there anything you could still ask for?
  - What do you want to ask for today?
  after: d3d993de
- text: If I want it and don't get it, I'll be a woman who wanted a child. That's sad, but it's somebody. At present I'm a woman who didn't mind, and she doesn't exist. >> I think I'd rather be the sad one. It's a terrifying promotion.
  prompts:
  - Can you bear to want it openly?
  - What if you want it and don't get it?
  - Would wanting it have been wrong?
  after: 8eb82ddd
- text: I have said it to you, and I'm still in one piece. The form's only the same thing with a stamp on. >> You didn't tilt your head, either. It makes the pillar box seem a little nearer.
  prompts:
  - You've said it to me.
  - You've already said it aloud here.
  - Is writing so different from saying?
  after: 8eb82ddd
- text: Not knowing was better, for a while. Now it's just being told a little every month, by nobody. And the one thing I do know is that waiting doesn't help. >> I'm using up the very thing I'm afraid of having used up. It makes me feel frantic.
  prompts:
  - Is not knowing better?
  - Would you rather find out?
  - What's the waiting costing you?
  after: 9abc2792
- text: The Sunday after Adrian went, she'd bought four pounds. In October. She must have had to go to a special shop. >> We did them side by side, and neither of us said a word. I've never felt so loved or so lonely.
  prompts:
  - What was the last crisis you shelled peas for?
  - When was that?
  - Did she do that when Adrian left?
  after: 50aee46f
- text: I think she'd say, "There's always somebody looking." And then, after a long time, "Is the door shut?" >> And I'd say it was. I can't get any further than that without going to pieces.
  prompts:
  - What would she say back?
  - How do you imagine she'd answer?
  - What would she do?
  after: 2b834ee9
- text: I stopped calling her Mummy that same year, at nine. It seemed unprofessional. I feel about six now, and as if I'd been carried in from the car. >> I didn't know the word was still in there. It's quite warm.
  prompts:
  - Mummy. How old do you feel?
  - You called her Mummy.
  - When did you stop calling her that?
  after: 2b834ee9
- text: I love that Bea's never once been ready for anyone. You go round and there's a pan on fire and she's so pleased to see you. >> I used to take my shoes off there. It's the only house where I ever did, and I miss it.
  prompts:
  - What do you love about her?
  - What does Bea give you?
  - Why are you friends?
  after: a2f86e4c
- text: When she does that I pat her, over her shoulder, and say it's not as bad as all that. I've talked her down from several of my own misfortunes. >> I go home with a wet collar and dry eyes. It's nobody's fault, and it's lonely.
  prompts:
  - What do you do when she does that?
  - How is that for you?
  - Do you end up comforting her?
  after: 7b9edc17
- text: I might like to. He's surprisingly good with a broken thing, he just turns it over and says, "Oh, yeah, that's knackered." I could do with that. >> But he'd have to find out I'm not in charge. It feels like telling him about Father Christmas.
  prompts:
  - Would you like to?
  - What would you tell him?
  - Could Joel be a support?
  after: ab32229e
- text: I didn't overstep. You're quite sure? Only there was a distinct sound of a line being reached. I've a very good ear for them. >> If it wasn't mine, I suppose it may have been yours. That's a new idea, and I feel rather unsteady.
  prompts:
  - You didn't overstep.
  - I'd like it to happen again.
  - Crying here isn't overstepping.
  after: b72b31a4
- text: It was being told I was strong. It's what one says to someone who's being rather less so than is convenient. So I took the hint. >> I may have been too quick. I felt so ashamed, I didn't stop to check.
  prompts:
  - What made you feel you had?
  - What told you you'd overstepped?
  - Was it something I said?
  after: b72b31a4
- text: It did come out rather like a notice on a gate. I meant it to be reassuring. I hadn't expected you to be sorry. >> I'm a bit sorry myself, now. It had been such a relief, for the minute it lasted.
  prompts:
  - It won't happen again. That makes me sad.
  - That sounds like a door closing.
  - Are you promising never to cry here?
  after: b72b31a4
- text: The fourth was going very well until about ten to five. Then there was a slight difference of interpretation. I don't think you noticed, I took care that you shouldn't. >> I've been wondering whether to mention it. My heart's going rather fast.
  prompts:
  - And the fourth?
  - You said the first three. What about last week?
  - What happened in week four?
  after: 40319d38
- text: That's a longer answer, and I don't keep it at the front of the shop. I generally say I can take them or leave them. >> You may notice I didn't say it just then. It's rather a tender place.
  prompts:
  - Did you want your own?
  - Would you have liked children?
  - Is that a sore subject?
  after: f055e4cc
- text: Bea's real because she met me at eighteen, before the varnish was quite dry. The dozens all came after, and they've only seen it from the front. >> They're very fond of it. I come home from them feeling I've been out on loan.
  prompts:
  - What makes her the real one?
  - What's the difference between Bea and the dozens?
  - Why only one?
  after: f8104b33
- text: You think there is something. Oh. I'd been counting on your saying no, so that I could be quietly right about you. >> Now we shall actually have to. I feel as if I'd rung a bell for a joke and somebody had come.
  prompts:
  - I'm glad you proposed it. I think there is.
  - Yes, I'd like to go back to last week.
  - I've been wanting to talk about that too.
  after: 5934da12
- text: It's awkward because it implies something was amiss, and you might not have thought so. It's like telling a hostess there was a hair in it. >> I'd generally just eat round it. I feel very ill-bred.
  prompts:
  - What's awkward about it?
  - Why is it hard to propose?
  - What are you afraid I'll say?
  after: 5934da12
- text: He wanted what he called something more urban. I was playing a solicitor from Leicester. He did it for me, so I'd know what he meant. >> The whole room looked at its shoes. I can still feel the heat going up my neck.
  prompts:
  - What accent did he want?
  - What did he ask you to do?
  - Why wouldn't you?
  after: 2d6307de
- text: I managed by deciding beforehand that I'd already been sacked. It's very freeing. I said, "I'm going to do it in my own voice," and held on to a chair. >> So it can be done with the stomach in any condition. That's worth remembering.
  prompts:
  - How did you manage it?
  - What gave you the courage?
  - What helped you say it?
  after: 2d6307de
- text: It tells me the dread's all beforehand, and the thing itself takes four seconds. And that I was twenty-three, with no money, and braver than I am now. >> I'd like her back. I feel rather shown up by her.
  prompts:
  - What does that tell you?
  - Could you do that again?
  - So you have said no before.
  after: 2d6307de
- text: The eyes are saying, "Quickly, now." They're not unkind. They're just waiting, and they'll go on waiting until it's done. >> I can feel my face obeying from here. It's horrid, how well it still works.
  prompts:
  - What are the eyes saying?
  - What do they want?
  - What's the expression?
  after: 4db5ba2e
- text: Being good is sitting up, answering nicely and not getting anything on the furniture. It's what I do when I'm not sure I'm still asked. >> You're meant to find it delightful. It's rather lonely on this side.
  prompts:
  - What does being good involve?
  - Good in what way?
  - Who are you being good for?
  after: 07f11939
- text: You preferred it. I wish you'd said so at the time. I went home and had her put down. >> She may only be stunned. It's affected me, hearing that, more than I'd like to show.
  prompts:
  - I preferred you less good.
  - I miss how it was.
  - You don't have to be good here.
  after: 07f11939
- text: It started as Adrian. Somewhere round "so quick" it turned into rather a crowd. My mother was there, and I'm afraid you were on the end. >> It seems to be the only speech I have. I'm shaking like a wet dog.
  prompts:
  - Who were you speaking to?
  - Who was in the chair?
  - Was some of that for me?
  after: 52a93d3f
- text: I wanted you not to believe me. I wanted you to look at me for one second longer. It was all there, I'd left it just under the surface for you. >> That's the end. I feel as if I'd been sick, and I'm so much better.
  prompts:
  - Is there more you want to say?
  - Keep going.
  - What else do you need to tell them?
  after: 52a93d3f
- text: Thank you. I shall be very convincing, you know. It'll be an orchid, and I'll have tears in my eyes. You're to leave it on the mat. >> I've never booked my own rescue before. It makes me feel oddly safe.
  prompts:
  - I won't accept the plant.
  - I promise I'll stop you.
  - I'll ask what's really going on.
  after: 38a0a96e
- text: You'd only have to say, "Simone, what did I do?" in an ordinary voice. I'd deny it twice, and then I'd sit down. >> It's terribly simple, that's why nobody's tried. I feel I've given away the family recipe.
  prompts:
  - How would I stop you?
  - What should I say?
  - What would work?
  after: 38a0a96e
- text: The list has a junior school teacher, my mother, three boyfriends, my best friend and a woman in Boots. None of them's been notified. >> You're the first to be shown your entry. It feels like reading out my diary.
  prompts:
  - Who else is on it?
  - Who's on the list?
  - What company am I in?
  after: 094e25cc
- text: Nobody's ever come off it. There's no procedure, as nobody's known to apply. I suppose it would be by asking, and then listening to the answer. >> Which you seem to be doing. I may have to find a rubber.
  prompts:
  - How does someone get off the list?
  - Can I come off it?
  - Has anyone been taken off?
  after: 094e25cc
- text: Front of house is so nobody asks for their money back. It's ices and a nice carpet. I could shut it for an hour on Thursdays, I suppose, and save on the lights. >> The staff would be so grateful. They've been on their feet since I was nine.
  prompts:
  - Who is front of house for?
  - Is it tiring to keep up?
  - Could you close front of house for a while?
  after: 0f0a132a
- text: I hated him for asking and me for the sponge. He only wanted to borrow it. Nobody said anything about doing the hinges with a toothbrush. >> So I couldn't even give him all of it. It's maddening, being an accessory.
  prompts:
  - What did you hate him for?
  - Why both of you?
  - What did you hate yourself for?
  after: 8821f525
- text: I didn't ask who with. One doesn't need a roof box for one. I said, "Anywhere nice?" and then talked over the answer. >> I think it was Cornwall. I heard the first syllable, and I felt it go in.
  prompts:
  - Who's he going on holiday with?
  - Where's he taking it?
  - Did you ask about the holiday?
  after: 8821f525
- text: If it were for me I'd have put the sponge down and gone in. I'd have most of the lights off, and one lamp, and toast. It would be a much smaller concern. >> I've never thought of myself as someone who might be expected. It's rather a sweet idea.
  prompts:
  - Could it be for you?
  - What if it were for you?
  - What would you do if it were only for you?
  after: d9486cc8
- text: I went on because if I'd stopped I should have been a woman standing in the road at night with a wet sponge. While I wiped, I was being a good sport. >> It's a very thin partition. I could hear her through it.
  prompts:
  - Why did you go on wiping?
  - What kept you going?
  - What would stopping have meant?
  after: d9486cc8
- text: I rather thought I'd brought the wrong thing last week. It was wet, and it wasn't finished, and it was handed back with a compliment. >> So today I've come with nothing, to be safe. It feels a bit like sulking, and perhaps it is.
  prompts:
  - What would the wrong thing be?
  - Is there a wrong thing here?
  - Did you bring the wrong thing last week?
  after: bc0d2ffd
- text: I swallowed it, and it's been lodged about here ever since, like a pill taken without water. I can still feel the sports hall. >> It comes up at night, word perfect. I'm so cross with myself.
  prompts:
  - What did it taste like, swallowing it?
  - Where did the sentence go?
  - What happened to it?
  after: 20f1edd5
- text: I suppose it is a start. I used not to get the sentence till bedtime. This one was actually in the building, it only missed its entrance. >> Another half-second and I'd have been a different woman. That's galling, and faintly encouraging.
  prompts:
  - So you do know what you want.
  - The words were there, then.
  - That's a start, having the sentence.
  after: 20f1edd5
- text: Caught out in having minded, I suppose. I'd done it all up so nicely, and you've gone straight to the one cupboard. >> I don't know whether to be cross or to show you what's in it. I feel very warm in the face.
  prompts:
  - Caught out in what?
  - What have I caught?
  - What were you hiding?
  after: fa2200ae
- text: I hoped you wouldn't, and I'd never have forgiven you if you hadn't. That's my usual position. >> So you've done the right thing and I resent it. It's a great improvement on the alternative.
  prompts:
  - Did you hope I wouldn't?
  - Would you rather I hadn't?
  - Did part of you want me to bring it up?
  after: fa2200ae
- text: I have spoilt it, haven't I, by coming back. It was a perfect specimen until today. The rule says nothing about returning to the scene. >> I don't know what happens to people who do. I feel like an outlaw, in a small way.
  prompts:
  - But you came back and told me.
  - Except this time you've broken the rule.
  - I know now, though.
  after: 3c98e9f8
- text: It cost me a week's sleep and the skin off my knuckles, and very nearly you. And all it bought was that you had a nice weekend. >> I hope you did. It seems a lot to have paid.
  prompts:
  - What did following it cost you this week?
  - Did the rule help?
  - Was it worth it?
  after: 3c98e9f8
- text: I'm having a little of it now. There's nothing to wipe, and you won't laugh. It's like a hand pressing, just under the collarbone, not very hard. >> It's almost company. I've been running from it for five months and it only wanted to sit down.
  prompts:
  - Are you having it now?
  - Can you let yourself miss him here?
  - Is it here at the moment?
  after: 3fea35bb
- text: Nobody's been miserable at that table since 1997, except my brother, who has a dispensation. I think there'd be a silence, and then more potatoes. >> I might survive potatoes. It's the silence I can't face.
  prompts:
  - What would happen if you were miserable there?
  - Has anyone ever been miserable at that table?
  - Why not?
  after: 1bbdc5b3
- text: I'd hoped to be miserable here. And I could at Bea's, where it wouldn't show among the other things. That's two places, in a city of three hundred thousand. >> It's two more than I've been using. I feel a bit ashamed of the waste.
  prompts:
  - Where could you be miserable?
  - What sort of company could you be miserable in?
  - Is there anywhere you can?
  after: 1bbdc5b3
- text: The other thirty is that she goes very quiet and says, "Tell me." I'd know I was wrong if I got to the end of a paragraph without having fetched anything. >> I shouldn't know what to do with so much room. It makes me nervous in a nicer way.
  prompts:
  - What's the other thirty per cent?
  - What else might happen?
  - How would you know you were wrong?
  after: 1b75088a
- text: In the hall I was waiting to be told what came next. I'd done the scene so well, and nobody said, "Thank you, that's lunch." I still had the marker pen. >> My face was aching from the wave. I've never felt so switched off at the wall.
  prompts:
  - What was happening in you, in the hall?
  - What did you think about, standing there?
  - Why couldn't you move?
  after: b0de593c
- text: He didn't see a mistake, no. He saw a woman who'd be perfectly all right, and it was a great weight off his mind. I'd made the case for the other side. >> One sob might have done it. I go over that more than is good for me.
  prompts:
  - And did he see?
  - Did it work?
  - What did he see instead?
  after: 66a07d45
- text: We could both have cried, I suppose, and left the tape where it was. We'd have sat on the floor among the saucepans. It might have been the closest we ever got. >> It simply didn't occur to me there could be two. I'm so sorry we missed it.
  prompts:
  - Why did it have to be you?
  - Couldn't you both have cried?
  - What if nobody had found the tape?
  after: f6459cf4
- text: I think he likes knowing where he is. She's furious, and then it's over, and he's been told. After me it must be like having the lights on. >> I can't even call him a fool for it. That's what makes me feel so ill.
  prompts:
  - What do you think he likes about the rows?
  - Why were his eyes shining?
  - What does she give him?
  after: 0de6921c
- text: I wanted to say, "I could have been that, you never asked me to." And then something about her being short. >> Neither would have been fair. I'd have felt so much better.
  prompts:
  - What did you want to say?
  - What did you really think?
  - What was the true answer?
  after: c333ee29
- text: I haven't a first phone call now. When the plant finally opened its mouth I got my phone out, and stood there, and then checked the weather. >> Things don't quite happen, with nobody to tell. It's a very thin way to live.
  prompts:
  - Who's your first phone call now?
  - Who do you ring when something happens?
  - Whose first call are you?
  after: 41ab790e
- text: I think he might have. He spent seven years asking after her. That's what I can't bear, it would be so much easier if he'd have hated her. >> I kept them apart for their own good. It's the worst thing I've done to either.
  prompts:
  - What do you think? Would he have?
  - What's your guess?
  - Do you think he could have loved her?
  after: 814c1e5b
- text: Somebody else might, I suppose. She'd have to go on from the first night, though, before I'd had time to be charming. It would thin the field. >> That may be the idea. I feel frightened for her, and a bit excited.
  prompts:
  - Could someone else get to love her?
  - Is it too late for her?
  - Could you let her meet the next person?
  after: 814c1e5b
- text: By teatime I'm telling the cat that he has the emotional range of a bollard and runs like a deckchair. I can keep it up through a whole tin of soup. >> It's much the best part of the day. Then it wears off, and I miss the deckchair.
  prompts:
  - What does caustic sound like?
  - What do you say at teatime?
  - Tell me about the caustic part.
  after: 43f1110d
- text: It isn't despair, I still buy green bananas. It's more that I've tried my very best and it was the wrong subject. I don't know what else I've got. >> I'd like to find out. That's hope of a sort, I suppose, in a bad mood.
  prompts:
  - Do you feel hopeless?
  - Do you really think there's no hope?
  - How low does that thought take you?
  after: c921b38e
- text: At six there'd be the gate, and his bicycle clips going in the dish, and "It's only me," as if I might have been hoping for better. >> I'd call back something witty. I wish I'd once just gone and stood in the hall.
  prompts:
  - What was six o'clock like before?
  - What used to happen at six?
  - What do you miss about that time?
  after: 341dbfb7
- text: The howl would say, "He was here, he was in the kitchen, and I talked about dehumidifiers." It's the waste. I get him for half an hour and send someone else. >> I've never let it out. The walls are thin and next door has a baby.
  prompts:
  - What would the howl say?
  - What's the howl about?
  - What if you did howl?
  after: ed06dba8
- text: His mother wrote that I'd been an example to them all and she'd always thought of me as one of the family, really. It was the "really". I replied by return. >> I used my good paper. Then I went and screamed into the airing cupboard.
  prompts:
  - What did his mother's letter say?
  - How did it feel to get that?
  - Did you reply?
  after: 49d6b4d4
- text: A casserole would mean somebody thought I mightn't be able to cook. That I'd been knocked over. But I'd had them all to dinner by November, three courses. >> I can hardly complain. I do, though, bitterly, in the bath.
  prompts:
  - What would a casserole mean?
  - What do you wish they'd done?
  - Did you let them know you needed one?
  after: 425a0c5a
- text: It would start, "I'm not fine and I never was," and get uglier from there. I'd be unfair, and he'd be defensive, and somebody's nose would run. >> I think about it as other people think about Venice. I long for it.
  prompts:
  - What would you say in it?
  - How would it start?
  - What's the ugly part?
  after: 42757d43
- text: I conclude it's me. But it's three trials of the same method, I suppose, not three of me. I've never actually been entered. >> That's either very comforting or the saddest thing I've said. It feels like both.
  prompts:
  - What do you conclude from that?
  - What does that say about you?
  - Does three prove it's hopeless?
  after: 5269de7d
- text: If he redirects it, there's no more reason for Sundays. And his name stops coming through my door. I pick it up off the mat every morning. >> It's mostly about pensions. I shall miss it dreadfully.
  prompts:
  - What would that mean, if he did?
  - What would you lose?
  - Why is that so hard?
  after: 5753dba0
- text: I do tend to begin by rescuing. It gets me in on a sound footing, as the one who's all right. Then I can never get out of the lifeboat. >> It never crossed his mind I could drown. I'd taken such care that it shouldn't.
  prompts:
  - Do you often rescue people?
  - Is that how you get close to someone?
  - Who rescues you?
  after: 1f8f1c1d
- text: I liked that he went on trying. Thirty children were eating him alive, and he was still earnestly holding up a reflective armband. >> I thought, that man would never pretend. It's rather awful what I did with him.
  prompts:
  - What did you like about him?
  - What drew you to him?
  - What was he like that day?
  after: 1f8f1c1d
- text: It doesn't feel like being pals. It feels like being a ghost who's been asked to help with the viewings. But it's what's on offer. >> I'd rather haunt than not see the house. It's not dignified.
  prompts:
  - Is that what you want?
  - Do you want to be pals?
  - Does it feel like being pals?
  after: 4b0d4d20
- text: I'd like to say, "Thank you, but no." He'd survive it, he has the loft. It would be quite a good one to cut my teeth on. >> I've drafted it four times and each is warmer than the last. The current one's practically a proposal.
  prompts:
  - What would you like to tell him?
  - Do you want to see him again?
  - Could you just say no thank you?
  after: 3417b58a
- text: The look says I'm something that might go off. It turns me from Simone into a situation. I'd do anything to be turned back. >> It lasts half a second and I feel it all day. It's a very old sort of shame.
  prompts:
  - What does the look say about you?
  - What does it make you feel like?
  - Why is it so unbearable?
  after: fbd5e94b
- text: I'm sure because they mean it. They're flat and they bump into things, but there's not one of them holding anything back. I've seen to that. >> I stand at the back and feel like Moses. I get them there and I don't go in.
  prompts:
  - What makes you so sure?
  - What will be glorious about it?
  - How do you get that out of them?
  after: f5011f59
- text: I'd said, "You might give me a ring on Saturday, if you've a minute, no matter if not." For me that was going down on my knees. >> I do see that it could be mistaken for not mattering. It still hurts as though I'd begged.
  prompts:
  - What had you asked for?
  - How did you ask?
  - What exactly did you say to Bea?
  after: 1c11e336
- text: It might help if she knew. I don't think I want her to be sorrier, she was quite sorry enough. I want her to know what for. >> She apologised for a phone call, and it was a lifeboat. That's what's stuck.
  prompts:
  - Could you tell her how big it was?
  - What if she knew?
  - Would it help if she understood?
  after: 72b7771b
- text: It hasn't been less tiring, no. It's like holding one's stomach in. And I don't love her any less, I've only stopped getting the good of it. >> I've all the expense and none of the friend. I feel such an idiot.
  prompts:
  - Has it been less tiring?
  - Did it work, loving her less?
  - Do you love her less?
  after: fe90b4bd
- text: Being Medea was the best I've ever slept. Two hours a night of saying exactly how I felt about a man, and then people bought me drinks. >> My mother came, and said I'd been very audible. I've never been so well.
  prompts:
  - What was it like, being Medea?
  - How did it feel to be terrifying?
  - What did you love about it?
  after: '70785025'
- text: Medea would not have labelled the boxes. I shouldn't want her methods, but I could do with her opening remarks. She does begin by saying she's been wronged. >> I've still got the voice, it's in the car. It makes my spine tingle.
  prompts:
  - Could you borrow some of her now?
  - What would Medea say to Adrian?
  - Is she still in you?
  after: '70785025'
- text: Ask me now and I'll tell you next Thursday, then. Nobody's ever offered to wait for the real answer. It'll probably come in the bath. >> I'm rather curious to know what it is. It feels like having sent off for something.
  prompts:
  - Take a day, then. What do you want?
  - You can have as long as you need.
  - Shall I ask now and you tell me next week?
  after: 9c2344f2
- text: It costs me every bad day I've ever had. I've had to have them all in my own time, unpaid. Twelve years, and not one slammed drawer. >> I'd love to be just tired and horrible, like a white woman. It feels shocking to say, and it's true.
  prompts:
  - What does it cost you, holding that in?
  - That's an unfair load to carry.
  - What's it like never being allowed a bad day?
  after: 252f17a6
- text: Thank you. I had the exhibits all ready. I'm so used to being asked whether it might have been something else that I come in with my bundle. >> It's odd to be able to put it down unopened. I feel I could cry.
  prompts:
  - I believe you.
  - I don't think you're imagining it.
  - You don't have to prove it to me.
  after: 07cebea6
- text: I suppose I've had the job for eighteen years. She'd be astonished to hear it was under review. I could turn up and be dull, and see if I'm paid. >> I'd like so much to be dull at Bea. It makes my eyes sting.
  prompts:
  - What would it be like to stop interviewing?
  - What if you already have the job with Bea?
  - Could you just be her friend?
  after: 215b3cf3
- text: With her I'm often quite grumpy, and say, "No, I don't want to be the horse." And she says, "Be the horse," and loves me exactly the same. >> It's the most restful relationship I have. I come away feeling real.
  prompts:
  - What's it like, being with her?
  - How are you different with your niece?
  - What does she let you be?
  after: 094cbb0c
- text: I added the love to cover the hate. A plain "all right" might have let some through. I could try that next time, agreeing without the trimmings. >> It isn't a no, but it's not a lie. I'd feel quite surly and honest.
  prompts:
  - Why did you add the love?
  - What would a plain yes have been like?
  - Could you just say all right?
  after: c35b0e59
- text: I'm afraid of losing anybody at all, the postman included. But I don't think it's keeping them. I've never had so many people and so little company. >> I'm hoarding them and they're going off. It's a frightened way to live.
  prompts:
  - Who are you afraid of losing?
  - Would you lose them by saying no?
  - Is agreeing keeping them?
  after: 15e25731
- text: I do Fran, with the yoghurt, and Adrian apologising to a door. I'm afraid I've been doing you, this week. It's only the one line. >> The cat thinks it's very like. I feel dreadful, telling you.
  prompts:
  - Who do you do for the cat?
  - Do you do me?
  - What are the impressions like?
  after: 539757e0
- text: Being a delight has cost me three men and my back teeth. It's very well thought of, and there's no pension. >> I should like to hand in my notice. I'm only afraid of what they'd say in the reference.
  prompts:
  - What has being a delight cost you?
  - Is it tiring, being a delight?
  - Do you want to go on being one?
  after: 748d6c9b
- text: A three would be telling a waiter I don't want pepper. A five's the cover manager. Fran's a seven, Adrian's the nine, and my mother's off the paper. >> I could do the pepper this week. It's mortifying to have to train for it.
  prompts:
  - What would be a three?
  - Is there an easier no to start with?
  - What's lower down the ladder?
  after: 9524a2d2
- text: Being one of two, we're called by each other's names about once a week. He's six foot three and teaches physics. We exchange a look in briefing. >> We've never had a proper talk, it would look like a meeting. I'd like to.
  prompts:
  - What's it like being one of two?
  - Do you and the other teacher talk?
  - Do you feel isolated there?
  after: 440c385d
- text: When she does my collar I keep perfectly still, like someone with a robin on them. Her knuckles touch my neck. It's about four seconds. >> It isn't enough, and I wouldn't miss it for anything.
  prompts:
  - What do you feel when she does it?
  - Is that enough?
  - What does the collar mean?
  after: b40d51c0
- text: She's embarrassing because she so obviously thinks everyone wants to know. I'd like to take her aside and warn her. And then I think, no, let her have till nine. >> She's the best thing I ever was. It makes my throat ache.
  prompts:
  - What's embarrassing about her?
  - What would you say to her?
  - Could you be proud of her?
  after: 77315d3f
- text: I got the word at about nineteen, telling it as a funny story to a Black girl at drama school. She didn't laugh. She said, "You do know what that was." >> I was ten years into the cure by then. It was too late to stop being quiet.
  prompts:
  - When did you get the word?
  - When did you realise it was racism?
  - What changed when you understood?
  after: 9dfc8266
- text: I only know from Dad. She'd say, "As you wish," and send a student, and stand behind the curtain telling the student what to do. She saved one of them, that way. >> She's never mentioned it. I'm so proud of her and so angry I could be sick.
  prompts:
  - Did she ever talk about that?
  - How do you know about the patients?
  - What did she do when they refused?
  after: e9401c6f
- text: It might have been the hurt she wanted gone. And the face was the only part she could do anything about. It's what she'd do with a wound, cover it quickly. >> I've thought all my life that she found me ugly. Oh, that's a lot to have got wrong.
  prompts:
  - Did she want the face gone, or the pain?
  - Could she have wanted your hurt gone, not you?
  - What if she couldn't bear seeing you hurt?
  after: 806b3c52
- text: You are looking. And you've not reached for anything. It's all running down, and you're just sitting there as though it were a face. >> I think it may be one. I've never felt so plain or so welcome.
  prompts:
  - I'm looking, and it doesn't need fixing.
  - I don't need it fixed.
  - You can leave it just as it is.
  after: a6b2e78b
- text: If she has, then she's been alone with it, three feet from me, every Sunday. I think I could bear it. I'd just be so sorry not to have asked sooner. >> We might be some use to each other. That's the thought that really frightens me.
  prompts:
  - What if she has been?
  - Could you bear her pain?
  - Would that be worse than not knowing?
  after: d1ecf6cb
- text: Somebody has to set one, I suppose. We could look at the glasses. We've been looking at them for years, we might as well say something while we do. >> It would have to be me, she's senior. I feel faint at the thought.
  prompts:
  - Could you set the precedent?
  - Does someone have to go first?
  - Where could you look?
  after: 0216741d
- text: It rather does for my theory. She's known since October that I'm not coping, and her response has been leek and potato. That isn't contempt. >> I've been hiding from someone who was feeding me. I feel foolish, and very loved.
  prompts:
  - What does that do to your fear?
  - So she doesn't think less of you?
  - What does it change?
  after: a4eb6b62
- text: I believe you will be. You've not picked it up and turned it over to look at the price. Just leave it there, where we can both see it. >> It looks smaller than it did inside. I can almost take my eyes off it.
  prompts:
  - I'll be careful with it.
  - It's safe with me.
  - I won't drop it.
  after: 9422688f
- text: Thank you. It's enough that you know there are some. I say them over sometimes, in my head, when I'm calling a register. >> There's a little gap where they'd come. It's the most private thing I have.
  prompts:
  - Of course, they're yours.
  - You don't have to tell me.
  - Keep them as long as you like.
  after: e8b83cd8
- text: I said, "I suppose one might think about having one, some time," so lightly that he may have thought I meant the fern. I wanted to be able to deny it. >> And so I could, for five years. It worked perfectly, and it breaks my heart.
  prompts:
  - Why so lightly?
  - Did he know how much it mattered?
  - What exactly did you say?
  after: 6a0176bf
