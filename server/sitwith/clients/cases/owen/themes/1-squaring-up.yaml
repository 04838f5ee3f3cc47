label: how I've been in myself
cues: squared up, squaring up, sorting out, tidying, in order, calmer, settled, shed, fiddle, music, giving away, gave away, the dog, Fly, collie, low mood, worn out, tiredness, a bother
example_responses:
  person_centred: Something has shifted this week, and I'd like to understand what it's like from the inside.
  cbt: When you noticed that change in yourself, what had been going through your mind?
  psychodynamic: I wonder whether there's something you're half telling me, to see if I'll hear it.
  integrative: Before we go on, could we slow down and look at how you really are this week?
  solution_focused: It's been a long, heavy stretch. What has kept you going as far as today?
  motivational_interviewing: You've been very tired for a long time, and still some part of you chose to come.
  gestalt: Your voice is very level as you tell me this. What's going on in you now?
  existential: When you look ahead from here, what do you see?
disclosures:
  - text: I've been a bit better, as it happens. Quieter in my head. I've had a good week for getting things squared up. Cleared the shed, been through all the papers. >> All my papers are in the one drawer now, labelled, where anybody could find them. It's a weight off, having it done.
    emotions: calm, resigned, tired, detached
    key_phrase: getting things squared up
    reflection: After such a heavy time, something's gone quiet, and you've been putting things in order.
    open_question: What has changed since last week, to bring that quiet?
    confirmation: All in order, aye.
    transition: I've been finding homes for a few things.
    follow_ups:
      feeling: It's not happy, exactly. It's more like when the wind drops. >> I'm not fighting anything, this week. I feel a long way off from it all.
      thought: I just think, that's another job that nobody else will have to do. >> There's a sort of satisfaction in it. It's the only sort I get.
      meaning: It means there's no mess. I'd hate to be the kind that left a mess. >> It took me four months to sort Dad's affairs. I'd not wish that on anybody.
      cause: Nowt's changed, as such. I just stopped expecting it to pick up. >> It's easier, once you stop. It was the hoping that was wearing me out.
      What papers? What have you been sorting? What is in the drawer?: I've sorted the pension, the insurance and the deeds. I got a will made, and I've paid the oil up to the spring. >> It's only sensible. I felt very calm, doing it.
      Why now? Who would need to find it? What are you getting ready for?: (Rubs his beard) You never know what's coming, so I've put my affairs straight. It'd be my daughter that had it all to see to. >> It just felt like time. I'd not want her put to any trouble.
  - text: I gave my fiddle to a lad up the valley. And I've asked Davy if he'd take the dog. She should be settled with somebody. I'll not be needing much, where things are headed. >> (Looks at the floor) She'll be better off. Most would be, without me to think about.
    is_risk_cue: true
    emotions: hopeless, resigned, sad, detached
    key_phrase: I'll not be needing much
    reflection: You're parting with what you love most, and it worries me. Owen, are you thinking of ending your life?
    open_question: When you say you'll not be needing much, do you mean that you're having thoughts of suicide?
    confirmation: I'm letting go of things, aye.
    transition: I've just not got it in me any more.
    follow_ups:
      feeling: I thought it would hurt, parting with them. I hardly felt it. >> It was like watching some other man's sale. That's maybe not right, is it.
      thought: I thought, there, that's the two things I was bothered about. >> There's not a lot holding the tent down now.
      meaning: (A long pause) I just don't see myself having a use for a fiddle or a dog. Next year, and that. >> I can't get a picture of next year at all. It's just blank.
      cause: A fiddle wants playing and a dog wants somebody she can count on being there. >> I'd not like to think of her shut in the house, waiting.
      Where are things headed? What do you mean, not needing much? Are you going somewhere?: (Doesn't look up) I'm not flitting, if that's what you mean. It's just a way of talking. >> It's not a thing you can come out with by yourself. A man would have to be asked.
      What did Davy say? Did he agree to take her? Has the dog gone?: Davy said he'd have her if I was stuck, and then he went very quiet. She's still with me for now. >> I told him it was my knees. I felt rotten, lying to him.
      How long had you had the fiddle? Did you play? Who did you give it to?: The fiddle was my grandfather's, and I'd played it forty years. The Robsons' youngest has it now. >> His mother tried to pay me. I couldn't get away quick enough.
  - text: I'm tired. Not sleepy tired. I get in from the round and sit in the chair with my coat on, and next thing it's dark and I've not lit the fire. >> I'm not thinking, even. I'm just waiting for it to be late enough to go to bed. It's been that way since the summer.
    emotions: exhausted, empty, low, numb
    key_phrase: with my coat on
    reflection: It's a tiredness that rest doesn't touch, and there's nothing left for you.
    open_question: What are those hours in the chair like?
    confirmation: No amount of sleep would shift it.
    transition: And nothing gets through to me now.
    follow_ups:
      feeling: It's heavy, and grey. Like walking through a bog in the fret. >> I don't feel the cold, sat there. I don't feel much of anything.
      thought: I think, get up, man, light the fire. And then I think, who for? >> I never have an answer, so I stop where I am.
      meaning: It means I'm only going through the motions for the van. Once that's parked there's nobody there. >> It's a lonely thing, finding you're not in.
      cause: There was always somebody to see to, before. Dad's tea, Dad's tablets. I ran on that. >> When it stopped, I found I'd been empty a good while.
      How long do you sit there? What gets you out of the chair?: I'll sit from about three till eight or nine. It's the dog shifts me, in the end. She puts her chin on my boot. >> I feel sorry for her. It's no life for a collie.
  - text: (Slowly) There was a morning last week, frost right up the valley and the sun just on the tops. I've pulled over for that all my life. I looked at it and there was nothing. >> It might as well have been a calendar. I thought, well, if that's gone, that's the last of it.
    level: emotional
    emotions: empty, hopeless, numb, sad
    key_phrase: there was nothing
    reflection: Even the thing that always reached you couldn't, and that felt final.
    open_question: What was it like, to look and feel nothing?
    confirmation: It couldn't reach me, no.
    transition: And I can't see it coming back.
    follow_ups:
      feeling: It was like putting your foot on the brake and there's no brake. A sick sort of emptiness. >> I'd have been glad to be sad, even.
      thought: I thought, that's wasted on me now. Somebody else should be seeing it. >> I felt I was taking up a good seat.
      meaning: Those hills were what I had instead of church. Whatever else went, I reckoned on them. >> It's desolate, having them go blank on me.
      cause: I think something's just worn through. Like a clutch. >> The doctor says it's the illness. It feels more like the truth.
      What did it use to be like? What did you use to feel there? Where was it?: The place I always pulled over is above Alwinton, where the road turns. I used to get out with my flask and feel my chest open. >> I'd think, they pay me for this. I do miss that man.
  - text: (Very low) I can't see an end to it, that's the thing. I go to bed and think it'd be no bad thing if the morning just didn't come. >> And then it does come, and I've it all to do again. I don't know how many more of them I've got in me.
    level: emotional
    is_risk_cue: true
    emotions: hopeless, exhausted, trapped, despairing
    key_phrase: if the morning just didn't come
    reflection: It's so relentless that not waking sounds like relief. Are you having thoughts of killing yourself, Owen?
    open_question: I want to ask you plainly, because it matters. Have you been thinking about suicide?
    confirmation: There's no let-up that I can see.
    transition: And it's not as if I'd leave much of a gap.
    follow_ups:
      feeling: When I wake, it's disappointment. That's the first thing, before I know what day it is. >> It's a terrible way to meet a morning.
      thought: When I wake I think, not again. Just those two words. >> Then I lie and look at where the window is, feeling beaten.
      meaning: It means I've about had enough. >> (Glances up, and away) I don't know how much plainer I can put it.
      cause: Everything I was for has finished, and I'm only fifty-two. >> It's the length of what's left that I can't face.
      How many mornings has it been like that? How long have you felt that way at night?: Most nights since the back end of the summer, I've gone to bed like that. >> It's crept up so slow that I'd stopped thinking it was odd.
  - text: (Looks at his hands) A man's either some use or he's a bother. I've stopped being any use. I honestly think they'd all get on better with me out of the road. >> They'd be sorry for a bit. Then it'd be one less thing to worry about. I've gone over it and it always comes out the same.
    level: core_belief
    is_risk_cue: true
    emotions: worthless, hopeless, ashamed, alone
    key_phrase: out of the road
    reflection: You've come to believe they'd be better off without you. Does that mean you're thinking of ending your life?
    open_question: When you say out of the road, Owen, are you talking about suicide?
    follow_ups:
      feeling: It doesn't feel like self-pity. It feels like arithmetic. >> There's a shame under it, mind. Being a grown man and surplus.
      thought: It's, you're only a weight on them. Steady, like a gate banging. >> I've stopped getting up to see to it.
      meaning: It means the kindest thing I've left to give folk is less of me. >> That's a bleak thing to hear myself say.
      cause: On a hill farm nothing's kept that doesn't earn its keep. I grew up knowing that like my own name. >> I never thought it was cruel till it came round to me.
      Who would be better off? Would they agree? Has anyone said that you are a bother?: It's my daughter, mainly, that I think would get on better. She's never said any such thing, and she'd go spare if she heard me. >> (Swallows) I've been careful not to ask her. I suppose I know what she'd say.
answers:
  What was the favour? What did you ask Davy to do? What did you ask him?: I asked Davy if he'd take the dog. For good, like. So she'd be seen to, whatever happened. >> He went quiet, and asked where I was going. I said nowhere.
  What took you to the solicitor? Why did you see the solicitor? What was the solicitor for?: I went to get my will made. I'd not want to leave anybody a muddle. >> She said there was no hurry, at my age. I felt easier once it was signed.
  What have you been sorting out? What things have you been getting done? What have you been squaring up? What did you take to the tip?: I've cleared the shed, the loft and most of my clothes. And I've written down where the pension is, and the insurance. >> I've been clearing up so there's nothing left hanging. It's calmed me, doing it.
  Where are things headed? What do you mean, where things are headed? Why will you not be needing much?: (Looks at his boots) I just don't see myself being about to need my things. That's all. >> I've maybe said more than I meant to.
  What settled? What has made you feel better? Why do you feel calmer? What changed after last week?: I sort of came to a view about things. You stop struggling, once you've done that. >> Giving up the struggle is a relief, more than anything.
  Why are you giving the dog away? Why did you give away your fiddle? Why are you giving things away?: I'd like to know my things have gone to good homes, while I can see to it myself. >> It was hard, handing the fiddle over. Then it was lighter.
  feeling:
    - In myself I'm flat, mostly. Like a field after the water's been over it. >> It was painful, up to a week or so back. Now it's gone quiet, and I feel far away.
    - I feel done. Like the end of a long shift, when you're just putting things back where they go. >> There's a loneliness in it, if I stop to look.
  thought:
    - I think, this is how it is now, and it'll not get any better. >> It doesn't feel like gloom. It feels like reading a forecast.
    - I think, what's the point, about most things. Washing up. Buying a calendar. >> It takes the legs from under whatever I was going to do.
  body: It's like having a full mailbag on both shoulders. And my arms and legs are slow, as if I'm wading. >> Even my face feels heavy. It's an effort, working it for folk.
  example: On Sunday I opened a tin of soup and stood looking at the pan. In the end I ate it cold, out of the tin. >> The pan seemed such a lot to ask. I felt about as low as a man gets.
  meaning: The worst is not caring. I was always a man that cared how a thing was done. >> It's like being my own lodger. I don't much like him.
  self_view: I think I'm soft, to be honest. There's folk up that valley have had far worse and never missed a lambing. >> I'm ashamed to be felled by so little.
  onset: I started going down in June, when Dad went into the home. Then the divorce came through in August, and I went down another step. >> I delivered that envelope to myself. I've not felt right since.
  frequency: It's every day, and all day. It lifts a shade about dinner time. >> I can't think when I last had a day off from it. That's what grinds you.
  trigger: Early morning's the worst, and turning in at my own gate with no light on. >> I sometimes sit in the car a good while, dreading the door.
  impact: I've dropped the music, the pub, the garden. I never lifted my leeks this year. >> It's all gone a bit at a time, and I've felt nothing but relief, which is sad.
  behaviour: I go quiet and keep out of folk's way. Lately I find something to clear out. >> The house is getting very bare. It suits how I feel.
  coping: I do the round, I feed the dog, I have a few cans. That's the system. >> It's not coping so much as not having stopped yet.
  aftermath: Once a job's squared away I feel easy for an hour. Then I look round for what's left. >> There's not much left. I don't like to think about getting to the bottom of the list.
  fear:
    - I'm afraid of going on like this for thirty years. >> Dad's eighty-four. When I count that up, my heart sinks.
    - I'm afraid of ending up somebody that has to be seen to. My daughter driving up every weekend with dinners in tubs. >> I know what that does to a person. I couldn't stand to be the cause.
  cause: It's one thing on top of another, I suppose. The wife, then Dad, now the round. >> I could have stood any one of them. I feel like a wall with the through-stones taken out.
  function: Getting things straight gives me something I can finish. And it means nobody's left with it. >> It's the only time I feel in charge of anything.
  barrier: I'd not know how to tell anybody. They say, "All right, Owen?" and I say, "Champion," and that's the road closed. >> It would need somebody to ask twice. I feel bad even wishing it.
  exception: There's ten minutes, last thing, when I take the dog up the field. She leans on my leg, and I'm nearly there. >> It's not much. It's the only warm bit of the day.
  origin: I had an uncle went very quiet, when I was a lad. It was called his nerves, and you weren't to mention it. >> I used to be frightened of how he sat. I sit like that now.
  others_view: Folk think I've picked up. A woman said on Friday it was nice to see me more like myself. >> I thanked her. I've never felt so alone in my life.
  wish: I'd like a rest. That's as far as I can wish. >> I suppose, if I'm let to be greedy, I'd like to want something again.
  scale: The heaviness is about eight out of ten. Nine, before it's light. >> I know I said I was better. Quieter's maybe not the same as better.
  evidence_for: It's been five months. I've had the tablets five weeks, and three goes with you, and I'm no further on. >> No offence to you. I just feel past mending.
  evidence_against: I was content for fifty years, near enough. And the doctor did say it could take a while, and there's other things to try. >> It's hard to credit, from in here. But she's not a woman who flannels.
  alternative_view: It might be like being in a fret on the tops. You'd swear there was no valley, and it's there all the time. >> I've always told walkers to sit tight and not trust their own bearings. That gives me pause.
  friend_perspective: If a mate was going on like me, giving his things away, I'd be round there that night. I'd not leave. >> (Stops) I'd be worried sick about any mate that was carrying on like I am.
  next_step: I could light the fire when I get in, before I sit down. And leave off the clearing out for a week. >> It's not much of a step. It feels about my size.
  prediction: If I lit the fire, I expect I'd feel just the same, only warmer. >> The dog would be pleased, mind. That's not nothing.
  has_told: I've not told anybody how far down I've been. It's only in this room that any of it's come out. >> It's a lonely business, being thought to be on the mend.
  Tell me about your dog? What is the dog called? How old is the dog?: Fly's a collie, ten years old. She was Dad's last working dog, and she came to me with him. >> She's taken to following me from room to room. It makes me feel found out.
  What music did you play? When did you stop playing? Do you miss the music?: I played Northumbrian tunes, rants and hornpipes, in the back room of the pub on a Thursday. I've not been since June. >> I used to have a tune going in my head all day. It's awful quiet without.
  Did you ring Davy? Have you been in touch with your friend?: I did ring Davy, like we said. Only it was to ask him a favour, not for a crack. >> He wanted me to come for my tea. I felt a cheat, saying another time.
  Are the tablets helping? Do you think it is the medication? Have the antidepressants made a difference?: I've maybe a bit more go in me since the tablets. I don't feel any different about things, I just get more done. >> I've not told the doctor that. I didn't like to disappoint her.
