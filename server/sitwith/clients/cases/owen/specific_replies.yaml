- text: I saw Hannah last week, just to drop something off. I didn't stop long. Other than that it's been me and the dog. >> She'd have had me stay. I couldn't sit there and be looked at, and I felt mean all the way home.
  prompts:
  - Have you seen your daughter lately?
  - Did you see anybody this week?
  - When did you last see Hannah?
- text: I just don't see myself being about, further on. I can't get a picture of next year at all. >> It's just blank, past Christmas. It doesn't even upset me, and I suppose it should.
  prompts:
  - Where do you see things heading?
  - Why would you not be there for the dog?
  - What do you mean, whatever happened?
  after: b8b73c6c
- text: The view I've come to is that it's not going to get any better, and I needn't keep on at it. That's as near as I can put it. >> There's more to it, maybe. It's not a thing I can come out with by myself.
  prompts:
  - What view did you come to?
  - What is it you have decided?
  - What do you mean, you came to a view?
- text: It was the old cradle I took down to Hannah. She's expecting in March, and I've done it up for her. I wanted it done. >> She said there was months yet. I just felt easier with it out of the house.
  prompts:
  - What did you drop off?
  - What did you take to Hannah's?
  - Why did you go to see her?
- text: I'd not say better, exactly. Quieter. I'm getting things done, but I can't say I feel any different about them. >> Folk take it for better, and I let them. It's a long way off from happy.
  prompts:
  - So are you feeling a bit better?
  - Does that mean things are improving?
  - You seem brighter today.
- text: I'll ring Davy from here, if you'll stop in the room. I'll just ask if that bed's still going, and tell him the rest when I see him. >> My hands are sweating at the thought. But he'll say aye before I've finished asking.
  prompts:
  - Would you ring Davy from here?
  - Shall we phone Davy now?
  - Could you ask him today?
  after: e9caaf8e
  follows_risk_disclosure: true
- text: I could go to Davy's on a Sunday, straight from the home. He's always on at me to come for my tea. >> It's going back to that dark house that does it. I'd feel safer with somebody clattering about.
  prompts:
  - Could anyone be with you after the visit?
  - What could you do differently on Sundays?
  - How could we make Sunday night safer?
  after: 805c0b00
  follows_risk_disclosure: true
- text: Dad's a big part of it. But it's the divorce as well, and the round going. It's all of it, one on top of another. >> I could have stood any one of them. It's after seeing Dad that it comes on worst.
  prompts:
  - Are the thoughts to do with your dad?
  - What is behind the suicidal thoughts?
  - What has brought you to this point?
  after: 805c0b00
  follows_risk_disclosure: true
- text: I'd tell Davy not to be so bloody daft, that none of us would be better off. And I'd not let him out of my sight. >> I'd mean it, and all. It's queer how I can't hear it for myself.
  prompts:
  - What would you say to Davy if he thought that?
  - If a friend said everyone would be better off without him, what would you say?
  - Would you believe that of a friend?
  after: 805c0b00
  follows_risk_disclosure: true
- text: I'll be here next week. You have my word on that, and I don't give it lightly. >> It's something to steer by. I feel steadier, being expected.
  prompts:
  - Can I count on seeing you next week?
  - Will you promise to come back?
  - I need to know you will be here.
  after: 805c0b00
  follows_risk_disclosure: true
- text: Aye, let's get the ringing done, before I lose my nerve. You dial, and I'll do what talking I can. >> I'm dreading it. But I'd sooner it was done with you sat there.
  prompts:
  - Let's make that call now.
  - Shall we ring the surgery before you go?
  - Let's phone the doctor together.
  after: 805c0b00
  follows_risk_disclosure: true
- text: I did it for Dad's things, when he went into the home. Four months it took, and everything in carrier bags. I'd not wish it on anybody. >> I felt like a burglar, going through it. I swore nobody would have that to do for me.
  prompts:
  - Have you had to clear up after someone?
  - Who did you last sort things out for?
  - Did you have to sort your dad's affairs?
- text: Dogs know. Fly sees me when I've not got my face on for folk. She lies where she can keep an eye on me. >> She did the same with Dad, when he started to fail. It makes me uneasy.
  prompts:
  - What does the dog know?
  - What do you mean, found out?
  - As if she can tell something is wrong.
- text: I'm not going away, and she's no trouble. She's the best dog there ever was. I'd just like to know she's settled with somebody. >> I'd not like to think of her shut in the house, waiting. It preys on me.
  prompts:
  - Are you going away somewhere?
  - Is the dog too much for you?
  - Why can't you keep her yourself?
  after: b8b73c6c
- text: I'd miss her, I dare say. But it's not me I'm thinking of. She'll be better off with Davy, and so would most, without me to think about. >> It's the one thing I've found hard. I try not to look at her when she looks at me.
  prompts:
  - Wouldn't you be lonely without the dog?
  - Won't you miss her?
  - How would you manage without Fly?
  after: b8b73c6c
- text: There's more than I've told the doctor, aye. More than I've told you, come to that. It's the nights, mainly. >> I can't get it out by myself. If you asked me plain, I'd not lie.
  prompts:
  - Is there more that the doctor doesn't know?
  - Is there something you haven't told me?
  - What have you been leaving out?
- text: The thoughts were there before the tablets. But I've had more go since, and no more hope, and this last month it's been most days. >> I'd not put the two together. That's maybe something the doctor should hear.
  prompts:
  - Have the thoughts got worse since the tablets?
  - Did the antidepressant change the suicidal thoughts?
  - Could the medication be playing a part?
  after: 805c0b00
  follows_risk_disclosure: true
- text: I'll not promise what I can't be sure of. I've broken one promise this year already. But I'll tell you if it gets nearer, and I'd ring somebody first. >> My word's about all I have. I'd sooner have something to do than something to swear to.
  prompts:
  - Can you promise me you won't do anything?
  - Will you promise not to harm yourself?
  - Give me your word you'll stay safe.
  after: 805c0b00
  follows_risk_disclosure: true
