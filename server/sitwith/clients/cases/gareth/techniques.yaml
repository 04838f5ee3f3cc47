agenda: Two items. Which job, and how I carry on after today. >> I've put the job first, because I'd sooner not think about the second.
belief_rating: I believe that thought eighty per cent. Ninety before it's light. >> I'd pass a batch on less. It feels very solid.
belief_rerating: I'd put my belief in the old thought at fifty-five per cent, now. >> That's a fair drop for one morning. I'd want to measure it again tomorrow, but I'm encouraged.
evidence_for: Seven months with no wage, and forty-one firms that didn't want me. >> It's hard not to take that as a valuation.
evidence_against:
  - Two places do want me. And my family's not treated me a penny different. >> I keep leaving that off the return. I don't know why.
  - My grandson thinks I'm the cleverest man living, and he's never seen a payslip. >> That gets me, that does.
alternative_view: I suppose it's the job that was made redundant. That's the legal wording. The post, not the man. >> I've read that out to people. I never thought of it applying.
friend_perspective: I'd tell him he's the same man he was in February, and he knows more than he thinks. And to please himself for once. >> I'd be quite short with him, out of fondness.
double_standard: I was in charge, see. You hold the gaffer to a tighter tolerance. >> Only I'm not the gaffer now. Nobody's told the tolerance.
likelihood: Actual ruin? Five per cent, if that. I've run it every way. >> It's not the odds that keep me up, it's the picture.
coping_with_worst: If I picked wrong, I'd give notice and look again. I've lost a job once and I'm still here. >> I'd not thought of that as a qualification. It steadies me.
personal_rule: My rule's always been, earn your keep, and don't sit down till it's done. >> It's served me well. There's nothing in it about what to do after.
responsibility: Head office, seventy. The price of steel, twenty. That leaves ten for me. >> I've been paying on the full hundred. That's a bit of a shock.
experiment: A trial run. Now you're talking. I'll do that. >> I feel better straight away, with something to go and do.
prediction: I expect I'll feel a fool, and guilty, and want to take it back. >> Seventy per cent. I'll be interested to see, mind.
record_keeping: You've come to the right man. I'll rule it up tonight. >> There'll be nobody to hand it in to. That's a bit of a pang.
plan_details: Tonight, after tea, before the quiz comes on. At the kitchen table. >> If it's not got a time on it, I'll be up the ladder again.
obstacles: What'll get in the way is I'll want one more opinion. Or I'll spot something that needs creosote. >> I know my own dodges by now. It's embarrassing how few there are.
grounding: (Hands on his knees, breathes out) There. That's dropped the revs a bit. >> I thought that was nonsense, the first time. I do it at the lights now.
after_exercise: Steadier. Like when a machine's been levelled. >> I don't know what you did, and I've given up asking.
miracle: I'd be making sandwiches at seven, two lots. I'd know where I was going, and be glad. There'd be oil under my nails. >> Well, there's no oil in a warehouse. I noticed that as I said it.
who_would_notice: Lynne. I'd be singing in the bathroom, and I'd leave the dishwasher be. >> She'd think she had the wrong house. I'd love to see it.
benefits_of_change:
  - I'd have something to tell at teatime. And I'd sleep. >> I'd feel like a member of the public again.
  - I could enjoy a day off, having had a day on. >> I'd take the little one to see the Transporter Bridge. That'd be grand.
