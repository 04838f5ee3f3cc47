opening:
  arrival: (Stands just inside the door, hands in his hoodie) Um. I'm Tom. They said to come here. >> I don't really know what happens. I've only seen it on telly.
  event:
    text: Does this get back to anyone? Like my department. Or would you ring my mum and dad? >> They're down as my emergency contact. They don't know about any of it.
    emotions: worried, wary
    key_phrase: get back to anyone
    reflection: You need to know who hears this. It stays here, unless I thought you or someone else was in serious danger, and I'd try to talk to you first.
    open_question: I wouldn't contact your parents or tutors unless there was a serious risk to someone. What else would you like to know?
    follow_ups:
      feeling: Nervous. I've been thinking about it since I did the form. >> I nearly put a made-up number.
      thought: I keep picturing a letter landing on the mat at home. >> Mum opens everything. It makes me feel sick.
  after_explanation: (Takes his hands out of his pocket) Right. Okay. That's better, then.
  after_evasion: (Looks at the door) Okay. So it might. There's not much to tell, anyway.
silence:
  opener:
    text: I saw my course on the way here. All getting on a coach, in waterproofs. I'd forgotten it was the field trip. >> I stood in a bus shelter till it'd gone. I felt like I'd been winded.
    emotions: sad, left out, ashamed
    key_phrase: getting on a coach
    reflection: You watched them set off for something you'd have been part of.
    open_question: What was it like, seeing them go?
    follow_ups:
      feeling: Seeing the coach, I felt left behind. Which I can't complain about. >> I really wanted to be on it. That surprised me.
      thought: I thought, they'll have read my name out, and waited a second. >> I hate thinking about that second.
      Where were they going? What was the field trip?: The field trip's going up to Ladybower, to look at the reservoir. >> I paid for it in September. I was looking forward to it.
  absorbed:
    text: (Stops, gazing at the carpet, lips moving slightly) There was a seat, near the back, with nobody in it, and I thought…
    emotions: sad, wistful
    key_phrase: with nobody in it
    reflection: There's no hurry.
    open_question: What came to you just then?
  after_waiting:
    text: (Slowly) I thought, I want that. I've been telling myself I don't care, and I do. It takes me that long, sometimes. People don't usually wait. >> It hurts more, caring. It feels more like me, though.
    level: emotional
    emotions: sad, longing, relieved
    key_phrase: I want that
    reflection: Given time, you found that you still care very much.
    open_question: How is it to find the wanting still there?
    follow_ups:
      feeling: Sore. Like when your hands warm up after snow. >> I think it's a good sore.
      thought: I'm thinking, so I've not gone off it. I've just lost the way in. >> That's a bit more hopeful.
  after_interruption: (Looks up, startled) Oh. Nothing. Lost it. >> I nearly had it. They take me a while.
  disengaged:
    text: (Slumps, winding his drawstring round a finger, eyes dull) Yeah. Dunno. Whatever, really.
    emotions: numb, withdrawn
    key_phrase: Whatever, really
    reflection: This quiet seems different, as if you've drifted a long way off.
    open_question: What happened for you just now?
  still_disengaged:
    - (Unwinds the drawstring, winds it again) Mm. Yeah, no.
    - (Staring at the skirting board) What? Oh. Dunno.
  after_naming:
    text: Yeah. I'd switched off. I started adding up how much I've missed, and it all went grey. I can't get out of that one by myself. >> That's what happens in my room. Only there, nobody says anything, so it goes on till night.
    emotions: overwhelmed, numb, stuck
    key_phrase: it all went grey
    reflection: It got too big and you shut down, and you needed someone to come and find you.
    open_question: What helps you come back when that happens?
