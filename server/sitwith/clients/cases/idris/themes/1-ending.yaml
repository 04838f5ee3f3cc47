label: us finishing
cues: finishing, ending, final session, more sessions, extra sessions, extension, extend, two left, fourteen, countdown, slipping, going backwards, ready to stop, Tuesdays, without counselling, the service, discharge
example_responses:
  person_centred: This has mattered to you, and you don't want it to be over.
  cbt: What do you predict for the first week after we finish? Could we look at that together?
  psychodynamic: I wonder what my keeping to our date stirs up in you.
  integrative: The date will stay as it is. How would you like us to use the time that we have?
  solution_focused: What have you started doing in these weeks that you want to keep going?
  motivational_interviewing: Part of you doubts that you're ready, and part of you has been making changes for months.
  gestalt: What happens in you right now, as I say that we will be finishing?
  existential: What does it do to our time together, knowing that it has an end?
disclosures:
  - text: So I've been thinking about this two-more-after-today business, and I reckon we've called it early. I'm thinking we just run on to the summer and see. >> I've said that very casually. I practised it in the van. >> I've had a knot in me ever since you said the date.
    emotions: anxious, hopeful, sad, reluctant
    key_phrase: we've called it early
    reflection: It feels far too early to you, and you're anxious about this coming to a stop.
    open_question: Our date does stand. What has it been like since we named it?
    confirmation: Yeah. I really, really don't want it to.
    transition: And I've got grounds, to be fair.
    follow_ups:
      feeling: I feel jumpy about finishing. Like when the house lights come up and you're mid-sentence with someone. >> I'm doing cheerful at you, but I feel a bit sick.
      thought: I'm thinking, pitch it right and there'll be a way. There's always a way, with curfews. >> If there isn't, I've got no second plan, and that's scary.
      meaning: It's the first thing that's worked, and it's getting switched off because of a number. >> It feels like being turfed out of a warm pub.
      cause: It feels too early because I've only just got the hang of it. I spent six weeks doing you anecdotes. >> I'm gutted about those six weeks now.
      Why the summer? How much longer would you want? How many more sessions?: Summer's just far enough off that I can't see it. Ask me in June and I'd say Christmas. >> There isn't a number. I do know that, and it's embarrassing.
      How is it to hear me say no? What if we can't extend? What if the date stays?: Being told no goes straight through me. And then some small bit of me unclenches, which is annoying. >> If you'd said maybe, I'd have been working on you all week.
  - text: I've gone backwards this week. Slept rubbish, left the washing-up, sat outside Cass's in the van. So, you know. I'm clearly not cooked. >> I noticed I was sort of collecting it for you. Something went wrong and I thought, good, that'll help.
    emotions: worried, sheepish, desperate
    key_phrase: I'm clearly not cooked
    reflection: It's been a rough week, and part of you hopes it's rough enough to keep me.
    open_question: What do you make of its happening this week?
    confirmation: Yeah, all right. Part of me does.
    transition: It's a stupid system, when you look at it.
    follow_ups:
      feeling: I feel ropey, genuinely. And a bit shifty, because I'm pleased to be ropey. >> It's like warming the thermometer on the radiator.
      thought: I thought, nobody could send a man away in this state. >> Then I felt about seven.
      meaning: It means I'd sooner be a mess with you than fine by myself. >> That's a worrying thing to hear come out.
      cause: It started the night you gave me the date. I'm not thick, I can see the join. >> Knowing why doesn't stop it frightening me.
      What happened in the van? Why were you outside her house? Did you go in?: I'd dropped off a drill she'd asked for, and then I just didn't drive away. Ten minutes, engine off. >> I'd not done that since week four. I was ashamed, and I went home.
      What do you mean by not cooked? What would ready look like?: Cooked would be not minding. Shaking your hand and strolling off. >> I can't picture ever not minding, so I feel doomed, a bit.
  - text: You told me last week how well I'd done, and then you got the diary out. So that's the prize. You get better and you lose the person. >> If I'd known that, I'd have paced myself.
    emotions: hurt, resentful, sad
    key_phrase: you lose the person
    reflection: It feels as though doing well has cost you me.
    open_question: What did you hear, when I said you'd done well?
    confirmation: Like I've been fined for it.
    transition: And I don't think you know what this hour is, in my week.
    follow_ups:
      feeling: I felt a bit mugged, last week. I was glowing, and then, bang, diary. >> I felt a right idiot for glowing.
      thought: I thought, oh, that's what the compliment was for. It was the anaesthetic. >> I've been suspicious of every nice thing since.
      meaning: It says the only way to keep someone is to stay broken. >> I hate that, and I half believe it.
      cause: People always tell you you're great just before they go. Cass did a whole speech. >> So praise puts the wind up me.
      What has got better? How have you changed? What progress have you made?: I stopped texting Cass every day. I cook. I did a whole Sunday alone and didn't ring anyone. >> I was proud of that Sunday. Now I feel it's been used in evidence.
  - text: (Rubs his beard) Tuesday at two is what I hang the week on. Anything happens, I think, I'll tell that on Tuesday. I don't know where it all goes, after. >> It's like things haven't properly happened until you've heard them. I'm scared of them just not happening.
    level: emotional
    emotions: scared, sad, lonely, adrift
    key_phrase: what I hang the week on
    reflection: Being heard here holds your week together, and you're frightened of its coming loose.
    open_question: What do you imagine on that first Tuesday?
    confirmation: It's the one fixed point, yeah.
    transition: And there's a less nice bit.
    follow_ups:
      feeling: I feel bereft, in advance. I'm missing this hour while I'm sat in it. >> It's a waste of a good hour, and I can't stop.
      thought: I keep seeing two o'clock coming round, and me stood in the kitchen. >> And someone else in this chair. I'm jealous of a person who doesn't exist yet.
      meaning: It's the only hour where I'm not the one doing the listening. >> I didn't know I was starving till I got fed.
      cause: You remember things. You remembered the name of my first amp. >> Nobody's ever kept track of me like that. It gets me right here.
      What do you save up to tell me? What sort of things?: What I save up for you is tiny stuff. A fox on the seafront. That I left a party when I felt like it. >> I talk to you in my head all the time. You're very good in there.
  - text: (Smile goes) I'm angry with you, actually. You got me to put all my weight on this, and you knew the whole time you were going to take it away. >> I know you told me on day one. I know I signed it. I'm still angry. >> I've never said that to someone who was leaving. I usually help with the boxes.
    level: emotional
    emotions: angry, hurt, betrayed, abandoned
    key_phrase: angry with you
    reflection: You put all your weight on this, and you feel angry and betrayed that it's being taken away.
    open_question: What else does the anger want to say to me?
    confirmation: I am. And you're not even flinching.
    transition: It's not only anger, though.
    follow_ups:
      feeling: I'm furious, and terrified of being furious. My knee's going like a kick drum. >> I want to take it back and buy you something.
      thought: I think, it's easy for you. You'll have a sandwich and do the next one. >> That hurts more than anything, the sandwich.
      meaning: It means I needed you, and it only went one way. >> That's humiliating, at thirty-one.
      cause: I'm angry because you could fight for me, and you're being so calm. >> I'd feel better if it cost you something.
      What is it like to be angry with me? What do you expect me to do?: I'm waiting for you to go cool and say maybe we should stop today. >> That's what I reckon anger does. It brings the date forward.
  - text: (Quietly) I think I'm someone people can leave. They like me, they're fond, and it's just not that hard for them. There's nothing in me that makes anyone stay. >> I thought if somebody knew the lot, it might be different. You know nearly the lot. >> It's not really about the two sessions, is it. It's so much older.
    level: core_belief
    emotions: unwanted, sad, unlovable, abandoned
    key_phrase: someone people can leave
    reflection: Our ending feels like proof of something you've long feared, that you aren't worth staying for.
    open_question: Could something end and you still have mattered? What is that like to consider?
    follow_ups:
      feeling: Just sad. No spin on it. It's very quiet down here. >> I've been making a racket for years so as not to hear it.
      thought: The line in my head goes, lovely bloke, won't miss him. >> I hear it every time someone hugs me.
      meaning: If it's true, all the effort's for nothing. I'm only ever delaying it. >> I'm so tired of delaying it.
      cause: I've got the data on being left. Everyone I've really wanted has managed it fine. >> I never saw any of them look back, and I did watch.
      What would make someone stay? What do you think is missing?: What I'm missing is some sort of hook. Other people have got one, and you'd tear something getting off it. >> I feel like I'm all smooth. It's a horrible feeling.
