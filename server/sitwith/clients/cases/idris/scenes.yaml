opening:
  arrival: (Puts two takeaway coffees on the table) Got you a flat white. I guessed. So, how are you? You first, for once. >> I thought we could keep it casual today. I'm a bit nervous of the agenda.
  event:
    text: Those emails I sent, who sees them? Do they go on my file? Have you been talking about me to somebody? >> I meant them for you. I feel ill thinking of some manager reading them.
    emotions: worried, embarrassed, exposed
    key_phrase: who sees them
    reflection: You're feeling exposed. Emails are kept with your confidential record, and I discuss my work in supervision. I'd only go further over serious risk.
    open_question: They stay in your record, and I talk about my work only in supervision unless someone is at serious risk. What worries you most about that?
    follow_ups:
      feeling: Squirmy. They were very two-in-the-morning. >> I'd hate to be a cautionary tale.
      thought: I keep picturing them printed out, in a meeting, with biscuits. >> I go hot every time.
  after_explanation: (Nods, moves both coffees to his side) Okay. That's straight, at least. I always feel better when you just tell me how it is.
  after_evasion: (Narrows his eyes, still smiling) That's a bit woolly, for you. I'll assume it's the whole building, then.
silence:
  opener:
    text: We had a band in on Saturday doing their last ever show. Twenty years together. They finished, and the singer asked me not to put the house music on. >> I always put something straight on. I had my finger over the button.
    emotions: sad, unsettled, moved
    key_phrase: last ever show
    reflection: You were asked to let something end with nothing to cover it.
    open_question: What was it like, with your finger over the button?
    follow_ups:
      feeling: Panicky, and then something else. Goosebumps. >> I've not been able to shake it.
      thought: I thought, you can't just leave it, people will feel it. >> The singer wanted them to feel it, and that scared me.
  absorbed:
    text: (Slows, head tilted as if listening, knee still for once) And the last chord just went on dying away, and nobody moved, and I…
    emotions: sad, moved
    key_phrase: nobody moved
    reflection: Stay with it as long as you like.
    open_question: What are you hearing?
    follow_ups:
      feeling: Hushed. Like I'm still stood at that desk. >> I don't want to breathe on it.
      thought: I'm not really thinking. I'm sort of listening to it again. >> It's sad, and I don't want it to stop.
  after_waiting:
    text: (Softly) I'd never heard the end of a note. All these years, I've always covered it. It was the best bit. It was all still in the room, after. Ta for not jumping in. >> I thought about us, and cried all over the desk.
    level: emotional
    emotions: sad, moved, hopeful
    key_phrase: still in the room
    reflection: You let it finish, and found that it hadn't been taken from you.
    open_question: What might that mean for the way we finish?
    follow_ups:
      feeling: Sad, and full up. Not empty, which is what I'd expected. >> I didn't know you could have that kind.
      thought: I thought, oh, it doesn't get wiped. >> I'm trying to hang on to that.
  after_interruption: (Snaps back, grins) Yeah, no, anyway. Good gig. Sold a lot of T-shirts. >> I was on the edge of something there. I'm a bit sorry it's gone.
  disengaged:
    text: (Sees the clock, slumps, starts winding a loose thread round his finger) Yeah. Well. Not much point starting anything.
    emotions: resigned, withdrawn, hurt
    key_phrase: Not much point
    reflection: You saw the clock, and it looks as though you've left before I can.
    open_question: What happened when you looked at the time?
    follow_ups:
      feeling: Flat. Bit sulky, if you want the truth. >> It's easier than being upset.
      thought: I'm thinking, why unpack, when the taxi's booked. >> It makes everything feel pointless.
  still_disengaged:
    - (Winding the thread) Nah, you're all right. Let it run down.
    - (Not looking up) Just getting some practice in.
  after_naming:
    text: Yeah, I sloped off. I worked out how many minutes we've got left, total, and thought, may as well go now. >> I needed you to say something. I'm glad you did.
    emotions: abandoned, sad, relieved
    key_phrase: may as well go now
    reflection: Counting the minutes hurt so much that you left first.
    open_question: What is it like to be called back?
    follow_ups:
      feeling: Sad, and pleased you came after me. >> People don't, usually. I'm too convincing.
      thought: I thought, if I go first it won't count as being left. >> It felt exactly the same, for the record.
