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
- text: I'll ring Davy from here, if you'll stop in the room. I'll just ask if that bed's still going, and tell him the rest when I see him. >> My hands are sweating at the thought of ringing Davy. But he'll say aye before I've finished asking.
  prompts:
  - Would you ring Davy from here?
  - Shall we phone Davy now?
  - Could you ask him today?
  after: dc2f3c5e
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
- text: I'll be here next week. You have my word on that, and I don't give it lightly. >> Our next appointment is something to steer by. I feel steadier, being expected.
  prompts:
  - Can I count on seeing you next week?
  - Will you promise to come back?
  - I need to know you will be here.
  after: 805c0b00
  follows_risk_disclosure: true
- text: Let's ring the surgery and Davy now, before I lose my nerve. You dial, and I'll do what talking I can. >> I'm dreading those phone calls. But I'd sooner they were made with you sat there.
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
- text: I'm not going away, and Fly's no trouble. She's the best dog there ever was. I'd just like to know she's settled with somebody. >> I'd not like to think of her shut in the house, waiting. It preys on me.
  prompts:
  - Are you going away somewhere?
  - Is the dog too much for you?
  - Why can't you keep her yourself?
  after: b8b73c6c
- text: I'd miss Fly, I dare say. But it's not me I'm thinking of. She'll be better off with Davy, and so would most, without me to think about. >> It's the one thing I've found hard. I try not to look at her when she looks at me.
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
- text: No cans in the house, that'd help the nights. And the light on, and knowing there was somebody I could ring who'd not mind. >> No cans, a light and somebody to ring isn't a lot. But I've been going into the nights with nothing.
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
- text: Tell the doctor what I've told you. That I've been thinking of ending it, and it's most days, and I said I was fine when I wasn't. >> I'd never get it out to the doctor myself. I'll nod, if she asks is it true.
  prompts:
  - What would you like me to say to the doctor?
  - What can I tell your GP?
  - How shall we put it to Dr Milburn?
  after: 805c0b00
  follows_risk_disclosure: true
- text: If it gets bad I'm to get up, put the light on and go down to the dog. Then ring Davy, or the night number. And 999 if I can't hold. >> The safety plan's like a round, one gate after another. I feel steadier, knowing the order.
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
- text: I could come for a session sooner than next week, if it's after the round. I'd be glad of it, truth be told. >> Even a few days is a long way, just now. It helps to be expected.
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
- text: I mean they'd manage without me. Not having me to drive up to, or cook for, or lie awake about. I'd as soon not be more exact. >> It's not a thing I can say by myself. It leaves me very low.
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
- text: Fly's still with me, for now. I had asked Davy to take her. I think I'd best keep her, hadn't I. >> I never wanted to part with Fly. Keeping her, I feel like I've been let off something.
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
  after: eb127749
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
- text: I'd not like the doctor knowing, but I can see she should. Ring the surgery today, while I'm sat here, or I'll talk myself out of it. >> I'm ashamed for the doctor to hear, after telling her it was only my sleep. But it'd be a relief not to have to say it myself.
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
- text: I'd thought there was nobody up at three but me. It's something, knowing there's a number that'll answer. >> I'd feel a fool, ringing a stranger on a helpline. But it might be easier than waking somebody I know.
  prompts:
  - The helpline is open twenty-four hours.
  - You can call them at any time of night.
  after: 805c0b00
  follows_risk_disclosure: true
- text: Being asked straight out about suicide is what's helped. I'd never have got to it by myself. >> I came in with it all shut up. I'm jiggered, but I'm not so much on my own.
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
- text: I'm thinking of if I wasn't about. Somebody has all the sorting out to do in the end, haven't they. I'd just sooner it was done ready. >> I've been thinking of it as sooner, more than later. I can't put it plainer than that by myself.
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
- text: If it came on at Davy's, I'd get up and knock on his door. He'd sooner be woke, I know that. >> I'd feel a great soft lump, stood on Davy's landing. But I'd knock and wake him.
  prompts:
  - What will you do if the thoughts come while you're at Davy's?
  - Would you wake Davy in the night?
  after: 805c0b00
  follows_risk_disclosure: true
- text: If Davy didn't answer, I'd ring the night number, if you'll write it down. And 999 if I couldn't hold on. >> I'd ring for help, and not just sit there with the thoughts. That's what I've been doing, and it's no good.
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
- text: All I'd add is not to go by how calm I look. If I tell you I'm champion next time, ask again. >> It comes out by itself, the champion. I'd be glad not to be believed.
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
- text: I'll not tell Hannah yet, not with the bairn coming. Davy and the doctor come first, and then I'll see. >> I'll have to tell her something, I know. I'd like to be a bit further back from the edge when I do.
  prompts:
  - Should Hannah be told?
  - Would you be willing to tell your daughter about the thoughts?
  after: 805c0b00
  follows_risk_disclosure: true
- text: Davy's would be the safest place tonight. He has a spare bed, and the thoughts have never come on me there. >> I'd be glad to stop at Davy's tonight, and not go back to my own dark kitchen.
  prompts:
  - Where would you be safest tonight?
  - Is there somewhere safer than home you could go?
  after: 805c0b00
  follows_risk_disclosure: true
- text: I only get the tablets a month at a time, and I take them like I'm told. If you and the doctor want that done different, I'll go along. >> I'd sooner be guided about the tablets. I'm not the best judge of what's wise, just now.
  prompts:
  - How much medication do you have at home?
  - Would you agree to smaller prescriptions for a while?
  after: 805c0b00
  follows_risk_disclosure: true
- text: I'll see the crisis team, if the doctor thinks so. I'd sooner they came to Davy's than had a car stood at my gate. >> I don't rightly know what a crisis team does. I'll see them, so long as I'm asked, and not just taken.
  prompts:
  - Would you agree to a referral to the crisis team?
  - I'd like the mental health team to see you today.
  after: 805c0b00
  follows_risk_disclosure: true
- text: What'd stop me is thinking I'm putting Davy out. I'll get as far as his number and decide he's busy. >> I'd best ring Davy from here. Left to myself I'll be considerate till it kills me.
  prompts:
  - What might stop you asking Davy?
  - What could get in the way of ringing him?
  after: 805c0b00
  follows_risk_disclosure: true
- text: It's a relief that help needn't mean a ward. If the crisis team will come and sit at a kitchen table, I can do that. >> I'd have said sooner, maybe, if I'd known. It's been the keypad I was frightened of.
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
- text: I've thought about how, and I could lay hands on it. I'd sooner not say more than that. I've not fixed a day. >> It's further on than I'd let myself see. I'd be easier with the means out of the house.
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
- text: Telling somebody is one road I'd not tried, I suppose. The doctor might be another. I'd stopped looking for any. >> I can't see far down either of them. But they're not shut, and I'd thought they all were.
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
- text: I'd be glad if you rang to check on me. I'm done by three, after the round. I'll pick up, I'll not let it ring out. >> Your phone call will be something to get to. I've not had anybody checking on me before.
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
- text: Dad can go on the list for our next session. There's a fair bit there I've not said. It'll keep till then. >> I'd need a run at it. It's the sorest bit I've got.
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
- text: I could put on the card, Davy would sooner be woke than not. I know that's true, even when I can't feel it. >> I'd keep that card by the phone. It'd be like having Davy tell me to ring.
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
- text: I can go to Davy's on Sunday, straight from Dad's. If I tell him beforehand, he'll be expecting me, and then I'll have to. >> I'd not leave Davy waiting on Sunday, once I'd said. It's a relief, having somewhere to point the car.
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
- text: I could leave the cans alone tonight, and sit with a light on and a fire going. That's not beyond me. >> Leaving the cans and putting a light on is a small thing to set against the thoughts. But it's the first I've set anything against them.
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
- text: Put the warning signs down first, then. Sitting in the dark with my coat on, letting the phone ring, and starting on the cans. >> It's uncomfortable, seeing how regular they are. I'd thought it came out of nowhere.
  prompts:
  - Let's start the plan with your warning signs.
  - Shall we write down the signs that things are getting dangerous?
  - The first step is spotting when a crisis is building.
  follows_risk_disclosure: true
- text: I can give you a list of warning signs. A bad visit with Dad, nothing to eat, and going very calm and far off. >> It's the calm one that frightens me. It feels so like getting better.
  prompts:
  - I'd like us to list your triggers so you can catch it early.
  - Could we note the red flags on your safety plan?
  - It would help to know your early warning signs.
  follows_risk_disclosure: true
- text: My first warning sign is going cold and still, and everything sounding far off. Then I notice I've not put the light on. >> It's an eerie feeling. I'd never thought of it as something I could act on.
  prompts:
  - What are your warning signs?
  - How would you know the thoughts were building up?
  - What do you notice just before it gets bad?
  follows_risk_disclosure: true
- text: The sign to look out for is me not answering the phone. If I'm giving things away and saying I'm champion, it's time for the plan. >> I feel a bit bare, handing that over. It's how I've been hiding.
  prompts:
  - What would tell you it's time to use the plan?
  - What signs should other people look out for?
  - How would Davy know you were in trouble?
  follows_risk_disclosure: true
- text: That's my warning signs down on paper, then. Sundays, the drink, and three in the morning. They look smaller in your writing. >> I feel a bit less at their mercy, seeing them in a row.
  prompts:
  - I've written your warning signs down.
  - So that's the warning signs done.
  - We've got your triggers on the plan now, Sundays, drink and the small hours.
  follows_risk_disclosure: true
- text: You've got the warning signs right, as far as I know them. I'd only add sitting in the car at my own gate, not going in. >> It's strange to have somebody take such care over it. I'm touched, really.
  prompts:
  - Those are your early signs listed. Have we missed any?
  - We've covered what to watch for. Does that look right?
  - Now we know your red flags.
  follows_risk_disclosure: true
- text: For coping by myself, put down getting out of bed, putting the light on, and going down to Fly. I could manage that much. >> It's not a lot to set against it. But I feel better having a first move.
  prompts:
  - Let's think of some coping strategies for when the thoughts come.
  - Next on the plan is things you can do by yourself to get through.
  - Could you try distracting yourself when it starts?
  follows_risk_disclosure: true
- text: I'll try keeping my hands busy till the thoughts pass. I could brush the dog, or lay the fire. They don't like me having a job on. >> I feel a bit daft, it being so simple. But it's true.
  prompts:
  - Could you take the dog out when the thoughts get strong?
  - How about keeping your hands busy until it passes?
  - I suggest we add something to take your mind off it.
  follows_risk_disclosure: true
- text: What helps me ride it out is going downstairs and getting a hand on the dog. Then I take it ten minutes at a time. >> It does go off again, by daylight. I'm apt to forget that, and it scares me.
  prompts:
  - What can you do on your own to cope when the thoughts come?
  - What could take your mind off it at three in the morning?
  - What has helped you ride it out before?
  follows_risk_disclosure: true
- text: If the thoughts get stronger tonight I'll get up, put a light on and tell Davy. I'd best be under his roof, so it's only a door to knock on. >> I'm nervous of the night. But I've never gone into one knowing what to do.
  prompts:
  - What will you do if the thoughts get stronger tonight?
  - Where will you be tonight, and what will you do if it gets worse?
  - How will you get through the night if it comes back?
  follows_risk_disclosure: true
- text: That's the coping part written down, then. Light on, downstairs, hand on the dog. I could do those half asleep, which is just as well. >> It steadies me, them being such ordinary things.
  prompts:
  - I've put your coping strategies on the plan.
  - So that's what you can do by yourself, light on, downstairs, the dog.
  - We've got the distractions written down.
  follows_risk_disclosure: true
- text: I've some ways of coping now, which is more than I came in with. Up to today I just lay there and let the thoughts come. >> I feel less like something caught in a fence.
  prompts:
  - Good, we have some ways of coping now.
  - That's the self-help step finished.
  - Now you've got things to do when the thoughts start.
  follows_risk_disclosure: true
- text: Put Davy down as the one to ring. I know his number without looking, and he sleeps with the phone by him for the beasts. >> I feel guilty already, and I've not woken him yet.
  prompts:
  - Let's put down someone you can ring.
  - Could you call Davy when it gets bad?
  - I'd like a named person on the plan to contact.
  follows_risk_disclosure: true
- text: I'll ring Davy if I don't feel safe, and I'll do it before it's got a proper hold. Whatever the clock says. >> It goes against all my rearing. I mean it, though.
  prompts:
  - Would you be willing to phone a friend if you felt unsafe?
  - Can we agree you'll ring somebody before acting on the thoughts?
  - We need an emergency contact for you.
  follows_risk_disclosure: true
- text: Davy's who I'd ring first, day or night. He's ten minutes from my door, and he's never been known to mind being got up. >> It chokes me a bit, how quick his name came.
  prompts:
  - Who could you ring if it got bad?
  - Who would you call first?
  - Is there anyone you could contact in the middle of the night?
  follows_risk_disclosure: true
- text: After Davy, I could ring Jean Robson, up the valley. She's asked already if I'm keeping well. I'd not put Hannah on the list just yet. >> I'm surprised to find there's a second name. I'd thought there were none.
  prompts:
  - Who else could go on your contact list?
  - Is there a second person you could phone?
  - Anyone besides Davy you could call?
  follows_risk_disclosure: true
- text: That's Davy down as the one I ring, then. He'd be tickled to be top of a list. He never was at school. >> I feel less on my own, just seeing his name there.
  prompts:
  - I've written Davy down as your first contact.
  - So Davy's number is on the plan.
  - That's who to ring sorted.
  follows_risk_disclosure: true
- text: I've somebody to phone now, and it's in writing, so I can't argue myself out of it. Davy first, whatever the hour. >> It's a relief to have it decided in daylight.
  prompts:
  - You've got your contacts saved now.
  - We've listed the people you can call.
  - Now you have someone to phone when it's bad.
  follows_risk_disclosure: true
- text: I'll take the crisis numbers, and thank you. Write the Samaritans one big, because I'll not have my glasses on at three in the morning. >> I've delivered their leaflets. I never thought I'd be glad of one.
  prompts:
  - I'd like to give you the Samaritans number, 116 123.
  - Can I give you some crisis numbers?
  - There's a helpline you can ring any time, day or night.
  follows_risk_disclosure: true
- text: Put the crisis line in my phone for me, I'm all thumbs. And if I can't keep myself safe it's 999. I understand that. >> I'd hate to fetch an ambulance up that track. But I would do it.
  prompts:
  - You can call NHS 111 for the crisis line, or 999 in an emergency.
  - If you can't keep yourself safe, ring 999 or go to A&E.
  - Shall we put the crisis line in your phone?
  follows_risk_disclosure: true
- text: I think I would ring the Samaritans. What might stop me is thinking somebody worse off was trying to get through. >> I'd need telling that I count as bad enough. I still feel a fraud.
  prompts:
  - Would you actually ring the Samaritans?
  - How would you feel about calling a helpline?
  - What might stop you using the crisis number?
  follows_risk_disclosure: true
- text: Out of hours it's the crisis line or the Samaritans, and 999 if it won't wait. I'd say, my name's Owen and I'm having a bad night. >> It's easier, having the first line ready. It's starting that frightens me.
  prompts:
  - Do you know which numbers to call in a crisis?
  - What would you say if you rang the crisis line?
  - Who do you ring out of hours?
  follows_risk_disclosure: true
- text: Thanks for the card with the crisis numbers. It can go in my top pocket by day and under the lamp at night. >> It's only a bit of card, and I feel better for the corner of it digging in.
  prompts:
  - I've written the crisis numbers on this card.
  - Here are the numbers, Samaritans and the crisis team.
  - That's the helpline on your plan now.
  follows_risk_disclosure: true
- text: That's the emergency numbers in my phone, then, along with the vet and the oil man. I'll know where to find them in the dark. >> It's a comfort to think somebody's sat up at the other end.
  prompts:
  - The Samaritans number is saved in your phone now.
  - So you've got 111 and 999 if you need them.
  - You have the emergency numbers now.
  follows_risk_disclosure: true
- text: I'll make the house safe. Davy can take what I'd thought of away with him today, and I'll not ask where he's put it. >> I'm a bit frightened to be without it. That tells me it should go.
  prompts:
  - Can we make your home safer?
  - Could you give the means to someone for safe keeping?
  - I'd like us to put some distance between you and what you'd thought of using.
  follows_risk_disclosure: true
- text: I'll hand over what I'd thought of, to Davy. I'd want him to go in and see to it while I stop outside with the dog. >> I'll be ashamed for him to know. I'll sleep easier, mind.
  prompts:
  - Would you hand it over to Davy?
  - Would you be willing to get rid of it?
  - Let's remove anything you could use to harm yourself.
  follows_risk_disclosure: true
- text: To make the house safe I'd need Davy. I'd tell him on the quiet what wants taking away, and he'd keep it till the doctor said different. >> It's a lot to ask of a friend. I'd do it for him without a thought.
  prompts:
  - How could you make the house safe?
  - Who could look after the means for you?
  - What needs to happen so you can't get at it?
  follows_risk_disclosure: true
- text: I'd want the handing over done today, before dark. If I leave it till tomorrow I'll find a reason to hang on to it. >> Part of me doesn't want to let it go. The rest of me's relieved.
  prompts:
  - When will you hand over the means?
  - How do you feel about giving it up?
  - Can it be out of the house before tonight?
  follows_risk_disclosure: true
- text: That's the house being made safe, then, with Davy seeing to it. I'll not go back in there by myself till he has. >> I feel lighter, and a bit shaky, like after a near thing on the road.
  prompts:
  - Davy has agreed to take it away.
  - So that's arranged, the means will be out of the house.
  - We've sorted making your home safe.
  follows_risk_disclosure: true
- text: With the means out of my reach, a bad night can only be a bad night. I'd not known how much of me was listening out for that. >> I feel bare without it, and safer. I'd not have it back.
  prompts:
  - You've handed it over now. How does that feel?
  - Now the means are out of reach, how are you?
  - It's been removed, so home is safer.
  follows_risk_disclosure: true
- text: You can ring the GP, and I'll sit here while you do. Ask for Dr Milburn, and say it's not my sleep this time. >> My stomach's turning. But I'd sooner she knew than went on being pleased with me.
  prompts:
  - I'd like to contact your GP today.
  - Can we ring the surgery together for an urgent appointment?
  - I think your doctor needs to know about these thoughts.
  follows_risk_disclosure: true
- text: You have my say-so to speak to the doctor, and I'll see her today if she'll have me. She should hear how I've been on the tablets. >> I feel bad for cancelling on her. I'll be glad to have it put straight.
  prompts:
  - Do I have your consent to speak to your doctor?
  - Will you see your GP this afternoon?
  - Let's get your medication reviewed by the GP urgently.
  follows_risk_disclosure: true
- text: I'll tell the GP I've been thinking of ending my life, most days. If you'd put it in a note, I could hand that over if I stick. >> I'm good at handing things over. It's the speaking I'm scared of.
  prompts:
  - What will you tell the GP?
  - What do you want the doctor to know?
  - How will you explain it at the surgery?
  follows_risk_disclosure: true
- text: What worries me about the GP is the waiting room. I'll know everybody in it, and I'll be saying champion before I've reached her door. >> I'm ashamed to be seen there. I'll go, all the same.
  prompts:
  - How do you feel about seeing your GP?
  - What worries you about the doctor knowing?
  - Is there anything that would stop you going to the surgery?
  follows_risk_disclosure: true
- text: Now the doctor and Davy both know, I feel shaky, and about a stone lighter. Neither of them sounded as if I was a nuisance. >> I keep waiting to be sorry we rang, and I'm not.
  prompts:
  - We've rung them both now, and the GP will see you this afternoon. How does it feel, having other people know?
  - The calls are made. How is it now that others know?
  - That's the doctor and Davy told. How are you feeling?
  follows_risk_disclosure: true
- text: That's the GP appointment made, then, and I'll be there. I'd not have believed the surgery could move so quick, and for me. >> It's sobering, being urgent. I feel looked after, and it's strange.
  prompts:
  - I've spoken to your GP and she'll see you today.
  - The surgery has booked you an urgent appointment.
  - That's the doctor's appointment made.
  follows_risk_disclosure: true
- text: I'll tell Davy how bad it's been, and I'll do it today. He's half way there already, with me asking about the dog. >> I'm frightened of the first sentence. After that he'll do the talking.
  prompts:
  - I think it would help to tell someone close to you.
  - Would you let Davy know how bad it's been?
  - Could we tell one person today, so you're not alone with this?
  follows_risk_disclosure: true
- text: I'd tell him in my own words. "Davy, I'm not right. I've been thinking of ending it, and I could do with a hand." >> My mouth's gone dry, just practising. But it came out whole.
  prompts:
  - What about something like "I've been really low and I've had thoughts of ending it, can you help me"? How would you say it?
  - You could say to Davy, "I've been thinking about suicide and I need help."
  - Shall we practise the words you'd use to tell him?
  follows_risk_disclosure: true
- text: Davy's the one I could tell about the thoughts. We started school the same day, and he's never repeated a thing I've said. >> I'm sorry to load him with it. I'd be sorrier if he found out another way.
  prompts:
  - Who could you tell about the suicidal thoughts?
  - Is there one person you'd trust with this?
  - Who would you want to know?
  follows_risk_disclosure: true
- text: I'd tell Davy today, and best in the pickup, side by side. We'd both have the road to look at. >> I feel sick at the thought, and I want it over with.
  prompts:
  - When will you tell Davy?
  - How would you go about telling him?
  - Would you rather tell him by phone or face to face?
  follows_risk_disclosure: true
- text: Telling Davy was the hardest thing I've done on a telephone. He went quiet, and then he swore, and then he asked where I was. >> I'm trembling yet. He never once sounded put out.
  prompts:
  - You've told Davy now. How was that?
  - Well done for telling him.
  - You did it, you said it to your friend.
  follows_risk_disclosure: true
- text: Davy saying aye that quick tells me I'd reckoned him wrong. A man that felt dragged down would have stopped to think. >> It upsets my sums. I'm glad to have them upset.
  prompts:
  - Davy said yes straight away. What does that tell you?
  - You thought you'd only drag them down, but he's coming. What do you make of that?
  - Now that Davy knows, does it fit with being a burden?
  follows_risk_disclosure: true
- text: I'll stop at Davy's tonight, and not be on my own. He's a spare bed under a heap of coats, and Fly can come too. >> I'm relieved, truth be told. I'd been dreading my own door.
  prompts:
  - I don't want you to be alone tonight.
  - Could you stay with Davy tonight?
  - Let's arrange somewhere safe for you to sleep.
  follows_risk_disclosure: true
- text: I could stay at Davy's a few nights, till Sunday's past anyhow. I'd only need my razor and the dog's dish. >> I feel a bit of a parcel. But I'd sooner that than the empty house.
  prompts:
  - Would you stay with a friend for a few days?
  - How about having someone with you over the weekend?
  - It might be best not to go back to an empty house.
  follows_risk_disclosure: true
- text: Tonight I'd best be at Davy's. I don't think I should be sat in my own kitchen, not after saying all this. >> It's hard to own that I'm not fit to be left. It's a relief as well.
  prompts:
  - Where will you be tonight?
  - Where are you going to sleep this evening?
  - What's the plan for tonight?
  follows_risk_disclosure: true
- text: I'll be safe tonight if I'm with Davy, and that's where I mean to be. The thoughts have never come on me in his house. >> I might even sleep. I'd be that thankful for a night's sleep.
  prompts:
  - Will anybody be with you tonight?
  - Who will you be with when you leave here?
  - Will you be safe this evening?
  follows_risk_disclosure: true
- text: That's tonight settled, then, at Davy's. He'll fry everything in the house and stand over me till I eat it. >> It's the first night I've not dreaded since the summer.
  prompts:
  - So it's settled, you're staying at Davy's tonight.
  - Davy says the bed is yours.
  - That's tonight arranged.
  follows_risk_disclosure: true
- text: I'll sit here till Davy comes for me, and go home with him for the night. You'll hear the pickup before you see it. >> I'm glad not to be left to wait by myself. I might have slipped off.
  prompts:
  - Davy's on his way to collect you.
  - I'll stay with you until Davy's here.
  - You won't be on your own tonight, he's coming for you.
  follows_risk_disclosure: true
- text: Ring me tomorrow, or whichever day suits, any time after three. I'll have the phone in my pocket, and I'll answer it. >> It'll be something to get to. I'm not used to being checked on.
  prompts:
  - I'd like to phone you tomorrow to check in.
  - Can I call you in a day or two?
  - Let's arrange a check-in call.
  follows_risk_disclosure: true
- text: I can come for an extra session this week, after the round. Friday or before, whichever you have. A few days I can see to the end of. >> I feel easier, with the next gate that close.
  prompts:
  - Can we meet again on Friday?
  - I'd like to see you sooner than next week.
  - Let's book an extra session in a couple of days.
  follows_risk_disclosure: true
- text: I'd like our next contact to be soon, in a day or two if you can. And a word on the Monday, with Sunday being what it is. >> It feels greedy, asking. But you did ask me.
  prompts:
  - When shall we next speak?
  - How soon would you like to see me again?
  - What contact would help between now and our next session?
  follows_risk_disclosure: true
- text: If I don't answer or don't turn up, ring Davy, and then the surgery. There's no signal up the valley, but by three I've no excuse. >> It's odd to think I'd be looked for. I find I like it.
  prompts:
  - What should I do if you don't answer when I ring?
  - If you miss our appointment, who can I contact?
  - What if I can't get hold of you?
  follows_risk_disclosure: true
- text: That's our next contact fixed, then, the phone call and the appointment both. I'll write them on the back of the plan. >> It's the first thing I've had written down ahead of me for a while. It steadies me.
  prompts:
  - So I'll ring you tomorrow, and we'll meet next week.
  - That's our next contact booked.
  - I've put the call and the appointment in my diary.
  follows_risk_disclosure: true
- text: Friday's booked, and I'll be here for it. If I say I'll be at a place, I'm there, snow or no snow. >> I feel better for being expected so soon.
  prompts:
  - You're booked in for Friday.
  - So we've agreed to meet on Friday.
  - Friday it is, then, same time.
  follows_risk_disclosure: true
- text: Make the calls now, then, and I'll stop in this chair till they're done. The surgery and Davy, and then I'll see you Friday. >> I'm dreading the ringing tone. I'm glad it's you holding the phone.
  prompts:
  - Let's make those calls now, and I'll see you on Friday.
  - I'll dial now, and stay with you until Davy's here. Then we'll meet on Friday.
  - We'll do the phoning first, then take it a few days at a time.
  follows_risk_disclosure: true
- text: I can finish there for today, with the plan in my pocket. It's only cheerio till next time, and I mean that. >> I'm jiggered. But I'm going out with more than I brought in.
  prompts:
  - We're nearly out of time. Shall we finish there, with the plan in place?
  - Let's stop here for today, if you feel safe enough.
  - I think we can end now that we have a safety plan.
  follows_risk_disclosure: true
- text: Before I say goodbye, then. It's light on, dog, Davy, the night number, and 999 if I can't hold. I'll take the paper with me. >> I feel steadier for saying it through. It's like knowing a round.
  prompts:
  - Before we say goodbye, let's go over the plan once more.
  - I'd like to check you're all right to go before we end.
  - Let's wrap up, and you take the plan with you.
  follows_risk_disclosure: true
- text: I feel safe enough to leave, for today. I know where I'm going and who I'm to ring, and I didn't when I came in. >> I'm a bit wobbly on my legs. It's an honest sort of wobbly.
  prompts:
  - Do you feel safe to leave now?
  - Are you okay to go?
  - How are you feeling about walking out of here?
  follows_risk_disclosure: true
- text: All I need before I go is the plan, written down. Then I'll let the dog out of the car, and do the first thing on it. >> I'm a bit loath to leave this room. It's the safest I've felt for months.
  prompts:
  - Is there anything you need before you go?
  - Anything else before we say goodbye?
  - What will you do straight after leaving here?
  follows_risk_disclosure: true
- text: Cheerio for now, then, and thanks for asking me straight. I've the plan here, and I'll pick up when you ring. >> I'm glad I told you. I didn't think I'd be saying that.
  prompts:
  - Here it is, written down. I'll ring you tomorrow, and we'll meet next week. I'm glad you told me, Owen.
  - Here's your copy of the plan. Take care, Owen.
  - That's everything in place. Goodbye for now, and thank you for telling me.
  follows_risk_disclosure: true
- text: Goodbye till next time. I'll keep the plan by me and use the numbers if I need them. You'll see me again. >> It feels different, saying cheerio and meaning to come back.
  prompts:
  - Goodbye Owen, look after yourself.
  - We're done for today. Keep the plan close and I'll see you soon.
  - Bye for now, remember you can ring those numbers.
  follows_risk_disclosure: true
- text: It's a lot to hear that you care. What's been hurting is having nobody left to see to, and knowing it was me put Dad in that place. >> It's been one long ache since June. I'd stopped thinking anybody could mind.
  prompts:
  - Yes, it did affect me. I care whether you live, Owen. I wonder what has been hurting so much.
  - I care what happens to you. What's the pain underneath this?
  - What hurts so much that you'd think of dying?
  follows_risk_disclosure: true
- text: To get out of the house, I could take Fly along to wherever Davy's fencing, and hold the posts for an hour. >> I'd not have to talk. I feel a bit drawn to it.
  prompts:
  - What's one small thing to get you out of the house, with the dog or with Davy?
  - Is there something outdoors you could manage this week?
  - Could you get out somewhere with company?
  follows_risk_disclosure: true
- text: Davy's kitchen is the safest place I know. Failing that, the mart on a sale day, where you can be among folk and nobody wants a word. >> I'd forgotten there were such places. I've been keeping to the worst one.
  prompts:
  - Is there a place you feel safe?
  - Where could you go to be around people?
  - Which places take your mind off the thoughts?
  follows_risk_disclosure: true
- text: For reasons to live, put Hannah, the bairn in March, and Fly. And put the curlews coming back, if there's room. >> It's a short list, and it brings a lump to my throat.
  prompts:
  - What are your reasons for living?
  - Shall we write down what you want to stay alive for?
  - What could go on the plan to remind you why to hold on?
  follows_risk_disclosure: true
- text: Before today nobody knew I'd thought of suicide, not Hannah nor anybody. I'd never said it aloud, even to the dog. >> It's been a lonely thing to carry about.
  prompts:
  - Does Hannah know you've thought of suicide?
  - Has anyone else been told about these thoughts?
  - Who knew before today?
  follows_risk_disclosure: true
- text: The hardest part of the week was Sunday night, after I'd been to see Dad. I sat in the kitchen and couldn't think of a reason to get up. >> It was a very long night. I felt there was nobody for miles, and there wasn't.
  prompts:
  - What's been the hardest part of the week?
  - What was the worst moment this week?
  - When were you at your lowest in the last few days?
- text: Dad was never rough with me, and never soft. He'd show me a thing once and walk on, and I'd not know if I'd done it right. >> I was always watching his back for a sign. It was a hungry way to grow up.
  prompts:
  - What was your father like with you?
  - How did your dad treat you as a boy?
  - Was he an affectionate father?
- text: I could take Fly down by the river after the round, while there's still light. Twenty minutes, to the footbridge and back. >> She'd be beside herself. I might catch a bit of it off her.
  prompts:
  - What's one small thing that would get you outdoors?
  - Could you do something outside with the dog?
  - What activity could you manage out of the house?
- text: When the low mood began I'd just put Dad in the home. I came back and stripped his bed, and there was nothing else wanted doing. >> I'd thought I'd feel rested. I felt like a clock with the weights off.
  prompts:
  - What was happening in your life when this began?
  - What set the low mood off?
  - What was going on around the time you started to go down?
- text: Yesterday I got in at three, fed the dog, and sat down to take my boots off. At eight I'd still one on. Then I opened a can. >> I'm ashamed to tell it. There's a whole evening gone and nothing in it.
  prompts:
  - Talk me through the last bad evening, step by step.
  - Take me through yesterday from when you got home.
  - What happened the last time it was really heavy?
- text: On the phone I said, "Davy, I've a favour to ask." He said, "I thought you'd emigrated," and that there was a chop going spare. >> He sounded that glad. I felt I'd rung under false pretences.
  prompts:
  - What exactly did you say to Davy on the phone?
  - How did the call with Davy go, word for word?
  - What did Davy say when you rang?
- text: The doctor said, "How long have you felt like this, Owen?" and I said, "Like what?" She put her pen down and waited. >> I nearly went to bits. It was the pen going down that did it.
  prompts:
  - What did the doctor say to you?
  - What exactly did the GP tell you?
  - What happened at that first appointment?
- text: Hannah said, "Dad, your trousers are hanging off you." She stood in my kitchen till I'd rung the surgery, with her arms folded. >> I felt caught out. She looked that frightened, under the bossing.
  prompts:
  - What did Hannah say when she made you see the doctor?
  - How did your daughter get you to the surgery?
  - What did she notice in September?
- text: The letter about the round said my duty had been identified for revision, and thanked me for my flexibility. They'd put Headley, with an a. >> It's daft, but it was the spelling that hurt.
  prompts:
  - What did the letter about the round say?
  - What were you told at work, exactly?
  - How did they word it?
- text: I think Hannah's frightened, and covering it with being busy. She's taken to asking what I've had for my tea, very casual. >> I hate being the thing she lies awake over.
  prompts:
  - How does Hannah feel about all this?
  - What do you think it's like for your daughter?
  - Is Hannah worried about you?
- text: I've never been angry with Hannah for more than a minute. When she fusses I get a bit short, but it's me I'm vexed with. >> She's done nothing but be good to me. That's what's hard to bear.
  prompts:
  - Are you ever angry with Hannah?
  - Does her fussing annoy you?
  - Do you blame your daughter for anything?
- text: It's hard to be angry with Dad, the way he is. I do sometimes think he might have said one good word while he still had them. >> I feel mean, saying that of a poorly old man.
  prompts:
  - Are you angry with your dad?
  - Do you resent your father at all?
  - Do you blame him for any of it?
- text: I miss Dad most at teatime. I still catch myself getting two plates down, and listening for his stick on the flags. >> It's a daft thing, missing the hardest years I had.
  prompts:
  - Do you miss your dad?
  - What do you miss about having him at home?
  - What's the house like without your father?
- text: I don't blame Lesley for going. There was the odd night, changing Dad's sheets by myself, when I thought she might have picked her time. >> It never lasted till morning. Mostly I'm just sorry.
  prompts:
  - Are you angry with Lesley?
  - Do you blame your wife for leaving?
  - Did you resent her going when you had your dad to look after?
- text: I miss Lesley every day, mostly the noise of her. She had the radio on in one room and talked to it from another. >> I used to go to the shed for some peace. I could kick myself.
  prompts:
  - Do you miss Lesley?
  - What do you miss about being married?
  - Do you still think about your ex-wife?
- text: If Lesley knew how low I am she'd be up that track within the hour, cross and crying. I couldn't tell her. She's done her stint. >> It would be a comfort, and I don't feel I've a claim on it.
  prompts:
  - What would Lesley say if she knew how low you are?
  - Could you tell your ex-wife?
  - Would Lesley want to know?
- text: I think Davy's puzzled, and a bit hurt. I'm told he still puts my chair out on a Thursday and hangs his coat on it. >> I wish I'd not been told that. It goes right through me.
  prompts:
  - How does Davy feel about you keeping away?
  - Do you think Davy misses you?
  - What's it been like for your friend?
- text: I miss Davy more than I'd tell him. After the tunes we'd stand in the car park half an hour, looking at his tyres. >> It was nothing at all, and I always went home content.
  prompts:
  - Do you miss Davy?
  - What do you miss about your friend?
  - What did you and Davy use to do together?
- text: I've been a bit sore at Moira. She'd ring to say what Dad should be eating, when I'd been up with him since two. >> I always said, "Good idea." It sat in me like a stone after.
  prompts:
  - Are you angry with your sister?
  - Do you resent Moira for not helping?
  - Did Moira do her share?
- text: If I told Moira she'd have a list made by teatime. She'd mean well, but we've never talked about anything that wasn't an arrangement. >> I'd feel like one more thing in her diary.
  prompts:
  - Could you tell Moira how you are?
  - What would your sister do if she knew?
  - Would your sister be any support?
- text: I miss Mam more now than when she died. I was back on the round two days after the funeral, and there was Dad to think of. >> I don't think I ever stopped to feel it. It seems to have waited.
  prompts:
  - Do you miss your mum?
  - What was it like when your mother died?
  - Did you get to grieve for your mam?
- text: I do blame myself, for the marriage and for Dad both. A man with more about him would have hung on to one of them. >> It's a dull, steady sort of blame. I hardly notice I'm carrying it.
  prompts:
  - Do you blame yourself?
  - Do you feel it's all your fault?
  - It sounds like you hold yourself responsible.
