agenda: Oh, I'm happy with whatever you think. We might tidy up after last week, I suppose. >> If there's anything to tidy. I feel a bit awkward proposing it.
belief_rating: Ninety-five per cent. I'm leaving five for manners. >> It doesn't feel like a belief. It feels like knowing where the edge of the stage is.
belief_rerating: Seventy, perhaps. And I've checked that I'm not saying it to please you. >> It's a real seventy. I'm slightly disconcerted.
evidence_for: Whenever I've shown I was upset, someone has hurried to put a stop to it. Teachers, my mother. >> There are more recent examples. It's been a consistent run.
evidence_against:
  - Adrian left because I didn't show things, not because I did. >> That's an awkward fact for my theory. It stings whenever I go near it.
  - Bea's a walking weather system, and everyone adores her, including me. >> So it can be done. I've just never felt the offer extended to me.
alternative_view: It may be that some people could take it, and I've never auditioned them. >> That's a more hopeful reading, and a more embarrassing one.
friend_perspective: I'd tell her that anyone who only likes her when she's delightful is a fan and not a friend. >> I'd say it with such conviction. I feel wistful, hearing it.
double_standard: Other people have more margin than I do. That's partly paranoia and partly plain fact. >> Sorting out which is which exhausts me.
likelihood: With the people who love me, one chance in ten, I suppose. At work, rather higher. >> I've been charging everyone the same rate. That's a little shaming.
coping_with_worst: I'd be hurt, and I'd know where I stood. I've survived being left while behaving perfectly. >> At least I'd have had my say. There's some appeal in that.
personal_rule: My rule is, never let them see it landed. Be gracious, and leave early. >> It's got me a long way. It's a cold way to travel.
responsibility: I'd give other people half, for treading on me, and myself half, for saying it was a pleasure. >> I usually swing between all and none. Half feels strangely grown-up.
experiment: I was about to say "absolutely". Let me see if I mean it. I think I do, if I can choose the person. >> I feel queasy, which is probably the sign of a real yes.
prediction: I predict a hurt silence, and then a slight, permanent drop in temperature. >> I'd put money on it. I'm anxious just describing it.
record_keeping: I could note down each time I say yes and mean no. I'll need a biggish book. >> Do check I'm not just doing it beautifully for you.
plan_details: I'll try it on Monday, at school. Somebody's bound to ask me for something by break. >> I'll write my line on my hand, like a Year Seven. I'm nervous already.
obstacles: What'll get in the way is my own mouth. It'll have agreed before I've arrived. >> I may have to go back afterwards and un-agree, which is a horrifying thought.
grounding: (Lets her breath go, and her jaw with it) I do this with the children daily. I never join in. >> It's made me feel rather wobbly. There's a lot being held up by that jaw.
after_exercise: Quieter. I started by doing it well, and then for a moment I was only doing it. >> I liked the moment.
miracle: Someone would tread on my toe and I'd say "ow". Straight away, at the normal volume. >> And they'd say sorry, and I'd still like them. It sounds like heaven.
who_would_notice: Bea would notice first. I'd ring her up in a foul mood, without a story prepared. >> She'd be overjoyed. That's touching, when I think of it.
benefits_of_change:
  - I could keep people. I shouldn't have to retire them every time they slipped. >> I'd feel so much less alone.
  - I'd get my jaw back, and my lunch hours. >> And when I said something was lovely, I'd have the pleasure of its being true.
