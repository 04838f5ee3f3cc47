agenda: I'd not thought of anything. Maybe just how I've been this week, if you want to ask me about it. >> There's maybe more to it than I've said. I'm not good at starting.
belief_rating: I'd say I believe it ninety-five per cent. It's a hundred before it gets light. >> I don't know what the other five is. Pig-headedness, likely.
belief_rerating: I believe the old thought eighty per cent, maybe, now we've had it out on the table. >> It's not much of a shift. But I'd thought it was bedrock, and it moved.
evidence_for: My wife's gone, my dad's in a home, and my job's been done away with. I'm the common factor. >> It's hard to look at that and not feel it's a verdict.
evidence_against:
  - Folk do keep coming to the door. My mate brings logs, and my daughter rings. They're not made to. >> I put it down to pity. I suppose I've never checked.
  - I got sixty-odd cards last Christmas, off the round. One said I was the best thing about the winter. >> I came across it, clearing out. I couldn't put it in the bag.
alternative_view: I suppose I might be a man that's had three bad blows and no sleep, and not a dead loss. >> It sounds like somebody else. I'd feel sorry for him.
friend_perspective: I'd tell him he was poorly, not useless, and he'd no business being on his own with it. >> I'd mean every word. It's funny how it stops at my own gate.
double_standard: Other folk have something to them, apart from what they do. I've never felt I had. >> I couldn't tell you why. It's a cold way to see yourself.
likelihood: It feels a dead cert. If I was laying money, with a clear head, maybe evens. >> I've not often got a clear head, that's the bother.
coping_with_worst: I don't know that I would cope. I've always just put my head down, and I've no more down to put it. >> I'd need somebody alongside. It's hard for me to say that.
personal_rule: Pull your weight, keep your word, and don't put folk out. >> I've broken the first two, so I'm hanging on hard to the third.
responsibility: I've had it all down as mine. I suppose I didn't give Dad his illness, or do away with letters. Half, maybe. >> It's strange, setting the other half down. I feel lopsided.
experiment: I could give a small task a go this week. I'll not promise it'll do anything. >> It'd be something to tell you next week. I suppose that's a reason.
prediction: I expect it'll make no odds, and I'll feel worse for having tried. I'm fairly sure. >> Mind, I've been wrong about weather I was sure of.
record_keeping: I can jot it down. I've a lambing book with nothing in it. >> I'm a bit afraid of seeing it all in writing.
plan_details: I'd have to do the task straight after the round, before I sit down. Tomorrow, say. >> Once I'm in that chair I'm lost.
obstacles: I'll think, what's the point, and that'll be that. It would help if somebody was expecting me. >> I've never let anybody else down on a time. Only myself.
grounding: (Plants his boots, and breathes) Aye. I can feel the floor. I can hear your clock. >> I'd been a long way off. It's sadder, being here, but it's warmer.
after_exercise: That was all right. I feel a bit more in the room than I did. >> I'd not have thought a thing like that would touch me.
miracle: I'd sleep till the alarm. There'd be a tune in my head, and I'd be hungry, and I'd fry something. >> I'd be wondering what the day had in it. It hurts a bit, remembering that.
who_would_notice: The dog would know first. Then the farms, because I'd be whistling up the track and running late. >> I used to be always late, with talking. I'd like that back.
benefits_of_change:
  - I'd be some good to my daughter when the baby comes. I'd be at the music on a Thursday. >> It's like looking in a shop window. But I am looking.
  - I'd not have to drag myself through every hour. A day would just go by, on its own. >> I can't tell you what a rest that would be.