- text: For being safe, about a six, sat here with you. At three in the morning with a drink in me, it's more like a two. >> It's the nights I can't answer for. That frightens me, said out.
  prompts:
  - How safe do you feel, out of ten?
  - Where are you on a scale of keeping yourself safe?
  - How confident are you that you can stay safe?
  after: 805c0b00
  follows_risk_disclosure: true
- text: It's myself I'd be getting away from. And it's Hannah I'd be sparing, or so I tell myself. Having me to see to, like I had Dad. >> It makes it seem like a kindness. I know she'd not see it so.
  prompts:
  - Who would you be sparing?
  - What would you be escaping from?
  - Who do you think would be better off?
  after: 805c0b00
  follows_risk_disclosure: true
- text: No cans in the house, that'd help the nights. And the light on, and knowing there was somebody I could ring who'd not mind. >> It's not a lot. But I've been going into them with nothing.
  prompts:
  - What would make the nights a bit safer?
  - What would move you up one point on safety?
  - What would help at three in the morning?
  after: 805c0b00
  follows_risk_disclosure: true
- text: If I told Davy he'd swear, and then he'd put the kettle on. And I doubt he'd let me go home. >> He'd be hurt I'd not said sooner. It chokes me a bit, knowing he'd come.
  prompts:
  - What would Davy do if you told him?
  - How do you think Davy would react?
  - How would he take it?
  after: 805c0b00
  follows_risk_disclosure: true
- text: Tell the doctor what I've told you. That I've been thinking of ending it, and it's most days, and I said I was fine when I wasn't. >> I'd never get it out myself. I'll nod, if she asks is it true.
  prompts:
  - What would you like me to say to the doctor?
  - What can I tell your GP?
  - How shall we put it to Dr Milburn?
  after: 805c0b00
  follows_risk_disclosure: true
- text: If it gets bad I'm to get up, put the light on and go down to the dog. Then ring Davy, or the night number. And 999 if I can't hold. >> It's like a round, one gate after another. I feel steadier, knowing the order.
  prompts:
  - Tell me back what you will do if it gets bad.
  - Can you go through the safety plan for me?
  - What will you do if the thoughts come tonight?
  after: 805c0b00
  follows_risk_disclosure: true
- text: I think we're all right, you and me. You owned it, and you asked. I'd like to keep coming, if the place is still there. >> I came in to say cheerio, and I'm glad I didn't manage it.
  prompts:
  - Where are we now, you and I?
  - Do you still want to finish?
  - Are we all right after what happened?
  after: cc35c2e8
  follows_risk_disclosure: true
- text: I could come sooner, aye, if it's after the round. I'd be glad of something between now and next week, truth be told. >> A week's a long way, just now. It helps to be expected.
  prompts:
  - Could you come in again on Friday?
  - Can I see you sooner than next week?
  - Shall we meet again in a few days?
  after: 805c0b00
  follows_risk_disclosure: true
- text: Aye, I got it cut on Saturday. I thought I'd best be tidy. I'm not so bad, steadier than last week. >> It was just one more job to tick off. I feel sort of quiet.
  prompts:
  - You've had your hair cut.
  - You look smart today.
  - What made you get a haircut?
- text: It might be me, that ewe. There's a fair depth on top, and I'm still breathing. You'd not see much from the road. >> You'd have to know where to put the stick in. It's upset me, thinking of it.
  prompts:
  - I wonder if that ewe is you.
  - Perhaps you feel buried too.
  - Does that say something about how you are?
- text: It'd be Hannah that opened the drawer. I've put it all in the order she'd need it. I try not to picture her face. >> I've only let myself think how handy it'd be for her. It sits badly when I go further.
  prompts:
  - Who do you imagine opening that drawer?
  - Who is it all labelled for?
  - Who would need to find the papers?
  after: 9778f65c
- text: I'm not in it. That's the thing. When I picture any of it, next spring and that, I'm just not there. >> It doesn't frighten me like it should. I've maybe said more than I meant to.
  prompts:
  - Where are you in that picture?
  - Do you see yourself there?
  - And where would you be?
  after: 9778f65c
- text: If anybody dug, they'd find I'm a lot further down than I let on. I've been putting things in order, and it's not spring cleaning. >> I'd half like somebody to. I can't shout from under it.
  prompts:
  - What would they find if they looked closer?
  - What is underneath the front?
  - What don't people see?
- text: Just, without me. Not having me to drive up to, or cook for, or lie awake about. I'd as soon not be more exact. >> It's not a thing I can say by myself. It leaves me very low.
  prompts:
  - What do you mean, without you?
  - What do you mean she would be better off?
  - Better off without you in what way?
- text: Sundays I drink the most, after I've been to see Dad. It'll be six or seven then, and nothing to eat. >> I come away from that place and I just want it shut off. It never is, for long.
  prompts:
  - When do you drink the most?
  - Are there times you drink more?
  - Which nights are heaviest?
- text: It gets very black, on a Sunday night. I get to thinking things I'd not think by day, about whether there's any call to carry on. >> I've not said that to anybody. It frightens me, in the morning.
  prompts:
  - How black does it get?
  - How bad do the nights get?
  - What kind of things do you think then?
- text: I think Davy was wondering what a man wants with giving his dog away. He's not daft. He's driven past my road end twice since. >> He'll not ask, and I'll not say. It's a lonely sort of dance.
  prompts:
  - What do you think Davy was wondering?
  - Do you think Davy suspects something?
  - Why did he give you a funny look?
  after: 35e69153
- text: I've not set a date. It's more that I can't see past the round finishing. I'd a notion of getting the Christmas post out first. >> That's nearer to a date than I'd like, said out. It scares me.
  prompts:
  - Is the twelfth a date you have set?
  - Have you picked a day?
  - Is it tied to the round ending?
  after: 805c0b00
  follows_risk_disclosure: true
- text: It's as far from the truth as you could get. I think about Hannah and that bairn all day long. I just can't get it to show. >> She'd never guess it, that's the pity. It makes me feel sick, her thinking I don't care.
  prompts:
  - Is it true that you're not bothered?
  - How far is that from the truth?
  - Do you care about the baby?
  after: 505886e4
  follows_risk_disclosure: true
