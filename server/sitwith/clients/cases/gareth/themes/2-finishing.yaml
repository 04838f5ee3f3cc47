label: us finishing today
cues: final session, last one, last time together, finishing, our ending, coming to an end, goodbye, six sessions, six weeks, our work together, these sessions, Tuesdays, after today, more sessions, without counselling, handover, action plan, looking back, miss coming, gift
example_responses:
  person_centred: This is our last hour, and I'd like to hear how that is for you.
  cbt: What have you learned here that you'd want to have to hand on a bad week?
  psychodynamic: I wonder whether our ending touches other endings that you didn't choose.
  integrative: Shall we leave time both to look back at what's changed and to say goodbye?
  solution_focused: What are you doing now that you weren't six weeks ago, and how will you keep it going?
  motivational_interviewing: You're unsure about managing alone, and you've already made changes by yourself.
  gestalt: What is it like to sit here with me, knowing it's the last time?
  existential: How would you like to meet this ending?
disclosures:
  - text: Six of six, today. I've ruled a page for the handover. I thought you could give me a list, like. What to do, and what to watch for. >> I'd never let a man go off shift without a handover. I don't like the thought of walking out of here empty-handed.
    emotions: apprehensive, uncertain, sad
    key_phrase: ruled a page for the handover
    reflection: You'd like something to hold on to when you're no longer coming here.
    open_question: What would you put on that page yourself?
    confirmation: Something to take with me, that's all it is.
    transition: Because there has been movement, fair play.
    follow_ups:
      feeling: A bit wobbly, to be truthful. Like when they take the scaffolding down. >> You know it should stand. You still step back.
      thought: I think, I'll have forgotten it all by Christmas if it's not written down. >> And I'll be back in the garage, sorting screws.
      meaning: A list would mean the job's been closed out properly. Not just stopped. >> I've had enough of things just stopping.
      cause: I'm better with a thing in writing. And it'd be in your words. >> I could get it out and hear you, sort of thing.
      What would you put on the list? What would you write yourself? What should you watch for?: Get out of the house by nine. Tell Lynne before it builds. If I'm relabelling things, something's up. >> Well, that's three. I didn't know I had them in me.
      What is in the notebook? What have you written down?: What goes in the notebook is the date, the time, and anything you said that struck me. >> I read it through last night. It's nearly all things I said. I felt a bit swindled.
  - text: First week, I sat by here with my coat on and told you I only came because it was in the package. Now I save things up to tell you. >> I'll be in the car and think, that's one for Tuesday. I never thought I'd be that sort.
    emotions: grateful, surprised, fond
    key_phrase: I save things up to tell you
    reflection: You came under protest, and it's become somewhere that matters to you.
    open_question: What has changed in you since that first week?
    confirmation: It's crept up on me, yes.
    transition: So I did have a thought.
    follow_ups:
      feeling: Grateful. And a bit sheepish, after the things I said about counselling. >> I called it knitting, to Lynne.
      thought: I think, who'll I tell now? >> I'll be going round with a pocketful of things and nowhere to put them down.
      meaning: It turns out I've an inside. I'd thought I was solid right through. >> It's late to find out, but I'm not sorry.
      cause: You never once told me it was an opportunity. Everybody else did. >> You let it be a bad thing. That was a great relief.
      What has changed? What is different now? What progress have you made?: What's changed is I'm dressed by eight. I can say "redundant" without coughing. And I told Lynne one night that I was sad. >> She nearly dropped her chips. I was quite proud.
      What has helped most? What has been useful about coming?: The week that stands out is the third, when I talked about the last day and you didn't hurry me. >> I slept nine hours after. I've never understood why.
  - text: I wondered about an extension. Two or three more, say, just to see me bedded in. I'd pay. Or I could ring you now and then, with an update. >> I know we said six. I'd have told any contractor the same. It's only that it's come round so quick.
    emotions: anxious, hopeful, embarrassed
    key_phrase: wondered about an extension
    reflection: It's hard to stop just now, and you'd like to keep a line open to me.
    open_question: What feels hardest about today being the last?
    confirmation: I'm not quite ready to hand my pass in.
    transition: It's the Tuesdays, partly.
    follow_ups:
      feeling: Awkward. I'm not used to asking for more of anything. >> I practised it at the lights.
      thought: I thought, if there's another one booked, I needn't do the goodbye today. >> Putting it off, I am, and I know it.
      meaning: You'll never know which job I took. That bothers me. >> It's like lending someone a book with the last page out.
      cause: It's bad timing, finishing the very week I've got to jump. >> Though I dare say I'd have found something, whichever week it was.
      What would more sessions give you? What would you use them for?: I don't know that I've anything new to bring. It's more knowing it was there. >> Like a handrail. You don't lean on it, but you'd miss it.
      How would it be if we kept to six? What if we cannot extend?: If you said no to more sessions, I'd respect it. I'd be disappointed, but I like a person who keeps to the drawing. >> It might even mean you think I'll do.
  - text: (Clears his throat) Tuesday's the only day I iron a shirt. I'm expected somewhere, at ten. I'm going to miss it. I'm going to miss you, I suppose I mean. >> There. I never said that to a single person at the works, and I knew some of them thirty years.
    level: emotional
    emotions: sad, fond, embarrassed
    key_phrase: going to miss you
    reflection: It's mattered to be expected, and to be known here. It's sad to say goodbye.
    open_question: What is it like to say that to me?
    confirmation: It is sad. That's all it is, it's sad.
    transition: I nearly ducked it, you know.
    follow_ups:
      feeling: I've a lump in my throat, like I've swallowed a washer. >> It's not a bad feeling altogether. It's clean.
      thought: I'm thinking, steady now, it's only someone doing their job. >> But so was I, and I cared about them.
      meaning: If I'll miss it, then I had something. That's the way to look at it, I expect. >> It doesn't stop it smarting.
      cause: You've seen me at my lowest and still said "see you next week". >> A man gets attached to that.
      What will you miss? What will you miss most?: What I'll miss is that bit at the start, when you ask how I've been and then actually wait. >> I'd never been waited for like that.
      What will you do on Tuesdays? What will you do next Tuesday?: I thought I'd iron the shirt anyway, and take my mother out for a coffee. >> I don't want to be in the house at ten o'clock.
  - text: I was going to ring in with a cold. I did that at the works, near enough. They all went to the pub the last day, and I stayed behind reading the meters. >> I watched them go across the yard from my window. Nobody needed those meters read. I've been sorry ever since.
    level: emotional
    emotions: regretful, sad, ashamed
    key_phrase: stayed behind reading the meters
    reflection: You missed that goodbye and it's stayed with you, and today you came.
    open_question: What would you like to do differently with this one?
    confirmation: I didn't want to do it that way twice.
    transition: I know what it is I can't stand about them.
    follow_ups:
      feeling: I regret that last day. It's like a door I left open in a house I've sold. >> I can't go back and shut it.
      thought: I thought, if one of them shakes my hand I'll go to bits. >> So I shook nobody's. Thirty-nine years.
      meaning: The boys will think I didn't care enough to come to the pub. >> It was the very opposite, and they'll never know.
      cause: I came today because you'd have sat here with the chair empty. >> And I'd have known there was no cold.
      What would you have said to them? What did you want to say?: I'd have liked to tell the men they were the best crew in Wales, and it wasn't anything they did. >> I had it on a card. It's still in that jacket.
      How would you like to say goodbye? How do you want to end today?: I'd like to do this goodbye properly. Stand up, look you in the eye, and say thank you. And not talk about the traffic. >> It doesn't sound much. I'm dreading it.
  - text: (Looks at the clock, then at you) Once I'm out the door, I'm gone. That's what I think. There'll be someone else in this chair at ten, and it'll be as if I never was. >> You're a part, and you're swapped out. I've ordered enough of them. >> I'd like to think I'd left a mark on somebody. Only a small one.
    level: core_belief
    emotions: unimportant, sad, afraid
    key_phrase: as if I never was
    reflection: You fear that when your use is over you're forgotten, even by me.
    open_question: What would you like me to remember of you?
    follow_ups:
      feeling: Very small. Like looking at your house from a plane. >> And embarrassed, fishing like this at my age.
      thought: It's, they'll manage fine without you. >> I used to say that to cheer people up, going on holiday. It's an awful sentence.
      meaning: It's why I've always made myself needed. You can't forget a man who's got the only key. >> It's a tiring way to be remembered.
      cause: Head office spelled my name wrong on the letter. After all those years. >> It's a small thing. It went in like a splinter.
      Do you forget people when they go? Who has left a mark on you?: I remember every apprentice I ever had. I could give you their clock numbers. >> So it can be done, I suppose. I'd not thought of anyone doing it for me.
