- text: Renee said she needed a bit of room to think, and that there was a lasagne in the freezer. I carried the bags out. >> She wasn't angry. I stood on the pavement and waved, like they were off on holiday. That's not sat well.
  prompts:
  - What did Renee say when she left?
  - Did she tell you why she was going?
  - What happened on Sunday when they went?
  after: 7ce88dc6
- text: The room goes quiet when I come in. They're laughing about something, I open the door, and everyone starts clearing plates. >> Nobody's unkind about it. They just go careful, and I know I'm what they're being careful of.
  prompts:
  - What's the evidence that they have a better time without you?
  - What makes you think your family are happier when you're not there?
- text: The house is very quiet without them, and very tidy. I've done the oven. I still put my boots outside so as not to wake anyone. >> I thought I'd like the peace. I've been sleeping on the sofa, and I don't like it at all.
  prompts:
  - What's the house been like since they went?
  - How have you been on your own since Sunday?
  - What's it like coming home to an empty house?
  after: 7ce88dc6
- text: I ring the kids at seven. Isaac tells me about his cousins' trampoline, and Maya's generally in the shower. >> It's about four minutes, all told. I sit there holding the phone afterwards, which is daft.
  prompts:
  - Have you spoken to the children since they left?
  - Are you in touch with them while they're away?
  after: 7ce88dc6
- text: I'm not sure there's much to see. That may be the concern. I'd rather do my own assessment before anybody else has a look. >> I don't like being examined when I don't know what the result's going to be.
  prompts:
  - What are you afraid I might see?
  - What might people find if they looked closely at you?
- text: The kids have been told it's a little holiday, and Dad's working. Isaac believes it. Maya doesn't believe a word. >> She looked at me through the car window the whole way down the road. That went in.
  prompts:
  - What have the children been told?
  - Do the kids know why they've gone to their aunt's?
  after: 7ce88dc6
- text: I could tell Kez, I suppose. It'd have to be in the cab, both facing forwards. She'd swear and then she'd be kind. >> It's the kind part I'm not sure I could drive through.
  prompts:
  - Could you tell Kez what's going on?
  - What would it be like to open up to your crewmate?
  - Is Kez someone you could talk to?
- text: I'm on with Kez on Thursday, days. Twelve hours, and four of them parked outside A and E, so there's no shortage of opportunity. >> That's the trouble. I won't be able to say there wasn't time.
  prompts:
  - When are you next working with Kez?
  - When's your next shift?
- text: I do overtime most weeks. Two of my four rest days, as a rule. They ring me first, because they know I'll say yes. >> I can't remember the last time I turned one down for my own sake. That's not a boast.
  prompts:
  - How often do you do overtime?
  - Is saying yes to extra shifts a regular thing?
- text: Nobody knows Renee's gone. I told Mum they'd popped away for a few days, and we carried on with the beans. >> Saying it to anyone would make it a fact. You're the first, and I did it with my coat on.
  prompts:
  - Does your family know Renee has gone?
  - Have you told anyone that she's left?
  - Does your mother know?
  after: 7ce88dc6
- text: Saying yes to a shift gets me out of the house with a good excuse. At work I know what to do with my hands. >> It's relief, for about an hour. Then I think about what I'm missing and feel shabby.
  prompts:
  - What does saying yes to overtime do for you?
  - What do you get out of the extra shifts?
  - What's the payoff of working on your days off?
- text: So the more I stay away, the stranger it is at home, and the more I want to stay away. Yes. That's a loop. >> I'd have spotted it in anyone else in five minutes. That's annoying.
  prompts:
  - The overtime makes home harder, so you do more overtime. Does that fit?
  - Avoiding home brings relief but keeps the distance going.
- text: When I leave here I'll go home, eat something out of the freezer and iron a uniform. I'm on at six. >> It's not much of an evening. But I know how to do it.
  prompts:
  - What will you do when you leave here today?
  - What are your plans for the rest of the day?
  - How will you look after yourself tonight?
- text: If I felt something, even a flicker, it'd mean the wiring's intact. That it's switched off, and not burnt out. >> I'd want to see it twice before I believed it. But I'd be relieved.
  prompts:
  - What would it tell you if you did feel something?
  - What would you learn if something stirred?
  after: c40fbd18
- text: What would help is having something booked. If I'd promised to take Isaac somewhere, I'd have a reason to give them. >> I can't say no for myself. I can say I'm already on a job.
  prompts:
  - What would make you more confident about turning down the shift?
  - What would make it easier to say no to overtime?
- text: Indoors I'm supposed to be Dad, and a husband. Someone who's pleased to be home and wants to hear about everyone's day. >> I used to be him without trying. Now it's a part, and I don't know the lines.
  prompts:
  - Who are you supposed to be when you go in?
  - What do you think they expect of you at home?
  after: ab6a56ca
