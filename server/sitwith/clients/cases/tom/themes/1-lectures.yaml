label: not going in
cues: lecture, seminar, going in, stopped going, attendance, campus, course, module, coursework, deadline, essay, tutor, email, catch up, behind, studies, class, lecture theatre, hydrology
example_responses:
  person_centred: You never decided to stop, and it's hard to put words to what happened.
  cbt: Could you take me through one morning when you meant to go in, from the alarm onwards?
  psychodynamic: I wonder what you imagine meeting if you walked back into that room.
  integrative: We could look at what gets in the way of going, or at how these weeks have been. Where would you start?
  solution_focused: What was different on the day when you got closest to going in?
  motivational_interviewing: Staying away is easier for a day, and some part of you keeps meaning to go.
  gestalt: As you picture the walk to campus, what happens in you here?
  existential: What were you hoping for when you chose this course?
disclosures:
  - text: (Pulls his cuffs over his hands) Dunno, really. I've sort of stopped going to lectures. >> I didn't decide to. I keep thinking I'm going tomorrow, and it's been tomorrow for six weeks. It's embarrassing.
    emotions: stuck, low, embarrassed, confused
    key_phrase: sort of stopped going
    reflection: It's come to a stop, and you're not sure yourself how.
    open_question: What have these weeks been like for you?
    confirmation: Yeah. It just sort of ground to a halt.
    transition: It started off as nothing.
    follow_ups:
      feeling: Not going in feels a bit rubbish. Like when you've left a pan in your room and you know it's still there. >> I'm never not thinking about it. I just don't do anything.
      thought: I think, I'll start fresh on Monday. >> I mean it, as well. Then it's Monday dinnertime and I feel worse.
      meaning: Going to lectures is the only thing I'm here to do. So I'm just a bloke in a room. >> Feels daft calling myself a student.
      cause: I stopped going because I was tired, and then I was behind, and then it'd been too long. >> I wish I had a better reason. It sounds so feeble.
      What do you mean by sort of? Have you stopped completely? Do you go to any?: I've stopped going completely, really. I've not been to one lecture in six weeks. I just say sort of. >> It sounds less bad with that in front.
      What happens in the mornings? What happens when you try to go?: Alarm goes at eight and wakes me for a bit. I look at the ceiling till it's too late to make it. >> Once it's gone nine I feel better for a minute. Then a lot worse.
  - text: I had a cold, so I missed a Tuesday. Then I didn't get the Thursday one, because of missing Tuesday. It just piled up. >> It's like running for a bus that's already pulled out. After a bit you feel stupid running.
    emotions: overwhelmed, discouraged, stuck
    key_phrase: It just piled up
    reflection: One missed day grew into something too big to face.
    open_question: How was it, feeling yourself slip behind?
    confirmation: It got big really fast, yeah.
    transition: I did try and go back, once.
    follow_ups:
      feeling: Sort of sinking. Everyone was writing stuff down, and I didn't know what the letters stood for. >> I felt thick. I'd never had that before.
      thought: I thought, I'll catch up first, and then I'll go back. >> So now I can't go till I've caught up, and I can't face catching up.
      meaning: It only took a cold. That's what gets me. >> I can't have been holding on very tight.
      cause: I think I was already dragging. The cold just gave me a note. >> I was nearly glad to be ill. I was that tired.
      What was the lecture? What did you miss? What didn't you understand?: Hydrology. Equations for how rivers flood. Each week sits on top of the last one. >> I'd been looking forward to that module. That's the sad bit.
      Did you ask for help? Could you borrow notes? Are the lectures recorded?: The lectures are all recorded, so I never asked anyone. I've had the same one paused at four minutes since October. >> I feel ill when I see the tab.
      How bad was the cold? Were you ill for long?: The cold only lasted two days. It was just a normal one, nothing you'd stay off six weeks for. >> It went, and I stayed in bed. I can't really explain that.
  - text: I got as far as the lecture theatre, three weeks ago. There's a little window in the door. I looked through it, and then I went to Tesco. >> I was only two minutes late. I had my hand on the door and it wouldn't push. My hand, I mean.
    emotions: anxious, embarrassed, defeated
    key_phrase: a little window in the door
    reflection: You got all the way there, and the last step was too much.
    open_question: What happened in you as you looked through?
    confirmation: I was about a foot off, yeah.
    transition: And now the department's noticed.
    follow_ups:
      feeling: I was scared at that door, I suppose. My face went boiling. >> It's a room with some people in. I felt pathetic being scared of it.
      thought: I thought, they'll all turn round. And someone'll go, where've you been? >> And I'd have nothing. I'd just be stood there.
      meaning: Before that door I could tell myself I wasn't bothering. After, I knew I couldn't. >> That shook me up a bit.
      cause: The door's at the front, so you come in facing everyone. >> If it was at the back I might've done it. I hate being looked at.
      What did you see? What was through the window? Who was in there?: Through the window I could see everyone just getting on with it. Somebody's coat was on my seat. >> It's not really my seat. It still got to me.
      What did you do at Tesco? What did you do next? Where did you go afterwards?: Bought a meal deal and ate it in the park, till the time I'd have finished. >> So it'd look like I'd been. It was freezing, and I felt a right idiot.
  - text: (Picks at his cuff) Dr Kaur's sent four emails. I can see the first line without opening them. I'm scared to, so I keep my phone face down. >> The last one starts, "Tom, I'm getting rather". I've been finishing that sentence for a fortnight.
    level: emotional
    emotions: scared, guilty, ashamed
    key_phrase: phone face down
    reflection: They're unopened, and you're frightened of them all day long.
    open_question: What do you imagine they say?
    confirmation: They're there whether I look or not.
    transition: The thing is, I liked that course.
    follow_ups:
      feeling: My guts drop whenever my phone buzzes. >> It's usually Domino's. I still feel sick for ages.
      thought: I think, if I don't open them, I've not been kicked out yet. >> I know that's not how it works. It's all I've got.
      meaning: She took an interest in me, and I've blanked her. >> I'm not rude, normally. I feel worse about that than the work.
      cause: If I open Dr Kaur's emails I've got to reply, and she'll want to know why. >> I haven't got a why. That's what scares me.
      What do you think they say? How does the sentence end? Rather what?: I reckon Dr Kaur's getting rather fed up. And then there'll be a date to clear off by. >> Could be rather worried, I suppose. That'd almost be harder to read.
      Have you replied? Have you tried writing back?: I've got a draft. It says "Dear Dr Kaur, sorry for". >> I get that far and go all heavy.
  - text: We did a field trip last year, up Kinder Scout. Stood in a stream all day in the sleet, measuring it. I was dead happy. I miss being bothered. >> I look at the photo and it's like somebody's cousin. I'm gutted, really, that he's gone off somewhere.
    level: emotional
    emotions: sad, wistful, empty
    key_phrase: I miss being bothered
    reflection: You really loved it, and losing that is a sadness of its own.
    open_question: What was it about that day that made you happy?
    confirmation: I did love it. I forget that.
    transition: So there's only one thing I can put it down to.
    follow_ups:
      feeling: Thinking about that field trip makes me sad. It's about the only thing that does, instead of just blank. >> I don't totally mind it. At least it's a feeling.
      thought: I think, you had that, and you've let it go off. >> Like food. It's such a waste.
      meaning: That field trip was the first time I thought, I could do this for a job. >> I'd never pictured myself as anything before. It hurts, losing the picture.
      cause: I like how you can look at a valley and work out what happened to it. >> Nobody has to tell you. It's all just there, if you're patient.
      What were you measuring? What did you do on the field trip? Who were you with?: We were measuring how fast the water went. Five of us, a tape measure and an orange. You time the orange. >> I couldn't feel my feet and I didn't want to go home.
      What is in the photo? What do you look like in the photo?: The photo's me in waders, grinning, with my hood blown off. >> I can't get my face to remember how it did that.
  - text: (Barely audible) I think I'm just someone who gives up. It was always in there. This is just the first time anything's been hard. >> Like you don't know a branch is rotten till you stand on it. >> I've never said that. I'd really like it not to be true.
    level: core_belief
    emotions: ashamed, defeated, sad
    key_phrase: someone who gives up
    reflection: You're afraid these weeks have shown you what you're made of.
    open_question: What is it like to live with that idea of yourself?
    follow_ups:
      feeling: I feel ashamed, saying that. I can't really look at you. >> It's a bit less tight, though, now it's out.
      thought: It goes, anyone else would've just walked in. >> It says it dead calm. I never argue.
      meaning: If that's what I am, it'd be the same in a job, or anywhere. >> That frightens me more than failing the year.
      cause: School was easy, so I never had to stick at anything. I've no proof I can. >> First real go, and I went to bed.
      Have you ever stuck at something? Have you always given up? When have you not given up?: There was one climb at the wall I fell off for five weeks. I got it in the end. >> I hadn't counted that. I was so chuffed at the time.
      What do you mean by rotten? What is the branch?: A rotten branch looks fine from outside, and it won't take any weight. That's how I see me. >> It's a horrible thing to think about yourself, I know.