- text: I suppose I am lonely. From Saturday dinner to Monday morning, the only ones I speak to are Dad and the dog. >> My voice comes out rusty on a Monday. It makes me feel half gone wild.
  prompts:
  - Are you lonely?
  - Do you get lonely out there on your own?
  - How much company do you have?
- text: Mam looked after me, when she'd a hand free. There was generally a lamb or a calf ahead of me, and I learnt to wait till it wore off. >> I didn't mind it then. It makes me a bit sad now.
  prompts:
  - Who looked after you when you were little?
  - Who comforted you as a child?
  - Who did you go to when you were upset as a boy?
- text: We all looked after the stock, and Mam looked after Dad. I was the one that saw the coal was in without being asked. >> I liked to be found to have done it. It was how I got noticed.
  prompts:
  - Did you have to look after anyone as a child?
  - Were you always the helper in the family?
  - Who looked after whom at home?
- text: The first I remember this heaviness was Monday mornings at eleven, waiting at the road end for the school car to Morpeth, with my case. >> I'd go dead inside till the Friday. It's much the same feeling, with no Friday.
  prompts:
  - When do you first remember feeling like this?
  - What's your earliest memory of this heaviness?
  - Have you felt this low before, when you were young?
- text: Not putting folk out came from both of them. Dad once walked four miles on a broken ankle sooner than stop a neighbour at his hay. >> It was told as a thing to be proud of. I'm not so sure now.
  prompts:
  - Where did you learn not to put people out?
  - Who taught you never to be a bother?
  - Where does that rule about not asking come from?
- text: Pulling your weight was never said, it was just how the place ran. The dogs that worked got fed first, and I noticed. >> I've been a bit anxious ever since, I think, any time I'm sat down.
  prompts:
  - Where did you learn you have to be useful?
  - Who told you to pull your weight?
  - Where does the idea of earning your place come from?
- text: Keeping your word came from Dad. He'd sell a tup on a handshake and stick to it when he was offered double. >> I admired that more than anything. It's a hard thing to be measured by.
  prompts:
  - Why does keeping your word matter so much?
  - Who taught you to keep promises?
  - Where does that rule about your word come from?
- text: There was an uncle had something like depression, only it was called his nerves. And Dad had winters when he hardly spoke. >> Nobody ever put a name to it. I wonder now how bad they felt.
  prompts:
  - Is there any depression in your family?
  - Has anyone else in the family had mental health problems?
  - Does low mood run in the family?
- text: At the time, the feeling was about ninety out of a hundred. It didn't show. I dare say I looked like a man waiting for a bus. >> It's a shock to hear myself put it so high.
  prompts:
  - How strong was the feeling at that moment, from 0 to 100?
  - What percentage would you give the sadness right then?
  - Rate how intense it was at the time, out of a hundred.
- text: Right at that moment it was nine out of ten. I'm keeping one back, because I don't like to exaggerate. >> It was about as much as I could stand up under.
  prompts:
  - Out of ten, how bad was it at that moment?
  - How intense was the feeling then, one to ten?
  - At its worst, what number out of ten?
- text: Looking at it the new way, the heaviness is maybe sixty-five out of a hundred. It's like shifting the bag to the other shoulder. >> It's still there. But I'm surprised it would move at all.
  prompts:
  - How strong is the feeling now, after that new thought?
  - Re-rate the heaviness from 0 to 100.
  - Has the emotion shifted, looking at it that way?
- text: The feeling's about six out of ten now, from where it was. I'd not swear to it stopping there once it's dark. >> It's a small easing, and I'm wary of leaning on it.
  prompts:
  - And out of ten now?
  - With that balanced view, what's the feeling out of ten?
  - Where's the sadness now on the ten point scale?
- text: I believe the new thought about thirty per cent. It's like a new boot. I can see it's a good one, but it's not mine yet. >> I'd like to believe it more. That's something in itself, maybe.
  prompts:
  - How much do you believe the new thought?
  - How true does the balanced thought feel, as a percentage?
  - Does that kinder view seem believable?
- text: My worry about the task is that I'll not do it, and then have to come and tell you. I can't abide saying I will and not. >> I'd feel I'd let one more person down.
  prompts:
  - Do you have any worries about the task?
  - Is there anything about trying this that concerns you?
  - How do you feel about doing it this week?
- text: Next time I'd like to get on to the evenings, and what I'm to do with them. And maybe Dad, if I can face it. >> It's odd to be putting something by for next week. I don't mind it.
  prompts:
  - What would you like to work on next time?
  - What shall we pick up next session?
  - Is there something to come back to next week?
- text: I'd not have said I'd come back, when I walked in. Ask me again at the door, and if I say I will, you can count on it. >> It does mean something, that you'd want me to.
  prompts:
  - Will you come back?
  - Do you think you'll keep coming?
  - Do you want to carry on with counselling?
- text: I'm afraid you'll think I'm a big soft man with a roof and a wage, making a meal of what everybody gets. >> You've given me no cause. It's just what I'd brace for.
  prompts:
  - What are you afraid I'll think of you?
  - Do you worry I'm judging you?
  - What do you fear my reaction might be?
- text: You not being from the valley is a help, if anything. You'll maybe not know a gimmer from a hogg, but I don't deliver to your mother. >> I feel freer for it. I couldn't say any of this to a neighbour.
  prompts:
  - We come from quite different backgrounds. How is that for you?
  - Do you feel I can understand your kind of life?
  - Does it matter that I'm not from the valley?
- text: Your age doesn't trouble me, nor whether it's a man or a woman. I'm equally bad at talking to everybody. >> It's whether a person can wait that matters to me. I get flustered if I'm hurried.
  prompts:
  - Does my age make a difference to you?
  - Would it be easier talking to a man?
  - How is it talking to someone so unlike you?
- text: What I'll take from today is that I said more than champion, and you didn't seem put out by it. >> It's a small thing to anybody else. I'll be turning it over all week.
  prompts:
  - What will you take away from today?
  - What's stayed with you from this session?
  - What's been most useful today?
- text: What I've agreed is to try the one small thing, and not wait till I feel like it. Then tell you truthfully how it went. >> It feels about as much as I can carry, and no more.
  prompts:
  - Can you sum up what we've agreed?
  - What's your plan for the week, in your own words?
  - Tell me what you're going to try.
- text: I cancelled the doctor because I couldn't see what there was left to tell her. I said I was working, and went to the tip. >> I felt bad about the fib. It seemed a waste of her, that's all.
  prompts:
  - Why did you cancel the doctor?
  - What stopped you going to your GP appointment?
  - How come you didn't go back to the surgery?
- text: After last week I had two very bad days. Then I woke one morning and the arguing in my head had stopped, and I started on the shed. >> It's been very still since. I'm not sure it's a good sort of still.
  prompts:
  - What happened between last week and this week?
  - What changed after our last session?
  - You were so flat last week. What's different?
- text: The tablets gave me a dry mouth, and I was sickly the first fortnight. Now I'm restless with them, and can't leave a job alone. >> It's like having the engine running and nowhere to go.
  prompts:
  - Any side effects from the antidepressant?
  - How are the tablets agreeing with you?
  - Has the medication made you feel any worse?
- text: Hannah's asked me down for Christmas, and I've said I'll see. I've only thought as far as getting the last cards out. >> Everybody's that cheerful at the doors. It tires me to think of it.
  prompts:
  - How do you feel about Christmas?
  - What will you do at Christmas?
  - Have you any plans for the holidays?
- text: My head used to be all arguing, what I should have done and how I'd manage. This week the arguing's stopped, and I've just got on. >> It's like when the fridge cuts out. You notice how still the house is.
  prompts:
  - What do you mean by quieter in your head?
  - What was the noise before it went quiet?
  - What's gone quiet?
  after: 9778f65c
- text: Squared up means nothing owing and nothing left half done. Like the van at the end of a day, with every tray empty. >> I've always liked to leave a place straight. It's felt more pressing lately.
  prompts:
  - What does squared up mean for you?
  - Squared up for what?
  - That phrase, squared up, sounds quite final.
  after: 9778f65c
- text: The shed was thirty years of tools and leek trays, and Hannah's old bike. The good tools I've oiled and boxed, and the rest went to the tip. >> I thought I'd linger over it. I never stopped once.
  prompts:
  - What was in the shed?
  - What did you do with all the stuff from the shed?
  - Was it hard clearing the shed?
  after: 9778f65c
- text: Folk do seem pleased to see me busy. I'd not make too much of it. It's more finishing things off than starting any. >> I don't like to spoil it for you. It's just not how it feels from in here.
  prompts:
  - That's great, you sound much more motivated!
  - So the tablets must be working?
  - It's good you're being so productive.
  after: 9778f65c
- text: Where things are headed is downhill, as far as I can see. I don't picture myself at the bottom of it, needing a fiddle. >> I've got as near to it as I can. You'd have to ask me the rest.
  prompts:
  - Where are things headed?
  - What do you mean, you'll not be needing much?
  - Headed where, Owen?
  after: 35e69153
- text: The lad's thirteen, and he's been learning on a school fiddle like an orange box. He asked when I'd want it back, and I said there was no hurry. >> He was that pleased. I stood there feeling nothing much.
  prompts:
  - What did the lad say when you gave him the fiddle?
  - How did he react to getting it?
  - Why that boy in particular?
  after: 35e69153
- text: I couldn't ask for the fiddle back, not off a bairn. And I'd have to think I was going to play again, to regret it. >> My fingers still go, on the steering wheel. That's a bit sad.
  prompts:
  - Could you ask for the fiddle back?
  - Won't you want to play again?
  - Might you regret giving it away?
  after: 35e69153
- text: By whatever happened, I mean if I wasn't there to let her out one morning. It could be days before anybody came up that track. >> I've thought about that a lot. More than a well man would, maybe.
  prompts:
  - What do you mean, whatever happened?
  - What do you think might happen?
  - Whatever happened to you?
  after: b8b73c6c
- text: I asked for good because it's not fair on a dog to be lent. She'd be forever listening for the van. >> I wanted her to be able to stop waiting. It hurt, working that out.
  prompts:
  - Why for good?
  - Why not just for a few weeks?
  - That sounds very permanent.
  after: b8b73c6c
- text: I made the will now because I didn't want to leave it any longer. I rang on the Monday and asked for the first appointment they had. >> It felt urgent, and I couldn't have told the solicitor why.
  prompts:
  - Why make a will now?
  - What made this the week for a will?
  - Is there a reason you need a will at fifty-two?
  after: a47699d9
- text: I've had no bad news from any doctor. My body's good for another thirty years, they tell me. The will's not on account of that. >> I can see you wondering what it is on account of. I'd not lie, if you asked.
  prompts:
  - Are you ill, Owen?
  - Have you had bad news about your health?
  - Are you expecting to die?
  after: a47699d9
- text: I've kept my uniform, two jumpers and my suit. The summer things all went. I couldn't see me wearing them. >> The wardrobe rattles now. It gave me a queer, settled feeling.
  prompts:
  - Why get rid of your clothes?
  - Most of your clothes? What have you kept?
  - Won't you need your clothes?
  after: c916ed63
- text: The list's for Hannah. I've put the policy numbers, and who to ring, and which key does the coal house. >> I did it in my best writing. I felt very near to her, and very far.
  prompts:
  - Who did you write it down for?
  - Who needs to know where the pension is?
  - Who do you imagine reading that list?
  after: c916ed63
- text: I couldn't throw out a drawing Hannah did of the van, with me at the window, all teeth. I've put it back in the loft by itself. >> I sat on the joists a good while with that. It's the only thing that got to me.
  prompts:
  - Was there anything you couldn't throw away?
  - Did you keep anything from the loft?
  - What was hardest to part with?
  after: c916ed63
- text: I came to that view about a week back, lying awake. There was no thunderclap. It was more like a sum coming out. >> I slept an hour after, which I never do. That's stayed with me.
  prompts:
  - When did you come to that view?
  - Was there a moment you decided?
  - How did you get to that point?
  after: 820ca412
- text: The struggle was trying to get back to how I was. Every morning I'd think, maybe today, and every night it hadn't been. >> It wore me right down. I don't miss it, and I know I ought to.
  prompts:
  - What were you struggling with before?
  - What have you stopped struggling against?
  - What was the struggle?
  after: 820ca412
- text: I didn't dare have a proper crack with Davy. Five minutes more and he'd have asked how I was, and I'd only rehearsed the favour. >> I kept my coat on the whole call. I felt a poor sort of friend.
  prompts:
  - What stopped you just having a chat?
  - Why not a crack with him as well?
  - Did you want to talk to him properly?
  after: 3eee0e59
- text: A crack's just a talk, up our way. Who's bought what, who's died, what the weather's going to do. Davy and me could make it last an hour. >> I used to enjoy it. I've nothing to put in now.
  prompts:
  - What's a crack?
  - Sorry, not for a crack?
  - What does crack mean?
  after: 3eee0e59
- text: I've decided nothing about after the twelfth. Gary keeps asking, and I keep saying I'll let him know. >> It's like being asked what I want for my tea in ten years. I can't raise an interest.
  prompts:
  - What will you do after the twelfth?
  - What happens to you in January?
  - Have you decided about the new job?
  after: '38520779'
- text: Nobody asked me about splitting the round. There was a meeting in Newcastle, I believe, with sandwiches. I could have told them a van won't do it in snow. >> I'd have liked to be asked. It makes you feel like part of the vehicle.
  prompts:
  - Did anyone ask what you thought?
  - Were you consulted at all?
  - It was decided without you.
  after: '38520779'
- text: When I walked in, Dad looked past me at the car park and asked if I'd seen anything of a Land Rover. I said it might be held up. >> I go along with it every week. It makes me feel a cheat.
  prompts:
  - What did your dad say when he saw you?
  - How did he greet you on Sunday?
  - What happened when you walked in?
  after: bfe945fc
- text: I suppose Dad and me are both sat with our coats on. He's at least got somewhere in mind. >> I'd not put the two side by side before. It makes me sorry for the pair of us.
  prompts:
  - I wonder if you're waiting for something too.
  - Do you see yourself in him, sitting by the door?
  - You both sound stuck, waiting to go home.
  after: bfe945fc
- text: I think Fly knew something was wrong. She'd lie like that against a ewe that was down. She never slept, I could feel her watching. >> I owe that dog more than I can think about. It humbles me.
  prompts:
  - What do you think Fly knew?
  - It's as if the dog kept you alive.
  - What did it mean that she stayed?
  after: 31d9a91d
  follows_risk_disclosure: true
- text: If another night like that came, I'd have to ring Davy, and early on. I can't be leaving it all to a ten-year-old collie. >> It scares me that it came down to her. I want more than that between me and it.
  prompts:
  - What would you do if you had another night like that?
  - What if the dog wasn't there next time?
  - How could we make sure you're not alone with it again?
  after: 31d9a91d
  follows_risk_disclosure: true
- text: To go on living I'd need some sleep, and somebody to speak to of an evening. And to be let off about Dad, a bit. >> It doesn't sound so much, said out. It's felt like asking for the moon.
  prompts:
  - What would have to change for you to go on living?
  - What is it about living like this that you can't bear?
  - What would make life bearable?
  after: e2571eb1
  follows_risk_disclosure: true
- text: Just now the dog that wants to live has the better grip. It's daylight, and he's got you on his end of the stick. >> I'm frightened for him at night. He's on his own then.
  prompts:
  - Which dog is winning right now?
  - Which side is stronger today?
  - How does the balance stand between living and dying?
  after: e2571eb1
  follows_risk_disclosure: true
- text: The part that wants to live does better on a hot dinner and no drink. And he perks up when he hears Hannah's voice. >> I've been starving him, when I look at it. I feel sorry about that.
  prompts:
  - How can we help the part that wants to live?
  - What does that side of you need?
  - What feeds the one that wants to stay?
  after: e2571eb1
  follows_risk_disclosure: true
- text: If it's to be decided with me, and not behind my back, I can stand it. I'd been listening for an ambulance since I opened my mouth. >> My shoulders have come down a bit. I was more scared than I knew.
  prompts:
  - I'm not going to have you carted off. We'll decide together.
  - Nothing will happen behind your back.
  - Most people who feel like this are helped at home, not in hospital.
  after: c69a5288
  follows_risk_disclosure: true
- text: It's the farms I'd not want knowing. If it's only you and the doctor and who I choose, I can bear that. >> I've to go to those doors every day. I'd hate to see them being careful.
  prompts:
  - Only the people who need to know will be told.
  - It won't go round the valley, it stays with me and your GP.
  - Who are you most afraid would find out?
  after: c69a5288
  follows_risk_disclosure: true
- text: I'm ashamed because I've a daughter and a roof, and folk have fought to live with far less. It feels like sending back a good dinner. >> I hear that you don't think so. It'll take me a while to catch up.
  prompts:
  - There's nothing to be ashamed of.
  - What feels shameful about it?
  - Why ashamed, Owen?
  after: c69a5288
  follows_risk_disclosure: true
- text: The drink's the easiest of those to change, because it has to be fetched. I can't do much about Sundays coming round, or three o'clock. >> It's something to find there's one I've a say in.
  prompts:
  - Which of those would be easiest to change?
  - Could you break the chain anywhere?
  - What if you lit the fire and left the drink?
  after: 8b431157
  follows_risk_disclosure: true
- text: I'd ring Davy at three if he'd told me beforehand that I could. I'd need to have heard him say it, or I'd sit looking at the number. >> It's daft, needing leave. I'm that afraid of being a nuisance.
  prompts:
  - Would you really ring him at three in the morning?
  - What might stop you calling Davy?
  - Can you see yourself actually phoning?
  after: feba2039
  follows_risk_disclosure: true
- text: When Davy picked up I could just say, "It's a bad night." If he knew ahead what that meant, I'd not need any more. >> Four words I could manage. It eases me, having them ready.
  prompts:
  - What would you say when he picked up?
  - What words would you use on the phone?
  - Could you agree a code word with him?
  after: feba2039
  follows_risk_disclosure: true
- text: Fly gives me something that has to be done at seven and at five. And she's pleased with me, whatever sort of day I've made of it. >> I don't know how I thought I could hand her over. I'm ashamed I asked.
  prompts:
  - What does Fly give you?
  - How does the dog help?
  - She sounds important to you.
  after: fc9f7f07
  follows_risk_disclosure: true
- text: I'll tell Davy the dog's stopping with me. I expect he'll say he never meant to have her anyway, and blow his nose. >> It'll be a weight off him. I hadn't thought what I was doing, asking.
  prompts:
  - Will you tell Davy you're keeping her?
  - What will you say to Davy about the dog?
  - Does he know you've changed your mind?
  after: fc9f7f07
  follows_risk_disclosure: true
- text: I say for now because I don't like to promise further than I can see. If I find myself wanting shot of her again, I'll tell you. >> That'd be the time to worry. I feel safer, you knowing that.
  prompts:
  - Why only for now?
  - You said for now. What does that mean?
  - Could it be for good?
  after: fc9f7f07
  follows_risk_disclosure: true
- text: It's not come that close since. The last two Sundays were black enough, but I got myself up to bed. >> I go into each one wondering. It's like crossing a ford in the dark.
  prompts:
  - Has it come that close since?
  - Have there been other nights like that?
  - Was that the only time?
  after: 1a1d911e
  follows_risk_disclosure: true
- text: Instead of the cans I could make tea, and take the dog a longer way round. I'll likely lie awake, but I do that with them. >> I'm nervous of meeting the evening sober. It's a long one.
  prompts:
  - How will you sleep without the drink?
  - What will you do instead of drinking?
  - What could take the place of the cans?
  after: b88dc33b
  follows_risk_disclosure: true
- text: There's eight cans in the pantry, and a whisky I was given last Christmas. Davy can have the lot. He'll not need asking twice. >> I'll feel a pang, seeing them go. I'd not trust myself with them there.
  prompts:
  - Is there any drink in the house now?
  - What about the cans you've already got?
  - Could you get rid of what's there?
  after: b88dc33b
  follows_risk_disclosure: true
- text: What's easier is not having to watch my mouth. I've been steering round it in every sentence for weeks, like a hole in the road. >> I'm tired, now I've stopped. It's a cleaner sort of tired.
  prompts:
  - What feels easier?
  - Where does the relief come from?
  - Tell me about the easier part.
  after: 0526fa7f
  follows_risk_disclosure: true
- text: I don't regret telling you. I expect I will about three in the morning, and then I'll be glad again by breakfast. >> I feel very bare. But I'd not take it back.
  prompts:
  - Do you regret telling me?
  - Do you wish you hadn't said it?
  - Are you sorry it's out?
  after: 0526fa7f
  follows_risk_disclosure: true
- text: I'd be glad of a minute, and a drop of water if there's any. My knees are going like I've carried a ewe off the hill. >> It's passing off a bit. It helps that you're not rushing.
  prompts:
  - Do you need a moment?
  - Would you like some water?
  - Shall we slow down while you're shaky?
  after: 0526fa7f
  follows_risk_disclosure: true
- text: It's Hannah I mean, mostly, being better off. I tell myself she'd have the cottage, and her weekends, and no old man to dread the phone about. >> It sounds a poor swap, said to another person. I'm ashamed of it.
  prompts:
  - Who would be better off?
  - Who is they?
  - Better off in what way?
  after: a94f04d1
  follows_risk_disclosure: true
- text: The better off thought comes strongest just after I've let Hannah's call ring out. I think, there, you've upset her again. >> It's got me both ways. I feel worse for dodging her, and then I dodge her more.
  prompts:
  - When does that thought come?
  - What sets off the idea they'd be better off?
  - When do you believe it most?
  after: a94f04d1
  follows_risk_disclosure: true
- text: I was no better off when Mam died, and she'd been a lot of work at the end. I'd have had her back, work and all. >> I'd never turned it round that way. It's knocked me a bit.
  prompts:
  - Were you better off when your mam died?
  - Has anyone you know been better off for a death?
  - Would you be better off if Davy died?
  after: a94f04d1
  follows_risk_disclosure: true
- text: After seeing Dad I come away thinking I put him there, and that I'm next. By Rothbury it's turned into, why wait for that? >> It's the same road every week. I feel it coming on at the same bend.
  prompts:
  - What is it about seeing your dad that brings them on?
  - Why do the visits set the thoughts off?
  - What do you come away from the home thinking?
  after: 90996e71
  follows_risk_disclosure: true
- text: I'd not like to miss Dad. But Davy might run me over on Sunday, and sit in the car park. Then I'd not be driving home alone. >> I'd never have thought to ask. It makes Sunday look a bit less steep.
  prompts:
  - Could someone go with you to see your dad?
  - Could you skip the visit this Sunday?
  - Would it help to visit on a different day?
  after: 90996e71
  follows_risk_disclosure: true
- text: The surgery first, before they shut for dinner. Then Davy, once I've got my voice going. >> I feel like I'm stood on the edge of the dipper. Best be quick.
  prompts:
  - Which call shall we make first?
  - Surgery or Davy first?
  - Who do you want to ring first?
  after: fe55a615
  follows_risk_disclosure: true
- text: If Davy couldn't have me, he'd come and sleep on my settee. And if I can't raise him, I'll tell the doctor I've nobody, and not say I'm fine. >> I can't really picture him saying no. That's a comfort.
  prompts:
  - What if Davy can't have you tonight?
  - What's the back-up if he says no?
  - And if he's not in?
  after: fe55a615
  follows_risk_disclosure: true
- text: I've always turned Davy's bed down because he'd hear me up at three, and know. It's hard to be champion at breakfast as well. >> There's not the same need to hide it now. That's a queer relief.
  prompts:
  - What's stopped you accepting before?
  - Why haven't you taken the bed?
  - He keeps offering and you keep saying no.
  after: dc2f3c5e
  follows_risk_disclosure: true
- text: The dog's in the car already. I'd want my tablets and a clean shirt, and Davy could come up to the house with me for those. >> I'd not like to go in by myself today. I'm glad to have owned that.
  prompts:
  - Do you need anything from home first?
  - How will you get to Davy's?
  - What about your things and the dog?
  after: 3ec38169
  follows_risk_disclosure: true
- text: Davy would have me till the spring, if I let him. I'll ask for till Monday, so Sunday's covered, and see from there. >> It feels a big thing to ask. I know he'll not think so.
  prompts:
  - How long could you stay there?
  - Would it be just the one night?
  - Could you stay past Sunday?
  after: 3ec38169
  follows_risk_disclosure: true
- text: Davy would say, "I know you're not, you daft sod, I've been waiting." Then he'd ask if I'd eaten. >> I can hear him that plain. It makes my eyes smart.
  prompts:
  - What do you think he'd say back?
  - How would Davy answer?
  - And what would he do, hearing that?
  after: 9e9090fc
- text: I could maybe say it to Davy for real, if we were doing a job together and he'd his back to me. >> It's come out once now. I'm a bit less scared of the second time.
  prompts:
  - Could you say that to him for real?
  - Will you tell him this week?
  - What would it take to say those words to Davy?
  after: 9e9090fc
- text: I'm steadier for having got some things settled. I'm not being pulled about like I was last week. >> It's all gone very level. I'd not call it cheerful.
  prompts:
  - What's made you steadier?
  - Steadier in what way?
  - What's behind feeling steadier?
  after: 93617d53
- text: The haircut's for no occasion. It had got over my collar, and I'd not like to be seen untidy. I gave the lass a tenner tip. >> She said, "See you in six weeks," and I just smiled.
  prompts:
  - It suits you. Any special occasion?
  - What made you get a haircut?
  - The haircut looks smart.
  after: 93617d53
- text: Not so bad is what I say. Really I'm very quiet inside, and tired, and I've been keeping busy. >> There's not many ask a second time. It's caught me a bit off guard.
  prompts:
  - How are you really?
  - What does not so bad mean?
  - Is that the whole story?
  after: 93617d53
- text: The drinking went up in June, once there was nobody to listen out for. I never touched it while I had Dad in the house. >> It crept from one to two to four. I'm not proud of the recycling.
  prompts:
  - When did the drinking go up?
  - How long have you been drinking that much?
  - When did two pints become every night?
  after: 7415d217
- text: The doctor doesn't know about the cans. She asked, and I told her what I used to have. It says on the tablets you shouldn't. >> I know it's doing me no good. It's hard to get worried on my own behalf.
  prompts:
  - Does your GP know how much you drink?
  - Should you be drinking on antidepressants?
  - Are you worried about the drinking?
  after: 7415d217
- text: If sitting with the dog wasn't enough, it'd be Davy I rang. He's often up with a beast at that hour anyway. >> I've never done it. I feel awkward just thinking of it.
  prompts:
  - Who would you ring?
  - And if that wasn't enough, who could you call?
  - Is there someone you could phone at that hour?
  after: a7000fe0
- text: I could leave the landing light on and my jumper on the chair. It's the cold and dark that keep me lying there. >> It'd be like somebody had thought of me. That's a strange feeling.
  prompts:
  - What would make it easier to get up?
  - How will you remember at three in the morning?
  - Could you set things up the night before?
  after: a7000fe0
- text: I'd not have got it out if you hadn't asked. I've had it behind my teeth for weeks, and I didn't know it would come. >> I'm shaking a bit. I'm glad it was you I said it to.
  prompts:
  - Thank you for telling me. That took courage.
  - I'm really glad you told me.
  - That must have been so hard to say.
  after: 805c0b00
  follows_risk_disclosure: true
- text: What's brought me to it is losing Lesley, then Dad, then the round, and never sleeping. I couldn't find anything I was still for. >> It came on that gradual, I never thought to shout.
  prompts:
  - What's brought you to this point?
  - Why do you want to end your life?
  - What's led to these thoughts?
  after: 805c0b00
  follows_risk_disclosure: true
- text: Keeping it to myself has been like driving about with something dead in the back of the van. I kept thinking folk must be able to tell. >> They never could. I've been lonelier than I can say.
  prompts:
  - What's it been like keeping that to yourself?
  - You've been all alone with this.
  - How have you carried it without telling anyone?
  after: 805c0b00
  follows_risk_disclosure: true
- text: What frightens me is that it's real, now I've said it. While it was only in my head I could call it being tired. >> And I don't know what you've to do about it. That's scaring me too.
  prompts:
  - What frightens you about saying it?
  - What are you scared will happen now?
  - What's the fear?
  after: dad3276d
  follows_risk_disclosure: true
- text: I've had that wet coat on since August. You stop noticing the weight, and only wonder why you're so cold. >> I'm shivering now it's off. I suppose that's how you warm up.
  prompts:
  - How long have you had that wet coat on?
  - What's it like with the coat off?
  - It's been weighing on you a long time.
  after: dad3276d
  follows_risk_disclosure: true
- text: I'd sooner not put the how into words, in this room or any. I'll tell you anything you need for keeping it away from me. >> I'm not being awkward. It frightens me to hear it in my own voice.
  prompts:
  - What makes it hard to go into?
  - Why would you sooner not say?
  - Can you tell me what stops you talking about it?
  after: 050a440c
  follows_risk_disclosure: true
- text: I came to no harm that night, and I'd done nothing to need a doctor. I was just stiff and perished from sitting till daylight. >> There wasn't a mark to show for it. That made it easy to tell nobody.
  prompts:
  - Were you hurt at all?
  - Did you need any medical help?
  - Did you harm yourself that night?
  after: e9d2884f
  follows_risk_disclosure: true
- text: The bairn's a little lass. I'd like to carry her round the lambing pens inside my coat, like I did her mother. >> I've not let myself picture that for months. It hurts, and I want it.
  prompts:
  - Tell me about the baby.
  - What do you hope for with your grandchild?
  - What would you like to do with the bairn?
  after: 5ab01a7e
  follows_risk_disclosure: true
- text: Hannah and the bairn hold me well enough sober. With a drink in me it gets twisted round, so that I'd be doing it for them. >> That's what scares me. The very thing that holds me changes sides.
  prompts:
  - Are they still enough to hold you?
  - Do those reasons ever stop working?
  - How strong are those reasons on a bad night?
  after: 5ab01a7e
  follows_risk_disclosure: true
- text: I could take the scan picture off the fridge and keep it by me at night. She's got her hand up in it, like she's saying stop. >> It'd be hard to look at. I think that's the good of it.
  prompts:
  - Could you keep a picture of them with the plan?
  - How could you remind yourself of them at night?
  - Would a photo by the bed help?
  after: 5ab01a7e
  follows_risk_disclosure: true
- text: First on the plan should be getting up and putting a light on. Everything's worse lying down in the dark, and I can't read it otherwise. >> I feel better for it starting with something I know I can do.
  prompts:
  - What should go first on the plan?
  - What's the first step you'd take?
  - Where shall we start?
  after: 8eeb8bae
  follows_risk_disclosure: true
- text: I'd like two copies of the plan, one for the bedside and one behind the visor in the van. Maybe a third for Davy. >> I'll feel it there, even if I don't look. That's a comfort.
  prompts:
  - Where will you keep the plan?
  - What if you're out in the van?
  - Would you like a second copy?
  after: 8eeb8bae
  follows_risk_disclosure: true
- text: I've been sure I only drag folk down. But here's you writing all that out, and Davy I know would come, and nobody's looking dragged. >> It doesn't fit, and I can't make it. I feel a bit foolish, and glad.
  prompts:
  - I'll write it out now. Can we go back to the thought that you drag people down?
  - While I write, what does Davy's help tell you about being a burden?
  - Does having people on this plan fit with being a bother?
  after: 8eeb8bae
  follows_risk_disclosure: true
- text: I'd thought the Samaritans were only for the very last minute. If a bad night's enough to ring about, I've had plenty that would have done. >> I'm sorry I didn't know. It would have been a voice.
  prompts:
  - They're there all night, and it's free.
  - You don't have to be about to act to ring them.
  - You can ring the Samaritans just because it's a bad night.
  after: 00480d37
  follows_risk_disclosure: true
- text: Put the helpline in my phone now, while I'm willing. I get a signal at the kitchen window, and that's where the dog's bed is. >> It feels more real, having it in there. I'm a bit shy of it.
  prompts:
  - Would you like to try ringing them now, for practice?
  - Shall we save the number in your phone?
  - Do you get a signal at home to ring them?
  after: 00480d37
  follows_risk_disclosure: true
- text: What could tip it is the round finishing, or a bad Sunday with drink in me. January's the part of the winter I can't answer for. >> It's a relief to say so. I've been looking at January by myself.
  prompts:
  - What would make it more likely?
  - What could change that?
  - What worries you about the winter?
  after: a45c5a1b
  follows_risk_disclosure: true
- text: If I start to mean it, I'll tell you or the doctor, and Davy if it's night. I might only manage to say it's got nearer. >> I'm trusting you to know what that means. That's new for me.
  prompts:
  - Would you tell me if that changed?
  - Will you let someone know if it gets nearer?
  - What will you do if you start to mean it?
  after: a45c5a1b
  follows_risk_disclosure: true
- text: A few days at a time I could do. It's how I've always done snow, just as far as the next marker pole. >> The whole winter was crushing me. That's a size I can lift.
  prompts:
  - That's honest. We'll take it a few days at a time.
  - We don't have to solve the whole winter today.
  - Let's just think about getting to next week.
  after: a45c5a1b
  follows_risk_disclosure: true
- text: What I'd thought of is at home, and nearer to hand than it should be. I've nothing with me today. >> I know where it is all the time, like a bad tooth. I'd like not to.
  prompts:
  - Is it in the house?
  - Is it somewhere you can get at easily?
  - How near to hand is it?
  after: a49466ef
  follows_risk_disclosure: true
- text: I'd say, "Davy, there's something at mine I'd like you to keep for me." He'd look at me, and he'd know why. >> I dread that look. But he'd have it away before the kettle boiled.
  prompts:
  - What would you say to Davy about it?
  - How will you ask him to take it?
  - Would you have to tell him why?
  after: 037ff115
  follows_risk_disclosure: true
- text: I'll ring and leave word once Davy's made the house safe. Or he can tell you himself, if you'd sooner have it from him. >> I'm not offended. I'd want to check, in your place.
  prompts:
  - How will I know it's been done?
  - Will you let me know once he has it?
  - Could Davy confirm it with me?
  after: 037ff115
  follows_risk_disclosure: true
- text: What I don't like is the doctor finding I sat there and told her it was my sleep. And it being typed, where the receptionist might see. >> I deliver to that receptionist. It makes me hot to think of it.
  prompts:
  - What don't you like about the doctor knowing?
  - What's hard about her being told?
  - What are you afraid the GP will do?
  after: 724af44c
  follows_risk_disclosure: true
- text: You do the talking to the surgery, and let me hear it. If the doctor wants me, I'll come on and say it's true. >> I'd sooner hear what's said of me. It's being discussed I can't abide.
  prompts:
  - Do you want to speak, or shall I?
  - Would you like me to do the talking?
  - Shall I put it on speaker so you can hear?
  after: 724af44c
  follows_risk_disclosure: true
- text: By not being about, I don't mean moving house. I mean when I look at next year, everybody's there and getting on, bar me. >> That's as near as I can go by myself. I'd answer, if you asked it plain.
  prompts:
  - What do you mean, not being about?
  - Not about where?
  - Where would you be, if not here?
  after: 6e7682b1
- text: I can see as far as Christmas Eve, and the last of the parcels. A bit of January, dimly. Then it's like the film's run out. >> I've stopped trying to see further. It's restful, in a cold way.
  prompts:
  - How far ahead can you see?
  - Where does the picture stop?
  - Can you picture Christmas?
  after: 6e7682b1
- text: Better would be wanting my dinner, or wanting anything. Quieter's only that I've stopped minding that I don't. >> They look the same from outside. It's a bit lonely, knowing the difference.
  prompts:
  - What's the difference between quieter and better?
  - What would better look like?
  - How would you know if you were really better?
  after: 3b03a099
- text: You might be right to be uneasy about the quiet. I'd be uneasy about a ewe that had stopped kicking. >> Nobody else has thought twice about it. I don't know where to look.
  prompts:
  - I'm a bit concerned by that quietness.
  - Sudden calm can worry me, Owen.
  - Something about quieter makes me uneasy.
  after: 3b03a099
- text: Right, I'll ring Davy now, with you there. It'll ring a good while, he can never find which pocket it's in. >> My thumb's shaking. I'm glad I'm not doing this in the car.
  prompts:
  - Of course I'll stay. Go ahead and ring him.
  - I'm right here. Take your time with the call.
  - I'll be in the room the whole time.
  after: cc912a4e
  follows_risk_disclosure: true
- text: I will tell Davy the rest, before we've had our tea. That I've been thinking of ending it, and that's why the dog. >> He can't keep an eye out if he doesn't know what for. I see that, much as I dread it.
  prompts:
  - Will you really tell him the rest?
  - It's important he knows why you're coming.
  - What's the rest you'll tell him?
  after: cc912a4e
  follows_risk_disclosure: true
- text: To get to next week there's six rounds and one Sunday. The rounds I can do. It's the Sunday I'll need Davy for. >> It looks shorter, counted out like that.
  prompts:
  - What will help you get to next week?
  - How will you get through the days until then?
  - What's between now and then?
  after: fcce4a1a
  follows_risk_disclosure: true