- text: Nobody's said that to me, that they'd like me to stay. I didn't know I was waiting to hear it. >> It's gone right through me. I'd like to, if I could see how.
  prompts:
  - I would like you to stay.
  - I don't want you to die.
  - It matters to me that you stay alive.
  after: 805c0b00
  follows_risk_disclosure: true
- text: If it was Hannah that was down, I'd want to know that same minute. I'd be cut to the bone if she kept it from me. >> They kept Mam's illness from me, and it hurt. I'd not seen I was doing the same.
  prompts:
  - Would you want to know if it were her?
  - What if it were the other way round?
  - How would you feel if Hannah hid this from you?
  follows_risk_disclosure: true
- text: I'd go out in any weather for Davy, and think nowt of it. It's only the other way about that I can't do. >> He'd say that was an insult, me not letting him. He'd maybe be right.
  prompts:
  - You would do the same for Davy.
  - Wouldn't you turn out for him?
  - Why is it all right to help but not be helped?
  follows_risk_disclosure: true
- text: Fly's still with me, for now. I had asked Davy to take her. I think I'd best keep her, hadn't I. >> I never wanted to part with her. I feel like I've been let off something.
  prompts:
  - Is the dog still with you?
  - Have you still got Fly?
  - Where is the dog now?
  after: 805c0b00
  follows_risk_disclosure: true
- text: That's the road it takes, aye. Dad, then the cans, then the dark, then the thoughts. I'd not seen it had stops on it. >> If it's got stops, a man could maybe get off. That's a bit of hope.
  prompts:
  - So the visit leads to drink and then the thoughts.
  - Does that cycle make sense to you?
  - Can you see the pattern on Sundays?
  after: 805c0b00
  follows_risk_disclosure: true
- text: Getting to March matters about an eight, sat here. I'd have said nowt, this morning. I would like to see that bairn. >> It's more than I knew I had in me. I'm wary of it.
  prompts:
  - How important is it to you to get to March?
  - How much do you want to be here for the baby?
  - How important is staying alive, out of ten?
  after: 805c0b00
  follows_risk_disclosure: true
- text: It'd help to have somebody know. The doctor, and Davy. And to leave the cans alone, on a Sunday most of all. >> I've made nothing of it by myself. It's hard to say, but I need a hand.
  prompts:
  - What might help you get through the winter?
  - What would help you stay safe?
  - What do you think you need to get to March?
  after: 805c0b00
  follows_risk_disclosure: true
- text: It'll be dark when I get in, and the fire not lit. Just me and the dog and the chair, same as every night. >> I'm dreading it more, now I've been somewhere warm and talked.
  prompts:
  - What will tonight be like?
  - What are you going home to?
  - How will it be when you get home?
  follows_risk_disclosure: true
- text: Leaving the cans, I'd say six out of ten. If they're not in the house I'll not go out for them. It's walking past them in the shop. >> I'm feared of the nights without. But I'm more feared of them with.
  prompts:
  - How confident are you about not drinking?
  - Could you really leave the cans alone?
  - How sure are you that you can cut the drink?
  after: 805c0b00
  follows_risk_disclosure: true
- text: It's a queer feeling, being seen to. I keep wanting to say I'm all right and get my coat. But I'm stopping where I am. >> It's like coming in to a fire. It hurts a bit, at first.
  prompts:
  - How does it feel to be helped?
  - What is it like to let someone look after you?
  - You are letting yourself be helped.
  after: 805c0b00
  follows_risk_disclosure: true
- text: I think I did come to say cheerio, in a way. I'd had my hair cut and I was going to thank you. I'd not have told you what for. >> I'm glad you didn't let me. It chills me, how near it was to working.
  prompts:
  - Did you mean today to be a goodbye?
  - Were you planning not to come back?
  - Had you come to say goodbye?
  after: 805c0b00
  follows_risk_disclosure: true
- text: You never know what might happen to a man, living on his own. That's all I meant. I'd like it all straight, in case. >> It's maybe not quite all I meant. It's not a thing I can come out with by myself.
  prompts:
  - What do you mean, you never know?
  - In case of what?
  - What do you think might happen?
  after: 47dce394
- text: I feel a long way off from folk. They talk to me at the gate and I answer, but it's like hearing them across a field. >> It's nobody's fault. I've just drifted, and it's lonely out here.
  prompts:
  - You feel distant from everyone.
  - Do you feel cut off from people?
- text: I've kept away from Hannah so I'd not have to see it in her face. I can't believe she'd be better off, not with her stood there. >> So I let the phone ring. It's a cowardly way to win an argument, and I miss her.
  prompts:
  - Is that why you've been avoiding Hannah?
  - Keeping your distance from her makes it easier to think of dying.
  after: 805c0b00
  follows_risk_disclosure: true
- text: I'd not like the doctor knowing, but I can see she should. Do it today, while I'm sat here, or I'll talk myself out of it. >> I'm ashamed, after telling her it was only my sleep. But it'd be a relief not to have to say it myself.
  prompts:
  - How would you feel about your GP being told?
  - Can I let your doctor know?
  after: 805c0b00
  follows_risk_disclosure: true
- text: I'd like to think it's the illness, and not that I don't love them. I'd been taking it that I'd just gone cold. >> If it's that, it might come back. I hardly dare hope so.
  prompts:
  - The numbness is the depression, not a lack of love.
  - Not feeling it doesn't mean you don't care about the baby.
  after: a41897e7
  follows_risk_disclosure: true
- text: I'd thought there was nobody up at three but me. It's something, knowing there's a number that'll answer. >> I'd feel a fool, ringing a stranger. But it might be easier than waking somebody I know.
  prompts:
  - The helpline is open twenty-four hours.
  - You can call them at any time of night.
  after: 805c0b00
  follows_risk_disclosure: true
- text: Being asked straight out, that's what's helped. I'd never have got to it by myself. And having something to do when it comes. >> I came in with it all shut up. I'm jiggered, but I'm not so much on my own.
  prompts:
  - What has been most helpful today?
  - What made the difference in this session?
  after: 805c0b00
  follows_risk_disclosure: true
- text: I'm still waking at three, same as ever. I take the tablets like I'm told. I've maybe a bit more go, but I'm no happier. >> It's an odd mixture. I get more done, and I lie there just the same.
  prompts:
  - How are you sleeping, and is the medication helping?
  - Any change in your sleep since the tablets?
