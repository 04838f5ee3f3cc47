opening:
  arrival: (Sits with his cap on his knee) I wasn't sure whether to come. I don't know that I've much for you this week. >> I thought it was only manners to turn up.
  event:
    text: Can I ask you something? That bit you said the first week, about when you'd have to tell somebody. How does that go again? >> I was only wondering. Who it'd be, and whether a man would get told first.
    emotions: wary, anxious
    key_phrase: when you'd have to tell somebody
    reflection: It stays here unless I think you or someone else is at serious risk. Then I'd talk with you first about involving your GP. It sounds as if that matters today.
    open_question: It's confidential unless there's a serious risk to life, and I'd aim to decide with you who to tell. What has brought it to mind?
    follow_ups:
      feeling: I'm a bit wary, that's all. It's a small place, where I live. >> I'd hate to be talked about.
      thought: I was thinking there's things you can't unsay. >> I like to know where a road goes before I turn up it.
  after_explanation: (Nods slowly) Right. That's straight, anyhow. I'd sooner know where I stand.
  after_evasion: (Turns his cap over) Aye, well. It was only a thought. I'll stick to the weather.
silence:
  opener:
    text: I went up to the old house on Saturday, where I was born. It's been empty years. I don't know what took me. >> There's a rowan growing out of the kitchen. I stood a good while, feeling like a visitor.
    emotions: sad, wistful, lonely
    key_phrase: where I was born
    reflection: Something drew you back to where you began.
    open_question: What was it like to stand there?
    follow_ups:
      feeling: I felt homesick, stood in my own home. >> It's the most I've felt for weeks.
      thought: I thought, we were all in here once, with the lamp lit. >> It didn't seem possible, it's that small.
  absorbed:
    text: (His voice slows and stops. He is looking at something far away) You could still see the hook where Mam hung the lamp, for when we were late off the hill, and…
    emotions: wistful, sad, longing
    key_phrase: where Mam hung the lamp
    reflection: I'm with you. Go as slowly as you like.
    open_question: What were you seeing, just then?
  after_waiting:
    text: (Hoarsely) You'd come over the top, perished, and there it'd be. Somebody wanting you home. I've not had a light left on for me in two years. I didn't know that was what it was. >> I'd never have got to that if you'd spoken. I'm lonely. That's the word.
    level: emotional
    emotions: lonely, sad, longing
    key_phrase: Somebody wanting you home
    reflection: You ache for someone to be watching out for you.
    open_question: What is it like to find the word for it?
    follow_ups:
      feeling: It's a great raw ache, like thawing out. >> I'd been calling it tiredness.
      thought: I'm thinking I could be out all night and nobody would know. >> It's a terrible thing, not being late for anybody.
  after_interruption: (Comes back with a start) Aye. Sorry. It's just an old hook. >> There was something on the end of that, but it's away now.
  disengaged:
    text: (His face empties. He stares at the carpet, hardly blinking) Aye. Well. Doesn't matter.
    emotions: numb, distant, hopeless
    key_phrase: Doesn't matter
    reflection: You seem to have gone somewhere much further off, Owen, and I don't want to leave you there.
    open_question: Where have you gone, just now?
  still_disengaged:
    - (Does not move) Mm. If you like, aye.
    - (From a long way off) What's that? No. Nowt.
  after_naming:
    text: I'd sunk, aye. It's what happens in the chair at home. It all goes grey and I can't get back up by myself. >> It's not a thinking sort of quiet. I'm glad you shouted.
    emotions: numb, low, relieved
    key_phrase: I can't get back up by myself
    reflection: That silence swallows you, and you needed someone to reach in.
    open_question: What goes through your mind when you're down there?
rupture:
  opener:
    text: (Stays near the edge of the seat) I'll not keep you long today. I really just came to say I think I'll manage from here. >> I've been thinking it since last week. There's others need the place.
    emotions: hurt, withdrawn, resigned
    key_phrase: I'll not keep you long
    reflection: You've come ready to leave, and something since last week has led to that.
    open_question: What has happened, since we met, to make you think of stopping?
    follow_ups:
      feeling: I feel I've had my share, that's all. >> I don't like being where I'm holding folk up.
      thought: I thought, that's a busy person, and I'm sat here saying nowt. >> I felt about as welcome as a slow tractor.
  event:
    text: (Mildly) You'd a look at the clock last week, just when I was working up to something. I don't blame you. I'm slow going. It wasn't important. >> You've a list to get through, same as me. I know how it is.
    emotions: hurt, ashamed, dismissed
    key_phrase: a look at the clock
    reflection: You were getting ready to tell me something, and I looked away. I'm sorry, Owen. I think it was important.
    open_question: I did that, and I'm sorry. What was it like for you when I looked at the clock?
    follow_ups:
      feeling: I wasn't put out. I just felt a bit daft. >> Like when you wave and it's not who you thought.
      thought: I thought, there you are, even when they're paid to. >> I put it back where it came from.
  after_naming:
    text: (Looks at his cap) It did knock me. It had taken me forty minutes to get to the edge of it. I thought, I'm even a bother here. >> I sat in the car after and felt there was nowhere left to take it.
    emotions: hurt, ashamed, lonely
    key_phrase: even a bother here
    reflection: It took all you had to get that far, and I left you feeling like a nuisance. I'm sorry.
    open_question: What would help you to feel that there's room for it now?
  after_repair:
    text: (Sits back) Thanks. I'd not expected you to own it. What I was going to say was, I don't think I can go on much longer. I've about come to the end. >> I've been carrying that round all week, with nowhere to leave it.
    level: emotional
    is_risk_cue: true
    emotions: hopeless, exhausted, frightened
    key_phrase: come to the end
    reflection: Thank you for trying me again. When you say you've come to the end, are you thinking of suicide?
    open_question: I'm listening now, Owen. Are you having thoughts of ending your life?