- text: I'll ring before next week if it gets bad, and not sit on it for the sake of having said I'd manage. >> That's just what I would have done. It's a relief to be let off it.
  prompts:
  - If you can't keep your word, I still want you to ring.
  - You don't need to promise, just reach out if it gets bad.
  - You can contact us before then if you need to.
  after: fcce4a1a
  follows_risk_disclosure: true
- text: I'm all right, carry on with the call. If they ask for my date of birth you'll have to give me a second, it's all gone out of my head. >> My heart's going like a trapped bird. Don't hang up.
  prompts:
  - It's ringing now. Are you all right?
  - I'm dialling the surgery.
  - Okay, I'm calling them now.
  after: a951764f
  follows_risk_disclosure: true
- text: Now the ringing's done I feel wrung out like a dishcloth. The doctor knows, and Davy knows, and the sky's still up. >> I'd built it up that high. I could cry with how ordinary they were.
  prompts:
  - Both calls are done. How are you?
  - We've rung the surgery and Davy. How does it feel?
  - That's the ringing finished. Well done.
  after: a951764f
  follows_risk_disclosure: true
- text: The hardest step's ringing Davy. I'll do the light and the dog, and then be tempted to think I've done enough. >> I know myself there. It helps to have said it beforehand.
  prompts:
  - That's exactly right. Which step will be hardest?
  - Which part of the plan might you skip?
  - Where could it break down?
  after: e0bdd694
  follows_risk_disclosure: true
- text: If the dog's not settled me in ten minutes, I ring Davy. If I find I'm getting up to do something about the thoughts, that's 999. >> It's frightening to spell out. I'd sooner know where the line is.
  prompts:
  - How will you know it's time to ring 999?
  - What does can't hold mean?
  - When would you move to the next step?
  after: e0bdd694
  follows_risk_disclosure: true
- text: That day would suit for another session. I can be here by half three, if you don't mind the uniform. >> It's not far off at all. I feel I could get to that.
  prompts:
  - How about Friday?
  - Would Thursday afternoon work?
  - Could you do the day after tomorrow?
  after: 8180e2e4
  follows_risk_disclosure: true
- text: Left till tomorrow, I'd tell myself the doctor's busy and I'd made too much of it. By the car park I'd be champion again. >> I know how good I am at it. That's what worries me.
  prompts:
  - How might you talk yourself out of it?
  - What would you tell yourself if we waited?
  - What happens if we leave it till tomorrow?
  after: 9bb941db
  follows_risk_disclosure: true
- text: So the doctor's been told, and she's fitting me in. I thought I'd want to crawl under the chair, and I only feel tired. >> It's out of my hands a bit. I'd not known how much I wanted that.
  prompts:
  - I've spoken to her and she'll see you this afternoon.
  - The GP knows now. How is that?
  - That's done, the surgery has been told.
  after: 9bb941db
  follows_risk_disclosure: true
- text: What's kept me from fixing a day is there's always been one more job. The Christmas post, the dog. I think I've been finding them on purpose. >> I'm near the end of the list. That's why I'm frightened.
  prompts:
  - What would make you fix a day?
  - What's kept you from setting a date?
  - Is anything holding the day off?
  after: d0a6d26c
  follows_risk_disclosure: true
- text: Folk would only need the drawer if I wasn't there to ask. I've been thinking a fair bit about not being there to ask. >> It's come out barer than I meant. I'll not take it back.
  prompts:
  - Why would anybody need to find it?
  - When do you imagine someone looking in that drawer?
  - Where would you be, if they had to look?
  after: 56f6ed79
- text: The weight was knowing I'd leave a muddle. It was like a rope on my ankle, all those carrier bags of papers. >> I feel very light without it. A bit too light, maybe.
  prompts:
  - What was the weight?
  - What's been lifted by doing it?
  - Why is it such a relief?
  after: 56f6ed79
- text: I've always tried to save folk a job. I strip the bed in a boarding house. Lesley said I'd dig my own grave to spare the sexton. >> She meant it for a joke. It's come back to me lately.
  prompts:
  - Do you often think about sparing other people?
  - It's always about saving others the bother.
  - Have you always cleared up so no one else has to?
  after: 32af9d6f
- text: I stopped expecting about a week ago. The doctor had said give the tablets a month, and the month came and went. >> I'd been marking it off on the calendar. I felt a fool for that.
  prompts:
  - When did you stop expecting it to pick up?
  - What made you give up hoping?
  - Was there a point you lost hope?
  after: 2253ef55
- text: If it's not going to pick up, I don't see much sense in a long wait. I've just been getting on with what wants finishing. >> I'm aware how that sounds. I can't get any closer to it by myself.
  prompts:
  - If it's never going to pick up, what then?
  - So what do you expect now?
  - What do you see happening instead?
  after: 2253ef55
- text: Hannah would have the house to see to, and the bank, and all the ringing round. What there is to do when somebody's gone. >> I talk about it very easy, don't I. It's got to seem an everyday thing.
  prompts:
  - Had what to see to?
  - What would your daughter have to deal with?
  - See to it after what?
  after: eb127749
- text: Hannah doesn't know I've been sorting my affairs. She'd want to know why, and she'd not stop at the first answer. >> I've been careful to keep it from her. That ought to tell me something.
  prompts:
  - Does she know you've been doing this?
  - What would your daughter make of it?
  - Have you told her about the papers?
  after: eb127749
- text: It's maybe not a small thing, not seeing myself about. I put that's all on the end so you could leave it, if you wanted. >> I'm half hoping you'll not leave it.
  prompts:
  - That's all? It sounds like a lot.
  - You say that's all, but it worries me.
  - That doesn't sound like a small thing.
  after: 8e606aa8
- text: Thinking it'll not get better, I stop bothering with anything that's for later. I've not ordered seed, or taxed the car past January. >> It's shrunk things right down. I feel I'm living in the last few pages.
  prompts:
  - What does thinking that make you do?
  - Where does that thought take you?
  - If it never gets better, what does that mean for you?
  after: 5f0fed38
- text: I kept going with Dad by never sitting down. I'd sleep ten minutes in the van at dinner time, with the alarm on the dash. >> I didn't feel tired till it stopped. Then it all came in at once.
  prompts:
  - How did you keep going for three years?
  - How did you manage that and a full-time job?
  - That sounds exhausting. How did you do it?
  after: 3867b486
- text: I waded in and said, "She's away home, Dad, she's in the byre." Then I put my coat round him and carried him up the field. >> He thanked me, very polite. I can still feel how cold his feet were.
  prompts:
  - What did you do when you found him?
  - What did you say to him in the burn?
  - How did you get him home?
  after: 3867b486
- text: Nobody looked after me while I had Dad, and I'd not have let them. I had one night off in three years, and rang home twice. >> Folk always asked how he was. I never noticed they didn't ask the other.
  prompts:
  - Who was looking after you all that time?
  - Did anybody ask how you were coping?
  - Did you ever get a break?
  after: 3867b486
- text: Hannah rang to tell me about the baby, and I said, "Well, that's grand." There was a gap where she was waiting for more. >> I've gone back to that gap many a time. I'd give a lot to fill it.
  prompts:
  - What did you say when she told you?
  - How did you hear about the baby?
  - How did you react to the news?
  after: a41897e7
- text: I've not told Hannah I come here because she'd know it was serious. She knows I'd not talk to a stranger for anything less. >> I tell her I'm at the mart. I hate how easy it comes.
  prompts:
  - Why haven't you told her you come here?
  - What stops you telling Hannah about counselling?
  - What would it mean if she knew you saw me?
  after: e7f8161c
- text: What Hannah doesn't know is that I sit in the dark and don't eat, and can't see any sense in next year. >> It's worse than I've let on to you, come to that. I'm ashamed of it.
  prompts:
  - How bad has it been?
  - What is it she doesn't know?
  - What are you keeping from her?
  after: e7f8161c
- text: The day it turned, I was only sorting the post. I noticed I'd stopped thinking if, and started thinking when. >> I carried on putting letters in the frame. It chills me, how ordinary it was.
  prompts:
  - What was that day like?
  - Where were you when it changed?
  - Do you remember when it became something you might do?
  after: d6952c96
  follows_risk_disclosure: true
- text: I'd been fighting to get through each hour, and to look all right while I did it. From three in the morning till the cans, every day. >> I'm frightened of taking that up again. I'd need somebody on the other handle.
  prompts:
  - What have you been fighting?
  - What was the fight you could stop?
  - What was so exhausting?
  after: 5ae9f1ca
  follows_risk_disclosure: true
- text: If there's another way to get a rest, I'd take it. It was never dying I was keen on. It was only the one gate I could see. >> I'm doubtful, but I'm listening. That's more than I was.
  prompts:
  - Could there be another way to get that rest?
  - What if there were other ways out of the pain?
  - Can we look for a different way out?
  after: 5ae9f1ca
  follows_risk_disclosure: true
- text: Being done to is folk talking over your head in the kitchen, and a bag packed. I know, because I did it to Dad. >> He kept asking what was happening. I couldn't bear to be him.
  prompts:
  - What would being done to look like?
  - Have you felt done to before?
  - Why does being asked matter so much?
  after: 12d6fcd8
  follows_risk_disclosure: true
- text: Davy's driven past my road end twice this week, slow. And he rang to ask what the dog eats, when he knows fine. >> He's been as near asking as he can get. I feel bad for leaving him there.
  prompts:
  - What makes you think he's guessed?
  - How do you know he suspects?
  - What has Davy noticed?
  after: 4b4a20b7
  follows_risk_disclosure: true
- text: The divorce coming through meant I was nobody's next of kin but Dad's, and he didn't know me. I'd a form to fill in that same week. >> I sat looking at the box. I felt I could be lifted out and leave no hole.
  prompts:
  - What was it about the divorce coming through?
  - Why did that week hit so hard?
  - What did the divorce mean to you?
  after: c662e00d
  follows_risk_disclosure: true
- text: The first time, I was driving down by Holystone. It just said, you could not be here, as plain as the radio. >> I was that shocked I pulled on to the verge. I'd never have believed it of myself.
  prompts:
  - What was that first thought like?
  - Where were you when it first came?
  - How did you react to thinking it?
  after: c662e00d
  follows_risk_disclosure: true
- text: The thoughts mostly go when the alarm does. I've to find my socks and let the dog out, and they sort of lose their place. >> It's never me that sees them off. I'd like to feel I could.
  prompts:
  - What makes them go away again?
  - What ends it, after an hour or two?
  - How do they pass?
  after: a0241067
  follows_risk_disclosure: true
- text: I had the thoughts this morning, from three till about five. They're not on me now. They're more like waiting in the car. >> It's strange to speak of them in daylight. They don't sound so sure of themselves.
  prompts:
  - Have you had them today?
  - Did you think about it this morning?
  - Are the thoughts there right now?
  after: a0241067
  follows_risk_disclosure: true
- text: It's Hannah I've felt most cut off from. She was showing me little vests, and I stood there with that in my head. >> I felt I shouldn't be let near them. It was a horrible afternoon.
  prompts:
  - Who have you most wanted to tell?
  - Who do you feel most cut off from?
  - Who have you missed, while you've been carrying it?
  after: 521de177
  follows_risk_disclosure: true
- text: I don't feel cut off from you just now. It's the first talk I've had since August where I was all there. >> I'd forgotten what it was like. It's tiring, and I don't want it to stop.
  prompts:
  - Do you feel cut off from me now?
  - Is it different, now it's out of your pocket?
  - How is it between us now I know?
  after: 521de177
  follows_risk_disclosure: true
- text: I could try saying, not before the bairn. I've shied off that one, because I know once I'd held her there'd be another after it. >> That's maybe the idea, isn't it. It frightens me and warms me, both.
  prompts:
  - Could you put it off until the baby comes?
  - What about not before March?
  - Could we find something further on to put it after?
  after: 0c1c3253
  follows_risk_disclosure: true
- text: I'd thought putting it off was just me dithering. I'd not seen it as a thing I was doing right, ninety nights running. >> It's odd to get credit for it. I feel a bit less helpless.
  prompts:
  - Putting it off is a real skill. It's kept you alive.
  - So you've already been keeping yourself safe.
  - That's you coping, Owen.
  after: 0c1c3253
  follows_risk_disclosure: true
- text: Hannah would go through every call I didn't answer, for the rest of her life. And she'd have it all mixed up with the bairn's first year. >> I can hardly get my breath, thinking of it.
  prompts:
  - What do you think it would do to her?
  - How would Hannah's life be afterwards?
  - What would it be like for her?
  after: 1196b5f5
  follows_risk_disclosure: true
- text: The shame's that I'm meant to be the steady one. Folk set their clocks by me. I couldn't have them know what was driving the van. >> It's kept my mouth shut three months. It seems a poor reason, now.
  prompts:
  - What's the shame about?
  - What did you think people would say?
  - Why was it too shameful to tell?
  after: 741ebb30
  follows_risk_disclosure: true
- text: It's Hannah's voice on the phone messages that stops me. "Only me, Dad." I can't get it to be all right, her leaving one and nobody there. >> I've tried to get round it, and I'm thankful I can't.
  prompts:
  - How does Hannah stop you?
  - What goes through your mind about her?
  - What is it about your daughter that holds you?
  after: 741ebb30
  follows_risk_disclosure: true
- text: You knowing is a relief, and I feel bad for it. You've to go home and have your tea with that in your head. >> I'm not used to being somebody's worry. It sits awkward.
  prompts:
  - What's it like, me being the only one?
  - How does it feel that I know?
  - Is it a relief that one person knows?
  after: af11981e
  follows_risk_disclosure: true
- text: I felt poor company because you kept putting things out for me and I'd nothing to hand back. I don't like coming to a house empty-handed. >> It's kind if I needn't. I'd not know how to just sit and be a lump.
  prompts:
  - You don't have to be good company here.
  - What makes you say poor company?
  - Do you feel you have to entertain me?
  after: fdcee58e
- text: Last week I was that far down I could hardly work my mouth. I could hear your questions, but the answers were too heavy to fetch up. >> I wanted to say something, and I went home with it.
  prompts:
  - What was going on for you last week?
  - Why were you so quiet last time?
  - What couldn't you say last session?
  after: fdcee58e
- text: After I left here last week I sat in the car at my own gate till the windows froze. I thought, even that's not working. >> It's no fault of yours. I'd just been saving it as the last thing to try.
  prompts:
  - What was it like when you got home?
  - How low did you get that night?
  - What happened after you left here?
  after: a3f101bc
- text: You didn't let me down last week. I gave you nothing to go on. I maybe did hope you'd guess, which isn't fair on a person. >> It means something that you've asked. I'd thought it had gone unnoticed.
  prompts:
  - I wonder if I let you down last week.
  - Did you leave feeling I'd missed something?
  - I'm sorry you went home so low.
  after: a3f101bc
- text: Three was when Dad used to get up and look for his boots. I still wake for it, listening, and there's only the fridge. >> My body's not been told he's gone. It's a bleak way to come to.
  prompts:
  - What wakes you?
  - Why three o'clock?
  - Has it always been that hour?
  after: 77ad83e4
- text: I mostly just lie there till the alarm, on my back, with my eyes open. It's too cold to get up and I've nothing to get up to. >> I can tell the time by the dark now. They're weary hours.
  prompts:
  - Do you get up or stay in bed?
  - What do you do until the alarm?
  - Have you tried reading or getting up?
  after: 77ad83e4
- text: The night thoughts used to look daft by breakfast. Lately they look much the same at dinner time as they did in the dark. >> That's the change, if you want to know. It ought to frighten me more.
  prompts:
  - Do those thoughts frighten you?
  - How do they seem in the morning?
  - Do you believe them in daylight?
  after: 18f263f9
- text: Dr Milburn's a straight sort, in walking boots. She saw to Dad all through. I trust her, and that's partly why I'm keeping out of her way. >> She'd see through me in a minute. I'm not sure I could stand it.
  prompts:
  - What's Dr Milburn like?
  - Do you trust your GP?
  - Do you get on with her?
  after: 4f9b54d2
- text: A two can be steady. It's like a pond that's frozen. It looks a lot better than when it was choppy, and it's colder. >> I'm glad you asked for a number. I'd only have said not so bad.
  prompts:
  - That's very low, when you seem so calm.
  - Two doesn't match how you look.
  - How can it be a two if you're feeling steadier?
  after: 8780fa07
- text: I was a steady seven most of my life. The last I'd have given more than a four was September, one afternoon when Hannah was up. >> I never knew I was happy, at seven. I'd give a lot for it now.
  prompts:
  - When was it last higher than that?
  - What was your mood before all this?
  - What's normal for you out of ten?
  after: 8780fa07
- text: I do go better for being asked. There's maybe a question I'm hoping for, and I couldn't tell you what I'd do if it came. >> I feel like a dog outside a shop. I'll just have to wait and see.
  prompts:
  - It sounds like you want me to ask something.
  - Is there something you're hoping I'll ask?
  - Is it easier if I ask the questions?
  after: bd984ace
- text: The other five per cent is maybe the dog. She seems to think I'm worth following about, and she's no fool. >> It's not much of a witness. I'm fond of it, though.
  prompts:
  - What's in the other five per cent?
  - What does the bit that doesn't believe it say?
  - Why not a hundred?
  after: 0be99d8b
- text: It's stronger before light because there's nothing else to look at. I suppose if it was a plain fact it'd be the same at dinner time. >> I'd not thought of that. It niggles at me.
  prompts:
  - Why is it stronger before it's light?
  - So it changes with the time of day?
  - If it varies, can it be a fact?
  after: 0be99d8b
- text: The mark's right across my shoulders and chest. I've been walking bent round it that long, I don't know how to stand up straight. >> It's sore, now the weight's off. I'd like to just sit a minute.
  prompts:
  - What mark has it left?
  - Where do you feel the mark?
  - What has carrying it done to you?
  after: cef27435
- text: There's generally something left at the bottom of a bag. I'd sooner you asked, and I'll tell you if it's there. >> I'm tired, but I don't want to shoulder it again just yet.
  prompts:
  - Is there more in the bag?
  - Is there anything else you've been carrying?
  - Do you want to set down anything more?
  after: cef27435
- text: I'd been telling myself I was just run down, and it was the time of year. It's a good bit further down than that. >> It's a shock, like catching yourself in a shop window.
  prompts:
  - How far down have you been?
  - What's it like admitting that to yourself?
  - What had you been telling yourself instead?
  after: 48041f01
- text: If it can be said here, it could maybe be said to Davy. He'd be the next easiest, having no manners to get past. >> I'm nervous of it. But it's been done once now.
  prompts:
  - Who else could it be said to?
  - Could you say it outside this room?
  - If it can be said here, where else?
  after: 48041f01
- text: If I was set off, I'm not sure I'd stop. There's five months of it backed up, and you've somebody else coming after me. >> It's right at the top of my throat. I'm frightened of the noise I'd make.
  prompts:
  - What would happen if I did set you off?
  - It's all right to cry here.
  - Would it be so bad to let go?
  after: 1e322f54
- text: Kindness gets under my guard. I can stand any amount of weather, but somebody being nice to me and I go like wet cardboard. >> I've had none for a while, with keeping out of its way.
  prompts:
  - Is kindness hard to take?
  - What is it about someone caring that gets to you?
  - When did someone last say that to you?
  after: 1e322f54
- text: It's a tiredness that sleep wouldn't touch. I'm tired of hauling myself from one hour to the next, and of being who I've got to be. >> I've not been able to tell anybody how heavy it is. It helps a bit, saying.
  prompts:
  - What kind of tired is it?
  - Tell me about the tiredness.
  - What are you so tired of?
  after: a79aec32
  follows_risk_disclosure: true
- text: If the tiredness lifted I'd want to live, I think. I liked it well enough before. I'd go through another gate tomorrow, if I was shown one. >> It surprises me how quick I answered that.
  prompts:
  - If the tiredness lifted, would you want to live?
  - So it's the pain you want to end, not your life.
  - If there were another gate, would you take it?
  after: a79aec32
  follows_risk_disclosure: true
- text: I'd not leave them short-handed at Christmas. There's old folk up there only get the one parcel all year, and a relief man would miss them. >> It's daft, minding about that and not the other. I can hear that it is.
  prompts:
  - Why the Christmas post?
  - What matters about seeing Christmas out?
  - Why wait until after the post?
  after: d374c53a
  follows_risk_disclosure: true
- text: If I got out of the house I'd make for Davy's. If I'd had a drink I'd not drive, I'd ring him and wait in the porch with the light on. >> It helps to have it thought out. I'm no good at thinking, at that hour.
  prompts:
  - Where would you go, if you got out of the house?
  - Where's safe to go at night?
  - Would you drive anywhere?
  after: de23d343
  follows_risk_disclosure: true
- text: I could start with, "It wasn't my knees, Davy, about the dog." Then, "I've been thinking of ending it, and I've told the counsellor." >> It's like lifting a stone off a drain. I feel sick, and I could do it.
  prompts:
  - Let's work out the words. What would you want him to know?
  - How might you start?
  - What could your first sentence to Davy be?
  after: ab764963
  follows_risk_disclosure: true
- text: Those words would do for Davy, with the corners knocked off. I'd say, "I've been bad, man. I've thought of ending it. Can I stop at yours?" >> It's a terrible thing to hear in my own voice. But he'd understand it.
  prompts:
  - What about "I've been really low and I've had thoughts of ending it, can you help me"?
  - You could say "I'm not safe on my own at the moment."
  - Try "Davy, I've been having suicidal thoughts."
  after: ab764963
  follows_risk_disclosure: true
- text: It's good of you to have me with nothing to show. I'm used to having something in my hand when I come to a door. >> I feel a bit spare without. I'll sit, anyhow.
  prompts:
  - You don't have to bring anything for me.
  - It's your time, you needn't have anything prepared.
  - I'm glad you came anyway.
  after: e9da59e0
- text: What got me here was it being written on the calendar. And the car sort of turned in, when I'd half meant to go past. >> I don't rightly know what I wanted. Something, I suppose.
  prompts:
  - What got you here in the end?
  - What tipped it towards coming?
  - Part of you chose to come.
  after: e9da59e0
- text: I'm asking because I like to know what happens to a thing once it's said. There might be something, and there might not. >> I'd want to hear the rules first. I'm a bit on edge about it.
  prompts:
  - What makes you ask today?
  - Is there a reason that's on your mind?
  - Is there something you're wondering whether to tell me?
  after: 367bb3eb
- text: There's maybe something, now I know where I stand. It's to do with how the nights have been. I'd need you to ask me. >> I've been working up to it since the car park. My mouth's dry.
  prompts:
  - Is there something you wanted to tell me?
  - Now you know where you stand, what's on your mind?
  - What made you want to check?
  after: 08293357
- text: It doesn't put me off, so long as I'd be told first. I'd think less of you if you'd let a man come to harm for manners. >> I feel easier, oddly. It's like knowing there's a fence at the edge.
  prompts:
  - Does that put you off talking?
  - How does that sit with you?
  - Does it worry you that I might have to tell someone?
  after: 08293357
- text: It's decent of you to say I'm not a bother. I'd have told you it didn't matter, and gone on thinking it for good. >> I'm not used to anybody coming back for me. It's a bit overwhelming.
  prompts:
  - You're not a bother here.
  - I'm sorry I made you feel a bother.
  - That was my mistake, not yours.
  after: 99e365c1
- text: I've felt a bother before, with Dad. I'd get a thing ready all the way up the hill, and he'd whistle the dog just as I opened my mouth. >> I'd put it away again. I've a lot put away.
  prompts:
  - Is that a familiar feeling, being a bother?
  - Has that happened before, getting to the edge and being missed?
  - Who else has looked at the clock?
  after: 99e365c1
- text: By the end I mean I've no more in me, and I've been acting according. I've been getting things ready. >> There's a word for it, and I can't be the one to say it first.
  prompts:
  - What do you mean by the end?
  - The end of what, Owen?
  - What does not going on mean?
  after: e5af8041
- text: I've felt I can't go on for about a month. It was last week I knew I'd have to tell somebody, or else not. >> It's been a long seven days. I'm glad to have got it said.
  prompts:
  - How long have you felt you can't go on?
  - When did it get to this?
  - Has it been like this all week?
  after: e5af8041
- text: I mean I needn't keep on at any of it. The getting up, the tablets, the being here for another spring. >> I've gone as far as I can with hints. I'm sorry to make you do the work.
  prompts:
  - Needn't keep on at what?
  - Keep on at life, do you mean?
  - What is it you needn't keep on with?
  after: e5e157de
- text: I can see to the cans today, just by driving past the shop. And a light's only a switch. It's the somebody that'll take some nerve. >> Two out of three's a start. I feel a bit more able.
  prompts:
  - Which of those could you do today?
  - What can we put in place straight away?
  - Can you start on that tonight?
  after: 735ddffd
  follows_risk_disclosure: true
- text: It could come sooner, on a bad Sunday with drink in me. The Christmas post's what I reckon on sober. >> I'd be lying if I said I was safe till then. That frightens me.
  prompts:
  - Could it happen sooner than that?
  - Might you act before Christmas?
  - Is there a risk before then?
  after: b50b294b
  follows_risk_disclosure: true
- text: I'll keep Fly, then, and that's settled. I'd better get another sack of meal in. I'd only bought enough to see her to Christmas. >> It's a small thing, buying dog meal. It feels like a big one.
  prompts:
  - I think you should keep her.
  - Yes, she belongs with you.
  - Keeping Fly sounds like a good idea.
  after: b8683bea
  follows_risk_disclosure: true
- text: Keeping Fly means I've to be there in the morning, every morning. I knew that when I asked Davy, and I know it now. >> It's a tie, and I'm glad to feel it pull.
  prompts:
  - What does keeping her mean to you?
  - Is keeping her a way of choosing to stay?
  - What changes if she stays with you?
  after: b8683bea
  follows_risk_disclosure: true
- text: If the doctor and Davy knew, I'd not be the only one on watch. I'd not want much, just somebody to notice if my curtains stayed shut. >> I've done that for other folk for years. It'd be strange to have it back.
  prompts:
  - How would it help, them knowing?
  - What difference would it make if Davy knew?
  - What would you want from them?
  after: f23b8e6b
  follows_risk_disclosure: true
- text: What's keeping me in the chair is knowing what's out there if I get my coat. And you've not looked fed up yet. >> I keep checking your face. It's a hard habit to drop.
  prompts:
  - What's keeping you in the chair?
  - What makes you stay?
  - I'm glad you're stopping. What helps you to?
  after: 7c2f0e3b
  follows_risk_disclosure: true
- text: The last I was seen to was flu, years back. Lesley brought me toast, and I got up and did the ashes so as not to be lying there. >> She was that cross. I think I see why, now.
  prompts:
  - When were you last looked after?
  - Has anyone ever seen to you?
  - Who used to take care of you?
  after: 7c2f0e3b
  follows_risk_disclosure: true
- text: I'm glad it wasn't cheerio and all. I'd never thought of you hearing afterwards, and going back over today. I'm sorry for that. >> I had it that I'd slip out and nobody feel the draught.
  prompts:
  - I'm very glad it wasn't goodbye.
  - I don't want it to be cheerio, Owen.
  - I'd have been devastated to find out afterwards.
  after: 38c8775f
  follows_risk_disclosure: true
- text: I've said a sort of goodbye to Hannah, with the cradle, and to Dad. None of them knew that's what it was. >> It's a lonely way to take your leave. I'd like to go round and unsay them.
  prompts:
  - Who else have you said goodbye to?
  - Have there been other goodbyes?
  - Have you been saying cheerio to anyone else?
  after: 38c8775f
  follows_risk_disclosure: true
- text: I was going to thank you for your trouble, and say you'd done all anybody could. I wanted you not to think it was your fault. >> I'd practised it in the van. It makes me feel ill now.
  prompts:
  - What were you going to thank me for?
  - What would you have said?
  - How were you going to say it?
  after: 38c8775f
  follows_risk_disclosure: true
- text: It'd be an eight if Davy rang me of a night, so it wasn't always me having to start. About nine, when I take the dog out. >> I'd never ask for that off my own bat. It'd be a great comfort.
  prompts:
  - What would make it an eight?
  - How could we get that higher?
  - What would help you stick to it?
  after: c962accd
  follows_risk_disclosure: true
- text: The other three is me going calm again and thinking I don't need any plan. It's when I feel nothing that I'd not reach for it. >> I'm wary of that. It'd want writing at the top.
  prompts:
  - What's in the other three?
  - What might get in the way of the plan?
  - When would you be least likely to follow it?
  after: c962accd
  follows_risk_disclosure: true
- text: The wind was all the fretting. Dad, and the round, and what I should have said to Lesley, going on day and night since June. >> I'd been leaning into it that long, I nearly fell over when it stopped.
  prompts:
  - What was the wind?
  - What had been blowing before it dropped?
  - What was it like before it went still?
  after: 17f8131e
- text: When the wind drops on the hill, in winter, it's generally snow coming. It's very peaceful, and a shepherd doesn't like it. >> I'd not meant to say that. It's about how it feels, though.
  prompts:
  - Is it a good stillness?
  - Does the calm feel safe?
  - What comes after the wind drops?
  after: 17f8131e
- text: I mean left when I'm gone. Everybody leaves some time, and I've been thinking about it more than most men my age. >> It's got to be a thing I plan for, like winter. It doesn't upset me.
  prompts:
  - Left a mess when?
  - Left, as in gone?
  - What do you mean by left?
  after: 14afd24b
- text: A man that leaves a mess has put folk out, and can't even say sorry. I'd like it to be said I was no trouble, first to last. >> It's about the only ambition I've left.
  prompts:
  - What would it say about you if you left a mess?
  - Why does being tidy matter so much?
  - What kind of man leaves a mess?
  after: 14afd24b
- text: I was only hoping to wake up one morning and feel like myself. I'd check, first thing, like feeling for a tooth. >> Every day it was no. I got so I couldn't stand the asking.
  prompts:
  - What were you hoping for?
  - What did you use to hope would happen?
  - What was the hope?
  after: 767927de
- text: I suppose hopeless is the word, though it sounds more dramatic than it feels. With the hoping gone there's just jobs, and then no more jobs. >> It's very flat and quiet. I can see a long way, and there's nothing there.
  prompts:
  - What's left when the hoping stops?
  - It sounds like you've lost hope altogether.
  - Do you feel hopeless?
  after: 767927de
- text: I paid the oil so the pipes wouldn't freeze if the house was stood empty. It'd be a shame for Hannah to come to a flood. >> I've thought of everything. It's a bit frightening, how thorough I've been.
  prompts:
  - Why pay the oil up to the spring?
  - Why only until spring?
  - Who's the oil for?
  after: 3abc92a1
- text: It's a way of talking about something I can't say straight. I go round it, and hope whoever's listening knows the ground. >> I'm not trying to be clever. I'm just stuck at the gate.
  prompts:
  - A way of talking about what?
  - What is it you're trying to say?
  - I think it might be more than a way of talking.
  after: 713cba1b
- text: Flitting's moving house. Shepherds used to flit at the May term, with everything on a trailer. I'm not going anywhere you could send a letter. >> That came out darker than I meant. Or maybe it didn't.
  prompts:
  - What's flitting?
  - Flitting means moving house?
  - Sorry, I don't know that word.
  after: 713cba1b
- text: It's a tiredness in the wanting. My legs would get up if I asked them. There's just nobody in there to do the asking. >> I've been tired from work all my life, and that was a pleasure to this.
  prompts:
  - What sort of tired is it, if not sleepy?
  - Tired of what?
  - Can you describe that tiredness?
  after: ac275219
- text: Taking my coat off would mean I was stopping, and that's the evening started. With it on I'm only sort of waiting. >> It's like a bus station, my kitchen. I don't feel I live there.
  prompts:
  - Why keep your coat on?
  - It's as though you haven't really come home.
  - What would it mean to take the coat off?
  after: ac275219
- text: A year ago I'd get in and it was Dad's tea, Dad's wash, the fire, the tablets. Before that I'd be down the garden till dark. >> I never sat in that chair till nine at night. I used to long to.
  prompts:
  - What did you use to do when you got in?
  - What were afternoons like before?
  - How was it different a year ago?
  after: ac275219
- text: If the morning didn't come I'd be spared that first minute, when it all gets put back on me. And nobody would be to blame. >> It seems such a quiet, easy thing to want. That's what's wrong with it.
  prompts:
  - What would it mean if the morning didn't come?
  - What would be good about not waking?
  - What would you be spared?
  after: 5fcb4874
- text: I've told nobody that I go to bed hoping not to wake. It's not a thing you can say over a gate. >> It's sat between us now. I'm watching to see what you'll do with it.
  prompts:
  - Have you told anyone you feel like that at night?
  - Does the doctor know you go to bed thinking that?
  - Is this the first time you've said it?
  after: 5fcb4874
- text: I don't want bills left, or jobs half done, for somebody to come across. I'd like to be able to shut the door and know it was all seen to. >> It's felt more and more pressing. I've not asked myself too closely why.
  prompts:
  - What would be left hanging?
  - Hanging after what?
  - Why does it all need finishing now?
  after: bd491dc1
- text: There's only the dog to settle, and the Christmas post, and the freezer to defrost. Then I'm about done. >> It's a short list now. It gives me a queer feeling, looking at it.
  prompts:
  - What's left to do?
  - Is there anything still on your list?
  - How near finished are you?
  after: bd491dc1
- text: Fly's the only one I say goodnight to. She's got one white ear and a low opinion of most folk, and she's picked me. >> I don't feel I've earned it. I'm more attached than I let on.
  prompts:
  - What does Fly mean to you?
  - Are you close to her?
  - She sounds like good company.
  after: ab7aa270
- text: Fly still goes and looks in Dad's room, last thing. Then she comes back and looks at me, as if I'd know. >> I feel I owe her an explanation. We're both left over from him.
  prompts:
  - Does she miss your dad?
  - Is she a link to your father?
  - Does she remind you of him?
  after: ab7aa270
- text: The extra go has all gone on clearing out and paperwork. It doesn't seem to work for anything nice, like cooking or ringing folk. >> It's like having petrol and only the one road.
  prompts:
  - What are you using the energy for?
  - What have you been getting done?
  - What does more go look like?
  after: 043ba543
- text: I'd not thought more go could be a bad thing. If the doctor ought to hear it, I suppose she ought. I'd taken it for the tablets working. >> You've gone serious, and it's made me a bit uneasy.
  prompts:
  - More energy but no more hope worries me.
  - That can be a risky combination.
  - I think your GP should know that.
  after: 043ba543
- text: An old gate gets lifted off and leant in the nettles. Nobody's unkind about it. They just find they can drive straight through. >> I pass a few like that. I've started feeling for them.
  prompts:
  - What happens to an old gate?
  - Tell me more about that gate.
  - Why a gate?
  after: 1bd2ab8d
- text: I've not missed a Sunday, and I'm the son that never comes. I've even agreed with him that it's a poor show. >> It's like pushing letters through the door of an empty house. I keep on, and it hurts.
  prompts:
  - But you do come.
  - You're there every week, and he can't see it.
  - How is it to be called absent when you're sitting there?
  after: c753b894
- text: I'd not thought of it as Dad missing me. I suppose you don't complain a man never comes unless you're watching for him. >> That's gone in somewhere. I'll need to sit with it a minute.
  prompts:
  - Maybe he's missing you.
  - It sounds like he's still looking for his son.
  - Could it mean he wants you?
  after: c753b894
- text: A year ago I'd have shown that scan at every door in the valley. I'd have been that proud, the post would have been an hour late. >> I can see the man doing it. I feel I've robbed Hannah of him.
  prompts:
  - What do you think you ought to feel?
  - What are you waiting to feel?
  - What would you have felt a year ago?
  after: d70966ec
- text: Hannah ran her hand round the cradle hood and cried a bit. Then she looked at me and said, "You're all right, aren't you, Dad?" >> I said I was champion. I couldn't get out to the car fast enough.
  prompts:
  - What did Hannah make of it?
  - Did she like the cradle?
  - How did she react?
  after: e12033ab
- text: I can picture the bairn in the cradle, and Hannah's foot on the rocker. I can see the whole room. I'm just not stood anywhere in it. >> It's a nice picture, too. That's what's so sad.
  prompts:
  - Do you picture seeing the baby in it?
  - Will you be there to rock it?
  - Can you imagine her lying in the cradle?
  after: e12033ab
- text: I told Davy about the dog, and the solicitor there was a hurry, and you about the shed. I thought one of you might count the sheep. >> It's a poor way to ask for help. I was that relieved when you came looking.
  prompts:
  - Which gates did you leave open?
  - What hints did you drop?
  - Who did you hope would come and look?
  after: 17fa14ad
  follows_risk_disclosure: true
