- text: I think, they don't know. Somebody in an office still believes Colin will be wanting runner beans, and I rather like their thinking so. >> If I pick the catalogue up I shall have to write and tell them. Then that's one more place where he's dead, and I can't face it.
  prompts:
  - What goes through your mind when you see the catalogue?
  - What stops you picking it up off the mat?
  - What did you think when post came with his name on?
  after: ca337c1f
- text: Something comes for Colin two or three times a week. Catalogues, chiefly, and people wanting to sell him hearing aids. >> I like to see his name, for a second. Then I remember, and it quite takes the wind out of me.
  prompts:
  - Do you still get post for him?
  - Does that happen often, letters in his name?
  after: ca337c1f
- text: It's my throat that aches. It's as though something had come up as far as my collar and been told to wait. >> It's been waiting since April. I'm frightened of the noise it would make.
  prompts:
  - I notice your hand has gone to your throat.
  - What's happening in your throat?
  - You swallowed just then.
- text: Nobody knows I sent for the report, not even the children. I signed for it myself and put it straight in my bag. >> They'd want to open it for me, and be sensible about it. I couldn't bear that.
  prompts:
  - Does anyone else know you have the report?
  - Have you told your daughter about the post-mortem?
  after: 913eba76
- text: I was nine when my father died. It was a stroke. He went to work in the morning, and that was that. >> Nobody explained it to me. I remember feeling that I'd better not ask.
  prompts:
  - How old were you when your father died?
  - When did you lose your father?
  - How did your father die?
- text: I swallow, and sit up very straight, and think of something that needs doing. It generally goes back down. >> I've got very good at it. It leaves me with a sore neck, and rather lonely.
  prompts:
  - How do you stop the tears?
  - What do you do to hold it back?
  - How do you keep it down?
- text: Oh, that's exhausting. My shoulders are up round my ears and I can scarcely breathe. And I believe I do it all day. >> I'd no idea it was such hard work. I should dearly like to let go of it.
  prompts:
  - Try exaggerating that and see what you notice.
  - Hold it even tighter. What happens?
  - Could you make that posture bigger?
- text: I've always been the one who's asked, you see. It feels like putting my hand out in the street. And they all have their own lives. >> I get as far as lifting the receiver. Then I feel such a nuisance that I dust it instead.
  prompts:
  - What makes it hard to ask for help?
  - Why don't you take them up on their offers?
  - What stops you reaching out?
- text: This week I've saved up that the Harpers have a new car, and that the chemist's is changing hands. He'd have had views on both. >> They're such small things. Nobody else would want them, and I can't seem to throw them out.
  prompts:
  - What have you saved up to tell him this week?
  - What bits of news would you tell Colin?
- text: I've never put it to the test. I haven't once sat still with it since April. I'm always on my feet before it arrives. >> So I suppose I don't actually know. That's rather unsettling, when I've been so sure.
  prompts:
  - Have you ever let yourself sit with it?
  - Has that ever actually happened when you gave way?
  - Have you tested that out?
- text: I suppose giving way needn't be for good. I might sit down, and be very unhappy, and then get up because the birds want feeding. >> I'd always pictured it as a cliff. It may be more of a ditch. That's less alarming.
  prompts:
  - Is there another way of looking at the fear that you'd never get up?
  - What's a more balanced thought about giving way?
  after: d946447d
- text: Colin was the only one who ever called me Mags. It started when we were courting. I've not heard it since April. >> I say it to myself sometimes, in his voice. It's not at all the same, and it makes me ache.
  prompts:
  - Was Mags his name for you?
  - Who called you Mags?
  - What did Colin call you?
- text: Wednesday at four, I think, in the sitting room. A quarter of an hour, and I'll set the pinger so that it has an end. >> I feel better for its having an end. I can stand most things for a quarter of an hour.
  prompts:
  - When will you do it, and for how long?
  - What day and time will you sit with it?
  after: f7854cda
- text: It's warm, just here, under my ribs. Where the tightness was. As though somebody had put a hot-water bottle in. >> It still hurts, round the edges. But it's a long while since I felt warm anywhere.
  prompts:
  - Where do you feel that in your body, having him near?
  - What's happened to the tightness now?
  - How is your chest now?
- text: I thought you'd be embarrassed, and look at your shoes, and be thankful when I'd gone. People generally are. >> You haven't, so far. I keep waiting for it, which is rather a strain.
  prompts:
  - What did you think would happen to me if you showed it?
  - How do you imagine I'd react if you broke down?
  - What do you fear I couldn't cope with?
- text: I shall be all right this evening, thank you. I'll have some toast and the wireless, and I dare say I'll be tired enough to sleep. >> It will seem quiet, after all this talking. But I'm used to that.
  prompts:
  - Will you be all right this evening?
  - What will you do when you get home today?
  - How will you look after yourself after the session?
- text: It does feel a little like having my coat done up and being put out of the door. But I know there must be a time to stop. >> I'd just got it all out on the table. I mind more than I expected to.
  prompts:
  - How is it to have to stop just as you've opened up?
  - I wonder if ending now feels like being sent away.
- text: I came the first time to please my daughter. This time I found I'd put my coat on without being told. I suppose I hadn't finished. >> There's nowhere else I can mention him without somebody looking stricken. I'd rather looked forward to it.
  prompts:
  - What brought you back this week?
  - Why did you decide to come again?
- text: Yesterday I had a slice of toast at seven, and two cream crackers and a bit of Cheddar at about one. And an apple, I think. >> It doesn't sound much, read out. I simply never feel like it.
  prompts:
  - What did you eat yesterday?
  - What have you had to eat today?
  - What would you eat on an ordinary day?
- text: I thought Colin was rather a dry stick, at first. Then I noticed he was wet through down one side and hadn't mentioned it. >> I'd never been looked after without being told about it. I was quite undone.
  prompts:
  - What did you make of him when you first met?
  - What first drew you to Colin?
  - Was it love at first sight?
  after: 8c8a4b52
- text: I did the cooking, and Colin grew the vegetables and washed up. He was fond of a fish pie. We sat down properly at half past six. >> It was cooking for him that I liked, it turns out, and not cooking. That's a sad discovery.
  prompts:
  - Who did the cooking before?
  - What did you and Colin like to eat?
  - What were mealtimes like when he was alive?
- text: Catherine's listening for signs that I'm not safe to be left. Whether I've eaten, whether I've been out, whether I know what day it is. >> It's meant so kindly. But I feel I'm sitting an examination every night, and I daren't fail.
  prompts:
  - What is Catherine looking for when she rings?
  - What is she checking up on?
  - What do you think she's worried about?
  after: c7410f94
- text: Colin was exact about everything. He weighed the Christmas turkey again when he got it home, and he once took a spirit level on holiday. >> It drove me up the wall. Now nothing in the house is quite straight, and I miss it dreadfully.
  prompts:
  - Was Colin very exact at home?
  - Did he bring his work home with him?
  - What were his little habits?
- text: At mealtimes I feel flat, and rather sick. It's his place opposite, with nothing on it. My throat simply closes. >> So I eat standing up, facing the window. It's lonely, but it's quicker.
  prompts:
  - How do you feel when you think about cooking for one?
  - What is it like eating on your own?
  - What are mealtimes like now?
- text: Once we'd retired we walked on Thursdays, and did the crossword, and went to look at other people's gardens. Nothing you could put in a book. >> We were just about the place together. I didn't know that was the good part.
  prompts:
  - What did you do together in retirement?
  - How did you and Colin spend your time?
  - What did you enjoy doing together?
- text: I do eat better if there's someone there. When my daughter's up I get through a whole plate, because I'm being watched and there's talk. >> So it isn't my stomach. I suppose I'm not hungry by myself, and that's rather sad.
  prompts:
  - Do you eat better when you're with someone?
  - Are there any times your appetite is better?
- text: Pauline's only ten minutes' walk away, and there's Mr Tranter next door. Pauline would come like a shot, if I let her. >> It's the letting her. I've kept her on the step so long that I'm embarrassed.
  prompts:
  - Who lives near enough to share a meal with?
  - Is there anyone nearby you could invite round?
  - Who is close by?
- text: Catherine hasn't set a date. But the move comes up about twice a week, and she says the builder's free after Christmas. >> She never pushes, exactly. It's more like a dripping tap, and I feel myself wearing away.
  prompts:
  - Is she putting pressure on you to move?
  - Do you have to decide soon?
  - Is there a deadline for the move?
  after: 3d1d67a4
- text: I'd say I'm ninety per cent responsible. He told me, and I was the only one he told. I'll allow the onions the rest. >> It's a great weight to carry about. I don't see who else could be asked to take it.
  prompts:
  - How responsible do you feel, as a percentage?
  - How much of the blame do you give yourself?
  after: f96f06b4
- text: If Pauline got it out of me I should howl, and she'd have seen it. I could never go back to being all right with her. >> She'd be kind, that's the worst of it. I'd feel I'd lost my place as the sensible one.
  prompts:
  - What would be the worst thing about breaking down in front of Pauline?
  - What's so frightening about letting your friend see?
- text: We've been in the bungalow thirty-one years. The children grew up in it, and Colin laid every slab of that path. >> I know it in the dark. I can't imagine knowing anywhere else like that.
  prompts:
  - How long have you lived there?
  - How long have you been in your house?
- text: It's different for me because I was there, and I saw his face. Any other wife is only somebody I've heard about. >> And I was supposed to be the one who noticed things. I can't let myself off that.
  prompts:
  - Why is it different for you?
  - Why can you forgive another wife but not yourself?
  after: f96f06b4
- text: I'll ring Pauline tomorrow morning, after nine, before I've had time to think of the chiropodist. We might go on Friday. >> She'll say yes before I've finished the sentence. That's what makes me nervous.
  prompts:
  - When will you ring Pauline?
  - What day will you ask her to walk?
  after: 714ce9e5
- text: When anybody cried at school, Pauline sat them on a flour bin, gave them a bit of flapjack and carried on with the custard. She never referred to it after. >> She never seemed to think any the less of them. I hadn't considered that it might apply to me.
  prompts:
  - How does Pauline react when people are upset?
  - Has she ever thought less of someone for crying?
- text: If I cry, I cry, I suppose. Pauline has seen worse, and one can always blame the wind. I'd blow my nose and keep walking. >> I shouldn't enjoy it. But I don't suppose it would actually finish me.
  prompts:
  - And if you do cry on the walk?
  - How would you cope if you got upset in front of Pauline?
- text: I could do Pauline a cauliflower cheese. It's not one of Colin's favourites, so I shouldn't feel I was giving away his dinner. >> I'd have to buy a cauliflower. It's odd how daring that feels.
  prompts:
  - What would you cook for her?
  - What meal could you make?
- text: I shouldn't know how to write it to Catherine. I'd put "Dear Catherine", and it would come out like a note about head lice. >> And she'd ring the minute it came, so I'd have to say it anyway. I feel quite cowardly.
  prompts:
  - Could you write Catherine a letter?
  - Maybe put it in writing to your daughter?
  after: c7410f94
- text: It does feel disloyal, wanting anything new. Whatever I did would be something Colin never knew about me. >> I'd be getting further from the person he was married to. That frightens me.
  prompts:
  - Do you feel guilty about having a life without him?
  - Would it feel disloyal to move forward?
  - Does enjoying something feel like leaving him behind?
- text: When I start going over that day, I could put the lamp on and say, "You didn't know, Margaret. Nor did he." And then think of Barmouth instead. >> I don't expect to be convinced straight off. But it would make a change from the prosecution.
  prompts:
  - What could you do when the going over it starts tonight?
  - What could you say to yourself when the guilt comes at night?
  after: 1c3a7d5d
- text: Pauline's on the other side of the door, generally, with soup. She's my oldest friend. I stand in the hall until she's gone. >> I want to open it. It's only that I shouldn't be able to keep my face on.
  prompts:
  - Who's on the other side of the door?
  - Who comes to see you?
  - Who is it you don't let in?
- text: I can't promise a proper meal every day. I might manage an egg, or a tin of soup in a bowl, sitting down. >> I'd sooner undertake something small and do it. I can't abide falling short.
  prompts:
  - Could you eat one proper meal a day?
  - Will you try to cook something each day?
  - Can you make sure you eat properly this week?
- text: I'd never thought Catherine might simply like my being there. She did use to come and sit on the bath while I did my hair. She didn't want anything. >> I should like to believe it. It makes me feel shy, and rather hopeful.
  prompts:
  - Could Catherine love you just for being you?
  - Might your daughter want you even when you're not useful?
- text: When the vicar preached for forty minutes on brevity, Colin leaned over and said, "Good measure." That was all, until Monday. >> I'd be shaking in the pew, and he'd look perfectly grave. Nobody makes me laugh like that now.
  prompts:
  - What sort of funny things did he say?
  - Can you give me an example of his humour?
  - How did Colin make you laugh?
- text: I'll put it on a postcard and stand it against the bedside lamp. I always take more notice of a thing in writing. >> I shall feel a little foolish. But there's nobody to see it.
  prompts:
  - Could you write that on a card?
  - Would it help to write it down and keep it by the bed?
- text: People do say that time helps. So far it's only made it longer since I saw him. >> I know it's kindly meant. It makes me feel I'm being hurried to the door.
  prompts:
  - They say it gets easier with time.
  - Time is a great healer.
  - It will get better, you know.
- text: It's Colin's gardening jacket that I'd save from a fire. It's only brown corduroy, but the elbows are still bent. >> It's the nearest thing to his shape. I feel better for having it on the door.
  prompts:
  - Which of his things is most precious to you?
  - Is there one thing you could never part with?
  after: 99e000e5
- text: I'm thinking that I've said a great deal, and wondering whether I ought to apologise. I don't believe I shall. >> It feels rather reckless. I expect I'll go over it all in the car.
  prompts:
  - What's on your mind as we stop?
  - What are you left with as we come to the end?
- text: It was useful to have it all set out, and to find I'd only been hearing the one side. I'd never let anybody check my working. >> I'm not acquitted. But I feel there might be grounds for an appeal.
  prompts:
  - What was useful today?
  - What helped most in looking at the guilt?
  after: 1c3a7d5d
- text: It's been lovely, telling you about Colin. I've had him for a whole hour, and not just the end of him. >> Nobody asks what he was like. They only ask how I am, which is much less interesting.
  prompts:
  - How has it been, telling me about him?
  - What's it like to talk about Colin like this?
- text: I don't think I need anything, thank you. I might just sit a moment and put my face straight before the car park. >> I'm a little wobbly. It's not a bad wobbly.
  prompts:
  - Is there anything you need before you go?
  - Do you need a moment before you leave?
- text: What stays with me is that I do have some say in it. I'd thought I was only waiting for it to be over. >> It's rather alarming. I'm not sure I wanted a say.
  prompts:
  - What stays with you from today?
  - What will you go on thinking about?
- text: I'm generally composed. I'd rehearsed the funeral in the car, so that I could get through it without a wobble. >> It's how I've got through all of it. It leaves me feeling I wasn't really there.
  prompts:
  - You were very composed last week.
  - You spoke about the funeral so calmly.
  - I notice how together you seem.
- text: The box file is all Colin's affairs. Probate, the pension, the death certificates. It's the last job I had to do for him. >> I suppose if I put it down I'd have nothing of his to carry. That's a bleak thought.
  prompts:
  - What do you associate with the box file?
  - What does the box file in the dream mean to you?
  after: 66127d64
- text: I wasn't sure what I'd say. I'd told you all the arrangements, and what's left isn't the sort of thing I discuss. >> I had my hand on the telephone to cancel. I felt rather sick, coming up the stairs.
  prompts:
  - Why weren't you sure about coming back?
  - What made you hesitate about coming today?
- text: I'm turning my ring round and round. It's got loose since the spring, and I keep checking that it's still there. >> I'm frightened of its slipping off down the sink. I've never had it off, not once.
  prompts:
  - What are your fingers doing with the ring?
  - I notice you're touching your wedding ring.
  - You keep turning your ring.
- text: I thought, he'll miss it. And then I thought, he'll miss all of them, every bird from now on. >> It's such a small thing to be floored by. But there was nobody to show.
  prompts:
  - What did you think right after you called out to him?
  - What went through your mind when he didn't come?
  after: 044f2dca
- text: Catherine was delighted that I came. She asked how it went, and I said it was a very nice room. >> She'd like to be told I'm mended. I feel I'm here on her account and letting her down.
  prompts:
  - Was your daughter pleased that you came?
  - What did your daughter say about the counselling?
  - Have you told Catherine about last week?
- text: It would say, "I'm still married. Nobody's told me otherwise, and I'm not coming off." Oh dear. How very stubborn it is. >> That's exactly how I feel. I hadn't known I was so fierce about it.
  prompts:
  - Be the ring, and speak.
  - If your wedding ring could talk, what would it say?
- text: What I cried about in the coal house was my father, mostly. He died when I was nine, and one wasn't to upset Mother by mentioning it. >> I used to come back in with smuts on my face and be told off for that instead. I was so lonely for him.
  prompts:
  - What were you crying about as a girl?
  - What was that little girl so sad about?
- text: I'm still married. I am Colin's wife, and I'm not going to stop. Goodness, that came out rather loudly. >> It's the first true thing I've said all week. My heart's thumping.
  prompts:
  - Say that as yourself.
  - Can you own that, and say "I"?
  - Try saying "I'm still married".
- text: I sent for the report because I thought I ought to know everything. I wasn't there, so I wanted the minutes. Then it came, and I lost my nerve. >> I thought knowing would be a way of being with him. Now I'm only afraid of it.
  prompts:
  - What made you send for the report?
  - Why did you ask for the post-mortem?
  after: 913eba76
- text: I suppose I'm protecting the children now. They've lost their father, and I don't see why they should have to watch their mother come apart as well. >> So they get the tidy version. It's lonely, but it feels like my job.
  prompts:
  - Who are you protecting now?
  - Who are you staying strong for?
- text: One wasn't angry with Mother. But I did think it was wicked, getting rid of him so fast. I wouldn't eat my tea for two days. >> Nobody connected it. I believe I'm still a little angry, and it feels very disloyal.
  prompts:
  - Were you angry with your mother?
  - Did you resent her for how she handled your father's death?
- text: If I hadn't prepared, you'd see an old woman in yesterday's cardigan, standing in her kitchen, not knowing what she came in for. >> I shouldn't like anyone to meet her. I'm rather ashamed of her.
  prompts:
  - What would I see if you hadn't prepared?
  - What are you like when nobody's looking?
  - What's behind the composed face?
- text: Colin would have looked at the drawings for a long time, and found the measurements were out. Then he'd have said, "What do you want, Mags?" >> Nobody else has asked me that. I do miss having him to hide behind.
  prompts:
  - What would Colin have said about the move?
  - What would your husband think about Reading?
  after: 3d1d67a4
- text: I suppose I left the report till last so that there wouldn't be time to open it. I wanted you to know, and not to do anything. >> It's what the children did at school, with a hand on the door. I always thought it was cowardly, and now I see.
  prompts:
  - You waited until the very end to tell me.
  - Why bring up the report now, as we're finishing?
  after: 913eba76
- text: The crossword would be easiest, I suppose. It comes with the paper whether I like it or not. Only he did the anagrams. >> I'd have half a grid. I don't know whether that's better than none.
  prompts:
  - Which would be easiest to start again?
  - Is there one small thing you used to enjoy that you could try?
- text: I do hear Mother in Catherine, when she gets the bin bags out. It isn't fair. She's only trying to help, and I look at her as if she'd come to rob me. >> I've been making her pay for something done before she was born. That's not comfortable.
  prompts:
  - Perhaps your daughter becomes your mother when she offers to clear his things.
  - Does Catherine remind you of your mother?
  after: 99e000e5
- text: I did stay with it. I generally get up and find a cloth. I hadn't known it would go down again by itself. >> I feel rather shaky, and a little bit pleased.
  prompts:
  - You stayed with it this time.
  - You didn't run from the feeling.
- text: At this time of year Colin would be telling me about the leeks, and whether there'd be a frost. He always knew. He'd sniff. >> I have to get it from the forecast now. It's not the same, being told by a stranger.
  prompts:
  - What would he be telling you at teatime now?
  - What would Colin be talking about at this time of year?
  after: 09e02c74
- text: It might be more bearable on a tray, with the wireless on, and not at the table. Or something that comes as one, like a baked potato or an egg. >> It's halving the recipes I can't stand. It feels like subtracting him.
  prompts:
  - What would make eating on your own more bearable?
  - What could make cooking for one easier?
- text: After breakfast would be best, when I've done the birds. I'm at my least bad then. >> If I leave it till the afternoon it won't get done. I know myself.
  prompts:
  - When would you do it?
  - What time of day would be best?
- text: Colin came into a room sideways, rather, ducking a little, though our doors are quite high enough. And he'd look for me first. >> Just a glance, to see where I was. Nobody looks for me now, and I feel it.
  prompts:
  - How did he come into a room?
  - What is it about him you're afraid of forgetting?
- text: I can nearly hear Colin, when I talk about him. It's like a wireless in another room. If I listen too hard it goes. >> It's lovely and it's unbearable. I shouldn't want it to stop.
  prompts:
  - You can almost hear him.
  - He feels very close as you say that.
- text: I should think three days out of the seven. I'd rather say three and do it than say seven and have to confess. >> It seems a feeble sort of target. But it's three more than last week.
  prompts:
  - How many days this week could you do that?
  - How often could you realistically manage it?
- text: No, Mother, it isn't quite enough. I haven't even begun. He was my husband, and I shall make a noise if I want to. >> I've never answered her back in my life. I feel about nine feet tall, and rather sick.
  prompts:
  - Answer your mother.
  - What would you like to say back to that voice?
  - Tell her what you need.
- text: I shall make a noise if I want to! There. Oh, good heavens. They'll have heard that in the waiting room. >> I don't think I care. I'm tingling right down to my fingers.
  prompts:
  - Say it again, louder.
  - Could you repeat that with more force?
- text: Pauline could, I think. She doesn't cheer people up, she just sits down heavily and stays. It's I who won't have her in. >> She's my oldest friend. I feel ashamed of how long I've left her on the step.
  prompts:
  - Could any of them just sit with you?
  - Which of your friends could bear it with you?
- text: I did wonder whether you'd remember me. And you said my name in the waiting room, before I'd stood up. I was absurdly pleased. >> It's a long time since I was expected anywhere. It makes me feel rather foolish.
  prompts:
  - I wonder if you came back to see whether I'd remember you.
  - Perhaps you wondered if I'd keep you in mind.
- text: I'm sure Catherine misses him dreadfully. She was her father's girl. But she doesn't say, and I don't ask. >> We're each being brave at the other. It's a sad waste, when I think of it.
  prompts:
  - Do you think your daughter misses him too?
  - Is Catherine grieving as much as you are?
- text: When I can't sleep I lie still, with the World Service on, and go over things. At five I give up and get dressed. >> It's the longest part of the day, and it isn't even day. I feel very alone then.
  prompts:
  - What do you do when you're lying awake?
  - What happens when you can't sleep?
- text: I'd say to Pauline, "You'd better come in. I'm not managing." And then I expect I'd have to sit down in the hall. >> On the telephone seat, I suppose. I feel quite faint at the thought.
  prompts:
  - What would you say to Pauline at the door?
  - What words would you use to let her in?
- text: I'd be willing to go through that day next week. I should like some warning, so I can bring a second hanky. >> I've never told it from beginning to end. I'm nervous, but I think it wants telling.
  prompts:
  - Would you be willing to look at that day next week?
  - Can we give that proper time in our next session?
  after: 1c3a7d5d
- text: Colin is there, in a way. Not to look at. It's more as though he'd just come in behind me and hadn't spoken yet. >> I daren't turn round. But it's such a comfort.
  prompts:
  - Is Colin there?
  - Can you sense him now?
  - Does he feel near?
- text: Put the report first, please. And if I start on about the gutters, you're to stop me. >> I shall try to wriggle out of it. I'm relying on you, which is a novelty.
  prompts:
  - Shall I put the report down as our first item?
  - Shall we begin with the envelope next time?
  after: 913eba76
- text: I'm to have something hot on a tray, three days out of the seven, and write down which. And I'm not to count crackers. >> It's quite clear. I do like to know what's wanted.
  prompts:
  - What are you going to try this week?
  - Can you recap the plan about meals?
  after: 45c06c82
- text: When I'd called out and nobody came, it was nine out of ten. It came down by degrees, but it took the rest of the morning. >> I hadn't had time to brace myself, you see. It's the ones I don't see coming that go so deep.
  prompts:
  - How strong was the feeling after you called out to him?
  - Rate that moment with the bird out of ten.
  after: 044f2dca
- text: I notice I'm smiling, describing Colin, and that it hurts. He seems to come quite near when I'm allowed to go on about him. >> It's a warm sort of ache. I'd sooner have it than not.
  prompts:
  - What do you notice as you talk about him?
  - Your face changes when you describe him.
  after: c4399178
- text: I'd tell a friend that of course she gets two cups down, after forty-four years. I shouldn't dream of calling her silly. >> I'd probably stay and drink the other one. It's odd that I can't be as civil to myself.
  prompts:
  - What would you say to a friend who still got two cups out?
  - Would you call another widow foolish for that?
  after: 09e02c74
- text: The warm place would say, "He's still here. You haven't lost all of him." Quite quietly, as Colin would. >> I don't know that I believe it yet. But I should like it to go on talking.
  prompts:
  - If that warmth could speak, what would it say?
  - Give the warm feeling a voice.
  after: 80b26289
- text: Mr Tranter's only a neighbour, a very shy man. We nod over the fence, and he takes my bins down. We've never referred to that afternoon. >> He means it kindly, I know. But I can't see his hat without being back in the greenhouse.
  prompts:
  - Who is Mr Tranter?
  - Do you see much of your neighbour?
  after: d4ea14b3
- text: I have still got him. I have. Oh, it's quite another thing when one means it. It went right through me. >> I'd thought I had only the lack of him. I feel shaky, and rather rich.
  prompts:
  - 'Say it again: I have still got him.'
  - Repeat that, slowly, and see how it feels.
  after: 0c3925c9
- text: I should feel surer if it were written on the calendar, and I'd got everything ready beforehand. I generally do what's on the calendar. >> It's deciding on the day that defeats me. I'm much braver when it's been arranged.
  prompts:
  - What would make you more confident that you'll do it?
  - What would raise your confidence by a point?
- text: There's nothing left over about the name. You said you were sorry, and you've got it right ever since. I'm glad I didn't send that note. >> I'm not used to mentioning a thing and having it put right. I feel I could trust you with him now.
  prompts:
  - Is anything still unfinished between us about my getting his name wrong?
  - Are we all right now?
  after: 2ac82e77
- text: I do fear I've been too much for you. I'm not used to taking up a whole hour of anybody. I keep wanting to apologise. >> You don't look worn out, I must say. But I shall wonder about it in the car.
  prompts:
  - Are you afraid you've been too much for me?
  - Perhaps you worry that you're a burden to me too.
- text: I hardly do any of the things we did together. I've given up the walks, and the crossword goes in the recycling with the paper. >> They all turn out to have been Colin, you see. Without him they're only ways of passing the time.
  prompts:
  - Do you still do any of those things?
  - Have you kept up anything you used to do together?
  after: db2f7bd1
- text: I shouldn't judge another widow for envying people their husbands. I'd think it perfectly natural, poor soul. It's only in me that it looks like spite. >> I suppose it's just wanting him back, turned sour. That's a little easier to forgive.
  prompts:
  - Would you think badly of another widow who felt that envy?
  - What would you say to a friend who hated other couples?
  after: 71b35ae5
- text: Neil doesn't say how he is. He went back to his ship and rings on Sundays. Catherine keeps very busy. I think they're both wretched. >> We're all being considerate at one another. I do worry about them.
  prompts:
  - How are your children coping with their father's death?
  - How has your son taken it?
  after: 446a6cd1
- text: I do feel tender towards Mother, now. She was only thirty-six, and doing just what I'm doing. I took it for hardness. >> We might have been such a comfort to each other. It makes me sad for us both.
  prompts:
  - You feel for your mother now.
  - You can see that your mother was suffering too.
  after: 947abeff
- text: Thursday, I think, when Catherine rings at seven. She's less rushed on a Thursday. I'll write the sentence on the pad by the telephone. >> If it's written down I shall feel obliged to say it. I'm nervous already.
  prompts:
  - Which evening will you say it to Catherine?
  - When will you mention her dad?
  after: 8e952f87
- text: If I lose my nerve I shall try again the next night. She rings every evening, so I'm not short of opportunities. >> I should be cross with myself. But I'd sooner be late with it than never say it.
  prompts:
  - What if you can't get the words out?
  - What's your back-up plan if you don't manage to say it to her?
  after: 8e952f87
- text: I'm to ring Pauline, and walk with her as far as the tea room. And if I cry, I'm to keep walking. >> It's quite clear. I'm nervous, but I do like to know what's wanted.
  prompts:
  - Tell me back the plan about Pauline.
  - What are you going to do before next week?
  after: 1b227b19
- text: There's nothing I'd have you do differently. You were clear, and you didn't hurry me. I should say so if it were otherwise. >> Well, I should like to think I'd say so. I'm not much in the habit of complaining.
  prompts:
  - Is there anything you'd like me to do differently?
  - Did anything I said today not sit right with you?
- text: This week I've spoken to my daughter, on the telephone, and the girl in the Co-op. And my son on Sunday. That's the full list. >> It doesn't come to much, added up. I hadn't realised I'd got so solitary.
  prompts:
  - Who have you seen this week?
  - Have you talked to anyone since last time?
- text: It's the dark evenings I dread. It'll be dark by half past four, and I shan't be able to stay out in the garden. >> That's six hours in the kitchen, every night, until March. I feel quite daunted.
  prompts:
  - What worries you about the winter?
  - Why is the winter going to be hard?
- text: So I'm to do the thing first and feel like it afterwards. I'd been waiting to want to. I can see that might be a long wait. >> It's what I told the children about swimming. I never cared to hear it applied to me.
  prompts:
  - The less we do, the lower we feel, so action has to come first.
  - Don't wait for motivation, it comes after doing.
- text: It leaves me safe and miserable, I suppose. I can see I can't go on so. I'm just not sure I've the nerve for the alternative. >> I've been on the fence since the summer. It's not a comfortable place at my age.
  prompts:
  - Where does that leave you?
  - Part of you wants to change and part of you doesn't.
- text: Catherine takes after me, I'm afraid. Thin and busy and perfectly all right. I'd not seen it until I heard myself describe her. >> I suppose I taught her. It gives me no pleasure to have been so thorough.
  prompts:
  - Does that remind you of anyone?
  - It sounds as if your daughter copes the way you do.
  after: f472850d
- text: I suppose the woman by the bank may simply not have known what to say. I've crossed a road or two myself, in my time. >> It wasn't dislike, when I did it. It was funk. That takes some of the sting out.
  prompts:
  - Why else might she have crossed the road?
  - Is there another explanation for her avoiding you?
  after: 8ad9bcd9
- text: Pauline would be safest. She's my oldest friend, and she keeps asking. One person and a pot of tea I might manage. >> She's seen me in most conditions. It's only this one I've kept from her.
  prompts:
  - Who would be the easiest person to see?
  - Which friend could you start with?
- text: Colin never liked to see a good thing go to waste. I suppose that would include me. He'd want me to get the use of my days. >> I'd thought keeping faith meant standing still. It's rather a relief to think it mightn't.
  prompts:
  - Could living your life be a way of honouring Colin?
  - Would he want you to go on?
- text: Colin was just as sudden. I went out in the morning and he was there, and I came back and he wasn't. That's twice. >> One would think there'd be a rule against its happening twice. I feel I ought to have been expecting it.
  prompts:
  - Both your father and Colin died without warning.
  - So it's happened to you twice, so suddenly.
  after: cf64ff94
- text: I suppose Catherine may simply have wanted to know how I am. Not to do anything about it. Just to be let in. >> She's lost one parent, and the other's gone all polite. That can't be very nice for her.
  prompts:
  - What else might Catherine have meant?
  - Could your daughter just want to be close to you?
  after: '46429361'
- text: It's Colin's chair that keeps me out of the sitting room. It's by the window, with the dent still in it. I can't sit opposite that. >> I go in to dust and come straight out. In the kitchen he might only be in another room.
  prompts:
  - What keeps you out of the sitting room?
  - Why can't you sit in there?
  after: 1745368d
- text: I could tell Catherine one true thing, and see what she does with it. That I'd had a sad day, say. And ask her not to send anything. >> If the estate agent rings, I shall have my answer. If not, I may have misjudged her.
  prompts:
  - How could you test what Catherine really wants?
  - Could you try telling her how you really are?
  after: '46429361'
- text: I'd say it's even chances that Catherine will rush off and arrange something. Fifty per cent. This morning I'd have called it a certainty. >> Fifty's still a good deal, when it's one's home. But I've risked worse.
  prompts:
  - How likely is it that your daughter will overreact?
  - What are the odds she'll push the move if you tell her?
  after: '46429361'
- text: One wasn't angry with Mother. But I did mind, dreadfully, that she wouldn't speak of him. I believe I mind still. >> It feels very disloyal, at sixty-eight, with her dead. But she took him away twice.
  prompts:
  - Are you angry with your mother for never mentioning him?
  - You must have resented that silence.
  after: fbb7cf45
- text: Colin's hardly mentioned. My daughter doesn't in case it upsets me, and I don't in case it upsets her. Oh dear. It's just the same, isn't it. >> I swore I'd never do it to mine. I'm quite dismayed.
  prompts:
  - Does Colin get talked about in your family?
  - Is the same silence happening now with your children?
  after: fbb7cf45
- text: In the hall I think, if I open that door I shall fall on her neck, and she only came with soup. >> So I keep quite still until I hear the gate. Then I feel such a coward.
  prompts:
  - What goes through your mind when Pauline's at the door?
  - What stops you opening the door to her?
  after: 672d700f
- text: I feel nervous about the plan, and rather better for having one. It's a long while since I arranged anything that wasn't a chore. >> I dare say I shall have cold feet by tomorrow. But I've said it now, in front of a witness.
  prompts:
  - How do you feel about what we've agreed?
  - How does the plan sit with you?
- text: Please don't apologise. Everybody says the wrong thing, and you did at least go on asking about him. Most people stop. >> I've said a good many wrong things to widows myself. I know now what I ought to have done.
  prompts:
  - Sorry if I said the wrong things today.
  - I'm afraid I haven't been much help.
- text: Pauline would say, "What do you think my neck's for, you daft article?" And then she'd put the soup on. >> I can hear her saying it. It makes me want to laugh, and the other thing.
  prompts:
  - What would Pauline say if she knew why you don't answer?
  - How would your friend respond to that?
  after: 672d700f
- text: Going home is the worst part of any outing. I shall put my key in and not call out. But I've something to take in with me today. >> The house will be just as quiet. I don't feel quite so empty-handed, that's all.
  prompts:
  - How do you feel about going home now?
  - What will it be like, going back to the house after this?
- text: I shall take away that I've been keeping people on the step who would rather come in. I'd thought I was doing them a kindness. >> It's not a comfortable thing to take home. But I feel less shut in.
  prompts:
  - What are you taking from today?
  - What's the main thing you've realised?
  after: 672d700f
- text: I don't know that anything's been better, exactly. I did sleep until nearly six one morning. And the birds have found the new feeder. >> It's not much to report. But I did notice, which I suppose is something.
  prompts:
  - What's been better since last week?
  - Has anything gone well, however small?
- text: Nothing anybody says will bring Colin back, and I know it. It's the one thing I've ever met that couldn't be put right by applying oneself. >> I keep looking for the person to write to. It makes me feel so helpless.
  prompts:
  - Talking can't bring him back.
  - Nothing can be done, and that's very hard to live with.
  after: 24daab85
- text: Nobody sits with me on a bad day. It was always Colin. I give myself a job instead, much as I did with the children. >> Only there's nobody at the other desk, waiting for me to tell them. It's lonely work.
  prompts:
  - Who is there for you on a bad day?
  - Who comforts you now?
- text: Colin fully expected to eat those damsons. The freezer's full of things he put by for us. I can't use them and I can't throw them out. >> He was providing for a winter he isn't having. It quite undoes me.
  prompts:
  - He thought he'd be here to eat them.
  - So there are still things in the freezer that he picked?
  after: 58b6d09f
- text: I hadn't put the two together. I suppose I may be refusing my tea again. It's the only protest I ever knew how to make. >> As though somebody would notice, and bring him back. What a childish thing. It does make me sad.
  prompts:
  - Perhaps not eating is a protest, as it was when you were nine.
  - You wouldn't eat then and you aren't eating now.
  after: 5a39fa78
- text: The person to talk about Colin with would be Pauline. She knew him for thirty years, and she's not afraid of anybody's name. I could ask her in for a hot meal. >> That would be two birds with one stone. I feel rather daring.
  prompts:
  - Who could you say his name to?
  - Who might that person be?
  after: bcabc8b7
- text: I don't suppose I should ring anybody merely for being sad. I'd get as far as the telephone and think it was rather late. >> I shall be all right. I'm only used to having my bad nights by myself.
  prompts:
  - Would you really ring them if you needed to?
  - Would you actually ask for help?
  after: c3f054b8
- text: I don't think anybody has known me as I really am, except Colin. I've been so busy being satisfactory. I'm not sure what they'd find. >> It would be a great rest, and I'm terrified of it.
  prompts:
  - You're afraid of being seen as you really are.
  - What would it be like to be really known?
- text: I didn't say no to the seeds, did I. I might just dry a few, and not decide anything. They needn't be sown. >> They'd be his plants' children, after all. It makes the windowsill a little less like a deathbed.
  prompts:
  - You haven't ruled out saving the seeds.
  - Part of you would like to grow them again next year.
  after: 3b59e599
- text: Colin would think it a very silly rule. He spent forty-four years trying to make me laugh. He'd be put out to think he'd stopped it. >> He'd only want to know what the joke was. It eases me a little, to think so.
  prompts:
  - Would Colin mind you laughing?
  - What would he say about your feeling guilty for enjoying yourself?
  after: e8aa2058
- text: You're the only one who knows about it all. I'd expected to feel found out, and I feel more as though I'd had a visitor. >> It's a long while since I showed anybody round. I've liked it.
  prompts:
  - You've let me see it today.
  - What's it like to have shared this with someone?
  after: 82c938e4