rupture:
  opener:
    text: (Stays in his jacket) Afternoon. Don't worry, I'll be quick. I know you've got a lot of people to get through. >> I'm in a lovely mood. Can't you tell?
    emotions: hurt, angry, resentful
    key_phrase: people to get through
    reflection: There's an edge today, and I think it may be to do with me.
    open_question: What has it been like, coming back this week?
    follow_ups:
      feeling: Oh, tip-top. Bit prickly, maybe. >> I've been chewing on something since Tuesday.
      thought: I thought about not turning up, to see if you'd ring. >> Then I was scared you wouldn't.
  event:
    text: '"It frees up the slot." That''s what you said last week, about us finishing. I''ve told you things I''ve never told anyone, and I''m a slot. >> Hope the next one''s less bother.'
    emotions: hurt, angry, rejected
    key_phrase: I'm a slot
    reflection: I spoke as though you were a space in my diary, and that hurt. I'm sorry. You've every reason to be angry.
    open_question: That was careless of me. What did it say to you about how I see you?
    follow_ups:
      feeling: I'm livid, since you ask. And I feel stupid, for thinking I was anything but a slot. >> It's been going round all week.
      thought: I thought, there it is, that's what's behind the nice face. >> I felt sick in the van.
  after_naming:
    text: (Voice unsteady) I can just about do it ending. I can't do it not mattering. You said it so lightly, while you were looking for your pen. >> I made a joke, and you laughed, and I wanted you to know better.
    emotions: hurt, sad, unimportant
    key_phrase: not mattering
    reflection: My lightness told you that losing you was nothing to me, and I missed what was under your joke.
    open_question: What did you need me to notice then?
    follow_ups:
      feeling: Hurt. Right in the soft part. >> The sarcasm was only the bandage.
      thought: I thought, you've already got someone lined up for my chair. >> I felt like a coat being moved off a seat.
      What did you need me to say? What would have helped?: All I wanted you to say was that it'd be strange for you too, Tuesdays. Even a bit. >> I'd have lived off that quite happily.
  after_repair:
    text: (Takes off his jacket) Thanks. You didn't wriggle, and you didn't offer me extra weeks to make up for it. I'd have taken them, and trusted you less. >> I've never had a row with someone and had them still be there after.
    level: emotional
    emotions: relieved, sad, moved
    key_phrase: You didn't wriggle
    reflection: You were angry, the date stayed, and we're still all right.
    open_question: What is it like to find that we can survive that?
    follow_ups:
      feeling: Wrung out, and closer to you than before. That's backwards, surely. >> I feel like I've put down an amp.
      thought: I'm thinking, I could have done this with other people. >> That's a sad one. All those rows I never had.