progress_scale: Six, I'd say. I came in at two. >> That's a two hundred per cent improvement. I'm quietly pleased.
why_not_lower: I'm out every morning, I kept applying, and I've started talking to my wife. >> It's a decent list. I'd have praised another man for it.
one_point_higher: One point higher, I'd be making my own mind up about things, and not asking anyone if it was right. >> I can nearly feel what that'd be like.
next_step: Talk to Lynne tonight. Sleep on it. Ring them Thursday, so I'm a day early. >> That's a plan, that is. And I notice you didn't give it me.
strengths: I'm reliable. I'm calm when something's on fire. And I can bring a youngster on. >> It's the last one I'm proudest of, funnily enough.
past_success: When the river came in the press shop, I'd no procedure. I stood still a minute and then I knew what to do. >> We were running in nine days. I trusted myself then.
importance: Ten out of ten. It's the rest of my working life. >> And Lynne's had enough. I want it right for her.
confidence: My confidence is five out of ten, on my own. Seven, sat here. >> It's getting the other two out to the car that worries me.
no_change: If I dither past Friday I'll lose both, and be at that window by Christmas. >> That puts the wind up me more than either job.
values: What matters to me is doing a thing properly. Being straight with people. Looking after your own. >> There's nothing about money there, is there? That's surprised me.
life_meaning: What's made it worthwhile is seeing something go out of the door right, and somebody who couldn't do it last year doing it. >> I felt I was holding a corner up.
identity: I'm still finding out who I am. A husband, a grampy. A man who knows about metal. >> It's a shorter title. I'm getting a bit fonder of it.
choice: It's mine, isn't it? I keep trying to pass it up the line, and there's nobody above me. >> It's a draughty feeling. I suppose it's freedom.
mortality: My father died at sixty-eight. That'd give me eleven years. >> I'd not want to spend ten of them asleep in the daytime. That's sobering.
needs: I say I need telling. I think maybe I need someone to say it's allowed. >> It's a funny thing to want at my age, a note from the teacher.
dream: I'm at the works and the line's running lovely, and my pass won't open the door. I can see them all through the wire. >> Nobody's being unkind. They just can't hear me. I wake up bereft.
free_association: My father's sandwich tin. It stayed on top of the fridge for years. >> Nobody liked to move it. Mine's in the boot, and that's upset me now.
early_memory: Being lifted up to see the sky go red over Llanwern, and Mam saying, "That's your father doing that." >> I thought he did the sunsets. I was bursting with pride.
family_emotions: You had a cup of tea and it passed. If it was very bad, somebody went for a walk. >> I didn't know other families did it differently. I feel we missed out.
family_expectations: Get a trade, keep it, and never be on the dole. That was the whole of it. >> I managed it for so long. I still feel I've been sent home with a note.
younger_self: I'd tell him it's not catching, and it's not his to make up for. Go out and play, mun. >> Out in the rain with that paper bag, at eleven. Poor little dab.
whose_voice: It's the street I grew up in. All those women on the step, saying who was working and who wasn't. >> They're all dead now. I'm still going past them with my head down.
between_us: Comfortable. I've got used to you. You drive me up the wall, not answering, but I trust you. >> I'm sorry it's the last, if you want the truth.
counsellor_view: I expect you think, six weeks and he's still asking. And I think you know which one I want. >> I'd like you to think I'd been worth the bother.
present_awareness:
  - I'm aware of the clock. And I've got hold of this pen like a handrail. >> I don't want to waste any of it.
  - I'm a bit full in the chest, just now. It's not the heartburn. >> It's sadness, I believe. I can tell them apart now.
  - I'm quieter than when I came in. My foot's stopped going. >> It's nice, just sitting. I'd never have said that in September.
saying_aloud:
  - It's like getting a part out on the bench. You can see the size of it. >> It's never as big as it sounded, rattling about.
  - Bit of a shock, hearing it in my own voice. >> I can't very well say I don't know, now.
stay_with_feeling:
  - (Sets down the pen) Right. I'll not fix it. It's a sort of ache, low down, like missing somebody. >> It comes and it goes off again, if I leave it alone.
  - (Breathes through his nose) It's fright, mostly. With a bit of something eager in it. >> I'd have missed that, if I'd got up.