progress_scale: Four out of ten. I'd have said five, a fortnight ago. >> I can see what I do now. It's uncomfortable, seeing it and carrying on.
why_not_lower: I came back today. Every precedent says I'd have sent a nice message. >> I'm a bit proud of that, in a grim way.
one_point_higher: One step up, I'd have told one person one small thing I minded, in the same week it happened. >> It sounds so modest. It makes my palms prickle.
next_step: I might ring Bea, and when she asks how I am, leave a gap. >> She'd be through it like a ferret. I'm scared, and I'd like it.
strengths: I can read a room, I'm funny, and I'm fierce for my pupils. I'd rather we avoided the other word. >> I'd like to be valued for something soft, one day.
past_success: I once told a director I wouldn't do the accent he wanted. I was sick first, but I told him. >> He just said, "Fine." I felt I could have lifted a bus.
importance: Ten. I don't want to be left again by someone who never knew I cared. >> I'm quite fierce about that, it turns out.
confidence: My confidence is about a four. It's a very long-running production to close. >> It rather depends how it goes in here, which makes me feel vulnerable.
no_change: I'll go on being everyone's favourite, and go home to the cat. >> I'll get a bit more brittle each year. I've seen those women, and it frightens me.
values: What matters to me is fairness. Telling the truth, funnily enough. Children being allowed to take up space. >> I fight for all that on other people's behalf. I feel a bit left out of my own principles.
life_meaning: The moment when some shut-down child opens their mouth and a great voice comes out. >> I stand in the wings with my heart bursting. I'd like some for myself.
identity: Without the charm? Somebody crosser and sadder, and possibly better company. >> I'm shy of her. We've not been introduced for years.
choice: It was chosen for me at first. But I do renew the subscription. >> It's galling to admit. I'd got comfortable being wronged.
mortality: They'll say at my funeral that I never had a bad word for anyone. And I'll be lying there with thousands. >> I'd like to spend a few first. It feels urgent, some nights.
needs: I need to be allowed to be upset for as long as it takes, with someone who doesn't need me to rally. >> It's hard to ask for. It rather spoils it, asking.
dream: I dream I'm on stage and I've really broken my leg, and the audience thinks it's acting. The more I scream, the more they clap. >> In the end I bow. I wake up absolutely desolate.
free_association: What comes to mind is a rear-view mirror. Just the little oblong, with a pair of eyes in it. >> It's given me a cold feeling in my stomach.
early_memory: Lying under a piano while Dad tuned it, bawling about something, and feeling the notes go through me. >> Nobody told me to stop. I remember it as bliss.
family_emotions: In our house, if one was upset one went upstairs, and came down when one was fit to be seen. >> Nothing was ever said about it afterwards. It was dignified, and very lonely.
family_expectations: To be twice as good and never give anyone an excuse. Doing well was assumed. Making a show of yourself was the sin. >> I went into making shows professionally. I still feel the eyebrow.
younger_self: I'd get in the back of the car with her and say, you were right, it wasn't fair, cry all you like. >> (Presses her lips together) She'd have been done in ten minutes. It's taken me twenty-seven years.
whose_voice: The voice is my mother's, with better projection. >> She only said it once or twice. I'm the one who's kept it in the repertoire, and that saddens me.
between_us: (Carefully) Things between us are a little more formal than they were, perhaps. I'm being rather good today. >> I was less good last week, and I'm not sure it went down well.
counsellor_view: I imagine you think I'm doing splendidly and will soon be off your hands. >> You did more or less say so. It left me feeling a bit unseen.
present_awareness:
  - I'm aware of smiling. My cheeks are doing it without me. >> Behind that I'm watching you very closely.
  - There's something hot just under my breastbone. I believe it may be crossness. >> It's alarming to have it with someone else in the room.
  - My jaw's let go a little. I feel tired, and more like a person. >> It's how I feel taking my make-up off.
saying_aloud:
  - Saying it is like going on without having learned it. Terrifying, and rather alive. >> I keep wanting to add that it doesn't matter.
  - It came out plainer than I'm used to. No trimmings. >> I feel exposed, but I recognise the voice.
stay_with_feeling:
  - (Shuts her eyes) It's rising. It's at about my collar. This is where I'd normally say something amusing. >> It's only sorrow. It's very big and quite simple.
  - (Lets a tear run without touching it) All right. I'm here. >> Thank you for not saying anything nice.