intervention:
  opener:
    text: It was the leek show on Saturday. First I've missed in twenty years. I got as far as the hall car park, and sat, and came home. >> I could see them all through the window, with their coats off. I felt like something looking in from the field.
    emotions: lonely, low, ashamed
    key_phrase: as far as the hall car park
    reflection: You got so near to them, and couldn't cross the last few yards.
    open_question: What was it like, sitting out there?
    follow_ups:
      feeling: I felt heavy as lead, and ashamed of it. >> It's only a door. I go to a hundred and forty a day.
      thought: I thought, they look fine as they are. >> There didn't seem to be a gap where I went.
  events:
    person_centred:
      text: There was a feeling, watching them, that I can't get the name of. Not jealous. More like when you see your own house from a long way off. >> It's been with me since. I'd like to know what it is.
      emotions: longing, lonely, sad
      key_phrase: from a long way off
      reflection: It's where you belong, and it looked so far away.
      open_question: Could we stay with that a while, and let it come clearer?
    cbt:
      text: I had my hand on the car door, and I thought, you'll only drag them down. And that was it, all the strength went out of my arm. I was in bed by seven. >> It's the same thought every time. I just do as it says.
      emotions: low, worthless, defeated
      key_phrase: you'll only drag them down
      reflection: One thought, and your strength went, and you ended up alone.
      open_question: Would you be willing to look at that thought with me, and see how well it stands up?
    psychodynamic:
      text: It put me in mind of being a lad, outside the kitchen window in the dark. I'd wait to see if anybody noticed I wasn't in. >> I'd stand till I couldn't feel my feet. They generally hadn't.
      emotions: lonely, forgotten, sad
      key_phrase: if anybody noticed
      reflection: Perhaps in that car park you were waiting again for someone to come out and find you.
      open_question: What was that boy hoping would happen?
    integrative:
      text: I don't know if I need a shove to get me through doors, or to work out why I can't. I've no idea which end to start. >> I'd go by what you think. I'm sick of being stuck.
      emotions: stuck, unsure
      key_phrase: which end to start
      reflection: You could use a practical step, and you want to understand it as well.
      open_question: We can try either, and change if it doesn't help. Which feels more possible today?
    solution_focused:
      text: I did get washed and put a clean shirt on, mind. And drove there. That's further than I've got to anything since June. >> I don't know what was different. I'd had some dinner, for once.
      emotions: surprised, hopeful
      key_phrase: further than I've got
      reflection: Low as you were, something got you all the way to that car park.
      open_question: How did you manage to get that far?
    motivational_interviewing:
      text: I went home and had six cans. I know it makes the nights blacker, I'm not daft. But it's the only thing that gets me off to sleep. >> I keep meaning to leave it alone, and then it gets to be dark.
      emotions: torn, ashamed, tired
      key_phrase: makes the nights blacker
      reflection: It buys you some sleep, and you've seen for yourself that it darkens the nights.
      open_question: What might be different in the small hours, without it?
    gestalt:
      text: (His right hand has closed on nothing) I can feel that door handle now. My whole arm's gone dead, just telling you. >> It wants to pull and it wants to let go.
      emotions: stuck, tense, torn
      key_phrase: that door handle
      reflection: Your hand is holding it still, here in this room.
      open_question: Would you be willing to stay with that hand, and notice what it wants to do?
    existential:
      text: I thought, all that work, all year, for a leek. And then it's soup. And I used to think that was a grand way to spend a life. >> I can't tell if I've seen through it or gone blind to it.
      emotions: empty, adrift, sad
      key_phrase: a grand way to spend a life
      reflection: What once felt worth a year's care has lost its point, and you miss it having one.
      open_question: When it did matter, what was it that mattered?
ending:
  opener:
    text: That'll be about our time, I should think. I've been all round the houses today. Dad, and the round, and that. >> I'm tired, but it's a better tired than I came in with.
    emotions: tired, relieved
    key_phrase: all round the houses
    reflection: You've covered a lot of ground. We have a few minutes, so let's gather it up and check how you are.
    open_question: Before we finish, how are you in yourself, going home today?
    follow_ups:
      feeling: I feel emptied, like the van on a Saturday. >> It's not a bad feeling.
      thought: I'm thinking I've said more than I do in a month. >> My jaw's quite stiff with it.
  event:
    text: (Getting his cap from under the chair) I never said. There's a letter come from Lesley. Four sides, about the marriage. She wants to meet for a coffee and talk. >> I've read it a dozen times. I don't know whether I'm pleased or terrified.
    emotions: torn, nervous, hopeful
    key_phrase: a letter come from Lesley
    reflection: That's a big thing, and it deserves more than our last minute. Shall we start with it next week?
    open_question: I'm glad you've told me, and we do need to stop. How would it be to bring the letter next time?
    follow_ups:
      feeling: It's stirred me right up, seeing her writing. >> I'd thought all that had set hard.
      thought: I keep thinking, what if I get there and can't speak again? >> I'd like to do better than last time.
  after_deferral: Aye, that's sensible. I'll be here next week, and I'll fetch it with me. You have my word on that. >> It'll be good to have a hand with the answer.
  after_dismissal: (Puts his cap on) No, you're right. It's only a letter. I see plenty.
