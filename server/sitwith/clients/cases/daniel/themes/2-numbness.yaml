label: the not feeling much
cues: numb, numbness, feel nothing, felt nothing, feeling nothing, feel anything, flat, switch, switched off, detached, autopilot, empty, stopped caring, used to care, compassion, glass, shut down
example_responses:
  person_centred: You're still doing it all, and something that used to be there has gone quiet.
  cbt: When you notice that nothing's there, what do you tell yourself it means?
  psychodynamic: I wonder whether feeling little has been a way of getting through something.
  integrative: You've explained it clearly. Would you be willing to try describing it from the inside?
  solution_focused: When did you last notice even a flicker of something? What was going on?
  motivational_interviewing: Switching off gets you through a shift, and you aren't sure that you like the price.
  gestalt: What is the nothing like, right now, as you sit here?
  existential: What is it like to be so close to life and death, and untouched by it?
disclosures:
  - text: I don't get stressed, that's what they've got wrong. I don't get anything. I can do a cardiac arrest and then eat a sandwich. >> It's habituation. Repeat a stimulus enough and the response drops off. It's just a bit more thorough than I'd expected.
    emotions: numb, detached
    key_phrase: I don't get anything
    reflection: It isn't that it's too much. It's that nothing registers at all.
    open_question: What is it like, that not getting anything?
    confirmation: Nothing registers, no.
    transition: And it used to be something I could control.
    follow_ups:
      feeling: It isn't like anything. It's like a dead arm. You can see it's yours. >> I wouldn't call it unpleasant. That's what's slightly unnerving.
      thought: Nothing goes through my mind. Drug times, and whether it's egg or tuna. >> I do sometimes notice the quiet, and think, that's not right.
      meaning: Professionally it's an asset. Personally, I suppose it means something's been disconnected. >> I try not to dwell. It makes me uneasy.
      cause: Volume, I'd say. You can't react to all of it, so at some point you stop reacting to any. >> It's a perfectly sensible adaptation. I just didn't consent to it.
      Is there a job that stayed with you? Was there a particular call? Did something happen?: Everyone's got one or two jobs that stay with them. I had one in February. It's not relevant. >> It was a routine job, on paper. I'd rather leave it there for now.
  - text: You need a switch, in this work. Off for the job, on again after. Mine used to come back on by about the second set of lights. >> At some point it stopped coming back. I couldn't give you a time of onset, which bothers me, professionally.
    emotions: numb, uneasy, tired
    key_phrase: You need a switch
    reflection: The switch that used to protect you has stuck at off.
    open_question: What was it like when it used to come back on?
    confirmation: Stuck at off, yes.
    transition: Not that you'd know it to watch me.
    follow_ups:
      feeling: Switched off, it's all flat. Everything's the same size. A stabbing, a parking ticket, my own birthday. >> It's restful, in a way. It's also a bit like not being there.
      thought: I get to those lights and think, any minute now. And then I'm home and it hasn't. >> I've stopped expecting it, which is a bit grim.
      meaning: It means the thing I relied on has become the fault. I was proud of that switch. >> I taught people how to do it. I feel responsible for that.
      cause: Overuse, presumably. There stopped being any gap between jobs to turn it back on in. >> So I left it off, to save time. It seemed efficient.
      What were you like before? What was it like when it came back on?: Before all this, I'd get a lump in my throat over an old couple holding hands. I used to come home buzzing from a good job. >> I was a bit of a soft touch, actually. I miss him, somewhat.
  - text: I still do the voice. Hand on the shoulder, "You're doing really well, my love." I can hear myself doing it, like a recording. >> The patients can't tell, mostly. I get thank-you cards. I feel like I've obtained them by deception.
    emotions: hollow, detached, guilty
    key_phrase: like a recording
    reflection: All the right words still come, and you aren't in them.
    open_question: How is it to hear yourself like that?
    confirmation: The words without me in them, yes.
    transition: I told myself it was only the bad jobs I was missing.
    follow_ups:
      feeling: Hollow. A bit fraudulent. They're giving me the worst moment of their life and I'm thinking about parking. >> They deserve somebody who's actually in.
      thought: I think, that was nicely delivered. Like a critic. >> It's an unpleasant way to attend your own life.
      meaning: It means the best part of what I did can be done without me. That's a bit of a blow. >> I'd thought it was coming from somewhere.
      cause: Because they still need it. It's not their fault there's nobody behind it. >> It's the least I can do. I'm aware it is the least.
      Does it affect your work? Are you still safe? Have you made mistakes?: Clinically I'm as good as I've ever been. Possibly better. No tremor. >> I've audited myself, so I'm not being complacent. It's everything round the edges that's gone.
  - text: (Looks at the wall) We delivered a baby in a lift last month. Everyone crying, Kez crying. I stood there waiting for it to arrive, the feeling. And I noted the time. >> Those are the jobs that pay for all the others. When that one didn't land, I did get frightened.
    level: emotional
    emotions: frightened, empty, sad
    key_phrase: waiting for it to arrive
    reflection: Even joy couldn't get through, and that scared you.
    open_question: What was it like, standing there waiting?
    confirmation: Not even that got through, no.
    transition: And I find I mind.
    follow_ups:
      feeling: In that lift I felt lonely, oddly. Four people, five, and I was behind glass. >> I'd assumed I was only blocking the bad stuff. It turns out there's just the one tap.
      thought: I thought, come on. Come on, this is the good one. >> Like trying to start a car. I felt a bit desperate.
      meaning: It told me it isn't tiredness. Tired people still cry at babies. >> That's when I knew something was properly wrong, and it scared me.
      cause: I suppose you can't anaesthetise one bit. It goes everywhere. >> I know that about actual anaesthetic. I feel stupid for not seeing it.
      What did you do afterwards? What happened after?: I cleaned the vehicle for forty minutes. It didn't need it. >> I didn't want Kez to see my face not doing anything.
  - text: I miss it. That's the stupid part. I even miss being upset. At least then I knew I was the right person to be there. >> I used to have a cry in the sluice and feel clean afterwards. I'd give a lot for that now.
    level: emotional
    emotions: sad, bereft, empty
    key_phrase: I even miss being upset
    reflection: You're grieving for the part of you that could be moved.
    open_question: What do you miss most about him?
    confirmation: It is a loss, yes.
    transition: And I've a theory about it that I don't like.
    follow_ups:
      feeling: Missing it is a sort of homesickness. Faint. Like hearing a party three streets away. >> I suppose that's a feeling, technically. First one this week.
      thought: I see Kez wiping her eyes and think, I used to have that. >> It's envy. Of someone crying. What a state.
      meaning: The upset was how I knew it mattered. Without it they're just addresses. >> I don't want them to be addresses. That's the sad part.
      cause: Because it was the best of me. I was never the cleverest, but I really did care. >> It's like losing your voice, when you were a singer.
      When did you last cry? When were you last upset?: The last time I cried was two winters ago, over a man and his dog. Nothing since. >> I've tried. I put on the sad music, like an idiot.
  - text: (Quietly) I think I had a certain amount of good in me and I've used it up. What's left is just a cold man who knows the protocols. >> Tissue doesn't come back once it's dead. I keep thinking it's that, and not something that's asleep. >> I'd like to be wrong. I'm not used to wanting that.
    level: core_belief
    emotions: hopeless, ashamed, sad
    key_phrase: I've used it up
    reflection: You're afraid that the caring man has gone for good, and it matters to you terribly.
    open_question: What is it like to live with that verdict?
    follow_ups:
      feeling: Saying that feels bleak. And my throat's gone tight, which is interesting. >> I suppose dead tissue wouldn't hurt.
      thought: I think, that's it, that was your lot, and you spent it on strangers. >> And there's none left for my own children. That's bitter.
      meaning: It'd mean this is permanent. That this is who my kids get, from now on. >> I can't think of much worse.
      cause: Because I've rested and it's not come back. That's usually how you tell. >> I've not tried anything but rest, admittedly. I've been afraid to.
      Would a cold man be troubled by it? Would a cold man care?: I suppose a man who'd really gone cold wouldn't be losing sleep over it. >> That's a reasonable differential. I'll think about it.