give_voice: It would say, "That hurt, and I want you to have noticed." >> It's not a long speech. I feel about nine, delivering it.
image: A safety curtain. Iron, with a pretty scene painted on it. It comes down in two seconds. >> There's a fire behind it, and the audience is having ice cream.
enactment: (Does it once too well, then again, plainly) Oh. The second one was real. >> I felt it in my knees. I'm not used to working without a character.
empty_chair: (Regards the chair) I set this exercise, you know. Very well. You hurt me, and I said it was fine, and you were so quick to believe it. >> I'm trembling. It's quite different when it isn't a lesson.
chair_reply: I suppose it would be, "I didn't know. How could I have known? I'd have stayed and listened." >> I want to say, you should have guessed. But it's fair, and it hurts.
takeaway: I'm taking away that I go polite when I'm hurt, and that it's possible to be caught at it and live. >> I'd like to see if it works outside this room. I feel cautiously curious.
session_feedback: I was going to say "lovely". It's been uncomfortable, in places, and I think that's better. >> I'll know how I really feel by about nine tonight. I might even tell you.
view_of_ending: I'm very good at endings. I bring a plant and say it's been transformative. >> If I ever do that, please don't accept the plant. I'd want to be stopped.
anything_else: There's nothing else that can't keep. >> There's usually something I think of on the stairs. I'm trying to get it to arrive sooner.
next_session: I'll be here next Thursday. Let's leave the sessions weekly for now. >> I mean that, as it happens. I checked.
coping_plan: When I hear myself gushing, I could take it as an alarm, and ask what I've just minded. >> Even if I only tell myself. It would feel like being on my own side.
learning: If I objected and the sky stayed up, I'd have to conclude that people are sturdier than I've allowed. >> And that I've dropped some good ones for nothing. That would be bitter.
plan_recap: I'm to pause before agreeing, try one true sentence on one safe person, and report back. >> And report honestly, not amusingly. That's the part that worries me.
fear_of_closeness: I'm afraid that I'll come all the way out, and you'll flinch, and I'll see it. >> I never miss a flinch. It's a curse.
being_let_down: People do let me down, in small ordinary ways, and I never tell them. So it never gets mended. >> I've kept every one. It's a sad sort of collection.

confidentiality:
  - Yes, I remember from the first week. It's much the same as safeguarding at school.
  - Understood, thank you. It's a small city, so I do value it.
session_frame: Of course. The usual running time.
no_pressure:
  - That's considerate. I may hold you to it.
  - Thank you. I'll see what turns up.
take_your_time:
  - (Breathes in) I'll take a moment, then.
  - Thank you. I'm finding the line.
permission_to_feel:
  - (Searches your face) You're sure about that.
  - I'll try to take you at your word.
normalising:
  - I'm sure it's very common. It's some comfort not to be a curiosity. >> Though one does like to feel one's misery is a bit special.
  - It's good to be told it adds up. I generally assume I'm being theatrical. >> I've been told so often enough to feel ashamed in advance.
praise:
  - (The smile comes on) How kind. Thank you. >> I do find compliments a bit of a closed door, at present. I feel I have to live up to them and go.
  - That's generous. I'd almost rather you thought I was doing badly. >> Then I could, you see.
thanks:
  - Not at all. Well, it was something.
  - (Inclines her head) Thank you for having it.
sympathy:
  - Thank you. It was rather rotten.
  - That's simply put. I appreciate it.
congratulation: (Graciously) Thank you so much. One does one's best. >> I feel a bit of a sham, taking a bow just now.
presence:
  - (Studies you) I'd like to believe that. I may test it. >> It makes me feel wobbly, being offered company and not applause.
  - Thank you. Just stay there, then, and don't do anything. >> It's a great deal more comforting than it sounds.
counsellor_unsure:
  - Oddly, I prefer you without a script.
  - That's all right. We can both dry for a moment.
no_answers: Good. I've had a lot of answers from people. They tend to be a way of seeing one out. >> I feel safer with someone who's stumped.
offer_of_help: That's a nice offer. I'm not practised at being helped, I tend to end up holding the other end. >> I would like it, though. I feel shy saying so.
cycle: So I hide the hurt to keep them, and they can't find me, so they go, and I conclude I must hide it better. >> It's very well constructed. It's a tragedy, technically.
psychoeducation: I see. So it's a thing creatures do when they can't fight or run. They make themselves agreeable. >> I feel less contemptible, thinking of it as a reflex.
label: I dare say that's the term. I'm a little wary of being summed up in a word, just now. >> They tend to get used instead of looking at me.
link_to_past:
  - (Slowly) It's the same scene, isn't it? I'm upset, somebody wants it to stop, and I oblige. >> Only the cast changes. I feel rather winded.
  - Yes, I was very young when I learned that part. >> It's sad to think a child's been running my love life.
link_to_counsellor:
  - (A long look) I am doing it with you, yes. I've been perfectly charming since I sat down. >> It's what I do in place of slamming a door. I'm frightened now you've seen it.
  - You've joined quite a distinguished list, I'm afraid. >> The difference is that you've asked. I don't know what to do with that.