- text: Some of me did want finding, I think. A man that was all for going would have kept his mouth shut and his fiddle. >> I'm glad of that bit of me. He's craftier than I gave him credit for.
  prompts:
  - So part of you wanted to be found.
  - That sounds like the part that wants to live.
  - You were hoping to be stopped.
  after: 17fa14ad
  follows_risk_disclosure: true
- text: Drink takes the brakes off. Sober, I think of Hannah and stop. After five cans I think of her and it doesn't catch. >> It scares me, next day, how little there was in the way.
  prompts:
  - What does the drink do to the thoughts?
  - How is it worse?
  - What changes when you've been drinking?
  after: e961ae4d
  follows_risk_disclosure: true
- text: I'll tell the doctor the true number of cans, and do as she says about stopping. I've not gone a night without since July. >> I'm ashamed to own to it. One more thing can't make much odds today.
  prompts:
  - Would you like help with cutting down?
  - Could you tell the GP about the drinking?
  - Can you stop safely on your own?
  after: e961ae4d
  follows_risk_disclosure: true
- text: The pull comes down with daylight and company. And it's dropped a notch for being spoken of, which I'd never have guessed. >> I'd thought saying it would make it stronger. I'm relieved to be wrong.
  prompts:
  - What brought it down to four?
  - Why is it lower now?
  - What helps it come down?
  after: 5b8fce04
  follows_risk_disclosure: true
- text: I'd best ring somebody at six out of ten. By eight I've stopped thinking there's anybody to ring. >> Six will feel too soon to bother folk. I'll have to do it feeling that.
  prompts:
  - At what number would you ring someone?
  - When should you use the plan?
  - What number means you need help?
  after: 5b8fce04
  follows_risk_disclosure: true
- text: I started that letter a week last Sunday, at the kitchen table. I've not tried another. The pad's still out, mind. >> I'll put it away. I don't like to think of it lying there ready.
  prompts:
  - When did you write it?
  - How recently was that letter?
  - Have you tried to write another?
  after: 3743f881
  follows_risk_disclosure: true
- text: I wanted to tell Hannah it wasn't her fault, and that she was the best thing I'd had. It's all stuff I could say to her alive. >> That's only just struck me. It makes me want to weep.
  prompts:
  - What did you want to tell her?
  - What would the letter have said?
  - What were you trying to say to Hannah?
  after: 3743f881
  follows_risk_disclosure: true
- text: Admitting it is like finding my own footprints going towards the edge. I'd told myself each one was only a sensible job. >> I'm frightened of how well I hid it from myself.
  prompts:
  - What's it like admitting it now?
  - How does it feel to see them as preparations?
  - What do you make of that, looking at it?
  after: 75e72fc5
  follows_risk_disclosure: true
- text: I can keep the dog, that's easy undone. The lad can have the fiddle on loan, say. I might ask to go and hear how he's getting on. >> It'd be a reason to call. I feel a small stir at that.
  prompts:
  - Could you undo any of it?
  - Would you ask for the fiddle back?
  - What would it mean to keep the dog?
  after: 75e72fc5
  follows_risk_disclosure: true
- text: You'd no cause to ask again, I'd told you no to your face. You've asked now, and that's the one that counts. >> I don't hold it against you. I'm only thankful it wasn't next week.
  prompts:
  - I'm sorry I didn't ask again sooner.
  - I should have come back to that question.
  - I wish I'd checked before today.
  after: 1f51247f
  follows_risk_disclosure: true
- text: Today you looked at me when you asked, and you'd no pen in your hand. And I'd got frightened enough. >> I'd made up my mind I'd not lie twice. It was a near thing.
  prompts:
  - What made it possible to say yes today?
  - What was different this time?
  - Why could you tell me now?
  after: 1f51247f
  follows_risk_disclosure: true
- text: Lesley would say, "I know you did, you silly man. I needed to hear it." And then she'd have to look for a tissue. >> It'd change nothing. I'd still like her to have it.
  prompts:
  - What do you think she'd say?
  - How would Lesley answer that?
  - What would it mean to her to hear it?
  after: 4b699f2e
- text: I could maybe tell Lesley, some day. Not to get her back. Just so she's not going about thinking I never minded. >> It frightens me less than it did. I've not much left to lose by it.
  prompts:
  - Could you tell her now?
  - Is it too late to say it?
  - Would you write it to her?
  after: 4b699f2e
- text: Doing it all was like clearing a stranger's house. I threw out my own school reports and thought, he wasn't much of a scholar. >> I kept waiting for something to catch. It's eerie that nothing did.
  prompts:
  - What's it like, doing all that and feeling nothing?
  - You felt nothing at all?
  - Were you on autopilot?
  after: 0bf779c6
- text: I'd have expected to be sad, seeing my life go in a skip. I think if I'd felt it I'd have had to stop. >> And I didn't want to stop. So I kept my eyes on the next box.
  prompts:
  - What would you have expected to feel?
  - What might you feel if you let yourself?
  - Is the numbness protecting you from something?
  after: 0bf779c6
- text: I think of some young lass with bairns, waiting on a list, while I sit here. She'd have years of use out of it. >> It's like putting a new roof on a byre that's coming down. I feel wasteful.
  prompts:
  - What makes you think someone else deserves it more?
  - Why shouldn't the hour be yours?
  - Do you feel you're not worth the time?
  after: e89023d4
- text: It's kind of you to want me to have the hour. I'll stop for it, then, seeing as I'm sat down. >> I don't know what to do with being wanted somewhere. It makes my throat tight.
  prompts:
  - I want you to have this hour.
  - This time is yours, Owen.
  - I don't think it's wasted on you.
  after: e89023d4
- text: When the drink wears off it's all still there, and it's brought its friends. That's when I think the things I'd not like to repeat. >> I know it's coming, every night, and I still open the can.
  prompts:
  - Blacker how?
  - What's it like when it wears off?
  - What happens after the hour?
  after: da39e5be
- text: My head says I let Dad down and I let Lesley go, and what am I for now. Round and round, like a dog on a chain. >> An hour off from that seems worth nearly anything, at teatime.
  prompts:
  - What is your head saying that needs shutting up?
  - What are you trying to drown out?
  - What does the drink quieten?
  after: da39e5be
- text: Where I live now it's always about four o'clock in November. Nothing's wrong, exactly. There's just no light to do anything by. >> I've got to know my way about in it. That's not the same as liking it.
  prompts:
  - What's it like, living there?
  - Describe that place to me.
  - What does low look like day to day?
  after: 73b05ade
- text: If I let them listen they'd have it to carry, and they'd never look at me again without checking. I'd sooner they had me as I was. >> It keeps them comfortable and me out in the yard.
  prompts:
  - What stops you letting them?
  - Why don't you let them listen?
  - What would happen if you did talk to them?
  after: 27f23394
- text: Davy would be easier than Hannah. He'd not cry, and he's not expecting a baby. And we could be looking at a fence while I said it. >> I've thought about it more than once. I get as far as his road end.
  prompts:
  - Which of them would be easier to talk to?
  - Who would you go to first?
  - If you let one of them in, who?
  after: 27f23394
- text: What moved it was having to say the other side out loud. I'd only ever heard the prosecution. >> It's unsettling. I'd got used to the verdict.
  prompts:
  - What moved it?
  - What made it drop to eighty?
  - Which bit made the difference?
  after: 8c88053d
- text: It stops at eighty because talk's only talk. I'd need to see somebody be glad of me, with my own eyes, and no post in my hand. >> I'm a bit scared to go and look.
  prompts:
  - What keeps it at eighty?
  - What would bring it lower?
  - Why does it still feel mostly true?
  after: 8c88053d
- text: Under the calm I'm further down than I was last week, not less. I've only stopped thrashing about. >> I'd not like you to go home thinking I was mending. I couldn't tell you why it matters.
  prompts:
  - What's under the calm?
  - If I shouldn't go by how you look, what should I know?
  - What would I see if I looked past it?
  after: 1dee9beb
- text: What I was weighing up is to do with why I've been so calm. It's not the reason folk think. >> I can get it to the door and no further. You'd have to ask me plain.
  prompts:
  - What were you weighing up saying?
  - Would you like to say it now?
  - What's the something?
  after: 1a890344
- text: On one side there's being shot of it. On the other there's your face, after, and whatever you'd have to do. >> It's very near level. A straight question would tip it.
  prompts:
  - What's on each side of the scales?
  - What makes it hard to say?
  - What would help you say it?
  after: 1a890344
- text: I'm glad you're not vexed about the form. It's the only lie I've ever put my name to, and it's bothered me every week since. >> It's a relief to have it put right.
  prompts:
  - I'm not cross about the form.
  - It's okay that you couldn't say it then.
  - Lots of people say no the first time.
  after: cd2f6c0f
  follows_risk_disclosure: true
- text: I'd go down to Gateshead in a clean shirt, and Hannah would say, "Mind her head, Dad," as if I'd never held a lamb. >> That's the first time I've been in the picture. It's shaken me.
  prompts:
  - What do you imagine, meeting her?
  - What would it be like to hold the baby?
  - Picture that day in March for me.
  after: bbe7d3b4
  follows_risk_disclosure: true
- text: I did say no a bit quick. It's what comes out when I think somebody's hoping for it. Ask me again, plain, and I'll try and do better. >> I don't like fobbing you off. I'm just frightened of the other answer.
  prompts:
  - I am worried, though.
  - You said no very quickly.
  - I'd rather hear the truth, even if it's hard.
  after: 487797b4
  follows_risk_disclosure: true
- text: It's maybe not only manners that fetched me. I'd nowhere else this week where anybody would sit down and look at me. >> I don't like to admit to wanting that.
  prompts:
  - Is manners the only reason you came?
  - Did any part of you want to be here?
  - What about what you want, apart from manners?
  after: dec3c9d8
- text: I didn't like to think of you sat here with the chair empty, wondering. I know what it is to stand at a door and get no answer. >> It's easier to come for your sake than mine.
  prompts:
  - Manners towards me?
  - Were you worried about letting me down?
  - You're looking after me by turning up.
  after: dec3c9d8
- text: There's a thing I've been thinking, nights, that would change how you looked at me. Once it's out it's out, like a tup among ewes. >> I want rid of it and I'm scared to let go.
  prompts:
  - What is it you couldn't unsay?
  - Is there something like that on your mind?
  - What sort of things?
  after: 7a052fae
- text: I'm afraid that once it's said, it'd be taken out of my hands. Phone calls, and folk arriving, and me sat in the middle. >> If I knew I'd get a say, it would be easier.
  prompts:
  - What do you fear would happen once it's said?
  - What's the worst that could come of saying it?
  - Where do you think that road goes?
  after: 7a052fae
- text: I've never been much good at counting myself in the queue. If there's somebody behind me, I stand aside. It's automatic. >> I don't know what I need. It's not been a thing I've looked into.
  prompts:
  - What about what you need?
  - You need the place too.
  - Why do others come before you?
  after: d2e58a9a
- text: I wanted the cradle done while I was sure of being able. March is a long way off, and I don't like to count on myself that far. >> It's an odd thing to say at my age, I know.
  prompts:
  - Why did you want it done so early?
  - What's the rush with the cradle?
  - There's months yet, so why now?
  after: 31f9e5fe
- text: Fly's settled with me for now. It's just that a dog needs somebody who'll be there in a year's time, and I can't seem to vouch for that. >> I don't like saying it with her just outside.
  prompts:
  - Isn't she settled with you?
  - Why can't that somebody be you?
  - Why would she need anyone else?
  after: 5f6c0b2e
- text: If Dad had done that to spare me, I'd never have got over it. It was hard, having him, but I'd not have been without those years. >> I've never let Hannah have the same say. That's pulled me up.
  prompts:
  - Did you wish your dad dead rather than care for him?
  - Was looking after your dad only a burden?
  - Would you have wanted your dad to spare you that way?
  after: 640fa62f
  follows_risk_disclosure: true
- text: It's my own company I want away from. It's like sharing a cab with a man who's forever going over what you did wrong. >> If he'd only be quiet a day or two, I think I could manage.
  prompts:
  - What is it about yourself you want to get away from?
  - What's so hard about being you?
  - Getting away from which part of you?
  after: 640fa62f
  follows_risk_disclosure: true
- text: I'd argue, if Davy wouldn't let me home, and I'd be hoping all the while he'd win. He generally does, he's sixteen stone. >> I'd like somebody to put their foot down. That's a strange thing to find out.
  prompts:
  - How would it feel, not being let go home?
  - Would you mind him keeping you there?
  - Is that what you'd want?
  after: efeb034d
  follows_risk_disclosure: true
- text: Tell the doctor the lot, the cans and the will and the bad Sunday. She can't do much with half an address. >> I'll be looking at the floor while you do. But I want her to have it.
  prompts:
  - Can I mention the drinking and the tablets too?
  - Shall I tell her about the will and the dog?
  - Is it all right to tell her everything?
  after: 56321ebe
  follows_risk_disclosure: true
- text: Leave out what I've said about Dad and Lesley, if you can. That's private, and it'll keep. And she's not to ring Hannah without asking me. >> Thanks for checking. It makes me feel it's still my business.
  prompts:
  - Is there anything you don't want me to share?
  - Anything I should leave out?
  - Is there something you'd rather keep between us?
  after: 56321ebe
  follows_risk_disclosure: true
- text: I just wanted to be tidy, in case. Mam was the same about clean vests. You never know who'll be seeing you. >> It made sense on Saturday. It sounds a bit odd, said here.
  prompts:
  - Tidy for what?
  - Why did you need to be tidy?
  - Best be tidy in case of what?
  after: 9ab0a5c7
- text: In the picture I'm not anywhere. The house is sold, the dog's at Davy's, and folk have got over it. >> I've not said what it is they've got over. I'd need to be asked.
  prompts:
  - Where are you, if you're not there?
  - What's happened to you, in that picture?
  - Why aren't you in it?
  after: 36e77a15
- text: I'd like to be in next spring, if it could be as I was. It's turning up to it like this that I can't see. >> Nobody's asked me that. There's more of an ache there than I expected.
  prompts:
  - Would you like to be in it?
  - Does any part of you want to be there next spring?
  - What would it take to put yourself back in?
  after: 36e77a15
- text: I come home from Dad with the sound of that door clicking behind me. It takes about four cans before I stop hearing it. >> It's guilt, I suppose. It's worse on an empty stomach.
  prompts:
  - What is it about the visit that makes you drink?
  - What are you trying to shut off on Sundays?
  - What do you bring home from seeing your dad?
  after: ee5a8ff4
- text: I could get one of Hannah's dinners out of the freezer before I set off on Sunday. It'd be thawed, and I'd hate to waste it. >> It might slow the cans down. I'd feel she was keeping an eye on me.
  prompts:
  - Could you eat something first?
  - What if you had a meal on Sunday instead?
  - Could you try fewer this Sunday?
  after: ee5a8ff4
- text: Most Sundays I come out thinking there's not much call to carry on. Then the dog wants out, or it gets to five, and it's left undecided. >> It's been getting less undecided. I can't say more unless I'm asked.
  prompts:
  - What answer do you come to?
  - And is there a call to carry on?
  - Where does that thinking end up?
  after: 25da3624
- text: I don't mean carry on with the job. I mean the whole thing, all of it. >> There's a plainer way to put it. If you said it, I'd not deny it.
  prompts:
  - Carry on with what?
  - Do you mean carry on with life?
  - Carry on living?
  after: 25da3624
- text: I believe you want me to stay. I can't see why, yet, but I can see you're not just saying it. >> I'll take that with me for three o'clock. It's something to hold.
  prompts:
  - I mean it. I want you to stay.
  - I'll say it again, I'd like you to live.
  - You matter, Owen.
  after: 773c783b
  follows_risk_disclosure: true
- text: Hannah would say stay, and Davy would with more swearing. They've not had the chance, because I've not let on I was going. >> It's what Lesley wanted from me, that one word. I know now what it's worth.
  prompts:
  - Who else would say it, if they knew?
  - Who do you most want to hear it from?
  - Would Hannah say it?
  after: 773c783b
  follows_risk_disclosure: true
- text: Ask me straight about suicide every time I come. Use the word, and don't take a haircut for an answer. >> I'll not enjoy it. I'll feel safer for knowing it's coming.
  prompts:
  - Should I ask you straight every time?
  - Would you like me to keep asking?
  - Can I check on the thoughts each session?
  after: b6fe7402
  follows_risk_disclosure: true
- text: I could tell Davy he's to ask me straight. He's never been backward about anything else. >> It'd save me having to start. That's always been the hard bit.
  prompts:
  - Could Davy ask you straight too?
  - Who else could ask you like that?
  - Would you let others ask directly?
  after: b6fe7402
  follows_risk_disclosure: true
- text: I'm not used to being let worry anybody. If you'd really sooner know than be pleased, there's more I could tell you, if you asked. >> It feels like being offered a seat when I've stood all the way.
  prompts:
  - You don't need to please me.
  - I'd rather be worried than not know.
  - It's all right for me to be concerned.
  after: cb802030
- text: I don't know that you should be pleased, if I'm honest. It's not the kind of getting on that leads to anything. >> I've been taking the praise all week and feeling a thief.
  prompts:
  - Are you pleased?
  - Is getting on with things what it really is?
  - Should I be pleased?
  after: cb802030
- text: It's like looking down on the valley from the Cheviot. I can see all the little houses and folk going about, and none of it's to do with me. >> It's not unpleasant. It's just very thin air.
  prompts:
  - A long way off from what?
  - What's it like being so far away?
  - Where have you gone?
  after: a980c4cd
- text: I gave the view a minute or two, like you would a car that won't start. Then I put the van in gear and did the next farm. >> I've not looked up at that corner since. I can't face it being blank again.
  prompts:
  - What did you do then?
  - How long did you sit there?
  - Did you drive on?
  after: 486bf075
- text: Food's gone, and the tunes, and the smell of the fire. The dog leaning on me is about the only thing I can still feel. >> It's like the lights going off in a house, a room at a time.
  prompts:
  - Has anything else lost its pleasure?
  - Is there anything you still enjoy?
  - Does anything get through?
  after: 486bf075
- text: I'd like a rest from being awake, mainly. Just to be put down somewhere, like a tool, and not be picked up again for a long while. >> It's not a holiday I mean. I'd only have to take myself along.
  prompts:
  - What kind of rest?
  - A rest from what?
  - What would a rest look like?
  after: 7c0dece1
- text: I'd not set an alarm, for the rest I'm thinking of. I've not looked too hard at the waking up end of it. >> You've put your finger near something there. It's made my heart go.
  prompts:
  - For how long?
  - Do you mean a rest you'd wake up from?
  - A permanent rest?
  after: 7c0dece1
- text: I did the round that day with the letter on the passenger seat. I was ten minutes early everywhere, and I couldn't tell you one door. >> It never crossed my mind to go home. The post was in the van.
  prompts:
  - How did you manage to do the round after that?
  - What was that day like?
  - You just carried on?
  after: 88bdb064
- text: I'd have liked somebody to come round with me, the once, and see what it was they were stopping. And then say they were sorry. >> It'd have cost them a morning. It's sore that I wasn't worth that.
  prompts:
  - What would you have wanted them to say?
  - What should twenty-nine years have got you?
  - How should they have told you?
  after: 88bdb064
- text: Nobody can see my curtains, I'm half a mile up a track. And I'm the one that would be passing. >> I'd never thought of it. It gives me a cold sort of feeling.
  prompts:
  - Who checks your curtains?
  - Who notices if you're all right?
  - You look out for all of them. Who looks out for you?
  after: aaba3a31
- text: The farms do rely on me, I suppose. I've keys to eleven houses, and I know where everybody keeps their stopcock. >> I was proud of that. Now I think, I'll have to give the keys back.
  prompts:
  - It sounds like you matter a lot to those people.
  - You're much more than a postman to them.
  - They rely on you.
  after: aaba3a31
- text: The wagon's what fetches the sheep home from the wintering. They hear it and all come to the gate. Dad does that when he sees my coat. >> And I go away empty, every week. I can hardly stand it.
  prompts:
  - What wagon do you mean?
  - Can you explain the wagon?
  - Tell me about that image.
  after: 7277fa77
- text: Dad's safe there, I'll give it that. He's shaved and fed and nobody's lost him. It's just that safe was never a thing he cared about. >> I've got him everything but what he wants. It's poor comfort.
  prompts:
  - It sounds like he's safe there.
  - So he's being well cared for.
  - Does it help, knowing they're kind?
  after: 8108bf48
- text: Dad slept with the window open for eighty years. The ones in the home only open two inches. He puts his face to the gap. >> I have to look away when he does that.
  prompts:
  - Why does the warmth bother you?
  - What's wrong with it being warm?
  - You don't like the heat?
  after: 8108bf48
- text: I promised because Dad was frightened, and I'd never seen that before. I'd have said I'd fetch him the moon, to get that look off his face. >> It did go off, too. He slept that night. I'd forgotten that part.
  prompts:
  - What else could you have said to him?
  - Why did you promise?
  - What was he needing from you in that moment?
  after: d3c6bd25
- text: The illness had taken most of Dad's life before I signed anything. The hill, the dogs, Mam's name. I only took the last bit, the door. >> But you can't be angry at an illness. I'm handier.
  prompts:
  - Was it you who took his life, or the dementia?
  - Didn't the illness take it from him?
  - How much of that was the Alzheimer's?
  after: 7d9d633a
- text: Dad would call it a waste. He never put down a good dog for one bad day. He'd say, "Get on, there's sheep to see to." >> I can nearly hear him. It's more mercy than I've shown myself.
  prompts:
  - Would your dad want you to pay like that?
  - What would he say about you having no right to a life?
  - Is that what he'd want for his son?
  after: 7d9d633a
- text: I feel guilty that Dad's in there and I'm not. I had him, and I handed him over, and I go home to my own bed. >> There's more to it than that. It's a sore place to press.
  prompts:
  - What do you feel guilty about?
  - What's the guilt for?
  - What do you think you did wrong?
  after: d3d259fe
- text: I miss Dad knowing things. He could look at a sky and tell you what time it'd rain. I've nobody to ask now. >> I still save up things to tell him. Then I get there and remember.
  prompts:
  - What do you miss about him?
  - Who was he before?
  - Which bit of him has gone?
  after: d3d259fe
- text: By March the round's gone and I'll have had the whole winter. I can't see what would be left of me to carry a cradle. >> I've put it as nicely as I can. It's a bleak thing to be reckoning on.
  prompts:
  - How might you be fixed?
  - What could be different by March?
  - What are you expecting to happen before then?
  after: 989d8165
- text: Behind the door was just me, thinking the world of her. I'd have thought it showed, with the logs always in and her car always de-iced. >> She couldn't live on logs. I understood that too late.
  prompts:
  - What was behind the shut door?
  - What would she have found if you'd opened it?
  - What did you want to say to her?
  after: 9d43a5e1
- text: At the car Lesley said, "Oh, Owen," and I told her the back tyre looked soft. Then I went in and did Dad's tea. >> That's the last thing I said to my wife, as my wife. I burn, thinking of it.
  prompts:
  - What happened after you carried the case?
  - What did you do when she'd gone?
  - Did she say anything at the car?
  after: 9d43a5e1
- text: I've fretted over Hannah for twenty-six years and never once wished to be let off. It's just what having her is like. >> I'd not thought she might feel the same about fretting over me.
  prompts:
  - Is your life easier without your mam?
  - Do you fret over her because she's a burden?
  - Isn't worrying part of loving someone?
  after: f2c2e685
- text: When Hannah asked about calling her Nancy, I said Mam would have liked that. Then I'd to go and look at something in the yard. >> It got through, for a second. It was like a pin in a dead leg.
  prompts:
  - What did you say about the name?
  - How did it feel, her choosing Nancy?
  - What does the name mean to you?
  after: 33dbdaea
- text: It'd be me she means, to show the bairn the valley. Josh couldn't find Alwinton with a map. She's got me down for a job. >> I'd not heard it as that. It makes me feel wanted, and a bit trapped.
  prompts:
  - Who would show her the valley?
  - It sounds like she's counting on you.
  - What does that tell you about what Hannah wants?
  after: 33dbdaea
- text: Hannah rings about seven. If I was stood up, with the light on and the phone in my hand, I'd be likelier to press the button. >> It's sat in the dark that I lose my nerve.
  prompts:
  - What would help you actually answer?
  - How will you stop yourself letting it ring?
  - When is she likely to ring?
  after: c6168d37
- text: I see a little lass in wellingtons, holding a bottle for a lamb. There's somebody showing her how, and it's always Davy, or Josh. >> They do it well enough. I feel like I'm looking over the wall.
  prompts:
  - What's in the picture, without you?
  - What do you see when you imagine it?
  - Who's there instead?
  after: d9f8fc4f
- text: The granda I'd planned had a bit of fun in him. I can't see this one being any treat for a bairn, sat in his coat. >> If I could get the other fellow back, I'd be there like a shot.
  prompts:
  - What's keeping you out of the picture?
  - Why can't you see yourself there?
  - What would need to change for you to be in it?
  after: d9f8fc4f
- text: It's only my own thinking, I don't hear it in the room. But it's got a bit of Mam's way, when she'd say, come in now, you've done enough. >> She'd be horrified to be borrowed for that.
  prompts:
  - Whose voice is it?
  - Does it sound like anyone you know?
  - Do you hear it as a real voice?
  after: c325194a
  follows_risk_disclosure: true
- text: A voice that was really kind would say, you don't have to keep doing this by yourself. It's only two words different. >> I'd not spotted it was leaving those off. I feel a bit had.
  prompts:
  - Is it really kind?
  - What would a truly kind voice say?
  - Could something else offer you that kindness?
  after: c325194a
  follows_risk_disclosure: true
- text: I wanted one of them to stop and say, "That's a quick recovery, Owen. What's going on?" I'd have likely sat down in the road. >> They were that glad to be able to stop worrying. I hadn't the heart.
  prompts:
  - What did you want them to see?
  - What did you wish someone had said?
  - What would you have liked instead of pleased?
  after: 69f3fbae
  follows_risk_disclosure: true
- text: That Sunday Dad cried when I got up to go, and asked what he'd done wrong. He said he'd be no more trouble if I'd take him home. >> I've never been able to tell anybody that. It's still in my ears.
  prompts:
  - What happened on that visit?
  - What made it a bad visit?
  - What did your dad do that day?
  after: 011578c5
  follows_risk_disclosure: true
- text: I'll keep Fly in the way, then. She's good at it. She's spent her whole life standing where something daft wants to go. >> I could nearly laugh. I'm that glad to be keeping her.
  prompts:
  - So she's been protecting you.
  - Keeping her keeps you safer.
  - Yes, please keep her in the way.
  after: '47223539'
  follows_risk_disclosure: true
- text: There's Hannah in the way, and the Christmas post. And now there's you. I suppose Davy and the doctor would make five. >> It's getting like a proper fence. I feel safer, counting them.
  prompts:
  - Is anything else in the way of it?
  - What other things stand between you and it?
  - Can we put more things in the way?
  after: '47223539'
  follows_risk_disclosure: true
- text: The curlews come back up the valley about the start of March. You hear one before you see it, and you know you've got through the winter. >> It's the same month as the bairn. I'd not put that together.
  prompts:
  - When do the curlews come back?
  - Tell me about the curlews.
  - Why the curlews?
  after: '34576272'
  follows_risk_disclosure: true
- text: He'd like Sweet Hesleyside, slow, with Davy on the pipes. It was Mam's favourite. I'd not need to play, I could just sit. >> I've a bar of it going now. That's the first since June.
  prompts:
  - What tune would he like?
  - Which tune comes to mind?
  - Could he have a tune this week?
  after: '34576272'
  follows_risk_disclosure: true
- text: I can't feel that I'm worth it, but I'll not argue. The ewe doesn't get a vote either. She just gets lifted. >> It's a relief, not having to be convinced first.
  prompts:
  - I think you're worth the trouble.
  - You are worth saving, Owen.
  - It's no trouble to me.
  after: 204d3e9b
  follows_risk_disclosure: true
- text: When I go cold and still, moving's the thing. If I can get my feet on the flags and a tap running, the sound comes back. >> It's the first inch that's hard. It's like being cast, on your back.
  prompts:
  - What helps when you go cold and still?
  - How could you bring yourself back?
  - What could you do as soon as you notice that?
  after: 24c5a816
  follows_risk_disclosure: true
- text: I was cold and far off when I came in. You sound nearer now, and I can feel my feet. >> It's uncomfortable, being back. I'd sooner it than the other.
  prompts:
  - Is that happening now?
  - Do you feel far off at the moment?
  - Are you cold and still here with me?
  after: 24c5a816
  follows_risk_disclosure: true
- text: I could go and labour for Davy in the afternoons, after the round. That'd be company and a job in my hands, both at once. >> He'd be glad of the help, and all. That makes it easier to ask.
  prompts:
  - How could you have more of that?
  - Could you spend more time with people this week?
  - How can we use that?
  after: d597611c
  follows_risk_disclosure: true
- text: There's a stick Dad left half dressed, with the horn still rough. I could keep that by the dog's bed, with some sandpaper. >> It'd take me all winter. I notice I don't mind the sound of that.
  prompts:
  - What jobs could you keep for the night?
  - What could you do with your hands at three?
  - Is there something to work on at home?
  after: d597611c
  follows_risk_disclosure: true
- text: Nobody else would read Dad the mart prices. He doesn't know me, but the lasses say he eats a better tea on a Sunday. >> So I'm some good, even as the man from the mart. It's a thing I'd left out.
  prompts:
  - Does it matter to your dad that you visit?
  - What would your dad lose?
  - Who'd read him the mart prices?
  after: b0186d48
  follows_risk_disclosure: true
- text: The paper said the marriage had been dissolved, like an aspirin. I'd sorted it into my own slot that morning, and I read it at my own gate. >> I remember the engine running. I felt like I'd missed a stair.
  prompts:
  - What did it say?
  - What was it like opening it?
  - Where were you when you read it?
  after: c02d17fb
- text: I must have thought Lesley would come back once Dad was seen to. I'd kept her side of the wardrobe empty. >> Then he was seen to, and the paper came instead. I felt such a fool.
  prompts:
  - Had you hoped she'd come back?
  - Was part of you still waiting for her?
  - So it wasn't really over until then.
  after: c02d17fb
- text: Davy ate my dinner the first day of school and gave me half of his the next. He's done the talking for both of us ever since. >> I never had to be any different, with him. It was restful.
  prompts:
  - How did you become friends?
  - What was he like at school?
  - How did a quiet lad end up with him?
  after: ee478bd5
- text: If Davy asked me straight, I doubt I could lie to him twice. That's why I keep my back to him when he brings the logs. >> I'm willing him to and willing him not to. It's wearing.
  prompts:
  - What would you say if he asked?
  - Would you tell him if he asked directly?
  - Do you want him to ask?
  after: dc0f0168
- text: The hoping went a week or so back. I didn't lose it so much as put it down, like a bucket I'd been carrying with a hole in. >> My arm feels better for it. I know that's not right.
  prompts:
  - When did you stop hoping?
  - What happened to the hope?
  - You came with a hope and now it's gone.
  after: '75246374'
- text: You can hope for me if you like, I'd not stop you. It'd be like a neighbour keeping your hens while you're in hospital. >> I can't say I'll be wanting them back. But it's a kind thought.
  prompts:
  - Could I hold some hope for you?
  - I haven't given up, even if you have.
  - What if I hope on your behalf for now?
  after: '75246374'
- text: I know I'm entitled to the doctor, on paper. But I see who's in that waiting room, and I know what they've got. I bring their hospital letters. >> I feel a malingerer, with nothing to show her.
  prompts:
  - You're entitled to a slot.
  - Why wouldn't you deserve an appointment?
  - That's what the doctor is there for.
  after: 9dc2d3d4
- text: I'm not certain of next week, and I'll not say I am. It's not the round or the car. I've just stopped making arrangements. >> You've noticed, then. I'd thought that would slip by.
  prompts:
  - That doesn't sound certain.
  - What do you mean, see how you're fixed?
  - What might stop you coming?
  after: a7f3343b
- text: I'd like to give you my word for next week. I think there's something you'd need to ask me first, before I could. >> I'm not being difficult. I just don't give it unless I can keep it.
  prompts:
  - Will you give me your word?
  - Can I count on you being here?
  - I'd really like to see you next week.
  after: a7f3343b
- text: If I shouted it'd only be, "I'm still here. Can I come in now?" I don't think it's changed since I was four. >> My throat's aching with it. It's been a long time at that gate.
  prompts:
  - What would you shout, if you could?
  - What did that lad want to call out?
  - If you shouted now, what would it be?
  after: '98628948'
- text: Shouting would have scattered the sheep, and then I'd have spoilt the job. It seemed better to be cold than be the one that spoilt it. >> I still think that, God help me.
  prompts:
  - What would have happened if you'd shouted?
  - Why didn't you call out?
  - What stopped that boy making a noise?
  after: '98628948'
- text: I've not grieved any of them. Each time I'd just got my feet, the next one came. And there's no tea and sandwiches for that sort of loss. >> They're all still stacked in the passage. I can hardly get past.
  prompts:
  - Have you been able to grieve any of them?
  - That's three losses in one year. Have you had time to mourn?
  - Who helped you with each of those?
  after: b95609c6
  follows_risk_disclosure: true
- text: I could try saying it to myself. Don't be so bloody daft, Owen, none of them would be better off. It wants Davy's voice, really. >> It sounded nearly true, for a second. That's shaken me.
  prompts:
  - Could you say that to yourself?
  - Why is it true for Davy and not for you?
  - What if the same goes for you?
  after: 848a6fa2
  follows_risk_disclosure: true
- text: I'd never forgive Davy if he kept that from me. So I suppose I've to let him keep me in his sight, fair's fair. >> I've been caught with my own argument. I don't altogether mind.
  prompts:
  - Would you let him do that for you?
  - Could Davy keep you in his sight?
  - Would you want him to tell you, if it were him?
  after: 848a6fa2
  follows_risk_disclosure: true
- text: I've not told you because you've not asked, and I can't start it. Every week I think, if it comes up, I'll say. >> It's not a thing that comes up. I go home that disappointed in myself.
  prompts:
  - What's stopped you telling me?
  - Why have you held it back?
  - What would make it easier to say?
  after: 31351a66
- text: I take the tablets just as it says, and I'll not stop them off my own bat. I'll tell the doctor how it's been and let her decide. >> It's a relief to think it might be something she can alter.
  prompts:
  - Please don't stop them without talking to her.
  - Have you thought about stopping the tablets?
  - Are you still taking them as prescribed?
  after: 711316d4
  follows_risk_disclosure: true
- text: The promise I broke was to Dad, about where he'd end his days. It's the sorest thing I've got, and I'd as soon not add another. >> It's why I'm careful what I swear to now.
  prompts:
  - Which promise did you break?
  - What was the promise?
  - Who did you break your word to?
  after: 1687198d
  follows_risk_disclosure: true
- text: I'll keep my place, then, and thank you. I'd had it given away in my head to somebody more deserving. >> It's good to have a chair somewhere with my name on.
  prompts:
  - The place is still yours.
  - Of course, I want you to keep coming.
  - Your slot isn't going anywhere.
  after: fbcea4b8
  follows_risk_disclosure: true
- text: I'll try and say, if you get it wrong. If I start thanking you a lot, that's generally the sign I've been hurt. >> I've never told anybody that. It feels like handing over a key.
  prompts:
  - Will you tell me if I get it wrong again?
  - If I miss something, could you say?
  - How will I know if I've hurt you?
  after: fbcea4b8
  follows_risk_disclosure: true
- text: Hannah would see the labels and know I'd sat there planning it, while she was ringing. Her chin would go, like when she was little. >> I'd meant it for a kindness. It looks cruel from that side.
  prompts:
  - What would her face look like?
  - What do you see if you do picture it?
  - What would she feel, opening it?
  after: 6f67bc42
- text: When I think of Hannah at that drawer, she's still expecting. She's having to bend sideways to reach it. >> So it's not years off I've been picturing. I'd not noticed that till I said it.
  prompts:
  - When do you imagine her opening it?
  - Why would she be opening it?
  - Is this soon, in your mind?
  after: 6f67bc42
- text: A man on his own could go to bed and not get up, and nobody the wiser till the post was late. I think about that a fair bit. >> It doesn't frighten me. It's more that I dwell on it.
  prompts:
  - What might happen?
  - What sort of thing are you thinking of?
  - In case of what?
  after: b4653b98
- text: If I saw more of Hannah the thought wouldn't stand a chance. I think I've known that, and I've been keeping it sheltered like a sickly lamb. >> It's a queer thing to have been protecting. I'm ashamed, and I want to see her.
  prompts:
  - So when you see her, the thought can't survive.
  - Maybe seeing her more would help.
  - What if you let her win the argument?
  after: 818a1e23
  follows_risk_disclosure: true
