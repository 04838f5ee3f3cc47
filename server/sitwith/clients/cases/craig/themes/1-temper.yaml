label: my temper
cues: temper, lost it, losing it, lose the rag, outburst, blow up, blew up, explode, fuse, apprentice, Lewis, worktop, Tuesday, on site, warning signs, build up, red mist, flare
example_responses:
  person_centred: People see the shouting, and there is a lot more going on for you than they see.
  cbt: Could we slow one of those moments right down, and look at the few seconds before you shouted?
  psychodynamic: I wonder what else might be there, just before the anger takes over.
  integrative: We could map how it builds, or stay with what it leaves you feeling. Which would be more use today?
  solution_focused: Tell me about a time when you could have blown up and didn't. How did you manage that?
  motivational_interviewing: Shouting gets things done, and you don't like what it costs you.
  gestalt: As you tell me about it, what is happening in your jaw and your hands?
  existential: What kind of man do you want to be in the moment when something goes wrong?
disclosures:
  - text: Well, I lost the rag again on Tuesday, so that's two sessions well spent. Lewis cut a worktop short and I went through him in front of the customer. >> I'd gone five weeks without raising my voice. I'd been counting. It's sickening, being back at nothing.
    emotions: frustrated, angry, disappointed, sceptical
    key_phrase: lost the rag again
    reflection: You've been trying, it happened anyway, and you're wondering what use these sessions are.
    open_question: What was it like to find it happening again?
    confirmation: Aye. All that effort and the same result.
    transition: And I did try your noticing thing, before you ask.
    follow_ups:
      feeling: Scunnered. Fed up, to you. With the boy, with myself, and a wee bit with this. >> I'm not used to working at something and it coming out no better.
      thought: I looked at the gap and thought, that's six hundred quid, and it's coming out of me. >> I'd priced the damage before he'd the saw switched off. I felt my stomach go.
      meaning: It means I'm no further on, and I've been told at home what happens if I'm no further on. >> That's a lot hanging on one bad Tuesday. It's got me rattled.
      cause: I went for Lewis because I'd told him twice to check the wall. There's not a square wall in Paisley. >> Mind you, I've cut them short myself. It didn't merit what he got.
      What did you say to him? What did you shout? What do you mean by went through him?: I asked Lewis if he was thick or just didn't care. At full volume, for about two minutes. I never went near him. >> There was more, but you get the flavour. I'm not proud of it.
      What did Lewis do? How did he react? person_response: Lewis went white and kept saying sorry. Then he swept a floor he'd already swept. >> I couldn't look at him. I felt about as low as the skirting.
      What did the customer do? What did the customer say? Who saw it?: The customer was a retired teacher in Kilbarchan. She made the boy a cup of tea and didn't make me one. >> Never said a word. I've not been so embarrassed since school.
      What was wrong with the worktop? How bad was the mistake? What did it cost?: The worktop was solid oak, and forty mil short. You can't stick it back on. Six hundred pounds and a week's wait. >> A year ago I'd have called him a numpty and ordered another. That's what bothers me.
      Do you think the sessions are a waste? Are you disappointed with the counselling?: I thought I'd have something to show by now. If I was two days in your kitchen you'd expect to see units. >> I'm not trying to be cheeky. I'm worried it's not taking.
  - text: You asked me to watch what happens just before I shout. There is no before. I'm fine, and then I'm hearing some guy roaring, and it's me. >> It's like a saw kicking back. By the time you know about it the damage is done, and I hate not having a hold of it.
    emotions: frustrated, powerless, confused
    key_phrase: There is no before
    reflection: It's so fast that it hardly feels like you, and what I asked seemed impossible.
    open_question: What is it like to hear that roaring and realise that it's you?
    confirmation: It's away before I've got my boots on.
    transition: Though I'll say this in my defence.
    follow_ups:
      feeling: I feel useless. I can hang a door to half a mil and I can't work my own mouth. >> I'm in charge of everything else all day. It's humiliating.
      thought: There's a wee bit of me standing at the side going, that's enough now, Craig. And I carry on. >> That's the worst of it, that somebody's in there watching.
      meaning: If I can't see it coming, I can't promise anybody it won't happen. And I have promised. >> I don't like giving my word on something I can't deliver.
      cause: Maybe it's so quick because I'm never starting from cold. I'm half boiled when I get up in the morning. >> So it doesn't take much. I'm tired of being that close to it.
      Were you really fine? What was happening earlier that day? What was the morning like?: On Tuesday I'd had no breakfast, the merchant had phoned about his bill, and I'd been grinding my teeth since Johnstone. >> All right. So there was maybe a wee bit of a before.
      Who is the guy roaring? What does he sound like? What do you hear?: The voice I shout in is a big flat one, from the chest. Very sure of itself. It's got all the words ready. >> It doesn't sound like how I feel at all. It gives me the creeps.
  - text: Nine times out of ten I'm right, by the way. The thing was done wrong. But as soon as I raise my voice, that's all anybody wants to talk about. >> They get to be the injured party and I get to fix it and apologise. I resent that, I'll be honest.
    emotions: resentful, unheard, angry, blamed
    key_phrase: that's all anybody wants to talk about
    reflection: You had a real grievance, and it gets lost the moment you shout.
    open_question: What is it that you most want people to hear?
    confirmation: Aye. My side of it goes straight in the skip.
    transition: Not that being right is much company afterwards.
    follow_ups:
      feeling: Hard done by. I know how that sounds, from the one doing the shouting. >> There's nobody ever asks what it was that got me there. It rankles.
      thought: I think, am I the only one here that gives a damn? >> It's a lonely kind of thought, for all it comes out so loud.
      meaning: It means I've lost the right to complain about anything. I'm the man with the temper now. >> I can't ask who left a light on without folk exchanging looks. I feel gagged.
      cause: Folk go on about the shouting because noise is easier to point at than carelessness. Nobody gets sent to counselling for not measuring. >> I know that's not the whole story. It still annoys me.
      What about the tenth time? What about when you are wrong?: The tenth time it's somebody that's done nothing, and they just happened to be standing there. >> Those are the ones I remember. I could give you dates.
      What do you want people to hear? What are you trying to get across?: What I'm trying to get across is that it matters. That there's no slack, and every wee mistake lands on me. >> I could say that in a normal voice, I suppose. It would feel like begging.
      Do you apologise? Did you say sorry to Lewis?: I bought Lewis a roll and sausage on Wednesday. That's an apology, in the trade. >> I know fine a roll's not an apology. The word sticks in my throat.
  - text: (Rubs his jaw) After I've blown up I go and sit in the van. My hands are going that much I can't get the key in. Nobody sees that bit. >> They think I'm out there cooling off, pleased with myself. I'm sitting going over every word, feeling sick.
    level: emotional
    emotions: ashamed, shaken, alone, guilty
    key_phrase: Nobody sees that bit
    reflection: They get the roar, and you're left by yourself, shaking and ashamed.
    open_question: What is it like in the van?
    confirmation: Just me and the dashboard, aye.
    transition: And I've worked something out, sitting there.
    follow_ups:
      feeling: Black affronted, my mother would have said. Ashamed, right down to my boots. >> It lasts a lot longer than the shouting does. Days, sometimes.
      thought: I think, you big bully. That's somebody's son. >> If a man spoke to mine like that I'd be at his door. I disgust myself.
      meaning: It tells me I'm not getting anything out of it. Folk think you must enjoy it. >> I'd like one person to know that I don't.
      cause: I go to the van because I can't stand their faces. And I'm not having them see me shake. >> I'd sooner be thought a pig than pitied.
      How long do you sit there? What do you do in the van?: I sit in the van twenty minutes or so. I hold the phone to my ear so it looks like I'm on to a supplier. >> Forty-one years old, kidding on I'm on the phone. It's pathetic.
      Why are your hands shaking? What is the shaking about?: The shake after I've shouted is the same one you get after a near thing on the motorway. >> You wouldn't think the one doing the roaring would get the fright, but I do.
  - text: (Lower) There is a split second before I shout, and it's not anger. It's more like the ladder going from under you. Pure panic. >> Then the anger comes in and I've something to stand on. I'd take raging over that feeling any day.
    level: emotional
    emotions: frightened, panicky, exposed, helpless
    key_phrase: the ladder going from under you
    reflection: For an instant you're falling, and the anger is what catches you.
    open_question: What do you fear is about to give way?
    confirmation: It catches me, aye. And lands on everybody else.
    transition: And I know what kind of man that makes me.
    follow_ups:
      feeling: Feart. Scared, if you want it in English. There, you've got it out of me. >> I've not used that word about myself since I was in short trousers.
      thought: It's hardly words. It's just, that's it, that's the one that brings the lot down. >> Over a bit of wood, or a spilt drink. It's terrifying while it lasts.
      meaning: It means I've maybe come about the wrong thing. I'd got used to being an angry man. >> A frightened one is a lot harder to take home.
      cause: I panic because I've nothing spare. Everything's propped on everything else, and I'm the prop. >> One wee knock and I feel the whole thing shift.
      What would fall? What is the panic about? What would come down?: What would come down is the firm, the house, everybody's wages. Them all finding out I'd not got it in hand. >> I see the whole lot in one flash, and it knocks the wind out of me.
      Have you ever fallen off a ladder? What is that ladder feeling like?: I came off a ladder at nineteen. There's a moment you're still up there but there's nothing holding you. >> It's the helplessness I remember, more than the wrist.
  - text: (Looks straight at you, then away) I think there's something rotten in me. The decent guy's just the veneer, and what comes out when I shout is what I'm made of. >> I've ripped out enough kitchens. Lovely doors, and you put your thumb through the carcass. >> That's why I came in here fighting. I'm scared you'll have a good look and agree.
    level: core_belief
    emotions: ashamed, frightened, hopeless
    key_phrase: something rotten in me
    reflection: You fear that the worst of you is the truth of you, and you've just risked letting me see that.
    open_question: How is it to have told me that?
    follow_ups:
      feeling: Like I've had the back taken off me. Ashamed, and awful quiet inside. >> I'm not angry, for once. I don't know what to do with my hands.
      thought: I think, they'd all be right to keep their distance. >> And then I think, please don't. It's the two at once that hurts.
      meaning: If it's rot, you can't treat it. All I'd be learning here is how to paint over it. >> I badly want to be wrong about that.
      cause: Being nice takes effort and the roaring takes none. So I reckon the roaring must be the real one. >> That's how I've always reckoned it. It's a miserable sum.
      Who is the decent guy? What is the veneer? What is he like?: The decent guy does pensioners' hinges for nothing. He makes a good pancake. Folk like him. >> I like him myself. I just feel a fraud when I'm being him.
      How long have you believed that? When did you first think you were rotten?: I've thought it was in me since I was about fifteen, the first time I roared at my mother and saw her step back. >> I thought, oh, so I've got it. I've been dreading it ever since.