answers:
  feeling:
    - About uni, it's mostly dread. Low down, like a fridge humming. >> It gets louder on the hour, when I know something's starting without me.
    - Guilty. I've still got my timetable on the wall, so I always know what I'm missing. >> I can't take it down. That'd be admitting it.
  thought:
    - I think, it's too late now, you've left it too long. >> I thought that after one week, as well. It wasn't then. That does my head in.
    - I think everyone'll stare when I walk in, and I'll have to explain myself. >> I practise in bed. I never get past "all right".
  body: When I think about going in, my legs go heavy. Like wearing wet jeans. >> And my face gets hot. I just want to lie back down.
  example: Yesterday I got dressed for the eleven o'clock. Shoes and everything. Then I sat on the bed till twelve. >> Taking the shoes off again was the worst bit.
  meaning: The worst of it is I had a proper chance, and I'm watching it go. >> Nobody's even taking it off me. I feel sick about that.
  self_view: I think I'm a waster, basically. One of them students people moan about. >> I used to moan about them. It's not nice being one.
  onset: I stopped going six weeks ago, middle of October. I had a cold, missed a couple, and never got started again. >> I'd been dragging myself there since September, though. It already felt uphill.
  frequency: I've got eleven hours a week, and I've missed all of them. >> That's sixty-odd hours. I wish I hadn't worked that out.
  trigger: What sets it off is the others leaving in the morning. I lie there and the front door goes three times. >> Then it's dead quiet, and I feel like I've been left on the coach.
  impact: I've missed two hand-ins. And I can't go near campus, in case I see someone. >> That's half of Sheffield I'm nervous of.
  behaviour: I turn the alarm off and roll over. Then I put a video on so I can't hear myself. >> I don't really watch it. It's just something to be behind.
  coping: I make catch-up timetables, about three in the morning. >> I feel all right while I'm making them. I've done about nine.
  aftermath: Once a lecture's started without me, I get ten minutes of relief. Then I feel like dirt till tea. >> And the next one's that bit harder.
  fear:
    - I'm scared they'll chuck me off the course. >> There'd be a meeting, with a jug of water. I dread just sitting there with nothing to say.
    - Then Dad'd have to fetch me, with all my stuff in bin bags. >> It's an hour and a half in the car. I can't stand thinking about it.
  cause: To start with I'd no energy for going in. Now it's more that I'm embarrassed about not having been. >> So it's sort of running on itself.
  function: If I stay away, nobody can ask me anything. >> It's not nice, but it's quiet. I feel safe till about teatime.
  barrier: The hard bit about lectures is the walking in. If I could just be already sat there, I'd be okay. >> It's about ten seconds, and I'm scared stiff of them.
  exception: I watched a thing about glaciers the other night, and I got my textbook out to check something. >> Read six pages without noticing. It felt like my own head again.
  origin: I missed two weeks of football when I was twelve, and I never went back. Said I'd gone off it. >> I hadn't. I was just too shy to turn up again.
  others_view: People on my course probably think I've left. If they've thought about it. >> One lass messaged about group work. I feel bad, I never answered.
  wish: I'd like to just be sat at the back, bored, with a pen. >> Normal bored. I'd love that.
  scale: The thought of going in is about an eight out of ten. >> It was a three, the first week. I wish I'd gone then.
  evidence_for: Six weeks is half the term. And there's two bits of work I've not done. >> That's real, that's not me being gloomy. It scares me.
  evidence_against: The welfare woman said people come back from longer. She said there's a form. >> I suppose they wouldn't have a form if it was only me. That's a bit of a comfort.
  alternative_view: Could be it's late, but not too late. >> It's only one word different. It feels a bit easier to breathe round.
  friend_perspective: I'd tell him nobody's looking, they're all half asleep. And I'd walk in with him. >> I wouldn't think he was a waster. I'd just feel sorry he'd been on his own with it.
  next_step: I could open one email from my tutor. The oldest, it's probably the nicest. >> Not answer it, just open it. Even that makes my hands sweat.
  prediction: I reckon I'd get told off, and go red, and not be able to talk. >> I'm fairly sure. Then again, I'm too nervous ever to have checked.
  has_told: Only the welfare woman and my tutor know I've stopped, and they had it on a screen already. >> You're the first one I've told with my mouth. It's weird.
  What are you studying? What course are you on? What is your subject?: I do geography. I'm in second year. >> I like the rivers and rocks end of it. I used to go on about it, by my standards.
  How was first year? How were your marks? Did you go to lectures last year?: First year was good. Got a sixty-four, hardly missed anything. >> That's why I don't get it. It's the same me.
  Do you want to stay on the course? Have you thought of dropping out? Is it the right course?: I want to stay. It's not the course that's wrong. >> It'd be simpler if I hated it. I'd be gutted to leave.
  Have you missed any deadlines? Do you have exams? How far behind are you?: I've missed an essay and a lab report, so far. Exams are in January. >> I go a bit cold when I see Christmas adverts.
  Have you asked for an extension? What has the university said? Does the university know?: Welfare said there's a form for extra time. I've not filled it in. >> There's a box for what happened to you. I'm stuck on the box.
