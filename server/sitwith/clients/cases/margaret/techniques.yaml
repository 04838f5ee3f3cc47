agenda: I think I should like to talk about Colin, and what it's like without him. Not the arrangements, this time. >> I may need keeping to it. I'm nervous, and I shall make for the paperwork.
belief_rating: In the night I believe the worst of myself entirely. At this time of day, say eighty-five per cent. >> It's disconcerting to find there's fifteen left over.
belief_rerating: I believe the old thought perhaps sixty-five per cent now, having looked at it again. >> It's like a drawer that's been eased. Still stiff, but I feel some give.
evidence_for: Well, it's six months and I'm worse than I was in May. I don't cook, and I hide from my friends. >> That isn't what I'd call a satisfactory report. I'm ashamed of it.
evidence_against:
  - I've got up every single morning. I did the probate without a solicitor, and I've learnt to check the oil. >> I don't generally count those. They felt like the least one could do.
  - The doctor said she'd be more worried if I weren't sad. And Colin never once found me wanting. >> He was a good judge. It steadies me to remember it.
alternative_view: It may be that I'm not doing it badly. It may just be as bad as this. >> That's oddly consoling. I could stop trying to get a better mark.
friend_perspective: I'd tell her she'd had a terrible blow and must expect to stagger. I'd make her an egg. >> I feel quite wistful about that egg.
double_standard: Other people are entitled to go to pieces. I've always thought of myself as staff. >> It sounds conceited, put like that. It only feels lonely.
likelihood: In cold blood, I suppose it's not very probable. One chance in ten. >> But the last unlikely thing happened, so I've lost my faith in odds.
coping_with_worst: I dare say I'd get up the next day and put the kettle on. The worst has been, after all, and I did. >> I forget that I've already survived something. It doesn't feel like an achievement.
personal_rule: Don't make a fuss, and don't be beholden. If you must be unhappy, do it tidily. >> It's served for everything else. I'm bewildered that it won't do for this.
responsibility: I've been putting it all down to me. If I were fair, there's his arteries, and plain bad luck. I might be a tenth. >> A tenth is still heavy. But I could lift it.
experiment: I'm prepared to try it once, provided it's nothing showy. >> I shall be apprehensive. But what I'm doing now can hardly be called a success.
prediction: I expect I shall get upset, and be unable to stop, and wish I'd left well alone. I'd put it at three chances in four. >> I have been wrong before. I should be thankful to be, this time.
record_keeping: I can certainly keep a record. I have a spare shorthand pad, and I'll rule some columns. >> It will be rather nice to have something to hand in.
plan_details: Wednesday afternoon would suit, at home, once the bins are in. I'll put it on the calendar. >> It'll be the only thing on there apart from you. That's a little sad.
obstacles: I shall discover that the oven needs cleaning. It would help to know you were going to ask me about it. >> I've never been able to bear not having done my homework.
grounding: (Lets her hands lie open, and breathes) There. I don't think I've been right to the bottom of a breath since April. >> It's quieter down there than I feared. Sad, but quiet.
after_exercise: That was less silly than I expected. I feel as if I'd been put down after being carried awkwardly. >> I'm a bit trembly. I don't think it's the bad sort.
miracle: If I can't have him back, then I'd wake and think of him and be glad first. I'd boil an egg, and eat it sitting down. >> I'd open the sitting-room curtains. It makes me ache to think of it.
who_would_notice: Pauline would spot it at once, because I'd let her past the porch. And my daughter would hear me grumbling again. >> I've been too polite to grumble. I should enjoy that.
benefits_of_change:
  - I'd have the rest of him back, all the good years, and not just the end. >> That's worth something. I feel a stirring at the thought.
  - I'd be a proper granny again, instead of a cardboard one. And I'd get up on the hills. >> I'd like the children to remember me as someone who was there.
