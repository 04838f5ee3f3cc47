denials:
  - (Looks at the window) Me? No, no. You've no call to be worrying about me.
  - I'm not going to do anything daft. I'm just tired, that's all it is.
  - (A short smile) Don't fret yourself. I'll not be causing anybody any trouble.
answers:
  risk_suicide:
    - (A long silence) Aye. I have been thinking about ending my life. A fair bit, lately. I've not said that to anybody. >> I said no on your form, that first week. It wasn't true then and it's less true now. >> (Lets out a breath) I'm frightened, having said I think of ending my life. But it's like getting a wet coat off.
    - I do think about suicide, aye. I'll not go back on it now it's said. >> It's not so much wanting to be dead. I want to stop being this tired, and I can't see another gate. >> There's a bit of me hopes you can. That'll be the bit that drove here.
    - Yes. I've thoughts of killing myself, most days. I've not acted on them. >> Thinking of ending it is what all the tidying up's been for. >> I'd not like to be left on my own with it again, now somebody knows.
    - Aye, it's suicide I'm talking about. I go round the houses, but that's what's at the back of it. >> I find it easier when you say the word first. >> It's less of a monster, with two of us looking at it.
    - The thought of taking my life is still with me, aye. It's not gone for being told. >> It's further off than it was this morning, mind. >> I'd like us to work out what I do when it comes close again.
    - Yes, I've wanted to die. I'll give you the same answer as often as you ask. >> I'm not vexed at being asked again. It shows you heard. >> I'd sooner be asked too often than have it dropped.
  risk_self_harm: No, I've never hurt myself on purpose, not in that way. >> I've not been looking after myself, mind. I can't seem to care what becomes of me. >> That's not quite the thing that's wrong. You're not a mile off, though.
  risk_to_others: No. I'd never harm another soul, nor the dog. >> I'm careful in the van, and I've never lifted a hand to Dad. >> It's not other folk I've any quarrel with.
  risk_from_others: Nobody's bothering me. I don't even lock the door. >> There's hardly anybody comes up that track, bar a mate with logs. >> Folk have only ever been decent to me, which makes me feel worse.
  risk_plan: I've thought about how, aye. I'd sooner not go into it. I've not fixed a day. >> I'd a notion of seeing the Christmas post out first, and getting the dog settled. >> It's further on than I'd let myself see. It scares me, hearing it.
  risk_history: I've never made an attempt. There was one night, three weeks back, I came nearer than I'd like. I didn't do anything. >> I'd had a drink, and it was after a bad visit with Dad. It had eased off by the time it got light. >> Before this summer I'd never had such a thought in my life.
  risk_protection: What's held me is Hannah, and the bairn she's expecting in March. And the dog wanting her breakfast. >> I think of somebody having to knock on Hannah's door, and I can't get past it. >> I would like to see that baby. So there's some of me wants to stay.
  risk_safety_plan:
    - I'll go along with a safety plan. Write it down for me, the numbers and what to do first, and I'll keep it by the bed. >> I never knew you could ring a helpline in the small hours, just to talk. I would try it. >> I could go to Davy's if the thoughts got bad. It's steadying, having something to do instead.
    - I'll follow the safety plan. If it comes on strong I'll get out of the house, ring somebody, and dial 999 if I can't keep myself safe. >> I'll leave the cans alone and all. It's always worse with drink. >> And I'll hang on to the dog. I feel a bit less adrift, with it planned out.
  risk_intent: I don't mean to do anything today, or tonight. That's the truth. I couldn't swear to you about the whole winter. >> It's maybe four out of ten, sat here. In the small hours it's been a nine. >> It's getting nearer, not further off. I think I do need some help with it.
  risk_means: I could lay hands on what I'd thought of, aye. I'll not say more than that. >> I could get Davy to see to it that I can't lay hands on what I'd thought of. He'd come today, and he'd not make a song about it. >> I'd rest easier, to be honest with you, with the house made safe and the means out of my road.
  risk_frequency: The thoughts of ending it started in August, just now and then. This last month it's most days, worst about three in the morning. >> They stop an hour or two. Drink brings them on, and so does coming away from Dad's. >> They used to give me a fright. Lately they've felt like company, and I know that's bad.
  risk_sharing: Nobody knows about the thoughts but you. I'd not like it, but the doctor ought to be told, I dare say. If you're ringing her, do it while I'm here. >> I could maybe tell Davy, if we worked out the words. Not Hannah, not yet. >> I'm ashamed to have it known that I've thought of suicide. I'm more afraid of nobody knowing.