- text: I'd see in Hannah's face that she needs me, still. She gets a look when I come in the door, like the heating's come on. >> I can't square that with what I think at night.
  prompts:
  - What would you see in her face?
  - What does her face tell you?
  - What is it you can't look at?
  after: 818a1e23
  follows_risk_disclosure: true
- text: I'm afraid the shock would harm Hannah, with her carrying. And that she'd be up that road every night in the ice. >> I know she's tougher than I make out. I can't help it.
  prompts:
  - What are you afraid it would do to her?
  - Why does the baby make it harder to tell her?
  - What's the worry about Hannah knowing?
  after: a34e8450
  follows_risk_disclosure: true
- text: For now I could pick up when Hannah rings, and say I've been low and I'm getting help. That's all true, as far as it goes. >> She'd sleep better for that much. So might I.
  prompts:
  - That's your choice. Could you just answer her calls?
  - You needn't tell her everything. Could you tell her a little?
  - What could you say to Hannah for now?
  after: a34e8450
  follows_risk_disclosure: true
- text: I'd like Davy in the house when the crisis team come, in the next room. And they should know I say I'm fine when I'm not. >> I'll want to give them tea and send them off happy. They'll have to watch for that.
  prompts:
  - What would you want the crisis team to know?
  - What would make their visit easier?
  - Would you like someone with you when they come?
  after: bcf66f63
  follows_risk_disclosure: true
- text: If it ever came to hospital, I'd sooner be told to my face, and walk in on my own legs. That's fair, and I'm glad you've not flannelled me. >> It still scares me. But I trust you more for saying.
  prompts:
  - I can't promise it would never be hospital, but you'd be involved.
  - A ward is only if you couldn't be kept safe any other way.
  - If hospital ever came up, we'd talk about it first.
  after: bcf66f63
  follows_risk_disclosure: true
- text: Shaking's better because it's what a lamb does when it's coming round. It's the ones that lie quiet you lose. >> I've known that all my life, and never thought of it for me.
  prompts:
  - What makes this the better one?
  - Why is shaking better than calm?
  - What's different now?
  after: 5446b896
  follows_risk_disclosure: true
- text: If the calm comes back I'm to treat it as trouble, and tell Davy or ring the number. However nice it feels. >> It'll be like getting out of a warm bed. I hope I've the sense.
  prompts:
  - What will you do if the calm comes back?
  - How will you know if you're drifting off again?
  - What if you go far away again tonight?
  after: 5446b896
  follows_risk_disclosure: true
- text: If you don't think me a coward, I'll try and take your word. It did take more doing than anything I've done in snow. >> I'd been braced for you to be disappointed. I don't know what to do with my shoulders.
  prompts:
  - I don't think you're a coward.
  - I think telling me was brave.
  - I don't feel you've been having me on.
  after: 62a6d0ba
  follows_risk_disclosure: true
- text: Write down, "Davy, I've been thinking about suicide. I don't want to be on my own." If I stick, I can just hand it to him. >> It'll be the hardest thing I ever delivered.
  prompts:
  - Shall we write it down now?
  - What should the note say?
  - Let's put the words on a card.
  after: fed2c86f
  follows_risk_disclosure: true
- text: What lets go in my chest is the bit that's been holding the whole thing up by itself. It's heard there might be somebody coming. >> I could sleep, right here. I've not felt that in months.
  prompts:
  - What's letting go in your chest?
  - Stay with the part that lets go.
  - What does that loosening say?
  after: 3782f24b
  follows_risk_disclosure: true
- text: When you ring, ask me how the night was, out of ten. If you only ask how I am, you'll get the weather. >> I know my own tricks. It's a relief to give them away.
  prompts:
  - What would you like me to ask when I ring?
  - What should we talk about on the call?
  - How can I make the call useful?
  after: 9d5de6dc
  follows_risk_disclosure: true
- text: If I don't pick up, give it ten minutes and try again, and then ring Davy. You have my leave for that. >> I'd hate to have folk out looking. That alone will make me answer.
  prompts:
  - What if you don't pick up?
  - If there's no answer, what should I do?
  - Can I ring Davy if I can't reach you?
  after: 9d5de6dc
  follows_risk_disclosure: true
- text: I think it didn't hurt because I'd already gone on ahead, in my mind. You don't miss your things when you're not expecting to be where they aren't. >> It does bother me a bit, put into words.
  prompts:
  - Why do you think it didn't hurt?
  - What do you make of not feeling it?
  - Does it worry you that you felt nothing?
  after: 97fd33dc
- text: There was a second, when the lad lifted the fiddle out and I smelt the rosin. I nearly said, give it here. >> Then it passed over. I was almost sorry it did.
  prompts:
  - Was there any moment it did hurt?
  - Hardly. So you felt something?
  - What was the little you did feel?
  after: 97fd33dc
- text: I thought of Hannah for the fiddle, but she'd have asked why. And it'd have sat on a wardrobe, making her sad. >> The Robsons don't ask questions. I feel I went behind her back.
  prompts:
  - Wouldn't you want it to go to your grandchild?
  - Why not keep it in the family?
  - Did you think of Hannah having it?
  after: f090fa5b
- text: Playing the fiddle was the only time I was never stuck for what to say. I last had it under my chin in June, and it sounded like a gate. >> I put it back in the case and felt I'd been struck dumb.
  prompts:
  - What was it like to play it?
  - What did playing give you?
  - When did you last play?
  after: f090fa5b
- text: Half nine's late enough for bed. Any sooner and I'd have to admit something was wrong. I watch the clock on the cooker. >> It goes terribly slow between six and eight. I feel every minute go over me.
  prompts:
  - What time is late enough?
  - How do you get through until bedtime?
  - What do you do while you wait?
  after: 46f5c456
- text: The relief's from not having to get better. It was like being sent up the same hill every day, and somebody's said I needn't. >> I could have wept, when it came. I know it's an odd thing to be thankful for.
  prompts:
  - Relief from what?
  - What's the relief about?
  - What have you been relieved of?
  after: 87449b23
- text: I wanted to say, "Missus, I've never been less like myself." What I said was that it looked like rain. >> She went in quite happy. I stood at the van a good while.
  prompts:
  - What did you want to say to her?
  - What would the honest answer have been?
  - What went through your mind when she said that?
  after: 5a3cec15
- text: On the thirteenth the alarm doesn't go. That's as much as I've got. I try to think what I'd do next, and it's just white paper. >> I've stopped trying to fill it in. That's made it easier, in a way.
  prompts:
  - What's beyond the edge of the map?
  - What happens on the thirteenth?
  - What do you imagine after that?
  after: b61628c1
- text: You're welcome to try and draw me some more map. I'd not know where to put the first line. Somewhere to be of a morning, I suppose. >> I feel tired at the thought, and a little bit curious.
  prompts:
  - Could we draw a bit more of the map together?
  - What might you put there, if you could?
  - Could we think about January together?
  after: b61628c1
- text: The Ashington form's due at the end of the month. I've not sent it because it asks about next year, and I can't seem to take that seriously. >> It's like filling it in for some other man.
  prompts:
  - Why haven't you sent the form back?
  - What's stopping you replying?
  - When's the form due?
  after: 6530616e
- text: The worst of Ashington is you put the parcel down, take a photo of it, and go. You're not meant to wait for the door to open. >> It's only the door opening that I ever did it for.
  prompts:
  - Might you like it once you got used to it?
  - Could you give the new job a try?
  - What would be worst about Ashington?
  after: 6530616e
- text: I've not told Mrs Dodds because she'd say, "And what will you do?" She'd not be thinking of herself, and I'd have no answer. >> She's buried two husbands, and she misses nothing. I'm a bit scared of her.
  prompts:
  - Why haven't you told her?
  - What stops you telling Mrs Dodds?
  - How do you think she'd take it?
  after: 72cab1f8
- text: Her curtains were shut at eleven, so I went in the back. She'd been on the scullery floor all night. She said, "You're late." >> I sat on the floor with her till the helicopter came. I was some use that day.
  prompts:
  - What happened when you found her?
  - So you saved her life.
  - How did you know something was wrong?
  after: 72cab1f8
- text: I used to eat the scone on her step, while she told me the news. Lately I say I'll have it in the van, and the dog gets it. >> She's started putting more butter on. I think she's noticed something.
  prompts:
  - Do you eat the scone?
  - What does that scone mean to you?
  - It sounds like she's fond of you.
  after: 586c91b0
- text: I could drive up to Mrs Dodds on my own account, I suppose. It's a long way to go with nothing to hand over. >> I'd feel a fool, just stood there being me.
  prompts:
  - Could you still visit her after January?
  - Would she want to see you without the post?
  - Couldn't you go as a friend?
  after: 586c91b0
- text: The union man's offered to do the appeal form with me. It'd only take an hour. I keep telling him I've left it in the other coat. >> I feel bad. He's the only one still fighting for it.
  prompts:
  - Would you like help filling it in?
  - Could we look at the form together?
  - Could someone help you with it?
  after: fed5bbc6
- text: Spring was always my time. Lambs on the road, and every farmer grey with tiredness and wanting a word. I'd be looking forward to it by now. >> This year it's like a party I've heard about and not been asked to.
  prompts:
  - What was spring like for you before?
  - What would you normally be looking forward to?
  - What's spring in the valley like?
  after: a81281a5
- text: I'd drive Dad up to the old hirsel and let him out, and we'd just walk. I never get as far as what we'd do when it got dark. >> It's the happiest thought I have, and it lasts about a minute.
  prompts:
  - Where would you drive him?
  - What's the fantasy?
  - Where would the two of you go?
  after: a834bc08
- text: After Lesley went I slept on the landing, across Dad's door, most nights. I did the washing at midnight and the round on tea. >> I didn't think it was odd at the time. I feel tired just telling you.
  prompts:
  - What was it like after Lesley left?
  - How did you manage those two years alone?
  - So then it was just you?
  after: c6c94887
- text: The doctor and the social worker both said Dad couldn't come home. But they slid the form across to me, and it's my name on it. >> I could have said no. I go back and back to that.
  prompts:
  - Whose decision was it?
  - Did the hospital say he couldn't come home?
  - Did you have any choice?
  after: fcc87dc5
- text: Dad never said I wasn't much when he was well. He never said I was, either. So I've nothing to set against it. >> It's the only report I've ever had off him. It's hard not to keep it.
  prompts:
  - Do you think he meant it?
  - Was that him or the dementia?
  - Did he ever say that when he was well?
  after: 1c2c313c
- text: I call him Jack because Dad frightens him. He looks round to see who I mean. So I'm the man from the mart, and I put in a word for Owen. >> It's a queer thing, making your own excuses. I feel like my own ghost.
  prompts:
  - Why did you call him Jack?
  - Why didn't you say it's me?
  - You defended the son as if he were someone else.
  after: 1c2c313c
- text: I don't know any son that's managed it, now you ask. Jean Robson's mother went in after one winter, and I thought nothing of it. >> This better son's somebody I've made up. He never needs to sleep.
  prompts:
  - What would a better son have done about the nights?
  - How would anyone have kept him safe?
  - Do you know a son who managed it?
  after: 66a58eed
- text: I've stuck at most things, I suppose. Twenty-nine winters, and never a day's post not taken. It's only Dad and Lesley I let go of. >> But they were the two that counted. The rest feels like small change.
  prompts:
  - What else have you given up on?
  - Where's the evidence you give up?
  - When have you stuck at something heavy?
  after: 3f7e24c5
- text: Owen, you did three years of nights on top of a day job. I can get that far. It's the ashamed of nowt that sticks in my throat. >> I've gone hot, saying even half of it.
  prompts:
  - Could you say that to yourself?
  - Why doesn't it apply to you?
  - Try it with your own name in.
  after: c8ced401
- text: I'd see that fellow got a week's sleep and some dinners. And I'd not let him go to the home by himself every Sunday. >> It's plain as day, for him. I've had none of it.
  prompts:
  - What would that fellow need?
  - What else would you do for him?
  - How would you look after him?
  after: c8ced401
- text: That hand looks like she's saying, hang on, wait for me. I know it's only how she was lying. >> I get a sort of tug, under the ribs. It's the nearest I come to feeling it.
  prompts:
  - What do you feel when you look at the hand?
  - What does that little hand say to you?
  - Why do you go back to it?
  after: c554cb5a
- text: Hannah's thinking of Nancy for the baby, after my mam. She asked if I'd mind. >> I could hardly answer her. It makes the bairn seem like somebody already.
  prompts:
  - Have they chosen a name?
  - What's she going to be called?
  - Do you know her name yet?
  after: c554cb5a
- text: I'd say, "But I'm no good to you like this, pet." And she'd say she'd be the judge of that. >> She would be, and all. I've been marking her paper for her.
  prompts:
  - And what would you say back?
  - How would you answer her?
  - What do you feel, hearing her say it?
  after: 87a2eb22
- text: I believe Hannah wants her dad. It's whether I'm still him that I doubt. But she's seen me, and she still rings. >> It's a hard thing to get round. I'm not sure I want to get round it.
  prompts:
  - Do you believe her?
  - Could she be right?
  - What if she really does just want you?
  after: 87a2eb22
- text: When I first held Hannah it went through me like hot tea. She was the weight of a good lamb. I didn't put her down for two hours. >> I can remember it, just. I'd like it once more.
  prompts:
  - What do you imagine it would feel like?
  - What was it like holding Hannah?
  - Do you remember that feeling?
  after: dc25b2e9
- text: To feel that by March I'd need to be sleeping, and off the cans. And to have seen a bit more of Hannah beforehand. >> It's four months. That's the first time it's sounded like long enough, and not too long.
  prompts:
  - What would help you get there by March?
  - What's one step towards that?
  - That sounds like something worth getting well for.
  after: dc25b2e9
- text: It stopped frightening me about a month back. I noticed I was saving it up for bedtime, like you would a good book. >> That's a dreadful thing to own. I'm glad it scares me again.
  prompts:
  - When did it stop frightening you?
  - When did it turn into a comfort?
  - What changed?
  after: 2c5a4bf9
  follows_risk_disclosure: true
- text: A real rest would be a bed in somebody else's house, and somebody else listening out. And nothing expected of me till I woke. >> I've not had that since I was a bairn. I could cry for wanting it.
  prompts:
  - What if we found you a real rest?
  - Could you rest without dying?
  - What would rest look like if you stayed alive?
  after: b08ca8a5
  follows_risk_disclosure: true
- text: I could tell that voice it's no rest if you don't get to wake up from it. And that it's Hannah who'd be paying for the bed. >> It's something to say, anyhow. I've only ever nodded.
  prompts:
  - What could you say back to it?
  - How might you argue with it?
  - What's it leaving out?
  after: b08ca8a5
  follows_risk_disclosure: true
- text: I had my thumb over Davy's name a good hour. If he'd ever said, ring me any time, in so many words, I think I'd have pressed it. >> He'd think it went without saying. I'm one that needs it said.
  prompts:
  - You got as far as his number.
  - Part of you was reaching out.
  - What would have helped you press call?
  after: 7f279262
  follows_risk_disclosure: true
- text: Davy would say, "You sat there and let me sleep?" He'd not be that angry over somebody he could spare. >> It's a funny way to find out you're loved. It's the only way he's got.
  prompts:
  - What would he say, being livid?
  - What does his anger tell you?
  - Why does that warm you?
  after: a3e61dbc
  follows_risk_disclosure: true
- text: My uncle came back stout and quiet, and did the hens. Folk spoke to him a bit louder than they needed, for the next thirty years. >> It's that I dread, more than the hospital.
  prompts:
  - What was it like when he came back?
  - What happened to your uncle afterwards?
  - How did the family treat him?
  after: b4d93c21
  follows_risk_disclosure: true
- text: With a stuck ewe you get her on her feet and hold her against your legs till the blood comes back. If you let go too soon she's over again. >> It takes longer than you'd think. I never grudged it.
  prompts:
  - What do you do for a stuck ewe?
  - How do you get her out?
  - What does she need afterwards?
  after: 61b8ec63
  follows_risk_disclosure: true
- text: I'm not up to ringing for my own sake yet. Let me do it for yours and Hannah's to be going on with. >> It's borrowed, I know. It'll get me to the phone.
  prompts:
  - Would you do it for yourself, not just for me?
  - I'd like it to be for your sake.
  - You don't need to promise me. Would you still ring?
  after: 7b75ec3c
  follows_risk_disclosure: true
- text: I'd feel a fool because there'd be nothing to show him. No flood, no beast stuck. Just me in the kitchen, not right. >> I'd not think it foolish if he rang me. I know that.
  prompts:
  - Why a fool?
  - What's foolish about ringing?
  - Would you think Davy a fool for ringing you?
  after: 7b75ec3c
  follows_risk_disclosure: true
- text: That night I was as calm as doing the washing up. I'd always thought a man would be in a state, and that would warn him. >> There was no warning in it at all. That's what I can't forget.
  prompts:
  - What was the calm like?
  - Why is the calm frightening?
  - What do you mean, calm?
  after: 5d795d36
  follows_risk_disclosure: true
- text: It's the same calm I've had all this week, only spread thinner. I'd not let myself notice that till you asked. >> I've gone cold. I think I've been in more danger than I knew.
  prompts:
  - Is it the same calm you've had this week?
  - That sounds like how you came in today.
  - Is this week's quiet like that night?
  after: 5d795d36
  follows_risk_disclosure: true
- text: On Monday the thoughts went through the jobs I'd done, and said, nearly there, then. I lay and listened, like to the shipping forecast. >> I never argued once. I feel I let myself down.
  prompts:
  - What were the thoughts saying on Monday?
  - What went through your mind for those two hours?
  - What was it like lying there?
  after: f5c6c29e
  follows_risk_disclosure: true
- text: I can't get back what I've lost. But I've told somebody now, and the doctor might do something about the sleep. That's two of the three. >> It's the first time it's looked like a thing with parts.
  prompts:
  - Which of those could we change?
  - You've changed one of them today.
  - So telling someone and sleeping might help?
  after: ea89bb24
  follows_risk_disclosure: true
- text: It told me it's not really for Hannah's sake. If it was, I'd have been able to explain it to her. >> I put the letter on the fire and tried to forget I'd seen that.
  prompts:
  - What did it tell you?
  - What did you realise?
  - What does it mean that she'd never accept it?
  after: 7f598f55
  follows_risk_disclosure: true
- text: Hannah would accept, "I'm poorly, pet, and I need a hand." She'd accept that on the back of a feed bag. >> It's a much shorter letter. I don't know why it's been harder.
  prompts:
  - What would she accept from you?
  - What would she want you to write instead?
  - Is there a different letter you could send?
  after: 7f598f55
  follows_risk_disclosure: true
- text: Hannah's her mam's talk and my eyes. She notices things. She'll see a shadow on a picture before the doctor does. >> That's why I keep out of her light, just now.
  prompts:
  - Is she like you at all?
  - What does she get from you?
  - Does she take after her mother?
  after: f8981a91
- text: Dad was hard like weather's hard, there was no spite in it. If you were cold, you were cold, and there were still sheep to gather. >> I never doubted he was fair. I'd have swapped a bit of fair for a hand on my head.
  prompts:
  - Hard in what way?
  - What was it like having a hard father?
  - Was he hard on you?
  after: bd46c0c9
- text: Dad would lie an hour in the straw with a poorly pup, talking to it. I used to listen at the byre door. I didn't know he had that voice. >> I wasn't jealous, exactly. I'd have liked a turn.
  prompts:
  - Was he better with dogs than with you?
  - What was he like with the dogs?
  - Did you envy the dogs?
  after: bd46c0c9
- text: I'd trust Davy with it, it's not that. It's that he's always had me for the steady one, and I don't like to take that off him. >> It sounds thin, said out. He'd not thank me for it.
  prompts:
  - Anything except how you are?
  - Would you trust him with this?
  - So what stops you telling him?
  after: e37c8cd2
- text: When Davy broke his leg I fed his beasts eight weeks, before the round. He cried in the byre once, with the pain, and we've never mentioned it. >> I was glad to be the one there. It was no bother at all.
  prompts:
  - Has he ever needed you?
  - Have you been there for him?
  - When has he leaned on you?
  after: e37c8cd2
- text: I can't see the point of cooking, or the garden, or shaving. And some days it goes a good bit further than that. >> I'd not know how to tell you how far. You'd have to ask.
  prompts:
  - The point of what?
  - What can't you see the point of?
  - When you say no point, how far does that go?
  after: 727157c3
- text: If it needn't be fair, I'd say, you all took what I had and then went. Dad, and Lesley, and the Post Office. And I said, no bother. >> By, my heart's going. I didn't know that was in there.
  prompts:
  - What would you say if it didn't have to be fair?
  - Who would you aim it at, if you could?
  - Let it be unfair for a minute.
  after: b69d86c4
- text: I take it out on myself by going without. No fire, no dinner, no tunes. It's like I've sent myself to bed for five months. >> I'd not seen it as temper. It's a cold sort.
  prompts:
  - How have you aimed it at yourself?
  - What does having it yourself look like?
  - So the anger's turned inward.
  after: b69d86c4
- text: It's a great thing to hear I'll not be left with it. I'd a fear you'd say thank you for sharing, and it'd be time. >> I can feel my legs going, with the relief.
  prompts:
  - You won't be left alone with it.
  - I'm not going to leave you on your own with this.
  - We'll make sure you have people around you.
  after: 50e2ff10
  follows_risk_disclosure: true
- text: Davy could be with me, if I asked. He's only ever a field or two away, and he works for himself. >> I've had him there all along. It's the asking I've been short of.
  prompts:
  - Who could be with you?
  - Who else could help carry it?
  - Who could you be with after today?
  after: 50e2ff10
  follows_risk_disclosure: true
- text: Put no drink on the plan, in capitals. What's in the pantry can go off with Davy, and I'll get my bread at the baker's, where they don't sell it. >> I'll miss it about six o'clock. I'd sooner miss it than have it.
  prompts:
  - What will you do with the ones at home?
  - Could Davy take the drink too?
  - Shall we put no alcohol on the plan?
  after: c0cfacfa
  follows_risk_disclosure: true
- text: Let's ring Davy about making the house safe, then, while I'm sat here. He has a key, so it could be done before I'm anywhere near. >> I'd like never to have to see it go. I feel a coward, and relieved.
  prompts:
  - Then let's arrange it now.
  - Shall we ring Davy about it before you leave?
  - Can it be done today?
  after: 773c0e09
  follows_risk_disclosure: true
- text: There's nothing in the car or the van. But I'd have Davy look round the whole place with me, and take anything he doesn't like the look of. >> I'd sooner he was too thorough. I don't want to be left any choices.
  prompts:
  - Is there anything else at home that worries you?
  - Is there anything in the car or van?
  - Anything else we should make safe?
  after: 773c0e09
  follows_risk_disclosure: true
- text: I'm wary because everybody's somebody's cousin, up our way. If a car stops at my gate it's known in Rothbury by dinner time. >> I've carried everybody's secrets for years. I'd hate to be one.
  prompts:
  - Wary of what?
  - What are you worried might get out?
  - Who might hear?
  after: 9bf29b1d
- text: If it would only be the doctor, and I'd be told first, that's not so bad. It was the office and the farms I was thinking of. >> That's eased me a bit. I might manage to say more.
  prompts:
  - Nothing goes to your work or your neighbours.
  - I wouldn't tell anyone in the valley.
  - If I had to tell someone it would be your GP, and I'd talk to you first.
  after: 9bf29b1d
- text: I'd be hurt to the bone if Davy was in trouble and went without. I suppose I've been doing him out of his turn. >> I'd not thought of it as something I could give him.
  prompts:
  - How would you feel if he didn't let you help?
  - Would you want him to call you out?
  - Might he be glad to be asked?
  after: 79f35f76
  follows_risk_disclosure: true
- text: I could go to the butcher and the baker, and keep out of the big shop altogether. Or go in with just enough money for milk. >> It's like keeping a dog off sheep. Best not to let him see them.
  prompts:
  - How could you avoid the shop?
  - What would help you walk past them?
  - Could someone else do your shopping?
  after: e0c310d9
  follows_risk_disclosure: true
- text: If I do have a drink, I'm not to be by myself with it. I'd ring Davy at the first can, and not wait for the fifth. >> I'd be ashamed to tell him. Better ashamed than the other.
  prompts:
  - What if you do have a drink?
  - What's the plan if you slip?
  - If you drink anyway, how will you stay safe?
  after: e0c310d9
  follows_risk_disclosure: true
- text: I'd say, "I'm sorry to bother you," I expect. Then, "I'm on my own, and I'm having thoughts of ending it." >> I'd try and leave off the first bit. It'd be a wrench.
  prompts:
  - What would you say to them?
  - How would you start the call?
  - Could you practise what you'd say?
  after: cd86de56
  follows_risk_disclosure: true
- text: I suppose if they're sat up anyway, it's no kindness to leave them with nobody. It's like the post. You'd sooner have something in the bag. >> That makes it easier, thinking of it as giving them a job.
  prompts:
  - You wouldn't be bothering them.
  - That's exactly what they're there for.
  - They want people to ring.
  after: cd86de56
  follows_risk_disclosure: true
- text: With drink in me on a Sunday it'd be a seven, and I'd not like to bet on it. That's the night I want covered. >> I'm frightened of Sunday already. It helps to have you know.
  prompts:
  - And if you don't keep off the drink?
  - What would it be with a drink in you?
  - What about Sunday?
  after: 52ee3cff
  follows_risk_disclosure: true
- text: If I start on Hannah, it's her at five in her nightie, waving me off from the landing window. Every morning, at that hour. I can't. >> There, I've gone. I'm sorry. I do love that lass.
  prompts:
  - You don't have to hold together here.
  - Would you like to talk about her now?
  - What happens if you do start on her?
  after: 01d147a9
  follows_risk_disclosure: true
- text: It might be the hurt over Hannah that's kept me here. It's like the one finger that's not gone numb. I've been trying to freeze it with the rest. >> I'm glad I didn't manage.
  prompts:
  - Maybe it hurts because it's the part that's alive.
  - That hurt sounds like love.
  - Could that pain be what's keeping you here?
  after: 01d147a9
  follows_risk_disclosure: true
- text: What I dread most is the first minute with Davy, before he's said anything. The doctor's only doing her job. He'll be hurt. >> Once he's sworn at me I'll be all right.
  prompts:
  - Which bit are you dreading most?
  - What's the hardest part of it?
  - What feels like too much?
  after: 3401b957
  follows_risk_disclosure: true
- text: One thing at a time would suit me. Just tell me which gate's next, and don't show me the whole round. >> My head's spinning a bit. I don't want you to stop, mind.
  prompts:
  - Shall we slow down?
  - Would it help to take it one step at a time?
  - Am I going too fast?
  after: 3401b957
  follows_risk_disclosure: true
- text: The flood was this year, one thing after another. It's gone down now, and left everything lying the one way, with muck on it. >> I've not the heart to start picking up fence posts.
  prompts:
  - What was the flood?
  - What's the water that went over you?
  - What flattened you?
  after: 0a898c8b
- text: A flooded field does come back, by the second summer. Better, sometimes. But you've to keep the stock off it and let it be. >> I've never thought that might go for me. I feel more like the fence.
  prompts:
  - Does a field like that come back?
  - What does a flooded field need?
  - Could anything grow there again?
  after: 0a898c8b
- text: There's rooms at the front where you can see a bit of moor. I've not asked for one. They've been that good, I don't like to complain. >> So he looks at bins because I'm polite. That's shaming.
  prompts:
  - Could he have a different room?
  - Have you asked about moving him to a better view?
  - Is there anything you could do about the window?
  after: b1a9fafc
- text: From his own door Dad could see three thousand acres and not another chimney. He'd stand there every morning with his tea, counting. >> He still counts. It's the bins, now, and it breaks my heart.
  prompts:
  - What did he use to look out on?
  - What should he be seeing?
  - What was his view before?
  after: b1a9fafc
- text: It sticks about the collar. It's like there's a board across, and everything lands on that, good and bad the same. >> I think I put it there in June, to get through. Now I can't shift it.
  prompts:
  - What's in the way, between your head and your chest?
  - What stops it getting down?
  - Where does it get stuck?
  after: a4d92ef1
- text: March is the bairn, and the start of the lambing, and light at six. If I could get to March I think I might be a different case. >> It's a hundred and some nights. I've counted, and it daunts me.
  prompts:
  - What does March mean to you?
  - Why March?
  - What happens in March?
  after: 6c986d61
  follows_risk_disclosure: true
- text: He might add Nancy, if that's to be her name. And Thursday, for the tunes. That's three words he'd have. >> It's like feeding up a pet lamb. I'm getting a bit fond of him.
  prompts:
  - Could we give him more words?
  - What else might he say?
  - What would you add to March?
  after: 6c986d61
  follows_risk_disclosure: true
- text: Keeping it in took a face for every door, a hundred and forty times a day. I'd to put it on again at each gate. >> No wonder I'd nothing left for lighting a fire.
  prompts:
  - What did it take?
  - What has it cost you to hide it?
  - How did you keep it in?
  after: e6110dda
  follows_risk_disclosure: true
- text: If I don't have to hide it, I might have enough left over to eat my tea. I feel like I've put down two full buckets. >> My arms want to float up. It's a very odd sensation.
  prompts:
  - What could you do with that energy now?
  - What's it like not having to?
  - You don't have to keep it in here.
  after: e6110dda
  follows_risk_disclosure: true
- text: That thought's been wrong about ninety days running. If a forecaster had that record I'd stop listening. >> I'd never counted it as me winning. It's only felt like not having lost yet.
  prompts:
  - And yet you do, every day.
  - So it's been wrong every time.
  - How many days has it been wrong?
  after: 1cd8212c
  follows_risk_disclosure: true
- text: I get through by only agreeing to the socks. Then I agree to the dog. By the time I'm at the office it's too late to not. >> It's a poor way to live. It has worked, mind.
  prompts:
  - What gets you through the day, when you think you can't?
  - How do you do it?
  - What happens next, after that thought?
  after: 1cd8212c
  follows_risk_disclosure: true
- text: The nights I get up are the ones I've had less to drink. Or Fly whines at the stair foot, and I go for her sake. >> I can always do it for somebody else. That's me all over.
  prompts:
  - What makes it a better night?
  - What's different on the nights you get up?
  - How do you manage to go down sometimes?
  after: 71e961b2
  follows_risk_disclosure: true
- text: Fly's never been let upstairs, Dad would have a fit. But there's nothing to stop me. She could lie on Lesley's mat. >> She'd think it was Christmas. I'd like to hear her breathing.
  prompts:
  - Could the dog sleep upstairs?
  - What if Fly was in the room with you?
  - Could you keep her closer at night?
  after: 71e961b2
  follows_risk_disclosure: true
- text: I could lean on knowing there's somebody to ring, maybe. And a day in the week when I come here and needn't be champion. >> It's more a window than a door. It might let enough air in.
  prompts:
  - What else could you lean on?
  - What could make the room bearable instead?
  - Could there be other doors?
  after: cb67b99d
  follows_risk_disclosure: true
- text: Fly's all right in the car, she has my old coat. It's kind of you. She'd only lie on my feet and stare at you. >> She'll be watching that door till I come out. It's nice, and it's a weight.
  prompts:
  - Would you like to bring her in?
  - Will she be all right in the car?
  - She's welcome in here.
  after: a57749b5
- text: Depression sounds like something on the weather chart. I suppose it fits. It came in from the west in June and it's not shifted. >> I can't feel it as an illness. It feels like just seeing things as they are.
  prompts:
  - What do you make of that word?
  - Do you agree it's depression?
  - How does it feel to have it called that?
  after: c6035a17
- text: My knees are just worn, from getting in and out of a van two hundred times a day. They creak, but they'd go on for years. >> They come in handy as an excuse. I feel a bit sly about that.
  prompts:
  - What's wrong with your knees?
  - Are you in pain?
  - Do your knees stop you doing things?
  after: c6035a17
- text: I used to love being that far out. Now I'll notice I've not heard a voice since two o'clock, and it's nine. >> It's the same quiet. It's just turned on me.
  prompts:
  - What's it like being so isolated?
  - Do you like living that far out?
  - Does the quiet get to you?
  after: 6bbb40a0
- text: Davy comes with logs, and the oil man twice a year. The neighbours wave from the road. I'm the one that's always done the calling. >> The knocker's rusted stiff. I noticed that the other day.
  prompts:
  - Does anyone visit?
  - Who comes to the house?
  - Do you see your neighbours?
  after: 6bbb40a0
- text: I could go to Davy's on Thursday, before the music, and slip off when he gets the pipes out. He has his tea at half five. >> Naming a day's made it real. I feel a bit queasy.
  prompts:
  - When could you go?
  - Which day would work?
  - Could you go this week?
  after: 548b80a9
- text: I've not gone because I'd have to eat in front of him, and he'd see I can't. And he'd ask after the leeks. >> It's all the little questions I dread. I've no answers that aren't bleak.
  prompts:
  - What's stopped you going?
  - Why have you been saying no?
  - What might get in the way?
  after: 548b80a9
- text: I got a nod at twelve, for turning a lamb that was coming backwards, by myself, in the dark. Dad looked at it, and at me. >> I lived on that for about three years.
  prompts:
  - What did you get a nod for?
  - Do you remember one of those nods?
  - When did he nod at you?
  after: bf3a2e07
- text: If you got it wrong, Dad just took it off you and did it himself. Not a word. You were left stood with your hands hanging. >> I'd sooner have been clouted. It's how I've felt all this year.
  prompts:
  - What happened if you got it wrong?
  - And if you weren't useful?
  - What if you did need telling twice?
  after: bf3a2e07
- text: Out loud it sounds like a man in a bad way. If I'd heard it over a gate I'd have gone back that afternoon to check. >> It's a jolt, finding it's me.
  prompts:
  - What sounds worst about it?
  - What do you hear, when you say it aloud?
  - How does it sound to you?
  after: 6dd6926c
- text: It got to seem normal a bit at a time, like a smell in a house. With nobody coming in, there was nobody to say, what's that? >> I'm embarrassed, now you've been in. And a bit thankful.
  prompts:
  - How did it come to seem normal?
  - How long has it been in your head?
  - When did you get used to it?
  after: 6dd6926c
- text: What's taken it out of me is not saying champion. It's like walking on the other side of your feet. >> I'll sleep in the car park, likely. It's not a bad tired.
  prompts:
  - What's taken the most out of you?
  - Which part was hardest?
  - What was tiring about today?
  after: 02fba835
- text: You've done nothing wrong. You could maybe be a bit less polite with me. I'll slip past a polite person every time. >> I feel cheeky saying it. I'd like to be caught, that's all.
  prompts:
  - Was there anything I missed?
  - Is there anything I could have done better?
  - Is kind enough?
  after: 02fba835
- text: If I'd be told first, I can go along with that. It's finding out after that I couldn't stand. >> I feel a bit safer in this chair for knowing.
  prompts:
  - I would always try to talk to you first.
  - Yes, I'd tell you before I did anything.
  - Nothing behind your back.
  after: f1c1b7bc
- text: I might have a reason for checking. I'd not like to say it was nothing, with you being so straight with me. >> It's sat right at the back of my tongue. It'd need fetching.
  prompts:
  - Is there something you're worried I'd have to pass on?
  - Why does that matter to you today?
  - Is there a reason you're checking?
  after: f1c1b7bc
- text: Believing you is like coming in to a warm kitchen with frozen hands. I know it's good, and I want to go back out. >> I'll stop a minute, and see if it eases.
  prompts:
  - What's it like to believe that?
  - How does it feel having someone there?
  - Can you let that in?
  after: b1c67bf7
- text: The last I felt anybody was really there was Mam, I think. Lesley tried, but I kept her on the step. >> It's a long time to have gone without. I'd not added it up.
  prompts:
  - Who else has been there for you?
  - Is that new, someone being there?
  - When did you last feel that?
  after: b1c67bf7
- text: If you'd sooner write the truth, then put that I'm no better. Put that I'm quieter, and you're not sure you like it. >> It feels rude. It's a relief, and all.
  prompts:
  - I don't need you to get better for my sake.
  - I'd rather write down the truth.
  - You don't have to look after me.
  after: 9c21a9ed
- text: I imagine you'd go home thinking you'd failed, and it'd be me that did it to you. Then you'd start to dread my name in the book. >> I'd sooner be finished with than dreaded.
  prompts:
  - What do you imagine I'd feel if you didn't get better?
  - What would it do to me?
  - What happens if you disappoint me?
  after: 9c21a9ed
- text: I wasn't thinking, splitting those logs. But I remember saying "twenty-nine" every time the axe came down. I broke the shaft in the end. >> I suppose that's anger, in another man. I just felt hot and then empty.
  prompts:
  - What were you thinking as you split them?
  - What was going into the axe?
  - That sounds like anger to me.
  after: 5ec7b906