- text: Friday afternoon would do. It's a rest day, the kids are at school, and I'll have the house to myself. >> No audience. If it's a washout, I'd rather it was a private one.
  prompts:
  - When might you try putting a record on?
  - When could you have some time to yourself to try it?
- text: That it might be switched off rather than gone. I'd not considered that. I'm not saying I believe it. >> It's a better prognosis than the one I came in with. I'm wary of it.
  prompts:
  - What are you taking from today?
  - What stands out from this session?
  after: c40fbd18
- text: I've been thinking they're better off when I'm at work since about the spring. It wasn't a decision. It just started to seem obvious. >> I'd never said it aloud, so nobody's had the chance to argue. It's a bleak thing to have got used to.
  prompts:
  - How long have you been thinking they have a better time without you?
  - When did you start feeling you were in the way at home?
- text: I'm for turning up when it's gone wrong and knowing what to do. That's the job description, and I've not needed another. >> It used to feel like plenty. Lately it feels like all there is.
  prompts:
  - What are you for, then?
  - What does the job give you?
  - What do you see as your purpose?
- text: At home my body's still on standby. Shoulders up, one ear out, sat on the front of the chair as if the radio's about to go. >> It never stands down. I only notice when I get to bed and everything aches.
  prompts:
  - What did you notice in your body at the table?
  - What happens physically when you're with the family?
- text: Cheated by the job, I suppose. I gave it everything on the understanding that it would go on meaning something. >> Nobody actually promised that. I just assumed, and I feel a mug.
  prompts:
  - Cheated by whom?
  - Who do you feel has short-changed you?
- text: Renee used to know him, the one out of uniform. I'm not sure anyone's seen much of him lately, me included. >> He was quite good company, I'm told. It's odd to miss yourself.
  prompts:
  - Does anyone know the man without the uniform?
  - Who knows the real you?
- text: I drove Winston in on a Tuesday. He walked to the vehicle himself and criticised my parking. Nine days later he was dead. >> I didn't get to go up to the ward. Nobody did. I left him at the doors like any other job.
  prompts:
  - You took Winston in yourself.
  - What happened to Winston?
  - How did your friend die?
  after: e9db8949
- text: There wasn't time to grieve for Winston. They allowed ten at the funeral, and I watched it on my phone, in the cab, between jobs. >> We got a call during the second hymn. I was glad, and I've not forgiven that.
  prompts:
  - You had no time to mourn him.
  - Did you get to grieve for Winston?
  - Did you go to his funeral?
  after: e9db8949
- text: I'd tell a colleague that he froze for ten seconds on the worst job of his life, and that holding on to the lad was an answer of sorts. >> I'd mean it, too. It's harder to sign when it's my name on the form.
  prompts:
  - What would you say to a colleague who froze on that job?
  - If another paramedic told you about February, what would you tell him?
  after: f2d52c6d
- text: It's never happened, no. I've never let it get far enough to find out. I'm not keen to run the trial. >> So it's an untested hypothesis. I do know that. It doesn't feel like one.
  prompts:
  - Has that ever actually happened?
  - Have you ever lost control like that?
  - Have you ever let yourself go into it?
- text: I could do more of the side-by-side things. Cook with Maya, or wash the car with Isaac. Something with a task in it and no eye contact. >> That I could probably manage. It's being sat opposite people that finishes me.
  prompts:
  - How could you build on that this week?
  - What else could you do with the children where the pressure's off?
- text: Renee and the kids. Maya's fourteen, Isaac's eight. They get whatever's left when the job's finished with me. >> Which isn't much. I'd not put it to myself as a choice before, and it stings.
  prompts:
  - Who are you choosing the job over?
  - Who's at home?
  - Who loses out?
- text: Seventeen years married. I met Renee on a job, as it happens. One of her tenants had a fall, and she told me I'd parked badly. >> She was right. I went back the next week with no clinical reason. I was a different man.
  prompts:
  - How did you and your wife meet?
  - How long have you been together, and how did it start?
- text: Renee's in the next room. Literally, most evenings. I can hear her turning pages, and I stay where I am. >> It's about twelve feet. I've crossed worse to get to strangers, and that shames me.
  prompts:
  - Who's in your next room?
  - Who would you ask for at the end?
- text: Maya would look at me as if I'd had a stroke. Then she'd say, "Why?" Then she might do it, if there was garlic bread in it. >> It's the "why" I'm dreading. I haven't got an answer that isn't an apology.
  prompts:
  - What do you think Maya would say if you asked her?
  - How would your daughter react if you suggested doing something together?
- text: Renee and I haven't been out since her birthday last year. Our rotas pass in the hall. When we do coincide, I'm asleep. >> She's suggested it. I said I'd look at the rota, and I didn't. I'm not proud of that.
  prompts:
  - Do you two ever get time together?
  - When did you last go out as a couple?
  - Do you have date nights?
