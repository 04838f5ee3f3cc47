agenda: What I want out of today is how to catch the temper before it goes off. >> I'd feel better leaving with one thing I can actually use.
belief_rating: In the moment I believe it a hundred per cent. Sitting here with a clear head, eighty. >> I don't do things by halves. It's a bit alarming, how sure I get.
belief_rerating: I'd say I believe it sixty-five per cent now. There's some movement in it. >> Once a thing's got a wobble you can usually work it loose. That cheers me slightly.
evidence_for: I've a wife on the point of putting me out, a nervous child and an apprentice that can't look at me. >> That's three independent witnesses. It's damning.
evidence_against:
  - I've had six weeks without shouting in the house. And the same men have stuck with me for years. >> I never give myself that. It feels like boasting.
  - I sat up three nights with my mother at the end, and never a cross word. >> So there's patience in there somewhere. I'd forgotten, and it's good to mind it.
alternative_view: Maybe I'm a man under a lot of strain with one bad way of showing it. >> That's a repair, not a rip-out. I'd be relieved if that's all it was.
friend_perspective: I'd tell him it's not on, and then I'd buy him a pint and ask what's wrong. >> I'd manage both. With myself it's only ever the first, and it's wearing.
double_standard: I'm harder on myself because I'm the one in charge. If I go easy on me, who's checking the work? >> I'm scared that letting up would be letting myself off.
likelihood: The very worst, if I'm sensible, maybe one in three. Less if I keep at this. >> You'd not get on a plane at those odds. It keeps me tense.
coping_with_worst: I'd get a room somewhere near, keep working, and keep turning up for the kids till they believed me. >> It would be hellish. But I notice I've an answer, and that steadies me.
personal_rule: My rule's get it right first time and never let them see you stuck. >> It's made me a good tradesman. It's a hard rule to be married to.
responsibility: The shouting's all mine, I'll not share that out. The pressure behind it, maybe half belongs to a man that won't pay his bills. >> It helps to split the two. I'd been feeling guilty for the lot.
experiment: Aye, I'll give that a go. One week, and if it's rubbish I'll tell you. >> I'm happier with a job to do than a thing to ponder.
prediction: I reckon I'll feel like a haddie, and I'll be just as angry, only outside. >> I'd be pleased to be wrong, for once.
record_keeping: I'll not keep a diary. I'll put it in the back of my measuring book, time and a number out of ten. >> If I call it a site record I can just about stand it.
plan_details: Tomorrow, coming home. I'll stop at the lay-by before our street for five minutes and eat something. >> That's the danger hour. I'd feel better with a plan for it.
obstacles: What'll get in the way is being rushed. If I'm behind, I'll tell myself I've no time for this carry-on. >> And that's the very day I'll need it. It's annoying, knowing yourself.
grounding: (Breathes out, eyes open) Right. My teeth have come apart. I didn't know they were together. >> I feel a bit of a tube, but it's slowed something down.
after_exercise: I feel quieter. Like when somebody switches the extractor off. >> I was all set for it to be nonsense. I'm nearly disappointed.
miracle: I'd wake at seven with a loose jaw. There'd be a racket downstairs, and it would keep going when I walked in. >> Somebody would be cheeky to me. God, I'd love that.
who_would_notice: The dog would notice first, then Finn. He'd be climbing on me before I'd my boots off. >> Lorna would say nothing for a month, in case she jinxed it. I'd be happy to wait.
benefits_of_change:
  - I'd keep my family. And they'd tell me things, instead of deciding what I can cope with. >> I'd be in on it all again. I get a lump thinking about it.
  - I'd not be forever making up for something. I could just buy a round of rolls because I felt like it. >> It would be a rest, not owing everybody.
