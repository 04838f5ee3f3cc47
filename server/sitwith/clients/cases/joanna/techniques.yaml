agenda: I suppose we'd better look at the diary, and at whether I propose to do anything about it. >> I'd like to think aloud without its being taken down as a promise.
belief_rating: In the evening I believe that thought ninety-five per cent. At this hour, perhaps seventy. >> It's disconcerting to hold a conviction that varies with the clock.
belief_rerating: I believe the old thought fifty-five per cent now, perhaps. It would no longer succeed beyond reasonable doubt. >> I feel slightly unmoored. I'd been leaning on it.
evidence_for: I've resolved to cut down several hundred times and haven't. That's the bulk of the prosecution's case. >> It's repetitive, but it's weighty. I feel pretty hopeless, hearing it.
evidence_against:
  - I managed nine days last January. And I kept an honest diary when I could perfectly well have cooked it. >> I tend to treat those as inadmissible. It's pleasant to have them in.
  - When I've something to do in the evening, I drink half as much without noticing. >> So it isn't a fixed quantity. That's mildly heartening.
alternative_view: Possibly I'm not depraved, but just somebody who found one thing that helped, and overused it. >> It's less dramatic. I feel I could have that woman to lunch.
friend_perspective: I'd tell her that she'd had a rotten few years and no wonder, and that I'd like her to be around for a long time. >> I shouldn't mention units at all. It makes me rather tearful.
double_standard: Other people have reasons. I've only ever allowed myself excuses. >> I suppose I think that I ought to know better. It's a lonely sort of conceit.
likelihood: If I go on as I am, I'd put real harm at better than evens. If I don't, quite low. >> I'd never let a client proceed on that. It's chilling.
coping_with_worst: I'd be very efficient, and make a folder. And I suppose that I'd finally have to tell people. >> It's odd, there's something almost restful in that part.
personal_rule: Never be a bore and never be a burden. And if one's done everything properly all day, one may have what one likes. >> It's a complete code. It just leaves me rather stranded.
responsibility: Nobody pours it but me. I might allow a fifth to heredity and a fifth to circumstances. >> That still leaves me the majority shareholder. It's daunting, but I do get a vote.
experiment: I could do that as a trial, on two evenings, with no admission of liability. >> Calling it an experiment helps. I feel much less like bolting.
prediction: I predict that I'll be restless and cross for an hour, and give in. Say seventy per cent. >> I'd quite enjoy proving myself wrong. I do like to win.
record_keeping: I can go on with the diary. I might add a column for what I was feeling, if it needn't be long. >> It's harder to pour with a pencil watching. I resent it, and it works.
plan_details: Tuesday and Thursday. Supper first, and a half bottle, bought on the way home, with nothing else cold. >> That's alarmingly specific. I feel as if I'd signed something.
obstacles: What could get in the way is a bad afternoon, and my own advocacy. I'll have a brilliant reason by six. >> I might write the rebuttal in the morning and leave it on the fridge. I'd feel a fool, but still.
grounding: (Closes her eyes, breathes like a singer) Oh. I'd forgotten that I had a lower half to my lungs. >> It's a little like the first sip. How very annoying.
after_exercise: Somewhat looser. I'd been all ready to be satirical. >> I feel as though I'd taken off a tight pair of shoes.
miracle: I'd wake at seven, all in one piece, with nothing to reconstruct. And I'd have something on that evening, and be driving. >> I shouldn't even be being good. It just wouldn't be on my mind, and that would be bliss.
who_would_notice: Denise, by five past nine. And Hattie, the first time that she rang late and got all of me. >> Neither would say a word. I'd know, though, and I'd be so pleased.
benefits_of_change:
  - If I drank less, I'd get the mornings back, and my memory. I could answer the telephone at any hour. >> I'd have nothing to hide. I feel quite light-headed at the idea.
  - If I drank less I'd read again, and sing. I might have a face with some bones in it. >> I seem to be making your case for you. It's rather stirring.