progress_scale: For how far along I am, I should say three, out of your ten. >> Last week I'd have told you eight, so I'm either worse or more truthful.
why_not_lower: I'm washed and dressed, the birds are fed, and I've come back here of my own accord. >> I suppose that shows some sort of intention. I'm faintly encouraged.
one_point_higher: I'd cook one hot meal in the week, and say his name to somebody who knew him. >> Neither would kill me. I feel almost equal to it.
next_step: I could answer the door, the next time my friend Pauline calls, and not say I'm managing. >> I needn't say anything else. She'd do the rest, which is what alarms me.
strengths: I'm reliable, and I see things through. I can generally find something a bit comic, even now. >> Colin called it my ballast. I feel shy, repeating that.
past_success: When our son was in hospital with meningitis, at four, I got through by doing the next ten minutes. And Colin held my coat sleeve. >> I've still got the ten minutes. It's the sleeve I'm short of.
importance: Getting on better matters eight out of ten to me. I can't go through a whole winter like this. >> I keep back the other two because I'm afraid of leaving him behind.
confidence: My confidence is about four out of ten. I'm an old dog, and it's a very new trick. >> Though I did master the computer at fifty, and I was terrified of that.
no_change: If I go on as I am, I shall turn into my mother. Very clean, and nobody able to get near. >> She kept it up for fifty years. It chills me.
values: Keeping faith with people. Doing what you said you would. The family, of course. >> I've never gone in for anything grander. It hurts to have the chief person gone from it.
life_meaning: It was in the dailiness, I think. Having someone to bring things home to. >> The grandchildren give me a glimmer. Otherwise I'm still looking, and it's weary work.
identity: I've been Mrs Corfield in the office and Mags at home, and both posts have been abolished. >> I don't know who's left. It makes me feel rather giddy.
choice: I had no say in the main thing. I suppose I have some say in whether I open the door. >> It's a small department. But it's mine, and that's something.
mortality: I'm less afraid of dying than I was, since he's done it. But I'd be sorry to report that I spent my last twenty years on cupboards. >> He'd ask what I'd seen. I should like to have something to tell him.
needs: I think I need someone to sit there and not cheer me up. >> Just to let it be as bad as it is for a little while. It's a great rest.
dream: I dream that Colin's ahead of me on the hill, going at his ordinary pace, and I can't catch up because I'm carrying the box file. >> He isn't hurrying. I wake up so cross that I didn't put it down.
free_association: What comes to mind is a pair of bicycle clips, on a nail. They must have been my father's. >> I can't think where they've come from. They make me want to weep.
early_memory: I remember coming in from school and the curtains being drawn in the daytime. An aunt gave me a boiled sweet and said I was to be a help. >> I kept it in my cheek for hours. I was too frightened to crunch.
family_emotions: Feelings were like the lavatory. Everyone had to, but one shut the door and didn't refer to it. >> I used to go down to the coal house. It was a lonely arrangement.
family_expectations: I was expected to be no trouble. If I did well, nothing was said, and if I did badly, rather less. >> I became very good at reading the set of a back. It kept me anxious.
younger_self: (After a long moment) Someone should have taken that child on their lap and told her what had happened, and let her roar. >> She was only nine, with her socks coming down. I could cry for her.
whose_voice: The strict voice is my mother's. "That's quite enough of that, Margaret." I even get the sniff. >> I suppose it's what she said to herself. That makes me less afraid of it.
between_us: I find you restful. You don't put your head on one side. >> I'm not used to being on this side of the desk, so I feel a little undressed.
counsellor_view: I imagine you think I'm a starchy old thing, and that husbands do die, at our age. >> You've given me no cause. I'd just mind, if you did.
present_awareness:
  - I notice I've got hold of my wedding ring. And there's a tightness, just behind my brooch. >> It's been there so long I'd taken it for my vest.
  - Just at present I feel sad. Plain sad, with nothing to do about it. >> It's almost peaceful, having somebody else in the room for it.
  - I'm aware of being very weary, and of this chair holding me up. >> I don't believe I've leaned back in one for months.
saying_aloud:
  - It's odd to hear it in the room. It's been going round indoors for so long. >> It's smaller than I thought, and a good deal sadder.
  - I feel I've been indiscreet. And as though I'd undone a waistband. >> I shan't take it back, however.
stay_with_feeling:
  - (Sits without moving) Very well. It's like a swell, at sea. It lifts, and I think it'll go over my head. >> (Slowly) And it's gone down a little. I've always left before that part.
  - (Closes her eyes) It's just wanting him. It goes all the way down. >> It hurts very much. But he feels nearer than when I'm dusting.
