label: the referral
cues: occupational health, occ health, referral, referred, sent, complaint, complained, daughter complained, tick, box, sign off, signed off, fit for duty, your idea, told to come, made to come, be here, Stuart, off the road, old lady, the woman
example_responses:
  person_centred: This wasn't your idea, and you're far from sure that it has anything to offer you.
  cbt: Since you have to be here, is there one practical thing that would be worth an hour of your time?
  psychodynamic: I wonder what it's like to be the one who is being looked at, for once.
  integrative: You didn't choose this. What way of using the time would feel least like a waste?
  solution_focused: What would occupational health need to see to leave you alone?
  motivational_interviewing: Whether you use this is up to you. What, if anything, do you make of their concern?
  gestalt: What are you aware of, sitting in that chair?
  existential: Others decided that you should be here. What do you want to do with that?
disclosures:
  - text: (Arms folded) Occupational health sent me. Six sessions, then they review it. No offence, but I don't see what talking's going to do. >> I know the model. I've done the wellbeing module, I've taught half of it. I'm here so the box gets ticked.
    emotions: sceptical, irritated, reluctant
    key_phrase: don't see what talking's going to do
    reflection: You're here because you were told to be, and you doubt that there's anything in it for you.
    open_question: What is it like to be sent?
    confirmation: Not my idea, no.
    transition: I suppose you'll want to know what they're hanging it on.
    follow_ups:
      feeling: It's irritating, if you want a word. Nineteen years, and I'm sat in a room with a box of tissues on my rest day. >> I'm usually the one asking the questions. I don't much care for this side.
      thought: I'm thinking that I could be asleep. And that you'll want me to have a feeling by half past. >> I don't mean to be difficult. I just dislike wasted journeys.
      meaning: It means somebody's decided I'm the faulty part. That's what a referral is. >> I've written enough of them. It's not pleasant being the subject.
      cause: Because talking doesn't put an ambulance on the road. The problem's out there, and I'm in here. >> I'd be delighted to be proved wrong. I'm not expecting it.
      Why did they send you? What led to the referral? What are they concerned about? referral: There was a complaint, and my team leader thinks I've "changed". That's the clinical term, apparently. >> Two data points and he's drawn a line through them. It's annoying.
      What happens at the review? What happens after the six sessions?: They decide if I stay on the road. All they get from you is that I turned up. I checked. >> So I'll turn up. I don't like having it hanging over me.
  - text: There was a complaint. Elderly faller, nine hours on the floor before we got there. The daughter had a go at me, and I said there were sicker people than her mother. >> What I said was accurate, and clinically the job was faultless. It's the first complaint I've had in my life, and it's for stating a fact.
    emotions: annoyed, defensive, uneasy
    key_phrase: sicker people than her mother
    reflection: You took the blame for a wait that you hadn't caused, and one sentence has been held against you.
    open_question: How do you look back on that moment now?
    confirmation: One sentence, yes.
    transition: And once it's in writing, the machinery starts.
    follow_ups:
      feeling: At the time, nothing much. I wasn't even angry. It came out like reading a bus timetable. >> I'd have understood it better if I'd lost my temper. That's the part that nags.
      thought: I was thinking, I've been on eleven hours and I didn't make you wait. And then it was out. >> There was no heat in it. That's what I keep noticing.
      meaning: It's out of character. That's the only significance I'd give it. I don't say things like that. >> Or I didn't. I'm a bit uneasy about the tense.
      cause: I don't know why I said it. I've thought it a thousand times. The filter just wasn't there. >> I don't like not knowing why I did something.
      How did she react? What did the daughter say? What did she do?: The daughter just looked at me. Then she said, "What's happened to you people?" >> I've been called all sorts. I don't know why that one's stuck.
      What happened to the patient? Was the mother all right?: The old lady had a fractured hip, and she was cold. She did all right, I checked. >> I don't usually check. Make of that what you like.
  - text: So Stuart calls me in and does the head tilt. Says people have noticed I'm not myself. People. I trained half of them. >> Nobody said it to my face. They've been discussing me in the mess room like a handover, and that does rankle.
    emotions: resentful, exposed, hurt
    key_phrase: people have noticed
    reflection: It stings to be talked about by people who used to look to you.
    open_question: What was it like to hear that they'd noticed?
    confirmation: It does sting.
    transition: Though it isn't really them, or the complaint, that I keep going back to.
    follow_ups:
      feeling: When Stuart said it I felt insulted, mainly. And a bit caught out. I thought I was covering it. >> Not that there's an "it". You know what I mean.
      thought: I thought, which people? I went through the rota in my head, working out who. >> That's not a nice way to look at your friends.
      meaning: It means it shows. I'd assumed that whatever I had was subclinical. >> I don't like being the last to know my own presentation.
      cause: I expect they meant well. I've gone quiet, and quiet makes people nervous. >> I'd still rather my colleagues had asked me to my face. It smarts, hearing it from the team leader.
      What have they noticed? What did he mean by not yourself?: What they've noticed is that I've gone quiet. I eat in the cab, and I don't do the chat with patients any more. >> None of which is a disciplinary matter. It's uncomfortable, being observed.
      Do you agree? Is he right? Is there any truth in it?: Stuart's not entirely wrong. I'd dispute the significance. >> Anyone would be different after the last five years. I resent being the one singled out.
  - text: (Unfolds his arms) What gets me is that the old lady heard. She apologised. Lying there with a broken hip, she said sorry for wasting our time. >> I used to be the one they asked for by name. I'd have had her laughing before we got her in the chair. I'm not proud of it.
    level: emotional
    emotions: ashamed, guilty, sad
    key_phrase: She apologised
    reflection: It's her apology that you can't shake, far more than the complaint.
    open_question: What happened in you when she said sorry?
    confirmation: That's the part I can't shake, yes.
    transition: So I'm not quite as relaxed about being here as I make out.
    follow_ups:
      feeling: Ashamed. There you are, there's a feeling. It turned up about three days late. >> She was somebody's mum. She'd put a cardigan on for us.
      thought: I thought, I did that. She's in agony and I've made her feel like a nuisance. >> It's the opposite of the job. I felt about an inch tall, eventually.
      meaning: It means I did harm. Not clinically. But she'll think twice about ringing next time, because of me. >> That's hard to carry.
      cause: Because she was exactly who I came into it for. The ones who don't like to bother you. >> My mother's one. It shames me.
      What would you say to her? What do you wish you had said?: I'd tell her she wasn't wasting anything. That she should never have been left that long. >> I've drafted it in my head a few times. It doesn't sit well, leaving it.
  - text: If I'm straight with you, I'm worried what you'll find. If they take me off the road, I don't know what I'd do with myself. >> I've seen people go on light duties. They count stock for six months and then there's a collection. That scares me more than any job.
    level: emotional
    emotions: worried, frightened, exposed
    key_phrase: take me off the road
    reflection: Being honest here feels as if it could cost you the thing that you can least afford to lose.
    open_question: What would it mean to you to be off the road?
    confirmation: There's a lot riding on it, yes.
    transition: More than a job, if I follow it down.
    follow_ups:
      feeling: It's a cold feeling. Like when you see a rhythm on the monitor you don't like. >> So I manage what I tell you. It's tiring, to be frank.
      thought: I think, one wrong answer and he's counting bandages in a store room. >> I go over what I've said to you as I say it. It's a strain.
      meaning: The road's the one place I know what I'm for. Take that away and it's just me, in a house. >> That prospect frightens me more than it should.
      cause: Because I've a suspicion they'd be right to. I'd have questions about me. >> That's not a comfortable thing to know.
      What do you think I might find? What are you worried I will find?: I'm afraid you'll find that Stuart's right. That something's gone, and it isn't coming back with a fortnight's leave. >> I'd rather not have that confirmed.
  - text: (Long breath) I'm the one who comes when it's gone wrong. That's all I am, really. If I'm the one who needs help, I'm no use to anybody. >> There's crew and there's patients. I've never had a third category. >> I can hear that it's not a sustainable position. I just don't know another one.
    level: core_belief
    emotions: frightened, ashamed, lost
    key_phrase: no use to anybody
    reflection: If you aren't the one who helps, it feels as though there's nothing left of you.
    open_question: What is it like to be the one in the chair, saying that?
    follow_ups:
      feeling: Exposed. Like having your shirt cut off in the street. I've done that to hundreds of people and never thought about it. >> It's not as bad as I'd expected. Don't quote me.
      thought: It's very simple. You're the help. You don't get to need it. >> I've never examined it. It's like examining the floor you're stood on.
      meaning: It means sitting here is about the worst thing that could happen to me. Which explains my manners. >> I'm a bit sorry about those.
      cause: It's been my place since I was a boy. Somebody had to be, and I was good at it. >> Nobody's ever wanted me for anything else. Or I've not let them. That's a sad thought.
      Do you think that of your patients? Are people who need help no use?: I don't think my patients are useless for needing help, of course not. They're just people having the worst day of their lives. >> Yes, all right. I see what you've done there.