- text: It will help just to know we're going to look at it. I shan't open the report by myself. I shall leave it where it is. >> It's been such a thing to have nobody know. I feel I've left it with somebody, in a way.
  prompts:
  - What would help you get through this week with the report?
  - Will you open it before next time?
  after: 913eba76
- text: I'm to see Dr Rao again next month. I could ring and ask for something sooner, and a double appointment. >> I don't like to take up her time. But I should like to have my answer, and perhaps some sleep.
  prompts:
  - When are you next seeing the doctor?
  - Could you make an appointment to ask her?
  after: 059a8592
- text: Pauline would love to hear stories about Colin. She has some of her own, I expect. She was very fond of him, and I've never let her say so. >> I might hear one I didn't know. I should like that very much.
  prompts:
  - Would Pauline like to talk about Colin?
  - Could you share these memories with your friend?
  after: e8aa2058
- text: I'm to ring Pauline, buy a cauliflower, and have her to supper. And I'm to say Colin's name at least once. >> I dare say she'll say it first. I feel almost as if I were looking forward to it.
  prompts:
  - What's your plan for the week?
  - Tell me what you've decided to do.
  after: bd318b31
- text: It has been useful. I came in with nothing to look forward to, and I'm going out with a shopping list. >> I hadn't expected to be asked what was going right. It made a change.
  prompts:
  - Has today been useful?
  - Was this any help?
  after: e2f28c75
- text: I shall be perfectly all right to drive, thank you. I'll sit in the car for five minutes first, and have a peppermint. >> It's a road I know. I'm only a little shaken, and it's passing off.
  prompts:
  - Will you be okay driving home?
  - Are you all right to get home?
- text: I listen for Colin. The back door, and his boots coming off on the step. I know perfectly well, but my ears haven't been told. >> Every creak, I lift my head. And then I have to put it down again, and feel such a fool.
  prompts:
  - What are you listening for?
  - What do you expect to hear?
  after: 12fe5e26
- text: When a memory of Colin starts to come, I generally get up and do something. So I only ever have the edge of him. >> I'm so afraid of its hurting that I miss the nice part. It does seem a waste.
  prompts:
  - What do you usually do when a memory of him comes?
  - Do you let yourself remember him?
- text: It does seem foolish, when I know he's dead. I registered it myself. And still some part of me goes on expecting him. >> I was always the sensible one. It's mortifying to be so slow on the uptake.
  prompts:
  - Why does that make you feel foolish?
  - What's foolish about it?
  after: 307b54ad
- text: My friends were so careful with me at that lunch. They asked if I was warm enough, four times, and not one of them mentioned Colin. >> I felt like an invalid, among people I've known for years. I'd sooner they had been rude.
  prompts:
  - What was so hard about their being nice?
  - Why did their kindness upset you?
  after: 846403da
- text: I had my ideas about coping from my mother. She didn't hold with fuss, and one was expected to pull oneself together without being asked. >> I was a very apt pupil. I still feel her eye on me when I flag.
  prompts:
  - Who taught you to be so hard on yourself?
  - Where did you learn to be so strict with yourself?
- text: I wanted one of them to say his name. If someone had only said, "Colin would have hated this gravy," I could have stayed. >> It was as though he'd been tidied away with the chair. That's what hurt.
  prompts:
  - What would you have wanted your friends to do?
  - What did you need from them at that lunch?
  after: 846403da
- text: I've no evidence that you think badly of me. You've sat there quite calmly. I supplied the disapproval myself. >> I generally do. It's rather unsettling to find nobody else was joining in.
  prompts:
  - What's the evidence that I was judging you?
  - Did I do anything that suggested you were making a show of yourself?
- text: I shouldn't say cross with you. A little put out, perhaps. It isn't reasonable, when you've been so patient. >> I'm not in the habit of minding things out loud. It feels very ill-mannered.
  prompts:
  - Are you angry with me?
  - Perhaps you're a bit cross with me.
- text: Mother lost Father when I was nine. She had the curtains open again in a week, and I never saw her shed a tear. >> I thought that was how it was done. I seem to have followed the pattern exactly.
  prompts:
  - So your mother was a widow too.
  - How did your mother cope when your father died?
  after: 535e7479
- text: Everybody tells me I couldn't have known. It's kindly meant. But they weren't at that breakfast table, and I was. >> Being let off only makes me feel nobody has looked into it properly.
  prompts:
  - You mustn't blame yourself.
  - It wasn't your fault, you couldn't have known.
  after: dfcb2963
- text: The cost of seeming all right is that I'm left to get on with it. People take me at my word and go home. >> I've nobody to thank but myself. It's very lonely, being so convincing.
  prompts:
  - What does it cost you to keep up that front?
  - What's the downside of telling everyone you're fine?
- text: I don't know who I'm protesting to. Whoever's in charge. Colin, a little, I suppose, for going without a word. >> It's a shocking thing to hold against a man. He could hardly help it.
  prompts:
  - Who are you protesting against?
  - Who is the hunger strike aimed at?
  after: 4cf0e1e1
- text: I'd say to Catherine, "I miss your dad, and I know you do. Come and miss him with me." >> It's very short, for something I've been putting off since May. My throat's quite tight.
  prompts:
  - What would you like to say to your daughter about him?
  - If you let yourself, what would you tell Catherine?
  after: ac7516cf
- text: I did rather expect you to be shocked. I was watching for your mouth to go thin. It doesn't seem to have. >> I'm so used to being checked that I hardly know how to go on when I'm not.
  prompts:
  - Did you think I'd be shocked?
  - I wonder if you expect me to tell you off.
- text: I suppose wanting him needn't make sense. I've been trying to reason with it for six months, and it takes no notice. >> It's rather a rest to stop arguing and simply want him.
  prompts:
  - It doesn't have to be sensible.
  - You're allowed just to long for him.
  after: 757ffb03
- text: I'd be found by the postman, I expect, or the man next door. And then my daughter would be sent for. I should be mortified. >> It's being seen that I dread, more than the floor.
  prompts:
  - Who would find you?
  - Who do you imagine finding you like that?
  after: b0921ea8
- text: I threw the colander because I'd done beans for two. I stood looking at all those beans, and the next thing it had hit the wall. >> I picked up every one afterwards. I was shaking with temper, and I'd nobody to be in a temper with.
  prompts:
  - What made you throw the colander?
  - What had happened that day in August?
  after: 17675c8d
- text: I dare say I ought to ring Pauline. She'd be round in ten minutes. It's only that I'd have to be somebody when she got there. >> I'm so fond of her, and I haven't the face for it just now.
  prompts:
  - Why don't you give Pauline a ring?
  - It might do you good to see your friend.
  after: c3f054b8
- text: The new rule might be, "Make a fuss when there's something to make a fuss about." I suppose a husband qualifies. >> It looks very lax, beside the old one. But I think I could breathe under it.
  prompts:
  - How could you rewrite that rule?
  - What would a kinder rule be?
  after: 28ace861
- text: I have sat still in here, haven't I. I don't believe I've gone so long without wanting to get up since April. >> I keep expecting to be wanted in the kitchen. It's strange, and not unpleasant.
  prompts:
  - You've been able to sit still here today.
  - You've let yourself rest a little in this hour.
- text: I know you can see me. It's most uncomfortable. I keep wanting to straighten something, and yet I haven't got up. >> Nobody has had a proper look since April. I feel shy, and a little relieved.
  prompts:
  - I'm seeing you now.
  - What's it like to be seen by me?
- text: I dare say I shall have buttoned myself up again by next week. I'll arrive with the gutters. But I shan't take back what I've said. >> You may have to be patient for the first ten minutes. I'll be embarrassed, you see.
  prompts:
  - You may want to close up again before next time.
  - I wonder if you'll regret having said so much.
- text: I'm to take my tea into the sitting room, sit for a quarter of an hour, and think about Colin. And not wipe anything. >> And write down how I got on. I'm apprehensive, but it's perfectly clear.
  prompts:
  - Can you tell me back what you're going to do this week?
  - So what's the experiment, in your own words?
  after: f7854cda
- text: Pauline would be in before I'd finished opening the door. She'd put the kettle on, sit down heavily, and stay. >> She wouldn't be the least put out. It's only I who would be, and I'd be thankful afterwards.
  prompts:
  - What do you think Pauline would do?
  - How would Pauline react if you let her in?
  after: 54efe38d
- text: What stays with me is that it came up, and I sat there, and it went down again. I hadn't known it would. >> I've been running from it since April. I feel a little less hunted.
  prompts:
  - What stays with you from today?
  - What have you learnt from staying with the feeling?
  after: 3f76b6ff
- text: I keep away from my friends because they're so kind. They put their heads on one side, and I can feel my face going. >> It's easier not to answer the door. Then I'm lonely, and it serves me right.
  prompts:
  - Why do you avoid your friends?
  - What makes you hide from people?
- text: I still do the talking. I save things up to tell Colin all day, and then there's nobody to say, "Is that so." >> It's like posting letters down a well. I feel so silly, and I can't stop.
  prompts:
  - There's nobody to talk to now.
  - You've lost the person who listened.
- text: You are a little like Colin. You leave the same sort of gap. I hadn't noticed, but it's probably why I go on so. >> It's a comfort, and it hurts, because at the end of the hour you aren't him.
  prompts:
  - Perhaps I remind you a little of Colin.
  - I listen, rather as he did.
- text: I believe I was angry, at that lunch. They'd all go home in pairs, and I had to thank them for having me. >> It isn't their fault they've still got each other. That only makes it worse.
  prompts:
  - Were you angry with your friends at the lunch?
  - I wonder if you resented them that day.
  after: 846403da
- text: My father went the same way, without a word of warning. I was nine. So that's both the men I was fondest of. >> One would think I'd have been better prepared, the second time. I feel just as winded.
  prompts:
  - Has this happened to you before?
  - You've had another sudden loss?
- text: I imagine you think I'm a spiteful old woman, grudging people their husbands. I should, in your place. >> I've never let anyone see that side. I feel I've shown you the back of the cooker.
  prompts:
  - What do you imagine I think of your envy?
  - Are you afraid I'll judge you for hating them?
  after: 71b35ae5
- text: People ask how I am, but never about Colin. They seem to think it would remind me. As if it might have slipped my mind. >> I do so want to be asked. It makes me feel he's been dropped.
  prompts:
  - Nobody asks about him.
  - People avoid mentioning Colin.
- text: Colin would say, "They're only glasses, Mags." He wasn't sentimental about his things. He just liked them put back. >> I know he wouldn't mind in the least. It's I who would.
  prompts:
  - What would Colin say about your keeping his things?
  - Would he mind if you moved them?
  after: 99e000e5
- text: I'd say, "How could you, Colin? You said there was plenty of time. You've left me with all of it, and I never agreed." >> And then I'd want to make him a sandwich. I can't keep it up for long.
  prompts:
  - What would you say to Colin about leaving you?
  - Tell him how angry you are.
  after: 95c5b071
- text: The silence after is the worst. I've said my piece to Colin, and there's only the tap dripping. >> That's when I know all over again. I generally go and find something to polish.
  prompts:
  - And then he doesn't answer.
  - Then there's just the silence.
- text: I think that little girl is still waiting. She's been holding it for nearly sixty years, and now there's Colin on top. >> I'm afraid that if she once began I shouldn't be able to hush her.
  prompts:
  - Perhaps that little girl is still waiting to cry.
  - I wonder if the nine-year-old is here now.
  after: 537f4d86
- text: Since Father died there's been nobody else to do the hushing. Except Colin, and he's the one I'd be crying for. >> That's what makes it so impossible. I feel there's nobody on the bank.
  prompts:
  - There'd be no one there to comfort you.
  - You've always had to settle yourself.
  after: e219d4e2
- text: I know Catherine loves me. That's rather the difficulty. One can say no quite easily to people who don't. >> I'd have to hear her voice go small. I can't bear disappointing her.
  prompts:
  - I'm sure she'd understand, she loves you.
  - Your daughter obviously cares about you.
  after: c7410f94
- text: I do keep Pauline off for her own sake, partly. I'm afraid she'd see in my face that I grudge her her husband. >> She's done nothing but bring soup. It makes me feel so mean.
  prompts:
  - Are you keeping away from Pauline to protect her from your envy?
  - Perhaps you avoid your friend because of these feelings.
  after: 71b35ae5
- text: Pauline could bear it, I expect. She'd say she'd feel the same, and that I was welcome to Ken. It's I who couldn't bear saying it. >> She's a good deal tougher than I give her credit for. I do miss her.
  prompts:
  - Do you think Pauline couldn't cope with knowing you envy her?
  - How would Pauline take it if you told her?
  after: 094c2c31
- text: I'm cold all the time, without him. I've had the heating on since September and it makes no difference. >> I take a hot-water bottle and put it on his side. It's a poor substitute, and it makes me so sad.
  prompts:
  - The warmth has gone.
  - It's cold without him beside you.
  after: 757ffb03
- text: It's just how it was when my father died. My mother never mentioned him, and now here we are, never mentioning Colin. >> I minded so much, as a child. I'm dismayed to find I'm doing it.
  prompts:
  - The same as what?
  - What does that silence remind you of?
  after: 5a61b914
- text: I'd tell a friend to ring, whatever the hour. I'd be quite hurt if she hadn't. I can see where you're leading me. >> It's so much easier to be the one who's rung. I feel rather caught out.
  prompts:
  - What would you tell a friend who wouldn't ring for help?
  - Would you mind if a friend rang you late, upset?
  after: 579255b2
- text: It's odd to put it all away for a week, when it's only just been got out. But I've kept it six months. I dare say it'll keep. >> I shall feel rather lopsided, going home. It helps that you know where it is.
  prompts:
  - What's it like to have to leave it until next week?
  - How will it be, holding this for a week?
- text: I'm obliged to you for the warning. It gives me time to collect my things, in every sense. >> I do so dislike being caught with everything out. It makes it easier to go.
  prompts:
  - We have a few minutes left, and I wanted to give you some notice.
  - I'm telling you now so the ending isn't sudden.
- text: I'm quite all right, thank you. A little stirred up. It was there already, you only took the lid off. >> I shall be glad of a cup of tea. But I'm not sorry to have said it.
  prompts:
  - Are you alright? I'm sorry if I've stirred things up.
  - Have I upset you by bringing that up?
- text: I'm taking my father home with me, oddly enough. I came about Colin, and I seem to be leaving with the pair of them. >> I hadn't thought of him so much in years. It's sad, but it's company.
  prompts:
  - What are you taking with you today?
  - What stays with you, having talked about your father?
  after: 7b10a8e9
- text: We might go on with it next week, by all means. I shall have had time to get used to the idea. >> I may try to tell you about the gutters instead. You're not to let me.
  prompts:
  - Shall we come back to that next week?
  - Could we pick this up next time?
- text: It's a quarter of an acre, and it was all Colin's. Vegetables, chiefly. I keep up the greenhouse, and the rest is getting away from me. >> I don't know a weed from a leek. I feel I'm letting him down.
  prompts:
  - Who looks after the garden now?
  - Is it a big garden?
- text: Colin wound the clock on Sunday nights, after the news. Fourteen turns. I could hear it from the bathroom. >> It meant the week was properly shut. I do miss that sound.
  prompts:
  - When did he wind the clock?
  - Was winding it a ritual of his?
  after: ac7cceb2
- text: Mother would have said, "You had one thing to remember, Margaret." Quite quietly. She never needed to raise her voice. >> And I'd have gone hot all over. I did, standing there.
  prompts:
  - What would your mother have said about the clock?
  - How would she have told you off?
  after: 2d2640e0
- text: I liked the little yellow tomatoes best. I only mentioned it the once, and Colin grew them every year after. >> I thought it was coincidence. It quite undoes me, now I know.
  prompts:
  - Which tomatoes did you like?
  - What was it he'd noted that you liked?
  after: be6c2cf9
- text: It is a way of keeping faith. There's nothing else I can do for Colin now, so I look after his things. >> It's not much of a job, dusting slippers. But I'd feel I'd deserted my post.
  prompts:
  - Keeping his things is a way of being loyal to him.
  - It's how you stay faithful to Colin.
  after: 99e000e5
- text: I'm glad I had that time with him, on the floor. Nobody wanted anything. I told him about the lampshade. >> It's the only part of that day I wouldn't change. I keep it rather to myself.
  prompts:
  - Those last minutes with him were precious.
  - You had a little time alone with him.
  after: 8a7a5e9e
- text: I'll ring Pauline tomorrow after breakfast, and ask her for Friday. If I leave it till the afternoon I shall think better of it. >> Once she's been asked I can't very well un-ask her. That's rather the idea.
  prompts:
  - When will you ring her to invite her?
  - Which day will you ask Pauline round?
  after: 74ea8cd1
- text: There's no copy of the message. It's only on the machine. I live in dread of a power cut. >> I daren't ask anyone how it's done, because I'd have to say why.
  prompts:
  - Have you saved a copy of his message?
  - What if the answering machine got wiped?
  after: 2fcad90f
- text: I'm thankful you don't argue. Everyone else does, and then I have to defend it, and it gets stronger. >> It's a relief just to have it heard. It seems to sit down for a moment.
  prompts:
  - I won't try to talk you out of it.
  - I'm not going to tell you that you shouldn't feel that.
- text: I told Joe I did miss Grandad, very much. He said, "Me too," and went back to his Lego. >> It's the most sensible conversation I've had on the subject. I felt better all day.
  prompts:
  - What did you say to your grandson?
  - How did you answer Joe?
  after: 0116d9db
- text: I'd like to have gone in to Neil and said, "I know, love. So do I." I stood outside with the tea going cold. >> I told myself he'd rather not be seen. I think it was I who couldn't bear to see.
  prompts:
  - What would you like to have said to your son?
  - What do you wish you'd done when you heard Neil crying?
  after: 746f0bf5
- text: I might leave the clock until Neil's next down. He used to be lifted up to watch his father do it. It needn't be me. >> Then it would be a Corfield's tick, at any rate. I think I could bear that.
  prompts:
  - Who might wind the clock again?
  - Could someone else in the family start it?
  after: ac7cceb2
- text: I did love him, and I did like an afternoon to myself. I suppose he liked his greenhouse for the same reason. >> I never thought he loved me less for it. That eases it, a very little.
  prompts:
  - You can love someone and still enjoy time alone.
  - Wanting an afternoon to yourself doesn't mean you didn't love him.
  after: 533f1e5e
- text: I think Colin knew I loved him. He noticed most things. But I should have liked to hand it to him myself. >> One oughtn't to leave a man to work it out from the packed lunches. It grieves me.
  prompts:
  - Do you think he knew how you felt?
  - Perhaps he knew you loved him without being told.
- text: I shall be thinking about Father's handkerchief. I'd quite forgotten that anyone ever told me to have it all out. >> I'd thought there was only Mother's way. It's a comfort to find I had two parents.
  prompts:
  - What will you be left thinking about?
  - What stays with you about your father?
  after: 7e6794f9
- text: I should like to bring a photograph. There's one on the sideboard where he's not quite smiling. That's the most like him. >> Nobody has asked to see him. I feel quite pleased.
  prompts:
  - Would you like to bring a photo of Colin next time?
  - I'd love to see a picture of him.
- text: I'd see the grandchildren every day, in Reading. And somebody would know if I fell. I can see the sense of it. >> It's all very sound, on paper. I just can't make myself want it.
  prompts:
  - What would be good about moving to Reading?
  - Are there any advantages to living with your daughter?
  after: 3d1d67a4
- text: It hurts that he doesn't turn round. He always waited for me at the top. I call out, and he just goes plodding on. >> It's so unlike him. I wake feeling quite snubbed.
  prompts:
  - How does it feel that he doesn't wait for you in the dream?
  - What's it like not being able to catch him up?
  after: 66127d64
- text: He had his lips pressed together, trying not to smile, and his eyebrows right up. He never could keep a surprise off his face. >> I'd forgotten about the eyebrows. Oh, I'm so glad to have them back.
  prompts:
  - What did his face look like?
  - Can you describe how he looked just then?
  after: e9be22e8
- text: It would be terrible to me. I'm simply not a person who cries in front of her friends. I dare say your generation's more sensible. >> They'd all stand round in their cagoules, being kind. I should never live it down.
  prompts:
  - Would it be so bad to cry in front of your friends?
  - Lots of people cry in front of their friends.
  after: 1adc8aee
- text: I shall keep the list in my purse, behind the stamps. I shan't be getting the twine. >> I like to think of it going round the shops with me. It's a comfort.
  prompts:
  - Where will you keep the list?
  - What will you do with it now?
  after: 46f9c34d
- text: Reading the list only makes it worse. Indigestion's always there, third one down. And then I'm awake till five. >> I know what it will say, and I look all the same. It's like pressing a bruise.
  prompts:
  - Does looking it up help?
  - How do you feel after you've checked the symptoms?
  after: 02d8494e
- text: I'd have liked Father's cap, or his watch. Anything he'd had on. I hadn't so much as a button. >> I used to look in the shed, in case she'd missed something. I've minded it for sixty years.
  prompts:
  - What would you have liked to keep of your father's?
  - Did you have anything of your dad's?
  after: 2ba42e6e
- text: I have thought of finishing his book. But I'd have to move the marker, and he put it there. >> So we're both stuck at page ninety. It's very silly, and I can't do it.
  prompts:
  - Could you read the book for him?
  - Have you thought of finishing it yourself?
  after: f22db50b
- text: It matters because it's my home, and because I don't like deceiving her. Every week I say nothing, she orders another brochure. >> It isn't fair to let her go on. I feel shabby about it.
  prompts:
  - Why is it important to you to tell her?
  - What makes you want to be honest with Catherine about the move?
  after: 3d1d67a4
- text: We were married in November, at Craven Arms. It poured. Colin had brought the umbrella, naturally, and we'd a ham tea after. >> I remember him looking round for me, at the front. I was so happy I felt sick.
  prompts:
  - What was your wedding like?
  - Where did you get married?
- text: They don't know at the library, or they pretend not to. I renew it by telephone, on his ticket. >> It's one place where he's still a member. I'm not going to be the one to tell them.
  prompts:
  - Does the library know he's died?
  - Whose ticket is the book on?
  after: f22db50b
- text: His tools are in the shed, each on its own nail, with its outline painted round it. The car I've had to use. >> I hate to see a gap on that board. I put the trowel back the moment I've finished.
  prompts:
  - What about his tools and his car?
  - Have you kept his tools?
  after: 99e000e5
- text: Catherine doesn't know about Father's things. I've never told her. She thinks I'm merely being obstinate. >> It never occurred to me that it was an explanation. I should feel shy of giving it.
  prompts:
  - Does your daughter know what happened when your father died?
  - Have you told Catherine why his things matter so much?
  after: 2ba42e6e
- text: Catherine would be appalled, I think. She's soft-hearted under the folders. She'd put the bin bags straight back in the car. >> And she'd be hurt that I'd never said. I should feel I'd misjudged her.
  prompts:
  - How would Catherine take it if you explained?
  - What might your daughter say if she knew about your father's things?
  after: 7ce6e040
- text: I did think you might be going to help me let go. That's the phrase, isn't it. I came prepared to resist. >> I don't want to be got over him. It's a relief that you haven't started.
  prompts:
  - Do you worry I'll try to make you let go of him?
  - I wonder if you think I want to clear him away too.
- text: My daughter comes up once a month, and rings every evening. I get the house ready as if for an inspection. >> I long for her to come, and I'm worn out by the time she's parked.
  prompts:
  - How often does your daughter visit?
  - Does she come up much?
  after: 7d6ee549
- text: We might drink Colin's health at Christmas, I suppose. Somebody would have to say his name first, and it would have to be me. >> I should like him to be mentioned. I couldn't bear five days of stepping round him.
  prompts:
  - Could you do something to remember him at Christmas?
  - How might the family mark it on the day?
  after: '78959650'
- text: It would be worth it to have Catherine back. We used to go round garden centres. Now I'm a case she's dealing with. >> I'd like to be able to pick up the telephone without a script. I do miss her.
  prompts:
  - What would make it worth the risk of telling her?
  - What might you gain by being honest with Catherine?
  after: 3d1d67a4
- text: Colin brought me tea in bed every morning, and I warmed his pyjamas on the radiator. Neither of us ever mentioned it. >> I still wake listening for the spoon. It was such a small thing to be so happy about.
  prompts:
  - What little things did you do for each other?
  - How did you two show your love?
- text: It's been odd, having Father and Colin in the one conversation. I'd kept them in separate drawers. They seem to get on. >> I see now why I can't part with so much as a sock. It's sad, but it makes sense.
  prompts:
  - How has it been to talk about your father and Colin together?
  - What's it like linking the two losses?
  after: 2ba42e6e
- text: I shall take away that I'm not going peculiar. It's something to be told that other people lose their purses and can't cry. >> I'd been quite privately worried. I feel a little more like a member of the public.
  prompts:
  - What would you like to take away from today?
  - Has it helped to know this is normal?
- text: It's nice to be expected. I'm not, anywhere else, just now. I shall put it on the calendar in ink. >> It makes the going a good deal easier. I feel less like a parcel.
  prompts:
  - You're expected back next week.
  - I'll be here, and your time will be kept for you.
- text: What I take away is that I don't want to go to Reading, and that I might actually say so. I'd not been certain of either. >> Nobody told me what to do, which is a change. I feel it's my own.
  prompts:
  - What are you taking from today about the move?
  - What's become clearer about Catherine's plan?
  after: 3d1d67a4
- text: If I saw a friend, she'd ask how I really was, and I should feel my chin go. And then we'd both have to get through the biscuits. >> I'd be glad of her, I expect, afterwards. It's the first five minutes I dread.
  prompts:
  - What do you think would happen if you did see a friend?
  - What are you afraid of if you met up with someone?
  - If you let a friend visit, how would it go?
- text: I'd tell a friend that everybody stops crying in the end. I never had a child in my office who wasn't ready for a biscuit by dinner time. >> I'd be perfectly sure of it, for her. It's vexing not to be able to borrow that.
  prompts:
  - What would you say to a friend who was afraid that if she cried she would never stop?
  - If another widow feared she'd never stop crying, what would you tell her?
  - What would you tell someone else who daren't give way?
- text: Mother managed by working, and never spoke of Father. I was expected to be a help, and get my brother's tea, and not ask. >> I did it all very nicely. I remember feeling cold for about a year.
  prompts:
  - How did your mother manage it, and what was expected of you?
  - How did your mum cope when your father died?
  - What were you supposed to do, as a child, after he died?
- text: I shouldn't like to say angry with Colin. He could hardly help it. I did speak rather sharply to his photograph when the drain blocked. >> I apologised afterwards. It alarmed me, how much was ready to come out.
  prompts:
  - Is there any anger at Colin, for going so suddenly?
  - Are you angry with him for leaving you?
  - Do you ever feel cross with your husband for dying?
- text: I'm not cooking for myself, to speak of. It's toast, or crackers and cheese. The oven's not been on since the spring, except to clean it. >> I know it won't do. I just feel so flat at the sight of one plate.
  prompts:
  - Are you eating ok? Are you managing to cook for yourself?
  - Do you make yourself proper meals?
  - Are you looking after yourself, food-wise?
- text: It's good of you to say I needn't be all right here. I'm not sure I know how to leave off. It's like taking off a hat in church. >> I should like to try. I feel rather wobbly, merely being allowed.
  prompts:
  - You don't have to be all right in here.
  - That's a lot of pretending. You needn't do it with me.
  - There's no need to put on a brave face in this room.
- text: I am worried about being a nuisance to you. I keep thinking you'll have someone after me with a real trouble, and I'm using up your sympathy. >> I'd like to be one of your easy ones. It's a strain, wanting that and needing the other.
  prompts:
  - I wonder if you're worried about being a nuisance here, with me.
  - Do you feel you're a burden to me right now?
  - Are you afraid of making an exhibition in front of me?
- text: At the moment it comes, the feeling's about ninety out of a hundred. Nine out of ten. I have to put down whatever I'm holding. >> I've never put a figure on it. It's rather shocking to see it so high.
  prompts:
  - How strong is that feeling, from 0 to 100?
  - Out of ten, how intense was the sadness at that moment?
  - What number would you put on the feeling right then?
- text: Looking at it the new way, the feeling's nearer six out of ten. Sixty. It's still there, but it has taken its elbow out of my ribs. >> I hadn't expected it to shift. I feel a little easier, and not quite entitled to.
  prompts:
  - How strong is the feeling now, with that new thought?
  - Re-rate the sadness or guilt now you've looked at it differently.
  - Has the feeling come down at all, out of ten?
- text: I believe the fairer version about forty per cent. It's like a new pair of shoes. I can see they're good, but I couldn't go far in them. >> I should like to believe it more. That's a change in itself.
  prompts:
  - How much do you believe the new, balanced thought?
  - From 0 to 100, how true does the kinder version feel?
  - Can you believe that fairer way of putting it?
- text: About the day Colin died, I tell myself I ought to have been at home. I say it quite calmly, like reading out a notice. >> There's no answer to it, so I say it again. It's very wearing.
  prompts:
  - What do you say to yourself about the day Colin died?
  - What goes through your mind about that day?
  - When you think of his death, what's the thought?
- text: The thought, in words, is "You ought to have done better, Margaret." It does for Colin, and for how I've gone on since. >> By day I can argue a little. At night I simply agree, and feel wretched.
  prompts:
  - What is it that you believe, in the night?
  - Can you put the thought into words?
  - What exactly is the thought you're rating?
- text: I do blame myself, in some respects. I was out that day, and one goes over what one might have noticed. I'd sooner come to it gradually. >> It's there most nights. I feel it even saying that much.
  prompts:
  - Do you blame yourself?
  - Do you feel any of it was your fault?
  - Is there some guilt in this for you?
- text: I am lonely. I never thought to be, with so many people knowing me. I found myself keeping the meter man talking last week. >> He was edging towards his van. I felt ashamed all afternoon.
  prompts:
  - Are you lonely?
  - Do you feel very alone now?
  - It sounds a lonely life.
- text: After Father died, Mother looked after the money, I looked after my brother, and it was assumed that I came ready looked after. >> I didn't think to mind. I mind rather more now.
  prompts:
  - Who looked after you when you were little?
  - Who took care of whom after your father died?
  - Were you the one doing the looking after as a child?
- text: The first time I felt this was at nine, at teatime, when Father's bicycle didn't come down the lane. I went on listening for it for months. >> It's the very same feeling. I'd hoped one grew out of it.
  prompts:
  - What's your earliest memory of feeling this alone?
  - When did you first feel this kind of sadness?
  - Have you ever felt like this before?
- text: I learnt not to make a fuss from my mother, chiefly by watching. She was widowed young, and had the washing out on the Monday as usual. >> I admired it so. It hadn't occurred to me that I might do otherwise.
  prompts:
  - Where did you learn not to make a fuss?
  - Where does that rule about coping come from?
  - Who taught you to keep your feelings to yourself?
- text: There's no illness of that sort in the family, that was admitted to. I had an aunt who was said to have nerves. Father's was a stroke. >> I dare say there was plenty of unhappiness. We just didn't take it to the doctor.
  prompts:
  - Is there any depression in your family?
  - Has anyone in the family had mental health problems?
  - Does illness run in the family?
- text: My worry about the task is that it will set me off, with nobody there. It's one thing in this room, where there's a person and a clock. >> I shall try it nonetheless. I only thought you ought to know I'm nervous.
  prompts:
  - Do you have any worries about the task?
  - What concerns you about trying this at home?
  - Does anything about the homework make you uneasy?
- text: Next time I should like to go on about Colin, if it isn't repetitive. And perhaps consider what's to be done about the evenings. >> It's a comfort to have something carried forward. I shall feel less cut off.
  prompts:
  - What would you like to work on next time?
  - Where shall we pick up next week?
  - What should go on the agenda for our next session?
- text: I shall come back. I expect I'll think of several reasons not to, the night before, but I've never yet missed an appointment. >> I find I want to, which is a different thing from its being on the calendar.
  prompts:
  - Do you think you'll come back?
  - Would you like to keep coming?
  - Will I see you again?
- text: I'm afraid you think me a cold fish, sitting here so tidily with my husband six months dead. Or else that I'm making a meal of it. >> I can't decide which would be worse. I do care what you think, I find.
  prompts:
  - What are you afraid I think of you?
  - Do you worry that I'm judging you?
  - What's the worst I might be thinking?
- text: I did wonder whether you could understand, not having had my life. But the people who have are always telling me about theirs. >> It's rather restful that you don't claim to know. I feel there's room for mine.
  prompts:
  - Does it matter that I'm younger than you?
  - How is it talking to someone who hasn't been widowed?
  - Do you worry I can't understand, being so different from you?
- text: I shall take home that I said some true things, and nobody was the worse for it. I'd quite got out of the way of it. >> I feel tired, and a little less shut up in myself.
  prompts:
  - What are you taking from today?
  - What will stay with you from this session?
  - What's the main thing you'll go home with?
- text: I'm to do what we settled on, once at least, and make a note of how it went. And I'm not to tidy up the note. >> It's quite clear. I feel steadier for having something to be getting on with.
  prompts:
  - Can you tell me back what we agreed?
  - So what's the plan for the week?
  - What are you going to do before we next meet?
- text: If Catherine knew how I really am, she'd say, "Oh, Mum, why didn't you say?" And I should hear her reaching for her car keys. >> I'd be so glad and so mortified. I don't know which would win.
  prompts:
  - Does Catherine know how you feel? Could you tell her?
  - What would your daughter say if she knew how bad it is?
  - How would Catherine react to the truth?
- text: I do get put out with Catherine. She speaks to me rather slowly these days, as though I were abroad. >> Then I remember she's lost her father, and I feel a beast.
  prompts:
  - Are you angry with Catherine?
  - Do you resent your daughter's fussing?
  - Does your daughter annoy you?
- text: I do miss the children. I shouldn't want them on top of me, but I'd like one of them to be able to drop in for no reason. >> Every visit has to be an occasion, at that distance. It makes me feel like an outing.
  prompts:
  - Do you miss your children?
  - Do you wish your family lived nearer?
  - Would you like to see more of your son and daughter?
- text: If I told Neil, there'd be a long pause, and he'd say, "Aye, well. Me too." He's picked up the "aye" in Aberdeen. >> It might be quite a comfort. I'm only afraid of leaving him with it, so far away.
  prompts:
  - What would Neil say if he knew how you are?
  - Could you tell your son?
  - How would your son react if you opened up?
- text: I do miss Father, more this year than in the last fifty. I heard a man whistling by the station and had to stand still. >> It seems absurd, at my age, to want one's dad. But I do.
  prompts:
  - Do you miss your father?
  - Do you still think about your dad?
  - Is some of this grief for your father?
- text: I try not to blame Mother. She had two children and a sewing machine. I do wish she had once sat on the end of my bed. >> It isn't much to have wanted. It still gives me a pang.
  prompts:
  - Do you blame your mother?
  - Are you angry with your mum for how she handled it?
  - Do you resent the way you were brought up?
- text: I miss Pauline very much. She's the only person who's ever rude to me, and I hadn't realised how I depended on it. >> I hear her laugh across the Co-op sometimes, and feel quite homesick.
  prompts:
  - Do you miss Pauline?
  - Do you miss your friends?
  - Would you like your friend back in your life?
- text: I think Pauline's hurt, though she'd sooner die than look it. The notes with the soup have been getting shorter. >> I don't like to think of her walking home with the empty pan. I feel mean.
  prompts:
  - How do you think Pauline feels about being kept away?
  - Is your friend hurt, do you think?
  - What's it like for Pauline?
- text: Colin would want me to have a proper dinner and get up a hill. He never had large ambitions for people, only that they should be warm enough. >> It's so little to ask, and I'm not doing it. I feel I'm disappointing him.
  prompts:
  - What would Colin want for you?
  - What would your husband hope you'd do now?
  - How would Colin want you to live?
- text: By being somebody I mean being Margaret, with a face on, and remarks. At home by myself I needn't be anyone. I just go from room to room. >> It takes such an effort to assemble her. I feel tired at the thought.
  prompts:
  - What do you mean, be somebody?
  - Who would you have to be?
  - Why would you have to be somebody for Pauline?
  after: a9ca481e
- text: I did lean on Colin without thinking. I used to put my cold feet on his calves, and he'd sigh, and leave them there. >> I never knew I was leaning until I fell over. I feel the draught all down that side.
  prompts:
  - Warm and solid, something you could lean on without thinking.
  - A wall with the sun on it.
  - What was it like, having his back there?
  after: 757ffb03
- text: I have been trying not to be a nuisance to you. I've kept an eye on your face, to see when you'd had enough widow for one day. >> You don't seem to have. I hardly know what to do with that.
  prompts:
  - Are you worried about being a nuisance here, with me, right now?
  - Do you have to be good for me too?
  - Am I one of the people who might not put up with you?
  after: e1b51538
- text: Thank you. I'll just sit a moment, if I may. I don't seem able to be good and say that at the same time. >> It's a great relief not to be handed anything. I'm so very tired.
  prompts:
  - There it is. Take all the time you need.
  - There's no hurry. I'm here.
  - You can let it come.
  after: e1b51538
- text: When I see Colin's place it's about eighty out of a hundred. Eight out of ten. Breakfast is a little less, since he was behind the paper. >> It's three times a day, you see. I feel beaten before I've buttered anything.
  prompts:
  - How strong is that feeling when you see his place, from 0 to 100?
  - Rate the sadness at mealtimes.
  - How bad is it, out of ten, when your throat closes?
  after: a1257cc8
- text: It is a good deal of pretending, every night at seven. It would be a rest to have one hour in the week when I needn't oblige anybody. >> I feel my shoulders go down, just considering it.
  prompts:
  - That's a lot of pretending.
  - You don't have to be all right in here, you know.
  - Do you have to oblige me too?
  after: a983b328
- text: The quiet has the fridge in it, and the hall clock, and my own slippers. I'd no idea I made so much noise swallowing. >> I find myself shutting drawers gently, so as not to disturb it. It's rather oppressive.
  prompts:
  - What's the quiet like?
  - Tell me about the quiet in the house.
  - What do you hear when it's so quiet?
  after: 307b54ad
- text: Now the paperwork's done I don't know what I'm to do. I keep opening the box file in case I've missed one. >> I should be quite grateful for a tax demand. I feel I've been laid off.
  prompts:
  - What will you do now the paperwork's finished?
  - What's left now the jobs are done?
  - How is it, having nothing more to sort out?
  after: 307b54ad
