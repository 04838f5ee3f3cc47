opening:
  arrival: (Perches on the edge of the chair) Sorry, I've never done this before. I don't really know what I'm supposed to do. >> I made some notes on the bus, but they seem a bit silly now.
  event:
    text: Can I just check something? Who gets told about this? It wouldn't go to my work, or on anything they could see? >> It's only that I've just been promoted, and I'd hate them to think I wasn't coping.
    emotions: worried, wary
    key_phrase: Who gets told
    reflection: You need to know that it's safe. What you say stays here, unless I thought that you or someone else was at serious risk.
    open_question: Nothing goes to your work, and I'd only break confidence over serious risk. What else would help you feel safe here?
  after_explanation: (Sits back a little) Okay. Thank you. That's been bothering me all week.
  after_evasion: (Holds her bag on her knee) Right. Sorry, I'm still not sure who hears about it. I'll just keep it general.
silence:
  opener:
    text: Something happened on the way here. A woman on the bus asked if I was all right, and I hadn't even known I looked upset. >> She had such a kind face. I said I was fine and got off a stop early.
    emotions: shaken, embarrassed, sad
    key_phrase: asked if I was all right
    reflection: A stranger saw something that you thought was hidden.
    open_question: What was it like to be asked?
  absorbed:
    text: (Trails off, eyes on the window, quite still) I was trying to think when I last actually was all right, and…
    emotions: sad, wistful
    key_phrase: when I last actually was all right
    reflection: Take your time.
    open_question: Where did that take you?
  after_waiting:
    text: (Slowly) It was in the sea, at Whitby. I was floating, and nobody knew where I was, and nobody needed me to be anything. Thank you for not saying anything. >> I could hear my own breathing and nothing else. I miss feeling like that so much.
    level: emotional
    emotions: sad, wistful, relieved
    key_phrase: nobody needed me to be anything
    reflection: For a moment you were free of being needed, and you long for that.
    open_question: What is it like to remember it now?
  after_interruption: (Blinks) Oh, sorry. I was nearly thinking of something, and it's gone. It doesn't matter. >> It was something about the summer. I felt sad for a second.
  disengaged:
    text: (Glances at her bag, where her phone has buzzed, and goes blank) Mm. Sorry. Yes.
    emotions: anxious, distant
    key_phrase: Sorry
    reflection: I notice you've gone quiet, and it feels different from before.
    open_question: Where did you go just then?
  still_disengaged:
    - (Still looking at her bag) Sorry, what? Yes. I expect so.
    - (Picks at her lanyard, far away) Mm-hm.
  after_naming:
    text: Sorry. You're right, I'd gone. My phone buzzed and I've been sitting here working out what I must have done wrong. >> That's what it's like. I'm in the room, and then I'm not, and I'm frightened.
    emotions: anxious, embarrassed
    key_phrase: what I must have done wrong
    reflection: One buzz, and the fear took you right out of the room.
    open_question: What is it like to come back and tell me that?
rupture:
  opener:
    text: I nearly didn't come in. I've been up since four, and I kept thinking I should be using this hour for work. >> I've been feeling a bit funny about it since we spoke on the phone, to be honest.
    emotions: anxious, tired, reluctant
    key_phrase: nearly didn't come in
    reflection: It was a real struggle to let yourself have this hour.
    open_question: What made it hard to come?
  event:
    text: (Sits back, bright smile) Anyway, it's only ordinary work stress. You said on the phone you see a lot of it. So I won't go on. >> It's fine. I'm sure you've got people with proper problems.
    emotions: hurt, embarrassed
    key_phrase: I won't go on
    reflection: I think what I said on the phone made this sound small, and I'm sorry. I'd like to hear how it landed.
    open_question: You've stepped back a little. How was it to hear me say that?
  after_naming:
    text: (Looks at her hands) It did bother me a bit. It took me three weeks to ring, and when you said that, I felt like I'd made a fuss about nothing. >> I know you meant it kindly. I just went hot with embarrassment.
    emotions: hurt, embarrassed
    key_phrase: made a fuss about nothing
    reflection: It cost you a lot to ring, and my words left you feeling foolish. I'm sorry.
    open_question: What would you have needed from me then?
  after_repair:
    text: (Breathes out) Thank you. I never tell people when they've upset me. It doesn't feel ordinary, you see. It feels like I'm going under. >> It's a relief that you didn't get cross.
    level: emotional
    emotions: relieved, frightened
    key_phrase: going under
    reflection: It's nothing like ordinary from the inside, and it took courage to put me right.
    open_question: Would you tell me what going under is like?