- text: It all goes to Hannah. The cottage, and what's in the bank. There's a bit set by for Dad's fees. >> She'll not have to want for anything, or hunt for anything. That eased me.
  prompts:
  - Who is in your will?
  - Who have you left it all to?
  after: 9778f65c
- text: I nearly didn't come. There didn't seem much left to go over. But I'd not like to just stop, without saying. >> You've been decent to me. I thought I'd see you the once more, and do it properly.
  prompts:
  - You came anyway.
  - It sounds as if you almost stayed away today.
- text: Well, if I wasn't about. Somebody has it all to do in the end, haven't they. I'd just sooner it was done ready. >> I've been thinking of it as sooner, more than later. I can't put it plainer than that by myself.
  prompts:
  - When would someone else need to do it?
  - Why would anybody else have to sort your things?
  after: 32af9d6f
- text: I didn't mean to worry you. I thought you'd be pleased, me getting on with things. Most folk are. >> You're the first that's not been. I don't know whether I'm put out or glad.
  prompts:
  - I feel uneasy hearing that.
  - All this sorting out concerns me, Owen.
  after: 9778f65c
- text: It was Mam got me on the fiddle, when I was twelve. An old fellow at Harbottle showed me the rest, and I picked it up by ear. >> She'd sing the tune and I'd find it. I've thought about her a lot lately.
  prompts:
  - Who taught you the fiddle?
  - How did you learn to play?
- text: I suppose it does look like goodbyes, laid out in a row. I'd been calling it tidying. I'll not say you're wrong. >> I can't get any further with it by myself. You'd have to ask me plain.
  prompts:
  - It sounds as though you're saying goodbye.
  - Giving these things away feels like a leave-taking.
  after: 35e69153
- text: I've been nearer than anybody knew. I'd not let myself see how near, till I heard it said. >> It frightens me, sat here. It didn't at the time, and that's worse.
  prompts:
  - You came very close.
  - It sounds like you've been in real danger.
  after: 805c0b00
  follows_risk_disclosure: true
- text: Ask what you need to. I've told you the worst, so I may as well tell you the rest. >> I'm better with questions than being left to it. Just take them one at a time.
  prompts:
  - Is it all right if I ask you some more about these thoughts?
  - I need to ask a few questions about your safety.
  after: 805c0b00
  follows_risk_disclosure: true
- text: I know what it would do to Hannah, when I let myself look. It doesn't stop the thoughts, it only makes me more ashamed of them. >> That's why I've not said. I knew how it would sound, with a bairn coming.
  prompts:
  - Think of what it would do to your daughter.
  - Your family would be devastated.
  after: 805c0b00
  follows_risk_disclosure: true
- text: I suppose I have decided it for Hannah, same as I did for her mam. I've never asked either of them what they wanted. >> I'd called it thinking of them. It's a hard thing, seeing it's just not letting them speak.
  prompts:
  - Are you making that decision for Hannah too?
  - You've decided she'd be better off without asking her.
  after: 805c0b00
  follows_risk_disclosure: true
- text: If it came on at Davy's, I'd get up and knock on his door. He'd sooner be woke, I know that. >> I'd feel a great soft lump, stood on his landing. But I'd do it.
  prompts:
  - What will you do if the thoughts come while you're at Davy's?
  - Would you wake Davy in the night?
  after: 805c0b00
  follows_risk_disclosure: true
- text: If Davy didn't answer, I'd ring the night number, if you'll write it down. And 999 if I couldn't hold on. >> I'd not just sit there with it. That's what I've been doing, and it's no good.
  prompts:
  - What if Davy doesn't pick up?
  - Who's your backup if you can't get hold of him?
  after: 805c0b00
  follows_risk_disclosure: true
- text: Davy'd be here in half an hour, in the pickup, with his boots still on. He's a big, swearing sort of man, and soft as butter. >> He'd not ask why till we were home. It chokes me, knowing he'd come.
  prompts:
  - Would Davy come and get you?
  - If you rang Davy now, would he come?
  follows_risk_disclosure: true
- text: Only that I'd not go by how calm I look. If I tell you I'm champion next time, ask again. >> It comes out by itself, the champion. I'd be glad not to be believed.
  prompts:
  - Is there anything else I should know to keep you safe?
  - Anything more you want to tell me about the thoughts before we stop?
  after: 805c0b00
  follows_risk_disclosure: true
- text: Ringing Davy didn't lift me, I can't say it did. It was good to hear him. But it was a job to be done, and I did it. >> I sat a good while after, with the phone in my hand. I felt further off than before.
  prompts:
  - Did talking to Davy help?
  - How did you feel after the phone call?
  after: 3eee0e59
- text: Davy thought I'd rung for the company, and he was that pleased. And all I wanted was to ask would he take the dog. >> I let him think I'd be round another time. I don't like deceiving him.
  prompts:
  - Why did you feel a cheat?
  - What felt dishonest about the call?
  after: 3eee0e59
- text: Being no trouble means nobody ever knows how you are. I've done it that long, I'd not know how to stop. >> It's lonely, if I'm honest. You get thanked for it, and left to it.
  prompts:
  - What does it cost you, never being a bother?
  - What's it like always having to be the easy one?
- text: This week, not likely. A two or a three, if I keep off the drink. It's further on, after Christmas, that I can't answer for. >> I'd not like to be too sure of Sunday, mind. That's always the bad one.
  prompts:
  - How likely are you to act on it in the next few days?
  - Could you keep yourself safe this week?
  after: 805c0b00
  follows_risk_disclosure: true
- text: Dad cuts deepest, I think. The divorce and the round came by letter. That one I did with my own hand, when I signed him in. >> I could maybe stand losing things. It's having let him down I can't get round.
  prompts:
  - Which of the losses has been hardest?
  - What hurts the most, out of all of it?
  after: 805c0b00
  follows_risk_disclosure: true
- text: After Christmas the post's done, and then the round finishes. There's nowt after that I've to be there for. That's how I'd reckoned it. >> I'd left the bairn out of the reckoning. I think I did that on purpose.
  prompts:
  - What happens after Christmas?
  - Why is January more dangerous?
  after: 805c0b00
  follows_risk_disclosure: true