- text: Two lines to the lad, not for sending. I can do that. I'll do it in the car, since I'm sat there anyway. >> I already know what the first line is. It's seeing it in my handwriting that worries me.
  prompts:
  - Would you draft the letter this week without sending it?
  - Could you write just the first lines to the boy?
  after: 8b2f9a11
- text: If it gets bad I'll stop, get out and walk round the block. Feet on the floor, name five things. I do know the drill. >> I've talked enough people through it. It'll be novel being both parties.
  prompts:
  - What will you do to steady yourself if it stirs things up?
  - How will you ground yourself if it's too much?
- text: I did hold on to the lad. I couldn't speak, but I didn't let go of him until his aunt came. >> I'd left that out of the report, and out of my own version. It makes my throat ache.
  prompts:
  - Is there any evidence against the idea that you just stood there?
  - What did you do for the boy?
  after: 63dc7516
- text: That it's home I mind about, more than the complaint. And that I don't have to be on form to be in the room. >> It's not what I came in with. I'll think about it, probably in the car.
  prompts:
  - What's the main thing you're taking from today?
  - What will you take away about home?
- text: I'm all right. A bit like I've given blood. I'll sit in the car for a minute before I drive. >> I'm not going to fall over. It's just more than I'm used to saying in a month.
  prompts:
  - How are you doing, as we come to the end?
  - Are you all right to leave?
  - How are you feeling before we stop?
- text: I caught myself humming a few weeks ago, washing down the vehicle. Half a chorus. Kez dropped the mop. >> I stopped as soon as I noticed. But it had come from somewhere.
  prompts:
  - When was the last time a little of that happened?
  - Has there been a moment lately when you were more like your old self?
- text: It was ours. My father was taken ill, when I was a boy. I'd rather not start there, if it's all the same to you. >> It's not a secret. It's just not something I get out for people I've known ten minutes.
  prompts:
  - Whose house was it?
  - Who were you waiting for the ambulance for?
- text: I've not played a record because I don't want to. That's all. The wanting's gone, and it seems rude to play them to nobody. >> I'm a bit afraid I'd put on something I love and feel nothing. Then I'd know.
  prompts:
  - Why haven't you put a record on?
  - What stops you doing the things you used to enjoy?
- text: That day we'd had a clean job, I suppose. Got there in time, and finished on time. And I'd slept. >> It's not a complicated recipe. I just don't control any of the ingredients.
  prompts:
  - What was different about that day?
  - What made that a better day?
- text: The sleep was down to me, I suppose. I'd turned down a shift the day before, because the boiler man was coming. >> So it took a boiler to get me a day off. I do see the implication.
  prompts:
  - What part of that was down to you?
  - What did you do that helped it happen?
- text: Nineteen years of jobs would catch up, presumably. They're all somewhere. I've just kept ahead of them so far. >> I can hear them, some nights, like traffic. I'd rather keep walking.
  prompts:
  - What would catch up with you if you stopped?
  - What are you keeping ahead of?
- text: I know the theory about bottling things up. I've given the talk. Some things are kept in bottles for a good reason. >> I'll open it when I choose, and not because I've been told it's good for me.
  prompts:
  - Bottling it up won't help.
  - You can't keep it all inside.
  - It's not healthy to hold things in.
- text: I park two doors down, under the tree, where they can't see from the kitchen. Twenty minutes, as a rule. Forty on a bad day. >> I hadn't admitted the tree was deliberate until just now. That's a bit shabby.
  prompts:
  - How long do you sit in the car?
  - Where do you park?
  after: 8de1039d
- text: Dennis Brown, probably. It was my dad's copy. If that doesn't do anything, nothing will. >> I know every crackle on it. That's why I've been saving it, or avoiding it.
  prompts:
  - Which record would you put on?
  - What music would you choose?
  after: 280d8f1c
- text: Kez was on with me. She's my crewmate, she always is. She's not mentioned that job since, and nor have I. >> She drove, afterwards. She never drives. I noticed that.
  prompts:
  - Who was on with you that day?
  - Who was with you on the February job?
  after: 1f0de607
- text: Renee minds. She doesn't say so any more. She just leaves the porch light on and my plate in the oven. >> I'd find it easier if she came out and banged on the window.
  prompts:
  - Does your wife mind you sitting in the car?
  - What does Renee think about you staying outside?
  after: ab6a56ca
- text: A row I could do something with. When Renee's kind about it, there's nothing to push against. I just stand there being forgiven. >> And she deserves a reaction. I can see her waiting for one, and that's wretched.
  prompts:
  - Her gentleness is harder than a row.
  - It would be easier if she were angry with you.
- text: Something easier first, then. A bit of Bill Withers. I like him, but I've nothing riding on him. >> Start with a low dose and titrate up. I can respect that.
  prompts:
  - Could you start with an easier record?
  - Maybe begin with something that matters less?
  after: 280d8f1c