answers:
  feeling:
    - About finishing, I feel panicky, mainly. With a nice layer of banter on top. >> It's like watching the battery go red with no charger.
    - Sad. Really heavy, Sunday-night sad, whenever I count what's left. >> I don't stay in it long. I start scheming instead.
  thought:
    - I think, I can't do this without you, it'll all fall over. >> It feels like plain fact, and it scares the life out of me.
    - I think, if I mattered, there'd be an exception. >> So every time you stick to the date, it stings.
  body: When you mention the date, my ears ring and my belly drops, like a lift starting. >> Then my mouth starts going, to cover it.
  example: On Friday my phone offered me "final session" for the calendar. I was mid-soundcheck, and I had to go and stand in the cable cupboard. >> I renamed it "Tuesday". Felt better for nearly a minute.
  meaning: The worst part of finishing is you'll still exist. You'll be a mile away, and I'm not allowed. >> I could handle it better if you were emigrating.
  self_view: I reckon I'm the last guest at the party, drying glasses so he doesn't have to go. >> I cringe at that bloke.
  onset: I started dreading the end about week five, soon as it got good. It went loud last Tuesday. >> I can't enjoy a thing without hearing it stop.
  frequency: I count the sessions several times a day. It's not a hard sum. >> It's a little jolt each time, even so.
  trigger: It's you glancing at the clock. Or any sentence starting "when we finish". >> I go cold and start being entertaining.
  impact: Since we set the date I've stopped using the sessions. I'm just campaigning. >> I'm frustrated, because I'm burning the very thing I want more of.
  behaviour: When an end's coming I haggle. And I bring up something massive with a minute to go. >> It's worked on you twice. I felt grubby both times.
  coping: I cope by not believing it. I've told myself something will turn up. >> That holds until about three in the morning.
  aftermath: After a session I sit in the van and play the whole thing back, so I don't lose any. >> By Wednesday it's fading and I get twitchy.
  fear:
    - I'm scared I'll be back how I was in a month, on the kitchen floor with Cass's old voicemails. >> And this time I'll know what help felt like.
    - Deep down I'm scared you'll forget me. You'll pass me on Western Road and think, plumber? >> That one makes me want to howl.
  cause: I've never done an ending. I've had them done to me, but I've never turned up for one. >> So I feel totally unrehearsed.
  function: As long as I'm negotiating, it isn't over, and I don't have to be sad. >> Haggling's a lot more comfortable than grief.
  barrier: Accepting the date feels like agreeing to it. Like saying I don't mind. >> And I do mind. I need that on the record.
  exception: There was a morning last week, in the sea, I thought, I might be all right, you know. >> I felt calm. I wasn't going to tell you, obviously.
  origin: It's an old feeling, someone nice with their eye on the time. Goes back to being a kid. >> I get a bit wobbly even pointing at it.
  others_view: Tash says it's meant to end, that's how you know it's not a cult. >> I laughed, and then I didn't speak to her for an hour.
  wish: I wish you'd say, come as long as you like. Failing that, I'd like to leave without making a joke. >> The second one feels harder.
  scale: The dread about finishing is an eight. Peaking into the red at night. >> It's about what I came in with over Cass, which is depressing.
  evidence_for: The week you were off, I rang Cass twice and ate cereal for five days. >> That's my exhibit A. It does worry me.
  evidence_against: There's a hundred and sixty-seven hours a week you're not there, and I've been doing those. >> I resent how good a point that is.
  alternative_view: Could be I'm not falling apart. Could be I'm just sad, and I've never sat still for it before. >> That's less of an emergency. It aches more, though.
  friend_perspective: I'd tell a mate, it hurts because it was good, and don't spend the encore arguing with the bouncer. >> I'd be dead gentle about it, too.
  next_step: I could put the last session back in my calendar under its real name. >> It's two words, and my palms have gone damp.
  prediction: I reckon the first Tuesday will be horrible, and the second one slightly less. >> I'd never got as far as the second one. That's almost cheering.
  has_told: I've told people I'm "wrapping up". Nobody knows I'm in bits about it. >> It's embarrassing, being heartbroken over an appointment.
  How would you like to use our remaining sessions? What do you want from the time left?: I'd like to stop lobbying, and tell you what it's meant. And there's some old stuff I've swerved. >> I'm nervous that doing it properly makes it real.
  What would a good ending look like? How would you like to say goodbye?: We'd both know it was the last one. I'd say thanks, you'd say something true, and I'd leave on time. >> I've welled up just describing it.
  Would you see another counsellor? Have you thought about longer-term therapy or a group?: I might see someone else, down the line. Right now it's like being offered a puppy at the funeral. >> Give me the list, though. I'll sulk and then I'll keep it.
  What will you miss? What has counselling meant to you?: I'll miss the bit after I've done the joke, when you just wait. >> Nobody else knows there's anything after the joke. I'm so grateful for that.
  What will you do on Tuesdays? How will you manage after we finish?: Baba's free on Tuesdays. He's free every day. I could take him for lunch. >> It's not the same, but I feel a bit less like I'm driving into fog.