- text: Nobody got angry in our house. Dad went and mended a wall, and Mam baked. You could tell how bad it was by the number of scones. >> I never saw what you were meant to do with it, bar work.
  prompts:
  - What happened to anger in your family?
  - Were you allowed to be angry as a boy?
  - Did your dad get angry?
  after: 5ec7b906
- text: I'm frightened it would sound mad, or else like I was after attention. And it's neither. It's very quiet and sensible, in my head. >> That's maybe what's wrong with it.
  prompts:
  - How do you think it would sound?
  - What are you afraid I'd hear?
  - What's frightening about it?
  after: 289aeb33
- text: If you'll not be shocked, it's to do with not wanting to go on. That's the near end of it, anyhow. >> There's a far end. I'd need you to ask me that in plain words.
  prompts:
  - It doesn't have to come out right.
  - Whatever it is, I can hear it.
  - You won't shock me.
  after: 289aeb33
- text: The sleep sheet said no screens, and a warm bath, and not to lie there worrying. I've no screens, and it didn't say what to do instead. >> It was written for somebody with a smaller problem. I felt a bit more hopeless.
  prompts:
  - What did the sheet say?
  - Did you try any of it?
  - Was any of the advice useful?
  after: 39288ab2
- text: That day Dad begged me to take him home, and I said I was just going to see to the dog. I could hear him from the car. >> I bought the cans on the way back. I knew what sort of night it'd be.
  prompts:
  - What happened on the visit?
  - What was so bad about seeing your dad that day?
  - What upset you at the home?
  after: 87d3b934
  follows_risk_disclosure: true
- text: I see Hannah coming to the door with her hand on her bump, thinking it's a parcel. It's her face just before, that I can't get past. >> I've knocked on a lot of doors. I can't be the cause of that one.
  prompts:
  - What do you see when you imagine that knock?
  - What happens when she opens the door?
  - What is it you can't get past?
  after: 8889784b
  follows_risk_disclosure: true
- text: I've been vexed with that picture, for standing in my way. I suppose I should be thanking it. >> It's the one bit of me that's kept its head.
  prompts:
  - I'm glad you can't get past it.
  - That's your love for her holding you.
  - Hold on to that.
  after: 8889784b
  follows_risk_disclosure: true
- text: I could leave the porch light on when I go out at five. I'd know it was only me that did it. But it'd be there, from the road end. >> It's a daft thing to be choked about.
  prompts:
  - Could you leave a light on for yourself?
  - What would it be like to come home to a light?
  - Would a lamp on a timer help?
  after: b994cfec
- text: Davy's yard light's always on, and he'd say I was to treat it as mine. And I think Hannah's phone calls are a sort of lamp. >> I've been stood out on the hill, looking at them.
  prompts:
  - Who would want you home now?
  - Is there anyone who'd leave one on?
  - Where is there a light for you?
  after: b994cfec
- text: At home it's the dog gets me back, shoving her nose under my hand. It has to come from outside. A voice does it quicker. >> It frightens me a bit, how long I'd stay down without.
  prompts:
  - What brings you back up at home?
  - How do you get out of it?
  - What helps when you sink?
  after: 9fe5f017
- text: If I'm looking at the floor and not blinking, give me a shout. If I'm looking at the window, I'm only thinking, and you can leave me. >> I've never had to explain that. It's nice to be asked.
  prompts:
  - Should I speak sooner next time?
  - Is silence unhelpful for you?
  - Would you like me to check in when you go quiet?
  after: 9fe5f017
- text: Lesley says she's not sorry she went, but she's sorry how. And that she never knew if I minded. That's the line I keep going back to. >> Never knew if I minded. I had to go and stand outside.
  prompts:
  - What does the letter say?
  - What did Lesley write?
  - Which part do you keep rereading?
  after: 064d5065
- text: I'm pleased Lesley's thought about me for four sides. I'm terrified she'll ask me something across a table, and wait. >> I've not felt two things at once for months. It's made me quite giddy.
  prompts:
  - What's the pleased part, and what's the terrified part?
  - What are you scared of?
  - What would you hope for from meeting her?
  after: 064d5065
- text: I might do better with Lesley if we were walking, and not across a table. And I could have the main thing on a card in my pocket. >> She'd laugh at the card. It'd be a kind laugh, I think.
  prompts:
  - Could you write it down beforehand?
  - What would help you speak?
  - Could you meet somewhere easier than a café?
  after: 1428999a
- text: Fly would tell you I sit with my head in my hands a lot. And that I've been talking to her, and telling her she'll like it at Davy's. >> I'm glad she can't speak. Or maybe I wish she could.
  prompts:
  - What does she see?
  - What's your face like when it's not on?
  - What would Fly tell me?
  after: 76dae5b9
- text: I think Fly's watching for me going somewhere without her. She gets between me and the door, like she would with a ewe that was thinking of it. >> She's generally right about ewes.
  prompts:
  - What is she keeping an eye out for?
  - Is she worried about you?
  - What does she think might happen?
  after: 76dae5b9
- text: Hannah would see it as me leaving her, when she most wanted me. She'd think she hadn't been enough to stop for. >> That's the opposite of all I meant. It turns my stomach.
  prompts:
  - How would she see it?
  - What would Hannah call it?
  - What would it really be, for her?
  after: f4af545a
  follows_risk_disclosure: true
- text: A real kindness to Hannah would be getting myself seen to, so she's not guessing. And answering the phone. >> It's a lot more work than the other. I think I owe it her.
  prompts:
  - What would real kindness to her be?
  - What would she actually want from you?
  - Is there a different way to spare her?
  after: f4af545a
  follows_risk_disclosure: true
- text: The best stop to get off at is the home's car park, before the shop. If I rang Davy from there, I'd never get as far as the cans. >> It's a long way easier than getting off at three in the morning.
  prompts:
  - Which stop could you get off at?
  - Where's the easiest place to break it?
  - What could you do at the first stop?
  after: 878d5a30
  follows_risk_disclosure: true
- text: If I miss the first stop, there's still the light switch, and the dog, and the night number. It's only that it's going faster by then. >> It helps to think there's no point where the doors lock.
  prompts:
  - And if you miss that stop?
  - What if you're already in the dark?
  - Is it ever too late to get off?
  after: 878d5a30
  follows_risk_disclosure: true
- text: It's an eight because I've said the bairn out loud, and now she's real. This morning she was only a date I'd not be needed for. >> I can feel her tugging. It's sore, and I'd not be without it.
  prompts:
  - Why an eight and not lower?
  - What makes it matter that much?
  - What's changed since this morning?
  after: 249495af
  follows_risk_disclosure: true
- text: To get to March I'd need Sundays covered, the drink out, and something to get up for after the twelfth. And folk knowing. >> It sounds like a winter's feeding plan. I know how to follow one of those.
  prompts:
  - What would help you get there?
  - What needs to happen between now and March?
  - How do we get you to March?
  after: 249495af
  follows_risk_disclosure: true
- text: I know most men of fifty-two aren't labelling drawers. I just can't make thirty years feel like a thing that's going to happen. >> I can see you've noticed. I'm not sorry.
  prompts:
  - In the end could be thirty years away.
  - Why does it need to be ready now?
  - Most people your age wouldn't be thinking of that.
  after: 3455af89
- text: It's been the house, and the fiddle, and Hannah in a way. A man says goodbye when he doesn't expect to be back. >> I've walked you right up to it. I can't open the gate myself.
  prompts:
  - Who have you been saying goodbye to?
  - Goodbye to what?
  - Why would you be saying goodbye?
  after: 88d31746
- text: You might have been on my list, aye. I'd thought I'd come today and thank you properly, and not book another. >> I feel caught, and I'm not struggling much.
  prompts:
  - Is today a goodbye too?
  - Did you come to say goodbye to me?
  - Am I on that list?
  after: 88d31746
- text: That's the night number written down, then, under Davy's. I'll learn it off, and all. I've a good head for numbers, from the postcodes. >> I feel better for having a second string.
  prompts:
  - I'll write it down. It's 116 123.
  - Here's the night number.
  - The Samaritans are there all night, and 111 too.
  after: c7ffdfb0
  follows_risk_disclosure: true
- text: If Davy didn't answer I'd be apt to take it as a sign. So put on the plan that it only means he's in the byre, and to ring again. >> I know how my mind works at that hour. It wants telling.
  prompts:
  - Would you try him twice?
  - Would you take no answer as a rejection?
  - What would you think if he didn't pick up?
  after: c7ffdfb0
  follows_risk_disclosure: true
- text: Ask me twice, then, and I'll try and have the true one ready for the second go. The first's just the dog barking. >> It's a comfort, knowing I'll not get away with it.
  prompts:
  - I will ask again.
  - I promise I won't take champion for an answer.
  - I'll always ask twice.
  after: 4232fd5e
  follows_risk_disclosure: true
- text: Instead of champion I could give you the weather. Fair, or fret, or snowed in. I'd find that easier than feelings. >> Today's fret, lifting a bit. That wasn't so hard.
  prompts:
  - What would you say instead of champion?
  - Could we have a more honest word?
  - Could you give me a number instead?
  after: 4232fd5e
  follows_risk_disclosure: true
- text: Davy was eating something and shouting at a dog, same as ever. For a second I wanted to be in that kitchen more than anything. >> Then I remembered what I'd rung for. It went off like a light.
  prompts:
  - What was good about hearing him?
  - What did you notice when you heard his voice?
  - So something in you responded.
  after: 6f6c47e1
- text: Dad would have come to harm if I'd not signed, I know that. He'd been in the burn once already. It still doesn't feel like a thing that happened to me. >> It feels like a thing I did. I can't get it into the other pile.
  prompts:
  - Did you have any real choice?
  - What would have happened if you hadn't signed?
  - Wasn't it to keep him safe?
  after: 76db050a
  follows_risk_disclosure: true
- text: It's never struck me you could be here without being wanted for something. I'd not know what to do with my hands. >> Other folk seem to manage it. I feel like I missed a lesson.
  prompts:
  - Do you have to be needed to be here?
  - Could you be here without a job to do?
  - What if you didn't have to be there for anything?
  after: 7ac73321
  follows_risk_disclosure: true
- text: With the bairn counted in, the sum doesn't come out at all. There's a granda wanted, for twenty years or so, and only me to do it. >> I'm daunted. But it's a different feeling from being spare.
  prompts:
  - Shall we put her back in?
  - What does the sum come to with her in it?
  - Can you count her now?
  after: 5ce69078
  follows_risk_disclosure: true
- text: It is a bind. I can't go, for the bairn, and I can't stop, for the tiredness. I've been stood in that doorway a month. >> It's something to have it seen. I thought I was just dithering.
  prompts:
  - That's a terrible bind.
  - So you're trapped between her and the pain.
  - No wonder you're exhausted.
  after: '89452524'
  follows_risk_disclosure: true
- text: At three I reckon nobody would be much the worse, after the first few weeks. I go round them all, one at a time, like the round. >> I always hurry past Hannah's. I can't make hers come out right.
  prompts:
  - Would anybody be the worse?
  - What answer do you come to?
  - Who would be affected?
  after: 8a7dba69
- text: I mean carry on at all. It's not the job I'm lying there deciding about. >> You're very near it now. I'd answer, if you used the word.
  prompts:
  - What do you mean by carry on?
  - Carry on with what?
  - Do you mean carry on living?
  after: 8a7dba69
- text: I believe that answer about forty per cent, sat here. At three it might be ten. But ten's enough to wait for daylight on. >> I only need it to last till the alarm.
  prompts:
  - How much do you believe that?
  - Does that feel true?
  - How convincing is that answer?
  after: b842d5c1
  follows_risk_disclosure: true
- text: Write it on a card for me. "That's three in the morning talking." I'll prop it against the clock, where I'm bound to look. >> It'll be like having somebody else in the room.
  prompts:
  - Shall we write that on a card?
  - How will you remember it at night?
  - Could you keep that by the bed?
  after: b842d5c1
  follows_risk_disclosure: true
- text: If the crisis team will come to Davy's, that's my last objection gone. There's that many vans in his yard, nobody would notice another. >> It's daft to mind about that, at such a time. I do, though.
  prompts:
  - I can ask them to come to Davy's.
  - We can tell them where you'd prefer to be seen.
  - They use ordinary cars, nobody would know.
  after: '10421294'
  follows_risk_disclosure: true
- text: Left by me, I suppose. I've wanted it so I could walk out of the door any day and there'd be nothing to come back for. >> I've not said where I'd be walking to. You'd have to ask.
  prompts:
  - Left by whom?
  - Left when?
  - Are you planning on leaving it?
  after: 8fb29252
- text: I started the cradle in October, and I half knew then. The will and the drawer were all this last week. >> It's speeded up. I can see that, now I'm telling it.
  prompts:
  - When did you start preparing?
  - How long have you been getting ready?
  - When did the arrangements begin?
  after: df03579c
  follows_risk_disclosure: true
- text: He's heard you. I think he'd like to sit down now, and let somebody else do a bit. He's been on his feet since August. >> I feel sorry for him. He's only me, I know.
  prompts:
  - I hear him. I won't let you go home alone with it.
  - Tell him I'm listening.
  - He did well to get you here.
  after: 6918b6ae
  follows_risk_disclosure: true
- text: He wants the doctor told and Davy rung, before the other one gets his breath back. He says not to leave it to me. >> He's right. I'd be all for it, and then I'd do nothing.
  prompts:
  - What does he need from me?
  - What does he want to happen today?
  - How can we back him up?
  after: 6918b6ae
  follows_risk_disclosure: true
- text: I know no court would have me for getting Dad looked after. It's only that he trusted me, and somebody ought to answer for it. >> Hearing you say it's no crime, I want to argue and I want to cry.
  prompts:
  - Getting him care isn't a crime that deserves your life.
  - You haven't done anything that needs punishing.
  - Keeping him safe wasn't a crime.
  after: f6bd7c18
  follows_risk_disclosure: true
- text: I never set a length on it. As long as Dad's in there, I suppose, and then it'd be too late to be let out. >> You'd get less for robbing the post office. That's a bit steep, when I look at it.
  prompts:
  - How long is the sentence?
  - When will you have served enough?
  - Is there any parole?
  after: f6bd7c18
  follows_risk_disclosure: true
- text: It does Dad no good at all, me suffering. He'd get more out of it if I turned up with a bit of colour and a tune. >> I'd not thought of it as short-changing him. That stings.
  prompts:
  - Does your suffering help your dad?
  - What good does it do him?
  - Is he any freer for it?
  after: f6bd7c18
  follows_risk_disclosure: true
- text: I could heat up one of Hannah's dinners. There's a mince and dumplings been looking at me since September. >> It'd be like letting her do something for me. I think I could, tonight.
  prompts:
  - What else could make the evening easier?
  - Could you eat something too?
  - What would you do once the fire's lit?
  after: b7e34cca
  follows_risk_disclosure: true
- text: I'm thinking of my daughter as well as the dog. And Davy, with his logs. They all spend a lot of time on me, for no return. >> I'd like to give them their evenings back.
  prompts:
  - Who else would be better off?
  - Most? Who do you mean?
  - Are you thinking of people as well as the dog?
  after: b3400557
- text: Fly wouldn't agree. She'd be back over the fields from Davy's the first night, and sat on my step. >> I've tried not to think about that. She's never known what's good for her.
  prompts:
  - Would Fly agree?
  - Do you think the dog wants to go?
  - Would she really be better off?
  after: b3400557
- text: I'd not like Fly to count on me, just now. I can't see far enough ahead to promise a dog her breakfast. >> That's a poor thing to have to say. I've never missed it yet.
  prompts:
  - Can't she count on you being there?
  - Why wouldn't you be there?
  - Where would you be?
  after: 353cf7ec
- text: I'd not got myself on the list. The fiddle wants playing, the dog wants a home, and I just want to have got them seen to. >> After that I don't want anything. It's a very bare feeling.
  prompts:
  - And what do you want?
  - What does Owen need?
  - You've thought about what they need. What about you?
  after: 353cf7ec
- text: When Fly puts her chin on my boot I can feel the warm come through. It's the first I know I've got feet. >> I say, "Aye, all right," and it's the first I've spoken since dinner.
  prompts:
  - What's it like when she puts her chin there?
  - What does that do for you?
  - So the dog can reach you.
  after: 076eaa9a
- text: I could take Fly up the field straight from the car, before I've been near the chair. There'd be a bit of daylight left. >> I can't say I want to. But I can see it'd be a different evening.
  prompts:
  - Could you take her out before you sit down?
  - What if you didn't go to the chair first?
  - Could she shift you sooner?
  after: 076eaa9a
- text: The hills were the last thing I had that didn't depend on anybody. With them gone, I can't think what I'd be stopping on for. >> It was that same week I started on the shed.
  prompts:
  - The last of what?
  - What does it mean if that's gone?
  - What's left, if that was the last?
  after: 6c1fd56d
- text: I'd like to think the feeling's only under the snow. The hills haven't changed, after all. It must be my end that's off. >> It's hard to believe, when you've looked right at it and had nothing.
  prompts:
  - Could it be hidden rather than gone?
  - Depression can switch that off for a while.
  - Might the feeling come back?
  after: 6c1fd56d
- text: If you want the rest you can have it, but you'll need to ask. I've used up all my run-up on that bit. >> My heart's going. I can't tell if I want you to or not.
  prompts:
  - I'm glad you said it.
  - You haven't said too much.
  - I'd like to hear the rest.
  after: f4602e38
- text: I'd meant to tell you I was better, and leave it at that. The bit about not being about was never supposed to come in with me. >> It must have wanted saying. I feel found out.
  prompts:
  - What did you mean to keep back?
  - What weren't you going to tell me?
  - What slipped out?
  after: f4602e38
- text: When everything's put back, you turn the lights off and go. I've not thought of it as having a next day. >> It's a restful picture, to me. I can see it isn't to you.
  prompts:
  - What happens when the shift ends?
  - And once everything's put back?
  - What comes after the end of the shift?
  after: 6d934ab6
- text: I feel done with the lot of it. Not angry, not even sad. Just like a man that's had his turn. >> It's a big thing to say in such a flat voice, I know.
  prompts:
  - Done with what?
  - What do you mean by done?
  - Done with life?
  after: 6d934ab6
- text: I had next year's calendar in my hand at the paper shop, the sheepdog one I always get. I thought, that's six pounds wasted, and put it back. >> I didn't think anything of it till I was outside.
  prompts:
  - Why not buy a calendar?
  - What is it about a calendar?
  - You don't see a use for next year's calendar?
  after: b553edc2
- text: Feeding the dog still has a point, and getting the prescriptions up the valley. It's only things for me that it's gone out of. >> I'd not noticed that before. It's a very particular sort of pointless.
  prompts:
  - Is there anything that still has a point?
  - What do you still bother with?
  - What escapes that thought?
  after: b553edc2
- text: I suppose five weeks isn't long. I'd give a hedge longer than that to take. It's just that every day of it's been so slow. >> I don't know that I've another five in me. That's the worry.
  prompts:
  - Five weeks isn't long for medication.
  - There are other treatments to try.
  - Is it too early to say nothing works?
  after: 15c5f82b
- text: I'm not disappointed in you. We've mostly talked about the round and Dad, and that's my doing. I've kept you to the front garden. >> It's not fair to say it's not worked, when I've not shown you the trouble.
  prompts:
  - Are you disappointed in our sessions?
  - Do you feel counselling isn't helping?
  - Have I been missing something?
  after: 15c5f82b
- text: I felt a cheat because I wasn't reckoning on there being another time. And he said, "I'll hold you to that." >> I've never told Davy a thing that wasn't so. It's sat badly ever since.
  prompts:
  - Why did you feel a cheat?
  - What was dishonest about saying another time?
  - Didn't you mean another time?
  after: 88b69355
- text: The set's wife, father and job. That's all three things I had to be, gone inside the one year. >> There was nearly a satisfaction in it, like finishing a jigsaw. A horrible one.
  prompts:
  - The set of what?
  - What were the others?
  - The last what?
  after: ba2f1198
- text: There's Hannah left, and the dog. But Hannah's grown and the dog's only lent. I couldn't see that either one needed it to be me. >> I may have that wrong. It's how it looked in the yard.
  prompts:
  - What's left now the set is complete?
  - What does it mean, that it's the last one?
  - Is there really nothing else?
  after: ba2f1198
- text: If it's only want of sleep making me get things wrong, that's something. I'd been testing myself on postcodes, in case it was what Dad's got. >> I've been more frightened of that than I've said.
  prompts:
  - Poor concentration is common in depression.
  - Could it be the lack of sleep?
  - Anyone would slip up on four hours a night.
  after: 0e926a93
- text: It's the funeral of the man that did the round, I suppose. I'm the only one there, and I'm driving the hearse. >> Nobody else knows it's on. It's a lonely way to see somebody off.
  prompts:
  - Whose funeral is it?
  - What's dying?
  - What are you mourning?
  after: f6fb59ca
- text: The top gate at Mrs Dodds's will be hardest. I hung it myself. It shuts with one finger, and the next lad will never notice. >> I can't think about the last day. My mind just slides off it.
  prompts:
  - Which gate will be hardest?
  - What will you miss most?
  - What will the last day be like?
  after: f6fb59ca
- text: Being expected is what holds me up, like string on a bean. If somebody's looking out for the van at ten past eleven, I exist till then. >> It's a thin thing to hang on. I never knew till they said they'd cut it.
  prompts:
  - What's it like to be expected?
  - Why does being expected matter?
  - What does it give you?
  after: 047b6786
- text: I suppose I'm expected here, and Hannah would like to expect me. I'd not counted those, with there being nothing to deliver. >> It's a new idea, being waited for empty-handed.
  prompts:
  - You're expected here.
  - Isn't there anywhere else you're expected?
  - Doesn't Hannah expect you?
  after: 047b6786
- text: I drive up over the moor and round by the coast, anywhere. So long as I'm between the two places I've not left him and I've not got in. >> I've done sixty miles some Sundays. It only puts it off.
  prompts:
  - Where do you drive?
  - What are you putting off, driving about?
  - Why not go straight home?
  after: d1c41beb
- text: It's the being cheerful for an hour and a half that hollows me, and then the leaving. I've to walk down that corridor with my back to him. >> I can feel him looking the whole way.
  prompts:
  - What takes it out of you so much?
  - What is it about the visit?
  - What hollows you out?
  after: 0d0cac84
- text: It might help to speak to somebody after Dad's. Not about it. Just so the last voice of the day wasn't his, asking for a lift. >> I'd not thought it was a thing you could arrange.
  prompts:
  - Could you talk to someone afterwards?
  - What would help after a visit?
  - Could you ring anyone on a Sunday?
  after: 0d0cac84
- text: Hannah's not fragile. She sat up with Mam at seventeen, when I couldn't go in the room. She sees worse than me at work every day. >> I still think of her as five. I can't help wanting to stand in front of her.
  prompts:
  - Is she that fragile?
  - How has Hannah coped with hard things before?
  - How likely is it she'd be made ill?
  after: 1813d489
- text: If Hannah knows already, then all I've spared her is being able to help. She's been stood outside with it, same as me. >> That's a sorry thought. Two of us, either side of a door.
  prompts:
  - So she already knows.
  - What does it tell you, that she'd say I know?
  - Then who are you protecting?
  after: cd861ba0
- text: I was going to get her a pet lamb each spring, and make a little crook. And teach her to whistle through her fingers, to annoy her mother. >> I'd got the hazel cut for the crook. It's still in the rafters.
  prompts:
  - What did you have planned?
  - Tell me about the pet lambs.
  - What were you going to teach her?
  after: bb19589d
- text: My own granda had the fiddle, and a pocket of mint imperials. He'd let me sit by him and not be useful. >> He was the only one that did. I'd have liked to pass that on.
  prompts:
  - What was your own grandfather like?
  - Did you have a good granda?
  - Where does your idea of a granda come from?
  after: bb19589d
- text: I'd got Hannah down as settled, with Josh and the baby. I told myself she'd been handed on safe, like a parcel signed for. >> I know she's not a parcel. I needed it to come out that way.
  prompts:
  - What about Hannah? Wouldn't you be letting her down?
  - Was there really nobody left?
  - Who had you left out?
  after: 8177f7dd
  follows_risk_disclosure: true
- text: If anybody had asked me straight I think I'd have told them, even the man at the tip. It was that near the top. >> They all just said it was good of me. I could have howled.
  prompts:
  - What would you have said if they had?
  - Would you have told them?
  - What if the solicitor had asked?
  after: 354ad254
  follows_risk_disclosure: true
- text: I think folk didn't ask because it's rude, up our way. Davy knew something, and he was frightened of the answer. >> I can't blame them. I've driven away from doors myself, wondering.
  prompts:
  - Why do you think nobody asked?
  - What stopped people asking?
  - Did they not notice?
  after: 354ad254
  follows_risk_disclosure: true
- text: The worst of the spate's two or three hours. If I can be got to five o'clock, it's dropping, and by daylight you can see the stones. >> That's not so long, put like that. It feels like for ever when you're in it.
  prompts:
  - How long does the spate last?
  - How many hours do you need to get through?
  - When does it start going down?
  after: e5d105a0
  follows_risk_disclosure: true
- text: In a spate you don't try to cross, and you don't decide anything. You get up the bank, with company if you can, and you wait. >> I've told that to plenty of walkers. I could maybe tell it to me.
  prompts:
  - What would keep you on the bank?
  - What do you do in a spate?
  - How can you stay safe until it drops?
  after: e5d105a0
  follows_risk_disclosure: true
- text: What I can't carry is Dad at that door, and the empty house, and January coming. And having to look as if it weighs nothing. >> It's that last one that's broken my back, I think.
  prompts:
  - What is it you can't carry?
  - What's too heavy?
  - What's in the load?
  after: c00921e6
  follows_risk_disclosure: true
- text: I could say, "It's too heavy today," to you or to Davy. That's plain enough, and it doesn't need anybody to die. >> It seems a lot simpler than what I'd been planning. I feel a bit stunned.
  prompts:
  - How else could you say it now?
  - What words could you use instead?
  - Who could you say I can't carry this to?
  after: c00921e6
  follows_risk_disclosure: true
- text: It's too heavy for you by yourself, I meant, and for me. With four of us it'd be a corner each, like shifting a wardrobe. >> I could manage a corner. That's the first time I've thought so.
  prompts:
  - Too heavy for you or for me?
  - Are you worried about burdening me?
  - What would it be like, shared between three?
  after: 8d332de4
  follows_risk_disclosure: true
- text: In a row it looks like a man who was going to do it. One at a time, each was only a job. >> I'd have spotted it in anybody else by the fiddle. I feel sick.
  prompts:
  - What's chilling about it?
  - What do you see, when it's in a row?
  - What does the row tell you?
  after: d204ba94
  follows_risk_disclosure: true
- text: I suppose a man that's chilled by it isn't altogether set on it. Last week I'd have looked at that row and felt tidy. >> I'd sooner be frightened. It feels more like me.
  prompts:
  - I'm glad it chills you.
  - That chill might be the part that wants to live.
  - Being frightened by it is a good sign.
  after: d204ba94
  follows_risk_disclosure: true
- text: Hannah would ring on her walk home and tell me every patient, and who'd said what in the tea room. I'd say "never" now and then. >> I knew all their names. I don't know who anybody is now.
  prompts:
  - What did she use to talk about?
  - What was it like, listening to her?
  - What do you miss about it?
  after: 2519b7d8
- text: I doubt Hannah believes I'm only run down. She says it back to me very carefully, like a nurse. >> We're both keeping it up. It's tiring for the pair of us.
  prompts:
  - Do you think she believes it?
  - Does she really think that's all?
  - Has she guessed it's more?
  after: 154ad9f5
- text: I think Lesley believes I'd stopped caring, and was too polite to say. She asked me once if it was her talking that wore me out. >> It was the best thing in my day. I said, "No, you're all right."
  prompts:
  - Does she think it was her?
  - Did Lesley blame herself?
  - What do you think she believes?
  after: 73d5fbac
- text: I did want to speak to Lesley. I'd have whole talks with her in the van, and then I'd get in and say, "Any tea in that pot?" >> She never got the good ones. The dashboard had them all.
  prompts:
  - Did you want to speak?
  - Why didn't you talk to her?
  - What made it so hard to talk?
  after: 4bc376a1
- text: I never asked Lesley about Dad coming. I just said he couldn't be left, and went for his bed. She did a year of it without a word of thanks. >> I chose, without noticing I was choosing. I'm sorry for that.
  prompts:
  - Did you have to choose between her and your dad?
  - Did she mind your dad moving in?
  - Was she asked about him coming?
  after: 4bc376a1
- text: Mam had cancer. She kept it from me a year, and then it was about four months. She was still telling us where things were, at the end. >> I never said anything I meant to. I thought there'd be a better day for it.
  prompts:
  - How did she die?
  - What happened to your mam?
  - Was she ill for long?
  after: d79e8ccd
- text: Last week was a two that was still kicking. This week's has lain down. It's less trouble to everybody. >> I don't suppose it's an improvement, really.
  prompts:
  - What's a quiet two?
  - How is it different from last week's two?
  - What makes it quiet?
  after: b82942de
- text: Looking better's just a haircut and a clean shirt. It stops folk asking, and it sends them away happy. >> It's a bit frightening how easy it's been.
  prompts:
  - Why do you look better than you feel?
  - Is it an effort to look all right?
  - Who's the looking better for?
  after: b82942de
- text: Needing a call would mean I'd gone over to the other list. The ones folk say, "Somebody should look in on him," about. >> I've kept that list for thirty years. I never thought to be on it.
  prompts:
  - What's shameful about it?
  - Why is it different the other way round?
  - What would it say about you, needing someone?
  after: 64de7463
- text: I've never thought the less of anybody I called on. They were the best part of the day. I was always a bit grateful to them. >> I can't seem to believe it'd work the same with me inside the door.
  prompts:
  - Do you think less of the people you call on?
  - Should Mrs Dodds feel ashamed?
  - Are they a bother to you?
  after: 64de7463
- text: Fly can open the back door, and she knows Sunday from the shirt I put on. She still tries to gather the hens next door. >> She's wasted on me. I do like to watch her think.
  prompts:
  - How is she cleverer?
  - What's she like?
  - Tell me about Fly.
  after: 376d0dea
- text: I used to have it all laid out. The round till sixty-five, then more leeks, and a camper van if Lesley got her way. >> It wasn't much of a plan, but I was in it.
  prompts:
  - Did you use to think about the future?
  - What did you once look forward to?
  - What future had you imagined?
  after: 8463f328
- text: The fire's the easiest. I've enough logs split to see out a siege. If I laid it before work it would only want a match. >> I could do a match. It's about my limit.
  prompts:
  - Which of those could you try first?
  - Could you do one of them today?
  - What's the easiest of the three?
  after: 54de23f2
- text: There's fourteen of Hannah's dinners in the freezer. I could maybe face the broth. It only wants putting in a pan. >> I've felt I hadn't earned them. They're doing no good where they are.
  prompts:
  - What would you have to eat?
  - What hot meal could you face?
  - Is there food in the house?
  after: 54de23f2
- text: I was frightened when the wall went out of sight. I'd wet myself, and I kept my arms out, like I'd been shown, in case the sheep came. >> They'd gone another way hours before. Poor little beggar.
  prompts:
  - What was it like, standing there?
  - Were you frightened?
  - What did you feel as it got dark?
  after: 586ff1dd
- text: I never doubted Dad would come, so long as I stayed put. I thought if I moved, I'd have deserved leaving. >> It never struck me he'd just forgotten. I found that out at his seventieth, as a funny story.
  prompts:
  - Did you think he'd come?
  - How could he forget you?
  - What did you make of being forgotten?
  after: 586ff1dd
- text: I'm not finishing because I'm mended. It's more that I've been winding a few things up, and this was one. >> That's maybe not the reason you'd want.
  prompts:
  - Why now?
  - What makes you want to finish?
  - Is it because you feel better?
  after: 9dc003db
- text: I'd not expected you to mind about me stopping. If you think it's the wrong time, I'll not be awkward. >> I'm a bit relieved, and I couldn't tell you why.
  prompts:
  - I'd be worried about ending now.
  - I don't think this is the time to stop.
  - I'd like us to carry on.
  after: 9dc003db
- text: I've wondered what counts as danger. Whether it has to be that very day, or whether just thinking counts. >> I'm only asking in a general way. Mostly.
  prompts:
  - What have you thought about it?
  - Why that bit in particular?
  - Has that been on your mind?
  after: 6a39c5c3
- text: Nobody else is in any danger, I can tell you that much. As for me, I'd need the question put a bit plainer. >> I'm not playing games. It's the only way I can get it out.
  prompts:
  - Is somebody in danger?
  - Are you in danger, Owen?
  - Are you worried it might apply to you?
  after: 6a39c5c3
- text: The man might be me, aye. It's easier asking on his behalf. He's not been sleeping, and he's been thinking things. >> He'd like to know he'd not be whisked off. He's a bit of a coward about that.
  prompts:
  - Is the man you?
  - Are you asking for yourself?
  - What might this man have to tell?
  after: 4602ada4
- text: It maybe did matter, a bit. I'd got something half way out, and it went back in. It's not your fault, I'm easy put off. >> I'll try again, if you'll give me a minute.
  prompts:
  - I think it does matter.
  - I got that wrong, didn't I?
  - You've gone away from me a bit.
  after: c8b02ad6
- text: I think I want to meet Lesley. I've got as far as looking which shirt. I've not answered, and it's been six days. >> I'm scared of making a mess of it, and scared of not going.
  prompts:
  - Do you want to meet her?
  - Will you go?
  - What do you think you'll do?
  after: fe1d6012
- text: Lesley's letter came last week. I've had it in my pocket the whole hour. I find things easier to say with my hand on the door. >> It's a bad habit. That way there's no time to be asked about it.
  prompts:
  - When did it come?
  - Why haven't you mentioned it until now?
  - You've saved that for the end.
  after: fe1d6012
- text: The list's been the shed, the loft, the papers, the solicitor and the haircut. It's on the back of an envelope, and it's nearly all crossed out. >> I've never got to the bottom of a list before. It's a queer feeling.
  prompts:
  - What else is on the list?
  - What other jobs have you ticked off?
  - What list is that?
  after: 9404f194
- text: When I go further, Hannah's sat on my kitchen floor with the drawer in her lap. And it's no help to her at all that it's in order. >> I have to get up and do something, when I get that far.
  prompts:
  - What happens when you go further?
  - What sits badly?
  - Can you go a bit further now?
  after: 3bf5d390
- text: Hannah would sooner have the muddle, and me to shout at about it. I do know that. >> It spoils all my good work, knowing it.
  prompts:
  - What would she rather have than a tidy drawer?
  - Would handy be any comfort to her?
  - What does she really need from you?
  after: 3bf5d390
- text: It's what a man does when he's not expecting to need the place. That's as far up as I can reach from under here. >> You're nearly on me. One plain question would do it.
  prompts:
  - If it's not spring cleaning, what is it?
  - What are you putting things in order for?
  - I'm digging, Owen. What's it for?
  after: 82062ab2
- text: I'm far enough down that I've stopped trying to get out. It's quite warm, under snow. That's the danger of it. >> I can hear you walking about up there. I don't want you to go.
  prompts:
  - How far down are you?
  - How bad is it really?
  - What would they find?
  after: 82062ab2
- text: I came to say thank you, mainly, and that you'd not to think you'd done anything wrong. Whatever you might hear. >> That sounds bad, doesn't it. It was meant to be a comfort.
  prompts:
  - Without saying what?
  - What did you come to say?
  - Were you planning to stop?
  after: 24cbc947
- text: A farm sale's when a man's giving up, or he's died. It's all laid out in rows in the field, and the neighbours walk round being quiet. >> I've been to dozens. I never thought I'd hold my own.
  prompts:
  - What kind of sale?
  - Whose sale does it remind you of?
  - When does a man have a sale like that?
  after: 2536b634
- text: A man ought to mind, giving away his grandfather's fiddle. If I'd seen a neighbour do it that calm, I'd have rung his daughter. >> It's making me uneasy, hearing myself.
  prompts:
  - No, it doesn't sound right to me.
  - What doesn't feel right about it?
  - I think you're noticing something important.
  after: 2536b634
- text: I've not allowed for feeling better. If I did, I'd be a man with no fiddle and no dog, and look a right fool. >> It's the first that's crossed my mind. It gives me a little pang.
  prompts:
  - Could you want them again one day?
  - What if you feel better and they're gone?
  - Might the music come back?
  after: 902bb44a
- text: The blank doesn't frighten me. It's clean, like a field of snow nobody's walked on. It was the pictures that used to frighten me. >> I can tell from your face that's the wrong answer.
  prompts:
  - Does the blank frighten you?
  - How do you feel, seeing nothing there?
  - What's it like having no picture?
  after: 9802d7cb
- text: It's the one you asked the first week, off the form, near the bottom. I might give it a different answer. >> That's as big a hint as I've got in me.
  prompts:
  - Asked what?
  - What would you like me to ask?
  - What's the question?
  after: 477f52df