intervention:
  opener:
    text: Tash left work on Thursday without saying bye. That's all that happened. I sent her six messages and drove round with a lasagne. >> Her kid had an earache. She'd just gone home.
    emotions: embarrassed, anxious, ashamed
    key_phrase: without saying bye
    reflection: One missed goodbye, and you were fighting not to lose her.
    open_question: What happened in you when you saw she'd gone?
    follow_ups:
      feeling: Blind panic, and then a total wally, on her step, in oven gloves. >> I thought I was past this.
      thought: I thought, she's had enough of me, that's how it starts. >> I was certain. It's scary how certain.
  events:
    person_centred:
      text: There's a second, before I start running about, when I feel something else. I never stay long enough to see. It's sort of small, and standing very still. >> I think it's been there ages, waiting for me to shut up.
      emotions: sad, lonely, vulnerable
      key_phrase: standing very still
      reflection: Before all the rushing there's something small and still, waiting for you.
      open_question: Would you like to keep it company for a moment?
      follow_ups:
        feeling: Forlorn, I suppose. There's a word I've never used. >> It's much quieter than the panic.
        thought: It doesn't think much. It just goes, oh. Gone. >> It's not even surprised, and that's the sad part.
    cbt:
      text: It goes, empty peg, "she's done with me", stomach, phone. And when she answers I think, phew, good job I texted. So I never find out. >> It's like a preset. One button and the whole thing loads.
      emotions: anxious, frustrated
      key_phrase: she's done with me
      reflection: The thought brings the fear, and the texting stops you from ever testing it.
      open_question: How could we find out what happens if you don't send the message?
      follow_ups:
        feeling: Pure dread, like I've left a child on a bus. >> It doesn't ease till I see the two blue ticks.
        thought: After "she's done with me" it's "and you've got about an hour to fix it". >> It's the countdown that makes me frantic.
        What is the empty peg? What did you see?: Tash hangs her parka by the dimmer rack. I turned round and it wasn't there. >> One bare hook, and I was terrified.
    psychodynamic:
      text: Funny thing, I nearly called you Mum just then. It was when you reached for your diary. She had a bag with a clasp that made that exact noise. >> Let's pretend I didn't say that. I've gone boiling hot.
      emotions: embarrassed, unsettled, longing
      key_phrase: nearly called you Mum
      reflection: For a moment I may have been someone else who was getting ready to go.
      open_question: What comes back to you with that sound?
      follow_ups:
        feeling: Mortified. And about four foot six. >> There's a longing under it I'd rather you hadn't seen.
        thought: I heard that little snap and thought, she's off. >> It was so quick, and so old.
    integrative:
      text: Part of me wants a proper plan for after, on a card, for my wallet. And part of me thinks if we do the card I'll never get to say I'm sad. >> There's only so many minutes, and I'm scared of picking wrong.
      emotions: torn, sad, anxious
      key_phrase: a proper plan for after
      reflection: You want something to take with you, and room to grieve as well.
      open_question: We have time for both. Which would you like to give today to?
      follow_ups:
        feeling: Flustered. Like packing with the cab outside. >> I'm afraid I'll take the wrong thing.
        thought: I think, be practical, the sad will keep. >> It's kept for twenty-odd years, to be fair, and it's not improved.
    solution_focused:
      text: Mind you, Baba didn't pick up on Monday, and I just thought, he's at the mosque. Had my tea. Didn't even notice I'd done it till after. >> Three months ago I'd have been round with a ladder.
      emotions: surprised, proud
      key_phrase: Had my tea
      reflection: Someone was out of reach, and you stayed steady all by yourself.
      open_question: How did you do that?
      follow_ups:
        feeling: Quietly smug. It was so ordinary. >> I felt like one of those people who just assume things are fine.
        thought: I thought, he'll ring when he's got his shoes back on. And he did. >> It was lovely, being right about something nice.
    motivational_interviewing:
      text: I want to pack in the chasing, I do, it's wearing everyone out. But it's also the nicest thing about me. Who else brings you a lasagne? >> I'm worried I'd just be a colder bloke.
      emotions: torn, worried
      key_phrase: pack in the chasing
      reflection: You treasure your warmth, and you want it to stop being driven by fear.
      open_question: What would your kindness look like without the chasing?
      follow_ups:
        feeling: Split. I'm sick of it, and I'm sentimental about it. >> It feels like being asked to sell the van.
        thought: I think, take the fear out and there might be no love left in there. >> That's a scary thing to wonder about yourself.
    gestalt:
      text: (Both hands clamped on the arms of the chair) I'm pretty relaxed about it all now, though. I feel like I've let go, a lot. >> My fingers have gone a bit numb, for some reason.
      emotions: tense, afraid
      key_phrase: I've let go
      reflection: You say you've let go, and your hands are holding on tightly.
      open_question: Would you try gripping a little harder, and giving your hands some words?
      follow_ups:
        feeling: Fine, breezy. Well. Clenched from the elbows down. >> I suppose I'm hanging on for dear life.
        thought: I'm thinking, if I hold the chair, they can't put anyone else in it. >> That's daft, and I'm really scared.
    existential:
      text: Driving home I thought, even if nobody ever leaves, one of you dies. There's no version where you get to keep anyone. So what's everybody doing, getting fond of each other? >> I had to pull over by the marina. It was so big.
      emotions: frightened, sad, bewildered
      key_phrase: get to keep anyone
      reflection: You saw that every bond ends, and you're asking what makes it worth it.
      open_question: Knowing that this would end, what has made it worth coming?
      follow_ups:
        feeling: Tiny. And weirdly tender towards everyone in the other cars. >> They're all going to lose everybody, and they're indicating.
        thought: I thought, so it was never something I was getting wrong. It's just the deal. >> That's terrible news, and a bit of a relief.
ending:
  opener:
    text: (Glances at the clock) Don't say it. I know. Five minutes. I can feel you getting ready to do the voice. >> It's been a good one, too. That makes it worse.
    emotions: anxious, sad, reluctant
    key_phrase: Don't say it
    reflection: This is the part you dread. We do have five minutes, and I'd like us to finish them together.
    open_question: How would you like to use these five minutes?
    follow_ups:
      feeling: I've got the usual ten-to feeling. Like the plug's been pulled on the bath. >> It's stronger now there's only two to go.
      thought: I'm thinking, what have I got that's big enough to buy ten more minutes. >> I'm not proud of it.
  event:
    text: (Standing, one arm in his jacket) Oh, Mum rang. She's selling up, she wants to move back to Brighton. Wants to stay at mine. You've not got anyone straight after, have you? >> I've known since Thursday. I said, "Brilliant," and then I was sick.
    emotions: shaken, frightened, confused
    key_phrase: she wants to move back
    reflection: That's big news, and I can see it has shaken you. We are going to stop now, and I'd like to start with it on Tuesday.
    open_question: We do finish here today, and this deserves a whole session. Will you bring it first thing next week?
    follow_ups:
      feeling: I'm all over the shop about Mum coming back. Thrilled and sick and about nine. >> I couldn't say it till I had a sleeve on.
      thought: I thought, now? Now you're coming back? >> And then I started measuring the spare room.
  after_deferral: (Puts the other arm in) Yeah. Okay. Top of the set, Tuesday. I won't tell her yes before then, and I won't email. >> I sort of wanted you to say that. It feels solid, you stopping when you say.
  after_dismissal: (Zips up, bright and hard) No, course. Time's time. It's only my mother. Have a good three o'clock.