rupture:
  opener:
    text: (Hood up) Wasn't sure I'd come. I got to the door and went round the block. >> I've been a bit off about it since that phone call, when you booked me in.
    emotions: reluctant, wary, low
    key_phrase: went round the block
    reflection: It was touch and go, and something made it harder to come in.
    open_question: What was going on for you at the door?
    follow_ups:
      feeling: Bit wary. Like going in to see the head. >> I wasn't expecting to feel told off before I'd started.
      thought: I thought, I know what they're going to say anyway. >> It didn't seem worth the stairs.
  event:
    text: (Shrugs, eyes down) Anyway. You said on the phone, we'll soon get you back to lectures. So just tell me what to do, and I'll say I'll do it. >> It's fine. That's what it's for, isn't it. Attendance.
    emotions: hurt, resigned, unheard
    key_phrase: I'll say I'll do it
    reflection: I talked about lectures before I'd asked about you, and I think that put you off. I'm sorry.
    open_question: How did it come across when I said that?
    follow_ups:
      feeling: Not a lot. Bit let down, maybe. >> I'd thought this might be different from the emails.
      thought: I thought, oh, it's the same people. >> Just with comfier chairs.
  after_naming:
    text: (Pause) I'd been working up to telling you I felt bad. And you went straight to lectures. I felt like a number that'd gone red. >> I'd practised it before that phone call, as well. It's horrible, getting something ready and having to take it home again.
    emotions: hurt, dismissed, embarrassed
    key_phrase: a number that'd gone red
    reflection: You had something hard ready to say, and I went past it. I'm sorry I did.
    open_question: What had you been wanting to tell me?
  after_repair:
    text: (Pushes his hood back) Okay. What I was going to say was, I don't feel like anything any more, and it's scaring me. >> That's it. That's what I practised. I'm glad I got to use it.
    level: emotional
    emotions: scared, numb, relieved
    key_phrase: it's scaring me
    reflection: Everything's gone numb, and you've been frightened on your own with that.
    open_question: What has that been like, day to day?
intervention:
  opener:
    text: I had a go at going in yesterday. Got my bag packed and everything. I made it to the end of our road. >> Then I stood by the postbox for a bit and came home. I was gutted with myself.
    emotions: defeated, ashamed, disappointed
    key_phrase: the end of our road
    reflection: You really tried, and turning back hit you hard.
    open_question: What happened at the end of the road?
    follow_ups:
      feeling: I felt deflated, turning back. I'd actually thought it was the day. >> It's worse when you've had your hopes up.
      thought: I thought, who are you kidding, with your bag. >> I felt like I was in fancy dress.
  events:
    person_centred:
      text: When I got back in, the house was all quiet, and I had this feeling. Not sad. Sort of like being a coat on a peg. >> I can't get nearer than that. It's been with me since.
      emotions: empty, lonely, sad
      key_phrase: a coat on a peg
      reflection: Left hanging there, with nobody in it.
      open_question: What else is in that feeling, if you give it time?
      follow_ups:
        feeling: Empty, but the shape of a person. >> And sort of waiting to be picked up.
        thought: There weren't any words with it. I just stood in the hall. >> It felt lonely, mostly.
    cbt:
      text: I saw a lad off my course, and I thought, he'll think I'm a joke. And my legs went, and I went back to bed till six. >> He was only crossing the road. It took about a second.
      emotions: ashamed, anxious
      key_phrase: he'll think I'm a joke
      reflection: You saw him, that thought came, and it took the rest of the day.
      open_question: Could we slow that second down together? How true did the thought feel?
      follow_ups:
        feeling: Hot shame, and then heavy. >> The heavy's what lasts.
        thought: Just, he knows, they all know, they've been laughing about it. >> I don't think he even saw me.
    psychodynamic:
      text: I sat on the stairs after with my coat on, in the dark. And I thought, Dad does this. In the car, on the drive, before he comes in. >> I used to watch him from the landing window. I never told anyone. It worried me.
      emotions: unsettled, sad
      key_phrase: Dad does this
      reflection: You found yourself sitting just as you used to see him sit.
      open_question: What did you imagine was going on for him out there?
      follow_ups:
        feeling: Bit spooked. And close to him, in a funny way. >> It's sad if we've both got it and neither's said.
        thought: I thought, maybe he's not just listening to the end of the football. >> I'd never wondered before.
    integrative:
      text: I can't tell if I need a kick up the backside, like a plan, or to work out what's actually up with me. >> I go round in circles on it and do neither.
      emotions: confused, stuck
      key_phrase: what's actually up with me
      reflection: You want to get moving and you want to understand, and you're unsure which comes first.
      open_question: There's room for both. Which would be more use to you today?
      follow_ups:
        feeling: Muddled. Like having two maps that don't join. >> I'm nervous of picking wrong.
        thought: I think, a plan won't stick if I don't know what's wrong. >> Then I think, that's just an excuse not to start.
    solution_focused:
      text: Weird thing is, Saturday I was up at ten. My sister needed help with her rivers homework. I did an hour on video, and had a shower after. >> I didn't even think about it. I felt nearly normal.
      emotions: surprised, hopeful
      key_phrase: up at ten
      reflection: There was a morning when you got up and had something to give.
      open_question: How did you manage that on Saturday?
      follow_ups:
        feeling: Useful. I'd forgotten what that was like. >> I was a bit proud when she got it.
        thought: I just thought, she's waiting, and I know this. >> There wasn't room for the other stuff.
    motivational_interviewing:
      text: I do want to go back. But when I turned round, it was such a relief. My room's rubbish, but nothing happens to me in it. >> I want both, and I can't have both.
      emotions: torn, stuck
      key_phrase: I do want to go back
      reflection: Your room keeps you safe, and you want more than being safe.
      open_question: What makes you want to go back?
      follow_ups:
        feeling: Pulled in half, slowly. >> The relief goes off quick, though. The wanting doesn't.
        thought: I think, one more day won't matter. >> And then, that's what you said forty days ago.
    gestalt:
      text: (Has drawn both hands right up inside his sleeves) It's fine, though. I'm not that bothered. My arms have gone all heavy, telling you. >> It's like I'm trying to get further inside my jumper.
      emotions: withdrawn, tense, ashamed
      key_phrase: gone all heavy
      reflection: You say you're not bothered, and your hands have gone out of sight.
      open_question: Would you try staying with your arms for a moment? What do they want to do?
      follow_ups:
        feeling: Sort of tucked in. Safe, and a bit trapped. >> I didn't know I was doing it.
        thought: I'm thinking, don't look at me. >> And a bit of, don't stop looking.
    existential:
      text: I stood there and thought, nobody's making me. I could go or not go, and the world's the same. It's always been a bell or my mum, before. >> It's just me now, deciding. It made me feel dizzy.
      emotions: adrift, frightened, alone
      key_phrase: nobody's making me
      reflection: For the first time it's up to you, and that's a dizzying place to stand.
      open_question: If nobody is making you, what might be worth going for?
      follow_ups:
        feeling: Like when you swim out and can't touch the bottom. >> Scary. A tiny bit exciting, maybe.
        thought: I thought, so I'd need a reason of my own. >> I've never had to have one.