give_voice: It would say, "Where are you?" That's all. Over and over, like a ewe. >> One hears them on the hill when the lambs are taken. I never could bear it.
image: It's a basin, filled right to the brim, that I have to carry everywhere without slopping. >> My arms are so tired. There never seems to be anywhere level to set it down.
enactment: (Does so, carefully, and stops) Oh. It's quite another thing when one means it. >> That went right through me. I generally keep moving, so that it can't.
empty_chair: (Looks at the chair for a long time) Well, Colin. You might have said. I've kept everything nice. I don't like it here without you, love, I don't like it at all. >> I could almost see his knees. My heart's going like anything.
chair_reply: He'd say, "I know, Mags. I didn't want to go. Now sit down, you've done enough." >> (Her chin trembles) That's just how he'd put it. So I have still got him.
takeaway: I shall take away that I talked about Colin, and was sad in front of someone, and the ceiling stayed up. >> I shall think about that at teatime. I feel a little less peculiar.
session_feedback: It's been harder than last week, and more use. I feel as if I'd been for a long walk. >> The best parts were when neither of us was talking.
view_of_ending: I shouldn't want to outstay my welcome. But I'd ask for some notice, when the time comes. >> I've had enough of things stopping without warning.
anything_else: I think that's sufficient for one day. It's more than I came intending to say. >> The rest will keep. It's not going anywhere, more's the pity.
next_session: I'll come next week, if you'll have me. The same time suits. >> I might bring a photograph. I'd like you to see who we're talking about.
coping_plan: I could sit down when it comes, instead of wiping something, and say, "This is missing Colin." And wait for it to go over. >> I'd feel less of a fugitive, at any rate.
learning: If it went all right, I suppose it would show that I can be upset and come out at the other end. >> I've never had that demonstrated. I'd be very relieved.
plan_recap: I'm to try the one small thing, as agreed, and notice how it takes me, and tell you next week. >> And if I don't manage it I'm to come anyway. I shall find that the harder part.
fear_of_closeness: If anyone came really close, I should go to pieces on them. And then I'd have got fond of somebody else who can die. >> I don't feel I could afford it twice.
being_let_down: One or two people I'd have counted on have never been near. And nobody told me the truth when I was nine. >> I say it doesn't matter. I find I've kept the names, so it must hurt.

confidentiality:
  - That's understood. I kept a good many confidences in the school office.
  - Thank you. So long as it doesn't go to my daughter, I'm content.
session_frame: That's quite clear. I do like an agenda.
no_pressure:
  - That's considerate. I'm more used to a form.
  - Then I'll go along as it comes.
take_your_time:
  - (Sits quietly a moment) You're very patient.
  - I'm obliged to you. It comes slowly.
permission_to_feel:
  - (Finds her hanky) Well. If you're sure.
  - It goes against my upbringing, but thank you.
normalising:
  - Do other people, really? I'd wondered whether I was going a bit soft in the head. >> Nobody tells you. I suppose they're all at home being marvellous.
  - I'm glad to know it's in the usual run of things. >> It doesn't make it smaller. But I feel less of an oddity.
praise:
  - (Straightens her cuff) That's good of you. I don't feel I've had much alternative. >> It's different, somehow, from someone who's heard a bit of the truth. I'm rather touched.
  - Well, I don't know about that. But I shan't contradict you. >> Colin used to say, "Just take it, Mags, it's free."
thanks:
  - Not at all. You're easy to tell.
  - (Inclines her head) It wanted saying.
sympathy:
  - Thank you. You said that as if you meant it.
  - (Quietly) That's kind. So am I.
congratulation: Well, it's a small thing. But I suppose it's something. >> My first thought is always to go home and tell Colin. So it's a bit of a mixed pleasure.
presence:
  - (Looks at you, then down) I can tell that you are. It's a long time since anyone just stayed. >> People generally have to get on. I feel it rather keenly, your not getting on.
  - That's a comfort. I hadn't expected it to be. >> It's like having someone in the next room again.
counsellor_unsure:
  - That's quite all right. Nobody knows what to say.
  - Don't fluster. I'm in no hurry.
no_answers: No. Well, there's only one thing I want, and you haven't got it in the cupboard. >> I prefer your saying so. I'm tired of people who have the answer.
offer_of_help: I should be glad of the company. I've not made much of a fist of it alone. >> It's a novelty, being the one who's helped. I feel a bit awkward.
cycle: So the more I keep it from people, the more alone I am, and the more there is to keep. Yes, I see. >> What an inefficient system. I'm quite dismayed.
psychoeducation: So it comes and goes, and there's no proper order. I'd been given a leaflet with five stages, and I couldn't find my place. >> It eases me to think I've not been doing it wrong.
label: I dare say that's the term for it. I'd thought of it as just missing my husband. >> I feel a bit filed, to be honest. But I know things have to be called something.
link_to_past:
  - (Slowly) It is the same. The drawn curtains, and being good. I've gone straight back to being nine. >> I never thought that was still in there. It makes me feel very tender and strange.
  - I suppose I only ever had the one lesson in this, and it was the wrong one. >> So I may have two people to be sad about. No wonder it's heavy.
link_to_counsellor:
  - I expect I do. I put on a clean blouse and decided what you could cope with. >> I shouldn't like to spoil your afternoon. It's a hard habit to break.
  - (A small, caught smile) Yes, I've been managing at you, haven't I. >> I'm afraid of what you'd be left with if I stopped.
