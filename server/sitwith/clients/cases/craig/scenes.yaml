opening:
  arrival: (Stays standing a moment, keys in his hand) Right. I never know how this bit goes. Do you start, or do I? >> Third time, and I still feel like I'm outside the headmaster's office.
  event:
    text: Those notes you take. Who sees them? If I tell you I've shouted, does that go to social work, or to my wife? >> You rattled through it the first week and I wasn't taking it in. I need to know where the edges are.
    emotions: wary, worried, suspicious
    key_phrase: Who sees them
    reflection: You need to know where you stand. It stays here unless I think that a child or anyone else is at risk of serious harm, and I'd aim to tell you first.
    open_question: Nothing goes to your wife, and I'd only act over a serious risk to someone, the children included. What worries you most about that?
  after_explanation: (Puts his keys down) Okay. That's a straight answer. I'd think less of you if you said you'd never tell anybody.
  after_evasion: (Pockets his keys) That's not what I asked. Fine. You'll get the edited version, then.
silence:
  opener:
    text: I was ripping out an old kitchen this morning, and behind the larder there were heights pencilled on the wall. Two kids, nineteen-eighty-something. >> I was meant to be plastering over it. I stood there like a stookie, with a lump in my throat.
    emotions: sad, wistful, unsettled
    key_phrase: heights pencilled on the wall
    reflection: Another family's marks stopped you in your tracks.
    open_question: What held you there?
    follow_ups:
      feeling: Those pencil marks made me sort of homesick. For somebody else's house. >> I don't usually get sentimental about a wall.
      thought: I thought, some dad stood them there with a book on their heads, every birthday. >> It seemed such a gentle thing to do. I envied them.
      What did you do? Did you plaster over it?: I took a photo, and boarded over it instead, so it's still in there. >> It cost me an hour. I'd have felt like a vandal otherwise.
  absorbed:
    text: (Stops, looking at his open hand, quite still) I was trying to mind if anybody ever measured me, and there was one time…
    emotions: sad, wistful
    key_phrase: if anybody ever measured me
    reflection: There's no hurry.
    open_question: What came back to you?
  after_waiting:
    text: (Quietly) My father did. With his folding rule. He left his hand on my head after, longer than he needed to. I'd lost that completely. I'm glad you kept quiet. >> I stood as still as I could so he'd not take it away. I wanted it that badly.
    level: emotional
    emotions: sad, longing, surprised
    key_phrase: left his hand on my head
    reflection: One moment of tenderness from him, and you kept still to make it last.
    open_question: What is it like to have that back?
    follow_ups:
      feeling: Sore and warm together. I can feel the weight of it on my hair. >> It's easier when I only remember the bad.
      thought: I'm thinking he maybe did love us, and that was all he could get out. >> What a waste. It makes me want to go home and see mine.
  after_interruption: (Closes his hand) Ach, it's away now. I nearly had something there. Never mind. >> It was to do with a ruler. I felt funny for a second.
  disengaged:
    text: (Leans back, eyes wandering along the skirting board) Aye. Uh-huh. Whatever.
    emotions: detached, defensive
    key_phrase: Whatever
    reflection: You seem to have stepped away from me, and this quiet feels different.
    open_question: What happened between us just then?
  still_disengaged:
    - (Still studying the skirting) Whoever mitred that should be jailed.
    - (Turns his keys over) Uh-huh. If you say so.
  after_naming:
    text: Aye, I'd clocked off. I felt myself going soft in front of you, so I started pricing your room. >> When you sit there saying nothing, I start thinking you're judging me, and I get out first.
    emotions: exposed, embarrassed, wary
    key_phrase: going soft in front of you
    reflection: You'd let me see something tender, and then it felt safer to leave.
    open_question: What did you imagine that I was thinking?
    follow_ups:
      feeling: Embarrassed. Like I'd been caught singing. >> I'm not sorry you came and got me, though.
      thought: I thought, that's enough of that, you big jessie. >> It's automatic. It shuts me like a gate.