ending:
  opener:
    text: (Rubs his jaw) My mouth's tired. Lectures, the house, all that. I thought I'd be done in five minutes. >> It must be nearly time. I feel a bit wrung out.
    emotions: tired, relieved, surprised
    key_phrase: My mouth's tired
    reflection: You've said far more than you expected. We have a few minutes, so let's draw it together.
    open_question: Before we finish, what stands out for you from today?
    follow_ups:
      feeling: I feel knackered, but lighter. Like after a long walk. >> I'm a bit nervous of going back to the room.
      thought: I'm thinking, that wasn't as bad as the door. >> Most things probably aren't.
  event:
    text: (Hand on the door) Oh. There's a letter. I've got a meeting, a week on Friday, about whether I can stay on the course. I wasn't going to go. >> It's been in my pocket the whole time. I was too scared to get it out.
    emotions: scared, ashamed, stuck
    key_phrase: whether I can stay
    reflection: I'm glad you told me. We have to stop now, and we meet before that Friday, so let's start with it next time.
    open_question: That matters too much to rush at the door. How would it be to bring the letter next week?
    follow_ups:
      feeling: I feel sick about the letter. I've only read it once. >> It's a bit better now someone else knows the date.
      thought: I thought, if I say it on the way out, we can't talk about it. >> But I did want to say it.
  after_deferral: Yeah. Okay. I'll bring it. I won't decide about going till then. >> That's one reason to get up next week, anyway.
  after_dismissal: (Pushes the letter back down) Yeah, no. Doesn't matter. See you.