progress_scale: Three out of ten. I've got as far as reading the survey. >> It's further than I was a fortnight ago. I'm not sure that I'm grateful.
why_not_lower: Because I counted, and I told you the true number, and I came back. >> A part of me must be in earnest. I feel rather shy of her.
one_point_higher: There'd be some left in the bottle, a couple of nights a week, and I'd have gone to bed on purpose. >> It's hardly heroic. I'd be absurdly proud.
next_step: I could show the doctor the real diary, and ask how to cut down safely. >> That doesn't bind me to anything. I feel nervous, but not mutinous.
strengths: I'm thorough, I keep my word to other people, and I can sit out a very long negotiation. >> I've never thought of instructing myself. I'd be rather formidable.
past_success: I didn't touch a drop when I was pregnant, or for a year after, and I scarcely noticed. >> I had something I wanted more. It makes me wistful, and a bit hopeful.
importance: Changing matters seven out of ten. It's not lower because of my daughter, and because I'd like to see seventy. >> I'd meant to say five. I'm rather taken aback.
confidence: My confidence is three out of ten, for stopping altogether. Perhaps six, for halving it on weeknights. >> I hadn't noticed that those were different questions. The six feels almost solid.
no_change: In five years it'll be a bottle and a half, and I'll have retired early, for reasons nobody specifies. >> I can see it with horrible clarity. I don't want it.
values: What matters to me is my daughter. Being honest, and being someone who can be called on. >> I notice that the wine's in breach of all three. That's painful.
life_meaning: It used to be getting Hattie launched. Now there are moments, an old map, a chord coming right. >> I haven't found the next thing. I think I've been anaesthetising the vacancy.
identity: I'm the amusing one with the glass in her hand. I don't know who'd turn up instead. >> I'm afraid that she'd be a bit of a drip. I'd like to be wrong.
choice: It is my choice. I insist on that whenever anyone interferes, and forget it when I'm alone. >> Not deciding has been a decision, I suppose. That's uncomfortable.
mortality: I do probate now and then. It all comes down to a few boxes, and what people say in the car. >> I mind very much what Hattie says in the car.
needs: What I need is to be allowed to get there myself. And somebody to have supper with, now and again. >> I feel terribly bald, saying that. One's not supposed to have needs at my age.
dream: I dream that I'm showing people round my own house, and there's a room I'd forgotten, with water coming down the walls. I keep talking about the cornices. >> I wake up so anxious that they'll notice.
free_association: The noise of the bottle bank. That crash, one at a time, and how one tries to do it quietly. >> There's no discreet way. I feel hot just hearing it.
early_memory: Carrying a full glass across the drawing room, at about five years old, and everybody saying how steady I was. >> I nearly burst with importance. It seems a sad little triumph now.
family_emotions: Feelings were turned into anecdotes, or taken for a walk. >> If I was unhappy, I was told that I was overtired. I still feel that I probably am.
family_expectations: To be good company and no trouble. One sang for one's supper. >> Nobody was ever angry if I didn't. They just drifted off, and I dreaded that.
younger_self: (Softly) I'd like to give her breakfast, and ask her something, and remember the answer. >> She was such a game little thing. I feel dreadfully sorry for her.
whose_voice: The disapproving one is my mother's. The one that says "oh, go on" is my father's. >> They're still married, in my head. It's very wearing.
between_us: I like you, which is a nuisance. I keep trying to make you laugh so that you won't ask anything. >> I'm waiting for you to show your hand. I'd be relieved if there weren't one.
counsellor_view: I assume that you've written "in denial", and are waiting for me to catch up. >> I mind rather a lot. I'd like you to think well of me.
present_awareness:
  - I'm aware of sitting up very straight, and of composing my next sentence. >> Behind that I'm rather frightened, I think.
  - There's a tightness behind my eyes. And I've just wondered what time it is, in that particular way. >> So that's when it comes. Just as I start to feel sad.
  - I feel quiet. A bit shaky, like the first day up after flu. >> It isn't disagreeable. I'm not used to being so undefended.
saying_aloud:
  - Saying it aloud is like seeing it engrossed. It was only ever in draft before. >> I feel exposed, and somehow more solid.
  - It sounds both worse and more ordinary than it did in my head. >> I'm relieved that you haven't looked grave.
stay_with_feeling:
  - (Lowers her eyes) Very well. It's a sort of cold hollow. I badly want to say something clever. >> It's just sadness. It seems to have edges, which I hadn't expected.
  - (Sits without speaking) It comes up, and then it goes down a little, by itself. >> I don't usually give it the chance. I feel rather tender.