protection:
  - I dare say. So long as I'm occupied, it has to wait outside the office. >> It's very patient, though. I can feel it there on the bench.
  - It does keep something off. It's like holding a door shut with one's back. >> One can't do anything else meanwhile, and it's so tiring.
pattern: It's the same with all of them, now you say it. The family, my friends, the doctor. They each get a nice clear notice saying all's well. >> And then I'm hurt that they believe it. Oh dear.
inner_critic:
  - I've always had high standards. I suppose I wouldn't speak to a dog as I do to myself. >> Colin used to put in a word for me. There's nobody for the defence now.
  - I am rather severe. It seems to be how I keep upright. >> It's dreary, though, living alone with someone who disapproves of you.
hidden_anger: I was brought up to call it being put out. But I did throw a colander, in August. >> It felt splendid, for a moment. Then I was frightened at how much more there was.
self_neglect: Colin looked after me. It was so quietly done that I thought I was looking after him. >> The post hasn't been filled. I feel it most when I've a cold.
notice_smile: Was I smiling? It's my counter face. I make a little joke so that people can get away. >> It's not in the least funny. It's the saddest thing that ever happened to me.
notice_tears: (Touches her cheek, and looks at her fingers) So they are. It does come up, when I'm not hurried. >> I'd be grateful if we could just let it be there a minute.
notice_body:
  - (Looks down at herself) So I am. I wasn't aware of it. >> I think I'm keeping myself from spilling. It takes a good deal of muscle.
  - You don't miss much. I expect that's where it goes, when I don't say it. >> It's a long while since anyone looked at me so attentively. I feel quite shy.
notice_minimising:
  - I do say "rather" and "a bit". It's like putting a cloth over a birdcage. >> It isn't a bit. It's perfectly dreadful, all the time.
  - Well, there's always someone worse off. I was raised on that. >> It's never actually made me feel better, only rude.
notice_avoidance:
  - Yes, I went off into the practicalities. I know my way about there. >> The other's like the deep end. I'm scared of not touching the bottom.
  - I did sheer away. I felt my chin going. >> If you'll wait, I might go back to it.
notice_quiet: I was with Colin for a moment. I do go off. >> It isn't a bad quiet, in here. It's different from the one at home.
scepticism: I can't see how talking helps, when it won't alter the facts. But I notice I've come back. >> I'm a little afraid to hope for anything.
hidden_sadness: (Her voice drops) Oh, yes. It's all sadness, underneath. The rest is just upholstery. >> I don't think I've ever been so sad, and I didn't know one could be and still go to the shops.
dependence: I can't abide needing things. I needed one person, discreetly, and look what's happened. >> I should like to be taken care of, all the same. I feel ashamed of how much.
conditional_worth: I've always felt I ought to bring something. A cake, or the minutes. I shouldn't know how to turn up with just myself. >> It's sad, to have got to sixty-eight and never tried.
childhood_burden: I suppose it was. My granddaughter's ten, and she can't be trusted with a hamster. >> I'd never let it happen to her. I feel quite indignant, all of a sudden.

advice_talk: I dare say I ought to speak up. But people have troubles of their own. >> It's not that I haven't thought of it. I open my mouth and feel the drop.
advice_rest: People do suggest a little holiday. But I'd only be without him somewhere else. >> And then I'd have to come home to the house. I couldn't face that twice.
advice_relaxation: I've been given three lavender candles and a colouring book. >> I'm not tense, you see. I'm bereaved.
advice_exercise: Fresh air has been mentioned, yes. I do go up and down the garden. >> All the walks round us are ones we did together. It's not my legs that object.
advice_sleep: I've tried the milky drink and so forth. It's not the bedtime that's wrong, it's the bed. >> There's too much of it. No leaflet seems to cover that.
advice_writing: My daughter sent me a journal with a feather on it. I've put the date. >> I can take down anybody's words but my own. It makes me feel a dunce.
advice_limits: I'm sure it would be sensible to stop. I've told myself so quite firmly. >> It's discouraging to be so disobedient.
advice_social: Yes, I've been told about the U3A. I've plenty of people to do things with. >> It's having nobody at home while I'm doing them. Joining something doesn't touch that.
advice_positivity: I do count my blessings. I had a good long marriage, as everybody points out. >> That's precisely what's the matter. It makes me feel I'm not allowed to mind.
advice_big_change: I don't think I could contemplate anything so drastic. I've had enough change for one year. >> It makes me feel quite panicky, being tidied up.
advice_doctor: I have seen the doctor, and I'm down to go again. She can't find anything to mend. >> I don't like to take up an appointment with being sad.