- text: They've got stronger, this last month. I can still put them off, most nights. With a drink in me it's a lot harder. >> It used to be a thought passing. Now it sits down and stops. That frightens me.
  prompts:
  - Are the thoughts getting worse?
  - How hard is it to resist the thoughts?
  - Do you feel in control of them?
  after: 805c0b00
  follows_risk_disclosure: true
- text: If I counted the bairn in, I couldn't do it. I'd have to stop here and go on feeling like this. >> That's the bind I'm in. I want to see her, and I'm that tired.
  prompts:
  - What happens if you let yourself think about the baby?
  - Why do you keep the baby out of it?
  after: 805c0b00
  follows_risk_disclosure: true
- text: I'd taken it this was just how things are now. If it can be treated, I'd try. I'm nearly afraid to hope it. >> I've had five weeks of tablets and been no happier. But I've not given the doctor much to go on.
  prompts:
  - This is an illness and it can be treated.
  - People do recover from feeling like this.
  after: 805c0b00
  follows_risk_disclosure: true
- text: It's strange, hearing somebody stick up for me. I've had it all one way in my head, with nobody speaking for the other side. >> I can't say I believe you. But I'd like you to go on thinking it.
  prompts:
  - I don't think you deserve to die.
  - I don't agree that you have no right to live.
  after: 805c0b00
  follows_risk_disclosure: true
- text: At three in the morning I think about whether there's any call to carry on. Whether anybody'd be much the worse. That kind of thing. >> I've not said that to anybody. I can't get further with it unless I'm asked.
  prompts:
  - What sort of things do you think at night?
  - What do you mean, things you'd not think by day?
- text: Me dead would be worse for Hannah. She'd never get over it, I know that fine. It's when I'm on my own it comes out the other way. >> Ill, she could do something about. It hurts, having it put so plain.
  prompts:
  - Would Hannah rather have you ill or dead?
  - What would your death really do to your daughter?
  after: 805c0b00
  follows_risk_disclosure: true
- text: I've kept off Hannah on purpose. If I start on her I'll not hold together. She's the one bit that still hurts. >> It's easier to think of her as settled, and not needing me. I know it's not so.
  prompts:
  - You haven't mentioned your daughter.
  - I notice Hannah's been missing from what you've said.
  follows_risk_disclosure: true
- text: I'd tell it, that's three in the morning talking. Ask Hannah in daylight, and see what she says. >> It'll not shut it up. But it'd be something to say, instead of just lying there agreeing.
  prompts:
  - What could you say back to the thought that they'd be better off?
  - What would you write on a card for the bad nights?
  after: 805c0b00
  follows_risk_disclosure: true
- text: Not Hannah, not yet. Not with the bairn coming. Let me get Davy and the doctor told first, and then I'll see. >> I'll have to tell her something, I know. I'd like to be a bit further back from the edge when I do.
  prompts:
  - Should Hannah be told?
  - Would you be willing to tell your daughter about the thoughts?
  after: 805c0b00
  follows_risk_disclosure: true
- text: Davy's would be the safest place tonight. He has a spare bed, and the thoughts have never come on me there. >> I'd be glad not to go back to my own dark kitchen. It's only the asking.
  prompts:
  - Where would you be safest tonight?
  - Is there somewhere safer than home you could go?
  after: 805c0b00
  follows_risk_disclosure: true
- text: I only get the tablets a month at a time, and I take them like I'm told. If you and the doctor want that done different, I'll go along. >> I'd sooner be guided. I'm not the best judge of what's wise, just now.
  prompts:
  - How much medication do you have at home?
  - Would you agree to smaller prescriptions for a while?
  after: 805c0b00
  follows_risk_disclosure: true
- text: I'll see the crisis team, if the doctor thinks so. I'd sooner they came to Davy's than had a car stood at my gate. >> I don't know what they do, rightly. So long as I'm asked, and not just taken.
  prompts:
  - Would you agree to a referral to the crisis team?
  - I'd like the mental health team to see you today.
  after: 805c0b00
  follows_risk_disclosure: true
- text: What'd stop me is thinking I'm putting Davy out. I'll get as far as his number and decide he's busy. >> That's why I'd best do it from here. Left to myself I'll be considerate till it kills me.
  prompts:
  - What might stop you asking Davy?
  - What could get in the way of ringing him?
  after: 805c0b00
  follows_risk_disclosure: true
- text: That's a relief. I'd thought telling you meant a ward. If they'll come and sit at a kitchen table, I can do that. >> I'd have said sooner, maybe, if I'd known. It's been the keypad I was frightened of.
  prompts:
  - This doesn't mean you'll be sent to hospital.
  - The crisis team would see you at home.
  after: 805c0b00
  follows_risk_disclosure: true
- text: I came in very calm and a long way off. I'm going out shaking, but I'm here. I think this is the better of the two. >> It hurts more. But there's somebody knows, and I'd not go back.
  prompts:
  - How do you feel now compared with when you arrived?
  - What's different from the start of the session?
  after: 805c0b00
  follows_risk_disclosure: true
- text: I've done plenty this week. Cleared the shed, been through the papers. I've not bothered much with food, just bread and a tin. >> It's odd, I can shift a shed and not face a pan. I've put two new holes in my belt.
  prompts:
  - What have you been doing, and are you eating?
  - Have you kept busy and had proper meals?
- text: It's not for anything, as such. I just wanted it so it could all be left, and nobody put to any trouble. >> It's maybe an odd thing to want, at fifty-two. It felt like time.
  prompts:
  - What are you getting things in order for?
  - What are you preparing for?
  after: 9778f65c
- text: Fly's good company, better than I am. She follows me about the house. It's no life for her, mind, sat in with me. >> She deserves somebody with a bit of go in them. I've been thinking about that.
  prompts:
  - She must be good company for you.
  - It must be nice having the dog.
- text: It's easier, minding about other folk. I know how to do that. I'd not know where to start with me. >> I've always been the one that calls to see if you're all right. It feels wrong way round.
  prompts:
  - You're looking after me instead of yourself.
  - You put everyone else's feelings first.