rupture:
  opener:
    text: (Jacket on, arms folded) I'll be honest, I sat in the van for ten minutes deciding whether to come up. I've been stewing all week. >> It's not about work, and it's not about the house. I'm annoyed, and it's to do with here.
    emotions: angry, wary, reluctant
    key_phrase: stewing all week
    reflection: Something has been rankling all week, and you came up anyway.
    open_question: What have you been stewing over?
    follow_ups:
      feeling: Annoyed. And I'm trying to be annoyed in an indoor voice. >> It's taking a fair bit of concentration.
      thought: I was thinking, why should I pay to be looked at like that? >> I had the engine running at one point. I was that sore.
  event:
    text: (Leans forward, points) No, I'm going to say it. Last week I told you about reading to my boy, and you looked at the clock, asked if my kids were safe, and wrote something down. Who do you think you're talking to? >> You'd me down as a wife-beater from the minute I walked in. Go on, deny it.
    emotions: angry, hurt, judged, ashamed
    key_phrase: asked if my kids were safe
    reflection: You'd shown me something precious, and I met it with that question, in a rush. I did need to ask, and I'm sorry for how I did it.
    open_question: I'm glad that you've said it to my face. What was it like to leave with that?
    follow_ups:
      feeling: Raging. Insulted. I drove home with my face burning. >> I'd let my guard down, that's what gets me.
      thought: I thought, so that's what you've been sitting there thinking, the whole time you were nodding. >> I felt a complete mug.
  after_naming:
    text: (Sits back, breathing hard) I know you've to ask. I'd want you to ask, about some other man. But it was the one good thing I'd told you, and then it was time up. >> I went down that stair feeling like dirt, with nowhere to put it for a week.
    emotions: hurt, ashamed, angry
    key_phrase: the one good thing I'd told you
    reflection: You offered me the best of yourself, and I sent you away feeling like a suspect. I'm sorry.
    open_question: How would you want me to raise something hard another time?
    follow_ups:
      feeling: Hurt, if you must know. It's easier to call it raging. >> I'd started to think you liked me.
      thought: I thought, even the good bits look bad on me now. >> That was a lonely drive home.
  after_repair:
    text: (Unzips his jacket) Right. Thanks for not wriggling. I'll tell you why it stung. I've been asking myself the same question since the night of that door. >> I'd never hit them. But safe is more than not hit, and I'm scared they don't feel it.
    level: emotional
    emotions: frightened, ashamed, relieved
    key_phrase: asking myself the same question
    reflection: My question landed on the very thing that you're most afraid of.
    open_question: When you ask it of yourself, what do you answer?
    follow_ups:
      feeling: Shaky. Lighter, as well. I've never finished a row with the other person still there. >> I don't quite know what happens next.
      thought: I'm thinking it was easier to be angry at you than to look at it. >> You got a week of what was meant for me.