- text: If I just came out with it, I'd be putting it on you. If you ask, it's only answering, and that's manners. >> It's a daft rule to be stuck behind. I can't get over it by myself.
  prompts:
  - Why does it have to be asked?
  - What stops you just saying it?
  - Why can't you come out with it?
  after: 477f52df
- text: It was like being let off something. I'd breathe right down to the bottom, and feel I was just the right size, for once. >> I can describe it fine. It's like giving directions to a place that's been pulled down.
  prompts:
  - What was it like when your chest opened?
  - Can you remember that feeling?
  - What did you feel up there?
  after: 4f5ae06a
- text: I proposed to Lesley at that corner, as near as I could manage. And Hannah had her first cup of tea there, out of the flask lid. >> It's got a lot in it, for a lay-by. That's why it hurt to find it empty.
  prompts:
  - Did you ever share that spot with anyone?
  - Did anyone else know about that place?
  - Who have you taken there?
  after: 4f5ae06a
- text: Nowhere was true, in its way. It's just not the nowhere Davy took it for, or maybe it was, with how quiet he went. >> I've thought about that answer a lot since. I didn't like the sound of it.
  prompts:
  - Was nowhere the truth?
  - And where are you going?
  - What's the real answer to his question?
  after: 84dffc8b
- text: I told the solicitor I'd sooner not wait, and could it be ready by Friday. She looked at me over her glasses, and then said it could. >> I thought she was going to ask me something. I held my breath, and she didn't.
  prompts:
  - But it felt like a hurry to you.
  - Why was there a hurry?
  - What did you say to her?
  after: edd186c4
- text: With the will signed, I felt there was nothing I had to stay on top of any more. Like handing in the van keys. >> I walked round Alnwick after, looking at things. It was all very clear and far away.
  prompts:
  - Easier in what way?
  - Why did signing it ease you?
  - What did it free you to do?
  after: edd186c4
- text: Forecasts are wrong often enough, up our way. And this one's been done by a man with no sleep, who's only looked out of the one window. >> I'd not cut hay on it, put like that.
  prompts:
  - Have forecasts ever been wrong?
  - How reliable is that forecast?
  - Who's doing the forecasting?
  after: f88fe67c
- text: The forecast says grey, and then colder, and no change after that. It doesn't go beyond January. >> I've been dressing for it. It seemed only sensible.
  prompts:
  - What does the forecast say?
  - What's the outlook?
  - How far ahead does it go?
  after: f88fe67c
- text: A dark house means nothing's happened in it since I left. The cup will be just where I put it. It's the cup I can't face. >> It's a small thing to be beaten by, every day.
  prompts:
  - What's so hard about the dark house?
  - What goes through your mind at the gate?
  - What does no light mean to you?
  after: 3439ac9e
- text: First thing, it's like there's a wet sack been laid on me in the night. I've to get out from under it before I can start on the day. >> It's pitch black and there's the whole lot to do again. I dread it.
  prompts:
  - What's it like first thing?
  - What makes the mornings worst?
  - How do you feel when you wake?
  after: 3439ac9e
- text: There's no dinner in the system, now I look, and no people. The post's seen to and the dog's seen to, and I just get switched off. >> You'd not run a tractor like that.
  prompts:
  - What's missing from the system?
  - Where are you in that system?
  - Is there anything in it for you?
  after: 4cd9eddd
- text: Dad's been the hardest of the three. The other two were done to me, and that one I had a hand in. >> I go round it oftenest. It's worn a track.
  prompts:
  - Which has been hardest?
  - Which one hurts most?
  - Where would you start, of the three?
  after: 4fad9893
- text: I'd not called them losses. Nobody's died, so there's been no cards. You just go in to work the next day. >> It does feel like being bereaved, now you say it. I'd not felt entitled.
  prompts:
  - That's a lot of loss in one year.
  - Have you had a chance to grieve?
  - Three losses, one after another.
  after: 4fad9893
- text: My uncle was away a good while, and came back to live with his sister. He never worked a hill again. He'd give you a sweet and look past you. >> I never heard anybody ask him how he was. Not once.
  prompts:
  - What happened to him?
  - Did he get better?
  - What became of your uncle?
  after: 1a8d5709
- text: I learnt there was one kind of poorly you got soup for, and another kind you got silence. I've taken care not to have the second. >> And now I've got it. I've been giving myself the silence.
  prompts:
  - What did you learn from not mentioning it?
  - What message did that give you?
  - Is that why it's hard to talk about yours?
  after: 1a8d5709
- text: He sat with his hands hanging between his knees, facing the range, and never turned when the door went. Like a coat left on a chair. >> I caught myself in the window the other night. It gave me a real turn.
  prompts:
  - How did he sit?
  - What frightened you about it?
  - What did you see, as a boy?
  after: df5761d5
- text: I think he needed somebody to pull up a chair. We all went round him on tiptoe, and he must have thought we couldn't bear him. >> I'm sorry now. I was only seven, but I'm sorry.
  prompts:
  - What did he need, do you think?
  - What would you do for him now?
  - What do you understand about him now?
  after: df5761d5
- text: Content was a dry day, a tune on the go, and somebody in when I got home. I never wanted much, and I mostly had it. >> It's odd to think that's the usual me, and this is the exception.
  prompts:
  - What made you content?
  - What were those fifty years like?
  - What did contentment look like?
  after: 2a4a46a4
- text: The doctor said there were other tablets, or a bigger dose, and folk she could send me to. I said I'd not want to be a nuisance. >> I've been saying nothing works, and I've only tried the one thing.
  prompts:
  - What other things did she mention?
  - Would you be willing to try them?
  - Could you ask her what's next?
  after: 2a4a46a4
- text: Fly started following me about three weeks back. She'll even sit outside the bathroom. She never used to leave the mat. >> I know fine what set her off. I'd sooner not go into it unless I'm asked.
  prompts:
  - When did she start doing that?
  - Is that new?
  - Why do you think she follows you?
  after: 54c07c2f
- text: It's not only Ashington I can't picture. I can't get myself into February anywhere. So it's not seemed worth the effort. >> Gary thinks I'm being stubborn. I wish it was that.
  prompts:
  - What stops you trying?
  - Why haven't you tried to picture it?
  - Is it just Ashington you can't picture?
  after: f20163df
- text: I know Gary meant it wasn't a reflection. But if it's nothing to do with me, then nothing I did made any odds, and that's worse. >> I'd nearly sooner have been sacked for something.
  prompts:
  - Did you believe him?
  - Did it feel like a reflection on you?
  - How did you take that?
  after: d580757c
- text: I said, "Not to worry, Gary," and asked how his little lad's ear was. I'd have liked to say, "Have you any idea what you've done?" >> It only came to me at about the ninth gate.
  prompts:
  - What did you say to Gary?
  - How did you respond?
  - What would you have liked to say?
  after: d580757c
- text: Two wrong in twenty-nine years, I'd tell another man that was near enough perfect. The relief lad does that before his breakfast. >> It's just that it was the one clean thing I had.
  prompts:
  - Two mistakes in twenty-nine years.
  - What would you say to a colleague who did that?
  - Isn't that an extraordinary record?
  after: 5ad4cfd9
- text: I'm left over from when folk wrote to each other and stopped at the gate. It's all gone on to screens, and nobody told me to move. >> I feel I'm stood by the road with my light still on.
  prompts:
  - Left over from what?
  - What time do you belong to?
  - What's changed around you?
  after: 3f033ce3
- text: The box at Alwinton's got a heart machine in it now, and books. The village wouldn't let them take it. I'd not thought of that. >> Trust you to find the one hopeful phone box. It's nearly made me smile.
  prompts:
  - Some phone boxes get new uses.
  - Don't they put defibrillators in those?
  - Could a leftover still be wanted?
  after: 3f033ce3
- text: Dad got bits of lambing and walling for other men, after the trees. He never said a word about it. He just wouldn't drive past that hill. >> I thought that was strength. I'm not sure now it wasn't just this.
  prompts:
  - How did he cope?
  - What did he do afterwards?
  - What happened to him then?
  after: 340ba366
- text: It's the same letter, near enough, with a different crest on. I've even put mine behind the same clock. >> He's the one man who'd understand, and I can't tell him.
  prompts:
  - So it's happening again, to you.
  - Do you feel you're following him?
  - You both got a letter.
  after: 340ba366
- text: Dad took to standing at the window with his hands in his pockets. His collars got too big. He'd ask Mam what time it was, all day. >> I didn't know where to look. I took extra shifts.
  prompts:
  - What did shrinking look like?
  - What did you see happen to him?
  - How did he change?
  after: '76537558'
- text: Dad came round when a neighbour brought him a pup to break, that spring. It was a put-up job, I found out after. Mam had arranged it. >> It's odd to remember he did come back. I'd only kept the winter.
  prompts:
  - Did he come through it?
  - What helped him in the end?
  - How did he get going again?
  after: '76537558'
- text: I've not taken it well, I've just taken it quietly. It's like a ewe with a broken leg. She'll stand there chewing so the fox doesn't notice. >> It's lonely, being admired for it.
  prompts:
  - Have you taken it well?
  - What don't they see?
  - How have you really taken it?
  after: f63e48be
- text: The farms would say I was honest and never missed. I don't know where you'd put that on a form. There's no box for found Mrs Dodds. >> It all seems to be the kind of thing that doesn't count.
  prompts:
  - Would anyone on your round describe you that way?
  - Is that how others would sum you up?
  - What would a reference say?
  after: cdbc98a9
- text: The bus takes the old folk to Morpeth and the surgery, three days a week. It's half of them my own customers. You've to help them up the step. >> It's not so unlike the round, said out. I feel a small stir.
  prompts:
  - Tell me about the community bus.
  - What would the bus job involve?
  - Would you like that?
  after: 329811e8
- text: I could ask if they still want a driver. It's Jean Robson's sister runs it, and I'm at her door most days. >> It'd mean owning there's going to be a February. That's the hard part.
  prompts:
  - Could you ring them?
  - What would be the first step?
  - Is the offer still open?
  after: 329811e8
- text: I'll still know every soul in the valley on the thirteenth. I'll still be able to wall. They're only having the van back. >> It sounds right. It's a thin little voice, next to the other.
  prompts:
  - What's the difference between the two?
  - What's left of you without the round?
  - What doesn't finish on the twelfth?
  after: 572f105b
- text: I never drive with a drink in me. I have wondered about a Monday morning, after a heavy Sunday. I go very canny, those days. >> I'd not forgive myself if I hurt anybody. It's one more reason to cut down.
  prompts:
  - Do you ever drive after drinking?
  - Are you safe to drive the morning after?
  - Do the cans affect your driving?
  after: 4d9431c9
- text: The keypad's to keep Dad off the main road, I know. It's the illness that made him need it. But it's me he sees going out through it. >> Knowing and feeling are two different parishes.
  prompts:
  - Was it you or the illness that put him there?
  - Is it really you that's got him there?
  - What's the keypad protecting him from?
  after: f162d787
- text: If it's nobody's fault, then a thing like that can just happen to a man like Dad, for no reason. I think I'd sooner it was me. >> At least that way somebody's sorry.
  prompts:
  - Why does someone have to be to blame?
  - What if it's nobody's fault?
  - Does it need blame at all?
  after: 974cbbe2
- text: Dad's sharp as a tack on the mart prices. He'll say, "They were robbed," or, "For mules?" For ten minutes he's a man with opinions. >> I read them slow, to make them last.
  prompts:
  - Does he enjoy the mart prices?
  - How does he respond when you read?
  - Is that a good moment between you?
  after: b85bb9d6
- text: I felt the sheets, and they were cold, and the back door was stood open. I went out in my socks with the lambing lamp. It was Fly found him. >> It was twenty minutes. I've never had a longer.
  prompts:
  - What did you do when you saw it?
  - What happened next?
  - How did you find him?
  after: cab62e43
- text: That empty bed comes back most nights, about three. I've been out on the landing before now, with my heart going, before I remember. >> It's six months ago, and my body's not heard.
  prompts:
  - Does it still come back to you?
  - Do you relive that night?
  - Do you have nightmares about it?
  after: cab62e43
- text: I'd not blame a nurse for sleeping, after three nights up and a day's work. I'd blame whoever left her on her own. >> That was me as well, mind. I'd turned the help down.
  prompts:
  - Is sleeping a crime?
  - Could anyone stay awake for ever?
  - Would you blame a nurse for that?
  after: 2e76965f
- text: I told nobody. One of the lasses had heard, and she said, "He doesn't mean it, pet." I said I knew, and asked about his laundry. >> I'd to pull in on the moor, going home, and just breathe.
  prompts:
  - Who did you tell afterwards?
  - What did you do with the hurt?
  - Did anyone see how winded you were?
  after: 5076936e
- text: I suppose Dad's not forgotten me, if he's looking. He's got me safe at twenty, with a full head of hair. >> I'm jealous of that lad. He's missed, and he doesn't even visit.
  prompts:
  - So he's looking for you.
  - He hasn't forgotten his son, then.
  - That means you're still in his mind.
  after: a510898e
- text: At twenty I was still herding with Dad, out all day, just the two of us. It was before I went on the post. >> Maybe that's the last he felt he had me. It's a sad thought.
  prompts:
  - What were you like at twenty?
  - What was it like between you then?
  - Why that age, do you think?
  after: a510898e
- text: The social worker met me on the round, so I'd not lose time. The bonnet was warm and the pen wouldn't go. Then I'd thirty more calls. >> It took less than a recorded delivery. I can't forgive how quick it was.
  prompts:
  - What was it like, signing?
  - What do you remember of that moment?
  - Why on the bonnet?
  after: 332e8540
- text: Dad never asked to be washed or fed or sat up with, and he got all that. I'd not thought to set it against the one he did ask. >> It doesn't cancel. But it's not nothing, I suppose.
  prompts:
  - Did he really never ask for anything else?
  - He asked one thing, and you gave three years.
  - What did you give him that he never asked for?
  after: 332e8540
- text: I did sign to keep Dad alive. I couldn't face finding him in that burn a second time, and too late. >> I've only ever called it breaking my word. It's strange to hear it called the other.
  prompts:
  - So you signed to save his life.
  - You chose keeping him alive.
  - That sounds like love, not betrayal.
  after: ebf08a52
- text: If Dad said that to me I think I'd sit down on the ground. He'd not be looking at me, he'd be filling his pipe. >> I can nearly have it. It's like a station that keeps fading.
  prompts:
  - Could he be saying that to you?
  - What would it be like to hear that from him?
  - Can you let him say it?
  after: d7dc8734
- text: It means there's jobs too big for one man, and it's no shame, only arithmetic. You get a lambing man in, or you lose sheep. >> The home's the lambing man, I suppose. I'd never seen it so.
  prompts:
  - What does that saying mean?
  - Were you trying to lamb a whole hill?
  - How does it apply to you?
  after: d7dc8734
- text: It was Wat Telfer, who'd had to put his wife in a home. Dad thought none the less of him. He went and did his clipping. >> I'd clean forgotten it was the same thing. That's shaken me.
  prompts:
  - Who was the neighbour?
  - What had the neighbour done?
  - Did he think less of that man?
  after: 3d0ee1ed
- text: You can't lamb a whole hill by yourself, Owen. By. That's just how he'd drop his voice on the name. >> I'll need a minute. It's gone right in.
  prompts:
  - Could you say it to yourself, in his voice?
  - Try saying it with your name.
  - Let me say it. You can't lamb a whole hill by yourself, Owen.
  after: 3d0ee1ed
- text: Six of them, and another lot at night, and I did it with a day job. I'd thought I was a poor hand, and I was only short-handed. >> I don't know what to do with that. It's like finding an error in my favour.
  prompts:
  - So you were doing the work of six people.
  - Six of them, and one of you.
  - What does that tell you?
  after: bf4adf7f
- text: I'd never say the lasses fail Dad by going home. They'd be no good to him otherwise. It's only me that wasn't to have a bed. >> It's a hard master I've been working for.
  prompts:
  - Do you think they fail him when they go home?
  - Are they wrong to sleep?
  - Why are they allowed to go off at eight?
  after: bf4adf7f
- text: I think the feeling's pity, and it's for me. For that man on the landing at four in the morning, with the wet sheets. >> I've never had any for him before. He could have done with it.
  prompts:
  - What's the odd feeling?
  - Can you put a name to it?
  - Is it relief?
  after: 2787815d
- text: Fairer would be that I kept Dad as long as one man could, and then a bit longer. And then I got him six. >> I can say it. I'll have to see if it's still there on Sunday.
  prompts:
  - Does it change the verdict?
  - Did you fail him, then?
  - What would be a fairer way to put it?
  after: 2787815d
- text: Dad's hand goes straight to the back of Fly's ear, and he says, "Now, lass." She lies down at his left foot, where she always went. >> They've not lost each other at all. I'm glad, and it stings.
  prompts:
  - What's he like with her?
  - How does he react to the dog?
  - Does she know him?
  after: 8926f360
- text: Without Fly I'd have nothing to bring Dad but myself, and he doesn't know what that is. I'd not thought how I'd manage. >> I don't like to think of him looking for her.
  prompts:
  - What would the visits be like without her?
  - How would you manage if Davy had her?
  - So you need her too.
  after: 8926f360
- text: I never knew what Dad thought of me. When I went on the post he said, "It's steady," and that's the only opinion I've had in thirty years. >> I've turned those two words over till they're worn smooth.
  prompts:
  - Did you never feel he thought well of you?
  - At last?
  - What had you been waiting for from him?
  after: 0e833b11
- text: One night when I was drying his feet Dad said, "You've good hands, whoever you are." He'd have said that of a proper shepherd. >> I've kept it. It wasn't addressed to me, but I've kept it.
  prompts:
  - Did he ever show it, in those three years?
  - Was there any sign he was grateful?
  - Did he thank you?
  after: 0e833b11
- text: I only wanted Dad to stop at the top and wait. He needn't have said anything. Just to be stood there, facing my way. >> He'd be off again as soon as I got near. I never got my breath.
  prompts:
  - What did you want him to do?
  - What if he had looked round?
  - What did that boy need?
  after: 8e2a3cee
- text: Dad's away ahead of me again now, into the fret, and not looking round. And I'm still coming along behind, every Sunday. >> I'd not seen it was the same. It makes me feel about eight.
  prompts:
  - Are you still trying to keep up?
  - Does that feel like now?
  - Is he still walking ahead of you?
  after: 8e2a3cee
- text: Those two facts leave out about a thousand nights. I go straight from saying it to signing it, as if it was the next day. >> It's not honest book-keeping, I suppose. It's how it plays.
  prompts:
  - Are those facts the whole story?
  - What do those two facts leave out?
  - What happened between the promise and the home?
  after: dacb28dc
- text: Letting that side speak feels like making excuses over a grave. But it's all true. He has a bit of a belly on him now. >> I feel a shade easier, and then guilty for it.
  prompts:
  - What's it like to hear that side?
  - How does it feel, saying those things?
  - Why don't you let that side speak?
  after: a7ca1206
- text: I told the nurse Dad had been no trouble. She laughed out loud, and said it takes two of them to get his vest on. >> I was a bit proud, for a second. Then I put it away.
  prompts:
  - What did you say to the nurse?
  - Did you believe her?
  - What do you think she meant?
  after: a7ca1206
- text: Dad's not settling, he's waiting. And I'm not either. If I was honest I'd say we're both as bad as the day he went in. >> It's a relief to say it to one person.
  prompts:
  - Is he settling?
  - What's the truth?
  - What would you say if you were honest?
  after: e72110b4
- text: It's Moira I'd like to tell, since he's her dad too. But she'd hear it as blame, and send a bigger plant. >> We've never been able to be sad in the same room.
  prompts:
  - Who would you like to be able to tell?
  - Who might understand?
  - Could you tell your sister?
  after: e72110b4
- text: I've never asked Moira to do more. She might take one Sunday a month, if it was put to her as an arrangement. >> I'd not know what to do with a Sunday off. I'd like to find out, maybe.
  prompts:
  - Have you asked her to do more?
  - Could she take a Sunday?
  - Would she help if you asked?
  after: f367987e
- text: Two coats would have done. I kept putting another on because while I was at the cradle, I'd a reason to be in the shed. >> I was sorry when it wouldn't take any more.
  prompts:
  - That's a lot of love.
  - You put so much care into it.
  - Why five coats?
  after: ba44348a
- text: Lesley had just told me what she wanted, in plain English. And I thought I knew better, and called it being unselfish. >> I've never looked at it from her side of the kitchen. It must have felt like being shown the door.
  prompts:
  - Did you ask her what she wanted?
  - Wasn't she telling you she wanted to stay?
  - You decided for her.
  after: 488b3f3f
- text: Asking would have been for my sake, and I'd nothing to offer her but more of the same, and Dad. I didn't think wanting was reason enough. >> It was all she was asking for, mind. Just to be wanted.
  prompts:
  - Why would asking be selfish?
  - What's selfish about wanting her?
  - Aren't you allowed to want someone?
  after: 488b3f3f
- text: The first I remember my throat shutting was being left at the school in Morpeth. Mam said, "You'll be all right?" and I nodded. >> If I'd got one word out she'd have taken me home. I've always known that.
  prompts:
  - When's the first time you remember that?
  - Has it been like that since you were a boy?
  - Where did that start?
  after: aa7de7b0
- text: My throat's about half open, just now. It's easier with you, because I'll not lose you if I get it wrong. >> It aches, like a hinge that's not been used.
  prompts:
  - Is it shut now?
  - What's your throat doing as we talk?
  - You're managing to speak now.
  after: aa7de7b0
- text: It's good of you to say you'd time for me. I'm that used to folk having something on the stove, I listen out for it. >> I'd like to believe I could be slow here.
  prompts:
  - You don't have to fill the time for me.
  - I wasn't too busy for you.
  - Saying nothing is allowed here.
  after: aed1e77b
- text: I picked up the once by mistake, thinking it was the home. Hannah said, "Oh! Dad!" like she'd found a tenner. I said I'd a pan on. >> She was that pleased, for one minute. I felt a brute.
  prompts:
  - What happened the once you did answer?
  - What was that minute like?
  - Why did you pick up that time?
  after: 57e19679
- text: I think about whether Hannah's got her feet up, and if that car's had its tyres done. I check the Gateshead forecast before my own. >> None of it ever reaches her. It's like post with no stamp.
  prompts:
  - What do you think about, when you think of her?
  - What would she make of how much you think of her?
  - Does she know you think about her?
  after: 57e19679
- text: Lesley rang and said, "She thinks you don't want to be a granda, Owen." I said that was daft. She said, "Then tell her so." >> That was three weeks back, and I've not. I'm ashamed.
  prompts:
  - What did Lesley say exactly?
  - How did that conversation go?
  - What did you say to her mam?
  after: 505886e4
- text: I could tell Hannah I look at that scan every morning. It's true, and it's only one sentence. I could even send it in a message. >> It's a start I might manage. My thumbs are braver than my mouth.
  prompts:
  - Could you put her right?
  - How could you show her you care?
  - What would you like her to know?
  after: 505886e4
- text: I suppose I'm not Dad. I can wash myself, and they tell me this can mend, where his can't. It'd maybe be a winter, and not three years. >> I'd had us down as the same case. It's a bit of a relief to see daylight between.
  prompts:
  - Is your situation the same as your dad's?
  - Would you need what he needed?
  - Depression can get better. Isn't that different?
  after: 408895e7
- text: Josh would likely just come with her and rewire something. They talk, those two. She'd not do it all alone and in silence, like I did. >> She's more sense than me. I forget that.
  prompts:
  - Would Josh leave her over it?
  - What's Josh like?
  - Does she have to do it your way?
  after: 408895e7
- text: At the end of that road you're sat in a kitchen by yourself, and the one you did it for doesn't know you. I'll not have that for Hannah. >> I'd do anything to keep her off it.
  prompts:
  - What's at the end of that road?
  - What did it cost you?
  - What horrifies you most?
  after: ec59fcd8
- text: I don't regret having Dad. I'd have been cut to the heart if he'd hidden it and gone down by himself. I only wish I'd taken help. >> I can see where that leaves me with Hannah. I don't like it.
  prompts:
  - Do you wish your dad had kept it from you?
  - Would you rather not have cared for him?
  - Do you regret taking him on?
  after: ec59fcd8
- text: It was easy because Hannah was asleep, and I didn't have to do my face. I could just look at her, and keep the fire in. >> It's the one fire I've enjoyed since June.
  prompts:
  - What was different about that afternoon?
  - Why did that feel all right?
  - What made it easy?
  after: 5a1098d4
- text: Hannah would come like a shot. I could maybe say, come and have a sleep on my settee, and we needn't talk. >> She'd think it an odd invitation. I think she'd know what it meant.
  prompts:
  - Could you have more times like that?
  - Could you just be with her without talking?
  - Would she come up again?
  after: 5a1098d4
- text: Feeling like her dad is a sort of fullness, and listening out. Like nothing was getting past me to that settee. >> I'd thought that had gone. It was only September.
  prompts:
  - What does feeling like her dad feel like?
  - Tell me about that feeling.
  - What was it like in your body?
  after: '35760091'
- text: Hannah did say it was the best sleep she'd had in weeks. And I was as low that day as any other. It didn't seem to matter. >> So I can be some good, even like this. I'd not put that together.
  prompts:
  - So she didn't need you to be well.
  - You gave her something just by being there.
  - What does that say about what she needs?
  after: '35760091'
- text: My sums had me costing Hannah more than I bring in. So much worry, so many miles, and nothing on the other side. >> I'd not allowed for her just wanting me. I don't know what column that goes in.
  prompts:
  - What sums?
  - What have you been adding up?
  - What did the sums come to?
  after: 7116382c
- text: The sums could be wrong. I've only ever done them at three in the morning, and never had anybody check my working. >> I'm half afraid to. I'd got used to the answer.
  prompts:
  - Could the sums be wrong?
  - What would the right answer be?
  - What if you redid them with that in?
  after: 7116382c
- text: I dreaded being stopped, and I longed to be. I wanted somebody to take hold of my sleeve and say, "Where do you think you're going?" >> You've more or less done it. I feel weak with it.
  prompts:
  - What were you dreading?
  - What were you longing for?
  - Tell me about both sides.
  after: 60bc4d08
  follows_risk_disclosure: true
- text: Now I've been asked, it's less dreadful than I'd thought, and more tiring. Nobody's screamed. You just nodded and asked the next thing. >> I wish I'd known it could be this quiet.
  prompts:
  - And now that someone has asked?
  - Is it as bad as you dreaded?
  - How is it, now it's happened?
  after: 60bc4d08
  follows_risk_disclosure: true
- text: I nearly didn't answer. I had the no all ready, and the other one got out first, like a dog through your legs. >> I'm glad it did. I'd not have had the nerve on purpose.
  prompts:
  - I'm thankful you answered.
  - I'm glad I asked too.
  - You did the hard part.
  after: 89036e79
  follows_risk_disclosure: true
- text: If you'd not asked, I'd have shaken your hand and gone home and rung Davy about the dog. I don't like to think past that. >> It was a near thing. It makes my legs feel funny.
  prompts:
  - What would have happened if I hadn't?
  - Where would you be if I hadn't asked?
  - What if I'd missed it?
  after: 89036e79
  follows_risk_disclosure: true
- text: He's hung on out of pure stubbornness, like a terrier. And every time Hannah leaves a message he gets a fresh grip. >> I've not been on his side, much. I feel I owe him an apology.
  prompts:
  - What's kept him hanging on?
  - How has he lasted so long?
  - What gives him the strength?
  after: 41191f1f
  follows_risk_disclosure: true
- text: If Davy and the doctor took hold, he could let go a minute and get his breath. He's never had anybody to spell him. >> I'd like that for him. I'm close to tears, thinking of it.
  prompts:
  - Could other people hold the stick with him?
  - He shouldn't have to do it alone.
  - How can we give him a rest?
  after: 41191f1f
  follows_risk_disclosure: true
- text: Stuck's a thing that's happened to you, it's not what you are. You don't send a ewe to the knacker for being in a ditch. >> I feel as if somebody's opened a window.
  prompts:
  - What's it like to think you're just stuck?
  - How does that change things?
  - What does stuck mean, compared with worthless?
  after: 553c7ec1
  follows_risk_disclosure: true
- text: A stuck man needs to make a noise, and then not kick when they come. I've made the noise. It's the not kicking next. >> I'll likely be bad at it. I'd like to try.
  prompts:
  - What would help you get unstuck?
  - Who could lift you out?
  - What does a stuck man need?
  after: 553c7ec1
  follows_risk_disclosure: true
- text: It's the days that corner me, all the ones still to come, pressing up behind. And every other way I look there's somebody I'd be putting out. >> I get so I can't turn my head. It's a horrible, penned feeling.
  prompts:
  - What's cornering you?
  - What's at your back?
  - What's driving you to that gate?
  after: 81ee2725
  follows_risk_disclosure: true
- text: I'd need the other gates written down, for at night I'll swear there's none. Put, "You saw them on the day you told." >> I might believe my own word, where I'd not believe a leaflet.
  prompts:
  - How could you remember that at night?
  - Could we write those down for when you're cornered?
  - What would remind you at three?
  after: 0901d7da
  follows_risk_disclosure: true
- text: It's like a drip on a stone. I prove it wrong every day, and get no credit, and it starts again next morning as if nothing had happened. >> I'd like one day off from proving it.
  prompts:
  - How does it wear you down?
  - What's it like hearing it every day?
  - It must be exhausting.
  after: c74921aa
  follows_risk_disclosure: true
- text: I could say, "You told me that yesterday." It's what I'd say to a man who kept promising rain. >> There's a bit of cheek in that. I quite like it.
  prompts:
  - What could you say back?
  - Could you remind it of its record?
  - What's a fairer thought?
  after: c74921aa
  follows_risk_disclosure: true
- text: I'd stopped thinking nights could be any other way. If the doctor could get me even to five o'clock, I'd hardly know myself. >> I'm a bit angry, hearing it needn't have been. That's new.
  prompts:
  - It doesn't have to stay ordinary.
  - Nobody should have nights like that.
  - That isn't something you just have to live with.
  after: eb1250f8
  follows_risk_disclosure: true
- text: Before Dad, I'd be off before Lesley had found her page, and know nothing till the alarm. She said it was like sleeping by a felled tree. >> I never knew it was anything to be thankful for.
  prompts:
  - What was an ordinary night before?
  - How did you use to sleep?
  - What would a good night be?
  after: eb1250f8
  follows_risk_disclosure: true
- text: I'd not thought it took any courage, getting up after nights like those. It was just that the post was there. >> If it was somebody else I'd think him game. It's odd to try it on.
  prompts:
  - It takes courage to keep going with those thoughts.
  - I don't see a coward.
  - You've faced this every night and still gone to work.
  after: 600bc69c
  follows_risk_disclosure: true
- text: It's like I'd already gone, and was just being let have a last look round. Folk would speak, and I'd be surprised they could see me. >> It was peaceful, and horribly lonely.
  prompts:
  - What's it like being a ghost?
  - What do you mean, a ghost?
  - As if you'd already gone?
  after: 28859aed
  follows_risk_disclosure: true
- text: I feel more solid just now. My backside's gone numb on this chair, and I don't suppose that happens to ghosts. >> It's a relief to be uncomfortable.
  prompts:
  - Do you feel like a ghost now?
  - I can see you, Owen.
  - You seem very real to me.
  after: 28859aed
  follows_risk_disclosure: true
- text: I'd handed that farmer his post the day before. He was very cheerful, and gave me a dozen eggs. I remember thinking he'd picked up. >> I've only this minute seen it. That's me, this week.
  prompts:
  - Did you know him well?
  - What was he like?
  - Had you seen it coming?
  after: 995c547c
  follows_risk_disclosure: true
- text: I went over that last morning for years. I'd have sat in his kitchen all day and let the post go hang, if he'd only said. >> I was angry with him, and that sorry. I still slow down at the gate.
  prompts:
  - How did it affect you?
  - What did you feel when you heard?
  - Did you wish he'd said something?
  after: 995c547c
  follows_risk_disclosure: true
- text: I expect he thought they'd be better off, just as I do. He'll have had it all worked out, and he was as wrong as a man could be. >> It frightens me that it would have felt just as true to him.
  prompts:
  - Do you think he believed they'd be better off?
  - Might he have thought what you think?
  - Was he wrong?
  after: 35981e6e
  follows_risk_disclosure: true
- text: Every morning it's put to me, and every morning I've said, not today. I'd not thought of that as choosing. It felt like dithering. >> It's a heavy thing to have done before your socks are on.
  prompts:
  - Do you have to decide every morning?
  - What's that like, deciding each day?
  - So every day you've chosen to stay.
  after: fd78d3ec
  follows_risk_disclosure: true
- text: I could maybe decide it once, for the week, and not have it up every morning. Like paying the oil in advance. >> That'd be a rest in itself. I'd like to try it.
  prompts:
  - Could you leave the question shut for a while?
  - What if you decided just until next week?
  - Could we take the decision off you for now?
  after: fd78d3ec
  follows_risk_disclosure: true
- text: Saying I want March feels like putting weight on a bad leg. It hurts, and it's holding. >> I'm scared now, because I've something to lose again.
  prompts:
  - How does it feel to say that?
  - What's it like hearing yourself say it?
  - That's a big thing to say.
  after: b2a8fb64
  follows_risk_disclosure: true
- text: To be here in March I'd best start with tonight, and then Sunday. I'll need Davy and the doctor, and you keeping on asking. >> It's a long round. But I know where it finishes now.
  prompts:
  - I'd like that too. How do we get you there?
  - What would help you reach March?
  - Let's plan for you being here.
  after: b2a8fb64
  follows_risk_disclosure: true
- text: Hannah worries because she's fond of me, I suppose. You don't lie awake over a thing you'd be glad to lose. >> I'd been counting her love as a mark against me. That's a queer way to add up.
  prompts:
  - Is being a worry the same as being a burden?
  - Why does she worry?
  - Doesn't she worry because she loves you?
  after: 93ed0927
  follows_risk_disclosure: true
- text: Each week I'd watch your hand near that folder and think, now. Then you'd ask about the round, and I'd be let off, and sick about it. >> I don't blame you. I'd made a very good job of no.
  prompts:
  - What was it like waiting?
  - Did you try to bring it up?
  - How did you feel each week when I didn't?
  after: 92d01c1d
  follows_risk_disclosure: true
- text: When Hannah asks, I say I'm just not sleeping. She says, "And?" and I say, "And nothing." Then she goes and bangs about with tubs. >> She's cooking what she can't get said. I know, I'm the same with logs.
  prompts:
  - What do you say when she asks?
  - How do you answer her?
  - Do you ever tell her?
  after: 896e3e96
- text: If I eat Hannah's dinners I'm being kept by her. And they've her writing on, with kisses. I don't like to put that in the bin after. >> So I have bread, and look at them. It's daft, and I can't get past it.
  prompts:
  - Why can't you eat them?
  - What stops you?
  - What would it mean to eat one?
  after: a72808ea
- text: Hannah would be over the moon if I ate one. I could send her a picture of the empty tub. >> It's such an easy way to please her. I feel mean for not having.
  prompts:
  - How would she feel if you ate one?
  - Could you try one this week?
  - What if you told her you'd enjoyed it?
  after: a72808ea
- text: When my first dog died, Dad handed me two buckets of sheep nuts and walked me to the far field. He went slower than usual. >> I've only just thought about the slower. That was maybe him being sorry.
  prompts:
  - What did he give you to carry?
  - Can you remember a time he did that?
  - Did it help?
  after: 5b575fda
- text: I suppose I hand myself something to carry, now there's nobody else to. This week it's been a whole shed. >> It keeps your arms too full to feel much.
  prompts:
  - Is that what you do now?
  - Do you still find something to carry when you're upset?
  - Is that what the busyness is?
  after: 5b575fda
- text: I could say it to Dad on Sunday. He'd think it was the man from the mart being peculiar. But it'd have gone in his ears. >> I think I'd like to have said it, even so.
  prompts:
  - Could you say it to him on Sunday?
  - Does it matter if he doesn't understand?
  - Would you try telling him?
  after: ecb78f6c
- text: That'll do means the work's over and you did it right, and you can come in to heel. The dog drops everything and comes flying. >> I've been out on that hill since June, waiting to be called off.
  prompts:
  - What did that'll do mean?
  - What did it mean when he said it to the dogs?
  - Why those words?
  after: c37fdf84
- text: If I heard that'll do, I think I'd lie down where I was and sleep for a week. >> It's got me, even from you. I'll need my hanky.
  prompts:
  - That'll do, Owen.
  - Could you say it to yourself?
  - What would you do if you heard it?
  after: c37fdf84
- text: I met Lesley at a dance at Thropton, where I was playing. She said I was the only man in the room who looked like he was listening. >> She took it for depth. I've always felt I got her on false pretences.
  prompts:
  - How did you meet?
  - What drew you to her?
  - How did you two get together?
  after: dcd32288