- text: Colin used to jingle his change, and tap the barometer on his way past. And he said "Well, now" whenever he sat down. >> I'd have told you those things annoyed me. I'd give anything to be annoyed.
  prompts:
  - What other sounds of his do you miss?
  - What did the house sound like with him in it?
  - What noises did Colin make?
  after: 12fe5e26
- text: I do think I hear Colin, now and then. The pipes give a sort of cough when the heating comes on, and I very nearly answer. >> I'm not frightened by it. I'm only so disappointed, a second later.
  prompts:
  - Do you ever think you hear him?
  - Do you still catch the sound of him?
  - Have you sensed him in the house?
  after: 12fe5e26
- text: The listening never leaves off. It's like waiting for a parcel, when one can't have a bath or go down the garden in case it comes. >> By evening I'm worn out, and I've done nothing but not hear him.
  prompts:
  - What's tiring about the listening?
  - It sounds like you can never stand down.
  - Does the listening ever stop?
  after: 8d1c621a
- text: I have the wireless on from six in the morning. But I keep it low, you see, in case I should miss him coming in. >> I hadn't noticed that was why until I said it. How very sad.
  prompts:
  - Have you tried having the radio on?
  - Would some music help fill the silence?
  - Could you leave the television on for company?
  after: 8d1c621a
- text: I'm homesick for Colin, I suppose. I'd thought home was the bungalow, and it turns out that was only where I kept it. >> Everything's in its usual place, and I feel like a lodger.
  prompts:
  - So Colin was home.
  - What are you homesick for?
  - Was he what made it home?
  after: 300cbc40
- text: I was homesick like this once as a child, and I was at home then too. It was the winter after my father died. >> I'd quite forgotten. It's odd to have the same ache at sixty-eight.
  prompts:
  - Have you been homesick like this before?
  - When else have you felt that?
  - Does that feeling go back a long way?
  after: 300cbc40
- text: At four now I make the whole pot, as I can't judge it for one, and drink mine at the sink with my back to the door. >> The rest goes on the hydrangea. I feel dreadfully low until the news.
  prompts:
  - What do you do at four o'clock now?
  - How do you get through teatime?
  - What happens after you put the cup back?
  after: 09e02c74
- text: I did try being out at four. I went to the post office. But I felt all the while that he'd come in and found nobody there. >> I hurried home, quite anxious. So that was no improvement.
  prompts:
  - Could you do something different at four?
  - Have you tried going out at that time?
  - What about changing the routine?
  after: 09e02c74
- text: I did leave Colin's cup out once, and poured it. It sat there getting a skin on. That was worse than putting it back. >> He never let a cup of tea go cold in his life. I felt quite ill.
  prompts:
  - What if you left his cup out?
  - Could you pour his tea anyway?
  - Do you have to put the cup back?
  after: 09e02c74
- text: I'd like one of them to say, "It must be awful," and leave it there. Or tell me something Colin once said to them. >> I shouldn't keep them long. I only want it to be admitted.
  prompts:
  - What would you like them to say instead?
  - What do you wish people in the Co-op would say?
  - What would be better than marvellous?
  after: 1ff17d55
- text: I don't feel in the least marvellous. I feel like one of those houses in the war with the front still up and nothing behind. >> I keep the step nice. It's lonely, round the back.
  prompts:
  - Do you feel marvellous?
  - Is that how you really are?
  - They don't see how it really is.
  after: 1ff17d55
- text: I should like to cry, I think. I put on a sad record once, on purpose, and sat there with a hanky ready, and noticed the skirting wanted doing. >> I felt such a failure. It's all in there, I can feel the weight.
  prompts:
  - Do you want to cry?
  - Would you like to be able to?
  - Do you think crying would help?
  after: b0a6ee10
- text: Crying wasn't forbidden at home, exactly. One was asked whether one had finished. I got so that I'd finished before I began. >> I was thought very sensible. I wish now I'd been a bit less so.
  prompts:
  - Were you allowed to cry as a child?
  - What happened when you cried growing up?
  - Did anyone cry in your family?
  after: b0a6ee10
- text: I'd like to think not crying is no reflection on Colin. I only feel he's been done out of something that other husbands get. >> It eases me a little to hear you say it. I've been so ashamed.
  prompts:
  - Not crying doesn't mean you didn't love him.
  - People grieve in different ways.
  - There's no rule that you have to cry.
  after: b0a6ee10
- text: When I miss him like that I generally end up in the passage. It isn't anybody's room. I stand by the airing cupboard, where it's warm. >> I've been there twenty minutes sometimes. I feel like something waiting to be put away.
  prompts:
  - Where do you put yourself?
  - What do you do when you miss him that much?
  - Where do you go with it?
  after: 757ffb03
- text: I've not told anyone I miss him. People say, "You must miss him," and I say, "Oh, well." It's different, going first. >> It's three such small words. They've taken all my breath.
  prompts:
  - Have you said that to anyone else?
  - Is this the first time you've said you miss him?
  - Does anyone know how much you miss him?
  after: 757ffb03
- text: The bed's the worst piece of furniture in the house. I've put the bolster down his side, but it doesn't breathe. >> I wake up pressed against it. I feel so foolish, and so cold.
  prompts:
  - What are the nights like without him?
  - What's it like in bed now?
  - How is it, going to bed alone?
  after: 750ae93e
- text: I felt perfectly safe behind Colin. He slept nearest the door, on principle, though I can't think what he'd have done about a burglar. >> I've not been properly asleep since. Somebody has to listen now.
  prompts:
  - Did you feel safe with him there?
  - He was your shelter.
  - What did his back give you?
  after: 750ae93e
- text: An exhibition would be crying in the street, or telling someone the truth when they'd only said good morning. Anything they'd mention when they got home. >> I've wanted to, outside the butcher's. It frightened me how much.
  prompts:
  - What would making an exhibition look like?
  - What counts as an exhibition?
  - What would you do if you did make one?
  after: e1b51538
- text: I never thought anybody else a nuisance for not coping. I liked them for it. I kept a special chair for them in the office. >> It never crossed my mind that I might sit in it. That makes me rather sad.
  prompts:
  - Do you think other people are a nuisance when they can't cope?
  - Did you think that of the children who came to you?
  - Would you call a grieving friend a nuisance?
  after: e1b51538
- text: Colin never found me a nuisance. I went to bits once over a burnt Christmas cake, and he sat on the floor with me and ate the middle. >> He was the only one I'd do it in front of. So I've nowhere to do it now.
  prompts:
  - Did Colin ever find you a nuisance?
  - Could you not cope in front of Colin?
  - Was he different?
  after: e1b51538
- text: By giving way I mean sliding down the front of the cooker and making a noise. And the post piling up, and my not caring. >> I can see it very clearly. I hurry past that bit of floor.
  prompts:
  - What would giving way look like?
  - What do you mean by give way?
  - What do you picture happening?
  after: d946447d
- text: I might give way a very little in here. You'd have to have the room back, so I'd be obliged to get up eventually. >> That's oddly reassuring. I feel my chin going at the mere idea.
  prompts:
  - Could you give way a little here?
  - What if you sat down with it here, with me?
  - Would it be safer to try with someone there?
  after: d946447d
- text: I came in and the kettle was cold, and his lunch was still under its plate. So I went down the garden, in my coat, to tell him off. >> I remember being quite cross all the way down the path. I wish I'd had longer of that.
  prompts:
  - What made you go down to the greenhouse?
  - What happened when you got home?
  - Take me through coming in that day.
  after: a1caaaa7
- text: I do think I should have known. A man of seventy-one, with a pain after breakfast. If a parent had told me that, I'd have rung for them. >> But it was only Colin, in his own chair. I feel dreadful that I didn't look.
  prompts:
  - Do you think you should have known?
  - Do you blame yourself for not spotting it?
  - You feel you missed the signs.
  after: f96f06b4
- text: At the time I knew he'd had five pickled onions and was eating toast. He was reading me something about the bypass. It looked like any Tuesday. >> It's only since that it's had a black border round it. I can't get it off.
  prompts:
  - What did you know at the time?
  - What did it look like that morning, without hindsight?
  - Was there any reason then to think it was his heart?
  after: f96f06b4
- text: Colin didn't think it was anything. He said he'd walk it off down the garden, and asked me to get stamps. >> I got the stamps. They're still in my purse, and I can't use them.
  prompts:
  - Did Colin think it was serious?
  - Was he worried himself?
  - Did he ask for a doctor?
  after: f96f06b4
- text: I stick at about ten past nine, when I'm in the hall with my coat on. That's the last place where I might have done something else. >> I stand there night after night. I never can make myself take the coat off.
  prompts:
  - Where do you get stuck?
  - Which part do you go over most?
  - Is there one moment you keep coming back to?
  after: 1c3a7d5d
- text: I do feel I ought to move Colin's things. The leaflet says "when you feel ready", in a tone that suggests about now. >> I don't feel ready, and I don't want to. It makes me feel backward.
  prompts:
  - Do you feel you ought to move them?
  - Is anyone pressing you to clear his things?
  - Have you thought about sorting through them?
  after: 99e000e5
- text: It's a relief to be told I may leave them. I'd been expecting you to suggest starting with one drawer. Everybody does. >> I'd come prepared to defend the glasses. I feel I can put my handbag down.
  prompts:
  - There's no rush to move anything.
  - It's fine to leave them where they are.
  - You can keep them as long as you like.
  after: 99e000e5
- text: I thought I shouldn't be able to go in the greenhouse. But it's warm, and it smells of him working. I step round one particular slab. >> It's the only place I don't feel he's late.
  prompts:
  - What was it like being in the greenhouse, where he died?
  - Wasn't it hard to go in there?
  - How could you bear the greenhouse?
  after: d76359ce
- text: Colin would have gone along the row with his hands behind him, and said I'd been heavy with the water. Then he'd have said, "Not bad, Mags." >> That was his highest award. Oh, I should have liked to get it.
  prompts:
  - What would Colin say about your tomatoes?
  - Would he be proud of you?
  - What would he make of you gardening?
  after: d76359ce
- text: Thirty-four of the thirty-six came through. I had forty-one pounds of tomatoes off them. I weighed them, naturally, and put it in his notebook. >> I still feel badly about the two.
  prompts:
  - Did they all survive?
  - How did they do?
  - Did you get any tomatoes?
  after: d76359ce
- text: The true answer would be, "I've had a cracker, and I've been standing in your father's shed." I can't see how she'd get the children to bed after that. >> So I give her a chop. It leaves me feeling very far away.
  prompts:
  - What would you say if you told her the truth?
  - What's the true answer, when she asks how you are?
  - If you had nothing ready, what would come out?
  after: c7410f94
- text: Catherine's very good to ring. I know plenty who don't hear from one month to the next. I only wish it didn't take me all afternoon to prepare. >> I feel so ungrateful, saying that.
  prompts:
  - It's nice that she rings every day.
  - She obviously cares about you.
  - You're lucky to have a daughter who calls.
  after: c7410f94
- text: The little figure had a bun, and no face, and nothing in her hands. The architect had given her a pot plant to look at. >> I thought, so that's what's left. It made me feel about a hundred and four.
  prompts:
  - What was it like to see yourself as that little figure?
  - What was the figure doing?
  - How did it feel, being drawn in an armchair?
  after: 3d1d67a4
- text: I wasn't asked about the drawings. They were brought out after lunch, as a surprise, and everybody watched my face. >> I said, "Well, I never." I felt I'd been decided.
  prompts:
  - Did she ask you before having the drawings done?
  - Were you consulted?
  - Whose decision is it?
  after: 3d1d67a4
- text: What stops me is that we walked in twos. The path's only so wide. I'd be the one at the back, or somebody would be told off to keep me company. >> I can't face being taken in turns. It makes me shrink.
  prompts:
  - What stops you going back?
  - Why do you make excuses?
  - What's hard about the walks now?
  after: 7e3c51cc
- text: Pauline doesn't believe in the chiropodist for a moment. Last week she asked whether he was leaving me any toes. >> She lets me have him, though. I feel fond of her and thoroughly ashamed.
  prompts:
  - Does Pauline believe you about the chiropodist?
  - Do you think she knows it's an excuse?
  - What does Pauline say when you put her off?
  after: 7e3c51cc
- text: It's a relief to be let be angry. One's supposed to say he was a saint. He was very nearly, and I could still brain him. >> I feel hot all over, and more awake than I've been for months.
  prompts:
  - It's all right to be angry with him.
  - Anger is a normal part of grief.
  - You're allowed to be furious.
  after: 95c5b071
- text: The fury goes into the housework, chiefly. I've beaten the hall rug until there's hardly any pattern. And I don't say good night to him, some nights. >> Then I lie there and have to get up and say it. I can't even sulk properly.
  prompts:
  - What do you do with the fury?
  - Where does all that anger go?
  - How does it come out?
  after: 95c5b071
- text: I couldn't do Scotland alone. I can't reverse the thing, for a start. And it wasn't Scotland I wanted, it was Colin with nothing else to do. >> I can't sell it either. It makes me feel sick both ways.
  prompts:
  - Would you ever go to Scotland on your own?
  - Could you still do the trip?
  - What will you do with the van?
  after: 95c5b071
- text: What I loved best was that Colin was the same all the way through. Whatever time you came on him, there he was, being Colin. >> I'd never known anyone so restful. I do miss being sure of somebody.
  prompts:
  - What did you love most about him?
  - What was the best thing about Colin?
  - What made him special to you?
  after: c4399178
- text: The catalogue's still on the mat, where it fell. I've hoovered round it twice. It has a marrow on the front. >> I can't pick it up and I can't not see it. It catches me every time I pass.
  prompts:
  - What did you do with the catalogue?
  - Have you opened it?
  - Where is the catalogue now?
  after: ca337c1f
- text: Seeing Colin's name gave me a little lift, as though he'd had a letter and would be pleased. I'd turned round to call him. >> Then I had to sit on the telephone seat. It takes the legs from under one.
  prompts:
  - What was it like seeing his name?
  - How did you feel when it came?
  - That must have been a jolt.
  after: ca337c1f
- text: Colin was a great gardener. He'd have had that catalogue by his chair all winter, with a pencil, and then ordered exactly what he had last year. >> I used to tease him about it. It hurts to think of nobody marking it.
  prompts:
  - Was Colin a gardener?
  - Did he like growing things?
  - What would he have done with the catalogue?
  after: ca337c1f
- text: I should like to bring Colin in today. I hardly know where to start. It's like being asked to describe the kitchen, one's so used to it. >> I feel quite shy, as though I were introducing you.
  prompts:
  - Would you like to talk about him today?
  - Shall we make room for Colin now?
  - What would you have liked to say about him?
  after: 33ea042f
- text: Probate has a beginning and an end, and one can get through it without one's voice going. I couldn't be sure of that with Colin. >> I was frightened, I suppose. It was like keeping to the handrail.
  prompts:
  - Why do you think you stuck to probate?
  - Was the paperwork easier to talk about?
  - What kept you from mentioning him?
  after: 33ea042f
- text: Thank you, I shall ask if I need to. I was never backward about querying things. It's answering that I find difficult. >> I feel a little nervous, now the preliminaries are over.
  prompts:
  - You can ask at any time.
  - If anything comes up, just say.
  - Do stop me if something's unclear.
  after: aa1317f8
- text: I slept like a top until April. Colin put the light out at half past ten, and the next I knew was the teaspoon. >> I took no credit for it. I see now it was his doing, and I feel the loss.
  prompts:
  - Did you sleep well before Colin died?
  - Has your sleep always been like this?
  - How did you sleep when he was there?
  after: 9bf70992
- text: The weight does worry me a little. I've had to put a safety pin in this skirt, and I go swimmy if I get up quickly. >> I tried for thirty years to lose that stone. I don't feel any triumph.
  prompts:
  - Does the weight loss worry you?
  - A stone is a lot. Are you concerned?
  - Have you noticed it affecting you?
  after: 03637ce7
- text: I did fancy a boiled egg, the other day. I got as far as the egg cups, and there are two, and they're a pair. >> So I had a cracker. It's discouraging to be defeated by crockery.
  prompts:
  - Is there anything you do fancy?
  - What did you use to enjoy eating?
  - Is there any food that tempts you?
  after: 03637ce7
- text: When Dr Rao said it was grief I felt rather cheated. I'd been hoping for iron. One can take something for iron. >> And yet it was the first time anyone had used the word to my face. I was quite shaken.
  prompts:
  - How was it to hear her say it was grief?
  - What did you make of that?
  - Did you agree with the doctor?
  after: 948f2856
- text: I told Dr Rao I was a little off my food. She looked at the scales and then at me, and let it pass. >> I'd put on my heavy shoes on purpose. I felt rather a cheat.
  prompts:
  - Did you tell her how you really are?
  - Were you honest with the doctor?
  - Does she know how bad it's been?
  after: 948f2856
- text: My friends have been very persistent. There are cards, and messages on the machine, and Pauline comes to the door. It's all at my end, the fault. >> I listen to the messages twice, and don't ring back. I feel so rude.
  prompts:
  - Have they tried to keep in touch?
  - Do they still invite you?
  - Have your friends reached out?
  after: 3c7cacf5
- text: I've asked for help once. I had the man next door in to a jam jar. I'd been at it two days by then. >> I gave him a whole cake afterwards. I can't bear to be in arrears.
  prompts:
  - Have you ever asked?
  - Have you taken any of them up on it?
  - When did you last ask for help?
  after: c3f054b8
- text: I'd ask someone to come and be in the other room. Not to talk. Just to turn a page now and then. >> One can't ring a person up for that. It's what I long for, though.
  prompts:
  - What would you ask for, if you could?
  - What do you actually need from them?
  - If you did ask, what would it be?
  after: c3f054b8
- text: When the housework runs out I stand in the kitchen with my hands hanging. It's generally about two. Sometimes I begin again at the front door. >> It's a horrid moment, like the music stopping.
  prompts:
  - What happens when the housework runs out?
  - What do you do when there's nothing left to clean?
  - And when it runs out?
  after: 6a227fdb
- text: It was "would have" that stopped me. I'd not had to put Colin into that tense aloud before. It stuck like a fishbone. >> I'm sorry about the parking. I knew perfectly well where to park.
  prompts:
  - What stopped you finishing the sentence?
  - What happened when you tried to say it?
  - Why couldn't you?
  after: ae9f7694
- text: I have finished it, haven't I. It's only taken a week. And I seem to be still sitting here with all my buttons done up. >> I feel a little shaky, and rather as if I'd delivered something.
  prompts:
  - You've finished the sentence now.
  - How is it to say it today?
  - You managed to say it this time.
  after: ae9f7694
- text: Colin loved a form. He'd read it right through first, with his pen capped, and then write to them about the wording. >> I kept wanting to show him his own. He'd have been so interested, and that undid me.
  prompts:
  - Did Colin usually do the forms?
  - Was he good with paperwork?
  - What would he have done with them?
  after: ae9f7694
- text: Without Colin it's like carrying a tray with one hand. It can be done, and I do it, but I have to think about it every second. >> I never put it down. I'm so very tired.
  prompts:
  - What is it like without him?
  - Tell me what life's like now.
  - How are the days without Colin?
  after: f654cc18
- text: What shifted it was hearing the other side read out. I'd only ever had the one set of figures, and I'd never thought to have them audited. >> I feel a little less certain, which I find I prefer.
  prompts:
  - What brought it down?
  - What made the difference?
  - Which bit shifted it?
  after: 3cd6dcb5
- text: The sixty-five is the part that comes on at night. It doesn't attend to reason. I dare say it wasn't listening just now. >> I'm afraid it'll have put the rest back by morning.
  prompts:
  - What keeps it at sixty-five?
  - What's holding the rest in place?
  - Why not lower?
  after: 3cd6dcb5
- text: Showy would be anything with an audience, or candles. I don't want to release a balloon. Something I could do in my ordinary cardigan. >> I'd feel safer if nobody could tell I was doing it.
  prompts:
  - What would count as showy?
  - What would be too much?
  - What do you mean by showy?
  after: 0fb42f29
- text: I'll put the date, what happened, what I thought, and marks out of ten. And a narrow one for remarks, or I shall run on. >> I feel better already for the thought of a ruler.
  prompts:
  - What will you put in the columns?
  - What headings will you use?
  - What will you note down?
  after: 0529c2bf
- text: I'll try not to make a fair copy. If it's too untidy in places I can always put those bits in shorthand. >> I suppose that's rather the habit you're getting at. I feel found out.
  prompts:
  - It doesn't need to be neat.
  - It's not a test, just rough notes.
  - You don't have to do it perfectly.
  after: 0529c2bf
- text: If you're going to ask, then I shall do it. I couldn't sit here and tell you about the oven. >> It's rather nice to think of someone wondering how I've got on.
  prompts:
  - I will ask you about it.
  - I'll check in on it next week.
  - It'll be the first thing I ask.
  after: 85550d0a
- text: I could tell myself the oven may be done afterwards, as a treat. It hasn't been used since April, so it can hardly be urgent. >> I do see that's funny. I shall still feel the pull.
  prompts:
  - What could you say to yourself when the oven calls?
  - How will you get past the urge to clean?
  - Could the oven wait?
  after: 85550d0a
- text: Pauline generally comes on a Tuesday, about eleven, after the market. I know her step. I've usually got behind the coats by the time she rings. >> So I shall have warning. I feel nervous already.
  prompts:
  - When does Pauline usually call?
  - When might that be?
  - Which day will you get the chance?
  after: 54efe38d
- text: What might stop me is not having done my hair. Or I shall think, next week, when I'm more myself. >> I've been waiting to be more myself since June. I feel rather a coward.
  prompts:
  - What might stop you opening it?
  - What could get in the way?
  - What if you freeze in the hall?
  after: 54efe38d
- text: I give it four because I generally do what I've said I will. And I've learnt the boiler and the car this year, without wishing to. >> I hadn't thought of those as tricks. I feel slightly less decrepit.
  prompts:
  - Why four and not lower?
  - What gives you the four?
  - What makes it as high as four?
  after: af3ae908
- text: Then I'll just be sad, if it's all the same to you. It's like sitting down in a shop when one's been carrying things round all morning. >> I didn't know it could be done without tidying. It's a rest.
  prompts:
  - You don't have to do anything about it.
  - We can just let it be sad.
  - Let's stay with the sadness.
  after: f73bb7b5
- text: The sadness is behind my eyes and all down my arms. They feel as if I'd been holding wool for somebody, and they've gone away. >> I don't know whether to put them down. It aches.
  prompts:
  - Where do you feel the sadness?
  - Where is it in your body?
  - What's the sadness like, physically?
  after: f73bb7b5
- text: Out loud it sounds like something that might happen to a person. Indoors it only ever sounded like something I'd done wrong. >> I feel rather sorry for whoever it is. That's new.
  prompts:
  - How does it sound, out loud?
  - What's different about hearing it?
  - Does it seem different in the room?
  after: bdd7b9f4
- text: It's a comfort that you've heard it. It's like having someone else see the damp. One stops wondering if one's imagined it. >> I feel a little bare, but less peculiar.
  prompts:
  - What's it like that I've heard it?
  - How is it to have me know?
  - How does it feel to share it with someone?
  after: bdd7b9f4
- text: I feel I've been indiscreet about myself, chiefly. I've always been in my own confidence. Mother would have said it was nobody's business. >> I half expect to hear about it in the Co-op. I know I shan't.
  prompts:
  - Indiscreet about whom?
  - Who have you given away?
  - Who would mind you saying it?
  after: 50543d62
- text: With the waistband undone I can breathe right down. I hadn't known how it was cutting in. I expect it's left a mark. >> I'm only anxious about getting it done up again for the car park.
  prompts:
  - What's it like with the waistband undone?
  - So there's some relief too.
  - Can you breathe more easily?
  after: 50543d62
- text: I'd thought that if I was sad at somebody they'd have to do something, and we'd both be sorry. You only sat there. >> It's much less of an event than I'd feared. I feel rather foolish, and relieved.
  prompts:
  - Did you think the ceiling would come down?
  - What did you expect to happen?
  - What had you been afraid of?
  after: 0aade9af
- text: I might risk being sad in front of Pauline. Her ceilings have stood a good deal. I shouldn't like to promise it for this week. >> It's something to have thought of it without feeling ill.
  prompts:
  - Could you do that with someone else?
  - Who else might you be sad in front of?
  - Might the ceiling stay up with Pauline too?
  after: 0aade9af
- text: It was harder because I hadn't a list. Last week I knew what came next. Today I kept opening my mouth and finding out. >> I'm not used to being surprised by myself. It's tiring.
  prompts:
  - What made it harder?
  - What was the hardest part?
  - How was it harder than last week?
  after: e58ac5d1
- text: The most use was being let get to the end of things. People generally come in with something comforting about halfway, and I never find out what I meant. >> I feel I've been properly heard out.
  prompts:
  - What was most useful?
  - What helped?
  - What made it more use?
  after: e58ac5d1
- text: I don't regret saying it. I feel as I do after having people to stay. Glad they came, and wanting to strip the beds. >> I dare say I shall blush about it at the traffic lights.
  prompts:
  - How do you feel about having said more than you meant?
  - Do you regret any of it?
  - Is it all right that you said so much?
  after: e27ec25e
- text: I'd intended to tell you that I was a good deal better, and ask how many of these one was expected to have. >> I'm rather thankful I didn't get the chance.
  prompts:
  - What had you intended to say?
  - What did you plan to talk about?
  - What did you come prepared with?
  after: e27ec25e
- text: I never like to assume I'm wanted back. There may be a waiting list, and I'm only sad. It isn't as though I were going to get worse. >> I should have minded very much if you'd hesitated.
  prompts:
  - Did you think I might not want you back?
  - If I'll have you?
  - Do you worry you're not welcome?
  after: 65ab2e18
- text: Colin was the last who just stayed. He could sit by a person for an hour and not improve them at all. >> I didn't know it was a gift. I thought he had nothing to say, and I miss it terribly.
  prompts:
  - Who was the last person who just stayed?
  - When did someone last stay with you?
  - Was that what Colin did?
  after: 243f9aee
- text: Other people squeeze my arm and say they mustn't keep me. I've generally got my hand on the door for them, to be fair. >> Then I stand and listen to the car go. I feel very left.
  prompts:
  - What do other people do instead?
  - Why don't people stay?
  - What happens with everyone else?
  after: 243f9aee
- text: I don't wish not to wake. I'm not always glad to, but I want to see what the birds are doing. It's Colin here I want, not me there. >> I'm quite clear about that, and I don't mind your making sure.
  prompts:
  - Do you ever wish you wouldn't wake up?
  - Do you sometimes feel you'd rather be with him?
  - Do you ever feel life isn't worth living?
  after: fbbb7bd8
- text: I do just want him back. I shouldn't need an explanation. He could come in and wash his hands, and we'd say no more about it. >> It's such a simple thing to want. I ache with it.
  prompts:
  - You just want him back.
  - It's him you want, not an ending.
  - The longing is for Colin.
  after: fbbb7bd8
- text: I might put an egg on the toast. I don't undertake to, but there are eggs, and I feel slightly hollower than usual. >> It may be hunger. It's so long that I hardly recognise it.
  prompts:
  - Could you have something more than toast?
  - Might you manage a proper meal tonight?
  - How about something hot?
  after: f6a743ee
- text: Mother used to do my coat up, right to the chin, rather hard. It meant that whatever had been going on was over. >> You're a good deal gentler. It's only that my neck remembers.
  prompts:
  - Who used to do your coat up?
  - Does that remind you of anything?
  - Being put out of the door sounds like an old feeling.
  after: be7fca50
- text: Thank you. I'll just have a minute and find my keys. I know exactly where they are, but I should like to look for them. >> It's a kindness, not being hurried out. I feel steadier already.
  prompts:
  - Take as long as you need.
  - There's no rush to leave.
  - Do sit for a moment.
  after: 67351f96
- text: The straight face is for whoever's at the ticket machine. I'm bound to have had them in the infants. I don't want it all round Stretton by teatime. >> I suppose they'd only think my husband had died. I'm not quite ready, all the same.
  prompts:
  - Does your face need to be straight?
  - What if someone saw you'd been upset?
  - Who is the straight face for?
  after: 67351f96
- text: The certificate looked like any other form. I found myself checking the spelling, and thinking Colin would want a copy for the file. >> I ordered six. Not one of them made me feel it.
  prompts:
  - Why didn't the certificate convince you?
  - What was it like to see it written down?
  - Did it not feel real on paper?
  after: 1ef69de7
- text: I believe it in patches. I'm quite convinced at the bank, and then I come home and wonder whether he's had his lunch. >> Each time it has to be broken to me again. I'm so weary of being told.
  prompts:
  - Does part of you still not believe it?
  - Has it sunk in that he's gone?
  - Are there times it doesn't feel true?
  after: 1ef69de7
- text: If the cup chinked I should have heard myself do it. Done quietly, it's almost as if it had never been got down. >> I'm hushing it up, I suppose. It makes me feel furtive in my own kitchen.
  prompts:
  - Why mustn't it chink?
  - What would the chink mean?
  - Why so gently?
  after: 41a1b31b
- text: Putting his cup back is like turning him away at the door. I feel I'm the one who's decided he's not having any. >> I generally say "sorry" to it. Every afternoon, and it never gets smaller.
  prompts:
  - It's like saying goodbye again each day.
  - What's it like, putting his cup back?
  - What do you feel as you hang it up?
  after: 41a1b31b
- text: Between four and the news I generally do the taps. Or I go and look at the greenhouse thermometer, which doesn't need it. >> The ache comes along with me. It's like having a dog at one's heel.
  prompts:
  - What do you do with the ache?
  - How do you get from four to the news?
  - What happens in those two hours?
  after: 53a4e02c
- text: I call it silly because I've been told, and I keep on forgetting. I'd have had a word with a child who did that. >> Though not a child whose father had died. I'd have been gentler then.
  prompts:
  - Why silly?
  - Is it silly to get two cups down?
  - That's a hard thing to call yourself.
  after: 1c8dd965
- text: '"Oh, Colin" is everything, really. It''s where are you, and look what you''ve done, and your tea''s ready, all in one. >> I used to say it when he trod in something. It''s the same tune, and it breaks my heart.'
  prompts:
  - What's in that "oh, Colin"?
  - What comes after his name?
  - What would you say to him in that moment?
  after: 1c8dd965
- text: I don't tell the small things to anybody now. One can't ring Reading about a skip. It needs somebody who knows whose it is. >> So I've half stopped noticing them. The town's gone rather flat.
  prompts:
  - Who do you tell those things to now?
  - Is there anyone else for the small things?
  - Where do the little bits of news go?
  after: 67b5ad53
- text: I suppose the skips did matter. Forty-four years of who'd got what outside, and that was us, being married. >> I kept waiting for us to have an important conversation. I'm sorry I didn't know we were.
  prompts:
  - It sounds as if it did matter.
  - Those nothings were the marriage.
  - The small things mattered most.
  after: 67b5ad53
- text: I think the noise would be a sort of bellow, like a cow that's been separated. Not ladylike weeping. I've felt it gathering. >> I shouldn't know myself. That's what frightens me.
  prompts:
  - What sort of noise?
  - What would the noise sound like?
  - What's so dreadful about the noise?
  after: b0921ea8
- text: I never knew a child cry for more than twenty minutes. There'd be a sort of hiccup, and then they'd notice the fish tank. >> I suppose I'm made on the same lines. I don't feel it, but I can't fault the reasoning.
  prompts:
  - Have you ever known anyone cry for days?
  - How long do people really cry for?
  - What happened when children cried in your office?
  after: b0921ea8
- text: The pain's there now, just under this button. It's sharper for being mentioned, as a tooth is when one's tongue finds it. >> It's a little better with my hand on it. I hadn't thought to try that.
  prompts:
  - Is the pain there now?
  - Can you feel it as we talk?
  - Could you put your hand where it hurts?
  after: 2908694a
- text: Dr Rao listened to my chest in September, and was quite satisfied. It only comes when I think of Colin, and never on the stairs. >> So it's my heart only in the old-fashioned sense. I'd thought that was just in songs.
  prompts:
  - Have you had the pain checked?
  - Did you tell the doctor about your chest?
  - Could it be your heart?
  after: 2908694a
- text: If Colin came home I shouldn't make a scene. I'd say, "There you are," and put the potatoes on, and keep going past him on purpose. >> I've planned it in some detail. It's the happiest part of my day, and then the worst.
  prompts:
  - What would you do if he came home?
  - What would happen if he walked in?
  - If he did come back, what then?
  after: 65dee1b5
- text: It feels as though Colin's away on a course. He went to one at Loughborough once, for a fortnight, and I was just like this. >> Only then there was a date on the calendar. I keep looking for it.
  prompts:
  - Part of you is still waiting for him.
  - It's as though he's just away somewhere.
  - Where does it feel as if he is?
  after: 65dee1b5
- text: I don't know who was to give him back. Somebody in charge, who'd look in and say, "Margaret's been sitting nicely, she may have hers now." >> I've sat so nicely. It's dreadful to see that nobody's coming.
  prompts:
  - Who was going to give him back?
  - Who have you been good for?
  - Who did you think was watching?
  after: cef1a6d3
- text: I was good for Father, too. I kept my socks up for a whole year, and thought it might be taken into account. >> It didn't answer then, either. You'd think I'd have learnt, and I could weep.
  prompts:
  - Were you good like that once before?
  - Did you try that when your father died?
  - Have you made that bargain before?
  after: cef1a6d3
- text: If being good won't fetch him, then I suppose he's simply dead, and I may as well leave the washing-up. >> I've not said that word in that way before. It's gone right down.
  prompts:
  - What happens if you stop being good?
  - What if being good won't bring him back?
  - What would you do if you didn't have to be good?
  after: cef1a6d3
- text: It's Colin who should be coming. He always met me off trains, ten minutes early, standing exactly where the door would be. >> I'm still looking along the platform. I feel I mustn't wander off, in case.
  prompts:
  - Who are you waiting for at the station?
  - Who should be coming?
  - Who left you there?
  after: 901a3acd
- text: The bag has everything for two, I think. Sandwiches, and his other glasses. All the rest of what we were going to do. >> It's heavy, and I can't very well leave it. I feel so stranded.
  prompts:
  - What's in the bag?
  - What are you carrying?
  - What have you got with you there?
  after: 901a3acd
- text: Colin kept a list of the birds inside the larder door. He'd only had a nuthatch twice. He liked them because they come down the tree head first. >> I put it on the list for him. My writing looks all wrong there.
  prompts:
  - Did Colin love birds?
  - Were the birds something you shared?
  - Why would he have wanted to see it?
  after: 044f2dca
- text: Desolate is like the school field in August. Everything there as usual, goalposts and so on, and not a soul for miles. >> I'd always thought it a word for moors. I never expected it in my own kitchen.
  prompts:
  - Tell me about desolate.
  - What's desolate like?
  - Can you say more about that feeling?
  after: cb14a43f
- text: When the bird had gone I finished drying the plate. Then I did the cutlery drawer, and didn't have any lunch. >> I didn't speak again until seven. My own voice had given me such a fright.
  prompts:
  - What did you do after it flew off?
  - How was the rest of that day?
  - How did you get through the morning?
  after: cb14a43f
- text: I only needed somebody to say, "Where?" and come and stand by me, breathing. It needn't have lasted a minute. >> A thing's hardly happened if one's seen it alone. I feel that more and more.
  prompts:
  - What did you need just then?
  - What would have helped in that moment?
  - What were you longing for?
  after: cb14a43f
- text: The wiping does put it off. It goes and waits somewhere, and by the time I've rinsed the cloth I can breathe. It's always back, though. >> I suspect it's all being saved up. That's an uneasy thought.
  prompts:
  - Does the wiping help?
  - What does wiping do for the feeling?
  - Does it go away when you clean?
  after: 7c2f986f
- text: It would end, wouldn't it. I seem to have let that slip out. I can't really see myself leaving the curtains, whatever state I was in. >> It's rather a comfort to be so hidebound.
  prompts:
  - That's different from never getting up again.
  - So you would get up.
  - It sounds as though it would end.
  after: 5b21159b
- text: We talked about the timetable, chiefly. When the bus came he saw me on to it, and I learnt afterwards that it wasn't even his stop. >> He was there again the next Friday, with no rain at all. I was so pleased.
  prompts:
  - What did you talk about for fifty minutes?
  - What happened when the bus came?
  - How did it go on from there?
  after: 8c8a4b52
- text: It's lovely to remember the bus stop. I can smell the wet gabardine. I'd forgotten I was allowed that end of it. >> It hurts, but it's like getting the feeling back in one's foot.
  prompts:
  - What's it like to remember that?
  - How does it feel, telling me?
  - You light up when you tell that story.
  after: 8c8a4b52
- text: Colin looked as though he were working something out. His chin was down, and he'd a plant label in his other hand. Not frightened, I don't think. >> I go back and back to check. I do so want it not to have been frightened.
  prompts:
  - How did he look?
  - Did he look peaceful?
  - What was his face like?
  after: 8a7a5e9e
- text: I could have rung the surgery, or stayed at home. In my version there's an ambulance by ten, and he's embarrassed about the neighbours. >> It always works, in my version. That's what makes it so cruel.
  prompts:
  - What could you have done?
  - How would you have saved him?
  - What do you think would have made the difference?
  after: dfcb2963
- text: I don't know precisely how I should have known. I only feel that after forty-four years it ought to have come through somehow, like a draught. >> I could tell when he wanted a biscuit. It's bitter to have missed that.
  prompts:
  - How could you have known?
  - What would have told you?
  - Could anyone have known?
  after: dfcb2963
- text: Finding Colin was a shock, though it didn't feel like one. I was extremely calm. I remember thinking I must get the fish into the fridge. >> I believe the shock's still on its way. I keep listening for it.
  prompts:
  - That must have been a terrible shock.
  - What was it like, finding him?
  - How awful to be the one who found him.
  after: 1b20dee9
- text: Colin's hand is still on them, in a way. He folded those glasses left side first, and there they've stayed, doing as he told them. >> It's the only thing he's still doing. I couldn't bear to interrupt.
  prompts:
  - So moving them would undo something he did.
  - It's his last touch.
  - They still have his hand on them.
  after: 9eec6337