- text: Renee would go very still, like you do when a bird lands near you. Then she'd put the kettle on and open the back door. >> She'd not push it. She's been waiting long enough to know better. That gets me, a bit.
  prompts:
  - What would Renee do if you told her one true thing?
  - How would your wife respond if you opened up?
- text: I've less sympathy for the man. He's had training. He ought to be able to manage by now. >> I can hear how that sounds. I'd not let anyone say it about a colleague.
  prompts:
  - And do you feel sorry for the man?
  - Do you have any compassion for yourself now?
- text: Maya's generally upstairs when I come in. I get a "hi" through the door, if the cello's not going. >> She used to come down and go through my pockets for sweets. I miss being mugged.
  prompts:
  - What does Maya do when you come in?
  - How does your daughter greet you?
- text: Probably not a coincidence, no. I can count. I'd noticed the dates myself, I just hadn't put them on the same page. >> I don't enjoy having it pointed out. It doesn't make it wrong.
  prompts:
  - That's not a coincidence, is it?
  - It all started right after that job in February.
  - Do you think the February job is connected?
  after: 1f0de607
- text: The back step worked because it was dark and we were side by side. And she didn't ask questions. She just waited till the tea was gone. >> I'd start with something daft and end up at the real thing. I do miss it.
  prompts:
  - What made the back step work?
  - What was it about those talks with Renee that helped?
  after: 28d8f0a7
- text: I'm not going through the February job today. It's not that I can't. I'd just want to know you a bit longer first. >> I've got a shift tomorrow, and I need the lid on for that.
  prompts:
  - Do you want to tell me about that job now?
  - Would you like to talk about what happened in February?
  after: 1f0de607
- text: Afterwards I thought, what sort of father says that? And then, she's better off taking it to her mother. >> So I didn't go up. It felt like sparing her. It was probably sparing me.
  prompts:
  - What did you tell yourself after you said that to Maya?
  - What went through your mind once she'd gone upstairs?
  after: 464f4a7f
- text: I do miss Dad's laugh. You could hear it from the bus stop. The house never made that noise again. >> Isaac's got it, oddly. It catches me out, from another room.
  prompts:
  - You miss his laugh.
  - Do you miss your father?
  - What do you miss about your dad?
- text: I couldn't tell you when I last laughed properly. I do a noise, at the right moments. It passes. >> I used to be told off for it, in the mess room. Too loud. That seems a long time ago.
  prompts:
  - And your own laugh?
  - When did you last really laugh?
- text: I could knock on Maya's door and ask what happened with the friend. Weeks late, but I could ask. And then shut up and listen. >> She may tell me it's too late. I'd have earned that.
  prompts:
  - What's one thing you could do with Maya?
  - How could you repair things with your daughter?
  after: 464f4a7f
- text: I mean I know which answers get you a diagnosis, and a diagnosis gets you a desk. So I round down. >> It's not lying, quite. It's charting optimistically. I'm not comfortable with it.
  prompts:
  - What do you mean, you've been careful?
  - Are you playing down your symptoms?
  after: a7c2f008
- text: I don't know the friend's name. Something with a K. I know the name of every patient I had that week. >> That's fairly damning, isn't it. I feel about an inch tall.
  prompts:
  - What was the friend's name?
  - Do you know who Maya had fallen out with?
  after: 464f4a7f
- text: It helps a bit, knowing they only get attendance. I'll want to see it hold for a week or two before I lean on it. >> Nothing personal. I test a stretcher before I put anyone on it.
  prompts:
  - I only report attendance. Does that help?
  - Does it reassure you that nothing goes back to work?
- text: I'll make two teas on Thursday and take them out to the back step. I needn't say anything. She'll know what it means. >> That's what scares me. Once the teas are out there, I'm committed.
  prompts:
  - What's your first small step with Renee?
  - What will you actually do this week?
  after: 28d8f0a7
- text: I suppose I did mind, about Mum and the birthdays. There wasn't anyone to mind at. She was keeping a roof over us. >> So I said it was fine, and I expect my son will say the same. That's not a pleasant thought.
  prompts:
  - Perhaps you did mind her missing your birthdays.
  - Did you really not mind?
  - I wonder if it hurt that she was at work.
  after: ea5f9853
- text: Afterwards I didn't feel much. I finished the shift and went home. I've thought about that old lady most days since, which is disproportionate. >> Usually at traffic lights. I'd expected to feel bad and be done with it, and it's not gone like that.
  prompts:
  - How did you feel after you'd said it to the daughter?
  - How did you feel afterwards about that job?
  - Did it bother you later?
  after: 3d0dd218
- text: What's going on is that I'm tired, and the job's got harder. I'd like to think that's all it is. I haven't got a better theory. >> I'll admit a week off doesn't shift it, which doesn't fit. That does nag at me.
  prompts:
  - What do you think is going on?
  - What's your own explanation?
  - How do you see it yourself?