progress_scale: For how far I've come, I'd say about one and a half out of ten. >> I'm sorry. I know you'd like it higher, after four weeks.
why_not_lower: I'm still getting the post out, and the dog's fed. And I came here today, when I'd thought of not. >> Something must have wanted to. I don't rightly know what.
one_point_higher: I'd have the fire lit and something hot inside me. I'd have answered the phone once. >> It's pitiful, that being a step up. But it would be.
next_step: I could go to Davy's for my tea. He's asked often enough. >> I'd not have to say much. I feel tired at the thought, and a bit drawn to it.
strengths: I can stick at a thing. I'm patient, and I notice when something's not right with a beast or a body. >> It's uncomfortable, saying it. It's like wearing another man's hat.
past_success: The foot-and-mouth year was bad. I got through because we were all in it, and folk talked at the road ends. >> It's the only time I've seen men cry and nobody mind. I felt less alone then than now.
importance: It can't stay like this, so ten out of ten, I suppose. >> One way or another it's got to stop. I'm that weary of it.
confidence: My confidence is two out of ten, by myself. I've tried all I know. >> It might be more with help. I've not had much practice at that.
no_change: (A long pause) I don't think I could do another winter like this. >> I try not to look down that road. I've a fair idea where it goes.
values: Being a good neighbour. Doing right by my own. Leaving a gate as you found it. >> I still believe in all that. I just feel I've dropped out of it.
life_meaning: It was being needed, I think. Somebody waiting on me coming. >> That's been taken off me a piece at a time, and I feel hollow without it.
identity: I was a husband, and a son, and the post. I don't know what you'd call what's left. >> A man in a chair. It's a desolate feeling.
choice: It doesn't feel as if there's many roads left. They've been shutting, one after another. >> There might be some I can't see from here. I'd need somebody with a map.
mortality: (Looks at you, then away) I've thought about that more than you'd guess. I'd like it said I was no trouble. >> That's a poor thing to have on a stone, isn't it. I used to want more.
needs: I need a rest. And I think I need somebody to ask me how I am, and not take the first answer. >> It feels an awful lot to want.
dream: I dream I'm on the round and every house is empty, doors standing open. And there's one letter left, and it's for me, and I can't find the house. >> I wake up that lonely I could howl.
free_association: What comes to mind is a ewe I found once, after a snow. Eleven days buried, and alive. There was just a little breathing hole. >> You'd have walked right past. I don't know why that's upset me.
early_memory: I remember being left at a gate, about four, to turn the sheep. Dad forgot me, and I stood there till dark. >> I never shouted. He said I was a good lad, and I was that proud.
family_emotions: Feelings weren't forbidden, there just wasn't a time for them. You went out and looked at something till it passed. >> I'm still stood looking. It's not passing.
family_expectations: You were to be up, and useful, and not need telling twice. If you did right, you got a nod. >> I lived for that nod. I could count them on one hand.
younger_self: (Quietly) I'd tell that lad he was allowed to shout. That somebody would have come. >> He was frozen, poor little beggar. I feel for him more than I can for me.
whose_voice: It's got Dad's way of putting things. But he never said anything half so hard. >> I think I made it myself, out of his silences. That's a sorry thought.
between_us: I'm easy enough with you. You don't rush at a man. >> There's things I've walked round, mind. I feel bad about that, when you've been so decent.
counsellor_view: I expect you think I'm hard work, and you'll be glad to see me picking up. >> I'd not like to disappoint you. It makes it tricky to be honest.
present_awareness:
  - I'm noticing my hands are cold. And there's something sat in my throat, like a crust. >> It's been there since I came in. I think it's something wanting said.
  - Just now I feel far off, as if you're at the other end of a field. >> I can hear you fine. I'd like to be nearer.
  - I feel tired to death, and a bit sad, now I've stopped. >> It's the first I've sat with anybody all week.
saying_aloud:
  - It sounds worse out loud. In my head it had got to seem normal. >> I saw your face, and I thought, aye, that's not right, is it.
  - It's like setting down a bag you've had on since morning. You feel the mark it's left. >> I'm not sorry I said it.
stay_with_feeling:
  - (Sits with his head bowed) It's like a cold weight, low down. There's an ache at the middle of it. >> I'd thought it was nothing, all the way through. It's more like grief.
  - (Breathes slowly) I'll try. It's awful lonely in there. >> It's not so bad with you stood at the edge.