protection:
  - It does keep me safe. Nobody's ever had the satisfaction. >> Nobody's had anything else, either. That's the sorrow of it.
  - It's armour, and I've needed it. I'd want that acknowledged before anyone asks me to take it off. >> It's terribly heavy by evening.
pattern: It's the same with Adrian, Bea and school. Somebody hurts me, I say it's fine, and I quietly move out. >> I can think of one more instance, not far from here. It's mortifying to be so consistent.
inner_critic:
  - I do give myself savage notes. I'd never let a director talk to a child like that. >> It feels like getting in first.
  - She's quite a tartar, yes. She thinks she's keeping me employable. >> I'm worn out with her.
hidden_anger: (Very evenly) I have to be careful with the word angry. But there's something, yes. It's quite large. >> I'm afraid of how it would look on me.
self_neglect: I'm beautifully maintained. It's not quite the same as being cared for, is it? >> I can't think when anyone last made me a cup of tea. That's a forlorn thing to notice.
notice_smile: (It stays, then fades) It comes on by itself, like a fridge light. >> The wider it is, the worse I'm feeling. You may as well have the key.
notice_tears: (Tips her head back) The tears are there, yes. I'm deciding whether it's safe. >> If they come, please just let them.
notice_body:
  - (Looks down at herself) So I am. I'd spot that at once in a pupil. >> It's someone ready to leave at short notice. I'm more on guard than I knew.
  - You're observant today. I suppose the rest of me is less well trained than my face. >> It's disconcerting, and I don't altogether dislike it.
notice_minimising:
  - I do go in for understatement. "A little put out" is about as high as the dial goes. >> You should multiply by ten. I mind things dreadfully.
  - Yes, I wrap it up so nicely that nobody knows it's a complaint. >> Then I'm wounded that they didn't.
notice_avoidance:
  - That was rather a neat exit, wasn't it? I hoped you'd follow the joke. >> I'm nervous of what's back there.
  - I did change the subject. I wanted to see if you'd let me. >> I'm relieved you didn't, and a bit put out.
notice_quiet: I am saying less than usual. I'm running everything past the censor first. >> It's because I feel less sure of my reception.
scepticism: I have had my doubts this week. I wondered whether this is just one more place where I'm good at it. >> I'd be so disappointed if it were.
hidden_sadness: (The brightness drains) I'm very sad. I have been for a long time. >> All the rest is front of house.
dependence: I loathe needing people. One's so at the mercy of their being busy. >> I'd started to need this, a little. That's why I'm so prickly.
conditional_worth: I'm afraid so. I sing for my supper, everywhere. >> I can't imagine just being fed. It makes me want to cry.
childhood_burden: It was a lot to ask of a little girl. I look at the ones who come up from juniors, and they've still got milk teeth. >> I feel angry for her, and that's new.

advice_talk: (Warmly) You're quite right, I should just say something. >> If I could do that, of course, I'd be spending this money on shoes.
advice_rest: What a good idea. I'll look at it after the show. >> It's when I stop that I feel it, so I shan't hurry.
advice_relaxation: Breathing, yes. Marvellous. I do teach it. >> I can be perfectly relaxed and wretched at the same time.
advice_exercise: Absolutely, it's meant to be so good for one. >> I dance every Monday, and I'm still heartbroken on Tuesday.
advice_sleep: I'll certainly try that. Thank you. >> It isn't really the pillow that's the trouble, it's the other pillow.
advice_writing: A journal, how lovely. I've been given several. >> I find I write them for a reader. I come across awfully well.
advice_limits: Boundaries, yes. I must get some. >> It's a bit dearer for some of us than others. I feel tired when that's left out.
advice_social: Yes, I must get out more. I'll put something in the diary. >> I'm out constantly. That's where I'm loneliest.
advice_positivity: (Dazzling smile) Quite right. So much to be thankful for. >> I've been looking on the bright side until my eyes hurt.
advice_big_change: Well, that's certainly a thought. How bold. >> I'd only take myself along, and be charming somewhere else.
advice_doctor: Of course, if you think so. I'll make an appointment. >> I do feel slightly passed along the counter.