answers:
  feeling:
    - That's rather the problem. I go to look and there's nothing on the shelf. Tired, if that counts. >> I'm not being awkward. I'd tell you if I found something.
    - Blank, mostly. With a bit of unease round the edge, that it's blank. >> Like a quiet child at a crash. It's the quiet ones you worry about.
  thought:
    - I think, you should be feeling something now. Quite neutrally, like noticing the fuel's low. >> Then I think about the paperwork.
    - Sometimes I think, what sort of person isn't bothered by this? >> I don't pursue it. I'm not keen on where it goes.
  body: Heavy. Like wearing the lead apron. Resting pulse of fifty-eight, whatever's in front of me. >> There's a band round my chest sometimes. I've done an ECG. It's not that.
  example: Last week I told a woman her husband had died. Fifty years married. I did it well, and I was wondering if the chip shop would still be open. >> It was. I had a large cod. That's disturbed me since.
  meaning: The caring was the point. Anyone can learn the drugs. Without it I'm a taxi with a defibrillator. >> So it's not a small thing to have mislaid.
  self_view: Feeling nothing tells me I've turned into the kind of medic I used to warn students about. >> We had one when I started. I thought he was a disgrace. I feel differently about him now.
  onset: It's been coming on since the pandemic, gradually. It went completely about February. >> I didn't notice for a while. You don't notice a noise stopping.
  frequency: It's constant. It isn't episodes, it's the baseline. >> Rest days included, which I hadn't bargained for.
  trigger: The more emotion there is in the room, the further off I go. Relatives, especially. >> Somebody starts wailing and I can feel the shutter come down. It's very efficient.
  impact: It doesn't stay at work. Food's just fuel, music's just noise. I watched my son score a goal and had to remember to cheer. >> He looked round for me, too. That wasn't good.
  behaviour: I do an impression of myself. I know what I'd have said, so I say it. >> It takes a surprising amount of energy.
  coping: I keep moving. Overtime, mostly. It's less noticeable when I'm busy. >> I'm aware that's treating the burn with more fire.
  aftermath: Nothing happens after. I book clear and we get the next one. >> I keep expecting a bill to come. It makes me uneasy that it hasn't.
  fear:
    - If it came back on, it might all come at once. That's nineteen years of jobs. >> I've seen that happen to a man, in the garage at Deptford. I don't fancy it.
    - I'm afraid that if the feeling came back I'd go down and not get up. And there's a mortgage and two children on top of me. >> Or that it never comes back at all. I can't decide which frightens me more.
  cause: Chronic exposure, inadequate recovery. The system down-regulates. It's quite well described in the literature. >> Knowing the mechanism hasn't helped as much as you'd think.
  function: Being numb lets me work. You can't cannulate a child with your heart breaking. >> It's good kit. I just can't get it off.
  barrier: There's no gap to do it in. You can't have a feeling in fourteen minutes and be ready for the next one. >> And I'm not sure I'd know how to start, now. That's embarrassing.
  exception: There was a fox on the forecourt one morning, about five. It looked at me, and I felt something. Lasted a few seconds. >> Nobody needed anything, I suppose. It was rather nice.
  origin: I went like this once before, when my dad died. Everyone said how well I was taking it. >> I got a lot of credit for it. I suppose it stuck as a method.
  others_view: My wife says it's like living with a very considerate lodger. >> She didn't say it nastily. I'd have preferred nastily.
  wish: I'd like to be moved by something. Doesn't have to be big. An advert would do. >> Just to know the wiring's intact.
  scale: If ten's completely numb, about eight. >> I'd be concerned about that in someone else.
  evidence_for: I felt nothing at a birth, nothing at a death, and I was unkind to a woman with a broken hip. That's three findings. >> They're consistent. It's not a nice picture.
  evidence_against: It troubles me, which it shouldn't if I'd really stopped caring. And I did ring the ward about that old lady. >> I'd been excluding those as outliers. It's a slight relief to put them back.
  alternative_view: It could be stunned rather than dead. You get that with heart muscle. It looks the same on the scan, and it comes back. >> I'd not thought of that. It's almost hopeful.
  friend_perspective: I'd tell him it's what happens to the ones who cared most, and it's not a verdict. >> I'd believe it, too. It's irritating that it won't transfer.
  next_step: I could put a record on. One side, sitting down, and see if anything happens. >> I've been avoiding it in case nothing does.
  prediction: I predict nothing. I'll sit there like a man in a waiting room. Eighty per cent. >> It's the other twenty that makes me nervous.
  has_told: I've told nobody about the not feeling. It's not something you want known about a paramedic. >> Or a husband. It's a lonely bit of information.
  Do you feel anything at home? Is it the same outside work? Is it only at work?: It's the same everywhere. It doesn't know when I've clocked off. >> I could live with it at work. It's at home that it bothers me.
  Do you still care? Do you care about your patients?: I behave as if I care. Whether there's anything behind it, I can't tell. >> I'd like to think so. It's a wretched thing not to know.
  Is there anything you still enjoy? Does anything get through?: I don't enjoy much these days. Hot showers. The first mouthful of tea. >> It's all rather peripheral. I miss looking forward to things.
  Do you get flashbacks? Do images come back? Do jobs come back to you?: I get the odd picture, at night. One job, mainly. I wouldn't call them flashbacks. >> I know the criteria and I'm just under them. I've been careful to be.