- text: I was thirteen when my father died. Old enough to be useful, apparently. I was back at school on the Monday. >> People kept shaking my hand. I don't remember feeling anything, and nobody enquired.
  prompts:
  - How old were you when your dad died?
  - What age were you when you lost him?
  - When did your father die?
  after: 0c0201db
- text: On a day off I'd take Isaac to the park with a ball, and cook something that isn't from a garage. The kids would notice I was upright. >> It's not much of a programme. It's more than they've had from me since Easter, which is shaming.
  prompts:
  - What would you do with a day off?
  - How would you spend the day if you turned the shift down?
  - What would you do with the time instead?
- text: I used to do the cooking at weekends. Brown stew chicken, rice and peas, the whole production. It's my mother's recipe, with corrections. >> I'd have a record on and nobody was allowed in. I haven't had the big pot out this year, and I do notice.
  prompts:
  - What did you use to cook?
  - What would you make?
  - What's your speciality in the kitchen?
- text: There wasn't room for it, after my father. Somebody had to do the shopping and get my sister to school. So I put it somewhere. >> I assumed it would keep. I've never been back to check, and I'm wary of doing so.
  prompts:
  - There was no space for your own grief.
  - You had to be the grown-up when your dad died.
  - You didn't get to be a boy who'd lost his father.
  after: 0c0201db
- text: My next rest day's Saturday. I'm off till the Tuesday, in theory. They generally ring on the Friday night. >> So I'd need to have made the promise by Friday teatime. It's uncomfortably specific.
  prompts:
  - When's your next rest day?
  - When are you next off?
  - Which day off could you keep free?
- text: When they ring I'll say I'm already committed. No reasons. If I start giving reasons, they'll solve them. >> It's one sentence. I'll probably rehearse it, and I'll still feel like a deserter.
  prompts:
  - What will you say when they ring with a shift?
  - How will you turn the overtime down?
  - What will you tell them when they ask you to cover?
- text: It does matter. More than anything at work, as it turns out. I've been behaving as if home could wait, and I don't think it can. >> I'd not said that out loud before. It's put the wind up me, rather.
  prompts:
  - Your family matter so much to you.
  - It really matters to you how she takes it.
  - Home is what you mind about most.
- text: The useful part was getting it down to one thing I can actually do. I'd expected to be asked about my feelings for an hour. >> I can work with a job list. I'm a bit less gloomy about the other five sessions.
  prompts:
  - What's been most useful today?
  - What was helpful about this session?
  - Which part of today helped?
- text: I wouldn't mind being wrong about this. It'd be convenient. I'm not enjoying things as they are, I just can't see the mechanism. >> So I'll sit here and keep an open mind. Ajar, anyway.
  prompts:
  - Part of you hopes it might help.
  - You'd like to be proved wrong about counselling.
  - Maybe you haven't ruled it out completely.
- text: I'm not enjoying much, no. I get up, I do the shift, I come home. It all gets done. There's just nobody having a nice time. >> I'd put it down to being tired. It's been going on a bit long for tired.
  prompts:
  - You're not enjoying life at the moment.
  - Things aren't good as they are.
  - It sounds joyless.
- text: It's the daughter's face I go back to. She didn't shout. She just looked at me as though I'd come from the council. >> People used to be glad to see me. I keep replaying it, and it doesn't improve.
  prompts:
  - Which part of that job do you keep going back to?
  - What stays with you from the complaint?
  - What is it you replay?
  after: 3d0dd218
- text: I told Isaac I was listening to the end of the football. There wasn't any football on. He knows all the fixtures. >> He let it go. Eight years old, and being tactful with me. That wasn't pleasant.
  prompts:
  - What did you say to Isaac when he asked?
  - How did you explain the car to your son?
  - What did you tell him?
  after: 12e6f4c1
- text: It had crossed my mind that you'd be discussing me. You've got a supervisor, presumably. I'd be a case, over coffee. >> I do it myself, so I can't complain. It does make me choose my words.
  prompts:
  - Do you expect me to talk about you too?
  - Perhaps you wonder what I'll say behind your back.
  - Maybe you don't trust me either.
- text: It's crossed my mind that this is who I am now. That it wasn't a slip, it was just the first time it showed. >> I don't dwell on it. It's not a comfortable thought to drive home with.
  prompts:
  - You're worried you've really changed.
  - You fear it wasn't a one-off.
  - Perhaps that is what you've become.
  after: 3d0dd218
- text: That's fair. The patients get whatever I've got, and my family get a man who's finished for the day. I don't enjoy hearing it. >> I did ask for straight. It's just worse in someone else's voice.
  prompts:
  - It's your family who are missing out.
  - You're running on empty and they get what's left.
  - Work gets the best of you and home gets nothing.