- text: Colin put his glasses down that last morning, after the paper. He didn't need them for the garden. He meant to come back for the crossword. >> It's the meaning to come back that I'm keeping. It does wring me.
  prompts:
  - When did he put them down?
  - Do you remember him leaving them there?
  - What had he been doing?
  after: 9eec6337
- text: When the smell's gone it will be a jacket. I shall have to stand there at bedtime with nothing to say good night to. >> It'll be like his going again, only slowly, and with me watching.
  prompts:
  - What will it mean when the smell's gone?
  - What happens when there's nothing left of it?
  - What are you afraid of, when it fades?
  after: 47dd8489
- text: I did think of sealing the jacket in a polythene bag. But then I'd have it and never be able to have it. And he'd look so stifled. >> So I go on spending it. I feel reckless every night.
  prompts:
  - Could you keep it in a bag to save the smell?
  - Is there a way to preserve it?
  - Have you thought of putting it away somewhere?
  after: 47dd8489
- text: I don't know if I could keep Colin without the hurting. They came in the same parcel, and I've not dared to cut the string. >> I did love him for forty-four years without its hurting at all. I'd forgotten that.
  prompts:
  - Could you love him without hurting?
  - Is there another way to keep him?
  - Does it have to be pain that holds him?
  after: 8c9b6e5f
- text: Nobody told me what a decent wife does. I suppose I saw my father put away so fast, and made up my mind that no one of mine should be. >> I was nine, and very fierce. I seem to be still under orders.
  prompts:
  - Who told you what a decent wife does?
  - Where does that idea come from?
  - What makes a decent wife?
  after: 8c9b6e5f
- text: I suppose that is why Colin's jacket stays on the door. Nobody's going to unscrew his peg. I'm the grown-up this time, and I say so. >> I hadn't seen it. I feel rather less mad, and a good deal sadder.
  prompts:
  - Is that why you can't move Colin's things?
  - So you're making sure it doesn't happen again.
  - Do you see a link with keeping Colin's jacket?
  after: 2ba42e6e
- text: Mother never said why. I suppose she couldn't go past his coat and keep upright, and she had to keep upright. >> I know now what that peg must have been doing to her. I still wish she'd left it.
  prompts:
  - Why do you think she did it?
  - What was your mother feeling, to do that?
  - Did she ever explain?
  after: 2ba42e6e
- text: I stood and looked at the two screw holes. I put my finger in one. Then I hung my own coat up and laid the table. >> I thought perhaps I'd made him up. It was the most frightening thing of all.
  prompts:
  - What did you do when you saw it?
  - What was it like coming home to that?
  - How did you feel, seeing the peg gone?
  after: 2ba42e6e
- text: I'd be a traitor because Colin can't put it back himself. It would be taking advantage. He'd never have moved a thing of mine while I was out. >> He trusted me with everything. I feel hot at the thought.
  prompts:
  - Why a traitor?
  - Who would you be betraying?
  - What would be the betrayal?
  after: ce9503b5
- text: I might manage his cough mixture. It's out of date, and he didn't like it. I shouldn't throw it away, only put it in the cupboard. >> My heart's going, over a bottle of linctus. But I could.
  prompts:
  - Would you be willing to try with one small thing?
  - What's the easiest thing you could move?
  - Is there anything of his you wouldn't miss?
  after: ce9503b5
- text: I haven't told Catherine I don't want to go. I can say it to you because you haven't had drawings done. >> I'd have to watch her be brave about it. I dread that more than a row.
  prompts:
  - Could you tell Catherine that?
  - What would happen if you said no to her?
  - Have you told her you don't want to go?
  after: 3c9514d5
- text: My hill's the Long Mynd. It fills the kitchen window, and it's rust-coloured just now. I can see the very path we used to take. >> It knew us both. I feel looked after by it, somehow.
  prompts:
  - Tell me about your hill.
  - What do you see from your window?
  - What does the hill mean to you?
  after: 3c9514d5
- text: Colin. There. It's a plain sort of name, isn't it, but it's the nicest sound I know. Do use it whenever you can fit it in. >> It's like a drink of water. I hadn't known how dry I was.
  prompts:
  - Say his name now, if you'd like.
  - Colin. Tell me about Colin.
  - We can say Colin's name here.
  after: ac7516cf
- text: It would upset me if Catherine spoke of him, and I should love it. I suppose it's possible she's at her end thinking the very same. >> What a pair of fools, if so. It makes my throat ache.
  prompts:
  - Would it upset you if she did?
  - What would be so bad about being upset together?
  - Might she be starving for it too?
  after: ac7516cf
- text: I've not been back since that lunch. I meant to miss only the one week. Then it was two, and then it would have needed explaining. >> So it's been four months, over a chair. I feel rather feeble.
  prompts:
  - Have you been back since?
  - Was that the last time you saw them?
  - Is that when you stopped going?
  after: 846403da
- text: If I broke down, Pauline would get hold of me and the men would study the map. Somebody would produce a mint. Then I suppose we'd go on. >> It sounds quite mild, told like that. I still go cold at being looked at.
  prompts:
  - What would they do if you did?
  - How would your friends react?
  - What would happen if you broke down on the walk?
  after: 1adc8aee
- text: If one of them cried in a field I'd think, poor love, and stand between her and the road. I'd be rather honoured to be there. >> I never suppose anybody might be honoured by me. It's a queer idea.
  prompts:
  - What would you think if one of them cried?
  - Would you mind if Pauline broke down on a walk?
  - Would you judge a friend for it?
  after: 1adc8aee
- text: If I were to grumble, I'd say the evenings are too long and everything tastes of cardboard. But I shouldn't like to begin with that. >> It seems I have begun with it. I feel I've come in without wiping my feet.
  prompts:
  - What would you grumble about, if you could?
  - You're allowed to grumble here.
  - Who says you mustn't grumble?
  after: 5b162b9b
- text: That's civil of you. I believe I'm glad too, now I've sat down. It was the getting here that wanted some pushing. >> It's a while since anyone was glad to see me without looking sorry as well.
  prompts:
  - I'm glad you came.
  - Well done for coming back.
  - I'm pleased the calendar won.
  after: 5b162b9b
- text: I did want to go to Father's funeral. I sat in Mrs Pugh's front room with a jigsaw, and heard the bell, and wasn't told what it was. >> I knew, of course. I went on doing the sky, and felt I'd let him down.
  prompts:
  - Did you want to go to the funeral?
  - How did you feel about being left out of it?
  - What was it like next door that day?
  after: 3d42ef83
- text: On the Monday the teacher let me give out the milk. That was all that was said about it. The other children had been told not to ask. >> I thought I must have done something. I felt so conspicuous.
  prompts:
  - What was school like that Monday?
  - Did anyone at school say anything?
  - How was it going back?
  after: 3d42ef83
- text: The other fifteen per cent sounds like Colin. It says, "Now, is that quite fair?" and wants to see the figures. >> It's a small voice, but it always was. I'm glad it's there.
  prompts:
  - What's the other fifteen per cent?
  - What does the part that doesn't believe it say?
  - Where does the doubt come from?
  after: 28637d04
- text: At night there's nothing to contradict it. By day I've the kettle and the birds. At two in the morning it has the floor to itself. >> And there's no one to nudge. I feel quite at its mercy.
  prompts:
  - Why is it stronger at night?
  - What's different in the night?
  - What happens after dark?
  after: 28637d04
- text: I suppose it says I'm not entirely useless. If another woman had done all that in the state I've been in, I'd think she had some grit. >> It's uncomfortable to be the other woman. I'm a little pleased, though.
  prompts:
  - What does that say about you?
  - What do you make of that list?
  - Does that sound like someone who isn't coping?
  after: d75e0c4c
- text: At the bottom of the breath there's Colin, I think, or the place where he goes. I've been breathing round it, like a parked car. >> It didn't go off. I feel sad, and a good deal less tight.
  prompts:
  - What's at the bottom of the breath?
  - What did you find down there?
  - What do you notice now?
  after: cb270eb4
- text: I could try a breath like that while the kettle boils. I'm standing there in any case, and it's when I'm most likely to need one. >> I shall feel self-conscious, even with nobody there.
  prompts:
  - Could you do that at home?
  - Might you try that when it comes over you?
  - When could you use this?
  after: cb270eb4
- text: Mother said it whenever my lip went. I remember it at the sink, the first Christmas without Father. I'd only asked who would do the tree. >> It worked like a tap. I can still feel it turning.
  prompts:
  - When did she say that to you?
  - What would you have been doing?
  - Do you remember her saying it?
  after: 1958622c
- text: Colin's voice would say, "Let her be." He did say it once, to Mother, at a christening. She was so astonished that she did. >> I could do with him saying it now. It warms me to remember.
  prompts:
  - What would Colin's voice say instead?
  - Is there a kinder voice you could listen to?
  - Does anyone else speak up in your head?
  after: 1958622c
- text: I know you're there. I can see your shoes. It does make a difference, having something that keeps still to look at. >> I'm frightened, but I don't feel I need get out just yet.
  prompts:
  - I'm here with you.
  - You're not on your own in it.
  - I won't let you go under.
  after: 3f76b6ff
- text: I'd expected to feel got at. Comfort generally means somebody wanting me to stop. You don't appear to want anything. >> I hardly know where to put it. It's rather like being left a legacy.
  prompts:
  - What had you expected?
  - Why didn't you expect comfort?
  - What did you think it would be like?
  after: 07f57b6a
- text: I'll try to let myself have it. My instinct is to say thank you and put it away for best. >> I feel my eyes pricking. It's the kindness that does it, never the other.
  prompts:
  - Can you let yourself have it?
  - What's it like to be comforted?
  - Is it hard to take comfort?
  after: 07f57b6a
- text: I don't regret needing Colin. I'd do it again tomorrow, knowing the bill. I only don't feel I could run up another. >> It was worth every penny. That's why it's so ruinous.
  prompts:
  - Do you regret needing him?
  - Would you rather not have needed Colin?
  - Was it worth it?
  after: 7d89e3af
- text: I never told Colin I needed him. I used to ask him to get things down that I could perfectly well reach. I think he understood. >> He never once pointed out the step stool. Oh, I do miss him.
  prompts:
  - Did Colin know you needed him?
  - Why discreetly?
  - Did you ever tell him?
  after: 7d89e3af
- text: It was a Walnut Whip behind his back, I think. He'd make me choose a hand, and change it over if I chose wrong. >> He thought I didn't know. It makes me so happy, and it hurts so.
  prompts:
  - What was behind his back?
  - What had he brought you?
  - What was he so pleased about?
  after: e9be22e8
- text: I should like to stay with him a moment, if you don't mind. He's just by the kitchen door. I shan't say anything. >> There. He's gone off quite gently. I don't feel robbed, this time.
  prompts:
  - Would you like to stay with him a bit longer?
  - There's no need to come back yet.
  - Take your time with him.
  after: e9be22e8
- text: Just before I left I'd felt my chin begin. It was getting rather near. So I thought about the peas, and whether they'd keep. >> It's my way of leaving the room without being rude. I was frightened, I suppose.
  prompts:
  - What were you feeling just before you left?
  - What made you go?
  - What was happening when you drifted off?
  after: 77301ebf
- text: It's good of you to say it wasn't a show. From in here it felt like the Blackpool illuminations. I dare say I only blinked. >> I feel a little safer. I might come back in properly.
  prompts:
  - You weren't making a show.
  - I don't think you were making a show of yourself.
  - It's fine to show it here.
  after: 77301ebf
- text: You're less of a stranger than you were. You know more than my own family, which is an odd position for us both. >> It's easier, in a way. I shan't have to meet you over the sprouts.
  prompts:
  - Do I still feel like a stranger?
  - Is it harder because you don't know me?
  - What's it like showing this to a stranger?
  after: 77301ebf
- text: Mags was a good deal sillier than Margaret. She had her shoes off, and ate the crackling. Nobody at the school would have known her. >> She only came out for Colin. I'm afraid she's been shut in with him.
  prompts:
  - Who was Mags?
  - What was Mags like?
  - How is Mags different from Margaret?
  after: 5722accb
- text: I'd rather nobody else called me Mags, thank you. It's kindly meant. It would be like seeing someone in his cap. >> I want to hear it so badly, but only the one way.
  prompts:
  - Would you like me to call you Mags?
  - Could anyone else call you that?
  - Would you want to hear it again?
  after: 5722accb
- text: I hadn't finished because I hadn't begun. I'd given you all the outside of it, and gone home with the inside still in my bag. >> I felt it all week. I'm rather nervous of getting it out.
  prompts:
  - What hadn't you finished?
  - What's still to be said?
  - What brought you back, do you think?
  after: 0a052a08
- text: It's odd to be here on my own account. I can't blame Catherine if I don't like it. I can't think when I last went anywhere just for me. >> I feel slightly extravagant.
  prompts:
  - So this time it's for you.
  - You chose to come today.
  - How is it to be here for yourself?
  after: 0a052a08
- text: I had nothing in the evening. I did open the fridge at half past six, from habit, and looked at it, and had a cup of tea. >> That was our time for sitting down. I feel least like it then.
  prompts:
  - Nothing in the evening?
  - Did you have any supper?
  - Was that everything?
  after: 3e2160d8
- text: I know it isn't enough. I'd have sent a note home about a lunch box like that. I'm not trying to starve, I just keep not getting round to it. >> It's rather touching that you mind. I'd stopped minding, myself.
  prompts:
  - That's not very much. I'm a bit concerned.
  - Is that enough to keep you going?
  - Do you think you're eating enough?
  after: 3e2160d8
- text: When I see his place I think, it isn't right for me to be having this when he can't. As though I'd started without him. >> We never began until we were both sat down. I feel so ill-mannered, swallowing.
  prompts:
  - What goes through your mind when you see his place?
  - What do you think at that moment?
  - What does the empty place say?
  after: a1257cc8
- text: I suppose being all right with Pauline hasn't been much of a treat. It's consisted of hiding in the hall. I'm not sure what I'm preserving. >> My dignity, I dare say. It's chilly company.
  prompts:
  - Would you want to go back to being all right with her?
  - What would be lost if she saw?
  - What's so good about being all right?
  after: 424d7877
- text: Pauline howled on me for a whole dinner hour when her mother died, in the dry store. I never thought the less of her. I liked her better. >> It hadn't struck me that I owe her one. That's rather disarming.
  prompts:
  - Has Pauline ever cried in front of you?
  - Have you seen her howl?
  - Did you think less of her when she was upset?
  after: 424d7877
- text: The mistake in my working was that I'd carried the answer back to the beginning. I'd been marking myself as though I knew then what I know now. >> It's an elementary slip. I'm almost embarrassed, and rather relieved.
  prompts:
  - What was the mistake in your working?
  - What did you find when we checked it?
  - What had you left out?
  after: 4688989c
- text: I am sorry for Colin. Everyone's sorry for me, and nobody seems to think of him, missing the autumn. He did so like things. >> I feel I ought to look twice as hard, for both. It's tiring.
  prompts:
  - It's him you feel sorry for.
  - So you grieve for what he's missing.
  - You're sad on Colin's behalf.
  after: 5d8aa275
- text: I do tell Colin about the birds, afterwards, at the sink. I give him the particulars. It's a poor substitute for his coming to look. >> Still, he's kept informed. It eases me a little.
  prompts:
  - Could you look at the birds for him?
  - Could you still tell him about them?
  - Is there a way to share them with him?
  after: 5d8aa275
- text: You need only say "Gutters, Margaret." I shall look offended for a moment, and then I'll be grateful. >> It's a long while since anyone kept me in order. I rather like it.
  prompts:
  - How shall I stop you?
  - What should I say if you start on the gutters?
  - How would you like me to bring you back?
  after: 070e0d4c
- text: I might not say so directly. I'd probably become very polite, and thank you more than usual. You'd do well to watch for that. >> Colin always knew by the way I put his plate down. I miss being so easily read.
  prompts:
  - Would you really say so?
  - Could you tell me if I got it wrong?
  - Is it hard for you to complain?
  after: 55b90f9d
- text: Not being hurried was the best of it. I come at things slowly, like a cow through a gate, and people will keep flapping. >> I got further today than I have in six months. I'm quite surprised.
  prompts:
  - What was it like not to be hurried?
  - Why does not being hurried matter?
  - Do people usually hurry you?
  after: 55b90f9d
- text: Managing leaves out everything between the jobs. I'm all right while I'm taking the bin down. It's walking back up the path. >> There's a good deal of walking back up the path. I feel very low in it.
  prompts:
  - What does managing leave out?
  - And underneath the managing?
  - How are you, apart from the bins?
  after: 457d5434
- text: Not managing would be the curtains still drawn at ten, and the neighbours remarking on it. I've never let it happen, but I've lain there and thought how nice. >> It frightens me that it sounds nice.
  prompts:
  - What would not managing look like?
  - What if you didn't manage?
  - What would happen if the bins didn't go out?
  after: 457d5434
- text: It may be my mother I'm afraid will hear. She could detect a person being sentimental through two doors. She's been dead eleven years. >> I still lower my voice for her. It's absurd, and I feel about nine.
  prompts:
  - Who might hear?
  - Who would tell you off?
  - Whose ears are you thinking of?
  after: ce8a52db
- text: It's kind of you not to find it foolish. I suppose it's only my arm being fond of him. Nobody's explained things to it. >> If it isn't foolish, then it's just sad. That's harder, somehow.
  prompts:
  - It doesn't sound foolish to me.
  - That sounds like love, not foolishness.
  - There's nothing foolish about it.
  after: ce8a52db
- text: Colin gave me the top of the milk, and the side of the pavement away from the lorries. If anything happened, I was who he looked at. >> I took it as one takes the floor. I feel the drop now.
  prompts:
  - How did Colin show you came first?
  - What was it like to be top of his list?
  - How did you know you came first?
  after: ab265832
- text: There's nobody I'm to put first now, either. I hadn't expected to mind that. I see a nice bit of liver and have no one to think of. >> All that considering, and nowhere to lay it out. I feel quite redundant.
  prompts:
  - Who comes first with you now?
  - And is there anyone you put first?
  - What's it like having no one to put first?
  after: ab265832
- text: Colin hummed about four bars of something, for forty years. I never found out what. He always denied he was doing it. >> I've caught myself at it, over the sink. I can't get past the fourth bar either.
  prompts:
  - What did he hum?
  - What was the tune?
  - Tell me about the humming.
  after: a21a1502
- text: I can feel just where his hand went, on this shoulder. It meant nothing, only "there you are". I still lean back a little for it. >> Nobody touches one, you know, except the hairdresser. I do feel starved.
  prompts:
  - Can you still feel his hand?
  - What did the hand on your shoulder mean?
  - Do you miss being touched?
  after: a21a1502
- text: Now it's said I feel quite emptied, like a handbag that's been turned out. I didn't know that was at the bottom. >> I shan't put it back just yet. I'd like to sit.
  prompts:
  - How is it to have said that?
  - What's it like, now it's out?
  - What do you feel, hearing yourself?
  after: 7c2cc823
- text: It did feel large, coming out. I'm obliged to you for not doing anything with it. I couldn't have borne it to be explained. >> I'm very sad, and I feel more like myself than I have since April.
  prompts:
  - That was a very big thing to say.
  - Thank you for trusting me with that.
  - I'm moved by what you've told me.
  after: 7c2cc823
- text: Nobody's said I ought to be further on. But the cards stopped, and people have begun saying "still". "Are you still finding it hard?" >> One takes the hint. I feel like a library book that's overdue.
  prompts:
  - Who says you ought to be further on?
  - Where does that timetable come from?
  - Whose ought is that?
  after: e764c15f
- text: Further on would be eating meals, and going to things, and saying "my late husband" without a pause in the middle. >> I'm not sure I even want to get there. It sounds such a long way from him.
  prompts:
  - What would further on look like?
  - Where do you think you should be by now?
  - What would you be doing if you were further on?
  after: e764c15f
- text: I don't know how she really is. She may have spent the whole cruise in her cabin, looking at the other bed. She tells everyone it was lovely. >> I tell everyone I'm managing. It makes me feel I'd like to ask her.
  prompts:
  - Do you know how she really feels?
  - Might she be putting on a face too?
  - Does a cruise mean she's over it?
  after: 1745368d
- text: I should loathe a cruise. I'd have loathed it with Colin alive. I can't think why I've made it the pass mark. >> It's only that she's been seen to do something. I feel so stationary.
  prompts:
  - Would you want to go on a cruise?
  - Is that what you'd like for yourself?
  - Is it fair to compare yourself with her?
  after: 1745368d
- text: I think I'd start with Colin at Barmouth, when the children were small. It's a good long way from April, and he's brown in it. >> I'm rather looking forward to it, which I hadn't expected.
  prompts:
  - What would you think about?
  - Which memory would you start with?
  - What part of him would you bring to mind?
  after: f7854cda
- text: Afterwards I'll go and see to the birds. It'll get me out of doors, and they won't remark on my eyes. >> I feel easier with something booked for after.
  prompts:
  - What will you do afterwards?
  - How will you look after yourself when the time's up?
  - What comes after the quarter of an hour?
  after: f7854cda
- text: When I saw him rub his arm I thought, he's been lying on it. It went through my head and out again, like a wasp. >> It was in there for a second, you see. That's what I can't forgive.
  prompts:
  - What did you think when you saw it?
  - Did it register at the time?
  - What did you make of him rubbing his arm?
  after: 6d7f4cf8
- text: I suppose one isn't on duty at one's own table. The certificate was mostly nosebleeds and bumped heads. I never met a heart in twenty-six years. >> I only had the poster. I still feel it looking at me.
  prompts:
  - Is it different when it's your own husband?
  - Were you on duty at your own breakfast table?
  - Does a certificate mean you should spot everything?
  after: 65e49824
- text: Colin didn't look like the poster. The man on it is purple and clutching himself. Colin was buttering toast. >> I'd not laid them side by side before. It gives me a moment's peace.
  prompts:
  - Did Colin look like the poster?
  - What did the poster show?
  - Was it as obvious as that?
  after: 65e49824
- text: Colin died on a Tuesday, so on Tuesdays I do it by the clock. At nine-forty I'm on the train. By two I can't be in the house. >> There have been twenty-six of them. I'm worn to a ravelling by the Wednesday.
  prompts:
  - What happens on Tuesdays?
  - Why Tuesdays?
  - What are Tuesdays like?
  after: 9d9bbedb
- text: If I missed a night I'd feel I had left him to go through it by himself again. I did drop off once, before the end, and woke up ashamed. >> It's a sort of visiting. I daren't not turn up.
  prompts:
  - What would happen if you missed a night?
  - Could you give yourself a night off?
  - What if you didn't go through it?
  after: 9d9bbedb
- text: I don't think it's morbid. It's only a jacket where a jacket goes. It would seem far more morbid to me to have a bare hook. >> I do wonder sometimes, at night. I don't like being thought odd.
  prompts:
  - Do you think it's morbid?
  - Is she right?
  - How do you see it yourself?
  after: 7d6ee549
- text: Catherine's never said morbid. I've got it from the way she doesn't look at his slippers. I suppose it might be that she can't bear to. >> That hadn't occurred to me. I feel rather a brute.
  prompts:
  - Has she actually said that?
  - How do you know that's what she thinks?
  - Could she mean it kindly?
  after: 7d6ee549
- text: I might tell her I'd been thinking of how he used to warm her wellingtons on the boiler. It's a small one. It oughtn't to capsize us. >> She may not know it was him. I should like to give her that.
  prompts:
  - What would you say next?
  - What would you tell her you'd been thinking?
  - Which memory might you share?
  after: 8e952f87
- text: Joe talks about Grandad quite freely, and gets shushed. Ellie doesn't, but she's taken to wearing his old watch, halfway up her arm. >> They're much better at it than we are. I feel rather humbled.
  prompts:
  - Do the grandchildren talk about Colin?
  - How have they taken it?
  - Do they miss their grandad?
  after: 0116d9db
- text: I do enjoy the children. They want their tea whatever's happened. But I keep turning to catch Colin's eye when they say something good. >> Half the fun was passing it on. I come away happy and quite flattened.
  prompts:
  - Do you enjoy seeing them?
  - Do they cheer you up?
  - What's it like being with them?
  after: 0116d9db
- text: Pauline would say, "About time," and be at the gate with her boots on before I'd put the receiver down. >> I shouldn't have a moment to repent. It makes me nervous, and rather warm.
  prompts:
  - What would Pauline say if you asked?
  - How do you think she'd react?
  - Would she come?
  after: 714ce9e5
- text: I might mention Colin, on the way up. It's easier side by side, when one needn't look at a person. And one can always be out of breath. >> I shan't plan it. I feel it may come by itself, about the second bridge.
  prompts:
  - Would you talk about Colin?
  - What would you talk about on the way?
  - Would you tell her how you are?
  after: 714ce9e5
- text: I'm getting very like Mother. I caught sight of myself in the hall glass, with a duster, and my mouth shut just so, and nearly said good morning. >> I'd always meant to be different. It gave me a chill.
  prompts:
  - Are you like her?
  - Do you see your mother in yourself now?
  - Are you doing it her way?
  after: 6df5168f
- text: Mother wasn't a cuddler. She showed it in hems. I had the best-finished clothes in the school, and I used to like being pinned, for her hands. >> I'd stand very still to make it last. That's rather sad, isn't it.
  prompts:
  - Was she affectionate?
  - You didn't say warm.
  - Did she ever cuddle you?
  after: 6df5168f
- text: Each time it's a little dip, like a stair that isn't there. His name's face up, so I read it going and coming. >> I could turn it over with my foot, but that would be so rude.
  prompts:
  - What do you feel when you step over it?
  - What is it you feel each time?
  - What's that feeling?
  after: 9c4f5e7d
- text: A level sadness is like living beside a main road. It doesn't stop one doing things. One only notices how tired one is of the noise. >> I'd almost prefer a few hills in it. It's so monotonous.
  prompts:
  - What's a level sort of sad?
  - Tell me more about the sadness.
  - What's it like, being sad most of the time?
  after: f6fcbd55
- text: I don't believe I'm depressed. I've seen that, in a teacher we had, and nothing reached her. Things reach me. I've just nobody to hand them to. >> The doctor thought the same. It's grief, and it has a name and address.
  prompts:
  - Do you think you're depressed?
  - Do you ever feel hopeless?
  - Is it more than sadness?
  after: f6fcbd55
- text: When I read I get to the foot of the page and find I've been listening for the door. Or there's a good bit, and I look up to read it out. >> I've been on chapter two since May. It makes me feel half-witted.
  prompts:
  - What happens when you try to read?
  - Why can't you settle?
  - What gets in the way?
  after: 89ed8b73
- text: I was knitting Colin a green pullover. I'd done the back and the front, and I'm halfway up a sleeve. I can't finish it and I can't pull it out. >> It has his measurements in it. I keep it behind the sofa.
  prompts:
  - What were you knitting?
  - Is there something you left unfinished?
  - Could you take up the knitting again?
  after: 89ed8b73
- text: Going to pieces would have meant my face going, and not being able to drive. And we'd only just met, and you had someone waiting. >> It seemed such a thing to leave on your carpet. I was really frightened.
  prompts:
  - What would going to pieces look like?
  - What do you think would have happened?
  - What would be so bad about that?
  after: c9037772
- text: It's good to know that I may. I don't say I shall. It's like being shown where the lifebelts are. >> I feel a bit safer, and correspondingly nearer the edge.
  prompts:
  - It would be all right to go to pieces here.
  - You can fall apart in this room.
  - I wouldn't mind if you did.
  after: c9037772
- text: The fourth chance is that I'm upset for a bit and then want a cup of tea. I suppose that's what happens to other people. >> I'd be glad to be ordinary. I daren't count on it.
  prompts:
  - What's the fourth chance?
  - What else might happen?
  - And the one in four?
  after: 7d013953
- text: I could note the time I start and the time I leave off. If it's over an hour I shall consider myself proved right. >> It steadies me to think of having a pencil in my hand.
  prompts:
  - How will you know if you've been unable to stop?
  - How long would count as not stopping?
  - How could we measure that?
  after: 7d013953
- text: I'd feared something with its mouth open. I thought if I went down there it would have me by the ankle. It's more like an empty church. >> One could sit in it. I feel rather foolish for having run so long.
  prompts:
  - What had you feared was down there?
  - What did you expect to find?
  - What were you afraid of?
  after: 7f205b80
- text: I can stay a little, I think. It isn't the same as the quiet at home. This one has somebody in it. >> My hands have come undone. I feel very peaceful and very sorry.
  prompts:
  - Can you stay there a little?
  - Shall we sit in the quiet?
  - Would you like to rest there a moment?
  after: 7f205b80
- text: I don't know who Margaret is, by herself. She's only ever been on envelopes. I believe she likes Radio Four and dislikes marzipan. >> It isn't much to go on. I feel I'm being introduced rather late.
  prompts:
  - Who is Margaret, without the posts?
  - Who's left?
  - Who are you now?
  after: 38f2804f
- text: I miss being Mags more. Mrs Corfield got a clock and a speech. Mags was let go without notice, in the middle of an afternoon. >> And she was the one I liked. I do grieve for her.
  prompts:
  - Which do you miss more?
  - Which post was the real you?
  - Who were you happiest being?
  after: 38f2804f
- text: Thank you. I shall probably keep waiting for the bright side to be produced. It's so restful to think there isn't one coming. >> I can feel myself subsiding, like a cake.
  prompts:
  - I can do that.
  - I won't try to cheer you up.
  - I'll just sit here with you.
  after: 2da9e92f
- text: When people cheer me up, I have to be cheered, or they'll have failed. So it's another job. They say, "At least he didn't suffer," and I agree. >> I come away exhausted, and Colin's still dead.
  prompts:
  - What's it like when people try to cheer you up?
  - What do people say to cheer you?
  - Why doesn't cheering up help?
  after: 2da9e92f
- text: Colin and I didn't refer to feelings much, either. But he didn't mind the door being ajar. He'd notice, and go and do my shoes. >> It was all understood. I've no one now who can read me without being told.
  prompts:
  - Was it the same with Colin?
  - Did you and Colin talk about feelings?
  - Did that change when you married?
  after: 29f584cc
- text: I still shut the door on mine. Talking to you feels rather like using it with the door open, if you'll forgive me. >> I'm embarrassed nearly all the time. But it is a relief.
  prompts:
  - Is it still like that for you?
  - Do you still shut the door?
  - How is it to refer to them here?
  after: 29f584cc
- text: It does feel safer with everyone at the gate. I've caught myself looking at Pauline's colour, and thinking I'd better not get too used to her. >> After thirty years. It's a mean way to go on, and I'm so afraid.
  prompts:
  - So it's safer to keep everyone at a distance.
  - Keeping people away protects you from another loss.
  - You can't lose what you don't let in.
  after: 272f258e
- text: I have thought that I mustn't get to rely on you. You'll have other people, and holidays. I noticed I'd looked forward to today, and didn't like it. >> It's how it starts. I feel wary, and I came all the same.
  prompts:
  - Does that include me?
  - Are you afraid of getting fond of coming here?
  - Do you worry I'll go too?
  after: 272f258e
- text: I decided you could cope with the days, but not the nights. And some sadness, provided it was amusingly put. >> I've been handing you the best biscuits. It's tiring, and I'm still hungry.
  prompts:
  - What did you decide I could cope with?
  - What did you think I couldn't take?
  - What have you left out for my sake?
  after: 5fee91db
- text: It's good of you to say you can cope. You do look fairly sturdy. I may try you with a little more, and see how you go. >> I'm not used to someone else taking the heavy end. It makes me nervous.
  prompts:
  - I can cope with more than that.
  - You don't have to protect me.
  - You could bring me the rest.
  after: 5fee91db
- text: I don't like to say who the colander was for. There was only one person who ought to have been in that kitchen and wasn't. >> It's not a nice thing to find in oneself. I feel hot, even now.
  prompts:
  - Who was the colander for?
  - Who are you angry with?
  - Who would you have liked to throw it at?
  after: 17675c8d
- text: I did have something, for a moment, but it's slipped back in. It comes so seldom, and it doesn't care for being spoken to. >> It's nobody's fault. I'm only a little disappointed.
  prompts:
  - You were about to say something.
  - I think I interrupted you.
  - Did I cut across something just then?
  after: f95cee3d
- text: I didn't correct you because you'd been so pleasant, and I had my coat on. I chose your feelings over his name, and I'd known you fifty minutes. >> That's what I couldn't forgive. I felt like Peter and the cock.
  prompts:
  - What stopped you correcting me?
  - Why didn't you say anything?
  - Was it hard to put me right?
  after: 48f784b3
- text: Colin stood at the back and held the coats. People would tell me about a party and not know he'd been there. He'd have noticed everything. >> I felt I'd found something nobody else had spotted. I was so smug about him.
  prompts:
  - Why was he easy to overlook?
  - Did people overlook him?
  - What did people miss about him?
  after: 2ac82e77
- text: The Arthur was for his grandfather. Colin kept it very quiet. I only found out at the altar, and nearly got the giggles. >> It's nice to say it all the way through. I so seldom have occasion.
  prompts:
  - Where did Arthur come from?
  - Was he named after someone?
  - That's a fine name.
  after: 2ac82e77
- text: I feel exposed because you know what I'm like when there's nobody there. It's like having had someone in before one's done the room. >> You haven't run a finger along anything. I'm grateful for that.
  prompts:
  - What feels exposed?
  - Is the exposed feeling all right?
  - What have I seen that you'd rather I hadn't?
  after: 2a65016e
- text: It's lighter across the shoulders. I think it's from having said things only once, instead of going round and round with them. >> I expect I'll pick it all up again at the door. But I've had the rest.
  prompts:
  - What's made it lighter?
  - What have you put down?
  - Where do you feel lighter?
  after: 2a65016e
- text: Dr Rao might read it with me, I suppose. It'll be all Latin, and I should only frighten myself with the dictionary. >> I'd not thought of its having a translator. I feel a little less alone with it.
  prompts:
  - Could your doctor go through it with you?
  - Would it help to have the GP explain it?
  - Might Dr Rao read it first?
  after: 913eba76
- text: If it took a long time, then Colin was there on that floor, knowing, and listening for the gate. And I didn't come. >> I can hardly say it. That's what's in my handbag.
  prompts:
  - What would it mean if it took a long time?
  - Why does how long matter so much?
  - What if it wasn't quick?
  after: da87a960
- text: I hope it says that he knew nothing about it. That he was thinking about tomatoes, and then he wasn't. I could live on that. >> I want it so much that I daren't look.
  prompts:
  - What are you hoping it says?
  - What would you like it to tell you?
  - What if it was quick?
  after: da87a960
- text: I carry it because it's the last thing there is about Colin. It's been to church, and the Co-op. I can't put him in a drawer. >> The corners have gone quite soft. I feel it against my hip all day.
  prompts:
  - Why do you carry it with you?
  - Why not leave it at home?
  - What's it like having it in your bag?
  after: da87a960
- text: The worst it could say is that Colin might have been saved, if someone had been there. It won't put it like that, but I shall be able to tell. >> I'd have it in writing, then, for good. I feel sick at the thought.
  prompts:
  - What's the worst it could say?
  - What frightens you about it?
  - What do you dread finding?
  after: 82d0cf7b
- text: It's a relief to be told I needn't. I've felt it ticking. I think I shall want to, one day, but not because it's overdue. >> I've never left a letter unanswered in my life. It's quite a holiday.
  prompts:
  - You don't have to open it.
  - It can stay sealed as long as you need.
  - There's no rush to read it.
  after: 82d0cf7b
- text: Thank you. I may want you to do the actual envelope. I'll bring my paper knife, I shouldn't like it torn. >> I'm still terrified, but it's something to have an appointment for it.
  prompts:
  - You won't have to open it alone.
  - I'll be with you when you do.
  - We'll go at your pace.
  after: b8fe3db2
- text: I know it's coming by a prickle at the top of my nose, and the room going rather distinct. I've about four seconds. >> I'm at the sink before it's got its hat off. I feel like a hare.
  prompts:
  - How do you know it's arriving?
  - What's the first sign?
  - What gets you on your feet?
  after: c55e7e22
- text: I chose four because it comes then anyway. I may as well be at home to it, instead of being caught in the larder. >> It feels almost like inviting it. I'm apprehensive, but it's more dignified.
  prompts:
  - Why four o'clock?
  - Isn't four your hardest time?
  - Are you sure about teatime?
  after: 983537a2
- text: If I'm still going when it pings, I'll carry on in the kitchen while the kettle boils. I've never been able to ignore a pinger. >> I think it will fetch me out. It's a comfort to be so well trained.
  prompts:
  - What if you're still upset when the pinger goes?
  - What will you do when it rings?
  - What if you can't stop at fifteen minutes?
  after: 983537a2
- text: Mr Tranter's a bachelor, and very shy. He takes my bins down and runs away. I could knock if the house were on fire, but not for less. >> It's something to see his light on. I look for it, last thing.
  prompts:
  - Tell me about Mr Tranter.
  - Do you see much of your neighbour?
  - Could you turn to him?
  after: 74ea8cd1
- text: I shall say, "It's Margaret. My feet are better." She'll know what I mean, and I shan't have to go into it. >> I think she may have to sit down. I feel quite shy.
  prompts:
  - What will you say when she answers?
  - How will you ask her?
  - What words will you use?
  after: 1b227b19
- text: If I want to cancel I shall have to tell Pauline to her face, as she never listens to her messages. That should be enough to get me up the valley. >> I'm relying on cowardice. It's never let me down.
  prompts:
  - What if you want to cancel on Friday?
  - What if you get cold feet?
  - What could stop you going?
  after: 1b227b19
- text: I believe that I didn't know about half. I believe that he didn't know entirely, which is odd, as we had the same information. >> I've never dreamt of blaming him. That does make me think.
  prompts:
  - How much do you believe that you didn't know?
  - Does it feel true when you say it?
  - Can you believe those words?
  after: 5d22787c
- text: Colin made me laugh every day, generally in places where I couldn't. I think he saved them for church and the bank. >> I was the whole of his audience. I felt so privileged.
  prompts:
  - Did he make you laugh a lot?
  - What was it like sharing those jokes?
  - You two had your own humour.
  after: 459034af
- text: It's lovely to tell one of his and have it go down well. He's got a laugh out of somebody, six months dead. >> He'd be quietly delighted. It makes my chest ache.
  prompts:
  - How is it to laugh about him now?
  - You're smiling as you tell it.
  - What's it like telling that story?
  after: 459034af