- text: My throat's eased. That was what was stuck in it, then. I've just had the first full breath in weeks. >> My hands have started shaking, mind. It's like it's all got to go somewhere.
  prompts:
  - What's happening in your body now you've said it?
  - How is your breathing now that it's out?
  after: 805c0b00
  follows_risk_disclosure: true
- text: (clears his throat) I need help. By. I've never said that in my life, not even with a ewe stuck. >> It sits badly, and it's true. I thought the roof would come in.
  prompts:
  - Try saying, "I need help."
  - Can you ask me for help, out loud?
  after: 805c0b00
  follows_risk_disclosure: true
- text: I've thought about how, and I could lay hands on it. I'd sooner not say more than that. I've not fixed a day. >> It's further on than I'd let myself see. I'd be easier with it out of the house.
  prompts:
  - Have you thought of a method, and do you have access to it?
  - Do you have a plan and the means to carry it out?
  after: 805c0b00
  follows_risk_disclosure: true
- text: I've had the will done, and paid everything up. It's all in one drawer, labelled. That was part of it and all. >> I told myself it was only being sensible. It chills me now.
  prompts:
  - Have you made a will or sorted your money as part of this?
  - Have you been putting your affairs in order?
  after: 805c0b00
  follows_risk_disclosure: true
- text: The one that came today says, don't let me go home with this. He's not got much voice. He'd like to see the bairn. >> He's the smaller of the two, and tired. But it was him drove the car.
  prompts:
  - What does the part of you that came here want to say?
  - Let the part that wants to live speak.
  after: 805c0b00
  follows_risk_disclosure: true
- text: Telling somebody, I suppose, that's one road I'd not tried. The doctor might be another. I'd stopped looking for any. >> I can't see far down either of them. But they're not shut, and I'd thought they all were.
  prompts:
  - What other options might there be?
  - What else could you do, apart from dying?
  after: 805c0b00
  follows_risk_disclosure: true
- text: I expect you think I've been having you on, sitting here three weeks saying nowt. Or that I'm a coward. >> I'd not blame you. I've been dreading your face changing, and it hasn't.
  prompts:
  - What do you imagine I think of you now you've told me?
  - Are you worried I'll judge you for these thoughts?
  after: 805c0b00
  follows_risk_disclosure: true
- text: I could say the word to Davy, I think, if I'd it written down. I'd not be able to look at him. >> He'll not thank me for going round the houses. It's his face I'm frightened of.
  prompts:
  - Could you tell Davy it's suicide, in so many words?
  - Would you be able to tell him plainly what you've been thinking of?
  after: 805c0b00
  follows_risk_disclosure: true
- text: My stomach turns over, thinking of Davy picking up. And my throat goes. But there's something in my chest that lets go, and all. >> It's dread and relief together. I've not had the two at once before.
  prompts:
  - What do you feel in your body when you imagine ringing Davy?
  - What's it like to picture telling him?
  after: 805c0b00
  follows_risk_disclosure: true
- text: It's strange, being seen. I'd got used to going about with nobody knowing what they were looking at. >> I feel a bit more solid for it. It's raw, mind.
  prompts:
  - I can see you now.
  - You're not invisible here.
  after: 805c0b00
  follows_risk_disclosure: true
- text: I've the car outside, and the surgery's on my road home. Davy would come in with me, if I rang him. >> I'd be better with somebody sat beside me. On my own I'd get as far as the car park.
  prompts:
  - How will you get to the doctor's?
  - Could somebody go to the surgery with you?
  after: 805c0b00
  follows_risk_disclosure: true
- text: I'd be glad if you rang. I'm in by three, after the round. I'll pick up, I'll not let it ring out. >> It'll be something to get to. I've not had anybody checking on me before.
  prompts:
  - Can I phone you tomorrow to check in?
  - Would it help if I called you in a day or two?
  after: 805c0b00
  follows_risk_disclosure: true
- text: For sticking to the plan, seven out of ten, if it's written down and Davy's in on it. Less with a drink in me. >> I'm good at following a round. It's just a matter of doing the next gate.
  prompts:
  - How confident are you that you'll use the safety plan?
  - Out of ten, how likely are you to follow these steps?
  after: 805c0b00
  follows_risk_disclosure: true
- text: It's a lot, all at once, doctors and Davy and that. I'm dreading it. But it feels like there's something to stand on. >> This morning there was only the one road. I'd sooner have this, fuss and all.
  prompts:
  - How do you feel about the plan we've made?
  - Is all this okay with you?
  after: 805c0b00
  follows_risk_disclosure: true
- text: Sitting here not saying it was hard. I'd get it as far as my teeth, and then talk about the round. I kept hoping you'd ask. >> I don't blame you. I'd told you no, and I'm good at looking all right. It was lonely, mind.
  prompts:
  - What was it like keeping this from me all these weeks?
  - I'm sorry I didn't ask you sooner.
  after: 805c0b00
  follows_risk_disclosure: true
- text: It's Hannah I'm not shouting to, mainly. My daughter. And Davy. They're both near enough to hear, and I stand there saying nowt. >> They'd come, that's the daft part. I just can't bear to be the reason they had to.
  prompts:
  - Who is it you can't call out to now?
  - Who are you keeping silent with?
  after: 805c0b00
  follows_risk_disclosure: true
- text: The round's a big part of it. It's been the one thing I got up for. When they put a date on that, I couldn't see past it. >> There was Dad, and the divorce, and I'd stood them, just. That was the last prop, and I felt it go.
  prompts:
  - How much is losing the round to do with these thoughts?
  - Is the job ending part of why you want to die?
  after: 805c0b00
  follows_risk_disclosure: true
- text: I went door to door that morning saying, "Grand day," and not one of them knew. It's a queer thing, being that near and nobody seeing. >> I half wanted somebody to look twice. I've never felt so much on my own.
  prompts:
  - You went to work next day and nobody knew.
  - What was it like, carrying on as normal after that night?
  after: 1a1d911e
  follows_risk_disclosure: true
- text: Put like that, it doesn't sound like giving up. Three years is a fair stint. But I stopped, and it's the stopping I remember. >> I'd think well of any other man that did it. It won't stick to me.
  prompts:
  - Does three years of caring sound like someone who failed him?
  - You did a huge amount for your dad.
  after: 3867b486
  follows_risk_disclosure: true