give_voice: It would say, "Come along, you've done enough, sit with me." >> It's got such a kind voice. That's why it's so hard.
image: A lit window, with a fire inside. And when one gets in, it's only a picture of a fire. >> I go in every night, all the same. It makes me feel so foolish and cold.
enactment: (Repeats it, without the smile) Oh. It's quite different with a straight face. >> It sounds like someone who means it. I'm a little shaken.
empty_chair: (Regards the chair) How very awkward. Well. I've not been honest with you, and I've missed you, and I don't know yet what I'm going to do. >> My voice went. How very unprofessional.
chair_reply: I think it would be, "I don't need you to promise. I just wanted you to say it." >> That's more merciful than I'd have drafted. It makes me ache.
takeaway: What I'm taking away is that I'm not really arguing with you, or the doctor. Both sides are mine. >> And that one of them sounded more tired than I'd realised. I feel rather thoughtful.
session_feedback: It's been less fun than last week, and I think I'm glad. >> When I'm not pushed, I seem to walk forward. It's most disconcerting.
view_of_ending: I'd pencilled in six sessions, to take me past the blood test. We've hardly begun. >> I'm good at completions. I tend to feel them about a year later.
anything_else: I think that's full disclosure, for today. >> There are always further enquiries. I'm too tired to raise them.
next_session: Yes, the same time, if you have it. Mornings are more truthful. >> I find that I want to come. I shan't examine that too closely.
coping_plan: I could eat something, and walk once round the block before I open the fridge. Twenty minutes' adjournment. >> I'm not refusing, only deferring. I feel I could bear that.
learning: If I managed it, I'd have to accept that I can. And then I'd have no excuse. >> That's nearly as frightening as failing. But I'd like to know.
plan_recap: I'm to try it as we agreed, keep the diary honestly, and not stop dead without seeing the doctor. >> And come back even if I've made a hash of it. That's the clause I'll find hard.
fear_of_closeness: Anyone who came close would be there in the evenings, and would see. >> And they might find me dull before that. I'm afraid on both counts.
being_let_down: People have tended to be charming and then not there. I don't make a fuss. >> I just quietly stop relying on them. It hurts less, and it goes on longer.
confidentiality:
  - Thank you. Those are much the same as my own exceptions. So long as nothing goes to the firm.
  - That's perfectly clear, and I'm obliged to you.
session_frame: That seems in order. I do like terms of business.
no_pressure:
  - Really? That rather takes the wind out of my sails.
  - Thank you. I can think better when nobody's pushing.
take_your_time:
  - (Nods) One moment, then.
  - Thank you. I'm just finding the place.
permission_to_feel:
  - It goes against all my training, but thank you.
  - (Breathes out) I'll take that as leave.
normalising:
  - I suppose there must be a lot of us, behind our nice front doors. >> I'm half comforted, and half put out not to be special.
  - It's a relief to be thought intelligible. >> I'd been regarding myself as simply perverse.
praise:
  - (Looks at her lap) Oh, don't. I can cope with anything but encouragement. >> It's gone in, though. I shall take it out and look at it later.
  - That's a charitable reading. I'll try to let it stand. >> I feel ridiculously pleased.
thanks:
  - Not at all. You made it possible.
  - Well, it seemed wasteful to come and not say.
sympathy:
  - That's good of you. One gets on.
  - (Briefly) Thank you. It was rather beastly.
congratulation: You're very kind, but I shouldn't order the champagne. For several reasons. >> Being congratulated makes me want to go and spoil it.
presence:
  - (Her face wavers) That's a dangerous thing to say to someone who lives alone. >> I'd forgotten what it's like. It's very warming.
  - Thank you. I do feel accompanied, oddly. >> I keep wanting to offer you something.
counsellor_unsure:
  - Please don't worry. I do go round the houses.
  - Take your time. I find it rather endearing.
no_answers: No. And if you had, I'd have picked holes in them. >> It's alarming to be left with it. It's also the first time I've felt that it was mine.
offer_of_help: I'd like that, so long as I'm not being signed up for anything. >> It's been a very solitary argument. I'd be glad of somebody to take the minutes.
cycle: So I drink because I feel wretched, and feel wretched because I drink. It's selling me the cure for itself. >> I'd report that to Trading Standards. I feel quite indignant.
psychoeducation: So a good deal of it is chemistry, and not my character. That's interesting. >> I feel slightly less wicked, and slightly more concerned.
label: I'd resist being put in a category. Once it's on the register, it's all anyone sees. >> I can discuss what I do. It's being told what I am that frightens me.
link_to_past:
  - (Pause) I'd always thought of those as separate titles. But they do adjoin. >> It's sad to think that I've been keeping the same hours all my life.
  - Yes, I suppose that I was shown how, very early and very charmingly. >> I feel disloyal, agreeing with you.
