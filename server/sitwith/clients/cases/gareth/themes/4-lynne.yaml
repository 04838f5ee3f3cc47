label: how it is at home
cues: Lynne, wife, marriage, at home, round the house, housework, dishwasher, cupboards, kitchen, under her feet, full-time, breadwinner, bicker, row, the two of you, Passport Office, garage, husband
example_responses:
  person_centred: You want to be something to her, and you're no longer sure what.
  cbt: Take one evening that went wrong. What did you think she meant, and what did you do?
  psychodynamic: I wonder what it stirs in you to be the one waiting at home.
  integrative: This has changed things for both of you. Which part would be most useful to look at?
  solution_focused: When have you two felt most like a team lately, and what were you doing?
  motivational_interviewing: You mean it as help, and you can see that it isn't bringing you closer.
  gestalt: If she were sitting here, what would you notice in yourself?
  existential: Who would you like to be to each other in this part of your lives?
disclosures:
  - text: I'm in the doghouse again. I reorganised the kitchen while Lynne was at work. By frequency of use. She couldn't find the tea. >> I'd labelled the shelves and everything. I was stood there waiting for her to be pleased, like a dog with a dead bird.
    emotions: hurt, foolish, frustrated
    key_phrase: in the doghouse again
    reflection: You were trying to give her something, and it landed as interference.
    open_question: What were you hoping she would see?
    confirmation: I only wanted to be some use.
    transition: It's all gone the other way about, see.
    follow_ups:
      feeling: Deflated. A whole day, that took me. >> And I knew by dinnertime it was a mistake, but I'd got the pans out by then.
      thought: I thought, I'll save her forty steps a day. >> I'd counted them. It sounds cracked, now.
      meaning: It's been her kitchen twenty-six years. I'm a visitor who won't go home. >> There's not a room I'm needed in.
      cause: I see a thing running badly and I can't leave it. And there's nothing else to run. >> It's that or sit down, and I daren't sit down.
      What did she say? How did Lynne react?: Lynne said, "I am not one of your lines, Gareth." Very quiet. >> Then she had her tea in the bath. I felt about so high.
      Have you put it back? Did you apologise?: I put it all back next day. I'd taken photographs, luckily. >> I didn't say sorry as such. I descaled the kettle.
  - text: Lynne's gone back full-time at the Passport Office, and they've made her a team leader. She comes in full of it. And I've got the bins to report. >> I hear the car and I'm in the hall before she's got her key out. I try and look as if I was passing.
    emotions: envious, lonely, proud, ashamed
    key_phrase: I've got the bins to report
    reflection: Her world has grown just as yours has shrunk, and you wait all day for her.
    open_question: How is it for you, hearing about her day?
    confirmation: We've swapped ends, and I don't care for mine.
    transition: And it comes out of me sideways.
    follow_ups:
      feeling: I'm proud of Lynne, and jealous as sin. >> It's a nasty thing, to begrudge your own wife a lanyard.
      thought: I think, she had this in her all along, and she was home doing my tea. >> So there's guilt in it as well.
      meaning: It's her wage goes in now. I asked if I could get new wiper blades. >> She was horrified I'd asked. So was I.
      cause: She went full-time because of me, to be on the safe side. The liking it was a surprise. >> I'd been ready to feel bad for her. I wasn't ready for this.
      What does Lynne do? Does she enjoy her job?: She has eight people checking applications. She loves it. She's bought a jacket. >> Ten years younger, she looks. I wish it was me that had done that.
      What do you do while she is at work? How do you fill the day?: My day is a walk, the job sites and the hoover. I've the potatoes peeled by half past ten. >> It's a long way from there to six o'clock.
  - text: I pick at her. How she loads the dishwasher, what time she said she'd be in. I can hear myself doing it. I never used to be a petty man. >> Twenty minutes late, she was, Thursday, and I'd the plates on the table like an accusation.
    emotions: guilty, irritable, ashamed
    key_phrase: never used to be a petty man
    reflection: You don't like who you're being with her, and it keeps slipping out.
    open_question: What is going on underneath, when you pick?
    confirmation: I don't recognise myself, no.
    transition: And she said something the other night.
    follow_ups:
      feeling: Sour, while I'm at it. Then sorry, straight after. >> I go out the garage and call myself names.
      thought: I think, doesn't she know I've been waiting? >> And how would she? I tell her I've been flat out.
      meaning: She's the one person who's stuck by me, and she gets the snagging list. >> It's a poor return.
      cause: What I mean is, I missed you. It comes out as forks. >> I don't know where it gets changed over.
      Does she argue back? What does she do when you pick at her?: She used to give as good as she got. Now she just breathes in and goes upstairs. >> I preferred the shouting. This worries me.
  - text: (Turns his wedding ring) Lynne said, "I waited thirty years for you to come home, and now you're home and I still haven't got you." >> She wasn't even cross. She was taking her earrings out. I lay there like I'd been hit with a plank.
    level: emotional
    emotions: sad, guilty, shaken
    key_phrase: I still haven't got you
    reflection: She was telling you she's lonely for you, and it went very deep.
    open_question: What did you want to say back to her?
    confirmation: It's the truest thing she's ever said to me.
    transition: And it's left me with a worry.
    follow_ups:
      feeling: Cut to the quick. And sorry, for all those teas gone cold. >> I never knew she was waiting. I thought she was just in.
      thought: I thought, but it was all for you. >> And then, was it, though? I loved it there. That was uncomfortable.
      meaning: She doesn't want the shelves done. She wants me, whatever that is. >> It ought to be good news. It frightens the life out of me.
      cause: I'm there in body, but my head's down the works or on the job sites. >> I've not looked at her properly since March.
      What did you say back? How did you answer her?: I said, "I'll do that bulb tomorrow." >> I heard it go out of my mouth. I could have wept.
      What would nights mean for the two of you? How would the warehouse affect her?: I'd be going out as she came in. We'd have a note on the fridge for a marriage. >> I'd not put that on the sheet. It should've been top.
  - text: I'm afraid she's finding me dull, now she's got me all week. It used to be just evenings and Sundays. I was all right in small amounts. >> We sat in a café in Usk and I couldn't think of one thing to say. I read her the back of the sauce.
    level: emotional
    emotions: afraid, inadequate, sad
    key_phrase: all right in small amounts
    reflection: With no work to stand behind, you fear you'll be a disappointment to her.
    open_question: What do you think she hopes to find?
    confirmation: That I won't stand up to full-time use.
    transition: I only ever had the one way of doing it.
    follow_ups:
      feeling: Shy. Of my own wife, after thirty-two years. >> It's like courting, without the hair.
      thought: I think, she's got clever people to talk to all day now. >> And home to a man who's been thinking about guttering.
      meaning: We could have twenty-five years of that café. >> I want them to be good, and I don't know how it's done.
      cause: Work was all my conversation. Who said what, what broke. >> Take that away and I'm a bit of an empty van.
      Has she said she is unhappy? Do you think she would leave? Has she said that?: She's never said a word about going. She put her foot on mine, under that table. >> I thought it was by accident, till she left it there.
  - text: (Eyes reddening) Providing's how I said it. I've never been able to say it the other way. If I'm not keeping her, I can't see why she'd keep me. >> Every payslip was a sort of letter. I don't suppose she knew. >> I'd like to learn the other way, if it's not too late to retrain.
    level: core_belief
    emotions: unworthy, afraid, sad
    key_phrase: why she'd keep me
    reflection: Earning was your way of loving her, and without it you can't see what makes you lovable.
    open_question: What were those letters saying?
    follow_ups:
      feeling: Wide open. Like having the guards off a machine. >> I love her something terrible, that's what it is.
      thought: It's, you're not pulling your weight, and she's too good to mention it. >> I think it every time she pays for anything.
      meaning: I've had it down as a contract, all these years. And she thought it was a marriage. >> She'd be so hurt if she knew.
      cause: I watched my mother go from loving my father to looking after him. >> I know the day it changed. I'm watching Lynne for it.
      Why did she marry you? What does she love about you? What did she see in you?: I had nothing when she met me. A moped. She says I made her laugh and I was kind to her nan. >> So it can't have been the money. I've never followed that through.