progress_scale: I'm at three and a half out of ten. I'd have said five on Monday. >> It's discouraging how far one bad day knocks it.
why_not_lower: I'm not lower because I've kept it out of the house for six weeks, and I've stopped saying it's everybody else. >> That second one cost me. I'm a wee bit proud of it.
one_point_higher: One point higher, I'd feel it coming, once, and say "give me a minute" and go outside. >> Just the once would do. I'd know it was possible.
next_step: I could eat at twelve, and say a proper sorry to the boy at work. >> One's easy and one's not. I'll feel better with them both done.
strengths: I graft, I'm honest about a job, and I go back and fix my mistakes for nothing. >> I suppose this is me going back to fix one. That's a less shameful way to see it.
past_success: I came off thirty a day when Erin was born. Told everybody, kept a pencil in my mouth for a year. >> I was murder, but I did it. It gives me a bit of heart.
importance: Sorting this is ten out of ten for importance. There's nothing else on the list. >> I know I don't always sound like it. That's nerves.
confidence: My confidence is four out of ten. I've promised before. >> I'm scared to say higher and be made a liar.
no_change: If nothing changes I'll be out of the house within the year, and the kids will be relieved. >> I can see it like a drawing. It makes my blood run cold.
values: What I care about is my family, and doing right by folk. Being somebody you can rely on. >> And they can't rely on what mood I'll be in. That's a sore contradiction.
life_meaning: Making things that'll still be working when I'm dead. And the four of us in the car, singing. >> I've had plenty of the first lately and none of the second. It feels hollow.
identity: Take away the firm and the temper, and I don't know. A quiet boy that liked making things. >> I've not seen him in a while. I'd be curious.
choice: I want to say I've no choice. But I've never done it to a customer, so somebody in there's choosing. >> That's the worst news I've had, and maybe the best.
mortality: I've about six more years of Erin in the house, and eleven of Finn. That's all the time there is to be remembered differently. >> That puts the wind up me.
needs: I need somebody to be straight with me without thinking I'm scum. >> And a night's sleep. I feel awkward even putting in the order.
dream: I keep dreaming I'm holding a wall unit up on my own, and I can't reach the screws, and the kids are playing underneath. >> I'm shouting at them to move and they think I'm angry. I wake up terrified.
free_association: Mince. A plate of mince sliding down woodchip wallpaper. >> I don't know why that's come up. It's made me feel a bit queasy.
early_memory: Standing in the lobby in my pyjamas, about five, holding my breath to hear what kind of voice was in the kitchen. >> The lino was freezing. I remember being very alert, and very small.
family_emotions: One person in our house had feelings and the rest of us had the weather. >> If you cried you were offered something to cry about. I learned to go numb.
family_expectations: Do it right, do it quietly, and don't cost anything. If you managed that, nothing was said. >> Nothing being said was the prize. I was always hungry for a bit more.
younger_self: (Looks at the floor) I'd tell him, away out and play, son, I'll listen for the door. >> He never got a night off. I feel heart sorry for him.
whose_voice: The voice in my head is my father's. I don't need a minute to think about it. >> It's even got his wee sniff at the end. I hate having it in me.
between_us: I've not made my mind up about you. I feel I'm being inspected, and I come in with my guard up. >> I'd like to be able to trust you. That's maybe why I'm so touchy.
counsellor_view: I think you've got me down as a bully, and you're being professional about it. >> It bothers me more than I'd like, what you think.
present_awareness:
  - My jaw's tight and my right leg wants to leave. >> I'm not angry, exactly. I'm on guard.
  - There's a weight on my chest, like a sheet of MDF. >> I think it might be sadness. It's not one I get a lot of practice at.
  - I'm just tired now. My hands have gone heavy. >> It's not unpleasant. It's like lousing time.
saying_aloud:
  - Saying it out loud's like hearing your own voicemail. You think, is that me? >> I feel a bit exposed, but the roof's still on.
  - Saying it out loud's worse and better. It's out where I can see the size of it. >> I'm relieved you didn't reach for your pen.
stay_with_feeling:
  - (Grips his knees) Right. It's hot, and it wants me on my feet. If I sit, it goes sort of shaky. >> I've never stayed for this part. It's more like fright.
  - (Silent, breathing hard) It's sinking down a bit. It's just sore now. >> So it does pass without me doing anything. That's news to me.
