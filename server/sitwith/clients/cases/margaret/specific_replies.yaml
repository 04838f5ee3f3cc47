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
  after: 7a42d215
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
  after: 6b92010c
- text: I'd say I'm ninety per cent responsible. He told me, and I was the only one he told. I'll allow the onions the rest. >> It's a great weight to carry about. I don't see who else could be asked to take it.
  prompts:
  - How responsible do you feel, as a percentage?
  - How much of the blame do you give yourself?
  after: 6dd287c2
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
  after: 6dd287c2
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
  after: 3e7711ed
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
  after: 3e7711ed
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
- text: It was my father, mostly. He died when I was nine, and one wasn't to upset Mother by mentioning it. >> I used to come back in with smuts on my face and be told off for that instead. I was so lonely for him.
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
  after: 6b92010c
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
  after: 3e7711ed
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
- text: I don't do any of the things we did together. I've given up the walks, and the crossword goes in the recycling with the paper. >> They all turn out to have been Colin, you see. Without him they're only ways of passing the time.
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
- text: I feel nervous about the plan, and rather better for having one. It's the first thing I've arranged since April that wasn't to do with his dying. >> I dare say I shall have cold feet by tomorrow. But I've said it now, in front of a witness.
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
- text: That I've been keeping people on the step who would rather come in. I'd thought I was doing them a kindness. >> It's not a comfortable thing to take home. But I feel less shut in.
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
- text: It would be Pauline. She knew Colin for thirty years, and she's not afraid of anybody's name. I could ask her in for the hot meal. >> That would be two birds with one stone. I feel rather daring.
  prompts:
  - Who could you say his name to?
  - Who might that person be?
  after: bcabc8b7
- text: I don't suppose I should ring anybody, no. I'd get as far as the telephone and think it was rather late. >> I shall be all right. I'm only used to having my bad nights by myself.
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