answers:
  feeling:
    - About finishing, I said no problem, didn't I? It's a bit of a problem. >> I've been out of sorts since Sunday, and I blamed the jobs.
    - I'm sorry to go, and a bit proud to have stuck it. >> Like the end of an apprenticeship.
  thought:
    - I think, I'll slide back without somebody checking on me. >> Everything does, if it's not inspected. It worries me.
    - I tell myself there's others need the chair more, and I should go quietly. >> I believe that. I still don't want to.
  body: Tight in the throat, knowing it's the last. I've been clearing it since the car. >> I keep looking round the room, as if I'd be tested on it.
  example: I went to write next Tuesday on the calendar, and stood there with the pen. >> It's a very white calendar. It gave me a turn.
  meaning: It's another thing ending on a date somebody else picked. >> I know it's not the same. It presses on the same place.
  self_view: I feel I've gone soft, getting attached to an appointment. >> I'd have laughed at me, a year ago.
  onset: Finishing's been on my mind since you mentioned it last week. >> I knew from the start it was six. I'd just not been counting, which isn't like me.
  frequency: I've thought about today most days. Walking, mainly. >> I've been through what to say that many times.
  trigger: Anything with "last" in it. I parked in my usual space and thought, that's the last of that. >> Getting mournful over a parking space.
  impact: It's made the job business feel more urgent. Like I've to get everything through before the shutters come down. >> I'm rushing, and I don't want to rush this.
  behaviour: When a thing's ending I get very busy with the paperwork. >> You can't be upset holding a clipboard. I've tested it.
  coping: I've been telling myself it's a completed project. On time and on budget. >> It helps for about as long as it takes to say.
  aftermath: After today I expect I'll sit in the car a bit. Then go and buy something from Screwfix. >> It'll hit me next Tuesday, about half nine.
  fear:
    - I'm afraid I'll close up again, after today. Go back to "fine, thanks" and stay there. >> I didn't know it was stuffy in there till I'd been out.
    - I'm afraid something'll go wrong in the winter and I'll be too proud to ask for help again. >> I know myself. It took a voucher to get me here.
  cause: It's hard to finish because it's the only place I've ever talked. >> I've all my eggs in the one basket, and it's your basket.
  function: Asking for lists keeps it businesslike. >> Otherwise I might have to tell you what it's meant, and then where would we be.
  barrier: If I talked like this at home, I'd have to see Lynne at breakfast after. >> With you I get a week to recover. It's safer.
  exception: I managed the week you were away. I went for a walk at ten and asked myself your sort of questions. >> I got quite a good answer, too. I was tickled.
  origin: We never did goodbyes in our family. My father would go and look at the car. >> I never said goodbye to my father when he was dying. I'd popped out of the hospital to move the car, and I've been sorry ever since.
  others_view: Lynne's more worried about me finishing than I am. She says I'm nicer on Tuesdays. >> I was a bit hurt about the other six days.
  wish: I'd like to finish tidy. Say what it's meant, and go out the front way. >> I'd feel I'd done one ending right.
  scale: How ready I am to stop? Six out of ten. >> I've shipped things at six, and they were all right.
  evidence_for: I gave up the physio exercises the day she discharged me. >> So I've got form. It doesn't fill me with confidence.
  evidence_against: You never actually told me to do anything. The walking, the applications, talking to Lynne, that was me. >> Well, there's crafty. I'm rather pleased.
  alternative_view: Maybe it's less like losing the inspector, and more like being passed out to work on my own. >> I can stand a bit straighter under that.
  friend_perspective: I'd tell him he's ready, and nobody ever feels it. And that he knows where the office is. >> I said it to every lad out of his time.
  next_step: I could keep ten o'clock Tuesday. Walk the sea wall and take stock, and tell Lynne one thing from it. >> I'll write that in. It's a comfort to have something on the calendar.
  prediction: I'll have a flat fortnight, I expect, and then be too busy to notice. >> I hope I do notice, in a way.
  has_told: I've told nobody I mind finishing. I said to Lynne it'd save on parking. >> She gave me one of her looks.
  Do you feel ready to finish? Are you ready to end? How do you feel about this being our last session?: I'm readier to finish than I was, and not as ready as I made out. >> I'm sorry it's the last. I didn't expect to be.
  Who will you talk to after today? What support will you have? Who can you turn to when we finish?: There's Lynne, if I let her. Carys rings. And there's a Men's Shed in Pill I've driven past. >> I might go in the Men's Shed, next time I pass. I'm shy of it.
  How would you know if you needed help again? What are your warning signs?: I'd know I was slipping if I stopped shaving, or I was in the chair before dinner. >> If I was slipping, I'd go to the doctor and ask for more of this. I'd not be so ashamed, second time.
  What have you learned about yourself? What have you got from these sessions?: What I've learned is that losing the works was a bereavement, near enough, and not a scheduling problem. >> I'd been trying to fix it, and it only wanted feeling. I'm still a bit put out about that.
  What will you miss? What will you miss about coming here?: I'll miss having somewhere to be on a Tuesday, and somebody asking who really wants to know. >> I'll feel the draught, I expect, for a few weeks.