give_voice: It would say, "Back off, the lot of you. I can't hold any more." >> That's not really a threat, is it. It's more of a plea.
image: A pressure hose with a kink in it. All swelled up behind, and a wee dribble out the front. >> You know it's going to go, and you don't know where. It's nerve-racking.
enactment: (Does it again, slower) Huh. When I do it on purpose it feels like bracing for a skelp. >> I always took it for me being hard. That's unsettling.
empty_chair: (Glares at the chair, then drops his eyes) Talking to furniture. Right. I'm not angry at you. I don't know how to do this, and I'm scared I've left it too late. >> I'd no idea that was sitting there to be said. It's left me a bit shaky.
chair_reply: Probably, "Well, why could you not just say that?" >> And I've no answer. It makes me feel daft and a bit hopeful.
takeaway: I'm taking away that there's something comes before the shouting, and it's worth me looking at. >> It's not the gadget I came in for. I feel I've got hold of an end, though.
session_feedback: Better than last week. I feel like I've carried a worktop up three flights. >> I prefer it when you're straight with me. I can relax a bit then.
view_of_ending: I came in wanting it over in three. Now I'd be uneasy if you signed me off. >> I'd want some warning. I don't like things stopping with no notice.
anything_else: That'll do for one day. There's more, but it'll keep. >> I need to let this lot set first. I'm a bit wrung out.
next_session: Aye, same time. I'll tell the boys it's my shoulder again. >> I'll not say I look forward to it. I'd be sorry to miss it.
coping_plan: When my teeth clamp, I say "back in ten", and I walk to the end of the street. And I do come back. >> The coming back matters. I'd hate them to think it was a huff.
learning: If it works, it means I don't need to roar to be taken seriously. >> That's twenty years of wasted breath. I'd be sick and delighted.
plan_recap: Watch for the jaw, do what we said, mark it in the book, report back. >> I've had worse briefs off architects. I feel all right about it.
fear_of_closeness: If folk get close they see the joins. And then they've something on you. >> It's safer being a bit feared. It's just not very warm.
being_let_down: I've been let down by a man that shook my hand, and a few before him. I expect it now. >> I get in first, so it doesn't hurt. It does anyway.
confidentiality:
  - Right. So it stays here unless somebody's in danger, and you'd tell me. I can work with that.
  - That's clear enough. I'd rather know the terms.
session_frame: Fine. I like to know the size of the job.
no_pressure:
  - Good. I don't do well being pushed.
  - Right. I'll hold you to that.
take_your_time:
  - (Rubs his face) Aye. Two seconds.
  - I'm getting there.
permission_to_feel:
  - Aye, well. It's not how I was reared.
  - (Nods stiffly) If you say it's allowed.
normalising:
  - So I'm not a one-off. I don't want let off with it, mind. >> But it's a relief not to be a monster.
  - You'd never know other folk had it. Nobody mentions it at the merchant's. >> I've felt like the only one for a good while.
praise:
  - (Looks at the wall) Away you go. You don't get a medal for sweeping up your own mess. >> It's nice to hear, though. I've not had a good word in a while.
  - I never know what to do with that. Thanks, I suppose. >> It makes me more uncomfortable than a row would.
thanks:
  - Aye, well. You asked.
  - No bother. Well, some bother.
sympathy:
  - Ach. It's how it is. But ta.
  - (Nods) Good of you to say.
congratulation: Steady on. Don't hang out the flags yet. >> I get nervous when folk are pleased with me. It's further to drop.
presence:
  - (Clears his throat) Right. Well. Most folk find a reason to leave the room. >> It's a strange feeling, somebody staying put.
  - I appreciate that. I'll probably test it. >> I don't mean to. I just find it hard to believe.
counsellor_unsure:
  - At least you admit it. I prefer that to bluffing.
  - Take a minute. I've lost my pencil often enough.
no_answers: That's a great business model, that. No, I know. I'd just have argued with them anyway. >> It's frightening, though. I was hoping somebody knew.
offer_of_help: Right. A two-man lift, then. I can go along with that. >> I'm not used to having anybody on the other end. It's a bit of a relief.
cycle: So I hold it in, it blows, I feel like dirt, and that makes me hold it in harder. Round and round. >> It's a bad design. I feel better for seeing the drawing.
psychoeducation: So it's like a trip switch that's set too fine. It thinks there's a fault when there isn't. >> I can understand that. It's less shaming than just being a bad article.
label: I'm not keen on getting a sticker put on me. Next thing it's on a file somewhere. >> Call it what you like in your own head. It makes me nervous, being a type.
link_to_past:
  - (Long pause) I was hoping you'd not go there. But aye. It's the same feeling, only I've changed seats. >> It makes me sick to think it's lasted that long.
  - Maybe so. I'll not use it as an excuse, but I did learn it somewhere. >> It's sad, when you think what else I could have been learning.
link_to_counsellor:
  - Aye, I do it with you. I think you're about to find fault, so I get my retaliation in first. >> It's tiring, coming in here ready for a fight.
  - I suppose you're getting a wee sample of what they get. >> I'm embarrassed about that. You've not run, mind.