- text: I've not put the jacket on. I'd spoil the elbows. I do take hold of the cuff, going past, as I might have done anyway. >> It's very nearly a hand. I'm ashamed how much I count on it.
  prompts:
  - Do you ever put it on?
  - Have you worn his jacket?
  - Do you touch it?
  after: d5aa97fd
- text: There's twine in the pockets, and half a tube of mints, and a stub of pencil. I've felt them from outside. I never did go through his pockets. >> The mints upset me most. He'd got so far down them.
  prompts:
  - What's in the pockets?
  - Have you looked in his pockets?
  - Is it just as he left it?
  after: d5aa97fd
- text: Mother put the same plate out again each night, and said nothing. On the third day I ate it. It was hotpot. >> I felt I'd given Father up for a hotpot. I've never cared for it since.
  prompts:
  - Did anyone notice you weren't eating?
  - What did your mother do?
  - How did it end?
  after: 5a39fa78
- text: Monday, Wednesday and Friday, I think. It looks regular, and it leaves me the weekend to be hopeless in. >> I'll put a small ring round them. I feel better when a thing's ringed.
  prompts:
  - Which three days?
  - When will you do it?
  - Shall we pick the days?
  after: 23262fdf
- text: I know you wouldn't be cross. I should be, though, and I'm much worse than you. I'd stand myself outside the door. >> It's odd to have a target and no punishment. I hardly know how it works.
  prompts:
  - You wouldn't have to confess.
  - I won't be cross if you don't manage it.
  - It's not a matter of owning up.
  after: 23262fdf
- text: It helps to know I may stop. I expect I'll get as far as the garden path and want to discuss the weather. You might just wait, if I do. >> I feel safer with a brake, even if I don't use it.
  prompts:
  - You can stop whenever you need.
  - We'll go at your pace.
  - You'll be in charge of how far we go.
  after: 7429ce6e
- text: I'm nervous of the parts I've always left out. I've told the short one so often that I don't know what my voice will do off the path. >> And I shall be watching your face. I dread seeing it alter.
  prompts:
  - What worries you about telling it?
  - What will be the hardest part?
  - What are you nervous of?
  after: 7429ce6e
- text: If Catherine changes the subject I shall let her, and not take offence. I did it to her, after all. She may need a run at it. >> At least it will have been said in that hall. I'd feel I had done my part.
  prompts:
  - What if she changes the subject?
  - What if Catherine doesn't take it up?
  - What if it goes badly?
  after: 7d3b4695
- text: I might put them on the back of an envelope, as I did for the shopping. I couldn't write him a letter. We were never apart enough to get the knack. >> It would be somewhere to put them down. I'm getting so full.
  prompts:
  - Could you write them down for him?
  - Have you thought of writing to Colin?
  - Could you tell him anyway?
  after: 0a395764
- text: You may have one, then. They've painted the bus shelter green. You're supposed to say, "Have they, now," and go on reading. >> It isn't the same, but it's nice to have got it off my hands.
  prompts:
  - You could tell me one.
  - I'd be glad to hear them.
  - Would you like to bring them here?
  after: 0a395764
- text: I suppose I help them close it. They say marvellous, and I say one gets on, and we each take a side of the door. >> It's very smoothly done. I could kick myself afterwards.
  prompts:
  - Who closes the door, them or you?
  - Do you have a hand in closing it?
  - Could you keep it open?
  after: d25e4745
- text: On my side there's a woman who hasn't had a hot dinner since Easter, and talks to a jacket. She isn't marvellous at all. >> She'd quite like a visitor. I feel sorry for her, when I'm not ashamed.
  prompts:
  - What's on your side of the door?
  - What gets shut in?
  - What don't they see?
  after: d25e4745
- text: Nobody's said I didn't care. It's Colin I'm afraid it looks bad to. I shouldn't like him to be looking down and see me dry-eyed, doing the brasses. >> He'd never say. He'd just be a little hurt, and I can't bear that.
  prompts:
  - Who do you think is judging you?
  - Who would think you didn't care?
  - Has anyone said it looks like that?
  after: 32cc3b26
- text: I'm glad it shows somewhere. I'd thought it was all on the inside, like a good lining. >> That's brought it up past the collar, rather. Do excuse me.
  prompts:
  - It's clear to me how much you cared.
  - It doesn't look that way to me.
  - I can hear how much you love him.
  after: 32cc3b26
- text: It's restful because there's nothing left to keep up. You've seen the worst, and it was only me. I can't be found out twice. >> I could almost drop off. I haven't felt so slack in months.
  prompts:
  - What's restful about it?
  - Tell me about feeling rested.
  - What have you been able to put down?
  after: 52635f1b
- text: I do keep wanting to pull something over my knees. But I think I'll stay as I am a little longer, since nobody's screamed. >> It's draughty, and it's rather a relief.
  prompts:
  - Do you want to cover up again?
  - Is it too exposing?
  - Are you all right, being seen like this?
  after: 52635f1b
- text: The missing stops for about three seconds when I first wake. And once during a sneezing fit. Otherwise it's quite constant. >> I'm not sure I'd like it to stop. I'd think something had gone wrong.
  prompts:
  - Does the fridge ever stop?
  - Is there any moment you don't miss him?
  - Do you ever get a break from it?
  after: 127c6783
- text: Inside, I think, it's simply true. He's not coming back, and there's a chair to sit in and know it. >> I've had a look through the letter box. I haven't felt equal to more.
  prompts:
  - What's inside, past the doorstep?
  - What would you find if you went in?
  - What are you keeping yourself out of?
  after: 8593060c
- text: You've got as far as the hall, I should say. That's further than the vicar. I haven't offered to take your coat yet. >> I'm thinking about it. It makes me nervous, and I don't want you to go.
  prompts:
  - Am I on the doorstep too?
  - How far in have I got?
  - Would you let me in?
  after: 8593060c
- text: With the birds I'm doing something for Colin instead of about him. And the scoop's worn to his thumb, so I have to hold it his way. >> It's like holding hands at one remove. I'm almost content.
  prompts:
  - What makes that time different?
  - Why are you all right with the birds?
  - What is it about the scoop?
  after: 90f8871d
- text: I might take over tapping the barometer. And he always walked round the garden last thing, for no reason. I could do that. >> I'd not thought of them as things one could inherit. It rather appeals to me.
  prompts:
  - Are there other jobs of his you could do?
  - Could you have more of that in the day?
  - What else gives you that feeling?
  after: 90f8871d
- text: If there's no timetable, then I'm not late. I've been hurrying inside for months, like someone who can hear the bus. >> It's a great relief to slow to a walk.
  prompts:
  - How does it feel to see it that way?
  - What changes if there's no timetable?
  - Does that ease anything?
  after: ff3c3d5a
- text: If I believed that, I'd stop apologising for "still". I'd say, "I'm very sad, thank you," as one might mention a hip. >> I should like to try it on somebody. I feel almost mischievous.
  prompts:
  - What would you do differently if you believed that?
  - How would you treat yourself then?
  - What would you allow yourself?
  after: ff3c3d5a
- text: I love it because he took it so seriously. He told the children it was two foot four, and a sound structure. They were thrilled to be inspected. >> He made things count, by measuring them. I did feel proud of him.
  prompts:
  - Why that memory?
  - What do you love about that picture?
  - What does it say about him?
  after: 07de0cab
- text: I'm behind the windbreak, with the egg sandwiches, pretending he's nothing to do with me. I'd be about thirty-three. I had rather good legs. >> I thought it would all go on like that. I'm glad she didn't know.
  prompts:
  - Where are you in that picture?
  - What were you doing?
  - What were you like then?
  after: 07de0cab
- text: I knew because his hand didn't answer. In forty-four years I'd never touched it without its giving a little squeeze, even asleep. >> It was the first time he'd ever ignored me. I can feel it now.
  prompts:
  - How did you know?
  - What told you he'd gone?
  - What was it about his hand?
  after: cf5c5be2
- text: The good coat's in the wardrobe with the compost still on the hem. I can't take it to the cleaner's, and I can't wear it. >> It was there, you see. It's the only other witness.
  prompts:
  - What happened to the coat?
  - Do you still have the good coat?
  - Have you worn it since?
  after: cf5c5be2
- text: Colin told me it was indigestion. That's what he actually said. I suppose I've been blaming myself for believing him. >> I always did believe him. It's hard to see how I could have started not to.
  prompts:
  - Did he tell you it was his heart?
  - What did he actually tell you?
  - Did he know what he was telling you?
  after: 8162aa82
- text: Colin wouldn't blame me. He'd say he'd asked for the Rennies himself, which he did. He could never let an inaccuracy pass. >> I can hear him being reasonable. It makes me want to howl.
  prompts:
  - What would Colin say about that?
  - Would he blame you?
  - Would he think you'd fobbed him off?
  after: 8162aa82
- text: I'd tell the woman at breakfast to sit down and have another cup with him. Not to save him. Only because it's the last one, and she doesn't know. >> Poor soul, looking for her railcard. I can't be angry with her just now.
  prompts:
  - What would you say to the woman at breakfast?
  - Can you feel for her?
  - What does she deserve?
  after: d07ed141
- text: I believe it about fifty per cent, that I'm being unfair to her. In daylight, and with you looking at me. >> It's more than I've ever allowed her. I feel a little lighter for it.
  prompts:
  - How much do you believe that?
  - How true does that feel, 0 to 100?
  - Does that feel convincing?
  after: d07ed141
- text: Seen that way, the guilt's about four out of ten. What comes in to fill the gap is plain sorrow. >> I'm not sure it's an improvement. It does feel more like the truth.
  prompts:
  - How guilty do you feel when you see it that way?
  - Re-rate the guilt now.
  - Does the guilt shift at all?
  after: d07ed141
- text: I might say, "That will do. She gave him two Rennies because she loved him, and she's been through enough." That's my playground voice. >> Goodness. Nobody's ever used it for me. I feel quite taken up.
  prompts:
  - Could you be sharp on your own behalf?
  - What would you say to the voice that blames you?
  - Try defending yourself like that.
  after: 1bc3af15
- text: Colin would have fried them, with a bit of bacon, and said it was a pity to let them go over. He couldn't abide waste. >> He'd be quite pained to see them sitting there. I feel I'm failing him either way.
  prompts:
  - What would Colin do with them?
  - What would he want you to do?
  - What would he say about four tomatoes?
  after: f7cfffc6
- text: The job suited Colin perfectly. He had a case of little brass weights, in velvet. He never raised his voice, and butchers used to go white. >> I still have the case. I get it out sometimes and feel very proud.
  prompts:
  - Did he enjoy it?
  - Did the job suit him?
  - Was he good at it?
  after: 7eeb6084
- text: What I've really had is crackers, and the walk is to the dustbin. I do sometimes think about a chop, so it isn't pure invention. >> I was never a liar before. I'm dismayed at how easily it comes.
  prompts:
  - What do you really have?
  - What's the truth about supper?
  - And what have you actually done?
  after: 276fabda
- text: I'd rather talk about her father. We go all round him, like a puddle. I could tell you every word the children have had to spell since May. >> I put the receiver down quite hollow.
  prompts:
  - What would you rather talk about?
  - What's missing from those calls?
  - What don't you talk about?
  after: 276fabda
- text: I meant that I'm still in here, and might be asked. She was going round my things with that look one has in a house that's being cleared. >> It was true, but I needn't have thrown it. I feel wretched.
  prompts:
  - What did you mean by it?
  - What were you trying to tell her?
  - What was behind those words?
  after: 77064c7d
- text: I think she went to the car to cry where I shouldn't see. She's had one parent die, and I'd just mentioned the other. >> She gets that from me, going off to do it. It breaks my heart.
  prompts:
  - What do you think she felt in the car?
  - What was it like for Catherine?
  - Why do you think she went out?
  after: 77064c7d
- text: I don't suppose Catherine would really stop. She rang from her honeymoon. It's only that I've never tried saying no to her and then needing her. >> It seems like wanting it both ways. I feel I'd have forfeited something.
  prompts:
  - Would she really stop ringing?
  - How likely is that?
  - Has she ever cut you off?
  after: da0efc89
- text: That's it exactly. I want her at seven o'clock, and I don't want her garage. I hadn't thought one might order them separately. >> It sounds almost reasonable. I feel a little hopeful.
  prompts:
  - So you want her close, just not in her garage.
  - Could you say no to the move and yes to the calls?
  - You need her, on your own terms.
  after: da0efc89
- text: I think I could stay on, if I sat down. The hard part would be not saying "Now, then." I'd have to put my hand over my mouth. >> I've stopped her crying all her life. I should like to let her finish, for once.
  prompts:
  - Could you stay on the line?
  - What would you do while she cried?
  - What would be hard about staying?
  after: 6c501212
- text: I suppose her crying needn't be a disaster. She may have been holding it since April, for my benefit. It might be like lancing something. >> I'd feel I had been of some use to her at last.
  prompts:
  - Would her crying be a bad thing?
  - Might she need to cry?
  - Could it bring you closer?
  after: 6c501212
- text: The half that wants it would like to be two people who've lost the same man. Instead of one invalid and one manager. >> I think I'd feel I had a daughter again. It makes my eyes smart.
  prompts:
  - Tell me about the half that wants it.
  - What would it be like to cry together?
  - What do you long for in that?
  after: 8fa1fcfe
- text: What frightens me is there being nobody left to say "That'll do." We'd be two of us in the water, and a hundred and fifty miles of telephone wire. >> I suppose one of the children would want something, eventually. That's some comfort.
  prompts:
  - What's the frightening half?
  - What are you afraid of if you join in?
  - What if you both cried?
  after: 8fa1fcfe
- text: I know laughing isn't forgetting, as a proposition. But I'd put him down, you see, for that minute, and I hadn't noticed where. >> He was still there when I came back. I suppose that ought to tell me something.
  prompts:
  - Is laughing the same as forgetting him?
  - Does enjoying something mean you've left him?
  - Can you laugh and still love him?
  after: e8aa2058
- text: I am frightened of being old by myself. We'd arranged that I should go deaf and he'd lose his memory, and we'd make one good one between us. >> It was quite a cosy prospect. Now it's only a prospect.
  prompts:
  - Are you frightened of growing old alone?
  - What's it like to face being old without him?
  - What had you pictured for old age?
  after: a6da503a
- text: He promised in a lay-by, the week I retired. I said I didn't fancy getting old, and he said, "I'll be there, we'll take it steady." >> He'd never broken his word before. I feel so let down.
  prompts:
  - Did he really promise?
  - When did he promise that?
  - What did he say?
  after: a6da503a
- text: She had a fringe and a bicycle, and a Teach Yourself book with a gondola on it. She was going to be somebody's secretary in Florence. >> She got as far as chapter six, and a bus stop. I'm rather fond of her.
  prompts:
  - Tell me about that girl.
  - What was she like?
  - What did she want?
  after: 10f8303a
- text: I might still have a few low notes. There's a choir on Wednesdays that's always short of altos. I'm not saying I shall, only that I know which night it is. >> I feel shy, as though I'd been seen looking in a shop window.
  prompts:
  - Could you sing again?
  - Might you take up Italian now?
  - Is she still in there?
  after: 10f8303a
- text: I dare say it would be worth half a mile. I'm wretched for much longer than that at home, and with no bracken at the end. >> Put so, it's rather a bargain. I feel almost tempted.
  prompts:
  - Would it be worth the first half mile?
  - That sounds bearable.
  - So it might get better as you went.
  after: 8b0e0b30
- text: For the first half mile I'd want Pauline to talk, and not ask me anything. She can do twenty minutes on her sister-in-law without drawing breath. >> I could just go along underneath it. That would be restful.
  prompts:
  - What would help with the first half mile?
  - How could you get through the start?
  - What would you need from Pauline?
  after: 8b0e0b30
- text: When Neil asks about the car he means am I all right. And when I say it's a bit slow starting in the mornings, he goes very quiet. >> It's quite an intimate conversation, in its way. I'm fond of it.
  prompts:
  - What is it really about?
  - What's he really asking?
  - What does the car stand for?
  after: 34696df8
- text: Pauline and I became friends over the dinner numbers. She called me Lady Muck on my first day and I corrected her spelling. We've never looked back. >> She says all the things I only think. I feel half dumb without her.
  prompts:
  - How did you become friends?
  - You sound very different from each other.
  - What drew you to Pauline?
  after: 28e8341d
- text: She'd have it out of me that I'm not managing, and that I don't eat, and that some days I don't see the point of opening the curtains. >> Then she'd know, and it would be so. I'm frightened of its being so.
  prompts:
  - What would she get out of you?
  - What's the "all" she'd have?
  - What are you afraid would come out?
  after: 2dbd0d16
- text: It might be a relief, like having a splinter out. I do sometimes stand behind the door hoping she'll try the handle. >> She's too well brought up, for all her noise. I'm quite disappointed.
  prompts:
  - Would that be so bad?
  - Might it be a relief?
  - Part of you wants her to.
  after: 2dbd0d16
- text: Father whistled hymns, too fast. On the crossbar I had his arms on both sides and his chin on my head, and I could feel the tune through it. >> I've never felt so safe going downhill. It's all come back, saying it.
  prompts:
  - What did he whistle?
  - What else do you remember of him?
  - Tell me about the crossbar.
  after: c76c4589
- text: Colin was like him in being steady, and smelling of outdoors. They both liked things to run to time. I never noticed it until this year. >> I suppose I found another and lost that too. It's a heavy thought.
  prompts:
  - Was Colin like him?
  - Did Colin remind you of your father?
  - Do you see a likeness between them?
  after: c76c4589
- text: I'd dirty every pan I own for anyone else who was hungry. It hadn't struck me that I was somebody who might be cooked for. >> It seems rather forward. I feel sad, that it should.
  prompts:
  - Aren't you worth a pan?
  - Would you dirty a pan for someone else?
  - Doesn't one person count?
  after: 7b44504d
- text: Catherine sent some meals for one. It says so on the lid, in large letters. I've put them at the back of the freezer with their faces to the wall. >> I don't care to be addressed like that by a lasagne.
  prompts:
  - What about ready meals?
  - Could you batch cook and freeze it?
  - Have you tried meals for one?
  after: 7b44504d
- text: It goes up to five on a bright morning with goldfinches. Or if somebody tells me something that isn't about me. >> It doesn't take much. I'm only so seldom in the way of it.
  prompts:
  - What would make it a five?
  - What lifts it a little?
  - When is it higher?
  after: 468261d7
- text: When it rains I can't get down the garden, so it's the kitchen all day. And I keep thinking he'll be getting wet. >> I know how that sounds. It's a wretched feeling, all the same.
  prompts:
  - Why is rain worse?
  - What's it like when it rains?
  - What happens on a three day?
  after: 468261d7
- text: I dread its being a year. At present I can say, "This time last year we were doing so-and-so." After April there'll be no Colin in last year either. >> It's like watching the coast go. I feel quite panicky.
  prompts:
  - What will the anniversary be like?
  - What happens when it's been a year?
  - Are you dreading April?
  after: d5bd5e2b
- text: A tenth is about the weight of a bag of shopping. I'd been going round with the whole shop. I don't quite know how to stand. >> I feel lighter, and a little as though I'd got away with something.
  prompts:
  - What's it like to carry only a tenth?
  - How does a tenth feel?
  - Can you live with that share?
  after: 3cd0b389
- text: My tenth is for being in a hurry. Not for not knowing. I could have been in less of a hurry, and known no more, and I'd feel better now. >> That's regret, I suppose, more than guilt. It aches in a different place.
  prompts:
  - What's in your tenth?
  - What part is still yours?
  - What do you still hold yourself to?
  after: 3cd0b389
- text: I shall just put "C", I think. If Catherine sees it she'll suppose it's the chiropodist. >> It'll be nice to have him on the calendar again. I've missed writing it.
  prompts:
  - What will you write on the calendar?
  - What will you call it?
  - How will you put it down?
  after: b7a66a32
- text: I used to grumble about the council, and apostrophes, and people who park on the verge. One has to take an interest to grumble. >> I passed a shocking apostrophe last week and felt nothing. I was quite alarmed.
  prompts:
  - What would you grumble about?
  - What did you use to grumble about?
  - Why would grumbling be a good sign?
  after: 9bb2659b
- text: Nobody could hold it as Colin did. Pauline would take hold of the whole arm. But I suppose that would be better than having it hang there. >> I'd have to put it within reach. That's the part I shrink from.
  prompts:
  - Who could hold your sleeve now?
  - Is there anyone who could do that for you?
  - Who might take Colin's place at your side?
  after: 677d646d
- text: I do use the ten minutes. It's how I've got to October. Only with Neil there was a morning when he sat up and asked for jelly. >> I don't know what I'm getting through to, this time. That's what wearies me.
  prompts:
  - Could you use the ten minutes now?
  - Does that still work for you?
  - How does doing the next ten minutes help?
  after: 677d646d
- text: Neil recovered completely. It was nine days. Colin never said a word the whole time, and afterwards my coat had a crease in the cuff that never came out. >> I kept that coat for years. I wish I had it now.
  prompts:
  - Did your son recover?
  - What happened to him?
  - That must have been terrifying.
  after: 677d646d
- text: I brought home what the infants had said, and who'd been rude in the bank, and a custard tart on Fridays. Like a cat with mice. >> He received them all very gravely. I feel there's no point catching them now.
  prompts:
  - What did you bring home to him?
  - What sort of things?
  - Tell me about the dailiness.
  after: 4298d0bb
- text: I don't know where it's to come from now. I did notice I'd saved something up to tell you, on the way here, about a sheep. >> So the instinct's still there. It's only looking for an address.
  prompts:
  - Where might you find meaning now?
  - Is there anything that gives you purpose?
  - Who could you bring things to now?
  after: 4298d0bb
- text: I think I should like to open it, some days. Not to all comers. I'd like to be the one who decides, and not just someone who's hiding. >> It's the same shut door, either way. But it feels quite different.
  prompts:
  - Do you want to open it?
  - What will you choose?
  - What would you like to do with that say?
  after: b5a9dad8
- text: Having no say is what I can't get over. I've been consulted about every curtain for forty-four years, and this was simply done. >> I feel so insulted, under the sadness.
  prompts:
  - What's it like to have had no say?
  - How is it to have been so powerless?
  - Nobody asked you.
  after: b5a9dad8
- text: I'd like to report that I saw Ellie grown up, and got to the top of the Mynd again, and went somewhere he hadn't heard of. >> He'd want the mileage. It gives me a little stir, thinking of it.
  prompts:
  - What would you like to report instead?
  - How would you like to spend those years?
  - What would you want to tell him you'd done?
  after: 12a78be8
- text: I hope I'll see Colin again. I can't picture the arrangements. But I do find I'm keeping my account in order, in case he's there to go through it. >> It's not faith, exactly. It's more like leaving the porch light on.
  prompts:
  - Do you believe you'll see him again?
  - Who would you be reporting to?
  - Do you think he's somewhere?
  after: 12a78be8
- text: If I put it down I could catch him up. But it's all his papers, and he'd ask where they were. So I go toiling on with it. >> I'm so busy with his affairs that I'm missing him. I wake quite desolate.
  prompts:
  - What would happen if you put the box file down?
  - Could you drop it?
  - Why don't you put it down?
  after: 66127d64
- text: I suppose it means I've let the arrangements come between us. One needn't be Joseph in Egypt. He's just ahead, and I'm doing the filing. >> It's vexing to be so obvious, even asleep.
  prompts:
  - What do you make of the dream?
  - What do you think it means?
  - What's it telling you?
  after: 66127d64
- text: Now it's gone down there's a sort of flat wet sand. I'm tired, and my nose is running, and I can think of Colin without flinching. >> I dare say there'll be another along. I don't feel quite so afraid of it.
  prompts:
  - What's there now it's gone down?
  - What's left after the swell?
  - How do you feel now?
  after: 754b199e
- text: And I'm sorry I was out, love. And I've done your birds. And I don't know how to be old without you, so you'll have to tell me. >> There. I've never asked him for help so plainly. I'm shaking all over.
  prompts:
  - Is there more you want to tell him?
  - What else does he need to hear?
  - Go on, he's listening.
  after: db923ab6
- text: It's the "didn't want to go" that's undone me. I hadn't known I needed telling. I think I'd half felt he'd just wandered off. >> And I should so like to sit down. I'm so tired, Colin.
  prompts:
  - What's it like to hear that?
  - How does it feel, him saying you've done enough?
  - Can you take that in?
  after: 0c3925c9
- text: I'd say, "All right, love. Just for a minute." That's what I always said, and he'd move the paper so I could. >> I can feel the place he's made. It's almost more than I can bear.
  prompts:
  - What do you want to say back?
  - How do you answer him?
  - Will you sit down?
  after: 0c3925c9
- text: I've got him in here, apparently, word perfect. I didn't have to think what he'd say. It was just ready, like his dinner. >> And that can't wear out, like a jacket. I feel I've found some money.
  prompts:
  - Where have you got him?
  - How have you still got him?
  - What is it you've kept?
  after: 1e1875b5
- text: I might try at home. I've been doing all the talking, and never leaving him long enough to answer. He always did need a minute. >> I'd feel less as though I lived alone.
  prompts:
  - Could you talk with him like that at home?
  - Might you ask him things again?
  - Could you listen for him this week?
  after: 1e1875b5
- text: Thank you. A few weeks would do. I'd like to know which is the last one while it's going on, so that I can turn round and say goodbye properly. >> It's a great thing to be promised. I feel quite choked.
  prompts:
  - You'll have plenty of notice.
  - We'll plan the ending together.
  - I won't stop without warning.
  after: 4ab6d743
- text: I'd outstay it by still being sad when you'd done everything you could think of. I should feel I was spoiling your figures. >> I always leave a party early. I've a horror of seeing someone glance at the clock.
  prompts:
  - How could you outstay your welcome?
  - What makes you think you might?
  - Do you worry I'll tire of you?
  after: 4ab6d743
- text: This time nobody can send me next door. I could open the curtains, or keep them shut, or roar. There's no one to be good for. >> I've been obeying an empty room. It makes me feel rather giddy.
  prompts:
  - What's different this time?
  - You're not nine now. What could you do that she couldn't?
  - Does it have to go the same way?
  after: b37d858d
- text: The charge is not being there. If it says minutes, I'm let off. If it says an hour, then I might have come home and I didn't. >> I've been on remand since July. I'm so tired of it.
  prompts:
  - What's the charge?
  - A sentence for what?
  - What would you be guilty of?
  after: 8d681c1f
- text: I hadn't thought of its being neither. I suppose the doctor didn't know I was on trial. It may just be a lot of weights and measures. >> Colin would like that. But I'd be left to decide it myself, and that frightens me.
  prompts:
  - What if it's neither?
  - Could it just be medical facts?
  - Might it not answer that at all?
  after: 8d681c1f
- text: I'm glad I told you, too. I'd had my hand on the clasp since I sat down. I very nearly took it home again. >> It's been such a lonely bit of luggage.
  prompts:
  - I'm glad you told me.
  - Thank you for trusting me with it.
  - You've carried that alone a long time.
  after: 91e96e18
- text: By the tinned fruit my eyes swim, and I read the peaches until they come back into focus. Nobody ever wants that aisle. >> It takes about a minute. I feel I've been sick, very quietly, and nobody's the wiser.
  prompts:
  - What happens by the tinned fruit?
  - Why can't you see properly?
  - Are those tears?
  after: a3d6cce1
- text: They're relieved because they've asked, and it hasn't gone off. I can't blame them. They've frozen things in the trolley. >> I do like to let people off. I only wish one would refuse to be.
  prompts:
  - Why do you think they're relieved?
  - What would they do if you said something else?
  - Is it your job to relieve them?
  after: a3d6cce1
- text: I was a fairly good wife, I think, while he was there to be one to. Sharp, but regular. It's as a widow that I seem to be a disgrace. >> I'd like to have done this last part well for him. It shames me.
  prompts:
  - What's your answer to that?
  - What sort of wife were you?
  - How would you answer that question?
  after: f1df5460
- text: Colin once told the Bebbs I was "very accurate", and went pink. I don't believe he'd have wanted buckets. He'd have worried about the carpet. >> He knew what I'm like. That does ease me, a little.
  prompts:
  - What would Colin say to that?
  - Would Colin need you to cry?
  - What sort of wife did he think you were?
  after: f1df5460
- text: I think I'd be different because I've such arrears. Other people have cried as they went along. I've nearly sixty years put by. >> It would be like opening the cupboard under the stairs. I'm frightened of what would come down.
  prompts:
  - Why would you be different?
  - What makes you think you wouldn't stop?
  - Why not you, if others do?
  after: fc3af6e5
- text: I'd not thought of doing it in instalments. I'd supposed it was all or nothing, like a cork. Five minutes, and then the lunch. >> It sounds almost manageable. I feel a little less doomed.
  prompts:
  - Could you let out a little at a time?
  - Does it have to be all at once?
  - What about just a few tears?
  after: fc3af6e5
- text: I thought of it signing for a parcel. And whenever I do something daft, there's a little gap where "Oh, Mags" would go. >> I leave room for it, every time. It's such a small silence, and it hurts so.
  prompts:
  - When do you think of it?
  - What sort of odd times?
  - When does it catch you?
  after: 425d6037
- text: I have lost Mags too, I suppose. She was only ever in when he was. Nobody's sent a card about her. >> I miss her nearly as much. She was much better company than I am.
  prompts:
  - So you've lost Mags as well as Colin.
  - It's as if part of you went with him.
  - Where has Mags gone?
  after: 425d6037
- text: I think this quiet does have Father in it. It's as though the one had been left in the wall, and Colin's has knocked through. >> I sometimes can't tell which I'm listening for. It makes me feel very small.
  prompts:
  - So this quiet has your father in it too.
  - Is this grief bringing that one back?
  - Are you mourning both of them?
  after: 68f8912b
- text: Colin would have asked if it was a good teacake. He'd told me not to hurry back. He always said that, he liked me to have a day out. >> I'd forgotten he said it. Oh dear. I don't know what to do with that.
  prompts:
  - Would Colin begrudge you the teacake?
  - What would he say about your afternoon?
  - Would he mind that you enjoyed yourself?
  after: 533f1e5e
- text: You've been a lovely husband, Colin. And I've had a lovely time. I have, love. Every bit, even the caravan at Rhyl. >> There. It's six months late, but it's gone in the post. I can't see very well.
  prompts:
  - Would you like to say it to him now?
  - Could you tell him here?
  - Try saying it as if he were in that chair.
  after: faaf5803
- text: I generally have him at the ironmonger's. That's good for forty minutes. I don't believe it, I only let it stand. >> It's like a little sit-down. I feel dreadful when it's over.
  prompts:
  - Where has he popped out to?
  - What do you imagine, when you see them?
  - Do you let yourself pretend?
  after: 5fea77ff
- text: I'm guarding the fact that he was here. It's very easily overlooked. People are already parking across where he used to put the car. >> If I nod off it will all close over. I daren't so much as lean.
  prompts:
  - What are you guarding?
  - What would happen if you left your post?
  - What's the sentry protecting?
  after: 2fadc7cb
- text: I suppose the children have some of him, and Pauline. I've never asked them to take a turn. I've behaved as if I had the only copy. >> I might get some sleep, if I thought someone else was up.
  prompts:
  - Could anyone share the watch?
  - Who else remembers him?
  - Do you have to do it alone?
  after: 2fadc7cb
- text: Nobody's asked to oblige me. I shouldn't know what to put in for. I suppose I'd like one call where I wasn't the good news. >> It seems a lot to want of someone with two children. I feel selfish even framing it.
  prompts:
  - Who obliges you?
  - And what about what you need?
  - So you look after her feelings.
  after: a983b328
- text: I felt I'd put my hand out and had it taken for a signature. I'd only wanted her to say, "Poor Mum." >> I shut up like a mussel. I've not had a bad night since, officially.
  prompts:
  - How did that feel?
  - What was it like when she did that?
  - What did you learn from that?
  after: 5e34cf09
- text: Catherine comes monthly and rings nightly. Neil rings on Sundays, and has been down twice. They've divided me up very fairly. >> I believe there's a rota. It makes me feel like an allotment.
  prompts:
  - Do you see much of them?
  - How often are you in touch?
  - Do they visit?
  after: 446a6cd1
- text: I did think, driving here, that you might have been taken ill, or moved to Telford. I had my face ready for a notice on the door. >> I do it with everybody now. I was so relieved to see your light on.
  prompts:
  - Do you worry I'll disappear too?
  - Are you afraid this might stop suddenly?
  - Is it hard to trust that I'll be here next week?
  after: 44f12992
- text: I've found out since. The car never needed petrol, and the scissors were always sharp. I'd thought that was just what scissors were like. >> Things keep going blunt and running out, and each one's him. It undoes me.
  prompts:
  - How did he look after you?
  - What did he do for you?
  - What have you noticed since he's gone?
  after: 9a1d2aec
- text: When I had a cold, Colin made hot lemon, measured, and stood there till I'd drunk it. Last month I made my own, and stood there by myself. >> It tasted just the same. I felt about five.
  prompts:
  - What did he do when you had a cold?
  - How did Colin nurse you?
  - What's it like being ill alone?
  after: f605d812
- text: There've been applicants. Catherine, and Pauline with her soup. I've not called anyone for interview. They'd do it so noticeably. >> I suppose I might take someone part-time. It feels like giving away his job.
  prompts:
  - Would you let anyone apply?
  - Could someone do part of the job?
  - Is there anybody who'd like to look after you?
  after: f605d812
- text: Thank you. I shan't wipe them, then. One's gone right down into my collar. It's quite warm, I'd forgotten that. >> It isn't the flood I'd expected. It's only sad, and I'm still here.
  prompts:
  - Let it be there.
  - We can just let the tears come.
  - Take all the time you need with it.
  after: 465f828e
- text: They're for Colin, I think. Nothing in particular about him. Just that he was so nice, and he's not anywhere. >> It's very simple, when it comes to it. That's what hurts.
  prompts:
  - What are the tears saying?
  - What brought them up?
  - Who are they for?
  after: 465f828e
- text: I was on his list, wasn't I. After the twine, but on it. He was going about with me in his car door, meaning to do something nice. >> I suppose that's the present, really. Oh, it does hurt.
  prompts:
  - He was thinking of you.
  - So you were on his list.
  - Perhaps the list is the present.
  after: 8e4fedf7
- text: I suppose I needn't tell them. It's not as if it were the Revenue. They can go on sending him beans as long as they like. >> I've never left a record wrong on purpose. I feel quite lawless, and comforted.
  prompts:
  - Do you have to tell them?
  - Could you let them go on thinking so?
  - What's the harm in leaving it?
  after: 357b01ad
- text: I like there being one drawer in England where he's still a customer. Some girl typed "Mr C. Corfield" and thought nothing of it. >> Everyone else says it in a special voice. It's lovely to have him ordinary.
  prompts:
  - What do you like about it?
  - It's nice that he's still alive somewhere.
  - Why does that please you?
  after: 357b01ad
- text: I've had to tell twenty-three places. Each time there's a pause, and they say they're sorry for my loss, and then I hear them press a key. >> I've gone round switching him off, like lights. I feel like an accomplice.
  prompts:
  - How many places have you had to tell?
  - What's it been like, telling people he's died?
  - You've had to say it so many times.
  after: b21f1ccf
- text: Catherine would do it in a moment, on her telephone. That's why I haven't mentioned it. If he's to be crossed off, I'd rather it were by someone who minded. >> It's a wretched job, but it's mine.
  prompts:
  - Could someone else write for you?
  - Could your daughter deal with it?
  - Does it have to be you?
  after: b21f1ccf
- text: It's been like having a lodger nobody knows about. Catherine picked up my bag in August, to get at a peppermint, and I quite screamed at her. >> She thought I was going odd. I felt so alone with it.
  prompts:
  - What's it been like, keeping it to yourself?
  - That's a heavy secret.
  - Three months alone with that.
  after: 7b6bb36b
- text: I haven't made a fish pie since. The dish holds four, and there's no small way of doing it. He always had the corner with the brown on. >> I shouldn't know who to give the corner to. It's enough to stop me.
  prompts:
  - Have you made fish pie since?
  - Could you cook it for yourself?
  - Do you still make his favourites?
  after: 208ef7a8
- text: At half past six now I'm generally wiping something, with my back to the table. Then it's nearly seven, and I can wait for the telephone. >> My stomach still turns up on time. I feel I'm standing it up.
  prompts:
  - What happens at half past six now?
  - What's supper time like these days?
  - And now?
  after: 208ef7a8
- text: The turkey was two ounces over, and he went back and paid the difference. The spirit level was for the caravan. He couldn't sleep on a slope. >> The butcher still tells that story. I go in sometimes, hoping he will.
  prompts:
  - Did he get the turkey right?
  - What did he do with the spirit level?
  - Tell me more about that.
  after: a5ccd1e3
- text: I liked the gardens best. We'd go round saying nothing, and then pull them to pieces in the car, with a flask. >> It was the flask part I went for. I do miss being spiteful with him.
  prompts:
  - What did you like best?
  - Which of those do you miss most?
  - What was your favourite?
  after: db2f7bd1
- text: I've not given Colin any. I suppose he had a telephone, and it was his arm. But I don't like to go putting things on his bill, now. >> He'd insist on paying his share. It makes me feel disloyal, and a little lighter.
  prompts:
  - Does Colin get any share?
  - Could he have rung the doctor himself?
  - Was it only your job to notice?
  after: ef337c42
- text: I suppose the other wife would have seen her husband's face too. And thought it was his usual one, with onions. I hadn't given her a breakfast table. >> I still shouldn't blame her. It's most provoking, I can't find the difference.
  prompts:
  - Wouldn't the other wife have seen her husband's face too?
  - She'd have been there as well.
  - Would you blame her if she'd seen his face?
  after: 429c6e34
- text: I should rather like the flour bin. Not to be looked at, just to be put somewhere warm while somebody gets on with the custard. >> I used to envy those children a bit. I'd not admitted that.
  prompts:
  - Could you sit on the flour bin?
  - Might she do that for you?
  - Would you like that from her?
  after: 8f597eeb
- text: It feels rather dashing, saying "If I cry, I cry." Like going out without a mac. I don't know that I'll feel so on the day. >> But I've heard myself say it. That's something to go on.
  prompts:
  - How does it feel to say that?
  - That sounds different from before.
  - You sound more willing.
  after: 71b1f03f