- text: Lesley rings now and then, about Hannah mostly. We're very nice to each other, like folk at a bus stop. >> I stand a good while after, with the phone in my hand.
  prompts:
  - Are you still in touch?
  - Do you speak to her?
  - How are things between you now?
  after: dcd32288
- text: I'd been hoping to come in one day and find Lesley's car in the yard, and the radio on, and nothing said about it. >> That's my idea of a reconciliation, you see. One where I needn't speak.
  prompts:
  - What were you hoping for?
  - What did you imagine might happen?
  - Hoping she'd come back?
  after: e6255258
- text: When that hope went there was nothing to put in its place. I took her mug off the hook, and then I put it back. >> I don't think I've started being sad about it yet. It's still waiting its turn.
  prompts:
  - What happened to that hope?
  - What's it been like without it?
  - Have you been able to grieve the marriage?
  after: e6255258
- text: Mam's hand said, I see you, and you'll do. It was always a bit damp and smelt of onions. It took about a second. >> It would set me up for the whole day.
  prompts:
  - What did that hand say?
  - What did it feel like?
  - What did that mean to you?
  after: 333a768b
- text: Mam did it when I'd come in quiet, a different quiet from usual. She could tell them apart, like Dad with the ewes. >> Nobody's been able to since. I've had to be all one quiet.
  prompts:
  - When did she do it?
  - How did she know you needed it?
  - Did she always notice?
  after: 333a768b
- text: The last anybody touched me, bar Hannah's hugs, was the lass that cut my hair. She put her hand on my neck to tip my head. >> I had to stare at the combs. It nearly undid me.
  prompts:
  - When did anyone last touch you?
  - Do you miss being touched?
  - How long has it been?
  after: 040a319d
- text: Hannah has Mam's hands. She'd do it, if I'd ever sit still long enough for her to get behind me. >> I keep my back to the wall, in her kitchen. I know what it'd set off.
  prompts:
  - Who could give you that now?
  - Is there anyone who's like that with you?
  - Would you let anyone?
  after: 040a319d
- text: It's good of you to say I needn't feel bad. I just can't watch somebody work and not want to give them something for it. >> I've been tempted to get better just to be civil.
  prompts:
  - You don't need to feel bad for me.
  - It's my job, and I want to.
  - I'm not keeping score.
  after: 1abf6f17
- text: Having somebody try for me is like being bought drinks when I've no money. Every kind thing you say, I'm further behind. >> I'd like to be able to just say ta. I never learnt how.
  prompts:
  - What's it like having someone try for you?
  - Is it hard to be on the receiving end?
  - Do you feel you owe me?
  after: 1abf6f17
- text: A fret's a wet mist, comes in off the sea and sits on the moor. You can be in sunshine at home and not see your bonnet ten minutes on. >> I don't mind driving in it. It's about how things look to me anyway.
  prompts:
  - What's a fret?
  - Fret? Is that fog?
  - I don't know that word.
  after: d2a57e17
- text: I've lost about a stone and a half since June, going by the doctor's scales. The uniform's hanging on me like washing. >> Folk have told me I look well on it. I just say ta.
  prompts:
  - How much weight have you lost?
  - That's a lot of weight.
  - Have you weighed yourself?
  after: f1b95fdd
- text: I cooked every night for Dad, meat and two veg. It's doing it for one I can't see the sense in. I'm not hungry enough to argue. >> It seems a lot of washing up, just to keep me going.
  prompts:
  - Are you not hungry, or not bothering?
  - Why don't you cook?
  - Did you use to cook?
  after: f1b95fdd
- text: I wasn't keen on tablets. I get them from the chemist in Alnwick, so it's not known. But the doctor asked me to, and I said I would. >> It feels like putting oil in an engine that's seized.
  prompts:
  - How do you feel about taking it?
  - Did you want to go on tablets?
  - What do you think of antidepressants?
  after: 7b5a515c
- text: I played a bit, damming the burn, if I was sent for something and could spin it out. I always had one ear out for being wanted. >> I never got a dam finished. I can still feel that itch.
  prompts:
  - Did you ever get to just play?
  - Was there time to be a child?
  - What did you do for fun?
  after: c3ab85c5
- text: I had measles at lambing time once, and lay listening to them manage. Nobody was unkind. I just felt I'd stopped being in the family for a week. >> I got up before I should have. I've been doing that ever since.
  prompts:
  - Were you more than a pair of hands?
  - Did you feel loved for yourself?
  - What if you couldn't work?
  after: c3ab85c5
- text: The last holiday was a caravan at Oban with Lesley. It rained, and I went and watched the Scotch postman, to see how he did it. >> She laughed about that for a month. We were all right, that week.
  prompts:
  - What was your last holiday?
  - Where did you use to go?
  - Would you like a break?
  after: 61529a76
- text: There's no meal in my day, as such, and nobody after two o'clock. The nearest to a good bit is taking the dog up the field. >> It's thin, when you say it through. I'd not noticed how much had dropped out.
  prompts:
  - Where are meals in that?
  - When do you see anybody?
  - Is there anything you enjoy in that day?
  after: dc1a73f5
- text: Sunday used to be the tops in the morning and a joint at one. Then asleep under the paper, with Lesley doing the crossword at me. >> It was the best day. That's maybe why it's the worst now.
  prompts:
  - What did Sundays use to be?
  - What did you do at weekends before?
  - Were Sundays always hard?
  after: add42d59
- text: A man like that wants putting in a warm pen for a bit, with his food brought. You'd not turn him out and expect him to thrive. >> I'd do it without thinking, for him. It feels like cheek to want it.
  prompts:
  - What would that man need?
  - What would you do for a man like that?
  - How would you treat him?
  after: ec44be9c
- text: It fits the facts better than dead loss, I'll give it that. A dead loss wouldn't have got the post out every day. >> It's like a coat that's the right size and isn't mine.
  prompts:
  - How does it feel to see it that way?
  - Does that view fit?
  - Could that be the truer version?
  after: ec44be9c
- text: Davy once said I was the only man he could be quiet with. I took it to mean I'd nothing to say. >> It was maybe a compliment. It's twenty years late to be finding that out.
  prompts:
  - What does Davy like about you?
  - What would Hannah say you have?
  - Would your friends agree?
  after: 5565a787
- text: I've felt it since I was small. Moira was the clever one and the funny one, and I was the good help. It's what visitors were told. >> I was pleased with it, then. I didn't know it was all I was getting.
  prompts:
  - When did you first feel that?
  - Where does that come from?
  - Have you always thought so?
  after: 5565a787
- text: Davy could be expecting me, if I told him a time. He'd be stood in the yard with his watch out, so I'd have to go. >> It's a bit like setting a trap for myself. I think it would work.
  prompts:
  - Who could be expecting you?
  - Could you arrange it with someone?
  - Who could you tell you're going to do it?
  after: b223956d
- text: I suppose I needn't see the point first. I don't see the point of half what I deliver, and it still gets there. >> I could treat it like that. It takes some of the weight off.
  prompts:
  - What could you say back to what's the point?
  - Could you do it even with that thought?
  - Do you need to see the point first?
  after: b223956d
- text: I can see a bit of thread on the carpet, and your plant wants water. My hands are cold, and the chair arm's rough. >> It's all a bit sharper than it was. I feel I've come in from somewhere.
  prompts:
  - What else can you notice?
  - Can you name something you see?
  - What can you feel in your hands?
  after: 21842b5b
- text: I'd be whistling a hornpipe, the Redesdale likely. Mrs Dodds used to say she could time an egg by it, from the cattle grid to her door. >> I tried it the other day and only air came out.
  prompts:
  - What would you be whistling?
  - Which tune would it be?
  - What would they hear?
  after: ac685cac
- text: Fly would see me take my coat off. And I'd be talking rubbish to her while I got the tea, like I used to. >> She'd go and fetch her ball from wherever she's given up on it.
  prompts:
  - What would the dog see?
  - How would Fly know?
  - What would she notice first?
  after: ac685cac
- text: I left out father, didn't I. And there's granda coming, whether I'm fit for it or not. I'd only been counting the ones I'd lost. >> It's given me a jolt, forgetting that one.
  prompts:
  - You're still a father.
  - What about being Hannah's dad?
  - Aren't you still a son, and a friend?
  after: b1489a4a
- text: Before any of those I was a lad that liked being out early and could pick a tune up in one hearing. I've not seen him for a while. >> I don't know if he's left or only been crowded out.
  prompts:
  - Who were you before all those?
  - What's Owen like, apart from the roles?
  - What would you like to call what's left?
  after: b1489a4a
- text: The dog stopped and wouldn't come on. There was a yellow stain round a hole no bigger than a penny, where her breath had been. >> I dug with my hands. I remember being frightened I'd be too late by a minute.
  prompts:
  - How did you find her?
  - How did you know she was there?
  - What made you look?
  after: 98a98510
- text: That ewe had eaten her own wool, and she couldn't stand for two days. But she had twins that April, and lived to be nine. >> I'd forgotten the twins. It's got me in the throat.
  prompts:
  - What happened to her?
  - Did she survive?
  - Was she all right afterwards?
  after: 98a98510
- text: I suppose the round's been a hundred and forty nods a day. A hand up from a tractor. I've been living on those. >> And they stop in January. I'd not seen why it frightened me so.
  prompts:
  - Who gives you the nod now?
  - Are you still waiting for it?
  - Do you still work for that nod?
  after: f680c2a6
- text: I'd have liked a nod for nothing, just the once. For coming down to breakfast. >> It sounds soft. I gave Hannah hundreds, and never thought about it.
  prompts:
  - What would you have liked instead?
  - Was a nod enough?
  - What did that boy really want?
  after: f680c2a6
- text: The voice says, "Is that the best you can do?" The real Dad would only have said, "Aye, well," and I'd have filled in the rest. >> He might have meant anything by it. I always picked the worst.
  prompts:
  - What does the voice say?
  - What are its words?
  - What would your dad really have said?
  after: 439a8229
- text: If I stay with it, the thing in my throat gets bigger, and sort of hot. It'll not go down, and I can't cough it up. >> I think it wants asking. It's that kind of stuck.
  prompts:
  - Can you stay with that feeling in your throat?
  - What happens if you breathe into it?
  - What does it need?
  after: 5858a4e0
- text: I'd say, I didn't think I was allowed. I thought if I was worth fetching, somebody would come without being shouted. >> It sounds a hard test to set folk, when they didn't know they were sitting it.
  prompts:
  - And what's your answer?
  - Why didn't you shout?
  - What would you say back?
  after: 0efe157b
- text: I could shout now, I suppose, in a small way. Coming here's a sort of clearing my throat. Davy would be the one to hear. >> I'm out of practice. I'm afraid it'll come out a croak.
  prompts:
  - Could you shout now?
  - Is it too late to shout?
  - Who could you shout to this week?
  after: 0efe157b
- text: I'd been ready for anger, I've my back turned to it already. It's being missed that I've no coat for. >> It's gone straight through. I feel about six.
  prompts:
  - Were you expecting anger?
  - Would anger be easier?
  - Why does the gentleness undo you?
  after: 8fb73bfe
- text: It's more like fright, and fondness. The way you'd speak to a dog that's turned up after three days. >> I've used that voice myself. I know what's behind it.
  prompts:
  - What is there instead of anger?
  - What do you hear in it?
  - Is it love?
  after: 8fb73bfe
- text: They'd see I've been thinking there's not much call for me to go on. And that it's got past just being gloomy. >> I've let you nearer than anybody, saying that. You'd have to ask the rest.
  prompts:
  - What have you been thinking?
  - What would they see?
  - What would they have to do something about?
  after: c40fc7cf
- text: Half of me would give anything for somebody to do something. The other half's thinking of the fuss, and the cars in the lane. >> They've been at it for weeks, those two. I'm worn out.
  prompts:
  - Would it be so bad if they did something?
  - Do you want someone to do something?
  - What are you afraid they'd do?
  after: c40fc7cf
- text: What's down there's mostly how tired I am, and how long I've been making out I'm not. It comes up a bucket at a time. >> It's heavy winding. I'm glad you're not tapping your foot.
  prompts:
  - What's down there?
  - What are you fetching?
  - Can you tell me what's coming up?
  after: cdc11da2
- text: There's been nobody since Lesley went, really. Dad was there, but he was somebody to see to. And the rest I've kept outside. >> You stop noticing, like with a cold house. Till you go in somebody else's.
  prompts:
  - How long has there been nobody?
  - When did you get used to it?
  - Has there really been nobody?
  after: 6b8b2872
- text: I'd like to stop in the warm a minute. I keep thinking I should be getting along, and I've nowhere to get along to. >> My face is stinging with it. It's not a bad pain.
  prompts:
  - Can you stay in the warm a bit?
  - What's it like in the warm room?
  - Do you want to leave it?
  after: 6b8b2872
- text: I feel like a wall that's down to the footings. You could build it up, but it'd be quicker to start somewhere else. >> Mind, the footings are the bit that matters. I've told lads that.
  prompts:
  - What makes you think there's not much to work with?
  - I think there's plenty.
  - Why do you say that?
  after: 0d48d35a
- text: If we're starting anywhere, I'd say the nights. If they were any better I might be able to look at the rest. >> I've not told you the half of them. It's a relief to have pointed.
  prompts:
  - Where would you like to start?
  - What would you most want help with?
  - What could we work on first?
  after: 0d48d35a
- text: By myself I've tried working harder, keeping quiet and drinking. And waiting for it to blow over. That's the whole toolbox. >> It's what the men of my family have always used. It's not much of a kit.
  prompts:
  - What have you tried by yourself?
  - How have you been trying to manage?
  - What hasn't worked?
  after: 0943383a
- text: I got that face my first week on the post. It used to be just my face, with a bit added. Now it's all that's added and no face. >> I could try leaving it off in here. I don't know what you'd get.
  prompts:
  - When did you learn that face?
  - How long have you had it?
  - Do you need it in here?
  after: 9d7fa57b
- text: Folk get on with their day, and I get back in the van and let my face drop. It aches by the top of the valley. >> It's like carrying a tray for eighty miles.
  prompts:
  - And what about your day?
  - Who lets you get on with yours?
  - What does it cost you?
  after: '96411901'
- text: This is the real face, then. It's not up to much. It's the one the dog gets. >> It's restful, letting it hang. I feel a bit indecent.
  prompts:
  - You don't need to do that for me.
  - I'd rather see the real one.
  - I don't need to get on with my day.
  after: '96411901'
- text: What I'm not saying is why I've been so busy this week. I've given you the what, and kept the why in my pocket. >> I keep fingering it. I'd hand it over if you asked for it by name.
  prompts:
  - What aren't you saying?
  - Is there something you're not saying now?
  - What's being held back?
  after: b03e8f71
- text: Dad's not done a hand's turn in six years, and I'd flatten anybody who said he'd no place. He's just Dad. >> So it's a rule with only me in it. That's a strange thing to find.
  prompts:
  - Has your dad lost his place, now he can't work?
  - Does your father still earn his?
  - What about people who can't be useful any more?
  after: cfaef2ba
- text: If Davy was low and kept it from me, I'd be hurt. I'd not feel he'd landed anything. I'd feel he'd picked me. >> It only turns into a load when it's mine. I can't explain that.
  prompts:
  - Would it be landing it on them?
  - Might they want to know?
  - How would you feel if they kept it from you?
  after: bf40a4be
- text: Davy could take it best. He's broad, and he doesn't brood. He'd say something unrepeatable and then he'd be there. >> I know that, and I still sit looking at the phone.
  prompts:
  - Who would be easiest to talk to?
  - If you did, who would it be?
  - Who could take it?
  after: bf40a4be
- text: The bairn ought to be a reason to look after myself. I can see that she is, like you can see a hill's there on the map. >> I can't feel the slope of it. That's what bothers me.
  prompts:
  - Is there nothing worth saving yourself for?
  - What about your daughter, or the baby?
  - What would be a reason?
  after: af66cda7
- text: You look after your liver if you're planning on using it. I've not been thinking that far on. >> That came out grimmer than I meant. It's true, mind.
  prompts:
  - It sounds like you don't expect a future.
  - That sounds very hopeless.
  - What do you mean, saving yourself?
  after: af66cda7
- text: You meant well. Counting blessings is just like reading the menu when you've no stomach. I can see it's all good stuff. >> Thanks for noticing. Most folk go on and add a few.
  prompts:
  - I'm sorry, that wasn't helpful.
  - I didn't mean you should just be grateful.
  - Counting blessings doesn't touch it, does it?
  after: 9f0153f6
- text: There's a good daughter, a dry house, my health and a dog. I say them over, and wait to feel something, and then I feel ungrateful as well. >> So I finish up one worse than I started.
  prompts:
  - What's on the list?
  - What are you thankful for?
  - What happens when you go through it?
  after: 9f0153f6
- text: I'll take help today, if you'll show me where to start. I'd not have said that an hour ago. I thought I had it all in hand. >> It's a comfort that you're not making light of it.
  prompts:
  - It scares me too, and I want to help keep you safe.
  - I'm taking this very seriously.
  - I think we need to get you some support today.
  after: 57695c76
  follows_risk_disclosure: true
- text: What scares me is I've been talking about it like a job with a finishing date. There's only the Christmas post between me and it. >> That's five or six weeks. I've gone cold all over.
  prompts:
  - What scares you most?
  - What did you hear, when you said it?
  - How far on is it?
  after: 57695c76
  follows_risk_disclosure: true
- text: I'd be glad to be told where it goes. If it's you and me talking, and then maybe the doctor, I might manage that road. >> It's not knowing if there's a turning place that's put me off.
  prompts:
  - I can tell you where it would go.
  - Shall I explain what would happen?
  - We'd talk it through and decide together.
  after: 8a29c441
- text: The road I'm thinking of goes up by the nights, and what I think about in them. I've been parked at the bottom of it three weeks. >> I'd go up, if you went first with a question.
  prompts:
  - Which road are you thinking of?
  - What's up that road?
  - Is there something you're deciding whether to say?
  after: 8a29c441
- text: I was homesick for being one of the bairns. For somebody else having the worry, and the tea being at five whatever I did. >> You can't drive to that. I'd gone the whole way up the track to find out.
  prompts:
  - Homesick for what?
  - What were you missing?
  - Who were you homesick for?
  after: 701443ef
- text: The cottage is only where I keep the dog, now. The van's the nearest I've got to a home, and that's going back. >> I'd not said that before. It makes me feel like a tramp.
  prompts:
  - Where feels like home now?
  - Doesn't your cottage feel like home?
  - Is there anywhere you belong?
  after: 701443ef
- text: There'd be Mam at the range, Dad's socks steaming, and Moira doing her homework out loud. I'd be under the table with a pup. >> Nobody was talking to me, and I've never been less lonely.
  prompts:
  - What was it like with the lamp lit?
  - What were the evenings like there?
  - What do you remember of that kitchen?
  after: 45c0b75e
- text: The ache's all across my chest and down my arms. It's wanting somebody, that's all it is. I'd had it frozen since Lesley went. >> It's bad, but I'd not stop it. It's the first thing that's been mine for months.
  prompts:
  - Can you stay with the ache?
  - Where do you feel it?
  - What's thawing?
  after: 5dc3bf28
- text: It wants somebody to say, "There you are," when I come in. They needn't get up. >> It's such a small thing to be breaking my heart over.
  prompts:
  - What does the ache need?
  - What would ease it?
  - Who do you want?
  after: 5dc3bf28
- text: I do let folk off quick. It saves finding out whether they'd have been sorry. You seem to be, and I don't know where to put that. >> It did smart, if you want the truth.
  prompts:
  - You're not just an item on a list.
  - That doesn't make it all right.
  - You're letting me off very easily.
  after: c6c489e3
- text: This is the tired you get from shifting something. The one I came in with was from standing holding it. >> I might even want my tea. I'll not promise.
  prompts:
  - What makes it a better tired?
  - How is it different?
  - What's changed since you came in?
  after: ceedf5cc
- text: I'll let Fly have a run by the river before I drive back. And I might get a pie, while I'm near a shop. >> It's more of a plan than I generally have.
  prompts:
  - What will you do when you leave?
  - How will you look after yourself this evening?
  - What's next for you today?
  after: ceedf5cc
- text: Her writing brought back twenty-five years of notes on the kettle. She does a little circle over her i's. I'd to sit down on the stairs. >> I've missed her all fresh, like it was last week.
  prompts:
  - What has it stirred up?
  - What did you feel, seeing her writing?
  - What came back?
  after: f24ff491
- text: Being stirred's better than nothing, I think. It's like a pond, it's all muck at first, but at least it's moving. >> I've been sleeping even worse, and minding it less.
  prompts:
  - Is it good to feel something?
  - Is being stirred better than being numb?
  - Do you mind being stirred up?
  after: f24ff491
- text: Better would be one true sentence, said to her face, before the coffee's cold. I'd not ask more of myself than that. >> If I got that out I could drive home with my head up.
  prompts:
  - What would doing better look like?
  - What would you like to manage this time?
  - What would count as better?
  after: 6bfc6bbd
- text: The letter will keep a week. I might send Lesley a line to say I've got it and I'm thinking, so she's not left wondering. >> I've left her wondering enough for one life.
  prompts:
  - Will you be all right with it until then?
  - How will you manage this week?
  - Can the letter wait a week?
  after: 21d7b453
- text: I think it doesn't upset me because I've agreed to it. You only mind a road being shut if you were wanting to go that way. >> I can see it's bothered you. That makes me wonder a bit.
  prompts:
  - Why do you think it doesn't upset you?
  - It upsets me to hear it.
  - What do you make of not minding?
  after: 7d744ef2
- text: Christmas is the last thing I'm wanted for. Once the parcels are out there's nothing with my name against it. >> I've been thinking of it as knocking-off time.
  prompts:
  - Why Christmas?
  - What happens after Christmas?
  - What is it about Christmas that's the edge?
  after: 7d744ef2
- text: The rest is what I mean to do about it, or have thought of doing. I can't get the word past my teeth. >> If you said it, I'd only have to nod.
  prompts:
  - What's the more?
  - Can you tell me the rest?
  - What can't you come out with?
  after: db79bfba
- text: Ask me straight, aye. I'd be obliged. I'll not take offence, and I'll not tell you a lie. >> I've gone cold all over, waiting.
  prompts:
  - Would it help if I asked you directly?
  - Shall I ask you a straight question?
  - May I ask you something difficult?
  after: db79bfba
- text: If you're looking out for me, I'll be on time. I know what it is to watch a road for a van. >> It's a good feeling, being on somebody's round.
  prompts:
  - You are expected. I'll be looking out for you.
  - I'll be here, waiting for you.
  - Your chair will be here.
  after: f33588b7
  follows_risk_disclosure: true
- text: Davy could be expecting me Sunday, and the doctor whenever she says. With you, that's three marker poles. >> You can get over any moor with the poles close enough.
  prompts:
  - Who else could be expecting you this week?
  - Could we put more things in to steer by?
  - What else is there between now and then?
  after: f33588b7
  follows_risk_disclosure: true
- text: In one of Dad's bags I found every Christmas rota I'd ever had, with my days off ringed. I'd no idea he'd kept track. >> I didn't know what to make of it. I still don't.
  prompts:
  - What did you find in his things?
  - What was hardest to go through?
  - Was there anything that surprised you?
  after: c75ff1b3
- text: Without Fly there'd be no reason to open the back door. I've thought of that, and it's not put me off. It's rather the other way. >> That's a bad thing to have said, isn't it.
  prompts:
  - Why isn't it you you're thinking of?
  - Don't you count?
  - What would it be like for you without her?
  after: a9e648a9
- text: The snow's Dad, and Lesley, and the round, one fall after another. None of it seemed much while it was coming down. >> It's packed hard now. I can't move my legs.
  prompts:
  - What's on top of you?
  - What's the snow?
  - What's buried you?
  after: f045564b
- text: My breathing hole's the dog, and Hannah's messages. And this hour, maybe. It's about the size of a penny. >> It's been getting smaller. I'd like somebody to know that.
  prompts:
  - What's your breathing hole?
  - What's keeping you breathing?
  - What would I find if I dug?
  after: f045564b
- text: If I was exact, you'd have to do something, and I'd have said it. I'm not sure which frightens me more. >> I'd not lie, if you put it to me. I just can't go first.
  prompts:
  - Why would you rather not be exact?
  - What would the exact version be?
  - What are you leaving unsaid?
  after: aa048a0c
- text: I've always stopped the picture before they lie awake missing me. I skip to about two years on, when they're all right. >> I suppose there's those two years. I don't like to look.
  prompts:
  - Wouldn't they lie awake more without you?
  - Do you think they'd really be relieved?
  - Would losing you be easier than worrying?
  after: aa048a0c
- text: I think Davy's looking to see if there's smoke from my chimney. He knows what it can mean, a man parting with his dog. >> There mostly isn't any smoke. I feel bad for what that does to him.
  prompts:
  - What do you think he's afraid of?
  - What does he suspect?
  - Why does he keep driving past?
  after: 14d1fcc8
- text: Davy's maybe right to wonder. I'd wonder, in his place, and I'd like to think I'd have the nerve to ask. >> You could ask. You've less to lose than he has.
  prompts:
  - Is he right to wonder?
  - What does a man want with giving his dog away?
  - I'm wondering the same thing.
  after: 14d1fcc8
- text: Get the GP told today, then, and not leave it till nearer Christmas. I'd only get more used to the idea. >> I'm frightened enough just now to do as I'm bid. Best make use of it.
  prompts:
  - Thank you for being honest. We need to act on this today.
  - I don't want to wait until Christmas to get you help.
  - That's why I'd like to involve your GP now.
  after: b9f7990e
  follows_risk_disclosure: true
- text: I could put the nineteenth of March in its place, when the bairn's due. I'd need to buy a calendar. >> It's a long way past where I'd been looking. It makes me dizzy.
  prompts:
  - Could we put a different date in its place?
  - What about the nineteenth of March instead?
  - Is there another date to aim for?
  after: b9f7990e
  follows_risk_disclosure: true
- text: I could tell Hannah I think about them all day. I needn't tell her the rest yet. That much would stop her crying to her mam. >> I've been saving the truth up till I could give her all of it. That's daft.
  prompts:
  - Could you tell her that?
  - Would you say that to Hannah?
  - What if she heard those words?
  after: 16e3fa26
  follows_risk_disclosure: true
- text: If I let the love show, the rest would come out with it. They're in the same cupboard. >> So I've kept the door shut on both, and she's gone short.
  prompts:
  - What stops it showing?
  - Why can't you let her see?
  - What gets in the way?
  after: 16e3fa26
  follows_risk_disclosure: true
- text: Hannah would feel just as I would, only louder. She'd think I hadn't trusted her, and she'd be right. >> I've been doing to her what I'd never forgive. That's hard to swallow.
  prompts:
  - So might she feel the same?
  - How would she feel, being kept out?
  - What does that tell you about Hannah?
  after: d25ff8a7
  follows_risk_disclosure: true
- text: Hannah could be as low as she liked for ten years and I'd never once think her a bother. I'd just be thankful she was still there to be low. >> I know what you're going to say. I'm saying it to myself.
  prompts:
  - Would she be a burden to you?
  - Would you be better off without her?
  - Would you think her a bother?
  after: d25ff8a7
  follows_risk_disclosure: true
- text: I started drifting in the summer, a yard or so a day. This last week it's as if the rope's come off altogether. >> It's very smooth, out here. I can hardly hear the bank.
  prompts:
  - When did you start to drift?
  - How long have you felt that far away?
  - Was there a time you felt close to them?
  after: d8a0f1f2
- text: The dog gets through, and Hannah would if I let her. You're nearer than most, just now. About the middle of the field. >> It's tiring, having somebody that close. I'd not send you back.
  prompts:
  - Does anyone get through?
  - Is there anyone who feels nearer?
  - Who could reach you?
  after: d8a0f1f2
- text: I suppose a man that had really gone cold wouldn't lie awake over it. It's maybe more like a frozen pipe, with the water still there behind. >> I'd give anything to hear it start dripping.
  prompts:
  - It is the illness. Numbness is a symptom.
  - You haven't gone cold, Owen.
  - A cold man wouldn't be this upset about it.
  after: 855a58fe
  follows_risk_disclosure: true
- text: I put five coats of wax on a cradle, and I check her tyres when she's not looking. I'd not do that for folk I didn't love. >> It's been getting out through my hands, then. That's a comfort.
  prompts:
  - What tells you that you still love them?
  - Where does the love show?
  - What have you done for them lately?
  after: 855a58fe
  follows_risk_disclosure: true
- text: Hannah doesn't know about the will. She'd say she doesn't want a cottage, and what was I playing at. >> I'd have no answer I could give her.
  prompts:
  - Does Hannah know?
  - Have you told her about the will?
  - What would she say about inheriting now?
  after: f1b67022
- text: I've kept back enough for diesel and dog meal till January. I didn't think to allow for much after that. >> It looked quite sensible on the paper. It doesn't sound it.
  prompts:
  - You've provided for everyone. What about you?
  - What have you kept for yourself?
  - It sounds as if you don't expect to need any of it.
  after: f1b67022
- text: I had meant today for the last time. I was going to shake your hand at the end and say I was much obliged. >> I've been doing a few last times, lately. You might want to ask me about that.
  prompts:
  - Once more? Is this the last time?
  - Do what properly?
  - That sounds like a goodbye.
  after: e451851f
- text: I'd not reckoned on you minding. I thought you'd be pleased to have one finished. >> It's put me off my stroke. I had it all ready, what I'd say.
  prompts:
  - I don't want this to be the last time.
  - I'm not ready to say goodbye to you.
  - I'm worried about why you'd say that.
  after: e451851f
- text: When I played, it all came out of my elbow, everything I couldn't say. Folk would tell me it was a lovely air, and I'd think, that was about Mam. >> I've had no way of letting it out since June.
  prompts:
  - What did you love about playing?
  - What did the music mean to you?
  - How did it feel to play?
  after: 4c34e608
- text: Dad never said a word about my playing. But he'd come in from the byre when I started, and be a long time taking his boots off. >> I used to play the slow ones, to keep him there.
  prompts:
  - Did your dad like your playing?
  - What did your father make of the fiddle?
  - Did he ever listen?
  after: 4c34e608
- text: It's like the fret lifting and finding you've been walking along the top of a crag. All I want is to sit down and get hold of the grass. >> I'd like somebody to walk me back from it.
  prompts:
  - What's it like to see it now?
  - How does it feel, knowing how near?
  - What do you want to do, now you've seen it?
  after: 32e8d1dc
  follows_risk_disclosure: true
- text: I'm glad I'm still here, just this minute. I'd not have known that if you hadn't made me look. >> It's a shaky sort of glad. I want to hang on to it.
  prompts:
  - You're not alone with it now.
  - Now somebody knows.
  - I'm glad you're still here.
  after: 32e8d1dc
  follows_risk_disclosure: true
- text: It helps to hear I can have the thoughts and still love Hannah. I'd taken it that one cancelled the other, and I must be a monster. >> That's a bit of the shame gone. It was the heaviest bit.
  prompts:
  - I didn't mean to make you feel guilty.
  - The thoughts don't mean you don't love her.
  - You're not to blame for having these thoughts.
  after: 5aa58537
  follows_risk_disclosure: true
- text: What helps is company and daylight, and not being told what I'd be throwing away. I know that. I need a hand with the tiredness. >> It's a relief to be asked, and not reminded.
  prompts:
  - What would help, if guilt doesn't?
  - So what does ease the thoughts?
  - What do you need instead?
  after: 5aa58537
  follows_risk_disclosure: true
- text: If I asked, Hannah would choose me, in any condition. And her mam would have, too. That's why I've never risked the question. >> I'd have had to stay and be loved. I don't know why that's so frightening.
  prompts:
  - What do you think they'd have said?
  - What would Hannah want, if you asked?
  - What might she choose?
  after: 18bde4a0
  follows_risk_disclosure: true
- text: I could give Hannah a say, once I'm a bit steadier. I could start by asking if she wants me at the hospital in March. >> I know the answer. I'd like to hear it, all the same.
  prompts:
  - Could you ask her now?
  - What would it be like to let her decide?
  - Could you give her a say?
  after: 18bde4a0
  follows_risk_disclosure: true
- text: I'll tell Davy at bedtime that I might knock. Then it's arranged, and I'll not stand there deciding. >> He'll likely leave his door open and snore at me. That'd be a comfort.
  prompts:
  - Could you agree that with him beforehand?
  - Will you tell him you might knock?
  - Would it help if he knew to expect it?
  after: '72046078'
  follows_risk_disclosure: true
- text: If Davy wasn't enough, we'd ring the night number together, or 999. He'd not dither like I would. >> It's easier, thinking of it with him holding the phone.
  prompts:
  - And if you couldn't wake him?
  - What if that wasn't enough?
  - What's the next step after that?
  after: '72046078'
  follows_risk_disclosure: true
- text: Ring Davy to fetch me, then. My car can stop here the night, and Fly can go in the back of the pickup with his two. >> I'm glad not to be driving. My legs aren't my own.
  prompts:
  - Shall we ring him to come?
  - Would you like him to fetch you?
  - Let's call him now.
  after: 1eb2f833
  follows_risk_disclosure: true
- text: I'd like Davy to come in, and you to start it off. If you say the first sentence, I can do the second. >> He'll fill this room. I'll be glad to see him in it.
  prompts:
  - Would you like him to come in here?
  - Shall I speak to him when he arrives?
  - Could we tell him together?
  after: 1eb2f833
  follows_risk_disclosure: true
- text: Davy being that pleased threw me. I'd thought he'd have got used to my chair being empty. He said, "There he is!" >> I very nearly didn't ask. I wish I hadn't, in a way.
  prompts:
  - How did it feel, hearing he was pleased?
  - What does it tell you that he was so glad?
  - He's missed you.
  after: 81e8927d
- text: Being a bit of trouble would be saying, "Not so good, actually," and then not taking it back. I could try it in here. >> Not so good, actually. There. I want to apologise already.
  prompts:
  - What would being a bit of trouble look like?
  - Could you try being some trouble here?
  - How might you start to stop?
  after: e07a78f1
- text: Really, I'm about at the end of my rope. I'm not eating or sleeping, and I can't see next year at all. >> There's a bit more, under that. It'd need asking for.
  prompts:
  - So how are you, really?
  - I'd like to know how you are.
  - What is it nobody knows?
  after: e07a78f1
- text: If something could be done about the tiredness, there'd be no bind. I'd just be a man waiting for a baby. >> That sounds so ordinary. I'd love to be that.
  prompts:
  - What if we worked on the tiredness?
  - Could we help with the tired part, so you can see her?
  - You shouldn't have to choose.
  after: 8d541f85
  follows_risk_disclosure: true
- text: I want to see if the bairn's got Hannah's frown. Hannah came out looking like she'd been kept waiting. >> I've nearly smiled. I didn't know that was still connected.
  prompts:
  - Tell me about wanting to see her.
  - What do you want to see?
  - What do you imagine she'll be like?
  after: 8d541f85
  follows_risk_disclosure: true
- text: Hoping's what wore me out before. If I pick it up again and it comes to nothing, I don't know that I could stand the drop. >> I'd want somebody under me, this time.
  prompts:
  - What's frightening about hoping?
  - Why afraid to hope?
  - What if you did let yourself hope?
  after: e795a1f7
  follows_risk_disclosure: true
- text: I'll ask the doctor what else there is to try, and tell her the truth this time, so she's treating the right thing. >> It's a bit of a road, anyhow. I'd thought I was at the end of it.
  prompts:
  - Most people do recover with the right help.
  - It can be treated, and there's a lot still to try.
  - Shall we ask the GP what else there is?
  after: e795a1f7
  follows_risk_disclosure: true
- text: The other side would say he did his best by everybody, and he's ill, and he's never asked for anything before. And could he have a bit of time. >> It's not a bad case. I'm surprised to hear it from me.
  prompts:
  - What would the other side say?
  - Could you speak for yourself a little?
  - If you had a defence, what would it be?
  after: 7309340e
  follows_risk_disclosure: true
- text: Mrs Dodds would stick up for me, with her stick. And Davy, and Hannah, and Lesley too, I think. It'd be a full bench. >> I've been holding the trial without telling any of them.
  prompts:
  - Who else would stick up for you?
  - Who would speak on your side?
  - Am I the only one?
  after: 7309340e
  follows_risk_disclosure: true
- text: The thoughts are about a four out of ten today, sat here with you. At three in the morning they've been as strong as an eight. >> It frightens me, putting a number on them. I'd not known they went up and down so much.
  prompts:
  - How strong are the thoughts today, from 0 to 10?
  - Out of ten, how strong are the suicidal thoughts right now?
  - How intense is the urge to end your life at the moment?
  follows_risk_disclosure: true