intervention:
  opener:
    text: I had a bad day yesterday. I had to present to the directors, and it went fine, apparently, and I've felt ill ever since. >> It was only ten minutes. I'd practised it fourteen times.
    emotions: anxious, exhausted
    key_phrase: felt ill ever since
    reflection: It went well, and that has brought you no relief at all.
    open_question: What has stayed with you from it?
  events:
    person_centred:
      text: There's a feeling I get afterwards that I haven't got a word for. It isn't nerves. It's lower down, sort of hollow. >> Like getting to the top of the stairs and there's nobody there.
      emotions: empty, lonely, sad
      key_phrase: sort of hollow
      reflection: Something emptier than nerves, low down, that hasn't got a name yet.
      open_question: Could we stay with that hollow place and see what it's like?
    cbt:
      text: One of them looked at his watch, and straight away I thought, he knows I'm useless. And then I stayed up till one redoing slides I'd already shown. >> It was so quick. Watch, thought, stomach.
      emotions: anxious, ashamed
      key_phrase: he knows I'm useless
      reflection: One glance, then that thought, then hours of work to quieten it.
      open_question: Would you be willing to look at that thought with me? How much did you believe it?
    psychodynamic:
      text: It's funny, the finance director has a way of rubbing his forehead that's just like my dad. I couldn't take my eyes off him. >> I felt I had to cheer him up. With a slide about mortgages.
      emotions: anxious, protective
      key_phrase: just like my dad
      reflection: For a moment it may have been your dad you were presenting to.
      open_question: What comes to mind about your dad rubbing his forehead?
    integrative:
      text: Half of me wants you to give me something practical for next time, and half of me just wants to sit here and be upset. >> I don't know which I'm allowed. I feel pulled both ways.
      emotions: torn, upset
      key_phrase: Half of me
      reflection: You want a tool and you want some room, and both matter.
      open_question: We could do either. Which would you like to begin with?
    solution_focused:
      text: The odd thing is, there were two minutes in the questions when I was fine. Someone asked about the method and I just answered. >> I almost enjoyed it. I've no idea how.
      emotions: surprised, hopeful
      key_phrase: I just answered
      reflection: For two minutes, you were the way you'd like to be.
      open_question: What were you doing differently in those two minutes?
    motivational_interviewing:
      text: I know I've got to stop preparing like this, it's wrecking me. But then it did go well, so maybe that's what it takes. >> I go back and forth on it all day.
      emotions: torn, exhausted
      key_phrase: it's wrecking me
      reflection: The preparing feels like what keeps you safe, and you can see that it's wrecking you.
      open_question: What would you gain if you eased off a little?
    gestalt:
      text: (One hand pressed flat on her breastbone) Even telling you, it's here again. Like something pushing down. Anyway, it's fine. >> It's got heavier since I said it was fine.
      emotions: tense, anxious
      key_phrase: something pushing down
      reflection: It's here now, and your hand has gone to meet it.
      open_question: Would you be willing to stay with that pressure? What might it say?
    existential:
      text: Afterwards I stood in the lift and thought, is this it? I get good at this, and then they give me a bigger one, until I'm sixty-seven? >> I don't remember ever deciding I wanted it. That frightened me.
      emotions: empty, trapped, frightened
      key_phrase: is this it
      reflection: You saw the whole road ahead, and wondered whether you had ever chosen it.
      open_question: What would you want those years to be for?
ending:
  opener:
    text: I've talked for nearly the whole time, haven't I? The job, the checking, not sleeping. I didn't think I'd have so much to say. >> I feel a bit emptied out. In a good way, I think.
    emotions: relieved, tired, embarrassed
    key_phrase: so much to say
    reflection: There was a lot waiting to be said. We have a few minutes left, so let's gather it up.
    open_question: In our last few minutes, what would you like to take from today?
  event:
    text: (Putting her coat on) Oh, and it's probably nothing. I wrote my resignation on Sunday. It's in my drafts. I haven't told Sam. >> I'm not going to send it this week. I just look at it sometimes, and feel calm and then terrified.
    emotions: frightened, trapped, guilty
    key_phrase: I wrote my resignation
    reflection: That sounds important, and it deserves more than the minute we have. Could we begin there next week?
    open_question: I'm glad you told me, and we do need to stop. How would it be to start with that next time?
  after_deferral: Yes. I'd like to start there. I won't do anything with it before then. I think I just needed someone to know. >> It feels a bit less enormous already.
  after_dismissal: (Buttons her coat quickly) Of course. Sorry. I shouldn't have brought it up. It's nothing, really.