give_voice: It'd say, "Don't leave me stood here. Give me something to do." >> It sounds like a lad on his first morning. I feel quite sorry for it.
image: A flywheel, with the belt off. Great heavy thing, still going round, driving nothing. >> It only wants connecting to something. It needn't be big.
enactment: (Squares up, and does it) Well. That's a different thing from thinking it. >> It rang true. You can tell, like tapping a casting.
empty_chair: (Eyes the chair) Last day, so I'll humour you. I did my best. I don't know what I'm for now, and I've been too proud to say. >> Well, I'm damned. My hands are going.
chair_reply: I think it'd be, "Nobody asked you to be for anything, you silly beggar. Come and sit down." >> I'd give a lot to hear that.
takeaway: What I'm taking away is that I probably know my own mind, and I've been after a signature. And it's all right to be sorry when a thing ends. >> I'll put that on the page. It's better for being in my writing.
session_feedback: You've not answered my question, and I feel better. Same as every week. >> It's been a good job of work, all six. I mean that.
view_of_ending: I told you no problem, but I'm sorry to be finishing. It's been a fixed point. >> I've not had much luck with endings. I'd like to be here for this one.
anything_else: (Runs his pen down the page) That's everything I'd written down. >> There's always what I haven't written down. But that's the agenda.
next_session: Well, this is the last of the six, isn't it? If I'm stuck later on, I'll ask at the surgery. >> It's good to know there's a way back in. I'd like to try it on my own first.
coping_plan: On a bad morning it's boots on, sea wall, and tell Lynne when I get back. No decisions before it's light. >> I'll put it on a card, in the car. I feel safer with a card.
learning: If it went all right, it'd mean my judgement's not broken. It only had a knock. >> I'd be very glad to have it back.
plan_recap: Speak to Lynne, make my own mind up, ring by Friday. Keep up the walking. Shout if I'm sinking. >> Owner, G. Probert, all four. It's a bit daunting, that column.
fear_of_closeness: I'd be afraid of you seeing I'm not the solid article I've been making out. >> And then I'd have got fond of someone, just in time to lose them.
being_let_down: The firm let me down. I can say that now. I kept my side for thirty-nine years. >> I thought it was mutual. It's like finding you were never married.

confidentiality:
  - Same as you told me the first week. And that holds after I've gone, I take it. Good.
  - Understood. I've had to keep a few things under my hat myself.
session_frame: Right you are. Best crack on, then.
no_pressure:
  - Good of you. I'll ease off the pedal.
  - Fair enough. No targets.
take_your_time:
  - (Nods) Give me a second, now.
  - Aye. I'll get there now in a minute.
permission_to_feel:
  - (Feels for his handkerchief) So you keep telling me.
  - Well, it's the place for it, I suppose.
normalising:
  - Within normal limits, am I? That's good to know. >> You think you're the only one making a meal of it.
  - I dare say there's a lot of us about. You see them in B and Q, mid-morning. >> We don't speak. It's a comfort, though.
praise:
  - (Colours, and adjusts his glasses) Get away. Well. Thank you. >> I've not had an appraisal for a while. It's gone down very nicely.
  - That's handsome of you. I'll not argue, seeing it's the last day. >> I might write it in the back of the book.
thanks:
  - No, thank you for putting up with it.
  - You're welcome, I'm sure.
sympathy:
  - Aye, well. That's decent of you.
  - It's been a year, I'll say that.
congratulation: Thank you. Two offers, at my age. I ought to be dancing. >> I was pleased for about as long as it took the kettle to boil.
presence:
  - (Nods several times) I know you are. I've felt that, all along. >> It's made more difference than any advice, though I hate to admit it.
  - That's good of you. It's easier with two, like carrying a door. >> I'll miss having someone on the other end.
counsellor_unsure:
  - Well, that makes a pair of us.
  - No harm. Have a think, I'll wait.
no_answers: (Sighs, and caps his pen) No. I didn't really think you would. It was worth one last try. >> It's maddening, being left with it. But if you picked, I suppose it'd be your job I was going to.
offer_of_help: Go on, then. Two heads. I'll take that, if I can't have an answer. >> It's a relief just to spread it out in front of someone.
cycle: So the more I ask round, the less I trust myself, so the more I ask round. That's a fault feeding itself. >> I'd have spotted it in a machine. I'm a bit annoyed.
psychoeducation: That stands to reason. Take the load off sudden and the thing's bound to judder. >> I do like to know why. It makes me feel less of a crock.
label: Is that what they call it? Well, it's nice to have a part number. >> I don't know that I want it on my record, mind.
link_to_past:
  - (Slowly) It's my father, isn't it? It generally is, with you. And you're generally right. >> I've been running from that front room for forty-six years. No wonder my knees have gone.
  - Aye, it goes back. I was a very worried little boy. >> I thought I'd left him behind when I got the company car.
link_to_counsellor:
  - I have made you the gaffer, haven't I? Reporting in every Tuesday and asking for orders. >> And now you're closing down as well. That's a bit near the bone.
  - I suppose I do it here. If I keep you on the agenda, we don't get to the goodbye. >> I'm not looking forward to it.