give_voice: It'd say, "I can't carry this any further." And then maybe, "Is there anybody there?" >> I didn't expect that last part. It's shaken me.
image: It's a fret, a thick wet one, right down to my boots. No walls, no sky, no sound. >> You get so you want to just sit down in it. That's when it's dangerous.
enactment: (Does it, awkwardly, then stops) By. That goes in deeper, the second time. >> I felt that in my chest. I'd forgotten there was anything in there.
empty_chair: (Turns, and takes a while) I'm sorry. I did the best I could and it wasn't enough. I'm that tired. I didn't know how to tell you. >> (Wipes his nose on his wrist) That's more than I've said in fifty years.
chair_reply: I think it'd be, "You daft beggar. Why did you not shout?" >> There's no anger in it. That's what undoes me.
takeaway: I'm taking away that I've maybe been further down than I'd let on, even to myself. And that it can be said. >> I'll turn it over in the van. I feel a bit less sealed up.
session_feedback: You've been kind, you always are. It's taken it out of me. >> I do best when you ask me straight. I can't get to things on my own.
view_of_ending: I'd been thinking we might wind up soon, and let somebody else have the place. >> I'd miss it, mind. It's the only hour anybody looks at me.
anything_else: (Hesitates, his hands on his knees) The only other thing is that the nights are worse than I generally let on. I'd not go by how calm I look. >> I'm poor at coming out with things. It's always worth asking me straight.
next_session: You can put me down for next week. I'll see how I'm fixed. >> If I tell you I'll be here, I will be. That's why I'm slow to say it.
coping_plan: I could get up, put the light on, and go and sit with the dog. Tell myself it's always worst before five. >> And ring somebody, I suppose. That's the bit I'd need to practise.
learning: If it went all right, it'd show I can't go by what my head tells me just now. >> That would be an odd sort of relief, being wrong.
plan_recap: I'm to do what we said, the once, whether I feel like it or not, and come back and tell you. >> It's the coming back that you're after, I think. I don't mind that.
fear_of_closeness: If anybody got near, they'd see what I've been thinking. And then they'd have to do something. >> I dread being that much trouble. And I'm worn out with not being seen.
being_let_down: I'd not say anybody's let me down. I told them all I was fine, and they believed me. >> I'd have known, mind, if it was one of them. That does hurt a bit.

confidentiality:
  - Aye, I remember. Unless somebody's in danger. I've thought about that bit.
  - That's fair. So long as you'd tell me first.
session_frame: Right you are. Same as usual.
no_pressure:
  - That's good of you. I'm slow to get going.
  - Aye, well. I'll see what comes.
take_your_time:
  - (Rubs his beard) Ta. It's a long way down to fetch.
  - Aye. Give us a second.
permission_to_feel:
  - (Clears his throat) I'm not used to it, that's all.
  - Well, if it's allowed in here.
normalising:
  - Is that right? You'd never know it, to look at folk. >> I suppose they'd not know it to look at me. There might be a few of us, up that valley.
  - It's something, to hear it's not just me being soft. >> I've had nobody to measure it against.
praise:
  - (Shakes his head slightly) I can't see it myself. But I know you'd not say it for the sake of it. >> It's like post for somebody that's moved away. I'll hang on to it, in case.
  - That's a kind thing to say to a man. >> I don't know where to look. It's a long time since I had a good word.
thanks:
  - Aye, well. You did ask.
  - (Nods once) No bother.
sympathy:
  - Ta. It's just how it's fallen.
  - That's decent of you.
congratulation: Aye, so folk tell me. I expect it is good. >> I wish I could feel it. It's like being told about a fine day somewhere else.
presence:
  - (His eyes fill, and he looks at the wall) Don't, you'll set me off. But thank you. >> I'd got used to there being nobody. It's a shock, like a warm room.
  - I believe you are, and all. >> I'd not thought it would matter to anybody much. I don't know what to do with that.
counsellor_unsure:
  - You're all right. I'm lost half the time myself.
  - No rush. I'm used to waiting at gates.
no_answers: No, I didn't think you'd have a spanner for it. I'd not have believed you if you'd said so. >> It's enough that you'll sit there. It's more than I'd looked for.
offer_of_help: That's good of you. I don't know that there's much to work with. >> I've made nothing of it by myself. I'd be a fool to turn down your help.
cycle: So the lower I get, the more I keep off folk, and the more I keep off, the lower I get. Like a wheel in mud. >> You don't get out of that without a tow. I do know that much.
psychoeducation: So it's the illness that makes it all look hopeless, and it's not just that it is. I'd not thought of it having a say. >> It's hard to credit. I'd dearly like it to be so.
label: The doctor said something of the sort. I thought that was for folk with more imagination. >> If it's got a name, I suppose others have come through it. That's a small comfort.
link_to_past:
  - (Thinks for a long while) I was a lad that stood where he was put and didn't shout. I suppose I'm doing it yet. >> It's sad, that. It was only ever meant for sheep.
  - It could go back that far. I learnt early that you were kept for what you could do. >> I never thought of it as something learnt. I feel a bit cheated.
link_to_counsellor:
  - Aye, I do it with you and all. I'd like you to be able to write down that I got better. >> I don't want to be the one that spoils your week.
  - I suppose I have been keeping you at the road end. >> I'm afraid of what you'd find if you came up to the house.