- text: I expect my kids know to leave me, the same as we did with Mum. Nobody's told them to. They've just picked it up. >> I swore I'd not have that in my house. It's a sickening thing to notice.
  prompts:
  - What's it like for your own children now?
  - Are your kids doing what you did with your mum?
  - History is repeating itself at home.
  after: fb2ea7d9
- text: I suppose it is holding something up. While I'm like this I can work, and the mortgage gets paid. It's not much of a gift to them. >> They'd probably rather have me and a smaller house. I've not had the nerve to ask.
  prompts:
  - Shutting down is how you keep going for your family.
  - The numbness is protecting them too.
  - You stay switched off so you can keep providing.
  after: 93dcce9b
- text: I'd have liked Mum to budge up, that's all. She needn't have said anything. I'd have sat on the stair with her. >> It wouldn't have cost her much. I suppose that applies to the passenger seat as well.
  prompts:
  - What did you want from your mum when she sat on the stairs?
  - What would you have liked her to do?
  - What did you need from her then?
  after: fb2ea7d9
- text: I'd want my family to know it isn't them. That I'm not staying away because I've gone off them. It's the reverse, if anything. >> I don't know how you say that over fish fingers. So I haven't, and it weighs on me.
  prompts:
  - What would you want your family to know?
  - What do you wish they understood?
  - What would you like to tell them at home?
- text: What'll get in the way is them ringing twice. The first call I can ignore. The second time I'll assume it's a major incident and pick up. >> It never is. I'd have to leave the phone in a drawer, and I don't like the idea at all.
  prompts:
  - What might stop you turning the shift down?
  - What could get in the way of saying no to overtime?
  - What would make you cave in?
- text: Practical's better than the alternative. I know roughly how CBT goes, we get a module on it. I'm not convinced my thoughts are the problem. >> I'll hear you out. I'd just rather not be told I've got the wrong attitude to a nine-hour queue.
  prompts:
  - How does CBT sound to you?
  - We'd look at thoughts, feelings and behaviour. Is that okay?
  - What do you think of a practical approach?
- text: I was relieved not to have to be delighted for three hours. Twelve children, and everyone watching to see if Dad's enjoying it. >> A cardiac arrest asks less of me. That's not a nice thing to have found out.
  prompts:
  - What were you relieved to get away from?
  - What was it about the party you couldn't face?
  - Why was missing it a relief?
  after: 9edbf89b
- text: Doing less and feeling flatter, that tracks. It's deconditioning, really. I tell people with bad backs not to wait until they feel like moving. >> I'd assumed the wanting had to come first. It's annoying to have missed that.
  prompts:
  - The less you do, the flatter you feel. Does that fit?
  - Motivation often follows action.
  - Waiting until you feel like it keeps you stuck.
- text: What's changed is me, I suppose. The radio's no worse than last year. I've just stopped being able to listen to it and carry on. >> I used to get angry, at least. Now I reach for the knob. I don't much like that.
  prompts:
  - What's changed, that you turn the radio down now?
  - Why do you switch it off when you didn't before?
  - What's different now about hearing the calls?
  after: 93fd631a
- text: That's the worry, that it's for good. I keep waiting for it to wear off, like a dentist's injection, and it hasn't. >> It's been months. If it were a patient I'd be starting to prepare the family.
  prompts:
  - You're afraid the numbness is permanent.
  - You worry the feelings won't come back.
  - What if it never lifts?
  after: c40fbd18
- text: It seems to be when nobody needs me that anything gets through. The minute someone wants something, I'm on duty, and it shuts. >> And my family always want something, quite reasonably. So they never catch me in.
  prompts:
  - You can only feel when nothing's being asked of you.
  - Being needed shuts you down.
  - It came when you were off duty.
  after: 3e61b900
- text: The old model's in there, presumably. The one who was good company. Sat in the back with the stock, waiting for opening time. >> I've not heard from him in a while. I'd like to think he's still getting his meals.
  prompts:
  - Who might be behind the shutter?
  - What's in there with the light on?
  - Who do you think is inside?
  after: 6df30e32
- text: I don't know where he's gone. I didn't see him leave. I turned round one day and I was doing his job from memory. >> I keep his kit in order, in case. That's a bit pathetic, isn't it.
  prompts:
  - You don't know where the old you has gone.
  - You've lost touch with the man who cared.
  - Where did he go?
  after: 577dfbaa
- text: A proper rest, I should think. And nobody hammering on the door wanting something. It might come back on its own, if it was quiet long enough. >> I've not tried quiet. I've been too nervous of it.
  prompts:
  - What would that part of you need to come back?
  - What would help the feelings return?
  - What might it take to open up again?
- text: With stunned muscle you restore the supply and you wait. So, rest, presumably. And not asking it to run a marathon every shift. >> It takes weeks, and you can't hurry it. I'm not a patient man, as a patient.
  prompts:
  - What does stunned muscle need to recover?
  - What would it need to come back?
  - How would you treat that in a patient?
  after: 33412d4b