protection:
  - Could be. Nobody asks an angry man if he's coping. >> It keeps them at the far end of the room. I'm safe there, and fed up.
  - It's a hard hat, aye. I've had it on that long I sleep in it. >> I'd feel awful bare without it.
pattern: Work, home, in here. Something makes me feel wee, and I get big. >> It's the same fault in every room. That's daunting, but at least it's only the one.
inner_critic:
  - You think I'm hard on other folk, you should hear what I get. >> It never knocks off. I'm worn down with it.
  - I'd call it quality control. But aye, you'd be up at a tribunal for speaking to staff that way. >> I'm frightened what I'd be like unsupervised.
hidden_anger: Well spotted. It's not exactly hidden. Though the ones I'm really angry at never hear a cheep. >> It all goes to the wrong address, and I feel rotten about that.
self_neglect: I service the vans more often than I see to myself. >> It wouldn't occur to me. I'd feel I was skiving.
notice_smile: Was I grinning? That's just what my face does when it's near something sore. >> If I make it a funny story I don't have to feel it.
notice_tears: (Thumbs his eye roughly) It's sawdust. No, it's not. Just don't make a thing of it. >> I'm mortified. It's been sitting there for weeks.
notice_body:
  - (Looks down at himself) So I am. It's not aimed at you. >> I hate that I look threatening when I'm only nervous.
  - I didn't know I was doing that. It's like I'm always ready to lift something. >> No wonder I'm sore at night.
notice_minimising:
  - Aye, all right. I'm rounding it down. >> The real figure's hard to say. I'm ashamed of it.
  - I do that. It's not a wee thing, I know it's not. >> If I say it full size I'm scared it'll flatten me.
notice_avoidance:
  - Caught. I'm on safer ground with worktops. >> The other stuff, I don't know where the cables are. It makes me jumpy.
  - I did swerve that, aye. >> I felt it coming up and didn't fancy it.
notice_quiet: I'm keeping a lid on. When I go quiet it's me trying not to say the first thing. >> It's hard work, and it looks like a huff, which is annoying.
scepticism: I've my doubts, aye. I can't see how talking shifts something that fast and that strong. >> But I've nothing else in the van. I'm scared it won't work.
hidden_sadness: (Pause) Aye. There's a fair bit of that under the boards. >> Anger gets you up in the morning. I'm afraid the other thing would keep me in bed.
dependence: I'd carry a fridge up a close myself before I'd chap a door for a hand. >> Asking makes me feel about six. I can't abide it.
conditional_worth: You're as good as your last job. I've never known any other arrangement. >> It means you can never sit down. I'm weary of it.
childhood_burden: (Swallows) I never thought so. Then I look at the size of Finn, and his wee wrists. >> It was too much for a boy. It's strange to feel sorry about it now.
advice_talk: Just talk to them. Brilliant. If I could open my mouth and have the right thing come out, I'd not need you. >> I'm scared of what else comes out with it.
advice_rest: And who pays the wages while I'm lying on a beach? >> It gets my back up, that. It's advice for folk with salaries.
advice_relaxation: Deep breaths. I've been breathing for forty-one years. By the time I'd think of it, it's over. >> It makes me feel you've not grasped how quick it is.
advice_exercise: I carried two ton of units up a tenement yesterday. I'm not short of exercise. >> It's irritating, being told things off a poster.
advice_sleep: I'd love more sleep. Will you be phoning my brain at five to tell it? >> It's not for want of going to bed, and I'm fed up hearing it.
advice_writing: I do enough paperwork. I'm not sitting in the van with a feelings jotter. >> If the boys found it I'd have to emigrate.
advice_limits: Just walk away, just say no. It's always "just". >> If it was that simple, what does that make me for not doing it?
advice_social: I've no time to see my own children, never mind pals. >> And they'd ask how business is. I couldn't face it.
advice_positivity: Look on the bright side. My son's nervous of me. Which side's that? >> That kind of talk makes me feel you've not been listening.
advice_big_change: That's my life you're rearranging, on three hours' acquaintance. >> I came here to hold on to what I've got. It scares me, hearing that.
advice_doctor: Three weeks for a phone call, to be told to try counselling. >> I'm not keen on being passed along. It feels like getting rid of me.