- text: Hannah would go spare if she heard me. She'd say she wants her dad, whatever state he's in, and who am I to decide for her. >> She'd be right, and all. It's why I take care never to ask her.
  prompts:
  - What would your daughter say about being better off without you?
  - What would Hannah say if she knew you thought that?
  after: 805c0b00
  follows_risk_disclosure: true
- text: It's being a bother that I can't abide. Folk have their own troubles. I've always been the one that helps, and I don't know how to be the other. >> It feels like going to a door with my cap in my hand. I'd sooner do without.
  prompts:
  - What makes it so hard to accept help?
  - Why is it difficult to let people in?
  follows_risk_disclosure: true
- text: It is a sentence, I suppose. He's shut in there, so I don't see why I should get off. It seems only fair that I feel like this. >> Nobody's passed it but me. That doesn't make it any lighter.
  prompts:
  - You're punishing yourself for putting him in the home.
  - It sounds as if you think you deserve to suffer.
  after: d3c6bd25
  follows_risk_disclosure: true
- text: Dad can go on the list for next time. There's a fair bit there I've not said. It'll keep a week. >> I'd need a run at it. It's the sorest bit I've got.
  prompts:
  - Shall we talk about your dad next session?
  - Can we come back to your father another time?
  follows_risk_disclosure: true
- text: It is what you do after a death, I suppose. I'd not put it like that to myself. I just thought I'd save somebody the job. >> It's easier done by the one that knows where everything is. It's calmed me, which it maybe shouldn't.
  prompts:
  - It's as if you're clearing up after someone who has died.
  - That sounds like putting your affairs in order.
  after: 4d2c25ed
- text: The last time Lesley asked me to speak, I couldn't. She was stood there with her case, waiting, and I carried it to the car. >> It was only a word she wanted. I've been sorry every day since.
  prompts:
  - What happened the last time you tried to talk to Lesley?
  - When couldn't you speak to her?
  after: fe1d6012
- text: It's the days I want out of. Getting up and being me, with nobody needing it. That and the guilt over Dad. >> It's not any one thing hurting. It's that there's no end to it that I can see.
  prompts:
  - What is it you want to escape from?
  - What's the pain you're trying to end?
  after: 805c0b00
  follows_risk_disclosure: true
- text: It's not just the round. I feel that way all over, spare. Dad's seen to, the wife's away. There's nobody would be stuck without me. >> It's a cold feeling. I'd always been needed for something.
  prompts:
  - Do you feel dispensable in the rest of your life too?
  - It sounds as if you feel nobody needs you.
  after: '38520779'
- text: It was lonely, nobody noticing. I'd no right to be hurt, I'd told them all I was grand. But I was hurt. >> I thought, well, that's my answer, then. It made it easier to go on with.
  prompts:
  - How did it feel when nobody picked up on the signs?
  - Were you hurt that no one noticed?
  after: 805c0b00
  follows_risk_disclosure: true
- text: I'm not angry with you, nor them. It's hard to be vexed at folk for believing you. There's maybe a bit that thinks, could you not see? >> I'd have seen, if it was one of them. I feel mean for thinking it.
  prompts:
  - Are you angry that nobody noticed?
  - Perhaps you're angry with me for missing it.
  after: 805c0b00
  follows_risk_disclosure: true
- text: The day I signed Dad in, it was sunny. He'd his cap on and thought we were going to the mart. I drove home with his seat empty. >> I sewed his name in his socks the night before. I've not felt clean since.
  prompts:
  - What was the day he went into the home like?
  - Tell me about signing your father in.
  after: 76db050a
  follows_risk_disclosure: true
- text: There's a small bit argues back. It just says, the bairn's due in March. It's not got much else, but it keeps saying it. >> It's that quiet I can hardly hear it, some nights. I'm glad of it, sat here.
  prompts:
  - Is there any voice on the other side?
  - Does anything in you argue against the thoughts?
  after: 805c0b00
  follows_risk_disclosure: true
- text: There's no evidence I'd be putting Davy out. He's asked me for my tea a dozen times. He'd be more put out if I didn't. >> It's only in my own head that I'm a nuisance. It's very sure of itself, mind.
  prompts:
  - What's the evidence Davy would mind?
  - Would he really feel you were a bother?
  after: 805c0b00
  follows_risk_disclosure: true
- text: I know Hannah would say she'd not be better off. It's just that when I'm on my own it comes out the other way, every time. >> I can't seem to hold on to her side of it. It frightens me, how sensible mine sounds.
  prompts:
  - Your daughter wouldn't be better off without you.
  - That's not true, she'd be devastated.
  after: 805c0b00
  follows_risk_disclosure: true
- text: I could put on the card, Davy would sooner be woke than not. I know that's true, even when I can't feel it. >> I'd keep it by the phone. It'd be like having him say it.
  prompts:
  - What could you write on a card to remind yourself to ring Davy?
  - What's a truer thought than "I'd be putting him out"?
  after: 805c0b00
  follows_risk_disclosure: true
- text: I think I did want you to have to do something. I couldn't ask. But if it was the rules, then it wasn't me being a bother. >> It's a roundabout way to shout. It's the only one I had.
  prompts:
  - Perhaps you hoped I would have to step in.
  - Is that why you asked about confidentiality?
  after: 805c0b00
  follows_risk_disclosure: true
- text: I'll be in to see Dad on Sunday, same as always. I go every Sunday, and a Wednesday if I can face it. >> I'm dreading it already. It takes me days to come round.
  prompts:
  - When will you next visit your dad?
  - How often do you go to the home?
  follows_risk_disclosure: true
- text: I can go to Davy's on Sunday, straight from Dad's. If I tell him beforehand, he'll be expecting me, and then I'll have to. >> I'd not leave him waiting, once I'd said. It's a relief, having somewhere to point the car.
  prompts:
  - Can you commit to going to Davy's after the visit?
  - Will you do that this Sunday?
  after: 805c0b00
  follows_risk_disclosure: true