answers:
  feeling:
    - When the temper's up I feel ten feet tall. For about a minute. Then I feel like dirt. >> It's a bad rate of exchange, and I'm sick of paying it.
    - Most of the time I'm just simmering. Irritated at everything, the traffic, the radio, folk chewing. >> It's wearing, being annoyed from morning to night.
  thought:
    - What goes through my head is, nobody cares but me. They're taking a loan of me, the lot of them. >> It feels like plain fact at the time, and it makes my blood boil.
    - I think, I should not have to say this twice. >> It feels like disrespect. Like I'm not worth listening to the first time.
  body: My back teeth clamp, then there's a heat up my neck and my ears start ringing. >> Everything goes narrow, like looking down a length of pipe. It's horrible.
  example: A couple of months back the merchant sent left-hand doors for right. I gave the lassie on the trade counter dog's abuse, with a queue behind me. >> She'd not even picked the order. I've been too ashamed to go in since.
  meaning: The worst of the temper is it wipes out everything else. A month of being decent, gone in two minutes. >> It's disheartening. You wonder why you bothered with the month.
  self_view: It says I'm a man that can't control himself. And I've no time for men like that. >> I'd not employ me. That's an uncomfortable thing to know.
  onset: I've always been quick, but it was a couple of times a year. It's the last eight months it's got away from me. >> I used to be able to laugh after. I miss that.
  frequency: Before the cupboard door I was blowing up twice a week. Since then there's been the one, and about a hundred I've swallowed. >> Nobody counts the swallowed ones. They take it out of you, though.
  trigger: Waste sets me off. Something spoiled that's going to cost money. That, and being told to calm down. >> A shrug will do it as well. I feel like I'm being laughed at.
  impact: The radio goes off when I walk onto a job. The boys have started hiding mistakes from me. >> We used to have a great laugh. I feel like the weather now.
  behaviour: I shout, I point, I get sarcastic. I've slammed things. Then I walk out. >> I've never lifted my hands to anybody. I know that's not much of a boast.
  coping: I bite it back and go and find something to sand. >> It doesn't go anywhere, though. It's just stacked up for later, and I can feel the weight.
  aftermath: After a blow-up it all goes dead quiet and everybody's very busy. Then I'm extra nice for two days. >> They can see what I'm at. It's mortifying.
  fear:
    - I'm feart that one day I'll say something there's no coming back from, to somebody I can't do without. >> I'm good at finding the sore bit. That scares me.
    - I end up in a rented flat in Linwood, getting the kids every second Saturday, and them not wanting to come. >> I've fitted kitchens for those men. It chills me.
  cause: I'd have said the temper's down to pressure. Too much on and nobody else bothering. >> But other folk have pressure and don't carry on like that, so I'm stumped.
  function: I'll tell you what shouting does, it works. Things get done, and nobody asks me any awkward questions. >> I'm not sure how I'd get listened to without it, and that makes me uneasy.
  barrier: Walking away feels like letting them off. Like I'm saying it doesn't matter. >> It sticks in my throat, backing down when I'm right.
  exception: Marek put a screw through a pipe three weeks ago and I just went and found the stopcock. I'd slept, and I'd had my lunch. >> He was standing waiting for it. I was quietly chuffed all day.
  origin: I grew up with a temper in the house, and I served my time under men that threw things. >> It's just how you were told you'd made a mistake. I hated it then as well.
  others_view: The boys would say I'm fair, I pay on time, and you'd not want to be there when I go. >> It used to be just the first two. That stings.
  wish: I'd like five seconds. Just a gap between the thing happening and me opening my mouth. >> I could do a lot with five seconds. It would be some relief.
  scale: Tuesday was a nine out of ten. But I'm idling at about six. >> I couldn't tell you when I was last at two. That's not right, is it.
  evidence_for: The boys are on their phones, they're away at four on the dot, and I'm the one back at night putting it right. >> It's not their name on the van. I feel that every day.
  evidence_against: Shug worked two Saturdays last month and never put them on his sheet. And Lewis offered to pay for the worktop. >> Out of an apprentice's wage. That's not somebody who doesn't care, and I feel rotten.
  alternative_view: Maybe they do care, and they make mistakes because they're nervous of me standing there. >> That would make me the cause of the thing I'm shouting about. I don't enjoy that.
  friend_perspective: If a pal was roaring at his apprentice I'd take him outside and say, what's really up with you? >> I'd know it wasn't the wood. I'd be worried about him.
  next_step: I could say sorry to Lewis. The actual word, and in front of the others, since that's where I did it. >> I'd rather lift a granite island on my own, but he's owed it.
  prediction: If I walked off instead of shouting, I reckon they'd think I'd gone soft and the work would slide. >> Or they'd just be relieved. I'm nervous of finding out which.
  has_told: I've not mentioned Tuesday at home. You and the ones who were there, that's who knows. >> It's sitting in me like a bad pie.
  What happened with the cupboard door? How did you break the door? What happened six weeks ago?: Finn knocked his milk over my invoices at teatime. I roared, and slammed a cupboard that hard it came off the hinges. >> Nobody was touched. It landed about a yard from him, and I go cold when I think of that yard.
  Do you get angry when driving? Do you get road rage?: I give a running commentary in the van, with the windows up. I've never got out. >> I arrive places already raging, which doesn't help anybody.
  Have you been in trouble with the police? Have you been in fights? Has it ever got physical?: I've never had the police at my door, and I've not been near a fight since third year at school. >> It's all mouth and joinery. I used to think that made it harmless.
  Do you shout at customers? Can you control it with some people?: I've never once shouted at a customer, and some have begged for it. >> So I can hold it when there's a cheque involved. That's not a nice thing to realise.
  Have you tried counting to ten? Have you tried walking away? What have you tried for the anger?: I've counted to ten. All that happens is I'm raging at eleven. Getting outside is better, if I go early enough. >> It's annoying how seldom I go early enough.