- text: I mightn't need the wind. Pauline would know. I could just say, "It's Colin," and she'd say, "Course it is." >> It would be a relief to have it put down to the right cause.
  prompts:
  - Would you have to blame the wind?
  - Could you just tell her you're sad?
  - What if you let her know why?
  after: 71b1f03f
- text: I'd put Pauline at the end, by the radiator. Not in Colin's place. She'd know that without being told, she's delicate about some things. >> It would be nice to see the table with elbows on it.
  prompts:
  - Where would she sit?
  - Would you eat at the table?
  - What about Colin's place?
  after: bd318b31
- text: I think I'd eat some. One can't very well sit and watch. And Pauline takes it personally if a plate comes back, it's the training. >> I can almost smell the top browning. That's the first time in months.
  prompts:
  - Would you eat some yourself?
  - Do you think you'd have an appetite?
  - Would you enjoy it?
  after: bd318b31
- text: I suppose I could tell him, at the sink. He never came to the school, and he knew all about that. He liked me to go off and bring things back. >> It might be only a longer way round to him. That's less frightening.
  prompts:
  - Could you tell him about it?
  - Could you take him with you into something new?
  - Would it have to leave him out?
  after: af3a1fbf
- text: I do eat some of the soup. It's generally leek and potato, in quantities for a school. I wash the pan and put it back in the porch after dark. >> It's the only hot thing I have. I feel such an ingrate.
  prompts:
  - Do you eat the soup?
  - What happens to the soup?
  - What sort of soup does she bring?
  after: c2875ec5
- text: Pauline knows I'm there. She says, "I can see your feet, Margaret," through the letter box. And then, "All right, my duck. Next week." >> She never sounds cross. I could bear it better if she did.
  prompts:
  - Does she know you're there?
  - Can she tell you're in?
  - What does she say through the door?
  after: c2875ec5
- text: I'll write, "You did not know, and you would have stayed if you had." In capitals, so I can manage it without my glasses. >> That second part's true, you know. I'd never thought to put it in.
  prompts:
  - What will the postcard say?
  - What exactly will you write?
  - Which words will you use?
  after: fa3134b7
- text: I've a postcard of Barmouth that would do. I'll read it when I put the lamp out, and again at two, when the other side opens its case. >> It'll be something to have a witness on the bedside table.
  prompts:
  - Which postcard will you use?
  - Will you read it when you wake?
  - When will you look at it?
  after: fa3134b7
- text: I think I'll start by deciding something small, on purpose. Whether to have the wireless on. I've just been letting it happen to me. >> It's hardly the Magna Carta. I feel a little taller, all the same.
  prompts:
  - What will you do with your say?
  - What's the first thing you'd choose?
  - Where will you start?
  after: facf1718
- text: It's alarming because if I've a say, then some of this is my doing. And getting better would be, too. I couldn't tell Colin it just happened. >> Waiting was more blameless. I feel rather exposed.
  prompts:
  - Why is that alarming?
  - Would you rather not have a say?
  - What's frightening about choosing?
  after: facf1718
- text: The box file's on the kitchen table, at his end. I go through it on Sundays, though there's nothing outstanding. It's in beautiful order. >> I'd like him to have seen it. It's the best work I ever did.
  prompts:
  - Where do you keep it?
  - Do you still look at it?
  - What will you do with the box file now?
  after: 9092d674
- text: I might carry something lighter. His pencil, say. The file's only what he owed and owned, it isn't much like him. >> I'd not thought I might choose. It's rather a nice problem.
  prompts:
  - Could you carry something else of his?
  - Is there a lighter way to keep him with you?
  - What else could you hold on to?
  after: 9092d674
- text: What's left is Colin, and being without him. There's no heading for it. It's mostly a matter of cups, and which side of the bed. >> It seems too small to bring and too big to lift. I feel rather helpless.
  prompts:
  - What is left?
  - What's the sort of thing you don't discuss?
  - What comes after the arrangements?
  after: 00f4eaee
- text: Slowly would suit me. I might go round the outside a few times first, like a dog with a basket. >> It's a help not to be expected to plunge.
  prompts:
  - We can go slowly.
  - You don't have to discuss anything you don't want to.
  - Start wherever feels possible.
  after: 00f4eaee
- text: I don't know that she'd come. She's not fit to be seen, and she has no conversation. But it's civil of you to ask her. >> Nobody has. I think she's rather touched.
  prompts:
  - I'd like to meet her.
  - She'd be welcome here.
  - Could she come next week?
  after: 23fb2847
- text: I think she came in for Colin. She generally has. She goes from room to room, and it's only when she gets there that it's slipped her mind. >> Poor old thing. I might be less short with her.
  prompts:
  - What did she come in for?
  - What's she looking for?
  - What does she need?
  after: 23fb2847
- text: I could do my half and leave his. It would be an accurate picture, at any rate. I might pencil them in lightly, if one came. >> I'd feel I was keeping his seat. That's not so bad.
  prompts:
  - Could you leave the anagrams blank?
  - Would half a grid be all right?
  - Could you do just your half?
  after: 353f3574
- text: Neil's good at anagrams, he has it from his father. I could save him one for Sundays. It'd make a change from the car. >> He'd like to be asked something he can answer. I feel quite pleased with that.
  prompts:
  - Could someone else do the anagrams?
  - Is there anyone you could ring for a clue?
  - Might Neil help with it?
  after: 353f3574
- text: Catherine asks, which Mother didn't. She stands there with the bag, waiting to be told. She's never taken so much as a sock without leave. >> She's not the enemy at all. I feel I owe her an apology.
  prompts:
  - How is Catherine different from your mother?
  - Is she really doing the same thing?
  - What's Catherine actually trying to do?
  after: 82b09606
- text: I stayed because there's no cloth in here, and you didn't look alarmed. I thought, if that's all the notice it's getting, it can't be a fire. >> I borrowed your calm, rather. I hope you can spare it.
  prompts:
  - What made it possible this time?
  - What was different today?
  - How did you manage to stay?
  after: f141ebb9
- text: I think I'd try the baked potato. It takes an hour, and warms the kitchen, and makes it smell as if someone's expected. >> With a good deal of butter. I believe my mouth's watering, slightly.
  prompts:
  - Which would you try first?
  - What do you fancy?
  - What could you have tonight?
  after: 45c06c82
- text: '"I''m not managing" feels like taking out a hatpin. I''ve never put the "not" in before. It''s a much more comfortable fit. >> I''m rather breathless. I should like to say it again.'
  prompts:
  - What's it like saying "I'm not managing"?
  - How do those words feel?
  - You just said it aloud.
  after: c264e700
- text: The snag will be the shopping. I go round the Co-op so fast, for fear of being spoken to, that I come out with nothing but crackers. >> I'd better take a list. I feel safer behind a list.
  prompts:
  - What might get in the way?
  - What could stop you?
  - Can you see any snags?
  after: 2b0876d7
- text: I'd say seven out of ten for the trays. It's been stated clearly, and there's a record to keep. Those are my conditions for doing anything. >> I shan't enjoy it, but I feel I shall do it.
  prompts:
  - How confident are you?
  - Out of ten, will you do it?
  - Does that feel manageable?
  after: 2b0876d7
- text: Nothing brought it down, particularly. I did the drawers, but I think it would have gone by itself. It wore off, like a bang on the elbow. >> I suppose it always does. I never believe so at the time.
  prompts:
  - What brought it down?
  - What helped it ease?
  - How did it pass?
  after: d517842a
- text: He used to warm the teapot and then stand with his hands round it, looking out at the weather, with one sock coming down. Every day, the same sock. >> I've never told anyone about the sock. It's lovely to have somewhere to put it.
  prompts:
  - Go on about him, then.
  - Tell me something else about Colin.
  - I'd love to hear more.
  after: f4829031
- text: It seems I can do both. I'd thought one had to finish the hurting before one was allowed the smiling, like greens. >> They're rather better together. It's more like him.
  prompts:
  - Can you let both be there?
  - Smiling and hurting at once.
  - What's it like to feel both?
  after: f4829031
- text: I'd lay out whatever's wanted the night before, as I did with the children's uniforms. Then in the morning it would be more trouble not to. >> I'm easily shamed by a thing left out. I feel more hopeful already.
  prompts:
  - What would you need to get ready?
  - What could you prepare beforehand?
  - How will you set it up?
  after: 53aa004c
- text: I'd sooner have Pauline to me. At hers there's Ken, being alive in the next room. And in my own kitchen I can get up and see to things. >> That's a mean thing to say about Ken. But I'd feel safer.
  prompts:
  - Would you go to her, or have her to you?
  - Where would you meet?
  - Your house or hers?
  after: f8a66cf2
- text: People say he had a good innings, and it's how he'd have wanted to go. One woman told me she knew just how I felt, because of her cat. >> I didn't mind the cat so much. At least she'd been fond of it.
  prompts:
  - What wrong things do people say?
  - What's the worst thing anyone's said?
  - What do people get wrong?
  after: f8e1bd34
- text: The right thing is anything with Colin in it. "I saw him once, up a ladder," would do. It needn't be comforting. >> I'd go a long way for a sentence like that.
  prompts:
  - What would the right thing be?
  - What do you wish people said?
  - What helps?
  after: f8e1bd34
- text: Thank you, but I'd as soon sit in the car. It's where I do my recovering. They're Colin's peppermints, in the glove box. >> There are five left. I only have one when I've earned it.
  prompts:
  - Take your time before you set off.
  - There's no rush to leave.
  - You can sit in the waiting room if you like.
  after: 32a31d5a
- text: I'd go back to any wet Wednesday. Nothing special. Colin doing something to a plug, and me telling him he was in the light. >> I had thousands of them. I only want the one, and it's too much to ask.
  prompts:
  - Where would you go back to, if you could?
  - What day would you choose?
  - What is it you want to go back to?
  after: 1f0a338f
- text: If they asked further, they might ask what I do in the evenings. I haven't a word prepared for that. >> I'd be standing in the High Street with my mouth open. I dread it, and I rather wish someone would.
  prompts:
  - What would they find if they asked further?
  - What don't you want them to ask?
  - What's the further?
  after: 49ec2297
- text: You may ask further. I suppose it's what the room is for. I can't answer for what you'll get, I've not had it out to look. >> I feel as one does when the dentist tips the chair back.
  prompts:
  - May I ask further?
  - Would you mind if I didn't stop there?
  - I'd like to know more than managing.
  after: 49ec2297
- text: I suppose nobody's making me stop. It's my own cupboard. I'd been thinking of it as a symptom, and it may only be good manners. >> I feel quite relieved. I should have missed it dreadfully.
  prompts:
  - You don't have to stop.
  - Why should you stop?
  - Perhaps the two cups can stay.
  after: 96836ff6
- text: The moment's worth it. It's perfectly ordinary, that's the beauty of it. I'm thinking, he'll want to wash first, and I'm not being brave at all. >> It's the only holiday I get. Then I pay for it.
  prompts:
  - Is that moment worth the drop afterwards?
  - What's that moment like?
  - So you get him back for a second.
  after: 96836ff6
- text: I wish I'd looked up from the paper more. But if I'd known it was happiness I should have made a fuss of it, and spoilt it. >> So perhaps it had to be had like that. It does make me ache.
  prompts:
  - What's it like to know that now?
  - Does it hurt that you didn't notice?
  - Do you wish you'd known?
  after: 6ee49621
- text: I think Colin knew. He'd put his cup down sometimes and say, "Well, this is all right." I thought he meant the tea. >> He was always ahead of me on the important things. I'm glad one of us noticed.
  prompts:
  - Do you think he was happy too?
  - Did Colin know it was happiness?
  - Was it the same for him?
  after: 6ee49621
- text: It does put me off going out. At home I'm only alone. In the Co-op I'm alone and congratulated. >> So I go at eight, when it's just me and the bread man. It's a poor solution.
  prompts:
  - Is that why you avoid people?
  - So it's easier to stay in.
  - Does that put you off going out?
  after: 9aa57b52
- text: Pauline has never called me marvellous. She said I looked like a boiled owl. I felt better for a whole afternoon. >> And she's the one I keep on the step. I can't account for myself.
  prompts:
  - Is there anyone who doesn't leave you lonelier?
  - Who sees past marvellous?
  - Does anybody not say that?
  after: 9aa57b52
- text: It was the morning of Father's funeral, and I was going next door. I'd begun to make a noise, and she did the top button and said it. >> The noise stopped just under the button. I believe it's there still.
  prompts:
  - When was that?
  - Where were you going?
  - What was the occasion?
  after: 947abeff
- text: I wish she'd left the coat undone and got inside it with me. Just for a minute. We could have made a very small exhibition, in the passage. >> Nobody need have known. It makes me so sorry for us both.
  prompts:
  - What do you wish she'd said instead?
  - What did you need from her then?
  - What should she have done?
  after: 947abeff
- text: With Colin in the next room I could be as bold as I liked. I'd take on the gas board, and then go and tell him what I'd said. >> It's like a kite thinking it does it all itself. I feel rather foolish, lying in the field.
  prompts:
  - What did having him in the next room give you?
  - What did he make possible?
  - How did that help you be independent?
  after: 0b94e16d
- text: I don't suppose it's a disgrace to have needed him. I only wish I'd known, so I could have thanked him. I went about taking all the credit. >> He let me, of course. That's what undoes me.
  prompts:
  - Is it so bad to have needed him?
  - Doesn't everyone need someone in the next room?
  - Does that make you less strong?
  after: 0b94e16d
- text: When I see a silver car like ours I look to see who's driving, and my hand starts to go up. I'm generally in ours at the time. >> I've waved at several perfect strangers. I feel such a drop, afterwards.
  prompts:
  - What happens when you see a car like yours?
  - Do you look to see if it's him?
  - Tell me about the car.
  after: 58b6d09f
- text: Afterwards I'd like somebody to say, "That was a bad one," and put a cardigan round me. I do the cardigan myself. >> It's not the same, when you know it's coming.
  prompts:
  - What would you like, afterwards?
  - What do you need when it's passed?
  - What would warm you?
  after: da5b4987
- text: They do pass, in ten minutes or so. I never give them credit for it. Each time I think this is the one that's come to stay. >> I suppose I've seen off several hundred. That's rather a surprising thought.
  prompts:
  - So the bad spells do pass.
  - How long do they last?
  - It does end, then.
  after: da5b4987
- text: Being with him is quite unremarkable. I think, he'd say that wants cleaning, and I clean it. It doesn't hurt, because we're busy. >> It's how we mostly were. I'd like more of it.
  prompts:
  - What's it like being with him?
  - What do you feel, in those minutes?
  - How is with him different from without?
  after: 9ed0c422
- text: When the peanuts are done I hang the scoop up and turn round, and there's the bungalow, with one light on. >> I've taken to filling them very slowly. The birds get quite impatient.
  prompts:
  - And when the peanuts run out?
  - What happens when you go back indoors?
  - How does it end?
  after: 9ed0c422
- text: I dare say the other widows eat crackers and talk to the coat pegs. There must be a dozen of us in Stretton, all at it, a few yards apart. >> It's a sad thought, and rather companionable.
  prompts:
  - What do you imagine they do?
  - What might go on behind their doors?
  - Do you think they're like you?
  after: 57db886a
- text: It would be forty-five next month. I don't know whether one goes on counting. Colin always gave me a chrysanthemum in a pot, and looked as if it had followed him home. >> I might buy my own. I can't decide if that's worse.
  prompts:
  - How will you mark your anniversary?
  - November's coming up. How will that be?
  - What will you do on the day?
  after: '27344894'
- text: The haddock's in the freezer. Somebody put it there that night, being helpful. Both pieces, in the same paper. >> I can't cook it and I can't separate them. I go cold when I see it.
  prompts:
  - What happened to the haddock?
  - What did you do with the fish?
  - Two pieces.
  after: 80d42750
- text: The day splits at the garden gate. On one side there's a woman with some fish, wondering about parsley. On the other there's me. >> I keep wanting to call to her. She looks so comfortable.
  prompts:
  - What are the two halves?
  - Before and after don't fit together.
  - Where does the day split?
  after: 80d42750
- text: When the ambulance came I had to get up and be next of kin. They were very nice, but they called him "the gentleman". >> I've not had him to myself since. I felt I'd been moved along.
  prompts:
  - What changed when the others came?
  - What was it like when it stopped being just you two?
  - How was it when the ambulance arrived?
  after: a9aa284f
- text: I told the children myself, from the hall. I wrote it down first. I said, "I'm afraid it's bad news about Dad," and I was perfectly clear. >> Catherine made a sound I'd never heard. I said, "Now, then," and I've been sorry ever since.
  prompts:
  - Who told the children?
  - How did you tell Catherine and Neil?
  - When did your family find out?
  after: d4ea14b3
- text: I was by myself until Catherine got there, about ten. Pauline offered, and I said there was no need. I washed up his breakfast things. >> I wish I'd left the cup. I was in such a hurry to be sensible.
  prompts:
  - Who stayed with you that night?
  - Were you on your own that evening?
  - What happened after they took him?
  after: d4ea14b3
- text: I was no brisker than any other morning. Colin used to say it saved him buying an alarm clock. I think he rather liked being bustled. >> It's only that it was the last one. I'd have chosen a different sample.
  prompts:
  - Were you brisker than usual?
  - Was that just how you two were?
  - Did he mind you being brisk?
  after: 3f3db99e
- text: I wish I'd put my bag down and said, "Where, exactly?" And looked at him. It would have taken as long as finding a glove. >> I might have said just the same afterwards. But I'd have looked.
  prompts:
  - What do you wish you'd done?
  - How would you do that breakfast again?
  - What would you change?
  after: 3f3db99e
- text: I suppose I do expect more of myself than of a doctor. A doctor only knows hearts. I was the world authority on Colin. >> It sounds conceited, put like that. It feels like the one examination I couldn't afford to fail.
  prompts:
  - Why should you have known better than a doctor?
  - Do you expect more of yourself than of a GP?
  - If doctors would miss it, how could you tell?
  after: c81925be
- text: If I let it in, there'd be nobody to blame, and it would just have happened. I don't seem to be ready for it just to have happened. >> So I leave it lying there. I do go and look at it sometimes.
  prompts:
  - What stops it going in?
  - Why can't you take it in?
  - What would happen if you believed her?
  after: 13a16da0
- text: Dr Rao isn't one for saying things to be nice. She told me about my knee without any wrapping at all. So I suppose she meant it. >> That's awkward. I'd had it filed under kindness.
  prompts:
  - Did you think she was only being kind?
  - Do you trust Dr Rao?
  - Would she say it if it weren't true?
  after: 13a16da0
- text: Having told you, I feel as though I'd been sick. Shaky, and cold, and better. I keep looking to see if you've moved your chair back. >> You haven't. I'd been so certain that anyone would.
  prompts:
  - What's it like to have told me?
  - How does it feel to say it at last?
  - Thank you for telling me that.
  after: 7d03d3ec
- text: That's true. It was only nice having nobody to get back for because there was somebody. I've all the afternoons I like now, and they're dust. >> I hadn't seen that. It was a married woman's pleasure. Oh, that does help.
  prompts:
  - It was only nice because he was there to go back to.
  - You could enjoy it because you had him.
  - That's not the same as wanting him gone.
  after: 7d03d3ec
- text: Thank you. I think I shall want to, but I'd like to stand near it for a minute first. I've never had it out in company. >> My hands have gone quite cold.
  prompts:
  - We don't have to go into them yet.
  - Only when you're ready.
  - You can tell me in your own time.
  after: 951220e9
- text: I've worked Colin out from the evidence. One mug on the drainer, so he came in at eleven. A tray and a half of seedlings, at his pace, is two hours. >> I'd have made a good detective. It brings me no nearer to him.
  prompts:
  - How do you know where he was?
  - How did you work it out?
  - Where was he, in your timetable?
  after: 77c58e97
- text: I'd ask Dr Rao, "Would he have known?" That's all it comes to. And I'd ask her not to be kind about it. >> I've had it on the tip of my tongue for six months. It frightens me to have it so short.
  prompts:
  - What would you ask her?
  - What's the question you'd write down?
  - What do you most need to know?
  after: 059a8592
- text: If it's a hard answer, I don't suppose it can be worse than the ones I make up. I've had him calling for hours, some nights. >> At least there'd be only one of it. I think I could sit down under that.
  prompts:
  - What if the answer's hard to hear?
  - Could you bear it if it wasn't quick?
  - What if she can't say?
  after: 059a8592
- text: I might have Pauline in the waiting room. She needn't know what for. I'd only like there to be somebody with a handbag when I came out. >> It would mean asking her. But I think I'd be glad.
  prompts:
  - Could someone go with you?
  - Would you take Pauline?
  - Do you have to go alone?
  after: 059a8592
- text: Some part of me does expect him. It's the part that does the housekeeping. It's had no instructions to the contrary that it's prepared to accept. >> I don't argue with it much. I'm rather fond of it.
  prompts:
  - Part of you expects him back.
  - It's as if he might need them.
  - Does it feel like he's coming home?
  after: 2c998658
- text: One or two things have slipped. I couldn't think, the other night, which side he stirred his tea. I had to go and hold the spoon. >> It came back. But I was badly frightened.
  prompts:
  - Have you forgotten anything yet?
  - What makes you think you'll forget?
  - Has anything slipped?
  after: 174d2b42
- text: If it were Pauline, I'd want her there if she wept the whole six miles. It would be far gloomier to think of her at home with the curtains drawn. >> I suppose that's what I'm giving them every Thursday. How tiresome of me.
  prompts:
  - Would you feel that about one of them?
  - If Pauline were widowed, would you want her to stay home?
  - Would you mind a friend being sad on a walk?
  after: 067a110b
- text: It's a relief not to be corrected. People say "you loved him very much", and I want to put it right in red. >> It's the one thing about him that's still going on. I feel fierce about it.
  prompts:
  - You don't have to put it in the past.
  - Of course you still love him.
  - The love goes on.
  after: b3184310
- text: The love mostly goes into watering things. And I keep his side of the bed aired. It isn't enough to use it up. >> I've a great deal left over by evening. That's when it aches.
  prompts:
  - What do you do with the love now?
  - Where does it go?
  - How do you show it, now he's gone?
  after: b3184310
- text: Pauline shouts, "It's leek and potato, and I'm not going to stop." Then she tells me who's had what done at the hospital, bent double. >> It's the best company I get. I stand there with my hand over my mouth.
  prompts:
  - What does she shout?
  - What does she say through the letter box?
  - What do you hear from the hall?
  after: 672d700f
- text: I suppose she keeps coming because she's fond of me. I've tried to think of another reason, and there's no money in it. >> I'm giving her nothing back at all. It's very strange to be wanted on those terms.
  prompts:
  - Why do you think she keeps coming?
  - What does that tell you?
  - She doesn't give up on you.
  after: 672d700f
- text: It was lovely. I'd roar into his waistcoat until I was empty, and he'd say, "Any more?" Then we'd go and look at the hens. >> So I did stop, in those days. I'd forgotten that I knew how.
  prompts:
  - What was that like?
  - How did it feel to have it all out?
  - Do you remember being comforted by him?
  after: 7e6794f9
- text: Father would say, "You've been saving that up, my wench." And out would come the handkerchief. It smelt of paraffin. >> Oh dear. I believe I could, if he were holding it.
  prompts:
  - What would he say to you now?
  - Could you let him say it again?
  - What if you had it all out now?
  after: 7e6794f9
- text: In the car park I told Colin what I ought to have said. I was very fluent. A man came and asked if I was going, as he wanted the space. >> I felt such a coward, having it all ready ten minutes late.
  prompts:
  - What did you do in the car park?
  - What were you thinking for that half hour?
  - What was that like?
  after: 81aadbd9
- text: If I wanted my dinner, I think it would be liver and onions. I'd like to smell it and feel pleased, and hurry a bit laying the table. >> It's been so long since I hurried towards anything.
  prompts:
  - What would you want for dinner, if you did?
  - What did you use to love eating?
  - What would it be like to be hungry again?
  after: d11a416f
- text: It would be easier if they just came. Though Pauline does just come, and I hide. So I'm evidently hard to please. >> I think I want to be overruled. It's a shameful thing in a grown woman.
  prompts:
  - Would it be easier if they just came?
  - What if they didn't wait to be asked?
  - Do you wish they'd just turn up?
  after: b3a7c055
- text: I'd not thought one could ring up without an item. "I don't know what I want, but I want it." Pauline would probably understand that. >> It seems very unbusinesslike. I feel rather drawn to it.
  prompts:
  - Could you just say you don't know what you want?
  - What if you said only that you're having a bad day?
  - Do you need to know?
  after: b3a7c055
- text: I suppose I have been sent to sit with you. I could do with some envelopes. It's much easier to say things when one's looking at a stamp. >> I know just how they felt now. They were so grateful not to be asked.
  prompts:
  - Is this a bit like being sent to sit with you?
  - Are you the one having the bad day now?
  - Would you like some envelopes?
  after: 4ba95a60
- text: Staff are expected to wait until the children have gone home. Then one may sit in the stock cupboard for five minutes. Only they never seem to go home. >> I've been on duty since April. I'm dropping.
  prompts:
  - What happens when the staff need help?
  - Who looks after the staff?
  - Don't staff get compassionate leave?
  after: 05dd1752
- text: I was taken on at nine, when Father died. There was no interview. An aunt said I was to be a help, and I started the same afternoon. >> I never thought of giving notice. It's a long time to have been sensible.
  prompts:
  - When did you become staff?
  - Were you ever one of the children?
  - Who appointed you?
  after: 05dd1752
- text: I might be off duty here, I suppose, as you're on. It would be overstaffing to have two of us. >> I don't know what one does with one's hands. It's rather nice.
  prompts:
  - Could you be off duty here?
  - You're not staff in this room.
  - What if you were entitled too?
  after: 05dd1752
- text: I don't believe I've ever promised myself anything. It hadn't struck me that I was a person one could let down. >> I suppose I have been, rather. I feel I owe myself a note.
  prompts:
  - Do you keep faith with yourself?
  - Where do you come in that list?
  - What have you promised yourself?
  after: 0147c978
- text: It's nine parts fear. The tenth is something like the first day of the holidays, and I'm ashamed of it. >> I didn't ask to be let out. But I can't help noticing there's a view.
  prompts:
  - Is the giddiness all fear?
  - Is there any curiosity in it?
  - Could there be something exciting there too?
  after: ef7168e3
- text: Before either post I was a girl at the grammar school who was good at French and sang rather loudly. I lost touch with her at about sixteen. >> I wonder what she'd make of me. I feel shy of her.
  prompts:
  - Who were you before either post?
  - What were you like as a girl?
  - Was there a Margaret before all that?
  after: ef7168e3
- text: I'd like to tell him I'd seen a puffin. We were always going to. He'd want to know how big, and I should be able to show him. >> It's the first thing I've wanted since April. It feels very odd.
  prompts:
  - What would you like to be able to tell him?
  - What would you like to see?
  - Where would you go?
  after: f1219a26
- text: I could go up the valley this week and see whether the rowans have berried. He always liked to be told. It's only a mile. >> It would be going on an errand for him. I could manage it on those terms.
  prompts:
  - What could you see this week?
  - Is there something small you could notice for him?
  - Could you start close to home?
  after: f1219a26
- text: I'll sit on the kitchen stool, and put the dishcloth in the oven beforehand. By the time I've remembered where it is, I may have got through the worst. >> I feel rather pleased with that. It's how we dealt with conkers.
  prompts:
  - Where will you sit?
  - How will you remind yourself?
  - What will help you not reach for the cloth?
  after: d0749425
- text: '"This is missing Colin" makes it sound like something I''m doing, and not something that''s attacking me. It''s almost an occupation. >> And it has him in it. I shouldn''t want to wipe that up.'
  prompts:
  - How does it feel to call it missing Colin?
  - What difference does naming it make?
  - Say that again, this is missing Colin.
  after: d0749425
- text: I do a good deal of helping people out. I've a little speech for when they get stuck. I spend most of a condolence patting the other person. >> It's second nature. I come away quite tired from being sympathised with.
  prompts:
  - You're looking after me now.
  - You're used to putting people at ease.
  - Do you often have to rescue people who don't know what to say?
  after: 110bb904
- text: That's handsome of you. I'll try leaving off. You may not notice much at first, it's like a fridge, it takes a while to defrost. >> There may be some dripping. I'm rather nervous.
  prompts:
  - You don't need to manage for me.
  - I don't need you to be all right.
  - You can leave off here.
  after: 13daff78
- text: Thank you. It's very odd, not doing anything about it. It just goes on coming, quite gently, like a tap that wants a washer. >> I think that's the most I've been with him since April.
  prompts:
  - Of course.
  - We can stay here as long as you like.
  - I'm right here.
  after: c2d3b734
- text: I don't go without on purpose. It's more that I've dropped off my own list. I feed the birds most punctually. >> I can see it comes to much the same thing. I shall have to do better.
  prompts:
  - Do you think not eating is a way of neglecting yourself?
  - Are you looking after yourself, though?
  - Could going without food be a kind of harm?
  after: 632b0513
- text: I miss finding things by the kettle. It meant I'd been thought of in a shop. I still look, every time I fill it. >> It's only ever the kettle. It's a small disappointment, eight times a day.
  prompts:
  - What's it like that nobody brings you things now?
  - Do you miss his little presents?
  - How did it feel to find one?
  after: e0195b28
- text: I might buy a Walnut Whip and put it by the kettle. I shouldn't be able to eat it for some time. But it would be crossed off. >> He did hate an unfinished list. It makes me want to cry, in a nice way.
  prompts:
  - Could you buy yourself the Walnut Whip?
  - Might you get it, from him?
  - Could you finish his list?
  after: e0195b28
- text: They see me go quiet, and say, "Now, don't upset yourself," and ask about the garden. And he's gone, like a bird off the table. >> They think they've saved me from something. I could hit them.
  prompts:
  - How do people rescue you?
  - What do they do?
  - What happens when they rush in?
  after: 591272ad
- text: I think he came because nobody wanted anything, me included. I've been going after him with a net. I might try just sitting, with the door ajar. >> He never did like being sent for. I feel quite hopeful.
  prompts:
  - Could you let him come at home?
  - How might you see him again?
  - What helped him come?
  after: 591272ad
- text: It's a very small thing, and I'm ashamed to have kept it. It was something that was said as I was putting my coat on. >> I've been round and round it all week. I don't like to make a complaint.
  prompts:
  - I'd like to hear, even if it's small.
  - It sounds like something.
  - Do speak of it, if you can.
  after: 5de20486
- text: I think it can stay on the landing till next week. I shall have to edge round it. Some of it mayn't go back in the same place. >> I've never left a job half done. It feels rather daring.
  prompts:
  - What will you do with what's on the landing?
  - Does it all have to go back?
  - Can it stay out for now?
  after: 25a87b0a
- text: I found a good deal of Colin that I'd thought was lost. Nice things, at the back, behind the funeral. They've kept very well. >> I'm tired, but I'm so glad to have seen them.
  prompts:
  - What did you find, turning it out?
  - Did anything surprise you?
  - What had you forgotten was there?
  after: 25a87b0a
- text: I'm nervous that it will go well, oddly enough. If it goes badly I can stop. If it goes well I shall have to do another. >> And each one's a step further from April. I don't altogether want to leave.
  prompts:
  - What are you nervous of?
  - Which part worries you?
  - What's the nervousness about?
  after: 066300b0
- text: I'm taking in having been listened to. It's like coming home with a warm loaf. I shall put it on the side and know it's there. >> It won't keep, I dare say. But it'll do for tonight.
  prompts:
  - What are you taking in with you?
  - What's the something?
  - What will you carry home?
  after: 05d2dce7
- text: I used to call, "Only me," and he'd say, "Only you." Every time, for forty-four years. I might say my half tonight, and see. >> It's a wretched thing, an unanswered "only me". But so is creeping in.
  prompts:
  - What did you use to call out?
  - Could you call out anyway?
  - What would you have said?
  after: 05d2dce7
- text: I'll ring the surgery tomorrow at eight, when the lines open. I know how to deal with a receptionist, having been one. >> I mustn't say it isn't urgent. I always do, and I feel it coming on already.
  prompts:
  - Will you ring this week?
  - When could you call the surgery?
  - Could you do that tomorrow?
  after: 06b87629
- text: I suppose Dr Rao did say to come if I needed to. I took it for a form of words. She's not given to them, though. >> I'll try to think of it as keeping her informed. That feels less like asking.
  prompts:
  - You wouldn't be wasting her time.
  - That's what she's there for.
  - You deserve the appointment.
  after: 06b87629
- text: A week should do. I like to have a thing about the house for a few days before I use it. I do want to, underneath. >> I shall be rather sick on the morning. You're not to take any notice.
  prompts:
  - Is a week enough to get used to it?
  - How do you feel about coming back to it?
  - Are you sure you want to?
  after: 163655d6
- text: I know one isn't told which is the last. If one were, nobody would ever get to the station. But I'd have liked a slightly better one to be caught with. >> It's like being knocked down in one's old vest. I'm so ashamed of it.
  prompts:
  - You couldn't have known it was the last thing.
  - Nobody knows which words will be the last.
  - It was just an ordinary goodbye.
  after: 553abd62
- text: If I turned round he'd be on the step in one boot, holding the doorpost, with that look he had when he was being told. Not minding a bit. >> He might have been smiling. Oh, I think he was, you know. It was in his voice.
  prompts:
  - What would you see if you turned round?
  - Can you turn round now, in your mind?
  - What would he have looked like?
  after: fa327dd3
- text: He'd put on the packed lunches, and his mother's last illness, and the time I spotted his mole. I did notice that one. It was caught in time. >> I'd quite forgotten the mole. That was twenty years he mightn't have had.
  prompts:
  - What's in the other forty-four years?
  - What would he put on the scale?
  - What have you left out?
  after: 8766433b
- text: I never could argue with Colin about a measure. If he says it's short, it's short. I'd have to go and weigh it all again. >> It's very hard to be let off by the injured party. It makes me want to weep.
  prompts:
  - Can you accept his verdict?
  - Do you believe him?
  - Would you argue with Colin?
  after: 8766433b
- text: All I really know is that nothing was knocked over, and his cap was on straight. A frightened man would have upset something, I should think. >> I hold on to that cap. But at night it isn't enough.
  prompts:
  - Is there anything to suggest he was frightened?
  - What do you actually know about how it was?
  - What did you see when you found him?
  after: c53297d6
- text: If Colin didn't know, from the inside, I suppose it's a lot to expect of me from across the table. I hadn't put it that way round. >> I feel the ground give a little. I'm not sure I like it.
  prompts:
  - So why should you have known?
  - If he didn't know, how could you?
  - What does that suggest?
  after: 7b87ed7b
- text: I don't want to be the one who gave him up. It would be so dreadful for him to come in and find I'd taken it at face value. >> I'd sooner be a fool than that. It's a tiring sort of loyalty.
  prompts:
  - So you're keeping faith, just in case.
  - It would feel like giving up on him.
  - You don't want to be the one who stopped expecting him.
  after: 7a90a46f
- text: He's written, "Choose the best fruit, not the last. Label at once." And underneath, "Will keep some years if need be." >> I've read that last line a good many times. It feels like being told there's no hurry.
  prompts:
  - What does he say on that page?
  - How does he put it?
  - What are his instructions?
  after: 3b59e599
- text: I'm shy of having a plan Colin doesn't know about. Up to now I've only been finishing his. Next April would be my own idea. >> It seems rather fast, like going out without gloves.
  prompts:
  - Shy of what?
  - What's hard about intending something?
  - Why shy?
  after: 50ab165f
- text: I can just picture it. It would be about a year to the day, with the sun on the glass, and me pricking out where he left off. >> I think I might like it. That's what makes me feel so queer.
  prompts:
  - Can you picture yourself there in April?
  - What would next spring be like?
  - Would you like to be in that greenhouse?
  after: 50ab165f
- text: I can get his voice today, if I come at it sideways. I have to think of something annoying, like the thermostat, and there he is. >> It's when I want it that it goes. I feel so anxious, each time I try.
  prompts:
  - Can you hear his voice now?
  - Has it come back?
  - Could you get it today?
  after: 2fcad90f
- text: I shouldn't go because this is where I last saw him. If I'm to be anywhere without Colin, I'd sooner it were the place he's most missing from. >> It's cold, but it's near. I can't explain it better.
  prompts:
  - Why wouldn't you go?
  - What keeps you at your post?
  - What would leaving mean?
  after: e00b8c2e
- text: I suppose I might have a chair. And something hot sent out. It needn't be desertion to be comfortable. >> I've been thinking it didn't count unless my feet hurt. That's rather a relief.
  prompts:
  - Could you sit down without leaving?
  - Might you rest and still keep watch?
  - Does a sentry have to stand all the time?
  after: e00b8c2e
- text: If I felt better, it would mean he could be done without. I don't want that to be true of Colin. I'd like him to have been indispensable. >> It's the only compliment I have left to pay him.
  prompts:
  - What would feeling better mean?
  - What are you afraid of, if you got better?
  - Why is that the worst thing?
  after: 5e1e33ed
- text: Thank you. I'd been sitting here with my arms round it, in case you meant to have it off me. >> Now I know you don't, I might be able to put it down for a minute.
  prompts:
  - I won't wish it on you.
  - You don't have to get better for me.
  - I'm not here to take your grief away.
  after: 5e1e33ed
- text: It's a relief, in a way. I'd thought I was failing to get better, and it turns out I've been succeeding at not. >> That's much more like me. I feel rather shaken, and less stupid.
  prompts:
  - What's it like to understand it?
  - How does it feel to see that?
  - What does that change?
  after: 9b90197c
- text: I'd have kept a button in my pocket and held it in assembly. It would have proved there'd been a coat, and somebody in it. >> It's so little to have wanted. I can feel just the size it would have been.
  prompts:
  - What would you have done with a button?
  - What would a button have meant?
  - Why would it have mattered so much?
  after: b0bc69f5
- text: I told Colin, once. He didn't say anything. But he went to a railway fair, years after, and came home with a signalman's button. >> It wasn't Father's, of course. I've never been so loved in my life.
  prompts:
  - Have you ever told anyone you minded?
  - Did Colin know?
  - Does anyone know about that?
  after: b0bc69f5