- text: I thought, what sort of father has to remind himself? The other dads were just shouting. They didn't have to look it up. >> He deserves one who means it. That's what I drove home with.
  prompts:
  - What did you tell yourself as a dad?
  - What did it say about you, having to remember to cheer?
  - What went through your mind on the touchline?
  after: 4c4a1814
- text: I still do Isaac's hair on Sundays, and he still runs at me when I come in. I suppose a child doesn't run at a bad father. >> I'd not counted that. I'd put it down to him rather than me. It's some comfort.
  prompts:
  - What's the evidence you're not a bad father?
  - Is there anything that shows you're still a good dad?
  - What do you still do for your children?
- text: It doesn't go anywhere now. The jobs go in and that's the last I see of them. I assume they're stacking up somewhere. >> I'd not want to be the one who opens that cupboard. It makes me uneasy.
  prompts:
  - The feelings have nowhere to go now.
  - It all just stays inside you.
  - Where does it go, if you can't cry?
  after: 4476985a
- text: I don't know that I will stop the overtime. I'd like to say yes. But the phone goes and I've agreed before I've thought. >> And a day at home frightens me more than a shift does. That's the honest position.
  prompts:
  - Will you stop taking extra shifts?
  - Are you going to cut down the overtime?
  - Do you want to give up the extra work?
- text: At home they want the real thing, and I haven't got it. A whole day of them looking at me and finding nobody in. >> On shift nobody checks. That's what makes it restful, God help me.
  prompts:
  - What frightens you about being at home?
  - What's so hard about a day with the family?
  - Why is home worse than work?
- text: It's disconcerting, being looked at properly. I'm usually the one doing the survey. You've found more than I'd have liked. >> I'm not complaining, exactly. I'd just got used to passing.
  prompts:
  - What's it like that I've noticed?
  - How is it to be seen here?
  - What do you make of me looking so closely?
- text: I knew all three on the plaque. One of them very well. We were crewed together for years. >> I read it every time I go past, as if it might have changed. It's a strange habit.
  prompts:
  - Did you know the people on the plaque?
  - Were any of them friends of yours?
  - Whose names are on the bench?
  after: b6e5a9d7
- text: You are paid by the same people. So until I know otherwise, yes, I've got you down as management with softer furniture. >> It's nothing personal. I've just learnt to check who a form goes to before I fill it in.
  prompts:
  - Do I feel like part of the management?
  - Perhaps you see me as on their side.
  - You may think I'm working for occupational health.
- text: Winston caught Covid, first wave. He was fifty-one. I took him in myself, and nine days later he was dead. >> I was back on shift the next morning. Nobody thought that was odd, including me.
  prompts:
  - What happened to Winston?
  - How did he die?
  - Did you lose him in the pandemic?
  after: df551530
- text: Kez does the relatives because I've gone wooden with them. I say the right words and they come out like a station announcement. >> It used to be my end of the job. I stand there holding the bag, and I don't like it.
  prompts:
  - Why has Kez taken over the relatives?
  - What's hard about the families now?
  - Why can't you do that part any more?
  after: ba975d6d
- text: Winston would tell me to get my face out of the paperwork and sit down with them. He'd say, "You've not had their tea, Clarkey." >> He'd be disappointed, and he'd be nice about it. I'd find that hard.
  prompts:
  - What would Winston say if he saw you now?
  - What would he make of how you're working?
  - What advice would he give you?
  after: df551530
- text: I don't go down one particular road if I can help it. And I leave the kitchen when anyone makes toast. It's not avoidance, it's route planning. >> I know what it's called. I'd be ticking the box for anyone else, and I don't care for that.
  prompts:
  - Do you avoid reminders of that job?
  - Are there places or things you keep away from?
  - Is there anything you steer clear of since?
- text: I used to be the sort Winston trained me to be. Sit down, have the tea, ask about the photos. Now I'm quick, correct, and gone. >> It's not what I signed up to become. There's a fair gap, when you measure it.
  prompts:
  - How does that compare with the paramedic you want to be?
  - Are you working the way Winston taught you?
  - How far is that from who you used to be?
  after: df551530
- text: I imagine they'd think I wasn't safe to be sent to people. Or that I'd been pretending all along. I'd think it, in their place. >> So I keep it to myself. It's easier than watching them rearrange their faces.
  prompts:
  - What do you imagine people would think if they knew?
  - What stops you telling anyone you feel nothing?
  - How would they react to the numbness?
  after: a72a070a
- text: Staying where I am, I'm choosing not to be found out, I suppose. If I go in to her, she'll expect someone to be there. >> So I pick the certain small loss over the possible big one. It's cowardly, put like that.
  prompts:
  - What are you choosing when you keep your distance?
  - Why do you stay in the other room?
  - What does holding back from your wife give you?