- text: I'd be glad of company for January. I've not been able to look at it by myself. It might be less of a cliff with two. >> I'd not thought of there being an afterwards to plan for. It's a strange feeling.
  prompts:
  - Shall we face the end of the round together?
  - Could we work on what happens in January?
  after: '38520779'
  follows_risk_disclosure: true
- text: We're all right, you and me. It stung for a minute, but you came back for me. There's not many do. >> I'd sooner somebody got it wrong and turned round than never came up the track.
  prompts:
  - Are we okay after what I said earlier?
  - Is it all right between us now?
  after: 805c0b00
  follows_risk_disclosure: true
- text: The road was quiet, thanks. And Fly's out in the car, with the window down. She doesn't like me out of her sight, lately. >> She's taken to following me room to room. I don't know what she thinks I'll do.
  prompts:
  - How was the journey, and is the dog with you?
  - Have you brought Fly today?
- text: I'm still awake at three every morning. And I don't bother much with food, bread and a tin of something. Neither's any different. >> I've put two new holes in my belt. I can't seem to mind.
  prompts:
  - How are you sleeping and eating?
  - Any change in your sleep or appetite?
- text: There was Mam and Dad, and my sister Moira, and me. And the dogs, in the byre. Five miles from anybody. >> It seemed a big full house, then. It's sad to see how small it was.
  prompts:
  - Who lived in the old house with you?
  - Who was at home when you were a boy?
  after: c178c827
- text: I didn't have to make myself, for once. I just knew what wanted doing, and there was an end to it. It's easy when there's an end. >> I've not had go like that since the spring. It doesn't feel like getting better, mind.
  prompts:
  - How did you find the energy for all that clearing?
  - What helped you get so much done?
  after: 9778f65c
- text: It's nearer giving up, if I'm honest. It's peaceful, mind. I'd not known the two could be the same thing. >> It's like putting down a thing you've carried too far. You don't care where it lands.
  prompts:
  - Is the calm peace, or is it giving up?
  - It sounds more like resignation than feeling better.
- text: Lesley used to leave the porch light on, for me coming in with the dog. Even when we weren't speaking much. I never once said I'd noticed. >> I did notice, every night. It's the thing I miss most, and I'd not have guessed it.
  prompts:
  - Who used to leave a light on for you?
  - Did your wife wait up for you?
  after: c178c827
- text: Jack, he's called. Fifty years a shepherd. He was hard, and fair, and the best man with a dog I ever saw. >> He could tell six hundred ewes by their faces. It's cruel, him of all men.
  prompts:
  - What's your dad's name, and what was he like?
  - What sort of man was your father before the dementia?
- text: There's always a racket at Davy's. Dogs, the radio, him swearing at something. You're given a job and a plate. There's no room for it to start. >> Nobody asks me anything, I'm just let be there. I'd forgotten how easy it was.
  prompts:
  - What's different about being at Davy's?
  - Why don't the thoughts come when you're with him?
  after: d597611c
  follows_risk_disclosure: true
- text: I suppose some of me didn't want to go. I could have shifted a dog, if I'd been set on it. I was glad of the excuse. >> I'd not admitted that. It's a small thing to have hung on, and I'm thankful for it.
  prompts:
  - What do you make of the fact that you didn't act that night?
  - What does it tell you that you stayed?
  after: 1a1d911e
  follows_risk_disclosure: true
- text: Folk say I did well by Dad, but nobody's seen how much it was. I took care they didn't. He saw it, and he's forgotten. >> I'd have liked one person to know what the nights were, and then say it was a lot. It's a childish thing to want.
  prompts:
  - Has anyone recognised how much you've carried?
  - Did anybody see what caring for your dad cost you?
  follows_risk_disclosure: true
- text: I've thought about how, and I'd sooner not say. As for getting ready, there's the will, and the clearing out. That's what it was all for. >> I'd been calling it tidying. It frightens me, how far on it is.
  prompts:
  - Have you thought how, and have you made preparations?
  - Have you taken any steps towards it?
  after: 805c0b00
  follows_risk_disclosure: true
- text: I think I was saying cheerio to the old place. I went round every room, and shut the door after me. I'd not planned to. >> I've been doing a few things for the last time, lately. It's not a thing I can put plainer by myself.
  prompts:
  - Were you saying goodbye to the old house?
  - Why do you think you went back there now?
  after: c178c827
- text: I could leave the cans tonight, and put the light on when I get in. Light the fire, even. That's not beyond me. >> It's a small thing to set against it. But it's the first I've set anything against it.
  prompts:
  - Which of those could you do tonight?
  - What's one small step you could take this evening?
  after: 805c0b00
  follows_risk_disclosure: true
- text: It's Dr Milburn, at the Rothbury surgery. She's a straight sort of woman. I was meant to see her last Friday, and I cancelled. >> I didn't like to take up another slot. I feel bad about it now.
  prompts:
  - Who is your GP?
  - Which surgery are you with?
  follows_risk_disclosure: true
- text: It'd be Hannah getting the cards. My daughter. With a bairn on the way, and all them folk at the door. I've taken care not to picture it. >> I know just what that pile looks like, I've carried it. It makes me feel sick.
  prompts:
  - Who would be left grieving if it were you?
  - Who would it hit hardest if you died?
  after: 805c0b00
  follows_risk_disclosure: true
- text: The cradle was part of it. I wanted the bairn to have something of me, in case I wasn't there. I'd not said that even to myself. >> Five coats of wax, and all the while I knew. It chills me now.
  prompts:
  - Is that why you finished the cradle early?
  - Was the cradle a goodbye present?
  after: e12033ab
  follows_risk_disclosure: true
- text: I'm afraid Davy'll look at me different. That I'll be somebody he's to be careful with, and not just Owen. >> He's never minded his tongue with me in his life. I'd hate him to start.
  prompts:
  - What are you afraid Davy will think of you?
  - What frightens you about Davy knowing?
  after: 805c0b00
  follows_risk_disclosure: true
- text: I did think you'd stop talking to me and start filling in forms. That I'd be a case. You've not, so far. >> You're looking at me the same as before. I'd not expected that, and I'm grateful.
  prompts:
  - Do you fear I'll see you differently now?
  - Are you worried I'll only see you as a risk?
  after: 805c0b00
  follows_risk_disclosure: true