protection:
  - Aye. So long as it's a problem, I can work on it. If it's a feeling, I've just got to have it. >> I know which I'm trained for.
  - The notebook's a bit of a shield, I'll grant you. >> I'd feel undressed without something on my knee.
pattern: The works, the kitchen, in here. I turn everything into a job, so I'll have one. >> That's neat, that is. It makes me a bit sad.
inner_critic:
  - I'm a worse boss to myself than I ever was to them. There'd have been a walkout. >> It's wearing, being on a final warning all the time.
  - I do give myself some stick. I thought it was keeping standards up. >> It's not improved output, I'll say that.
hidden_anger: Oh, it's there. I was so busy being professional, I never had my turn. >> I broke up a pallet in May with more force than it needed. I enjoyed that.
self_neglect: I got a hundred and thirty-nine people sorted with courses and references. I forgot there were a hundred and forty. >> Nobody's job, see, the manager. It was a bit lonely.
notice_smile: Aye, I make a joke of it. It's how we did bad news on the floor. >> It's not so funny, really. It hurts like hell.
notice_tears: (Takes off his glasses and wipes them) It's these lenses. No, it isn't. >> It's nearer the top today, with it being the last.
notice_body:
  - (Looks at his hands) Clicking the pen, was I? Lynne's hidden two. >> They don't know what to do with themselves, these. I'm on edge.
  - You don't miss much. I'm braced, I think, like before a lift. >> I've been like it since Wednesday.
notice_minimising:
  - Not so bad, I say, don't I? I'd say it with a leg off. >> It's been the worst year of my life. There.
  - It's habit. You never told head office the true figure. >> The true figure's pretty high.
notice_avoidance:
  - I've gone back to the practical, haven't I? It's like a bowl with a bias. >> The other stuff makes my voice go, that's why.
  - Aye, I went round that one. You've got to know my routes. >> I'm a bit afraid of it, with so little time.
notice_quiet: I was just thinking. I do that now, you've started me off. >> I was feeling a bit sorry about things, and not rushing to mend it.
scepticism: I'd no faith in it at all, to start. I still think you could give a man a hint. >> But something's shifted, and I can't put it down to anything else.
hidden_sadness: (Nods for some time) Under all the sums, I'm just sad about the works. >> I loved that place, and it's over. No job's going to alter that.
dependence: I'm the one people come to. Being on this side of the desk goes against the grain. >> I've leaned on you more than I meant. It's a bit frightening, standing up.
conditional_worth: That's it, I think. I've always felt I was on piece rates, even at home. >> I can't picture being kept on just for myself. I'd like to.
childhood_burden: I was man of the house at eleven, with the man still in it. I used to check the meter. >> It's no age. I look at Osian and it makes me want to howl.

advice_talk: (Writes it down) Have a word. Right. Only it's picking the moment, see. >> I've had it on a list since August. It's not the knowing I'm short of.
advice_rest: Seven months I've had my feet up. It's nearly finished me. >> It's rest I need a rest from.
advice_relaxation: Carys put one on my phone. A man telling me I'm a mountain. >> I kept wondering what he was on an hour.
advice_exercise: Five miles a day, I'm doing. Any more and I'll be in Chepstow. >> It helps, but the problem's always there when I get back.
advice_sleep: I'll make a note. I've tried the milky drink. >> It's thirty-nine years of earlies. You can't reason with it.
advice_writing: (Holds up the notebook) Pros and cons I've got. Nine pages. >> I was hoping for something that wasn't more of my own handwriting.
advice_limits: Aye, I should leave off. I've told myself in writing. >> It's what to do with my hands instead, that's the snag.
advice_social: Join something, yes. I've been given a lot of leaflets. >> I don't want to be kept occupied. I want to be needed, and it's different.
advice_positivity: One door closes, I know. I had that on four cards. >> You've never said it before. I'd liked that about you.
advice_big_change: (Pen stops) Right. That's your view, is it? Only there's a lot to be said the other way. >> Funny. I asked for it, and now I want to argue.
advice_doctor: I've only just been. I can go again, I suppose. >> She can't write me a prescription for which job.