link_to_counsellor:
  - I'm doing it now, you mean. Being good value, so that you'll be sorry when the hour's up. >> I'm afraid you'd be bored otherwise. How humiliating.
  - I have rather cast you as the prosecution. It saves my having to do it. >> It's unsettling when you won't take the brief.
protection:
  - I expect it does keep something off. I've never stayed up to see what. >> I'm nervous of dismissing a guard without knowing what he's guarding.
  - Yes, it's a sort of hedge. Nobody can see in. >> It's grown so high that I get no light, and that's dismal.
pattern: I do seem to behave beautifully and then go home and mind. With everybody. >> It's depressing to be so consistent.
inner_critic:
  - I'm pretty savage at three in the morning. I'd assumed that it was doing some good. >> Being savage with myself has never once stopped me. It only makes me want a drink.
  - I suppose I shouldn't address a dog like that. >> I'm afraid that if I were kinder, I'd take advantage.
hidden_anger: I'm never angry, I'm merely disappointed in writing. But I do put the bottles in that bank with some force. >> There may be rather a lot of it. That alarms me.
self_neglect: I'd thought that the wine was looking after myself. It's how it's advertised. >> I can't think of anything else that I do for me. That's rather pitiful.
notice_smile: Yes, I do that. It's so that you'll know you needn't be concerned. >> It isn't in the least amusing, really. I'm quite unhappy.
notice_tears: (Touches her cheek, surprised) So I am. And at this hour of the day. >> They feel different, sober. They seem to be about something.
notice_body:
  - (Stills her hand) Was I? I expect it's looking for a stem to hold. >> I feel rather unequipped without one.
  - I hadn't realised that I was giving so much away. >> I go very upright when I'm frightened.
notice_minimising:
  - I do say "rather" a good deal. It's a kind of soda water. >> Neat, it's that I'm scared and I drink too much.
  - Yes, I'm drafting it down. It's a professional habit. >> The unamended version makes me feel ill.
notice_avoidance:
  - I did change the subject, and I thought so gracefully. >> I could feel it getting warm, and I lost my nerve.
  - Yes, that was a diversion. I've any number of them. >> I'm uneasy about where the main road goes.
notice_quiet: I'd run out of remarks. I was just sitting here, minding. >> It's an unfamiliar sensation in company. I feel rather shy.
scepticism: I do doubt whether talk can do it. Talking's what I'm best at, and look at me. >> I'm afraid that I'll simply outwit us both.
hidden_sadness: (Long pause) Yes. I think I've been sad for about three years, and calling it tired. >> It's a relief to have it correctly described.
dependence: I'd far rather depend on a bottle than a person. It can't think less of one. >> Asking for things makes me feel like a poor relation.
conditional_worth: I've always assumed that I was there on approval. So long as I'm useful or entertaining. >> I can't imagine being kept if I were neither. It's a tiring way to be loved.
childhood_burden: I thought it was a privilege, being so grown-up. It hadn't struck me as a job. >> I'd never have let Hattie do it at that age. That makes me very sad.
advice_talk: I could, in theory. But once it's said, it can't be unsaid, and I'd be watched at every wedding for life. >> The mere suggestion makes me want to deny everything.
advice_rest: Leisure is rather the problem. I'm perfectly safe at the office. >> The thought of a free week fills me with dread.
advice_relaxation: I've been given three scented candles and a book on breathing. They go very well with Sancerre. >> I feel a bit fobbed off, to be candid.
advice_exercise: I know, a brisk walk. I'd come back feeling that I'd earned a drink. >> Being told makes me want to lie down.
advice_sleep: I know all about sleep hygiene. I also know perfectly well what wakes me. >> It's irritating to be offered the small remedy for the large thing.
advice_writing: I draft all day. I'd only produce something very well phrased and untrue. >> I'm tired of my own prose.
advice_limits: Yes, alternate with water, smaller glass, two nights off. I've made all those rules, and I could show you the way round each. >> When you propose it I feel myself digging in, even though I agree.
advice_social: Join something. Yes. People do say that to the divorced. >> It makes me feel like a parcel that nobody's signed for.
advice_positivity: I do count my blessings. It's another thing that I do with a glass in my hand. >> It only makes me feel ungrateful as well.
advice_big_change: That's a great deal further than I've said I'd go. If those are the terms, I'd sooner stay as I am. >> Anything with "for ever" in it makes me panic.
advice_doctor: I'm seeing her in five weeks. I do know not to stop dead without asking her. >> Going sooner would mean giving her the real figure, and I'm ashamed to.