answers:
  feeling:
    - About being sent? Irritated. It feels like a punishment with a pot plant in it. >> I've covered every Christmas they asked me to. This is what comes back.
    - Wary, I suppose. I don't like being assessed by people who haven't done the job. >> That's not aimed at you particularly.
  thought:
    - I think, this is the service covering itself. Send the man for counselling and you needn't fix anything. >> It locates the fault in me. I object to that.
    - I think, say enough to get signed off and not so much that they start writing. >> You did ask.
  body: Jaw, mostly. My dentist says I grind. Otherwise my obs are unremarkable. >> It tightened up in your waiting room, I did notice that.
  example: The occupational health nurse gave me the questionnaire. I know how it's scored, so I put down enough to be plausible. >> She referred me anyway. Apparently I was too calm. That got under my skin.
  meaning: What bothers me is having my judgement questioned. It's the one thing I've always been sure of. >> Once there's a note on your file, everything you do gets read through it.
  self_view: The referral says I'm a problem to be managed, presumably. I've always been who they send the problems to. >> It's a demotion, whatever they call it. It doesn't feel good.
  onset: The complaint was in May, the referral in June. Stuart reckons I've been off since about February. >> He's oddly specific about that. I didn't ask why.
  frequency: It's one complaint in nineteen years. I think about it most days, which is disproportionate. >> Usually at traffic lights. It's a nuisance.
  trigger: Being asked if I'm all right, in that voice. That sets my teeth on edge. >> I use that voice. I know what it means when you use it.
  impact: I'm watched now. I second-guess what I say on scene, and I keep out of the mess room. >> It's made me more like the thing they're worried about. I find that galling.
  behaviour: I'm civil, I say I'm fine, and I go and check the vehicle. >> It's the best-stocked ambulance in south London.
  coping: I get on with it. Turn up, do the job, go home. It's worked for two decades. >> I'll grant you it's working less well.
  aftermath: I wrote a reflective statement, the service sent a letter, and officially that was the end of it. >> It was a very good statement. I didn't feel a word of it.
  fear:
    - My worry is that I say the wrong thing in here and end up behind a desk. >> People talk about no stigma. I've seen what happens to the rota. So I'm careful.
    - I'm worried that if I start taking myself apart, I won't go back together in time for Thursday's shift. >> You don't strip an engine while it's running. That's a real concern.
  cause: They're nervous. We've lost a lot of staff, and a referral's cheaper than an ambulance. >> And I gave them a reason. I'm annoyed with myself for that.
  function: Being sceptical has served me well. You don't get your hopes up and you don't get caught out. >> It keeps people at a workable distance.
  barrier: It's not what you do, in my job. You make a joke and you book clear for the next one. >> Once you're the one who's struggling, nobody wants to be crewed with you. That's the worry.
  exception: I don't mind it from Kez. She just puts a tea on the dash and says nothing. >> That I can take. It doesn't require a response.
  origin: I've never liked being fussed over. I was the man of the house at thirteen, and people asking how I was just got in the way. >> There was a teacher who tried. I was very polite to her as well.
  others_view: Stuart thinks I'm burnt out. My wife said "good" when I told her about the referral, rather quickly. >> So there's a consensus. It's not pleasant being the last to be consulted.
  wish: I'd like to be signed off and left to do my job. >> And, if we're wishing, to not dread it. But the first would do.
  scale: As an irritation, six out of ten. I'd point out that patients always say seven. >> It was an eight when the letter came.
  evidence_for: There's a complaint on my file and a referral with my name on it. People don't get those for coping. >> It's documentary evidence. It's humiliating.
  evidence_against: It's one complaint in about twenty thousand jobs. And they've kept me on the road meanwhile. >> I'd call that a good safety record in anyone else. It's some comfort.
  alternative_view: I suppose it's possible they sent me because they want to keep me, rather than to build a case. >> That hadn't been my working diagnosis. It's less insulting.
  friend_perspective: I'd tell him one bad sentence in nineteen years isn't a character. And to go to the sessions and stop being proud. >> Yes, I heard it.
  next_step: I could have my break in the mess room, instead of the cab. Once. >> They'll all be terribly normal at me. I'm dreading it.
  prediction: It'll go quiet when I walk in, and someone will ask how I am in the voice. Seventy per cent. >> Or they'll just be arguing about the dishwasher. I'd be relieved.
  has_told: My wife knows I've been referred. The station's guessed. Nobody's had my side of it. >> I haven't offered it. It's a bit isolating.
  What was the complaint about? What happened with the complaint? Can you tell me about the complaint?: I was short with a patient's daughter, after a very long wait. I told her there were sicker people. She wrote in. >> It was true, and I shouldn't have said it. Both of those annoy me.
  Are you still working? Are you still on the road? Have you been suspended?: I'm still on full duties, pending the review. >> So there's something to lose. I'm conscious of that.
  What would they need to see? What would it take to be signed off? What do they want from you?: To sign me off they'll want six attendances, no more complaints, and some sign of life in the mess room, I imagine. >> I could fake all three. I find I'm too tired to.
  What do colleagues mean by not yourself? Why do they say you are not yourself? What have your colleagues noticed?: I've gone quiet, apparently. I used to be the one who kept everyone going. >> I hadn't noticed stopping. That's a bit disconcerting.
  Is it just tiredness? What kind of tired? What is the tiredness like?: I say tired because it's the nearest word. It's more as if the battery's stopped taking a charge. >> Everyone's tired. I'll admit theirs seems to get better with sleep.