- text: I used to think that old medic didn't care. Now I think he'd cared for about twenty years, and that's what was left. >> I wish I'd bought him a tea. I was twenty-five and very pleased with myself.
  prompts:
  - How do you see that colleague now?
  - What's changed in how you feel about him?
  - Why do you feel differently about the cold one?
  after: 5bec4109
- text: Because work will have me whatever state I'm in, and home might not. The kids are growing up while I'm not really there. That's why it's high. >> I'd not put it in those terms before. It concentrates the mind.
  prompts:
  - Why is it so important to change things at home?
  - Why that number and not lower?
  - What makes home matter more?
- text: It could apply to me, I suppose. Same exposure, same presentation. It'd be odd if he was worn out and I was just wicked. >> I'd not extended myself the courtesy. It's a bit of a relief, as diagnoses go.
  prompts:
  - Could the same be true of you?
  - Might you be worn out rather than cold, like him?
  - Does that explanation fit you too?
  after: 5bec4109
- text: Habit keeps me going, mostly. The alarm goes and the boots are there. And the kids, obviously, though I'm not much use to them. >> It's not inspiring, but it's reliable. I try not to lean on it too hard.
  prompts:
  - What keeps you going?
  - What gets you up in the morning?
  - How do you keep turning up?
- text: I'd have to risk going in as I am and it not being enough. At present I can tell myself I've not really tried. >> It's a thin sort of comfort, but I've got attached to it. Giving it up frightens me.
  prompts:
  - What would you have to risk in order to change?
  - What would it take to do things differently at home?
  - What's at stake if you try?
- text: It does feel a bit like that here. You're upright with a pen, and I'm the job. You've not done anything, it's just the seating. >> I keep wanting to get up and take over. It's very uncomfortable, staying put.
  prompts:
  - Is that how it feels here with me?
  - Do you feel like the patient on the floor in this room?
  - Perhaps you feel looked down on by me.
- text: I'd like to just be pleased to see Isaac. Drop the bag, swing him round, and not be standing a foot behind myself, watching. >> I used to do it without thinking. I'd give a good deal for one evening of that.
  prompts:
  - What would you like to be able to do when your son runs at you?
  - How would you like to be with Isaac?
  - What do you want to feel when you see him?
- text: What I learnt from my father dying is that it can all go in a morning, and you'd better be the one who's ready. I've been ready ever since. >> It's not the same as being alive, I do see that. It's just very tiring.
  prompts:
  - What did your father's death teach you?
  - What lesson did you take from losing your dad?
  - How has his death shaped the way you live?
- text: I don't know if Renee knows I love her. I've not said it for a while. I've been assuming it was on file. >> It probably needs renewing. That's not a comfortable thought.
  prompts:
  - Does your wife know you love her?
  - Have you told her how you feel about her?
  - When did you last say it?
- text: My father was forty-six. I'm forty-four. I can do the subtraction, and I do, most days. >> I've never made a plan for forty-seven. I'd not noticed that until now, and it's chilling.
  prompts:
  - How old was your father when he died?
  - Are you close to the age he was?
  - What age was your dad?
- text: Fifty-fifty, Maya shrugs. If she does, I'd say goodnight and try again another day. I've been turned away from doors before. >> It'd sting. But she'd have heard it, whatever her shoulders did.
  prompts:
  - How would you cope if Maya shrugged?
  - What if your daughter doesn't respond?
  - How likely is it she'd brush you off?
  after: 464f4a7f
- text: With two years I'd stop the overtime tomorrow. I'd go to every one of Maya's concerts, and I'd get out of the car. >> I didn't have to think, did I. That's rather damning of the present arrangements.
  prompts:
  - What would you do if you had only a short time left?
  - How would you live if you knew time was limited?
  - What would change if you took your own death seriously?
- text: You may be feeling it for me. Somebody ought to, I suppose. It's odd to see it on your face when I can't find it on mine. >> My instinct's to get you a glass of water. I'm trying to leave it.
  prompts:
  - I feel sad hearing that, perhaps on your behalf.
  - I wonder if I'm carrying the feeling for you.
  - I notice I'm moved, even though you seem calm.
- text: She might want to hear it. It's getting it from the car to the kitchen that's the difficulty. It doesn't travel. >> I've had it ready a few times. Then she looks up, and I ask about the bins.
  prompts:
  - I think your wife would want to hear that.
  - Could you say that to her?
  - She'd probably love to know.
- text: That's decent of you. It wasn't much of a feeling, to have a witness for. But I suppose I'm glad somebody saw it. >> I'd have talked myself out of it by the car park, otherwise.
  prompts:
  - I'm glad I was here when you felt that.
  - You felt something, here with me.
  - Thank you for letting me see that.
- text: That covers it. You've not missed anything I'm prepared to mention. It's a fair handover. >> It's odd hearing myself presented. I sound like someone I'd be worried about.
  prompts:
  - Have I missed anything?
  - Is that a fair summary?
  - Did I leave anything out?