- text: The plants expect me, I suppose. But it's more that his stool's there, and the door slides so easily, as though someone had just oiled it for me. >> Indoors I feel left. Down there I only feel a bit late.
  prompts:
  - Expected by whom?
  - What do you mean, expected?
  - Who's expecting you?
  after: 0af26d7f
- text: I sit on the bucket, mostly, and wash pots that are clean. I tell him the temperature. It's the one place I don't feel silly doing it. >> The glass steams up a little, as if there were two of us.
  prompts:
  - What do you do down there?
  - How do you spend the time?
  - Do you talk to him there?
  after: 0af26d7f
- text: I don't know what I'll do in the winter. There's a paraffin heater, but I've never been shown. And there'll be nothing to pretend to be watering. >> I dread losing my excuse.
  prompts:
  - What will you do in the winter?
  - Will you still go when it's cold?
  - What happens when there's nothing growing?
  after: 0af26d7f
- text: Here I'm half of something everyone remembers. They look at the space beside me. In Reading there'd be no space, I'd just be the size I am. >> I want the gap to show. It's all I have of him out of doors.
  prompts:
  - Why does it matter that people knew him?
  - What does it give you, being where he's known?
  - What would you lose?
  after: 9efefdd7
- text: I've not told Catherine that. I've said it's the stairs, and there aren't any. She keeps solving the reasons I give her. >> The real one would mean mentioning her father. I haven't had the courage.
  prompts:
  - Have you told Catherine that?
  - Does she understand that's why?
  - Could you explain it to her?
  after: 9efefdd7
- text: The chutney was to say I was sorry, and that I love her. It was Colin's green tomato, the last jar but one. I don't know if she noticed the label. >> It's a lot to ask of a condiment. I wish I'd used words.
  prompts:
  - What was the chutney saying?
  - Was the chutney an apology?
  - What did you want to say instead?
  after: 79d11e40
- text: I could say, "I was sharp with you about the sideboard, and I'm sorry." She'd say she had forgotten all about it, and neither of us has. >> It would clear the line a little. I feel nervous at the thought.
  prompts:
  - Could you bring it up with her?
  - Would you like to say sorry?
  - What might you say now?
  after: 79d11e40
- text: Next door I was given a jigsaw and a slice of seed cake. I saw the hats go past, over the hedge. Nobody had said where to. >> I brought the hanky home still folded. I was praised for that.
  prompts:
  - What did you do next door?
  - What do you remember of that day?
  - Did you know where they'd all gone?
  after: fbb7cf45
- text: I asked once what Father's favourite dinner was. Mother went on with her pins, and then said it looked like rain. I didn't ask again. >> I still don't know. I'd so like to.
  prompts:
  - Did you ever ask her about him?
  - Did you try to talk about your father?
  - What happened if you mentioned him?
  after: fbb7cf45
- text: I don't know that I want to go. I don't want to stay, either. What I'd like is for it to be January, with no offence taken. >> It's for the children, of course. I shall wear the hat.
  prompts:
  - Do you want to go?
  - What would you like to do at Christmas?
  - Were you asked?
  after: '78959650'
- text: We had it at home, and Colin tested the lights from about November. He did the sprouts, each with a cross, and fell asleep in the King's speech. >> It was exactly the same every year. I used to complain of that.
  prompts:
  - What was Christmas like with Colin?
  - How did you use to spend it?
  - What did he do at Christmas?
  after: '78959650'
- text: Colin carved as if it would be checked. Everyone got precisely the same, and it was stone cold. Catherine's husband has an electric knife. >> It'll be done in two minutes, and nobody will say anything. I shall want to scream.
  prompts:
  - What is it about the carving?
  - Why the carving especially?
  - How did Colin carve?
  after: 4507a4a2
- text: I'm very worried about Catherine. She runs in the dark, before the children are up. I think it's the only place she can pull a face. >> I know what it is, and I've not said a word. I feel I'm watching her from a bus.
  prompts:
  - Are you worried about her?
  - Does that concern you?
  - How do you think she really is?
  after: f472850d
- text: I've never asked her properly. I say, "And you're all well?" which isn't a question. I doubt anybody does, she's so busy asking me. >> I might try it one night. I'd be frightened of her telling me.
  prompts:
  - Have you asked her how she is?
  - Could you ask her about her grief?
  - Does anyone ask Catherine?
  after: f472850d
- text: I was guilty of having been all right without him. Only for a minute, but it showed it could be done. I felt I'd been caught trying on a hat. >> And he can't laugh at anything. It seemed so unfair to him.
  prompts:
  - Guilty of what?
  - What had you done wrong?
  - What's the crime in laughing?
  after: d6394dd1
- text: It is still funny. It's the sherry, he never spilt a drop. Oh dear. I don't feel so bad this time, with Colin having been mentioned. >> Perhaps that's the way to do it. Take him along.
  prompts:
  - You're smiling now.
  - It's still funny.
  - Is it all right to laugh about it here?
  after: 286bfd11
- text: Is it usual? They don't put it in the leaflet. There's a picture of a sunset, and nothing about wanting to ram people with a trolley. >> I'm a little comforted to be an ordinary sort of monster.
  prompts:
  - That's a very natural feeling.
  - Lots of bereaved people feel that envy.
  - It doesn't make you a bad person.
  after: 71b35ae5
- text: We squabbled over exactly that. He wanted plain digestives, and worked out the price per biscuit. I'd give the bungalow to be standing there, being exasperated. >> It's not their happiness I want, it's their nuisance. It makes me ache.
  prompts:
  - What would you give to squabble over biscuits?
  - Did you and Colin squabble like that?
  - What did you two argue about?
  after: 71b35ae5
- text: The kettle worked. It rained all night on the roof, and we lay there like two spoons in a box, and Colin said, "This'll do." >> I thought it was the rehearsal. I'm glad now that I didn't sleep.
  prompts:
  - What was that night like?
  - Tell me about Bala.
  - Did the kettle work?
  after: 02281549
- text: I've not been in the van. It's all packed. He'd put the tins in with the labels facing, and my walking socks are in there. >> It's like a present I can't open. I feel sick whenever the wind lifts the cover.
  prompts:
  - Have you been inside it since?
  - Could you go and sit in it?
  - What's in the van?
  after: 02281549
- text: The route's still on the fridge, under a magnet. Day nineteen says, "Rest. M. to choose." I never did decide what I'd have chosen. >> I look at that line more than the others. It quite finishes me.
  prompts:
  - Do you still have the route?
  - What did you do with it?
  - Where's the itinerary now?
  after: 7f58317a
- text: I was looking forward to the ferry. Colin wanted the standing stones, to see if they were evenly spaced. Mostly I wanted the evenings, with the door open. >> I'd bought us each a folding chair. I feel so cheated.
  prompts:
  - What were you most looking forward to?
  - Which part did you want most?
  - What did he want to see?
  after: 7f58317a
- text: I could try her on a hymn, when there's nobody about. Or get the Italian book down, it's behind the atlases. I'd soon see if she stirred. >> I feel as if I were planning to meet someone off a train.
  prompts:
  - How might you find out?
  - What would she like to do first?
  - Could you give her an airing?
  after: c89af626
- text: Colin married that girl. He used to come and sit at the back when we did the Messiah. He did ask, once or twice, why I'd given it up. >> So it mightn't be leaving him. He might be pleased to see her.
  prompts:
  - Did Colin know that girl?
  - What would he think of her coming back?
  - Would he like her?
  after: c89af626
- text: The last one was the Sunday before. I asked if my hat was too much, and he said, "It's exactly the right amount of too much." >> I've been over it like a sweet wrapper. I'm so glad I was listening.
  prompts:
  - What was the last funny thing he said?
  - Do you remember his last one?
  - Which was your favourite?
  after: 542ab282
- text: Having him stand there was like having a wall to windward. Whatever it was went on, but not straight through me. He never asked what was the matter. >> I generally told him by the time it boiled. I do so miss being waited for.
  prompts:
  - What did that give you?
  - Why did that help?
  - What was it like having him stand there?
  after: 476ae635
- text: It's such bad management. The one time I really need Colin, and he's the cause of it. I keep thinking, wait till he hears what's happened. >> He'd be so sorry for me. I can hardly bear how sorry he'd be.
  prompts:
  - It isn't stupid.
  - That's the cruellest part.
  - The one person who could comfort you is the one who's gone.
  after: be4d4430
- text: I might manage the second half. "Come and miss him with me." It's an invitation, after all, and I've always been able to issue those. >> I should have to be sitting down. My heart's going at the thought.
  prompts:
  - Could you say that to her?
  - What would it take to tell her?
  - Might you say it on the phone?
  after: 87fe88a1
- text: We'd get the slides out, I think, and eat his damsons with our feet up, and say what he was like. And leave the washing-up till morning. >> It sounds the nicest evening I can imagine. Isn't that odd.
  prompts:
  - What would missing him together look like?
  - What would you do?
  - How would that be?
  after: 87fe88a1
- text: I see Colin in the back of Neil's neck. At the funeral I had to walk in front of him. Now I rather look forward to it. >> It's hard on the boy, being stared at from behind. But it's such a comfort.
  prompts:
  - Is it hard that he's so like Colin?
  - Is that a comfort or a pain?
  - Do you see Colin in him?
  after: 245a3a38
- text: I think if I'd decided beforehand, I could. It's being taken by surprise by somebody's kindness. It nails me to the lino. >> If she'd only be a bit unpleasant I could let her in directly.
  prompts:
  - What would help you move?
  - What would it take to reach the door?
  - What holds your feet?
  after: 368c4f87
- text: It does come in, round the edges, with the smell of the soup. I stand there and have it, like someone warming themselves outside a baker's. >> It's what keeps me going, and she's no idea. I ought to tell her.
  prompts:
  - What's it like to feel loved like that?
  - Can you let that in, even through the door?
  - So her love does reach you.
  after: 368c4f87
- text: It's like finding a room I didn't know the house had. I'd thought I came of people who didn't. But half of me comes of one who did. >> I feel I may have been given permission, a long time ago, and mislaid it.
  prompts:
  - What's it like to remember that?
  - How does it feel that somebody did?
  - What does that change?
  after: 02e209e9
- text: I don't expect to need it. I always carry one. It's been the same one since April, and it's still got the creases in. >> I feel it's rather a reproach to me.
  prompts:
  - Do you think you'll need the hanky?
  - You came prepared.
  - Are you expecting to cry?
  after: a72871b1
- text: The World Service is somebody awake. I don't follow it. It's a comfort that it's mid-morning in some places, and people are discussing goats. >> I turn it to about the loudness of a person breathing.
  prompts:
  - Why the World Service?
  - Does the radio help?
  - What do you listen to?
  after: 344a7c03
- text: It does worry me. I've been testing myself on the prime ministers. I couldn't bear Catherine to find the purse, it would go straight in the file. >> I'm frightened it's the beginning of something, and there's no one to say I was always like that.
  prompts:
  - Does that worry you?
  - Are you afraid it's your memory going?
  - Do you think something's wrong?
  after: 825512ab
- text: If I had envelopes, I expect I'd get about six done and then say, "I don't like it at home." That's what they mostly said. >> Well. It seems I didn't need the envelopes. It's perfectly true, I don't.
  prompts:
  - What would you tell, if you had envelopes to stamp?
  - What would come out if I didn't ask anything?
  - Shall I just give you time?
  after: 6e9790ea
- text: I knew because I'd have liked it myself, at that age. Somewhere to be that wasn't the classroom, with a grown-up who was busy but not going anywhere. >> I suppose I made the office I'd wanted. I never thought of that.
  prompts:
  - You knew just what they needed.
  - You were good at that.
  - How did you know not to ask?
  after: 6e9790ea
- text: Nine in ten is better than the buses, and I go out for those. I'd been behaving as though it were a certainty. >> I feel slightly less hemmed in. I shouldn't like to be rushed, however.
  prompts:
  - What does that tell you?
  - Does one in ten change anything?
  - So nine times in ten it wouldn't happen.
  after: 626175fa
- text: I suppose the rest goes to nobody. It's just something that happened to a man's artery. There's no one to hand it in to. >> That's the part I find hard. I've never left anything unclaimed.
  prompts:
  - What would you do with the rest?
  - Where does the other nine tenths go?
  - Can you put the rest down?
  after: c977122e
- text: Colin would forgive a tenth. He allowed a tolerance on everything, he said nothing made by people was ever dead on. I might be within it. >> I should like to be passed and stamped. It makes my eyes sting.
  prompts:
  - Could you forgive yourself the tenth?
  - Would Colin forgive it?
  - Does it need punishing?
  after: c977122e
- text: A cardboard granny stands in the right place and has a pound coin ready. She says "Fancy that" and hasn't heard. The children can tell. >> Joe knocked on me once, more or less. I felt dreadful.
  prompts:
  - What's a cardboard granny?
  - How are you cardboard now?
  - What do you mean by cardboard?
  after: a212244d
- text: A proper granny makes peppermint creams and cheats at snap. I used to dam the stream with them in the valley, with my skirt tucked up. >> I'd like to be wet to the knees again. I do miss her.
  prompts:
  - What would a proper granny do?
  - What did you use to do with them?
  - What would you like to do with the grandchildren?
  after: a212244d
- text: I'd always pictured Colin staying in April while I went on. I suppose he might come too. He was never any trouble on a journey. >> I don't know how it's done. But I'd give it all ten, on those terms.
  prompts:
  - Does getting better mean leaving him?
  - Could you take him with you?
  - Does he have to be left behind?
  after: ff9471b5
- text: I'd be leaving him in that greenhouse, with nobody thinking about him. While I'm miserable, I'm at least within call. >> It feels like going off the ward. I can't do it with a light heart.
  prompts:
  - Where would you be leaving him?
  - What would be left behind?
  - What does leaving him mean?
  after: ff9471b5
- text: It's very bad. It's the worst thing there could have been, and it's happened, and it will have happened every day from now on. >> There. I've not rounded it down. It's a relief to give the true figure.
  prompts:
  - How bad is it?
  - Tell me how bad.
  - You can let it be that bad here.
  after: f84658ab
- text: If I knew there was another end, I could go into the sitting room, and see people, and play our records. I'm avoiding about two thirds of my life, in case. >> It would be like getting the use of the house back.
  prompts:
  - What would that change?
  - What could you do if you knew that?
  - Why would that matter?
  after: 121358f1
- text: I suppose doing without isn't cheap either. It's only that it's taken in small amounts, daily, so one doesn't notice. Like the television licence. >> Colin would have added it up. I'm afraid of what it comes to.
  prompts:
  - What does it cost to keep everyone away?
  - Can you afford the loneliness?
  - Is going without any cheaper?
  after: 9bd90f96
- text: I'm fond of them already, that's the snag. If anything happened to Pauline I'd be no less sorry for having hidden in the hall. I'd be more. >> So I'm paying the premium and not getting the cover. How very stupid.
  prompts:
  - Aren't you fond of people already?
  - Hasn't it already happened, with Pauline and the children?
  - Does staying away make you love them less?
  after: 9bd90f96
- text: I thought I was going soft because I talk to him, and lose things, and once laid his place and then stood waiting for him to wash. >> I'd not have told the doctor for worlds. It's a relief that it's been heard of.
  prompts:
  - What made you think you were going soft?
  - What have you been doing that worried you?
  - What seemed so strange?
  after: 1ce6d837
- text: Colin could be down that garden four hours together. I had a little bell to fetch him, from the school. So his not being in is quite normal, up to a point. >> I still have the bell on the sill. I daren't ring it.
  prompts:
  - Did he spend a lot of time in the garden?
  - Was he often down there?
  - What would he have been doing?
  after: '20926592'
- text: I did rather resent her. She'd only sold him the Radio Times. I felt she'd helped herself to something of mine, and was making it look easy. >> And then I had to comfort her. It still rankles.
  prompts:
  - Did you resent her crying?
  - What was it like watching her weep?
  - How did you feel towards her?
  after: 335bd526
- text: Stopped up is like the sink before it's plunged. It all stands there, quite level, and nothing goes down. Now and then there's a gulp. >> I feel it mostly in my neck. It's very uncomfortable.
  prompts:
  - What does stopped up feel like?
  - Where is it stopped?
  - What's blocking it?
  after: 335bd526
- text: I suppose one can be grateful and decline. I've done it with seconds of trifle. It's only that she's had a man round with a theodolite. >> The more trouble she takes, the less I feel I may refuse. It's like quicksand.
  prompts:
  - Can you be grateful and still say no?
  - Does being wanted mean you have to go?
  - Is it ungrateful to want your own home?
  after: a76c13e9
- text: There was Scotland, and our golden wedding, and Ellie's graduation with Colin asking about the parking. And a bench, eventually, with both of us on it. >> I'd even picked the bench. I keep walking into it all, in the dark.
  prompts:
  - What was in those twenty years?
  - How had you furnished them?
  - What had you planned?
  after: 3674abf8
- text: Those years look like a house after the removal men. The same size, with marks on the wall. I dare say Ellie will still graduate. >> I shall have to find out about the parking myself. It makes me so tired.
  prompts:
  - What's there now, when you look ahead?
  - What do those years look like without him?
  - Is there anything left in them?
  after: 3674abf8
- text: One's supposed to keep busy, and get out, and not make any big decisions. I've answered every card, and had the stone cut. I've been most thorough. >> I thought there'd be some sort of receipt. I feel just as I did in April.
  prompts:
  - What is one supposed to do?
  - What have you done?
  - What were the things you were meant to do?
  after: 1eb2449c
- text: I'd hoped to miss him less, or at any rate more tidily. I thought it would go down a bit each month, like a mortgage. >> It seems to be all interest. I'm very discouraged.
  prompts:
  - What difference were you hoping for?
  - What did you think would change?
  - What did you expect by now?
  after: 1eb2449c
- text: I say, "Pull yourself together," and "Look at the state of you," and "Other people manage." It starts when I put my feet out of bed. >> It's all in a perfectly level voice. I feel quite cowed by breakfast.
  prompts:
  - What do you say to yourself?
  - How do you speak to yourself?
  - What sort of things do you tell yourself?
  after: 260d6f0b
- text: To a dog that had lost its master I'd say, "I know, old girl, I know," and let it lie by the door as long as it liked. >> I shouldn't expect it to be over it by October. Oh dear. That's rather got me.
  prompts:
  - How would you speak to a dog?
  - What would a kinder voice say?
  - How did you talk to your spaniel?
  after: 260d6f0b
- text: There's enough for the whole dresser, I should think. I stood there eyeing the gravy boat. I'd no idea I had such a temper in stock. >> If I started I'd have nothing left to eat off. It really did alarm me.
  prompts:
  - How much more is there?
  - What else is in there?
  - What would happen if it all came out?
  after: d0447f22
- text: I might take the cracked flowerpots down behind the shed. They want breaking up for crocks in any case, so it would count as a job. >> I feel a distinct gleam at the thought.
  prompts:
  - Is there a safe way to let some out?
  - Could you bring some of it here?
  - What could you do with that anger?
  after: d0447f22
- text: I'd like to be put to bed in the afternoon, with a tray, and hear somebody downstairs doing things wrongly in my kitchen. >> We haven't even a downstairs. I long for it so much I could cry.
  prompts:
  - What would being taken care of look like?
  - What would you like someone to do?
  - How would you like to be looked after?
  after: c873b64c
- text: It's shameful because I'm not ill. One could ask, with a leg. But to want it merely because one's sad, at my age, with all one's faculties. >> I'd give it to anyone else like a shot. I know that's inconsistent.
  prompts:
  - What's shameful about that?
  - Why ashamed?
  - Wouldn't anyone want that, after what's happened?
  after: c873b64c
- text: I'll have them both, then. It's like a hot bath on a graze. I don't want to get out. >> I'd thought I should never be happy about him again. It's such a relief.
  prompts:
  - Can you stay with both?
  - Let yourself have that for a moment.
  - There's no need to choose.
  after: b83db7ee
- text: Without the tick the hall's like a held breath. I'd not heard that clock for years, and now I hear it not going from every room. >> I go past on tiptoe. It's as if there'd been another death.
  prompts:
  - What's the house like without the tick?
  - Do you miss the sound?
  - How is it, with the clock stopped?
  after: d0178386
- text: I told it to wait, in April, until I'd done the sandwiches. Then until after the probate. It's been very good, I keep moving its appointment. >> I don't know what I can tell it now. I've run out of reasons, and it frightens me.
  prompts:
  - Who told it to wait?
  - Who's keeping it there?
  - What's it waiting for?
  after: 62560ca8
- text: If I didn't swallow, and let my back go, I think it would simply walk out. I'll try an inch. There. That's as far as I've leaned since Easter. >> My chin's going already. It doesn't take much, does it.
  prompts:
  - What if you didn't swallow?
  - What would happen if you let yourself slump?
  - Could you try the opposite?
  after: 543d3091
- text: I loved being asked. It made my day, to be wanted for something. I never once thought, hasn't she a life of her own. >> I suppose I'm doing them out of that. It hadn't struck me as stingy.
  prompts:
  - How did you feel when people asked you?
  - Did you mind being asked for help?
  - Were they a nuisance to you?
  after: 990b54ca
- text: He'd have said the Harpers' car was a lot of money for a cup holder. And he'd have wanted to know if the new chemist was keeping the scales. >> There, you see, I know exactly. It's not the same as being told, but it's something.
  prompts:
  - What would his views have been?
  - What would Colin have said?
  - What would he make of the new car?
  after: f3b5f2a0
- text: I believe it about sixty per cent, that I'd get up. I can't really see myself letting a blue tit go without. >> It's humbling to be kept alive by peanuts. But I feel safer for it.
  prompts:
  - How much do you believe that?
  - Does that feel possible?
  - How true does that seem?
  after: 8776df0c
- text: I'll keep my hand on it. It's spreading a little, round to the sides. It feels very like having him at my back. >> I daren't move, in case it spills. It's so nice.
  prompts:
  - Can you stay with the warmth?
  - Put your hand there, if you like.
  - Just let it be there.
  after: 80b26289
- text: The man at the bank looked at his shoes, and the curate. I'd only paused. One learns to get it over quickly for them, like taking off a plaster. >> I come away feeling I've been indecent.
  prompts:
  - Who has been embarrassed?
  - When has that happened?
  - Who looked at their shoes?
  after: 5740e4e4
- text: I believe you aren't. You've looked at me the whole time, and not as if it were an effort. I don't know what you're made of. >> I feel I might put my full weight down.
  prompts:
  - I'm not embarrassed.
  - I'm not wishing you gone.
  - I want to hear it.
  after: 5740e4e4
- text: He proposed eighteen months later, on the Long Mynd. He said he'd been into it thoroughly and couldn't find anything against. I said nor could I. >> Then he dropped the flask, his hands shook so. I was never so happy.
  prompts:
  - When did you know you'd marry him?
  - How did he propose?
  - What happened next?
  after: ffa6d748
- text: It's been like getting the other rooms back. I'd been living in that one afternoon. I'd forgotten he was funny, and had knees. >> I feel I've been visiting him, instead of his grave.
  prompts:
  - What was it like to have the rest of him?
  - How does it feel, remembering the whole of him?
  - What came back?
  after: bd2f1269
- text: If I'd wobbled you'd have had to do something about it, and we'd hardly been introduced. And I mightn't have been able to get back on. >> It's like a bicycle. I'm only steady so long as I keep going.
  prompts:
  - What would a wobble have meant?
  - Why did you have to be composed?
  - What if you had wobbled?
  after: fad71ddf
- text: I had prepared something for today, about the garden. We seem to have left it some way back. I've no idea what I'm going to say next. >> It's most unsettling. I do feel I'm here, at least.
  prompts:
  - Have you rehearsed today?
  - Is this prepared too?
  - Are you off the script now?
  after: fad71ddf
- text: I suppose I carry a good deal that isn't in the file. I square things up on tables. I say "Well, now." I can't pass a petrol pump without reading the seal. >> I'd not counted those. It's a comfort that they can't be put down.
  prompts:
  - What else of his do you carry?
  - Is the file really all you have of him?
  - What do you have that isn't paper?
  after: d8518231
- text: Nobody ever came to the coal house. Though there was a clean sack on the floor one day, that hadn't been before. I've only just thought who must have put it there. >> Oh. She knew, then. That's quite undone me.
  prompts:
  - Did anyone ever find you there?
  - Did your mother know?
  - Were you always alone in the coal house?
  after: fcd862be
- text: I suppose the greenhouse is my coal house now. It's a good deal less private, being glass. Only I don't cry in it, I just go and stand. >> I seem to have kept the going and lost the crying. That's a poor exchange.
  prompts:
  - Where's your coal house now?
  - Do you have somewhere like that today?
  - Where do you go with it now?
  after: fcd862be
- text: It came with a seed packet and the gas bill. It was so thin. I'd expected Colin to take up more pages than that. >> I had my thumb under the flap, and my legs went. It's been in the bag since.
  prompts:
  - What happened when it came?
  - What made you lose your nerve?
  - What was it like, seeing the envelope?
  after: 22a20e26
- text: I think I do still want to know. It's the only part of his life I wasn't told about. I don't like there being a bit of him I've not had. >> But I want it to be bearable, and one can't order that.
  prompts:
  - Do you still want to know?
  - Do you have to know everything?
  - Would knowing help?
  after: 22a20e26
- text: They're forty-one and thirty-eight, I suppose. Catherine makes people redundant. I do still tend to think of them as needing their meat cut up. >> They might prefer a mother in pieces to one under glass. I hadn't considered it.
  prompts:
  - Do they need protecting?
  - They're adults now. Could they bear it?
  - What would they want?
  after: '25108650'
- text: It's just what Mother did for me, and I thought she didn't care. I'd have given anything to see her come apart a little. >> Oh dear. I do hope they don't think that. It makes me go cold.
  prompts:
  - Is that what your mother did for you?
  - How did it feel when you were protected that way?
  - Did it help you, not seeing her grieve?
  after: '25108650'
- text: She's let herself go, that's what's shameful. There's egg on that cardigan, or there would be if she ate eggs. I used to be sorry for women like her. >> I suppose they'd all lost somebody. I never thought to wonder.
  prompts:
  - What's shameful about her?
  - What has she done wrong?
  - Why mustn't she be seen?
  after: cea31ae7
- text: Colin wouldn't be ashamed of her. He'd take her by the elbow and say, "Was it the scissors?" And stay till she remembered. >> He liked me in old cardigans. I could be a bit nicer to her, for his sake.
  prompts:
  - What would Colin make of her?
  - How would he treat her?
  - Would he be ashamed of her?
  after: cea31ae7
- text: Thank you. That's all I wanted, for it to be known about. It's like telling someone where the stopcock is. >> I feel a good deal safer, and nothing's been touched.
  prompts:
  - Then I'll just know.
  - I won't do anything with it.
  - We can leave it closed.
  after: 4ce26a8f
- text: I'll put a note in the peanut bin. I can't get at the scoop without seeing it, and I've never missed the birds. >> It'll be like getting my orders from Colin. I rather like that.
  prompts:
  - How will you remember?
  - What will remind you?
  - How can you make sure it happens?
  after: 4bd93a66
- text: It was like being ticked off on a list, in the nicest way. He'd see me, and his shoulders would settle, and then he could attend to the room. >> I never looked up, half the time. I just felt it land.
  prompts:
  - What was it like to be looked for?
  - How did it feel when he found you?
  - What did that glance mean?
  after: eb0fbbed
- text: I did have it, didn't I. The ducking and all. I'd been so afraid it had gone, and it was only waiting to be asked for. >> I feel as if he'd just been through. It's a great relief.
  prompts:
  - You remember it very clearly.
  - You haven't forgotten.
  - That was so vivid.
  after: eb0fbbed
- text: I still look for him, in any room. I look at about six foot one, over people's heads. There's generally a clock there, or a fire notice. >> I must seem very haughty. I'm only bereft.
  prompts:
  - Do you still look for him?
  - Do you glance round for Colin?
  - Who do you look for now?
  after: c5198e89
- text: I suppose Pauline's looking for me, through the letter box. And Catherine, down the telephone. It's I who keep getting behind things. >> I only want to be found by the one. That's hard on them.
  prompts:
  - Does Pauline look for you?
  - Isn't anyone looking for you?
  - What about your daughter?
  after: c5198e89
- text: I thought you might not, as I'm a grey-haired woman in a cardigan, and you must get a lot of those. I was always placed by who I was with. >> Without Colin I feel I've lost my label. It was nice to be read without it.
  prompts:
  - Why wouldn't I remember you?
  - Did you think you were forgettable?
  - Do you expect to be forgotten?
  after: 6139ecfe
- text: I don't like to get up. I lie still from habit, so as not to wake him. I've been six months not disturbing an empty bed. >> I suppose I could have the light on and eat biscuits. It seems so heartless.
  prompts:
  - Could you get up and make a drink instead?
  - Have you tried not lying there?
  - What if you put the light on?
  after: 1900cdd7
- text: The note said that I was much improved and needn't trouble you further. It was on the good paper. I'd got as far as the stamp. >> It was quite untrue. I'm rather appalled at how nicely I'd have gone.
  prompts:
  - What did the note say?
  - What had you written?
  - What were you going to tell me?
  after: c6d17d2b
- text: I believe I would tell you, another time. I might need to go round the houses first. But I know now that it doesn't bring the roof in. >> It's a new accomplishment. I feel rather proud of it.
  prompts:
  - Would you tell me if I got something wrong again?
  - Can you say if it happens another time?
  - I'd want to know.
  after: c6d17d2b
- text: I suppose it's for me to go first, being the eldest. They're both waiting to see how it's done. I've been showing them the wrong thing. >> If I said "I'm wretched," I believe they'd be thankful. It frightens me, all the same.
  prompts:
  - Could you all be wretched together?
  - What if one of you said so?
  - Who will go first?
  after: 62bac0af
- text: If I don't manage it I shall try to say "Not tonight, then," and leave it at that. As one would with a child and a diving board. >> They always went in the end, if nobody shouted. I feel easier for remembering that.
  prompts:
  - How will you be kind to yourself if you don't manage it?
  - What will you say to yourself?
  - It's all right if it takes a few tries.
  after: eb92eae8
- text: It does make sense. I never once felt like doing the dinner money, and I was always glad when it balanced. I'd just thought pleasure was different. >> It's a relief not to have to want anything yet.
  prompts:
  - Does that make sense to you?
  - What do you think of that idea?
  - Could you act before you feel like it?
  after: c71fb23c
- text: The alternative is letting people see me, and minding in front of them. Opening the door with my face as it comes. >> It's nothing, written down. I'd sooner go up in a balloon.
  prompts:
  - What's the alternative?
  - What would take nerve?
  - What would you have to do?
  after: 927f97d2
- text: I'd want Catherine to sit down and have a good cry and a proper dinner. I'd want her to tell somebody. I can hear how that sounds. >> I suppose I shall have to demonstrate. It's the only way she ever learnt anything.
  prompts:
  - What would you want for her?
  - What would you tell Catherine?
  - What do you wish she'd do?
  after: 5ac060f9
- text: Getting the use of a day would be going out of the gate for something besides milk. Up the valley, with a sandwich, and coming home muddy. >> He'd like to see mud on me. I feel almost inclined.
  prompts:
  - What would getting the use of a day look like?
  - How would you spend one?
  - What would he like to see you do?
  after: 1049f7e7
- text: I'd like her to say, "So did I, Mum." And then for neither of us to do anything about it for as long as the call lasts. >> It's very little. I want it more than I can say.
  prompts:
  - What would you like her to do?
  - What response are you hoping for?
  - What would be the best thing she could say?
  after: 4c7f73b3
- text: The other fifty is that she goes quiet, and sits down on her stairs, and tells me something true back. She used to, at about fourteen. >> I'd like that so much that I daren't put it higher.
  prompts:
  - What's the other fifty?
  - What else might she do?
  - And if she doesn't?
  after: bd7f6b9a
- text: If she starts arranging I shall say, "Catherine, put the pencil down." She always did as she was told, in that voice. >> I'd forgotten I had it. I feel a little less at her mercy.
  prompts:
  - What will you do if she does start arranging?
  - How could you respond?
  - Could you tell her to stop?
  after: bd7f6b9a
- text: It's like finding I've been wearing Mother's coat for six months without noticing. It fits, that's the horrid part. >> But I know what it's like to be the child. I needn't go on with it.
  prompts:
  - What's it like to see that?
  - How does it feel, noticing it's the same?
  - What does that stir up?
  after: 5a61b914
- text: In words it would be, "I did not agree to this, and I want it noted." I suppose I could say that, and then have my tea. >> It's been noted now, hasn't it. I do feel very slightly peckish.
  prompts:
  - Is there another way to protest?
  - Could you say it in words instead?
  - What would the protest say?
  after: 4cf0e1e1
- text: I might find a stranger easier, as they're up anyway. I'd thought those lines were for worse cases. You could write the number down, and I'll put it by the telephone. >> I don't say I'll use it. It would be company on the pad.
  prompts:
  - What about a helpline?
  - Could you ring Cruse or the Samaritans?
  - Would a stranger be easier to call?
  after: 579255b2
- text: If I'm tempted in the night I shall tell it that it has an appointment. It's in the bag, and the bag's in the hall, and the hall's cold. >> I think I'll rest better, now it's somebody else's business too.
  prompts:
  - What if you're tempted to open it at night?
  - What will you do if it gets too much?
  - Will you be all right having it there?
  after: 605a214e
- text: I shall say, "Colin couldn't abide cauliflower," as I put it on the table. That gets it over before the grace. >> Pauline will take it from there. I feel nervous, and a bit hungry.
  prompts:
  - What will you say about Colin?
  - How will you bring him up?
  - When will you say his name?
  after: e2f28c75
- text: I'd say eight out of ten. Once there's a cauliflower in the house I shall have to go through with it. They don't keep. >> It's a long while since I had a deadline. It's rather bracing.
  prompts:
  - How confident do you feel?
  - Will you do it, do you think?
  - Out of ten?
  after: e2f28c75
- text: It worked, in that nobody ever had to do anything for her. She had eleven people at her funeral, and they all said how well she'd kept the step. >> I don't believe she was happy for fifty years. It chills me.
  prompts:
  - Did it work for her?
  - Was she happy, living like that?
  - What did it cost her?
  after: 535e7479
- text: It was Mother's mouth that went thin. It would go in like a purse being shut, and one knew to stop. I've been looking for it on people ever since. >> It's hardly fair on you. Yours is quite a different shape.
  prompts:
  - Whose mouth went thin?
  - Who used to look at you like that?
  - Who are you expecting me to be?
  after: bed35949
- text: You didn't push. The lid was rattling as it was. I'd sooner it came off in here than in the post office. >> I feel a bit steamy, that's all. It'll settle.
  prompts:
  - Are you sorry the lid came off?
  - Was it too much?
  - Did I push too hard?
  after: 612adeec
- text: I shall say, "Are you doing anything Friday?" as if I'd seen her last week. If I begin on apologies we'll be there all morning. >> She'll let me get away with it. I'm very lucky in her.
  prompts:
  - What will you say to her?
  - How will you put it?
  - What words will you use?
  after: 602a08fd
- text: If Pauline can't do Friday I must ask for another day then and there. Otherwise I'll take it as a sign, and be so relieved. >> She'd cancel her own operation, though. I'm not really afraid of that.
  prompts:
  - What if she's busy?
  - What if she can't come Friday?
  - What if she says no?
  after: 602a08fd
- text: He'd give the number, and where they'd been apprehended. He didn't kill them, he took them up the lane in a bucket. I'm sure it was the same ones every day. >> I never thought I should pine for a slug. I do, at four o'clock.
  prompts:
  - What would he say about the slugs?
  - What was the slug report?
  - Tell me how that went.
  after: 492833bc
- text: I still take the Star. I say, "Listen to this," and then I have to decide whether to go on. I generally do, rather quietly. >> It seems rude to leave off in the middle. I feel so silly, after.
  prompts:
  - Do you still get the paper?
  - Do you still read bits out?
  - What happens when you find a good bit now?
  after: 492833bc
- text: Without a list I'd wake up to the whole day at once, with no handles on it. I tried it one Sunday, and was still sitting on the bed at ten. >> It frightened me badly. I'd sooner iron dusters.
  prompts:
  - What would a day without a list be like?
  - What if you didn't write one?
  - What's the list protecting you from?
  after: 655f07e1
- text: There's nothing nice on the list. It hadn't occurred to me that one could. I suppose I might put "Sit", and then I'd have to, so as to cross it off. >> It's a low trick to play on oneself. I believe it would work.
  prompts:
  - Is there anything nice on the list?
  - Could you put something for yourself on it?
  - Does it ever include a treat?
  after: 655f07e1
- text: I'd been calling it being tired, or the weather, or a touch of something. It's a relief to say it's missing Colin. It's nobody else's complaint. >> And it's rather an honourable thing to have.
  prompts:
  - What had you been calling it?
  - What did you call it before?
  - Why is naming it a relief?
  after: 86ad52e7
- text: His point would be that I'd miss him. I used to say I'd get on very well by myself, when he was under my feet. It was only a thing one says. >> I'd like to tell him that I quite see it now. I'm so sorry I ever said it.
  prompts:
  - What point would he have made?
  - What has his going shown you?
  - What do you mean, made his point?
  after: ff930c60
- text: I don't suppose I need do the rest by myself. There's a good deal left. Pauline's been offering since April, and I've been thanking her. >> It would be shocking manners. I feel I might enjoy them.
  prompts:
  - Do you have to go on doing it by yourself?
  - Could you let someone in now?
  - Who could share it with you?
  after: 1f7f1aad
- text: Bad manners would have been ringing someone at three in the morning and saying, "Come." Or lying down in the aisle at the funeral. I did consider it. >> I think Colin deserved somebody to lie down in the aisle. I'm sorry it wasn't me.
  prompts:
  - What would bad manners look like?
  - What if you'd been less polite?
  - What would you have done without the manners?
  after: 1f7f1aad
- text: I thought loneliness was for people who hadn't made an effort. Old men in bedsits. I used to take them a mince pie and feel I'd dealt with it. >> I'd like to go back and stay longer. I'd no idea.
  prompts:
  - Which other people?
  - Who did you think got lonely?
  - Why not you?
  after: '89211644'
- text: It's worst at dusk, when other people's kitchens light up. One can see them going to and fro, getting in each other's way. >> I stand there with my own light off, like a burglar. It's very bleak.
  prompts:
  - When is the loneliness worst?
  - When do you feel it most?
  - Are there particular times?
  after: '89211644'