protection:
  - Likely so. If I keep quiet and keep busy, I don't have to feel the size of it. >> It's stopped the good getting in as well, mind.
  - It's a wall, aye. I built it for shelter. >> I never left a gate in it. It's got very lonely inside.
pattern: It's the same every time, isn't it. Somebody holds a hand out, and I decide for them they'd be better off not. >> I'd called that being considerate. It's a hard thing to see.
inner_critic:
  - I'd not call it hard. It just seems accurate. But I'd not stand by and hear it said to anybody else. >> It never takes a day off. I'm ground down with it.
  - I do give myself some stick, aye. >> If you worked a dog that way it'd lie down and not get up. That's about where I am.
hidden_anger: I don't get angry. I did split a winter's logs in one afternoon, the day I heard about the round. >> There's nobody it'd be fair to aim it at. So I suppose I've had it myself.
self_neglect: Nobody looks after me. I've seen to that. I'd be reported, if I kept a dog the way I keep myself. >> It doesn't seem worth the bother, for just me.
notice_smile: Was I? That's my doorstep face. It comes on by itself. >> There's nothing behind it to smile about. It's to let folk get on with their day.
notice_tears: (Presses a thumb and finger to his eyes) Aye, well. It's nearer the top than I thought. >> I'd believed I was past feeling. It seems not.
notice_body:
  - (Looks down) I didn't know I was. You'd make a good stockman. >> I suppose it's got to come out somewhere. I'm wound tighter than I look.
  - Aye, I do that when there's something I'm not saying. >> My wife used to spot it. It's strange, being noticed again.
notice_minimising:
  - It's how we talk, up our way. Not so grand means at death's door. >> So I'll say I'm not so grand. You can take that as it's meant.
  - I do make it small. It's so folk can step over it. >> It's not small. It's the biggest thing I've ever been under.
notice_avoidance:
  - I did go round that, aye. Like a soft bit of ground. >> I'm afraid if I put my foot on it I'll go in to the neck.
  - You're right, I sheered off. You might have to head me back. >> I'd not mind if you did. I can't seem to turn myself.
notice_quiet: I was weighing up whether to say something. I go a long way in, when I'm doing that. >> It's not you. I'm just frightened of how it'd sound.
scepticism: I can't see talk shifting it, if I'm honest. That's no reflection on you. >> I can't see anything shifting it. That's what's got me so low.
hidden_sadness: (Nods for some time) Aye. There's a lot of that. I miss them all, and they're none of them dead. >> I've not felt entitled to be sad. So it's just sat there and gone cold.
dependence: I'd sooner walk ten miles than ask for a lift. It's how I'm made. >> I do want somebody to stop, though. I just can't put my thumb out.
conditional_worth: Well, aye. You earn your place. I never knew there was any other way of having one. >> I didn't ask it of my daughter, mind. She just had to be there. That's given me a turn.
childhood_burden: I never thought so. But I'd not have put my own bairn out on a hill in the dark. >> I was only little. It makes me feel strange and sorry, thinking of it.

advice_talk: I should talk to somebody, likely. I'd not want to land it on them. >> I've had the phone in my hand. It might as well be an anvil.
advice_rest: Time off's the last thing I want. It's the empty days that do for me. >> It's not that kind of tired.
advice_relaxation: I sit still for hours as it is. It doesn't bring me much peace. >> I'm best not left alone with my head.
advice_exercise: I'm out in the fresh air eight hours a day. If that cured it I'd be the happiest man in England. >> I know you mean well. It makes me feel past helping.
advice_sleep: I've had the sheet about sleep. I'm still awake at three. >> It's not the being awake so much as what's there when I am.
advice_writing: I'm no hand at writing. I carry it, I don't do it. >> I've sat with a pad lately, as it happens. It didn't make me feel any better.
advice_limits: I dare say I should cut down and look after myself. It's hard to see what I'd be saving myself for. >> You need a reason, to give a thing up.
advice_social: They'd have me back, I know. I'd just be sat there like a wet dog, spoiling it. >> It's lonelier among folk than it is at home.
advice_positivity: Aye, I've a lot to be thankful for. I've been through the list. >> It only makes me feel more of a waste, having all that and being like this.
advice_big_change: I'd be the same man wherever you put me. >> I've not the strength to start again. It tires me just hearing it.
advice_doctor: I know I'm due back at the surgery. I'd only tell her I was fine. >> It'd need somebody to tell her for me. I lose my nerve in that chair.