answers:
  feeling:
    - At home I feel in the way. Like a wardrobe on a landing. >> She's very good about edging round me.
    - Lonely in the day, and then prickly when she's back. >> You'd think I'd be glad. I am glad, it just doesn't reach my face.
  thought:
    - I think, she's lost respect for me. >> She's given no sign. I supply it all myself.
    - I think I must have something to show for the day by the time Lynne's in. >> Or what have I been? It nags at me from breakfast.
  body: I can't settle in the house. I pace, and jingle my change. >> My neck goes stiff about five, listening for the car.
  example: Saturday she was reading, and I asked what the plan was. She said, "This is the plan." >> I lasted four minutes and went to bleed the radiators. I felt hopeless.
  meaning: I thought home was the bit I'd got right. Turns out I'd hardly been. >> It's humbling, being new in your own house.
  self_view: A kept man, and a nuisance with it. >> I'd not want to come home to me.
  onset: The niggling started about June, when she went full-time. >> Up to then it was like a long bank holiday. Then the door shut and it was just me.
  frequency: We have words two or three times a week. It was daily, before I came here. >> So it's improving. I still hate every one.
  trigger: Her asking, "What did you do today?" She means it kindly. >> I hear it like an audit, and up go my hackles.
  impact: We're careful with each other. We never used to be careful. >> She's started staying for a coffee after work. I don't blame her, but it hurts.
  behaviour: I find fault, and then I go out the garage. >> I've a stool out there. It's a sad thing, a man with a stool.
  coping: I cook, now. I do a tidy cottage pie. And I try to count ten. >> I get to about four, but she's noticed the four.
  aftermath: After we've had words I do some job for her, by way of apology. >> Her car's never been so clean. I wish I could just say it.
  fear:
    - What I dread is Lynne starting to feel sorry for me. >> I could stand anything but that voice, the one for invalids.
    - I'm afraid Lynne and I will end up two lodgers, with separate tellies. >> I've seen couples like it in the garden centre. It chills me.
  cause: I've a hundred and forty people's worth of managing, and only Lynne to use it on. >> No woman could stand it.
  function: If I'm improving something, I'm not just being kept. >> It's my way of clocking on. I feel less ashamed for an hour.
  barrier: Telling her I'm lost would be one more thing on her plate. >> And I've always been the one who knew the way. I'm proud, I suppose.
  exception: We had chips in the car at Goldcliff, a fortnight ago, and I told her I was sad. She held my hand, vinegar and all. >> Best night we've had in years. I can't think why I've not done it again.
  origin: My mother went out cleaning when Dad finished, and he'd criticise her ironing. >> I hated him for it. And here I am with the dishwasher.
  others_view: Carys says I'm treating her mother like a failing department. >> She's sharp, that one. It stung because it's so.
  wish: I'd like to be somebody she hurries home to. >> And to sit in a room with her, doing nothing, and not feel I'm stealing.
  scale: Things at home are a six out of ten. They were a three. >> I'd like to get us to eight. She deserves an eight.
  evidence_for: She's stopped asking my opinion on things. She got the boiler serviced without telling me. >> It's small, but I brooded for days.
  evidence_against: She asks me about her staff, most nights. She wrote down something I said. >> I'd put that down to kindness. She did use it, mind.
  alternative_view: Maybe it's not respect she's lost. Maybe it's only patience. >> You can get patience back. That's more cheerful.
  friend_perspective: I'd say, leave her cupboards alone and take her dancing, you silly article. >> It's plain as day from across the road.
  next_step: When she comes in tonight I could say, "I missed you." Before I've looked at the clock. >> She'll think I've pranged the car. I'm nervous already.
  prediction: She'd look at me over her glasses. Then I think she might have a little cry. >> I'd not know where to put myself, but I'd stay.
  has_told: Only you have heard from me how it's been at home. You don't discuss your wife. >> I've felt a bit disloyal, even here.
  How long have you been married? How did you meet Lynne?: Thirty-two years. We met at a dance in Caerleon, and I mended her shoe. >> I've been mending things at her ever since.
  What does Lynne want you to do? Which job does your wife prefer? Have you asked Lynne?: Lynne says it's my decision and she'll back me. She did leave the college prospectus on my pillow. >> I've not asked Lynne outright. I'm afraid she'd be noble.
  Do you do things together? Do you spend time as a couple?: All Lynne and I do together is the big shop, and my mother's on a Sunday. >> We always said we'd do things when I had time. I feel I've been called on it.
  Is she supportive? How has Lynne taken the redundancy?: Lynne's been a brick. Never one word of reproach. >> I heard her crying in the utility room, in April. I've never let on, and it haunts me.