- text: The weight's been there since about July. It lifts a little when I'm with the birds, and it's put back while I'm taking my boots off. >> I've got so used to it that I lean forward to allow for it.
  prompts:
  - Who left the iron there?
  - How long has the weight been there?
  - Does it ever lift?
  after: 6cce6611
- text: I think I'd like the reading back most. I used to be able to go somewhere else for an hour without putting my coat on. >> I'm very tired of my own company, and that kitchen.
  prompts:
  - Which would you most like back?
  - What do you miss most of those?
  - Where could you start?
  after: 8503e10c
- text: I brace because every thought of him has the end tied to it, like a tin can. I start on something nice, and hear it coming along behind. >> So I've mostly stopped starting. It's such a waste of him.
  prompts:
  - What are you bracing against?
  - What happens when you think of him?
  - Why do you have to brace?
  after: 32a989c0
- text: He always washed at the kitchen sink, up to the elbows, like a surgeon, and in my way. Then he'd use the tea towel, and I'd speak to him. >> I'd hand him the tea towel now. He could have the tablecloth.
  prompts:
  - Why washing his hands?
  - Tell me about him washing his hands.
  - That's such an ordinary thing to want.
  after: 32a989c0
- text: Oh. That's very sly of you. Well, he was six foot one, and he had a cowlick, and he couldn't pass a barometer. How long have we got? >> I've been wanting to be asked for six months. I feel quite flustered with pleasure.
  prompts:
  - Then sit down, never mind the cupboards, and tell me all about him.
  - I'd like to say that to you.
  - Tell me all about him.
  after: f0fb4131
- text: It's like being the last one in a building after it's been locked. Everything's where it was, and it's all stopped. I sometimes cough, to make sure. >> It's a good deal more than a bit quiet. I'm frightened in it, some evenings.
  prompts:
  - What is it like in that house?
  - Will you tell me?
  - What's it really like?
  after: 7fedf6cf
- text: Colin liked it at eighteen and I liked twenty. We each altered it on the way past, and never spoke of it. I could have it at what I like now. >> It's at eighteen. I'm perished, and I can't bring myself to win.
  prompts:
  - Who won, about the thermostat?
  - What's the thermostat set to now?
  - Tell me about the bickering.
  after: 52d6935c
- text: It hasn't sunk in. It's lying on the top, like rain on a hard lawn. I know it, I can tell it to the bank, but I'm surprised every morning. >> I keep wanting to say, "There's been some mistake." I feel so affronted.
  prompts:
  - Does it still not feel real?
  - Are you still in shock?
  - Has it sunk in?
  after: b8a5ae0f
- text: I should like to hit back, but there's nobody there. One can't write to anyone. I've been quite short with God, at the eight o'clock. >> I say the responses in a marked manner. It doesn't relieve me much.
  prompts:
  - Are you angry about it?
  - Who slapped you?
  - Do you want to hit back?
  after: b8a5ae0f
- text: I'd have liked a fortnight. Not for him to suffer, only to be in bed, and me bringing things. I'd have been so good at it. >> It's selfish, for he'd have hated it. I feel done out of my turn.
  prompts:
  - Would you have wanted him to be ill first?
  - Would warning have been better?
  - Would you really swap?
  after: 597499e2
- text: What I wished for was a teacake and nobody saying "Are you nearly ready?" I never wished him further off than the greenhouse. >> It's a long way from that to the other. It's only that they happened at once.
  prompts:
  - Did you wish him dead, or wish for an afternoon?
  - What did you actually wish for?
  - Is wanting an hour the same as wanting him gone?
  after: 605ad90a
- text: I'd wished for an hour to myself hundreds of times, and he always lived. I had a little boy once who thought he'd killed his gran by not eating his beans. >> I was so gentle with him. I told him nobody's that powerful.
  prompts:
  - Do thoughts make things happen?
  - Had you ever wished for time alone before?
  - What would you tell a child who thought that?
  after: 605ad90a
- text: I suppose Colin didn't marry me to be monitored. He never seemed to want me for anything, particularly. It was I who thought I should be earning my keep. >> I can't think what else I offered. He did seem satisfied.
  prompts:
  - Is noticing really all you were good for?
  - Is that all Colin valued in you?
  - What else were you to him?
  after: 3832023c
- text: '"Let" isn''t quite accurate, I grant you. One can''t let a thing one doesn''t know about. Colin would have queried it. >> But "he died and I was out" has nobody in it. I can''t bear it to be so bare.'
  prompts:
  - Did you let him, or did it happen?
  - You didn't choose to be away.
  - '"Let" suggests you knew.'
  after: 3832023c
- text: I think I've been serving it already. Crackers, and no visitors, and the same day over again every night. Nobody told me how long it was for. >> I hadn't seen that's what it was. I'm so tired of it.
  prompts:
  - What sentence do you expect?
  - What do you think should happen to you now?
  - What's the punishment?
  after: ef2f4643
- text: You're not much of a desk sergeant. I'd braced myself to have it taken down. You just look sorry, and not as if I'd done anything. >> I don't agree with you. But it's very restful to sit near someone who thinks so.
  prompts:
  - I'm not going to arrest you.
  - I don't hear a crime.
  - I hear someone who loved him.
  after: ef2f4643
- text: I've said it so often that it's worn smooth, like a step. I could do it while counting change. It hasn't much to do with what happened. >> I feel nothing at all when I say it. That comes later, at home.
  prompts:
  - You say it very steadily.
  - That sounds well rehearsed.
  - How is it to tell me that?
  after: 25c3d72b
- text: Colin seemed perfectly well. He'd had his check-up in January and been told he had the blood pressure of a curate. He was rather smug about it. >> It makes me feel nothing's to be trusted. Not even a printout.
  prompts:
  - So there was nothing to see.
  - Nobody could have expected it.
  - He seemed perfectly well.
  after: f3e0deb7
- text: I was with him. There were skylarks, and he got to the top first and stood holding the gate. He said we must do it more often. >> I said, "We do it every week." I'm glad it was fine.
  prompts:
  - Were you with him on that walk?
  - What was that last walk like?
  - Do you remember that day on the hill?
  after: f3e0deb7
- text: The slippers are mostly a comfort. They look so unconcerned. It's the things that were in the middle of something that stab, like the library book. >> I go round them rather as one does a garden with nettles in.
  prompts:
  - Which things comfort you?
  - When is it a comfort?
  - What helps most?
  after: 53bba9f7
- text: The razor's on the basin, with some of his whiskers still in it. I clean all round. I've never been so careful of anything so unhygienic. >> They grew on him, you see. I can't rinse them away.
  prompts:
  - What about the razor?
  - Is his razor still in the bathroom?
  - What's it like seeing his razor?
  after: f22db50b
- text: I haven't sat in it. I'm a different shape, and I'd spoil the dent. I did once kneel down and put my head on the seat. >> I've not told anyone that. I stayed until my knee went.
  prompts:
  - Have you ever sat in it?
  - Could you sit in his chair?
  - What would happen if you did?
  after: 6cfb09ad
- text: I did tell him. I took the first ripe one in and held it up to his photograph. I said, "Look what we've done." >> He went on not quite smiling. I was so proud, and so lonely.
  prompts:
  - Did you tell him anyway?
  - Did you show Colin?
  - What would he have said?
  after: d373f8d0
- text: There were Ailsa Craig, and Gardener's Delight, and some little yellow ones. I learnt to pinch out. One goes quite green to the wrist. >> It's kind of you to ask. I could go on for some time, I've had nobody to bore.
  prompts:
  - I'm interested. Tell me about them.
  - What kinds did you grow?
  - I'd like to hear about the tomatoes.
  after: d373f8d0
- text: I left them on steps so as not to be thanked. I went round at seven in the morning. They all knew whose they were, he'd done it every year. >> I suppose it was like getting them from him. I liked to think of that.
  prompts:
  - Why leave them on steps?
  - Didn't you want to knock?
  - Did people know who they were from?
  after: 27264e60
- text: That "we" has me in it. He's still speaking for us both, in the hall, as calm as you like. There's one place where we're only out. >> I'd like to climb in there with him.
  prompts:
  - What's it like to hear him say "we"?
  - That word, we.
  - What does the "we" do to you?
  after: 58a5102b
- text: I shall never change it. Catherine says it gives people a turn. I notice she sometimes rings when she knows I'm at church. >> I've only just thought why. Oh, the poor child.
  prompts:
  - Will you keep the message?
  - Has anyone asked you to change it?
  - Do other people hear it when they ring?
  after: 58a5102b
- text: I had Father nine years, and was asleep for a good deal of them. I had Colin forty-six. I suppose he's been put in rather deeper. >> And nobody's forbidding me to mention him. That does make a difference.
  prompts:
  - Is it the same, though?
  - You were nine then. Is this different?
  - How long did you have Colin, compared with your father?
  after: 27197a6d
- text: I can't always get his walk. And I've lost what he used to say when he sneezed. It was something silly, and I heard it every day. >> I lie there trying things. It makes me quite frantic.
  prompts:
  - Which bits are slipping?
  - What have you lost of Colin?
  - What can't you remember?
  after: 27197a6d
- text: There's no photograph that I know of. Peter might have something, he had Mother's bureau. I've never liked to ask. >> I could, I suppose. It makes my heart bump to think there might be one.
  prompts:
  - Is there no photograph of your father?
  - Did nothing survive?
  - Has your brother anything?
  after: 27197a6d
- text: One puts a thing in a drawer when it's too good to throw out and one's no further use for it. Like a christening spoon. >> I'm not finished with. At least, I don't think I am.
  prompts:
  - Put away like what?
  - What goes in a drawer?
  - What does the drawer mean to you?
  after: 9b4e33fa
- text: I can see that it gave her a fright. She'd never known that fridge without a pie in it. She stood with the door open until it beeped. >> I suppose it was the first true thing she'd been told. I feel sorry it had to be a lemon.
  prompts:
  - Can you understand why she was worried?
  - Was she right to be concerned?
  - What do you think she felt?
  after: 62af5a8c
- text: I should like there to be a precedent, for Ellie's sake. Somebody has to be the first case. I'd only hoped it needn't be me. >> I was always better at following procedure. It makes me feel rather a pioneer, and sick.
  prompts:
  - Could you set the precedent?
  - Somebody has to be first.
  - Would you like it to be different in your family?
  after: c37d54eb
- text: For that moment I did expect him. He always dropped me at the door and came in five minutes later, saying where he'd put it. I'd ordered his half of bitter, in my head. >> Then I saw all their faces. It was like missing a step.
  prompts:
  - For a moment he was still coming.
  - Did you really expect him?
  - You forgot he'd died.
  after: b6885220
- text: If I'd said it, there'd have been a dreadful hush. Or Pauline might have said, "He always did take ages." And we'd all have cried, and had the chair back. >> That might have been the better lunch. I hadn't thought of it.
  prompts:
  - What if you had said it?
  - What would have happened?
  - How would they have reacted?
  after: b6885220
- text: I know he didn't choose it. But he's gone off somewhere I've never been, without a word, and left me to tell people. That's jilting, whatever the coroner calls it. >> I'd even bought the outfit. It was a cagoule, but still.
  prompts:
  - Did he choose to go?
  - Does it feel as if he did it on purpose?
  - Why jilted?
  after: e1aedc64
- text: I suppose somebody's been talking to you. She seems to have opinions. I'd taken her for the caretaker. >> It's odd to think she might be the tenant. I feel a little curious, and very unsure.
  prompts:
  - Who's been sitting here talking to me?
  - I see a whole person.
  - Who's doing the clearing up?
  after: 2e9905d1
- text: Ken will miss him most. They walked at the back together for five years, and I don't believe they exchanged fifty words. He's taken to doing my hedge. >> It doesn't need doing. Oh, poor Ken. I never thought.
  prompts:
  - Who might miss him most?
  - What have they lost?
  - What was Colin to them?
  after: 2c0b7f4b
- text: I expect they're waiting for me. It's the widow's place to open the bowling. I could say, "Colin would have had us back by now," when they're lost. >> They'd be so thankful. I might even enjoy it.
  prompts:
  - Could you give them permission to talk about him?
  - What if you mentioned Colin first?
  - Might they be waiting for you?
  after: 2c0b7f4b
- text: I was brought up that an hour should have something to show for it. Mother would ask what I'd been doing, and I'd have to say, sitting. >> I did give other people hours, and never grudged them. It's only my own that seem dear.
  prompts:
  - Why shouldn't you have an hour?
  - What's wrong with time for yourself?
  - Who says it's self-indulgent?
  after: 24daab85
- text: I suppose it mightn't need to do anything. One doesn't visit the sick to cure them. It's only that I've never been the one in the bed. >> I'll try to lie still and be visited. It goes against the grain.
  prompts:
  - Does something have to be done for it to help?
  - Might it help just to be heard?
  - What if we don't try to fix anything?
  after: 24daab85
- text: Everybody's face falls. I'll be starting a perfectly funny story, and as soon as I say his name they put on their funeral expression, and I can't get to the joke. >> He'd hate to be such a damper. I feel I've to smuggle him in.
  prompts:
  - What happens when faces fall?
  - What's it like when people look like that?
  - Whose face falls?
  after: 53176d45
- text: I'd like the grandchildren in them, and some hills. Beyond that it's like being asked to order from a menu with no English on it. >> I'd always just had what Colin was having. I feel very ignorant.
  prompts:
  - What would you like to go in them?
  - Is there one thing you'd want?
  - What might you put in?
  after: 5dfcb19a
- text: It's a relief not to have to do the whole twenty. I could probably picture as far as Thursday week. >> That's about the length of my headlights. I suppose one can get home on that.
  prompts:
  - You don't need to picture it yet.
  - Could we just think about this winter?
  - Twenty years is a lot to look at.
  after: 5dfcb19a
- text: I suppose in May I was still under the anaesthetic. I had all those letters, and people kept coming with flans. I wasn't better, I just hadn't been told. >> So this may be coming round. It's not nice, but it's not going backwards.
  prompts:
  - Could being worse mean the shock is wearing off?
  - Might it be normal to feel it more now?
  - Why do you think it's harder now?
  after: 1804bf71
- text: The lesson was that when somebody dies, you go quiet and make yourself useful, and they're never mentioned again. I got full marks. >> Nobody said there was any other syllabus. I feel rather cheated.
  prompts:
  - What was the lesson?
  - What did you learn, at nine?
  - What did it teach you?
  after: 1684e94f
- text: I'd teach that you may talk about them as much as you like, and cry at meals, and keep the coat. And that somebody will come and find you. >> I'd like Ellie to have that. I suppose I'd better learn it first.
  prompts:
  - What would the right lesson be?
  - What would you teach instead?
  - What would you want your granddaughter to learn?
  after: 1684e94f
- text: An honest notice would say, "Mrs Corfield is not herself, and would be glad of callers. Please knock twice and take no notice of what she says." >> I could laminate it. It's rather a relief even to draft it.
  prompts:
  - What would an honest notice say?
  - If you rewrote the notice, what would it be?
  - What do you wish they knew?
  after: 26dbb053
- text: I don't suppose it is a thing for mending. It's more like having had something off. One can only be shown how to get about. >> I'd sooner have that than be told I'll be as good as new.
  prompts:
  - So it isn't something to be mended.
  - Grief isn't an illness.
  - You're not broken, you're bereaved.
  after: 6a8e9b5a
- text: Then I shan't. It's the first time I've left a room without apologising for something since about 1970. >> I feel as though I'd gone out without my gloves, and found it was quite mild.
  prompts:
  - Please don't apologise.
  - You've nothing to be sorry for.
  - I'm glad you said it all.
  after: 225be43e
- text: I didn't cancel because I couldn't think of a reason that was true, and I didn't like to start you off on the chiropodist. >> And I think I wanted somebody to ask me again. I'm rather glad I came.
  prompts:
  - What stopped you cancelling?
  - What made you come after all?
  - Why did you put the phone down?
  after: 8f6580a1
- text: The sick feeling's gone off a little, now I'm sitting down. It's like the dentist, the stairs are the worst part. >> I'm still holding my handbag rather tightly, I notice.
  prompts:
  - How do you feel now you're here?
  - Is the sick feeling still there?
  - Has it eased?
  after: 8f6580a1
- text: I might sit alongside it, I suppose, instead of opposite. As we did in the car. Then I shouldn't see that he wasn't in it. >> We were always at our best side by side. I could try that.
  prompts:
  - Could you sit somewhere else in the room?
  - What if you sat beside it instead?
  - Is there a way to be in there?
  after: 82441dac
- text: I miss the lamp, and the good fire, and having my feet up. We'd sit a whole evening and only say "Listen to this." >> The kitchen chairs are very hard. I've been sitting on one since April.
  prompts:
  - What do you miss about the sitting room?
  - What were evenings like in there?
  - What did you do in there together?
  after: 82441dac
- text: I don't suppose Pauline would need it. She'd be somebody enough for the two of us. I could just be in the room, like the cat. >> I hadn't thought of having her on those terms. It sounds almost restful.
  prompts:
  - Would Pauline need you to be somebody?
  - Could you be nobody with her?
  - What if she came and you didn't put on a face?
  after: a9ca481e
- text: She's waiting to be told, I think. Properly, by somebody sitting down. And then to be asked if she'd like to say anything. >> She's had her hand up for a very long time. It breaks my heart.
  prompts:
  - What is she waiting for?
  - Who is she waiting for?
  - What does she need?
  after: e219d4e2
- text: I'd say, "Your dad's died, my love. It was nobody's fault, and he didn't want to leave you. You can take your coat off." >> Oh dear. She's been in that coat all this time. I can hardly see.
  prompts:
  - Could you tell her now?
  - What would you say to her?
  - Would you like to speak to her?
  after: e219d4e2
- text: I say, "He's dead, Margaret," quite briskly, as one would say, "It's Tuesday." I've never found a nice way of putting it. >> I'd break it more gently to anyone else. It winds me every time.
  prompts:
  - How do you tell yourself?
  - What words do you use?
  - What do you say?
  after: 4ba6ffc4
- text: I have to be told five or six times a day. It was twenty, in the spring. I ought to be glad it's fewer. >> But each one means I'd had him back for a second. I'm sorry to be learning.
  prompts:
  - How often does that happen?
  - Is it every day?
  - How many times do you have to be told?
  after: 4ba6ffc4
- text: Underneath, it's the sound of nobody about to say anything. Our old quiet had a remark in it somewhere, on its way. This one's got nothing coming. >> No amount of Gardeners' Question Time will cover it. It makes me feel quite hollow.
  prompts:
  - What's it like underneath?
  - What does the quiet sound like?
  - Can you describe it?
  after: 0319be31
- text: I turned it off once, in August, to see. I lasted about as long as one can hold one's breath. Then I did the hoovering. >> It was like being looked at. I've not tried since.
  prompts:
  - Do you ever turn it off?
  - What happens if you just listen to the quiet?
  - Could you sit without the wireless?
  after: 0319be31
- text: I do his birds, and keep his stone tidy. It's not much of a day's work, after a husband. I'd like something with a bit more to it. >> I suppose talking about him is something. I hadn't thought of it as a job.
  prompts:
  - Is there anything else you could do for him?
  - What else would feel like caring for Colin?
  - How else might you look after him?
  after: d61fd1ad
- text: The last one was to the people who do driving licences. One has to send it back. It had his photograph on, looking as if he'd been arrested. >> I held it in the slot for ages. I felt I was posting him.
  prompts:
  - What was the last one?
  - What were you posting?
  - Who was it to?
  after: 0dde1b97
- text: I stood there because I didn't know where to go next. I read the collection times. In the end I waited for the van, and watched it go. >> I very nearly waved. I went home quite empty.
  prompts:
  - What were you feeling at the box?
  - What kept you standing there?
  - What did you do afterwards?
  after: 0dde1b97
- text: If they knew about the crackers, there'd be a rota by the weekend. I should be swimming in shepherd's pie, and have to be seen eating it. >> I'd hate it. And I do think about the shepherd's pie.
  prompts:
  - What would happen if they knew?
  - Would you like them to know?
  - What do you think they'd do?
  after: 1d2c6262
- text: It works in the way that holding one's breath works. I get to bedtime. But my hands are raw, and I've worn the pattern off a tray. >> And it's all still there in the morning, perfectly fresh. I'm so tired.
  prompts:
  - Does it work?
  - Does keeping busy help?
  - What does it cost you?
  after: 5b831120
- text: In unallotted time I might notice that this is it. That I'm not waiting for anything, and it's simply how things are now. >> I've kept about five minutes ahead of that since April. I can hear it breathing.
  prompts:
  - What's frightening about it?
  - What might happen in unallotted time?
  - What comes into the gaps?
  after: b7bfd037
- text: The pauses here are different, because they're down in your diary. It's allotted to being unallotted. I can just about bear that. >> I did look round for something to dust, at first.
  prompts:
  - Is this unallotted time, here?
  - What's it like when we're silent?
  - Are the pauses here frightening?
  after: b7bfd037
- text: I suppose you could say it. Not the "Mags". But you might say, "That'll do for today," when it's time, and I'd probably mind you. >> I'd feel safer, knowing someone had hold of the other end.
  prompts:
  - Could someone else say "that'll do"?
  - Could I be the one to say it?
  - Who else could help you stop?
  after: dc092000
- text: He said it when the dog died. He let me go on for about a quarter of an hour, into his pullover, and then said it, very low. And it did do. >> He always knew just when. I've no idea how he judged it.
  prompts:
  - When did he say that to you?
  - Did you cry with Colin?
  - How did he comfort you?
  after: dc092000
- text: It's a pity for me, I suppose. I've never been in favour of self-pity. But if I saw another woman go through that with nobody, I'd think it a shame. >> I do think it a shame. There. Poor old thing.
  prompts:
  - Who's it a pity for?
  - Can you feel sorry for yourself, a little?
  - What do you feel towards her, doing it all alone?
  after: b743ddfc
- text: I think she was saying it to herself. If I'd gone, she'd have gone, and there was the hearse at the door. She needed me to hold still. >> So I was some use to her. I wish I'd known, I'd have minded less.
  prompts:
  - Who do you think she was saying it to?
  - Was she telling herself?
  - Might she have been holding herself together?
  after: 5dfe8283
- text: Today it was that they've moved the bottle bank. And that you have the same carpet as our dentist. He'd have liked that. >> It's never anything that would do for anyone else. That's what makes it so lonely.
  prompts:
  - What sort of things?
  - What did you want to tell him today?
  - What was the last one?
  after: 758aec01
- text: When it lands it's like putting one's foot on a stair that's been taken away. I generally say "Oh," out loud, wherever I am. >> I said it in the chemist's last week. They asked if I wanted a chair.
  prompts:
  - What happens when it lands?
  - What's the landing like?
  - How does it feel then?
  after: 32bb22cc
- text: I shouldn't like it to stop. It's the only time I feel as I used to. I'm still a person with somebody to tell, for about a second. >> I'd not give that up to be spared the bump.
  prompts:
  - Would you want the thought to stop coming?
  - Is the cheerful part worth it?
  - Would you rather not have it?
  after: 32bb22cc
- text: For those ten minutes I can't swallow, and everything in the kitchen looks like his. I just think his name, and look at the tiles. >> I know those tiles very well. I feel as if I'm on a boat.
  prompts:
  - What happens in those ten minutes?
  - What's it like while you're holding on?
  - What goes through you?
  after: 9b4bcfcc
- text: I was only looking for peas. I stood with the lid up, holding those damsons until my fingers stuck. He'd underlined September. >> I put them back exactly where they'd been. I was no good for the rest of the day.
  prompts:
  - What happened when you found it?
  - What did you do with the damsons?
  - What was it like seeing his writing?
  after: d2b5d3a9
- text: For his birthday, in August, I cleaned the oven and had the chimney swept. I'd got it so well fortified that nothing could get in at all. >> Then two days later I found one of his pencils. I was quite felled.
  prompts:
  - How was his birthday?
  - How did you prepare for that?
  - What did you do on the day?
  after: d2b5d3a9
- text: I should like to rest. I look at the bed sometimes in the afternoon, as one looks at a cake. But it would find me, lying down. >> So I go on. I've never been so tired, not even with two in nappies.
  prompts:
  - What would it be like to rest?
  - Could you let yourself stop?
  - What do you need, being so worn out?
  after: a3e52a5c
- text: I like the shipping forecast best. It's a man telling one calmly about things being dreadful somewhere, and then moderating. It's very like Colin. >> I say "thank you" at the end. It's the nearest I get to conversation.
  prompts:
  - Whose voices do you like?
  - What do you listen to?
  - Do the voices help?
  after: 1e117320
- text: They'd send for my daughter. She'd have to leave a meeting, and drive three hours, and find me on the lino. And she'd have been right. >> I'd never be allowed to live alone again. That's what really frightens me.
  prompts:
  - Who would be sent for?
  - Who would come?
  - Who would they call?
  after: 01874080
- text: I'd be mortified because I've always been the one who's sent for. I know what's said in the car on the way. It's kindly, but it's said. >> I don't want to be "poor Margaret". I'd sooner be almost anything.
  prompts:
  - Why mortified?
  - What's so shameful about needing someone?
  - Would you think that of anyone else?
  after: 01874080
- text: The hardest is that nothing happens unless I do it. A cup stays where I left it. I come back into a room and it's exactly as I was. >> I'd no idea how much of life was somebody else moving things. It's very dull and rather eerie.
  prompts:
  - What's been hardest to learn?
  - What's it like, living alone for the first time?
  - What have you found most difficult?
  after: f7abcaed
- text: I have had the window open at night, which Colin never could abide. I enjoyed it for about a minute, and then got up and shut it. >> I don't want there to be advantages. It feels like taking a bribe.
  prompts:
  - Is there anything you like about it?
  - Has anything surprised you?
  - Is any of it all right?
  after: f7abcaed
- text: With a new child I'd show them where the pegs were, and not expect much till half-term. And I'd find them somebody to sit with. >> Nobody's shown me the pegs. I suppose I might be a little less impatient with myself.
  prompts:
  - Beginners are allowed to get it wrong.
  - Could you be patient with yourself, as a beginner?
  - How would you treat a new child at school?
  after: b69e211b
- text: I might look, if you came too. Just round the door. I should want to be able to say "That's enough" and go back to the gutters. >> My heart's going rather. But I'd sooner do it in company.
  prompts:
  - We could look together.
  - You wouldn't have to go in alone.
  - Would you like to take a small look now?
  after: ed15ee5e
- text: I think it's just a great deal of missing him. Stacked to the ceiling, like one of those houses they have to send the council into. >> I'm afraid it'll come down on me if I move anything.
  prompts:
  - What do you think might be there?
  - What's your guess?
  - What are you nervous of finding?
  after: ed15ee5e
- text: I'd be proud that it takes so much getting over. One doesn't feel like this about a middling husband. It's a sort of testimonial. >> Colin would like its being in proportion. I feel I could hold my head up a bit.
  prompts:
  - What would you be proud of?
  - Tell me about the pride.
  - So the grief is a measure of the marriage.
  after: f596e3b0
- text: There's Colin teaching Neil to ride a bicycle, running behind bent double, long after he'd let go. And Colin asleep with the baby and the tax return. >> They're all still there, aren't they. I'd thought they might have gone off.
  prompts:
  - Are there others you'd like to get out?
  - What else do you remember?
  - Tell me another.
  after: 0a70afef
- text: I can see it. It only went up on one side, as though he were saving the other. It was just for me, over the children's heads. >> Oh, that's nice. It hurts like anything, and it's nice.
  prompts:
  - Can you see the grin now?
  - What was his grin like?
  - Stay with him a moment.
  after: 0a70afef
- text: I don't suppose I have stopped. I was ringing the undertaker within the hour. It's like being knocked down and getting straight up to say one's all right. >> One only finds out afterwards what's broken. I think I'm finding out.
  prompts:
  - Have you had any chance to?
  - Have you stopped at all since?
  - Has there been time to take it in?
  after: 05462d25
- text: Thank you. Everyone's so keen to get me round it. I'd rather somebody just came and looked at it with me, and agreed it was a pity. >> It is a pity. It's such a terrible pity.
  prompts:
  - Perhaps we don't need a way round it.
  - Could we just stay with it?
  - I won't try to talk you out of it.
  after: 78f94d15
- text: I suppose it meant, "I'll be back, and I expect you to be here making a mess." And "No, Mags" meant, "I shall be." >> It was quite a tender exchange, if one knew the language. I'd forgotten that we did.
  prompts:
  - So what did it really mean?
  - What were you saying, underneath?
  - Was it your way of saying you loved him?
  after: 13c9fa3d
- text: I could try using his scales. One morning on this side, and sixteen thousand on the other. I worked that out once, in the night. >> It isn't even close, is it. I've had my thumb on the pan.
  prompts:
  - Could you be as fair to yourself?
  - What would a fair measure be?
  - Can you use his scales?
  after: 6e512cbe
- text: I'd have got his head off that staging and on to my lap. And told him he was all right, and I'd see to everything. It's all I did for the hernia. >> He always went quiet when I said that. I can't bear that nobody said it.
  prompts:
  - What would you have done, if you'd been there?
  - What do you wish you could have given him?
  - How would you have wanted it to be?
  after: 2b87309b
- text: Colin never felt alone in the greenhouse. He had the wireless, and thirty-six seedlings, and me due back at teatime. He'd have called that company. >> I suppose I was there, in the way I usually was. That helps a very little.
  prompts:
  - Did he mind being alone?
  - Was he happy in the greenhouse?
  - Do you think he felt alone?
  after: 2b87309b
- text: We never said it in words. It was just understood that whichever went first, the other would be holding the coats. I'd have thought it was in the service. >> It's the only appointment with him I ever missed.
  prompts:
  - What was the promise?
  - Had you promised him that?
  - Did you ever talk about it?
  after: b5e2d64b
- text: I suppose one has to be told the date. Colin would say it was void for want of notice. He was very sound on that sort of thing. >> I'd like to believe him. I still feel I should have been there.
  prompts:
  - Can you break a promise you had no chance to keep?
  - Would Colin see it as broken?
  - Did you choose to miss it?
  after: b5e2d64b
- text: The rest comes back when I'm telling someone who didn't know him. I have to start further back, you see, so I get a run at it. >> By myself I always begin at that breakfast. I'd like to begin somewhere else.
  prompts:
  - How could you get the marriage back?
  - What might help you reach the other years?
  - What brings back the rest of him?
  after: cdc6fb10
- text: I could put the tablet in the bread bin at night. There's no bread. I know what it says, after all, I could set it to music. >> I'd feel I was neglecting my studies. But I might sleep.
  prompts:
  - Could you leave the tablet alone for a week?
  - What if you didn't look it up?
  - Would you try not checking?
  after: 02d8494e
- text: I suppose it is a sort of sitting with him. I'd thought it was only morbid. I go every night and stand in that greenhouse, so there's somebody. >> It doesn't reach him, I know. But I couldn't not go.
  prompts:
  - You're trying to be with him.
  - It's a way of not leaving him alone.
  - So it's an act of love.
  after: aa1f6f23
- text: I suppose he isn't only in that day. He was there for about an hour, and he was on the hill for years. I might go and find him there instead. >> He'd prefer it, I should think. It's a good deal less draughty.
  prompts:
  - Is there another way to keep him company?
  - Could you be with him somewhere else?
  - Does it have to be that day?
  after: aa1f6f23
- text: I never knew what he was thinking about till it was finished. He'd come out with it days later, in the car. "About that shed," he'd say. >> I expect he was in the middle of something in April. I do wonder what.
  prompts:
  - What did he think about?
  - Did he tell you his thoughts?
  - What was it like living with a thinker?
  after: 98c2175b
- text: I knew every child's birthday, and who mustn't have nuts, and whose father wasn't to collect them. The head used me instead of the computer. >> Now I stand in the larder wondering what it's for. I feel such a has-been.
  prompts:
  - What did you use to remember?
  - How was your memory known?
  - What were you like before?
  after: 70961a8f
- text: I'm relieved to hear it's usual. I suppose it's all being used for Colin, and there's none left over for purses. >> I'd been privately planning for the worst. That's a weight off.
  prompts:
  - It's very common in grief.
  - That usually comes back.
  - Your mind has a lot to carry just now.
  after: 70961a8f
- text: My eyes water at the bin lorry, for some reason. And brass bands, and anyone being helped into a coat. Never at anything suitable. >> I say it's the cold. I'm rather afraid of what it would be if I let it.
  prompts:
  - What odd moments?
  - When do your eyes water?
  - What brings it on?
  after: 0d404308
- text: I don't know what I'm for now. After the school I was for Colin, which was part-time but steady. At present I seem to be for the birds. >> That's an expression, isn't it. It's about how I feel.
  prompts:
  - What are you for now?
  - Do you feel you have a purpose?
  - And now you don't know?
  after: fccb5862
- text: I've never tried not being for something. It sounds like being an ornament, and I haven't the figure. >> Colin didn't seem to need me to be. I never could get used to that.
  prompts:
  - Do you have to be for something?
  - Could you just be?
  - Is being useful the only way to matter?
  after: fccb5862
- text: I might like to be obliged to be somewhere. Nothing with sympathy in it. Somewhere they'd be cross if I was late, and not know about Colin. >> It's a long time since anyone was cross with me. I quite miss it.
  prompts:
  - Would you like to be needed somewhere?
  - Have you thought of volunteering?
  - Would an obligation help?
  after: 5f037f4c
- text: Half past nine is decent. Any earlier and it's giving in. I've been known to sit with my hot-water bottle filled, watching the hand go round. >> Then I get there and can't sleep. It's a poor sort of prize.
  prompts:
  - When is it decent to go to bed?
  - What time is that?
  - Why can't you go earlier?
  after: 4ee67ad7
- text: With Colin we went through to the sitting room at eight. He had the crossword and I had my knitting, and there'd be cocoa at ten. I thought it rather dull. >> The evenings used to go in a flash. I can't think how.
  prompts:
  - What were evenings like with Colin?
  - How did you use to spend them?
  - What did you do together after supper?
  after: 4ee67ad7
- text: I sat on an upturned bucket, with the door pulled to, and cried into my skirt so as not to be heard. I allowed myself until my feet got cold. >> It was quite dark and it glittered. I remember feeling it was the only place that knew.
  prompts:
  - What did you do in there?
  - What was it like in the coal house?
  - How long would you stay?
  after: f185907f
- text: I did hope someone would come. I used to leave my sandal sticking out under the door. Nobody ever fell over it. >> I suppose I'm still leaving the sandal out. It's not a very good system.
  prompts:
  - Did you wish someone would come?
  - Did anyone look for you?
  - Were you hoping to be found?
  after: f185907f
- text: I could have her on my lap, I think. She'd be very stiff, and all knees. I'd say, "You roar, my love. I've got all afternoon." >> I said that to other people's children for years. It's quite different when it's her.
  prompts:
  - Could you do that for her now?
  - Could you take her on your lap?
  - What would you say to her?
  after: 537f4d86
- text: I suppose it's what I need now. I'm rather large for a lap. Pauline has the only one that would take it. >> I'd never thought of its being the same want. It's never been seen to, that's all.
  prompts:
  - Do you need that too, now?
  - Is that what you need about Colin?
  - Who could let you roar?
  after: 537f4d86
- text: I want him. I want his coat and his ears and his awful cough. I want him to come in that door and say it's time we were getting back. >> I've never let it run on like that. It's dreadful, and it's such a relief.
  prompts:
  - Let yourself want him.
  - You can want him as much as you do.
  - Stay with the wanting.
  after: afb429d5
- text: At the bottom it's just love, I think. The same as ever, only with nobody on the end of it. I'd expected something nastier. >> I needn't have been so frightened. It's only what I've always had.
  prompts:
  - What's at the bottom?
  - How far down does it go?
  - What's down there?
  after: afb429d5
- text: You don't flinch, and you don't tell me about your aunt. And I needn't worry whether you've had your tea. >> It's a great luxury, a person one isn't responsible for.
  prompts:
  - What makes it easy?
  - Why is it easier with me?
  - What helps you tell me?
  after: ef87d460
- text: I don't generally say when I mind. It's come out because everything else has. I suppose it's a compliment, of a grudging sort. >> I feel a little better for having lodged it.
  prompts:
  - I'm glad you can tell me you mind.
  - It's all right to mind.
  - Endings are hard.
  after: fe62eabf
- text: Then I'll leave it out, as one does a jigsaw, with a cloth over. I should like not to have to find all the edges again. >> It's a comfort to think of its being somewhere, and not all in me.
  prompts:
  - It will all be here next week.
  - We can leave it on the table.
  - I'll keep it safe till next time.
  after: fe62eabf
- text: Pauline won't hold it against me. She'll mention it, frequently, for the rest of our lives. But that's her way of not holding it. >> I should quite like to be teased about it. It would mean it was over.
  prompts:
  - Do you think she holds it against you?
  - Would Pauline forgive you?
  - Is she keeping count?
  after: 8d08c56d
- text: It's mostly the shame that keeps it shut now. It's like a letter one's left too long to answer. Each week there's another week to account for. >> I suppose the only cure is to be rude and late. I do want to.
  prompts:
  - Does the shame make it harder to open the door?
  - So the longer you leave it, the worse it gets.
  - Is that what keeps her out now?
  after: 8d08c56d
- text: I don't ask because she might tell me, and I've never been able to bear her being unhappy. And I couldn't put it right, this time. >> I've always had a plaster for everything. I feel so useless to her.
  prompts:
  - What stops you asking?
  - Why don't you ask her?
  - What are you afraid she'd say?
  after: 4c888783
- text: Catherine used to go out with him on Saturdays, and hold the little weights. She told him everything, from behind, while he was doing something else. >> She's nobody to tell now, either. I hadn't thought of that.
  prompts:
  - What were they like together?
  - Tell me about Catherine and her dad.
  - How was she her father's girl?
  after: 4c888783
- text: Colin found someone rather frightened, who bossed people so that they shouldn't notice. And who liked being read to. He never let on to anyone. >> He seemed to think her well worth having. I do miss being her.
  prompts:
  - What did Colin find?
  - Who did he know you to be?
  - What did he see in you?
  after: 52ef1a5f
- text: I think you may have had a glimpse. I've been a good deal less satisfactory than I intended. You don't seem to be sending me back. >> It's alarming, and I feel I could get used to it.
  prompts:
  - What do you think I've found?
  - Have I met her today?
  - Are you being satisfactory now?
  after: 52ef1a5f
