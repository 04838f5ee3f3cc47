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
- text: Pauline would love them. She has some of her own about Colin, I expect. She was very fond of him, and I've never let her say so. >> I might hear one I didn't know. I should like that very much.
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
- text: They were so careful with me. They asked if I was warm enough, four times, and not one of them mentioned Colin. >> I felt like an invalid, among people I've known for years. I'd sooner they had been rude.
  prompts:
  - What was so hard about their being nice?
  - Why did their kindness upset you?
  after: 846403da
- text: I had it from my mother. She didn't hold with fuss, and one was expected to pull oneself together without being asked. >> I was a very apt pupil. I still feel her eye on me when I flag.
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
  after: 88c67e65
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
  after: 7c130eb3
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
- text: I liked the little yellow ones best. I only mentioned it the once, and he grew them every year after. >> I thought it was coincidence. It quite undoes me, now I know.
  prompts:
  - Which tomatoes did you like?
  - What was it he'd noted that you liked?
  after: 63b79539
- text: It is a way of keeping faith. There's nothing else I can do for Colin now, so I look after his things. >> It's not much of a job, dusting slippers. But I'd feel I'd deserted my post.
  prompts:
  - Keeping his things is a way of being loyal to him.
  - It's how you stay faithful to Colin.
  after: 99e000e5
- text: I'm glad I had that time with him, on the floor. Nobody wanted anything. I told him about the lampshade. >> It's the only part of that day I wouldn't change. I keep it rather to myself.
  prompts:
  - Those last minutes with him were precious.
  - You had a little time alone with him.
  after: 7c82171d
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
  after: 6b92010c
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
  after: 6b92010c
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
  after: 6b92010c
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
  after: 6b92010c