intervention:
  opener:
    text: I'd a near thing last night. Erin left the freezer open and a week's shopping was ruined. I didn't shout, but it was in my mouth. >> I stood in the back garden in my socks till it passed. It scared me how close it was.
    emotions: shaken, frustrated, worried
    key_phrase: it was in my mouth
    reflection: You held it, and it frightened you how near it came.
    open_question: What was that moment like from the inside?
    follow_ups:
      feeling: Rattled. Like when the blade just misses your thumb. >> I was still trembling at bedtime.
      thought: I thought, that's ninety pounds in the bin, and nobody's even bothered. >> Then I thought, careful, this is how it goes. I was frightened.
      What did Erin do? How did she react? person_response: Erin stood with her chin up, waiting for it. >> She looked more confused than relieved when it didn't come. That was sad.
  events:
    person_centred:
      text: When I didn't shout, there was this other thing left standing where the shout would have been. I don't know what you'd call it. Kind of a drooping. >> Like a tent with the pole out. I've never hung about long enough to meet it.
      emotions: sad, weary, confused
      key_phrase: Kind of a drooping
      reflection: Without the shout there was something else, sagging and unfamiliar.
      open_question: Could we give that drooping a bit of room, and see what it's like?
      follow_ups:
        feeling: The feeling's low, I think. Sort of defeated. >> It's a much quieter thing than I'm used to.
        thought: All I could think was, I can't keep this up. >> It wasn't even bitter. Just tired.
    cbt:
      text: I saw the puddle under the freezer and it was straight in my head, they don't give a toss how hard I work. And up it came, nought to ninety. >> It wasn't the fish fingers. It was that sentence that lit it.
      emotions: angry, unappreciated
      key_phrase: they don't give a toss how hard I work
      reflection: First the puddle, then that thought, and then the surge.
      open_question: Would you be up for testing that thought with me? How true did it feel?
      follow_ups:
        feeling: Taken for granted. Then furious, right on its heels. >> The hurt's that quick you'd miss it.
        thought: The next one was, I'm just a wallet to these people. >> I believed it completely, for a minute. It's a horrible thing to think.
    psychodynamic:
      text: The weird thing is, I'd the words all ready, and they were "Do you think I'm made of money, lady?" I've never called anybody lady in my life. >> I know who did, though. It gave me the shivers.
      emotions: unsettled, shocked
      key_phrase: never called anybody lady
      reflection: The words in your mouth seemed to belong to somebody else.
      open_question: Whose voice comes to mind when you hear them?
      follow_ups:
        feeling: Spooked. Like finding somebody else's jacket on you. >> And it fitting, that's the horrible part.
        thought: I thought, that's what my father called my sister. >> Thirty years it's been lying in there. It frightens me what else is.
    integrative:
      text: I don't know if I want a drill for the next time, or to get the floor up and find where it's coming from. I've only the one hour. >> One feels like a patch and the other feels like a month's work. I'm torn.
      emotions: torn, impatient
      key_phrase: get the floor up
      reflection: You want something for tonight, and you want to get to the source.
      open_question: There's room for both over time. Which would you like today's hour to go on?
      follow_ups:
        feeling: Impatient. And a bit nervous of what's under there. >> You never lift a floor and find good news.
        thought: I'm thinking, stop the leak first, then find the cause. >> That's what I'd tell a customer. I'd feel safer that way round.
    solution_focused:
      text: I don't even know how I got to the garden. I just said "two minutes" and my legs went. I've never done that before. >> And I came back in and helped her bag it all up. I was quite surprised at myself.
      emotions: surprised, hopeful, proud
      key_phrase: I've never done that before
      reflection: At the hardest moment, you did something new.
      open_question: How did you manage to say "two minutes" and go?
      follow_ups:
        feeling: I'm a wee bit chuffed, under the fright. >> I'm wary of making much of it.
        thought: I noticed my teeth, and I thought, that's the thing, that's the before. >> So I can catch it. That's encouraging.
    motivational_interviewing:
      text: I've got to stop, I know that, I'll lose them. But I'll tell you, if I'd roared, that freezer would never be left open again. >> Part of me thinks I'm being turned into a doormat. And part of me slept better.
      emotions: torn, doubtful
      key_phrase: I've got to stop
      reflection: Roaring gets results, and you want your family more than you want those results.
      open_question: What did you gain last night by not roaring?
      follow_ups:
        feeling: In two minds. Like I've handed in a tool I was good with. >> I feel a bit defenceless without it.
        thought: I think, I'd rather have a daughter than a freezer. >> It's obvious when I say it. It's not at the time.
    gestalt:
      text: (Right fist closed, left hand clamped over it) I'm fine about it now, mind. It's done. I'm perfectly calm. >> I don't know why I'm sitting like this. My arm's aching.
      emotions: tense, angry
      key_phrase: I'm perfectly calm
      reflection: You say that you're calm, and one hand is holding the other down.
      open_question: Would you be willing to stay with your hands? What might each of them say?
      follow_ups:
        feeling: Tight, now you ask. Like I'm arm-wrestling myself. >> Neither side's winning, and I'm tired.
        thought: I'm thinking, don't let go. >> I don't know what I imagine would happen. It makes me nervous.
    existential:
      text: I was standing on the wet grass looking in at my own kitchen, all lit up, and I thought, nobody's making me be this man. I could just not be. >> You'd think that would be cheering. It made my head swim.
      emotions: frightened, shaken, hopeful
      key_phrase: nobody's making me be this man
      reflection: You saw that it's up to you, and the freedom was dizzying.
      open_question: If it is yours to choose, who do you want to walk back in as?
      follow_ups:
        feeling: Dizzy. And guilty, for all the times I could have and didn't. >> It was comfier thinking I couldn't help it.
        thought: I thought, it'll be this, every day, for the rest of my life. Choosing. >> That's daunting. It's mine, though.
ending:
  opener:
    text: That must be near enough the hour. We've been round the whole site today, the apprentice, the house, the wee man. >> I came in spoiling for a fight and I've not the energy now. I feel sanded down.
    emotions: tired, relieved
    key_phrase: round the whole site
    reflection: We've covered a lot of ground. There are a few minutes left, so let's draw it together.
    open_question: In the minutes that we have left, what do you want to take with you?
    follow_ups:
      feeling: I'm tired, but a clean kind of tired. >> It's better than how I left last week.
      thought: I'm thinking I said more than I'd budgeted for. >> I'm not sorry, I don't think.
  event:
    text: (On his feet, hand on the door) By the way. I've spent our savings keeping the firm going. Seventeen thousand. Lorna doesn't know. Anyway, see you next week. >> I don't know why I've said that now. I suppose because you can't ask me anything.
    emotions: guilty, frightened, ashamed
    key_phrase: I've spent our savings
    reflection: That's a lot to have carried alone, and it deserves more than a doorway. Shall we start with it next week?
    open_question: I'm glad that you've told me, and we do have to stop. How would it be to begin there next time?
    follow_ups:
      feeling: I feel sick, having said it. And about a stone lighter. >> That's five months I've had that in my mouth.
      thought: I thought, if I don't say it now I never will. >> I'm half wishing I could take it back.
  after_deferral: Aye. First thing, and don't let me talk about worktops. It's kept five months, it'll keep a week. >> At least there's two of us know now. That's something.
  after_dismissal: (Yanks the door open) Right. Time's up, is it. Good to know what fifty-five quid doesn't cover.
